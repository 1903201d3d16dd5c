titles:
  en: At the airport
  es: En el aeropuerto
picture: airplane
hue: cyan
level: A2
position: 60
scene: airport
entries:
  - key: passport
    level: A1
    en:
      term: passport
      example: Here is my passport.
      definition: the official document that you need to travel abroad
    es:
      term: el pasaporte
      example: Aquí tiene mi pasaporte.
      definition: documento oficial necesario para viajar a otros países
    translations: { fr: le passeport, de: der Reisepass, it: il passaporto, pt: o passaporte }
  - key: suitcase
    level: A1
    picture: luggage
    en:
      term: suitcase
      example: My suitcase is very heavy.
      definition: a large bag with a handle for carrying clothes on a trip
    es:
      term: la maleta
      example: Mi maleta pesa mucho.
      definition: especie de caja con asa para llevar la ropa de viaje
    translations: { fr: la valise, de: der Koffer, it: la valigia, pt: a mala }
  - key: plane
    level: A1
    picture: airplane
    en:
      term: plane / airplane
      example: The plane leaves at nine.
      definition: a vehicle with wings that flies
    es:
      term: el avión
      example: El avión sale a las nueve.
      definition: vehículo con alas que vuela
    translations: { fr: l'avion, de: das Flugzeug, it: l'aereo, pt: o avião }
  - key: ticket
    level: A1
    picture: ticket
    en:
      term: ticket
      example: I have a ticket to Madrid.
      definition: a paper that shows you have paid to travel
    es:
      term: el billete / el boleto
      example: Tengo un billete para Madrid.
      definition: papel que demuestra que has pagado un viaje
    translations: { fr: le billet, de: das Ticket, it: il biglietto, pt: a passagem }
  - key: airport
    level: A1
    en:
      term: airport
      example: The airport is far from the city.
      definition: the place where planes arrive and leave
    es:
      term: el aeropuerto
      example: El aeropuerto está lejos de la ciudad.
      definition: lugar de donde salen y adonde llegan los aviones
    translations: { fr: l'aéroport, de: der Flughafen, it: l'aeroporto, pt: o aeroporto }
  - key: travel
    level: A1
    en:
      term: to travel
      example: I like to travel with my family.
      definition: to go to a place that is far away
    es:
      term: viajar
      example: Me gusta viajar con mi familia.
      definition: ir a un lugar que está lejos
    translations: { fr: voyager, de: reisen, it: viaggiare, pt: viajar }
  - key: boarding_pass
    level: A2
    en:
      term: boarding pass
      example: I have my boarding pass on my phone.
      definition: the card that you show to get on a plane
    es:
      term: la tarjeta de embarque / el pase de abordar
      example: Tengo la tarjeta de embarque en el móvil.
      definition: documento que se enseña para subir al avión
    translations: { fr: la carte d'embarquement, de: die Bordkarte, it: la carta d'imbarco, pt: o cartão de embarque }
  - key: luggage
    level: A2
    picture: baggage-claim
    en:
      term: luggage
      example: Where can I pick up my luggage?
      definition: all the bags that you take on a trip
    es:
      term: el equipaje
      example: ¿Dónde puedo recoger mi equipaje?
      definition: conjunto de maletas y bolsas que llevas de viaje
    translations: { fr: les bagages, de: das Gepäck, it: il bagaglio, pt: a bagagem }
  - key: flight
    level: A2
    en:
      term: flight
      example: The flight takes three hours.
      definition: a trip in a plane
    es:
      term: el vuelo
      example: El vuelo dura tres horas.
      definition: viaje en avión
    translations: { fr: le vol, de: der Flug, it: il volo, pt: o voo }
  - key: seat
    level: A2
    picture: seat
    en:
      term: seat
      example: Excuse me, I think this is my seat.
      definition: the place where you sit
    es:
      term: el asiento
      example: Perdone, creo que este es mi asiento.
      definition: lugar donde te sientas
    translations: { fr: le siège, de: der Sitzplatz, it: il posto, pt: o assento }
  - key: gate
    level: A2
    en:
      term: gate
      example: Where is gate twelve?
      definition: the exit where passengers get on a plane
    es:
      term: la puerta de embarque
      example: ¿Dónde está la puerta de embarque doce?
      definition: salida por donde los pasajeros suben al avión
    translations: { fr: la porte d'embarquement, de: das Gate, it: l'uscita d'imbarco, pt: o portão de embarque }
  - key: delay
    level: A2
    en:
      term: delay
      example: There is a delay of one hour.
      definition: the extra time that you wait when something is late
    es:
      term: el retraso
      example: Hay un retraso de una hora.
      definition: tiempo de más que esperas cuando algo llega tarde
    translations: { fr: le retard, de: die Verspätung, it: il ritardo, pt: o atraso }
  - key: arrival
    level: A2
    picture: airplane-arrival
    en:
      term: arrival
      example: What is the arrival time?
      definition: the moment when you reach a place
    es:
      term: la llegada
      example: ¿Cuál es la hora de llegada?
      definition: momento en que alcanzas el final de un viaje
    translations: { fr: l'arrivée, de: die Ankunft, it: l'arrivo, pt: a chegada }
  - key: departure
    level: A2
    picture: airplane-departure
    en:
      term: departure
      example: Arrive two hours before departure.
      definition: the moment when you leave a place
    es:
      term: la salida
      example: Llegue dos horas antes de la salida.
      definition: momento en que empieza un viaje
    translations: { fr: le départ, de: der Abflug, it: la partenza, pt: a partida }
  - key: passenger
    level: A2
    en:
      term: passenger
      example: Each passenger can take one suitcase.
      definition: a person who travels in a vehicle without driving it
    es:
      term: el pasajero
      example: Cada pasajero puede llevar una maleta.
      definition: persona que viaja en un vehículo sin conducirlo
    translations: { fr: le passager, de: der Passagier, it: il passeggero, pt: o passageiro }
  - key: aisle
    level: B1
    en:
      term: aisle
      example: I prefer an aisle seat.
      definition: the space for walking between rows of seats
    es:
      term: el pasillo
      example: Prefiero un asiento de pasillo.
      definition: espacio para caminar entre las filas de asientos
    translations: { fr: le couloir, de: der Gang, it: il corridoio, pt: o corredor }
  - key: check_in
    level: B1
    en:
      term: to check in
      example: I need to check in two bags.
      definition: to hand over your bags at the counter before a flight
    es:
      term: facturar / documentar
      example: Necesito facturar dos maletas.
      definition: entregar las maletas en el mostrador antes de un vuelo
    translations: { fr: enregistrer, de: einchecken, it: imbarcare (i bagagli), pt: despachar }
  - key: take_off
    level: B1
    picture: airplane-departure
    en:
      term: to take off
      example: We will take off in ten minutes.
      definition: to leave the ground and start flying
    es:
      term: despegar
      example: Vamos a despegar en diez minutos.
      definition: separarse del suelo y empezar a volar
    translations: { fr: décoller, de: abheben, it: decollare, pt: decolar }
  - key: land
    level: B1
    picture: airplane-arrival
    en:
      term: to land
      example: What time do we land in Lima?
      definition: to come down to the ground after flying
    es:
      term: aterrizar
      example: ¿A qué hora aterrizamos en Lima?
      definition: bajar hasta el suelo después de volar
    translations: { fr: atterrir, de: landen, it: atterrare, pt: pousar }
  - key: customs
    level: B1
    picture: customs
    en:
      term: customs
      example: It took us an hour to get through customs.
      definition: the place where officers check goods entering a country
    es:
      term: la aduana
      example: Tardamos una hora en pasar la aduana.
      definition: oficina que revisa lo que entra en un país
    translations: { fr: la douane, de: der Zoll, it: la dogana, pt: a alfândega }
  - key: layover
    level: B1
    en:
      term: layover
      example: We have a short layover in Miami.
      definition: a stop between two parts of a long trip
    es:
      term: la escala
      example: Hacemos una escala corta en Miami.
      definition: parada entre dos partes de un viaje largo
    translations: { fr: l'escale, de: der Zwischenstopp, it: lo scalo, pt: a escala }
  - key: destination
    level: B1
    en:
      term: destination
      example: What is your final destination?
      definition: the place that you are going to
    es:
      term: el destino
      example: ¿Cuál es su destino final?
      definition: lugar al que te diriges
    translations: { fr: la destination, de: das Reiseziel, it: la destinazione, pt: o destino }
  - key: seat_belt
    level: B1
    en:
      term: seat belt
      example: Please fasten your seat belt.
      definition: a strap that holds you safely in a car or plane
    es:
      term: el cinturón de seguridad
      example: Abróchese el cinturón de seguridad, por favor.
      definition: correa que te sujeta al asiento en un coche o avión
    translations: { fr: la ceinture de sécurité, de: der Sicherheitsgurt, it: la cintura di sicurezza, pt: o cinto de segurança }
  - key: counter
    level: B1
    en:
      term: counter
      example: Ask at the information counter.
      definition: a long, high desk where customers are served
    es:
      term: el mostrador
      example: Pregunte en el mostrador de información.
      definition: mesa alta y larga donde se atiende al público
    translations: { fr: le comptoir, de: der Schalter, it: il banco, pt: o balcão }
  - key: crew
    level: B2
    en:
      term: crew
      example: The crew was very attentive.
      definition: the people who work on a plane or ship
    es:
      term: la tripulación
      example: La tripulación fue muy atenta.
      definition: personas que trabajan en un avión o un barco
    translations: { fr: l'équipage, de: die Besatzung, it: l'equipaggio, pt: a tripulação }
  - key: declare
    level: B2
    en:
      term: to declare
      example: I have nothing to declare.
      definition: to tell border officers about the goods that you carry
    es:
      term: declarar
      example: No tengo nada que declarar.
      definition: informar en la frontera de los productos que llevas
    translations: { fr: déclarer, de: verzollen, it: dichiarare, pt: declarar }
  - key: runway
    level: B2
    en:
      term: runway
      example: The plane is waiting on the runway.
      definition: the long strip where planes take off and land
    es:
      term: la pista
      example: El avión espera en la pista.
      definition: franja larga donde despegan y aterrizan los aviones
    translations: { fr: la piste, de: die Startbahn, it: la pista, pt: a pista }
  - key: compensation
    level: C1
    en:
      term: compensation
      example: Am I entitled to compensation for the delay?
      definition: money paid to make up for loss or harm
    es:
      term: la indemnización
      example: ¿Tengo derecho a una indemnización por el retraso?
      definition: dinero que se paga para reparar un daño o perjuicio
    translations: { fr: l'indemnisation, de: die Entschädigung, it: il risarcimento, pt: a indenização }
  - key: setback
    level: C1
    en:
      term: setback
      example: Despite the setback, we arrived on time.
      definition: an unexpected problem that slows your plans
    es:
      term: el contratiempo
      example: A pesar del contratiempo, llegamos puntuales.
      definition: problema inesperado que retrasa tus planes
    translations: { fr: le contretemps, de: der Rückschlag, it: il contrattempo, pt: o contratempo }
  - key: misplace
    level: C2
    en:
      term: to misplace
      example: How did the airline manage to misplace both bags?
      definition: to lose something by forgetting where it was put
    es:
      term: extraviar
      example: ¿Cómo pudo la aerolínea extraviar las dos maletas?
      definition: perder algo por no saber dónde se ha puesto
    translations: { fr: égarer, de: verlegen, it: smarrire, pt: extraviar }
