missions:
  - id: taxi
    title: In a taxi | En un taxi
    situation: Luna is your taxi driver. | Luna es tu taxista.
    about: (take+/catch+/in) a/an/the taxi/cab/uber, taxi/cab/uber driver/ride, ^ [a] taxi/cab/uber | (tomar/coger/en) [un/el] taxi/uber, taxista, ^ [un] taxi
    greeting: Hello! Get in, please. | ¡Hola! Suba, por favor.
    closing: Don't forget your things. | No olvide sus cosas.
    plan:
      - ask: Where are you going? | ¿Adónde va?
        again: So, where shall I take you? | Entonces, ¿adónde le llevo?
        hint: To the train station, please. | A la estación de tren, por favor.
        otherwise: I know the way. Let's go. | Conozco el camino. Vamos allá.
      - ask: There's traffic downtown. Shall I take the highway? | Hay tráfico en el centro. ¿Voy por la autopista?
        again: So, shall I take the highway? | Entonces, ¿voy por la autopista?
        hint: Yes, I'm in a hurry. | Sí, tengo prisa.
        ifYes: We'll save ten minutes that way. | Así ahorramos diez minutos.
        ifNo: Then we'll go through the center. | Entonces vamos por el centro.
      - ask: Is this your first time in the city? | ¿Es su primera vez en la ciudad?
        again: And are you new to the city? | ¿Y es la primera vez que viene?
        hint: Yes, I arrived yesterday. | Sí, llegué ayer.
        answeredBy: first time, i live here | primera vez, vivo aquí
        ifYes: Then don't miss the old town. | Pues no se pierda el casco antiguo.
        ifNo: Then you know about our traffic. | Entonces ya conoce nuestro tráfico.
      - ask: We're almost there. Where shall I stop? | Ya casi estamos. ¿Dónde paro?
        again: So, where shall I drop you off? | Entonces, ¿dónde le dejo?
        hint: At the main door, please. | En la puerta principal, por favor.
        otherwise: Here we are. That's eighteen euros. | Ya hemos llegado. Son dieciocho euros.
      - pay

answers:
  - match: <askCost>, <howMuch> & ride/trip/airport/station/center/hotel | <askCost>, <howMuch> & viaje/aeropuerto/estación/centro/hotel
    if: mission=taxi
    say: It's about eighteen euros. | Son unos dieciocho euros.
  - match: <howLong>, <howLong> & airport/station/center/hotel, far, make it, in/on time | <howLong>, cuánto falta, lejos, llegamos/llegaremos/llegaré (a tiempo/antes)
    if: mission=taxi
    say: The whole ride takes about twenty minutes. | El viaje entero dura unos veinte minutos.
  - match: suitcase, luggage, bag, trunk | maleta, equipaje, maletero
    if: mission=taxi
    say: Luggage goes in the trunk, at no charge. | El equipaje va en el maletero, sin coste.
  - match: window, air conditioning, radio, music, slow, slower, stop, wait, heating, heater | ventana, ventanilla, aire, radio, música, parar, esperar, esperarme, calefacción
    if: mission=taxi
    say: Of course, no problem. | Claro, sin problema.
  - match: faster | más rápido
    if: mission=taxi
    say: I'll go as fast as the limit allows. | Iré tan rápido como permita el límite.
  - match: <askAnyTip>, restaurant, should i see/visit | <askAnyTip>, restaurante, qué ... ver/visitar
    if: mission=taxi
    say: Go to the old town. The best restaurants are there too. | Vaya al casco antiguo. Allí están también los mejores restaurantes.
  - match: pick me up, come back, your number/card, book | recogerme, buscarme, su número/tarjeta, reservar
    if: mission=taxi
    say: Here's my card. Call me an hour before. | Tome mi tarjeta. Llámeme una hora antes.
  - match: traffic, rush hour, always like this | tráfico, atasco, hora punta, siempre [es/está] así
    if: mission=taxi
    say: At this hour it's always slow. | A esta hora siempre se va lento.
  - match: meter, fixed price, extra charge | taxímetro, precio fijo, suplemento
    if: mission=taxi
    say: You pay what the meter says, and nothing more. | Paga lo que marque el taxímetro, y nada más.
  - match: how long have you, like your job, like driving | cuánto [tiempo] lleva, le gusta (su trabajo/conducir/ser taxista)
    if: mission=taxi
    say: I've been driving for twelve years, and I still like it. | Llevo doce años con el taxi, y todavía me gusta.
  - match: are you from, do you live | es [usted] de aquí, de dónde es, vive aquí
    if: mission=taxi
    say: I've lived here all my life. | He vivido aquí toda la vida.
  - match: what is that/this [building/place] | qué es eso, qué es ese/este edificio, qué edificio
    if: mission=taxi
    say: That's the old theater. It's worth a visit. | Es el teatro antiguo. Merece una visita.
  - match: charge my phone, charger | cargar el/mi móvil/celular, cargador
    if: mission=taxi
    say: There's a cable next to your seat. | Hay un cable junto a su asiento.
  - match: sit in [the] front, seat belt | sentarme delante/adelante, cinturón
    if: mission=taxi
    say: Sit where you like, but wear your seat belt. | Siéntese donde quiera, pero con el cinturón.
  - match: safe, dangerous | es seguro/segura, peligroso, peligrosa
    if: mission=taxi
    say: It's a calm city. Just watch your bag downtown. | Es una ciudad tranquila. Solo vigile el bolso en el centro.
  - match: another/shorter/other way/route, shortcut | otro camino, otra ruta, atajo
    if: mission=taxi
    say: I'll take the quickest way. | Iré por el camino más rápido.
  - match: have change, change for | tiene cambio
    if: mission=taxi
    say: Don't worry, I have change. | No se preocupe, tengo cambio.

reactions:
  - match: (is/are there/<whereIs>) ... florist/flower/pharmacy/atm/bank/supermarket/shop | (hay/<whereIs>) ... floristería/florería/flores/farmacia/cajero/banco/supermercado/tienda
    if: mission=taxi, turn=statement/question/request
    say: You'll find that very close to where I'm dropping you off. | Lo tiene muy cerca de donde le dejo.

topics:
  - id: taxi_small_talk
    name: the city | la ciudad
    steps:
      - if: mission=taxi
        ask: Will you need a ride back later? | ¿Va a necesitar un taxi para volver?
        hint: Yes, at about eight. | Sí, sobre las ocho.
        ifYes: Call me, and I'll come for you. | Llámeme y vengo a buscarle.
        ifNo: Then enjoy the walk. | Entonces disfrute del paseo.
      - if: mission=taxi
        ask: What are your plans for the rest of the day? | ¿Qué planes tiene para el resto del día?
        hint: I'm going to see a friend. | Voy a ver a un amigo.
        otherwise: I hope it all goes well. | Espero que vaya todo bien.
