titles:
  en: Weather and the outdoors
  es: El tiempo y el aire libre
picture: sun-behind-cloud
hue: cyan
level: A2
position: 110
entries:
  - key: weather
    level: A2
    picture: sun-behind-rain-cloud
    en:
      term: weather
      example: What is the weather like today?
      definition: sun, rain, wind and temperature
    es:
      term: el tiempo / el clima
      example: ¿Qué tiempo hace hoy?
      definition: el sol, la lluvia, el viento y la temperatura de un lugar
    translations: { fr: le temps, de: das Wetter, it: il tempo, pt: o tempo }
  - key: sky
    level: A2
    en:
      term: sky
      example: The sky is very blue today.
      definition: the space above you where the clouds are
    es:
      term: el cielo
      example: Hoy el cielo está muy azul.
      definition: espacio donde se ven las nubes y las estrellas
    translations: { fr: le ciel, de: der Himmel, it: il cielo, pt: o céu }
  - key: cloud
    level: A2
    picture: cloud
    en:
      term: cloud
      example: There isn't a single cloud.
      definition: a white or gray mass in the sky
    es:
      term: la nube
      example: No hay ni una nube.
      definition: masa blanca o gris en el cielo
    translations: { fr: le nuage, de: die Wolke, it: la nuvola, pt: a nuvem }
  - key: moon
    level: A2
    picture: crescent-moon
    en:
      term: moon
      example: There is a full moon tonight.
      definition: the big round light in the night sky
    es:
      term: la luna
      example: Esta noche hay luna llena.
      definition: astro que gira alrededor de la Tierra
    translations: { fr: la lune, de: der Mond, it: la luna, pt: a lua }
  - key: star
    level: A2
    picture: star
    en:
      term: star
      example: From here we can see the stars.
      definition: a small point of light in the night sky
    es:
      term: la estrella
      example: Desde aquí podemos ver las estrellas.
      definition: punto de luz en el cielo de la noche
    translations: { fr: l'étoile, de: der Stern, it: la stella, pt: a estrela }
  - key: air
    level: A2
    en:
      term: air
      example: The air is cleaner in the mountains.
      definition: what we breathe
    es:
      term: el aire
      example: El aire es más limpio en las montañas.
      definition: lo que respiramos
    translations: { fr: l'air, de: die Luft, it: l'aria, pt: o ar }
  - key: sunny
    level: A2
    picture: sun
    en:
      term: sunny
      example: Tomorrow will be a sunny day.
      definition: bright and without clouds
    es:
      term: soleado
      example: Mañana será un día soleado.
      definition: con mucha luz y sin nubes
    translations: { fr: ensoleillé, de: sonnig, it: soleggiato, pt: ensolarado }
  - key: cloudy
    level: A2
    picture: sun-behind-large-cloud
    en:
      term: cloudy
      example: It is cloudy, but it isn't cold.
      definition: with a gray sky
    es:
      term: nublado
      example: Está nublado, pero no hace frío.
      definition: con el cielo gris
    translations: { fr: nuageux, de: bewölkt, it: nuvoloso, pt: nublado }
  - key: rainy
    level: A2
    picture: umbrella-with-rain-drops
    en:
      term: rainy
      example: April is a rainy month here.
      definition: with a lot of wet weather
    es:
      term: lluvioso
      example: Aquí abril es un mes lluvioso.
      definition: con mucha lluvia
    translations: { fr: pluvieux, de: regnerisch, it: piovoso, pt: chuvoso }
  - key: snowy
    level: A2
    picture: snow-capped-mountain
    en:
      term: snowy
      example: I love snowy mountains.
      definition: covered in white in winter
    es:
      term: nevado
      example: Me encantan las montañas nevadas.
      definition: cubierto de blanco en invierno
    translations: { fr: enneigé, de: verschneit, it: innevato, pt: nevado }
  - key: warm
    level: A2
    en:
      term: warm
      example: I want to live in a warm country.
      definition: a little hot, in a pleasant way
    es:
      term: cálido
      example: Quiero vivir en un país cálido.
      definition: de temperatura alta y agradable
    translations: { fr: chaud, de: warm, it: caldo, pt: quente }
  - key: cool
    level: A2
    en:
      term: cool
      example: The nights are cool in September.
      definition: a little cold
    es:
      term: fresco
      example: Las noches son frescas en septiembre.
      definition: un poco frío
    translations: { fr: frais, de: kühl, it: fresco, pt: fresco }
  - key: dry
    level: A2
    en:
      term: dry
      example: The summer was very dry.
      definition: without water
    es:
      term: seco
      example: El verano fue muy seco.
      definition: sin agua
    translations: { fr: sec, de: trocken, it: secco, pt: seco }
  - key: wet
    level: A2
    picture: sweat-droplets
    en:
      term: wet
      example: My shoes are wet.
      definition: covered with water
    es:
      term: mojado
      example: Mis zapatos están mojados.
      definition: cubierto de agua
    translations: { fr: mouillé, de: nass, it: bagnato, pt: molhado }
  - key: heat
    level: A2
    picture: hot-face
    en:
      term: heat
      example: I can't sleep in this heat.
      definition: high temperature
    es:
      term: el calor
      example: No puedo dormir con este calor.
      definition: temperatura alta
    translations: { fr: la chaleur, de: die Hitze, it: il caldo, pt: o calor }
  - key: temperature
    level: A2
    picture: thermometer
    en:
      term: temperature
      example: The temperature drops at night.
      definition: how hot or cold something is
    es:
      term: la temperatura
      example: La temperatura baja por la noche.
      definition: nivel de calor o de frío
    translations: { fr: la température, de: die Temperatur, it: la temperatura, pt: a temperatura }
  - key: degree
    level: A2
    en:
      term: degree
      example: It is thirty degrees today.
      definition: a unit for measuring temperature
    es:
      term: el grado
      example: Hoy estamos a treinta grados.
      definition: unidad para medir la temperatura
    translations: { fr: le degré, de: der Grad, it: il grado, pt: o grau }
  - key: rain
    level: A2
    picture: cloud-with-rain
    en:
      term: to rain
      example: It is going to rain this afternoon.
      definition: to fall as water from the clouds
    es:
      term: llover
      example: Va a llover esta tarde.
      definition: caer agua de las nubes
    translations: { fr: pleuvoir, de: regnen, it: piovere, pt: chover }
  - key: snow
    level: A2
    picture: cloud-with-snow
    en:
      term: to snow
      example: It never snows in my city.
      definition: to fall from the sky as soft white flakes
    es:
      term: nevar
      example: En mi ciudad nunca nieva.
      definition: caer copos blancos del cielo
    translations: { fr: neiger, de: schneien, it: nevicare, pt: nevar }
  - key: blow
    level: A2
    picture: wind-face
    en:
      term: to blow
      example: The wind blows from the north.
      definition: to move air, as the wind does
    es:
      term: soplar
      example: El viento sopla del norte.
      definition: mover el aire, como hace el viento
    translations: { fr: souffler, de: wehen, it: soffiare, pt: soprar }
  - key: shade
    level: A2
    en:
      term: shade
      example: Let's sit in the shade.
      definition: a place out of the sun
    es:
      term: la sombra
      example: Vamos a sentarnos a la sombra.
      definition: lugar donde no da el sol
    translations: { fr: l'ombre, de: der Schatten, it: l'ombra, pt: a sombra }
  - key: earth
    level: A2
    en:
      term: earth / ground
      example: The ground is very dry.
      definition: the soil that plants grow in
    es:
      term: la tierra
      example: La tierra está muy seca.
      definition: suelo donde crecen las plantas
    translations: { fr: la terre, de: die Erde, it: la terra, pt: a terra }
  - key: island
    level: A2
    picture: desert-island
    en:
      term: island
      example: We went to the island by boat.
      definition: land with water all around it
    es:
      term: la isla
      example: Fuimos a la isla en barco.
      definition: tierra rodeada de agua
    translations: { fr: l'île, de: die Insel, it: l'isola, pt: a ilha }
  - key: hill
    level: A2
    en:
      term: hill
      example: There is a castle on the hill.
      definition: a small mountain
    es:
      term: la colina
      example: Hay un castillo en la colina.
      definition: montaña pequeña
    translations: { fr: la colline, de: der Hügel, it: la collina, pt: a colina }
  - key: top
    level: A2
    en:
      term: top
      example: We reached the top at noon.
      definition: the highest part
    es:
      term: la cima
      example: Llegamos a la cima al mediodía.
      definition: parte más alta de una montaña
    translations: { fr: le sommet, de: der Gipfel, it: la cima, pt: o topo }
  - key: bottom
    level: A2
    en:
      term: bottom
      example: I can see the bottom of the river.
      definition: the lowest part
    es:
      term: el fondo
      example: Puedo ver el fondo del río.
      definition: parte más profunda de algo
    translations: { fr: le fond, de: der Grund, it: il fondo, pt: o fundo }
  - key: lake
    level: A2
    en:
      term: lake
      example: In summer we swim in the lake.
      definition: a large area of water with land around it
    es:
      term: el lago
      example: En verano nadamos en el lago.
      definition: gran masa de agua rodeada de tierra
    translations: { fr: le lac, de: der See, it: il lago, pt: o lago }
  - key: coast
    level: A2
    en:
      term: coast
      example: My parents live on the coast.
      definition: the land next to the sea
    es:
      term: la costa
      example: Mis padres viven en la costa.
      definition: tierra que está junto al mar
    translations: { fr: la côte, de: die Küste, it: la costa, pt: o litoral }
  - key: sand
    level: A2
    en:
      term: sand
      example: The sand is very hot.
      definition: the tiny grains that cover a beach
    es:
      term: la arena
      example: La arena está muy caliente.
      definition: granos muy pequeños que cubren la playa
    translations: { fr: le sable, de: der Sand, it: la sabbia, pt: a areia }
  - key: wave
    level: A2
    picture: water-wave
    en:
      term: wave
      example: The waves are very big today.
      definition: a moving line of high water in the sea
    es:
      term: la ola
      example: Hoy las olas son muy grandes.
      definition: agua del mar que sube y avanza
    translations: { fr: la vague, de: die Welle, it: l'onda, pt: a onda }
  - key: camp
    level: A2
    picture: camping
    en:
      term: camp
      example: The camp is next to the lake.
      definition: a place where people sleep in tents
    es:
      term: el campamento
      example: El campamento está junto al lago.
      definition: lugar donde se duerme en tiendas de campaña
    translations: { fr: le camp, de: das Zeltlager, it: l'accampamento, pt: o acampamento }
  - key: fire
    level: A2
    picture: fire
    en:
      term: fire
      example: We sat near the fire.
      definition: the heat and light of something burning
    es:
      term: el fuego
      example: Nos sentamos cerca del fuego.
      definition: calor y luz de algo que se quema
    translations: { fr: le feu, de: das Feuer, it: il fuoco, pt: o fogo }
  - key: smoke
    level: A2
    en:
      term: smoke
      example: There is smoke in the forest.
      definition: the gray cloud from something burning
    es:
      term: el humo
      example: Hay humo en el bosque.
      definition: nube gris que sale de algo que se quema
    translations: { fr: la fumée, de: der Rauch, it: il fumo, pt: a fumaça }
