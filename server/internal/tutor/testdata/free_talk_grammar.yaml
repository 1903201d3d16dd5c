conversations:
  - name: explains ser and estar when the question quotes the prompted word
    scenario: my_words
    language: es
    words: [orgulloso]
    turns:
      - { say: "¿Se dice estoy orgulloso o soy orgulloso?", expect: [sentimientos] }
  - name: explains ser and estar without the word for difference
    language: es
    turns:
      - { say: "¿Orgulloso va con ser o con estar?", expect: [sentimientos] }
  - name: explains a tense and asks for an example
    turns:
      - { say: when do i use the present perfect, expect: [links the past, in a sentence] }
      - { say: i have finished the report, expect: [with practice] }
  - name: explains a pair of words
    turns:
      - { say: what is the difference between since and for, expect: [starting point] }
  - name: defers an unknown usage question
    turns:
      - { say: "Should I say different from or different than?", expect: [something wrong] }
  - name: explains a pair of words that a statement names
    language: es
    turns:
      - { say: no entiendo la diferencia entre por y para, expect: [la causa] }
  - name: gives the past of an irregular verb
    turns:
      - { say: "What is the past tense of teach?", expect: [taught] }
  - name: accepts a question as the requested example
    turns:
      - { say: what is the difference between borrow and lend }
      - { say: "Can you lend me a pen?", expect: [good practice] }
