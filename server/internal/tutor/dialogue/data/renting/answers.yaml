classes:
  askRent: >-
    <howMuch> [is/does/would/will] [it/this/that] [cost/be] $, <howMuch> ... rent/month/monthly/<dwelling>, what ... rent/price, ^ [and] [the] rent/price $, about the rent/price, what/much are you asking
    | <howMuch> $, cuánto/cuál ... alquiler/renta/arriendo/mes/mensual/precio/<dwelling>, ^ [y] [el/la] alquiler/renta/precio $, qué precio, cuánto pide
  offering: budget, afford, maximum, pay, offer, spend, about, do, accept, take, make it | presupuesto, máximo, pagar, pago, ofrezco, ofrecer, gastar, qué tal, parece, acepta, dejar, deja
  deposit: deposit, in advance, upfront, up front | fianza, depósito, garantía, por adelantado
  utility: bill, utility, electricity, water, gas, expenses | factura, gastos, servicios, recibo, luz, electricidad, agua, gas, comunidad
  otherCosts: include+, other/extra/additional cost/fee/charge, bill, utility, expenses, pay ... <utility>, (community/building/service) fee/charge | incluir+, incluido, incluida, otro coste/costo, gastos, servicios, factura, pagar/pago/paga ... <utility>, comunidad
  area: neighborhood, neighbourhood, area, around here | barrio, zona, vecindario, colonia
  regulated: >-
    paint+, pet, <pet>, animal, smoke, smoking, party, guest, visitor, <relative> ... stay/visit/sleep, sublet, airbnb, hang, drill+, shelf, shelves, bookshelf, bookshelves, picture, decorate, install, piano, guitar, violin, drums, instrument, barbecue, roommate, own furniture, change the, repaint+, <petKind>, repainted
    | pintar+, mascota, <pet>, animal, fumar, fiesta, invitado, visita, invitar, <relative> ... quedarse/dormir/visitarme, subarrendar, subalquilar, airbnb, colgar, agujero, estantería, cuadro, decorar, instalar, piano, guitarra, violín, instrumento, barbacoa, compartir, mis muebles, cambiar+ el/la/los/las, repintar, <petKind>
  petKind: greyhound, labrador, retriever, poodle, bulldog, terrier, beagle, husky, spaniel, shepherd, chihuahua, puppy, kitten, ferret, aquarium | galgo, labrador, caniche, pastor alemán, chihuahua, cachorro, gatito, perrito, hurón, acuario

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
  - match: <deposit>, <howMuch> ... <deposit> | <deposit>, <howMuch> ... <deposit>
    if: hasDoubleDeposit
    say: We agreed on a deposit of two months. | Hemos quedado en dos meses de fianza.
  - match: <deposit>, (<howMuch>/how big/how large/how high/how many months) ... <deposit> | <deposit>, (<howMuch>/de cuánto/cuántos meses) ... <deposit>
    say: The deposit is one month's rent. | La fianza es un mes de alquiler.
  - match: >-
      <deposit> & back/return+/refund+/refundable/withhold/keep/lose/deduct, get it/the/my [money] back, withhold it, you keep it
      | <deposit> & devolver+/recuperar+/retener/perder+/descontar+/quedarse/quedaría, me lo/la devuelve/devuelven, retenerla, quedársela, se la quedaría/queda
    say: You get the deposit back when you leave. I only keep money for damage or rent that you owe. | Le devuelvo la fianza cuando se vaya. Solo descuento los daños o el alquiler pendiente.
  - match: <deposit> & protected/held/safe/where/scheme | <deposit> & protegida/depositar+/dónde
    unless: "- | depósito"
    say: The deposit is held in an official account until you leave. | La fianza queda en una cuenta oficial hasta que se vaya.
  - match: <deposit> & (two parts/two times/two payments/installment/half/split/later) | <deposit> & (dos veces/dos partes/dos pagos/plazos/mitad/más tarde)
    say: You can pay the deposit in two halves, a month apart. | Puede pagar la fianza en dos veces, con un mes de diferencia.
  - match: when/how ... pay ... <deposit> | cuándo/cómo ... pago/pagar/paga ... <deposit>
    unless: how much | cuánto
    say: You pay the deposit by bank transfer when you sign. | La fianza se paga por transferencia al firmar.
  - match: (<howMuch>/what) ... pay ... (today/now/at first/at the start/to move in/when i sign), first payment | cuánto/qué ... pagar/pago ... (hoy/ahora/a el principio/a el entrar/a el firmar), primer pago
    if: no mission=repair
    say: When you sign, you pay the first month and the deposit. | Al firmar, paga el primer mes y la fianza.
  - match: register, registration | empadronarme, empadronar, padrón
    say: You can register at this address with the contract. | Con el contrato puede registrarse en esta dirección.
  - match: come back/again, second viewing/visit, see it again, come ... with my <relative> | volver/venir ... con mi <relative>, puedo/podemos volver, verlo otra vez, volver a verlo, segunda visita
    if: mission=viewing
    say: Of course, come and see it again any afternoon. | Claro, venga a verlo otra vez cualquier tarde.
  - match: reserve, hold/keep it | reservar, reservarlo, reservármelo, guardármelo, me lo guarda/reserva
    if: mission=viewing
    say: I can hold it for you until Friday. | Puedo reservárselo hasta el viernes.
  - match: clean+/paint+ & before ... move/come/arrive, (will you/are you going to/will it be/will the <dwelling> be/<canYou>) clean+/paint+/repaint+ | limpiar+/pintar+/limpio & antes de, (van a/va a/pueden/podrían/^ puede/podría usted/me [lo] puede/me [lo] podría) pintar/limpiar/pintarlo/limpiarlo, pintarán, limpiarán
    if: no mission=repair
    say: It will be cleaned and painted before you move in. | Estará limpio y pintado antes de que entre.
  - match: if ... (lose my job/can not pay) | si ... (pierdo el trabajo/no puedo pagar)
    say: Talk to me early, and we'll find a solution. | Hable conmigo cuanto antes y buscaremos una solución.
  - match: <howMuch> ... with [the] <utility>/bills [and] [the] [<utility>] | <howMuch> ... con [el/la/los] <utility>/gastos/luz [y] [el/la] [<utility>/agua]
    if: no mission=repair
    say: The rent is 900 euros, and the bills add about a hundred a month. | El alquiler son 900 euros, y los gastos suman unos cien al mes.
  - match: <otherCosts>, <utility>, <utility> & include+, rent/price include+ | <otherCosts>, <utility> & incluir+/incluido/incluida, el precio/alquiler incluye, y la luz, y el agua/gas
    unless: water hard/soft/safe/good | agua dura/buena
    if: no mission=repair
    say: Water and the building fees are included. Electricity, gas and internet are separate. | El agua y la comunidad están incluidas. La luz, el gas e internet van aparte.
  - match: (<howMuch>/how big/how high/how expensive) ... <utility>/heating, <utility> [is/are] [<very>] expensive/high | cuánto ... <utility>/calefacción, <howMuch> ... <utility>/calefacción, <utility> es/son/sale [<very>] caro/cara/alto/alta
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
  - match: if ... pay late, <askPermission> ... pay ... late/later, late payment/fee | si ... pago tarde, si me retraso, <askPermission> ... pagar+/pagarle ... tarde/retraso
    say: Just tell me in advance. A few days is no problem. | Avíseme antes. Por unos días no pasa nada.
  - match: (<askPermission>/<want>) ... pay ... on the <ordinalDay>/<number>, change the payment date/day | (<askPermission>/<want>) ... pagar/pagarle ... el [día] <number>, cambiar el/la día/fecha de pago
    say: We can put that payment day in the contract. | Podemos poner ese día de pago en el contrato.
  - match: insurance | un/el/hay/tiene seguro, seguro de hogar
    say: My insurance covers the apartment, but not your own things. | Mi seguro cubre el piso, pero no sus cosas.

  # The contract
  - match: >-
      (how long/length/term/duration/what kind/what type/month/year/shorter/longer) & contract/lease, minimum, short/long term, how long ... stay/rent
      | (cuánto/duración/qué tipo/mes/meses/año/más corto/más largo) & contrato, mínimo, mínima, corta/larga temporada/duración, cuánto tiempo ... quedarme/alquilar
    if: no mission=repair
    say: The usual contract is for one year, and the minimum is six months. | El contrato normal es de un año, y el mínimo son seis meses.
  - match: this/that clause/paragraph/section/part, clause <number>, small/fine print | esta/esa cláusula/parte, este/ese párrafo/punto/apartado, cláusula <number>, letra pequeña
    if: mission=contract
    say: It's a standard clause. Let's read it together. | Es una cláusula habitual. Vamos a leerla con calma.
  - match: (read/see/take/look at/send/email/go through) ... contract/lease | (leer/ver/llevarme/revisar/mandar+/enviar+/mandarme/enviarme) ... contrato
    if: no mission=repair
    say: Of course. I'll give you a copy to read calmly. | Claro. Le doy una copia para que la lea con calma.
  - match: >-
      leave early/earlier/before, much/give/month/months/of/what notice, notice period, cancel, break clause, penalty, move out, break/end/cancel the contract/lease, if i ... leave, get out of the contract/lease, terminate
      | [qué pasa si] [tengo que/quiero] irme antes, penalización, multa, preaviso, cancelar, romper/cancelar/terminar el contrato, si me voy, si ... irme, dejar el piso, rescindir, marcharme, avisar+ con, cuánta antelación
    say: You can leave with one month's notice, and there's no penalty. | Puede irse avisando con un mes, sin penalización.
  - match: renew, extend, stay longer, renew/extend the contract/lease | renovar, prorrogar, quedarme más, renovar el contrato
    say: Yes, you can renew it every year. | Sí, puede renovarlo cada año.
  - match: document, paper, paperwork, reference, guarantor, passport, what do you need, what ... need ... reserve/rent/apply | documento, documentación, qué documentación/documento/papeles, qué ... necesito/necesitaría/falta ... reservar/reservarlo/alquilar/alquilarlo, papeles, requisito, referencia, aval, avalista, pasaporte, qué necesita
    if: no mission=repair
    say: I only need your ID and proof of income, or else a guarantor. | Solo necesito su documento de identidad y un justificante de ingresos, o bien un aval.
  - match: (it/<dwelling>/still) ... available, when ... move, still free, <canI> move in | disponible, está/sigue libre, cuándo ... mudarme/entrar/mudar, puedo mudarme
    if: no mission=repair, no moveDate
    say: It's empty now, so you could move in any day. | Ya está vacío, así que podría entrar cualquier día.
  - match: when ... move, moving/start date, confirm ... date | cuándo ... mudarme/entrar/entro/mudar, fecha de entrada, confirmar/confirmarme/confirma ... fecha
    if: no mission=repair
    say: The apartment will be ready {moveDate}. | El piso estará listo {moveDate}.
  - match: (<canI>/<want>/<suggesting>) sign [it/the contract] [on] (<date>/later/online/another day/by email), when ... sign | (<canI>/<want>/<suggesting>) firmar+/firmarlo [el contrato] [el] (<date>/más tarde/otro día/por internet/por correo), cuándo ... firmar+
    if: no mission=repair
    say: We can sign whenever it suits you, here or online. | Podemos firmar cuando le venga bien, aquí o por internet.
    set: isSigningDeferred
  - match: where ... sign, <canI> sign, sign the contract, pen | dónde firmo, puedo firmar, firmar el contrato, bolígrafo
    if: mission=contract
    say: Here, on the last page. Take my pen. | Aquí, en la última página. Tome mi bolígrafo.
    set: signed
  - match: copy, in english, copy of the contract | copia, en inglés, copia del contrato
    if: no mission=repair
    say: I'll email you a copy, in English and Spanish. | Le envío una copia por correo, en inglés y en español.
  - match: key | llave
    if: no mission=repair
    say: You get two sets of keys when you sign, and you can make more copies. | Le doy dos juegos de llaves al firmar, y puede hacer más copias.
  - match: repair, maintenance, if something break+, if ... problem/broken, who fix+, who do/should i call, emergency | reparación, reparaciones, mantenimiento, si ... rompe/estropea/problema, quién arregla, a quién llamo/aviso, emergencia, urgencia
    if: no mission=repair
    say: If anything breaks, call me. I pay for repairs. | Si algo se rompe, llámeme. Las reparaciones las pago yo.
  - match: clean+ ... (when/before) i leave/(move out) | limpiar ... (cuando me vaya/a el irme/antes de irme)
    say: Just leave it as clean as you find it. | Basta con que lo deje tan limpio como lo encuentre.
  - match: already broken/damaged [when i move] | ya (está/estaba) roto/rota/estropeado
    if: no mission=repair
    say: We'll list any damage when you move in, and I'll fix it. | Anotaremos cualquier daño cuando entre, y yo lo arreglo.
  - match: contact/reach/call you, your [phone] number, do you live near/nearby/here/close | contactar, localizarla, llamarla, su número/teléfono, vive [usted] cerca/aquí
    say: I live ten minutes away, and you can call me at any time. | Vivo a diez minutos, y puede llamarme a cualquier hora.
  - match: other people, anyone else, many people interested | más gente, otros interesados, alguien más
    if: no mission=repair
    say: Two more people are coming tomorrow, but you were first. | Mañana vienen dos personas más, pero usted ha llegado antes.
  - match: when ... (need/want) ... answer/decision/know, how long ... to decide | cuándo ... (respuesta/decirle algo/contestar), cuánto tiempo ... decidir
    if: no mission=repair
    say: I can wait until Friday. | Puedo esperar hasta el viernes.
  - match: another/other/bigger/smaller <dwelling>, anything bigger/smaller | otro <dwelling>, algo más grande/pequeño
    unless: the other/bigger/smaller room | la otra habitación
    say: I'll have a studio and a larger apartment free next month. | El mes que viene tendré libres un estudio y un piso más grande.

  # Rules
  - match: pet, <pet>, animal, <petKind> | mascota, <pet>, animal, <petKind>
    unless: a/any park, vet | parque, veterinario
    if: no mission=repair
    say: Pets are welcome here, at no extra cost. | Aquí se admiten mascotas, sin pagar más.
    set: petsDiscussed
  - match: paint+, repaint+, (paint+/repaint+/repainted/repainting) ... <room>/wall, change the color, decorate, redecorate, wallpaper | pintar+, repintar, (pintar+/repintar) ... <room>/pared, cambiar el color, decorar, papel pintado
    say: You can paint, if you leave the walls white when you go. | Puede pintar, si deja las paredes blancas cuando se vaya.
  - match: hang, drill+, hole, shelf, shelves, bookshelf, bookshelves, picture, hang/put ... wall | colgar, agujero, taladrar, estantería, cuadro, colgar/poner ... pared
    if: no mission=repair
    say: Pictures and shelves are fine. Just fill the holes when you leave. | Puede poner cuadros y estanterías. Solo tape los agujeros al irse.
  - match: smoke/fire/gas alarm/detector/exit/escape/extinguisher | detector de humo/gas, alarma de incendios, salida de emergencia/incendios, extintor
    if: no mission=repair
    say: The building has smoke alarms, extinguishers and an emergency exit. | El edificio tiene detectores de humo, extintores y salida de emergencia.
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
  - match: roommate, flatmate, share ($/it/with/the <dwelling>), <relative> ... move in/live | compañero de piso, compartir, <relative> ... vivir, vivir mi <relative>
    say: You can share it. I'd just add their name to the contract. | Puede compartirlo. Solo añadiría su nombre al contrato.
  - match: piano, guitar, violin, drums, instrument, play music, rehearse | piano, guitarra, violín, batería, instrumento, poner/tocar música, ensayar
    if: no mission=repair
    say: Music is fine until ten at night. | Puede haber música hasta las diez de la noche.
  - match: barbecue, grill, bbq | barbacoa, parrilla, asado
    say: I'm afraid the building doesn't allow barbecues. | Me temo que en el edificio no se permiten barbacoas.
  - match: bring/change/remove/move/take ... furniture/sofa/bed/curtain/table | traer+/cambiar+/quitar+/mover+/llevarse/sacar ... muebles/sofá/cama/cortina/mesa
    if: no mission=repair
    say: Of course. I can take away whatever you don't need. | Claro. Puedo llevarme lo que no necesite.
  - match: install, change the lock, install ... <fixture> | instalar, cambiar la cerradura, instalar/poner ... <fixture>
    say: Yes, as long as a professional does it. | Sí, siempre que lo haga un profesional.
  - match: <canYou> put/add/buy/replace/remove/install/provide/change/leave ... <fixture>/<feature>/curtain/carpet/table/chair/dryer | <canYou> poner/añadir/comprar/quitar/instalar/cambiar/dejar ... <fixture>/<feature>/cortina/alfombra/mesa/silla/secadora
    if: no mission=repair
    say: I think I can arrange that before you move in. | Creo que puedo encargarme de eso antes de que entre.
  - match: >-
      <askPermission> ... put/add/buy/replace/swap/remove/fit/build/mount/convert/change ... [<fixture>/<room>/<feature>], <askPermission> ... use+/turn+ ... <room>/room as/into
      | <askPermission> ... poner+/añadir/comprar/quitar+/montar/convertir/cambiar+ ... [<fixture>/<room>/<feature>], <askPermission> usar ... <room> como/de
    unless: >-
      <pet>, <housemates>, <deposit>, <date>, date, day, name, contract, clause, rent, mind, lock, picture, shelf, shelves, plant, bike, car, barbecue, color, furniture, sofa, bed, where
      | <pet>, <housemates>, <deposit>, <date>, fecha, día, nombre, contrato, cláusula, alquiler, idea, cerradura, cuadro, estantería, planta, bici, coche, barbacoa, color, muebles, sofá, cama, música, dónde
    if: no mission=repair
    say: That's fine, if you leave things as they were when you go. | No hay problema, si lo deja todo como estaba cuando se vaya.
  - match: plant, flower | plantas, flor
    if: no mission=repair
    say: As many plants as you like. They love that balcony. | Todas las plantas que quiera. En ese balcón crecen muy bien.
  - match: rule, allowed, forbidden | norma, regla, prohibido, permitido
    say: No smoking inside, and no noise after eleven. That's all. | No se puede fumar dentro ni hacer ruido después de las once. Nada más.
