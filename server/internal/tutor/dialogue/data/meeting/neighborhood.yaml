# Luna's tips about the building and the area.
answers:
  - match: supermarket, grocery, store, shop, market, buy food | supermercado, tienda, mercado, comprar comida, hacer la compra
    say: The supermarket is on the corner, and there's a market on Saturdays. | El supermercado está en la esquina, y los sábados hay mercado.
  - match: (what time/when) ... open/close, (what time/when) ... supermarket/store/shop open/close, open on sunday | (qué hora/cuándo) abre/cierra/abren/cierran [el/la/las] [supermercado/tienda], abre/abren los domingos
    say: The stores are open from nine to nine, except on Sundays. | Las tiendas abren de nueve a nueve, menos los domingos.
  - match: bakery, bread | panadería, pan
    say: The bakery across the street is wonderful. Go early. | La panadería de enfrente es buenísima. Ve temprano.
  - match: restaurant, place to eat, where ... eat | restaurante, sitio/lugar para comer/cenar, dónde ... comer/cenar
    say: Try Casa Pepe, in the square. It's cheap and delicious. | Prueba Casa Pepe, en la plaza. Es barato y está todo riquísimo.
  - match: cafe, coffee shop, good coffee, bar, pub | cafetería, buen café, bar
    say: My favorite is the little one next to the park. | Mi sitio favorito es el pequeño que hay junto al parque.
  - match: a/the/any park, playground, where/anywhere/somewhere/place ... run/walk/play, anywhere/somewhere/where ... walk the/my/our dog | parque, dónde/sitio/lugar ... correr/pasear/jugar
    unless: every, always | todos los, siempre
    say: There's a big park two streets away, by the river. | Hay un parque grande a dos calles, junto al río.
  - match: a/the/any/good gym/pool | gimnasio, piscina
    unless: do you go | vas
    say: The sports center behind the school has a gym and a pool. | El polideportivo de detrás del colegio tiene gimnasio y piscina.
  - match: pharmacy, doctor, hospital, clinic, dentist | farmacia, médico, hospital, centro de salud, dentista
    unless: are you | eres
    say: The pharmacy and the health center are both in the square. | La farmacia y el centro de salud están en la plaza.
  - match: >-
      bank, atm, post office, laundry, hairdresser, library, vet, church, hardware/furniture store/shop, buy furniture, butcher, fishmonger, greengrocer, florist, bookshop, bookstore, dry cleaner, barber
      | banco, cajero, correos, lavandería, peluquería, biblioteca, veterinario, iglesia, ferretería, comprar/de muebles, carnicería, pescadería, frutería, floristería, librería, tintorería, estanco
    say: You'll find that on the main street, five minutes away. | Eso lo tienes en la calle principal, a cinco minutos.
  - match: bus, metro, subway, station, train, transport, get to the center, downtown | autobús, bus, metro, estación, parada, tren, transporte, llego/ir al centro
    if: no mission=plans
    say: The bus stops outside, and the subway is five minutes away. | El autobús para en la puerta, y el metro está a cinco minutos.
  - match: a/the/any/good school | colegio, escuela, guardería
    say: There's a good school at the end of the street. | Hay un buen colegio al final de la calle.
  - match: parking, i park, park my car | aparcar, aparcamiento, estacionar, estacionamiento
    say: There's free parking behind the building. | Detrás del edificio se aparca gratis.
  - match: trash, garbage, rubbish, recycling, recycle, bins, day & trash/garbage/rubbish, glass, cardboard, throw away | basura, reciclar, contenedor, día & basura, vidrio, cartón, se tira, tirar
    say: The bins are on the corner, and the truck comes every night. | Los contenedores están en la esquina, y el camión pasa todas las noches.
  - match: neighborhood, neighbourhood, area, safe, quiet, noisy, wall ... thin | barrio, zona, seguro, tranquilo, ruido
    say: It's a safe, quiet area, and everyone says hello. | Es un barrio seguro y tranquilo, y todo el mundo se saluda.
  - match: neighbors, neighbours, who lives, landlord | vecinos, quién vive, casero
    if: mission=neighbor
    say: Everyone is friendly. Carmen, downstairs, even brings us cake. | Son todos muy amables. Carmen, la de abajo, hasta nos trae bizcocho.
  - match: what ... see/visit, things to do, places to visit | qué ... ver/visitar, cosas que hacer
    unless: you | -
    say: Start with the old town, and watch the sunset from the bridge. | Empieza por el casco antiguo y mira la puesta de sol desde el puente.
  - match: mailbox, package, mail, parcel | buzón, paquete
    if: mission=neighbor
    say: The mailboxes are by the door, and I can take your packages. | Los buzones están en la entrada, y yo puedo recoger tus paquetes.
  - match: doorman, concierge | portero, conserje
    if: mission=neighbor
    say: There's no doorman, but we all help each other. | No hay portero, pero nos ayudamos entre todos.
  - match: pet/dog ... allowed, rule | permiten/admiten perro/mascota, norma, regla
    if: mission=neighbor
    say: Pets are fine. The only rule is no noise after eleven. | Se admiten mascotas. La única norma es no hacer ruido después de las once.
  - match: plumber, electrician, handyman, who ... (call/talk to/tell/fix+) | fontanero, plomero, electricista, a quién ... (llamo/aviso/llamar), con quién hablo, quién arregla
    if: mission=neighbor
    say: Call Paco, on the first floor. He can fix anything. | Llama a Paco, el del primero. Lo arregla todo.
  - match: heating, hot water | calefacción, agua caliente
    if: mission=neighbor
    say: The heating and hot water are central. The heating starts in November. | La calefacción y el agua caliente son centrales. La calefacción se enciende en noviembre.
  - match: wifi, internet | wifi, internet
    if: mission=neighbor
    say: I'm with the local company, and it works well. You can use my wifi until you get your own. | Yo estoy con la compañía local y va bien. Puedes usar mi wifi hasta que tengas el tuyo.
  - match: borrow, lend, you have [a/some/any] sugar/salt/hammer/ladder/screwdriver/drill/tool/egg/milk | prestar, prestas, prestarme, me dejas, tienes [un/una] azúcar/sal/martillo/escalera/destornillador/taladro/herramienta/huevo/leche
    say: Of course, you can borrow whatever you need. | Claro, te presto lo que necesites.
  - match: help me with/carry/move, give me a hand | ayudas/ayudarme/ayudar con/a, echas una mano
    say: Of course, I'd be happy to help. | Claro, te ayudo encantada.
  - match: (water/feed/watch/look after/keep) my plant/<pet>/key, spare key | (regar/regarme/cuidar/cuidarme/guardar/guardarme) [a/de] mi/mis/las/el/una planta/<pet>/llave/copia
    say: Of course, I'd be glad to. | Claro, cuenta conmigo.
  - match: (leave/keep/put/park) my/the/a bike/bicycle/stroller | (dejar/dejo/guardar/aparcar) la/mi/el bici/bicicleta/carrito
    if: mission=neighbor
    say: There's room in the courtyard. | En el patio hay sitio.
  - match: roof, hang ... clothes/laundry/washing | azotea, tender
    if: mission=neighbor
    say: The roof is for everyone, and we hang our laundry there. | La azotea es de todos, y allí tendemos la ropa.
  - match: how much ... you pay, your rent | cuánto pagas, tu alquiler
    say: I pay 800 euros, and it goes up every year. | Pago 800 euros, y sube todos los años.
  - match: meeting & neighbor/neighbour/building, group chat | reunión/reuniones/junta/grupo de vecinos
    if: mission=neighbor
    say: We meet twice a year, and we have a group chat. I'll add you. | Nos reunimos dos veces al año y tenemos un grupo. Luego te añado.
