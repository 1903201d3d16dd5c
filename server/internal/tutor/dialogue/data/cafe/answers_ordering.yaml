answers:
  # The menu
  - match: (<askAdvice>/what is there/what can i/what can we/what should i/what should we/anything) & see/visit/sightseeing/city/town/area | (<askAdvice>/qué hay/qué puedo/qué podemos/qué se puede/algo) & ver/visitar/ciudad/zona/barrio
    unless: menu | carta, a ver
    say: Don't miss the market and the old town. Both are close by. | No se pierda el mercado ni el casco antiguo. Están aquí al lado.
  - match: <askAdvice> & eat/food/lunch/dish, your favorite dish/food | <askAdvice> & comer/comida/plato, su plato/comida favorito/favorita
    say: &omelet I recommend the Spanish omelet. We make it fresh every day. | Le recomiendo la tortilla de patatas. La hacemos cada día.
    set: offer=food.omelet
    then: offerFood
  - match: <askAdvice> & cake/dessert/sweet, your favorite cake/dessert | <askAdvice> & tarta/postre/dulce, su tarta/postre favorito/favorita
    say: &carrotCake The carrot cake is my favorite. It's homemade. | La tarta de zanahoria es mi favorita. Es casera.
    set: offer=food.carrot_cake
    then: offerFood
  - { match: <askAdvice> | <askAdvice>, if: "mission=lunch_for_three, no step=tableDrinks", say: *omelet, set: offer=food.omelet, then: offerFood }
  - { match: <askAdvice> | <askAdvice>, if: step=snack/whichFood/eat, say: *carrotCake, set: offer=food.carrot_cake, then: offerFood }
  - match: <askAdvice> | <askAdvice>
    if: step=tableDrinks
    say: Our house wine and our lemonade go well with lunch. | El vino de la casa y la limonada van muy bien con la comida.
  - match: <askAdvice>, your favorite coffee/drink | <askAdvice>, su/tu café/bebida favorito/favorita
    unless: hotel, place, restaurant, shop, museum, movie, book, music, song, series | hotel, sitio, lugar, restaurante, tienda, museo, película, libro, música, canción, serie
    say: I love our cappuccino. It's very creamy. | A mí me encanta nuestro capuchino. Es muy cremoso.
    set: offer=drink.cappuccino
    then: offerDrink
  - match: <haveYou> ... <unavailable>, <unavailable> | <haveYou> ... <unavailable>, <unavailable>
    say: &unavailable Sorry, we don't have {unavailable}. | Lo siento, no tenemos {unavailable}.
  - match: <whatKind> coffee [<haveYou>] | <whatKind> café [<haveYou>]
    say: We have espresso, americano, latte, cappuccino and mocha. | Tenemos café solo, americano, con leche, capuchino y moca.
  - match: <whatKind> tea/matcha/chai [<haveYou>] | <whatKind> tés/infusiones [<haveYou>], <whatKind> té <haveYou>
    say: We have green, black, mint and chamomile tea, and also chai and matcha. | Tenemos té verde, negro y de menta, manzanilla, chai y matcha.
  - match: <whatKind> milk [<haveYou>], (non dairy/dairy free/plant/plant based/vegan) milk, milk alternative/option | <whatKind> leche [<haveYou>], [<haveYou>] leche vegetal
    say: We have whole, non-fat, lactose-free, oat, soy and almond milk. | Tenemos leche entera, desnatada, sin lactosa, de avena, de soja y de almendras.
  - match: <whatKind> syrup/flavor/flavoring/sauce/topping [<haveYou>], syrup, flavor | <whatKind> sirope/sabor [<haveYou>], sirope, sabores
    unless: flavor ... <food>, <food> flavor, ice cream | sabor ... <food>, helado
    say: We have vanilla, caramel, hazelnut and chocolate syrup. | Tenemos sirope de vainilla, de caramelo, de avellana y de chocolate.
  - match: <whatKind> sweetener/sugar [<haveYou>], sweetener, sugar free, <haveYou> [<a>] <sugar>, where is [the] sugar, where ... find/get [the/some] sugar | <whatKind> edulcorante/azúcar [<haveYou>], <haveYou> <sugar>, algo sin azúcar, dónde está el azúcar
    say: Everything comes without sugar. There's white sugar, brown sugar, honey and sweetener on the counter. | Todo se sirve sin azúcar. En la barra hay azúcar blanco y moreno, miel y sacarina.
  - match: <haveYou> ... iced/cold <drink>/drinks, <drink> ... iced/cold $ | <haveYou> <drink>/bebidas (frío/frías/con hielo/helado)
    say: Yes, I can make any coffee or tea with ice. | Sí, puedo preparar cualquier café o té con hielo.
  - match: how much caffeine, how many shots, strongest, most caffeine, how strong | cuánta cafeína, más fuerte/cargado/cafeína
    say: Every coffee has one shot of espresso, and I can make it a double. | Todos los cafés llevan una carga, y se lo puedo hacer doble.
  - match: <whatKind> <drink> [drinks] <haveYou> | <whatKind> <drink> <haveYou>
    if: drink=latte/cappuccino/mocha/macchiato
    say: You can have it plain, or with vanilla, caramel or hazelnut. | Puede tomarlo normal, o con vainilla, caramelo o avellana.
  - match: <whatKind> wine/beer, alcohol | <whatKind> vino/cerveza, alcohol
    say: We have a local beer, and our own house wine. | Tenemos una cerveza de la zona, y el vino de la casa.
  - match: (what/which) wine ... go+/recommend/suggest/with, recommend ... wine | qué vino ... va/recomienda/pega/con, recomendar+ ... vino
    say: Our house wine goes well with everything on the menu. | El vino de la casa va bien con toda la carta.
  - match: (non/without/no/other than/besides/not) coffee [drinks] | sin café, no sea café, aparte de el café
    say: Apart from coffee, we have tea, hot chocolate, juice and lemonade. | Aparte de café, tenemos té, chocolate caliente, zumo y limonada.
  - match: (be/be made/come/make it/make that/do it) <caffeine>/<temperature>/<size> | (puede ser/viene/hacen) <caffeine>/<temperature>/<size>
    say: Yes, I can make it that way. | Sí, se lo puedo preparar así.
  - match: what/which size does/do/are/can ... [come in] | qué tamaños
    say: Small, medium and large. | Pequeño, mediano y grande.
  - match: go+/pair+ well with, good with | va/combina bien con, para acompañar
    say: A warm croissant goes with everything. | Un cruasán caliente va bien con todo.
  - match: what can i add/put, add on, what extras | qué puedo añadir/ponerle, qué extras
    say: You can add syrup, cream, cinnamon or an extra shot. | Puede añadir sirope, nata, canela o extra de café.
  - match: least/less sweet, not too/very sweet | menos dulce, no [sea] muy dulce
    if: step=snack/eat/whichFood
    say: The cheesecake is the least sweet. | La tarta de queso es la menos dulce.
    set: offer=food.piece_of_cheesecake
    then: offerFood
  - match: "[<very>] sweet $ | es [<very>] dulce"
    say: Only a little, and I can make it without sugar. | Solo un poco, y se lo puedo preparar sin azúcar.
  - match: stronger, is ... strong | es [más/muy] fuerte
    say: The less milk it has, the stronger it tastes. The espresso is the strongest. | Cuanta menos leche lleva, más fuerte sabe. El más fuerte es el café solo.
  - match: organic, fair trade, roast is, dark/light roast | ecológico, orgánico, comercio justo
    say: Our coffee is an organic medium roast from Colombia. | Nuestro café es ecológico, de Colombia.
  - match: refill, own cup/mug, reusable | rellenar, propia taza, propio vaso
    say: Just bring me your cup, and I'll fill it. | Tráigame su taza y se la lleno.
  - match: deliver, delivery | a domicilio
    say: We don't deliver, but everything can be packed to go. | No servimos a domicilio, pero todo se puede pedir para llevar.
  - match: (have/has/contain/come with) milk/dairy/egg, (anything/something) without egg/dairy/milk/butter | lleva/contiene leche/huevo/lactosa, algo sin huevo/leche/lactosa
    unless: <haveYou> milk/egg | -
    say: The cakes have egg and butter, but the toast and the fruit don't. Any drink can be made without dairy. | Las tartas llevan huevo y mantequilla, pero las tostadas y la fruta no. Cualquier bebida puede ser sin leche.
  - match: good/best drink, what to get/order/choose, help me choose/decide | no sé qué pedir/tomar/elegir, ayuda a elegir
    say: You can't go wrong with our hot chocolate or a cappuccino. | Con el chocolate caliente o el capuchino seguro que acierta.
  - match: cheapest | más barato/barata/económico
    say: An espresso is the cheapest, at one euro 50. | Lo más barato es el café solo, a un euro con 50.
  - match: seasonal, anything new, what is new | de temporada, algo nuevo, novedad
    say: The matcha latte is new this month. | Este mes la novedad es el matcha latte.
  - match: <whatKind> juice [<haveYou>] | <whatKind> zumo/jugo [<haveYou>]
    say: We have fresh orange juice and apple juice. | Tenemos zumo natural de naranja y de manzana.
  - match: <whatKind> cake/pastry/pie [<haveYou>], dessert, something/anything sweet, what <haveYou> for dessert | <whatKind> tarta/pastel/dulce [<haveYou>], postre, algo dulce, qué <haveYou> de postre, de postre qué <haveYou>
    say: We have chocolate cake, carrot cake, cheesecake and apple pie. | Tenemos tarta de chocolate, de zanahoria, de queso y de manzana.
    wait: true
  - match: something/anything with chocolate | algo con/de chocolate
    say: We have chocolate cake, brownies and chocolate croissants. | Tenemos tarta de chocolate, brownies y cruasanes de chocolate.
  - match: something/anything light/lighter/healthy/healthier/small, low calorie | algo ligero/sano/saludable/pequeño
    say: The fruit salad and the yogurt are our lightest options. | Lo más ligero que tenemos es la macedonia o el yogur.
  - match: something/anything [<very>] strong/stronger, wake me up | algo [<very>] fuerte, para despertarme
    unless: <askAboutLuna> | <askAboutLuna>
    say: Our espresso will wake you up. | Nuestro café solo despierta a cualquiera.
    set: offer=drink.espresso
    then: offerDrink
  - match: something/anything for ... throat/cold/stomach/headache | algo para ... garganta/resfriado/estómago/tos
    say: A chamomile tea with honey is very gentle. | Una manzanilla con miel sienta muy bien.
    set: offer=drink.chamomile_tea
    then: offerDrink
  - match: something/anything quick/fast, fastest, quickest | algo rápido, más rápido
    say: Sandwiches and salads are ready in two minutes. | Los bocadillos y las ensaladas están en dos minutos.
  - match: >-
      portion, big enough, enough for, <food> [<very>] big/large/filling $, how big is/are the <food>, how big/large is/are the/your portion/dish/plate
      | ración/raciones [es/son] [<very>] grande/pequeña/abundante, cómo son las raciones, suficiente para, <food> es [<very>] grande, es [<very>] grande el/la <food>, cómo son de grandes las raciones
    unless: kid, child, half, portion of | niño, media
    say: Our portions are generous. One dish each is plenty. | Las raciones son generosas. Con un plato por persona basta.
  - match: <canI> share, half [a] portion, cut it in | <canI> compartir, media ración, cortar/cortarlo/cortarla/partir ... (mitad/en dos/en tres)
    say: Of course. I'll split it for you. | Claro. Se lo divido en la cocina.
  - match: <contains> pork/ham/bacon, pork, halal, kosher | <contains> cerdo/jamón, cerdo, halal, kosher
    unless: <haveYou> [<a>] ham, without ham | sin jamón, de jamón
    say: Only the ham sandwiches have pork. The salad, the soup and the pasta have no meat at all. | Solo llevan cerdo los bocadillos de jamón. La ensalada, la sopa y la pasta no llevan nada de carne.
  - match: <food> & (<contains>) <topping>/<food>/potato/vegetable/sauce/garlic/olive | <food> & <contains> <topping>/<food>/patata/verdura/salsa/ajo/aceituna/guarnición
    unless: <haveYou> [<a>] <food> | ^ tiene [<a>] <food>
    say: It's {food.about}. We can add or leave out what you like. | Es {food.about}. Podemos añadir o quitar lo que quiera.
  - match: what ... (lady/man/woman/they/people/table) ... having/drinking/eating | qué ... (comiendo/tomando/bebiendo) ... mesa/señor/señora/chico/chica, qué es eso que
    say: That's our cappuccino, with a Spanish omelet. | Es nuestro capuchino, con una tortilla de patatas.
  - match: what is/are that/those/these/this ($/thing/one/<adjective>/there/over) | qué es/son eso/esos/esas/esto/aquello
    if: step=snack/eat/whichFood/price/bill
    say: Those are our homemade donuts and cinnamon rolls. | Son nuestros dónuts y rollos de canela caseros.
  - match: menu in english/spanish/french/german, english menu | carta/menú en inglés/español/francés/alemán
    say: The menu is in English and Spanish, and I can explain any dish. | La carta está en español y en inglés, y le explico cualquier plato.
  - match: sell/buy ... beans, sell/buy [a] bag/pack of | vender+/comprar ... (en grano/molido/paquete)
    say: We sell our coffee at six euros a bag. | Vendemos nuestro café a seis euros el paquete.
  - match: recipe, your secret | receta, su/el secreto
    say: The recipes are my grandmother's secret! | ¡Las recetas son un secreto de mi abuela!
  - match: something/anything savory/salty | algo salado
    say: We have sandwiches, toast with tomato and Spanish omelet. What would you like? | Tenemos bocadillos, tostadas con tomate y tortilla. ¿Qué le apetece?
    wait: true
  - match: <whatKind> sandwich [<haveYou>] | <whatKind> <sandwich> [<haveYou>], de qué son los <sandwich>
    say: We have ham, cheese, chicken, tuna and vegetable sandwiches. | Hay bocadillos de jamón, de queso, de pollo, de atún y vegetales.
  - match: <whatKind> soup [<haveYou>], soup of the day | <whatKind> sopa [<haveYou>], sopa del día
    say: Today's soup is tomato and vegetable. | La sopa de hoy es de tomate y verduras.
  - match: <whatKind> size [<haveYou>], how big/large, which/what is the/your biggest/largest/smallest | <whatKind> tamaño [<haveYou>], cómo [es] de grande, cuál es el más grande/pequeño
    say: The small is a cup, the medium is a mug, and the large is almost half a liter. | El pequeño es una taza, el mediano un tazón y el grande casi medio litro.
  - match: the/any/today/daily/lunch special, dish/menu of the day, set menu/lunch | plato/menú del día, algo/algún especial
    say: Today's set lunch is soup, roast chicken and dessert, for 12 euros. | El menú de hoy es sopa, pollo asado y postre, por 12 euros.
  - match: (drink/dessert/coffee/bread) & include+ & menu/lunch/special, what ... (set menu/set lunch/special) include+ | (bebida/postre/café/pan) & incluir+/incluido/incluida/entra & menú, qué incluye/lleva/entra [en] el menú
    say: The set lunch includes soup, a main course, bread, a drink and dessert. | El menú incluye sopa, plato principal, pan, bebida y postre.
  - match: <haveYou> ... <meatless> [<food>], <meatless> | <haveYou> ... <meatless>, <meatless>
    say: &meatless The salad, the soup and the pasta are vegan, and the Spanish omelet has no meat either. | La ensalada, la sopa y la pasta son veganas, y la tortilla tampoco lleva carne.
  - match: "[<haveYou> ...] gluten [free] [<food>] | [<haveYou> ...] [<food>] [sin] gluten"
    say: &glutenFree The brownie, the salad and the omelet are gluten-free, and we have gluten-free bread. | El brownie, la ensalada y la tortilla no llevan gluten, y tenemos pan sin gluten.
  - match: "[<haveYou> ...] nut/peanut/walnut/allergen [... <food>] | [tiene/lleva] (frutos secos/nueces/cacahuetes/alérgenos)"
    say: Only the carrot cake, the brownie and the almond croissant have nuts. | Solo llevan frutos secos la tarta de zanahoria, el brownie y el cruasán de almendras.
  - match: <haveYou> [<a>] <milk>, is the/your milk <milk>, is the/your milk lactose free | <haveYou> <milk>, la leche es sin lactosa
    say: Yes, I can make any drink {milk}. | Sí, puedo preparar cualquier bebida {milk}.
  - match: <haveYou> [<a>] <extra> | <haveYou> <extra>
    say: Yes, I can make it {extra}. | Sí, se lo puedo poner {extra}.
  - match: <haveYou> ... <caffeine> [coffee], caffeine, <haveYou> ... without caffeine | <haveYou> ... [café] <caffeine>, cafeína, algo sin cafeína, teína
    say: Any coffee can be decaf, and the chamomile tea has no caffeine. | Todos los cafés pueden ser descafeinados, y la manzanilla no tiene cafeína.
  - match: what <haveYou> ... <food> | qué <haveYou> ... <food>
    say: We have {food}, for {food.price}. | Tenemos {food}, por {food.price}.
    set: offer={food}
    then: offerFood
  - match: <haveYou> ... <drink> | <haveYou> ... <drink>, tiene/tienen/hay & <drink>
    say: Yes, we do. | Sí, tenemos.
    set: offer={drink}
    then: offerDrink
  - match: <haveYou> ... <food> | <haveYou> ... <food>
    say: Yes, we do. | Sí, tenemos.
    set: offer={food}
    then: offerFood
  - match: difference between [<a>] <drink> and [<a>] <drink> | diferencia ... entre [<a>] <drink> y [<a>] <drink>
    say: "{drink} is {drink.about}, and {drink2} is {drink2.about}. | {drink} es {drink.about}, y {drink2} es {drink2.about}."
  - match: what [exactly] is/comes/goes [in] [<a>/your] <drink>, tell me [more] about [<a>/your] <drink>, what [<a>] <drink> is, does [<a>/your] <drink> have/come/contain, how do you make [<a>] <drink> | qué/cómo es/lleva/tiene [<a>] <drink>
    say: It's {drink.about}. | Es {drink.about}.
    set: offer={drink}
    then: offerDrink
  - match: what is/are/comes [in/with] [<a>] <food>, what does [<a>] <food> have/come | qué/cómo es/son/lleva/llevan/tiene/incluye [<a>] <food>, <food> qué lleva, <food> lleva/tiene
    say: It's {food.about}. | Es {food.about}.
    set: offer={food}
    then: offerFood
  - match: what comes with, come+ with (a side/anything/fries/salad/bread), side dish | con qué viene/va, guarnición, viene con (patatas/ensalada/pan/algo)
    unless: <drink> | <drink>
    say: Main dishes come with bread, and with potatoes or salad. | Los platos principales vienen con pan, y con patatas o ensalada.
  - match: what is in the cake, what does the cake have | qué lleva/tiene la tarta
    say: All our cakes have flour, egg, butter and sugar. The carrot cake also has nuts. | Todas las tartas llevan harina, huevo, mantequilla y azúcar. La de zanahoria lleva también nueces.
  - match: <fresh> | <fresh>
    say: &fresh We make everything fresh here each morning, even the bread. | Lo hacemos todo aquí cada mañana, hasta el pan.
  - { match: <food> & <fresh> | <food> & <fresh>, say: *fresh, set: "offer={food}", then: offerFood }
  - match: kid/child/children menu/portion, for kid/child/children, high chair, chair/seat for the/a/my baby/child | menú infantil, para niños, trona, silla para el/un/mi bebé/niño/niña, silla de bebé
    say: We can make any dish in a child's portion, and we have high chairs. | Podemos hacer cualquier plato en ración infantil, y tenemos sillas para niños.
  - match: (did you charge/are you charging/does that include/is that with) [me] [for] the <food>/tea | (ha cobrado/incluye/es con) el/la <food>/té
    if: billed
    say: The total is {total}, for everything that you ordered. | El total son {total}, por todo lo que ha pedido.
  - match: pay/charge ... again/twice/both/extra, if [it] is free, is it free | pagar/cobrar+ ... (otra vez/dos veces/de nuevo/los dos), es gratis
    if: mission=wrong_order
    unless: wifi, water | wifi, agua
    say: You only pay for what you ordered. The mistake costs you nothing. | Solo paga lo que pidió. El error no le cuesta nada.
  - match: >-
      (charged/charge me/charge/pay) for the/this coffee, keep/have/drink the/this coffee, coffee [is] free, coffee & (on it/on the bill/included), do/happen with/to the/this coffee, about the coffee
      | cobrar+/pagar/incluye ... el café, quedarme/quedar [con] el café, café es gratis, café & (en la cuenta/incluido), hago/hace/pasa con el/este café, ^ y el café $
    if: mission=wrong_order
    say: The coffee is on the house, so it isn't on your bill. | Al café invita la casa, así que no va en la cuenta.
  - match: calorie | caloría
    say: I don't know the exact calories, I'm afraid. | Me temo que no sé las calorías exactas.
  - match: spicy | pica, picante
    say: Nothing on our menu is spicy. | No tenemos nada picante.
  - match: is/are ... <food>/<drink> good/nice/tasty | está/es bueno/buena/rico/rica, qué tal [está] <a> <food>/<drink>
    say: It's one of our customers' favorites. | Es de lo que más gusta a nuestros clientes.
  - match: where ... coffee/beans ... from, what/which beans, where do you source/get/buy your/the coffee/beans, coffee [is] from <country>, where is/does it [come] from $ | de dónde viene $, de dónde es/viene/traen el/este café, café es de <country>, dónde compra/compran el café
    say: Our coffee comes from a small farm in Colombia. | Nuestro café viene de una finca pequeña de Colombia.
  - match: "- | de dónde es $"
    unless: "- | usted"
    say: I'm from this neighborhood, and the coffee is from Colombia. | Yo soy de este barrio, y el café es de Colombia.
  - match: "(what <haveYou>/<haveYou>/something/anything/what) ... (to eat/food/breakfast/snack/for lunch), (<want>/^) [some] food/breakfast/lunch, <want> eat | (qué <haveYou>/<haveYou>/algo/qué) de/para comer/desayunar/picar, (<haveYou>/<want>/qué/^) comida/desayuno/desayunar"
    unless: <askAboutLuna> | <askAboutLuna>
    say: We have croissants, toast, sandwiches, salad, soup, omelet and cake. | Tenemos cruasanes, tostadas, bocadillos, ensalada, sopa, tortilla y tartas.
  - match: "[what <haveYou>] to drink, your/the drinks, beverage, <whatKind> drinks [<haveYou>], something/anything [<very>] cold/hot/warm/refreshing | [qué <haveYou>] de/para beber/tomar, <whatKind> bebidas [<haveYou>], algo frío/caliente/calentito/fresco/fresquito"
    say: We have coffee, tea and hot chocolate, and cold juice, lemonade and soft drinks. | Tenemos café, té y chocolate caliente, y también zumos, limonada y refrescos.
  - match: menu, what [else] <haveYou>, what is available, what you have, choices, selection, options, what can i/we/she/he have/get/eat/order | carta, menú, qué [más] <haveYou>, opciones, qué puedo/puede/podemos pedir/tomar/comer
    unless: <meatless> | <meatless>
    say: Here is the menu. We have coffee, tea and juice, and sandwiches, salads, soup and cakes. | Aquí tiene la carta. Hay café, té y zumos, y también bocadillos, ensaladas, sopa y tartas.
  - match: what can i/we/she/he have/get/eat/order, what <haveYou>, options, <haveYou> anything/something | qué puedo/puede/podemos pedir/tomar/comer, qué <haveYou>, opciones, <haveYou> algo
    if: new=diet
    say: *meatless

reactions:
  - match: (<want>/<canI>/^) ... <unavailable> | (<want>/<canI>/pone/trae/^) ... <unavailable>
    if: no smallTalk
    say: *unavailable
  - { if: "new=diet, diet=celiac", say: *glutenFree }
  - { if: new=diet, say: *meatless }
