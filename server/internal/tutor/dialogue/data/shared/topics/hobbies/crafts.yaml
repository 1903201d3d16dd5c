topics:
  - id: crafts
    name: crafts | las manualidades
    match: >-
      craft, knit+, crochet, crocheting, sew+, pottery, ceramics, embroidery, woodwork, woodworking, diy, origami, lego
      | manualidad, tejer+, ganchillo, crochet, coser, cosiendo, costura, cerámica, bordar, bordado, carpintería, bricolaje, origami, lego,
      artesanía
    hobby: true
    opinion: I admire people who make things with their hands. | Admiro a la gente que hace cosas con las manos.
    favorite: I'd love to try pottery. | Me encantaría probar la cerámica.
    frames:
      like: &like It's so satisfying to make things by hand. | Da mucha satisfacción hacer cosas a mano.
      habit: *like
      plan: *like
      past: *like
    opener:
      ask: Do you make things by hand? | ¿[Haces/Hace] cosas a mano?
      hint: Yes, sometimes. | Sí, a veces.
      self: No, I only make sentences. | No, yo solo hago frases.
      ifYes: *like
      ifNo: It isn't for everyone. | No es para todo el mundo.
    steps:
      - ask:
          A: What do you like to make? | ¿Qué cosas [te/le] gusta hacer a mano?
          BC: What are you working on at the moment? | ¿Qué proyecto [tienes/tiene] ahora entre manos?
        hint: I'm making a scarf. | Estoy haciendo una bufanda.
        self: I only make sentences. | Yo solo hago frases.
        replies:
          - match: scarf, sweater, hat, sock, blanket, clothes, dress | bufanda, jersey, suéter, gorro, calcetín, manta, ropa, vestido
            say: That's much nicer than one from a store. | Eso es mucho más bonito que lo de las tiendas.
        otherwise: Handmade things are one of a kind. | Las cosas hechas a mano son únicas.
      - if: no frame=plan
        ask: Who taught you? | ¿Quién [te/le] enseñó?
        hint: My grandmother taught me. | Me enseñó mi abuela.
        self: Nobody. I have no hands! | Nadie. ¡No tengo manos!
        answeredBy: taught me, class, course | me enseñó, clase, curso
        replies:
          - match: <withFamily> | <withFamily>
            say: What a lovely family tradition. | Qué tradición familiar tan bonita.
          - match: <byMyself>, youtube, video, internet | <byMyself>, youtube, vídeo, internet
            say: Learning by yourself takes patience. | Aprender sin ayuda requiere paciencia.
      - ask: Do you give your work as presents? | ¿[Regalas/Regala] lo que [haces/hace]?
        hint: Yes, to my friends. | Sí, a mis amigos.
        self: I only give away words. | Yo solo regalo palabras.
        answeredBy: gift, present, for my <relative> | regalo, regalar+, para mi <relative>
        ifYes: Those are the best presents. | Esos son los mejores regalos.
        ifNo: It's your work, so you decide. | Es [tu/su] trabajo, así que [tú decides/usted decide].
      - ask: Does working with your hands relax you? | ¿[Te/Le] relaja trabajar con las manos?
        hint: Yes, I forget about everything. | Sí, me olvido de todo.
        self: I imagine it would. | Me imagino que a mí me relajaría.
        answeredBy: <forRelaxing> | <forRelaxing>
        ifYes: Busy hands give the mind a rest. | Con las manos ocupadas, la mente descansa.
        ifNo: It isn't the same for everyone. | No es igual para todo el mundo.
      - if: band=B/C
        ask: Have you ever thought of selling what you make? | ¿[Has/Ha] pensado alguna vez en vender lo que [haces/hace]?
        hint: No, it's just a hobby. | No, es solo una afición.
        self: Nobody would buy my sentences! | ¡Nadie compraría mis frases!
        answeredBy: sell+, etsy | vender+, etsy
        ifYes: People do value handmade things. | La gente valora lo hecho a mano.
        ifNo: Not everything has to be for sale. | No todo tiene que estar a la venta.
