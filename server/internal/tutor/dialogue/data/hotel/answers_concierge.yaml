answers:
  - match: (walk/walking/foot) & center/centre/downtown/town | (andando/caminando/caminar/pie) & centro/casco
    say: The center is only ten minutes away on foot. | El centro está a solo diez minutos a pie.
  - match: <howMuch> & <destination> | (<howMuch>/cuánto ... costar+/salir/cobrar+) & <destination>
    say: A taxi to {destination} is about {destination.price}. | Un taxi hasta {destination} cuesta unos {destination.price}.
  - match: <howMuch> & taxi/cab | (<howMuch>/cuánto ... costar+/salir/cobrar+) & taxi
    say: A taxi is about thirty euros to the airport, and ten in town. | El taxi cuesta unos treinta euros al aeropuerto, y diez por la ciudad.
  - match: <howLong> & <destination> | <howLong> & <destination>
    say: &ride It's about {destination.ride} to {destination} by taxi. | Hasta {destination} son unos {destination.ride} en taxi.
    set: destination={destination}
  - { match: "how long, how much time | cuánto [tiempo] [se] tarda", if: taxi, say: *ride }
  - match: (when/how long/where) & taxi/cab | (cuándo/cuánto tarda/dónde) & taxi
    say: Taxis come to our door in about five minutes. | Los taxis llegan a nuestra puerta en unos cinco minutos.
  - match: taxi/driver ... wait | taxi/taxista ... esperar+
    say: The driver will wait for ten minutes. | El taxista espera diez minutos.
  - match: shuttle, transfer | traslado, lanzadera
    unless: bank/by transfer, transfer my/me | -
    say: We have no shuttle, but a taxi to the airport is thirty euros. | No tenemos traslados, pero un taxi al aeropuerto cuesta treinta euros.
    then: offerTaxi
  - match: (<whereIs>/how/get/go/way/bus/train) & <destination>, ^ [and] [to] [the] <destination> $ | (<whereIs>/cómo/ir/llegar/autobús/tren) & <destination>, ^ [y] [a] [el/la] <destination> $
    if: turn=question/request
    unless: <askTaxi>, like the | <askTaxi>, gusta
    say: Bus number five goes to {destination}. By taxi it's about {destination.ride}. | El autobús cinco va a {destination}. En taxi son unos {destination.ride}.
    set: destination={destination}
    then: offerTaxi
  - match: subway, metro, bus, public transport | metro, autobús, bus, transporte público, parada
    say: The bus stops at the door, and the subway is two minutes away on foot. | El autobús para en la puerta, y el metro está a dos minutos a pie.
  - match: rent/hire ... car/bike/bicycle, car/bike rental, <haveYou> [<a>] bike/bicycle | <haveYou> bici/bicicleta, alquilar/rentar/alquiler ... coche/carro/auto/bici/bicicleta
    say: There's a place next door that rents cars and bikes. | Aquí al lado alquilan coches y bicicletas.
  - match: map | mapa, plano
    say: Here is a map. The hotel is right here. | Aquí tiene un mapa. El hotel está justo aquí.
  - match: what ... see/visit, (what to/things to/what can i/what can we) do, places to, sights, sightseeing, attraction, <askAnyTip>, museum, cathedral | qué ... ver/visitar, qué [se] puedo/puede/podemos hacer, lugares, sitios, <askAnyTip>, museo, catedral
    if: no step=problem/move/charge/roomType
    unless: movie, book, music, series, recommend this/the/your hotel | película, libro, música, serie, recomendar+ este/el hotel
    say: Don't miss the cathedral and the art museum. Both are a ten-minute walk away. | No se pierda la catedral y el museo de arte. Están a diez minutos a pie.
  - match: tour, excursion, guide, tickets | excursión, tour, visita guiada, guía, entradas
    say: A guided tour leaves from here every day at ten. I can book it for you. | Todos los días sale de aquí una visita guiada a las diez. Se la puedo reservar.
  - match: pharmacy, drugstore, aspirin, painkiller, paracetamol, ibuprofen, something for [a/my] headache | farmacia, aspirina, paracetamol, ibuprofeno, algo para el dolor
    say: There's a pharmacy on the corner, open all night. | Hay una farmacia en la esquina, abierta toda la noche.
  - match: shop/store/supermarket & open/close/hours | tienda/supermercado & abre/abren/abierto/cierra/cierran/horario
    say: Most shops are open from ten to nine. | Casi todas las tiendas abren de diez a nueve.
  - match: "[where ...] [buy] souvenir/gift/present/postcard/stamp | [dónde ...] [comprar] recuerdo/regalo/postal/sello"
    unless: <askAboutLuna> | <askAboutLuna>
    say: The shop across the street has souvenirs, postcards and stamps. | En la tienda de enfrente hay recuerdos, postales y sellos.
  - match: to run/jog, go running/jogging, for a run/walk, a park | correr, pasear, dar un paseo, un parque
    unless: <askAboutLuna> | <askAboutLuna>
    if: turn=question/request
    say: There's a lovely park by the river, five minutes away. | Hay un parque precioso junto al río, a cinco minutos.
  - match: event, concert, festival, anything on/happening | evento, concierto, festival, espectáculo
    if: turn=question
    say: There's a free concert in the main square every weekend. | Todos los fines de semana hay un concierto gratis en la plaza Mayor.
  - match: hotel [<very>] full/busy, many guests, fully booked | hotel [está] lleno/completo, lleno/completo el hotel, muchos huéspedes/clientes
    say: We're quite full this week. | Esta semana estamos casi completos.
  - match: supermarket, shop, store, shopping, where ... buy, buy [some] flowers | supermercado, tienda, compras, dónde ... comprar, comprar flores
    say: There's a supermarket and several shops on this street. | En esta calle hay un supermercado y varias tiendas.
  - match: safe to/at/here/around, area/neighborhood safe, dangerous | zona/barrio [es] segura/seguro, es seguro/segura, peligroso
    say: It's a very safe area, even at night. | Es una zona muy segura, incluso de noche.
  - match: weather, rain, forecast | qué tiempo, clima, llover, lloverá
    if: turn=question
    say: The forecast says it will be sunny all week. | Dicen que hará sol toda la semana.
  - match: your/the/hotel address | la/su dirección
    say: We're at number eight, Calle Mayor. Here is our card. | Estamos en la calle Mayor, número ocho. Tome nuestra tarjeta.

  # The hotel itself
  - match: how many rooms/stars, how old is the/this hotel/building | cuántas habitaciones/estrellas, hotel/edificio [es] [muy] antiguo, de qué año/siglo
    say: We're a three-star hotel with forty rooms, in a century-old building. | Somos un hotel de tres estrellas con cuarenta habitaciones, en un edificio centenario.
  - match: is this the [right] (front desk/reception/hotel), is this hotel mirador, are you the receptionist | es [esta/este/aquí] la/el recepción/hotel, es usted la recepcionista
    say: Yes, this is the front desk of the Hotel Mirador. | Sí, esta es la recepción del Hotel Mirador.
  - match: see/show ... room first, <canI> see (the room/it first) | <canI> ver la/el habitación/cuarto, <canI> verla, enseñarme/mostrarme la/el habitación/cuarto
    say: Of course. Pablo will show you the room. | Claro. Pablo le enseña la habitación.
  - match: >-
      how big/large, is the/my room big/small/large, is it big/bigger/smaller, same size, size of, what kind of bed/room, room have a ... bed, <haveYou> a double/king/big bed, does it have a ... bed
      | habitación/cuarto es grande, es grande la habitación, ^ es [más] grande $, cuántos metros, cómo es la/el habitación/cuarto, qué tipo de cama/habitación, <haveYou> cama (de matrimonio/doble/grande)
    say: It's about twenty-five square meters, with a big bed and a desk. | Tiene unos veinticinco metros cuadrados, con cama grande y escritorio.
  - match: visitor, bring/invite a friend/guest, friend ... (come up/visit me/stay) | recibir visitas, invitar, traer [a] un amigo
    say: Visitors are welcome until eleven at night. | Puede recibir visitas hasta las once de la noche.
  - match: a/the/this/any form, (i/to) sign, fill in/out | formulario, firmar, firmo, rellenar, llenar
    say: I only need your signature here. | Solo necesito su firma aquí.
  - match: passport back, why ... passport, keep my passport | devuelve/devolver ... pasaporte, por/para qué ... pasaporte
    say: The law requires us to register it. Here is your passport back. | La ley nos obliga a registrarlo. Aquí le devuelvo su pasaporte.
  - match: (leave/give) a tip, i/to tip, tipping | propina
    say: Tips aren't expected here, but they're always appreciated. | Aquí la propina no es obligatoria, pero siempre se agradece.
  - match: nightlife, nightclub, go out, flamenco, dancing | vida nocturna, discoteca, salir de noche/fiesta, flamenco, bailar
    unless: <askAboutLuna> | <askAboutLuna>
    say: The streets by the river are full of bars with live music. | Las calles junto al río están llenas de bares con música en directo.
  - match: museum/cathedral & open/close/hours/free/<howMuch> | museo/catedral & abre/abierto/abierta/cierra/horario/gratis/<howMuch>
    say: It's open every day, from ten until eight. Admission is eight euros. | Abre todos los días, de diez a ocho. La entrada cuesta ocho euros.
  - match: wine, beer, snack | vino tinto/blanco, de vino, cerveza
    unless: you like/drink, <askAboutLuna> | gusta, <askAboutLuna>
    if: no step=charge
    say: Our bar can serve you that, and there's a supermarket on this street. | Se lo pueden servir en nuestro bar, y en esta calle hay un supermercado.
  - match: (leave/return/give back/do with) ... key | (dejo/dejar/devuelvo/devolver/hago con) ... llave
    say: You can leave the key here with me. | Puede dejarme la llave aquí.
  - match: is it/that clean/better/okay, does ... work, have hot water | está limpia/limpio, es mejor, funciona [bien] todo/la/el, tiene agua caliente
    unless: <askAboutLuna> | <askAboutLuna>
    if: goal=move
    say: I checked room thirty myself this morning, and everything works. | Yo misma he revisado la treinta esta mañana, y todo funciona.
  - match: why, what happened, how is/can/could this/that/it, is it/this/that normal, always ... noisy/like, every night | por qué, qué [ha] pasó/pasado/pasa, cómo (es posible/puede ser), es normal, siempre ... ruido/así, todas las noches
    unless: why should/must/(do i)/(can not), pay | por qué (tengo que/debo/no puedo/no puede), pagar
    if: mission=room_problem, no smallTalk, turn=question
    say: The boiler broke down, and there's a festival in the street this week. It isn't normal. | Se averió la caldera, y esta semana hay fiestas en la calle. No es lo normal.
  - match: why, what happened, how did/can/could this/that/it, who ... drank/took/used, happen+ often | por qué, qué [ha] pasó/pasado, cómo (es posible/puede ser/ha pasado), pasa (mucho/a menudo)
    if: corrected, no smallTalk, turn=question
    say: The charge belonged to another room. It rarely happens, and I'm sorry. | El cargo era de otra habitación. Casi nunca pasa, y lo siento.
  - match: how many nights, what does ... include, what is included, two hundred for | cuántas noches, qué incluye
    if: mission=check_out
    say: The two hundred euros cover your whole stay, with breakfast and taxes. | Los doscientos euros cubren toda su estancia, con desayuno e impuestos.
  - match: (book/reserve/reservation/come back/same room) & (next/again/summer/year) | (reservar/reserva/volver/misma habitación) & (próximo/próxima/que viene/verano/otra vez)
    if: mission=check_out
    say: We'd love to have you back. Write to us, and we'll give you the best price. | Nos encantará que vuelva. Escríbanos y le daremos el mejor precio.
  - match: curtain, blinds, window open | cortina, persiana, se abre la ventana
    if: turn=question/request
    say: Every room has thick curtains, and windows that open. | Todas las habitaciones tienen cortinas gruesas y ventanas que se abren.
  - match: <haveYou> ... sister/other/another hotel, part of a chain | <haveYou> otro/otros/más hotel, una cadena
    say: This is our only hotel. | Este es nuestro único hotel.
