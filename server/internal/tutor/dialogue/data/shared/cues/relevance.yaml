cues:
  # In small talk, the words before one of these select the step's reply.
  reason: because, since my/our/the <word> <word>, ^ i would get/be/feel/miss | porque, ya que

  # These correct a misunderstanding or introduce a guess. Their "no" is neither an answer nor a negation.
  repair: >-
    no wait, ^ not before/until, <date>/<time> no sorry/actually, ^ no [no] i (mean/meant/am saying/want to say), ^ no [no] i (ask/asked/am asking) [you] if/whether/about,
    (i do not know/[i am] not sure/no idea) maybe/perhaps/probably
    | ^ no espera/espere, oh no, ^ no (antes de/hasta), <date>/<time> no espera/espere/perdón/perdona/perdone, ^ no [el] <date> no, ^ no [no] (digo/decía/quiero decir/quería decir/te digo/le digo) que, ^ no pregunto/preguntaba si,
    no ([lo] sé/estoy seguro/estoy segura) (creo que/supongo que/quizás/quizá/tal vez/a lo mejor)
  # With one of these, the learner says that Luna got them wrong. She then leaves the topic.
  misunderstanding: >-
    ^ no [no] [sorry] i (mean/meant/said/am saying/am talking about/was talking about), i [have] [already/just] told you, (as/like) i [have] [already/just] said/mentioned, ^ i said <noun> $, you misunderstood, not what i meant/said, i did not say/mean, not ... i mean/meant, i am not talking about
    | ^ no [no] (digo/decía/dije/he dicho/quiero decir/quería decir/te digo/le digo/me refiero/me refería/hablo de/hablaba de), me refería a, [no] me ha/has entendido mal, no me (ha entendido/has entendido/entendiste/entendió), te/le (he dicho/dije) que, como [ya] te/le (dije/he dicho), no es eso, no [me] refiero
  # A short clause answers any open question of a topic, unless it has a phrase of fullClause after its answerPrefix.
  answerPrefix: >-
    <iLike>, my favorite [<noun>] is/are, it (is/would be) [called] <name>, it is called, i (think/guess/would say), probably, maybe, usually, mostly, definitely, for me, i/we [<adverb>] [would] go/use/choose/pick/do/make/take
    | <iLike>, mi/mis [<noun>] favorito/favorita/preferido/preferida es/son, ^ sería, creo/diría que, quizás, normalmente, sobre todo, para mí, a mí, suelo, voy, uso, hago
  fullClause: >-
    i, we, he, she, they, you, if, its, recommend, tell me, of course, thanks to, is, are, was, were, has, have, had, should, will, can, must
    | yo, él <verb> que, ella, ellos, soy, es, son, era, fue, estoy, está <word>, están, estaba, tengo, tiene, tenía, hay, había, habrá, he, ha, han, quiero, necesito, me/se/le/nos <verb>, mi <relative> <verb> <word>, ^ (<firstPersonVerb>/<pastVerb>) <word> <word> <word>, cuánto, dónde
  # Luna's English question asks for a member of its topic. A nonMember, or a word of another topic, does not answer it.
  memberQuestion: "favorite <noun> $, typical dish, what/which kind/type/sort of, what/which team/book/movie/dish/music/sport/game/instrument/subject/language/series/show, what is your job | -"
  nonMember: ^ my/our/your/a/an/the [<adjective>] <noun> $, <date>, <time>, <price>, <duration> | ^ mi/mis/tu/nuestro/nuestra/un/una <noun> [<adjective>] $, <date>, <time>, <price>, <duration>
  # A step whose English question has one of these needs a quantityAnswer.
  quantityQuestion: how long/often/many/old, what time, ^ when do/did/is/was/are/will | -
  quantityAnswer: >-
    <number>, <date>, <time>, <duration>, minute/hour/day/week/weekend/month/year/time/morning/afternoon/evening/night/spring/summer/autumn/fall/winter/holiday/vacation/christmas/birthday,
    always/never/often/sometimes/rarely/seldom/daily/weekly/once/twice/every/since/ago/when/whenever/before/after/during/early/late/soon/now/recently/forever/ages/long/young/old,
    many/much/lot/few/little/several/some/none/all/enough/couple/dozen/hundred/only/just/depends
    | <number>, <date>, <time>, <duration>, minuto/hora/día/semana/finde/mes/año/vez/veces/mañana/tarde/noche/primavera/verano/otoño/invierno/vacaciones/navidad/cumpleaños,
    siempre/nunca/menudo/diario/cada/desde/hace/cuando/antes/después/durante/temprano/pronto/ahora/joven/mayor,
    mucho/mucha/poco/poca/varios/varias/algunos/algunas/ninguno/ninguna/todo/toda/bastante/demasiado/par/montón/solo/depende
  polarQuestion: ^ do/does/did/are/is/was/were/have/has/can/would you/your/it/there | -
  # A statement with one of these tells a story, so one keyword in it is not a question about the scene.
  narration: >-
    yesterday, last year/summer/month, years ago, used to, when i was, in my country/town/city, at home, ^ my <noun> works/lives/loves/likes/sells/studies/hates/makes
    | ayer, año/verano/mes pasado, hace años, cuando era, en mi país/pueblo/ciudad/casa, ^ mi <noun> trabaja/vive/vende/estudia/odia/hace
  # The noun after one of these is mentioned in passing.
  adjunct: >-
    (in/on/at/near/inside/from/of/for/with/by/after/before/next to/close to) [<a>/my/our/this/your]
    | (en/de/del/para/con/desde/junto a) [<a>/mi/mis/este/esta/su]
  # A question with one of these is about its noun, and not about the location that follows.
  nounSubject: <haveYou> [<a>] <noun>, my/our <relative> | <haveYou> [<a>] <noun>, mi/mis <relative>
  # Directly after a topic's word, one of these can change its sense.
  object: "[for] [<a>/my] [<adjective>] <onlyNoun> | [de] [<a>/mi] <onlyNoun>"
