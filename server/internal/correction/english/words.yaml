# Classes of exact forms.
forms:
  # Clause structure
  connector: and but because so
  subordinator: that who which what where how
  # Words that show that the clause before them is complete.
  after_clause: because but thank thanks yes
  # Words that can follow an adjective but not start its noun.
  after_predicate: because for in than to today when
  # Words that no command follows.
  before_statement: because hope if not that think what when
  # Words that introduce the next event of a story.
  sequence_link: and finally so suddenly then
  time_conjunction: after until when while
  # Words after which "want" or "need" can end its clause.
  completes_verb: all anything as if what whatever whenever wherever whichever
  clause_opener: '@connector @question_word if although though while whenever unless that whether'
  opening_adverb: >-
    absolutely actually additionally afterwards also anyway anyways apparently basically besides certainly clearly
    consequently currently definitely especially eventually finally firstly fortunately furthermore generally honestly
    hopefully however initially instead lastly lately later luckily maybe meanwhile moreover nevertheless normally now
    nowadays obviously often otherwise overall perhaps personally probably recently sadly secondly someday sometimes
    soon suddenly surely then therefore thirdly thus today tomorrow tonight unfortunately usually yesterday
  # Words that end an opening phrase: "in my opinion", "of course".
  opening_noun: opinion hand course fact example instance addition conclusion general contrast result
  relative: >-
    @question_word that who whom which whatever whichever whoever wherever whenever however all if as than everything
    anything
  question_word: what where when why how
  asks_identity: how what where which who
  question_modifier: time much many often long old of else
  noun_link: of
  # Prepositions whose phrase can follow "be".
  predicate_preposition: about at from in into on under
  # First words of "in front of", "on top of" and the like.
  compound_preposition: as by in of on out
  # Prepositions after which a described noun is likelier to lack "a" than "the".
  indefinite_preposition: about at for from in into near on with
  position_preposition: around behind in inside into near on under
  place_preposition: at from in near on
  opening_preposition: after at during for in of on
  particle: around away back down into off out over through up
  # Words that often follow the verb of a command.
  command_complement: ahead away back down here me off these this up your yourself
  time_determiner: every last next
  function_word: who while till except near
  interjection: yes yeah yep hello hi hey oh ok okay wow thanks please ah um uh hmm haha lol yea nope oops
  # Words whose full stop need not end a sentence.
  abbreviation: mr mrs ms dr a.m p.m u.s u.s.a u.k l.a d.c
  relative_time: since until than from about like as after before
  # Other words that can stand between a verb and its time expression.
  inside_complement: >-
    to in at with on here there home out up back work shopping some few many this that these those again of

  # Pronouns and determiners
  nominative: i he she we they
  subject: '@nominative you it'
  object: me you him her us them it
  clitic: ''
  possessive: my your his her our their
  possessive_pronoun: hers mine ours theirs yours
  favorite: favorite favourite
  possessed_modifier: '@favorite own'
  article: a an the
  # Determiners of "kind of" and "type of".
  before_kind: all any different every many that this what
  plural_determiner: both few many several these those
  singular_determiner: a an each every one that the this
  demonstrative: this that these those
  indefinite: a an another lots many no several some
  quantifier: enough few little many more most much no several
  everyone: everyone everybody nobody someone somebody everything nothing something anyone anybody
  small_number: two three four five six seven eight nine ten 2 3 4 5 6 7 8 9 10
  cardinal: >-
    @small_number eleven twelve fifteen eighteen twenty thirty forty fifty sixty thirteen fourteen sixteen seventeen
    nineteen seventy eighty ninety hundred thousand
  plural_quantity: >-
    lot lots couple plenty kinds types sorts variety tons dozens hundreds thousands millions bunch pair number range
    majority
  singular_quantity: a an another much one
  approximation: about almost many over several
  # Words that make "of them" a plural subject.
  plural_part: all both many most some
  # Words that need "of" before a determiner, and those that need it before a noun.
  selects_from: many most none one several some
  measure: bottle bunch cup hundreds kind kinds lot lots millions pair piece thousands type types variety

  # Auxiliaries
  modal: can could will would should must might may shall can't cannot couldn't won't wouldn't shouldn't mustn't
  do: do does did don't doesn't didn't
  be: be been being am is are was were isn't aren't wasn't weren't ain't
  have: have has had haven't hasn't hadn't
  finite_be: am are is was were
  singular_auxiliary: doesn't has is isn't was wasn't
  negative: >-
    don't doesn't didn't isn't aren't wasn't weren't haven't hasn't hadn't can't cannot couldn't won't wouldn't
    shouldn't

  # Verbs that are not nouns without an article.
  plain_verb: >-
    add ask be become begin bring build buy call carry catch choose climb come continue cook cry decide do draw drink
    drive eat enjoy enter feel find fix fly forget get give go grow hang have hear hold improve join jump keep know
    laugh learn leave lend listen look lose make marry meet move pay pick play pull push put raise read relax ride run
    save say see sell send serve shoot shop shout sing sit ski speak spend stand start stay steal study swim take talk
    teach tell think throw try understand use visit wait wake walk wash watch wear win write
  same_in_past: >-
    wound ground bore quit knit lay fit bet wet spit shed split burst cast thrust rid bid wed sweat upset beat hurt cost
    shut
  # Stative verbs that can follow "be" as another part of speech.
  also_predicate: like love hate live lives mean means cost costs hope own
  stative_gerund: knowing needing believing preferring owning belonging
  # Frequent participles that are never a simple past.
  only_participle: been done eaten gone seen taken
  # Past forms that are not passive when an object follows.
  active_past: >-
    attended bought decided enjoyed entered had joined learned liked loved met planned played practiced received spent
    started studied tried used visited wanted watched won
  feeling_verb: >-
    addict amaze annoy bore complicate concern confuse crowd delight depress disappoint embarrass excite exhaust
    fascinate frighten frustrate impress interest marry please refresh relax relieve satisfy scare shock stress surprise
    terrify thrill tire worry
  # Verbs whose base form after "be" is likelier to lack "-ed" than "-ing".
  often_passive: >-
    accept achieve adapt add admire admit adopt affect allow announce apply appreciate arrange arrest assign attract
    avoid ban borrow bring build bury cancel choose collect combine confirm connect conquer consider convince create
    decide define deliver describe destroy develop diagnose discover discuss divide dominate eat edit educate elect
    employ encourage entertain establish examine expect explain find forget give hire hold identify ignore improve
    include infect inform injure inspire install introduce invent invite involve isolate kill locate lose make motivate
    oblige observe occupy operate organize persuade pollute postpone prepare prevent prohibit promote protect provide
    publish punish receive recognise recognize recommend recover recycle reduce reject remove renew replace require
    rewrite select sell send serve sing situate solve speak spend steal suggest surround teach tell transform translate
    understand use vaccinate write
  # Verbs that are not nouns after a thing: "the shop open at nine".
  thing_verb: >-
    accept ache add affect agree allow amaze appear attract become begin belong bother bring cause change close come
    consist contain continue cost create depend describe develop die differ disappear enable encourage end enjoy
    entertain exist explain fascinate feel finish focus get give go grow happen help impress improve include inspire
    involve keep lead leave look make mean motivate move need offer open pass prevent produce protect prove provide
    reduce reflect relax remain remind represent require save say scare seem serve show smell sound start stay stop
    suggest take talk taste teach tell use want work
  # Verbs of common commands: "everybody sit down".
  command_verb: >-
    be call calm close come follow freeze get give go have help hold keep leave let listen look move open put relax run
    say sit stand stay stop take tell thank wait watch
  # Verbs that need the perfect before "yet", unlike "I don't know yet".
  completed_verb: arrive buy choose decide finish receive try visit watch
  # Verbs whose object can be an "-ing" noun: "I study cooking".
  takes_activity_noun: do finish go learn start study try
  # Verbs that often follow "can't wait to".
  anticipated: go meet see travel try visit watch
  # Verbs that are likelier to lack "to" than their participle after "have".
  obligation: get go leave make pay stay wait wear

  # Adjectives and adverbs
  negation: not never
  frequency: always usually often sometimes never rarely normally
  mid_adverb: >-
    @frequency not ever really also only just still already even totally completely actually definitely probably
    recently almost suddenly finally truly simply absolutely mostly mainly especially currently hardly seldom certainly
    now occasionally kindly frequently generally regularly gradually constantly strongly highly
  degree: very so really too quite pretty extremely terribly fairly incredibly
  # Adjectives whose adverb grades another adjective: "absolutely amazing".
  intensifier: absolute complete definite extreme incredible total
  adverb: home back just still only well even today tonight tomorrow yesterday enough online abroad together anymore
  # "-ing" forms that are nouns before another noun: "swimming pool".
  noun_gerund: >-
    bowling boxing camping dining fishing living parking shopping sightseeing skating skiing swimming training vending
    wedding
  # Those that are nouns after an article: "the acting".
  activity_noun: acting singing dancing writing cooking
  later_time: later tonight tomorrow yesterday soon last twice already
  # Words that follow "rain" and "snow" as verbs.
  weather_adjunct: a heavily here now outside today
  # Words that show a habit or the present.
  present_adverb: always every everyday now nowadays often sometimes usually
  # Words that follow the object of a verb.
  after_object: '@later_time again before much lot so someday too very yet'
  # Words that show that a verb is not about one past event.
  present_time: now today tomorrow tonight nowadays everyday still when whenever if
  state: >-
    tired bored married excited scared worried interested fine ready late sorry sure good cold young ok okay right
    welcome proud afraid hungry thirsty sick sleepy angry nervous glad lucky confused disappointed exhausted satisfied
    surprised
  opinion: >-
    amazing amusing annoying attractive awesome awful bad balanced beautiful best big boring brilliant busy charming
    cheap chilly clever cloudy comfortable common complicated confusing convenient cool cozy crazy creative cruel cute
    dangerous decent delicious difficult disappointing dull easy effective elegant embarrassing enjoyable entertaining
    excellent exciting exhausting expensive fabulous famous fantastic fascinating friendly frustrating funny generous
    good gorgeous great happy hard healthy helpful hilarious honest horrible huge important impressive incredible
    inspiring intense interesting large lonely lovely marvellous marvelous meaningful memorable mysterious nasty nice
    normal ordinary outstanding painful peaceful perfect pleasant polite popular powerful quiet rainy rare realistic
    reasonable relaxing reliable remarkable rewarding ridiculous romantic rude sad safe scary serious severe shy silly
    simple small special spectacular strange stressful strict strong stupid successful suitable sunny talented tasty
    terrible terrific tiny tiring tough tremendous typical ugly unforgettable unique unpleasant unusual useful useless
    valuable vegan vegetarian weird wonderful
  colour: red blue green yellow black white brown
  praise: amazing awesome cool crazy funny great interesting nice true
  # Adjectives that often begin a name or a title: "Central Park".
  name_adjective: >-
    central dark eastern final golden grand holy little national northern royal southern ultimate united western wild
  # Adjectives that name people after "the".
  group_adjective: elderly homeless old poor rich sick strong unemployed weak wise young
  impersonal_predicate: fun ok okay raining snowing
  # Adjectives that can follow a modal without "be": "I can sure try".
  after_modal: best better right sorry sure
  short_adjective: >-
    bad big bright busy cheap clean close cold cool dark deep dirty early easy fast fat fresh funny good happy hard
    healthy heavy high hot large lazy long loud low lucky near new nice noisy old poor pretty quick rich safe scary
    short slow small smart soft spicy strong sweet tall tasty thin tough ugly warm weak wide young
  adjective_with_to: >-
    able afraid allowed cheaper comfortable common convenient dangerous difficult eager easier easy essential exciting
    expensive fun glad great happy hard harder helpful important impossible interesting lucky necessary nice pleased
    possible proud ready safe safer supposed tough unable willing
  # Words whose preposition takes things in general: "afraid of dogs".
  takes_generic: afraid crazy fan fond full interested scared
  # Objects of "have" that take an infinitive.
  noun_with_to: ability anything chance nothing opportunity plan plans possibility reason something time

  # Nouns
  strictly_uncountable: >-
    advice baggage cash clothing courage entertainment equipment evidence feedback furniture garbage guidance hardware
    homework housework information jewellery jewelry laughter leisure luck luggage machinery makeup merchandise money
    music news nonsense poetry pollution progress research rubbish scenery seafood sightseeing slang software stationery
    stuff sunshine traffic transportation trash underwear weather wildlife
  # Nouns that take "the" when they have no other determiner.
  definite_noun: >-
    army atmosphere beginning ceiling countryside director economy ending environment floor ground internet moment moon
    ocean pandemic sea sky sun trailer universe weather weekend world
  definite_modifier: >-
    same main first last most whole second third following latest previous final entire nearest fourth fifth
  uncountable: >-
    @strictly_uncountable air alcohol attention beef beer blood bread butter cheese chocolate coffee comfort confidence
    damage darkness dust education electricity employment energy enthusiasm fashion flour food freedom fruit fuel fun
    gas grammar grass hair happiness health heat help honesty humidity humor humour ice independence inflation ink
    insurance intelligence juice knowledge laundry love mail meat milk motivation nature noise nutrition oil pain pasta
    patience peace pork pottery poverty power practice pressure privacy pronunciation rain rice safety salt sand
    shopping sleep snow soup space spaghetti stress sugar support tea technology time tourism training transport trouble
    unemployment violence vocabulary water wealth wind wine wood work
  plural_only: jeans trousers pants clothes sunglasses scissors
  plural_after_other: activity color culture language sport word
  singular_after_any: comment difference option place problem thing
  # Nouns that stay singular after a number: "the 10 bus".
  labelled_by_number: bus century discount grade star
  # Nouns that take "a" after "as", besides jobs.
  role: child example gift hobby present result souvenir
  # Nouns that take "is to": "my dream is to travel".
  intention: aim dream goal job plan purpose
  # Nouns of two_numbers that usually take a singular verb.
  collective: band class family government group team
  # Nouns that need no article after "first" or "last": "first prize".
  bare_after_ordinal: century class grade name person place prize thing trip
  # Plurals that an "-ing" form modifies: "eating habits".
  follows_gerund: >-
    abilities cards classes conditions disorders glasses habits hours lessons materials methods skills styles tools
  # Nouns that belong to the subject when they have no determiner: "I live with my wife".
  needs_owner: boss boyfriend brother daughter girlfriend hometown husband sister son wife
  # Nouns of adjective_form that rarely follow "it is".
  rare_predicate: beauty comfort convenience danger health importance inconvenience interest safety truth
  # Nouns whose plural is likelier than their singular with "a".
  mostly_plural: >-
    bean blossom boot chip chopstick chore cookie crop drug dumpling earphone earring egg eye firework flower glove
    grape headphone ingredient lip lyric noodle nut pancake peanut resource seed shoe skill sneaker sock subtitle
    symptom tooth vegetable videogame word
  # Nouns that stay singular in a habit: "I like taking a walk".
  single_event: bath break bus diary nap shower taxi test train trip walk
  # Nouns of also_mass that need an article once an opinion describes them: "a nice day".
  described_countable: >-
    activity advantage adventure ambition amount appearance appetite approach argument atmosphere background balance
    barbecue breakfast cake call career challenge chance character chat choice class climate cold color colour
    combination comedy community company competition conclusion connection conversation country culture custom dance day
    deal description design diet difference dinner disaster discovery discussion disease distance drama drink effect
    effort email ending environment error evening experience expression family father feeling fever flavor flavour
    friendship future grade heart history holiday image imagination impression improvement income influence landscape
    language level life lunch man meaning melody memory mess mom morning mother mystery night noise offer opinion
    opportunity painting performance period personality perspective place plot point population position post price
    process race rate record relief reply rest review ride risk room routine run salad salary sale schedule school score
    season secret shock size smell society source speech sport start structure style subject surprise swim talk
    temperature time town tradition treasure university vacation variety version view visit voice war wedding weekend
    woman
  # Those that need one after any adjective: "a foreign language".
  modified_countable: >-
    advantage adventure amount approach argument atmosphere bed call challenge choice climate college combination
    community connection day deal description difference disaster discovery discussion disease drink email error
    examination expression face family feeling flavor flavour grade heart holiday impression landscape language level
    man nation occasion pencil personality perspective point process rate reply review room salary school score size
    source temperature town tv university vacation variety voice word
  two_numbers: >-
    family team staff government crew couple group band audience public committee majority rest number lot pair crowd
    jury army class fish sheep deer cattle youth series species data media aircraft personnel population council salmon
    mathematics maths physics economics politics gymnastics athletics measles diabetes means statistics ethics
    linguistics electronics headquarters sports states wars delegation party trout
  without_article: favorite favourite own other such so too quite only half free rush pure sheer
  # Words in front of a noun that leave it without an article: "in high school".
  institution_modifier: >-
    high middle elementary primary secondary junior medical graduate public private summer economy first enough
  # Nouns of set phrases, which no earlier word governs: "of course".
  adverbial_noun: >-
    course all first least last general fact part way either both bit while second moment little best age rest deal turn
    eternity laugh
  weekday: >-
    monday tuesday wednesday thursday friday saturday sunday mondays tuesdays wednesdays thursdays fridays saturdays
    sundays
  month: january february march april may june july august september october november december
  season: summer winter spring autumn
  duration: years months weeks days hours minutes
  language: >-
    english spanish french german italian chinese japanese portuguese korean russian arabic cantonese mandarin hindi
    dutch greek swedish turkish vietnamese thai catalan ukrainian hebrew indonesian
  demonym: >-
    @language american british european asian australian canadian mexican indian african brazilian argentinian chilean
    colombian cuban egyptian irish peruvian scottish swiss taiwanese venezuelan
  origin: '@demonym foreign local'
  sport: football soccer tennis basketball volleyball golf baseball chess badminton rugby hockey cricket
  abstraction: nature
  daily_point: home midnight night noon
  meal: breakfast lunch
  school_subject: biology chemistry geography math mathematics maths physics psychology
  genre: >-
    action comedy horror adventure drama romance war fantasy fiction crime animation mystery thriller suspense superhero
    anime zombie
  region: >-
    afghanistan africa alaska algeria america amsterdam andalusia argentina asia athens australia austria bangkok
    bangladesh barcelona beijing belgium berlin bogota bolivia boston brazil brussels budapest bulgaria cairo california
    cambodia canada cancun caracas catalonia chicago chile china colombia croatia cuba delhi denmark dubai dublin
    ecuador edinburgh egypt england ethiopia europe finland florence florida france galicia geneva germany granada
    greece guadalajara guatemala hanoi havana hawaii hiroshima hokkaido holland hollywood honduras houston hungary
    iceland india indonesia iran iraq ireland israel istanbul italy jakarta jamaica japan kenya kobe korea kyoto lebanon
    lima lisbon liverpool london madrid malaga malaysia manchester manila medellin melbourne mexico miami milan mongolia
    monterrey montevideo montreal morocco moscow mumbai munich nagoya naples nepal nicaragua nigeria norway okinawa
    orlando osaka pakistan panama paraguay paris peru poland portugal prague quito romania rome russia santiago sapporo
    scotland seattle seoul serbia seville shanghai singapore slovakia spain stockholm sweden switzerland sydney syria
    taipei taiwan texas thailand tokyo toronto tunisia ukraine uruguay valencia vancouver venezuela venice vienna
    vietnam wales warsaw yokohama zurich
  # Nouns that take no "the" when they end a phrase.
  without_the: '@region covid disney facebook google instagram mankind netflix skype spotify tiktok twitter youtube'
  first_name: >-
    john tom peter paul david michael james sam ben alex carlos juan pedro luis pablo miguel jose mary maria anna ana
    sarah sara emma laura lucy lisa kate marta sofia elena julia jim jack jane mike bob tim tony andy kevin daniel susan
    alice amy linda jenny nancy helen diego carmen
  # Nouns that also address the listener.
  vocative: man doctor officer mom dad waiter
  before_vocative: know right sorry sure welcome
  # Words that are names even in lower case, and capitalized words that are not names.
  name: '@first_name @region'
  capitalized: '@weekday @demonym i'

# Classes of lemmas, which include every inflected form.
lemmas:
  # Verbs
  stative: >-
    be have know want need like love hate agree disagree depend understand prefer believe think seem belong live mean
    cost enjoy appreciate remember hope recommend exist
  activity: >-
    ask bake borrow bring build buy carry celebrate chat choose climb collect come communicate complain cook cry dance
    discuss do draw drink drive eat enjoy exercise explain explore feel finish fix fly get go grow hang hike improve jog
    join kill laugh learn leave listen look lose make meet move paint pay pick plan play practice practise prepare put
    read repeat ride run save search sell send shop shout sing sit skate ski sleep smile smoke speak spend stand start
    stay study surf swim take talk teach tell think throw translate travel try use visit wait walk wash watch wear win
    wonder work worry write
  # Verbs that tell the events of a story.
  event_verb: >-
    answer apologize arrive ask attend begin borrow break bring buy call catch choose climb close come cook decide
    discover drink drive drop eat enter fall find finish get give go graduate happen head invite join jump knock leave
    lose meet move notice open order pay pick play reach realize receive rent return ride run see send shout sing sit
    spend start stay stop swim take talk tell throw turn visit wait wake walk watch win
  # Verbs whose object is plural in a habit: "I like taking photos".
  pastime: watch read play take eat write draw paint sing collect visit
  # Verbs whose forms are usually verbs, even when they can be nouns.
  usual_verb: >-
    @activity @stative accept ache add admire affect agree allow appear arrive ask attract avoid bake bark become begin
    book borrow bother bring build burn call carry catch cause celebrate change chat check choose climb close collect
    come compare consider contain continue create cry decide depend describe deserve develop die differ discuss draw
    dream earn encourage end enter exercise expect explain fail fall feed feel fill find fix fly focus follow forget get
    give grow guess hang happen hear help hide hit hold hope hurt imagine impress improve include insist inspire
    introduce invite join jump keep kick kill laugh lead let lie listen look lose love manage meet mention miss move
    notice offer open order pass pay pick play practice practise pray prepare produce protect prove provide pull push
    put rain raise reach read realise realize receive recommend reduce refuse relax remember remind require rise save
    say see sell send serve share shine shop shout show sit smell smile solve sound spend stand steal stop struggle
    succeed suffer suggest surf taste teach tell tend throw treat turn use wake wash wear win wish wonder worry
  linking_verb: look sound seem feel taste smell become
  # Verbs that take an adverb of manner, and no adjective as their complement.
  manner_verb: >-
    answer behave breathe change communicate cook dance drive explain fit improve increase learn listen move play
    pronounce react read sing sleep speak study talk understand use walk work write
  reporting_verb: think know hope guess believe remember suppose mean say hear understand regret miss bet
  demand: >-
    suggest insist demand recommend propose request require ask order advise urge prefer important essential necessary
    imperative vital crucial lest rather suggestion condition
  counterfactual: if wish though suppose rather only imagine as
  takes_whether: know wonder ask see sure tell check doubt care say decide matter idea me
  takes_to: >-
    afford attempt begin continue decide deserve expect fail forgot hesitate hope intend learn learned manage need plan
    prefer pretend promise refuse start strive struggle tend threaten try want wish
  # Words that take a verb but also often end a sentence.
  optional_infinitive: >-
    begin continue dangerous enough fail finish fun great happy impossible learn manage nice place prefer ready safe
    start stop time try
  # "I want you to come".
  takes_object_and_to: >-
    want ask tell allow encourage advise invite teach force expect need remind persuade enable convince require motivate
    inspire urge permit
  # "I saw him leave".
  takes_bare_infinitive: have hear help let make see watch
  takes_gerund: enjoy avoid finish keep miss practice stop quit consider
  # Verbs that reject "to" before another verb.
  only_gerund: avoid consider deny dislike enjoy finish imagine keep mind miss postpone recommend risk suggest
  # Verbs that reject "-ing" in their complement.
  only_infinitive: decide hope promise refuse want
  liking: like love hate enjoy prefer dislike
  intending: decide hope plan prefer use want
  # Verbs whose preposition takes one unknown thing: "look for a job".
  seeking: apply ask look play search wait
  # Verbs whose "-ed" form describes a person, and whose "-ing" form describes the cause.
  emotion: >-
    amaze amuse annoy bore confuse depress disappoint disgust embarrass excite exhaust fascinate frighten frustrate
    interest overwhelm relax satisfy shock surprise terrify thrill tire
  needs_object: like love enjoy hate recommend appreciate adore dislike use solve afford
  # Verbs without a passive.
  intransitive: >-
    appear arrive become belong collapse come consist cry depend die disappear exist fall go graduate happen live occur
    participate remain rise seem sleep stay succeed suffer travel vanish
  # Verbs of preposition_to_thing that reject even a bare noun.
  never_transitive: complain major specialize
  # Verbs that need an object after "want to", "will" or "can't".
  usually_transitive: >-
    watch buy afford recommend use find make bring take get wear fix solve mention put carry borrow download install
    receive remove replace send regret
  # Verbs whose object can be a bare name, role or school subject.
  naming_verb: >-
    appoint call elect entitle label mean name pronounce say spell title turn type study learn teach major speak do work
    live stay ski
  # Verbs whose "-ing" form does not modify a noun, unlike "swimming" and "writing".
  transitive_gerund: attend become buy choose find get give have join make open ride see take use visit watch wear
  # Verbs whose "-ing" form heads a subject: "watching movies".
  verbal_gerund: '@transitive_gerund @pastime do go learn listen talk'
  takes_two_objects: give tell send buy show bring recommend ask offer lend teach
  # Verbs that take "about" and a general topic.
  takes_topic: know learn read study talk
  # Verbs whose object is often a title or a name.
  takes_title: know play read recommend see visit watch
  # Words whose object takes no adjective as a result, unlike "I painted a house red".
  takes_no_result: be buy have in know meet need read see visit want watch wear
  # Verbs whose object is usually a known thing: "close the door".
  takes_definite_article: >-
    answer check clean close cross enter explain finish fix forget lock miss pass reach remember solve understand
  # Words whose object is usually known already, unlike that of "have" or "find".
  takes_known_object: ask call from help in leave love miss tell to visit with
  continuing: live work study know have learn play hurt
  motion: go come return walk drive travel get arrive move fly commute
  # Verbs whose "in" or "on" can follow the object: "hand the essay in".
  takes_particle: hand turn put send bring let try switch check have keep leave fit call invite
  # Words that decide the next preposition themselves: "interested in the internet".
  governs_preposition: >-
    advance aim amazed angry arrive base believe career chance comment depend effect focus gaze glance impact influence
    interest interested invest job laugh look plug point put rely shocked shout smile stare surprised throw work

  # Adjectives
  usual_adjective: >-
    @colour @opinion @short_adjective active ancient attractive comfortable complicated convenient crowded dangerous
    different dirty elegant empty enjoyable expensive famous fresh friendly handsome helpful important impressive
    intelligent modern negative new painful popular positive quiet romantic traditional valuable

  # Nouns
  job: >-
    accountant actor actress ambassador analyst architect artist assistant astronaut astronomer athlete author
    babysitter banker barber bartender beginner biologist blogger boxer builder businessman businesswoman butcher
    captain carpenter cashier chef chemist clerk coach comedian composer consultant cook counselor critic dancer dealer
    dentist designer detective developer diplomat doctor driver economist editor electrician employee engineer
    entrepreneur expert fan farmer filmmaker firefighter fisherman florist freshman gamer gardener graduate guide
    guitarist hairdresser headmaster historian housekeeper housewife instructor intern interpreter inventor investor
    journalist judge lawyer lecturer librarian lifeguard magician manager mathematician mechanic model musician novelist
    nurse nutritionist officer operator painter performer pharmacist philosopher photographer physician physicist
    pianist pilot player playwright plumber poet policeman politician postman priest producer professor programmer
    psychiatrist psychologist rapper receptionist referee reporter researcher sailor salesman salesperson scientist
    secretary shopkeeper singer soldier sophomore specialist spy student supervisor surgeon teacher technician therapist
    tourist trainee trainer translator tutor undergraduate vet veterinarian violinist volunteer waiter waitress writer
    youtuber
  relation: >-
    aunt boss boyfriend brother classmate colleague cousin coworker dad daughter father flatmate friend girlfriend
    grandchild granddaughter grandfather grandma grandmother grandpa grandparent grandson husband mom mother mum
    neighbor neighbour nephew niece parent partner roommate schoolmate sibling sister son stepfather stepmother teammate
    uncle wife
  # Nouns that often follow a possessive.
  possessed: >-
    @relation address advice age answer apartment bag bed bike birthday car cat city computer country day dog dream
    email eye face family hair help hobby home hometown house idea job life major name office opinion party phone plan
    question recommendation reply room suggestion time trip voice wedding weekend
  person: >-
    @job @relation acquaintance addict adult adviser advisor agent amateur ancestor applicant baby bachelor boy bride
    burglar buyer candidate cat celebrity champion child citizen client climber clown companion competitor consumer cop
    creator customer cyclist dog employer enemy expert explorer fighter follower foreigner gentleman girl golfer groom
    guest guy hero hunter idiot immigrant inhabitant interviewer introvert kid killer king lady landlady landlord leader
    learner listener lover man member millionaire monk murderer newcomer opponent optimist organizer orphan owner
    participant passenger pedestrian perfectionist person pessimist pirate president prince princess prisoner pupil
    queen reader refugee relative resident rider robber runner scholar seller servant shopper skier smoker speaker
    spectator stranger superhero supporter survivor swimmer teenager terrorist thief toddler traveler traveller twin
    user vampire victim viewer villain visitor warrior widow winner witch witness wizard woman workaholic worker zombie
  # People who are usually meant in general when they have no article: "good for children".
  generic_person: >-
    adult beginner child classmate colleague coworker customer foreigner friend kid learner speaker stranger student
    teenager tourist visitor
  place: >-
    @local_place academy apartment aquarium area arena auditorium bakery bar bookshop bookstore boutique buffet building
    cafe cafeteria canteen casino castle cathedral cemetery center centre city clinic club company concert conference
    country diner disco dorm dormitory drugstore embassy exhibition factory farm festival flat forest gallery garage
    hall hometown hostel hotel house institute island lab laboratory lake meeting mosque mountain museum nightclub
    palace party place playground pub resort restaurant river room salon shop shrine skyscraper spa stadium studio
    suburb temple town valley village warehouse wedding
  # Places that usually take "the": "I go to the gym".
  local_place: >-
    airport bank bathroom beach cafeteria cinema classroom counter garden gym hospital kitchen library lobby mall market
    office park pharmacy pool restroom station store supermarket theater theatre toilet zoo
  event: accident concert earthquake exam film game interview lesson match meeting movie party show test trip wedding
  # Nouns that take "the" after a preposition of place.
  location_noun: >-
    article balcony bedroom bench blackboard book bottle box chair corner desk drawer elevator fence field fridge gate
    hill magazine map menu mirror newspaper novel photo picture pond refrigerator road roof screen shelf sofa story
    street table tent tree wall website window
  # Nouns that take "a" after "with" or "without".
  tool: >-
    camera computer dictionary key knife map mask passport phone reservation smartphone spoon ticket umbrella visa
  # Places that stand without an article for their purpose: "go to school".
  institution: church college school university
  # Nouns that often end a name: "Pine Street".
  name_head: >-
    avenue bridge city festival gallery garden hall hotel island lake mall mountain museum palace park river road
    station street tower week year
  time_noun: '@weekday @season year month week weekend day night morning afternoon evening hour minute time'
  # Things that cause feelings and have none.
  experience: >-
    movie film book story novel show series game match job work lesson class trip day life experience news situation
    ending plot scene music song place question topic thing party weather idea
  # Nouns that judge the subject: "traffic is a problem".
  assessment: coincidence habit hobby joke masterpiece miracle mistake nightmare option problem
  # Nouns that an action can define: "my dream is to travel".
  takes_verb_predicate: >-
    activity advice aim answer dream goal hobby idea job key mission option plan point problem purpose question rule
    secret solution sport step task thing way work
  partitive: lot kind type sort half rest part percent dollar euro dozen variety bunch handful amount
  unit: foot inch kilometer kilometre meter metre mile size
  # Nouns that name a part of a known thing: "the end of the film".
  part: >-
    aim author back beginning birthday bottom capital cause center centre color colour content corner cost director east
    edge effect end ending front future goal height history importance length majority manager meaning middle name north
    number origin owner plot population possibility president price purpose quality rest result shape side size smell
    sound south story surface taste theme title top topic value west winner
  # Nouns whose singular is rare after "some" or "more".
  usually_plural: >-
    @mostly_plural accessory activity actor ad advertisement animal app appliance article band bird book candle car
    cartoon cat character child city classmate coin colleague comic comment cookie correction country customer device
    difference disadvantage dish document dog dollar episode essay event exam example facility factor feature film
    flower foreigner friend game gift hobby hour idiom insect instruction issue item kid lecture lesson letter magazine
    member meme message minute mistake month movie note novel option painting pancake pet photo phrase picture place
    plan plant podcast poem present problem product program question recipe recommendation restaurant rule sandwich
    scene sentence shop show snack song souvenir step sticker store story student subject suggestion task temple thing
    ticket tip tool topic tourist toy tree trick tutorial vegetable video website week word year
  # Countable nouns that also stand without an article.
  also_mass: >-
    ability action activity address advantage adventure age agreement alarm ambition amount analysis anime appearance
    appetite approach argument arrangement art atmosphere attack backache barbecue baseball basketball battle bed beer
    belief bet blessing bonus breakfast brick bridge bubble burden business cable cake call camp candy captain carpet
    case cause celebration center centre challenge change character charge chat check cheese cherry chicken chocolate
    choice church cinema class climate cloud code coffee college color colour combination comedy community competition
    concern conclusion condition conflict connection contact contract contribution conversation cook cost court cover
    crab credit crime cucumber culture currency curry custom dad dance day deal debate debt decoration delay delivery
    demonstration deposit description desert design desire dessert detail development diamond diet difference difficulty
    dinner direction disability disappointment disaster disco discovery discussion disease distance divorce donation
    doubt drama drawing drink duck duty e-mail effect effort email emotion entry environment error examination exception
    exchange exercise expectation expense experience explanation expression face fact failure family fantasy farewell
    father fault favour fear feeling fever fire fish flat flavor flavour form fortune friendship fruit function
    generation glass government grade graduation grandma grandpa guitar heart history holiday home horror hospital
    illness illusion impression improvement income industry infection influence injury instruction intention interest
    introduction investigation investment killer kindergarten lamb landscape language law legend lemon level licence
    license life limit loss lunch mail man manga marriage massage material matter meaning melody melon memory mess mom
    mother movement mum muscle mushroom mystery nation necessity night noise note notice obligation occasion offer olive
    onion opera operation orange order organ pain painting paper part passion payment peach pear pencil pepper
    performance personality perspective piano pie pineapple pity pizza play pleasure point policy population post potato
    practice preference preparation president price principle priority prison prisoner privilege process profession
    promotion property pumpkin purchase purpose quality rabbit race radio rate reason record reference regulation
    religion reply reputation request responsibility review reward risk rock romance room rope salad salary sale sauce
    sausage scandal school science score sculpture season secret seed semester sense service shadow shape shelter shift
    shock shrimp sight signal size skill smell society soul sound soup source speech speed spirit sport stage steak
    stone strategy strawberry structure study style subway success talent talk taste tax tea technique television
    temperature term text theater theatre theory thought time tomato town track tradition tragedy translation treasure
    treatment turkey turn tv university vacation value variety violin voice war wave wine wish witness word
  # Model-labelled. Most candidates came from the CEFR-J Wordlist 1.5 (Yukio Tono, Tokyo University of Foreign Studies).
  countable: >-
    @also_mass @person @place academy accent accessory accident account achievement ad adjective advertisement
    aftershock agency airline airplane aisle album alien allergy alley alphabet alternative ambulance angel animal ankle
    anniversary announcement answer ant apology app apple appliance application appointment apron area arm armchair
    arrow article aspect assignment association athlete attempt attitude attraction automobile avocado award baby
    backache backpack backyard badge bag balcony ball balloon banana band bandage bargain barn barrel barrier basement
    basket bat bath bathtub battery bean bear beard bedroom bee bell belt bench benefit beverage bicycle bike bikini
    biography bird birthday biscuit blackboard blanket blockbuster blog blossom blouse board boat body bomb bone book
    bookcase bookmark bookshelf boot booth border bottle bowl box bracelet brain branch brand break brochure browser
    bruise bubble bucket budget bug building bulb bullet burger bus bush butterfly button cab cabin cabinet cage
    calculator calendar camel camera campaign candle cap car card career carpet carrot cartoon cassette catalog
    catastrophe category cave cd celebrity cell cellar cellphone cent century ceremony certificate chain chair
    championship chance channel chapter chart chatbot cheek chimney chip choir chore cigarette circle circumstance
    circus clock closet clue coat cocktail coin coincidence collar collection column coma comet comic comment committee
    company complaint compliment component composition computer concept consequence console container contest continent
    convention cookie copy corner correction costume cottage couch counter country coupon course cow coward cracker
    creature crisis crocodile croissant crop crow cruise cube cup cupboard cupcake curriculum curtain cushion dam
    database deadline decade decision definition degree department desk destination device diagram dialect diary
    dictionary dilemma dinosaur diploma director disadvantage discount dish dishwasher document documentary doll dollar
    dolphin donkey donut door dorm doughnut dragon drawback drawer dream dress drug drum dumpling dvd eagle ear earphone
    earring earthquake ebook edition egg elbow election element elephant elevator emergency ending enemy engagement
    engine entrance envelope episode era eraser errand escalator essay euro event exam example excursion excuse
    expedition experiment explosion eye eyebrow facility factor fairy fare feather feature fee fence field fight figure
    file film finger fireplace firework flag flaw flight flood flower folder forehead fork formula forum fountain fox
    franchise freezer fridge frog funeral gadget game gang gap gate genius genre gesture ghost gift giraffe glove goal
    goat gorilla grape graph greeting group guidebook gun habit haircut hairstyle hall hamburger hammer hamster handbag
    handkerchief hat headache headline headphone heater helicopter helmet highway hike hill hint hobby hole homepage
    hometown honeymoon horse hour hug hurricane icon idea idiom idol illusion illustration image incident ingredient
    injection insect instrument internship intersection interview invention invitation ipad iphone ipod issue item
    jacket jar jewel job joke journal journey jug jungle kangaroo kettle key keyboard kilo kilogram kilometer kilometre
    kimono kiss kit kite kitten knee knife knot lab label laboratory ladder lamp lane laptop lawn layer leaf leaflet
    lecture leg lesson letter liar lid lie lifestyle line link lion lip list lizard loan location lock locker lottery
    lung machine magazine mailbox mansion map marathon mask masterpiece match meal medal meme memo menu message metaphor
    meter method metre microphone microscope microwave mile minute miracle mirror mission mistake misunderstanding
    mixture model moment monitor monkey monster month monument mood mosquito motorbike motorcycle motto mouse movie mug
    musical myth nail name nap napkin neck necklace necktie needle neighborhood nest network newspaper nickname
    nightmare noodle nose notebook noun novel nuisance number nut object obstacle office omelet omelette opinion
    opportunity option orchestra organ organization outbreak outcome outfit outing outlet oven owl package page pair
    pamphlet pancake panda pandemic parade paragraph parcel parrot passage passport password pastime path pattern pc
    peanut pen penguin percentage period pet phase phenomenon phone photo photograph phrase picnic picture piece pig
    pill pillow pipe place plan plane planet plant plate platform playlist plot pocket podcast poem pond portrait
    position possibility postcard poster preposition prescription present presentation printer prize problem procedure
    product profile program programme project promise pronoun proposal proverb province puppy purse puzzle pyramid
    qualification question questionnaire queue quiz racket rainbow raincoat rainforest rat razor reaction receipt recipe
    recommendation refrigerator refund region relationship remake remark report reputation requirement reservation
    resource response restroom result ribbon riddle ring ritual road robot rocket role roof route routine rug rule rumor
    rumour sailboat sample sandwich satellite sauna scarf scene schedule scholarship scooter screen screenshot script
    seat section selfie seminar sentence sequel session shark sheet shelf shelter ship shirt shoe shortage shortcut
    shoulder show shower shrine sidewalk sign signature sitcom site situation skateboard skeleton skirt sleeve slogan
    slope smartphone smile smoothie snack snake sneaker snowball snowman snowstorm sock sofa solution song soundtrack
    souvenir spaceship spider spoiler spoon spot stamp star statement statue step stereotype sticker stomachache storm
    story storyline stove strategy street stroll subject submarine subtitle suburb suggestion suit suitcase summary
    sunflower surname surprise survey swan sweater swimsuit sword syllable symbol symphony symptom synonym system
    t-shirt table tablet tail tale tank target task tattoo taxi team teapot teaspoon telephone telescope tendency tent
    test textbook theme thermometer thesis thing threat thriller throat thumb thunderstorm ticket tie tiger timetable
    tip title toe tool tooth toothache toothbrush topic tornado tour tournament towel tower toy trailer train tram tray
    treadmill treaty tree trend triangle tribe trick trilogy trip trophy truck tsunami tube tulip tune tunnel turtle
    tutorial typewriter typhoon typo tyre umbrella uniform unit vaccine van vase vegetable vehicle verb version video
    videogame view viewpoint virus visa volcano voucher voyage waffle walk wall wallet wardrobe wasp waterfall way
    weapon webcam website week weekday whale wheel wheelchair window wing wolf woman workout workshop world worm wrist
    yacht yard year zebra zone

tables:
  # The second parts of words that are written as one.
  compound: {
    air: port, any: thing, base: ball, basket: ball, birth: day, boy: friend, business: man, can: t, chat: bot,
    class: mate mates, didn: t, doesn: t, don: t, every: thing body, foot: ball, further: more, girl: friend,
    grand: father mother parents, home: work, house: wife, i: m ve, isn: t, it: s, let: s, life: style, may: be,
    my: self, news: paper papers, on: line, police: man, room: mate mates, sea: food, some: thing, sound: track,
    super: hero heroes market, that: s, week: end, work: place, your: self }
  # The forms for "I", for "he", and for "you", "we" and "they".
  conjugation: {
    am: am is are, is: am is are, are: am is are, was: was was were, were: was was were, have: have has have,
    has: have has have, do: do does do, does: do does do, isn't: aren't isn't aren't, aren't: aren't isn't aren't,
    wasn't: wasn't wasn't weren't, weren't: wasn't wasn't weren't, don't: don't doesn't don't,
    doesn't: don't doesn't don't, haven't: haven't hasn't haven't, hasn't: haven't hasn't haven't }
  negative_past: { don't: didn't, doesn't: didn't, isn't: wasn't, aren't: weren't }
  # Past forms that are also the base form of another verb.
  base_form: { saw: see, fell: fall, felt: feel, found: find }
  participle: { saw: seen, fell: fallen }
  adjective_form: {
    anger: angry, anxiety: anxious, attract: attractive, attraction: attractive, beauty: beautiful, benefit: beneficial,
    care: careful, challenge: challenging, cloud: cloudy, color: colorful, colour: colourful, comfort: comfortable,
    confidence: confident, convenience: convenient, creativity: creative, crowd: crowded, curiosity: curious,
    danger: dangerous, depression: depressed, difference: different, difficulty: difficult, dirt: dirty,
    emotion: emotional, energy: energetic, enjoy: enjoyable, entertain: entertaining, entertainment: entertaining,
    excitement: exciting, expense: expensive, fame: famous, fashion: fashionable, fear: afraid, fluency: fluent,
    fog: foggy, fool: foolish, guilt: guilty, happiness: happy, harm: harmful, health: healthy, help: helpful,
    honesty: honest, humidity: humid, humor: humorous, humour: humorous, hunger: hungry, importance: important,
    impress: impressive, inconvenience: inconvenient, independence: independent, intelligence: intelligent,
    interest: interesting, jealousy: jealous, kindness: kind, laziness: lazy, loneliness: lonely, luck: lucky,
    luxury: luxurious, meaning: meaningful, mess: messy, mystery: mysterious, nature: natural, necessity: necessary,
    nerves: nervous, noise: noisy, nostalgia: nostalgic, optimism: optimistic, pain: painful, patience: patient,
    peace: peaceful, popularity: popular, power: powerful, pride: proud, rain: rainy, realist: realistic,
    responsibility: responsible, risk: risky, romance: romantic, sadness: sad, safety: safe, salt: salty,
    sickness: sick, silence: silent, sleep: sleepy, snow: snowy, spice: spicy, strength: strong, stress: stressful,
    success: successful, sun: sunny, surprise: surprising, talent: talented, taste: tasty, thirst: thirsty,
    tradition: traditional, truth: true, use: useful, violence: violent, wealth: wealthy, wind: windy,
    wonder: wonderful }
  verb_form: {
    advice: advise, agreement: agree, analysis: analyze, apology: apologize, arrival: arrive, belief: believe,
    breath: breathe, celebration: celebrate, choice: choose, communication: communicate, complaint: complain,
    concentration: concentrate, connection: connect, contribution: contribute, conversation: talk, death: die,
    decision: decide, description: describe, development: develop, discovery: discover, discrimination: discriminate,
    discussion: discuss, effect: affect, emphasis: emphasize, explanation: explain, failure: fail, flight: fly,
    graduation: graduate, growth: grow, image: imagine, imagination: imagine, improvement: improve,
    introduction: introduce, invitation: invite, life: live, loose: lose, loss: lose, marriage: marry,
    participation: participate, payment: pay, performance: perform, preparation: prepare, product: produce,
    pronunciation: pronounce, proof: prove, protection: protect, recommendation: recommend, recovery: recover,
    relaxation: relax, response: respond, sale: sell, solution: solve, song: sing, speech: speak, success: succeed,
    suggestion: suggest, thing: think, translation: translate, weight: weigh }
  noun_form: {
    achieve: achievement, advise: advice, agree: agreement, analyze: analysis, angry: anger, announce: announcement,
    apologize: apology, appear: appearance, argue: argument, arrive: arrival, beautiful: beauty, begin: beginning,
    behave: behavior, believe: belief, breathe: breath, celebrate: celebration, choose: choice,
    communicate: communication, compete: competition, complain: complaint, complains: complaints, conclude: conclusion,
    confident: confidence, connect: connection, decide: decision, describe: description, develop: development,
    different: difference, difficult: difficulty, discover: discovery, discuss: discussion, educate: education,
    encourage: encouragement, entertain: entertainment, expect: expectation, explain: explanation, grow: growth,
    happy: happiness, healthy: health, imagine: imagination, important: importance, improve: improvement,
    inform: information, introduce: introduction, invent: invention, invents: inventions, invite: invitation,
    live: life, lonely: loneliness, lose: loss, marry: marriage, motivate: motivation, organize: organization,
    perform: performance, prefer: preference, prepare: preparation, pronounce: pronunciation, proud: pride,
    prove: proof, react: reaction, recommend: recommendation, respond: response, safe: safety, sick: sickness,
    sing: singing, solve: solution, speak: speaking, succeed: success, suggest: suggestion, survive: survival,
    thinks: things, translate: translation, true: truth, weigh: weight, write: writing }
  plural: { person: people }
  object_form: { i: me, he: him, she: her, we: us, they: them }
  subject_form: { him: he, her: she, us: we, them: they }
  possessive_form: {
    i: my, you: your, he: his, she: her, it: its, we: our, they: their }
  other_number: { this: these, that: those, these: this, those: that, another: other }
  passive_preposition: {
    base: on, locate: in, build: in, write: by, make: of, suppose: to, allow: to, direct: by, invent: by, relate: to,
    use: for, cover: with, fill: with, surround: by, cause: by, inspire: by, create: by, produce: by, design: by,
    publish: in, release: in, hold: in, force: to, invite: to, know: as, connect: to, compose: of, divide: into,
    involve: in }
  # Words whose preposition takes a gerund, besides those of preposition_after.
  gerund_preposition: {
    good: at, bad: at, better: at, instead: of, think: about, talk: about, how: about, what: about, worry: about,
    thanks: for, way: of, idea: of, bored: of, dream: of, habit: of, chance: of, purpose: of, importance: of,
    experience: of, fear: of, because: of, plan: on, reason: for, useful: for, place: for, time: on }
  # Verbs that take their object directly, and the prepositions that learners add.
  direct_object: {
    access: to, admire: to, affect: on to, afford: for, appreciate: for, approach: to, attend: in, await: for,
    celebrate: for, choose: of, consider: about, contact: with to, control: of, demand: for, describe: about,
    despite: of, discuss: about, emphasize: on, enjoy: of, enter: in to, fancy: for, fit: to, hate: of, hug: to,
    influence: on to, inform: to, introduce: about, join: to, kiss: to, lack: of, like: of, love: of, mention: about,
    miss: of, near: of from, need: of, obey: to, oppose: to against, overcome: from, phone: to, play: of, prefer: of,
    reach: at, realise: about, realize: about, recommend: about, regret: about, remember: of, request: for,
    resemble: to with, resist: to, respect: to, scold: at, seek: for, suit: to for, support: to, tell: to, thank: to,
    understand: of, visit: to, watch: to }
  # The preposition that a verb needs before a person, and before a thing.
  preposition_to_person: {
    agree: with, apologise: to, apologize: to, argue: with, care: about, chat: with, communicate: with, compete: with,
    complain: to, cooperate: with, disagree: with, interact: with, laugh: at, listen: to, look: at, shout: at,
    smile: at, speak: to, stare: at, talk: to, think: about, wait: for, yell: at }
  preposition_to_thing: {
    agree: with, apologise: for, apologize: for, arrive: at, care: about, chat: about, complain: about, disagree: with,
    graduate: from, insist: on, laugh: at, listen: to, look: at, major: in, react: to, specialize: in, stare: at,
    talk: about, think: about, wait: for }
  # The preposition between a verb and the place where it happens.
  location_preposition: {
    live: in, stay: at, work: at, born: in }
  # Countable nouns that stand without an article after a word, in a set phrase.
  bare_after:
    abandon: ship
    accept: visa
    alter: course
    at: hand hospital issue market present sea table
    behind: schedule
    change: course
    close: shop
    expect: company
    follow: suit
    for: example company
    from: hospital office view
    get: company sun
    give: way
    have: company
    in: body budget degree film flight flower hand hospital line name number office person place position question response secret session step store surprise tune uniform view
    into: account place position question view line
    keep: company house
    like: company sun
    love: sun
    make: way
    move: house
    need: company sun
    of: course
    off: topic course line
    on: account board budget camera course file film guard hand line loan schedule screen show site target topic tour trend video view
    over: budget
    play: ball bridge house pool
    put: film
    take: place flight office issue account
    to: hospital market sea
    under: budget way
    want: company
    with: company
    without: question
  # The classes of nouns that take no "the" after a word.
  without_the_after: {
    after: meal, at: daily_point, before: meal, enjoy: abstraction, in: abstraction month,
    learn: language school_subject, like: abstraction, love: abstraction, of: abstraction month, play: sport,
    since: month, speak: language, study: language school_subject, teach: language school_subject, to: abstraction,
    until: month, with: abstraction }
  sensation: {
    hunger: hungry, hungry: hungry, thirst: thirsty, thirsty: thirsty, cold: cold, hot: hot, sleepy: sleepy,
    afraid: afraid, reason: right }
  irregular_past: {
    becomed: became, beginned: began, borned: born, breaked: broke, bringed: brought, builded: built, buyed: bought,
    catched: caught, choosed: chose, comed: came, costed: cost, cutted: cut, doed: did, drawed: drew, drinked: drank,
    drived: drove, eated: ate, falled: fell, feeled: felt, fighted: fought, finded: found, flyed: flew,
    forgetted: forgot, getted: got, gived: gave, goed: went, growed: grew, haved: had, heared: heard, hitted: hit,
    holded: held, hurted: hurt, keeped: kept, knowed: knew, leaved: left, losed: lost, maked: made, meeted: met,
    payed: paid, readed: read, rided: rode, runned: ran, sayed: said, selled: sold, sended: sent, sitted: sat,
    sleeped: slept, speaked: spoke, spended: spent, standed: stood, stealed: stole, stoped: stopped, studyed: studied,
    swimmed: swam, taked: took, teached: taught, telled: told, thinked: thought, throwed: threw, tryed: tried,
    understanded: understood, weared: wore, winned: won, writed: wrote }
  modal_with_s: {
    cans: can, musts: must, shoulds: should }
  irregular_plural: {
    childs: children, childrens: children, mans: men, mens: men, womans: women, womens: women, foots: feet, feets: feet,
    tooths: teeth, teeths: teeth, mouses: mice, sheeps: sheep, knifes: knives, wifes: wives, lifes: lives,
    leafs: leaves, shelfs: shelves, citys: cities, countrys: countries, babys: babies, familys: families,
    partys: parties, hobbys: hobbies, deers: deer }
  uncountable_plural: {
    informations: information, advices: advice, furnitures: furniture, luggages: luggage, baggages: baggage,
    homeworks: homework, equipments: equipment, knowledges: knowledge, softwares: software, houseworks: housework,
    musics: music, traffics: traffic, feedbacks: feedback, moneys: money, stuffs: stuff, sceneries: scenery,
    slangs: slang, evidences: evidence, pollutions: pollution, garbages: garbage, jewelries: jewelry, rices: rice,
    funs: fun, laughters: laughter }
  bad_comparison: {
    gooder: better, badder: worse, worser: worse, goodest: best, baddest: worst, bestest: best,
    expensiver: more expensive, beautifuler: more beautiful, beautifuller: more beautiful,
    interestinger: more interesting, importanter: more important, difficulter: more difficult,
    expensivest: most expensive, beautifulest: most beautiful, biger: bigger }
  any_word: { no: any, nobody: anybody, nothing: anything, nowhere: anywhere }
  plural_adjective: {
    differents: different, importants: important, beautifuls: beautiful, bigs: big, smalls: small,
    expensives: expensive, interestings: interesting, nices: nice, youngs: young, cheaps: cheap }
  noun_like_plural: {
    favorites: favorite, favourites: favourite, goods: good, news: new, others: other, reds: red, blues: blue,
    olds: old }
  adverb_form: {
    absolute: absolutely, accurate: accurately, actual: actually, bad: badly, beautiful: beautifully,
    careful: carefully, careless: carelessly, clear: clearly, comfortable: comfortably, complete: completely,
    confident: confidently, constant: constantly, correct: correctly, current: currently, definite: definitely,
    different: differently, dramatic: dramatically, easy: easily, effective: effectively, efficient: efficiently,
    extreme: extremely, final: finally, fluent: fluently, frequent: frequently, good: well, gradual: gradually,
    honest: honestly, immediate: immediately, impulsive: impulsively, incorrect: incorrectly, incredible: incredibly,
    independent: independently, natural: naturally, normal: normally, peaceful: peacefully, perfect: perfectly,
    personal: personally, polite: politely, probable: probably, proper: properly, quiet: quietly, rapid: rapidly,
    real: really, recent: recently, regular: regularly, rude: rudely, serious: seriously, smooth: smoothly,
    successful: successfully, sudden: suddenly, terrible: terribly, total: totally, usual: usually }
  adverb_stem: {
    badly: bad, beautifully: beautiful, calmly: calm, carefully: careful, clearly: clear, comfortably: comfortable,
    conveniently: convenient, correctly: correct, currently: current, deeply: deep, deliciously: delicious,
    differently: different, easily: easy, finally: final, fluently: fluent, happily: happy, heavily: heavy,
    honestly: honest, loudly: loud, luckily: lucky, naturally: natural, nicely: nice, normally: normal,
    peacefully: peaceful, perfectly: perfect, personally: personal, politely: polite, quickly: quick, quietly: quiet,
    recently: recent, regularly: regular, sadly: sad, safely: safe, seriously: serious, slowly: slow,
    specially: special, strongly: strong, successfully: successful, suddenly: sudden, terribly: terrible,
    totally: total, usually: usual, warmly: warm }
  # Frequent misspellings that checkSpelling cannot derive.
  misspelling: {
    allright: alright, aswell: as well, atleast: at least, boardgames: board games, eachother: each other,
    enought: enough, enviroment: environment, everytime: every time, goverment: government, highschool: high school,
    hte: the, icecream: ice cream, infact: in fact, infront: in front, ofcourse: of course, restrants: restaurants,
    restraunt: restaurant, restraunts: restaurants, soo: so, teh: the, thankyou: thank you, thier: their, wich: which,
    wiht: with, yea: yeah }
  reflexive: { hisself: himself, theirselves: themselves, theirself: themselves, ourselfs: ourselves, meself: myself }
  invented_word: {
    serie: series, nowdays: nowadays, sympatic: friendly, responsability: responsibility, responsable: responsible,
    confortable: comfortable, estudent: student, eschool: school, recomend: recommend, profesor: teacher }
  round_number: { hundreds: hundred, thousands: thousand, millions: million }
  nationality: {
    china: Chinese, spain: Spanish, japan: Japanese, korea: Korean, france: French, italy: Italian, germany: German,
    england: English, mexico: Mexican, america: American }
  country: {
    chinese: China, spanish: Spain, japanese: Japan, korean: Korea, french: France, italian: Italy, german: Germany }
  owner_form: {
    aunt: aunt's, brother: brother's, daughter: daughter's, father: father's, friend: friend's, husband: husband's,
    mother: mother's, sister: sister's, son: son's, uncle: uncle's, wife: wife's }
  # The verb that a noun takes, and the mistaken ones.
  collocation:
    accident: have, not make do
    activity: do, not make
    aerobics: do, not play make
    appointment: make, not do
    attention: pay, not put make
    barbecue: have, not make
    bus: miss, not lose
    cake: make, not do
    choice: make, not do
    chore: do, not make
    complaint: make, not do
    decision: make, not do
    difference: make, not do
    effort: make, not do
    error: make, not do
    exam: take, not make
    exercise: do, not make play
    film: watch, not look assist
    flight: miss, not lose
    friend: make, not do
    goal: achieve, not arrive
    gymnastics: do, not play make
    homework: do, not make
    housework: do, not make
    internship: do, not make
    joke: tell, not say
    judo: do, not play make
    karate: do, not play make
    laundry: do, not make
    lie: tell, not say
    medicine: take, not eat
    mistake: make, not do commit
    money: make, not do
    movie: watch, not look assist
    nap: take, not make do
    noise: make, not do
    party: have, not make
    photo: take, not make do
    pilates: do, not play make
    pill: take, not drink
    plan: make, not do
    plane: miss, not lose
    progress: make, not do
    promise: make, not do
    question: ask, not make do
    research: do, not make
    reservation: make, not do
    salary: earn, not win gain
    selfie: take, not make do
    sense: make, not do
    shopping: do, not make
    shower: take, not make do
    sport: do, not make
    story: tell, not say
    suggestion: make, not do
    television: watch, not look assist
    train: miss, not lose
    truth: tell, not say
    tv: watch, not look assist
    walk: take, not make
    weight: gain, not win earn
    workout: do, not make
    yoga: do, not make play
  # The preposition that follows a noun, and the mistaken ones.
  preposition_after_noun:
    access: to, not of
    addiction: to, not on with for
    advantage: of, not about
    allergy: to, not of for with
    approach: to, not about
    attitude: to, not against
    ban: on, not of
    effect: on, not to
    fan: of, not about
    fear: of, not from
    impact: on, not to
    influence: on, not to for
    interest: in, not about
    passion: for, not about to
    reason: for, not of
    respect: for, not about
    solution: to, not about
  # The preposition that follows a word, and the mistaken ones. "_" is the mistake of using none.
  preposition_after:
    absent: from, not of
    according: to, not with _
    accustomed: to, not with
    adapt: to, not with
    addicted: to, not in on of with at
    adjust: to, not with
    afraid: of, not from with about
    allergic: to, not in on of with at
    amazed: by, not of from
    angry: with, not to
    anxious: about, not of
    apologise: for, not of
    apologize: for, not of
    approve: of, not on
    argue: with, not to
    ashamed: of, not for about _
    attracted: to, not from for
    aware: of, not about
    based: on, not of
    believe: in, not on at
    belong: to, not at _
    benefit: from, not of
    bored: with, not about
    borrow: from, not to of
    capable: of, not in
    care: about, not with
    committed: to, not with
    complain: about, not for
    concentrate: on, not at to in
    concerned: about, not of
    confused: about, not of
    congratulations: on, not for
    consist: of, not on _
    contribute: to, not for in on
    cope: with, not _
    covered: with, not of
    crazy: about, not of
    crowded: with, not of
    curious: about, not of on for
    deal: with, not about
    dedicated: to, not with
    depend: on, not of from in to about at _
    dependent: on, not of to
    depending: on, not of from in to _
    devoted: to, not in with
    differ: from, not to of
    different: from, not of with
    disappointed: with, not of from
    enthusiastic: about, not to of in
    equal: to, not with
    escape: from, not of
    excited: about, not of
    exposed: to, not at
    familiar: with, not of about
    famous: for, not by of
    fan: of, not for
    far: from, not of
    fascinated: by, not of from about
    filled: with, not of
    focus: on, not at in to of about
    focused: on, not in at to
    fond: of, not in on with _
    frightened: of, not from
    full: of, not with
    glance: at, not to
    graduate: from, not of
    grateful: for, not about of
    happy: with, not of
    harmful: to, not with
    impressed: by, not of from about
    independent: of, not to
    inferior: to, not than
    influenced: by, not from
    insist: on, not in
    inspired: by, not from
    interact: with, not to
    interested: in, not on for about of at with _
    invest: in, not on
    involved: in, not to on at
    jealous: of, not with about _
    keen: on, not in of at
    laugh: at, not of from
    listen: to, not at _
    mad: at, not to
    major: in, not on at
    nervous: about, not of
    obsessed: with, not of for in to
    participate: in, not to of at on _
    passionate: about, not of for on
    pleased: with, not of
    plenty: of, not _
    popular: with, not to
    proud: of, not from about for with _
    react: to, not at
    recover: from, not of
    refer: to, not at
    regardless: of, not _
    related: to, not with
    rely: on, not in of to _
    reply: to, not _
    resign: from, not of
    respond: to, not _
    responsible: for, not of
    retire: from, not of
    sad: about, not of
    satisfied: with, not of about at to
    scared: of, not from with
    search: for, not about
    shocked: by, not of from
    similar: to, not of with than
    sorry: for, not by of
    specialise: in, not on at
    specialize: in, not on at
    stare: at, not to
    succeed: in, not on
    suffer: from, not of
    suitable: for, not with
    superior: to, not than
    surprised: by, not of from
    surrounded: by, not of from
    terrified: of, not from
    thankful: for, not of about
    tired: of, not about
    typical: of, not from
    upset: about, not of
    worried: about, not with of
    worry: about, not of
  # The preposition in front of a noun, and the mistaken ones.
  preposition_before:
    afternoon: in, not at on
    area: in, not at
    balcony: on, not in
    beach: on, not in
    bedroom: in, not at
    beginning: at, not on
    birthday: on, not in
    campus: on, not in
    case: in, not at
    channel: on, not in
    childhood: in, not at on
    christmas: at, not in
    city: in, not at
    coast: on, not in
    concert: at, not on
    couch: on, not in
    country: in, not at
    countryside: in, not at on
    easter: at, not in
    evening: in, not at on
    facebook: on, not in
    farm: on, not in
    floor: on, not at
    forest: in, not at
    future: in, not at
    garden: in, not on
    google: on, not in
    halloween: on, not in
    holiday: on, not in
    hometown: in, not at
    honeymoon: on, not in
    instagram: on, not in
    internet: on, not in at
    island: on, not in
    kitchen: in, not at
    laptop: on, not in
    left: on, not in
    life: in, not at
    lockdown: in, not at
    menu: on, not in
    middle: in, not at on
    mood: in, not on
    morning: in, not at on
    mountains: in, not at
    neighborhood: in, not at on
    neighbourhood: in, not at on
    netflix: on, not in
    newspaper: in, not at
    opinion: in, not on at
    outskirts: on, not in
    page: on, not in
    pandemic: during, not at
    past: in, not at
    phone: on, not in
    picture: in, not at
    planet: on, not in
    quarantine: in, not at on
    radio: on, not in
    rain: in, not under
    roof: on, not at
    room: in, not at
    screen: on, not in
    site: on, not in
    situation: in, not at
    sky: in, not on
    skype: on, not in
    sofa: on, not in
    spotify: on, not in
    tablet: on, not in
    terrace: on, not in
    tiktok: on, not in
    trip: on, not in
    tv: on, not in
    twitter: on, not in
    vacation: on, not in
    web: on, not in
    website: on, not in
    weekday: on, not in
    weekend: on, not in
    whatsapp: on, not in
    world: in, not on
    youtube: on, not in
    zoom: on, not in

# Correct phrases that resemble a mistake. No rule changes their words.
fixed_phrases: [
  9 to 5 job, a great deal, all you can eat buffet, an fbi, an historic, an historical, an mba, area of study,
  at all what, at play, bad company, big game, bubble gum, by express, climate change, cling film, come what may,
  common sense, cried wolf, cry wolf, crying wolf, did more good, do more good, does more good, exact same, fair game,
  field of study, game for, good afternoon, good evening, good morning, good night, happy birthday, happy go lucky,
  have proofread, hide and seek, in bad company, in concert, in due course, in good company, in good time,
  in the holidays, internet explorer, keep good time, keep watch, keeps good time, kept watch, lost and found,
  lot of activity, made good time, make good time, making good time, man to man, my pleasure, new year,
  nine to five job, no matter, old hat, on special offer, on the skies, one after another, open source, pass sentence,
  pay day, plan a, playing dress up, plug in, plugged in, public opinion, same sex, second to last, so to speak,
  talk is cheap, talk man to man, talk show, talk shows, talk the talk, talked the talk, thanks for the invite,
  tooth and nail, trash can is, until we meet again, visiting hour, vitamin a, wait a while, wait my turn,
  wait our turn, wait your turn, waited her turn, waited his turn, win first prize, with great effort, without fail,
  without leave, won first place, won first prize, word for word, year in and ]
