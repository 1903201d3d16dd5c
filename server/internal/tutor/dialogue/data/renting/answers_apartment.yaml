answers:
  # The apartment, which a tenant who calls about a repair already knows
  - match: <feature>, <howMuch> ... <feature>, <feature> ... include+, <feature> ... <area> | <feature>, <howMuch> ... <feature>, <feature> ... incluido/incluida, incluye ... <feature>, <feature> ... <area>
    if: no mission=repair
    say: "{feature.about}. | {feature.about}."
  - match: (<canI>/<want>) see/look/check, have/take a look, to look at, show me, (<canI>/<want>) see ... <room>/<feature> | (<canI>/<want>) ver, echar un vistazo, enseñarme, me enseña/muestra, (<canI>/<want>) ver ... <room>/<feature>
    unless: contract | contrato
    if: no mission=repair
    say: Of course, come this way. Take your time. | Claro, venga por aquí. Mire con calma.
  - match: bedroom, how many room/bedroom | dormitorio, habitación, habitaciones, cuarto, recámara
    if: no mission=repair
    say: There are two bedrooms, one large and one small. Both have a bed, a closet and a window to the courtyard. | Hay dos dormitorios, uno grande y uno pequeño. Los dos tienen cama, armario y ventana al patio.
  - match: bathroom, shower, bathtub, toilet, bath | baño, ducha, bañera, cuarto de baño
    if: no mission=repair
    say: There's one bathroom at the end of the hall, with a shower and a window, but no bathtub. | Hay un baño al final del pasillo, con ducha y ventana, pero sin bañera.
  - match: how big/large, size, square | metros cuadrados, cuántos metros, tamaño, cómo de grande, qué tan grande, es grande, cuánto mide
    if: no mission=repair
    say: The apartment has sixty-five square meters. | El piso tiene sesenta y cinco metros cuadrados.
  - match: what/which floor | qué planta/piso
    if: no mission=repair
    say: It's on the third floor, with an elevator. | Es un tercero con ascensor.
  - match: washing machine, washer, dryer, laundry | lavadora, secadora, lavarropas, lavandería, lavar la ropa
    if: no mission=repair
    say: There's a washing machine in the kitchen, but no dryer. | Hay lavadora en la cocina, pero no secadora.
  - match: dishwasher, oven, fridge, refrigerator, microwave, stove, cooker, appliance, freezer, kitchen/stove ... gas/electric | lavavajillas, horno, nevera, frigorífico, refrigerador, microondas, estufa, electrodoméstico, cocina ... gas/eléctrica/inducción
    if: no mission=repair
    say: The kitchen has an electric stove, an oven, a microwave, a fridge and a dishwasher. | La cocina tiene placa eléctrica, horno, microondas, nevera y lavavajillas.
  - match: gas or electric, electric or gas | gas o eléctrica/eléctrico, eléctrica/eléctrico o [de] gas
    if: no mission=repair
    say: The heating and the hot water run on gas, and the stove is electric. | La calefacción y el agua caliente son de gas, y la cocina es eléctrica.
  - match: how old is the heating/boiler, heating/boiler [is] old/new | cuántos años tiene la calefacción/caldera, calefacción/caldera [es] vieja/nueva/antigua
    if: no mission=repair
    say: The gas boiler was new last year, so the heating works well. | La caldera de gas es del año pasado, así que la calefacción funciona bien.
  - match: heating, heater, winter, warm, hot water | calefacción, invierno, frío, agua caliente
    if: no mission=repair
    say: A gas boiler gives heating and hot water. It's warm in winter. | La calefacción y el agua caliente son de gas. En invierno no se pasa frío.
  - match: internet, wifi, wi fi, fiber, internet/wifi ... included | internet, wifi, fibra, internet/wifi ... incluido
    if: no mission=repair
    say: There's fast internet, for thirty euros a month. | Hay internet rápido, por treinta euros al mes.
  - match: signal, reception, coverage | cobertura
    if: no mission=repair
    say: The phone signal is good in every room. | Hay buena cobertura en todas las habitaciones.
  - match: bed, sofa, tv, television, table, dishes, towel, sheet | cama, sofá, tele, televisión, mesa, platos, toalla, sábana
    if: no mission=repair
    say: There are two beds, a sofa, a table, a TV and dishes. Just bring sheets and towels. | Hay dos camas, sofá, mesa, tele y vajilla. Solo traiga sábanas y toallas.
  - match: window, light | ventana, tiene luz
    if: no mission=repair
    say: The windows are new, and the living room gets light all day. | Las ventanas son nuevas, y el salón tiene luz todo el día.
  - match: how old is the/this/it, building/<dwelling> ... old/new, renovated, built | antiguo, edificio ... viejo/nuevo, reformado, renovado, construyó, cuántos años tiene el
    if: no mission=repair
    say: The building is forty years old, and I renovated the apartment last year. | El edificio tiene cuarenta años, y reformé el piso el año pasado.
  - match: <pest> | <pest>
    if: no mission=repair
    say: We've never had any trouble like that. | Nunca hemos tenido problemas de ese tipo.
  - match: (take/make/send) ... photo/picture/video, <canI> measure, take measurements | (hacer+/sacar+/tomar+/grabar+/mandar+/enviar+/mandarle/enviarle) ... foto/vídeo, <canI> medir, tomar medidas
    say: That's a good idea. Please do. | Es buena idea. Adelante.
  - match: what ... (last/previous) tenant do, what happened (with/to) the/your last/previous tenant | qué [le] hizo/pasó ... [último/anterior] inquilino [anterior]
    if: mission=contract
    say: There was some damage, and I had to pay for it. | Hubo algunos desperfectos, y me tocó pagarlos.
  - match: last/previous tenant, who lived, why ... (renting it/empty/vacant/available), how long ... empty/vacant | inquilino anterior, último/anterior inquilino, quién vivía, por qué ... (lo alquila/vacío/libre), cuánto ... vacío
    if: no mission=repair
    say: A teacher lived here for five years, until she moved abroad last month. | Una profesora vivió aquí cinco años, hasta que se fue al extranjero el mes pasado.

  # The building and the area
  - match: <area> | <area>
    if: no mission=repair
    say: It's a quiet area, with a park, a market and good cafés. | Es un barrio tranquilo, con un parque, un mercado y buenas cafeterías.
  - match: safe, dangerous, crime, security, <area> ... safe, safe <area> | es seguro/segura, peligroso, peligrosa, seguridad, <area> ... seguro/segura
    if: no mission=repair
    say: It's very safe. I walk home alone at night. | Es muy seguro. Yo vuelvo sola de noche.
  - match: noisy, noise, loud, wall ... thin, <area> ... noisy | ruido, ruidoso, ruidosa
    if: no mission=repair
    say: It's very quiet. The bedrooms face the courtyard. | Es muy tranquilo. Los dormitorios dan al patio.
  - match: neighbor, neighbour, who lives | vecino, quién vive
    if: no mission=repair
    say: The neighbors are mostly families and retired people. They're very friendly. | Los vecinos son sobre todo familias y jubilados. Son muy amables.
  - match: neighbor/neighbour & complain/mind/bother | vecino & quejar+/quejarían/molestar+
    if: no mission=repair
    say: Nobody will complain before ten at night. | Nadie se quejará antes de las diez de la noche.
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
  - match: construction, building work, any works | obras
    if: no mission=repair
    say: No building work is planned here. | No hay ninguna obra prevista.
  - match: who clean+, cleaning, cleaner | quién limpia, limpieza
    if: no mission=repair
    say: A cleaner does the stairs every week, and I pay for that. | La escalera se limpia cada semana, y eso lo pago yo.
  - match: address, where is the <dwelling> | dirección, dónde está el piso
    say: It's 12 Olive Street, third floor. | Es la calle del Olivo, 12, tercero.

  # Details of single rooms and of the lease
  - match: how big/large ... <room>/balcony, <room> [is] big/large $ | (cómo de grande/qué tan grande/cuánto mide/es grande) ... <room>/balcón, <room> es grande $
    if: no mission=repair
    say: It's a good size. Come and see for yourself. | Tiene buen tamaño. Venga a verlo.
  - match: wood, wooden, carpet, parquet, tiles | madera, moqueta, parqué, baldosa
    if: no mission=repair
    say: The floors are wood, except in the kitchen and the bathroom. | El suelo es de madera, menos en la cocina y el baño.
  - match: water pressure, drink the [tap] water, tap water | presión de [el] agua, agua de el grifo, agua potable
    if: no mission=repair
    say: The water is good to drink, and the pressure is strong. | El agua se puede beber y tiene buena presión.
  - match: (good/okay/safe/suitable) for [a] kid/children/baby/family, kid/children allowed | (bueno/buena/adecuado) para [los] niño/familia/bebé, admite/acepta/aceptan niño
    if: no mission=repair
    say: Children are welcome, and there's a park across the street. | Los niños son bienvenidos, y hay un parque enfrente.
  - match: hot in [the] summer | calor en verano
    if: no mission=repair
    say: It gets warm in summer, but the living room has air conditioning. | En verano hace calor, pero el salón tiene aire acondicionado.
  - match: energy rating/certificate/efficient, insulation, insulated, double glazing | certificado energético, aislamiento, aislado, doble cristal/ventana
    if: no mission=repair
    say: The walls are thick and the windows are double, so it keeps the heat well. | Las paredes son gruesas y las ventanas, dobles, así que guarda bien el calor.
  - match: how many apartment/flat/floor/neighbor | cuántos/cuántas pisos/plantas/vecinos/viviendas
    if: no mission=repair
    say: The building has five floors, with two apartments on each. | El edificio tiene cinco plantas, con dos pisos en cada una.
  - match: inventory, list of [the] furniture | inventario, lista de [los] muebles
    say: We'll make a list of everything together, with photos. | Haremos una lista de todo, con fotos.
  - match: <utility>/internet ... in my name | <utility>/internet ... a mi nombre
    say: I'll help you put the bills in your name. | Le ayudo a poner las facturas a su nombre.
  - match: you ... (enter/come in/inspect), inspection, you keep/have a key | usted ... entrar, inspección, se queda [con] una llave/copia
    if: mission=contract
    say: I keep a spare key, but I never come in without asking. | Guardo una copia de la llave, pero nunca entro sin avisar.
  - match: if you sell, sell the <dwelling> | si [lo] vende, vender el <dwelling>
    say: I have no plans to sell, and your contract would still be valid. | No pienso vender, y su contrato seguiría siendo válido.
