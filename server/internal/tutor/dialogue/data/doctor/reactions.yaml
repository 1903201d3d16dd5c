classes:
  strongPain: >-
    <hurts> (a lot/so much/very much/too much/badly/like hell), (a lot of/much/strong/bad/terrible/sharp/severe) pain, very/really painful, unbearable, throbbing, stabbing, is [<very>] strong/sharp/intense
    | duele/duelen mucho/muchísimo/bastante/demasiado, mucho dolor, dolor [muy] fuerte/agudo/intenso/horrible, insoportable, punzante, es [muy] fuerte/intenso
  strongWord: a lot, very much, bad, sharp, strong, terrible, horrible | mucho, muchísimo, bastante, agudo, fuerte, horrible
  mildPain: a little, a bit, mild, dull, not [so/too/very/that] bad/much/strong | poco, poquito, leve, no [me] [duele] mucho/tanto, no es [muy] fuerte
  # Evidence that a statement which no other trigger knows answers a goal's open question.
  symptomDetail: >-
    <bodyPart>, feel+, body, skin, voice, energy, appetite, weight, sleep+, wake+, eat+, swallow+, breathe+, hear+, sweat+, shake+, itch+, burn+, spin+, weak, strange, blurry, toilet, bathroom, i keep <gerund>, i have been <gerund>, when/whenever/time i <verb>
    | <bodyPart>, sentir+, encuentro, cuerpo, piel, voz, energía, fuerzas, apetito, hambre, peso, dormir+, despertar+, comer+, tragar+, respirar+, oigo, sudar+, temblar+, picar+, arder+, vueltas, débil, raro, rara, borroso, baño, me cuesta, no paro de, cuando me <verb>
  accidentDetail: >-
    <bodyPart>, hit, kick+, push+, bump+, knock+, step+, trip+, slip+, drop+, catch+, pull+, turn+, roll+, land+, collide+, tackle+, bite+, run+, walk+, play+, train+, climb+, carry+, ball, game, match, practice, gym, player, car, dog, ice, floor, ground, hole, <pastVerb> ... me/it, it ... <pastVerb>, during, while, suddenly, warm up
    | <bodyPart>, golpe, golpear+, patada, empujar+, pisar+, tropezar+, resbalar+, caer+, pillar+, tirón, girar+, doblar+, chocar+, entrada, morder+, correr+, caminar+, jugar+, entrenar+, subir+, bajar+, cargar+, balón, pelota, partido, entrenamiento, gimnasio, jugador, coche, perro, hielo, suelo, agujero, me <pastVerb>, me he/ha <participle>, mal gesto/paso/movimiento, a el <infinitive>, durante, de repente
  purposeDetail: >-
    <bodyPart>, (it/they/pills/medicine) is/are for/to, take it/them for/to/because/when, help+, control+, prevent+, lower+, keep+ my, treat+, calm+, problem, disease, illness, condition, disorder, attack, level, blood, hormone, suffer+, diagnosed, without it/them, it/they stop/keep/make
    | <bodyPart>, es/son/sirve/sirven/tomo para/porque/cuando/por, ayudar+, controlar+, prevenir+, evitar+, bajar+, regular, tratar+, calmar+, problema, enfermedad, trastorno, ataque, nivel, sangre, hormona, sufro, padezco, diagnosticaron, sin ella/ellas, sin eso/él/ellos, me la/lo/las mandaron/recetaron/mandó/recetó

reactions:
  - match: <symptom>, <bodyPain> | <symptom>, <bodyPain>
    unless: &notSymptom <notSymptom> | <notSymptom>
    if: urgent
    say: &tellHospital
      - That matters too. Tell them at the hospital as soon as you arrive. | Eso también es importante. Dígalo en el hospital en cuanto llegue.
      - I'm adding that to the report for the hospital. | Lo añado al informe para el hospital.
  - match: <pastSymptom> | <pastSymptom>
    say: It helps to know how it has changed. | Me ayuda saber cómo ha ido cambiando.
  - match: <injury>/surgery/operation/injury & (years ago/last year/as a child/same <bodyPart>/second time) | <injury>/operaron/lesión/lesioné & (hace <number> años/año pasado/de niño/de niña/mismo <bodyPart>/misma <bodyPart>/segunda vez)
    say: An earlier problem like that matters. I'll add it to your file. | Ese antecedente es importante. Lo añado a su historial.
  - match: <injury> & <bodyPart> | <injury> & <bodyPart>
    if: injury=sprain/fracture
    say: Ouch, that could be {injury}. I'll examine your {bodyPart.noun} carefully. | Vaya, podría ser {injury}. Le examino {bodyPart} con cuidado.
  - match: <injury> & <bodyPart> | <injury> & <bodyPart>
    if: injury=cut
    say: A cut on your {bodyPart.noun}. Press this gauze on it to stop any bleeding. | Un corte en {bodyPart}. Apriete con esta gasa para que no sangre.
  - match: <injury> & <bodyPart> | <injury> & <bodyPart>
    say: Ouch, {injury} on your {bodyPart.noun}. Let me see it. | Vaya, {injury} en {bodyPart}. Déjeme ver.
  - match: <fall> & <bodyPart> | <fall> & <bodyPart>
    say: What a nasty fall. Let me see your {bodyPart.noun}. | Qué mala caída. Déjeme ver {bodyPart}.
  - match: <symptom> [<word>] [<word>] and ... <symptom> | <symptom> [<word>] [<word>] y ... <symptom>
    unless: *notSymptom
    if: no symptom={symptom2}
    say: So you have {symptom} and {symptom2}. I'm sorry, that's unpleasant. | Así que tiene {symptom} y {symptom2}. Lo siento, es muy molesto.
    set: severalSymptoms
  - match: <symptom> & <bodyPart> | <symptom> & <bodyPart>
    if: symptom=skin/lump/numbness/cramps
    say: Let me look at your {bodyPart.noun}, where you have {symptom}. | Déjeme ver {bodyPart}, donde tiene {symptom}.
  - match: ^ (is/maybe is/maybe it is/i think it is/i think is/i think i have) [<a>] flu/covid/virus/cold | ^ (es/será/creo que es/creo que tengo/quizás es) [<a>] gripe/covid/virus/resfriado
    say: That's possible, but I need a test to be sure. | Es posible, pero necesito una prueba para confirmarlo.
    stay: true
  - match: not sleep/slept & pain/<hurts>/cough | no [puedo/he/pude] dormir/duermo/dormido/dormí & dolor/duele/tos
    if: goal=symptoms/accident
    say: Losing sleep makes everything harder. We need to ease that. | Sin dormir, todo cuesta más. Hay que aliviar eso.
  - match: <symptom> & <onset> | <symptom> & <onset>
    unless: *notSymptom
    if: mission=feeling_sick, no goal=since, no step=since
    say: So you have {symptom}, and it started {onset}. | Así que tiene {symptom} y todo empezó {onset}.
  - match: <symptom> | <symptom>
    unless: *notSymptom
    if: no new=allergen
    say:
      - So you have {symptom}. I'm sorry to hear that. | Así que tiene {symptom}. Lo siento.
      - I'll note that you have {symptom}. | Anoto que tiene {symptom}.
      - I'll keep in mind that you have {symptom}. | Tendré en cuenta que tiene {symptom}.
  - match: <bodyPain> | <bodyPain>
    say:
      - I'm sorry your {bodyPart.noun} hurts. Let me take a look. | Siento que le duela {bodyPart}. Déjeme echar un vistazo.
      - I'll be gentle with your {bodyPart.noun}. | Tendré cuidado con {bodyPart}.
  - if: new=injury, no smallTalk, no done=taken
    say: That sounds like {injury}. Let me see it. | Parece {injury}. Déjeme ver.
  - if: new=bodyPart, no new=symptom, no smallTalk, no done=taken
    say: Let me take a look at your {bodyPart.noun}. | Déjeme ver {bodyPart}.
  - match: <fall> & bike/bicycle/scooter/motorcycle/horse/ladder/stairs | <fall> & bici/bicicleta/patinete/moto/caballo/escalera
    say: A fall like that can do real damage. You were right to come. | Una caída así puede hacer mucho daño. Ha hecho bien en venir.
  - match: <fall> | <fall>
    unless: asleep | -
    say: Oh, a fall. That must have given you a fright. | Vaya, una caída. Menudo susto.
  - match: accident, crash+, hit by | accidente, choqué, atropelló
    say: How frightening. After an accident, I want to check everything. | Qué susto. Después de un accidente quiero revisarlo todo.
  - match: <sport> | <sport>
    if: step=accident
    say: I see a lot of sports injuries here. | Aquí veo muchas lesiones deportivas.
  - match: cook+, kitchen, at home | cocinando, cocina, cocino, en casa
    if: step=accident, no new=injury
    say: Many accidents happen at home. | Muchos accidentes pasan en casa.
  - match: lifting, lifted, carrying, heavy box | levantando, levanté peso, cargando, caja pesada
    if: no smallTalk
    say: Heavy things are hard on the body. | Cargar peso castiga mucho el cuerpo.
  - match: need+ ... (note/certificate/sick leave) | (necesitar+/hará falta/hace falta) ... (justificante/certificado/la baja)
    if: goal, no urgent, turn=statement
    say: I'll write you a note for three days, and we can extend it. | Le hago un justificante para tres días, y podemos ampliarlo.
  - match: >-
      i/we have [<a>] [<adjective>] game/match/race/final/tournament, the final, important game/match, want to play, game/match is, my team, i am the captain
      | tengo/tenemos [<a>] partido/carrera/final/torneo, la final, partido [muy] importante, quiero jugar, el partido es, mi equipo, soy el/la capitán/capitana
    say: I know the game matters, but your health comes first. | Sé que competir es importante, pero su salud es lo primero.
  - match: <medicine> & not help/work/helping/working | <medicine> & no [me] [ha] ayuda/ayudó/funciona/funcionó/hace/hizo/hecho/sirve
    say: If {medicine} didn't help, we'll try something else. | Si con {medicine} no mejora, probaremos otra cosa.
  - if: new=medicine
    unless: <drugReaction> | <drugReaction>
    say: I'll note that you've taken {medicine}. Never take more than the label says. | Anoto que ha tomado {medicine}. Nunca tome más de lo que indica el prospecto.
  - if: new=condition, no mission=prescription
    say: I'll make a note about {condition}. It matters for your treatment. | Anoto lo de {condition}. Es importante para su tratamiento.
  - if: new=condition, mission=prescription, no goal=purpose, no step=purpose
    say: So it's for {condition}. | Así que es para {condition}.
  - match: also/too & i have/am [high] <condition> | también & tengo/soy [la] <condition>
    if: goal=purpose
    say: I'll add that to your file. It matters for your treatment. | Lo añado a su historial. Es importante para su tratamiento.
  - if: new=onset, no smallTalk, no mission=prescription, no goal=since/pain
    say:
      - So it began {onset}. You were right to come. | Así que empezó {onset}. Ha hecho bien en venir.
      - I'll write down that it began {onset}. | Anoto que empezó {onset}.
  - match: <unwell> | <unwell>
    if: no smallTalk, no new=symptom
    say: I'm sorry you feel unwell. Let's find out why. | Siento que se encuentre mal. Vamos a ver por qué.
    stay: true
  - match: <number:7-10>, <number:7-10> out of ten | <number:7-10>, <number:7-10> de/sobre diez
    if: &ratesPain step=pain/painLevel
    unless: <duration> | <duration>
    say: "{number} out of ten is a lot. We need to bring that down. | {number} sobre diez es mucho. Hay que bajar ese dolor."
  - match: <number:2-6>, <number:1-6> out of ten | <number:2-6>, <number:1-6> de/sobre diez
    if: *ratesPain
    unless: <duration> | <duration>
    say: "{number} out of ten. Tell me at once if it goes up. | {number} sobre diez. Avíseme enseguida si sube."
  - match: <mildPain> | <mildPain>
    if: *ratesPain
    unless: <strongPain>, but, <number:2-10> | <strongPain>, pero, <number:2-10>
    say: I'm glad the pain isn't stronger. | Me alegro de que el dolor no sea más fuerte.
  - match: <strongPain>, <strongWord> | <strongPain>, <strongWord>
    if: *ratesPain
    unless: <number:2-10> | <number:2-10>
    say: I'm sorry it hurts so much. We need to bring that down. | Siento que le duela tanto. Hay que bajar ese dolor.
  - match: <strongPain> | <strongPain>
    unless: <number:2-10> | <number:2-10>
    if: no new=symptom, no new=bodyPart
    say: I'm sorry it hurts so much. | Siento que le duela tanto.
    stay: true
  - match: bleed+ | sangrar+, sangra, sale sangre
    if: no new=injury
    say: Press this gauze on it firmly. If the bleeding doesn't stop, it's an emergency. | Apriete fuerte con esta gasa. Si no deja de sangrar, es una urgencia.
  - match: blood | sangre
    unless: blood test/pressure/sugar/work/type/thinner/analysis/sample, give+/donate+/take+/draw [my] blood, afraid/scared of, bleed+ | análisis, prueba, examen, azúcar, sale sangre, sacar+, sacarme, donar+, miedo, para la sangre
    if: no injury
    say: Blood is never something to ignore. That has to be checked at the hospital today. | La sangre nunca se debe ignorar. Hay que mirarlo hoy mismo en el hospital.
    set: urgent
  - match: refill, <want> ... prescription | <want> ... receta
    if: no mission=prescription, no goal=symptoms/accident
    say: I can write you a prescription once I know the problem. | Puedo hacerle una receta en cuanto sepa cuál es el problema.
    stay: true
  - match: swollen, swelling, purple | hinchado, hinchada, inflamado, inflamada, hinchazón, morado
    if: bodyPart
    say: Yes, I can see the swelling. | Sí, ya veo la hinchazón.
  - match: can not walk/move/stand/bend | no [lo/la] puedo caminar/andar/mover/moverlo/moverla/apoyar/doblar
    say: Then don't try. We need an X-ray today. | Entonces no lo intente. Hay que hacer una radiografía hoy.
  - match: worse/<hurts> (at night/in the morning/when/after) | peor/empeora/duele (por la noche/por la mañana/cuando/después), duele al <infinitive>
    say: It helps to know when it's worse. Thank you. | Me ayuda saber cuándo empeora. Gracias.
  - match: getting/got/is/feel worse | está/estoy/va/es/encuentro/siento/vez/día [a] peor, empeorando, empeorado
    unless: if | si empeora/está/estoy
    say: If it's getting worse, we shouldn't wait. | Si va a peor, no debemos esperar.
  - match: feel/feeling/am [<very>/much] better | estoy/siento/encuentro [<very>] mejor
    say: I'm glad you feel better, but I still want it checked. | Me alegro de que esté mejor, pero aun así hay que revisarlo.
  - match: infection, allergic reaction | infección, reacción alérgica
    if: no new=symptom/condition
    say: We need to check that properly today. | Eso hay que mirarlo bien hoy.
  - match: checkup, check up, no symptom, physical $ | revisión, chequeo, no tengo síntomas
    if: step=symptoms/request
    say: A checkup is always a good idea. Even a small complaint is worth mentioning. | Una revisión siempre es buena idea. Cuénteme cualquier molestia, aunque sea pequeña.
  - match: lost/losing/gained/gaining ... weight/kilo/pound | perdido/perdí/bajado/bajé/ganado/subido ... peso/kilo
    say: A change in weight is worth checking. We'll do a blood test. | Un cambio de peso hay que mirarlo. Haremos un análisis de sangre.
  - match: <iAm> [<very>] scared/afraid/worried/nervous/frightened | tengo [mucho] miedo, <iAm> [<very>] asustado/asustada/preocupado/preocupada/nervioso/nerviosa
    unless: afraid that/i/not/so/it | -
    say: It's natural to worry. I'll explain every step. | Es normal preocuparse. Le explicaré cada paso.
    stay: true
  - match: (hate/afraid of/scared of/not like/not want) [taking/to take] [<a>] needle/injection/hospital/pill/doctor | (odio/miedo a/miedo de/no me gustan/no me gusta tomar/no quiero/no quiero tomar) [<a>] aguja/inyección/inyecciones/hospitales/pastilla/médico
    say: Many patients feel the same. We'll only do what is necessary. | A muchos pacientes les pasa. Haremos solo lo necesario.
    stay: true
  - match: not want ... hospital/ambulance, it is nothing, not serious, i am fine/okay | no quiero ... hospital/ambulancia, no es nada/grave, estoy bien
    if: urgent
    say: I understand, but I must insist. This has to be checked at the hospital today. | Lo entiendo, pero debo insistir. Esto hay que verlo hoy en el hospital.
    stay: true
  - match: not taken/took/take ... (for/since/today/yesterday), [does it matter that] i [have] missed ... dose/pill/day, <duration> without | <duration> sin, no [la/las/lo] [he] tomo/tomado/tomé ... desde/hoy/ayer
    if: mission=prescription, turn=statement/question
    say: Then let's sort it out today. Ask the pharmacist how to start again. | Entonces lo solucionamos hoy. Pregunte en la farmacia cómo volver a empezar.
  - match: here is/are my/the, i have a photo/picture, this is the box | aquí tiene/está, tengo una foto, esta es la caja
    if: no smallTalk
    say: Thank you, let me have a look. | Gracias, déjeme ver.
    stay: true
  - match: i am a/an <job>, i work as, for my job/work | soy <job>, trabajo de/como, para mi trabajo
    if: no smallTalk
    say: I'll keep your job in mind for the treatment. | Tendré en cuenta su trabajo para el tratamiento.
    stay: true
  - match: i have [a/an/my] [<adjective>] exam/wedding/flight/meeting/interview/trip/presentation/concert | tengo [un/una/mi] examen/exámenes/boda/vuelo/reunión/entrevista/viaje/presentación/concierto
    say: I know it's bad timing, but your health comes first. | Sé que llega en mal momento, pero su salud es lo primero.
    stay: true
  - match: (that is/it is/is) (too long/a long time/too much time), ^ <duration> is (too/a lot/very long) | es (mucho/demasiado) tiempo, <duration> es/son mucho/demasiado
    if: goal=recovery/advice
    say: I know it feels long, but rushing can make it worse. | Sé que se hace largo, pero con prisas puede empeorar.
    stay: true
  - match: read/saw/looked/searched ... internet/online/google | leí/leído/vi/busqué/mirado ... internet/google
    say: The internet can't examine you, so let's go step by step. | Internet no puede examinarle, así que vamos paso a paso.
    stay: true
  - match: my <relative>/coach said/says/say/told/thinks/think | mi <relative>/entrenador [me] dice/dijo/cree/piensa
    if: no smallTalk
    say: It's good that you came to check. | Ha hecho bien en venir a consultarlo.
    stay: true
  - match: i live alone, nobody ... help me | vivo solo/sola, nadie ... ayudarme/ayuda
    say: Then keep your phone close, and call us if you need help. | Entonces tenga el teléfono a mano y llámenos si necesita ayuda.
  - match: my <relative>/colleague/roommate [also] is/was/has/had/have/are [also/<very>] [<a>] (sick/ill/same/<symptom>) | mi <relative>/compañero [también] está/estaba/estuvo/tiene/tenía/tuvo [también/<very>] (enfermo/enferma/malo/mala/lo mismo/igual/<symptom>)
    say: I'm sorry to hear that. I can see them today if they need it. | Vaya, lo siento. Puedo atenderle hoy si lo necesita.
    stay: true
  - match: forgot/forget/left/lost/finished ... <remedy>, suitcase/luggage/bag & <remedy>, run+ out, not have ... <remedy> | olvidé/olvidado/olvidó/olvidaron/dejé/dejado/perdí/perdido/acabaron/acabado/acabó ... <remedy>, no tengo ... <remedy>, maleta/equipaje & <remedy>, quedé/quedado sin
    if: mission=prescription
    say: That happens to a lot of travelers. Let's sort it out. | Les pasa a muchos viajeros. Vamos a solucionarlo.
    stay: true
  - match: it is called, the name is, <number> mg/milligram, i [usually/normally] take one/two/it/them | se llama, <number> mg/miligramos, tomo una/dos, la/las tomo cada/todos/por
    unless: same | igual
    if: mission=prescription, turn=statement
    say: Thank you. That helps me find the equivalent here. | Gracias. Así puedo buscar el equivalente de aquí.
  - match: i (go/fly/return/am going) (back/home), i am here/staying (until/for <duration>) | vuelvo/regreso a mi país, (me quedo/estoy aquí) hasta, estoy aquí <duration>
    if: goal=request
    say: I'll make sure that you have enough until you get home. | Me aseguraré de que tenga suficiente hasta que vuelva a casa.
  - match: no elevator/lift, without [an] elevator/lift, many stairs | sin ascensor, no hay/tengo/tiene ascensor, muchas escaleras
    say: Take the stairs as little as you can, and ask for help. | Use las escaleras lo menos posible y pida ayuda.
  - match: not remember/know the name, forgot the name | no recuerdo/sé (el nombre/cómo se llama), no me acuerdo del nombre
    say: Don't worry about the name. I can look it up. | No se preocupe por el nombre. Puedo buscarlo.
    stay: true
  - match: on vacation/holiday, tourist, traveling, travelling | de vacaciones/viaje, turista, viajando
    if: no smallTalk
    unless: <remedy>, insurance, next, tomorrow, going, will | <remedy>, seguro, voy, vamos, mañana, próxima
    say: What bad luck, in the middle of a trip. | Qué mala suerte, en pleno viaje.
    stay: true
  - match: i have an appointment | tengo [una] cita
    say: Yes, I have you on my list. | Sí, aquí tengo su cita.
    stay: true
  - match: no insurance, not have [any/health] insurance | no tengo seguro
    say: You can pay at the front desk. A visit is forty euros. | Puede pagar en recepción. La consulta cuesta cuarenta euros.
    stay: true
  - match: i smoke, smoker | fumo, fumador, fumadora
    say: Smoking slows down any recovery. I can help you quit. | Fumar retrasa cualquier recuperación. Puedo ayudarle a dejarlo.
  - match: i waited ... hour/minute, been waiting, long wait | llevo ... esperando, esperado/esperé ... hora/minuto
    if: no smallTalk
    say: I'm sorry about the wait. It's a very busy day. | Siento la espera. Hoy tenemos mucho trabajo.
    stay: true
  - match: (maybe/perhaps) [it] is (because/from), (can/could) [it] be (because/from) | (puede ser/podría ser/será) por el/la/los/las/mi
    if: turn=statement/question/request
    say: That could play a part. I'll keep it in mind. | Eso podría influir. Lo tendré en cuenta.
  - match: ate/eat something | comí/comido algo
    if: step=symptoms
    say: It could be the food. | Puede haber sido la comida.
  - match: everyone/everybody/all/other ... (sick/ill/have it/has it/the same) | (todos/todo el mundo) ... (enfermos/enfermo/igual/lo mismo)
    say: There's a lot of it going around at the moment. | Ahora mismo hay muchos casos.
    stay: true
  - match: work ... crazy/busy/stressful, i work (a lot/too much), (a lot of/too much) work | mucho/demasiado trabajo, trabajo mucho/demasiado
    if: no smallTalk
    say: Too much work wears the body down. | El exceso de trabajo desgasta el cuerpo.
    stay: true
  - match: i (have to/need to/must) work, can not miss/stop work/working, my boss | tengo que trabajar, necesito trabajar, no puedo faltar, mi jefe/jefa
    unless: note, certificate | justificante, certificado, baja
    say: I understand, but your health comes first. I can write you a note. | Lo entiendo, pero su salud es lo primero. Puedo hacerle un justificante.
    stay: true
  - match: no money, can not pay/afford, too/very/sounds expensive | no tengo dinero, no puedo pagar, muy caro
    say: Don't let money stop you. You can pay later, in parts. | Que el dinero no sea un problema. Puede pagar más adelante, a plazos.
    stay: true
  - match: i will (do that/do it/rest/try) $ | lo haré, lo intentaré, voy a descansar
    say: Good. That will help. | Muy bien. Eso le ayudará.
    stay: true
  - match: thanks doctor, thank you [very/so] [much] doctor | gracias doctor/doctora
    if: no answer=no
    say: You're welcome. | De nada.
    stay: true
  - match: hello/hi/morning/afternoon doctor [luna] $ | hola/días/tardes/buenas doctor/doctora [luna] $
    if: wordCount<5
    say: Hello! | ¡Hola!
    stay: true
  - match: is it serious doctor | es grave doctor/doctora
    if: no urgent, turn=statement
    say: I can't say whether it's serious until I've examined you. | No puedo decirle si es grave hasta hacerle un examen.

fallbackReactions:
  - { match: <otherComplaint> | <otherComplaint>, unless: <notComplaint> | <notComplaint>, if: urgent, say: *tellHospital }
  - match: <hurts> | <hurts>
    say: I'm sorry it hurts. | Siento que le duela.
    then: whereHurts
  - match: <otherComplaint> | <otherComplaint>
    if: step=symptoms/otherSymptoms
    unless: <notComplaint>, <hurts> | <notComplaint>, <hurts>
    say: That sounds uncomfortable. Let's look into it. | Parece molesto. Vamos a ver a qué se debe.
  - match: i have/feel/noticed, my <noun> is/are | tengo, siento, noto
    unless: have to | tengo que
    if: no smallTalk
    say:
      - Thank you for telling me. I'll add that to my notes. | Gracias por decírmelo. Lo añado a mis notas.
      - I'll keep that in mind. | Lo tendré en cuenta.
  - match: <symptomDetail>, <accidentDetail>, <purposeDetail> | <symptomDetail>, <accidentDetail>, <purposeDetail>
    if: step=symptoms/accident/pain/purpose, turn=statement, wordCount>4, no answer=unsure
    unless: <nonAnswer> | <nonAnswer>
    say: Thank you for explaining. I'll write that down. | Gracias por explicármelo. Lo anoto.
