- id: llamarse
  explanation: Say “me llamo Ana” or “mi nombre es Ana”, without mixing the two.
  cases:
    - match: "[me|mi llamo es]"
      replace: me llamo
      wrong: Me llamo es Ana.
      right: Me llamo Ana.
    - match: ^ [me nombre] es
      replace: mi nombre
      wrong: Me nombre es Ana.
      right: Mi nombre es Ana.
    - match: ^ @possessive? @person|@third? se [llama es]
      replace: llama
      wrong: Mi amigo se llama es Luis.
      right: Mi amigo se llama Luis.
    - match: ^ yo [llamo] <name> $|y
      replace: me llamo
      wrong: Yo llamo Ana.
      right: Yo me llamo Ana.
    - match: ^ [qué|que] te llamas $
      replace: cómo
      wrong: ¿Qué te llamas?
      right: ¿Cómo te llamas?

- id: reflexive-routine
  explanation: "This verb is reflexive when you do it yourself: “me levanto”."
  cases:
    - match: "@start who=@reflexive_for @mid_adverb? [action=levantar<verb>|acostar<verb>|ducho&!<imperative>&!<infinitive>] temprano|tarde|por"
      replace: "{who/reflexive_for} {action}"
      wrong: Yo levanto temprano.
      right: Yo me levanto temprano.
    - match: "@start who=@reflexive_for @mid_adverb? [action=levantar<verb>|despertar<verb>|acostar<verb>|ducho|ducha] a las @number @end|de|todos"
      replace: "{who/reflexive_for} {action}"
      wrong: Ella levanta a las siete.
      right: Ella se levanta a las siete.
    - match: ^ @mid_adverb? [action=levanto|acuesto|ducho] a las @number @end|de|todos
      replace: me {action}
      wrong: Levanto a las seis.
      right: Me levanto a las seis.
    - match: "@start yo no? [se] llamo|levanto|acuesto|ducho|despierto|siento"
      replace: me
      wrong: Yo se llamo Ana.
      right: Yo me llamo Ana.
