conversations:
  - name: answers a question in statement order after a refusal
    mission: hotel.check_in
    language: es
    turns:
      - { say: no gracias hay piscina, expect: [azotea] }
  - name: reads an unpunctuated "no" before a complaint as an answer
    mission: hotel.room_problem
    language: es
    turns:
      - { say: no la ducha es muy frío, goals: [problem] }
  - name: does not answer a clause that starts with "when"
    turns:
      - { say: when i finish my work i am always happy, reject: [know when] }
  - name: does not give the fee for a question about another price
    mission: doctor.feeling_sick
    turns:
      - { say: how much is the parking garage, reject: [forty euros] }
  - name: adds no deferral to a request that it has granted
    mission: hotel.room_problem
    turns:
      - { say: i need a pillow could you send me an extra one, expect: [a pillow], reject: [manager, can't answer] }
  - name: takes the date of the answer and not that of its reason
    mission: renting.contract
    turns:
      - { say: on the first of march because my lease ends in february, expect: [March], reject: [February] }
  - name: does not take an excluded value
    mission: shop.new_clothes
    language: es
    turns:
      - { say: busco un vestido }
      - { say: cualquier color menos rojo porque mi hermana va de rojo, reject: [en rojo] }
  - name: ends the call after two signs of leaving
    turns:
      - { say: oh my taxi is here it was lovely talking to you, expect: [See you soon] }
  - name: checks one sign of leaving in the middle of a turn
    language: es
    turns:
      - { say: muy bien bueno me voy que pierdo el autobús, expect: [terminar ya la llamada] }
  - name: moves on when a question about a word follows an answer
    turns:
      - { say: "I'm fine. What does umbrella mean?", expect: [paraguas, free time], reject: [How are you] }
  - name: does not end the call for words that complete a goal
    mission: hotel.check_out
    language: es
    turns:
      - { say: me voy, goals: [leave], reject: [Gracias por elegir] }
  - name: ends the call for a goodbye after a negation
    language: es
    turns:
      - { say: no tengo que cenar adiós, expect: [Hasta pronto] }
  - name: answers the question that follows a request to change the subject
    turns:
      - { say: lets change the subject do you like music, expect: [jazz] }
  - name: does not take a greeting for a goodbye
    mission: doctor.feeling_sick
    turns:
      - { say: hello doctor i am very happy to see you, expect: ["?"], reject: [end our call] }
  - name: does not repeat its question after listing the choices
    mission: cafe.wrong_order
    turns:
      - { say: this is not my drink i ordered a tea }
      - { say: what cakes do you have, expect: [carrot cake], reject: [something to eat] }
  - name: takes the first of two values that nothing corrects
    mission: shop.new_clothes
    turns:
      - { say: i need a green shirt with a yellow collar, expect: [green], reject: [yellow] }
  - name: asks before small talk when the learner thanks her after the mission
    mission: cafe.first_order
    turns:
      - { say: a small latte without sugar and a muffin to go }
      - { say: how much is it }
      - { say: by card thank you, expect: [moment to chat] }
  - name: answers a question that is stated as a wish
    mission: interview.offer
    turns:
      - { say: i would need to know whether i can work from home, expect: [two days a week] }
