- id: muy-or-mucho
  explanation: “Muy” goes with adjectives and adverbs; “mucho” with verbs and nouns.
  cases:
    - match: "@copula [mucho] @adjective|bien|mal&!mejor|peor|mayor|menor|mejores|peores|mayores|menores|frío|@noun @phrase_end"
      replace: muy
      wrong: Estoy mucho cansado.
      right: Estoy muy cansado.
    - match: "[muy mucho] $|@determiner"
      replace: muchísimo
      wrong: Me gusta muy mucho.
      right: Me gusta muchísimo.
    - match: gusta|gustan|trabajo|duele|estudio [muy] $|@definite
      replace: mucho
      wrong: Me gusta muy el café.
      right: Me gusta mucho el café.
    - match: "[muy] mejor|peor|más|menos"
      replace: mucho
      wrong: Estoy muy mejor.
      right: Estoy mucho mejor.

- id: bien-or-bueno
  explanation: “Bien” describes an action; “bueno” describes a noun.
  cases:
    - match: hablo|hablas|habla|cocina|canta|cantas|baila|duermo|dormí @language? muy? [bueno] $
      replace: bien
      wrong: Hablas español muy bueno.
      right: Hablas español muy bien.
    - match: "@start @determiner thing=@gendered_noun es muy? [bien] $"
      replace: "{bueno:thing.adjective}"
      wrong: La comida es muy bien.
      right: La comida es muy buena.
    - match: ^ estoy muy? [bueno] , gracias
      replace: bien
      wrong: Estoy bueno, gracias.
      right: Estoy bien, gracias.
    - match: me siento muy? [bueno|buena] $|hoy
      replace: bien
      wrong: Me siento muy bueno.
      right: Me siento muy bien.

- id: irregular-comparative
  explanation: “Better” is “mejor” and “worse” is “peor”, without “más”.
  unless:
    - cuanto|cuantos|cuantas|mientras|entre|cuánto más
    - más|mas @word que el pan
  cases:
    - match: "[más|mas quality=mejor|peor|mejores|peores]"
      replace: "{quality}"
      wrong: Este es más mejor.
      right: Este es mejor.
    - match: "@ser [más|mas quality=@irregular_comparative] que _&!malo|mala"
      replace: "{quality/irregular_comparative}"
      wrong: Este libro es más bueno que ese.
      right: Este libro es mejor que ese.

- id: comparison-word
  explanation: Say “más … que”, “tan … como” and, before a number, “más de”.
  unless:
    - no|nunca|sin|nada|ni @word* más que
  cases:
    - match: "@copula tan @adjective [que] yo|tú|él|ella|nosotros|ellos|<name> $"
      replace: como
      wrong: Es tan alto que yo.
      right: Es tan alto como yo.
    - match: "@copula tan @adjective [que] @possessive @noun $"
      replace: como
      wrong: Soy tan alta que mi madre.
      right: Soy tan alta como mi madre.
    - match: "@copula más|menos @adjective [como|de] yo|tú $"
      replace: que
      wrong: Es más alto de yo.
      right: Es más alto que yo.
    - match: "@copula más|menos @adjective [como] @possessive|él|ella @noun? $"
      replace: que
      wrong: Soy más alto como mi hermano.
      right: Soy más alto que mi hermano.
    - match: tengo|hay|cuesta|tiene|tenemos más|menos [que] @number @noun
      replace: de
      wrong: Tengo más que diez libros.
      right: Tengo más de diez libros.
    - match: "@copula [tanto] @adjective&!<noun> como @subject|@determiner"
      replace: tan
      wrong: Es tanto simpático como tú.
      right: Es tan simpático como tú.
    - match: "@ser más|menos @adjective|@descriptive [de mí] $"
      replace: que yo
      wrong: Es más alto de mí.
      right: Es más alto que yo.
    - match: más|menos @adjective|@descriptive que [who=mí|ti] $
      replace: "{who/subject_pronoun}"
      wrong: Es más alta que mí.
      right: Es más alta que yo.
    - match: "@ser mayor|menor [de] yo|tú|mi|él|ella"
      replace: que
      wrong: Es mayor de mi hermano.
      right: Es mayor que mi hermano.
    - match: "@ser más|menos alto<adjective>|grande|joven|inteligente|viejo<adjective>|caro<adjective> [de] @possessive|él|ella"
      replace: que
      wrong: Soy más alto de mi padre.
      right: Soy más alto que mi padre.

- id: negative-needs-no
  explanation: "Spanish uses two negatives together: “no tengo nada”."
  cases:
    - match: ^ yo? [action=tengo|quiero|entiendo|sé|veo|hay|conozco|necesito|hice] a? nada|nadie|ningún|ninguna _&!más|menos
      replace: no {action}
      wrong: Entiendo nada.
      right: No entiendo nada.
    - match: ^ yo? no tengo|quiero|entiendo|sé|veo|hay|hice [thing=algo|alguien] .
      replace: "{thing/negative_word}"
      wrong: No tengo algo.
      right: No tengo nada.

- id: tampoco
  explanation: “Me neither” and “not … either” are “tampoco”.
  cases:
    - match: ^ yo [también no]
      replace: tampoco
      wrong: Yo también no fumo.
      right: Yo tampoco fumo.

- id: no-before-verb
  explanation: “No” goes before the verb and its pronouns.
  unless:
    - no _* sino
  cases:
    - match: ^ yo? [action=soy|estoy|tengo|quiero|puedo|entiendo|hablo no] @determiner|@noun|@language|de|@state
      replace: no {action}
      wrong: Yo tengo no dinero.
      right: Yo no tengo dinero.

- id: pronoun-position
  explanation: Object pronouns go before a conjugated verb.
  cases:
    - match: ^ yo? no? [action=quiero|amo|veo|tengo|llamo|necesito|entiendo|conozco|compré who=te|lo|la|los|las] $
      replace: "{who} {action}"
      wrong: Yo quiero te.
      right: Yo te quiero.
