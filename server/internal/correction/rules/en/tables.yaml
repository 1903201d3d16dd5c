# Word substitutions, used in replacements as {capture/name}. The keys also form the class @name.
be_for: { i: am, you: are, he: is, she: is, it: is, we: are, they: are }
do_for: { i: do, you: do, he: does, she: does, it: does, we: do, they: do }
do_not_for: { i: don't, you: don't, he: doesn't, she: doesn't, it: doesn't, we: don't, they: don't }
have_for: {
  i: have, you: have, he: has, she: has, it: has, we: have, they: have, i'm: have, we're: have, they're: have,
  he's: has, she's: has }
subject_of: {
  i'm: I, you're: you, we're: we, they're: they, he's: he, she's: she, me: I, him: he, her: she, us: we,
  them: they }
object_of: { i: me, he: him, she: her, we: us, they: them }
singular_verb: { are: is, were: was, aren't: isn't, weren't: wasn't, don't: doesn't, haven't: hasn't, have: has }
plural_verb: { is: are, was: were, isn't: aren't, wasn't: weren't, doesn't: don't, hasn't: haven't, has: have }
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
irregular_comparative: { good: better, bad: worse }
irregular_superlative: { good: best, bad: worst }
any_word: { nothing: anything, nobody: anybody, nowhere: anywhere, "no": any }
feeling: {
  boring: bored, interesting: interested, exciting: excited, confusing: confused, worrying: worried,
  surprising: surprised, tiring: tired }
plural_adjective: {
  differents: different, importants: important, beautifuls: beautiful, bigs: big, smalls: small, olds: old,
  expensives: expensive, interestings: interesting, nices: nice, youngs: young, cheaps: cheap, favorites: favorite,
  favourites: favourite, goods: good, news: new, others: other, reds: red, blues: blue }
plural_demonstrative: { this: these, that: those }
singular_demonstrative: { these: this, those: that }
manner: {
  good: well, bad: badly, fluent: fluently, careful: carefully, perfect: perfectly, beautiful: beautifully }
reflexive: {
  hisself: himself, theirselves: themselves, theirself: themselves, ourselfs: ourselves, meself: myself }
invented_word: {
  sympatic: friendly, responsability: responsibility, responsable: responsible, confortable: comfortable,
  estudent: student, eschool: school, especial: special, recomend: recommend, profesor: teacher }
round_number: { hundreds: hundred, thousands: thousand, millions: million }
owner_form: {
  brother: brother's, sister: sister's, mother: mother's, father: father's, friend: friend's, wife: wife's,
  husband: husband's, son: son's, daughter: daughter's, uncle: uncle's, aunt: aunt's }
cause: { bored: boring, interested: interesting, excited: exciting }
adverb_stem: {
  easily: easy, slowly: slow, quickly: quick, carefully: careful, happily: happy, beautifully: beautiful }
