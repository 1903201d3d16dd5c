# Questions that elicit the words of the scene's themes. Any of them can come between two steps of a mission.
wordPrompts:
  airport.passport:
    ask: Where do you keep your passport when you travel? | ¿Dónde guarda el pasaporte cuando viaja?
    hint: I keep my passport in my pocket. | Guardo el pasaporte en el bolsillo.
    otherwise: Always keep it within reach. | Téngalo siempre a mano.
  airport.suitcase:
    ask: Do you prefer to travel with a suitcase or a backpack? | ¿Prefiere viajar con maleta o con mochila?
    hint: I prefer a suitcase. | Prefiero una maleta.
    otherwise: I always pack too much. | Yo siempre llevo demasiadas cosas.
  airport.plane:
    ask: Do you often travel by plane? | ¿Viaja a menudo en avión?
    hint: I take a plane twice a year. | Tomo un avión dos veces al año.
    otherwise: Thank you for choosing us this time. | Gracias por elegirnos esta vez.
  airport.ticket:
    ask: Where did you buy your ticket? | ¿Dónde compró su billete?
    hint: I bought the ticket online. | Compré el billete por internet.
    otherwise: Yes, I see it in the system. | Sí, lo veo en el sistema.
  airport.airport:
    ask: What do you think of our airport? | ¿Qué le parece nuestro aeropuerto?
    hint: The airport is very big. | El aeropuerto es muy grande.
    otherwise: I still get lost in it sometimes. | Yo todavía me pierdo a veces.
  airport.travel:
    ask: Do you travel with us often? | ¿Suele viajar con nosotros?
    hint: I travel with you every year. | Suelo viajar con ustedes cada año.
    otherwise: You earn points on every trip with us. | Con nosotros suma puntos en cada viaje.
  airport.boarding_pass:
    ask: Do you prefer your boarding pass on paper or on your phone? | ¿Prefiere la tarjeta de embarque en papel o en el móvil?
    hint: I prefer the boarding pass on paper. | Prefiero la tarjeta de embarque en papel.
    otherwise: Both work at the gate. | Las dos sirven en la puerta.
  airport.luggage:
    ask: How much luggage do you usually take? | ¿Cuánto equipaje suele llevar?
    hint: I take very little luggage. | Llevo muy poco equipaje.
    otherwise: I always pack too much. | Yo siempre llevo demasiadas cosas.
  airport.flight:
    ask: Is this your first flight with us? | ¿Es su primer vuelo con nosotros?
    hint: No, it's my third flight. | No, es mi tercer vuelo.
    otherwise: I'll note that in your booking. | Lo anoto en su reserva.
  airport.gate:
    ask: How early do you like to be at the gate? | ¿Con cuánto tiempo le gusta estar en la puerta de embarque?
    hint: I get to the gate an hour before. | Llego a la puerta de embarque una hora antes.
    otherwise: It closes twenty minutes before the flight. | Cierra veinte minutos antes del vuelo.
  airport.delay:
    ask: What do you do when there's a delay? | ¿Qué hace cuando hay un retraso?
    hint: When there is a delay, I read. | Cuando hay un retraso, leo.
    otherwise: Nobody likes a delay. | A nadie le gustan los retrasos.
  airport.take_off:
    if: smallTalk
    ask: How do you feel when the plane is about to take off? | ¿Qué siente cuando el avión va a despegar?
    hint: I love it when we take off. | Me encanta despegar.
    otherwise: My heart still races every time. | A mí todavía se me acelera el corazón.
  airport.land:
    if: smallTalk
    ask: What's the first thing you do when you land? | ¿Qué es lo primero que hace al aterrizar?
    hint: When I land, I call my family. | Al aterrizar, llamo a mi familia.
    otherwise: I always look for a coffee. | Yo siempre busco un café.
  airport.layover:
    ask: Do you prefer a cheap flight with a layover, or a direct one? | ¿Prefiere un vuelo barato con escala o uno directo?
    hint: I don't mind a layover. | No me importa hacer escala.
    otherwise: It's always time against money. | Siempre es tiempo contra dinero.
  airport.destination:
    if: smallTalk
    ask: What's your favorite destination? | ¿Cuál es su destino favorito?
    hint: My favorite destination is the coast. | Mi destino favorito es la costa.
    otherwise: Mine is Lisbon. | El mío es Lisboa.
  airport.seat_belt:
    if: smallTalk
    ask: When do you take off your seat belt on a flight? | ¿Cuándo se quita el cinturón de seguridad en un vuelo?
    hint: I keep my seat belt on. | Llevo siempre el cinturón de seguridad.
    otherwise: We recommend keeping it fastened. | Recomendamos llevarlo abrochado.
  airport.crew:
    if: smallTalk
    ask: What do you value most in a crew? | ¿Qué valora más en una tripulación?
    hint: I like a friendly crew. | Me gusta una tripulación amable.
    otherwise: I'll pass that on to my colleagues. | Se lo diré a mis compañeros.
  airport.customs:
    if: smallTalk
    ask: How long does customs take in your country? | ¿Cuánto se tarda en la aduana de su país?
    hint: Customs is quite fast. | La aduana es bastante rápida.
    otherwise: Here it's usually ten minutes. | Aquí suelen ser diez minutos.
  airport.setback:
    ask: How do you cope with a setback on a trip? | ¿Cómo se toma un contratiempo en un viaje?
    hint: I take any setback with humor. | Me tomo cualquier contratiempo con humor.
    otherwise: They make the best stories afterwards. | Luego son las mejores anécdotas.
  travel_problems.abroad:
    if: smallTalk
    ask: What do you miss when you're abroad? | ¿Qué echa de menos cuando está en el extranjero?
    hint: Abroad, I miss my bed. | En el extranjero echo de menos mi cama.
    otherwise: I always miss our bread. | Yo siempre echo de menos nuestro pan.
  travel_problems.pack:
    if: smallTalk
    ask: How long does it take you to pack? | ¿Cuánto tarda en hacer la maleta?
    hint: I can pack in an hour. | Puedo hacer la maleta en una hora.
    otherwise: I always leave it until the last night. | Yo siempre lo dejo para la última noche.
  travel_problems.travel_insurance:
    ask: For which trips do you take out travel insurance? | ¿Para qué viajes contrata un seguro de viaje?
    hint: I get travel insurance for long trips. | Contrato un seguro de viaje si voy lejos.
    otherwise: At this desk, I've seen it save many vacations. | En este mostrador lo he visto salvar muchas vacaciones.
  travel_problems.hand_luggage:
    ask: What do you always keep in your hand luggage? | ¿Qué lleva siempre en el equipaje de mano?
    hint: I keep a book in my hand luggage. | Llevo un libro en el equipaje de mano.
    otherwise: A change of clothes is always a good idea. | Algo de ropa limpia siempre viene bien.
  travel_problems.in_advance:
    ask: Do you book in advance, or at the last minute? | ¿Reserva con antelación o a última hora?
    hint: I always book in advance. | Siempre reservo con antelación.
    otherwise: The best prices are about two months ahead. | Los mejores precios salen unos dos meses antes.
  travel_problems.pick_up:
    ask: Who usually comes to pick you up at the airport? | ¿Quién suele ir a recogerle al aeropuerto?
    hint: My brother comes to pick me up. | Mi hermano viene a recogerme.
    otherwise: Arrivals is my favorite part of the airport. | La zona de llegadas es mi parte favorita del aeropuerto.
