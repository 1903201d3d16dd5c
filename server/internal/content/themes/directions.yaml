titles:
  en: Directions and tickets
  es: Direcciones y transporte
picture: world-map
hue: cyan
level: A2
position: 30
scene: directions
entries:
  - key: way
    level: A2
    en:
      term: way
      example: Is this the way to the beach?
      definition: the route to a place
    es:
      term: el camino
      example: ¿Es este el camino a la playa?
      definition: ruta para llegar a un lugar
    translations: { fr: le chemin, de: der Weg, it: la via, pt: o caminho }
  - key: map
    level: A2
    picture: world-map
    en:
      term: map
      example: Can you show it to me on the map?
      definition: a drawing of a city or a country seen from above
    es:
      term: el mapa
      example: ¿Me lo puede mostrar en el mapa?
      definition: dibujo de una ciudad o un país visto desde arriba
    translations: { fr: la carte, de: die Karte, it: la mappa, pt: o mapa }
  - key: straight
    level: A2
    picture: up-arrow
    en:
      term: straight
      example: Go straight until the traffic light.
      definition: without turning
    es:
      term: recto / derecho
      example: Siga recto hasta el semáforo.
      definition: sin girar
    translations: { fr: tout droit, de: geradeaus, it: dritto, pt: reto }
  - key: turn
    level: A2
    picture: right-arrow-curving-up
    en:
      term: to turn
      example: You have to turn left at the corner.
      definition: to change direction
    es:
      term: girar / doblar
      example: Tiene que girar a la izquierda en la esquina.
      definition: cambiar de dirección
    translations: { fr: tourner, de: abbiegen, it: girare, pt: virar }
  - key: follow
    level: A2
    en:
      term: to follow
      example: Follow the signs to the airport.
      definition: to go after someone or along a route
    es:
      term: seguir
      example: Siga las señales hasta el aeropuerto.
      definition: ir detrás de alguien o por una ruta
    translations: { fr: suivre, de: folgen, it: seguire, pt: seguir }
  - key: get_lost
    level: A2
    en:
      term: to get lost
      example: I always get lost in this neighborhood.
      definition: to no longer know where you are
    es:
      term: perderse
      example: Siempre me pierdo en este barrio.
      definition: dejar de saber dónde estás
    translations: { fr: se perdre, de: sich verlaufen, it: perdersi, pt: perder-se }
  - key: side
    level: A2
    en:
      term: side
      example: The bank is on the other side of the street.
      definition: the left or right part of something
    es:
      term: el lado
      example: El banco está al otro lado de la calle.
      definition: parte derecha o izquierda de algo
    translations: { fr: le côté, de: die Seite, it: il lato, pt: o lado }
  - key: end
    level: A2
    en:
      term: end
      example: The hotel is at the end of the street.
      definition: the last part of something
    es:
      term: el final / el fin
      example: El hotel está al final de la calle.
      definition: última parte de algo
    translations: { fr: le bout / la fin, de: das Ende, it: la fine, pt: o fim }
  - key: block
    level: A2
    en:
      term: block
      example: The museum is two blocks from here.
      definition: the buildings between one street and the next
    es:
      term: la cuadra / la manzana
      example: El museo está a dos cuadras de aquí.
      definition: los edificios que hay entre una calle y la siguiente
    translations: { fr: le pâté de maisons, de: der Häuserblock, it: l'isolato, pt: o quarteirão }
  - key: avenue
    level: A2
    en:
      term: avenue
      example: Cross the avenue at the traffic light.
      definition: a wide street
    es:
      term: la avenida
      example: Cruce la avenida en el semáforo.
      definition: calle ancha
    translations: { fr: l'avenue, de: die Allee, it: il viale, pt: a avenida }
  - key: road
    level: A2
    picture: motorway
    en:
      term: road
      example: This road goes to the coast.
      definition: a hard surface that cars use between towns
    es:
      term: la carretera
      example: Esta carretera va a la costa.
      definition: camino para vehículos entre ciudades
    translations: { fr: la route, de: die Landstraße, it: la strada, pt: a estrada }
  - key: roundabout
    level: A2
    en:
      term: roundabout
      example: At the roundabout, take the second exit.
      definition: a circle where several roads meet
    es:
      term: la rotonda / la glorieta
      example: En la rotonda, tome la segunda salida.
      definition: cruce de calles en forma de círculo
    translations: { fr: le rond-point, de: der Kreisverkehr, it: la rotonda, pt: a rotatória }
  - key: sign
    level: A2
    picture: children-crossing
    en:
      term: sign
      example: I didn't see the sign.
      definition: a board that gives directions or warnings
    es:
      term: la señal
      example: No vi la señal.
      definition: cartel que indica una dirección o un peligro
    translations: { fr: le panneau, de: das Schild, it: il cartello, pt: a placa }
  - key: downtown
    level: A2
    en:
      term: downtown / city center
      example: Does this bus go downtown?
      definition: the main part of a city
    es:
      term: el centro
      example: ¿Este autobús va al centro?
      definition: parte principal de una ciudad
    translations: { fr: le centre-ville, de: die Innenstadt, it: il centro, pt: o centro }
  - key: area
    level: A2
    en:
      term: area
      example: I don't know this area.
      definition: a part of a city or a country
    es:
      term: la zona
      example: No conozco esta zona.
      definition: parte de una ciudad o de un país
    translations: { fr: la zone, de: die Gegend, it: la zona, pt: a região }
  - key: north
    level: A2
    en:
      term: north
      example: The airport is north of the city.
      definition: the direction at the top of a map
    es:
      term: el norte
      example: El aeropuerto está al norte de la ciudad.
      definition: punto cardinal que está arriba en un mapa
    translations: { fr: le nord, de: der Norden, it: il nord, pt: o norte }
  - key: south
    level: A2
    en:
      term: south
      example: This train goes south.
      definition: the direction at the bottom of a map
    es:
      term: el sur
      example: Este tren va hacia el sur.
      definition: punto cardinal que está abajo en un mapa
    translations: { fr: le sud, de: der Süden, it: il sud, pt: o sul }
  - key: east
    level: A2
    en:
      term: east
      example: Valencia is in the east of Spain.
      definition: the direction where the sun rises
    es:
      term: el este
      example: Valencia está en el este de España.
      definition: punto cardinal por donde sale el sol
    translations: { fr: l'est, de: der Osten, it: l'est, pt: o leste }
  - key: west
    level: A2
    en:
      term: west
      example: The mountains are to the west.
      definition: the direction where the sun sets
    es:
      term: el oeste
      example: Las montañas están al oeste.
      definition: punto cardinal por donde se pone el sol
    translations: { fr: l'ouest, de: der Westen, it: l'ovest, pt: o oeste }
  - key: across_from
    level: A2
    en:
      term: across from
      example: The stop is across from the bank.
      definition: on the opposite side of
    es:
      term: enfrente de
      example: La parada está enfrente del banco.
      definition: al otro lado, cara a cara
    translations: { fr: en face de, de: gegenüber, it: di fronte a, pt: em frente a }
  - key: along
    level: A2
    en:
      term: along
      example: Walk along the river.
      definition: from one end toward the other
    es:
      term: a lo largo de
      example: Camine a lo largo del río.
      definition: de un extremo hacia el otro
    translations: { fr: le long de, de: entlang, it: lungo, pt: ao longo de }
  - key: over_there
    level: A2
    en:
      term: over there
      example: The taxis are over there.
      definition: in that place, some distance away
    es:
      term: allá
      example: Los taxis están allá.
      definition: en aquel lugar, a cierta distancia
    translations: { fr: là-bas, de: dort drüben, it: laggiù, pt: lá }
  - key: back
    level: A2
    en:
      term: back (direction)
      example: We have to go back.
      definition: toward the place behind you
    es:
      term: atrás
      example: Tenemos que volver atrás.
      definition: hacia el lugar que queda a tu espalda
    translations: { fr: en arrière, de: zurück, it: indietro, pt: para trás }
  - key: ahead
    level: A2
    en:
      term: ahead
      example: The station is a little further ahead.
      definition: in front of you
    es:
      term: adelante
      example: La estación está un poco más adelante.
      definition: hacia el frente
    translations: { fr: devant, de: vorn, it: avanti, pt: adiante }
  - key: station
    level: A2
    picture: station
    en:
      term: station
      example: How do I get to the station?
      definition: a place where trains stop
    es:
      term: la estación
      example: ¿Cómo llego a la estación?
      definition: lugar donde paran los trenes
    translations: { fr: la gare, de: der Bahnhof, it: la stazione, pt: a estação }
  - key: stop
    level: A2
    picture: bus-stop
    en:
      term: stop
      example: I get off at the next stop.
      definition: a place where you wait for a bus
    es:
      term: la parada
      example: Me bajo en la próxima parada.
      definition: lugar donde se espera el autobús
    translations: { fr: l'arrêt, de: die Haltestelle, it: la fermata, pt: o ponto }
  - key: line
    level: A2
    en:
      term: line
      example: Which line goes to the airport?
      definition: a route of a bus or subway
    es:
      term: la línea
      example: ¿Qué línea va al aeropuerto?
      definition: ruta de un autobús o del metro
    translations: { fr: la ligne, de: die Linie, it: la linea, pt: a linha }
  - key: driver
    level: A2
    en:
      term: driver
      example: You can pay the driver.
      definition: the person who controls a car or a bus
    es:
      term: el conductor / la conductora
      example: Puede pagarle al conductor.
      definition: persona que lleva un vehículo
    translations: { fr: le conducteur / la conductrice, de: der Fahrer / die Fahrerin, it: l'autista, pt: o motorista / a motorista }
  - key: ticket_office
    level: A2
    en:
      term: ticket office
      example: The ticket office opens at six.
      definition: the window where you pay for a trip or a show
    es:
      term: la taquilla / la boletería
      example: La taquilla abre a las seis.
      definition: ventanilla donde se paga un viaje o un espectáculo
    translations: { fr: le guichet, de: der Fahrkartenschalter, it: la biglietteria, pt: a bilheteria }
  - key: one_way
    level: A2
    en:
      term: one-way
      example: A one-way ticket to Seville, please.
      definition: for going but not coming back
    es:
      term: de ida
      example: Un billete de ida a Sevilla, por favor.
      definition: para viajar sin volver
    translations: { fr: aller simple, de: einfach (Fahrt), it: di sola andata, pt: só de ida }
  - key: round_trip
    level: A2
    en:
      term: round-trip
      example: How much is the round-trip ticket?
      definition: for going and coming back
    es:
      term: de ida y vuelta
      example: ¿Cuánto cuesta el billete de ida y vuelta?
      definition: para viajar y después regresar
    translations: { fr: aller-retour, de: hin und zurück, it: di andata e ritorno, pt: de ida e volta }
  - key: trip
    level: A2
    en:
      term: trip
      example: The trip lasts three hours.
      definition: a journey to another place
    es:
      term: el viaje
      example: El viaje dura tres horas.
      definition: recorrido de un lugar a otro
    translations: { fr: le voyage, de: die Reise, it: il viaggio, pt: a viagem }
  - key: take
    level: A2
    en:
      term: to take (time)
      example: The train takes twenty minutes.
      definition: to need a number of minutes or hours
    es:
      term: tardar
      example: El tren tarda veinte minutos.
      definition: necesitar cierto tiempo
    translations: { fr: mettre (du temps), de: brauchen (Zeit), it: metterci, pt: demorar }
  - key: transfer
    level: A2
    en:
      term: to transfer
      example: Do I have to transfer?
      definition: to change to another train or bus
    es:
      term: hacer transbordo
      example: ¿Tengo que hacer transbordo?
      definition: cambiar de tren o de autobús
    translations: { fr: prendre une correspondance, de: umsteigen, it: cambiare (treno), pt: fazer baldeação }
  - key: information
    level: A2
    picture: information
    en:
      term: information
      example: I need information about the trains.
      definition: facts about something
    es:
      term: la información
      example: Necesito información sobre los trenes.
      definition: datos sobre algo
    translations: { fr: les renseignements, de: die Auskunft, it: l'informazione, pt: a informação }
