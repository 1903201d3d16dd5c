titles:
  en: Eating out
  es: Comer fuera
picture: fork-and-knife-with-plate
hue: warning
level: B1
position: 15
scene: cafe
entries:
  - key: appetizer
    level: B1
    en:
      term: appetizer / starter
      example: As an appetizer, I want the soup.
      definition: a small dish at the beginning of a meal
    es:
      term: el entrante / la entrada
      example: De entrante, quiero la sopa.
      definition: plato ligero que se toma al principio de una comida
    translations: { fr: l'entrée, de: die Vorspeise, it: l'antipasto, pt: a entrada }
  - key: portion
    level: B1
    en:
      term: portion
      example: One portion is enough for two people.
      definition: the amount of food served on one plate
    es:
      term: la ración / la porción
      example: Una ración es suficiente para dos personas.
      definition: cantidad de comida que se sirve en un plato
    translations: { fr: la portion, de: die Portion, it: la porzione, pt: a porção }
  - key: soft_drink
    level: B1
    picture: cup-with-straw
    en:
      term: soft drink / soda
      example: I want a soft drink with ice.
      definition: something cold, sweet and fizzy that has no alcohol
    es:
      term: el refresco / la gaseosa
      example: Quiero un refresco con hielo.
      definition: bebida fría y dulce, con burbujas y sin alcohol
    translations: { fr: le soda, de: das Erfrischungsgetränk, it: la bibita, pt: o refrigerante }
  - key: sparkling_water
    level: B1
    en:
      term: sparkling water
      example: A bottle of sparkling water, please.
      definition: a clear drink with bubbles and no sugar
    es:
      term: el agua con gas
      example: Una botella de agua con gas, por favor.
      definition: bebida transparente con burbujas y sin azúcar
    translations: { fr: l'eau gazeuse, de: das Sprudelwasser, it: l'acqua frizzante, pt: a água com gás }
  - key: ingredient
    level: B1
    en:
      term: ingredient
      example: What is the main ingredient of this dish?
      definition: one of the foods used to make a dish
    es:
      term: el ingrediente
      example: ¿Cuál es el ingrediente principal de este plato?
      definition: cada alimento que se usa para preparar un plato
    translations: { fr: l'ingrédient, de: die Zutat, it: l'ingrediente, pt: o ingrediente }
  - key: flavor
    level: B1
    en:
      term: flavor
      example: This cheese has a very strong flavor.
      definition: the way a food or drink tastes
    es:
      term: el sabor
      example: Este queso tiene un sabor muy fuerte.
      definition: sensación que deja un alimento en la boca
    translations: { fr: le goût, de: der Geschmack, it: il sapore, pt: o sabor }
  - key: sauce
    level: B1
    en:
      term: sauce
      example: Can you bring the sauce separately?
      definition: a thick liquid served with food
    es:
      term: la salsa
      example: ¿Puede traer la salsa aparte?
      definition: líquido espeso que acompaña a la comida
    translations: { fr: la sauce, de: die Soße, it: la salsa, pt: o molho }
  - key: seafood
    level: B1
    en:
      term: seafood
      example: My sister is allergic to seafood.
      definition: ocean animals that you can eat, especially those with shells
    es:
      term: el marisco
      example: Mi hermana es alérgica al marisco.
      definition: animales del mar con concha o caparazón que se comen
    translations: { fr: les fruits de mer, de: die Meeresfrüchte, it: i frutti di mare, pt: os frutos do mar }
  - key: shrimp
    level: B1
    picture: shrimp
    en:
      term: shrimp / prawn
      example: I ordered rice with shrimp.
      definition: a small sea animal with ten legs that turns pink when cooked
    es:
      term: la gamba / el camarón
      example: Pedí arroz con gambas.
      definition: animal marino pequeño, de diez patas, que se pone rosa al cocerlo
    translations: { fr: la crevette, de: die Garnele, it: il gambero, pt: o camarão }
  - key: tuna
    level: B1
    en:
      term: tuna
      example: The salad has tuna and tomato.
      definition: a large sea fish, often sold in cans
    es:
      term: el atún
      example: La ensalada lleva atún y tomate.
      definition: pez grande de mar que suele venderse en lata
    translations: { fr: le thon, de: der Thunfisch, it: il tonno, pt: o atum }
  - key: steak
    level: B1
    picture: cut-of-meat
    en:
      term: steak
      example: I would like the steak well done.
      definition: a flat piece of beef
    es:
      term: el filete / el bistec
      example: Quisiera el filete bien hecho.
      definition: trozo plano de carne de vaca
    translations: { fr: le steak, de: das Steak, it: la bistecca, pt: o bife }
  - key: lamb
    level: B1
    en:
      term: lamb
      example: The lamb comes with potatoes.
      definition: a young sheep, or its meat
    es:
      term: el cordero
      example: El cordero viene con patatas.
      definition: cría de la oveja, o su carne
    translations: { fr: l'agneau, de: das Lamm, it: l'agnello, pt: o cordeiro }
  - key: mushroom
    level: B1
    picture: brown-mushroom
    en:
      term: mushroom
      example: I want a pizza with mushrooms.
      definition: a fungus with a stem and a round top, often used in cooking
    es:
      term: el champiñón
      example: Quiero una pizza con champiñones.
      definition: hongo redondo y comestible, muy usado en la cocina
    translations: { fr: le champignon, de: der Champignon, it: il fungo, pt: o cogumelo }
  - key: lettuce
    level: B1
    picture: leafy-green
    en:
      term: lettuce
      example: A hamburger without lettuce, please.
      definition: a plant with large green leaves, eaten in salads
    es:
      term: la lechuga
      example: Una hamburguesa sin lechuga, por favor.
      definition: planta de hojas verdes y grandes que se come en ensalada
    translations: { fr: la laitue, de: der Kopfsalat, it: la lattuga, pt: a alface }
  - key: cucumber
    level: B1
    picture: cucumber
    en:
      term: cucumber
      example: This cold soup has cucumber in it.
      definition: a long green vegetable that is eaten raw
    es:
      term: el pepino
      example: Esta sopa fría lleva pepino.
      definition: hortaliza verde y alargada que se come cruda
    translations: { fr: le concombre, de: die Gurke, it: il cetriolo, pt: o pepino }
  - key: olive
    level: B1
    picture: olive
    en:
      term: olive
      example: They brought us bread and olives.
      definition: a small green or black fruit that gives oil
    es:
      term: la aceituna
      example: Nos trajeron pan y aceitunas.
      definition: fruto pequeño, verde o negro, del olivo
    translations: { fr: l'olive, de: die Olive, it: l'oliva, pt: a azeitona }
  - key: peanut
    level: B1
    picture: peanuts
    en:
      term: peanut
      example: Does this dessert contain peanuts?
      definition: a seed that grows underground in a shell, often eaten salted
    es:
      term: el cacahuete / el maní / el cacahuate
      example: ¿Este postre contiene cacahuetes?
      definition: semilla con cáscara que crece bajo tierra y se come tostada
    translations: { fr: la cacahuète, de: die Erdnuss, it: l'arachide, pt: o amendoim }
  - key: honey
    level: B1
    picture: honey-pot
    en:
      term: honey
      example: I prefer tea with honey.
      definition: the sweet, sticky food that bees make
    es:
      term: la miel
      example: Prefiero el té con miel.
      definition: alimento dulce y espeso que producen las abejas
    translations: { fr: le miel, de: der Honig, it: il miele, pt: o mel }
  - key: vinegar
    level: B1
    en:
      term: vinegar
      example: Can you bring oil and vinegar?
      definition: a sour liquid made from wine, used on salads
    es:
      term: el vinagre
      example: ¿Puede traer aceite y vinagre?
      definition: líquido ácido hecho de vino que se echa a las ensaladas
    translations: { fr: le vinaigre, de: der Essig, it: l'aceto, pt: o vinagre }
  - key: grilled
    level: B1
    en:
      term: grilled
      example: I recommend the grilled fish.
      definition: cooked on metal bars over a fire
    es:
      term: a la parrilla
      example: Recomiendo el pescado a la parrilla.
      definition: cocinado al fuego sobre barras de metal
    translations: { fr: grillé, de: gegrillt, it: alla griglia, pt: grelhado }
  - key: fried
    level: B1
    en:
      term: fried
      example: I want a fried egg with rice.
      definition: cooked in hot oil
    es:
      term: frito
      example: Quiero un huevo frito con arroz.
      definition: cocinado en aceite caliente
    translations: { fr: frit, de: gebraten / frittiert, it: fritto, pt: frito }
  - key: roast
    level: B1
    en:
      term: roast / roasted
      example: On Sundays they serve roast chicken.
      definition: cooked slowly in an oven
    es:
      term: asado
      example: Los domingos sirven pollo asado.
      definition: cocinado despacio en el horno o al fuego
    translations: { fr: rôti, de: im Ofen gebraten, it: arrosto, pt: assado }
  - key: homemade
    level: B1
    en:
      term: homemade
      example: Is the bread homemade?
      definition: prepared in someone's own kitchen, not in a factory
    es:
      term: casero
      example: ¿El pan es casero?
      definition: preparado en la propia cocina, no en una fábrica
    translations: { fr: fait maison, de: hausgemacht, it: fatto in casa, pt: caseiro }
  - key: salty
    level: B1
    en:
      term: salty
      example: The rice is too salty.
      definition: tasting like sea water
    es:
      term: salado
      example: El arroz está demasiado salado.
      definition: con un sabor como el del agua de mar
    translations: { fr: salé, de: salzig, it: salato, pt: salgado }
  - key: bitter
    level: B1
    en:
      term: bitter
      example: This coffee is very bitter.
      definition: with a strong taste, like chocolate without sugar
    es:
      term: amargo
      example: Este café está muy amargo.
      definition: de sabor fuerte, como el del chocolate sin azúcar
    translations: { fr: amer, de: bitter, it: amaro, pt: amargo }
  - key: sour
    level: B1
    en:
      term: sour
      example: The yogurt is a little sour.
      definition: with a sharp taste, like a lemon
    es:
      term: agrio
      example: El yogur está un poco agrio.
      definition: de sabor ácido, como el del limón
    translations: { fr: aigre, de: sauer, it: aspro, pt: azedo }
  - key: tender
    level: B1
    en:
      term: tender
      example: The chicken is very tender.
      definition: soft and easy to cut or chew
    es:
      term: tierno
      example: El pollo está muy tierno.
      definition: blando y fácil de cortar o masticar
    translations: { fr: tendre, de: zart, it: tenero, pt: macio }
  - key: tray
    level: B1
    en:
      term: tray
      example: The waiter carries the glasses on a tray.
      definition: a flat object for carrying food and drinks
    es:
      term: la bandeja / la charola
      example: El camarero lleva los vasos en una bandeja.
      definition: objeto plano para llevar platos y vasos
    translations: { fr: le plateau, de: das Tablett, it: il vassoio, pt: a bandeja }
  - key: tablecloth
    level: B1
    en:
      term: tablecloth
      example: There is a stain on the tablecloth.
      definition: a large piece of fabric spread under the plates at a meal
    es:
      term: el mantel
      example: Hay una mancha en el mantel.
      definition: tela que cubre la mesa para comer
    translations: { fr: la nappe, de: die Tischdecke, it: la tovaglia, pt: a toalha de mesa }
  - key: split_the_bill
    level: B1
    en:
      term: to split the bill
      example: Can we split the bill?
      definition: to each pay a part of what a meal costs
    es:
      term: dividir la cuenta
      example: ¿Podemos dividir la cuenta?
      definition: pagar cada uno una parte de lo que cuesta una comida
    translations: { fr: partager l'addition, de: die Rechnung teilen, it: dividere il conto, pt: dividir a conta }
