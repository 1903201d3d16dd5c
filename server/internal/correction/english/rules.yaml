- id: possessive-or-contraction
  importance: -1
  en: “You're”, “it's” and “they're” include “be”; “your”, “its” and “their” are possessives.
  es: «You're», «it's» y «they're» llevan el verbo «be»; «your», «its» y «their» son posesivos.
  patterns:
    - "^ [your] welcome|right $ => you're"
    - "[its] @article|@possessive|not|raining|too|so|been|about|like|because|just|ok => it's"
    - "^ [its] @degree? <adjective> / => it's"
    - '^ [their] is|are => there'

- id: split-word
  importance: -1
  en: This is written as one word.
  es: Esto se escribe en una sola palabra.

- id: possessive-determiner
  importance: 1
  en: Before a noun, use “my”, “your”, “his”, “her” or “its”.
  es: Antes de un sustantivo, usa «my», «your», «his», «her» o «its».
  patterns:
    - 'i will? do|try [best] $ => my best'

- id: irregular-past
  en: This verb has a special form in the past.
  es: Este verbo tiene una forma especial en pasado.
  patterns:
    - '[@irregular_past] => $1:irregular_past'
    - '@nominative [seed] a|him|her|you|them => saw'
    - '^ @nominative [drunk|sung|swum|begun] <determiner>|<noun> => $1:<verb.past>'

- id: irregular-plural
  en: This noun has a special plural.
  es: Este sustantivo tiene un plural irregular.
  patterns:
    - '[@irregular_plural] !the => $1:irregular_plural'
    - 'many|of|some|<numeral> [peoples] / !'' => people'

- id: modal-without-s
  en: Modal verbs never end in “-s”.
  es: Los verbos modales no llevan «-s».
  patterns:
    - 'he|she [@modal_with_s] => $1:modal_with_s'

- id: similar-spelling
  en: This word is a little different in English.
  es: Esta palabra se parece a la española, pero en inglés es distinta.
  patterns:
    - '[@invented_word] => $1:invented_word'
    - '[specially] when|if|with|in|the|because|now|at|on|during|my => especially'

- id: reflexive-form
  en: Say “myself”, “himself”, “ourselves” and “themselves”.
  es: Los reflexivos son «myself», «himself», «ourselves» y «themselves».
  patterns:
    - '[@reflexive] => $1:reflexive'

- id: spelling
  importance: -1
  typed_only: true
  en: This word is spelled differently.
  es: Esta palabra se escribe de otra manera.
  patterns:
    - '[@misspelling] => $1:misspelling'

- id: age-with-be
  importance: 1
  en: 'Say your age with “be” and “years old”: “I am 20 years old”.'
  es: 'La edad se dice con «be» y «years old»: «I am 20 years old».'
  patterns:
    - '[have|has|had <numeral> <numeral>? years|year old] $ => ~be $2 $3 years old'
    - '@nominative|@person [have|has|had <numeral> <numeral> years] $ => ~be $2 $3 years old'
    - '@nominative|@person [have|has !@small_number|<determiner>|<adjective> years] $ => ~be $2 years old'
    - 'he|she|@person [has @small_number years] $ => is $2 years old'
    - 'when i|he|she [had <numeral> years] $ => was $2 years old'
    - 'i|he|she|@person am|is <numeral> <numeral>? [years] $ => years old'
    - '^ [how many years do? you have] $ => how old are you'

- id: sensation-with-be
  importance: 1
  en: Use “be” with “hungry”, “thirsty”, “cold”, “afraid” and “right”.
  es: Hambre, sed, frío, miedo y razón se expresan con «be» y un adjetivo.
  patterns:
    - '@subject [have|has much hunger|thirst|cold] $ => ~be very $3:sensation'
    - '@subject [have|has fear|afraid] of => ~be afraid'
    - '@subject [have|has a? hurry] $ => ~be in a hurry'
    - '@nominative|you|@person [have|has very? @sensation] now|today? $ => ~be $2 $3:sensation'

- id: born-in-the-past
  en: Say “I was born”.
  es: «Nací» es «I was born».
  patterns:
    - '^ i|he|she [am|is? born] in|on => was born'
    - 'where|when [did|are|do you born] => were you born'

- id: introducing-yourself
  importance: 1
  en: To give your name, say “My name is…”.
  es: Para presentarte se dice «My name is…».
  patterns:
    - '^ [me call] <name> $ => my name is'
    - '^ [i call me] <name> $ => my name is'
    - '^ my [name] <name> $ => name is'

- id: there-is-for-existence
  importance: 1
  en: Use “there is” or “there are” to say that something exists.
  es: «Hay» es «there is» o «there are».
  patterns:
    - '^ [there have|has] a|an|many|<numeral> => there is'
    - '^ in my|the|this city|town|country|street|room [have|has] a|an|many|<numeral> => there is'
    - '^ in my|the|this @place [are] many|some|lots|@cardinal => there are'

- id: subject-pronoun
  en: The subject is “I”, “he”, “she”, “we” or “they”.
  es: Como sujeto se usan «I», «he», «she», «we» y «they».
  patterns:
    - '^ [me|i and my @person|family] <verb> => my $4 and I'
    - '!and ^ [him|them] is|are|was|were|has => $1:subject_form'
    - '^ [me] like|want|need|have|am <determiner>|to|<noun> => I'

- id: double-connector
  en: Use “although” or “but”, not both.
  es: Usa «although» o «but», pero no los dos.

- id: repeated-subject
  en: Say the subject only once.
  es: El sujeto se dice una sola vez.
  patterns:
    - '^ <gerund> [online|<noun.plural> it] is @degree|not? <adjective>|fun => $1'

- id: object-pronoun
  en: After a verb or a preposition, use “me”, “him”, “her”, “us” and “them”.
  es: Después de un verbo o una preposición se usan «me», «him», «her», «us» y «them».
  patterns:
    - 'with|for|to|at|about|of|@liking|help|call|saw|told [he|she|we|they] $ => $1:object_form'
    - '@liking [he|she|they] very|so much => $1:object_form'

- id: relative-pronoun
  en: Use “who” for people, and “that” after “everything” or “something”.
  es: Para personas se usa «who»; después de «everything» o «something», «that».
  patterns:
    - '^ @article @job|@relation|man|woman|person|people [which] <finite> => who'
    - 'everything|something|all|~thing [what] @nominative <finite> => that'
    - 'i ~have a [@relation] lives|works|likes|loves|speaks|studies => $1 who'

- id: negation-after-auxiliary
  importance: 1
  en: “Not” goes after “be” and after a modal verb.
  es: «Not» va después de «be» y de los verbos modales.
  patterns:
    - "^ @subject [no|not|don't|doesn't can] !@subject => can't"
    - "^ @subject [no|not|don't|doesn't am|is|are|was|were|will|should|must] !@subject|there|that => $2 not"

- id: missing-have
  en: 'A participle such as “seen” needs “have”: “I have seen it”.'
  es: 'Un participio como «seen» necesita «have»: «I have seen it».'
  patterns:
    - "^ @nominative [don't] seen|been|eaten|done|gone|heard => haven't"
    - '^ [do you have] ever? seen|been|heard|watched|tried => have you'
    - '^ [do|are] you ever seen|been|heard|tried|watched|eaten|visited => have'

- id: negation-needs-do
  importance: 1
  en: Make a verb negative with “don't”, “doesn't” or “didn't”.
  es: Para negar un verbo se usa «don't», «doesn't» o «didn't».
  patterns:
    - "^ @nominative [don't|doesn't] watched|went|saw|liked|knew|had|understood => didn't"

- id: not-or-no
  en: Before an adjective or “much”, use “not”, not “no”.
  es: Delante de un adjetivo o de «much» se usa «not», no «no».
  patterns:
    - '@subject|that @be [no] @degree|sure|my|a|the => not'
    - '@subject|that @be [no] easy|possible|bad|true|important|difficult / => not'
    - '@have [not|no any?] idea|time|money|problem|friends / => no'
    - 'there @be [no] many|much|enough => not'
    - '@subject @modal [no] @plain_verb => not'

- id: double-negative
  en: "One negative is enough: “I don't know anything”."
  es: "En inglés basta una negación: «I don't know anything»."

- id: no-do-with-modal
  en: A question with “can” or “be” has no “do”.
  es: Con «can» o «be», la pregunta no lleva «do».
  patterns:
    - '^ [do|does you|he|she|they can|could|must|should|are|is] => $3 $2'

- id: asking-for-meaning
  en: Ask “What does … mean?” or “How much does … cost?”.
  es: Se pregunta «What does … mean?» o «How much does … cost?».
  patterns:
    - '^ what [means this|that? <noun>|<name>|this|that] $ => does $2 $3 mean'
    - '^ how much [costs|cost it|this|that|the|a <noun>?] $ => does $2 $3 cost'

- id: how-long
  en: Ask “how long”, without “time”.
  es: «Cuánto tiempo» es «how long».
  patterns:
    - 'how [long time] => long'

- id: what-not-how
  en: This question starts with “what”, not “how”.
  es: Aquí «cómo» se traduce por «what».
  patterns:
    - '^ [how] is your|his|her name $ => what'
    - '^ [how] do you call this|that|it / => what'
    - '[how] does|do? @subject look|looks like $ => what'
    - '^ [how] do you think about|of <determiner>|it|<name> => what'
    - '^ [how] do you think ?|. => what'

- id: what-about
  en: Ask “What about you?”, without “is”.
  es: Pregunta «What about you?», sin «is».
  patterns:
    - '^ [what is] about you|yours ?|. => what'

- id: want-someone-to
  importance: 1
  en: Say “I want you to come”, without “that”.
  es: «Quiero que vengas» es «I want you to come».

- id: no-will-after-if
  en: The part with “if” or “when” has no “will” or “would”.
  es: La parte con «if» o «when» no lleva «will» ni «would».

- id: question-word-order
  importance: 1
  en: A question needs “do”, “be” or a modal verb before the subject.
  es: Las preguntas llevan «do», «be» o un verbo modal delante del sujeto.

- id: indirect-question
  en: In an indirect question, the subject goes before the verb.
  es: En una pregunta indirecta, el sujeto va delante del verbo.

- id: missing-it
  importance: 1
  en: Every English sentence needs a subject. Add “it” or “I”.
  es: 'En inglés el sujeto no se omite: hace falta «it» o «I».'
  patterns:
    - "!and|but|so|,|@question_word ^ [am] @degree|not? <adjective>|<gerund>|a|from => I'm"

- id: be-before-main-verb
  importance: 1
  en: This verb goes alone, without “am”, “is” or “are”.
  es: Este verbo va solo, sin «am», «is» ni «are».
  patterns:
    - '@nominative [am|is|are having] a|<numeral> ~brother|~sister|~car $ => have'
    - '^ what [is] the|this|that|it <noun>? mean|talk about? $ => does'

- id: be-with-modal
  importance: 1
  en: With “can”, “will” or “to”, the main verb needs no “be”.
  es: Con «can», «will» o «to», el verbo principal no lleva «be».

- id: be-not-do
  importance: 1
  en: 'An adjective goes with “be”, not “do”: “I am not sure”.'
  es: 'Un adjetivo va con «be», no con «do»: «I am not sure».'

- id: be-before-past
  importance: 1
  en: A verb in the simple past needs no “was” or “is”.
  es: Un verbo en pasado simple no lleva «was» ni «is».

- id: simple-present
  importance: 1
  en: 'This verb takes the simple present here: “I live”, “I feel”.'
  es: 'Aquí este verbo va en presente simple: «I live», «I feel».'
  patterns:
    - '^ i|we|they [living|feeling|liking|loving|wanting|knowing|having] => $1:<verb.infinitive>'
    - '^ @nominative usually|often|sometimes|always [<gerund>] => $1:<verb.infinitive>'

- id: missing-be
  importance: 1
  en: The verb “be” (am, is, are) is missing.
  es: Falta el verbo «be» (am, is, are).
  patterns:
    - '^ it [directed|written|released|published|built|held] by|in => was $1'
    - '^ it|this [based|located|supposed|made] on|in|to|of|from => is $1'
    - '^ the|this|my <noun.singular> [based|located|supposed] on|in|to => is $1'
    - "^ please? [don't] afraid|late|sad|shy|angry|nervous|worried / => don't be"
    - '^ [what] the|this|that|it <noun>? about $ => what is'
    - '@nominative @have [<gerund>] @article|@possessive|@language|here => been $1'
    - '^ my favorite|favourite [<noun.singular>] <name> <name>? $ => $1 is'

- id: missing-verb
  importance: 1
  en: '“Back” needs a verb: “go back”, “come back”.'
  es: '«Back» necesita un verbo: «go back», «come back».'
  patterns:
    - '^ i|we will? [back] home|to => go back'
    - '~want|~have|~need to [back] home|to => go back'

- id: passive-needs-participle
  en: 'Here the verb needs its participle: “it was written”, “I am worried”.'
  es: 'Aquí hace falta el participio: «it was written», «I am worried».'
  patterns:
    - '~get|am [use] to => used'
    - '^ [compare] to|with => compared'

- id: continuous-needs-ing
  importance: 1
  en: After “am”, “is” or “are”, an action in progress ends in “-ing”.
  es: Después de «am», «is» o «are», la acción en curso lleva «-ing».
  patterns:
    - 'am|student [major] in => majoring'
    - 'it was|is [rain|snow] / !and|that|or => $1:<verb.gerund>'

- id: verb-needs-to
  importance: 1
  en: 'This verb takes “to” before another verb: “I want to go”.'
  es: 'Este verbo lleva «to» delante de otro verbo: «I want to go».'
  patterns:
    - "~prefer|~decide|~try [to don't] <verb> => not to"
    - "i|we ~prefer|~try [don't] <verb> => not to"

- id: perfect-needs-participle
  en: 'After “have” or “has”, use the participle: “I have gone”.'
  es: 'Después de «have» o «has» va el participio: «I have gone».'

- id: base-form
  en: After “do”, “to” or a modal verb such as “can”, use only the base form.
  es: Después de «do», «to» o un modal como «can», va solo la forma base.
  patterns:
    - '[~let|~make|~suggest me|him|her|us|you to] <infinitive> => $1 $2'
    - "[let's to] <infinitive> => let's"
    - 'had|would [better to] <infinitive> => better'
    - '@modal @mid_adverb|@adverb_stem [to <infinitive>] => $2'
    - '~help me|us|you [<gerund>] !<noun> => $1:<infinitive>'

- id: verb-needs-ing
  en: After “like”, “enjoy”, “finish” or “avoid”, the activity ends in “-ing”.
  es: Después de «like», «enjoy», «finish» o «avoid», la actividad lleva «-ing».
  patterns:
    - 'should|must|to stop [to smoke] => smoking'

- id: subject-needs-ing
  en: 'A verb that is the subject ends in “-ing”: “swimming is fun”.'
  es: 'Un verbo que hace de sujeto lleva «-ing»: «swimming is fun».'

- id: same-verb-form
  en: Verbs joined by “and” take the same form.
  es: Los verbos unidos por «and» van en la misma forma.

- id: purpose-with-to
  en: For a purpose, use “to” and a verb, not “for”.
  es: «Para» + verbo se dice con «to», no con «for».
  patterns:
    - '!~look|~ask|~wait|~pay|there [for to] <infinitive> => to'
    - '!~look|~ask|~wait|~pay|thanks|you [for] learn|buy|see|get|improve|eat|speak|go|find|make|meet => to'
    - '!thanks|you [for] visit|study|practice|watch|pay|take|do @possessive|@language|movies|tv => to'
    - '~go|~come to <determiner>? <noun>|<name> [for <gerund>] <determiner>|@language => to $2:<infinitive>'

- id: preposition-needs-ing
  en: After a preposition, a verb ends in “-ing”.
  es: Después de una preposición, el verbo lleva «-ing».
  patterns:
    - 'without|before|after [to go|eat|leave|say|start|sleep] => $2:<verb.gerund>'

- id: for-a-duration
  en: Use “for” with a length of time, and “since” with its start.
  es: Una duración va con «for»; «since» marca el comienzo.
  patterns:
    - '[since|during] <numeral>|many|several @duration !ago|of|before|after => for'
    - '[since <numeral> @duration ago] => for $2 $3'
    - '@have been|lived|worked here|there [from] <numeral> $ => since'

- id: ago-position
  en: '“Ago” goes after the time: “two years ago”.'
  es: «Hace dos años» es «two years ago».
  patterns:
    - '!@time_noun|long|while [ago <numeral> @duration] => $2 $3 ago'
    - '<past> it|there|here? @cardinal @duration [before] $ => ago'

- id: past-time-needs-past
  importance: 1
  en: With “yesterday”, “last…” or “ago”, use the simple past.
  es: Con «yesterday», «last…» o «ago», el verbo va en pasado simple.
  patterns:
    - '@nominative [have|has graduated|started|moved|arrived|finished] in <numeral> $ => $2'
    - 'last <noun> that? i [watch|see|seen|visit] was => $1:<verb.past>'
    - '^ what [happen] to|next|then|yesterday => happened'
    - 'so|finally|then i [decide] to => decided'

- id: same-tense
  en: You are talking about the past, so this verb is in the past too.
  es: Hablas del pasado, así que este verbo también va en pasado.
  patterns:
    - '!than|as @nominative thought that? @subject [is|am|are] => $1:<verb.past>'
    - '@nominative thought that? @subject [will] => would'
    - 'i wish i|we|it [have|has|know|live|am|is] !<participle>|never|not => $1:<verb.past>'

- id: experience-needs-perfect
  en: For your experience up to now, say “I have never seen it”.
  es: Para tu experiencia hasta ahora, di «I have never seen it».
  patterns:
    - 'i [never hear] of|about it|this|that $ => have never heard'

- id: duration-needs-perfect
  en: For something that started before and continues, say “I have lived here since…”.
  es: 'Lo que empezó antes y continúa va en «present perfect»: «I have lived here since…».'

- id: used-to
  en: “Used to” is for the past; for a habit now, use “usually”.
  es: «Solía» es «used to»; para un hábito actual se usa «usually».
  patterns:
    - '^ @nominative [use to] <infinitive> <noun>? when @subject was|were => used to'
    - '!<noun> @nominative [use to] <infinitive> <noun>? every => usually'
    - '@nominative [use to] <infinitive> <adverb>|<noun>? a? lot? before => used to'

- id: uncountable-noun
  en: This noun is uncountable, so it has no plural.
  es: 'Este sustantivo es incontable: no tiene plural.'
  patterns:
    - '<numeral>|several|few [luggages|advices|informations|furnitures] => pieces of $1:uncountable_plural'
    - '[@uncountable_plural] => $1:uncountable_plural'
    - 'has|have long|short|brown|black|blond|curly [hairs] $ => hair'

- id: adjective-without-plural
  en: English adjectives have no plural.
  es: Los adjetivos no tienen plural en inglés.
  patterns:
    - '[@plural_adjective] => $1:plural_adjective'
    - '!<verb>|<preposition> [favorites|favourites|others] <noun.plural> => $1:noun_like_plural'
    - '[@noun_like_plural] friends|things|countries|shoes|eyes|cities|places => $1:noun_like_plural'

- id: determiner-number
  en: “This”, “that”, “another” and “every” take a singular; “these”, “those” and “other” a plural.
  es: «This», «that», «another» y «every» van con singular; «these», «those» y «other», con plural.
  patterns:
    - '^ [this] are @possessive|the => these'
    - '[a|an other|another] => another'
    - '!<verb> [this] @small_number <noun.plural> !ago => these'

- id: much-or-many
  en: “Many” goes with plurals, “much” with uncountable nouns, and “a lot of” with both.
  es: «Many» va con plurales, «much» con incontables y «a lot of» con ambos.
  patterns:
    - '~have very? [few] money|time|@strictly_uncountable $ => little'

- id: missing-of
  en: 'This quantity needs “of”: “a lot of things”, “one of my friends”.'
  es: 'Esta cantidad lleva «of»: «a lot of things», «one of my friends».'

- id: a-lot-of
  en: Write “a lot”, and “a lot of” before a noun.
  es: Se escribe «a lot», y «a lot of» delante de un sustantivo.
  patterns:
    - '[alot] => a lot'
    - '[a lots] of => a lot'
    - '<verb>|<preposition>|me [lot] of => a lot'
    - '!@article <verb>|thanks|@object [lot] $ => a lot'
    - '<finite> a [lot of] .|because|but => lot'

- id: plural-noun
  en: After a number, “many” or “one of”, the noun is plural.
  es: Después de un número, de «many» o de «one of», el sustantivo va en plural.
  patterns:
    - 'all|many|several|various|these|those [kind|type|sort] of <noun> => $1:<noun.plural>'
    - '<verb>|<preposition> different [kind|type] of => $1:<noun.plural>'
    - 'my|your|our @language|speaking|listening|writing|communication [skill] $ => skills'
    - '~live with my [parent] / => parents'
    - '~express|~hurt|~share my|your|our|their [feeling] $ => feelings'
    - '@be|~become good|best? [friend] with => friends'

- id: number-without-s
  en: “Hundred”, “thousand” and “million” have no “-s” after a number.
  es: «Hundred», «thousand» y «million» no llevan «-s» después de un número.
  patterns:
    - '@cardinal [@round_number of?] <noun> => $1:round_number'

- id: noun-modifier-singular
  en: 'Before another noun, the unit has no “-s”: “a ten-year-old boy”.'
  es: 'Delante de otro sustantivo, la unidad no lleva «-s»: «a ten-year-old boy».'
  patterns:
    - 'a|an|my <numeral> <numeral>? [years] old @person => year'
    - 'a|an @cardinal [@duration] trip|holiday|vacation|course|walk|break|delay|drive => $1:<singular>'

- id: there-is-or-are
  en: Use “there is” with a singular and “there are” with a plural.
  es: Se dice «there is» con un singular y «there are» con un plural.

- id: singular-subject
  en: 'With “he”, “she”, “it” or one thing, the verb ends in “-s”: “works”, “is”, “has”.'
  es: 'Con «he», «she», «it» o un singular, el verbo termina en «-s»: «works», «is», «has».'
  patterns:
    - '^ [have|do] anyone|anybody ever|know|have|like|want => $1:<verb.present.third.singular>'
    - '^ [sound] great|interesting|nice|cool|amazing $ => sounds'
    - '^ who|what [care|know|want|happen] about|what|if|when => $1:<verb.present.third.singular>'

- id: subject-agreement
  en: 'The verb must match its subject: “I am”, “they are”, “people like”.'
  es: 'El verbo concuerda con su sujeto: «I am», «they are», «people like».'
  patterns:
    - '^ both|these|those [is|was] <adjective>|@degree|@possessive => $1:<plural>'

- id: missing-object
  en: This verb needs an object, such as “it”.
  es: Este verbo necesita un objeto, como «it».
  patterns:
    - 'i|we [~find] difficult|hard|easy|@opinion to => $1 it'
    - 'tell me|more [about] .|please => about it'
    - '^ no|@subject? have? never heard [of|about] $ => $1 it'
    - 'thanks|you for [inviting|telling] $ => $1 me'
    - 'i|we really? [like|love] here|there $ => $1 it'

- id: work-as
  en: For a job, say “work as”.
  es: «Trabajar de» o «como» es «work as».
  patterns:
    - '@nominative ~work [like] a|an? @job / => as'

- id: adjective-before-noun
  en: In English the adjective goes before the noun.
  es: En inglés el adjetivo va delante del sustantivo.
  patterns:
    - 'have|has [the? eyes|hair @colour|long|short|blond|dark] $ => $3 $2'

- id: possessive-s
  en: "Show who owns something with “'s”: “my brother's car”."
  es: "La posesión se marca con «'s»: «my brother's car»."
  patterns:
    - '^ [the car|house|name|dog|phone|birthday of @possessive @owner_form] is => $4 $5:owner_form $2'

- id: missing-possessive
  en: 'Say whose it is: “my wife”, “my free time”.'
  es: 'En inglés se dice de quién es: «my wife», «my free time».'
  patterns:
    - 'i @frequency? ~brush|~wash [the? teeth|hands|face|hair] / => my $2'

- id: generic-plural
  importance: -1
  en: 'For things in general, use the plural: “I like dogs”.'
  es: 'Para hablar en general se usa el plural: «I like dogs».'

- id: needs-the
  importance: -1
  en: English needs “the” here.
  es: Aquí hace falta «the».
  patterns:
    - 'in|to|from [usa|uk|philippines|netherlands] / => the $1'
    - 'in|to|from [united] states|kingdom => the $1'
    - 'most|all|rest [of time] $ => of the time'
    - 'for|is|was [first] time / => the first'
    - 'in [morning|afternoon|evening] $ => the $1'
    - '@be [same] / => the same'
    - 'one of [<superlative>|most] <noun>|<adjective> => the $1'
    - 'at|in|since|from [beginning|end|middle|start|rest] of => the $1'
    - '@subject <verb> <noun>|@object|there? [day] before|after yesterday|tomorrow => the day'
    - 'on [other] hand => the other'
    - 'in [past|near] future|@nominative => the $1'
    - '^ by [way] !of => the way'
    - '<verb>|<preposition> [@language] language $ => the $1'
    - '^ [only] thing|problem|way|reason => the only'
    - 'about|for|of [future] $ => the future'
    - '[a] same <noun> => the'
    - '<verb>|@object|home all [time] $ => the time'
    - '^ [next] day|morning @nominative <past> => the next'
    - '@be [only] person|thing|way|reason|place who|that|to|i => the only'

- id: singular-needs-article
  en: A singular countable noun needs an article, such as “a” or “the”.
  es: Un sustantivo contable en singular necesita un artículo, como «a» o «the».
  patterns:
    - 'for|~take|been|is|was [very? long] time / => a $1 long'
    - '@be|just|~feel [little? bit] <adjective> => a $1 bit'
    - 'for|in|after|just [few] @duration => a few'
    - '~go for|on [walk|run|trip|ride] / => a $1'
    - '!a|<determiner>|<adjective>|very [few] @duration ago|later => a few'
    - '@subject|today|@person @be|~feel|~get [little] @state|@opinion / => a little'
    - '@time_noun|@cardinal and [half] @duration? / => a half'
    - '!a|@degree|@opinion|long [long] time ago => a long'
    - '!a|the|this|that|<adjective>|<determiner> [couple] of @duration|times => a couple'
    - '@be|like [waste] of time|money => a waste'
    - '@be|~buy|~get|~want|~need|~have [@usual_adjective] one $ => a $1'
    - '@nominative @have|caught [cold|fever|cough] / => a $1'
    - 'today|tomorrow|yesterday|it is|was [holiday|pity|shame] / => a $1'
    - '~learn [language] / => a language'
    - '~do|~work for [living] $ => a living'
    - '@be|~have [variety] of => a variety'
    - 'i|he|she am|is [<numeral>] year|years old @person => a $1'
    - '@have [favorite|favourite] one $ => a $1'
    - 'once|twice|times [day|week|month|year] $ => a $1'
    - '~have [good|great|strong] sense of => a $1'

- id: singular-after-a
  en: After “a”, “an” or “one”, the noun is singular.
  es: Después de «a», «an» o «one», el sustantivo va en singular.

- id: no-indefinite-article
  en: Plurals and uncountable nouns take no “a” or “an”.
  es: Los plurales y los incontables no llevan «a» ni «an».
  patterns:
    - '~have|@be [a @small_number] <noun.plural> $ => $2'
    - '~have [a free] time / => free'
    - 'per [a|an <noun>] => $2'
    - '<verb>|<preposition> [a|an @possessive|this|enough|many|some|one] <noun> / => $2'
    - '~have|~eat [a breakfast|lunch|dinner] / !for|that|of => $2'
    - '~have|@be [a fun] $ => fun'
    - '@be [a hard] work $ => hard'
    - '<verb> [a|an something|anything|nothing] => $2'
    - '@nominative @be not? [a chinese|japanese|french|spanish|english|taiwanese] $ => $2'

- id: a-or-an
  importance: -1
  en: Use “an” before a vowel sound and “a” before a consonant sound.
  es: Se usa «an» ante un sonido vocálico y «a» ante un sonido consonántico.

- id: no-the
  importance: -1
  en: English does not use “the” here.
  es: Aquí el inglés no usa «the».
  patterns:
    - '^ [the life|love] is beautiful|hard|short|important|difficult => $2'
    - 'go|goes to [the bed] at|early|late => bed'
    - '~go to [the work] / => work'
    - '^ [the last] week|weekend i|we went => last'
    - '~have|~eat [the breakfast|lunch|dinner] at <numeral> => $2'
    - '!nearly|almost|<gerund> all [the day] long? $ => day'
    - 'sport is [the @sport] $ => $2'
    - '@be|also [the one] of @possessive|the => one'
    - '[the each|another|every|both] <noun>|one => $2'
    - '~listen to [the classical|pop|rock|jazz music] $ => $2 music'
    - '@nominative <verb> <noun>|@object|there? [the last] night|weekend $ => last'
    - '~go|~travel|~come|there|@place by [the|a bus|train|car|plane|taxi|bike] / => $2'
    - '<preposition>|<verb> [the @without_the] / => $2'
    - '^ after [the work|school|breakfast|lunch] @nominative => $2'
    - 'see you [the|in next] week|time|@weekday !@subject => next'
    - '@liking [the @genre] movies|films .|because|but => $2'

- id: determiner-order
  en: Say “all my…” or “my…”, with no other word in front.
  es: Se dice «all my…» o «my…», sin otra palabra delante.
  patterns:
    - '[my|our|their all] <noun.plural> => all $1'
    - '[the @possessive] <noun>|<adjective> => $2'
    - '^ [dear my] <noun> => dear'
    - '[the all] <noun.plural> => all the'

- id: most-people
  en: Say “most people”, without “the” or “of”.
  es: «La mayoría de» es «most», sin «the» ni «of».
  patterns:
    - '[the? most of] people|students|children|women|men|movies|things|countries => most'
    - '^ [the most] people|of => most'
    - '[some|many of] people|students|children|friends|things|movies => $1'
    - '[almost] of @possessive|the|them|us => most'
    - '^ [almost] people|students|children|movies => most'

- id: double-comparative
  en: Use “-er” or “more”, and “-est” or “most”, but not both.
  es: El comparativo y el superlativo se marcan una sola vez.
  patterns:
    - '!any|no|some|once|<verb>|<numeral> [more <comparative>] !<noun.plural> => $2'
    - '@be|@linking_verb|~study|~work|~get [more <comparative>] / => $2'
    - 'the [most <superlative>] => $2'
    - '@possessive [most favorite|favourite] => $2'

- id: short-comparative
  en: Short adjectives compare with “-er” and “-est”.
  es: Los adjetivos cortos se comparan con «-er» y «-est».

- id: irregular-comparative
  en: This adjective compares in a different way.
  es: Este adjetivo forma el comparativo y el superlativo de otra manera.
  patterns:
    - '[@bad_comparison] => $1:bad_comparison'

- id: comparison-word
  en: Say “bigger than”, “as big as” and “the same as”.
  es: Se dice «bigger than», «as big as» y «the same as».
  patterns:
    - 'the same <noun>? [than|like] => as'
    - 'the same <noun>? [that] me|mine|yours|him|you $ => as'
    - 'as @short_adjective [than|like] => as'
    - '~prefer <noun>|<gerund> [than] <noun>|<gerund> $ => to'
    - 'not so|as @usual_adjective [like] => as'
    - '@be|@linking_verb [very] <comparative> than|now|. => much'

- id: comparative-before-than
  en: 'Before “than”, use a comparative: “taller”, “more expensive”.'
  es: 'Delante de «than» va un comparativo: «taller», «more expensive».'
  patterns:
    - '!the|@possessive [worst|best] than => $1:<adjective.comparative>'

- id: superlative-not-comparative
  en: 'For number one, use the superlative: “the best”, “the most beautiful”.'
  es: 'Para «el más…» se usa el superlativo: «the best», «the most beautiful».'
  patterns:
    - 'is the [more] <adjective> <noun> in|of the world => most'
    - 'is|was the [better] <noun> in|of the|my world|life => best'

- id: such-a
  en: Before “a” and a noun, use “such”, not “so”.
  es: Delante de «a» y un sustantivo se usa «such», no «so».
  patterns:
    - '[a so] @usual_adjective <noun> => such a'
    - '@be [so] @usual_adjective @countable $ => such'

- id: yet-in-negatives
  en: In a negative sentence, use “yet”.
  es: «Todavía no» es «not … yet».
  patterns:
    - "haven't|hasn't <participle> it? [already|still] . => yet"

- id: any-in-negatives
  en: In a negative sentence, use “any”, not “some”.
  es: En las frases negativas se usa «any», no «some».
  patterns:
    - "@nominative don't|doesn't|didn't have|need [some] <noun> $ => any"
    - "there isn't|aren't [some|no] <noun> => any"

- id: either-in-negatives
  en: In a negative sentence, use “either”, not “too”.
  es: «Tampoco» es «either» en una frase negativa.
  patterns:
    - "i don't|can't|didn't|haven't <verb> <determiner>? @genre? it|<noun>? [too] $ !well => either"

- id: superlative-in
  importance: -1
  en: After a superlative, a place takes “in”.
  es: Después de un superlativo, el lugar va con «in».
  patterns:
    - '<superlative>|most <adjective>? <noun.singular> [of] the world|class $ => in'

- id: feeling-with-ed
  importance: 1
  en: Your feeling ends in “-ed”; its cause ends in “-ing”.
  es: Lo que sientes termina en «-ed»; lo que lo causa, en «-ing».
  patterns:
    - 'i am|was|~feel|~get @degree? [scary] of|about|when|because => scared'
    - '^ sounds @degree? [interested|bored|excited|amazed] $ => $1:<verb.gerund>'

- id: country-or-nationality
  en: “Spain” is the country; “Spanish” is its language and describes its people and things.
  es: «Spain» es el país; «Spanish» es el idioma y el adjetivo.
  patterns:
    - '~speak [@nationality] $ => $1:nationality'
    - '@liking|~eat|~watch [@nationality] food|music|movies|culture $ => $1:nationality'
    - 'am|~live|born|~go|come from|in|to [@country] $ => $1:country'

- id: noun-form
  en: 'After “a”, “the” or “my”, use the noun: “a decision”, “the difference”.'
  es: 'Después de «a», «the» o «my» va el sustantivo: «a decision», «the difference».'

- id: verb-form
  en: 'This position needs the verb: “I will succeed”, “to decide”.'
  es: 'Aquí hace falta el verbo: «I will succeed», «to decide».'

- id: manner-adverb
  en: 'To say how you do something, use an adverb: “well”, “carefully”.'
  es: 'Para decir cómo se hace algo se usa un adverbio: «well», «carefully».'

- id: adjective-form
  en: 'To describe a person or a thing, use the adjective: “it is dangerous”, “a slow train”.'
  es: 'Para describir algo o a alguien se usa el adjetivo: «it is dangerous», «a slow train».'

- id: adverb-after-object
  en: “Very much”, “a lot” and “well” go after the object.
  es: «Very much», «a lot» y «well» van después del objeto.

- id: really-not-very
  en: Before a verb, use “really”, not “very”.
  es: Delante de un verbo se usa «really», no «very».
  patterns:
    - "@nominative|don't|am [very] like|likes|love|want|enjoy|miss|need|hope|agree|looking => really"

- id: frequency-position
  en: “Always”, “never” and “usually” go before the verb, but after “be”.
  es: «Always», «never» y «usually» van delante del verbo, pero detrás de «be».
  patterns:
    - '^ [always|never @nominative] <present> => $2 $1'
    - '^ [just|especially i] like|love|want|need|enjoy => I $1'

- id: pronoun-before-particle
  en: 'The pronoun goes in the middle: “pick it up”.'
  es: 'El pronombre va en medio: «pick it up».'
  patterns:
    - '~pick|~wake|~give|~cheer|~clean [up it|me|him|them] $ => $2 up'

- id: enough-position
  en: “Enough” goes after the adjective.
  es: «Enough» va detrás del adjetivo.
  patterns:
    - '@be not? [enough @short_adjective] / => $2 enough'

- id: too-without-much
  en: Before an adjective, use “too”, without “much”.
  es: Delante de un adjetivo se usa «too», sin «much».
  patterns:
    - '!there @be [too much] @usual_adjective|tired / => too'
    - '!there @be [so|very much] @opinion|happy|easy|tired|expensive $ => $1'

- id: feel-without-pronoun
  en: “Feel” and “relax” take no “me” or “myself”.
  es: «Feel» y «relax» no son reflexivos en inglés.
  patterns:
    - 'i [feel|felt me|myself] @degree? @state|@opinion|happy|sad|better|alone|similar => $1'
    - 'i|to [relax myself] => relax'

- id: verb-needs-preposition
  en: 'This verb needs a preposition: “listen to”, “wait for”, “look at”.'
  es: 'Este verbo necesita una preposición: «listen to», «wait for», «look at».'
  patterns:
    - '@subject|to|will|can [~pay] the|my|your coffee|dinner|lunch|drinks|meal|food / => $1 for'
    - '@be [looking|searching] a|an|some <adjective>? job|@place|@experience / => $1 for'
    - '@nominative|you|never|ever [heard] this|that? ~movie|~film => heard of'
    - '[graduated] university => graduated from'
    - 'music|songs do|are you @frequency|like? to? [listen|listening] $ => $1 to'
    - '[~apply] a|this|the <adjective>? job|visa|scholarship|position / => $1 for'

- id: arrive-at-or-in
  en: Say “arrive at” a place, and “arrive in” a city or a country.
  es: Se dice «arrive at» un lugar y «arrive in» una ciudad o un país.
  patterns:
    - '~arrive late|early? [to] @region => in'
    - '~arrive late|early? [to] this|that|the|my city|town|country => in'
    - '~arrive [to] the|@possessive? @place|school|university|gate|work|class / => at'
    - '[~arrive] @region / => $1 in'

- id: home-without-to
  en: “Home”, “there” and “abroad” take no “to”.
  es: «Home», «there» y «abroad» van sin «to».
  patterns:
    - '@motion|been back? [to home|abroad|outside|overseas] !<noun> => $2'
    - '~go|~come back? [at home] => home'
    - '~go|~come|been|~move|~travel|@object [to there|here|anywhere|somewhere] / !<finite> => $2'
    - '!~look|~stare|~start|~get|~stop [at here|there] / => $2'
    - '!from [in|at abroad|overseas] / => $2'
    - '~live|born|~work|~study [in|at here|there] $ => $2'
    - 'way [to home] / => home'

- id: go-plus-activity
  en: Say “go shopping” or “go swimming”, without a preposition.
  es: Con actividades se dice «go shopping» o «go swimming», sin preposición.
  patterns:
    - '~go [to|of shopping|swimming|running|fishing|dancing|skiing|camping|hiking] / => $2'

- id: go-to
  en: 'A destination takes “to”: “go to school”.'
  es: 'El destino va con «to»: «go to school».'
  patterns:
    - 'go|goes|went|~come back? [at] the @place => to'
    - 'go|goes|went [at|in] the? school|work|@region|gym|cinema|beach|supermarket / => to'

- id: day-with-on
  en: Days take “on”.
  es: Los días van con «on».
  patterns:
    - '!~come|~move|~check|~get|it|them|@be [in|at] @weekday !<noun> => on'
    - 'is|born [in|at] @month @small_number => on'
    - '[in] @weekday morning|afternoon|evening|night => on'

- id: period-with-in
  en: Months, years, seasons and parts of the day take “in”.
  es: Los meses, los años, las estaciones y las partes del día van con «in».
  patterns:
    - '[on|at] @month|@season $ => in'
    - 'born|graduated [on] <numeral> $ => in'

- id: time-with-at
  en: Clock times and “night” take “at”.
  es: Las horas y «night» van con «at».
  patterns:
    - "[in|on] <numeral> o'clock|pm|p.m|a.m => at"
    - '[in|on] night|noon|midnight $ => at'
    - 'get|gets|wake|wakes up [on] <numeral> $ => at'
    - "~start|~meet|~finish|~open|~close|~leave|~arrive|up [<numeral>] o'clock|pm => at $1"

- id: no-preposition-before-next
  en: “Next” and “last” take no preposition.
  es: Con «next» o «last» no se usa preposición.
  patterns:
    - 'once|twice|times [in] day|week|month|year $ => a'
    - '<noun>|@object|@state|free|busy [at today|yesterday|tomorrow|tonight] $ => $2'

- id: married-to
  en: Say “married to” and “marry someone”, without “with”.
  es: Se dice «married to» y «marry someone», sin «with».
  patterns:
    - '@be|~get married [with] @object|<name>|@possessive => to'
    - '@be|~get married [with] a|an <adjective>? @job|man|woman => to'
    - '@subject|@have|to|will [~marry with] @object|<name> => $1'

- id: adjective-preposition
  en: This adjective takes a different preposition.
  es: Este adjetivo lleva otra preposición en inglés.
  patterns:
    - 'am|is|are not? @degree? good|bad [in] @language|@sport|@school_subject|sports|<gerund> => at'
    - 'in love [of] !course => with'
    - '^ same [to] me => for'
    - '@be|~live @degree? close [of|from] <determiner>|@object => to'
    - 'based [in] a|the true|real? story|book|novel $ => on'

- id: verb-preposition
  en: 'This word needs its own preposition: “depend on”, “listen to”, “interested in”.'
  es: 'Esta palabra lleva su propia preposición: «depend on», «listen to», «interested in».'
  patterns:
    - '~think [in] you|him|me|them|buying|going|moving => about'
    - '@subject|@mid_adverb ~dream [with] @object|a|<gerund> => about'
    - '~spend a? lot|much? of? money [in] clothes|food|books|games|shoes => on'
    - '~consist [in|on] <numeral> => of'
    - 'am|is|are thinking [to <infinitive>] => of $2:<gerund>'
    - '~look forward [on|for|of] => to'
    - '~travel|~move [for|at] @region / => to'

- id: noun-preposition
  en: 'This noun takes a different preposition: “the reason for”, “an effect on”.'
  es: 'Este sustantivo lleva otra preposición: «the reason for», «an effect on».'

- id: verb-without-preposition
  en: This word takes no preposition in English.
  es: Esta palabra va sin preposición en inglés.
  patterns:
    - '[because of] @nominative|it <finite> => because'
    - '@nominative [~want to] a|an|this|that|some|another <adjective>? <noun>|one $ => $1'
    - '[~look|~sound|~seem like] @degree? @opinion $ => $1'
    - '@subject|to|will [~ask|~help|tell to] @possessive? @person|family|me|him|us|them => $1'
    - '@subject|to|will [~call to] @possessive @person|family => $1'
    - 'it has [been for] a while|long => been'
    - '~spend <determiner>? free? [time for] <gerund> => time'

- id: fixed-preposition
  en: This expression takes a different preposition.
  es: Esta expresión lleva otra preposición en inglés.
  patterns:
    - '[on|at] @possessive free|spare time => in'
    - '^ [in|on] my point of view => from'
    - '^ [in|by|at] the other hand => on'
    - '[in] the same time $ => at'
    - '[in] the end of the|this|that => at'
    - '^ [in] first|least @subject => at'
    - '^ [in] this moment @nominative => at'
    - 'am|was [in] work $ => at'
    - '~stay|@be [in @possessive home] $ => at home'
    - 'thank you [to] the|your|this <noun> => for'
    - 'good|bad [to] <determiner>? health|environment $ => for'
    - '@be not|@degree? difficult|hard|easy|impossible|necessary [to] me|us|him|them => for'
    - '[in] a? rainy|sunny|cold|hot ~day => on'
    - '~teach @language|math|music [for] @object|@person => to'
    - 'first time [for|of] my life => in'
    - 'the|a|main|no reason [of] <gerund> => for'
    - 'my|a|our trip [for|at] @region last|was => to'
    - '~take part [at|on|to] <determiner> => in'
    - '~pay attention [on|with] <determiner>|@object => to'
    - '~help @object [about] <determiner> => with'
    - 'is|something wrong [about|to] @object|@possessive => with'
    - '~take care [about] <determiner>|@object => of'
    - '[in] the age of <numeral> => at'
    - '[by] @possessive own $ => on'
    - '^ [on] that|this moment|time @nominative => at'
    - '~go [to|in] a? trip|vacation|holiday / => on'
    - '^ welcome [in|at] @possessive|this|@region => to'

- id: missing-preposition
  en: 'This expression needs its preposition: “because of”, “in front of”.'
  es: 'A esta expresión le falta la preposición: «because of», «in front of».'
  patterns:
    - '[because] the|this|my <noun> . => because of'
    - 'in [front] me|us|them|the|@possessive => front of'
    - '!@be [due] the|this|my !@time_noun|<determiner> => due to'
    - '^ [thank|thanks you?] the|your <noun> $ => $1 $2 for'
    - 'it|that|i @be [kind] @opinion|tired|weird $ => kind of'
    - '!the [most] the time|people => most of'
    - '~remind [me] @possessive|a <noun> $ => me of'
    - '~go [out] a walk => out for'
    - '~take [care] @possessive|yourself|myself|him|them|me => care of'
    - '~look [forward] <determiner>|<gerund>|it => forward to'
    - '@have never|ever? [been] @region / => been to'
    - 'born [<numeral>|@month] $ => in $1'
    - '~sleep|~wait|~stay|~talk|~live|~walk [long] time / => for a long'
    - '^ thanks|thank you? [asking|helping|reading|listening|coming|telling] => for $1'

- id: say-or-tell
  en: Say “tell someone”, but “say something”.
  es: Se dice «tell someone», pero «say something».
  patterns:
    - '^ @subject [told] that @subject => said'
    - '[~say] me|us|him => ~tell'

- id: explain-to
  en: Say “explain something to someone”.
  es: Se dice «explain something to someone».
  patterns:
    - '~explain [me|us|him this|that|it] $ => $2 to $1'
    - '~explain [me|us|him the|this|that <noun>] $ => $2 $3 to $1'
    - '[~explain] me|us|him @question_word => $1 to'

- id: means-of-transport
  en: Say “by car” or “by bus”, but “on foot”.
  es: Se dice «by car» o «by bus», pero «on foot».
  patterns:
    - '[by] foot $ => on'
    - '@motion|there|work|school|@place|@region [in|with] car|bus|train|plane|taxi|bike $ => by'

- id: location-preposition
  en: This place takes a different preposition.
  es: Este lugar lleva otra preposición en inglés.
  patterns:
    - '~live|born [at|on|to] @region / => in'
    - '@be|~stay [in] home !<noun> => at'
    - '~live|is [in] the first|second|third|fourth|fifth|ground floor / => on'

- id: make-not-do
  en: This expression uses “make”, not “do”.
  es: Aquí «hacer» es «make».

- id: do-not-make
  en: This expression uses “do”, not “make”.
  es: Aquí «hacer» es «do».
  patterns:
    - '[~make] @object a favor|favour => ~do'

- id: fixed-verb
  en: This expression uses a different verb.
  es: Esta expresión lleva otro verbo en inglés.
  patterns:
    - '@subject|to [~make|~do] you a question / => ~ask'
    - '@subject|to [~pass] my|our|the holidays|vacation|weekend in|at|with => ~spend'
    - '@nominative [practice|practise] sport / => do'
    - '@nominative|to [~see|~assist] tv|television|netflix / => ~watch'
    - '@nominative|to [~pass] more|much|my? time at|with|in => ~spend'
    - '@nominative [spent] a @degree? good|great|wonderful|nice|lovely time => had'
    - '@nominative|to [do|~play] shopping|skiing|bowling|fishing|camping|jogging / !<finite> => ~go'

- id: lend-or-borrow
  importance: 1
  en: You “lend” something to someone, and “borrow” it from someone.
  es: «Lend» es prestar; «borrow» es pedir prestado.
  patterns:
    - '[~borrow] me|him|us <determiner>|money|<numeral> => ~lend'

- id: attend-not-assist
  importance: 1
  en: You “attend” a class or an event; “assist” means help.
  es: «Asistir a» es «attend»; «assist» significa ayudar.
  patterns:
    - '[~assist|~attend to] <determiner>? ~class|~meeting|concert|school|wedding|course => ~attend'

- id: degree-not-career
  en: At university you study for a “degree”; a “career” is your working life.
  es: La carrera universitaria es «degree»; «career» es la vida profesional.
  patterns:
    - '~study [a career] => for a degree'

- id: bookshop-not-library
  en: You borrow books at a “library” and buy them at a “bookshop”.
  es: «Library» es biblioteca; los libros se compran en una «bookshop».
  patterns:
    - '~buy <determiner>? ~book in|at the|a [library] $ => bookshop'

- id: job-not-work
  en: Say “a job”; “work” is uncountable.
  es: Un empleo es «a job»; «work» es incontable.
  patterns:
    - 'for|~have|~find|~get|~need a new|good? [work] $ => job'

- id: meet-not-know
  en: The first time you see someone, you “meet” them.
  es: Conocer a alguien por primera vez es «meet».
  patterns:
    - '^ nice|pleased to [know] you $ => meet'
    - '@subject [knew] my wife|husband|girlfriend|boyfriend in <numeral> => met'

- id: word-choice
  en: English uses a different word here.
  es: En inglés aquí se usa otra palabra.
  patterns:
    - 'i think|hope|guess [that? yes] . => so'
    - '[terror] ~movie|~film => horror'
    - 'many|some|other [persons] / => people'
    - '^ [thanks you] for|very|so => thank you'
    - '^ [thank] for => thanks'
    - '~want|~need|~have|like [other] coffee|question|drink|beer|one|chance $ => another'
    - '~know [any] about => anything'
    - '^ [other] <adjective>? <noun.singular> is|was => another'
    - '@liking|~miss it|them|you [to] much => so'
    - 'i wish i [can] => could'
    - '@be|way|not [to] much|many|hard|expensive|late|long|bad|difficult / => too'
    - '^ me|you [to] $ => too'
    - '[off] course => of'
    - 'i [wish] you|it|they|he|she will|can|like|enjoy => hope'
    - '^ @nominative [though] @subject|that => thought'
    - '^ of [cause] => course'
    - '!<noun>|@subject|@modal good|bad|important|only|one|another|first [think] is|i|that|about => thing'
    - '^ [sometime] @subject|@possessive => sometimes'
    - '@nominative [sometime] <finite> => sometimes'
    - '[today] morning|afternoon|evening / => this'
    - '[yesterday] night / => last'
    - '!<preposition> [this night] $ => tonight'
    - 'i [will] like to => would'
    - 'it|this|that [let|lets] me|us @degree? happy|sad|relaxed|nervous|angry $ => makes'
    - '[such] kind of => this'
    - '~write|~speak|~say|~talk it? [by] @language $ => in'
    - '^ i|we like|love|enjoy <determiner>? <adjective>? <noun>|@object [much] $ => very much'
    - '@nominative @frequency? [fell] @degree? free|alone|good|bad|happy|sad|better|tired => feel'
    - '@be|~come [form] @region|the => from'
    - 'a|this|my|your|our @opinion|last|first|next? [travel] / => trip'
    - '^ [beside] this|that|,|i => besides'
    - '@be [planing] to|a|my => planning'
    - '@be @degree? [exited] about|to|for|because => excited'
    - "^ [not] i don't|didn't|haven't|can't $ => no"
    - 'let me introduce [me] $ => myself'
    - 'a|an friend|colleague of [me] => mine'
    - '^ [its] was|has|will => it'

- id: every-day
  importance: -1
  en: Say “every day”, in two words.
  es: «Todos los días» es «every day», en dos palabras.
  patterns:
    - '<noun>|@language [all the? days] $ => every day'
    - '[everyday] $ => every day'
