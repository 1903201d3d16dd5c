# A role play for custom scenarios. It has no opener or frames, so small talk does not enter it.
classes:
  produce: >-
    fruit, vegetable, apple, orange, banana, pear, peach, grape, strawberry, cherry, melon, watermelon, lemon, mango, pineapple, avocado,
    tomato, potato, onion, carrot, pepper, lettuce, cucumber, garlic, egg, cheese, bread
    | fruta, verdura, manzana, naranja, plátano, pera, melocotón, uva, fresa, cereza, melón, sandía, limón, mango, piña, aguacate,
    tomate, patata, papa, cebolla, zanahoria, pimiento, lechuga, pepino, ajo, huevo, queso, pan

topics:
  - id: market_stall
    name: the market | el mercado
    match: >-
      buy+ [some] [fresh] <produce>/food/groceries, at/in a/the [food/street/farmers] market/supermarket, grocery store/shopping, greengrocer
      | comprar+ <produce>/comida, en el/un mercado/supermercado, hacer la compra, frutería
    opinion: I'd go for the colors of the fruit stalls. | Yo iría por los colores de los puestos de fruta.
    steps:
      - lead: Imagine that this is my stall. | [Imagina/Imagine] que este es mi puesto.
        ask: What would you like today? | ¿Qué [te/le] pongo hoy?
        again: So, what can I get you? | Entonces, ¿qué [te/le] pongo?
        hint: A kilo of apples, please. | Un kilo de manzanas, por favor.
        replies:
          - &sale
            match: <produce>, kilo, pound, gram, dozen | <produce>, kilo, gramo, docena
            if: turn=statement/request
            say:
              - Here you are, fresh from this morning. | Aquí [tienes/tiene], todo de esta mañana.
              - Good choice. It's in your bag. | Buena elección. Ya está en la bolsa.
      - ask: The strawberries are very sweet today. Would you like some? | Hoy las fresas están muy dulces. ¿[Quieres/Quiere] unas pocas?
        again: And would you like some strawberries? | ¿Y [quieres/quiere] unas fresas?
        hint: Yes, half a kilo, please. | Sí, medio kilo, por favor.
        replies: [*sale]
        ifYes: I'll pick the best ones for you. | [Te/Le] pongo las mejores.
        ifNo: Maybe next time. | Otro día será.
      - ask: What else do you need? | ¿Qué más [necesitas/necesita]?
        again: Do you need anything else? | ¿[Necesitas/Necesita] algo más?
        hint: I need three tomatoes. | Necesito tres tomates.
        replies: [*sale]
        ifNo: Then that's everything. | Entonces ya está todo.
      - ask: That's six euros. Cash or card? | Son seis euros. ¿En efectivo o con tarjeta?
        again: And how would you like to pay? | ¿Y cómo [quieres/quiere] pagar?
        hint: By card, please. | Con tarjeta, por favor.
        replies:
          - match: cash, card, here, euro | efectivo, tarjeta, aquí, euro
            say: Thank you. Enjoy it! | Gracias. ¡Que aproveche!
      - ask: What are you going to make with all this? | ¿Qué [vas/va] a preparar con todo esto?
        hint: I'm going to make a salad. | Voy a hacer una ensalada.
        otherwise: I hope it turns out delicious. | Espero que salga delicioso.

answers:
  - match: <howMuch>, <howMuch> & <produce> | <howMuch>, <howMuch> & <produce>
    if: topic=market_stall
    say: Today all the fruit and vegetables are two euros a kilo. | Hoy toda la fruta y la verdura está a dos euros el kilo.
  - match: <haveYou> ... <produce> | <haveYou> ... <produce>
    if: topic=market_stall
    say: Yes, and it all came in this morning. | Sí, y todo ha llegado esta mañana.
  - match: fresh, ripe, sweet, organic, local | fresco, fresca, maduro, madura, dulce, ecológico, ecológica
    if: topic=market_stall
    say: Yes, it all comes straight from a farm near here. | Sí, todo viene directo de una huerta de aquí cerca.
  - match: <a> bag | <a> bolsa
    if: topic=market_stall
    say: Of course, here's a bag. | Claro, aquí [tienes/tiene] una bolsa.
