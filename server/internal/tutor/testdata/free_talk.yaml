conversations:
  - name: follows a liked topic and skips the answered question
    turns:
      - { say: i love action movies, expect: [action, favorite movie], reject: [What kind] }
      - { say: titanic and you, expect: [Titanic, Coco] }
  - name: follows a planned trip
    language: es
    turns:
      - { say: quiero ir a japon con mi hermana, expect: [Japón, hacer allí] }
      - { say: probar la comida, expect: [comida], reject: [Adónde, Con quién] }
  - name: asks about a past event and matches its tone
    turns:
      - { say: yesterday i went to a concert, expect: [How was it] }
      - { say: it was not very good, expect: [shame], reject: [glad] }
  - name: leaves a disliked topic
    turns:
      - { say: i dont like football, expect: [Fair enough], reject: [team] }
  - name: does not take a relative's taste for the learner's
    language: es
    turns:
      - { say: a mi hermano le gusta el futbol, expect: [tu hermano], reject: [equipo, Mundial] }
  - name: does not take a relative's job for the learner's
    turns:
      - { say: my mother is a nurse, expect: [your mother works], reject: [you work] }
  - name: raises no topic for a keyword without a frame
    language: es
    turns:
      - { say: viajar en avion es muy caro, reject: [Te gusta viajar, abre la mente] }
  - name: answers a question about a topic and returns it
    turns:
      - { say: do you like music, expect: [jazz, Do you like music], reject: [Let's talk] }
  - name: says that she is an AI
    turns:
      - { say: are you a real person, expect: [AI tutor] }
      - { say: do you like pizza, expect: [can't eat] }
  - name: answers an unknown question by its type
    turns:
      - { say: have you ever seen the amaranth, expect: [I haven't, What is it like] }
  - name: sympathizes with a loss and offers to listen
    turns:
      - { say: my grandma passed away last month, expect: [sorry, talk about it] }
      - { say: "yes", expect: [listening], reject: ["?"] }
  - name: congratulates on good news
    language: es
    turns:
      - { say: hoy aprobe mi examen, expect: [Enhorabuena] }
  - name: does not take a general statement for news
    language: es
    turns:
      - { say: cuando estoy triste escucho musica, expect: [música], reject: [siento] }
  - name: apologizes for a repeated question
    turns:
      - { say: you already asked me that, expect: [Sorry] }
  - name: tells the learner's pet from pets in general
    turns:
      - { say: can we talk about my dog, expect: [pet's name] }
  - name: reacts to a new subject in place of an answer
    custom: talking about cooking
    turns:
      - { say: yesterday i had a meeting with my boss, reject: [try it] }
  - name: skips what a custom scenario already says
    custom: my favourite TV show, Doctor Who
    turns:
      - { expect: [television, like most], reject: [What is your favorite series] }
  - name: recalls one fact in a call
    facts: { pet: a dog | un perro }
    turns:
      - { say: fine thanks, expect: [How is your dog] }
  - name: does not ask for a remembered job
    facts: { job: nursing | la enfermería }
    turns:
      - { say: fine thanks, expect: [you work in nursing] }
      - { say: can we talk about work, reject: [What is your job] }
  - name: does not read a wish in a task as a plan
    mission: cafe.first_order
    language: es
    turns:
      - { say: quiero una paella, reject: [plan] }
