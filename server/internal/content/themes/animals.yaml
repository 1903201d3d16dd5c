titles:
  en: Animals and the countryside
  es: Animales y campo
picture: cow-face
hue: success
level: A1
position: 170
entries:
  - key: animal
    level: A1
    en:
      term: animal
      example: What is your favorite animal?
      definition: a living thing that moves, such as a dog or a bird
    es:
      term: el animal
      example: ¿Cuál es tu animal favorito?
      definition: ser vivo que se mueve, como un perro o un pájaro
    translations: { fr: l'animal, de: das Tier, it: l'animale, pt: o animal }
  - key: pet
    level: A1
    en:
      term: pet
      example: Do you have a pet?
      definition: an animal that lives in your home
    es:
      term: la mascota
      example: ¿Tienes una mascota?
      definition: animal que vive contigo en casa
    translations: { fr: l'animal de compagnie, de: das Haustier, it: l'animale domestico, pt: o animal de estimação }
  - key: horse
    level: A1
    picture: horse
    en:
      term: horse
      example: The horse runs very fast.
      definition: a big animal that people ride
    es:
      term: el caballo
      example: El caballo corre muy rápido.
      definition: animal grande que la gente monta
    translations: { fr: le cheval, de: das Pferd, it: il cavallo, pt: o cavalo }
  - key: cow
    level: A1
    picture: cow
    en:
      term: cow
      example: Cows eat grass.
      definition: a big farm animal that gives milk
    es:
      term: la vaca
      example: Las vacas comen hierba.
      definition: animal grande de granja que da leche
    translations: { fr: la vache, de: die Kuh, it: la mucca, pt: a vaca }
  - key: pig
    level: A1
    picture: pig
    en:
      term: pig
      example: There are five pigs on the farm.
      definition: a pink farm animal with a flat nose
    es:
      term: el cerdo
      example: Hay cinco cerdos en la granja.
      definition: animal de granja del que sale el jamón
    translations: { fr: le cochon, de: das Schwein, it: il maiale, pt: o porco }
  - key: sheep
    level: A1
    picture: ewe
    en:
      term: sheep
      example: The sheep are in the field.
      definition: a farm animal that gives wool
    es:
      term: la oveja
      example: Las ovejas están en el campo.
      definition: animal de granja que da lana
    translations: { fr: le mouton, de: das Schaf, it: la pecora, pt: a ovelha }
  - key: rabbit
    level: A1
    picture: rabbit
    en:
      term: rabbit
      example: My daughter has a white rabbit.
      definition: a small animal with long ears
    es:
      term: el conejo
      example: Mi hija tiene un conejo blanco.
      definition: animal pequeño de orejas largas
    translations: { fr: le lapin, de: das Kaninchen, it: il coniglio, pt: o coelho }
  - key: mouse
    level: A1
    picture: mouse
    en:
      term: mouse
      example: There is a mouse in the kitchen!
      definition: a very small animal that cats like to catch
    es:
      term: el ratón
      example: ¡Hay un ratón en la cocina!
      definition: animal muy pequeño al que persiguen los gatos
    translations: { fr: la souris, de: die Maus, it: il topo, pt: o camundongo }
  - key: rat
    level: A1
    picture: rat
    en:
      term: rat
      example: I don't like rats.
      definition: an animal like a big mouse
    es:
      term: la rata
      example: No me gustan las ratas.
      definition: roedor gris de cola larga que vive en las alcantarillas
    translations: { fr: le rat, de: die Ratte, it: il ratto, pt: o rato }
  - key: duck
    level: A1
    picture: duck
    en:
      term: duck
      example: The ducks swim in the river.
      definition: a water bird with a flat beak
    es:
      term: el pato
      example: Los patos nadan en el río.
      definition: ave de pico plano que nada
    translations: { fr: le canard, de: die Ente, it: l'anatra, pt: o pato }
  - key: turkey
    level: A1
    picture: turkey
    en:
      term: turkey
      example: At Christmas we eat turkey.
      definition: a big farm bird, often eaten on holidays
    es:
      term: el pavo
      example: En Navidad comemos pavo.
      definition: ave grande de granja que se come en las fiestas
    translations: { fr: la dinde, de: der Truthahn, it: il tacchino, pt: o peru }
  - key: frog
    level: A1
    picture: frog
    en:
      term: frog
      example: The frog jumps into the water.
      definition: a small green animal that jumps and swims
    es:
      term: la rana
      example: La rana salta al agua.
      definition: animal pequeño y verde que salta y nada
    translations: { fr: la grenouille, de: der Frosch, it: la rana, pt: a rã }
  - key: snake
    level: A1
    picture: snake
    en:
      term: snake
      example: That snake is very long.
      definition: a long thin animal with no legs
    es:
      term: la serpiente
      example: Esa serpiente es muy larga.
      definition: animal largo y sin patas
    translations: { fr: le serpent, de: die Schlange, it: il serpente, pt: a cobra }
  - key: bee
    level: A1
    picture: honeybee
    en:
      term: bee
      example: There is a bee on the flower.
      definition: an insect that makes honey
    es:
      term: la abeja
      example: Hay una abeja en la flor.
      definition: insecto que hace miel
    translations: { fr: l'abeille, de: die Biene, it: l'ape, pt: a abelha }
  - key: butterfly
    level: A1
    picture: butterfly
    en:
      term: butterfly
      example: Look at that blue butterfly.
      definition: an insect with big colorful wings
    es:
      term: la mariposa
      example: Mira esa mariposa azul.
      definition: insecto de alas grandes y de colores
    translations: { fr: le papillon, de: der Schmetterling, it: la farfalla, pt: a borboleta }
  - key: bat
    level: A1
    picture: bat
    en:
      term: bat
      example: Bats sleep during the day.
      definition: a small animal like a mouse that flies at night
    es:
      term: el murciélago
      example: Los murciélagos duermen durante el día.
      definition: animal parecido a un ratón que vuela de noche
    translations: { fr: la chauve-souris, de: die Fledermaus, it: il pipistrello, pt: o morcego }
  - key: bear
    level: A1
    picture: bear
    en:
      term: bear
      example: There are bears in this forest.
      definition: a big wild animal with thick fur that sleeps in winter
    es:
      term: el oso
      example: Hay osos en este bosque.
      definition: animal grande y peludo que duerme en invierno
    translations: { fr: l'ours, de: der Bär, it: l'orso, pt: o urso }
  - key: lion
    level: A1
    picture: lion
    en:
      term: lion
      example: Lions live in Africa.
      definition: a big wild cat, called the king of the animals
    es:
      term: el león
      example: Los leones viven en África.
      definition: felino grande, llamado el rey de la selva
    translations: { fr: le lion, de: der Löwe, it: il leone, pt: o leão }
  - key: tiger
    level: A1
    picture: tiger
    en:
      term: tiger
      example: The tiger is a very strong animal.
      definition: a big orange wild cat with black stripes
    es:
      term: el tigre
      example: El tigre es un animal muy fuerte.
      definition: felino grande y naranja con rayas negras
    translations: { fr: le tigre, de: der Tiger, it: la tigre, pt: o tigre }
  - key: monkey
    level: A1
    picture: monkey
    en:
      term: monkey
      example: The monkey is in the tree.
      definition: an animal with hands and a long tail that climbs trees
    es:
      term: el mono
      example: El mono está en el árbol.
      definition: animal con manos y cola larga que sube a los árboles
    translations: { fr: le singe, de: der Affe, it: la scimmia, pt: o macaco }
  - key: elephant
    level: A1
    picture: elephant
    en:
      term: elephant
      example: Elephants drink a lot of water.
      definition: a huge gray animal with a very long nose
    es:
      term: el elefante
      example: Los elefantes beben mucha agua.
      definition: animal enorme y gris con trompa
    translations: { fr: l'éléphant, de: der Elefant, it: l'elefante, pt: o elefante }
  - key: zoo
    level: A1
    en:
      term: zoo
      example: On Sunday we are going to the zoo.
      definition: a park where you can see wild animals
    es:
      term: el zoológico
      example: El domingo vamos al zoológico.
      definition: parque donde se pueden ver animales salvajes
    translations: { fr: le zoo, de: der Zoo, it: lo zoo, pt: o zoológico }
  - key: farm
    level: A1
    en:
      term: farm
      example: My grandparents live on a farm.
      definition: a place where people keep animals and grow food
    es:
      term: la granja
      example: Mis abuelos viven en una granja.
      definition: lugar en el campo donde se crían animales
    translations: { fr: la ferme, de: der Bauernhof, it: la fattoria, pt: a fazenda }
  - key: farmer
    level: A1
    picture: farmer
    en:
      term: farmer
      example: The farmer gets up early.
      definition: a person who keeps animals or grows food
    es:
      term: el granjero / la granjera
      example: El granjero se levanta temprano.
      definition: persona que cría animales en el campo
    translations: { fr: le fermier / la fermière, de: der Bauer / die Bäuerin, it: il contadino / la contadina, pt: o fazendeiro / a fazendeira }
  - key: field
    level: A1
    en:
      term: field / countryside
      example: The field is full of flowers.
      definition: open land outside towns
    es:
      term: el campo
      example: El campo está lleno de flores.
      definition: terreno fuera de la ciudad
    translations: { fr: le champ / la campagne, de: das Feld / das Land, it: il campo / la campagna, pt: o campo }
  - key: grass
    level: A1
    en:
      term: grass
      example: The grass is very green.
      definition: the short green plant that covers gardens and fields
    es:
      term: la hierba / el pasto
      example: La hierba está muy verde.
      definition: planta baja y verde que cubre el campo
    translations: { fr: l'herbe, de: das Gras, it: l'erba, pt: a grama }
  - key: leaf
    level: A1
    picture: leaf-fluttering-in-wind
    en:
      term: leaf
      example: This tree has big leaves.
      definition: a flat green part of a plant
    es:
      term: la hoja
      example: Este árbol tiene hojas grandes.
      definition: parte verde y plana de una planta
    translations: { fr: la feuille, de: das Blatt, it: la foglia, pt: a folha }
  - key: plant
    level: A1
    picture: potted-plant
    en:
      term: plant
      example: This plant needs water.
      definition: a living thing with roots that grows in the earth
    es:
      term: la planta
      example: Esta planta necesita agua.
      definition: ser vivo con raíces que crece en la tierra
    translations: { fr: la plante, de: die Pflanze, it: la pianta, pt: a planta }
  - key: rose
    level: A1
    picture: rose
    en:
      term: rose
      example: These roses are for you.
      definition: a flower with thorns and a sweet smell
    es:
      term: la rosa
      example: Estas rosas son para ti.
      definition: flor con espinas que huele muy bien
    translations: { fr: la rose, de: die Rose, it: la rosa, pt: a rosa }
  - key: stone
    level: A1
    picture: rock
    en:
      term: stone
      example: I have a stone in my shoe.
      definition: a piece of rock
    es:
      term: la piedra
      example: Tengo una piedra en el zapato.
      definition: trozo de roca
    translations: { fr: la pierre, de: der Stein, it: la pietra, pt: a pedra }
  - key: feed
    level: A1
    en:
      term: to feed
      example: We feed the animals in the morning.
      definition: to give food to a person or an animal
    es:
      term: alimentar
      example: Alimentamos a los animales por la mañana.
      definition: dar de comer
    translations: { fr: nourrir, de: füttern, it: dare da mangiare, pt: alimentar }
  - key: grow
    level: A1
    picture: seedling
    en:
      term: to grow
      example: These plants grow very fast.
      definition: to get bigger
    es:
      term: crecer
      example: Estas plantas crecen muy rápido.
      definition: hacerse más grande
    translations: { fr: grandir / pousser, de: wachsen, it: crescere, pt: crescer }
