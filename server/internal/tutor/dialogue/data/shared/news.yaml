# Luna reacts to news before anything else. During a mission she skips the small talk in "then".
news:
  - match: >-
      chest pain, pain in my chest, my chest hurts, can not breathe, vomit+/cough+ ... blood, having a heart attack, call an ambulance
      | dolor de/en [el] pecho, me duele [mucho] el pecho, no puedo respirar, vomitar+/toser+ ... sangre, llame/llama [a] una ambulancia
    say: That can be serious. If it is really happening, please call the emergency services now. | Eso puede ser grave. Si está pasando de verdad, [llama/llame] ahora a emergencias.
    alone: true
    wait: true
  - match: >-
      kill/harm myself, want to die, end my life, suicide, suicidal, do not want to live [anymore] $
      | suicidarme, matarme, quiero morir/morirme, quitarme la vida, no quiero vivir [más] $
    unless: suicide squad | -
    say: I'm so sorry you feel this way. I'm only a language tutor, so please talk to someone you trust, or call a crisis line or the emergency services now. | Siento mucho que [te sientas/se sienta] así. Solo soy una tutora de idiomas. Por favor, [habla/hable] con alguien de confianza o [llama/llame] ahora a una línea de ayuda o a emergencias.
    alone: true
    wait: true
  - match: my <relative> hits/beats/abuses/threatens me, i am being bullied/abused | mi <relative> me pega/maltrata/amenaza/golpea, sufro acoso/maltrato
    say: I'm so sorry. Nobody should treat you that way. Please tell someone you trust, or call a help line. | Lo siento mucho. Nadie debería [tratarte/tratarle] así. Por favor, [habla/hable] con alguien de confianza o [llama/llame] a una línea de ayuda.
    alone: true
    wait: true
  - match: >-
      my/our [<adjective>] <relative>/<pet> ... (died/die/dead/passed away/passed $),
      i lost my mother/father/mom/dad/wife/husband/grandmother/grandfather/grandma/grandpa/brother/sister/son/daughter/baby, death of my, funeral,
      put my <pet> down/to
      | mi/mis/nuestro/nuestra <relative>/<pet> ... murió/muerto/muerta/falleció/fallecido/murieron/morió,
      murió/falleció/muerto/fallecido mi <relative>/<pet>, perdí a mi <relative>, muerte de mi, funeral, entierro
    unless: dead tired, almost died | muerto/muerta de hambre/sed/sueño/frío/risa, casi
    say: &loss
      - I'm so sorry for your loss. That must be very hard. | Lo siento muchísimo. Tiene que ser muy duro.
      - I'm really sorry. Take all the time you need. | Lo siento de verdad. [Tómate/Tómese] el tiempo que [necesites/necesite].
    wait: true
    then: talkAboutLoss
  - match: ^ he/she [has] (died/passed away/is dead) | ^ [él/ella] [ya] [se] murió/falleció, ^ [él/ella] ha muerto/fallecido
    if: smallTalk, no topic=movies/television/books/anime/history/video_games/music/art
    say: *loss
    wait: true
    then: talkAboutLoss
  - match: >-
      i ... (laid off/fired/sacked/made redundant), i [have/just] lost my job, i am unemployed, they/boss fired me
      | me [han/acaban de] despidieron/despedido/despedir/echaron, perdí/perdido mi/el trabajo/empleo, estoy en [el] paro,
      quedé/quedado/estoy sin trabajo, estoy desempleado/desempleada
    unless: fired up | echaron de el/la/mi/un piso/casa/apartamento/habitación/clase/colegio/bar/equipo, echaron de menos/casa/clase, echaron (una mano/la bronca/la culpa)
    say: Oh, I'm sorry. Being out of work is really hard. | Vaya, lo siento. Quedarse sin trabajo es muy duro.
    then: nextJob
  - match: >-
      my [<adjective>] <relative>/<pet> (is/are/was/got/has been) [<very>] (sick/ill/injured/in hospital/in the hospital),
      (my <relative>/my <pet>/^ he/^ she) [has/just] has/had/have (cancer/covid/an accident/surgery/a stroke/a heart attack/an operation/dementia/a fever/the flu/a fall),
      my <relative> broke his/her,
      he/she/they (is/are/has been) [<very>] (sick/ill/injured/in hospital/in the hospital)
      | mi/mis <relative>/<pet> está/es/estuvo/estaba/están/(se puso) [<very>] (enfermo/enferma/malito/malita/en el hospital/ingresado/ingresada),
      mi <relative>/<pet> tiene/tuvo/tenía (cáncer/covid/un accidente/un infarto/fiebre/gripe), mi <relative> se enfermó/rompió/cayó,
      operaron/operan a mi, (tuvo/sufrió/le dio/le ha dado/ha tenido) un ictus/infarto/derrame, mi <relative>/<pet> está [<very>] mal,
      y/pero/porque/ella [ahora] está/están [<very>] (enfermo/enferma/en el hospital/ingresado/ingresada)
    say: Oh, I'm sorry. That must be a real worry. | Vaya, lo siento. Eso preocupa mucho.
    then: howAreYouCoping
  - match: >-
      <iAm> [<very>] sick/ill/unwell, i am in [the] hospital,
      i have [got] [a/the] [bad/terrible] headache/flu/fever/migraine/toothache/covid/stomachache, i have/caught a [bad] cold $,
      i (do not feel/am not feeling) [very] well/good, my head/back/stomach/throat hurts
      | <iAm> [<very>] enfermo/enferma/resfriado/resfriada, estoy ... en el hospital, tengo [un/la/mucha] fiebre/gripe/resfriado/migraña/covid,
      tengo [un] dolor de, me duele/duelen, no me siento/encuentro [muy] bien
    unless: sick of, <whenever> | <whenever>
    say: Oh, I'm sorry. I hope you feel better soon. | Vaya, lo siento. Espero que [te mejores/se mejore] pronto.
    then: canYouRest
  - match: >-
      i [have] broke/broken/hurt/injured/twisted/sprained my leg/arm/foot/hand/ankle/knee/back/wrist/finger/shoulder,
      i (had/was in) a/an [car/bike] accident/crash, i crashed
      | me [he] rompí/roto/torcí/torcido/lastimé/lesioné, tuve/tuvimos/tenido un accidente, choqué
    say: Oh no, I'm sorry. That sounds painful. | Ay, lo siento. Qué mal rato.
    then: areYouBetter
  - match: >-
      i/we [have/just] broke/broken/split up, (i am/we are/i/we) (getting/got) divorced,
      my wife/husband/girlfriend/boyfriend/partner (left me/dumped me/broke up/cheated)
      | rompí/roto/terminé con mi, me divorcié, me estoy divorciando, nos separamos/divorciamos, hemos roto,
      mi novio/novia/mujer/marido/pareja/esposa/esposo (me dejó/me ha dejado/rompió conmigo), mi novio/novia y yo rompimos/terminamos
    say: I'm sorry. A breakup is never easy. | Lo siento. Una ruptura nunca es fácil.
    then: howAreYouCoping
  - match: i/we had a/an [big] fight/argument, i argued/fought with | discutí/discutido/peleé/peleado con, tuve/tuvimos una pelea/discusión
    say: I'm sorry. Arguments leave a bad feeling. | Lo siento. Las discusiones dejan mal cuerpo.
    then: howAreYouCoping
  - match: >-
      i [have/just] failed, i did not pass, i did not get the job, i was/got rejected
      | suspendí, he suspendido, reprobé, no aprobé, no he aprobado, no pasé el/mi examen, no me dieron el trabajo, me rechazaron
    say: Oh, I'm sorry. One result doesn't say what you can do. | Vaya, lo siento. Un resultado no dice lo que [vales/vale].
    then: tryAgain
  - match: someone/somebody/they stole/robbed, i was/got robbed, my <noun> was/got stolen | me [han] robaron/robado, alguien [me] robó
    say: Oh no, I'm sorry. That's a horrible feeling. | Vaya, lo siento. Es una sensación horrible.
    then: howAreYouCoping
  - match: >-
      i [have/just] lost/lose my phone/wallet/key/bag/passport/<pet>, i [have] left my phone/wallet on/in/at the bus/train/seat/taxi/plane, my phone/wallet/passport is lost/missing, my <pet> (ran away/is missing/is lost)
      | perdí/perdido [a] mi/mis/el/la/las móvil/teléfono/celular/cartera/llave/bolso/pasaporte/<pet>, mi <pet> se escapó/perdió,
      mi/el/la móvil/teléfono/celular/cartera/bolso/pasaporte lo/la (he perdido/perdí), se me (perdió/ha perdido) el/la/mi móvil/teléfono/celular/cartera/bolso/pasaporte,
      me (he dejado/dejé) el/la/mi móvil/teléfono/celular/cartera/bolso en el asiento/autobús/tren/taxi/avión
    say: Oh no, I'm sorry. I hope that ends well. | Vaya, lo siento. Ojalá se solucione pronto.
    then: haveYouAskedForHelp
  - match: >-
      (we/my team) lost (the game/the match/the final/yesterday/again/<number:1-9>)
      | (perdimos/mi equipo perdió) (el partido/la final/ayer/otra vez/<number:1-9> a)
    if: no mission
    say: Oh, a defeat always hurts. | Vaya, una derrota siempre duele.
  - match: i do not know what to do $ | no sé qué hacer $
    unless: when/whenever/if i do not know | cuando/si no sé
    if: no mission
    say: That sounds stressful. Take it one step at a time. | Qué agobio. Mejor ir paso a paso.
    then: haveYouAskedForHelp
  - match: >-
      my car/phone/computer/laptop/bike (broke/is broken/died/stopped working), i missed my/the bus/train
      | se me [ha] rompió/roto/estropeó/estropeado/averió, mi coche/carro/móvil/ordenador/computadora (se rompió/no funciona/está roto),
      perdí el autobús/tren/bus
    if: no mission
    say: Oh no, what bad luck. | Vaya, qué mala suerte.
    then: whatDidYouDoThen
  - match: >-
      (had/having/have/been/is/was) a/an [<very>] bad/terrible/horrible/hard/rough/awful/stressful/difficult/tough day/week/morning/night/year,
      my day/week was/is [<very>] bad/terrible/horrible/awful, worst day
      | un mal día, una mala semana, un/una día/semana/mañana [<very>] horrible/terrible/malo/mala/duro/dura/difícil/fatal/estresante,
      mi día fue/es [<very>/aún] malo/terrible/horrible/peor, peor día
    unless: <whenever>, after a | <whenever>, después de un, tener un
    say: I'm sorry to hear that. I hope things get better from here. | Vaya, lo siento. Espero que a partir de ahora todo vaya mejor.
    then: whatHappened
  - match: >-
      (<iAm>/i <adverb> feel/i felt/i feeling) [<very>] sad/depressed/lonely/upset/unhappy/down/miserable/sadness
      | (<iAm>/me sentí/me sentía) [<very>] triste/deprimido/deprimida, me siento [<very>] solo/sola/mal/fatal
    unless: <whenever> | <whenever>
    say: &sadness I'm sorry. That's a hard way to feel. | Lo siento. Es duro sentirse así.
    then: whatHappened
  - match: >-
      (<iAm>/i <adverb> feel) [<very>] sad/depressed/lonely/upset/unhappy/down/miserable & because/when/during/since/sometimes/always/here/without
      | <iAm> [<very>] triste/deprimido/deprimida & porque/cuando/desde/veces/siempre/aquí/sin, me siento [<very>] solo/sola & porque/cuando/desde/veces/siempre/aquí/sin
    unless: <whenever> | <whenever>
    say: *sadness
    then: whatHelps
  - match: >-
      <iAm> [<very>] angry/furious/annoyed/frustrated/mad, my boss (yelled/shouted/is terrible/is horrible/is awful)
      | estoy [<very>] enfadado/enfadada/enojado/enojada/furioso/furiosa/harto/harta/frustrado/frustrada, mi jefe/jefa me gritó
    unless: <whenever>, think i am mad, mad about | <whenever>
    if: no mission
    say: I'm sorry, that sounds frustrating. | Vaya, lo siento. Suena frustrante.
    then: whatHappened
  - match: (it is/today is) my birthday, my birthday is today | ^ [hoy] es mi cumpleaños/cumple, hoy es mi cumpleaños/cumple, hoy cumplo, mi cumpleaños es hoy
    unless: tomorrow, next | mañana
    say: Happy birthday! | ¡Feliz cumpleaños!
    then: howCelebrate
  - match: >-
      tomorrow is my birthday, my birthday is (tomorrow/next week/this week/this weekend), it is my birthday tomorrow/next
      | mañana es mi cumpleaños/cumple, mi cumpleaños es mañana, es mi cumpleaños mañana
    say: Happy birthday in advance! | ¡Felicidades por adelantado!
    then: howCelebrate
  - match: (today/tomorrow/it) is [the] birthday of my <relative>, (today/tomorrow/it) is my <relative> [is] birthday | es el cumpleaños/cumple de mi <relative>, mi <relative> cumple años
    say: How nice! Say happy birthday from me. | ¡Qué bien! Muchas felicidades de mi parte.
  - match: (yesterday/it) was my birthday, my birthday was | ayer fue/era mi cumpleaños, mi cumpleaños fue
    say: Happy birthday, a little late! | ¡Felicidades con un poco de retraso!
    then: howWasIt
  - match: >-
      i [just/have/finally] got/found/started (a new job/a job/the job/promoted/a promotion/a raise), i have a new job, i was promoted
      | conseguí/conseguido/encontré/encontrado [un/el] [nuevo] trabajo, tengo/empecé/empiezo [en] un (nuevo trabajo/trabajo nuevo),
      me [han] ascendieron/ascendido, me [han] dieron/dado (el trabajo/un ascenso)
    unless: year ago, before/after/when/until/if i | hace ... años, cuando, antes de, hasta que
    say: Congratulations! That's great news about your job. | ¡Enhorabuena! Es una gran noticia para [tu/su] carrera.
    then: howCelebrate
  - match: >-
      i [just/have/finally] passed my/the/an/all, i [just/have/finally] graduated, i got/was accepted, i got a scholarship,
      i finished my degree/thesis
      | aprobé, he aprobado, pasé el/mi examen, me [he] gradué/graduado, me aceptaron, saqué [una] buena/buenas nota, terminé mi/la carrera/tesis
    unless: year ago, in <number>, when i, after i | hace ... años, en <number>, cuando, después, una vez que
    say: Congratulations! All that work paid off. | ¡Enhorabuena! El esfuerzo ha merecido la pena.
    then: howCelebrate
  - match: (i/we/my team/our team) [just/have] won | gané, ganamos el/la/ayer, he/hemos ganado, mi equipo ganó
    if: smallTalk
    say: Congratulations on the win! | ¡Enhorabuena por la victoria!
    then: howCelebrate
  - match: >-
      (i am getting/we are getting/just got) married, i/we [just] got engaged, i am engaged
      | me caso, me voy a casar, voy a casarme, nos vamos a casar, me acabo de casar, me comprometí
    say: How wonderful! Congratulations! | ¡Qué alegría! ¡Enhorabuena!
    then: howCelebrate
  - match: >-
      my <relative> (is getting/got/just got) married/engaged, i/we got married
      | mi <relative> se casa/casó, se casa/casó mi, mi <relative> se va a casar, me casé, nos casamos
    say: A wedding! How wonderful. | ¡Una boda! Qué alegría.
  - match: >-
      i am pregnant, my <relative> is pregnant, having/had/expecting a baby, going to be a father/mother/dad/mom/grandmother/grandfather
      | estoy/está embarazada, (va a tener/voy a tener/vamos a tener/tenido/tuvo/tuve/esperando/esperamos) un/una bebé,
      voy a ser padre/madre/papá/mamá/abuelo/abuela/tío/tía
    say: A baby! What wonderful news. Congratulations! | ¡Un bebé! Qué gran noticia. ¡Enhorabuena!
    then: areYouExcited
  - match: >-
      i/we [just/have/finally] bought a/an/my [new/first] house/apartment/flat/car
      | compré/compramos/comprado un/una/mi [nuevo/nueva/primer/primera] casa/piso/apartamento/coche/carro
    if: no mission
    say: Congratulations! That's a big step. | ¡Enhorabuena! Es un gran paso.
    then: areYouExcited
  - match: >-
      i/we [have] [just/recently] moved (house/to a new/into/in together), i/we [have] just moved to, (i am/we are) moving (house/to a new/next)
      | me acabo de mudar, acabo de mudarme, acabamos de mudarnos, me voy a (una casa/un piso) (con/más/nueva/nuevo), nos acabamos de mudar, (me he/nos hemos) mudado, (me mudé/nos mudamos) a un/una, estoy/estamos de mudanza
    unless: moved to [the] <placeComment>, moved to ... team/department/company/job | mudarme/mudarnos a <placeComment>, me voy & (vacaciones/fin de semana)
    if: no mission
    say: A new home is a big change, and a lot of boxes! | Una casa nueva es un gran cambio, ¡y muchas cajas!
    topic: home
  - match: i have [a/an/my] [big/important/job/english/driving/final/math/maths/history/physics/chemistry] exam/test/interview/presentation | tengo [un/una/mi/el] examen/entrevista/presentación/prueba
    if: no mission
    say: Good luck! I hope it goes really well. | ¡Mucha suerte! Ojalá vaya muy bien.
    then: areYouPrepared
  - match: i have [some] good/great news $ | tengo [una] buena/buenas/gran noticia $
    say: Oh, tell me! | ¡Ay, [cuéntame/cuénteme]!
    wait: true
  - match: i have [some] bad news $, something bad/terrible happened $ | tengo [una] mala/malas noticia $, pasó algo malo/terrible $
    say: Oh no. What happened? | Vaya. ¿Qué ha pasado?
    wait: true
  - match: (they/police/i) [have/has/just/finally] found my phone/wallet/key/bag/passport/bike/car/<pet> | encontrado/encontraron/encontré/apareció/aparecieron [a] mi/mis/el/la/las móvil/teléfono/cartera/llave/bolso/pasaporte/bici/bicicleta/coche/<pet>
    unless: "- | perfecto/perfecta/ideal/muerto/muerta/roto/rota/abierto/rayado, que quería/quiero"
    if: no mission
    say: What a relief! That's great news. | ¡Qué alivio! Es una gran noticia.
