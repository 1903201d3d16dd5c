titles:
  en: Around the city
  es: Por la ciudad
picture: cityscape
hue: cyan
level: A2
position: 160
scene: directions
entries:
  - key: street
    level: A1
    en:
      term: street
      example: I live on this street.
      definition: a road in a town, with buildings along it
    es:
      term: la calle
      example: Vivo en esta calle.
      definition: camino entre los edificios de una población
    translations: { fr: la rue, de: die Straße, it: la strada, pt: a rua }
  - key: city
    level: A1
    picture: cityscape
    en:
      term: city
      example: Bogotá is a big city.
      definition: a very large town
    es:
      term: la ciudad
      example: Bogotá es una ciudad grande.
      definition: población grande, con muchos habitantes
    translations: { fr: la ville, de: die Stadt, it: la città, pt: a cidade }
  - key: bus
    level: A1
    picture: bus
    en:
      term: bus
      example: I go to work by bus.
      definition: a large road vehicle for many passengers
    es:
      term: el autobús
      example: Voy al trabajo en autobús.
      definition: vehículo grande que lleva a muchos pasajeros por carretera
    translations: { fr: le bus, de: der Bus, it: l'autobus, pt: o ônibus }
  - key: train
    level: A1
    picture: train
    en:
      term: train
      example: The train arrives at six.
      definition: a long vehicle that runs on rails
    es:
      term: el tren
      example: El tren llega a las seis.
      definition: vehículo largo que va sobre vías
    translations: { fr: le train, de: der Zug, it: il treno, pt: o trem }
  - key: car
    level: A1
    picture: automobile
    en:
      term: car
      example: My car is red.
      definition: a vehicle with four wheels for a few people
    es:
      term: el coche / el carro / el auto
      example: Mi coche es rojo.
      definition: vehículo de cuatro ruedas para pocas personas
    translations: { fr: la voiture, de: das Auto, it: la macchina, pt: o carro }
  - key: park
    level: A1
    en:
      term: park
      example: Let's go to the park.
      definition: a public area with grass and trees
    es:
      term: el parque
      example: Vamos al parque.
      definition: zona pública con árboles y césped
    translations: { fr: le parc, de: der Park, it: il parco, pt: o parque }
  - key: school
    level: A1
    picture: school
    en:
      term: school
      example: The school is near my house.
      definition: a place where children learn
    es:
      term: la escuela
      example: La escuela está cerca de mi casa.
      definition: lugar donde estudian los niños
    translations: { fr: l'école, de: die Schule, it: la scuola, pt: a escola }
  - key: square
    level: A2
    en:
      term: square
      example: See you in the main square.
      definition: an open public space with buildings around it
    es:
      term: la plaza
      example: Nos vemos en la plaza mayor.
      definition: espacio público y amplio rodeado de edificios
    translations: { fr: la place, de: der Platz, it: la piazza, pt: a praça }
  - key: corner
    level: A2
    en:
      term: corner
      example: There is a bakery on the corner.
      definition: the place where two streets meet
    es:
      term: la esquina
      example: Hay una panadería en la esquina.
      definition: lugar donde se juntan dos calles
    translations: { fr: le coin, de: die Ecke, it: l'angolo, pt: a esquina }
  - key: bridge
    level: A2
    picture: bridge-at-night
    en:
      term: bridge
      example: The old bridge is made of stone.
      definition: a structure that carries a road over a river
    es:
      term: el puente
      example: El puente viejo es de piedra.
      definition: construcción para pasar por encima de un río
    translations: { fr: le pont, de: die Brücke, it: il ponte, pt: a ponte }
  - key: left
    level: A2
    picture: left-arrow
    en:
      term: left
      example: Take the first street on the left.
      definition: the side of your body where your heart is
    es:
      term: la izquierda
      example: Toma la primera calle a la izquierda.
      definition: lado del cuerpo donde está el corazón
    translations: { fr: la gauche, de: links, it: la sinistra, pt: a esquerda }
  - key: right
    level: A2
    picture: right-arrow
    en:
      term: right
      example: The bank is on the right.
      definition: the side of the hand that most people write with
    es:
      term: la derecha
      example: El banco está a la derecha.
      definition: lado de la mano con la que escribe la mayoría
    translations: { fr: la droite, de: rechts, it: la destra, pt: a direita }
  - key: cross
    level: A2
    en:
      term: to cross
      example: Look both ways before you cross.
      definition: to go from one side to the other
    es:
      term: cruzar
      example: Mira a los dos lados antes de cruzar.
      definition: pasar de un lado a otro
    translations: { fr: traverser, de: überqueren, it: attraversare, pt: atravessar }
  - key: library
    level: A2
    en:
      term: library
      example: I study at the library.
      definition: a place where you can borrow books
    es:
      term: la biblioteca
      example: Estudio en la biblioteca.
      definition: lugar donde se prestan libros
    translations: { fr: la bibliothèque, de: die Bibliothek, it: la biblioteca, pt: a biblioteca }
  - key: subway
    level: A2
    picture: metro
    en:
      term: subway
      example: The subway is faster than the bus.
      definition: a train system under a city
    es:
      term: el metro
      example: El metro es más rápido que el autobús.
      definition: tren que va por debajo de una ciudad
    translations: { fr: le métro, de: die U-Bahn, it: la metropolitana, pt: o metrô }
  - key: traffic_light
    level: B1
    picture: vertical-traffic-light
    en:
      term: traffic light
      example: Turn at the next traffic light.
      definition: a red, yellow and green signal that controls cars
    es:
      term: el semáforo
      example: Gira en el próximo semáforo.
      definition: señal con luz roja, amarilla y verde que regula el tráfico
    translations: { fr: le feu de circulation, de: die Ampel, it: il semaforo, pt: o semáforo }
  - key: neighborhood
    level: B1
    en:
      term: neighborhood
      example: It's a lively neighborhood.
      definition: one of the areas of a town where people live
    es:
      term: el barrio
      example: Es un barrio con mucha vida.
      definition: cada una de las zonas en que se divide una ciudad
    translations: { fr: le quartier, de: das Viertel, it: il quartiere, pt: o bairro }
  - key: sidewalk
    level: B1
    en:
      term: sidewalk
      example: Don't ride your bike on the sidewalk.
      definition: the path for people beside a street
    es:
      term: la acera / la banqueta / la vereda
      example: No vayas en bici por la acera.
      definition: parte de la calle por donde se camina
    translations: { fr: le trottoir, de: der Gehweg, it: il marciapiede, pt: a calçada }
  - key: traffic_jam
    level: B1
    en:
      term: traffic jam
      example: We spent an hour in a traffic jam.
      definition: a long line of vehicles that can hardly move
    es:
      term: el atasco / el embotellamiento
      example: Pasamos una hora en un atasco.
      definition: fila de vehículos que apenas pueden avanzar
    translations: { fr: l'embouteillage, de: der Stau, it: l'ingorgo, pt: o engarrafamento }
  - key: city_hall
    level: B1
    en:
      term: city hall
      example: You can get the permit at city hall.
      definition: the building of a town's government
    es:
      term: el ayuntamiento / la municipalidad
      example: Puedes conseguir el permiso en el ayuntamiento.
      definition: edificio del gobierno de una población
    translations: { fr: la mairie, de: das Rathaus, it: il municipio, pt: a prefeitura }
  - key: platform
    level: B1
    en:
      term: platform
      example: The train leaves from platform two.
      definition: the place in a station where you wait for a train
    es:
      term: el andén
      example: El tren sale del andén dos.
      definition: lugar de la estación donde se espera el tren
    translations: { fr: le quai, de: der Bahnsteig, it: il binario, pt: a plataforma }
  - key: pedestrian
    level: B2
    picture: person-walking
    en:
      term: pedestrian
      example: The driver yielded to a pedestrian.
      definition: a person who is walking in a street
    es:
      term: el peatón
      example: El conductor cedió el paso a un peatón.
      definition: persona que va a pie por la calle
    translations: { fr: le piéton, de: der Fußgänger, it: il pedone, pt: o pedestre }
  - key: outskirts
    level: B2
    en:
      term: outskirts
      example: They live on the outskirts of Seville.
      definition: the parts of a town farthest from its center
    es:
      term: las afueras
      example: Viven en las afueras de Sevilla.
      definition: zona de una población más alejada del centro
    translations: { fr: la périphérie, de: der Stadtrand, it: la periferia, pt: os arredores }
  - key: shortcut
    level: B2
    en:
      term: shortcut
      example: I know a shortcut through the park.
      definition: a quicker way to get somewhere
    es:
      term: el atajo
      example: Conozco un atajo por el parque.
      definition: camino más corto que el habitual
    translations: { fr: le raccourci, de: die Abkürzung, it: la scorciatoia, pt: o atalho }
  - key: skyscraper
    level: B2
    en:
      term: skyscraper
      example: The new skyscraper has sixty floors.
      definition: a very tall building
    es:
      term: el rascacielos
      example: El nuevo rascacielos tiene sesenta plantas.
      definition: edificio de gran altura
    translations: { fr: le gratte-ciel, de: der Wolkenkratzer, it: il grattacielo, pt: o arranha-céu }
  - key: bustle
    level: C1
    en:
      term: bustle
      example: I miss the bustle of the old town.
      definition: busy, noisy activity
    es:
      term: el bullicio
      example: Echo de menos el bullicio del casco antiguo.
      definition: ruido y movimiento de mucha gente
    translations: { fr: l'animation, de: der Trubel, it: il trambusto, pt: a agitação }
  - key: detour
    level: C1
    en:
      term: detour
      example: Road construction forced us to take a detour.
      definition: a longer route taken to avoid something
    es:
      term: el desvío
      example: Las obras nos obligaron a tomar un desvío.
      definition: ruta provisional que evita un tramo cortado
    translations: { fr: la déviation, de: die Umleitung, it: la deviazione, pt: o desvio }
  - key: wander
    level: C1
    en:
      term: to wander
      example: I love to wander through unfamiliar streets.
      definition: to walk with no particular destination
    es:
      term: deambular
      example: Me encanta deambular por calles desconocidas.
      definition: andar sin rumbo fijo
    translations: { fr: flâner, de: umherstreifen, it: vagare, pt: perambular }
  - key: overcrowding
    level: C2
    en:
      term: overcrowding
      example: Soaring rents have made overcrowding worse.
      definition: too many people living in too little space
    es:
      term: el hacinamiento
      example: La subida de los alquileres ha agravado el hacinamiento.
      definition: acumulación excesiva de personas en muy poco espacio
    translations: { fr: le surpeuplement, de: die Überbelegung, it: il sovraffollamento, pt: a superlotação }
  - key: throng
    level: C2
    en:
      term: throng
      example: She pushed her way through the throng.
      definition: a large, tightly packed mass of people
    es:
      term: la muchedumbre
      example: Se abrió paso entre la muchedumbre.
      definition: gran cantidad de personas reunidas en un lugar
    translations: { fr: la foule, de: die Menschenmenge, it: la folla, pt: a multidão }
