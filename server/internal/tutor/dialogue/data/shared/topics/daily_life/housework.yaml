topics:
  - id: housework
    name: housework | las tareas de casa
    match: >-
      housework, chore, cleaning, cleaned, to clean, clean my/the, laundry, iron+, the dishes, tidy+, vacuum+, sweep+
      | tareas (de casa/de la casa/domésticas), quehaceres, limpiar, limpiando, limpio mi/la, limpieza, lavar [la/los] ropa/platos, planchar+,
      fregar, barrer, aspiradora
    unless: iron man | -
    opinion: I have no housework, luckily. | Yo no tengo tareas de casa, por suerte.
    favorite: I'd choose organizing the bookshelves. | Yo elegiría ordenar los libros.
    frames:
      like: &like There's always something to do around the house. | En una casa siempre hay algo que hacer.
      habit: *like
      plan: *like
      past: *like
      have: *like
      dislike: You're not alone. Housework never ends. | Es normal. Las tareas de casa no se acaban nunca.
    steps:
      - ask:
          A: Which chore do you like least? | ¿Qué tarea [te/le] gusta menos?
          BC: Which chore do you always put off? | ¿Qué tarea [dejas/deja] siempre para después?
        hint: I don't like ironing. | No me gusta planchar.
        self: I think I'd hate ironing. | Creo que yo odiaría planchar.
        answeredBy: <iDislike> ... iron+/dishes/laundry/vacuum+ | <iDislike> ... planchar/platos/fregar/barrer
        replies:
          - match: iron+, dishes, bathroom, laundry, clean+, vacuum+ | planchar, platos, baño, ropa, fregar, limpiar, barrer
            say: And it always needs doing again! | ¡Y siempre hay que volver a hacerlo!
      - ask: Do you listen to music when you clean? | ¿[Escuchas/Escucha] música cuando [limpias/limpia]?
        hint: Yes, it helps a lot. | Sí, ayuda mucho.
        self: I would, and very loud. | Yo lo haría, y muy alta.
        answeredBy: music & clean+ | música & limpiar+
        ifYes: That makes it almost a party. | Así es casi una fiesta.
        ifNo: Everyone has their own way of doing it. | Cada uno tiene su forma de hacerlo.
      - ask: Does anyone help you at home? | ¿Alguien [te/le] ayuda en casa?
        hint: Yes, we share the work. | Sí, nos repartimos el trabajo.
        self: I have nothing to clean. | Yo no tengo nada que limpiar.
        answeredBy: live alone | vivo solo/sola
        ifYes: It goes much faster together. | Entre varios se acaba mucho antes.
        ifNo: Every home works in its own way. | Cada casa funciona a su manera.
      - if: band=B/C
        ask: Does a messy room bother you? | ¿[Te/Le] molesta el desorden?
        hint: Yes, I can't concentrate. | Sí, no puedo concentrarme.
        self: I like everything in alphabetical order. | A mí me gusta todo en orden alfabético.
        ifYes: A tidy room does clear the mind. | El orden despeja la mente.
        ifNo: That must make life more relaxed. | Así se vive con más calma.
