titles:
  en: Smart shopping
  es: Comprar con cabeza
picture: label
hue: pink
level: B2
position: 60
scene: shop
entries:
  - key: consumer
    level: B2
    en:
      term: consumer
      example: The law protects the consumer.
      definition: a person who buys goods or services
    es:
      term: el consumidor / la consumidora
      example: La ley protege al consumidor.
      definition: persona que compra productos o servicios
    translations: { fr: le consommateur, de: der Verbraucher, it: il consumatore, pt: o consumidor }
  - key: advertising
    level: B2
    en:
      term: advertising
      example: The brand spends a lot on advertising.
      definition: messages that try to make people buy things
    es:
      term: la publicidad
      example: La marca gasta mucho en publicidad.
      definition: mensajes que intentan que la gente compre algo
    translations: { fr: la publicité, de: die Werbung, it: la pubblicità, pt: a publicidade }
  - key: campaign
    level: B2
    en:
      term: campaign
      example: The campaign attracted new customers.
      definition: a series of planned actions to promote something
    es:
      term: la campaña
      example: La campaña atrajo a nuevos clientes.
      definition: serie de acciones planeadas para promocionar algo
    translations: { fr: la campagne, de: die Kampagne, it: la campagna, pt: a campanha }
  - key: launch
    level: B2
    en:
      term: launch
      example: The launch of the new model is in May.
      definition: the moment when a product first goes on sale
    es:
      term: el lanzamiento
      example: El lanzamiento del nuevo modelo es en mayo.
      definition: momento en que un producto sale a la venta
    translations: { fr: le lancement, de: die Markteinführung, it: il lancio, pt: o lançamento }
  - key: manufacturer
    level: B2
    en:
      term: manufacturer
      example: You have to contact the manufacturer.
      definition: a company that makes goods
    es:
      term: el fabricante
      example: Tiene que contactar con el fabricante.
      definition: empresa que produce artículos
    translations: { fr: le fabricant, de: der Hersteller, it: il produttore, pt: o fabricante }
  - key: warehouse
    level: B2
    en:
      term: warehouse
      example: We have more sizes in the warehouse.
      definition: a building where goods are stored
    es:
      term: el almacén
      example: Tenemos más tallas en el almacén.
      definition: lugar donde se guardan mercancías
    translations: { fr: l'entrepôt, de: das Lager, it: il magazzino, pt: o depósito }
  - key: store_window
    level: B2
    en:
      term: store window
      example: I want the coat in the store window.
      definition: the glass front where a shop shows its goods
    es:
      term: el escaparate / la vitrina / la vidriera
      example: Quiero el abrigo del escaparate.
      definition: espacio con cristal donde una tienda muestra sus productos
    translations: { fr: la vitrine, de: das Schaufenster, it: la vetrina, pt: a vitrine }
  - key: range
    level: B2
    en:
      term: range
      example: We have a wide range of colors.
      definition: a set of different things of the same type
    es:
      term: la gama
      example: Tenemos una amplia gama de colores.
      definition: conjunto de cosas distintas del mismo tipo
    translations: { fr: la gamme, de: die Auswahl, it: la gamma, pt: a gama }
  - key: feature
    level: B2
    en:
      term: feature
      example: What is its most useful feature?
      definition: an important part or quality of something
    es:
      term: la característica
      example: ¿Cuál es su característica más útil?
      definition: cualidad que distingue a algo
    translations: { fr: la caractéristique, de: das Merkmal, it: la caratteristica, pt: a característica }
  - key: luxury
    level: B2
    en:
      term: luxury
      example: For me, a new car is a luxury.
      definition: something expensive and pleasant that you do not need
    es:
      term: el lujo
      example: Para mí, un coche nuevo es un lujo.
      definition: cosa cara y agradable que no es necesaria
    translations: { fr: le luxe, de: der Luxus, it: il lusso, pt: o luxo }
  - key: afford
    level: B2
    en:
      term: to afford
      example: Not everyone can afford this phone.
      definition: to have enough money for something
    es:
      term: permitirse
      example: No todos pueden permitirse este teléfono.
      definition: tener dinero suficiente para algo
    translations: { fr: avoir les moyens, de: sich leisten, it: permettersi, pt: ter condições de pagar }
  - key: be_broke
    level: B2
    en:
      term: to be broke
      example: I can't buy it because I am broke.
      definition: to have no money at all
    es:
      term: estar sin un centavo / estar sin blanca
      example: No puedo comprarlo porque estoy sin un centavo.
      definition: no tener nada de dinero
    translations: { fr: être fauché, de: pleite sein, it: essere al verde, pt: estar sem um tostão }
  - key: go_into_debt
    level: B2
    en:
      term: to go into debt
      example: It isn't wise to go into debt for a television.
      definition: to start to owe money
    es:
      term: endeudarse
      example: No es sensato endeudarse por un televisor.
      definition: empezar a deber dinero
    translations: { fr: s'endetter, de: sich verschulden, it: indebitarsi, pt: endividar-se }
  - key: wholesale
    level: B2
    en:
      term: wholesale
      example: We only sell wholesale.
      definition: in large amounts and at lower prices
    es:
      term: al por mayor
      example: Solo vendemos al por mayor.
      definition: en grandes cantidades y a precio más bajo
    translations: { fr: en gros, de: im Großhandel, it: all'ingrosso, pt: no atacado }
  - key: auction
    level: B2
    en:
      term: auction
      example: I bought this painting at an auction.
      definition: a sale in which the highest offer wins
    es:
      term: la subasta
      example: Compré este cuadro en una subasta.
      definition: venta en la que gana quien ofrece más
    translations: { fr: la vente aux enchères, de: die Versteigerung, it: l'asta, pt: o leilão }
  - key: coupon
    level: B2
    en:
      term: coupon / voucher
      example: I have a discount coupon.
      definition: a paper or code that lets you pay less
    es:
      term: el cupón
      example: Tengo un cupón de descuento.
      definition: papel o código que permite pagar menos
    translations: { fr: le bon de réduction, de: der Gutschein, it: il buono, pt: o cupom }
  - key: subscription
    level: B2
    en:
      term: subscription
      example: The subscription costs ten euros a month.
      definition: a regular payment to receive a service
    es:
      term: la suscripción
      example: La suscripción cuesta diez euros al mes.
      definition: pago regular para recibir un servicio
    translations: { fr: l'abonnement, de: das Abonnement, it: l'abbonamento, pt: a assinatura }
  - key: unsubscribe
    level: B2
    en:
      term: to unsubscribe
      example: You can unsubscribe at any time.
      definition: to ask to stop receiving a service
    es:
      term: darse de baja
      example: Puede darse de baja en cualquier momento.
      definition: pedir que se cancele un servicio que recibes
    translations: { fr: se désabonner, de: sich abmelden, it: disiscriversi, pt: cancelar a assinatura }
  - key: bank_transfer
    level: B2
    en:
      term: bank transfer
      example: Can I pay by bank transfer?
      definition: a movement of money from one account to another
    es:
      term: la transferencia
      example: ¿Puedo pagar por transferencia?
      definition: envío de dinero de una cuenta a otra
    translations: { fr: le virement, de: die Überweisung, it: il bonifico, pt: a transferência }
  - key: fine_print
    level: B2
    en:
      term: fine print / small print
      example: Always read the fine print.
      definition: the details of a contract that are easy to miss
    es:
      term: la letra pequeña / la letra chica
      example: Lee siempre la letra pequeña.
      definition: condiciones de un contrato que es fácil no ver
    translations: { fr: les petits caractères, de: das Kleingedruckte, it: le clausole in piccolo, pt: as letras miúdas }
  - key: expiration_date
    level: B2
    en:
      term: expiration date
      example: Check the expiration date of the milk.
      definition: the last day when a product is safe to use
    es:
      term: la fecha de caducidad / la fecha de vencimiento
      example: Mira la fecha de caducidad de la leche.
      definition: último día en que se puede consumir un producto
    translations: { fr: la date de péremption, de: das Verfallsdatum, it: la data di scadenza, pt: a data de validade }
  - key: container
    level: B2
    en:
      term: container
      example: The container is made of recycled plastic.
      definition: a box, bottle or can that holds a product
    es:
      term: el envase
      example: El envase es de plástico reciclado.
      definition: caja, botella o lata en que se vende un producto
    translations: { fr: l'emballage, de: der Behälter, it: il contenitore, pt: a embalagem }
  - key: disposable
    level: B2
    en:
      term: disposable
      example: I don't want a disposable cup.
      definition: made to be used once and thrown away
    es:
      term: desechable
      example: No quiero un vaso desechable.
      definition: hecho para usarlo una vez y tirarlo
    translations: { fr: jetable, de: Einweg-, it: usa e getta, pt: descartável }
  - key: faulty
    level: B2
    en:
      term: faulty / defective
      example: They sold me a faulty charger.
      definition: not working properly because it was badly made
    es:
      term: defectuoso
      example: Me vendieron un cargador defectuoso.
      definition: que no funciona bien porque está mal hecho
    translations: { fr: défectueux, de: defekt, it: difettoso, pt: defeituoso }
  - key: worn_out
    level: B2
    en:
      term: worn out
      example: The sofa is already worn out.
      definition: damaged by a lot of use
    es:
      term: desgastado
      example: El sofá ya está desgastado.
      definition: estropeado por el uso
    translations: { fr: usé, de: abgenutzt, it: logoro, pt: desgastado }
  - key: genuine
    level: B2
    en:
      term: genuine
      example: Is it genuine leather?
      definition: real, and not a copy
    es:
      term: auténtico
      example: ¿Es cuero auténtico?
      definition: verdadero, que no es una copia
    translations: { fr: authentique, de: echt, it: autentico, pt: autêntico }
  - key: spare_part
    level: B2
    en:
      term: spare part
      example: The spare part arrives on Monday.
      definition: a new piece that replaces a broken one in a machine
    es:
      term: el repuesto / el recambio
      example: El repuesto llega el lunes.
      definition: pieza nueva que sustituye a otra rota
    translations: { fr: la pièce de rechange, de: das Ersatzteil, it: il pezzo di ricambio, pt: a peça de reposição }
  - key: guarantee
    level: B2
    en:
      term: to guarantee
      example: We guarantee the lowest price.
      definition: to promise that something is true or will happen
    es:
      term: garantizar
      example: Garantizamos el precio más bajo.
      definition: asegurar que algo es cierto o se cumplirá
    translations: { fr: garantir, de: garantieren, it: garantire, pt: garantir }
  - key: demand
    level: B2
    en:
      term: to demand
      example: I'm going to demand a refund.
      definition: to ask firmly for something that is your right
    es:
      term: exigir
      example: Voy a exigir un reembolso.
      definition: pedir con firmeza algo a lo que tienes derecho
    translations: { fr: exiger, de: verlangen, it: esigere, pt: exigir }
  - key: file_a_complaint
    level: B2
    en:
      term: to file a complaint
      example: I would like to file a complaint.
      definition: to protest officially about a product or service
    es:
      term: presentar una reclamación / hacer un reclamo
      example: Quisiera presentar una reclamación.
      definition: protestar oficialmente por un producto o un servicio
    translations: { fr: faire une réclamation, de: eine Beschwerde einreichen, it: presentare un reclamo, pt: fazer uma reclamação }
