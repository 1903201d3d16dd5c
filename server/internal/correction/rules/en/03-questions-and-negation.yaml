- id: negation-needs-do
  explanation: Para negar un verbo se usa «don't», «doesn't» o «didn't».
  cases:
    - match: "@start|and who=@subject [no|not] @base_verb|@third_verb&!matter|doubt"
      replace: "{who/do_not_for}"
      wrong: She no like coffee.
      right: She doesn't like coffee.
    - match: "@start @possessive @person [no|not] @base_verb|@third_verb"
      replace: doesn't
      wrong: My brother not works here.
      right: My brother doesn't work here.
    - match: "@start @subject [no|not] @past_verb"
      replace: didn't
      wrong: I not went to school.
      right: I didn't go to school.

- id: negation-after-auxiliary
  explanation: «Not» va después de «be» y de los verbos modales.
  cases:
    - match: "@start @subject [no|not|don't|doesn't can]"
      replace: can't
      wrong: I no can come.
      right: I can't come.
    - match: "@start @subject [no|not|don't|doesn't helper=am|is|are|was|were|will|should|must|could]"
      replace: "{helper} not"
      wrong: He no is here.
      right: He is not here.

- id: double-negative
  explanation: "En inglés basta una negación: «I don't know anything»."
  unless:
    - nothing but|to|is
    - nobody|nothing @finite_be|@auxiliary|@past_verb|@third_verb
    - know no problem
    - no for|one|longer|more|matter|to|thanks|thank|i|$
  cases:
    - match: don't|doesn't|didn't|can't|won't|haven't|never <verb>&!say<verb>|think<verb>|believe<verb>|mean<verb> [negative=@any_word]
      replace: "{negative/any_word}"
      wrong: I don't know nothing.
      right: I don't know anything.

- id: question-needs-do
  explanation: Las preguntas llevan «do», «does» o «did» delante del sujeto.
  unless:
    - "@question_word @word+ @finite_be|@auxiliary"
    - "@question_word @subject @word+ @subject&!it|you"
  cases:
    - match: ^ what|where|why|how|when time|much|often|long? [who=@subject action=<verb>&@base_verb|@third_verb] @word* ?
      replace: "{who/do_for} {who} {action:infinitive}"
      wrong: Where you live?
      right: Where do you live?
    - match: ^ what|where|why|how|when time? [who=@subject action=<verb.past>&@past_verb] @word* ?
      replace: did {who} {action:infinitive}
      wrong: Where you went yesterday?
      right: Where did you go yesterday?
    - match: ^ what|where time? [who=you action=live|work|want|mean|think|recommend] $
      replace: do {who} {action}
      wrong: where you work
      right: where do you work
    - match: ^ how many|much <noun>&!@auxiliary [who=@personal action=<verb>&@base_verb|@third_verb] @clause_word* $
      replace: "{who/do_for} {who} {action:infinitive}"
      wrong: How many brothers you have?
      right: How many brothers do you have?
    - match: ^ what|when|where time? [article=the|your|my thing=@single_noun action=<verb>&leaves|starts|opens|closes|arrives|lives|works|begins] ?
      replace: does {article} {thing} {action:infinitive}
      wrong: What time the train leaves?
      right: What time does the train leave?

- id: question-about-activity
  explanation: "La pregunta necesita «do» dos veces: «What do you do?»."
  cases:
    - match: ^ what [you do] @clause_word* ?
      replace: do you do
      wrong: What you do on Sundays?
      right: What do you do on Sundays?

- id: no-do-with-modal
  explanation: Con «can» o «be», la pregunta no lleva «do».
  cases:
    - match: ^ [do|does who=@subject helper=can|could|must|should|are|is]
      replace: "{helper} {who}"
      wrong: Do you can help me?
      right: Can you help me?

- id: do-not-be-in-question
  explanation: Con un verbo en presente simple, se pregunta y se niega con «do», no con «be».
  cases:
    - match: ^|@question_word [are|is who=@personal] live|have|want|speak|know|need|understand
      replace: "{who/do_for} {who}"
      wrong: Where are you live?
      right: Where do you live?
    - match: "@start who=@personal [am|is|are not] have|want|speak|know|need|understand"
      replace: "{who/do_not_for}"
      wrong: I am not understand.
      right: I don't understand.
    - match: "[i'm not] have|want|speak|know|need|understand"
      replace: I don't
      wrong: I'm not know.
      right: I don't know.

- id: how-long
  explanation: «Cuánto tiempo» es «how long».
  cases:
    - match: how [long time]
      replace: long
      wrong: How long time is the flight?
      right: How long is the flight?

- id: question-word-order
  explanation: En las preguntas, el auxiliar va delante del sujeto.
  unless:
    - "@question_word @word? @subject @word+ @finite_be|i|he|she|we|they"
  cases:
    - match: ^ @question_word old|much|time|long? [who=@subject helper=@finite_be|@modal|don't|doesn't|didn't] @word* ?
      replace: "{helper} {who}"
      wrong: Where you are from?
      right: Where are you from?
    - match: ^ where [article=the|my|your thing=@noun|@place link=is|are] ?
      replace: "{link} {article} {thing}"
      wrong: Where the station is?
      right: Where is the station?

- id: asking-for-meaning
  explanation: Se pregunta «What does … mean?» o «How much does … cost?».
  cases:
    - match: ^ what [means term=@word&!more|most|a|so|everything|of|to|nothing|@auxiliary|@be|the rest=@word?] $
      replace: does {term} {rest} mean
      wrong: What means this word?
      right: What does this word mean?
    - match: ^ how much [costs|cost thing=it|this|that|the|a rest=<noun>*] $
      replace: does {thing} {rest} cost
      wrong: How much costs the ticket?
      right: How much does the ticket cost?

- id: indirect-question
  explanation: En una pregunta indirecta, el sujeto va delante del verbo.
  unless:
    - is the matter|problem
  cases:
    - match: know|me|wonder where [link=is|are article=the|my|your thing=<noun>|nearest&!<preposition>|<adverb>|<gerund>+] $
      replace: "{article} {thing} {link}"
      wrong: Do you know where is the station?
      right: Do you know where the station is?
    - match: know|me|wonder what|where|who time? [link=is|are who=@subject] $
      replace: "{who} {link}"
      wrong: I don't know what time is it.
      right: I don't know what time it is.
    - match: can|could you tell me where|what|when [do who=@non_third] @base_verb
      replace: "{who}"
      wrong: Can you tell me where do you live?
      right: Can you tell me where you live?
    - match: asked me where|what|why [do who=i] @base_verb
      replace: "{who}"
      wrong: He asked me where do I live.
      right: He asked me where I live.
    - match: don't|you know where|what [does who=@third action=<verb>&@base_verb] $
      replace: "{who} {action:present.third.singular}"
      wrong: I don't know where does he live.
      right: I don't know where he lives.
    - match: you tell me what [is owner=your|his|her|the thing=<noun>] $
      replace: "{owner} {thing} is"
      wrong: Can you tell me what is your name?
      right: Can you tell me what your name is?

- id: what-not-how
  explanation: Aquí «cómo» se traduce por «what».
  cases:
    - match: ^ [how] is your|his|her name $
      replace: what
      wrong: How is your name?
      right: What is your name?
    - match: ^ [how] do you call this|that|it $|in
      replace: what
      wrong: How do you call this in English?
      right: What do you call this in English?
    - match: "[how] does|do? @subject look|looks like $"
      replace: what
      wrong: How does she look like?
      right: What does she look like?

- id: introducing-yourself
  explanation: Para presentarte se dice «My name is…».
  unless:
    - i call <name>
  cases:
    - match: ^ [i|me call me?] <name> $
      replace: my name is
      wrong: Me call Ana.
      right: My name is Ana.

- id: i-like
  explanation: "Con «like», el sujeto es la persona: «I like»."
  cases:
    - match: ^ [me] like|want|need|have|am @determiner|to|<noun>
      replace: I
      wrong: Me like pizza.
      right: I like pizza.
