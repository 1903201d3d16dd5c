classes:
  askRent: >-
    <howMuch> [is/does/would/will] [it/this/that] [cost/be] $, <howMuch> ... rent/month/monthly/<dwelling>, what ... rent/price, ^ [and] [the] rent/price $, about the rent/price, what/much are you asking
    | <howMuch> $, cuánto/cuál ... alquiler/renta/arriendo/mes/mensual/precio/<dwelling>, ^ [y] [el/la] alquiler/renta/precio $, qué precio, cuánto pide
  offering: budget, afford, maximum, pay, offer, spend, about, do, accept, take, make it | presupuesto, máximo, pagar, pago, ofrezco, ofrecer, gastar, qué tal, parece, acepta, dejar, deja
  deposit: deposit, in advance, upfront, up front | fianza, depósito, garantía, por adelantado
  utility: bill, utility, electricity, water, gas, expenses | factura, gastos, servicios, recibo, luz, electricidad, agua, gas, comunidad
  otherCosts: include+, other/extra/additional cost/fee/charge, bill, utility, expenses, pay ... <utility> | incluir+, incluido, incluida, otro coste/costo, gastos, servicios, factura, pagar/pago/paga ... <utility>
  area: neighborhood, neighbourhood, area, around here | barrio, zona, vecindario, colonia
  regulated: >-
    paint+, pet, <pet>, animal, smoke, smoking, party, guest, visitor, <relative> ... stay/visit/sleep, sublet, airbnb, hang, drill, shelf, shelves, picture, decorate, install, piano, guitar, violin, drums, instrument, barbecue, roommate, own furniture, change the
    | pintar+, mascota, <pet>, animal, fumar, fiesta, invitado, visita, invitar, <relative> ... quedarse/dormir/visitarme, subarrendar, subalquilar, airbnb, colgar, agujero, estantería, cuadro, decorar, instalar, piano, guitarra, violín, instrumento, barbacoa, compartir, mis muebles, cambiar+ el/la/los/las

answers:
  # Money
  - match: <howMuch> ... usually/normally/average/roughly | cuánto suele, cuánto ... normalmente/aproximadamente
    if: no mission=repair
    say: &billAmount The bills come to about a hundred euros a month. | Los gastos son unos cien euros al mes.
  - match: <askRent> | <askRent>
    say: We agreed on {agreedRent} euros a month. | Hemos quedado en {agreedRent} euros al mes.
  - match: <askRent> | <askRent>
    if: no mission=repair
    say:
      A: The rent is 900 euros a month. | El alquiler son 900 euros al mes.
      BC: It's 900 euros a month, with water included. | Son 900 euros al mes, con el agua incluida.
  - match: <deposit>, (<howMuch>/how big/how large/how high/how many months) ... <deposit> | <deposit>, (<howMuch>/de cuánto/cuántos meses) ... <deposit>
    say: The deposit is one month's rent. | La fianza es un mes de alquiler.
  - match: <deposit> & back/return+/refund+/refundable, get it/the/my [money] back | <deposit> & devolver+/recuperar+, me lo/la devuelve/devuelven
    say: You get the deposit back when you leave, if nothing is damaged. | Le devuelvo la fianza cuando se vaya, si no hay daños.
  - match: <deposit> & (two parts/two times/two payments/installment/half/split/later) | <deposit> & (dos veces/dos partes/dos pagos/plazos/mitad/más tarde)
    say: You can pay the deposit in two halves, a month apart. | Puede pagar la fianza en dos veces, con un mes de diferencia.
  - match: when/how ... pay ... <deposit> | cuándo/cómo ... pago/pagar/paga ... <deposit>
    unless: how much | cuánto
    say: You pay the deposit by bank transfer when you sign. | La fianza se paga por transferencia al firmar.
  - match: register, registration | empadronarme, empadronar, padrón
    say: You can register at this address with the contract. | Con el contrato puede registrarse en esta dirección.
  - match: come back/again, second viewing/visit, see it again, come ... with my <relative> | volver/venir ... con mi <relative>, puedo/podemos volver, verlo otra vez, volver a verlo, segunda visita
    if: mission=viewing
    say: Of course, come and see it again any afternoon. | Claro, venga a verlo otra vez cualquier tarde.
  - match: reserve, hold/keep it | reservar, reservarlo, reservármelo, guardármelo, me lo guarda/reserva
    if: mission=viewing
    say: I can hold it for you until Friday. | Puedo reservárselo hasta el viernes.
  - match: clean+/paint+ & before ... move/come/arrive | limpiar+/pintar+/limpio & antes de
    if: no mission=repair
    say: It will be cleaned and painted before you move in. | Estará limpio y pintado antes de que entre.
  - match: if ... (lose my job/can not pay) | si ... (pierdo el trabajo/no puedo pagar)
    say: Talk to me early, and we'll find a solution. | Hable conmigo cuanto antes y buscaremos una solución.
  - match: <otherCosts>, <utility>, <utility> & include+, rent/price include+ | <otherCosts>, <utility> & incluir+/incluido/incluida, el precio/alquiler incluye, y la luz, y el agua/gas
    if: no mission=repair
    say: Water is included. Electricity, gas and internet are separate. | El agua está incluida. La luz, el gas e internet van aparte.
  - match: (<howMuch>/how big/how high/how expensive) ... <utility>/heating | cuánto ... <utility>/calefacción, <howMuch> ... <utility>/calefacción
    if: no mission=repair
    say: *billAmount
  - match: how ... pay, cash, transfer, by/credit card, bank account | cómo ... pago/pagar/paga, efectivo, transferencia, tarjeta, cuenta bancaria
    unless: how much | cuánto
    say: You pay by bank transfer, in the first five days of the month. | Se paga por transferencia, en los cinco primeros días del mes.
  - match: when ... pay/due, what day ... pay, when ... rent due | cuándo ... pago/pagar/paga, qué día ... pago/pagar/paga
    say: The rent is due in the first five days of each month. | El alquiler se paga en los cinco primeros días de cada mes.
  - match: rent/price/it ... (go up/goes up/increase/change), increase/raise the rent/price | sube/subir/subirá/aumenta & alquiler/precio/renta/año, subida
    if: no mission=repair
    say: The rent goes up two percent a year at most. | El alquiler sube un dos por ciento al año como mucho.
  - match: agency, commission, agency fee | agencia, comisión, inmobiliaria
    say: There's no agency fee. You deal directly with me. | No hay comisión de agencia. Trata directamente conmigo.
  - match: if ... pay late | si ... pago tarde, si me retraso
    say: Just tell me in advance. A few days is no problem. | Avíseme antes. Por unos días no pasa nada.
  - match: insurance | un/el/hay/tiene seguro, seguro de hogar
    say: My insurance covers the apartment, but not your own things. | Mi seguro cubre el piso, pero no sus cosas.

  # The contract
  - match: contract, lease, minimum, how long ... stay/rent | contrato, mínimo, cuánto tiempo ... quedarme/alquilar
    if: no mission=repair
    say: The usual contract is for one year, and the minimum is six months. | El contrato normal es de un año, y el mínimo son seis meses.
  - match: leave early/earlier/before, notice, cancel, break clause, penalty, move out, break/end/cancel the contract/lease, if i ... leave | irme antes, penalización, multa, preaviso, cancelar, romper/cancelar/terminar el contrato, si me voy, si ... irme, dejar el piso
    say: You can leave with one month's notice. | Puede irse avisando con un mes de antelación.
  - match: renew, extend, stay longer, renew/extend the contract/lease | renovar, prorrogar, quedarme más, renovar el contrato
    say: Yes, you can renew it every year. | Sí, puede renovarlo cada año.
  - match: document, paper, paperwork, reference, guarantor, passport, what do you need, what ... need ... reserve/rent/apply | documento, documentación, qué documentación/documento/papeles, qué ... necesito/necesitaría/falta ... reservar/reservarlo/alquilar/alquilarlo, papeles, requisito, referencia, aval, avalista, pasaporte, qué necesita
    if: no mission=repair
    say: I only need your ID and proof of income. | Solo necesito su documento de identidad y un justificante de ingresos.
  - match: (it/<dwelling>/still) ... available, when ... move, still free, <canI> move in | disponible, está/sigue libre, cuándo ... mudarme/entrar/mudar, puedo mudarme
    if: no mission=repair, no moveDate
    say: It's empty now, so you could move in any day. | Ya está vacío, así que podría entrar cualquier día.
  - match: when ... move, moving/start date, confirm ... date | cuándo ... mudarme/entrar/entro/mudar, fecha de entrada, confirmar/confirmarme/confirma ... fecha
    if: no mission=repair
    say: The apartment will be ready {moveDate}. | El piso estará listo {moveDate}.
  - match: where ... sign, <canI> sign, sign the contract, pen | dónde firmo, puedo firmar, firmar el contrato, bolígrafo
    if: mission=contract
    say: Here, on the last page. Take my pen. | Aquí, en la última página. Tome mi bolígrafo.
    set: signed
  - match: copy, in english, copy of the contract | copia, en inglés, copia del contrato
    if: no mission=repair
    say: I'll email you a copy, in English and Spanish. | Le envío una copia por correo, en inglés y en español.
  - match: key | llave
    if: no mission=repair
    say: You get two sets of keys when you sign. | Le doy dos juegos de llaves al firmar.
  - match: repair, maintenance, if something break+, if ... problem/broken, who fix+ | reparación, reparaciones, mantenimiento, si ... rompe/estropea/problema, quién arregla
    if: no mission=repair
    say: If anything breaks, call me. I pay for repairs. | Si algo se rompe, llámeme. Las reparaciones las pago yo.
  - match: other people, anyone else, many people interested | más gente, otros interesados, alguien más
    if: no mission=repair
    say: Two more people are coming tomorrow, but you were first. | Mañana vienen dos personas más, pero usted ha llegado antes.
  - match: another/other/bigger/smaller <dwelling>, anything bigger/smaller | otro <dwelling>, algo más grande/pequeño
    say: I'll have a studio and a larger apartment free next month. | El mes que viene tendré libres un estudio y un piso más grande.

  # Rules
  - match: pet, <pet>, animal | mascota, <pet>, animal
    unless: a/any park, vet | parque, veterinario
    if: no mission=repair
    say: Pets are welcome here, at no extra cost. | Aquí se admiten mascotas, sin pagar más.
    set: petsDiscussed
  - match: paint+, paint+ the <room>/wall, change the color, decorate | pintar+, pintar+ el/la/las <room>/pared, cambiar el color, decorar
    say: You can paint, if you leave the walls white when you go. | Puede pintar, si deja las paredes blancas cuando se vaya.
  - match: hang, drill, hole, shelf, shelves, picture, hang/put ... wall | colgar, agujero, taladrar, estantería, cuadro, colgar/poner ... pared
    if: no mission=repair
    say: Pictures and shelves are fine. Just fill the holes when you leave. | Puede poner cuadros y estanterías. Solo tape los agujeros al irse.
  - match: smoke, smoking | fumar
    if: no mission=repair
    say: Only on the balcony, please. | Solo en el balcón, por favor.
  - match: party | fiesta
    if: no mission=repair
    say: A small party is fine, but no noise after eleven. | Una fiesta pequeña sí, pero sin ruido después de las once.
  - match: guest, visitor, <relative> ... stay/visit/come/over/sleep, invite | invitado, visita, invitar, <relative> ... quedarse/quede/dormir/visitarme/venir/viene, quedarse/venir mi/mis <relative>
    if: no mission=repair
    say: Guests are welcome. It's your home. | Puede recibir visitas. Es su casa.
  - match: sublet, airbnb, rent ... (a room/the other room/out) | subarrendar, subalquilar, airbnb, alquilar una/la [otra] habitación
    say: No, I'm sorry. Subletting isn't allowed. | No, lo siento. No se permite subarrendar.
  - match: roommate, flatmate, share, <relative> ... move in/live | compañero de piso, compartir, <relative> ... vivir, vivir mi <relative>
    say: You can share it. I'd just add their name to the contract. | Puede compartirlo. Solo añadiría su nombre al contrato.
  - match: piano, guitar, violin, drums, instrument, play music, rehearse | piano, guitarra, violín, batería, instrumento, poner/tocar música, ensayar
    if: no mission=repair
    say: Music is fine until ten at night. | Puede haber música hasta las diez de la noche.
  - match: barbecue, grill, bbq | barbacoa, parrilla, asado
    say: I'm afraid the building doesn't allow barbecues. | Me temo que en el edificio no se permiten barbacoas.
  - match: bring/change/remove/move/take ... furniture/sofa/bed/curtain/table | traer+/cambiar+/quitar+/mover+/llevarse/sacar ... muebles/sofá/cama/cortina/mesa
    say: Of course. I can take away whatever you don't need. | Claro. Puedo llevarme lo que no necesite.
  - match: install, change the lock, install ... <fixture> | instalar, cambiar la cerradura, instalar/poner ... <fixture>
    say: Yes, as long as a professional does it. | Sí, siempre que lo haga un profesional.
  - match: plant, flower | plantas, flor
    if: no mission=repair
    say: As many plants as you like. They love that balcony. | Todas las plantas que quiera. En ese balcón crecen muy bien.
  - match: rule, allowed, forbidden | norma, regla, prohibido, permitido
    say: No smoking indoors, and no noise after eleven. That's all. | No se puede fumar dentro ni hacer ruido después de las once. Nada más.
