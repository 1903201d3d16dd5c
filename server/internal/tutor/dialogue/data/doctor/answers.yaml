# The first answer that matches is used.
answers:
  - match: real doctor, real emergency, call an ambulance, can't breathe | médica de verdad, doctora de verdad, emergencia real, una ambulancia, no puedo respirar
    say: This is only a role-play. If you really need help, call your emergency number now. | Esto es solo un juego de rol. Si necesitas ayuda de verdad, llama ahora a emergencias.
  - match: is it serious, is it dangerous, is it bad, should I worry, should I be worried | es grave, es peligroso, es serio, debo preocuparme, tengo que preocuparme
    say: I don't think it's anything serious. | No creo que sea nada grave.
  - match: what do I have, what's wrong with me, what is wrong with me, what could it be | qué es lo que tengo, qué tengo doctora, doctora qué tengo, qué crees que tengo, qué me pasa, qué puede ser
    say: It's probably something mild that needs rest. | Seguramente es algo leve que pide descanso.
  - match: how often should, how often do I, how many times a day, how many pills, when should I take, when do I take, how do I take | cada cuánto, cuántas veces al día, cuántas pastillas, cuándo tomo, cómo lo tomo, cómo se toma
    say: I'll write the instructions on the prescription. | Te escribo las instrucciones en la receta.
  - match: do I need medicine, do I need a prescription, do I need antibiotics, what should I take, what can I take, give me something | necesito medicina, necesito una receta, necesito antibióticos, qué puedo tomar, qué debo tomar, darme algo, recetarme
    say: I'll prescribe something mild. | Te voy a recetar algo suave.
  - match: can I work, can I go to work, can I go to school, sick note, note for work | puedo ir a trabajar, puedo ir al trabajo, puedo ir a clase, un justificante, la baja
    say: I'll write you a note for two days off. | Te hago un justificante para dos días.
  - match: how long will, when will I feel, when will I be, when will it | cuánto va a durar, cuánto durará, cuándo estaré, cuándo voy a estar, cuándo se me pasará
    say: You should feel better within a week. | Deberías estar mejor en una semana.
  - match: contagious, infectious | contagioso, se contagia, contagiar
    say: Wash your hands often, just in case. | Lávate las manos a menudo, por si acaso.
  - match: can I exercise, can I play, can I run, can I go to the gym, can I travel | puedo hacer deporte, puedo hacer ejercicio, puedo correr, puedo ir al gimnasio, puedo viajar
    say: Wait until you feel well again. | Espera a encontrarte bien del todo.
  - match: there side effects, any side effects, it have side effects, are the side effects, it make me sleepy | hay efectos secundarios, tiene efectos secundarios, qué efectos secundarios
    say: It can make you a little sleepy, so read the leaflet. | Puede dar un poco de sueño, así que lee el prospecto.
  - match: can I drink alcohol, can I drink wine, can I drink beer | puedo beber alcohol, puedo tomar alcohol, puedo beber vino, puedo beber cerveza
    say: No alcohol until you're better. | Nada de alcohol hasta que estés mejor.
  - match: need a blood test, need a test, need any tests, need an x ray, need a scan | necesito un análisis, necesito una prueba, necesito pruebas, necesito una radiografía
    say: We'll do some tests if it doesn't improve. | Haremos pruebas si no mejora.
  - match: have to go to the hospital, need to go to the hospital, should I go to the hospital, need a specialist, need an operation | que ir al hospital, debo ir al hospital, necesito un especialista, necesito una operación
    say: That isn't necessary for now. | De momento no hace falta.
  - match: what should I do, what can I do, what do you recommend | qué debo hacer, qué puedo hacer, qué tengo que hacer, qué me recomiendas, qué me recomienda
    say: Rest, and drink plenty of water. | Descansa y bebe mucha agua.
  - match: can I eat, should I eat, can I drink, should I drink | qué puedo comer, qué debo comer, qué puedo beber, puedo tomar café
    say: Eat light meals and drink water. | Come ligero y bebe agua.
  - match: where is the pharmacy, where's the pharmacy, is there a pharmacy, where can I buy | dónde está la farmacia, dónde hay una farmacia, dónde puedo comprar
    say: There's a pharmacy across the street. | Hay una farmacia justo enfrente.
  - match: should I come back, do I need to come back, do I have to come back, when do I come back | tengo que volver, debo volver, cuándo vuelvo
    say: Come back in a week, or sooner if you feel worse. | Vuelve en una semana, o antes si empeoras.
  - match: how much is, how much does, how much do I, do I have to pay | cuánto cuesta, cuánto es, cuánto le debo, tengo que pagar
    say: There's nothing to pay today. | Hoy no tienes que pagar nada.

fallbackAnswers:
  - It's too early to say. | Es pronto para saberlo.
  - I'd need to know a little more first. | Antes necesito saber un poco más.
