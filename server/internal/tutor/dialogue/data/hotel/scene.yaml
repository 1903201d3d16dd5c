formal: true
answersKeywords: true
about: >-
  hotel, hostel, motel, resort, guesthouse, bed and breakfast, front desk, room service, book+ a room
  | hotel, hostal, albergue, pensión, servicio de habitaciones, reservar+ una habitación
related: room, reception, receptionist, reservation, check+ in/out, night, towel, minibar | habitación, recepción, recepcionista, reserva, noche, toalla, minibar, alojamiento
farewell:
  - Thank you for choosing the Hotel Mirador! | ¡Gracias por elegir el Hotel Mirador!
  - It was a pleasure to help you. Take care! | Ha sido un placer atenderle. ¡Cuídese!

slots:
  - name: room
    cue: <room> | <room>
    echo: "{room} | {room}"
  - name: nights
    cue: for/stay/staying [for] <nights>, room/booked/reserved <nights>, ^ <nights> $ | para/por/quedo/quedamos/quedarme/quedarnos/quedaré/estar/estaré/son/serán <nights>, ^ <nights> $
    echo: for {nights} | para {nights}
  - name: guests
    list: people
    cue: for <people>, ^ <people> $ | para <people>, ^ <people> $
    echo: for {guests} | para {guests}
  - name: supply
    many: true
    cue: (<want>/<canI>/<canYou>/bring/send) ... <supply>, more/extra/another/clean/fresh/new <supply> | (<want>/<canI>/<canYou>/traer+/subir+/mandar+/enviar+/da) ... <supply>, más/otro/otra <supply>, <supply> más/extra/limpia
    except: (get/fetch/find/look for) my <supply> | buscar/recoger/coger mi <supply>
  - name: payment
    cue: pay+/charge/put ... <payment>, by/with/in [a/my] <payment>, here is my <payment>, ^ <payment> $ | pagar+ ... <payment>, con/en <payment>, ^ <payment> $
  - name: destination
    cue: taxi/cab ... <destination> | taxi ... <destination>
  - name: pickup
    list: time
    cue: taxi/cab ... <time> | taxi ... <time>
    except: <departureTime> | <departureTime>

lists:
  room:
    - { say: a single room | una habitación individual, also: "a single, single bed | habitación/cuarto sencilla/sencillo/individual/simple, una individual/sencilla", short: "single | individual, sencilla", price: 70 }
    - { say: a double room | una habitación doble, also: "a double, double/king/queen/big [size] bed | cuarto doble, una doble, cama (doble/grande/matrimonial/de matrimonio)", short: "double | doble, matrimonial", price: 95 }
    - { say: a room with two beds | una habitación con dos camas, also: "twin [room/bed], (two/separate/two single) beds | dos camas, camas separadas", price: 95 }
    - { say: a family room | una habitación familiar, also: "triple [room] | [habitación] triple", price: 130 }
    - { say: a suite | una suite, price: 180 }
  nights:
    - { say: one night | una noche, match: "a/one night, just/only [for] tonight $, until/till tomorrow | una/1/uno/un noche, solo [por/para] esta noche, hasta mañana", short: "one $, tonight, one day, just/only today | una/uno $, esta noche, un día, solo hoy" }
    - { say: two nights | dos noches, match: "[just/only] tonight/today and tomorrow | [solo] (hoy/esta noche) y mañana" }
    - { id: nights, say: "{number} nights | {number} noches", match: <number:2-60> night | <number:2-60> noche, short: "<number:2-60> $, ^ <number:2-60> maybe/or | <number:2-60> $, ^ <number:2-60> quizás/o" }
    - { id: days, say: "{number} days | {number} días", match: <number:2-60> day | <number:2-60> día }
    - { say: one week | una semana, match: "a/one [whole] week | una/1 semana, toda la semana" }
    - { id: weeks, say: "{number} weeks | {number} semanas" }
    - { say: a few nights | unas noches, match: <several> days/nights | <several> días/noches }
    - { say: the weekend | el fin de semana, match: the/this weekend | el/este (fin de semana/finde) }
    - { say: one month | un mes, match: a/one month | un mes }
  supply:
    - a towel | una toalla
    - a pillow | una almohada
    - { say: a blanket | una manta, also: "duvet, comforter | cobija, frazada, edredón" }
    - { say: clean sheets | sábanas limpias, also: "sheet, bedding | sábana" }
    - soap | jabón
    - shampoo | champú
    - { say: shower gel | gel de ducha, also: body wash | gel }
    - { say: toilet paper | papel higiénico, also: "toilet roll | papel [de baño]" }
    - a toothbrush | un cepillo de dientes
    - { say: toothpaste | pasta de dientes, also: "- | pasta dental, dentífrico" }
    - { say: a hair dryer | un secador, also: "hairdryer, dryer | secador/secadora de pelo" }
    - an iron | una plancha
    - { say: a bathrobe | un albornoz, also: robe | bata }
    - { say: slippers | zapatillas, also: "- | pantuflas" }
    - { say: a hanger | una percha, also: "- | gancho" }
    - { say: a bottle of water | una botella de agua, plural: bottles of water | botellas de agua, also: "some/drinking/bottled water | agua mineral, un poco de agua" }
    - a charger | un cargador
    - { say: an adapter | un adaptador, also: adaptor | - }
    - { say: a crib | una cuna, also: "cot, baby bed | -" }
    - { say: a heater | un calefactor, match: "a/an [extra/electric] heater | calefactor, estufa" }
    - a fan | un ventilador
    - { say: a kettle | un hervidor, also: "- | tetera" }
    - { say: earplugs | tapones, also: ear plugs | - }
    - { say: a razor | una maquinilla, also: "- | cuchilla, rastrillo" }
  fixture:
    - { say: the shower | la ducha, also: "- | regadera" }
    - { say: the air conditioning | el aire acondicionado, also: "air conditioner/condition/con, ac, aircon | aire, climatizador" }
    - { say: the heating | la calefacción, also: "heater, radiator, heat | radiador, calentador" }
    - { say: the television | la televisión, also: "tv | tele, televisor, tv" }
    - { say: the remote control | el mando, also: remote | control remoto }
    - { say: the toilet | el inodoro, also: "- | váter, retrete, cisterna, baño" }
    - { say: the sink | el lavabo, also: "tap, faucet | grifo, lavamanos" }
    - { say: the light | la luz, also: "lamp, bulb, electricity | luces, lámpara, bombilla, foco" }
    - the window | la ventana
    - { say: the door | la puerta, also: lock | cerradura }
    - { say: the fridge | la nevera, also: "refrigerator | frigorífico, refrigerador, heladera" }
    - { say: the safe | la caja fuerte, match: the/my safe | caja fuerte }
    - { say: the outlet | el enchufe, also: "socket, plug | -" }
    - { say: the phone | el teléfono, match: "the phone, telephone | el teléfono" }
    - { say: the elevator | el ascensor, also: lift | elevador }
    - the bed | la cama
  payment:
    - { id: card, say: by card | con tarjeta, match: "[credit/debit] card, visa, mastercard, amex, american express, credit, debit | tarjeta [de crédito/de débito], visa" }
    - { id: cash, say: in cash | en efectivo, match: "cash | efectivo, metálico" }
    - { id: phone, say: with your phone | con el móvil, match: "apple/google pay, phone | móvil, celular" }
  destination:
    - { say: the airport | el aeropuerto, price: 30, texts: { ride: twenty-five minutes | veinticinco minutos } }
    - { say: the station | la estación, also: "train/bus/railway station | terminal de autobuses", price: 10, texts: { ride: ten minutes | diez minutos } }
    - { say: the city center | el centro, also: "center, centre, downtown, old town | casco antiguo", price: 7, texts: { ride: five minutes | cinco minutos } }
    - { say: the convention center | el palacio de congresos, also: "congress/conference/exhibition/convention center/centre/hall | centro de congresos/convenciones, feria", price: 12, texts: { ride: fifteen minutes | quince minutos } }
    - { say: the mall | el centro comercial, also: shopping center/centre | -, price: 10, texts: { ride: ten minutes | diez minutos } }
    - { say: the stadium | el estadio, price: 12, texts: { ride: fifteen minutes | quince minutos } }
    - { say: the university | la universidad, price: 10, texts: { ride: ten minutes | diez minutos } }
    - { say: the beach | la playa, price: 12, texts: { ride: fifteen minutes | quince minutos } }
    - { say: the port | el puerto, also: harbor | -, price: 12, texts: { ride: fifteen minutes | quince minutos } }

steps:
  name:
    ask:
      A: What is your name, please? | ¿Cómo se llama, por favor?
      B: Could I have your name, please? | ¿Me dice su nombre, por favor?
      C: And what name shall I put in the system? | ¿Y qué nombre pongo en el sistema?
    again: And your name, please? | ¿Y su nombre, por favor?
    hint: My name is Alex Martin. | Me llamo Alex Martín.
    slot: learnerName
    answeredBy: name/surname is, under <word>, name of, i am mister/mr/mrs/miss/ms/doctor | nombre de, apellido, me llamo, mi nombre, soy el/la señor/señora
    replies:
      - { if: "new=learnerName, booked", say: &found "Thank you, here is your reservation. | Gracias, aquí está su reserva." }
      - { match: "name, surname, under | nombre, apellido, llamo, soy", if: booked, say: *found }
      - { if: new=learnerName, say: "Thank you, {learnerName}. | Gracias, {learnerName}." }
    otherwise: Thank you, I've made a note of it. | Gracias, tomo nota.
  roomType:
    if: no booked
    ask:
      A: A single room or a double room? | ¿Una habitación individual o doble?
      BC: Would you prefer a single, a double or a suite? | ¿Prefiere una individual, una doble o una suite?
    again: So, which room would you like, single or double? | Entonces, ¿qué habitación quiere, individual o doble?
    hint: A double room, please. | Una habitación doble, por favor.
    slot: room
    replies:
      - match: cheap, cheaper, cheapest, just/only [for] me, alone, for one | barata, económica, solo yo, solo para mí, una persona
        if: no new=room
        say: A single room, then, at seventy euros a night. | Entonces una individual, a setenta euros la noche.
        set: room=single_room
      - match: three/four of us, (we are/for) three/four, children, kids | (somos/para) tres/cuatro, niños, hijos
        if: no new=room, no new=nights
        say: A family room, then. | Entonces una habitación familiar.
        set: room=family_room
      - match: for two, two people, two of us, my wife/husband/partner | para dos, somos dos, mi mujer/esposa/marido/esposo/pareja
        if: no new=room, no new=nights
        say: A double room, then. | Entonces una habitación doble.
        set: room=double_room
      - if: new=room
        say: Very good, {room} at {room.price} a night. | Muy bien, {room} a {room.price} la noche.
  document:
    ask:
      A: Can I see your passport, please? | ¿Me deja su pasaporte, por favor?
      B: May I see your passport or identity card? | ¿Me permite su pasaporte o documento de identidad?
      C: Could I trouble you for your passport? It's just a formality. | ¿Sería tan amable de dejarme su pasaporte? Es un mero trámite.
    again: And do you have your passport there? | ¿Y tiene ahí su pasaporte?
    hint: Yes, here is my passport. | Sí, aquí tiene mi pasaporte.
    answeredBy: (here/this) is my passport/id | aquí tiene/está mi/el pasaporte/dni/documento
    replies:
      - match: here (you are/you go/it is/is), there you, found it | aquí, tome, tenga, lo encontré
        if: no turn=request
        unless: license, licence, id | carné, carnet, licencia, dni, no lo tengo
        say: &documentOkay Thank you, everything is in order. | Gracias, todo está en orden.
      - match: in my backpack/pocket/handbag, looking for it | en el/la/mi mochila/bolso/bolsillo, lo busco, buscándolo
        say: Take your time and look for it. | Búsquelo con calma.
        stay: true
        wait: true
      - match: lost, stolen, not find/have, forgot, left, in the/my car/taxi/suitcase/bag, my <relative> has | perdí, perdido, robado, robaron, no [lo] encuentro/tengo, olvidé, dejé, en el/la/mi coche/carro/taxi/maleta, tiene mi <relative>
        unless: here $, here it is, here you are/go, one moment/second | aquí está/tiene, un momento/segundo
        say: &showLater Don't worry. Any document with a photo will do, and you can bring it later. | No se preocupe. Sirve cualquier documento con foto, y puede traerlo más tarde.
      - match: license, licence, id, identity | carné, carnet, licencia, dni, cédula, identidad
        say: Yes, that will do. Thank you. | Sí, con eso basta. Gracias.
      - { match: here | acá, if: no turn=request, say: *documentOkay }
    ifYes: *documentOkay
    ifNo: *showLater
    otherwise: Thank you. | Gracias.
  luggage:
    ask:
      A: Do you need help with your bags? | ¿Necesita ayuda con las maletas?
      BC: Would you like a hand with your luggage? | ¿Quiere que le echemos una mano con el equipaje?
    again: And shall we take your bags up? | ¿Y le subimos las maletas?
    hint: Yes, please. They are heavy. | Sí, por favor. Pesan mucho.
    answeredBy: help/carry ... <bags> | ayuda/ayudar/ayudarme/subir ... <bags>
    replies:
      - match: only, just, manage, myself, small, light | solo, puedo, pequeña, mochila
        if: no answer=yes
        unless: big, heavy | grande, pesada
        say: &ownBags As you wish. | Como prefiera.
      - match: heavy, a lot of, many, big one, in the car | pesan, pesa, pesada, muchas, la grande, en el coche
        if: no answer=no
        say: &porter My colleague Pablo will take them up. | Mi compañero Pablo se las sube.
    ifYes: *porter
    ifNo: *ownBags
  roomNumber:
    ask:
      A: What is your room number? | ¿Cuál es su número de habitación?
      BC: Could you remind me of your room number? | ¿Me recuerda su número de habitación?
    again: And which room is it? | ¿Y qué habitación es?
    hint: It's room twelve. | Es la habitación doce.
    ifYes: { say: "Which number is it? | ¿Qué número es?", stay: true, wait: true }
    answeredBy: room [number] [is] <number>, am in <number>, (out of/from/in/leaving/key for/key to) <number:100-999> | habitación/cuarto [es] [la/el] [número] <number:2-9999>, en/de la <number:2-9999>
    replies:
      - match: forgot, not remember/know | olvidé, olvidado, no [me/lo] acuerdo/recuerdo/sé
        say: No problem, I'll look it up. | No pasa nada, lo busco yo.
      - match: <number> <number> | <number> <number>
        say: Thank you, I have your room on the screen. | Gracias, ya tengo su habitación en pantalla.
      - match: <number> $, (room/number/it is/in/^) <number> | <number> $, (habitación/la/el/^) <number>
        if: turn=statement/question
        unless: <departureTime> | <departureTime>
        say: Room {number}, thank you. | Habitación {number}, gracias.
  stayOpinion:
    ask:
      A: Did you like the hotel? | ¿Le ha gustado el hotel?
      B: Did you enjoy your stay? | ¿Ha disfrutado de su estancia?
      C: I trust everything was to your liking? | ¿Ha estado todo a su gusto?
    again: And was everything all right during your stay? | ¿Y ha ido todo bien durante su estancia?
    hint: Yes, everything was very good. | Sí, todo ha estado muy bien.
    answeredBy: <praise>, <roomProblem> | <praise>, <roomProblem>
    replies:
      - match: <noise> | <noise>
        say: I'm sorry about the noise. Next time we'll give you a quieter room. | Siento lo del ruido. La próxima vez le daremos una habitación más tranquila.
      - match: <roomProblem>, but, although, though, except, apart from, only thing, bad, terrible, awful, not [very/so] good/great, so so | <roomProblem>, pero, aunque, salvo, excepto, lo único, mal, mala, fatal, regular, más o menos
        unless: not bad, no problem, bill, charge+, invoice | nada mal, ningún problema, sin problema, factura, cargo, cobrar+
        say: &sorryStay I'm sorry it wasn't perfect. I'll tell the manager. | Siento que no haya sido perfecto. Se lo diré a la directora.
      - match: good, great, nice, lovely, perfect, wonderful, excellent, fine, alright, all right, okay, amazing, comfortable, loved, liked, delicious, fantastic, beautiful, enjoyed | ^ mucho, ^ muchísimo, increíble, riquísimo, delicioso, fantástico, precioso, preciosa, bien, buena, estupendo, fenomenal, maravilloso, amable, genial, perfecto, perfecta, excelente, encantado, encantó, cómoda, bonito, gustó
        say: &gladStay I'm so glad you enjoyed it. | Me alegro mucho de que le haya gustado.
    ifYes: *gladStay
    ifNo: *sorryStay
    otherwise: Thank you for telling me. | Gracias por decírmelo.
  pay:
    ask:
      A: Cash or card? | ¿En efectivo o con tarjeta?
      B: How would you like to pay? | ¿Cómo prefiere pagar?
      C: How would you like to settle the bill? | ¿Cómo desea abonar la factura?
    again: And will you pay in cash or by card? | ¿Y paga en efectivo o con tarjeta?
    hint: By card, please. | Con tarjeta, por favor.
    slot: payment
    answeredBy: <prepaid> | <prepaid>
  taxiDestination:
    if: taxi
    ask: Where should the taxi take you? | ¿Adónde tiene que llevarle el taxi?
    hint: To the airport, please. | Al aeropuerto, por favor.
    slot: destination
    answeredBy: my/our flight/plane | mi/nuestro vuelo/avión
    replies:
      - if: new=destination
        unless: <howLong> | <howLong>
        say: It's about {destination.ride} to {destination}. | Hasta {destination} son unos {destination.ride}.
      - { if: new=destination, say: Very good. | Muy bien. }
      - { match: "flight, plane | vuelo, avión", say: "To the airport, then. | Al aeropuerto, entonces.", set: destination=airport }
    otherwise: You can give the driver the exact address. | Puede darle la dirección exacta al conductor.
  taxiTime:
    if: taxi
    ask: What time do you want the taxi? | ¿A qué hora quiere el taxi?
    hint: At eleven, please. | A las once, por favor.
    slot: pickup
    answeredBy: (taxi/cab/<orderOne>) & (now/right away/as soon/in <duration>), <orderOne> for/at | (taxi/<orderOne>) & (ahora/cuanto antes/en <duration>/dentro de), <orderOne> para las
    replies:
      - if: new=pickup
        unless: flight, train, plane | vuelo, tren, avión
        say: It will be at the door {pickup}. | Estará en la puerta {pickup}.
      - match: <duration> | <duration>
        say: It will be at the door in {duration}. | Estará en la puerta dentro de {duration}.
      - match: now, right away, soon, immediately, asap | ahora, ahorita, ya, antes, pronto
        say: It will be here in five minutes. | Estará aquí en cinco minutos.
      - match: flight, train, plane | vuelo, tren, avión
        say: Then I'll book it so that you arrive with time to spare. | Entonces lo pido para que llegue con tiempo de sobra.
  wakeTime:
    ask: What time shall we call you? | ¿A qué hora le llamamos?
    hint: At seven, please. | A las siete, por favor.
    replies:
      - { match: <time> | <time>, say: "We'll call you {time}. | Le llamaremos {time}." }
      - { match: <clock> | <clock>, say: "We'll call you at {clock}. | Le llamaremos a {clock}." }
  offerTaxi:
    if: no taxi, mission=check_out
    ask: Shall I call you a taxi? | ¿Le pido un taxi?
    hint: Yes, I need a taxi. | Sí, necesito un taxi.
    ifYes: { say: "I'll book it for you. | Yo se lo reservo.", set: taxi, then: taxiTime }
    ifNo: As you prefer. | Como prefiera.
  lastRequest:
    ask:
      AB: Can I do anything else for you? | ¿Puedo hacer algo más por usted?
      C: Will there be anything else? | ¿Se le ofrece alguna otra cosa?
    again:
      - Anything else? | ¿Algo más?
      - Do you need anything else? | ¿Necesita alguna otra cosa?
    hint: No, that's all, thank you. | No, eso es todo, gracias.
    answeredBy: that is all/everything, nothing else | es todo, nada más
    ifNo: Very good. | Muy bien.
