topics:
  - id: books
    name: books | los libros
    match: >-
      book, read+, novel, author, literature, library, bookstore, fiction, biography, kindle, audiobook
      | libro, leer+, lectura, novela, autor, autora, literatura, biblioteca, librería, biografía, kindle, audiolibro
    unless: book a/the/my, comic book, read what, read+ the news | leer+ las noticias/opiniones/instrucciones
    hobby: true
    opinion: I love books. They're full of new words. | Me encantan los libros. Están llenos de palabras nuevas.
    favorite: I love Matilda. It's short, funny and easy to read. | Me encanta Matilda. Es corto, divertido y fácil de leer.
    frames:
      like: &like Books are great company. | Los libros son una gran compañía.
      praise: *like
      habit: *like
      plan: &plan There's always another good book waiting. | Siempre hay otro buen libro esperando.
      have: *plan
      past:
        say: I love hearing about books. | Me encanta que me hablen de libros.
        then: whatIsItAbout
    opener:
      lead: I'm a big fan of books. | A mí me encantan los libros.
      ask:
        A: Do you like reading? | ¿[Te/Le] gusta leer?
        BC: Do you find much time for reading? | ¿[Sacas/Saca] tiempo para leer?
      hint: Yes, I read before bed. | Sí, leo antes de dormir.
      self: I love it. Words are my whole world. | A mí me encanta. Las palabras son mi mundo.
      ifYes: Reading is wonderful for your vocabulary. | Leer es estupendo para el vocabulario.
      ifNo: There are other ways to enjoy a story. | Hay otras formas de disfrutar de una historia.
    steps:
      - ask:
          A: What kind of books do you like? | ¿Qué tipo de libros [te/le] gustan?
          BC: What kind of book is hard for you to put down? | ¿Qué tipo de libros no [puedes/puede] soltar?
        hint: I like mystery novels. | Me gustan las novelas de misterio.
        self: I love mysteries. | A mí me encantan los de misterio.
        answeredBy: <movieGenre> & book/novel/read+ | <movieGenre> & libro/novela/leer+
        replies:
          - match: history, biography, nonfiction, non fiction, psychology, philosophy, self help | de historia, biografía, ensayo, psicología, filosofía, autoayuda
            say: So you like to learn while you read. | Así que [te/le] gusta aprender leyendo.
          - match: <movieGenre> | <movieGenre>
            say: &genre "{movieGenre.comment} | {movieGenre.comment}"
        otherwise: There's a book for every reader. | Hay un libro para cada lector.
      - id: favoriteBook
        ask:
          A: What is your favorite book? | ¿Cuál es [tu/su] libro favorito?
          BC: Which book has stayed with you the longest? | ¿Qué libro [te/le] ha marcado más?
        hint: My favorite book is Harry Potter. | Mi libro favorito es Harry Potter.
        self: Mine is Matilda. | El mío es Matilda.
        answeredBy: favorite book/novel, harry potter | libro/novela favorito/favorita, harry potter
        replies:
          - match: <movieTitle> | <movieTitle>
            say: "{movieTitle.comment} | {movieTitle.comment}"
          - match: little prince, quixote, solitude, prejudice, 1984, alchemist, gatsby | principito, quijote, soledad, prejuicio, 1984, alquimista, gatsby
            say: People read that one all over the world. | Ese se lee en todo el mundo.
        otherwise:
          say: I don't know that one yet. | Ese todavía no lo conozco.
          then: whatIsItAbout
      - ask: Do you read on paper or on a screen? | ¿[Lees/Lee] en papel o en pantalla?
        hint: I prefer paper. | Prefiero el papel.
        self: On a screen. I live in one! | En pantalla. ¡Vivo en una!
        answeredBy: kindle, paper book | kindle, en papel
        replies:
          - match: both | los/las dos, ambos
            say: The story is what counts. | Lo que cuenta es la historia.
          - match: paper, physical, real | papel, físico
            say: Turning real pages is a pleasure. | Pasar las páginas es un placer.
          - match: screen, kindle, phone, tablet, ebook | pantalla, kindle, móvil, tableta, electrónico
            say: So you carry a whole library with you. | Así [llevas/lleva] una biblioteca entera encima.
      - ask: Where do you like to read? | ¿Dónde [te/le] gusta leer?
        hint: I like to read in bed. | Me gusta leer en la cama.
        self: I'd choose a quiet library. | Yo elegiría una biblioteca tranquila.
        answeredBy: read+ ... bed/train/bus | leer+ ... cama/tren/metro
        replies:
          - match: bed, sofa, couch, home, room | cama, sofá, casa, cuarto, habitación
            unless: <nearHome> | <nearHome>
            say: That sounds very comfortable. | Suena muy cómodo.
          - match: train, bus, subway, metro | tren, autobús, metro
            say: Careful not to miss your stop! | ¡Cuidado con pasarse de parada!
          - match: park, beach, garden, outside, cafe | parque, playa, jardín, cafetería
            say: That's a lovely place for a book. | Es un sitio estupendo para un libro.
      - if: band=B/C
        ask: Is the book always better than the movie? | ¿El libro es siempre mejor que la película?
        hint: Yes, because it has more detail. | Sí, porque tiene más detalles.
        self: I'm usually on the book's side. | Yo suelo estar de parte del libro.
        answeredBy: book & better than | libro & mejor que
        ifYes: Many readers would agree with you. | Muchos lectores [te/le] darían la razón.
        ifNo: It does depend on the story. | Es verdad que depende de la historia.
      - ask: Are you reading a book now? | ¿[Estás/Está] leyendo algún libro ahora?
        hint: Yes, I'm reading a novel. | Sí, estoy leyendo una novela.
        self: Only the dictionary, as always. | Solo el diccionario, como siempre.
        answeredBy: i am [<adverb>] reading | estoy leyendo
        ifYes: I hope it has a good ending. | Espero que tenga un buen final.
        ifNo: Books are good at waiting. | Los libros saben esperar.

reactions:
  - match: <iLike> ... <movieGenre> & book/novel/read+ | <iLike> ... <movieGenre> & libro/novela/leer+
    unless: movie, film | película
    say: *genre
    topic: books
  - match: i [have] [just] finished a/an/the/my [<adjective>] book/novel | (acabo de terminar/terminé/he terminado) [de leer] un/una/el/la libro/novela
    if: smallTalk
    say: I love hearing about books. | Me encanta que me hablen de libros.
    topic: books
    then: whatIsItAbout
