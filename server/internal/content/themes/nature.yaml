titles:
  en: Nature and weather
  es: Naturaleza y clima
picture: deciduous-tree
hue: success
level: B1
position: 50
entries:
  - key: sun
    level: A1
    picture: sun
    en:
      term: sun
      example: The sun is very strong today.
      definition: the star that gives us light and heat
    es:
      term: el sol
      example: Hoy el sol está muy fuerte.
      definition: estrella que nos da luz y calor
    translations: { fr: le soleil, de: die Sonne, it: il sole, pt: o sol }
  - key: rain
    level: A1
    picture: cloud-with-rain
    en:
      term: rain
      example: I like walking in the rain.
      definition: water that falls from clouds
    es:
      term: la lluvia
      example: Me gusta caminar bajo la lluvia.
      definition: agua que cae de las nubes
    translations: { fr: la pluie, de: der Regen, it: la pioggia, pt: a chuva }
  - key: tree
    level: A1
    picture: deciduous-tree
    en:
      term: tree
      example: This tree is very old.
      definition: a tall plant with a trunk and branches
    es:
      term: el árbol
      example: Este árbol es muy viejo.
      definition: planta alta con tronco y ramas
    translations: { fr: l'arbre, de: der Baum, it: l'albero, pt: a árvore }
  - key: sea
    level: A1
    picture: water-wave
    en:
      term: sea
      example: We live near the sea.
      definition: a very large area of salt water
    es:
      term: el mar
      example: Vivimos cerca del mar.
      definition: gran extensión de agua salada
    translations: { fr: la mer, de: das Meer, it: il mare, pt: o mar }
  - key: flower
    level: A1
    picture: tulip
    en:
      term: flower
      example: This flower smells nice.
      definition: the colorful part of a plant
    es:
      term: la flor
      example: Esta flor huele bien.
      definition: parte de la planta que tiene pétalos
    translations: { fr: la fleur, de: die Blume, it: il fiore, pt: a flor }
  - key: beach
    level: A2
    picture: beach-with-umbrella
    en:
      term: beach
      example: We spent the day at the beach.
      definition: an area of sand beside the sea
    es:
      term: la playa
      example: Pasamos el día en la playa.
      definition: zona de arena junto al mar
    translations: { fr: la plage, de: der Strand, it: la spiaggia, pt: a praia }
  - key: mountain
    level: A2
    picture: mountain
    en:
      term: mountain
      example: We climbed the mountain in four hours.
      definition: a very high hill
    es:
      term: la montaña
      example: Subimos la montaña en cuatro horas.
      definition: gran elevación natural del terreno
    translations: { fr: la montagne, de: der Berg, it: la montagna, pt: a montanha }
  - key: river
    level: A2
    en:
      term: river
      example: The river runs through the town.
      definition: a wide stream of water that flows to the sea
    es:
      term: el río
      example: El río pasa por el pueblo.
      definition: corriente de agua que va hacia el mar
    translations: { fr: la rivière, de: der Fluss, it: il fiume, pt: o rio }
  - key: snow
    level: A2
    picture: snowflake
    en:
      term: snow
      example: The children are playing in the snow.
      definition: soft white flakes that fall in winter
    es:
      term: la nieve
      example: Los niños juegan en la nieve.
      definition: agua helada que cae en copos blancos
    translations: { fr: la neige, de: der Schnee, it: la neve, pt: a neve }
  - key: wind
    level: A2
    picture: wind-face
    en:
      term: wind
      example: The wind is cold today.
      definition: moving air
    es:
      term: el viento
      example: Hoy el viento es frío.
      definition: aire en movimiento
    translations: { fr: le vent, de: der Wind, it: il vento, pt: o vento }
  - key: bird
    level: A2
    picture: bird
    en:
      term: bird
      example: A bird is singing outside.
      definition: an animal with feathers and wings
    es:
      term: el pájaro
      example: Un pájaro canta fuera.
      definition: animal pequeño con plumas y alas
    translations: { fr: l'oiseau, de: der Vogel, it: l'uccello, pt: o pássaro }
  - key: forest
    level: B1
    en:
      term: forest
      example: We got lost in the forest.
      definition: a large area covered with trees
    es:
      term: el bosque
      example: Nos perdimos en el bosque.
      definition: terreno grande lleno de árboles
    translations: { fr: la forêt, de: der Wald, it: il bosco, pt: a floresta }
  - key: storm
    level: B1
    picture: cloud-with-lightning-and-rain
    en:
      term: storm
      example: A storm is coming.
      definition: violent weather with strong wind and rain
    es:
      term: la tormenta
      example: Se acerca una tormenta.
      definition: mal tiempo con lluvia, viento y truenos
    translations: { fr: la tempête, de: das Unwetter, it: la tempesta, pt: a tempestade }
  - key: landscape
    level: B1
    picture: national-park
    en:
      term: landscape
      example: The landscape changes as you go south.
      definition: everything that you see across an area of land
    es:
      term: el paisaje
      example: El paisaje cambia a medida que vas al sur.
      definition: extensión de terreno que se ve desde un lugar
    translations: { fr: le paysage, de: die Landschaft, it: il paesaggio, pt: a paisagem }
  - key: fog
    level: B1
    picture: fog
    en:
      term: fog
      example: Drive slowly if there is fog.
      definition: thick cloud close to the ground
    es:
      term: la niebla
      example: Conduce despacio si hay niebla.
      definition: nube baja que no deja ver bien
    translations: { fr: le brouillard, de: der Nebel, it: la nebbia, pt: o nevoeiro }
  - key: environment
    level: B1
    en:
      term: environment
      example: We must protect the environment.
      definition: the air, water and land where living things exist
    es:
      term: el medio ambiente
      example: Debemos proteger el medio ambiente.
      definition: el aire, el agua y la tierra donde viven los seres vivos
    translations: { fr: l'environnement, de: die Umwelt, it: l'ambiente, pt: o meio ambiente }
  - key: recycle
    level: B1
    picture: recycling-symbol
    en:
      term: to recycle
      example: It is easy to recycle glass.
      definition: to process waste so that it can be used again
    es:
      term: reciclar
      example: Es fácil reciclar el vidrio.
      definition: tratar los residuos para volver a usarlos
    translations: { fr: recycler, de: recyceln, it: riciclare, pt: reciclar }
  - key: drought
    level: B2
    en:
      term: drought
      example: The drought has emptied the reservoirs.
      definition: a long period without rain
    es:
      term: la sequía
      example: La sequía ha vaciado los embalses.
      definition: periodo largo sin lluvia
    translations: { fr: la sécheresse, de: die Dürre, it: la siccità, pt: a seca }
  - key: flood
    level: B2
    en:
      term: flood
      example: The flood damaged dozens of homes.
      definition: water covering land that is usually dry
    es:
      term: la inundación
      example: La inundación dañó decenas de viviendas.
      definition: gran cantidad de agua que cubre un lugar normalmente seco
    translations: { fr: l'inondation, de: die Überschwemmung, it: l'alluvione, pt: a enchente }
  - key: harvest
    level: B2
    en:
      term: harvest
      example: The olive harvest begins in November.
      definition: the gathering of crops
    es:
      term: la cosecha
      example: La cosecha de aceitunas empieza en noviembre.
      definition: recogida de los frutos del campo
    translations: { fr: la récolte, de: die Ernte, it: il raccolto, pt: a colheita }
  - key: pollution
    level: B2
    en:
      term: pollution
      example: Air pollution is worse in winter.
      definition: harmful substances in the air, water or soil
    es:
      term: la contaminación
      example: La contaminación del aire empeora en invierno.
      definition: presencia de sustancias dañinas en el aire, el agua o el suelo
    translations: { fr: la pollution, de: die Verschmutzung, it: l'inquinamento, pt: a poluição }
  - key: cliff
    level: B2
    en:
      term: cliff
      example: The path follows the edge of the cliff.
      definition: a high, steep wall of rock by the sea
    es:
      term: el acantilado
      example: El camino bordea el acantilado.
      definition: pared de roca alta y vertical junto al mar
    translations: { fr: la falaise, de: die Klippe, it: la scogliera, pt: a falésia }
  - key: sustainable
    level: C1
    en:
      term: sustainable
      example: The region is committed to sustainable tourism.
      definition: able to continue without using up resources
    es:
      term: sostenible
      example: La región apuesta por el turismo sostenible.
      definition: que puede mantenerse sin agotar los recursos
    translations: { fr: durable, de: nachhaltig, it: sostenibile, pt: sustentável }
  - key: thaw
    level: C1
    en:
      term: thaw
      example: The streams swell with the thaw.
      definition: the period when snow and ice melt
    es:
      term: el deshielo
      example: Los arroyos crecen con el deshielo.
      definition: época en que se derrite la nieve
    translations: { fr: le dégel, de: das Tauwetter, it: il disgelo, pt: o degelo }
  - key: deplete
    level: C1
    en:
      term: to deplete
      example: Intensive farming could deplete the groundwater.
      definition: to use up a supply of something
    es:
      term: agotar
      example: El cultivo intensivo podría agotar los acuíferos.
      definition: gastar algo hasta que no queda nada
    translations: { fr: épuiser, de: erschöpfen, it: esaurire, pt: esgotar }
  - key: barren
    level: C1
    en:
      term: barren
      example: Nothing grows on this barren land.
      definition: too dry or poor for plants to grow
    es:
      term: árido
      example: En este terreno árido no crece nada.
      definition: tan seco que apenas tiene vegetación
    translations: { fr: aride, de: karg, it: arido, pt: árido }
  - key: twilight
    level: C1
    en:
      term: twilight
      example: Bats come out at twilight.
      definition: the faint light just after sunset
    es:
      term: el crepúsculo
      example: Los murciélagos salen con el crepúsculo.
      definition: luz tenue que queda al ponerse el sol
    translations: { fr: le crépuscule, de: die Dämmerung, it: il crepuscolo, pt: o crepúsculo }
  - key: ephemeral
    level: C2
    en:
      term: ephemeral
      example: The desert in bloom is an ephemeral sight.
      definition: lasting only a very short time
    es:
      term: efímero
      example: El desierto florido es un espectáculo efímero.
      definition: que dura muy poco
    translations: { fr: éphémère, de: vergänglich, it: effimero, pt: efêmero }
  - key: craggy
    level: C2
    en:
      term: craggy
      example: Only goats can cross such craggy terrain.
      definition: steep and full of rough rocks
    es:
      term: escarpado
      example: Solo las cabras cruzan un terreno tan escarpado.
      definition: con mucha pendiente y lleno de rocas
    translations: { fr: escarpé, de: schroff, it: scosceso, pt: escarpado }
  - key: inhospitable
    level: C2
    en:
      term: inhospitable
      example: Few species survive in such an inhospitable place.
      definition: so harsh that it is difficult to live there
    es:
      term: inhóspito
      example: Pocas especies sobreviven en un lugar tan inhóspito.
      definition: tan duro que no ofrece abrigo ni seguridad
    translations: { fr: inhospitalier, de: unwirtlich, it: inospitale, pt: inóspito }
