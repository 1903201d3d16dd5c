conversations:
  - name: skips a question whose reply the learner has volunteered
    language: es
    turns:
      - { say: me gusta bailar }
      - { say: salsa }
      - { say: en una escuela con mi marido, reject: [con quién] }
  - name: answers a request for permission that no rule knows
    mission: hotel.check_in
    turns:
      - { say: /hint }
      - { say: /hint }
      - { say: /hint }
      - { say: "Here you are. I will rehearse my juggling, if you don't mind.", expect: [see what I can do] }
  - name: does not read a complaint as the end of the business
    mission: cafe.first_order
    language: es
    turns:
      - { say: un cortado pequeño para llevar y un cruasán }
      - { say: no dormí nada, reject: [solo falta pagar] }
  - name: does not ask for more after the learner has declined
    mission: shop.returns
    turns:
      - { say: /hint }
      - { say: /hint }
      - { say: /hint }
      - { say: /hint }
      - { say: what time do you close }
      - { say: no that's all thank you for your help, reject: [anything else] }
  - name: does not defer the alternative of an answered question
    mission: directions.train_ticket
    turns:
      - { say: "Is there food on the train? Or must I bring sandwiches?", expect: [café], reject: [not sure, "don't know"] }
  - name: leaves a topic that the learner denies
    turns:
      - { say: i love dancing }
      - { say: actually i don't dance, reject: [danc] }
  - name: asks before leaving a story
    turns:
      - { say: the contractor vanished with our deposit three weeks ago }
      - { say: my desk is now in my bedroom between the paint buckets, expect: [move on] }
  - name: accepts thanks that end the business
    mission: shop.returns
    turns:
      - { say: /hint }
      - { say: /hint }
      - { say: /hint }
      - { say: /hint }
      - { say: what time do you close }
      - { say: "Thank you. My knees feel younger already.", expect: [welcome], reject: [telling me] }
  - name: does not defer the reason for an answered question
    mission: directions.find_the_way
    turns:
      - { say: /hint }
      - { say: "Is it far? I have a heavy bag?", expect: [minutes], reject: [look that up, not sure] }
