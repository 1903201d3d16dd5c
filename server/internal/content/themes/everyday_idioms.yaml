titles:
  en: Idioms for every day
  es: Modismos de cada día
picture: light-bulb
hue: warning
level: C1
position: 25
entries:
  - key: pull_someones_leg
    level: C1
    en:
      term: to pull someone's leg
      example: Don't believe him, he just wants to pull your leg.
      definition: to tell a person something untrue as a joke
    es:
      term: tomar el pelo
      example: No le creas, solo te quiere tomar el pelo.
      definition: engañar a alguien en broma
    translations: { fr: faire marcher quelqu'un, de: jemanden auf den Arm nehmen, it: prendere in giro, pt: tirar sarro }
  - key: get_to_the_point
    level: C1
    en:
      term: to get to the point
      example: We have little time, so I'm going to get to the point.
      definition: to say the important thing without delay
    es:
      term: ir al grano
      example: Tenemos poco tiempo, así que voy a ir al grano.
      definition: decir lo importante sin rodeos
    translations: { fr: aller droit au but, de: zur Sache kommen, it: andare al sodo, pt: ir direto ao ponto }
  - key: sleep_on_it
    level: C1
    en:
      term: to sleep on it
      example: I need to sleep on it before answering.
      definition: to wait until the next day before deciding
    es:
      term: consultarlo con la almohada
      example: Necesito consultarlo con la almohada antes de responder.
      definition: esperar al día siguiente para decidir
    translations: { fr: laisser la nuit porter conseil, de: darüber schlafen, it: dormirci su, pt: consultar o travesseiro }
  - key: start_from_scratch
    level: C1
    en:
      term: to start from scratch
      example: We lost the files and had to start from scratch.
      definition: to begin again with nothing
    es:
      term: empezar de cero
      example: Perdimos los archivos y tuvimos que empezar de cero.
      definition: comenzar de nuevo sin nada
    translations: { fr: repartir de zéro, de: bei null anfangen, it: ricominciare da zero, pt: começar do zero }
  - key: turn_the_page
    level: C1
    en:
      term: to turn the page
      example: It is time to forgive and turn the page.
      definition: to leave a bad time behind you
    es:
      term: pasar página / dar vuelta la página
      example: Es hora de perdonar y pasar página.
      definition: dejar atrás una mala etapa
    translations: { fr: tourner la page, de: einen Schlussstrich ziehen, it: voltare pagina, pt: virar a página }
  - key: get_out_of_hand
    level: C1
    en:
      term: to get out of hand
      example: The situation could get out of hand.
      definition: to become impossible to control
    es:
      term: irse de las manos
      example: La situación podría irse de las manos.
      definition: volverse imposible de controlar
    translations: { fr: dégénérer, de: aus dem Ruder laufen, it: sfuggire di mano, pt: sair do controle }
  - key: play_with_fire
    level: C1
    en:
      term: to play with fire
      example: If you lie to the boss, you are playing with fire.
      definition: to take a foolish risk
    es:
      term: jugar con fuego
      example: Si le mientes al jefe, estás jugando con fuego.
      definition: arriesgarse de forma imprudente
    translations: { fr: jouer avec le feu, de: mit dem Feuer spielen, it: scherzare col fuoco, pt: brincar com fogo }
  - key: tighten_your_belt
    level: C1
    en:
      term: to tighten your belt
      example: In a crisis you have to tighten your belt.
      definition: to spend less because you have less money
    es:
      term: apretarse el cinturón
      example: En una crisis hay que apretarse el cinturón.
      definition: gastar menos por falta de dinero
    translations: { fr: se serrer la ceinture, de: den Gürtel enger schnallen, it: stringere la cinghia, pt: apertar o cinto }
  - key: take_the_reins
    level: C1
    en:
      term: to take the reins
      example: His daughter is going to take the reins of the business.
      definition: to start to control something
    es:
      term: tomar las riendas
      example: Su hija va a tomar las riendas del negocio.
      definition: asumir el control de algo
    translations: { fr: prendre les rênes, de: die Zügel in die Hand nehmen, it: prendere le redini, pt: assumir as rédeas }
  - key: pave_the_way
    level: C1
    en:
      term: to pave the way
      example: This agreement can pave the way for peace.
      definition: to make it easier for something to happen later
    es:
      term: allanar el camino
      example: Este acuerdo puede allanar el camino hacia la paz.
      definition: facilitar que algo ocurra después
    translations: { fr: ouvrir la voie, de: den Weg ebnen, it: spianare la strada, pt: abrir caminho }
  - key: raise_the_bar
    level: C1
    en:
      term: to raise the bar
      example: We want to raise the bar this year.
      definition: to set a higher standard
    es:
      term: subir el listón / subir la vara
      example: Queremos subir el listón este año.
      definition: aumentar el nivel de exigencia
    translations: { fr: placer la barre plus haut, de: die Messlatte höher legen, it: alzare l'asticella, pt: elevar o nível }
  - key: test_the_waters
    level: C1
    en:
      term: to test the waters
      example: I prefer to test the waters before investing.
      definition: to find out how things stand before you act
    es:
      term: tantear el terreno
      example: Prefiero tantear el terreno antes de invertir.
      definition: explorar una situación antes de actuar
    translations: { fr: tâter le terrain, de: die Lage sondieren, it: tastare il terreno, pt: sondar o terreno }
  - key: pull_strings
    level: C1
    en:
      term: to pull strings
      example: He had to pull strings to get the permit.
      definition: to use your contacts to get something
    es:
      term: mover hilos
      example: Tuvo que mover hilos para conseguir el permiso.
      definition: usar tus contactos para conseguir algo
    translations: { fr: faire jouer ses relations, de: seine Beziehungen spielen lassen, it: usare le proprie conoscenze, pt: mexer os pauzinhos }
  - key: bite_your_tongue
    level: C1
    en:
      term: to bite your tongue
      example: Sometimes it is better to bite your tongue.
      definition: to stop yourself from saying what you think
    es:
      term: morderse la lengua
      example: A veces es mejor morderse la lengua.
      definition: contenerse para no decir lo que se piensa
    translations: { fr: tenir sa langue, de: sich auf die Zunge beißen, it: mordersi la lingua, pt: segurar a língua }
  - key: rack_your_brains
    level: C1
    en:
      term: to rack your brains
      example: There is no need to rack your brains over this.
      definition: to think very hard about a problem
    es:
      term: romperse la cabeza
      example: No hace falta romperse la cabeza con esto.
      definition: pensar muchísimo en un problema
    translations: { fr: se creuser la tête, de: sich den Kopf zerbrechen, it: scervellarsi, pt: quebrar a cabeça }
  - key: get_ones_own_way
    level: C1
    en:
      term: to get one's own way
      example: She always wants to get her own way.
      definition: to obtain what you want although others object
    es:
      term: salirse con la suya
      example: Siempre quiere salirse con la suya.
      definition: conseguir lo que se quiere aunque otros se opongan
    translations: { fr: arriver à ses fins, de: seinen Willen durchsetzen, it: averla vinta, pt: conseguir o que quer }
  - key: take_the_bait
    level: C1
    en:
      term: to take the bait
      example: It is a trap, and I'm not going to take the bait.
      definition: to fall for a trick
    es:
      term: morder el anzuelo
      example: Es una trampa y no voy a morder el anzuelo.
      definition: caer en un engaño
    translations: { fr: mordre à l'hameçon, de: anbeißen, it: abboccare all'amo, pt: morder a isca }
  - key: hit_rock_bottom
    level: C1
    en:
      term: to hit rock bottom
      example: He had to hit rock bottom to ask for help.
      definition: to reach the worst possible state
    es:
      term: tocar fondo
      example: Tuvo que tocar fondo para pedir ayuda.
      definition: llegar a la peor situación posible
    translations: { fr: toucher le fond, de: den Tiefpunkt erreichen, it: toccare il fondo, pt: chegar ao fundo do poço }
  - key: leave_in_the_lurch
    level: C1
    en:
      term: to leave in the lurch
      example: He is a friend that I would never leave in the lurch.
      definition: to abandon a person when they need you
    es:
      term: dejar en la estacada
      example: Es un amigo al que nunca dejaría en la estacada.
      definition: abandonar a alguien cuando te necesita
    translations: { fr: laisser en plan, de: im Stich lassen, it: piantare in asso, pt: deixar na mão }
  - key: call_a_spade_a_spade
    level: C1
    en:
      term: to call a spade a spade
      example: "We have to call a spade a spade: it was a robbery."
      definition: to speak plainly, even about unpleasant things
    es:
      term: llamar a las cosas por su nombre
      example: "Hay que llamar a las cosas por su nombre: fue un robo."
      definition: hablar claro, aunque resulte desagradable
    translations: { fr: appeler un chat un chat, de: die Dinge beim Namen nennen, it: dire pane al pane, pt: dar nome aos bois }
  - key: red_handed
    level: C1
    en:
      term: red-handed
      example: They caught the thief red-handed.
      definition: in the act of doing something wrong
    es:
      term: con las manos en la masa
      example: Atraparon al ladrón con las manos en la masa.
      definition: en el momento de hacer algo malo
    translations: { fr: la main dans le sac, de: auf frischer Tat, it: con le mani nel sacco, pt: com a boca na botija }
  - key: on_the_tip_of_my_tongue
    level: C1
    en:
      term: on the tip of my tongue
      example: I have her name on the tip of my tongue.
      definition: almost remembered, but not quite
    es:
      term: en la punta de la lengua
      example: Tengo su nombre en la punta de la lengua.
      definition: casi recordado, pero sin llegar a decirlo
    translations: { fr: sur le bout de la langue, de: auf der Zunge (liegen), it: sulla punta della lingua, pt: na ponta da língua }
  - key: in_the_blink_of_an_eye
    level: C1
    en:
      term: in the blink of an eye
      example: The summer went by in the blink of an eye.
      definition: extremely quickly
    es:
      term: en un abrir y cerrar de ojos
      example: El verano pasó en un abrir y cerrar de ojos.
      definition: con muchísima rapidez
    translations: { fr: en un clin d'œil, de: im Handumdrehen, it: in un batter d'occhio, pt: num piscar de olhos }
  - key: by_the_skin_of_your_teeth
    level: C1
    en:
      term: by the skin of your teeth
      example: You passed by the skin of your teeth.
      definition: only just, and very nearly failing
    es:
      term: por los pelos / por un pelo
      example: Aprobaste por los pelos.
      definition: por muy poco
    translations: { fr: de justesse, de: mit knapper Not, it: per un pelo, pt: por um triz }
  - key: like_a_fish_out_of_water
    level: C1
    en:
      term: like a fish out of water
      example: At that party I felt like a fish out of water.
      definition: uncomfortable because you do not belong there
    es:
      term: como pez fuera del agua
      example: En aquella fiesta me sentí como pez fuera del agua.
      definition: incómodo por estar en un ambiente ajeno
    translations: { fr: pas dans son élément, de: wie ein Fisch auf dem Trockenen, it: come un pesce fuor d'acqua, pt: como um peixe fora d'água }
  - key: on_cloud_nine
    level: C1
    en:
      term: on cloud nine
      example: She has been on cloud nine since the wedding.
      definition: extremely happy
    es:
      term: en el séptimo cielo
      example: Está en el séptimo cielo desde la boda.
      definition: sumamente feliz
    translations: { fr: aux anges, de: auf Wolke sieben, it: al settimo cielo, pt: nas nuvens }
  - key: tip_of_the_iceberg
    level: C1
    en:
      term: the tip of the iceberg
      example: This case is only the tip of the iceberg.
      definition: the small visible part of a much bigger problem
    es:
      term: la punta del iceberg
      example: Este caso es solo la punta del iceberg.
      definition: pequeña parte visible de un problema mucho mayor
    translations: { fr: la partie émergée de l'iceberg, de: die Spitze des Eisbergs, it: la punta dell'iceberg, pt: a ponta do iceberg }
  - key: double_edged_sword
    level: C1
    en:
      term: a double-edged sword
      example: Fame is a double-edged sword.
      definition: something that can both help and harm
    es:
      term: un arma de doble filo
      example: La fama es un arma de doble filo.
      definition: algo que puede beneficiar y también perjudicar
    translations: { fr: une arme à double tranchant, de: ein zweischneidiges Schwert, it: un'arma a doppio taglio, pt: uma faca de dois gumes }
  - key: black_sheep
    level: C1
    en:
      term: the black sheep
      example: My uncle is the black sheep of the family.
      definition: the member that the rest of a group disapproves of
    es:
      term: la oveja negra
      example: Mi tío es la oveja negra de la familia.
      definition: miembro de un grupo al que los demás ven mal
    translations: { fr: le mouton noir, de: das schwarze Schaf, it: la pecora nera, pt: a ovelha negra }
  - key: goose_bumps
    level: C1
    en:
      term: goose bumps
      example: This song gives me goose bumps.
      definition: small raised spots on your arms from cold or emotion
    es:
      term: la piel de gallina
      example: Esta canción me pone la piel de gallina.
      definition: vello erizado por el frío o la emoción
    translations: { fr: la chair de poule, de: die Gänsehaut, it: la pelle d'oca, pt: o arrepio }
