conversations:
  - name: notices that the learner has to go after an answer
    turns:
      - { say: i am fine but i have to go now, expect: [soon] }
  - name: does not end the call on an adverbial that resembles a goodbye
    language: es
    turns:
      - { say: mi hermano trabaja hasta mañana, reject: [hasta pronto] }
  - name: does not change the subject when the learner mentions topics
    turns:
      - { say: i love reading books on different topics, expect: [book], reject: [change the subject] }
  - name: answers the question with which the learner changes the subject
    language: es
    turns:
      - { say: "Prefiero hablar de otra cosa. ¿Qué música te gusta?", expect: [jazz] }
  - name: returns to a topic on request
    turns:
      - { say: can we go back to music, expect: [talk about music] }
  - name: moves on when a request to slow down comes with the answer
    turns:
      - { say: i love cooking }
      - { say: pasta can you speak more slowly please, expect: [slowly], reject: [like to cook] }
  - name: does not read a question about the topic as a proposal
    turns:
      - { say: what do you want to talk about, reject: [teach me] }
  - name: teaches a suggested word on request
    words: [journey]
    turns:
      - { say: can you give me a new word, expect: [journey] }
  - name: answers a question after a proposed topic
    turns:
      - { say: "Let's talk about music. What is your favorite?", expect: [talk about music, jazz] }
  - name: reads an imperative as a question
    language: es
    turns:
      - { say: "Cuéntame algo curioso.", reject: [ya veo] }
  - name: does not end the call on a question about going
    mission: airport.check_in
    turns:
      - { say: which gate i need to go, expect: [gate], reject: [good trip, end our call] }
  - name: skips a requested word that consists of symbols
    words: ["***", journey]
    turns:
      - { say: can you give me a new word, expect: [journey] }
