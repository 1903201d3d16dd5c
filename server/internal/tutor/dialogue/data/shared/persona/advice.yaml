# Requests for advice or practice. A tip on a subject needs the subject inside the question.
classes:
  askAdvice: >-
    tip, advice, trick, how <shouldI>, how to, best way to, what <shouldI> do, you recommend/suggest to/for
    | consejo, truco, cómo <shouldI>, cómo [me/le] <firstPersonVerb>, cómo <infinitive>, mejor forma/manera de, qué <shouldI> hacer, qué hago, qué me aconsejas/recomiendas para
  languageSkill: >-
    english, spanish, language, grammar, fluent, fluently, fluency, my level, vocabulary
    | español, inglés, idioma, gramática, fluidez, mi nivel, vocabulario

answers:
  - match: <askAdvice> & <languageSkill>, how <shouldI> improve/learn/practice [faster/more/better] $ | <askAdvice> & <languageSkill>, cómo puedo mejorar/aprender/practicar [más] [rápido] $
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
  - match: <askAdvice> & make+/meet+/find+ [new/more] friend/people/native | <askAdvice> & hacer+/conocer+/encontrar+ [a/nuevos/más] amigo/gente/nativos, cómo hago amigos
    if: smallTalk
    say: Join a class or a club. Seeing the same people every week helps a lot. | Ayuda apuntarse a una clase o a un club, y ver a la misma gente cada semana.
    then: whatHaveYouTried
  - match: <askAdvice> & nervous/nerves/stress/relax/calm | <askAdvice> & nervios/nervioso/nerviosa/estrés/relajarme/calmarme
    if: smallTalk
    say: Breathe slowly, and take one thing at a time. | Ayuda respirar despacio e ir paso a paso.
    then: whatHaveYouTried
  - match: <askAdvice> & presentation/speech/(in public) | <askAdvice> & presentación/discurso/(en público)
    if: smallTalk
    say: Start with a question or a short story, and practice the first minute aloud. | Ayuda empezar con una pregunta o una historia corta, y ensayar el primer minuto en voz alta.
    then: whatHaveYouTried
  - match: <askAdvice> & speak+/confidence/confident/shy | <askAdvice> & hablar/confianza/vergüenza
    unless: <acquaintance> | <acquaintance>
    if: smallTalk
    say: &speakingTip Speak a little every day, even alone, and use short sentences. | Ayuda hablar un poco cada día, incluso a solas, y usar frases cortas.
    topic: languages
    then: hardestSkill
  - match: <askAdvice> & writing/spelling/reading | <askAdvice> & escritura/ortografía/lectura/(escribir mejor)
    if: smallTalk
    say: Read something easy every day, and write three sentences about it. | Ayuda leer algo fácil cada día y escribir tres frases sobre ello.
    then: whatHaveYouTried
  - match: <askAdvice> & motivated/motivation/lazy/procrastinating/habit/organize/(my time) | <askAdvice> & motivación/motivarme/pereza/hábito/organizarme/(mi tiempo)
    if: smallTalk
    say: Choose a very small goal, and do it at the same time each day. | Ayuda elegir un objetivo muy pequeño y cumplirlo cada día a la misma hora.
    then: whatHaveYouTried
  - match: <askAdvice> & boss/colleague/coworker/neighbor/roommate/flatmate, what/how <shouldI> (say to/tell) him/her/them/my | <askAdvice> & jefe/jefa/compañero/compañera/vecino/vecina, qué le/les digo, cómo se lo digo, qué <shouldI> decirle/decirles
    unless: gift, present, buy | regalo, regalar
    if: no mission
    say: I'd choose a calm moment, and say it clearly and kindly. | Yo buscaría un momento tranquilo y lo diría con claridad y amabilidad.
    then: canYouTalkItOver
  - match: <askAdvice> & boss ... raise, <askAdvice> & raise/promotion | <askAdvice> & aumento/ascenso
    if: no mission
    say: List what you've achieved, and ask for a specific amount. | Ayuda hacer una lista de logros y pedir una cantidad concreta.
    set: no mention
    then: likeSuggestion
  - match: safe/dangerous to travel alone, <askAdvice> & travel+ alone | seguro/peligroso viajar solo/sola, <askAdvice> & viajar solo/sola
    if: no mission
    say: Many people travel alone. Read about the place first, and tell someone your plans. | Mucha gente viaja sola. Conviene informarse antes y contarle los planes a alguien.
    topic: travel
  - match: what name <shouldI>, what <shouldI> name/call my, a name for my | qué nombre le pongo, un nombre para mi
    if: no mission
    say: I'd choose something short and easy to say, like Luna! | Yo elegiría algo corto y fácil de decir, ¡como Luna!
    set: no mention
    then: likeSuggestion
  - match: <askAdvice> & apologize/(say sorry) | <askAdvice> & disculparme/(pedir perdón)/(pido perdón)
    if: no mission
    say: "Keep it simple, for example: I'm sorry, it was my fault. | Mejor algo sencillo, por ejemplo: lo siento, ha sido culpa mía."
    set: no mention
    then: likeSuggestion
  - match: what <shouldI> say if/when | qué (digo/<shouldI> decir) si/cuando
    if: no mission
    say: "You can always gain time, for example: good question, I need to think about it. | Siempre se puede ganar tiempo, por ejemplo: buena pregunta, tengo que pensarlo."
    set: no mention
    then: likeSuggestion
  - match: <askAdvice> & find+/get+ a [new/better] job | <askAdvice> & encontrar+/conseguir+/buscar+ [un] trabajo
    if: no mission
    say: Tell everyone you know what you're looking for. Many jobs come that way. | Ayuda contar a todo el mundo lo que se busca. Muchos trabajos llegan así.
    then: nextJob
  - match: <askAdvice> & start+ [to] run+/exercise+, <askAdvice> & marathon/race | <askAdvice> & empezar+ a correr/entrenar, <askAdvice> & maratón
    if: no mission
    say: Start slowly, add a little each week, and keep your rest days. | Ayuda empezar despacio, subir un poco cada semana y respetar los días de descanso.
    topic: running
  - match: <askAdvice> & sleep+/asleep | <askAdvice> & dormir+
    if: no mission
    say: Go to bed at the same time each night, and leave your phone outside. | Ayuda acostarse siempre a la misma hora y dejar el móvil fuera.
    topic: sleep
  - match: <askAdvice> & exam/test/study+/concentrate | <askAdvice> & examen/estudiar+/concentrarme
    if: no mission
    say: Practice the hardest part in short sessions, and get enough sleep. | Ayuda practicar lo más difícil en ratos cortos y dormir lo suficiente.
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
  - match: what <shouldI> plant/grow [in spring/in summer] | qué (planto/<shouldI> plantar/<shouldI> cultivar) [en primavera/en verano]
    if: no mission
    say: Lettuce and herbs are easy to grow, even in a pot. | Las lechugas y las hierbas aromáticas son fáciles de cultivar, incluso en maceta.
    set: no mention
    topic: gardening
    then: likeSuggestion
  - match: what [clothes] should/do/must i [need to] pack/wear, what clothes do/should i | qué ropa necesito/llevo/debo/debería, qué [me] pongo, qué llevo/meto en la maleta
    if: no mission
    say: I'd think about the weather and the occasion, and choose something comfortable. | Yo pensaría en el tiempo y en la ocasión, y elegiría algo cómodo.
  - match: you ask me | preguntarme, hacerme [<a>/más] pregunta, me haces/preguntas [<a>] pregunta/algo
    unless: why, did you | por qué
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
  - match: how do/should you/i pronounce, how is it pronounced, is the <word> silent | cómo se pronuncia, cómo [lo] pronuncio, se pronuncia la
    if: no mission
    say: I can't explain sounds well, but you can ask me to repeat slowly. | No sé explicar bien los sonidos, pero [puedes/puede] pedirme que repita despacio.
  - match: <askAdvice> & healthy/healthier/fit/(in shape)/(lose weight) | <askAdvice> & sano/sana/saludable/(en forma)/adelgazar/peso
    if: no mission
    say: Small habits count most, like a daily walk and regular sleep. | Lo que más cuenta son los pequeños hábitos, como pasear a diario y dormir bien.
    topic: wellbeing

reactions:
  # Without a verb, the request is often not recognized as a question.
  - match: any tip/advice [for me] $, any tip/advice/suggestion for/on <gerund> | algún consejo [para mí] $, algún/alguna consejo/sugerencia para <infinitive>
    unless: not [<word>] [me] any | -
    if: smallTalk, turn=statement
    say: *generalTip
    then: whatHaveYouTried
  - match: i need/want [some/your/an] advice/help $ | necesito/quiero [un/tu] consejo/ayuda $
    if: no mission, no turn=question
    say: I'll do my best. Tell me about it. | Haré lo que pueda. [Cuéntame/Cuénteme].
    wait: true
  - match: (give me/i need/i want) [<a>] advice/tip & speak+/<languageSkill> | (dame/necesito/quiero) [<a>] consejo & hablar/<languageSkill>
    if: smallTalk, turn=statement
    say: *speakingTip
    topic: languages
    then: hardestSkill
  - match: ^ help me | ^ ayúdame, ^ ayuda/ayude $
    if: no mission, turn=statement
    say: I'll try. Tell me what you have in mind. | Lo intentaré. [Cuéntame/Cuénteme] qué [tienes/tiene] en mente.
    wait: true

steps:
  practiceStrength:
    ask: What is your greatest strength at work? | ¿Cuál es [tu/su] punto fuerte en el trabajo?
    hint: I learn quickly. | Aprendo rápido.
    # Unlike "otherwise", a reply precedes the reactions to the content of the answer.
    replies:
      - if: &practiceAnswer no turn=question, no answer=no/unsure
        say: I understand. An interviewer would ask for an example. | Entiendo. En una entrevista pedirían un ejemplo.
        then: practiceExample
  practiceExample:
    ask: Can you give me a real example? | ¿[Puedes/Puede] darme un ejemplo real?
    hint: I learned a new program in one week. | Aprendí un programa nuevo en una semana.
    replies:
      - if: *practiceAnswer
        say: Thank you for telling me. The interview scene in this app has more questions. | Gracias por contármelo. En la escena de la entrevista hay más preguntas.
