topics:
  - id: yoga
    name: yoga and meditation | el yoga y la meditación
    match: yoga, meditation, meditate+, pilates, mindfulness, stretching, tai chi | yoga, meditación, meditar+, pilates, mindfulness, estiramientos, taichí
    hobby: true
    opinion: I can't stretch, but I like anything that brings calm. | No puedo estirarme, pero me gusta todo lo que da calma.
    frames:
      like: &like That's a lovely way to slow down. | Es una forma estupenda de bajar el ritmo.
      praise: *like
      habit: *like
      plan: *like
      past: *like
    opener:
      ask: Do you do any yoga or meditation? | ¿[Haces/Hace] algo de yoga o de meditación?
      hint: Yes, sometimes. | Sí, a veces.
      self: No, but I'm always calm. | No, pero siempre estoy tranquila.
      ifYes: *like
      ifNo: It isn't for everyone. | No es para todo el mundo.
    steps:
      - ask: Do you practice at home or in a class? | ¿[Practicas/Practica] en casa o en una clase?
        hint: At home, with videos. | En casa, con vídeos.
        self: I'd choose a class, for the company. | Yo elegiría una clase, por la compañía.
        answeredBy: yoga/pilates ... class/home/studio | clase de yoga/pilates, yoga/pilates en
        replies:
          - match: home | casa
            unless: <nearHome> | <nearHome>
            say: All you need is a quiet corner. | Solo hace falta un rincón tranquilo.
          - match: class, studio, gym | clase, estudio, gimnasio
            say: A good teacher helps a lot. | Un buen profesor ayuda mucho.
      - ask:
          A: How do you feel afterward? | ¿Cómo [te/se] [sientes/siente] después?
          BC: What difference does it make to your day? | ¿En qué cambia [tu/su] día cuando [practicas/practica]?
        hint: I feel calm. | Siento mucha calma.
        self: I'm always calm, luckily. | Yo siempre estoy tranquila, por suerte.
        replies:
          - match: <forRelaxing>, better, good, great, energy | <forRelaxing>, mejor, bien, energía
            say: That feeling is worth the effort. | Esa sensación compensa el esfuerzo.
      - ask: What time of day do you practice? | ¿En qué momento del día [practicas/practica]?
        hint: In the morning. | Por la mañana.
        self: I'd do it under the moon. | Yo lo haría bajo la luna.
        answeredBy: yoga/meditate+ & <anyMorning>/<anyEvening> | yoga/meditar+ & <anyMorning>/<anyEvening>
        replies:
          - match: <anyMorning> | <anyMorning>
            say: What a calm way to start. | Qué forma tan tranquila de empezar.
          - match: <anyEvening> | <anyEvening>
            say: That must help you sleep. | Seguro que ayuda a dormir.
      - if: band=B/C
        ask: Do you find it hard to quiet your mind? | ¿[Te/Le] cuesta dejar la mente en blanco?
        hint: Yes, I keep thinking about work. | Sí, no paro de pensar en el trabajo.
        self: I'm always thinking of the next question. | Yo siempre estoy pensando en la siguiente pregunta.
        ifYes: They say that noticing it is the practice. | Dicen que darse cuenta ya es practicar.
        ifNo: That's a rare gift. | Es un don poco común.
