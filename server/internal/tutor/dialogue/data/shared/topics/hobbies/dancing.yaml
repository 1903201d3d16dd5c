topics:
  - id: dancing
    name: dancing | el baile
    match: dance+, dancer, ballet, tango, zumba, choreography | bailar+, baile, danza, bailarín, bailarina, ballet, tango, zumba, coreografía
    hobby: true
    opinion: I love dancing, though I have no feet! | Me encanta el baile, ¡aunque no tengo pies!
    favorite: I think tango is the most beautiful dance. | El tango me parece el baile más bonito.
    frames:
      like: &like Dancing is exercise and fun at the same time. | Bailar es ejercicio y diversión a la vez.
      praise: *like
      habit: *like
      plan: *like
      past: *like
      being: *like
    opener:
      ask: Do you like dancing? | ¿[Te/Le] gusta bailar?
      hint: Yes, I love dancing. | Sí, me encanta bailar.
      self: I'd love to, but I have no feet. | Me encantaría, pero no tengo pies.
      ifYes: It puts everyone in a good mood. | Pone de buen humor a cualquiera.
      ifNo: Dancing isn't for everyone. | Bailar no es para todo el mundo.
    steps:
      - ask:
          A: What kind of dance do you like? | ¿Qué tipo de baile [te/le] gusta?
          BC: Which style of dance suits you best? | ¿Qué estilo de baile va más [contigo/con usted]?
        hint: I like salsa. | Me gusta la salsa.
        self: I'd choose tango. | Yo elegiría el tango.
        answeredBy: salsa, bachata, tango, ballet, flamenco, zumba | bailar+ salsa, bachata, tango, ballet, flamenco, zumba
        replies:
          - match: salsa, bachata, merengue, cumbia, reggaeton, latin, samba | salsa, bachata, merengue, cumbia, reguetón, latino, samba
            say: Latin rhythms are full of joy. | Los ritmos latinos están llenos de alegría.
          - match: ballet, tango, flamenco, contemporary | ballet, tango, flamenco, contemporáneo
            say: That takes a lot of technique. | Eso requiere mucha técnica.
        otherwise: The main thing is to enjoy the music. | Lo importante es disfrutar de la música.
      - ask: Where do you dance? | ¿Dónde [bailas/baila]?
        hint: I dance at parties. | Bailo en las fiestas.
        self: Only in my imagination. | Solo en mi imaginación.
        answeredBy: dance+ ... in/at a/the/my/home/parties | bailar+ ... en
        replies:
          - match: home, kitchen, room | casa, cocina, cuarto, habitación
            unless: <nearHome> | <nearHome>
            say: At home nobody is watching! | ¡En casa no mira nadie!
          - match: party, club, bar, wedding, disco | fiesta, discoteca, club, bar, boda
            say: A full dance floor has great energy. | Una pista llena tiene mucha energía.
          - match: class, school, studio, academy, gym | clase, escuela, estudio, academia, gimnasio
            say: That's a good place to improve. | Es un buen sitio para mejorar.
      - ask: Have you taken dance classes? | ¿[Has/Ha] ido a clases de baile?
        hint: Yes, for two years. | Sí, durante dos años.
        self: No, I only give language classes. | No, yo solo doy clases de idiomas.
        answeredBy: dance/dancing/salsa class/lesson/school, in/at a school/class, studio, academy | clase/escuela de baile/salsa, en una escuela/clase, academia
        ifYes: Every class teaches you something. | En cada clase se aprende algo.
        ifNo: You don't need classes to enjoy it. | No hacen falta clases para disfrutar.
      - ask: Who do you dance with? | ¿Con quién [bailas/baila]?
        hint: With my friends. | Con mis amigos.
        self: I'm still looking for a partner. | Yo sigo buscando pareja de baile.
        answeredBy: dance+ ... with, with my <withPartner>/<withFriends> | bailar+ ... con, con mi/mis <withPartner>/<withFriends>
        replies:
          - match: <byMyself> | <byMyself>
            say: Then nobody steps on your feet. | Así nadie [te/le] pisa.
          - match: <withFriends>, <withPartner>, <withFamily> | <withFriends>, <withPartner>, <withFamily>
            say: Good company is half the fun. | La buena compañía es la mitad de la diversión.
      - if: band=B/C
        ask: Can anyone learn to dance, in your opinion? | En [tu/su] opinión, ¿cualquiera puede aprender a bailar?
        hint: Yes, it just takes practice. | Sí, solo hace falta práctica.
        self: I think so, one step at a time. | Yo creo que sí, paso a paso.
        ifYes: Just like a language, then. | Igual que un idioma, entonces.
        ifNo: It does come more easily to some people. | Es verdad que a algunos les cuesta menos.
      - ask: Is there a typical dance in your country? | ¿Hay algún baile típico en [tu/su] país?
        hint: Yes, we have several. | Sí, tenemos varios.
        self: I have no country, so I borrow them all. | Yo no tengo país, así que me valen todos.
        ifYes: Dances say a lot about a place. | Los bailes dicen mucho de un lugar.
        ifNo: Not every place has one. | No en todas partes hay uno.
