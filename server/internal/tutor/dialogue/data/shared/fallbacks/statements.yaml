# Reactions to the form of a statement about tastes, plans or opinions that nothing else recognized.
# Most give way to a step's "otherwise".
fallbackReactions:
  # Tastes.
  - match: <iLike> it/them/him/her/that [too/a lot/very much] $ | ^ me gusta/encanta/gustan/encantan [mucho] $
    if: smallTalk, no openQuestion, wordCount<7
    say: I can tell you're a fan. | Se nota que [te/le] gusta.
    then: whatDoYouLikeAboutIt
  - match: <iLike> <word> | <iLike> <word>
    unless: not, no, least, everything, you, <iLike> when | no, menos me, todo, me gustas, <iLike> cuando
    if: &unprompted smallTalk, no openQuestion
    say:
      - It's good to have things you enjoy. | Qué bien tener cosas que [te/le] gustan.
      - I can tell you enjoy that. | Se nota que [te/le] gusta.
    then: whatDoYouLikeAboutIt
  - match: <iLike> <word> & because | <iLike> <word> & porque
    unless: <iDislike>, you | <iDislike>, me gustas
    if: *unprompted
    say: I can see the appeal. | Lo entiendo perfectamente.
    then: sinceWhen
  - match: <iDislike> | <iDislike>
    unless: i do not watch/play/follow, like him/her | -
    if: *unprompted
    say:
      - Fair enough, we can't like everything. | Lo entiendo, no nos puede gustar todo.
      - I understand, it isn't for everyone. | Normal, cada persona tiene sus gustos.
    then: whatBothersYou
  - match: <iDislike> & because | <iDislike> & porque
    if: *unprompted
    say: I can see why you feel that way. | Entiendo que lo [veas/vea] así.
    then: whatWouldImproveThings

  # Wishes, plans and duties.
  - match: >-
      i [<adverb>] (want to/would like to/would love to/hope to), my dream is
      | (quiero/queremos/quisiera/me gustaría/me encantaría/espero/deseo) <infinitive>, mi sueño/meta/objetivo es
    unless: say, tell, ask, know, talk, suggest, recommend, thank, you | no quiero, ella, dijo, pero no, decir, decirte, contar, contarte, preguntar, saber, hablar
    if: *unprompted
    say:
      - I hope you get to do that. | Ojalá [puedas/pueda] hacerlo.
      - I hope that works out. | Ojalá se cumpla.
    then: whyThatPlan
  - match: i [<adverb>] (want to/would like to/hope to) & because | (quiero/me gustaría/espero) <infinitive> & porque
    if: *unprompted
    say: That sounds like a good reason. | Parece un buen motivo.
    then: firstStep
  - match: (i am/we are) (going to/planning to) <verb>, i/we plan to | voy/vamos a <infinitive>, planeo/planeamos/pienso <infinitive>, me quedaré, nos quedaremos, iré, iremos, visitaremos, comeré, haré, haremos
    unless: tell, talk, say, miss, lose, fail, stop, <trouble> | contar, contarte, hablar, decir, describir, escribir sobre, echar de menos, extrañar, perder, suspender, <trouble>
    if: *unprompted
    say: That sounds like a plan. | Eso ya es un plan.
    then: lookingForward
  - match: (going to/will) miss my/them/him/her/it/living | voy/vamos a (echar de menos/extrañar), echaré de menos, extrañaré, echo en falta
    unless: miss my bus/train/flight | -
    if: smallTalk
    say: It's natural to miss what matters to you. | Es normal echar de menos lo que nos importa.
    then: bestMoment
  - match: i wish i could/had | ojalá pudiera/tuviera, desearía poder
    if: *unprompted
    say: I hope you can one day. | Ojalá [puedas/pueda] algún día.
    then: whatStopsYou
  - match: i will [be sure to] try, i definitely will, (will/going to) watch/check/read it/this/that | lo intentaré, lo voy a intentar, voy a intentarlo/probarlo
    if: *unprompted
    say: Good! Tell me how it goes. | ¡Bien! Ya me [contarás/contará] qué tal.
  - match: >-
      i [<adverb>] (have to/need to/must) work/study/finish/clean/prepare/write, i have (a lot/lots/too much/so much) (of work/of homework/to do/work/homework)
      | (tengo que/necesito/debo) trabajar/estudiar/terminar/limpiar/preparar/escribir, tengo mucho/mucha trabajo/tarea, tengo (mucho/muchas cosas) que hacer
    if: *unprompted
    say: You have work ahead of you. I hope it goes quickly. | [Tienes/Tiene] trabajo por delante. Ojalá se haga corto.
    then: timeToRest
  - match: ^ <futureTime> i/we/my, i/we <verb> ... <futureTime> | ^ <futureTime> [yo/me/mi/nos] <verb>, <firstPersonVerb> ... <futureTime>
    if: smallTalk, no openQuestion, wordCount>4
    say: I hope it all goes well. | Espero que todo vaya bien.
    then: howDoYouFeelAboutIt
  - match: i can not wait, [i] am looking forward | no puedo esperar, tengo [muchas] ganas
    if: *unprompted
    say: It's nice to have something to look forward to. | Da gusto tener algo que esperar con ganas.
    then: bestPartAhead
  - match: >-
      i/we would [<adverb>] go/stay/eat/visit/spend/buy/take/live
      | iría, iríamos, comería, comeríamos, pasaríamos, tomaría, tomaríamos, compraría, viviría, visitaría, visitaríamos, haríamos, disfrutaría, aprendería,
      me quedaría, nos quedaríamos, dormiría, caminaría, exploraría, veríamos
    unless: but | pero
    if: *unprompted
    say: You've thought it all through! | ¡Lo [tienes/tiene] todo pensado!
    then: whoWouldJoin

  # Habits and changes.
  - match: >-
      i/we ... every day/morning/night/week/weekend, i/we usually/normally
      | <firstPersonVerb> ... (todos los días/cada día/cada mañana/cada semana), (todos los días/normalmente/cada día) <firstPersonVerb>,
      suelo <infinitive>
    unless: miss, would, <trouble> | echo, extraño, estaba, tenía, <trouble>
    if: *unprompted
    say: So it's part of your routine. | Así que es parte de [tu/su] rutina.
    then: howDidItStart
  - match: i [have] [<adverb>] learned/learnt/developed | aprendí, aprendimos, he aprendido
    if: *unprompted
    say: It feels good to learn something new. | Sienta bien aprender algo nuevo.
    then: wasItHardToLearn
  - match: i [have] [<adverb>] started/began (<gerund>/to/a new), i [have] [<adverb>] started/joined a/an [<word>] class/course/club/choir/gym, i [have] signed up, i am learning | me (he apuntado/apunté) a, empecé/comencé/(he empezado) un/una, he empezado a, estoy aprendiendo
    unless: <trouble>, when, ago, could not | <trouble>, cuando, no pude
    if: *unprompted
    say: Starting something new takes energy. | Empezar algo nuevo pide energía.
    then: howIsItGoing
  - match: has/have [<adverb>] changed, it/everything/things/life changed | ha/han cambiado, todo/vida cambió, cambió mi vida
    if: *unprompted
    say: Changes take some getting used to. | Lleva tiempo acostumbrarse a los cambios.
    then: biggestChange

  # Descriptions.
  - match: i am [<very>] good at, i can play/speak/draw/dance/sing/cook/swim | soy [<very>] bueno/buena en/para/<gerund>, se me da/dan [muy] bien, sé/puedo tocar/dibujar/cocinar/bailar/cantar
    if: *unprompted
    say: That's a nice skill to have. | Qué buena habilidad.
    then: wasItHardToLearn
  - match: i am not [<very>] good at, i am [<very>] bad at | no soy [<very>] bueno/buena en/para/<gerund>, se me da/dan [muy] mal, soy [<very>] malo/mala en/para/<gerund>
    if: *unprompted
    say: Nobody is good at everything. | A nadie se le da bien todo.
    then: yourStrength
  - match: >-
      i have ... hair/eyes, my hair/eyes is/are <favoriteColor>/brown/dark/blond/long/short/curly/straight, i am [<very>] tall/short/blond/blonde
      | tengo ... pelo/ojos/cabello/pecas, mi/mis pelo/ojos/cabello es/son,
      soy [<very>] alto/alta/bajo/baja/rubio/rubia/moreno/morena/delgado/delgada/pelirrojo/pelirroja
    if: *unprompted
    say: That helps me picture you. | Eso me ayuda a [imaginarte/imaginarle].
    then: whoDoYouLookLike
  - match: >-
      there is/are [<very>] many/(a lot/lots) ... <praise>, there is/are ... <praise> <noun>, (a lot/many things/much) to see
      | hay ... <noun> [<very>] <praise>, hay (mucho/muchas cosas/muchas actividades/muchos lugares) que/para ver/hacer/visitar
    if: *unprompted
    say: That sounds like a place worth seeing. | Parece un sitio que merece la pena.
    then: whatToSeeFirst
  - match: it/that would be [<very>] <praise>/relaxing | sería [<very>] <praise>/relajante/ideal
    if: *unprompted
    say: It does sound good. | La verdad es que suena bien.
    then: couldItHappen
  - match: it is [a] [<very>] <praise>, is a [<very>] <praise> <noun>, they are [<very>] <praise> | es/son [un/una <noun>] [<very>] <praise>
    unless: but, not, idea, advice, he, she, <trouble> | pero, no, idea, ella, <trouble>
    if: *unprompted
    say: That does sound good. | La verdad es que suena bien.
    then: whatIsTheBestPart

  # Opinions and remarks on Luna's turn.
  - match: i think/believe [that] <word> <word> <word>, in my opinion | creo/pienso que <word> <word> <word>, en mi opinión
    unless: think/believe to/about/of/so/i/there/you/was, idea | creo/pienso que estoy/soy/puedo/voy/tengo/hay
    if: *unprompted
    say: That's an interesting way to see it. | Es una forma interesante de verlo.
    then: whyDoYouThinkSo
  - match: is/are [<very>] important/necessary/essential | es/son [<very>] importante/necesario/fundamental
    if: *unprompted
    say: I can tell that matters to you. | Se nota que eso [te/le] importa.
    then: whyDoesItMatter
  - match: i [<word>] agree [with you], you are [absolutely/totally] right, that/this is (true/correct/the truth), good point, i think the same | estoy de acuerdo, tiene razón, ^ es verdad/cierto $, pienso lo mismo
    if: smallTalk
    say: I'm glad we agree. | Me alegro de que estemos de acuerdo.
  - match: ^ me too/neither $, same here, same to/for me | ^ (yo/a mí) también/tampoco $
    if: smallTalk, wordCount<6
    say: Then we have that in common. | Entonces tenemos eso en común.
  - match: good/great/nice/wise idea/advice/suggestion/tip | buena idea/sugerencia, buen consejo
    if: smallTalk, wordCount<11
    say: I'm glad you like the idea. | Me alegro de que [te/le] guste la idea.
  - match: >-
      ^ [that/this/it] is/sounds/seems [<very>] good/cool/nice/interesting/great/awesome/amazing $, ^ [how] interesting $
      | ^ qué bien/interesante/guay/bueno/bonito $, ^ [muy] interesante $, suena [<very>] bien/<praise>
    if: smallTalk, no openQuestion, wordCount<7
    say: I'm glad you think so. | Me alegro de que [te/se] lo parezca.
  - match: i hope you [will] like/enjoy/love | espero que te guste/gusten
    if: smallTalk
    say: Thank you, that's kind of you. | Gracias, qué amable.
  - match: thank you for, thanks for | gracias por
    unless: for asking | por preguntar
    if: smallTalk
    say: You're very welcome. | No hay de qué.
  - match: i did not know [that/this/it] $, i had no idea $ | no lo sabía $, no sabía eso, no tenía ni idea $
    if: smallTalk, no openQuestion
    say: You learn something every day. | Cada día se aprende algo.
  - match: (have not/never) [yet] seen/watched/read/heard [of] it/that/this | no/nunca lo/la he visto/leído/oído
    if: smallTalk, no openQuestion
    say: Then it's still there for you to discover. | Entonces todavía queda por descubrir.

classes:
  futureTime: >-
    tomorrow, tonight, next week/weekend/month/year
    | ^ mañana, esta noche, (la semana/el mes/el año) que viene, (la próxima semana/el próximo mes/el próximo año)
