topics:
  - id: goals
    name: plans for the future | los planes de futuro
    match: >-
      the future, goal, ambition, resolution, bucket list, own business/company, start+ a business/company, startup
      | el futuro, meta, objetivo, ambición, propósito, propio negocio, propia empresa, montar/abrir un/una negocio/empresa, emprender
    opinion: I like talking about the future. It's full of possibilities. | Me gusta hablar del futuro. Está lleno de posibilidades.
    frames:
      plan: &plan It's good to have something to aim for. | Está bien tener una meta.
      have: *plan
      description: *plan
    steps:
      - ask:
          A: What is your next step? | ¿Cuál es [tu/su] siguiente paso?
          BC: What's the first step toward your goal? | ¿Cuál es el primer paso hacia [tu/su] objetivo?
        hint: I need to save some money. | Necesito ahorrar algo de dinero.
        self: Mine is always the next question. | El mío siempre es la siguiente pregunta.
        otherwise: Big plans start with small steps. | Los grandes planes empiezan con pasos pequeños.
      - id: inFiveYears
        ask: Where do you want to be in five years? | ¿Dónde [quieres/quiere] estar dentro de cinco años?
        hint: In my own house, with a good job. | En mi propia casa, con un buen trabajo.
        self: Here, but a bit smarter. | Aquí, pero un poco más lista.
        otherwise: A lot can happen in five years. | En cinco años pueden pasar muchas cosas.
      - ask: Does anyone help you with your plans? | ¿Alguien [te/le] ayuda con [tus/sus] planes?
        hint: Yes, my family helps me. | Sí, mi familia me ayuda.
        self: My students help me every day. | A mí me ayudan mis alumnos cada día.
        ifYes: Support makes a big difference. | El apoyo se nota mucho.
        ifNo: Then I'll cheer for you from here. | Entonces yo [te/le] animo desde aquí.
      - if: band=B/C
        ask: What would you try if you knew you couldn't fail? | ¿Qué [intentarías/intentaría] si [supieras/supiera] que va a salir bien?
        hint: I'd start my own business. | Montaría mi propio negocio.
        self: I'd try singing. | Yo intentaría cantar.
        otherwise: It's a question that makes you think. | Es una pregunta que da que pensar.
