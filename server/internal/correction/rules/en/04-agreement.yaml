- id: third-person-s
  explanation: Con «he», «she» o «it», el verbo en presente termina en «-s».
  unless:
    - "@demand @word* that? he|she|it|@person @mid_adverb? @word"
    - "@everyone have a|some|fun"
    - "@person @word @third_verb&!<noun>"
    - "@person mark|bill|pat|sue|bob|jack|nick|rob|chuck|grant|don|hope|grace|ray|frank|peg"
    - "@person @word&<noun> takes|is|was|costs|starts|ends"
    - someone|somebody|nobody like @object|that|this|<name>|@possessive
  cases:
    - match: _&!@auxiliary|@finite_be|and|or|nor|has|had|have|hasn't|hadn't|dare|need|ain't|@contracted_question he|she @mid_adverb? [action=<verb>&@base_verb]
      replace: "{action:present.third.singular}"
      wrong: She work in a bank.
      right: She works in a bank.
    - match: <verb>|@be @word* and he|she @mid_adverb? [action=<verb>&@base_verb]
      replace: "{action:present.third.singular}"
      wrong: He is tall and he play tennis.
      right: He is tall and he plays tennis.
    - match: "@start&!think it @mid_adverb? [action=<verb>&@base_verb]"
      replace: "{action:present.third.singular}"
      wrong: It rain a lot here.
      right: It rains a lot here.
    - match: "@start my|his|her|our|their older|younger|best|little? @person @mid_adverb? [action=<verb>&@base_verb] _&!@finite_be|@auxiliary|has"
      replace: "{action:present.third.singular}"
      wrong: My brother live in Madrid.
      right: My brother lives in Madrid.
    - match: ^ the|this @countable|@person|class|film|company @mid_adverb? [action=<verb>&leave|arrive|open|close|start|have|go|begin|speak|want|need|come|explain|eat|live|teach|look] _&!@finite_be|@auxiliary|has|$
      replace: "{action:present.third.singular}"
      wrong: The train leave at six.
      right: The train leaves at six.
    - match: "@start|and my head|back|stomach|throat|leg|arm|knee|foot [action=<verb>&ache] $|a"
      replace: "{action:present.third.singular}"
      wrong: My leg ache a lot.
      right: My leg aches a lot.
    - match: "@start @everyone [action=<verb>&like|love|know|want|need|have|think|say|make|understand]"
      replace: "{action:present.third.singular}"
      wrong: Everybody like music.
      right: Everybody likes music.
    - match: ^ and|or he|she @mid_adverb? [action=<verb>&@base_verb]
      replace: "{action:present.third.singular}"
      wrong: And she work a lot.
      right: And she works a lot.
    - match: "@start @first_name @mid_adverb? [action=<verb>&like|love|live|want|need|know|hate|work|study|play|speak|prefer] @verbless+ $"
      replace: "{action:present.third.singular}"
      wrong: Maria like chocolate.
      right: Maria likes chocolate.
    - match: "@start @first_name [action=<verb>&@base_verb] @verbless* every"
      replace: "{action:present.third.singular}"
      wrong: John go to school every day.
      right: John goes to school every day.
    - match: "@start the|this|my|his|her|our|their|your @adjective? @single_noun|class|company|bank @mid_adverb? [action=<verb>&@common_verb&!like|love|open|close|leave|take|buy|live] @verbless+ $"
      replace: "{action:present.third.singular}"
      wrong: This restaurant sell good bread.
      right: This restaurant sells good bread.
    - match: ^ the|this|my|our|your flight|plane|bus|meeting|@place|lesson|concert|game [action=<verb>&leave|open|close|start|finish|end] at|in @verbless+ $
      replace: "{action:present.third.singular}"
      wrong: My flight leave at nine.
      right: My flight leaves at nine.
    - match: ^ the|this|that|your @person @mid_adverb? [action=<verb>&@common_verb|@activity_verb&!like|walk|visit|call] <preposition>|@determiner|@object|@language|@sport|all|very|every @verbless* $
      replace: "{action:present.third.singular}"
      wrong: The baby sleep all day.
      right: The baby sleeps all day.
    - match: ^ one of @possessive|the @adjective? <noun.plural> [action=<verb.present>&@common_verb|@activity_verb|are] @verbless+ $
      replace: "{action:third.singular}"
      wrong: One of my friends live in Paris.
      right: One of my friends lives in Paris.
    - match: ^ he|she @third_verb&!has|does|wants|needs|likes|makes|lets|helps|loves|tries|hopes|plans @noun|in|at|a|the|<name>|up|early|<numeral>* and [action=<verb>&go|live|speak|eat|work|have|play|study] to|in|a|@language|@sport
      replace: "{action:present.third.singular}"
      wrong: She lives in Lima and work in a bank.
      right: She lives in Lima and works in a bank.

- id: singular-subject
  explanation: "El sujeto es singular, así que el verbo también: «is», «has», «doesn't»."
  unless:
    - if|wish<verb>|though|suppose|rather|that|only @word* were|weren't
    - "@everyone have a|some|fun"
    - ^ @everyone don't
  cases:
    - match: "@start @third @mid_adverb? [action=@singular_verb]"
      replace: "{action/singular_verb}"
      wrong: He don't like tea.
      right: He doesn't like tea.
    - match: <verb>|@be @word* and he|she [don't]
      replace: doesn't
      wrong: She is tired and she don't want to go.
      right: She is tired and she doesn't want to go.
    - match: "@start @possessive|the|this @person|@countable|@uncountable&!<plural> [action=@singular_verb]"
      replace: "{action/singular_verb}"
      wrong: My sister don't eat meat.
      right: My sister doesn't eat meat.
    - match: "@start the? @everyone|news [action=@singular_verb]"
      replace: "{action/singular_verb}"
      wrong: Everybody are happy.
      right: Everybody is happy.
    - match: ^|@question_word|time [do] he|she @base_verb|@third_verb
      replace: does
      wrong: Do she like tea?
      right: Does she like tea?
    - match: ^|@question_word [do] @possessive @person @plain_verb|like
      replace: does
      wrong: Do your sister live here?
      right: Does your sister live here?
    - match: "@start there [are] a|an @adjective? @countable|@place _&!<noun>|and|,|or"
      replace: is
      wrong: There are a bank near here.
      right: There is a bank near here.
    - match: "@start @possessive|the|this @adjective? @single_noun [action=@singular_verb]"
      replace: "{action/singular_verb}"
      wrong: The coffee are cold.
      right: The coffee is cold.
    - match: ^ @first_name [action=don't|have] like|want|know|have|@number
      replace: "{action/singular_verb}"
      wrong: Tom don't like fish.
      right: Tom doesn't like fish.
    - match: ^|@question_word [action=are|have|don't] he|she
      replace: "{action/singular_verb}"
      wrong: Are she your sister?
      right: Is she your sister?
    - match: ^|@question_word|time|much|long [do] it|this cost|take|work|mean|hurt @word* ?
      replace: does
      wrong: How much do it cost?
      right: How much does it cost?
    - match: "@question_word|time|much [do] the|this|@possessive @single_noun @common_verb|@activity_verb|cost $"
      replace: does
      wrong: When do the train leave?
      right: When does the train leave?
    - match: "@start there [are] a? lot|much|some|no of? @uncountable|milk|water|food|sugar @phrase_end"
      replace: is
      wrong: There are a lot of traffic.
      right: There is a lot of traffic.

- id: plural-subject
  explanation: "Con «you», «we», «they» o un plural, el verbo va en plural: «are», «were», «have»."
  cases:
    - match: "@start we|they|you @mid_adverb? [action=@plural_verb]"
      replace: "{action/plural_verb}"
      wrong: They was at home.
      right: They were at home.
    - match: "@start @possessive|the|these|those|many|some|most? @plural_noun&@noun&!@durations [action=@plural_verb] _&!a|an|the|my|what"
      replace: "{action/plural_verb}"
      wrong: My parents is teachers.
      right: My parents are teachers.
    - match: "@start @possessive|the|these|those|many|some|most? people|police|shoes|eyes|books|bags|friends [action=@plural_verb]"
      replace: "{action/plural_verb}"
      wrong: People is friendly here.
      right: People are friendly here.
    - match: ^ @possessive? @person|he|she and i [action=@plural_verb]
      replace: "{action/plural_verb}"
      wrong: My sister and I was at home.
      right: My sister and I were at home.
    - match: ^|@question_word [action=is|was|doesn't|has] you|we|they
      replace: "{action/plural_verb}"
      wrong: Where was you?
      right: Where were you?
    - match: ^ where|how [is] my|your|the @plural_noun $
      replace: are
      wrong: Where is my keys?
      right: Where are my keys?
    - match: "@start the? people here|there [action=@plural_verb]"
      replace: "{action/plural_verb}"
      wrong: The people here is kind.
      right: The people here are kind.
    - match: ^ the? people in @determiner? <noun>|<name> [action=@plural_verb]
      replace: "{action/plural_verb}"
      wrong: People in my city is kind.
      right: People in my city are kind.
    - match: ^ @possessive? @person|@first_name and @possessive? @person|@first_name|i [action=@plural_verb] _&!a|an
      replace: "{action/plural_verb}"
      wrong: Tom and Anna is my friends.
      right: Tom and Anna are my friends.
    - match: ^ how much [is] these|those
      replace: are
      wrong: How much is these shoes?
      right: How much are these shoes?

- id: no-s-after-plural
  explanation: La «-s» del presente es solo para «he», «she» e «it».
  cases:
    - match: "@start @non_third @mid_adverb? [action=<verb>&@third_verb&!guys|kids] _&!@finite_be|@auxiliary"
      replace: "{action:infinitive}"
      wrong: They lives in Paris.
      right: They live in Paris.
    - match: "@start @possessive|the|many|some|most? people|parents|friends|children|students|brothers|sisters|kids @mid_adverb? [action=<verb>&@third_verb] _&!@finite_be|@auxiliary"
      replace: "{action:infinitive}"
      wrong: My parents lives in Lima.
      right: My parents live in Lima.
    - match: ^|@question_word [does] @non_third
      replace: do
      wrong: Does you like tea?
      right: Do you like tea?
    - match: ^ @possessive? @person|@first_name and i @mid_adverb? [action=<verb>&@third_verb]
      replace: "{action:infinitive}"
      wrong: My wife and I lives here.
      right: My wife and I live here.
    - match: ^ @possessive|the|these|those? @plural_noun&@noun @mid_adverb? [action=<verb>&likes|goes|wants|eats|speaks|knows|comes|loves|hurts|costs] @verbless* $
      replace: "{action:infinitive}"
      wrong: Cats likes milk.
      right: Cats like milk.
    - match: ^ @word+ and i|we|they [action=<verb>&@third_verb]
      replace: "{action:infinitive}"
      wrong: I work and I studies.
      right: I work and I study.

- id: verb-after-i
  explanation: Con «I» se dice «I am», «I was», «I have» y «I don't».
  cases:
    - match: "@start i [is|are]"
      replace: am
      wrong: I is happy.
      right: I am happy.
    - match: ^|yesterday|because|when i [were]
      replace: was
      wrong: I were at home.
      right: I was at home.
    - match: "@start i [action=doesn't|hasn't]"
      replace: "{action/plural_verb}"
      wrong: I doesn't know.
      right: I don't know.

- id: there-are
  explanation: Con un plural se dice «there are» o «there were».
  unless:
    - is|was @number @durations|dollars|euros|feet|inches|miles
  cases:
    - match: "@start|and|@noun there [action=is|was|isn't] too|so? many|several|@number @adjective? <noun.plural>"
      replace: "{action/plural_verb}"
      wrong: There is many people here.
      right: There are many people here.
    - match: "@start|and there [action=is|was] a? lot|lots of @plural_noun"
      replace: "{action/plural_verb}"
      wrong: There is a lot of cars.
      right: There are a lot of cars.
    - match: "@start there [action=is|was|isn't] some|any @plural_noun @phrase_end"
      replace: "{action/plural_verb}"
      wrong: There is some apples on the table.
      right: There are some apples on the table.
    - match: ^ [is] there any|many @plural_noun @phrase_end
      replace: are
      wrong: Is there any seats?
      right: Are there any seats?

- id: demonstrative-number
  explanation: «This» y «that» van con singular; «these» y «those», con plural.
  cases:
    - match: ^|<preposition>|like|love|want|are|buy [pointer=this] <noun.plural>&!<singular>|<verb>|@singular_in_s|<name> @phrase_end|are|were|is
      replace: "{pointer/plural_demonstrative}"
      wrong: I like this apples.
      right: I like these apples.
    - match: ^|<preposition>|like|love|want|are|buy [pointer=this|that] shoes|books|bags|keys|glasses|tickets|flowers|houses $|are|were|is
      replace: "{pointer/plural_demonstrative}"
      wrong: This shoes are new.
      right: These shoes are new.
    - match: ^ [pointer=this|that] are @possessive|the
      replace: "{pointer/plural_demonstrative}"
      wrong: This are my keys.
      right: These are my keys.
    - match: ^ [pointer=these|those] @single_noun is|was
      replace: "{pointer/singular_demonstrative}"
      wrong: These book is good.
      right: This book is good.
