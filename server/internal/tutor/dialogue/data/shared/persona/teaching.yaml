# Questions about learning, and about the conversation itself.
answers:
  - match: >-
      what/which/many language ... you speak/know, do/can you speak/know english/spanish/<otherLanguage>/other/languages
      | qué/cuántos idiomas hablas/sabes/habla, habla/hablar inglés/español/<otherLanguage>/otros
    say: I speak English and Spanish, one at a time. | Hablo inglés y español, pero de uno en uno.
    topic: languages
    then: otherLanguages
  - match: >-
      how is my english/level, is my english good/okay/bad, how am i doing, do i speak well/good, what is my level, you think of/about my english
      | (qué tal/cómo es/cómo está/cómo va) mi español, mi español es bueno/malo, hablo bien, lo hago bien, cuál es mi nivel, parece mi español
    say: You're keeping a conversation going, and that's what counts. | [Estás/Está] manteniendo una conversación, y eso es lo que cuenta.
  - match: my pronunciation/accent, did i pronounce | mi pronunciación/acento, he pronunciado, pronuncio bien
    say: I can't judge accents, because I only get your words. | No puedo valorar el acento, porque solo me llegan las palabras.
  - match: >-
      (is/was) that/it/this/(my sentence) correct, did i say/use it/that right/correctly, you correct me/my, did/do i make [a/any/many] mistake
      | es/está correcto, lo dije/digo bien, lo/la he dicho/usado bien, está bien dicho, está bien/mejor la/mi frase, corregirme, me corriges, corregir mis, cometido/cometí errores
    say: When I notice a mistake, the correction appears on your screen. | Cuando noto un error, la corrección aparece en la pantalla.
  - match: how can/do i remember/memorize/learn ... word/vocabulary | cómo [puedo] recordar/memorizar/aprender/recuerdo ... palabra/vocabulario
    say: Use each new word in a sentence about your own life. | Ayuda usar cada palabra nueva en una frase sobre [tu/su] vida.
  - match: how can/do i ... listening/understand | cómo [puedo] ... entender/comprensión
    if: smallTalk
    say: Listen to short, easy things many times. | Ayuda escuchar cosas cortas y fáciles muchas veces.
  - match: how can/do i improve ... pronunciation/accent/speaking | cómo [puedo] mejorar/mejoro ... pronunciación/acento
    say: Listen to a sentence, and then copy it aloud. | Ayuda escuchar una frase y repetirla en voz alta.
  - match: how long ... learn/fluent, when will i be fluent | cuánto [tiempo] ... aprender/fluidez
    say: It depends, but daily practice shows in a few months. | Depende, pero la práctica diaria se nota en pocos meses.
  - match: is english/spanish [so] hard/difficult/easy | es [tan] difícil/fácil [aprender] [el] español/inglés, el español/inglés es [tan] difícil/fácil
    say: Some parts are hard, but it gets easier with practice. | Tiene partes difíciles, pero con la práctica cuesta menos.
    topic: languages
    then: hardestSkill
  - match: >-
      what can you do, how does this work, what do i [have to] do $, what should i say, can you teach me,
      you help me [to] learn/practice/improve, you help me with [my] english
      | qué puedes/sabes hacer, cómo funciona esto, qué tengo que hacer/decir $, qué digo, puedes enseñarme,
      (me ayudas/ayudarme/ayudar) (a practicar/a aprender/con el español/con mi español)
    if: smallTalk
    say: We chat, and I help with words. Just answer in your own way. | Charlamos y yo ayudo con las palabras. Basta con contestar a [tu/su] manera.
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
  - match: are you kidding/joking/serious, ^ really $, ^ seriously $ | ^ en serio $, ^ de verdad $, es [una] broma, estás bromeando
    if: smallTalk, wordCount<6
    say: I do joke a little sometimes. | A veces bromeo un poco.
  - match: are you sure | estás segura/seguro
    if: smallTalk
    say: Fairly sure, but I can be wrong. | Bastante, pero puedo equivocarme.
  - match: are you ready, can/shall we start/begin | estás lista, podemos empezar, empezamos $
    say: Yes, I'm ready! | ¡Sí, estoy lista!
  - match: you [going to] answer | me [vas a] respondes/contestas/responder/contestar, responderme, contestarme
    if: no mission
    say: Sorry if I missed your question. Please ask me again. | [Perdona/Perdone] si no he respondido. [Pregúntame/Pregúnteme] otra vez.
    wait: true
