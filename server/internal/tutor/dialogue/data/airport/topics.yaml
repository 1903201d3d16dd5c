# Talk at the counter while the system works. A topic's first step has a wording for every band.
topics:
  - aboutTutor: I fall asleep before we take off. | Yo me duermo antes de despegar.
    steps:
      - lead: Now, your time on board. | Ahora, tu tiempo a bordo.
        ask:
          A: There's a meal on the plane. Chicken, fish or pasta? | Hay comida en el avión. ¿Pollo, pescado o pasta?
          BC: I can reserve your meal. Would you like chicken, fish or pasta? | Puedo reservarte el menú. ¿Te apetece pollo, pescado o pasta?
        hint: Pasta, please. | Pasta, por favor.
        echo: I'll reserve the {food.noun} for you. | Te reservo {food}.
      - ask:
          A: Can you sleep on a plane? | ¿Puedes dormir en un avión?
          BC: Do you manage to get any sleep when you fly? | ¿Consigues dormir algo cuando vuelas?
        hint: No, I watch movies. | No, veo películas.
        ifYes: I'll order you a blanket. | Te pido una manta.
        ifNo: Luckily, we have lots of movies. | Por suerte, tenemos muchas películas.
      - ask:
          A: Are you afraid of flying? | ¿Te da miedo volar?
          BC: Does turbulence bother you at all? | ¿Lo pasas mal con las turbulencias?
        hint: Yes, a little. | Sí, un poco.
        ifYes: The crew will look after you. | La tripulación cuidará de ti.
        ifNo: Then you'll enjoy the flight. | Entonces disfrutarás del vuelo.
      - ask:
          A: Do you talk to the person next to you? | ¿Hablas con la persona de al lado?
          B: What annoys you most about other passengers? | ¿Qué es lo que más te molesta de otros pasajeros?
          C: Settle a staff debate. Is it ever acceptable to recline your seat fully? | Resuélvenos un debate. ¿Es aceptable reclinar el asiento del todo?
        hint:
          A: Sometimes, but I prefer to read. | A veces, pero prefiero leer.
          B: I can't stand people who talk loudly. | No soporto a la gente que habla muy alto.
          C: Only at night, and provided you ask first. | Solo de noche y siempre que preguntes antes.
  - aboutTutor: I always choose small hotels near the center. | Yo siempre elijo hoteles pequeños cerca del centro.
    steps:
      - lead: I need some details about your stay. | Necesito unos datos de tu estancia.
        ask:
          A: Are you staying in a hotel? | ¿Vas a dormir en un hotel?
          BC: Have you booked a hotel yet? | ¿Has reservado hotel para estos días?
        hint: Yes, a small hotel in the center. | Sí, un hotel pequeño en el centro.
        ifYes: Keep the address with you. | Lleva la dirección contigo.
        ifNo: They may ask you for an address. | Puede que te pidan una dirección.
      - ask:
          A: How will you go from the airport to the city? | ¿Cómo vas a ir del aeropuerto a la ciudad?
          BC: How are you planning to get into town when you land? | ¿Cómo piensas llegar al centro cuando aterrices?
        hint: I'll go by train. | Voy a ir en tren.
        echo: Allow some time if you go {transport}. | Calcula bien el tiempo si vas {transport}.
      - ask:
          A: Do you have travel insurance? | ¿Tienes seguro de viaje?
          BC: Did you take out any travel insurance? | ¿Has contratado algún seguro de viaje?
        hint: Yes, I bought it with my ticket. | Sí, lo compré con el billete.
        ifYes: I hope you won't need it. | Espero que no lo necesites.
        ifNo: You can still buy it online. | Todavía puedes comprarlo por internet.
      - ask:
          A: Who can we call in an emergency? | ¿A quién podemos llamar en una emergencia?
          BC: Who should I put down as your emergency contact? | ¿A quién pongo como contacto de emergencia?
        hint: You can call my sister. | Puedes llamar a mi hermana.
        echo: I'll put down {person}. | Apunto a {person}.
  - aboutTutor: In a new city, I go straight to the market. | Yo, en una ciudad nueva, voy directa al mercado.
    steps:
      - lead: The system is loading. | El sistema está cargando.
        ask:
          A: Is it your first trip to this place? | ¿Es tu primer viaje a ese lugar?
          BC: Will this be your first visit to your destination? | ¿Será la primera vez que visites tu destino?
        hint: Yes, it's my first time. | Sí, es mi primera vez.
        ifYes: How exciting! | ¡Qué emoción!
        ifNo: Then you know your way around. | Entonces ya sabes moverte por allí.
      - ask:
          A: What do you want to see on this trip? | ¿Qué quieres ver en este viaje?
          BC: What are you most looking forward to on this trip? | ¿Qué es lo que más ilusión te hace de este viaje?
        hint: I want to see the old town. | Quiero ver el casco antiguo.
      - ask:
          A: Who will you buy a present for? | ¿Para quién vas a comprar un regalo?
          BC: Who will be expecting a souvenir when you get back? | ¿Quién esperará un recuerdo cuando vuelvas?
        hint: I'll buy something for my mother. | Voy a comprar algo para mi madre.
        echo: Leave some room for a gift for {person}. | Deja sitio para el regalo de {person}.
      - ask:
          A: Do you take many photos when you travel? | ¿Haces muchas fotos cuando viajas?
          B: Do you plan every day of a trip, or do you improvise? | ¿Planeas cada día del viaje o improvisas?
          C: Some cities want fewer tourists. How can a visitor avoid being part of the problem? | Algunas ciudades quieren menos turistas. ¿Cómo evita un visitante ser parte del problema?
        hint:
          A: Yes, I take photos of everything. | Sí, hago fotos de todo.
          B: I plan the mornings and improvise the rest. | Planeo las mañanas e improviso el resto.
          C: By traveling off season and supporting local businesses. | Viajando en temporada baja y apoyando el comercio local.
  - aboutTutor: I work here, but I only fly twice a year. | Yo trabajo aquí, pero solo vuelo dos veces al año.
    steps:
      - lead: We have a club for travelers. | Tenemos un club de viajeros.
        ask:
          A: Do you fly often? | ¿Vuelas a menudo?
          BC: Would you call yourself a frequent flyer? | ¿Dirías que vuelas con frecuencia?
        hint: No, only once or twice a year. | No, solo una o dos veces al año.
        ifYes: Then you could earn a lot of points. | Entonces podrías ganar muchos puntos.
        ifNo: Our points never expire. | Nuestros puntos no caducan.
      - ask:
          A: Our club card is free. Do you want one? | La tarjeta del club es gratis. ¿Quieres una?
          BC: Joining our club costs nothing. Shall I sign you up? | Entrar en nuestro club no cuesta nada. ¿Te doy de alta?
        hint: Yes, why not? | Sí, ¿por qué no?
        ifYes: You have your first hundred points. | Ya tienes tus primeros cien puntos.
        ifNo: Maybe next time. | Quizá la próxima vez.
      - ask:
          A: Do you prefer morning flights or night flights? | ¿Prefieres volar por la mañana o por la noche?
          BC: What matters most to you when you choose an airline? | ¿Qué es lo que más valoras al elegir una aerolínea?
        hint:
          A: I prefer to fly in the morning. | Prefiero volar por la mañana.
          BC: Punctuality matters more to me than price. | Valoro más la puntualidad que el precio.
      - ask:
          A: Where do you want to go next year? | ¿Adónde quieres ir el año que viene?
          BC: Which route would you like us to send you offers for? | ¿De qué destino te gustaría recibir ofertas?
        hint: I'd like to visit Peru. | Me gustaría visitar Perú.
        echo: I'll send you our offers for {place}. | Te enviaré nuestras ofertas para {place}.
  - aboutTutor: I like watching the planes from the top floor. | A mí me gusta mirar los aviones desde la última planta.
    steps:
      - lead: After this, you go to security. | Después tienes que pasar el control.
        ask:
          A: Do you have a laptop with you? | ¿Llevas un ordenador portátil?
          BC: Are you carrying a laptop or any other large device? | ¿Llevas un portátil o algún otro aparato grande?
        hint: Yes, it's in my backpack. | Sí, está en mi mochila.
        ifYes: Put it in its own tray. | Ponlo en una bandeja aparte.
        ifNo: Then you can keep your bag closed. | Entonces no hace falta que abras la bolsa.
      - ask:
          A: Your gate is far from here. Do you want a map? | Tu puerta está lejos de aquí. ¿Quieres un mapa?
          BC: It's a long walk to your gate. Would a map be useful? | Hay un buen paseo hasta tu puerta. ¿Te vendría bien un plano?
        hint: Yes, please. Where is my gate? | Sí, por favor. ¿Cuál es mi puerta?
        ifYes: Here you are. | Aquí tienes.
        ifNo: Just follow the yellow signs. | Sigue las señales amarillas.
      - ask:
          A: There are many shops inside. What do you want to buy? | Dentro hay muchas tiendas. ¿Qué quieres comprar?
          BC: How do you usually kill time before boarding? | ¿Cómo sueles matar el tiempo antes de embarcar?
        hint: I usually buy water and a magazine. | Suelo comprar agua y una revista.
      - ask:
          A: Do you need to change money? | ¿Necesitas cambiar dinero?
          B: Have you ever missed a flight or a train? What happened? | ¿Has perdido alguna vez un vuelo o un tren? ¿Qué pasó?
          C: We're testing boarding by face scan. How do you feel about that? | Estamos probando el embarque por reconocimiento facial. ¿Qué te parece?
        hint:
          A: No, I pay by card. | No, pago con tarjeta.
          B: Yes, once, because my alarm didn't ring. | Sí, una vez, porque no sonó el despertador.
          C: It's convenient, but I worry about who keeps the data. | Es cómodo, pero me preocupa quién se queda con los datos.
  - aboutTutor: I come by train, and I'd love more chairs here. | Yo vengo en tren, y me encantaría tener más sillas aquí.
    steps:
      - lead: We're doing a short survey. | Estamos haciendo una pequeña encuesta.
        ask:
          A: How did you come to the airport? | ¿Cómo has venido al aeropuerto?
          BC: How did you make your way to the airport today? | ¿Qué medio de transporte has usado para llegar hoy?
        hint: I came by taxi. | He venido en taxi.
        echo: "{transport}, thank you. | {transport}, gracias."
      - ask:
          A: Was the line very long? | ¿La cola era muy larga?
          BC: Did you have to wait long in the line? | ¿Has tenido que esperar mucho en la cola?
        hint: No, only ten minutes. | No, solo diez minutos.
        ifYes: I'm sorry about the wait. | Siento la espera.
        ifNo: You came at a good time. | Has venido a buena hora.
      - ask:
          A: What does this airport need? | ¿Qué necesita este aeropuerto?
          BC: If you ran this airport, what would you change first? | Si dirigieras este aeropuerto, ¿qué cambiarías primero?
        hint: It needs more places to sit. | Necesita más sitios para sentarse.
        otherwise: My boss reads every answer. | Mi jefa lee todas las respuestas.
      - ask:
          A: From one to ten, how is our service? | Del uno al diez, ¿qué tal nuestro servicio?
          BC: How would you rate our service so far? No pressure! | ¿Qué nota le pondrías a nuestro servicio? ¡Sin presión!
        hint: I give it a nine. | Le pongo un nueve.
        otherwise: That's the end of the survey. | Con eso termina la encuesta.
  - aboutTutor: I always forget my charger. | A mí siempre se me olvida el cargador.
    steps:
      - lead: I have the forecast here. | Aquí tengo la previsión del tiempo.
        ask:
          A: It's cold where you're going. Do you have a coat? | Hace frío en tu destino. ¿Llevas abrigo?
          BC: It's unusually cold at your destination. Did you pack anything warm? | En tu destino hace más frío de lo normal. ¿Has metido algo de abrigo?
        hint: Yes, I have a coat and a scarf. | Sí, llevo un abrigo y una bufanda.
        ifYes: Keep it close when you land. | Tenlo a mano al aterrizar.
        ifNo: There's a clothes shop after security. | Hay una tienda de ropa después del control.
      - ask:
          A: Do you have your phone charger? | ¿Llevas el cargador del teléfono?
          BC: Did you remember your charger and an adapter? | ¿Te has acordado del cargador y del adaptador?
        hint: No, I forgot it at home. | No, lo he olvidado en casa.
        ifYes: Many people forget. | Mucha gente se olvida.
        ifNo: They sell them next to your gate. | Los venden al lado de tu puerta.
      - ask:
          A: What do you always take on a trip? | ¿Qué llevas siempre de viaje?
          BC: What's the one thing you would never travel without? | ¿Qué es lo único sin lo que nunca viajarías?
        hint: I always take a good book. | Siempre llevo un buen libro.
      - ask:
          A: When do you pack, early or on the last day? | ¿Cuándo haces la maleta, pronto o el último día?
          B: What advice would you give someone flying for the first time? | ¿Qué consejo le darías a alguien que vuela por primera vez?
          C: What has traveling taught you that you couldn't have learned at home? | ¿Qué te ha enseñado viajar que no habrías aprendido en casa?
        hint:
          A: I pack on the last day. | Hago la maleta el último día.
          B: I would tell them to arrive early. | Le diría que llegara con tiempo.
          C: That my way of doing things is just one among many. | Que mi forma de hacer las cosas es solo una entre muchas.
