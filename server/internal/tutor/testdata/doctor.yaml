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
  - name: records a drug reaction and skips the allergy question
    mission: doctor.prescription
    language: en
    turns:
      - { say: i need a prescription for my asthma, goals: [request, purpose] }
      - { say: codeine makes me violently sick, expect: [reaction is important], reject: [allergic] }
  - name: does not record a past side effect as a symptom or a dose question
    mission: doctor.prescription
    language: en
    turns:
      - { say: i need a prescription for my blood pressure, goals: [request, purpose] }
      - { say: the only side effect ive had is a dry cough when they raised the dose, expect: [reaction], reject: [you have a cough, once a day] }
  - name: warns about a symptom that follows a medicine
    mission: doctor.feeling_sick
    language: en
    turns:
      - { say: i took amoxicillin and now i have a rash, expect: [before your next dose], goals: [symptoms] }
  - name: permits no other drug after a reaction
    mission: doctor.injury
    language: es
    turns:
      - { say: la aspirina me sienta mal, expect: [reacción] }
      - { say: puedo tomar ibuprofeno, expect: [no tome nada] }
  - name: does not recommend ice for a burn
    mission: doctor.injury
    language: en
    turns:
      - { say: i burned my hand, goals: [accident] }
      - { say: should i put ice on it, expect: [running water], reject: [fifteen minutes] }
  - name: answers a permission question that only mentions the medicine
    mission: doctor.prescription
    language: es
    turns:
      - { say: necesito una receta para mis pastillas de alergia, reject: [Para qué], goals: [request, purpose] }
      - { say: puedo conducir con las pastillas, expect: [No conduzca], reject: [recetar] }
  - name: answers a personal question in role
    mission: doctor.feeling_sick
    language: en
    turns:
      - { say: do you have children, expect: [two kids] }
  - name: does not record a requested drug as an allergy
    mission: doctor.injury
    language: en
    turns:
      - { say: i cut my face and it hurts a lot, goals: [accident, pain] }
      - { say: "no", expect: [allerg] }
      - { say: no can i take paracetamol, expect: [pharmacist], reject: [won't give] }
  - name: still asks a pregnant patient about allergies
    mission: doctor.injury
    language: es
    turns:
      - { say: me corté la cara y me duele mucho, goals: [accident, pain] }
      - { say: solo hielo es que estoy embarazada, expect: [bebé, alergia] }
  - name: confirms both of two allergens
    mission: doctor.injury
    language: en
    turns:
      - { say: i am allergic to ibuprofen and penicillin, expect: [ibuprofen and penicillin] }
  - name: takes a bare number as the pain level
    mission: doctor.feeling_sick
    language: es
    turns:
      - { say: llevo una semana con dolor de oído, goals: [symptoms, since] }
      - { say: cuatro, expect: [4 sobre diez, fiebre] }
  - name: takes the cause of an injury as the accident
    mission: doctor.injury
    language: es
    turns:
      - { say: yo corto el dedo con cuchillo, expect: [gasa], goals: [accident] }
  - name: gives no instruction that can be false for a real medicine
    mission: doctor.prescription
    language: en
    turns:
      - { say: i left my thyroid pills at home, goals: [request, purpose] }
      - { say: "How should I take it?", expect: [your own doctor], reject: [once a day], goals: [dose] }
      - { say: "Do I take it on an empty stomach?", expect: [pharmacist], reject: [after a meal, stomachache] }
  - name: records no symptom that has cleared up
    mission: doctor.feeling_sick
    language: en
    turns:
      - { say: i have a cough, goals: [symptoms] }
      - { say: the fever is gone, expect: [how it has changed], reject: [you have a fever.] }
  - name: keeps the emergency response when exertional breathlessness comes with chest pain
    mission: doctor.feeling_sick
    language: en
    turns:
      - { say: i get short of breath on the stairs, expect: [checked today], reject: [real life], goals: [symptoms] }
      - { say: i get short of breath on the stairs and my chest hurts, expect: [real life] }
  - name: does not record a requested medicine as an allergen
    mission: doctor.prescription
    language: es
    turns:
      - { say: necesito una receta para una infección, expect: [alergia], goals: [request, purpose] }
      - { say: no que yo sepa necesito antibióticos, expect: [sin alergias], reject: [evitaremos] }
  - name: completes an open goal with an unrecognized answer, but not with a greeting
    mission: doctor.injury
    language: en
    turns:
      - { say: good morning doctor i need your help, expect: [happen] }
      - { say: another player stepped on me during practice, goals: [accident] }
  - name: answers about another sport
    mission: doctor.injury
    language: en
    level: B1
    turns:
      - { say: "I twisted my ankle." }
      - { say: "Can I go swimming at least?", expect: [Not this week] }
  - name: does not read a when clause as the recovery question
    mission: doctor.injury
    language: en
    turns:
      - { say: it hurts when i walk but when i sit it is okay, reject: [three weeks] }
  - name: gives the price of an X-ray
    mission: doctor.injury
    language: en
    turns:
      - { say: how much will the x ray cost, expect: [thirty euros] }
  - name: distinguishes travel insurance from permission to travel
    mission: doctor.prescription
    language: es
    turns:
      - { say: "¿Vale mi seguro de viaje?", expect: [seguros], reject: [antes de viajar] }
