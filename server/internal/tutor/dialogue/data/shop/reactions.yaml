classes:
  tooSmall: >-
    (too/very/bit/little/are/is/so) small/short/narrow, tight, pinch+ | (muy/demasiado/poco/algo/queda/quedan/quedaron/quedó/son/están/está/es/van) pequeño/pequeña/chico/chica/corto/corta/estrecho/estrecha/justo/justa, apretar+, apretado, apretada, ajustado, ajustada
  tooBig: (too/very/bit/little/are/is/so) big/large/long/wide, loose, baggy | (muy/demasiado/poco/algo/queda/quedan/quedaron/quedó/son/están/está/es/van) grande/largo/larga/ancho/ancha, flojo, holgado
  badFit: not/no fit, wrong size, not my size, size is wrong, uncomfortable, not comfortable, hurt+, blister | no me queda/quedan/vale/valen/cabe/caben/entran/sirven/van, no es mi talla, talla equivocada/incorrecta, incómodo, incómoda, no son cómodos, me duele/duelen/lastiman, hace/hacen daño
  defect: >-
    broken, broke, hole, torn, ripped, stain, damaged, defect, defective, faulty, not work+/charge+, not turn+ on, stopped working, no sound, came/coming/fell/falling off/apart, scratch+, shrank
    | roto, rota, rompió, rompieron, agujero, mancha, dañado, dañada, defecto, defectuoso, no funciona/funcionan/suena/suenan/enciende/carga/cierra, no se oye/enciende, dejó/dejado de funcionar, despegó, despegado, despegada, encogió
  disliked: not like, changed my mind, wrong color, ugly, already have | no me/le gusta/gustan/gustó/gustaron/convence, cambiado/cambié de idea/opinión, color equivocado, feo, fea, ya tengo
  takeIt: i will take/buy/have/get it/them/this/these/that/both, i [will] take/buy it/them/this/the, <want> buy/take it/them, i want it/them $ | me lo/la/los/las llevo/quedo, me llevo/quedo [con] el/la/los/las, me lo/la/los/las voy a llevar, lo/la/los/las compro/quiero/llevo $, comprarlo, comprarla, comprarlos
  hesitate: think about it, come back later, maybe later, i will leave it | lo pienso/pensaré, pensarlo, pensármelo, lo voy a pensar, vuelvo (luego/más tarde), lo dejo $

reactions:
  # Choosing
  - if: new=item, new=color, new=size, no mission=returns
    say: Yes, I have {item} {color}, {size}. | Sí, tengo {item} {color}, {size}.
  - if: new=item, new=color, no mission=returns
    say: Yes, I can show you {item} {color}. | Sí, puedo enseñarle {item} {color}.
  - if: new=item, no mission=returns, no step=otherGift/decide/offerItem/try/fit
    unless: <askTry>, <howMuch> | <askTry>, <howMuch>
    say:
      A: Yes, I can show you {item}. | Sí, puedo enseñarle {item}.
      BC: Let me show you {item} from the new collection. | Le enseño {item} de la nueva colección.
  - match: just/only looking/browsing | solo [estoy] mirando/miro/viendo, estoy mirando
    say: Of course, look around. Call me if you see something you like. | Claro, mire con calma. Avíseme si ve algo que le guste.
    wait: true
  - match: party, wedding, interview, something elegant/formal/nice/smart | fiesta, boda, entrevista, algo elegante/formal/bonito
    if: mission=new_clothes, no new=item, no item
    say: For a special occasion, we have lovely jackets, dresses and suits. | Para una ocasión especial tenemos chaquetas, vestidos y trajes preciosos.
  - match: party, wedding, interview | fiesta, boda, entrevista
    if: mission=new_clothes, no new=item, no smallTalk
    say: This style is just right for the occasion. | Este modelo es ideal para la ocasión.
  - match: (<want>/^) [<a>] [birthday] gift/present | (<want>/^) [<a>] regalo
    unless: <recipient> | <recipient>
    say: I'd love to help you choose a gift. | Le ayudo encantada a elegir un regalo.
  - match: her/his birthday, turning/turns <number>, <number> years old, anniversary | su cumpleaños, cumple <number>, tiene <number> años, aniversario
    if: mission=gift
    say: That deserves a good present! | ¡Eso merece un buen regalo!
  - match: like/love/into/enjoy ... <interest> | gusta/encanta/gustan/encantan ... <interest>
    if: mission=gift, no smallTalk, no new=item
    say: Then {interest.gift} would be perfect. | Entonces {interest.gift} sería ideal.
    set: idea={interest}
  - match: <takeIt> | <takeIt>
    unless: <pastTime>, ago | <pastTime>
    say: Great choice! | ¡Muy buena elección!
    set: sold
  - match: <hesitate> | <hesitate>
    say: Of course. I can hold it for you until tomorrow. | Claro. Se lo puedo guardar hasta mañana.
  - match: <very> expensive, that/it is expensive, too much $, not afford, over my budget | <very> caro/cara, qué/es/son caro/cara, es mucho/demasiado $, no me alcanza
    say: I understand. With our free customer card, you get ten percent off. | Lo entiendo. Con nuestra tarjeta de cliente, que es gratis, tiene un diez por ciento menos.
  - match: good/great price, that is cheap, bargain | buen precio, qué/es barato/barata, ganga
    if: no smallTalk
    say: Yes, it's very good value. | Sí, está muy bien de precio.
  - match: like/love it/them/this/these/that, (it is/they are/that is) [<very>] beautiful/nice/lovely/pretty/perfect | me gusta/gustan/encanta/encantan [mucho] $, es/son/qué [<very>] bonito/bonita/precioso/preciosa/lindo/linda/perfecto/perfecta
    if: no smallTalk
    say: I'm glad you like it. | Me alegro de que le guste.
  - match: allergic | alérgico, alérgica, alergia
    say: Thanks for telling me. I'll check the label for you. | Gracias por avisar. Le reviso la etiqueta.
  - if: new=payment, no mission=returns
    say: Thank you, that's paid {payment}. Your receipt is in the bag. | Gracias, queda pagado {payment}. El recibo va en la bolsa.
    set: sold

  # Problems and returns
  - { match: <tooSmall> | <tooSmall>, if: mission=returns, say: "I'm sorry. That model does run small. | Lo siento. Es verdad que ese modelo viene pequeño." }
  - { match: <tooBig> | <tooBig>, if: mission=returns, say: "I'm sorry. That model does run large. | Lo siento. Es verdad que ese modelo viene grande." }
  - { match: <badFit> | <badFit>, if: mission=returns, unless: "<tooSmall>, <tooBig> | <tooSmall>, <tooBig>", say: "I'm sorry. It's important to get the right fit. | Lo siento. Es importante dar con la talla adecuada." }
  - { match: <disliked> | <disliked>, if: "mission=returns, no smallTalk", say: "That's fine. You should be happy with what you buy. | No pasa nada. Lo que se compra tiene que gustar." }
  - { match: <defect> | <defect>, if: mission=returns, say: "You're right, that's a defect. I'm very sorry. | Tiene razón, es un defecto. Lo siento mucho." }
  - { match: <tooSmall> | <tooSmall>, if: no smallTalk, say: I'll bring you the next size up. | Le traigo una talla más. }
  - { match: <tooBig> | <tooBig>, if: no smallTalk, say: I'll bring you the next size down. | Le traigo una talla menos. }
  - { match: <badFit> | <badFit>, unless: if | si no, if: no smallTalk, say: I'll bring you another size. | Le traigo otra talla. }
  - { match: <disliked> | <disliked>, unless: if | si no, if: no smallTalk, say: "No problem, I can show you something different. | No pasa nada, le enseño algo distinto." }
  - { match: <defect> | <defect>, if: no smallTalk, say: "Oh, I'm sorry. I'll get you a new one. | Vaya, perdone. Se lo cambio ahora mismo." }
  - match: <askRefund> | <askRefund>, devolver+ <askRefund>
    if: mission=returns, no refunded, turn=statement/question/request
    unless: when, how long | cuándo, cuánto
    say: Of course, I'll refund you {item.price}. | Claro, le devuelvo {item.price}.
    set: refunded, no exchanged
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
  - match: never/not wore/worn/wear/use/used, only wore/tried/used, wore/used them/it once, in the [original] box | no los/las/lo/la [he] usé/usado/puse, solo [me] los/las/lo/la [he] usé/usado/puse/probé, sin usar, en la/su caja
    if: mission=returns
    say: Yes, everything looks like new. | Sí, se ve todo como nuevo.
  - match: was a gift/present, bought them/it (last/yesterday/on/here/online), <duration> ago | fue/fueron/era/eran un regalo, los/las/lo/la compré, hace <duration>
    if: mission=returns, no smallTalk, goal=return
    say: That's fine, I can see the purchase here. | Muy bien, aquí veo la compra.
  - if: new=payment, mission=returns
    say: The money goes back the same way that you paid. | El dinero se devuelve por el mismo medio con el que pagó.
  - match: unacceptable, ridiculous, not fair/happy, bad/poor/terrible quality/service, <iAm> [<very>] angry/upset/disappointed | inaceptable, vergüenza, no es justo, mala calidad, mal servicio, <iAm> [<very>] enfadado/enfadada/enojado/enojada/molesto/molesta/decepcionado/decepcionada
    say: I understand, and I apologize. We'll put it right. | Lo entiendo y le pido disculpas. Lo vamos a solucionar.
  - match: in a hurry/rush, not have much time | tengo [mucha] prisa, no tengo mucho tiempo
    say: Then I'll be quick. | Entonces me doy prisa.
  - match: (thanks/thank you) [very much/so much/a lot] for <word>, you are/were [<very>] kind/helpful, you have been [<very>] kind/helpful, many thanks, cheers, appreciate it | gracias por <word>, es/eres [usted] muy amable $, se lo agradezco
    say: Thank you for coming to us. | Gracias a usted por venir.
    stay: true
  - match: perfect now, much better, fit perfectly/well/now, these/they are [<very>] perfect/good/great/comfortable | ahora sí, mucho mejor, me queda/quedan [muy] bien/perfecto/perfectos
    if: goal=remedy/try
    say: Wonderful, so that's your size. | Estupendo, entonces esa es su talla.
  - match: (rather/prefer to/just/only/want to) return | (prefiero/solo quiero/solo) <giveBack>
    if: goal=return, no refunded
    say: Of course, I'll refund you {item.price}. | Claro, le devuelvo {item.price}.
    set: refunded, no exchanged
  - match: <very> cheap/simple/boring, more special | <very> barato/simple/sencillo/aburrido, más especial
    if: step=offerIdea/offerScarf/offerItem
    say: For something more special, we have watches, necklaces and perfumes. | Para algo más especial tenemos relojes, collares y perfumes.
    wait: true

fallbackReactions:
  - match: <want> something/clothes | <want> algo/ropa
    if: no smallTalk
    say: I'm sure we have something like that. | Seguro que tenemos algo así.
  - match: <want> <a> [<adjective>] <noun> | <want> <a> <noun>
    if: no smallTalk
    say: I'm not sure we have that. We mostly sell clothes, shoes and gifts. | No sé si tenemos. Vendemos sobre todo ropa, calzado y regalos.
