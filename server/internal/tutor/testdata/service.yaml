conversations:
  - name: answers a personal question in her role
    mission: cafe.first_order
    turns:
      - { say: do you have kids, expect: [daughter], reject: [students] }
  - name: knows how long she has done her job
    mission: directions.wrong_bus
    language: es
    turns:
      - { say: usted lleva mucho tiempo trabajando de conductora, expect: [cinco años] }
  - name: accepts a compliment
    mission: directions.find_the_way
    language: es
    turns:
      - { say: habla usted muy claro, expect: [gracias] }
  - name: does a favor that names a keyword of the scene
    mission: cafe.first_order
    turns:
      - { say: could you watch my bag for a second, expect: [keep an eye], reject: [bring that] }
  - name: invites the question after a bare yes
    mission: airport.check_in
    turns:
      - { say: to rome }
      - { say: here you are }
      - { say: no bags }
      - { say: window }
      - { say: yes please, expect: [tell me] }
  - name: does not invite a question that follows the yes
    mission: airport.check_in
    language: es
    turns:
      - { say: a roma }
      - { say: aquí tiene }
      - { say: no llevo maletas }
      - { say: ventanilla }
      - { say: sí reparten mantas durante el trayecto, reject: [dígame] }
  - name: only answers a goal question that follows a yes
    mission: shop.new_clothes
    language: es
    turns:
      - { say: una bufanda }
      - { say: puedo probarla }
      - { say: sí }
      - { say: "Sí. ¿Cuánto cuesta?", expect: [20 euros], reject: [dígame, se lo miro] }
  - name: does not treat a question about her life as a question about stock
    mission: shop.new_clothes
    turns:
      - { say: have you ever been to japan, expect: [not yet], reject: [we have that] }
  - name: completes the taxi goal after would you mind
    mission: hotel.check_out
    turns:
      - { say: i would like to check out of 412, reject: [room number] }
      - { say: would you mind calling me a cab to the airport, expect: [call you a taxi] }
  - name: does not treat a question about a nearby shop as a question about stock
    mission: shop.gift
    turns:
      - { say: is there a bakery near here, reject: [we have that] }
  - name: does not treat the guest's own room as a request for a room
    mission: hotel.check_out
    turns:
      - { say: i want to check out of room 305 }
      - { say: can i go up to the room for my charger, expect: [Here is the key], reject: [rooms available] }
  - name: accepts an instruction that no rule knows
    mission: hotel.check_in
    language: en
    level: B1
    turns:
      - { say: "Make sure nobody disturbs us.", expect: [take care of it] }
