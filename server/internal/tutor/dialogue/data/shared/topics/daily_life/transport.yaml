topics:
  - id: transport
    name: getting around | el transporte
    match: >-
      bus, by/the/a/my/on/take/like/love/prefer train, subway, metro, tram, commute+, traffic, public transport/transportation, taxi, scooter
      | autobús, bus, tren, metro, tranvía, tráfico, atasco, transporte, taxi, patinete
    unless: ticket, plane, flying, flight | billete, boleto, avión, volar, vuelo
    opinion: I travel by pocket, but I love the idea of trains. | Yo viajo en bolsillo, pero me encantan los trenes.
    favorite: I'd always take the train. | Yo iría siempre en tren.
    frames:
      like: &like Getting around is a big part of the day. | Los desplazamientos son una parte importante del día.
      habit: *like
    opener:
      ask: How do you get around your town? | ¿Cómo [te/se] [mueves/mueve] por [tu/su] ciudad?
      hint: I take the bus. | Voy en autobús.
      self: In your pocket! | ¡Yo voy en [tu/su] bolsillo!
      replies:
        - match: walk+, foot | andando, caminando, a pie, camino
          say: Walking is free and healthy. | Andar es gratis y sano.
        - match: bike, bicycle, cycle | bici, bicicleta
          say: A bike never gets stuck in traffic. | La bici nunca se queda en un atasco.
        - match: car, drive, motorbike, motorcycle | coche, carro, auto, conduzco, manejo, moto
          say: That gives you a lot of freedom. | Eso da mucha libertad.
        - match: bus, train, subway, metro, tram, public | autobús, bus, tren, metro, tranvía, público
          say: Then you don't have to look for parking. | Así no hay que buscar aparcamiento.
    steps:
      - ask:
          A: How long is your usual trip? | ¿Cuánto dura [tu/su] trayecto habitual?
          BC: How much of your day goes on getting from place to place? | ¿Cuánto tiempo se [te/le] va al día en desplazamientos?
        hint: About twenty minutes. | Unos veinte minutos.
        self: I arrive in a second. | Yo llego en un segundo.
        answeredBy: bus/train/commute/metro & minutes/hour | autobús/tren/metro & minutos/hora
        replies:
          - match: half an hour, <number:1-35> minutes/min | media hora, <number:1-35> minutos
            say: That's not bad at all. | No está nada mal.
          - match: hour, <number:36-99> | hora, <number:36-99>
            say: That's a good part of your day. | Es una buena parte del día.
      - ask: What do you do on the way? | ¿Qué [haces/hace] por el camino?
        hint: I listen to music. | Escucho música.
        self: I'd review my vocabulary. | Yo repasaría vocabulario.
        replies:
          - match: music, podcast, radio, read+, phone | música, podcast, radio, leer+, móvil
            say: That makes the trip feel shorter. | Así el viaje se hace más corto.
        otherwise: Everyone spends that time in their own way. | Cada uno pasa ese rato a su manera.
      - ask: Is there a lot of traffic where you live? | ¿Hay mucho tráfico donde [vives/vive]?
        hint: Yes, especially in the morning. | Sí, sobre todo por la mañana.
        self: Only internet traffic. | Aquí solo hay tráfico de internet.
        answeredBy: traffic | tráfico, atasco
        ifYes: That takes a lot of patience. | Para eso hace falta mucha paciencia.
        ifNo: You're lucky! | ¡Qué suerte!
      - if: band=B/C
        ask: Should public transportation be free? | ¿Debería ser gratis el transporte público?
        hint: Yes, there would be fewer cars. | Sí, habría menos coches.
        self: I can see good arguments on both sides. | Veo buenos argumentos en los dos lados.
        ifYes: Some cities are already trying it. | Algunas ciudades ya lo están probando.
        ifNo: People have very different views on that. | Hay opiniones muy distintas sobre eso.
