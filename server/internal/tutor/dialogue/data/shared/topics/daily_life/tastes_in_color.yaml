topics:
  - id: colors
    name: colors | los colores
    match: color | color
    unless: hair, eye, skin | pelo, ojo, piel, cabello
    opinion: I love colors, especially dark blue. | Me encantan los colores, sobre todo el azul oscuro.
    favorite: Dark blue, like the night sky. | El azul oscuro, como el cielo de noche.
    frames:
      like: Colors can change your mood. | Los colores pueden cambiar el ánimo.
    steps:
      - ask: What is your favorite color? | ¿Cuál es [tu/su] color favorito?
        hint: My favorite color is green. | Mi color favorito es el verde.
        self: Mine is dark blue. | El mío es el azul oscuro.
        answeredBy: color & <favoriteColor> | color & <favoriteColor>
        replies:
          - match: <favoriteColor> | <favoriteColor>
            say: &color "{favoriteColor.comment} | {favoriteColor.comment}"
      - ask:
          A: What do you have in that color? | ¿Qué [tienes/tiene] de ese color?
          BC: Where does that color turn up in your life? | ¿Dónde aparece ese color en [tu/su] vida?
        hint: My jacket and my bag. | Mi chaqueta y mi bolso.
        self: Only the night sky. | Yo, solo el cielo de noche.
        replies:
          - match: everything | todo
            say: That's true loyalty! | ¡Eso sí que es fidelidad!
        otherwise: Colors are a very personal thing. | Los colores son algo muy personal.
      - ask: What color is your bedroom? | ¿De qué color es [tu/su] dormitorio?
        hint: It is white. | Es blanco.
        self: I'd paint mine blue. | Yo pintaría el mío de azul.
        replies:
          - match: <favoriteColor> | <favoriteColor>
            say: *color
      - if: band=B/C
        ask: Do colors affect your mood? | ¿Los colores influyen en [tu/su] estado de ánimo?
        hint: Yes, bright colors cheer me up. | Sí, los colores vivos me animan.
        self: Even their names cheer me up. | A mí me animan hasta sus nombres.
        ifYes: Many designers would agree with you. | Muchos diseñadores [te/le] darían la razón.
        ifNo: They don't affect everyone in the same way. | No afectan a todo el mundo igual.

reactions:
  - match: <iLike> ... <favoriteColor> & color | <iLike> ... <favoriteColor> & color
    if: smallTalk
    say: *color
    topic: colors

lists:
  favoriteColor:
    - say: blue | el azul
      texts: { comment: "Blue is calm, like the sea. | El azul da calma, como el mar." }
    - say: green | el verde
      texts: { comment: "Green is the color of nature. | El verde es el color de la naturaleza." }
    - say: red | el rojo
      texts: { comment: "Red is full of energy. | El rojo está lleno de energía." }
    - say: yellow | el amarillo
      also: orange | naranja, anaranjado
      texts: { comment: "That's a warm and sunny color. | Es un color cálido y alegre." }
    - say: purple | el morado
      also: pink, violet | rosa, rosado, violeta, púrpura, lila
      texts: { comment: "That's the color of many flowers. | Es el color de muchas flores." }
    - say: black | el negro
      also: gray, grey | gris
      texts: { comment: "That's always elegant. | Siempre queda elegante." }
    - say: white | el blanco
      also: beige | blanca, beige
      texts: { comment: "That makes everything brighter. | Da mucha luz a todo." }
