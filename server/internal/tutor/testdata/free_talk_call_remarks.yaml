conversations:
  - name: apologizes for an ignored question
    turns:
      - { say: This is frustrating. You're not answering my questions., expect: [missed your question] }
  - name: apologizes for not listening
    language: es
    turns:
      - { say: no me estás escuchando, expect: [entendido mal] }
  - name: waits during an interruption
    language: es
    turns:
      - { say: bien. espera que llaman a la puerta, expect: [Aquí espero], reject: ["?"] }
  - name: wishes luck after an answer to the step
    turns:
      - { say: fine thanks. wish me luck, expect: [Good luck] }
  - name: explains corrections after an unpunctuated question
    language: es
    turns:
      - { say: te pregunto si mi español es correcto, expect: [corrección] }
  - name: names the scene for a requested practice
    turns:
      - { say: can we practise ordering in a restaurant, expect: [café scene] }
  - name: does not sympathize with an interview answer
    turns:
      - { say: can we practice a job interview, expect: [interview scene] }
      - { say: i stay calm with angry customers, expect: [example], reject: [sorry] }
