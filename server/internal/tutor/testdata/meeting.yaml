solutions:
  - { mission: meeting.party, language: en, turns: [my name is marta, from a village in peru, "no", i am a student, where do you live] }
  - { mission: meeting.party, language: es, turns: [me llamo john, soy canadiense, "no", soy estudiante, tienes hermanos] }
  - { mission: meeting.neighbor, language: en, turns: [my name is tom, just me, for work, no thanks, is there a gym near here, let's have a beer] }
  - { mission: meeting.neighbor, language: es, turns: [me llamo ana, con mi esposo, por trabajo, no gracias, hay una farmacia cerca, te invito a cenar] }
  - { mission: meeting.plans, language: en, turns: [i play tennis, "yes", we can go to the beach, sunday at ten] }
  - { mission: meeting.plans, language: es, turns: [me encanta bailar, si, podemos ir a un concierto, el viernes] }
conversations:
  - name: takes a name and a country from one turn
    mission: meeting.party
    language: en
    turns:
      - { say: hi my name is marta and i am from brazil, expect: [Marta, Brazil], reject: [Where are you from], goals: [introduce, origin] }
  - name: answers a returned question
    mission: meeting.party
    language: es
    turns:
      - { say: me llamo john, goals: [introduce] }
      - { say: soy de londres y tu, expect: [Londres, Valencia], goals: [origin, curiosity] }
  - name: accepts a suggestion that starts with why
    mission: meeting.plans
    language: en
    turns:
      - { say: i am into rock climbing, expect: [climbing], reject: [music], goals: [hobby] }
      - { say: why dont you come to the climbing gym with me, expect: [Climbing], reject: [know why], goals: [suggest] }
  - name: changes the day at a later step
    mission: meeting.plans
    language: en
    turns:
      - { say: i like shopping, goals: [hobby] }
      - { say: lets go to the cinema, goals: [suggest] }
      - { say: thursday at five, goals: [when] }
      - { say: i have the dentist on thursday could we do friday instead, expect: [Friday], reject: [Thursday] }
  - name: does not repeat an offer of help that was declined politely
    mission: meeting.neighbor
    language: en
    turns:
      - { say: my name is Anna }
      - { say: i live with my husband, goals: [household] }
      - { say: for my job, expect: [boxes] }
      - { say: thank you but we almost finished, expect: [change your mind], reject: [boxes] }
  - name: names the host of the party
    mission: meeting.party
    language: es
    turns:
      - { say: "¿Es tu fiesta?", expect: [Pablo] }
  - name: does not read a wish as an invitation
    mission: meeting.party
    language: en
    turns:
      - { say: i want to visit japan one day, reject: [I'd love to!] }
  - name: answers the returned question about the day
    mission: meeting.plans
    language: en
    turns:
      - { say: i like shopping, goals: [hobby] }
      - { say: lets go to the cinema, goals: [suggest] }
      - { say: sunday is good for me and you, expect: [Sunday], reject: [don't know, depends], goals: [when] }
  - name: takes the date that follows a rejected one
    mission: meeting.plans
    language: en
    turns:
      - { say: let's go to the cinema on saturday, goals: [suggest, when] }
      - { say: no not saturday sunday, expect: [on sunday], reject: [saturday] }
  - name: separates bringing a person from bringing a thing
    mission: meeting.plans
    language: es
    level: B1
    turns:
      - { say: "¿Vamos al cine?" }
      - { say: "¿Puedo llevar a mi hermano?", expect: [cuantos más] }
  - name: answers personal questions as a person
    mission: meeting.party
    language: en
    turns:
      - { say: where did you grow up, expect: [Valencia] }
      - { say: when is your next update, reject: [computer] }
      - { say: do you like the beach, reject: [phone] }
  - name: accepts an invitation with come round
    mission: meeting.neighbor
    language: en
    turns:
      - { say: you must come round for a coffee, goals: [invite] }
  - name: skips the household question after an early answer
    mission: meeting.neighbor
    language: es
    turns:
      - { say: soy peter llegué ayer con mi mujer, goals: [household] }
