topics:
  - id: walking
    name: walks | los paseos
    match: walk+, stroll, to the park, fresh air | pasear+, paseo, caminar, caminando, caminamos, caminé, ^ [yo] camino, andar $, a el parque $, aire fresco
    hobby: true
    opinion: I can't walk, but I'm happy to come along in your pocket. | No puedo andar, pero voy encantada en [tu/su] bolsillo.
    frames:
      like: &like A walk clears your head like nothing else. | Nada despeja tanto como un paseo.
      habit: *like
      past: *like
    opener:
      ask: Do you like going for walks? | ¿[Te/Le] gusta pasear?
      hint: Yes, I walk every day. | Sí, paseo todos los días.
      self: I'm happy to come along in your pocket. | Yo voy encantada en [tu/su] bolsillo.
      ifYes: Walking is free and healthy. | Andar es gratis y sano.
      ifNo: Everyone has their own taste. | Cada uno tiene sus gustos.
    steps:
      - ask:
          A: Where do you like to walk? | ¿Por dónde [te/le] gusta pasear?
          BC: Where does your usual walk take you? | ¿Por dónde pasa [tu/su] paseo habitual?
        hint: In the park near my house. | Por el parque de mi barrio.
        self: I'd walk through an old town. | Yo pasearía por un casco antiguo.
        answeredBy: park | parque
        replies:
          - match: park, river, beach, forest, lake, sea | parque, río, playa, bosque, lago, mar, campo
            say: That sounds like a peaceful route. | Parece un camino muy tranquilo.
          - match: city, street, neighborhood, center, town | ciudad, calle, barrio, centro, pueblo
            say: On foot you notice so many details. | A pie se descubren muchos detalles.
      - ask: Do you prefer walking in the morning or in the evening? | ¿[Prefieres/Prefiere] pasear por la mañana o por la tarde?
        hint: In the evening. | Por la tarde.
        self: At night, with the moon. | Yo, de noche, con la luna.
        answeredBy: walk+ & <anyMorning>/<anyEvening> | pasear+/caminar+ & <anyMorning>/<anyEvening>
        replies:
          - match: <anyMorning> | <anyMorning>
            say: Everything is fresh and quiet then. | A esa hora todo está fresco y tranquilo.
          - match: <anyEvening>, afternoon | <anyEvening>
            say: The light is beautiful at that time. | A esa hora la luz es preciosa.
      - ask: Do you walk when it rains? | ¿[Paseas/Pasea] cuando llueve?
        hint: Yes, with an umbrella. | Sí, con paraguas.
        self: No, rain is bad for me. | No, la lluvia me sienta mal.
        answeredBy: walk+ & rain+ | pasear+/caminar+ & lluvia/llover+
        ifYes: So a little water doesn't stop you. | Así que un poco de agua no [te/le] quita las ganas.
        ifNo: The walk can wait for another day. | El paseo puede esperar a otro día.
      - ask: Do you count your steps? | ¿[Cuentas/Cuenta] [tus/sus] pasos?
        hint: Yes, with my phone. | Sí, con el móvil.
        self: I count words instead. | Yo cuento palabras.
        answeredBy: <number> steps | <number> pasos
        ifYes: It's nice to see the number go up. | Da gusto ver subir el número.
        ifNo: They count even if you don't count them! | ¡Valen igual aunque nadie los cuente!
      - if: band=B/C
        ask: Do you get your best ideas while walking? | ¿Se [te/le] ocurren las mejores ideas paseando?
        hint: Yes, it helps me think. | Sí, me ayuda a pensar.
        self: Mine come while talking. | A mí se me ocurren hablando.
        ifYes: Many writers say the same. | Muchos escritores dicen lo mismo.
        ifNo: Ideas come when they want to. | Las ideas llegan cuando quieren.
