classes:
  takeOffer: <want> it/one/that/this, i will try, ^ one $ | ^ uno/una $, <want> uno/una/eso/ese/esa $, lo/la quiero/pruebo, probarlo, probarla
  theUsual: the/my usual, same as always/usual | lo de siempre, lo mismo de siempre
  giveWay: no problem, i do not mind, that is fine/okay, ^ okay/fine/sure $, i will take it | no pasa nada, no hay problema, no me importa, ^ (vale/de acuerdo/está bien) $
  meatless: >-
    vegetarian, vegan, veggie, meatless, meat free, plant based, without/no [any] meat, not eat/have/contain [any] meat, have/contain/has/there [any] meat
    | vegetariano, vegetariana, vegano, vegana, vegetal, sin carne, no como/come/comen/comemos/lleve/tenga carne, no puede comer carne, lleva/tiene carne
  fresh: >-
    fresh, freshly, frozen, homemade, made/baked here/today, make/bake ... yourself/yourselves/here, who make+/bake+
    | fresco, fresca, congelado, casero, casera, es/son de hoy, natural, recién hecho/hecha, hace/hacen ustedes/usted/aquí, quién hace/prepara
  tableware: >-
    napkin, spoon, teaspoon, fork, knife, straw, lid, tray, cutlery, salt, pepper, ketchup, mustard, vinegar, toothpick, ashtray, (a/paper) bag, (another/extra/more/empty/clean) cup/glass/plate/chair, (some/more/extra) bread/ice
    | servilleta, cuchara, cucharilla, tenedor, cuchillo, pajita, bandeja, cubiertos, sal, pimienta, kétchup, mostaza, vinagre, palillo, cenicero, una bolsa, otro/otra taza/vaso/plato/silla $, taza/vaso/plato/silla (más/vacío/limpio), (más/poco de/algo de) pan/hielo
  neighborhood: >-
    station, metro, subway, bus, bank, atm, cash machine, pharmacy, supermarket, parking, museum, park, taxi, hotel, post office, bookshop, bookstore, library, beach, cathedral, market, shop, center
    | estación, metro, autobús, parada, banco, cajero, farmacia, supermercado, aparcamiento, museo, parque, taxi, hotel, correos, librería, biblioteca, playa, catedral, mercado, tienda, centro
  contains: has/have/contain/contains [any], come+ with, is there [any], made with | lleva, llevan, tiene, contiene, viene/vienen con
  whatKind: what/which [kind/type/sort/flavor/other] [of], the different | qué [tipo/clase/sabor/otro/otra] [de], cuáles

# The rule that names the most words of a question wins.
answers:
  # Prices and paying
  - match: <howMuch> & <drink> | <howMuch> & <drink>
    say: "{drink} is {drink.price}. | {drink} cuesta {drink.price}."
    set: offer={drink}
    then: offerDrink
  - match: <howMuch> & <food> | <howMuch> & <food>
    say: It's {food.price} for {food}. | Son {food.price} por {food}.
    set: offer={food}
    then: offerFood
  - match: <howMuch> & <size> | <howMuch> & <size>
    say: It's {drink.price}, in any size. | Son {drink.price}, en cualquier tamaño.
  - match: <howMuch> & <size>/<milk>/<extra>, cost/charge/pay extra/more, is ... extra $ | <howMuch> & <size>/<milk>/<extra>, cuesta/cobran más/extra, suplemento
    say: It's the same price. We don't charge extra. | Es el mismo precio. No cobramos suplemento.
  - match: <howMuch> | <howMuch>
    if: step=offerDrink/offerFood
    unless: everything, total, altogether, owe | todo, total, debo
    say: It's {offer.price}. | Son {offer.price}.
  - match: <howMuch> | <howMuch>
    say:
      A: That's {total}, please. | Son {total}, por favor.
      BC: That comes to {total} altogether. | En total son {total}.
    set: billed
    then: pay
  - match: why & expensive/much/price | por qué & caro/cara/tanto/precio
    say: I know, prices have gone up. We buy from small local farms. | Lo sé, todo ha subido. Compramos a pequeños productores de la zona.
  - match: <howMuch>, prices, is it expensive | <howMuch>, precios, es caro
    say: Drinks are between two and four euros, and sandwiches are five. | Las bebidas cuestan entre dos y cuatro euros, y los bocadillos, cinco.
  - match: <askBill> | <askBill>
    if: no total
    unless: <payment> | <payment>
    say: There's nothing to pay yet. | Todavía no hay nada que pagar.
  - match: take/accept/pay/use ... <payment> | aceptar+/admitir+/pagar/usar ... <payment>
    say: Yes, you can pay {payment}. | Sí, puede pagar {payment}.
  - match: dollars, pounds, bitcoin, crypto | dólares, libras, pesos, bitcoin
    say: Sorry, we only take euros. | Lo siento, solo aceptamos euros.
  - match: "[<canI>/<want>] [pay] <askSplit> [the bill/the check] | [<canI>/<want>] [pagar] <askSplit> [la cuenta]"
    say: Of course, you can pay separately. | Claro, pueden pagar por separado.
  - match: receipt, invoice | recibo, ticket, tique, factura
    say: Of course, I'll print your receipt. | Claro, ahora le imprimo el recibo.
  - match: tip, tipping, service [is] included/charge | propina, servicio [está] incluido, incluido el servicio
    say: Service is included, so a tip is up to you. | El servicio está incluido, la propina es voluntaria.
  - match: discount, loyalty, coupon, for free, on the house | descuento, fidelidad, cupón, invita la casa
    say: I can give you our card. Every tenth drink is free. | Le puedo dar nuestra tarjeta. La décima bebida es gratis.
  - match: <haveYou> change, change for, break a | <haveYou> cambio, cambio de <number>
    say: Yes, I have change. | Sí, tengo cambio.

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
  - match: <askAdvice>, your favorite coffee/drink | <askAdvice>, su/tu café/bebida favorito/favorita
    if: no smallTalk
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
    say: We have vanilla, caramel, hazelnut and chocolate syrup. | Tenemos sirope de vainilla, de caramelo, de avellana y de chocolate.
  - match: <whatKind> sweetener/sugar [<haveYou>], sweetener, sugar free, <haveYou> [<a>] <sugar>, where is the sugar | <whatKind> edulcorante/azúcar [<haveYou>], <haveYou> <sugar>, algo sin azúcar, dónde está el azúcar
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
  - match: (have/has/contain/come with) milk/dairy/egg | lleva/contiene leche/huevo/lactosa
    unless: <haveYou> milk/egg | -
    say: The cakes have egg and butter. Any drink can be made without dairy. | Las tartas llevan huevo y mantequilla. Cualquier bebida se puede hacer sin lácteos.
  - match: good/best drink, what to get/order/choose, help me choose/decide | no sé qué pedir/tomar/elegir, ayuda a elegir
    say: You can't go wrong with our hot chocolate or a cappuccino. | Con el chocolate caliente o el capuchino seguro que acierta.
  - match: cheapest | más barato/barata/económico
    say: An espresso is the cheapest, at one euro 50. | Lo más barato es el café solo, a un euro con 50.
  - match: seasonal, anything new, what is new | de temporada, algo nuevo, novedad
    say: The matcha latte is new this month. | Este mes la novedad es el matcha latte.
  - match: <whatKind> juice [<haveYou>] | <whatKind> zumo/jugo [<haveYou>]
    say: We have fresh orange juice and apple juice. | Tenemos zumo natural de naranja y de manzana.
  - match: <whatKind> cake/pastry/pie [<haveYou>], dessert, something/anything sweet | <whatKind> tarta/pastel/dulce [<haveYou>], postre, algo dulce
    say: We have chocolate cake, carrot cake, cheesecake and apple pie. | Tenemos tarta de chocolate, de zanahoria, de queso y de manzana.
  - match: something/anything with chocolate | algo con/de chocolate
    say: We have chocolate cake, brownies and chocolate croissants. | Tenemos tarta de chocolate, brownies y cruasanes de chocolate.
  - match: something/anything light/lighter/healthy/healthier/small, low calorie | algo ligero/sano/saludable/pequeño
    say: The fruit salad and the yogurt are our lightest options. | Lo más ligero que tenemos es la macedonia o el yogur.
  - match: something/anything [<very>] strong/stronger, wake me up | algo [<very>] fuerte, para despertarme
    if: no smallTalk
    say: Our espresso will wake you up. | Nuestro café solo despierta a cualquiera.
    set: offer=drink.espresso
    then: offerDrink
  - match: something/anything for ... throat/cold/stomach/headache | algo para ... garganta/resfriado/estómago/tos
    say: A chamomile tea with honey is very gentle. | Una manzanilla con miel sienta muy bien.
    set: offer=drink.chamomile_tea
    then: offerDrink
  - match: something/anything quick/fast, fastest, quickest | algo rápido, más rápido
    say: Sandwiches and salads are ready in two minutes. | Los bocadillos y las ensaladas están en dos minutos.
  - match: portion, big enough, enough for, <food> [<very>] big/large/filling $, how big is/are the <food> | ración/raciones [es/son] [<very>] grande/pequeña/abundante, cómo son las raciones, suficiente para, <food> es [<very>] grande, es [<very>] grande el/la <food>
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
    say: We have sandwiches, toast with tomato and Spanish omelet. | Tenemos bocadillos, tostadas con tomate y tortilla.
  - match: <whatKind> sandwich [<haveYou>] | <whatKind> <sandwich> [<haveYou>], de qué son los <sandwich>
    say: We have ham, cheese, chicken, tuna and vegetable sandwiches. | Hay bocadillos de jamón, de queso, de pollo, de atún y vegetales.
  - match: <whatKind> soup [<haveYou>], soup of the day | <whatKind> sopa [<haveYou>], sopa del día
    say: Today's soup is tomato and vegetable. | La sopa de hoy es de tomate y verduras.
  - match: <whatKind> size [<haveYou>], how big/large, which/what is the/your biggest/largest/smallest | <whatKind> tamaño [<haveYou>], cómo [es] de grande, cuál es el más grande/pequeño
    say: The small is a cup, the medium is a mug, and the large is almost half a liter. | El pequeño es una taza, el mediano un tazón y el grande casi medio litro.
  - match: the/any/today/daily/lunch special, dish/menu of the day, set menu/lunch | plato/menú del día, algo/algún especial
    say: Today's set lunch is soup, roast chicken and dessert, for 12 euros. | El menú de hoy es sopa, pollo asado y postre, por 12 euros.
  - match: <haveYou> ... <meatless> [<food>], <meatless> | <haveYou> ... <meatless>, <meatless>
    say: &meatless The salad, the soup and the pasta are vegan, and the Spanish omelet has no meat either. | La ensalada, la sopa y la pasta son veganas, y la tortilla tampoco lleva carne.
  - match: "[<haveYou> ...] gluten [free] [<food>] | [<haveYou> ...] [<food>] [sin] gluten"
    say: &glutenFree The brownie, the salad and the omelet are gluten-free, and we have gluten-free bread. | El brownie, la ensalada y la tortilla no llevan gluten, y tenemos pan sin gluten.
  - match: "[<haveYou> ...] nut/peanut/walnut/allergen [... <food>] | [tiene/lleva] (frutos secos/nueces/cacahuetes/alérgenos)"
    say: Only the carrot cake, the brownie and the almond croissant have nuts. | Solo llevan frutos secos la tarta de zanahoria, el brownie y el cruasán de almendras.
  - match: <haveYou> [<a>] <milk> | <haveYou> <milk>
    say: Yes, I can make any drink {milk}. | Sí, puedo preparar cualquier bebida {milk}.
  - match: <haveYou> [<a>] <extra> | <haveYou> <extra>
    say: Yes, I can make it {extra}. | Sí, se lo puedo poner {extra}.
  - match: <haveYou> ... <caffeine> [coffee], caffeine | <haveYou> ... [café] <caffeine>, cafeína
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
  - match: <fresh> | <fresh>
    say: &fresh Everything is fresh. We make it here each morning. | Todo es fresco. Lo hacemos aquí cada mañana.
  - { match: <food> & <fresh> | <food> & <fresh>, say: *fresh, set: "offer={food}", then: offerFood }
  - match: kid/child/children menu/portion, for kid/child/children, high chair | menú infantil, para niños, trona
    say: We can make any dish in a child's portion, and we have high chairs. | Podemos hacer cualquier plato en ración infantil, y tenemos sillas para niños.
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
  - match: where ... coffee/beans ... from, what/which beans | de dónde es/viene el café
    say: Our coffee comes from a small farm in Colombia. | Nuestro café viene de una finca pequeña de Colombia.
  - match: "(what <haveYou>/<haveYou>/something/anything/what) ... (to eat/food/breakfast/snack/for lunch), (<want>/^) [some] food/breakfast/lunch, <want> eat | (qué <haveYou>/<haveYou>/algo/qué) de/para comer/desayunar/picar, (<haveYou>/<want>/qué/^) comida/desayuno/desayunar"
    if: no smallTalk
    say: We have croissants, toast, sandwiches, salad, soup, omelet and cake. | Tenemos cruasanes, tostadas, bocadillos, ensalada, sopa, tortilla y tartas.
  - match: "[what <haveYou>] to drink, your/the drinks, beverage, <whatKind> drinks [<haveYou>], something/anything [<very>] cold/hot/warm/refreshing | [qué <haveYou>] de/para beber/tomar, <whatKind> bebidas [<haveYou>], algo frío/caliente/fresco"
    say: We have coffee, tea and hot chocolate, and cold juice, lemonade and soft drinks. | Tenemos café, té y chocolate caliente, y también zumos, limonada y refrescos.
  - match: menu, what [else] <haveYou>, what is available, what you have, choices, selection, options, what can i/we/she/he have/get/eat/order | carta, menú, qué [más] <haveYou>, opciones, qué puedo/puede/podemos pedir/tomar/comer
    unless: <meatless> | <meatless>
    say: Here is the menu. We have coffee, tea and juice, and sandwiches, salads, soup and cakes. | Aquí tiene la carta. Hay café, té y zumos, y también bocadillos, ensaladas, sopa y tartas.
  - match: what can i/we/she/he have/get/eat/order, what <haveYou>, options, <haveYou> anything/something | qué puedo/puede/podemos pedir/tomar/comer, qué <haveYou>, opciones, <haveYou> algo
    if: new=diet
    say: *meatless

  # Service
  - match: <tableware> | <tableware>, <haveYou>/trae pan
    say: Of course, I'll bring that right away. | Claro, ahora mismo se lo traigo.
  - match: in a [<word>] glass/mug/cup | en [un/una] vaso/taza
    if: drink
    say: Of course, I'll serve it that way. | Claro, se lo sirvo así.
  - match: leftover, doggy bag, a box, wrap/pack it/this/the, take the rest | sobras, lo que sobra/sobre/queda, táper, envolver+, llevar el resto
    say: I'll pack it for you to take home. | Se lo preparo para llevar.
  - match: clean/wipe/clear the/this/our table | limpiar+/recoger+ la/esta mesa
    say: Of course, I'll wipe the table right now. | Claro, ahora mismo limpio la mesa.
  - match: book/reserve a table, make a reservation/booking, take reservations, need to book/reserve | reservar, hacer una reserva, aceptan reservas
    say: You can book with me, but we usually have room. | Puede reservar conmigo, aunque solemos tener sitio.
  - match: change/switch table/seat, (another/different/bigger/quieter) table, move to/inside/outside | cambiar/cambiarnos/cambiarme de mesa/sitio, otra mesa
    if: no step=complain
    say: Of course, take any free table. | Claro, elija cualquier mesa libre.
  - match: where do/can/should i/we pay, pay here/now/first/later/after, pay at the | dónde [se] pago/paga/pagamos, pago/paga/pagamos (aquí/ahora/luego/después/en la barra/en caja)
    if: turn=question
    say: You can pay me here, whenever you like. | Puede pagarme aquí, cuando quiera.
  - match: where do/should i wait/pick/collect, you bring it, call my name | dónde [lo] espero/recojo, me lo lleva a la mesa
    say: I'll bring it to you when it's ready. | Se lo llevo yo cuando esté listo.
  - match: heat/warm/toast it/that/this/up/the | calentar+, calienta
    say: Of course, I'll warm it up for you. | Claro, ahora se lo caliento.
  - match: change my/the order, change it $, cancel my/the order | cambiar/cancelar mi/el pedido, cambiarlo $
    say: Of course. What would you like instead? | Claro. ¿Qué prefiere?
    wait: true
  - match: how long [will/does] [it/that/the <word>] (take/$), how long ... wait, is ... ready, where is my <drink>/<food>/order/food, take long | cuánto [tiempo] [va a] tarda/tardar/tardará/falta, tarda mucho, está listo, dónde está mi (<drink>/<food>/pedido/comida/té)
    if: no smallTalk
    say: It will only take a couple of minutes. | Solo serán un par de minutos.

  # The café
  - match: wifi, wi fi, internet, password | wifi, wi fi, internet, contraseña, clave
    say: The wifi is free, and the password is "luna123". | El wifi es gratis y la contraseña es "luna123".
  - match: toilet, bathroom, restroom, washroom, loo, wash my hands | baño, aseo, servicios, lavabo, el servicio $
    say: The restroom is at the back, on the left. | El baño está al fondo, a la izquierda.
  - match: (what time/when) & open/close, opening hours, are you open, until when | hora/cuándo & abrir+/cerrar+, horario, abren, cierran, está/están abierto
    say: We're open every day from seven to eight in the evening. | Abrimos todos los días de siete de la mañana a ocho de la tarde.
  - match: "[<haveYou> ...] terrace/patio, sit/table/eat outside | [<haveYou> ...] terraza, sentarme/sentarnos/sentar/mesa/comer fuera/afuera"
    say: There's room on the terrace, at the same price. | Hay sitio en la terraza, al mismo precio.
  - match: sit, seat, (<haveYou>/<want>/<canI>) ... table, table/chair ... free/taken/available, table by/near | sentar+, sentarme, sentarnos, (<haveYou>/<want>) [una] mesa/sitio, mesa/sitio/silla & libre/ocupada/ocupado, mesa junto/cerca
    say: You can sit wherever you like. | Puede sentarse donde quiera.
  - match: charge my, charger, socket, outlet, plug, laptop, i work/study here | cargar, cargador, enchufe, portátil, trabajar/estudiar aquí
    say: Stay as long as you like. There's an outlet under each table, and I can lend you a charger. | Quédese lo que quiera. Hay un enchufe debajo de cada mesa, y puedo dejarle un cargador.
  - match: bring/allow+ ... dog/pet, dog/pet ... allowed/come/okay/welcome/friendly | entrar/traer/admiten/permiten/aceptan ... perro/mascota
    say: Yes, dogs are welcome here. | Sí, los perros son bienvenidos.
  - match: smoke, vape | fumar
    say: Only on the terrace, please. | Solo en la terraza, por favor.
  - match: this song/music, who is singing, what is playing | esta canción/música, quién canta
    say: It's a jazz station. I don't know the song, I'm afraid. | Es una emisora de jazz. Me temo que no conozco la canción.
  - match: turn ... down/off/up, lower the, open/close the window/door | bajar/subir/apagar [un poco] la/el, abrir/cerrar la ventana/puerta
    say: Of course, I'll do it right now. | Claro, ahora mismo.
  - match: manager, owner, your boss, this your cafe/place, you own, you the cook/chef | encargado, encargada, gerente, dueño, dueña, su/el jefe, es suya/suyo, usted [es] la cocinera
    say: This is my café, and I do a bit of everything. | La cafetería es mía, y hago un poco de todo.
  - match: (always/usually/so/this/it/you/get) busy/crowded/quiet/full/empty, busy day/morning/today, many customers/people | mucha/tanta gente, (siempre/tan/está) lleno/tranquilo/vacío, muchos clientes, mucho trabajo
    say: Mornings are busy, but the afternoons are quiet. | Por la mañana hay mucha gente, pero las tardes son tranquilas.
  - match: hiring, job here | buscan personal/camareros, contratando
    say: Not right now, but you can leave your résumé. | Ahora mismo no, pero puede dejar su currículum.
  - match: (<whereIs>/<haveYou>/<want>/far/near/nearest) & <neighborhood> | (<whereIs>/<haveYou>/<want>/lejos/cerca) & <neighborhood>
    unless: see, visit, call | ver, visitar, llamar, pedirme
    say: Go right when you leave. It's about five minutes on foot. | Al salir, vaya a la derecha. Está a unos cinco minutos a pie.
  - match: how old is this/the, when did you open, how long ... (been open/had this), is this/the cafe/place new | cuándo abrió/abrieron, cuánto [tiempo] lleva/llevan abierto/abierta, es nueva/nuevo la/el/este/esta cafetería/local/sitio
    say: I opened the café five years ago. | Abrí la cafetería hace cinco años.
  - match: why ... called/named, name of the/this cafe/place | por qué se llama, cómo se llama este/esta/la cafetería/sitio
    say: It's Café Luna, like me. | Es el Café Luna, como yo.
  - match: do you like/drink coffee/tea | le/te gusta el café/té, toma/bebe café
    say: I love both coffee and tea, but I start every day with a cappuccino. | Me encantan el café y el té, pero siempre empiezo el día con un capuchino.

reactions:
  - match: not [want to/going to] pay/paying/charge ... coffee | no [me/nos] [quiero/voy a/pienso] pagar/pago/cobre/cobres ... café
    if: mission=wrong_order
    say: Of course not. The coffee is on the house. | Claro que no. Al café invita la casa.
  - match: (<want>/<canI>/^) ... <unavailable> | (<want>/<canI>/pone/trae/^) ... <unavailable>
    if: no smallTalk
    say: *unavailable
  - match: <theUsual> | <theUsual>
    if: no drink
    say: &usual "{fact_usual_order}, as always. | {fact_usual_order}, como siempre."
    set: drink=usual
  - { if: "step=usual, answer=yes, no new=drink", say: *usual, set: drink=usual }
  - match: <theUsual> | <theUsual>
    if: no drink
    say: You'll have to remind me what that is. | Tendrá que recordarme qué es.
  - match: <askBill> | <askBill>
    unless: <payment>, <askSplit> | <payment>, <askSplit>
    say:
      A: Of course. That's {total}. | Claro. Son {total}.
      BC: Certainly. That comes to {total} altogether. | Por supuesto. En total son {total}.
    set: billed
    then: pay
  - if: new=payment, no payment=cash
    say: Of course, {payment}. Here is the reader. | Claro, {payment}. Aquí tiene el datáfono.
  - if: new=payment
    say: Cash is fine, thank you. | En efectivo, muy bien. Gracias.
  - if: new=allergen
    say: Thank you for telling me. I'll make sure your order has no {allergen}. | Gracias por avisar. Me aseguro de que su pedido no lleve {allergen}.
  - match: allergic, allergy | alérgico, alérgica, alergia
    if: no new=allergen
    say: Thank you for telling me. I'll let the kitchen know. | Gracias por avisar. Se lo digo a la cocina.
  - { if: "new=diet, diet=celiac", say: *glutenFree }
  - { if: new=diet, say: *meatless }
  - match: keep the change, this/that is for you, here is a/your tip, leave [you] a tip | quédese/quédate [con] el/la cambio/vuelta, esto es para usted/ti, le/te dejo ... propina, dejo [una] propina, resto/esto [es] de propina
    say: That's very kind, thank you! | ¡Muy amable, muchas gracias!
  - match: here you are/go, here is/are <number>/<price> | aquí tiene, ^ tome/tenga $
    if: no new=payment
    say: Thank you very much. | Muchas gracias.
  - match: <drink>/<food>/it/this/food is/was/are [<very>] cold | <drink>/<food>/esto/comida/^ está/es/estaba/están [<very>] frío/fría
    if: total, no smallTalk, turn=statement
    unless: outside, today, weather, here, morning, because, something | fuera, hoy, día, aquí, mañana, porque, algo
    say: Oh, I'm sorry. I'll bring you a hot one right away. | Vaya, lo siento. Ahora mismo se lo cambio por algo recién hecho.
  - match: >-
      too sweet/bitter/strong/weak/salty, taste+ [<very>] bad/strange/weird/awful/burnt/terrible, <drink>/<food> is/was [<very>] bad/terrible/awful/horrible/disgusting/burnt/stale/raw/dry/undercooked, a fly/hair/bug in, is dirty
      | demasiado dulce/amargo/fuerte/salado/salada, sabe [<very>] mal/raro/fatal, está/es [<very>] malo/mala/horrible/asqueroso/quemado/quemada/crudo/cruda/duro/sucio/sucia, una mosca, un pelo/bicho
    if: no smallTalk, no new=drink/food
    unless: for me, usually, always, last time, yesterday | para mí, normalmente, siempre, otra vez que, ayer
    say: I'm so sorry. I'll change it for you right away. | Lo siento muchísimo. Se lo cambio ahora mismo.
  - match: cold/hot/loud/noisy/freezing in here, music is [<very>] loud, air conditioning is | hace [<very>] frío/calor aquí, música está [<very>] alta, hay [<very>] ruido/corriente, aire [acondicionado] está
    if: no smallTalk
    say: Sorry about that. I'll see to it right away. | Disculpe. Ahora mismo me ocupo.
    stay: true
  - match: table/chair/cup/glass ... wobbly/sticky/broken/wet/cracked | mesa/silla/taza/vaso ... coja/cojea/pegajosa/rota/roto/mojada/mueve
    say: Sorry about that. I'll see to it right away. | Disculpe. Ahora mismo me ocupo.
    stay: true
  - match: (and/also/with/^) [<a>/<number>] [more/extra] <tableware>, (not have/there is no/missing) [<a>] <tableware> | (y/también/con/^/falta/faltan/no tengo/no hay) [<a>/<number>/otro/otra] <tableware>
    if: no smallTalk, turn=statement/request
    say: I'll bring that right away. | Ahora mismo se lo traigo.
  - match: (a little/a bit of/some) honey/lemon/sugar/cinnamon | (un poco de/un poquito de/algo de) miel/limón/azúcar/canela
    if: no smallTalk, no new=extra/sugar/drink
    say: Of course, I'll bring you some. | Claro, ahora le traigo un poco.
    stay: true
  - match: >-
      no problem/worries/harm, do not worry, it happens, (it is/that is) okay/fine/alright, never mind, everyone/everybody makes, we all make
      | no pasa nada, no se/te preocupe/preocupes, no importa, no hay problema, le pasa a cualquiera, tranquila $, todos nos equivocamos, son cosas que pasan
    if: step=eat, no new=food
    say: Thank you for being so understanding. | Gracias por su comprensión.
    stay: true
  - match: (my/it is my) treat, it is on me, i am paying, i [will] pay for everyone/all/everything, i invite | invito yo, yo invito, pago yo, yo pago todo
    if: no new=payment
    say: How generous! I'll put it all on one bill. | ¡Qué detalle! Lo pongo todo en una cuenta.
    stay: true
  - match: (one/another/friend/she/he) [more] [person] (is/will be) (coming/late/on the way/parking), will come/arrive/join later | falta una/un persona/amigo/amiga, (viene/llega/vendrá/llegará) (ahora/luego/más tarde/enseguida), está aparcando
    if: no smallTalk
    say: No problem, there's no hurry. | Sin problema, no hay prisa.
    stay: true
  - match: (smell+/look+) [<very>] good/great/amazing/wonderful/delicious/nice/lovely | huele [muy] bien, qué bien huele, buena pinta
    if: no smallTalk, no step=complain
    say: Thank you! We make everything here. | ¡Gracias! Lo hacemos todo aquí.
    stay: true
  - match: i/we have a reservation/booking, i/we [have] booked/reserved | tengo/tenemos [una] reserva/reservación, he/hemos reservado, reservé
    if: no new=guests
    unless: museum, hotel, ticket, tour | museo, hotel, entrada, visita
    say: Wonderful, let me find it. | Estupendo, ahora la busco.
  - match: spill+, spilt, dropped/broke my/the/a cup/glass/plate/<drink>/<food> | derramar+, se me [ha] cayó/caído el/la/un/una taza/vaso/plato/<drink>/<food>, he tirado/roto
    say: Don't worry, it happens all the time. I'll clean it up. | No se preocupe, pasa mucho. Ahora lo limpio.
  - match: been waiting, taking [<very>] long, service is [<very>] slow/bad/terrible | llevo/llevamos ... esperando, tarda/tardan/tardando mucho, servicio es [<very>] lento/malo
    say: I'm very sorry about the wait. | Siento mucho la espera.
  - match: in a [bit of a] hurry/rush, <iAm> [running] late, do not have [much] time, quickly, hurry up, have a train/bus/meeting, only have <duration> | tengo/tenemos [<very>] [de] prisa, meterle/darse prisa, tengo/tenemos un/una tren/reunión, solo tengo/tenemos <duration>, llego/voy tarde, no tengo [mucho] tiempo, rápido $
    if: no smallTalk
    say: Don't worry, I'll be quick. | No se preocupe, no tardo nada.
  - match: "[<very>] expensive, that is (a lot/too much), more than i expected/thought, rip off | qué/muy/es/demasiado caro, carísimo, es mucho/demasiado $"
    if: total, no smallTalk
    unless: in my, there, sugar, milk, food | en mi, allí, azúcar, leche, comida
    say: I know, prices have gone up. Let me add a cookie on the house. | Lo sé, todo ha subido. Le pongo una galleta de regalo.
  - match: (that is/it is/so/how/very) cheap, good price, reasonable | qué/muy/es barato, buen precio
    if: billed, no smallTalk
    say: We try to keep our prices fair. | Intentamos tener buenos precios.
  - match: bill/check/total is wrong, charged me, mistake in/on the bill/check | cuenta está mal, cobrado de más, error en la cuenta
    say: I'm sorry, let me check. I have {drink}, and the total is {total}. | Perdone, lo reviso. Tengo apuntado {drink}, y el total es de {total}.
  - match: forget+/lost/left my wallet/money/purse, (do not have/have no) [any/enough] money | olvidé/olvidado/perdí/perdido/dejé/dejado la/mi cartera/billetera, no tengo/llevo [suficiente] dinero
    if: no smallTalk, no new=payment
    say: Don't worry, you can pay next time. | No se preocupe, me lo paga otro día.
    set: payment=cash
  - match: only have/got a <number> $, <number> [euro] note/bill | billete [grande] de <number>
    say: No problem, I have change. | No pasa nada, tengo cambio.
    set: payment=cash
  - match: (<want>/^) the same $, same for | (<want>/^/yo/él/ella) lo mismo $, lo mismo para, otro igual
    if: food, no smallTalk, no new=food
    unless: <theUsual> | <theUsual>
    say: And one more of the same. | Y otro igual.
  - match: (do not have/have no) [any] cash | no tengo/llevo efectivo
    if: no new=payment
    say: No problem, you can pay by card. | No pasa nada, puede pagar con tarjeta.
    set: payment=card
  - match: delicious, tasty, yummy, <drink>/<food>/food/everything is/was [<very>] good/great/amazing/lovely/excellent/perfect | delicioso, deliciosa, riquísimo, riquísima, buenísimo, buenísima, qué rico, está/estaba [muy] rico/rica/bueno/buena
    if: no smallTalk, no step=complain, turn=statement
    unless: in my, my <relative>, something | en mi, mi <relative>, algo
    say: Thank you, I'm so glad you like it! | ¡Gracias, me alegro de que le guste!
  - match: first time here, never been here | primera vez [que vengo/aquí]
    say: Then welcome! I hope you like it here. | ¡Pues espero que le guste el sitio!
  - match: only have dollars/pounds | solo tengo dólares/libras/pesos
    say: We only take euros, but you can pay by card. | Solo aceptamos euros, pero puede pagar con tarjeta.
    set: payment=card
  - match: on a diet | a dieta
    if: no turn=question, no smallTalk
    unless: fruit, salad, light | fruta, ensalada, ligero
    say: I understand. We have fruit, if you'd like something light. | Lo entiendo. Tenemos fruta, si le apetece algo ligero.
  - match: nice/lovely/beautiful/cozy/cute/great place/cafe, love/like this/your place/cafe, place/cafe is [<very>] nice/lovely/beautiful/cozy | sitio/lugar/cafetería/local [es] [<very>] bonito/bonita/acogedor/acogedora/agradable, me gusta/encanta este/esta/su sitio/lugar/cafetería, bonito/bonita sitio/lugar/cafetería
    say: Thank you! We've put a lot of love into this place. | ¡Gracias! Le hemos puesto mucho cariño a este sitio.
  - match: <iAm> [<very>] hungry/starving | tengo/tenemos [<very>] hambre, muero/muerto/muerta de hambre
    if: no new=food
    say: Then you've come to the right place. | Entonces ha venido al sitio adecuado.
    then: whichFood
  - match: <iAm> [<very>] thirsty | tengo/tenemos [<very>] sed
    if: no new=drink
    say: Our lemonade is very refreshing. | Nuestra limonada es muy refrescante.
    set: offer=drink.lemonade
    then: offerDrink
  - match: i do not like/drink/want coffee, i hate coffee, without coffee | sin café, no me gusta el café, no tomo/bebo/quiero café, odio el café
    if: no new=drink, no smallTalk
    say: No problem, we also have tea, juice and hot chocolate. | No pasa nada, también tenemos té, zumo y chocolate caliente.
  - match: waiting for my/a <relative>/colleague, waiting for someone | espero/esperando a [un/una/mi] <relative>/alguien
    say: No problem, you can wait here as long as you like. | Sin problema, puede esperar aquí todo lo que quiera.

fallbackAnswers:
  - match: ^ what/which ... <haveYou> | ^ qué ... <haveYou>
    if: step=snack/eat/whichFood
    say: We have croissants, muffins, sandwiches and cake. | Tenemos cruasanes, magdalenas, bocadillos y tartas.
  - match: ^ what/which ... <haveYou> | ^ qué ... <haveYou>
    if: no smallTalk
    say: Everything we have is on this menu. Have a look. | Todo lo que tenemos está en esta carta. Échele un vistazo.
  - match: <drink>, <food> | <drink>, <food>
    if: turn=request, no smallTalk
    say: Of course, I'll tell the kitchen. | Claro, se lo digo a la cocina.
  - match: <drink>, <food> | <drink>, <food>
    if: no smallTalk
    say: Let me check that in the kitchen for you. | Ahora se lo pregunto a la cocina.
  - match: near/around here, nearby, close by, in the area/neighborhood | cerca [de aquí], por aquí, en el barrio, en la zona
    if: no smallTalk
    say: Try the main square, five minutes from here. Almost everything is there. | Pruebe en la plaza Mayor, a cinco minutos. Allí hay casi de todo.
  - match: <haveYou> something/anything | <haveYou> algo
    if: no smallTalk
    say: I'm sure we can find something. Have a look at the menu. | Seguro que encontramos algo. Eche un vistazo a la carta.
  - match: do you have/sell/serve/do/make, have you got, got any | ^ [no] tiene/tienen/tenéis/tendría/hay/queda/quedan/venden/sirven
    if: no smallTalk
    unless: near, nearby, around, have to, you ever, favorite | cerca, por aquí, barrio, zona, que, favorito, favorita
    say: I'm afraid we don't have that. | Me temo que de eso no tenemos.
  - match: <canI> [please] have/get/order <a> | me/nos pone/trae/da <a>, <canI> pedir/tomar/tener <a>
    say: &notOnMenu Sorry, I don't think that's on our menu. | Lo siento, creo que eso no está en la carta.
  - if: turn=request, no smallTalk
    say: That should be no problem. | No creo que haya problema.

fallbackReactions:
  - match: <want> <a> [<adjective>] <noun> | <want> <a> <noun>
    if: step=drink/snack/whichFood/eat/lunch/tableDrinks/vegetarian
    unless: minute, moment, break, rest, second | minuto, momento, descanso, poco de tiempo
    say: *notOnMenu
  - match: that is all/it/everything, nothing else | es todo, nada más
    say: Very good. | Muy bien.
  # After "Any questions?", the words that follow a yes are a question or a request.
  - if: step=price/bill, answer=yes, wordCount>3
    unless: thanks, thank you | gracias
    say: Let me check that for you. | Déjeme comprobarlo.
    stay: true
