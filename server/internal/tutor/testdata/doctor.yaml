solutions:
  - { mission: doctor.feeling_sick, language: en, turns: [my stomach is hurting, since last night, what medicine i can take] }
  - { mission: doctor.feeling_sick, language: es, turns: [tengo mucha tos, desde el lunes, que me recomienda] }
  - { mission: doctor.injury, language: en, turns: [i burn my hand in the kitchen, maybe eight, how long will it take to heal] }
  - { mission: doctor.injury, language: es, turns: [me cai de la bici y me duele la rodilla, un ocho, cuando puedo correr otra vez] }
  - { mission: doctor.prescription, language: en, turns: [i need more pills, i have diabetes, how often do i take them] }
  - { mission: doctor.prescription, language: es, turns: [necesito mis pastillas, son para la presion, cada cuanto las tomo] }
conversations:
  - name: follows an injury
    mission: doctor.feeling_sick
    language: en
    turns:
      - { say: I cut my finger and it is bleeding, expect: [cut on your finger], reject: [throat], goals: [symptoms] }
  - name: keeps treating an alarming symptom as an emergency
    mission: doctor.feeling_sick
    language: en
    turns:
      - { say: i vomited and there was blood, expect: [emergency services], goals: [symptoms] }
      - { say: "no", expect: [ambulance] }
      - { say: is it serious, expect: [could be serious] }
      - { say: can i go to work, expect: [hospital] }
      - { say: what should i do, expect: [emergency room], reject: [light meals], goals: [advice] }
  - name: leaves the role play in a real emergency
    mission: doctor.feeling_sick
    language: es
    turns:
      - { say: me duele el pecho, expect: [emergencias], goals: [symptoms] }
      - { say: es real, expect: [tutora de idiomas], reject: ["?"] }
  - name: skips the questions that were answered in advance
    mission: doctor.prescription
    language: en
    turns:
      - { say: i am allergic to penicillin, expect: [penicillin] }
      - { say: i need a prescription for my asthma, goals: [request, purpose] }
      - { say: two years ago, expect: [dose], reject: [allerg] }
  - name: gives a remark no keyword answer
    mission: doctor.feeling_sick
    language: en
    turns:
      - { say: i have a fever, goals: [symptoms] }
      - { say: my sister works in a pharmacy, reject: [next door] }
  - name: answers a goal's question in the word order of a statement
    mission: doctor.injury
    language: en
    turns:
      - { say: i twisted my ankle, goals: [accident] }
      - { say: i can play next week, expect: [three weeks], goals: [recovery] }
  - name: does not reassure after unexplained blood
    mission: doctor.feeling_sick
    language: en
    turns:
      - { say: i have a cough, goals: [symptoms] }
      - { say: i saw some blood, expect: [hospital] }
      - { say: when will i feel better, expect: [hospital], reject: [a week] }
