- id: gustar-needs-pronoun
  explanation: "With “gustar” the thing is the subject: say “me gusta”, not “yo gusto”."
  unless:
    - no gusto|gustas|gusta|gustamos|gustan
  cases:
    - match: "@start [who=@dative_for negation=no? gusto|gustas|gusta|gustamos|gustan] @determiner|@infinitive|mucho"
      replace: "{who/dative_for} gusta"
      wrong: Yo gusto el café.
      right: Me gusta el café.
    - match: "@start [yo me] @like_gustar&<third>"
      replace: me
      wrong: Yo me gusta bailar.
      right: Me gusta bailar.
    - match: "@start [yo? me gusto] @infinitive"
      replace: me gusta
      wrong: Me gusto leer.
      right: Me gusta leer.
    - match: "@start [yo me gusto] @determiner"
      replace: me gusta
      wrong: Yo me gusto la música.
      right: Me gusta la música.
    - match: "@start [yo encanto] @determiner|@infinitive"
      replace: me encanta
      wrong: Yo encanto viajar.
      right: Me encanta viajar.

- id: negative-gustar
  explanation: “I don't like” is “no me gusta”.
  cases:
    - match: "@start [yo no me? gusto|gusta] @determiner|@infinitive"
      replace: no me gusta
      wrong: Yo no gusto el té.
      right: No me gusta el té.
    - match: "@start [me no action=@like_gustar]"
      replace: no me {action}
      wrong: Me no gusta el frío.
      right: No me gusta el frío.

- id: gustar-needs-a
  explanation: "The person who likes something takes “a”: “a mi hermano le gusta”."
  cases:
    - match: ^|pero|porque [who=@third|@third_plural|nosotros] no? le|les|nos @like_gustar&<third>
      replace: a {who}
      wrong: Ella le gusta el cine.
      right: A ella le gusta el cine.
    - match: ^|pero|porque [owner=@possessive] @person no? le|les @like_gustar @determiner|@infinitive
      replace: a {owner}
      wrong: Mi hermano le gusta nadar.
      right: A mi hermano le gusta nadar.
    - match: ^|pero|porque [owner=mi|tu|su who=@person] gusta|gustan|encanta @determiner|@infinitive
      replace: a {owner} {who} le
      wrong: Mi madre gusta cocinar.
      right: A mi madre le gusta cocinar.
    - match: ^|pero|porque [owner=mis|tus|sus who=@person] gusta|gustan @determiner|@infinitive
      replace: a {owner} {who} les
      wrong: Mis padres gustan viajar.
      right: A mis padres les gusta viajar.
    - match: ^ [mí|mi] me @like_gustar
      replace: a mí
      wrong: Mí me gusta el mar.
      right: A mí me gusta el mar.
    - match: ^ a [mí|mi] gusta|gustan|encanta
      replace: mí me
      wrong: A mí gusta el mar.
      right: A mí me gusta el mar.
    - match: ^ [mi] gusta|gustan|llamo
      replace: me
      wrong: Mi gusta el mar.
      right: Me gusta el mar.

- id: gustar-agreement
  explanation: “Gustar”, “encantar” and “doler” agree with the thing, not the person.
  unless:
    - "@like_gustar mucho? los|las @weekday|sábados|domingos|fines|días|mañanas|noches|tardes|<numeral> de|del|por|que|cuando|horas|@infinitive"
    - que|quien no? @dative @like_gustar
  cases:
    - match: "@dative [action=@like_gustar&@indicative&<third.singular>] mucho|más? @plural_determiner <noun>"
      replace: "{action:plural}"
      wrong: Me gusta los perros.
      right: Me gustan los perros.
    - match: "@start no? @dative [action=@like_gustar&@indicative&<third.plural>] mucho? @singular_determiner <noun> @adjective? $"
      replace: "{action:singular}"
      wrong: Me gustan la música.
      right: Me gusta la música.
    - match: "@dative [action=gustar<verb>|encantar<verb>&@indicative&<third.plural>] mucho? @infinitive"
      replace: "{action:singular}"
      wrong: Nos gustan bailar.
      right: Nos gusta bailar.

- id: gustar-needs-article
  explanation: "What you like in general takes the article: “me gusta el café”."
  cases:
    - match: "@start no? @dative gusta|encanta|gustan|encantan mucho? [thing=@gendered_noun&@noun|@sport|@language&!mamá|papá|señor|señora|@month|@region|@first_name|navidad|dios] @end"
      replace: el {thing}
      wrong: Me gusta música.
      right: Me gusta la música.

- id: le-or-les
  explanation: With “gustar”, use “le” for one other person and “les” for several.
  cases:
    - match: ^ a @third_plural no? [le] @like_gustar
      replace: les
      wrong: A ellos le gusta viajar.
      right: A ellos les gusta viajar.
    - match: ^ a mis|los|tus|sus|las <noun> no? [le] @like_gustar
      replace: les
      wrong: A mis padres le gusta el cine.
      right: A mis padres les gusta el cine.
    - match: "@start no? [lo|la] gusta|gustan|duele|encanta @determiner|@infinitive"
      replace: le
      wrong: Lo gusta el fútbol.
      right: Le gusta el fútbol.
    - match: ^ a @determiner? @third|@person|@first_name no? [se] gusta|gustan @determiner|@infinitive
      replace: le
      wrong: A ella se gusta bailar.
      right: A ella le gusta bailar.
    - match: ^ a @singular_determiner? @third|@person|@first_name no? [action=gusta|gustan]
      replace: le {action}
      wrong: A mi hermano gusta el cine.
      right: A mi hermano le gusta el cine.

- id: body-part-article
  explanation: With “doler” and reflexive verbs, body parts take the article, not “mi”.
  cases:
    - match: me doler<verb>|lavo|cepillo [mi] @body_part
      replace: el
      wrong: Me duele mi cabeza.
      right: Me duele la cabeza.
    - match: me doler<verb>|lavo|cepillo [mis] @body_part
      replace: los
      wrong: Me lavo mis manos.
      right: Me lavo las manos.
    - match: ^ [mi part=@body_part duele]
      replace: me duele el {part}
      wrong: Mi cabeza duele.
      right: Me duele la cabeza.
    - match: ^ [yo? tengo dolor en mi] @body_part
      replace: me duele el
      wrong: Tengo dolor en mi cabeza.
      right: Me duele la cabeza.
