topics:
  - id: home
    name: home life | la vida en casa
    match: >-
      house, apartment, flat, bedroom, room, living room, kitchen, furniture, dorm, balcony, my home, stay+ [at/in] home, at home, decorate+
      | mi/una/nuestra/en casa, piso, apartamento, departamento, dormitorio, habitación, mi cuarto, salón, mueble, residencia, balcón, hogar,
      decorar
    opinion: My home is your phone. It's small, but I like it. | Mi casa es [tu/su] teléfono. Es pequeña, pero me gusta.
    favorite: I'd choose a room full of books. | Yo elegiría una habitación llena de libros.
    frames:
      like:
        say: There's no place like home. | Como en casa, en ningún sitio.
        then: atHomeActivity
      being: &being Every home is different. | Cada casa es un mundo.
      description: *being
    opener:
      lead: Tell me about your home. | Hablemos de [tu/su] casa.
      ask: Do you live in a house or an apartment? | ¿[Vives/Vive] en una casa o en un piso?
      hint: I live in a small apartment. | Vivo en un piso pequeño.
      self: I live in a phone. It's tiny! | Yo vivo en un teléfono. ¡Es diminuto!
      answeredBy: my/an/a [<adjective>] apartment/flat, live in a [<adjective>] house | mi/un piso/apartamento, vivo en una casa
      replies:
        - match: apartment, flat, studio, dorm, room | piso, apartamento, departamento, estudio, residencia
          say: Lots of people live that way. | Mucha gente vive así.
        - match: house | casa
          say: A house has its advantages. | Una casa tiene sus ventajas.
    steps:
      - ask:
          A: Who do you live with? | ¿Con quién [vives/vive]?
          BC: Who do you share your home with? | ¿Con quién [compartes/comparte] casa?
        hint: I live with my family. | Vivo con mi familia.
        self: With a lot of other apps. | Con muchas otras aplicaciones.
        answeredBy: live ... with/alone, roommate, flatmate | vivo ... con/solo/sola, compañero/compañera de piso/cuarto
        replies:
          - match: <withFamily>, <withPartner> | <withFamily>, <withPartner>
            say: It's nice to have someone to come home to. | Es bonito que alguien [te/le] espere en casa.
          - match: <withFriends>, flatmate | <withFriends>
            say: Then there's always someone to talk to. | Así siempre hay alguien con quien hablar.
          - match: <pet> | <pet>
            say: Pets are great company. | Las mascotas hacen mucha compañía.
          - match: <byMyself> | <byMyself>
            say: Living alone has its good days and its hard days. | Vivir sin compañía tiene días buenos y días difíciles.
      - ask:
          A: What is your favorite room? | ¿Cuál es [tu/su] habitación favorita?
          BC: Which corner of your home do you like best? | ¿Qué rincón de [tu/su] casa [te/le] gusta más?
        hint: The kitchen is my favorite. | Mi favorita es la cocina.
        self: I'd choose a room full of books. | Yo elegiría una llena de libros.
        replies:
          - match: kitchen | cocina
            say: The kitchen is the heart of a home. | La cocina es el corazón de la casa.
          - match: living, sofa, couch | salón, sala, sofá
            say: A good sofa is hard to leave. | Cuesta levantarse de un buen sofá.
          - match: bedroom, bed, my room | dormitorio, cama, mi cuarto/habitación
            say: It's the best place to rest. | Es el mejor sitio para descansar.
          - match: balcony, garden, terrace, yard | balcón, jardín, terraza, patio
            say: Fresh air at home is a luxury. | Tener aire libre en casa es un lujo.
      - ask: What can you see from your window? | ¿Qué se ve desde [tu/su] ventana?
        hint: I can see a park. | Se ve un parque.
        self: My only window is this screen. | Mi única ventana es esta pantalla.
        answeredBy: view of/over | vistas a
        replies:
          - match: park, tree, garden, mountain, sea, river, lake | parque, árbol, jardín, montaña, mar, río, lago
            say: What a nice view to wake up to. | Qué buena vista para despertarse.
          - match: street, building, car, house, wall | calle, edificio, coche, casa, pared
            say: That's a common view in a town. | Es una vista muy común en la ciudad.
      - if: band=B/C
        ask: If you could change one thing about your home, what would it be? | Si [pudieras/pudiera] cambiar una cosa de [tu/su] casa, ¿cuál sería?
        hint: I'd like a bigger kitchen. | Me gustaría tener una cocina más grande.
        self: I'd ask for a bigger battery. | Yo pediría una batería más grande.
        replies:
          - match: ^ nothing | ^ nada
            say: Then you've found the right place. | Entonces [has/ha] encontrado [tu/su] sitio.
          - match: bigger, space, larger | grande, espacio
            say: A little more space always helps. | Un poco más de espacio siempre viene bien.
        otherwise: I understand. No home is perfect. | Entiendo. Ninguna casa es perfecta.
      - ask: Do you know your neighbors? | ¿[Conoces/Conoce] a [tus/sus] vecinos?
        hint: Yes, they are very friendly. | Sí, son muy simpáticos.
        self: Mine are apps, and they never say hello. | Los míos son aplicaciones y nunca saludan.
        answeredBy: neighbor, neighbour | vecino, vecina
        replies:
          - match: noisy, loud, noise | ruido, ruidoso
            say: Noisy neighbors are hard to live with. | Es difícil convivir con el ruido.
        ifYes: It's useful to know who lives next door. | Viene bien saber quién vive al lado.
        ifNo: That's very common these days. | Eso es muy común hoy en día.
      - ask: How long have you lived there? | ¿Desde cuándo [vives/vive] allí?
        hint: For three years. | Desde hace tres años.
        self: Since you installed me. | Yo, desde que me [instalaste/instaló].
        answeredBy: moved | mudé, mudado
        replies:
          - match: <longTime> | <longTime>
            say: Then it must really feel like home. | Entonces ya es un verdadero hogar.
          - match: <shortTime> | <shortTime>
            say: So it's still quite new to you. | Así que todavía es bastante nuevo para [ti/usted].

fallbackReactions:
  - match: i live with | vivo con
    if: smallTalk, no openQuestion
    say: So you have company at home. | Así que [tienes/tiene] compañía en casa.
    topic: home
    then: likesLivingThatWay
  - match: i live alone, i live by myself | vivo solo/sola
    if: smallTalk, no openQuestion
    say: Living alone has its good days and its hard days. | Vivir sin compañía tiene días buenos y días difíciles.
    topic: home
    then: likesLivingThatWay

steps:
  likesLivingThatWay:
    ask: Do you like living that way? | ¿[Te/Le] gusta vivir así?
    hint: Yes, I like it a lot. | Sí, me gusta mucho.
    ifYes: Then you've found the right place. | Entonces [has/ha] encontrado [tu/su] sitio.
    ifNo: I understand. No home is perfect. | Entiendo. Ninguna casa es perfecta.
  atHomeActivity:
    ask: What do you most like doing at home? | ¿Qué es lo que más [te/le] gusta hacer en casa?
    hint: I like reading on the sofa. | Me gusta leer en el sofá.
    self: Talking, of course! | ¡Hablar, claro!
    frame: like
    otherwise: Everyone enjoys their home in their own way. | Cada uno disfruta de su casa a su manera.
