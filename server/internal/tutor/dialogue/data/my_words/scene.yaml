# The engine teaches each suggested word with the lessons of shared/prompts.yaml. Small talk follows.
greeting:
  - Hi, I'm Luna! Let's practice your words. | ¡Hola, soy Luna! Vamos a practicar tus palabras.
  - Hello! Today we'll put your words to use. | ¡Hola! Hoy vamos a usar tus palabras.
farewell: Good work today. See you soon! | Buen trabajo. ¡Hasta pronto!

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
  - match: how many [more] words | cuántas palabras
    say: Just a few. You can see them on your screen. | Solo unas pocas. Puedes verlas en la pantalla.
    stay: true
