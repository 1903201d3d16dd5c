classes:
  receipt: receipt, proof of purchase, ticket | recibo, ticket, tique, factura, comprobante, boleta
  askDiscount: >-
    discount, on sale, sales, any/special/an offer, promotion, coupon, better/lower/best price, lower/reduce/cut the price, price down, make it cheaper
    | descuento, rebaja, rebajado, rebajada, oferta, promoción, cupón, mejor precio, bajar el precio
  greetingCard: >-
    birthday/greeting/little/small/big card, add/write/include a card/note/message, card ... write/sign
    | tarjeta de cumpleaños/felicitación, tarjetita, poner/escribir/añadir una tarjeta/nota, tarjeta para escribir/firmar, dedicatoria
  askAlteration: alter, altered, alteration, shorten, shortened, tailor, hem, repair, fix, take it in/up, make it/them [a bit/a little/more] short/shorter | arreglo, arreglar+, arreglarlo, arreglarla, acortar+, acortarlo, el bajo, reparar
  suggest: what/how about | qué tal, y si
  askAdvice: recommend, recommendation, advice, suggest, suggestion, idea, most popular, best seller, what should i buy/get/wear, what would you buy/get/choose | qué compraría/elegiría/regalaría, recomendar+, recomendarme, recomendación, sugerir+, aconsejar+, consejo, alguna idea, más vendido/popular

# The rule that names the most words of a question wins.
answers:
  # Prices and paying
  - match: <howMuch> & <item> | <howMuch> & <item>
    if: sold
    say: &itemPrice It's {item.price} for {item.the}. | Son {item.price} por {item.the}.
  - match: <howMuch> & <item> | <howMuch> & <item>
    say: *itemPrice
    set: priced, item={item}
  - match: <howMuch> | <howMuch>, cuánto me
    if: mission=returns, refunded
    say: You get {item.price} back. | Le devuelvo {item.price}.
  - match: (get/refund/give me) the difference | (devolver+/dar+/abonar+) la diferencia
    if: mission=returns
    say: If the price is lower now, you get the difference back. | Si ahora cuesta menos, le devolvemos la diferencia.
  - match: <howMuch>, [<want>/i need to/i have to] pay ... difference/more/extra, same price, cost more/extra, pay ... for the exchange | <howMuch>, [<want>/tengo que] pagar ... diferencia/más/algo, mismo precio, cuesta/cuestan más, pagar ... por el cambio
    unless: much longer/time, spray, polish, insole, laces | espray, spray, betún, plantilla, cordones
    if: mission=returns
    say: An exchange costs you nothing. | El cambio no le cuesta nada.
  - match: <howMuch>, is it expensive, are they expensive, what does it/that come to | <howMuch>, es caro/cara
    say:
      A: It is {item.price}. | Son {item.price}.
      BC: That's {item.price}, and it's very good quality. | Son {item.price}, y la calidad es muy buena.
    set: priced
  - { match: "<howMuch> [is/are] [<a>] [<noun>] | <howMuch> [<a>] [<noun>]", if: "mission=gift, idea", say: "It's twenty euros for {idea.gift}. | Son veinte euros por {idea.gift}." }
  - { match: <howMuch> | <howMuch>, if: "mission=gift, goal=budget", say: It's twenty euros. | Son veinte euros. }
  - { match: "<howMuch>, prices | <howMuch>, precios", if: mission=gift, say: Most of our gifts cost between ten and fifty euros. | Casi todos nuestros regalos cuestan entre diez y cincuenta euros. }
  - match: <howMuch>, prices | <howMuch>, precios
    say: Gifts start at ten euros, shirts at thirty, and jackets at sixty. | Hay regalos desde diez euros, camisas desde treinta y chaquetas desde sesenta.
  - match: <askDiscount>, sale/final price | <askDiscount>, precio final/rebajado
    say: With our free customer card, you get ten percent off today. | Con nuestra tarjeta de cliente, que es gratis, hoy tiene un diez por ciento de descuento.
  - match: "[something/anything] (cheaper/less expensive/more cheap/more reasonable), something/anything cheap, cheap one | [algo] más barato/barata/económico/económica, menos caro/cara, algo barato"
    say: There's a similar one from last season, at half price. | Hay un modelo parecido de la temporada pasada, a mitad de precio.
  - match: cheapest | lo más barato/económico
    say: The cheapest things are the socks and the mugs, at about ten euros. | Lo más barato son los calcetines y las tazas, por unos diez euros.
  - match: loyalty/customer/member/that card, get the card, membership, sign up | tarjeta de cliente/fidelidad, esa tarjeta, hacerme la tarjeta, socio
    say: The card is free. I only need your email address. | La tarjeta es gratis. Solo necesito su correo electrónico.
  - match: gift card/voucher/certificate | tarjeta [de] regalo, cheque regalo
    say: We have gift cards from ten euros, valid for a year. | Tenemos tarjetas regalo desde diez euros, válidas durante un año.
  - match: take/accept/pay/use ... <payment> | aceptar+/admitir+/pagar/usar ... <payment>
    if: no mission=returns
    say: Yes, you can pay {payment}. | Sí, puede pagar {payment}.
    set: payment={payment}
  - match: where ... pay, <canI>/<want> pay, checkout, the/cash register, cashier, the till | dónde ... pago/pagar/paga, <canI>/<want> pagar, dónde ... caja, me cobra
    unless: <payment>, pay ... difference/more/extra | <payment>, pagar ... diferencia/más
    say: You can pay right here, with me. | Puede pagar aquí mismo, conmigo.
    set: sold
  - match: (take/accept/pay/in) dollars/pounds/yen | (aceptar+/pagar con/en) dólares/libras/pesos
    if: no step=budget
    say: We only take euros, but any card works. | Solo aceptamos euros, pero sirve cualquier tarjeta.
  - match: installments, pay later/monthly | a plazos, cuotas, meses sin intereses
    say: Above a hundred euros, you can pay in three installments. | A partir de cien euros puede pagar en tres plazos.
  - match: tax, vat | impuesto, iva
    say: Tax is included in all our prices. | Todos los precios incluyen impuestos.
  - match: gift receipt, (remove/hide/cover/take off) the price [tag/label/sticker], take the price [tag] off | ticket/recibo/tique [de] regalo, quitar+/quitarle/tapar [la etiqueta de/la etiqueta con] el precio
    say: I'll remove the price and add a gift receipt. | Le quito el precio y pongo un recibo de regalo.
  - { match: <receipt> | <receipt>, if: "mission=returns, no goal=remedy", say: "The receipt helps, but I can also find the purchase in our system. | El recibo ayuda, pero también puedo buscar la compra en el sistema." }
  - match: (email/send/text) [me] the/my/a <receipt> | (enviar+/mandar+/enviarme/mandarme) el/la <receipt>
    say: Of course, I'll email it to you. | Claro, se lo envío por correo.
  - match: <receipt> | <receipt>
    say: Of course, I'll print your receipt. | Claro, le imprimo el recibo.
  - match: a/paper/plastic/extra/another bag/box $, <canI> ... bag/box | bolsa, una caja $
    if: no step=item/return/reason/recipient/interests
    say: Of course. Bags and boxes are free. | Claro. Las bolsas y las cajas son gratis.
  - match: what ... write/put/say ... card | qué ... escribo/escribir/pongo/poner ... tarjeta
    say: "Keep it simple: happy birthday, with all my love. | Algo sencillo: feliz cumpleaños, con todo mi cariño."
  - match: <greetingCard> | <greetingCard>
    say: Here is a little card for your message. It's free. | Aquí tiene una tarjeta para su mensaje. Es gratis.
  - match: is it/that free, cost/charge extra, (<howMuch>/free) & <askWrap> | es gratis, cuesta extra/algo, (<howMuch>/gratis) & <askWrap>
    if: mission=gift
    say: Gift wrapping is free. | Envolver para regalo es gratis.
  - match: <askWrap> | <askWrap>
    if: mission=new_clothes
    say: Of course. Gift wrapping is free. | Claro. Envolver para regalo es gratis.
  - match: paper, ribbon, bow | papel, lazo, moño, cinta
    if: mission=gift
    say: We have paper and ribbon in every color, so take your pick. | Tenemos papel y lazos de todos los colores, así que elija.

  # Stock
  - match: <haveYou> & <item> & <color> | <haveYou> & <item> & <color>
    say: Yes, I have {item} {color}. | Sí, tengo {item} {color}.
    set: item={item}, color={color}
  - match: <haveYou> & <item> & <size> | <haveYou> & <item> & <size>
    say: Yes, I have {item} {size}. | Sí, tengo {item} {size}.
    set: item={item}, size={size}
  - match: (<haveYou>/<whereIs>/show) ... <item> | (<haveYou>/<whereIs>/mostrar+/enseñar+/mostrarme/enseñarme) ... <item>
    if: mission=new_clothes, no tried
    say: Right over here. I can show you {item} for {item.price}. | Aquí mismo. Puedo enseñarle {item} por {item.price}.
    set: item={item}
  - match: (<haveYou>/<whereIs>/show/<suggest>) ... <item> | (<haveYou>/tendrá/tendrán/<whereIs>/<suggest>) ... <item>
    if: mission=gift, no sold
    say: That's a good idea for a gift. | Es una buena idea para un regalo.
    set: item={item}
    then: offerItem
  - match: (<haveYou>/<whereIs>/show/<canI> see/what about/how about) ... <item> | (<haveYou>/<whereIs>/<canI> ver/qué tal) ... <item>
    say: I can show you {item} for {item.price}. | Puedo enseñarle {item} por {item.price}.
  - match: bigger, larger, smaller | más grande/pequeño/pequeña
    unless: <askAboutLuna> | <askAboutLuna>
    if: mission=gift
    say: Yes, it comes in several sizes. | Sí, hay varios tamaños.
  - match: bigger, larger, size up | más grande, talla más, número más
    unless: <askAboutLuna> | <askAboutLuna>
    if: no step=fit/reason
    say: Yes, I'll bring you the next size up. | Sí, le traigo una talla más.
  - match: smaller, size down | [talla] más pequeño/pequeña/chico/chica, talla menos, número menos
    unless: <askAboutLuna> | <askAboutLuna>
    if: no step=fit
    say: Yes, I'll bring you the next size down. | Sí, le traigo una talla menos.
  - match: <color> & <size> | <color> & <size>
    say: Yes, we have that {color}, {size}. | Sí, lo tenemos {color}, {size}.
    set: color={color}, size={size}
  - match: <size> | <size>
    if: no mission=gift
    unless: run/too <size>, <tooSmall>, <tooBig>, euro, <askAboutLuna> | <tooSmall>, <tooBig>, euro, <askAboutLuna>
    say: Yes, we have that {size}. | Sí, lo tenemos {size}.
    set: size={size}
  - match: <color> or [the/in] <color> | <color> o [el/la/en] <color>
    unless: <askAboutLuna> | <askAboutLuna>
    say: We have both, and I'd take it {color}. | Tenemos los dos, y yo lo elegiría {color}.
    set: color={color}
  - match: <color>, (come/comes/<haveYou>) [it/them/this/these] in <color> | <color>, (viene/vienen/<haveYou>) en <color>
    unless: hate, go/goes with, suit, <askAboutLuna> | odio, combina, pega, queda, <askAboutLuna>
    say: Yes, we have that {color}. | Sí, lo tenemos {color}.
    set: color={color}
  - match: (<askAdvice>/better/best/suit) & color | (<askAdvice>/mejor) & color
    say: I'd go for navy blue. It goes with everything. | Yo elegiría el azul marino. Combina con todo.
  - match: what/which/other/another/different/more/any color/colour, darker, lighter | qué/otro/otros/más/distinto/algún color, color diferente/distinto, más oscuro/claro
    unless: favorite | favorito
    say: It comes in many colors, such as black, white, blue and red. | Hay muchos colores, como negro, blanco, azul y rojo.
  - match: (what/which/know) ... my size, size am i, size do i, measure, european/american/us/uk size | (cuál/qué/sé) ... mi talla, medir, medirme, talla europea/americana
    say: Sizes change from country to country. I can measure you in a moment. | Las tallas cambian según el país. Le tomo las medidas en un momento.
  - match: half size/sizes, <number> and a half | medio/medios número, <number> y medio
    say: We only have whole sizes, but an insole can help. | Solo tenemos números enteros, pero una plantilla puede ayudar.
  - match: <haveYou> ... my size | <haveYou> ... mi talla/número
    say: Yes, I have every size in stock. | Sí, tengo todas las tallas.
  - match: what/which/other/another/different/any/all size, sizes, run small/large/big | qué/otra/otras/todas [las] talla, qué números, talla [<very>] grande/pequeño $
    say: We have every size, but this brand runs a little small. | Tenemos todas las tallas, pero esta marca viene algo pequeña.
  - match: something/anything [a bit/a little] else/different/similar/more, other/another/different style/model/option/one, more options, what else | algo más/diferente/distinto/parecido, otro modelo/estilo, otra cosa/opción, más opciones, qué más
    if: mission=gift, no sold
    then: otherGift
  - match: something/anything [a bit/a little] else/different/similar/more, other/another/different style/model/option/one, more options | algo más/diferente/distinto/parecido, otro modelo/estilo, otra cosa/opción, más opciones
    say: Yes, I have two more styles, one classic and one more modern. | Sí, tengo dos modelos más, uno clásico y otro más moderno.
  - { match: <askAdvice> | <askAdvice>, if: "mission=gift, no smallTalk", say: "A scarf, a perfume or a good book never fails. | Una bufanda, un perfume o un buen libro nunca fallan." }
  - { match: <askAdvice> | <askAdvice>, if: "mission=returns, no smallTalk", say: I'd try another size before giving up on this model. | Yo probaría otra talla antes de descartar este modelo. }
  - { match: <askAdvice> | <askAdvice>, if: no smallTalk, say: "I'd go for {item} in navy blue. It goes with everything. | Yo elegiría {item} en azul marino. Combina con todo." }
  - { match: "<askAdvice>, in fashion, trendy | <askAdvice>, de moda, qué se lleva", if: no smallTalk, say: "This season, everyone wants a dark jacket with a white shirt. | Esta temporada se lleva mucho la chaqueta oscura con camisa blanca." }
  - match: (<haveYou>/<want>) something/anything ... <interest> | (<haveYou>/<want>) [también] algo ... <interest>
    if: mission=gift, no sold
    say: We have {interest.gift}, for example. | Tenemos {interest.gift}, por ejemplo.
    set: idea={interest}, no item
    then: offerIdea
  - match: what do you have/sell $, what have you got $ | qué tiene/tienen/venden $
    say: We have clothes, shoes, accessories and small gifts. | Tenemos ropa, calzado, complementos y pequeños regalos.
  - match: in stock, order it/them/one, get more, another/other store/branch, order my/the/a size | en stock, existencias, encargar, pedirlo, otra tienda/sucursal, pedir/encargar mi/la/el talla/número
    say: If something is out of stock, I can order it. It takes three days. | Si algo está agotado, se lo encargo. Tarda tres días.
  - match: (call/text/tell/email/notify/let) me [know] when/if | (me avisa/me avisan/me llama/me llaman/avisarme/llamarme) cuando/si
    say: Of course. Leave me your number, and I'll text you. | Claro. Déjeme su número y le mando un mensaje.
  - match: (<haveYou>/<want>) ... phone/laptop/computer/camera/television/tv/food/milk/bread/medicine/furniture | (<haveYou>/<want>) ... cámara/televisión/móvil/celular/ordenador/computadora/comida/leche/pan/medicina/mueble
    unless: my/the phone, charger | mi/el móvil/celular, cargador
    say: Sorry, we only sell clothes, shoes and gifts. | Lo siento, solo vendemos ropa, calzado y regalos.

  # The product
  - match: made of, material, fabric, cotton, wool, leather, silk, synthetic | de qué está/están/es/son, material, tela, algodón, lana, cuero, piel, seda, sintético
    unless: protect, clean, cream, spray, <askAboutLuna>, book, novel, chocolates | proteger, limpiar, crema, espray, <askAboutLuna>, libro, novela, bombones
    say: We only use natural materials, such as cotton, wool and leather. | Solo usamos materiales naturales, como algodón, lana y piel.
  - match: wash, washable, washing machine, shrink, dry clean, iron | lavar+, lavarlo, lavarla, lavadora, encoge, tintorería, planchar
    say: Wash it in cold water and don't use the dryer, and it won't shrink. | Si lo lava con agua fría y no usa secadora, no encoge.
  - match: waterproof, for [the] rain | impermeable, para la lluvia, resistente a el agua
    say: It's fine in light rain, but not in a storm. | Aguanta una lluvia ligera, pero no una tormenta.
  - match: warm, for [the] winter/summer | abriga, para [el] invierno/verano/frío
    say: It's a medium weight, good for most of the year. | Es de entretiempo, sirve para casi todo el año.
  - match: quality, last long, durable, comfortable | calidad, duradero, resistente, cómodo, cómoda
    unless: <askAboutLuna> | <askAboutLuna>
    if: turn=question
    say: Our customers are very happy with this model. It lasts for years. | Los clientes están muy contentos con este modelo. Dura años.
  - match: brand, where ... made, made in/locally/here/by, handmade, designer, made by hand | marca, dónde ... hecho/hecha/fabrica, hecho en/a, hecho/hecha a mano, artesanal
    if: turn=question
    say: It's our own brand, made by hand in Spain. | Es de nuestra propia marca, y se hace a mano en España.
  - match: how do/does i/it/they/this look, suit me, look good/okay/nice, on me, what do you think $, do you like it $, make me look, do i look, would you wear/buy, is it too <adjective>, be honest | cómo me queda/quedan/veo, me hace (gordo/gorda/mayor), no es demasiado, me favorece, me queda/quedan/sienta bien, qué le/te parece $, qué opina $, qué tal me
    if: no smallTalk
    say: &goodChoice Honestly, I think it's a very good choice. | Sinceramente, me parece muy buena elección.
  - match: suit me, look good/okay/nice on me, make me look, do i look | me queda/quedan/sienta/favorece, cómo me veo
    say: *goodChoice
  - match: go/goes [well] with my/a/the/this/jeans, match | combina, combinar, pega con, va [bien] con
    say: It goes with almost anything, especially dark colors. | Combina con casi todo, sobre todo con colores oscuros.
  - match: what is (it/the book/the novel) about, who wrote, the author, what/which [kind of] book/novel, in english/spanish | de qué trata/va, de qué es el/la libro/novela, autor, autora, qué [tipo de] libro/novela, en inglés/español
    unless: <askAboutLuna> | <askAboutLuna>
    if: mission=gift
    say: It's a mystery by a Spanish writer. We have it in English and Spanish. | Es una novela de misterio de una autora española. La tenemos en español y en inglés.
  - match: if she/he/they [already] has/have | si ya lo/la/los/las tiene
    say: With the gift receipt, it can be exchanged for thirty days. | Con el recibo de regalo se puede cambiar durante treinta días.
  - match: will she/he/they like, she/he/they will like | le gustará, le va a gustar
    say: I think so. It's one of our most popular gifts. | Yo creo que sí. Es uno de los regalos que más vendemos.
  - match: pocket | bolsillo
    if: item=worn
    say: It has two pockets. | Tiene dos bolsillos.
  - match: >-
      what ... (wear/shoes/shirt) ... with, what/which [<noun>] (go/goes/would go) [well] with [this/it/that]
      | (con qué/qué zapatos/qué camisa) ... pongo/llevo/combinar+/pega, qué [<noun>] [le] va/van/pega/pegan/combina/combinan [bien] con, qué <noun> le iría/pegaría/quedaría
    say: Something simple and dark would go well. | Le iría bien algo sencillo y oscuro.
  - match: what/how ... say/sing & birthday | qué/cómo se dice/canta/felicita & cumpleaños
    say: We just say happy birthday! | ¡Decimos feliz cumpleaños!
  - match: how ... clean/(look after)/(care for) | cómo [se] [lo/la/los/las] limpiar+/cuidar+
    say: The care label explains it. For leather, a damp cloth is enough. | Lo explica la etiqueta. Para la piel basta un paño húmedo.
  - match: protect, shoe cream/polish, insole, laces, spray | proteger, betún, plantilla, cordones, espray, spray, protegerlos, protegerlas
    say: Everything for shoe care is by the register, at six euros each. | Junto a la caja está todo para el cuidado del calzado, a seis euros cada cosa.
  - match: warranty, guarantee | garantía
    say: Everything has a two-year warranty against defects. | Todo tiene dos años de garantía por defectos.
  - match: <askAlteration> | <askAlteration>
    say: Our workshop can do that by tomorrow, for five euros. | Nuestro taller puede hacerlo para mañana, por cinco euros.
  - match: stretch, get bigger/looser/softer | dar+ de sí, ceder+, ensanchar+
    say: They give a little with use, but not a whole size. | Con el uso ceden un poco, pero no una talla entera.
  - match: <askTry> | <askTry>
    unless: you [ever] tried | ha probado
    say: Of course. The fitting rooms are at the back, on the left. | Claro. Los probadores están al fondo, a la izquierda.
  - match: mirror | espejo
    say: There's a big mirror right behind you. | Tiene un espejo grande justo detrás.

  # Returns
  - match: (when/how long/how many days) & (money/refund/take/card/get it), ^ (when/how long/how many days) $ | ^ (cuándo/cuántos días) $, (cuándo/cuánto tiempo/cuántos días) & (dinero/reembolso/tarjeta/llega), cuánto [tiempo] tarda/tardará/demora
    if: mission=returns
    say: Cash is immediate. On a card, it takes three to five days. | En efectivo es inmediato. A la tarjeta tarda de tres a cinco días.
  - match: in cash, cash, on/to my card | en efectivo, a/en mi/la tarjeta
    if: mission=returns
    unless: when, how long, how many days | cuándo, cuánto tarda/tiempo, cuántos días
    say: The money goes back the same way that you paid. | El dinero se devuelve por el mismo medio con el que pagó.
  - match: store credit, voucher | un vale, crédito en
    say: I can give you a voucher. It's valid for a year. | Puedo hacerle un vale. Es válido durante un año.
  - match: (<giveBack>/exchange/change) ... another/other/any store/shop/branch | (<giveBack>/cambiar+/cambiarlo/cambiarla) ... otra/cualquier tienda/sucursal
    say: You can do that in any of our stores, with the receipt. | Puede hacerlo en cualquiera de nuestras tiendas, con el recibo.
  - match: <giveBack>, <askRefund>, exchange, change it/them, policy, if & not like/fit | <giveBack>, reembolso, cambiar, cambiarlo, cambiarla, cambiarlos, política, si no le/me gusta/queda/quedan
    if: no step=return/remedy
    say: &returnPolicy You have thirty days for a refund or an exchange, with the receipt. | Tiene treinta días para cambios y devoluciones, con el recibo.
  - { match: "policy, how many days, too late | política, cuántos días, plazo", say: *returnPolicy }
  - match: form, sign, my id/card/passport | formulario, firmar, firmo, mi dni/tarjeta/pasaporte
    if: mission=returns
    say: I only need your signature here. | Solo necesito su firma aquí.
  - match: manager, supervisor, owner, your boss, complaint | dueño, su jefe, encargado, encargada, gerente, responsable, reclamación, queja
    say: I'll call the manager, but I'm sure we can solve it. | Aviso a la encargada, pero seguro que podemos solucionarlo.

  # The store
  - match: hold/keep/reserve/save it/them/this | guardar+, guardármelo, reservar, apartar
    say: I can hold it for you until tomorrow evening. | Se lo puedo guardar hasta mañana por la tarde.
  - match: deliver, delivery, ship, shipping, send it, (buy/order/sell/shop) [it] online, online shop/store, website | envío, enviar+, a domicilio, por internet, en línea, página web
    say: We deliver the next day for five euros, and you can also order online. | Lo enviamos al día siguiente por cinco euros, y también puede comprar por internet.
  - match: you/store/shop [be/is] open/close/closed/closing, opening/closing hours/time, open on/tomorrow/until | abren, abierto, abierta, cierran, hora abre/cierra, horario
    unless: sorry for | perdone por
    say: We're open from ten to nine, every day except Sunday. | Abrimos de diez a nueve, todos los días menos el domingo.
  - match: men, women, kids, children, section, department | de/para hombre/caballero/señora/mujer/niños, sección
    if: turn=question
    unless: you have kids/children $, <askAboutLuna> | tiene hijos, <askAboutLuna>
    say: Women's clothes are on this floor. Men's and children's are upstairs. | La ropa de mujer está en esta planta. La de hombre y la de niño, arriba.
  - match: toilet, restroom, bathroom | baño, aseo, servicios
    say: The restrooms are upstairs, next to the elevator. | Los aseos están arriba, junto al ascensor.
  - match: elevator, lift, escalator, stairs, exit | ascensor, elevador, escalera, salida
    say: It's straight ahead, past the registers. | Está todo recto, pasadas las cajas.
  - match: parking, atm, cash machine, cafe, coffee, pharmacy | aparcamiento, estacionamiento, cajero, cafetería, un café, farmacia
    unless: <askAboutLuna>, coffee mug/cup/maker, likes/loves coffee | <askAboutLuna>
    say: You'll find that just across the street. | Lo tiene justo al otro lado de la calle.
  - match: wifi, wi fi | wifi, wi fi
    say: Our wifi is free, with no password. | Nuestro wifi es gratis y no tiene contraseña.
  - match: <canYou> help me $, <want> help $ | ayudarme $, me puede ayudar $, <want> ayuda $
    if: wordCount<9
    say: Of course, with pleasure. | Claro, con mucho gusto.
  - match: longer, shorter, wider, looser, wide fit, more elegant/formal/casual/modern, with/without [long/short] sleeves/flowers/stripes/hood, a long/short one | con/sin mangas/flores/rayas/capucha, de manga, horma ancha, sea largo/corto, más largo/larga/corto/corta/ancho/ancha/elegante/formal/informal/moderno
    unless: <askAboutLuna>, much/any/no longer | <askAboutLuna>
    say: Yes, I have another model like that. Here it is. | Sí, tengo otro modelo así. Aquí está.
  - match: smell, scent, fragrance | olor, oler, olerlo, olerla, huele, aroma
    if: mission=gift
    say: It smells of orange blossom. Here is a sample. | Huele a flor de naranjo. Aquí tiene una muestra.
  - match: <howMuch> [is/are] [it] [for] both/everything/all/together | <howMuch> [por] (todo/los dos/las dos)
    if: no mission=returns
    say: It's {item.price} for {item.the}, and any second item is half price. | Son {item.price} por {item.the}, y el segundo artículo va a mitad de precio.
  - match: what can i/you/we do, my/the options | qué puedo/puede/podemos hacer, opciones
    if: mission=returns
    say: I can give you another size, a voucher or your money back. | Puedo darle otra talla, un vale o su dinero.
  - match: what ... think about/of this/these/that, how about this/these/that | qué le/te parece/parecen este/esta/estos/estas, qué tal este/esta/estos/estas
    say: That's one of my favorites this season. | Es de lo que más me gusta esta temporada.
  - match: which [one] ... better/best/prefer/nicer | cuál ... mejor/prefiere
    if: no smallTalk
    say: I'd take the first one. It's easier to combine. | Yo me quedaría con lo primero. Es más fácil de combinar.
  - match: when ... sale, next sale, black friday | cuándo ... rebajas/ofertas, próximas rebajas
    say: Our big sales are in January and July. | Las grandes rebajas son en enero y en julio.
  - match: new collection/arrivals, anything new, latest collection/style/fashion | nueva colección, novedades, algo nuevo
    say: The new collection is by the entrance. It arrived on Monday. | La nueva colección está junto a la entrada. Llegó el lunes.
  - match: (good/okay/suitable/right/formal/casual) for a/the/an party/wedding/office/interview | (sirve/bien/bueno/adecuado/formal) para una/la fiesta/boda/oficina/entrevista
    say: This style is just right for the occasion. | Este modelo es ideal para la ocasión.
  - match: last one/pair, only one left, the only one, a new one | el último, la última, uno nuevo, una nueva
    say: I have more in the stockroom, still in the box. | Tengo más en el almacén, todavía en su caja.
  - match: how many items/things/pieces | cuántas prendas/cosas
    say: You can take up to six items into the fitting room. | Puede entrar al probador con seis prendas como máximo.
  - match: wear it/them now/home/out, cut/remove the tag | llevar/llevarlo/llevármelo puesto, cortar/quitar la etiqueta
    say: Of course. I'll cut the tags off for you. | Claro. Le corto las etiquetas.
  - match: fade, lose color, wrinkle | destiñe, pierde color, arruga
    say: Not if you follow the care label. | No, si sigue las instrucciones de la etiqueta.
  - match: is it/this real $, genuine, is/are it/this/they original, fake, real silver/gold/leather, is it/this silver/gold | auténtico, auténtica, es/son original, falso, de verdad $, es de plata/oro
    say: Everything we sell is genuine, and it's guaranteed. | Todo lo que vendemos es auténtico y tiene garantía.
  - match: sustainable, organic, recycled, vegan, ethical | sostenible, ecológico, orgánico, reciclado, vegano
    say: Look for the green label. That line is organic, with no animal products. | Busque la etiqueta verde. Esa línea es ecológica y sin productos animales.
  - match: souvenir, typical, something local | un/algún/de recuerdo, recuerdos, típico, algo de aquí
    say: Our hand-painted fans are very typical. They're fifteen euros. | Nuestros abanicos pintados a mano son muy típicos. Cuestan quince euros.
  - match: jewelry, jewellery, ring, accessories | joyas, joyería, anillo, accesorios, complementos
    unless: <askAboutLuna> | <askAboutLuna>
    say: We have necklaces, bracelets and earrings, from twenty euros. | Tenemos collares, pulseras y pendientes, desde veinte euros.
  - match: <haveYou> flowers/cake/wine | <haveYou> flores/tarta/pastel/vino
    say: We don't, but the market next door does. | Nosotros no, pero en el mercado de al lado sí.
  - match: my change | mi cambio/vuelta, y la vuelta $
    if: no mission=returns
    say: Here is your change. | Aquí tiene su cambio.
  - match: <haveYou> change, change for a | <haveYou> cambio, cambio de <number>
    say: Yes, I have change. | Sí, tengo cambio.
  - match: why ... small/big/broke, is it/that normal, other people/customers | por qué ... pequeños/grandes/rompieron, es normal, otros clientes
    if: mission=returns
    say: It has happened to a few customers with this model. | Con este modelo les ha pasado a varios clientes.
  - match: valid, expire | válido, caduca, vence
    say: Vouchers and gift cards are valid for a year, here and online. | Los vales y las tarjetas regalo duran un año, aquí y en internet.
  - match: nuts, gluten, lactose, ingredients, diabetic, sugar, how long ... keep | frutos secos, nueces, gluten, lactosa, ingredientes, diabético, diabética, azúcar, cuándo caducan
    say: The ingredients and the date are on the box. Let's check them together. | Los ingredientes y la fecha vienen en la caja. Vamos a mirarlo.
  - match: easy/hard/difficult to use, complicated | fácil/difícil de usar, complicado, complicada
    say: It's very simple, and it comes with instructions. | Es muy sencillo, y viene con instrucciones.
  - match: when ... (pick/collect/take/get/ready/come for) | cuándo ... (recoger+/recogerlo/recogerla/listo/lista/venir a por/pasar a por)
    if: mission=new_clothes, tried
    say: It will be ready tomorrow, after five. | Estará mañana, a partir de las cinco.
  - match: (take/be) long $, how long will it/that take | tarda/tardará mucho, cuánto [se] tarda $
    if: mission=gift
    say: It only takes a minute. | Es solo un minuto.
