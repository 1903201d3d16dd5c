titles:
  en: Gestures and movement
  es: Gestos y movimiento
picture: person-shrugging
hue: cyan
level: C1
position: 30
entries:
  - key: nod
    level: C1
    en:
      term: to nod
      example: She nodded without saying anything.
      definition: to move your head up and down to say yes
    es:
      term: asentir
      example: Asintió sin decir nada.
      definition: decir que sí con la cabeza
    translations: { fr: acquiescer, de: nicken, it: annuire, pt: assentir }
  - key: frown
    level: C1
    en:
      term: to frown
      example: The news made him frown.
      definition: to pull your eyebrows together in worry or anger
    es:
      term: fruncir el ceño
      example: La noticia le hizo fruncir el ceño.
      definition: juntar las cejas por preocupación o enfado
    translations: { fr: froncer les sourcils, de: die Stirn runzeln, it: aggrottare la fronte, pt: franzir a testa }
  - key: blink
    level: C1
    en:
      term: to blink
      example: He looked at me without blinking.
      definition: to close and open your eyes quickly
    es:
      term: parpadear
      example: Me miró sin parpadear.
      definition: cerrar y abrir los ojos rápidamente
    translations: { fr: cligner des yeux, de: blinzeln, it: sbattere le palpebre, pt: piscar }
  - key: blush
    level: C1
    picture: flushed-face
    en:
      term: to blush
      example: He blushes when they praise him.
      definition: to turn red in the face from embarrassment
    es:
      term: sonrojarse
      example: Se sonroja cuando lo elogian.
      definition: ponerse rojo de vergüenza
    translations: { fr: rougir, de: erröten, it: arrossire, pt: corar }
  - key: yawn
    level: C1
    picture: yawning-face
    en:
      term: to yawn
      example: I couldn't stop yawning.
      definition: to open your mouth wide because you are sleepy
    es:
      term: bostezar
      example: No podía parar de bostezar.
      definition: abrir mucho la boca por sueño o aburrimiento
    translations: { fr: bâiller, de: gähnen, it: sbadigliare, pt: bocejar }
  - key: sigh
    level: C1
    picture: face-exhaling
    en:
      term: to sigh
      example: She sighed with relief.
      definition: to let out a long breath that shows a feeling
    es:
      term: suspirar
      example: Suspiró de alivio.
      definition: soltar el aire despacio por pena, alivio o deseo
    translations: { fr: soupirer, de: seufzen, it: sospirare, pt: suspirar }
  - key: sob
    level: C1
    en:
      term: to sob
      example: The girl began to sob.
      definition: to cry noisily with short breaths
    es:
      term: sollozar
      example: La niña empezó a sollozar.
      definition: llorar con la respiración entrecortada
    translations: { fr: sangloter, de: schluchzen, it: singhiozzare, pt: soluçar }
  - key: mutter
    level: C1
    en:
      term: to mutter
      example: He muttered something and left.
      definition: to speak in a low voice that is hard to hear
    es:
      term: murmurar
      example: Murmuró algo y se fue.
      definition: hablar en voz baja y poco clara
    translations: { fr: marmonner, de: murmeln, it: mormorare, pt: murmurar }
  - key: stutter
    level: C1
    en:
      term: to stutter / to stammer
      example: I start to stutter when I get nervous.
      definition: to repeat sounds without wanting to as you speak
    es:
      term: tartamudear
      example: Empiezo a tartamudear cuando me pongo nervioso.
      definition: repetir sílabas sin querer al hablar
    translations: { fr: bégayer, de: stottern, it: balbettare, pt: gaguejar }
  - key: snore
    level: C1
    en:
      term: to snore
      example: My husband won't stop snoring.
      definition: to breathe noisily while asleep
    es:
      term: roncar
      example: Mi marido no para de roncar.
      definition: hacer ruido al respirar mientras se duerme
    translations: { fr: ronfler, de: schnarchen, it: russare, pt: roncar }
  - key: howl
    level: C1
    en:
      term: to howl
      example: The wolves began to howl.
      definition: to make a long, sad cry like a wolf
    es:
      term: aullar
      example: Los lobos empezaron a aullar.
      definition: dar un grito largo y triste, como el del lobo
    translations: { fr: hurler, de: heulen, it: ululare, pt: uivar }
  - key: shiver
    level: C1
    picture: cold-face
    en:
      term: to shiver / to tremble
      example: We were shivering with cold.
      definition: to shake slightly from cold or fear
    es:
      term: temblar
      example: Estábamos temblando de frío.
      definition: agitarse sin querer por frío o miedo
    translations: { fr: trembler, de: zittern, it: tremare, pt: tremer }
  - key: crouch
    level: C1
    en:
      term: to crouch
      example: He had to crouch to get into the cave.
      definition: to lower your body by bending your knees
    es:
      term: agacharse
      example: Tuvo que agacharse para entrar en la cueva.
      definition: bajar el cuerpo doblando las rodillas
    translations: { fr: s'accroupir, de: sich ducken, it: accovacciarsi, pt: agachar-se }
  - key: kneel
    level: C1
    picture: person-kneeling
    en:
      term: to kneel
      example: She had to kneel to look under the bed.
      definition: to rest on the ground on your bent legs
    es:
      term: arrodillarse
      example: Tuvo que arrodillarse para mirar debajo de la cama.
      definition: apoyarse en el suelo con las piernas dobladas
    translations: { fr: s'agenouiller, de: sich hinknien, it: inginocchiarsi, pt: ajoelhar-se }
  - key: stumble
    level: C1
    en:
      term: to stumble
      example: I stumbled on a stone.
      definition: to hit your foot on something and almost fall
    es:
      term: tropezar
      example: Tropecé con una piedra.
      definition: dar con el pie en algo y perder el equilibrio
    translations: { fr: trébucher, de: stolpern, it: inciampare, pt: tropeçar }
  - key: stagger
    level: C1
    en:
      term: to stagger
      example: The boxer began to stagger.
      definition: to move unsteadily, as if about to fall
    es:
      term: tambalearse
      example: El boxeador empezó a tambalearse.
      definition: moverse de un lado a otro como si se fuera a caer
    translations: { fr: tituber, de: taumeln, it: barcollare, pt: cambalear }
  - key: limp
    level: C1
    en:
      term: to limp
      example: He has been limping since the accident.
      definition: to walk unevenly because one leg is hurt
    es:
      term: cojear
      example: Cojea desde el accidente.
      definition: andar de forma desigual por un problema en una pierna
    translations: { fr: boiter, de: hinken, it: zoppicare, pt: mancar }
  - key: cling_to
    level: C1
    en:
      term: to cling to
      example: The boy clung to his mother.
      definition: to hold something very tightly
    es:
      term: aferrarse a
      example: El niño se aferró a su madre.
      definition: agarrar algo con mucha fuerza
    translations: { fr: s'accrocher à, de: sich klammern an, it: aggrapparsi a, pt: agarrar-se a }
  - key: stroke
    level: C1
    en:
      term: to stroke / to caress
      example: Can I stroke the cat?
      definition: to move your hand gently over something
    es:
      term: acariciar
      example: ¿Puedo acariciar al gato?
      definition: pasar la mano con suavidad sobre algo
    translations: { fr: caresser, de: streicheln, it: accarezzare, pt: acariciar }
  - key: pinch
    level: C1
    en:
      term: to pinch
      example: My sister pinched my arm.
      definition: to squeeze skin between a finger and thumb
    es:
      term: pellizcar
      example: Mi hermana me pellizcó el brazo.
      definition: apretar la piel entre dos dedos
    translations: { fr: pincer, de: kneifen, it: pizzicare, pt: beliscar }
  - key: rummage
    level: C1
    en:
      term: to rummage
      example: Stop rummaging in my drawers.
      definition: to search by moving things around carelessly
    es:
      term: hurgar
      example: Deja de hurgar en mis cajones.
      definition: revolver cosas para buscar algo
    translations: { fr: fouiller, de: wühlen, it: frugare, pt: remexer }
  - key: prowl
    level: C1
    en:
      term: to prowl
      example: Wolves prowl around the farm at night.
      definition: to move around quietly, looking for prey or a chance to steal
    es:
      term: merodear
      example: Los lobos merodean por la granja de noche.
      definition: andar por un lugar observando, con malas intenciones
    translations: { fr: rôder, de: umherstreifen, it: aggirarsi, pt: rondar }
  - key: pounce
    level: C1
    en:
      term: to pounce
      example: The cat pounced on the mouse.
      definition: to jump suddenly in order to catch something
    es:
      term: abalanzarse
      example: El gato se abalanzó sobre el ratón.
      definition: lanzarse de repente sobre algo
    translations: { fr: bondir sur, de: sich stürzen auf, it: avventarsi, pt: lançar-se sobre }
  - key: dodge
    level: C1
    en:
      term: to dodge
      example: He managed to dodge the blow.
      definition: to move quickly to avoid something
    es:
      term: esquivar
      example: Logró esquivar el golpe.
      definition: moverse rápido para evitar algo
    translations: { fr: esquiver, de: ausweichen, it: schivare, pt: esquivar-se }
  - key: glimpse
    level: C1
    en:
      term: to glimpse
      example: We could glimpse the coast through the fog.
      definition: to see something briefly or not clearly
    es:
      term: vislumbrar
      example: Pudimos vislumbrar la costa entre la niebla.
      definition: ver algo de forma poco clara
    translations: { fr: entrevoir, de: flüchtig erblicken, it: intravedere, pt: vislumbrar }
  - key: dazzle
    level: C1
    en:
      term: to dazzle
      example: The car's lights dazzled me.
      definition: to blind someone for a moment with strong light
    es:
      term: deslumbrar
      example: Las luces del coche me deslumbraron.
      definition: cegar por un momento con una luz fuerte
    translations: { fr: éblouir, de: blenden, it: abbagliare, pt: ofuscar }
  - key: creak
    level: C1
    en:
      term: to creak
      example: The stairs creak at night.
      definition: to make the noise of old wood under a weight
    es:
      term: crujir
      example: Las escaleras crujen por la noche.
      definition: hacer un ruido como el de la madera vieja al pisarla
    translations: { fr: grincer, de: knarren, it: scricchiolare, pt: ranger }
  - key: splash
    level: C1
    en:
      term: to splash
      example: A bus splashed me with mud.
      definition: to throw drops of liquid onto something
    es:
      term: salpicar
      example: Un autobús me salpicó de barro.
      definition: mojar o manchar con gotas de un líquido
    translations: { fr: éclabousser, de: bespritzen, it: schizzare, pt: respingar }
  - key: overflow
    level: C1
    en:
      term: to overflow
      example: The river is about to overflow.
      definition: to spill over the edges
    es:
      term: desbordarse
      example: El río está a punto de desbordarse.
      definition: salirse un líquido de sus límites
    translations: { fr: déborder, de: über die Ufer treten, it: straripare, pt: transbordar }
  - key: crumble
    level: C1
    en:
      term: to crumble
      example: The old wall is starting to crumble.
      definition: to fall apart in small pieces
    es:
      term: desmoronarse
      example: El viejo muro empieza a desmoronarse.
      definition: deshacerse poco a poco en pedazos
    translations: { fr: s'effriter, de: zerbröckeln, it: sgretolarsi, pt: desmoronar }
