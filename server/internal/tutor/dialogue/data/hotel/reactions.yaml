classes:
  broken: >-
    not/no [<word>] (work+/function+/turn on/open/close/flush/lock/drain), broken, broke, stopped working, out of order, leak+, blocked, clogged, stuck, dripping, keeps dropping/disconnecting, no/low [water] pressure, water on the floor, flooded, strange/weird sound
    | no [se/me] (funcionar+/va/sirve/enciende/prende/abre/cierra/trabaja/anda/enfría), tampoco funciona, roto, rota, estropeado, estropeada, averiado, averiada, descompuesto, dañado, dañada, gotea, atascado, atascada, (no hay/no tiene/poca/sin) presión, agua en el suelo, inundado, inundada
  noise: >-
    noise, noisy, loud, party, shouting, screaming, singing, snoring, barking, play+ music, construction, thin walls, walls are [<very>] thin, hear everything, not/no sleep, not get any/much sleep, sleep a wink, not close my/an eye, barely/hardly slept, kept me/us up/awake, woke me/us, bar/club/disco downstairs/below/under
    | ruido, ruidoso, ruidosa, fiesta, gritos, gritando, cantando, obras, gritar+, jaleo, escándalo, se oye todo, música [muy] alta, no [he] [puedo/pude/podido/podía] dormir/dormí/dormido, pegar/pegado ojo, bar/discoteca debajo/abajo, me/nos [han/ha] despertó/despertaron/despertado
  coldWater: >-
    no/not [have/get/any] [any] hot/warm water, water/shower ... cold/freezing/icy/lukewarm, cold/freezing/icy water/shower, water/shower [is/was] not/no [very] hot/warm, not (shower/take a shower/have a shower), never gets/got hot/warm, (never/not) warm+/heat+ up
    | no ... agua caliente, sin agua caliente, agua/ducha/regadera ... fría/frío/helada/congelada/templada, agua caliente no, ducha no [es/está] caliente, agua no está/sale caliente, no [he/ha/hemos] [podido/puedo/pude] ducharme/ducharse/ducharnos, no calienta
  dirty: dirty, filthy, not [very/been] clean/cleaned, stain+, smell+ [<very>] bad/of/like/terrible, bad/strange smell, stink+, mold, hair in | sucio, sucia, no está limpia/limpio, no han limpiado, mancha, huele [muy] mal/a/fatal, olor, moho, pelos
  pests: cockroach, bug, bedbug, insect, mouse, mice, rat, spider, mosquito, ants | cucaracha, bicho, chinche, insecto, ratón, rata, araña, mosquito, hormiga
  coldRoom: room/it is/was [still] [<very>] cold/freezing, <iAm> [<very>] cold/freezing | habitación/cuarto está/es/estaba [<very>] fría/frío/helada, hace/tengo/hacía [<very>] frío
  hotRoom: room/it is/was [<very>] hot/stuffy | hace/tengo/hacía [<very>] calor, habitación/cuarto está/es [<very>] caliente
  badBed: bed/mattress/pillow ... hard/uncomfortable/bad/terrible/(too soft), bed is/was not [very] comfortable | cama/colchón/almohada ... dura/duro/blanda/incómoda/incómodo/mala, cama no es cómoda
  wrongRoom: room is/was [<very>] small/tiny/dark, not what i booked, no view/window/balcony | habitación/cuarto es [<very>] pequeña/pequeño/oscura, no es lo que reservé, no tiene vista/ventana/balcón
  lacking: no, not [have/any/enough] [any/a], out of, missing | no hay/tengo/tenemos/queda/quedan/tiene, falta, faltan, sin
  roomProblem: >-
    <broken>, <noise>, <coldWater>, <dirty>, <pests>, <coldRoom>, <hotRoom>, <badBed>, <wrongRoom>, <lacking> (<supply>/water/wifi/internet/<fixture>), problem/issue/wrong with [the/my] <fixture>
    | <broken>, <noise>, <coldWater>, <dirty>, <pests>, <coldRoom>, <hotRoom>, <badBed>, <wrongRoom>, <lacking> (<supply>/agua/wifi/internet/<fixture>), problema con/en [el/la/mi] <fixture>
  praise: >-
    hotel/room/stay/everything/view/staff/lobby is/was/looks/were [<very>] beautiful/nice/lovely/great/perfect/wonderful/excellent/amazing, beautiful/nice/lovely/great/wonderful hotel/stay/place/lobby, love/loved/enjoyed the/this/my/our hotel/stay
    | hotel/habitación/estancia/todo/vista (es/fue/estuvo/ha sido/ha estado) [<very>] bonito/bonita/precioso/preciosa/genial/perfecto/excelente, bonito/lindo hotel, hotel tan/más bonito, me encanta/encantó/gusta el/este hotel
  departureTime: (flight/plane/train) [is/leaves/goes/departs/takes off] <time> | (vuelo/avión/tren) [es/sale/despega] <time>
  prepaid: already paid, paid (online/already/in advance), prepaid | ya [lo/la] (pagué/he pagado/está pagado/está pagada), pagué por internet/adelantado

news:
  - match: fire, is smoke, full of smoke, smell gas, ambulance, emergency, can not breathe | fuego, incendio, hay humo, huele a gas, ambulancia, emergencia, no puedo respirar
    unless: exit, escape, in case, cigarette | salida, en caso, tabaco, tiene fuego
    say: I'm calling the emergency services right now. Please stay here with me. | Llamo ahora mismo a emergencias. Quédese aquí conmigo, por favor.
    alone: true
    wait: true

reactions:
  - match: not tell/told/said [me] the price | no me [ha] dicho/dijo el precio
    if: taxi
    say: Sorry. It's about thirty euros to the airport, and ten in town. | Perdone. Son unos treinta euros al aeropuerto, y diez por la ciudad.
  # Arriving
  - match: (not have/have no/no/without/not make/not made) [a/any] reservation/booking, not book/booked/reserve/reserved | (no tengo/no tenemos/no hice/sin) [una/ninguna] reserva/reservación, no [he/hemos] reservado/reservé
    say: No problem, we have rooms available. | No pasa nada, tenemos habitaciones libres.
    set: no booked
    then: roomType
  - match: <booking> | <booking>
    if: mission=check_in, new=room, new=nights
    say: Yes, I have {room} for {nights}. | Sí, tengo {room} para {nights}.
    set: booked
  - match: <booking> | <booking>
    if: mission=check_in, new=room
    say: A reservation for {room}, very good. | Una reserva de {room}, muy bien.
    set: booked
  - match: <booking> | <booking>
    if: mission=check_in, new=nights
    say: A reservation for {nights}, very good. | Una reserva para {nights}, muy bien.
    set: booked
  - match: <booking>, <checkIn> | <booking>, <checkIn>
    if: mission=check_in, no booked, no new=room/nights
    unless: cancel, early, before, what time | cancelar, antes, qué hora
    say: Wonderful, I'll look up your reservation. | Estupendo, busco su reserva.
    set: booked
  - match: long/tiring/terrible trip/flight/journey/day/drive, <iAm> [<very>] tired/exhausted, jet lag | viaje/vuelo/día [muy/fue muy] largo, largo viaje, <iAm> [<very>] cansado/cansada/agotado/agotada
    if: mission=check_in, no smallTalk
    say: You must need a rest. You'll be in your room in a minute. | Necesitará descansar. En un minuto estará en su habitación.
  - match: (are/am/arrived/came) [<very>] early | llego/llegamos/llegado [<very>] (pronto/temprano/antes de)
    if: mission=check_in, no smallTalk
    say: That's no problem. We have a room ready. | No hay problema. Tenemos una habitación lista.
  - match: (just/only) want to (sleep/rest/lie down/shower/take a shower/go to bed) | solo quiero/queremos dormir/descansar/ducharme
    if: no smallTalk
    say: Of course. You'll be able to rest in a minute. | Claro. En un minuto podrá descansar.
  - match: phone ... dead/died, no battery | sin batería, no tiene/tengo batería
    say: We can lend you a charger. | Podemos prestarle un cargador.
  - match: (thank/my thanks to/many thanks to/say thanks to/say thank you to/my compliments to) the, thanks to the staff/team/chef/cleaner | (dé/dele/dar/darle) las gracias a, felicite a
    say: I'll pass that on. Thank you! | Se lo diré de su parte. ¡Gracias!
  - match: (go/move/change) to another hotel, find another hotel | irme/irnos/ir/buscar/voy/vamos [a] otro hotel
    if: mission=room_problem
    say: I'd hate to see you go. We have other rooms free. | Sentiría mucho que se fuera. Tenemos otras habitaciones libres.
  - match: thought/said/told/booked ... <number:50-999>, price was | pensaba/creía/dijeron/ponía/reservé ... <number:50-999>, el precio era
    if: mission=check_out, no smallTalk, no step=roomNumber
    say: Let me check. Your reservation shows two hundred euros, with taxes. | Lo compruebo. En su reserva figuran doscientos euros, con impuestos.
  - match: flight/train/plane/bus was delayed/late, sorry ... late | vuelo/tren/avión ... retraso/retrasó/retrasado/tarde, llegar/llego tarde
    if: mission=check_in
    say: Don't worry, the front desk is open all night. | No se preocupe, la recepción abre toda la noche.
  - match: airline lost, lost my/our <bags>, <bags> (is lost/was lost/did not arrive) | perdido/perdió/perdieron/perdí mi/mis/la/el <bags>, <bags> no [ha] llegó/llegado
    say: What bad luck! Give the airline our address, and we'll take in your luggage. | ¡Qué mala suerte! Dé nuestra dirección a la aerolínea y recogeremos su equipaje.
  - match: spelled, spelt, spell it, with a/double/two <word> $ | se escribe
    if: step=name, turn=statement/question
    say: I have the spelling. | Ya sé cómo se escribe.
  - match: honeymoon, anniversary, just married | luna de miel, aniversario, recién casados
    if: no congratulated
    say: Congratulations! We have a bottle of cava for you. | ¡Enhorabuena! Tenemos una botella de cava para ustedes.
    set: congratulated
  - match: left/forgot/forget/forgotten ... in the/my room, my <word> is [still] in the/my room, need the key to/for/back, <canI> go ... the/my room | <canI> subir/volver a la/mi habitación, dejé/dejado/olvidé/olvidado ... en la/mi habitación, mi <word> está/sigue en la/mi habitación, necesito la llave para
    if: mission=check_out, turn=statement/question/request
    unless: left ... key/tip/towel | dejé/dejado ... llave/propina/toalla
    say: No problem. Here is the key, so you can go up and look. | No pasa nada. Aquí tiene la llave para subir a mirar.
    stay: true
  - match: here for/on business/work, business trip, conference | por trabajo/negocios, viaje de trabajo/negocios, congreso, conferencia
    if: mission=check_in, no smallTalk, turn=statement
    say: If you need to work, there's a quiet lounge on this floor. | Si necesita trabajar, hay una sala tranquila en esta planta.
  - match: first time, here on/for vacation/holiday | primera vez, de vacaciones
    if: mission=check_in, no smallTalk
    say: You'll love the city. Here is a map. | Le va a encantar la ciudad. Aquí tiene un mapa.
  - match: i/we have a [rental] car, came by car, my car is | tengo/tenemos [un] coche/carro/auto, venido/vine en coche/carro, mi coche/carro está
    if: no smallTalk
    say: You can use our garage for ten euros a day. | Puede usar nuestro garaje por diez euros al día.
  - match: with/have/brought my/a/our [small/little] dog/cat | con/tengo/traigo [a] mi/un perro/perrito/gato
    if: no smallTalk
    say: Pets are welcome here. | Aquí las mascotas son bienvenidas.
  - match: allergic, allergy, <iAm> vegetarian/vegan/celiac | alérgico, alérgica, alergia, soy vegetariano/vegetariana/vegano/vegana/celíaco/celíaca
    say: Thank you for telling me. I'll let the staff know. | Gracias por avisar. Se lo comunico al personal.
  - match: not want/need/have/eat [the/any] <breakfast> | no quiero/queremos/necesito/tomo [el] <breakfast>, no desayuno
    if: mission=check_in, no smallTalk, turn=statement
    say: That's fine. Breakfast is optional, and the price is the same. | No hay problema. El desayuno es opcional, y el precio es el mismo.
    stay: true
  - match: i/we leave/(am leaving)/(are leaving)/(get up) [<very>] early | salgo/salimos/(me voy)/(nos vamos) [<very>] temprano/pronto
    if: mission=check_in, no smallTalk, goal=nights
    say: We can wake you and pack a breakfast. | Podemos despertarle y prepararle un desayuno para llevar.
    stay: true
  - match: (not like/not eat/hate) [the] fish/seafood/meat, something cheaper/different to eat | (no me gusta/no nos gusta/no como/no comemos/odio) [el/la] pescado/marisco/carne
    if: subject=restaurant
    say: Then try the Italian restaurant on the square. | Entonces pruebe el restaurante italiano de la plaza.
    stay: true
  - match: confirmation/booking/reservation number/code/email | número/código/correo de reserva/confirmación
    if: mission=check_in, turn=statement
    say: Thank you, that helps me find it. | Gracias, así la encuentro enseguida.
    set: booked
  - match: my <relative> (is coming/will come/arrives/will arrive/is arriving/comes) | mi <relative> llega/viene/llegará/vendrá
    if: no smallTalk
    say: I'll keep a second key at the desk. | Dejo una segunda llave en recepción.

  # Problems
  - match: <coldWater> | <coldWater>
    if: no step=stayOpinion, no smallTalk
    unless: (<want>/bring/have) [<a>/some] [bottle of] cold water | (<want>/botella de/vaso de) agua fría
    say:
      A: No hot water? I'm very sorry. I will call the technician. | ¿Sin agua caliente? Lo siento mucho. Llamo al técnico.
      BC: A cold shower is no way to start the day. I'm sorry, I'll call the technician. | Una ducha fría no es forma de empezar el día. Lo siento, aviso al técnico.
  - match: <coldWater> & <noise> | <coldWater> & <noise>
    if: mission=room_problem, no goal=move
    say: Cold water, and noise too! I'm very sorry. I'll call the technician. | ¡Agua fría, y encima ruido! Lo siento mucho. Aviso al técnico.
  - match: key/keycard & <broken>, not open/enter the/my door/room, locked out | llave & <broken>, <broken> la/mi llave, no puedo abrir/entrar
    say: I'm sorry. Here is a new key. | Lo siento. Aquí tiene una llave nueva.
  - match: lost/forgot/left/lose ... key, not find ... key | perdí/perdido/olvidé/olvidado/dejé/dejado ... llave, no encuentro ... llave
    say: Don't worry, it happens every day. I have a spare key. | No se preocupe, pasa todos los días. Tengo una llave de repuesto.
  - match: <wifi> & (<broken>/slow/bad/weak), no <wifi>, not connect | <wifi> & (<broken>/lento/lenta/mal), <broken> [el/la] <wifi>, no hay/tengo <wifi>, no [me] puedo conectar/conectarme
    if: no step=stayOpinion
    say: I'm sorry about the wifi. I'll restart it now. | Siento lo del wifi. Ahora mismo lo reinicio.
  - match: <fixture> & <broken>, problem/issue/wrong with [the/my] <fixture>, <lacking> <fixture> | <fixture> & <broken>, <broken> [bien] [el/la/mi] <fixture>, problema con/en [el/la/mi] <fixture>, <lacking> <fixture>
    if: no step=stayOpinion
    unless: <coldWater>, i/we did/do/have not [<word>] open/close | <coldWater>
    say: I'm sorry about {fixture}. I'll tell the technician. | Siento lo de {fixture}. Aviso al técnico.
  - match: i/we/son/daughter [have/accidentally] broke/broken/stained/spilled <word> | rompí/rompimos/manché <word>, (he/hemos) roto/manchado <word>, se me [ha] rompió/roto/cayó/caído un/una
    unless: my leg/arm/phone/suitcase | pierna, brazo, móvil, maleta
    say: Thank you for telling me. Accidents happen, and there's no charge. | Gracias por decírmelo. Son cosas que pasan, y no se le cobra nada.
    stay: true
  - match: <broken>, <lacking> water | <broken>, <lacking> agua
    if: no smallTalk
    unless: <coldWater>, my phone/leg/arm/car/card, i/we did/do/have not [<word>] open/close/work+ | <coldWater>, mi móvil/celular/coche/tarjeta
    say: I'm sorry about that. I'll tell the technician. | Lo siento mucho. Aviso al técnico.
  - match: <fixture> (is/makes/is making) ... <noise> | <fixture> hace/es ... <noise>
    say: I'm sorry about {fixture}. I'll tell the technician. | Siento lo de {fixture}. Aviso al técnico.
  - match: <noise> | <noise>
    if: no smallTalk, no mission=check_in, no goal=move, no step=stayOpinion
    unless: <coldWater> | <coldWater>
    say: I'm sorry that you couldn't rest. That side of the hotel can be noisy. | Siento que no haya podido descansar. Ese lado del hotel puede ser ruidoso.
  - match: not sleep/slept, barely/hardly slept, awake all night | no [he/hemos/pude/pudimos] [podido] dormí/dormimos/dormido/dormir, no [he] pegué/pegado ojo, apenas [he] dormí/dormido
    if: goal=move
    say: I'm sorry about your night. You'll rest much better in the new room. | Siento que haya pasado mala noche. En la nueva habitación descansará mucho mejor.
  - match: <dirty> | <dirty>
    if: no smallTalk
    say: That shouldn't happen. I'll send someone to clean right away. | Eso no debería pasar. Mando a alguien a limpiar ahora mismo.
  - match: <pests> | <pests>
    if: no smallTalk
    say: How unpleasant! I'm very sorry, I'll send someone up at once. | ¡Qué desagradable! Lo siento mucho, mando a alguien de inmediato.
  - match: <coldRoom> | <coldRoom>
    if: no smallTalk
    unless: <coldWater>, outside, shower | <coldWater>, fuera, ducha
    say: I'm sorry. I'll have the heating checked. | Lo siento. Pido que revisen la calefacción.
  - match: <hotRoom> | <hotRoom>
    if: no smallTalk
    unless: outside, <broken> | fuera, <broken>
    say: I'm sorry. I'll have the air conditioning checked. | Lo siento. Pido que revisen el aire acondicionado.
  - match: <badBed> | <badBed>
    if: no smallTalk, no mission=check_in
    unless: <want>, like, loved | <want>, gusta
    say: I'm sorry that the bed was uncomfortable. | Siento que la cama sea incómoda.
  - match: <wrongRoom> | <wrongRoom>
    if: no smallTalk
    say: I'm sorry that the room isn't what you expected. | Siento que la habitación no sea lo que esperaba.
  - match: <lacking> <supply> | <lacking> <supply>
    say: I'm sorry. We'll bring you {supply} right away. | Perdone. Ahora mismo le subimos {supply}.
  - match: more/extra/clean/fresh/some/new/need towels, ^ towels | más/unas/necesito/quiero toallas, toallas limpias, ^ toallas
    if: supply<2, no smallTalk
    unless: a/one/an/another [<word>] towel | una/otra toalla
    say: Of course, we'll bring up some clean towels. | Claro, le subimos toallas limpias.
    set: no supply
  - if: new=supply
    say:
      - Of course, we'll bring you {supply} right away. | Claro, ahora mismo le subimos {supply}.
      - I'll send up {supply}. | Le mando {supply}.
    set: no supply
  - match: (need/give me) ... to pack, (have/need) to pack | (necesito/tengo que/deme) ... (hacer la maleta/hacer las maletas/recoger mis cosas)
    say: Take all the time you need. Pablo will help with your luggage. | Tómese el tiempo que necesite. Pablo le ayudará con el equipaje.
    stay: true
  - match: and [<a>] [pot/cup/bottle/glass] [of] [<adjective>] coffee/tea/water | y [<a>] [botella/taza/vaso] [de] café/agua
    unless: hot water | agua caliente
    if: new=supply
    say: Of course. We'll bring it all up, with your drink. | Claro. Se lo subimos todo, con la bebida.
    alone: true
    set: no supply
  - match: have/is/are [a/some/two/several] [big/small/little] problem/issue/complaint, <want> (complain/make a complaint), (room/night/stay/this/it) (is/was/has been) a [<word>] nightmare/disaster, ^ terrible/awful/horrible/bad $ | tengo/hay/tenemos [un/una/dos/varios] [pequeño/gran] problema/queja, <want> (quejarme/poner una queja), (habitación/noche/estancia/esto/^) (es/fue/ha sido) un/una pesadilla/desastre, ^ [muy] fatal/horrible/mal $
    unless: <roomProblem>, <dispute> | <roomProblem>, <dispute>
    say: I'm sorry to hear that. What exactly is the problem? | Vaya, lo siento. ¿Cuál es el problema exactamente?
    wait: true
  - match: unacceptable, ridiculous, not acceptable/fair/happy, <iAm> [<very>] angry/upset/disappointed/annoyed, terrible/worst/bad/horrible service/hotel/night, too long, paid a lot, not like this/the/my hotel/room | no me gusta este/el/la/mi hotel/habitación, inaceptable, vergüenza, ridículo, no es justo/aceptable, <iAm> [<very>] enfadado/enfadada/enojado/enojada/molesto/molesta, mal/peor/pésimo/mala servicio/hotel/noche, demasiado/mucho tiempo $
    if: no smallTalk
    say: You have every reason to complain, and I apologize. | Tiene toda la razón en quejarse, y le pido disculpas.
  - match: hope ... not happen again | espero que no (vuelva a pasar/se repita)
    say: I'll make sure of it personally. | Me ocuparé personalmente de que no se repita.
    stay: true
  - match: nobody/one came/answered/come, already called/told/asked, second/third time, called ... times/twice | nadie vino/contestó/contesta, no vino/contesta nadie, ya llamé/avisé, segunda/tercera vez que
    say: I apologize, someone should have helped you. I'll handle it myself. | Le pido disculpas, alguien debería haberle atendido. Me encargo yo.
  - match: >-
      left/forgot ... (in the/in my/in our) room/bathroom/safe/closet, left/forgot ... upstairs, left/forgot ... (on/in/under/by) the bed/bedside/nightstand/drawer/wardrobe/shower, look/search/check in the/my/our room
      | dejé/dejado/olvidé/olvidado/dejó ... (en la/en mi/en el) habitación/cuarto/baño/armario/caja, dejé/dejado/olvidé ... arriba, dejé/dejado/olvidé/olvidado ... (en/sobre) la/el cama/mesilla/mesita/cajón/ducha, buscar+/mirar+/buscarlo en la/el/mi habitación/cuarto
    if: turn=statement/question/request
    unless: key | llave
    say: Don't worry, my colleague will go up and look for it. | No se preocupe, mi compañero sube a buscarlo.
    stay: true
  - match: left/forgot/forget/lost my <noun> in/at/by [the] restaurant/bar/pool/gym/lobby/breakfast | dejé/dejado/olvidé/olvidado/perdí ... en el/la restaurante/bar/piscina/gimnasio/comedor
    say: I'll check whether anyone has handed it in. | Voy a mirar si alguien lo ha entregado.
    stay: true
  - match: stolen, stole, robbed | robado, robaron, robó
    say: I'm so sorry. I'll call security, and we'll help you report it. | Cuánto lo siento. Llamo a seguridad y le ayudamos a denunciarlo.

  - match: >-
      (<want>/should/expect/deserve/hope/at least/fair/appropriate) & <compensation>, deserve ... <compensation>, (not/never) (be charged/pay/be paying) for last night, last night will not be
      | (<want>/debería/deberían/espero/merezco/por lo menos/a el menos/justo/justa) & <compensation>, merezco/merecemos [un/una/algún/alguna] <compensation>, no (me cobrarán/me cobren/pienso pagar/voy a pagar) la/esta noche
    if: no mission=check_in, no smallTalk
    say: For the trouble, I can take twenty percent off one night. | Por las molestias, puedo descontarle el veinte por ciento de una noche.
  - match: have/is a/an/my [important/big] meeting/interview/exam/presentation/conference/wedding, have to work | tengo una/un reunión/entrevista/examen/presentación/congreso/boda, tengo que trabajar
    if: mission=room_problem, no smallTalk
    say: And on such an important day! We'll sort it out quickly. | ¡Y en un día tan importante! Lo resolvemos enseguida.
    stay: true

  # Paying and leaving
  - match: cancel [the/my/that] taxi/cab, not need/want a/the taxi/cab | cancele/cancelar/anule/anular [el/mi] taxi, no necesito/quiero/necesitamos [el/un] taxi
    if: turn=statement/question/request
    say: All right, no taxi. | De acuerdo, sin taxi.
    set: no taxi
  - match: <timeChange> | <timeChange>
    unless: <departureTime>, <bags> | <departureTime>, <bags>
    if: taxi, pickup, turn=statement/question/request
    say: No problem. The taxi will be at the door {time}. | Sin problema. El taxi estará en la puerta {time}.
    set: pickup={time}
  - match: <askTaxi> & <destination> & <time> | <askTaxi> & <destination> & <time>
    if: turn=statement/question/request
    unless: <departureTime> | <departureTime>
    say: Of course, a taxi to {destination} {time}. | Claro, un taxi a {destination} {time}.
    set: taxi, destination={destination}, pickup={time}
  - match: <askTaxi> & <destination> & <howMuch> | <askTaxi> & <destination> & (<howMuch>/cuánto ... costar+)
    if: turn=statement/question/request
    say: I'll call you a taxi to {destination}. It's about {destination.price}. | Le pido un taxi a {destination}. Son unos {destination.price}.
    set: taxi, destination={destination}
  - match: <askTaxi> & <destination> | <askTaxi> & <destination>
    if: turn=statement/question/request
    say: Of course, I'll call you a taxi to {destination}. | Claro, le pido un taxi a {destination}.
    set: taxi, destination={destination}
  - match: <askTaxi> | <askTaxi>
    if: new=pickup, turn=statement/question/request
    say: Of course, a taxi will be at the door {pickup}. | Claro, tendrá un taxi en la puerta {pickup}.
    set: taxi
  - match: <askTaxi> | <askTaxi>
    if: turn=statement/question/request
    say: Of course, I'll call you a taxi. | Claro, le pido un taxi.
    set: taxi
  - match: <orderOne> | <orderOne>
    if: step=taxi, turn=statement/question/request
    say: Of course, I'll call you a taxi. | Claro, le pido un taxi.
    set: taxi
  - match: (<want>/have to/must) (go/get/be) to/at [the] <destination> | (<want>/tengo que/tenemos que/debo) ir/llegar/estar a/en [el/la] <destination>
    if: no taxi, no smallTalk, no step=leave
    unless: <askTaxi>, recommend, how | <askTaxi>, recomienda, aconseja, cómo
    say: It's about {destination.ride} to {destination} by taxi. | Hasta {destination} son unos {destination.ride} en taxi.
    set: destination={destination}
    then: offerTaxi
  - match: <prepaid> | <prepaid>
    say: You're right, I see your payment here. | Tiene razón, aquí veo su pago.
  - if: new=payment, mission=check_out, no goal=charge
    say: Of course, you can pay {payment}. | Claro, puede pagar {payment}.
  - if: new=payment, mission=check_out
    say: Thank you, that's paid {payment}. Here is your receipt. | Gracias, queda pagado {payment}. Aquí tiene su recibo.
  - if: new=payment
    say: That's fine. You can pay {payment} when you leave. | Muy bien. Puede pagar {payment} a la salida.
  - match: <very> expensive, that is expensive, too much $ | <very> caro/cara, qué caro, es mucho/demasiado $
    if: no smallTalk
    say: I understand. The price does include breakfast and the pool. | Lo entiendo. Eso sí, el precio incluye el desayuno y la piscina.
  - match: in a [bit of a] hurry/rush, running late, my flight/train leaves/is | tengo [mucha/un poco de] prisa, mi vuelo/tren sale/es
    if: no smallTalk, no step=taxiTime/nights/taxiDestination
    unless: <askTaxi>, <bags>, evening, tonight, not until | <askTaxi>, <bags>, tarde, noche
    say: Don't worry, this won't take long. | No se preocupe, no tardamos nada.
  - match: will come/be back, will recommend, good review | volveré, volveremos, voy a volver/recomendar, buena reseña
    if: mission=check_out
    say: That's very kind. We'd love to see you again. | Es muy amable. Nos encantará verle de nuevo.
  - { match: <thanksFor> | <thanksFor>, say: It's our pleasure. | Es un placer., stay: true }
  - match: <iAm> [<very>] hungry/starving | tengo/tenemos [<very>] hambre
    unless: restaurant, where, <breakfast> | restaurante, dónde, <breakfast>
    say: Our restaurant is open, here on the ground floor. | Nuestro restaurante está abierto, aquí en la planta baja.
  - match: visit+/see my/our <relative> | visitar+/ver a mi/nuestro/nuestra <relative>
    if: no smallTalk
    say: What a lovely reason to come! | ¡Qué buen motivo para venir!
  - match: <praise> | <praise>
    unless: <want>, in my, important | <want>, en mi, importante
    say: Thank you! I'll tell the whole team. | ¡Gracias! Se lo diré a todo el equipo.
  - match: here is/are my/the [room] key | aquí tiene/está/están la/mi llave
    if: goal=leave
    say: Thank you for the key. | Gracias por la llave.
  - match: (<want>/i take/change to/switch to) the/a single $ | (<want>/cambiar a/mejor) la/una individual/sencilla $
    if: mission=check_in, room, no new=room, turn=statement/question/request
    say: A single room, then, at seventy euros a night. | Entonces una individual, a setenta euros la noche.
    set: room=single_room
