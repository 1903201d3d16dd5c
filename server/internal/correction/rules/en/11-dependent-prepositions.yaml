- id: married-to
  explanation: Se dice «married to» y «marry someone», sin «with».
  cases:
    - match: "@be|get<verb> married [with] him|her|me|you|<name>|my|his"
      replace: to
      wrong: She is married with Tom.
      right: She is married to Tom.
    - match: "@be|get<verb> married [with] a|an <adjective>|<name>? @job|man|woman"
      replace: to
      wrong: He is married with a doctor.
      right: He is married to a doctor.
    - match: "@subject|to|will [action=marry<verb> with] @object|<name>"
      replace: "{action}"
      wrong: I want to marry with her.
      right: I want to marry her.

- id: adjective-preposition
  explanation: Este adjetivo lleva otra preposición en inglés.
  cases:
    - match: interested [on|for|about|of|at] <noun>|<gerund>|the|this&!all|first|a|now
      replace: in
      wrong: I am interested on art.
      right: I am interested in art.
    - match: "@subject_be|am|is|are not? @degree? good|bad [in] @language|@sport|math|maths|sports|cooking|swimming|playing|drawing|speaking|dancing|singing|languages"
      replace: at
      wrong: She is good in math.
      right: She is good at math.
    - match: afraid|scared|proud [from|about|to] @object|dogs|spiders|heights|snakes|the
      replace: of
      wrong: I am afraid from dogs.
      right: I am afraid of dogs.
    - match: is|are|it's @degree? different [of] _&!course
      replace: from
      wrong: It is different of mine.
      right: It is different from mine.
    - match: responsible [of] _&!course
      replace: for
      wrong: I am responsible of sales.
      right: I am responsible for sales.
    - match: allergic|similar [at|of|with]
      replace: to
      wrong: I am allergic at nuts.
      right: I am allergic to nuts.
    - match: in love [of] _&!course
      replace: with
      wrong: He is in love of her.
      right: He is in love with her.
    - match: is|are famous [by] its|their|his|her
      replace: for
      wrong: Spain is famous by its food.
      right: Spain is famous for its food.

- id: verb-preposition
  explanation: Este verbo lleva otra preposición en inglés.
  cases:
    - match: think<verb> [in] you|him|her|me|them|buying|going|moving @phrase_end|a
      replace: about
      wrong: I am thinking in you.
      right: I am thinking about you.
    - match: "@subject|@mid_adverb dream<verb> [with] @object|a|<gerund>"
      replace: about
      wrong: I dreamed with you.
      right: I dreamed about you.
    - match: spend<verb> a? lot|much? of? money [in] clothes|food|books|games|shoes
      replace: "on"
      wrong: I spend money in clothes.
      right: I spend money on clothes.
    - match: laugh<verb> [of] @object
      replace: at
      wrong: They laughed of me.
      right: They laughed at me.
    - match: congratulations [for] your
      replace: "on"
      wrong: Congratulations for your new job.
      right: Congratulations on your new job.
    - match: consist<verb> [in|on] @number
      replace: of
      wrong: The test consists in three parts.
      right: The test consists of three parts.
    - match: i'm|am|is|are thinking [to action=<verb>&@base_verb]
      replace: of {action:gerund}
      wrong: I am thinking to change my job.
      right: I am thinking of changing my job.

- id: verb-without-preposition
  explanation: Este verbo va sin preposición en inglés.
  cases:
    - match: "@subject|to|will|let's|should|can [action=discuss<verb> about]"
      replace: "{action}"
      wrong: We discussed about the plan.
      right: We discussed the plan.
    - match: "@subject|to|will|i'll|please [action=call<verb>|phone<verb>|visit<verb>|ask<verb>|help<verb>|invite<verb> to] @possessive|the @person|parents|friends|family|grandparents"
      replace: "{action}"
      wrong: I visited to my grandmother.
      right: I visited my grandmother.
    - match: "@subject|to|will [action=ask<verb>|phone<verb>|help<verb> to] me|him|us|them"
      replace: "{action}"
      wrong: She asked to me a question.
      right: She asked me a question.
    - match: "@subject|to [action=enter<verb> to|in] the room|house|building|classroom|@place"
      replace: "{action}"
      wrong: He entered to the room.
      right: He entered the room.
    - match: "[near of]"
      replace: near
      wrong: I live near of the station.
      right: I live near the station.
    - match: "[despite of]"
      replace: despite
      wrong: We went out despite of the rain.
      right: We went out despite the rain.

- id: means-of-transport
  explanation: Se dice «by car» o «by bus», pero «on foot».
  cases:
    - match: "[in|with|on] car|bus|train|plane|taxi|bike $|every|to|because"
      replace: by
      wrong: I go to work in bus.
      right: I go to work by bus.
    - match: "[by foot|feet]"
      replace: on foot
      wrong: I go to school by foot.
      right: I go to school on foot.

- id: location-preposition
  explanation: Este lugar lleva otra preposición en inglés.
  unless:
    - interested|interest|invest<verb>|work<verb> in
  cases:
    - match: live<verb>|born [at|on] @region @phrase_end
      replace: in
      wrong: I live at Madrid.
      right: I live in Madrid.
    - match: "@be|stay<verb> [in] home @phrase_end|all"
      replace: at
      wrong: I am in home.
      right: I am at home.
    - match: "[in the? network=internet] @phrase_end"
      replace: on the {network}
      wrong: I found it in internet.
      right: I found it on the internet.
    - match: watch<verb>|see<verb> @word @word? [in the? screen=tv|television] @phrase_end
      replace: on {screen}
      wrong: I saw it in TV.
      right: I saw it on TV.
    - match: live<verb>|is [in] the first|second|third|fourth|fifth|ground floor @phrase_end
      replace: "on"
      wrong: I live in the second floor.
      right: I live on the second floor.
