titles:
  en: Talking to a specialist
  es: Hablar con el especialista
picture: health-worker
hue: error
level: C1
position: 35
scene: doctor
entries:
  - key: fatigue
    level: C1
    en:
      term: fatigue
      example: Fatigue is a common symptom.
      definition: extreme tiredness
    es:
      term: la fatiga
      example: La fatiga es un síntoma común.
      definition: cansancio extremo
    translations: { fr: la fatigue, de: die Erschöpfung, it: l'affaticamento, pt: a fadiga }
  - key: tingling
    level: C1
    en:
      term: tingling
      example: I feel a tingling in my fingers.
      definition: a feeling like many tiny needles on the skin
    es:
      term: el hormigueo
      example: Siento un hormigueo en los dedos.
      definition: sensación de muchos pinchazos leves en la piel
    translations: { fr: le fourmillement, de: das Kribbeln, it: il formicolio, pt: o formigamento }
  - key: twinge
    level: C1
    en:
      term: twinge
      example: I felt a twinge in my back.
      definition: a sudden short pain
    es:
      term: la punzada
      example: Sentí una punzada en la espalda.
      definition: dolor agudo, breve y repentino
    translations: { fr: l'élancement, de: das Stechen, it: la fitta, pt: a pontada }
  - key: chill
    level: C1
    en:
      term: chill
      example: I have a fever and chills.
      definition: a sudden feeling of cold that makes you shake
    es:
      term: el escalofrío
      example: Tengo fiebre y escalofríos.
      definition: sensación repentina de frío con temblor
    translations: { fr: le frisson, de: der Schüttelfrost, it: il brivido, pt: o calafrio }
  - key: drowsy
    level: C1
    picture: sleepy-face
    en:
      term: drowsy
      example: The cough syrup makes me drowsy.
      definition: almost falling asleep
    es:
      term: somnoliento
      example: El jarabe para la tos me deja somnoliento.
      definition: con mucho sueño
    translations: { fr: somnolent, de: schläfrig, it: assonnato, pt: sonolento }
  - key: hoarse
    level: C1
    en:
      term: hoarse
      example: I am hoarse from shouting so much.
      definition: having a rough voice because of a sore throat
    es:
      term: ronco
      example: Estoy ronco de tanto gritar.
      definition: con la voz áspera por un problema de garganta
    translations: { fr: enroué, de: heiser, it: rauco, pt: rouco }
  - key: blister
    level: C1
    en:
      term: blister
      example: I have a blister on my heel.
      definition: a bubble of liquid under the skin
    es:
      term: la ampolla
      example: Tengo una ampolla en el talón.
      definition: bolsa de líquido que se forma bajo la piel
    translations: { fr: l'ampoule, de: die Blase, it: la vescica, pt: a bolha }
  - key: lump
    level: C1
    en:
      term: lump
      example: I noticed a lump in my neck.
      definition: a hard swelling under the skin
    es:
      term: el bulto
      example: Me noté un bulto en el cuello.
      definition: hinchazón dura bajo la piel
    translations: { fr: la grosseur, de: der Knoten, it: il nodulo, pt: o caroço }
  - key: clot
    level: C1
    en:
      term: clot
      example: A clot blocked the artery.
      definition: a thick mass of blood
    es:
      term: el coágulo
      example: Un coágulo bloqueó la arteria.
      definition: masa de sangre que se ha vuelto sólida
    translations: { fr: le caillot, de: das Gerinnsel, it: il coagulo, pt: o coágulo }
  - key: disorder
    level: C1
    en:
      term: disorder
      example: She has a sleep disorder.
      definition: a condition in which the body or mind does not work properly
    es:
      term: el trastorno
      example: Tiene un trastorno del sueño.
      definition: alteración del funcionamiento del cuerpo o de la mente
    translations: { fr: le trouble, de: die Störung, it: il disturbo, pt: o transtorno }
  - key: outbreak
    level: C1
    en:
      term: outbreak
      example: There is an outbreak of flu at the school.
      definition: the sudden appearance of a disease in a place
    es:
      term: el brote
      example: Hay un brote de gripe en la escuela.
      definition: aparición repentina de una enfermedad en un lugar
    translations: { fr: la flambée épidémique, de: der Ausbruch, it: il focolaio, pt: o surto }
  - key: acute
    level: C1
    en:
      term: acute
      example: He came to the hospital with acute pain.
      definition: sudden and intense
    es:
      term: agudo
      example: Llegó al hospital con un dolor agudo.
      definition: repentino e intenso
    translations: { fr: aigu, de: akut, it: acuto, pt: agudo }
  - key: benign
    level: C1
    en:
      term: benign
      example: Fortunately, the tumor is benign.
      definition: not dangerous and not cancer
    es:
      term: benigno
      example: Por suerte, el tumor es benigno.
      definition: que no es peligroso ni canceroso
    translations: { fr: bénin, de: gutartig, it: benigno, pt: benigno }
  - key: hereditary
    level: C1
    en:
      term: hereditary
      example: It is a hereditary problem.
      definition: passed from parents to children
    es:
      term: hereditario
      example: Es un problema hereditario.
      definition: que pasa de padres a hijos
    translations: { fr: héréditaire, de: erblich, it: ereditario, pt: hereditário }
  - key: sedentary
    level: C1
    en:
      term: sedentary
      example: I have a very sedentary job.
      definition: involving a lot of sitting and little exercise
    es:
      term: sedentario
      example: Tengo un trabajo muy sedentario.
      definition: con muy poco movimiento o ejercicio
    translations: { fr: sédentaire, de: bewegungsarm, it: sedentario, pt: sedentário }
  - key: detrimental
    level: C1
    en:
      term: detrimental / harmful
      example: Lack of sleep is detrimental to health.
      definition: causing damage
    es:
      term: perjudicial
      example: La falta de sueño es perjudicial para la salud.
      definition: que causa daño
    translations: { fr: nuisible, de: schädlich, it: dannoso, pt: prejudicial }
  - key: prone_to
    level: C1
    en:
      term: prone to
      example: My son is prone to infections.
      definition: likely to suffer from something
    es:
      term: propenso a
      example: Mi hijo es propenso a las infecciones.
      definition: con tendencia a sufrir algo
    translations: { fr: sujet à, de: anfällig für, it: soggetto a, pt: propenso a }
  - key: intake
    level: C1
    en:
      term: intake
      example: You should reduce your salt intake.
      definition: the amount of something that you eat or drink
    es:
      term: la ingesta
      example: Debería reducir la ingesta de sal.
      definition: cantidad de algo que se come o se bebe
    translations: { fr: la consommation, de: die Aufnahme, it: l'assunzione, pt: a ingestão }
  - key: on_an_empty_stomach
    level: C1
    en:
      term: on an empty stomach
      example: Take this pill on an empty stomach.
      definition: before eating anything
    es:
      term: en ayunas
      example: Tome esta pastilla en ayunas.
      definition: sin haber comido nada
    translations: { fr: à jeun, de: auf nüchternen Magen, it: a digiuno, pt: em jejum }
  - key: ointment
    level: C1
    en:
      term: ointment
      example: Apply the ointment twice a day.
      definition: a thick medicine that you rub on the skin
    es:
      term: la pomada
      example: Aplique la pomada dos veces al día.
      definition: medicamento espeso que se extiende sobre la piel
    translations: { fr: la pommade, de: die Salbe, it: la pomata, pt: a pomada }
  - key: ultrasound
    level: C1
    en:
      term: ultrasound
      example: We saw the baby on the ultrasound.
      definition: an image of the inside of the body made with high-frequency waves
    es:
      term: la ecografía / el ultrasonido
      example: Vimos al bebé en la ecografía.
      definition: imagen del interior del cuerpo obtenida con ondas sonoras
    translations: { fr: l'échographie, de: der Ultraschall, it: l'ecografia, pt: o ultrassom }
  - key: incision
    level: C1
    en:
      term: incision
      example: The surgeon will make a small incision.
      definition: a cut made during surgery
    es:
      term: la incisión
      example: El cirujano hará una pequeña incisión.
      definition: corte que se hace en una operación
    translations: { fr: l'incision, de: der Schnitt, it: l'incisione, pt: a incisão }
  - key: prognosis
    level: C1
    en:
      term: prognosis
      example: With treatment, the prognosis is good.
      definition: a doctor's opinion of how an illness will develop
    es:
      term: el pronóstico
      example: Con tratamiento, el pronóstico es bueno.
      definition: juicio del médico sobre cómo evolucionará una enfermedad
    translations: { fr: le pronostic, de: die Prognose, it: la prognosi, pt: o prognóstico }
  - key: life_expectancy
    level: C1
    en:
      term: life expectancy
      example: Life expectancy keeps increasing.
      definition: the average age that people reach
    es:
      term: la esperanza de vida
      example: La esperanza de vida sigue aumentando.
      definition: media de años que alcanza una población
    translations: { fr: l'espérance de vie, de: die Lebenserwartung, it: l'aspettativa di vita, pt: a expectativa de vida }
  - key: midwife
    level: C1
    en:
      term: midwife
      example: The midwife was with me during the birth.
      definition: a person trained to help women give birth
    es:
      term: la matrona / la partera / la comadrona
      example: La matrona estuvo conmigo durante el parto.
      definition: profesional que ayuda a las mujeres a dar a luz
    translations: { fr: la sage-femme, de: die Hebamme, it: l'ostetrica, pt: a parteira }
  - key: psychiatrist
    level: C1
    en:
      term: psychiatrist
      example: The psychiatrist changed my medication.
      definition: a doctor who treats mental illness
    es:
      term: el psiquiatra / la psiquiatra
      example: El psiquiatra me cambió la medicación.
      definition: médico que trata las enfermedades mentales
    translations: { fr: le psychiatre, de: der Psychiater, it: lo psichiatra, pt: o psiquiatra }
  - key: undergo
    level: C1
    en:
      term: to undergo
      example: She has to undergo an operation.
      definition: to go through a treatment or a test
    es:
      term: someterse a
      example: Tiene que someterse a una operación.
      definition: pasar por un tratamiento o una prueba
    translations: { fr: subir, de: sich unterziehen, it: sottoporsi a, pt: submeter-se a }
  - key: deteriorate
    level: C1
    en:
      term: to deteriorate
      example: His health began to deteriorate.
      definition: to become gradually worse
    es:
      term: deteriorarse
      example: Su salud empezó a deteriorarse.
      definition: ir poco a poco a peor
    translations: { fr: se détériorer, de: sich verschlechtern, it: deteriorarsi, pt: deteriorar-se }
  - key: reassure
    level: C1
    en:
      term: to reassure
      example: The doctor tried to reassure the family.
      definition: to say something that stops someone from worrying
    es:
      term: tranquilizar
      example: El médico intentó tranquilizar a la familia.
      definition: hacer que alguien deje de preocuparse
    translations: { fr: rassurer, de: beruhigen, it: rassicurare, pt: tranquilizar }
  - key: eradicate
    level: C1
    en:
      term: to eradicate
      example: Vaccines helped to eradicate the disease.
      definition: to get rid of something bad completely
    es:
      term: erradicar
      example: Las vacunas ayudaron a erradicar la enfermedad.
      definition: eliminar por completo algo malo
    translations: { fr: éradiquer, de: ausrotten, it: debellare, pt: erradicar }
