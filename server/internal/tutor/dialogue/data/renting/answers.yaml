classes:
  askRent: >-
    <howMuch> [is/does/would/will] [it/this/that] [cost/be] $, <howMuch> ... rent/month/monthly/<dwelling>, what ... rent/price, ^ [and] [the] rent/price $, about the rent/price
    | <howMuch> $, cuánto/cuál ... alquiler/renta/arriendo/mes/mensual/precio/<dwelling>, ^ [y] [el/la] alquiler/renta/precio $, qué precio
  offering: budget, afford, maximum, pay, offer, spend, about, do, accept, take, make it | presupuesto, máximo, pagar, pago, ofrezco, ofrecer, gastar, qué tal, parece, acepta, dejar, deja
  deposit: deposit, in advance, upfront, up front | fianza, depósito, garantía, por adelantado
  utility: bill, utility, electricity, water, gas, expenses | factura, gastos, servicios, recibo, luz, electricidad, agua, gas, comunidad
  otherCosts: include+, other/extra/additional cost/fee/charge, bill, utility, expenses, pay ... <utility> | incluir+, incluido, incluida, otro coste/costo, gastos, servicios, factura, pagar/pago/paga ... <utility>
  area: neighborhood, neighbourhood, area, around here | barrio, zona, vecindario, colonia
  regulated: >-
    paint+, pet, <pet>, animal, smoke, smoking, party, guest, visitor, <relative> stay/visit, sublet, airbnb, hang, drill, shelf, shelves, picture, decorate, install, piano, guitar, drums, instrument, barbecue, roommate, own furniture, change the
    | pintar+, mascota, <pet>, animal, fumar, fiesta, invitado, visita, invitar, subarrendar, subalquilar, airbnb, colgar, agujero, estantería, cuadro, decorar, instalar, piano, guitarra, instrumento, barbacoa, compartir, mis muebles, cambiar+ el/la/los/las

answers:
  # Money
  - match: <howMuch> ... usually/normally/average/roughly | cuánto suele, cuánto ... normalmente/aproximadamente
    if: no mission=repair
    say: &billAmount The bills come to about a hundred euros a month. | Los gastos son unos cien euros al mes.
  - match: <askRent> | <askRent>
    if: no mission=repair
    say:
      A: The rent is 900 euros a month. | El alquiler son 900 euros al mes.
      BC: It's 900 euros a month, with water included. | Son 900 euros al mes, con el agua incluida.
  - match: <howMuch>, who ... pay+, have/need to pay, is it free, who ... pay+ ... repair/plumber | <howMuch>, quién ... pagar+, tengo que pagar, es gratis, quién ... pagar+ ... reparación/arreglo
    if: mission=repair
    say: I pay for the repair. It costs you nothing. | La reparación la pago yo. A usted no le cuesta nada.
  - match: discount, reduce, reduction, compensation, refund, less rent, pay less | descuento, rebaja, compensación, descontar, pagar menos
    if: mission=repair
    say: That's fair. I'll take fifty euros off this month's rent. | Es justo. Le descuento cincuenta euros este mes.
  - match: <deposit>, <howMuch> ... <deposit> | <deposit>, <howMuch> ... <deposit>
    say: The deposit is one month's rent, 900 euros. | La fianza es un mes de alquiler, 900 euros.
  - match: <deposit> & back/return+/refund+/refundable, get it/the/my [money] back | <deposit> & devolver+/recuperar+, me lo/la devuelve/devuelven
    say: You get the deposit back when you leave, if nothing is damaged. | Le devuelvo la fianza cuando se vaya, si no hay daños.
  - match: <otherCosts>, <utility>, <utility> & include+, rent/price include+ | <otherCosts>, <utility> & incluir+/incluido/incluida, el precio/alquiler incluye, y la luz, y el agua/gas
    say: Water is included. Electricity, gas and internet are separate. | El agua está incluida. La luz, el gas e internet van aparte.
  - match: <howMuch> ... <utility>/heating | cuánto ... <utility>/calefacción, <howMuch> ... <utility>/calefacción
    say: *billAmount
  - match: how ... pay, cash, transfer, card, bank account | cómo ... pago/pagar/paga, efectivo, transferencia, tarjeta, cuenta bancaria
    unless: how much | cuánto
    say: You pay by bank transfer, in the first five days of the month. | Se paga por transferencia, en los cinco primeros días del mes.
  - match: when ... pay/due, what day ... pay, when ... rent due | cuándo ... pago/pagar/paga, qué día ... pago/pagar/paga
    say: The rent is due in the first five days of each month. | El alquiler se paga en los cinco primeros días de cada mes.
  - match: go/goes up, increase, raise | sube, subir, subida, aumento, aumenta
    say: The rent goes up two percent a year at most. | El alquiler sube un dos por ciento al año como mucho.
  - match: agency, commission, agency fee | agencia, comisión, inmobiliaria
    say: There's no agency fee. You deal directly with me. | No hay comisión de agencia. Trata directamente conmigo.
  - match: if ... pay late | si ... pago tarde, si me retraso
    say: Just tell me in advance. A few days is no problem. | Avíseme antes. Por unos días no pasa nada.
  - match: insurance | un/el/hay/tiene seguro, seguro de hogar
    say: My insurance covers the apartment, but not your own things. | Mi seguro cubre el piso, pero no sus cosas.

  # The contract
  - match: contract, lease, minimum, how long ... stay/rent | contrato, mínimo, cuánto tiempo ... quedarme/alquilar
    say: The usual contract is for one year, and the minimum is six months. | El contrato normal es de un año, y el mínimo son seis meses.
  - match: leave early/earlier/before, notice, cancel, break clause, penalty, move out, break/end/cancel the contract/lease, if i ... leave | irme antes, penalización, multa, preaviso, cancelar, romper/cancelar/terminar el contrato, si me voy, si ... irme, dejar el piso
    say: You can leave with one month's notice. | Puede irse avisando con un mes de antelación.
  - match: renew, extend, stay longer, renew/extend the contract/lease | renovar, prorrogar, quedarme más, renovar el contrato
    say: Yes, you can renew it every year. | Sí, puede renovarlo cada año.
  - match: document, paper, paperwork, reference, guarantor, passport, what do you need | documento, papeles, requisito, referencia, aval, avalista, pasaporte, qué necesita
    say: I only need your ID and proof of income. | Solo necesito su documento de identidad y un justificante de ingresos.
  - match: available, when ... move in, still free, <canI> move in | disponible, libre, cuándo ... mudarme/entrar/mudar, puedo mudarme
    say: It's empty now, so you could move in any day. | Ya está vacío, así que podría entrar cualquier día.
  - match: where ... sign, <canI> sign, sign the contract, pen | dónde firmo, puedo firmar, firmar el contrato, bolígrafo
    if: mission=contract
    say: Here, on the last page. Take my pen. | Aquí, en la última página. Tome mi bolígrafo.
    set: signed
  - match: copy, in english, copy of the contract | copia, en inglés, copia del contrato
    say: I'll email you a copy, in English and Spanish. | Le envío una copia por correo, en inglés y en español.
  - match: key | llave
    if: no mission=repair
    say: You get two sets of keys when you sign. | Le doy dos juegos de llaves al firmar.
  - match: repair, maintenance, if something break+, if ... problem/broken, who fix+ | reparación, reparaciones, mantenimiento, si ... rompe/estropea/problema, quién arregla
    if: no mission=repair
    say: If anything breaks, call me. I pay for repairs. | Si algo se rompe, llámeme. Las reparaciones las pago yo.
  - match: other people, anyone else, many people interested | más gente, otros interesados, alguien más
    say: Two more people are coming tomorrow, but you were first. | Mañana vienen dos personas más, pero usted ha llegado antes.
  - match: another/other/bigger/smaller <dwelling>, anything bigger/smaller | otro <dwelling>, algo más grande/pequeño
    say: I'll have a studio and a larger apartment free next month. | El mes que viene tendré libres un estudio y un piso más grande.

  # Rules
  - match: pet, <pet>, animal | mascota, <pet>, animal
    say: Yes, pets are welcome here. | Sí, aquí se admiten mascotas.
    set: petsDiscussed
  - match: paint+, paint+ the <room>/wall, change the color, decorate | pintar+, pintar+ el/la/las <room>/pared, cambiar el color, decorar
    say: You can paint, if you leave the walls white when you go. | Puede pintar, si deja las paredes blancas cuando se vaya.
  - match: hang, drill, hole, shelf, shelves, picture, hang/put ... wall | colgar, agujero, taladrar, estantería, cuadro, colgar/poner ... pared
    say: Pictures and shelves are fine. Just fill the holes when you leave. | Puede poner cuadros y estanterías. Solo tape los agujeros al irse.
  - match: smoke, smoking | fumar
    say: Only on the balcony, please. | Solo en el balcón, por favor.
  - match: party | fiesta
    say: A small party is fine, but no noise after eleven. | Una fiesta pequeña sí, pero sin ruido después de las once.
  - match: guest, visitor, <relative> ... stay/visit/come/over, invite | invitado, visita, invitar, <relative> ... quedarse/visitarme/venir, quedarse/venir mi/mis <relative>
    say: Of course, guests are welcome. It's your home. | Claro, puede recibir visitas. Es su casa.
  - match: sublet, airbnb, rent ... (a room/the other room/out) | subarrendar, subalquilar, airbnb, alquilar una/la [otra] habitación
    say: No, I'm sorry. Subletting isn't allowed. | No, lo siento. No se permite subarrendar.
  - match: roommate, flatmate, share, <relative> ... move in/live | compañero de piso, compartir, <relative> ... vivir, vivir mi <relative>
    say: You can share it. I'd just add their name to the contract. | Puede compartirlo. Solo añadiría su nombre al contrato.
  - match: piano, guitar, drums, instrument, play music | piano, guitarra, batería, instrumento, poner/tocar música
    say: Music is fine until ten at night. | Puede haber música hasta las diez de la noche.
  - match: barbecue, grill, bbq | barbacoa, parrilla, asado
    say: I'm afraid the building doesn't allow barbecues. | Me temo que en el edificio no se permiten barbacoas.
  - match: bring/change/remove/move ... furniture/sofa/bed/curtain | traer+/cambiar+/quitar+/mover+ ... muebles/sofá/cama/cortina
    say: Of course. I can take away whatever you don't need. | Claro. Puedo llevarme lo que no necesite.
  - match: install, change the lock, install ... <fixture> | instalar, cambiar la cerradura, instalar/poner ... <fixture>
    say: Yes, as long as a professional does it. | Sí, siempre que lo haga un profesional.
  - match: plant, flower | plantas, flor
    say: As many plants as you like. They love that balcony. | Todas las plantas que quiera. En ese balcón crecen muy bien.
  - match: rule, allowed, forbidden | norma, regla, prohibido, permitido
    say: No smoking indoors, and no noise after eleven. That's all. | No se puede fumar dentro ni hacer ruido después de las once. Nada más.

  # The apartment
  - match: <feature>, <howMuch> ... <feature>, <feature> ... include+, <feature> ... <area> | <feature>, <howMuch> ... <feature>, <feature> ... incluido/incluida, incluye ... <feature>, <feature> ... <area>
    say: "{feature.about}. | {feature.about}."
  - match: (<canI>/<want>) see/look/check, show me, (<canI>/<want>) see ... <room>/<feature> | (<canI>/<want>) ver, enseñarme, me enseña/muestra, (<canI>/<want>) ver ... <room>/<feature>
    unless: contract | contrato
    say: Of course, come this way. Take your time. | Claro, venga por aquí. Mire con calma.
  - match: bedroom, how many room/bedroom | dormitorio, habitación, habitaciones, cuarto, recámara
    say: There are two bedrooms, one large and one small. | Hay dos dormitorios, uno grande y otro pequeño.
  - match: bathroom, shower, bathtub, toilet, bath | baño, ducha, bañera, cuarto de baño
    say: There's one bathroom with a shower, at the end of the hall. | Hay un baño con ducha, al final del pasillo.
  - match: how big/large, size, square | metros cuadrados, cuántos metros, tamaño, cómo de grande, qué tan grande, es grande, cuánto mide
    say: The apartment has sixty-five square meters. | El piso tiene sesenta y cinco metros cuadrados.
  - match: what/which floor | qué planta/piso
    say: It's on the third floor, with an elevator. | Es un tercero con ascensor.
  - match: washing machine, washer, dryer, laundry | lavadora, secadora, lavarropas, lavandería, lavar la ropa
    say: There's a washing machine in the kitchen, but no dryer. | Hay lavadora en la cocina, pero no secadora.
  - match: dishwasher, oven, fridge, refrigerator, microwave, stove, appliance, freezer | lavavajillas, horno, nevera, frigorífico, refrigerador, microondas, estufa, electrodoméstico
    if: no mission=repair
    say: The kitchen has an electric stove, an oven, a microwave, a fridge and a dishwasher. | La cocina tiene placa eléctrica, horno, microondas, nevera y lavavajillas.
  - match: heating, heater, winter, warm, hot water | calefacción, invierno, frío, agua caliente
    if: no mission=repair
    say: A gas boiler gives heating and hot water. It's warm in winter. | La calefacción y el agua caliente son de gas. En invierno no se pasa frío.
  - match: internet, wifi, wi fi, fiber, internet/wifi ... included | internet, wifi, fibra, internet/wifi ... incluido
    say: There's fast internet, for thirty euros a month. | Hay internet rápido, por treinta euros al mes.
  - match: bed, sofa, tv, television, table, dishes, towel, sheet | cama, sofá, tele, televisión, mesa, platos, toalla, sábana
    say: There are two beds, a sofa, a table, a TV and dishes. Just bring sheets and towels. | Hay dos camas, sofá, mesa, tele y vajilla. Solo traiga sábanas y toallas.
  - match: window, light | ventana, tiene luz
    say: The windows are new, and they face south. | Las ventanas son nuevas y dan al sur.
  - match: how old is the/this/it, building/<dwelling> ... old/new, renovated, built | antiguo, edificio ... viejo/nuevo, reformado, renovado, construyó, cuántos años tiene el
    say: The building is forty years old, and I renovated the apartment last year. | El edificio tiene cuarenta años, y reformé el piso el año pasado.
  - match: <damp>, <pest>, any problem | <damp>, <pest>, algún problema
    if: no mission=repair
    say: No, we've never had any trouble like that. | No, nunca hemos tenido problemas de ese tipo.
  - match: last/previous tenant, who lived | inquilino anterior, último/anterior inquilino, quién vivía
    say: A teacher lived here for five years, until she moved abroad. | Aquí vivió una profesora cinco años, hasta que se fue al extranjero.

  # The building and the area
  - match: <area> | <area>
    say: It's a quiet area, with a park, a market and good cafés. | Es un barrio tranquilo, con un parque, un mercado y buenas cafeterías.
  - match: safe, dangerous, crime, security, <area> ... safe, safe <area> | es seguro/segura, peligroso, peligrosa, seguridad, <area> ... seguro/segura
    say: It's very safe. I walk home alone at night. | Es muy seguro. Yo vuelvo sola de noche.
  - match: noisy, noise, loud, wall ... thin, <area> ... noisy | ruido, ruidoso, ruidosa
    if: no mission=repair
    say: It's very quiet. The bedrooms face the courtyard. | Es muy tranquilo. Los dormitorios dan al patio.
  - match: neighbor, neighbour, who lives | vecino, quién vive
    say: The neighbors are mostly families and retired people. They're very friendly. | Los vecinos son sobre todo familias y jubilados. Son muy amables.
  - match: restaurant, bar, cafe, nightlife | restaurante, bar, cafetería
    say: There are plenty of bars and restaurants in the square. | En la plaza hay muchos bares y restaurantes.
  - match: hospital, doctor, clinic | hospital, médico, centro de salud
    say: The health center is two streets away. | El centro de salud está a dos calles.
  - match: airport | aeropuerto
    say: The airport is half an hour away by subway. | El aeropuerto está a media hora en metro.
  - match: bike, bicycle | bici, bicicleta
    say: You can keep a bike in the courtyard. | Puede dejar la bici en el patio.
  - match: trash, garbage, rubbish, recycling, recycle | basura, reciclar, reciclaje, contenedor
    say: The trash and recycling bins are on the corner. | Los contenedores de basura y reciclaje están en la esquina.
  - match: doorman, concierge, mail, package, mailbox | portero, conserje, paquete, buzón
    say: The doorman is here in the mornings, and he takes packages. | El portero está por las mañanas y recoge los paquetes.
  - match: address | dirección
    say: It's 12 Olive Street, third floor. | Es la calle del Olivo, 12, tercero.

  # The owner and the repair visit
  - match: contact/call/reach you, your [phone] number/email | contactar, llamarla, llamarle, su número/teléfono/correo
    say: Call or text me any time. My number is in the contract. | Llámeme o escríbame cuando quiera. Mi número está en el contrato.
  - match: you live, you the owner/landlord/landlady | usted vive, vive usted/cerca/aquí, dónde vive, es [usted] la dueña/propietaria
    say: I'm the owner, and I live ten minutes away. | Soy la dueña y vivo a diez minutos.
  - match: when ... come/coming/arrive/fixed, what time ... come, how soon | cuándo ... venir/viene/vendrá/llega, qué hora ... viene/vendrá
    if: goal=visit
    say: At the time that we agreed. They'll call you before they arrive. | A la hora que hemos acordado. Le llamarán antes de llegar.
  - match: when ... come/coming/arrive/fixed, what time ... come, how soon, when <askRepair> | cuándo ... venir/viene/vendrá/llega, qué hora ... viene/vendrá, cuándo ... <askRepair>
    if: mission=repair
    say: Someone can come today or tomorrow. | Puede ir alguien hoy o mañana.
  - match: how long ... take | cuánto ... tardar+/durar+
    if: mission=repair
    say: It usually takes about an hour. | Suele llevar una hora, más o menos.
  - match: (have/need) to be [at] home/there/here, if i am not, key | tengo que estar, si no estoy, llave
    if: mission=repair
    say: If you're out, I can open the door with my key. | Si no está, puedo abrir yo con mi llave.
  - match: what should/can/do i do, meantime, meanwhile | qué hago, qué puedo/debo hacer, mientras tanto
    if: mission=repair
    say: Don't touch anything for now. Just send me a photo. | De momento no toque nada. Mándeme solo una foto.
  - match: <canI> call/fix/repair/hire, myself | puedo llamar/arreglarlo/arreglarla, yo mismo/misma
    if: mission=repair
    say: Yes, if you prefer. Keep the receipt, and I'll pay you back. | Sí, si lo prefiere. Guarde la factura y se lo pago.
  - match: photo, video, take [some/a] picture | foto, vídeo
    say: Yes, photos are a good idea. | Sí, las fotos son buena idea.
  - match: lend, borrow, electric heater | prestar, prestarme, estufa eléctrica
    say: I'll see what I can lend you today. | Hoy mismo miro qué puedo prestarle.

fallbackAnswers:
  - match: <canI> | <canI>
    if: no smallTalk
    say: Probably, yes. Send me the details, and I'll confirm it. | Seguramente sí. Mándeme los detalles y se lo confirmo.
  - match: is/are there, does it have | hay, tiene
    if: no smallTalk
    say: I'm not sure about that. I'll check and let you know. | De eso no estoy segura. Lo miro y se lo digo.
