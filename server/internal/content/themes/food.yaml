titles:
  en: Food and cooking
  es: Comida y cocina
picture: cooking
hue: warning
level: A2
position: 20
entries:
  - key: bread
    level: A1
    picture: bread
    en:
      term: bread
      example: I buy bread every day.
      definition: a basic food baked from flour and water
    es:
      term: el pan
      example: Compro pan todos los días.
      definition: alimento básico de harina y agua hecho al horno
    translations: { fr: le pain, de: das Brot, it: il pane, pt: o pão }
  - key: cheese
    level: A1
    picture: cheese-wedge
    en:
      term: cheese
      example: This cheese is from France.
      definition: a solid food made from milk
    es:
      term: el queso
      example: Este queso es de Francia.
      definition: alimento sólido hecho con leche
    translations: { fr: le fromage, de: der Käse, it: il formaggio, pt: o queijo }
  - key: egg
    level: A1
    picture: egg
    en:
      term: egg
      example: I eat an egg for breakfast.
      definition: the oval food that a hen lays
    es:
      term: el huevo
      example: Desayuno un huevo.
      definition: alimento ovalado que pone la gallina
    translations: { fr: l'œuf, de: das Ei, it: l'uovo, pt: o ovo }
  - key: apple
    level: A1
    picture: red-apple
    en:
      term: apple
      example: This apple is very sweet.
      definition: a round, hard fruit with red or green skin
    es:
      term: la manzana
      example: Esta manzana es muy dulce.
      definition: fruta redonda y dura, de piel roja o verde
    translations: { fr: la pomme, de: der Apfel, it: la mela, pt: a maçã }
  - key: chicken
    level: A1
    picture: poultry-leg
    en:
      term: chicken
      example: Today we are having chicken for dinner.
      definition: the meat of the most common farm bird
    es:
      term: el pollo
      example: Hoy cenamos pollo.
      definition: carne del ave de granja más común
    translations: { fr: le poulet, de: das Hähnchen, it: il pollo, pt: o frango }
  - key: fish
    level: A1
    picture: fish
    en:
      term: fish
      example: I eat fish twice a week.
      definition: an animal that swims, eaten as food
    es:
      term: el pescado
      example: Como pescado dos veces por semana.
      definition: animal con aletas que se saca del agua para comerlo
    translations: { fr: le poisson, de: der Fisch, it: il pesce, pt: o peixe }
  - key: rice
    level: A1
    picture: cooked-rice
    en:
      term: rice
      example: The rice is ready.
      definition: small white or brown grains cooked in water
    es:
      term: el arroz
      example: El arroz está listo.
      definition: cereal de granos blancos que se cuece en agua
    translations: { fr: le riz, de: der Reis, it: il riso, pt: o arroz }
  - key: meat
    level: A1
    picture: cut-of-meat
    en:
      term: meat
      example: I don't eat meat.
      definition: the flesh of animals, eaten as food
    es:
      term: la carne
      example: No como carne.
      definition: parte blanda de los animales que se come
    translations: { fr: la viande, de: das Fleisch, it: la carne, pt: a carne }
  - key: vegetables
    level: A2
    picture: broccoli
    en:
      term: vegetables
      example: Wash the vegetables first.
      definition: plants that we eat, such as spinach and carrots
    es:
      term: las verduras
      example: Lava primero las verduras.
      definition: plantas que se comen, como la espinaca o la col
    translations: { fr: les légumes, de: das Gemüse, it: le verdure, pt: os legumes }
  - key: onion
    level: A2
    picture: onion
    en:
      term: onion
      example: Cut the onion into small pieces.
      definition: a round bulb that makes you cry when you cut it
    es:
      term: la cebolla
      example: Corta la cebolla en trozos pequeños.
      definition: bulbo con capas que hace llorar al cortarlo
    translations: { fr: l'oignon, de: die Zwiebel, it: la cipolla, pt: a cebola }
  - key: salt
    level: A2
    picture: salt
    en:
      term: salt
      example: The soup needs more salt.
      definition: white crystals from the sea that add flavor
    es:
      term: la sal
      example: A la sopa le falta sal.
      definition: sustancia blanca del mar que da sabor a la comida
    translations: { fr: le sel, de: das Salz, it: il sale, pt: o sal }
  - key: oil
    level: A2
    en:
      term: oil
      example: Add a little olive oil.
      definition: liquid fat used for cooking
    es:
      term: el aceite
      example: Añade un poco de aceite de oliva.
      definition: grasa líquida que se usa para cocinar
    translations: { fr: l'huile, de: das Öl, it: l'olio, pt: o óleo / o azeite }
  - key: knife
    level: A2
    picture: kitchen-knife
    en:
      term: knife
      example: This knife cuts very well.
      definition: a tool with a blade for cutting
    es:
      term: el cuchillo
      example: Este cuchillo corta muy bien.
      definition: utensilio con filo para cortar
    translations: { fr: le couteau, de: das Messer, it: il coltello, pt: a faca }
  - key: spoon
    level: A2
    picture: spoon
    en:
      term: spoon
      example: I need a spoon for the soup.
      definition: a tool with a small bowl for eating liquid food
    es:
      term: la cuchara
      example: Necesito una cuchara para la sopa.
      definition: utensilio para tomar alimentos líquidos
    translations: { fr: la cuillère, de: der Löffel, it: il cucchiaio, pt: a colher }
  - key: cook
    level: A2
    picture: cook
    en:
      term: to cook
      example: I love to cook for my friends.
      definition: to prepare food using heat
    es:
      term: cocinar
      example: Me encanta cocinar para mis amigos.
      definition: preparar alimentos con calor
    translations: { fr: cuisiner, de: kochen, it: cucinare, pt: cozinhar }
  - key: recipe
    level: B1
    en:
      term: recipe
      example: This is my grandmother's recipe.
      definition: instructions for making a dish
    es:
      term: la receta
      example: Esta es la receta de mi abuela.
      definition: instrucciones para preparar un plato
    translations: { fr: la recette, de: das Rezept, it: la ricetta, pt: a receita }
  - key: oven
    level: B1
    en:
      term: oven
      example: Leave it in the oven for an hour.
      definition: the closed part of a stove, for baking and roasting
    es:
      term: el horno
      example: Déjalo una hora en el horno.
      definition: aparato cerrado donde se asan los alimentos
    translations: { fr: le four, de: der Backofen, it: il forno, pt: o forno }
  - key: frying_pan
    level: B1
    picture: cooking
    en:
      term: frying pan
      example: Heat the butter in a frying pan.
      definition: a flat metal dish with a long handle, used on a stove
    es:
      term: la sartén
      example: Calienta la mantequilla en una sartén.
      definition: recipiente plano con mango que sirve para freír
    translations: { fr: la poêle, de: die Pfanne, it: la padella, pt: a frigideira }
  - key: boil
    level: B1
    en:
      term: to boil
      example: Wait for the water to boil.
      definition: to become so hot that bubbles form
    es:
      term: hervir
      example: Espera a que hierva el agua.
      definition: calentarse un líquido hasta hacer burbujas
    translations: { fr: bouillir, de: kochen (Wasser), it: bollire, pt: ferver }
  - key: spicy
    level: B1
    picture: hot-pepper
    en:
      term: spicy
      example: This sauce is too spicy for me.
      definition: with a strong taste that burns your mouth
    es:
      term: picante
      example: Esta salsa es demasiado picante para mí.
      definition: de sabor fuerte, que quema en la boca
    translations: { fr: épicé, de: scharf, it: piccante, pt: picante }
  - key: flour
    level: B1
    en:
      term: flour
      example: Mix the flour with the eggs.
      definition: powder made by grinding grain
    es:
      term: la harina
      example: Mezcla la harina con los huevos.
      definition: polvo que se obtiene al moler un cereal
    translations: { fr: la farine, de: das Mehl, it: la farina, pt: a farinha }
  - key: garlic
    level: B1
    picture: garlic
    en:
      term: garlic
      example: Add two cloves of garlic.
      definition: a small white bulb with a very strong smell
    es:
      term: el ajo
      example: Añade dos dientes de ajo.
      definition: bulbo blanco de olor fuerte que se divide en dientes
    translations: { fr: l'ail, de: der Knoblauch, it: l'aglio, pt: o alho }
  - key: raw
    level: B2
    en:
      term: raw
      example: The chicken is still raw inside.
      definition: not cooked
    es:
      term: crudo
      example: El pollo sigue crudo por dentro.
      definition: sin cocinar
    translations: { fr: cru, de: roh, it: crudo, pt: cru }
  - key: ripe
    level: B2
    en:
      term: ripe
      example: Choose a ripe avocado.
      definition: fully grown and ready to eat
    es:
      term: maduro
      example: Elige un aguacate maduro.
      definition: dicho de un fruto, listo para comer
    translations: { fr: mûr, de: reif, it: maturo, pt: maduro }
  - key: peel
    level: B2
    en:
      term: to peel
      example: Can you peel the potatoes?
      definition: to remove the skin of a fruit or vegetable
    es:
      term: pelar
      example: ¿Puedes pelar las patatas?
      definition: quitar la piel a una fruta o verdura
    translations: { fr: éplucher, de: schälen, it: sbucciare, pt: descascar }
  - key: dough
    level: B2
    en:
      term: dough
      example: Let the dough rest overnight.
      definition: a thick mixture of flour and water for baking
    es:
      term: la masa
      example: Deja reposar la masa toda la noche.
      definition: mezcla espesa de harina y agua
    translations: { fr: la pâte, de: der Teig, it: l'impasto, pt: a massa }
  - key: season
    level: C1
    en:
      term: to season
      example: Remember to season the meat before searing it.
      definition: to add salt, herbs or spices to food
    es:
      term: sazonar
      example: Recuerda sazonar la carne antes de dorarla.
      definition: añadir sal, hierbas o especias a la comida
    translations: { fr: assaisonner, de: würzen, it: condire, pt: temperar }
  - key: bland
    level: C1
    en:
      term: bland
      example: Without herbs, the broth is rather bland.
      definition: having very little flavor
    es:
      term: insípido
      example: Sin hierbas, el caldo queda bastante insípido.
      definition: que apenas tiene sabor
    translations: { fr: fade, de: fad, it: insipido, pt: insosso }
  - key: delicacy
    level: C2
    en:
      term: delicacy
      example: Sea urchin is considered a delicacy here.
      definition: a rare or exquisite thing to eat
    es:
      term: el manjar
      example: Aquí el erizo de mar se considera un manjar.
      definition: alimento exquisito
    translations: { fr: le mets délicat, de: die Delikatesse, it: la prelibatezza, pt: a iguaria }
  - key: gluttony
    level: C2
    en:
      term: gluttony
      example: The third helping was sheer gluttony.
      definition: the habit of eating far more than you need
    es:
      term: la gula
      example: La tercera ración fue pura gula.
      definition: apetito desmedido por comer y beber
    translations: { fr: la gloutonnerie, de: die Völlerei, it: l'ingordigia, pt: a gula }
