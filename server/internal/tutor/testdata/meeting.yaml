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
