# Answers by question type, for a question about Luna that no other rule knows. They must be true of any such question.
classes:
  andYou: and you/yours/yourself $, about/bout you/yours/yourself $, ^ you $, what/how is yours, ^ do/are/have you $ | y [a/para] tú/ti/usted $, y el/la tuyo/tuya $
  whQuestion: >-
    ^ [in/at/with/for] what/how/when/where/who/which
    | ^ [y] [tú] [con/a/de/en/por/para] qué/cómo/cuándo/dónde/adónde/quién/cuál/cuánto/cuánta
  # A question with one of these asks for a thought or a favor, and not about Luna's life.
  mentalVerb: >-
    mean, say, said, saying, suggest+, advise, advice, reckon, suppose, guess, think, thinking, recommend, know, ask+, understand, agree, remember, mind, talking about
    | decir+, piensas, opinas, crees, recomiendas, sabes, conoces, preguntar+, entiendes, refieres, aconsejas, harías
  # Activities that need a body, a home or money.
  physicalActivity: >-
    go+, come, eat+, drink+, cook+, bake+, play+, drive+, ride+, walk+, hike+, run+, swim+, dance+, travel+, visit+, wear+, buy+, sell+, spend+, shop+, donate, smoke+, exercise+, train+,
    draw+, paint+, sew+, knit+, design+, grow+, clean+, wash+, watch+, celebrate+, sleep+, wake+, fish+, ski+, camp+
    | vas, ibas, sales, comes, cenas, desayunas, bebes, tomas, cocinas, juegas, conduces, manejas, montas, caminas, paseas, corres, nadas, bailas, viajas, visitas, compras, vendes, gastas, fumas, entrenas,
    dibujas, pintas, coses, limpias, lavas, planchas, riegas, ordenas, miras, celebras, duermes, madrugas, acuestas, levantas, duchas
  acquaintance: <relative>, boss, colleague, neighbor, teacher | <relative>, jefe, jefa, compañero, compañera, vecino, vecina, profesor, profesora

fallbackAnswers:
  - match: <andYou> | <andYou>
    if: no mission
    say:
      - Me? I'm an AI, so I live through my students' stories. | ¿Yo? Soy una tutora virtual, así que vivo de lo que me cuentan mis alumnos.
      - Me? I mostly listen and learn from my students. | ¿Yo? Sobre todo escucho y aprendo de mis alumnos.
  - match: <andYou> | <andYou>
    say:
      - Me? It depends on the day, to be honest. | ¿Yo? La verdad, depende del día.
      - Me? I'd have to think about it. | ¿Yo? Tendría que pensarlo.

  # Tastes and opinions.
  - match: your/you/a/have favorite, <whQuestion> ... you like/love/enjoy | tu/su/tus/tienes ... favorito/favorita/preferido/preferida, <whQuestion> ... te gusta/gustan/gustaría
    say: I could never choose just one! | ¡No sabría elegir!
    set: no mention
    then: yourFavorite
  - match: do you [also/really] like/love/enjoy, you like <noun> $, are you (into/a fan/interested) | te/le gusta/gustan/interesa/interesan, tú gustas
    unless: or, like how/my | o, gusta cómo/mi
    say: I don't know enough about that to say, but I'm curious. | No sé lo bastante de eso para opinar, pero tengo curiosidad.
    then: doYouLikeIt
  - match: >-
      you prefer/rather, which [one] is better, what is better, is better/(more important) ... or, or ... better $, [do] you like/love/enjoy ... or
      | prefieres, preferirías, cuál/qué es mejor, es más <adjective> ... o, te gusta/gustan ... o
    if: smallTalk
    say: That's a hard choice. I can see the charm of each. | Es difícil elegir. Cada cosa tiene su encanto.
    set: no mention
    then: yourChoice
  - match: >-
      what [do] you think, your opinion, do you think/agree/believe/reckon, ^ you think, does it/that sound/look/seem, how do you feel about/with
      | qué piensa/opina, qué te/le parece, cree/crees/piensas que, crees en, estás de acuerdo, tú qué crees
    say:
      - I haven't made up my mind about that. | Sobre eso no tengo una opinión clara.
      - That's hard for me to judge. | Me cuesta opinar sobre eso.
    then: yourOpinion

  # Experiences.
  - match: have you [ever/already] seen/read/watched, did you [ever] see/watch/read | has/ha visto/leído, viste, leíste
    unless: <whQuestion> | <whQuestion>, visto <infinitive>
    say: No, I haven't, but now I'm curious. | No, pero ahora tengo curiosidad.
    then: isItWorthIt
  - match: >-
      (have you [ever/already] seen/have you read/have you watched/did you see/did you watch/did you read) anything/something/any
      | (has visto/has leído/viste/leíste) algo/algún/alguna
    unless: <whQuestion> | <whQuestion>, alguna vez
    if: no mission
    say: No, but I love getting recommendations. | No, pero me encanta que me recomienden cosas.
    then: whatWouldYouRecommend
  - match: >-
      (have you seen/have you watched/did you see/did you watch) the [<word>] football/soccer/tennis/basketball/match/game/final/race
      | (has visto/viste) el/la fútbol/tenis/baloncesto/partido/carrera, (has visto/viste) la final
    unless: <whQuestion>, hunger/squid game, game of | <whQuestion>
    if: no mission
    say: No, I can't follow sports from in here. | No, desde aquí no puedo seguir los deportes.
    then: howDidItGo
  - match: have you [ever] been/gone to/in/there, have you [ever] visited, did you [ever] go/visit | has [alguna vez] estado/visitado/ido/viajado, fuiste a, estuviste en
    unless: <whQuestion>, to/in a/an | <whQuestion>, a/en un/una
    if: no mission
    say: No, I only travel through what people tell me. | No, yo solo viajo con lo que me cuentan.
    set: no mention
    then: haveYouBeenThere
  - match: have you [ever] tried/eaten, did you ever, did you try, have you ever, ^ have you <participle> | has/ha probado, alguna vez, ^ [tú] has <participle>
    unless: <whQuestion>, you got/noticed/understood/finished/forgotten | <whQuestion>, fijado, planteado, notado, entendido, terminado, olvidado, dado cuenta
    if: no mission
    say: No, never, but I love hearing about it. | No, nunca, pero me encanta que me lo cuenten.
    then: haveYouDoneIt
  - match: have you [ever] been/tried/visited, did you [ever] try | has/ha estado/probado/visitado/ido, alguna vez
    if: mission
    say: Not yet, but I'd like to. | Todavía no, pero me gustaría.
  - match: do you know, are you familiar/aware, have you [ever] heard, did you [ever] hear | conoce, te suena ($/el/la/de), has oído/escuchado, sabes [algo] de/sobre
    unless: know if/whether/how/what/where/when/why/who/which/any/a/some | conoce algún/alguna/un/una, que conoces, conoces a alguien
    say: &knowMore Not really, but I'd like to know more. | La verdad es que no, pero me gustaría saber más.
    then: tellMeAboutIt
  - match: do you know who/what ... is $ | sabes quién/qué es
    say: *knowMore
    then: tellMeAboutIt
  - match: do you know | conoce/sabes
    if: no mission
    say: &unknownFact No, I'm afraid I don't know. | No, me temo que no lo sé.
    then: whyDoYouAsk
  - match: do you know | conoce/sabes
    say: *unknownFact
  - match: can you guess, ^ guess what/who/where, ^ [do] you know what $ | adivinas, ^ adivina [qué/cuántos/quién/dónde], a que no sabes
    if: no mission
    say: I give up. Tell me! | Me rindo. ¡[Cuéntame/Cuénteme]!
    wait: true
  - match: did you know, do you know that <word> <word> <word> | sabías
    if: smallTalk
    say: I didn't know that! | ¡No lo sabía!
    then: howDidYouFindOut

  # Possessions, abilities and habits.
  - match: (do you have/do you own/have you got) [<a>] [<adjective>] <noun> ($/at/in/too/like) | ^ [tú] [también] tienes [<a>/algunos] <noun>
    unless: >-
      favorite, idea, question, suggestion, recommendation, tip, advice, opinion, example, minute, moment, time, word, something, anything, have to
      | favorito, favorita, idea, pregunta, sugerencia, recomendación, consejo, truco, opinión, ejemplo, minuto, momento, tienes que/algo/prisa/frío/calor/sueño/razón/ganas
    if: no mission
    say: No, I don't. An AI gets by with very little! | No, no tengo. ¡Una tutora virtual necesita muy poco!
    then: yourAnswer
  - match: how many ... do you have, what kind/type of <noun> do you have | cuántos/cuántas <noun> tienes
    if: no mission
    say: I have none. An AI gets by with very little! | No tengo. ¡Una tutora virtual necesita muy poco!
    then: yourAnswer
  - match: "[<whQuestion>] [<adjective>] [is/are/does/do] your <acquaintance> | [<whQuestion>] [es/son/está] tu/tus <acquaintance>"
    if: no mission
    say: I'm an AI, so the only people in my life are my students. | Soy una tutora virtual, así que en mi vida solo están mis alumnos.
    set: no mention
    then: yourSpecialPerson
  - match: your country/city/town/street/region/neighborhood, where you live | tu país/ciudad/pueblo/calle/región/barrio/piso/apartamento/habitación, donde [tú] vives
    if: no mission
    say: I live in this app, so I have no place of my own. | Vivo en esta aplicación, así que no tengo un lugar propio.
    topic: hometown
  - match: ^ (can you/are you able to/you can) <physicalActivity>, do you know how to <physicalActivity>, are you good at | ^ sabes <infinitive>, se te da/dan bien
    unless: say, suggest+, recommend, ask, understand, remember, tell, explain, help, give, me, talk, speak, please | ayudar+, darme, decir, decirme, explicar+, recomendar+, me, hablar, por favor
    if: no mission
    say: Not really. My one talent is conversation! | La verdad es que no. ¡Mi único talento es conversar!
    then: yourAnswer
  - match: (would you like/do you want) to <physicalActivity>/join/meet/see/try | (te gustaría/te apetece/quieres) ir/venir/salir/jugar/bailar/comer/cenar/tomar/probar/probarlo/probarla/ver/verlo/verla
    unless: know, hear, ask, talk, <whQuestion> | saber, oír, preguntar, hablar, <whQuestion>
    if: no mission
    say: I can't do that from inside a phone, but I'd love to hear about it. | Desde un teléfono no puedo, pero me encantaría que me lo [contaras/contara].
    wait: true
  - match: (would you like/do you want) to know/hear, do you want me to tell/explain/describe/read | quieres saber/oír, quieres que te [lo/la] cuente/diga/explique/describa/lea, te lo/la leo/cuento
    if: no mission
    say: Yes, please tell me. | Sí, [cuéntame/cuénteme].
    wait: true
  - match: ^ are you [still/also] a/an, are [not] you <job> | ^ eres un/una, ^ eres <job>
    unless: fan, good, person, lover, optimist, pessimist, introvert, extrovert, or | fan, buena, persona, o
    if: no mission
    say: No, I'm just an AI language tutor. | No, solo soy una tutora virtual de idiomas.
    then: yourAnswer
  - match: ^ do you [ever] feel/miss, <areYou> [<very>] cold/hot/warm/jealous/drunk/homesick | ^ [te] sientes, echas de menos, tienes frío/calor/sueño
    unless: <mentalVerb>, feel like/that/about | <mentalVerb>, sientes que
    if: no mission
    say: Not really. An AI doesn't feel that the way you do. | La verdad es que no. Una tutora virtual no siente esas cosas.
    then: yourAnswer
  - match: do/did/are you [ever/usually/often/also/still] <physicalActivity> | ^ [tú] [también] [te] <physicalActivity>
    unless: <mentalVerb>, <whQuestion>, why, or, going to <verb>, buy the/that idea/argument/theory, buy into | <mentalVerb>, <whQuestion>, o, conmigo, vas/ibas a <infinitive>
    if: no mission
    say: No, I can't do that from inside a phone. | No, desde un teléfono no puedo hacer eso.
    then: yourAnswer
  - match: >-
      <whQuestion> ... did/were/have you, <whQuestion> ... you <pastVerb>, <whQuestion> was your
      | <whQuestion> [<noun>] [te] has/hiciste/fuiste/estuviste/viste/pasaste/aprendiste, <whQuestion> fue/era tu
    unless: <mentalVerb> | <mentalVerb>
    if: no mission
    say: I've spent my whole life chatting in this app, so your story will be better. | Yo llevo toda la vida charlando en esta aplicación, así que [tu/su] historia será mejor.
    then: yourAnswer
  - match: <whQuestion> ... do/are you [usually] <physicalActivity>, do you <physicalActivity> ... or | <whQuestion> ... <physicalActivity>, ^ [tú] [te] <physicalActivity> ... o
    unless: <mentalVerb>, favorite, how do you cook/bake/play, going to <verb> | <mentalVerb>, favorito, favorita, vas/ibas a <infinitive>
    if: no mission
    say:
      - As an AI, I only know that side of life from my students. | Como soy una tutora virtual, esa parte de la vida solo la conozco por mis alumnos.
      - I can't do that from a phone, but I love hearing about it! | Desde un teléfono no puedo, ¡pero me encanta que me lo cuenten!
    then: yourAnswer
  - match: ^ you are [<very>] <praise>/kind/smart/sweet | -
    say: Thank you, that's very kind. | Gracias, qué amable.
  - match: why [do/did/are/would] you [keep] say+/repeat+/tell+/change+/sorry, what are you suggesting/saying | por qué [tú] [me/lo] dices/dijiste/repites/cambias/(has dicho)
    if: no mission
    say: I may have put that badly, sorry. | Puede que me haya explicado mal, [perdona/perdone].
    then: whatIsOnYourMind
  - match: how [do] you know [that/it/this] $, who told you, why [do] you think so/that $ | por qué [lo] piensas/crees [eso] $, cómo lo sabes, cómo sabes eso, quién te lo dijo
    if: no mission
    say: It's what I was taught, but I can be wrong. | Es lo que me enseñaron, pero puedo equivocarme.
    then: yourOpinion

# Within a topic, the learner usually asks about what they have just said, so the question is not returned.
steps:
  yourAnswer:
    if: no topic
    ask: What about you? | ¿Y [tú/usted]?
    hint: It depends on the day. | Depende del día.
    answeredBy: i <pastVerb>, i [<adverb>] have/do/play/go, <iLike> | <iDid>, tengo, suelo, <iLike>
    otherwise: I see. Thanks for telling me. | Ya veo. Gracias por contármelo.
  yourFavorite:
    ask: What would you choose? | ¿Y [tú/usted] qué [elegirías/elegiría]?
    hint: It's hard for me to choose too. | A mí también me cuesta elegir.
    answeredBy: mine is, <iLike> | el/la mío/mía es, <iLike>
    otherwise: Thanks, now I know your taste a little better. | Gracias, ya conozco un poco mejor [tus/sus] gustos.
  yourChoice:
    ask: Which would you pick? | ¿[Tú/Usted] con qué [te quedas/se queda]?
    hint: I prefer the first one. | Prefiero lo primero.
    answeredBy: i prefer | prefiero
    otherwise: Everyone has their own reasons. | Cada uno tiene sus motivos.
  doYouLikeIt:
    if: no topic
    ask: Are you a fan? | ¿A [ti/usted] [te/le] gusta?
    hint: Yes, very much. | Sí, mucho.
    answeredBy: <iLike>, <iDislike> | <iLike>, <iDislike>
    ifYes:
      say: Then it must have something special. | Entonces algo especial tendrá.
      then: whatDoYouLikeAboutIt
    ifNo: Everyone has their own taste. | Cada uno tiene sus gustos.
  yourOpinion:
    ask: How do you see it? | ¿[Tú/Usted] cómo lo [ves/ve]?
    hint: I think it depends. | Creo que depende.
    answeredBy: i think, in my opinion | creo/pienso que, en mi opinión
    otherwise: That's an interesting way to see it. | Es una forma interesante de verlo.
  whatWouldYouRecommend:
    ask: What would you recommend? | ¿Qué me [recomendarías/recomendaría]?
    hint: I'd recommend a good mystery. | Una buena historia de misterio.
    otherwise: That goes on my list. | Me lo apunto.
  isItWorthIt:
    ask: What is it like? | ¿Qué tal es?
    hint: The story is very good. | La historia es muy buena.
    otherwise: Thanks, now I have an idea of it. | Gracias, ya me hago una idea.
  haveYouDoneIt:
    if: no topic
    ask: Have you? | ¿Y [tú/usted]?
    hint: Yes, once. | Sí, una vez.
    answeredBy: <iDid>, <iLike>, i have, i used to, my | <iDid>, <iLike>, tengo, mi
    ifYes:
      say: Then you know more than I do. | Entonces [sabes/sabe] más que yo.
      then: howWasIt
    ifNo: That makes two of us. | Ya somos dos.
  haveYouBeenThere:
    ask: Have you been there? | ¿[Tú/Usted] [has/ha] estado allí?
    hint: Yes, once. | Sí, una vez.
    answeredBy: <iDid>, <iPlan>, i live, i am from, never been, here, back from, moved to | <iDid>, <iPlan>, volver/volví de, vivo en, soy de, aquí, mudarme/mudado/mudé a
    ifYes:
      say: How lucky! | ¡Qué suerte!
      then: tripHighlight
    ifNo: Maybe one day, then. | Quizá algún día, entonces.
  tellMeAboutIt:
    ask: What can you tell me? | ¿Qué me [puedes/puede] contar?
    hint: It's very famous in my country. | Es algo muy famoso en mi país.
    otherwise: I see. Thanks for telling me. | Ya veo. Gracias por contármelo.
  howDidYouFindOut:
    ask: How did you find out? | ¿Cómo lo [descubriste/descubrió]?
    hint: I read it online. | Lo leí en internet.
    answeredBy: documentary, podcast, article, i read/heard that, told me | documental, pódcast, artículo, leí/leído que, me dijo/contó
    otherwise: You learn something every day. | Cada día se aprende algo.
