topics:
  - id: television
    name: television | la televisión
    match: >-
      television, tv [show], series, netflix, sitcom, episode, soap opera, reality show, (a/new/favorite/this/any/what/which) show, shows,
      <seriesTitle>
      | televisión, tele, tv, serie, netflix, telenovela, programa, episodio, <seriesTitle>
    hobby: true
    unless: watch+ [it/them] on/in [the] tv/television | ver+ en/por la tele/televisión
    opinion: I love a good series, especially a mystery. | Me encantan las series, sobre todo las de misterio.
    favorite: My favorite series is Sherlock. | Mi serie favorita es Sherlock.
    frames:
      like: &like There's so much to watch these days. | Hoy en día hay muchísimo que ver.
      habit: *like
      plan: *like
      past:
        say: Ah, some time on the sofa! | ¡Ah, un rato de sofá!
        then: didYouLikeIt
    opener:
      ask:
        A: Do you watch any series? | ¿[Ves/Ve] alguna serie?
        BC: Are you following any series at the moment? | ¿[Sigues/Sigue] alguna serie ahora mismo?
      hint: Yes, I watch one every night. | Sí, veo una cada noche.
      self: My favorite is Sherlock. | Mi favorita es Sherlock.
      answeredBy: watch+/follow+ ... series, binge, <seriesTitle> | ver+/seguir+/enganchado/enganchada ... serie, <seriesTitle>
      replies:
        - match: <seriesTitle> | <seriesTitle>
          say: &popular That series has fans all over the world. | Esa serie tiene seguidores en todo el mundo.
      ifYes: It's a good way to relax. | Es una buena forma de relajarse.
      ifNo: Everyone spends their time in their own way. | Cada uno pasa el tiempo a su manera.
    steps:
      - ask:
          A: What is your favorite series? | ¿Cuál es [tu/su] serie favorita?
          BC: Which series would you recommend to me? | ¿Qué serie me [recomendarías/recomendaría]?
        hint: My favorite series is Friends. | Mi serie favorita es Friends.
        self: Mine is Sherlock. | La mía es Sherlock.
        answeredBy: favorite [tv] series/show, series & my favorite, <seriesTitle>, series/show called | serie/programa favorita/favorito, <seriesTitle>
        replies:
          - match: <seriesTitle>, friends, the office | <seriesTitle>
            say: *popular
        otherwise:
          say: I don't know that one yet. | Esa todavía no la conozco.
          then: whatIsItAbout
      - ask: What do you like most about your favorite show? | ¿Qué es lo que más [te/le] gusta de [tu/su] serie favorita?
        hint: I like the characters. | Me gustan los personajes.
        self: In Sherlock, I like the clever dialogue. | De Sherlock me gustan los diálogos.
        replies:
          - match: character, actor | personaje, actor
            say: Good characters start to feel like friends. | Los buenos personajes acaban pareciendo amigos.
          - match: funny, humor, laugh, joke | humor, divertida, graciosa, reír, risa
            say: It's great when a show makes you laugh. | Es genial que una serie haga reír.
          - match: story, plot, mystery, suspense | historia, trama, misterio, suspense
            say: With a good story, it's hard to stop watching. | Con una buena historia cuesta parar.
        otherwise: Everyone looks for something different in a series. | Cada uno busca algo distinto en una serie.
      - ask:
          A: How many episodes do you watch in a day? | ¿Cuántos episodios [ves/ve] en un día?
          BC: How many episodes do you tend to watch in one go? | ¿Cuántos episodios [sueles/suele] ver seguidos?
        hint: Usually two episodes. | Normalmente dos episodios.
        self: I'd never be able to stop at one. | Yo no sería capaz de ver solo uno.
        replies:
          - match: <number:3-30>, many, whole, all, a lot | <number:3-30>, muchos, entera, todos
            say: That's a real marathon! | ¡Eso es todo un maratón!
          - match: one, two | uno, un, dos
            say: That way the series lasts longer. | Así la serie dura más.
      - ask: Who do you watch television with? | ¿Con quién [ves/ve] la televisión?
        hint: With my family. | Con mi familia.
        self: I only hear about it from my students. | A mí solo me la cuentan mis alumnos.
        answeredBy: watch+ ... with my | ver+ ... con mi/mis
        replies:
          - match: <byMyself> | <byMyself>
            say: Then you always get to choose. | Así siempre [eliges/elige] [tú/usted].
          - match: <withFamily>, <withPartner>, <withFriends> | <withFamily>, <withPartner>, <withFriends>
            say: It's more fun when you can talk about it together. | Es más divertido cuando se puede comentar.
      - if: band=B/C
        ask: Has the ending of a series ever disappointed you? | ¿[Te/Le] ha decepcionado alguna vez el final de una serie?
        hint: Yes, the last season was too rushed. | Sí, la última temporada fue demasiado rápida.
        self: I just don't like it when stories end. | A mí no me gusta que las historias se acaben.
        ifYes: Endings are the hardest part to write. | Los finales son lo más difícil de escribir.
        ifNo: Let's hope it stays that way! | ¡Ojalá siga así!
      - ask: Do you watch the same series twice? | ¿[Ves/Ve] la misma serie dos veces?
        hint: Yes, if I really like it. | Sí, si me gusta mucho.
        self: I would, to catch every clue. | Yo lo haría, para no perderme ninguna pista.
        answeredBy: rewatch, rewatching, second/third time | segunda/tercera vez
        ifYes: You always notice something new the second time. | La segunda vez siempre se descubre algo.
        ifNo: Sometimes once is enough. | A veces basta con una vez.

reactions:
  - match: <iLike> ... <seriesTitle>, i [am] watch/watching/watched <seriesTitle> | <iLike> ... <seriesTitle>, veo/viendo/vi [la] <seriesTitle>
    say: *popular
    topic: television

answers:
  - match: what is it/that/sherlock about | de qué [se] trata/va
    if: topic=television
    say: Sherlock is about a brilliant detective in London. | Sherlock trata de un detective brillante en Londres.
    set: mention=ownFavorite.sherlock

classes:
  seriesTitle: >-
    game of thrones, breaking bad, stranger things, money heist, casa de papel, simpsons, sherlock, doctor who, squid game, black mirror,
    big bang theory, peaky blinders, narcos
    | juego de tronos, game of thrones, breaking bad, stranger things, casa de papel, simpson, sherlock, doctor who, juego de el calamar,
    black mirror, friends, the office, narcos
