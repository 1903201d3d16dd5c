titles:
  en: Shopping and clothes
  es: Compras y ropa
picture: shopping-bags
hue: pink
level: A2
position: 40
scene: shop
entries:
  - key: store
    level: A1
    picture: convenience-store
    en:
      term: store / shop
      example: The store opens at ten.
      definition: a place where things are sold
    es:
      term: la tienda
      example: La tienda abre a las diez.
      definition: lugar donde se venden cosas
    translations: { fr: le magasin, de: das Geschäft, it: il negozio, pt: a loja }
  - key: buy
    level: A1
    picture: shopping-bags
    en:
      term: to buy
      example: I want to buy a hat.
      definition: to get something by paying for it
    es:
      term: comprar
      example: Quiero comprar un sombrero.
      definition: conseguir algo a cambio de dinero
    translations: { fr: acheter, de: kaufen, it: comprare, pt: comprar }
  - key: shirt
    level: A1
    picture: necktie
    en:
      term: shirt
      example: I like this white shirt.
      definition: a top with a collar and buttons
    es:
      term: la camisa
      example: Me gusta esta camisa blanca.
      definition: prenda con cuello, mangas y botones
    translations: { fr: la chemise, de: das Hemd, it: la camicia, pt: a camisa }
  - key: shoes
    level: A1
    picture: mans-shoe
    en:
      term: shoes
      example: These shoes are new.
      definition: what you wear on your feet outdoors
    es:
      term: los zapatos
      example: Estos zapatos son nuevos.
      definition: lo que llevas en los pies para andar por la calle
    translations: { fr: les chaussures, de: die Schuhe, it: le scarpe, pt: os sapatos }
  - key: dress
    level: A1
    picture: dress
    en:
      term: dress
      example: She is wearing a blue dress.
      definition: a top and skirt made in one piece
    es:
      term: el vestido
      example: Lleva un vestido azul.
      definition: prenda de una sola pieza que termina en falda
    translations: { fr: la robe, de: das Kleid, it: il vestito, pt: o vestido }
  - key: expensive
    level: A1
    en:
      term: expensive
      example: This watch is too expensive.
      definition: costing a lot of money
    es:
      term: caro
      example: Este reloj es demasiado caro.
      definition: que cuesta mucho dinero
    translations: { fr: cher, de: teuer, it: caro, pt: caro }
  - key: cheap
    level: A1
    en:
      term: cheap
      example: Bread is cheap here.
      definition: costing little money
    es:
      term: barato
      example: Aquí el pan es barato.
      definition: que cuesta poco dinero
    translations: { fr: bon marché, de: billig, it: economico, pt: barato }
  - key: clothes
    level: A1
    en:
      term: clothes
      example: I need winter clothes.
      definition: the things that you wear
    es:
      term: la ropa
      example: Necesito ropa de invierno.
      definition: todo lo que te pones para vestirte
    translations: { fr: les vêtements, de: die Kleidung, it: l'abbigliamento, pt: a roupa }
  - key: price
    level: A2
    en:
      term: price
      example: What is the price of this bag?
      definition: the money that something costs
    es:
      term: el precio
      example: ¿Cuál es el precio de este bolso?
      definition: dinero que cuesta algo
    translations: { fr: le prix, de: der Preis, it: il prezzo, pt: o preço }
  - key: size
    level: A2
    en:
      term: size
      example: Do you have it in a bigger size?
      definition: the number that shows how large a garment is
    es:
      term: la talla
      example: ¿Lo tiene en una talla más grande?
      definition: medida de una prenda
    translations: { fr: la taille, de: die Größe, it: la taglia, pt: o tamanho }
  - key: coat
    level: A2
    picture: coat
    en:
      term: coat
      example: Put on your coat; it's cold.
      definition: a long, warm garment for outdoors
    es:
      term: el abrigo
      example: Ponte el abrigo, que hace frío.
      definition: prenda larga que protege del frío
    translations: { fr: le manteau, de: der Mantel, it: il cappotto, pt: o casaco }
  - key: pants
    level: A2
    picture: jeans
    en:
      term: pants / trousers
      example: These pants are too long.
      definition: a garment that covers each leg separately
    es:
      term: los pantalones
      example: Estos pantalones son demasiado largos.
      definition: prenda que cubre cada pierna por separado
    translations: { fr: le pantalon, de: die Hose, it: i pantaloni, pt: a calça }
  - key: gift
    level: A2
    picture: wrapped-gift
    en:
      term: gift
      example: It's a gift for my sister.
      definition: something that you give to someone for free
    es:
      term: el regalo
      example: Es un regalo para mi hermana.
      definition: cosa que das a alguien sin pedir nada a cambio
    translations: { fr: le cadeau, de: das Geschenk, it: il regalo, pt: o presente }
  - key: market
    level: A2
    en:
      term: market
      example: We buy fruit at the market.
      definition: a place with stalls where people sell things
    es:
      term: el mercado
      example: Compramos la fruta en el mercado.
      definition: lugar con puestos donde se venden productos
    translations: { fr: le marché, de: der Markt, it: il mercato, pt: o mercado }
  - key: customer
    level: A2
    en:
      term: customer
      example: A customer is waiting.
      definition: a person who buys something
    es:
      term: el cliente
      example: Hay un cliente esperando.
      definition: persona que compra algo o usa un servicio
    translations: { fr: le client, de: der Kunde, it: il cliente, pt: o cliente }
  - key: sell
    level: A2
    en:
      term: to sell
      example: I am going to sell my bike.
      definition: to give something in exchange for money
    es:
      term: vender
      example: Voy a vender mi bici.
      definition: dar algo a cambio de dinero
    translations: { fr: vendre, de: verkaufen, it: vendere, pt: vender }
  - key: try_on
    level: B1
    en:
      term: to try on
      example: Would you like to try on the jacket?
      definition: to wear a garment briefly to see if it fits
    es:
      term: probarse
      example: ¿Quiere probarse la chaqueta?
      definition: ponerse una prenda para ver cómo queda
    translations: { fr: essayer, de: anprobieren, it: provare, pt: experimentar }
  - key: discount
    level: B1
    en:
      term: discount
      example: Is there a discount for students?
      definition: an amount taken off the usual price
    es:
      term: el descuento
      example: ¿Hay descuento para estudiantes?
      definition: cantidad que se resta del precio
    translations: { fr: la réduction, de: der Rabatt, it: lo sconto, pt: o desconto }
  - key: receipt
    level: B1
    picture: receipt
    en:
      term: receipt
      example: Keep the receipt in case it doesn't fit.
      definition: a paper that proves you have paid
    es:
      term: el recibo
      example: Guarde el recibo por si no le queda bien.
      definition: papel que demuestra que has pagado
    translations: { fr: le reçu, de: der Kassenbon, it: lo scontrino, pt: o recibo }
  - key: fitting_room
    level: B1
    en:
      term: fitting room
      example: The fitting room is at the back.
      definition: a small space in a store for changing clothes
    es:
      term: el probador
      example: El probador está al fondo.
      definition: cabina de una tienda para ponerse la ropa antes de comprarla
    translations: { fr: la cabine d'essayage, de: die Umkleidekabine, it: il camerino, pt: o provador }
  - key: brand
    level: B1
    en:
      term: brand
      example: Which brand do you prefer?
      definition: the name that a company gives its products
    es:
      term: la marca
      example: ¿Qué marca prefieres?
      definition: nombre que una empresa da a sus productos
    translations: { fr: la marque, de: die Marke, it: la marca, pt: a marca }
  - key: tight
    level: B1
    en:
      term: tight
      example: This sweater is a bit tight.
      definition: fitting very close to the body
    es:
      term: ajustado
      example: Este jersey me queda un poco ajustado.
      definition: muy pegado al cuerpo
    translations: { fr: serré, de: eng, it: stretto, pt: apertado }
  - key: refund
    level: B2
    en:
      term: refund
      example: I'd like to ask for a refund.
      definition: money given back when you return something
    es:
      term: el reembolso
      example: Quisiera pedir un reembolso.
      definition: devolución del dinero que se ha pagado
    translations: { fr: le remboursement, de: die Rückerstattung, it: il rimborso, pt: o reembolso }
  - key: bargain
    level: B2
    en:
      term: bargain
      example: At ten euros, it's a real bargain.
      definition: something bought for much less than it is worth
    es:
      term: la ganga
      example: Por diez euros, es una auténtica ganga.
      definition: cosa que se compra por mucho menos de lo que vale
    translations: { fr: la bonne affaire, de: das Schnäppchen, it: l'affare, pt: a pechincha }
  - key: warranty
    level: B2
    en:
      term: warranty
      example: It has a two-year warranty.
      definition: a maker's promise to repair a faulty product
    es:
      term: la garantía
      example: Tiene dos años de garantía.
      definition: compromiso de reparar gratis un producto si falla
    translations: { fr: la garantie, de: die Garantie, it: la garanzia, pt: a garantia }
  - key: fabric
    level: B2
    en:
      term: fabric
      example: This fabric doesn't wrinkle.
      definition: woven material used to make clothes
    es:
      term: la tela
      example: Esta tela no se arruga.
      definition: material tejido con el que se hace la ropa
    translations: { fr: le tissu, de: der Stoff, it: il tessuto, pt: o tecido }
  - key: haggle
    level: C1
    en:
      term: to haggle
      example: It is normal to haggle at the flea market.
      definition: to argue over a price in order to lower it
    es:
      term: regatear
      example: En el mercadillo es normal regatear.
      definition: discutir un precio para rebajarlo
    translations: { fr: marchander, de: feilschen, it: contrattare, pt: pechinchar }
  - key: whim
    level: C1
    en:
      term: whim
      example: I bought these boots on a whim.
      definition: a sudden wish with no good reason
    es:
      term: el capricho
      example: Me compré estas botas por puro capricho.
      definition: deseo repentino y sin motivo
    translations: { fr: le caprice, de: die Laune, it: il capriccio, pt: o capricho }
  - key: exorbitant
    level: C2
    en:
      term: exorbitant
      example: They charge an exorbitant price for delivery.
      definition: far higher than is reasonable
    es:
      term: desorbitado
      example: Cobran un precio desorbitado por el envío.
      definition: que supera con mucho lo razonable
    translations: { fr: exorbitant, de: horrend, it: esorbitante, pt: exorbitante }
  - key: attire
    level: C2
    en:
      term: attire
      example: His attire was hardly suited to the occasion.
      definition: a formal word for what someone is wearing
    es:
      term: el atuendo
      example: Su atuendo desentonaba con la ocasión.
      definition: conjunto de prendas que lleva una persona
    translations: { fr: la tenue, de: die Aufmachung, it: la tenuta, pt: o traje }
