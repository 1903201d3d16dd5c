conversations:
  - name: explains the movie that she recommended
    turns:
      - { say: can you recommend a thriller, expect: [Vertigo] }
      - { say: what is it about, expect: [fears heights] }
      - { say: who directed it, expect: [Alfred Hitchcock] }
      - { say: why do you like it, expect: [nothing is what it seems] }
  - name: explains her favorite writer
    language: es
    turns:
      - { say: cuál es tu escritor favorito }
      - { say: quién es, expect: [escritora inglesa] }
      - { say: por qué te gusta, expect: [sus finales] }
  - name: locates the place that she named
    turns:
      - { say: where would you like to travel }
      - { say: where is that, expect: [next to the mountains] }
  - name: describes the dish that she recommended
    turns:
      - { say: what should i eat in peru }
      - { say: what is that, expect: [raw fish] }
  - name: explains her fact
    turns:
      - { say: tell me a fun fact }
      - { say: why, expect: [gills] }
  - name: does not ask for a guess after a question for information
    turns:
      - { say: "How does a fridge work?", reject: [What do you think] }
  - name: accepts a decision
    turns:
      - { say: "What should I do?" }
      - { say: i think i will apply, expect: [works out] }
  - name: sympathizes with the illness of a person named by a pronoun
    turns:
      - { say: he had a stroke and my mum is worn out, expect: [sorry] }
  - name: reads a considered trip as a plan
    language: es
    turns:
      - { say: Viajes. Estoy pensando en irme a Islandia., reject: [impresionó] }
