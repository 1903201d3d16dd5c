solutions:
  - { mission: hotel.check_in, language: en, turns: [i booked room for two nights, my name is Ana, here you go, where i can have breakfast] }
  - { mission: hotel.check_in, language: es, turns: [necesito un cuarto, me llamo Ana, doble, hasta el domingo, aqui esta, el desayuno esta incluido] }
  - { mission: hotel.room_problem, language: en, turns: [the air conditioner no work, "214", give me other room, some soap and a pillow] }
  - { mission: hotel.room_problem, language: es, turns: [no sirve la regadera, la 305, quiero cambiar de cuarto, una cobija por favor] }
  - { mission: hotel.check_out, language: en, turns: [we are leaving, room 12, it was lovely, i never drank anything, cash, please order a cab] }
  - { mission: hotel.check_out, language: es, turns: [quiero hacer el check out, la 12, muy bien, yo no tome nada, con tarjeta, me puede llamar un taxi] }

conversations:
  - name: skips the details that came with the reservation
    mission: hotel.check_in
    turns:
      - { say: i booked a double room for two nights under garcia, expect: [a double room for 2 nights, passport], goals: [arrive, nights] }
  - name: answers a question about the last answer
    mission: hotel.check_in
    turns:
      - { say: is there a pool, expect: [roof] }
      - { say: what time does it open, expect: [nine in the morning] }
  - name: names the broken fixture
    mission: hotel.room_problem
    language: es
    turns:
      - { say: no funciona el aire, expect: [del aire acondicionado], goals: [problem] }
  - name: takes the destination and time from a taxi request
    mission: hotel.check_out
    language: es
    turns:
      - { say: me puede llamar un taxi al aeropuerto a las once, expect: [al aeropuerto a las 11], goals: [taxi] }
  - name: plays the hotel for a check-in after a flight
    custom: checking in at a hotel after a long flight
    turns:
      - { say: i have a reservation, goals: [arrive] }
  - name: tells the smell of smoke from a fire
    mission: hotel.room_problem
    turns:
      - { say: there is a smell of smoke in my room, reject: [emergency], goals: [problem] }
  - name: offers no other room before it knows the problem
    mission: hotel.room_problem
    turns:
      - { say: the thing in the wall is funny }
      - { say: its the thing }
      - { say: room 305, reject: [take all day, change it] }
      - { say: the shower is cold, expect: [take all day] }
  - name: accepts a passport that was in a bag
    mission: hotel.check_in
    turns:
      - { say: i have a reservation }
      - { say: my name is anna }
      - { say: two nights }
      - { say: yes wait it is in my bag here you are, expect: [in order] }
  - name: does not book the taxi for the time of the flight
    mission: hotel.check_out
    turns:
      - { say: i want to check out }
      - { say: i need a taxi my flight is at one, expect: [taxi], reject: [at 1] }
  - name: offers no room service after checkout
    mission: hotel.check_out
    turns:
      - { say: i want to check out }
      - { say: can i have some water, reject: [room service] }
  - name: takes a qualified yes as a complaint
    mission: hotel.check_out
    turns:
      - { say: i want to check out }
      - { say: room 12 }
      - { say: yes although the air conditioning had a mind of its own, expect: [wasn't perfect] }
  - name: grants a discount that is demanded in a statement
    mission: hotel.room_problem
    language: es
    turns:
      - { say: creo que deberían hacerme algún descuento, expect: [veinte por ciento] }
  - name: does not take a request to leave luggage as a checkout
    mission: hotel.check_out
    turns:
      - { say: can i leave my bags here, expect: [keep your luggage], goals: [] }
  - name: gives the fare with a taxi order
    mission: hotel.check_out
    language: es
    turns:
      - { say: podría pedirme un taxi cuánto suele costar hasta el aeropuerto, expect: [taxi, euros] }
  - name: follows up on the recommended restaurant
    mission: hotel.check_in
    language: en
    level: B1
    turns:
      - { say: "Where can we eat?", expect: [Casa Carmen] }
      - { say: "Is it expensive?", expect: [twenty euros] }
      - { say: "I don't like fish.", expect: [Italian] }
  - name: does not recommend sights for another object
    mission: hotel.check_in
    language: en
    turns:
      - { say: can you recommend a hairdresser, reject: [cathedral, movie] }
  - name: does not treat a cause as thanks
    mission: hotel.room_problem
    language: en
    turns:
      - { say: i barely slept thanks to the racket outside, reject: [pass that on] }
  - name: grants a discount requested in a statement
    mission: hotel.room_problem
    language: es
    level: B1
    turns:
      - { say: la ducha no funciona }
      - { say: me parece justo un descuento, expect: [veinte por ciento] }
