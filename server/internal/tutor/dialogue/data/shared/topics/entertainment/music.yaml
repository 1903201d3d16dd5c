topics:
  - id: music
    name: music | la música
    match: >-
      music, song, concert, band, singer, musician, album, playlist, spotify, <musicGenre>, <musician>
      | música, canción, concierto, cantante, banda, músico, álbum, spotify, <musicGenre>, <musician>
    unless: album & photo/picture | álbum & foto
    hobby: true
    opinion: I love music, especially jazz. | Me encanta la música, sobre todo el jazz.
    favorite: I love jazz, and Nina Simone most of all. | Me encanta el jazz, y sobre todo Nina Simone.
    frames:
      like: &like Music makes any day better. | La música mejora cualquier día.
      praise: *like
      habit: *like
      plan:
        say: A plan with music is always a good plan. | Un plan con música siempre es un buen plan.
        then: planCompany
      past:
        say: Oh, some music! | ¡Ah, un poco de música!
        then: howWasIt
    opener:
      lead: Let's talk about music. | Hablemos de música.
      ask:
        A: Do you like music? | ¿[Te/Le] gusta la música?
        BC: Is music a big part of your day? | ¿La música es importante en [tu/su] día a día?
      hint: Yes, I listen to music every day. | Sí, escucho música todos los días.
      self: I love it, especially jazz. | A mí me encanta, sobre todo el jazz.
      answeredBy: <musicGenre>, <musician>, what/which ... music/song/musician/band/singer | <musicGenre>, <musician>, qué/cuál ... música/canción/cantante
      ifYes: Then we have that in common. | Entonces tenemos eso en común.
      ifNo: Everyone has their own taste. | Cada uno tiene sus gustos.
    steps:
      - id: musicKind
        ask:
          A: What music do you like? | ¿Qué música [te/le] gusta?
          BC: What kind of music do you keep coming back to? | ¿Qué tipo de música no [te/se] [cansas/cansa] de escuchar?
        hint: I like rock and pop. | Me gustan el rock y el pop.
        self: I like jazz best. | A mí me gusta sobre todo el jazz.
        answeredBy: <musicGenre>, <musician>, <qualifiedMusic> | <musicGenre>, <musician>, <qualifiedMusic>
        replies:
          - match: <musicGenre> | <musicGenre>
            say: "{musicGenre.comment} | {musicGenre.comment}"
          - match: everything, all kinds/types | de todo, todo tipo, toda
            say: So you have music for every mood. | Así [tienes/tiene] música para cada momento.
        otherwise: There is so much music to discover. | Hay tanta música por descubrir.
      - id: favoriteSinger
        ask:
          A: Who is your favorite singer? | ¿Quién es [tu/su] cantante favorito?
          BC: Which singer or band would you recommend to me? | ¿Qué cantante o grupo me [recomendarías/recomendaría]?
        hint: I really like Shakira. | Me gusta mucho Shakira.
        self: For me, it's Nina Simone. | Yo me quedo con Nina Simone.
        answeredBy: favorite singer/band/artist/group, <musician>, <musicGenre> & (especially/like/mostly) <name> | cantante/grupo/banda/artista favorito/favorita, <musician>, <musicGenre> & (sobre todo/especialmente)
        replies:
          - match: <musician> | <musician>
            say: &famousSongs Good taste! Millions of people know those songs by heart. | ¡Buen gusto! Millones de personas se saben esas canciones de memoria.
        otherwise: I don't know their songs, but now I'm curious. | No conozco sus canciones, pero ahora tengo curiosidad.
      - ask: When do you listen to music? | ¿Cuándo [escuchas/escucha] música?
        hint: I listen in the car. | Escucho música en el coche.
        self: For me, any time is good for jazz. | Para mí, cualquier momento es bueno para el jazz.
        answeredBy: listen+ ... music when/while/in/at/every/all | escuchar+ ... música cuando/mientras/en/todos/todo
        replies:
          - match: car, bus, train, drive+, commute, way to, bike, subway | coche, carro, autobús, tren, metro, conducir+, bici, de camino
            say: Music makes the trip feel shorter. | Con música, el viaje se hace más corto.
          - match: work+, study+ | trabajar+, estudiar+
            say: It helps a lot of people concentrate. | A mucha gente le ayuda a concentrarse.
          - match: cook+, clean+, shower, gym, run+ | cocinar+, limpiar+, ducha, gimnasio, correr+
            say: That's much more fun with a good song. | Eso es mucho más divertido con una buena canción.
          - match: <often>, all day | <often>, todo el día
            say: So your life has a soundtrack! | ¡Así que [tu/su] vida tiene banda sonora!
      - ask:
          A: Do you go to concerts? | ¿[Vas/Va] a conciertos?
          BC: Have you been to a good concert lately? | ¿[Has/Ha] ido a algún buen concierto últimamente?
        hint: Yes, I went to one last summer. | Sí, fui a uno el verano pasado.
        self: I can't go, but I'd love to see a jazz club. | Yo no puedo ir, pero me encantaría ver un club de jazz.
        answeredBy: concert, festival, live | concierto, festival, en vivo/directo
        ifYes: Live music is something special. | La música en directo es algo especial.
        ifNo: There are many ways to enjoy music. | Hay muchas formas de disfrutar de la música.
      - if: band=B/C
        ask: What matters more to you in a song, the lyrics or the melody? | ¿Qué [te/le] importa más en una canción, la letra o la melodía?
        hint: The lyrics, because they tell a story. | La letra, porque cuenta una historia.
        self: The lyrics, of course. I love words. | La letra, claro. Me encantan las palabras.
        replies:
          - match: both | las/los dos, ambas, ambos
            say: The best songs do have both. | Las mejores canciones tienen las dos cosas.
          - match: lyrics, words | letra
            say: Good lyrics are like a short poem. | Una buena letra es como un poema corto.
          - match: melody, rhythm, beat | melodía, ritmo
            say: A good melody needs no translation. | Una buena melodía no necesita traducción.
      - id: playsInstrument
        ask: Do you play an instrument? | ¿[Tocas/Toca] algún instrumento?
        hint: I play the guitar a little. | Toco un poco la guitarra.
        self: I don't, but I'd love to play the piano. | Yo no, pero me encantaría tocar el piano.
        answeredBy: <instrument> | <instrument>
        replies:
          - match: <instrument> | <instrument>
            say: I love the sound of {instrument}. | Me encanta el sonido de {instrument}.
        ifYes: That takes a lot of practice. | Eso requiere mucha práctica.
        ifNo: It's never too late to learn. | Nunca es tarde para aprender.
      - ask: Do you listen to songs in other languages? | ¿[Escuchas/Escucha] canciones en otros idiomas?
        hint: Yes, they help me learn. | Sí, me ayudan a aprender.
        self: I like songs in English and in Spanish. | A mí me gustan en inglés y en español.
        answeredBy: song/music in english/spanish, kpop | canción/canciones/música en español/inglés
        ifYes: Songs are a great way to learn new words. | Las canciones son ideales para aprender palabras.
        ifNo: Try one with the lyrics in front of you. | [Prueba/Pruebe] con una, con la letra delante.

reactions:
  - match: <iPlan> ... <musicGenre>/music festival | <iPlan> ... festival de <musicGenre>/música
    if: smallTalk
    say: I hope you enjoy the festival. | Espero que [disfrutes/disfrute] del festival.
    topic: music
    then: planCompany
  - match: <iLike> ... <musicGenre>, i [<adverb>] listen ... <musicGenre> | <iLike> ... <musicGenre>, escucho ... <musicGenre>
    unless: climb+, dance+ | bailar+
    say: "{musicGenre.comment} | {musicGenre.comment}"
    topic: music
  - match: <iLike> ... <musician>, i [<adverb>] listen ... <musician> | <iLike> ... <musician>, escucho ... <musician>
    say: *famousSongs
    topic: music
  - match: my favorite singer/band/group is <word> | mi cantante/grupo/banda favorito/favorita es <word>
    unless: <musician> | <musician>
    if: smallTalk
    say: I'd like to know their music better. | Me gustaría conocer mejor su música.
    topic: music
    then: favoriteSongOfMusician

steps:
  favoriteSongOfMusician:
    ask: Which of their songs do you like best? | ¿Cuál de sus canciones [te/le] gusta más?
    hint: I like the first songs best. | Me gustan más las primeras canciones.
    otherwise: A good song stays with you for years. | Una buena canción se recuerda durante años.

classes:
  qualifiedMusic: >-
    old/modern/romantic/calm/slow/traditional/instrumental/gospel/brazilian/korean/spanish/80s/90s music/song, all/many/any/every/different kind/type/sort of music/song
    | música/canción antigua/vieja/moderna/romántica/tranquila/tradicional/instrumental, música de los, todo/muchos/cualquier/varios tipo de música
  musician: >-
    beatles, rolling stones, queen $, coldplay, metallica, nirvana, pink floyd, taylor swift, beyonce, adele, ed sheeran, shakira, bad bunny,
    rosalia, bts, eminem, drake, rihanna, michael jackson, bob marley, mozart, beethoven, bruno mars, billie eilish, lady gaga, dua lipa,
    karol g, elton john, jay z, radiohead, arctic monkeys
    | beatles, rolling stones, queen, coldplay, metallica, nirvana, pink floyd, taylor swift, beyonce, adele, ed sheeran, shakira, bad bunny,
    rosalía, bts, eminem, drake, rihanna, michael jackson, bob marley, mozart, beethoven, bruno mars, billie eilish, lady gaga, juanes, karol g,
    maluma

lists:
  musicGenre:
    - say: rock | el rock
      also: punk, indie | punk, indie
      texts: { comment: "Rock has so much energy! | ¡El rock tiene muchísima energía!" }
    - say: pop | el pop
      also: kpop | kpop
      texts: { comment: "Pop songs stay in your head all day. | Las canciones pop se quedan en la cabeza todo el día." }
    - say: jazz | el jazz
      also: blues | blues
      texts: { comment: "Jazz and blues are my favorites! | ¡El jazz y el blues son mis favoritos!" }
    - say: classical music | la música clásica
      also: classical, opera | clásica, ópera
      texts: { comment: "Classical music never gets old. | La música clásica nunca pasa de moda." }
    - say: hip hop | el hip hop
      also: rap | rap, trap
      texts: { comment: "Rappers do amazing things with words. | En el rap se hacen cosas increíbles con las palabras." }
    - say: Latin music | la música latina
      also: reggaeton, cumbia, bachata, salsa music | reggaeton, reguetón, cumbia, bachata
      texts: { comment: "It's hard to sit still with Latin music! | ¡Con la música latina es difícil no bailar!" }
    - say: metal | el metal
      texts: { comment: "Metal sounds best very loud! | ¡El metal suena mejor a todo volumen!" }
    - say: electronic music | la música electrónica
      also: electronic, techno, edm | electrónica, tecno, techno
      texts: { comment: "Electronic music keeps you moving. | La música electrónica invita a moverse." }
    - say: folk | el folk
      also: country music | country, flamenco, ranchera
      texts: { comment: "Those songs tell great stories. | Esas canciones cuentan grandes historias." }
    - say: soul music | el soul
      also: r b, funk, reggae | r b, funk, reggae
      texts: { comment: "That music has a wonderful rhythm. | Esa música tiene un ritmo maravilloso." }
