titles:
  en: Café and restaurant
  es: Cafetería y restaurante
picture: hot-beverage
hue: warning
level: A1
position: 70
scene: cafe
entries:
  - key: coffee
    level: A1
    picture: hot-beverage
    en:
      term: coffee
      example: The coffee is very hot.
      definition: a hot, dark drink made from roasted beans
    es:
      term: el café
      example: El café está muy caliente.
      definition: bebida oscura y caliente hecha con granos tostados
    translations: { fr: le café, de: der Kaffee, it: il caffè, pt: o café }
  - key: milk
    level: A1
    picture: glass-of-milk
    en:
      term: milk
      example: A coffee with milk, please.
      definition: the white drink that comes from cows
    es:
      term: la leche
      example: Un café con leche, por favor.
      definition: bebida blanca que dan las vacas
    translations: { fr: le lait, de: die Milch, it: il latte, pt: o leite }
  - key: sugar
    level: A1
    en:
      term: sugar
      example: Can you pass me the sugar?
      definition: small white or brown crystals that make things sweet
    es:
      term: el azúcar
      example: ¿Me pasas el azúcar?
      definition: granitos blancos o morenos que endulzan la comida
    translations: { fr: le sucre, de: der Zucker, it: lo zucchero, pt: o açúcar }
  - key: tea
    level: A1
    picture: teacup-without-handle
    en:
      term: tea
      example: I drink green tea every morning.
      definition: a drink made with dried leaves and hot water
    es:
      term: el té
      example: Tomo té verde cada mañana.
      definition: bebida hecha con hojas secas y agua caliente
    translations: { fr: le thé, de: der Tee, it: il tè, pt: o chá }
  - key: water
    level: A1
    picture: droplet
    en:
      term: water
      example: A glass of water, please.
      definition: the clear liquid that we drink
    es:
      term: el agua
      example: Un vaso de agua, por favor.
      definition: líquido transparente que bebemos
    translations: { fr: l'eau, de: das Wasser, it: l'acqua, pt: a água }
  - key: juice
    level: A1
    picture: beverage-box
    en:
      term: juice
      example: The orange juice is freshly squeezed.
      definition: a drink pressed from fruit
    es:
      term: el zumo / el jugo
      example: El zumo de naranja está recién exprimido.
      definition: bebida que se saca de la fruta
    translations: { fr: le jus, de: der Saft, it: il succo, pt: o suco }
  - key: table
    level: A1
    en:
      term: table
      example: A table for two, please.
      definition: a piece of furniture with legs and a flat top
    es:
      term: la mesa
      example: Una mesa para dos, por favor.
      definition: mueble con patas donde se come
    translations: { fr: la table, de: der Tisch, it: il tavolo, pt: a mesa }
  - key: breakfast
    level: A1
    en:
      term: breakfast
      example: We serve breakfast until eleven.
      definition: the first meal of the day
    es:
      term: el desayuno
      example: Servimos el desayuno hasta las once.
      definition: primera comida del día
    translations: { fr: le petit-déjeuner, de: das Frühstück, it: la colazione, pt: o café da manhã }
  - key: cup
    level: A1
    en:
      term: cup
      example: Would you like another cup?
      definition: a small container with a handle, for hot drinks
    es:
      term: la taza
      example: ¿Quiere otra taza?
      definition: recipiente pequeño con asa para bebidas calientes
    translations: { fr: la tasse, de: die Tasse, it: la tazza, pt: a xícara }
  - key: sandwich
    level: A1
    picture: sandwich
    en:
      term: sandwich
      example: I want a cheese sandwich.
      definition: two pieces of bread with food between them
    es:
      term: el bocadillo / el sándwich
      example: Quiero un bocadillo de queso.
      definition: pan abierto por la mitad con comida dentro
    translations: { fr: le sandwich, de: das Sandwich, it: il panino, pt: o sanduíche }
  - key: cake
    level: A1
    picture: shortcake
    en:
      term: cake
      example: The chocolate cake looks good.
      definition: a sweet food baked from flour, eggs and butter
    es:
      term: el pastel / la tarta / la torta
      example: El pastel de chocolate tiene buena pinta.
      definition: dulce hecho al horno con harina, huevos y mantequilla
    translations: { fr: le gâteau, de: der Kuchen, it: la torta, pt: o bolo }
  - key: i_would_like
    level: A2
    en:
      term: I would like
      example: I would like a coffee, please.
      definition: a polite way to say what you want
    es:
      term: quisiera
      example: Quisiera un café, por favor.
      definition: forma cortés de pedir algo
    translations: { fr: je voudrais, de: ich hätte gern, it: vorrei, pt: eu gostaria }
  - key: bill
    level: A2
    picture: receipt
    en:
      term: bill
      example: Can you bring us the bill, please?
      definition: the paper that shows how much you must pay
    es:
      term: la cuenta
      example: ¿Nos trae la cuenta, por favor?
      definition: papel que indica cuánto hay que pagar
    translations: { fr: l'addition, de: die Rechnung, it: il conto, pt: a conta }
  - key: to_go
    level: A2
    picture: takeout-box
    en:
      term: to go
      example: Two coffees to go, please.
      definition: packed so that you can eat or drink it somewhere else
    es:
      term: para llevar
      example: Dos cafés para llevar, por favor.
      definition: preparado para tomarlo fuera del local
    translations: { fr: à emporter, de: zum Mitnehmen, it: da asporto, pt: para viagem }
  - key: tip
    level: A2
    en:
      term: tip
      example: We left a good tip.
      definition: extra money that you give for good service
    es:
      term: la propina
      example: Dejamos una buena propina.
      definition: dinero extra que se da por un buen servicio
    translations: { fr: le pourboire, de: das Trinkgeld, it: la mancia, pt: a gorjeta }
  - key: menu
    level: A2
    en:
      term: menu
      example: Can I see the menu?
      definition: the list of dishes and drinks in a restaurant
    es:
      term: la carta / el menú
      example: ¿Puedo ver la carta?
      definition: lista de platos y bebidas de un restaurante
    translations: { fr: la carte, de: die Speisekarte, it: il menù, pt: o cardápio }
  - key: waiter
    level: A2
    en:
      term: waiter
      example: The waiter brought our drinks.
      definition: a man who serves customers in a restaurant
    es:
      term: el camarero / el mesero
      example: El camarero nos trajo las bebidas.
      definition: hombre que sirve a los clientes en un bar o restaurante
    translations: { fr: le serveur, de: der Kellner, it: il cameriere, pt: o garçom }
  - key: order
    level: A2
    en:
      term: to order
      example: Are you ready to order?
      definition: to ask for food or drink in a restaurant
    es:
      term: pedir
      example: ¿Están listos para pedir?
      definition: decir qué quieres comer o beber en un restaurante
    translations: { fr: commander, de: bestellen, it: ordinare, pt: pedir }
  - key: dessert
    level: A2
    picture: custard
    en:
      term: dessert
      example: What is there for dessert?
      definition: sweet food eaten at the end of a meal
    es:
      term: el postre
      example: ¿Qué hay de postre?
      definition: dulce o fruta que se toma al final de la comida
    translations: { fr: le dessert, de: der Nachtisch, it: il dolce, pt: a sobremesa }
  - key: ice
    level: A2
    picture: ice
    en:
      term: ice
      example: A lemonade with no ice, please.
      definition: frozen water
    es:
      term: el hielo
      example: Una limonada sin hielo, por favor.
      definition: agua congelada
    translations: { fr: les glaçons, de: das Eis, it: il ghiaccio, pt: o gelo }
  - key: delicious
    level: A2
    picture: face-savoring-food
    en:
      term: delicious
      example: The fish was delicious.
      definition: tasting very good
    es:
      term: delicioso
      example: El pescado estaba delicioso.
      definition: que tiene muy buen sabor
    translations: { fr: délicieux, de: köstlich, it: delizioso, pt: delicioso }
  - key: recommend
    level: B1
    en:
      term: to recommend
      example: Which dish do you recommend?
      definition: to say that something is a good choice
    es:
      term: recomendar
      example: ¿Qué plato recomienda?
      definition: decir que algo es una buena elección
    translations: { fr: recommander, de: empfehlen, it: consigliare, pt: recomendar }
  - key: main_course
    level: B1
    en:
      term: main course
      example: For the main course, I'll have the salmon.
      definition: the largest part of a meal
    es:
      term: el plato principal
      example: De plato principal, tomaré el salmón.
      definition: parte más importante de una comida
    translations: { fr: le plat principal, de: das Hauptgericht, it: la portata principale, pt: o prato principal }
  - key: terrace
    level: B1
    en:
      term: terrace
      example: Can we sit on the terrace?
      definition: an outdoor area where people sit and eat
    es:
      term: la terraza
      example: ¿Podemos sentarnos en la terraza?
      definition: zona al aire libre con mesas y sillas
    translations: { fr: la terrasse, de: die Terrasse, it: la terrazza, pt: o terraço }
  - key: vegetarian
    level: B1
    en:
      term: vegetarian
      example: Do you have a vegetarian dish?
      definition: made without meat or fish
    es:
      term: vegetariano
      example: ¿Tienen algún plato vegetariano?
      definition: hecho sin carne ni pescado
    translations: { fr: végétarien, de: vegetarisch, it: vegetariano, pt: vegetariano }
  - key: napkin
    level: B1
    en:
      term: napkin
      example: Could you bring me a napkin?
      definition: a cloth or paper for wiping your mouth at meals
    es:
      term: la servilleta
      example: ¿Me trae una servilleta?
      definition: tela o papel para limpiarse la boca al comer
    translations: { fr: la serviette, de: die Serviette, it: il tovagliolo, pt: o guardanapo }
  - key: decaf
    level: B2
    en:
      term: decaf
      example: I only drink decaf coffee at night.
      definition: without the substance in coffee that keeps you awake
    es:
      term: descafeinado
      example: Por la noche solo tomo café descafeinado.
      definition: sin la sustancia del café que quita el sueño
    translations: { fr: décaféiné, de: entkoffeiniert, it: decaffeinato, pt: descafeinado }
  - key: side_dish
    level: B2
    en:
      term: side dish
      example: The steak comes with a side dish.
      definition: a small portion of food served with meat or fish
    es:
      term: la guarnición
      example: El filete viene con guarnición.
      definition: alimento que acompaña a la carne o al pescado
    translations: { fr: l'accompagnement, de: die Beilage, it: il contorno, pt: o acompanhamento }
  - key: savor
    level: C1
    en:
      term: to savor
      example: I like to savor every bite.
      definition: to enjoy food or drink slowly
    es:
      term: saborear
      example: Me gusta saborear cada bocado.
      definition: disfrutar despacio de una comida o bebida
    translations: { fr: savourer, de: genießen, it: assaporare, pt: saborear }
  - key: aftertaste
    level: C2
    en:
      term: aftertaste
      example: This blend leaves a bitter aftertaste.
      definition: a flavor that stays in your mouth once you have swallowed
    es:
      term: el regusto
      example: Esta mezcla deja un regusto amargo.
      definition: sabor que queda en la boca después de tragar
    translations: { fr: l'arrière-goût, de: der Nachgeschmack, it: il retrogusto, pt: o retrogosto }
