- id: irregular-yo-form
  explanation: This verb has an irregular “yo” form.
  cases:
    - match: "[action=@irregular_first&!<name>]"
      replace: "{action/irregular_first}"
      wrong: Yo no sabo.
      right: Yo no sé.

- id: stem-change
  explanation: This verb changes its stem vowel, except in the “nosotros” and “vosotros” forms.
  cases:
    - match: "[action=@stem_change&!<name>|podo]"
      replace: "{action/stem_change}"
      wrong: Yo quero un café.
      right: Yo quiero un café.
    - match: "[action=podo] @infinitive|un|una"
      replace: "{action/stem_change}"
      wrong: No podo ir.
      right: No puedo ir.
    - match: "[action=@no_stem_change]"
      replace: "{action/no_stem_change}"
      wrong: Nosotros puedemos ir.
      right: Nosotros podemos ir.
    - match: ^|yo|no [jugo] al @sport
      replace: juego
      wrong: Yo jugo al tenis.
      right: Yo juego al tenis.
    - match: cuánto|cuanto [costa]
      replace: cuesta
      wrong: ¿Cuánto costa el café?
      right: ¿Cuánto cuesta el café?

- id: irregular-preterite
  explanation: This verb is irregular in the preterite.
  cases:
    - match: "[action=@irregular_preterite]"
      replace: "{action/irregular_preterite}"
      wrong: Ayer tení un examen.
      right: Ayer tuve un examen.

- id: irregular-participle
  explanation: This verb has an irregular past participle.
  cases:
    - match: haber<verb>|estar<verb> [action=@irregular_participle]
      replace: "{action/irregular_participle}"
      wrong: He escribido una carta.
      right: He escrito una carta.

- id: irregular-future
  explanation: This verb has a shortened stem in the future and the conditional.
  cases:
    - match: "[action=@irregular_future]"
      replace: "{action/irregular_future}"
      wrong: Mañana teneré tiempo.
      right: Mañana tendré tiempo.
