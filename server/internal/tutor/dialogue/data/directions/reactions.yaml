reactions:
  - match: i will [just] wait, i would rather wait | mejor espero, voy a esperar, entonces espero
    if: mission=wrong_bus
    say: Good idea. It won't be long. | Buena idea. No tardará mucho.
  - match: "- | me recomienda/recomiendas algún/un sitio/lugar/restaurante ... comer/cenar"
    say: Try Casa Carmen, next to the market. It's good and cheap. | Pruebe Casa Carmen, al lado del mercado. Es bueno y barato.
  # On the street
  - if: new=place, mission=wrong_bus, no smallTalk
    unless: <askLine> | <askLine>
    say: "{place} is in the opposite direction. | {place} está en dirección contraria."
  - if: new=place, mission=find_the_way, no smallTalk
    unless: <turnLeft>, <turnRight>, how do/can i get there, where is it $ | <turnLeft>, <turnRight>, cómo llego/voy [allí] $, dónde está $
    say: For {place}, go straight and turn {place.turn}. | Para ir a {place}, siga recto y gire {place.turn}.
  - if: new=place, place=airport
    say: Take subway line one. It goes to the airport in thirty minutes. | Tome la línea uno del metro. Llega al aeropuerto en treinta minutos.
  - match: <turnLeft> | <turnLeft>
    if: mission=find_the_way, place=left, turn=statement/question
    unless: <askTurn> | <askTurn>
    say: &correctTurn Exactly, {place.turn}. | Exacto, {place.turn}.
  - { match: <turnRight> | <turnRight>, unless: <askTurn> | <askTurn>, if: "mission=find_the_way, place=right, turn=statement/question", say: *correctTurn }
  - match: <turnLeft> | <turnLeft>
    unless: <turnRight>, <askTurn> | <turnRight>
    if: step=confirm, place=right, turn=statement/question
    say: &otherTurn Almost. You have to turn {place.turn}. | Casi. Tiene que girar {place.turn}.
  - { match: <turnRight> | <turnRight>, unless: <turnLeft> | <turnLeft>, if: "step=confirm, place=left, turn=statement/question", say: *otherTurn }
  - match: straight | recto, derecho
    unless: <turnLeft>, <turnRight>, <askTurn> | <turnLeft>, <turnRight>, <askTurn>
    if: step=confirm
    say: Yes, straight ahead, and then {place.turn}. | Sí, todo recto, y luego {place.turn}.
  - match: <iAm> [<very>/completely] lost, got lost | <iAm> [<very>] perdido/perdida, me perdí, me he perdido
    if: mission=find_the_way
    say: Don't worry, everyone gets lost here at first. | No se preocupe, aquí todo el mundo se pierde al principio.
  - match: phone ... dead/died/battery, no battery/internet/signal, phone ... not work+ | móvil/celular/teléfono ... batería/murió/apagó, (sin/no tengo/no tiene) batería/internet/datos
    unless: borrow, lend, use your, charge | prestar+, prestarme, dejarme, me deja, usar su, cargar
    say: Phones always die at the worst moment. Luckily, you have me. | Los móviles siempre fallan en el peor momento. Por suerte, me tiene a mí.
  - match: bad/terrible/no/awful sense of direction, bad with maps/directions, always get lost | me oriento [muy] mal/fatal, siempre me pierdo, sentido de la orientación
    if: no smallTalk
    say: Don't worry, this route is very easy. | No se preocupe, este camino es muy fácil.
    stay: true
  - match: (feel/am) [<very>/such an/an] stupid/silly/idiot, how stupid/silly/embarrassing | qué tonto/tonta/vergüenza/despiste, soy [un/una] tonto/tonta/desastre
    say: It happens to everyone. | Le pasa a todo el mundo.
    stay: true
  - match: (sign/app/map/google/man/woman/someone/they/driver) said/says/told/showed | (cartel/letrero/aplicación/mapa/google) decía/ponía/dice, me dijo/dijeron
    if: mission=wrong_bus, goal=lost, no smallTalk
    say: I'm sorry about the confusion. The nine and the four leave from the same stop. | Siento la confusión. El nueve y el cuatro salen de la misma parada.
    stay: true
  - match: fell asleep, was sleeping/distracted/reading, not paying attention | me [he] quedé/quedado dormido/dormida, me [he] dormí/dormido/despisté/despistado/distraje
    if: mission=wrong_bus, goal=lost
    say: It happens to everyone. | Le pasa a cualquiera.
    stay: true
  - match: already paid, have a [day/weekly/tourist/travel] pass, my ticket is, here is my ticket | ya (he pagado/pagué), tengo [un/el] abono/bono, aquí tiene/está mi billete
    if: mission=wrong_bus
    unless: <askFare> | <askFare>
    say: Then you don't need to pay again. | Entonces no tiene que pagar otra vez.
    stay: true
  - match: <iAm> [<very>/running/going to be] late, will be late | llego/voy/llegar/llegaré tarde
    if: mission=wrong_bus
    say: Don't worry, you'll be there in under half an hour. | No se preocupe, estará allí en menos de media hora.
  - match: in a hurry/rush, <iAm> [<very>/running/going to be] late, will be late, not have much time | tengo [mucha] prisa, llego/voy/llegar tarde, no tengo mucho tiempo
    if: no smallTalk
    say: Then I'll be quick. | Entonces no le entretengo.
  - match: <relative> is/are waiting, meet+ my/a <relative> | <relative> [me] (espera/esperan/está esperando), me espera/esperan, he quedado
    if: no mission=train_ticket, no smallTalk
    say: Don't worry, you'll be there soon. | No se preocupe, enseguida estará allí.
  - match: first time here/in, <iAm> [a] tourist, not from here, new here/in, not know the/this city | primera vez, soy turista, no soy de aquí, soy nuevo/nueva, no conozco la ciudad
    if: no smallTalk, no mission=train_ticket
    say: You'll soon find your way around. It isn't a big city. | Enseguida se orientará. No es una ciudad grande.
  - match: >-
      feet/leg/knee hurt+, bad knee/leg, not want to walk, can not walk, too far, <iAm> [<very>] tired, heavy suitcase/bag/luggage
      | me duele/duelen los/la pies/rodilla/pierna, no quiero/puedo/puede caminar/andar, demasiado lejos, <iAm> [<very>] cansado/cansada, maleta [muy] pesada/grande, mucho equipaje
    if: mission=find_the_way, no smallTalk
    say: Then take bus four. It stops right here. | Entonces tome el autobús cuatro. Para aquí mismo.
  - match: (prefer/like/want) to walk, i will walk, like walking | prefiero/gusta/quiero [ir] caminar/andar, voy a caminar
    if: mission=find_the_way, no smallTalk
    say: Good idea, it's a lovely walk. | Buena idea, es un paseo muy bonito.

  # Tickets
  - match: <dateChange> & back/return/returning, <changeCue> ... (come back/return) [on] <date> | <dateChange> & vuelta/volver+/regreso, <changeCue> volver+ [el] <date>
    unless: <howMuch>, cheaper, what time | <howMuch>, barato, qué hora
    if: mission=train_ticket, done=returnDay, turn=statement/question/request
    say: No problem, I've changed it. You come back {date}. | Sin problema, ya está cambiado. Vuelve {date}.
    alone: true
    stay: true
  - match: <dateChange>, (<changeCue>/<canI>) go/leave/travel [on] <date> | <dateChange>, (<changeCue>/<canI>) ir+/salir+/viajar+ [el] <date>
    unless: <howMuch>, cheaper, what time, back, return | <howMuch>, barato, qué hora, vuelta, volver+
    if: mission=train_ticket, goal=trip, no step=returnDay/day, turn=statement/question/request
    say: No problem, I've changed it. You leave {date}. | Sin problema, ya está cambiado. Sale {date}.
    set: day={date}
    alone: true
    stay: true
  - match: <date> | <date>
    if: isChangingDate, turn=statement/question/request
    say: Done. You now travel {date}. | Hecho. Ahora viaja {date}.
    set: no isChangingDate
    alone: true
    stay: true
  - match: <number:2-9> [<trip>] (<ticket>/adult/people) | <number:2-9> (<ticket>/adulto/persona), somos <number:2-9>
    if: mission=train_ticket, new=city
    say: "{number} tickets to {city}, at {city.price} each way. | {number} billetes a {city}, a {city.price} por trayecto."
  - match: adult and ... child/children/kid | adulto y ... niño/niña
    say: Very good. Children get twenty percent off. | Muy bien. Los niños tienen un veinte por ciento de descuento.
  - match: sit/seat together | ir/sentarnos/asientos juntos/juntas
    if: turn=statement/question/request
    say: I'll give you seats together. | Les pongo asientos juntos.
  - match: facing forward/forwards, forward facing, quiet car/coach/carriage | sentido de la marcha, vagón [de/en] silencio/silencioso
    if: mission=train_ticket, no step=seat, turn=statement/question/request
    say: I have a seat like that in car five. | Tengo un asiento así en el vagón cinco.
    stay: true
  - match: (travel+/going/am) with my/a dog/cat/bike/bicycle, i have a dog/cat/bike/bicycle | (viajo/voy) con mi/un/una/la/el perro/gato/bici/bicicleta, llevo [a] mi/un/una/la perro/gato/bici/bicicleta
    if: mission=train_ticket, no smallTalk
    say: Bikes and small pets travel for free. | Las bicis y las mascotas pequeñas viajan gratis.
    stay: true
  - match: <number:2-9> [<trip>] (<ticket>/adult/people) | <number:2-9> (<ticket>/adulto/persona), somos <number:2-9>
    if: mission=train_ticket, no smallTalk
    say: "{number} tickets, very good. | {number} billetes, muy bien."
  - if: new=city, mission=train_ticket, no smallTalk
    say: To {city}, it's {city.price} each way. | A {city} son {city.price} por trayecto.
  - { match: "window | ventanilla, ventana", if: "mission=train_ticket, turn=statement/question/request", say: A window seat. The views are lovely. | Ventanilla. Las vistas son preciosas. }
  - { match: aisle | pasillo, if: "mission=train_ticket, turn=statement/question/request", say: "An aisle seat, in car five. | Pasillo, en el vagón cinco." }
  - match: (<want>/leave/take/train/one) ... <time> | (<want>/salir/tren) ... <time>
    if: mission=train_ticket, no smallTalk
    unless: arrive, be there/in, get there, missed | llegar, estar, perdido, perdí
    say: I'll look for a train {time}. | Le busco un tren {time}.
  - match: (arrive/be there/be in/get there) ... (by/before/at) <word> | llegar/estar ... (antes de/a las)
    if: mission=train_ticket, no smallTalk, turn=statement
    say: The first train leaves at ten in the morning. | El primer tren sale a las diez de la mañana.
    stay: true
  - match: the <clock> (one/train), the first/early/later/last/morning/afternoon one, take [the] <number> (o'clock/o clock) | el [tren] de <clock>, el primero/último
    if: mission=train_ticket, no smallTalk
    unless: what, which, when | cuál, qué, cuándo
    say: Very good, I'll put you on that train. | Muy bien, le pongo en ese tren.
  - match: <iAm> [a/both/all] student/retired/senior/pensioner, student card | soy/somos estudiante/jubilado/jubilada, carné/carnet de estudiante
    if: no smallTalk
    say: Then you get twenty percent off. | Entonces tiene un veinte por ciento de descuento.
  - match: <very> expensive, that/it is expensive, too much $ | <very> caro, qué/es caro, es mucho/demasiado $
    if: mission=train_ticket
    say: The slow train costs half, but it takes twice as long. | El tren lento cuesta la mitad, pero tarda el doble.
  - match: missed/lost my/the train | perdí/perdido el/mi tren
    unless: train ticket | -
    say: What bad luck! I can move your ticket to the next one. | ¡Qué mala suerte! Puedo cambiarle el billete al siguiente.
  - match: (lost/not have/not find/threw away) [my/the/a] [train/bus] <ticket> | (perdí/perdido/no tengo/no encuentro/tiré) [mi/el] <ticket>
    if: no mission=find_the_way
    say: Don't worry, I'll print you another one. | No se preocupe, le imprimo otro.
  - match: (no/not have) [any/enough/more/any more] money/cash/change/coins | no tengo/llevo [más/nada de/mucho] dinero/efectivo/cambio/monedas/suelto
    unless: <ticket> | <ticket>
    say: Don't worry, you can also pay by card. | No se preocupe, también se puede pagar con tarjeta.
  - match: lost/left/forgot my bag/wallet/phone/backpack/suitcase | perdí/perdido/dejé/olvidé mi/la/el bolso/cartera/móvil/celular/mochila/maleta
    say: Ask at the lost property office, in the station. | Pregunte en objetos perdidos, en la estación.
  - if: new=payment, mission=train_ticket
    say: Thank you, that's paid {payment}. | Gracias, queda pagado {payment}.
  - if: new=payment
    say: Yes, you can pay {payment}. | Sí, puede pagar {payment}.
  - { match: <thanksFor> | <thanksFor>, say: You're very welcome. | No hay de qué., stay: true }
  - match: "[number/bus] four $, sixth stop | [número/el] cuatro $, sexta parada"
    if: goal=line, turn=statement/question
    unless: <whereIs>, when, how, come+, here is, there is | <whereIs>, cuándo, cuánto, viene, llega, ahí/aquí está
    say: That's right, number four, sixth stop. | Eso es, el cuatro, sexta parada.
  - match: have a/an tour/meeting/appointment/reservation/class | tengo un/una tour/visita/reunión/cita/reserva/clase
    unless: make it, in/on time | a tiempo, da/dará tiempo
    if: no smallTalk
    say: Don't worry, you should get there in time. | No se preocupe, debería llegar a tiempo.
  - match: hope ... buffet/dining/cafe/food | espero que ... cafetería/comida
    if: mission=train_ticket
    say: There's a café in car four. | Hay cafetería en el vagón cuatro.
  - match: (got/get/been) lost (again/twice/<number> times), always get lost, keep getting lost | (perdido/perdí) (otra vez/<number> veces), siempre me pierdo
    say: Everyone gets lost here at first. | Aquí todo el mundo se pierde al principio.
