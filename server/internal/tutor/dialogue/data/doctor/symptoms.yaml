classes:
  hurts: hurt+, hurted, ache, aching, pain, painful, sore, killing me, bothering me, stiff | doler+, duele, dolor, dolorido, dolorida, adolorido, adolorida, molestia, molesta
  bodyPain: >-
    <bodyPart> ... <hurts>, <hurts> ... <bodyPart>, problem/trouble/wrong ... <bodyPart>, <bodyPart> is/are [<very>] bad
    | <bodyPart> ... <hurts>, <hurts> ... <bodyPart>, problema/mal/daño/lastimé/lastimado/lesioné ... <bodyPart>
  # A complaint that the lists do not know, and the phrases of the same form that are none.
  otherComplaint: >-
    i (have/have got/have had/am having/have been having/keep getting/noticed/developed) [<a>/this] <noun>/<adjective>, suffer+ from, my <noun> is/are <word>, <hurts>, discomfort, swollen, swelling, i can not <verb>
    | (tengo/he tenido/noto/siento/me salió/me ha salido) [<a>/mucho/mucha] <noun>, sufro de, padezco, <hurts>, hinchado, hinchada, no puedo <infinitive>
  notComplaint: >-
    appointment, question, a problem $, insurance, my name/english/<relative>, have [<a>/<number>] <relative>/<pet>/job/car/time/money, not speak/understand/pay/explain
    | cita, pregunta, un problema $, seguro, prisa, miedo, tengo [<a>/<number>] <relative>/<pet>/trabajo/coche/tiempo/dinero, no puedo hablar/entender/pagar/explicar
  unwell: >-
    <iAm> [<very>] sick/ill/unwell/bad/terrible/awful/horrible, not [been] feel+ [<very>] well/good, i am not [<very>] well/good/okay/fine, ^ not [<very>] well/good
    | <iAm> [<very>] enfermo/enferma/mal/malo/mala/fatal, no [me] siento/encuentro/estoy [muy] bien, malestar, ^ [muy] mal/fatal $
  pastSymptom: >-
    started/began [out/off] as/like [<a>] <symptom>, <symptom> [is/has/are/have] [now/already] (gone/went away/cleared/disappeared/stopped $), <symptom> anymore
    | empezó como/siendo [<a>] <symptom>, se [me] [ha] quitó/quitado/pasó/pasado/fue/ido [<a>] <symptom>, <symptom> [ya] se [me] [ha] quitó/quitado/pasó/pasado/fue/ido, ya no tengo <symptom>
  # A word of the list symptom that reports no current symptom.
  notSymptom: <pastSymptom>, empty/full stomach, cough syrup/drop/medicine | <pastSymptom>, estómago vacío/lleno, jarabe para/de la tos
  fall: fell, fall, fallen, falled, slip+, trip+ over/on, tripped, felt down | caí, caído, caída, cayó, caigo, caer, resbalar+, resbalé, tropezar+, tropecé
  sport: >-
    football, soccer, basketball, tennis, volleyball, rugby, padel, running, jogging, ski+, skating, swimming, hiking, climbing, dancing, gym, training, sport, yoga
    | fútbol, baloncesto, básquet, tenis, voleibol, rugby, pádel, correr, corriendo, esquiar, esquiando, patinando, nadar, nadando, bailar, bailando, gimnasio, entrenar, entrenando, deporte, yoga
  # A symptom that can be an emergency. No line of this scene calls any symptom harmless, since this class cannot be complete.
  alarming: <breathless>, <emergencySign> | <breathless>, <emergencySign>
  breathless: short/shortness/out of breath, breathless | falta [el/de] aire, me ahogo, me quedo sin aire/aliento
  emergencySign: >-
    chest ... <hurts>/tight/pressure, <hurts>/pressure/tightness ... chest/heart, heart ... <hurts>, tight chest, (having/had/have) a (heart attack/stroke/seizure), seizure, convulsion,
    not [can] breathe/breath/breathing, (hard/difficult/trouble/difficulty/problem/struggling) [to/for/with] breathe/breath/breathing, choking,
    vomit+/cough+/spit+/threw/throwing/pee/peeing/urine/stool/poop ... blood, blood ... vomit+/cough+/urine/pee/stool/poop/toilet, there is/was blood, (lot of/much) blood, bleeding (a lot/heavily/badly), not stop bleeding, bleeding ... not stop,
    faint+, passed/blacked out, lost consciousness, unconscious, hit/banged/bumped/knocked my/the head, can not (see $/see anything/see well/swallow/feel my/speak properly), face/arm/side ... numb, paralyzed, slurred,
    stiff neck & fever, stool/poop ... black, black stool/poop, face ... drooping, lip ... blue, lost my vision/sight, bone ... (sticking out), snake, electric shock, worst headache, overdose, too many pills, took/taken/swallowed <number:6-99> <medicine>/pill/tablet, swallowed/drank ... bleach/poison/battery, throat/tongue/lip ... (closing/swelling up), tongue/lip/face ... swollen/swelling, swollen tongue/lip, anaphylaxis, pregnant & bleed+, fever/temperature ... <number:40-43>/<number:104-108>
    | <hurts>/presión/opresión ... pecho/corazón, pecho/corazón ... <hurts>, infarto, ataque al/de corazón, ictus, convulsión, convulsiones,
    no puedo/puede respirar/tragar, no respiro, cuesta/dificultad/difícil/problema [para/al] respirar,
    vomitar+/toser+/tos/escupir+/orina/orinar+/heces/caca ... sangre, sangre ... vomitar+/vómito/toser+/orina/heces/caca, había/hay/mucha sangre, sangra/sangrando mucho, no para/deja de sangrar,
    desmayar+, desmayé, desmayo, perdí/perdido el conocimiento, inconsciente, golpeé/golpeado/golpe/pegué [en] la/mi cabeza, no veo nada, no puedo ver $, no siento el/la/las/los, cara/brazo ... dormido/dormida, paralizado,
    cuello rígido & fiebre, heces/caca ... negra, cuesta hablar $, cara ... torcida/paralizada, labios ... azules/morados, perdí/perdido la vista, serpiente, descarga eléctrica, peor dolor de, sobredosis, demasiadas pastillas, tomé/tomado <number:6-99> <medicine>/pastilla, tragué/bebí ... lejía/veneno/cloro, cierra la garganta, lengua/labio ... hinchado/hinchada, embarazada & sangrar+, fiebre/temperatura ... <number:40-43>, <number:40-43> [grados] de fiebre

lists:
  # Each value follows "You have".
  symptom:
    - { say: a headache | dolor de cabeza, also: "head ... <hurts>, <hurts> ... head, migraine | <hurts> ... cabeza, cabeza ... <hurts>, migraña, jaqueca", tags: [pain, infection], texts: { advice: "Rest in a dark room and drink water | Descanse en una habitación oscura y beba agua" } }
    - { say: a sore throat | dolor de garganta, also: "throat, tonsils, lost my voice | garganta, anginas, afónico, afónica", tags: [infection], texts: { advice: Have warm drinks and rest your voice | Tome bebidas calientes y descanse la voz } }
    - { say: a stomachache | dolor de estómago, also: "stomach, belly, bellyache, abdomen, tummy, indigestion, heartburn, bloated | estómago, barriga, tripa, panza, vientre, acidez, indigestión", tags: [pain, digestive], texts: &lightDiet { advice: Eat light meals and drink small sips of water | Coma ligero y beba agua poco a poco } }
    - { say: back pain | dolor de espalda, also: "backache, my/lower/upper back, <hurts> in [the] back | espalda, lumbago, lumbares, ciática", tags: [pain], texts: { advice: Walk a little and don't lift anything heavy | Camine un poco y no levante peso } }
    - { say: an earache | dolor de oído, also: "ear ... <hurts>/blocked/infection, <hurts> ... ear | <hurts> ... oído/oreja, oído/oreja ... <hurts>/tapado, otitis", tags: [pain, infection], texts: { advice: Keep the ear dry | Mantenga el oído seco } }
    - { say: a toothache | dolor de dientes, also: "tooth, teeth | muela, diente", tags: [pain], texts: { advice: See a dentist as soon as you can | Vaya al dentista cuanto antes } }
    - { say: a fever | fiebre, also: "feverish, i feel [<very>] hot, a/high temperature, have temperature | calentura, tengo temperatura, temperatura alta", tags: [infection], texts: &restAtHome { advice: "Stay at home, rest and drink plenty of water | Quédese en casa, descanse y beba mucha agua" } }
    - { say: a cough | tos, also: "cough+, not stop coughing, phlegm | toser+, no paro/dejo de toser, flema", tags: [infection], texts: { advice: Have warm drinks and stay away from smoke | Tome bebidas calientes y evite el humo } }
    - { say: a cold | un resfriado, match: "a [bad/terrible] cold, have/got/caught/catch cold | resfriado, resfriada, resfrío, catarro, constipado, constipada", tags: [infection], texts: *restAtHome }
    - { id: flu, say: flu symptoms | síntomas de gripe, also: "flu, influenza, covid, virus | gripe, gripa, covid, virus", tags: [infection], texts: *restAtHome }
    - { say: congestion | congestión, also: "runny/stuffy/blocked/running nose, nose is ... running/blocked/runny, congested, sneeze+ | mocos, nariz ... tapada/congestionada, congestionado, congestionada, estornudar+, estornudo", tags: [infection], texts: *restAtHome }
    - { say: chills | escalofríos, also: "shivering, sweating, i am/feel [<very>] cold | tiritando, sudores, tengo [mucho] frío", tags: [infection], texts: *restAtHome }
    - { say: body aches | dolor en todo el cuerpo, also: "body/muscle/everything ... <hurts>, <hurts> ... body/muscle/everywhere, <hurts> all over | <hurts> ... cuerpo/músculo/muscular, duele todo $", tags: [infection], texts: *restAtHome }
    - { say: nausea | náuseas, also: "nauseous, nauseated, queasy, feel+ (a bit/a little) sick | ganas de vomitar, náusea", tags: [digestive], texts: *lightDiet }
    - { id: vomiting, say: an upset stomach | vómitos, also: "vomit+, throw+ up | vomitar+, vomité", tags: [digestive, infection], texts: *lightDiet }
    - { say: diarrhea | diarrea, also: "diarrhoea, loose/watery stool, food poisoning, many times to the toilet/bathroom | intoxicación, (muchas veces/mucho) a el baño", tags: [digestive, infection], texts: *lightDiet }
    - { say: constipation | estreñimiento, also: "constipated | estreñido, estreñida", texts: { advice: Eat more fruit and drink plenty of water | Coma más fruta y beba mucha agua } }
    - { id: dizziness, say: dizzy spells | mareos, also: "dizzy, dizziness, lightheaded, vertigo, spinning | mareado, mareada, mareo, vértigo, da vueltas", texts: { advice: Stand up slowly and don't drive | Levántese despacio y no conduzca } }
    - { id: fatigue, say: very little energy | muy poca energía, also: "tired, exhausted, weak, fatigue, no energy | cansado, cansada, cansancio, agotado, agotada, débil, fatiga, no tengo energía/fuerzas", texts: { advice: "Get plenty of sleep, and we'll do a blood test | Duerma bastante, y le haremos un análisis de sangre" } }
    - { id: insomnia, say: trouble sleeping | problemas para dormir, also: "insomnia, not sleep/sleeping/slept, sleep+ [<very>] bad/badly | insomnio, no [puedo/he] dormir/duermo/dormido/dormí, duermo [<very>] mal/poco", texts: { advice: Avoid coffee and screens in the evening | Evite el café y las pantallas por la noche } }
    - { say: anxiety | ansiedad, also: "anxious, panic | ansioso, ansiosa, pánico", tags: [mood], texts: &counseling { advice: "Talk to someone you trust, and I'll refer you to a psychologist | Hable con alguien de confianza, y le pediré cita con un psicólogo" } }
    - { say: a lot of stress | mucho estrés, also: "stress, stressed | estrés, estresado, estresada", tags: [mood], texts: *counseling }
    - { say: a low mood | el ánimo bajo, also: "depressed, depression, sad | deprimido, deprimida, depresión, triste", tags: [mood], texts: *counseling }
    - { say: a rash | un sarpullido, also: "spots, hives, eczema | erupción, manchas, granos, ronchas, urticaria", tags: [skin], texts: &skinCare { advice: "Don't touch the area, and use a mild soap | No se toque la zona y use un jabón suave" } }
    - { say: an itch | picor, also: "itch+, itchy | me pica/pican, picazón, comezón", tags: [skin], texts: *skinCare }
    - { say: cramps | calambres, also: "cramp, period pain | calambre, cólicos", tags: [pain] }
    - { id: urinary, say: trouble urinating | molestias al orinar, also: "burn+/<hurts> ... pee/urinate+, urine/urinary/bladder [tract] infection, uti, cystitis | arde/ardor/escuece/<hurts> ... orinar/orino, infección de orina, infección urinaria, cistitis", tags: [infection], texts: { advice: "Drink plenty of water, and we'll do a urine test | Beba mucha agua, y le haremos un análisis de orina" } }
    - { id: red_eyes, say: irritated eyes | los ojos irritados, also: "eye ... red/itchy/watery/dry, red/itchy/watery/pink eye | ojo ... rojo/lloroso, pican/arden/lloran los ojos, conjuntivitis", texts: { advice: Don't rub your eyes. I'll give you some drops | Evite frotarse los ojos. Le daré unas gotas } }
    - { id: appetite, say: little appetite | poco apetito, also: "no appetite, lost my appetite, not hungry, can not eat | no tengo hambre/apetito, no puedo comer, sin apetito", texts: *lightDiet }
    - { say: a lump | un bulto, also: "a bump, mass | -", texts: &testsToday { advice: I want to run some tests today | Quiero hacerle unas pruebas hoy mismo } }
    - { say: palpitations | palpitaciones, also: "heart ... fast/racing | taquicardia, corazón ... rápido", texts: *testsToday }
    - { say: blurred vision | la vista borrosa, also: "blurry, blurred | borroso, borrosa", texts: *testsToday }
    - { say: numbness | hormigueo, also: "numb, tingling | entumecido, entumecida", texts: *testsToday }
    - { say: a nosebleed | sangrado de nariz, also: "nose ... bleed+ | sangra/sangre ... nariz", texts: *testsToday }
  injury:
    - { say: a cut | un corte, also: "cutted, wound, scraped, knife | corté, cortado, me corto, corto/cortar/cortó el/la/mi, herida, cuchillo", texts: { advice: Keep the wound clean and dry | Mantenga la herida limpia y seca } }
    - { say: a burn | una quemadura, also: "burned, burnt, sunburn, boiling water, hot oil | quemo, quemó, agua hirviendo, aceite caliente, quemé, quemado, quemada", texts: { advice: Cool the burn with water and keep it covered | Enfríe la quemadura con agua y llévela tapada } }
    - { say: a sprain | un esguince, also: "sprained, twist+, rolled | torcí, torció, torcer, tuerzo, torcido, torcida, torcedura, doblé", texts: &ice { advice: Put ice on it and rest | Póngase hielo y haga reposo } }
    - { say: a fracture | una fractura, also: "broke, broken, break my, breaked, dislocated | roto, rota, rompí, rompido, quebré, fracturé", texts: { advice: Don't move it until we have the X-ray | No mueva la zona hasta que tengamos la radiografía } }
    - { say: a bruise | un golpe, also: "bruised, bruising, dropped, crushed, hit, kicked, bumped, banged | moratón, moretón, golpeé, golpeado, patada, pegué, pillé, aplasté, machuqué", texts: *ice }
    - { say: a bite | una mordedura, also: "bit me/my, bitten | mordió, mordido, mordida", texts: { advice: "Keep the wound clean, and we'll check your vaccines | Mantenga la herida limpia, y revisaremos sus vacunas" } }
    - { say: a sting | una picadura, also: "stung, bee, wasp | picó, picado, abeja, avispa", texts: *ice }
  bodyPart:
    - { say: the ankle | el tobillo, tags: [lowerLimb] }
    - { say: the knee | la rodilla, tags: [lowerLimb] }
    - { say: the leg | la pierna, also: "thigh, calf | muslo, pantorrilla", tags: [lowerLimb] }
    - { say: the foot | el pie, also: "feet, heel | talón", tags: [lowerLimb] }
    - { say: the toe | el dedo del pie, tags: [lowerLimb] }
    - { say: the hip | la cadera, tags: [lowerLimb] }
    - { say: the arm | el brazo, tags: [upperLimb] }
    - { say: the wrist | la muñeca, tags: [upperLimb] }
    - { say: the hand | la mano, tags: [upperLimb] }
    - { say: the finger | el dedo, tags: [upperLimb] }
    - { say: the thumb | el pulgar, tags: [upperLimb] }
    - { say: the elbow | el codo, tags: [upperLimb] }
    - { say: the shoulder | el hombro, tags: [upperLimb] }
    - { say: the neck | el cuello, also: "- | cervicales, nuca" }
    - { say: the side | el costado, match: "rib, in my [left/right] side, ^ my [left/right] side | costado, costilla" }
    - the eye | el ojo
    - the nose | la nariz
    - the face | la cara
    - the mouth | la boca
    - the jaw | la mandíbula
  # Each value follows "for".
  condition:
    - { say: blood pressure | la tensión, also: "hypertension, pressure, enalapril, lisinopril, ramipril, losartan, amlodipine | presión, hipertensión, enalapril, ramipril, losartán, amlodipino" }
    - { say: diabetes | la diabetes, also: "diabetic, insulin, blood sugar, metformin | diabético, diabética, insulina, metformina, para el azúcar" }
    - { say: asthma | el asma, also: "asthmatic, inhaler, ventolin, salbutamol | asmático, asmática, inhalador, ventolín, salbutamol" }
    - { say: cholesterol | el colesterol, also: statin | estatina }
    - { say: the thyroid | la tiroides, also: "hypothyroidism, levothyroxine, thyroxine | hipotiroidismo, levotiroxina, eutirox" }
    - { say: the heart | el corazón, match: "for my/the heart, heart problem/condition/disease/<remedy> | para el/mi corazón, problema/enfermedad de [el] corazón", short: heart | corazón }
    - { say: arthritis | la artritis, also: "- | artrosis, reuma" }
    - epilepsy | la epilepsia
    - { say: birth control | la anticoncepción, also: "contraceptive | anticonceptivo, anticonceptiva" }
    - { say: an infection | una infección, match: "for an/my/the [<word>] infection | para una/la infección" }
    - { say: allergies | la alergia, match: "for [my] allergy, allergy pill/medicine/medication, hay fever, antihistamine | para [la/las/mi/mis] alergia, <remedy> de/contra [la] alergia, antihistamínico" }
  medicine:
    - { say: ibuprofen | ibuprofeno, also: advil | advil }
    - { say: paracetamol | paracetamol, also: "tylenol, acetaminophen | acetaminofén, tylenol" }
    - aspirin | aspirina
    - { say: antibiotics | antibióticos, also: "antibiotic, amoxicillin | antibiótico, amoxicilina" }
    - { say: painkillers | analgésicos, also: "painkiller, pain killer | analgésico, calmante" }
    - { say: cough syrup | jarabe, also: syrup | - }
    - { say: vitamins | vitaminas, also: vitamin | vitamina }
    - melatonin | melatonina
    - omeprazole | omeprazol
    - sleeping pills | pastillas para dormir
  allergen:
    - { say: penicillin | la penicilina, tags: [drug] }
    - { say: aspirin | la aspirina, tags: [drug] }
    - { say: ibuprofen | el ibuprofeno, tags: [drug] }
    - { say: paracetamol | el paracetamol, tags: [drug] }
    - { say: antibiotics | los antibióticos, also: "antibiotic, amoxicillin, sulfa | antibiótico, amoxicilina", tags: [drug] }
    - { say: codeine | la codeína, tags: [drug] }
    - { say: morphine | la morfina, tags: [drug] }
    - { say: anesthesia | la anestesia, also: anesthetic | -, tags: [drug] }
    - { say: iodine | el yodo, tags: [drug] }
    - latex | el látex
    - pollen | el polen
    - { say: dust | el polvo, also: mites | ácaros }
    - { say: nuts | los frutos secos, also: "nut, peanut | nueces, cacahuete, cacahuate, maní" }
    - { say: seafood | el marisco, also: "shellfish, shrimp, fish | gambas, camarones, pescado" }
    - { say: dairy | los lácteos, also: "milk, lactose | leche, lactosa" }
    - gluten | el gluten
    - eggs | el huevo
    - { say: animals | los animales, also: "cat, dog | gato, perro" }
  # Each value follows "It started".
  onset:
    - { say: yesterday | ayer }
    - { say: the day before yesterday | anteayer, also: "- | antier, antes de ayer" }
    - { say: last night | anoche, also: "yesterday night/evening, all night | ayer por/en la noche, toda la noche" }
    - { say: this morning | esta mañana, also: "woke up, all day/morning | todo el día, toda la mañana, hoy por/en la mañana, me desperté/levanté" }
    - { say: today | hoy, match: since/started/happened today | desde/empezó hoy, short: "today, just now | hoy, hace un rato" }
    - { say: last week | la semana pasada }
    - { say: last month | el mes pasado }
    - { say: over the weekend | el fin de semana, match: "last/since [the] weekend | desde el fin de semana", short: weekend | fin de semana }
    - { id: weekday, say: "on {weekday} | {weekday}", match: "since/last <weekday>, started on <weekday> | desde/empezó [el] <weekday>, <weekday> pasado", short: <weekday> | <weekday> }
    - { id: ago, say: "{duration} ago | hace {duration}", match: "<duration> ago/now/already, for/since [about/almost/like/the last/the past/over] <duration> | hace/desde/llevo/por [unos/como/casi/así/más de] <duration>", short: <duration> | <duration> }
    - { say: a while ago | hace tiempo, also: "long time, i was a child/kid, all my life, for a while/ages/weeks/months/days/years | hace/llevo mucho/días/semanas/meses/años, mucho tiempo, desde niño/niña/pequeño/pequeña/siempre, (cuando era/de) niño/niña/pequeño/pequeña", short: "a while, ages, weeks, months, years, decade | semanas, meses, años, década, toda la vida" }
    - { id: month, say: "in {month} | en {month}", match: since <month> | desde <month>, short: <month> | <month> }
    - { id: year, say: "in {number} | en {number}", match: "since <number:1950-2040> | desde [el] <number:1950-2040>", short: "<number:1950-2040> | <number:1950-2040>" }
