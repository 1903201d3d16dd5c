conversations:
  - name: reduces a quantity to one
    mission: cafe.first_order
    language: es
    turns:
      - { say: dos capuchinos }
      - { say: solo un capuchino, expect: [un capuchino], reject: [dos] }
  - name: takes a quantity from the people that an item is for
    mission: cafe.first_order
    language: es
    turns:
      - { say: para nosotros dos un capuchino, expect: [dos capuchinos] }
  - name: keeps a value when the second one is a guess
    mission: hotel.check_in
    turns:
      - { say: /hint }
      - { say: three nights but maybe four, expect: [3 nights] }
  - name: gives a detail to the dish that was just discussed
    mission: cafe.first_order
    language: es
    turns:
      - { say: "Una tortilla y un pollo asado." }
      - { say: "¿La tortilla lleva cebolla?" }
      - { say: "Pues sin cebolla.", expect: [tortilla], reject: [pollo] }
  - name: does not read the morning as tomorrow
    mission: meeting.plans
    language: es
    turns:
      - { say: vamos al cine }
      - { say: el sábado por la mañana a las nueve, expect: [sábado] }
  - name: rules out a day on which the learner works
    mission: meeting.plans
    language: es
    turns:
      - { say: vamos al cine }
      - { say: hoy trabajo pero mañana a las cinco, expect: [mañana], reject: [hoy] }
