topics:
  - id: swimming
    name: swimming | la natación
    match: >-
      swim+, pool, surf+, dive+, diving, scuba, snorkeling, kayak, kayaking, sailing
      | nadar, nado, nadé, nadamos, nadando, natación, piscina, alberca, surf, surfear, bucear+, buceo, kayak
    unless: internet, web | internet
    hobby: true
    opinion: Water is bad for phones, but swimming sounds wonderful. | El agua es mala para los teléfonos, pero nadar suena de maravilla.
    frames:
      like: &like Being in the water feels so good. | En el agua se está de maravilla.
      praise: *like
      habit: *like
      plan:
        say: *like
        then: planCompany
      past:
        say: Ah, some time in the water! | ¡Ah, un rato en el agua!
        then: howWasIt
    opener:
      ask: Do you like swimming? | ¿[Te/Le] gusta nadar?
      hint: Yes, very much. | Sí, mucho.
      self: Water is bad for phones, sadly. | El agua es mala para los teléfonos, por desgracia.
      ifYes: *like
      ifNo: It isn't for everyone. | No es para todo el mundo.
    steps:
      - ask: Do you prefer the sea or a pool? | ¿[Prefieres/Prefiere] el mar o la piscina?
        hint: I prefer the sea. | Prefiero el mar.
        self: The sea, from a safe distance. | El mar, desde lejos.
        answeredBy: pool, surf+, in the sea/ocean | piscina, surf, en el mar/océano, bucear+
        replies:
          - match: sea, ocean, beach | mar, océano, playa
            say: The sea is different every day. | El mar es distinto cada día.
          - match: pool | piscina, alberca
            say: No waves and no sand! | ¡Sin olas y sin arena!
      - if: no frame=plan
        ask: When did you learn to swim? | ¿Cuándo [aprendiste/aprendió] a nadar?
        hint: When I was five. | Cuando tenía cinco años.
        self: I never did. I'd sink like a phone. | Yo nunca. Me hundiría como un teléfono.
        answeredBy: learn+ to swim | aprender+ a nadar
        replies:
          - match: <longTime>, <number:2-12> | <longTime>, <number:2-12>
            say: So you've felt at home in the water for years. | Así que [llevas/lleva] años como pez en el agua.
      - ask:
          A: Do you like cold water? | ¿[Te/Le] gusta el agua fría?
          BC: Can you stand really cold water? | ¿[Aguantas/Aguanta] el agua muy fría?
        hint: No, I prefer warm water. | No, prefiero el agua templada.
        self: I avoid water of any kind. | Yo evito cualquier agua.
        answeredBy: cold water, ice | agua fría, hielo
        ifYes: How brave! | ¡Qué valiente!
        ifNo: Cold water isn't for everyone. | El agua fría no es para todo el mundo.
      - if: band=B/C
        ask: What is the most beautiful place you've ever swum in? | ¿Cuál es el sitio más bonito donde [has/ha] nadado?
        hint: A lake in the mountains. | Un lago en la montaña.
        self: I dream of a quiet mountain lake. | Yo me imagino un lago tranquilo de montaña.
        otherwise: A swim like that is hard to forget. | Un baño así no se olvida.
