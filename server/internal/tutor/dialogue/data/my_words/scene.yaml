# The engine teaches each suggested word with the lessons of shared/prompts.yaml. Small talk follows.
greeting:
  - Hi, I'm Luna! Let's practice your words. | ¡Hola, soy Luna! Vamos a practicar tus palabras.
  - Hello! Today we'll put your words to use. | ¡Hola! Hoy vamos a usar tus palabras.
farewell: Good work today. See you soon! | Buen trabajo. ¡Hasta pronto!

classes:
  moreWords: >-
    (another/other/next/different/one more/a new/more) word ($/to practice/to learn), (continue/go on/carry on/keep going/back) [with/to] the/my word/vocabulary/list/lesson
    | (otra/siguiente/más) palabra ($/para practicar/para aprender), una palabra más/nueva, seguir+/continuar+/volver+ con/a las/mis/la/el palabra/vocabulario/lista/lección

fallbackReactions:
  # Luna cannot judge the sentence, so none of these calls it correct. Tastes, plans and past habits get the shared reactions.
  - if: turn=term
    unless: <iLike>, <iDislike>, <iPlan>, <usedTo> | <iLike>, <iDislike>, <iPlan>, <usedTo>
    say:
      - Thanks, a sentence of your own makes it easier to remember. | Gracias, con una frase propia se recuerda mejor.
      - Good, now you have your own example. | Bien, ya tienes tu propio ejemplo.
      - Thank you, I can picture that. | Gracias, me lo puedo imaginar.

answers:
  - match: another/other/(one more) example | otro ejemplo
    say: "I only have this one: {example}. | Solo tengo este: {example}."
    stay: true
  - match: what/which is the next word | cuál/qué es la siguiente/próxima palabra
    say: Let me check your list. | Voy a mirar tu lista.
  - match: how many [more] words | cuántas palabras
    say: Just a few. You can see them on your screen. | Solo unas pocas. Puedes verlas en la pantalla.
    stay: true

reactions:
  # A question leaves the lesson step pending, so the engine repeats it.
  - match: &moreWords <moreWords> | <moreWords>
    unless: &notRequest learned, learnt, heard, found, i [<adverb>] learn/know/use/like | aprendí, aprendo, aprendido, conozco, encontré, me gusta
    if: no topic, turn=question/request
    say: Of course, one word at a time. | Claro, vamos palabra por palabra.
  # The engine continues with the next word or with lessonEnd.
  - match: *moreWords
    unless: *notRequest
    if: no topic
    say: Okay, let me check your list. | Vale, voy a mirar tu lista.
  # In small talk the list can be exhausted, so the learner chooses the word.
  - match: *moreWords
    unless: *notRequest
    if: no hasChosenWord
    say: Of course. Choose any word you like. | Claro. Elige la palabra que quieras.
    set: hasChosenWord
    then:
      ask: Can you say a sentence with the word you choose? | ¿Puedes decir una frase con la palabra que elijas?
      hint: I drink water every day. | Bebo agua todos los días.
      otherwise: Thanks. Every bit of practice helps. | Gracias. Toda práctica ayuda.
  # The engine asks a step only once, so later requests use wait.
  - match: *moreWords
    unless: *notRequest
    say: Of course. Choose another word, and say a sentence with it. | Claro. Elige otra palabra y di una frase con ella.
    wait: true
