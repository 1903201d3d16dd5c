titles:
  en: Buying and returning
  es: Compras y devoluciones
picture: shopping-cart
hue: pink
level: A2
position: 35
scene: shop
entries:
  - key: cost
    level: A2
    en:
      term: to cost
      example: How much does this jacket cost?
      definition: to have a price
    es:
      term: costar
      example: ¿Cuánto cuesta esta chaqueta?
      definition: tener un precio
    translations: { fr: coûter, de: kosten, it: costare, pt: custar }
  - key: go_shopping
    level: A2
    picture: shopping-bags
    en:
      term: to go shopping
      example: Do you want to go shopping tomorrow?
      definition: to visit stores to buy things
    es:
      term: ir de compras
      example: ¿Quieres ir de compras mañana?
      definition: recorrer tiendas para llevarse cosas
    translations: { fr: faire les magasins, de: einkaufen gehen, it: fare shopping, pt: fazer compras }
  - key: sales_assistant
    level: A2
    en:
      term: sales assistant
      example: Ask the sales assistant.
      definition: a person who serves customers in a store
    es:
      term: el dependiente / el vendedor
      example: Pregúntale al dependiente.
      definition: persona que atiende a los clientes en una tienda
    translations: { fr: le vendeur, de: der Verkäufer, it: il commesso, pt: o vendedor }
  - key: cashier
    level: A2
    en:
      term: cashier
      example: The cashier gave me the receipt.
      definition: the person that you pay in a store
    es:
      term: el cajero / la cajera
      example: El cajero me dio el recibo.
      definition: persona que cobra en una tienda
    translations: { fr: le caissier / la caissière, de: der Kassierer / die Kassiererin, it: il cassiere / la cassiera, pt: o caixa / a caixa }
  - key: bag
    level: A2
    en:
      term: bag
      example: Do you need a bag?
      definition: a paper or plastic container for carrying things
    es:
      term: la bolsa
      example: ¿Necesita una bolsa?
      definition: objeto de papel o plástico para llevar cosas
    translations: { fr: le sac, de: die Tüte, it: il sacchetto, pt: a sacola }
  - key: cart
    level: A2
    picture: shopping-cart
    en:
      term: cart
      example: Put the milk in the cart.
      definition: a basket on wheels in a supermarket
    es:
      term: el carrito
      example: Pon la leche en el carrito.
      definition: cesta con ruedas del supermercado
    translations: { fr: le chariot, de: der Einkaufswagen, it: il carrello, pt: o carrinho }
  - key: list
    level: A2
    en:
      term: list
      example: I left the list at home.
      definition: things written one below the other
    es:
      term: la lista
      example: Dejé la lista en casa.
      definition: cosas escritas una debajo de otra
    translations: { fr: la liste, de: die Liste, it: la lista, pt: a lista }
  - key: card
    level: A2
    picture: credit-card
    en:
      term: card
      example: Can I pay by card?
      definition: a piece of plastic that you pay with
    es:
      term: la tarjeta
      example: ¿Puedo pagar con tarjeta?
      definition: pieza de plástico que sirve para pagar
    translations: { fr: la carte, de: die Karte, it: la carta, pt: o cartão }
  - key: change
    level: A2
    en:
      term: change
      example: Here is your change.
      definition: the money that you get back when you pay
    es:
      term: el cambio / el vuelto
      example: Aquí tiene su cambio.
      definition: dinero que te devuelven al pagar
    translations: { fr: la monnaie, de: das Wechselgeld, it: il resto, pt: o troco }
  - key: dollar
    level: A2
    picture: dollar-banknote
    en:
      term: dollar
      example: The cap costs twelve dollars.
      definition: the money of the United States
    es:
      term: el dólar
      example: La gorra cuesta doce dólares.
      definition: moneda de Estados Unidos
    translations: { fr: le dollar, de: der Dollar, it: il dollaro, pt: o dólar }
  - key: euro
    level: A2
    picture: euro-banknote
    en:
      term: euro
      example: That's twenty euros in total.
      definition: the money of Spain, France and Germany
    es:
      term: el euro
      example: Son veinte euros en total.
      definition: moneda de España, Francia y Alemania
    translations: { fr: l'euro, de: der Euro, it: l'euro, pt: o euro }
  - key: wallet
    level: A2
    en:
      term: wallet
      example: I can't find my wallet.
      definition: a small flat case for money and cards
    es:
      term: la cartera / la billetera
      example: No encuentro mi cartera.
      definition: objeto pequeño para llevar dinero y tarjetas
    translations: { fr: le portefeuille, de: die Brieftasche, it: il portafoglio, pt: a carteira }
  - key: sale
    level: A2
    en:
      term: sale
      example: The sale starts on Monday.
      definition: a time when a store lowers its prices
    es:
      term: las rebajas
      example: Las rebajas empiezan el lunes.
      definition: época en que las tiendas bajan los precios
    translations: { fr: les soldes, de: der Schlussverkauf, it: i saldi, pt: a liquidação }
  - key: offer
    level: A2
    en:
      term: offer
      example: This offer ends tomorrow.
      definition: a special low price
    es:
      term: la oferta
      example: Esta oferta termina mañana.
      definition: precio especial, más bajo de lo normal
    translations: { fr: la promotion, de: das Angebot, it: l'offerta, pt: a oferta }
  - key: item
    level: A2
    en:
      term: item
      example: This item is sold out.
      definition: one thing that a store sells
    es:
      term: el artículo
      example: Este artículo está agotado.
      definition: cada cosa que vende una tienda
    translations: { fr: l'article, de: der Artikel, it: l'articolo, pt: o item }
  - key: pair
    level: A2
    en:
      term: pair
      example: I need a pair of socks.
      definition: two things that go together
    es:
      term: el par
      example: Necesito un par de calcetines.
      definition: dos cosas que van juntas
    translations: { fr: la paire, de: das Paar, it: il paio, pt: o par }
  - key: half
    level: A2
    en:
      term: half
      example: Today you only pay half.
      definition: one of two equal parts
    es:
      term: la mitad
      example: Hoy solo paga la mitad.
      definition: una de dos partes iguales
    translations: { fr: la moitié, de: die Hälfte, it: la metà, pt: a metade }
  - key: label
    level: A2
    picture: label
    en:
      term: label / tag
      example: The price is on the label.
      definition: a piece of paper on a product with its size or price
    es:
      term: la etiqueta
      example: El precio está en la etiqueta.
      definition: papel en un producto con su talla o su precio
    translations: { fr: l'étiquette, de: das Etikett, it: l'etichetta, pt: a etiqueta }
  - key: medium
    level: A2
    en:
      term: medium
      example: Do you have it in a medium size?
      definition: between small and large
    es:
      term: mediano
      example: ¿Lo tiene en talla mediana?
      definition: entre pequeño y grande
    translations: { fr: moyen, de: mittelgroß, it: medio, pt: médio }
  - key: fit
    level: A2
    en:
      term: to fit
      example: These pants fit me.
      definition: to be the right size
    es:
      term: quedar bien
      example: Estos pantalones me quedan bien.
      definition: ser de la talla adecuada
    translations: { fr: bien aller, de: passen, it: stare bene, pt: servir }
  - key: too
    level: A2
    en:
      term: too (more than is good)
      example: This coat is too big.
      definition: more than you want or need
    es:
      term: demasiado
      example: Este abrigo es demasiado grande.
      definition: más de lo necesario
    translations: { fr: trop, de: zu, it: troppo, pt: demais }
  - key: enough
    level: A2
    en:
      term: enough
      example: I don't have enough money.
      definition: as much as you need
    es:
      term: suficiente
      example: No tengo suficiente dinero.
      definition: tanto como se necesita
    translations: { fr: assez, de: genug, it: abbastanza, pt: suficiente }
  - key: prefer
    level: A2
    en:
      term: to prefer
      example: I prefer the blue one.
      definition: to like one thing more than another
    es:
      term: preferir
      example: Prefiero el azul.
      definition: querer una cosa más que otra
    translations: { fr: préférer, de: bevorzugen, it: preferire, pt: preferir }
  - key: return
    level: A2
    en:
      term: to return (a purchase)
      example: I would like to return this shirt.
      definition: to take something back to the store
    es:
      term: devolver
      example: Quisiera devolver esta camisa.
      definition: llevar algo otra vez a la tienda o a su dueño
    translations: { fr: rendre, de: zurückgeben, it: restituire, pt: devolver }
  - key: broken
    level: A2
    en:
      term: broken
      example: The zipper is broken.
      definition: damaged or in pieces
    es:
      term: roto
      example: La cremallera está rota.
      definition: dañado o en pedazos
    translations: { fr: cassé, de: kaputt, it: rotto, pt: quebrado }
  - key: hole
    level: A2
    picture: hole
    en:
      term: hole
      example: This T-shirt has a hole.
      definition: an opening in something
    es:
      term: el agujero
      example: Esta camiseta tiene un agujero.
      definition: abertura en una superficie
    translations: { fr: le trou, de: das Loch, it: il buco, pt: o buraco }
  - key: stain
    level: A2
    en:
      term: stain
      example: There is a stain on the sleeve.
      definition: a dirty mark
    es:
      term: la mancha
      example: Hay una mancha en la manga.
      definition: marca de suciedad
    translations: { fr: la tache, de: der Fleck, it: la macchia, pt: a mancha }
  - key: wrong
    level: A2
    en:
      term: wrong
      example: I bought the wrong size.
      definition: not correct
    es:
      term: equivocado
      example: Compré la talla equivocada.
      definition: que no es el correcto
    translations: { fr: mauvais, de: falsch, it: sbagliato, pt: errado }
  - key: work
    level: A2
    en:
      term: to work (of a machine)
      example: This charger doesn't work.
      definition: to run as it should
    es:
      term: funcionar
      example: Este cargador no funciona.
      definition: hacer una máquina lo que debe
    translations: { fr: fonctionner, de: funktionieren, it: funzionare, pt: funcionar }
  - key: accept
    level: A2
    en:
      term: to accept
      example: Do you accept credit cards?
      definition: to say yes to something that is offered
    es:
      term: aceptar
      example: ¿Aceptan tarjetas de crédito?
      definition: decir que sí a lo que te ofrecen
    translations: { fr: accepter, de: akzeptieren, it: accettare, pt: aceitar }
  - key: manager
    level: A2
    en:
      term: manager
      example: Can I speak to the manager?
      definition: the person in charge of a store
    es:
      term: el encargado / el gerente
      example: ¿Puedo hablar con el encargado?
      definition: persona responsable de una tienda
    translations: { fr: le responsable, de: der Filialleiter, it: il responsabile, pt: o gerente }
  - key: anything_else
    level: A2
    en:
      term: anything else
      example: Do you need anything else?
      definition: any other thing
    es:
      term: algo más
      example: ¿Necesita algo más?
      definition: alguna otra cosa
    translations: { fr: autre chose, de: noch etwas, it: qualcos'altro, pt: mais alguma coisa }
