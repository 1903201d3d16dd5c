# What a learner can say about themselves in any scene.
slots:
  - name: learnerName
    # After a bare "I am", an unknown word is more often a misspelled adjective than a name.
    cue: <learnerName> & <introduction> | <learnerName> & <introduction>
  - name: job
    cue: >-
      i am [a/an] [<adjective>/school/math] <job>, i [am] work/working as/in/like [a/an] <job>, my job is [a/an] <job>
      | soy [un/una] <job>, trabajo de/como/en [<a>] <job>, me dedico a [<a>] <job>
    except: <job> student | -
    fact: job
  - name: pet
    cue: i/we have [got] [<a>/<number>] [<adjective>] <pet> | tengo/tenemos [<a>/<number>] <pet>
    fact: pet
  - name: homeland
    list: country
    cue: i am/come from [the] <country> | soy/vengo/somos de [<a>] <country>

classes:
  introduction: >-
    my name, call me, called, hi, hello, hey, good morning/afternoon/evening, meet, from, years old, your name, and you, <firstName>
    | llamo, nombre, hola, buenas, buenos días, gusto, encantado, encantada, soy de, años, llamas, y tú, <firstName>
  firstName: >-
    alex, ali, ana, anna, andrea, carlos, chen, daniel, david, diego, elena, emma, ivan, joao, jose, juan, julia, kenji, laura, leo, luis, lucas, marco, maria, marta, omar, pablo, paul, pedro, sam, sara, sofia, tom, yuki
    | alex, ali, ana, anna, andrea, ben, carlos, chen, daniel, david, elena, emily, emma, james, john, juan, julia, kate, laura, leo, lucas, marco, maria, marta, michael, paul, pedro, sam, sara, sarah, sofia, tom, yuki

lists:
  learnerName:
    - id: name
      say: "{name} | {name}"
      match: (my name is/my names/call me/i am called) <name>, ^ i am <name> $ | (me llamo/mi nombre es/me llamo es) <name>, ^ [yo] soy <name> $
      short: ^ [it is] <name> [<name>] $ | ^ <name> [<name>] $
  # A job is said as its field, which needs no gender in Spanish: "You work in {job}".
  job:
    - say: teaching | la enseñanza
      also: teacher, professor, tutor, education | profesor, profesora, maestro, maestra, docente, educación
      tags: [onSite]
      texts: { comment: "Teachers change lives. | Enseñar cambia vidas." }
    - say: software | la informática
      also: programmer, developer, software engineer/developer, data scientist/analyst | programador, programadora, desarrollador, desarrolladora, informático, ingeniero/ingeniera de software
      texts: { comment: "Without that work, I wouldn't exist! | ¡Sin ese trabajo yo no existiría!" }
    - say: engineering | la ingeniería
      also: "[civil/mechanical/electrical] engineer | ingeniero, ingeniera"
      texts: { comment: "That means solving problems all day. | Eso es resolver problemas todo el día." }
    - say: nursing | la enfermería
      also: nurse, caregiver | enfermero, enfermera, cuidador, cuidadora
      tags: [onSite]
      texts: { comment: "Caring for people is such important work. | Cuidar a la gente es un trabajo muy importante." }
    - say: medicine | la medicina
      also: doctor, dentist, surgeon, pharmacist, vet | médico, médica, doctor, doctora, dentista, farmacéutico, farmacéutica, veterinario, veterinaria
      tags: [onSite]
      texts: { comment: "That's a big responsibility. | Es una gran responsabilidad." }
    - say: sales | las ventas
      also: salesperson, salesman, saleswoman, shop assistant, cashier, retail | vendedor, vendedora, dependiente, dependienta, cajero, cajera
      texts: { comment: "That's a job where you meet all kinds of people. | Ahí se conoce a todo tipo de gente." }
    - say: marketing | la publicidad
      also: advertising | marketing
      texts: { comment: "That takes a lot of ideas. | Para eso hacen falta muchas ideas." }
    - say: design | el diseño
      also: "[graphic] designer | diseñador, diseñadora"
      texts: { comment: "That's a creative job. | Es un trabajo creativo." }
    - say: architecture | la arquitectura
      also: architect | arquitecto, arquitecta
      texts: { comment: "It must be great to see a drawing become a building. | Debe de ser genial ver un dibujo convertido en edificio." }
    - say: finance | las finanzas
      also: accountant, accounting, banker, banking, economist | contable, contador, contadora, contabilidad, economista
      texts: { comment: "That takes a good head for numbers. | Para eso hay que entenderse con los números." }
    - say: law | el derecho
      also: lawyer, attorney | abogado, abogada
      texts: { comment: "In that job, every word matters. | En ese trabajo cada palabra importa." }
    - say: hospitality | la hostelería
      also: waiter, waitress, chef, a cook, barista, bartender, baker | camarero, camarera, mesero, mesera, cocinero, cocinera, chef, panadero, panadera
      tags: [onSite]
      texts: { comment: "That means a lot of hours on your feet. | Eso son muchas horas de pie." }
    - say: journalism | el periodismo
      also: journalist | periodista
      texts: { comment: "That's a job for people who love questions. | Es un trabajo para quien ama las preguntas." }
    - say: transport | el transporte
      also: "[taxi/bus/truck] driver, pilot, flight attendant | conductor, conductora, taxista, piloto, camionero, azafata"
      tags: [onSite]
      texts: { comment: "That work keeps the world moving. | Ese trabajo mueve el mundo." }
    - say: construction | la construcción
      also: builder, electrician, plumber, carpenter | albañil, electricista, fontanero, carpintero
      tags: [onSite]
      texts: { comment: "It must be satisfying to see the result. | Debe de dar gusto ver el resultado." }
    - say: research | la investigación
      also: scientist, researcher, biologist, chemist | científico, científica, investigador, investigadora, biólogo, bióloga
      texts: { comment: "That takes curiosity and patience. | Para eso hacen falta curiosidad y paciencia." }
    - say: psychology | la psicología
      also: psychologist, therapist | psicólogo, psicóloga, terapeuta
      texts: { comment: "That takes a very good listener. | Para eso hay que saber escuchar." }
    - say: management | la gestión
      also: "[project/product] manager | gerente, gestor, gestora"
      texts: { comment: "Organizing people is an art. | Organizar a la gente es un arte." }
    - say: administration | la administración
      also: secretary, receptionist, civil servant | secretario, secretaria, recepcionista, administrativo, administrativa, funcionario, funcionaria
      texts: { comment: "No office works without that. | Sin eso no funciona ninguna oficina." }
    - say: the arts | las artes
      also: artist, musician, writer, photographer | artista, músico, escritor, escritora, fotógrafo, fotógrafa
      texts: { comment: "It takes courage to live from your ideas. | Hace falta valor para vivir de las propias ideas." }
    - say: public safety | la seguridad pública
      also: police officer, policeman, firefighter, soldier | policía, bombero, bombera, militar
      tags: [onSite]
      texts: { comment: "That takes courage. | Para eso hace falta valor." }
    - say: farming | la agricultura
      also: farmer | agricultor, agricultora, granjero, granjera
      tags: [onSite]
      texts: { comment: "We all depend on that work. | Todos dependemos de ese trabajo." }
    - say: car repair | la mecánica
      also: mechanic | mecánico
      tags: [onSite]
      texts: { comment: "Everyone needs a good mechanic. | Todo el mundo necesita un buen taller." }
    - say: translation | la traducción
      also: translator, interpreter | traductor, traductora, intérprete
      texts: { comment: "That means living between two languages. | Eso es vivir entre dos idiomas." }
    - say: cleaning | la limpieza
      match: cleaner, housekeeper | limpiador, limpiadora, limpieza
      tags: [onSite]
      texts: { comment: "That's hard work, and everyone depends on it. | Es un trabajo duro, y todos dependemos de él." }
    - say: hairdressing | la peluquería
      also: hairdresser, barber | peluquero, peluquera, barbero
      tags: [onSite]
      texts: { comment: "That's a job with a lot of conversation. | En ese trabajo se habla mucho." }
  pet:
    - { say: a dog | un perro, also: "puppy | perra, perrito, perrita, cachorro" }
    - { say: a cat | un gato, also: "kitten | gata, gatito, gatita" }
    - { say: a bird | un pájaro, also: "parrot | loro, canario" }
    - { say: a rabbit | un conejo, also: bunny | coneja }
    - a hamster | un hámster
    - a turtle | una tortuga
    - a horse | un caballo
