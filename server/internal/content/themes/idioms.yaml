titles:
  en: Idioms
  es: Expresiones y modismos
picture: sparkles
hue: warning
level: C1
position: 50
entries:
  - key: be_worth_it
    level: B1
    en:
      term: to be worth it
      example: The climb is hard, but it will be worth it.
      definition: to deserve the effort or cost
    es:
      term: valer la pena
      example: La subida es dura, pero va a valer la pena.
      definition: merecer el esfuerzo o el gasto
    translations: { fr: valoir la peine, de: sich lohnen, it: valere la pena, pt: valer a pena }
  - key: lend_a_hand
    level: B1
    en:
      term: to lend a hand
      example: Can you lend a hand with these boxes?
      definition: to help with a task
    es:
      term: echar una mano / dar una mano
      example: ¿Puedes echar una mano con estas cajas?
      definition: ayudar en una tarea
    translations: { fr: donner un coup de main, de: mit anpacken, it: dare una mano, pt: dar uma mão }
  - key: a_piece_of_cake
    level: B1
    en:
      term: a piece of cake
      example: The exam was a piece of cake.
      definition: something very easy to do
    es:
      term: pan comido
      example: El examen fue pan comido.
      definition: algo muy fácil de hacer
    translations: { fr: un jeu d'enfant, de: ein Kinderspiel, it: un gioco da ragazzi, pt: moleza }
  - key: cost_an_arm_and_a_leg
    level: B2
    en:
      term: to cost an arm and a leg
      example: The repairs will cost an arm and a leg.
      definition: to be extremely expensive
    es:
      term: costar un ojo de la cara
      example: La reparación va a costar un ojo de la cara.
      definition: tener un precio altísimo
    translations: { fr: coûter les yeux de la tête, de: ein Vermögen kosten, it: costare un occhio della testa, pt: custar os olhos da cara }
  - key: break_the_ice
    level: B2
    en:
      term: to break the ice
      example: She told a joke to break the ice.
      definition: to help strangers relax and start talking
    es:
      term: romper el hielo
      example: Contó un chiste para romper el hielo.
      definition: acabar con la tensión inicial entre desconocidos
    translations: { fr: briser la glace, de: das Eis brechen, it: rompere il ghiaccio, pt: quebrar o gelo }
  - key: mess_up
    level: B2
    en:
      term: to mess up
      example: I don't want to mess up on my first day.
      definition: to make a clumsy mistake
    es:
      term: meter la pata
      example: No quiero meter la pata el primer día.
      definition: cometer un error por torpeza
    translations: { fr: faire une gaffe, de: ins Fettnäpfchen treten, it: fare una gaffe, pt: pisar na bola }
  - key: throw_in_the_towel
    level: B2
    en:
      term: to throw in the towel
      example: It's too early to throw in the towel.
      definition: to give up
    es:
      term: tirar la toalla
      example: Es pronto para tirar la toalla.
      definition: rendirse
    translations: { fr: jeter l'éponge, de: das Handtuch werfen, it: gettare la spugna, pt: jogar a toalha }
  - key: once_in_a_blue_moon
    level: B2
    en:
      term: once in a blue moon
      example: We only see each other once in a blue moon.
      definition: very rarely
    es:
      term: de uvas a peras / cada muerte de obispo
      example: Solo nos vemos de uvas a peras.
      definition: muy pocas veces
    translations: { fr: tous les trente-six du mois, de: alle Jubeljahre, it: a ogni morte di papa, pt: "uma vez na vida, outra na morte" }
  - key: rain_cats_and_dogs
    level: B2
    en:
      term: to rain cats and dogs
      example: It started to rain cats and dogs as we left.
      definition: to pour very heavily
    es:
      term: llover a cántaros
      example: Al salir, empezó a llover a cántaros.
      definition: caer muchísima agua del cielo
    translations: { fr: pleuvoir des cordes, de: in Strömen regnen, it: piovere a catinelle, pt: chover canivetes }
  - key: sleep_like_a_log
    level: B2
    en:
      term: to sleep like a log
      example: After that hike, I'll sleep like a log.
      definition: to rest so deeply that nothing wakes you
    es:
      term: dormir como un tronco
      example: Tras esta caminata, voy a dormir como un tronco.
      definition: tener un sueño muy profundo
    translations: { fr: dormir comme une souche, de: wie ein Stein schlafen, it: dormire come un ghiro, pt: dormir como uma pedra }
  - key: better_late_than_never
    level: B2
    en:
      term: better late than never
      example: "He finally apologized: better late than never."
      definition: said when a delay is preferable to nothing at all
    es:
      term: más vale tarde que nunca
      example: "Por fin se disculpó: más vale tarde que nunca."
      definition: se dice cuando un retraso es preferible a no hacer algo
    translations: { fr: mieux vaut tard que jamais, de: besser spät als nie, it: meglio tardi che mai, pt: antes tarde do que nunca }
  - key: hit_the_nail_on_the_head
    level: C1
    en:
      term: to hit the nail on the head
      example: You hit the nail on the head with that remark.
      definition: to describe a problem exactly
    es:
      term: dar en el clavo
      example: Diste en el clavo con ese comentario.
      definition: acertar de lleno
    translations: { fr: mettre dans le mille, de: den Nagel auf den Kopf treffen, it: cogliere nel segno, pt: acertar em cheio }
  - key: beat_around_the_bush
    level: C1
    en:
      term: to beat around the bush
      example: She doesn't usually beat around the bush.
      definition: to avoid getting to the point
    es:
      term: andarse por las ramas
      example: Ella no suele andarse por las ramas.
      definition: dar rodeos sin ir a lo importante
    translations: { fr: tourner autour du pot, de: um den heißen Brei herumreden, it: menare il can per l'aia, pt: fazer rodeios }
  - key: the_last_straw
    level: C1
    en:
      term: the last straw
      example: This new delay is the last straw.
      definition: one more problem that makes a situation unbearable
    es:
      term: la gota que colma el vaso
      example: Este nuevo retraso es la gota que colma el vaso.
      definition: último problema, que hace insoportable una situación
    translations: { fr: la goutte d'eau qui fait déborder le vase, de: "der Tropfen, der das Fass zum Überlaufen bringt", it: la goccia che fa traboccare il vaso, pt: a gota d'água }
  - key: spill_the_beans
    level: C1
    en:
      term: to spill the beans
      example: He promised not to spill the beans.
      definition: to reveal a secret
    es:
      term: irse de la lengua
      example: Prometió no irse de la lengua.
      definition: contar algo que debía ser secreto
    translations: { fr: vendre la mèche, de: sich verplappern, it: vuotare il sacco, pt: dar com a língua nos dentes }
  - key: kill_two_birds_with_one_stone
    level: C1
    en:
      term: to kill two birds with one stone
      example: Cycling to work lets me kill two birds with one stone.
      definition: to achieve a pair of aims with a single action
    es:
      term: matar dos pájaros de un tiro
      example: Ir al trabajo en bici me permite matar dos pájaros de un tiro.
      definition: lograr un par de objetivos con una sola acción
    translations: { fr: faire d'une pierre deux coups, de: zwei Fliegen mit einer Klappe schlagen, it: prendere due piccioni con una fava, pt: matar dois coelhos com uma cajadada só }
  - key: turn_a_blind_eye
    level: C1
    en:
      term: to turn a blind eye
      example: The guards chose to turn a blind eye.
      definition: to pretend not to notice something wrong
    es:
      term: hacer la vista gorda
      example: Los guardias prefirieron hacer la vista gorda.
      definition: fingir que no se advierte algo incorrecto
    translations: { fr: fermer les yeux, de: ein Auge zudrücken, it: chiudere un occhio, pt: fazer vista grossa }
  - key: add_fuel_to_the_fire
    level: C1
    en:
      term: to add fuel to the fire
      example: Replying now would only add fuel to the fire.
      definition: to make a conflict worse
    es:
      term: echar leña al fuego
      example: Responder ahora solo echaría leña al fuego.
      definition: empeorar un conflicto
    translations: { fr: jeter de l'huile sur le feu, de: Öl ins Feuer gießen, it: gettare benzina sul fuoco, pt: pôr lenha na fogueira }
  - key: read_between_the_lines
    level: C1
    en:
      term: to read between the lines
      example: With diplomats, you have to read between the lines.
      definition: to find a meaning that is not openly stated
    es:
      term: leer entre líneas
      example: Con los diplomáticos hay que leer entre líneas.
      definition: captar lo que no se dice abiertamente
    translations: { fr: lire entre les lignes, de: zwischen den Zeilen lesen, it: leggere tra le righe, pt: ler nas entrelinhas }
  - key: between_a_rock_and_a_hard_place
    level: C1
    en:
      term: between a rock and a hard place
      example: Their ultimatum left me between a rock and a hard place.
      definition: forced to choose from two bad options
    es:
      term: entre la espada y la pared
      example: Su ultimátum me dejó entre la espada y la pared.
      definition: obligado a elegir una de dos malas opciones
    translations: { fr: entre le marteau et l'enclume, de: in der Zwickmühle, it: tra l'incudine e il martello, pt: entre a cruz e a espada }
  - key: take_the_bull_by_the_horns
    level: C1
    en:
      term: to take the bull by the horns
      example: It's time to take the bull by the horns.
      definition: to face a difficulty directly and bravely
    es:
      term: tomar el toro por los cuernos
      example: Es hora de tomar el toro por los cuernos.
      definition: afrontar una dificultad con decisión
    translations: { fr: prendre le taureau par les cornes, de: den Stier bei den Hörnern packen, it: prendere il toro per le corna, pt: pegar o touro pelos chifres }
  - key: split_hairs
    level: C2
    en:
      term: to split hairs
      example: The clause is clear, so there's no need to split hairs.
      definition: to complicate a matter with trivial distinctions
    es:
      term: buscarle tres pies al gato
      example: "La cláusula es clara: no hay que buscarle tres pies al gato."
      definition: complicar un asunto con sutilezas innecesarias
    translations: { fr: couper les cheveux en quatre, de: Haarspalterei betreiben, it: spaccare il capello in quattro, pt: procurar pelo em ovo }
  - key: put_the_cart_before_the_horse
    level: C2
    en:
      term: to put the cart before the horse
      example: To hire without funding is to put the cart before the horse.
      definition: to do things in the wrong order
    es:
      term: empezar la casa por el tejado
      example: Contratar sin financiación es empezar la casa por el tejado.
      definition: hacer las cosas en el orden equivocado
    translations: { fr: mettre la charrue avant les bœufs, de: das Pferd von hinten aufzäumen, it: mettere il carro davanti ai buoi, pt: pôr o carro na frente dos bois }
  - key: rest_on_your_laurels
    level: C2
    en:
      term: to rest on your laurels
      example: One award is no reason to rest on your laurels.
      definition: to stop trying after a success
    es:
      term: dormirse en los laureles
      example: Un premio no es motivo para dormirse en los laureles.
      definition: dejar de esforzarse tras un éxito
    translations: { fr: se reposer sur ses lauriers, de: sich auf seinen Lorbeeren ausruhen, it: dormire sugli allori, pt: dormir sobre os louros }
  - key: make_a_mountain_out_of_a_molehill
    level: C2
    en:
      term: to make a mountain out of a molehill
      example: He tends to make a mountain out of a molehill.
      definition: to treat a small problem as a huge one
    es:
      term: ahogarse en un vaso de agua
      example: Tiende a ahogarse en un vaso de agua.
      definition: angustiarse por un problema insignificante
    translations: { fr: en faire tout un plat, de: aus einer Mücke einen Elefanten machen, it: fare di una mosca un elefante, pt: fazer tempestade em copo d'água }
  - key: bury_the_hatchet
    level: C2
    en:
      term: to bury the hatchet
      example: After years of lawsuits, they agreed to bury the hatchet.
      definition: to end a long quarrel
    es:
      term: enterrar el hacha de guerra
      example: Tras años de pleitos, decidieron enterrar el hacha de guerra.
      definition: poner fin a una larga enemistad
    translations: { fr: enterrer la hache de guerre, de: das Kriegsbeil begraben, it: seppellire l'ascia di guerra, pt: fazer as pazes }
  - key: bite_the_bullet
    level: C2
    en:
      term: to bite the bullet
      example: I had to bite the bullet and apologize.
      definition: to force yourself to do something unpleasant
    es:
      term: hacer de tripas corazón
      example: Tuve que hacer de tripas corazón y disculparme.
      definition: sobreponerse para afrontar algo desagradable
    translations: { fr: serrer les dents, de: in den sauren Apfel beißen, it: stringere i denti, pt: fazer das tripas coração }
  - key: come_hell_or_high_water
    level: C2
    en:
      term: come hell or high water
      example: We will defend the project, come hell or high water.
      definition: whatever difficulties arise
    es:
      term: contra viento y marea
      example: Defenderemos el proyecto contra viento y marea.
      definition: a pesar de todas las dificultades
    translations: { fr: contre vents et marées, de: "komme, was wolle", it: a ogni costo, pt: custe o que custar }
  - key: touch_a_raw_nerve
    level: C2
    en:
      term: to touch a raw nerve
      example: Her question seemed to touch a raw nerve.
      definition: to bring up the very subject that hurts someone
    es:
      term: poner el dedo en la llaga
      example: Su pregunta pareció poner el dedo en la llaga.
      definition: señalar justo el asunto que más duele
    translations: { fr: toucher un point sensible, de: den Finger in die Wunde legen, it: mettere il dito nella piaga, pt: pôr o dedo na ferida }
  - key: every_cloud_has_a_silver_lining
    level: C2
    en:
      term: every cloud has a silver lining
      example: "I missed the train and met you: every cloud has a silver lining."
      definition: said when something good comes from a misfortune
    es:
      term: no hay mal que por bien no venga
      example: "Perdí el tren y te conocí: no hay mal que por bien no venga."
      definition: se dice cuando de una desgracia sale algo bueno
    translations: { fr: à quelque chose malheur est bon, de: alles Schlechte hat auch sein Gutes, it: non tutto il male vien per nuocere, pt: há males que vêm para o bem }
