conversations:
  - name: replaces a cheerful comment after trouble
    turns:
      - { say: i am fine but my washing machine is broken, reject: [glad] }
  - name: keeps the comment when the trouble is fiction
    turns:
      - { say: i love sad movies, expect: [movie], reject: [sorry, shame] }
  - name: makes no comment on a yes that the learner qualifies
    turns:
      - { say: do you like cooking }
      - { say: yes but i never have the time, reject: [useful skill] }
  - name: leaves a topic that the learner says she misunderstood
    turns:
      - { say: i love writing }
      - { say: no i mean unit tests for the code, reject: [write, writing] }
  - name: skips a question that the learner has already answered
    turns:
      - { say: i love cooking and i always follow a recipe }
      - { say: pasta }
      - { say: my mother, reject: [follow recipes] }
  - name: offers no condolence for a nuisance
    turns:
      - { say: do you like cooking }
      - { say: yes the kitchen is just too crowded, reject: [sorry] }
