conversations:
  - name: follows an answer about herself with a question on its subject
    turns:
      - { say: where are you from, expect: [virtual tutor, Where are you from], reject: [free time] }
  - name: does not return a question that the turn answers
    turns:
      - { say: "I tried skydiving once. Have you ever tried it?", expect: [never], reject: ["Have you?"] }
  - name: answers a returned question about the mood
    turns:
      - { say: fine thanks and you, expect: [very well] }
  - name: answers a returned question about the job
    turns:
      - { say: i am an engineer and you, expect: [language tutor], reject: [very well] }
  - name: asks for the antecedent of a pronoun in the first turn
    turns:
      - { say: have you ever watched it, expect: [Which one] }
  - name: recommends a movie of the requested genre
    language: es
    turns:
      - { say: me recomiendas una pelicula de terror, expect: [terror], reject: [Coco] }
  - name: recommends a series when the question names none
    language: es
    turns:
      - { say: has visto alguna serie buena, expect: [Sherlock] }
  - name: gives no yes or no to a choice question
    turns:
      - { say: do you like pens or pencils, expect: [hard choice] }
  - name: agrees with a rhetorical question
    turns:
      - { say: "It takes ages, but what can we do?", expect: [out of our hands], reject: [don't know] }
  - name: gives a language tip for a question about the language
    turns:
      - { say: how can i improve my english, expect: [every day] }
  - name: gives no language tip for another subject
    turns:
      - { say: "My neighbor ignores me. Do you have any tips?", expect: [tried so far], reject: [mistakes] }
  - name: asks an interview question on request
    turns:
      - { say: can you ask me some interview questions, expect: [greatest strength], reject: [can't] }
  - name: answers the question that follows a good mood
    turns:
      - { say: i am well where are you from, expect: [glad, virtual tutor] }
  - name: does not read a request for tips as a question about possessions
    turns:
      - { say: have you got any tips for a first date, expect: [tried so far], reject: [gets by] }
  - name: does not answer no to a question with an unknown verb
    language: es
    turns:
      - { say: "¿Te has fijado en lo pronto que anochece?", reject: [de oídas, nunca] }
  - name: denies having the relative that a question presumes
    language: es
    turns:
      - { say: "¿Tus abuelos vivían en el campo?", expect: [mis alumnos] }
  - name: refers a health decision to a doctor
    turns:
      - { say: do you think i should rest the knee, expect: [ask a doctor] }
  - name: does not read an idiom with tener as a question about possessions
    language: es
    turns:
      - { say: "¿Tú lo tienes claro?", reject: [necesita muy poco] }
  - name: does not read a hypothetical wish as an invitation
    turns:
      - { say: would you like to be famous, reject: [inside a phone] }
  - name: answers a question about her routine
    turns:
      - { say: what do you do on a daily basis, expect: [jazz, normal day] }
  - name: answers a question about a destination without inversion
    turns:
      - { say: where you want to go, expect: [Granada] }
  - name: answers a question about a person in her life
    language: es
    turns:
      - { say: quién es una persona especial en tu vida, expect: [mis alumnos] }
  - name: answers a question about her feelings
    turns:
      - { say: do you ever get stressed, expect: [usually calm] }
  - name: asks for a song after a question about a band
    turns:
      - { say: do you like nirvana, expect: [their songs], reject: [Do you like music] }
  - name: gives no condolence for a comparison
    turns:
      - { say: the last hobbit was worse than the first, reject: [sorry] }
  - name: answers a personal question without inversion
    turns:
      - { say: "You are a robot?", expect: [AI tutor] }
  - name: knows the singer that she names
    turns:
      - { say: "Who is Nina Simone?", expect: [jazz singer] }
  - name: gives the reason for her own taste
    language: es
    turns:
      - { say: "¿Por qué te gusta el jazz?", expect: [conversación] }
  - name: gives her opinion of a movie
    turns:
      - { say: "Do you like Titanic?", expect: [I like that story] }
  - name: answers an unknown personal question by its topic
    language: es
    turns:
      - { say: "¿Sigues el fútbol?", expect: [No puedo jugar] }
  - name: says that she does not know a fact
    turns:
      - { say: "What is the deepest cave?", expect: ["don't know"] }
  - name: does not presume a hobby after a question about it
    turns:
      - { say: "Do you like cycling?", expect: [Do you ride], reject: [Where do you ride] }
  - name: answers whether she has a favorite with that favorite
    turns:
      - { say: "Do you have a favorite city?", expect: [Granada] }
