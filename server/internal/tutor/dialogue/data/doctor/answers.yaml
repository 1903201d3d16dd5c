classes:
  remedy: medicine, medication, medicament, meds, pill, tablet, drug, inhaler, insulin, cream, <medicine> | medicina, medicamento, medicación, pastilla, píldora, remedio, inhalador, insulina, crema, <medicine>
  illness: pneumonia, bronchitis, appendicitis, tonsillitis, sinusitis, gastritis, strep, ulcer, anemia, concussion | neumonía, pulmonía, bronquitis, apendicitis, sinusitis, gastritis, gastroenteritis, úlcera, anemia, conmoción
  mustI: should i, (do/will) i (have to/need to/need), must i, i must/should, is it necessary [to] | debo, debería, tengo que, tendré que, necesito, hace falta, hay que, es necesario
  mayI: <canI>, <mustI>, will i be able to, i can | puedo, podré, podría, voy a poder, se puede, <mustI>
  askAdvice: >-
    what <mayI> do/take, what do i do/take, what i (do/take/have to do/need to do), what to do/take, think i (should/must/ought to/have to) do/take, what ... recommend/suggest/advise, any/your/some advice, treatment, how (<mayI>/do i/to) (get better/feel better/treat/cure/ease/relieve/get rid/recover),
    what <mayI> be doing/taking, anything/something [else] [that] i can/could/should do/take, is there anything/something [else] $, what would you do, what is the best thing, what [will/can/would] help+, what am i supposed to do, ^ what now $
    | qué <mayI> hacer/tomar, qué hago/tomo/hacer, qué me pongo, qué [me] recomienda/aconseja/sugiere, algún consejo, tratamiento, cómo <mayI> mejorar/curarme/aliviar/aliviarlo/quitar/calmar/recuperarme, cómo me curo, algo que pueda/deba hacer/tomar, qué haría usted, qué es lo mejor, qué me conviene
  askMedicine: >-
    (<want>/<haveYou>/<mustI>/(<mayI> take/have/get/use/put)/(<canYou> [please] give/write/recommend [me])) [<a>/more] [<adjective>] (<remedy>/something for/anything for/prescription), prescribe, what/which <remedy>, <mayI> take something/anything, ^ something/anything for, give me something
    | (<want>/<haveYou>/<mustI>/me da/(<mayI> tomar/usar/ponerme)/(<canYou> dar/darme/hacer/hacerme/recomendar)) [<a>/más] (<remedy>/algo para/receta), recetar, recetarme, me receta, qué <remedy>, <mayI> tomar algo, darme/dar algo
  askRecovery: >-
    (<mayI>/will i/what about) ... game/match/race/tournament/marathon/final, <mayI> ... (play/run/train/exercise/compete/ride/dance/<sport>), (when/how soon/how long) ... (be back/get back/back on/back to/fit/ready), any chance ... play+/fit/ready, is there any chance $, how long ... be out, how long ... recover+/recovery/heal+/rest/last/wait/better/play/without, how long <mustI> rest/wait, how long (will/does) it take, when (will/am/is/can/do/should/i will/it will) ... better/heal/okay/fine, how many days/weeks $, how long $, how long am i out
    | <mayI> ... (jugar/competir/ejercicio/partido/torneo/carrera/maratón/<sport>), estaré/llegaré/llego ... partido/torneo/carrera, cuándo ... volver a el/la campo/pista/cancha/equipo, cuándo juego, ^ y el/mi partido $, cuánto ... recuperarme/recuperación/curarse/curar/sanar/reposo/durar+/tardar+/esperar/sin, cuánto ... <mustI> descansar/esperar, cuándo [me/se] (voy/va/estaré/estará/pondré/pondrá/sentiré/encontraré) ... mejor/bien, cuándo ... curar+/recuperar+, cuántos/cuántas días/semanas $, cuánto tiempo $
  askDose: >-
    how often, how many times/pills/tablets/puffs, how/when (<mayI>/do i/to/i have to/i need to/am i supposed to) take/use, how [i] take/use, how many/much [<remedy>] (<mayI>/do i/i/to) take, when i take [it/them/the <remedy>] $,
    what/which/about ... dose/dosage, ^ [and] [the] dose/dosage $, how many ... a/per/each day
    | cada cuánto/cuántas, cuántas veces/pastillas, con qué frecuencia, cómo/cuándo/cuánto/cuántas ... tomar/tomarla/tomarlo/tomarlas/usar/usarlo, cómo/cuánto/cuántas ... tomo/toma/uso/usa, cuándo [me/se] [la/lo/las] tomo/toma [<a> <remedy>] $,
    qué/cuál/sobre ... dosis, ^ [y] [la] dosis $
  askWithFood: >-
    take ... (with food/with meals/with water), empty/full stomach, with or without food, before or after, take [it/them/this/the <remedy>] before/after ... meal/eating/food/breakfast/dinner
    | tomar/tomo/tomarla/tomarlo/tomarlas ... (con comida/con la comida/con agua/en ayunas), estómago vacío/lleno, con o sin comida, ^ [siempre/también/sigo] en ayunas, antes o después, tomar/tomo/tomarla/tomarlo ... antes/después de

answers:
  # After an alarming symptom, these precede every rule that could reassure.
  - match: <askAdvice>, <askMedicine>, <askDose> | <askAdvice>, <askMedicine>, <askDose>
    if: urgent
    say: Go to the emergency room now, and don't drive yourself. They will decide on the treatment. | Vaya a urgencias ahora, y no conduzca usted. Allí decidirán el tratamiento.
  - match: &serious serious, (you think it is/could it be) [something] serious/dangerous/cancer, dangerous, is it bad/normal, worry, worried, going to die, will i die, be okay/fine/alright, cancer | grave, es/algo/muy serio, peligroso, es malo/normal, preocuparme, preocupar, voy a morir, estar/poner bien, cáncer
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
    if: mission=prescription
    say: Follow the prescription, and see your own doctor when you get home. | Siga la receta y vaya a su médico cuando vuelva a casa.
  - match: <askAdvice> | <askAdvice>
    say: Rest for a few days, and come back at once if you feel worse. | Descanse unos días y vuelva enseguida si se encuentra peor.
  - match: (<mayI>/<want>/<canYou>) ... antibiotic, prescribe ... antibiotic | (<mayI>/<want>/<canYou>) ... antibiótico, receta ... antibiótico
    say: Antibiotics only work against bacteria, so I'd need a test first. | Los antibióticos solo sirven contra las bacterias, así que antes haría falta una prueba.
  - match: &otherDrug <mayI> take [<a>] <allergen>/<medicine> | <mayI> tomar [<a>] <allergen>/<medicine>
    if: drugRisk
    say: In your case, take nothing that I haven't checked first. | En su caso, no tome nada sin que yo lo revise antes.
  - match: *otherDrug
    say: Ask the pharmacist if it suits you, and never take more than the label says. | Pregunte en la farmacia si le conviene, y nunca tome más de lo que indica el prospecto.
  # The learner can name a real medicine, so no line states its dose, timing, storage or effects.
  - match: &dose <askDose>, how many/often/much ... <mustI> take | <askDose>, (cada cuánto/cuántas veces/cuántas pastillas/cómo/cuándo) ... <mustI> tomar
    if: mission=prescription
    say: Keep the dose and the times that your own doctor gave you. I'll write them on the prescription. | Siga con la dosis y el horario que le dio su médico. Se los apunto en la receta.
  - match: *dose
    say: I'll write the dose and the times on the prescription. Never take more than that. | Le apunto la dosis y el horario en la receta. Nunca tome más de lo indicado.
  - match: <askMedicine> | <askMedicine>
    if: mission=prescription, no goal=request
    say: You'll have it in a few minutes. | La tendrá en unos minutos.
  - match: <askMedicine> | <askMedicine>
    say:
      - I'll write you a prescription for something that will help. | Le voy a recetar algo que le ayudará.
      - It will be on your prescription. | Se lo pongo en la receta.
  - match: <askWithFood> | <askWithFood>
    say: Some medicines go with food and others without. Follow the label, and check with the pharmacist. | Unos medicamentos se toman con comida y otros no. Siga el prospecto y confírmelo en la farmacia.
  - match: &treatmentLength (how long/how many days/until when) (<mustI>/do i/i) take/use | (cuánto tiempo/cuántos días/hasta cuándo) [<mustI>] ... tomar/tomo/tomarla/tomarlo/tomarlas
    if: mission=prescription
    say: For as long as your own doctor told you. Don't change that without asking. | Durante el tiempo que le dijo su médico. No lo cambie sin consultar.
  - match: *treatmentLength
    say: I'll write the number of days on the prescription, and then we'll review it. | Le apunto los días en la receta, y luego lo revisamos.
  - match: <mayI> [still/at least] [go/do/ride] [to the/a/my/some] (swim/swimming/cycle/cycling/bike/yoga/pilates/gym/weights) | <mayI> [a el menos/por lo menos] [ir a/ir en/hacer/montar en] [el/la] (nadar/natación/piscina/bici/bicicleta/yoga/pilates/gimnasio/pesas)
    unless: when, how long/soon | cuándo, cuánto
    if: mission=injury, no urgent
    say: Not this week. After that, you can try gentle exercise like that, and stop if it hurts. | Esta semana no. Después puede probar con un ejercicio suave como ese, y parar si le duele.
  - match: <askRecovery> | <askRecovery>
    unless: sports drink | -
    if: mission=injury
    say: I'm afraid you'll need about three weeks without sports. | Me temo que necesitará unas tres semanas sin deporte.
  - match: (any/play/back) sooner/earlier | puedo/podría/podré [jugar/volver] antes $
    if: goal=recovery, no urgent
    say: Only if the next checkup shows that it has healed. | Solo si en la próxima revisión vemos que ya se ha curado.
  - match: <askRecovery> | <askRecovery>
    unless: how long, how many, when | cuánto, cuántos, cuándo
    if: mission=prescription, no symptom
    say: Go gently, carry your medicine, and stop if you feel unwell. | Vaya con calma, lleve su medicina y pare si se encuentra mal.
  - match: <askRecovery> | <askRecovery>
    unless: sports drink | -
    if: no mission=prescription
    say: Give it about a week, and no sports until then. If you're no better, come back. | Calcule una semana, y hasta entonces nada de deporte. Si no mejora, vuelva.
  - match: *serious
    say: I can't be sure without tests, so we'll watch it closely. If it gets worse, go to the emergency room. | Sin pruebas no puedo asegurarlo, así que lo vigilaremos de cerca. Si empeora, vaya a urgencias.
  - match: &diagnosis >-
      what do i have, what i have, what is wrong, what is it $, what could it be, what ... think it is, diagnosis, what is the problem/cause, what cause+, why ... <hurts>/sick/happen+, is it ... flu/covid/virus/infection/cold/allergy/stress, (could it be/could this be/can it be/might it be) <word>, you think it is (because/from/<a>/<symptom>/<illness>), is it/this [<a>] <illness>, do i have [<a>] <illness>, is it [<a>] <symptom>, do i have ... flu/covid/infection, you think i have [<a>] <onlyNoun>, (is it/can it be/could it be) (because/from/related)
      | qué tengo $, qué me pasa, qué es $, qué puede/podría ser, qué cree que, diagnóstico, causa, por qué ... <hurts>/pasa, es/será ... gripe/covid/virus/infección/alergia/estrés, ^ es/será [<a>] <symptom>, cree que tengo, cree que es (por/<a>/<symptom>/<illness>), (puede ser/será) (por/<symptom>/<illness>/alergia/<a> <noun>), ^ es/tengo [<a>] <illness>
    if: symptom=infection, no urgent
    say: It could be an infection, but I need a test to be sure. | Podría ser una infección, pero necesito una prueba para confirmarlo.
  - match: *diagnosis
    say: There are several possible causes. We need tests to be sure. | Hay varias causas posibles. Hacen falta pruebas para saberlo.
  - match: will it pass, go away, will i ... better/recover | se me va a quitar/pasar, se [me] quitará/pasará, me voy a curar/mejorar
    if: no urgent
    say: I hope so, with the right treatment. We'll check it in a week. | Eso espero, con el tratamiento adecuado. Lo revisamos en una semana.
  - match: broken, broke, fracture, fractured, sprain, sprained, torn, tore, dislocated, ligament, tendon, meniscus | roto, rota, rotura, fractura, quebrado, esguince, desgarro, dislocado, ligamento, tendón, menisco
    say: I can't tell without an X-ray or a scan. We'll do one today. | No puedo saberlo sin una radiografía o una ecografía. La haremos hoy.
  - match: you think ... broken/broke/torn/tore/fracture/sprain | cree que ... roto/rota/fractura/esguince/desgarro
    say: It's possible, so I want an X-ray or a scan today. | Es posible, así que quiero hacerle hoy una radiografía o una ecografía.
  - match: (<howMuch>/cost/pay) & (x ray/xray/scan/mri/test/analysis) | (<howMuch>/costar+/pagar) & (radiografía/resonancia/ecografía/análisis/prueba)
    say: Tests and X-rays start at thirty euros. Insurance usually covers them. | Las pruebas y las radiografías cuestan desde treinta euros. Suele cubrirlas el seguro.
  - match: x ray, xray, scan, mri, ultrasound | radiografía, rayos x, resonancia, ecografía, placa
    say: We can take an image today, just down the hall. | Podemos hacerle la prueba hoy, al fondo del pasillo.
  - match: test, analysis, blood work, a sample | análisis, prueba, analítica, examen, una muestra
    say: The nurse can do the tests today. | La enfermera puede hacerle las pruebas hoy.
  - match: result, test result | resultado, resultado de ... análisis/prueba
    say: The results take two days. We'll call you. | Los resultados tardan dos días. Le llamaremos.
  - match: surgery, operation, operate | operación, operar, operarme, cirugía
    say: It's too early to talk about surgery. First we need the tests. | Es pronto para hablar de operar. Primero hacen falta las pruebas.
  - match: stitch, stitches | puntos, coser
    say: If the cut is deep, it will need a few stitches. | Si el corte es profundo, necesitará unos puntos.
  - match: cast, plaster, splint | escayola, yeso, férula
    say: Only if the X-ray shows a fracture. | Solo si la radiografía muestra una fractura.
  - match: crutch, crutches, <howMuch> ... crutch/crutches | muleta, <howMuch> ... muleta
    say: We can lend you some crutches for free. | Podemos prestarle unas muletas sin coste.
  - match: if i tape/strap/bandage/wrap, play with [<a>] tape/bandage/brace | si me lo/la vendo, jugar con [<a>] venda/vendaje/tobillera/rodillera
    say: A bandage doesn't replace rest. You could make it worse. | Una venda no sustituye al reposo. Podría empeorar.
  - match: bandage, dressing, brace, sling, tape, strap+ | venda, vendaje, curita, tirita, rodillera, tobillera, cabestrillo, vendado, vendada
    say: The nurse will put a bandage on. Keep it dry, and less tight at night. | La enfermera le pondrá una venda. No la moje, y aflójela por la noche.
  - match: shower/bath/wet & bandage/cast/dressing | ducharme/bañarme/mojar & venda/vendaje/escayola
    say: You can shower, but cover it so that it stays dry. | Puede ducharse, pero cubra la zona para que no se moje.
  - match: ice, butter, toothpaste | hielo, mantequilla, pasta de dientes
    if: injury=burn
    say: Put only cool running water on a burn. | En una quemadura, ponga solo agua fresca del grifo.
  - match: ice, put/use/apply heat, hot or cold, cold or hot | hielo, pongo/poner/ponerme calor, frío o calor, calor o frío
    unless: ice cream, drink | beber, bebida
    say: Ice is best for swelling. Wrap it in a cloth, fifteen minutes at a time. | Para la hinchazón, lo mejor es hielo envuelto en un paño, quince minutos cada vez.
  - match: vaccine, vaccination, tetanus [shot/injection], flu shot | vacuna, vacunarme, [inyección de el] tétanos
    say: The nurse will check your vaccines and tell you. | La enfermera revisará sus vacunas y se lo dirá.
  - match: injection, a shot | inyección, pinchazo, infiltración
    say: I'll only give you an injection if it's really necessary. | Solo le pondré una inyección si es realmente necesario.
  - match: will it/this/that hurt, going to hurt | va a doler, dolerá
    say: It may hurt a little. Tell me, and I'll stop. | Puede doler un poco. Avíseme y paro.
  - match: scar, a mark | cicatriz, quedar/quedará/dejará marca
    say: It may leave a small mark. Keep it out of the sun. | Puede quedar una pequeña marca. Protéjala del sol.
  - match: >-
      contagious, infectious, infect, catch it, mask, pass/give it to, kiss, [<canI>] kiss/hug/hold my <relative>, dangerous for (my <relative>/him/her/them), be near, sleep with me, same bed, keep/stay away from, my <relative> (can/will/could) get/catch
      | contagioso, contagiosa, contagiar+, contagiarle, pegar, pegárselo, mascarilla, cubrebocas, besar, besar/abrazar a mi <relative>, peligroso para (mi <relative>/ella/ellos), dormir conmigo, misma cama, alejarme de, acercarme a
    if: no mission=injury
    say: It could be contagious. Until we know, wash your hands often and wear a mask. | Podría ser contagioso. Hasta que lo sepamos, lávese mucho las manos y use mascarilla.
  - match: specialist, referral, refer, second opinion, another doctor | especialista, derivar, segunda opinión, otro médico
    say: I can refer you to a specialist this week. | Puedo pedirle cita con un especialista esta semana.
  - match: physiotherapy, physio, physical therapy, massage, stretch+, what/which/any exercises [<mayI> do], physiotherapist | fisioterapia, fisio, rehabilitación, masaje, estirar, qué/algún ejercicio [<mayI> hacer], fisioterapeuta
    say: Once the pain goes down, a physical therapist can show you some exercises. | Cuando baje el dolor, un fisioterapeuta puede enseñarle unos ejercicios.
  - match: *hospital
    say: Go to the hospital at once if it gets worse. It's ten minutes from here. | Vaya al hospital enseguida si empeora. Está a diez minutos de aquí.
  - match: if ... (worse/continue+/comes back/goes up), if ... not ... better/work/help/improve/stop/go, what <mayI> do if, what do i do if, if ... attack | si ... empeora/peor/sigue/continúa/sube/ataque/crisis, si no ... mejoro/mejora/funciona/pasa/baja, qué hago si
    say: Then don't wait. Call us, or go to the emergency room. | Entonces no espere. Llámenos o vaya a urgencias.
  - match: (check/take/measure) my [blood] pressure/temperature/pulse/weight/sugar, examine, check/look/listen [at/to] my/it | (tomar/tomarme/toma/medir/medirme/mirar/mirarme) la/el/mi tensión/presión/temperatura/pulso/azúcar, examinar, revisar, revisarme, mirar, mirarme
    say: Of course, I'll check it right now. | Claro, se lo miro ahora mismo.
    set: examining
  - match: is it [too/very] high/low/okay/good, it is high/low/okay, how is it, what does it say, what do you see | está/es/tengo [muy] alta/alto/baja/bajo, cómo está/la $, qué ve
    if: examining
    say: I want to check it once more in a few minutes, to be sure. | Quiero mirarlo otra vez en unos minutos, para asegurarme.

  # Medicines
  - match: side/secondary effect, sleepy, drowsy, make me sleep/tired/fat/sick, is it safe $, bad for ... stomach | efecto secundario/adverso, tiene ... efecto, da/dan/dará/darán sueño, engorda, es seguro/segura $, malo/mala para el estómago
    say: Any medicine can have side effects, so read the label. If you get a rash or any swelling, get help at once. | Todo medicamento puede tener efectos secundarios, así que lea el prospecto. Si nota un sarpullido o hinchazón, pida ayuda enseguida.
  - match: if i forget/miss, miss+/forget a/one dose/pill, [should i] double (up/the dose), double dose | dosis doble, doblar la dosis, si [se] [me] olvido/olvida/salto, olvido una dosis/pastilla
    say: That depends on the medicine. Ask the pharmacist before you take any extra. | Depende del medicamento. Pregunte en la farmacia antes de tomar una dosis de más.
  - match: with [my] other <remedy>, take ... with [my] <remedy>, <mayI> take ... with [my/other] <remedy>, take ... together, mix, combine, interact+ | con [mis] otros/otras/otro/otra <remedy>, <mayI> tomar/tomarla/tomarlo/tomarlas ... con [<a>/mi/mis] <remedy>, juntos, mezclar, combinar
    say: Show the pharmacist everything you take before you mix anything. | Antes de mezclar nada, enseñe en la farmacia todo lo que toma.
  - match: >-
      the same, generic, different, difference, brand, the same ... country/home, same color/size, same name
      | lo mismo, la misma, el mismo, igual, genérico, diferente, diferencia, marca, (lo mismo/la misma/el mismo/igual) ... país, mismo color/tamaño, se llama igual, mismo nombre
    if: mission=prescription
    say: I'll prescribe the same active ingredient, but the name and the box may be different. | Le receto el mismo principio activo, pero el nombre y la caja pueden cambiar.
  - match: stop taking | dejar de tomar/tomarla/tomarlo
    say: Please don't stop without talking to a doctor. | No lo deje sin hablar con un médico.
  - match: fridge, refrigerator, store it/them, where/how ... keep it/them | nevera, refrigerador, guardar+
    unless: "- | reposo, cama"
    say: Some medicines need the fridge, so check the box. Keep it away from children. | Algunos medicamentos van en la nevera, así que mire la caja. Guárdelo lejos de los niños.
  - match: natural, home remedy, honey, herbal, tea | natural, remedio casero, miel, infusión
    say: A warm drink can be soothing, but it doesn't replace the treatment. | Una bebida caliente alivia, pero no sustituye al tratamiento.
  - match: pharmacy, drugstore, chemist, pharmacy & open/close, where (<mayI>/do i/i) buy/get [<a>/this] [<remedy>] | farmacia, farmacia & abre/cierra/abierta, dónde ... comprar/compro/consigo/comprarla/comprarlo, dónde <mayI> comprar ... <remedy>
    say: There's a pharmacy next door. It's open every day until ten, and it has a night bell. | Hay una farmacia aquí al lado. Abre todos los días hasta las diez, y de noche tiene timbre.
  - match: (need/show/take/bring) ... passport/id ... pharmacy | (necesito/enseñar/mostrar/llevar) ... pasaporte/dni ... farmacia
    say: At the pharmacy, show the prescription and your ID. | En la farmacia, enseñe la receta y su documento de identidad.
  - match: without [a] prescription, over the counter | sin receta
    say: That depends on the medicine. With my prescription, you'll have no trouble. | Depende del medicamento. Con mi receta no tendrá problema.
  - match: <howMuch> & <remedy>, expensive/cheap/cheaper & <remedy>, is it expensive | <howMuch> & <remedy>, caro/cara/barato & <remedy>, es/son [muy] caro/cara
    say: The medicine costs about eight euros. | El medicamento cuesta unos ocho euros.
  - match: (how long/how soon/when) ... (start+ working/to work/take effect/kick in) | cuánto/cuándo ... (hacer/hace/hará) efecto
    say: That depends on the medicine. If you notice no change, call me. | Depende del medicamento. Si no nota ningún cambio, llámeme.
  - match: stronger, higher dose, take two/more/another | más fuerte, dosis más alta, tomar dos/más/otra
    say: Don't raise the dose yourself. If it isn't enough, call me. | No suba la dosis por su cuenta. Si no es suficiente, llámeme.
  - match: morning or [at/in the] night/evening, take ... (at night/before bed) | mañana o [por la] noche, tomar/tomarla/tomarlo ... (por la noche/antes de dormir)
    say: The best time depends on the medicine. I'll write it on the prescription. | La mejor hora depende del medicamento. Se la apunto en la receta.
  - match: (in/as a) liquid, liquid form, crush, chew it/them, cut/swallow/chew ... pill/tablet | en líquido, triturar, masticarla, partir/tragar/masticar ... pastilla
    say: Not every pill can be cut or crushed. Ask the pharmacist if it comes in another form. | No todas las pastillas se pueden partir. Pregunte en la farmacia si existe en otra forma.
  - match: >-
      how many box, enough for, two/three/more boxes, prescription for a/one/two/three month, valid, is [it/that] enough, will it/that (be enough/last), prescribe [me] two/more/extra, a spare
      | cuántas/dos/tres/más cajas, suficiente para, para un/dos/tres mes, caduca, válida, es/será suficiente, me llega/llegará, recetar/recetarme dos/más, de repuesto, receta sirve/vale
    say: I'll prescribe enough for now. The prescription is valid for ten days, in any pharmacy. | Le receto suficiente para estos días. La receta vale diez días, en cualquier farmacia.
  - match: vitamin, supplement, <mayI> take vitamin | vitamina, suplemento, <mayI> tomar vitamina
    say: Vitamins can affect some medicines, so ask the pharmacist first. | Las vitaminas pueden afectar a algunos medicamentos, así que pregunte antes en la farmacia.
  - match: name of ... <remedy>, <remedy> called | cómo se llama ... <remedy>, nombre de ... <remedy>
    say: I've written the name on the prescription. Just show it at the pharmacy. | El nombre va en la receta. Solo tiene que enseñarla en la farmacia.
