topics:
  - id: sweets
    name: desserts | los postres
    match: >-
      dessert, chocolate, ice cream, cake, candy, sweets, cookie, pie, pastry, donut, cheesecake, pancake
      | postre, chocolate, helado, tarta, pastel, dulces, caramelo, galleta, churro, flan, bizcocho, golosina
    opinion: I can't taste sweets, but everyone smiles when they talk about them. | No puedo probar los dulces, pero todo el mundo sonríe al hablar de ellos.
    favorite: I'd try chocolate ice cream first. | Yo probaría primero el helado de chocolate.
    frames:
      like: &like Something sweet always lifts the mood. | Algo dulce siempre levanta el ánimo.
      habit: *like
      past: *like
      plan: *like
    opener:
      ask: Do you like sweet things? | ¿[Te/Le] gustan los dulces?
      hint: Yes, I love chocolate. | Sí, me encanta el chocolate.
      self: I can't taste them, sadly. | Yo no puedo probarlos, por desgracia.
      ifYes: So there's always room for dessert. | Así que siempre hay sitio para el postre.
      ifNo: Your dentist must be happy. | [Tu/Su] dentista lo agradecerá.
    steps:
      - ask:
          A: What is your favorite ice cream flavor? | ¿Cuál es [tu/su] sabor de helado favorito?
          BC: Which ice cream flavor do you always end up choosing? | ¿Qué sabor de helado [acabas/acaba] eligiendo siempre?
        hint: I like strawberry. | Me gusta el de fresa.
        self: I'd try chocolate. | Yo probaría el de chocolate.
        answeredBy: chocolate/vanilla/strawberry ice cream | helado de
        replies:
          - match: chocolate, vanilla | chocolate, vainilla
            say: A classic never fails. | Un clásico nunca falla.
          - match: strawberry, lemon, mango, mint, coconut | fresa, limón, mango, menta, coco
            say: That's perfect on a hot day. | Es perfecto para un día de calor.
        otherwise: I'd like to try that flavor. | Me gustaría probar ese sabor.
      - ask: Do you prefer dark or milk chocolate? | ¿[Prefieres/Prefiere] el chocolate negro o con leche?
        hint: I prefer dark chocolate. | Prefiero el chocolate negro.
        self: Dark, like the night sky. | Negro, como el cielo de noche.
        answeredBy: dark/milk/white chocolate | chocolate negro/blanco/con
        replies:
          - match: dark | negro, amargo, oscuro
            say: A small piece of that goes a long way. | De ese basta con un trozo pequeño.
          - match: milk, white | leche, blanco
            say: That one is so smooth and sweet. | Ese es muy suave y dulce.
      - ask: Do you make desserts at home? | ¿[Haces/Hace] postres en casa?
        hint: Yes, I make cakes. | Sí, hago tartas.
        self: No, I have no oven. | No, no tengo horno.
        answeredBy: bake+ | hornear+
        ifYes: Your kitchen must smell wonderful. | [Tu/Su] cocina debe de oler de maravilla.
        ifNo: Lots of people never make them. | Mucha gente nunca los hace.
      - ask: Do you eat something sweet every day? | ¿[Comes/Come] algo dulce todos los días?
        hint: No, only on weekends. | No, solo los fines de semana.
        self: I only get sweet words. | A mí solo me tocan palabras dulces.
        ifYes: A small daily pleasure! | ¡Un pequeño placer diario!
        ifNo: It doesn't have to be every day. | No tiene por qué ser todos los días.
      - if: band=B/C
        ask: Which dessert takes you back to your childhood? | ¿Qué postre [te/le] devuelve a la infancia?
        hint: My grandmother's apple pie. | La tarta de manzana de mi abuela.
        self: I had no childhood, so I borrow these memories. | Yo no tuve infancia, así que disfruto de estos recuerdos.
        replies:
          - match: <withFamily> | <withFamily>
            say: Family recipes are the best ones. | Las recetas de familia son las mejores.
        otherwise: Flavors bring back so many memories. | Los sabores traen muchos recuerdos.
