solutions:
  - { mission: directions.find_the_way, language: en, turns: [how i can go to the train station, straight and then right, can i walk] }
  - { mission: directions.find_the_way, language: es, turns: [busco una farmacia, derecho y a la izquierda, cuantas cuadras son] }
  - { mission: directions.train_ticket, language: en, turns: [one way to madrid for tomorrow, window, when is the next train] }
  - { mission: directions.train_ticket, language: es, turns: [un boleto para valencia, el viernes, solo ida, pasillo, cual es el anden] }
  - { mission: directions.wrong_bus, language: en, turns: [where am i, what bus goes there, i have to pay again] }
  - { mission: directions.wrong_bus, language: es, turns: [no se donde estoy, como puedo llegar, me sirve este boleto] }

conversations:
  - name: corrects a wrong turn before it completes the goal
    mission: directions.find_the_way
    turns:
      - { say: where is the museum, expect: [left at the bank], goals: [way] }
      - { say: go straight and turn right, expect: [Almost] }
      - { say: ok left at the bank, expect: ["Exactly, left at the bank"], goals: [confirm] }
  - name: keeps the outward day when the return day follows
    mission: directions.train_ticket
    turns:
      - { say: a round trip to seville for tomorrow, expect: [coming back], goals: [ticket, trip] }
      - { say: on sunday, expect: [your return on Sunday] }
  - name: does not read "thanks a lot" as yes
    mission: directions.wrong_bus
    turns:
      - { say: thanks a lot, reject: [what happened] }
  - name: gives a route to an unlisted place
    mission: directions.find_the_way
    turns:
      - { say: could you help me im looking for green street, expect: [traffic light], goals: [way] }
  - name: gives no walking route to a destination by train
    mission: directions.train_ticket
    language: es
    turns:
      - { say: quiero ir a la playa un billete a valencia, expect: [valencia], reject: [siga recto] }
  - name: knows where her own bus goes
    mission: directions.wrong_bus
    turns:
      - { say: did we already pass the cathedral, expect: [nine], reject: [not sure] }
  - name: suggests a destination at the ticket office
    mission: directions.train_ticket
    language: es
    turns:
      - { say: no sé adónde ir qué me recomienda, expect: [sevilla], reject: [catedral] }
  - name: distinguishes the last bus from the next one
    mission: directions.wrong_bus
    turns:
      - { say: what time is the last bus in the evening, expect: [half past eleven] }
  - name: changes a date instead of stating the policy
    mission: directions.train_ticket
    language: es
    level: B1
    turns:
      - { say: "Un billete de ida y vuelta a Toledo para el sábado." }
      - { say: "El domingo." }
      - { say: "Quiero cambiar la vuelta al lunes.", expect: [Vuelve el lunes] }
      - { say: "¿Cuánto es en total?", expect: [30 euros] }
  - name: does not read the bus stop as a destination
    mission: directions.wrong_bus
    language: en
    level: B1
    turns:
      - { say: "I took the wrong bus." }
      - { say: "Where is the bus stop?", expect: [next to the kiosk], reject: [sixth stop] }
  - name: does not sell a bus ticket for another purchase
    mission: directions.find_the_way
    language: es
    turns:
      - { say: dónde puedo comprar un cargador, reject: [billete] }
