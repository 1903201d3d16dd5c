classes:
  remedy: medicine, medication, medicament, meds, pill, tablet, drug, inhaler, insulin, cream, <medicine> | medicina, medicamento, medicación, pastilla, píldora, remedio, inhalador, insulina, crema, <medicine>
  mustI: should i, (do/will) i (have to/need to/need), must i, i must/should, is it necessary [to] | debo, debería, tengo que, tendré que, necesito, hace falta, hay que, es necesario
  mayI: <canI>, <mustI>, will i be able to, i can | puedo, podré, podría, voy a poder, se puede, <mustI>
  askAdvice: >-
    what <mayI> do/take, what do i do/take, what i (do/take/have to do/need to do), what to do/take, what ... recommend/suggest/advise, any/your/some advice, treatment, how <mayI> (get better/feel better/treat/cure)
    | qué <mayI> hacer/tomar, qué hago/tomo/hacer, qué me pongo, qué [me] recomienda/aconseja/sugiere, algún consejo, tratamiento, cómo <mayI> mejorar/curarme, cómo me curo
  askMedicine: >-
    (<want>/<mayI>/<canYou>/<haveYou>) ... (<remedy>/something for/anything for/prescription), prescribe, what/which <remedy>, <mayI> take something/anything, ^ something/anything for, give me something
    | (<want>/<mayI>/<canYou>/<haveYou>/me da) ... (<remedy>/algo para/receta), recetar, recetarme, me receta, qué <remedy>, <mayI> tomar algo, darme/dar algo
  askRecovery: >-
    (<mayI>/will i/what about) ... game/match/race, <mayI> ... (play/run/train/exercise/<sport>), how long ... recover+/recovery/heal+/rest/last/wait/better/play/without, how long <mustI> rest/wait, how long (will/does) it take, when ... better/heal/okay/fine, when ... feel better, how many days/weeks $, how long $
    | <mayI> ... (jugar/ejercicio/partido/<sport>), estaré ... partido, ^ y el/mi partido $, cuánto ... recuperarme/recuperación/curarse/curar/sanar/reposo/durar+/tardar+/esperar/sin, cuánto ... <mustI> descansar/esperar, cuándo ... mejor/bien/curar+/recuperar+, cuántos/cuántas días/semanas $, cuánto tiempo $
  askDose: >-
    how often, how many times/pills/tablets/puffs, how/when ... take/use, dose, dosage, how many ... day
    | cada cuánto/cuántas, cuántas veces/pastillas, con qué frecuencia, cómo/cuándo/cuánto/cuántas ... tomar/tomo/toma/tomarla/tomarlo/tomarlas/uso/usar/usarlo, dosis
  askWithFood: >-
    take ... (with food/with meals/with water/empty stomach), before or after, take ... before/after ... meal/eating/food/breakfast/dinner
    | tomar/tomo/tomarla/tomarlo/tomarlas ... (con comida/con la comida/con agua/en ayunas), antes o después, tomar/tomo/tomarla/tomarlo ... antes/después de

answers:
  # After an alarming symptom, these precede every rule that could reassure.
  - match: <askAdvice>, <askMedicine> | <askAdvice>, <askMedicine>
    if: urgent
    say: Go to the emergency room now, and don't drive yourself. They will decide on the treatment. | Vaya a urgencias ahora, y no conduzca usted. Allí decidirán el tratamiento.
  - match: &serious serious, (you think it is/could it be) [something] serious/dangerous/cancer, dangerous, is it bad/normal, worry, worried, going to die, will i die, be okay/fine/alright, cancer | grave, serio, peligroso, es malo/normal, preocuparme, preocupar, voy a morir, estar/poner bien, cáncer
    if: urgent
    say: It could be serious, yes. That's why you need the hospital now. | Podría ser grave, sí. Por eso tiene que ir al hospital ahora.
  - match: <askRecovery>, <mayI> ... work/home/wait/travel/fly/drive/eat/drink/sleep/rest/school | <askRecovery>, <mayI> ... trabajar/trabajo/casa/esperar/viajar/volar/conducir/manejar/comer/beber/dormir/descansar
    if: urgent
    say: First you need to be seen at the hospital. Everything else can wait. | Primero tienen que verle en el hospital. Todo lo demás puede esperar.
  - match: &hospital hospital, emergency room, ambulance | hospital, urgencias, ambulancia
    if: urgent
    say: You need the hospital now. An ambulance is the safest way to get there. | Tiene que ir al hospital ya. Lo más seguro es ir en ambulancia.

  # Diagnosis and treatment
  - match: <askAdvice> | <askAdvice>
    say: "{injury.advice}. If it gets worse, come back at once. | {injury.advice}. Si empeora, vuelva enseguida."
  - match: <askAdvice> | <askAdvice>
    say: "{mainSymptom.advice}. If it gets worse, come back at once. | {mainSymptom.advice}. Si empeora, vuelva enseguida."
  - match: <askAdvice> | <askAdvice>
    say: "{symptom.advice}. If it gets worse, come back at once. | {symptom.advice}. Si empeora, vuelva enseguida."
  - match: <askAdvice> | <askAdvice>
    say: Rest for a few days, and come back at once if you feel worse. | Descanse unos días y vuelva enseguida si se encuentra peor.
  - match: (<mayI>/<want>/<canYou>) ... antibiotic, prescribe ... antibiotic | (<mayI>/<want>/<canYou>) ... antibiótico, receta ... antibiótico
    say: Antibiotics only work against bacteria, so I'd need a test first. | Los antibióticos solo sirven contra las bacterias, así que antes haría falta una prueba.
  - match: <mayI> take [<a>] <allergen> | <mayI> tomar [<a>] <allergen>
    if: done=allergies, allergen=drug
    say: Check with the pharmacist first, and never take anything you're allergic to. | Consulte antes en la farmacia, y nunca tome nada que le dé alergia.
  - match: <askDose>, how many/often/much ... <mustI> take | <askDose>, (cada cuánto/cuántas veces/cuántas pastillas/cómo/cuándo) ... <mustI> tomar
    say: Once a day, in the morning. The dose is on the prescription. | Una vez al día, por la mañana. La dosis va en la receta.
  - match: <askMedicine> | <askMedicine>
    say:
      - I'll write you a prescription for something that will help. | Le voy a recetar algo que le ayudará.
      - It will be on your prescription. | Se lo pongo en la receta.
  - match: <askWithFood> | <askWithFood>
    say: Take it after a meal, with a glass of water. | Tómelo después de comer, con un vaso de agua.
  - match: (how long/how many days) <mustI> take/use, how long do i take | (cuánto tiempo/cuántos días/hasta cuándo) ... tomar/tomo/tomarla/tomarlo/tomarlas
    say: For one week, and then we'll review it. | Durante una semana, y luego lo revisamos.
  - match: <askRecovery> | <askRecovery>
    if: mission=injury
    say: I'm afraid you'll need about three weeks without sports. | Me temo que necesitará unas tres semanas sin deporte.
  - match: <askRecovery> | <askRecovery>
    say: Give it about a week, and no sports until then. If you're no better, come back. | Calcule una semana, y hasta entonces nada de deporte. Si no mejora, vuelva.
  - match: *serious
    say: I can't be sure without tests, so we'll watch it closely. If it gets worse, go to the emergency room. | Sin pruebas no puedo asegurarlo, así que lo vigilaremos de cerca. Si empeora, vaya a urgencias.
  - match: &diagnosis >-
      what do i have, what i have, what is wrong, what is it $, what could it be, what ... think it is, diagnosis, what is the problem/cause, what cause+, why ... <hurts>/sick/happen+, is it ... flu/covid/virus/infection/cold/allergy/stress, (you think it is/could it be) <word>, is it [<a>] <symptom>, do i have ... flu/covid/infection
      | qué tengo $, qué me pasa, qué es $, qué puede/podría ser, qué cree que, diagnóstico, causa, por qué ... <hurts>/pasa, es/será ... gripe/covid/virus/infección/alergia/estrés, ^ es/será [<a>] <symptom>
    if: symptom=infection, no urgent
    say: It could be an infection, but I need a test to be sure. | Podría ser una infección, pero necesito una prueba para confirmarlo.
  - match: *diagnosis
    say: There are several possible causes. We need tests to be sure. | Hay varias causas posibles. Hacen falta pruebas para saberlo.
  - match: will it pass, go away, will i ... better/recover | se me va a quitar/pasar, se [me] quitará/pasará, me voy a curar/mejorar
    if: no urgent
    say: I hope so, with the right treatment. We'll check it in a week. | Eso espero, con el tratamiento adecuado. Lo revisamos en una semana.
  - match: broken, fracture, break, sprain, sprained | roto, rota, fractura, quebrado, esguince
    say: Only an X-ray can tell us. We'll do one today. | Solo lo sabremos con una radiografía. La haremos hoy.
  - match: x ray, xray, scan, mri, ultrasound | radiografía, rayos x, resonancia, ecografía, placa
    say: We can take an image today, just down the hall. | Podemos hacerle la prueba hoy, al fondo del pasillo.
  - match: test, analysis, blood work | análisis, prueba, analítica, examen
    say: A test is a good idea. The nurse can do it today. | Un análisis es buena idea. La enfermera puede hacérselo hoy.
  - match: result, test result | resultado, resultado de ... análisis/prueba
    say: The results take two days. We'll call you. | Los resultados tardan dos días. Le llamaremos.
  - match: surgery, operation, operate | operación, operar, operarme, cirugía
    say: It's too early to talk about surgery. First we need the tests. | Es pronto para hablar de operar. Primero hacen falta las pruebas.
  - match: stitch, stitches | puntos, coser
    say: If the cut is deep, it will need a few stitches. | Si el corte es profundo, necesitará unos puntos.
  - match: cast, plaster, splint | escayola, yeso, férula
    say: Only if the X-ray shows a fracture. | Solo si la radiografía muestra una fractura.
  - match: crutch, wheelchair | muleta, silla de ruedas
    say: We can lend you some crutches at the front desk. | En recepción podemos prestarle unas muletas.
  - match: bandage, dressing | venda, vendaje, curita, tirita
    say: Change the bandage once a day, and keep it dry. | Cambie la venda una vez al día y no la moje.
  - match: ice, heat, hot or cold | hielo, calor, frío o
    say: Ice is best for swelling, fifteen minutes at a time. | Para la hinchazón, lo mejor es hielo, quince minutos cada vez.
  - match: injection, shot, vaccine, tetanus | inyección, vacuna, tétanos, pinchazo
    say: The nurse will check your vaccines and tell you. | La enfermera revisará sus vacunas y se lo dirá.
  - match: will it/this/that hurt, going to hurt | va a doler, dolerá
    say: It may hurt a little. Tell me, and I'll stop. | Puede doler un poco. Avíseme y paro.
  - match: scar, a mark | cicatriz, quedar/quedará/dejará marca
    say: It may leave a small mark. Keep it out of the sun. | Puede quedar una pequeña marca. Protéjala del sol.
  - match: contagious, infect, catch it, mask | contagioso, contagiosa, contagiar+, mascarilla, cubrebocas
    say: Until we know, wash your hands often and wear a mask. | Hasta que lo sepamos, lávese mucho las manos y use mascarilla.
  - match: specialist, referral, refer, second opinion, another doctor | especialista, derivar, segunda opinión, otro médico
    say: I can refer you to a specialist this week. | Puedo pedirle cita con un especialista esta semana.
  - match: physiotherapy, physio, physical therapy, massage, stretch+ | fisioterapia, fisio, rehabilitación, masaje, estirar
    say: Physical therapy can help once the pain goes down. | La fisioterapia puede ayudar cuando baje el dolor.
  - match: *hospital
    say: Go to the hospital at once if it gets worse. It's ten minutes from here. | Vaya al hospital enseguida si empeora. Está a diez minutos de aquí.
  - match: if ... worse/continue+, if ... not ... better/work/help/improve/stop, what <mayI> do if | si ... empeora/peor/sigue/continúa, si no ... mejoro/mejora/funciona/pasa, qué hago si
    say: Then don't wait. Call us, or go to the emergency room. | Entonces no espere. Llámenos o vaya a urgencias.
  - match: blood pressure, my temperature/pulse/weight, examine, check/look [at] my/it | tensión, presión, mi temperatura/pulso/peso, examinar, revisar, mirar
    say: Of course, I'll check it right now. | Claro, se lo miro ahora mismo.

  # Medicines
  - match: side/secondary effect, sleepy, drowsy, is it safe | efecto, da/dará sueño, es seguro/segura
    say: It can make you a little sleepy. If you get a rash, stop and call me. | Puede dar un poco de sueño. Si le sale un sarpullido, déjelo y llámeme.
  - match: if i forget/miss, miss+/forget a/one dose/pill | si [se] [me] olvido/olvida/salto, olvido una dosis/pastilla
    say: Never take a double dose. Ask the pharmacist what to do. | Nunca tome una dosis doble. Pregunte en la farmacia qué hacer.
  - match: with [my] other <remedy>, together, mix, combine | con [mis] otros/otras/otro/otra <remedy>, juntos, mezclar, combinar
    say: Show the pharmacist everything you take before you mix anything. | Antes de mezclar nada, enseñe en la farmacia todo lo que toma.
  - match: the same, generic, different, difference, brand | lo mismo, la misma, el mismo, igual, genérico, diferente, diferencia, marca
    if: mission=prescription
    say: It has the same active ingredient. Only the name and the dose change. | Lleva el mismo principio activo. Solo cambian el nombre y la dosis.
  - match: stop taking | dejar de tomar/tomarla/tomarlo
    say: Please don't stop without talking to a doctor. | No lo deje sin hablar con un médico.
  - match: fridge, refrigerator, store, keep it | nevera, refrigerador, guardar+
    say: Keep it in a cool, dry place, away from children. | Guárdelo en un lugar fresco y seco, lejos de los niños.
  - match: natural, home remedy, honey, herbal, tea | natural, remedio casero, miel, infusión
    say: A warm drink can be soothing, but it doesn't replace the treatment. | Una bebida caliente alivia, pero no sustituye al tratamiento.
  - match: pharmacy, drugstore, chemist, where <mayI> buy/get, where <mayI> buy/get ... <remedy>, where do i buy/get | farmacia, dónde ... comprar/compro/consigo/comprarla/comprarlo, dónde <mayI> comprar ... <remedy>
    say: There's a pharmacy next door. It's open until ten. | Hay una farmacia aquí al lado. Abre hasta las diez.
  - match: without [a] prescription, over the counter | sin receta
    say: For this one you need a prescription. | Para este medicamento hace falta receta.
  - match: <howMuch> & <remedy>, expensive | <howMuch> & <remedy>, caro, cara $
    say: The medicine costs about eight euros. | El medicamento cuesta unos ocho euros.
  - match: (how long/how soon/when) ... (start+ working/to work/take effect/kick in) | cuánto/cuándo ... (hacer/hace/hará) efecto
    say: You should notice the effect within a day or two. | Debería notar el efecto en uno o dos días.
  - match: stronger, higher dose, take two/more/another | más fuerte, dosis más alta, tomar dos/más/otra
    say: Don't raise the dose yourself. If it isn't enough, call me. | No suba la dosis por su cuenta. Si no es suficiente, llámeme.
  - match: morning or [at/in the] night/evening, take ... (at night/before bed) | mañana o [por la] noche, tomar/tomarla/tomarlo ... (por la noche/antes de dormir)
    say: The morning is best, always at the same time. | Mejor por la mañana, siempre a la misma hora.
  - match: liquid, crush, chew, cut ... pill, swallow | líquido, triturar, masticar, partir ... pastilla, tragar
    say: Swallow it whole. If that's hard, ask the pharmacy for the liquid form. | Tómelo entero. Si le cuesta, pida en la farmacia la versión líquida.
  - match: how many box, enough for, for a/one/two/three month, valid | cuántas cajas, suficiente para, para un/dos/tres mes, caduca, válida
    say: The prescription is for one box, and it's valid for ten days. | La receta es para una caja y vale durante diez días.
  - match: vitamin, supplement, <mayI> take vitamin | vitamina, suplemento, <mayI> tomar vitamina
    say: With a varied diet, you rarely need vitamins. | Con una dieta variada, casi nunca hacen falta vitaminas.
  - match: name of ... <remedy>, <remedy> called | cómo se llama ... <remedy>, nombre de ... <remedy>
    say: I've written the name on the prescription. Just show it at the pharmacy. | El nombre va en la receta. Solo tiene que enseñarla en la farmacia.

  # Daily life
  - match: <mayI> ... lift/carry/stairs | <mayI> ... levantar/cargar/escalera
    say: Avoid any effort for now, and ask for help. | Evite los esfuerzos por ahora y pida ayuda.
  - match: <mayI> ... computer/tv/phone/read/study | <mayI> ... ordenador/computadora/tele/móvil/leer/estudiar
    say: Yes, for short periods, with plenty of breaks. | Sí, a ratos y con muchos descansos.
  - match: <mayI> ... party/wedding/concert/friends | <mayI> ... fiesta/boda/concierto/amigos
    say: I'd stay at home this time. Your body needs the rest. | Yo esta vez me quedaría en casa. Su cuerpo necesita descanso.
  - match: how much water, how much water <mustI> drink | cuánta agua, cuánta agua <mustI> beber/tomar
    say: About two liters a day. | Unos dos litros al día.
  - match: to fast, fasting, eat before | ayunar, comer antes de
    say: For a blood test, eat nothing for eight hours before. | Para un análisis de sangre, no coma nada en las ocho horas anteriores.
  - match: <mayI> ... work/school/class/office | <mayI> ... trabajar/trabajo/clase/escuela/oficina
    say: Take three days off. I'll write you a note. | Descanse tres días. Le hago un justificante.
  - match: note, certificate, sick leave, day off, (note/certificate/letter/paper) for [my] work/boss/school | justificante, certificado, la baja, incapacidad, nota, (justificante/certificado/nota/papel) para el/mi trabajo/jefe
    say: Of course, I'll write you a note for three days. | Claro, le hago un justificante para tres días.
  - match: alcohol, beer, wine, <mayI> drink/have [a/some] alcohol/beer/wine | alcohol, cerveza, vino, <mayI> beber/tomar [una] alcohol/cerveza/vino
    say: No alcohol during the treatment, please. | Nada de alcohol durante el tratamiento, por favor.
  - match: coffee, <mayI> drink/have coffee | café, <mayI> beber/tomar café
    say: One cup at most. Water is better for now. | Una taza como mucho. Por ahora es mejor el agua.
  - match: <mayI> eat/drink/avoid, diet, food | <mayI> comer/beber/evitar, dieta, comida, alimento
    say: Eat light things, like rice and soup, and drink plenty of water. | Coma cosas ligeras, como arroz y sopa, y beba mucha agua.
  - match: <mayI> ... drive | <mayI> ... conducir/manejar
    say: Don't drive if you feel pain, dizziness or sleepiness. | No conduzca si nota dolor, mareo o sueño.
  - match: <mayI> ... travel/fly/flight/trip | <mayI> ... viajar/volar/avión/viaje
    say: Let me see you again before you travel. | Venga a verme otra vez antes de viajar.
  - match: shower, bath, wet, beach, pool, <mayI> [go] swim/swimming $ | <mayI> nadar $, ducharme, duchar, bañarme, mojar, playa, piscina
    say: A short shower is fine, but no swimming for now. | Una ducha corta sí, pero nada de nadar por ahora.
  - match: <mayI> ... (bed/home/rest/go out/outside/walk) | <mayI> ... cama/casa/descansar/reposo/salir/caminar/andar
    say: Rest at home for two or three days, and move gently. | Descanse en casa dos o tres días y muévase con cuidado.
  - match: smoke, smoking, cigarette | fumar, tabaco, cigarrillo
    say: It's best not to smoke at all. I can help you quit. | Lo mejor es no fumar nada. Puedo ayudarle a dejarlo.
  - match: sleep better, how ... sleep | dormir mejor, cómo/cuántas ... dormir
    say: Aim for eight hours, with no screens before bed. | Intente dormir ocho horas, sin pantallas antes de acostarse.
  - match: lose weight, prevent, stay healthy, happen again | adelgazar, bajar/perder [de] peso, prevenir, evitarlo
    say: Regular exercise, good food and enough sleep help the most. | Lo que más ayuda es hacer ejercicio, comer bien y dormir lo suficiente.

  # The clinic
  - match: come back/again, see you again, appointment, follow up, return | volver $, vuelvo, regresar, cita, revisión, venir otra vez, volver a verla/verle/venir
    say: Come back in a week, or sooner if you feel worse. | Vuelva en una semana, o antes si se encuentra peor.
  - match: <howMuch> | <howMuch>
    if: mission=prescription
    say: The medicine costs about eight euros, and the visit is forty. | El medicamento cuesta unos ocho euros, y la consulta, cuarenta.
  - match: <howMuch>, pay, is it free | <howMuch>, pagar, pago, gratis
    say: The visit is forty euros. You can pay at the front desk, by cash or card. | La consulta son cuarenta euros. Puede pagar en recepción, en efectivo o con tarjeta.
  - match: insurance, health card, covered | el/mi seguro, aceptan/acepta seguro, tarjeta sanitaria, cubre
    say: We accept most insurance. Show your card at the front desk. | Aceptamos casi todos los seguros. Enseñe su tarjeta en recepción.
  - match: receipt, invoice, report, write it down | recibo, factura, informe, escribir, escribirlo
    say: You'll get everything in writing at the front desk. | En recepción se lo darán todo por escrito.
  - match: call you, phone number, contact, email | llamarla, llamarle, llamar, teléfono, contactar
    say: Our number is on the prescription. Call any time. | Nuestro número está en la receta. Llame cuando quiera.
  - match: open, close, opening hours | abren, abre, cierran, abierto, horario
    say: We're open from eight to eight, Monday to Saturday. | Abrimos de ocho a ocho, de lunes a sábado.
  - match: bathroom, toilet, restroom | baño, aseo, servicio
    say: It's down the hall, on the left. | Está al fondo del pasillo, a la izquierda.
  - match: some water, glass of water, tissue | vaso de agua, poco de agua, pañuelo
    say: Of course, here you are. | Claro, aquí tiene.
  - match: sit, lie down, take off | sentarme, me siento aquí, tumbarme, acostarme, quitarme, me quito
    say: Yes, please. Use the bed over here. | Sí, por favor. Póngase en esta camilla.
  - match: my <relative> come/stay/wait | entrar/pasar/venir mi <relative>, mi <relative> puede entrar/pasar
    say: Of course, you can have someone with you. | Claro, puede acompañarle alguien.
  - match: are you [a/the] [real] doctor/nurse | (es usted/usted es/eres) [una/la] médica/médico/doctora/enfermera
    say: Only in this role play. For real health advice, please see a real doctor. | Solo en este juego. Para un problema real, consulte a un médico de verdad.
  - match: you like your job, you like being, how long ... been a doctor, why ... become a doctor | le/te gusta su/tu trabajo, le/te gusta ser, cuánto ... lleva ... médica/doctora
    say: I've done this for ten years, and I love seeing people get better. | Llevo diez años en esto, y me encanta ver mejorar a la gente.
  - match: how long ... wait, the nurse | cuánto ... esperar, la enfermera
    say: The nurse will be with you in five minutes. | La enfermera le atenderá en cinco minutos.
  - match: my passport/id, what document, form | mi pasaporte/dni, qué documento, formulario
    say: The front desk only needs your ID. | En recepción solo necesitan su documento de identidad.
  - match: taxi, get home | taxi, volver a casa
    if: no urgent
    say: The front desk can call you a taxi. | En recepción pueden pedirle un taxi.

fallbackAnswers:
  - match: ^ (when/how soon) can/will i, ^ when i can | ^ cuándo puedo/podré
    if: no urgent
    say: That depends on how you recover. We'll decide at your next checkup. | Depende de cómo evolucione. Lo decidiremos en la próxima revisión.
  - match: <mayI>, will i/it, am i going, is it/this/that | <mayI>, voy a, va a, es esto/eso
    if: no smallTalk
    say:
      - That depends on how things go. I'll know more after the tests. | Depende de cómo evolucione. Sabré más después de las pruebas.
      - I'd rather not guess. Let's decide that at your next visit. | Prefiero no adivinar. Lo decidimos en la próxima consulta.
