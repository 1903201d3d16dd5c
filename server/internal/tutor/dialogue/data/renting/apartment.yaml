# The apartment has two bedrooms and sixty-five square meters, on the third floor. The rent and the deposit are 900 euros each.
lists:
  # The text says what this apartment offers, in answer to a wish or a question.
  feature:
    - { say: a balcony | un balcón, also: "terrace, outdoor space | terraza", texts: { about: The living room has a small balcony | El salón tiene un balcón pequeño } }
    - { say: a garden | un jardín, also: "yard, backyard, patio | patio", texts: { about: "There's no garden, but the park is across the street | No hay jardín, pero el parque está enfrente" } }
    - { id: daylight, say: daylight | luz natural, also: "bright, sunny, sun, sunlight, natural/of/much/good light, big window | orientación, luminoso, luminosa, soleado, sol, mucha/buena/con luz, ventanas grandes", texts: { about: "It faces south, so it gets sun all day | Da al sur, así que tiene sol todo el día" } }
    - { id: quiet, say: quiet | tranquilidad, also: "calm, peaceful | tranquilo, tranquila, silencioso", texts: { about: "It's very quiet here, with almost no traffic | Esto es muy tranquilo, casi no hay tráfico" } }
    - { say: furniture | muebles, also: "furnished, unfurnished | amueblado, amueblada, amoblado", texts: { about: "It comes furnished, with beds, a sofa and a table | Se alquila amueblado, con camas, sofá y mesa" } }
    - { say: an elevator | un ascensor, also: a/the lift | elevador, texts: { about: The building has a new elevator | El edificio tiene un ascensor nuevo } }
    - { say: parking | aparcamiento, also: "garage, park my/a/the/our car, i/we/to park | garaje, parking, estacionamiento, cochera, parqueadero, aparcar, estacionar", texts: { about: There's a garage space for sixty euros a month | Hay una plaza de garaje por sesenta euros al mes } }
    - { say: the subway | el metro, also: "metro, underground, station, bus, train, tram, transport, transportation | subte, estación, autobús, bus, tren, transporte, parada, bien comunicado", texts: { about: The subway and the bus stop are five minutes away | El metro y la parada del autobús están a cinco minutos } }
    - { say: the center | el centro, also: "centre, downtown, central $ | céntrico, céntrica", texts: { about: It's a fifteen-minute walk to the center | El centro está a quince minutos a pie } }
    - { say: a school | un colegio, also: "university, campus, kindergarten | escuela, universidad, guardería", texts: { about: "There are two schools nearby, and the university is ten minutes away | Hay dos colegios cerca, y la universidad está a diez minutos" } }
    - { say: a supermarket | un supermercado, also: "shop, store, grocery, market, pharmacy | tienda, mercado, súper $, farmacia", texts: { about: There's a supermarket and a pharmacy on the corner | Hay un supermercado y una farmacia en la esquina } }
    - { say: a park | un parque, texts: { about: There's a big park across the street | Hay un parque grande enfrente } }
    - { say: the beach | la playa, also: sea | mar, texts: { about: The beach is twenty minutes away by bus | La playa está a veinte minutos en autobús } }
    - { say: a pool | una piscina, also: "gym | alberca, pileta, gimnasio", texts: { about: The sports center next door has a gym and a pool | El polideportivo de al lado tiene gimnasio y piscina } }
    - { say: air conditioning | aire acondicionado, also: "air conditioner, ac, aircon | -", texts: { about: There's air conditioning in the living room | Hay aire acondicionado en el salón } }
    - { say: a view | vistas, also: "- | vista", texts: { about: You can see the park from the living room | Desde el salón se ve el parque } }
    - { say: a kitchen | una cocina, texts: { about: "The kitchen is new, with an oven, a fridge and a dishwasher | La cocina es nueva, con horno, nevera y lavavajillas" } }
    - { say: storage | trastero, also: "closet, wardrobe, basement | armario, clóset, bodega, sótano", texts: { about: "Each bedroom has a closet, and there's a storage room downstairs | Cada dormitorio tiene armario, y abajo hay un trastero" } }
    - { say: an office | un despacho, match: "an/home office, desk, work from home | despacho, escritorio, trabajo/trabajar desde/en casa, teletrabajo", texts: { about: The small bedroom makes a good office | El dormitorio pequeño sirve muy bien de despacho } }
  # The tags select the tradesperson and the safety advice.
  fixture:
    - { say: the heating | la calefacción, also: "heater, radiator, no heat, the heat | radiador, calefactor", tags: [essential] }
    - { say: the boiler | la caldera, also: "water heater | calentador, termo, bóiler", tags: [essential, appliance] }
    - { say: the hot water | el agua caliente, tags: [essential, plumbing] }
    - { say: the faucet | el grifo, also: "tap | canilla, llave del agua", tags: [plumbing] }
    - { say: the shower | la ducha, also: "bathtub, bath | regadera, bañera", tags: [plumbing] }
    - { say: the toilet | el inodoro, also: "- | váter, retrete, cisterna, excusado", tags: [plumbing, essential] }
    - { say: the sink | el fregadero, also: "- | lavabo, lavamanos", tags: [plumbing] }
    - { say: the pipe | la tubería, also: "drain | desagüe, cañería, tubo", tags: [plumbing] }
    - { say: the washing machine | la lavadora, also: "washer, wash machine | lavarropas", tags: [appliance] }
    - { say: the dishwasher | el lavavajillas, also: "- | lavaplatos", tags: [appliance] }
    - { say: the fridge | la nevera, also: "refrigerator, freezer | frigorífico, refrigerador, heladera, refri, congelador", tags: [essential, appliance] }
    - { say: the oven | el horno }
    - { say: the stove | la placa, also: "cooker, burner | estufa, vitrocerámica, fogón" }
    - { say: the microwave | el microondas }
    - { say: the air conditioning | el aire acondicionado, also: "air conditioner, ac | el aire", tags: [appliance] }
    - { say: the electricity | la electricidad, also: "power, outlet, socket, fuse | enchufe, corriente", tags: [electrical, essential] }
    - { say: the light | la luz, also: "lamp, bulb | lámpara, bombilla, foco", tags: [electrical] }
    - { say: the internet | el wifi, also: "wifi, wi fi, router | internet, router" }
    - { say: the TV | la televisión, also: "television | tele, televisor" }
    - { say: the door | la puerta, also: "the/a lock, handle | cerradura, manilla" }
    - { say: the doorbell | el timbre, also: "bell, intercom | telefonillo, portero automático" }
    - { say: the smoke alarm | la alarma de humo, also: "smoke detector | detector de humo" }
    - { say: the window | la ventana, also: glass | cristal }
    - { say: the blind | la persiana, also: shutter | - }
    - { say: the closet | el armario, also: "wardrobe, cupboard, cabinet | -" }
    - { say: the ceiling | el techo, also: roof | tejado }
    - { say: the wall | la pared }
    - { say: the elevator | el ascensor, also: lift | elevador }
    - { say: the bed | la cama, also: mattress | colchón }
    - { say: the sofa | el sofá, also: couch | sillón }
  room:
    - the kitchen | la cocina
    - { say: the bathroom | el baño }
    - { say: the bedroom | el dormitorio, also: "my room | habitación, cuarto, recámara" }
    - { say: the living room | el salón, also: "lounge | sala, comedor" }
    - { say: the hallway | el pasillo, also: "hall, corridor | entrada" }
