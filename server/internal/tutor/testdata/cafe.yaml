solutions:
  - { mission: cafe.first_order, language: en, turns: [give me one big capuchino, i take it away, no thanks, what do i owe you] }
  - { mission: cafe.first_order, language: en, turns: ["Two teas for here, please. How much is that?"] }
  - { mission: cafe.first_order, language: es, turns: [yo querer un te, grande, me lo llevo, nada mas, cuanto cuesta] }
  - { mission: cafe.wrong_order, language: en, turns: [this is not my drink, i want a muffin, can i pay now] }
  - { mission: cafe.wrong_order, language: es, turns: [yo no quiero cafe quiero te, una tostada con tomate, quiero pagar] }
  - { mission: cafe.lunch_for_three, language: en, turns: [we are three, my friend dont eat meat, one soup one burger and the fish] }
  - { mission: cafe.lunch_for_three, language: es, turns: [somos tres, hay comida vegetariana, una sopa, y dos hamburguesas] }

conversations:
  - name: confirms each drink with its own milk
    mission: cafe.first_order
    turns:
      - { say: a mocha with almond milk and a cortado with oat, expect: [a mocha with almond milk and a cortado with oat milk], goals: [drink] }
  - name: keeps the drink after a detail that precedes it
    mission: cafe.first_order
    turns:
      - { say: a decaf latte, expect: [a decaf latte] }
  - name: splits a quantity between its details
    mission: cafe.first_order
    turns:
      - { say: "Two lattes, one with soy milk and the other decaf, to go", expect: ["a latte with soy milk and a decaf latte, to go"], goals: [drink, place] }
  - name: inflects a Spanish order
    mission: cafe.first_order
    language: es
    turns:
      - { say: dos limonadas pequenas y tres croissants, expect: [dos limonadas pequeñas y tres cruasanes] }
  - name: skips the questions that were answered in advance
    mission: cafe.first_order
    turns:
      - { say: a large tea to go thats all, reject: [medium, for here, to eat] }
  - name: does not ask for sugar after a refusal
    mission: cafe.first_order
    language: es
    words: [el azúcar]
    turns:
      - { say: un capuchino }
      - { say: no azucar gracias, expect: [un capuchino sin azúcar], reject: [con azúcar] }
  - name: replaces a drink after a change of mind
    mission: cafe.first_order
    turns:
      - { say: a mocha please }
      - { say: actually make it a green tea, expect: [a green tea instead] }
      - { say: how much is it, expect: [2 euros], goals: [price] }
  - name: removes a canceled item from the total
    mission: cafe.first_order
    turns:
      - { say: a tea and a croissant }
      - { say: i dont want the croissant, expect: [take off the croissant] }
      - { say: how much is it, expect: [2 euros] }
  - name: orders nothing from a question or a negation
    mission: cafe.first_order
    turns:
      - { say: i dont want coffee, goals: [] }
      - { say: do you have green tea, expect: ["Yes, we do. Would you like a green tea?"], goals: [] }
      - { say: yes please, expect: [green tea], goals: [drink] }
  - name: answers a question in the same turn as an order
    mission: cafe.first_order
    turns:
      - { say: a latte and do you have wifi, expect: [a latte, password, "large?"] }
  - name: resumes in other words after a digression
    mission: cafe.first_order
    turns:
      - { say: where is the toilet, expect: [at the back, "what can I get you to drink?"] }
      - { say: what time do you close, expect: [eight], reject: ["?"] }
  - name: says what is not on the menu
    mission: cafe.first_order
    turns:
      - { say: i want a pizza, expect: [we don't have pizza], goals: [] }
  - name: offers the usual order of an earlier call
    mission: cafe.first_order
    facts: { usual_order: a latte | un café con leche }
    turns:
      - { expect: ["your usual, a latte?"] }
      - { say: yes please, expect: ["A latte, as always"], goals: [drink] }
  - name: apologizes for the wrong order
    mission: cafe.wrong_order
    language: es
    turns:
      - { say: "Perdone, pedí un té verde", expect: ["¡Ay, perdón! Un té verde, ahora mismo. ¿Le apetece algo dulce?"], goals: [complain] }
  - name: pushes back once in band C
    mission: cafe.wrong_order
    level: C1
    turns:
      - { say: i ordered tea, expect: ["Are you quite sure?"], goals: [complain] }
      - { say: yes could you please change it, expect: [My apologies] }
  - name: takes goals out of order and not from a refusal
    mission: cafe.wrong_order
    turns:
      - { say: i dont want the bill yet, goals: [] }
      - { say: can i have a cookie, expect: [a cookie, "is that what you ordered?"], goals: [eat] }
  - name: keeps a word that does not fit for the small talk
    mission: cafe.wrong_order
    words: [washing machine]
    turns:
      - { say: /hint, reject: [washing machine] }
      - { say: /hint, reject: [washing machine] }
      - { say: /hint, reject: [washing machine] }
      - { say: /hint, expect: [washing machine] }
  - name: prompts a fitting word after the answer that is owed
    mission: cafe.first_order
    words: [washing machine, sugar]
    turns:
      - { say: a latte please }
      - { say: do you have wifi, expect: [password, "with sugar or without?"] }
      - { say: with sugar, expect: [a latte with sugar, what size], reject: [word], ticks: [sugar] }
  - name: simplifies a question and then moves on
    mission: cafe.wrong_order
    level: B2
    turns:
      - { say: i dont understand, expect: ["Did you order coffee or tea?", You can say] }
      - { say: i dont understand, expect: [something to eat] }
  - name: awards no goal for a question about a word
    mission: cafe.wrong_order
    language: es
    turns:
      - { say: que significa la cuenta, goals: [] }
      - { say: como se dice tea, goals: [] }
  - name: takes one from a quantity
    mission: cafe.first_order
    language: es
    turns:
      - { say: ponme dos cañas }
      - { say: no espera quita una caña, expect: [entonces una cerveza] }
  - name: reads a general and a specific name as one drink
    mission: cafe.first_order
    turns:
      - { say: one coffee americano no sugar no milk, expect: ["Sure, an americano without sugar or milk."] }
  - name: does not take a complaint as an order
    mission: cafe.lunch_for_three
    turns:
      - { say: a table for three }
      - { say: my friend is vegetarian }
      - { say: my burger is raw, expect: [change it], reject: [a burger] }
  - name: adds an accepted offer to the rest of the turn
    mission: cafe.lunch_for_three
    turns:
      - { say: a table for three }
      - { say: what do you recommend for vegetarians, goals: [vegetarian] }
      - { say: yes for her and two burgers for us, expect: [omelet, two burgers], goals: [lunch] }
  - name: orders nothing from a question about drinks
    mission: cafe.first_order
    turns:
      - { say: "Is a cortado stronger than a latte?", expect: [strongest], goals: [] }
      - { say: can i ask what is in the mocha, expect: [chocolate], goals: [] }
      - { say: is the latte from yesterday, expect: [in the kitchen], goals: [] }
  - name: gives no yes or no to an open question
    mission: cafe.first_order
    turns:
      - { say: what newspapers do you have, reject: [don't have that] }
  - name: confirms a plural without a quantity
    mission: cafe.first_order
    language: es
    turns:
      - { say: puede traerme un te y galletas, expect: [un té y unas galletas] }
  - name: does not take a question about tipping as a tip
    mission: cafe.first_order
    language: es
    turns:
      - { say: en canadá dejamos casi veinte por ciento de propina y aquí, reject: [muy amable] }
  - name: takes a named tea as the complaint
    mission: cafe.wrong_order
    turns:
      - { say: i am sure i asked for an earl grey, expect: [Earl Grey], goals: [complain] }
  - name: does not replace a cake that was declined
    mission: cafe.wrong_order
    turns:
      - { say: i ordered tea }
      - { say: no thanks the cakes are too sweet for me, reject: [change it] }
  - name: does not look for a nearby shop on the menu
    mission: cafe.first_order
    turns:
      - { say: is there a florist near here, expect: [main square], reject: [don't have] }
  - name: asks about meat no more after the order
    mission: cafe.lunch_for_three
    turns:
      - { say: a table for three }
      - { say: a soup a salad and a burger, reject: [meat, doesn't eat] }
  - name: takes a decaf as a drink
    mission: cafe.first_order
    language: es
    turns:
      - { say: póngame un descafeinado, expect: [un descafeinado], goals: [drink] }
  - name: keeps the tea when the learner says that the cup is not tea
    mission: cafe.wrong_order
    turns:
      - { say: this isn't tea, reject: [take off], goals: [complain] }
  - name: does not apply the size of a food to the drink
    mission: cafe.wrong_order
    language: es
    turns:
      - { say: pedí un té }
      - { say: una galleta pequeña, expect: [galleta], reject: [té pequeño] }
  - name: withdraws an order with nuts after a nut allergy
    mission: cafe.first_order
    turns:
      - { say: i want the carrot cake }
      - { say: i am allergic to nuts, expect: [has nuts] }
  - name: does not add the rejected coffee to the order
    mission: cafe.wrong_order
    language: es
    level: B1
    turns:
      - { say: "Perdone, había pedido un té, no un café.", expect: [un té], reject: [y un café] }
  - name: reads an elliptical cake as a dish
    mission: cafe.first_order
    language: es
    turns:
      - { say: quiero una de queso, expect: [tarta de queso] }
