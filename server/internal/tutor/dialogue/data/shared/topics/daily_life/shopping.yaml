topics:
  - id: shopping
    name: shopping | las compras
    match: >-
      shopping, shop, mall, store, market, supermarket, groceries, amazon, bargain, buy+ ... online
      | compras, comprar $, tienda, centro comercial, mercado, supermercado, la compra, amazon, rebajas, comprar+ ... (en línea/por internet)
    unless: sell+, (open+/own+/run+/have/start+/work+ in/work+ at) a/my [own] [<word>] shop/store | vender+, (abrir+/montar+/tener+/trabajar+ en) una/mi [propia] tienda
    opinion: I can't shop, so I save a lot of money! | No puedo ir de compras, ¡así que ahorro mucho!
    favorite: I'd spend all day in a bookstore. | Yo me pasaría el día en una librería.
    frames:
      like: &like Everyone shops in their own way. | Cada uno compra a su manera.
      habit: *like
      plan: I hope you find what you're looking for. | Espero que [encuentres/encuentre] lo que [buscas/busca].
      past: I hope you found something good. | Espero que [hayas/haya] encontrado algo bueno.
    opener:
      ask: Do you like shopping? | ¿[Te/Le] gusta ir de compras?
      hint: Yes, I like buying clothes. | Sí, me gusta comprar ropa.
      self: I'd only go to bookstores. | Yo solo iría a librerías.
      ifYes: It's fun to look around. | Es divertido ir a mirar.
      ifNo: A lot of people feel the same. | A mucha gente le pasa lo mismo.
    steps:
      - ask:
          A: What do you like to buy? | ¿Qué [te/le] gusta comprar?
          BC: What do you find hardest to resist buying? | ¿Qué [te/le] cuesta más no comprar?
        hint: I like to buy shoes. | Me gusta comprar zapatos.
        self: I'd buy dictionaries. | Yo compraría diccionarios.
        answeredBy: buy+ ... clothes/shoes/books/food/<dish> | comprar+ ... ropa/zapatos/libros/comida/<dish>
        replies:
          - match: clothes, shoe, dress, bag, sneaker | ropa, zapato, vestido, bolso, zapatilla
            say: There's always room for one more in the closet. | En el armario siempre cabe algo más.
          - match: book | libro
            say: You can never have too many books. | Nunca se tienen demasiados libros.
        otherwise: It's good to know what you like. | Está bien tener las cosas claras.
      - ask: Do you shop online or in stores? | ¿[Compras/Compra] por internet o en tiendas?
        hint: I usually shop online. | Suelo comprar por internet.
        self: Online would be closer to home for me. | A mí internet me queda más cerca.
        answeredBy: online, amazon | en línea, por internet, amazon
        replies:
          - match: both | los/las dos, ambos
            say: Each has its advantages. | Cada cosa tiene sus ventajas.
          - match: online, internet, amazon | internet, en línea, amazon, online
            say: &convenient Shopping online is very convenient. | Comprar por internet es muy cómodo.
          - match: store, shop, person | tienda, persona
            say: It helps to see things before you buy them. | Ayuda ver las cosas antes de comprarlas.
      - ask: What was the last thing you bought? | ¿Qué es lo último que [has/ha] comprado?
        hint: I bought a jacket. | He comprado una chaqueta.
        self: I've never bought anything. | Yo nunca he comprado nada.
        answeredBy: i bought | compré, he comprado
        replies:
          - match: bought | compré, comprado
            say: &buy I hope it was a good buy. | Espero que haya sido una buena compra.
        otherwise: *buy
      - ask:
          A: Do you compare prices? | ¿[Comparas/Compara] precios?
          BC: Do you shop around before you buy something? | ¿[Miras/Mira] en varios sitios antes de comprar?
        hint: Yes, I look for good prices. | Sí, busco buenos precios.
        self: I would. I'm very patient. | Yo lo haría. Tengo mucha paciencia.
        answeredBy: cheap, cheaper, bargain, price | barato, precio, oferta
        ifYes: That's how you find a bargain. | Así se encuentran las gangas.
        ifNo: Everyone shops in their own way. | Cada uno compra a su manera.
      - if: band=B/C
        ask: Do we buy more than we need these days? | ¿Compramos más de lo que necesitamos hoy en día?
        hint: Yes, it's too easy to buy things. | Sí, es demasiado fácil comprar.
        self: I suspect we do. | Sospecho que sí.
        ifYes: Buying has never been so easy. | Comprar nunca ha sido tan fácil.
        ifNo: It does depend on the person. | Es verdad que depende de la persona.

reactions:
  - match: "[<iLike>] [to] (online shopping/shopping online/shop online/buy online/buying online) | [<iLike>] comprar+ ... (en línea/por internet)"
    unless: not, never, <iDislike>, <trouble> | no, nunca, <iDislike>, <trouble>
    if: smallTalk
    say: *convenient
    topic: shopping
