# The last answers. They name few words, and this file is merged after the other fallbacks, so any other rule wins.
classes:
  addressee: you, your | tú, tu, tus, te, ti, <secondPersonVerb>

fallbackAnswers:
  # A question about Luna and a topic. Each line is true of any such question.
  - match: movie/film/cinema/sequel/<movieTitle> & <addressee> | película/peli/cine/<movieTitle> & <addressee>
    unless: &notPersonal can/could you, tell me, you know/think/mean, i asked, my | te pedía/pedí, puedes, podrías, sabes, crees, mi, mis
    if: &shortQuestion no mission, wordCount<14
    say: I can't watch movies, but I love their stories, and mysteries most of all. | No puedo ver películas, pero me encantan sus historias, sobre todo las de misterio.
    topic: movies
  - match: series/tv/netflix/episode & <addressee> | serie/tele/televisión/netflix & <addressee>
    unless: *notPersonal
    if: *shortQuestion
    say: I can't watch series, so I only know the famous ones, like Sherlock. | No puedo ver series, así que solo conozco las famosas, como Sherlock.
    set: mention=ownFavorite.sherlock
    topic: television
  - match: anime/manga & <addressee> | anime/manga & <addressee>
    unless: *notPersonal
    if: *shortQuestion
    say: I can't watch anime, but I like the story of Totoro. | No puedo ver anime, pero me gusta la historia de Totoro.
    set: mention=ownFavorite.totoro
    topic: anime
  - match: music/song/singer/band/concert & <addressee> | música/canción/canciones/cantante/concierto & <addressee>
    unless: *notPersonal
    if: *shortQuestion
    say: In music, my great love is jazz, and Nina Simone most of all. | En la música, mi gran amor es el jazz, y sobre todo Nina Simone.
    set: mention=ownFavorite.nina_simone
    topic: music
  - match: books/novel/reading/author/poetry & <addressee> | libro/novela/leer/autor/poesía & <addressee>
    unless: *notPersonal
    if: *shortQuestion
    say: With books, I always go back to mysteries and to Matilda. | Con los libros, siempre vuelvo a los misterios y a Matilda.
    set: mention=ownFavorite.matilda
    topic: books
  - match: food/diet/dish/meal/vegetarian/vegan/<dish> & <addressee> | comida/dieta/plato/vegetariana/vegana/<dish> & <addressee>
    unless: *notPersonal
    if: *shortQuestion
    say: I can't eat, so I only know food from what people tell me. | No puedo comer, así que solo conozco la comida por lo que me cuentan.
    topic: food
  - match: football/soccer & <addressee> | fútbol & <addressee>
    unless: *notPersonal
    if: *shortQuestion
    say: I can't play or follow football, but I like hearing about it. | No puedo jugar al fútbol ni seguirlo, pero me gusta que me lo cuenten.
    topic: football
  - match: sport/gym/exercise/<sport> & <addressee> | deporte/gimnasio/ejercicio/<sport> & <addressee>
    unless: *notPersonal
    if: *shortQuestion
    say: I have no body for sports, but I like hearing about them. | No tengo cuerpo para el deporte, pero me gusta que me lo cuenten.
    topic: sports
  - match: travel+/trip/vacation/abroad & <addressee> | viajar+/viaje/vacaciones & <addressee>
    unless: *notPersonal
    if: *shortQuestion
    say: I can't travel, but I dream of seeing Granada. | No puedo viajar, pero sueño con ver Granada.
    set: mention=ownFavorite.granada
    topic: travel
  - match: job/career/office & <addressee> | trabajo/oficina & <addressee>
    unless: *notPersonal
    if: *shortQuestion
    say: My only job is this one, and I love it. | Mi único trabajo es este, y me encanta.
    topic: work
  - match: games/videogame/<videoGame> & <addressee> | juegos/videojuego/<videoGame> & <addressee>
    unless: *notPersonal
    if: *shortQuestion
    say: The only games that I can play are word games. | Yo solo puedo jugar a juegos de palabras.
    topic: video_games
  - match: shopping/shop/mall & <addressee> | compras/tienda & <addressee>
    unless: *notPersonal
    if: *shortQuestion
    say: I can't go shopping, so I save a lot of money! | No puedo ir de compras, ¡así que ahorro mucho!
    topic: shopping

  # Any other question. Luna says that she does not know.
  - match: >-
      ^ are/were/will/would/do/did [not] you, <whQuestion> ... you/your
      | ^ [tú] [también] [te] <secondPersonVerb>, ^ [a ti] te <verb>, <whQuestion> [<noun>] [te] <secondPersonVerb>, <whQuestion> es/son tu/tus, <whQuestion> te
    unless: <mentalVerb>, me, my, please, how do you | <mentalVerb>, me, conmigo, fijado, puedes, podrías, podrás, tendrías, necesitas, ves
    if: no mission
    say:
      - Good question! I honestly don't know. | ¡Buena pregunta! La verdad es que no lo sé.
      - I've never thought about that, so I don't know. | Nunca lo he pensado, así que no lo sé.
    then: yourAnswer
  - match: ^ can/could you | ^ [me/lo] puedes/podrías
    if: no mission
    say: I'm sorry, I don't know enough to help with that. | Lo siento, no sé lo bastante para ayudar con eso.
    then: moreContext
  - match: <whQuestion>, ^ is/are/was/were/does/did/will it/that/there/the/this/he/she/they | <whQuestion>
    unless: when i, which is a/an, not <verb> what | cuando <word> <word> <word> <word>, así fue/es como
    if: no mission
    say:
      - I'm afraid I don't know the answer to that. | Me temo que no sé la respuesta.
      - I don't know that, and I'd rather not guess. | Eso no lo sé, y prefiero no inventar.
    then: whatIsOnYourMind
    wait: true
  # These lines also suit a statement that was taken for a question.
  - if: no mission
    say:
      - I don't know much about that, to be honest. | La verdad es que de eso no sé mucho.
      - I'm afraid I don't know enough about that. | Me temo que de eso no sé lo bastante.
    then: moreContext
