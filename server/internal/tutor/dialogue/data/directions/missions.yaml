classes:
  askWay: >-
    <whereIs>, how [do/can] [i/we] [can/to] get/go/arrive/reach, way to, directions, find, <want> (go/get/visit/see), is/are there, nearest, closest
    | <whereIs>, cómo [puedo/podemos] llegar/ir/llegamos, camino a, para ir/llegar, encontrar+, <want> ir/llegar/visitar/ver, hay, más cercano/cercana
  askRoute: >-
    where is/are <word>, how [do/can] [i/we] [can/to] get/go to, way to, directions to, looking for <word>, <want> go/get to
    | dónde está/queda/están <word>, cómo [puedo/se] llegar/llego/llega/ir/voy/va a, para ir/llegar a, busco/buscando <word>, <want> ir/llegar a
  # These have answers without a route.
  amenity: toilet, restroom, bathroom, restaurant, cafe, bar, taxi, parking, eat, is it/that, are you, your | baño, aseo, restaurante, cafetería, bar, taxi, aparcamiento, comer, usted, eso
  askDistance: >-
    how far/long, how many minutes/blocks/meters/kilometers, how much time, far, is it/that near/close, <canI> [go] walk/walking, walking distance, a long walk/way, on/by foot, walkable, better off walking
    | lejos, a cuánto queda/está/estamos, está/queda/es/pilla [muy] cerca, cuánto [tiempo] [se] [va a] tarda/tardo/tardaré/tardar/toma/demora, cuánto tiempo, cuántos minutos/metros/kilómetros, cuántas cuadras, distancia, a pie, andando, caminando, <canI> caminar
  turnLeft: left | izquierda
  turnRight: (turn/go/then/the/my/a/and/take/to/bridge/square/corner/light/roundabout/fountain) right, right at/after | derecha
  askTurn: left or right, right or left, where ... turn | izquierda o, derecha o, dónde ... giro/girar/doblo/doblar
  lost: >-
    <iAm> [<very>/completely] lost, got/get lost, i lost $, wrong bus/way/direction/line/stop, missed my/the stop, not know where i/we, where am i, where are we, not my/the stop, not the right bus, fell/fallen/fall/was asleep, dozed/nodded off, i slept/sleep, was sleeping, not notice/realize, not paying attention, mistake
    | perdido, perdida, me perdí, nos perdimos, equivocar+, equivocado, equivocada, incorrecto, [me] pasé/pasado [de/la/mi] parada, no sé dónde, dónde estoy/estamos, no es mi parada, no me [he] di/dado cuenta, me [he] dormí/dormido/despistado/despisté/confundido/confundí, quedé/quedado dormido/dormida, error
  askLine: >-
    which/what bus/line/number/train/metro/one [do i/should i/can i], how [do/can] [i/we] [can/to] get/go/return, (is there/<want>) a/another bus, what do/should/can i do/take, bus go/goes to
    | qué/cuál [es el] autobús/bus/línea/número/camión/colectivo/guagua/metro, cómo [puedo/podemos/se] llego/llegar/llega/ir/voy/vuelvo/volver/regreso, hay un/otro/algún autobús/bus, qué [puedo/debo/tengo que] hago/hacer/tomar/coger, autobús va, cuál (tomo/cojo/es/tengo/debo)
  askFare: >-
    <howMuch>, fare, (buy/need/get/use/another/new/same) ... ticket, ticket ... valid/work/good/okay/accepted/enough/cover/count/expire+, pay, not ... pay, for free, is it free, buy ... new/another one, (use/keep) (this/the same/my old) one
    | <howMuch>, tarifa, (comprar+/necesito/usar/otro/nuevo/mismo/sirve/vale) ... <ticket>, <ticket> ... válido/sirve/vale/valiendo/caduca/funciona/bueno/bien, pagar+, cobrar+, no ... pagar/cobrar, es gratis, comprar/sacar otro, me sirve/vale (este/el mismo/el mío)
  ticket: ticket | billete, boleto, pasaje, ticket, tiquete
  askDeparture: >-
    what time, when, timetable, schedule, next/first/last/earlier/later train, platform, track | qué hora, cuándo, horario, próximo/siguiente/primer/último tren, andén, vía, plataforma

missions:
  - id: find_the_way
    title: Finding the museum | En busca del museo
    situation: Your phone is dead. You ask Luna, a city guide, for the way. | Tu móvil no tiene batería. Le preguntas el camino a Luna, una guía de la ciudad.
    picture: world-map
    about: directions, way, street, museum, map, tourist | direcciones, indicaciones, llegar, calle, museo, mapa, turismo
    greeting:
      A: Hello! I am a city guide. | ¡Hola! Soy guía de la ciudad.
      B: Hello! I'm a city guide, and I see you're reading the street signs. | ¡Hola! Soy guía de la ciudad, y veo que está mirando los letreros.
      C: Hello there! These old streets are a maze, even for us guides. | ¡Hola! Estas callejuelas son un laberinto, hasta para los guías.
    plan: [way, confirm, distance, map, lastRequest]
    closing: Enjoy your visit! | ¡Disfrute de la visita!
    goals:
      - id: way
        title: Ask the way | Pregunta cómo llegar
        ask:
          A: How can I help you? | ¿En qué puedo ayudarle?
          B: What are you looking for? | ¿Qué está buscando?
          C: Where are you trying to get to? | ¿Adónde intenta llegar?
        again: So, where would you like to go? | Dígame, ¿adónde quiere ir?
        simple: The museum, the station or the park? | ¿El museo, la estación o el parque?
        hint:
          A: Where is the museum? | ¿Dónde está el museo?
          B: Excuse me, how do I get to the museum? | Perdone, ¿cómo se llega al museo?
          C: Could you tell me the quickest way to the museum? | ¿Sabría decirme por dónde se va al museo?
        slot: place
        when:
          - if: new=place
          - match: <askWay> & <place> | <askWay> & <place>
          - { match: <askRoute> | <askRoute>, unless: <amenity> | <amenity> }
      - id: confirm
        title: Check the directions | Confirma las indicaciones
        if: place=left/right
        ask:
          A: Now you. Which way do you go? | Ahora usted. ¿Por dónde tiene que ir?
          B: Just to be sure, which way will you go? | Para asegurarnos, ¿por dónde va a ir?
          C: Would you run that back to me, so I know it made sense? | ¿Me lo repite, para ver si me he explicado bien?
        again: So, which way will you go to {place}? | Entonces, ¿por dónde irá a {place}?
        simple: Straight, and then left or right? | ¿Recto y luego a la izquierda o a la derecha?
        hint:
          A: I go straight. And where do I turn? | Sigo recto. ¿Y dónde giro?
          BC: First I go straight ahead. And then where do I turn? | Primero sigo todo recto. ¿Y luego dónde giro?
        when:
          - { if: place=left, match: <turnLeft> | <turnLeft> }
          - { if: place=right, match: <turnRight> | <turnRight> }
          - match: <askTurn> | <askTurn>
        ifYes: { say: "Tell me the way, then. | Dígame el camino, entonces.", wait: true }
        replies:
          - { if: "answer=no/unsure, no turn=question", say: "It's straight ahead, and then {place.turn}. | Es todo recto, y luego {place.turn}.", stay: true }
      - id: distance
        title: Ask how far it is | Pregunta si está lejos
        if: place
        ask:
          A: Do you have another question? | ¿Tiene otra pregunta?
          B: Anything else you'd like to know before you set off? | ¿Quiere saber algo más antes de irse?
          C: Anything else I can clear up before you get going? | ¿Le aclaro algo más antes de que se ponga en marcha?
        again: What else would you like to know? | ¿Qué más quiere saber?
        simple: Do you want to ask if it is far? | ¿Quiere preguntar si está lejos?
        hint:
          A: Is it far? | ¿Está lejos?
          BC: How long does it take on foot? | ¿Cuánto se tarda a pie?
        when:
          - { match: <askDistance> | <askDistance>, unless: "have you | lleva, vive" }
        ifNo: { say: "I haven't told you how far it is. Just ask me. | No le he dicho si está lejos. Pregúntemelo.", wait: true }
        pushback:
          if: place=left/right
          ask: Normally it's {place.walk}, but a parade has blocked the street. Couldn't you leave it for tomorrow? | Normalmente son {place.walk}, pero un desfile ha cortado la calle. ¿No podría dejarlo para mañana?
          simple: The street is closed. Can you go tomorrow? | La calle está cortada. ¿Puede ir mañana?
          hint: It's my last day here. Surely there's a way around? | Es mi último día aquí. ¿No habrá alguna alternativa?
          ifYes: Good. It will be much quieter in the morning. | Bien. Por la mañana estará todo mucho más tranquilo.
          otherwise: Then take the alley behind the kiosk. It's a shortcut that few people know. | Entonces tome el callejón de detrás del quiosco. Es un atajo que pocos conocen.

  - id: train_ticket
    title: A train to Seville | Un tren a Sevilla
    situation: You are at the ticket office, planning a weekend away. | Estás en la taquilla y quieres pasar el fin de semana fuera.
    picture: high-speed-train
    about: ticket, train, station | <ticket>, tren, estación, taquilla
    greeting:
      A: Good morning! This is the ticket office. | ¡Buenos días! Esta es la taquilla.
      B: Next, please! Good morning. | ¡El siguiente, por favor! Buenos días.
      C: Good morning! The machines are on the blink, so you're stuck with me. | ¡Buenos días! Las máquinas están averiadas, así que le toca conmigo.
    plan: [ticket, day, trip, returnDay, seat, departure, pay, lastRequest]
    closing: Here is your ticket. Keep it until the end of the trip. | Aquí tiene su billete. Guárdelo hasta el final del viaje.
    goals:
      - id: ticket
        title: Ask for a ticket | Pide un billete
        ask:
          A: Where do you want to go? | ¿Adónde quiere ir?
          B: Where are you traveling to? | ¿Adónde viaja?
          C: Where are you headed? | ¿Cuál es su destino?
        again: And which city are you going to? | ¿Y a qué ciudad va?
        simple: To Seville, Madrid or Barcelona? | ¿A Sevilla, a Madrid o a Barcelona?
        hint:
          A: A ticket to Seville, please. | Un billete a Sevilla, por favor.
          BC: I'd like a ticket to Seville, please. | Quería un billete para Sevilla, por favor.
        slot: city
        when:
          - if: new=city
          - { if: step=ticket, match: to <name> | a/para <name> }
          - match: to <city>, (<ticket>/go/train/travel/^) to <name> | a/para <city>, (<ticket>/ir/tren/viajar/^) a/para <name>
        replies:
          - { match: to <name> | a/para <name>, if: no new=city, say: "Yes, there are still seats on that route. | Sí, quedan plazas en ese trayecto." }
      - id: trip
        title: Say one way or round trip | Di si es de ida o de ida y vuelta
        ask:
          A: One way or round trip? | ¿Solo ida o ida y vuelta?
          B: Is that one way, or a round trip? | ¿Lo quiere solo de ida o de ida y vuelta?
          C: Just the outward leg, or shall I make it a round trip? | ¿Solo la ida, o le cierro también la vuelta?
        again: And is it one way or round trip? | ¿Y es solo de ida o de ida y vuelta?
        simple: One way or round trip? | ¿Solo ida o ida y vuelta?
        hint:
          A: Round trip, please. | Ida y vuelta, por favor.
          BC: A round trip, please, for the weekend. | De ida y vuelta, por favor, para el fin de semana.
        slot: trip
        when:
          - if: new=trip
        replies:
          - match: not know/sure when | no sé cuándo
            if: no new=trip, turn=statement/question
            say: With a round trip, I can leave the return open. | Con ida y vuelta puedo dejarle la vuelta abierta.
            stay: true
        pushback:
          ask: Standard class is sold out, I'm afraid. Could you stretch to first class, for thirty euros more? | Me temo que la clase turista está agotada. ¿Se animaría con primera, por treinta euros más?
          simple: Only first class is left. Is that okay? | Solo queda primera clase. ¿Le parece bien?
          hint: That's over my budget. Could you check for cancellations? | Se me sale del presupuesto. ¿Podría mirar si hay alguna cancelación?
          ifYes: First class it is. Lunch is included. | Pues en primera. La comida va incluida.
          otherwise: Hold on, a standard seat has just come free. It's yours. | Espere, acaba de quedar libre una plaza en turista. Es suya.
      - id: departure
        title: Ask about the time or the platform | Pregunta por la hora o el andén
        ask:
          A: Do you have any questions about the train? | ¿Tiene alguna pregunta sobre el tren?
          BC: Is there anything you'd like to know about the train? | ¿Quiere saber algo sobre el tren?
        again: What else would you like to know? | ¿Qué más quiere saber?
        simple: Do you want to ask what time it leaves? | ¿Quiere preguntar a qué hora sale?
        hint:
          A: What time does the train leave? | ¿A qué hora sale el tren?
          BC: Which platform does it leave from? | ¿De qué andén sale?
        when:
          - { if: turn=question/request, match: <askDeparture> | <askDeparture>, unless: not know/sure when | no sé cuándo }
          - match: platform, what time, where does ... leave | andén, qué hora, de/desde dónde sale
        ifNo: { say: "You still need the time and the platform. Just ask me. | Aún le faltan la hora y el andén. Pregúntemelo.", wait: true }

  - id: wrong_bus
    title: The wrong bus | El autobús equivocado
    situation: You wanted the cathedral, but this is the last stop. Luna is the driver. | Querías ir a la catedral, pero esta es la última parada. Luna es la conductora.
    picture: bus
    about: bus, wrong, subway, metro, public transport, driver | autobús, equivocado, metro, transporte público, conductor
    greeting:
      A: This is the last stop! | ¡Esta es la última parada!
      B: Last stop! Everyone gets off here. | ¡Última parada! Aquí se baja todo el mundo.
      C: End of the line! Judging by your face, this isn't where you meant to end up. | ¡Final de trayecto! Por su cara, no era aquí donde pensaba acabar.
    set: place=cathedral
    plan: [lost, line, fare, lastRequest]
    closing: Your bus will be here soon. | Su autobús llegará enseguida.
    goals:
      - id: lost
        title: Explain your problem | Explica tu problema
        if: no goal=line/fare
        ask:
          A: Is there a problem? | ¿Hay algún problema?
          BC: Is something wrong? | ¿Le pasa algo?
        again: And how did you end up here? | ¿Y cómo ha acabado aquí?
        simple: Are you on the wrong bus? | ¿Se ha equivocado de autobús?
        hint:
          A: Yes, I am lost. | Sí, me he perdido.
          BC: I think I took the wrong bus. | Creo que me he equivocado de autobús.
        when:
          - match: <lost>, (wanted/thought/<askWay>/<want>/pass+/supposed/trying/heading/going) ... <place>, is [this] [not] the <place>, is not/no <place>, not go/going to ... <place> | <lost>, (pensaba/pensé/creía/<askWay>/<want>/tengo que/iba/voy/pasado) ... <place>, no es [el/la] <place>, no va/pasa ... <place>
          - { if: step=lost, match: "<place>, wrong, thought, told me, not want+ | <place>, pensaba, creía, me dijo/dijeron, no quería, que no era, otro <bus>, no es aquí" }
        say:
          A: Don't worry. This is bus nine, and we are in the north of the city. | No se preocupe. Este es el autobús nueve y estamos en el norte de la ciudad.
          BC: Don't worry, it happens a lot. This is the number nine, and we're on the north edge of town. | No se preocupe, pasa mucho. Este es el nueve y estamos en las afueras, al norte.
        ifYes: { say: "Tell me what happened. | Cuénteme qué ha pasado.", wait: true }
      - id: line
        title: Ask which bus to take | Pregunta qué autobús tomar
        ask:
          A: For {place}, you need another bus. Do you have a question? | Para ir a {place} necesita otro autobús. ¿Tiene alguna pregunta?
          B: Several buses leave from here. What do you need to know? | De aquí salen varios autobuses. ¿Qué necesita saber?
          C: I know every route like the back of my hand. What do you need to know? | Me conozco las líneas como la palma de la mano. ¿Qué necesita saber?
        again: What do you need to know about the buses? | ¿Qué necesita saber de los autobuses?
        simple: Do you want to ask which bus to take? | ¿Quiere preguntar qué autobús tomar?
        hint:
          A: Which bus do I take? | ¿Qué autobús tomo?
          BC: Which bus should I take to get there? | ¿Qué autobús tengo que tomar para llegar?
        when:
          - match: <askLine> | <askLine>
          - if: step=line
            match: get+/go+ back, way back, get+ there/to, best way/bet, which ($/of/is), right bus, (<want>/where/to) ... <place> | volver, llegar, cuál, mejor forma/manera, (<want>/dónde/a/para) ... <place>
            unless: taxi, walk, far, how long, you go/going, <ticket>, the/bus stop | taxi, andando, a pie, lejos, cuánto, usted, <ticket>, parada
        say: For {place}, take number four, across the street, and get off at the sixth stop. | Para ir a {place}, tome el cuatro, al otro lado de la calle, y bájese en la sexta parada.
      - id: fare
        title: Ask about the ticket | Pregunta por el billete
        ask:
          A: The driver will ask for a ticket. Any questions? | El conductor le pedirá un billete. ¿Alguna pregunta?
          BC: They're checking tickets today, by the way. Any other questions? | Por cierto, hoy están revisando los billetes. ¿Alguna otra duda?
        again: What else would you like to know? | ¿Qué más quiere saber?
        simple: Do you want to ask the price of the ticket? | ¿Quiere preguntar el precio del billete?
        hint:
          A: How much is the ticket? | ¿Cuánto cuesta el billete?
          BC: Do I need to buy another ticket? | ¿Tengo que comprar otro billete?
        when:
          - match: <askFare> | <askFare>
            unless: taxi, <place>, how much time/longer | taxi, entrada, entrar
        ifNo: { say: "You may not need to pay again. Ask me about your ticket. | Quizá no tenga que pagar otra vez. Pregúnteme por su billete.", wait: true }
        pushback:
          ask: A new ticket is two euros, because yours ran out five minutes ago. Do you have the exact change? | Un billete nuevo son dos euros, porque el suyo caducó hace cinco minutos. ¿Lleva el importe justo?
          simple: Do you have two euros? | ¿Tiene dos euros?
          hint: It was an honest mistake. Couldn't you let it go this once? | Ha sido un despiste. ¿No podría hacer la vista gorda por una vez?
          otherwise: Never mind, I'll stamp your old one, and it will get you there. | Da igual, le sello el que tiene y con ese llega.
