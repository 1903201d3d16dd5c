classes:
  tooSmall: >-
    (too/very/bit/little/are/is/so) small/short/narrow, (too/very/are/is) little $, tight, pinch+ | (muy/demasiado/poco/pelín/algo/queda/quedan/quedaron/quedó/son/están/está/es/van) pequeño/pequeña/chico/chica/corto/corta/estrecho/estrecha/justo/justa, apretar+, apretado, apretada, ajustado, ajustada
  tooBig: (too/very/bit/little/are/is/so) big/large/long/wide, loose, baggy | (muy/demasiado/poco/pelín/algo/queda/quedan/quedaron/quedó/son/están/está/es/van) grande/largo/larga/ancho/ancha, flojo, holgado
  badFit: not/no fit, wrong size, not my size, size is wrong, than the other, different sizes, they are [a] [size] <number:30-48>, uncomfortable, not comfortable, hurt+, killing me/my, blister | me [están] destrozar+/matar+, justísimo, no me queda/quedan/vale/valen/cabe/caben/entran/sirven/van, no es mi talla, talla equivocada/incorrecta, que el otro, son [un/el] <number:30-48>, rozan, ampolla, incómodo, incómoda, no son cómodos, me duele/duelen/lastiman, hace/hacen daño
  defect: >-
    broken, broke, hole, torn, ripped, stain, damaged, defect, defective, faulty, not work+/charge+, not turn+ on, stopped working, no sound, came/coming/fell/falling off/apart, scratch+, shrank, is stuck, button is missing
    | roto, rota, rompió, rompieron, agujero, mancha, dañado, dañada, defecto, defectuoso, no funciona/funcionan/suena/suenan/enciende/carga/cierra, no se oye/enciende, dejó/dejado de funcionar, despegó, despegado, despegada, encogió, atascada, atasca, falta un botón
  disliked: not like, not [really/very] satisfied, changed my/the mind, wrong color, ugly, already have | no me/le gusta/gustan/gustó/gustaron/convence, cambiado/cambié de idea/opinión, color equivocado, feo, fea, ya tengo
  takeIt: >-
    i will take/buy/have/get it/them/this/these/that/both/two, i [will] take/buy it/them/this/the, <want> buy/take it/them, i want it/them $, i take/buy $
    | me lo/la/los/las llevo/quedo, me llevo/quedo [con] el/la/los/las, me lo/la/los/las voy a llevar, lo/la/los/las compro/quiero/llevo $, comprarlo, comprarla, comprarlos
  reasonWord: >-
    small, big, size, color, fit, foot, feet, toe, heel, sole, pain, painful, walk, rub+, narrow, hard, stiff
    | pequeño, pequeña, grande, talla, número, color, queda, quedan, pie, dedo, punta, talón, suela, dolor, daño, andar, caminar, duro, estrecho
  ownItem: with my <item>, my <item> (will not/is old/are old), i [already/only] have [<a>] <item> | con mi/mis <item>, [ya/solo] tengo [<a>] <item>
  hesitate: think about it, come back later, maybe later, i will leave it, look around, other shops/stores, ask my <relative> | mirar/ver [en] otras tiendas, dar una vuelta, preguntar/consultarlo a/con mi, lo pienso/pensaré, pensarlo, pensármelo, lo voy a pensar, vuelvo (luego/más tarde), lo dejo $

reactions:
  # Choosing
  - if: new=item, new=color, new=size, no mission=returns
    say: Yes, I have {item} {color}, {size}. | Sí, tengo {item} {color}, {size}.
  - if: new=item, new=color, no mission=returns
    say: Yes, I can show you {item} {color}. | Sí, puedo enseñarle {item} {color}.
  - if: new=item, mission=new_clothes, no smallTalk, no step=decide/try/fit
    unless: <askTry>, <howMuch> | <askTry>, <howMuch>
    say:
      A: Yes, I can show you {item}. | Sí, puedo enseñarle {item}.
      BC: Let me show you {item} from the new collection. | Le enseño {item} de la nueva colección.
  - if: new=item, mission=gift, no smallTalk, no sold, no step=otherGift/interests
    unless: <takeIt>, <howMuch> | <takeIt>, <howMuch>
    say: That's a good idea for a gift. | Es una buena idea para un regalo.
    then: offerItem
  - match: (<want>/also) ... <item> | (<want>/también) ... <item>
    if: step=lastRequest
    say: I can show you {item} for {item.price}. | Puedo enseñarle {item} por {item.price}.
    stay: true
    wait: true
  - match: i also need/want [<a>] <item>, <want> [<a>] <item> too/also, <canI> also take/have/get/buy [<a>] <item> | también <want> [<a>] <item>, <want> también [<a>] <item>, <canI> llevar/llevarme también [<a>] <item>
    if: no smallTalk, turn=statement/question/request
    say: I also have {item} for {item.price}. | También tengo {item} por {item.price}.
  - match: can not afford/spend/pay more | no puedo gastar/pagar/permitirme más
    say: We'll stay under that. | No pasaremos de ahí.
  - match: tired/bored/sick of <color> | cansado/cansada/harto/harta de [el] <color>
    say: A change is always nice. | Siempre viene bien un cambio.
  - match: (<want>/show me/look at/see) ... <item> | (<want>/enseñar+/enseñarme/mostrarme/ver) ... <item>
    if: step=decide/try/fit, turn=statement/question/request
    unless: <askTry>, <howMuch>, <takeIt>, buy/take the/this | <askTry>, <howMuch>, <takeIt>, comprar el/la/este/esta
    say: I can show you {item} for {item.price}. | Puedo enseñarle {item} por {item.price}.
    stay: true
  - match: just/only looking/browsing | solo [estoy] mirando/miro/viendo, estoy mirando
    say: Of course, look around. Call me if you see something you like. | Claro, mire con calma. Avíseme si ve algo que le guste.
    wait: true
  - match: not [want to/can] spend [too] much/(a lot), not [too/very] expensive, not have much money, tight budget | no [quiero/puedo] gastar mucho, no [sea] muy caro/cara, no tengo mucho dinero
    if: no step=budget, no smallTalk, no mission=returns
    say: Don't worry, we have things at every price. | No se preocupe, tenemos de todos los precios.
    stay: true
  - match: (too/very) low/high/formal/casual/bright/plain/thin/heavy, itchy, see through, not [really] my style, not [really] me $, has/have the same [one] | (demasiado/muy) escotado/formal/llamativo/soso/fino, me pica, transparenta, no es [de] mi estilo, tiene (el mismo/la misma/uno igual/una igual)
    if: step=try/fit/decide/price
    say: Then let me show you another model. | Entonces le enseño otro modelo.
    stay: true
  - match: not sure about/of the color | no me convence el color, no sé ... color
    say: We have it in other colors too. | También lo tenemos en otros colores.
  - match: (threw away/threw out/lost/not have/no/without) [the] box/tag/label | (tiré/tirado/no tengo/sin/perdí/quité/quitado) [la] caja/etiqueta
    if: mission=returns, turn=statement/question/request
    say: That's no problem. We don't need it. | No hay problema. No hace falta.
    stay: true
  - match: (exchange/swap/change) ... for [<a>] [pair of] <item> | cambiar+/cambiarlos/cambiarlas/cambiarlo por [<a>] <item>
    if: mission=returns, turn=statement/question/request
    unless: bigger, larger, smaller, same | grande, pequeño, mismo
    say: Of course, you can take {item} instead. | Claro, puede llevarse {item} a cambio.
    set: exchanged, no refunded
  - match: party, wedding, interview, something elegant/formal/nice/smart, outfit, something/nothing to wear | fiesta, boda, entrevista, algo elegante/formal/bonito, conjunto, que/qué ponerme
    if: mission=new_clothes, no new=item, no item
    say: For a special occasion, we have lovely jackets, dresses and suits. | Para una ocasión especial tenemos chaquetas, vestidos y trajes preciosos.
  - match: party, wedding, interview | fiesta, boda, entrevista
    if: mission=new_clothes, no new=item, no smallTalk
    say: This style is just right for the occasion. | Este modelo es ideal para la ocasión.
  - match: (<want>/^) [<a>] [birthday] gift/present | (<want>/^) [<a>] regalo
    unless: <recipient> | <recipient>
    say: I'd love to help you choose a gift. | Le ayudo encantada a elegir un regalo.
  - match: her/his birthday, turning/turns <number>, <number> years old, anniversary | su cumpleaños, cumple <number>, tiene <number> años, aniversario
    if: mission=gift, goal=recipient, no smallTalk
    say: That deserves a good present! | ¡Eso merece un buen regalo!
  - match: already has/have, has (too many/so many/lots of/a lot of/plenty of/enough) | ya tiene, tiene (demasiados/demasiadas/un montón)
    unless: if | si ya
    if: mission=gift, no sold, no smallTalk, turn=statement
    say: Then let's find something different. | Entonces busquemos algo distinto.
    set: no idea, no item
  - match: like/love/into/enjoy ... <interest> | gusta/encanta/gustan/encantan ... <interest>
    if: mission=gift, no smallTalk, no new=item, no step=interests
    say: Then {interest.gift} would be perfect. | Entonces {interest.gift} sería ideal.
    set: idea={interest}
  - match: <color> paper/ribbon/bow | papel/lazo/cinta [de color] <color>
    if: mission=gift, turn=statement/question/request
    say: I have that color. It will look lovely. | Tengo ese color. Va a quedar precioso.
  - match: <takeIt> | <takeIt>
    if: no step=return/reason/receipt, no smallTalk
    unless: <pastTime>, ago, if, <askWrap> | <pastTime>, <askWrap>
    say: Great choice! | ¡Muy buena elección!
    set: sold
  - match: <takeIt> & (if you/if i can/if i get/<proviso>) | <takeIt> & (si me/<proviso>)
    unless: <askWrap>, <askAlteration>, <giveBack>, have, fit, size | <askWrap>, <askAlteration>, <giveBack>, queda, quedan, talla
    if: no mission=returns, turn=statement/question/request
    say: The most I can offer is ten percent off, with our free customer card. | Lo máximo que puedo ofrecerle es un diez por ciento, con nuestra tarjeta de cliente gratuita.
  - match: <hesitate> | <hesitate>
    if: no mission=returns, no smallTalk
    say: Of course. I can hold it for you until tomorrow. | Claro. Se lo puedo guardar hasta mañana.
  - match: <very> expensive, that/it is expensive, too much $, not afford, over my budget, (out of/above/beyond) my budget/range | <very> caro/cara, qué/es/son caro/cara, es mucho/demasiado $, no me alcanza, (se me va/se sale/se pasa/fuera) de [el/mi] presupuesto
    if: no smallTalk, no mission=returns, no step=budget/item
    unless: <askDiscount>, cheaper | <askDiscount>, barato, barata
    say: I understand. With our free customer card, you get ten percent off. | Lo entiendo. Con nuestra tarjeta de cliente, que es gratis, tiene un diez por ciento menos.
  - match: good/great price, that is cheap, bargain | buen precio, qué/es barato/barata, ganga
    if: no smallTalk
    say: Yes, it's very good value. | Sí, está muy bien de precio.
  - match: like/love it/them/this/these/that, (it is/they are/that is) [<very>] beautiful/nice/lovely/pretty/perfect | me gusta/gustan/encanta/encantan [mucho] $, es/son/qué [<very>] bonito/bonita/precioso/preciosa/lindo/linda/perfecto/perfecta
    if: no smallTalk
    unless: <askTry> | <askTry>
    say: I'm so glad. | Cuánto me alegro.
  - match: allergic | alérgico, alérgica, alergia
    if: no smallTalk
    say: Thanks for telling me. I'll check the label for you. | Gracias por avisar. Le reviso la etiqueta.
  - if: new=payment, no mission=returns
    say: Thank you, that's paid {payment}. Your receipt is in the bag. | Gracias, queda pagado {payment}. El recibo va en la bolsa.
    set: sold

  # Problems and returns
  - match: card (does not work/is not working/was declined/has expired/is expired/was canceled), lost my card | tarjeta [ya] (no funciona/ha caducado/está caducada), perdido la/mi tarjeta
    say: No problem. We can use cash or another card. | No pasa nada. Podemos hacerlo en efectivo o con otra tarjeta.
    alone: true
    stay: true
  - { match: <tooSmall> | <tooSmall>, if: "mission=returns, no smallTalk", say: "I'm sorry. That model does run small. | Lo siento. Es verdad que ese modelo viene pequeño." }
  - { match: <tooBig> | <tooBig>, if: "mission=returns, no smallTalk", unless: "<tooSmall>, feet/foot is/are | <tooSmall>, pie", say: "I'm sorry. That model does run large. | Lo siento. Es verdad que ese modelo viene grande." }
  - { match: <badFit> | <badFit>, if: mission=returns, unless: "<tooSmall>, <tooBig> | <tooSmall>, <tooBig>", say: "I'm sorry. It's important to get the right fit. | Lo siento. Es importante dar con la talla adecuada." }
  - { match: <disliked> | <disliked>, if: "mission=returns, no smallTalk", unless: "<tooSmall>, <tooBig> | <tooSmall>, <tooBig>", say: "That's fine. You should be happy with what you buy. | No pasa nada. Lo que se compra tiene que gustar." }
  - { match: <defect> | <defect>, if: mission=returns, say: "You're right, that's a defect. I'm very sorry. | Tiene razón, es un defecto. Lo siento mucho." }
  - { match: <tooSmall> | <tooSmall>, if: "mission=new_clothes, item, no smallTalk, no step=size", unless: "bigger, larger, longer | más grande/largo/larga, talla más", say: I'll bring you the next size up. | Le traigo una talla más. }
  - { match: <tooBig> | <tooBig>, if: "mission=new_clothes, item, no smallTalk, no step=size/fit", unless: "smaller, shorter | más pequeño/pequeña/corto/corta, talla menos", say: I'll bring you the next size down. | Le traigo una talla menos. }
  - { match: <badFit> | <badFit>, unless: if | si no, if: "mission=new_clothes, item, no smallTalk", say: I'll bring you another size. | Le traigo otra talla. }
  - { match: <disliked> | <disliked>, unless: if | si no, if: "no mission=returns, no smallTalk, no step=recipient/interests/budget/item/color", say: "No problem, I can show you something different. | No pasa nada, le enseño algo distinto." }
  - { match: <defect> | <defect>, if: no smallTalk, say: "Oh, I'm sorry. I'll get you a new one. | Vaya, perdone. Se lo cambio ahora mismo." }
  - match: not want [a/the/any] (voucher/store credit/credit) | no quiero [un/el/ningún] vale
    unless: <askRefund>, <askExchange> | <askRefund>, <askExchange>
    if: mission=returns, no refunded
    say: That's fine. You can have another size or your money back. | No hay problema. Puede llevarse otra talla o recuperar su dinero.
    stay: true
  - match: <askRefund> | <askRefund>, devolver+ <askRefund>
    if: mission=returns, no refunded, turn=statement/question/request
    unless: when, how long | cuándo, cuánto
    say: Of course, I'll refund you {item.price}. | Claro, le devuelvo {item.price}.
    set: refunded, no exchanged
  - match: <askExchange> | <askExchange>
    unless: <askRefund> | <askRefund>
    if: mission=returns, no exchanged, new=size, turn=statement/question/request
    say: Of course, we can exchange {item.the}. Here you are, {size}. | Claro, le cambiamos {item.the}. Aquí tiene, {size}.
    set: exchanged, no refunded
  - match: <askExchange> | <askExchange>
    if: mission=returns, no exchanged, turn=statement/question/request
    unless: <askRefund> | <askRefund>
    say: Of course, we can exchange {item.the}. I have all the sizes in stock. | Claro, le cambiamos {item.the}. Tengo todas las tallas.
    set: exchanged, no refunded
  - match: <giveBack> | <giveBack>
    if: mission=returns, no goal=return, turn=statement/question/request
    unless: <askRefund>, <askExchange> | <askRefund>, <askExchange>
    say: Of course, let me see {item.the}. | Claro, déjeme ver {item.the}.
  - match: bought/buy/got/problem/about ... <item> | compré/comprado/problema ... <item>
    if: mission=returns, no goal=return
    unless: <giveBack>, <askExchange>, <askRefund> | <giveBack>, <askExchange>, <askRefund>
    say: Let me see {item.the}. | Déjeme ver {item.the}.
  - match: (lost/forgot/threw away/not have/not find/no) [the/my/a] <receipt> | (perdí/perdido/olvidé/tiré/no tengo/no encuentro/sin) [el/mi/la] <receipt>
    say: Don't worry, I can find the purchase in our system. | No se preocupe, puedo buscar la compra en el sistema.
  - match: (have/here is/this is) [the/my/a] <receipt> | (tengo/aquí está/aquí tiene/traigo) [el/mi/la] <receipt>
    if: mission=returns
    say: Thank you, the receipt is all I need. | Gracias, con el recibo me basta.
  - match: never/not wore/worn/wear/use/used, only wore/tried/used, wore/used them/it [only] once, in the [original] box | no [me] los/las/lo/la [he] usé/usado/puse/puesto, solo [me] los/las/lo/la [he] usé/usado/puse/puesto/probé/probado, sin usar/estrenar, en la/su caja
    if: mission=returns
    say: Yes, everything looks like new. | Sí, se ve todo como nuevo.
  - match: was a gift/present, bought them/it (last/yesterday/on/here/online), <duration> ago | fue/fueron/era/eran un regalo, los/las/lo/la compré, hace <duration>
    if: mission=returns, no smallTalk, goal=return
    say: That's fine, I can see the purchase here. | Muy bien, aquí veo la compra.
  - match: (paid/cost/were/was/says) [me] <number:20-999> | (pagué/costaron/costó/eran/fueron/pone) <number:20-999>
    if: mission=returns, no smallTalk
    unless: size | talla, número
    say: I'll check the purchase. You'll get back exactly what you paid. | Compruebo la compra. Le devolvemos exactamente lo que pagó.
    stay: true
  - match: (<want>/bring/get/try/give) ... <number:34-48> | (<want>/sáqueme/saque/tráigame/probar+/probarme) ... <number:34-48>
    if: mission=returns, no smallTalk, no new=size
    unless: euro | euro
    say: Here they are in size {number}. Try them on. | Aquí los tiene en el {number}. Pruébeselos.
  - if: new=payment, mission=returns
    say: The money goes back the same way that you paid. | El dinero se devuelve por el mismo medio con el que pagó.
  - match: unacceptable, ridiculous, not fair/happy, bad/poor/terrible quality/service, <iAm> [<very>] angry/upset/disappointed | inaceptable, vergüenza, no es justo, mala calidad, mal servicio, <iAm> [<very>] enfadado/enfadada/enojado/enojada/molesto/molesta/decepcionado/decepcionada
    say: I understand, and I apologize. We'll put it right. | Lo entiendo y le pido disculpas. Lo vamos a solucionar.
  - match: in a hurry/rush, not have much time | tengo [mucha] prisa, no tengo mucho tiempo
    if: no smallTalk
    say: Then I'll be quick. | Entonces me doy prisa.
  - { match: <thanksFor> | <thanksFor>, say: Thank you for coming to us. | Gracias a usted por venir., stay: true }
  - match: perfect now, much better, fit perfectly/well/now, these/they are [<very>] perfect/good/great/comfortable, now [it] is good/perfect/okay/fine, that is better | ahora sí, mucho mejor, [estos/estas] me queda/quedan/van [muy] bien/perfecto/perfectos, así mejor, este/esta sí $
    if: goal=remedy/try
    say: Wonderful, so that's your size. | Estupendo, entonces esa es su talla.
  - match: (rather/prefer to/just/only/want to) return | (prefiero/solo quiero/solo) <giveBack>
    if: goal=return, no refunded
    say: Of course, I'll refund you {item.price}. | Claro, le devuelvo {item.price}.
    set: refunded, no exchanged
  - match: <very> cheap/simple/boring/childish/impersonal/ordinary, more special/luxurious/expensive | algo más caro/lujoso/elegante, <very> barato/simple/sencillo/aburrido/infantil/soso/típico, más especial, se [me] queda [un poco] corto, poca cosa
    if: step=offerIdea/offerScarf/offerItem
    unless: <item> | <item>
    say: For something more special, we have watches, necklaces and perfumes. | Para algo más especial tenemos relojes, collares y perfumes.
    wait: true

news:
  - match: feet/foot/toe/heel & hurt+/ache+/sore/pain, blister | pie/dedo/talón & doler+/daño/dolor, herida, ampolla, rozadura
    if: mission=returns
    say: I'm sorry. Shoes should never hurt. | Lo siento. Unos zapatos nunca deberían hacer daño.
