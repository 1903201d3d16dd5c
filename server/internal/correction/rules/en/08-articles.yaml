- id: job-needs-article
  explanation: "Las profesiones llevan «a» o «an»: «I am a teacher»."
  cases:
    - match: i|he|she|@person am|is|was [role=@job&!<name>] @end|in|at|of|from
      replace: a {role}
      wrong: She is engineer.
      right: She is an engineer.
    - match: i'm|he's|she's|be|become [quality=good? role=@job&!<name>] @end|in|at
      replace: a {quality} {role}
      wrong: I'm student.
      right: I'm a student.
    - match: work<verb> [as|like role=@job] @end|in|at
      replace: as a {role}
      wrong: I work as nurse.
      right: I work as a nurse.
    - match: i|he|she|@person am|is|was [field=software|english|taxi|university|medical|math role=@job] @end|in|at
      replace: a {field} {role}
      wrong: I am software engineer.
      right: I am a software engineer.

- id: work-as
  explanation: «Trabajar de» o «como» es «work as».
  cases:
    - match: "@personal work<verb> [like] a|an @job in|at|for"
      replace: as
      wrong: He works like a waiter in a cafe.
      right: He works as a waiter in a cafe.

- id: singular-needs-article
  explanation: Un sustantivo contable en singular necesita «a» o «an».
  cases:
    - match: "@subject|don't|doesn't|to have<verb>|need<verb>|want<verb>|buy<verb> [quality=new|big|small|good? thing=@needs_article&!<name>] $|but|because|please|for|today|at|yesterday"
      replace: a {quality} {thing}
      wrong: I have question.
      right: I have a question.
    - match: it|this|that|he|she is|was [level=very? quality=good|nice|big|beautiful|small|great|bad|interesting thing=idea|city|place|person|book|house|car|day|movie|man|woman|@job] $
      replace: a {level} {quality} {thing}
      wrong: It is beautiful city.
      right: It is a beautiful city.
    - match: i'd|would like [thing=cup|glass|bottle|table|ticket|room|sandwich] of|for|to|with|$
      replace: a {thing}
      wrong: I would like cup of tea.
      right: I would like a cup of tea.
    - match: live<verb>|work<verb> in [quality=small|big? thing=apartment|flat|house|hospital|bank|village|office|restaurant&!<name>] $|with|near
      replace: a {quality} {thing}
      wrong: I live in small apartment.
      right: I live in a small apartment.

- id: a-or-an
  explanation: Se usa «an» ante un sonido vocálico y «a» ante un sonido consonántico.
  cases:
    - match: "[a&!<name>] @vowel_sound&<noun>|<adjective>&!one|once|in|is|on|or|and|as|at|if|off|out|up|after"
      replace: an
      wrong: I ate a apple.
      right: I ate an apple.
    - match: "[an] @consonant_sound&!<unknown>|<name>|historic|historical"
      replace: a
      wrong: It is an university.
      right: It is a university.

- id: no-article-with-plural
  explanation: «A» y «an» no se usan con plurales.
  cases:
    - match: "[a|an quality=@adjective&!few|little? thing=@plural_noun&@noun&!<numeral>|ways|crossroads|people|data] $"
      replace: "{quality} {thing}"
      wrong: They are a students.
      right: They are students.
    - match: "[a quality=@adjective? thing=shoes|jeans|glasses|trousers|pants|clothes] $|yesterday|for"
      replace: "{quality} {thing}"
      wrong: I bought a new shoes.
      right: I bought new shoes.

- id: no-the
  explanation: Aquí el inglés no usa «the».
  cases:
    - match: play<verb> [the game=@sport] @phrase_end
      replace: "{game}"
      wrong: I play the football.
      right: I play football.
    - match: speak<verb>|learn<verb>|study<verb> [the subject=@language] @end|very|well
      replace: "{subject}"
      wrong: I speak the English.
      right: I speak English.
    - match: ^ [the thing=life|love] is beautiful|hard|short|important|difficult
      replace: "{thing}"
      wrong: The life is beautiful.
      right: Life is beautiful.
    - match: go|goes to [the bed] at|early|late
      replace: bed
      wrong: I go to the bed at ten.
      right: I go to bed at ten.
    - match: in|to|from|visit<verb> [the country=@region&!china] $
      replace: "{country}"
      wrong: I live in the Spain.
      right: I live in Spain.
    - match: see you [the next] week|@weekday
      replace: next
      wrong: See you the next week.
      right: See you next week.
    - match: go<verb> to [the work] @phrase_end|by
      replace: work
      wrong: I go to the work by car.
      right: I go to work by car.
    - match: ^ [the last] week|weekend i|we went
      replace: last
      wrong: The last week I went to Rome.
      right: Last week I went to Rome.
    - match: have<verb>|eat<verb> [the meal=breakfast|lunch|dinner] at <numeral>
      replace: "{meal}"
      wrong: I have the breakfast at eight.
      right: I have breakfast at eight.

- id: needs-the
  explanation: Aquí hace falta «the».
  cases:
    - match: go<verb> to [where=@place&!park|store|party|bank|station&!<name>] @phrase_end
      replace: the {where}
      wrong: We went to cinema.
      right: We went to the cinema.
    - match: in|to|from [country=usa|uk] @phrase_end
      replace: the {country}
      wrong: She lives in USA.
      right: She lives in the USA.
    - match: in|to|from [country=united] states|kingdom
      replace: the {country}
      wrong: I am from United States.
      right: I am from the United States.
    - match: in [time=morning|afternoon|evening] $|i|we
      replace: the {time}
      wrong: I run in morning.
      right: I run in the morning.
    - match: is|are|have|has [same] as|@noun
      replace: the same
      wrong: My bag is same as yours.
      right: My bag is the same as yours.
    - match: is|it's|he's|she's [quality=<adjective.superlative>&!most|least] @noun&!man in|of
      replace: the {quality}
      wrong: It is best restaurant in town.
      right: It is the best restaurant in town.
    - match: ^ where is [thing=@place|toilet|gate|exit&!<name>] $
      replace: the {thing}
      wrong: Where is station?
      right: Where is the station?

- id: most-people
  explanation: «La mayoría de» es «most», sin «the» ni «of».
  cases:
    - match: ^|but|because|think [the? most of] people|students|children|women|men
      replace: most
      wrong: Most of people like music.
      right: Most people like music.
    - match: ^ [the most] people|of
      replace: most
      wrong: The most of my friends work.
      right: Most of my friends work.

- id: another
  explanation: «Otro» es «another» en singular y «other» en plural.
  cases:
    - match: "[a|an other]"
      replace: another
      wrong: I want an other coffee.
      right: I want another coffee.
    - match: "[another] people|things|countries|cities|places|languages @phrase_end"
      replace: other
      wrong: I like to visit another countries.
      right: I like to visit other countries.

- id: possessive-s
  explanation: "La posesión se marca con «'s»: «my brother's car»."
  cases:
    - match: ^|is|to|at|in [the thing=car|house|name|dog|book|phone|birthday|room of owner=my|your|his|her|our who=@owner_form] $|is
      replace: "{owner} {who/owner_form} {thing}"
      wrong: The car of my brother is red.
      right: My brother's car is red.
    - match: ^|is|at|in my|your|his|our [who=@owner_form] car|house|name|birthday $|is
      replace: "{who/owner_form}"
      wrong: My sister name is Ana.
      right: My sister's name is Ana.
