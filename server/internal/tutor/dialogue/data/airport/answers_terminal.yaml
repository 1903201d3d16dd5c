answers:
  - match: take off/out ... shoes/belt/jacket, take my shoes/belt off, remove my shoes/belt | quitar+/quitarme ... zapatos/cinturón/chaqueta
    say: At security, take off your jacket and belt. Shoes can stay on. | En el control, quítese la chaqueta y el cinturón. Los zapatos no hace falta.
  - match: play area, playground, change my/the baby, baby room, nappy, diaper | zona de juegos, zona infantil, cambiar a el/mi bebé, pañal, lactancia
    say: There's a family room upstairs, with a play area. | Arriba hay una sala para familias, con zona de juegos.
  - match: chapel, prayer room, pray | capilla, rezar
    say: There's a quiet room for prayer upstairs. | Arriba hay una sala tranquila para rezar.
  - match: what kind/type of plane, plane big/small/new | qué [tipo de] avión, avión [es] grande/pequeño/nuevo
    say: It's a new plane, with a hundred and eighty seats. | Es un avión nuevo, de ciento ochenta plazas.
  - match: boarding group, which/what group | grupo de embarque, qué grupo
    say: You board with group three. | Embarca con el grupo tres.
  - match: (i have/my) [a] connection/layover/transfer, connecting flight, time ... connection, make my connection | (tengo una/mi) conexión/escala, tiempo ... conexión/escala
    if: mission=check_in
    say: Your connection looks fine, and your luggage goes straight through. | Tiene tiempo para la conexión, y el equipaje va directo al destino.
  - match: change the/my address, another/different address, (someone else/my <relative>) ... collect/receive/pick, leave it at/with | dejarla en/con, cambiar la/mi dirección, otra dirección, recogerla/recibirla (mi/otra)
    if: mission=lost_luggage
    say: We can deliver it to any address, and anyone can sign for it. | Podemos llevarla a cualquier dirección, y puede firmar cualquier persona.
  - match: if something/anything is missing/broken/damaged/stolen, if it is broken/damaged | si falta algo, si está/llega rota/dañada
    say: Tell us within seven days, and we'll pay for it. | Avísenos antes de siete días y se lo pagamos.
  - match: kit, toiletry bag | kit [de aseo], neceser
    say: Here is a small bag with a toothbrush and soap. | Aquí tiene una bolsa con cepillo de dientes y jabón.
  - match: (how long/line/queue/busy) & security | (cuánto/cola/fila) & (control/seguridad)
    say: Security takes about fifteen minutes right now. | Ahora mismo se tarda unos quince minutos en el control.
  - match: security, passport control, immigration, where ... go now/next, what do i do now/next | seguridad, control, inmigración, migración, qué hago ahora
    if: no mission=lost_luggage
    say: Go through security next. It's at the end of this hall. | Ahora pase el control. Está al final de esta sala.
  - match: have [enough] time [for/to] [a] [coffee/eat/buy/shop] | tengo/da tiempo [de/para/a] [un] [café/comer/comprar], cuánto tiempo tengo
    if: no mission=lost_luggage
    say: You have plenty of time, more than an hour. | Tiene tiempo de sobra, más de una hora.
  - match: which/what/same/this/another/change terminal | qué/misma/esta/otra/de terminal
    say: All our flights use this terminal, number two. | Todos nuestros vuelos usan esta terminal, la dos.
  - match: right desk/counter/place/line, check in here, is this ... desk/counter/line/queue | es aquí, mostrador correcto, facturar aquí, es este/esta el/la mostrador/cola/fila
    say: Yes, you're in the right place. | Sí, es aquí.
  - match: toilet, restroom, bathroom | baño, aseo, servicios, lavabo
    say: The restrooms are on your right, next to the elevators. | Los aseos están a su derecha, junto a los ascensores.
  - match: restaurant, cafe, where ... eat/coffee/food/water/drink, place to eat, get/buy [a] coffee/water | restaurante, cafetería, dónde ... comer/café/comida/agua, tomar [un] café/algo
    say: There are several cafés and restaurants upstairs. | Hay varias cafeterías y restaurantes en la planta de arriba.
  - match: fill/refill ... bottle, water fountain | llenar/rellenar ... botella, fuente de agua
    say: There are water fountains after security, next to the restrooms. | Hay fuentes de agua después del control, junto a los aseos.
  - match: duty free, shop, store, souvenir, where ... buy | duty free, tienda, recuerdos, dónde ... comprar
    say: The shops are upstairs, and they're open until ten. | Las tiendas están arriba y abren hasta las diez.
  - match: lounge, vip, where ... wait/rest/sit/work, somewhere/anywhere quiet, quiet place, shower | sitio/lugar tranquilo, dónde ... trabajar, sala vip, sala de espera, dónde ... esperar/espero/descansar, ducha
    say: The waiting area is upstairs. The lounge next to it has showers and costs thirty euros. | La zona de espera está arriba. Al lado hay una sala con duchas, que cuesta treinta euros.
  - match: wifi, wi fi, internet | wifi, wi fi, internet
    say: The airport wifi is free, with no password. | El wifi del aeropuerto es gratis y no tiene contraseña.
  - match: charge my/the, charger, outlet, socket | cargar, cargador, enchufe
    say: There are outlets under all the seats. | Hay enchufes debajo de todos los asientos.
  - match: use your/the phone, make a [phone] call, call my | usar su/el teléfono, hacer una llamada, llamar a mi
    say: Of course, you can use this phone. | Claro, puede usar este teléfono.
  - match: atm, cash machine, exchange money/office, currency, change money | cajero, cambiar dinero, casa de cambio
    say: The cash machine and the exchange office are by the main door. | El cajero y la oficina de cambio están junto a la puerta principal.
  - match: pharmacy, doctor, first aid | farmacia, médico, enfermería
    say: The pharmacy and the medical service are on the ground floor. | La farmacia y el servicio médico están en la planta baja.
  - match: smoke, smoking | fumar, fumadores
    say: You can only smoke outside the terminal. | Solo se puede fumar fuera de la terminal.
  - match: wheelchair, assistance | silla de ruedas, asistencia
    say: Of course. An assistant will be here in five minutes. | Claro. Un asistente vendrá en cinco minutos.
  - match: taxi, bus, train, subway, metro, uber, get/go to the/my city/center/hotel, downtown | taxi, autobús, tren, metro, uber, a el centro, a la ciudad, llego a mi/el hotel
    unless: (send/stick/put/bring) it in/by [a] taxi | mandar+/enviar+ ... taxi
    say: Taxis and the train leave from the main exit. To the center, a taxi is thirty euros and the train is five. | Los taxis y el tren están en la salida principal. Al centro, el taxi cuesta treinta euros, y el tren, cinco.
  - match: leave the airport, go out/outside, visit/see the city | salir de el aeropuerto, visitar/ver la ciudad
    say: Yes, you can leave the airport. The center is twenty minutes away. | Sí, puede salir del aeropuerto. El centro está a veinte minutos.
  - match: rent/hire a car, car rental, parking | alquilar/rentar un coche/carro/auto, alquiler de coches, aparcamiento, estacionamiento
    say: Parking and car rental are across from the main exit. | El aparcamiento y el alquiler de coches están frente a la salida principal.
  - match: <whereIs> & exit, way out | <whereIs> & salida
    say: The exit is at the end of the hall, on the left. | La salida está al final de la sala, a la izquierda.
  - match: customs, declare, tax refund/free | aduana, declarar, devolución de el iva
    say: The customs office is on the ground floor. | La aduana está en la planta baja.
  - match: cart, trolley, locker, lost and found | carrito, consigna, objetos perdidos
    say: You'll find that by the main door. | Lo encontrará junto a la puerta principal.
  - match: you open/close, opening hours | abren, cierran, horario
    say: This desk is open day and night. | Este mostrador abre día y noche.
  - match: <canYou> help me $, <want> help $ | ayudarme $, me puede ayudar $, <want> ayuda $
    if: wordCount<9
    say: Of course, that's what I'm here for. | Claro, para eso estoy.
  - match: which ... faster/quicker/better/best, what/which ... recommend/suggest, would you take/choose/do, difference | cuál ... rápido/mejor, qué/cuál ... recomienda/aconseja/cogería/elegiría/haría, diferencia
    if: mission=missed_connection, offered, no smallTalk
    say: Tonight's flight arrives first, but tomorrow's is direct and more comfortable. | El de esta noche llega antes, pero el de mañana es directo y más cómodo.
  - match: <haveYou> a train, by train, take a/the train | <haveYou> [un] tren, en tren, tomar/coger un/el tren
    unless: center, centre, city, downtown, hotel | centro, ciudad, hotel
    if: mission=missed_connection
    say: The train would take two days. Flying is much faster. | En tren tardaría dos días. En avión es mucho más rápido.
  - match: where ... use/spend, how ... use | dónde/cómo ... usar/usarlo/uso
    if: mission=missed_connection
    say: Just show the voucher in any restaurant upstairs. | Solo tiene que enseñar el vale en cualquier restaurante de arriba.
  - match: food, meal, lunch | comida, almuerzo, menú, dan [algo] de comer/cenar
    unless: <askAboutLuna> | <askAboutLuna>
    if: mission=check_in
    say: There's a free meal on board, and a menu for children. | A bordo hay una comida gratis, y menú para niños.
  - match: check in again, security again | facturar otra vez, volver a facturar/pasar, (control/check in) (otra vez/de nuevo)
    say: There's no need. Just go to the gate with your new boarding pass. | No hace falta. Vaya directamente a la puerta con su nueva tarjeta de embarque.
  - match: <whatTime> & gate close/closes | <whatTime> & cierra/cierran la puerta
    say: Gate twenty-two closes twenty minutes before the flight. | La puerta veintidós cierra veinte minutos antes del vuelo.
