conversations:
  - name: resumes after a question
    custom: buying fruit at the market
    turns:
      - { say: how much the oranges, expect: [two euros, what can I get you] }
      - { say: two kilo, expect: [Here you are] }
  - name: answers with the facts of its own role play
    custom: abrir una cuenta en el banco
    turns:
      - { say: i want to open an account is there a fee, expect: [few minutes, three euros a month] }
  - name: skips a question that was answered in advance
    custom: my car broke down and I'm at the mechanic
    language: es
    turns:
      - { say: no arranca desde ayer, expect: [batería, luz de aviso] }
