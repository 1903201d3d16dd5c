formal: true
answersKeywords: true
about: >-
  airport, airline, boarding pass, baggage claim, lost [my] luggage/suitcase/baggage, miss+ [my/a/the] flight/connection/plane, flight [is/was/got] canceled/cancelled/delayed, canceled/cancelled/delayed flight, book+ a flight
  | aeropuerto, aerolínea, tarjeta de embarque, maleta/equipaje perdida/perdido, perder+ [el/la/mi] vuelo/conexión/maleta/equipaje/avión, vuelo cancelado/retrasado, reservar un vuelo
related: flight, plane, fly+, luggage, suitcase, passport, gate, check+ in, customs, seat | vuelo, avión, volar+, equipaje, maleta, pasaporte, embarque, facturar+, aduana, asiento
farewell:
  - Thank you for flying with us. Have a good trip! | Gracias por volar con nosotros. ¡Buen viaje!
  - I hope the rest of your day goes smoothly! | ¡Que le vaya muy bien el resto del día!

slots:
  - name: destination
    list: city
    cue: to/for [the] <city>, destination is <city>, <city> flight | a/para/hacia/hasta <city>, destino [es] <city>, perdí/perdido el/mi [vuelo] de <city>
    except: (been to/via/through/stop in/stopover in/layover in/change in/connection in) <city> | (escala en/conexión en/transbordo en/vía/pasando por) <city>
  - name: origin
    list: city
    cue: from [the] <city> | de/desde <city>
    except: (am from/via/through/in) <city> | (soy de/escala en/vía/por) <city>
  - name: seat
    cue: <seat> | <seat>
    except: (pocket/bag/passport/line/queue/suitcase) ... <seat>, <seat> pocket/of | (bolsillo/pasaporte/cola/de aquí en/más) [de] delante/adelante/atrás, ^ adelante
  - name: luggage
    cue: (i have/we have/check/checking/with) [in/got/just/only] <luggage>, ^ [i/we] <luggage> $ | tengo/tenemos/llevo/llevamos/traigo/facturar/documentar/con [solo] <luggage>, ^ <luggage> $
  - name: color
    cue: is ... <color>, <color> <bag>/one, and <color> | (es/<bag>) ... <color>
  - name: bagSize
    cue: is [a] <bagSize>, my <bagSize> | (es/mi <bag>/es una <bag>) <bagSize>
    except: <bagSize> problem/day/hotel/town | -
  - name: newFlight
    cue: <newFlight> flight/one, (<want>/book/put me on) [the] [flight/one] <newFlight>, ^ <newFlight> $ | (el [vuelo] de/<want>) [salir/volar/el] <newFlight>, ^ [mejor] <newFlight> $
    except: >-
      <newFlight> [flight/one] (has/stops/arrives/was), <newFlight> is too, (wait until/wait till/hotel/my/meant the/meeting/wedding) [is] <newFlight>
      | <newFlight> tiene/hace/llega/sale/tengo, <newFlight> es (muy/demasiado), (esperar hasta/esperar a/pasar/reunión/boda) [es] <newFlight>

lists:
  seat:
    - { id: window, say: a window seat | un asiento de ventanilla, match: "window [seat], look outside/out, see the view/clouds | ventanilla, ventana, ver (el paisaje/las nubes)" }
    - { id: aisle, say: an aisle seat | un asiento de pasillo, match: "aisle/isle/corridor [seat] | pasillo" }
    - { id: middle, say: a middle seat | un asiento central, match: "middle seat, in the middle | asiento central, en [el] medio" }
    - { id: legroom, say: a seat with extra legroom | un asiento con más espacio, match: "legroom, leg room, more space, exit row, emergency exit/row | más espacio, espacio para las piernas, salida de emergencia" }
    - { id: front, say: a seat near the front | un asiento en la parte delantera, match: "the front | delante, adelante, parte delantera", short: "front, near the door/exit | primeras filas, cerca de la puerta/salida" }
    - { id: back, say: a seat at the back | un asiento al fondo, match: "at/in the back | atrás, a el fondo", short: "back $, near the toilet/bathroom | detrás, cerca de el baño" }
    - { id: wing, say: a seat by the wing | un asiento junto al ala, match: "wing | el ala" }
    - { id: together, say: seats together | asientos juntos, match: "sit/seat together, (next to/sit with/beside) my <relative> | sentarnos/asientos/ir juntos/juntas, (a el lado de/junto a/sentarme con) mi <relative>", short: "together, side by side, with my <relative> | juntos, juntas, con mi <relative>" }
  luggage:
    - { id: cabin, say: hand luggage | equipaje de mano, match: "only/just [have] [a/my/one/this] [small] (backpack/carry on/hand luggage/hand baggage/cabin bag/handbag) | solo/solamente [tengo/llevo] [un/una/mi/esta/el] (mochila/equipaje de mano/maleta de mano/bolso)", short: "carry on, hand luggage, backpack | de mano, mochila" }
    - { id: one, say: one bag | una maleta, match: "a/one/this [<adjective>] bag/suitcase/luggage/baggage | una/un/esta/1 maleta/valija/equipaje", short: "one $, just/only [the/this] one | una/uno $, solo una/esta", tags: [checked] }
    - { id: two, say: two bags | dos maletas, match: "one big/large [one] and one small | una grande y una/otra pequeña", tags: [checked, several] }
    - { id: several, say: "{number} bags | {number} maletas", match: "<number:2-9> [<adjective>] bag/suitcase/luggage/baggage/piece/case | <number:2-9> maleta/valija/equipaje", short: "<number:2-9> $, ^ [yes] <number:2-4> | <number:2-9> $, ^ [sí] <number:2-4>", tags: [checked] }
  # Colors and sizes agree with "la maleta".
  color:
    - { say: black | negra, also: "- | negro" }
    - { say: blue | azul, also: navy | - }
    - { say: red | roja, also: "- | rojo" }
    - green | verde
    - { say: gray | gris, also: grey | - }
    - { say: white | blanca, also: "- | blanco" }
    - { say: brown | marrón, also: "- | color café" }
    - { say: yellow | amarilla, also: "- | amarillo" }
    - { say: pink | rosa, also: "- | rosada" }
    - { say: orange | naranja, also: "- | anaranjada" }
    - { say: silver | plateada, also: "- | plateado" }
    - { say: purple | morada, match: "purple $, purple one/bag/suitcase/with | morada, morado, violeta, lila" }
    - { say: dark red | de color rojo oscuro, match: "burgundy, maroon | burdeos, granate" }
  bagSize:
    - { say: large | grande, also: "big, huge | enorme" }
    - { say: medium | mediana, also: "- | mediano" }
    - { say: small | pequeña, also: "- | pequeño, chica" }
  newFlight:
    - { id: tonight, say: tonight at ten | esta noche a las diez, match: "tonight, today, evening, ten [o'clock], first/earlier/earliest | esta noche, hoy, la noche, las diez", short: "night, soon, sooner | primero, noche, antes" }
    - { id: tomorrow, say: tomorrow at eight | mañana a las ocho, match: "tomorrow [morning], eight [o'clock], direct | mañana, las ocho, directo", short: "morning, second, later | segundo" }

steps:
  passport:
    ask:
      A: Your passport, please? | ¿Su pasaporte, por favor?
      B: May I see your passport, please? | ¿Me permite su pasaporte, por favor?
      C: Could I have a quick look at your passport? | ¿Me deja echar un vistazo a su pasaporte?
    again: And do you have your passport there? | ¿Y tiene ahí su pasaporte?
    hint: Here is my passport. | Aquí tiene mi pasaporte.
    answeredBy: here/this is my passport | aquí tiene/está mi/el pasaporte
    replies:
      - match: lost, stolen, forgot, left it, expired, not have | perdí, perdido, robado, robaron, olvidé, dejé, caducado, vencido, no lo tengo
        say: &otherDocument Don't worry. We can try with another official document with a photo. | No se preocupe. Podemos intentarlo con otro documento oficial con foto.
      - match: not find, looking for, in my bag/backpack | no [lo] encuentro, buscando, en mi/la mochila/bolso
        unless: here, found | aquí, tome, encontré
        say: Take your time and look for it. | Búsquelo con calma.
        stay: true
        wait: true
      - match: id, identity, license | dni, cédula, identidad, carné
        say: Let me see. Yes, that document is fine. | A ver. Sí, ese documento sirve.
      - match: here, there you, this, my passport | aquí, tome, tenga, acá, este es, mi pasaporte
        if: no turn=request
        say: &passportOkay Thank you, I've found your booking. | Gracias, ya tengo su reserva.
    ifYes: *passportOkay
    ifNo: *otherDocument
    otherwise: Thank you. | Gracias.
  bags:
    ask:
      A: Do you have a suitcase to check? | ¿Tiene alguna maleta para facturar?
      B: Are you checking any bags today? | ¿Va a facturar equipaje?
      C: Is any of that luggage going in the hold? | ¿Va algo de ese equipaje en la bodega?
    again: And are you checking any luggage? | ¿Y va a facturar alguna maleta?
    hint: Yes, I have one suitcase. | Sí, tengo una maleta.
    slot: luggage
    answeredBy: no/not [have] [any] <bag> | (no tengo/no llevo/sin) <bag>
    ifYes: { say: "Please put your luggage on the scale. | Ponga el equipaje en la báscula, por favor.", set: luggage=one }
    ifNo: Only hand luggage, then. | Solo equipaje de mano, entonces.
  batteries:
    if: luggage=checked
    ask:
      A: Are there any batteries in your luggage? | ¿Hay alguna batería en su equipaje?
      BC: Have you packed any batteries, lighters or anything fragile? | ¿Ha metido baterías, mecheros o algo frágil?
    again: And are there any batteries inside? | ¿Y lleva alguna batería dentro?
    hint: No, only clothes. | No, solo ropa.
    answeredBy: only/just clothes, battery, fragile | solo ropa, batería, frágil
    replies:
      - match: in my (hand luggage/carry on/backpack/handbag/pocket), with me | en el/la/mi (equipaje de mano/mochila/bolso/bolsillo), conmigo, encima
        say: That's the right place for it. | Ahí es donde tiene que ir.
      - match: shaver, toothbrush, hair dryer, charger, aerosol, deodorant | maquinilla, cepillo, secador, cargador, aerosol, desodorante
        if: turn=statement/question
        unless: laptop, computer, power bank, lighter | portátil, ordenador, mechero
        say: That can stay in the suitcase. | Eso puede ir en la maleta.
      - match: laptop, computer, battery, power bank, lighter, camera, tablet, phone | portátil, ordenador, computadora, batería, pila, mechero, encendedor, cámara, tableta, móvil, celular
        say: That needs to travel in your hand luggage. | Eso tiene que ir en el equipaje de mano.
      - match: fragile, glass, bottle, wine | frágil, cristal, vidrio, botella, vino
        say: I'll put a fragile label on it. | Le pongo una etiqueta de frágil.
      - match: clothes, shoes, book, gift | ropa, zapatos, libro, regalo
        say: &bagChecked Then the suitcase is checked in. | Entonces la maleta queda facturada.
    ifYes: Please move that to your hand luggage. | Páselo al equipaje de mano, por favor.
    ifNo: *bagChecked
  flightChoice:
    if: offered
    ask:
      A: Do you want to fly tonight or tomorrow? | ¿Quiere volar esta noche o mañana?
      BC: Which suits you better, tonight or tomorrow? | ¿Qué le viene mejor, esta noche o mañana?
    again: So, shall I book tonight's flight or tomorrow's? | Entonces, ¿le reservo el de esta noche o el de mañana?
    hint: I prefer the flight tomorrow. | Prefiero el vuelo de mañana.
    slot: newFlight
    replies:
      - match: not wait, as soon as, tomorrow is too | no puedo esperar, cuanto antes, lo antes posible, mañana es muy/demasiado
        if: no new=newFlight
        say: Then I'll put you on tonight's flight, at ten. | Entonces le pongo en el de esta noche, a las diez.
        set: newFlight=tonight
    otherwise: { say: I understand. | Entiendo., stay: true }
  origin:
    ask:
      A: Where did you fly from? | ¿De dónde viene su vuelo?
      BC: Which city did your flight come from? | ¿De qué ciudad procedía su vuelo?
    again: And where did your trip start? | ¿Y dónde empezó su viaje?
    hint: I came from London. | Vengo de Londres.
    slot: origin
    replies:
      - { if: new=origin, say: "The flight from {origin}, I have it here. | El vuelo de {origin}, aquí lo tengo." }
    otherwise: Thank you, I'll look up the flight. | Gracias, busco el vuelo.
  contents:
    ask:
      A: What is in the suitcase? | ¿Qué hay en la maleta?
      BC: What's inside, in case we need to identify it? | ¿Qué lleva dentro, por si hay que identificarla?
    again: And what did you pack in it? | ¿Y qué metió en ella?
    hint: My clothes and some gifts. | Mi ropa y unos regalos.
    answeredBy: inside, in it/there, my clothes/medicine/medication | dentro, adentro, mi ropa/medicina/medicamento
    replies:
      - match: <medicine> | <medicine>
        say: Because of the medicine, I'm marking it as urgent. The airport pharmacy can help you today. | Por la medicación, la marco como urgente. La farmacia del aeropuerto puede ayudarle hoy.
      - match: laptop, computer, camera, jewelry, money, document, key, passport, expensive, valuable | llave, pasaporte, portátil, ordenador, computadora, cámara, joya, dinero, documento, valor
        say: I'll note that there are valuables inside. | Anoto que contiene objetos de valor.
      - match: gift, present, souvenir | regalo, recuerdo
        say: We'll do our best to get those gifts back to you. | Haremos lo posible por devolverle esos regalos.
      - match: clothes, shoes, dress, suit, shirt | ropa, zapatos, vestido, traje, camisa
        say: If you have to buy clothes today, keep the receipts. | Si tiene que comprar ropa hoy, guarde los recibos.
    otherwise: I'll add that to the report. | Lo añado al informe.
  address:
    ask:
      A: Where are you staying? | ¿Dónde se aloja?
      BC: Where will you be staying over the next few days? | ¿Dónde se va a alojar estos días?
    again: And what is your address here? | ¿Y cuál es su dirección aquí?
    hint: At the Hotel Mirador. | En el Hotel Mirador.
    answeredBy: hotel, staying, my address | hotel, me alojo/quedo/hospedo, mi dirección
    replies:
      - { match: "not know/remember/have the/my/an address, not know yet | no sé/recuerdo/tengo la dirección, todavía/aún no lo sé", say: &addressLater "You can give us the address later by phone. | Puede darnos la dirección más tarde, por teléfono." }
      - { match: "hotel, hostel | hotel, hostal", say: Good. The front desk can receive it for you. | Bien. En recepción pueden recogerla por usted. }
      - { match: "<relative>, home, house, apartment, airbnb, street | <relative>, casa, apartamento, piso, calle", say: We'll call you to confirm the address. | Le llamaremos para confirmar la dirección. }
      - { if: answer=unsure, say: *addressLater }
    otherwise: I'll add that to the report. | Lo añado al informe.
  lastRequest:
    ask:
      AB: Can I help you with anything else? | ¿Puedo ayudarle en algo más?
      C: Is there anything else I can sort out for you? | ¿Hay algo más que pueda resolverle?
    again:
      - Anything else? | ¿Algo más?
      - Do you need anything else? | ¿Necesita alguna otra cosa?
    hint: No, that's all, thank you. | No, eso es todo, gracias.
    answeredBy: that is all/everything, nothing else | es todo, nada más
    ifNo: Very good. | Muy bien.
