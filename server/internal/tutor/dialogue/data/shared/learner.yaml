# What a learner can say about themselves in any scene.
slots:
  - name: learnerName
    cue: <learnerName> | <learnerName>
  - name: job
    cue: i am [a/an] <job>, i work as [a/an] <job>, my job is [a/an] <job> | soy [un/una] <job>, trabajo de/como [un/una] <job>
    fact: job
  - name: pet
    cue: i/we have [got] [<a>/<number>] [<adjective>] <pet> | tengo/tenemos [<a>/<number>] <pet>
    fact: pet
  - name: homeland
    list: country
    cue: i am/come from [the] <country> | soy/vengo/somos de [<a>] <country>

lists:
  learnerName:
    - id: name
      say: "{name} | {name}"
      match: (my name is/call me/i am called) <name>, ^ i am <name> $ | (me llamo/mi nombre es/me llamo es) <name>, ^ [yo] soy <name> $
      short: ^ [it is] <name> [<name>] $ | ^ <name> [<name>] $
  # A job is said as its field, which needs no gender in Spanish: "You work in {job}".
  job:
    - { say: teaching | la enseñanza, also: "teacher, professor, tutor | profesor, profesora, maestro, maestra, docente" }
    - { say: software | la informática, also: "programmer, developer, software engineer/developer | programador, programadora, desarrollador, desarrolladora, informático, ingeniero/ingeniera de software" }
    - { say: engineering | la ingeniería, also: "engineer | ingeniero, ingeniera" }
    - { say: nursing | la enfermería, also: "nurse | enfermero, enfermera" }
    - { say: medicine | la medicina, also: "doctor, dentist, surgeon | médico, médica, doctor, doctora, dentista" }
    - { say: sales | las ventas, also: "salesperson, salesman, saleswoman, shop assistant, cashier | vendedor, vendedora, dependiente, dependienta, cajero, cajera" }
    - { say: marketing | la publicidad, also: advertising | marketing }
    - { say: design | el diseño, also: "[graphic] designer | diseñador, diseñadora" }
    - { say: architecture | la arquitectura, also: "architect | arquitecto, arquitecta" }
    - { say: finance | las finanzas, also: "accountant, accounting, banker, economist | contable, contador, contadora, contabilidad, economista" }
    - { say: law | el derecho, also: "lawyer | abogado, abogada" }
    - { say: hospitality | la hostelería, also: "waiter, waitress, chef, a cook, barista | camarero, camarera, mesero, mesera, cocinero, cocinera" }
    - { say: journalism | el periodismo, also: journalist | periodista }
    - { say: transport | el transporte, also: "[taxi/bus/truck] driver, pilot | conductor, conductora, taxista, piloto" }
    - { say: construction | la construcción, also: "builder, electrician, plumber, carpenter | albañil, electricista, fontanero, carpintero" }
  pet:
    - { say: a dog | un perro, also: "puppy | perra, perrito, perrita, cachorro" }
    - { say: a cat | un gato, also: "kitten | gata, gatito, gatita" }
    - { say: a bird | un pájaro, also: "parrot | loro, canario" }
    - { say: a rabbit | un conejo, also: bunny | coneja }
    - a hamster | un hámster
    - a turtle | una tortuga
    - a horse | un caballo
  country:
    - { say: the United States | Estados Unidos, also: "usa, america, states, the us | eeuu" }
    - { say: the United Kingdom | el Reino Unido, also: "uk, britain | gran bretaña" }
    - England | Inglaterra
    - Ireland | Irlanda
    - Canada | Canadá
    - Australia | Australia
    - Spain | España
    - Mexico | México
    - Colombia | Colombia
    - Argentina | Argentina
    - Peru | Perú
    - Chile | Chile
    - Venezuela | Venezuela
    - Ecuador | Ecuador
    - Cuba | Cuba
    - Brazil | Brasil
    - Portugal | Portugal
    - France | Francia
    - Italy | Italia
    - Germany | Alemania
    - Poland | Polonia
    - Ukraine | Ucrania
    - Russia | Rusia
    - Greece | Grecia
    - Turkey | Turquía
    - Morocco | Marruecos
    - Egypt | Egipto
    - India | la India
    - China | China
    - Japan | Japón
    - Korea | Corea
    - Thailand | Tailandia
    - Vietnam | Vietnam
