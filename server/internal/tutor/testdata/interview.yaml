solutions:
  - { mission: interview.first_interview, language: en, turns: [waiter, i work in a restaurant for two years, "yes", i need money, i am very friendly, how much is the salary] }
  - { mission: interview.first_interview, language: es, turns: [de mesero, no tengo experiencia, quiero aprender, soy muy puntual, cuanto pagan] }
  - { mission: interview.final_round, language: en, turns: [my boss is terrible, in a team, i am perfectionist, i make lists, i want to be manager, what are the next steps] }
  - { mission: interview.final_round, language: es, turns: [porque pagan poco, en equipo, soy timida, hago una lista, quiero ser jefa, cuando van a decidir] }
  - { mission: interview.offer, language: en, turns: [about forty thousand a year, full time, is there health insurance, next month] }
  - { mission: interview.offer, language: es, turns: [dos mil quinientos euros, media jornada, puedo trabajar desde casa, en marzo] }
conversations:
  - name: takes the job from a custom scenario
    custom: job interview for a nurse position at a hospital
    language: en
    turns:
      - { say: i like to help people, expect: [patients, experience], reject: [What job] }
      - { say: i worked in a clinic for four years, expect: [night shifts], goals: [experience] }
  - name: takes the job from a custom scenario in the other language
    custom: entrevista de trabajo para cocinero
    language: en
    turns:
      - { say: i like to help people, expect: [kitchen] }
  - name: prompts no word of another scene during the mission
    mission: interview.first_interview
    language: en
    words: [washing machine]
    turns:
      - { say: teacher, reject: [washing] }
      - { say: i was a teacher for six years, reject: [washing], goals: [experience] }
      - { say: "yes", reject: [washing] }
      - { say: i want to learn, reject: [washing] }
  - name: asks a beginner nothing more about experience
    mission: interview.first_interview
    language: en
    turns:
      - { say: cashier }
      - { say: this is my first job, expect: [starts somewhere, Why], goals: [experience] }
  - name: takes an acceptance before the question
    mission: interview.offer
    language: en
    turns:
      - { say: 2000 euros full time, goals: [salary] }
      - { say: you know what i accept, expect: [joining us] }
      - { say: how many vacation days do i have, goals: [benefit] }
      - { say: on monday, reject: [deal, accept], goals: [start] }
  - name: does not ask for a decision after granting time
    mission: interview.offer
    language: en
    turns:
      - { say: 2000 euros full time, goals: [salary] }
      - { say: how many vacation days do i have, goals: [benefit] }
      - { say: on monday, goals: [start] }
      - { say: id like to sleep on it, expect: [until Friday], reject: [join us, deal] }
  - name: reads a corrected start date as no refusal
    mission: interview.offer
    language: es
    turns:
      - { say: 2000 euros a tiempo completo, goals: [salary] }
      - { say: cuántos días de vacaciones tengo, goals: [benefit] }
      - { say: en julio, goals: [start] }
      - { say: no me ha entendido mal empiezo en tres semanas, expect: [3 semanas], reject: [Lo lamento] }
  - name: does not praise unfinished studies
    mission: interview.first_interview
    language: en
    turns:
      - { say: i studied history but i did not finish, expect: [couldn't finish], reject: [foundation], goals: [experience] }
  - name: answers an unknown request as a request
    mission: interview.final_round
    language: en
    turns:
      - { say: could you stamp this form for me, expect: [see what I can do] }
  - name: tells a Spanish yes from a condition
    mission: interview.offer
    language: es
    turns:
      - { say: 2000 euros a tiempo completo, goals: [salary] }
      - { say: cuántos días de vacaciones tengo, goals: [benefit] }
      - { say: el lunes, goals: [start] }
      - { say: sí me parece todo bien, expect: [se una al equipo], reject: [condición] }
  - name: does not take a condition for an acceptance
    mission: interview.offer
    language: es
    turns:
      - { say: 2000 euros a tiempo completo, goals: [salary] }
      - { say: cuántos días de vacaciones tengo, goals: [benefit] }
      - { say: el lunes, goals: [start] }
      - { say: si me suben el sueldo acepto, expect: [condición], reject: [se una al equipo] }
  - name: takes the start month from the answer and not from its reason
    mission: interview.offer
    language: en
    turns:
      - { say: i want 3000 euros a month, goals: [salary] }
      - { say: full time, expect: [forty hours] }
      - { say: how many vacation days do i have, goals: [benefit] }
      - { say: not before september because i'm getting married in august, expect: [september], reject: [august], goals: [start] }
      - { say: could you confirm my start date please, expect: [you start in september] }
  - name: does not read a job title as a strength
    mission: interview.first_interview
    language: es
    turns:
      - { say: el puesto de responsable de comunicación, expect: [un puesto en comunicación], reject: [responsabilidad] }
  - name: separates bikes from car parking
    mission: interview.offer
    language: en
    level: B1
    turns:
      - { say: "Is there somewhere to lock up a bike?", expect: [room for bikes], reject: [Parking is free] }
  - name: needs a relevant statement to complete an open goal
    mission: interview.final_round
    language: en
    level: B1
    turns:
      - { say: "I had pasta for lunch today.", reject: [alone or] }
      - { say: "Every day is the same routine there.", goals: [leaving] }
  - name: answers about a clause and not the contract type
    mission: interview.offer
    language: es
    turns:
      - { say: "¿El contrato incluye alguna cláusula de no competencia?", expect: [confidencialidad] }
