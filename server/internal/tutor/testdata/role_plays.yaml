conversations:
  - name: resumes after a question
    custom: buying fruit at the market
    turns:
      - { say: how much the oranges, expect: [two euros, what can I get you] }
      - { say: two kilo, expect: [Here you are] }
  - name: answers with the facts of its own role play
    custom: abrir una cuenta en el banco
    turns:
      - { say: i want to open an account is there a fee, expect: [few minutes, three euros a month] }
  - name: skips a question that was answered in advance
    custom: my car broke down and I'm at the mechanic
    language: es
    turns:
      - { say: no arranca desde ayer, expect: [batería, luz de aviso] }
  - name: continues with its own small talk after the plan
    custom: talking to a taxi driver
    turns:
      - { say: to the station please }
      - { say: yes please }
      - { say: yes it is }
      - { say: at the main door }
      - { say: cash and the rest is a tip, expect: [very kind, ride back] }
  - name: gives a dietary exception priority over "everything"
    custom: meeting my girlfriend's mom
    turns:
      - { say: yes it was easy }
      - { say: at university }
      - { say: in a hospital }
      - { say: i eat everything except shellfish, expect: [off your plate] }
  - name: skips the booking details of the first turn
    custom: call a restaurant to book a table
    turns:
      - { say: a table for four on friday at eight, expect: [terrace] }
  - name: names the emergency services for an alarming symptom
    custom: at the pharmacy
    turns:
      - { say: i have chest pain, expect: [emergency services] }
  - name: uses a manager's fallback for a request
    custom: ask my boss for a day off
    turns:
      - { say: i would like to take friday off, reject: [Which day] }
      - { say: can i take monday too, expect: [arrange] }
  - name: reacts to a complaint after praise
    custom: at the hairdresser
    language: en
    level: B1
    turns:
      - { say: "A haircut, please." }
      - { say: "Ten centimeters." }
      - { say: "Yes, please." }
      - { say: "It's lovely, but the fringe is uneven.", expect: [even it out], reject: [so glad] }
  - name: omits a step's comment when the turn is no answer
    custom: at the post office
    language: en
    level: B1
    turns:
      - { say: "A package." }
      - { say: "It's fragile.", expect: [red label], reject: [full address] }
  - name: does not ask an age that the learner gave
    custom: I take my dog to the vet
    language: en
    turns:
      - { say: he is thirteen and he does not eat, reject: [How old] }
  - name: answers about a trainer without the facility list
    custom: I want to join a gym
    language: en
    turns:
      - { say: can i have a trainer, expect: [makes a plan], reject: [sauna] }
