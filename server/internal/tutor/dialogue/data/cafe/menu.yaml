classes:
  # Without its accent, "té" is also a pronoun.
  tea: tea | (un/el/de/mi/otro/quiero/quería/pedí/pedido/prefiero/tomo/bebo/tiene/tienen/hay/es/era/sino) té, té $, tés, té con/sin/por/para/grande/pequeño/caliente/no
  syrup: syrup, sauce, sweetener, flavor, flavored, flavoring, drizzle, sprinkles, powder | sirope/jarabe de
  sandwich: sandwich | bocadillo, sándwich, sándwiches, bocata, emparedado

lists:
  # A tag that is another value's ID makes that value a general name: "the coffee" can be the latte.
  drink:
    - { say: a coffee | un café, also: "cup of joe | cafecito, cafelito", tags: [brewed, sized, vague], price: 1.5, texts: { about: our house blend from Colombia | nuestra mezcla de la casa de Colombia } }
    - { say: a latte | un café con leche, also: "caffe/cafe/coffee latte | [café] latte", short: "- | ^ un/uno con leche", tags: [coffee, brewed, sized], price: 2.5, texts: { about: espresso with plenty of hot milk | café con bastante leche caliente } }
    - { say: a cappuccino | un capuchino, also: "- | cappuccino, café capuchino", tags: [coffee, brewed, sized], price: 3, texts: { about: espresso with milk and a lot of foam | café con leche y mucha espuma } }
    - { say: an espresso | un café solo, also: "- | [café] espresso/expreso/expresso", short: "- | ^ un/uno solo $", tags: [coffee, brewed], price: 1.5, texts: { about: "a short, strong coffee | un café corto e intenso" } }
    - { say: an americano | un americano, also: "american coffee, long black | café americano", tags: [coffee, brewed, sized], price: 2, texts: { about: espresso with hot water | café con agua caliente } }
    - { say: a black coffee | un café negro, also: "filter/drip/brewed coffee | café de filtro", short: "a black one | -", tags: [coffee, brewed, sized], price: 1.5 }
    - { say: a cortado | un cortado, also: "- | café cortado", tags: [coffee, brewed], price: 2, texts: { about: espresso with a little milk | café con un poco de leche } }
    - { say: a macchiato | un macchiato, also: "latte macchiato | manchado", tags: [coffee, brewed], price: 2, texts: { about: espresso with a spoonful of foam | café con una cucharada de espuma } }
    - { say: a mocha | un moca, also: "mocha latte/coffee, mochaccino | [café] mocha/moka, café moca", tags: [coffee, brewed, sized], price: 3.5, texts: { about: coffee with milk and chocolate | café con leche y chocolate } }
    - { say: a flat white | un flat white, plural: flat whites | flat whites, tags: [coffee, brewed], price: 3, texts: { about: a double espresso with smooth milk | un café doble con leche cremosa } }
    - { say: a decaf | un descafeinado, match: "a/one/two decaf ($/with/and/to/for) | un/dos/otro descafeinado", tags: [coffee, sized], price: 1.5 }
    - { say: a cold brew | un cold brew, plural: cold brews | cold brews, tags: [coffee, sized], price: 3 }
    - { say: a frappé | un frapé, also: "frappuccino | frappé, frappuccino", tags: [coffee, sized], price: 3.5 }
    - { say: a tea | un té, match: <tea> | <tea>, tags: [brewed, sized], price: 2 }
    - { say: a green tea | un té verde, also: "- | un/el té verde", short: green | verde, tags: [tea, brewed, sized], price: 2 }
    - { say: a black tea | un té negro, also: "english breakfast [tea] | un/el té negro", tags: [tea, brewed, sized], price: 2 }
    - { say: an Earl Grey tea | un té Earl Grey, also: "earl grey/gray | [un té] earl grey", plural: Earl Grey teas | tés Earl Grey, tags: [tea, brewed, sized], price: 2 }
    - { say: a mint tea | un té de menta, also: "peppermint [tea] | poleo, un/el té de menta", tags: [tea, brewed, sized], price: 2 }
    - { say: a chamomile tea | una manzanilla, also: "chamomile, herbal tea | infusión, [un] té de manzanilla", tags: [tea, brewed], price: 2 }
    - { say: a red tea | un té rojo, also: "rooibos [tea] | rooibos, un/el té rojo", tags: [tea, brewed, sized], price: 2 }
    - { id: chai, say: a chai tea | un té chai, also: "chai | [un té] chai", plural: chai teas | tés chai, tags: [tea, brewed, sized], price: 3, texts: { about: black tea with spices | té negro con especias } }
    - { say: a chai latte | un chai latte, plural: chai lattes | chai lattes, tags: [tea, chai, brewed, sized], price: 3.5, texts: { about: spiced tea with milk | té con especias y leche } }
    - { say: a chai tea latte | un té chai con leche, plural: chai tea lattes | tés chai con leche, tags: [tea, chai, brewed, sized], price: 3.5 }
    - { say: a matcha | un matcha, also: "matcha tea | [un] té matcha", tags: [tea, brewed, sized], price: 3, texts: { about: powdered green tea from Japan | té verde japonés en polvo } }
    - { say: a matcha latte | un matcha latte, plural: matcha lattes | matcha lattes, tags: [tea, matcha, brewed, sized], price: 3.5 }
    - { say: a hot chocolate | un chocolate caliente, also: "[hot] cocoa, a chocolate $ | un chocolate, chocolates, cacao, colacao, taza de chocolate", tags: [sized], price: 3 }
    - { say: a steamer | una leche caliente, tags: [brewed], price: 2, texts: { about: "hot milk, with no coffee | leche caliente, sin café" } }
    - { say: a glass of milk | un vaso de leche, short: "^ [a/some/just] milk $ | ^ [una/solo] leche $", price: 1.5 }
    - { say: a juice | un zumo, also: "- | jugo", tags: [sized], price: 3 }
    - { say: an orange juice | un zumo de naranja, also: "juice of orange, oj, ^ [yes] orange | jugo de naranja, zumo/jugo naranja, zumo natural, ^ [sí] de naranja", tags: [juice, sized], price: 3 }
    - { say: an apple juice | un zumo de manzana, also: "- | jugo de manzana", tags: [juice, sized], price: 3 }
    - { say: a smoothie | un batido, also: "milkshake | licuado, smoothie", tags: [sized], price: 4 }
    - { say: a lemonade | una limonada, price: 2.5 }
    - { say: a water | un agua, also: "still/mineral water, bottle of water | agua (mineral/sin gas), botella de agua", tags: [feminine], price: 1.5 }
    - { say: a glass of water | un vaso de agua, also: "tap water | agua del grifo", tags: [water] }
    - { say: a jug of water | una jarra de agua, also: "jug/pitcher/carafe of [tap] water, water for everyone/everybody/all | jarra de agua del grifo, agua para todos", tags: [water] }
    - { say: a sparkling water | un agua con gas, tags: [water, feminine], price: 2 }
    - { say: a cola | un refresco de cola, also: "[diet] coke, coca cola, pepsi | [coca] cola, cocacola, pepsi", price: 2.5 }
    - { say: a soda | un refresco, also: "soft drink, sprite, fanta | gaseosa, fanta", price: 2.5 }
    - { say: a beer | una cerveza, also: "- | caña", price: 3 }
    - { say: an alcohol-free beer | una cerveza sin alcohol, also: "(non alcoholic/alcohol free) beer, beer without alcohol | caña sin alcohol", tags: [beer], price: 3 }
    - { id: wine, say: a glass of wine | una copa de vino, also: wine | vino, price: 3.5 }
    - { say: a bottle of wine | una botella de vino, also: "bottle of [the] [house] [red/white] wine, bottle of red/white | botella de [vino] tinto/blanco", tags: [wine], price: 14 }
    - { say: a glass of red wine | una copa de vino tinto, also: "red wine | [vino] tinto, vino rojo", tags: [wine], price: 3.5 }
    - { say: a glass of white wine | una copa de vino blanco, also: white wine | vino blanco, tags: [wine], price: 3.5 }
    # Set when the learner takes the order that Luna remembers.
    - { id: usual, say: your usual | lo de siempre, match: "- | -", price: 3 }
  size:
    - { say: small | pequeño, also: "smallest, smaller, tall | pequeña, chico, chiquito", short: "little, short | -" }
    - { say: medium | mediano, also: "regular/normal size | mediana, tamaño normal/medio", short: "regular, normal, middle, in between, standard | normal, medio, regular, ni grande ni pequeño, intermedio" }
    - { say: large | grande, also: "[extra] large, big, biggest, bigger, largest, grande, venti | -" }
  milk:
    - { id: milk, say: with milk | con leche, match: "milk | leche", short: "white, a splash/dash/drop/little/bit, half and half | un chorrito, una gota, un poco/poquito $" }
    - { id: black, say: without milk | sin leche, match: "black $ | negro $", short: "black, as it comes, plain | solo $", tags: [none] }
    - { id: oat, say: with oat milk | con leche de avena, match: "oat [milk], oatmilk | [leche] [de] avena", tags: [milk] }
    - { id: almond, say: with almond milk | con leche de almendras, match: "almond [milk] | [leche] de almendra", tags: [milk] }
    - { id: soy, say: with soy milk | con leche de soja, match: "soy/soya [milk] | [leche] [de] soja/soya", tags: [milk] }
    - { id: coconut, say: with coconut milk | con leche de coco, match: "coconut [milk] | [leche] de coco", tags: [milk] }
    - { id: whole, say: with whole milk | con leche entera, match: "whole [milk], (full fat/regular/normal/cow) milk | [leche] entera, leche (normal/de vaca)", tags: [milk] }
    - { id: skim, say: with non-fat milk | con leche desnatada, match: "(non fat/nonfat/fat free/skim/skimmed/skinny) [milk] | [leche] desnatada/descremada", tags: [milk] }
    - { id: low_fat, say: with 2% milk | con leche semidesnatada, match: "(two percent/low fat/semi skimmed/reduced fat) [milk] | [leche] semidesnatada/semi", tags: [milk] }
    - { id: lactose_free, say: with lactose-free milk | con leche sin lactosa, match: "[two percent] lactose free [two percent] [milk] | [leche] (sin lactosa/deslactosada)", tags: [milk] }
  sugar:
    - { id: sugar, say: with sugar | con azúcar, match: "[added] sugar | azúcar" }
    - { id: two_sugars, say: with two sugars | con dos de azúcar, match: "two [spoons of] sugar | dos [cucharadas] [de] azúcar/azúcares", tags: [sugar] }
    - { id: brown_sugar, say: with brown sugar | con azúcar moreno, match: brown/raw sugar | azúcar moreno/morena, tags: [sugar] }
    - { id: sweetener, say: with sweetener | con sacarina, match: "sweetener, stevia, splenda | sacarina, edulcorante, estevia" }
  caffeine:
    - { say: decaf | descafeinado, also: "decaffeinated, decaff, de caf, caffeine free, without/no caffeine | descafeinada, sin cafeína" }
    - { say: regular | normal, also: "caffeinated, straight | con cafeína" }
  strength:
    - { say: single | sencillo, also: single shot | - }
    - { say: double | doble, also: "double shot, two shots [of espresso] | -" }
    - { say: triple | triple, also: "triple shot, three shots [of espresso] | -" }
    - { say: quadruple | cuádruple, also: "quad [shot], quadruple shot, four shots [of espresso] | -" }
    - { say: strong | cargado, also: "- | fuerte" }
  temperature:
    - { say: iced | con hielo, match: "iced, ice, cold | hielo, frío, helado" }
    - { say: hot | caliente, also: "extra/very/super hot | muy/bien caliente" }
    - { say: warm | templado, also: "lukewarm, not too/very hot | templada, tibio, no [esté] muy/demasiado caliente" }
  extra:
    - { id: vanilla, say: with vanilla | con vainilla, match: "vanilla [<syrup>] | [<syrup>] vainilla" }
    - { id: light_vanilla, say: with sugar-free vanilla | con vainilla sin azúcar, match: "sugar free vanilla [<syrup>] | vainilla light" }
    - { id: caramel, say: with caramel | con caramelo, match: "caramel/carmel [<syrup>] | [<syrup>] caramelo" }
    - { id: hazelnut, say: with hazelnut | con avellana, match: "(hazelnut/hazel nut) [<syrup>] | [<syrup>] avellana" }
    - { id: chocolate, say: with chocolate | con chocolate, match: "chocolate [<syrup>] | [<syrup>] chocolate" }
    - { id: syrup, say: with syrup | con sirope, match: "[simple] syrup | sirope, jarabe" }
    - { id: cinnamon, say: with cinnamon | con canela, match: "cinnamon [dolce] [<syrup>] | canela" }
    - { id: nutmeg, say: with nutmeg | con nuez moscada, match: nutmeg | nuez moscada }
    - { id: honey, say: with honey | con miel, match: honey | miel }
    - { id: lemon, say: with lemon | con limón, match: lemon | limón }
    - { id: cream, say: with cream | con nata, match: "[whipped/whip] cream | nata, crema" }
    - { id: foam, say: with foam | con espuma, match: foam | espuma }
    - { id: no_ice, say: without ice | sin hielo, match: no/without ice | sin hielo }
    - { id: hot_water, say: with hot water | con agua caliente, match: "[extra] hot water | agua caliente" }
    - { id: shot, say: with an extra shot of espresso | con extra de café, match: "extra shot [of espresso], extra espresso, dash/splash of espresso | extra de café" }
  food:
    - { say: a croissant | un cruasán, also: "- | croissant, croasán, medialuna", price: 2, texts: { about: a butter pastry that we bake here | un bollo de mantequilla que horneamos aquí } }
    - { say: a chocolate croissant | un cruasán de chocolate, also: "pain au chocolat | napolitana, croissant de chocolate", tags: [croissant], price: 2.5 }
    - { say: an almond croissant | un cruasán de almendras, tags: [croissant], price: 2.5 }
    - { id: toast, say: some toast | una tostada, also: "- | pan tostado", plural: slices of toast | tostadas, price: 2.5 }
    - { say: a muffin | una magdalena, also: "cupcake | muffin", price: 2 }
    - { say: a blueberry muffin | una magdalena de arándanos, also: "blueberry one | la de arándanos", tags: [muffin], price: 2.5 }
    - { say: a chocolate muffin | una magdalena de chocolate, also: "- | muffin de chocolate", tags: [muffin], price: 2.5 }
    - { say: a cookie | una galleta, also: "biscuit, chocolate [chip] cookie | galleta de chocolate", price: 1.5 }
    - { say: a brownie | un brownie, also: chocolate brownie | brownie de chocolate, price: 3 }
    - { say: a donut | un dónut, also: "doughnut | dona, rosquilla", price: 2 }
    - { say: a bagel | un bagel, plural: bagels | bagels, price: 3 }
    - { say: a scone | un scone, price: 2.5 }
    - { say: a pastry | un bollo, also: "danish | pan dulce", price: 2 }
    - { say: a cinnamon roll | un rollo de canela, also: cinnamon bun | -, price: 3 }
    - { say: some churros | unos churros, also: churro | churro, price: 3, texts: { about: fried dough with sugar | masa frita con azúcar } }
    - { id: cake, say: a piece of cake | un trozo de tarta, also: "cake, pie | tarta, pastel, torta, bizcocho", price: 4 }
    - { say: a piece of chocolate cake | un trozo de tarta de chocolate, also: "chocolate cake, cake [of/with] chocolate | tarta/pastel/torta [de/con] chocolate, (una/la/trozo/porción) de chocolate", short: "^ [the] chocolate [one] $, the chocolate one | ^ [la/una] [de] chocolate $", tags: [cake], price: 4 }
    - { id: carrot_cake, say: a piece of carrot cake | un trozo de tarta de zanahoria, also: "carrot cake, cake [of/with] carrot | tarta/pastel/torta [de] zanahoria, (una/la/trozo/porción) de zanahoria", short: carrot | zanahoria, tags: [cake], price: 4, texts: { about: a homemade cake with carrot and walnuts | una tarta casera con zanahoria y nueces } }
    - { say: a piece of cheesecake | un trozo de tarta de queso, also: "cheesecake, cheese cake, cake [of] cheese | tarta/pastel/torta [de] queso, (una/la/trozo/porción) de queso", tags: [cake], price: 4 }
    - { say: a piece of apple pie | un trozo de tarta de manzana, also: "apple pie/cake/tart, cake [of/with] apple | tarta/pastel/torta [de] manzana, (una/la/porción) de manzana", tags: [cake], price: 4 }
    - { say: an ice cream | un helado, match: "[vanilla/chocolate] ice cream | un/el helado [de <word>], helado de <word>", price: 3 }
    - { say: a fruit salad | una macedonia, also: "fruit | fruta, ensalada de fruta", price: 3.5 }
    - { say: a yogurt | un yogur, price: 2.5 }
    - { say: a sandwich | un bocadillo, also: "panini, baguette, toastie | <sandwich>", price: 5 }
    - { say: a ham and cheese sandwich | un bocadillo de jamón y queso, also: "ham and cheese, sandwich with/of ham and cheese | [<sandwich>] de/con jamón y queso, [sándwich] mixto", tags: [sandwich], price: 5 }
    - { say: a ham sandwich | un bocadillo de jamón, also: "- | (<sandwich>/uno/otro) de jamón", short: "^ ham $, the ham one | ^ [el] de jamón $", tags: [sandwich], price: 5 }
    - { say: a cheese sandwich | un bocadillo de queso, also: "grilled cheese | (<sandwich>/uno/otro) de queso", short: "^ cheese $, the cheese one | ^ [el] de queso $", tags: [sandwich], price: 5 }
    - { say: a chicken sandwich | un bocadillo de pollo, also: "- | (<sandwich>/uno/otro) de pollo", tags: [sandwich], price: 5.5 }
    - { say: a tuna sandwich | un bocadillo de atún, also: "- | (<sandwich>/uno/otro) de atún", short: "^ tuna $, the tuna one | ^ [el] de atún $", tags: [sandwich], price: 5 }
    - { say: a vegetable sandwich | un bocadillo vegetal, also: "veggie/vegetarian/vegan sandwich | <sandwich> vegetal/vegetariano/vegano", tags: [sandwich], price: 5 }
    - { say: a salad | una ensalada, price: 7, texts: { about: "lettuce, tomato, avocado and olives | de lechuga, tomate, aguacate y aceitunas" } }
    - { say: a chicken salad | una ensalada de pollo, also: caesar salad | ensalada césar, tags: [salad], price: 8 }
    - { say: a soup | una sopa, also: "tomato/vegetable soup | sopa de tomate/verduras", price: 5, texts: { about: "tomato and vegetables, with no meat or cream | de tomate y verduras, sin carne ni nata" } }
    - { say: a gazpacho | un gazpacho, tags: [soup], price: 5, texts: { about: a cold tomato soup | una sopa fría de tomate } }
    - { id: omelet, say: a Spanish omelet | una tortilla de patatas, also: "[spanish] omelet/omelette/tortilla | tortilla", price: 6, texts: { about: "made with eggs, potatoes and onion | de huevo, patata y cebolla" } }
    - { id: eggs, say: a plate of eggs | un plato de huevos, also: "[scrambled/fried] eggs | huevos [revueltos/fritos]", price: 5 }
    - { id: pasta, say: a plate of pasta | un plato de pasta, also: "pasta, spaghetti | pasta, espaguetis, macarrones", price: 8, texts: { about: pasta with tomato and basil | pasta con tomate y albahaca } }
    - { id: chicken, say: a roast chicken | un pollo asado, also: chicken | pollo, price: 9, texts: { about: chicken with potatoes and herbs | pollo con patatas y hierbas } }
    - { id: fish, say: a grilled fish | un pescado a la plancha, also: "fish, salmon | pescado, salmón", plural: grilled fish | pescados a la plancha, price: 11, texts: { about: salmon with rice | salmón con arroz } }
    - { say: a burger | una hamburguesa, also: "hamburger, cheeseburger | -", price: 9 }
    - { say: a veggie burger | una hamburguesa vegetal, also: vegetarian/vegan burger | hamburguesa vegetariana/vegana, tags: [burger], price: 9 }
    - { id: croquettes, say: a portion of croquettes | una ración de croquetas, also: "croquette | croqueta", price: 6, texts: { about: "made with mushrooms, with no meat | de setas, sin carne" } }
    - { say: a quiche | una quiche, price: 5, texts: { about: a pie with egg and spinach | un pastel salado de huevo y espinacas } }
    - { say: a piece of lemon cake | un trozo de tarta de limón, also: "lemon cake/pie/tart | tarta/pastel/bizcocho de limón", tags: [cake], price: 4 }
    - { say: a piece of strawberry cake | un trozo de tarta de fresa, also: "strawberry cake/pie/tart | tarta/pastel de fresa", tags: [cake], price: 4 }
    - { id: olives, say: a bowl of olives | un plato de aceitunas, also: "some/the olives | unas aceitunas/olivas", price: 2 }
    - { id: fries, say: a portion of fries | una ración de patatas fritas, also: "[french] fries, chips | patatas/papas fritas/bravas", price: 3 }
    - { id: set_lunch, say: a set lunch | un menú del día, also: "set menu, menu/dish of the day, daily/lunch/the/two/three special | plato del día, dos/tres menús", price: 12, texts: { about: "soup, roast chicken and a dessert | sopa, pollo asado y postre" } }
  topping:
    - { id: butter, say: with butter | con mantequilla, match: butter | mantequilla }
    - { id: jam, say: with jam | con mermelada, match: jam | mermelada }
    - { id: tomato, say: with tomato | con tomate, match: tomato | tomate }
    - { id: avocado, say: with avocado | con aguacate, match: avocado | aguacate }
    - { id: cheese, say: with cheese | con queso, match: "[cream] cheese | queso" }
    - { id: ham, say: with ham | con jamón, match: ham | jamón }
    - { id: bacon, say: with bacon | con beicon, match: "bacon | beicon, bacon, tocino" }
    - { id: onion, say: with onion | con cebolla, match: onion | cebolla }
    - { id: rice, say: with rice | con arroz, match: rice | arroz }
    - { id: oil, say: with olive oil | con aceite, match: oil | aceite }
    - { id: mayonnaise, say: with mayonnaise | con mayonesa, match: "mayonnaise, mayo | mayonesa" }
  unavailable:
    - pizza | pizza
    - sushi | sushi
    - paella | paella
    - { say: tacos | tacos, also: taco | taco }
    - { say: burritos | burritos, also: burrito | burrito }
    - { say: steak | filete, also: "- | bistec" }
    - { say: pancakes | tortitas, also: pancake | panqueque }
    - { say: waffles | gofres, also: waffle | gofre }
    - { say: hot dogs | perritos calientes, also: hot dog | perrito caliente }
    - { say: seafood | marisco, also: "lobster, shrimp, prawn, squid, calamari, octopus, mussel | langosta, gambas, calamares, pulpo, mejillones" }
    - { say: bubble tea | té de burbujas, also: "boba | bubble tea" }
    - { say: noodles | fideos, also: "ramen | ramen" }
    - { say: cereal | cereales, also: "porridge, oatmeal, granola | gachas" }
    - { say: sausages | salchichas, also: "sausage | chorizo" }
    - { say: crepes | crepes, also: "crepe | crepe" }
    - curry | curry
    - cider | sidra
    - { say: spirits or cocktails | licores ni cócteles, match: "whisky, whiskey, vodka, rum, gin, tequila, cocktail, mojito, margarita, sangria | whisky, vodka, ron, ginebra, tequila, cóctel, mojito, sangría" }
  place:
    - id: to_go
      say: to go | para llevar
      match: >-
        to go, take [it/them] away/out, takeaway, takeout, take it (with me/to work/to the office/home), on the go
        | para llevar/llevármelo/llevarlo, lo/la/los llevo, llevármelo
      short: ^ go $, away, with me, on the way, in the car, paper cup, can not stay | llevar, para ir $, por el camino, para el camino/coche, vaso de cartón, no [me] puedo quedar/quedarme
    - id: here
      say: for here | para tomar aquí
      match: for here, have/drink/eat [it/them/that] here, eat/dine/drink in $, to stay $, (i will/i am/want to) sit/stay/staying | para [tomar/comer/beber] aquí/acá, tomo/tomaré/tomarlo/tomar/quedo aquí/acá
      short: ^ [for/in/i think/maybe] here, stay, staying, inside, outside, terrace, sit, a table | terraza, fuera, ^ [es/por/mejor/creo que] aquí/acá, dentro, sentarme, me siento/quedo/quedaré, quedarme, en la barra
  payment:
    - { id: card, say: by card | con tarjeta, match: "[credit/debit] card, visa, mastercard, credit, contactless | tarjeta, visa" }
    - { id: cash, say: in cash | en efectivo, match: "cash, coins | efectivo, metálico, monedas" }
    - { id: phone, say: by phone | con el móvil, match: "phone, my watch, apple/google pay | [el] móvil/celular/teléfono/reloj, bizum" }
  allergen:
    - { say: nuts | frutos secos, also: "nut, peanut, walnut, almond, hazelnut | nuez, nueces, cacahuete, maní, almendra, avellana" }
    - { say: gluten | gluten, also: wheat | trigo }
    - { say: dairy | lácteos, also: "lactose, milk, cheese | lactosa, leche, queso" }
    - { say: egg | huevo }
    - { say: seafood | marisco, also: "shellfish, fish, shrimp | pescado, gambas" }
    - { say: soy | soja }
  diet:
    - { say: vegetarian | vegetariano, match: "am/is/are [a] vegetarian, do/does not eat meat | soy/es/somos/son vegetariano/vegetariana, no como/come/comemos/comen carne" }
    - { say: vegan | vegano, match: "am/is/are [a] vegan | soy/es/somos/son vegano/vegana" }
    - { say: celiac | celíaco, match: "celiac, coeliac, am/is/are gluten free | celíaco, celíaca" }
  party:
    - { id: counted, say: "{number} | {number}", match: "table/reservation/booking/room/space/lunch for <number>, <number> (people/person/adult/of us/seats), (we are/we will be/party of/group of) <number> | mesa/reserva/sitio/hueco para/por <number>, <number> persona, somos/seremos/seríamos/estamos/venimos <number>", short: "<number> $ | <number> $" }
    - { id: three, say: three | tres, match: "me and [my] two <word>, [my] two <word> and i/me, with [my] two friends/colleagues | yo y [mis] dos <word>, dos <word> y yo, con [mis] dos amigos/amigas/compañeros", number: 3 }
