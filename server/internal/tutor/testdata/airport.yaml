solutions:
  - { mission: airport.check_in, language: en, turns: [i go to new york, here you are, only a backpack, do you have window seat, what time is boarding] }
  - { mission: airport.check_in, language: es, turns: [voy para bogota, aqui esta, "no", ventana por favor, cual es la puerta] }
  - { mission: airport.missed_connection, language: en, turns: [i lost my plane, here it is, i need to get to london, tonight, i am hungry] }
  - { mission: airport.missed_connection, language: es, turns: [se me fue el avion, tome, hay otro vuelo, el de manana, donde voy a dormir] }
  - { mission: airport.lost_luggage, language: en, turns: [i cant find my bag, from paris, its a red one, clothes, at a hotel, can you send it to me] }
  - { mission: airport.lost_luggage, language: es, turns: [no encuentro mi valija, de lima, es negra, ropa, en un hotel, cuanto va a tardar] }

conversations:
  - name: skips the luggage and seat that were given in advance
    mission: airport.check_in
    turns:
      - { say: "I'm flying to Rome with only a backpack, and I'd like a window seat", goals: [destination, seat] }
      - { say: here you go, expect: [boarding pass], reject: [suitcase, sit] }
  - name: answers a question between the offer and the choice of a flight
    mission: airport.missed_connection
    turns:
      - { say: i missed my connection here is my passport, goals: [explain] }
      - { say: when is the next flight, expect: [tonight at ten], goals: [rebook] }
      - { say: what about my luggage, expect: [new flight] }
      - { say: tomorrow please, expect: [London tomorrow at eight] }
  - name: makes the description agree with the suitcase
    mission: airport.lost_luggage
    language: es
    turns:
      - { say: mi equipaje no llego es grande y rojo, expect: [maleta grande y roja], goals: [report, describe] }
  - name: answers a question that has the word order of a statement
    mission: airport.check_in
    language: es
    turns:
      - { say: el vuelo sale a tiempo, expect: [sale a su hora] }
  - name: takes no keyword from a courtesy
    mission: airport.check_in
    turns:
      - { say: thank you very much for the wifi, reject: [password] }
  - name: checks no suitcase for a question about hand luggage
    mission: airport.check_in
    turns:
      - { say: can i take a small bag on board, expect: [one small suitcase], reject: [kilos] }
  - name: plays the lost suitcase for a custom scenario about luggage
    custom: lost luggage
    turns:
      - { say: my suitcase is missing, goals: [report] }
  - name: does not book a flight that the learner rules out
    mission: airport.missed_connection
    turns:
      - { say: i missed my flight }
      - { say: here you are }
      - { say: when is the next flight }
      - { say: i can't wait until tomorrow, expect: [tonight], reject: [tomorrow at eight] }
  - name: gives no voucher before the pushback
    mission: airport.missed_connection
    level: C1
    turns:
      - { say: i missed my flight }
      - { say: am i entitled to a hotel voucher, expect: [insurance], reject: [here are your vouchers, here is your voucher] }
  - name: confirms a delay in writing
    mission: airport.missed_connection
    turns:
      - { say: i missed my flight }
      - { say: could you give me written confirmation of the delay, expect: [document], reject: [on time] }
  - name: accepts a bare seat preference at its step
    mission: airport.check_in
    language: es
    turns:
      - { say: a parís }
      - { say: aquí tiene }
      - { say: no llevamos maletas }
      - { say: juntos por favor, goals: [seat] }
  - name: does not take a question about the first flight as a request for another
    mission: airport.missed_connection
    turns:
      - { say: i missed my flight }
      - { say: here you are }
      - { say: why was my flight late, expect: [storm], goals: [] }
  - name: does not take a request for the passport
    mission: airport.check_in
    language: en
    level: B1
    turns:
      - { say: "I'm flying to Rome." }
      - { say: "Can I take this bottle of water with me?", expect: [Liquids], reject: [found your booking] }
  - name: names the gate with the boarding time
    mission: airport.check_in
    language: en
    turns:
      - { say: what time is boarding, expect: [half past eleven, twenty-two] }
