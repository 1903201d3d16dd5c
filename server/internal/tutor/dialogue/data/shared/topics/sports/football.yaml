topics:
  - id: football
    name: football | el fútbol
    match: >-
      football, soccer, world cup, champions league, premier league, real madrid, barca, messi, ronaldo, arsenal, manchester united/city
      | fútbol, futbolista, el mundial, champions, la liga, real madrid, el barça, messi, ronaldo
    hobby: true
    opinion: I can't play, but I like football, especially the World Cup. | No puedo jugar, pero me gusta el fútbol, sobre todo el Mundial.
    favorite: I always support the smaller team. | Yo siempre voy con el equipo más pequeño.
    frames:
      like: &like Football brings people together everywhere. | El fútbol une a la gente en todas partes.
      praise: *like
      habit: *like
      plan: *like
      past:
        say: Ah, a match! | ¡Ah, un partido!
        then: howWasIt
      dislike: Fair enough, ninety minutes can feel long. | Lo entiendo, noventa minutos pueden hacerse largos.
    opener:
      ask: Do you like football? | ¿[Te/Le] gusta el fútbol?
      hint: Yes, I watch it every week. | Sí, lo veo todas las semanas.
      self: I do, especially the World Cup. | A mí sí, sobre todo el Mundial.
      ifYes: Football brings people together everywhere. | El fútbol une a la gente en todas partes.
      ifNo: Football isn't for everyone. | El fútbol no es para todo el mundo.
    steps:
      - ask: Which team do you support? | ¿De qué equipo [eres/es]?
        hint: I support the team of my city. | Soy del equipo de mi ciudad.
        self: I always support the smaller team. | Yo siempre voy con el equipo más pequeño.
        answeredBy: i support, favorite team, my team, real madrid, barca, arsenal | soy de el, equipo favorito, mi equipo, real madrid, el barça
        replies:
          - match: >-
              madrid, barcelona, barca, liverpool, arsenal, chelsea, manchester, bayern, juventus, boca, river, flamengo, psg
              | madrid, barcelona, barça, barca, atleti, betis, liverpool, arsenal, manchester, bayern, boca, river, américa
            say: That club has very passionate fans. | Ese club tiene una afición muy apasionada.
        ifNo: Then you can enjoy every match. | Así [puedes/puede] disfrutar de todos los partidos.
        otherwise: I hope they have a good season. | Ojalá hagan una buena temporada.
      - ask: Who is the best player, in your opinion? | ¿Quién es el mejor jugador, en [tu/su] opinión?
        hint: For me, Messi is the best. | Para mí, Messi es el mejor.
        self: Most of my students say Messi. | Casi todos mis alumnos dicen que Messi.
        answeredBy: messi, ronaldo, favorite player | messi, ronaldo, jugador favorito
        replies:
          - match: messi, ronaldo, cristiano, maradona, pele, mbappe, neymar | messi, ronaldo, cristiano, maradona, pelé, mbappé, neymar
            say: Some of his goals are hard to believe. | Algunos de sus goles parecen imposibles.
        otherwise: People could argue about that for hours. | De eso se podría discutir durante horas.
      - ask: Do you play football too? | ¿También [juegas/juega] al fútbol?
        hint: Yes, with my friends on Sundays. | Sí, con mis amigos los domingos.
        self: No, I'd be the commentator. | No, yo sería la comentarista.
        answeredBy: play+ football/soccer | jugar+ ... fútbol
        ifYes: Then you know the game from the inside. | Entonces [conoces/conoce] el juego desde dentro.
        ifNo: You don't have to play to enjoy it. | No hace falta jugar para disfrutarlo.
      - ask:
          A: Do you go to the stadium? | ¿[Vas/Va] al estadio?
          BC: Have you ever been to a big match? | ¿[Has/Ha] ido alguna vez a un gran partido?
        hint: Yes, the atmosphere is amazing. | Sí, el ambiente es increíble.
        self: No, but I'd love to hear the crowd sing. | No, pero me encantaría oír cantar al público.
        answeredBy: stadium, season ticket | estadio, abonado, abonada
        ifYes: The noise after a goal must be incredible. | El ruido después de un gol debe de ser increíble.
        ifNo: There are other ways to follow a match. | Hay otras formas de seguir un partido.
      - if: band=B/C
        ask: Do you think players earn too much? | ¿[Crees/Cree] que los futbolistas ganan demasiado?
        hint: Yes, it's hard to justify. | Sí, es difícil de justificar.
        self: They certainly earn more than tutors! | ¡Desde luego, ganan más que las tutoras!
        ifYes: The numbers are hard to imagine. | Las cifras son difíciles de imaginar.
        ifNo: People have very different views on that. | Hay opiniones muy distintas sobre eso.
      - ask: Who do you watch matches with? | ¿Con quién [ves/ve] los partidos?
        hint: With my father. | Con mi padre.
        self: I only hear about them afterward. | A mí solo me los cuentan después.
        answeredBy: watch+ ... with my | ver+ ... con mi/mis
        replies:
          - match: <withFamily>, <withFriends>, <withPartner> | <withFamily>, <withFriends>, <withPartner>
            say: Goals are better with someone to hug. | Los goles saben mejor con alguien a quien abrazar.
          - match: <byMyself> | <byMyself>
            say: Then you can shout as much as you like. | Así [puedes/puede] gritar todo lo que [quieras/quiera].
