- id: irregular-plural
  explanation: Este sustantivo tiene un plural irregular.
  cases:
    - match: "[thing=@irregular_plural] _&!the"
      replace: "{thing/irregular_plural}"
      wrong: I have two childs.
      right: I have two children.
    - match: many|of|@number [peoples] $|here|there|in|at|are
      replace: people
      wrong: There are many peoples here.
      right: There are many people here.

- id: uncountable-noun
  explanation: "Este sustantivo es incontable: no lleva plural ni «a»."
  cases:
    - match: "@number|several|few [thing=luggages|baggages|advices|informations|furnitures|homeworks|equipments]"
      replace: pieces of {thing/uncountable_plural}
      wrong: I have two luggages.
      right: I have two pieces of luggage.
    - match: "[these|those thing=@uncountable_plural]"
      replace: this {thing/uncountable_plural}
      wrong: I need these informations.
      right: I need this information.
    - match: "[thing=@uncountable_plural]"
      replace: "{thing/uncountable_plural}"
      wrong: I need some informations.
      right: I need some information.
    - match: "[a|an] @uncountable @phrase_end|about"
      replace: some
      wrong: Can you give me an advice?
      right: Can you give me some advice?
    - match: "[a|an quality=good|bad|nice|great|beautiful|terrible|useful|important] advice|news|weather|information @phrase_end"
      replace: "{quality}"
      wrong: We have a good weather today.
      right: We have good weather today.
    - match: has|have long|short|brown|black|blond|curly [hairs] $
      replace: hair
      wrong: She has long hairs.
      right: She has long hair.

- id: much-or-many
  explanation: «Many» va con plurales y «much» con incontables.
  unless:
    - very|as|that much
    - many work|time|water in|at|on|for|with|from|here|there|to
    - know<verb>|see<verb>|realize<verb>|wonder<verb> how much @word
  cases:
    - match: how|too|so|have|has|are|not|aren't [much] @plural_noun&@noun @phrase_end|@auxiliary|are|have
      replace: many
      wrong: There are too much people here.
      right: There are too many people here.
    - match: how|too|so|have|has|are [much] books|bags|tickets|times|questions|friends|rooms|places @phrase_end|@auxiliary|are
      replace: many
      wrong: How much bags do you have?
      right: How many bags do you have?
    - match: how|too|so [many] @uncountable|time|water|work|sugar|milk|food|coffee @phrase_end|@auxiliary|is
      replace: much
      wrong: How many money do you have?
      right: How much money do you have?
    - match: don't|doesn't|didn't have [many] @uncountable|time|work|experience @phrase_end
      replace: much
      wrong: I don't have many time.
      right: I don't have much time.

- id: a-lot-of
  explanation: En frases afirmativas, «mucho» suele ser «a lot of».
  cases:
    - match: "@start @subject have|has|had|need|drink|eat [many|much] @uncountable|work|water @phrase_end"
      replace: a lot of
      wrong: I have many homework.
      right: I have a lot of homework.
    - match: me|us [many] advice|information @phrase_end
      replace: a lot of
      wrong: He gave me many advice.
      right: He gave me a lot of advice.
    - match: have<verb>|are|is a [lot] people|friends|money|time|work|things|problems|books|homework
      replace: lot of
      wrong: I have a lot friends.
      right: I have a lot of friends.
    - match: "[alot]"
      replace: a lot
      wrong: I travel alot.
      right: I travel a lot.
    - match: "@start @subject have|has [much] @plural_noun @phrase_end"
      replace: a lot of
      wrong: I have much plans.
      right: I have a lot of plans.

- id: plural-after-number
  explanation: Después de un número o de «many», el sustantivo va en plural.
  unless:
    - a|an|the|this|that|number|gate|room|at|flight|@possessive <numeral>+ @countable
    - "@year @countable"
    - many @countable&<verb>&!book|dog|friend|question|place|ticket|bag|room
  cases:
    - match: "@number|many|several|few @adjective? [thing=<noun>&@countable] @phrase_end|old|do|a"
      replace: "{thing:plural}"
      wrong: I have two brother.
      right: I have two brothers.
    - match: "@number [thing=<noun>&coffee|beer|tea|pizza] $|please"
      replace: "{thing:plural}"
      wrong: Two coffee, please.
      right: Two coffees, please.
    - match: have|has|are a lot of [thing=<noun>&friend|book|question|problem|student|car|idea|thing|restaurant] @phrase_end
      replace: "{thing:plural}"
      wrong: I have a lot of friend.
      right: I have a lot of friends.
    - match: ^ we|they are [thing=<noun.singular>&@job|friend] @end
      replace: "{thing:plural}"
      wrong: We are student.
      right: We are students.
    - match: ^ how many [thing=<noun>&@countable] do|does|did
      replace: "{thing:plural}"
      wrong: How many language do you speak?
      right: How many languages do you speak?
    - match: "@number [thing=<noun>&year|month|cup|bottle|hour] of"
      replace: "{thing:plural}"
      wrong: I have three year of experience.
      right: I have three years of experience.

- id: one-of-plural
  explanation: Después de «one of» va un plural.
  cases:
    - match: one of the|@possessive most? <adjective>* [thing=<noun>&@countable] @phrase_end|is|has|lives|i
      replace: "{thing:plural}"
      wrong: He is one of my best friend.
      right: He is one of my best friends.

- id: singular-after-every
  explanation: Después de «every», «each» o «another» va el singular.
  cases:
    - match: every|each|another [thing=<noun.plural>&days|weeks|months|years|mornings|nights|students|weekends] @phrase_end|i|has
      replace: "{thing:singular}"
      wrong: I run every days.
      right: I run every day.

- id: number-without-s
  explanation: «Hundred», «thousand» y «million» no llevan «-s» después de un número.
  cases:
    - match: "@number&!hundreds|thousands|tens [amount=@round_number of?] <noun>"
      replace: "{amount/round_number}"
      wrong: It costs two hundreds dollars.
      right: It costs two hundred dollars.
