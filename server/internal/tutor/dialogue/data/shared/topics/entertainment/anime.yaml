topics:
  - id: anime
    name: anime and comics | el anime y los cómics
    match: >-
      anime, manga, comic, graphic novel, naruto, dragon ball, ghibli, cosplay
      | anime, manga, cómic, tebeo, historieta, novela gráfica, naruto, dragon ball, one piece, ghibli, cosplay
    hobby: true
    opinion: I like anime. The stories are so imaginative. | Me gusta el anime. Las historias tienen mucha imaginación.
    favorite: I'd pick Totoro. It's a very sweet story. | Yo elegiría Totoro. Es una historia muy tierna.
    frames:
      like: &like Anime and comics have so much imagination. | El anime y los cómics tienen muchísima imaginación.
      praise: *like
      habit: *like
      past: *like
      plan: *like
    opener:
      ask: Do you follow any anime or comics? | ¿[Sigues/Sigue] algún anime o cómic?
      hint: Yes, I love anime. | Sí, me encanta el anime.
      self: My favorite is Totoro. | Mi favorito es Totoro.
      ifYes: Those stories have so much imagination. | Esas historias tienen muchísima imaginación.
      ifNo: There are other ways to enjoy a story. | Hay otras formas de disfrutar de una historia.
    steps:
      - ask:
          A: What is your favorite anime or comic? | ¿Cuál es [tu/su] anime o cómic favorito?
          BC: Which anime or comic should a beginner start with? | ¿Con qué anime o cómic debería empezar un principiante?
        hint: I really like Naruto. | Me gusta mucho Naruto.
        self: I'd pick Totoro. | Yo elegiría Totoro.
        answeredBy: favorite anime/manga/comic, naruto, one piece, dragon ball | anime/manga/cómic favorito, naruto, one piece, dragon ball
        replies:
          - match: naruto, one piece, dragon ball | naruto, one piece, dragon ball
            say: That one has hundreds of episodes! | ¡Ese tiene cientos de episodios!
        otherwise:
          say: I don't know much about that one. | De ese no sé mucho.
          then: whatIsItAbout
      - ask: Which character do you like best? | ¿Qué personaje [te/le] gusta más?
        hint: I like the main character. | Me gusta el protagonista.
        self: I always like the wise old teacher. | A mí siempre me gusta el viejo maestro.
        replies:
          - match: villain, bad guy | villano, malo
            say: The villain is often the most interesting one. | El malo suele ser el más interesante.
        otherwise: A good character makes the whole story. | Un buen personaje sostiene toda la historia.
      - ask: Do you prefer reading the stories or watching them? | ¿[Prefieres/Prefiere] leer las historias o verlas?
        hint: I prefer watching them. | Prefiero verlas.
        self: Reading, because I love words. | Leerlas, porque me encantan las palabras.
        replies:
          - match: read+, manga | leer, leerlas, manga
            say: When you read, you set the pace. | Al leer, cada uno marca su ritmo.
          - match: watch+, anime | ver, verlas, anime
            say: The music and voices add a lot. | La música y las voces aportan mucho.
      - ask: Do you know any Japanese words? | ¿[Sabes/Sabe] alguna palabra en japonés?
        hint: Yes, I know a few. | Sí, sé algunas.
        self: No, only English and Spanish. | No, solo sé inglés y español.
        ifYes: Every new word counts! | ¡Cada palabra nueva cuenta!
        ifNo: Maybe you'll learn a few one day. | Quizá [aprendas/aprenda] alguna un día.
      - if: band=B/C
        ask: Why do you think anime appeals to so many adults? | ¿Por qué [crees/cree] que el anime atrae a tantos adultos?
        hint: Because it deals with serious themes. | Porque trata temas serios.
        self: I think it takes feelings seriously. | Creo que se toma en serio los sentimientos.
        otherwise: Drawings can tell very grown-up stories. | Los dibujos pueden contar historias muy adultas.
      - ask: Do your friends like anime too? | ¿A [tus/sus] amigos también les gusta el anime?
        hint: Yes, we watch it together. | Sí, lo vemos juntos.
        self: Many of my students love it. | A muchos de mis alumnos les encanta.
        ifYes: Then you always have something to talk about. | Así siempre hay algo de que hablar.
        ifNo: Friends don't have to like the same things. | A los amigos no tiene por qué gustarles lo mismo.
