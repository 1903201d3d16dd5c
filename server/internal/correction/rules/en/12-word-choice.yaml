- id: make-not-do
  explanation: Aquí «hacer» es «make».
  unless:
    - ^|@question_word|much|long @do
  cases:
    - match: "[action=do<verb>] a|an|many|some|the big|same? mistake<noun>|decision<noun>|effort|reservation|cake|appointment|noise @phrase_end"
      replace: "{make:action}"
      wrong: I did a mistake.
      right: I made a mistake.
    - match: "[action=do<verb>] a lot of mistakes|noise"
      replace: "{make:action}"
      wrong: I do a lot of mistakes.
      right: I make a lot of mistakes.
    - match: "@subject|to|@mid_adverb [action=do<verb>] new? mistakes|friends"
      replace: "{make:action}"
      wrong: I want to do new friends.
      right: I want to make new friends.

- id: do-not-make
  explanation: Aquí «hacer» es «do».
  cases:
    - match: "[action=make<verb>] @possessive|the|some? homework|housework|exercise|sport|shopping|laundry @phrase_end|after|before"
      replace: "{do:action}"
      wrong: I make my homework.
      right: I do my homework.
    - match: "[action=make<verb>] me|you|him|her|us a favor|favour"
      replace: "{do:action}"
      wrong: Can you make me a favor?
      right: Can you do me a favor?

- id: fixed-verb
  explanation: Esta expresión lleva otro verbo en inglés.
  cases:
    - match: "@subject|to|can|let's [action=make<verb>|do<verb>] a|some|many|lot|of* photo<noun> @phrase_end|of"
      replace: "{take:action}"
      wrong: Can you make a photo?
      right: Can you take a photo?
    - match: "@subject|to [action=make<verb>|do<verb>] you? a question @phrase_end|about"
      replace: "{ask:action}"
      wrong: Can I make a question?
      right: Can I ask a question?
    - match: "@subject|to|will|let's [action=make<verb>] a party @phrase_end"
      replace: "{have:action}"
      wrong: We want to make a party.
      right: We want to have a party.
    - match: "[action=lose<verb>] the|my|our bus|train|flight|plane @phrase_end|this"
      replace: "{miss:action}"
      wrong: I lost the bus.
      right: I missed the bus.
    - match: "[action=say<verb>] the|a truth|lie $"
      replace: "{tell:action}"
      wrong: He said the truth.
      right: He told the truth.
    - match: "[action=win<verb>] a good|high? salary"
      replace: "{earn:action}"
      wrong: She wins a good salary.
      right: She earns a good salary.
    - match: "@subject|to [action=pass<verb>] my|our|the holidays|vacation|weekend in|at|with"
      replace: "{spend:action}"
      wrong: We passed our holidays in Italy.
      right: We spent our holidays in Italy.
    - match: ^ @personal [action=practice|practise] sport @phrase_end
      replace: do
      wrong: I practice sport every day.
      right: I do sport every day.
    - match: ^|please|to|must|should [put|make] attention to|in|$
      replace: pay
      wrong: Please put attention.
      right: Please pay attention.

- id: lend-or-borrow
  explanation: «Lend» es prestar; «borrow» es pedir prestado.
  cases:
    - match: "[action=borrow<verb>] me|him|us @determiner|money|<numeral>"
      replace: "{lend:action}"
      wrong: Can you borrow me your pen?
      right: Can you lend me your pen?

- id: attend-not-assist
  explanation: «Asistir a» es «attend»; «assist» significa ayudar.
  cases:
    - match: "[action=assist<verb>|attend<verb> to] @determiner? class<noun>|meeting<noun>|conference|concert|school|wedding|course|university"
      replace: "{attend:action}"
      wrong: I assisted to the meeting.
      right: I attended the meeting.

- id: degree-not-career
  explanation: La carrera universitaria es «degree»; «career» es la vida profesional.
  cases:
    - match: "[action=study<verb> a career]"
      replace: "{action} for a degree"
      wrong: I am studying a career in law.
      right: I am studying for a degree in law.

- id: bookshop-not-library
  explanation: «Library» es biblioteca; los libros se compran en una «bookshop».
  cases:
    - match: buy<verb> @determiner? book<noun> in|at the|a [library] $
      replace: bookshop
      wrong: I bought a book at the library.
      right: I bought a book at the bookshop.

- id: job-not-work
  explanation: Un empleo es «a job»; «work» es incontable.
  cases:
    - match: for|have<verb>|find<verb>|get<verb>|need<verb> a new|good? [work] $|as
      replace: job
      wrong: I am looking for a work.
      right: I am looking for a job.

- id: meet-not-know
  explanation: Conocer a alguien por primera vez es «meet».
  cases:
    - match: ^ nice|pleased to [know] you $
      replace: meet
      wrong: Nice to know you.
      right: Nice to meet you.
    - match: "@subject [knew] my wife|husband|girlfriend|boyfriend in @year"
      replace: met
      wrong: I knew my wife in 2010.
      right: I met my wife in 2010.

- id: every-day
  explanation: «Todos los días» es «every day», en dos palabras.
  cases:
    - match: "@noun|@routine_place|@sport|@language|@place [all the? days] $"
      replace: every day
      wrong: I study English all the days.
      right: I study English every day.
    - match: "[everyday] $|at|i"
      replace: every day
      wrong: I run everyday.
      right: I run every day.

- id: spanish-spelling
  explanation: Esta palabra se parece a la española, pero en inglés es distinta.
  cases:
    - match: "[term=@invented_word&!especial]"
      replace: "{term/invented_word}"
      wrong: The bed is confortable.
      right: The bed is comfortable.
