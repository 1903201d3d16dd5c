# Talk at the desk after the mission, in this order.
topics:
  - id: airport_trip
    name: your trip | su viaje
    steps:
      - ask:
          A: Is your trip for work or a vacation? | ¿Viaja por trabajo o de vacaciones?
          BC: Are you traveling for business or pleasure? | ¿Viaja por negocios o por placer?
        hint: I'm on vacation. | Viajo de vacaciones.
        answeredBy: vacation, holiday, business trip, for work, meeting, interview, presentation, client, wedding, funeral, conference, honeymoon, visit+/see my, going/back home, i live here | vacaciones, negocios, por/de trabajo, reunión, entrevista, cliente, boda, funeral, congreso, luna de miel, visitar/ver a, a casa, vivo aquí
        replies:
          - { match: "home, i live | a casa, vivo", say: There's nothing like going home. | No hay nada como volver a casa., topic: airport_flying }
          - { match: "moving, to live | me mudo, mudarme, a vivir", say: What a big change! Good luck. | ¡Qué gran cambio! Mucha suerte., topic: airport_flying }
          - { match: "interview, exam | entrevista, examen", say: Then I wish you good luck! | ¡Pues le deseo mucha suerte! }
          - { match: "concert, festival, match | concierto, festival, partido", say: I hope you enjoy it! | ¡Que lo disfrute! }
          - match: vacation, holiday, pleasure | vacaciones, placer
            if: no mission=check_in
            say: I hope the rest of your vacation goes better. | Espero que el resto de sus vacaciones vaya mejor.
          - { match: "both | los/las dos, ambos, ambas", say: That's the best way to travel. | Es la mejor forma de viajar. }
          - { match: "<relative>, wedding | <relative>, boda", say: Seeing the people you love is the best reason to fly. | Ver a los suyos es el mejor motivo para volar. }
          - { match: "work, business, conference, meeting | trabajo, negocios, congreso, reunión", say: I hope work leaves you some free time. | Espero que el trabajo le deje algo de tiempo libre. }
          - { match: "vacation, holiday, pleasure, tourism, fun | vacaciones, placer, turismo", say: A vacation! I'm a little jealous. | ¡Vacaciones! Me da un poco de envidia. }
          - { match: "study, course, university | estudiar, estudios, curso, universidad", say: Studying abroad is a great experience. | Estudiar fuera es una gran experiencia. }
      - ask:
          A: How many days is your trip? | ¿Cuántos días dura su viaje?
          BC: How long will you be away? | ¿Cuánto tiempo va a estar fuera?
        hint: Two weeks. | Dos semanas.
        answeredBy: (for/stay/staying) <number>/a day/week/month, going/back home, i live here | (quedo/estaré/voy) <number>/un/una día/semana/mes, a casa, vivo aquí
        replies:
          - { match: <duration> | <duration>, say: "You can do a lot in {duration}. | En {duration} se pueden hacer muchas cosas." }
        otherwise: Trips always go by so fast. | Los viajes siempre pasan volando.
      - ask:
          A: What do you want to do first? | ¿Qué quiere hacer primero?
          BC: What are you most looking forward to on this trip? | ¿Qué es lo que más le apetece de este viaje?
        hint: I want to walk around the city. | Quiero pasear por la ciudad.
        self: I always look for somewhere good to eat. | Yo siempre busco un buen sitio para comer.
        replies:
          - { match: "sleep, rest, relax, shower | dormir, descansar, relajarme, ducharme", say: You'll have earned that rest. | Se habrá ganado ese descanso. }
          - { match: "eat+, food, restaurant | comer, comida, restaurante, cenar", say: Food is the best part of any trip. | La comida es lo mejor de cualquier viaje. }
          - { match: <relative> | <relative>, say: That will be a happy moment. | Será un momento muy feliz. }
          - { match: "walk, museum, visit, see, beach | pasear, caminar, museo, visitar, ver, playa", say: Take plenty of photos! | ¡Haga muchas fotos! }
        otherwise: I hope it all goes well. | Espero que todo salga bien.
  - id: airport_flying
    name: flying | los aviones
    steps:
      - ask:
          A: Do you fly often? | ¿Vuela a menudo?
          BC: Do you spend a lot of time on planes? | ¿Pasa mucho tiempo en aviones?
        hint: Yes, three or four times a year. | Sí, tres o cuatro veces al año.
        self: Less than you'd think, twice a year. | Menos de lo que parece, dos veces al año.
        answeredBy: first time | primera vez
        ifYes: Then you know airports as well as I do. | Entonces conoce los aeropuertos tan bien como yo.
        ifNo: Then every flight is still an adventure. | Entonces cada vuelo sigue siendo una aventura.
        otherwise: I only fly twice a year myself. | Yo solo vuelo dos veces al año.
      - ask:
          A: What do you do on the plane? | ¿Qué hace en el avión?
          BC: How do you pass the time on a long flight? | ¿Cómo mata el tiempo en un vuelo largo?
        hint: I read or watch a movie. | Leo o veo una película.
        self: I fall asleep before takeoff. | Yo me duermo antes de despegar.
        replies:
          - { match: "sleep+ | dormir+", say: "Sleeping makes any flight short. | Durmiendo, cualquier vuelo se hace corto." }
          - { match: "read+, book | leer+, libro", say: A good book is the best company. | Un buen libro es la mejor compañía. }
          - { match: "movie, film, series, music, podcast | película, serie, música, pódcast", say: Then don't forget your headphones. | Entonces no olvide los auriculares. }
        otherwise: I fall asleep before takeoff. | Yo me duermo antes de despegar.
      - ask: Which country would you most like to visit? | ¿Qué país le gustaría más visitar?
        hint: I'd love to visit Japan. | Me encantaría visitar Japón.
        self: I dream of going to Japan. | Yo sueño con ir a Japón.
        replies:
          - { match: <city> | <city>, say: "Passengers always come back from {city} smiling. | Los pasajeros siempre vuelven de {city} sonriendo." }
        otherwise: There's so much world to see. | Hay tanto mundo por ver.
