classes:
  enterPlane: (go/get) in/on/into/to the plane, enter [in] the plane | (subir+/entrar+) a/en el avión
  unreadableGate: not read/see/find/make ... gate | no distingo/veo/leo/encuentro/entiendo [ni] [bien] [<a>] [número de] [<a>] puerta, no [se] puedo/puede leer ... puerta
  askGate: gate, where ... board+, where do/should/must i go | puerta, dónde ... embarcar+/embarque/abordar, dónde/adónde (voy/salgo/tengo que ir/debo ir)
  missed: >-
    miss+/lost/lose [my/the/our] [<word>] flight/connection/plane/transfer, left without me/us, gate was [already] closed, missed it, not catch/make/get my/the flight/connection/plane, flight/plane/connection [to <city>] [has/is] [already] left/gone
    | perder+ [mi/el/la/nuestro/nuestra] [segundo] vuelo/conexión/avión/enlace, no [he] llegué/llegado/alcancé, vuelo/avión [a <city>/de <city>/para <city>] [ya] [se] [ha] fue/salió/ido/salido/despegó/despegado ($/sin), puerta [ya] estaba cerrada, se me fue
  delayed: >-
    flight/plane ... late/delayed/delay, a/the delay, (arrived/landed/was/were) ... late/delayed | vuelo/avión ... tarde/retraso/retrasado/retrasó/atrasó/demoró/atrasado, un/el/de/con retraso, (llegar+/aterrizar+) [muy] tarde, se retrasó/atrasó, quedado en tierra
  missedNext: >-
    miss+/lost/lose my/the next/other flight/plane, the/my next/other flight/plane [has/is] [already] (left/gone/not here)
    | perder+ el/mi siguiente/otro/próximo vuelo/avión, el/mi otro/siguiente vuelo/avión (ya/se/no está/salió/ha salido)
  canceled: canceled, cancelled | cancelado, canceló, cancelaron
  askFlight: >-
    next/another/other/new/later/different [available] flight/plane/ticket, rebook, reschedule, change my/the flight/ticket, (<want>/<haveYou>) [<a>] flight, (<want>/have to/must) (get/go/fly/be/arrive/travel) to/in/there/today/tonight/home, get/put me/us to/on/there, how ... get/go (to <city>/there), (any/more/a) flight/plane (to/today/tonight/later), when can i/we fly/leave/go, my/the/other option, what (can i/can we/can you/should i/do i/am i supposed to) do, next one
    | próximo/siguiente/otro/nuevo vuelo/avión/billete/boleto, cambiar/cambiarme [el/mi/de] vuelo/billete/boleto, (<want>/<haveYou>) [<a>/más] vuelo, (<want>/tengo que/debo) llegar/ir/volar/estar/viajar, opciones, qué puedo/podemos/puede hacer, qué hago, el próximo/siguiente $, reubicarme, recolocarme, cómo llego/voy a <city>, cuándo puedo volar/salir/viajar, (meterme/ponerme/meta/ponga) en
  askCare: >-
    hotel, voucher, accommodation, meal, food, dinner, something to eat, where ... sleep/stay, place/somewhere to sleep/stay, put me/us up, a room, a bed
    | hotel, un vale, vale de/para, cupón, bono, alojamiento, comida, cena, algo de/para comer/cenar, dónde ... dormir/duermo/quedo, lugar/sitio para/donde dormir, una habitación, alojarme, pasar/paso la noche
  hungry: hungry, starving, not eaten | hambre, no he comido
  bagMissing: >-
    <bag> ... (lost/missing/disappeared/gone), <bag> [<word>] [<word>] not/never/no [<word>] (arrive+/come+/here/there/appear+/show+/on/turn+/in), lost/lose/missing [my/the/our/a/one] <bag>, not/no find/see/get/receive [my/the/our] <bag>, where is/are my/our <bag>, looking/waiting for my <bag>, no sign of, (have no/not have my/there is no) <bag>, (took/taken/stole) my <bag>, only one ... <bag> [has] arrived/came/come
    | <bag> ... (perdida/perdido/perdió/desaparecido/extraviada/extraviado), <bag> [todavía/aún] no/nunca [ha/han] (llegar+/salir+/estar+/aparecer+/venir+), (perder+/extraviar+) [mi/la/el/una/nuestra] <bag>, no [puedo/ha/he] (encontrar+/llegar+/aparecer+/salir+/veo/está) mi/la/el <bag>, dónde está/están mi <bag>, falta mi/una/la <bag>, busco mi <bag>, no tengo mi/la <bag>, (llevado/llevó/robado) mi <bag>, solo [me] [ha] llegado/llegó/salido/salió una, [no hay] ni rastro
  feature: backpack, sports/duffel bag, old, new, soft, like this, a photo, handle, sticker, ribbon, wheel, name tag, strap, lock, hard, leather, plastic, samsonite, stripe, my name | mochila, vieja, nueva, blanda, de tela, como esta, una foto, asa, pegatina, calcomanía, cinta <color>, lazo, rueda, etiqueta, candado, rígida, dura, cuero, plástico, samsonite, raya, mi nombre
  askDelivery: >-
    when, how long/soon, how much time, how many days, deliver, send/bring it/the/my, will i/it get/arrive/come, (will/do/can) i (have/get/receive) it, is it coming, what happens now/next
    | cuándo, cuánto [tiempo] [va a] tardar/tarda/tardará/tardan, cuánto tiempo, cuántos días, enviar+, enviarla, enviármela, mandar+, mandarla, entregar+, llevarla/llevármela/traerla, la tendré, me la llevan/traen/mandan, cómo la recupero/recibo, ^ [me] llega/llegará hoy/mañana, ^ [y] ahora qué

missions:
  - id: check_in
    title: At the check-in desk | En el mostrador de facturación
    situation: Your flight leaves in two hours. You choose where to. | Tu vuelo sale en dos horas. Tú eliges el destino.
    picture: airplane-departure
    about: check+ in, seat, boarding | facturar+, asiento, embarque
    greeting:
      A: Good morning! This is the check-in desk. | ¡Buenos días! Este es el mostrador de facturación.
      B: Next, please! Good morning. | ¡El siguiente, por favor! Buenos días.
      C: Good morning, and thanks for bearing with us. The line has been endless. | Buenos días, y gracias por la paciencia. La cola no se acaba nunca.
    plan: [destination, passport, bags, batteries, seat, gate, lastRequest]
    closing:
      A: You have plenty of time before the flight. | Tiene mucho tiempo antes del vuelo.
      BC: You're all checked in, with time to spare. | Ya está todo, y le sobra tiempo.
    goals:
      - id: destination
        title: Say where you are flying | Di adónde vuelas
        ask:
          A: Where are you flying today? | ¿Adónde vuela hoy?
          B: What's your destination today? | ¿Cuál es su destino?
          C: And where are you off to today? | ¿Y hacia dónde pone rumbo hoy?
        again: First, which city are you flying to? | Primero, ¿a qué ciudad vuela?
        simple: To London, Paris or New York? | ¿A Londres, a París o a Nueva York?
        hint:
          A: I am flying to London. | Vuelo a Londres.
          BC: I'd like to check in for the flight to London. | Quería facturar para el vuelo a Londres.
        slot: destination
        when:
          - if: new=destination
          - match: (fly+/flight/travel+/going/go/home/back) to (<name>/<city>), ^ to <name> $, visit+ ... in (<name>/<city>) | (vuelo/viajo/voy/vamos/volamos) a (<name>/<city>), ^ a <name> $
            unless: you [ever] been | -
        replies:
          - { match: to <name> | a <name>, if: no new=destination, say: "Yes, that flight is on time. | Sí, ese vuelo sale a su hora." }
      - id: seat
        title: Ask for the seat you want | Pide el asiento que quieres
        ask:
          A: Where do you want to sit? | ¿Dónde quiere sentarse?
          B: Do you have a seat preference? | ¿Tiene alguna preferencia de asiento?
          C: The system has put you in a middle seat. Where would you rather sit? | El sistema le ha puesto en un asiento central. ¿Dónde preferiría ir?
        again: And which seat would you like? | ¿Y qué asiento prefiere?
        simple: Window or aisle? | ¿Ventanilla o pasillo?
        hint:
          A: A window seat, please. | Un asiento de ventanilla, por favor.
          B: Could I have an aisle seat, please? | ¿Podría darme un asiento de pasillo?
          C: I'd much rather have the aisle, if there's one going. | Preferiría el pasillo, si queda alguno libre.
        slot: seat
        when:
          - if: new=seat
          - match: <seat> | <seat>
        set: seat={seat}
        say: I have {seat} for you. | Tengo {seat} para usted.
        replies:
          - match: (not near/not next to/not close to/far from/away from) <word> | (lejos de/no cerca de/no a el lado de) <word>
            if: no new=seat
            say: I'll keep that in mind. Window or aisle? | Lo tengo en cuenta. ¿Ventanilla o pasillo?
            wait: true
          - match: not care/mind/matter, any, anywhere, whatever | da igual, no [me] importa, cualquiera, donde sea
            say: &chooseSeat Window and aisle are both free, so pick one. | Quedan ventanilla y pasillo, así que elija uno.
            wait: true
        ifYes: { say: "Tell me, window or aisle? | Dígame, ¿ventanilla o pasillo?", wait: true }
        ifNo: { say: *chooseSeat, wait: true }
        pushback:
          ask: On your fare, choosing a seat costs twenty-five euros. Shall I charge it to your card? | Con su tarifa, elegir asiento cuesta veinticinco euros. ¿Se lo cargo en la tarjeta?
          simple: That seat costs more. Is that okay? | Ese asiento cuesta más. ¿Le parece bien?
          hint: I fly with you all the time. Couldn't you make an exception? | Vuelo siempre con ustedes. ¿No podría hacer una excepción?
          otherwise: You know what, the flight is half empty, so I'll waive the fee. | Mire, el vuelo va medio vacío, así que no se lo cobro.
      - id: gate
        title: Ask about your gate or boarding time | Pregunta por la puerta o la hora de embarque
        lead: Here is your boarding pass. | Aquí tiene su tarjeta de embarque.
        ask:
          A: Do you have any questions? | ¿Tiene alguna pregunta?
          B: The gate isn't printed on it. Is there anything you'd like to know? | La puerta no viene impresa. ¿Quiere saber algo?
          C: The printer has smudged half of it, I'm afraid. Anything you need me to spell out? | Me temo que ha salido medio borrosa. ¿Necesita que le aclare algo?
        again:
          - Any other questions? | ¿Alguna otra pregunta?
          - What else would you like to know? | ¿Qué más quiere saber?
        simple: Do you want to ask where the gate is? | ¿Quiere preguntar dónde está la puerta?
        hint:
          A: Where is my gate? | ¿Dónde está mi puerta de embarque?
          BC: Which gate does the flight leave from? | ¿De qué puerta sale el vuelo?
        when:
          - match: <askGate>, <whatTime> & (board+/<enterPlane>) | <askGate>, <whatTime> & (embarque/embarcar+/abordar+/abordaje/<enterPlane>)
          - match: <unreadableGate> | <unreadableGate>
        ifNo: { say: "You still need your gate number. Just ask me for it. | Aún le falta el número de puerta. Pregúntemelo.", wait: true }

  - id: missed_connection
    title: A missed connection | Una conexión perdida
    situation: Your first flight was late, and your plane to London has left. | Tu primer vuelo llegó tarde y tu avión a Londres ya ha salido.
    picture: alarm-clock
    about: miss+, connection, canceled, cancelled, delay+, late, rebook, change+ | conexión, cancelado, retraso, retrasado, cambiar+, perder+ [el/mi] vuelo/avión
    greeting:
      A: Good afternoon! This is the help desk. | ¡Buenas tardes! Este es el mostrador de información.
      B: Good afternoon! You look like you've been running. | ¡Buenas tardes! Parece que viene corriendo.
      C: Good afternoon! Catch your breath, the storm has played havoc with everything today. | ¡Buenas tardes! Recupere el aliento, la tormenta lo ha puesto todo patas arriba.
    set: destination=london
    plan: [explain, passport, rebook, flightChoice, voucher, lastRequest]
    closing: Everything is arranged. I hope the rest of the trip goes well. | Ya está todo arreglado. Espero que el resto del viaje vaya bien.
    goals:
      - id: explain
        title: Explain what happened | Explica qué ha pasado
        if: no offered
        ask:
          A: What is the problem? | ¿Cuál es el problema?
          B: What's happened? | ¿Qué ha pasado?
          C: What seems to be the trouble? | Cuénteme, ¿qué contratiempo ha tenido?
        again: First, what happened with your flight? | Primero, ¿qué ha pasado con su vuelo?
        simple: Did you miss your flight? | ¿Ha perdido su vuelo?
        hint:
          A: I missed my flight. | He perdido mi vuelo.
          B: My flight was late, so I missed my connection. | Mi vuelo llegó tarde y he perdido la conexión.
          C: My first flight was badly delayed, and I've just missed my connection. | Mi primer vuelo se retrasó muchísimo y acabo de perder la conexión.
        when:
          - match: <missed>, <delayed>, <canceled> | <missed>, <delayed>, <canceled>
          - { if: step=explain, match: "^ yes $, late, miss+, connection, gone, plane/flight go/went, left, took off, stuck | ^ sí $, tarde, perder+, conexión, enlace, se [ha] ido/fue, despegar+", unless: "my <bag>/passport/phone | mi/la/el <bag>/pasaporte/móvil" }
        say:
          A: I'm sorry about your flight. I can help you. | Siento lo de su vuelo. Yo le ayudo.
          BC: I'm so sorry about your flight. Don't worry, we'll get you to {destination}. | Siento mucho lo de su vuelo. No se preocupe, le llevaremos a {destination}.
      - id: rebook
        title: Ask for another flight | Pide otro vuelo
        ask:
          A: What do you need now? | ¿Qué necesita ahora?
          B: What would you like to do now? | ¿Qué le gustaría hacer ahora?
          C: How would you like to take it from here? | ¿Cómo quiere que lo resolvamos?
        again: And what shall we do about your trip? | ¿Y qué hacemos con su viaje?
        simple: Do you want to ask about the next flight? | ¿Quiere preguntar por el próximo vuelo?
        hint:
          A: When is the next flight? | ¿Cuándo sale el próximo vuelo?
          BC: Could you put me on the next flight to London? | ¿Podría ponerme en el próximo vuelo a Londres?
        when:
          - match: <askFlight> | <askFlight>
            unless: <missedNext> | <missedNext>
          - if: new=newFlight
          - { if: step=rebook, match: "flight, plane, fly, <city>, get+ there/home, earliest, soonest, alternative | vuelo, avión, volar, <city>, llegar, viajar, el siguiente/próximo/primero, alternativa, cuanto antes", unless: "why, was, <bag> | por qué, <bag>" }
        set: offered
      - id: voucher
        title: Ask for a meal or a hotel | Pide una comida o un hotel
        ask:
          A: It is a long wait. Do you need anything? | La espera es larga. ¿Necesita algo?
          B: You have a long wait ahead. Is there anything you need until then? | Le espera un buen rato. ¿Necesita algo hasta entonces?
          C: That leaves you with hours to kill. Will there be anything else? | Le quedan unas cuantas horas muertas. ¿Se le ofrece algo más?
        again: And do you need anything while you wait? | ¿Y necesita algo mientras espera?
        simple: Do you need food or a hotel? | ¿Necesita comida o un hotel?
        hint:
          A: I need a hotel, please. | Necesito un hotel, por favor.
          B: Could I get a hotel and a meal voucher? | ¿Podrían darme un hotel y un vale de comida?
          C: I assume the airline will cover a hotel and my meals. | Supongo que la aerolínea se hará cargo del hotel y las comidas.
        when:
          - match: <askCare>, <hungry> | <askCare>, <hungry>
        ifYes: { say: "Of course. What do you need? | Claro. ¿Qué necesita?", wait: true }
        ifNo: { say: "You have the right to a meal. You only need to ask. | Tiene derecho a una comida. Solo tiene que pedirla.", wait: true }
        pushback:
          ask: The delay was down to the weather, so strictly speaking it's out of our hands. Could your insurance cover it? | El retraso se debió al mal tiempo, así que en rigor no depende de nosotros. ¿No se lo cubriría su seguro?
          simple: Can your insurance pay for it? | ¿Puede pagarlo su seguro?
          hint: As far as I know, you have to look after me whatever the cause. | Que yo sepa, tienen que atenderme sea cual sea la causa.
          otherwise:
            say: I've checked the rules, and it is up to us. Here are your vouchers for dinner and the hotel. | He revisado las normas y sí nos corresponde. Aquí tiene los vales para la cena y el hotel.
            set: no disputed

  - id: lost_luggage
    title: The lost suitcase | La maleta perdida
    situation: You have landed, but your suitcase is not on the belt. | Has aterrizado, pero tu maleta no está en la cinta.
    picture: luggage
    about: luggage, suitcase, baggage, bag, lost | maleta, equipaje
    greeting:
      A: Hello! This is the luggage office. | ¡Hola! Esta es la oficina de equipajes.
      B: Good evening! This is the baggage service desk. | ¡Buenas tardes! Este es el servicio de equipajes.
      C: Good evening! Nobody comes to this desk with good news. | ¡Buenas tardes! A este mostrador nadie viene con buenas noticias.
    plan: [report, origin, describe, contents, address, delivery, lastRequest]
    closing: Your report is ready. We'll send you a message with any news. | Su informe está listo. Le avisaremos con un mensaje.
    goals:
      - id: report
        title: Report your missing suitcase | Di que falta tu maleta
        if: no color
        ask:
          A: How can I help you? | ¿En qué puedo ayudarle?
          BC: What's happened? | ¿Qué le ha pasado?
        again: First, what happened to your luggage? | Primero, ¿qué ha pasado con su equipaje?
        simple: Where is your suitcase? | ¿Dónde está su maleta?
        hint:
          A: My suitcase is not here. | Mi maleta no está aquí.
          B: My suitcase hasn't arrived. | Mi maleta no ha llegado.
          C: I've waited an hour, and there's no sign of my suitcase. | Llevo una hora esperando y no hay ni rastro de mi maleta.
        when:
          - match: <bagMissing> | <bagMissing>
          - { if: step=report, match: "lost, missing, not/never arrive+/come+/here, problem ... <bag>, my/our/their <bag>/case, belt, carousel | problema ... <bag>, mi/nuestra <bag>, las <bag>, cinta, se perdió, está perdida, no [ha] llegó/llegado/salido/está", unless: "broken, damaged, where is [the] belt/carousel | rota, dañada, dónde está la cinta" }
        say:
          A: I'm sorry. We will look for your suitcase. | Lo siento. Vamos a buscar su maleta.
          BC: I'm sorry about your suitcase. Let's fill in a report and track it down. | Siento lo de su maleta. Vamos a hacer un informe para localizarla.
      - id: describe
        title: Describe your suitcase | Describe tu maleta
        ask:
          A: What is your suitcase like? | ¿Cómo es su maleta?
          B: Could you describe the suitcase for me? | ¿Podría describirme la maleta?
          C: How would I pick it out from a hundred others? | ¿Cómo la distinguiría entre otras cien?
        again: And what does the suitcase look like? | ¿Y qué aspecto tiene la maleta?
        simple: What color is it? | ¿De qué color es?
        hint:
          A: It is big and blue. | Es grande y azul.
          BC: It's a large blue suitcase with four wheels. | Es una maleta grande y azul, con cuatro ruedas.
        slot: color
        accepts: [bagSize]
        when:
          - if: new=color/bagSize
          - { if: step=describe, match: <feature> | <feature> }
        ifYes: { say: "Go ahead. What color is it? | Adelante. ¿De qué color es?", wait: true }
      - id: delivery
        title: Ask when you will get it back | Pregunta cuándo la recibirás
        lead: Good news! We have found it. It missed the plane. | ¡Buenas noticias! La hemos encontrado. No subió al avión.
        ask:
          A: Do you have any questions? | ¿Tiene alguna pregunta?
          BC: Is there anything you'd like to know? | ¿Hay algo que quiera saber?
        again:
          - Any other questions? | ¿Alguna otra pregunta?
          - What else would you like to know? | ¿Qué más quiere saber?
        simple: Do you want to ask when it will arrive? | ¿Quiere preguntar cuándo llega?
        hint:
          A: When will my suitcase arrive? | ¿Cuándo llega mi maleta?
          BC: How long will it take to get it back? | ¿Cuánto tiempo tardará en llegarme?
        when:
          - { if: turn=question/request, match: <askDelivery> | <askDelivery>, unless: "close, open, bus, train, i bring | cierran, abren, autobús, tren, puedo traer/llevar" }
          - match: <want> it [back] (today/tomorrow/soon/by), please send/deliver | la necesito hoy/mañana/para, envíenla, mándenla
        say: It arrives tomorrow morning. We'll bring it to your address before noon, for free. | Llega mañana por la mañana. Se la llevamos gratis a su dirección antes del mediodía.
        ifNo: { say: "I haven't told you when it arrives. Just ask me. | No le he dicho cuándo llega. Pregúntemelo.", wait: true }
        pushback:
          ask: It lands tomorrow, but our couriers are swamped until Friday. Could you pick it up yourself? | Llega mañana, pero los mensajeros están desbordados hasta el viernes. ¿Podría venir usted a recogerla?
          simple: Can you come to the airport tomorrow? | ¿Puede venir mañana al aeropuerto?
          hint: I'm afraid not. The airline lost it, so it should deliver it. | Me temo que no. La perdió la aerolínea, así que debería entregármela.
          ifYes: That's kind, but you shouldn't have to. I'll send it by taxi tomorrow. | Es muy amable, pero no le corresponde. Se la mando mañana en taxi.
          otherwise: Fair enough. I'll send it by taxi tomorrow, at our expense. | Es justo. Se la mando mañana en taxi, por nuestra cuenta.
