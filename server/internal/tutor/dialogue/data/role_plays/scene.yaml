# Short role plays for custom scenarios, one a file. The rules here must suit all of them.
unlisted: true
formal: true
notAbout: job interview, interview for/at, apply+ for ... job/position | entrevista de trabajo, entrevista para
farewell: It was a pleasure. Have a good day! | Ha sido un placer. ¡Que tenga un buen día!

classes:
  howLong: how long/soon, how much time, how many days/minutes/hours, when | cuánto [tiempo] [se] tarda/tardan/tardará/tardamos/dura/demora, cuánto va/van/vamos a tardar, cuánto tiempo, cuántos días, cuándo
  hereYouAre: here, this is, of course, sure | aquí, tome, tenga, claro, por supuesto

steps:
  showDocument:
    ask: May I see your ID, please? | ¿Me enseña un documento de identidad, por favor?
    again: And do you have your ID with you? | ¿Y ha traído su documento de identidad?
    hint: Yes, here is my passport. | Sí, aquí tiene mi pasaporte.
    answeredBy: here is/are my passport/id/license/licence | aquí tiene/está mi pasaporte/carné/dni
    replies:
      - match: forgot, forget, left it, at home, only ... photo/copy | olvidar+, en casa, solo ... foto/copia
        say: &later That's all right, you can show it to me later. | No pasa nada, puede enseñármelo más tarde.
      - match: <hereYouAre>, passport | <hereYouAre>, pasaporte
        say: &inOrder Thank you, that's all in order. | Gracias, está todo en orden.
    ifYes: *inOrder
    ifNo: *later
  pay:
    ask: How would you like to pay? | ¿Cómo quiere pagar?
    again: So, will it be cash or card? | Entonces, ¿en efectivo o con tarjeta?
    hint: By card, please. | Con tarjeta, por favor.
    answeredBy: pay by/with/in [credit] card/cash | pagar+ con/en tarjeta/efectivo
    replies:
      - match: card, phone, contactless, visa | tarjeta, móvil, celular
        say: Here is the card reader. Thank you. | Aquí tiene el datáfono. Gracias.
      - match: keep the change | quédese/quédate [con] el cambio
        say: That's very kind, thank you. | Muy amable, gracias.
      - match: cash, euro, here | efectivo, euro, aquí
        say: Thank you. Here is your change. | Gracias. Aquí tiene el cambio.
  lastQuestion:
    ask: Do you have any questions? | ¿Tiene alguna pregunta?
    again: Any other questions? | ¿Alguna otra pregunta?
    hint: No, that's all, thank you. | No, eso es todo, gracias.
    replies:
      - { match: "^ yes $ | ^ sí $", if: wordCount<4, say: "Of course, go ahead. | Claro, dígame.", stay: true, wait: true }
    ifNo: Very good. | Muy bien.

answers:
  - match: take/accept/pay ... card/cash/phone | aceptar+/pagar ... tarjeta/efectivo/móvil
    say: We take both cards and cash. | Aceptamos tarjeta y efectivo.
  - match: receipt, invoice | recibo, factura, ticket
    say: Of course, I'll give you a receipt. | Claro, ahora le doy el recibo.
  - match: (what time/when) ... open/close, opening hours, you open | (qué hora/cuándo) ... abren/cierran/abre/cierra, horario, abren
    say: We're open Monday to Saturday, from nine to seven. | Abrimos de lunes a sábado, de nueve a siete.
  - match: discount, cheaper, better price | descuento, más barato/barata, rebaja
    say: I can give you ten percent off. | Puedo hacerle un diez por ciento de descuento.
  - match: <whereIs> & toilet/restroom/bathroom, use the/your toilet/restroom/bathroom | <whereIs> & baño/aseo, usar el baño
    unless: taxi | taxi
    say: It's down the hall, on the left. | Está al fondo del pasillo, a la izquierda.
  - match: where ... sign | dónde ... firmo/firmar
    say: Just here, at the bottom. | Aquí abajo, por favor.

reactions:
  - match: (that/it) is [<very>] (expensive/a lot of money/steep) | es [<very>] caro/cara, qué caro
    say: I understand. It's the best price I can offer. | Lo entiendo. Es el mejor precio que puedo ofrecerle.
  - match: in a hurry, i am [<very>] late, it is urgent | tengo [mucha] prisa, llego tarde, es urgente
    say: I'll be as quick as I can. | Iré lo más rápido posible.

fallbackAnswers:
  - match: <canYou> | <canYou>
    if: no smallTalk
    say: I'll see what I can do. | Veré qué puedo hacer.
  - match: <canI> | <canI>
    if: no smallTalk
    say: I think so, but let me check first. | Creo que sí, pero déjeme comprobarlo antes.
  - if: no smallTalk
    unless: you, your | usted, le gusta
    say: I'm not sure, but I'll find out for you. | No estoy segura, pero se lo averiguo.

fallbackReactions:
  - match: <want> | <want>
    if: no smallTalk
    say: I'll keep that in mind. | Lo tendré en cuenta.
