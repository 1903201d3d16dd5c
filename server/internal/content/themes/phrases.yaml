titles:
  en: Everyday phrases
  es: Frases de cada día
picture: speech-balloon
hue: success
level: A1
position: 45
entries:
  - key: good_afternoon
    level: A1
    en:
      term: good afternoon
      example: Good afternoon, Mrs. García.
      definition: a greeting after midday
    es:
      term: buenas tardes
      example: Buenas tardes, señora García.
      definition: saludo para después del mediodía
    translations: { fr: bonjour (l'après-midi), de: guten Tag, it: buon pomeriggio, pt: boa tarde }
  - key: good_night
    level: A1
    picture: crescent-moon
    en:
      term: good night
      example: Good night, I'm going to bed.
      definition: what you say before you go to sleep
    es:
      term: buenas noches
      example: Buenas noches, me voy a la cama.
      definition: lo que dices antes de ir a dormir
    translations: { fr: bonne nuit, de: gute Nacht, it: buonanotte, pt: boa noite }
  - key: see_you_later
    level: A1
    en:
      term: see you later
      example: I'm leaving, see you later!
      definition: a goodbye to someone you will meet again soon
    es:
      term: hasta luego
      example: Me voy, ¡hasta luego!
      definition: despedida para alguien a quien vas a ver pronto
    translations: { fr: à plus tard, de: bis später, it: a dopo, pt: até logo }
  - key: see_you_tomorrow
    level: A1
    en:
      term: see you tomorrow
      example: Thanks for everything, see you tomorrow.
      definition: a goodbye until the next day
    es:
      term: hasta mañana
      example: Gracias por todo, hasta mañana.
      definition: despedida para alguien a quien verás al día siguiente
    translations: { fr: à demain, de: bis morgen, it: a domani, pt: até amanhã }
  - key: bye
    level: A1
    picture: waving-hand
    en:
      term: bye
      example: Bye, Mom!
      definition: an informal word that you say when you leave
    es:
      term: chao / chau
      example: ¡Chao, mamá!
      definition: despedida informal
    translations: { fr: salut (au revoir), de: tschüss, it: ciao, pt: tchau }
  - key: youre_welcome
    level: A1
    en:
      term: you're welcome
      example: You're welcome, it's a pleasure.
      definition: the answer to thanks
    es:
      term: de nada
      example: De nada, es un placer.
      definition: respuesta a quien te da las gracias
    translations: { fr: de rien, de: gern geschehen, it: prego, pt: de nada }
  - key: excuse_me
    level: A1
    en:
      term: excuse me
      example: Excuse me, where is the bathroom?
      definition: a polite way to get attention
    es:
      term: disculpe / perdone
      example: Disculpe, ¿dónde está el baño?
      definition: forma educada de llamar la atención
    translations: { fr: excusez-moi, de: Entschuldigung, it: mi scusi, pt: com licença }
  - key: okay
    level: A1
    picture: ok-hand
    en:
      term: okay / all right
      example: Okay, I'll call you tomorrow.
      definition: what you say when you agree
    es:
      term: vale / de acuerdo
      example: Vale, te llamo mañana.
      definition: lo que dices para aceptar algo
    translations: { fr: d'accord, de: in Ordnung, it: va bene, pt: está bem }
  - key: of_course
    level: A1
    en:
      term: of course
      example: Of course you can come.
      definition: a strong yes
    es:
      term: claro / por supuesto
      example: Claro que puedes venir.
      definition: forma de decir que sí con seguridad
    translations: { fr: bien sûr, de: natürlich, it: certo, pt: claro }
  - key: maybe
    level: A1
    en:
      term: maybe
      example: I can't today, maybe tomorrow.
      definition: it is possible, but not sure
    es:
      term: quizá / tal vez
      example: Hoy no puedo, quizá mañana.
      definition: es posible, pero no seguro
    translations: { fr: peut-être, de: vielleicht, it: forse, pt: talvez }
  - key: i_dont_know
    level: A1
    picture: person-shrugging
    en:
      term: I don't know
      example: I don't know where Ana is.
      definition: what you say when you have no answer
    es:
      term: no sé / no lo sé
      example: No sé dónde está Ana.
      definition: lo que dices cuando te falta la respuesta
    translations: { fr: je ne sais pas, de: ich weiß nicht, it: non lo so, pt: não sei }
  - key: i_dont_understand
    level: A1
    picture: confused-face
    en:
      term: I don't understand
      example: Sorry, I don't understand.
      definition: what you say when something is not clear to you
    es:
      term: no entiendo
      example: Lo siento, no entiendo.
      definition: lo que dices cuando algo no está claro para ti
    translations: { fr: je ne comprends pas, de: ich verstehe nicht, it: non capisco, pt: não entendo }
  - key: again
    level: A1
    picture: repeat-button
    en:
      term: again
      example: Can you say it again?
      definition: one more time
    es:
      term: otra vez
      example: ¿Puedes decirlo otra vez?
      definition: de nuevo
    translations: { fr: encore une fois, de: noch einmal, it: di nuovo, pt: de novo }
  - key: slowly
    level: A1
    en:
      term: slowly
      example: Speak more slowly, please.
      definition: at a low speed
    es:
      term: despacio
      example: Habla más despacio, por favor.
      definition: a poca velocidad
    translations: { fr: lentement, de: langsam, it: lentamente, pt: devagar }
  - key: no_problem
    level: A1
    en:
      term: no problem
      example: No problem, I can wait.
      definition: what you say when something is easy to accept
    es:
      term: no hay problema
      example: No hay problema, puedo esperar.
      definition: lo que dices cuando aceptas algo sin dificultad
    translations: { fr: pas de problème, de: kein Problem, it: nessun problema, pt: sem problema }
  - key: it_doesnt_matter
    level: A1
    en:
      term: it doesn't matter
      example: It doesn't matter, we have time.
      definition: what you say when something is not important
    es:
      term: no importa
      example: No importa, tenemos tiempo.
      definition: da igual
    translations: { fr: ce n'est pas grave, de: das macht nichts, it: non importa, pt: não importa }
  - key: dont_worry
    level: A1
    en:
      term: don't worry
      example: Don't worry, everything is fine.
      definition: what you say to calm someone
    es:
      term: no te preocupes
      example: No te preocupes, todo está bien.
      definition: lo que dices para calmar a alguien
    translations: { fr: ne t'inquiète pas, de: keine Sorge, it: non preoccuparti, pt: não se preocupe }
  - key: me_too
    level: A1
    en:
      term: me too
      example: You're hungry? Me too.
      definition: says that the same is true for you
    es:
      term: yo también
      example: ¿Tienes hambre? Yo también.
      definition: expresa que a ti te pasa lo mismo
    translations: { fr: moi aussi, de: ich auch, it: anch'io, pt: eu também }
  - key: me_neither
    level: A1
    en:
      term: me neither
      example: You don't eat meat? Me neither.
      definition: says that the same negative is true for you
    es:
      term: yo tampoco
      example: ¿No comes carne? Yo tampoco.
      definition: expresa que tu respuesta es igual de negativa
    translations: { fr: moi non plus, de: ich auch nicht, it: neanch'io, pt: eu também não }
  - key: i_think_so
    level: A1
    en:
      term: I think so
      example: Is it open? I think so.
      definition: a yes when you are not fully sure
    es:
      term: creo que sí
      example: ¿Está abierto? Creo que sí.
      definition: respuesta afirmativa cuando no estás del todo seguro
    translations: { fr: je crois que oui, de: ich glaube schon, it: credo di sì, pt: acho que sim }
  - key: really
    level: A1
    en:
      term: really
      example: Do you really live here?
      definition: in truth, not as a joke
    es:
      term: de verdad
      example: ¿De verdad vives aquí?
      definition: en serio, sin bromas
    translations: { fr: vraiment, de: wirklich, it: davvero, pt: de verdade }
  - key: lets_go
    level: A1
    en:
      term: let's go
      example: Let's go, it's late!
      definition: what you say when it is time to leave together
    es:
      term: vamos
      example: ¡Vamos, es tarde!
      definition: lo que dices para salir o empezar juntos
    translations: { fr: allons-y, de: los geht's, it: andiamo, pt: vamos }
  - key: be_careful
    level: A1
    picture: warning
    en:
      term: be careful
      example: Be careful, the plate is hot!
      definition: a warning of danger
    es:
      term: cuidado
      example: ¡Cuidado, el plato está caliente!
      definition: aviso de un peligro
    translations: { fr: attention, de: Vorsicht, it: attenzione, pt: cuidado }
  - key: good_luck
    level: A1
    picture: crossed-fingers
    en:
      term: good luck
      example: Good luck on the test!
      definition: a wish that things go well
    es:
      term: buena suerte
      example: ¡Buena suerte en el examen!
      definition: deseo de que todo salga bien
    translations: { fr: bonne chance, de: viel Glück, it: buona fortuna, pt: boa sorte }
  - key: congratulations
    level: A1
    picture: party-popper
    en:
      term: congratulations
      example: Congratulations on your new job!
      definition: what you say to someone with good news
    es:
      term: felicidades
      example: ¡Felicidades por tu nuevo trabajo!
      definition: lo que dices a quien tiene una buena noticia
    translations: { fr: félicitations, de: herzlichen Glückwunsch, it: congratulazioni, pt: parabéns }
  - key: happy_birthday
    level: A1
    picture: birthday-cake
    en:
      term: happy birthday
      example: Happy birthday, Grandma!
      definition: what you say to someone who is a year older today
    es:
      term: feliz cumpleaños
      example: ¡Feliz cumpleaños, abuela!
      definition: lo que dices a quien hoy tiene un año más
    translations: { fr: joyeux anniversaire, de: alles Gute zum Geburtstag, it: buon compleanno, pt: feliz aniversário }
  - key: enjoy_your_meal
    level: A1
    en:
      term: enjoy your meal
      example: Here is the soup. Enjoy your meal!
      definition: what you say to someone who is going to eat
    es:
      term: buen provecho
      example: Aquí está la sopa. ¡Buen provecho!
      definition: lo que dices a quien va a comer
    translations: { fr: bon appétit, de: guten Appetit, it: buon appetito, pt: bom apetite }
  - key: have_a_good_trip
    level: A1
    en:
      term: have a good trip
      example: Goodbye, have a good trip!
      definition: what you say to someone who is going to travel
    es:
      term: buen viaje
      example: ¡Adiós, buen viaje!
      definition: lo que dices a quien se va a otro lugar
    translations: { fr: bon voyage, de: gute Reise, it: buon viaggio, pt: boa viagem }
  - key: here_you_are
    level: A1
    en:
      term: here you are
      example: Here you are, sir.
      definition: what you say when you hand over something
    es:
      term: aquí tiene
      example: Aquí tiene, señor.
      definition: lo que dices al entregar algo
    translations: { fr: voilà, de: bitte schön, it: ecco a lei, pt: aqui está }
  - key: what_a_pity
    level: A1
    en:
      term: what a pity
      example: You can't come? What a pity!
      definition: what you say about something a bit sad
    es:
      term: qué pena / qué lástima
      example: ¿No puedes venir? ¡Qué pena!
      definition: lo que dices ante algo un poco triste
    translations: { fr: quel dommage, de: wie schade, it: che peccato, pt: que pena }
