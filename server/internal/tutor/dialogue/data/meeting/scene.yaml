answersKeywords: true
keywordExceptions: <remark> | <remark>
about: >-
  meet+ [a/some/my] [new] people/someone/somebody/neighbor/friend/stranger/classmate, make+ [new] friends, introduce+ myself, introductions, small talk, at a party, first date, new neighbor, make+ plans, language exchange, networking
  | conocer+ [a] gente/alguien/personas, hacer [nuevos] amigos, presentarme, presentarse, en una fiesta, primera cita, nuevo/nueva vecino/vecina, hacer planes, quedar con, intercambio de idiomas
related: party, friend, invite+, neighbor, plans, weekend, meet+ | fiesta, amigo, amiga, invitar, vecino, vecina, planes, conocer
farewell:
  - It was lovely talking to you. See you soon! | Me ha encantado hablar contigo. ¡Hasta pronto!
  - I'm so glad we met. Take care! | Me alegro mucho de conocerte. ¡Cuídate!

classes:
  origin: i am/come [originally] from, <learnerName> from, i was born in, i grew up in, i from, <iAm> <nationality> | soy/vengo/somos/estoy de <country>/<birthplace>/<name>, soy de, <learnerName> de <country>/<birthplace>, nací en, crecí en, soy <nationality>
  # A name that is also a word: "Mark", "Rosa".
  bareName: ^ [i am] <noun> $, ^ i am <noun> (and/from/nice) | ^ [soy] <noun> $, ^ soy <noun> (y/de/mucho/encantado/encantada)
  notName: <nationality>, <country>, <doingWell>, fine, good $, great, cool, party, sorry | <nationality>, <country>, bien, genial, fiesta, perdón
  doingWell: fine/good/well/great [thanks/thank you] (and/how about/what about) you | bien [gracias] y tú
  unknownPlace: ^ from <word>, ^ <name> [<word>] $, town, village, city, valencia, (^/from/born/live) here $, originally from <word> | ^ de <word>, ^ <name> [<word>] $, pueblo, ciudad, valencia, (^/de/nací/vivo) aquí $
  nationality: >-
    american, british, english, irish, canadian, australian, spanish, mexican, colombian, argentinian, peruvian, chilean, venezuelan, brazilian, french, italian, german, polish, russian, ukrainian, turkish, indian, chinese, japanese, korean,
    scottish, dutch, belgian, swiss, austrian, swedish, norwegian, danish, finnish, greek, portuguese, romanian, czech, hungarian, egyptian, moroccan, nigerian, iranian, pakistani, thai, vietnamese, filipino, indonesian, cuban, ecuadorian, bolivian, dominican
    | estadounidense, americano, americana, inglés, inglesa, británico, británica, irlandés, irlandesa, canadiense, australiano, australiana, brasileño, brasileña, francés, francesa, italiano, italiana, alemán, alemana, polaco, polaca, ruso, rusa, chino, japonés, japonesa, coreano, coreana,
    escocés, escocesa, holandés, holandesa, belga, suizo, sueco, sueca, noruego, danés, griego, griega, portugués, portuguesa, rumano, rumana, ucraniano, ucraniana, turco, turca, marroquí, egipcio, egipcia, indio
  suggest: >-
    let us, shall we, why do not we/you, why we do not, how/what about, what if we, we can/could/should, can/could we, ^ [maybe] we go, (would you like/would you be interested/do you want/you want/do you fancy/are you up for/do you feel like), ^ fancy, ^ wanna, (would/can/will) you [please] go, invite you,
    (^/you can/you could/you should/you must/you have to) come to/for/over/with/round/around/by, inviting you, join me/us
    | vamos a/al/de, podemos, podríamos, por qué no, qué tal si/un/una, qué te parece, y si, te apetece/gustaría/animas/vienes, quieres, te invito, invitarte, ven a/con/conmigo, vente, pásate, (puedes/podrías/tienes que) venir, te apuntas, ^ tomamos/cenamos/comemos/quedamos/salimos/hacemos/jugamos
  # An invitation to the activity under discussion, which it does not name.
  offerToJoin: >-
    (you can/you could/you should/want to/like to) come with me/us, if you (want/would like) to come, you are welcome to come/join, i can/could/will teach you
    | puedes/podrías/quieres venir conmigo, ven/vente conmigo, si (te apetece/quieres) venir, te enseño $, puedo enseñarte $
  # With one of these, the words of a suggestion tell of a habit or ask for information.
  notSuggestion: every, usually, always, often, what/where (do you want/would you like/can we/shall we) | todos los, todas las, siempre, normalmente, a veces, cada, qué/dónde quieres/podemos, mi <relative> y yo vamos

slots:
  - { name: learnerName, cue: <learnerName> | <learnerName> }

lists:
  # Here an introduction is expected, so it can continue in the same clause: "soy emily encantada".
  learnerName:
    - id: name
      say: "{name} | {name}"
      match: (my name is/my name/call me/i am called/i am) <name> | (me llamo/mi nombre es/me llamo es/mi llamo/soy) <name>
      short: ^ [it is] <name> [<name>] $, ^ <name> (nice/and) | ^ <name> [<name>] $, ^ <name> (mucho/encantado/encantada/y)

steps:
  host:
    if: no hostDiscussed
    ask:
      A: Are you a friend of Pablo? | ¿Conoces a Pablo?
      BC: Pablo is our host tonight. Do you know him well? | Pablo es el anfitrión. ¿Lo conoces mucho?
    again: And have you met Pablo, our host? | ¿Y conoces a Pablo, el anfitrión?
    hint: Yes, we work together. | Sí, trabajamos juntos.
    self: Pablo and I went to school together. | Pablo y yo fuimos juntos al colegio.
    answeredBy: pablo, not know anyone/anybody/nobody | pablo, no conozco a nadie
    replies:
      - { match: "play+ ... together, same team/gym | jugamos, mismo equipo/gimnasio", say: Then you know how much he hates losing! | ¡Entonces ya sabes lo poco que le gusta perder! }
      - { match: "work+, colleague, coworker, office, boss | trabajo, trabajamos, compañero, oficina, jefe", unless: &otherLink "my/his <relative>, came/come/here with | vine/venido/vengo con, mi/su <relative>, de piso", say: So you know his serious side! | ¡Así que conoces su lado serio! }
      - { match: "school, university, college, class, study+ | colegio, escuela, universidad, clase, estudiamos", unless: *otherLink, say: Then you must have some good stories about him. | Entonces tendrás buenas historias sobre él. }
      - { match: "neighbor, roommate, is/am my/his cousin/brother | vecino, es/soy mi/su primo/prima/hermano/hermana, compañero de piso", if: no answer=no, say: Then you know how much he loves a party. | Entonces ya sabes cuánto le gustan las fiestas. }
      - { match: "came/come/here with, friend of a/my, brought me, invited me, my/his <relative> | mi/su <relative>, [no] vine/venido/vengo con, amigo de un/una/mi, me invitó/trajo", say: I'm glad you came along. | Me alegro de que hayas venido. }
    ifYes: Isn't he great? We went to school together. | Es un encanto. Fuimos juntos al colegio.
    ifNo: I'll introduce you later. | Luego te lo presento.
  occupation:
    if: no job
    ask:
      A: What is your job? | ¿En qué trabajas?
      B: What do you do for a living? | ¿A qué te dedicas?
      C: What keeps you busy from Monday to Friday? | ¿En qué andas de lunes a viernes?
    again: And what do you do, work or study? | ¿Y tú qué haces, trabajas o estudias?
    hint: I'm a teacher. | Trabajo en una escuela.
    self: I'm a language teacher. | Yo soy profesora de idiomas.
    slot: job
    answeredBy: i work, i study, i am studying/working, i am [a] student/retired/unemployed, between jobs | trabajo en/de/como, estudio, soy estudiante, jubilado, jubilada
    replies:
      - { match: "[just] quit/left my/the job, just quit/resigned | (acabo de dejar/he dejado/dejé) el/mi trabajo", say: That's a big change. I hope it goes well! | Es un gran cambio. ¡Que te vaya muy bien! }
      - { match: "teacher, teach, (work/working/^) at/in a [<word>] school | profesor, profesora, maestro, maestra, (trabajo/^) en un/una escuela/colegio", unless: "a student, my <relative> is, to be/become | estudiante, mi <relative> es, para/quiero ser", say: "You work in education? Me too! | ¿Trabajas en la enseñanza? ¡Yo también!" }
      - { match: "nurse, doctor | enfermero, enfermera, médico, médica", unless: "my <relative> is, to be/become | mi <relative> es, para/quiero ser", say: Looking after patients is hard work. I admire that. | Cuidar a los pacientes es un trabajo duro. Lo admiro. }
      - { match: "programmer, developer, software, with computer, in it | programador, programadora, desarrollador, informático, informática, software", unless: study+ | estudio, say: Now I know who to call when my computer breaks! | ¡Ya sé a quién llamar cuando falle mi ordenador! }
      - { match: "student, study+, university | estudiante, estudio, estudiando, universidad", unless: "work+ at/in a/the university, studied | trabajo en la/una universidad, un estudio", say: "I miss my student days, but not the exams. | Echo de menos la vida de estudiante, pero no los exámenes." }
      - { match: "work+ at/in a/the university | trabajo en la/una universidad", say: Then we both spend our days around students. | Entonces también pasas el día entre estudiantes. }
      - { match: "retired | jubilado, jubilada, retirado, retirada", say: Then every day is Saturday for you! | ¡Entonces para ti todos los días son sábado! }
      - { match: "unemployed, no job, not work/working, not have a job, looking for, between jobs | en paro, desempleado, desempleada, no trabajo, no tengo trabajo, busco, buscando", unless: can not work | no puedo trabajar, say: I'll tell you if I hear of anything good. | Te aviso si me entero de algo bueno. }
      - { match: "housewife, stay at home, (home with/care of/look after) my kid/children | ama/amo de casa, (cuido a/cuido de/casa con) mis hijos", say: Running a home is a full-time job. | Llevar una casa es un trabajo a tiempo completo. }
      - { match: <job> | <job>, say: "So you work in {job}. | Así que te dedicas a {job}.", then: likesJob }
      - { match: "i work/sell/make/drive/run/build/manage, i am [a/an] <noun>, company, office, business, manager, restaurant, shop, hotel, factory | restaurante, tienda, hotel, fábrica, trabajo en/de/como/para, vendo, soy <noun>, empresa, oficina, negocio", say: That's very different from my days in a classroom. | Eso es muy distinto de mis días en clase., then: likesJob }
  likesJob:
    ask: Do you like your job? | ¿Te gusta tu trabajo?
    again: And do you enjoy what you do? | ¿Y disfrutas con lo que haces?
    hint: Yes, most days. | Sí, casi siempre.
    self: I love mine, except for grading exams. | A mí me encanta el mío, menos corregir exámenes.
    answeredBy: >-
      like/love/hate my job, like/love/hate it, job/work/it is [<very>] boring/stressful/hard/great/interesting, not like/enjoy it/(my job)
      | gusta/encanta/odio mi trabajo, es [<very>] aburrido/estresante/duro/interesante, (pero/y) [no] me gusta/encanta [mucho/nada] $, lo odio
    replies:
      - { match: "stress, stressful, tiring, boring, hard, hours | estrés, estresante, cansado, aburrido, duro, horas", say: Then you really deserve a night off. | Entonces te mereces una noche libre. }
      - { match: "most days, mostly, usually, i love/like/enjoy, a lot | casi siempre, en general, me encanta/gusta, mucho $", say: &luckyWithJob You're lucky. Not everyone can say that. | Qué suerte. No todo el mundo puede decirlo. }
      - { match: "sometimes, so so, okay, depends, not bad/always, more or less, pays the bills | a veces, más o menos, depende, no está mal, no siempre, regular", say: Every job has its good and bad days. | Todos los trabajos tienen días buenos y malos. }
    ifYes: *luckyWithJob
    ifNo: Then let's not talk about work tonight. | Entonces esta noche no hablamos de trabajo.
  name:
    if: no learnerName
    ask: What's your name? | ¿Cómo te llamas?
    again: And what should I call you? | ¿Y cuál es tu nombre?
    hint: My name is Alex. | Me llamo Alex.
    self: I'm Luna. | Yo soy Luna.
    slot: learnerName
    answeredBy: my name is | me llamo
    replies:
      - { if: "no new=learnerName/job, no answer", match: <bareName> | <bareName>, unless: <notName> | <notName>, say: Nice to meet you! | ¡Mucho gusto! }
  reasonForMove:
    ask:
      A: Why did you move here? | ¿Por qué te has mudado aquí?
      BC: What brought you to the neighborhood? | ¿Qué te ha traído al barrio?
    again: And why did you choose this area? | ¿Y por qué has elegido esta zona?
    hint: I have a new job here. | Tengo un trabajo nuevo aquí.
    self: I came for a job, five years ago. | Yo vine por trabajo hace cinco años.
    answeredBy: moved/came/here ... for/because | mudé/mudado/vine ... por/porque/para
    replies:
      - { match: "divorce+, separated, broke up, war | divorcio, divorcié, separé, guerra", say: I'm sorry. I hope this is a good fresh start for you. | Lo siento. Espero que aquí tengas un buen comienzo. }
      - { match: "job, work+, office, company, position, transferred | puesto, empleo, traslado, trabajo, trabaja, trabajar, oficina, empresa", say: I came here for work too. I hope it goes well! | Yo también vine por trabajo. ¡Que te vaya muy bien! }
      - { match: "study+, university, school, learn+, master | estudiar, estudios, universidad, aprender, máster", say: It's a great city for students. | Es una ciudad estupenda para estudiar. }
      - { match: "expecting, pregnant, having a baby, baby on the way | embarazada, esperamos/esperando un/una bebé/hijo/hija/niño/niña, vamos a tener un", say: "Congratulations! It's a lovely area for a baby. | ¡Enhorabuena! Es un barrio estupendo para un bebé." }
      - { match: "<relative>, for love | <relative>, amor", unless: "bigger, space, room, small | grande, espacio, sitio, pequeño", say: It's good to be near the people you love. | Es bueno estar cerca de la gente que quieres. }
      - { match: "cheap, cheaper, price, rent, expensive | barato, precio, alquiler, caro", say: "Yes, rents are still reasonable here. | Sí, aquí los alquileres todavía son razonables." }
      - { match: "quiet, quieter, nice, beautiful, like, love, park, weather, safe | tranquilo, bonito, gusta, encanta, parque, clima, seguro", say: You chose well. It's a lovely place to live. | Has elegido bien. Aquí se vive de maravilla. }
      - { match: "bigger, space, small, change | grande, espacio, pequeño, cambio", say: A new home feels like a fresh start. | Una casa nueva es como empezar de cero. }
    otherwise: Well, I hope you feel at home here soon. | Pues espero que pronto te sientas en casa.
  unpacking:
    ask:
      A: Do you need help with the boxes? | ¿Necesitas ayuda con las cajas?
      BC: Could you use a hand with those boxes? | ¿Te echo una mano con esas cajas?
    again: And those boxes, shall I help you? | Y con esas cajas, ¿te ayudo?
    hint: Yes, please. They're very heavy. | Sí, por favor. Pesan mucho.
    answeredBy: help me with/carry/move, give me a hand | ayudas/ayudarme con, echas una mano
    replies:
      - match: thanks/thank/kind ... but, almost/nearly/already finished/done, i/we can manage, no need, not necessary, not worry, help/helps/helping me | gracias/amable/maja pero, casi [he/hemos] terminado/terminamos/acabado, ya [he/hemos] terminé/terminado/terminamos, no hace falta, no te preocupes, me ayuda/ayudan
        unless: careful, watch out | cuidado, ojo
        say: &declinedHelp All right. Knock on my door if you change your mind. | Vale. Llama a mi puerta si cambias de idea.
      - match: appreciate, grateful, heavy, very/so kind, if you do not mind, lifesaver, that would be <praise>, if you are sure | agradecería, agradezco, pesan, pesa, pesadas, muy amable, si no te importa, me vendría bien/genial
        if: no answer=no, turn=statement/question
        say: &acceptedHelp Give me that big one, then. | Pues dame esa grande.
    ifYes: *acceptedHelp
    ifNo: *declinedHelp
  pastimeQuestion:
    ask: "{pastime.question} | {pastime.question}"
    again: "But tell me. {pastime.question} | Pero cuéntame. {pastime.question}"
    hint: Yes, sometimes. | Sí, a veces.
    self: Not as much as I'd like. | Yo menos de lo que me gustaría.
    ifYes: Oh, nice! | ¡Qué bien!
    ifNo: Fair enough. | Ah, entiendo.
    otherwise: Ah, I see. | Ah, ya veo.
    answeredBy: <suggest> | <suggest>
  meetingPoint:
    if: goal=when
    ask:
      A: Where do we meet? | ¿Dónde quedamos?
      BC: Where shall we meet? | ¿Dónde te viene bien quedar?
    again: And what's a good place to meet? | ¿Y en qué sitio nos vemos?
    hint: At the station. | En la estación.
    self: Any place suits me. | A mí me va bien cualquier sitio.
    answeredBy: meet ... at/in/outside the/my/front, pick you up, at/to my house/place/home | quedamos/vemos/quedar ... en el/la, te recojo, en/a mi casa
    replies:
      - { match: "station, metro, subway, stop | estación, metro, parada", say: "At the station, perfect. I'll wait by the entrance. | En la estación, perfecto. Te espero en la entrada." }
      - { match: "here, at/outside [the] school, after class | aquí, acá, en la escuela, después de clase", say: "Right here, then. That's easy. | Aquí mismo, entonces. Así es fácil." }
      - { match: "my house/place/home/apartment | mi casa/piso/apartamento", say: "At your place, great. Send me the address. | En tu casa, genial. Mándame la dirección." }
      - { match: "your house/place/home, pick you up | tu casa, te recojo/busco, paso por", say: Great. I'll send you my address. | Genial. Te mando mi dirección. }
      - { match: "you choose/decide, anywhere, wherever | elige, decide, donde [tú] quieras, da igual", if: turn=statement/question, say: &fountain Then let's meet by the fountain in the square. | Entonces quedamos en la fuente de la plaza. }
      - { match: "square, park, center, downtown, cafe, bar, restaurant, cinema, theater, entrance, front, ^ at/in/by the <noun>, there, outside | plaza, parque, centro, café, cafetería, bar, restaurante, cine, entrada, puerta, enfrente, delante, allí, ^ en el/la <noun>", say: "Perfect, I'll see you there. | Perfecto, allí nos vemos." }
      - { if: answer=unsure, say: *fountain }
  phoneNumber:
    ask:
      A: Can I have your phone number? | ¿Me das tu número de teléfono?
      BC: Shall we swap numbers, just in case? | ¿Nos damos los teléfonos, por si acaso?
    again: And can I text you, if I'm late? | ¿Y puedo escribirte si llego tarde?
    hint: Yes, I'll send you a message. | Sí, te mando un mensaje.
    if: no numbersShared
    answeredBy: my [phone] number | mi número/teléfono
    replies:
      - { match: "instagram, whatsapp, email, facebook, telegram | instagram, whatsapp, correo, facebook, telegram", say: "Great, I'll write to you there. | Genial, te escribo por ahí." }
      - { match: "not know/remember [my/the/it], forgot, new number/phone, no phone/battery, not have a phone/number | no [me] [lo] sé/recuerdo/acuerdo, número/móvil [es] nuevo, no tengo teléfono/móvil/número/batería", unless: <number> <number> | <number> <number>, say: "No problem, I'll write mine down for you. | No pasa nada, te apunto el mío.", set: numbersShared, alone: true }
      - { match: "<number>, here | <number>, aquí, toma", if: no answer=no, say: &willText "Great, I'll text you later. | Genial, luego te escribo." }
    ifYes: *willText
    ifNo: No problem. You know where to find me. | No pasa nada. Ya sabes dónde encontrarme.
  invitationTime:
    if: goal=invite/when, no timeAgreed
    ask:
      A: What time is good for you? | ¿A qué hora te va bien?
      BC: What time were you thinking? | ¿A qué hora habías pensado?
    again: And at what time shall we meet? | ¿Y a qué hora quedamos?
    hint: At seven. | A las siete.
    self: Any time suits me. | A mí me va bien cualquier hora.
    answeredBy: <time> | <time>
    replies:
      - { match: "half <hour> | -", if: turn=statement/question, say: "Perfect, see you at {hour}:30. | Perfecto, nos vemos a {hour} y media." }
      - { match: "say/about/maybe <clock>, ^ <clock> ($/is/works/would) | ^ <clock> ($/está bien/me va/me viene)", if: turn=statement/question, say: "Perfect, see you at {clock}. | Perfecto, nos vemos a {clock}." }
      - { match: morning | la mañana, unless: <clock> | <clock>, say: Then let's say eleven. | Pues a las once. }
      - { match: afternoon | tarde, unless: <clock> | <clock>, say: Then let's say four. | Pues a las cuatro. }
      - { match: "^ evening/night $, any, anytime, whenever, you choose | cualquier, cuando [tú] quieras, da igual", if: turn=statement/question, say: Then let's say seven. | Pues a las siete. }
