titles:
  en: At the hospital
  es: En el hospital
picture: hospital
hue: error
level: B2
position: 45
scene: doctor
entries:
  - key: checkup
    level: B2
    en:
      term: checkup
      example: I have a checkup once a year.
      definition: a general examination of your health
    es:
      term: el chequeo / la revisión médica
      example: Me hago un chequeo una vez al año.
      definition: examen general del estado de salud
    translations: { fr: le bilan de santé, de: die Vorsorgeuntersuchung, it: la visita di controllo, pt: o check-up }
  - key: medical_history
    level: B2
    en:
      term: medical history
      example: The doctor read my medical history.
      definition: the record of your past illnesses and treatments
    es:
      term: el historial médico
      example: La doctora leyó mi historial médico.
      definition: registro de tus enfermedades y tratamientos anteriores
    translations: { fr: les antécédents médicaux, de: die Krankengeschichte, it: la storia clinica, pt: o histórico médico }
  - key: diagnosis
    level: B2
    en:
      term: diagnosis
      example: We are still waiting for the diagnosis.
      definition: a doctor's decision about what illness you have
    es:
      term: el diagnóstico
      example: Todavía estamos esperando el diagnóstico.
      definition: conclusión del médico sobre qué enfermedad tienes
    translations: { fr: le diagnostic, de: die Diagnose, it: la diagnosi, pt: o diagnóstico }
  - key: x_ray
    level: B2
    picture: x-ray
    en:
      term: X-ray
      example: The X-ray shows that the bone is fine.
      definition: a picture of the bones inside your body
    es:
      term: la radiografía
      example: La radiografía muestra que el hueso está bien.
      definition: imagen de los huesos del interior del cuerpo
    translations: { fr: la radiographie, de: das Röntgenbild, it: la radiografia, pt: a radiografia }
  - key: prescribe
    level: B2
    en:
      term: to prescribe
      example: Can you prescribe something for the pain?
      definition: to say officially which medicine a patient should take
    es:
      term: recetar
      example: ¿Me puede recetar algo para el dolor?
      definition: indicar por escrito qué medicamento debe tomar un paciente
    translations: { fr: prescrire, de: verschreiben, it: prescrivere, pt: receitar }
  - key: dose
    level: B2
    en:
      term: dose
      example: Don't take more than the recommended dose.
      definition: the amount of medicine that you take at one time
    es:
      term: la dosis
      example: No tome más de la dosis recomendada.
      definition: cantidad de medicamento que se toma cada vez
    translations: { fr: la dose, de: die Dosis, it: la dose, pt: a dose }
  - key: painkiller
    level: B2
    en:
      term: painkiller
      example: I took a painkiller an hour ago.
      definition: a medicine that makes something hurt less
    es:
      term: el analgésico
      example: Tomé un analgésico hace una hora.
      definition: medicamento que calma el dolor
    translations: { fr: l'antidouleur, de: das Schmerzmittel, it: l'antidolorifico, pt: o analgésico }
  - key: antibiotic
    level: B2
    en:
      term: antibiotic
      example: Take the antibiotic for seven days.
      definition: a medicine that kills bacteria
    es:
      term: el antibiótico
      example: Tome el antibiótico durante siete días.
      definition: medicamento que mata las bacterias
    translations: { fr: l'antibiotique, de: das Antibiotikum, it: l'antibiotico, pt: o antibiótico }
  - key: bruise
    level: B2
    en:
      term: bruise
      example: I have a bruise on my leg.
      definition: a dark mark on the skin after a hit
    es:
      term: el moretón / el moratón
      example: Tengo un moretón en la pierna.
      definition: mancha oscura en la piel por un golpe
    translations: { fr: le bleu, de: der blaue Fleck, it: il livido, pt: o hematoma }
  - key: scar
    level: B2
    en:
      term: scar
      example: Will it leave a scar?
      definition: a mark that stays on the skin after a wound heals
    es:
      term: la cicatriz
      example: ¿Dejará cicatriz?
      definition: marca que queda en la piel al curarse una herida
    translations: { fr: la cicatrice, de: die Narbe, it: la cicatrice, pt: a cicatriz }
  - key: rash
    level: B2
    en:
      term: rash
      example: I have a rash on my arms.
      definition: an area of small red spots on the skin
    es:
      term: el sarpullido
      example: Tengo un sarpullido en los brazos.
      definition: conjunto de granitos rojos en la piel
    translations: { fr: l'éruption cutanée, de: der Ausschlag, it: l'eruzione cutanea, pt: a erupção cutânea }
  - key: itch
    level: B2
    en:
      term: to itch
      example: My eyes itch a lot.
      definition: to make you want to scratch
    es:
      term: picar
      example: Me pican mucho los ojos.
      definition: dar ganas de rascarse
    translations: { fr: démanger, de: jucken, it: prudere, pt: coçar }
  - key: cramp
    level: B2
    en:
      term: cramp
      example: I got a cramp while I was swimming.
      definition: a sudden painful tightening of a muscle
    es:
      term: el calambre
      example: Me dio un calambre mientras nadaba.
      definition: contracción repentina y dolorosa de un músculo
    translations: { fr: la crampe, de: der Krampf, it: il crampo, pt: a cãibra }
  - key: sprain
    level: B2
    en:
      term: sprain
      example: It isn't broken, it's just a sprain.
      definition: an injury caused by twisting a joint
    es:
      term: el esguince
      example: No está roto, solo es un esguince.
      definition: lesión causada al torcerse una articulación
    translations: { fr: l'entorse, de: die Verstauchung, it: la distorsione, pt: a entorse }
  - key: fracture
    level: B2
    en:
      term: fracture
      example: You have a small fracture in your wrist.
      definition: a break in a bone
    es:
      term: la fractura
      example: Tiene una pequeña fractura en la muñeca.
      definition: rotura de un hueso
    translations: { fr: la fracture, de: der Knochenbruch, it: la frattura, pt: a fratura }
  - key: crutch
    level: B2
    picture: crutch
    en:
      term: crutch
      example: I have to walk with a crutch.
      definition: a stick that supports you when your leg is hurt
    es:
      term: la muleta
      example: Tengo que caminar con una muleta.
      definition: bastón en que te apoyas cuando tienes una pierna herida
    translations: { fr: la béquille, de: die Krücke, it: la stampella, pt: a muleta }
  - key: wheelchair
    level: B2
    picture: manual-wheelchair
    en:
      term: wheelchair
      example: My father needs a wheelchair.
      definition: a moving seat for someone who cannot walk
    es:
      term: la silla de ruedas
      example: Mi padre necesita una silla de ruedas.
      definition: asiento móvil para quien no puede caminar
    translations: { fr: le fauteuil roulant, de: der Rollstuhl, it: la sedia a rotelle, pt: a cadeira de rodas }
  - key: joint
    level: B2
    en:
      term: joint
      example: The knee is a delicate joint.
      definition: a place where two bones meet
    es:
      term: la articulación
      example: La rodilla es una articulación delicada.
      definition: unión de dos huesos
    translations: { fr: l'articulation, de: das Gelenk, it: l'articolazione, pt: a articulação }
  - key: liver
    level: B2
    en:
      term: liver
      example: Alcohol damages the liver.
      definition: the large organ that cleans the blood and makes bile
    es:
      term: el hígado
      example: El alcohol daña el hígado.
      definition: órgano grande que limpia la sangre y produce la bilis
    translations: { fr: le foie, de: die Leber, it: il fegato, pt: o fígado }
  - key: kidney
    level: B2
    en:
      term: kidney
      example: He has a kidney stone.
      definition: one of the two organs that make urine
    es:
      term: el riñón
      example: Tiene una piedra en el riñón.
      definition: cada uno de los dos órganos que producen la orina
    translations: { fr: le rein, de: die Niere, it: il rene, pt: o rim }
  - key: heart_attack
    level: B2
    en:
      term: heart attack
      example: My grandfather had a heart attack last year.
      definition: a sudden, dangerous failure of the organ that pumps blood
    es:
      term: el infarto
      example: Mi abuelo tuvo un infarto el año pasado.
      definition: fallo repentino y grave del corazón
    translations: { fr: la crise cardiaque, de: der Herzinfarkt, it: l'infarto, pt: o infarto }
  - key: immune_system
    level: B2
    en:
      term: immune system
      example: Sleeping well strengthens the immune system.
      definition: the body's defenses against disease
    es:
      term: el sistema inmunitario / el sistema inmunológico
      example: Dormir bien fortalece el sistema inmunitario.
      definition: defensas del cuerpo contra las enfermedades
    translations: { fr: le système immunitaire, de: das Immunsystem, it: il sistema immunitario, pt: o sistema imunológico }
  - key: contagious
    level: B2
    en:
      term: contagious
      example: Is this virus contagious?
      definition: passing from one person to another
    es:
      term: contagioso
      example: ¿Este virus es contagioso?
      definition: que pasa de una persona a otra
    translations: { fr: contagieux, de: ansteckend, it: contagioso, pt: contagioso }
  - key: insomnia
    level: B2
    en:
      term: insomnia
      example: Coffee gives me insomnia.
      definition: the problem of not being able to sleep
    es:
      term: el insomnio
      example: El café me da insomnio.
      definition: dificultad para dormir
    translations: { fr: l'insomnie, de: die Schlaflosigkeit, it: l'insonnia, pt: a insônia }
  - key: anxiety
    level: B2
    picture: anxious-face-with-sweat
    en:
      term: anxiety
      example: Exams give me anxiety.
      definition: a strong feeling of worry or fear
    es:
      term: la ansiedad
      example: Los exámenes me causan ansiedad.
      definition: estado de gran preocupación o inquietud
    translations: { fr: l'anxiété, de: die Angst, it: l'ansia, pt: a ansiedade }
  - key: get_worse
    level: B2
    en:
      term: to get worse
      example: The pain gets worse at night.
      definition: to become more serious than before
    es:
      term: empeorar
      example: El dolor empeora por la noche.
      definition: pasar a un estado más grave
    translations: { fr: empirer, de: sich verschlimmern, it: peggiorare, pt: piorar }
  - key: surgeon
    level: B2
    en:
      term: surgeon
      example: The surgeon explained the risks to me.
      definition: a doctor who performs operations
    es:
      term: el cirujano / la cirujana
      example: El cirujano me explicó los riesgos.
      definition: médico que hace operaciones
    translations: { fr: le chirurgien, de: der Chirurg, it: il chirurgo, pt: o cirurgião }
  - key: operating_room
    level: B2
    en:
      term: operating room
      example: The patient is already in the operating room.
      definition: the place in a hospital where surgery is done
    es:
      term: el quirófano
      example: El paciente ya está en el quirófano.
      definition: sala del hospital donde se opera
    translations: { fr: la salle d'opération, de: der Operationssaal, it: la sala operatoria, pt: a sala de cirurgia }
  - key: anesthesia
    level: B2
    en:
      term: anesthesia
      example: You won't feel anything with the anesthesia.
      definition: the use of drugs that stop pain during surgery
    es:
      term: la anestesia
      example: No sentirá nada con la anestesia.
      definition: sustancia que quita el dolor durante una operación
    translations: { fr: l'anesthésie, de: die Narkose, it: l'anestesia, pt: a anestesia }
  - key: discharge
    level: B2
    en:
      term: to discharge
      example: They are going to discharge my mother tomorrow.
      definition: to allow a patient to leave the hospital
    es:
      term: dar de alta
      example: Van a dar de alta a mi madre mañana.
      definition: permitir que un paciente deje el hospital
    translations: { fr: autoriser à sortir de l'hôpital, de: entlassen, it: dimettere, pt: dar alta }
