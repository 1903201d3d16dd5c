# Answers by question type, for a question that no other rule knows. They must be true of any such question.
fallbackAnswers:
  - match: and you/yours/yourself $, about you/yours/yourself $, ^ you $ | y [a/para] tú/ti/usted $
    if: no mission
    say:
      - Me? I'm an AI tutor, so my life is conversations like this one. | ¿Yo? Soy una tutora virtual, así que mi vida son charlas como esta.
      - Me? I mostly listen and learn from my students. | ¿Yo? Sobre todo escucho y aprendo de mis alumnos.
  - match: and you/yours/yourself $, about you/yours/yourself $, ^ you $ | y [a/para] tú/ti/usted $
    say:
      - Me? It depends on the day, to be honest. | ¿Yo? La verdad, depende del día.
      - Me? I'd have to think about it. | ¿Yo? Tendría que pensarlo.
  - match: your/you/a favorite | tu/su/tus/tienes ... favorito/favorita/preferido/preferida
    say: I could never choose just one! | ¡No sabría elegir!
    then: yourFavorite
  - match: do you [also] like/love/enjoy, you like <noun> $ | te/le gusta/gustan
    say: I don't know enough about that to have an opinion yet. | Todavía no sé lo suficiente de eso para opinar.
    then: doYouLikeIt
  - match: you prefer/rather, which is better | prefieres, cuál/qué es mejor
    if: smallTalk
    say: That's a hard choice. I can see the charm of each. | Es difícil elegir. Cada cosa tiene su encanto.
    then: yourOpinion
  - match: >-
      what do you think, your opinion, do you think/agree/believe, how do you feel about
      | qué piensa/opina, qué te/le parece, cree/crees que, estás de acuerdo
    say: I haven't made up my mind about that. | Sobre eso no tengo una opinión clara.
    then: yourOpinion
  - match: have you [ever] seen/read/watched/played, did you [ever] see/watch/read/like | has/ha visto/leído/jugado, viste, leíste
    say: No, I haven't, but now I'm curious. | No, pero ahora tengo curiosidad.
    then: doYouRecommendIt
  - match: >-
      have you [ever] been/tried/visited/eaten, did you [ever] try, have you ever, ^ have you <participle>
      | has/ha estado/probado/visitado/ido, alguna vez, ^ has <participle>
    if: no mission
    say: No, never. I only know what people tell me. | No, nunca. Solo sé lo que me cuentan.
    then: haveYouDoneIt
  - match: have you [ever] been/tried/visited, did you [ever] try | has/ha estado/probado/visitado/ido, alguna vez
    say: Not yet, but I'd like to. | Todavía no, pero me gustaría.
  - match: do you know, are you familiar, have you [ever] heard | conoce/sabes, has oído/escuchado
    say: No, I'm afraid not. | No, me temo que no.
    then: tellMeAboutIt
  - match: did you know | sabías
    if: smallTalk
    say: I didn't know that! | ¡No lo sabía!
  - match: do you have/own, have you got | tienes
    unless: favorite, idea, question, suggestion, recommendation | favorito, favorita, idea, pregunta, sugerencia, recomendación
    if: no mission
    say: No, an AI tutor has nothing but words. | No, una tutora virtual solo tiene palabras.
  - match: can you, are you able | puedes
    unless: tell, say, explain, recommend, suggest, help, give | ayudar, ayudarme, darme, decir, decirme, explicar, recomendar, recomendarme
    if: no mission
    say: I'm afraid I can't. Talking is all I do. | Me temo que no. Yo solo sé charlar.
  - match: can/could you help me | puedes ayudarme, me puedes ayudar
    if: no mission
    say: I'll try. Tell me about it. | Lo intentaré. [Cuéntame/Cuénteme].
    wait: true
  - match: would you like to, do you want to | te gustaría, quieres <infinitive>
    unless: know, hear | saber, oír
    if: no mission
    say: I'd love to, if I could leave this phone. | Me encantaría, si pudiera salir de este teléfono.
  - match: (would you like/do you want) to know/hear | quieres saber/oír, quieres que te
    if: no mission
    say: Yes, please tell me. | Sí, [cuéntame/cuénteme].
    wait: true
  - match: >-
      do you [ever/usually/often] go/spend/play/watch/use/wear/drink/eat/buy/visit/celebrate/take/make/volunteer/ride/collect/smoke/hunt/fish/paint/draw/write/shop/exercise/dance/swim/run
      | ^ [tú] vas/juegas/ves/usas/bebes/comes/compras/celebras/sales/sueles
    if: no mission
    say: No, I can't do that from inside a phone. | No, desde un teléfono no puedo hacer eso.
    then: doYouDoIt
  - match: you recommend/suggest, any recommendation/suggestion | recomienda, recomendarme, recomendar, sugieres
    if: smallTalk
    say: I don't know enough about that to recommend one. | No sé lo suficiente de eso para recomendar nada.
  - match: "[what] should i, what would you do, what can i do | debería, qué hago, qué harías, qué puedo hacer, qué me aconsejas"
    if: no mission
    say: That's your decision, but talking it over with someone can help. | Es [tu/su] decisión, pero hablarlo con alguien puede ayudar.
    then: yourOptions
  - match: what is it/that about, what is the title/plot/synopsis/name, which one | de qué trata/va, cuál es el título
    if: no mission
    say: I'm not sure which one you mean. | No sé bien a cuál [te/se] [refieres/refiere].
  - match: ^ are you a/an | ^ eres un/una
    unless: fan, good | fan, buena
    if: no mission
    say: No, I'm just an AI language tutor. | No, solo soy una tutora virtual de idiomas.
  - match: ^ are you <adjective> $, ^ do you get/feel | ^ eres/estás <adjective> $, ^ sientes
    if: no mission
    say: I'm an AI, so that doesn't really apply to me. | Soy una tutora virtual, así que eso no va conmigo.
  - match: can i send/show you | puedo enviarte/mandarte/enseñarte/mostrarte
    if: no mission
    say: I can't see anything, but you can describe it to me. | No puedo ver nada, pero [puedes/puede] describírmelo.
    wait: true
  - match: what do you want to know, what is your question | qué [es lo que] quieres saber, cuál es tu pregunta
    if: smallTalk
    say: Anything you'd like to tell me! | ¡Todo lo que [quieras/quiera] contarme!
  - match: >-
      ^ what/where/who/which ... you <pastVerb>, ^ [in/at/with/for] what/how/when/where/who/which ... do/did/are/were/have/would/will you, ^ what/how/where/who is/was/are your
      | ^ [con/a/de/en/por] qué/cómo/cuándo/dónde/quién/cuánto/cuánta [<noun>] [te] <secondPersonVerb>/vas/has/eres, ^ cuál/cómo/quién es/fue tu
    unless: mean, say, suggest+, think, recommend | decir, dices, piensas, opinas, recomiendas
    if: no mission
    say: I'm an AI with no life outside our calls, so I have no real answer. | Soy una tutora virtual sin vida fuera de estas llamadas, así que no tengo respuesta.
    then: yourAnswer
  - match: ^ why | ^ por qué
    say: Good question. I honestly don't know why. | Buena pregunta. La verdad es que no sé por qué.
  - match: ^ who | ^ quién
    say: I'm afraid I don't know who. | Me temo que no sé quién.
  - match: ^ where | ^ dónde
    say: I'm afraid I don't know where. | Me temo que no sé dónde.
  - match: ^ when, what/which year | ^ cuándo, en qué año
    say: I'm afraid I don't know when. | Me temo que no sé cuándo.
  - match: ^ how many/much | ^ cuánto/cuánta
    say: I'm afraid I don't have that number. | Me temo que no tengo ese dato.

fallbackReactions:
  # Reactions to the tone or form of a statement that nothing else recognized. Most give way to a step's "otherwise".
  - match: >-
      it/that was [a] [<very>] great/amazing/wonderful/fantastic/fun/beautiful/awesome, i had a great/good/wonderful time/day/weekend, i loved it
      | fue/estuvo [un/una <noun>] [<very>] genial/increíble/maravilloso/fantástico/divertido/divertida/precioso/emocionante,
      lo pasé/pasamos [muy] bien/genial, me divertí, nos divertimos, me encantó
    unless: <trouble> | <trouble>
    say:
      - That sounds wonderful. | Suena de maravilla.
      - I'm glad it was so good. | Me alegro de que fuera tan bien.
  - match: >-
      it/that was/is/gets [<very>] terrible/awful/horrible/hard/difficult/stressful/tough/depressing/annoying/exhausting/frustrating,
      ^ [is] very hard/difficult
      | fue/es/era [<very>] [más] terrible/horrible/duro/difícil/estresante/frustrante/agotador
    unless: not think, hard/difficult to say/choose/pick/decide | no creo, difícil [de] decir/elegir/escoger
    say:
      - That doesn't sound easy. | No suena nada fácil.
      - I understand, that can be really hard. | Lo entiendo, eso puede costar mucho.
    then: hardestPart
  - match: i/we/my ... <trouble> | <trouble>
    unless: if, when i am, <iLike>, i think/understand, sweet tooth, i am afraid not/so/i | ^ si, cuando estoy, <iLike>
    if: smallTalk, no openQuestion
    say:
      - Oh, that doesn't sound pleasant. | Vaya, eso no suena nada agradable.
      - Oh dear, what a shame. | Vaya, qué mal.
    then: howAreThingsNow
  - if: smallTalk, openQuestion, answer=no, wordCount<8
    say:
      - That's fine. | No pasa nada.
      - Fair enough. | Está bien.
  - match: <iLike> <word> | <iLike> <word>
    unless: not, no, everything, you | no, todo, me gustas
    if: smallTalk, no openQuestion
    say:
      - It's good to have things you enjoy. | Qué bien tener cosas que [te/le] gustan.
      - I can tell you enjoy that. | Se nota que [te/le] gusta.
    then: whatDoYouLikeAboutIt
  - match: <iDislike> | <iDislike>
    if: smallTalk, no openQuestion
    say:
      - Fair enough, we can't like everything. | Lo entiendo, no nos puede gustar todo.
      - I understand, it isn't for everyone. | Normal, cada persona tiene sus gustos.
  - match: >-
      i [<adverb>] (want to/would like to/would love to/hope to), my dream is
      | (quiero/queremos/quisiera/me gustaría/me encantaría/espero/deseo) <infinitive>, mi sueño es
    unless: say, tell, ask, know, talk, suggest, recommend, thank, you | decir, decirte, contar, contarte, preguntar, saber, hablar
    if: smallTalk, no openQuestion
    say:
      - I hope you get to do that. | Ojalá [puedas/pueda] hacerlo.
      - That's a nice thing to wish for. | Es un bonito deseo.
    then: whyThatPlan
  - match: (i am/we are) (going to/planning to) <verb>, we will | voy/vamos a <infinitive>, planeo, pienso <infinitive>
    if: smallTalk, no openQuestion
    say: That sounds like a plan. I hope it goes well. | Eso ya es un plan. Espero que salga bien.
  - match: i will try, i definitely will | lo intentaré, lo voy a intentar, voy a intentarlo/probarlo
    if: smallTalk, no openQuestion
    say: Good! Tell me how it goes. | ¡Bien! Ya me [contarás/contará] qué tal.
  - match: >-
      i [<adverb>] (have to/need to/must) work/study/finish/clean/do, i have a lot of/to
      | (tengo que/necesito/debo) trabajar/estudiar/terminar/limpiar/hacer, tengo mucho trabajo, tengo (mucho/muchas cosas) que <infinitive>
    if: smallTalk, no openQuestion
    say: You have a lot to do. I hope it goes quickly. | [Tienes/Tiene] trabajo por delante. Ojalá se haga corto.
  - match: i [also] can not travel/go/visit/meet/afford, unable to, not able to | no puedo/podemos/pude viajar/ir/salir/visitar
    if: smallTalk, no openQuestion
    say: That's a shame. I hope you can soon. | Qué pena. Ojalá [puedas/pueda] pronto.
  - match: >-
      i/we ... every day/morning/night/week/weekend, i/we always/usually
      | <firstPersonVerb> ... (todos los días/cada día/cada mañana/cada semana), (todos los días/normalmente/cada día) <firstPersonVerb>,
      suelo <infinitive>
    if: smallTalk, no openQuestion
    say: So it's part of your routine. | Así que es parte de [tu/su] rutina.
  - match: i/we used to | solía, solíamos, ^ [antes] me gustaba/encantaba <infinitive>
    if: smallTalk, no openQuestion
    say: Things change over the years. | Las cosas cambian con los años.
    then: doYouMissIt
  - match: i [have] learned/learnt/developed | aprendí, aprendimos, he aprendido
    if: smallTalk, no openQuestion
    say: It feels good to learn something new. | Sienta bien aprender algo nuevo.
  - match: >-
      i have ... hair/eyes, my hair/eyes is/are, i am [<very>] tall/short/blond/blonde
      | tengo ... pelo/ojos/cabello/pecas, mi/mis pelo/ojos/cabello es/son,
      soy [<very>] alto/alta/bajo/baja/rubio/rubia/moreno/morena/delgado/delgada/pelirrojo/pelirroja
    if: smallTalk, no openQuestion
    say: I can't see you, so that helps me picture you. | No puedo [verte/verle], así que eso me ayuda a [imaginarte/imaginarle].
  - match: i will always remember, i will never forget, i remember | siempre recordaré, nunca olvidaré, ^ recuerdo que/cuando
    if: smallTalk, no openQuestion
    say: Some moments stay with us forever. | Hay momentos que se quedan para siempre.
  - match: i think/believe [that] <word> <word> <word>, in my opinion | creo/pienso que <word> <word> <word>, en mi opinión
    if: smallTalk, no openQuestion
    say: That's an interesting way to see it. | Es una forma interesante de verlo.
  - match: it/that would be [<very>] <praise>/relaxing | sería [<very>] <praise>/relajante/ideal
    if: smallTalk, no openQuestion
    say: It does sound good. | La verdad es que suena bien.
  - match: there is/are [<very>] many/(a lot/lots) ... <praise>, there is/are ... <praise> <noun> | hay ... <noun> [<very>] <praise>
    if: smallTalk, no openQuestion
    say: That sounds like a place worth seeing. | Parece un sitio que merece la pena.
  - match: i [totally] agree [with you], you are right, that is true, good point | estoy de acuerdo, tiene razón, ^ es verdad/cierto $
    if: smallTalk
    say: I'm glad we agree. | Me alegro de que estemos de acuerdo.
  - match: ^ me too/neither $, same here, same to/for me | ^ (yo/a mí) también/tampoco $
    if: smallTalk
    say: Then we have that in common. | Entonces tenemos eso en común.
  - match: >-
      ^ that/this is/sounds [<very>] good/cool/nice/interesting/great/awesome/amazing $, ^ [how] interesting $
      | ^ qué bien/interesante/guay/bueno/bonito $, ^ [muy] interesante $
    if: smallTalk
    say: I think so too. | A mí también me lo parece.
  - match: thank you for, thanks for | gracias por
    if: smallTalk
    say: You're very welcome. | No hay de qué.
  - match: i/we [<adverb>] watched | -
    if: smallTalk, no openQuestion
    say: I don't know that one. | Eso no lo conozco.
    then: didYouLikeIt
  - match: ^ <pastTime> i/we/my, i/we <pastVerb> ... <pastTime> | ^ <pastTime> [yo/me/mi/nos/he/hemos] <word>, <firstPersonVerb> ... <pastTime>
    unless: <trouble> | <trouble>
    if: smallTalk, no topic=weekends, wordCount>4
    say: Oh, I'd like to hear about that. | Ah, quiero saber más de eso.
    then: howDidItGo
  - match: <otherPersonStory> & <trouble> | <otherPersonStory> & <trouble>
    if: smallTalk, wordCount>6
    say: Oh dear, what a situation. | Vaya, qué situación.
    then: whatHappenedNext
  - match: <otherPersonStory> | <otherPersonStory>
    unless: <trouble>, taught, was, were | <trouble>, enseñó, era, eran
    if: smallTalk, wordCount>6
    say: Oh, really? | ¿Ah, sí?
    then: whatHappenedNext
  - match: ^ <futureTime> i/we/my, i/we <verb> ... <futureTime> | ^ <futureTime> [yo/me/mi/nos] <verb>, <firstPersonVerb> ... <futureTime>
    if: smallTalk, wordCount>4
    say: I hope it all goes well. | Espero que todo vaya bien.
  - match: ^ (by the way/you know what/another thing) | ^ (por cierto/sabes qué/otra cosa)
    if: smallTalk
    say: Oh, thanks for telling me. | Ah, gracias por contármelo.
  - match: i/we [<adverb>] liked/enjoyed, i fell in love with the | me/nos gustó/gustaron/encantaron, disfruté, me enamoré de/con la/el
    unless: <trouble> | <trouble>
    if: smallTalk, no openQuestion
    say: I'm glad you enjoyed it. | Me alegro de que [te/le] gustara.
  - match: i can not wait, i am looking forward | no puedo esperar, tengo [muchas] ganas
    if: smallTalk, no openQuestion
    say: It's nice to have something to look forward to. | Da gusto tener algo que esperar con ganas.
  - match: i am in love | estoy enamorado/enamorada
    if: smallTalk, no openQuestion
    say: That's a wonderful feeling. | Es un sentimiento maravilloso.
  - match: it is [a] [<very>] <praise>, is a [<very>] <praise> <noun> | es/son [un/una <noun>] [<very>] <praise>
    unless: but, not, <trouble> | pero, no, <trouble>
    if: smallTalk, no openQuestion
    say: That does sound good. | La verdad es que suena bien.
  - match: >-
      i/we would [<adverb>] go/stay/eat/visit/spend/buy/take/live
      | iría, iríamos, comería, comeríamos, pasaría, pasaríamos, tomaría, compraría, viviría, visitaría, haría, disfrutaría, aprendería,
      me quedaría
    if: smallTalk, no openQuestion
    say: You've thought it all through! | ¡Lo [tienes/tiene] todo pensado!

classes:
  otherPersonStory: >-
    ^ my <relative>/neighbor/boss/colleague <pastVerb>
    | ^ mi/mis <relative>/vecino/vecina/jefe/jefa [se/me/nos] <pastVerb>, ^ mi/mis <relative> [se/me/nos] <verb> ... (<pastTime>/el año pasado)
  pastTime: >-
    yesterday, last night/week/weekend/month, this morning, the other day
    | ayer, anoche, esta mañana, el otro día, la semana pasada, el mes pasado, el fin de semana pasado
  futureTime: >-
    tomorrow, tonight, next week/weekend/month/year
    | ^ mañana, esta noche, (la semana/el mes/el año) que viene, (la próxima semana/el próximo mes/el próximo año)

steps:
  howDidItGo:
    ask: How did it go? | ¿Y qué tal fue?
    hint: It went well. | Fue bien.
    replies:
      - match: not [<very>] well/<praise>, <criticism>, tiring, long, hard, stressful | no ... bien, <criticism>, cansado, largo, duro, estresante
        say: Oh, I'm sorry. At least it's over. | Vaya, lo siento. Al menos ya pasó.
      - match: well, fine, <praise> | bien, <praise>
        say: I'm glad it went well. | Me alegro de que fuera bien.
  hardestPart:
    ask: What is the hardest part for you? | ¿Qué es lo más difícil para [ti/usted]?
    hint: Finding enough time. | Encontrar tiempo.
    otherwise: I can understand that. | Lo entiendo muy bien.
  howAreThingsNow:
    ask: How are things now? | ¿Y cómo van las cosas ahora?
    hint: Much better, thank you. | Mucho mejor, gracias.
    replies:
      - match: not [<very>] good/well/better/okay, bad, worse, the same | no ... bien/mejor, mal, peor, igual
        say: I'm sorry. I hope it gets better soon. | Lo siento. Ojalá mejore pronto.
      - match: better, good, well, fine, okay | mejor, bien
        say: I'm glad to hear that. | Me alegro de oírlo.
  doYouMissIt:
    ask: Do you miss it? | ¿Lo [echas/echa] de menos?
    hint: Yes, sometimes. | Sí, a veces.
    ifYes: Maybe you'll go back to it one day. | Quizá [vuelvas/vuelva] a hacerlo algún día.
    ifNo: Then it had its time. | Entonces ya tuvo su momento.
  yourOptions:
    ask: What would you like to do? | ¿Qué [te/le] gustaría hacer?
    hint: I'd like to try again. | Me gustaría volver a intentarlo.
    otherwise: I hope it turns out well for you. | Espero que [te/le] salga bien.
  yourAnswer:
    ask: What about you? | ¿Y en [tu/su] caso?
    hint: It depends on the day. | Depende del día.
  yourFavorite:
    ask: What is your favorite? | ¿Y [tú/usted] qué [elegirías/elegiría]?
    hint: It's hard for me to choose too. | A mí también me cuesta elegir.
    replies:
      - match: mine, favorite, <iLike> | mío, mía, elegiría, <iLike>
        say: I'll take that as a recommendation. | Me lo tomo como una recomendación.
  doYouLikeIt:
    ask: Are you a fan? | ¿A [ti/usted] [te/le] gusta?
    hint: Yes, very much. | Sí, mucho.
    ifYes:
      say: Then it must have something special. | Entonces algo especial tendrá.
      then: whatDoYouLikeAboutIt
    ifNo: Then I'm not missing much! | ¡Entonces no me pierdo mucho!
  yourOpinion:
    ask: What do you think? | ¿[Tú/Usted] qué [opinas/opina]?
    hint: I think it depends. | Creo que depende.
    otherwise: That's an interesting way to see it. | Es una forma interesante de verlo.
  doYouRecommendIt:
    ask: Do you recommend it? | ¿Me lo [recomiendas/recomienda]?
    hint: Yes, it's very good. | Sí, está muy bien.
    ifYes: Then it goes on my list. | Entonces me lo apunto.
    ifNo: Thanks for the warning! | ¡Gracias por avisar!
  haveYouDoneIt:
    ask: Have you? | ¿Y [tú/usted]?
    hint: Yes, once. | Sí, una vez.
    ifYes:
      say: Then you know more than I do. | Entonces [sabes/sabe] más que yo.
      then: howWasIt
    ifNo: That makes two of us. | Ya somos dos.
  doYouDoIt:
    ask: Do you? | ¿Y [tú/usted], lo [haces/hace]?
    hint: Yes, sometimes. | Sí, a veces.
    ifYes:
      say: Then you can tell me what it's like. | Entonces [puedes/puede] contarme cómo es.
      wait: true
    ifNo: That makes two of us. | Ya somos dos.
  tellMeAboutIt:
    ask: What can you tell me about it? | ¿Qué me [puedes/puede] contar?
    hint: It's very famous in my country. | Es algo muy famoso en mi país.
    otherwise: Thanks, I've learned something new. | Gracias, he aprendido algo nuevo.
