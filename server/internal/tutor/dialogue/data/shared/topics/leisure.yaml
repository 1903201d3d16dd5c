topics:
  - id: music
    name: music | la música
    match: music, song, concert, band, singer, <musicGenre> | música, canción, concierto, cantante, <musicGenre>
    hobby: true
    opinion: I love music, especially jazz. | Me encanta la música, sobre todo el jazz.
    favorite: I love jazz, and Nina Simone most of all. | Me encanta el jazz, y sobre todo Nina Simone.
    frames:
      like: I can't imagine a day without music either. | Yo tampoco me imagino un día sin música.
    opener:
      lead: I always have music on. | Yo siempre tengo música puesta.
      ask:
        A: Do you like music? | ¿[Te/Le] gusta la música?
        BC: Is music a big part of your day? | ¿La música es importante en [tu/su] día a día?
      hint: Yes, I listen to music every day. | Sí, escucho música todos los días.
      ifYes: Then we have that in common. | Entonces tenemos eso en común.
      ifNo: Silence is nice too. | El silencio también está bien.
    steps:
      - ask:
          A: What music do you like? | ¿Qué música [te/le] gusta?
          BC: What kind of music do you keep coming back to? | ¿Qué tipo de música no [te cansas/se cansa] de escuchar?
        hint: I like rock and pop. | Me gustan el rock y el pop.
        self: I mostly listen to jazz. | Yo escucho sobre todo jazz.
        answeredBy: <musicGenre> | <musicGenre>
        replies:
          - match: <musicGenre> | <musicGenre>
            say: Ah, {musicGenre}! Good choice. | ¡Ah, {musicGenre}! Buena elección.
        otherwise: I'll have to listen to that. | Tendré que escucharlo.
      - ask: Do you play an instrument? | ¿[Tocas/Toca] algún instrumento?
        hint: I play the guitar a little. | Toco un poco la guitarra.
        self: I don't, but I'd love to play the piano. | Yo no, pero me encantaría tocar el piano.
        answeredBy: guitar, piano, drums, violin | guitarra, piano, batería, violín
        replies:
          - match: guitar, piano, drums, violin | guitarra, piano, batería, violín
            say: What a lovely instrument. | Qué instrumento tan bonito.
        ifYes: That takes a lot of practice. | Eso requiere mucha práctica.
        ifNo: It's never too late to learn. | Nunca es tarde para aprender.
  - id: football
    name: football | el fútbol
    match: football, soccer | fútbol
    hobby: true
    opinion: I like football, especially the World Cup. | Me gusta el fútbol, sobre todo el Mundial.
    favorite: I always support the smaller team. | Yo siempre voy con el equipo más pequeño.
    steps:
      - ask: Which team do you support? | ¿De qué equipo [eres/es]?
        hint: I support the team of my city. | Soy del equipo de mi ciudad.
        self: I always support the smaller team. | Yo siempre voy con el equipo más pequeño.
        ifNo: Then you can enjoy every match. | Así [puedes/puede] disfrutar de todos los partidos.
        otherwise: I hope they have a good season. | Ojalá hagan una buena temporada.
      - ask: Who is the best player, in your opinion? | ¿Quién es el mejor jugador, en [tu/su] opinión?
        hint: For me, Messi is the best. | Para mí, Messi es el mejor.
        otherwise: People could argue about that for hours. | De eso se podría discutir durante horas.
  - id: television
    name: television | la televisión
    match: television, tv [show], series, netflix, sitcom | televisión, tele, serie, netflix, telenovela
    hobby: true
    opinion: I love a good series, especially a mystery. | Me encantan las series, sobre todo las de misterio.
    favorite: My favorite series is Sherlock. | Mi serie favorita es Sherlock.
    opener:
      ask: Do you watch any series? | ¿[Ves/Ve] alguna serie?
      hint: Yes, I watch one every night. | Sí, veo una cada noche.
      ifYes: It's a good way to relax. | Es una buena forma de relajarse.
      ifNo: Then you have more time for other things. | Así [tienes/tiene] más tiempo para otras cosas.
    steps:
      - ask: What do you like most about your favorite show? | ¿Qué es lo que más [te/le] gusta de [tu/su] serie favorita?
        hint: I like the characters. | Me gustan los personajes.
        otherwise: That makes me want to watch it. | Me están dando ganas de verla.

lists:
  musicGenre:
    - rock | el rock
    - pop | el pop
    - jazz | el jazz
    - { say: classical music | la música clásica, also: classical | clásica }
    - { say: hip hop | el hip hop, also: rap | rap }
    - { say: reggaeton | el reguetón, also: "- | reggaeton" }
