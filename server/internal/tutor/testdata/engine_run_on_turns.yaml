conversations:
  - name: answers an inverted question in the middle of a clause
    mission: hotel.check_in
    turns:
      - { say: i have reservation my name is kim is breakfast included, expect: [Breakfast is included] }
  - name: answers a question in statement order after a value
    mission: renting.viewing
    language: es
    turns:
      - { say: un piso con luz }
      - { say: vivo sola el barrio es seguro, expect: [Es muy seguro] }
  - name: answers both conjuncts of a question
    mission: renting.viewing
    turns:
      - { say: how much is the rent and the deposit, expect: [900 euros a month, The deposit is] }
  - name: answers an unmarked question that completes a goal
    mission: directions.find_the_way
    language: es
    turns:
      - { say: donde esta el museo }
      - { say: recto y despues izquierda esta lejos, expect: [Exacto, minutos a pie] }
  - name: does not answer about the location of an unknown subject
    mission: renting.contract
    turns:
      - { say: can my partner be on the contract too, reject: [six months] }
  - name: does not order a dish again when a question repeats it
    mission: cafe.lunch_for_three
    language: es
    turns:
      - { say: quiero un pescado el pescado tiene espinas, expect: [un pescado], reject: [y un pescado] }
  - name: replaces the drink that the learner says they ordered
    mission: cafe.wrong_order
    language: es
    turns:
      - { say: pues no yo pedi un cafe con hielo, expect: [café con hielo], reject: [té y] }
  - name: does not take a statement without a subject for a question
    mission: cafe.first_order
    turns:
      - { say: a tea. is birthday of my friend, reject: [Good question] }
  - name: accepts a guess after "I don't know"
    mission: shop.new_clothes
    language: es
    turns:
      - { say: busco una camisa }
      - { say: no se creo que mediana, expect: [talla mediana] }
  - name: does not raise a topic that is named after a preposition
    language: es
    turns:
      - { say: bien tengo una reunion con el jefe de mi hermano, reject: [familia] }
  - name: omits the default reply after a fragment of another topic
    turns:
      - { say: good }
      - { say: i like to watch football, expect: [Which team] }
      - { say: my car, reject: [good season] }
  - name: delays small talk after an unrecognized last turn of a task
    mission: directions.find_the_way
    turns:
      - { say: where is the museum }
      - { say: straight and then left }
      - { say: is it far }
      - { say: no thanks }
      - { say: my grandmother waits me, expect: [anything else], reject: [first time] }
