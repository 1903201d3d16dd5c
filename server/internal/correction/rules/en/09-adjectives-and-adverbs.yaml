- id: double-comparative
  explanation: El comparativo y el superlativo se marcan una sola vez.
  cases:
    - match: "@be|much|feel<verb>|the|lot|even [more quality=<adjective.comparative>&!more|less] $|than|now|today|for|to|and"
      replace: "{quality}"
      wrong: This is more better than that.
      right: This is better than that.
    - match: the [most quality=<adjective.superlative>&!most]
      replace: "{quality}"
      wrong: It is the most biggest city.
      right: It is the biggest city.

- id: short-comparative
  explanation: Los adjetivos cortos se comparan con «-er» y «-est».
  unless:
    - more @word than <adjective>&!<determiner>|<pronoun>|<name>|last|usual
  cases:
    - match: "[more quality=<adjective>&@short_adjective] than|that"
      replace: "{quality:comparative}"
      wrong: My car is more big than yours.
      right: My car is bigger than yours.
    - match: "@be much? [more quality=<adjective>&@short_adjective] $|now|to|today|for"
      replace: "{quality:comparative}"
      wrong: The bus is more cheap.
      right: The bus is cheaper.
    - match: the [most quality=<adjective>&@short_adjective] _&!<gerund>|<participle>
      replace: "{quality:superlative}"
      wrong: He is the most tall boy.
      right: He is the tallest boy.

- id: irregular-comparative
  explanation: Este adjetivo forma el comparativo y el superlativo de otra manera.
  cases:
    - match: "[quality=@bad_comparison]"
      replace: "{quality/bad_comparison}"
      wrong: This one is gooder.
      right: This one is better.
    - match: "@be [more quality=good|bad] than|that|$|now"
      replace: "{quality/irregular_comparative}"
      wrong: Tea is more good than coffee.
      right: Tea is better than coffee.
    - match: "@be the [most quality=good|bad]"
      replace: "{quality/irregular_superlative}"
      wrong: It is the most good film.
      right: It is the best film.

- id: comparison-word
  explanation: Se dice «bigger than», «as big as» y «the same as».
  unless:
    - it|it's is|was|be|would|much* <comparative> that
  cases:
    - match: "@be much? <adjective.comparative>&!more|less|later|earlier [that|then] me|him|her|us|them|mine|yours|you|@possessive|the|<name> <noun>&!<verb.third>? $"
      replace: than
      wrong: She is taller that me.
      right: She is taller than me.
    - match: "@be more <adjective> [that|then] me|him|her|mine|yours|you|<name>|that|this $|one"
      replace: than
      wrong: It is more expensive that mine.
      right: It is more expensive than mine.
    - match: the same <noun>? [than|like]
      replace: as
      wrong: It is the same than mine.
      right: It is the same as mine.
    - match: the same <noun>? [that] me|mine|yours|him|you $
      replace: as
      wrong: She has the same car that me.
      right: She has the same car as me.
    - match: as <adjective>&!<comparative>|more|less|other [than|like]
      replace: as
      wrong: He is as tall than me.
      right: He is as tall as me.
    - match: prefer<verb> @noun|@sport|<gerund> [than] @noun|@sport|<gerund> $
      replace: to
      wrong: I prefer tea than coffee.
      right: I prefer tea to coffee.

- id: comparative-before-than
  explanation: "Delante de «than» va un comparativo: «taller», «more expensive»."
  unless:
    - more|less|rather|other|<comparative> _* than
  cases:
    - match: "@be [quality=<adjective>&@short_adjective] than"
      replace: "{quality:comparative}"
      wrong: He is tall than me.
      right: He is taller than me.
    - match: "@be [quality=good|bad] than"
      replace: "{quality/irregular_comparative}"
      wrong: This is good than that.
      right: This is better than that.
    - match: "@be [quality=beautiful|expensive|interesting|difficult|important|intelligent|comfortable|dangerous|popular] than"
      replace: more {quality}
      wrong: Gold is expensive than silver.
      right: Gold is more expensive than silver.

- id: superlative-not-comparative
  explanation: "Para «el más…» se usa el superlativo: «the best», «the most beautiful»."
  cases:
    - match: is|it's the [more] <adjective> <noun> in|of the world
      replace: most
      wrong: It is the more beautiful city in the world.
      right: It is the most beautiful city in the world.
    - match: is|was|it's the [better] <noun> in|of the|my world|life
      replace: best
      wrong: It was the better day of my life.
      right: It was the best day of my life.

- id: such-a
  explanation: Delante de «a» y un sustantivo se usa «such», no «so».
  cases:
    - match: "[a so] @adjective <noun>"
      replace: such a
      wrong: It was a so good film.
      right: It was such a good film.

- id: yet-in-negatives
  explanation: «Todavía no» es «not … yet».
  cases:
    - match: ^ @subject haven't|hasn't <participle> it? [already|still] .
      replace: yet
      wrong: I haven't finished already.
      right: I haven't finished yet.

- id: any-in-negatives
  explanation: En las frases negativas se usa «any», no «some».
  cases:
    - match: ^ i|he|she|we|they don't|doesn't|didn't have|need [some] @plural_noun|@uncountable $
      replace: any
      wrong: I don't have some questions.
      right: I don't have any questions.
    - match: ^ there isn't|aren't [some|no] <noun>
      replace: any
      wrong: There isn't some milk.
      right: There isn't any milk.

- id: superlative-in
  explanation: Después de un superlativo, el lugar va con «in».
  cases:
    - match: <adjective.superlative>|most @adjective? <noun>&@countable|@place|player|building [of] the world|class $
      replace: in
      wrong: It is the best city of the world.
      right: It is the best city in the world.

- id: adjective-before-noun
  explanation: En inglés el adjetivo va delante del sustantivo.
  unless:
    - <adjective> and <adjective>
  cases:
    - match: have<verb>|is|it's|buy<verb>|want<verb>|in|need<verb>|like|wear<verb> a|an [thing=@countable|@person|dress|coffee|film|jacket|apartment&!year|month|week|day|hour|minute|night level=very? quality=@colour|big|small|new|old|beautiful|expensive|interesting|nice|cheap|important|difficult|intelligent|modern|good|large] @end|yesterday|with
      replace: "{level} {quality} {thing}"
      wrong: I have a car red.
      right: I have a red car.
    - match: have|has|is a [thing=@countable very quality=fast|comfortable|friendly|funny|famous|quiet|tall|pretty] $
      replace: very {quality} {thing}
      wrong: He has a car very fast.
      right: He has a very fast car.
    - match: have|has [the? thing=eyes|hair quality=@colour|long|short|blond|dark] @end
      replace: "{quality} {thing}"
      wrong: She has the eyes blue.
      right: She has blue eyes.

- id: adjective-without-plural
  explanation: Los adjetivos no tienen plural en inglés.
  unless:
    - tell<verb>|give<verb>|teach<verb>|show<verb>|call<verb>|make<verb>|to|for|in others
  cases:
    - match: "[quality=@plural_adjective&!favorites|favourites|goods|news|others|reds|blues|olds]"
      replace: "{quality/plural_adjective}"
      wrong: They are differents.
      right: They are different.
    - match: "[quality=@plural_adjective] friends|people|things|countries|shoes|cars|books|eyes|students|cities|movies|places"
      replace: "{quality/plural_adjective}"
      wrong: We are goods friends.
      right: We are good friends.

- id: feeling-with-ed
  explanation: Lo que sientes termina en «-ed»; lo que lo causa, en «-ing».
  cases:
    - match: i'm|am @degree? [state=@feeling&!worrying] in|about|with|of|because
      replace: "{state/feeling}"
      wrong: I am interesting in music.
      right: I am interested in music.
    - match: he|she|we|they is|are @degree? [state=interesting|exciting] in|about _&!that|a|the|their|many|some
      replace: "{state/feeling}"
      wrong: She is interesting in art.
      right: She is interested in art.
    - match: i feel|felt @degree? [state=@feeling] @phrase_end
      replace: "{state/feeling}"
      wrong: I feel confusing.
      right: I feel confused.
    - match: ^ the|this|that movie|film|book|job|lesson|game|trip is|was @degree? [state=@cause] $
      replace: "{state/cause}"
      wrong: The movie was bored.
      right: The movie was boring.

- id: manner-adverb
  explanation: "Para decir cómo se hace algo se usa un adverbio: «well», «carefully»."
  cases:
    - match: "@subject|can|don't|doesn't|@person speak<verb>|sing<verb>|play<verb>|cook<verb>|drive<verb>|dance<verb>|swim<verb>|sleep<verb> @language|@sport? @degree? [quality=@manner] $"
      replace: "{quality/manner}"
      wrong: She speaks English very good.
      right: She speaks English very well.

- id: adjective-after-be
  explanation: Después de «be» va el adjetivo, no el adverbio en «-ly».
  cases:
    - match: ^ @determiner? @word is|was|are|were @degree [quality=@adverb_stem] $
      replace: "{quality/adverb_stem}"
      wrong: The exam was very easily.
      right: The exam was very easy.

- id: very-much-position
  explanation: «Very much» y «a lot» van después del objeto.
  unless:
    - "@be @subject very"
  cases:
    - match: "@subject [very] like<verb>|love<verb>|want<verb>|enjoy<verb>"
      replace: really
      wrong: I very like this song.
      right: I really like this song.
    - match: like<verb>|love<verb>|enjoy<verb> [very much article=this|the|@possessive? thing=<noun>] $
      replace: "{article} {thing} very much"
      wrong: I like very much football.
      right: I like football very much.
    - match: like<verb> [a lot article=this|the|@possessive? thing=@noun|@sport] $
      replace: "{article} {thing} a lot"
      wrong: I like a lot this city.
      right: I like this city a lot.

- id: adverb-after-object
  explanation: El adverbio no va entre el verbo y su objeto.
  cases:
    - match: speak<verb>|play<verb> [level=very? how=well|fluently thing=@language|@sport] @phrase_end
      replace: "{thing} {level} {how}"
      wrong: He speaks very well English.
      right: He speaks English very well.

- id: frequency-position
  explanation: «Always», «never» y «usually» van delante del verbo, pero detrás de «be».
  cases:
    - match: "@start @personal [action=@base_verb|@third_verb&!have|has|do|does when=always|usually|never]"
      replace: "{when} {action}"
      wrong: I go always by bus.
      right: I always go by bus.
    - match: ^ [when=always|never who=@personal] @base_verb|@third_verb
      replace: "{who} {when}"
      wrong: Always I drink tea.
      right: I always drink tea.
    - match: ^ @personal [when=always|never|usually link=am|is|are] late|tired|happy|busy|hungry
      replace: "{link} {when}"
      wrong: He always is late.
      right: He is always late.

- id: enough-position
  explanation: «Enough» va detrás del adjetivo.
  cases:
    - match: "@be not? [enough quality=@short_adjective|good] $|to|for"
      replace: "{quality} enough"
      wrong: He is not enough old to drive.
      right: He is not old enough to drive.

- id: too-without-much
  explanation: Delante de un adjetivo se usa «too», sin «much».
  unless:
    - there @be too much
  cases:
    - match: "@be [too much] expensive|difficult|tired|@short_adjective @phrase_end"
      replace: too
      wrong: It is too much expensive.
      right: It is too expensive.

- id: either-in-negatives
  explanation: «Tampoco» es «either» en una frase negativa.
  cases:
    - match: ^ i don't|can't|didn't <verb> it|@noun? [too] $
      replace: either
      wrong: I don't like it too.
      right: I don't like it either.
