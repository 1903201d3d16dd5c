# Questions that elicit the words of the scene's themes. Any of them can come between two steps of a mission.
wordPrompts:
  hotel.room:
    ask: What kind of room do you like best? | ¿Qué tipo de habitación le gusta más?
    hint: I like a room with a lot of light. | Me gusta una habitación con mucha luz.
    otherwise: I'll put that in your file. | Lo apunto en su ficha.
  hotel.key:
    ask: Is one key enough, or do you prefer two? | ¿Le basta con una llave o prefiere dos?
    hint: One key is enough. | Con una llave basta.
    replies:
      - match: two, both, second | dos, segunda
        say: Here are two keys. | Aquí tiene dos llaves.
    otherwise: We always keep a spare here. | Aquí siempre guardamos una de repuesto.
  hotel.shower:
    ask: Do you prefer a shower or a bath? | ¿Prefiere ducha o bañera?
    hint: I prefer a shower. | Prefiero la ducha.
    otherwise: Our bathrooms have both. | Nuestros baños tienen las dos cosas.
  hotel.sleep:
    ask: How do you usually sleep in hotels? | ¿Qué tal suele dormir en los hoteles?
    hint: I usually sleep well. | Suelo dormir bien.
    otherwise: There's nothing like your own bed. | No hay nada como la propia cama.
  hotel.swimming_pool:
    ask: Do you prefer the swimming pool or the beach? | ¿Prefiere la piscina o la playa?
    hint: I prefer the swimming pool. | Prefiero la piscina.
    otherwise: Here you can enjoy both. | Aquí puede disfrutar de las dos.
  hotel.vacation:
    ask: Are you here for work, or on vacation? | ¿Ha venido por trabajo o de vacaciones?
    hint: I'm on vacation. | Estoy de vacaciones.
    otherwise: I hope you find time to see the city. | Espero que tenga tiempo de ver la ciudad.
  hotel.reservation:
    ask: How do you usually make a reservation, online or by phone? | ¿Cómo suele hacer una reserva, por internet o por teléfono?
    hint: I make the reservation online. | Hago la reserva por internet.
    otherwise: Our website always has the best price. | En nuestra web siempre está el mejor precio.
  hotel.towel:
    ask: How often do you like your towels changed? | ¿Cada cuánto le gusta que cambien las toallas?
    hint: I use the same towel for two days. | Uso la misma toalla dos días.
    otherwise: I'll tell the cleaning staff. | Se lo digo al personal de limpieza.
  hotel.elevator:
    ask: Do you take the elevator or the stairs? | ¿Usa el ascensor o la escalera?
    hint: I take the elevator. | Uso el ascensor.
    otherwise: They're both on your right. | Los dos están a su derecha.
  hotel.noise:
    ask: What kind of noise bothers you most? | ¿Qué ruido le molesta más?
    hint: The noise of the traffic. | El ruido del tráfico.
    otherwise: We have earplugs, just in case. | Tenemos tapones, por si acaso.
  hotel.quiet:
    ask: Do you prefer a quiet area or a lively one? | ¿Prefiere un barrio tranquilo o animado?
    hint: I prefer a quiet area. | Prefiero un barrio tranquilo.
    otherwise: This area has a little of each. | Este barrio tiene un poco de todo.
  hotel.comfortable:
    ask: What do you think of our new sofa, is it comfortable? | ¿Qué le parece nuestro sofá nuevo, es cómodo?
    hint: It's very comfortable. | Es muy cómodo.
    otherwise: We bought it last week. | Lo compramos la semana pasada.
  hotel.view:
    ask: Which view do you prefer, the sea or the mountains? | ¿Qué vista prefiere, el mar o la montaña?
    hint: I prefer a view of the sea. | Prefiero la vista al mar.
    otherwise: From our roof you can see both. | Desde nuestra azotea se ven las dos cosas.
  hotel.pillow:
    ask: Do you like a hard pillow or a soft one? | ¿Le gusta la almohada dura o blanda?
    hint: I like a soft pillow. | Me gusta la almohada blanda.
    otherwise: I'll put that in your file. | Lo apunto en su ficha.
  hotel.blanket:
    ask: Do you sleep with a blanket or only a sheet? | ¿Duerme con manta o solo con sábana?
    hint: I sleep with a blanket. | Duermo con manta.
    otherwise: The nights are cool here. | Aquí las noches son frescas.
  hotel.stay:
    ask: Where do you usually stay when you travel? | ¿Dónde suele alojarse cuando viaja?
    hint: I usually stay in small hotels. | Suelo alojarme en hoteles pequeños.
    otherwise: I like trying different places. | A mí me gusta probar sitios distintos.
  hotel.air_conditioning:
    ask: Do you sleep with the air conditioning on or the window open? | ¿Duerme con el aire acondicionado o con la ventana abierta?
    hint: With the air conditioning on. | Con el aire acondicionado.
    otherwise: In August we all need it. | En agosto todos lo necesitamos.
  hotel.peak_season:
    ask: Do you travel in peak season, or avoid it? | ¿Viaja en temporada alta o la evita?
    hint: I avoid the peak season. | Evito la temporada alta.
    otherwise: In summer we're always full. | En verano siempre estamos completos.
  hotel.rate:
    ask: Do you go for a flexible rate or the cheapest one? | ¿Suele elegir la tarifa flexible o la más barata?
    hint: I choose the flexible rate. | Elijo la tarifa flexible.
    otherwise: It depends on how firm your plans are. | Depende de lo firmes que sean los planes.
  hotel_stay.book:
    ask: How early do you book your trips? | ¿Con cuánto tiempo suele reservar sus viajes?
    hint: I book a month before. | Suelo reservar un mes antes.
    otherwise: Prices go up at the last minute. | A última hora suben los precios.
  hotel_stay.sign:
    ask: Do you want to sign on paper or on the screen? | ¿Quiere firmar en papel o en la pantalla?
    hint: I'll sign on the screen. | Voy a firmar en la pantalla.
    otherwise: Just here, please. | Aquí mismo, por favor.
  hotel_stay.safe:
    ask: What do you usually keep in the safe? | ¿Qué suele guardar en la caja fuerte?
    hint: I keep my passport in the safe. | Guardo el pasaporte en la caja fuerte.
    otherwise: Always check it before you leave. | Revísela siempre antes de irse.
  journeys.getaway:
    if: smallTalk
    ask: What's your ideal weekend getaway? | ¿Cuál es su escapada ideal de fin de semana?
    hint: A getaway to the mountains. | Una escapada a la montaña.
    otherwise: Two days away can work wonders. | Dos días fuera hacen milagros.
  journeys.itinerary:
    if: smallTalk
    ask: Do you follow an itinerary, or improvise? | ¿Sigue un itinerario o improvisa?
    hint: I like to have an itinerary. | Me gusta tener un itinerario.
    otherwise: I plan the mornings and leave the evenings free. | Yo planeo las mañanas y dejo las tardes libres.
  journeys.jet_lag:
    ask: How do you deal with jet lag? | ¿Cómo combate el desfase horario?
    hint: A long walk helps with jet lag. | Un buen paseo ayuda con el desfase horario.
    otherwise: Our guests say that sunlight works best. | Nuestros huéspedes dicen que lo mejor es el sol.
  journeys.unforgettable:
    if: smallTalk
    ask: What makes a trip unforgettable for you? | ¿Qué hace que un viaje sea inolvidable para usted?
    hint: The people make it unforgettable. | La gente lo hace inolvidable.
    otherwise: For me, it's always the surprises. | Para mí, siempre son las sorpresas.
  journeys.sunset:
    if: smallTalk
    ask: Where did you see your most beautiful sunset? | ¿Dónde ha visto la puesta de sol más bonita?
    hint: I saw a wonderful sunset in Greece. | Vi una puesta de sol preciosa en Grecia.
    otherwise: You should see the one from our roof. | Tiene que ver la de nuestra azotea.
