lists:
  # A tag names the only turn of the route, so that Luna can check the learner's summary.
  place:
    - say: the museum | el museo
      also: "[art] gallery, exhibition, prado | galería, exposición, prado"
      tags: [left]
      texts: { turn: left at the bank | a la izquierda en el banco, walk: ten minutes | diez minutos }
    - say: the cathedral | la catedral
      also: "church | iglesia"
      tags: [right]
      texts: { turn: right at the square | a la derecha en la plaza, walk: five minutes | cinco minutos }
    - say: the station | la estación
      also: "train/railway/bus/central station | estación de tren/autobús/autobuses, terminal"
      tags: [right]
      texts: { turn: right after the bridge | a la derecha después del puente, walk: fifteen minutes | quince minutos }
    - say: the subway | el metro
      also: "subway/metro/underground/tube [station] | estación/parada de [el] metro, subte"
      tags: [left]
      texts: { turn: left at the corner | a la izquierda en la esquina, walk: three minutes | tres minutos }
    - say: the bus stop | la parada de autobús
      also: "- | parada, paradero"
      tags: [right]
      texts: { turn: right at the corner | a la derecha en la esquina, walk: two minutes | dos minutos }
    - say: the city center | el centro
      also: "center, centre, downtown, old town | casco antiguo"
      tags: [left]
      texts: { turn: left at the traffic light | a la izquierda en el semáforo, walk: ten minutes | diez minutos }
    - say: the main square | la plaza Mayor
      also: "square, plaza [mayor] | plaza, zócalo"
      tags: [left]
      texts: { turn: left at the fountain | a la izquierda en la fuente, walk: five minutes | cinco minutos }
    - say: the market | el mercado
      tags: [right]
      texts: { turn: right at the traffic light | a la derecha en el semáforo, walk: five minutes | cinco minutos }
    - say: the park | el parque
      tags: [left]
      texts: { turn: left after the bridge | a la izquierda después del puente, walk: ten minutes | diez minutos }
    - say: the beach | la playa
      tags: [right]
      texts: { turn: right at the roundabout | a la derecha en la rotonda, walk: twenty-five minutes | veinticinco minutos }
    - say: the castle | el castillo
      also: "palace | palacio"
      tags: [left]
      texts: { turn: left at the roundabout | a la izquierda en la rotonda, walk: twenty minutes | veinte minutos }
    - say: the hotel | el hotel
      also: "hostel | hostal"
      tags: [right]
      texts: { turn: right at the fountain | a la derecha en la fuente, walk: ten minutes | diez minutos }
    - say: the pharmacy | la farmacia
      also: "drugstore, chemist | -"
      tags: [left]
      texts: { turn: left at the corner | a la izquierda en la esquina, walk: two minutes | dos minutos }
    - say: the bank | el banco
      also: "atm, cash machine, exchange office, currency exchange | cajero, oficina/casa de cambio"
      tags: [left]
      texts: { turn: left at the corner | a la izquierda en la esquina, walk: four minutes | cuatro minutos }
    - say: the supermarket | el supermercado
      also: "grocery store | súper"
      tags: [right]
      texts: { turn: right at the bank | a la derecha en el banco, walk: five minutes | cinco minutos }
    - say: the hospital | el hospital
      also: "clinic | clínica, centro de salud"
      tags: [right]
      texts: { turn: right at the roundabout | a la derecha en la rotonda, walk: fifteen minutes | quince minutos }
    - say: the post office | la oficina de correos
      also: "- | correos"
      tags: [left]
      texts: { turn: left at the square | a la izquierda en la plaza, walk: five minutes | cinco minutos }
    - say: the police station | la comisaría
      also: "police | [estación de] policía"
      tags: [right]
      texts: { turn: right at the square | a la derecha en la plaza, walk: five minutes | cinco minutos }
    - say: the library | la biblioteca
      tags: [left]
      texts: { turn: left at the traffic light | a la izquierda en el semáforo, walk: ten minutes | diez minutos }
    - say: the university | la universidad
      also: "college | -"
      tags: [right]
      texts: { turn: right after the park | a la derecha después del parque, walk: twenty minutes | veinte minutos }
    - say: the theater | el teatro
      also: "theatre | -"
      tags: [left]
      texts: { turn: left at the square | a la izquierda en la plaza, walk: ten minutes | diez minutos }
    - say: the movie theater | el cine
      also: "cinema | -"
      tags: [right]
      texts: { turn: right at the traffic light | a la derecha en el semáforo, walk: ten minutes | diez minutos }
    - say: the stadium | el estadio
      tags: [left]
      texts: { turn: left after the park | a la izquierda después del parque, walk: thirty minutes | treinta minutos }
    - say: the mall | el centro comercial
      also: "shopping center/centre/mall | -"
      tags: [right]
      texts: { turn: right after the bridge | a la derecha después del puente, walk: twenty minutes | veinte minutos }
    - say: the city hall | el ayuntamiento
      also: "town hall | municipalidad"
      tags: [left]
      texts: { turn: left at the fountain | a la izquierda en la fuente, walk: five minutes | cinco minutos }
    - say: the tourist office | la oficina de turismo
      also: "tourist information | información turística"
      tags: [right]
      texts: { turn: right at the fountain | a la derecha en la fuente, walk: five minutes | cinco minutos }
    - say: the zoo | el zoo
      also: "- | zoológico"
      tags: [right]
      texts: { turn: right after the park | a la derecha después del parque, walk: thirty minutes | treinta minutos }
    - say: the port | el puerto
      also: "harbor | -"
      tags: [left]
      texts: { turn: left at the roundabout | a la izquierda en la rotonda, walk: twenty-five minutes | veinticinco minutos }
    - say: the gas station | la gasolinera
      also: "petrol station | -"
      tags: [right]
      texts: { turn: right at the roundabout | a la derecha en la rotonda, walk: fifteen minutes | quince minutos }
    - say: the river | el río
      tags: [right]
      texts: { turn: right at the square | a la derecha en la plaza, walk: ten minutes | diez minutos }
    - say: the phone shop | la tienda de móviles
      also: "phone/electronics store, sim [card] | [tarjeta] sim"
      tags: [left]
      texts: { turn: left at the corner | a la izquierda en la esquina, walk: four minutes | cuatro minutos }
    - say: the laundry | la lavandería
      also: "laundromat | -"
      tags: [right]
      texts: { turn: right at the bank | a la derecha en el banco, walk: five minutes | cinco minutos }
    - say: the bakery | la panadería
      tags: [left]
      texts: { turn: left at the corner | a la izquierda en la esquina, walk: two minutes | dos minutos }
    - say: the bookstore | la librería
      also: "bookshop, book shop/store | -"
      tags: [right]
      texts: { turn: right at the fountain | a la derecha en la fuente, walk: five minutes | cinco minutos }
    - the airport | el aeropuerto
    - id: unlisted
      say: that place | ese sitio
      tags: [left]
      texts: { turn: left at the traffic light | a la izquierda en el semáforo, walk: ten minutes | diez minutos }
  city:
    - { say: Seville | Sevilla, also: sevilla | -, price: 40, texts: { ride: two hours | dos horas, roundTrip: 80 euros | 80 euros } }
    - { say: Madrid | Madrid, price: 30, texts: { ride: one hour | una hora, roundTrip: 60 euros | 60 euros } }
    - { say: Barcelona | Barcelona, price: 55, texts: { ride: three hours | tres horas, roundTrip: 110 euros | 110 euros } }
    - { say: Valencia | Valencia, price: 35, texts: { ride: two hours | dos horas, roundTrip: 70 euros | 70 euros } }
    - { say: Granada | Granada, price: 45, texts: { ride: three hours | tres horas, roundTrip: 90 euros | 90 euros } }
    - { say: Malaga | Málaga, price: 45, texts: { ride: three hours | tres horas, roundTrip: 90 euros | 90 euros } }
    - { say: Cordoba | Córdoba, price: 35, texts: { ride: two hours | dos horas, roundTrip: 70 euros | 70 euros } }
    - { say: Toledo | Toledo, price: 15, texts: { ride: one hour | una hora, roundTrip: 30 euros | 30 euros } }
    - { say: Bilbao | Bilbao, price: 50, texts: { ride: four hours | cuatro horas, roundTrip: 100 euros | 100 euros } }
    - { say: Salamanca | Salamanca, price: 25, texts: { ride: two hours | dos horas, roundTrip: 50 euros | 50 euros } }
    - { say: Zaragoza | Zaragoza, price: 35, texts: { ride: two hours | dos horas, roundTrip: 70 euros | 70 euros } }
    - { say: Santiago | Santiago, price: 55, texts: { ride: four hours | cuatro horas, roundTrip: 110 euros | 110 euros } }
    - { say: Alicante | Alicante, price: 40, texts: { ride: three hours | tres horas, roundTrip: 80 euros | 80 euros } }
    - { say: Cadiz | Cádiz, price: 50, texts: { ride: four hours | cuatro horas, roundTrip: 100 euros | 100 euros } }
    - { say: Segovia | Segovia, price: 15, texts: { ride: one hour | una hora, roundTrip: 30 euros | 30 euros } }
    - { say: Santander | Santander, price: 50, texts: { ride: four hours | cuatro horas, roundTrip: 100 euros | 100 euros } }
    - { say: San Sebastian | San Sebastián, price: 55, texts: { ride: five hours | cinco horas, roundTrip: 110 euros | 110 euros } }
    - { say: Porto | Oporto, price: 60, texts: { ride: seven hours | siete horas, roundTrip: 120 euros | 120 euros } }
    - { say: York | York, price: 40, texts: { ride: two hours | dos horas, roundTrip: 80 euros | 80 euros } }
    - { say: Oxford | Oxford, price: 25, texts: { ride: one hour | una hora, roundTrip: 50 euros | 50 euros } }
    - { say: Cambridge | Cambridge, price: 25, texts: { ride: one hour | una hora, roundTrip: 50 euros | 50 euros } }
    - { say: Manchester | Mánchester, price: 45, texts: { ride: two hours | dos horas, roundTrip: 90 euros | 90 euros } }
    - { say: Liverpool | Liverpool, price: 45, texts: { ride: three hours | tres horas, roundTrip: 90 euros | 90 euros } }
    - { say: Edinburgh | Edimburgo, price: 60, texts: { ride: five hours | cinco horas, roundTrip: 120 euros | 120 euros } }
    - { say: New York | Nueva York, price: 60, texts: { ride: four hours | cuatro horas, roundTrip: 120 euros | 120 euros } }
    - { say: Boston | Boston, price: 60, texts: { ride: four hours | cuatro horas, roundTrip: 120 euros | 120 euros } }
    - { say: Chicago | Chicago, price: 90, texts: { ride: nine hours | nueve horas, roundTrip: 180 euros | 180 euros } }
    - { say: Cuenca | Cuenca, price: 25, texts: { ride: one hour | una hora, roundTrip: 50 euros | 50 euros } }
    - { say: Leon | León, price: 35, texts: { ride: two hours | dos horas, roundTrip: 70 euros | 70 euros } }
    - { say: Murcia | Murcia, price: 40, texts: { ride: three hours | tres horas, roundTrip: 80 euros | 80 euros } }
    - { say: Burgos | Burgos, price: 30, texts: { ride: two hours | dos horas, roundTrip: 60 euros | 60 euros } }
    - { say: Pamplona | Pamplona, price: 45, texts: { ride: three hours | tres horas, roundTrip: 90 euros | 90 euros } }
    - { say: Bath | Bath, price: 30, texts: { ride: two hours | dos horas, roundTrip: 60 euros | 60 euros } }
    - { say: Lisbon | Lisboa, price: 60, texts: { ride: seven hours | siete horas, roundTrip: 120 euros | 120 euros } }
    - { say: Paris | París, price: 110, texts: { ride: nine hours | nueve horas, roundTrip: 220 euros | 220 euros } }
    - { say: London | Londres, price: 160, texts: { ride: thirteen hours | trece horas, roundTrip: 320 euros | 320 euros } }
  trip:
    - { id: round, say: round trip | de ida y vuelta, match: "round trip, roundtrip, return ticket, a return, two way, both ways, and [come] back, i/we [will] come/coming back, go and return | ida y [de] vuelta/regreso, redondo, y vuelvo/volver/regreso", short: "return, round, ^ both | vuelta, volver, los/las dos, ambos, ambas" }
    - { id: one_way, say: one way | solo de ida, match: "one way, a single, single ticket | [solo] ida, sencillo", short: "single, only/just go/going/there, not come/coming back, flying/driving back | solo ir, no vuelvo, vuelvo en coche/avión/autobús, me quedo allí" }
  payment:
    - { id: card, say: by card | con tarjeta, match: "[credit/debit/bank] card, visa, contactless | tarjeta [de crédito/de débito]" }
    - { id: cash, say: in cash | en efectivo, match: "cash, coins | efectivo, monedas" }
