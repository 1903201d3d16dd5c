# Questions that elicit the words of the scene's themes. Any of them can come between two steps of a mission.
wordPrompts:
  directions.map:
    ask: Do you prefer a paper map or your phone? | ¿Prefiere un mapa de papel o el móvil?
    hint: I prefer a paper map. | Prefiero un mapa de papel.
    otherwise: Paper never runs out of battery. | El papel nunca se queda sin batería.
  directions.get_lost:
    ask: What do you do when you get lost? | ¿Qué hace cuando se pierde?
    hint: When I get lost, I ask someone. | Cuando me pierdo, pregunto a alguien.
    otherwise: Sometimes that's how you find the best places. | A veces así se descubren los mejores sitios.
  directions.area:
    ask: Which area are you staying in? | ¿En qué zona se aloja?
    hint: In the area near the river. | En la zona del río.
    otherwise: Everything is well connected here. | Aquí todo está bien comunicado.
  directions.north:
    if: smallTalk
    ask: Do you live in the north or the south of your country? | ¿Vive en el norte o en el sur de su país?
    hint: I live in the north. | Vivo en el norte.
    otherwise: My family is from the south. | Mi familia es del sur.
  directions.trip:
    if: smallTalk
    ask: What has been the best part of your trip? | ¿Qué ha sido lo mejor de su viaje?
    hint: The best part of the trip is the food. | Lo mejor del viaje es la comida.
    otherwise: Every trip leaves a good story. | Todo viaje deja una buena historia.
  directions.take:
    if: smallTalk
    ask: How long do you take to get to work? | ¿Cuánto tarda en llegar al trabajo?
    hint: It takes twenty minutes. | Tardo veinte minutos.
    otherwise: It takes me a quarter of an hour. | Yo tardo un cuarto de hora.
  city.street:
    ask: Which street are you staying on? | ¿En qué calle se aloja?
    hint: On a small street near here. | En una calle pequeña, cerca de aquí.
    otherwise: It's easy to get back there from here. | Desde aquí es fácil volver.
  city.city:
    ask: What do you think of our city so far? | ¿Qué le está pareciendo nuestra ciudad?
    hint: It's a big city. | Es una ciudad grande.
    otherwise: There's a lot to see here. | Aquí hay mucho que ver.
  city.train:
    ask: For a long trip, do you prefer the train or the car? | Para un viaje largo, ¿prefiere el tren o el coche?
    hint: I prefer the train. | Prefiero el tren.
    otherwise: I like looking out of the window. | A mí me gusta mirar por la ventanilla.
  city.bus:
    ask: How often do you take the bus at home? | ¿Cada cuánto toma el autobús en su ciudad?
    hint: I take the bus every day. | Tomo el autobús todos los días.
    otherwise: Here they come every ten minutes. | Aquí pasan cada diez minutos.
  city.neighborhood:
    if: smallTalk
    ask: What is your neighborhood like? | ¿Cómo es su barrio?
    hint: My neighborhood is lively. | Mi barrio es muy animado.
    otherwise: In mine, everyone knows each other. | En el mío se conoce todo el mundo.
  city.traffic_jam:
    if: smallTalk
    ask: What do you do in a traffic jam? | ¿Qué hace en un atasco?
    hint: In a traffic jam I listen to the radio. | En un atasco escucho la radio.
    otherwise: I sing, with the windows closed. | Yo canto, con las ventanillas cerradas.
  city.outskirts:
    if: smallTalk
    ask: Would you rather live downtown or on the outskirts? | ¿Preferiría vivir en el centro o en las afueras?
    hint: I'd rather live on the outskirts. | Preferiría vivir en las afueras.
    otherwise: Each has its advantages. | Cada cosa tiene sus ventajas.
  city.bustle:
    ask: How do you feel about the bustle of a big city? | ¿Cómo lleva el bullicio de una gran ciudad?
    hint: I enjoy the bustle for a few days. | Disfruto del bullicio unos días.
    otherwise: I need to escape it now and then. | Yo necesito escaparme de vez en cuando.
  city.wander:
    ask: Do you plan your route, or prefer to wander? | ¿Planifica la ruta o prefiere deambular?
    hint: I prefer to wander. | Prefiero deambular.
    otherwise: This city is good for both. | Esta ciudad se presta a las dos cosas.
  town.place:
    if: smallTalk
    ask: What's your favorite place in your city? | ¿Cuál es su lugar favorito de su ciudad?
    hint: My favorite place is the river. | Mi lugar favorito es el río.
    otherwise: Mine is the old bridge. | El mío es el puente viejo.
  town.bicycle:
    if: smallTalk
    ask: Where can you ride a bicycle in your city? | ¿Por dónde se puede ir en bicicleta en su ciudad?
    hint: I ride my bicycle by the river. | Voy en bicicleta junto al río.
    otherwise: Here we have bike lanes everywhere. | Aquí hay carriles para bicis por todas partes.
  town.visit:
    ask: What do you like to visit when you travel? | ¿Qué le gusta visitar cuando viaja?
    hint: I like to visit small villages. | Me gusta visitar pueblos pequeños.
    otherwise: There's plenty to see around here. | Por aquí hay mucho que ver.
  town.near:
    if: smallTalk
    ask: What is there near your home? | ¿Qué hay cerca de su casa?
    hint: There is a school near my home. | Hay una escuela cerca de mi casa.
    otherwise: I have a bakery next door. | Yo tengo una panadería al lado.
  on_the_road.rush_hour:
    if: smallTalk
    ask: When is rush hour in your city? | ¿Cuándo es la hora punta en su ciudad?
    hint: Rush hour is at eight. | La hora punta es a las ocho.
    otherwise: Here the worst time is two in the afternoon. | Aquí lo peor es a las dos de la tarde.
  on_the_road.public_transportation:
    if: smallTalk
    ask: What is public transportation like where you live? | ¿Cómo es el transporte público donde vive?
    hint: Public transportation is good, but expensive. | El transporte público es bueno, pero caro.
    otherwise: Here it's cheap, and usually on time. | Aquí es barato y suele ser puntual.
  on_the_road.highway:
    if: smallTalk
    ask: Do you prefer the highway or country roads? | ¿Prefiere la autopista o las carreteras pequeñas?
    hint: I prefer the highway. | Prefiero la autopista.
    otherwise: One is faster, and the other has better views. | Por una se llega antes, y las otras tienen mejores vistas.
  on_the_road.park:
    if: smallTalk
    ask: How hard is it to park in your city? | ¿Cómo de difícil es aparcar en su ciudad?
    hint: It's very hard to park downtown. | Es muy difícil aparcar en el centro.
    otherwise: Here it's almost impossible. | Aquí es casi imposible.
  on_the_road.route:
    ask: How do you choose your route in a new city? | ¿Cómo elige la ruta en una ciudad nueva?
    hint: I look up the route on my phone. | Busco la ruta en el móvil.
    otherwise: Asking a local never fails. | Preguntar a alguien de allí nunca falla.
