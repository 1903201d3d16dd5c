titles:
  en: Food and drink
  es: Comida y bebida
picture: banana
hue: warning
level: A1
position: 110
entries:
  - key: food
    level: A1
    en:
      term: food / meal
      example: I like Mexican food.
      definition: what people eat
    es:
      term: la comida
      example: Me gusta la comida mexicana.
      definition: los alimentos que tomamos
    translations: { fr: la nourriture / le repas, de: das Essen, it: il cibo / il pasto, pt: a comida }
  - key: be_hungry
    level: A1
    en:
      term: to be hungry
      example: The children are hungry.
      definition: to want to eat
    es:
      term: tener hambre
      example: Los niños tienen hambre.
      definition: necesitar comer
    translations: { fr: avoir faim, de: Hunger haben, it: avere fame, pt: estar com fome }
  - key: be_thirsty
    level: A1
    en:
      term: to be thirsty
      example: I am thirsty, is there any water?
      definition: to want to drink
    es:
      term: tener sed
      example: Tengo sed, ¿hay agua?
      definition: necesitar beber
    translations: { fr: avoir soif, de: Durst haben, it: avere sete, pt: estar com sede }
  - key: supermarket
    level: A1
    en:
      term: supermarket
      example: I buy milk at the supermarket.
      definition: a big store that sells food
    es:
      term: el supermercado
      example: Compro leche en el supermercado.
      definition: tienda grande que vende alimentos
    translations: { fr: le supermarché, de: der Supermarkt, it: il supermercato, pt: o supermercado }
  - key: fruit
    level: A1
    en:
      term: fruit
      example: I eat fruit every day.
      definition: sweet food from plants, such as apples and pears
    es:
      term: la fruta
      example: Como fruta todos los días.
      definition: alimento dulce de las plantas, como la manzana o la pera
    translations: { fr: le fruit, de: das Obst, it: la frutta, pt: a fruta }
  - key: banana
    level: A1
    picture: banana
    en:
      term: banana
      example: Do you want a banana?
      definition: a long yellow fruit
    es:
      term: el plátano / la banana
      example: ¿Quieres un plátano?
      definition: fruta larga y amarilla
    translations: { fr: la banane, de: die Banane, it: la banana, pt: a banana }
  - key: orange
    level: A1
    picture: tangerine
    en:
      term: orange
      example: These oranges are very sweet.
      definition: a round citrus fruit, often made into juice
    es:
      term: la naranja
      example: Estas naranjas son muy dulces.
      definition: fruta cítrica redonda, más dulce que el limón
    translations: { fr: l'orange, de: die Orange, it: l'arancia, pt: a laranja }
  - key: grape
    level: A1
    picture: grapes
    en:
      term: grape
      example: A kilo of grapes, please.
      definition: a small fruit that wine is made from
    es:
      term: la uva
      example: Un kilo de uvas, por favor.
      definition: fruta pequeña con la que se hace el vino
    translations: { fr: le raisin, de: die Traube, it: l'uva, pt: a uva }
  - key: strawberry
    level: A1
    picture: strawberry
    en:
      term: strawberry
      example: I like strawberries with sugar.
      definition: a small red fruit with seeds on the outside
    es:
      term: la fresa / la frutilla
      example: Me gustan las fresas con azúcar.
      definition: fruta pequeña y roja con semillas por fuera
    translations: { fr: la fraise, de: die Erdbeere, it: la fragola, pt: o morango }
  - key: lemon
    level: A1
    picture: lemon
    en:
      term: lemon
      example: A tea with lemon, please.
      definition: a sour yellow fruit
    es:
      term: el limón
      example: Un té con limón, por favor.
      definition: fruta muy ácida, amarilla o verde
    translations: { fr: le citron, de: die Zitrone, it: il limone, pt: o limão }
  - key: tomato
    level: A1
    picture: tomato
    en:
      term: tomato
      example: I need two tomatoes for the salad.
      definition: a soft red fruit used in salads and sauces
    es:
      term: el tomate
      example: Necesito dos tomates para la ensalada.
      definition: fruto rojo que se usa en ensaladas y salsas
    translations: { fr: la tomate, de: die Tomate, it: il pomodoro, pt: o tomate }
  - key: potato
    level: A1
    picture: potato
    en:
      term: potato
      example: Today there is chicken with potatoes.
      definition: a vegetable that grows underground, used for fries
    es:
      term: la patata / la papa
      example: Hoy hay pollo con patatas.
      definition: alimento que crece bajo tierra y se come frito o cocido
    translations: { fr: la pomme de terre, de: die Kartoffel, it: la patata, pt: a batata }
  - key: carrot
    level: A1
    picture: carrot
    en:
      term: carrot
      example: The rabbit is eating a carrot.
      definition: a long orange vegetable
    es:
      term: la zanahoria
      example: El conejo está comiendo una zanahoria.
      definition: verdura larga de color naranja
    translations: { fr: la carotte, de: die Karotte, it: la carota, pt: a cenoura }
  - key: corn
    level: A1
    picture: ear-of-corn
    en:
      term: corn
      example: These tortillas are made of corn.
      definition: a tall plant with yellow grains
    es:
      term: el maíz
      example: Estas tortillas son de maíz.
      definition: planta alta de granos amarillos
    translations: { fr: le maïs, de: der Mais, it: il mais, pt: o milho }
  - key: bean
    level: A1
    picture: beans
    en:
      term: bean
      example: I like rice with beans.
      definition: a white, red or black seed that you cook and eat
    es:
      term: el frijol / la alubia
      example: Me gusta el arroz con frijoles.
      definition: legumbre blanca, roja o negra
    translations: { fr: le haricot, de: die Bohne, it: il fagiolo, pt: o feijão }
  - key: salad
    level: A1
    picture: green-salad
    en:
      term: salad
      example: A salad for me, please.
      definition: a cold dish of raw vegetables
    es:
      term: la ensalada
      example: Una ensalada para mí, por favor.
      definition: plato frío de verduras crudas
    translations: { fr: la salade, de: der Salat, it: l'insalata, pt: a salada }
  - key: soup
    level: A1
    picture: pot-of-food
    en:
      term: soup
      example: The soup needs more salt.
      definition: hot liquid food that you eat with a spoon
    es:
      term: la sopa
      example: La sopa necesita más sal.
      definition: comida líquida y caliente que se toma con cuchara
    translations: { fr: la soupe, de: die Suppe, it: la zuppa, pt: a sopa }
  - key: pizza
    level: A1
    picture: pizza
    en:
      term: pizza
      example: On Fridays we eat pizza.
      definition: flat round bread baked with tomato and cheese
    es:
      term: la pizza
      example: Los viernes comemos pizza.
      definition: masa redonda al horno con tomate y queso
    translations: { fr: la pizza, de: die Pizza, it: la pizza, pt: a pizza }
  - key: hamburger
    level: A1
    picture: hamburger
    en:
      term: hamburger / burger
      example: A hamburger without onion, please.
      definition: ground meat served in a round bun
    es:
      term: la hamburguesa
      example: Una hamburguesa sin cebolla, por favor.
      definition: carne picada que se sirve en un pan redondo
    translations: { fr: le hamburger, de: der Hamburger, it: l'hamburger, pt: o hambúrguer }
  - key: beef
    level: A1
    picture: cut-of-meat
    en:
      term: beef
      example: Do you prefer beef or chicken?
      definition: meat from a cow
    es:
      term: la ternera / la carne de res
      example: ¿Prefieres ternera o pollo?
      definition: carne de vaca
    translations: { fr: le bœuf, de: das Rindfleisch, it: il manzo, pt: a carne bovina }
  - key: ham
    level: A1
    en:
      term: ham
      example: I want eggs with ham.
      definition: meat from the leg of a pig
    es:
      term: el jamón
      example: Quiero huevos con jamón.
      definition: carne de la pierna del cerdo
    translations: { fr: le jambon, de: der Schinken, it: il prosciutto, pt: o presunto }
  - key: butter
    level: A1
    picture: butter
    en:
      term: butter
      example: I like bread with butter.
      definition: a soft yellow fat made from milk
    es:
      term: la mantequilla
      example: Me gusta el pan con mantequilla.
      definition: grasa blanda y amarilla hecha con leche
    translations: { fr: le beurre, de: die Butter, it: il burro, pt: a manteiga }
  - key: yogurt
    level: A1
    en:
      term: yogurt
      example: I have a yogurt for breakfast.
      definition: a thick, slightly sour food made from milk
    es:
      term: el yogur
      example: Desayuno un yogur.
      definition: alimento cremoso y un poco ácido hecho con leche
    translations: { fr: le yaourt, de: der Joghurt, it: lo yogurt, pt: o iogurte }
  - key: cream
    level: A1
    en:
      term: cream
      example: Do you want cream with the cake?
      definition: the thick, fatty part of milk
    es:
      term: la nata / la crema
      example: ¿Quieres nata con el pastel?
      definition: parte espesa y grasa de la leche
    translations: { fr: la crème, de: die Sahne, it: la panna, pt: o creme de leite }
  - key: ice_cream
    level: A1
    picture: soft-ice-cream
    en:
      term: ice cream
      example: A chocolate ice cream, please.
      definition: a sweet frozen dessert
    es:
      term: el helado
      example: Un helado de chocolate, por favor.
      definition: postre dulce y muy frío
    translations: { fr: la glace, de: das Eis, it: il gelato, pt: o sorvete }
  - key: chocolate
    level: A1
    picture: chocolate-bar
    en:
      term: chocolate
      example: I eat a lot of chocolate.
      definition: a sweet brown food made from cocoa
    es:
      term: el chocolate
      example: Como mucho chocolate.
      definition: dulce hecho con cacao
    translations: { fr: le chocolat, de: die Schokolade, it: il cioccolato, pt: o chocolate }
  - key: cookie
    level: A1
    picture: cookie
    en:
      term: cookie / biscuit
      example: My grandmother makes very good cookies.
      definition: a small, flat, sweet baked snack
    es:
      term: la galleta
      example: Mi abuela hace galletas muy ricas.
      definition: dulce pequeño, plano y crujiente hecho al horno
    translations: { fr: le biscuit, de: der Keks, it: il biscotto, pt: o biscoito }
  - key: candy
    level: A1
    picture: candy
    en:
      term: candy
      example: The children want candy.
      definition: small treats made of sugar
    es:
      term: el caramelo / el dulce
      example: Los niños quieren caramelos.
      definition: golosina pequeña y dura hecha con azúcar
    translations: { fr: le bonbon, de: das Bonbon, it: la caramella, pt: a bala }
  - key: sweet
    level: A1
    en:
      term: sweet
      example: This tea is very sweet.
      definition: tasting like sugar
    es:
      term: dulce
      example: Este té está muy dulce.
      definition: que sabe a azúcar
    translations: { fr: sucré, de: süß, it: dolce, pt: doce }
  - key: wine
    level: A1
    picture: wine-glass
    en:
      term: wine
      example: This wine is from Argentina.
      definition: an alcoholic drink made from grapes
    es:
      term: el vino
      example: Este vino es de Argentina.
      definition: bebida alcohólica hecha con uvas
    translations: { fr: le vin, de: der Wein, it: il vino, pt: o vinho }
  - key: beer
    level: A1
    picture: beer-mug
    en:
      term: beer
      example: The beer is very cold.
      definition: an alcoholic drink with foam, made from grain
    es:
      term: la cerveza
      example: La cerveza está muy fría.
      definition: bebida alcohólica con espuma, hecha con cebada
    translations: { fr: la bière, de: das Bier, it: la birra, pt: a cerveja }
  - key: bottle
    level: A1
    en:
      term: bottle
      example: A bottle of water, please.
      definition: a container for drinks with a narrow top
    es:
      term: la botella
      example: Una botella de agua, por favor.
      definition: recipiente de cuello estrecho para líquidos
    translations: { fr: la bouteille, de: die Flasche, it: la bottiglia, pt: a garrafa }
