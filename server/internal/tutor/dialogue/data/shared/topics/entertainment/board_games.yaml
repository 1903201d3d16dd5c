topics:
  - id: board_games
    name: board games | los juegos de mesa
    match: >-
      board/card game, chess, play+ cards, poker, puzzle, crossword, sudoku, domino, monopoly, scrabble, catan
      | juego de mesa, ajedrez, a las cartas, naipes, póker, rompecabezas, puzle, crucigrama, sudoku, dominó, parchís, monopoly, catan
    hobby: true
    opinion: I love games that make you think. | Me encantan los juegos que hacen pensar.
    favorite: Scrabble, of course. It's all about words. | El Scrabble, claro. Todo son palabras.
    frames:
      like: &like Games like that keep your mind sharp. | Esos juegos mantienen la mente despierta.
      praise: *like
      habit: *like
      past: *like
      plan: *like
    opener:
      ask: Do you play board games? | ¿[Juegas/Juega] a juegos de mesa?
      hint: Yes, sometimes. | Sí, a veces.
      self: Only word games. | Yo, solo a juegos de palabras.
      ifYes: *like
      ifNo: It isn't for everyone. | No es para todo el mundo.
    steps:
      - ask:
          A: Who do you play with? | ¿Con quién [juegas/juega]?
          BC: Who is your usual opponent? | ¿Quién suele ser [tu/su] rival?
        hint: I play with my family. | Juego con mi familia.
        self: I only play word games with my students. | Yo solo juego a las palabras con mis alumnos.
        answeredBy: chess/cards/game with | ajedrez/cartas/mesa con
        replies:
          - match: online, computer, internet, <byMyself> | en línea, internet, ordenador, <byMyself>
            say: Then you can play whenever you like. | Así [puedes/puede] jugar cuando [quieras/quiera].
          - match: <withFamily>, <withFriends>, <withPartner> | <withFamily>, <withFriends>, <withPartner>
            say: A game is a good excuse to get together. | Una partida es una buena excusa para reunirse.
      - ask: Do you usually win? | ¿[Sueles/Suele] ganar?
        hint: Yes, most of the time. | Sí, casi siempre.
        self: Only at word games. | Solo en los juegos de palabras.
        replies:
          - match: sometimes, depends | a veces, depende
            say: That keeps it interesting. | Así hay más emoción.
        ifYes: Then I want you on my team! | ¡Entonces quiero estar en [tu/su] equipo!
        ifNo: Winning isn't everything. | Ganar no lo es todo.
      - ask: Who taught you to play? | ¿Quién [te/le] enseñó a jugar?
        hint: My grandfather taught me. | Me enseñó mi abuelo.
        self: I only know the rules from books. | Yo solo conozco las reglas por los libros.
        answeredBy: taught me | me enseñó
        replies:
          - match: <withFamily> | <withFamily>
            say: So it runs in the family. | Así que viene de familia.
          - match: <byMyself>, youtube, internet | <byMyself>, youtube, internet
            say: Learning by yourself takes patience. | Aprender sin ayuda requiere paciencia.
      - if: band=B/C
        ask: Do you prefer games of luck or of strategy? | ¿[Prefieres/Prefiere] los juegos de azar o los de estrategia?
        hint: Strategy, because I like planning. | Los de estrategia, porque me gusta planear.
        self: Strategy. I have no luck with dice. | Los de estrategia. No tengo suerte con los dados.
        replies:
          - match: strategy | estrategia
            say: Then every win is really yours. | Así cada victoria es mérito propio.
          - match: luck | azar, suerte
            say: With luck, anyone can win. | Con suerte, cualquiera puede ganar.
      - ask: Do you like long games? | ¿[Te/Le] gustan las partidas largas?
        hint: Yes, I can play for hours. | Sí, puedo jugar durante horas.
        self: I do. I never get tired. | A mí sí. Nunca me canso.
        ifYes: You must have a lot of patience. | Seguro que [tienes/tiene] mucha paciencia.
        ifNo: With short ones, there's time to play again. | Con las cortas da tiempo a jugar otra.
      - ask: What game did you play as a child? | ¿A qué [jugabas/jugaba] en [tu/su] infancia?
        hint: I played cards with my cousins. | Jugaba a las cartas con mis primos.
        self: I was never a child, sadly. | Yo nunca fui niña, por desgracia.
        otherwise: We never forget our first games. | Los primeros juegos no se olvidan.
