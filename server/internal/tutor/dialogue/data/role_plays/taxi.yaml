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
  - match: <howMuch>, <howMuch> & ride/trip/airport/station/center/hotel | <howMuch>, cuánto va a costar, <howMuch> & viaje/aeropuerto/estación/centro/hotel
    if: mission=taxi
    say: It's about eighteen euros. | Son unos dieciocho euros.
  - match: <howLong>, <howLong> & airport/station/center/hotel, far | <howLong>, cuánto falta, lejos
    if: mission=taxi
    say: The whole ride takes about twenty minutes. | El viaje entero dura unos veinte minutos.
  - match: suitcase, luggage, bag, trunk | maleta, equipaje, maletero
    if: mission=taxi
    say: Luggage goes in the trunk, at no charge. | El equipaje va en el maletero, sin coste.
  - match: window, air conditioning, radio, music, slow, slower, stop, wait | ventana, ventanilla, aire, radio, música, parar, esperar, esperarme
    if: mission=taxi
    say: Of course, no problem. | Claro, sin problema.
  - match: faster | más rápido
    if: mission=taxi
    say: I'll go as fast as the limit allows. | Iré tan rápido como permita el límite.
  - match: recommend, restaurant, should i see/visit | recomendar+, restaurante, qué ... ver/visitar
    if: mission=taxi
    say: Go to the old town. The best restaurants are there too. | Vaya al casco antiguo. Allí están también los mejores restaurantes.
