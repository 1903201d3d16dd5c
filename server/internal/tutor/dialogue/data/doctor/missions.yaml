missions:
  - id: feeling_sick
    title: Not feeling well | No te encuentras bien
    situation: You have felt sick for days. Luna is your doctor. | Llevas días con malestar. Luna es tu médica.
    picture: face-with-thermometer
    greeting:
      A: Good morning. I'm Doctor Luna. | Buenos días. Soy la doctora Luna.
      B: Good morning, I'm Doctor Luna. Please have a seat. | Buenos días, soy la doctora Luna. Siéntese, por favor.
      C: Come on in. Sorry about the wait, we're running behind today. | Adelante, pase. Disculpe la espera, hoy vamos con retraso.
    plan: [symptoms, since, lastMeal, coughKind, worries, newProduct, canWalk, canMove, painLevel, fever, otherSymptoms, taken, allergies, advice, moreQuestions, followUp]
    closing: That's everything for my notes. | Ya lo tengo todo anotado.
    goals:
      - id: symptoms
        title: Describe your symptoms | Describe tus síntomas
        ask:
          A: What is the problem today? | ¿Qué le pasa hoy?
          B: What brings you in today? | ¿Qué le trae hoy por aquí?
          C: You look a bit under the weather. What seems to be the trouble? | No tiene muy buena cara. ¿Qué le ocurre?
        again: So, what symptoms do you have? | Dígame, ¿qué síntomas tiene?
        simple: What hurts? | ¿Qué le duele?
        hint:
          A: I have a headache and a fever. | Tengo dolor de cabeza y fiebre.
          B: I have a sore throat and a bit of a fever. | Me duele la garganta y tengo algo de fiebre.
          C: I can't shake off this cold, and now I have a fever. | Arrastro un resfriado y ahora, además, tengo fiebre.
        when:
          - match: &complaint <symptom>, <injury>, <bodyPain>, <alarming> | <symptom>, <injury>, <bodyPain>, <alarming>
          - if: new=bodyPart/condition
          - if: step=symptoms, turn=statement
            match: <otherComplaint> | <otherComplaint>
            unless: <notComplaint> | <notComplaint>
          - { if: "step=symptoms, turn=statement, wordCount>4, no answer=unsure", match: "<symptomDetail>, not/no ... <symptomDetail> | <symptomDetail>, no ... <symptomDetail>", unless: "<nonAnswer>, <notComplaint>, <unwell>, checkup, prescription | <nonAnswer>, <notComplaint>, <unwell>, revisión, receta" }
        set: mainSymptom={symptom}
      - id: since
        title: Say when it started | Di cuándo empezó
        if: goal=symptoms
        ask:
          A: When did it start? | ¿Cuándo empezó?
          B: How long have you felt like this? | ¿Desde cuándo está así?
          C: How long has this been going on? | ¿Cuánto tiempo lleva arrastrando esto?
        again: And when did the problem start? | ¿Y cuándo empezó el problema?
        simple: Did it start today or yesterday? | ¿Empezó hoy o ayer?
        hint:
          A: Two days ago. | Hace dos días.
          BC: It came on about three days ago. | Empezó hace unos tres días.
        slot: onset
        when:
          - if: new=onset
          - { if: "step=since, turn=statement", match: &eventOnset "since <word>, ^ after <word>, started/began after/when/on/at/in/during, ago, recently, the other day | desde <word>, ^ después de, empezó después/cuando/en/el/durante, hace poco, el otro día" }
        replies:
          - { if: no new=onset, match: *eventOnset, say: It helps to know when it began. | Me ayuda saber cuándo empezó. }
      - id: advice
        title: Ask what you should do | Pregunta qué debes hacer
        if: goal=symptoms
        ask:
          A: Do you have a question for me? | ¿Tiene alguna pregunta?
          B: I've finished examining you. Is there anything you'd like to ask? | Ya he terminado de examinarle. ¿Quiere preguntarme algo?
          C: I have a clearer picture now. Is there anything you'd like to go over? | Ya me hago una idea. ¿Hay algo que quiera consultarme?
        again: Any questions about the treatment? | ¿Alguna pregunta sobre el tratamiento?
        simple: Do you want to know what to do? | ¿Quiere saber qué hacer?
        hint:
          A: What should I do? | ¿Qué debo hacer?
          BC: What can I do to get better? | ¿Qué puedo hacer para mejorar?
        when:
          - match: <askAdvice>, <askMedicine> | <askAdvice>, <askMedicine>
        ifYes: &goAhead { say: "Of course, ask me. | Claro, pregúnteme.", wait: true }
        ifNo:
          say:
            - Before you go, ask me what you should do. | Antes de irse, pregúnteme qué debe hacer.
            - &useHint Take your time. The hint has a question that you can use. | Tómese su tiempo. En la pista tiene una pregunta que puede usar.
          wait: true
        pushback:
          if: no urgent
          ask: Frankly, what you need is a full week off, with no work at all. Could you manage that? | Francamente, lo que necesita es una semana entera de reposo, sin trabajar. ¿Podría organizarse?
          simple: Can you stay at home for a week? | ¿Puede quedarse en casa una semana?
          hint: A week is too long. Could I work from home instead? | Una semana es demasiado. ¿Y si trabajo desde casa?
          replies:
            - { match: "<number:2-6> days | <number:2-6> días", unless: "in <duration> | (en/dentro de) <duration>", if: turn=statement/question/request, say: "All right, rest for {number} days, and come straight back if it gets worse. | De acuerdo, descanse {number} días y vuelva enseguida si empeora." }
            - { if: answer=yes, unless: but | pero, say: "Good. I'll write you a note and a prescription. | Bien. Le hago un justificante y una receta." }
          otherwise: Let's meet halfway, then. Rest for three days, and come straight back if it gets worse. | Busquemos un término medio. Descanse tres días y vuelva enseguida si empeora.

  - id: injury
    title: A small accident | Un pequeño accidente
    situation: You got hurt, and you have a game next week. | Te has hecho daño y tienes un partido la semana que viene.
    picture: adhesive-bandage
    about: <injury>, <fall>, injury, injured, accident, emergency | <injury>, <fall>, lesión, accidente, urgencias
    greeting:
      A: Hello. Sit down here, slowly. | Hola. Siéntese aquí, despacio.
      B: Come in, carefully. The nurse says you've had an accident. | Pase con cuidado. La enfermera dice que ha tenido un accidente.
      C: Easy does it, take a seat. I hear you've had a mishap. | Con calma, tome asiento. Me dicen que ha tenido un percance.
    plan: [accident, whereHurts, pain, canWalk, canMove, taken, allergies, recovery, moreQuestions, followUp]
    closing: The nurse will look after you now. | Ahora le atenderá la enfermera.
    goals:
      - id: accident
        title: Say what happened | Cuenta qué ha pasado
        ask:
          A: What happened? | ¿Qué le ha pasado?
          B: How did you hurt yourself? | ¿Cómo se ha hecho daño?
          C: Can you walk me through what happened? | ¿Me cuenta paso a paso cómo ha sido?
        again: And how did it happen? | ¿Y cómo ha ocurrido?
        simple: Did you fall, or did you cut yourself? | ¿Se ha caído o se ha cortado?
        hint:
          A: I fell, and my ankle hurts. | Me he caído y me duele el tobillo.
          B: I twisted my ankle playing soccer. | Me torcí el tobillo jugando al fútbol.
          C: I slipped on the stairs and landed on my wrist. | Resbalé en la escalera y caí sobre la muñeca.
        when:
          - match: <injury>, <fall>, accident, crash+, lifting, lifted | <injury>, <fall>, accidente, choqué, atropelló, levantando
          - { match: <sport> | <sport>, if: turn=statement }
          - { if: "step=accident, turn=statement", match: "cook+, kitchen, door, glass, stairs, ladder, bike, scooter, hammer, jump+, landed | cocinando, cocina, cocino, puerta, cristal, escalera, bici, moto, patinete, martillo, salté, saltando" }
          - { if: "step=accident, turn=statement, wordCount>4, no answer=unsure", match: <accidentDetail> | <accidentDetail>, unless: "<nonAnswer>, <notComplaint>, <hurts>, <unwell> | <nonAnswer>, <notComplaint>, <hurts>, <unwell>" }
          - { if: "step=accident, turn=statement", match: "i was <gerund>, when/while i <pastVerb> | estaba/iba <gerund>, mientras" }
      - id: pain
        title: Describe the pain | Describe el dolor
        ask:
          A: How bad is the pain, from one to ten? | ¿Cuánto le duele, del uno al diez?
          B: How much does it hurt, on a scale of one to ten? | ¿Cuánto le duele, en una escala del uno al diez?
          C: How would you describe the pain, dull or sharp? | ¿Cómo describiría el dolor, leve o agudo?
        again: And how strong is the pain now? | ¿Y cuánto le duele ahora?
        simple: Does it hurt a lot or a little? | ¿Le duele mucho o poco?
        hint:
          A: It hurts a lot. | Me duele mucho.
          BC: It's a sharp pain, about seven out of ten. | Es un dolor agudo, un siete sobre diez.
        when:
          - match: <strongPain>, out of ten, <hurts> ... (when/a little/a bit) | <strongPain>, de/sobre diez, <hurts> ... (cuando/poco), duele al <infinitive>
          - { if: step=pain, match: "<number:2-10>, <mildPain>, <strongWord> | <number:2-10>, <mildPain>, <strongWord>", unless: <duration> | <duration> }
          - { if: "step=pain, turn=statement", match: "burning, constant, comes and goes, feels/is like, shooting, aching | quema, arde, constante, va y viene, es/siento como, pinchazo, sordo" }
      - id: recovery
        title: Ask when you can play again | Pregunta cuándo puedes volver a jugar
        ask:
          A: No sports for now. Do you have a question? | Nada de deporte por ahora. ¿Tiene alguna pregunta?
          BC: You'll have to take a break from sports. Is there anything you'd like to ask? | Tendrá que dejar el deporte un tiempo. ¿Quiere preguntarme algo?
        again: Any questions about your recovery? | ¿Alguna pregunta sobre la recuperación?
        simple: Do you want to know when you can play? | ¿Quiere saber cuándo puede jugar?
        hint:
          A: When can I play again? | ¿Cuándo puedo volver a jugar?
          BC: Will I be able to play next week? | ¿Podré jugar la semana que viene?
        when:
          - match: <askRecovery> | <askRecovery>
            unless: watch the game/match | ver el partido
        ifYes: *goAhead
        ifNo:
          say:
            - And your game? Ask me when you can play. | ¿Y su partido? Pregúnteme cuándo puede jugar.
            - *useHint
          wait: true
        pushback:
          if: no urgent
          ask: I'd rule out sports for six weeks, to be on the safe side. Can you live with that? | Yo descartaría el deporte durante seis semanas, por si acaso. ¿Podrá aguantar?
          simple: Can you wait six weeks? | ¿Puede esperar seis semanas?
          hint: That's half the season. What if I took it very gently? | Eso es media temporada. ¿Y si voy con mucho cuidado?
          replies:
            - { if: answer=yes, unless: but | pero, say: I wish all my patients were so sensible. | Ojalá todos mis pacientes fueran tan sensatos. }
            - match: tape+, strap+, bandage, brace, painkiller, injection, play through | venda, vendo, vendaje, tobillera, rodillera, calmante, infiltrar+
              if: turn=statement/question/request
              say: That doesn't replace rest. You could make it worse. | Eso no sustituye al reposo. Podría empeorar.
          otherwise: No playing for now. I'll check it in two weeks, and we'll decide then. | De momento, nada de jugar. Lo revisamos en dos semanas y decidimos entonces.

  - id: prescription
    title: Out of pills | Sin pastillas
    situation: You are traveling, and you left your medicine at home. | Estás de viaje y te has dejado la medicina en casa.
    picture: pill
    about: prescription, pharmacy, pharmacist, medicine, medication, pill | receta, farmacia, medicina, medicamento, pastilla
    greeting:
      A: Good afternoon. I'm Doctor Luna. | Buenas tardes. Soy la doctora Luna.
      B: Good afternoon. I see it's your first visit here. | Buenas tardes. Veo que es su primera visita.
      C: Good afternoon. I've squeezed you in between two appointments. | Buenas tardes. Le he hecho un hueco entre dos citas.
    plan: [request, purpose, howLongTaken, allergies, dose, moreQuestions]
    closing: Here is your prescription. The pharmacy is next door. | Aquí tiene su receta. La farmacia está al lado.
    goals:
      - id: request
        title: Ask for a prescription | Pide una receta
        ask:
          A: How can I help you? | ¿En qué puedo ayudarle?
          BC: What can I do for you today? | ¿Qué puedo hacer hoy por usted?
        again: And what do you need from me today? | ¿Y qué necesita de mí hoy?
        simple: Do you need a prescription or a checkup? | ¿Necesita una receta o una revisión?
        hint:
          A: I need a prescription, please. | Necesito una receta, por favor.
          B: I left my pills at home. Could you give me a prescription? | Me he dejado las pastillas en casa. ¿Me puede hacer una receta?
          C: I've run out of my medication, and I was hoping you could prescribe some more. | Me he quedado sin medicación y venía a ver si me la podía recetar.
        when:
          - match: >-
              prescription, prescribe, refill, replacement, run+ out of ... <remedy>, left/forgot/forget/forgotten/lost ... <remedy>, recipe, ^ more <remedy>, (<want>/<canI> have/<canI> get) [some] (another/more/new ones/a new one), (<want>/<canI>/<canYou>) ... <remedy>,
              something/anything for ... <condition>/<symptom>/pain, ^ [<a>] <remedy> $
              | receta, recetar+, recetarme, prescripción, quedé/quedado sin ... <remedy>, dejé/dejado/olvidé/olvidado/olvidó/olvidaron/perdí/perdido ... <remedy>, (<want>/dar/darme/da) otro/otra/más, (<want>/<canI>/<canYou>/da/dar) ... <remedy>,
              algo para ... <condition>/<symptom>/dolor, ^ [<a>] <remedy> $
        say: Don't worry, I can write you a prescription. | No se preocupe, puedo hacerle una receta.
        pushback:
          ask: I'm reluctant to prescribe without seeing your records. Do you have any proof that you take it? | No me gusta recetar sin ver el historial. ¿Tiene algo que demuestre que lo toma?
          simple: Do you have the old prescription? | ¿Tiene la receta anterior?
          hint: I have a photo of the box on my phone. | Tengo una foto de la caja en el móvil.
          replies:
            - { match: "(photo/picture/box/email/letter) & (would/will/is) that/it [be] do/enough/okay | (foto/caja/correo/informe) & [le] vale/sirve/basta", if: turn=statement/question, say: &proofAccepted "That will do nicely, thank you. | Con eso me basta, gracias.", alone: true }
            - { match: "photo, picture, box, email, letter, app, here | foto, caja, correo, informe, aquí", say: *proofAccepted }
          otherwise: All right, I'll give you enough for one week. | De acuerdo, le daré lo justo para una semana.
      - id: purpose
        title: Say what the medicine is for | Di para qué es la medicina
        if: goal=request
        ask:
          A: What is the medicine for? | ¿Para qué es la medicina?
          B: What do you take it for? | ¿Para qué toma esa medicación?
          C: What was it originally prescribed for? | ¿Para qué le hicieron esa receta en su día?
        again: And what health problem is it for? | ¿Y para qué problema de salud es?
        simple: Is it for asthma, allergies or pain? | ¿Es para el asma, la alergia o el dolor?
        hint:
          A: It's for my asthma. | Es para el asma.
          BC: I take it for high blood pressure. | La tomo para la tensión alta.
        slot: condition
        when:
          - if: new=condition
          - match: <condition>, <symptom>, <bodyPain>, for [the/my] pain/<bodyPart> | <condition>, <symptom>, <bodyPain>, para [el/la/mi] dolor/<bodyPart>
            unless: <notSymptom> | <notSymptom>
          - { if: step=purpose, match: "allergy, pain, sleep+, for my <noun> | alergia, dolor, dormir, para el/la/mi <noun>" }
          - { if: "step=purpose, turn=statement, wordCount>4, no answer=unsure", match: <purposeDetail> | <purposeDetail>, unless: "<nonAnswer>, left, forgot, lost | <nonAnswer>, dejé, dejado, olvidé, perdí" }
        replies:
          - { if: new=condition, say: "For {condition}. I understand why you need it. | Para {condition}. Entiendo que la necesite." }
          - { match: "allergy, pain, sleep+ | alergia, dolor, dormir", say: "I understand why you need it, then. | Entonces entiendo que la necesite." }
      - id: dose
        title: Ask how to take it | Pregunta cómo tomarla
        if: goal=request
        ask:
          A: The right dose is important. Do you have a question? | La dosis correcta es importante. ¿Tiene alguna pregunta?
          BC: It's important to follow the treatment properly. Is there anything you'd like to ask? | Es importante seguir bien el tratamiento. ¿Quiere preguntarme algo?
        again: Any questions about the dose? | ¿Alguna pregunta sobre la dosis?
        simple: Do you want to know how to take it? | ¿Quiere saber cómo tomarla?
        hint:
          A: How do I take it? | ¿Cómo la tomo?
          BC: How many times a day should I take it? | ¿Cuántas veces al día tengo que tomarla?
        when:
          - match: <askDose>, <askWithFood>, morning or ... night/evening | <askDose>, <askWithFood>, mañana o ... noche
        ifYes: *goAhead
        ifNo:
          say:
            - The dose is important. Ask me how to take it. | La dosis es importante. Pregúnteme cómo tomarla.
            - *useHint
          wait: true
