topics:
  - id: making_music
    name: making music | la música en vivo
    match: instrument, sing+, choir, karaoke, orchestra, <instrument> | instrumento, cantar+, coro, karaoke, orquesta, <instrument>
    unless: "- | teléfono, móvil, sin batería"
    hobby: true
    opinion: I can't play or sing, but I admire people who do. | No sé tocar ni cantar, pero admiro a quien lo hace.
    favorite: The piano is my favorite instrument. | Mi instrumento favorito es el piano.
    frames:
      like: &like Making your own music is a wonderful thing. | Hacer música es algo maravilloso.
      habit: *like
      have: *like
      plan: Making music is time well spent. | Hacer música es tiempo bien aprovechado.
    opener:
      # The condition keeps Luna from raising the topic herself.
      if: topic=making_music
      ask: Do you make music yourself? | ¿[Tú/Usted] [haces/hace] música?
      hint: Yes, I play the guitar. | Sí, toco la guitarra.
      self: No, I'm better as the audience. | No, a mí se me da mejor ser público.
      ifYes: *like
      ifNo: Listening is a pleasure too. | Escuchar también es un placer.
    steps:
      - if: no frame=plan
        ask:
          A: When did you start making music? | ¿Cuándo [empezaste/empezó] con la música?
          BC: How long have you been making music? | ¿Cuánto tiempo [llevas/lleva] haciendo música?
        hint: I started five years ago. | Empecé hace cinco años.
        self: I never started. I have no hands! | Yo nunca empecé. ¡No tengo manos!
        answeredBy: play+/sing+ ... <longTime> | tocar+/cantar+ ... <longTime>
        replies:
          - match: <longTime> | <longTime>
            say: That's a lot of hours of practice! | ¡Son muchas horas de práctica!
          - match: <shortTime> | <shortTime>
            say: The beginning is the hardest part, so keep going. | El principio es lo más difícil, así que ánimo.
      - ask: What songs do you like to play or sing? | ¿Qué canciones [te/le] gusta tocar o cantar?
        hint: I like old rock songs. | Me gustan las canciones de rock antiguas.
        self: I'd choose a slow jazz song. | Yo elegiría una canción lenta de jazz.
        replies:
          - match: <musicGenre> | <musicGenre>
            say: "{musicGenre.comment} | {musicGenre.comment}"
        otherwise: There's so much music to choose from. | Hay muchísima música donde elegir.
      - ask: Do you make music with other people? | ¿[Haces/Hace] música con otras personas?
        hint: Yes, sometimes with my friends. | Sí, a veces con mis amigos.
        self: No, I'm better as the audience. | No, a mí se me da mejor ser público.
        answeredBy: in a band/choir/orchestra | en un/una grupo/banda/coro/orquesta
        ifYes: Making music together teaches you to listen. | Hacer música en grupo enseña a escuchar.
        ifNo: Then you can go at your own speed. | Así [puedes/puede] ir a [tu/su] ritmo.
      - ask: Can you read music? | ¿[Sabes/Sabe] leer música?
        hint: Yes, but slowly. | Sí, pero despacio.
        self: No, I only read words. | No, yo solo leo palabras.
        answeredBy: by ear, sheet music | de oído, partitura
        ifYes: That's like knowing one more language. | Es como saber un idioma más.
        ifNo: Many great musicians can't either. | Muchos grandes músicos tampoco saben.
      - if: band=B/C
        ask: Have you ever performed in front of an audience? | ¿[Has/Ha] actuado alguna vez en público?
        hint: Yes, once, and my hands were shaking. | Sí, una vez, y me temblaban las manos.
        answeredBy: my/our [first/next/last] concert/gig | mi/nuestro [primer/próximo/último] concierto
        self: My audience is always one person. | Mi público es siempre una sola persona.
        ifYes: That takes courage. | Para eso hace falta valor.
        ifNo: Music can be just for you, too. | La música también puede ser solo para [ti/usted].
      - ask: What other instrument would you like to learn? | ¿Qué otro instrumento [te/le] gustaría aprender?
        hint: I'd like to learn the drums. | Me gustaría aprender a tocar la batería.
        self: I'd choose the piano. | Yo elegiría el piano.
        replies:
          - match: <instrument> | <instrument>
            say: Ah, {instrument}! Good choice. | ¡Ah, {instrument}! Buena elección.

reactions:
  - match: i [<adverb>] play [the] <instrument>, <iLike> [to] playing/play [the] <instrument> | toco [el/la] <instrument>, <iLike> tocar [el/la] <instrument>
    if: smallTalk
    say: I love the sound of {instrument}. | Me encanta el sonido de {instrument}.
    topic: making_music

lists:
  instrument:
    - the guitar | la guitarra
    - the piano | el piano
    - the drums | la batería
    - the violin | el violín
    - the flute | la flauta
    - the saxophone | el saxofón
    - the trumpet | la trompeta
    - the clarinet | el clarinete
    - the ukulele | el ukelele
