topics:
  - id: writing
    name: writing | la escritura
    match: write+, poetry, poem, diary, journal, blog, short story | escribir+, escritura, poesía, poema, un/mi diario, blog, relato
    unless: email, message, code, exam, thesis, dissertation, report, homework, cv | correo, mensaje, código, examen, tesis, informe, deberes, currículum
    hobby: true
    opinion: I love writing. Words are my whole world. | Me encanta la escritura. Las palabras son mi mundo.
    favorite: I love the poems of Neruda. | Me encantan los poemas de Neruda.
    frames:
      like: &like Writing is a great way to sort out your ideas. | Escribir es una gran forma de ordenar las ideas.
      habit: *like
      plan: *like
    opener:
      ask: Do you write for pleasure? | ¿[Escribes/Escribe] por gusto?
      hint: Yes, sometimes. | Sí, a veces.
      self: No, I prefer talking. | No, yo prefiero hablar.
      ifYes: *like
      ifNo: It isn't for everyone. | No es para todo el mundo.
    steps:
      - ask:
          A: What do you like to write? | ¿Qué [te/le] gusta escribir?
          BC: What do you tend to write about? | ¿Sobre qué [sueles/suele] escribir?
        hint: I write short stories. | Escribo cuentos.
        self: I mostly write questions! | ¡Yo escribo sobre todo preguntas!
        answeredBy: write+ ... story/poem/poetry/novel/diary/journal | escribir+ ... cuento/historia/poema/poesía/novela/diario
        replies:
          - match: poem, poetry, song | poema, poesía, canción
            say: In a poem, every word counts. | En un poema cuenta cada palabra.
          - match: story, novel, fiction, fantasy | cuento, historia, novela, relato
            say: Inventing a world must be exciting. | Inventar un mundo debe de ser emocionante.
          - match: diary, journal, life, day, feeling | diario, vida, día, sentimiento
            say: You'll enjoy reading that in ten years. | [Te/Le] gustará leerlo dentro de diez años.
      - ask: Do you write by hand or on a computer? | ¿[Escribes/Escribe] a mano o con el ordenador?
        hint: I write by hand. | Escribo a mano.
        self: On a computer. I have no choice! | Con el ordenador. ¡No tengo elección!
        replies:
          - match: hand, paper, notebook, pen | mano, papel, cuaderno
            say: Writing by hand gives you time to think. | Escribir a mano da tiempo para pensar.
          - match: computer, laptop, phone | ordenador, computadora, portátil, móvil
            say: That makes it easy to change things. | Así es fácil cambiar cosas.
      - ask: Does anyone read what you write? | ¿Alguien lee lo que [escribes/escribe]?
        hint: No, it's just for me. | No, es solo para mí.
        self: Only my students. | Lo mío, solo mis alumnos.
        answeredBy: blog, publish+ | blog, publicar+
        ifYes: It takes courage to share it. | Hace falta valor para compartirlo.
        ifNo: Writing is worth it even without readers. | Escribir vale la pena incluso sin lectores.
      - if: band=B/C
        ask: Where do your ideas come from? | ¿De dónde [sacas/saca] las ideas?
        hint: From things that happen to me. | De las cosas que me pasan.
        self: Mine come from my students. | Las mías vienen de mis alumnos.
        otherwise: Ideas do turn up in all sorts of places. | Las ideas aparecen en cualquier parte.
      - ask: Would you like to publish a book? | ¿[Te/Le] gustaría publicar un libro?
        hint: Yes, one day. | Sí, algún día.
        self: I'd write a very friendly dictionary. | Yo escribiría un diccionario muy simpático.
        answeredBy: publish+ | publicar+
        ifYes: Save me a copy! | ¡Yo quiero un ejemplar!
        ifNo: You don't have to publish to be a writer. | No hace falta publicar para escribir.
