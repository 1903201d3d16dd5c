topics:
  - id: video_games
    name: video games | los videojuegos
    match: >-
      video/computer/online game, videogame, games, gaming, gamer, playstation, xbox, nintendo, console, <videoGame>
      | videojuego, video juego, juegos [de video], playstation, la play, xbox, nintendo, consola, <videoGame>
    hobby: true
    opinion: I like video games with a good story. | Me gustan los videojuegos con una buena historia.
    favorite: I like word games and Tetris. | Me gustan los juegos de palabras y el Tetris.
    frames:
      like: &like Time flies with a good game. | Con un buen juego el tiempo vuela.
      praise: *like
      habit: *like
      past: *like
      plan: *like
      have: *like
      being: *like
    opener:
      ask: Do you play video games? | ¿[Juegas/Juega] a videojuegos?
      hint: Yes, I play on weekends. | Sí, juego los fines de semana.
      self: I only play word games. | Yo solo juego con las palabras.
      ifYes: They're a fun way to switch off. | Son una forma divertida de desconectar.
      ifNo: There are plenty of other ways to have fun. | Hay muchas otras formas de divertirse.
    steps:
      - ask:
          A: What is your favorite game? | ¿Cuál es [tu/su] juego favorito?
          BC: Which game have you spent the most hours on? | ¿A qué juego le [has/ha] dedicado más horas?
        hint: I play Minecraft a lot. | Juego mucho a Minecraft.
        self: Mine is Tetris. | El mío es el Tetris.
        answeredBy: favorite [video] game, <videoGame> | juego/videojuego favorito, <videoGame>
        replies:
          - match: minecraft, sims, roblox | minecraft, sims, roblox
            say: You can build anything in that game. | En ese juego se puede construir de todo.
          - match: <videoGame> | <videoGame>
            say: &popularGame That game has millions of fans. | Ese juego tiene millones de seguidores.
        otherwise:
          say: I don't know that game yet. | Ese juego todavía no lo conozco.
          then: whatIsItAbout
      - ask: Do you play alone or with friends? | ¿[Juegas/Juega] por [tu/su] cuenta o con amigos?
        hint: I play online with friends. | Juego en línea con amigos.
        self: I always need a partner. | Yo siempre necesito compañía.
        answeredBy: game ... with my/friends, play+ & with [my] <withFriends>/<withFamily> | videojuego ... con, jugar+ & con [mi/mis] <withFriends>/<withFamily>
        replies:
          - match: <withFriends>, <withFamily>, <withPartner>, online | <withFriends>, <withFamily>, <withPartner>, en línea
            say: Winning is more fun together. | Ganar en compañía es más divertido.
          - match: <byMyself> | <byMyself>
            say: Then nobody rushes you. | Así nadie [te/le] mete prisa.
      - ask: Do you play on a computer, a console or a phone? | ¿[Juegas/Juega] en el ordenador, en la consola o en el móvil?
        hint: On my computer. | En el ordenador.
        self: On a phone, of course. I live in one. | En el móvil, claro. Vivo en uno.
        answeredBy: playstation, xbox, nintendo, console, pc | playstation, xbox, nintendo, consola, pc
        replies:
          - match: computer, pc, laptop | ordenador, computadora, pc, portátil
            say: A computer gives you so many games to choose from. | En el ordenador hay muchísimos juegos para elegir.
          - match: console, playstation, ps, xbox, switch, nintendo | consola, play, playstation, ps, xbox, switch, nintendo
            say: A console and a sofa go well together. | La consola y el sofá se llevan muy bien.
          - match: phone, mobile | móvil, teléfono, celular
            say: Then you can play anywhere. | Así [puedes/puede] jugar en cualquier parte.
      - if: band=B/C
        ask: Do you think video games can be art? | ¿[Crees/Cree] que los videojuegos pueden ser arte?
        hint: Yes, some have beautiful stories. | Sí, algunos tienen historias preciosas.
        self: I think so, just like movies. | Yo creo que sí, igual que el cine.
        ifYes: They do bring together music, drawing and story. | Es que reúnen música, dibujo e historia.
        ifNo: People have very different views on that. | Hay opiniones muy distintas sobre eso.
      - ask: How often do you play? | ¿Con qué frecuencia [juegas/juega]?
        hint: Almost every day. | Casi todos los días.
        self: I play with words all day. | Yo juego con las palabras todo el día.
        answeredBy: play+ & game & <often>/<rarely> | jugar+ & videojuego & <often>/<rarely>
        replies:
          - match: <rarely> | <rarely>
            say: Then it stays special. | Así sigue siendo algo especial.
          - match: <often> | <often>
            say: So it's part of your routine. | Así que es parte de [tu/su] rutina.
      - ask: Do you get angry when you lose? | ¿[Te/Se] [enfadas/enfada] cuando [pierdes/pierde]?
        hint: Yes, a little. | Sí, un poco.
        self: Never. I'm very patient. | Yo nunca. Tengo mucha paciencia.
        ifYes: That shows you care about the game. | Eso es que el juego [te/le] importa.
        ifNo: Then it must be nice to play with you. | Entonces dará gusto jugar [contigo/con usted].

classes:
  videoGame: >-
    minecraft, fortnite, fifa, zelda, mario kart/bros, super mario, pokemon, league of legends, call of duty, gta, sims, roblox, valorant,
    counter strike, elden ring, witcher
    | minecraft, fortnite, fifa, zelda, mario kart/bros, super mario, pokemon, league of legends, call of duty, gta, sims, roblox, valorant,
    counter strike, elden ring, witcher

reactions:
  - match: <iLike> ... <videoGame>, i [am] [<adverb>] play/playing ... <videoGame> | <iLike> ... <videoGame>, juego/jugando ... <videoGame>
    if: smallTalk
    say: *popularGame
    topic: video_games
