titles:
  en: Orders and complaints
  es: Pedidos y quejas
picture: package
hue: pink
level: B1
position: 55
scene: shop
entries:
  - key: product
    level: B1
    en:
      term: product
      example: This product is new.
      definition: something that is made to be sold
    es:
      term: el producto
      example: Este producto es nuevo.
      definition: cosa que se fabrica para venderla
    translations: { fr: le produit, de: das Produkt, it: il prodotto, pt: o produto }
  - key: quality
    level: B1
    en:
      term: quality
      example: The quality of the fabric is very good.
      definition: how good or bad something is
    es:
      term: la calidad
      example: La calidad de la tela es muy buena.
      definition: lo bueno o malo que es algo
    translations: { fr: la qualité, de: die Qualität, it: la qualità, pt: a qualidade }
  - key: quantity
    level: B1
    en:
      term: quantity / amount
      example: You sent me the wrong quantity.
      definition: how much there is of something
    es:
      term: la cantidad
      example: Me enviaron la cantidad equivocada.
      definition: número de unidades o porción de algo
    translations: { fr: la quantité, de: die Menge, it: la quantità, pt: a quantidade }
  - key: purchase
    level: B1
    en:
      term: purchase
      example: Thank you for your purchase.
      definition: the act of buying, or the thing you buy
    es:
      term: la compra
      example: Gracias por su compra.
      definition: acción de adquirir algo con dinero
    translations: { fr: l'achat, de: der Kauf, it: l'acquisto, pt: a compra }
  - key: place_an_order
    level: B1
    en:
      term: to place an order
      example: I would like to place an order.
      definition: to ask a store to send you something
    es:
      term: hacer un pedido
      example: Quisiera hacer un pedido.
      definition: encargar algo a una tienda
    translations: { fr: passer une commande, de: eine Bestellung aufgeben, it: fare un ordine, pt: fazer um pedido }
  - key: package
    level: B1
    picture: package
    en:
      term: package / parcel
      example: My package hasn't arrived yet.
      definition: a box or wrapped object sent by mail
    es:
      term: el paquete
      example: Mi paquete todavía no ha llegado.
      definition: caja u objeto envuelto que se envía por correo
    translations: { fr: le colis, de: das Paket, it: il pacco, pt: o pacote }
  - key: delivery
    level: B1
    picture: delivery-truck
    en:
      term: delivery
      example: Delivery takes three days.
      definition: the act of bringing goods to someone's home
    es:
      term: la entrega
      example: La entrega tarda tres días.
      definition: acción de llevar un pedido a quien debe recibirlo
    translations: { fr: la livraison, de: die Lieferung, it: la consegna, pt: a entrega }
  - key: shipping_costs
    level: B1
    en:
      term: shipping costs
      example: Does the price include shipping costs?
      definition: the money you pay to have something sent to you
    es:
      term: los gastos de envío
      example: ¿El precio incluye los gastos de envío?
      definition: dinero que pagas para que te manden algo
    translations: { fr: les frais de port, de: die Versandkosten, it: le spese di spedizione, pt: o frete }
  - key: payment
    level: B1
    en:
      term: payment
      example: There was a problem with the payment.
      definition: the act of giving money for something
    es:
      term: el pago
      example: Hubo un problema con el pago.
      definition: acción de dar dinero a cambio de algo
    translations: { fr: le paiement, de: die Zahlung, it: il pagamento, pt: o pagamento }
  - key: charge
    level: B1
    en:
      term: to charge (money)
      example: They charged me twice.
      definition: to ask for an amount as the price of something
    es:
      term: cobrar
      example: Me cobraron dos veces.
      definition: pedir o recibir dinero como precio de algo
    translations: { fr: faire payer, de: in Rechnung stellen, it: addebitare, pt: cobrar }
  - key: sold_out
    level: B1
    en:
      term: sold out
      example: That model is sold out.
      definition: no longer available because people bought them all
    es:
      term: agotado
      example: Ese modelo está agotado.
      definition: que ya no queda porque se ha vendido todo
    translations: { fr: épuisé, de: ausverkauft, it: esaurito, pt: esgotado }
  - key: second_hand
    level: B1
    en:
      term: second-hand
      example: I bought a second-hand bicycle.
      definition: used by another owner before
    es:
      term: de segunda mano
      example: Compré una bicicleta de segunda mano.
      definition: que ya ha tenido otro dueño
    translations: { fr: d'occasion, de: gebraucht, it: di seconda mano, pt: de segunda mão }
  - key: leather
    level: B1
    en:
      term: leather
      example: Are these boots made of leather?
      definition: animal skin used to make shoes and bags
    es:
      term: el cuero
      example: ¿Estas botas son de cuero?
      definition: piel de animal con que se hacen zapatos y bolsos
    translations: { fr: le cuir, de: das Leder, it: la pelle, pt: o couro }
  - key: cotton
    level: B1
    en:
      term: cotton
      example: I am looking for a cotton shirt.
      definition: a light fabric made from a plant with soft white fibers
    es:
      term: el algodón
      example: Busco una camisa de algodón.
      definition: tejido ligero hecho con la fibra blanca de una planta
    translations: { fr: le coton, de: die Baumwolle, it: il cotone, pt: o algodão }
  - key: wool
    level: B1
    picture: yarn
    en:
      term: wool
      example: This scarf is made of wool.
      definition: the hair of sheep, used for warm clothes
    es:
      term: la lana
      example: Esta bufanda es de lana.
      definition: pelo de oveja con que se hace ropa de abrigo
    translations: { fr: la laine, de: die Wolle, it: la lana, pt: a lã }
  - key: loose
    level: B1
    en:
      term: loose
      example: The dress is a little loose on me.
      definition: wide and not close to the body
    es:
      term: holgado
      example: El vestido me queda un poco holgado.
      definition: ancho y no pegado al cuerpo
    translations: { fr: ample, de: weit, it: largo, pt: folgado }
  - key: wrap
    level: B1
    en:
      term: to wrap
      example: Can you wrap the gift?
      definition: to cover something with paper
    es:
      term: envolver
      example: ¿Puede envolver el regalo?
      definition: cubrir algo con papel
    translations: { fr: emballer, de: einpacken, it: incartare, pt: embrulhar }
  - key: instructions
    level: B1
    en:
      term: instructions
      example: The instructions are not in the box.
      definition: information on how to use something
    es:
      term: las instrucciones
      example: Las instrucciones no están en la caja.
      definition: información sobre cómo usar algo
    translations: { fr: le mode d'emploi, de: die Anleitung, it: le istruzioni, pt: as instruções }
  - key: useful
    level: B1
    en:
      term: useful
      example: This pocket is very useful.
      definition: helping you to do something
    es:
      term: útil
      example: Este bolsillo es muy útil.
      definition: que sirve para algo
    translations: { fr: utile, de: nützlich, it: utile, pt: útil }
  - key: useless
    level: B1
    en:
      term: useless
      example: Without the cable, the device is useless.
      definition: not good for anything
    es:
      term: inútil
      example: Sin el cable, el aparato es inútil.
      definition: que no sirve para nada
    translations: { fr: inutile, de: nutzlos, it: inutile, pt: inútil }
  - key: complain
    level: B1
    en:
      term: to complain
      example: Many customers complain about the price.
      definition: to say that you are not happy with something
    es:
      term: quejarse
      example: Muchos clientes se quejan del precio.
      definition: decir que no estás contento con algo
    translations: { fr: se plaindre, de: sich beschweren, it: lamentarsi, pt: reclamar }
  - key: customer_service
    level: B1
    en:
      term: customer service
      example: The customer service is excellent.
      definition: the help that a company gives to people who buy from it
    es:
      term: la atención al cliente
      example: La atención al cliente es excelente.
      definition: ayuda que una empresa da a quienes le compran
    translations: { fr: le service client, de: der Kundendienst, it: il servizio clienti, pt: o atendimento ao cliente }
  - key: be_missing
    level: B1
    en:
      term: to be missing
      example: A piece is missing.
      definition: to not be where it should be
    es:
      term: faltar
      example: Falta una pieza.
      definition: no estar algo donde debería
    translations: { fr: manquer, de: fehlen, it: mancare, pt: faltar }
  - key: damaged
    level: B1
    en:
      term: damaged
      example: The book arrived damaged.
      definition: partly broken or spoiled
    es:
      term: dañado
      example: El libro llegó dañado.
      definition: roto o estropeado en parte
    translations: { fr: endommagé, de: beschädigt, it: danneggiato, pt: danificado }
  - key: scratched
    level: B1
    en:
      term: scratched
      example: The glass is scratched.
      definition: with thin marks made by something sharp
    es:
      term: rayado
      example: El cristal está rayado.
      definition: con marcas finas hechas por algo afilado
    translations: { fr: rayé, de: zerkratzt, it: graffiato, pt: riscado }
  - key: zipper
    level: B1
    en:
      term: zipper
      example: The zipper of the jacket is broken.
      definition: two rows of small teeth that close clothes or bags
    es:
      term: la cremallera / el cierre / el zíper
      example: La cremallera de la chaqueta está rota.
      definition: dos filas de dientes pequeños que unen los lados de una prenda
    translations: { fr: la fermeture éclair, de: der Reißverschluss, it: la cerniera, pt: o zíper }
  - key: replace
    level: B1
    en:
      term: to replace
      example: We can replace the battery for free.
      definition: to put a new thing where an old one was
    es:
      term: sustituir / reemplazar
      example: Podemos sustituir la batería gratis.
      definition: poner una cosa en el lugar de otra
    translations: { fr: remplacer, de: ersetzen, it: sostituire, pt: substituir }
  - key: solution
    level: B1
    en:
      term: solution
      example: I need a solution today.
      definition: a way to end a problem
    es:
      term: la solución
      example: Necesito una solución hoy.
      definition: manera de acabar con un problema
    translations: { fr: la solution, de: die Lösung, it: la soluzione, pt: a solução }
  - key: apology
    level: B1
    en:
      term: apology
      example: The store sent me an apology.
      definition: words that say you are sorry
    es:
      term: la disculpa
      example: La tienda me envió una disculpa.
      definition: palabras con que se pide perdón
    translations: { fr: les excuses, de: die Entschuldigung, it: le scuse, pt: o pedido de desculpas }
  - key: satisfied
    level: B1
    en:
      term: satisfied
      example: I am not satisfied with the service.
      definition: pleased because you got what you wanted
    es:
      term: satisfecho
      example: No estoy satisfecho con el servicio.
      definition: contento por tener lo que quería
    translations: { fr: satisfait, de: zufrieden, it: soddisfatto, pt: satisfeito }
