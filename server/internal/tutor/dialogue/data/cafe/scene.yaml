# Luna works behind the counter of a small café.
theme: cafe
keywords: >-
  cafe, coffee, coffee shop, restaurant, waiter, barista, bakery, breakfast, ordering food, order food, order a drink
  | café, cafetería, restaurante, camarero, camarera, mesero, panadería, desayuno, pedir comida
greetings:
  - Hello! Welcome to Luna's Café. | ¡Hola! Esto es el Café de Luna.
  - Hi there! Come on in. | ¡Buenas! Pasa, pasa.
  - Hello! Sorry for the wait. | ¡Hola! Perdona la espera.
farewells:
  - Thanks for coming. See you soon! | Gracias por venir. ¡Hasta pronto!
  - Enjoy your {drink.noun}. Goodbye! | Que disfrutes de tu {drink.noun}. ¡Adiós!
  - Have a lovely day. Come back any time! | Que tengas un buen día. ¡Vuelve cuando quieras!
smallTalkLead: It's quiet now, so I can chat. | Ahora hay poca gente y puedo charlar.
lessonLead: Imagine you're in my café. | Imagina que estás en mi cafetería.

remember: [drink, readyDrink, fixedMilkDrink, size, milk, sugar, snack, service, payment]
confirmations:
  - A {size} {drink.noun} and {snack}, then. | Entonces, {drink} {size} y {snack}.
  - So, {drink} and {snack}. | Entonces, {drink} y {snack}.
  - A {size} {drink.noun}, then. | {drink} {size}, entonces.
  - Sure, {drink}. | Claro, {drink}.
  - Sure, {snack}. | Claro, {snack}.
  - A {size} one, then. | Uno {size}, entonces.
  - So, {milk} and {sugar}. | Entonces, {milk} y {sugar}.
  - Okay, {milk}. | Vale, {milk}.
  - Got it, {sugar}. | Entendido, {sugar}.
  - All right, {service}. | De acuerdo, {service}.
  - You can pay {payment}, of course. | Puedes pagar {payment}, claro.

opening:
  - skipIf: [drink]
    ask:
      A:
        - What would you like to drink? | ¿Qué quieres beber?
        - What drink can I get you? | ¿Qué te pongo de beber?
      B:
        - What can I get you to drink today? | ¿Qué te apetece tomar hoy?
        - Have you decided what you'd like to drink? | ¿Ya has decidido qué vas a tomar?
      C:
        - What are you in the mood for today? | ¿Qué te pide el cuerpo hoy?
        - What can I tempt you with, something hot or something cold? | ¿Con qué te puedo tentar, con algo caliente o con algo frío?
    hint:
      A:
        - A coffee, please. | Un café, por favor.
        - A tea, please. | Un té, por favor.
      BC:
        - I'd like a coffee, please. | Quisiera un café, por favor.
        - I think I'll have a tea. | Creo que voy a tomar un té.
  - skipIf: [drink]
    ask:
      - We have coffee, tea and juice. Which one would you like? | Tenemos café, té y zumo. ¿Cuál quieres?
      - Which do you prefer, coffee, tea or lemonade? | ¿Qué prefieres, café, té o limonada?
    hint: I'd like a tea, please. | Quiero un té, por favor.
    otherwise: Let me make you our house special. | Te preparo la especialidad de la casa.
  - skipIf: [size]
    ask:
      A:
        - Do you want a small, medium or large drink? | ¿Quieres la bebida pequeña, mediana o grande?
        - What size drink do you want? | ¿De qué tamaño quieres la bebida?
      B:
        - What size would you like your drink? | ¿De qué tamaño te pongo la bebida?
        - Our drinks come in three sizes. Which would you like? | Tenemos tres tamaños de bebida. ¿Cuál prefieres?
      C:
        - Will a small drink do, or is it a day for a large one? | ¿Te basta con una bebida pequeña o el día pide una grande?
        - Which size are you going for? I warn you, the large is enormous. | ¿Por qué tamaño te decides? Te aviso de que el grande es enorme.
    hint:
      A: Large, please. | Grande, por favor.
      BC: A medium one will be enough, thanks. | Con el tamaño mediano tengo bastante, gracias.
  - skipIf: [milk, readyDrink, fixedMilkDrink]
    ask:
      A:
        - Do you want milk in your drink? | ¿Quieres leche en la bebida?
        - Shall I add a little milk? | ¿Te pongo un poco de leche?
      BC:
        - Do you take milk? We have oat and soy as well. | ¿Te pongo leche? También tenemos de avena y de soja.
        - Shall I leave room for a splash of milk? | ¿Dejo sitio para un chorrito de leche?
    hint:
      A: Yes, with milk, please. | Sí, con leche, por favor.
      BC: Yes, a little oat milk, please. | Sí, un poco de leche de avena, por favor.
    ifYes: With milk, then. | Con leche, entonces.
    ifNo: No milk, then. | Sin leche, entonces.
  - skipIf: [sugar, readyDrink]
    ask:
      A:
        - Do you want sugar? | ¿Quieres azúcar?
        - Any sugar for you? | ¿Te pongo azúcar?
      BC:
        - Would you like me to add any sugar? | ¿Quieres que le ponga azúcar?
        - Shall I sweeten your drink a little? | ¿Te endulzo un poco la bebida?
    hint:
      A: No sugar, thank you. | Sin azúcar, gracias.
      BC: No, thanks, I prefer it without sugar. | No, gracias, lo prefiero sin azúcar.
    ifYes: One spoonful, then. | Una cucharadita, entonces.
    ifNo: No sugar, then. | Sin azúcar, entonces.
  - skipIf: [snack]
    ask:
      A:
        - Do you want something to eat? | ¿Quieres algo de comer?
        - Are you hungry? We have toast and cake. | ¿Tienes hambre? Hay tostadas y pastel.
      B:
        - Would you like anything to eat with your drink? | ¿Te apetece algo de comer con la bebida?
        - Can I get you some food as well? The croissants are still warm. | ¿Te pongo también algo de comer? Los cruasanes aún están calientes.
      C:
        - Can I talk you into a bite to eat? Everything is baked here. | ¿Te animas a picar algo? Lo horneamos todo aquí.
        - Anything to keep you going? The croissants are flying off the shelf. | ¿Algo para matar el gusanillo? Los cruasanes están volando.
    hint:
      A: Yes, a croissant, please. | Sí, un cruasán, por favor.
      BC: Yes, I'll have a cheese sandwich. | Sí, ponme un bocadillo de queso.
    ifYes: I'll bring the tray so you can choose. | Te traigo la bandeja y eliges.
    ifNo: Just the drink, then. | Solo la bebida, entonces.
  - skipIf: [service]
    ask:
      A:
        - Is your order for here or to go? | ¿Es para tomar aquí o para llevar?
        - To go, or for here? | ¿Para llevar o para tomar aquí?
      BC:
        - Are you having your order here, or is it to go? | ¿Vas a tomarlo aquí o te lo pongo para llevar?
        - Shall I make that to go, or are you staying? | ¿Te lo preparo para llevar o te quedas?
    hint:
      A: For here, please. | Para tomar aquí, por favor.
      BC: I'll have it here, since I have time. | Me lo tomo aquí, que tengo tiempo.
    echo: For {here}, then. | Para tomar {here}, entonces.
  - ask:
      A:
        - What is your name, for the order? | ¿Cómo te llamas? Es para el pedido.
        - What name do I write on the cup? | ¿Qué nombre escribo en el vaso?
      BC:
        - What name shall I put on the order? | ¿A qué nombre pongo el pedido?
        - Who should I call when the order is ready? | ¿A quién llamo cuando esté listo el pedido?
    hint: My name is Alex. | Me llamo Álex.
    otherwise: Thanks, I'll write it down. | Gracias, lo apunto.
  - skipIf: [payment]
    ask:
      A:
        - That's five euros. Cash or card? | Son cinco euros. ¿En efectivo o con tarjeta?
        - Five euros, please. How do you want to pay? | Cinco euros, por favor. ¿Cómo quieres pagar?
      B:
        - That comes to five euros. How would you like to pay? | En total son cinco euros. ¿Cómo prefieres pagar?
        - It's five euros altogether. Are you paying in cash or by card? | Serían cinco euros. ¿Vas a pagar en efectivo o con tarjeta?
      C:
        - That's five euros on the dot. How would you like to settle up? | Son cinco euros justos. ¿Cómo te viene mejor pagar?
        - Let's call it five euros. Cash or card, whichever suits you. | Lo dejamos en cinco euros. En efectivo o con tarjeta, como te sea más cómodo.
    hint:
      A: By card, please. | Con tarjeta, por favor.
      BC: I'll pay by card, if that's all right. | Voy a pagar con tarjeta, si puede ser.
  - lead: Your {drink.noun} is almost ready. | Tu {drink.noun} ya casi está.
    ask:
      A:
        - Is this your first time here? | ¿Es tu primera vez aquí?
        - Is this café new for you? | ¿Esta cafetería es nueva para ti?
      BC:
        - Is this the first time you've come in? | ¿Es la primera vez que vienes?
        - I don't think we've met. Have you just discovered us? | Creo que no nos conocemos. ¿Acabas de descubrirnos?
    hint:
      A: Yes, it's my first time. | Sí, es mi primera vez.
      BC: Yes, a friend told me about this place. | Sí, una amiga me habló de este sitio.
    ifYes: I hope you like it here. | Espero que te guste el sitio.
    ifNo: Then thanks for coming back. | Pues gracias por volver.
