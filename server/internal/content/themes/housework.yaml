titles:
  en: Looking after a home
  es: Cuidar la casa
picture: broom
hue: success
level: B1
position: 60
scene: renting
entries:
  - key: housework
    level: B1
    en:
      term: housework
      example: We share the housework.
      definition: the cleaning, washing and cooking done at home
    es:
      term: las tareas domésticas
      example: Compartimos las tareas domésticas.
      definition: trabajos de la casa, como limpiar o cocinar
    translations: { fr: les tâches ménagères, de: die Hausarbeit, it: le faccende domestiche, pt: as tarefas domésticas }
  - key: tidy_up
    level: B1
    en:
      term: to tidy up
      example: I have to tidy up my room.
      definition: to put things back in their places
    es:
      term: ordenar
      example: Tengo que ordenar mi habitación.
      definition: poner cada cosa en su sitio
    translations: { fr: ranger, de: aufräumen, it: mettere in ordine, pt: arrumar }
  - key: mess
    level: B1
    en:
      term: mess
      example: Sorry about the mess.
      definition: a state in which things are not in their places
    es:
      term: el desorden
      example: Perdón por el desorden.
      definition: situación en que las cosas no están en su sitio
    translations: { fr: le désordre, de: die Unordnung, it: il disordine, pt: a bagunça }
  - key: put_away
    level: B1
    en:
      term: to put away
      example: Can you put away the plates?
      definition: to place something where it is usually kept
    es:
      term: guardar
      example: ¿Puedes guardar los platos?
      definition: poner algo en el lugar donde se conserva
    translations: { fr: remettre à sa place, de: wegräumen, it: mettere via, pt: guardar }
  - key: get_rid_of
    level: B1
    en:
      term: to get rid of
      example: The owner wants to get rid of this sofa.
      definition: to throw or give away what you do not want
    es:
      term: deshacerse de
      example: El dueño quiere deshacerse de este sofá.
      definition: tirar o regalar lo que ya no quieres
    translations: { fr: se débarrasser de, de: loswerden, it: sbarazzarsi di, pt: livrar-se de }
  - key: sweep
    level: B1
    en:
      term: to sweep
      example: I'm going to sweep the kitchen.
      definition: to clean a floor with a broom
    es:
      term: barrer
      example: Voy a barrer la cocina.
      definition: limpiar el suelo con una escoba
    translations: { fr: balayer, de: fegen, it: spazzare, pt: varrer }
  - key: broom
    level: B1
    picture: broom
    en:
      term: broom
      example: The broom is behind the door.
      definition: a brush with a long handle for cleaning floors
    es:
      term: la escoba
      example: La escoba está detrás de la puerta.
      definition: cepillo con un palo largo para limpiar el suelo
    translations: { fr: le balai, de: der Besen, it: la scopa, pt: a vassoura }
  - key: vacuum_cleaner
    level: B1
    en:
      term: vacuum cleaner
      example: The vacuum cleaner makes a lot of noise.
      definition: a machine that sucks up dirt from floors
    es:
      term: la aspiradora
      example: La aspiradora hace mucho ruido.
      definition: máquina que absorbe la suciedad del suelo
    translations: { fr: l'aspirateur, de: der Staubsauger, it: l'aspirapolvere, pt: o aspirador de pó }
  - key: dust
    level: B1
    en:
      term: dust
      example: There is dust under the bed.
      definition: fine dry dirt that collects on furniture
    es:
      term: el polvo
      example: Hay polvo debajo de la cama.
      definition: suciedad fina y seca que se acumula sobre los muebles
    translations: { fr: la poussière, de: der Staub, it: la polvere, pt: a poeira }
  - key: sponge
    level: B1
    picture: sponge
    en:
      term: sponge
      example: Clean the table with a sponge.
      definition: a soft object full of holes, used for washing
    es:
      term: la esponja
      example: Limpia la mesa con una esponja.
      definition: objeto blando y con agujeros que sirve para lavar
    translations: { fr: l'éponge, de: der Schwamm, it: la spugna, pt: a esponja }
  - key: do_the_dishes
    level: B1
    en:
      term: to do the dishes
      example: It's your turn to do the dishes.
      definition: to wash plates and glasses after a meal
    es:
      term: lavar los platos / fregar los platos
      example: Te toca lavar los platos.
      definition: limpiar la vajilla después de comer
    translations: { fr: faire la vaisselle, de: abwaschen, it: lavare i piatti, pt: lavar a louça }
  - key: freezer
    level: B1
    en:
      term: freezer
      example: The ice cream is in the freezer.
      definition: a machine that keeps food below zero degrees
    es:
      term: el congelador
      example: El helado está en el congelador.
      definition: aparato que mantiene la comida bajo cero
    translations: { fr: le congélateur, de: der Gefrierschrank, it: il congelatore, pt: o congelador }
  - key: set_the_table
    level: B1
    en:
      term: to set the table
      example: Can you set the table for dinner?
      definition: to put out plates, glasses and forks before a meal
    es:
      term: poner la mesa
      example: ¿Puedes poner la mesa para la cena?
      definition: colocar platos, vasos y cubiertos antes de comer
    translations: { fr: mettre la table, de: den Tisch decken, it: apparecchiare, pt: pôr a mesa }
  - key: do_the_laundry
    level: B1
    en:
      term: to do the laundry
      example: Where can I do the laundry?
      definition: to wash dirty clothes
    es:
      term: lavar la ropa
      example: ¿Dónde puedo lavar la ropa?
      definition: limpiar las prendas sucias con agua y jabón
    translations: { fr: faire la lessive, de: Wäsche waschen, it: fare il bucato, pt: lavar a roupa }
  - key: iron
    level: B1
    en:
      term: to iron
      example: I need to iron this shirt.
      definition: to make clothes smooth with heat
    es:
      term: planchar
      example: Necesito planchar esta camisa.
      definition: quitar las arrugas a la ropa con calor
    translations: { fr: repasser, de: bügeln, it: stirare, pt: passar roupa }
  - key: hang
    level: B1
    en:
      term: to hang
      example: Can I hang pictures on the wall?
      definition: to fix something at the top so that it does not touch the floor
    es:
      term: colgar
      example: ¿Puedo colgar cuadros en la pared?
      definition: sujetar algo por arriba sin que toque el suelo
    translations: { fr: accrocher, de: aufhängen, it: appendere, pt: pendurar }
  - key: water
    level: B1
    en:
      term: to water
      example: Don't forget to water the plants.
      definition: to give plants the liquid they need
    es:
      term: regar
      example: No olvides regar las plantas.
      definition: echar agua a las plantas
    translations: { fr: arroser, de: gießen, it: annaffiare, pt: regar }
  - key: mattress
    level: B1
    en:
      term: mattress
      example: The mattress is too hard.
      definition: the thick, soft part of a bed
    es:
      term: el colchón
      example: El colchón es demasiado duro.
      definition: parte gruesa y blanda de la cama
    translations: { fr: le matelas, de: die Matratze, it: il materasso, pt: o colchão }
  - key: cushion
    level: B1
    en:
      term: cushion
      example: The cat sleeps on a cushion.
      definition: a small pillow for a sofa or chair
    es:
      term: el cojín
      example: El gato duerme sobre un cojín.
      definition: almohada pequeña para un sofá o una silla
    translations: { fr: le coussin, de: das Kissen, it: il cuscino, pt: a almofada }
  - key: light_bulb
    level: B1
    picture: light-bulb
    en:
      term: light bulb
      example: We need to change the light bulb in the bathroom.
      definition: the glass part of a lamp that shines
    es:
      term: la bombilla / el foco / el bombillo
      example: Hay que cambiar la bombilla del baño.
      definition: pieza de cristal que da luz en una lámpara
    translations: { fr: l'ampoule, de: die Glühbirne, it: la lampadina, pt: a lâmpada }
  - key: switch
    level: B1
    en:
      term: switch
      example: The switch is next to the door.
      definition: a button that turns electricity on and off
    es:
      term: el interruptor
      example: El interruptor está al lado de la puerta.
      definition: botón que enciende y apaga la luz
    translations: { fr: l'interrupteur, de: der Schalter, it: l'interruttore, pt: o interruptor }
  - key: plug_in
    level: B1
    picture: electric-plug
    en:
      term: to plug in
      example: Where can I plug in the lamp?
      definition: to connect a machine to the electricity
    es:
      term: enchufar
      example: ¿Dónde puedo enchufar la lámpara?
      definition: conectar un aparato a la corriente
    translations: { fr: brancher, de: einstecken, it: attaccare alla presa, pt: ligar na tomada }
  - key: install
    level: B1
    en:
      term: to install
      example: They are coming to install the heating tomorrow.
      definition: to put equipment in place so that it is ready to use
    es:
      term: instalar
      example: Vienen a instalar la calefacción mañana.
      definition: colocar un aparato y dejarlo listo para usar
    translations: { fr: installer, de: installieren, it: installare, pt: instalar }
  - key: lock
    level: B1
    en:
      term: lock
      example: The key doesn't go into the lock.
      definition: the part of a door that opens with a key
    es:
      term: la cerradura
      example: La llave no entra en la cerradura.
      definition: mecanismo de una puerta que se abre con llave
    translations: { fr: la serrure, de: das Schloss, it: la serratura, pt: a fechadura }
  - key: doorbell
    level: B1
    en:
      term: doorbell
      example: The doorbell doesn't work.
      definition: a button that visitors press to say they have arrived
    es:
      term: el timbre
      example: El timbre no funciona.
      definition: aparato que suena cuando alguien llama a la puerta
    translations: { fr: la sonnette, de: die Klingel, it: il campanello, pt: a campainha }
  - key: roof
    level: B1
    en:
      term: roof
      example: There is snow on the roof.
      definition: the outside top of a building
    es:
      term: el tejado / el techo
      example: Hay nieve en el tejado.
      definition: parte exterior que cubre un edificio
    translations: { fr: le toit, de: das Dach, it: il tetto, pt: o telhado }
  - key: pipe
    level: B1
    en:
      term: pipe
      example: A pipe broke in the kitchen.
      definition: a tube that carries water or gas
    es:
      term: la tubería
      example: Se rompió una tubería en la cocina.
      definition: conducto por donde pasa el agua o el gas
    translations: { fr: le tuyau, de: das Rohr, it: il tubo, pt: o cano }
  - key: hammer
    level: B1
    picture: hammer
    en:
      term: hammer
      example: Can you lend me a hammer?
      definition: a tool for hitting nails
    es:
      term: el martillo
      example: ¿Me puedes prestar un martillo?
      definition: herramienta para golpear clavos
    translations: { fr: le marteau, de: der Hammer, it: il martello, pt: o martelo }
  - key: screw
    level: B1
    picture: nut-and-bolt
    en:
      term: screw
      example: The chair is missing a screw.
      definition: a thin metal piece that you turn to join things
    es:
      term: el tornillo
      example: A la silla le falta un tornillo.
      definition: pieza fina de metal que se gira para unir cosas
    translations: { fr: la vis, de: die Schraube, it: la vite, pt: o parafuso }
  - key: wood
    level: B1
    picture: wood
    en:
      term: wood
      example: The floor is made of wood.
      definition: the hard material that comes from trees
    es:
      term: la madera
      example: El suelo es de madera.
      definition: material duro que se saca de los árboles
    translations: { fr: le bois, de: das Holz, it: il legno, pt: a madeira }
