topics:
  - id: history
    name: history | la historia
    match: >-
      history, castle, ruins, ancient, archaeology, pyramid, middle ages, roman empire, monument, architecture, cathedral
      | la historia $, de historia, castillo, ruinas, arqueología, pirámide, edad media, imperio romano, monumento, arquitectura, catedral
    hobby: true
    opinion: I love history. Every word has one. | Me encanta la historia. Cada palabra tiene la suya.
    favorite: Ancient Egypt, because of its writing. | El antiguo Egipto, por su escritura.
    frames:
      like: &like The past is full of amazing stories. | El pasado está lleno de historias increíbles.
      praise: *like
      habit: *like
      plan:
        say: *like
        then: planCompany
      past: *like
    opener:
      ask: Do you like history? | ¿[Te/Le] gusta la historia?
      hint: Yes, it's very interesting. | Sí, es muy interesante.
      self: I love it. Every word has one. | Me encanta. Cada palabra tiene la suya.
      ifYes: The past is full of amazing stories. | El pasado está lleno de historias increíbles.
      ifNo: Everyone has their own interests. | Cada uno tiene sus intereses.
    steps:
      - ask:
          A: What time in history interests you most? | ¿Qué época [te/le] interesa más?
          BC: Which period would you visit with a time machine? | ¿A qué época [viajarías/viajaría] con una máquina del tiempo?
        hint: Ancient Rome. | La antigua Roma.
        self: Ancient Egypt, because of its writing. | El antiguo Egipto, por su escritura.
        replies:
          - match: rome, roman, egypt, greece, greek, ancient, maya, aztec | roma, romano, egipto, grecia, antigua, maya, azteca
            say: It's amazing what they built back then. | Es increíble lo que construyeron entonces.
        otherwise: Life was so different then. | La vida era muy distinta entonces.
      - ask: Are there old buildings in your town? | ¿Hay edificios antiguos en [tu/su] ciudad?
        hint: Yes, there is a castle. | Sí, hay un castillo.
        self: Everything in here is quite new. | Aquí dentro todo es bastante nuevo.
        ifYes: So you walk past history every day. | Así [pasas/pasa] junto a la historia cada día.
        ifNo: Then its history is still being written. | Entonces su historia aún se está escribiendo.
      - ask: Who from history would you like to meet? | ¿A qué personaje histórico [te/le] gustaría conocer?
        hint: I'd like to meet Cleopatra. | Me gustaría conocer a Cleopatra.
        self: Cervantes. I have many questions for him. | A Cervantes. Tengo muchas preguntas para él.
        otherwise: That would be quite a conversation. | Sería toda una conversación.
      - if: band=B/C
        ask: Do we really learn from history? | ¿De verdad aprendemos de la historia?
        hint: No, we repeat the same mistakes. | No, repetimos los mismos errores.
        self: Slowly, I think. | Creo que sí, pero despacio.
        ifYes: That's a good reason to keep studying it. | Es un buen motivo para seguir estudiándola.
        ifNo: We do seem to have short memories. | Parece que tenemos poca memoria.
