# One question for each word of the café theme. Any of them can come at any point of the scene.
wordPrompts:
  coffee:
    ask: Our coffee is from Colombia. How much coffee do you drink a day? | Nuestro café es de Colombia. ¿Cuánto café tomas al día?
    hint: I drink one coffee a day. | Tomo un café al día.
  milk:
    ask: I need to buy milk for the café. What milk do you like? | Tengo que comprar leche para la cafetería. ¿Qué leche te gusta?
    hint: I like cold milk. | Me gusta la leche fría.
  sugar:
    ask: We have white sugar and brown sugar. Which do you use at home? | Tenemos azúcar blanco y azúcar moreno. ¿Cuál usas en casa?
    hint: I use brown sugar. | Uso azúcar moreno.
  tea:
    ask: We have a new tea this week. What kind of tea do you like? | Esta semana tenemos un té nuevo. ¿Qué tipo de té te gusta?
    hint: I like green tea. | Me gusta el té verde.
  water:
    ask: The water is free. Do you want cold water or sparkling water? | El agua es gratis. ¿Quieres agua fría o agua con gas?
    hint: Cold water, please. | Agua fría, por favor.
    otherwise: I'll bring you a glass. | Ahora te traigo un vaso.
  juice:
    ask: We make fresh juice here. What is your favorite juice? | Aquí hacemos zumo natural. ¿Cuál es tu zumo favorito?
    hint: My favorite is orange juice. | Mi favorito es el zumo de naranja.
  table:
    ask: You can wait at a table. Which table do you like? | Puedes esperar en una mesa. ¿Qué mesa te gusta?
    hint: I like the table by the window. | Me gusta la mesa de la ventana.
  breakfast:
    ask: We serve breakfast all day. What is your usual breakfast? | Servimos el desayuno todo el día. ¿Cómo es tu desayuno normal?
    hint: My breakfast is bread and fruit. | Mi desayuno es pan con fruta.
  cup:
    ask: I have a blue cup and a red cup. Which cup do you want? | Tengo una taza azul y una taza roja. ¿Qué taza quieres?
    hint: I want the blue cup. | Quiero la taza azul.
  sandwich:
    ask: I need an idea for a new sandwich. What is your favorite sandwich? | Necesito una idea para un bocadillo nuevo. ¿Cuál es tu bocadillo favorito?
    hint: My favorite is a cheese sandwich. | Mi favorito es el bocadillo de queso.
  cake:
    ask: I bake a cake every day. What cake should I make tomorrow? | Hago un pastel cada día. ¿Qué pastel hago mañana?
    hint: You can make a lemon cake. | Puedes hacer un pastel de limón.
  i_would_like:
    ask: Try a free cookie or a muffin. Just say "I would like" and choose. | Prueba gratis una galleta o una magdalena. Solo di "quisiera" y elige.
    hint: I would like a cookie. | Quisiera una galleta.
    echo: Here you are, {snack}. | Aquí tienes, {snack}.
  bill:
    ask: When you come with friends, who pays the bill? | Cuando sales con amigos, ¿quién paga la cuenta?
    hint: We usually split the bill. | Normalmente dividimos la cuenta.
  to_go:
    ask: Many people order to go. What do you usually get to go? | Mucha gente pide para llevar. ¿Qué sueles pedir tú para llevar?
    hint: I usually get a coffee to go. | Suelo pedir un café para llevar.
  tip:
    ask: This jar is for tips. When do people leave a tip in your country? | Este bote es para las propinas. ¿Cuándo se deja propina en tu país?
    hint: We leave a tip in restaurants. | Dejamos propina en los restaurantes.
  menu:
    ask: Our menu is new. What do you think of the menu? | Nuestra carta es nueva. ¿Qué te parece la carta?
    hint: The menu looks very good. | La carta está muy bien.
  waiter:
    ask: That's Pablo, our new waiter. What is a good waiter like? | Ese es Pablo, el camarero nuevo. ¿Cómo es un buen camarero?
    hint: A good waiter is friendly. | Un buen camarero es amable.
  order:
    ask: What do you usually order in a restaurant? | ¿Qué sueles pedir en un restaurante?
    hint: I usually order fish. | Suelo pedir pescado.
    echo: I like {food} too. | Yo también disfruto con {food}.
  dessert:
    ask: We make a different dessert every day. What is your favorite dessert? | Hacemos un postre diferente cada día. ¿Cuál es tu postre favorito?
    hint: My favorite dessert is ice cream. | Mi postre favorito es el helado.
  ice:
    ask: It's warm today. What do you like to drink with ice? | Hoy hace calor. ¿Qué te gusta beber con hielo?
    hint: I like lemonade with ice. | Me gusta la limonada con hielo.
  delicious:
    ask: Try a piece of this bread. Is it just good, or is it delicious? | Prueba un trozo de este pan. ¿Está solo bueno o está delicioso?
    hint: It's delicious! | ¡Está delicioso!
    otherwise: I baked it this morning. | Lo he hecho esta mañana.
  recommend:
    ask: I want to add a dish from your country. What can you recommend? | Quiero añadir un plato de tu país. ¿Qué me puedes recomendar?
    hint: I recommend the fish soup. | Te recomiendo la sopa de pescado.
  main_course:
    ask: We also serve lunch. What is your ideal main course? | También servimos comidas. ¿Cuál es tu plato principal ideal?
    hint: My ideal main course is chicken with rice. | Mi plato principal ideal es el pollo con arroz.
  terrace:
    ask: We've just opened the terrace. Do you prefer the terrace or a seat inside? | Acabamos de abrir la terraza. ¿Prefieres la terraza o sentarte dentro?
    hint: I prefer the terrace when it's sunny. | Prefiero la terraza cuando hace sol.
  vegetarian:
    ask: We need another vegetarian dish. What would you suggest? | Necesitamos otro plato vegetariano. ¿Qué propones?
    hint: You could make a vegetarian sandwich. | Podrías hacer un bocadillo vegetariano.
  napkin:
    ask: Careful, the counter is wet. Do you need a napkin or a cloth? | Cuidado, la barra está mojada. ¿Necesitas una servilleta o un trapo?
    hint: I need a napkin, please. | Necesito una servilleta, por favor.
    otherwise: I'll leave a few here. | Te dejo unas cuantas aquí.
  decaf:
    ask: Lots of people ask for decaf. When would you choose decaf? | Mucha gente pide descafeinado. ¿Cuándo tomarías tú un descafeinado?
    hint: I drink decaf in the evening. | Tomo descafeinado por la noche.
  side_dish:
    ask: Our lunches come with salad or fries. Which side dish would you pick? | Nuestras comidas llevan ensalada o patatas. ¿Qué guarnición elegirías?
    hint: I'd pick salad as a side dish. | Elegiría ensalada de guarnición.
  savor:
    ask: Everyone is in such a rush here. What do you take time to savor? | Aquí todo el mundo va con prisa. ¿Qué te gusta saborear con calma?
    hint: I like to savor my first coffee of the day. | Me gusta saborear el primer café del día.
  aftertaste:
    ask: Have a sip of this new blend. How would you describe the aftertaste? | Dale un sorbo a esta mezcla nueva. ¿Cómo describirías el regusto?
    hint: It has a slightly bitter aftertaste. | Tiene un regusto un poco amargo.
    otherwise: I'll tell our roaster. | Se lo diré a nuestro tostador.
