classes:
  bag: bag, luggage, suitcase, baggage | maleta, equipaje, valija
  whatTime: what time, when, time | qué hora, cuándo, la hora
  carry: take, bring, carry, pack, allowed | llevar+, subir, pasar, meter, permitido, traer

# The rule that names the most words of a question wins.
answers:
  # The flight
  - match: (how long/how far/far) & gate | (cuánto/lejos) & puerta
    say: Gate twenty-two is a ten-minute walk from security. | La puerta veintidós está a diez minutos a pie del control.
  - match: ^ is [it] far $, how far [is it] $ | ^ está/queda [muy] lejos $
    if: goal=gate
    say: Gate twenty-two is a ten-minute walk from security. | La puerta veintidós está a diez minutos a pie del control.
  - match: if ... gate change+, gate change | si cambia/cambian [de/la] puerta, cambio de puerta
    say: Any gate change appears on the screens, and we text you too. | Cualquier cambio de puerta sale en las pantallas, y además le mandamos un mensaje.
  - match: <askGate> | <askGate>, puerta de embarque
    if: no mission=lost_luggage
    say:
      A: It is gate twenty-two. After security, go left. | Es la puerta veintidós. Después del control, vaya a la izquierda.
      BC: You leave from gate twenty-two. Turn left after security and follow the signs. | Sale por la puerta veintidós. Gire a la izquierda tras el control y siga los carteles.
  - match: <whatTime> & board+, <whatTime> & gate, <whatTime> & <enterPlane> | <whatTime> & (embarque/embarcar+/abordar+/abordaje/puerta/<enterPlane>)
    if: mission=check_in
    say: Boarding starts at half past eleven, at gate twenty-two. | El embarque empieza a las once y media, en la puerta veintidós.
  - match: ^ [and] [at] what time $ | ^ [y] [a] qué hora $
    if: mission=check_in, no smallTalk
    say: Boarding starts at half past eleven. | El embarque empieza a las once y media.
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
    if: no mission=lost_luggage
    unless: was, first flight, <askAboutLuna> | llegó, primer vuelo, <askAboutLuna>
    say: For now, the flight is on time. | De momento, el vuelo sale a su hora.
  - { match: &direct "direct, nonstop, [how long is the] layover/stopover/stop, change planes, connection | directo, [cuánto [tiempo] dura la] escala, cambiar de avión, conexión", if: mission=missed_connection, say: "Tonight's flight stops in Paris for two hours. Tomorrow's is direct. | El de esta noche hace dos horas de escala en París. El de mañana es directo." }
  - { match: *direct, if: mission=check_in, say: It's a direct flight. | Es un vuelo directo. }
  - match: certificate, a delay certificate, proof, written confirmation, in writing, (letter/document/paper/something) for my boss/employer/insurance/company/work | justificante, certificado, por escrito, (papel/documento/algo) para mi/el/la jefe/seguro/empresa/trabajo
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
  - match: (still/keep/same/booked/paid) & (business/first) class | (sigo/mantener+/misma/pagué/tenía) & (business/preferente/primera clase)
    if: mission=missed_connection
    say: You keep the class that you paid for. | Mantiene la clase que ha pagado.
  - match: upgrade, business class, to business, first class | clase ejecutiva/preferente, primera clase, business, mejorar/subir de clase
    say: Business class is two hundred euros more. You can pay for it at the gate. | La clase preferente cuesta doscientos euros más. Puede pagarla en la puerta.
  - match: change/choose/switch [my/the/a] seat, another/different/better seat | cambiar/elegir [de/mi/el] asiento, otro asiento
    unless: <seat> | <seat>
    say: Of course. Window or aisle? | Claro. ¿Ventanilla o pasillo?
    wait: true
  - match: <seat> | <seat>
    if: no mission=lost_luggage, no new=seat
    unless: <whereIs>, <askAboutLuna> | <whereIs>, <askAboutLuna>
    say: Yes, I have {seat} for you. | Sí, tengo {seat} para usted.
    set: seat={seat}
  - match: my seat, which/what seat/row, seat number | mi asiento, qué asiento/fila, número de asiento
    say: You have {seat}. The number is on your boarding pass. | Tiene {seat}. El número viene en la tarjeta de embarque.
  - match: sit/seat (together/next to my/with my/beside my) | sentarnos/ir/asientos juntos/juntas, sentarme (con/junto a/a el lado de) mi
    if: no mission=lost_luggage
    say: I'll give you seats next to each other. | Les doy asientos contiguos.
  - match: seat | asiento, plaza
    if: no mission=lost_luggage
    say: I have both window and aisle seats free. | Tengo asientos libres de ventanilla y de pasillo.
  - match: keep ... seat, same seat, paid for a/my seat | mantener+/conservar+ ... asiento, mismo asiento
    if: mission=missed_connection
    say: You'll get the same kind of seat, at no cost. | Le doy el mismo tipo de asiento, sin coste.
  - match: (food/meal/lunch/dinner/breakfast/eat/drink/snack) & (flight/plane/board/served/serve/included) | (comida/comer/cenar/cena/desayuno/almuerzo/bebida) & (vuelo/avión/bordo/sirven/incluida)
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
    if: no mission=lost_luggage, no step=passport
    say: I'll print your boarding pass, and you'll also get it on your phone. | Le imprimo la tarjeta de embarque, y también le llegará al móvil.
  - match: expire+, still valid | caducar+, vencer+
    if: no mission=lost_luggage
    say: It only has to be valid for the whole trip. | Solo tiene que ser válido durante todo el viaje.
  - match: visa, vaccine, vaccination, what documents | visado, visa, vacuna, qué documentos
    say: That depends on your nationality. The system will check it with your passport. | Depende de su nacionalidad. El sistema lo comprueba con su pasaporte.
  - match: you [also] need/want [to see] my/the [<adjective>] (passport/ticket/id/tag/number/boarding pass/visa) | necesita/quiere [también] [ver] mi/el/la (pasaporte/billete/boleto/etiqueta/número/tarjeta de embarque/resguardo/visado)
    say: Yes, please. That would help. | Sí, por favor. Me viene bien.
  - match: if i miss, if ... (delayed/late/canceled/cancelled) [too/again] | si pierdo, si ... [se] (retrasa/cancela/cancelan)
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
  - match: >-
      carry on, hand luggage/baggage, backpack, handbag, cabin, <carry> ... (on board/on the plane/with me), <carry> it/this ... (in the plane/onto the plane/on)
      | equipaje/maleta de mano, mochila, bolso, cabina, <carry> ... (a bordo/conmigo), <carry>/llevarla/llevarlo/subirla/subirlo ... (en/a) el avión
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
    if: mission=check_in
    unless: seat, <askAboutLuna> | asiento, <askAboutLuna>
    say: That goes as special luggage, at desk number one. | Eso va como equipaje especial, en el mostrador uno.
    set: specialLuggage
  - match: <howMuch> & guitar/violin/instrument/bike/bicycle/skis/surfboard/golf | <howMuch> [facturar/llevar] & guitarra/violín/instrumento/bici/bicicleta/esquís/tabla
    if: mission=check_in
    say: Special luggage costs fifty euros. | El equipaje especial cuesta cincuenta euros.
  - match: stroller, pushchair, car seat | carrito de bebé, cochecito, carriola
    say: It travels for free, and you can keep it until the gate. | Viaja gratis, y puede llevarlo hasta la puerta.
  - match: my dog/cat/pet, (<howMuch>/pay) & dog/cat/pet, take/bring/allow ... dog/cat/pet, pets allowed | (<howMuch>/pagar) & perro/gato/mascota, mi perro/gato/mascota, llevar/admiten/permiten ... perro/gato/mascota
    unless: <askAboutLuna> | <askAboutLuna>
    if: mission=check_in
    say: Pets under eight kilos can travel in the cabin, for fifty euros. | Las mascotas de menos de ocho kilos pueden ir en cabina, por cincuenta euros.
  - match: fragile | frágil
    if: mission=check_in
    say: I'll put a fragile label on it. | Le pongo una etiqueta de frágil.
  - match: (<canI>/<want>) (get/have/take/collect) my <bag> [back/for tonight/tonight] | (<canI>/<want>) (recuperar/sacar/coger/recoger) mi/la <bag>
    unless: <city>, do i | <city>
    if: mission=missed_connection
    say: I'm sorry, it has to stay with us. I can give you a kit for the night. | Lo siento, tiene que quedarse con nosotros. Puedo darle una bolsa de aseo para la noche.
  - match: "[my] <bag> [go+] [direct/directly/straight], my things | [mi] <bag> [va] [directa/directo/directamente], mis cosas"
    if: mission=missed_connection
    say: Your luggage is safe with us. It will go on your new flight automatically. | Su equipaje lo tenemos nosotros. Irá automáticamente en su nuevo vuelo.
  - match: (pick up/collect/get/go/through) & <bag> | (recoger+/va/llega) & <bag>
    if: mission=check_in
    say: You collect your luggage at your final destination. | Recoge el equipaje en su destino final.
  - match: (where/shall/should/do/can) ... put & <bag>/it | pongo/poner & <bag>/la
    if: mission=check_in
    say: Here on the scale, please. | Aquí en la báscula, por favor.

  # Delays and losses
  - match: <askCare> [<askCare>], <askCare> & <askCare> | <askCare> [<askCare>], <askCare> & <askCare>
    if: mission=missed_connection, band=C, no goal=voucher
    say: Let me check the rules. | Déjeme mirar las normas.
    set: disputed
  - match: (hotel/accommodation) & (meal/food/dinner/voucher) | (hotel/alojamiento) & (comida/cena/cupón)
    if: mission=missed_connection, no disputed
    say: Of course. Here are your vouchers for dinner and the airport hotel. | Claro. Aquí tiene los vales para la cena y el hotel del aeropuerto.
  - match: (<whereIs>/far/which/shuttle) & hotel, how do/can i get there, how ... get back [here] | (<whereIs>/lejos/cuál/qué) & hotel, cómo llego [allí/ahí] $, cómo vuelvo
    if: no mission=lost_luggage
    say: The airport hotel is across from the terminal, five minutes on foot. | El hotel del aeropuerto está enfrente de la terminal, a cinco minutos a pie.
  - match: (call/tell/contact/warn) ... hotel, my hotel in <city> | (avisar/llamar) ... hotel, hotel de/en <city>
    if: mission=missed_connection
    say: You can call them from this phone. If they charge you, send us the receipt. | Puede llamarles desde este teléfono. Si le cobran algo, envíenos el recibo.
  - match: hotel, accommodation, (where/place/somewhere) ... sleep/stay, put me/us up, a room | hotel, alojamiento, (dónde/sitio/lugar) ... dormir/duermo/quedo, una habitación, alojarme, pasar/paso la noche
    if: mission=missed_connection, no disputed
    say: We'll pay for a room at the airport hotel, with breakfast. Here is your voucher. | Le pagamos una habitación en el hotel del aeropuerto, con desayuno. Aquí tiene el vale.
  - match: voucher, meal, food, dinner, eat | un/el vale, cupón, bono, comida, cena, comer, cenar
    if: mission=missed_connection, no disputed
    say: This voucher is worth twenty euros, in any restaurant in the terminal. | Con este vale tiene veinte euros para cualquier restaurante de la terminal.
  - match: breakfast | desayuno
    if: mission=missed_connection
    say: Breakfast at the hotel is included, from five o'clock. | El desayuno del hotel está incluido, desde las cinco.
  - match: &claim compensation, compensate, refund, money back, reimburse, my rights, pay me | compensación, indemnización, reembolso, reembolsar+, qué importe, devolver+ ... dinero, devolverme, mis derechos, me (van a pagar/pagan) algo
    if: mission=missed_connection
    say: You can claim compensation or a refund with this form. We reply within two weeks. | Puede pedir una indemnización o un reembolso con este formulario. Respondemos en dos semanas.
  - { match: *claim, if: mission=lost_luggage, say: &expenses "Buy what you need and keep the receipts. We refund up to a hundred euros a day. | Compre lo necesario y guarde los recibos. Le devolvemos hasta cien euros al día." }
  - { match: "[<canI>] buy [some/new] [clothes], clothes, toothbrush, toiletries, wear, a suit, a dress, meantime, pay for | [<canI>] comprar [ropa], compro, ropa, cepillo, mientras tanto, un traje, un vestido, me pongo", if: mission=lost_luggage, unless: "<askAboutLuna> | <askAboutLuna>", say: *expenses }
  - match: never (appear+/turn+ up/found/arrive+) & compensation/refund, lost (forever/for good) | no aparece [nunca] & indemnización/compensación/reembolso, pierde/perdida para siempre
    if: mission=lost_luggage
    say: After twenty-one days it counts as lost, and you can claim compensation for the suitcase and its contents. | A los veintiún días se da por perdida, y puede pedir una indemnización por la maleta y su contenido.
  - match: how much [money] ... spend [for/on] [clothes], spending limit | cuánto [dinero] ... gastar [en] [ropa]
    if: mission=lost_luggage
    say: We refund up to a hundred euros a day, with receipts. | Le devolvemos hasta cien euros al día, con los recibos.
  - match: (where/how/who) ... send/give/submit ... receipt, how ... (claim/get the money) | (dónde/adónde/cómo/quién) ... enviar+/mandar+/entregar+/presentar+ ... recibo/factura/ticket, cómo ... (reclamo/reclamar/pido el dinero)
    if: no mission=check_in
    say: Send the receipts through our website, and we pay within two weeks. | Envíe los recibos por nuestra web, y le pagamos en dos semanas.
  - match: <howMuch>, have/need to pay [for] [the] [delivery/ticket/flight/hotel], free, cost, pay extra, who pay | <howMuch>, tengo que pagar [el/la] [envío/entrega/billete/vuelo/hotel], gratis, coste, costo, quién paga
    if: no mission=check_in
    unless: taxi, bus, train, wifi, lounge, compensation, voucher, <askAboutLuna> | taxi, autobús, tren, wifi, sala, indemnización, el vale, <askAboutLuna>
    say: You don't pay anything. The airline covers it. | Usted no paga nada. Lo cubre la aerolínea.
  - match: (you/airline/who) ... pay+/cover+/refund+ ... taxi/train/bus | (me pagan/pagan/cubre/cubren/quién paga) ... taxi/tren/autobús
    if: no mission=check_in
    say: Keep the receipt, and we'll refund it. | Guarde el recibo y se lo devolvemos.
  - match: <howMuch>, have/need to pay, is it/that free, cost | <howMuch>, tengo que pagar, es gratis, cuesta
    if: mission=check_in
    unless: lounge, business, upgrade, wifi, first class | sala, clase, business, wifi
    say: Your ticket includes a seat and one suitcase. An extra or heavy bag is forty euros. | Su billete incluye el asiento y una maleta. Una maleta de más o con sobrepeso son cuarenta euros.
  - match: pay ... card/cash, take/accept card/cash | pagar ... tarjeta/efectivo, aceptan tarjeta/efectivo
    say: We take both cards and cash. | Aceptamos tarjeta y efectivo.
  - match: where ... pay [for] [the] [second/extra] [<bag>] | dónde [se] pago/paga [la/el] [segunda/otra] [<bag>/exceso]
    if: mission=check_in
    say: You can pay here, by card or in cash. | Puede pagar aquí, con tarjeta o en efectivo.
  - match: why [was/is] [my/the] [flight] [late/delayed], what happened | por qué, qué [ha] pasó/pasado
    unless: why should/must/(do i)/(can not)/(do you), pay | por qué (tengo que/debo/no puedo/no puede/necesita), pagar
    if: mission=missed_connection, no smallTalk
    say: A storm closed the runway for an hour, and everything was delayed. | Una tormenta cerró la pista una hora y todo se retrasó.
  - match: why, what happened, how is/did/could this/that/it, where is it/my/the [<bag>] [now] $, know where | por qué, qué [ha] pasó/pasado, cómo es posible, dónde está [mi/la] [<bag>] [ahora] $, sabe dónde
    unless: <askAboutLuna> | <askAboutLuna>
    if: mission=lost_luggage
    say: It looks like it stayed at your departure airport. It wasn't loaded in time. | Parece que se quedó en el aeropuerto de salida. No la cargaron a tiempo.
  - match: if you do not find, if it is lost, if it does not, never find/arrive, lost forever, will/can you find | si no [la] encuentran/aparece/llega, si se pierde, la van a encontrar, puede/pueden encontrarla, qué pasa si no [la] encuentran/aparece/llega
    if: mission=lost_luggage
    unless: number, call | número, llamar
    say: Almost all bags turn up in two days. If not, we pay for the suitcase and its contents. | Casi todas aparecen en dos días. Si no, le pagamos la maleta y su contenido.
  - match: "[<whatTime>] <askDelivery> [<bag>] | <askDelivery>, qué hora"
    if: mission=lost_luggage
    unless: close, open, bus, train, <askAboutLuna> | cierran, abren, autobús, tren, <askAboutLuna>
    say: We'll bring it to your address tomorrow before noon. | Se la llevamos a su dirección mañana antes del mediodía.
  - match: today, tonight, sooner, earlier, faster | hoy, esta noche, antes $, más rápido/pronto
    if: goal=delivery
    unless: how are, <askAboutLuna> | cómo está, qué tal, <askAboutLuna>
    say: I'm sorry, there are no more flights today. It will come on the first one tomorrow. | Lo siento, hoy no hay más vuelos. Vendrá en el primero de mañana.
  - match: >-
      call/contact/text/notify/email me/you, phone number, number ... call, let me know, track, how will/do i know, reference, copy, is there a [phone] number, track/check/follow ... online/website/app
      | me [van a] llamar+/avisar+, llamarme, avisarme, contactar, número de teléfono/referencia, teléfono/número ... llamar+, seguimiento, cómo sé/sabré, copia, seguirla/seguir/consultar/consultarlo/localizarla ... internet/web/aplicación, seguirla, hay un/algún teléfono/número
    say: We'll text you. Our phone number, our website and your reference are on this sheet. | Le mandaremos un mensaje. En esta hoja están nuestro teléfono, nuestra web y su referencia.
  - match: pick it up [myself], come back, collect it [myself] | recogerla [yo], (tengo que/hay que/puedo) volver/venir
    if: mission=lost_luggage
    say: You can collect it here if you prefer, but we deliver it for free. | Puede recogerla aquí si lo prefiere, pero se la llevamos gratis.
  - match: not at home/the, be (there/at home/at the hotel), if i am out/not, if nobody/(no one) is [at] home/there/in | (tengo que/hay que) estar, si no estoy, si no hay nadie [en casa]
    if: mission=lost_luggage
    say: The driver will call you first, and can leave it at your hotel or with a neighbor. | El repartidor le llamará antes, y puede dejarla en su hotel o en casa de un vecino.
  - match: form, sign, fill in/out | formulario, firmar, firmo, rellenar/llenar algo
    say: I'll fill in the form. You only need to sign here. | Yo relleno el formulario. Usted solo tiene que firmar aquí.
  - match: what do/should/can i do, what now | qué hago, qué (puedo/debo/tengo que) hacer
    if: mission=lost_luggage
    say: Just give me a few details, and we'll do the rest. | Solo necesito unos datos, y nosotros hacemos el resto.
  - match: belt, carousel, baggage claim | cinta, recogida de equipajes
    if: mission=lost_luggage, turn=question
    say: I've checked the belts, and all the bags are already out. | He mirado las cintas, y ya han salido todas las maletas.
  - match: manager, supervisor, complain, complaint | supervisor, gerente, encargado, responsable, queja, reclamación, quejarme
    say: Here is a complaint form. I'll also call my supervisor. | Aquí tiene una hoja de reclamaciones. También aviso a mi supervisora.
