titles:
  en: Life and relationships
  es: La vida y las relaciones
picture: growing-heart
hue: error
level: A2
position: 200
entries:
  - key: life
    level: A2
    en:
      term: life
      example: I like life in the city.
      definition: the time from birth to death
    es:
      term: la vida
      example: Me gusta la vida en la ciudad.
      definition: tiempo entre el nacimiento y la muerte
    translations: { fr: la vie, de: das Leben, it: la vita, pt: a vida }
  - key: be_born
    level: A2
    en:
      term: to be born
      example: I was born in Bogotá.
      definition: to come into the world
    es:
      term: nacer
      example: Nací en Bogotá.
      definition: llegar al mundo
    translations: { fr: naître, de: geboren werden, it: nascere, pt: nascer }
  - key: birth
    level: A2
    en:
      term: birth
      example: What is your date of birth?
      definition: the moment when a baby comes into the world
    es:
      term: el nacimiento
      example: ¿Cuál es su fecha de nacimiento?
      definition: momento en que un bebé llega al mundo
    translations: { fr: la naissance, de: die Geburt, it: la nascita, pt: o nascimento }
  - key: love
    level: A2
    picture: red-heart
    en:
      term: love
      example: It is a love story.
      definition: a very strong feeling of caring for someone
    es:
      term: el amor
      example: Es una historia de amor.
      definition: sentimiento de querer mucho a alguien
    translations: { fr: l'amour, de: die Liebe, it: l'amore, pt: o amor }
  - key: relationship
    level: A2
    en:
      term: relationship
      example: I have a good relationship with my parents.
      definition: the way two people are connected
    es:
      term: la relación
      example: Tengo una buena relación con mis padres.
      definition: unión o trato entre personas
    translations: { fr: la relation, de: die Beziehung, it: il rapporto, pt: o relacionamento }
  - key: get_married
    level: A2
    en:
      term: to get married
      example: We are getting married in June.
      definition: to become someone's husband or wife
    es:
      term: casarse
      example: Nos casamos en junio.
      definition: unirse en matrimonio
    translations: { fr: se marier, de: heiraten, it: sposarsi, pt: casar-se }
  - key: wedding
    level: A2
    picture: wedding
    en:
      term: wedding
      example: The wedding was on the beach.
      definition: the ceremony in which two people marry
    es:
      term: la boda
      example: La boda fue en la playa.
      definition: ceremonia en que dos personas se casan
    translations: { fr: le mariage, de: die Hochzeit, it: il matrimonio, pt: o casamento }
  - key: die
    level: A2
    en:
      term: to die
      example: My grandfather died last year.
      definition: to stop living
    es:
      term: morir
      example: Mi abuelo murió el año pasado.
      definition: dejar de vivir
    translations: { fr: mourir, de: sterben, it: morire, pt: morrer }
  - key: death
    level: A2
    en:
      term: death
      example: The death of his dog was very sad.
      definition: the end of life
    es:
      term: la muerte
      example: La muerte de su perro fue muy triste.
      definition: final de la vida
    translations: { fr: la mort, de: der Tod, it: la morte, pt: a morte }
  - key: alive
    level: A2
    en:
      term: alive / living
      example: All four of my grandparents are alive.
      definition: not dead
    es:
      term: vivo
      example: Mis cuatro abuelos están vivos.
      definition: que tiene vida
    translations: { fr: vivant, de: lebendig, it: vivo, pt: vivo }
  - key: dead
    level: A2
    en:
      term: dead
      example: This plant is dead.
      definition: no longer living
    es:
      term: muerto
      example: Esta planta está muerta.
      definition: que ya no tiene vida
    translations: { fr: mort, de: tot, it: morto, pt: morto }
  - key: past
    level: A2
    en:
      term: past
      example: I don't like to talk about the past.
      definition: the time before now
    es:
      term: el pasado
      example: No me gusta hablar del pasado.
      definition: tiempo anterior al presente
    translations: { fr: le passé, de: die Vergangenheit, it: il passato, pt: o passado }
  - key: present
    level: A2
    en:
      term: present
      example: I prefer to live in the present.
      definition: the time that is happening now
    es:
      term: el presente
      example: Prefiero vivir en el presente.
      definition: el tiempo de ahora
    translations: { fr: le présent, de: die Gegenwart, it: il presente, pt: o presente }
  - key: future
    level: A2
    en:
      term: future
      example: What are your plans for the future?
      definition: the time after now
    es:
      term: el futuro
      example: ¿Cuáles son tus planes para el futuro?
      definition: tiempo que todavía no ha llegado
    translations: { fr: l'avenir, de: die Zukunft, it: il futuro, pt: o futuro }
  - key: beginning
    level: A2
    en:
      term: beginning
      example: In the beginning it was difficult.
      definition: the first part of something
    es:
      term: el principio
      example: Al principio fue difícil.
      definition: primera parte de algo
    translations: { fr: le début, de: der Anfang, it: l'inizio, pt: o começo }
  - key: memory
    level: A2
    en:
      term: memory
      example: I have good memories of that trip.
      definition: something that you remember
    es:
      term: el recuerdo
      example: Tengo buenos recuerdos de ese viaje.
      definition: imagen del pasado que guardas en la mente
    translations: { fr: le souvenir, de: die Erinnerung, it: il ricordo, pt: a lembrança }
  - key: dream
    level: A2
    en:
      term: dream
      example: My dream is to live by the sea.
      definition: something that you wish for, or see while you sleep
    es:
      term: el sueño
      example: Mi sueño es vivir junto al mar.
      definition: algo que deseas mucho o que ves al dormir
    translations: { fr: le rêve, de: der Traum, it: il sogno, pt: o sonho }
  - key: hope
    level: A2
    en:
      term: hope
      example: Don't lose hope.
      definition: the feeling that good things can happen
    es:
      term: la esperanza
      example: No pierdas la esperanza.
      definition: confianza en que pasará algo bueno
    translations: { fr: l'espoir, de: die Hoffnung, it: la speranza, pt: a esperança }
  - key: luck
    level: A2
    picture: four-leaf-clover
    en:
      term: luck
      example: What bad luck!
      definition: good or bad things that come by chance
    es:
      term: la suerte
      example: ¡Qué mala suerte!
      definition: lo bueno o malo que pasa por casualidad
    translations: { fr: la chance, de: das Glück, it: la fortuna, pt: a sorte }
  - key: feeling
    level: A2
    en:
      term: feeling
      example: It is hard to talk about feelings.
      definition: an emotion, such as joy or sadness
    es:
      term: el sentimiento
      example: Es difícil hablar de los sentimientos.
      definition: emoción, como la alegría o la tristeza
    translations: { fr: le sentiment, de: das Gefühl, it: il sentimento, pt: o sentimento }
  - key: affection
    level: A2
    picture: smiling-face-with-hearts
    en:
      term: affection
      example: Children need a lot of affection.
      definition: a gentle, warm kind of love
    es:
      term: el cariño
      example: Los niños necesitan mucho cariño.
      definition: amor suave y tierno
    translations: { fr: l'affection, de: die Zuneigung, it: l'affetto, pt: o carinho }
  - key: respect
    level: A2
    en:
      term: respect
      example: I have a lot of respect for my teacher.
      definition: a good opinion of someone, shown in how you treat them
    es:
      term: el respeto
      example: Tengo mucho respeto por mi profesora.
      definition: consideración con que tratas a alguien
    translations: { fr: le respect, de: der Respekt, it: il rispetto, pt: o respeito }
  - key: pleasure
    level: A2
    en:
      term: pleasure
      example: It is a pleasure to work with you.
      definition: a feeling of enjoyment
    es:
      term: el placer
      example: Es un placer trabajar contigo.
      definition: sensación muy agradable
    translations: { fr: le plaisir, de: das Vergnügen, it: il piacere, pt: o prazer }
  - key: mind
    level: A2
    en:
      term: mind
      example: Reading is good for the mind.
      definition: the part of you that thinks
    es:
      term: la mente
      example: Leer es bueno para la mente.
      definition: parte de la persona que piensa
    translations: { fr: l'esprit, de: der Geist, it: la mente, pt: a mente }
  - key: voice
    level: A2
    picture: speaking-head
    en:
      term: voice
      example: You have a very nice voice.
      definition: the sound that you make when you speak
    es:
      term: la voz
      example: Tienes una voz muy bonita.
      definition: sonido que haces al hablar
    translations: { fr: la voix, de: die Stimme, it: la voce, pt: a voz }
  - key: habit
    level: A2
    en:
      term: habit
      example: I have a habit of reading at night.
      definition: something that you do regularly
    es:
      term: la costumbre
      example: Tengo la costumbre de leer por la noche.
      definition: algo que haces siempre
    translations: { fr: l'habitude, de: die Gewohnheit, it: l'abitudine, pt: o costume }
  - key: way
    level: A2
    en:
      term: way (of doing something)
      example: It is the best way to learn.
      definition: a method or a style
    es:
      term: la manera / la forma
      example: Es la mejor manera de aprender.
      definition: modo de hacer algo
    translations: { fr: la façon, de: die Art, it: il modo, pt: a maneira }
  - key: step
    level: A2
    picture: footprints
    en:
      term: step
      example: The baby took his first steps.
      definition: one movement of the foot when you walk
    es:
      term: el paso
      example: El bebé dio sus primeros pasos.
      definition: movimiento del pie al caminar
    translations: { fr: le pas, de: der Schritt, it: il passo, pt: o passo }
  - key: help
    level: A2
    en:
      term: help
      example: Thank you for your help.
      definition: what you do to make things easier for someone
    es:
      term: la ayuda
      example: Gracias por tu ayuda.
      definition: lo que haces para que algo sea más fácil para otro
    translations: { fr: l'aide, de: die Hilfe, it: l'aiuto, pt: a ajuda }
  - key: favor
    level: A2
    en:
      term: favor
      example: Can you do me a favor?
      definition: a kind act for someone
    es:
      term: el favor
      example: ¿Me puedes hacer un favor?
      definition: algo amable que haces por alguien
    translations: { fr: le service, de: der Gefallen, it: il favore, pt: o favor }
  - key: fault
    level: A2
    en:
      term: fault
      example: It isn't your fault.
      definition: responsibility for something bad
    es:
      term: la culpa
      example: No es tu culpa.
      definition: responsabilidad por algo malo
    translations: { fr: la faute, de: die Schuld, it: la colpa, pt: a culpa }
  - key: situation
    level: A2
    en:
      term: situation
      example: It is a difficult situation.
      definition: how things are at a certain time
    es:
      term: la situación
      example: Es una situación difícil.
      definition: estado de las cosas en un momento
    translations: { fr: la situation, de: die Situation, it: la situazione, pt: a situação }
  - key: difference
    level: A2
    en:
      term: difference
      example: The age difference doesn't matter.
      definition: the way in which two things are not the same
    es:
      term: la diferencia
      example: La diferencia de edad no importa.
      definition: lo que hace que dos cosas no sean iguales
    translations: { fr: la différence, de: der Unterschied, it: la differenza, pt: a diferença }
  - key: personal
    level: A2
    en:
      term: personal
      example: Can I ask you a personal question?
      definition: about your private life
    es:
      term: personal
      example: ¿Puedo hacerte una pregunta personal?
      definition: de la vida privada de alguien
    translations: { fr: personnel, de: persönlich, it: personale, pt: pessoal }
