# Classes of exact forms.
forms:
  # Clause structure
  connector: and but because so
  subordinator: that who which what where how
  clause_opener: '@connector @question_word if although though while whenever unless that'
  opening_adverb: >-
    sometimes usually normally now today yesterday tomorrow maybe perhaps then also actually unfortunately personally
    anyway lately recently nowadays honestly generally finally anyways
  relative: >-
    @question_word that who whom which whatever whichever whoever wherever whenever however all if as than everything
    anything
  question_word: what where when why how
  question_modifier: time much many often long old of else
  noun_link: of
  time_determiner: every last next
  function_word: who while till except near
  interjection: yes yeah yep hello hi hey oh ok okay wow thanks please
  relative_time: since until than from about like as after before

  # Pronouns and determiners
  nominative: i he she we they
  subject: '@nominative you it'
  object: me you him her us them it
  clitic: ''
  possessive: my your his her our their
  article: a an the
  everyone: everyone everybody nobody someone somebody everything nothing something
  small_number: two three four five six seven eight nine ten 2 3 4 5 6 7 8 9 10
  cardinal: '@small_number eleven twelve fifteen eighteen twenty thirty forty fifty sixty'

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
    spend wear write bring keep
  same_in_past: >-
    wound ground bore quit knit lay fit bet wet spit shed split burst cast thrust rid bid wed sweat upset beat hurt cost
    shut
  # Stative verbs that can follow "be" as another part of speech.
  also_predicate: like love hate live lives mean means cost costs hope own
  stative_gerund: knowing needing believing preferring owning belonging
  feeling_verb: >-
    relax depress bore tire worry confuse excite interest surprise scare disappoint frustrate embarrass stress marry
    annoy
  # Verbs that are not nouns after a thing: "the shop open at nine".
  thing_verb: >-
    leave open close start finish end cost taste smell look sound need ache take make go help change keep give affect
    allow show cause offer work use feel talk tell bring remind

  # Adjectives and adverbs
  negation: not never
  frequency: always usually often sometimes never rarely normally
  mid_adverb: >-
    @frequency not ever really also only just still already even totally completely actually definitely probably
    recently
  degree: very so really too quite pretty extremely
  adverb: home back just still only well even today tonight tomorrow yesterday enough online abroad together anymore
  later_time: later tonight tomorrow yesterday soon last twice already
  state: >-
    tired bored married excited scared worried interested fine ready late sorry sure good cold young ok okay right
    welcome
  opinion: >-
    good great nice beautiful bad interesting funny amazing wonderful big small best excellent boring difficult
    fantastic terrible cool hard perfect strange huge horrible lovely awesome special important sad healthy balanced
    vegetarian vegan strict safe simple tough normal
  colour: red blue green yellow black white brown
  short_adjective: >-
    big small cheap old young tall short fast slow easy happy hot cold long nice strong rich high large warm busy clean
    hard heavy pretty funny safe near close early smart dark quick healthy good bad
  adjective_with_to: able nice hard easy difficult important necessary possible impossible glad ready

  # Nouns
  strictly_uncountable: >-
    information advice furniture luggage baggage homework equipment housework money music traffic weather news research
    progress stuff evidence feedback
  # Nouns that take "the" when they have no other determiner.
  definite_noun: pandemic weather ending beginning internet world moment trailer director weekend
  definite_modifier: same main first last most
  uncountable: '@strictly_uncountable time water work sugar milk food coffee bread rice fun help love sleep'
  plural_only: jeans trousers pants clothes sunglasses scissors
  # Nouns whose singular is rare after "some" or "more".
  usually_plural: >-
    friend movie film book suggestion recommendation vegetable game song episode month year week hour minute
  # Countable nouns that also stand without an article.
  also_mass: >-
    room school class night day town college church bed work hospital university man woman prison film fruit salad cake
    paper language art life business experience reason country television breakfast lunch dinner mom mum dad mother
    father baby office place part time practice exercise chocolate egg apple banana lemon potato tomato glass color
    colour sport company activity comedy character skill opportunity price advantage birthday chance choice conversation
    disease fact family feeling friendship holiday adventure opinion product routine voice view pool plot secret subject
    genre rule concert theatre theater guitar argument career difference disaster exception explanation possibility
    rabbit cloud collection invitation image mission hamburger
  # Countable nouns of set phrases without an article: "by car", "in person".
  bare_after_preposition: >-
    car bus train plane taxi bike bicycle boat phone foot hand person example hospital question sale board line tv
    camera video name guard list office door letter mistake accident surprise tree street match piece word show trip
    hour minute week month year thing way job field project plan course sentence picture lesson message key kid guy
    child boy girl party game group team meeting building scene bank store shop house farm lake mountain river island
    area moment dress seat computer bill exam flight table bottle glass result walk worker
  # Those of them that need an article once an opinion describes them: "a nice day".
  described_countable: >-
    day night place man woman country town room school time experience diet distance life opportunity choice
    conversation feeling routine view plot character price company family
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
  language: english spanish french german italian chinese japanese portuguese
  sport: football soccer tennis basketball volleyball golf baseball chess
  genre: action comedy horror adventure drama romance war
  region: >-
    london madrid paris spain england mexico france italy germany barcelona america europe japan china canada colombia
    argentina peru chile brazil rome berlin ireland australia portugal india chicago boston tokyo lima korea russia
    poland asia africa
  first_name: >-
    john tom peter paul david michael james sam ben alex carlos juan pedro luis pablo miguel jose mary maria anna ana
    sarah sara emma laura lucy lisa kate marta sofia elena julia
  # Words that are names even in lower case, and capitalized words that are not names.
  name: '@first_name @region'
  capitalized: 'i @language @weekday'

# Classes of lemmas, which include every inflected form.
lemmas:
  # Verbs
  stative: >-
    be have know want need like love hate agree disagree depend understand prefer believe think seem belong live mean
    cost enjoy
  activity: >-
    work play study drink watch cook drive walk sleep look sing dance swim run travel talk wait listen eat go learn try
    stay do write buy speak visit leave finish start take make
  # Verbs whose forms are usually verbs, even when they can be nouns.
  usual_verb: >-
    @stative @activity come arrive begin teach say get give explain sell open close wear help call feel taste smell
    sound rise see meet read use change order book check pay ask move hope find ache hurt end rain miss practice spend
    win lose tell laugh cry smile relax dream shop exercise chat affect allow happen keep show bring become provide
    cause play improve follow offer contain include create remind stop turn recommend suggest
  linking_verb: look sound seem feel taste smell become
  reporting_verb: think know hope guess believe remember suppose mean say hear understand regret miss bet
  demand: >-
    suggest insist demand recommend propose request require ask order advise urge prefer important essential necessary
    imperative vital crucial lest rather suggestion condition
  counterfactual: if wish though suppose rather only imagine as
  takes_whether: know wonder ask see sure tell check doubt care say decide matter idea me
  takes_to: want need decide hope plan prefer try refuse start begin manage tend intend forgot learned learn
  takes_gerund: enjoy avoid finish keep miss practice stop
  liking: like love hate enjoy prefer
  needs_object: like love enjoy hate recommend appreciate adore
  takes_article: >-
    have need want buy get find take make become rent book order wear see watch read write recommend suggest know create
    start build open use follow keep
  continuing: live work study know have learn play hurt
  motion: go come return walk drive travel get arrive
  # Words that decide the next preposition themselves: "interested in the internet".
  governs_preposition: >-
    interested interest invest work believe look depend base focus rely comment stare glance laugh put advance

  # Adjectives
  usual_adjective: >-
    @colour @short_adjective @opinion new expensive important intelligent modern comfortable friendly famous quiet
    dangerous popular different

  # Nouns
  job: >-
    teacher doctor nurse student engineer lawyer waiter waitress architect accountant artist actor actress dentist
    driver designer programmer developer journalist mechanic musician pilot chef farmer electrician writer singer
    scientist photographer receptionist tourist player fan
  relation: >-
    mother father brother sister friend wife husband son daughter boss mom mum dad boyfriend girlfriend grandmother
    grandfather uncle aunt cousin neighbour neighbor colleague parent grandparent
  person: '@job @relation man woman boy girl child baby kid person guy dog cat'
  place: >-
    airport beach cinema park supermarket station gym office bank library museum restaurant hotel pharmacy store mall
    bathroom kitchen house apartment flat village city hospital company factory shop theater theatre town
  time_noun: '@weekday @season year month week weekend day night morning afternoon evening hour minute time'
  partitive: lot kind type sort half rest part percent dollar euro dozen variety bunch handful
  countable: >-
    @person @place car book ticket bag suitcase room bedroom year month week day hour minute night dollar euro apple egg
    language question problem chair table bottle cup glass country shirt computer movie film photo picture pill sandwich
    key pen seat job bike bicycle shoe idea thing place bus train taxi croissant banana cookie phone passport flight
    reservation headache stomachache appointment umbrella receipt song game story character scene episode album novel
    show pet animal hobby mistake meeting party trip plan project course lesson exam dress jacket hat mask map gift
    letter message video flower tree building garden street island mountain bird horse guitar camera laptop habit goal
    option example suggestion decision situation opportunity activity word sentence skill vegetable recipe shower nap
    price comedy accident adventure advantage answer app area article band bar beginner bill birthday blog boat box
    brand cafe cartoon chance channel choice classmate club concert conversation customer director disease documentary
    door dream ending essay event experiment fact family farm feeling festival field friendship genre group guest hero
    holiday interview issue joke journey lake leader list machine magazine masterpiece match meal member moment monster
    name neighborhood newspaper opinion pandemic piece plane plant plot podcast pool product program reader
    recommendation relationship result river road role routine rule script secret solution stranger subject surprise
    task team teenager thriller topic toy trailer vaccine view villain virus visitor voice walk way website window
    worker world argument bakery blanket bridge card career cloud coat collection conference cow desk dictionary
    difference disaster exception explanation foreigner hamburger hill image invitation lecture lion menu miracle
    mission nightmare notebook package possibility prize professor puppy puzzle rabbit refund scarf skirt snack sofa
    storm sweater towel truck visa wallet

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
    beauty: beautiful, importance: important, luck: lucky }
  verb_form: {
    thing: think, life: live, advice: advise, choice: choose, belief: believe, breath: breathe, weight: weigh }
  noun_form: {
    live: life, advise: advice, choose: choice, think: thing, thinks: things, believe: belief, breathe: breath }
  plural: { person: people }
  object_form: { i: me, he: him, she: her, we: us, they: them }
  subject_form: { him: he, her: she, us: we, them: they }
  other_number: { this: these, that: those, these: this, those: that, another: other }
  passive_preposition: {
    base: on, locate: in, build: in, write: by, make: of, suppose: to, allow: to, direct: by, invent: by, relate: to }
  gerund_preposition: {
    interested: in, good: at, bad: at, tired: of, afraid: of, instead: of, thinking: about, think: about, thanks: for,
    forward: to, fan: of, way: of, idea: of, capable: of, bored: of, worried: about }
  sensation: {
    hunger: hungry, hungry: hungry, thirst: thirsty, thirsty: thirsty, cold: cold, hot: hot, sleepy: sleepy,
    afraid: afraid, reason: right }
  irregular_past: {
    goed: went, buyed: bought, eated: ate, drinked: drank, taked: took, maked: made, comed: came, runned: ran,
    swimmed: swam, teached: taught, thinked: thought, catched: caught, bringed: brought, speaked: spoke,
    writed: wrote, sleeped: slept, feeled: felt, leaved: left, meeted: met, payed: paid, sayed: said, selled: sold,
    sended: sent, spended: spent, telled: told, knowed: knew, gived: gave, getted: got, finded: found, drived: drove,
    breaked: broke, choosed: chose, falled: fell, flyed: flew, forgetted: forgot, losed: lost, readed: read,
    cutted: cut, hurted: hurt, winned: won, weared: wore, understanded: understood, beginned: began, builded: built,
    growed: grew, keeped: kept, sitted: sat, standed: stood, stealed: stole, throwed: threw, heared: heard,
    becomed: became, haved: had, doed: did, rided: rode, drawed: drew, holded: held, hitted: hit, fighted: fought,
    studyed: studied, tryed: tried, stoped: stopped }
  irregular_plural: {
    childs: children, childrens: children, mans: men, mens: men, womans: women, womens: women, foots: feet,
    feets: feet, tooths: teeth, teeths: teeth, mouses: mice, sheeps: sheep, knifes: knives, wifes: wives,
    lifes: lives, leafs: leaves, shelfs: shelves, citys: cities, countrys: countries, babys: babies,
    familys: families, partys: parties, hobbys: hobbies }
  uncountable_plural: {
    informations: information, advices: advice, furnitures: furniture, luggages: luggage, baggages: baggage,
    homeworks: homework, equipments: equipment, knowledges: knowledge, softwares: software, houseworks: housework,
    musics: music, traffics: traffic, feedbacks: feedback, moneys: money }
  bad_comparison: {
    gooder: better, badder: worse, worser: worse, goodest: best, baddest: worst, bestest: best,
    expensiver: more expensive, beautifuler: more beautiful, beautifuller: more beautiful,
    interestinger: more interesting, importanter: more important, difficulter: more difficult,
    expensivest: most expensive, beautifulest: most beautiful, biger: bigger }
  any_word: { nothing: anything, nobody: anybody, nowhere: anywhere }
  feeling: {
    boring: bored, interesting: interested, exciting: excited, confusing: confused, worrying: worried,
    surprising: surprised, tiring: tired }
  cause: { bored: boring, interested: interesting, excited: exciting }
  plural_adjective: {
    differents: different, importants: important, beautifuls: beautiful, bigs: big, smalls: small,
    expensives: expensive, interestings: interesting, nices: nice, youngs: young, cheaps: cheap }
  noun_like_plural: {
    favorites: favorite, favourites: favourite, goods: good, news: new, others: other, reds: red, blues: blue,
    olds: old }
  manner: { good: well, bad: badly, fluent: fluently, careful: carefully, perfect: perfectly, beautiful: beautifully }
  adverb_stem: {
    easily: easy, slowly: slow, quickly: quick, carefully: careful, happily: happy, beautifully: beautiful }
  reflexive: { hisself: himself, theirselves: themselves, theirself: themselves, ourselfs: ourselves, meself: myself }
  invented_word: {
    serie: series, nowdays: nowadays, sympatic: friendly, responsability: responsibility, responsable: responsible,
    confortable: comfortable, estudent: student, eschool: school, recomend: recommend, profesor: teacher }
  round_number: { hundreds: hundred, thousands: thousand, millions: million }
  owner_form: {
    brother: brother's, sister: sister's, mother: mother's, father: father's, friend: friend's, wife: wife's,
    husband: husband's, son: son's, daughter: daughter's, uncle: uncle's, aunt: aunt's }
  # The preposition that follows a word, and the mistaken ones. "_" is the mistake of using none.
  preposition_after:
    depend: on, not of from in _
    listen: to, not at _
    interested: in, not on for about of at
    sorry: for, not by of
    fan: of, not for
    opinion: about, not for
    addicted: to, not in on of with at
    allergic: to, not in on of with at
    according: to, not with _
    similar: to, not of with than
    different: from, not of
    far: from, not of
    responsible: for, not of
    famous: for, not by of
    afraid: of, not from
    scared: of, not from
    proud: of, not from
    worried: about, not with of
    care: about, not with
    participate: in, not to of
    laugh: at, not of
    congratulations: on, not for
    focus: on, not at in
    concentrate: on, not at
    belong: to, not at _
    obsessed: with, not of for in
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
