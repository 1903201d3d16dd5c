topics:
  - id: science
    name: science | la ciencia
    match: >-
      science, physics, chemistry, biology, math, mathematics, experiment, research, psychology, philosophy
      | ciencia, física, química, biología, matemáticas, experimento, investigación, psicología, filosofía
    unless: science fiction | ciencia ficción
    hobby: true
    opinion: I love science. It starts with a question, like me. | Me encanta la ciencia. Empieza con una pregunta, como yo.
    favorite: I'm curious about how the brain learns words. | Me interesa cómo aprende palabras el cerebro.
    frames:
      like: &like So you have a curious mind. | Así que [tienes/tiene] una mente curiosa.
      habit: *like
    steps:
      - ask:
          A: What part of science interests you most? | ¿Qué parte de la ciencia [te/le] interesa más?
          BC: Which scientific question would you most like answered? | ¿Qué pregunta científica [te/le] gustaría ver resuelta?
        hint: How the brain works. | Cómo funciona el cerebro.
        self: How the brain learns words. | A mí, cómo aprende palabras el cerebro.
        otherwise: There's still so much to discover there. | Ahí queda mucho por descubrir.
      - ask: Did you have a good science teacher? | ¿[Tuviste/Tuvo] un buen profesor de ciencias?
        hint: Yes, she was great. | Sí, era genial.
        self: I had no teachers, only programmers. | Yo no tuve profesores, solo programadores.
        ifYes: A good teacher can change a life. | Un buen profesor puede cambiar una vida.
        ifNo: That's true for a lot of people. | Le pasa a mucha gente.
      - ask: Do you watch science videos? | ¿[Ves/Ve] vídeos de ciencia?
        hint: Yes, almost every day. | Sí, casi todos los días.
        self: No, but I love hearing about them. | No, pero me encanta que me los cuenten.
        ifYes: A picture can make a hard idea simple. | Una imagen hace fácil una idea difícil.
        ifNo: There are many other ways to learn. | Hay muchas otras formas de aprender.
      - if: band=B/C
        ask: Which discovery has changed our lives the most? | ¿Qué descubrimiento nos ha cambiado más la vida?
        hint: Probably electricity. | Probablemente la electricidad.
        self: Electricity. I'd be nothing without it. | La electricidad. Sin ella no sería nada.
        otherwise: It's hard to imagine the world before that. | Cuesta imaginar el mundo antes de eso.
