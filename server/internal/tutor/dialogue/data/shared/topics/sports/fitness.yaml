topics:
  - id: fitness
    name: exercise | el ejercicio
    match: >-
      gym, exercise+, work+ out, workout, fitness, weights, weightlifting, crossfit, get fit
      | gimnasio, gym, ejercicio, entrenar+, entrenamiento, pesas, crossfit, ponerme en forma
    unless: work+ out (what/how/why/whether/where/who), it/things/everything [will] work+ out, grammar/math exercise | ejercicio de gramática/matemáticas
    hobby: true
    opinion: I only exercise my voice, but I admire the effort. | Yo solo ejercito la voz, pero admiro el esfuerzo.
    favorite: Walking, because you can talk at the same time. | Andar, porque se puede hablar a la vez.
    frames:
      like: &like Exercise gives you so much energy. | El ejercicio da mucha energía.
      habit: *like
      past: *like
      plan: Exercise is time well spent. | El ejercicio es tiempo bien aprovechado.
    opener:
      ask: Do you exercise? | ¿[Haces/Hace] ejercicio?
      hint: Yes, I go to the gym. | Sí, voy al gimnasio.
      self: I only exercise my voice. | Yo solo ejercito la voz.
      answeredBy: i/we ... gym/exercise+, i/we (train/work out) | <firstPersonVerb> ... gimnasio/ejercicio, entreno, entrenamos, entrenando
      ifYes: Exercise gives you so much energy. | El ejercicio da mucha energía.
      ifNo: That's true for a lot of people. | Le pasa a mucha gente.
    steps:
      - ask:
          A: How often do you exercise? | ¿Con qué frecuencia [haces/hace] ejercicio?
          BC: How often do you manage to work out? | ¿Con qué frecuencia [consigues/consigue] entrenar?
        hint: Three times a week. | Tres veces a la semana.
        self: My voice trains every day. | Mi voz entrena todos los días.
        answeredBy: gym/exercise+ & <often> | gimnasio/ejercicio/entrenar+ & <often>
        replies:
          - match: <rarely>, never | <rarely>, nunca
            say: Even a little is better than nothing. | Un poco ya es mejor que nada.
          - match: <often> | <often>
            say: That's real discipline! | ¡Eso sí que es disciplina!
      - ask: What exercise do you like best? | ¿Qué ejercicio [te/le] gusta más?
        hint: I like lifting weights. | Me gusta levantar pesas.
        self: Grammar exercises! | ¡A mí, los de gramática!
        answeredBy: weights, crossfit | pesas, crossfit
        replies:
          - match: weight, lift+, squat, leg, strength | pesas, sentadilla, pierna, fuerza
            say: It must feel good to get stronger. | Debe de sentar bien ganar fuerza.
          - match: run+, cardio, bike, walk+, swim+ | correr, cardio, bici, caminar, nadar
            say: Your heart will thank you. | [Tu/Su] corazón lo agradecerá.
      - ask: Do you train in the morning or in the evening? | ¿[Entrenas/Entrena] por la mañana o por la tarde?
        hint: In the morning. | Por la mañana.
        self: I'd go early, before I changed my mind. | Yo iría temprano, antes de cambiar de idea.
        answeredBy: gym/exercise+ & <anyMorning>/<anyEvening> | gimnasio/ejercicio/entrenar+ & <anyMorning>/<anyEvening>
        replies:
          - match: <anyMorning> | <anyMorning>
            say: Then you start the day with a win. | Así [empiezas/empieza] el día con una victoria.
          - match: <anyEvening>, afternoon | <anyEvening>
            say: That's a good way to leave the day behind. | Es una buena forma de dejar atrás el día.
      - if: band=B/C
        ask: What keeps you going when you don't feel like it? | ¿Qué [te/le] motiva cuando no hay ganas?
        hint: Knowing that I'll feel better afterward. | Saber que después me sentiré mejor.
        self: My students keep me going. | A mí me motivan mis alumnos.
        otherwise: Motivation comes and goes for all of us. | La motivación va y viene para todos.
      - ask: Do you exercise with someone? | ¿[Haces/Hace] ejercicio con alguien?
        hint: Yes, with a friend. | Sí, con una amiga.
        self: I always practice with someone. | Yo siempre practico con alguien.
        answeredBy: gym/exercise+ ... with | gimnasio/ejercicio/entrenar+ ... con
        replies:
          - match: <byMyself> | <byMyself>
            say: &pace Then you can go at your own speed. | Así [puedes/puede] ir a [tu/su] ritmo.
          - match: <withFriends>, <withPartner>, <withFamily> | <withFriends>, <withPartner>, <withFamily>
            say: &company It's harder to skip when someone is waiting. | Cuesta más faltar si alguien espera.
        ifYes: *company
        ifNo: *pace
