titles:
  en: Colors and clothes
  es: Colores y ropa
picture: artist-palette
hue: pink
level: A1
position: 100
entries:
  - key: color
    level: A1
    picture: artist-palette
    en:
      term: color
      example: What color is your house?
      definition: red, blue or green, for example
    es:
      term: el color
      example: ¿De qué color es tu casa?
      definition: el rojo, el azul o el verde, por ejemplo
    translations: { fr: la couleur, de: die Farbe, it: il colore, pt: a cor }
  - key: red
    level: A1
    picture: red-circle
    en:
      term: red
      example: I have a red coat.
      definition: the color of blood
    es:
      term: rojo
      example: Tengo un abrigo rojo.
      definition: del color de la sangre
    translations: { fr: rouge, de: rot, it: rosso, pt: vermelho }
  - key: blue
    level: A1
    picture: blue-circle
    en:
      term: blue
      example: My brother has blue eyes.
      definition: the color of a clear sky
    es:
      term: azul
      example: Mi hermano tiene los ojos azules.
      definition: del color del cielo sin nubes
    translations: { fr: bleu, de: blau, it: blu, pt: azul }
  - key: green
    level: A1
    picture: green-circle
    en:
      term: green
      example: I like green apples.
      definition: the color of grass
    es:
      term: verde
      example: Me gustan las manzanas verdes.
      definition: del color de la hierba
    translations: { fr: vert, de: grün, it: verde, pt: verde }
  - key: yellow
    level: A1
    picture: yellow-circle
    en:
      term: yellow
      example: The taxi is yellow.
      definition: the color of a ripe banana
    es:
      term: amarillo
      example: El taxi es amarillo.
      definition: del color de un plátano maduro
    translations: { fr: jaune, de: gelb, it: giallo, pt: amarelo }
  - key: black
    level: A1
    picture: black-circle
    en:
      term: black
      example: My cat is black.
      definition: the darkest color
    es:
      term: negro
      example: Mi gato es negro.
      definition: del color más oscuro
    translations: { fr: noir, de: schwarz, it: nero, pt: preto }
  - key: white
    level: A1
    picture: white-circle
    en:
      term: white
      example: I need a white shirt.
      definition: the color of snow
    es:
      term: blanco
      example: Necesito una camisa blanca.
      definition: del color de la nieve
    translations: { fr: blanc, de: weiß, it: bianco, pt: branco }
  - key: gray
    level: A1
    en:
      term: gray / grey
      example: The sky is gray today.
      definition: the color between black and white
    es:
      term: gris
      example: Hoy el cielo está gris.
      definition: del color entre el blanco y el negro
    translations: { fr: gris, de: grau, it: grigio, pt: cinza }
  - key: brown
    level: A1
    picture: brown-circle
    en:
      term: brown
      example: My dog is brown.
      definition: the color of chocolate
    es:
      term: marrón
      example: Mi perro es marrón.
      definition: del color del chocolate
    translations: { fr: marron, de: braun, it: marrone, pt: marrom }
  - key: pink
    level: A1
    picture: pink-heart
    en:
      term: pink
      example: I like that pink dress.
      definition: the color between red and white
    es:
      term: rosa / rosado
      example: Me gusta ese vestido rosa.
      definition: del color entre el rojo y el blanco
    translations: { fr: rose, de: rosa, it: rosa, pt: cor-de-rosa }
  - key: purple
    level: A1
    picture: purple-circle
    en:
      term: purple
      example: My umbrella is purple.
      definition: the color between red and blue
    es:
      term: morado
      example: Mi paraguas es morado.
      definition: del color entre el rojo y el azul
    translations: { fr: violet, de: lila, it: viola, pt: roxo }
  - key: orange
    level: A1
    picture: orange-circle
    en:
      term: orange (color)
      example: The bus is orange.
      definition: the color between red and yellow
    es:
      term: naranja / anaranjado
      example: El autobús es naranja.
      definition: del color entre el rojo y el amarillo
    translations: { fr: orange, de: orange, it: arancione, pt: laranja }
  - key: dark
    level: A1
    en:
      term: dark
      example: I prefer dark blue.
      definition: with little light, or close to black
    es:
      term: oscuro
      example: Prefiero el azul oscuro.
      definition: con poca luz, o cercano al negro
    translations: { fr: sombre / foncé, de: dunkel, it: scuro, pt: escuro }
  - key: bright
    level: A1
    en:
      term: bright
      example: I like bright colors.
      definition: full of light
    es:
      term: brillante
      example: Me gustan los colores brillantes.
      definition: que da o refleja mucha luz
    translations: { fr: éclatant, de: leuchtend, it: brillante, pt: brilhante }
  - key: favorite
    level: A1
    en:
      term: favorite
      example: Green is my favorite color.
      definition: liked more than all the others
    es:
      term: favorito
      example: El verde es mi color favorito.
      definition: que gusta más que los demás
    translations: { fr: préféré, de: Lieblings-, it: preferito, pt: favorito }
  - key: pretty
    level: A1
    en:
      term: pretty
      example: What a pretty dress!
      definition: nice to look at
    es:
      term: bonito / lindo
      example: ¡Qué vestido tan bonito!
      definition: agradable a la vista
    translations: { fr: joli, de: hübsch, it: carino, pt: bonito }
  - key: wear
    level: A1
    en:
      term: to wear
      example: I always wear a watch.
      definition: to have clothes on your body
    es:
      term: llevar
      example: Siempre llevo reloj.
      definition: tener puesta una prenda
    translations: { fr: porter, de: tragen, it: indossare, pt: usar (roupa) }
  - key: t_shirt
    level: A1
    picture: t-shirt
    en:
      term: T-shirt
      example: This T-shirt is new.
      definition: a light top with short sleeves
    es:
      term: la camiseta / la playera / la remera
      example: Esta camiseta es nueva.
      definition: prenda ligera de manga corta
    translations: { fr: le tee-shirt, de: das T-Shirt, it: la maglietta, pt: a camiseta }
  - key: jeans
    level: A1
    picture: jeans
    en:
      term: jeans
      example: These jeans are very comfortable.
      definition: pants made of strong blue cotton
    es:
      term: los vaqueros / los jeans
      example: Estos vaqueros son muy cómodos.
      definition: pantalones de tela azul y fuerte
    translations: { fr: le jean, de: die Jeans, it: i jeans, pt: a calça jeans }
  - key: skirt
    level: A1
    en:
      term: skirt
      example: Ana is wearing a long skirt.
      definition: a piece of clothing that hangs from the waist
    es:
      term: la falda
      example: Ana lleva una falda larga.
      definition: prenda que cae desde la cintura
    translations: { fr: la jupe, de: der Rock, it: la gonna, pt: a saia }
  - key: jacket
    level: A1
    en:
      term: jacket
      example: Where is my jacket?
      definition: a short coat
    es:
      term: la chaqueta / la chamarra / la campera
      example: ¿Dónde está mi chaqueta?
      definition: abrigo corto
    translations: { fr: la veste, de: die Jacke, it: la giacca, pt: a jaqueta }
  - key: sweater
    level: A1
    en:
      term: sweater
      example: I need a sweater because it is cold.
      definition: a warm wool top with long sleeves
    es:
      term: el jersey / el suéter
      example: Necesito un jersey porque hace frío.
      definition: prenda de lana con mangas largas
    translations: { fr: le pull, de: der Pullover, it: il maglione, pt: o suéter }
  - key: socks
    level: A1
    picture: socks
    en:
      term: socks
      example: My socks are white.
      definition: what you wear on your feet inside your shoes
    es:
      term: los calcetines / las medias
      example: Mis calcetines son blancos.
      definition: prendas para los pies que van dentro de los zapatos
    translations: { fr: les chaussettes, de: die Socken, it: i calzini, pt: as meias }
  - key: boots
    level: A1
    picture: womans-boot
    en:
      term: boots
      example: I wear boots in winter.
      definition: shoes that cover part of the leg
    es:
      term: las botas
      example: En invierno llevo botas.
      definition: calzado que cubre parte de la pierna
    translations: { fr: les bottes, de: die Stiefel, it: gli stivali, pt: as botas }
  - key: hat
    level: A1
    picture: womans-hat
    en:
      term: hat
      example: My grandfather always wears a hat.
      definition: something with a brim that you wear on your head
    es:
      term: el sombrero
      example: Mi abuelo siempre lleva sombrero.
      definition: prenda con ala que cubre la cabeza
    translations: { fr: le chapeau, de: der Hut, it: il cappello, pt: o chapéu }
  - key: cap
    level: A1
    picture: billed-cap
    en:
      term: cap
      example: The boy has a blue cap.
      definition: a soft hat with a hard part in front
    es:
      term: la gorra
      example: El niño tiene una gorra azul.
      definition: prenda con visera para la cabeza
    translations: { fr: la casquette, de: die Kappe, it: il berretto, pt: o boné }
  - key: scarf
    level: A1
    picture: scarf
    en:
      term: scarf
      example: This scarf is very long.
      definition: a long cloth that keeps your neck warm
    es:
      term: la bufanda
      example: Esta bufanda es muy larga.
      definition: prenda larga que abriga el cuello
    translations: { fr: l'écharpe, de: der Schal, it: la sciarpa, pt: o cachecol }
  - key: gloves
    level: A1
    picture: gloves
    en:
      term: gloves
      example: I can't find my gloves.
      definition: what you wear on your hands
    es:
      term: los guantes
      example: No encuentro mis guantes.
      definition: prendas que cubren las manos
    translations: { fr: les gants, de: die Handschuhe, it: i guanti, pt: as luvas }
  - key: glasses
    level: A1
    picture: glasses
    en:
      term: glasses
      example: I need glasses to read.
      definition: what you wear over your eyes to see better
    es:
      term: las gafas / los lentes
      example: Necesito gafas para leer.
      definition: lo que llevas delante de los ojos para ver mejor
    translations: { fr: les lunettes, de: die Brille, it: gli occhiali, pt: os óculos }
  - key: pocket
    level: A1
    en:
      term: pocket
      example: The key is in my pocket.
      definition: a small bag that is part of your clothes
    es:
      term: el bolsillo
      example: La llave está en mi bolsillo.
      definition: parte de la ropa donde guardas cosas pequeñas
    translations: { fr: la poche, de: die Tasche (Kleidung), it: la tasca, pt: o bolso }
  - key: button
    level: A1
    en:
      term: button
      example: This shirt has six buttons.
      definition: a small round thing that closes a shirt
    es:
      term: el botón
      example: Esta camisa tiene seis botones.
      definition: pieza pequeña y redonda que cierra una camisa
    translations: { fr: le bouton, de: der Knopf, it: il bottone, pt: o botão }
  - key: ring
    level: A1
    picture: ring
    en:
      term: ring
      example: This ring is my mother's.
      definition: a circle of metal for your finger
    es:
      term: el anillo
      example: Este anillo es de mi madre.
      definition: aro de metal que se lleva en el dedo
    translations: { fr: la bague, de: der Ring, it: l'anello, pt: o anel }
  - key: jewelry
    level: A1
    en:
      term: jewelry
      example: I don't wear jewelry.
      definition: rings, necklaces and similar things
    es:
      term: las joyas
      example: No llevo joyas.
      definition: anillos, collares y otros adornos de valor
    translations: { fr: les bijoux, de: der Schmuck, it: i gioielli, pt: as joias }
  - key: gold
    level: A1
    en:
      term: gold
      example: The ring is made of gold.
      definition: an expensive yellow metal
    es:
      term: el oro
      example: El anillo es de oro.
      definition: metal amarillo de mucho valor
    translations: { fr: l'or, de: das Gold, it: l'oro, pt: o ouro }
