formal: true
answersKeywords: true
about: >-
  shopping, store, mall, boutique, refund, fitting room, clothes/shoe/gift shop, (in/at) a/the shop, (buy+/return+/exchange+/try+ on) ... (<item>/clothes/gift/present/something/purchase)
  | tienda, de compras, centro comercial, devolución, reembolso, probador, (comprar+/devolver+/cambiar+/probarme) ... (<item>/ropa/regalo/algo/compra)
related: <item>, shop, size, receipt, fit, buy+, return+, gift, discount | <item>, talla, recibo, comprar+, devolver+, regalo, descuento
farewell:
  - Thank you for shopping with us! | ¡Gracias por su visita!
  - Come back whenever you like! | ¡Vuelva cuando quiera!

slots:
  - name: item
    cue: (<want>/<canI>/buy+/return+/exchange/change/see/show me/for/this/these/that/those/maybe/perhaps/thinking) ... <item>, ^ [<a>] [<color>] <item> ($/sounds/is/would), take the <item> | (<want>/<canI>/comprar+/devolver/cambiar/ver/este/esta/estos/estas/ese/esa/quizás/quizá/tal vez/mejor/pensaba/pensado/regalarle) ... <item>, ^ [<a>] <item> [<color>] ($/está/es/suena/me)
    except: <ownItem> | <ownItem>
  - name: size
    cue: size/wear/take/in/am/need/want/same/them/it [is] [a] <size>, change/exchange/swap ... for [a] <size>, <size> size/one/<item>, ^ <size> $ | talla/uso/llevo/soy/en/necesito/quiero/calzo [es] [la/el/una/un] <size>, cambiar+/cambiarlo/cambiarla/cambiarlos/cambiarlas ... por [la/el/una/un] <size>, ^ <size> $
    except: <very>/are/is/than/run/runs/sometimes <size>, <size> party/problem/gift/present/wedding | (si talla/tallan/a veces) [la] <size>, <size> no la/el, <very>/queda/quedan/son/está/están/es/más/fiesta/hermana/hija <size>
    echo: "{size} | {size}"
  - name: color
    cue: (<want>/in) ... <color>, <color> <item>/one, think [the] <color> | (<want>/en/color) ... <color>, <item> <color>, (creo que/mejor) el/la <color>
    except: "- | media naranja"
    echo: "{color} | {color}"
  - name: budget
    cue: (spend/budget/have/under/than/around/about/maximum/up to) ... <budget>, not afford/spend/pay ... <budget> | no puedo/quiero gastar/pagar/permitirme ... <budget>, (gastar/presupuesto/tengo/menos de/unos/máximo/hasta) ... <budget>
  - name: payment
    cue: pay+ ... <payment>, by/with/in/on/to [a/my/the] <payment>, ^ <payment> $ | pagar+ ... <payment>, con/en/a [mi/la] <payment>, ^ <payment> $
    except: <greetingCard>, gift/customer/loyalty card | <greetingCard>, tarjeta [de] regalo/cliente

steps:
  size:
    if: item=worn
    ask:
      A: What size are you? | ¿Qué talla usa?
      B: What size do you usually wear? | ¿Qué talla suele llevar?
      C: What size do you take? This brand runs a little small. | ¿Qué talla gasta? Esta marca viene algo justa.
    again: And what size do you need? | ¿Y qué talla necesita?
    hint: Size forty, please. | La talla cuarenta, por favor.
    slot: size
    replies:
      - { if: "answer=unsure, no new=size", say: &twoSizes "No problem, I'll bring you two sizes. | No pasa nada, le traigo dos tallas." }
      - { match: "depends, between, not know/sure | depende, entre, no [lo] sé", if: no new=size, say: *twoSizes }
  color:
    if: item=worn
    ask:
      A: What color do you like? | ¿Qué color le gusta?
      BC: Do you have a color in mind? | ¿Tiene algún color en mente?
    again: And which color would you like? | ¿Y en qué color lo quiere?
    hint: Blue, please. | Azul, por favor.
    slot: color
    replies:
      - match: (not/except/anything but/but/nor/hate) [like/want] <color>, bright, light, pastel, colorful | (no/menos/ni/salvo/odio/nada de) [me gusta/sea] [el/en] <color>, alegre, claro $, vivo, pastel
        if: no new=color
        say: I'll bring you a few colors to choose from. | Le traigo varios colores para que elija.
      - match: any, whatever, not care/mind/matter, dark | cualquiera, da igual, no [me] importa, oscuro
        if: no new=color
        say: &suggestNavy Navy blue goes with everything. | El azul marino combina con todo.
      - { if: "answer=unsure, no new=color", say: *suggestNavy }
    ifNo: *suggestNavy
  fit:
    if: tried, item, no sold
    ask:
      A: Is the size okay? | ¿Le va bien la talla?
      BC: So, is it a good fit? | ¿Qué tal, le va bien la talla?
    again: And is the size right? | ¿Y la talla es la correcta?
    hint: Yes, the size is perfect. | Sí, la talla es perfecta.
    replies:
      - match: <very>/are/is long | <very>/queda/quedan/son/es/está largo/larga
        unless: <askAlteration>, size | <askAlteration>, talla
        say: We can shorten that for you by tomorrow. | Se lo podemos acortar para mañana.
      - match: <tooSmall>, bigger, larger, size up | <tooSmall>, ^ no es/está muy pequeño/pequeña, más grande, talla/número más $
        if: turn=statement/question/request
        say: Here is the next size up. | Aquí tiene una talla más.
      - match: <tooBig>, smaller, size down | <tooBig>, más pequeño/pequeña, talla/número menos
        if: turn=statement/question/request
        unless: <askAlteration> | <askAlteration>
        say: Here is the next size down. | Aquí tiene una talla menos.
      - match: perfect, perfectly, well, good, great, fine, comfortable, love, fit, like a glove, just right | perfecto, perfecta, bien, genial, fenomenal, cómodo, cómoda, encanta, como un guante, de maravilla, clavado
        if: turn=statement
        say: &suitsYou You look great, if I may say so. | Le favorece mucho, si me lo permite.
    ifYes: *suitsYou
    ifNo: Then I'll bring you another size. | Entonces le traigo otra talla.
  decide:
    if: item, priced, no sold, no payment
    ask:
      A: Do you want to buy {item.the}? | ¿Quiere comprar {item.the}?
      BC: So, will you take {item.the}? | Entonces, ¿se lleva {item.the}?
    again: Have you decided on {item.the}? | ¿Se decide por {item.the}?
    hint: Yes, I'll take it. | Sí, me lo llevo.
    answeredBy: <hesitate> | <hesitate>
    ifYes: { say: "Great choice! | ¡Muy buena elección!", set: sold }
    ifNo: No problem. Feel free to keep looking. | No pasa nada. Siga mirando con toda libertad.
  pay:
    if: sold
    ask:
      A: Cash or card? | ¿En efectivo o con tarjeta?
      B: How would you like to pay? | ¿Cómo prefiere pagar?
      C: How would you like to settle up? | ¿Cómo desea abonarlo?
    again: And will that be cash or card? | ¿Y paga en efectivo o con tarjeta?
    hint: By card, please. | Con tarjeta, por favor.
    slot: payment
    replies:
      - { match: "here you are/go, here it is | aquí tiene/está, tome", if: no new=payment, say: Thank you. Your receipt is in the bag. | Gracias. El recibo va en la bolsa. }
  receipt:
    ask:
      A: Do you have the receipt? | ¿Tiene el recibo?
      B: Did you bring the receipt? | ¿Ha traído el recibo?
      C: Would you happen to have the receipt on you? | ¿Tendría por casualidad el recibo a mano?
    again: And do you have the receipt with you? | ¿Y tiene aquí el recibo?
    hint: Yes, here is the receipt. | Sí, aquí está el recibo.
    answeredBy: <receipt> | <receipt>
    replies:
      - match: have [a/the] gift receipt | tengo [el/un] ticket/tique/recibo [de] regalo
        if: turn=statement/question/request
        say: The gift receipt is all I need. | Con el recibo de regalo me basta.
      - match: lost, threw, forgot, at home, not have/find, gift, present | perdí, perdido, tiré, olvidé, en casa, no [lo] tengo/encuentro, regalo
        say: &noReceipt Don't worry, I can find the purchase in our system. | No se preocupe, puedo buscar la compra en el sistema.
      - match: here, phone, email, app, bank, photo, in the box/bag | aquí, tome, tenga, acá, móvil, celular, correo, aplicación, banco, extracto, foto, en la caja/bolsa
        if: turn=statement/question
        say: &receiptOkay Thank you. You're well within the thirty days. | Gracias. Está dentro del plazo de treinta días.
    ifYes: *receiptOkay
    ifNo: *noReceipt
  newSize:
    if: exchanged, item=worn
    ask: What size do you need? | ¿Qué talla necesita?
    again: And which size shall I bring? | ¿Y qué talla le traigo?
    hint: Size forty-two, please. | La talla cuarenta y dos, por favor.
    slot: size
    answeredBy: bigger/larger/smaller size/one, size up/down/bigger/larger/smaller | talla/número más/menos, más grande/pequeño/pequeña
  interests:
    if: no item
    ask:
      A: What does this person like? | ¿Qué le gusta a esa persona?
      B: What kind of things do they like? | ¿Qué tipo de cosas le gustan?
      C: Give me a clue. What are they into? | Deme una pista. ¿Qué aficiones tiene?
    again: And what does this person enjoy? | ¿Y qué cosas le gustan a esa persona?
    hint: Books and music. | Los libros y la música.
    replies:
      - { match: "(maybe/perhaps/so/thinking of/thinking about) [<a>] <item> | (quizá/quizás/tal vez/a lo mejor/así que/pensaba en/pensado en) [<a>] <item>", if: turn=statement/question, say: "Then let's look at {item}. | Entonces vamos a ver {item}.", set: "item={item}" }
      - { match: <interest> | <interest>, if: turn=statement/question, say: "Then {interest.gift} would be perfect. | Entonces {interest.gift} sería ideal.", set: "idea={interest}" }
      - { match: "<item> | <item>, le gusta/gustan ... <item>", if: turn=statement/question, unless: "<haveYou>, already has | ^ tiene/tienen, ya tiene", say: "Then let's look at {item}. | Entonces vamos a ver {item}.", set: "item={item}" }
    answeredBy: like/love/into/enjoy ... <interest> | gusta/encanta/gustan/encantan ... <interest>
    otherwise: I'm sure we'll find something. | Seguro que encontramos algo.
  offerIdea:
    if: idea, no sold, no item
    ask: How about {idea.gift}, for twenty euros? | ¿Qué le parece {idea.gift}, por veinte euros?
    again: So, will you take {idea.gift}? | Entonces, ¿se lleva {idea.gift}?
    hint: Perfect, I'll take it. | Perfecto, me lo llevo.
    replies: &giftObjections
      - match: <haveYou> [<a>] <item> | <haveYou> [<a>] <item>
        if: answer=no, turn=statement/question/request
        say: Of course. | Claro.
        set: item={item}, no priced
        then: offerItem
      - match: already has/have/got, has ... already, (has/got) loads/plenty/tons, not like/wear/use/drink/read/need/eat/cook, never wears/uses, hates, has (many/too many/a lot/lots), not her/his style, ^ not <a>, something else/different | ya tiene, tiene (muchos/muchas/un montón/de sobra), odia, nunca lleva/usa, otra cosa, algo diferente/distinto, no le gusta/gustan, no usa/lleva/bebe/toma/lee/necesita/come, no es su estilo
        if: no new=item
        unless: (<suggest>/do you have) ... <item> | (<suggest>/tienen/tendrá) ... <item>
        say: Then let's think again. | Entonces pensemos en otra cosa.
        then: otherGift
    ifYes: &giftSold { say: "I'm sure they'll love it. | Seguro que le encanta.", set: sold }
    ifNo: &giftDeclined { then: otherGift }
  offerScarf:
    if: no idea, no sold, no item
    ask: How about this scarf, for twenty euros? | ¿Qué le parece esta bufanda, por veinte euros?
    answeredBy: (already has/not/no) ... scarf/scarves | (ya tiene/no) ... bufanda/pañuelo
    again: So, will you take the scarf? | Entonces, ¿se lleva la bufanda?
    hint: Perfect, I'll take it. | Perfecto, me la llevo.
    replies: *giftObjections
    ifYes: *giftSold
    ifNo: *giftDeclined
  offerItem:
    if: item, no sold, no priced
    ask: I have {item} for {item.price}. Will that do? | Tengo {item} por {item.price}. ¿Le parece bien?
    again: So, will you take {item.the}? | Entonces, ¿se lleva {item.the}?
    hint: Perfect, I'll take it. | Perfecto, me lo llevo.
    replies: *giftObjections
    ifYes: *giftSold
    ifNo: *giftDeclined
  otherGift:
    if: no sold
    ask: We also have candles, mugs and chocolates. Which do you prefer? | También tenemos velas, tazas y bombones. ¿Qué prefiere?
    again: So, a candle, a mug or chocolates? | Entonces, ¿una vela, una taza o bombones?
    hint: A candle, please. | Una vela, por favor.
    accepts: [item]
    replies:
      - { if: new=item, say: "{item}, for {item.price}. Good choice! | {item}, por {item.price}. ¡Buena elección!", set: sold }
  lastRequest:
    ask:
      AB: Do you need anything else today? | ¿Necesita algo más hoy?
      C: Can I tempt you with anything else while you're here? | ¿Se deja tentar con algo más, ya que está aquí?
    again:
      - Anything else? | ¿Algo más?
      - Do you need anything else? | ¿Necesita alguna otra cosa?
    hint: No, that's all, thank you. | No, eso es todo, gracias.
    answeredBy: that is all/everything, nothing else | es todo, nada más
    ifNo: Very good. | Muy bien.
