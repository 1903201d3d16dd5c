topics:
  - id: movies
    name: movies | el cine
    match: >-
      movie, film, cinema, actor, actress, director, trailer, hollywood, comedy, thriller, documentary, <movieTitle>
      | película, peli, cine, actor, actriz, filme, hollywood, comedia, documental, <movieTitle>
    hobby: true
    opinion: I love movies, especially mysteries. | Me encanta el cine, sobre todo el de misterio.
    favorite:
      - I love animated movies, and Coco most of all. | Me encantan las películas de animación, y sobre todo Coco.
      - Paddington is another good one. It's funny and easy to follow. | Paddington también es muy buena. Es divertida y fácil de seguir.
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
      self: I can't watch them, but I love mystery stories. | Yo no puedo verlas, pero me encantan las historias de misterio.
      replies:
        - match: <movieGenre> | <movieGenre>
          say: &genre "{movieGenre.comment} | {movieGenre.comment}"
      ifYes: Then we have a lot to talk about. | Entonces tenemos mucho de que hablar.
      ifNo: Two hours is a long time to sit still. | Dos horas en un sillón son muchas horas.
    steps:
      - ask:
          A: What kind of movies do you like? | ¿Qué tipo de películas [te/le] gustan?
          BC: What kind of movie do you usually go for? | ¿Qué tipo de películas [sueles/suele] elegir?
        hint: I like comedies. | Me gustan las comedias.
        self: I like mysteries and animated movies. | A mí me gustan las de misterio y las de animación.
        answeredBy: <movieGenre> | <movieGenre>
        replies:
          - match: <movieGenre> | <movieGenre>
            say: *genre
        otherwise: A good story works in any style. | Una buena historia funciona en cualquier género.
      - ask:
          A: What is your favorite movie? | ¿Cuál es [tu/su] película favorita?
          BC: Which movie could you watch again and again? | ¿Qué película [podrías/podría] ver una y otra vez?
        hint: My favorite movie is Titanic. | Mi película favorita es Titanic.
        self: Mine is Coco. It's about music and family. | La mía es Coco. Trata de la música y la familia.
        answeredBy: favorite movie/film, movie/film & my favorite, <movieTitle> | película favorita/preferida, <movieTitle>
        replies:
          - match: <movieTitle> | <movieTitle>
            say: &title "{movieTitle.comment} | {movieTitle.comment}"
        otherwise:
          say: I don't know that one, but now I'm curious. | Esa no la conozco, pero ahora tengo curiosidad.
          then: whatIsItAbout
      - ask: Do you watch movies at home or at the cinema? | ¿[Ves/Ve] las películas en casa o en el cine?
        hint: Usually at home. | Normalmente en casa.
        self: I'd love to see a really big screen. | A mí me encantaría ver una pantalla enorme.
        answeredBy: to the cinema/movies, movie ... at home | a el cine, película ... en casa
        replies:
          - match: both | los/las dos, ambos
            say: Each has its charm. | Cada cosa tiene su encanto.
          - match: home, netflix, sofa, couch | casa, netflix, sofá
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
      - ask: Who is your favorite actor? | ¿Quién es [tu/su] actor favorito?
        hint: I really like Penélope Cruz. | Me gusta mucho Penélope Cruz.
        self: I like Meryl Streep. She can do any accent. | A mí me gusta Meryl Streep. Imita cualquier acento.
        answeredBy: favorite actor/actress | actor/actriz favorito/favorita
        otherwise: The right actor can make the whole movie. | Un buen actor puede sostener toda la película.
      - ask: Do you watch movies with subtitles? | ¿[Ves/Ve] películas con subtítulos?
        hint: Yes, they help me a lot. | Sí, me ayudan mucho.
        self: I always recommend them to my students. | Yo siempre se los recomiendo a mis alumnos.
        answeredBy: subtitles | subtítulos
        ifYes: That's great practice for your ear. | Es una práctica estupenda para el oído.
        ifNo: You could try it with a movie you already know. | [Podrías/Podría] probar con una película que ya [conozcas/conozca].
      - ask: What was the last movie you saw? | ¿Cuál es la última película que [has/ha] visto?
        hint: I saw a comedy last week. | Vi una comedia la semana pasada.
        self: I can't watch them, so I rely on my students. | Yo no puedo verlas, así que me las cuentan mis alumnos.
        replies:
          - match: <movieTitle> | <movieTitle>
            say: *title
        otherwise:
          say: I don't know much about that one. | De esa no sé mucho.
          then: didYouLikeIt

reactions:
  - match: >-
      <iLike> ... <movieGenre> & movie/film, i [would] [<adverb>] watch ... <movieGenre>
      | <iLike> ... <movieGenre> & película/peli/cine, veo ... <movieGenre>
    unless: star wars | -
    say: *genre
    topic: movies
  - match: <iDislike> ... <movieGenre> & movie/film | <iDislike> ... <movieGenre> & película/peli/cine
    say: Fair enough, {movieGenre} aren't for everyone. | Normal, {movieGenre} no son para todo el mundo.
  - match: >-
      <iLike>/<iDid> ... <movieTitle>, <movieTitle> is/was/are ... favorite/best/<praise>
      | <iLike>/<iDid> ... <movieTitle>, <movieTitle> es ... favorita/mejor/<praise>
    unless: book, read+ | libro, leer+
    say: *title
    topic: movies

answers:
  - match: do you [also] like/love/enjoy/watch ... <movieGenre> | te gusta/gustan ... <movieGenre>
    say: Yes, I do. {movieGenre.comment} | Sí. {movieGenre.comment}
    topic: movies
  - match: >-
      you [ever/also] like/love/know/seen/watched/watch/see/heard/think ... <movieTitle>
      | (te gusta/conoces/has visto/viste/te parece/opinas) ... <movieTitle>
    say: I only know it from what people tell me. {movieTitle.comment} | Solo la conozco por lo que me cuentan. {movieTitle.comment}
    topic: movies
  - match: what is coco about, what is coco | de qué trata/va coco, qué es coco
    say: &coco Coco is about a Mexican boy who dreams of being a musician. | Coco trata de un niño mexicano que sueña con ser músico.
  - match: what is it/that about, the plot/synopsis | de qué [se] trata/va
    if: topic=movies
    say: *coco

lists:
  movieGenre:
    - say: comedies | las comedias
      also: comedy, funny movie/film/ones | comedia, de risa/humor, cómica
      texts: { comment: "A good comedy can fix a bad day. | Una buena comedia arregla un mal día." }
    - say: action movies | las películas de acción
      also: action, adventure | acción, aventura
      texts: { comment: "With action, there's no time to get bored. | Con la acción no hay tiempo para aburrirse." }
    - say: horror movies | las películas de terror
      also: horror, scary | terror, horror, de miedo
      texts: { comment: "Horror is for brave people! | ¡El terror es para valientes!" }
    - say: romantic movies | las películas románticas
      also: romantic, romance, love story | romántica, romance, de amor
      texts: { comment: "It's hard to resist a good love story. | Es difícil resistirse a una buena historia de amor." }
    - say: science fiction movies | las películas de ciencia ficción
      also: science fiction, sci fi, scifi | ciencia ficción
      texts: { comment: "Science fiction makes you think about the future. | La ciencia ficción hace pensar en el futuro." }
    - say: fantasy movies | las películas de fantasía
      also: fantasy | fantasía
      texts: { comment: "Fantasy takes you to another world. | La fantasía nos lleva a otro mundo." }
    - say: thrillers | las películas de suspense
      also: thriller, mystery, crime, suspense, detective | suspense, suspenso, thriller, misterio, policíaca, crimen, novela negra
      texts: { comment: "I love trying to guess the ending of a mystery. | Me encanta intentar adivinar el final de un misterio." }
    - say: dramas | los dramas
      also: drama | drama
      texts: { comment: "A good drama stays with you for days. | Un buen drama se recuerda durante días." }
    - say: documentaries | los documentales
      also: documentary | documental
      texts: { comment: "You learn so much from documentaries. | Con los documentales se aprende muchísimo." }
    - say: animated movies | las películas de animación
      also: animated, animation, cartoon, disney, pixar | animación, animada, dibujos animados, disney, pixar
      texts: { comment: "Animation isn't only for children. | La animación no es solo para niños." }
    - say: superhero movies | las películas de superhéroes
      also: superhero, super hero, dc | superhéroe
      texts: { comment: "Everyone needs a hero sometimes. | Todos necesitamos un héroe de vez en cuando." }
    - say: historical movies | las películas históricas
      also: historical, war movie/film, western | histórica, de guerra
      texts: { comment: "Stories like that bring the past to life. | Esas historias dan vida al pasado." }
  movieTitle:
    - say: Harry Potter | Harry Potter
      texts: { comment: "Who wouldn't want to study at Hogwarts! | ¡Quién no querría estudiar en Hogwarts!" }
    - say: Star Wars | Star Wars
      also: star war | guerra de las galaxias
      texts: { comment: "The music of Star Wars is unforgettable. | La música de Star Wars es inolvidable." }
    - say: Tolkien | Tolkien
      also: lord of the rings, hobbit | señor de los anillos, hobbit
      texts: { comment: "Tolkien even invented languages for that world. | Tolkien hasta inventó idiomas para ese mundo." }
    - say: Titanic | Titanic
      texts: { comment: "Titanic has made half the world cry. | Titanic ha hecho llorar a medio mundo." }
    - say: Marvel | Marvel
      also: avengers, iron man, spider man, spiderman, batman, superman, dark knight, joker | vengadores, avengers, iron man, spiderman, batman, superman, joker
      texts: { comment: "Comic book stories are made for the big screen. | Las historias de cómic están hechas para la pantalla grande." }
    - say: Nolan | Nolan
      also: inception, interstellar, oppenheimer | inception, interstellar, interestelar, oppenheimer
      texts: { comment: "Nolan's movies give you a lot to think about. | Las películas de Nolan dan mucho que pensar." }
    - say: Matrix | Matrix
      also: avatar, dune, blade runner, jurassic park, back to the future | avatar, dune, blade runner, parque jurásico
      texts: { comment: "That's a science fiction classic. | Es un clásico de la ciencia ficción." }
    - say: Coco | Coco
      match: coco, toy story, shrek, lion king, nemo, spirited away | película coco, es coco, toy story, shrek, rey león, nemo, chihiro
      texts: { comment: "Children and adults both love that one. | Esa encanta a niños y a mayores." }
    - say: Forrest Gump | Forrest Gump
      also: godfather, pulp fiction, shawshank, gladiator, fight club | el padrino, pulp fiction, gladiator
      texts: { comment: "That's a real classic. | Es todo un clásico." }
