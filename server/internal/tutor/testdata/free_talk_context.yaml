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
  - name: does not ask for the next job after the learner names it
    turns:
      - { say: i have just handed in my notice to start my own bakery, expect: [big decision], reject: [What kind of work] }
  - name: does not ask a grandparent whether they have children
    language: es
    turns:
      - { say: hoy he comido con mis nietos }
      - { say: tú tienes hijos, expect: [No tengo hijos], reject: [tienes hijos] }
  - name: does not read an eviction as a dismissal
    language: es
    turns:
      - { say: me echaron del piso, expect: [sin casa], reject: [sin trabajo] }
  - name: does not read "work out what" as exercise
    turns:
      - { say: i am still working out what to do with myself, reject: [Exercise] }
  - name: does not read a photo album as music
    language: es
    turns:
      - { say: me encanta el álbum de fotos, reject: [música] }
  - name: does not presuppose a title after an indefinite question
    language: es
    turns:
      - { say: bien }
      - { say: has leído algo bueno últimamente, expect: [recomendarías], reject: [Qué tal es] }
  - name: does not treat a match as a title
    turns:
      - { say: fine }
      - { say: did you watch the football yesterday, expect: [follow sports], reject: [What is it like] }
  - name: reacts to the start of a vacation
    language: es
    turns:
      - { say: muy feliz porque mañana empiezo mis vacaciones, expect: [qué ilusión], reject: [cómo te sientes] }
  - name: reacts to a found object with a definite article
    language: es
    turns:
      - { say: he encontrado las llaves, expect: [Qué alivio] }
