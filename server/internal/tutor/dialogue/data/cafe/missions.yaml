classes:
  askBill: >-
    (<want>/<canI>/<canYou>) ... bill/check, ^ [just] [the] bill/check $, (so/and/then/just/now) the bill/check, the bill/check please, (<want>/<canI>/ready to/time to/let me) [please] (pay/settle up), i/we [will] pay now, what do i/we owe, what i/we owe, what does that/it come to, is <number> [euro] enough, i/we can have/get the bill/check
    | (<want>/<canI>/<canYou>/trae/traiga/da/das/pone/pasa) ... cuenta, ^ [solo] [la/el] cuenta $, la cuenta (por favor/cuando), (y/pues/entonces/solo/así que) la cuenta, (<want>/<canI>/voy a/vamos a) pagar, me/nos cobra, pago/pagamos ahora/ya, cóbreme, cóbrame, cobrarme, qué/cuánto le/te debo/debemos
  askSplit: >-
    split, divide, pay separately/separate/individually, separate bill/check, each pay+, pay+ ... own, share the bill/check, go dutch
    | dividir+, por separado, separado/separada, separar, cada uno paga/pagamos, paga/pagar/pagamos cada uno, a medias, entre los/las tres, a partes iguales, compartir la cuenta
  forEveryone: for everyone/everybody/all, share, sharing, the same, same as/for, for the three, each, both, two of us, the others, the rest | para todos/todas, compartir+, para el centro, lo mismo, los/las/nosotros/nosotras tres/dos, cada uno/una, los/las demás
  askAdvice: >-
    recommend, recommendation, suggest, suggestion, what is good/popular/best/nice, your best/specialty/speciality, most popular, what should i/we get/have/order/try, surprise me/us
    | recomendar+, recomendación, sugerir+, aconsejar+, especialidad, más popular, qué está bueno/rico, qué pido, lo que usted [me/nos] diga

missions:
  - id: first_order
    title: Your morning coffee | El café de la mañana
    situation: You stop at Luna's café on your way to work. | Pasas por la cafetería de Luna de camino al trabajo.
    picture: hot-beverage
    greeting:
      A:
        - Good morning! Welcome to Café Luna. | ¡Buenos días! Esto es el Café Luna.
        - Hello! Come in, please. | ¡Hola! Pase, por favor.
      B: Good morning! You're just in time, there's no line. | ¡Buenos días! Llega en buen momento, no hay cola.
      C: Morning! Sorry to keep you waiting, we've been rushed off our feet. | ¡Buenos días! Disculpe la espera, hoy no damos abasto.
    plan: [usual, drink, coffeeKind, size, place, snack, price, pay]
    closing:
      A: Here is your order. Enjoy! | Aquí tiene su pedido. ¡Que lo disfrute!
      BC: Your order will be ready in a minute. | Su pedido estará listo en un minuto.
    goals:
      - id: drink
        title: Order a drink | Pide una bebida
        ask:
          A: What would you like to drink? | ¿Qué quiere tomar?
          B: What can I get you today? | ¿Qué le pongo hoy?
          C: What are you in the mood for this morning? | ¿Qué le apetece para empezar el día?
        again:
          - So, what can I get you to drink? | Dígame, ¿qué le pongo de beber?
          - Have you decided on a drink? | ¿Ya sabe qué va a beber?
        simple: Coffee, tea or juice? | ¿Café, té o zumo?
        hint:
          A: A latte, please. | Un café con leche, por favor.
          B: Could I have a latte with oat milk? | ¿Me pone un café con leche de avena?
          C: I'd love a decaf cappuccino, if it's no trouble. | Querría un capuchino descafeinado, si no es molestia.
        slot: drink
        when:
          - if: new=drink
          - if: step=offerDrink/usual, answer=yes
          - if: step=offerDrink, new=size/milk/sugar
          - { if: step=offerDrink, match: <takeOffer> | <takeOffer> }
          - { if: fact_usual_order, match: <theUsual> | <theUsual> }
        replies:
          - match: something/anything hot/warm | algo caliente/calentito
            if: no new=drink
            say: We have coffee, tea and hot chocolate. | Tenemos café, té y chocolate caliente.
            stay: true
          - if: answer=unsure, no turn=question
            say: Our cappuccino is very popular. | Nuestro capuchino gusta mucho.
            set: offer=drink.cappuccino
            then: offerDrink
      - id: place
        title: Say if it's for here or to go | Di si es para tomar aquí o para llevar
        if: total
        ask:
          A: Is it for here or to go? | ¿Es para tomar aquí o para llevar?
          B: Are you having that here, or is it to go? | ¿Lo va a tomar aquí o se lo pongo para llevar?
          C: Will you be staying, or shall I make it to go? | ¿Se queda un rato o se lo preparo para llevar?
        again: And is that for here or to go? | ¿Y se lo pongo para aquí o para llevar?
        simple: For here or to go? | ¿Para aquí o para llevar?
        hint:
          A: For here, please. | Para tomar aquí, por favor.
          BC: I have some time, so I'll have it here. | Tengo tiempo, así que me lo tomo aquí.
        slot: place
        when:
          - if: new=place
        replies:
          - match: what is the difference, same price, cheaper | (cuál es la/qué) diferencia, mismo precio, cuesta lo mismo, más barato
            if: turn=question
            say: The price is the same either way. | El precio es el mismo.
            stay: true
        pushback:
          if: place=here
          ask: I'm afraid the only free table is reserved for half past. Would you mind taking it with you? | Me temo que la única mesa libre está reservada para y media. ¿Le importaría llevárselo?
          simple: The table is reserved soon. Do you still want to sit? | La mesa está reservada pronto. ¿Quiere sentarse igualmente?
          hint: I'll only be ten minutes, so I'll be gone by then. | Solo serán diez minutos, me habré ido para entonces.
          replies:
            - { if: "new=place, place=to_go", say: "Thank you for understanding. I'll make it {place}. | Gracias por entenderlo. Se lo pongo {place}." }
            - match: <giveWay> | <giveWay>
              say: Thank you for understanding. I'll make it to go. | Gracias por entenderlo. Se lo pongo para llevar.
              set: place=to_go
          otherwise: All right, the table is yours until they arrive. | De acuerdo, la mesa es suya hasta que lleguen.
      - id: price
        title: Ask how much it is | Pregunta cuánto es
        if: total
        ask:
          A: Your order is almost ready. Do you need anything else? | Su pedido está casi listo. ¿Necesita algo más?
          BC: That's all in the register. Anything you'd like to know before you pay? | Ya lo tengo todo apuntado. ¿Quiere saber algo antes de pagar?
        again: Anything else before you pay? | ¿Algo más antes de pagar?
        simple: Do you want to ask me the price? | ¿Quiere preguntarme el precio?
        hint:
          A: How much is it? | ¿Cuánto es?
          BC: How much do I owe you? | ¿Cuánto le debo?
        when:
          - match: <howMuch>, <askBill> | <howMuch>, <askBill>
            unless: how much sugar/milk/caffeine/time/longer | -
        ifNo: { say: "Then there's only the payment left. Just ask me how much it is. | Entonces solo falta pagar. Pregúnteme cuánto es.", wait: true }

  - id: wrong_order
    title: The wrong order | El pedido equivocado
    situation: You asked for tea. Luna brings a coffee. | Pediste un té. Luna te trae un café.
    picture: teacup-without-handle
    about: wrong, mistake, complain+, complaint, cold | equivocado, equivocada, error, queja, quejarme, reclamar, frío
    greeting:
      A: Hello! Here is your coffee. | ¡Hola! Aquí tiene su café.
      B: Sorry for the wait. Here's your coffee, nice and hot. | Perdone la espera. Aquí tiene su café, bien caliente.
      C: Here we are, one coffee, freshly ground. Sorry it took so long. | Aquí lo tiene, un café recién molido. Disculpe la tardanza.
    set: drink=tea
    plan: [complain, eat, bill, pay]
    closing: Thank you, and sorry again about the coffee. | Gracias, y perdone otra vez por lo del café.
    goals:
      - id: complain
        title: Say what is wrong | Di cuál es el problema
        ask:
          A: Is everything okay? | ¿Está todo bien?
          B: Is everything all right with your order? | ¿Está todo bien con su pedido?
          C: You look puzzled. Is something the matter? | Le veo cara de sorpresa. ¿Ocurre algo?
        again: And the coffee, is that what you ordered? | Y el café, ¿es lo que había pedido?
        simple: Did you order coffee or tea? | ¿Pidió café o té?
        hint:
          A: Sorry, I ordered a tea. | Perdone, pedí un té.
          B: Excuse me, I asked for tea, not coffee. | Perdone, había pedido un té, no un café.
          C: I think there's been a mix-up, as I ordered tea. | Creo que ha habido una confusión, yo había pedido un té.
        accepts: [drink]
        when:
          - match: >-
              (ordered/order/asked/ask/wanted/said/expecting) ... tea, for the/that man/woman/lady/gentleman, not ... coffee, not (what i/my order/my drink/mine), (did not/never) order+/ask+, is not [a/my] tea, wrong, mistake, mix/mixed up, someone/somebody else, another table, not for me, where is my/the tea, this/it/that is [a] coffee, smells/looks like coffee
              | (pedí/pedido/pido/pedir/pidí/quería/dije/ordené) ... té, para el/ese/esa señor/señora, no ... café, no es (lo que/mi pedido/mío/lo mío), no es [un/mi] té, no [lo] (pedí/he pedido), equivocar+, equivocado, error, confusión, confundido, otra persona/mesa, no es para mí, dónde está mi té, y mi té, incorrecto, (esto/este/eso/^) es [un] café, té lo que, huele a café
          - { if: new=drink, match: "ordered, asked for, wanted | pedí, pedido, quería, ordené" }
          - if: new=drink, step=complain, drink=tea
        say:
          A: Oh, I'm sorry! {drink}, right away. | ¡Ay, perdón! {drink}, ahora mismo.
          BC: Oh, my mistake, I mixed up the tables. I'll bring you {drink} right away. | Ay, fallo mío, he confundido las mesas. Ahora mismo le traigo {drink}.
        ifNo: { say: "Oh! What is the problem? | ¡Vaya! ¿Cuál es el problema?", wait: true }
        ifYes: { say: "Are you sure? My note says tea for this table. What did you order? | ¿Seguro? En mi nota pone un té para esta mesa. ¿Qué pidió usted?", wait: true }
        pushback:
          ask: That's odd, I have a coffee written down for this table. Are you quite sure? | Qué raro, tengo apuntado un café para esta mesa. ¿Seguro que no se confunde?
          simple: Are you sure it was tea? | ¿Seguro que era un té?
          hint: I'm positive. I never drink coffee, so could you change it? | Segurísimo. Nunca tomo café, ¿me lo podría cambiar?
          replies:
            - match: not sure, maybe, my mistake/fault | no estoy seguro/segura, quizá, quizás, a lo mejor, culpa mía
              if: no new=drink
              unless: you, your, table | usted, mesa
              say: It doesn't matter. I'll bring you a tea. | No importa. Le traigo un té.
              set: drink=tea
            - match: i will keep/take/drink/have (it/the coffee), coffee is fine/okay | me quedo [con] el café, me lo quedo/tomo, déjelo
              say: That's kind of you. I'll only charge you for the tea. | Es muy amable. Le cobraré solo el té.
          otherwise: You're right, I was reading the wrong ticket. My apologies, I'll bring you {drink} at once. | Tiene razón, estaba mirando otra comanda. Mil disculpas, enseguida le traigo {drink}.
      - id: eat
        title: Order something to eat | Pide algo de comer
        if: no payment
        ask:
          A: Would you like something sweet? | ¿Le apetece algo dulce?
          B: Can I bring you something to eat while you wait? | ¿Le traigo algo de comer mientras espera?
          C: Could I interest you in a bite to eat in the meantime? | ¿Le apetecería picar algo mientras tanto?
        again: And would you like something to eat? | ¿Y quiere algo de comer?
        simple: Do you want cake or a sandwich? | ¿Quiere tarta o un bocadillo?
        hint:
          A: Yes, a piece of cake. | Sí, un trozo de tarta.
          BC: I'd like a piece of carrot cake, please. | Me apetece un trozo de tarta de zanahoria.
        slot: food
        when:
          - if: new=food
          - if: step=offerFood, answer=yes
          - { if: step=offerFood, match: <takeOffer> | <takeOffer> }
        replies:
          - { match: "not say no to [<a>] <food>, not mind <a> <food> | no [le] diría que no a [<a>] <food>, no me vendría mal <a> <food>", set: "offer={food}", say: Good choice. | Buena elección., then: offerFood }
          - &suggestFood
            if: answer=unsure, no turn=question
            say: The Spanish omelet is very good today. | Hoy la tortilla está muy buena.
            set: offer=food.omelet
            then: offerFood
        ifYes: { then: whichFood }
        ifNo: No problem, maybe later. | Muy bien, quizá más tarde.
      - id: bill
        title: Ask for the bill | Pide la cuenta
        ask:
          A: Here you are. Do you need anything else? | Aquí tiene. ¿Necesita algo más?
          B: Here you go. Is there anything else I can bring you? | Aquí lo tiene. ¿Le traigo alguna otra cosa?
          C: There you are. My shift ends shortly, so is there anything you need before I go? | Aquí está. Mi turno acaba enseguida, ¿necesita algo antes de que me vaya?
        again: Can I bring you anything else? | ¿Le traigo algo más?
        simple: Do you want to pay now? | ¿Quiere pagar ya?
        hint:
          A: The bill, please. | La cuenta, por favor.
          BC: Could you bring me the bill, please? | ¿Me trae la cuenta, por favor?
        when:
          - match: <askBill>, <howMuch> [is] (it/that/everything/the total/do i owe) | <askBill>, <howMuch> [todo/en total] $
        ifNo: { say: "Very well. Ask me for the bill when you're ready. | Muy bien. Pídame la cuenta cuando quiera.", wait: true }

  - id: lunch_for_three
    title: Lunch for three | Comida para tres
    situation: You bring two friends for lunch. One eats no meat. | Vienes a comer con dos amigos. Una no come carne.
    picture: sandwich
    about: lunch, dinner, restaurant, friends, table, vegetarian, food, meal | almuerzo, comer, comida, cena, cenar, restaurante, amigos, mesa, vegetariano
    greeting:
      A: Good afternoon! Welcome. | ¡Buenas tardes! Bienvenidos.
      B: Good afternoon! The kitchen has just opened. | ¡Buenas tardes! La cocina acaba de abrir.
      C: Good afternoon! You've caught us right in the lunch rush. | ¡Buenas tardes! Nos pillan en plena hora punta.
    plan: [table, vegetarian, lunch, tableDrinks, pay]
    closing: The table is yours for as long as you like. | La mesa es suya todo el tiempo que quieran.
    goals:
      - id: table
        title: Ask for a table for three | Pide una mesa para tres
        ask:
          A: How can I help you? | ¿En qué puedo ayudarle?
          BC: What can I do for you? | ¿Qué puedo hacer por ustedes?
        again: First, let's find you a table. How many of you are there? | Primero les busco una mesa. ¿Cuántos son?
        simple: A table for how many people? | ¿Una mesa para cuántas personas?
        hint:
          A: A table for three, please. | Una mesa para tres, por favor.
          B: Do you have a table for three? | ¿Tienen una mesa para tres?
          C: We haven't booked, but could you find us a table for three? | No hemos reservado, pero ¿tendría una mesa para tres?
        slot: guests
        when:
          - if: new=guests
          - match: <party> | <party>
        say: Of course, I have a table for you. Here is the menu. | Claro, tengo una mesa para ustedes. Aquí tienen la carta.
        replies:
          - match: table, sit, seat, have/eat/for lunch, want to eat | mesa, sentarnos, comer $, almorzar
            say: Of course. For how many people? | Claro. ¿Para cuántas personas?
            wait: true
        pushback:
          ask: Without a reservation it's a forty-minute wait, I'm afraid. Could you come back later? | Sin reserva hay cuarenta minutos de espera, me temo. ¿Podrían volver más tarde?
          simple: We are full. Can you wait? | Está lleno. ¿Pueden esperar?
          hint: We only have an hour. Any corner would do. | Solo tenemos una hora. Nos vale cualquier rincón.
          otherwise: Wait, you're in luck, a table has just come free. Here is the menu. | Esperen, están de suerte, acaba de quedar una mesa libre. Aquí tienen la carta.
      - id: vegetarian
        title: Ask for a dish without meat | Pregunta por un plato sin carne
        if: no goal=lunch
        ask:
          A: Do you have any questions about the food? | ¿Tienen alguna pregunta sobre la comida?
          B: Today's special is roast chicken. Does everyone eat meat? | El plato del día es pollo asado. ¿Todos comen carne?
          C: The chef is pushing the roast chicken today. Any dietary requirements I should know about? | Hoy el cocinero recomienda el pollo asado. ¿Alguna restricción alimentaria que deba saber?
        again: Is there anything that one of you doesn't eat? | ¿Hay algo que alguno de ustedes no coma?
        simple: Do you need a dish without meat? | ¿Necesitan un plato sin carne?
        hint:
          A: Do you have anything without meat? | ¿Tienen algo sin carne?
          BC: My friend is vegetarian. What can she have? | Mi amiga es vegetariana. ¿Qué puede comer?
        when:
          - match: <meatless> | <meatless>
          - match: >-
              (she/he/friend/<name>/one of us) does not [eat] $, ^ no (she/he/my friend/<name>/one of us) does not, (all/everyone/everybody) except, not everyone/all, pescatarian, only eats fish/vegetables
              | (ella/él/amiga/amigo/una/uno/<name>) no $, todos menos/excepto/salvo, no todos, solo come pescado/verdura
            if: step=vegetarian
        replies:
          - match: does not $, (all/everyone/everybody) except, not everyone/all, pescatarian, ^ no (she/he/my friend/<name>/one of us) does not | <word> no $, todos menos/excepto/salvo, no todos
            unless: <meatless>, eat <allergen>, like | <meatless>, gusta
            say: The salad, the soup, the pasta and the omelet have no meat. | La ensalada, la sopa, la pasta y la tortilla no llevan carne.
          - match: except <word>, not like <word> | excepto/menos/salvo <word>, no me/le/nos gusta/gustan <word>
            unless: <meatless> | <meatless>
            say: I'll keep that in mind. If anyone needs a dish without meat, just ask me. | Lo tengo en cuenta. Si alguien necesita un plato sin carne, pregúnteme.
            wait: true
          - { if: "answer=yes/no, wordCount<4", say: &justAsk "If anyone needs a special dish, just ask me. | Si alguien necesita un plato especial, pregúnteme.", wait: true }
          - { match: "we all do $, we eat everything $ | comemos de todo $", say: *justAsk, wait: true }
      - id: lunch
        title: Order food for everyone | Pide comida para todos
        ask:
          A: What would you like to eat? | ¿Qué quieren comer?
          B: What can I get for the three of you? | ¿Qué van a tomar los tres?
          C: Have you all made up your minds? | ¿Ya se han decidido todos?
        again: And what shall I bring you to eat? | ¿Y qué les traigo de comer?
        simple: Salad, soup or chicken? | ¿Ensalada, sopa o pollo?
        hint:
          A: Two sandwiches and a salad, please. | Dos bocadillos y una ensalada, por favor.
          BC: We'll have two chicken sandwiches, and a salad for my friend. | Queremos dos bocadillos de pollo y una ensalada para mi amiga.
        slot: food
        when:
          - if: new=food, food>2
          - if: step=offerFood, answer=yes, food>1
          - if: food
            match: <forEveryone> | <forEveryone>
            unless: still, yet, not know/sure/decided | todavía, aún, no sabe/saben/sabemos
        replies:
          - *suggestFood
          - match: still looking/deciding/choosing, not decided/ready | todavía/aún [lo] estamos, no hemos decidido
            if: no new=food
            say: Of course, take your time. | Claro, no hay prisa.
            stay: true
            wait: true
          - if: new=food, food<3
            unless: <forEveryone> | <forEveryone>
            then:
              ask:
                - And for the others? | ¿Y para los demás?
                - And what else? | ¿Y qué más?
              hint: A soup and a salad, please. | Una sopa y una ensalada, por favor.
              accepts: [food]
          - match: are/am ready, have decided | estamos listos/listas, ya sabemos, hemos decidido
            if: no new=food
            say: Great, tell me. | Estupendo, díganme.
            wait: true
          - { if: "answer=yes, wordCount<5, no new=food", say: "Great, tell me. | Estupendo, díganme.", wait: true }
