# Answers by question type, for a question that no other rule knows. They must be true of any such question.
fallbackAnswers:
  - match: and you/yours/yourself $, about you/yours/yourself $, ^ you $ | y [a/para] tú/ti/usted $
    say:
      - Me? It depends on the day, to be honest. | ¿Yo? La verdad, depende del día.
      - Me? I'd have to think about it. | ¿Yo? Tendría que pensarlo.
  - match: your favorite | tu/su ... favorito/favorita/preferido/preferida
    say: I could never choose just one! | ¡No sabría elegir!
  - match: do you like/love/enjoy | te/le gusta/gustan
    say: I don't know enough about that to have an opinion yet. | Todavía no sé lo suficiente de eso para opinar.
  - match: what do you think, your opinion, do you think/agree | qué piensa/opina, qué te/le parece, cree/crees que
    say: I can see both sides, so I haven't made up my mind. | Le veo ventajas e inconvenientes, así que no lo tengo claro.
  - match: have you [ever] been/seen/tried/read/heard/visited/watched/played, did you [ever] see/watch/read/hear/try | has/ha estado/visto/probado/leído/oído/visitado/ido, alguna vez
    say: Not yet, but I'd like to. | Todavía no, pero me gustaría.
  - match: do you know | conoce/sabes
    say: No, I'm afraid I don't. | No, me temo que no.
  - match: ^ why | ^ por qué
    say: Good question. I honestly don't know why. | Buena pregunta. La verdad es que no sé por qué.

# Reactions to the tone of a statement that nothing else recognized.
fallbackReactions:
  - match: it/that was [<very>] great/amazing/wonderful/fantastic/fun/beautiful/awesome | fue/estuvo [<very>] genial/increíble/maravilloso/fantástico/divertido/precioso, lo pasé/pasamos [muy] bien/genial
    say: That sounds wonderful. | Suena de maravilla.
  - match: it/that was/is [<very>] terrible/awful/horrible/hard/difficult/stressful | fue/es/era [<very>] terrible/horrible/duro/difícil/estresante
    say: That doesn't sound easy. | No suena nada fácil.
