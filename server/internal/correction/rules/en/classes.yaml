# Word classes, used in patterns as @name. See docs/corrections.md.

# Clause edges
start: ^ but because so if when although while sometimes usually now today yesterday maybe think yes hello
end: $ and but because so please
phrase_end: >-
  @end tonight after before since when in at on for with from near to today now here there yesterday tomorrow every
  last ago too
question_word: what where when why how
word: _&!<boundary>
clause_word: >-
  @word&!<conjunction>|@subject|@question_word|who|which|that|because|so|since|until|from|of|than|about|as|<verb>&!@be|@auxiliary
  @place @routine_place film book dress shopping present ticket

# Pronouns and determiners
subject: i you he she it we they
personal: i you he she we they
third: he she it
non_third: i you we they
object: me you him her us them
possessive: my your his her our their
determiner: a an the this that these those some any @possessive
everyone: everyone everybody nobody someone somebody everything
fraction: /[0-9][/:.][0-9]/
number: <numeral>&!@fraction|i|one|1|first|second|third|<adjective> @compound_number
compound_number: /^(twen|thir|for|fif|six|seven|eigh|nine)ty-[a-z]+$/

# Verbs
modal: >-
  can could will would should must might may shall can't cannot couldn't won't wouldn't shouldn't mustn't
do: do does did don't doesn't didn't
auxiliary: "@modal @do"
subject_be: i'm you're he's she's we're they're
finite_be: am is are was were isn't aren't wasn't weren't
be: be<verb> @finite_be @subject_be it's that's
perfect: have has haven't hasn't i've you've we've they've
base_verb: >-
  <verb.infinitive>&!<past>|<participle>|<modal>|<adverb>|<preposition>|<name>|<comparative>|be|please|@same_in_past
  like come run become need
same_in_past: >-
  wound ground bore quit knit lay fit bet wet spit shed split burst cast thrust rid bid wed sweat upset beat hurt
  cost shut
plain_verb: >-
  @base_verb&!<noun>|<adjective>|like|plumb go buy eat drink travel visit play see speak talk pay take make cook
  swim dance read drive walk stay watch try find meet know have do be learn live ask leave get study
common_verb: >-
  go have live want need know speak eat come like love hate arrive begin teach seem understand prefer enjoy believe
  think say make take get give explain sell buy write learn belong leave open close
activity_verb: >-
  work play study drink watch cook drive walk sleep start finish look sing dance swim run travel talk wear help call
  visit stay feel taste smell rise
verbless: "@word&!@finite_be|@auxiliary|has|have|had|<verb.past>|<verb.third> @plural_noun&@noun"
third_verb: <verb.present.third>&!is|thanks|<name>|@contraction
present_verb: "@base_verb <verb.present.third>&!<name>|@contraction am are"
contraction: /'/
past_verb: <verb.past>&!<infinitive>|was|were|<modal>|<name>|@contraction
past_only: "@past_verb&!<participle>|got saw"
demand: >-
  suggest<verb> insist<verb> demand<verb> recommend<verb> propose<verb> request<verb> require<verb> ask<verb>
  order<verb> advise<verb> urge<verb> prefer<verb> important essential necessary imperative vital crucial lest
  rather suggestion condition
motion: go<verb> come<verb> return<verb> walk<verb> drive<verb> travel<verb>

# Adjectives and adverbs
frequency: always usually often sometimes never rarely normally
mid_adverb: "@frequency really also only just still already"
degree: very so really too quite
adjective: >-
  <adjective>&!<noun>|<adverb>|<determiner>|<pronoun>|<preposition>|<verb.infinitive>|<name> @colour good big small
  new old nice young cold hot
colour: red blue green yellow black white brown
short_adjective: >-
  big small cheap old young tall short fast slow easy happy hot cold long nice strong rich high large warm busy
  clean hard heavy pretty funny safe near close early smart dark quick healthy
vowel_sound: /^([aio][a-z]|e[a-tv-z]|u[mpgl]|un[^ia]|urg|hour|honest|honou?r)/
consonant_sound: /^([bcdfgjklmnpqrstvwyz][a-z]*[aeiouy][a-z]*$|h(a|i|u|ot|ous|os|or|ol|om|ea)|uni[vfqto]|us[eu]|eu)/

# Nouns
noun: >-
  <noun>&!<verb>|<adjective>|<adverb>|<modal>|<pronoun>|<determiner>|<preposition>|<numeral>|<name>
  <noun>&@countable|@person|@usual_plural
plural_noun: <noun.plural>&!<noun.singular>|@singular_in_s <noun.plural>&students
usual_plural: >-
  books bags tickets questions friends rooms shoes keys houses flowers dogs parks shops trains buses eyes students
  prices chairs tables seats
person: >-
  mother father brother sister friend wife husband son daughter boss mom mum dad boyfriend girlfriend grandmother
  grandfather uncle aunt cousin neighbour neighbor colleague man woman boy girl child baby dog cat @job
first_name: >-
  john tom peter paul david michael james sam ben jack alex carlos juan pedro luis pablo miguel jose mary maria anna
  ana sarah sara emma laura lucy lisa kate marta sofia elena julia
single_noun: >-
  <noun.singular>&@noun|@uncountable|@place|water|work|price|film|class|head|back|coffee|food|soup|company|sun|meeting&!<noun.plural>|@collective
collective: >-
  family team staff police government crew couple group band audience public committee majority rest number lot pair
  crowd jury army class fish sheep deer cattle youth series species data media aircraft personnel population company
  bank council salmon
job: >-
  teacher doctor nurse student engineer lawyer waiter waitress architect accountant artist actor actress dentist
  driver designer programmer developer journalist mechanic musician pilot chef farmer electrician writer singer
  scientist photographer receptionist tourist
countable: >-
  brother sister friend son daughter child dog cat car book ticket bag suitcase room bedroom year month week day
  hour minute night dollar euro apple egg language student question problem house chair table bottle cup city
  country person man woman cousin shirt computer restaurant movie photo pill sandwich key pen seat job bike shoe
  idea thing place hotel bus train shop store croissant banana cookie kid boy girl teacher phone park museum
  passport flight
needs_article: >-
  car dog cat question problem reservation headache stomachache ticket suitcase brother sister appointment idea
  umbrella passport pen job bike computer taxi house boyfriend girlfriend receipt sandwich apartment
place: >-
  airport beach cinema park supermarket station gym office bank library museum restaurant hotel pharmacy store mall
  bathroom kitchen party
routine_place: school work bed church university class
region: >-
  london madrid paris spain england mexico france italy germany barcelona america europe japan china canada colombia
  argentina peru chile brazil rome berlin ireland australia portugal india chicago boston tokyo
language: english spanish french german italian chinese japanese portuguese
sport: football soccer tennis basketball volleyball golf baseball chess
weekday: >-
  monday tuesday wednesday thursday friday saturday sunday mondays tuesdays wednesdays thursdays fridays saturdays
  sundays
month: january february march april may june july august september october november december
year: /^(19|20)[0-9][0-9]$/
season: summer winter spring autumn
period: week month year weekend night @season @weekday
durations: years months weeks days hours minutes
uncountable: >-
  information advice furniture luggage baggage homework equipment housework money music traffic weather news bread
  rice
contracted_question: /^(wh[a-z]+|how)'(d|s|ll)$/
singular_in_s: >-
  news mathematics maths physics economics politics gymnastics athletics measles diabetes series species means
  statistics ethics linguistics electronics data media headquarters thanks
ordinal: /^[0-9]+(st|nd|rd|th)$/
