titles:
  en: Staying healthy
  es: Cuidar la salud
picture: adhesive-bandage
hue: error
level: B1
position: 40
scene: doctor
entries:
  - key: patient
    level: B1
    en:
      term: patient
      example: The doctor is with another patient.
      definition: a person who receives medical care
    es:
      term: el paciente / la paciente
      example: El médico está con otro paciente.
      definition: persona que recibe atención médica
    translations: { fr: le patient, de: der Patient, it: il paziente, pt: o paciente }
  - key: illness
    level: B1
    picture: face-with-thermometer
    en:
      term: illness / disease
      example: It is a very common illness.
      definition: a problem with the health of the body or mind
    es:
      term: la enfermedad
      example: Es una enfermedad muy común.
      definition: problema de salud del cuerpo o de la mente
    translations: { fr: la maladie, de: die Krankheit, it: la malattia, pt: a doença }
  - key: have_a_cold
    level: B1
    en:
      term: to have a cold
      example: I have a cold and I can't breathe well.
      definition: to be a little sick, with a cough and a blocked nose
    es:
      term: estar resfriado
      example: Estoy resfriado y no puedo respirar bien.
      definition: tener tos y la nariz tapada por una infección leve
    translations: { fr: être enrhumé, de: erkältet sein, it: avere il raffreddore, pt: estar resfriado }
  - key: sneeze
    level: B1
    picture: sneezing-face
    en:
      term: to sneeze
      example: Cats make me sneeze.
      definition: to let air out of your nose suddenly and loudly
    es:
      term: estornudar
      example: Los gatos me hacen estornudar.
      definition: echar aire por la nariz de golpe y con ruido
    translations: { fr: éternuer, de: niesen, it: starnutire, pt: espirrar }
  - key: vomit
    level: B1
    picture: face-vomiting
    en:
      term: to vomit / to throw up
      example: The boy vomited twice last night.
      definition: to bring food back from your stomach through your mouth
    es:
      term: vomitar
      example: El niño vomitó dos veces anoche.
      definition: echar por la boca lo que hay en el estómago
    translations: { fr: vomir, de: sich übergeben, it: vomitare, pt: vomitar }
  - key: bleed
    level: B1
    picture: drop-of-blood
    en:
      term: to bleed
      example: The wound has started to bleed.
      definition: to lose blood
    es:
      term: sangrar
      example: La herida ha empezado a sangrar.
      definition: perder el líquido rojo de las venas
    translations: { fr: saigner, de: bluten, it: sanguinare, pt: sangrar }
  - key: faint
    level: B1
    en:
      term: to faint
      example: She fainted because of the heat.
      definition: to become unconscious for a short time
    es:
      term: desmayarse
      example: Se desmayó por el calor.
      definition: perder el conocimiento por poco tiempo
    translations: { fr: s'évanouir, de: ohnmächtig werden, it: svenire, pt: desmaiar }
  - key: suffer
    level: B1
    en:
      term: to suffer
      example: I suffer from headaches.
      definition: to feel pain in your body or mind
    es:
      term: sufrir
      example: Sufro dolores de cabeza.
      definition: sentir dolor físico o moral
    translations: { fr: souffrir, de: leiden, it: soffrire, pt: sofrer }
  - key: burn
    level: B1
    en:
      term: burn
      example: I have a burn on my hand.
      definition: damage to the skin from fire or heat
    es:
      term: la quemadura
      example: Tengo una quemadura en la mano.
      definition: daño en la piel causado por el fuego o el calor
    translations: { fr: la brûlure, de: die Verbrennung, it: l'ustione, pt: a queimadura }
  - key: injury
    level: B1
    picture: face-with-head-bandage
    en:
      term: injury
      example: He can't play because of an injury.
      definition: harm to a part of the body from an accident
    es:
      term: la lesión
      example: No puede jugar por una lesión.
      definition: daño en una parte del cuerpo por un golpe o un esfuerzo
    translations: { fr: la blessure, de: die Verletzung, it: l'infortunio, pt: a lesão }
  - key: infection
    level: B1
    en:
      term: infection
      example: You have an ear infection.
      definition: a health problem caused by bacteria or a virus
    es:
      term: la infección
      example: Tiene una infección de oído.
      definition: problema de salud causado por bacterias o virus
    translations: { fr: l'infection, de: die Infektion, it: l'infezione, pt: a infecção }
  - key: severe
    level: B1
    en:
      term: severe
      example: It is not a severe case.
      definition: very bad or dangerous
    es:
      term: grave
      example: No es un caso grave.
      definition: muy serio o peligroso
    translations: { fr: grave, de: schwer / ernst, it: grave, pt: grave }
  - key: weak
    level: B1
    en:
      term: weak
      example: I feel weak after the flu.
      definition: without much strength
    es:
      term: débil
      example: Me siento débil después de la gripe.
      definition: con poca fuerza
    translations: { fr: faible, de: schwach, it: debole, pt: fraco }
  - key: pregnant
    level: B1
    picture: pregnant-woman
    en:
      term: pregnant
      example: My sister is pregnant.
      definition: expecting a baby
    es:
      term: embarazada
      example: Mi hermana está embarazada.
      definition: que espera un bebé
    translations: { fr: enceinte, de: schwanger, it: incinta, pt: grávida }
  - key: chest
    level: B1
    en:
      term: chest
      example: My chest hurts when I cough.
      definition: the front of the body between the neck and the stomach
    es:
      term: el pecho
      example: Me duele el pecho cuando toso.
      definition: parte delantera del cuerpo entre el cuello y el estómago
    translations: { fr: la poitrine, de: die Brust, it: il petto, pt: o peito }
  - key: lung
    level: B1
    picture: lungs
    en:
      term: lung
      example: Smoking damages the lungs.
      definition: one of the two organs that you breathe with
    es:
      term: el pulmón
      example: Fumar daña los pulmones.
      definition: cada uno de los dos órganos con los que respiras
    translations: { fr: le poumon, de: die Lunge, it: il polmone, pt: o pulmão }
  - key: muscle
    level: B1
    picture: flexed-biceps
    en:
      term: muscle
      example: Swimming is good for the muscles.
      definition: a part of the body that tightens to move a bone
    es:
      term: el músculo
      example: Nadar es bueno para los músculos.
      definition: parte del cuerpo que se contrae para mover un hueso
    translations: { fr: le muscle, de: der Muskel, it: il muscolo, pt: o músculo }
  - key: ankle
    level: B1
    en:
      term: ankle
      example: My ankle is swollen.
      definition: the part where the foot joins the leg
    es:
      term: el tobillo
      example: Tengo el tobillo hinchado.
      definition: parte donde el pie se une con la pierna
    translations: { fr: la cheville, de: der Knöchel, it: la caviglia, pt: o tornozelo }
  - key: elbow
    level: B1
    en:
      term: elbow
      example: I can't bend my elbow.
      definition: the part where the arm bends
    es:
      term: el codo
      example: No puedo doblar el codo.
      definition: parte por donde se dobla el brazo
    translations: { fr: le coude, de: der Ellbogen, it: il gomito, pt: o cotovelo }
  - key: ambulance
    level: B1
    picture: ambulance
    en:
      term: ambulance
      example: Call an ambulance, please!
      definition: a vehicle that takes sick people to the hospital
    es:
      term: la ambulancia
      example: ¡Llame a una ambulancia, por favor!
      definition: vehículo que lleva a los enfermos al hospital
    translations: { fr: l'ambulance, de: der Krankenwagen, it: l'ambulanza, pt: a ambulância }
  - key: waiting_room
    level: B1
    en:
      term: waiting room
      example: The waiting room is full.
      definition: the place where you sit until the doctor can see you
    es:
      term: la sala de espera
      example: La sala de espera está llena.
      definition: lugar donde te sientas hasta que el médico te atiende
    translations: { fr: la salle d'attente, de: das Wartezimmer, it: la sala d'attesa, pt: a sala de espera }
  - key: dentist
    level: B1
    en:
      term: dentist
      example: I go to the dentist twice a year.
      definition: a doctor who takes care of teeth
    es:
      term: el dentista / la dentista
      example: Voy al dentista dos veces al año.
      definition: profesional que cuida los dientes
    translations: { fr: le dentiste, de: der Zahnarzt, it: il dentista, pt: o dentista }
  - key: operation
    level: B1
    en:
      term: operation
      example: The operation went well.
      definition: a treatment in which doctors cut into the body
    es:
      term: la operación
      example: La operación salió bien.
      definition: tratamiento en que los médicos abren una parte del cuerpo
    translations: { fr: l'opération, de: die Operation, it: l'operazione, pt: a operação }
  - key: vaccine
    level: B1
    picture: syringe
    en:
      term: vaccine
      example: Do I need a vaccine to travel?
      definition: an injection that protects you from a disease
    es:
      term: la vacuna
      example: ¿Necesito una vacuna para viajar?
      definition: inyección que te protege de una enfermedad
    translations: { fr: le vaccin, de: der Impfstoff, it: il vaccino, pt: a vacina }
  - key: bandage
    level: B1
    en:
      term: bandage
      example: Change the bandage every day.
      definition: a strip of cloth that you wrap around a wound
    es:
      term: el vendaje / la venda
      example: Cambie el vendaje todos los días.
      definition: tira de tela con que se cubre una herida
    translations: { fr: le bandage, de: der Verband, it: la benda, pt: a atadura }
  - key: recover
    level: B1
    en:
      term: to recover
      example: She needs a week to recover.
      definition: to become well again
    es:
      term: recuperarse
      example: Necesita una semana para recuperarse.
      definition: volver a estar sano
    translations: { fr: se rétablir, de: sich erholen, it: riprendersi, pt: recuperar-se }
  - key: stress
    level: B1
    en:
      term: stress
      example: Stress doesn't let me sleep.
      definition: worry caused by too much work or too many problems
    es:
      term: el estrés
      example: El estrés no me deja dormir.
      definition: tensión causada por demasiado trabajo o muchos problemas
    translations: { fr: le stress, de: der Stress, it: lo stress, pt: o estresse }
  - key: relax
    level: B1
    picture: person-in-lotus-position
    en:
      term: to relax
      example: It is important to relax after work.
      definition: to rest and become calm
    es:
      term: relajarse
      example: Es importante relajarse después del trabajo.
      definition: descansar y quedarse tranquilo
    translations: { fr: se détendre, de: sich entspannen, it: rilassarsi, pt: relaxar }
  - key: lose_weight
    level: B1
    en:
      term: to lose weight
      example: The doctor says that I should lose weight.
      definition: to become thinner
    es:
      term: adelgazar / bajar de peso
      example: El médico dice que debo adelgazar.
      definition: ponerse más delgado
    translations: { fr: maigrir, de: abnehmen, it: dimagrire, pt: emagrecer }
  - key: in_shape
    level: B1
    en:
      term: in shape
      example: I run to stay in shape.
      definition: strong and healthy because you exercise
    es:
      term: en forma
      example: Corro para mantenerme en forma.
      definition: fuerte y sano gracias al ejercicio
    translations: { fr: en forme, de: fit, it: in forma, pt: em forma }
