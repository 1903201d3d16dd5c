# Small events that learners add to "fine". As news, they replace the reaction to the mood.
classes:
  now: (i am/we are) [just/still/currently] | (estoy/estamos) [ahora]

news:
  # The learner's situation.
  - match: my/a day off, i am off today, not work/working today, today is a holiday | mi día libre, tengo [el] día libre, hoy no trabajo, hoy es fiesta/festivo
    unless: &trouble <trouble>, birthday | <trouble>, cumpleaños
    if: &opening step=mood
    say: A day off, how nice! | Un día libre, ¡qué bien!
    then: restOfTheDay
  - match: <now> on vacation/holiday | <now> de vacaciones
    unless: *trouble
    if: *opening
    say: On vacation, how nice! | De vacaciones, ¡qué bien!
    then: restOfTheDay
  - match: >-
      my vacation/holiday start/starts/begin/begins, i start/begin my vacation/holiday, tomorrow & (i go/i am going) on vacation/holiday
      | empiezo/empiezan/comienzo/comienzan [mis/las] vacaciones, mañana & me voy de vacaciones
    unless: <trouble>, <placeComment> | <trouble>, <placeComment>
    if: no topic
    say: A vacation, how exciting! | Vacaciones, ¡qué ilusión!
    then: bestPartAhead
  - match: it is [finally] friday, it is [almost] the weekend, wait/waiting for the weekend | es viernes, [ya] es fin de semana, ganas ... fin de semana
    unless: *trouble
    if: *opening
    say: The weekend is always good news. | El fin de semana siempre es una buena noticia.
    topic: weekends
    then: weekendPlan
  - match: <now> at work, <now> at/in the office, on my/a [lunch] break | <now> en el/la trabajo/oficina, en mi/el descanso
    unless: *trouble
    if: &briefOpening step=mood, wordCount<14
    say: Then thanks for finding a moment at work. | Pues gracias por sacar un momento en el trabajo.
    topic: work
  - match: <now> on/in the/a bus/train/metro/subway, <now> waiting for the/my bus/train, <now> going home, on my way | <now> en el autobús/bus/tren/metro, <now> esperando el autobús/bus/tren, de camino a
    unless: *trouble
    if: *briefOpening
    say: A chat makes the trip feel shorter. | Charlando, el viaje se hace más corto.
    topic: transport
  - match: <now> in/at the/a park/garden/beach | <now> en el/la/un parque/jardín/playa
    unless: *trouble
    if: *briefOpening
    say: That's a nice place to be. | Qué buen sitio.
    then: goThereOften
  - match: <now> cooking/(making dinner/making lunch) [now] [the] [dinner/lunch] [now] $ | <now> cocinando/(haciendo la cena/haciendo la comida) [la cena/la comida] [ahora] $
    unless: *trouble
    if: *briefOpening
    say: Then I'll keep you company in the kitchen. | Pues te hago compañía en la cocina.
    topic: cooking
    then: whatIsCooking
  - match: <now> having/drinking [a/my/some] coffee/tea | <now> tomando/bebiendo [un/mi] café/té
    unless: *trouble
    if: *briefOpening
    say: A warm cup goes well with a chat. | Una taza caliente va muy bien con una charla.
    topic: hot_drinks
  - match: <now> cleaning/tidying, i have been cleaning/painting/tidying | <now> limpiando/ordenando, he estado limpiando/pintando
    if: *opening
    say: That's hard work. You've earned a break. | Eso cansa. Te has ganado un descanso.
    then: almostFinished
  - match: <now> studying/working [now/today] $, i have been studying/working all, i have a lot of homework | <now> estudiando/trabajando [ahora/hoy] $, he estado estudiando/trabajando, tengo mucha/muchos tarea/deberes
    unless: *trouble
    if: *briefOpening
    say: Then this can be your break. | Entonces este puede ser tu descanso.
    then: almostFinished
  - match: i have a deadline, i have to (hand in/submit/deliver), is due on/tomorrow/next | tengo que entregar, tengo una entrega
    if: no topic
    say: Deadlines bring a lot of pressure. | Los plazos meten mucha presión.
    then: almostFinished
  - match: <now> packing | <now> haciendo/preparando la/las maleta
    unless: move+ | mudar+, mudanza
    if: *opening
    say: So there's a trip ahead! | ¡Así que hay un viaje a la vista!
    topic: travel
    then: tripDestination
  - match: i just woke/got up | me acabo de levantar/despertar, acabo de levantarme/despertarme
    unless: *trouble
    if: *briefOpening
    say: Then we'll start slowly. | Entonces empezamos despacio.
    then: restOfTheDay
  - match: i just had/ate/finished [my] breakfast/lunch/dinner, <now> eating/having [my] breakfast/lunch/dinner | acabo de comer/cenar/desayunar $, <now> comiendo/cenando/desayunando $
    unless: <trouble>, <dish> | <trouble>, <dish>
    if: *briefOpening
    say: It's easier to talk after a good meal. | Con el estómago lleno se habla mejor.
    then: whatWasTheMeal
  - match: i slept [<very>] well/great | dormí/(he dormido) [<very>] bien/genial
    if: *briefOpening
    say: A good night changes the whole day. | Una buena noche cambia todo el día.
    then: restOfTheDay
  - match: my first time/call/day here/with/using | mi primera vez/llamada aquí/contigo/con
    if: *opening
    say: Welcome! We'll go at your speed. | ¡Te doy la bienvenida! Iremos a tu ritmo.
    then: yourName

  # Small mishaps.
  - match: bus/train was [<very>] late/delayed, i was/arrived/arrive/came [<very>] late, stuck in traffic, traffic was/is [<very>] <criticism> | llegué/(he llegado) [muy] tarde, autobús/tren llegó tarde, había [mucho/un] tráfico/atasco
    unless: accident | accidente
    if: no topic
    say: Oh, delays are so stressful. | Vaya, los retrasos agobian mucho.
    then: happensOften
  - match: my/the car did/does/would/will not start | el/mi coche/carro no arrancar+
    if: no topic
    say: Oh no, how annoying. | Vaya, qué fastidio.
    then: canItBeFixed
  - match: i have a little/slight/small headache/cold, my back/head/feet/legs is/are killing | tengo un poco de dolor/tos/fiebre
    if: no topic
    say: Oh, I'm sorry. I hope you feel better soon. | Vaya, lo siento. Espero que te mejores pronto.
    then: canYouRest
  - match: sad & my <relative> [has/just] moved/left/(is moving/is leaving) | triste & mi <relative> se mudó/fue/muda/va
    say: I'm sorry. It's hard when someone close goes away. | Lo siento. Es duro que se vaya alguien cercano.
    then: keepInTouch
  - match: i/we (was/were/got/have been/am being/are being) evicted | me/nos (echaron/han echado/echan) de el/mi/nuestro piso/apartamento, me/nos (desahuciaron/han desahuciado)
    say: Oh, I'm sorry. Losing your home is really hard. | Vaya, lo siento. Quedarse sin casa es muy duro.
    then: howAreYouCoping
  - match: i [have] got a (parking ticket/speeding ticket/fine $) | me (han puesto/pusieron) una multa
    if: no topic
    say: Oh no, a fine can spoil the whole day. | Vaya, una multa estropea el día entero.
    then: happensOften
  - match: my flight/train [was/is/got/has been] delayed | mi vuelo/tren (se retrasó/se ha retrasado/lleva retraso/salió con retraso)
    if: no topic
    say: Oh, delays are so stressful. | Vaya, los retrasos agobian mucho.
    then: happensOften
  - match: i [have] forgot/forgotten my/our ... birthday/anniversary | (se me olvidó/se me ha olvidado/olvidé) el/su/nuestro cumpleaños/aniversario
    if: no topic
    say: Oh no! It happens to everyone. | ¡Ay, no! Le pasa a todo el mundo.
    then: canItBeFixed
  - match: (all day/whole day/all morning) in meetings, meetings all day | todo el día en/de/con reuniones, reuniones todo el día
    if: no topic
    say: So many meetings are tiring. | Tantas reuniones cansan mucho.
    then: timeToRest
  - match: i [have] just (came/got/come) [back] from the dentist/doctor | (vengo/acabo de volver) de el dentista/médico
    if: no topic
    say: I hope everything is all right. | Espero que esté todo bien.
    then: howDidItGo

  # Changes and achievements.
  - match: <now> waiting for my/the [<word>] results/grades/marks | <now> esperando los/las/mis/el resultado/nota
    if: no topic
    say: Waiting is the hardest part. I hope it's good news. | Esperar es lo más difícil. Ojalá sean buenas noticias.
    then: howDoYouFeelAboutIt
  - match: i am trying to (quit/stop/give up) smoking/sugar/coffee/drinking, i [have] (quit/stopped/gave up) smoking | (estoy intentando dejar/estoy dejando/he dejado/dejé) (de fumar/el tabaco/el azúcar/el café)
    if: no topic
    say: Well done! That takes willpower. | ¡Muy bien! Para eso hace falta fuerza de voluntad.
    then: howIsItGoing
  - match: i [have] cut/dyed my hair, i got/had (a haircut/my hair cut) | me (he cortado/corté/he teñido) el pelo
    if: no topic
    say: A new look! | ¡Un cambio de imagen!
    then: likeTheResult
  - match: my parents/grandparents/friends/cousins/children/kids (are coming/are visiting/will visit/will come) | mis padres/abuelos/amigos/amigas/primos/hijos/suegros (vienen/van a venir/me visitan), vienen mis padres/abuelos/amigos/amigas
    unless: *trouble
    if: no topic
    say: Visitors, how nice! | ¡Qué bien, una visita!
    then: visitPlans
  - match: <now> looking for a/an [new] job | <now> buscando [un] [nuevo] trabajo/empleo
    unless: *trouble
    if: no topic
    say: Good luck! Looking for work takes patience. | ¡Mucha suerte! Buscar trabajo pide paciencia.
    then: nextJob
  - match: i [have] just/recently retired, ^ i retired last/this, ^ i retired in january/february/march/april/may/june/july/august/september/october/november/december | acabo de jubilarme, me acabo de jubilar, me he jubilado, ^ me jubilé (hace poco/este), ^ me jubilé en enero/febrero/marzo/abril/mayo/junio/julio/agosto/septiembre/octubre/noviembre/diciembre
    say: Congratulations! Now your time is your own. | ¡Enhorabuena! Ahora el tiempo es todo tuyo.
    then: howIsItGoing
  - match: i [have/just] quit/left my job | dejé/(he dejado) mi/el trabajo
    if: no topic
    say: That's a big decision. | Es una gran decisión.
    then: nextJob
  - match: <now> looking for a/an [new] apartment/flat/house/room | <now> buscando [un/una] piso/casa/apartamento/habitación
    if: no topic
    say: Good luck! Finding a home takes patience. | ¡Mucha suerte! Encontrar casa pide paciencia.
    then: howIsItGoing
  - match: i/we [have/just] adopted/got a [new] <pet> | adoptamos/adopté/adoptado [a] un/una <pet>
    unless: i/we have got, <trouble> | <trouble>
    if: no topic
    say: A new member of the family, congratulations! | Un nuevo miembro en la familia, ¡enhorabuena!
    topic: own_pet
  - match: >-
      i [have/just/finally] got my driving/driver [is] license/licence, i ran/finished my first [half] marathon/race, i/we [have/just/finally] (finished/handed in/submitted) a/the/my/our [big] project/course/dissertation
      | saqué/sacado el carné/carnet, corrí mi primer/primera [media] maratón/carrera, terminé/terminamos/terminado un/el/mi proyecto/curso
    if: no topic
    say: Congratulations! That takes a lot of work. | ¡Enhorabuena! Eso lleva mucho trabajo.
    then: howCelebrate
  - match: i/we [have] [just/finally] booked a/our/my/the trip/holiday/vacation/flight/honeymoon | reservado/reservé/reservamos un/el/las/los/mis/nuestras viaje/vacaciones/vuelo
    unless: *trouble
    if: no topic
    say: How exciting! Now you can start counting the days. | ¡Qué ilusión! Ya puedes empezar a contar los días.
    topic: travel
    then: bestPartAhead
  - match: my <lovedOne> started/starts school/university/college | mi <lovedOne> empezó/empieza/(ha empezado) el/la colegio/escuela/universidad
    if: no topic
    say: That's a big step for your {lovedOne}! | ¡Es un gran paso para tu {lovedOne}!
    then: howDoYouFeelAboutIt

steps:
  restOfTheDay:
    ask: What are you going to do today? | ¿Qué vas a hacer hoy?
    hint: I'm going to see my friends. | Voy a ver a mis amigos.
    self: I'll be here, ready to chat. | Yo estaré aquí, lista para charlar.
    frame: plan
    otherwise: I hope it's a good day. | Espero que sea un buen día.
  goThereOften:
    ask: Do you go there often? | ¿Vas allí a menudo?
    hint: Yes, every week. | Sí, todas las semanas.
    ifYes: It's good to have a place like that. | Está bien tener un sitio así.
    ifNo: Then enjoy it today. | Entonces disfrútalo hoy.
  whatIsCooking:
    ask: What are you making? | ¿Qué estás preparando?
    hint: I'm making pasta. | Estoy haciendo pasta.
    replies: &dish
      - match: <dish> | <dish>
        say: "{dish.comment} | {dish.comment}"
    otherwise: I hope it turns out delicious. | Espero que salga delicioso.
  whatWasTheMeal:
    ask: What was on the menu? | ¿Qué había en el menú?
    hint: Rice with chicken. | Arroz con pollo.
    replies: *dish
    otherwise: Thanks, I like hearing about food. | Gracias, me gusta que me hablen de comida.
  almostFinished:
    ask: Have you almost finished? | ¿Ya casi has terminado?
    hint: Yes, almost. | Sí, casi.
    ifYes: Good, the end is near. | Bien, ya queda poco.
    ifNo: &stepByStep You'll get there, step by step. | Poco a poco lo conseguirás.
    otherwise: *stepByStep
  tripDestination:
    ask: Where are you going? | ¿Adónde vas?
    hint: I'm going to Italy. | Voy a Italia.
    answeredBy: to <placeComment> | a <placeComment>
    replies:
      - match: <placeComment> | <placeComment>
        say: "{placeComment} | {placeComment}"
        then: tripWish
    otherwise:
      say: I hope you have a great trip. | Espero que tengas muy buen viaje.
      then: tripWish
  happensOften:
    ask: Does that happen often? | ¿Te pasa a menudo?
    hint: No, only sometimes. | No, solo a veces.
    ifYes: That takes a lot of patience. | Para eso hace falta mucha paciencia.
    ifNo: That's something, at least. | Algo es algo.
  keepInTouch:
    ask: Will you be able to keep in touch? | ¿Vas a poder mantener el contacto?
    hint: Yes, we'll call each other. | Sí, vamos a llamarnos.
    ifYes: That helps a lot. | Eso ayuda mucho.
    ifNo: I'm sorry. That makes it harder. | Lo siento. Así cuesta más.
  likeTheResult:
    ask: Do you like the result? | ¿Te gusta el resultado?
    hint: Yes, very much. | Sí, mucho.
    ifYes: I'm glad to hear that. | Me alegro.
    ifNo: Give it a few weeks. | Dale unas semanas.
