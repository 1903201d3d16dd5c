conversations:
  - name: replaces a cheerful comment that contains "serious" after trouble
    turns:
      - { say: i love running }
      - { say: about ten kilometers and my knee hurts, expect: [sorry], reject: [serious] }
  - name: does not read the verb "train" as transport
    turns:
      - { say: its going good i started to train for a half marathon, expect: [Running] }
  - name: does not read a thesis as a writing hobby
    language: es
    turns:
      - { say: estoy escribiendo la tesis, reject: [ordenar las ideas] }
  - name: does not read a place where a book was read as a trip
    language: es
    turns:
      - { say: me gusta leer }
      - { say: lo leí recién llegada a barcelona, reject: [de allí, viaje] }
  - name: suggests a dessert
    language: es
    turns:
      - { say: "¿Qué puedo hacer de postre?", expect: [macedonia] }
  - name: suggests food for a race
    turns:
      - { say: "What should I eat before a race?", expect: [something light] }
