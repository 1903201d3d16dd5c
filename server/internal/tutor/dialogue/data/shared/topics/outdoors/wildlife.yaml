topics:
  - id: animals
    name: animals | los animales
    match: animal, wildlife, zoo, aquarium, safari, <wildAnimal> | animal, zoo, zoológico, acuario, safari, <wildAnimal>
    opinion: I love animals, especially owls. | Me encantan los animales, sobre todo los búhos.
    favorite: The owl. We both like the night. | El búho. A los dos nos gusta la noche.
    frames:
      like: &like Animals are fascinating. | Los animales son fascinantes.
      plan: *like
      past:
        say: Seeing animals up close is special. | Ver animales de cerca es algo especial.
        then: howWasIt
    opener:
      ask: Do you like animals? | ¿[Te/Le] gustan los animales?
      hint: Yes, I love them. | Sí, me encantan.
      self: I love them, especially owls. | A mí me encantan, sobre todo los búhos.
      ifYes: Then we have that in common. | Entonces tenemos eso en común.
      ifNo: They're not for everyone. | No son para todo el mundo.
    steps:
      - ask:
          A: What is your favorite animal? | ¿Cuál es [tu/su] animal favorito?
          BC: Which animal do you find most fascinating? | ¿Qué animal [te/le] parece más fascinante?
        hint: I love elephants. | Me encantan los elefantes.
        self: Mine is the owl. | El mío es el búho.
        answeredBy: favorite animal, <wildAnimal> | animal favorito, <wildAnimal>
        replies:
          - match: <wildAnimal> | <wildAnimal>
            say: &animal "{wildAnimal.comment} | {wildAnimal.comment}"
          - match: <pet> | <pet>
            say: They're such good company. | Hacen mucha compañía.
      - if: no frame=past/plan
        ask: Are you afraid of any animal? | ¿[Te/Le] da miedo algún animal?
        hint: Yes, I'm afraid of spiders. | Sí, me dan miedo las arañas.
        self: Only computer bugs. | A mí, solo los virus informáticos.
        answeredBy: afraid/scared of | miedo a/de
        replies:
          - match: spider, snake, rat, cockroach, shark, insect, bee, dog | araña, serpiente, rata, cucaracha, tiburón, insecto, abeja, perro
            say: A lot of people share that fear. | Mucha gente tiene ese miedo.
        ifYes: Almost everyone is afraid of one. | Casi todo el mundo teme a alguno.
        ifNo: How brave! | ¡Qué valiente!
      - ask: What animals live in your area? | ¿Qué animales hay en [tu/su] zona?
        hint: There are birds and foxes. | Hay pájaros y zorros.
        self: Not even a mouse lives in here. | Aquí dentro no hay ni un ratón.
        otherwise: We have more neighbors than we think. | Tenemos más vecinos de lo que creemos.
      - if: band=B/C
        ask: Do zoos do more good than harm? | ¿Los zoológicos hacen más bien que mal?
        hint: Yes, if they protect rare species. | Sí, si protegen especies en peligro.
        self: I think it depends on the zoo. | Creo que depende del zoológico.
        ifYes: Many people see it that way too. | Mucha gente también lo ve así.
        ifNo: Nothing replaces life in the wild. | Nada sustituye a la vida en libertad.

reactions:
  - match: <iLike> ... <wildAnimal> | <iLike> ... <wildAnimal>
    unless: lion king | rey león
    if: smallTalk
    say: *animal
    topic: animals

lists:
  wildAnimal:
    - say: lions | los leones
      also: lion, tiger, wolf, bear, fox, leopard | león, tigre, lobo, oso, zorro, leopardo
      texts: { comment: "They're beautiful, from a safe distance! | ¡Son preciosos, pero de lejos!" }
    - say: elephants | los elefantes
      also: elephant, monkey, gorilla, dolphin, octopus | elefante, mono, gorila, delfín
      texts: { comment: "They're incredibly intelligent. | Son increíblemente inteligentes." }
    - say: whales | las ballenas
      also: whale, shark | ballena, tiburón
      texts: { comment: "The ocean has amazing animals. | En el océano hay animales increíbles." }
    - say: pandas | los pandas
      also: panda, penguin, koala, giraffe, otter, owl | panda, pingüino, koala, jirafa, nutria, búho
      texts: { comment: "It's impossible not to smile at them. | Es imposible verlos y no sonreír." }
