# Classes of exact forms.
forms:
  # Clause structure
  connector: and but because so
  subordinator: that who which what where how
  clause_opener: '@connector @question_word if although though while whenever unless that'
  opening_adverb: >-
    sometimes usually normally now today yesterday tomorrow maybe perhaps then also actually unfortunately personally
    anyway lately recently nowadays honestly generally finally anyways however therefore besides moreover basically
    luckily sadly hopefully obviously currently suddenly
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
    to in at with on here there home out up back work shopping some few many this that these those again

  # Pronouns and determiners
  nominative: i he she we they
  subject: '@nominative you it'
  object: me you him her us them it
  clitic: ''
  possessive: my your his her our their
  article: a an the
  everyone: everyone everybody nobody someone somebody everything nothing something anyone anybody
  small_number: two three four five six seven eight nine ten 2 3 4 5 6 7 8 9 10
  cardinal: '@small_number eleven twelve fifteen eighteen twenty thirty forty fifty sixty'
  plural_quantity: >-
    lot lots couple plenty kinds types sorts variety tons dozens hundreds thousands millions bunch pair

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
    catch throw sell hang lose cry wake
  same_in_past: >-
    wound ground bore quit knit lay fit bet wet spit shed split burst cast thrust rid bid wed sweat upset beat hurt cost
    shut
  # Stative verbs that can follow "be" as another part of speech.
  also_predicate: like love hate live lives mean means cost costs hope own
  stative_gerund: knowing needing believing preferring owning belonging
  # Past forms that are not passive when an object follows.
  active_past: >-
    enjoyed liked loved watched visited bought played studied started used wanted tried won received learned
  feeling_verb: >-
    relax depress bore tire worry confuse excite interest surprise scare disappoint frustrate embarrass stress marry
    annoy shock relieve satisfy exhaust amaze frighten impress delight concern addict crowd complicate
  # Transitive verbs that are neither nouns nor adjectives after "be".
  often_passive: >-
    accept adapt allow build cancel choose consider create decide deliver destroy develop discover find forget give hold
    invent invite kill make organize postpone publish recommend sell send serve solve steal teach tell translate write
  # Verbs that are not nouns after a thing: "the shop open at nine".
  thing_verb: >-
    leave open close start finish end cost taste smell look sound need ache take make go help change keep give affect
    allow show cause offer work use feel talk tell bring remind come get become seem mean happen depend contain include
    provide teach attract require grow begin improve

  # Adjectives and adverbs
  negation: not never
  frequency: always usually often sometimes never rarely normally
  mid_adverb: >-
    @frequency not ever really also only just still already even totally completely actually definitely probably
    recently almost suddenly finally truly simply absolutely mostly mainly especially currently hardly seldom certainly
  degree: very so really too quite pretty extremely
  adverb: home back just still only well even today tonight tomorrow yesterday enough online abroad together anymore
  later_time: later tonight tomorrow yesterday soon last twice already
  state: >-
    tired bored married excited scared worried interested fine ready late sorry sure good cold young ok okay right
    welcome proud afraid hungry thirsty sick sleepy angry nervous glad lucky confused disappointed exhausted
  opinion: >-
    good great nice beautiful bad interesting funny amazing wonderful big small best excellent boring difficult
    fantastic terrible cool hard perfect strange huge horrible lovely awesome special important sad healthy balanced
    vegetarian vegan strict safe simple tough normal exciting fascinating famous popular useful delicious easy happy
    busy cheap expensive cute quiet serious strong brilliant incredible awful weird scary comfortable dangerous large
    peaceful pleasant unique unforgettable sunny rainy cloudy stressful successful common typical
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
    progress stuff evidence feedback scenery software slang pollution luck rubbish jewelry jewellery
  # Nouns that take "the" when they have no other determiner.
  definite_noun: >-
    pandemic weather ending beginning internet world moment trailer director weekend sun sea ocean sky environment
    countryside universe
  definite_modifier: same main first last most whole second third following latest
  uncountable: >-
    @strictly_uncountable time water work sugar milk food coffee bread rice fun help love sleep knowledge technology
    health energy meat grammar patience pressure snow rain stress alcohol salt shopping nature electricity
  plural_only: jeans trousers pants clothes sunglasses scissors
  # Nouns whose singular is rare after "some" or "more".
  usually_plural: >-
    activity actor animal app article book cartoon character child city classmate colleague comment cookie country
    customer difference dish document episode essay event exam example film flower foreigner friend game gift hobby hour
    item kid lecture lesson letter magazine member message minute mistake month movie novel option pancake photo phrase
    picture place plan poem problem product program question recipe recommendation restaurant rule sandwich scene
    sentence shop show snack song souvenir store story student subject suggestion task thing ticket tip topic tourist
    toy vegetable video website week word year
  # Countable nouns of set phrases without an article: "by car", "in person".
  bare_after_preposition: >-
    accident account air award bicycle bike bill board boat bottle budget bus camera camp car computer course degree
    discount door dress ear example eye festival field flight flower foot game glass guard hand hospital hour interview
    key leg letter line list loan market match message minute mistake month name pen person phone piece plan plane
    question report result sale scene sea seat ship show store street surprise table taxi television test thing tour
    train tree trend trip tv uniform video walk wall way week word year
  # Those of them that need an article once an opinion describes them: "a nice day".
  described_countable: >-
    ability activity advantage adventure atmosphere career challenge chance character choice class comedy community
    company competition conversation country culture day diet difference discussion disease distance drama effect effort
    environment evening experience expression family feeling fever grade heart holiday image language level life man
    memory morning night opinion opportunity performance period personality place plot point position price race room
    routine salary schedule school season secret smell speech sport subject time town tradition university version view
    voice weekend woman
  two_numbers: >-
    family team staff government crew couple group band audience public committee majority rest number lot pair crowd
    jury army class fish sheep deer cattle youth series species data media aircraft personnel population council salmon
    mathematics maths physics economics politics gymnastics athletics measles diabetes means statistics ethics
    linguistics electronics headquarters sports states wars delegation
  without_article: favorite favourite own other such so too quite only half free
  # Nouns of set phrases, which no earlier word governs: "of course".
  adverbial_noun: course all first least last general fact part way
  weekday: >-
    monday tuesday wednesday thursday friday saturday sunday mondays tuesdays wednesdays thursdays fridays saturdays
    sundays
  month: january february march april may june july august september october november december
  season: summer winter spring autumn
  duration: years months weeks days hours minutes
  language: english spanish french german italian chinese japanese portuguese korean russian arabic
  sport: football soccer tennis basketball volleyball golf baseball chess badminton rugby hockey cricket
  genre: action comedy horror adventure drama romance war fantasy fiction crime animation mystery
  region: >-
    london madrid paris spain england mexico france italy germany barcelona america europe japan china canada colombia
    argentina peru chile brazil rome berlin ireland australia portugal india chicago boston tokyo lima korea russia
    poland asia africa taiwan thailand vietnam singapore beijing shanghai seoul egypt greece sweden norway switzerland
    venezuela ecuador cuba bolivia uruguay scotland indonesia malaysia california
  first_name: >-
    john tom peter paul david michael james sam ben alex carlos juan pedro luis pablo miguel jose mary maria anna ana
    sarah sara emma laura lucy lisa kate marta sofia elena julia jim jack jane mike bob tim tony andy kevin daniel susan
    alice amy linda jenny nancy helen diego carmen
  # Words that are names even in lower case, and capitalized words that are not names.
  name: '@first_name @region'
  capitalized: 'i @language @weekday'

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
    choose pay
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
    push put reach receive remember save send serve share sit stand surf throw wake wash wonder worry
  linking_verb: look sound seem feel taste smell become
  reporting_verb: think know hope guess believe remember suppose mean say hear understand regret miss bet
  demand: >-
    suggest insist demand recommend propose request require ask order advise urge prefer important essential necessary
    imperative vital crucial lest rather suggestion condition
  counterfactual: if wish though suppose rather only imagine as
  takes_whether: know wonder ask see sure tell check doubt care say decide matter idea me
  takes_to: >-
    want need decide hope plan prefer try refuse start begin manage tend intend forgot learned learn expect afford
    continue fail pretend
  # "I want you to come".
  takes_object_and_to: want ask tell allow encourage advise invite teach force expect need remind persuade
  takes_gerund: enjoy avoid finish keep miss practice stop quit consider
  liking: like love hate enjoy prefer dislike
  # Verbs whose "-ed" form describes a person, and whose "-ing" form describes the cause.
  emotion: >-
    amaze annoy bore confuse depress disappoint embarrass excite exhaust fascinate frighten frustrate interest relax
    satisfy shock surprise terrify tire
  needs_object: like love enjoy hate recommend appreciate adore dislike
  # Verbs that need an object after "want to", "will" or "can't".
  usually_transitive: watch buy afford recommend use find make bring take get wear fix
  takes_article: >-
    accept add ask attend become book borrow bring build buy carry catch cause celebrate choose cook create design
    develop discover draw drink drive earn eat find follow get give have hear hire hold imagine include invent join keep
    know make meet need offer open order organize own paint pick plan prepare produce provide publish read receive
    recommend rent request require reserve ride see sell send share sing spend start suggest take tell throw try use
    visit want watch wear win write
  takes_two_objects: give tell send buy show bring recommend ask offer lend teach
  # Verbs whose object is usually a known thing: "close the door".
  takes_definite_article: >-
    answer check clean close cross enter explain finish fix forget lock miss pass reach remember solve understand
  continuing: live work study know have learn play hurt
  motion: go come return walk drive travel get arrive
  # Verbs whose "in" or "on" can follow the object: "hand the essay in".
  takes_particle: hand turn put send bring let try switch check have keep leave fit call invite
  # Words that decide the next preposition themselves: "interested in the internet".
  governs_preposition: >-
    interested interest invest work believe look depend base focus rely comment stare glance laugh put advance

  # Adjectives
  usual_adjective: >-
    @colour @short_adjective @opinion new expensive important intelligent modern comfortable friendly famous quiet
    dangerous popular different romantic

  # Nouns
  job: >-
    accountant actor actress analyst architect artist assistant astronaut athlete author babysitter banker barber
    beginner blogger cashier chef clerk comedian composer consultant dancer dentist designer detective developer doctor
    driver economist editor electrician employee engineer entrepreneur expert fan farmer firefighter guitarist
    hairdresser housewife instructor intern interpreter journalist lawyer librarian manager mechanic musician nurse
    officer painter pharmacist photographer pianist pilot player plumber poet policeman politician producer professor
    programmer psychologist receptionist reporter researcher sailor salesman scientist secretary singer soldier student
    surgeon teacher therapist tourist trainer translator tutor vet waiter waitress writer
  relation: >-
    aunt boss boyfriend brother classmate colleague cousin coworker dad daughter father friend girlfriend grandchild
    grandfather grandmother grandparent husband mom mother mum neighbor neighbour nephew niece parent partner roommate
    sibling sister son teammate uncle wife
  person: >-
    @job @relation adult baby boy cat child citizen client customer dog foreigner gentleman girl guest guy hero kid lady
    leader learner lover man member owner passenger person president reader resident runner speaker stranger superhero
    swimmer teenager traveler traveller user villain visitor winner woman worker
  place: >-
    @local_place apartment aquarium bakery bar bookshop bookstore cafe cafeteria canteen castle city clinic club company
    concert conference dormitory exhibition factory farm festival flat forest gallery garage hostel hotel house island
    lake meeting mountain museum palace party playground pub resort restaurant river shop spa stadium studio temple town
    village wedding
  # Places that usually take "the": "I go to the gym".
  local_place: >-
    airport bank bathroom beach cinema classroom garden gym hospital kitchen library mall market office park pharmacy
    pool station store supermarket theater theatre toilet zoo
  # Nouns that often end a name: "Pine Street".
  name_head: >-
    avenue bridge city festival gallery garden hotel island lake mall mountain museum palace park river road station
    street tower week year
  time_noun: '@weekday @season year month week weekend day night morning afternoon evening hour minute time'
  # Things that cause feelings and have none.
  experience: >-
    movie film book story novel show series game match job work lesson class trip day life experience news situation
    ending plot scene music song place question topic thing party weather idea
  partitive: lot kind type sort half rest part percent dollar euro dozen variety bunch handful
  # Nouns that name a part of a known thing: "the end of the film".
  part: end beginning middle front top bottom center centre rest name title
  # Countable nouns that also stand without an article.
  also_mass: >-
    ability activity advantage adventure apple argument atmosphere baby banana battle bed birthday body brain breakfast
    bridge budget business cake career carrot case century ceremony challenge chapter character cherry chocolate choice
    church cinema class cloud collection college color colour comedy community company competition conversation cost country
    crime culture dad day design dessert detail diet difference difficulty dinner direction disaster discussion disease
    drama effect effort egg email emotion error exception exercise experience explanation expression face fact family
    father feeling fever film flat flavor flavour friendship fruit generation genre glass grade guitar heart holiday
    hospital image industry language lemon level licence license life lunch man material meaning memory mission mom
    mother mum mushroom mystery night office olive onion opinion orange organization page pancake paper part peach pear
    pencil pepper performance period pie pizza place plot point position possibility potato president price prison prize
    purpose rabbit race radio reaction reason response review room routine salad sausage schedule scholarship school
    script season secret shrimp size skill society soul sound speech spirit sport strawberry style subject success suit
    telephone television temperature theater theatre theory time tomato town tradition tragedy translation university
    vacation version view voice woman word
  # Model-labelled. Most candidates came from the CEFR-J Wordlist 1.5 (Yukio Tono, Tokyo University of Foreign Studies).
  countable: >-
    @also_mass @person @place accent accessory accident account achievement advertisement agency airline airplane album
    alien ambulance angel animal announcement answer ant apology app application appointment area article assignment
    attitude attraction award backpack bag balcony ball balloon band basket battery bean beard bedroom bee bell belt
    bench benefit bicycle bike biography bird biscuit blanket blog boat bomb bone book bookshelf boot bottle bowl box
    bracelet branch brand brochure bucket bug building burger bus butterfly button cabin cage calculator calendar camera
    campaign candle cap car card cartoon cave celebrity cellphone certificate chair championship chance channel chart
    cigarette clock coat cocktail coin coincidence comic comment complaint computer concept contest continent cookie
    corner costume cottage course cow creature croissant cup curtain deadline decade decision degree desk destination
    device diary dictionary dinosaur diploma director disadvantage discount dish document documentary doll dollar
    dolphin door dragon drawer dream dress drug dumpling ear earring earthquake election elephant elevator ending enemy
    engine envelope episode essay euro event exam example experiment eye factor feature fee field finger flag flight
    flower fridge gadget game ghost gift giraffe glove goal grape group gun habit haircut hamburger hat headache
    helicopter helmet highway hill hobby hole horse hour idea idiom idol incident ingredient injection insect instrument
    interview invention invitation issue item jacket job joke journal journey key keyboard kilo kilogram kilometer
    kilometre kite kitten knife lamp laptop lecture leg lesson letter lifestyle lion list lizard loan machine magazine
    map marathon mask masterpiece match meal medal menu message meter method metre mile minute miracle mirror mistake
    moment monkey monster month monument mood motorbike motorcycle movie name nap neck necklace neighborhood newspaper
    nightmare noodle nose notebook novel nut opportunity option oven package pair panda pandemic paragraph parcel
    passport password pen penguin pet phone photo photograph phrase picnic picture piece pig pill pillow plan plane
    planet plant pocket podcast poem postcard poster presentation problem product program project proposal proverb puppy
    puzzle question quiz rainbow receipt recipe recommendation refrigerator refund region relationship report
    reservation result road robot rocket role roof rule sandwich scarf scene scooter seat seminar sentence sequel shelf
    ship shirt shoe show shower sitcom site situation skirt smartphone snack snake sock sofa solution song soundtrack
    souvenir spider spoiler spoon stamp statue stomachache storm story street subtitle suggestion suitcase surprise
    survey sweater symbol symptom system table tablet tale task tattoo taxi team tent test textbook theme thing thriller
    throat ticket tiger tip tool toothache topic tour tournament towel tower toy trailer train tree trend trick trip
    truck tunnel turtle typhoon umbrella uniform vaccine van vase vegetable vehicle video virus visa volcano walk wall
    wallet way weapon website week whale wheel window workshop world year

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
    realist: realistic, help: helpful, use: useful, enjoy: enjoyable, inconvenience: inconvenient, anxiety: anxious }
  verb_form: {
    thing: think, life: live, advice: advise, choice: choose, belief: believe, breath: breathe, weight: weigh,
    complaint: complain, success: succeed, loss: lose, proof: prove, effect: affect }
  noun_form: {
    live: life, advise: advice, choose: choice, think: thing, thinks: things, believe: belief, breathe: breath,
    decide: decision, arrive: arrival, suggest: suggestion, recommend: recommendation, explain: explanation,
    improve: improvement, pronounce: pronunciation, complain: complaint, succeed: success, healthy: health }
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
    experience: of, fear: of, because: of, plan: on, reason: for, useful: for, place: for }
  # Verbs that take their object directly, and the prepositions that learners add.
  direct_object: {
    discuss: about, mention: about, describe: about, consider: about, regret: about, contact: with to, enter: in to,
    visit: to, reach: at, approach: to, enjoy: of, lack: of, resemble: to with, influence: on to, affect: on to,
    thank: to, appreciate: for, phone: to, watch: to, like: of, love: of, need: of, despite: of, near: of from,
    recommend: about }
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
    stoped: stopped, borned: born }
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
    natural: naturally, different: differently, regular: regularly, frequent: frequently }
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
    interested: in, not on for about of at with
    sorry: for, not by of
    fan: of, not for
    opinion: about, not for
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
    proud: of, not from about for with
    worried: about, not with of
    care: about, not with
    participate: in, not to of _
    laugh: at, not of from
    congratulations: on, not for
    focus: on, not at in to
    concentrate: on, not at to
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
    stare: at, not to
    deal: with, not about
    satisfied: with, not of about at
    familiar: with, not of about
    pleased: with, not of
    disappointed: with, not of
    excited: about, not of
    curious: about, not of on for
    passionate: about, not of for on
    keen: on, not in of at
    fond: of, not in on with
    full: of, not with
    aware: of, not about
    capable: of, not in
    ashamed: of, not for
    jealous: of, not with
    tired: of, not about
    based: on, not of
    related: to, not with
    suitable: for, not with
    absent: from, not of
    crowded: with, not of
    filled: with, not of
    surprised: by, not of
    impressed: by, not of
    accustomed: to, not with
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
    sky: in, not on
