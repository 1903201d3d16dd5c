topics:
  - id: sports
    name: sports | el deporte
    match: sport, athlete, olympics, tournament, <sport> | deporte, deportista, atleta, olimpiadas, juegos olímpicos, torneo, <sport>
    hobby: true
    opinion: I can't play, but I love the excitement of sports. | No puedo practicarlo, pero me encanta la emoción del deporte.
    favorite: I like tennis. It goes back and forth, like a conversation. | Me gusta el tenis. Va y viene, como una conversación.
    frames:
      like: &like Sports are good for the body and the mind. | El deporte es bueno para el cuerpo y para la mente.
      praise: *like
      habit: *like
      plan: *like
      being: *like
      past:
        say: Ah, a bit of sport! | ¡Ah, un poco de deporte!
        then: howWasIt
    opener:
      ask:
        A: Do you like sports? | ¿[Te/Le] gusta el deporte?
        BC: Do you play or follow any sports? | ¿[Practicas/Practica] o [sigues/sigue] algún deporte?
      hint: Yes, I like basketball. | Sí, me gusta el baloncesto.
      answeredBy: i [go] run/swim/cycle/running/swimming/cycling/jogging, ^ running/swimming/cycling, marathon | salgo a correr, ^ corro/nado/correr/nadar, maratón
      self: I can't play, but I like tennis. | Yo no puedo jugar, pero me gusta el tenis.
      replies:
        - match: football, soccer | fútbol
          say: The world's favorite game! | ¡El deporte favorito del mundo!
          topic: football
        - match: <sport> | <sport>
          say: &sport "{sport.comment} | {sport.comment}"
      ifYes: There's nothing like a good game. | No hay nada como un buen partido.
      ifNo: There are other ways to have fun. | Hay otras formas de divertirse.
    steps:
      - ask:
          A: What is your favorite sport? | ¿Cuál es [tu/su] deporte favorito?
          BC: Which sport gets you most excited? | ¿Qué deporte [te/le] emociona más?
        hint: My favorite sport is tennis. | Mi deporte favorito es el tenis.
        self: Mine is tennis. | El mío es el tenis.
        frame: like
        answeredBy: <sport>, favorite sport, football, soccer, swim+, running | <sport>, deporte favorito, fútbol, nadar+, natación, correr
        replies:
          - match: <sport> | <sport>
            say: *sport
      - ask: Do you prefer playing or watching? | ¿[Prefieres/Prefiere] practicarlo o verlo?
        hint: I prefer playing. | Prefiero practicarlo.
        self: I can only follow the scores. | Yo solo puedo seguir los resultados.
        answeredBy: play+/watch+/do/practice+ ... <sport>/sport | jugar+/ver+/practicar+/hacer+/mirar+ ... <sport>/deporte
        replies:
          - match: both | las/los dos, ambos
            say: A true fan, then. | Eso es afición de verdad.
          - match: play+ | practicar, practicarlo, jugar
            say: Nothing beats being in the game. | No hay nada como estar dentro del juego.
          - match: watch+ | ver, verlo, mirar
            say: All the excitement and no sore legs! | ¡Toda la emoción y sin cansarse!
      - ask: How often do you do sports? | ¿Con qué frecuencia [haces/hace] deporte?
        hint: Twice a week. | Dos veces a la semana.
        self: I only exercise my voice. | Yo solo ejercito la voz.
        answeredBy: <sport> & <often> | <sport> & <often>
        replies:
          - match: <rarely>, never | <rarely>, nunca
            say: It's hard to find the time. | Cuesta encontrar el momento.
          - match: <often> | <often>
            say: That keeps you in good shape. | Así [te/se] [mantienes/mantiene] en forma.
      - ask:
          A: Who is your favorite athlete? | ¿Quién es [tu/su] deportista favorito?
          BC: Which athlete do you admire most? | ¿A qué deportista [admiras/admira] más?
        hint: I admire Rafa Nadal. | Admiro a Rafa Nadal.
        self: I admire Rafa Nadal. He never gave up. | Yo admiro a Rafa Nadal. Nunca se rendía.
        otherwise: It takes years of work to reach the top. | Llegar arriba cuesta años de trabajo.
      - ask: Have you played on a team? | ¿[Has/Ha] jugado en algún equipo?
        hint: Yes, at school. | Sí, en el colegio.
        self: You and I are my only team. | Mi único equipo somos [tú/usted] y yo.
        answeredBy: team | equipo
        ifYes: A team teaches you a lot about people. | Un equipo enseña mucho sobre la gente.
        ifNo: There are many ways to enjoy sports. | Hay muchas formas de disfrutar del deporte.
      - if: band=B/C
        ask: What counts more in sports, talent or hard work? | ¿Qué cuenta más en el deporte, el talento o el esfuerzo?
        hint: Hard work, without a doubt. | El esfuerzo, sin duda.
        self: Hard work, just like in languages. | El esfuerzo, igual que en los idiomas.
        replies:
          - match: both | los/las dos, ambos
            say: The great ones do have both. | Los grandes tienen las dos cosas.
          - match: work, effort, practice | esfuerzo, trabajo, práctica
            say: It's the same with languages. | Con los idiomas pasa lo mismo.
          - match: talent | talento
            say: Some things can't be taught, it's true. | Hay cosas que no se enseñan, es verdad.
      - ask: Do you watch the Olympics? | ¿[Ves/Ve] los Juegos Olímpicos?
        hint: Yes, I like the swimming. | Sí, me gusta la natación.
        self: I love hearing so many languages together. | A mí me encanta que se junten tantos idiomas.
        ifYes: For two weeks, we're all experts! | ¡Durante dos semanas todos somos expertos!
        ifNo: They aren't for everyone. | No son para todo el mundo.

reactions:
  - match: <iLike> ... <sport>, i [<adverb>] play/practice/do <sport> | <iLike> ... <sport>, juego/practico/hago [a] [el] <sport>
    if: smallTalk
    say: *sport
    topic: sports

lists:
  sport:
    - say: basketball | el baloncesto
      also: nba | básquet, básquetbol, nba
      texts: { comment: "Basketball is so fast and exciting. | El baloncesto es muy rápido y emocionante." }
    - say: tennis | el tenis
      match: tennis, padel, badminton, ping pong, squash | tenis, pádel, bádminton, ping pong
      texts: { comment: "Racket sports need a quick mind. | Los deportes de raqueta piden una mente rápida." }
    - say: volleyball | el voleibol
      also: handball | vóley, balonmano
      texts: { comment: "That's all about teamwork. | Ahí todo es trabajo en equipo." }
    - say: baseball | el béisbol
      also: cricket, softball | críquet, sóftbol
      texts: { comment: "One good hit can change the whole game. | Un buen golpe puede cambiar todo el partido." }
    - say: rugby | el rugby
      also: hockey, american football, nfl | hockey, fútbol americano, nfl
      texts: { comment: "That's a tough sport! | ¡Ese es un deporte duro!" }
    - say: martial arts | las artes marciales
      also: boxing, karate, judo, taekwondo, jiu jitsu | boxeo, kárate, judo, taekwondo
      texts: { comment: "That takes a lot of discipline. | Eso requiere mucha disciplina." }
    - say: skiing | el esquí
      also: ski, snowboarding, snowboard | esquiar, snowboard
      texts: { comment: "Going down a mountain must feel like flying. | Bajar una montaña debe de ser como volar." }
    - say: skating | el patinaje
      also: skate, skateboarding, gymnastics | patinar, monopatín, gimnasia
      texts: { comment: "That takes great balance. | Para eso hace falta mucho equilibrio." }
    - say: golf | el golf
      texts: { comment: "Golf takes patience and a steady hand. | El golf pide paciencia y buen pulso." }
    - say: climbing | la escalada
      also: bouldering | escalar
      texts: { comment: "Climbing is like solving a puzzle with your body. | Escalar es como resolver un problema con el cuerpo." }
