conversations:
  - name: recommends something for a request without the word recommend
    turns:
      - { say: which sport should i try, expect: [swimming] }
  - name: recommends a book for an imperative
    language: es
    turns:
      - { say: recomiéndame una novela, expect: [Matilda] }
  - name: recommends within the current topic when the request names nothing
    turns:
      - { say: i love reading books }
      - { say: "What do you recommend?", expect: [Matilda] }
  - name: names a sight of the requested city
    turns:
      - { say: "What should I see in Madrid?", expect: [Prado] }
  - name: names a sight of the country that the learner plans to visit
    language: es
    turns:
      - { say: quiero viajar a colombia }
      - { say: "¿Qué ciudad me recomiendas?", expect: [Cartagena], reject: [Granada] }
  - name: teaches a word on request
    turns:
      - { say: teach me a new word, expect: [It means, in a sentence] }
  - name: tells a joke for an imperative
    language: es
    turns:
      - { say: cuéntame algo gracioso, expect: [problemas] }
  - name: does not read a return to a subject as word practice
    turns:
      - { say: "Could we go back to my problem?", reject: [new sentence] }
  - name: does not ask for the plan that the learner wants judged
    turns:
      - { say: "I want to sell my old car. Is it a good idea?", expect: [How do you see it], reject: [like to do] }
