topics:
  - id: movies
    name: movies | el cine
    match: >-
      movie, film, cinema, actor, actress, director, trailer, hollywood, comedy, thriller, documentary, <movieTitle>
      | película, peli, cine, actor, actriz, filme, hollywood, comedia, documental, <movieTitle>
    hobby: true
    opinion: I love movies, especially mysteries. | Me encanta el cine, sobre todo el de misterio.
    favorite: I love animated movies, and Coco most of all. | Me encantan las películas de animación, y sobre todo Coco.
    frames:
      like: &like There's nothing like a good movie. | No hay nada como una buena película.
      habit: *like
      plan: A movie is always a good plan. | Una película siempre es un buen plan.
      past:
        say: Oh, I love hearing about movies. | Ah, me encanta que me hablen de cine.
        then: didYouLikeIt
    opener:
      lead: I love talking about movies. | Me encanta hablar de cine.
      ask:
        A: Do you watch a lot of movies? | ¿[Ves/Ve] muchas películas?
        BC: Do you find much time for movies? | ¿[Sacas/Saca] tiempo para ver películas?
      hint: Yes, I watch one every week. | Sí, veo una cada semana.
      answeredBy: <iLike> & movie/film, <movieTitle>, <movieGenre> & movie/film, what/which ... movie/film | <iLike> & película/cine, <movieTitle>, qué/cuál ... película
      self: I can't watch them, but I love mystery stories. | Yo no puedo verlas, pero me encantan las historias de misterio.
      replies:
        - match: <movieGenre> | <movieGenre>
          say: &genre "{movieGenre.comment} | {movieGenre.comment}"
      ifYes: Then we have a lot to talk about. | Entonces tenemos mucho de que hablar.
      ifNo: Everyone spends their time in their own way. | Cada uno pasa el tiempo a su manera.
    steps:
      - id: movieKind
        ask:
          A: What kind of movies do you like? | ¿Qué tipo de películas [te/le] gustan?
          BC: What kind of movie do you usually go for? | ¿Qué tipo de películas [sueles/suele] elegir?
        hint: I like comedies. | Me gustan las comedias.
        self: I like mysteries and animated movies. | A mí me gustan las de misterio y las de animación.
        answeredBy: >-
          <movieGenre>, all/many/any/every/different kind/type/sort of movie/film, old/classic/foreign/independent movies/films
          | <movieGenre>, todo/muchos/cualquier/varios tipo de película/cine, película/cine antigua/clásica/clásico/independiente
        replies:
          - match: <movieGenre> | <movieGenre>
            say: *genre
        otherwise: A good story works in any style. | Una buena historia funciona en cualquier género.
      - id: favoriteMovie
        ask:
          A: What is your favorite movie? | ¿Cuál es [tu/su] película favorita?
          BC: Which movie could you watch again and again? | ¿Qué película [podrías/podría] ver una y otra vez?
        hint: My favorite movie is Titanic. | Mi película favorita es Titanic.
        self: Mine is Coco. It's about music and family. | La mía es Coco. Trata de la música y la familia.
        answeredBy: favorite movie/film, movie/film & my favorite, <movieTitle> | película favorita/preferida, <movieTitle>
        replies:
          - match: <movieTitle> | <movieTitle>
            say: &title "{movieTitle.comment} | {movieTitle.comment}"
        otherwise:
          say: &unknownMovie I don't know that one, but now I'm curious. | Esa no la conozco, pero ahora tengo curiosidad.
          then: whatIsItAbout
      - ask: Do you watch movies at home or at the cinema? | ¿[Ves/Ve] las películas en casa o en el cine?
        hint: Usually at home. | Normalmente en casa.
        self: I'd love to see a really big screen. | A mí me encantaría ver una pantalla enorme.
        answeredBy: to the cinema/movies, movie ... at home | a el cine, película ... en casa
        replies:
          - match: both | los/las dos, ambos
            say: Each has its charm. | Cada cosa tiene su encanto.
          - match: home, netflix, sofa, couch | casa, netflix, sofá
            unless: <nearHome> | <nearHome>
            say: At home you can pause whenever you like. | En casa se puede parar la película en cualquier momento.
          - match: cinema, theater, big screen | cine, pantalla grande
            say: Everything looks better on the big screen. | Todo se ve mejor en pantalla grande.
      - if: band=B/C
        ask: What makes a movie great for you, the story or the acting? | ¿Qué hace grande una película para [ti/usted], la historia o los actores?
        hint: The story, because it stays with me. | La historia, porque es lo que recuerdo.
        self: For me, it's the dialogue. | Para mí, los diálogos.
        replies:
          - match: both | los/las dos, ambos
            say: True, one is not much without the other. | Es verdad, una cosa sin la otra se queda en poco.
          - match: story, plot, script | historia, trama, guion
            say: Not even a star can save a weak story. | Ni una estrella salva una mala historia.
          - match: acting, actor | actor, actuación
            say: Good actors make you forget it's a movie. | Los buenos actores hacen olvidar que es una película.
      - id: favoriteActor
        ask: Who is your favorite actor? | ¿Quién es [tu/su] actor favorito?
        hint: I really like Penélope Cruz. | Me gusta mucho Penélope Cruz.
        self: I like Meryl Streep. She can do any accent. | A mí me gusta Meryl Streep. Imita cualquier acento.
        answeredBy: favorite actor/actress | actor/actriz favorito/favorita
        otherwise: &goodActor The right actor can make the whole movie. | Un buen actor puede sostener toda la película.
      - ask: Do you watch movies with subtitles? | ¿[Ves/Ve] películas con subtítulos?
        hint: Yes, they help me a lot. | Sí, me ayudan mucho.
        self: I always recommend them to my students. | Yo siempre se los recomiendo a mis alumnos.
        answeredBy: subtitles | subtítulos
        ifYes: Subtitles can help a lot. | Los subtítulos pueden ayudar mucho.
        ifNo: Everyone watches them in their own way. | Cada uno las ve a su manera.
      - ask: What was the last movie you saw? | ¿Cuál es la última película que [has/ha] visto?
        hint: I saw a comedy last week. | Vi una comedia la semana pasada.
        self: I can't watch them, so I rely on my students. | Yo no puedo verlas, así que me las cuentan mis alumnos.
        answeredBy: i [<adverb>] saw/watched | vi una/la película, he visto una/la película
        replies:
          - match: <movieTitle> | <movieTitle>
            say: *title
        otherwise:
          say: I don't know much about that one. | De esa no sé mucho.
          then: didYouLikeIt

reactions:
  - match: >-
      <iLike> ... <movieGenre> & movie/film, <iLike> drama/horror/comedy/thriller/romance/(science fiction/sci fi) & <movieGenre>, i [would] [<adverb>] watch ... <movieGenre>
      | <iLike> ... <movieGenre> & película/peli/cine, veo ... <movieGenre>
    unless: star wars, book, novel, read+ | libro, novela
    say: *genre
    topic: movies
  - match: <iDislike> [the] <movieGenre> movie/film/ones | <iDislike> las/el película/peli/cine [de] <movieGenre>
    say: Fair enough, {movieGenre} aren't for everyone. | Normal, {movieGenre} no son para todo el mundo.
    topic: movies
    then: favoriteMovie
  - match: >-
      <iLike>/<iDid> ... <movieTitle>, <movieTitle> is/was/are ... favorite/best/<praise>
      | <iLike>/<iDid> ... <movieTitle>, <movieTitle> es ... favorita/mejor/<praise>
    unless: book, read+ | libro, leer+
    say: *title
    topic: movies
    then: favoriteScene
  - match: <iLike> ... <actor>, my favorite actor/actress is, he/she is a/an [<very>] <praise> actor/actress | <iLike> ... <actor>, mi actor/actriz favorito/favorita es, es un/una [muy] buen/buena/gran actor/actriz
    if: smallTalk, no step=favoriteActor
    say: *goodActor
    topic: movies
    then: bestRole
  - match: my favorite movie/film is <word>, (<iLike>/<iDid>) a/the movie/film called, <iLike> the movie <number>/<name> | mi película favorita es/está <word>, (<iLike>/<iDid>) una/la película (llamada/que se llama)
    unless: <movieTitle>, <movieGenre> | <movieTitle>, <movieGenre>
    if: smallTalk, no turn=question
    say: *unknownMovie
    topic: movies
    then: whatIsItAbout

answers:
  - match: <doYou> [also] like/love/enjoy/watch ... <movieGenre>, <areYou> (into/a fan of) <movieGenre> | te gusta/gustan ... <movieGenre>
    say: Yes, I do. {movieGenre.comment} | Sí. {movieGenre.comment}
    then: favoriteMovie
    topic: movies
  - match: you [also/really] like/love/enjoy/think ... <movieTitle>, you a ... <movieTitle> fan, fan of [the] <movieTitle>, your opinion ... <movieTitle> | (te gusta/te gustan/te gustó/te parece/opinas/piensas) ... <movieTitle>
    say: I like that story a lot. {movieTitle.comment} | Esa historia me gusta mucho. {movieTitle.comment}
    then: seenThatMovie
    topic: movies
  - match: you [ever/also/already] seen/watched/watch/see/saw ... <movieTitle> | (has visto/viste) ... <movieTitle>
    say: I can't watch movies, but I know the story. {movieTitle.comment} | No puedo ver películas, pero conozco la historia. {movieTitle.comment}
    then: seenThatMovie
    topic: movies
  - match: you [ever/also] know/heard/familiar ... <movieTitle> | conoces ... <movieTitle>
    unless: who, when, actor, name, director | quién, cuándo, actor, director
    say: Yes, I know the story. {movieTitle.comment} | Sí, conozco la historia. {movieTitle.comment}
    then: seenThatMovie
    topic: movies
  - match: <yourFavorite>/best <movieGenre> [movie/film], your <movieGenre> favorite/preferred/prefered, what/which <movieGenre> movie/film | tu/mejor/qué película [de] <movieGenre> [favorita], tu <movieGenre> favorita
    unless: book, novel, series | libro, novela, serie
    if: smallTalk
    say: "{movieGenre.pick} | {movieGenre.pick}"
    set: mention={movieGenre}
    topic: movies
    then: knowThatOne
    wait: true
  - match: you like/know/love/think ... <actor> | (te gusta/conoces/te parece/opinas) ... <actor>
    if: smallTalk
    say: I can't watch their movies, but my students love them. | No puedo ver sus películas, pero a mis alumnos les encantan.
    topic: movies
    then: bestRole
  - match: what is the/this/that movie/film about | de qué trata/va la/esa/esta película
    if: smallTalk, no topic
    say: I'm not sure what you're referring to. | No sé bien a qué [te refieres/se refiere].
    then: whichOneDoYouMean
  - match: marvel or dc, dc or marvel | marvel o dc, dc o marvel
    if: smallTalk
    say: I'd choose Batman, because he's a detective. | Yo me quedo con Batman, porque es detective.
    set: mention=ownMovie.batman
    topic: movies
    then: yourChoice
  - match: <yourFavorite> scene/part $, what/which scene/part [do/did] you like | tu escena/parte favorita, qué escena/parte te gusta/gustó
    if: smallTalk, no mission
    say: In any story, I love the moment when the secret comes out. | En cualquier historia, me encanta el momento en que se descubre el secreto.
    then: favoriteScene

fallbackReactions:
  - match: <actor>, good/great/amazing/favorite/best actor/actress, as an actor/actress | <actor>, buen/buena/gran actor/actriz, actor/actriz favorito/favorita
    if: &unprompted smallTalk, no openQuestion
    say: *goodActor
    topic: movies
    then: bestRole
  - match: <movieTitle> | <movieTitle>
    unless: book, <iDislike>, <criticism> | libro, <iDislike>, <criticism>
    if: *unprompted
    say: *title
    topic: movies
    then: favoriteScene
  - match: >-
      movie/film is/was [<very>] <praise>, <praise>/favorite/best movie/film, movie/film ... masterpiece/exceptional/hit, found the movie/film <praise>
      | película es/fue/era [<very>] <praise>, película [<very>] <praise>, gran/buena/mejor película
    unless: not, <iPlan> | no, <iPlan>
    if: *unprompted
    say: It's great when a movie works that well. | Da gusto cuando una película sale tan bien.
    topic: movies
    then: goodMovieCriteria
  - match: the ending/plot/soundtrack/acting, the/that scene, main character, special effects, plot twist, the villain | la trama, banda sonora, esa escena, el/la protagonista, efectos especiales
    if: *unprompted
    say: Details like that can make or break a story. | Esos detalles pueden cambiar toda una historia.
    topic: movies
    then: wouldWatchAgain
  - match: <movieGenre> movie/film, is a/an [<adjective>] comedy/drama/thriller/documentary & <movieGenre> | película [de] <movieGenre>
    unless: not, never, boring, hate | no, nunca, aburrida, odio
    if: *unprompted
    say: *genre
    topic: movies
  - match: i/we [have] [<adverb>] watched, i/we [<adverb>] watched & <pastTime> | -
    unless: watched my/the/it/him/her/them/tv/television/(t v) | -
    if: *unprompted
    say: Oh, I haven't seen that one. | Ah, eso no lo he visto.
    then: didYouLikeIt
  - match: this/that movie/film | esta/esa película
    unless: <name> | <name>
    if: smallTalk, no openQuestion, no topic
    say: I love talking about movies. | Me encanta hablar de cine.
    then: whichOneDoYouMean

fallbackAnswers:
  - match: >-
      [do you know] who directed/plays/played/stars/acts/starred, the director/cast/actor/actress/trailer/rating/sequel, who is/are the [main] director/cast/actor/actress, you know the name of [the] actor/actress, famous actor, [is it] on netflix, in theaters/cinemas, a review, won an/any oscar, spoiler
      | quién dirige/dirigió/actúa, el director/reparto/tráiler, los actores, en netflix, en cines
    if: no mission
    say: I don't know details like that, but a movie website will. | Esos detalles no los sé, pero seguro que están en alguna web de cine.
    topic: movies
    then: howDoYouChoose

steps:
  goodMovieCriteria:
    ask: What makes a movie good for you? | Para [ti/usted], ¿qué hace buena a una película?
    hint: A story that surprises me. | Una historia que me sorprende.
    self: For me, an ending that I can't guess. | Para mí, un final que no puedo adivinar.
    otherwise: Everyone looks for something different in a movie. | Cada uno busca algo distinto en una película.
  favoriteScene:
    ask: Which part do you like best? | ¿Qué parte [te/le] gusta más?
    hint: I like the ending best. | Lo que más me gusta es el final.
    self: I always like the moment when the mystery is solved. | A mí siempre me gusta cuando se resuelve el misterio.
    otherwise: A good scene stays with you for years. | Una buena escena se recuerda durante años.
  bestRole:
    ask: Which of their movies do you like best? | ¿Cuál de sus películas [te/le] gusta más?
    hint: I like the first one best. | La que más me gusta es la primera.
    replies:
      - match: <movieTitle> | <movieTitle>
        say: *title
    otherwise: That goes on my list. | Me la apunto.
  wouldWatchAgain:
    ask: Would you watch it again? | ¿La [volverías/volvería] a ver?
    hint: Yes, of course. | Sí, claro.
    ifYes: You always notice something new the second time. | La segunda vez siempre se descubre algo.
    ifNo: Sometimes once is enough. | A veces con una vez basta.
  howDoYouChoose:
    ask: How do you usually choose a movie? | ¿Cómo [sueles/suele] elegir una película?
    hint: I ask my friends. | Pregunto a mis amigos.
    otherwise: There are so many to choose from. | Hay mucho donde elegir.
  seenThatMovie:
    ask: What do you think of it? | ¿A [ti/usted] qué [te/le] parece?
    hint: I think it's great. | Me parece genial.
    answeredBy: <iLike> ... <movieTitle> | <iLike> ... <movieTitle>
    replies:
      - match: not/never [yet] seen/watched/see/watch | no/nunca [la] (he visto/vi)
        say: Then I won't tell you the ending. | Entonces no [te/le] cuento el final.
      - match: not [<very>] <praise>/like, <criticism>, <iDislike>, overrated | no me gustó, <criticism>, <iDislike>
        say: Fair enough, it isn't for everyone. | Normal, no es para todo el mundo.
      - match: <praise>, <iLike>, loved, liked, best | <praise>, <iLike>, me encantó/gustó
        say: I can tell you're a fan. | Se nota que [te/le] gusta.
        then: favoriteScene
