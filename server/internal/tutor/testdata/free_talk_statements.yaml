conversations:
  - name: reacts to the news after the mood
    turns:
      - { say: fine thanks yesterday i went to a concert, expect: [How was it], reject: [free time] }
  - name: reacts to an everyday event after the mood
    language: es
    turns:
      - { say: bien hoy es mi dia libre, expect: [día libre, vas a hacer] }
  - name: does not take a lack of skill for the mood
    turns:
      - { say: i am not good at math, reject: [what happened] }
  - name: asks about the repair after a breakage
    turns:
      - { say: our fridge stopped working, expect: [fix it] }
  - name: asks about saving after a complaint about cost
    language: es
    turns:
      - { say: aqui todo es muy caro, expect: [precios, gastar menos] }
  - name: asks about the recovery after a past illness
    turns:
      - { say: i was very sick in december, expect: [okay now] }
  - name: does not take a plot for trouble
    turns:
      - { say: in the book the robot is broken, reject: [fix it] }
  - name: asks about a past habit in the imperfect
    language: es
    turns:
      - { say: antes jugaba mucho en la calle, expect: [echas de menos] }
  - name: reads a recent start as a habit
    language: es
    turns:
      - { say: comence a jugar baloncesto, expect: [deporte] }
  - name: asks about the relative that a statement describes
    language: es
    turns:
      - { say: mi abuelo es muy mayor, expect: [tu abuelo], reject: [hermanos] }
  - name: raises the pandemic without a frame
    turns:
      - { say: the lockdown lasted three months here, expect: [pandemic] }
  - name: asks for the cause of a dislike
    language: es
    turns:
      - { say: no me gustan las verduras, expect: [molesta] }
  - name: does not ask about a title when the learner has no favorite
    turns:
      - { say: i love action movies }
      - { say: i dont have a favorite, expect: [no need to choose], reject: [What is it about] }
  - name: asks about no destination when the turn names none
    turns:
      - { say: i like to travel }
      - { say: i had a short trip last sunday, reject: [do there] }
  - name: does not take a place near home for home
    turns:
      - { say: i love dancing salsa, expect: [Where do you dance] }
      - { say: in a school near my home, expect: [improve] }
  - name: reacts to the meaning of a practice sentence
    scenario: my_words
    words: [umbrella, ticket]
    turns:
      - { say: i hate my old umbrella, expect: [Fair enough] }
  - name: does not ask what happened after the learner has told it
    turns:
      - { say: my cat is sick, expect: [how are you doing] }
      - { say: i am very sad, reject: [what happened] }
  - name: does not ask for the reason that a long busy turn gives
    turns:
      - { say: "Pretty hectic. I've just come off a twelve-hour night shift.", expect: [sounds busy], reject: [keeping you] }
  - name: does not read missing someone as a plan
    language: es
    turns:
      - { say: voy a echar de menos a mis antiguos vecinos, reject: [un plan] }
  - name: does not take a misspelled adjective for a name
    turns:
      - { say: i am confusated, reject: [Nice to meet] }
  - name: takes an unknown word after a greeting for a name
    turns:
      - { say: hello i am oksana, expect: [Oksana] }
  - name: asks about a project that the learner mentions
    language: es
    turns:
      - { say: estamos de obras en casa, expect: [la obra] }
  - name: does not read a purchase as an outing
    turns:
      - { say: i bought a new bike, expect: [good buy], reject: [ride] }
  - name: does not presume that the learner knows a praised person
    turns:
      - { say: she is very funny, reject: [together] }
  - name: does not console a learner who has recovered
    turns:
      - { say: my cat is sick }
      - { say: i am fine really, expect: [all right], reject: [one day at a time] }
  - name: stays on movies after a disliked genre
    turns:
      - { say: i dont like horror movies, expect: [favorite movie] }
