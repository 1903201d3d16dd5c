missions:
  - id: market
    title: At the market | En el mercado
    situation: You buy fruit and vegetables at Luna's stall. | Compras fruta y verdura en el puesto de Luna.
    about: buy+ [some] [fresh] <produce>/food/groceries, at/in a/the [food/street/farmers] market/supermarket, grocery store/shopping, greengrocer | comprar+ <produce>/comida, en el/un mercado/supermercado, hacer la compra, frutería
    greeting: Good morning! Everything is fresh today. | ¡Buenos días! Hoy está todo muy fresco.
    closing: Enjoy it! | ¡Que aproveche!
    plan:
      - ask: What would you like? | ¿Qué le pongo?
        again: So, what can I get you? | Entonces, ¿qué le pongo?
        hint: A kilo of apples, please. | Un kilo de manzanas, por favor.
        replies:
          - match: <produce>, kilo, pound, gram, dozen | <produce>, kilo, gramo, docena
            say: Here you are, fresh from this morning. | Aquí tiene, todo de esta mañana.
      - ask: The strawberries are very sweet. Would you like some? | Las fresas están muy dulces. ¿Quiere unas pocas?
        again: And would you like some strawberries? | ¿Y quiere unas fresas?
        hint: Yes, half a kilo, please. | Sí, medio kilo, por favor.
        answeredBy: strawberry | fresa
        replies:
          - match: kilo, pound, gram, box | kilo, gramo, caja
            say: They're in your bag. | Ya están en la bolsa.
        ifYes: I'll pick the best ones for you. | Le pongo las mejores.
        ifNo: Maybe next time. | Otro día será.
      - ask: What else do you need? | ¿Qué más necesita?
        again: Do you need anything else? | ¿Necesita algo más?
        hint: I need three tomatoes. | Necesito tres tomates.
        replies:
          - match: <produce>, kilo, pound, gram, dozen | <produce>, kilo, gramo, docena
            say: Good choice. Here you are. | Buena elección. Aquí tiene.
        ifNo: Then that's everything. | Entonces ya está todo.
      - pay

answers:
  - match: <howMuch> | <howMuch>
    if: mission=market, step=pay
    say: It's six euros in total. | Son seis euros en total.
  - match: <howMuch> & total/all/everything/altogether/owe | <howMuch> & total/todo/debo
    if: mission=market
    say: It's six euros in total. | Son seis euros en total.
  - match: <askCost>, <howMuch> & <produce> | <askCost>, <howMuch> & <produce>
    if: mission=market
    say: Today all the fruit and vegetables are two euros a kilo. | Hoy toda la fruta y la verdura está a dos euros el kilo.
  - match: <haveYou> ... <produce> | <haveYou> ... <produce>
    if: mission=market
    say: Yes, and it all came in this morning. | Sí, y todo ha llegado esta mañana.
  - match: fresh, ripe, sweet, organic, local, where ... from | fresco, fresca, maduro, madura, dulce, ecológico, ecológica, de dónde son/vienen
    if: mission=market
    say: It all comes straight from a farm near here. | Todo viene directo de una huerta de aquí cerca.
  - match: try, taste | probar, probarlo, probarla
    if: mission=market
    say: Of course, try a piece. | Claro, pruebe un trozo.
  - match: <a> bag | <a> bolsa
    if: mission=market
    say: Of course, here's a bag. | Claro, aquí tiene una bolsa.
  - match: recommend, in season, what is good/best | recomendar+, de temporada, qué está bueno/mejor
    if: mission=market
    say: The strawberries and the tomatoes are at their best. | Las fresas y los tomates están en su mejor momento.
  - match: what [kind/type] [of] fruit/vegetable, what do you have/sell | qué [tipo] [de] fruta/verdura, qué tiene/vende
    if: mission=market
    say: I have apples, oranges, strawberries, tomatoes and much more. | Tengo manzanas, naranjas, fresas, tomates y mucho más.
  - match: meat, fish, chicken, milk, ham, rice, oil, flower | carne, pescado, pollo, leche, jamón, arroz, aceite, flor
    if: mission=market
    say: I don't sell that. Try the stall across from mine. | Eso no lo vendo. Pruebe en el puesto de enfrente.
  - match: how long ... keep/last, fridge | cuánto ... dura/duran, nevera, refrigerador
    if: mission=market
    say: It all keeps for about five days in a cool place. | Todo dura unos cinco días en un sitio fresco.
  - match: how ... cook/prepare, recipe | cómo ... cocinar+/preparar+, receta
    if: mission=market
    say: With good produce, simple is best. | Con un buen producto, cuanto más sencillo, mejor.
  - match: for [a] juice/salad/soup | para [un/una] zumo/jugo/ensalada/sopa/gazpacho
    if: mission=market
    say: These here are perfect for that. | Lo de esta caja es perfecto para eso.
  - match: have change, change for/of, <number> [euro] bill/note | tiene cambio, billete de
    if: mission=market
    say: Don't worry, I have change. | No se preocupe, tengo cambio.
  - match: here tomorrow/every, what/which days | aquí mañana/todos, qué días
    if: mission=market
    say: I'm here every morning except Sunday. | Estoy aquí todas las mañanas menos el domingo.

reactions:
  - match: (chili/chilli/pepper) ... hot/spicy | (chile/pimiento/guindilla) ... pica/pican/picante/picoso
    if: mission=market, turn=statement/question
    say: The small ones are very hot, and the big ones are mild. | Los pequeños pican mucho, y los grandes son suaves.
  - match: ^ [and] [<a>] [plastic/paper] bag [please] $ | ^ [y] [<a>] bolsa [por favor] $
    if: mission=market, turn=statement/question/request
    say: Of course, here's a bag. | Claro, aquí tiene una bolsa.
  - match: (<want>/kilo/<number>/also) ... <produce> | (<want>/kilo/<number>/también) ... <produce>
    if: mission=market, no smallTalk
    say: Here you are. | Aquí tiene.

topics:
  - id: market_small_talk
    name: the food | la comida
    steps:
      - if: mission=market
        ask: What are you going to cook today? | ¿Qué va a cocinar hoy?
        hint: I'm going to make a salad. | Voy a hacer una ensalada.
        otherwise: Talking about food makes me hungry! | ¡Hablar de comida me da hambre!
      - if: mission=market
        ask: Do you often shop at the market? | ¿Compra a menudo en el mercado?
        hint: Yes, every Saturday. | Sí, todos los sábados.
        ifYes: Then I'll save you the best fruit. | Entonces le guardaré la mejor fruta.
        ifNo: I hope you come back, then. | Pues espero que vuelva.

classes:
  produce: >-
    fruit, vegetable, apple, orange, banana, pear, peach, grape, strawberry, cherry, melon, watermelon, lemon, mango, pineapple, avocado,
    tomato, potato, onion, carrot, pepper, lettuce, cucumber, garlic, egg, cheese, bread
    | fruta, verdura, manzana, naranja, plátano, pera, melocotón, uva, fresa, cereza, melón, sandía, limón, mango, piña, aguacate,
    tomate, patata, papa, cebolla, zanahoria, pimiento, lechuga, pepino, ajo, huevo, queso, pan
