missions:
  - id: pharmacy
    title: At the pharmacy | En la farmacia
    situation: Luna is the pharmacist. This is practice, not medical advice. | Luna es la farmacéutica. Es práctica, no un consejo médico.
    about: pharmacy, pharmacist, drugstore, at/to the chemist, buy+ [some] medicine/painkiller | farmacia, farmacéutico, farmacéutica, comprar medicina/medicamento
    greeting: Good morning! You are next. | ¡Buenos días! Es su turno.
    closing: If it isn't better in three days, see a doctor. | Si no mejora en tres días, vaya al médico.
    plan:
      - ask: How can I help you? | ¿En qué puedo ayudarle?
        again: So, what do you need? | Entonces, ¿qué necesita?
        hint: I need something for a cough. | Necesito algo para la tos.
        replies:
          - match: have/is a/my/the prescription | tengo/traigo/tiene una/mi/la receta
            say: Thank you, I'll get it ready. | Gracias, ahora se lo preparo.
          - match: hurt+, pain, headache, cough, cold, fever, sore, flu | doler+, dolor, tos, resfriado, fiebre, gripe
            say: I'm sorry. Let's find something for that. | Lo siento. Vamos a buscar algo para eso.
        otherwise: Let's see what we have. | Vamos a ver qué tenemos.
      - ask: When did the problem start? | ¿Cuándo empezó el problema?
        again: And how long has it been? | ¿Y desde cuándo le pasa?
        hint: Two days ago. | Hace dos días.
        answeredBy: since, ago, yesterday, for <duration>, prescription, sunscreen | desde, hace <duration>, ayer, receta, protector solar
        replies:
          - match: <timeReference> | <timeReference>
            if: turn=statement
            say: Thank you, that's useful to know. | Gracias, es útil saberlo.
      - ask: Are you taking any other medicine? | ¿Toma algún otro medicamento?
        again: And do you take anything else? | ¿Y toma alguna otra cosa?
        hint: No, nothing. | No, nada.
        ifYes: Then I'll check that they go together. | Entonces compruebo que se puedan tomar juntos.
        ifNo: That makes it easier. | Así es más fácil.
      - ask: Do you have any allergies? | ¿Tiene alguna alergia?
        again: And are you allergic to any medicine? | ¿Y tiene alergia a algún medicamento?
        hint: No, I don't have any allergies. | No, no tengo alergias.
        answeredBy: allergic, allergy | alérgico, alérgica, alergia
        replies:
          - match: <iAm> allergic, allergy | <iAm> alérgico/alérgica, tengo alergia
            say: &checkIngredients Then I'll check the ingredients carefully. | Entonces miro bien los ingredientes.
        ifYes: *checkIngredients
        ifNo: Good. Here you are. | Bien. Aquí tiene.
      - lastQuestion
      - pay

answers:
  - match: how often, how many [pill/tablet/time/day/spoon], how/when ... take/use, dose, how long, how many hours | cada cuánto, cuántas/cuántos [pastilla/veces/día/cucharada], cómo/cuándo ... tomar+/usar+, dosis, cuánto tiempo, cada cuántas horas
    if: mission=pharmacy
    say: I'll write the dose on the box. Don't take more than that. | Le apunto la dosis en la caja. No tome más de eso.
  - match: (with/before/after) food/meal/eating, empty stomach | con [la] comida, antes/después de comer, en ayunas
    if: mission=pharmacy
    say: I'll write that on the box for you. | Se lo apunto en la caja.
  - match: side effect, sleepy, drowsy, drive | efecto secundario, sueño, conducir, manejar
    if: mission=pharmacy
    say: Some medicines make you sleepy, so read the leaflet first. | Algunos medicamentos dan sueño, así que lea antes el prospecto.
  - match: alcohol, wine, beer | alcohol, vino, cerveza
    if: mission=pharmacy
    say: It's best to avoid alcohol with any medicine. | Con cualquier medicamento es mejor evitar el alcohol.
  - match: need a prescription, without [a] prescription, antibiotic, stronger | necesito receta, sin receta, antibiótico, más fuerte
    if: mission=pharmacy
    say: Antibiotics and strong medicines need a prescription. | Los antibióticos y los medicamentos fuertes necesitan receta.
  - match: <askCost>, <howMuch> & medicine/syrup/pill/cream/box | <askCost>, <howMuch> & medicamento/jarabe/pastilla/crema/caja
    if: mission=pharmacy
    say: It's six euros. | Son seis euros.
  - match: generic, something cheaper | genérico, algo más barato
    if: mission=pharmacy
    say: The generic one is the same, and it's three euros. | El genérico es igual y cuesta tres euros.
  - match: (<haveYou>/<want>) ... repellent/drops/spray/bandage/plaster/sunscreen/tissue/mask/thermometer/vitamin/toothpaste/syrup/cream/aspirin/ibuprofen/paracetamol | (<haveYou>/<want>) ... repelente/gotas/espray/tirita/venda/protector/pañuelo/mascarilla/termómetro/vitamina/jarabe/crema/aspirina/ibuprofeno/paracetamol
    if: mission=pharmacy
    say: Yes, we have that. | Sí, tenemos.
  - match: doctor, clinic, hospital | médico, centro de salud, hospital
    if: mission=pharmacy
    say: If you're worried, see a doctor. The clinic is on the corner. | Si le preocupa, vaya al médico. El centro de salud está en la esquina.
  - match: take ... with [my/other] ibuprofen/paracetamol/aspirin/antibiotic/medicine/medication/pill, together, mix, combine | tomar/tomarlo/tomarla ... con [el/la/mis/otros] ibuprofeno/paracetamol/aspirina/antibiótico/medicamento/pastilla, juntos, mezclar, combinar
    if: mission=pharmacy
    say: Show me everything that you take, and I'll check it before you mix anything. | Enséñeme todo lo que toma y lo compruebo antes de que mezcle nada.
  - match: (how long/how soon/when) ... (to work/it work/start working/take effect) | (cuándo/cuánto) ... efecto
    if: mission=pharmacy
    say: It depends on the person. If you're no better in three days, see a doctor. | Depende de cada persona. Si no mejora en tres días, vaya al médico.
  - match: recommend, which is better/best, what can/should i take | recomendar+, cuál es mejor, qué puedo tomar
    if: mission=pharmacy
    say: Many people take this one, but read the leaflet first. | Mucha gente se lleva este, pero lea antes el prospecto.

reactions:
  - match: <iAm> allergic [to <word>], i have an/a [<word>] allergy | <iAm> alérgico/alérgica [a [<a>] <word>], tengo alergia
    if: mission=pharmacy
    say: Thank you for telling me. I'll check the ingredients carefully. | Gracias por avisar. Miro bien los ingredientes.
  - match: pregnant, breastfeeding, for [a/my] child/children/baby/son/daughter, for my/a <number> year old | embarazada, lactancia, para [un/mi] niño/bebé/hijo/hija, tiene <number:1-12> años
    if: mission=pharmacy, turn=statement/question/request
    say: In that case, ask a doctor before using any medicine. | En ese caso, consulte al médico antes de usar cualquier medicamento.

topics:
  - id: pharmacy_small_talk
    name: your health | su salud
    steps:
      - if: mission=pharmacy
        ask: Do you have a doctor here in town? | ¿Tiene médico en la ciudad?
        hint: No, not yet. | No, todavía no.
        ifYes: Good, that's important. | Bien, eso es importante.
        ifNo: You can ask at the clinic on the corner. | Puede preguntar en el centro de salud de la esquina.
      - if: mission=pharmacy
        ask: Can you rest a little today? | ¿Puede descansar un poco hoy?
        hint: Yes, I'm going home now. | Sí, ahora me voy a casa.
        ifYes: That will do you good. | Le sentará bien.
        ifNo: Then try to go to bed early. | Entonces intente acostarse pronto.
