topics:
  - id: beach
    name: the beach | la playa
    match: beach, sea, ocean, coast, island, sunbathe+, sand, seaside, tropical | playa, mar, océano, la costa, isla, tomar el sol, arena, tropical
    unless: sea/ocean animal/creature | animal de [el] mar
    hobby: true
    opinion: I love the idea of the sea, but sand is bad for phones. | Me encanta el mar, pero la arena es mala para los teléfonos.
    favorite: I'd choose a quiet beach at sunset. | Yo elegiría una playa tranquila al atardecer.
    frames:
      like: &like The sound of the waves is so relaxing. | El sonido de las olas relaja mucho.
      habit: *like
      being: *like
      plan:
        say: Some time by the sea sounds perfect. | Un tiempo junto al mar suena perfecto.
        then: planCompany
      past:
        say: Ah, the sea! | ¡Ah, el mar!
        then: howWasIt
    opener:
      ask: Do you like the beach? | ¿[Te/Le] gusta la playa?
      hint: Yes, I love the sea. | Sí, me encanta el mar.
      self: I do, but sand is bad for phones. | A mí sí, pero la arena es mala para los teléfonos.
      ifYes: The sound of the waves is so relaxing. | El sonido de las olas relaja mucho.
      ifNo: The beach isn't for everyone. | La playa no es para todo el mundo.
    steps:
      - ask:
          A: What do you like to do at the beach? | ¿Qué [te/le] gusta hacer en la playa?
          BC: What's your idea of a perfect beach day? | ¿Cómo es para [ti/usted] un día de playa perfecto?
        hint: I like to swim and read. | Me gusta nadar y leer.
        self: I'd listen to the waves. | Yo escucharía las olas.
        answeredBy: beach & swim+/sunbathe+/surf+ | playa & nadar/sol/surf
        replies:
          - match: swim+, surf+, play+, walk+, volleyball | nadar, bañarme, surf, jugar, pasear, caminar
            say: So you don't just lie on the towel! | ¡Así que no [te/se] [quedas/queda] en la toalla!
          - match: sun, sunbathe+, read+, relax+, sleep+ | sol, leer, descansar, relajarme, dormir
            say: That's real rest. | Eso sí que es descansar.
      - ask: Do you live near the sea? | ¿[Vives/Vive] cerca del mar?
        hint: No, it's two hours away. | No, está a dos horas.
        self: I live wherever your phone is. | Yo vivo donde esté [tu/su] teléfono.
        answeredBy: live ... sea/beach/coast/island | vivo ... mar/playa/costa/isla
        ifYes: How lucky! | ¡Qué suerte!
        ifNo: Then seeing it is always special. | Entonces verlo siempre es especial.
      - ask: What is your favorite beach? | ¿Cuál es [tu/su] playa favorita?
        hint: A small beach near my town. | Una playa pequeña cerca de mi pueblo.
        self: Any quiet one at sunset. | Cualquiera tranquila al atardecer.
        otherwise: Every beach is different. | Cada playa es distinta.
      - ask: Do you like the beach in winter? | ¿[Te/Le] gusta la playa en invierno?
        hint: Yes, it's very quiet. | Sí, es muy tranquila.
        self: I think I'd like the silence. | Creo que me gustaría el silencio.
        ifYes: The sea has its charm all year. | El mar tiene su encanto todo el año.
        ifNo: It's a very different place in winter. | En invierno es un lugar muy distinto.
      - if: band=B/C
        ask: Is tourism spoiling the coast, in your view? | En [tu/su] opinión, ¿el turismo está estropeando la costa?
        hint: Yes, there are too many hotels. | Sí, hay demasiados hoteles.
        self: It brings both jobs and problems. | Trae trabajo y también problemas.
        ifYes: It's hard to find the right balance. | Es difícil encontrar el equilibrio.
        ifNo: It isn't the same everywhere. | No es igual en todas partes.
