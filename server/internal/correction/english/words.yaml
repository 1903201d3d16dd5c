# Classes of exact forms.
forms:
  # Clause structure
  connector: and but because so
  subordinator: that who which what where how
  clause_opener: '@connector @question_word if although though while whenever unless that whether'
  opening_adverb: >-
    sometimes usually normally now today yesterday tomorrow maybe perhaps then also actually unfortunately personally
    anyway lately recently nowadays honestly generally finally anyways however therefore besides moreover basically
    luckily sadly hopefully obviously currently suddenly firstly secondly thirdly lastly especially probably furthermore
    eventually fortunately overall certainly apparently meanwhile otherwise thus afterwards tonight someday nevertheless
    additionally consequently often initially
  # Words that end an opening phrase: "in my opinion", "of course".
  opening_noun: opinion hand course fact example instance addition conclusion general contrast result
  relative: >-
    @question_word that who whom which whatever whichever whoever wherever whenever however all if as than everything
    anything
  question_word: what where when why how
  question_modifier: time much many often long old of else
  noun_link: of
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
  article: a an the
  everyone: everyone everybody nobody someone somebody everything nothing something anyone anybody
  small_number: two three four five six seven eight nine ten 2 3 4 5 6 7 8 9 10
  cardinal: >-
    @small_number eleven twelve fifteen eighteen twenty thirty forty fifty sixty thirteen fourteen sixteen seventeen
    nineteen seventy eighty ninety hundred thousand
  plural_quantity: >-
    lot lots couple plenty kinds types sorts variety tons dozens hundreds thousands millions bunch pair number range
    majority

  # Auxiliaries
  modal: can could will would should must might may shall can't cannot couldn't won't wouldn't shouldn't mustn't
  do: do does did don't doesn't didn't
  be: be been being am is are was were isn't aren't wasn't weren't ain't
  have: have has had haven't hasn't hadn't
  negative: >-
    don't doesn't didn't isn't aren't wasn't weren't haven't hasn't hadn't can't cannot couldn't won't wouldn't
    shouldn't

  # Verbs that are not nouns without an article.
  plain_verb: >-
    go buy eat drink visit play see speak talk pay take make cook swim read drive walk stay watch try find meet know
    have do be learn ask leave get run come listen sing look wait call use start ride fly win tell say give move feel
    spend wear write bring keep teach understand enjoy improve choose sit stand put send hear think pick join climb draw
    catch throw sell hang lose cry wake become forget build begin decide continue
  same_in_past: >-
    wound ground bore quit knit lay fit bet wet spit shed split burst cast thrust rid bid wed sweat upset beat hurt cost
    shut
  # Stative verbs that can follow "be" as another part of speech.
  also_predicate: like love hate live lives mean means cost costs hope own
  stative_gerund: knowing needing believing preferring owning belonging
  # Past forms that are not passive when an object follows.
  active_past: >-
    enjoyed liked loved watched visited bought played studied started used wanted tried won received learned had
  feeling_verb: >-
    relax depress bore tire worry confuse excite interest surprise scare disappoint frustrate embarrass stress marry
    annoy shock relieve satisfy exhaust amaze frighten impress delight concern addict crowd complicate please thrill
    refresh fascinate
  # Transitive verbs that are neither nouns nor adjectives after "be".
  often_passive: >-
    accept achieve adapt add allow announce arrange attract avoid bring build cancel choose collect connect consider
    create decide deliver describe destroy develop discover discuss divide eat educate encourage establish explain find
    forget give hold improve include install introduce invent invite kill locate lose make organize postpone prepare
    prevent prohibit protect provide publish receive recognise recognize recommend recycle reduce remove replace require
    select sell send serve sing solve speak spend steal teach tell translate understand write
  # Verbs that are not nouns after a thing: "the shop open at nine".
  thing_verb: >-
    leave open close start finish end cost taste smell look sound need ache take make go help change keep give affect
    allow show cause offer work use feel talk tell bring remind come get become seem mean happen depend contain include
    provide teach attract require grow begin improve enable encourage reduce develop exist belong consist describe
    appear create involve continue remain represent explain pass focus stop
  # Verbs of common commands: "everybody sit down".
  command_verb: >-
    be call calm close come follow freeze get give go have help hold keep leave let listen look move open put relax run
    say sit stand stay stop take tell thank wait watch
  # Verbs that need the perfect before "yet", unlike "I don't know yet".
  completed_verb: arrive buy choose decide finish receive try visit watch

  # Adjectives and adverbs
  negation: not never
  frequency: always usually often sometimes never rarely normally
  mid_adverb: >-
    @frequency not ever really also only just still already even totally completely actually definitely probably
    recently almost suddenly finally truly simply absolutely mostly mainly especially currently hardly seldom certainly
    now occasionally kindly frequently generally regularly gradually constantly strongly highly
  degree: very so really too quite pretty extremely terribly fairly incredibly
  adverb: home back just still only well even today tonight tomorrow yesterday enough online abroad together anymore
  # "-ing" forms that are nouns before another noun: "swimming pool".
  noun_gerund: >-
    bowling boxing camping dining fishing living parking shopping sightseeing skating skiing swimming training vending
    wedding
  # Those that are nouns after an article: "the acting".
  activity_noun: acting singing dancing writing cooking
  later_time: later tonight tomorrow yesterday soon last twice already
  # Words that show that a verb is not about one past event.
  present_time: now today tomorrow tonight nowadays everyday still when whenever if
  state: >-
    tired bored married excited scared worried interested fine ready late sorry sure good cold young ok okay right
    welcome proud afraid hungry thirsty sick sleepy angry nervous glad lucky confused disappointed exhausted satisfied
    surprised
  opinion: >-
    good great nice beautiful bad interesting funny amazing wonderful big small best excellent boring difficult
    fantastic terrible cool hard perfect strange huge horrible lovely awesome special important sad healthy balanced
    vegetarian vegan strict safe simple tough normal exciting fascinating famous popular useful delicious easy happy
    busy cheap expensive cute quiet serious strong brilliant incredible awful weird scary comfortable dangerous large
    peaceful pleasant unique unforgettable sunny rainy cloudy stressful successful common typical terrific chilly
    convenient attractive impressive valuable
  colour: red blue green yellow black white brown
  short_adjective: >-
    big small cheap old young tall short fast slow easy happy hot cold long nice strong rich high large warm busy clean
    hard heavy pretty funny safe near close early smart dark quick healthy good bad low weak thin fat wide deep cool
    bright lucky lazy noisy tasty sweet soft poor
  adjective_with_to: >-
    able nice hard easy difficult important necessary possible impossible glad ready happy fun great willing lucky
    unable safe interesting eager pleased supposed allowed

  # Nouns
  strictly_uncountable: >-
    information advice furniture luggage baggage homework equipment housework money music traffic weather news research
    progress stuff evidence feedback scenery software slang pollution luck rubbish jewelry jewellery entertainment
    makeup garbage trash transportation sunshine courage clothing cash wildlife
  # Nouns that take "the" when they have no other determiner.
  definite_noun: >-
    pandemic weather ending beginning internet world moment trailer director weekend sun sea ocean sky environment
    countryside universe moon economy atmosphere ceiling floor ground army
  definite_modifier: >-
    same main first last most whole second third following latest previous final entire nearest fourth fifth
  uncountable: >-
    @strictly_uncountable time water work sugar milk food coffee bread rice fun help love sleep knowledge technology
    health energy meat grammar patience pressure snow rain stress alcohol salt shopping nature electricity air beer
    blood butter cheese chocolate confidence damage education fruit gas hair happiness heat ice juice mail noise oil
    pain power practice sand soup space support tea trouble wine wind laundry pottery
  plural_only: jeans trousers pants clothes sunglasses scissors
  # Nouns whose plural is likelier than their singular with "a".
  mostly_plural: >-
    bean blossom boot chore cookie drug dumpling earring egg eye firework flower glove grape ingredient lip noodle nut
    pancake shoe skill sock subtitle symptom tooth vegetable word
  # Nouns that stay singular in a habit: "I like taking a walk".
  single_event: bath break bus diary nap shower taxi test train trip walk
  # Nouns of also_mass that need an article once an opinion describes them: "a nice day".
  described_countable: >-
    ability activity advantage adventure amount appetite atmosphere career challenge chance character choice class
    climate comedy community company competition connection conversation country culture dance day deal description diet
    difference discussion disease distance drama effect effort environment evening experience expression family feeling
    fever grade heart history holiday image impression improvement influence landscape language level life man memory
    morning night noise opinion opportunity performance period personality place plot point population position price
    process race rate risk room routine salary schedule school score season secret smell speech sport subject talk time
    town tradition university vacation version view voice weekend woman
  # Those that need one after any adjective: "a foreign language".
  modified_countable: college day face family holiday language man room school score town university vacation word
  two_numbers: >-
    family team staff government crew couple group band audience public committee majority rest number lot pair crowd
    jury army class fish sheep deer cattle youth series species data media aircraft personnel population council salmon
    mathematics maths physics economics politics gymnastics athletics measles diabetes means statistics ethics
    linguistics electronics headquarters sports states wars delegation party trout
  without_article: favorite favourite own other such so too quite only half free rush
  # Words in front of a noun that leave it without an article: "in high school".
  institution_modifier: >-
    high middle elementary primary secondary junior medical graduate public private summer economy first enough
  # Nouns of set phrases, which no earlier word governs: "of course".
  adverbial_noun: course all first least last general fact part way either both
  weekday: >-
    monday tuesday wednesday thursday friday saturday sunday mondays tuesdays wednesdays thursdays fridays saturdays
    sundays
  month: january february march april may june july august september october november december
  season: summer winter spring autumn
  duration: years months weeks days hours minutes
  language: english spanish french german italian chinese japanese portuguese korean russian arabic
  demonym: '@language american british european asian australian canadian mexican indian'
  origin: '@demonym foreign local'
  sport: football soccer tennis basketball volleyball golf baseball chess badminton rugby hockey cricket
  genre: action comedy horror adventure drama romance war fantasy fiction crime animation mystery
  region: >-
    london madrid paris spain england mexico france italy germany barcelona america europe japan china canada colombia
    argentina peru chile brazil rome berlin ireland australia portugal india chicago boston tokyo lima korea russia
    poland asia africa taiwan thailand vietnam singapore beijing shanghai seoul egypt greece sweden norway switzerland
    venezuela ecuador cuba bolivia uruguay scotland indonesia malaysia california osaka kyoto hokkaido okinawa hawaii
    sydney vancouver toronto moscow istanbul amsterdam vienna venice milan lisbon dublin bangkok dubai miami florida
    texas austria belgium holland denmark finland hungary ukraine romania israel iran iraq pakistan morocco nigeria
    kenya nepal cambodia guatemala panama honduras paraguay nicaragua bogota valencia seville
  first_name: >-
    john tom peter paul david michael james sam ben alex carlos juan pedro luis pablo miguel jose mary maria anna ana
    sarah sara emma laura lucy lisa kate marta sofia elena julia jim jack jane mike bob tim tony andy kevin daniel susan
    alice amy linda jenny nancy helen diego carmen
  # Nouns that also address the listener.
  vocative: man doctor officer mom dad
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
    work play study drink watch cook drive walk sleep look sing dance swim run travel talk wait listen eat go learn try
    stay do write buy speak visit leave finish start take make wear think plan feel sit stand teach wonder wash chat cry
    laugh prepare practice use search shop spend come get move enjoy meet ride climb draw paint exercise improve hang
    choose pay pick carry ask fly grow jog ski smile smoke tell
  # Verbs that tell the events of a story.
  event_verb: >-
    arrive ask begin bring buy call catch choose come cook decide drink drive eat enter fall find finish get give go
    invite join leave lose meet order pay pick play return run send sit spend start stay stop take talk tell visit wake
    walk watch win
  # Verbs whose object is plural in a habit: "I like taking photos".
  pastime: watch read play take eat write draw paint sing collect visit
  # Verbs whose forms are usually verbs, even when they can be nouns.
  usual_verb: >-
    @stative @activity come arrive begin teach say get give explain sell open close wear help call feel taste smell
    sound rise see meet read use change order book check pay ask move hope find ache hurt end rain miss practice spend
    win lose tell laugh cry smile relax dream shop exercise chat affect allow happen keep show bring become provide
    cause play improve follow offer contain include create remind stop turn recommend suggest add agree appear attract
    bother build carry catch choose climb compare continue decide describe develop die draw encourage enter fail fly
    forget grow hang hear hold introduce invite join jump kill lead let listen look love mention pass pick prepare pull
    push put reach receive remember save send serve share sit stand surf throw wake wash wonder worry accept admire
    avoid borrow celebrate collect consider depend deserve discuss earn expect fall focus fix hide imagine insist manage
    produce protect realise realize reduce refuse require solve succeed suffer tend impress inspire
  linking_verb: look sound seem feel taste smell become
  reporting_verb: think know hope guess believe remember suppose mean say hear understand regret miss bet
  demand: >-
    suggest insist demand recommend propose request require ask order advise urge prefer important essential necessary
    imperative vital crucial lest rather suggestion condition
  counterfactual: if wish though suppose rather only imagine as
  takes_whether: know wonder ask see sure tell check doubt care say decide matter idea me
  takes_to: >-
    want need decide hope plan prefer try refuse start begin manage tend intend forgot learned learn expect afford
    continue fail pretend wish attempt hesitate deserve struggle
  # "I want you to come".
  takes_object_and_to: want ask tell allow encourage advise invite teach force expect need remind persuade
  takes_gerund: enjoy avoid finish keep miss practice stop quit consider
  # Verbs that reject "to" before another verb.
  only_gerund: avoid enjoy finish imagine keep mind miss postpone recommend suggest
  liking: like love hate enjoy prefer dislike
  # Verbs whose "-ed" form describes a person, and whose "-ing" form describes the cause.
  emotion: >-
    amaze annoy bore confuse depress disappoint embarrass excite exhaust fascinate frighten frustrate interest relax
    satisfy shock surprise terrify tire
  needs_object: like love enjoy hate recommend appreciate adore dislike use solve afford
  # Verbs that need an object after "want to", "will" or "can't".
  usually_transitive: watch buy afford recommend use find make bring take get wear fix solve mention put carry
  # Verbs whose object can be a bare name, role or school subject.
  naming_verb: >-
    appoint call elect entitle label mean name pronounce say spell title turn type study learn teach major speak do work
    live stay ski
  # Verbs whose "-ing" form does not modify a noun, unlike "swimming" and "writing".
  transitive_gerund: attend become buy choose find get give have join make open ride see take use visit watch wear
  takes_two_objects: give tell send buy show bring recommend ask offer lend teach
  # Verbs whose object is usually a known thing: "close the door".
  takes_definite_article: >-
    answer check clean close cross enter explain finish fix forget lock miss pass reach remember solve understand
  continuing: live work study know have learn play hurt
  motion: go come return walk drive travel get arrive move fly commute
  # Verbs whose "in" or "on" can follow the object: "hand the essay in".
  takes_particle: hand turn put send bring let try switch check have keep leave fit call invite
  # Words that decide the next preposition themselves: "interested in the internet".
  governs_preposition: >-
    interested interest invest work believe look depend base focus rely comment stare glance laugh put advance

  # Adjectives
  usual_adjective: >-
    @colour @short_adjective @opinion new expensive important intelligent modern comfortable friendly famous quiet
    dangerous popular different romantic attractive convenient crowded dirty empty enjoyable fresh handsome helpful
    impressive painful complicated ancient elegant traditional valuable

  # Nouns
  job: >-
    accountant actor actress analyst architect artist assistant astronaut athlete author babysitter banker barber
    beginner blogger businessman cashier chef clerk coach comedian composer consultant counselor dancer dentist designer
    detective developer doctor driver economist editor electrician employee engineer entrepreneur expert fan farmer
    firefighter freshman graduate guide guitarist hairdresser housekeeper housewife instructor intern interpreter
    journalist lawyer librarian magician manager mechanic model musician nurse officer painter pharmacist photographer
    pianist pilot player plumber poet policeman politician priest producer professor programmer psychologist
    receptionist reporter researcher sailor salesman salesperson scientist secretary singer soldier specialist student
    supervisor surgeon teacher technician therapist tourist trainer translator tutor undergraduate vet volunteer waiter
    waitress writer
  relation: >-
    aunt boss boyfriend brother classmate colleague cousin coworker dad daughter father friend girlfriend grandchild
    grandfather grandmother grandparent husband mom mother mum neighbor neighbour nephew niece parent partner roommate
    sibling sister son teammate uncle wife
  person: >-
    @job @relation acquaintance adult applicant baby boy bride burglar candidate cat celebrity champion child citizen
    client competitor customer dog employer enemy expert foreigner gentleman girl golfer groom guest guy hero
    interviewer kid king lady leader learner listener lover man member newcomer opponent organizer owner participant
    passenger person president prince princess queen reader relative resident runner speaker spectator stranger
    superhero swimmer teenager thief traveler traveller user victim viewer villain visitor winner woman worker
  # People who are usually meant in general when they have no article: "good for children".
  generic_person: >-
    adult beginner child classmate colleague coworker customer foreigner friend kid learner speaker stranger student
    teenager tourist visitor
  place: >-
    @local_place academy apartment aquarium area arena bakery bar bookshop bookstore buffet building cafe cafeteria
    canteen casino castle cathedral center centre city clinic club company concert conference country dorm dormitory
    exhibition factory farm festival flat forest gallery garage hall hometown hostel hotel house institute island lab
    laboratory lake meeting mountain museum palace party place playground pub resort restaurant river room salon shop
    shrine spa stadium studio suburb temple town village wedding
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
  partitive: lot kind type sort half rest part percent dollar euro dozen variety bunch handful amount
  # Nouns that name a part of a known thing: "the end of the film".
  part: >-
    end beginning middle front top bottom center centre rest name title back side edge corner size price meaning purpose
    result cost quality history theme story aim goal owner manager director president capital importance effect smell
    sound author content plot ending
  # Nouns whose singular is rare after "some" or "more".
  usually_plural: >-
    @mostly_plural activity actor animal app article book cartoon character child city classmate colleague comment
    cookie correction country customer difference dish document episode essay event exam example film flower foreigner
    friend game gift hobby hour instruction item kid lecture lesson letter magazine member message minute mistake month
    movie note novel option pancake photo phrase picture place plan poem present problem product program question recipe
    recommendation restaurant rule sandwich scene sentence shop show snack song souvenir store story student subject
    suggestion task thing ticket tip topic tourist toy vegetable video website week word year
  # Countable nouns that also stand without an article.
  also_mass: >-
    ability action activity address advantage adventure age agreement alarm amount anime appetite argument art
    atmosphere baseball basketball battle bed beer bet bonus breakfast bridge business cake call camp candy case cause
    center centre challenge change character charge chat check cheese cherry chicken chocolate choice church cinema
    class climate cloud coffee college color colour combination comedy community competition concern condition
    connection contact contract conversation cost court cover credit crime culture curry dad dance day deal debate debt
    delay deposit description design desire dessert detail development diet difference difficulty dinner direction
    disappointment disaster discovery discussion disease distance divorce doubt drama drink duck duty effect effort
    email emotion entry environment error examination exception exchange exercise expectation expense experience
    explanation expression face fact failure family fantasy farewell father favour fear feeling fever fire fish flat
    flavor flavour form fortune friendship fruit generation glass government grade guitar heart history holiday home
    horror hospital illness impression improvement industry influence instruction intention interest introduction
    investigation kindergarten lamb landscape language law lemon level licence license life limit loss lunch mail man
    manga marriage massage material matter meaning memory mess mom mother mum muscle mushroom mystery nation night noise
    note notice occasion offer olive onion opera operation orange order pain painting paper part passion peach pear
    pencil pepper performance personality piano pie pizza play pleasure point policy population post potato practice
    preparation president price prison process promotion property purchase purpose quality rabbit race radio rate reason
    reference request responsibility review risk rock romance room rope salad salary sale sauce sausage school science
    score season secret semester service shape shrimp sight size skill smell society soul sound soup speech speed spirit
    sport stage steak stone strawberry study style subway success talent talk taste tax tea technique television
    temperature term text theater theatre theory time tomato town track tradition tragedy translation treasure treatment
    turkey turn tv university vacation value violin voice war wine word
  # Model-labelled. Most candidates came from the CEFR-J Wordlist 1.5 (Yukio Tono, Tokyo University of Foreign Studies).
  countable: >-
    @also_mass @person @place academy accent accessory accident account achievement adjective advertisement agency
    airline airplane album alien ambulance angel animal ankle announcement answer ant apology app apple application
    appointment area arm article assignment athlete attitude attraction automobile award baby backpack bag balcony ball
    balloon banana band basket bat bath bathtub battery bean bear beard bedroom bee bell belt bench benefit beverage
    bicycle bike biography bird birthday biscuit blackboard blanket blog blouse board boat body bomb bone book bookcase
    bookshelf boot border bottle bowl box bracelet brain branch brand break brochure bucket budget bug building bullet
    burger bus bush butterfly button cab cabin cabinet cage calculator calendar camera campaign candle cap car card
    career carrot cartoon category cave cd celebrity cell cellphone century ceremony certificate chair championship
    chance channel chapter chart chore cigarette circumstance clock closet coat cocktail coin coincidence collection
    comic comment company complaint compliment composition computer concept consequence contest continent cookie copy
    corner correction costume cottage couch counter country coupon course cow coward creature crisis croissant cup
    curriculum curtain deadline decade decision degree department desk destination device dialect diary dictionary
    dinosaur diploma director disadvantage discount dish document documentary doll dollar dolphin door dorm dragon
    drawback drawer dream dress drug drum dumpling dvd ear earring earthquake egg elbow election element elephant
    elevator emergency ending enemy engagement engine envelope episode errand essay euro event exam example excursion
    excuse experiment explosion eye facility factor fairy fare feature fee fence field fight figure file film finger
    firework flag flight flood flower fork fox fridge frog gadget game gang gap gate genius genre ghost gift giraffe
    glove goal goat grape graph greeting group guidebook gun habit haircut hairstyle hall hamburger hammer handbag hat
    headache helicopter helmet highway hill hobby hole homepage hometown horse hour hug hurricane idea idiom idol image
    incident ingredient injection insect instrument internship interview invention invitation issue item jacket jar job
    joke journal journey key keyboard kilo kilogram kilometer kilometre kimono kiss kite kitten knee knife lab
    laboratory ladder lamp lane laptop leaf lecture leg lesson letter liar lie lifestyle line link lion lip list lizard
    loan location lock locker lung machine magazine mansion map marathon mask masterpiece match meal medal memo menu
    message meter method metre microphone microwave mile minute miracle mirror mission mistake misunderstanding model
    moment monkey monster month monument mood mosquito motorbike motorcycle mouse movie mug musical nail name nap neck
    necklace necktie needle neighborhood network newspaper nickname nightmare noodle nose notebook noun novel number nut
    object office opinion opportunity option orchestra organization outfit oven package page pair pancake panda pandemic
    paragraph parcel passage passport password path pattern pc pen penguin period pet phone photo photograph phrase
    picnic picture piece pig pill pillow place plan plane planet plant platform playlist plot pocket podcast poem pond
    position possibility postcard poster prescription present presentation printer prize problem procedure product
    profile program programme project promise proposal proverb puppy purse puzzle qualification question questionnaire
    quiz rainbow reaction receipt recipe recommendation refrigerator refund region relationship report requirement
    reservation response restroom result ribbon ring road robot rocket role roof routine rule rumor rumour sample
    sandwich scarf scene schedule scholarship scooter screen script seat section seminar sentence sequel session sheet
    shelf ship shirt shoe shoulder show shower shrine sign sitcom site situation skirt sleeve slope smartphone smile
    snack snake snowman sock sofa solution song soundtrack souvenir spider spoiler spoon spot stamp star statement
    statue step stomachache storm story strategy street subject subtitle suburb suggestion suit suitcase surprise survey
    sweater symbol symptom system table tablet tale tank target task tattoo taxi team teaspoon telephone tendency tent
    test textbook theme thing threat thriller throat ticket tie tiger tip title toe tool tooth toothache topic tornado
    tour tournament towel tower toy trailer train tree trend trick trip truck tube tune tunnel turtle typewriter typhoon
    tyre umbrella uniform unit vaccine van vase vegetable vehicle verb version video view virus visa volcano walk wall
    wallet way weapon website week weekday whale wheel window woman workout workshop world yard year

tables:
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
    safety: safe, danger: dangerous, truth: true, interest: interesting, health: healthy, difficulty: difficult,
    beauty: beautiful, importance: important, luck: lucky, convenience: convenient, success: successful,
    happiness: happy, sadness: sad, fame: famous, stress: stressful, fashion: fashionable, confidence: confident,
    patience: patient, intelligence: intelligent, difference: different, silence: silent, peace: peaceful,
    pain: painful, noise: noisy, anger: angry, hunger: hungry, comfort: comfortable, romance: romantic, humor: humorous,
    humour: humorous, violence: violent, tradition: traditional, nature: natural, power: powerful, mystery: mysterious,
    emotion: emotional, creativity: creative, popularity: popular, talent: talented, spice: spicy, taste: tasty,
    sun: sunny, wind: windy, cloud: cloudy, rain: rainy, pride: proud, excitement: exciting, fluency: fluent,
    realist: realistic, help: helpful, use: useful, enjoy: enjoyable, inconvenience: inconvenient, anxiety: anxious,
    surprise: surprising, crowd: crowded, loneliness: lonely, fool: foolish, depression: depressed, nerves: nervous,
    attraction: attractive, harm: harmful, benefit: beneficial, meaning: meaningful, impress: impressive,
    expense: expensive, sleep: sleepy }
  verb_form: {
    thing: think, life: live, advice: advise, choice: choose, belief: believe, breath: breathe, weight: weigh,
    complaint: complain, success: succeed, loss: lose, proof: prove, effect: affect, discrimination: discriminate,
    communication: communicate, conversation: talk, decision: decide, explanation: explain, introduction: introduce,
    preparation: prepare, response: respond, pronunciation: pronounce, image: imagine }
  noun_form: {
    live: life, advise: advice, choose: choice, thinks: things, believe: belief, breathe: breath, decide: decision,
    arrive: arrival, suggest: suggestion, recommend: recommendation, explain: explanation, improve: improvement,
    pronounce: pronunciation, complain: complaint, succeed: success, healthy: health, perform: performance,
    complains: complaints, introduce: introduction, imagine: imagination, agree: agreement, discuss: discussion,
    communicate: communication, prepare: preparation, develop: development }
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
    discuss: about, mention: about, describe: about, consider: about, regret: about, contact: with to, enter: in to,
    reach: at, approach: to, enjoy: of, lack: of, resemble: to with, influence: on to, affect: on to, thank: to,
    appreciate: for, phone: to, watch: to, like: of, need: of, despite: of, near: of from, recommend: about,
    suit: to for, realize: about, realise: about, play: of, celebrate: for, emphasize: on, oppose: to against, obey: to,
    request: for, demand: for, seek: for, access: to, await: for, resist: to, inform: to, scold: at, afford: for,
    visit: to, love: of, fit: to, tell: to, attend: in, remember: of }
  # The preposition between a verb and the place where it happens.
  location_preposition: {
    live: in, stay: at, work: at, born: in }
  # Countable nouns that stand without an article after a word, in a set phrase.
  bare_after:
    in: body budget degree film flight flower hand hospital line name number office person place position question response secret session step store surprise tune uniform view
    on: account board budget camera course file film guard hand line loan schedule screen show site target topic tour trend video view
    at: hand hospital issue market present sea table
    for: example company
    of: course
    with: company
    to: hospital market sea
    into: account place position question view line
    from: hospital office view
    without: question
    under: budget way
    over: budget
    off: topic course line
    behind: schedule
    take: place flight office issue account
    keep: company house
    make: way
    give: way
    follow: suit
    play: ball bridge house pool
    have: company
    change: course
    move: house
    expect: company
    get: company
    need: company
    want: company
    like: company
    close: shop
    put: film
    accept: visa
    abandon: ship
    alter: course
  sensation: {
    hunger: hungry, hungry: hungry, thirst: thirsty, thirsty: thirsty, cold: cold, hot: hot, sleepy: sleepy,
    afraid: afraid, reason: right }
  irregular_past: {
    goed: went, buyed: bought, eated: ate, drinked: drank, taked: took, maked: made, comed: came, runned: ran,
    swimmed: swam, teached: taught, thinked: thought, catched: caught, bringed: brought, speaked: spoke, writed: wrote,
    sleeped: slept, feeled: felt, leaved: left, meeted: met, payed: paid, sayed: said, selled: sold, sended: sent,
    spended: spent, telled: told, knowed: knew, gived: gave, getted: got, finded: found, drived: drove, breaked: broke,
    choosed: chose, falled: fell, flyed: flew, forgetted: forgot, losed: lost, readed: read, cutted: cut, hurted: hurt,
    winned: won, weared: wore, understanded: understood, beginned: began, builded: built, growed: grew, keeped: kept,
    sitted: sat, standed: stood, stealed: stole, throwed: threw, heared: heard, becomed: became, haved: had, doed: did,
    rided: rode, drawed: drew, holded: held, hitted: hit, fighted: fought, studyed: studied, tryed: tried,
    stoped: stopped, borned: born, costed: cost }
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
  any_word: { nothing: anything, nobody: anybody, nowhere: anywhere }
  plural_adjective: {
    differents: different, importants: important, beautifuls: beautiful, bigs: big, smalls: small,
    expensives: expensive, interestings: interesting, nices: nice, youngs: young, cheaps: cheap }
  noun_like_plural: {
    favorites: favorite, favourites: favourite, goods: good, news: new, others: other, reds: red, blues: blue,
    olds: old }
  manner: {
    good: well, bad: badly, fluent: fluently, careful: carefully, perfect: perfectly, beautiful: beautifully,
    clear: clearly, correct: correctly, quiet: quietly, smooth: smoothly, terrible: terribly, proper: properly,
    natural: naturally, different: differently, regular: regularly, frequent: frequently, polite: politely,
    serious: seriously }
  adverb_stem: {
    easily: easy, slowly: slow, quickly: quick, carefully: careful, happily: happy, beautifully: beautiful,
    naturally: natural, normally: normal, terribly: terrible, seriously: serious, perfectly: perfect,
    comfortably: comfortable, differently: different, fluently: fluent, quietly: quiet, clearly: clear, safely: safe,
    successfully: successful, warmly: warm, deliciously: delicious, sadly: sad }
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
    brother: brother's, sister: sister's, mother: mother's, father: father's, friend: friend's, wife: wife's,
    husband: husband's, son: son's, daughter: daughter's, uncle: uncle's, aunt: aunt's }
  # The preposition that follows a word, and the mistaken ones. "_" is the mistake of using none.
  preposition_after:
    depend: on, not of from in _
    listen: to, not at _
    sorry: for, not by of
    fan: of, not for
    addicted: to, not in on of with at
    allergic: to, not in on of with at
    according: to, not with _
    similar: to, not of with than
    different: from, not of with
    far: from, not of
    responsible: for, not of
    famous: for, not by of
    afraid: of, not from
    scared: of, not from
    proud: of, not from about for with _
    worried: about, not with of
    care: about, not with
    participate: in, not to of at _
    laugh: at, not of from
    congratulations: on, not for
    focus: on, not at in to
    concentrate: on, not at to in
    belong: to, not at _
    obsessed: with, not of for in to
    graduate: from, not of
    reply: to, not _
    respond: to, not _
    complain: about, not for
    apologize: for, not of
    rely: on, not in of _
    insist: on, not in
    consist: of, not on _
    suffer: from, not of
    deal: with, not about
    satisfied: with, not of about at
    familiar: with, not of about
    pleased: with, not of
    disappointed: with, not of from
    excited: about, not of
    curious: about, not of on for
    passionate: about, not of for on
    keen: on, not in of at
    fond: of, not in on with _
    full: of, not with
    aware: of, not about
    capable: of, not in
    ashamed: of, not for about _
    jealous: of, not with about _
    tired: of, not about
    based: on, not of
    related: to, not with
    suitable: for, not with
    absent: from, not of
    crowded: with, not of
    filled: with, not of
    surprised: by, not of from
    impressed: by, not of from about
    accustomed: to, not with
    regardless: of, not _
    plenty: of, not _
    crazy: about, not of
    worry: about, not of
    nervous: about, not of
    anxious: about, not of
    bored: with, not about
    popular: with, not to
    dependent: on, not of to
    independent: of, not to
    superior: to, not than
    inferior: to, not than
    succeed: in, not on
    specialize: in, not on at
    specialise: in, not on at
    contribute: to, not for in on
    adapt: to, not with
    adjust: to, not with
    apologise: for, not of
    approve: of, not on
    recover: from, not of
    cope: with, not _
    enthusiastic: about, not to of in
    grateful: for, not about of
    thankful: for, not of about
    typical: of, not from
    influenced: by, not from
    inspired: by, not from
    interested: in, not on for about of at with _
    confused: about, not of
    upset: about, not of
  # The preposition in front of a noun, and the mistaken ones.
  preposition_before:
    internet: on, not in at
    twitter: on, not in
    spotify: on, not in
    netflix: on, not in
    youtube: on, not in
    facebook: on, not in
    instagram: on, not in
    weekend: on, not in
    vacation: on, not in
    phone: on, not in
    beach: on, not in
    morning: in, not at on
    afternoon: in, not at on
    evening: in, not at on
    quarantine: in, not at on
    past: in, not at
    future: in, not at
    opinion: in, not on at
    website: on, not in
    site: on, not in
    tiktok: on, not in
    holiday: on, not in
    birthday: on, not in
    island: on, not in
    farm: on, not in
    planet: on, not in
    childhood: in, not at on
    countryside: in, not at on
    kitchen: in, not at
    skies: in # No preposition is mistaken: "eyes on the skies".
    sky: in, not on
    skype: on, not in
    web: on, not in
    menu: on, not in
    sofa: on, not in
    trip: on, not in
    world: in, not on
    weekday: on, not in
    campus: on, not in
    outskirts: on, not in
    coast: on, not in
    rain: in, not under
