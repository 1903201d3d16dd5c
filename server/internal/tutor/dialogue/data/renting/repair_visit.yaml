# The technician's visit. Luna repeats only the day and time that visitDate and visitTime hold.
classes:
  allDay: all day, any time/day, anytime, whenever, always | todo el día, cualquier hora/día/momento, cuando quiera/sea/pueda, siempre
  appointment: >-
    (am/be/are) [at] home/free/available/in/back ... <date>/<time>/<fromHour>, come/send ... <date>/<time>/<fromHour>
    | estoy/estaré/estamos/estar (en casa/libre/disponible) ... <date>/<time>/<fromHour>, venir/venga/mandar/enviar/pasar/llego/vuelvo ... <date>/<time>/<fromHour>
  fromHour: after/from <clock> | (después de/a partir de) <clock>
  askArrival: >-
    when ... come/comes/coming/arrive/fixed/here, what time, how soon, today or tomorrow, when <askRepair>
    | cuándo ... venir/viene/vendrá/llega/llegará, [a] qué hora, hoy o mañana, cuándo ... <askRepair>

steps:
  visitHour:
    if: goal=visit, no visitTime, no evacuating
    ask: What time is best for you? | ¿A qué hora le va mejor?
    again: And at what time can they come? | ¿Y a qué hora pueden ir?
    hint: At five. | A las cinco.
    answeredBy: <fromHour>, <allDay>, all morning/afternoon, as soon as possible, right now/away | <fromHour>, <allDay>, toda la mañana/tarde, cuanto antes, lo antes posible, ahora mismo
    replies:
      - { match: <fromHour> | <fromHour>, if: &anyTurn turn=statement/question/request, say: &afterHour "Perfect. Someone will be there after {clock}. | Perfecto. Irá alguien después de {clock}." }
      - { match: "before/until <clock>, except, apart from, but not | (antes de/hasta) <clock>, salvo, excepto, menos de/a/por/entre", say: I'll arrange the visit around that. | Organizo la visita teniendo eso en cuenta. }
      - { match: <time> | <time>, if: *anyTurn, say: &atTime "Perfect. Someone will be there {time}. | Perfecto. Irá alguien {time}.", set: "visitTime={time}" }
      - { match: ^ <clock> | ^ <clock>, say: "Perfect. Someone will be there at {clock}. | Perfecto. Irá alguien a {clock}." }
      - { match: "<allDay>, soon, sooner, now | <allDay>, antes, ahora", say: "Then I'll ask for the first free slot. | Entonces pido el primer hueco libre." }

reactions:
  - match: >-
      at your expense, you (will/are) pay+/cover+, not have to pay, ^ i [have to/must/need to] pay [for] this/it/that/(the repair) $, not be (footing/paying) [for/the], i give/pay him/them [money] $
      | corre/correrá de/por su cuenta, corre/correrá a su cargo, paga usted, no tengo que pagar, ^ [lo/la] pago yo $, ^ yo pago [esto/eso] $, le doy dinero
    if: mission=repair, turn=statement
    say: I pay for the repair. It costs you nothing. | La reparación la pago yo. A usted no le cuesta nada.
  - match: <askRepair> & <appointment> & <date> & <time> | <askRepair> & <appointment> & <date> & <time>
    if: &asksForVisit mission=repair, turn=statement/question/request
    unless: &pastDate since, yesterday, last, this morning | desde, ayer, pasado, esta mañana
    say: Yes, I'll send someone {date} {time}. | Sí, le mando a alguien {date} {time}.
    set: visitDate={date}, visitTime={time}
  - match: <askRepair> & <appointment> | <askRepair> & <appointment>
    if: *asksForVisit
    say: Yes, I'll send someone {date}. | Sí, le mando a alguien {date}.
    set: visitDate={date}
  - match: (<dateChange>/<appointment>) & <date> & <time> | (<dateChange>/<appointment>) & <date> & <time>
    if: &changesVisit goal=visit, turn=statement/question/request
    unless: *pastDate
    say: No problem. Someone will be there {date} {time}. | Sin problema. Irá alguien {date} {time}.
    set: visitDate={date}, visitTime={time}
  - match: <dateChange>, <appointment> | <dateChange>, <appointment>
    unless: today or tomorrow | hoy o mañana
    if: *changesVisit
    say: No problem. Someone will be there {date}. | Sin problema. Irá alguien {date}.
    set: visitDate={date}
  - match: ^ <date> ($/please/is better/if), <want> ... <date> | ^ [el] <date> ($/por favor/mejor/si), <want> ... <date>
    unless: today or tomorrow, <askArrival> | hoy o mañana, <askArrival>
    if: goal=visit, no smallTalk
    say: All right, I'll ask them to come {date}. | De acuerdo, pido que vayan {date}.
    set: visitDate={date}
  - { match: "<fromHour>, <appointment> & <fromHour> | <fromHour>, <appointment> & <fromHour>", if: *changesVisit, say: *afterHour, set: no visitTime }
  - { match: "<timeChange>, <appointment> | <timeChange>, <appointment>", if: *changesVisit, say: *atTime, set: "visitTime={time}" }
  - match: <number> [euro/pound/dollar] off, off ... rent, discount, compensation | descuento, descontar, descuente, rebaja, compensación
    if: mission=repair, turn=statement/question/request
    say: I'll take fifty euros off the next rent. | Le descuento cincuenta euros del próximo alquiler.
    stay: true
  - match: had to (buy/pay/order/eat out), it is costing me | (he tenido/tuve/hemos tenido) que (comprar/pagar/pedir/comer fuera)
    if: goal=problem
    say: Keep the receipts, and I'll take any extra cost off the rent. | Guarde los recibos y le descuento del alquiler cualquier gasto extra.
    stay: true

answers:
  - match: <askArrival> | <askArrival>
    say: Someone will be there {visitDate} {visitTime}. They'll call you first. | Irá alguien {visitDate} {visitTime}. Le llamarán antes.
  - match: <askArrival> | <askArrival>
    say: Someone will be there {visitDate}, and they'll call you first. | Irá alguien {visitDate}, y le llamarán antes.
  - match: <askArrival> | <askArrival>
    if: goal=visit
    say: They'll call you first to confirm the time. | Le llamarán antes para confirmar la hora.
  - match: <askArrival> | <askArrival>
    if: mission=repair
    say: Someone can come today or tomorrow. They'll call you first. | Puede ir alguien hoy o mañana. Le llamarán antes.
  - match: come/be ... sooner/earlier, any sooner/earlier, nothing sooner/earlier | venir/ser/pasar ... antes $, más pronto/temprano
    if: mission=repair
    say: I'll ask for the earliest visit, and I'll text you. | Pediré la primera hora libre y le mando un mensaje.
  - match: >-
      <howMuch>, who ... pay+/bill/cover+, (have to/need to/must/should [i]) pay, pay ... technician/plumber/electrician, is it free, you [will] pay, pay for ... repair/it/plumber, <askWhoPays> [the repair/for the repair/the cost]
      | <howMuch>, quién ... pagar+/cargo, tengo que pagar, es gratis, de/por su cuenta, paga usted, usted [lo] paga, pagar+ ... reparación/arreglo/técnico/fontanero/electricista, <askWhoPays> [los gastos] [de la reparación]
    if: mission=repair
    say: I pay for the repair. It costs you nothing. | La reparación la pago yo. A usted no le cuesta nada.
  - match: >-
      (pay/cover/refund) ... electricity/bill/hotel/laundry/laundromat/damage/food/carpet/extra, reduce, less rent, pay less, i pay ... you (deduct/refund/pay me)
      | (pagar+/cubrir+/devolver+) ... luz/factura/hotel/lavandería/daño/comida/alfombra, pagar menos, me lo descuenta/devuelve
    unless: who | quién
    if: mission=repair
    say: Keep the receipts, and I'll take any extra cost off the rent. | Guarde los recibos y le descuento del alquiler cualquier gasto extra.
  - match: how long ... take | cuánto ... tardar+/durar+
    if: mission=repair
    say: The repair usually takes about an hour. | La reparación suele llevar una hora, más o menos.
  - match: (get/pick up/collect/where is) the key, key ... studio, studio key | (recojo/recoger/consigo/dónde está) la llave, llave ... estudio
    unless: "- | llave de paso"
    if: mission=repair, studioOffered
    say: I'll leave the studio key in your mailbox. | Le dejo la llave del estudio en su buzón.
  - match: (have to/need to/must/should i) be [at] home/there/here/in, if i am not, key, let him/them in | tengo que estar, si no estoy, llave, abrirle
    unless: <lostKey> | <lostKey>, llave de paso
    if: mission=repair
    say: If you're out, I can open the door with my key. | Si no está, puedo abrir yo con mi llave.
  - match: <canI> call/hire/find ... plumber/technician/electrician/someone/locksmith | (puedo llamar/llamo yo) ... fontanero/técnico/electricista/alguien/cerrajero
    if: mission=repair
    say: Yes, if you prefer. Keep the receipt, and I'll pay you back. | Sí, si lo prefiere. Guarde la factura y se lo pago.
  - match: confirm, text me, message, let me know, call me, keep me posted | confirmar, confirmarme, confirma, mensaje, avisarme, me avisa, llamarme, me llama
    if: mission=repair
    say: Of course. I'll text you as soon as it's confirmed. | Claro. Le escribo en cuanto esté confirmado.
  - match: if (he/they/nobody/no one) [does not/do not] come+/show+, if it happens/breaks again | si no viene/vienen/aparece, si vuelve a pasar/romperse/estropearse
    if: mission=repair
    say: Then call me right away, and I'll sort it out. | En ese caso, llámeme enseguida y lo soluciono.
  - match: (he/they/technician/plumber) ... call/text/ring ... before/first | llamar+/llamarme/avisar+/avisarme antes
    if: mission=repair
    say: They'll call you half an hour before they come. | Le llamarán media hora antes de ir.
  - match: his/their name/number/phone, name/number of the, who is/will coming/come | cómo se llama el, nombre/número/teléfono de el, quién viene/vendrá, quién va a venir
    if: mission=repair
    say: His name is Paco. I'll text you his number. | Se llama Paco. Ahora le mando su número.
  - match: <whereIs> ... valve/stopcock, (where/how) ... (turn off/close/shut off) the water | <whereIs> ... llave de paso, dónde/cómo ... cerrar+/cortar+ el agua
    say: The main valve is under the kitchen sink. | La llave de paso está debajo del fregadero.
  - match: fuse box, breaker | cuadro eléctrico, cuadro de luces, plomos, fusibles
    say: The fuse box is by the front door. Never touch it if anything is wet. | El cuadro está junto a la entrada. No lo toque nunca si hay algo mojado.
  - match: where/how ... wash/laundry, laundromat, launderette, a/any laundry | dónde/cómo ... lavar/lavo, lavandería
    if: mission=repair
    say: You can use the washing machine in my empty studio downstairs. | Puede usar la lavadora del estudio que tengo vacío abajo.
    set: studioOffered
  - match: where/how ... i/we ... shower/sleep/cook/stay, hotel | dónde/cómo ... ducho/ducharme/duermo/dormir/cocino/cocinar, hotel
    if: mission=repair
    say: Until it's fixed, you can use my empty studio downstairs. | Hasta que esté arreglado, puede usar el estudio que tengo vacío abajo.
    set: studioOffered
  - match: lend, borrow, (<haveYou>/bring/ask+ about/ask+ for) ... heater/fan/blanket | prestar, prestarme, prestarnos, presta, (<haveYou>/[no] tendrá/traer/traerme/preguntaba por) ... estufa/radiador/ventilador/manta
    say: I'll see what I can lend you today. | Hoy mismo miro qué puedo prestarle.
  - match: (have to/need to/should i/must i) move/empty/clear/prepare | (tengo que/debo/hay que) mover/vaciar/quitar/preparar
    if: mission=repair
    say: Just leave some space for the technician to work. | Basta con que deje algo de sitio para que trabaje el técnico.
