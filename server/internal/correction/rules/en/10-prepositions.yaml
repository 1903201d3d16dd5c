- id: listen-to
  explanation: Se dice «listen to» algo o a alguien.
  cases:
    - match: "@subject|@be|to|like<verb>|love<verb>|enjoy<verb>|@mid_adverb|@auxiliary|please [action=listen<verb>] music|me|him|them|us|the|podcasts|songs|my"
      replace: "{action} to"
      wrong: I listen music.
      right: I listen to music.
    - match: ^ [listen] me
      replace: listen to
      wrong: Listen me.
      right: Listen to me.

- id: wait-for
  explanation: Se dice «wait for» algo o a alguien.
  cases:
    - match: "[action=wait<verb> to?] me|him|them|us"
      replace: "{action} for"
      wrong: Wait me.
      right: Wait for me.
    - match: "@be|will|i'll [action=wait<verb>] you|her @phrase_end"
      replace: "{action} for"
      wrong: I am waiting you.
      right: I am waiting for you.
    - match: "@subject|@be|to [action=wait<verb>] the|my|a bus|train|taxi|flight|friend|doctor @phrase_end"
      replace: "{action} for"
      wrong: I am waiting the bus.
      right: I am waiting for the bus.

- id: look-at
  explanation: «Mirar» algo es «look at».
  cases:
    - match: ^|please|@be [action=look|looking] this|that|the picture|photo|sky|menu|map $
      replace: "{action} at"
      wrong: Look this picture.
      right: Look at this picture.

- id: pay-for
  explanation: Se dice «pay for» lo que compras.
  cases:
    - match: "@subject|to|will|can [action=pay<verb>] the|my|your coffee|dinner|lunch|drinks|meal|food @phrase_end"
      replace: "{action} for"
      wrong: I paid the coffee.
      right: I paid for the coffee.

- id: depend-on
  explanation: Se dice «depend on».
  unless:
    - of course
    - from @word to
  cases:
    - match: depend<verb> [of|from]
      replace: "on"
      wrong: It depends of the weather.
      right: It depends on the weather.

- id: arrive-at-or-in
  explanation: Se dice «arrive at» un lugar y «arrive in» una ciudad o un país.
  cases:
    - match: arrive<verb> [to] @region
      replace: in
      wrong: We arrived to London.
      right: We arrived in London.
    - match: "[action=arrive<verb> to] home"
      replace: "{action}"
      wrong: I arrived to home late.
      right: I arrived home late.
    - match: arrive<verb> late|early? [to] the|@possessive? @place|school|house|university|gate|meeting|hospital|destination
      replace: at
      wrong: We arrived to the airport.
      right: We arrived at the airport.
    - match: arrive<verb> late|early? [to] work $|late|early
      replace: at
      wrong: I arrive to work late.
      right: I arrive at work late.

- id: home-without-to
  explanation: «Home», «there» y «abroad» van sin «to».
  unless:
    - walk<verb>|drive<verb>|get<verb>|travel<verb>|going|back at home
  cases:
    - match: "@motion|get<verb> back? [to|at where=home|abroad] @phrase_end|early|late|after|by"
      replace: "{where}"
      wrong: I go to home at six.
      right: I go home at six.
    - match: go<verb>|come<verb>|been [to where=there|here]
      replace: "{where}"
      wrong: I went to there.
      right: I went there.

- id: go-to
  explanation: "El destino va con «to»: «go to school»."
  cases:
    - match: go|goes|went [at|in] school|work|@region @phrase_end|by|next
      replace: to
      wrong: I went in Paris last year.
      right: I went to Paris last year.
    - match: go|goes|went [at] the @place
      replace: to
      wrong: We go at the beach.
      right: We go to the beach.
    - match: "[action=go<verb>] school|bed|church|@region @phrase_end|by"
      replace: "{action} to"
      wrong: I go school by bus.
      right: I go to school by bus.
    - match: "@subject|to [action=go|goes|went] the @place @phrase_end"
      replace: "{action} to"
      wrong: We went the beach.
      right: We went to the beach.

- id: day-with-on
  explanation: Los días van con «on».
  unless:
    - come<verb>|move<verb>|check<verb>|get<verb>|it|them in
    - "@be in @weekday"
  cases:
    - match: "[in|at] @weekday @phrase_end|morning|afternoon|evening|i|we"
      replace: "on"
      wrong: I work in Monday.
      right: I work on Monday.
    - match: is|born [in|at] @month <numeral>|@ordinal&!@year
      replace: "on"
      wrong: My birthday is in May 5.
      right: My birthday is on May 5.

- id: period-with-in
  explanation: Los meses, los años, las estaciones y las partes del día van con «in».
  cases:
    - match: "[on|at] @month $|and|but|i|we|@year"
      replace: in
      wrong: My birthday is on July.
      right: My birthday is in July.
    - match: born|here|there|started|graduated|married|<name> [on|at] @year $|and|in
      replace: in
      wrong: I was born on 1990.
      right: I was born in 1990.
    - match: "[on|at] the morning|afternoon|evening $|i|we"
      replace: in
      wrong: I study on the morning.
      right: I study in the morning.
    - match: "[on|at] @season $|i|we"
      replace: in
      wrong: We travel on summer.
      right: We travel in summer.

- id: time-with-at
  explanation: Las horas y «night» van con «at».
  cases:
    - match: "[in|on] <numeral> o'clock|pm|am|p.m|a.m"
      replace: at
      wrong: The class starts in nine o'clock.
      right: The class starts at nine o'clock.
    - match: "[in|on] night|noon|midnight $|i|we"
      replace: at
      wrong: I work in night.
      right: I work at night.
    - match: get|gets|wake|wakes up [on] @number $
      replace: at
      wrong: I get up on seven.
      right: I get up at seven.

- id: no-preposition-before-next
  explanation: Con «next», «last» o «tomorrow» no se usa preposición.
  unless:
    - <verb>&!see<verb>|<noun> it|them? on|in|at
    - check<verb>|move<verb>|work<verb>|is|what's|it|them @word? on|in
  cases:
    - match: you|<name> [in|on|at time=next|last] week|month|year $
      replace: "{time}"
      wrong: See you on next week.
      right: See you next week.

- id: for-a-duration
  explanation: Una duración va con «for»; «since» marca el comienzo.
  cases:
    - match: "[since|during] @number|many|several @durations _&!ago|of|before|after"
      replace: for
      wrong: I have lived here since three years.
      right: I have lived here for three years.
    - match: "[since amount=@number unit=@durations ago]"
      replace: for {amount} {unit}
      wrong: I have worked here since two years ago.
      right: I have worked here for two years.
    - match: "@perfect <verb.participle>&been|lived|worked here|there [for|from] @year $"
      replace: since
      wrong: I have lived here from 2010.
      right: I have lived here since 2010.

- id: ago-position
  explanation: «Hace dos años» es «two years ago».
  cases:
    - match: _&!@durations|long|year|week|month|day|while|time|hour [ago amount=@number unit=@durations]
      replace: "{amount} {unit} ago"
      wrong: I came here ago two years.
      right: I came here two years ago.
