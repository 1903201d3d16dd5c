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
