- id: age-with-be
  explanation: "La edad se dice con «be» y «years old»: «I am 20 years old»."
  unless:
    - i|we|you have two|three|four|five|six|seven|eight|nine|ten|2|3|4|5|6|7|8|9|10 years @end
    - years and @number|a|an
  cases:
    - match: who=@personal [have|has age=<numeral>|@number+ years|year old]
      replace: "{who/be_for} {age} years old"
      wrong: I have 25 years old.
      right: I am 25 years old.
    - match: "@start who=@personal [have|has age=@number+ years] @end"
      replace: "{who/be_for} {age} years old"
      wrong: She has thirty years.
      right: She is thirty years old.
    - match: "[action=have<verb.present>|have<verb.past> age=<numeral>|@number+ years old]"
      replace: "{be:action} {age} years old"
      wrong: My son has six years old.
      right: My son is six years old.
    - match: "@person [has age=@number+ years] @end"
      replace: is {age} years old
      wrong: My sister has 12 years.
      right: My sister is 12 years old.
    - match: when i|he|she [had age=@number+ years] $|i|he|she|we
      replace: was {age} years old
      wrong: When I had ten years, I lived in Lima.
      right: When I was ten years old, I lived in Lima.
    - match: i'm|am|he's|she's @number+ [years] @end
      replace: years old
      wrong: I am 30 years.
      right: I am 30 years old.
    - match: he|she|@person is @number+ [years] @end
      replace: years old
      wrong: He is 30 years.
      right: He is 30 years old.
    - match: ^ [how many years do? you have] $
      replace: how old are you
      wrong: How many years do you have?
      right: How old are you?

- id: sensation-with-be
  explanation: Hambre, sed, frío, miedo y razón se expresan con «be» y un adjetivo.
  cases:
    - match: "@start who=@personal [have|has level=very? state=@sensation] @end|now|today"
      replace: "{who/be_for} {level} {state/sensation}"
      wrong: I have hunger.
      right: I am hungry.
    - match: "@start who=@personal [have|has much state=hunger|thirst|cold] @end"
      replace: "{who/be_for} very {state/sensation}"
      wrong: We have much thirst.
      right: We are very thirsty.
    - match: "@start who=@personal [have|has fear|afraid] of"
      replace: "{who/be_for} afraid"
      wrong: She has fear of dogs.
      right: She is afraid of dogs.

- id: hurry-with-be
  explanation: «Tener prisa» es «be in a hurry».
  cases:
    - match: who=@personal [have|has a? hurry]
      replace: "{who/be_for} in a hurry"
      wrong: I have hurry.
      right: I am in a hurry.

- id: agree-is-a-verb
  explanation: "«Agree» ya es un verbo: se dice «I agree», sin «be»."
  cases:
    - match: who=@personal [am|is|are not agree]
      replace: "{who/do_not_for} agree"
      wrong: I am not agree.
      right: I don't agree.
    - match: "@non_third [am|are level=totally|completely? action=agree|disagree]"
      replace: "{level} {action}"
      wrong: I am agree with you.
      right: I agree with you.
    - match: he|she|@person|@everyone [is action=agree|disagree]
      replace: "{action}"
      wrong: She is agree.
      right: She agrees.
    - match: "[who=@subject_be level=totally|completely? action=agree|disagree]"
      replace: "{who/subject_of} {level} {action}"
      wrong: I'm agree.
      right: I agree.
    - match: "[who=@subject_be not agree]"
      replace: "{who/subject_of} don't agree"
      wrong: I'm not agree.
      right: I don't agree.
    - match: ^ [are] you|they agree
      replace: do
      wrong: Are you agree?
      right: Do you agree?

- id: born-in-the-past
  explanation: «Nací» es «I was born».
  cases:
    - match: "@start i|he|she [am|is? born] in|on"
      replace: was born
      wrong: I born in Lima.
      right: I was born in Lima.
    - match: "[i'm born] in|on"
      replace: I was born
      wrong: I'm born in 1990.
      right: I was born in 1990.
    - match: where|when [did|are|do you born]
      replace: were you born
      wrong: Where did you born?
      right: Where were you born?

- id: missing-it
  explanation: "En inglés el sujeto no se omite: hace falta «it»."
  unless:
    - _ , is|was
    - is|was _* ?
  cases:
    - match: ^|because|think|but [link=is|was] @degree|not* raining|snowing|cold|hot|sunny|late|important|difficult|easy|possible|necessary|good|nice|expensive|interesting|better|true|delicious|beautiful|impossible|fun|cheap $|to|today|outside|for|that|here|now|in
      replace: it {link}
      wrong: Is very cold today.
      right: It is very cold today.
    - match: ^|because|think [link=is] a very? good|nice|beautiful|big|great|small <noun> $
      replace: it {link}
      wrong: Is a good idea.
      right: It is a good idea.
    - match: ^ [is] <numeral> o'clock
      replace: it is
      wrong: Is five o'clock.
      right: It is five o'clock.

- id: missing-be
  explanation: Falta el verbo «be» (am, is, are).
  unless:
    - "@subject _* ?"
  cases:
    - match: ^|because|but who=i|he|she|we|they [level=@degree|not* state=happy|tired|hungry|thirsty|sick|busy|ready|sad|tall|beautiful|nice|late|fine|angry|sorry|afraid|married|good|young] @end|today|now
      replace: "{who/be_for} {level} {state}"
      wrong: She very tired.
      right: She is very tired.
    - match: ^ who=i|he|she|we|they [next=from|a|an]
      replace: "{who/be_for} {next}"
      wrong: I from Peru.
      right: I am from Peru.
    - match: ^|because|but|now who=i|he|she|we|they [action=<verb.gerund>&!being]
      replace: "{who/be_for} {action}"
      wrong: They working today.
      right: They are working today.
    - match: ^ my name [name=<name>] $
      replace: is {name}
      wrong: My name Ana.
      right: My name is Ana.
    - match: ^ my|his|her|our @person [level=very|so|really state=<adjective>&!<participle>|<adverb>|<verb>] $
      replace: is {level} {state}
      wrong: My brother very tall.
      right: My brother is very tall.

- id: missing-be-in-question
  explanation: La pregunta necesita el verbo «be» delante del sujeto.
  cases:
    - match: ^ @question_word [who=@personal] from|<verb.gerund>
      replace: "{who/be_for} {who}"
      wrong: Where you from?
      right: Where are you from?

- id: continuous-needs-ing
  explanation: Después de «am», «is» o «are», la acción en curso lleva «-ing».
  unless:
    - what|all|who|where @word* is|are
  cases:
    - match: "@start @personal am|is|are not? [action=@plain_verb|work|wait|look|sleep&!live|have|know|be|read|understand]"
      replace: "{action:verb.gerund}"
      wrong: She is cook now.
      right: She is cooking now.
    - match: i'm|we're|they're|you're not? [action=<verb.infinitive>&@plain_verb|work|wait|look|sleep&!live|have|know|be|read|understand]
      replace: "{action:gerund}"
      wrong: I'm look for my gate.
      right: I'm looking for my gate.
    - match: "@start @personal was|were not? [action=<verb.infinitive>&study|work|wait|sleep|watch|walk|cook|eat|drive|talk|play|listen]"
      replace: "{action:gerund}"
      wrong: I was study when you called.
      right: I was studying when you called.
    - match: "@perfect been [action=<verb.infinitive>&study|work|wait|learn|play]"
      replace: "{action:gerund}"
      wrong: I have been study all day.
      right: I have been studying all day.

- id: be-before-state-verb
  explanation: Este verbo va solo, sin «am», «is» ni «are».
  cases:
    - match: "@start @personal [am|is|are action=live|have|know|want|need]"
      replace: "{action}"
      wrong: I am live in Madrid.
      right: I live in Madrid.
    - match: "[who=i'm|we're|they're action=live|have|know|want|need]"
      replace: "{who/subject_of} {action}"
      wrong: I'm have a car.
      right: I have a car.
    - match: "[it's depend|depends]"
      replace: it depends
      wrong: It's depend on the price.
      right: It depends on the price.
    - match: it [is depend|depends]
      replace: depends
      wrong: It is depend on you.
      right: It depends on you.
    - match: ^ [who=he's|she's action=<verb>&live|work|have|want|need|know] in|a|an|at|to
      replace: "{who/subject_of} {action:present.third.singular}"
      wrong: She's work in a shop.
      right: She works in a shop.
    - match: ^ i [am like] @sport|pizza|coffee|music $
      replace: like
      wrong: I am like pizza.
      right: I like pizza.

- id: state-verb-not-continuous
  explanation: Los verbos de estado, como «know» o «want», van en presente simple.
  cases:
    - match: "@start @personal [am|is|are action=<verb>&knowing|wanting|needing|believing|preferring|owning] @determiner|@object|to"
      replace: "{action:infinitive}"
      wrong: I am knowing the answer.
      right: I know the answer.
    - match: "@start @personal [am|is|are having] a|@number brother<noun>|sister<noun>|car<noun>"
      replace: have
      wrong: I am having two brothers.
      right: I have two brothers.

- id: there-is-for-existence
  explanation: «Hay» es «there is» o «there are».
  cases:
    - match: ^ [there have|has] a|an|many|@number
      replace: there is
      wrong: There have a bank here.
      right: There is a bank here.
    - match: ^ in my|the|this city|town|country|street|room [have|has] a|an|many|@number
      replace: there is
      wrong: In my city have many parks.
      right: In my city there are many parks.
