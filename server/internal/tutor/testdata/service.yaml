conversations:
  - name: answers a personal question in her role
    mission: cafe.first_order
    turns:
      - { say: do you have kids, expect: [daughter], reject: [students] }
  - name: knows how long she has done her job
    mission: directions.wrong_bus
    language: es
    turns:
      - { say: usted lleva mucho tiempo trabajando de conductora, expect: [cinco años] }
  - name: accepts a compliment
    mission: directions.find_the_way
    language: es
    turns:
      - { say: habla usted muy claro, expect: [gracias] }
  - name: does a favor that names a keyword of the scene
    mission: cafe.first_order
    turns:
      - { say: could you watch my bag for a second, expect: [keep an eye], reject: [bring that] }
  - name: invites the question after a bare yes
    mission: airport.check_in
    turns:
      - { say: to rome }
      - { say: here you are }
      - { say: no bags }
      - { say: window }
      - { say: yes please, expect: [tell me] }
  - name: does not invite a question that follows the yes
    mission: airport.check_in
    language: es
    turns:
      - { say: a roma }
      - { say: aquí tiene }
      - { say: no llevo maletas }
      - { say: ventanilla }
      - { say: sí reparten mantas durante el trayecto, reject: [dígame] }
  - name: only answers a goal question that follows a yes
    mission: shop.new_clothes
    language: es
    turns:
      - { say: una bufanda }
      - { say: puedo probarla }
      - { say: sí }
      - { say: "Sí. ¿Cuánto cuesta?", expect: [20 euros], reject: [dígame, se lo miro] }
  - name: does not treat a question about her life as a question about stock
    mission: shop.new_clothes
    turns:
      - { say: have you ever been to japan, expect: [not yet], reject: [we have that] }
