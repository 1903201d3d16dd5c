# Requests for advice or practice. A tip on a subject needs the subject inside the question.
classes:
  askAdvice: >-
    tip, advice, how can/do/could/should i, how to, best way to, what can/should i do
    | consejo, truco, cómo puedo/hago, mejor forma/manera de, qué puedo/debería hacer, qué me aconsejas/recomiendas para
  languageSkill: >-
    english, spanish, language, grammar, fluent, fluently, fluency, my level, vocabulary
    | español, inglés, idioma, gramática, fluidez, mi nivel, vocabulario

answers:
  - match: <askAdvice> & <languageSkill>, how can/do i improve/learn/practice [faster/more/better] $ | <askAdvice> & <languageSkill>, cómo puedo mejorar/aprender/practicar [más] [rápido] $
    if: smallTalk
    say: &languageTip Practice a little every day, and don't fear mistakes. | Lo mejor es practicar un poco cada día, sin miedo a los errores.
    topic: languages
    then: hardestSkill
  - match: &anyTip any/a/some tip/advice [for me] $ | algún/un/algunos consejo [para mí] $
    if: topic=languages
    say: *languageTip
  - match: *anyTip
    if: smallTalk
    say: &generalTip Start with one small step, and talk to someone who has been through it. | Ayuda empezar por un paso pequeño y hablar con alguien que haya pasado por lo mismo.
    then: whatHaveYouTried
  - match: <askAdvice> & make+/meet+/find+ [new/more] friend/people | <askAdvice> & hacer/conocer/encontrar [a/nuevos/más] amigo/gente
    if: smallTalk
    say: Join a class or a club. Seeing the same people every week helps a lot. | Ayuda apuntarse a una clase o a un club, y ver a la misma gente cada semana.
    then: whatHaveYouTried
  - match: <askAdvice> & nervous/nerves/stress/relax/calm/presentation/speech/(in public) | <askAdvice> & nervios/nervioso/nerviosa/estrés/relajarme/calmarme/presentación/discurso/(en público)
    if: smallTalk
    say: Breathe slowly, and take one thing at a time. | Ayuda respirar despacio e ir paso a paso.
    then: whatHaveYouTried
  - match: <askAdvice> & sleep+/asleep | <askAdvice> & dormir+
    if: no mission
    say: Go to bed at the same time each night, and leave your phone outside. | Ayuda acostarse siempre a la misma hora y dejar el móvil fuera.
    topic: sleep
  - match: <askAdvice> & exam/test/study+/concentrate | <askAdvice> & examen/estudiar+/concentrarme
    if: no mission
    say: Study in short sessions, and test yourself instead of reading again. | Ayuda estudiar en ratos cortos y hacerse preguntas en vez de volver a leer.
    then: whatHaveYouTried
  - match: <askAdvice> & interview | <askAdvice> & entrevista
    if: no mission
    say: Prepare three short stories about your work, and say them aloud. | Ayuda preparar tres historias cortas sobre [tu/su] trabajo y decirlas en voz alta.
    then: practiceStrength
  - match: <askAdvice> & save+ ... money | <askAdvice> & ahorrar+
    if: no mission
    say: Write down what you spend for a month. It's often a surprise. | Ayuda apuntar los gastos durante un mes. Suele haber sorpresas.
    topic: money
  - match: <askAdvice> & [long] flight/flying/plane | <askAdvice> & vuelo/volar/avión
    if: no mission
    say: Drink water, stretch your legs, and take something good to listen to. | Ayuda beber agua, estirar las piernas y llevar algo bueno para escuchar.
    topic: travel
  - match: what [clothes] should/do/must i [need to] pack/wear, what clothes do/should i | qué ropa necesito/llevo/debo/debería, qué [me] pongo, qué llevo/meto en la maleta
    if: no mission
    say: Check the weather first, and choose comfortable shoes. | Lo mejor es mirar antes el tiempo y elegir zapatos cómodos.
  - match: ask me ... interview question, practice ... interview | hacerme/hazme/haces ... pregunta de [una] entrevista, practicar ... entrevista
    if: no mission
    say: Of course, here's a typical one. | Claro, aquí va una pregunta típica.
    then: practiceStrength
  - match: you ask me | preguntarme, hacerme [<a>/más] pregunta, me haces/preguntas [<a>] pregunta/algo
    unless: why | por qué
    if: smallTalk
    say: Of course, I have plenty of questions. | Claro, tengo muchas preguntas.
  - match: can/could/shall we/i practice, can you practice | podemos/puedo/podríamos practicar, practicamos
    if: no mission
    say: Of course, that's what I'm here for. | Claro, para eso estoy.
    then: whatIsOnYourMind
  - match: we/i practice ... past | podemos/puedo/podríamos practicar ... pasado/pretérito
    if: no mission
    say: Of course, let's talk about the past. | Claro, vamos a hablar en pasado.
    topic: weekends
    then: lastWeekend
  - match: we/i practice ... future | podemos/puedo/podríamos practicar ... futuro
    if: no mission
    say: Of course, let's talk about your plans. | Claro, vamos a hablar de [tus/sus] planes.
    topic: goals
    then: inFiveYears
  - match: >-
      go over ... again, (we/you) review ... word/again, practice ... word again, go back to
      | repasar/repasamos ... (palabra/otra vez/de nuevo), volver a la palabra
    if: no mission
    say: Of course. Try it in a new sentence, or ask me what it means. | Claro. [Prueba/Pruebe] con una frase nueva, o [pregúntame/pregúnteme] qué significa.
    wait: true
  - match: how do/should you/i pronounce, how is it pronounced, is the <word> silent | cómo se pronuncia, cómo [lo] pronuncio, se pronuncia la
    if: no mission
    say: I can't explain sounds well, but you can ask me to repeat slowly. | No sé explicar bien los sonidos, pero [puedes/puede] pedirme que repita despacio.
  - match: <askAdvice> & healthy/healthier/fit/(in shape) | <askAdvice> & sano/sana/saludable/(en forma)
    if: no mission
    say: Small habits count most, like a daily walk and regular sleep. | Lo que más cuenta son los pequeños hábitos, como pasear a diario y dormir bien.
    topic: wellbeing

reactions:
  # Without a verb, the request is often not recognized as a question.
  - match: any tip/advice [for me] $ | algún consejo [para mí] $
    unless: not [<word>] [me] any | -
    if: smallTalk, turn=statement
    say: *generalTip
    then: whatHaveYouTried
  - match: wish me luck | deséame/deséeme suerte
    say: Good luck! I hope it goes really well. | ¡Mucha suerte! Ojalá vaya muy bien.
  - match: i need/want [some/your/an] advice/help $ | necesito/quiero [un/tu] consejo/ayuda $
    if: no mission, no turn=question
    say: I'll do my best. Tell me about it. | Haré lo que pueda. [Cuéntame/Cuénteme].
    wait: true

steps:
  practiceStrength:
    ask: What is your greatest strength at work? | ¿Cuál es [tu/su] punto fuerte en el trabajo?
    hint: I learn quickly. | Aprendo rápido.
    otherwise:
      say: An interviewer would want proof. | En una entrevista pedirían una prueba.
      then:
        ask: Can you give me a real example? | ¿[Puedes/Puede] darme un ejemplo real?
        hint: I learned a new program in one week. | Aprendí un programa nuevo en una semana.
        otherwise: Examples like that work well. The interview scene in this app has more questions. | Los ejemplos así funcionan bien. En la escena de la entrevista hay más preguntas.
