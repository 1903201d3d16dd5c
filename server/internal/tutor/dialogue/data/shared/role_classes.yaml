# Phrases that several scenes answer, each in its own words.
classes:
  # The learner proposes or corrects a date. Only that date is captured, and not the one that it replaces.
  dateChange: >-
    <date> [<time>] instead, <changeCue> [on/for/next/this/the] <date>, <date> [<time>] (is/would be/works/suits me) better, is/would/does <date> [<time>] [be] okay/possible/fine/good/work/alright, not [on/in] <calendarWord> [but] [on] <date>, <date> not [on/in] <calendarWord>
    | <changeCue> [el/para el/a el/este] <date>, <date> [<time>] (es/sería/me va/me viene) mejor, <date> en vez/lugar, no [el/en] <calendarWord> sino [el] <date>, <date> y no [el/en] <calendarWord>, cambiar+/pasar+ el/la/mi <word> a/para [el] <date>
  # The rejected date of a correction, which must not be captured.
  calendarWord: >-
    today, tomorrow, monday, tuesday, wednesday, thursday, friday, saturday, sunday, january, february, march, april, may, june, july, august, september, october, november, december
    | hoy, mañana, lunes, martes, miércoles, jueves, viernes, sábado, domingo, enero, febrero, marzo, abril, mayo, junio, julio, agosto, septiembre, octubre, noviembre, diciembre
  # Four words or more.
  longPhrase: <word> <word> <word> <word> | <word> <word> <word> <word>
  # A turn with one of these phrases does not answer the pending open question of a goal.
  nonAnswer: >-
    hello, hi, hey, good morning/afternoon/evening, you are right, i agree, long story, your help, afraid so/there, called you, sorry, thank+ ... for, thank you very/so much, to meet/see you, to be here, my name, i am fine/well/good $, nervous, my english, not understand/know/remember/sure, no idea, let me think, a/one/good/difficult/hard question, a/one moment/second,
    not want to, rather/prefer not, weather, nice/beautiful/lovely day/office, traffic, your business, bye, goodbye, (have/need) to go $, go now, talk about, change the topic/subject
    | hola, buenos días, buenas tardes/noches, tiene razón, larga historia, historia larga, su ayuda, me temo que sí, perdón, perdone, perdona, disculpe, lo siento, gracias por, muchas gracias, mucho gusto, encantado, encantada, me llamo, mi nombre, estoy [muy] bien, nervioso, nerviosa, mi español, no [lo/le/te] entiendo/recuerdo, no lo sé, no sé ($/qué/cómo), ni idea, déjeme/déjame pensar, una/buena pregunta, un momento,
    no quiero, prefiero no, hace [mucho] (buen tiempo/sol), tráfico, asunto suyo/tuyo, adiós, hasta luego, me tengo que ir, tengo que irme, hablar/hablemos de, cambiar de tema
  timeChange: <time> instead, <changeCue> <time>, <time> (is/would be) better, is/would/does <time> [be] okay/possible/fine/good/work | <changeCue> <time>, <time> (es/sería/me va/me viene) mejor
  changeCue: >-
    can/could we (do/say/meet/make it), can/could it be, make it/that, let us say/do, (change/move/switch/push) [it/that/the <noun>/my <noun>] to/for, i said/mean/meant/prefer, actually, better, rather, how/what about, it is possible, is [it] possible
    | mejor, prefiero, preferiría, puede/podría ser, podemos/podríamos quedar/vernos/hacerlo/dejarlo, (cambiar+/cambiarlo/cambiarla/pasarlo/pasarla/moverlo/lo pasamos) [la/el <noun>] [a/para], he dicho, dije, digo, quiero/quería decir, qué tal, que sea, te/le va/viene bien
  suggesting: why do not we/you, why not <verb>, how/what about, what if, shall we, let us, maybe we/you can/could | por qué no, qué tal si, y si, qué te/le parece si, te/le parece si
  # A personal question that no class of service/personal_questions.yaml knows.
  askPersonal: >-
    do/did you [ever/also/usually] like/love/enjoy/play/watch/eat/drink/cook/travel/go/read/prefer/study, have you ever, your favorite/husband/family/weekend/mother/father
    | te/le gusta/gustan, tu/su ... favorito/favorita, tu/su marido/familia/madre/padre, alguna vez, has/ha estado/probado/visto
  # A question about Luna's life outside the task. The verbs are listed, because "did you find it" is about the task.
  askPrivateLife: >-
    [what/when/where/why/how/who] did you <privateVerb>, (what/when/where/why/how/who) do you sleep/live/study/learn/watch/play/read/relax/spend, do you sleep/live/exercise/dance/sing/believe/miss,
    what did you do (yesterday/last/before/on/this), what (are you doing/will you do/do you do) (tonight/tomorrow/later/after/this/on/at/in), where did you buy/get your, did you have a good/nice,
    were you here/born/ever/always, are you [<very>] happy/bored/cold/hot/sad/rich/religious/afraid/scared/vegetarian/stressed,
    [what/where/how/who] (is/are/was/does/do/did) your <relative>/house/home/life/hair/dream/birthday/weekend/dog/cat/hometown
    | [qué/cuándo/dónde/cómo/por qué] (usted <privateVerb>/<privateVerb> usted), ^ [usted] ha/has dormido/descansado/vivido/viajado, qué hizo/hiciste/hace/hará [usted] (ayer/anoche/esta noche/el fin de semana),
    dónde [se/te] [ha/has] compró/compraste/comprado su/sus/tu/tus, (es/está) usted [<very>] feliz/contenta/aburrida/triste/vegetariana, usted es/está feliz/contenta/aburrida/triste/vegetariana,
    [cómo/dónde/cuándo/cuál/qué] (es/está/son/están/hace/vive) su/sus marido/hijo/hija/padre/madre/familia/casa/cumpleaños/sueño/perro/gato
  # Rules out a business answer that one keyword of a personal question would select: "do you like blue".
  askAboutLuna: >-
    <askPersonal>, <askPrivateLife>, (and/about) you/yourself $, do you usually/often/ever/wear/run/work, your own/job/life/shift/kids/children
    | <askPersonal>, <askPrivateLife>, y [a] usted/tú/ti $, usted suele/prefiere/trabaja, suele/prefiere/trabaja usted, su/sus trabajo/vida/turno/hijos
  # "You" as the subject or object of a question, which "thank you" is not.
  addressesLuna: >-
    do/did/are/were/have/had/can/could/will/would/about/and/for/to/with/if/what/where/when/why/how you, ^ you, your
    | usted, tú, te, su, le gusta
  # A request for a recommendation that names no object, unlike "can you recommend a dentist".
  askAnyTip: >-
    recommend [me/us] ($/anything/something/somewhere), what ... recommend, recommendation $, recommend ... place/see/visit/do/seeing/visiting/doing
    | recomendar+/recomendarme/recomendarnos [usted] ($/algo), qué [más] [me/nos] [puede] recomendar+, recomendación $, recomendar+/recomendarme ... sitio/lugar/ver/visitar/hacer
  privateVerb: >-
    sleep, eat, study, learn, grow up, live, watch, play, travel, become, choose this/your, work before, go (on/last/yesterday)
    | duerme, durmió, descansa, estudia, estudió, aprendió, vivió, juega, lee, viaja, viajó, practica, baila, canta, madruga, eligió
  askPermission: >-
    <canI>, (is/would/will) it/that [be] (a problem/okay/alright/all right) if, would/will it/that be a problem, is it/that going to be (a problem/an issue/okay/alright), is it/that allowed/permitted, are we allowed, would you mind if, would/do you object, any objection, would/do you mind me/my/us, is it fine if, ^ mind if, (is/would/will) it/that [be] (an issue/feasible/doable/possible) $, (is/would) it [be] (okay/alright/all right) to
    | <canI>, le/te importa/importaría/molesta/molestaría si/que, está permitido, se permite, (habría/hay/sería) [un/algún] problema si/en, pasa algo si, tiene/tendría/hay [algún] inconveniente, le/te parece/parecería bien si/que, me deja/dejaría/permite/permitiría <infinitive>, sería posible $, (será/sería/va a ser/supone/supondría) [un/algún] problema $
  askWhoPays: >-
    who [will/would/should/must/has to/is going to] pay+/cover+, who is paying, (i/we) (have to/need to/must/should) pay, (must/should/do/will) i/we pay, do/will you charge, who ... (responsible for/bears/foots) the cost/bill, whose expense, not be (footing/paying) the bill
    | quién [lo/la] [va a/tiene que] pagar+/cubrir+, tengo/tenemos/tendré/hay que pagar/pagarlo/pagarle, debo pagar, lo/la pago yo, me [lo] (cobran/cobrará/van a cobrar), quién (corre con/se hace cargo/asume), a cargo de quién
  # A question about the learner's own case or about Luna's business, and not about her life.
  askBusiness: >-
    <askPolicy>, do/will/should/must/would/am i/we, (is/are/will/does/did/has) my/our, what if, what happens, (is/are/does/will) the/this/that <noun>, is/are there a/an/any,
    (do/does) it/they come/have/include/cost/work/need, ^ where/when/how i/we, could/can someone, when/where/how can i/we, do you sell/serve/stock/rent, what time is/does, how much is/are/does/will
    | <askPolicy>, tengo/tenemos/tendré/hay que, tiene/tienen que <infinitive>, hace falta, qué pasa si, ^ y si, ^ hay un/una/algún/alguna, ^ [y] el/la <noun> tiene/lleva/incluye, ^ dónde pongo/dejo/tiro, cuándo/dónde/cómo puedo/podemos, tienen, venden, cuánto cuesta/cuestan
  # A question in which "you" is Luna's business.
  askPolicy: >-
    why do/did you need/want/ask/charge, do/will you [also/still] accept/offer/charge/allow/provide/deliver/send/call/text/email/let/guarantee/check, do you [also] do <noun>, can not you, can you not, your policy/price/rate/website/system/staff/service/offer
    | me avisan/avisarán/llaman/llamarán/mandan/envían/dan/darán/cobran, (por/para) qué necesita/pide, ustedes, ^ no puede/pueden <infinitive>, su política/tarifa/sistema/servicio/oferta
  # The learner agrees on a condition.
  proviso: ^ provided/providing, provided/providing that/there/you/i/it, as long as, on [the/one] condition, only if | siempre y cuando, siempre que <subjunctive>, siempre que haya/sea/pueda/esté/me/se, con la/una condición, a condición de, solo si, con tal de que
  # A request in the form of a statement or a command.
  instruction: >-
    ^ [just] call/text/email/send/warn/remind me/us, ^ [just] let me/us know, ^ make sure, ^ remember to, ^ do not forget, i (want/need/would like) you to, i would appreciate/(be grateful), i (want/need/would like) it/that in writing
    | llámeme, avíseme, mándeme, envíeme, escríbame, asegúrese, acuérdese, no [se] olvide, le agradecería, (quiero/quisiera/necesito/me gustaría/le pido) que me/lo/la/nos/le
  # Evidence that a statement answers "when?" or "where?".
  timeReference: >-
    <date>, <time>, <duration>, <month>, <number>, yesterday, ago, since, last, morning, afternoon, evening, night, week, month, year, day, recently, just now, a while, long time, never, ^ when/after/before
    | <date>, <time>, <duration>, <month>, <number>, ayer, anoche, anteayer, hace, desde, mañana, tarde, noche, semana, mes, año, día, finde, nunca, ^ cuando/después/antes
  placeReference: (^/was/happened) in/at/on/near/outside/by/with/to <word>, street, square, station, hotel, downtown, center, <country>, <name> | (^/fue/estaba/pasó) en/cerca/delante/junto/con/a/por <word>, calle, plaza, estación, hotel, centro, <country>, <name>
  legalReview: >-
    my/a/our lawyer/solicitor/attorney/adviser/advisor ... see/read/check/look/review/go, (show/send/ask/consult/with/by/past/to) [it] [to] my/a/our lawyer/solicitor/attorney/adviser/advisor
    | mi/nuestro/nuestra abogado/abogada/gestor/gestora/asesor/asesora, (con/a/vea/revise/lea) un/una abogado/abogada
  # A first-person statement in the present, which can describe a quality, a habit or a motive.
  selfDescription: i [<adverb>] <infinitive>, i am/do/can/have/feel, makes/gets/keeps/lets/gives me, myself | ^ [yo] [no] [lo/la/los/las] <firstPersonVerb>, ^ [a mí] [no] me <verb>, conmigo
