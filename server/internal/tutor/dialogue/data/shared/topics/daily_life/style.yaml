topics:
  - id: clothes
    name: clothes | la ropa
    match: >-
      clothes, clothing, fashion, outfit, dress, jeans, shirt, shoe, sneaker, jacket, sweater, skirt, pants, boots, makeup, jewelry
      | ropa, moda, vestido, vaqueros, jeans, camisa, camiseta, zapato, zapatilla, chaqueta, suéter, sudadera, falda, pantalón, botas, maquillaje,
      joya, vestirme
    opinion: I like fashion, though I always wear the same thing. | Me gusta la moda, aunque siempre llevo lo mismo.
    favorite: I'd wear a big blue scarf. | Yo llevaría una gran bufanda azul.
    frames:
      like: &like Clothes say a lot about a person. | La ropa dice mucho de una persona.
      habit: *like
      past: It's nice to have something new to wear. | Da gusto estrenar algo.
    opener:
      ask: Are clothes important to you? | ¿La ropa es importante para [ti/usted]?
      hint: Yes, I like to dress well. | Sí, me gusta vestir bien.
      self: I always wear the same thing. | Yo siempre llevo lo mismo.
      ifYes: Clothes say a lot about a person. | La ropa dice mucho de una persona.
      ifNo: Different things matter to different people. | A cada uno le importan cosas distintas.
    steps:
      - ask:
          A: What colors do you like to wear? | ¿Qué colores [te/le] gusta llevar?
          BC: Which colors fill most of your closet? | ¿Qué colores dominan en [tu/su] armario?
        hint: I wear a lot of blue. | Llevo mucho azul.
        self: I'd wear dark blue. | Yo llevaría azul oscuro.
        replies:
          - match: black, white, gray, grey, dark | negro, negra, blanco, gris, oscuro
            say: That goes with everything. | Eso combina con todo.
          - match: <favoriteColor> | <favoriteColor>
            say: "{favoriteColor.comment} | {favoriteColor.comment}"
      - ask: Do you prefer comfortable or elegant clothes? | ¿[Prefieres/Prefiere] la ropa cómoda o la elegante?
        hint: I prefer comfortable clothes. | Prefiero la ropa cómoda.
        self: Comfortable, I think. | La cómoda, creo.
        answeredBy: comfortable, casual, elegant | cómoda, cómodo, casual, elegante
        replies:
          - match: comfortable, comfy, casual | cómoda, cómodo, casual
            say: Feeling comfortable always looks good. | La comodidad siempre sienta bien.
          - match: elegant, smart, formal | elegante, formal
            say: Dressing up can change your whole mood. | Arreglarse cambia el ánimo.
      - ask: What is your favorite thing to wear? | ¿Cuál es [tu/su] prenda favorita?
        hint: My old blue jacket. | Mi vieja chaqueta azul.
        self: I'd love a long scarf. | A mí me encantaría una bufanda larga.
        otherwise: We all have something we never get tired of. | Todos tenemos algo de lo que no nos cansamos.
      - ask: Do you buy used clothes? | ¿[Compras/Compra] ropa de segunda mano?
        hint: Yes, sometimes. | Sí, a veces.
        self: I would. I like things with a story. | Yo lo haría. Me gustan las cosas con historia.
        answeredBy: second hand, vintage, thrift | segunda mano, vintage
        ifYes: That's good for your wallet and the planet. | Es bueno para el bolsillo y para el planeta.
        ifNo: Everyone shops in their own way. | Cada uno compra a su manera.
      - if: band=B/C
        ask: Do people judge each other too much by their clothes? | ¿Juzgamos demasiado a la gente por su ropa?
        hint: Yes, first impressions count a lot. | Sí, la primera impresión cuenta mucho.
        self: I can't see, so I only go by words. | Yo no veo, así que solo me fijo en las palabras.
        ifYes: And appearances can be misleading. | Y las apariencias engañan.
        ifNo: I like your optimism. | Me gusta [tu/su] optimismo.
