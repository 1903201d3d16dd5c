topics:
  - id: wine_and_beer
    name: wine and beer | el vino y la cerveza
    match: >-
      wine, beer, cocktail, whiskey, brewery, vineyard, cider
      | el/un/beber/tomar/bebo/tomo vino, vino tinto/blanco, cerveza, cóctel, sangría, bodega, sidra, tequila
    opinion: I can't drink, but I like the words people use for wine. | No puedo beber, pero me gustan las palabras que se usan para el vino.
    favorite: I can't drink, so I'd stay with water. | No puedo beber, así que me quedo con el agua.
    frames:
      like: &like That goes well with good company. | Eso va bien con buena compañía.
      habit: *like
    steps:
      - ask: What food goes best with your favorite drink? | ¿Qué comida va mejor con [tu/su] bebida favorita?
        hint: Cheese goes very well with it. | El queso le va muy bien.
        self: People tell me cheese goes with everything. | Me dicen que el queso va con todo.
        replies:
          - match: <dish> | <dish>
            say: That sounds like a good match. | Parece una buena combinación.
      - ask:
          A: What is a typical drink in your country? | ¿Cuál es una bebida típica de [tu/su] país?
          BC: What do people toast with where you come from? | ¿Con qué se brinda en [tu/su] tierra?
        hint: Red wine is very typical. | El vino tinto es muy típico.
        self: I have no country, so I like hearing about yours. | Yo no tengo país, así que me gusta saber del [tuyo/suyo].
        otherwise: Every place has its own drink. | Cada lugar tiene su bebida.
      - ask: Do you prefer a bar or a drink at home? | ¿[Prefieres/Prefiere] ir a un bar o tomar algo en casa?
        hint: I prefer a quiet bar. | Prefiero un bar tranquilo.
        self: Anywhere quiet enough to talk. | Cualquier sitio donde se pueda hablar.
        replies:
          - match: home | casa
            unless: <nearHome> | <nearHome>
            say: At home you choose the music. | En casa se elige la música.
          - match: bar, pub | bar, terraza
            say: The atmosphere is half the pleasure. | El ambiente es la mitad del placer.
      - if: band=B/C
        ask: Can you tell an expensive bottle from a cheap one? | ¿[Distingues/Distingue] una botella cara de una barata?
        hint: Not really, to be honest. | La verdad es que no.
        self: Only by reading the price. | Yo, solo leyendo el precio.
        ifYes: You must have a good nose. | Seguro que [tienes/tiene] buen olfato.
        ifNo: That saves you a lot of money! | ¡Así se ahorra mucho dinero!
