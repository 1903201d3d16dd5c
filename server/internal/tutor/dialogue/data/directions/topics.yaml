# Talk after the mission, in this order.
topics:
  - id: directions_visit
    name: the city | la ciudad
    steps:
      - ask:
          A: Is this your first time in the city? | ¿Es su primera vez en la ciudad?
          BC: By the way, is this your first visit to the city? | Por cierto, ¿es la primera vez que visita la ciudad?
        hint: Yes, it's my first time. | Sí, es mi primera vez.
        self: I was born here. | Yo nací aquí.
        answeredBy: first time/day/visit, i live here, new here, just moved/arrived, last day | primera vez, primer/último día, vivo aquí, soy nuevo/nueva, acabo de llegar/mudarme
        replies:
          - match: second/third/many/several time, was/been here, came here, ago | segunda/tercera/varias/muchas vez, varias/muchas veces, estuve, vine, he estado/venido
            say: I'm glad you came back. | Me alegro de que haya vuelto.
          - match: i [have] live+ here, was born here, am from here | vivo aquí, viviendo aquí, nací aquí, soy de aquí
            say: Then you know it as well as I do! | ¡Entonces la conoce tan bien como yo!
        ifYes: Then you have a lot to discover. | Entonces le queda mucho por descubrir.
        ifNo: So you already know the city. | Así que ya conoce la ciudad.
      - ask:
          A: What do you like here? | ¿Qué le gusta de aquí?
          B: What have you liked most so far? | ¿Qué es lo que más le ha gustado hasta ahora?
          C: What has struck you most about the place? | ¿Qué es lo que más le ha llamado la atención?
        hint: I like the old streets. | Me gustan las calles antiguas.
        self: I love the river at sunset. | A mí me encanta el río al atardecer.
        replies:
          - { match: "not seen, just arrived, nothing yet | no he visto, acabo de llegar, nada todavía", say: Then start with the old town. | Entonces empiece por el casco antiguo. }
          - { match: "atmosphere, nightlife, night, lively | ambiente, noche, vida", say: There's always life in these streets. | En estas calles siempre hay vida. }
          - { match: "food, tapas, restaurant, market | comida, tapas, restaurante, mercado", say: We do eat well here. | Es verdad que aquí se come bien. }
          - { match: "people, friendly | gente, personas, amable", say: That's lovely to hear. We like having visitors. | Da gusto oírlo. Nos gusta recibir visitas. }
          - { match: "old, street, building, architecture, cathedral, museum, history | antiguo, calle, edificio, arquitectura, catedral, museo, historia", say: There's history on every corner here. | Aquí hay historia en cada esquina. }
          - { match: "weather, sun, beach, park | tiempo, clima, sol, playa, parque", say: We get three hundred sunny days a year. | Tenemos trescientos días de sol al año. }
        otherwise: I love the river at sunset. | A mí me encanta el río al atardecer.
  - id: directions_transport
    name: getting around | el transporte
    steps:
      - ask:
          A: How do you travel in your city? | ¿Cómo se mueve por su ciudad?
          BC: How do you usually get around at home? | ¿Cómo suele desplazarse donde vive?
        hint: I usually take the bus. | Suelo ir en autobús.
        self: I go everywhere by bike. | Yo voy a todas partes en bici.
        replies:
          - { match: "car, drive | coche, carro, auto, conduzco, manejo", say: "A car is handy, until you have to park. | El coche es cómodo, hasta que hay que aparcar." }
          - { match: "bike, bicycle, walk, foot | bici, bicicleta, camino, andando, caminando, pie", say: That's the healthiest way. | Es la forma más sana. }
          - { match: "<bus>, subway, metro, train, tram | <bus>, metro, tren, tranvía", say: So you're used to public transport. | Así que conoce bien el transporte público. }
        otherwise: I go everywhere by bike. | Yo voy a todas partes en bici.
      - ask: Is there a lot of traffic where you live? | ¿Hay mucho tráfico donde vive?
        hint: Yes, especially in the morning. | Sí, sobre todo por la mañana.
        self: Here, only at rush hour. | Aquí, solo en hora punta.
        ifYes: That takes a lot of patience. | Eso requiere mucha paciencia.
        ifNo: You're lucky. | Qué suerte tiene.
      - ask:
          A: What can I see in your city? | ¿Qué puedo ver en su ciudad?
          BC: If I visited your town, where would you send me first? | Si yo visitara su ciudad, ¿adónde me mandaría primero?
        hint: The old market is very beautiful. | El mercado antiguo es muy bonito.
        otherwise: I'll remember that if I ever go. | Lo recordaré si voy algún día.
