# Questions that elicit the words of the scene's themes. Any of them can come between two steps of a mission.
wordPrompts:
  shopping.store:
    ask: Is this your first time in our store? | ¿Es su primera vez en nuestra tienda?
    hint: Yes, and I like the store. | Sí, y me gusta la tienda.
    otherwise: I'm glad you came in. | Me alegro de que haya entrado.
  shopping.buy:
    ask: Do you need to buy anything else this week? | ¿Necesita comprar algo más esta semana?
    hint: I don't need to buy anything else. | No necesito comprar nada más.
    otherwise: We're here if you need us. | Aquí estamos si nos necesita.
  shopping.clothes:
    ask: What do you think of our clothes this season? | ¿Qué le parece nuestra ropa de esta temporada?
    hint: I like these clothes. | Me gusta esta ropa.
    otherwise: We get new things every week. | Nos llegan cosas nuevas cada semana.
  shopping.expensive:
    ask: Do you find our store expensive? | ¿Le parece caro lo que tenemos?
    hint: No, it isn't expensive. | No, no es caro.
    otherwise: We try to have something at every price. | Intentamos tener cosas de todos los precios.
  shopping.cheap:
    ask: Do you prefer something cheap, or something that lasts? | ¿Prefiere algo barato o algo que dure?
    hint: Good and cheap is best. | Lo mejor es bueno y barato.
    otherwise: I'll keep that in mind. | Lo tendré en cuenta.
  shopping.price:
    ask: What matters more to you, the price or the quality? | ¿Qué le importa más, el precio o la calidad?
    hint: Quality matters more than price. | La calidad importa más que un buen precio.
    otherwise: Ideally, you get both. | Lo ideal es tener las dos cosas.
  shopping.market:
    if: smallTalk
    ask: What do you buy at the market? | ¿Qué compra en el mercado?
    hint: I buy fruit at the market. | Compro fruta en el mercado.
    otherwise: I go every Saturday. | Yo voy todos los sábados.
  shopping.brand:
    ask: Which brand do you like best? | ¿Qué marca le gusta más?
    hint: I have no favorite brand. | No tengo una marca favorita.
    otherwise: I look at the fabric more than the name. | Yo miro más la tela que el nombre.
  shopping.bargain:
    if: smallTalk
    ask: What's the best bargain you've ever found? | ¿Cuál es la mejor ganga que ha encontrado?
    hint: My sofa was a real bargain. | Mi sofá fue una auténtica ganga.
    otherwise: Mine was a coat for ten euros. | La mía fue un abrigo por diez euros.
  shopping.fabric:
    ask: Which fabric do you find most comfortable? | ¿Qué tela le resulta más cómoda?
    hint: Cotton is my favorite fabric. | El algodón es mi tela favorita.
    otherwise: In summer I only wear linen. | Yo en verano solo llevo lino.
  shopping.haggle:
    if: smallTalk
    ask: Where is it normal to haggle in your country? | ¿Dónde es normal regatear en su país?
    hint: People haggle at street markets. | Se suele regatear en los mercados.
    otherwise: Here the prices are fixed, I'm afraid. | Aquí los precios son fijos, me temo.
  shopping.whim:
    if: smallTalk
    ask: What was the last thing you bought on a whim? | ¿Cuál ha sido su último capricho?
    hint: I bought a guitar on a whim. | Mi último capricho fue una guitarra.
    otherwise: We all need a treat sometimes. | Todos necesitamos un capricho a veces.
  shop.go_shopping:
    if: smallTalk
    ask: Who do you like to go shopping with? | ¿Con quién le gusta ir de compras?
    hint: I like to go shopping alone. | Me gusta ir de compras sin nadie.
    otherwise: I always take my sister. | Yo siempre voy con mi hermana.
  shop.bag:
    ask: Do you prefer a paper bag or a cloth one? | ¿Prefiere una bolsa de papel o de tela?
    hint: A paper bag, please. | Una bolsa de papel, por favor.
    otherwise: We stopped using plastic last year. | Dejamos de usar plástico el año pasado.
  shop.list:
    if: smallTalk
    ask: Do you shop with a list or without one? | ¿Compra con lista o sin ella?
    hint: I always make a list. | Siempre hago una lista.
    otherwise: I always leave mine at home. | Yo siempre me dejo la mía en casa.
  shop.sale:
    ask: What do you usually buy in the sale? | ¿Qué suele comprar en las rebajas?
    hint: I buy winter clothes in the sale. | En las rebajas compro ropa de invierno.
    otherwise: Our biggest one is in January. | Las más grandes son las de enero.
  shop.label:
    ask: What do you look at first on a label? | ¿Qué mira primero en una etiqueta?
    hint: I look for the material on the label. | Miro el material en la etiqueta.
    otherwise: I always check how to wash it. | Yo siempre miro cómo se lava.
  shop.prefer:
    ask: Do you prefer big stores or small ones? | ¿Prefiere las tiendas grandes o las pequeñas?
    hint: I prefer quiet stores. | Prefiero las tiendas tranquilas.
    otherwise: We're somewhere in between. | La nuestra es un término medio.
  complaints.quality:
    ask: How can you tell that something is good quality? | ¿En qué nota que algo es de buena calidad?
    hint: I can feel the quality when I touch it. | Noto la calidad al tocarlo.
    otherwise: I always look at the buttons. | Yo siempre miro los botones.
  complaints.second_hand:
    if: smallTalk
    ask: What would you buy second-hand? | ¿Qué compraría de segunda mano?
    hint: I buy second-hand furniture. | Compro muebles de segunda mano.
    otherwise: My bicycle is second-hand. | Mi bicicleta es de segunda mano.
  complaints.cotton:
    ask: Do you prefer cotton or wool? | ¿Prefiere el algodón o la lana?
    hint: I prefer cotton. | Prefiero el algodón.
    otherwise: We have plenty of both. | Tenemos mucho de las dos cosas.
  complaints.purchase:
    if: smallTalk
    ask: What was your best purchase this year? | ¿Cuál ha sido su mejor compra de este año?
    hint: My best purchase was a coffee maker. | Mi mejor compra ha sido una cafetera.
    otherwise: Mine was a good mattress. | La mía ha sido un buen colchón.
  consumers.advertising:
    if: smallTalk
    ask: How much does advertising influence you? | ¿Cuánto le influye la publicidad?
    hint: I try to ignore advertising. | Intento ignorar la publicidad.
    otherwise: I think it affects us all more than we admit. | Creo que nos afecta a todos más de lo que admitimos.
  consumers.luxury:
    if: smallTalk
    ask: Which small luxury would you never give up? | ¿A qué pequeño lujo no renunciaría nunca?
    hint: Good coffee is my only luxury. | El buen café es mi único lujo.
    otherwise: Mine is fresh flowers. | El mío son las flores frescas.
  consumers.store_window:
    ask: What caught your eye in our store window? | ¿Qué le ha llamado la atención del escaparate?
    hint: I liked the lights in the store window. | Me han gustado las luces del escaparate.
    otherwise: I designed it myself. | Lo he diseñado yo misma.
