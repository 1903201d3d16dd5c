# A question that elicits each word of the café theme. Any of them can come between two steps of a mission.
wordPrompts:
  cafe.coffee:
    ask: Our coffee is from Colombia. Do you drink a lot of coffee? | Nuestro café es de Colombia. ¿Toma usted mucho café?
    hint: I drink one coffee a day. | Tomo un café al día.
    self: I have three cups a day. | Yo tomo tres tazas al día.
    ifNo: You must sleep better than I do. | Seguro que duerme mejor que yo.
    ifYes: &threeCups I have three cups a day myself. | Yo tomo tres tazas al día.
    otherwise: *threeCups
  cafe.milk:
    if: drink=brewed
    slot: milk
    ask: What milk would you like, whole or oat? | ¿Qué leche le pongo, entera o de avena?
    hint: Oat milk, please. | Leche de avena, por favor.
    ifNo: No milk, then. | Sin leche, entonces.
  cafe.sugar:
    if: drink=brewed
    slot: sugar
    ask: Do you take it with sugar or without? | ¿Lo toma con azúcar o sin azúcar?
    hint: With sugar, please. | Con azúcar, por favor.
    replies:
      - { match: without $ | sin $, say: &noSugar "No sugar, then. | Sin azúcar, entonces." }
      - { match: with $ | con $, say: &withSugar "With sugar, then. | Con azúcar, entonces." }
    ifYes: *withSugar
    ifNo: *noSugar
  cafe.tea:
    if: no step=complain
    ask: I want to add a new tea to the menu. What tea do you like? | Quiero añadir un té nuevo a la carta. ¿Qué té le gusta?
    hint: I like green tea. | Me gusta el té verde.
    otherwise: &noted I'll keep that in mind, thank you. | Lo tendré en cuenta, gracias.
  cafe.water:
    if: no drink=water
    ask: Would you like some water too, still or sparkling? | ¿Quiere también agua, con gas o sin gas?
    hint: A sparkling water, please. | Un agua con gas, por favor.
    accepts: [drink]
    replies:
      - { if: no new=drink, match: "still, sparkling | gas", say: &rightAway "I'll bring it right away. | Enseguida se la traigo." }
    ifYes: *rightAway
    ifNo: All right. | De acuerdo.
  cafe.juice:
    ask: We make fresh juice here. What is your favorite juice? | Aquí hacemos zumo natural. ¿Cuál es su zumo favorito?
    hint: My favorite is orange juice. | Mi favorito es el zumo de naranja.
    self: Mine is orange juice. | El mío es el de naranja.
    otherwise: It's best when it's freshly made. | Recién hecho es como mejor está.
  cafe.table:
    if: no place=to_go, no mission=wrong_order/lunch_for_three
    ask: Which table do you like, by the window or by the door? | ¿Qué mesa prefiere, la de la ventana o la de la puerta?
    hint: The table by the window, please. | La mesa de la ventana, por favor.
    replies:
      - { match: "window, door, table | ventana, puerta, mesa", say: It's all yours. | Toda suya. }
  cafe.breakfast:
    ask: We serve breakfast all day. What is your usual breakfast? | Servimos el desayuno todo el día. ¿Cómo es su desayuno normal?
    hint: My breakfast is bread and fruit. | Mi desayuno es pan con fruta.
    otherwise: I always start the day with toast. | Yo siempre empiezo el día con una tostada.
  cafe.cup:
    if: drink=brewed, no step=complain
    ask: Shall I serve it in a cup or a glass? | ¿Se lo pongo en taza o en vaso?
    hint: In a cup, please. | En taza, por favor.
    replies:
      - { match: cup | taza, say: "In a cup, then. | En taza, entonces." }
      - { match: glass | vaso, say: "In a glass, then. | En vaso, entonces." }
  cafe.sandwich:
    ask: I need an idea for a new sandwich. What is your favorite sandwich? | Necesito una idea para un bocadillo nuevo. ¿Cuál es su bocadillo favorito?
    hint: My favorite is a cheese sandwich. | Mi favorito es el bocadillo de queso.
    otherwise: *noted
  cafe.cake:
    ask: I bake a cake every day. What cake should I make tomorrow? | Hago un pastel cada día. ¿Qué pastel hago mañana?
    hint: You can make a lemon cake. | Un pastel de limón estaría bien.
    otherwise: *noted
  cafe.i_would_like:
    ask: You can have a free mint or a candy. Say "I would like" and choose. | Le regalo una menta o un bombón. Diga "quisiera" y elija.
    hint: I would like a candy. | Quisiera un bombón.
    replies:
      - { match: "mint, candy | menta, bombón", say: "Here you are, enjoy. | Aquí tiene, que lo disfrute." }
  cafe.bill:
    if: total
    ask: When you go out with friends, who pays the bill? | Cuando sale con amigos, ¿quién paga la cuenta?
    hint: We usually split the bill. | Normalmente dividimos la cuenta.
    replies:
      - { match: <askSplit> | <askSplit>, say: That's the fairest way. | Es lo más justo. }
  cafe.to_go:
    if: place
    ask: Do you often get food to go? | ¿Suele pedir comida para llevar?
    hint: I sometimes get lunch to go. | A veces pido la comida para llevar.
    ifYes: It's handy on a busy day. | Viene bien cuando hay prisa.
    ifNo: Food tastes better sitting down. | La comida sabe mejor con calma.
  cafe.tip:
    if: total
    ask: Do people leave a tip in your country? | ¿En su país se deja propina?
    hint: We leave a tip in restaurants. | Dejamos propina en los restaurantes.
    replies:
      - { if: turn=statement, say: "Here it's up to each customer. | Aquí depende de cada cliente." }
  cafe.menu:
    ask: Our menu is new. What do you think of the menu? | Nuestra carta es nueva. ¿Qué le parece la carta?
    hint: The menu looks very good. | La carta está muy bien.
    otherwise: Thanks, I'll tell the cook. | Gracias, se lo diré al cocinero.
  cafe.waiter:
    ask: That's Pablo, our new waiter. What is a good waiter like, for you? | Ese es Pablo, el camarero nuevo. Para usted, ¿cómo es un buen camarero?
    hint: A good waiter is friendly. | Un buen camarero es amable.
    otherwise: I'll tell Pablo. | Se lo diré a Pablo.
  cafe.order:
    ask: What do you usually order in other cafés? | ¿Qué suele pedir en otras cafeterías?
    hint: I usually order a tea. | Suelo pedir un té.
    otherwise: I'll remember that for next time. | Lo recordaré para la próxima vez.
  cafe.dessert:
    ask: We make a different dessert every day. What is your favorite dessert? | Hacemos un postre diferente cada día. ¿Cuál es su postre favorito?
    hint: My favorite dessert is ice cream. | Mi postre favorito es el helado.
    self: Mine is carrot cake. | El mío es la tarta de zanahoria.
    otherwise: *noted
  cafe.ice:
    ask: It's warm today. What do you like to drink with ice? | Hoy hace calor. ¿Qué le gusta beber con hielo?
    hint: I like lemonade with ice. | Me gusta la limonada con hielo.
    otherwise: In summer I even put ice in my coffee. | En verano yo le pongo hielo hasta al café.
  cafe.delicious:
    ask: Try a piece of this bread. Is it just good, or is it delicious? | Pruebe un trozo de este pan. ¿Está solo bueno o está delicioso?
    hint: It's delicious! | ¡Está delicioso!
    otherwise: I baked it this morning. | Lo he hecho esta mañana.
  cafe.recommend:
    ask: I want to add a dish from your country. What can you recommend? | Quiero añadir un plato de su país. ¿Qué me puede recomendar?
    hint: I recommend the fish soup. | Le recomiendo la sopa de pescado.
    otherwise: I'll look for the recipe. | Buscaré la receta.
  cafe.main_course:
    ask: We're planning next week's menu. What is your ideal main course? | Estamos preparando el menú de la semana. ¿Cuál es su plato principal ideal?
    hint: My ideal main course is chicken with rice. | Mi plato principal ideal es el pollo con arroz.
    otherwise: *noted
  cafe.terrace:
    if: no place=to_go
    ask: We've just opened the terrace. Do you prefer the terrace or a seat inside? | Acabamos de abrir la terraza. ¿Prefiere la terraza o sentarse dentro?
    hint: I prefer the terrace. | Prefiero la terraza.
    replies:
      - { match: "terrace, outside | terraza, fuera", say: It's lovely out there today. | Hoy se está muy bien fuera. }
      - { match: inside | dentro, say: It's quieter inside. | Dentro hay menos ruido. }
  cafe.vegetarian:
    if: no mission=lunch_for_three
    ask: We need another vegetarian dish. What would you suggest? | Necesitamos otro plato vegetariano. ¿Qué propone?
    hint: I suggest a vegetarian lasagna. | Propongo un arroz vegetariano.
    otherwise: *noted
  cafe.napkin:
    ask: Careful, there's some water there. Do you need a napkin? | Cuidado, ahí hay un poco de agua. ¿Necesita una servilleta?
    hint: I need a napkin, please. | Necesito una servilleta, por favor.
    replies:
      - { if: no answer=no, match: "napkin, yes | servilleta, sí", say: I'll leave a few here. | Le dejo unas cuantas aquí. }
  cafe.decaf:
    if: drink=coffee
    slot: caffeine
    ask: Regular or decaf? | ¿Normal o descafeinado?
    hint: Decaf, please. | Descafeinado, por favor.
  cafe.side_dish:
    ask: Our lunches come with vegetables or potatoes. Which side dish do you like more? | Nuestros platos llevan verduras o patatas. ¿Qué guarnición le gusta más?
    hint: I like vegetables as a side dish. | De guarnición me gustan las verduras.
    otherwise: *noted
  cafe.savor:
    if: smallTalk
    ask: Everyone is in such a rush here. What do you take time to savor? | Aquí todo el mundo va con prisa. ¿Qué le gusta saborear con calma?
    hint: I like to savor my first coffee of the day. | Me gusta saborear el primer café del día.
    otherwise: Some things shouldn't be rushed. | Hay cosas que merecen su tiempo.
  cafe.aftertaste:
    ask: Have a sip of this new blend. How would you describe the aftertaste? | Dele un sorbo a esta mezcla nueva. ¿Cómo describiría el regusto?
    hint: It has a slightly bitter aftertaste. | Noto un regusto un poco amargo.
    otherwise: I'll tell our roaster. | Se lo diré a nuestro tostador.
