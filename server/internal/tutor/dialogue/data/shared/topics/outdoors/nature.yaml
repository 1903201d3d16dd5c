topics:
  - id: nature
    name: nature | la naturaleza
    match: >-
      nature, hike+, hiking, mountain, forest, woods, lake, river, waterfall, countryside, outdoors, outside, trekking, trail, national park,
      camp+, tent, fishing, volcano, desert, cave
      | naturaleza, senderismo, montaña, bosque, lago, el/los río, cascada, el campo, aire libre, afuera, excursión, excursionismo, caminata,
      parque nacional, acampar+, camping, pescar, pesca, volcán, desierto, selva, cueva
    hobby: true
    opinion: I love nature, though I only know it from descriptions. | Me encanta la naturaleza, aunque solo la conozco por descripciones.
    favorite: I'd choose a mountain lake at night. | Yo elegiría un lago de montaña de noche.
    frames:
      like: &like Fresh air does you so much good. | El aire libre sienta de maravilla.
      habit: *like
      being: *like
      plan:
        say: A bit of nature sounds wonderful. | Un poco de naturaleza suena de maravilla.
        then: planCompany
      past:
        say: Ah, some fresh air! | ¡Ah, un poco de aire libre!
        then: howWasIt
    opener:
      ask:
        A: Do you like nature? | ¿[Te/Le] gusta la naturaleza?
        BC: Do you get out into nature much? | ¿[Sales/Sale] mucho a la naturaleza?
      hint: Yes, I love the mountains. | Sí, me encanta la montaña.
      self: I do, though I only know it from descriptions. | A mí me encanta, aunque solo la conozco por descripciones.
      ifYes: It's the best place to switch off. | Es el mejor sitio para desconectar.
      ifNo: That's true for a lot of people. | Le pasa a mucha gente.
    steps:
      - ask:
          A: What is your favorite place in nature? | ¿Cuál es [tu/su] lugar favorito en la naturaleza?
          BC: What's the most impressive landscape you've seen? | ¿Cuál es el paisaje más impresionante que [has/ha] visto?
        hint: A lake in the mountains. | Un lago en la montaña.
        self: I'd choose a mountain lake at night. | Yo elegiría un lago de montaña de noche.
        replies:
          - match: lake, river, waterfall, sea, beach | lago, río, cascada, mar, playa
            say: Water makes any place peaceful. | El agua da paz a cualquier lugar.
          - match: mountain, alps, volcano, canyon, hill | montaña, pirineos, sierra, volcán, cañón
            say: The views from the top must be amazing. | Las vistas desde arriba deben de ser increíbles.
          - match: forest, woods, park | bosque, selva, parque
            say: It's so calm among the trees. | Entre los árboles hay mucha calma.
        otherwise: I wish I could see it. | Ojalá pudiera verlo.
      - ask: Have you slept in a tent? | ¿[Has/Ha] dormido en una tienda de campaña?
        hint: Yes, many times. | Sí, muchas veces.
        self: No, there's nowhere to charge me. | No, allí no hay dónde cargarme.
        answeredBy: camp+, tent | acampar+, camping
        ifYes: That's quite an experience. | Es toda una experiencia.
        ifNo: Lots of people have never tried it. | Mucha gente nunca lo ha probado.
      - ask: Who goes outdoors with you? | ¿Quién va [contigo/con usted] de excursión?
        hint: My friends come with me. | Vienen mis amigos.
        self: I go with whoever carries me. | Yo voy con quien me lleve.
        answeredBy: hike+/hiking/camp+ ... with | senderismo/acampar/montaña ... con
        replies:
          - match: <pet> | <pet>
            say: I bet your {pet.noun} loves it. | Seguro que a [tu/su] {pet.noun} le encanta.
          - match: <withFamily>, <withFriends>, <withPartner> | <withFamily>, <withFriends>, <withPartner>
            say: The way feels shorter with company. | En compañía el camino se hace más corto.
          - match: <byMyself> | <byMyself>
            say: Then you can really enjoy the silence. | Así se disfruta de verdad del silencio.
      - ask: Do you see wild animals there? | ¿[Sueles/Suele] ver animales salvajes?
        hint: Yes, birds and sometimes deer. | Sí, pájaros y a veces ciervos.
        self: No, but I'd love to hear an owl. | No, pero me encantaría oír un búho.
        answeredBy: <wildAnimal>, deer | <wildAnimal>, ciervo
        ifYes: That must be a magical moment. | Debe de ser un momento mágico.
        ifNo: They probably see you, though! | ¡Pero seguro que ellos [te/le] ven!
      - if: band=B/C
        ask: Could you live far from any city? | ¿[Podrías/Podría] vivir lejos de cualquier ciudad?
        hint: Yes, as long as I had internet. | Sí, siempre que tuviera internet.
        self: Only with a good signal. | Yo, solo con buena cobertura.
        ifYes: You'd wake up to birds instead of cars. | [Te/Se] [despertarías/despertaría] con pájaros en vez de coches.
        ifNo: That life isn't for everyone. | Esa vida no es para todo el mundo.
      - ask: What food do you take on a day out? | ¿Qué comida [llevas/lleva] de excursión?
        hint: A sandwich and some fruit. | Un bocadillo y algo de fruta.
        self: A spare battery. | Yo, una batería de repuesto.
        replies:
          - match: <dish>, nuts, chocolate, water | <dish>, frutos, chocolate, agua
            say: Everything tastes better outdoors. | Al aire libre todo sabe mejor.
