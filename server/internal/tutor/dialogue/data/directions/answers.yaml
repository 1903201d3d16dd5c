classes:
  bus: bus | autobús, bus, camión, colectivo, guagua
  hours: open, close, closed, closing, opening hours | abre, abren, abierto, abierta, cierra, cierran, cerrado, horario

# The rule that names the most words of a question wins.
answers:
  # The way
  - match: "[<askWay>/<askDistance>] [is/to] [the] airport | [<askWay>] [está/a] [el] aeropuerto"
    say: Take subway line one. It goes to the airport in thirty minutes. | Tome la línea uno del metro. Llega al aeropuerto en treinta minutos.
    set: place=airport
  - match: <whereIs> ... stop, where ... catch/take it | <whereIs> ... parada, dónde lo cojo/tomo
    if: mission=find_the_way, askedBus
    say: The stop is just across the street. | La parada está justo enfrente.
  - match: (<whereIs>/which side) & (stop/<bus>/catch/take it/wait), ^ where [is it] $ | (<whereIs>/qué lado) & (parada/<bus>/tomo/cojo/espero), ^ dónde [está] $
    if: mission=wrong_bus
    unless: get off, <ticket> | bajo, bajar, bajarme, <ticket>
    say: The stop is just across the street, next to the kiosk. | La parada está justo enfrente, al lado del quiosco.
  - match: (does it/will it/does that <bus>/does the four) (go/stop/take/pass) ... <place> | (me deja/para cerca/pasa por/va a/llega a) ... <place>
    if: goal=line
    say: Yes, the four stops two minutes from {place}. | Sí, el cuatro para a dos minutos de {place}.
  - match: drop/leave me/us (right/outside/near/close), walk from the stop | me/nos deja (en la puerta/cerca/delante), andar desde la parada
    if: goal=line
    say: From the stop, it's two minutes on foot. | Desde la parada son dos minutos a pie.
  - match: (<askWay>/<askDistance>/go/near/is this) & <place> | (<askWay>/<askDistance>/va/pasa/es) & <place>
    unless: pay, free, <howMuch>, entrance, <hours>, worth | pagar, gratis, <howMuch>, entrada, <hours>, pena
    if: mission=wrong_bus, no place=bus_stop
    say: "{place} is on the other side of town, twenty minutes away by bus. | {place} está al otro lado de la ciudad, a veinte minutos en autobús."
    set: place={place}
  - match: <askDistance> | <askDistance>
    if: mission=wrong_bus
    unless: wait+, <ticket>, <askAboutLuna> | esperar+, <ticket>, <askAboutLuna>
    say: It's twenty minutes by bus, and over an hour on foot. | Son veinte minutos en autobús, y más de una hora a pie.
  - match: (did/have) we [already] pass/passed/miss/missed/go, does this <bus> [not] go, is this [not] the <bus>/stop/way, what/which <bus>/line/number is this | (hemos pasado/pasamos/nos hemos pasado), este <bus> [no] va, no es este el, qué <bus>/línea es este/esta
    if: mission=wrong_bus
    say: The nine doesn't go to {place}. | El nueve no va a {place}.
  - match: <askDistance> & <place>, is [the] <place> close/near | <askDistance> & <place>
    if: no goal=ticket
    unless: <city> | <city>
    say: "{place} is about {place.walk} away on foot. | {place} está a unos {place.walk} a pie."
  - match: <hours> & <place>, <hours> | <hours> & <place>, <hours>
    if: no mission=train_ticket
    unless: is it close, close to/by, is [the] <place> close | -
    say: It's open every day, from ten in the morning until eight. | Abre todos los días, de diez de la mañana a ocho de la tarde.
  - match: >-
      (<howMuch>/free/<ticket>) & (museum/cathedral/castle/entrance/entry/get in), entrance fee, pay & (museum/cathedral/castle/entrance/entry/get in/go in/enter), admission
      | (<howMuch>/gratis) & (museo/catedral/castillo/entrar), entrada, pagar+ & (museo/catedral/castillo/entrar)
    say: &admission Admission is eight euros, and you can pay at the door. | La entrada cuesta ocho euros y se compra en la puerta.
  - { match: "<howMuch>, is it free, <ticket> | <howMuch>, es gratis", if: "mission=find_the_way, place=museum/cathedral/castle/zoo, no step=map, no askedBus", unless: "<bus>, taxi, subway, map | <bus>, taxi, metro, mapa", say: *admission }
  - match: <askWay> & <place>, ^ [the] <place> $ | <askWay> & <place>, ^ [el/la] <place> $
    unless: &insidePlace is/are there [<a>] <noun> in/at/inside the <place>, <city>, this station, locker | esta estación, hay [<a>] <noun> en el/la <place>, qué hay en, <city>, consigna
    if: no step=confirm, no mission=wrong_bus
    say: &route
      A: For {place}, go straight and turn {place.turn}. | Para ir a {place}, siga recto y gire {place.turn}.
      BC: Go straight down this street and turn {place.turn}. You'll see {place} in front of you. | Siga recto por esta calle y gire {place.turn}. Verá {place} enfrente.
    set: place={place}
  - match: (where/which/what/see/before/is it) & corner/fountain/bridge/roundabout/light/square | (dónde/qué/cuál/antes) & esquina/fuente/puente/rotonda/semáforo/plaza
    if: step=confirm
    say: Stay on this street, and turn {place.turn}. You can't miss it. | Siga por esta calle y gire {place.turn}. No tiene pérdida.
  - match: (where/which/what/see/mean/is it) & bank | (dónde/qué/cuál/cómo/refiere) & banco
    if: step=confirm
    say: It's a big bank with a green sign, a little further along. | Es un banco grande con un cartel verde, un poco más adelante.
  - { match: <askWay> & <place> | <askWay> & <place>, unless: *insidePlace, if: no mission=wrong_bus, say: *route, set: "place={place}" }
  - match: <askDistance> | <askDistance>
    unless: <askAboutLuna> | <askAboutLuna>
    if: mission=find_the_way
    say: It's about {place.walk} on foot. | Está a unos {place.walk} a pie.
  - match: <askTurn>, which way, and then, then what, after that, where is it $, how do/can i get there | <askTurn>, por dónde, y luego/después, dónde está $, cómo llego/voy [allí] $
    unless: north, south, east, west | norte, sur
    if: mission=find_the_way
    say: Go straight, turn {place.turn}, and you're there. | Siga recto, gire {place.turn} y ya ha llegado.
  - match: what/which street, name of ... street, this street, where am i, where are we, address | qué calle, llama ... calle, esta calle, dónde estoy/estamos, dirección
    if: no mission=wrong_bus
    say: This is Calle Mayor, the main street of the old town. | Esta es la calle Mayor, la principal del casco antiguo.
  - match: look like, recognize, how will/do i know, any sign, a sign | cómo es, reconozco, cómo sé/sabré, señal, cartel, letrero
    if: mission=find_the_way, no smallTalk
    say: It's a big stone building with a sign at the entrance. You can't miss it. | Es un edificio grande de piedra, con un cartel en la entrada. No tiene pérdida.
  - match: way back, come/get back, to return | para volver, cómo vuelvo/volvemos, la vuelta
    if: mission=find_the_way, goal=way
    say: Just come back the same way, or take bus four. | Puede volver por el mismo camino, o en el autobús cuatro.
  - match: owe you, pay you, a tip, you charge | le debo, pagarle, propina, cobra usted
    if: mission=find_the_way
    say: My help is free. The city pays me. | Mi ayuda es gratis. Me paga el ayuntamiento.
  - match: what is that/this building/tower/statue | qué es ese/este/esa/esta/aquel edificio/torre/estatua
    say: That's part of the old city hall. | Es parte del antiguo ayuntamiento.
  - match: where ... buy/get ... <ticket> | dónde ... comprar+ ... entrada
    if: mission=find_the_way, place=museum/cathedral/castle/zoo, no askedBus
    say: *admission
  - match: (free/cheaper/discount) & (student/children/kid/senior) | (gratis/barato/descuento) & (estudiante/niño/jubilado)
    say: Students, children and seniors get twenty percent off. | Estudiantes, niños y jubilados tienen un veinte por ciento de descuento.
  - match: shortcut, faster/quicker/shorter/another way | atajo, camino más corto/rápido, otro camino
    say: That's already the quickest way. | Ese ya es el camino más rápido.
  - match: come/walk/go with me, you take/drive me, accompany | acompañar+, acompañarme, venir conmigo, llevarme, me lleva, me puede llevar
    say: I'm sorry, I can't leave my post. But it's very easy. | Lo siento, no puedo dejar mi puesto. Pero es muy fácil.
    if: no mission=wrong_bus
  - match: map, show me | mapa, plano, mostrarme, enseñarme
    unless: google maps | google maps
    say: Here is a free map. I'll mark the way for you. | Aquí tiene un mapa gratis. Le marco el camino.
  - match: safe, dangerous, pickpocket | es seguro/segura, peligroso, peligrosa, carterista
    say: It's safe, but keep an eye on your bag in crowds. | Es seguro, pero vigile el bolso donde haya mucha gente.
  - match: worth, is it good/nice/interesting/beautiful | vale/merece la pena, es bonito/bonita/interesante
    if: turn=question
    say: It's well worth it. Visitors always love it. | Merece mucho la pena. A todo el mundo le encanta.

  # Around town
  - match: >-
      restaurant, where ... eat/lunch/dinner, place/somewhere/anywhere ... eat/lunch/dinner, <want> ... eat/lunch/dinner, tapas
      | restaurante, quiero/queremos/gustaría comer/cenar/almorzar, dónde ... comer/cenar/almorzar, sitio/lugar ... comer/cenar, tapas, dónde se come/cena
    say: Try Casa Carmen, next to the market. It's good and cheap. | Pruebe Casa Carmen, al lado del mercado. Es bueno y barato.
  - match: cafe, coffee, buy water, bar | cafetería, un café, comprar agua, bar
    unless: train, on board, like | tren, bordo, gusta
    say: There's a nice café on the corner. | Hay una cafetería muy agradable en la esquina.
  - match: toilet, restroom, bathroom | baño, aseo, servicios
    unless: train | tren
    say: There are public restrooms just over there, on the right. | Hay aseos públicos ahí mismo, a la derecha.
  - match: <askAnyTip>, suggest, where should/can i go, somewhere, any idea | <askAnyTip>, sugerir+, adónde [puedo] ir, algún/un sitio/lugar, alguna idea
    if: mission=train_ticket, no goal=ticket
    say: Seville is lovely for a weekend, and Valencia has the beach. | Sevilla es preciosa para un fin de semana, y Valencia tiene playa.
  - match: what ... see/visit, places to, things to do, sights, <askAnyTip>, anything interesting, what/anything [else] ... worth [seeing/visiting] | qué ... ver/visitar, lugares, sitios, <askAnyTip>, algo interesante, qué/algo [más] ... vale/merece la pena [ver/visitar]
    unless: restaurant, movie, book | restaurante, película, libro
    say: Don't miss the cathedral and the market. The old town is beautiful at sunset. | No se pierda la catedral ni el mercado. El casco antiguo es precioso al atardecer.
  - match: souvenir, shops, shopping, (where/somewhere/place) ... buy <a> [<word>] <onlyNoun> | recuerdos, tiendas, compras, dónde ... comprar+ <a> <noun>
    unless: buy ... <ticket>/pass/card | comprar+ ... <ticket>/entrada/abono/tarjeta
    say: The best shops are around the main square. | Las mejores tiendas están alrededor de la plaza Mayor.
  - match: tour, guided, audio guide | tour, visita guiada, excursión, audioguía
    say: There's a guided tour every day at noon, in English and Spanish. | Hay una visita guiada todos los días a las doce, en inglés y en español.
  - match: mass, dress code, (go up/climb) the tower | misa, subir a la torre
    say: They'll tell you at the entrance. It changes with the season. | Se lo dirán en la entrada. Cambia según la temporada.
  - match: photo/picture & allowed/inside/museum/cathedral | foto & permitido/permiten/dentro/museo/catedral
    say: You can take photos inside, without flash. | Dentro se pueden hacer fotos, sin flash.
  - match: "[<howMuch>] [is] [a] taxi/cab/uber | [<howMuch>] [un] taxi/uber"
    say: There's a taxi stand on the corner. A ride in town is about ten euros. | Hay una parada de taxis en la esquina. Una carrera por la ciudad cuesta unos diez euros.
  - match: rent/hire ... bike/bicycle/car/scooter | alquilar/rentar ... bici/bicicleta/coche/carro
    say: You can rent bikes and cars next to the station. | Junto a la estación alquilan bicicletas y coches.
  - match: parking, park my/the car | aparcar, estacionar, aparcamiento, estacionamiento
    say: There's a parking lot under the main square. | Hay un aparcamiento debajo de la plaza Mayor.
  - match: charge my, charger, use/borrow your phone | cargar, cargador, usar su/tu teléfono/móvil/celular
    unless: buy | comprar+
    if: no mission=train_ticket
    say: You can use my charger or my phone for a few minutes. | Puede usar mi cargador o mi teléfono unos minutos.
  - match: weather, rain | qué tiempo, clima, llover
    if: turn=question
    say: It's going to be sunny all day. | Va a hacer sol todo el día.
