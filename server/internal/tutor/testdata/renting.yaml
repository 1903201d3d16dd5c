solutions:
  - { mission: renting.viewing, language: en, turns: [something quiet near the metro, just me, does it have a balcony, "no", what is the price] }
  - { mission: renting.viewing, language: es, turns: [un departamento con dos recamaras, con mi novio, hay estacionamiento, "no", cuanto cuesta la renta] }
  - { mission: renting.contract, language: en, turns: [the first of march, two years, "yes", are the bills included, can i have a dog] }
  - { mission: renting.contract, language: es, turns: [el lunes, seis meses, si, tengo que pagar deposito, puedo tener un gato] }
  - { mission: renting.repair, language: en, turns: [there is no hot water since monday, i need a plumber, "no", friday morning] }
  - { mission: renting.repair, language: es, turns: [la ventana esta rota, desde ayer, puede arreglarla, el jueves por la tarde] }
conversations:
  - name: remembers a volunteered household and pet
    mission: renting.viewing
    language: en
    turns:
      - { say: i need two bedrooms for my wife and me and we have a dog, reject: [Who will live], goals: [needs] }
      - { say: is there an elevator, expect: [elevator], reject: [pets], goals: [details] }
  - name: treats a gas leak as an emergency
    mission: renting.repair
    language: es
    turns:
      - { say: huele a gas en la cocina, expect: [emergencias], reject: ["?"], goals: [problem] }
  - name: answers a question that has the word order of a statement
    mission: renting.viewing
    language: es
    turns:
      - { say: dos habitaciones para mi novia y yo, goals: [needs] }
      - { say: los vecinos son ruidosos, expect: [tranquilo], goals: [details] }
      - { say: el precio incluye la luz, expect: [aparte] }
  - name: drops an optional question after three digressions
    mission: renting.viewing
    language: en
    turns:
      - { say: two bedrooms for my wife and me, goals: [needs] }
      - { say: is it furnished, expect: [pets], goals: [details] }
      - { say: is there an elevator, expect: [dog or a cat] }
      - { say: is there a garage, reject: ["?"] }
      - { say: is there a balcony, expect: [price], reject: [pets] }
  - name: keeps the tenant away from a leaking appliance
    mission: renting.repair
    language: en
    turns:
      - { say: the washing machine is leaking since yesterday, expect: [Don't touch], reject: [off and on, error], goals: [problem] }
      - { say: can i unplug it, expect: [don't use or touch] }
  - name: warns about water near a socket
    mission: renting.repair
    language: es
    turns:
      - { say: hay una fuga al lado del enchufe, expect: [descarga], goals: [problem] }
  - name: repeats only the agreed part of the visit
    mission: renting.repair
    language: en
    turns:
      - { say: the window is broken since yesterday, goals: [problem] }
      - { say: can you send someone today, expect: [What time], goals: [fix, visit] }
      - { say: what time will they come, expect: [today], reject: [agreed] }
  - name: changes the visit at a later step
    mission: renting.repair
    language: es
    turns:
      - { say: la ventana está rota desde ayer, goals: [problem] }
      - { say: puede mandar a alguien, goals: [fix] }
      - { say: el jueves a las diez, goals: [visit] }
      - { say: "no", expect: [técnico], reject: [favorita, plantas] }
      - { say: mejor el viernes, expect: [el viernes] }
      - { say: a qué hora vendrá, expect: [el viernes a las 10] }
  - name: does not tell a visitor to air a damp room
    mission: renting.viewing
    language: es
    turns:
      - { say: esa mancha del techo es humedad, expect: [antes de que entre], reject: [ventile] }
  - name: corrects the moving date at a later step
    mission: renting.contract
    language: en
    turns:
      - { say: in february, goals: [moveIn] }
      - { say: "No, sorry, I said March, not February.", expect: [March] }
  - name: treats a headache near a faulty boiler as an emergency
    mission: renting.repair
    language: en
    turns:
      - { say: the boiler makes a strange noise and i have a headache, expect: [emergency services], goals: [problem] }
      - { say: can i turn on the light, expect: [Stay outside] }
  - name: keeps the rent of an accepted counteroffer
    mission: renting.viewing
    language: en
    level: C1
    turns:
      - { say: how much is the rent, goals: [rent] }
      - { say: "Would you take 950?", expect: [950 euros is fair] }
      - { say: how much is the rent, expect: [we agreed on 950] }
  - name: answers "how big" about the deposit without the floor area
    mission: renting.contract
    language: en
    turns:
      - { say: how big is the deposit, expect: [one month], reject: [square], goals: [deposit] }
  - name: accepts the deposit that the learner offers
    mission: renting.contract
    language: en
    level: C1
    turns:
      - { say: "How much is the deposit?" }
      - { say: "That is steep. Would you settle for two?", expect: [Two months is fair], reject: [One month] }
  - name: reacts to a condition and to a notice
    mission: renting.contract
    language: en
    level: B1
    turns:
      - { say: "I want two years, provided there is a break clause.", expect: [add a clause] }
      - { say: "My lawyer should see it first.", expect: [Take a copy] }
  - name: answers a request about a room with permission
    mission: renting.contract
    language: en
    level: B1
    turns:
      - { say: "Would you mind if I repainted the bedroom?", expect: [You can paint], reject: [two bedrooms] }
  - name: needs a fault to complete the problem goal
    mission: renting.repair
    language: es
    level: B1
    turns:
      - { say: "Mi primo llega mañana de viaje.", reject: [Habrá que mirarlo] }
      - { say: "Se ha soltado una baldosa del pasillo.", goals: [problem] }
  - name: separates parking from a park
    mission: renting.viewing
    language: en
    turns:
      - { say: is there anywhere to park, expect: [garage] }
  - name: reads podría as a request for permission
    mission: renting.contract
    language: es
    turns:
      - { say: podría pintar el dormitorio de azul, expect: [Puede pintar] }
  - name: accepts a conditional offer of a two-month deposit
    mission: renting.contract
    language: en
    level: C1
    turns:
      - { say: the first of march }
      - { say: how much is the deposit }
      - { say: would you settle for two if i provide references, expect: [Two months], reject: [One month] }
  - name: does not treat a postponed signature as a signature
    mission: renting.contract
    language: en
    turns:
      - { say: i will sign it tomorrow, reject: [Here is a pen] }
  - name: answers an ambiguous energy question for heating and stove
    mission: renting.viewing
    language: en
    turns:
      - { say: is it gas or electric, expect: [heating, stove] }
