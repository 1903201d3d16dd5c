# In this scene Luna plays a language teacher from Valencia, who is thirty and lives with her cat.
classes:
  askJob: what do you do $, what do you do for [a] living/work, your job/work/profession/occupation, where do you work, do you work, what you do $, you work as | en qué trabajas, a qué te dedicas, tu trabajo/profesión, dónde trabajas, trabajas $, trabajas o estudias, qué haces $
  askOrigin: where are you from, where do you come from, where you from, where you are from, are you from, where were you born, your country/hometown, are you spanish | de dónde eres/vienes/es, eres de, dónde naciste, tu país/ciudad, eres española
  askHobby: your hobby, any hobby, free/spare time, for fun, what do you like $, you like to do, you like doing, you do on/at [the] weekend | tus aficiones/pasatiempos/hobbies, tu pasatiempo/hobby, tiempo libre, qué te gusta $, te gusta hacer, haces los fines de semana
  localPlace: >-
    supermarket, grocery, store, shop, market, bakery, restaurant, cafe, bar, park, gym, pharmacy, doctor, hospital, bank, atm, bus, metro, subway, station, school, parking, trash, garbage, neighborhood, area, neighbors, post office, laundry
    | supermercado, tienda, mercado, panadería, restaurante, cafetería, bar, parque, gimnasio, farmacia, médico, hospital, banco, cajero, autobús, metro, estación, parada, colegio, escuela, aparcar, basura, barrio, zona, vecinos, correos, lavandería

answers:
  # Luna's life
  - match: <askJob> | <askJob>
    say:
      A: I'm a language teacher. | Soy profesora de idiomas.
      BC: I teach languages, so I get paid to chat. | Doy clases de idiomas, así que me pagan por charlar.
  - match: <askOrigin> | <askOrigin>
    say: I'm from Valencia, on the coast of Spain. | Soy de Valencia, en la costa de España.
  - match: <askHobby> | <askHobby>
    say: I love jazz, hiking and cooking for friends. | Me encantan el jazz, la montaña y cocinar para mis amigos.
  - match: you like/love/enjoy (your job/your work/teaching/being a teacher) | te gusta (tu trabajo/enseñar/ser profesora)
    say: I love it. I meet people from everywhere. | Me encanta. Conozco a gente de todas partes.
  - match: you teach, what/which/many language, do you speak | enseñas, qué/cuántos idiomas, hablas
    say: I speak English and Spanish, and I teach both. | Hablo inglés y español, y enseño los dos.
  - match: is it/that/teaching difficult/hard, your job difficult/hard | es difícil/duro [tu trabajo/enseñar] $
    say: Sometimes, but I enjoy it. | A veces, pero lo disfruto.
  - match: what are you doing here, why are you here, what brings you | qué haces aquí, por qué estás aquí, qué te trae
    if: mission=party
    say: Pablo invited me. We're old friends. | Me ha invitado Pablo. Somos viejos amigos.
  - match: you been to/in madrid/barcelona/seville/spain/lisbon/portugal, you know madrid/barcelona | has estado en madrid/barcelona/sevilla/lisboa/portugal, conoces madrid/barcelona/sevilla
    say: Yes, several times. I love it. | Sí, he estado varias veces. Me encanta.
  - match: you study, you a student | estudias, estudiaste, eres estudiante
    say: I studied languages, and now I take a photography class. | Estudié idiomas, y ahora voy a clase de fotografía.
  - match: where do you live, you live near/here/around/close, which apartment/floor | dónde vives, vives cerca/aquí/por, qué piso/planta
    if: mission=neighbor
    say: Right next to you, behind the green door. | Justo a tu lado, en la puerta verde.
  - match: where do you live, where you live, you live near/here/around/close | dónde vives, vives cerca/aquí/por
    say: I live ten minutes from here, near the river. | Vivo a diez minutos de aquí, cerca del río.
  - match: how long ... you ... live+/been/here, when did you move/come | cuánto [tiempo] [hace que] llevas/vives, desde cuándo vives, cuándo llegaste/viniste, cuánto tiempo has vivido
    say: I came here five years ago, for work. | Vine hace cinco años, por trabajo.
  - match: you like (it here/living here/this city/the city) | te gusta (vivir aquí/esta ciudad/la ciudad/el barrio)
    say: I love it here, though I miss the sea. | Me encanta vivir aquí, aunque echo de menos el mar.
  - match: valencia | valencia
    say: Valencia is sunny and relaxed, and it has the best paella. | Valencia es soleada y tranquila, y tiene la mejor paella.
  - match: how old are you, your age, how many years ... you | cuántos años tienes, qué edad tienes, tu edad
    say: I'm thirty. | Tengo treinta años.
  - match: your birthday | tu cumpleaños
    say: It's on the tenth of May. | Es el diez de mayo.
  - match: married, single, boyfriend, husband, partner, girlfriend | casada, soltera, novio, marido, esposo, pareja
    unless: my | mi
    say: I'm single, unless my cat counts. | Estoy soltera, a no ser que cuente mi gato.
  - match: you have [any] kid/children/child | tienes hijos/niños
    say: No children, but I have two little nieces. | No tengo hijos, pero sí dos sobrinas pequeñas.
  - match: you have [any/a] brother/sister/sibling, your family/parent/brother, you have a big family | tienes hermano/hermana/familia, tu familia/hermano, tus padres
    say: I have one brother, Dani. My parents still live in Valencia. | Tengo un hermano, Dani. Mis padres siguen en Valencia.
  - match: you have [a/any] pet/<pet>, your cat, cat ... name, you live alone/with, who do you live | tienes [un/una/alguna] mascota/<pet>, tu gato, vives sola, con quién vives
    say: I live with my cat, Mango. He's orange and very lazy. | Vivo con mi gato, Mango. Es naranja y muy perezoso.
  - match: your [phone] number, instagram, whatsapp, facebook, your email, keep in touch | tu número/teléfono/correo, instagram, whatsapp, facebook
    say: Sure, give me your phone and I'll add myself. | Claro, déjame tu móvil y me añado.
    set: numbersShared
  - match: are you free/busy/available, you have [any] plans/time, what are you doing ... weekend/tomorrow/tonight/later/<weekday> | estás libre/ocupada, tienes planes/tiempo, qué haces/harás/vas ... semana/mañana/noche/<weekday>
    say: I'm free, and I'd love to do something. | Estoy libre, y me encantaría hacer algo.
  - match: what do you want to do, what would you like to do, what do you suggest/prefer, any idea | qué quieres hacer, qué te apetece/gustaría hacer, qué propones/prefieres/sugieres, alguna idea
    say: I'm always happy with a movie or a walk. | A mí siempre me apetece un cine o un paseo.
  - match: what time, when ... you/we, which/what day | a qué hora, cuándo ... puedes/quedamos/viene/quieres, qué día
    if: goal=suggest/invite, no smallTalk
    say: Any afternoon is good for me. | A mí me va bien cualquier tarde.
  - match: where ... we meet | dónde quedamos, dónde nos vemos/encontramos
    say: The fountain in the square is easy to find. | La fuente de la plaza es fácil de encontrar.
  - match: bring/invite my/a <relative>/<pet>, my <relative> come | llevar/traer/invitar a mi/un/una <relative>/<pet>, venir mi <relative>
    say: Of course, the more the merrier! | ¡Claro, cuantos más, mejor!
  - match: i bring | llevo algo, qué llevo, llevar algo
    say: Just bring yourself! | ¡Con que vengas tú, basta!
  - match: you vegetarian/vegan/allergic, you eat meat, you like to eat, your favorite food, what food | eres vegetariana/vegana/alérgica, comes carne, te gusta comer, tu comida favorita, qué comida
    say: I eat everything, but paella is my favorite. | Como de todo, pero mi plato favorito es la paella.
  - match: you like/drink coffee/tea/wine/beer, what are you drinking | te gusta el café/té/vino, te gusta la cerveza, qué bebes/tomas, qué estás bebiendo/tomando
    say: I'm a coffee person by day, and it's lemonade at night. | De día soy de café, y de noche, de limonada.
  # The shared answers would say that a virtual tutor cannot eat or move.
  - match: you like/love/enjoy/eat ... <dish>/food | (te gusta/te gustan/comes) ... <dish>/comida
    say: Yes, I love it. I eat almost everything. | Sí, muchísimo. Como casi de todo.
  - match: (do you/^ you) [also/ever] [like/love/enjoy/play/go/do/practice/watch] [to] [the] <pastime>, can you <pastime> | (te gusta/te gustan/juegas/practicas/haces/sabes/tocas/ves) [a] [<a>] <pastime>
    unless: what, which, who, where | qué, cuál, quién, dónde
    say:
      - Yes, though I never have enough time for it. | Sí, aunque nunca tengo tiempo suficiente.
      - Now and then, especially on weekends. | De vez en cuando, sobre todo los fines de semana.
  - match: you have a car, you drive | tienes coche/carro, conduces, manejas
    say: No, I go everywhere by bike. | No, voy en bici a todas partes.
  - match: about yourself, tell me about you | háblame de ti, cuéntame [algo] de/sobre ti
    say: I'm a language teacher from Valencia. I live with my cat, and I love jazz. | Soy profesora de idiomas, de Valencia. Vivo con mi gato y me encanta el jazz.
  - match: your last name/surname, your surname, spell your name, name mean | tu apellido, cómo se escribe tu nombre
    say: I'm Luna García. Luna is Spanish for moon. | Soy Luna García. Luna, como la del cielo.
  - match: why ... teacher/teach/teaching, how long ... teacher/teaching | por qué ... profesora/enseñas, cuánto ... profesora/enseñando
    say: I've taught for eight years. I love the moment when someone starts to speak. | Llevo ocho años enseñando. Me encanta el momento en que alguien se lanza a hablar.
  - match: your student, teach kid/children/adult, which/what school | tus alumnos/estudiantes, enseñas a niños/adultos, qué escuela/colegio
    say: I teach adults, at a small school downtown. | Doy clase a adultos, en una escuela pequeña del centro.
  - match: you miss, go back, you visit your | echas de menos, extrañas, vuelves a, visitas a tu/tus
    say: I miss the sea, so I go home every summer. | Echo de menos el mar, así que vuelvo a casa cada verano.
  - match: why did you move/come/leave | por qué viniste, por qué te mudaste/fuiste
    say: A school here offered me a job, and I never left. | Una escuela de aquí me ofreció trabajo, y ya no me fui.
  - match: how old is your cat, how old is mango, photo/picture of ... cat/mango, meet/see your cat, mango | cuántos años tiene tu gato, foto de ... gato/mango, conocer/ver a tu gato, mango
    say: Mango is four, and he sleeps all day. You have to meet him. | Mango tiene cuatro años y duerme todo el día. Tienes que conocerlo.
  - match: your brother do/live/older/younger, how old is your brother | hace/vive tu hermano, tu hermano es mayor/menor, cuántos años tiene tu hermano
    say: Dani is two years older. He's a cook, and he lives nearby. | Dani tiene dos años más que yo. Es cocinero y vive cerca.
  - match: where ... you ... hike/hiking | dónde ... senderismo/montaña/excursión
    say: There are some lovely hills, an hour away by train. | Hay unas montañas preciosas a una hora en tren.
  - match: you smoke, cigarette, lighter | fumas, cigarro, tienes fuego
    say: No, I don't smoke. | No, no fumo.
  - match: have we met, do i know you, seen you before | nos conocemos, te conozco, te he visto
    say: I don't think so. I'd remember you! | Creo que no. ¡Me acordaría de ti!
  - match: be friends, be my friend | ser amigos/amigas, ser mi amiga
    say: I think we already are! | ¡Creo que ya lo somos!
  - match: sit here/down, seat free/taken, join you | sentarme, está libre/ocupado
    say: Of course, there's room here. | Claro, aquí hay sitio.
  - match: teach me, practice ... with me, help me ... english/spanish | me enseñas, enseñarme, practicar ... conmigo, ayudarme/ayudas ... español/inglés
    say: Gladly. In fact, we're practicing right now! | Con mucho gusto. De hecho, ¡ya estamos practicando!
  - match: what/which movie/film ... see/watch | qué película/peli ... ver/vemos
    if: goal=suggest/invite
    say: There's a new comedy that I'd love to see. | Hay una comedia nueva que me encantaría ver.
  - match: <howMuch>, ticket, expensive, book a table, reservation | <howMuch>, entrada, es caro, reservar
    if: goal=suggest/invite, no smallTalk
    say: It shouldn't cost much. I'll check tonight and book for us. | No será muy caro. Esta noche lo miro y reservo.
  - match: if it rains, weather | si llueve, qué tiempo
    if: no smallTalk
    say: They say it will be sunny all weekend. | Dicen que hará sol todo el fin de semana.
  - match: how ... we get/go, pick you up | cómo vamos/llegamos, te recojo
    say: We can go together by bus. It's quick. | Podemos ir juntos en autobús. Es rápido.

  # The party and the class
  - match: when ... party end/finish, what time ... leave/leaving/end/finish | cuándo/hora ... termina/acaba, hora te vas
    if: mission=party
    say: It ends around two, but I'm leaving at midnight. | Termina sobre las dos, pero yo me voy a medianoche.
  - match: celebrating, occasion, his birthday | celebramos, celebra, su cumpleaños
    if: mission=party
    say: Pablo has a new apartment, and any excuse will do. | Pablo tiene piso nuevo, y cualquier excusa vale.
  - match: this song, this music | esta canción/música
    say: I love this song, but I never remember its name. | Me encanta esta canción, pero nunca recuerdo el título.
  - match: pablo, host, whose party | pablo, anfitrión, de quién es la fiesta
    say: Pablo is the host. We went to school together. | Pablo es el anfitrión. Fuimos juntos al colegio.
    set: hostDiscussed
  - match: you know anyone/anybody/many/everyone/people, you here alone/with, you come alone/with, introduce me | conoces a alguien/mucha/todos, has venido sola/con, viniste sola/con, con quién has/viniste, me presentas
    say: I know a few people. I'll introduce you. | Conozco a unos cuantos. Luego te los presento.
  - match: you like/enjoying the party, think of/about the/this party, having fun, having a good time, come here often | te gusta/parece la fiesta, te diviertes, lo estás pasando, vienes mucho
    say: I come whenever Pablo has a party, and this one is great. | Vengo siempre que Pablo hace una fiesta, y esta está genial.
  - match: bathroom, toilet, restroom | baño, aseo
    say: It's down the hall, on the right. | Está al fondo del pasillo, a la derecha.
  - match: (<whereIs>/is there/<want>) ... drink/food/beer/water/wine/eat | (<whereIs>/hay/<want>) ... bebida/comida/cerveza/agua/vino/beber/comer
    if: mission=party
    say: The food and drinks are in the kitchen. Help yourself. | La comida y la bebida están en la cocina. Sírvete.
  - match: homework, exam, you like the/this class/teacher, think of/about the class | deberes, tarea, examen, te gusta/gustó la clase, te parece/pareció la clase
    if: mission=plans
    say: I like the class, and luckily there's no homework this week. | La clase me gusta, y por suerte esta semana no hay deberes.

  # The neighborhood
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
  - match: a/the/any park, where ... run/walk | parque, dónde ... correr/pasear
    say: There's a big park two streets away, by the river. | Hay un parque grande a dos calles, junto al río.
  - match: a/the/any/good gym/pool | gimnasio, piscina
    unless: do you go | vas
    say: The sports center behind the school has a gym and a pool. | El polideportivo de detrás del colegio tiene gimnasio y piscina.
  - match: pharmacy, doctor, hospital, clinic, dentist | farmacia, médico, hospital, centro de salud, dentista
    say: The pharmacy and the health center are both in the square. | La farmacia y el centro de salud están en la plaza.
  - match: bank, atm, post office, laundry, hairdresser, library | banco, cajero, correos, lavandería, peluquería, biblioteca
    say: You'll find that on the main street, five minutes away. | Eso lo tienes en la calle principal, a cinco minutos.
  - match: bus, metro, subway, station, train, transport, get to the center, downtown | autobús, bus, metro, estación, parada, tren, transporte, llego/ir al centro
    say: The bus stops outside, and the subway is five minutes away. | El autobús para en la puerta, y el metro está a cinco minutos.
  - match: a/the/any/good school | colegio, escuela, guardería
    say: There's a good school at the end of the street. | Hay un buen colegio al final de la calle.
  - match: parking, i park, park my car | aparcar, aparcamiento, estacionar, estacionamiento
    say: There's free parking behind the building. | Detrás del edificio se aparca gratis.
  - match: trash, garbage, rubbish, recycling, bins | basura, reciclar, contenedor
    say: The bins are on the corner. Take the trash out after eight. | Los contenedores están en la esquina. La basura se saca a partir de las ocho.
  - match: neighborhood, neighbourhood, area, safe, quiet, noisy, wall ... thin | barrio, zona, seguro, tranquilo, ruido
    say: It's a safe, quiet area, and everyone says hello. | Es un barrio seguro y tranquilo, y todo el mundo se saluda.
  - match: neighbors, neighbours, who lives, landlord | vecinos, quién vive, casero
    say: Everyone is friendly. Carmen, downstairs, even brings us cake. | Son todos muy amables. Carmen, la de abajo, hasta nos trae bizcocho.
  - match: what ... see/visit, things to do, places to visit | qué ... ver/visitar, cosas que hacer
    unless: you | -
    say: Start with the old town, and watch the sunset from the bridge. | Empieza por el casco antiguo y mira la puesta de sol desde el puente.
  - match: mailbox, package, mail, parcel | buzón, paquete
    say: The mailboxes are by the door, and I can take your packages. | Los buzones están en la entrada, y yo puedo recoger tus paquetes.
  - match: pet/dog ... allowed, rule | permiten/admiten perro/mascota, norma, regla
    say: Pets are fine. The only rule is no noise after eleven. | Se admiten mascotas. La única norma es no hacer ruido después de las once.
  - match: plumber, electrician, heating, hot water | fontanero, plomero, electricista, calefacción, agua caliente
    say: Call Paco, on the first floor. He can fix anything. | Llama a Paco, el del primero. Lo arregla todo.
  - match: wifi, internet | wifi, internet
    if: mission=neighbor
    say: You can use my wifi until you get your own. | Puedes usar mi wifi hasta que tengas el tuyo.
  - match: borrow, lend, you have [a/some/any] sugar/salt/hammer/ladder/screwdriver | prestar, prestas, prestarme, me dejas, tienes [un/una] azúcar/sal/martillo/escalera/destornillador
    say: Of course. I'll bring it over in a minute. | Claro. Ahora mismo te lo traigo.
  - match: help me with/carry/move, give me a hand | ayudas/ayudarme/ayudar con/a, echas una mano
    say: Of course, I'd be happy to help. | Claro, te ayudo encantada.

fallbackAnswers:
  - match: <whereIs>, is there | <whereIs>, hay
    if: mission=neighbor, no smallTalk
    say: I'm not sure. Try the main street, which has almost everything. | No estoy segura. Prueba en la calle principal, que tiene casi de todo.
