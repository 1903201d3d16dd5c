solutions:
  - { mission: shop.new_clothes, language: en, turns: [do you have dresses, medium, red, where is the changing room, its perfect, what is the price] }
  - { mission: shop.new_clothes, language: es, turns: [busco una chamarra negra, la 42, me la puedo probar, me queda grande, cuanto vale] }
  - { mission: shop.returns, language: en, turns: [i bought this shoes and they dont fit, i lost it, give me a refund] }
  - { mission: shop.returns, language: es, turns: [vengo a hacer una devolucion, estan rotos, aqui tiene, quiero otro par] }
  - { mission: shop.gift, language: en, turns: [for my mom, she likes flowers, 30 dollars, "yes", do you have gift paper] }
  - { mission: shop.gift, language: es, turns: [para mi novio, le gusta cocinar, cincuenta, si, me lo envuelve] }

conversations:
  - name: plays the return for the suggested custom scenario
    custom: I'm returning shoes that don't fit
    turns:
      - { say: i want to return these shoes because they are too small, expect: [receipt], goals: [return, reason] }
  - name: skips the size and color that came with the item
    mission: shop.new_clothes
    turns:
      - { say: i need a blue shirt in size 40, expect: ["a shirt in blue, in size 40"], reject: [What size, What color], goals: [item] }
  - name: does not ask for a receipt that was lost
    mission: shop.returns
    turns:
      - { say: these shoes are too big but i lost the receipt, expect: [our system], reject: [have the receipt], goals: [return, reason] }
  - name: suggests a gift for the recipient's interest
    mission: shop.gift
    turns:
      - { say: it is for my dad, goals: [recipient] }
      - { say: he loves cooking, expect: [a cookbook] }
  - name: answers a negative question instead of reading it as no
    mission: shop.new_clothes
    language: es
    turns:
      - { say: no tiene algo mas barato, expect: [mitad de precio] }
  - name: does not praise the choice of a returned item
    mission: shop.returns
    turns:
      - { say: i buy this shoes for my son but they are too small, reject: [great choice] }
  - name: names the discount once
    mission: shop.new_clothes
    language: es
    turns:
      - { say: busco una camisa }
      - { say: "Es un poco caro. ¿Hay descuento?", expect: [de descuento], reject: [por ciento menos] }
  - name: does not offer another size of a gift
    mission: shop.gift
    language: es
    turns:
      - { say: para mi suegro }
      - { say: le gusta leer }
      - { say: cien euros }
      - { say: se me queda un poco corto, reject: [talla] }
  - name: accepts a reason without a known fault
    mission: shop.returns
    language: es
    turns:
      - { say: quiero devolver estos zapatos }
      - { say: se me clavan en el talón, goals: [reason] }
  - name: drops a gift idea that the learner rejects
    mission: shop.gift
    language: en
    level: B1
    turns:
      - { say: "It's for my sister." }
      - { say: "She likes plants.", expect: [flowerpot] }
      - { say: "Thirty euros, but she already has too many pots.", expect: [something different], reject: [flowerpot] }
  - name: answers about the novel and not the material
    mission: shop.gift
    language: es
    turns:
      - { say: de qué es la novela, expect: [misterio] }
  - name: answers about a color after the mission
    mission: shop.returns
    language: en
    turns:
      - { say: i want to return these shoes }
      - { say: they are too small }
      - { say: here is the receipt }
      - { say: i want a refund }
      - { say: no thanks }
      - { say: do they come in black, expect: [in black] }
  - name: stores a size given with an exchange request
    mission: shop.returns
    language: en
    level: B1
    turns:
      - { say: i want to return these shoes }
      - { say: they are too small }
      - { say: here is the receipt }
      - { say: i would like to change them for a size 42, expect: [size 42], reject: [What size] }
  - name: distinguishes a price difference from the place of payment
    mission: shop.returns
    language: en
    turns:
      - { say: do i need to pay any difference, expect: [costs you nothing] }
