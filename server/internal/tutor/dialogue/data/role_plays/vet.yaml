missions:
  - id: vet
    title: At the vet's | En el veterinario
    situation: You take your pet to Luna, the vet. This is practice, not advice. | Llevas a tu mascota a Luna, la veterinaria. Es práctica, no un consejo real.
    about: vet, veterinarian, veterinary, <pet> is sick/ill | veterinario, veterinaria, <pet> está enfermo/enferma
    greeting: Hello! Come in, both of you. | ¡Hola! Pasen los dos.
    closing: I'll call you tomorrow to see how things are. | Mañana le llamo para ver cómo sigue.
    plan:
      - ask: What's the matter with your pet? | ¿Qué le pasa a su mascota?
        again: So, why have you come today? | Entonces, ¿por qué han venido hoy?
        hint: My dog doesn't want to eat. | Mi perro no quiere comer.
        replies:
          - match: vaccine, vaccination, checkup, check up, chip | vacuna, vacunar+, revisión, chip
            say: Of course, that will be quick. | Claro, será rápido.
          - match: blood, poison, chocolate, swallowed, hit by, breathe | sangre, veneno, chocolate, tragar+, atropellar+, respirar
            say: That can be serious. In real life, go to a vet at once. | Eso puede ser grave. En la vida real, vaya enseguida a un veterinario.
        otherwise: Poor thing. Let's have a look. | Pobre animal. Vamos a verlo.
      - ask: How old is your pet? | ¿Qué edad tiene su mascota?
        again: And what age is your pet? | ¿Y cuántos años tiene?
        hint: Five years old. | Tiene cinco años.
        answeredBy: year/month old, he/she is [only/almost/nearly] <number> | tiene/de <number> años/meses
        replies:
          - match: <number>, <duration>, old, young, puppy, kitten | <number>, <duration>, mayor, viejo, vieja, joven, cachorro
            if: turn=statement
            say: I'll put that in the file. | Lo apunto en su ficha.
      - ask: Have you noticed any other changes at home? | ¿Ha notado algún otro cambio en casa?
        again: And is anything else different? | ¿Y hay algo más fuera de lo normal?
        hint: Yes, he sleeps all day. | Sí, duerme todo el día.
        ifYes: That helps me, thank you. | Eso me ayuda, gracias.
        ifNo: That's good to know. | Es bueno saberlo.
        otherwise: That helps me, thank you. | Eso me ayuda, gracias.
      - ask: I'd like to do a blood test. Is that all right? | Me gustaría hacerle un análisis de sangre. ¿Le parece bien?
        again: So, shall we do the test? | Entonces, ¿hacemos el análisis?
        hint: Yes, of course. | Sí, claro.
        ifYes: I'll be very gentle. | Lo haré con mucho cuidado.
        ifNo: Then we'll wait, but come back if anything changes. | Entonces esperamos, pero vuelva si hay algún cambio.
      - lastQuestion

answers:
  - match: serious, dangerous, be okay/fine, die, operation, surgery, what is wrong, what does he/she/it have | grave, peligroso, poner+ bien, morir+, operar+, operación, qué tiene, qué le pasa/ocurre
    if: mission=vet
    say: I can't say yet. The test will tell us more. | Aún no puedo decirlo. El análisis nos dirá más.
  - match: <askCost>, <howMuch> & test/visit/vaccine, expensive | <askCost>, <howMuch> & análisis/consulta/vacuna, caro
    if: mission=vet
    say: The visit is thirty-five euros, and the test is forty. | La consulta son treinta y cinco euros, y el análisis, cuarenta.
  - match: <howLong>, [<howLong> ...] result | <howLong>, [<howLong> ...] resultado
    if: mission=vet
    say: We'll have the results tomorrow, and then we'll know more. | Mañana tendremos los resultados y sabremos más.
  - match: what ... feed/eat, what ... give him/her/it [to eat], can he/she/it eat/have [<noun>] | qué ... de comer, qué ... comer, puede comer [<noun>], (puedo darle/le puedo dar) <noun>
    unless: medicine, pill, ibuprofen, paracetamol, aspirin | medicina, pastilla, ibuprofeno, paracetamol, aspirina
    if: mission=vet
    say: For now, give only small portions of the usual food, and fresh water. | De momento, dele solo un poco de su comida de siempre, y agua fresca.
  - match: food, eat, feed, water, medicine, pill, what should/can i do | comida, comer, agua, medicina, pastilla, qué hago, qué debo/puedo hacer
    if: mission=vet
    say: Offer fresh water, and never give medicine for people. | Ofrézcale agua fresca, y nunca le dé medicinas de personas.
  - match: hurt, pain | doler+, dolor
    if: mission=vet
    say: It's only a small prick. | Solo es un pinchazo.
  - match: vaccine, vaccination, shot | vacuna, vacunar+
    if: mission=vet
    say: Most vaccines are once a year. I'll check the record. | Casi todas las vacunas son una vez al año. Voy a mirar su ficha.
  - match: flea, tick, worm, parasite | pulga, garrapata, lombriz, parásito
    if: mission=vet
    say: I'll check for that too. | Eso también lo voy a mirar.
  - match: contagious, catch it, other dog/cat/pet | contagioso, contagiar+, otro perro/gato
    if: mission=vet
    say: Until we know, keep other animals away. | Hasta que lo sepamos, que no se acerque a otros animales.
  - match: walk, exercise, play, go outside, bath | pasear, paseo, ejercicio, jugar, bañar, bañarlo
    if: mission=vet
    say: Let's have a few quiet days first. | Primero, unos días de tranquilidad.
  - match: stay here/overnight, take him/her/it home, have to stay | quedarse aquí, llevarlo/llevarla/llevármelo a casa, tiene que quedarse
    if: mission=vet
    say: I'll decide after the examination. | Lo decidiré después de la revisión.
  - match: if ... worse, emergency, at night | si empeora, si ... peor, urgencia, por la noche
    if: mission=vet
    say: If things get worse, come straight in, day or night. | Si empeora, venga enseguida, de día o de noche.
  - match: come back, next/another visit/appointment | volver, próxima/otra visita/cita
    if: mission=vet
    say: I'd like to see you both next week. | Me gustaría verlos la semana que viene.
  - match: weigh, weight, fat, thin | pesa, peso, gordo, delgado
    if: mission=vet
    say: Let's see what the scale says. | Vamos a ver qué dice la báscula.
  - match: <canI> stay/hold | <canI> quedarme/sujetarlo/sujetarla
    if: mission=vet
    say: Of course. Your voice will help. | Claro. Su voz le ayudará.
  - match: how ... give ... pill/medicine, how often, how many times | cómo ... doy/dar ... pastilla/medicina, cada cuánto, cuántas veces
    if: mission=vet
    say: I'll write down all the instructions for you. | Le apunto todas las instrucciones.
  - match: stress, stressed, anxiety, jealous | estrés, ansiedad, celos
    if: mission=vet
    say: Stress can do that, but I want to rule out other causes first. | El estrés puede causarlo, pero antes quiero descartar otras causas.
  - match: neuter+, spay+, sterilize+, microchip, chip, pet passport | castrar+, esterilizar+, microchip, chip, pasaporte
    if: mission=vet
    say: We do that here. Reception can give you a date. | Eso lo hacemos aquí. En recepción le dan cita.

reactions:
  - match: <iAm> [<very>] worried/scared/afraid | <iAm> [<very>] preocupado/preocupada, tengo miedo
    if: mission=vet
    say: I understand. You did well to come. | Lo entiendo. Ha hecho bien en venir.
  - match: he/she/it [sometimes/might/may/can] bite/scratch, he/she is [<very>] nervous/scared/aggressive | muerde, araña, está [<very>] nervioso/nerviosa/asustado/asustada
    if: mission=vet, turn=statement/question/request
    say: Thanks for the warning. I'll go slowly. | Gracias por avisar. Iré despacio.
    stay: true

topics:
  - id: vet_small_talk
    name: your pet | su mascota
    steps:
      - if: mission=vet
        ask: How did your pet come into your life? | ¿Cómo llegó su mascota a su vida?
        hint: A friend gave him to me. | Me lo regaló un amigo.
        otherwise: I can see how much you care. | Se nota cuánto le importa.
      - if: mission=vet
        ask: Do you have other animals at home? | ¿Tiene más animales en casa?
        hint: No, only this one. | No, solo este.
        ifYes: Keep an eye on them too. | Esté pendiente de ellos también.
        ifNo: Then this one gets all the love. | Entonces se lleva todo el cariño.

news:
  - match: (ate/eaten/swallowed) [<a>] chocolate/poison/grape/pill/sock/bone/plastic | (comió/comido/tragó/tragado) [<a>] chocolate/veneno/uva/pastilla/calcetín/hueso/plástico
    if: mission=vet
    say: That can be serious. In real life, go to a vet at once. | Eso puede ser grave. En la vida real, vaya al veterinario enseguida.
    alone: true
    stay: true
