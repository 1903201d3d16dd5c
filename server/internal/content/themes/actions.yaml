titles:
  en: Action verbs
  es: Verbos de acción
picture: person-running
hue: cyan
level: A1
position: 160
entries:
  - key: walk
    level: A1
    picture: person-walking
    en:
      term: to walk
      example: I like to walk in the park.
      definition: to go on foot
    es:
      term: caminar / andar
      example: Me gusta caminar por el parque.
      definition: ir a pie
    translations: { fr: marcher, de: zu Fuß gehen, it: camminare, pt: caminhar }
  - key: sit
    level: A1
    en:
      term: to sit
      example: Can I sit here?
      definition: to rest on a chair
    es:
      term: sentarse
      example: ¿Puedo sentarme aquí?
      definition: ponerse en una silla
    translations: { fr: s'asseoir, de: sich setzen, it: sedersi, pt: sentar-se }
  - key: stand
    level: A1
    picture: person-standing
    en:
      term: to stand
      example: I stand all day at work.
      definition: to be on your feet
    es:
      term: estar de pie
      example: Estoy de pie todo el día en el trabajo.
      definition: mantenerse derecho sobre las piernas
    translations: { fr: être debout, de: stehen, it: stare in piedi, pt: ficar em pé }
  - key: go_in
    level: A1
    en:
      term: to go in
      example: Can we go in now?
      definition: to move from outside to inside
    es:
      term: entrar
      example: ¿Podemos entrar ahora?
      definition: pasar de fuera a dentro
    translations: { fr: entrer, de: hineingehen, it: entrare, pt: entrar }
  - key: go_up
    level: A1
    en:
      term: to go up
      example: We go up in the elevator.
      definition: to move to a higher place
    es:
      term: subir
      example: Subimos en el ascensor.
      definition: ir hacia arriba
    translations: { fr: monter, de: hinaufgehen, it: salire, pt: subir }
  - key: go_down
    level: A1
    en:
      term: to go down
      example: I always go down the stairs slowly.
      definition: to move to a lower place
    es:
      term: bajar
      example: Siempre bajo las escaleras despacio.
      definition: ir hacia abajo
    translations: { fr: descendre, de: hinuntergehen, it: scendere, pt: descer }
  - key: stop
    level: A1
    picture: stop-sign
    en:
      term: to stop
      example: Can you stop here, please?
      definition: to not move any more
    es:
      term: parar
      example: ¿Puede parar aquí, por favor?
      definition: dejar de moverse
    translations: { fr: s'arrêter, de: anhalten, it: fermarsi, pt: parar }
  - key: jump
    level: A1
    en:
      term: to jump
      example: The children jump on the bed.
      definition: to push yourself off the ground with your legs
    es:
      term: saltar
      example: Los niños saltan en la cama.
      definition: levantarse del suelo con un impulso
    translations: { fr: sauter, de: springen, it: saltare, pt: pular }
  - key: fall
    level: A1
    en:
      term: to fall
      example: The leaves fall in October.
      definition: to drop toward the ground
    es:
      term: caer
      example: Las hojas caen en octubre.
      definition: ir hacia el suelo por el propio peso
    translations: { fr: tomber, de: fallen, it: cadere, pt: cair }
  - key: fly
    level: A1
    en:
      term: to fly
      example: Tomorrow we fly to Lima.
      definition: to move through the air
    es:
      term: volar
      example: Mañana volamos a Lima.
      definition: moverse por el aire
    translations: { fr: voler, de: fliegen, it: volare, pt: voar }
  - key: drive
    level: A1
    en:
      term: to drive
      example: I don't like to drive at night.
      definition: to control a car
    es:
      term: conducir / manejar
      example: No me gusta conducir de noche.
      definition: llevar un vehículo
    translations: { fr: conduire, de: fahren, it: guidare, pt: dirigir }
  - key: ride
    level: A1
    picture: person-biking
    en:
      term: to ride
      example: My daughter can ride a bike.
      definition: to travel on a bike or a horse
    es:
      term: montar
      example: Mi hija sabe montar en bicicleta.
      definition: ir en bicicleta o a caballo
    translations: { fr: faire du vélo / du cheval, de: Rad fahren / reiten, it: andare in bici / a cavallo, pt: andar de bicicleta / a cavalo }
  - key: climb
    level: A1
    picture: person-climbing
    en:
      term: to climb
      example: We want to climb that mountain.
      definition: to go up using your hands and feet
    es:
      term: escalar
      example: Queremos escalar esa montaña.
      definition: subir usando las manos y los pies
    translations: { fr: escalader, de: klettern, it: scalare, pt: escalar }
  - key: carry
    level: A1
    en:
      term: to carry
      example: I can't carry this box.
      definition: to hold something and take it with you
    es:
      term: cargar
      example: No puedo cargar esta caja.
      definition: llevar un peso encima
    translations: { fr: porter, de: tragen, it: portare, pt: carregar }
  - key: push
    level: A1
    en:
      term: to push
      example: Push the door to go in.
      definition: to press something away from you
    es:
      term: empujar
      example: Empuja la puerta para entrar.
      definition: hacer fuerza contra algo para moverlo
    translations: { fr: pousser, de: drücken / schieben, it: spingere, pt: empurrar }
  - key: throw
    level: A1
    en:
      term: to throw
      example: Throw the ball to the dog.
      definition: to send something through the air with your hand
    es:
      term: tirar / lanzar
      example: Tira la pelota al perro.
      definition: enviar algo por el aire con la mano
    translations: { fr: lancer, de: werfen, it: lanciare, pt: jogar }
  - key: catch
    level: A1
    en:
      term: to catch
      example: The cat wants to catch the mouse.
      definition: to get hold of something that is moving
    es:
      term: atrapar
      example: El gato quiere atrapar al ratón.
      definition: agarrar algo que se mueve
    translations: { fr: attraper, de: fangen, it: acchiappare, pt: pegar }
  - key: hold
    level: A1
    en:
      term: to hold
      example: Can you hold my coffee?
      definition: to have something in your hands
    es:
      term: sostener
      example: ¿Puedes sostener mi café?
      definition: tener algo en las manos para que no se caiga
    translations: { fr: tenir, de: halten, it: tenere, pt: segurar }
  - key: touch
    level: A1
    en:
      term: to touch
      example: You can't touch the paintings.
      definition: to put your hand on something
    es:
      term: tocar
      example: No puedes tocar los cuadros.
      definition: poner la mano sobre algo
    translations: { fr: toucher, de: berühren, it: toccare, pt: tocar }
  - key: move
    level: A1
    en:
      term: to move (an object)
      example: Can we move the table?
      definition: to put something in another place
    es:
      term: mover
      example: ¿Podemos mover la mesa?
      definition: cambiar algo de lugar
    translations: { fr: déplacer, de: bewegen, it: spostare, pt: mover }
  - key: cut
    level: A1
    picture: scissors
    en:
      term: to cut
      example: Can you cut the bread?
      definition: to divide with a knife or scissors
    es:
      term: cortar
      example: ¿Puedes cortar el pan?
      definition: dividir con un cuchillo o unas tijeras
    translations: { fr: couper, de: schneiden, it: tagliare, pt: cortar }
  - key: break
    level: A1
    en:
      term: to break
      example: You are going to break the glass.
      definition: to make something go into pieces
    es:
      term: romper
      example: Vas a romper el vaso.
      definition: hacer pedazos algo
    translations: { fr: casser, de: zerbrechen, it: rompere, pt: quebrar }
  - key: build
    level: A1
    picture: building-construction
    en:
      term: to build
      example: They want to build a house.
      definition: to make a house, a road or a bridge
    es:
      term: construir
      example: Quieren construir una casa.
      definition: hacer una casa, una carretera o un puente
    translations: { fr: construire, de: bauen, it: costruire, pt: construir }
  - key: fill
    level: A1
    en:
      term: to fill
      example: I am going to fill the bottle.
      definition: to put in as much as there is space for
    es:
      term: llenar
      example: Voy a llenar la botella.
      definition: ocupar todo el espacio de algo
    translations: { fr: remplir, de: füllen, it: riempire, pt: encher }
  - key: show
    level: A1
    en:
      term: to show
      example: Can you show me the photo?
      definition: to let someone see something
    es:
      term: mostrar
      example: ¿Me puedes mostrar la foto?
      definition: dejar que alguien vea algo
    translations: { fr: montrer, de: zeigen, it: mostrare, pt: mostrar }
  - key: send
    level: A1
    picture: envelope-with-arrow
    en:
      term: to send
      example: I am going to send a message.
      definition: to make a message or package go to someone
    es:
      term: enviar / mandar
      example: Voy a enviar un mensaje.
      definition: hacer llegar un mensaje o un paquete
    translations: { fr: envoyer, de: schicken, it: mandare, pt: enviar }
  - key: tell
    level: A1
    en:
      term: to tell
      example: My grandfather tells good stories.
      definition: to give someone news or a story in words
    es:
      term: contar
      example: Mi abuelo cuenta buenas historias.
      definition: explicar una historia o una noticia
    translations: { fr: raconter, de: erzählen, it: raccontare, pt: contar }
  - key: sing
    level: A1
    picture: microphone
    en:
      term: to sing
      example: My sister sings in the shower.
      definition: to make music with your voice
    es:
      term: cantar
      example: Mi hermana canta en la ducha.
      definition: hacer música con la voz
    translations: { fr: chanter, de: singen, it: cantare, pt: cantar }
  - key: smile
    level: A1
    picture: smiling-face-with-smiling-eyes
    en:
      term: to smile
      example: The baby smiles a lot.
      definition: to show with your mouth that you are happy
    es:
      term: sonreír
      example: El bebé sonríe mucho.
      definition: mostrar alegría con la boca, sin hacer ruido
    translations: { fr: sourire, de: lächeln, it: sorridere, pt: sorrir }
  - key: paint
    level: A1
    picture: paintbrush
    en:
      term: to paint
      example: We are going to paint the kitchen.
      definition: to put color on something with a brush
    es:
      term: pintar
      example: Vamos a pintar la cocina.
      definition: dar color a algo con un pincel o una brocha
    translations: { fr: peindre, de: malen / streichen, it: dipingere, pt: pintar }
  - key: choose
    level: A1
    en:
      term: to choose / to pick
      example: You can choose the color.
      definition: to decide which one you want
    es:
      term: elegir / escoger
      example: Puedes elegir el color.
      definition: decidir cuál quieres
    translations: { fr: choisir, de: wählen, it: scegliere, pt: escolher }
  - key: try
    level: A1
    en:
      term: to try
      example: I try to read every day.
      definition: to make an effort to do something
    es:
      term: intentar
      example: Intento leer todos los días.
      definition: hacer un esfuerzo para lograr algo
    translations: { fr: essayer, de: versuchen, it: provare, pt: tentar }
  - key: change
    level: A1
    en:
      term: to change
      example: Can we change the date?
      definition: to make something different
    es:
      term: cambiar
      example: ¿Podemos cambiar la fecha?
      definition: hacer que algo sea diferente
    translations: { fr: changer, de: ändern, it: cambiare, pt: mudar }
