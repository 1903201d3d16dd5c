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
