- id: irregular-past
  explanation: Este verbo tiene una forma especial en pasado.
  cases:
    - match: "[action=@irregular_past]"
      replace: "{action/irregular_past}"
      wrong: I buyed a ticket.
      right: I bought a ticket.
    - match: it [costed]
      replace: cost
      wrong: It costed ten euros.
      right: It cost ten euros.
    - match: i|he|she|we|they [seed] a|him|her|you|them
      replace: saw
      wrong: I seed a film.
      right: I saw a film.

- id: past-time-needs-past
  explanation: Con «yesterday», «last…» o «ago», el verbo va en pasado.
  unless:
    - since|until|than|from|of|about|like|as|to|after|was|is|for|@past_verb @word* yesterday|last|ago @period? ,? @word @word? @word?
    - i|you think|know|hope|guess|believe|remember|mean|suppose|hear|understand|regret|miss|see|bet @word* <past>
    - remember<verb>|regret<verb>|miss<verb>|mean<verb>|think<verb>|believe<verb>|guess<verb>
  cases:
    - match: "@start|and yesterday morning|afternoon|evening? ,? @subject @mid_adverb? [action=<verb>&@present_verb|see]"
      replace: "{action:past}"
      wrong: Yesterday I go to the park.
      right: Yesterday I went to the park.
    - match: "@start|and last @period ,? @subject @mid_adverb? [action=<verb>&@present_verb]"
      replace: "{action:past}"
      wrong: Last week she visits her aunt.
      right: Last week she visited her aunt.
    - match: "@start @word @word ago ,? @subject [action=<verb>&@present_verb]"
      replace: "{action:past}"
      wrong: Two years ago we move to Lima.
      right: Two years ago we moved to Lima.
    - match: ^ yesterday|last @period? ,? @possessive|the @noun [action=<verb>&@present_verb] @determiner|@object|to
      replace: "{action:past}"
      wrong: Yesterday my father buy a car.
      right: Yesterday my father bought a car.
    - match: ^ yesterday|last @period? ,? @subject [don't|doesn't]
      replace: didn't
      wrong: Yesterday I don't work.
      right: Yesterday I didn't work.
    - match: "@start @subject [action=<verb>&@present_verb] @clause_word* yesterday|ago @end|with|morning|afternoon|evening|at"
      replace: "{action:past}"
      wrong: I see my friend yesterday.
      right: I saw my friend yesterday.
    - match: "@start @subject [action=<verb>&@present_verb] @clause_word* @clause_word&!the|@possessive|this last @period @end|with"
      replace: "{action:past}"
      wrong: We go to Rome last year.
      right: We went to Rome last year.
    - match: "@start @subject [don't|doesn't] @base_verb @clause_word* yesterday @end"
      replace: didn't
      wrong: I don't go to work yesterday.
      right: I didn't go to work yesterday.

- id: past-in-a-series
  explanation: Todas las acciones de un relato pasado van en pasado.
  cases:
    - match: ^ yesterday|last @period? ,? @subject @past_verb @clause_word|to* and @personal? [action=<verb>&swim|eat|buy|see|go|have|meet|take|play|watch|visit|make] $|@determiner|to|with|@noun|@sport
      replace: "{action:past}"
      wrong: Yesterday I went to Lima and buy a hat.
      right: Yesterday I went to Lima and bought a hat.

- id: finished-time-not-perfect
  explanation: Con un momento ya terminado se usa el pasado simple, no el «present perfect».
  cases:
    - match: "@start @subject [have|has action=<verb.participle>&!been|got] @clause_word|it* yesterday|ago @end"
      replace: "{action:past}"
      wrong: I have seen him yesterday.
      right: I saw him yesterday.
    - match: "@start @subject [have|has action=<verb.participle>&!been|got] @clause_word&!the|this|@possessive* last @period @end"
      replace: "{action:past}"
      wrong: We have visited Paris last year.
      right: We visited Paris last year.
    - match: "@start @subject [have|has action=<verb.participle>&!been|got] @clause_word* @noun last @period @end"
      replace: "{action:past}"
      wrong: I have seen the movie last week.
      right: I saw the movie last week.
    - match: "@start @subject [have|has action=<verb.participle>&!been|got] <name>? in @year @end"
      replace: "{action:past}"
      wrong: She has graduated in 2019.
      right: She graduated in 2019.
    - match: "@start @subject [have|has been] to @region last|yesterday"
      replace: went
      wrong: I have been to London last year.
      right: I went to London last year.
    - match: "@start @subject [have|has been] in @region last|yesterday"
      replace: was
      wrong: I have been in London last summer.
      right: I was in London last summer.
    - match: ^ yesterday|last @period? ,? @subject [had|have|has action=gone|seen|eaten|bought] @clause_word&!before|by|already* $
      replace: "{action:past}"
      wrong: Yesterday I have gone to the beach.
      right: Yesterday I went to the beach.

- id: duration-needs-perfect
  explanation: "Lo que empezó antes y continúa va en «present perfect»: «I have lived here since…»."
  unless:
    - have|has not? since
    - "@finite_be @word* <comparative> since"
  cases:
    - match: "@start who=@personal [action=<verb>&live|lives|work|works|study|studies|know|knows|am|is|are] @clause_word* since <numeral>|last|@weekday|@month"
      replace: "{who/have_for} {action:participle}"
      wrong: I live here since 2015.
      right: I have lived here since 2015.
    - match: "@start who=@personal [am|is|are] <verb.gerund> @clause_word* since <numeral>|last|@weekday|@month"
      replace: "{who/have_for} been"
      wrong: I am working here since March.
      right: I have been working here since March.
    - match: "[who=i'm|we're|they're] <verb.gerund> @clause_word* since <numeral>|last|@weekday|@month"
      replace: "{who/subject_of} have been"
      wrong: I'm living here since 2020.
      right: I have been living here since 2020.
    - match: "@start who=@personal [action=<verb>&live|lives|work|works|study|studies|know|knows|am|is|are|have|has] @clause_word|pain|cough|headache* since @number|yesterday"
      replace: "{who/have_for} {action:participle}"
      wrong: I have a headache since yesterday.
      right: I have had a headache since yesterday.
    - match: "@start who=@personal [action=<verb>&know|knows] @object|<name> for @number|many? @durations"
      replace: "{who/have_for} known"
      wrong: I know her for ten years.
      right: I have known her for ten years.
    - match: "@start who=@personal [am|is|are] learning @language for @number|many years $"
      replace: "{who/have_for} been"
      wrong: I am learning English for two years.
      right: I have been learning English for two years.
    - match: ^ my @word [hurts] since @number|yesterday|last|@weekday
      replace: has hurt
      wrong: My throat hurts since Monday.
      right: My throat has hurt since Monday.

- id: perfect-needs-participle
  explanation: "Después de «have» o «has» va el participio: «I have gone»."
  cases:
    - match: "@start @subject|@person have|has|had|haven't|hasn't never|ever|already|just|not? [action=<verb.past>&@past_only]"
      replace: "{action:participle}"
      wrong: I have went there twice.
      right: I have gone there twice.
    - match: i've|you've|we've|they've never|already|just? [action=<verb.past>&@past_only]
      replace: "{action:participle}"
      wrong: I've never ate sushi.
      right: I've never eaten sushi.
    - match: ^ have|has @subject ever|already? [action=<verb.past>&@past_only]
      replace: "{action:participle}"
      wrong: Have you ever saw snow?
      right: Have you ever seen snow?
    - match: "@perfect @subject? never|ever|already [action=<verb.infinitive>&@plain_verb&!<participle>]"
      replace: "{action:participle}"
      wrong: I have never be to Paris.
      right: I have never been to Paris.
    - match: "@start @subject have|has|haven't|hasn't [action=<verb>&see|eat|be|finish|lose|forget|do|buy|take|write]"
      replace: "{action:participle}"
      wrong: I haven't see it.
      right: I haven't seen it.

- id: passive-needs-participle
  explanation: "La pasiva se forma con «be» y el participio: «it was written»."
  unless:
    - what|all|who|where|how|thing|as|that @word* @be @word
  cases:
    - match: was|were|is|are|been|be [action=<verb.past>&wrote|took|stole|gave|spoke|ate|chose|drove|sang|forgot|threw] by|in|yesterday|last|here|$
      replace: "{action:participle}"
      wrong: The book was wrote by him.
      right: The book was written by him.
    - match: was|were [action=<verb>&build|make|write|invent|steal] by|in
      replace: "{action:participle}"
      wrong: It was build in 1900.
      right: It was built in 1900.

- id: base-form-after-do
  explanation: Después de «do», «does» o «did», el verbo va en su forma base.
  unless:
    - ^ don't saw|wound|ground
    - who|that|which|what @subject? don't|doesn't|didn't has|had
  cases:
    - match: don't|doesn't|didn't @mid_adverb? [action=<verb.past>|<verb.third>&@past_verb|@third_verb|saw&!used|got]
      replace: "{action:infinitive}"
      wrong: I didn't went to work.
      right: I didn't go to work.
    - match: do|does|did not [action=<verb.past>|<verb.third>&@past_verb|@third_verb|saw&!used]
      replace: "{action:infinitive}"
      wrong: She does not likes tea.
      right: She does not like tea.
    - match: ^|@question_word|time|much @do @subject @mid_adverb? [action=<verb.past>|<verb.third>&@past_verb|@third_verb|saw&!used|guys|kids]
      replace: "{action:infinitive}"
      wrong: Did you saw the film?
      right: Did you see the film?

- id: base-form-after-modal
  explanation: Después de un verbo modal (can, must, will…) va la forma base, sin «to».
  unless:
    - all|everything|what|whatever|best|anything|as|way that? @subject @modal to
  cases:
    - match: "@subject|@person [helper=@modal negation=not? to] <verb.infinitive>"
      replace: "{helper} {negation}"
      wrong: I can to swim.
      right: I can swim.
    - match: ^|@question_word @modal [who=@subject to] <verb.infinitive>
      replace: "{who}"
      wrong: Can you to help me?
      right: Can you help me?
    - match: "@start @possessive? @subject|@person @modal not? [action=<verb>&@third_verb|@past_verb|<verb.gerund>|is|are]"
      replace: "{action:infinitive}"
      wrong: She can speaks French.
      right: She can speak French.
    - match: ^ @modal @personal [action=<verb>&@third_verb|@past_verb|<verb.gerund>&!guys|kids]
      replace: "{action:infinitive}"
      wrong: Can he comes today?
      right: Can he come today?

- id: modal-without-s
  explanation: Los verbos modales no llevan «-s».
  cases:
    - match: he|she [cans] @base_verb
      replace: can
      wrong: She cans swim.
      right: She can swim.
    - match: he|she [musts]
      replace: must
      wrong: He musts go.
      right: He must go.

- id: base-form-after-to
  explanation: Después de este «to» va la forma base del verbo.
  cases:
    - match: want<verb>|need<verb>|have<verb>|decide<verb>|like|hope<verb> to [action=<verb>&<verb.gerund>|@past_verb|goes]
      replace: "{action:infinitive}"
      wrong: I want to going home.
      right: I want to go home.

- id: no-future-after-if
  explanation: Después de «if» o «when», el futuro se expresa con el presente.
  cases:
    - match: ^ if|when i|he|she|it|we|they [will action=@base_verb] @word* ,? @subject? will|i'll|we'll
      replace: "{action}"
      wrong: If it will rain, we will stay home.
      right: If it rains, we will stay home.
    - match: will|i'll|we'll call|go|come|stay|phone|pay @object|home? when|if i|it|we [will action=@base_verb]
      replace: "{action}"
      wrong: I will call you when I will arrive.
      right: I will call you when I arrive.

- id: no-would-after-if
  explanation: En una condición imaginaria, «if» va con pasado y no con «would».
  cases:
    - match: ^ if i|he|she|we|they [would have] <verb.participle>
      replace: had
      wrong: If I would have known, I would have come.
      right: If I had known, I would have come.
    - match: ^ if i|we|they [would action=<verb>&have|know|be]
      replace: "{action:past}"
      wrong: If I would have money, I would travel.
      right: If I had money, I would travel.

- id: used-to
  explanation: «Solía» es «used to»; para un hábito actual se usa «usually».
  cases:
    - match: ^ @personal [use to] @base_verb @word* when @subject was|were
      replace: used to
      wrong: I use to swim when I was young.
      right: I used to swim when I was young.
    - match: ^ @personal [use to] @base_verb @word* every
      replace: usually
      wrong: I use to run every morning.
      right: I usually run every morning.
