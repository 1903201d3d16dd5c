titles:
  en: First words
  es: Primeras palabras
picture: waving-hand
hue: primary
level: A1
position: 10
entries:
  - key: hello
    level: A1
    picture: waving-hand
    en:
      term: hello
      example: Hello, I'm Ana.
      definition: what you say when you meet someone
    es:
      term: hola
      example: Hola, soy Ana.
      definition: lo que dices al encontrarte con alguien
    translations: { fr: salut, de: hallo, it: ciao, pt: olá }
  - key: goodbye
    level: A1
    en:
      term: goodbye
      example: Goodbye, see you on Monday!
      definition: what you say when you leave
    es:
      term: adiós
      example: ¡Adiós, hasta el lunes!
      definition: lo que dices cuando te vas
    translations: { fr: au revoir, de: auf Wiedersehen, it: arrivederci, pt: adeus }
  - key: please
    level: A1
    en:
      term: please
      example: Sit down, please.
      definition: a polite word for asking for something
    es:
      term: por favor
      example: Siéntate, por favor.
      definition: palabras amables para pedir algo
    translations: { fr: s'il vous plaît, de: bitte, it: per favore, pt: por favor }
  - key: thank_you
    level: A1
    en:
      term: thank you
      example: Thank you for your help.
      definition: what you say when someone is kind to you
    es:
      term: gracias
      example: Gracias por tu ayuda.
      definition: lo que dices cuando alguien hace algo por ti
    translations: { fr: merci, de: danke, it: grazie, pt: obrigado }
  - key: "yes"
    level: A1
    picture: check-mark-button
    en:
      term: "yes"
      example: Yes, I am a student.
      definition: the word that you use to agree
    es:
      term: sí
      example: Sí, soy estudiante.
      definition: palabra para aceptar o afirmar algo
    translations: { fr: oui, de: ja, it: sì, pt: sim }
  - key: im_sorry
    level: A1
    en:
      term: I'm sorry
      example: I'm sorry, I am late.
      definition: what you say when you do something wrong
    es:
      term: lo siento
      example: Lo siento, llego tarde.
      definition: palabras para pedir perdón
    translations: { fr: je suis désolé, de: es tut mir leid, it: mi dispiace, pt: sinto muito }
  - key: good_morning
    level: A1
    picture: sunrise
    en:
      term: good morning
      example: Good morning! How are you?
      definition: a greeting for the early part of the day
    es:
      term: buenos días
      example: ¡Buenos días! ¿Cómo estás?
      definition: saludo que se usa por la mañana
    translations: { fr: bonjour, de: guten Morgen, it: buongiorno, pt: bom dia }
  - key: name
    level: A1
    en:
      term: name
      example: My name is Pablo.
      definition: the word that people call you
    es:
      term: el nombre
      example: Mi nombre es Pablo.
      definition: palabra con la que te llaman
    translations: { fr: le nom, de: der Name, it: il nome, pt: o nome }
  - key: today
    level: A1
    en:
      term: today
      example: Today is Friday.
      definition: on this day
    es:
      term: hoy
      example: Hoy es viernes.
      definition: en este día
    translations: { fr: aujourd'hui, de: heute, it: oggi, pt: hoje }
  - key: tomorrow
    level: A1
    en:
      term: tomorrow
      example: See you tomorrow!
      definition: on the day after this one
    es:
      term: mañana
      example: ¡Nos vemos mañana!
      definition: el día después de hoy
    translations: { fr: demain, de: morgen, it: domani, pt: amanhã }
  - key: day
    level: A1
    en:
      term: day
      example: It is a beautiful day.
      definition: a period of twenty-four hours
    es:
      term: el día
      example: Es un día precioso.
      definition: periodo de veinticuatro horas
    translations: { fr: le jour, de: der Tag, it: il giorno, pt: o dia }
  - key: night
    level: A1
    picture: night-with-stars
    en:
      term: night
      example: I read at night.
      definition: the hours when it is dark
    es:
      term: la noche
      example: Leo por la noche.
      definition: horas en las que no hay sol
    translations: { fr: la nuit, de: die Nacht, it: la notte, pt: a noite }
  - key: week
    level: A1
    en:
      term: week
      example: I work five days a week.
      definition: a period of seven days
    es:
      term: la semana
      example: Trabajo cinco días a la semana.
      definition: periodo de siete días
    translations: { fr: la semaine, de: die Woche, it: la settimana, pt: a semana }
  - key: here
    level: A1
    en:
      term: here
      example: I live here.
      definition: in this place
    es:
      term: aquí
      example: Vivo aquí.
      definition: en este lugar
    translations: { fr: ici, de: hier, it: qui, pt: aqui }
  - key: now
    level: A1
    en:
      term: now
      example: I am at home now.
      definition: at this moment
    es:
      term: ahora
      example: Ahora estoy en casa.
      definition: en este momento
    translations: { fr: maintenant, de: jetzt, it: adesso, pt: agora }
  - key: where
    level: A1
    en:
      term: where
      example: Where is the station?
      definition: in what place
    es:
      term: dónde
      example: ¿Dónde está la estación?
      definition: en qué lugar
    translations: { fr: où, de: wo, it: dove, pt: onde }
  - key: always
    level: A1
    en:
      term: always
      example: I always walk to school.
      definition: every time
    es:
      term: siempre
      example: Siempre voy a la escuela a pie.
      definition: todas las veces
    translations: { fr: toujours, de: immer, it: sempre, pt: sempre }
  - key: big
    level: A1
    en:
      term: big
      example: Mexico is a big country.
      definition: large in size
    es:
      term: grande
      example: México es un país grande.
      definition: de mucho tamaño
    translations: { fr: grand, de: groß, it: grande, pt: grande }
  - key: small
    level: A1
    en:
      term: small
      example: I have a small car.
      definition: little in size
    es:
      term: pequeño
      example: Tengo un coche pequeño.
      definition: de poco tamaño
    translations: { fr: petit, de: klein, it: piccolo, pt: pequeno }
  - key: good
    level: A1
    picture: thumbs-up
    en:
      term: good
      example: This book is very good.
      definition: of high quality, or pleasant
    es:
      term: bueno
      example: Este libro es muy bueno.
      definition: que tiene calidad o que gusta
    translations: { fr: bon, de: gut, it: buono, pt: bom }
  - key: new
    level: A1
    en:
      term: new
      example: I have a new phone.
      definition: made or bought a short time ago
    es:
      term: nuevo
      example: Tengo un teléfono nuevo.
      definition: hecho o comprado hace poco
    translations: { fr: nouveau, de: neu, it: nuovo, pt: novo }
  - key: speak
    level: A1
    picture: speaking-head
    en:
      term: to speak
      example: Can you speak more slowly?
      definition: to say words
    es:
      term: hablar
      example: ¿Puedes hablar más despacio?
      definition: decir palabras
    translations: { fr: parler, de: sprechen, it: parlare, pt: falar }
  - key: understand
    level: A1
    en:
      term: to understand
      example: I don't quite understand the question.
      definition: to know what something means
    es:
      term: entender
      example: No entiendo bien la pregunta.
      definition: saber qué significa algo
    translations: { fr: comprendre, de: verstehen, it: capire, pt: entender }
  - key: have
    level: A1
    en:
      term: to have
      example: I have two books.
      definition: to own or hold something
    es:
      term: tener
      example: Tengo dos libros.
      definition: ser dueño de algo
    translations: { fr: avoir, de: haben, it: avere, pt: ter }
  - key: want
    level: A1
    en:
      term: to want
      example: I want to go home.
      definition: to wish for something
    es:
      term: querer
      example: Quiero ir a casa.
      definition: desear algo
    translations: { fr: vouloir, de: wollen, it: volere, pt: querer }
  - key: eat
    level: A1
    picture: fork-and-knife-with-plate
    en:
      term: to eat
      example: We eat at two o'clock.
      definition: to put food in your mouth and swallow it
    es:
      term: comer
      example: Comemos a las dos.
      definition: tomar alimentos
    translations: { fr: manger, de: essen, it: mangiare, pt: comer }
  - key: drink
    level: A1
    picture: cup-with-straw
    en:
      term: to drink
      example: What do you want to drink?
      definition: to swallow a liquid
    es:
      term: beber
      example: ¿Qué quieres beber?
      definition: tomar un líquido
    translations: { fr: boire, de: trinken, it: bere, pt: beber }
  - key: read
    level: A1
    picture: open-book
    en:
      term: to read
      example: I like to read in bed.
      definition: to look at written words and understand them
    es:
      term: leer
      example: Me gusta leer en la cama.
      definition: mirar palabras escritas y entenderlas
    translations: { fr: lire, de: lesen, it: leggere, pt: ler }
  - key: write
    level: A1
    picture: writing-hand
    en:
      term: to write
      example: Can you write your name here?
      definition: to make words with a pen or keyboard
    es:
      term: escribir
      example: ¿Puedes escribir tu nombre aquí?
      definition: poner palabras en un papel o una pantalla
    translations: { fr: écrire, de: schreiben, it: scrivere, pt: escrever }
  - key: help
    level: A1
    en:
      term: to help
      example: Can you help me?
      definition: to make something easier for someone
    es:
      term: ayudar
      example: ¿Me puedes ayudar?
      definition: hacer algo útil por otra persona
    translations: { fr: aider, de: helfen, it: aiutare, pt: ajudar }
