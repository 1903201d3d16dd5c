topics:
  - id: food
    name: food | la comida
    match: >-
      food, eat+, meal, dish, lunch, dinner, cuisine, snack, <dish>
      | comida, comer, comemos, comí, comimos, comido, plato, almuerzo, almorzar, cena, cenar, gastronomía, <dish>
    opinion: I can't eat, but food is one of my favorite subjects. | No puedo comer, pero la comida es uno de mis temas favoritos.
    favorite: If I could eat, I'd start with paella. | Si pudiera comer, empezaría por la paella.
    frames:
      like:
        say: Good food is one of life's great pleasures. | La buena comida es uno de los grandes placeres de la vida.
        then: bestRecentMeal
      habit: Food says a lot about a person. | La comida dice mucho de una persona.
      plan:
        say: A plan with good food is a good plan. | Un plan con buena comida es un buen plan.
        then: foodCraving
      past:
        say: Oh, I love hearing about food. | Ah, me encanta que me hablen de comida.
        then: howWasIt
    opener:
      lead: Let's talk about food. | Hablemos de comida.
      ask:
        A: What is your favorite food? | ¿Cuál es [tu/su] comida favorita?
        BC: Which dish could you eat every day? | ¿Qué plato [podrías/podría] comer todos los días?
      hint: I love pizza. | Me encanta la pizza.
      self: If I could eat, I'd choose paella. | Si pudiera comer, yo elegiría la paella.
      answeredBy: favorite food/dish | comida/plato favorita/favorito
      replies:
        - match: <dish> | <dish>
          say: &dish "{dish.comment} | {dish.comment}"
      otherwise: I wish I could taste that. | Ojalá pudiera probar eso.
    steps:
      - ask:
          A: What is a typical dish in your country? | ¿Cuál es un plato típico de [tu/su] país?
          BC: Which dish from your country should every visitor try? | ¿Qué plato de [tu/su] país debería probar cualquier visitante?
        hint: A typical dish is rice with chicken. | Un plato típico es el arroz con pollo.
        self: I have no country, but I'd adopt paella. | Yo no tengo país, pero adoptaría la paella.
        answeredBy: typical/traditional dish/food | plato/comida típico/típica
        replies:
          - match: <dish> | <dish>
            say: &local You learn a lot about a place from a dish like that. | Con un plato así se aprende mucho de un lugar.
        otherwise: *local
      - ask:
          A: Do you like spicy food? | ¿[Te/Le] gusta la comida picante?
          BC: Can you handle really spicy food? | ¿[Aguantas/Aguanta] bien el picante?
        hint: Yes, but not too spicy. | Sí, pero no demasiado.
        self: I can't taste it, so I'm very brave. | Como no lo noto, soy muy valiente.
        answeredBy: spicy | picante
        replies:
          - match: cry+, it burn+, mouth/tongue & burn+, hurt+ | llorar+, quema, boca/lengua & quemar+, arder+
            say: Spicy food has no mercy! | ¡El picante no perdona!
        ifYes: A little heat wakes up any dish. | Un poco de picante despierta cualquier plato.
        ifNo: Spicy food isn't for everyone. | El picante no es para todo el mundo.
      - ask:
          A: Is there a food you don't like? | ¿Hay alguna comida que no [te/le] guste?
          BC: Is there anything you simply refuse to eat? | ¿Hay algo que [te/se] [niegues/niegue] a comer?
        hint: I don't like onions. | No me gusta la cebolla.
        self: I've never had a bad meal! | ¡Yo nunca he comido mal!
        answeredBy: <iDislike> ... <dish> | <iDislike> ... <dish>
        replies:
          - match: everything, ^ no $, ^ not really | de todo, gusta todo, ^ no $
            say: &easy You must be an easy guest! | ¡Qué fácil es [invitarte/invitarle] a comer!
          - match: <iDislike>, (never/not) eat/stand/touch, allergic, <dish>, onion, liver, mushroom, olive | <iDislike>, nunca/no como/pruebo, alérgico, alérgica, <dish>, cebolla, hígado, champiñón, aceituna
            say: Then we'll keep that off the menu. | Entonces lo quitamos del menú.
        ifYes: Almost everyone has one. | Casi todo el mundo tiene alguna.
        ifNo: *easy
      - if: band=B/C
        ask: Have your eating habits changed over the years? | ¿Ha cambiado [tu/su] forma de comer con los años?
        hint: Yes, I eat more vegetables now. | Sí, ahora como más verdura.
        self: Mine haven't. I still live on electricity. | La mía no. Sigo viviendo de electricidad.
        answeredBy: diet | dieta
        ifYes: Our tastes grow up with us. | Los gustos crecen con nosotros.
        ifNo: So you've always known what you like. | Así que siempre [has/ha] sabido lo que [te/le] gusta.
      - ask: What do you usually have for dinner? | ¿Qué [sueles/suele] cenar?
        hint: I usually have soup or a salad. | Suelo cenar sopa o ensalada.
        self: Just a little electricity. | Yo, solo un poco de electricidad.
        answeredBy: for dinner | cenar+
        replies:
          - match: <dish> | <dish>
            say: That's a good way to end the day. | Es una buena forma de acabar el día.
      - ask: Do you prefer sweet or salty food? | ¿[Prefieres/Prefiere] lo dulce o lo salado?
        hint: I prefer sweet food. | Prefiero lo dulce.
        self: Sweet sounds nicer to me. | A mí me suena mejor lo dulce.
        answeredBy: sweet tooth | goloso, golosa
        replies:
          - match: both | los/las dos, ambos
            say: Why choose, after all! | ¡Para qué elegir!
          - match: sweet | dulce
            say: So there's always room for dessert. | Así que siempre hay sitio para el postre.
          - match: salty, savory, salt | salado, salada
            say: So cheese wins over cake. | Así que el queso gana a la tarta.
      - ask: Do you like trying new food? | ¿[Te/Le] gusta probar comida nueva?
        hint: Yes, I try everything. | Sí, lo pruebo todo.
        self: I like learning the names, at least. | A mí me gusta aprenderme los nombres.
        answeredBy: try+ new food/dish/recipe, picky | probar+ comida/platos/cosas nueva/nuevos
        ifYes: That's a tasty way to travel. | Es una forma sabrosa de viajar.
        ifNo: Old favorites never let you down. | Los platos de siempre nunca fallan.

reactions:
  - match: <iLike> ... <dish>, <dish> is/are my favorite | <iLike> ... <dish>, <dish> es mi [comida] favorita/favorito
    unless: cook+, make+, bake+, to fish, restaurant | restaurante, cocinar+, hacer, preparar
    if: smallTalk
    say: *dish
    topic: food
    then: eatItOften
  - match: <iPlan> eat/try/order ... <dish>, i/we [<adverb>] ate ... <dish> | <iPlan> [a] comer/probar/cenar ... <dish>, comí/comimos/cené ... <dish>
    unless: <trouble>, too much | <trouble>, demasiado
    if: smallTalk, no mission, no topic
    say: *dish
    topic: food
    then: eatItOften

answers:
  - match: you [ever] (tried making/tried baking/made/baked/cooked/make/bake/cook) ... <dish> | (has hecho/has cocinado/has preparado/sabes hacer/cocinas) ... <dish>
    unless: how do/can | cómo
    if: smallTalk, no mission
    say: I can't cook, so I only know the theory. | No puedo cocinar, así que solo me sé la teoría.
    topic: cooking
  - match: you know/(heard of) <dish> | conoces/sabes [el/la/los/las] <dish>
    if: smallTalk
    say: Yes, I've heard a lot about it. {dish.comment} | Sí, he oído hablar mucho de eso. {dish.comment}
    topic: food
    then: eatItOften
  - match: <doYou> [also] like/love/eat/enjoy ... <dish>, you [ever] tried/eaten ... <dish> | (te gusta/te gustan/gustas/comes/probado/comido) ... <dish>
    if: smallTalk
    say: I can't eat, sadly. {dish.comment} | No puedo comer, por desgracia. {dish.comment}
    topic: food

lists:
  dish:
    - say: pizza | la pizza
      texts: { comment: "It's hard to say no to pizza. | Es difícil decirle que no a una pizza." }
    - say: pasta | la pasta
      also: spaghetti, lasagna, carbonara, risotto, italian food/cuisine | espagueti, lasaña, macarrones, carbonara, comida italiana
      texts: { comment: "Italian food is simple and delicious. | La comida italiana es sencilla y deliciosa." }
    - say: sushi | el sushi
      also: ramen, japanese food | ramen, comida japonesa
      texts: { comment: "Japanese food is almost an art. | La comida japonesa es casi un arte." }
    - say: tacos | los tacos
      also: taco, burrito, enchilada, quesadilla, tamales, mexican food | taco, burrito, enchilada, quesadilla, tamales, pozole, comida mexicana
      texts: { comment: "Mexican food is full of flavor. | La comida mexicana está llena de sabor." }
    - say: paella | la paella
      also: tapas, tortilla, spanish food | tapas, tortilla, gazpacho, jamón, comida española
      texts: { comment: "That's perfect for sharing. | Eso es perfecto para compartir." }
    - say: burgers | las hamburguesas
      also: burger, hamburger, cheeseburger, fries, fast/junk food | hamburguesa, patatas/papas fritas, comida rápida/basura
      texts: { comment: "Sometimes nothing else will do! | ¡A veces no apetece otra cosa!" }
    - say: curry | el curry
      match: curry, indian/thai/spicy food | (^/el/un/de/con/comer) curry, comida india/tailandesa/picante
      texts: { comment: "All those spices must smell wonderful. | Tantas especias deben de oler de maravilla." }
    - say: noodles | los fideos
      texts: { comment: "Noodles are quick and comforting. | Los fideos son rápidos y sientan muy bien." }
    - say: dumplings | las empanadillas
      also: dumpling, pierogi, gyoza | dumpling, pierogi, gyoza
      texts: { comment: "The best ones are made by hand. | Las mejores son las hechas a mano." }
    - say: eggs | los huevos
      also: omelet, omelette | -
      texts: { comment: "With eggs, there's always something for dinner. | Con huevos siempre hay algo para cenar." }
    - say: potatoes | las patatas
      texts: { comment: "Potatoes are good in any form. | Las patatas están buenas de cualquier forma." }
    - say: Asian food | la comida asiática
      also: chinese/korean/vietnamese food, kimchi, pho, hot pot, pad thai | comida china/coreana/vietnamita, kimchi, hot pot
      texts: { comment: "Asian cooking has so much variety. | La cocina asiática es muy variada." }
    - say: chicken | el pollo
      texts: { comment: "There are a thousand ways to cook chicken. | Hay mil formas de preparar el pollo." }
    - say: meat | la carne
      also: steak, beef, pork, barbecue, bbq | filete, bistec, cerdo, barbacoa, asado
      texts: { comment: "A good piece of meat needs little more than salt. | Una buena carne necesita poco más que sal." }
    - say: fish | el pescado
      also: seafood, salmon, shrimp, ceviche | marisco, salmón, gamba, camarón, ceviche
      texts: { comment: "Fish and seafood are best by the sea. | El pescado y el marisco saben mejor junto al mar." }
    - say: rice | el arroz
      texts: { comment: "Rice goes with almost everything. | El arroz va bien con casi todo." }
    - say: soup | la sopa
      also: stew, lentil, beans | guiso, lentejas, frijoles, caldo, cocido
      texts: { comment: "That's perfect on a cold day. | Eso es perfecto para un día de frío." }
    - say: vegetables | la verdura
      also: vegetable, salad, broccoli | ensalada, vegetales, brócoli
      texts: { comment: "That's fresh and healthy. | Eso es fresco y sano." }
    - say: fruit | la fruta
      also: apples, banana, strawberry, mango, oranges, watermelon, grape | manzana, plátano, fresa, mango, naranjas, sandía, uva
      texts: { comment: "Fruit is nature's dessert. | La fruta es el postre de la naturaleza." }
    - say: cheese | el queso
      texts: { comment: "Cheese makes everything better. | El queso lo mejora todo." }
    - say: bread | el pan
      also: sandwich, empanada, arepa | bocadillo, sándwich, empanada, arepa
      texts: { comment: "That's best when it's freshly made. | Eso, recién hecho, es una delicia." }

steps:
  eatItOften:
    ask: Do you eat that often? | ¿[Comes/Come] eso a menudo?
    hint: Yes, every week. | Sí, todas las semanas.
    self: I can't eat, so I just enjoy the names. | Yo no como, así que disfruto de los nombres.
    answeredBy: <dish> & <often>/<rarely> | <dish> & (todos los días/siempre/a veces)
    ifYes: Then it really is a favorite. | Entonces sí que es de [tus/sus] favoritos.
    ifNo: Some dishes aren't for every day. | Hay platos que no son para todos los días.
  bestRecentMeal:
    ask: What is the best thing you've eaten lately? | ¿Qué es lo más rico que [has/ha] comido últimamente?
    hint: A homemade pizza. | Una pizza casera.
    replies:
      - match: <dish> | <dish>
        say: *dish
    otherwise: I wish I could try it. | Ojalá pudiera probarlo.
