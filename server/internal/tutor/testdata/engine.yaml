# Behaviour that does not depend on one scene.
conversations:
  - name: sympathizes before the next lesson
    scenario: my_words
    language: es
    words: [la madre, el agua]
    turns:
      - { say: mi madre es muerta, expect: [siento], reject: [agua, palabra], ticks: [la madre] }
  - name: sympathizes in a mission and keeps its step
    mission: cafe.first_order
    turns:
      - { say: i got laid off last week, expect: [sorry], goals: [] }
      - { say: tea, goals: [drink] }
  - name: follows a requested topic in a lesson
    scenario: my_words
    words: [water, bill]
    turns:
      - { say: "Can we talk about football?", expect: [football], reject: [bill] }
  - name: drops the word list for the rest of the call
    scenario: my_words
    words: [water, washing machine]
    turns:
      - { say: can we drop the word list and just talk, expect: [just talk], reject: [washing machine] }
      - { say: /hint, reject: [washing machine] }
      - { say: /hint, reject: [washing machine] }
      - { say: /hint, reject: [washing machine] }
  - name: teaches each word and then chats
    scenario: my_words
    words: [water, washing machine]
    turns:
      - { expect: ['"water"', For example] }
      - { say: i drink water every morning, expect: [washing machine], ticks: [water] }
      - { say: the washing machine is old, expect: [all your words] }
  - name: does not answer a practice sentence as a question
    scenario: my_words
    words: [kerfuffle]
    turns:
      - { say: "Who started the kerfuffle?", expect: [useful question], ticks: [kerfuffle] }
  - name: asks again after nonsense
    mission: cafe.first_order
    turns:
      - { say: asdf qwer zxcv, expect: [didn't understand, to drink] }
  - name: encourages the target language
    mission: cafe.first_order
    language: es
    turns:
      - { say: i would like something warm please, expect: [en español], goals: [] }
  - name: checks a goodbye that is a suggested word
    words: [goodbye]
    turns:
      - { say: goodbye, expect: [end our call] }
      - { say: "no", expect: [keep going] }
  - name: reacts to the rest of a turn that says goodbye
    mission: cafe.wrong_order
    turns:
      - { say: keep the change bye, expect: [very kind, Have a lovely day] }
  - name: answers a question that she also asks
    mission: cafe.first_order
    turns:
      - { say: what is your favorite juice, expect: [orange] }
  - name: says that a custom scenario has no match
    custom: negotiating a treaty with the elves
    turns:
      - { expect: [can't play that] }
  - name: skips a date that precedes its negator
    mission: meeting.plans
    language: es
    turns:
      - { say: podemos ir al cine }
      - { say: "el sabado no puedo, mejor el domingo", expect: [domingo], reject: [sábado] }
  - name: skips an English date that precedes its negator
    mission: meeting.plans
    turns:
      - { say: we can go to the cinema }
      - { say: friday is not good but sunday is fine, expect: [Sunday], reject: [Friday] }
  - name: orders nothing from a negative command
    mission: cafe.first_order
    language: es
    turns:
      - { say: no me ponga cafe, goals: [] }
  - name: does not read a relative clause as a question
    turns:
      - { say: "i live with my cousins, who are very noisy", reject: [don't know who] }
  - name: does not read a concession as a question
    mission: shop.gift
    language: es
    turns:
      - { say: para mi madre }
      - { say: le gusta leer }
      - { say: veinte euros pero puedo gastar mas, reject: [encargada] }
  - name: answers a price question without inversion
    mission: directions.train_ticket
    turns:
      - { say: i need go to manchester how much it cost, expect: [euros] }
  - name: stays with a loss
    turns:
      - { say: i lost my keys, expect: [asked anyone for help] }
      - { say: i dont know what to do, expect: [stressful] }
  - name: checks a leave-taking that a reason follows
    mission: renting.repair
    language: es
    turns:
      - { say: "tengo que colgar, estoy en el trabajo", expect: [terminar], reject: [cuadros] }
  - name: keeps the role until asked whether she is an AI
    mission: airport.check_in
    turns:
      - { say: do you like wine, expect: [another day], reject: [can't drink] }
      - { say: are you a robot, expect: [not a person] }
  - name: gives the hint after a missed goal, and no small talk after the second miss
    mission: renting.repair
    turns:
      - { say: the thing went purple, expect: [You can say] }
      - { say: it went purple twice, expect: [anything else] }
  - name: does not read an unrelated negation as a no
    mission: airport.check_in
    turns:
      - { say: to paris }
      - { say: here you are, expect: [suitcase] }
      - { say: i dont have a cousin, expect: [I see.] }
  - name: reads a negated word of the scene as a no
    mission: airport.check_in
    language: es
    turns:
      - { say: a paris }
      - { say: aqui tiene, expect: [maleta] }
      - { say: no tengo equipaje, reject: [Ya veo] }
  - name: prompts no function word or request for help in free talk
    language: es
    words: [no entiendo, de, chao, viajar]
    turns:
      - { say: bien }
      - { say: leer }
      - { say: novelas, expect: [viajar], reject: [no entiendo] }
  - name: answers a subject that the learner says was left open
    mission: renting.contract
    language: es
    turns:
      - { say: si pero no entiendo lo de la fianza, expect: [fianza] }
  - name: does not take a story about a relative for the answer
    language: es
    custom: hablar de comida
    turns:
      - { say: mi hermana se mudo a canada el año pasado con su novio, expect: [qué pasó después] }
  - name: stays on the subject after a request for advice
    turns:
      - { say: what should i do, expect: [What would you like to do] }
  - name: answers a question whose subject comes first
    mission: renting.viewing
    turns:
      - { say: the garbage where i put, expect: [bins] }
  - name: answers about the noun phrase before a short question
    mission: renting.contract
    language: es
    turns:
      - { say: la fianza cuanto es, expect: [fianza] }
  - name: does not take a relative clause for a question
    turns:
      - { say: the city where i live is big, reject: [don't know] }
  - name: answers a question that follows an answer without a pause
    mission: hotel.check_out
    language: es
    turns:
      - { say: doscientos cinco puedo dejar la maleta aqui, expect: [guardamos] }
  - name: does not take a statement without a subject for a question
    turns:
      - { say: is near to my house, reject: [don't know] }
  - name: gives the step's default reply to a short unknown answer
    custom: talk about cooking
    turns:
      - { say: plov, expect: [I wish I could try it] }
  - name: asks for more instead of giving the default reply to an off-topic turn
    custom: talk about cooking
    turns:
      - { say: everyone should be quiet for an hour a day, expect: [tell me more], reject: [try it] }
  - name: asks for more after news that has no follow-up
    custom: hablar de cocinar
    language: es
    turns:
      - { say: nos casamos en junio, expect: [boda, un poco más] }
  - name: reads the words after a repair as affirmed
    mission: renting.repair
    language: es
    turns:
      - { say: no digo que la ventana esta rota, expect: [problema con la ventana] }
  - name: ends a negation at "until"
    mission: renting.contract
    turns:
      - { say: i cant move until march, expect: [March] }
  - name: reacts once to a new topic with "and you"
    custom: talk about cooking
    turns:
      - { say: i like watching series and you, expect: [I love a good series], reject: [great way to relax] }
  - name: explains a compound of her question
    mission: directions.train_ticket
    turns:
      - { say: to manchester }
      - { say: tomorrow }
      - { say: what is round trip, expect: [ida y vuelta] }
  - name: apologizes once in a turn
    mission: hotel.room_problem
    turns:
      - { say: the street is noisy and something is broken, expect: [technician, couldn't rest], reject: [noisy. I'm sorry about that] }
  - name: does not ask a university student whether they study
    language: es
    turns:
      - { say: bien }
      - { say: estoy en segundo de la universidad, reject: [Estás estudiando] }
