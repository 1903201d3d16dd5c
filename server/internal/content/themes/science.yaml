titles:
  en: Science and the planet
  es: La ciencia y el planeta
picture: microscope
hue: success
level: B2
position: 80
entries:
  - key: research
    level: B2
    en:
      term: research
      example: We need more research on this topic.
      definition: careful study to discover new facts
    es:
      term: la investigación
      example: Necesitamos más investigación sobre este tema.
      definition: estudio a fondo para descubrir algo nuevo
    translations: { fr: la recherche, de: die Forschung, it: la ricerca, pt: a pesquisa }
  - key: laboratory
    level: B2
    en:
      term: laboratory / lab
      example: She works in a laboratory.
      definition: a room where scientists do tests
    es:
      term: el laboratorio
      example: Trabaja en un laboratorio.
      definition: lugar donde los científicos hacen pruebas
    translations: { fr: le laboratoire, de: das Labor, it: il laboratorio, pt: o laboratório }
  - key: experiment
    level: B2
    picture: test-tube
    en:
      term: experiment
      example: The experiment lasted three weeks.
      definition: a scientific test to see what happens
    es:
      term: el experimento
      example: El experimento duró tres semanas.
      definition: prueba científica para ver qué ocurre
    translations: { fr: l'expérience, de: das Experiment, it: l'esperimento, pt: o experimento }
  - key: theory
    level: B2
    en:
      term: theory
      example: This theory explains the origin of the universe.
      definition: a set of ideas that explains something
    es:
      term: la teoría
      example: Esta teoría explica el origen del universo.
      definition: conjunto de ideas que explica algo
    translations: { fr: la théorie, de: die Theorie, it: la teoria, pt: a teoria }
  - key: procedure
    level: B2
    en:
      term: procedure
      example: We always follow the same procedure.
      definition: a series of steps for doing something
    es:
      term: el procedimiento
      example: Siempre seguimos el mismo procedimiento.
      definition: serie de pasos para hacer algo
    translations: { fr: la procédure, de: das Verfahren, it: la procedura, pt: o procedimento }
  - key: sample
    level: B2
    en:
      term: sample
      example: They took a sample of the water.
      definition: a small amount taken to be examined
    es:
      term: la muestra
      example: Tomaron una muestra del agua.
      definition: pequeña cantidad que se toma para examinarla
    translations: { fr: l'échantillon, de: die Probe, it: il campione, pt: a amostra }
  - key: data
    level: B2
    en:
      term: data
      example: We collect data from all over the country.
      definition: facts and numbers used to study something
    es:
      term: los datos
      example: Recogemos datos de todo el país.
      definition: cifras y hechos que sirven para estudiar algo
    translations: { fr: les données, de: die Daten, it: i dati, pt: os dados }
  - key: percentage
    level: B2
    en:
      term: percentage
      example: Only a small percentage is recycled.
      definition: an amount given as a part of one hundred
    es:
      term: el porcentaje
      example: Solo se recicla un pequeño porcentaje.
      definition: cantidad expresada como parte de cien
    translations: { fr: le pourcentage, de: der Prozentsatz, it: la percentuale, pt: a porcentagem }
  - key: average
    level: B2
    en:
      term: average
      example: The temperature is above the average.
      definition: the sum of some amounts divided by how many there are
    es:
      term: el promedio
      example: La temperatura está por encima del promedio.
      definition: suma de varias cantidades dividida por su número
    translations: { fr: la moyenne, de: der Durchschnitt, it: la media, pt: a média }
  - key: accurate
    level: B2
    en:
      term: accurate
      example: We need a more accurate calculation.
      definition: exact and without mistakes
    es:
      term: preciso
      example: Necesitamos un cálculo más preciso.
      definition: exacto y sin errores
    translations: { fr: précis, de: genau, it: preciso, pt: preciso }
  - key: measure
    level: B2
    picture: straight-ruler
    en:
      term: to measure
      example: This device measures air quality.
      definition: to find the size or amount of something
    es:
      term: medir
      example: Este aparato mide la calidad del aire.
      definition: averiguar el tamaño o la cantidad de algo
    translations: { fr: mesurer, de: messen, it: misurare, pt: medir }
  - key: analyze
    level: B2
    en:
      term: to analyze
      example: We have to analyze the results.
      definition: to examine something in detail
    es:
      term: analizar
      example: Tenemos que analizar los resultados.
      definition: examinar algo con detalle
    translations: { fr: analyser, de: analysieren, it: analizzare, pt: analisar }
  - key: prove
    level: B2
    en:
      term: to prove
      example: The study proves that the treatment works.
      definition: to show with facts that something is true
    es:
      term: demostrar
      example: El estudio demuestra que el tratamiento funciona.
      definition: hacer ver con pruebas que algo es cierto
    translations: { fr: démontrer, de: beweisen, it: dimostrare, pt: demonstrar }
  - key: predict
    level: B2
    en:
      term: to predict
      example: It is impossible to predict an earthquake.
      definition: to say what will happen
    es:
      term: predecir
      example: Es imposible predecir un terremoto.
      definition: anunciar lo que va a ocurrir
    translations: { fr: prédire, de: vorhersagen, it: prevedere, pt: prever }
  - key: discovery
    level: B2
    en:
      term: discovery
      example: The discovery surprised the scientists.
      definition: something learned or found for the first time
    es:
      term: el descubrimiento / el hallazgo
      example: El descubrimiento sorprendió a los científicos.
      definition: algo que se conoce o se encuentra por primera vez
    translations: { fr: la découverte, de: die Entdeckung, it: la scoperta, pt: a descoberta }
  - key: phenomenon
    level: B2
    en:
      term: phenomenon
      example: It is a rare natural phenomenon.
      definition: something that happens and can be observed
    es:
      term: el fenómeno
      example: Es un fenómeno natural poco común.
      definition: hecho que ocurre y se puede observar
    translations: { fr: le phénomène, de: das Phänomen, it: il fenomeno, pt: o fenômeno }
  - key: cell
    level: B2
    en:
      term: cell
      example: The virus enters the cell.
      definition: the smallest unit of a living thing
    es:
      term: la célula
      example: El virus entra en la célula.
      definition: unidad más pequeña de un ser vivo
    translations: { fr: la cellule, de: die Zelle, it: la cellula, pt: a célula }
  - key: gene
    level: B2
    picture: dna
    en:
      term: gene
      example: This gene affects eye color.
      definition: a piece of DNA passed from parents to children
    es:
      term: el gen
      example: Este gen afecta al color de los ojos.
      definition: fragmento de ADN que pasa de padres a hijos
    translations: { fr: le gène, de: das Gen, it: il gene, pt: o gene }
  - key: species
    level: B2
    en:
      term: species
      example: They discovered a new species of frog.
      definition: a group of animals or plants of the same kind
    es:
      term: la especie
      example: Descubrieron una nueva especie de rana.
      definition: grupo de animales o plantas del mismo tipo
    translations: { fr: l'espèce, de: die Art, it: la specie, pt: a espécie }
  - key: evolve
    level: B2
    en:
      term: to evolve
      example: Viruses evolve very quickly.
      definition: to change gradually over time
    es:
      term: evolucionar
      example: Los virus evolucionan muy rápido.
      definition: cambiar poco a poco con el tiempo
    translations: { fr: évoluer, de: sich weiterentwickeln, it: evolversi, pt: evoluir }
  - key: endangered
    level: B2
    en:
      term: endangered
      example: The tiger is an endangered animal.
      definition: at risk of disappearing forever
    es:
      term: en peligro de extinción
      example: El tigre es un animal en peligro de extinción.
      definition: con riesgo de desaparecer para siempre
    translations: { fr: en voie de disparition, de: vom Aussterben bedroht, it: in via di estinzione, pt: ameaçado de extinção }
  - key: global_warming
    level: B2
    en:
      term: global warming
      example: Global warming affects the oceans.
      definition: the rise in the Earth's temperature
    es:
      term: el calentamiento global
      example: El calentamiento global afecta a los océanos.
      definition: aumento de la temperatura de la Tierra
    translations: { fr: le réchauffement climatique, de: die Erderwärmung, it: il riscaldamento globale, pt: o aquecimento global }
  - key: renewable_energy
    level: B2
    en:
      term: renewable energy
      example: The country invests in renewable energy.
      definition: power from the sun, wind or water
    es:
      term: la energía renovable
      example: El país invierte en energía renovable.
      definition: electricidad que se obtiene del sol, el viento o el agua
    translations: { fr: l'énergie renouvelable, de: die erneuerbare Energie, it: l'energia rinnovabile, pt: a energia renovável }
  - key: fuel
    level: B2
    en:
      term: fuel
      example: Planes use a lot of fuel.
      definition: a material that is burned to give heat or power
    es:
      term: el combustible
      example: Los aviones consumen mucho combustible.
      definition: material que se quema para producir calor o energía
    translations: { fr: le combustible, de: der Brennstoff, it: il combustibile, pt: o combustível }
  - key: waste
    level: B2
    en:
      term: waste
      example: The factory produces toxic waste.
      definition: material that is left over and thrown away
    es:
      term: los residuos
      example: La fábrica produce residuos tóxicos.
      definition: materiales que sobran y se tiran
    translations: { fr: les déchets, de: der Abfall, it: i rifiuti, pt: os resíduos }
  - key: shortage
    level: B2
    en:
      term: shortage
      example: There is a shortage of water in the south.
      definition: a situation in which there is not enough of something
    es:
      term: la escasez
      example: Hay escasez de agua en el sur.
      definition: falta de algo necesario
    translations: { fr: la pénurie, de: die Knappheit, it: la scarsità, pt: a escassez }
  - key: source
    level: B2
    en:
      term: source
      example: The sun is a source of energy.
      definition: the place that something comes from
    es:
      term: la fuente
      example: El sol es una fuente de energía.
      definition: origen del que procede algo
    translations: { fr: la source, de: die Quelle, it: la fonte, pt: a fonte }
  - key: surface
    level: B2
    en:
      term: surface
      example: Water covers most of the surface of the planet.
      definition: the outside or top part of something
    es:
      term: la superficie
      example: El agua cubre la mayor parte de la superficie del planeta.
      definition: parte exterior de algo
    translations: { fr: la surface, de: die Oberfläche, it: la superficie, pt: a superfície }
  - key: layer
    level: B2
    en:
      term: layer
      example: A layer of ice covers the lake.
      definition: a sheet of material that lies over something
    es:
      term: la capa
      example: Una capa de hielo cubre el lago.
      definition: extensión de material que cubre algo
    translations: { fr: la couche, de: die Schicht, it: lo strato, pt: a camada }
  - key: melt
    level: B2
    en:
      term: to melt
      example: The glaciers are starting to melt.
      definition: to turn into liquid because of heat
    es:
      term: derretirse
      example: Los glaciares empiezan a derretirse.
      definition: volverse líquido por el calor
    translations: { fr: fondre, de: schmelzen, it: sciogliersi, pt: derreter }
