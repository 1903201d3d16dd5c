titles:
  en: Things at home
  es: Cosas de casa
picture: couch-and-lamp
hue: success
level: A1
position: 150
entries:
  - key: thing
    level: A1
    en:
      term: thing
      example: I have a lot of things in my room.
      definition: any object
    es:
      term: la cosa
      example: Tengo muchas cosas en mi habitación.
      definition: cualquier objeto
    translations: { fr: la chose, de: das Ding, it: la cosa, pt: a coisa }
  - key: sofa
    level: A1
    picture: couch-and-lamp
    en:
      term: sofa / couch
      example: The cat sleeps on the sofa.
      definition: a long soft seat for several people
    es:
      term: el sofá
      example: El gato duerme en el sofá.
      definition: asiento largo y cómodo para varias personas
    translations: { fr: le canapé, de: das Sofa, it: il divano, pt: o sofá }
  - key: television
    level: A1
    picture: television
    en:
      term: television / TV
      example: I watch television at night.
      definition: a screen for watching shows and the news
    es:
      term: la televisión
      example: Veo la televisión por la noche.
      definition: pantalla para ver programas y noticias
    translations: { fr: la télévision, de: das Fernsehen / der Fernseher, it: la televisione, pt: a televisão }
  - key: radio
    level: A1
    picture: radio
    en:
      term: radio
      example: My father listens to the radio.
      definition: a device that plays music and news from stations
    es:
      term: la radio
      example: Mi padre escucha la radio.
      definition: aparato para escuchar música y noticias de las emisoras
    translations: { fr: la radio, de: das Radio, it: la radio, pt: o rádio }
  - key: light
    level: A1
    picture: light-bulb
    en:
      term: light
      example: Turn off the light, please.
      definition: what comes from the sun or a lamp and lets you see
    es:
      term: la luz
      example: Apaga la luz, por favor.
      definition: lo que sale del sol o de una lámpara y permite ver
    translations: { fr: la lumière, de: das Licht, it: la luce, pt: a luz }
  - key: lamp
    level: A1
    en:
      term: lamp
      example: There is a lamp next to the bed.
      definition: an object that gives light in a room
    es:
      term: la lámpara
      example: Hay una lámpara al lado de la cama.
      definition: objeto que da luz en una habitación
    translations: { fr: la lampe, de: die Lampe, it: la lampada, pt: a luminária }
  - key: floor
    level: A1
    en:
      term: floor
      example: Your clothes are on the floor.
      definition: the part of a room that you walk on
    es:
      term: el suelo
      example: Tu ropa está en el suelo.
      definition: superficie sobre la que caminas
    translations: { fr: le sol, de: der Boden, it: il pavimento, pt: o chão }
  - key: shelf
    level: A1
    en:
      term: shelf
      example: The books are on the shelf.
      definition: a flat board on a wall to put things on
    es:
      term: el estante
      example: Los libros están en el estante.
      definition: tabla horizontal para poner cosas
    translations: { fr: l'étagère, de: das Regal, it: lo scaffale, pt: a prateleira }
  - key: closet
    level: A1
    en:
      term: closet
      example: Your coat is in the closet.
      definition: a space with doors where you keep clothes
    es:
      term: el armario / el clóset
      example: Tu abrigo está en el armario.
      definition: mueble con puertas para guardar la ropa
    translations: { fr: l'armoire, de: der Schrank, it: l'armadio, pt: o armário }
  - key: dining_room
    level: A1
    en:
      term: dining room
      example: We have dinner in the dining room.
      definition: the part of a house where you eat
    es:
      term: el comedor
      example: Cenamos en el comedor.
      definition: habitación de la casa donde se come
    translations: { fr: la salle à manger, de: das Esszimmer, it: la sala da pranzo, pt: a sala de jantar }
  - key: yard
    level: A1
    en:
      term: yard
      example: The dog is in the yard.
      definition: an open space next to a house
    es:
      term: el patio
      example: El perro está en el patio.
      definition: espacio sin techo dentro de una casa o junto a ella
    translations: { fr: la cour, de: der Hof, it: il cortile, pt: o quintal }
  - key: toilet
    level: A1
    picture: toilet
    en:
      term: toilet
      example: The toilet doesn't work.
      definition: the seat with water in a bathroom
    es:
      term: el inodoro
      example: El inodoro no funciona.
      definition: asiento con agua que hay en el baño
    translations: { fr: les toilettes, de: die Toilette, it: il water, pt: o vaso sanitário }
  - key: bathtub
    level: A1
    picture: bathtub
    en:
      term: bathtub / bath
      example: The baby is in the bathtub.
      definition: a long container where you sit in water to wash
    es:
      term: la bañera / la tina
      example: El bebé está en la bañera.
      definition: recipiente grande donde te metes para lavarte
    translations: { fr: la baignoire, de: die Badewanne, it: la vasca da bagno, pt: a banheira }
  - key: brush
    level: A1
    en:
      term: brush
      example: I need a brush for my hair.
      definition: a tool with stiff hairs for cleaning or tidying
    es:
      term: el cepillo
      example: Necesito un cepillo para el pelo.
      definition: objeto con pelos duros para limpiar o peinar
    translations: { fr: la brosse, de: die Bürste, it: la spazzola, pt: a escova }
  - key: glass
    level: A1
    en:
      term: glass
      example: A glass of water, please.
      definition: a clear container that you drink from
    es:
      term: el vaso
      example: Un vaso de agua, por favor.
      definition: recipiente sin asa para beber
    translations: { fr: le verre, de: das Glas, it: il bicchiere, pt: o copo }
  - key: plate
    level: A1
    picture: fork-and-knife-with-plate
    en:
      term: plate / dish
      example: We need four plates.
      definition: a flat round thing that you put food on
    es:
      term: el plato
      example: Necesitamos cuatro platos.
      definition: objeto redondo donde se sirve la comida
    translations: { fr: l'assiette, de: der Teller, it: il piatto, pt: o prato }
  - key: bowl
    level: A1
    picture: bowl-with-spoon
    en:
      term: bowl
      example: I have a bowl of cereal for breakfast.
      definition: a deep round dish for soup or cereal
    es:
      term: el tazón
      example: Desayuno un tazón de cereales.
      definition: recipiente hondo y redondo para sopa o cereales
    translations: { fr: le bol, de: die Schüssel, it: la ciotola, pt: a tigela }
  - key: fork
    level: A1
    en:
      term: fork
      example: This fork is dirty.
      definition: a tool with points for picking up food
    es:
      term: el tenedor
      example: Este tenedor está sucio.
      definition: cubierto con puntas para pinchar la comida
    translations: { fr: la fourchette, de: die Gabel, it: la forchetta, pt: o garfo }
  - key: box
    level: A1
    picture: package
    en:
      term: box
      example: What is in this box?
      definition: a container with flat sides and a lid
    es:
      term: la caja
      example: ¿Qué hay en esta caja?
      definition: recipiente de cartón o madera para guardar cosas
    translations: { fr: la boîte, de: die Schachtel, it: la scatola, pt: a caixa }
  - key: bucket
    level: A1
    picture: bucket
    en:
      term: bucket
      example: The bucket is full of water.
      definition: an open container with a handle for carrying water
    es:
      term: el cubo / el balde
      example: El cubo está lleno de agua.
      definition: recipiente con asa para llevar agua
    translations: { fr: le seau, de: der Eimer, it: il secchio, pt: o balde }
  - key: cloth
    level: A1
    en:
      term: cloth
      example: I clean the table with a cloth.
      definition: a piece of fabric for cleaning
    es:
      term: el trapo
      example: Limpio la mesa con un trapo.
      definition: trozo de tela para limpiar
    translations: { fr: le chiffon, de: der Lappen, it: lo straccio, pt: o pano }
  - key: garbage
    level: A1
    picture: wastebasket
    en:
      term: garbage / trash
      example: I take out the garbage at night.
      definition: things that you throw away
    es:
      term: la basura
      example: Saco la basura por la noche.
      definition: las cosas que tiras porque no sirven
    translations: { fr: les ordures, de: der Müll, it: la spazzatura, pt: o lixo }
  - key: umbrella
    level: A1
    picture: umbrella
    en:
      term: umbrella
      example: It is raining and I don't have an umbrella.
      definition: a thing that you hold over your head in the rain
    es:
      term: el paraguas
      example: Está lloviendo y no tengo paraguas.
      definition: objeto que te protege de la lluvia
    translations: { fr: le parapluie, de: der Regenschirm, it: l'ombrello, pt: o guarda-chuva }
  - key: cell_phone
    level: A1
    picture: mobile-phone
    en:
      term: cell phone / mobile phone
      example: Where is my cell phone?
      definition: a small device for calls that you carry with you
    es:
      term: el móvil / el celular
      example: ¿Dónde está mi móvil?
      definition: teléfono que llevas contigo
    translations: { fr: le portable, de: das Handy, it: il cellulare, pt: o celular }
  - key: camera
    level: A1
    picture: camera
    en:
      term: camera
      example: This camera takes good photos.
      definition: a device for taking photos
    es:
      term: la cámara
      example: Esta cámara saca buenas fotos.
      definition: aparato para sacar fotos
    translations: { fr: l'appareil photo, de: die Kamera, it: la macchina fotografica, pt: a câmera }
  - key: newspaper
    level: A1
    picture: newspaper
    en:
      term: newspaper
      example: My grandfather reads the newspaper.
      definition: printed pages with the events of the day
    es:
      term: el periódico
      example: Mi abuelo lee el periódico.
      definition: hojas impresas con las noticias del día
    translations: { fr: le journal, de: die Zeitung, it: il giornale, pt: o jornal }
  - key: magazine
    level: A1
    en:
      term: magazine
      example: I buy a magazine for the trip.
      definition: a thin weekly or monthly book with photos and articles
    es:
      term: la revista
      example: Compro una revista para el viaje.
      definition: publicación semanal o mensual con fotos y artículos
    translations: { fr: le magazine, de: die Zeitschrift, it: la rivista, pt: a revista }
  - key: painting
    level: A1
    picture: framed-picture
    en:
      term: painting / picture
      example: There is a painting on the wall.
      definition: a work of art that hangs on a wall
    es:
      term: el cuadro
      example: Hay un cuadro en la pared.
      definition: pintura que se cuelga en la pared
    translations: { fr: le tableau, de: das Bild, it: il quadro, pt: o quadro }
  - key: vase
    level: A1
    en:
      term: vase
      example: Put the roses in the vase.
      definition: a container for cut flowers
    es:
      term: el florero
      example: Pon las rosas en el florero.
      definition: recipiente para poner flores
    translations: { fr: le vase, de: die Vase, it: il vaso, pt: o vaso }
  - key: toy
    level: A1
    picture: teddy-bear
    en:
      term: toy
      example: My son has a lot of toys.
      definition: a thing that children play with
    es:
      term: el juguete
      example: Mi hijo tiene muchos juguetes.
      definition: objeto con el que juegan los niños
    translations: { fr: le jouet, de: das Spielzeug, it: il giocattolo, pt: o brinquedo }
  - key: doll
    level: A1
    en:
      term: doll
      example: The doll has a red dress.
      definition: a toy that looks like a small person
    es:
      term: la muñeca
      example: La muñeca tiene un vestido rojo.
      definition: juguete con forma de niña o de mujer
    translations: { fr: la poupée, de: die Puppe, it: la bambola, pt: a boneca }
  - key: scissors
    level: A1
    picture: scissors
    en:
      term: scissors
      example: I cut the paper with the scissors.
      definition: a tool with two blades for cutting
    es:
      term: las tijeras
      example: Corto el papel con las tijeras.
      definition: herramienta con dos hojas para cortar
    translations: { fr: les ciseaux, de: die Schere, it: le forbici, pt: a tesoura }
