titles:
  en: At the doctor's
  es: En el médico
picture: stethoscope
hue: error
level: A2
position: 100
scene: doctor
entries:
  - key: doctor
    level: A1
    picture: health-worker
    en:
      term: doctor
      example: I need to see a doctor.
      definition: a person whose job is to treat sick people
    es:
      term: el médico
      example: Necesito ver a un médico.
      definition: persona que se dedica a curar a los enfermos
    translations: { fr: le médecin, de: der Arzt, it: il medico, pt: o médico }
  - key: head
    level: A1
    en:
      term: head
      example: My head hurts.
      definition: the top part of the body, above the neck
    es:
      term: la cabeza
      example: Me duele la cabeza.
      definition: parte del cuerpo que está encima del cuello
    translations: { fr: la tête, de: der Kopf, it: la testa, pt: a cabeça }
  - key: sick
    level: A1
    picture: face-with-thermometer
    en:
      term: sick
      example: My son is sick today.
      definition: not in good health
    es:
      term: enfermo
      example: Mi hijo está enfermo hoy.
      definition: que no tiene buena salud
    translations: { fr: malade, de: krank, it: malato, pt: doente }
  - key: arm
    level: A1
    picture: flexed-biceps
    en:
      term: arm
      example: I can't move my arm.
      definition: the part of the body from the shoulder to the hand
    es:
      term: el brazo
      example: No puedo mover el brazo.
      definition: parte del cuerpo que va del hombro a la mano
    translations: { fr: le bras, de: der Arm, it: il braccio, pt: o braço }
  - key: leg
    level: A1
    picture: leg
    en:
      term: leg
      example: I broke my leg last year.
      definition: the part of the body from the hip to the foot
    es:
      term: la pierna
      example: Me rompí la pierna el año pasado.
      definition: parte del cuerpo que va de la cadera al pie
    translations: { fr: la jambe, de: das Bein, it: la gamba, pt: a perna }
  - key: pain
    level: A2
    en:
      term: pain
      example: The pain started yesterday.
      definition: the feeling when a part of your body hurts
    es:
      term: el dolor
      example: El dolor empezó ayer.
      definition: sensación muy molesta en una parte del cuerpo
    translations: { fr: la douleur, de: der Schmerz, it: il dolore, pt: a dor }
  - key: fever
    level: A2
    picture: thermometer
    en:
      term: fever
      example: I have had a fever since Monday.
      definition: a body temperature that is too high
    es:
      term: la fiebre
      example: Tengo fiebre desde el lunes.
      definition: temperatura del cuerpo más alta de lo normal
    translations: { fr: la fièvre, de: das Fieber, it: la febbre, pt: a febre }
  - key: cough
    level: A2
    en:
      term: cough
      example: I have a bad cough at night.
      definition: air forced from the throat with a sudden noise
    es:
      term: la tos
      example: Tengo mucha tos por la noche.
      definition: salida brusca y ruidosa de aire por la boca
    translations: { fr: la toux, de: der Husten, it: la tosse, pt: a tosse }
  - key: throat
    level: A2
    en:
      term: throat
      example: I have a sore throat.
      definition: the inside of the neck, where food and air go down
    es:
      term: la garganta
      example: Me duele la garganta.
      definition: interior del cuello, por donde pasan la comida y el aire
    translations: { fr: la gorge, de: der Hals, it: la gola, pt: a garganta }
  - key: stomach
    level: A2
    en:
      term: stomach
      example: My stomach hurts after I eat.
      definition: the organ where food goes after you swallow it
    es:
      term: el estómago
      example: Me duele el estómago después de comer.
      definition: órgano adonde llega la comida después de tragarla
    translations: { fr: l'estomac, de: der Magen, it: lo stomaco, pt: o estômago }
  - key: back
    level: A2
    en:
      term: back
      example: My back hurts when I sit.
      definition: the rear of the body, from the neck to the waist
    es:
      term: la espalda
      example: Me duele la espalda cuando me siento.
      definition: parte de atrás del cuerpo, del cuello a la cintura
    translations: { fr: le dos, de: der Rücken, it: la schiena, pt: as costas }
  - key: appointment
    level: A2
    en:
      term: appointment
      example: I have an appointment at ten.
      definition: an agreed time to see someone
    es:
      term: la cita
      example: Tengo una cita a las diez.
      definition: día y hora acordados para ver a alguien
    translations: { fr: le rendez-vous, de: der Termin, it: l'appuntamento, pt: a consulta }
  - key: pill
    level: A2
    picture: pill
    en:
      term: pill
      example: Take one pill every eight hours.
      definition: a small, hard piece of medicine that you swallow
    es:
      term: la pastilla
      example: Tome una pastilla cada ocho horas.
      definition: medicina pequeña y sólida que se traga
    translations: { fr: le comprimé, de: die Tablette, it: la pastiglia, pt: o comprimido }
  - key: pharmacy
    level: A2
    en:
      term: pharmacy
      example: Is there a pharmacy near here?
      definition: a store that sells medicine
    es:
      term: la farmacia
      example: ¿Hay una farmacia cerca de aquí?
      definition: tienda donde se venden medicinas
    translations: { fr: la pharmacie, de: die Apotheke, it: la farmacia, pt: a farmácia }
  - key: rest
    level: A2
    en:
      term: to rest
      example: You need to rest for a few days.
      definition: to stop activity to get your energy back
    es:
      term: descansar
      example: Necesita descansar unos días.
      definition: parar una actividad para recuperar fuerzas
    translations: { fr: se reposer, de: sich ausruhen, it: riposare, pt: descansar }
  - key: prescription
    level: B1
    en:
      term: prescription
      example: Do I need a prescription for this?
      definition: a doctor's written order for medicine
    es:
      term: la receta médica
      example: ¿Necesito receta médica para esto?
      definition: papel del doctor que permite comprar un medicamento
    translations: { fr: l'ordonnance, de: das Rezept, it: la ricetta medica, pt: a receita médica }
  - key: allergy
    level: B1
    picture: sneezing-face
    en:
      term: allergy
      example: I have an allergy to nuts.
      definition: a bad reaction of the body to a food or substance
    es:
      term: la alergia
      example: Tengo alergia a los frutos secos.
      definition: mala reacción del cuerpo a un alimento o una sustancia
    translations: { fr: l'allergie, de: die Allergie, it: l'allergia, pt: a alergia }
  - key: flu
    level: B1
    en:
      term: flu
      example: I think I have the flu.
      definition: a common illness with fever and aching muscles
    es:
      term: la gripe
      example: Creo que tengo gripe.
      definition: enfermedad común con fiebre y dolor muscular
    translations: { fr: la grippe, de: die Grippe, it: l'influenza, pt: a gripe }
  - key: dizzy
    level: B1
    picture: face-with-spiral-eyes
    en:
      term: dizzy
      example: I feel dizzy when I stand up.
      definition: feeling that everything is spinning
    es:
      term: mareado
      example: Me siento mareado al levantarme.
      definition: que siente que todo da vueltas
    translations: { fr: pris de vertige, de: schwindelig, it: stordito, pt: tonto }
  - key: symptom
    level: B1
    en:
      term: symptom
      example: The first symptom was a headache.
      definition: a sign that you have an illness
    es:
      term: el síntoma
      example: El primer síntoma fue el dolor de cabeza.
      definition: señal de que tienes una enfermedad
    translations: { fr: le symptôme, de: das Symptom, it: il sintomo, pt: o sintoma }
  - key: blood_test
    level: B1
    en:
      term: blood test
      example: Do I need a blood test?
      definition: a laboratory check of a sample taken from a vein
    es:
      term: el análisis de sangre
      example: ¿Necesito un análisis de sangre?
      definition: prueba de laboratorio con una muestra sacada de una vena
    translations: { fr: la prise de sang, de: die Blutuntersuchung, it: l'esame del sangue, pt: o exame de sangue }
  - key: wound
    level: B1
    en:
      term: wound
      example: Keep the wound clean and dry.
      definition: a cut or hole in the skin
    es:
      term: la herida
      example: Mantenga la herida limpia y seca.
      definition: corte o daño en la piel
    translations: { fr: la blessure, de: die Wunde, it: la ferita, pt: a ferida }
  - key: treatment
    level: B2
    en:
      term: treatment
      example: The treatment lasts two weeks.
      definition: the medical care given for an illness
    es:
      term: el tratamiento
      example: El tratamiento dura dos semanas.
      definition: conjunto de cuidados para curar una enfermedad
    translations: { fr: le traitement, de: die Behandlung, it: la cura, pt: o tratamento }
  - key: swollen
    level: B2
    en:
      term: swollen
      example: My ankle is swollen.
      definition: larger than normal because of injury or illness
    es:
      term: hinchado
      example: Tengo el tobillo hinchado.
      definition: más grande de lo normal por un golpe o una enfermedad
    translations: { fr: enflé, de: geschwollen, it: gonfio, pt: inchado }
  - key: side_effect
    level: B2
    en:
      term: side effect
      example: Is tiredness a side effect?
      definition: an unwanted result of taking a medicine
    es:
      term: el efecto secundario
      example: ¿El cansancio es un efecto secundario?
      definition: consecuencia no deseada de un medicamento
    translations: { fr: l'effet secondaire, de: die Nebenwirkung, it: l'effetto collaterale, pt: o efeito colateral }
  - key: blood_pressure
    level: B2
    en:
      term: blood pressure
      example: My blood pressure is a little high.
      definition: the force with which the heart pumps through the arteries
    es:
      term: la presión arterial
      example: Tengo la presión arterial un poco alta.
      definition: fuerza con la que circula la sangre por el cuerpo
    translations: { fr: la tension artérielle, de: der Blutdruck, it: la pressione sanguigna, pt: a pressão arterial }
  - key: alleviate
    level: C1
    en:
      term: to alleviate
      example: This cream should alleviate the itching.
      definition: to make pain or suffering less severe
    es:
      term: aliviar
      example: Esta crema debería aliviar el picor.
      definition: hacer menos intenso un dolor o una molestia
    translations: { fr: soulager, de: lindern, it: alleviare, pt: aliviar }
  - key: relapse
    level: C1
    en:
      term: relapse
      example: Finish the antibiotics to avoid a relapse.
      definition: the return of an illness after an improvement
    es:
      term: la recaída
      example: Termine los antibióticos para evitar una recaída.
      definition: vuelta de una enfermedad después de una mejoría
    translations: { fr: la rechute, de: der Rückfall, it: la ricaduta, pt: a recaída }
  - key: chronic
    level: C1
    en:
      term: chronic
      example: She suffers from chronic back pain.
      definition: lasting a long time and hard to cure
    es:
      term: crónico
      example: Sufre un dolor de espalda crónico.
      definition: que dura mucho tiempo y es difícil de curar
    translations: { fr: chronique, de: chronisch, it: cronico, pt: crônico }
  - key: ailment
    level: C2
    en:
      term: ailment
      example: It is a minor ailment that clears up by itself.
      definition: an illness or physical complaint
    es:
      term: la dolencia
      example: Es una dolencia leve que remite por sí sola.
      definition: enfermedad o achaque que se padece
    translations: { fr: l'affection, de: das Leiden, it: il disturbo, pt: a enfermidade }
