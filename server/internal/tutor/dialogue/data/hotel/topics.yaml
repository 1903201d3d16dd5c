# Talk at the front desk after the mission, in this order.
topics:
  - id: hotel_visit
    name: your visit | su visita
    steps:
      - ask:
          A: Is this trip for work or a vacation? | ¿Este viaje es por trabajo o de vacaciones?
          BC: What brought you to the city, work or pleasure? | ¿Qué le ha traído a la ciudad, el trabajo o el placer?
        hint: I'm here on vacation. | Estoy aquí de vacaciones.
        answeredBy: vacation, holiday, business, for work, conference, honeymoon, anniversary, wedding | vacaciones, negocios, por trabajo, congreso, luna de miel, aniversario, boda
        replies:
          - { match: "both | los/las dos, ambos, ambas", say: That's the best way to travel. | Es la mejor forma de viajar. }
          - { match: "work, business, conference, meeting | trabajo, negocios, congreso, reunión", say: I hope work leaves you some free time. | Espero que el trabajo le deje algo de tiempo libre. }
          - { match: "vacation, holiday, pleasure, tourism, tourist, fun | vacaciones, placer, turismo, turista", say: You chose a lovely time of year for a vacation. | Ha elegido una época preciosa para unas vacaciones. }
          - { match: "interview, exam, marathon, race, competition | entrevista, examen, maratón, carrera, competición", say: Then I wish you good luck! | ¡Pues le deseo mucha suerte! }
          - { match: "concert, festival, match | concierto, festival, partido, feria", say: I hope you enjoy it! | ¡Que lo disfrute! }
          - { match: "<relative>, wedding | <relative>, boda", say: It's lovely to spend time with the people you love. | Qué bonito es pasar tiempo con los suyos. }
      - ask:
          A: What do you like to see in a new city? | ¿Qué le gusta ver en una ciudad nueva?
          BC: What's the first thing you look for in a new city? | ¿Qué es lo primero que busca en una ciudad nueva?
        hint: I like to visit the museums. | Me gusta visitar los museos.
        self: I always start with the market. | Yo siempre empiezo por el mercado.
        replies:
          - { match: "museum, art, gallery | museo, arte", say: Our art museum is small but wonderful. | Nuestro museo de arte es pequeño pero maravilloso. }
          - { match: "food, restaurant, eat, market, bar, cafe, coffee | comida, restaurante, comer, mercado, bar, café, cafetería", say: Food tells you a lot about a place. | La comida dice mucho de un lugar. }
          - { match: "old, history, church, cathedral, building, architecture, monument, castle | antiguo, historia, iglesia, catedral, edificio, arquitectura, monumento, castillo", say: Then our old town is perfect for you. | Entonces nuestro casco antiguo es perfecto para usted. }
          - { match: "walk+, wander+, street, get lost | pasear, caminar, calle, perderme", say: Walking is the best way to know a city. | Caminar es la mejor forma de conocer una ciudad. }
          - { match: "shop, shopping, store, bookshop, bookstore | tienda, compras, librería", say: You'll find plenty around the main square. | Encontrará muchas por la plaza Mayor. }
          - { match: "beach, park, nature, sea | playa, parque, naturaleza, mar", say: There's nothing like fresh air. | No hay nada como el aire libre. }
        otherwise: I always start with the market. | Yo siempre empiezo por el mercado.
      - ask: Have you tried the local food? | ¿Ha probado la comida de aquí?
        hint: Yes, I had paella yesterday. | Sí, ayer comí paella.
        self: I eat paella every Sunday. | Yo como paella todos los domingos.
        replies:
          - { match: "recommend, suggest, should i try | recomendar+, sugerir+, debería probar", if: turn=question/request, say: You have to try our rice with seafood. | Tiene que probar nuestro arroz con marisco. }
        ifYes: I'm glad. We're very proud of our food. | Me alegro. Estamos muy orgullosos de nuestra cocina.
        ifNo: Try the rice with seafood when you can. | Pruebe el arroz con marisco cuando pueda.
        otherwise: My favorite is the rice with seafood. | Mi plato favorito es el arroz con marisco.
  - id: hotel_habits
    name: hotels | los hoteles
    steps:
      - ask:
          A: What is important for you in a hotel? | ¿Qué es importante para usted en un hotel?
          B: What matters most to you when you choose a hotel? | ¿Qué valora más al elegir un hotel?
          C: What makes or breaks a hotel for you? | ¿Qué marca para usted la diferencia en un hotel?
        hint: A good bed and a quiet room. | Una buena cama y una habitación tranquila.
        self: For me, a good pillow. | Para mí, una buena almohada.
        replies:
          - { match: "bed, quiet, sleep, comfortable | cama, tranquila, dormir, silencio, cómoda", say: A good night's sleep changes everything. | Dormir bien lo cambia todo. }
          - { match: "clean, cleanliness | limpio, limpia, limpieza", say: "I agree, a clean room comes first. | Estoy de acuerdo, la limpieza es lo primero." }
          - { match: "price, cheap | precio, barato", say: That leaves more money for the trip. | Así queda más dinero para el viaje. }
          - { match: "location, center, near | ubicación, centro, cerca", say: A good location saves so much time. | Una buena ubicación ahorra mucho tiempo. }
          - { match: "staff, service, friendly, people | personal, servicio, amable, trato", say: I'm glad that people still matter. | Me alegra que el trato siga importando. }
        otherwise: Thank you, that's useful for us to know. | Gracias, nos viene bien saberlo.
      - ask: Do you prefer hotels or apartments when you travel? | ¿Prefiere hoteles o apartamentos cuando viaja?
        hint: I prefer hotels, because I don't have to cook. | Prefiero los hoteles, porque no tengo que cocinar.
        self: Don't tell my boss, but I love camping. | No se lo diga a mi jefa, pero me encanta acampar.
        replies:
          - { match: "apartment, airbnb, flat | apartamento, piso, departamento", say: It's true that a kitchen is handy. | Es verdad que una cocina viene bien. }
          - { match: hotel | hotel, say: That's what I like to hear! | ¡Así me gusta! }
        otherwise: Each has its advantages. | Cada cosa tiene sus ventajas.
      - ask: Where would you like to go on your next trip? | ¿Adónde le gustaría ir en su próximo viaje?
        hint: I'd like to go to Italy. | Me gustaría ir a Italia.
        self: I dream of going to Japan. | Yo sueño con ir a Japón.
        replies:
          - { match: <country> | <country>, say: "Our guests say wonderful things about {country}. | Nuestros huéspedes hablan maravillas de {country}." }
        otherwise: Planning a trip is half the fun. | Planear un viaje ya es media diversión.
