classes:
  breakfast: breakfast, eat/serve ... morning, morning ... eat | desayuno, desayunar+
  wifi: wifi, wi fi, internet | wifi, wi fi, internet
  bags: bag, luggage, suitcase, baggage, backpack | maleta, equipaje, valija, mochila
  whatTime: what time, when, hours, time, open, close, start, end, finish | qué hora, cuándo, horario, abre, cierra, empieza, termina
  howLong: how long/far, how much time, far, near, close | cuánto [tiempo] [se] tarda/toma/demora, cuánto tiempo, lejos, cerca, distancia
  advice: recommend, recommendation, suggest, good, best, nice, decent, favorite | favorito, recomendar+, recomendarme, recomendación, sugerir+, buen, bueno, mejor
  askTaxi: >-
    (<want>/call/calling/book/booking/order/ordering/get/getting/arrange/arranging/have/take/find/organize/could do with/could use) ... taxi/cab/uber, taxi/cab would be, ^ [a/one] taxi/cab, <want> a ride/car to
    | (<want>/llamar+/pedir+/reservar+/conseguir+/llamarme/pedirme/pídame/pedirnos/llamarnos/coger/tomar/buscarme/vendría bien/mejor) ... taxi/uber, ^ [un] taxi
  orderOne: call/book/order/get [me/us] one/it | (pídame/pídanos/llame/pida/pedir/pedirme/pedirnos/llamar) [a] uno, pídalo, pídamelo, llámelo
  compensation: >-
    discount, refund, compensation, compensate+, money back, free night, better/lower/reduce [the] price, pay less, pay [the] full price, (charge me/pay) for (last night/this night/tonight), something off, reduction
    | descuento, reembolso, compensación, compensar+, compensarme, devolver+ ... dinero, noche gratis, rebaja, rebajar+/rebajarme/bajar+ ... precio, cobrar+/cobrarme/pagar esta/la noche, pagar menos, descontar+, descontarme
  roomOrder: >-
    (<want>/bring/send/order/have/get) [me/up] [<a>] (coffee/tea/sandwich/wine/beer/water/ice/food/something to eat)
    | (<want>/traer+/traerme/subir+/subirme/pedir) [<a>] (café/bocadillo/sándwich/vino/cerveza/agua/hielo/comida/algo de comer)

# The rule that names the most words of a question wins.
answers:
  # Meals
  - match: <breakfast> & (vegan/vegetarian/gluten/lactose/halal) [free] [option] | <breakfast> & (vegano/vegetariano/vegetariana/sin gluten/sin lactosa)
    say: &diets We have vegan, vegetarian, gluten-free and lactose-free options. | Tenemos opciones veganas, vegetarianas, sin gluten y sin lactosa.
  - match: <breakfast> & (in/to) [my/the] room/bed, bring/send [me/us/up] <breakfast> | <breakfast> & en/a la/mi habitación/cama, traer+/traerme/subir+/subirme el <breakfast>
    say: Yes, we can bring breakfast to your room. Just dial nine. | Sí, podemos subirle el desayuno. Solo tiene que marcar el nueve.
  - match: <breakfast> & (earlier/before seven/at five/at six/early/to go/take away/box) | <breakfast> & (antes de las siete/temprano/pronto/a las cinco/a las seis/para llevar)
    say: Breakfast starts at seven, but we can pack one for you if you leave earlier. | El desayuno empieza a las siete, pero si sale antes se lo preparamos para llevar.
  - match: <breakfast> & <whatTime> | <breakfast> & <whatTime>
    say:
      A: Breakfast is from seven to half past ten. | El desayuno es de siete a diez y media.
      BC: We serve breakfast from seven to half past ten, on the ground floor. | Servimos el desayuno de siete a diez y media, en la planta baja.
    set: subject=breakfast
  - match: <breakfast> & (<howMuch>/include+/free/extra/pay/come with) | <breakfast> & (<howMuch>/incluir+/incluido/gratis/aparte/pagar)
    say: Breakfast is included in the price. | El desayuno está incluido en el precio.
    set: subject=breakfast
  - match: <breakfast> & <whereIs> | <breakfast> & <whereIs>
    say: &diningRoom It's in the dining room, on the ground floor. | Es en el comedor, en la planta baja.
    set: subject=breakfast
  - match: what ... for/in [the] breakfast, what kind/type of breakfast, buffet | qué hay/tienen/sirven de/para/en [el] <breakfast>, qué incluye/lleva/tiene el desayuno, qué tipo de desayuno, bufé, buffet
    say: It's a buffet with fruit, eggs, bread, ham and coffee. | Es un bufé con fruta, huevos, pan, jamón y café.
  - match: <breakfast> | <breakfast>
    unless: was, were, loved, liked | estaba, estuvo, era, fue, gustó, encantó
    say: We serve breakfast from seven to half past ten, and it's included. | Servimos el desayuno de siete a diez y media, y está incluido.
    set: subject=breakfast
  - { match: "vegan, vegetarian, gluten, lactose | vegano, vegana, vegetariano, vegetariana, gluten, lactosa", say: *diets }
  - match: room service | servicio de/a [la/el] habitación/cuarto
    say: Room service runs until midnight. Just dial nine. | Hay servicio de habitaciones hasta medianoche. Marque el nueve.
  - match: <roomOrder> | <roomOrder>, <haveYou> [<a>] agua/café
    if: mission=check_out
    unless: where, hot water, minibar, only | dónde, agua caliente, minibar, solo
    say: Of course. I'll have it brought to you here in the lobby. | Claro. Pido que se lo traigan aquí, al vestíbulo.
  - match: <roomOrder> | <roomOrder>
    unless: where, hot water | dónde, agua caliente
    say: Of course, room service will bring it up. | Claro, se lo sube el servicio de habitaciones.
  - match: <advice> & restaurant/eat/dinner/food/tapas/lunch/seafood/paella, restaurant near/nearby/around, where ... eat/dinner/lunch, somewhere/place/anywhere ... eat/dinner | <advice> & restaurante/comer/cenar/tapas, sitio/lugar ... comer/cenar, restaurante ... cerca, dónde ... comer/cenar/almorzar
    say: Try Casa Carmen, just around the corner. It has good fish, meat and vegetable dishes. | Pruebe Casa Carmen, a la vuelta de la esquina. Tiene buen pescado, carne y platos de verdura.
    set: subject=restaurant
  - match: local/typical/traditional food/dish, what ... (eat/try/order) | comida/plato típica/típico/local/tradicional, qué ... (comer/probar/pedir)
    unless: <breakfast> | <breakfast>
    say: You have to try our rice with seafood. | Tiene que probar nuestro arroz con marisco.
  - match: >-
      is it [very] expensive/cheap/far/open, <howMuch> [is it/does it cost] $, how do/can i get there, (need/have) to book/reserve, need a reservation, where is it $, (what time/when) does it open/close
      | es/está [muy] caro/barato/lejos/abierto, <howMuch> $, cómo llego $, (hay que/hace falta/tengo que/necesito) reservar, dónde está $, (qué hora/cuándo) abre/cierra $
    if: subject=restaurant, no mission=check_out
    say: It's two minutes from here and open until midnight. Dinner is about twenty euros, and you don't need to book. | Está a dos minutos y abre hasta medianoche. Se cena por unos veinte euros, y no hace falta reservar.
  - match: book/reserve a table | reservar/reservarme [una] mesa
    say: Of course, I'll call and book a table for you. | Claro, llamo y le reservo una mesa.
  - match: restaurant, dinner, lunch, kitchen [still] open/close | cierra/abre la cocina, restaurante, cena, cenar, almuerzo, comedor
    say: Our restaurant is on the ground floor, and it's open until eleven at night. Lunch and dinner are paid separately. | Nuestro restaurante está en la planta baja y abre hasta las once de la noche. La comida y la cena se pagan aparte.
  - match: bar, have/get a drink, terrace, rooftop | bar, tomar (algo/una copa), terraza, azotea
    unless: <noise> | <noise>
    say: The bar is on the roof terrace, and it's open until one. | El bar está en la azotea y abre hasta la una.
  - match: drink ... water, tap water, water safe | agua de el grifo, agua [es] potable, beber el agua
    say: The tap water is safe to drink. | El agua del grifo es potable.

  # Facilities
  - match: password, spell it | contraseña, clave
    unless: <wifi> | <wifi>
    say: It's mirador, like the hotel. It's also written on your key. | Es mirador, como el hotel. También viene escrita en su llave.
  - match: <wifi>, password | <wifi>, contraseña, clave
    say: The wifi is free, and the password is mirador, in small letters. | El wifi es gratis y la contraseña es mirador, en minúsculas.
  - match: pool & towel/heated/warm/cold/cap/deep/kid/children | piscina & toalla/climatizada/caliente/fría/gorro/profunda/niño
    say: The pool is warm and safe for children, and there are towels up there. | La piscina tiene agua caliente, es segura para niños y allí hay toallas.
    set: subject=pool
  - match: pool, swim | piscina, alberca, pileta, nadar
    unless: swim ... sea/beach/river, you swim | nadar ... mar/playa/río, sabe nadar
    say: The pool is on the roof. It's free, and open from nine to nine. | La piscina está en la azotea. Es gratis y abre de nueve a nueve.
    set: subject=pool
  - match: gym, fitness, work out | gimnasio, gym, hacer ejercicio
    say: The gym is in the basement. It's free, and it never closes. | El gimnasio está en el sótano. Es gratis y no cierra nunca.
    set: subject=gym
  - match: spa, sauna, massage, jacuzzi | spa, sauna, masaje, jacuzzi
    say: We have a small spa with a sauna. A massage is forty euros. | Tenemos un pequeño spa con sauna. El masaje cuesta cuarenta euros.
  - match: parking, garage, park my/the/our, i/we park, car park, leave/put my/the/our car | aparcamiento, estacionamiento, parking, garaje, aparcar, estacionar, parquear, aparco, dejar/dejo/dejamos/meter/meto el/mi coche/carro/auto
    say: Our garage is under the hotel. It costs ten euros a day. | Nuestro garaje está debajo del hotel. Cuesta diez euros al día.
    set: subject=garage
  - match: elevator, lift, stairs | ascensor, elevador, escalera
    say: The elevator is on your right, next to the stairs. | El ascensor está a su derecha, junto a la escalera.
  - match: <whereIs> & toilet/restroom/bathroom, use the toilet/restroom/bathroom | <whereIs> & baño/aseo/servicios, usar el baño
    say: The restrooms are behind the elevator. | Los aseos están detrás del ascensor.
  - match: laundry, wash+ ... clothes/shirt, clothes/shirt/suit/coat/dress ... washed/pressed/ironed/cleaned, dry cleaning, washing machine | lavandería, lavar/planchar/plancharme ... ropa/camisa/traje/vestido, lavadora, tintorería
    say: Leave your laundry with us before ten, and it's back the same day. | Déjenos la ropa antes de las diez y la tendrá limpia el mismo día.
  - match: wheelchair, accessible, disabled | silla de ruedas, accesible, adaptada
    say: The whole hotel is accessible by wheelchair. | Todo el hotel es accesible en silla de ruedas.
  - match: print, printer, computer, meeting room, business center, print ... boarding pass | imprimir, impresora, ordenador, computadora, sala de reuniones, imprimir+ [la/mi tarjeta de embarque], imprimirme
    say: The lounge has desks, a computer and a printer. | En la sala hay mesas, un ordenador y una impresora.
  - match: allow/accept/take/bring ... pet/dog/cat, pet/dog/cat allowed/friendly/okay/stay | admitir+/aceptar+/permitir+/traer ... mascota/perro/gato/animal
    say: Yes, pets are welcome at no extra cost. | Sí, admitimos mascotas sin coste.
  - match: smoke, smoking | fumar, fumador
    unless: do you smoke | -
    say: All rooms are non-smoking, but you can smoke on the terrace. | En las habitaciones no se puede fumar, pero en la terraza sí.
  - match: emergency/fire exit | salida de emergencia
    say: There's an emergency exit at the end of each corridor. | Hay una salida de emergencia al final de cada pasillo.
  - match: reception/desk & open/close/hours/night/call/number, come back late, curfew, call/contact you, door & night/code/locked | puerta & noche/código, recepción & abierta/abre/cierra/horario/noche/llamar/llamo/número, volver/llegar tarde, hora ... entrar/volver por la noche
    say: The front desk is open day and night. Dial nine from your room. | La recepción abre día y noche. Marque el nueve desde su habitación.
  - match: for kids/children, babysitter, kids/children free/pay | para niños, niñera, niños pagan/gratis
    say: Children under six stay free, and there's a playroom. | Los menores de seis años no pagan, y hay una sala de juegos.
  - match: umbrella | paraguas
    say: You can borrow an umbrella. They're by the door. | Le prestamos un paraguas. Están junto a la puerta.

  # A question about the last answer
  - { match: &whereIsIt "where is it/that [served] $, ^ where $ | dónde (está/es/se sirve) $, ^ dónde $", if: "goal=breakfast, no subject=pool/gym", say: *diningRoom }
  - { match: *whereIsIt, if: subject=pool, say: Take the elevator to the top floor. | Suba en el ascensor a la última planta. }
  - { match: *whereIsIt, if: subject=gym, say: Take the elevator down one floor. | Baje una planta en el ascensor. }
  - match: &whenIsIt "[until] (what time/when) [is it/does it open/does it close/does it start/does it end/does it finish] $ | (qué hora/cuándo) [es/abre/cierra/empieza/termina/se sirve] $"
    if: subject=breakfast
    say: From seven to half past ten. | De siete a diez y media.
  - { match: *whenIsIt, if: subject=pool, say: From nine in the morning to nine at night. | De nueve de la mañana a nueve de la noche. }
  - match: is it/that free/included, pay/cost/charge extra/more, extra cost/charge, surcharge, supplement, same price, more expensive | suplemento, recargo, es gratis, está incluido/incluida, pagar/cuesta más/extra/algo, coste/costo extra/adicional, mismo precio, más cara
    if: no taxi, no subject=garage
    unless: parking, spa, minibar, <breakfast>, <wifi>, taxi, more or less | más o menos, aparcamiento, parking, garaje, estacionamiento, spa, minibar, <breakfast>, <wifi>, taxi
    say: There's no extra charge for that. | No tiene ningún coste adicional.

  # The room
  - match: <howMuch> & <room> | <howMuch> & <room>
    say: "{room} is {room.price} a night, with breakfast. | {room} cuesta {room.price} la noche, con desayuno."
  - match: <haveYou> ... <room> | <haveYou> ... <room>
    if: mission=check_in
    say: Yes, we have {room} for {room.price} a night. | Sí, tenemos {room} por {room.price} la noche.
    set: room={room}
  - match: &view "[room with/room have] [a] [sea/nice/ocean/good] view/balcony | [habitación/cuarto] [con/tiene] vista/balcón"
    if: mission=room_problem
    say: Room thirty has a balcony over the garden. | La treinta tiene un balcón que da al jardín.
  - match: *view
    if: mission=check_in
    say: I'll give you a room with a balcony. You can see the sea from it. | Le doy una habitación con balcón. Desde allí se ve el mar.
  - match: "[<want>/<haveYou>] [a] quiet room, room quiet/noisy, is it quiet/noisy, face+ the street, light sleeper, street noise, room [far/further] away/far from | habitación [más] lejos/alejada/apartada, [<want>/<haveYou>] [una] habitación [es] tranquila/silenciosa/ruidosa, es tranquila/ruidosa, da a la calle, sueño [muy] ligero, hay [mucho] ruido"
    if: mission=check_in
    say: Your room faces the garden, so it's very quiet. | Su habitación da al jardín, así que es muy tranquila.
  - match: quiet, quieter, noisy, [no] noise, face+ the street | tranquila, silenciosa, ruidosa, [no hay] ruido, da a la calle
    if: goal=move
    say: The new room faces the garden, so it's very quiet. | La nueva da al jardín, así que es muy tranquila.
  - match: high/higher/top/low/lower floor | piso/planta [más] alto/alta/bajo, último piso
    if: mission=check_in
    say: I'll note that, and move you if a room comes free there. | Lo anoto y le cambio si queda libre una habitación allí.
  - match: <askRoom> | <askRoom>
    if: mission=check_in, no goal=arrive
    unless: view, balcony, quiet, <howMuch>, <booking> | vista, balcón, tranquila, <howMuch>, <booking>
    say: Of course, we have rooms available. | Claro, tenemos habitaciones libres.
  - match: &whereRoom (<whereIs>/what/which) ... room $, what/which floor, room number | <whereIs> ... habitación/cuarto, qué piso/planta, número de [mi] habitación, qué número es/tiene mi/la habitación, qué habitación tengo/es, cuál es mi habitación
    if: mission=check_in
    say: It's room twelve, on the first floor, to the left of the elevator. | Es la doce, en la primera planta, a la izquierda del ascensor.
  - { match: *whereRoom, if: goal=move, say: "It's on the third floor, at the end of the corridor. | Está en la tercera planta, al final del pasillo." }
  - match: >-
      room ready, when can/do i/we move/go/change, go up now, move (now/right away/today), when ... room be ready
      | habitación [ya] [está] lista, está lista, (cuándo/qué hora) [me] puedo/podemos cambiarme/cambiar/cambiarnos/subir/entrar/mudarme/ir, subir ya/ahora, cuándo estará lista
    if: no mission=check_out
    say: The room is ready, so you can go up now. | La habitación está lista, así que puede subir ya.
  - match: air conditioning/conditioner, ac, heating | aire [acondicionado], calefacción
    if: turn=question/request, no mission=check_out
    say: Every room has heating and air conditioning. The control is by the door. | Todas las habitaciones tienen calefacción y aire acondicionado. El mando está junto a la puerta.
  - match: a/the safe, safe/deposit box, valuables | caja fuerte, objetos de valor
    say: There's a safe inside the closet. | Hay una caja fuerte dentro del armario.
  - match: tv, television, channel, netflix | tele, televisión, canal, netflix
    if: turn=question/request, no mission=check_out
    unless: like, favorite, do you watch | gusta, favorito
    say: There's a television with channels in several languages. | Hay una televisión con canales en varios idiomas.
  - match: bathtub, bath, private/own bathroom, have a shower | bañera, tina, baño privado, tiene baño/ducha
    if: no mission=check_out
    unless: not, cold | no, fría
    say: Every room has its own bathroom, with a bathtub and a shower. | Todas las habitaciones tienen baño propio, con bañera y ducha.
  - match: kitchen, microwave, coffee machine/maker | cocina, microondas, cafetera
    say: There's no kitchen, but the room has a coffee maker. | No hay cocina, pero la habitación tiene cafetera.
  - match: minibar, mini bar, what is this/that [charge], charge, twenty, why | minibar, mini bar, qué es esto/eso/este, cargo, veinte, por qué
    if: step=charge
    say: The bill shows two beers and some chocolate from the minibar. | En la factura aparecen dos cervezas y una chocolatina del minibar.
  - match: minibar, mini bar, fridge | minibar, nevera, refrigerador
    if: no mission=check_out
    say: The room has a small fridge with a minibar. Only the water is free. | La habitación tiene una nevera pequeña con minibar. Solo el agua es gratis.
  - match: room for (<number:3-4>/a family/families) | habitación para (<number:3-4>/familias)
    unless: room for <duration> | habitación para <duration>
    say: Our family rooms have four beds. | Las habitaciones familiares tienen cuatro camas.
  - match: extra bed | cama supletoria/extra/adicional
    say: We can add a bed for twenty euros a night. | Podemos poner una cama supletoria por veinte euros la noche.
  - match: <supply> | <supply>
    if: no mission=check_out
    say: We can bring {supply} to your room. | Podemos subirle {supply} a la habitación.
  - match: (<want>/<canI>/<haveYou>/another/second/extra/spare/two/how) ... key/keycard | (<want>/<haveYou>/otra/segunda/dos/cómo/da/dar/darme) ... llave
    if: no mission=check_out
    say: Here is a key for you. Just hold it against the door. | Aquí tiene una llave. Solo hay que acercarla a la puerta.
  - match: clean+ [the/my] room, housekeeping, cleaning | limpiar+ [la/mi/el] habitación/cuarto, limpieza
    if: no mission=check_out
    say: We clean the rooms every day between ten and two. | Limpiamos las habitaciones todos los días entre las diez y las dos.
  - match: fix, fixed, repair, repaired, send someone/somebody, someone/somebody come/look/check, technician, plumber | arreglar+, arreglarlo, arreglarla, reparar+, mandar/enviar [a] alguien, técnico, fontanero, plomero
    if: mission=room_problem
    unless: <coldWater>, <broken> | <coldWater>, <broken>
    say: The technician will go up as soon as he arrives, at around ten. | El técnico subirá en cuanto llegue, sobre las diez.
  - match: how long [will/does] [it/that] [take] $ | cuánto [tiempo] [va a/van a] tardar/tarda/tardan/tardará $
    if: mission=room_problem
    say: It could take a few hours, I'm afraid. | Me temo que puede tardar unas horas.
  - match: where ... shower/wash, shower & meantime/meanwhile/somewhere | dónde ... ducharme/duchar/ducho/ducharnos, ducharme & mientras
    if: mission=room_problem
    say: You can use the showers in our gym, in the basement. | Puede usar las duchas del gimnasio, en el sótano.
  - match: (have/need) to pack, should i pack, move my things/stuff | hacer las/la maleta, recoger mis cosas
    if: goal=move
    say: Pack whenever you like, and Pablo will move your luggage. | Haga la maleta cuando quiera, y Pablo se la lleva.
  - match: move/change back, (keep/stay in) it/(the suite)/(the new room) | volver a cambiarme, volver a la otra, quedarme en la nueva/suite
    if: goal=move
    say: The new room is yours until you leave. | La nueva habitación es suya hasta que se vaya.
  - match: (when/how long/how soon) ... (bring/send/get) ... (them/it/<supply>) | (cuándo/cuánto) ... (traer+/subir+/traerlas/subirlas)
    if: goal=supplies
    say: Someone will bring it up in ten minutes. | Se lo suben en diez minutos.
  - match: (<canI>/<want>) move/change/switch [rooms] (later/tomorrow/tonight/after/this afternoon/this evening) | (<canI>/<want>) cambiarme/cambiarnos/mudarme (luego/más tarde/mañana/después/esta tarde/esta noche)
    if: goal=move
    say: Of course, the room will wait for you. | Claro, le guardo la habitación.
  - match: upgrade, bigger/better room | habitación (mejor/más grande/superior)
    say: I have a suite free, at a hundred and eighty euros a night. | Tengo una suite libre, a ciento ochenta euros la noche.
  - match: difference | diferencia
    unless: pay+, time difference | pagar+, diferencia horaria
    if: mission=check_in, no smallTalk
    say: The single has one small bed. The double is bigger, and the suite has a living room. | La individual tiene una cama pequeña. La doble es más grande, y la suite tiene salón.

  # Dates and payment
  - match: late (check out/checkout), (check out/leave/stay) late/later, keep the room | salir/irme/quedarme [un poco] más tarde, salida tardía, dejar la habitación más tarde, (check out/checkout) [más] tarde
    say: You can keep the room until two at no charge. | Puede quedarse en la habitación hasta las dos sin coste.
  - match: check out, checkout, <whatTime> & leave | check out, checkout, <whatTime> & salida/salir/dejar/irme
    unless: flight, plane, airport, taxi, bus, train, tour | vuelo, avión, aeropuerto, taxi, autobús, tren, visita
    say: Checkout is at any time until noon. | La salida es a cualquier hora hasta las doce.
  - match: (what time/when) ... (leave/set off/go), when do you think/recommend/suggest, enough time, (how much time/how long) ... allow/need, (make it/get there/arrive/be there) (in/on) time, will i make it | (qué hora/cuándo) ... salir/irme/irnos/salgo, (qué hora/cuándo) me recomienda/aconseja, me/nos da/dará tiempo, con cuánto/cuánta tiempo/antelación/margen, llego/llegaré/llegamos/llegar a tiempo
    if: mission=check_out, goal=leave
    say: The airport is twenty-five minutes away. Leave two and a half hours before your flight. | El aeropuerto está a veinticinco minutos. Salga dos horas y media antes del vuelo.
  - match: recommend, suggest, advise, best/quickest/easiest way, what should i/we do | recomendar+, aconsejar+, sugerir+, mejor forma/manera, más rápido
    if: step=taxi
    unless: restaurant, eat, see, visit | restaurante, comer, ver, visitar
    say: A taxi is the quickest way. The airport is twenty-five minutes from here. | Lo más rápido es un taxi. El aeropuerto está a veinticinco minutos.
    then: offerTaxi
  - match: traffic | tráfico, atasco
    unless: <askAboutLuna> | <askAboutLuna>
    say: There's little traffic at this hour. | A esta hora hay poco tráfico.
  - match: (<whatTime>/early) & <checkIn> | <whatTime> & (<checkIn>/entrada)
    say: Rooms are ready from two, or earlier if we can manage it. | Las habitaciones están listas desde las dos, o antes si podemos.
  - match: (another/extra/more/one more) night/day, night/day more, stay longer, extend | otra noche, noche/día más/extra, más noches/días, quedarme/quedarnos más tiempo, alargar, extender, ampliar
    unless: not, like this/that | no, así
    say: Yes, you can stay longer at the same rate. I'll note it in your reservation. | Sí, puede quedarse más tiempo con la misma tarifa. Lo anoto en su reserva.
  - match: >-
      (<want>/<canI>/<canYou>/have to) (cancel/change/shorten) my/the/our reservation/booking/dates/stay, (<want>/<canI>/have to) leave [a day/one day] early/earlier
      | (<want>/<canI>/<canYou>/tengo que) (cancelar/anular/cambiar/modificar/acortar) la/mi/las reserva/fechas/estancia, (<want>/<canI>/tengo que) irme [un día] antes
    say: Of course, I'll update your reservation. There's no charge for that. | Claro, ahora actualizo su reserva. No tiene ningún coste.
  - match: cancel, cancellation, change my/the reservation/booking/dates, leave early/earlier | cancelar, cancelación, anular, cambiar/modificar la/mi/las reserva/fechas, irme antes
    unless: taxi | taxi
    say: You can change or cancel a reservation for free until the day before. | Puede cambiar o cancelar una reserva gratis hasta el día anterior.
  - match: left/forgot ... in the/my other/old room | dejé/olvidé/dejado/olvidado ... en la/mi (otra habitación/habitación anterior/antigua habitación)
    if: mission=room_problem
    say: I'll send someone to get it for you. | Mando a alguien a buscarlo.
  - match: <compensation>, (give me/get/offer) [a/any] <compensation>, cheaper | <compensation>, hacer/hacerme/dar/darme [un/algún] <compensation>, más barato/barata
    if: no mission=check_in
    say: For the trouble, I can take twenty percent off one night. | Por las molestias, puedo descontarle el veinte por ciento de una noche.
  - { match: "<compensation>, cheaper | <compensation>, más barato/barata", say: "Our cheapest room is seventy euros, and from five nights you get ten percent off. | La más barata cuesta setenta euros, y a partir de cinco noches hay un diez por ciento de descuento." }
  - { match: &total "<howMuch>, total, rate | <howMuch>, total, tarifa", unless: "total, bill, room, owe, minibar | total, factura, cuenta, habitación, debo, minibar", if: "taxi, no step=pay", say: "A taxi is about thirty euros to the airport, and ten in town. | El taxi cuesta unos treinta euros al aeropuerto, y diez por la ciudad." }
  - { match: *total, unless: &priced "how much time, parking, garage, spa, massage, laundry, pool, gym, <wifi> | aparcamiento, estacionamiento, parking, garaje, spa, masaje, lavandería, piscina, gimnasio, <wifi>", if: corrected, say: It's two hundred euros in total. | Son doscientos euros en total. }
  - { match: *total, unless: *priced, if: mission=check_out, say: "With the minibar, it's two hundred and twenty euros. | Con el minibar, son doscientos veinte euros." }
  - { match: *total, unless: *priced, if: mission=room_problem, say: There's no extra charge for that. | No tiene ningún coste adicional. }
  - { match: *total, unless: *priced, say: "It's {room.price} a night, with breakfast. | Son {room.price} la noche, con desayuno." }
  - { match: *total, unless: *priced, say: "A single is seventy euros a night, and a double is ninety-five. | La individual cuesta setenta euros la noche, y la doble, noventa y cinco." }
  - match: take/accept/pay/use ... <payment> | aceptar+/admitir+/pagar/usar ... <payment>
    unless: taxi, driver, use your/the phone | taxi, taxista, conductor
    say: Yes, you can pay {payment}. | Sí, puede pagar {payment}.
    set: payment={payment}
  - match: taxi/cab/driver & <payment>/pay | taxi/taxista/conductor & <payment>/pagar+
    unless: <askTaxi> | <askTaxi>
    say: You pay the driver, in cash or by card. | Se paga al taxista, en efectivo o con tarjeta.
  - match: child/baby/car seat, big/bigger/large taxi/car, van | silla/sillita de/para niño/bebé, sillita, taxi/coche [más] grande, furgoneta
    if: taxi
    say: I'll tell the taxi company. | Se lo digo a la compañía de taxis.
  - match: split, half & cash/card, two cards | dividir+, mitad & efectivo/tarjeta, dos tarjetas
    say: Of course, we can split the payment. | Claro, podemos dividir el pago.
  - match: pay now/later/when/at, when ... pay, deposit | pago/pagar ahora/después/luego, cuándo ... pago/pagar/paga, depósito, fianza
    if: no mission=check_out
    say: You can pay now or when you leave, and there's no deposit. | Puede pagar ahora o a la salida, y no hay que dejar fianza.
  - match: why ... [credit] card, you charge my card now | (por/para) qué ... tarjeta, cobran ... tarjeta ahora
    if: mission=check_in
    say: The card is only a guarantee. We charge nothing until you leave. | La tarjeta es solo una garantía. No cobramos nada hasta su salida.
  - match: deposit [back], hold on my card | depósito, fianza
    if: mission=check_out
    say: We took no deposit, so nothing is held on your card. | No cobramos depósito, así que no hay nada retenido en su tarjeta.
  - match: <canI> pay [now/here] $ | <canI> pagar [ya/ahora/aquí] $
    if: mission=check_out
    say: You can pay right here. | Puede pagar aquí mismo.
  - match: tax, vat | impuesto, iva, tasa
    say: All taxes are included. | Todos los impuestos están incluidos.
  - match: receipt, invoice, a copy, see the bill, email it/me, by email, company name, paper for my company/work/boss | recibo, factura, copia, comprobante, ver la cuenta, por correo, nombre de la/mi empresa, papel para mi/la empresa
    say: Of course. I'll print the bill with the details that you need, and email you a copy. | Claro. Le imprimo la factura con los datos que necesite y le envío una copia por correo.
  - match: dollars, pounds, exchange money/rate/office, currency, change money, atm, cash machine, bank | dólares, libras, cambiar dinero, casa de cambio, cajero, banco
    unless: bank transfer/card/account | -
    say: We only handle euros, but there's a bank with a cash machine across the street. | Solo trabajamos con euros, pero enfrente hay un banco con cajero.

  # Services
  - match: leave/store/keep/hold ... <bags>, <bags> storage/room | dejar/guardar/guardarme/guardan ... <bags>, consigna
    say: Of course, we can keep your luggage here for free. | Claro, le guardamos el equipaje aquí sin coste.
  - match: help/carry/move/bring/take ... <bags>, help/carry/move ... my/our things/stuff | ayudar+/ayudarme/subir/llevar/bajar/trasladar ... <bags>, ayuda/ayudar/ayudarme/llevar/trasladar/mover ... cosas
    say: Of course, my colleague Pablo will carry your luggage. | Claro, mi compañero Pablo le lleva el equipaje.
  - match: wake & <time> | (despertar+/despertarme/despertador) & <time>
    say: Of course, we'll wake you {time}. | Claro, le despertamos {time}.
  - match: wake, alarm, morning call | despertar+, despertarme, despertador
    unless: fire/smoke alarm, you wake up | -
    say: Of course, we can wake you. | Claro, podemos despertarle.
    then: wakeTime
  - match: manager, supervisor, your boss, complaint form | gerente, director, directora, encargado, responsable, su jefe, hoja de reclamaciones
    say: The manager comes in at ten. I'll ask her to contact you. | La directora llega a las diez. Le pido que hable con usted.
  - match: any/a message/letter/mail, package, parcel | algún/un mensaje, paquete, recado
    say: If anything arrives for you, I'll let you know. | Si llega algo para usted, yo le aviso.
  - match: doctor, hospital | médico, doctor, hospital
    say: I can call a doctor to the hotel. She usually comes within half an hour. | Puedo llamar a una médica. Suele venir al hotel en media hora.
  - match: a/good/online review, feedback | reseña, dejar una opinión
    say: You can leave a review on our website. Thank you! | Puede dejar una reseña en nuestra web. ¡Gracias!
  - match: <canYou> help me $, <want> help $ | ayudarme $, me puede ayudar $, <want> ayuda $
    if: wordCount<9
    say: Of course. What do you need? | Claro. ¿Qué necesita?
    wait: true
