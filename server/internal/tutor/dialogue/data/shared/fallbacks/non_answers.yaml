# Reactions to a turn that declines to name anything. They replace a step's "otherwise", which presumes an answer.
fallbackReactions:
  - if: smallTalk, openQuestion, answer=no, wordCount<8
    say:
      - That's fine. | No pasa nada.
      - Fair enough. | Está bien.
  - match: >-
      not have a/any/one favorite, no favorite, not care/mind $, nothing/nobody/none (special/in particular), ^ anything/whatever $, all the same
      | no tengo [un/una/ningún/ninguna] favorito/favorita/preferido/preferida, me da igual, nada/ninguno/ninguna/nadie en especial/particular, ^ cualquiera $
    if: smallTalk
    say: Fair enough, there's no need to choose. | Está bien, no hace falta elegir.
  - match: >-
      hard/difficult to say/choose/pick/decide, can not choose/pick, too/so many $, (i have/there are) (many/a lot/several) $, i like (them all/all of them/everything/many)
      | difícil [de] decir/elegir/escoger, no puedo/sabría/sé elegir, tengo/hay/son muchos/muchas/demasiados/varios/varias $, me gusta/gustan todo/todos/todas $
    if: smallTalk, wordCount<12
    say: It's hard to choose, I know. | Es difícil elegir, ya lo sé.
  - match: not remember the/his/her/its name/title, forgot/forget the/his/her name/title | no (me acuerdo de/recuerdo) el/su nombre/título, olvidé el nombre/título
    if: smallTalk
    say: Don't worry, names are easy to forget. | No pasa nada, los nombres se olvidan enseguida.
  - match: i [have] never, i do not [really] <verb>, i have not <participle> | ^ [yo] nunca $, ^ [yo] nunca [lo/la/me] he/<firstPersonVerb>, no he <participle>, ^ [yo] no suelo
    unless: but, because, <iDislike>, know, think, understand, remember, forget | pero, porque, <iDislike>, olvidar+
    if: smallTalk, openQuestion, wordCount<9
    say: Ah, I see. | Ah, entiendo.
