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
        answeredBy: year/month old | tiene <number> años/meses
        otherwise: I'll put that in the file. | Lo apunto en su ficha.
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
  - match: serious, dangerous, be okay/fine, die, operation, surgery, what is wrong, what does he/she/it have | grave, peligroso, poner+ bien, morir+, operar+, operación, qué tiene/le
    if: mission=vet
    say: I can't say yet. The test will tell us more. | Aún no puedo decirlo. El análisis nos dirá más.
  - match: <howMuch>, <howMuch> & test/visit/vaccine, expensive | <howMuch>, cuánto va a costar, <howMuch> & análisis/consulta/vacuna, caro
    if: mission=vet
    say: The visit is thirty-five euros, and the test is forty. | La consulta son treinta y cinco euros, y el análisis, cuarenta.
  - match: <howLong>, result | <howLong>, resultado
    if: mission=vet
    say: We'll know more tomorrow. | Mañana sabremos más.
  - match: food, eat, feed, water, medicine, pill, what should/can i | comida, comer, agua, medicina, pastilla, qué hago/debo/puedo
    if: mission=vet
    say: Offer fresh water, and never give medicine for people. | Ofrézcale agua fresca, y nunca le dé medicinas de personas.
  - match: hurt, pain | doler+, dolor
    if: mission=vet
    say: It's only a small prick. | Solo es un pinchazo.
