titles:
  en: Describing people and things
  es: Describir personas y cosas
picture: star-struck
hue: warning
level: A2
position: 140
scene: meeting
entries:
  - key: nice
    level: A2
    en:
      term: nice
      example: Your friends are very nice.
      definition: friendly and pleasant
    es:
      term: simpático
      example: Tus amigos son muy simpáticos.
      definition: amable y agradable
    translations: { fr: sympathique, de: nett, it: simpatico, pt: simpático }
  - key: funny
    level: A2
    picture: face-with-tears-of-joy
    en:
      term: funny
      example: My uncle is very funny.
      definition: making you laugh
    es:
      term: gracioso / chistoso
      example: Mi tío es muy gracioso.
      definition: que hace reír
    translations: { fr: drôle, de: witzig, it: divertente, pt: engraçado }
  - key: smart
    level: A2
    en:
      term: smart / clever
      example: Your daughter is very smart.
      definition: quick to learn and understand
    es:
      term: inteligente
      example: Tu hija es muy inteligente.
      definition: que aprende y entiende rápido
    translations: { fr: intelligent, de: klug, it: intelligente, pt: inteligente }
  - key: lazy
    level: A2
    en:
      term: lazy
      example: My cat is very lazy.
      definition: not wanting to work or move
    es:
      term: perezoso / flojo
      example: Mi gato es muy perezoso.
      definition: que no quiere trabajar ni moverse
    translations: { fr: paresseux, de: faul, it: pigro, pt: preguiçoso }
  - key: rude
    level: A2
    en:
      term: rude
      example: That customer was very rude.
      definition: with bad manners
    es:
      term: maleducado / grosero
      example: Ese cliente fue muy maleducado.
      definition: que trata a los demás sin respeto
    translations: { fr: impoli, de: unhöflich, it: maleducato, pt: mal-educado }
  - key: polite
    level: A2
    en:
      term: polite
      example: He is a very polite boy.
      definition: with good manners
    es:
      term: educado
      example: Es un niño muy educado.
      definition: que tiene buenos modales
    translations: { fr: poli, de: höflich, it: educato, pt: educado }
  - key: serious
    level: A2
    picture: neutral-face
    en:
      term: serious
      example: My boss is a serious man.
      definition: not laughing or joking much
    es:
      term: serio
      example: Mi jefe es un hombre serio.
      definition: que ríe o bromea poco
    translations: { fr: sérieux, de: ernst, it: serio, pt: sério }
  - key: strict
    level: A2
    en:
      term: strict
      example: My parents were very strict.
      definition: making people follow the rules
    es:
      term: estricto
      example: Mis padres eran muy estrictos.
      definition: que obliga a cumplir las normas
    translations: { fr: strict, de: streng, it: severo, pt: rigoroso }
  - key: crazy
    level: A2
    picture: zany-face
    en:
      term: crazy
      example: Are you crazy? The water is freezing!
      definition: not sensible at all
    es:
      term: loco
      example: ¿Estás loco? ¡El agua está helada!
      definition: que actúa sin sentido común
    translations: { fr: fou, de: verrückt, it: pazzo, pt: louco }
  - key: careful
    level: A2
    en:
      term: careful
      example: He is very careful with money.
      definition: paying attention to avoid mistakes
    es:
      term: cuidadoso
      example: Es muy cuidadoso con el dinero.
      definition: que pone atención para evitar errores
    translations: { fr: prudent, de: vorsichtig, it: attento, pt: cuidadoso }
  - key: famous
    level: A2
    en:
      term: famous
      example: She is a very famous singer.
      definition: known by many people
    es:
      term: famoso
      example: Es una cantante muy famosa.
      definition: conocido por mucha gente
    translations: { fr: célèbre, de: berühmt, it: famoso, pt: famoso }
  - key: lucky
    level: A2
    en:
      term: lucky
      example: I feel very lucky.
      definition: having good things happen by chance
    es:
      term: afortunado
      example: Me siento muy afortunado.
      definition: que tiene buena suerte
    translations: { fr: chanceux, de: vom Glück begünstigt, it: fortunato, pt: sortudo }
  - key: glad
    level: A2
    picture: smiling-face-with-smiling-eyes
    en:
      term: glad
      example: I am glad to be here.
      definition: pleased about something
    es:
      term: contento
      example: Estoy contento de estar aquí.
      definition: alegre por algo
    translations: { fr: content, de: froh, it: contento, pt: contente }
  - key: excited
    level: A2
    picture: star-struck
    en:
      term: excited
      example: The children are excited about the trip.
      definition: very happy about something that is coming
    es:
      term: emocionado
      example: Los niños están emocionados por el viaje.
      definition: con mucha ilusión por algo
    translations: { fr: enthousiaste, de: aufgeregt, it: emozionato, pt: animado }
  - key: nervous
    level: A2
    picture: anxious-face-with-sweat
    en:
      term: nervous
      example: I am nervous about the test.
      definition: worried and unable to relax
    es:
      term: nervioso
      example: Estoy nervioso por el examen.
      definition: que no puede estar tranquilo
    translations: { fr: nerveux, de: nervös, it: nervoso, pt: nervoso }
  - key: alone
    level: A2
    en:
      term: alone
      example: My grandfather lives alone.
      definition: without other people
    es:
      term: solo (sin compañía)
      example: Mi abuelo vive solo.
      definition: sin nadie más
    translations: { fr: seul, de: allein, it: da solo, pt: sozinho }
  - key: awake
    level: A2
    en:
      term: awake
      example: Are you still awake?
      definition: not sleeping
    es:
      term: despierto
      example: ¿Todavía estás despierto?
      definition: que no está dormido
    translations: { fr: réveillé, de: wach, it: sveglio, pt: acordado }
  - key: afraid
    level: A2
    picture: fearful-face
    en:
      term: afraid / scared
      example: The dog is scared because of the storm.
      definition: feeling fear
    es:
      term: asustado
      example: El perro está asustado por la tormenta.
      definition: que siente miedo
    translations: { fr: effrayé, de: verängstigt, it: spaventato, pt: assustado }
  - key: sure
    level: A2
    en:
      term: sure
      example: Are you sure it is here?
      definition: having no doubt
    es:
      term: seguro (sin dudas)
      example: ¿Estás seguro de que es aquí?
      definition: convencido de algo
    translations: { fr: sûr, de: sicher, it: sicuro, pt: certo }
  - key: cute
    level: A2
    en:
      term: cute
      example: What a cute puppy!
      definition: small and pretty in a sweet way
    es:
      term: adorable
      example: ¡Qué cachorro tan adorable!
      definition: tan tierno que todos lo quieren
    translations: { fr: mignon, de: niedlich, it: carino, pt: fofo }
  - key: lovely
    level: A2
    en:
      term: lovely
      example: It is a lovely town.
      definition: very pleasant or attractive
    es:
      term: encantador
      example: Es un pueblo encantador.
      definition: muy agradable
    translations: { fr: charmant, de: reizend, it: incantevole, pt: encantador }
  - key: wonderful
    level: A2
    en:
      term: wonderful
      example: We spent a wonderful day at the beach.
      definition: so good that it makes you very happy
    es:
      term: maravilloso
      example: Pasamos un día maravilloso en la playa.
      definition: tan bueno que causa admiración
    translations: { fr: merveilleux, de: wunderbar, it: meraviglioso, pt: maravilhoso }
  - key: excellent
    level: A2
    en:
      term: excellent
      example: The food here is excellent.
      definition: of very high quality
    es:
      term: excelente
      example: La comida de aquí es excelente.
      definition: de muy buena calidad
    translations: { fr: excellent, de: ausgezeichnet, it: eccellente, pt: excelente }
  - key: perfect
    level: A2
    en:
      term: perfect
      example: It is the perfect gift for her.
      definition: with nothing wrong
    es:
      term: perfecto
      example: Es el regalo perfecto para ella.
      definition: sin ningún defecto
    translations: { fr: parfait, de: perfekt, it: perfetto, pt: perfeito }
  - key: exciting
    level: A2
    en:
      term: exciting
      example: The match was very exciting.
      definition: making your heart beat faster
    es:
      term: emocionante
      example: El partido fue muy emocionante.
      definition: que hace latir más rápido el corazón
    translations: { fr: passionnant, de: spannend, it: emozionante, pt: emocionante }
  - key: terrible
    level: A2
    en:
      term: terrible
      example: I had a terrible day.
      definition: very bad
    es:
      term: terrible
      example: Tuve un día terrible.
      definition: muy malo
    translations: { fr: terrible, de: schrecklich, it: terribile, pt: terrível }
  - key: strange
    level: A2
    en:
      term: strange
      example: I heard a strange noise.
      definition: not normal
    es:
      term: raro / extraño
      example: Oí un ruido raro.
      definition: que no es normal
    translations: { fr: bizarre, de: seltsam, it: strano, pt: estranho }
  - key: special
    level: A2
    en:
      term: special
      example: It is a very special day.
      definition: different from the usual, in a good way
    es:
      term: especial
      example: Es un día muy especial.
      definition: distinto y mejor de lo habitual
    translations: { fr: spécial, de: besonderer, it: speciale, pt: especial }
  - key: fair
    level: A2
    en:
      term: fair
      example: It is a fair price.
      definition: treating everyone in the right way
    es:
      term: justo (equitativo)
      example: Es un precio justo.
      definition: que da a cada uno lo que merece
    translations: { fr: juste, de: gerecht, it: giusto, pt: justo }
  - key: "true"
    level: A2
    en:
      term: "true"
      example: Is it true that you are leaving?
      definition: agreeing with the facts
    es:
      term: cierto / verdadero
      example: ¿Es cierto que te vas?
      definition: que es verdad
    translations: { fr: vrai, de: wahr, it: vero, pt: verdadeiro }
  - key: "false"
    level: A2
    picture: cross-mark
    en:
      term: "false"
      example: That news is false.
      definition: not true
    es:
      term: falso
      example: Esa noticia es falsa.
      definition: que no es verdad
    translations: { fr: faux, de: falsch, it: falso, pt: falso }
  - key: real
    level: A2
    en:
      term: real
      example: The movie is about a real person.
      definition: existing, not imagined
    es:
      term: real
      example: La película trata de una persona real.
      definition: que existe de verdad
    translations: { fr: réel, de: echt, it: reale, pt: real }
  - key: possible
    level: A2
    en:
      term: possible
      example: Is it possible to pay tomorrow?
      definition: able to happen or be done
    es:
      term: posible
      example: ¿Es posible pagar mañana?
      definition: que puede pasar o hacerse
    translations: { fr: possible, de: möglich, it: possibile, pt: possível }
  - key: necessary
    level: A2
    en:
      term: necessary
      example: It isn't necessary to book.
      definition: needed
    es:
      term: necesario
      example: No es necesario reservar.
      definition: que hace falta
    translations: { fr: nécessaire, de: notwendig, it: necessario, pt: necessário }
  - key: equal
    level: A2
    picture: heavy-equals-sign
    en:
      term: equal
      example: Cut the cake into equal parts.
      definition: the same in size or value
    es:
      term: igual
      example: Corta el pastel en partes iguales.
      definition: del mismo tamaño, forma o valor
    translations: { fr: égal, de: gleich, it: uguale, pt: igual }
  - key: older
    level: A2
    en:
      term: older
      example: My sister is older than me.
      definition: having lived more years
    es:
      term: mayor
      example: Mi hermana es mayor que yo.
      definition: que tiene más años
    translations: { fr: plus âgé, de: älter, it: più grande, pt: mais velho }
  - key: thick
    level: A2
    en:
      term: thick
      example: This book is very thick.
      definition: wide from one side to the other
    es:
      term: grueso
      example: Este libro es muy grueso.
      definition: lo contrario de fino
    translations: { fr: épais, de: dick, it: spesso, pt: grosso }
