topics:
  - id: running
    name: running | el atletismo
    match: run+, jog+, runner, marathon, track and field | correr+, running, maratón, corredor, corredora, atletismo, trotar
    unless: run+ a/my/out/late/into | -
    hobby: true
    opinion: I can't run, but I admire runners. | No puedo correr, pero admiro a quien corre.
    frames:
      like: &like Running is great for clearing your head. | Correr es ideal para despejar la cabeza.
      praise: *like
      habit: *like
      being: *like
      plan: I hope the running goes well. | Espero que [disfrutes/disfrute] corriendo.
    opener:
      ask: Do you go running? | ¿[Sales/Sale] a correr?
      hint: Yes, sometimes. | Sí, a veces.
      self: No, I have no legs! | No, ¡no tengo piernas!
      ifYes: *like
      ifNo: It isn't for everyone. | No es para todo el mundo.
    steps:
      - ask:
          A: How far do you run? | ¿Cuántos kilómetros [corres/corre]?
          BC: What distance do you usually cover? | ¿Qué distancia [sueles/suele] hacer?
        hint: About five kilometers. | Unos cinco kilómetros.
        self: Zero. I only run on a phone! | Cero. ¡No tengo piernas!
        answeredBy: kilometer, km, mile | kilómetro, km, milla
        replies:
          - match: <number:8-60> | <number:8-60>
            say: That's a serious distance! | ¡Es una buena distancia!
          - match: <number:1-7> | <number:1-7>
            say: That's enough to feel great afterward. | Es suficiente para sentirse genial después.
      - ask: Where do you like to run? | ¿Por dónde [te/le] gusta correr?
        hint: In the park. | Por el parque.
        self: I'd run by the sea. | Yo correría junto al mar.
        answeredBy: run+ ... park/beach/river | correr+ ... parque/playa/río
        replies:
          - match: park, river, beach, forest, mountain, lake | parque, río, playa, bosque, montaña, lago
            say: A nice view makes it easier. | Con buenas vistas cuesta menos.
          - match: gym, treadmill | gimnasio, cinta
            say: Then the rain is never an excuse. | Así la lluvia nunca es excusa.
      - ask: Have you run a race? | ¿[Has/Ha] corrido alguna carrera?
        hint: Yes, I ran one last year. | Sí, corrí una el año pasado.
        self: No, but I'd cheer for you. | No, pero iría a animar.
        answeredBy: marathon, race | maratón
        ifYes: A race is quite an experience. | Una carrera es toda una experiencia.
        ifNo: You don't need a medal to enjoy it. | No hacen falta medallas para disfrutar.
      - ask: Do you run with music? | ¿[Corres/Corre] con música?
        hint: Yes, always. | Sí, siempre.
        self: I'd listen to a podcast. | Yo escucharía un pódcast.
        answeredBy: run+ & music/podcast | correr+ & música/pódcast
        ifYes: That makes the distance feel shorter. | Así los kilómetros se hacen más cortos.
        ifNo: Every runner has their own habits. | Cada corredor tiene sus costumbres.
      - if: band=B/C
        ask: What goes through your mind on a long run? | ¿En qué [piensas/piensa] cuando [corres/corre] mucho rato?
        hint: I plan the rest of my day. | Planeo el resto del día.
        self: I'd go over irregular verbs. | Yo repasaría los verbos irregulares.
        replies:
          - match: nothing | nada
            say: An empty mind is a real rest. | La mente en blanco es un verdadero descanso.
        otherwise: The mind wanders when the legs are busy. | La mente vuela cuando las piernas trabajan.
