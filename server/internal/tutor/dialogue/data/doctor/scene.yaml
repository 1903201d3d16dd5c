formal: true
sharedTopics: [work, family, sleep, wellbeing]
answersKeywords: true
keywordExceptions: <remark> | <remark>
about: >-
  doctor, physician, gp, clinic, dentist, pharmacy, pharmacist, emergency room, medical appointment, checkup, prescription, symptom, feel+ sick/ill, at/to the hospital
  | médico, médica, doctor, doctora, clínica, dentista, farmacia, urgencias, centro de salud, consultorio, receta médica, síntoma, ir al hospital
related: <symptom>, <injury>, <bodyPart>, <medicine>, <hurts>, hospital, nurse, sick, medicine, appointment | <symptom>, <injury>, <bodyPart>, <medicine>, <hurts>, hospital, enfermo, enferma, medicina, cita
notAbout: doctor who/strange/house, interview, tv, series | doctor who/strange/house, entrevista, serie
farewell:
  - Take good care of yourself. Goodbye! | Cuídese mucho. ¡Adiós!
  - Look after yourself, and call if you need anything. | Cuídese, y llame si necesita algo.

slots:
  - { name: symptom, cue: <symptom> | <symptom>, except: "hay fever, it <disagrees>, <drugReaction>, because of my stomach, <notSymptom> | <notSymptom>, <drugReaction>, me salieron <symptom> con" }
  - { name: injury, cue: <injury> | <injury>, except: "cut down/back, i am broke | -" }
  - { name: bodyPart, cue: <bodyPart> | <bodyPart>, except: "on foot, other hand, left/right handed, <bodyPart> height, wash+ my hands | a/de pie, es/muy cara, altura de el <bodyPart>" }
  - { name: condition, cue: <condition> | <condition>, except: "(under/a lot of/much/work) pressure, pressure at/in/on/from | mucha/bajo presión, presión en" }
  - { name: onset, cue: <onset> | <onset>, except: "<duration> old, i am/was <duration>, (enough/supply/prescription/pills/here/staying) for <duration> | para <duration>, (con/tenía/tengo/tiene/a los) <number> años" }
  - name: medicine
    cue: took/taken/taking/take/tried ... <medicine> | tomé/tomado/tomando/tomo/probé ... <medicine>
    except: (<want>/<canYou>/<canI>) ... <medicine> | (<want>/<canYou>/<canI>) ... <medicine>
  - name: allergen
    cue: allergic/allergy/intolerant ... <allergen>, <allergen> allergy, <allergen> ... <disagrees> | alérgico/alérgica/alergia/intolerante ... <allergen>, <allergen> ... <disagrees>
    except: (<canI>/<mustI>/i can) take [<a>] <allergen>, (<want>/<mustI>/prescribe/prescribe me) [<a>] <allergen>, i have a cat/dog $ | (<want>/<mustI>/receta/recetar/recetarme/dar/darme/da) [<a>] <allergen>, tengo un gato/perro, (^ puedo/pero puedo/sí puedo/<noun> puedo/podría/debo) tomar [<a>] <allergen>

news:
  - match: >-
      kill/harm myself, want to die, end my life, suicide, suicidal, do not want to live $
      | suicidarme, matarme, quiero morir/morirme, quitarme la vida, no quiero vivir [más] $
    say: >-
      I'm so sorry you feel this way. I'm only a language tutor, so please talk to someone you trust, or call a crisis line or the emergency services now.
      | Siento mucho que se sienta así. Solo soy una tutora de idiomas. Por favor, hable con alguien de confianza o llame ahora a una línea de ayuda o a emergencias.
    set: urgent
    alone: true
    wait: true
  - match: <breathless> & (stairs/uphill/exercise/when i run/when i climb/running) | <breathless> & (escalera/cuestas/ejercicio/correr/corro/subir/subo)
    unless: <emergencySign>, rest, resting, sitting, lying, sudden, suddenly | <emergencySign>, reposo, sentado, sentada, tumbado, tumbada, de repente
    if: no urgent
    say: Being short of breath has to be checked today. If it gets worse or comes at rest, call the emergency services. | La falta de aire hay que mirarla hoy. Si empeora o aparece en reposo, llame a emergencias.
    alone: true
  - match: <alarming> | <alarming>
    if: no urgent, turn=statement/question/request
    say: That can be serious, and it needs a hospital right now. Call the emergency services if it's real. | Eso puede ser grave y hay que ir al hospital ahora mismo. Si es de verdad, llame a emergencias.
    set: urgent
    alone: true
    then: emergency
  - match: <alarming> | <alarming>
    say: That worries me too. Please don't wait, you need emergency care. | Eso también me preocupa. No espere, por favor, necesita ir a urgencias.
    alone: true
  - match: is real, really happening, not (practice/practicing/a joke/joking), for real, in real life | es real, es de verdad, pasa de verdad, no es [una] broma/práctica, en la vida real
    say: &notADoctor I'm only a language tutor. Please hang up and call a real doctor or the emergency services now. | Solo soy una tutora de idiomas. Por favor, cuelgue y llame ahora a un médico de verdad o a emergencias.
    alone: true
    wait: true

steps:
  emergency:
    ask: Is this happening in real life? | ¿Le está pasando en la vida real?
    again: Please tell me first. Is this really happening to you? | Dígame primero. ¿Le está pasando de verdad?
    hint: No, we're only practicing. | No, solo estamos practicando.
    replies:
      - match: mild, slight, only/just a little/bit, not [so/that/very] bad/serious/strong | leve, solo un poco, no es [tan/muy] grave/fuerte, no es para tanto
        if: answer=no
        say: That's a relief. Even when it's mild, a hospital should check it, so our story will end there. | Qué alivio. Aunque sea leve, hay que verlo en el hospital, así que nuestra historia acabará allí.
        alone: true
      - match: practice+, practise+, pretend+, role play, game, joke, joking, not real | practicar+, práctica, juego, broma, no es real
        say: &onlyPractice That's a relief. In our story, I'm calling an ambulance, and I have some questions while we wait. | Qué alivio. En nuestra historia llamo a una ambulancia, y le hago unas preguntas mientras llega.
      - { match: "real | real, de verdad", say: *notADoctor, wait: true }
    ifYes: { say: *notADoctor, wait: true }
    ifNo: *onlyPractice
    otherwise: Either way, this can't wait. If it's real, hang up and call for help. | En cualquier caso, esto no puede esperar. Si es real, cuelgue y pida ayuda.
  whereHurts:
    if: no symptom, no bodyPart, no urgent
    ask:
      A: Where does it hurt? | ¿Dónde le duele?
      BC: Where exactly does it hurt? | ¿Dónde le duele exactamente?
    again: And which part of your body hurts? | ¿Y qué parte del cuerpo le duele?
    hint: My knee hurts. | Me duele la rodilla.
    slot: bodyPart
    replies:
      - { match: "here | aquí, acá", say: "Tell me the part of the body, for my notes. | Dígame la parte del cuerpo, para mis notas.", wait: true, stay: true }
  otherSymptoms:
    if: symptom, no urgent, no symptom=mood, no severalSymptoms
    ask:
      A: Do you have any other symptoms? | ¿Tiene otros síntomas?
      B: Have you noticed any other symptoms? | ¿Ha notado algún otro síntoma?
      C: Has anything else been bothering you, however minor? | ¿Ha notado alguna otra molestia, por pequeña que sea?
    again: Apart from that, do you feel anything else? | Aparte de eso, ¿nota algo más?
    hint: Yes, I'm very tired. | Sí, tengo mucho cansancio.
    answeredBy: that is all, nothing else, no other symptom, also/but ... <symptom> | eso es todo, nada más, también/pero ... <symptom>
    replies:
      - { if: new=symptom/bodyPart/injury }
      - { match: <otherComplaint> | <otherComplaint>, unless: "<notComplaint>, <allergen> | <notComplaint>, <allergen>", if: no new=condition, say: That could be related. I'll check it too. | Podría estar relacionado. También lo miraré. }
      - { match: "only, just | solo, solamente", say: &onlyThat "Only that, then. That helps me narrow it down. | Solo eso, entonces. Me ayuda a descartar cosas." }
    ifYes: { say: "Tell me. What else do you feel? | Cuénteme. ¿Qué más nota?", wait: true }
    ifNo: *onlyThat
  fever:
    if: symptom=infection, no urgent
    ask:
      A: Do you have a fever? | ¿Tiene fiebre?
      B: Have you had a fever? | ¿Ha tenido fiebre?
      C: Have you been running a temperature at all? | ¿Ha llegado a tener fiebre, aunque sean unas décimas?
    again: And is your temperature high? | ¿Y tiene la temperatura alta?
    hint: Yes, I have a fever. | Sí, tengo fiebre.
    answeredBy: fever, feverish, temperature, degrees | fiebre, temperatura, calentura, grados
    replies:
      - { match: "<number:37-39> (and [a] half/point five) | <number:37-39> (y medio/con cinco/coma cinco)", say: "{number} and a half. We need to watch that. | {number} y medio. Hay que vigilarlo." }
      - { match: "<number:37-39>, <number:99-103> | <number:37-39>", say: "{number} degrees. We need to watch that. | {number} grados. Hay que vigilarlo." }
      - { match: "no thermometer, not have a thermometer, not measure+/check+ | no tengo termómetro, no [me] [la] [he] medido/medí/mirado", say: &takeTemperature Then I'll take your temperature in a moment. | Entonces ahora le tomo la temperatura. }
      - { if: answer=unsure, say: *takeTemperature }
    ifYes: Then we need to watch that fever. | Entonces hay que vigilar esa fiebre.
    ifNo: No fever. That's useful to know. | Sin fiebre. Es útil saberlo.
  lastMeal:
    if: symptom=digestive, no urgent
    ask: What did you eat before it started? | ¿Qué comió antes de que empezara?
    again: And what was your last meal? | ¿Y qué fue lo último que comió?
    hint: I ate fish in a restaurant. | Comí pescado en un restaurante.
    answeredBy: i ate/eat, after eating | comí, cené, he comido
    replies:
      - match: fish, seafood, sushi, shrimp, oyster, chicken, egg, meat, burger, mayonnaise | pescado, marisco, sushi, gambas, camarones, pollo, huevo, carne, hamburguesa, mayonesa
        say: That can upset the stomach if it isn't fresh. | Eso puede sentar mal si no está fresco.
      - match: pizza, spicy, fried, taco, fast/street food, kebab | pizza, picante, frito, taco, comida rápida
        say: Heavy food could be the cause. | La comida pesada podría ser la causa.
      - match: nothing, normal, usual | nada, normal, lo de siempre
        say: Then it may not be the food. | Entonces quizá no sea la comida.
    otherwise: I'll note that, in case it was the food. | Lo anoto, por si ha sido la comida.
  coughKind:
    if: symptom=cough, no urgent
    ask: Is it a dry cough? | ¿Es una tos seca?
    again: And the cough, is it dry? | Y la tos, ¿es seca?
    hint: Yes, it's dry, and worse at night. | Sí, es seca y empeora por la noche.
    answeredBy: dry, phlegm, mucus | seca, flema
    replies:
      - { match: "phlegm, mucus, wet | flema, moco", say: &listen "Then I'll listen to your lungs carefully. | Entonces le escucharé bien los pulmones." }
      - { match: dry | seca, say: &dryCough A dry cough is very tiring. | La tos seca cansa mucho. }
    ifYes: *dryCough
    ifNo: *listen
  worries:
    if: mainSymptom=mood/insomnia/fatigue, no urgent
    ask:
      A: Are you worried about something? | ¿Le preocupa algo?
      BC: Has anything been weighing on your mind lately? | ¿Hay algo que le preocupe últimamente?
    again: And are you under a lot of pressure? | ¿Y tiene mucha presión encima?
    hint: Yes, I have too much work. | Sí, tengo demasiado trabajo.
    answeredBy: not sleep & cough+/<hurts>, because of, my job/boss/exam, at/from work, died, divorce | no duermo & tos/<hurts>, por el trabajo, mi trabajo/jefe, murió, divorcio
    replies:
      - match: work+, job, boss, exam, study+, money | trabajo, jefe, examen, exámenes, estudios, dinero
        say: That kind of pressure affects the body too. | Esa presión también afecta al cuerpo.
    ifYes: Worry affects the body too, so thank you for telling me. | Las preocupaciones también afectan al cuerpo, así que gracias por decírmelo.
    ifNo: Then we'll look for a physical cause. | Entonces buscaremos una causa física.
  newProduct:
    if: symptom=skin, no urgent, no drugRisk
    ask: Have you tried a new soap or a new food? | ¿Ha probado algún jabón o alimento nuevo?
    again: And have you used any new product lately? | ¿Y ha usado algún producto nuevo últimamente?
    hint: Yes, I changed my soap. | Sí, he cambiado de jabón.
    ifYes: &possibleReaction It could be a reaction to that. Avoid it for now. | Podría ser una reacción a eso. Evítelo por ahora.
    ifNo: Then we may need an allergy test. | Entonces quizá haga falta una prueba de alergia.
    replies:
      - { match: "new, changed, soap, cream, shampoo | nuevo, nueva, cambiado, jabón, crema, champú", say: *possibleReaction }
  painLevel:
    if: symptom=pain, no urgent
    ask:
      A: How bad is the pain, from one to ten? | ¿Cuánto le duele, del uno al diez?
      B: On a scale of one to ten, how strong is the pain? | En una escala del uno al diez, ¿cómo de fuerte es el dolor?
      C: If ten is unbearable, where would you put the pain? | Si diez es insoportable, ¿qué nota le pondría al dolor?
    again: And how strong is the pain, from one to ten? | Y del uno al diez, ¿cómo es el dolor?
    hint: About a six. | Un seis, más o menos.
    answeredBy: out of ten, <strongPain> | de/sobre diez, <strongPain>
    replies:
      # A reaction of the scene answers these.
      - { match: "<number:2-10>, <mildPain>, <strongWord> | <number:2-10>, <mildPain>, <strongWord>", unless: <duration> | <duration> }
  canWalk:
    if: bodyPart=lowerLimb, no urgent, no symptom=skin/lump
    ask:
      A: Can you walk? | ¿Puede caminar?
      BC: Can you put any weight on that leg? | ¿Puede apoyar esa pierna?
    again: And can you stand on that leg? | ¿Y puede ponerse de pie sobre esa pierna?
    hint: Yes, but very slowly. | Sí, pero muy despacio.
    answeredBy: walk+, stand, weight on, limp+ | caminar+, andar, apoyar+, pisar+, cojeo
    replies:
      - { match: &barely "a little, a bit, only, up to, just about, but not, not much/well/fully, limp+, slowly, barely, hardly, difficult, but ... <hurts>, with pain/help | casi no, solo, hasta, pero no, no mucho/bien, cojeo, cojeando, más o menos, con ayuda/dificultad, un poco, despacio, apenas, cuesta, difícil, pero [me] duele, con dolor", say: "Then don't force it. I can lend you some crutches. | Entonces no fuerce. Puedo prestarle unas muletas." }
      - { match: <hurts> | <hurts>, if: no answer=no, say: &stopIfPainful "If it hurts, don't force it. | Si le duele, no fuerce." }
    ifYes: Good, but walk as little as you can today. | Bien, pero hoy camine lo menos posible.
    ifNo: &needsTests Then don't try. We need to run some tests today. | Entonces no lo intente. Hay que hacer unas pruebas hoy.
  canMove:
    if: bodyPart=upperLimb, no urgent, no symptom=skin/lump
    ask: Can you move your {bodyPart.noun}? | ¿Puede mover {bodyPart}?
    again: Now try to move your {bodyPart.noun}. Can you? | Ahora intente mover {bodyPart}. ¿Puede?
    hint: Only a little. | Solo un poco.
    answeredBy: move+, bend, raise, lift my | mover+, moverlo, moverla, doblar, levanto, levantar el
    replies:
      - { match: *barely, say: Then don't force it. I'll put a bandage on. | Entonces no fuerce. Le pondré una venda. }
      - { match: <hurts> | <hurts>, if: no answer=no, say: *stopIfPainful }
    ifYes: Good, but move it gently. | Bien, pero hágalo con cuidado.
    ifNo: *needsTests
  taken:
    ask:
      A: Did you take any medicine? | ¿Ha tomado alguna medicina?
      B: Have you taken anything for it? | ¿Ha tomado algo para aliviarlo?
      C: Have you tried anything over the counter? | ¿Ha tomado algo por su cuenta?
    again: And have you already taken any medicine? | ¿Y ya ha tomado algún medicamento?
    hint: Yes, I took ibuprofen. | Sí, he tomado ibuprofeno.
    slot: medicine
    answeredBy: i took, taken, not take anything, i am taking, <medicine> ... not help/work | <medicine> y me, tomé, he tomado, estoy tomando
    replies:
      - match: tea, honey, lemon, ice, soup, herbal | té $, un té, té con, miel, limón, hielo, sopa, infusión, manzanilla
        if: no new=medicine
        say: Home remedies, then. I'll note that. | Remedios caseros, entonces. Lo anoto.
      - match: not remember, the name, forgot, pill, tablet, cream, drops | no recuerdo, el nombre, no me acuerdo, pastilla, crema, pomada, gotas
        if: no new=medicine, no answer=no
        say: Bring me the box next time, so I can see the name. | Tráigame la caja la próxima vez, para ver el nombre.
    ifYes: { say: "What did you take? | ¿Qué ha tomado?", wait: true, stay: true }
    ifNo: Nothing so far. You were right to ask first. | Nada por ahora. Ha hecho bien en consultar primero.
  howLongTaken:
    if: condition, no onset, no urgent, no condition=infection
    ask:
      A: When did you start this medicine? | ¿Cuándo empezó con esta medicina?
      BC: How long have you been on this medication? | ¿Cuánto tiempo lleva con esta medicación?
    again: And since when have you taken it? | ¿Y desde cuándo la toma?
    hint: I started two years ago. | Empecé hace dos años.
    slot: onset
    otherwise: I'll note that. | Lo anoto.
    replies:
      - { if: new=onset, say: "So you started {onset}. We'll keep the same treatment. | Así que empezó {onset}. Mantendremos el mismo tratamiento." }
  moreQuestions:
    ask:
      A: Any other questions? | ¿Alguna otra pregunta?
      BC: Is there anything else that worries you? | ¿Hay algo más que le preocupe?
    again: Anything else? | ¿Algo más?
    hint: No, that's all. Thank you. | No, eso es todo. Gracias.
    ifYes: { say: "Of course, tell me. | Claro, dígame.", wait: true, stay: true }
    ifNo: Then we're nearly done. | Entonces ya casi hemos terminado.
    replies:
      - { match: "i do not have [<a>] <symptom>, i did not say | no tengo <symptom>, no [le] (he dicho/dije)", say: "Thank you, I'll correct my notes. | Gracias, lo corrijo en mis notas.", stay: true }
      - { match: "all/very/is clear, that covers, you ... answered | todo/muy/está/queda/quedado claro", unless: but | pero, say: I'm glad it's clear. | Me alegro de que quede claro. }
      - { match: "^ okay/alright/perfect/understood $, thanks, thank you, i understand | ^ vale/perfecto/entendido $, gracias, de acuerdo, entiendo", unless: "card | tarjeta", if: wordCount<6, say: I'm glad to help. | Me alegra poder ayudar. }
  followUp:
    if: no urgent
    ask:
      A: I want to see you again. What day is good for you? | Quiero hacerle una revisión. ¿Qué día le va bien?
      BC: I'd like to see you again soon. Which day would suit you? | Me gustaría hacerle una revisión pronto. ¿Qué día le vendría bien?
    again: And which day can you come back? | ¿Y qué día puede volver?
    hint: Monday is good for me. | El lunes me va bien.
    replies:
      - { match: "i (leave/am leaving/go home/go back/fly home/fly back), not be here | me voy el/mañana/hoy, vuelvo a mi país, no estaré aquí", say: Then see your own doctor as soon as you get home. | Entonces vaya a su médico en cuanto llegue a casa. }
      - { match: "check/see/look ... calendar/schedule/diary/agenda, i [will] call [you] | mirar/ver/consultar ... agenda/horario/calendario, le/les llamo/llamaré", unless: <date> | <date>, say: &callLater Then call us when you know which day is good. | Entonces llámenos cuando sepa qué día le va bien. }
      - { match: <date> & <time> | <date> & <time>, set: booked, if: turn=statement/question/request, say: "Then I'll see you {date} {time}. | Entonces nos vemos {date} {time}." }
      - { match: <dateChange> | <dateChange>, set: booked, if: turn=statement/question/request, say: &seeYou "Then I'll see you {date}. | Entonces nos vemos {date}." }
      - { match: <date> | <date>, unless: "i work, to work/school, play, travel, fly, game, match | trabajar, <date> trabajo, tengo clase, jugar, viajar, partido", set: booked, say: *seeYou }
      - { match: <time> | <time>, set: booked, say: "Then let's say Monday {time}. | Entonces el lunes {time}." }
      - { match: "any day/time, whenever, anytime | cualquier día, cualquiera, cuando quiera, da igual", set: booked, say: Then let's say Monday at ten. | Entonces el lunes a las diez. }
    ifNo: *callLater
