classes:
  bag: bag, luggage, suitcase, baggage | maleta, equipaje, valija
  whatTime: what time, when, time | qué hora, cuándo, la hora
  carry: take, bring, carry, pack, allowed | llevar+, subir, pasar, meter, permitido, traer

# The rule that names the most words of a question wins.
answers:
  # The flight
  - match: (how long/how far/far) & gate | (cuánto/lejos) & puerta
    say: Gate twenty-two is a ten-minute walk from security. | La puerta veintidós está a diez minutos a pie del control.
  - match: <askGate> | <askGate>, puerta de embarque
    if: no mission=lost_luggage
    say:
      A: It is gate twenty-two. After security, go left. | Es la puerta veintidós. Después del control, vaya a la izquierda.
      BC: You leave from gate twenty-two. Turn left after security and follow the signs. | Sale por la puerta veintidós. Gire a la izquierda tras el control y siga los carteles.
  - match: <whatTime> & board+, <whatTime> & gate | <whatTime> & (embarque/embarcar+/abordar+/abordaje/puerta)
    if: mission=check_in
    say: Boarding starts at half past eleven, at gate twenty-two. | El embarque empieza a las once y media, en la puerta veintidós.
  - match: <whatTime> & (board+/be here/be at/gate) | <whatTime> & (embarque/embarcar+/abordar+/estar)
    say: Be at the gate forty minutes before the flight. | Esté en la puerta cuarenta minutos antes del vuelo.
  - match: &departure <whatTime> & (leave+/depart+/take off/flight/plane) | <whatTime> & (sale/salimos/salida/despega/vuelo)
    unless: &arrival arrive, land, get there | llega, llego, llegamos, llegaré, aterriza
    if: mission=check_in
    say: Your flight leaves at ten past twelve. | Su vuelo sale a las doce y diez.
  - { match: *departure, unless: *arrival, say: "Your flight leaves {newFlight}. | Su vuelo sale {newFlight}." }
  - { match: *departure, unless: *arrival, if: mission=missed_connection, say: "One leaves tonight at ten, and the other tomorrow at eight. | Uno sale esta noche a las diez, y el otro mañana a las ocho." }
  - match: &arrivalTime <whatTime> & (arrive/land/get there), how long ... flight/trip, how many hours | <whatTime> & llega/llego/llegamos/llegaré/aterriza, cuánto [tiempo] dura, cuántas horas
    if: mission=missed_connection
    say: Tonight's flight lands at three in the morning, and tomorrow's at ten. | El de esta noche aterriza a las tres de la madrugada, y el de mañana, a las diez.
  - { match: *arrivalTime, if: mission=check_in, say: "I don't have the flight time here, but it's printed on your ticket. | No tengo aquí la duración, pero la hora de llegada viene en su billete." }
  - match: how long ... wait | cuánto [tiempo] ... esperar
    if: mission=missed_connection
    say: It's six hours until tonight's flight. | Faltan seis horas para el vuelo de esta noche.
  - match: on time, any/a delay, delayed, be/is/running late, canceled, cancelled | a tiempo, a su hora, puntual, hay/tiene/lleva/con/algún retraso, retrasado, demorado, cancelado
    if: no mission=lost_luggage, no smallTalk
    unless: was, first flight | llegó, primer vuelo
    say: For now, the flight is on time. | De momento, el vuelo sale a su hora.
  - { match: &direct "direct, nonstop, layover, stopover, stop, change planes, connection | directo, escala, cambiar de avión, conexión", if: mission=missed_connection, say: "Tonight's flight stops in Paris for two hours. Tomorrow's is direct. | El de esta noche hace dos horas de escala en París. El de mañana es directo." }
  - { match: *direct, if: mission=check_in, say: It's a direct flight. | Es un vuelo directo. }
  - match: certificate, proof, written confirmation, in writing, (letter/document/paper/something) for my boss/employer/insurance/company/work | justificante, certificado, por escrito, (papel/documento/algo) para mi/el/la jefe/seguro/empresa/trabajo
    if: no mission=check_in
    say: Of course. I'll print a document that confirms what happened. | Claro. Le imprimo un justificante de lo que ha pasado.
  - match: insurance | el/mi seguro
    if: no mission=check_in
    say: Keep your receipts and our report. Your insurance will ask for them. | Guarde los recibos y nuestro informe. Su seguro se los pedirá.
  - match: happen+ often/(a lot), is this/it/that normal/common | pasa (mucho/a menudo), es normal/habitual
    if: no mission=check_in, turn=question
    say: It doesn't happen often, and I'm sorry it happened to you. | No pasa a menudo, y siento que le haya pasado a usted.
  - match: which/what airport, heathrow, gatwick | qué aeropuerto, heathrow, gatwick
    if: mission=missed_connection, turn=question
    say: Both flights land at the main airport. | Los dos vuelos llegan al aeropuerto principal.
  - match: flight/plane full, many people/passengers | vuelo/avión [va/está] lleno, muchos pasajeros
    say: There are still a few free seats. | Todavía quedan algunos asientos libres.
  - match: upgrade, business class, to business, first class | clase ejecutiva/preferente, primera clase, business, mejorar/subir de clase
    say: Business class is two hundred euros more. You can pay for it at the gate. | La clase preferente cuesta doscientos euros más. Puede pagarla en la puerta.
  - match: change/choose/switch [my/the/a] seat, another/different/better seat | cambiar/elegir [de/mi/el] asiento, otro asiento
    unless: <seat> | <seat>
    say: Of course. Window or aisle? | Claro. ¿Ventanilla o pasillo?
    wait: true
  - match: <seat> | <seat>
    if: no smallTalk, no mission=lost_luggage
    unless: <whereIs> | <whereIs>
    say: Yes, I have {seat} for you. | Sí, tengo {seat} para usted.
    set: seat={seat}
  - match: my seat, which/what seat/row, seat number | mi asiento, qué asiento/fila, número de asiento
    say: You have {seat}. The number is on your boarding pass. | Tiene {seat}. El número viene en la tarjeta de embarque.
  - match: seat | asiento, plaza
    if: no mission=lost_luggage
    say: I have both window and aisle seats free. | Tengo asientos libres de ventanilla y de pasillo.
  - match: (food/meal/lunch/dinner/breakfast/eat/drink/snack) & (flight/plane/board/served/serve/included) | (comida/comer/cenar/cena/desayuno/almuerzo/bebida) & (vuelo/avión/bordo/sirven/dan/incluida)
    say: There's a free meal on board, with a drink. | A bordo se sirve una comida gratis, con bebida.
  - match: (vegetarian/vegan/gluten free/halal/kosher/special) [meal/food/option] | [comida/menú/opción] (vegetariano/vegetariana/vegano/vegana/sin gluten/especial)
    say: Yes, I'll request that meal for you. | Sí, le solicito ese menú.
  - match: (wifi/wi fi/internet/movie/screen) & (flight/plane/board), entertainment | (wifi/internet/película/pantalla) & (vuelo/avión/bordo)
    say: The plane has free movies, and wifi for five euros. | El avión tiene películas gratis, y wifi por cinco euros.
  - match: earlier, sooner, other/another/different airline/company, airways, iberia, ryanair, nothing before | antes $, no hay ... antes, no hay nada antes/más, más temprano/pronto, otra aerolínea/compañía
    if: mission=missed_connection
    say: I've checked every airline, and there's nothing before ten. | He mirado todas las compañías y no hay nada antes de las diez.
  - match: change my/the [return] flight/ticket/date, earlier/later flight, cancel | cambiar mi/el/la vuelo/billete/boleto/fecha/vuelta, cancelar
    if: mission=check_in
    say: Changes cost sixty euros, at the sales desk behind you. | Los cambios cuestan sesenta euros, en el mostrador de ventas que tiene detrás.
  - match: miles, frequent flyer, my points, gold/silver member/card | millas, viajero frecuente, mis/los puntos, tarjeta oro
    say: I've added the miles to your account. | Ya he sumado las millas a su cuenta.
  - match: priority, board first/early, fast track | prioritario, prioridad, embarcar primero/antes
    say: Families and passengers who need help board first. For others it's ten euros. | Las familias y quienes necesitan ayuda embarcan primero. Para el resto son diez euros.
  - match: boarding pass, new ticket, print, on my phone | tarjeta de embarque, pase de abordar, imprimir, en el/mi móvil/celular
    if: no mission=lost_luggage
    say: I'll print your boarding pass, and you'll also get it on your phone. | Le imprimo la tarjeta de embarque, y también le llegará al móvil.
  - match: expire+, still valid | caducar+, vencer+
    if: no mission=lost_luggage
    say: It only has to be valid for the whole trip. | Solo tiene que ser válido durante todo el viaje.
  - match: visa, vaccine, vaccination, what documents | visado, visa, vacuna, qué documentos
    say: That depends on your nationality. The system will check it with your passport. | Depende de su nacionalidad. El sistema lo comprueba con su pasaporte.
  - match: you [also] need/want [to see] my/the [<adjective>] (passport/ticket/id/tag/number/boarding pass/visa) | necesita/quiere [también] [ver] mi/el/la (pasaporte/billete/boleto/etiqueta/número/tarjeta de embarque/resguardo/visado)
    say: Yes, please. That would help. | Sí, por favor. Me viene bien.
  - match: if i miss | si pierdo
    say: Come to our desk, and we'll put you on the next flight. | Venga a nuestro mostrador y le pondremos en el siguiente vuelo.
  - match: weather, turbulence, storm | qué tiempo, clima, turbulencia, tormenta
    if: turn=question
    say: The forecast for the next few hours is good. | La previsión para las próximas horas es buena.

  # Luggage rules
  - match: weight, how much ... weigh, weigh, kilo, limit, allowance, how heavy, too heavy | peso, pesar, pesa, kilo, límite
    if: mission=check_in
    say: The limit is twenty-three kilos for a suitcase, and ten for hand luggage. | El límite es de veintitrés kilos por maleta, y de diez para el equipaje de mano.
  - match: (<howMuch>/pay/fee/free) & (<bag>/extra/overweight), extra/second/another <bag>, how many <bag>, excess | (<howMuch>/pagar/gratis) & (<bag>/extra/exceso), otra/segunda <bag>, cuántas <bag>, exceso
    if: mission=check_in
    say: One suitcase is free. An extra one or a heavy one costs forty euros. | Una maleta es gratis. Una más, o una con sobrepeso, cuesta cuarenta euros.
  - match: carry on, hand luggage/baggage, backpack, handbag, cabin, <carry> ... (on board/on the plane/with me) | equipaje/maleta de mano, mochila, bolso, cabina, <carry> ... (a bordo/conmigo)
    if: mission=check_in
    unless: &specialItem liquid, water, bottle, wine, perfume, laptop, guitar, dog, cat, knife, scissors, food, sandwich, <medicine>, stroller | líquido, agua, botella, vino, perfume, portátil, guitarra, perro, gato, cuchillo, tijeras, comida, <medicine>, carrito
    say: You can take one small suitcase and one bag on board. | Puede subir a bordo una maleta pequeña y un bolso o mochila.
  - match: liquid, perfume, shampoo, <carry> ... water/bottle/wine/coffee | líquido, perfume, champú, <carry> ... agua/botella/vino/café
    if: no mission=lost_luggage
    say: Liquids over a hundred milliliters can't go through security. Put them in a checked bag. | Los líquidos de más de cien mililitros no pasan el control. Van en la maleta facturada.
  - match: laptop, computer, battery, power bank, camera | portátil, ordenador, computadora, batería, cámara
    if: mission=check_in
    say: Electronics go in your hand luggage. Take them out at security. | Los aparatos electrónicos van en el equipaje de mano. Sáquelos en el control.
  - match: <carry> ... <medicine> | <carry> ... <medicine>
    say: Yes, keep your medicine with you, along with the prescription. | Sí, lleve la medicación con usted, junto con la receta.
  - match: take/bring/carry ... food/sandwich/fruit/cheese/ham [on the plane/on board] | llevar/subir/pasar ... comida/bocadillo/fruta/queso/jamón [en el avión/a el avión]
    say: Solid food is fine on board. | Puede subir comida sólida sin problema.
  - match: knife, scissors, razor | cuchillo, navaja, tijeras
    say: Sharp objects must go in a checked bag. | Los objetos cortantes tienen que ir facturados.
  - match: guitar, violin, instrument, bike, bicycle, skis, surfboard, golf | guitarra, violín, instrumento, bici, bicicleta, esquís, tabla de surf
    if: mission=check_in, no smallTalk
    say: That goes as special luggage, at desk number one. | Eso va como equipaje especial, en el mostrador uno.
  - match: stroller, pushchair, car seat | carrito de bebé, cochecito, carriola
    say: It travels for free, and you can keep it until the gate. | Viaja gratis, y puede llevarlo hasta la puerta.
  - match: my dog/cat/pet, take/bring/allow ... dog/cat/pet, pets allowed | mi perro/gato/mascota, llevar/admiten/permiten ... perro/gato/mascota
    if: mission=check_in, no smallTalk
    say: Pets under eight kilos can travel in the cabin, in a carrier. | Las mascotas de menos de ocho kilos pueden ir en cabina, en un transportín.
  - match: fragile | frágil
    if: mission=check_in
    say: I'll put a fragile label on it. | Le pongo una etiqueta de frágil.
  - match: <bag>, my things | <bag>, mis cosas
    if: mission=missed_connection
    say: Your luggage is safe with us. It will go on your new flight automatically. | Su equipaje lo tenemos nosotros. Irá automáticamente en su nuevo vuelo.
  - match: (pick up/collect/get/go/through) & <bag> | (recoger+/va/llega) & <bag>
    if: mission=check_in
    say: You collect your luggage at your final destination. | Recoge el equipaje en su destino final.
  - match: put/leave & <bag>/it | pongo/dejo/poner & <bag>/la
    if: mission=check_in
    say: Here on the scale, please. | Aquí en la báscula, por favor.

  # Delays and losses
  - match: <askCare> [<askCare>], <askCare> & <askCare> | <askCare> [<askCare>], <askCare> & <askCare>
    if: mission=missed_connection, band=C, no goal=voucher
    say: Let me check the rules. | Déjeme mirar las normas.
  - match: (hotel/accommodation) & (meal/food/dinner/voucher) | (hotel/alojamiento) & (comida/cena/cupón)
    if: mission=missed_connection
    say: Of course. Here are your vouchers for dinner and the airport hotel. | Claro. Aquí tiene los vales para la cena y el hotel del aeropuerto.
  - match: (<whereIs>/far/which/shuttle) & hotel, how do/can i get there | (<whereIs>/lejos/cuál/qué) & hotel, cómo llego [allí/ahí] $
    if: no mission=lost_luggage
    say: The airport hotel is across from the terminal, five minutes on foot. | El hotel del aeropuerto está enfrente de la terminal, a cinco minutos a pie.
  - match: hotel, accommodation, (where/place/somewhere) ... sleep/stay, put me/us up, a room | hotel, alojamiento, (dónde/sitio/lugar) ... dormir/duermo/quedo, una habitación, alojarme, pasar/paso la noche
    if: mission=missed_connection
    say: We'll pay for a room at the airport hotel, with breakfast. Here is your voucher. | Le pagamos una habitación en el hotel del aeropuerto, con desayuno. Aquí tiene el vale.
  - match: voucher, meal, food, dinner, eat | un/el vale, cupón, bono, comida, cena, comer, cenar
    if: mission=missed_connection
    say: This voucher is worth twenty euros, in any restaurant in the terminal. | Con este vale tiene veinte euros para cualquier restaurante de la terminal.
  - match: breakfast | desayuno
    if: mission=missed_connection
    say: Breakfast at the hotel is included, from five o'clock. | El desayuno del hotel está incluido, desde las cinco.
  - match: &claim compensation, compensate, refund, money back, reimburse, my rights, pay me | compensación, indemnización, reembolso, devolver+ ... dinero, devolverme, mis derechos, me (van a pagar/pagan) algo
    if: mission=missed_connection
    say: You can claim compensation or a refund with this form. We reply within two weeks. | Puede pedir una indemnización o un reembolso con este formulario. Respondemos en dos semanas.
  - { match: *claim, if: mission=lost_luggage, say: &expenses "Buy what you need and keep the receipts. We refund up to a hundred euros a day. | Compre lo necesario y guarde los recibos. Le devolvemos hasta cien euros al día." }
  - { match: "buy, clothes, toothbrush, toiletries, wear, meantime, pay for | comprar, compro, ropa, cepillo, mientras tanto, me pongo", if: "mission=lost_luggage, no smallTalk", say: *expenses }
  - match: <howMuch>, have/need to pay, free, cost, extra, who pay | <howMuch>, tengo que pagar, gratis, coste, costo, quién paga
    if: no mission=check_in, no smallTalk
    unless: taxi, bus, train, wifi, lounge, compensation, voucher | taxi, autobús, tren, wifi, sala, indemnización, el vale
    say: You don't pay anything. The airline covers it. | Usted no paga nada. Lo cubre la aerolínea.
  - match: <howMuch>, have/need to pay, is it/that free, cost | <howMuch>, tengo que pagar, es gratis, cuesta
    if: mission=check_in
    unless: lounge, business, upgrade, wifi, first class | sala, clase, business, wifi
    say: Your ticket includes a seat and one suitcase. Each extra bag is forty euros. | Su billete incluye el asiento y una maleta. Cada maleta de más son cuarenta euros.
  - match: pay ... card/cash, take/accept card/cash | pagar ... tarjeta/efectivo, aceptan tarjeta/efectivo
    say: We take both cards and cash. | Aceptamos tarjeta y efectivo.
  - match: why [was/is] [my/the] [flight] [late/delayed], what happened | por qué, qué [ha] pasó/pasado
    if: mission=missed_connection, no smallTalk
    say: A storm closed the runway for an hour, and everything was delayed. | Una tormenta cerró la pista una hora y todo se retrasó.
  - match: why, what happened, how is/did/could this/that/it, where is it/my/the [<bag>] [now] $, know where | por qué, qué [ha] pasó/pasado, cómo es posible, dónde está [mi/la] [<bag>] [ahora] $, sabe dónde
    if: mission=lost_luggage, no smallTalk
    say: It looks like it stayed at your departure airport. It wasn't loaded in time. | Parece que se quedó en el aeropuerto de salida. No la cargaron a tiempo.
  - match: if you do not find, if it is lost, if it does not, never find/arrive, lost forever, will/can you find | si no [la] encuentran/aparece/llega, si se pierde, la van a encontrar, puede/pueden encontrarla
    if: mission=lost_luggage
    say: Almost all bags turn up in two days. If not, we pay for the suitcase and its contents. | Casi todas aparecen en dos días. Si no, le pagamos la maleta y su contenido.
  - match: "[<whatTime>] <askDelivery> [<bag>] | <askDelivery>, qué hora"
    if: mission=lost_luggage, no smallTalk
    unless: close, open, bus, train | cierran, abren, autobús, tren
    say: We'll bring it to your address tomorrow before noon. | Se la llevamos a su dirección mañana antes del mediodía.
  - match: today, tonight, sooner, earlier, faster | hoy, esta noche, antes $, más rápido/pronto
    if: goal=delivery, no smallTalk
    unless: how are | cómo está, qué tal
    say: I'm sorry, there are no more flights today. It will come on the first one tomorrow. | Lo siento, hoy no hay más vuelos. Vendrá en el primero de mañana.
  - match: call/contact/text/notify/email me/you, phone number, number ... call, let me know, track, how will/do i know, reference, copy | me [van a] llamar+/avisar+, llamarme, avisarme, contactar, número de teléfono/referencia, teléfono/número ... llamar+, seguimiento, cómo sé/sabré, copia
    say: We'll text you. Our phone number and your reference are on this sheet. | Le mandaremos un mensaje. Nuestro teléfono y su referencia están en esta hoja.
  - match: pick it up, come back, collect it, not at home/the, be (there/at home/at the hotel), if i am out/not | recogerla, (tengo que/hay que/puedo) volver/venir/estar, si no estoy
    if: mission=lost_luggage
    say: You don't need to come back or wait in. The driver will call you first. | No hace falta que vuelva ni que espere. El repartidor le llamará antes.
  - match: form, sign, fill | formulario, firmar, firmo, rellenar, llenar
    say: I'll fill in the form. You only need to sign here. | Yo relleno el formulario. Usted solo tiene que firmar aquí.
  - match: what do/should/can i do, what now | qué hago, qué (puedo/debo/tengo que) hacer
    if: mission=lost_luggage
    say: Just give me a few details, and we'll do the rest. | Solo necesito unos datos, y nosotros hacemos el resto.
  - match: belt, carousel, baggage claim | cinta, recogida de equipajes
    if: mission=lost_luggage, turn=question
    say: I've checked the belts, and all the bags are already out. | He mirado las cintas, y ya han salido todas las maletas.
  - match: manager, supervisor, complain, complaint | supervisor, gerente, encargado, responsable, queja, reclamación, quejarme
    say: Here is a complaint form. I'll also call my supervisor. | Aquí tiene una hoja de reclamaciones. También aviso a mi supervisora.

  # The terminal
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
  - match: (i have/my) [a] connection/layover/transfer, connecting flight | (tengo una/mi) conexión/escala
    if: mission=check_in
    say: Your connection looks fine, and your luggage goes straight through. | Tiene tiempo para la conexión, y el equipaje va directo al destino.
  - match: change the/my address, another/different address, (someone else/my <relative>) ... collect/receive/pick | cambiar la/mi dirección, otra dirección, recogerla/recibirla (mi/otra)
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
  - match: have [enough] time [for/to] [a], how much time | tengo/da tiempo, cuánto tiempo tengo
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
  - match: duty free, shop, store, souvenir, where ... buy | duty free, tienda, recuerdos, dónde ... comprar
    say: The shops are upstairs, and they're open until ten. | Las tiendas están arriba y abren hasta las diez.
  - match: lounge, vip, where ... wait/rest/sit, shower | sala vip, sala de espera, dónde ... esperar/espero/descansar, ducha
    say: The waiting area is upstairs. The lounge next to it has showers and costs thirty euros. | La zona de espera está arriba. Al lado hay una sala con duchas, que cuesta treinta euros.
  - match: wifi, wi fi, internet | wifi, wi fi, internet
    say: The airport wifi is free, with no password. | El wifi del aeropuerto es gratis y no tiene contraseña.
  - match: charge my/the, charger, outlet, socket | cargar, cargador, enchufe
    say: There are outlets under all the seats. | Hay enchufes debajo de todos los asientos.
  - match: use your/the phone, make a [phone] call, call my | usar su/el teléfono, hacer una llamada, llamar a mi
    say: Of course, you can use this phone. | Claro, puede usar este teléfono.
  - match: atm, cash machine, exchange, change money | cajero, cambiar dinero, casa de cambio
    say: The cash machine and the exchange office are by the main door. | El cajero y la oficina de cambio están junto a la puerta principal.
  - match: pharmacy, doctor, first aid | farmacia, médico, enfermería
    say: The pharmacy and the medical service are on the ground floor. | La farmacia y el servicio médico están en la planta baja.
  - match: smoke, smoking | fumar, fumadores
    say: You can only smoke outside the terminal. | Solo se puede fumar fuera de la terminal.
  - match: wheelchair, assistance | silla de ruedas, asistencia
    say: Of course. An assistant will be here in five minutes. | Claro. Un asistente vendrá en cinco minutos.
  - match: taxi, bus, train, subway, metro, uber, get/go to the/my city/center/hotel, downtown | taxi, autobús, tren, metro, uber, a el centro, a la ciudad, llego a mi/el hotel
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
  - match: <haveYou> a train, by train | <haveYou> [un] tren, en tren
    if: step=rebook/flightChoice
    say: The train would take two days. Flying is much faster. | En tren tardaría dos días. En avión es mucho más rápido.
  - match: where ... use/spend, how ... use | dónde/cómo ... usar/usarlo/uso
    if: mission=missed_connection
    say: Just show the voucher in any restaurant upstairs. | Solo tiene que enseñar el vale en cualquier restaurante de arriba.
  - match: food, meal, lunch | comida, almuerzo, menú
    if: mission=check_in, no smallTalk
    say: There's a free meal on board, and a menu for children. | A bordo hay una comida gratis, y menú para niños.
  - match: check in again, security again | facturar otra vez, volver a facturar/pasar, (control/check in) (otra vez/de nuevo)
    say: There's no need. Just go to the gate with your new boarding pass. | No hace falta. Vaya directamente a la puerta con su nueva tarjeta de embarque.
  - match: <whatTime> & gate close/closes | <whatTime> & cierra/cierran la puerta
    say: Gate twenty-two closes twenty minutes before the flight. | La puerta veintidós cierra veinte minutos antes del vuelo.

fallbackAnswers:
  - match: <canI> take/bring/carry | <canI> llevar/subir/pasar
    if: mission=check_in
    say: If it isn't sharp, liquid or flammable, it should be fine. | Si no es cortante, líquido ni inflamable, no debería haber problema.
  - match: <canI>, <canYou> | <canI>, <canYou>
    if: no smallTalk
    unless: tell, explain | decir, decirme, explicar
    say: I'll ask my supervisor, and we'll do what we can. | Lo consulto con mi supervisora y haremos lo posible.
  - match: <whereIs>, <haveYou> | <whereIs>, <haveYou>
    if: no smallTalk
    say: I'm not sure. The information point by the entrance will know. | No lo sé con seguridad. En el punto de información de la entrada lo sabrán.
  - if: no smallTalk
    unless: you, your | usted, tú, te, su, le gusta
    say:
      - I don't have that information here, but I'll ask. | No tengo esa información aquí, pero lo pregunto.
      - I'm not sure. Let me check with my colleague. | No estoy segura. Déjeme consultarlo con mi compañero.
