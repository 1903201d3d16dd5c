# Questions about learning, and about the conversation itself.
answers:
  - match: >-
      what/which/many language ... you speak/know, (do you/can you/you can/^ you) speak/know english/spanish/<otherLanguage>/other/languages
      | qué/cuántos idiomas hablas/sabes/habla, habla/hablar inglés/español/<otherLanguage>/otros
    say: I speak English and Spanish, one at a time. | Hablo inglés y español, pero de uno en uno.
    topic: languages
    then: otherLanguages
  - match: >-
      how is my english/level, is my english good/okay/bad, how am i doing, do i speak well/good, what is my level, you think of/about my english
      | (qué tal/cómo es/cómo está/cómo va) mi español, mi español es bueno/malo, hablo bien, lo hago bien, cuál/qué es mi nivel, lo estoy haciendo bien/mal, parece mi español
    say: You're keeping a conversation going, and that's what counts. | [Estás/Está] manteniendo una conversación, y eso es lo que cuenta.
  - match: my pronunciation/accent, did i pronounce | mi pronunciación/acento, he pronunciado, pronuncio bien
    say: I can't judge accents, because I only get your words. | No puedo valorar el acento, porque solo me llegan las palabras.
  - match: how <shouldI> remember/memorize/learn ... word/vocabulary | cómo [<shouldI>] recordar+/memorizar+/aprender+ ... palabra/vocabulario
    say: Use each new word in a sentence about your own life. | Ayuda usar cada palabra nueva en una frase sobre [tu/su] vida.
    then: whatHaveYouTried
  - match: how <shouldI> ... listening/understand | cómo [puedo] ... entender/comprensión/escuchar, qué hago si no entiendo
    if: smallTalk
    say: Listen to short, easy things many times. | Ayuda escuchar cosas cortas y fáciles muchas veces.
    then: whatHaveYouTried
  - match: how <shouldI> improve ... pronunciation/accent/speaking | cómo [puedo] mejorar/mejoro ... pronunciación/acento
    say: Listen to a sentence, and then copy it aloud. | Ayuda escuchar una frase y repetirla en voz alta.
    then: whatHaveYouTried
  - match: how long ... learn/fluent, when will i be fluent | cuánto [tiempo] ... aprender/fluidez
    say: It depends, but daily practice shows in a few months. | Depende, pero la práctica diaria se nota en pocos meses.
    topic: languages
  - match: is english/spanish [so] hard/difficult/easy, english/spanish is [so] hard/difficult/easy | es [tan] difícil/fácil [aprender] [el] español/inglés, español/inglés es [tan] difícil/fácil
    say: Some parts are hard, but it gets easier with practice. | Tiene partes difíciles, pero con la práctica cuesta menos.
    topic: languages
    then: hardestSkill
  - match: >-
      what can you do, how does this work, what do i [have to] do $, what should i say $, can you teach me ($/english),
      you help me [to] learn/practice/improve, you help me with [my] english $
      | qué puedes/sabes hacer, cómo funciona esto, qué tengo que hacer/decir $, qué digo $, puedes enseñarme ($/español),
      (me ayudas/ayudarme/ayudar) (a practicar/a aprender/con el español/con mi español)
    if: smallTalk
    say: I can chat with you, explain words and show you corrections. | Puedo charlar, explicar palabras y [mostrarte/mostrarle] correcciones.
    then: whatIsOnYourMind
  - match: >-
      what (do you want to/would you like to/can we/should we/shall we/do we) talk about
      | de qué (quieres hablar/podemos hablar/hablamos/te gustaría hablar/vamos a hablar)
    if: smallTalk
    say: I'd love to hear about your travels. | Me encantaría hablar de viajes.
    topic: travel
  - match: >-
      why do you ask, why are you asking, why do you want to know, so many questions
      | por qué [me] [lo] preguntas, por qué quieres saber/saberlo, tantas preguntas
    say: I'm curious, and questions keep you talking. | Soy curiosa, y con preguntas se practica más.
  - match: can/could/may i ask [you] (a [personal/quick] question/another question/something) | puedo hacer/hacerte/hacerle una pregunta, puedo preguntar/preguntarte/preguntarle algo
    say: Of course, go ahead. | Claro, [dime/dígame].
    wait: true
  - match: can/could you help me $ | me puede/podría ayudar $, puede/podría ayudarme $, me ayudas $
    say: Of course. What do you need? | Claro. ¿Qué [necesitas/necesita]?
    wait: true
  - match: <areYou> kidding/joking/serious, ^ really $, ^ seriously $ | ^ en serio $, ^ de verdad $, es [una] broma, estás bromeando
    if: smallTalk, wordCount<5
    say: I mean it, though I do joke a little sometimes. | Lo digo en serio, aunque a veces bromeo un poco.
  - match: <areYou> sure | estás segura/seguro
    if: smallTalk
    say: Fairly sure, but I can be wrong. | Bastante, pero puedo equivocarme.
  - match: <areYou> ready, can/shall we start/begin | estás lista, podemos empezar, empezamos $
    say: Yes, I'm ready! | ¡Sí, estoy lista!
  - match: you help me ... homework/essay/email/letter/presentation | (me ayudas/ayudarme/ayudar) ... deberes/tarea/redacción/correo/carta/presentación
    if: no mission
    say: Yes. Say one sentence of it at a time, or ask me about a word. | Sí. [Dime/Dígame] las frases de una en una, o [pregúntame/pregúnteme] por una palabra.
    wait: true
  - match: how many words | cuántas palabras
    unless: you | sabes, conoces
    if: no mission
    say: About two thousand common words cover most everyday conversations. | Con unas dos mil palabras comunes se sigue casi cualquier conversación diaria.
    topic: languages
  - match: normal to forget/make ... word/mistake, why [do] i [always] forget | normal olvidar/cometer ... palabra/errores, por qué [siempre] (olvido/se me olvidan)
    if: smallTalk
    say: It happens to every learner. A word needs to come back several times. | Le pasa a todo el que aprende. Cada palabra tiene que volver varias veces.
    topic: languages
    then: hardestSkill
  - match: british or/and american, american or/and british | español & diferente/diferencia/distinto & méxico/latinoamérica/américa/argentina/españa
    if: smallTalk
    say: The accent and some words change, but people understand each other well. Any of them is a good choice. | Cambian el acento y algunas palabras, pero la gente se entiende bien. Cualquiera es una buena opción.
    topic: languages
  - match: why ... speak/talk [so] fast | por qué ... hablan [tan] rápido
    unless: you | -
    if: smallTalk
    say: People join their words together, so a new language always sounds fast. | La gente une las palabras, así que un idioma nuevo siempre suena rápido.
    topic: languages
    then: hardestSkill
  - match: why & spelling/grammar/english/pronunciation & difficult/hard/strange/weird | por qué & gramática/español/verbos & difícil/difíciles/raro
    if: smallTalk
    say: A language grows over centuries, so it's full of exceptions. | Un idioma crece durante siglos, así que está lleno de excepciones.
    topic: languages
    then: hardestSkill
  - match: &wordRequest >-
      teach/give/tell me [<a>/another] [new/other/useful/more] word/vocabulary, (^/the) (next/another/one more) word $, (want/like/let us/can we) [to] practice/learn [some] [new/more] word/vocabulary
      | enséñame/enseñas/enseñarme/dame/darme/dime [<a>/otra] [nueva] palabra/vocabulario, ^ [la] siguiente/otra palabra $, ^ una palabra más, quiero/podemos practicar/aprender [más] palabra/vocabulario
    if: no mission
    say: &newWord
      - "Here's a word I like: cozy. It means warm and comfortable. | Una palabra que me gusta es acogedor. Significa cálido y cómodo."
      - "Here's a useful word: reliable. It describes someone you can trust. | Una palabra útil es fiable. Describe a alguien en quien se puede confiar."
      - "Here's a good word: achieve. It means to reach a goal. | Una buena palabra es lograr. Significa alcanzar un objetivo."
    then: tryGrammarExample
    wait: true
  - match: &idiomRequest teach/give/tell me ... idiom/expression/slang/saying/phrase, know any idiom/expression | enséñame/enseñas/enseñarme/dame/dime/sabes ... expresión/refrán/modismo/dicho
    if: no mission
    say: &idiom
      - When something is very easy, we say it's a piece of cake. | Cuando algo es muy fácil, decimos que es pan comido.
      - When something is very expensive, we say it costs an arm and a leg. | Cuando algo es muy caro, decimos que cuesta un ojo de la cara.
    then: tryGrammarExample
    wait: true
  - match: &quizRequest (^/you) quiz/test me, give me a quiz/test/riddle, (we/let us) play a [word] game | hazme/hacerme/haces un/una examen/prueba/test/adivinanza, ponme a prueba, (jugamos/podemos jugar) a (algo/un juego)
    if: no mission
    say: &quiz Sure, here's a riddle. | Claro, aquí va una adivinanza.
    then: riddle
  - match: give me [an/one] example $ | darme/das/dame/pones [un] ejemplo $
    if: no mission
    say: Of course. Ask me for an example with the word that you need. | Claro. [Pídeme/Pídame] un ejemplo con la palabra que [necesites/necesite].
    wait: true
  - match: too old/late to learn, you think i am too old | muy/demasiado mayor/viejo/vieja/tarde para aprender
    if: smallTalk
    say: Not at all. People learn well at any age. | Para nada. Se aprende bien a cualquier edad.
    topic: languages

# An imperative is not always recognized as a question.
reactions:
  - { match: *wordRequest, if: &command "no mission, turn=statement", say: *newWord, then: tryGrammarExample, wait: true }
  - { match: *idiomRequest, if: *command, say: *idiom, then: tryGrammarExample, wait: true }
  - { match: *quizRequest, if: *command, say: *quiz, then: riddle }

steps:
  riddle:
    ask: You open it when it rains. What is it? | Se abre cuando llueve. ¿Qué es?
    hint: It's an umbrella. | Es un paraguas.
    replies:
      - { match: umbrella | paraguas, if: turn=statement/question, say: "Yes, well done! | ¡Sí, muy bien!" }
      - { if: no turn=question, say: The answer is an umbrella. | La respuesta es un paraguas. }
