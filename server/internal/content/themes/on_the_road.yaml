titles:
  en: On the road
  es: En la carretera
picture: automobile
hue: error
level: B1
position: 35
scene: directions
entries:
  - key: vehicle
    level: B1
    en:
      term: vehicle
      example: You can't leave your vehicle here.
      definition: a machine that carries people or things, such as a car
    es:
      term: el vehículo
      example: No puede dejar su vehículo aquí.
      definition: máquina que transporta personas o cosas, como un coche
    translations: { fr: le véhicule, de: das Fahrzeug, it: il veicolo, pt: o veículo }
  - key: van
    level: B1
    picture: minibus
    en:
      term: van
      example: We rented a van for the move.
      definition: a vehicle for goods, smaller than a truck
    es:
      term: la furgoneta / la camioneta
      example: Alquilamos una furgoneta para la mudanza.
      definition: vehículo de carga más pequeño que un camión
    translations: { fr: la camionnette, de: der Lieferwagen, it: il furgone, pt: a van }
  - key: traffic
    level: B1
    en:
      term: traffic
      example: There is a lot of traffic downtown.
      definition: all the cars moving on the roads
    es:
      term: el tráfico
      example: Hay mucho tráfico en el centro.
      definition: movimiento de coches por calles y carreteras
    translations: { fr: la circulation, de: der Verkehr, it: il traffico, pt: o trânsito }
  - key: highway
    level: B1
    picture: motorway
    en:
      term: highway / motorway
      example: Take the highway to the north.
      definition: a wide, fast road between cities
    es:
      term: la autopista
      example: Tome la autopista hacia el norte.
      definition: carretera ancha y rápida entre ciudades
    translations: { fr: l'autoroute, de: die Autobahn, it: l'autostrada, pt: a rodovia }
  - key: lane
    level: B1
    en:
      term: lane
      example: Stay in the right lane.
      definition: a part of a road for one line of cars
    es:
      term: el carril
      example: Siga por el carril derecho.
      definition: parte de una carretera para una sola fila de coches
    translations: { fr: la voie, de: die Fahrspur, it: la corsia, pt: a faixa }
  - key: intersection
    level: B1
    en:
      term: intersection
      example: Turn left at the next intersection.
      definition: a place where two roads meet
    es:
      term: el cruce
      example: Gire a la izquierda en el próximo cruce.
      definition: lugar donde se encuentran dos calles
    translations: { fr: le carrefour, de: die Kreuzung, it: l'incrocio, pt: o cruzamento }
  - key: curve
    level: B1
    en:
      term: curve / bend
      example: The hotel is past the curve.
      definition: a part of a road that is not straight
    es:
      term: la curva
      example: El hotel está después de la curva.
      definition: parte de una carretera que no es recta
    translations: { fr: le virage, de: die Kurve, it: la curva, pt: a curva }
  - key: tunnel
    level: B1
    en:
      term: tunnel
      example: Turn on the lights in the tunnel.
      definition: a passage under the ground or through a mountain
    es:
      term: el túnel
      example: Enciende las luces en el túnel.
      definition: paso bajo tierra o a través de una montaña
    translations: { fr: le tunnel, de: der Tunnel, it: la galleria, pt: o túnel }
  - key: crosswalk
    level: B1
    en:
      term: crosswalk
      example: There is a crosswalk in front of the school.
      definition: a place with white stripes where cars stop for people on foot
    es:
      term: el paso de peatones / el cruce peatonal
      example: Hay un paso de peatones delante de la escuela.
      definition: zona con rayas blancas por donde la gente atraviesa la calle
    translations: { fr: le passage piéton, de: der Zebrastreifen, it: le strisce pedonali, pt: a faixa de pedestres }
  - key: route
    level: B1
    en:
      term: route
      example: What is the shortest route?
      definition: the way that you follow from one place to another
    es:
      term: la ruta
      example: ¿Cuál es la ruta más corta?
      definition: camino que se sigue de un lugar a otro
    translations: { fr: l'itinéraire, de: die Route, it: il percorso, pt: a rota }
  - key: distance
    level: B1
    en:
      term: distance
      example: What is the distance between the two cities?
      definition: the amount of space between two places
    es:
      term: la distancia
      example: ¿Cuál es la distancia entre las dos ciudades?
      definition: espacio que hay entre dos lugares
    translations: { fr: la distance, de: die Entfernung, it: la distanza, pt: a distância }
  - key: speed
    level: B1
    en:
      term: speed
      example: Reduce your speed near the town.
      definition: how fast something moves
    es:
      term: la velocidad
      example: Reduzca la velocidad cerca del pueblo.
      definition: rapidez con que algo se mueve
    translations: { fr: la vitesse, de: die Geschwindigkeit, it: la velocità, pt: a velocidade }
  - key: rush_hour
    level: B1
    en:
      term: rush hour
      example: I leave early to avoid rush hour.
      definition: the time of day with the most traffic
    es:
      term: la hora punta / la hora pico
      example: Salgo temprano para evitar la hora punta.
      definition: momento del día con más tráfico
    translations: { fr: l'heure de pointe, de: die Hauptverkehrszeit, it: l'ora di punta, pt: o horário de pico }
  - key: public_transportation
    level: B1
    en:
      term: public transportation
      example: Can I get there by public transportation?
      definition: buses and trains that everyone can use
    es:
      term: el transporte público
      example: ¿Puedo llegar allí en transporte público?
      definition: autobuses y trenes que todos pueden usar
    translations: { fr: les transports en commun, de: die öffentlichen Verkehrsmittel, it: i mezzi pubblici, pt: o transporte público }
  - key: drivers_license
    level: B1
    en:
      term: driver's license
      example: Can I see your driver's license?
      definition: the document that allows you to use a car
    es:
      term: el permiso de conducir / la licencia de conducir
      example: ¿Puedo ver su permiso de conducir?
      definition: documento que te autoriza a llevar un coche
    translations: { fr: le permis de conduire, de: der Führerschein, it: la patente, pt: a carteira de motorista }
  - key: engine
    level: B1
    en:
      term: engine
      example: The engine makes a strange noise.
      definition: the part of a vehicle that makes it move
    es:
      term: el motor
      example: El motor hace un ruido raro.
      definition: parte de un vehículo que lo hace moverse
    translations: { fr: le moteur, de: der Motor, it: il motore, pt: o motor }
  - key: tire
    level: B1
    en:
      term: tire
      example: This tire needs air.
      definition: the rubber ring around a wheel
    es:
      term: el neumático / la llanta
      example: Este neumático necesita aire.
      definition: pieza de goma que cubre una rueda
    translations: { fr: le pneu, de: der Reifen, it: lo pneumatico, pt: o pneu }
  - key: steering_wheel
    level: B1
    en:
      term: steering wheel
      example: Keep your hands on the steering wheel.
      definition: the round part that a driver turns
    es:
      term: el volante
      example: Mantén las manos en el volante.
      definition: pieza redonda con la que se dirige un coche
    translations: { fr: le volant, de: das Lenkrad, it: il volante, pt: o volante }
  - key: trunk
    level: B1
    en:
      term: trunk (of a car)
      example: The suitcases are in the trunk.
      definition: the space for luggage at the back of a vehicle
    es:
      term: el maletero / la cajuela / el baúl
      example: Las maletas están en el maletero.
      definition: espacio para el equipaje en la parte de atrás de un coche
    translations: { fr: le coffre, de: der Kofferraum, it: il bagagliaio, pt: o porta-malas }
  - key: helmet
    level: B1
    en:
      term: helmet
      example: I always wear a helmet on the motorcycle.
      definition: a hard hat that protects your head
    es:
      term: el casco
      example: Siempre llevo casco en la moto.
      definition: pieza dura que protege la cabeza
    translations: { fr: le casque, de: der Helm, it: il casco, pt: o capacete }
  - key: gas_station
    level: B1
    picture: fuel-pump
    en:
      term: gas station
      example: Is there a gas station near here?
      definition: a place that sells fuel for cars
    es:
      term: la gasolinera
      example: ¿Hay una gasolinera cerca de aquí?
      definition: lugar donde se vende combustible para coches
    translations: { fr: la station-service, de: die Tankstelle, it: il distributore di benzina, pt: o posto de gasolina }
  - key: park
    level: B1
    picture: p-button
    en:
      term: to park
      example: Where can I park the car?
      definition: to leave a vehicle in a place for a time
    es:
      term: aparcar / estacionar / parquear
      example: ¿Dónde puedo aparcar el coche?
      definition: dejar un vehículo en un lugar por un tiempo
    translations: { fr: se garer, de: parken, it: parcheggiare, pt: estacionar }
  - key: brake
    level: B1
    en:
      term: to brake
      example: I had to brake suddenly.
      definition: to make a vehicle go slower or stop
    es:
      term: frenar
      example: Tuve que frenar de repente.
      definition: hacer que un vehículo vaya más despacio o se pare
    translations: { fr: freiner, de: bremsen, it: frenare, pt: frear }
  - key: overtake
    level: B1
    en:
      term: to overtake
      example: You can't overtake other cars on this road.
      definition: to go past a slower vehicle
    es:
      term: adelantar / rebasar
      example: No se puede adelantar a otros coches en esta carretera.
      definition: pasar a un vehículo más lento
    translations: { fr: doubler, de: überholen, it: sorpassare, pt: ultrapassar }
  - key: breakdown
    level: B1
    en:
      term: breakdown
      example: We had a breakdown on the highway.
      definition: a failure that stops a vehicle or machine from working
    es:
      term: la avería
      example: Tuvimos una avería en la autopista.
      definition: daño que impide que un vehículo o una máquina funcione
    translations: { fr: la panne, de: die Panne, it: il guasto, pt: a pane }
  - key: crash
    level: B1
    picture: collision
    en:
      term: to crash
      example: The car crashed into a tree.
      definition: to hit something hard while moving
    es:
      term: chocar
      example: El coche chocó contra un árbol.
      definition: dar con fuerza contra algo al moverse
    translations: { fr: percuter, de: zusammenstoßen, it: scontrarsi, pt: bater }
  - key: accident
    level: B1
    en:
      term: accident
      example: The street is closed because of an accident.
      definition: something bad that happens by chance and causes harm
    es:
      term: el accidente
      example: La calle está cerrada por un accidente.
      definition: suceso inesperado que causa un daño
    translations: { fr: l'accident, de: der Unfall, it: l'incidente, pt: o acidente }
  - key: mechanic
    level: B1
    picture: mechanic
    en:
      term: mechanic
      example: The mechanic fixed the brakes.
      definition: a person who repairs cars
    es:
      term: el mecánico / la mecánica
      example: El mecánico arregló los frenos.
      definition: persona que repara coches
    translations: { fr: le mécanicien, de: der Mechaniker, it: il meccanico, pt: o mecânico }
  - key: fine
    level: B1
    en:
      term: fine (penalty)
      example: I had to pay a fine of fifty euros.
      definition: money that you must pay for breaking a rule
    es:
      term: la multa
      example: Tuve que pagar una multa de cincuenta euros.
      definition: dinero que hay que pagar por no cumplir una norma
    translations: { fr: l'amende, de: das Bußgeld, it: la multa, pt: a multa }
  - key: dangerous
    level: B1
    picture: warning
    en:
      term: dangerous
      example: It is dangerous to drive in the snow.
      definition: likely to cause harm
    es:
      term: peligroso
      example: Es peligroso conducir con nieve.
      definition: que puede causar daño
    translations: { fr: dangereux, de: gefährlich, it: pericoloso, pt: perigoso }
