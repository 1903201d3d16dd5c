topics:
  - id: cooking
    name: cooking | la cocina
    match: >-
      cook+, bake+, recipe, oven, ingredient, grill+, make+ [a/some] dinner/lunch/cake/<dish>
      | cocinar, cocino, cocinamos, cociné, cocinando, cocinado, la cocina $, hornear+, receta, horno, repostería, ingrediente,
      hacer+/preparar+ [la/una/un] cena/comida/tarta/pastel/<dish>
    hobby: true
    opinion: I can't cook, but I love hearing about recipes. | No puedo cocinar, pero me encanta que me cuenten recetas.
    favorite: I'd make a potato omelet. It only needs four ingredients. | Yo haría una tortilla de patatas. Solo lleva cuatro ingredientes.
    frames:
      like: &like Nothing beats a homemade meal. | No hay nada como la comida casera.
      praise: *like
      habit: *like
      plan: I hope it turns out delicious. | Espero que salga delicioso.
      past:
        say: Oh, something homemade! | ¡Ah, algo casero!
        then: howWasIt
    opener:
      ask:
        A: Do you like cooking? | ¿[Te/Le] gusta cocinar?
        BC: Do you know your way around a kitchen? | ¿Se [te/le] da bien la cocina?
      hint: Yes, I cook every day. | Sí, cocino todos los días.
      self: I only know the theory. | Yo solo me sé la teoría.
      ifYes: That's a very useful skill. | Es algo muy útil.
      ifNo: That's true for a lot of people. | Le pasa a mucha gente.
    steps:
      - ask:
          A: What do you like to cook? | ¿Qué [te/le] gusta cocinar?
          BC: What is your signature dish? | ¿Cuál es [tu/su] plato estrella?
        hint: I make very good pasta. | Hago una pasta muy buena.
        self: I'd start with a potato omelet. | Yo empezaría por una tortilla de patatas.
        answeredBy: cook+/make+/bake+ ... <dish>/cake/cookie | cocinar+/hacer+/preparar+/hornear+ ... <dish>/pastel/galleta
        replies:
          - match: <dish> | <dish>
            say: "{dish.comment} | {dish.comment}"
          - match: cake, cookie, dessert, pie | tarta, pastel, galleta, postre, bizcocho
            say: Your kitchen must smell wonderful. | [Tu/Su] cocina debe de oler de maravilla.
        otherwise: I wish I could try it. | Ojalá pudiera probarlo.
      - ask:
          A: Who taught you to cook? | ¿Quién [te/le] enseñó a cocinar?
          BC: How did you learn to cook? | ¿Cómo [aprendiste/aprendió] a cocinar?
        hint: My mother taught me. | Me enseñó mi madre.
        self: All I know comes from recipes. | Todo lo que sé viene de las recetas.
        answeredBy: taught me, learned from, recipe & <withFamily> | me enseñó, receta & <withFamily>
        replies:
          - match: <withFamily> | <withFamily>
            say: Family recipes are the best ones. | Las recetas de familia son las mejores.
          - match: <byMyself>, youtube, internet, video, online, book | <byMyself>, youtube, internet, vídeo, libro
            say: Trying things out is a great teacher. | Probando es como más se aprende.
      - ask:
          A: Do you follow recipes? | ¿[Sigues/Sigue] recetas?
          BC: Do you stick to the recipe when you cook? | ¿[Sigues/Sigue] las recetas al pie de la letra?
        hint: No, I like to improvise. | No, me gusta improvisar.
        self: I would. I like clear rules. | Yo las seguiría. Me gustan las reglas claras.
        answeredBy: improvise+, follow+ ... recipe | improvisar+, seguir+ ... receta
        replies:
          - match: improvise, invent, experiment | improvisar+, inventar+
            say: &ownWay Everyone cooks in their own way. | Cada uno cocina a su manera.
        ifYes: A good recipe is a big help. | Una buena receta ayuda mucho.
        ifNo: *ownWay
      - ask: Who do you cook for? | ¿Para quién [cocinas/cocina]?
        hint: I cook for my family. | Cocino para mi familia.
        self: I'd cook for all my students. | Yo cocinaría para todos mis alumnos.
        answeredBy: cook+ ... for my | cocinar+ ... para mi
        replies:
          - match: <withFamily>, <withFriends>, <withPartner> | <withFamily>, <withFriends>, <withPartner>
            say: Cooking for someone is a way of caring. | Cocinar para alguien es una forma de cuidar.
          - match: <byMyself>, me $ | <byMyself>, mí $
            say: Then the menu is always your favorite. | Así el menú siempre es a [tu/su] gusto.
      - if: band=B/C
        ask: Have you ever had a disaster in the kitchen? | ¿[Has/Ha] tenido algún desastre en la cocina?
        hint: Yes, I once burned the rice. | Sí, una vez se me quemó el arroz.
        self: Never, because I've never tried! | ¡Nunca, porque nunca lo he intentado!
        answeredBy: burn+, disaster | quemar+, desastre
        replies:
          - match: burn+ | quemar+
            say: &happens It happens to the best cooks. | Les pasa a los mejores cocineros.
        ifYes: *happens
        ifNo: Let's hope it stays that way! | ¡Que siga así!
      - ask: What ingredient do you use the most? | ¿Qué ingrediente [usas/usa] más?
        hint: I use a lot of garlic. | Uso mucho ajo.
        self: I'd put olive oil on everything. | Yo le pondría aceite de oliva a todo.
        replies:
          - match: garlic, onion, oil, tomato | ajo, cebolla, aceite, tomate
            say: So many good dishes start with that. | Muchos buenos platos empiezan así.
        otherwise: Every kitchen has its favorite ingredient. | Cada cocina tiene su ingrediente favorito.
      - ask: What dish do you want to learn to make? | ¿Qué plato [quieres/quiere] aprender a hacer?
        hint: I want to learn to make paella. | Quiero aprender a hacer paella.
        self: Paella, without a doubt. | La paella, sin duda.
        answeredBy: learn [how] [to] make/cook/bake | aprender a hacer/cocinar
        replies:
          - match: <dish> | <dish>
            say: &practice There's always something new to learn in the kitchen. | En la cocina siempre queda algo por aprender.
        otherwise: *practice
