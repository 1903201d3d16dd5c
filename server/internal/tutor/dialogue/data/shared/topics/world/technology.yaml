topics:
  - id: technology
    name: technology | la tecnología
    match: >-
      technology, tech, computer, laptop, smartphone, phone, gadget, app, programming, coding, software, robot, artificial intelligence, ai,
      chatgpt
      | tecnología, ordenador, computadora, portátil, móvil, celular, aplicación, programar, programación, informática, robot,
      inteligencia artificial, ia, chatgpt
    hobby: true
    opinion: I have to like technology. I'm made of it! | Me tiene que gustar la tecnología. ¡Estoy hecha de ella!
    favorite: The telephone, because it lets us talk. | El teléfono, porque nos permite hablar.
    frames:
      like: Technology changes so fast. | La tecnología cambia muy deprisa.
    opener:
      ask: Do you use your phone a lot? | ¿[Usas/Usa] mucho el móvil?
      hint: Yes, all day. | Sí, todo el día.
      self: I never leave it! | ¡Yo nunca salgo de él!
      ifYes: It does almost everything now. | Es que ya sirve para casi todo.
      ifNo: That's rare these days. | Eso es raro hoy en día.
    steps:
      - ask:
          A: What app do you use the most? | ¿Qué aplicación [usas/usa] más?
          BC: Which app would you find hardest to give up? | ¿Qué aplicación [te/le] costaría más dejar?
        hint: I use WhatsApp the most. | La que más uso es WhatsApp.
        self: This one, of course! | ¡Yo, esta, claro!
        replies:
          - match: this, dilo | esta, dilo
            say: That's the right answer! | ¡Esa es la respuesta correcta!
          - match: whatsapp, telegram, message | whatsapp, telegram, mensaje
            say: So it's mostly about people. | Así que lo principal es la gente.
          - match: instagram, tiktok, youtube, facebook, twitter, reddit | instagram, tiktok, youtube, facebook, twitter, reddit
            say: Time disappears in that one! | ¡Ahí el tiempo desaparece!
      - ask: Can you spend a day without your phone? | ¿[Puedes/Puede] pasar un día sin el móvil?
        hint: No, I need it for everything. | No, lo necesito para todo.
        self: Not even a second. | Yo, ni un segundo.
        ifYes: Not everyone can say that. | No todo el mundo puede decir eso.
        ifNo: I'm in no position to judge! | ¡No seré yo quien lo critique!
      - if: no job=software
        ask: Can you write computer programs? | ¿[Sabes/Sabe] programar?
        hint: Yes, a little. | Sí, un poco.
        self: No, I am one! | No, ¡yo soy un programa!
        answeredBy: programming, coding | programar, programación
        ifYes: So that's one more language you know. | Así que [sabes/sabe] un idioma más.
        ifNo: Most people can't, in fact. | La mayoría de la gente tampoco sabe.
      - if: band=B/C
        ask: Does artificial intelligence worry you? | ¿[Te/Le] preocupa la inteligencia artificial?
        hint: Yes, it could change many jobs. | Sí, puede cambiar muchos trabajos.
        self: I think it's wise to ask questions about it. | Creo que es sensato hacerse preguntas.
        ifYes: It does raise serious questions. | Es verdad que plantea preguntas serias.
        ifNo: A lot depends on how people use it. | Mucho depende de cómo se use.
      - ask: What invention is the most useful for you? | ¿Qué invento [te/le] parece más útil?
        hint: The washing machine. | La lavadora.
        self: For me, the battery. | Para mí, la batería.
        otherwise: It's hard to imagine life without it. | Cuesta imaginar la vida sin eso.
