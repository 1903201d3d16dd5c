- id: verb-needs-to
  explanation: "Este verbo lleva «to» delante de otro verbo: «I want to go»."
  unless:
    - what|all|whatever|if|anything|everything|you @subject? want|need|like go|take|ask|be|do|have|try|get|make|come|let|leave
  cases:
    - match: "@subject|don't|doesn't|didn't|@person @mid_adverb? [first=want<verb>|need<verb>|decide<verb>|hope<verb>|forgot|plan<verb>] @plain_verb&!travel|dance|study|drink|live|play|pay|cook"
      replace: "{first} to"
      wrong: I want go home.
      right: I want to go home.
    - match: "@subject|don't|doesn't @mid_adverb? [first=want<verb>|need<verb>|decide<verb>] @base_verb&!<adjective> @possessive|a|an|the|some|him|them|it"
      replace: "{first} to"
      wrong: I need change my flight.
      right: I need to change my flight.
    - match: "@subject|don't|doesn't @mid_adverb? [first=want<verb>|decide<verb>] travel|dance|study|drink|live|play|pay|cook|come"
      replace: "{first} to"
      wrong: She wants study medicine.
      right: She wants to study medicine.
    - match: would|i'd|we'd [like] @plain_verb|order|book|check|change
      replace: like to
      wrong: I would like order a coffee.
      right: I would like to order a coffee.
    - match: "@start @subject [first=have|has] go|get|leave|make"
      replace: "{first} to"
      wrong: I have go now.
      right: I have to go now.
    - match: "@be [going] @plain_verb&!live"
      replace: going to
      wrong: I am going visit my aunt.
      right: I am going to visit my aunt.

- id: question-verb-needs-to
  explanation: «Want» y «would like» llevan «to» delante de otro verbo.
  cases:
    - match: do|would you [first=want|like] @plain_verb|come&!dance|travel|live
      replace: "{first} to"
      wrong: Do you want come with me?
      right: Do you want to come with me?

- id: like-needs-ing
  explanation: Después de «like», «love» o «hate», la actividad lleva «-ing».
  cases:
    - match: "@start @personal don't|doesn't|@mid_adverb? like<verb>|love<verb>|hate<verb> [action=<verb>&@plain_verb|listen|run|sing&!live|dance|travel]"
      replace: "{action:gerund}"
      wrong: I like play football.
      right: I like playing football.

- id: verb-needs-ing
  explanation: Después de «enjoy», «finish», «avoid» o «mind», el verbo lleva «-ing».
  cases:
    - match: "@subject|don't|doesn't|@mid_adverb|@person enjoy<verb>|avoid<verb>|finish<verb>|mind|suggest<verb> [to action=<verb.infinitive>&@base_verb|read]"
      replace: "{action:gerund}"
      wrong: I enjoy to read.
      right: I enjoy reading.
    - match: "@subject enjoy<verb> [action=<verb>&@plain_verb|listen&!live|dance|travel]"
      replace: "{action:gerund}"
      wrong: We enjoy cook.
      right: We enjoy cooking.
    - match: should|must|to stop [to smoke]
      replace: smoking
      wrong: You should stop to smoke.
      right: You should stop smoking.

- id: preposition-needs-ing
  explanation: Después de una preposición, el verbo lleva «-ing».
  unless:
    - _&!@personal|@person is|are used to @word
    - before|after to <verb>
    - without leave
  cases:
    - match: look<verb> forward to [action=<verb>&@plain_verb|hear]
      replace: "{action:gerund}"
      wrong: I look forward to see you.
      right: I look forward to seeing you.
    - match: i'm|am|is|are|get|got not? used to [action=<verb>&get|wake|live|drive|work|speak|eat] up|in|on|at|alone|here|@language
      replace: "{action:gerund}"
      wrong: I am used to get up early.
      right: I am used to getting up early.
    - match: interested|good|bad|tired|afraid|instead|thinking in|at|of|about [to? action=<verb>&@plain_verb&!live|dance|travel]
      replace: "{action:gerund}"
      wrong: She is good at cook.
      right: She is good at cooking.
    - match: thanks|thank you? for [action=<verb>&@base_verb] me|us
      replace: "{action:gerund}"
      wrong: Thank you for help me.
      right: Thank you for helping me.
    - match: without|before|after [to? action=<verb>&go|eat|leave|say|speak|take|finish|ask]
      replace: "{action:gerund}"
      wrong: He left without say goodbye.
      right: He left without saying goodbye.

- id: purpose-with-to
  explanation: «Para» + verbo se dice con «to», no con «for».
  unless:
    - look<verb>|ask<verb>|wait<verb>|pay<verb>|what @word* for to|go|be|have|do|get|make|take|see
  cases:
    - match: "[for to] <verb.infinitive>"
      replace: to
      wrong: I came here for to study.
      right: I came here to study.
    - match: "[for] learn|buy|see|get|improve|eat|speak|go|find|make|meet|take|know|ask|be|have|do"
      replace: to
      wrong: I study English for get a better job.
      right: I study English to get a better job.
    - match: "[for] visit|study|practice|practise|help|watch|pay @possessive|@language"
      replace: to
      wrong: I came for visit my aunt.
      right: I came to visit my aunt.

- id: want-someone-to
  explanation: «Quiero que vengas» es «I want you to come».
  cases:
    - match: want<verb> [that who=he|she|they|we|i action=<verb>&@present_verb]
      replace: "{who/object_of} to {action:infinitive}"
      wrong: I want that he comes.
      right: I want him to come.
    - match: want<verb> [that you] @base_verb&!know|see
      replace: you to
      wrong: I want that you help me.
      right: I want you to help me.

- id: let-and-make
  explanation: Después de «let» o «make» y una persona, el verbo va sin «to».
  cases:
    - match: let<verb>|make<verb> [who=me|him|her|us|you to] @base_verb
      replace: "{who}"
      wrong: She made me to laugh.
      right: She made me laugh.
    - match: "[let's to] <verb.infinitive>"
      replace: let's
      wrong: Let's to go.
      right: Let's go.

- id: go-plus-activity
  explanation: Con actividades se dice «go shopping» o «go swimming», sin preposición.
  cases:
    - match: go<verb> [to|of activity=shopping|swimming|running|fishing|dancing|skiing|camping|hiking] @phrase_end
      replace: "{activity}"
      wrong: We go to shopping on Saturdays.
      right: We go shopping on Saturdays.

- id: say-or-tell
  explanation: Se dice «tell someone», pero «say something».
  unless:
    - "@noun|it @subject tell<verb> to"
  cases:
    - match: "@subject|can|please|@person [action=say<verb>] me|him|us|them @determiner|@question_word|@subject|to|something"
      replace: "{tell:action}"
      wrong: He said me the truth.
      right: He told me the truth.
    - match: "@subject|can|please|@person [action=tell<verb> to] @object"
      replace: "{action}"
      wrong: She told to me a story.
      right: She told me a story.
    - match: "@personal [told] that @subject"
      replace: said
      wrong: He told that he was tired.
      right: He said that he was tired.

- id: explain-to
  explanation: Se dice «explain something to someone».
  cases:
    - match: "[action=explain<verb> who=me|us|him thing=this|that|it] $|please|again"
      replace: "{action} {thing} to {who}"
      wrong: Can you explain me this?
      right: Can you explain this to me?
    - match: "[action=explain<verb> who=me|us|him article=the|this|that thing=<noun>] $|please|again"
      replace: "{action} {article} {thing} to {who}"
      wrong: Explain me the problem.
      right: Explain the problem to me.
    - match: "[action=explain<verb>] me|us|him @question_word"
      replace: "{action} to"
      wrong: Explain me how it works.
      right: Explain to me how it works.
