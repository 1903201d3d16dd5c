topics:
  - id: partner
    name: life as a couple | la vida en pareja
    match: >-
      boyfriend, girlfriend, husband, wife, partner, fiance, my/about marriage, relationship, dating, anniversary
      | novio, novia, marido, esposo, esposa, mi mujer, pareja, prometido, prometida, matrimonio, aniversario
    opinion: I'm an AI, so I only know love from stories. | Soy una inteligencia artificial, así que solo conozco el amor por las historias.
    frames:
      have: &have It's lovely to have someone to share life with. | Es bonito tener con quien compartir la vida.
      like: *have
    opener:
      # The condition keeps Luna from raising the topic herself.
      if: topic=partner
      ask: Do you have a partner? | ¿[Tienes/Tiene] pareja?
      hint: Yes, I do. | Sí, tengo pareja.
      self: No, I'm married to my job! | No, ¡estoy casada con mi trabajo!
      ifYes: *have
      ifNo: That makes two of us. | Ya somos dos.
    steps:
      - ask:
          A: How did you meet your partner? | ¿Cómo [conociste/conoció] a [tu/su] pareja?
          BC: What's the story of how you two met? | ¿Cuál es la historia de cómo [conociste/conoció] a [tu/su] pareja?
        hint: We met at a party. | Nos conocimos en una fiesta.
        self: I have no partner, but I love these stories. | Yo no tengo pareja, pero me encantan estas historias.
        answeredBy: we met | nos conocimos
        replies:
          - match: online, app, tinder, internet | internet, aplicación, tinder, en línea
            say: So many couples start that way now. | Ahora muchas parejas empiezan así.
          - match: school, university, college, work, party, friend | escuela, colegio, universidad, trabajo, fiesta, amigo
            say: You were in the right place at the right time. | [Estabas/Estaba] en el lugar adecuado en el momento justo.
        otherwise: Every couple has its own story. | Cada pareja tiene su historia.
      - ask: How long have you been together? | ¿Cuánto tiempo [llevas/lleva] con [tu/su] pareja?
        hint: For four years. | Cuatro años.
        self: I'm happily single. | Yo estoy felizmente soltera.
        answeredBy: together/married for | años juntos/casados
        replies:
          - match: <longTime> | <longTime>
            say: That's a lot of shared memories. | Son muchos recuerdos compartidos.
          - match: <shortTime> | <shortTime>
            say: So there's still a lot to discover. | Así que aún queda mucho por descubrir.
      - ask: What do you like to do as a couple? | ¿Qué [te/le] gusta hacer en pareja?
        hint: We like to cook together. | Nos gusta cocinar juntos.
        self: I'd choose long conversations. | Yo elegiría largas conversaciones.
        otherwise: The company is what matters. | Lo importante es la compañía.
      - if: band=B/C
        ask: What is the secret of a good relationship? | ¿Cuál es el secreto de una buena relación?
        hint: Talking about everything. | Hablar de todo.
        self: I'd say listening. | Yo diría que escuchar.
        replies:
          - match: talk+, communication, listen+, trust, respect, patience | hablar, comunicación, escuchar, confianza, respeto, paciencia
            say: That's wise advice. | Es un consejo muy sabio.
        otherwise: Every couple finds its own way. | Cada pareja encuentra su manera.

reactions:
  - match: i am [happily] married, i have been married | estoy/soy casado/casada
    if: smallTalk
    say: It's lovely to have someone to share life with. | Es bonito tener con quien compartir la vida.
    topic: partner
