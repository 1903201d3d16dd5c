titles:
  en: The body
  es: El cuerpo
picture: flexed-biceps
hue: error
level: A1
position: 130
scene: doctor
entries:
  - key: body
    level: A1
    en:
      term: body
      example: Water is good for the body.
      definition: all of a person, from head to foot
    es:
      term: el cuerpo
      example: El agua es buena para el cuerpo.
      definition: toda la persona, de la cabeza a los pies
    translations: { fr: le corps, de: der Körper, it: il corpo, pt: o corpo }
  - key: face
    level: A1
    en:
      term: face
      example: I wash my face with cold water.
      definition: the front of the head
    es:
      term: la cara
      example: Me lavo la cara con agua fría.
      definition: parte delantera de la cabeza
    translations: { fr: le visage, de: das Gesicht, it: il viso, pt: o rosto }
  - key: eye
    level: A1
    picture: eye
    en:
      term: eye
      example: Close your eyes.
      definition: the part of the body that you see with
    es:
      term: el ojo
      example: Cierra los ojos.
      definition: parte del cuerpo que sirve para ver
    translations: { fr: l'œil, de: das Auge, it: l'occhio, pt: o olho }
  - key: nose
    level: A1
    picture: nose
    en:
      term: nose
      example: The baby has a small nose.
      definition: the part of the face that you smell with
    es:
      term: la nariz
      example: El bebé tiene la nariz pequeña.
      definition: parte de la cara que sirve para oler
    translations: { fr: le nez, de: die Nase, it: il naso, pt: o nariz }
  - key: mouth
    level: A1
    picture: mouth
    en:
      term: mouth
      example: Open your mouth, please.
      definition: the part of the face that you eat and speak with
    es:
      term: la boca
      example: Abra la boca, por favor.
      definition: parte de la cara que sirve para comer y hablar
    translations: { fr: la bouche, de: der Mund, it: la bocca, pt: a boca }
  - key: ear
    level: A1
    picture: ear
    en:
      term: ear
      example: My dog has big ears.
      definition: one of the two parts of the head that you hear with
    es:
      term: la oreja
      example: Mi perro tiene las orejas grandes.
      definition: parte exterior del oído
    translations: { fr: l'oreille, de: das Ohr, it: l'orecchio, pt: a orelha }
  - key: hair
    level: A1
    en:
      term: hair
      example: My sister has long hair.
      definition: what grows on top of your head
    es:
      term: el pelo / el cabello
      example: Mi hermana tiene el pelo largo.
      definition: lo que crece sobre la cabeza
    translations: { fr: les cheveux, de: die Haare, it: i capelli, pt: o cabelo }
  - key: tooth
    level: A1
    picture: tooth
    en:
      term: tooth
      example: The baby has a new tooth.
      definition: one of the hard white things in your mouth
    es:
      term: el diente
      example: El bebé tiene un diente nuevo.
      definition: cada pieza blanca y dura de la boca
    translations: { fr: la dent, de: der Zahn, it: il dente, pt: o dente }
  - key: tongue
    level: A1
    picture: tongue
    en:
      term: tongue
      example: Stick out your tongue, please.
      definition: the soft part in your mouth that tastes food
    es:
      term: la lengua
      example: Saque la lengua, por favor.
      definition: parte blanda de la boca que nota los sabores
    translations: { fr: la langue, de: die Zunge, it: la lingua, pt: a língua }
  - key: neck
    level: A1
    en:
      term: neck
      example: My neck hurts.
      definition: the part between the head and the shoulders
    es:
      term: el cuello
      example: Me duele el cuello.
      definition: parte entre la cabeza y los hombros
    translations: { fr: le cou, de: der Hals, it: il collo, pt: o pescoço }
  - key: shoulder
    level: A1
    en:
      term: shoulder
      example: The baby sleeps on my shoulder.
      definition: the place where the arm joins the body
    es:
      term: el hombro
      example: El bebé duerme sobre mi hombro.
      definition: parte donde el brazo se une al cuerpo
    translations: { fr: l'épaule, de: die Schulter, it: la spalla, pt: o ombro }
  - key: hand
    level: A1
    picture: raised-hand
    en:
      term: hand
      example: I write with my left hand.
      definition: the part at the end of the arm
    es:
      term: la mano
      example: Escribo con la mano izquierda.
      definition: parte del cuerpo al final del brazo
    translations: { fr: la main, de: die Hand, it: la mano, pt: a mão }
  - key: finger
    level: A1
    picture: index-pointing-up
    en:
      term: finger
      example: A hand has five fingers.
      definition: one of the long thin parts of the hand
    es:
      term: el dedo
      example: Una mano tiene cinco dedos.
      definition: cada una de las cinco partes largas de la mano
    translations: { fr: le doigt, de: der Finger, it: il dito, pt: o dedo }
  - key: knee
    level: A1
    en:
      term: knee
      example: My knee hurts when I run.
      definition: the place where the leg bends
    es:
      term: la rodilla
      example: Me duele la rodilla cuando corro.
      definition: parte por donde se dobla la pierna
    translations: { fr: le genou, de: das Knie, it: il ginocchio, pt: o joelho }
  - key: foot
    level: A1
    picture: foot
    en:
      term: foot
      example: I can't move my foot.
      definition: the part at the end of the leg
    es:
      term: el pie
      example: No puedo mover el pie.
      definition: parte del cuerpo al final de la pierna
    translations: { fr: le pied, de: der Fuß, it: il piede, pt: o pé }
  - key: heart
    level: A1
    picture: anatomical-heart
    en:
      term: heart
      example: Walking is good for the heart.
      definition: the organ that moves your blood
    es:
      term: el corazón
      example: Caminar es bueno para el corazón.
      definition: órgano que mueve la sangre
    translations: { fr: le cœur, de: das Herz, it: il cuore, pt: o coração }
  - key: brain
    level: A1
    picture: brain
    en:
      term: brain
      example: The brain needs to rest.
      definition: the organ that you think with
    es:
      term: el cerebro
      example: El cerebro necesita descansar.
      definition: órgano que sirve para pensar
    translations: { fr: le cerveau, de: das Gehirn, it: il cervello, pt: o cérebro }
  - key: bone
    level: A1
    picture: bone
    en:
      term: bone
      example: The dog has a bone.
      definition: one of the hard parts of a skeleton
    es:
      term: el hueso
      example: El perro tiene un hueso.
      definition: cada parte dura del esqueleto
    translations: { fr: l'os, de: der Knochen, it: l'osso, pt: o osso }
  - key: blood
    level: A1
    picture: drop-of-blood
    en:
      term: blood
      example: You have blood on your finger.
      definition: the red liquid in your body
    es:
      term: la sangre
      example: Tienes sangre en el dedo.
      definition: líquido rojo del cuerpo
    translations: { fr: le sang, de: das Blut, it: il sangue, pt: o sangue }
  - key: skin
    level: A1
    en:
      term: skin
      example: I have dry skin.
      definition: the outer cover of the body
    es:
      term: la piel
      example: Tengo la piel seca.
      definition: lo que cubre el cuerpo por fuera
    translations: { fr: la peau, de: die Haut, it: la pelle, pt: a pele }
  - key: health
    level: A1
    en:
      term: health
      example: My grandmother is in good health.
      definition: how well your body is
    es:
      term: la salud
      example: Mi abuela tiene buena salud.
      definition: estado general del cuerpo
    translations: { fr: la santé, de: die Gesundheit, it: la salute, pt: a saúde }
  - key: healthy
    level: A1
    en:
      term: healthy
      example: The baby is healthy.
      definition: not sick
    es:
      term: sano
      example: El bebé está sano.
      definition: que no está enfermo
    translations: { fr: en bonne santé, de: gesund, it: sano, pt: saudável }
  - key: strong
    level: A1
    picture: flexed-biceps
    en:
      term: strong
      example: My brother is very strong.
      definition: able to lift heavy things
    es:
      term: fuerte
      example: Mi hermano es muy fuerte.
      definition: que puede levantar mucho peso
    translations: { fr: fort, de: stark, it: forte, pt: forte }
  - key: thin
    level: A1
    en:
      term: thin
      example: Luis is tall and thin.
      definition: with little fat on the body
    es:
      term: delgado
      example: Luis es alto y delgado.
      definition: que tiene poca grasa en el cuerpo
    translations: { fr: mince, de: dünn, it: magro, pt: magro }
  - key: fat
    level: A1
    en:
      term: fat
      example: My cat is a little fat.
      definition: with a big, heavy, round body
    es:
      term: gordo
      example: Mi gato está un poco gordo.
      definition: que pesa más de lo normal
    translations: { fr: gros, de: dick, it: grasso, pt: gordo }
  - key: hurt
    level: A1
    en:
      term: to hurt
      example: My feet hurt.
      definition: to give you pain
    es:
      term: doler
      example: Me duelen los pies.
      definition: causar molestia una parte del cuerpo
    translations: { fr: faire mal, de: wehtun, it: fare male, pt: doer }
  - key: feel
    level: A1
    en:
      term: to feel
      example: I feel pain in my arm.
      definition: to notice something in your body or mind
    es:
      term: sentir
      example: Siento dolor en el brazo.
      definition: notar algo en el cuerpo o en el ánimo
    translations: { fr: ressentir, de: fühlen, it: sentire, pt: sentir }
  - key: breathe
    level: A1
    picture: lungs
    en:
      term: to breathe
      example: Breathe slowly, please.
      definition: to take air in and let it out
    es:
      term: respirar
      example: Respire despacio, por favor.
      definition: tomar aire y soltarlo
    translations: { fr: respirer, de: atmen, it: respirare, pt: respirar }
  - key: headache
    level: A1
    en:
      term: headache
      example: I have a headache.
      definition: a pain above or behind your eyes
    es:
      term: el dolor de cabeza
      example: Tengo dolor de cabeza.
      definition: molestia fuerte en la frente o detrás de los ojos
    translations: { fr: le mal de tête, de: die Kopfschmerzen, it: il mal di testa, pt: a dor de cabeça }
  - key: medicine
    level: A1
    picture: pill
    en:
      term: medicine
      example: Take this medicine with water.
      definition: something you take to get well
    es:
      term: el medicamento / la medicina
      example: Tome este medicamento con agua.
      definition: lo que tomas para curarte
    translations: { fr: le médicament, de: das Medikament, it: la medicina, pt: o remédio }
  - key: hospital
    level: A1
    picture: hospital
    en:
      term: hospital
      example: The hospital is near here.
      definition: a building where sick people get care
    es:
      term: el hospital
      example: El hospital está cerca de aquí.
      definition: edificio donde se cura a los enfermos
    translations: { fr: l'hôpital, de: das Krankenhaus, it: l'ospedale, pt: o hospital }
  - key: nurse
    level: A1
    en:
      term: nurse
      example: The nurse is very kind.
      definition: a person whose job is to care for sick people
    es:
      term: el enfermero / la enfermera
      example: El enfermero es muy amable.
      definition: persona que trabaja cuidando a los pacientes
    translations: { fr: l'infirmier / l'infirmière, de: der Krankenpfleger / die Krankenpflegerin, it: l'infermiere / l'infermiera, pt: o enfermeiro / a enfermeira }
