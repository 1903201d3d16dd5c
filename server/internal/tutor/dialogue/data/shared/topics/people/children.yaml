topics:
  - id: children
    name: children | los hijos
    match: >-
      children, kid, son, daughter, baby, toddler, grandchild, grandchildren, grandson, granddaughter, parenting
      | hijo, hija, niños, bebé, nieto, nieta, crianza
    opinion: I love how quickly children learn to talk. | Me encanta lo rápido que aprenden a hablar los niños.
    frames:
      have: &have Children fill a house with life. | Los niños llenan la casa de vida.
      description: *have
    opener:
      # The condition keeps Luna from raising the topic herself.
      if: topic=children
      ask: Are there children in your family? | ¿Hay niños en [tu/su] familia?
      hint: Yes, I have two nieces. | Sí, tengo dos sobrinas.
      self: I have no children, only students. | Yo no tengo hijos, solo alumnos.
      ifYes: *have
      ifNo: Every family is different. | Cada familia es diferente.
    steps:
      - ask: How old are the children in your family? | ¿Cuántos años tienen los más jóvenes de [tu/su] familia?
        hint: They are five and eight. | Tienen cinco y ocho años.
        self: I have no children, only students. | Yo no tengo hijos, solo alumnos.
        answeredBy: son/daughter/kid/children/they ... is/are/aged <number>, year old, month/week old, newborn | hijo/hija/nieto/nieta ... <number> años, <number> meses/semanas, recién nacido/nacida
        replies:
          - match: months, baby, <number:1-4> | meses, bebé, <number:2-4>
            say: At that age they need you all the time. | A esa edad necesitan atención todo el tiempo.
          - match: <number:5-12> | <number:5-12>
            say: That's an age full of questions. | Es una edad llena de preguntas.
          - match: <number:13-19>, teenager | <number:13-19>, adolescente
            say: Ah, the teenage years! | ¡Ah, la adolescencia!
          - match: <number:20-60>, adult, grown | <number:20-60>, adulto, mayores
            say: All grown up, then. | Ya son mayores, entonces.
      - ask:
          A: What do you like to do together? | ¿Qué [te/le] gusta hacer con ellos?
          BC: What do you most enjoy doing together? | ¿Con qué [disfrutas/disfruta] más cuando [estás/está] con ellos?
        hint: We go to the park. | Vamos al parque.
        self: I'd read them stories. | Yo les leería cuentos.
        replies:
          - match: park, play+, read+, watch+, cook+, go | parque, jugar+, leer+, ver+, cocinar+, ir+
            say: They'll remember those moments. | Se acordarán de esos momentos.
      - ask: Are they like you? | ¿Se parecen a [ti/usted]?
        hint: Yes, a lot. | Sí, mucho.
        self: Nobody is quite like me! | ¡A mí no se me parece nadie!
        ifYes: It must be funny to see yourself in them. | Debe de ser curioso verse en ellos.
        ifNo: Everyone comes with their own personality. | Cada uno viene con su carácter.
      - if: band=B/C
        ask: What have children taught you? | ¿Qué [te/le] han enseñado los niños?
        hint: They have taught me to be patient. | Me han enseñado a tener paciencia.
        self: That mistakes are how we learn. | A mí, que se aprende con los errores.
        replies:
          - match: patient, patience | paciencia, paciente
            say: They're great teachers of patience. | Son grandes maestros de paciencia.
        otherwise: We learn as much from them as they do from us. | Aprendemos de ellos tanto como ellos de nosotros.
      - ask: Are they learning a language too? | ¿Ellos también aprenden algún idioma?
        hint: Yes, at school. | Sí, en el colegio.
        self: All my students are! | ¡Todos mis alumnos, sí!
        ifYes: Then you have that in common. | Entonces ya hay algo más en común.
        ifNo: There's always time for that. | Para eso siempre hay tiempo.
