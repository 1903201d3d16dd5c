# Short role plays for custom scenarios, one a file. The rules here must suit all of them.
unlisted: true
formal: true
sharedTopics: [weekends, hometown, weather]
notAbout: job interview, interview for/at, apply+ for ... job/position | entrevista de trabajo, entrevista para
farewell: It was a pleasure. Have a good day! | Ha sido un placer. ¡Que tenga un buen día!

classes:
  howLong: how long/soon, how much time, how many days/minutes/hours, when | cuánto [tiempo] [se] tarda/tardan/tardará/tardamos/dura/demora, cuánto va/van/vamos a tardar, cuánto tiempo, cuántos días, cuándo
  askCost: <howMuch>, what ... cost, the cost $ | <howMuch>, cuánto [me] va a costar/salir, el coste $
  hereYouAre: here, this is, of course, sure | aquí, tome, tenga, claro, por supuesto

steps:
  showDocument:
    ask: May I see your ID, please? | ¿Me enseña un documento de identidad, por favor?
    again: And do you have your ID with you? | ¿Y ha traído su documento de identidad?
    hint: Yes, here is my passport. | Sí, aquí tiene mi pasaporte.
    answeredBy: here is/are my passport/id/license/licence | aquí tiene/está mi pasaporte/carné/dni
    replies:
      - match: forgot, forget, left it, at home, only ... photo/copy | olvidar+, en casa, solo ... foto/copia
        unless: pin, password, card | pin, contraseña, clave, tarjeta
        say: &later That's all right, you can show it to me later. | No pasa nada, puede enseñármelo más tarde.
      - match: <hereYouAre>, passport | <hereYouAre>, pasaporte
        if: no turn=request
        say: &inOrder Thank you, that's all in order. | Gracias, está todo en orden.
    ifYes: *inOrder
    ifNo: *later
  pay:
    ask: How would you like to pay? | ¿Cómo quiere pagar?
    again: So, will it be cash or card? | Entonces, ¿en efectivo o con tarjeta?
    hint: By card, please. | Con tarjeta, por favor.
    answeredBy: pay by/with/in [credit] card/cash, <number> [euro] bill/note | pagar+ con/en tarjeta/efectivo, billete de <number>
    replies:
      - match: keep the change/rest, tip, rest is for you | quédese/quédate [con] el/la cambio/vuelta/resto, propina, resto es para usted
        say: That's very kind, thank you. | Muy amable, gracias.
      - match: card, phone, contactless, visa | tarjeta, móvil, celular
        say: Here is the card reader. Thank you. | Aquí tiene el datáfono. Gracias.
      - match: cash, euro, here | efectivo, euro, aquí
        say: Thank you, that's paid. | Gracias, queda pagado.
  ticketCount:
    ask: How many tickets would you like? | ¿Cuántas entradas quiere?
    again: So, how many tickets? | Entonces, ¿cuántas entradas?
    hint: Two tickets, please. | Dos entradas, por favor.
    answeredBy: (<number>/a) ticket/adult/people | (<number>/una/un) entrada/boleto/adulto/persona
    replies:
      - match: <number>, a ticket, just/only [for] me | <number>, una, solo [para] yo/mí
        say: Very good. | Muy bien.
  lastQuestion:
    ask: Do you have any questions? | ¿Tiene alguna pregunta?
    again: Any other questions? | ¿Alguna otra pregunta?
    hint: No, that's all, thank you. | No, eso es todo, gracias.
    replies:
      - { match: "^ yes $ | ^ sí $", if: wordCount<4, say: "Of course, go ahead. | Claro, dígame.", stay: true, wait: true }
    ifNo: Very good. | Muy bien.

answers:
  - match: take/accept/pay ... card/cash/phone | aceptar+/pagar ... tarjeta/efectivo/móvil
    if: &commercial no mission=in_laws/teacher/work_meeting/day_off/coworker/border/police
    say: We take both cards and cash. | Aceptamos tarjeta y efectivo.
  - match: receipt, invoice | recibo, factura, ticket
    if: *commercial
    say: Of course, I'll give you a receipt. | Claro, ahora le doy el recibo.
  - match: (what time/when) ... open/close, opening hours, you [are] open | (qué hora/cuándo) ... abren/cierran/abre/cierra, horario, abren
    if: no mission=in_laws/teacher/work_meeting/day_off/coworker/border/police/taxi/gym/table_booking/cinema
    say: We're open Monday to Saturday, from nine to seven. | Abrimos de lunes a sábado, de nueve a siete.
  - match: discount, better price, make it cheaper | descuento, rebaja, mejor precio
    if: no mission=in_laws/teacher/work_meeting/day_off/coworker/border/police/bank/post_office/taxi
    say: I can give you ten percent off. | Puedo hacerle un diez por ciento de descuento.
  - match: <whereIs> & toilet/restroom/bathroom, use the/your toilet/restroom/bathroom | <whereIs> & baño/aseo, usar el baño
    if: no mission=taxi/support/table_booking
    say: It's down the hall, on the left. | Está al fondo del pasillo, a la izquierda.
  - match: where ... sign | dónde ... firmo/firmar
    say: Just here, at the bottom. | Aquí abajo, por favor.
  - match: parking, where ... park | aparcamiento, estacionamiento, dónde ... aparcar/estacionar
    if: &onPremises no mission=taxi/support/border/car_rental
    say: There's a parking lot just around the corner. | Hay un aparcamiento a la vuelta de la esquina.
  - match: wheelchair, accessible, elevator | silla de ruedas, accesible, ascensor
    if: *onPremises
    say: You can get everywhere without stairs. | Se puede llegar a todas partes sin escaleras.
  - match: &concession (student/senior/child/children) & (discount/price/ticket/pay/free/<howMuch>) | (estudiante/jubilado/niño) & (descuento/precio/entrada/pagar+/gratis/<howMuch>)
    if: mission=cinema
    say: A ticket is nine euros. Children, students and seniors pay half. | La entrada cuesta nueve euros. Los niños, los estudiantes y los jubilados pagan la mitad.
  - match: *concession
    if: mission=museum
    say: A ticket is twelve euros. Children, students and seniors pay half. | La entrada cuesta doce euros. Los niños, los estudiantes y los jubilados pagan la mitad.
  - match: (speak/talk/word) to/with the/a/your manager/supervisor/boss, complaint form | hablar con el/la/su encargado/encargada/responsable/director/directora/jefe, hoja de reclamaciones
    if: no mission=in_laws/teacher/work_meeting/day_off/coworker/support/taxi
    say: The manager isn't here now, but I'll ask her to call you today. | La encargada no está ahora, pero le pido que le llame hoy.
  - match: installments, pay in parts, pay monthly | a plazos, en varias veces
    if: mission=vet/dentist/mechanic
    say: You can pay in three parts, at no extra cost. | Puede pagar en tres veces, sin coste extra.

news:
  - match: chest pain/hurts, pain in my chest, can not breathe/swallow, fainted, overdose | dolor en/de [el] pecho, duele el pecho, no puedo respirar/tragar, desmayado, sobredosis
    if: mission=pharmacy/dentist, turn=statement/question/request
    say: That can be serious. In real life, call the emergency services at once. | Eso puede ser grave. En la vida real, llame enseguida a emergencias.
    alone: true
    wait: true

reactions:
  - match: ^ [by/with/in] [credit] cash/card [please] $ | ^ [con/en] efectivo/tarjeta [por favor] $
    if: *commercial
    say: Thank you, that's paid. | Gracias, queda pagado.
  - match: i have an/a appointment/reservation/booking | tengo [una] cita/reserva
    unless: tonight, tomorrow, later | esta noche, luego, guapo, guapa
    if: mission=hairdresser/dentist/vet/mechanic/bank/car_rental, no smallTalk
    say: Yes, I have you on my list. | Sí, le tengo en la lista.
    stay: true
  - match: i [will/can] wait | ^ [vale/bueno] [yo] espero [aquí/gracias] $, puedo esperar
    if: wordCount<8
    say: Thank you for your patience. | Gracias por su paciencia.
  - match: (that/it) is [<very>] (expensive/a lot of money/steep), more than i expected/thought, sounds expensive, can not afford | es [<very>] caro/cara, qué caro, más [caro] de lo que pensaba/esperaba/creía, es mucho dinero, no me lo puedo permitir
    if: *commercial
    say: I understand. It's the best price I can offer. | Lo entiendo. Es el mejor precio que puedo ofrecerle.
  - match: in a hurry, i am [<very>] late, it is urgent | tengo [mucha] prisa, llego tarde, es urgente
    if: no mission=in_laws/coworker
    say: I'll be as quick as I can. | Iré lo más rápido posible.
  - match: think about it, think it over, read it (at home/first), talk to my <relative> first | pensarlo, pensármelo, me lo (pienso/pensaré/voy a pensar/tengo que pensar), leerlo (en casa/antes/primero), consultarlo con
    if: no mission=in_laws/border/police/taxi, turn=statement/question/request
    say: Of course. There's no need to decide today. | Por supuesto. No hace falta decidirlo hoy.
  - match: (call/text/ring/phone/tell) me (before/first/when/if/as soon), let me know | llámeme, avíseme, me llama/avisa antes/cuando/si
    if: no mission=in_laws/coworker/border, turn=statement/question/request
    say: Of course, I'll let you know. | Claro, yo le aviso.
    stay: true
