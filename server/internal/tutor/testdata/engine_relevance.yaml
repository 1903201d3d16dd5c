conversations:
  - name: says a goal's reminder once
    mission: hotel.check_out
    level: B2
    turns:
      - { say: i'm leaving today room 412 }
      - { say: yes }
      - { say: i never touched the minibar }
      - { say: by card }
      - { say: no my colleague is picking me up, expect: [taxi] }
      - { say: no thanks, reject: [taxi] }
  - name: reacts once to a slot and completes a goal with an implicit question
    mission: airport.lost_luggage
    level: B1
    turns:
      - { say: my suitcase didnt come }
      - { say: from istanbul }
      - { say: its big and green with a sticker, expect: [large green], reject: [A large suitcase] }
      - { say: clothes and my medicine }
      - { say: at my cousin house }
      - { say: when it will arrive, expect: [tomorrow] }
      - { say: my cousin works in the morning but i am there, reject: [You can say] }
  - name: rules out a date that a reason follows
    mission: meeting.plans
    language: es
    turns:
      - { say: me gusta bailar }
      - { say: no aprendo con videos }
      - { say: podemos ir al cine }
      - { say: el sabado no puedo trabajo, reject: [el sábado estoy libre] }
      - { say: no el sabado no el domingo, expect: [domingo] }
  - name: takes the value after a self-correction
    mission: directions.train_ticket
    turns:
      - { say: to manchester }
      - { say: sunday no wait monday, expect: [Monday], reject: [Sunday] }
  - name: ignores a topic word that has an unrelated object
    scenario: free_talk
    level: B2
    turns:
      - { say: not bad i spent the morning painting my garage, reject: [in art] }
  - name: reads a subjunctive request as a statement
    mission: renting.repair
    language: es
    level: C1
    turns:
      - { say: hay una gotera en el techo del baño }
      - { say: desde el martes }
      - { say: que mande a un fontanero cuanto antes, reject: [ese dato] }
  - name: ignores a scene keyword in a story
    mission: hotel.check_in
    turns:
      - { say: my brother works in a gym, reject: [The gym, floor] }
  - name: opens only one sentence with a consent
    mission: hotel.check_out
    turns:
      - { say: i want to check out and can i leave my bags here, expect: [We can keep], reject: ["Of course, we"] }
  - name: substitutes the named item and keeps the others
    mission: cafe.first_order
    language: es
    turns:
      - { say: un cortado y un zumo de naranja }
      - { say: mejor cambia el cortado por un te verde, expect: [té verde], reject: [cortado] }
  - name: gives an unrelated noun phrase no default reply
    scenario: free_talk
    turns:
      - { say: lets talk about food }
      - { say: a blue door, reject: [that dish] }
      - { say: the window, reject: [a dish like that] }
  - name: sympathizes with an illness whose subject is a pronoun
    scenario: free_talk
    turns:
      - { say: i love football }
      - { say: with my father but he is in hospital now, expect: [sorry] }
  - name: sympathizes with an illness whose subject is omitted
    scenario: free_talk
    language: es
    turns:
      - { say: tengo un perro }
      - { say: se llama rocky y esta enfermo, expect: [lo siento] }
  - name: takes no topic from a word that another noun changes
    language: es
    turns:
      - { say: estoy escribiendo la tesis, reject: [ordenar las ideas] }
