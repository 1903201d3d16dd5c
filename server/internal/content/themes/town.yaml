titles:
  en: Places in town
  es: Lugares de la ciudad
picture: houses
hue: primary
level: A1
position: 180
scene: directions
entries:
  - key: place
    level: A1
    en:
      term: place
      example: I like this place.
      definition: an area, a town or a building
    es:
      term: el lugar / el sitio
      example: Me gusta este lugar.
      definition: una zona, una ciudad o un edificio
    translations: { fr: l'endroit, de: der Ort, it: il posto, pt: o lugar }
  - key: town
    level: A1
    picture: houses
    en:
      term: town
      example: I live in a small town.
      definition: a place with streets and houses, smaller than a city
    es:
      term: el pueblo
      example: Vivo en un pueblo pequeño.
      definition: lugar con calles y casas, más pequeño que una ciudad
    translations: { fr: la petite ville, de: die Kleinstadt, it: il paese, pt: a cidade pequena }
  - key: world
    level: A1
    picture: globe-showing-americas
    en:
      term: world
      example: I want to travel around the world.
      definition: the Earth with all its countries
    es:
      term: el mundo
      example: Quiero viajar por el mundo.
      definition: la Tierra con todos sus países
    translations: { fr: le monde, de: die Welt, it: il mondo, pt: o mundo }
  - key: building
    level: A1
    picture: office-building
    en:
      term: building
      example: I work in that building.
      definition: a structure with walls and a roof
    es:
      term: el edificio
      example: Trabajo en ese edificio.
      definition: construcción grande para vivir o trabajar
    translations: { fr: le bâtiment, de: das Gebäude, it: l'edificio, pt: o prédio }
  - key: restaurant
    level: A1
    en:
      term: restaurant
      example: This restaurant is very good.
      definition: a place where you pay to eat a meal
    es:
      term: el restaurante
      example: Este restaurante es muy bueno.
      definition: lugar donde pagas por comer
    translations: { fr: le restaurant, de: das Restaurant, it: il ristorante, pt: o restaurante }
  - key: cafe
    level: A1
    en:
      term: cafe
      example: There is a cafe on the corner.
      definition: a place that serves coffee and snacks
    es:
      term: la cafetería
      example: Hay una cafetería en la esquina.
      definition: lugar donde se sirve café y algo de comer
    translations: { fr: le café, de: das Café, it: la caffetteria, pt: a cafeteria }
  - key: bar
    level: A1
    en:
      term: bar
      example: The bar closes at two.
      definition: a place that serves beer and other drinks
    es:
      term: el bar
      example: El bar cierra a las dos.
      definition: lugar donde se sirve cerveza y otras bebidas
    translations: { fr: le bar, de: die Bar, it: il bar, pt: o bar }
  - key: bakery
    level: A1
    en:
      term: bakery
      example: The bakery opens very early.
      definition: a store that makes and sells bread
    es:
      term: la panadería
      example: La panadería abre muy temprano.
      definition: tienda donde se hace y se vende pan
    translations: { fr: la boulangerie, de: die Bäckerei, it: il panificio, pt: a padaria }
  - key: bookstore
    level: A1
    en:
      term: bookstore
      example: My aunt works in a bookstore.
      definition: a shop that sells things to read
    es:
      term: la librería
      example: Mi tía trabaja en una librería.
      definition: tienda donde se venden libros
    translations: { fr: la librairie, de: die Buchhandlung, it: la libreria, pt: a livraria }
  - key: movie_theater
    level: A1
    picture: cinema
    en:
      term: movie theater / cinema
      example: The movie theater is near my house.
      definition: a place where you watch films on a big screen
    es:
      term: el cine
      example: El cine está cerca de mi casa.
      definition: lugar donde se ven películas en una pantalla grande
    translations: { fr: le cinéma, de: das Kino, it: il cinema, pt: o cinema }
  - key: theater
    level: A1
    picture: performing-arts
    en:
      term: theater
      example: Tonight we are going to the theater.
      definition: a building where actors perform on a stage
    es:
      term: el teatro
      example: Esta noche vamos al teatro.
      definition: edificio donde los actores actúan en un escenario
    translations: { fr: le théâtre, de: das Theater, it: il teatro, pt: o teatro }
  - key: church
    level: A1
    picture: church
    en:
      term: church
      example: The church is in the square.
      definition: a building where Christians pray
    es:
      term: la iglesia
      example: La iglesia está en la plaza.
      definition: edificio donde rezan los cristianos
    translations: { fr: l'église, de: die Kirche, it: la chiesa, pt: a igreja }
  - key: tower
    level: A1
    picture: tokyo-tower
    en:
      term: tower
      example: The tower is very tall.
      definition: a tall narrow building
    es:
      term: la torre
      example: La torre es muy alta.
      definition: construcción alta y estrecha
    translations: { fr: la tour, de: der Turm, it: la torre, pt: a torre }
  - key: palace
    level: A1
    en:
      term: palace
      example: The palace has a big garden.
      definition: the large home of a king or queen
    es:
      term: el palacio
      example: El palacio tiene un jardín grande.
      definition: casa grande y lujosa de un rey
    translations: { fr: le palais, de: der Palast, it: il palazzo, pt: o palácio }
  - key: factory
    level: A1
    picture: factory
    en:
      term: factory
      example: My father works in a factory.
      definition: a building where machines make products
    es:
      term: la fábrica
      example: Mi padre trabaja en una fábrica.
      definition: edificio donde se hacen productos con máquinas
    translations: { fr: l'usine, de: die Fabrik, it: la fabbrica, pt: a fábrica }
  - key: university
    level: A1
    en:
      term: university / college
      example: My daughter studies at the university.
      definition: a place where adults study for a degree
    es:
      term: la universidad
      example: Mi hija estudia en la universidad.
      definition: centro donde se estudia una carrera
    translations: { fr: l'université, de: die Universität, it: l'università, pt: a universidade }
  - key: police
    level: A1
    picture: police-car
    en:
      term: police
      example: Call the police!
      definition: the people whose job is to stop crime
    es:
      term: la policía
      example: ¡Llama a la policía!
      definition: cuerpo que protege a la gente y persigue los delitos
    translations: { fr: la police, de: die Polizei, it: la polizia, pt: a polícia }
  - key: bicycle
    level: A1
    picture: bicycle
    en:
      term: bicycle / bike
      example: I go to school by bicycle.
      definition: a vehicle with two wheels and pedals
    es:
      term: la bicicleta
      example: Voy a la escuela en bicicleta.
      definition: vehículo de dos ruedas con pedales
    translations: { fr: le vélo, de: das Fahrrad, it: la bicicletta, pt: a bicicleta }
  - key: motorcycle
    level: A1
    picture: motorcycle
    en:
      term: motorcycle
      example: My cousin has a red motorcycle.
      definition: a vehicle with two wheels and an engine
    es:
      term: la moto
      example: Mi primo tiene una moto roja.
      definition: vehículo de dos ruedas con motor
    translations: { fr: la moto, de: das Motorrad, it: la moto, pt: a moto }
  - key: taxi
    level: A1
    picture: taxi
    en:
      term: taxi
      example: I need a taxi to the airport.
      definition: a car with a driver that you pay
    es:
      term: el taxi
      example: Necesito un taxi al aeropuerto.
      definition: vehículo con conductor al que pagas por llevarte
    translations: { fr: le taxi, de: das Taxi, it: il taxi, pt: o táxi }
  - key: truck
    level: A1
    picture: delivery-truck
    en:
      term: truck
      example: There is a truck in the street.
      definition: a big vehicle that carries goods
    es:
      term: el camión
      example: Hay un camión en la calle.
      definition: vehículo grande para llevar mercancías
    translations: { fr: le camion, de: der Lastwagen, it: il camion, pt: o caminhão }
  - key: boat
    level: A1
    picture: ship
    en:
      term: boat / ship
      example: The boat leaves at ten.
      definition: a vehicle that travels on water
    es:
      term: el barco
      example: El barco sale a las diez.
      definition: vehículo que va por el agua
    translations: { fr: le bateau, de: das Boot / das Schiff, it: la barca / la nave, pt: o barco }
  - key: visit
    level: A1
    en:
      term: to visit
      example: I want to visit the museum.
      definition: to go to see a person or a place
    es:
      term: visitar
      example: Quiero visitar el museo.
      definition: ir a ver a una persona o un lugar
    translations: { fr: visiter, de: besuchen, it: visitare, pt: visitar }
  - key: near
    level: A1
    en:
      term: near
      example: I live near the park.
      definition: a short distance from
    es:
      term: cerca
      example: Vivo cerca del parque.
      definition: a poca distancia
    translations: { fr: près, de: nah, it: vicino, pt: perto }
  - key: far
    level: A1
    en:
      term: far
      example: The beach is far from here.
      definition: at a long distance
    es:
      term: lejos
      example: La playa está lejos de aquí.
      definition: a mucha distancia
    translations: { fr: loin, de: weit, it: lontano, pt: longe }
  - key: inside
    level: A1
    en:
      term: inside
      example: The children are inside.
      definition: in a building or a container
    es:
      term: dentro / adentro
      example: Los niños están dentro.
      definition: en la parte interior
    translations: { fr: dedans, de: drinnen, it: dentro, pt: dentro }
  - key: outside
    level: A1
    en:
      term: outside / out
      example: I'll wait for you outside.
      definition: not in a building
    es:
      term: fuera / afuera
      example: Te espero fuera.
      definition: en la parte exterior
    translations: { fr: dehors, de: draußen, it: fuori, pt: fora }
  - key: up
    level: A1
    picture: up-arrow
    en:
      term: up
      example: Look up!
      definition: to or in a higher place
    es:
      term: arriba
      example: ¡Mira hacia arriba!
      definition: en un lugar más alto
    translations: { fr: en haut, de: oben, it: su, pt: em cima }
  - key: down
    level: A1
    picture: down-arrow
    en:
      term: down
      example: Don't look down.
      definition: to or in a lower place
    es:
      term: abajo
      example: No mires hacia abajo.
      definition: en un lugar menos alto
    translations: { fr: en bas, de: unten, it: giù, pt: embaixo }
  - key: behind
    level: A1
    en:
      term: behind
      example: The park is behind the school.
      definition: at the back of
    es:
      term: detrás
      example: El parque está detrás de la escuela.
      definition: en la parte posterior
    translations: { fr: derrière, de: hinter, it: dietro, pt: atrás }
  - key: in_front_of
    level: A1
    en:
      term: in front of
      example: The taxi is in front of the hotel.
      definition: the opposite of behind
    es:
      term: delante de
      example: El taxi está delante del hotel.
      definition: lo contrario de detrás
    translations: { fr: devant, de: vor, it: davanti a, pt: na frente de }
  - key: next_to
    level: A1
    en:
      term: next to
      example: The bank is next to the pharmacy.
      definition: at the side of
    es:
      term: al lado de / junto a
      example: El banco está al lado de la farmacia.
      definition: muy cerca, a la derecha o a la izquierda
    translations: { fr: à côté de, de: neben, it: accanto a, pt: ao lado de }
  - key: above
    level: A1
    en:
      term: above
      example: I live above a bakery.
      definition: higher than
    es:
      term: encima de
      example: Vivo encima de una panadería.
      definition: sobre algo o más alto que algo
    translations: { fr: au-dessus de, de: über, it: sopra, pt: em cima de }
  - key: under
    level: A1
    en:
      term: under / below
      example: The cat is under the table.
      definition: lower than
    es:
      term: debajo de
      example: El gato está debajo de la mesa.
      definition: en un lugar inferior a algo
    translations: { fr: sous, de: unter, it: sotto, pt: embaixo de }
  - key: between
    level: A1
    en:
      term: between
      example: The bar is between the bank and the theater.
      definition: in the middle of two things
    es:
      term: entre
      example: El bar está entre el banco y el teatro.
      definition: en medio de dos cosas
    translations: { fr: entre, de: zwischen, it: tra, pt: entre }
