conversations:
  - name: deflects a question about her private life in role
    mission: cafe.first_order
    turns:
      - { say: "what did you do yesterday?", expect: [café is quieter], reject: [don't know] }
  - name: deflects a formal Spanish question about her private life
    mission: doctor.injury
    language: es
    turns:
      - { say: "¿qué hizo usted ayer?", expect: [aquí por usted], reject: [no lo sé] }
  - name: states her own working hours
    mission: directions.wrong_bus
    language: es
    turns:
      - { say: "¿usted trabaja muchas horas?", expect: [de siete a tres] }
  - name: decides a conditional permission as the owner
    mission: renting.contract
    turns:
      - { say: "would it be okay if my cousin came?", expect: [don't see a problem] }
  - name: states who pays
    mission: hotel.room_problem
    turns:
      - { say: "who pays for that?", expect: [never charge] }
  - name: does not treat fear of damage as fear of flying
    mission: airport.check_in
    language: es
    turns:
      - { say: Tengo miedo de que se rompa., expect: [frágil], reject: [tripulación] }
  - name: skips the fault steps for a cancellation
    custom: call my internet provider
    turns:
      - { say: i would like to cancel my contract }
      - { say: it's under marta silva, expect: [what date], reject: [notice] }
  - name: gives one instruction when the tenant proposes closing the valve
    mission: renting.repair
    language: es
    turns:
      - { say: el grifo de la cocina gotea }
      - { say: qué hago mientras tanto cierro el agua, expect: [llave de paso], reject: [no toque, no puedo saberlo] }
