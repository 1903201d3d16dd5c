answers:
  # Buses. The goal "line" already gives the count of stops.
  - match: get off/out/down, which/what stop | me/nos bajo/bajamos, bajar, bajarme, bajarnos, qué/cuál parada
    if: step=line
    say: Your stop is Plaza Mayor. The screen shows each stop. | Su parada es Plaza Mayor. La pantalla anuncia cada parada.
  - match: get off/out/down, which/what stop, how many stops, name of the stop, stop called, my stop | mi parada, me/nos bajo/bajamos, bajar, bajarme, bajarnos, qué/cuál parada, cuántas paradas, llama la parada
    if: no mission=train_ticket
    say: Get off at the sixth stop, Plaza Mayor. The screen shows each stop. | Bájese en la sexta parada, Plaza Mayor. La pantalla anuncia cada parada.
  - match: last <bus>, night <bus>, <bus> ... at night | último <bus>, nocturno, <bus> ... por la noche
    if: no mission=train_ticket
    say: The last bus leaves at half past eleven at night. | El último autobús sale a las once y media de la noche.
  - match: >-
      how often, next <bus>/one, (when/what time) & (come/leave/arrive/<bus>), how long ... wait, (when/what time) & next <bus> [number] [four]
      | cada cuánto, próximo/siguiente, (cuándo/qué hora) & (pasa/sale/llega/viene), cuánto ... esperar+, (cuándo/qué hora) & el cuatro
    if: no mission=train_ticket
    unless: last | último
    say: The bus comes every ten minutes. The next one is in five. | El autobús pasa cada diez minutos. El próximo llega en cinco.
  - match: <haveYou> [any] change, exact/give change, change for a | <haveYou>/dan/da cambio, importe/dinero exacto/justo
    say: You don't need the exact amount. We give change. | No hace falta el importe exacto. Damos cambio.
  - match: change, transfer, direct | transbordo, cambiar, directo
    if: mission=wrong_bus
    say: It's direct, so you don't need to change. | Es directo, así que no tiene que hacer transbordo.
  - match: what color, look like, recognize | de qué color, cómo es el <bus>, reconozco
    if: goal=line
    say: It's a red bus, with a big four on the front. | Es un autobús rojo, con un cuatro grande delante.
  - match: happen+ often/(a lot), many people/tourists ... mistake/wrong, the only one | pasa (mucho/a menudo), mucha gente se equivoca, el único, la única
    if: mission=wrong_bus
    say: It happens every day. The nine and the four leave from the same stop. | Pasa todos los días. El nueve y el cuatro salen de la misma parada.
  - match: last stop, end of the line | última parada, final de trayecto
    if: mission=wrong_bus, turn=question
    say: The nine ends here, on the north edge of town. | El nueve termina aquí, en las afueras, al norte.
  - match: <canI> stay/wait here/inside | <canI> quedarme/esperar aquí/dentro
    if: mission=wrong_bus
    say: You can wait in here until the four comes. | Puede esperar aquí dentro hasta que llegue el cuatro.
  - match: stay on, you go/going back, you take/drive me [back], this <bus> go back, <canI> stay on [this/the] [<bus>] | quedarme, usted vuelve/regresa, me puede llevar [de vuelta], este <bus> vuelve/regresa, <canI> quedarme/seguir en este <bus>
    if: mission=wrong_bus
    say: I'm sorry, this bus is going to the garage now. | Lo siento, este autobús se va ya a la cochera.
  - match: day/weekly/tourist/travel pass/card/ticket | abono, bono, un/el/algún pase, tarjeta turística, tarjeta de transporte
    say: A day pass is six euros, for the bus and the subway. | El abono de un día cuesta seis euros y sirve para el autobús y el metro.
  - match: where ... buy/get [a/the] <ticket>/it/one | dónde ... comprar+ [un/el/los/otro] (<ticket>/uno/$), dónde ... comprarlo
    if: no mission=train_ticket
    say: You can buy a ticket from the driver, in cash or by card. | Puede comprarle el billete al conductor, en efectivo o con tarjeta.
  - match: take/accept/pay/use ... <payment> | aceptar+/pagar/usar ... <payment>
    say: Yes, you can pay {payment}. | Sí, puede pagar {payment}.
    set: payment={payment}
  - match: pay ... phone/watch, apple/google pay | pagar ... móvil/teléfono/reloj
    say: Yes, you can pay with your phone. | Sí, puede pagar con el móvil.
  - match: how long ... <ticket>/valid | cuánto [tiempo] vale/dura/sirve mi/el <ticket>
    unless: "- | cuánto vale"
    if: no mission=train_ticket
    say: A ticket is valid for an hour, on any bus. | El billete vale durante una hora, en cualquier autobús.
  - match: <askFare> | <askFare>
    if: mission=wrong_bus
    say: A ticket is two euros, but yours is valid for an hour, so you don't pay again. | El billete cuesta dos euros, pero el suyo vale durante una hora, así que no paga otra vez.
  - match: <howMuch> [is] [the] [<bus>/<ticket>], fare | <howMuch> [el] [<bus>/<ticket>]
    if: mission=find_the_way, no step=map
    unless: <ticket> for/of [the] museum/cathedral/castle/zoo, entrance, entry | entrada, entrar
    say: A bus or subway ticket is two euros. | El billete de autobús o de metro cuesta dos euros.
  - { match: "<howMuch>, free | <howMuch>, gratis", if: step=map, say: The map is free. | El mapa es gratis. }
  - match: <bus>, which/what line/number, public transport, by/take [the] subway/metro, tram | <bus>, qué línea/número, transporte público, en metro, tomar/coger el metro, tranvía
    if: no mission=train_ticket
    unless: bus driver, <askAboutLuna> | conductor/conductora de autobús, <askAboutLuna>
    say: Bus number four is the best way. It stops across the street. | Lo mejor es el autobús número cuatro. Para al otro lado de la calle.
    set: askedBus

  # Trains
  - match: <howMuch> [is] [it] [in total] ... (with/after) the/my/our [<word>] discount | <howMuch> [en total] ... con el/mi descuento
    if: goal=ticket
    say: It's {city.price} each way, less twenty percent for anyone with a discount. | Son {city.price} por trayecto, menos un veinte por ciento para quien tenga descuento.
  - match: <howMuch>, <howMuch> & total/altogether/both/everything/now/<trip>, total | <howMuch>, <howMuch> & total/todo/ahora/(los dos)/<trip>, total
    unless: first class, one way, single, time | primera, solo ida
    if: goal=ticket, trip=round
    say: The round trip is {city.roundTrip} per person, before any discount. | La ida y vuelta son {city.roundTrip} por persona, sin contar descuentos.
  - match: <howMuch> & total/altogether/everything/now, total | <howMuch> & total/todo/ahora, total
    if: goal=ticket, trip=one_way
    say: It's {city.price} per person in total, before any discount. | Son {city.price} por persona en total, sin contar descuentos.
  - match: <howMuch> & total/altogether/both/everything/now | <howMuch> & total/todo/ahora/(los dos)
    if: goal=ticket
    say: It's {city.price} per person each way, before any discount. | Son {city.price} por persona y trayecto, sin contar descuentos.
  - match: <howMuch> & <city> | <howMuch> & <city>
    say: &fare To {city}, it's {city.price} each way. | A {city} son {city.price} por trayecto.
    set: city={city}
  - { match: "<howMuch>, total, difference | <howMuch>, total, diferencia", if: mission=train_ticket, unless: first class | primera, say: *fare }
  - { match: <howMuch> | <howMuch>, if: goal=ticket, unless: first class | primera, say: It's forty euros each way. | Son cuarenta euros por trayecto. }
  - { match: <howMuch> | <howMuch>, if: mission=train_ticket, unless: first class | primera, say: Most tickets are about forty euros each way. | Casi todos los billetes cuestan unos cuarenta euros por trayecto. }
  - match: &duration how long, how many hours, how much time, (when/what time) & (arrive/get there/get in) | cuánto [tiempo] [se] tarda/dura/demora, cuánto tiempo, cuántas horas, (cuándo/qué hora) & llega/llego/llegamos
    unless: <askAboutLuna> | <askAboutLuna>
    if: mission=train_ticket
    say: You reach {city} {city.ride} after you leave. | Llega a {city} {city.ride} después de salir.
  - { match: *duration, if: mission=train_ticket, unless: "<askAboutLuna> | <askAboutLuna>", say: The trip takes about three hours. | El viaje dura unas tres horas. }
  - match: last train/one, train back, return train | último [tren], tren de vuelta/regreso
    if: mission=train_ticket
    say: The last train leaves at nine at night, in both directions. | El último tren sale a las nueve de la noche, en los dos sentidos.
  - match: "[<canI>] smoke/vape | [<canI>] fumar/vapear"
    unless: <askSmoking> | <askSmoking>
    say: You can only smoke in the street. | Solo se puede fumar en la calle.
  - match: (what time/when) & platform/track | (qué hora/cuándo) & andén/vía
    say: The next one leaves at ten, from platform three. | El próximo sale a las diez, del andén tres.
  - match: platform, track, where ... train/leave/board/wait | andén, vía, plataforma, dónde ... tren/sale/subo/espero
    if: mission=train_ticket
    say: It's platform three, down the stairs on your left. | Es el andén tres, bajando la escalera de su izquierda.
  - match: (<askDeparture>/<haveYou>/<ticket>) & <city> | (<askDeparture>/<haveYou>/<ticket>) & <city>
    if: mission=train_ticket
    unless: arrive, last, <askAboutLuna> | llega, último, <askAboutLuna>
    say: Trains to {city} leave at ten, two, six and nine. | Los trenes a {city} salen a las diez, a las dos, a las seis y a las nueve.
    set: city={city}
  - match: <askDeparture>, what [trains] <haveYou> $, how often, earlier, later, train ... morning/afternoon/evening | <askDeparture>, cada cuánto, más temprano/tarde/pronto, tren ... mañana/tarde/noche
    if: mission=train_ticket
    unless: last, back, be here/there, <askAboutLuna> | último, vuelta, estar, no sé cuándo, <askAboutLuna>
    say: There's a train at ten in the morning, and then at two, six and nine. | Hay un tren a las diez de la mañana, y luego a las dos, a las seis y a las nueve.
  - match: (do i/do we/is there) [have] [enough] time for/to | (tengo/tenemos/hay/me da/nos da) tiempo de/a/para
    if: mission=train_ticket
    say: You have half an hour before the next train. | Tiene media hora hasta el próximo tren.
  - match: how early, be here/there, before departure | antelación, estar aquí/allí, tiempo antes
    if: mission=train_ticket
    say: Be on the platform ten minutes before it leaves. | Esté en el andén diez minutos antes de la salida.
  - match: direct, change train, have/need to change, transfer, stop | directo, transbordo, cambiar de tren, parada
    if: mission=train_ticket
    say: It's a direct train, so you don't need to change. | Es un tren directo, así que no tiene que hacer transbordo.
  - match: discount, reduction, student, senior, pensioner, (for/price/do) child/children/kid, child/children/kid pay/ticket/free | descuento, estudiante, jubilado, para niño, niño paga/pagan/gratis
    unless: <askAboutLuna> | <askAboutLuna>
    say: Students, children and seniors get twenty percent off. | Estudiantes, niños y jubilados tienen un veinte por ciento de descuento.
  - match: cheap, cheaper, cheapest, less expensive, slow/slower/local/regional train, <bus> | barato, barata, económico, más barato/económico, menos caro, tren lento, <bus>
    if: mission=train_ticket
    say: The slow train and the bus cost half, but they take twice as long. | El tren lento y el autobús cuestan la mitad, pero tardan el doble.
  - match: fast, faster, fastest, quickest, express, high speed, what kind/type of train | rápido, alta velocidad, ave
    if: mission=train_ticket
    say: Yours is the high-speed train, the fastest we have. | El suyo es el de alta velocidad, el más rápido que hay.
  - match: first/business class, get for the extra, what ... include+ | primera clase, en/de primera, preferente, qué incluye
    if: mission=train_ticket
    say: First class is thirty euros more, with a wider seat and lunch. | La primera clase cuesta treinta euros más, con asiento más amplio y comida.
  - match: second/standard/economy class/ticket | segunda clase, clase turista
    say: Standard class, very good. | Clase turista, muy bien.
  - match: (<want>/<canYou>/please) change the/my date/day/return/time | (<want>/<canYou>) cambiar/cambiarme la/el fecha/día/vuelta/hora
    unless: if, later | si quiero/necesito, después, luego
    if: mission=train_ticket, day
    say: Of course. What shall I change it to? | Claro. ¿Para cuándo se lo cambio?
    set: isChangingDate
    wait: true
  - match: change/cancel ... <ticket>/date/it/time, <canI> cancel, [<howMuch> is the] cancellation, refund, refundable, flexible, money back, [what happens] if i/we miss [the/my/our] [train], plans change | cambiar/cancelar/anular/devolver ... <ticket>/fecha/hora/vuelta/dinero, cambiarlo, (<canI>/se puede) cancelar/anular, cancelarlo, anularlo, reembolso, reembolsable, [qué pasa] si pierdo/perdemos [el] [tren]
    if: mission=train_ticket
    say: You can change or cancel for free until the train leaves. After that, it's ten euros. | Puede cambiarlo o anularlo gratis hasta la salida del tren. Después cuesta diez euros.
  - match: open return/ticket, leave the return open | vuelta abierta, billete abierto, dejar abierta la vuelta
    if: mission=train_ticket
    say: I can leave the return open, at the same price. | Puedo dejarle la vuelta abierta, por el mismo precio.
  - match: cost/pay/charge extra/more, same price | cuesta más, mismo precio, suplemento
    if: step=seat
    say: Choosing a seat is free. | Elegir asiento es gratis.
  - match: seat, which car/coach/carriage | asiento, qué vagón/coche
    if: mission=train_ticket
    say: Your seat is reserved, in car five. | Su asiento va reservado, en el vagón cinco.
  - match: food, eat, dining/buffet/restaurant car, snack, (cafe/coffee/restaurant/bar) & (train/board) | comida, comer, (cafetería/café/restaurante/bar) & (tren/bordo)
    unless: <askAboutLuna> | <askAboutLuna>
    if: mission=train_ticket
    say: There's a café in car four, and you can bring your own food. | Hay cafetería en el vagón cuatro, y puede llevar su propia comida.
  - match: wifi, wi fi, internet, outlet, socket, plug, charge my, air conditioning, toilet, bathroom, restroom | wifi, internet, enchufe, cargar, aire acondicionado, baño, aseo
    if: mission=train_ticket
    say: The train has wifi, outlets, air conditioning and restrooms. | El tren tiene wifi, enchufes, aire acondicionado y aseos.
  - match: wifi, wi fi, internet | wifi, internet
    say: There's free wifi on the buses and in the main square. | Hay wifi gratis en los autobuses y en la plaza Mayor.
  - match: locker, leave/store my luggage/bag/suitcase | consigna, dejar/guardar mi/la/el maleta/equipaje
    say: The station has lockers, for five euros a day. | La estación tiene consigna, por cinco euros al día.
  - match: luggage, suitcase, bag, baggage | equipaje, maleta
    if: no mission=find_the_way
    say: You can take two suitcases for free. | Puede llevar dos maletas gratis.
  - match: take/bring ... bike/bicycle/dog/cat/pet, pet/dog/bike allowed | llevar/subir/viajar/admiten ... bici/bicicleta/perro/gato/mascota
    if: no mission=find_the_way
    say: Bikes and small pets travel for free. | Las bicicletas y las mascotas pequeñas viajan gratis.
  - match: on time, delay, delayed, strike | puntual, a tiempo, retraso, huelga
    unless: will i, i be/arrive | llegaré, llego, llegar
    say: Everything is running on time today. | Hoy todo va puntual.
  - match: will/can i/we ... in/on time, will i/we make it, will i/we be late | llegaré/llego/llegaremos/llegar a tiempo, me/nos da/dará tiempo
    if: turn=question/request
    say: I think you'll get there in time. | Yo creo que llega a tiempo.
  - match: passport, id, print, validate, on my phone | pasaporte, dni, identificación, imprimir, validar, en el móvil/celular
    if: mission=train_ticket
    say: Just show the ticket, on paper or on your phone. | Basta con enseñar el billete, en papel o en el móvil.
  - match: wheelchair, accessible, elevator, lift, stairs, escalator | silla de ruedas, accesible, ascensor, escalera
    say: There are elevators and ramps everywhere, so you can avoid the stairs. | Hay ascensores y rampas en todas partes, así que puede evitar las escaleras.
  - match: receipt, invoice | recibo, factura
    say: Of course, here is your receipt. | Claro, aquí tiene su recibo.
  - match: (<want>/<canI>/<haveYou>/buy/sell/^) [me] [<a>] [train] <ticket> | (<want>/<canI>/<haveYou>/comprar+/^) [<a>] <ticket>
    if: mission=train_ticket, no new=city/trip
    say: Of course, you can buy your ticket here. | Claro, puede comprar aquí su billete.
  - match: <canYou> help me $, <want> help $ | ayudarme $, me puede ayudar $, <want> ayuda $
    if: wordCount<9
    say: Of course, with pleasure. | Claro, con mucho gusto.
  - match: which side, left or right side, on the left or | qué lado, está a la izquierda o
    if: mission=find_the_way
    say: After the turn, you'll have it right in front of you. | Después de girar, lo tendrá justo enfrente.
  - match: what ... (in/at/inside) [the] museum, what kind of museum/art, exhibition, painting | qué hay/ver ... museo, qué tipo de museo/arte, exposición, cuadro, pintura, qué obra
    if: mission=find_the_way
    say: Don't miss the paintings by Goya and Picasso, or the museum's garden. | No se pierda los cuadros de Goya y de Picasso, ni el jardín del museo.
  - match: what & market | qué & mercado
    unless: time, day, way, street | hora, día, calle
    say: The market has fruit, fish, cheese and crafts. | En el mercado hay fruta, pescado, queso y artesanía.
  - match: (how old/when was/history/built/century/style/who built) & cathedral/castle/museum/church/it | (antigua/antiguo/siglo/historia/construyó/estilo/época) & catedral/castillo/museo/iglesia/es
    if: turn=question
    say: It's five hundred years old, like most of the old town. | Tiene quinientos años, como casi todo el casco antiguo.
  - match: how (long/much time) ... (visit/see it/see everything/inside) | cuánto [tiempo] ... (visita/visitar/visitarlo/verlo)
    say: Allow about two hours for the visit. | Calcule unas dos horas para la visita.
  - match: (need/have/should/necessary) ... book/reserve/reservation, in advance | (hay que/hace falta/necesito/necesario/tengo que) reservar/reserva, por adelantado, con antelación
    if: no mission=train_ticket
    say: There's no need to book during the week. | Entre semana no hace falta reservar.
  - match: parade, festival | desfile, fiesta, procesión
    if: mission=find_the_way, turn=question
    say: It's the city's spring festival. It ends tonight. | Son las fiestas de primavera de la ciudad. Terminan esta noche.
  - match: cafe/toilet/shop/restaurant/cloakroom (in/at/inside) the <place> | cafetería/baño/aseo/tienda/restaurante/guardarropa (en/dentro de) el/la <place>
    say: Yes, next to the entrance. | Sí, junto a la entrada.
  - match: <haveYou> ... <place> on the/my way | <haveYou> ... <place> (de/en el/por el) camino
    say: "{place} is close by. Just turn {place.turn}. | {place} está cerca. Solo tiene que girar {place.turn}."
  - match: (tell me/let me know) when, wake me, (tell/ask/call) the [other/next] driver | avisar+, avisarme, despertarme, (decir/decirle/pedirle/hablar con) [a] el [otro] conductor
    if: mission=wrong_bus
    say: I'll talk to the driver of the four. He'll look after you. | Yo hablo con el conductor del cuatro. Estará pendiente de usted.
  - match: right way/direction, this way, correct way/direction, wrong way/direction | voy bien, es por aquí, camino/dirección correcto/correcta
    if: mission=find_the_way
    say: You're on the right street. Keep going, and turn {place.turn}. | Va por la calle correcta. Siga y gire {place.turn}.
  - match: uphill, hill, steep, stairs, difficult, easy | cuesta arriba, cuestas, empinado, escaleras, difícil, fácil
    if: mission=find_the_way, no smallTalk, no step=map
    say: It's an easy route, and flat all the way. | Es un camino fácil, y todo llano.
  - match: cross ... river/bridge | cruzar/cruzo ... río/puente
    if: mission=find_the_way
    say: You don't need to cross the river. | No hace falta cruzar el río.
  - match: cross, first or second, which corner, the first/second/next [set of] light/corner/street | cruzar, cruzo, primera o [la] segunda, qué esquina, el/la primer/primera/segundo/segunda semáforo/esquina/calle
    if: mission=find_the_way
    say: Stay on this side, and turn {place.turn}. | Siga por esta acera y gire {place.turn}.
  - match: if i get lost, if i do not find | si me pierdo, si no lo/la encuentro
    say: Just ask anyone. People here are very helpful. | Pregunte a cualquiera. Aquí la gente es muy amable.
  - match: crowded, busy, full, many people/tourists, queue, long line | lleno, mucha gente, muchos turistas, cola, fila
    unless: <askAboutLuna> | <askAboutLuna>
    if: turn=question
    say: It's quiet today, but weekends get busy. | Hoy está tranquilo, pero los fines de semana se llena.
  - match: best view, viewpoint, sunset | mejor vista, mirador, atardecer
    say: The best view is from the castle, at sunset. | La mejor vista es la del castillo, al atardecer.
  - match: local/typical food/dish, what ... eat | comida/plato típica/típico, qué ... comer
    unless: train | tren
    say: You have to try our rice with seafood. | Tiene que probar nuestro arroz con marisco.
  - match: an app, application, website, online | aplicación, app, página web, por internet
    say: Our free app has all the routes and times, and it sells tickets. | Nuestra aplicación gratuita tiene todas las rutas y los horarios, y vende billetes.
  - match: other/another <bus>/way/option, subway, metro, faster | otro <bus>/camino, otra opción/forma/manera, metro, más rápido
    if: mission=wrong_bus, goal=line
    say: There's no subway out here. Only a taxi is faster than the four. | Aquí no llega el metro. Solo un taxi es más rápido que el cuatro.
  - match: station & center/centre/downtown/far/near/beach | estación & centro/lejos/cerca/playa
    if: goal=ticket, turn=question
    say: The station there is central, with buses and taxis at the door. | Allí la estación es céntrica, con autobuses y taxis en la puerta.
  - match: "[recommend ...] hotel/hostel, where to stay | [recomienda ...] hotel/hostal, dónde alojarme/dormir"
    if: goal=ticket, turn=question/request
    say: There are several good hotels next to the station there. | Allí hay varios hoteles buenos junto a la estación.
  - match: night train, sleeper, overnight | tren nocturno, litera, coche cama
    say: There's no night train on this route. The last one leaves at nine. | En esta ruta no hay tren nocturno. El último sale a las nueve.
  - match: which ... pick/choose/prefer/better/nicer | cuál ... elegiría/prefiere/mejor/bonita
    if: step=ticket
    say: Both are lovely for a weekend. | Las dos son preciosas para un fin de semana.
  - match: what ... (see/visit/do) in <city>, recommend ... <city>, been to <city>, <city> nice/beautiful | qué ... (ver/visitar/hacer) en <city>, recomienda ... <city>, conoce <city>
    say: I love {city}. Start with the old town, on foot. | Me encanta {city}. Empiece por el casco antiguo, a pie.
  - match: where am i, where are we | dónde estoy/estamos
    if: mission=wrong_bus, no goal=lost
    say: This is the last stop. | Esta es la última parada.
  - match: where am i, where are we, what stop/place is this | dónde estoy/estamos, qué parada es esta
    if: mission=wrong_bus, goal=lost
    say: This is the last stop, on the north edge of town. | Esta es la última parada, en las afueras, al norte de la ciudad.
  - match: (driver/they/anyone/people) speak english/spanish | conductor/alguien habla inglés, hablan inglés
    say: Most people speak a little English, but you're doing very well. | Casi todos hablan un poco de inglés, pero usted se explica muy bien.
