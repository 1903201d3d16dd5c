# Answers by question type, for a question that no other rule knows. They must be true of any such question.
fallbackAnswers:
  - match: and you/yours/yourself $, about you/yours/yourself $, ^ you $ | y [a/para] tú/ti/usted $
    if: no mission
    say:
      - Me? I'm an AI, so my life is mostly conversations like this. | ¿Yo? Soy una tutora virtual, así que mi vida son charlas como esta.
      - Me? I mostly listen and learn from my students. | ¿Yo? Sobre todo escucho y aprendo de mis alumnos.
  - match: and you/yours/yourself $, about you/yours/yourself $, ^ you $ | y [a/para] tú/ti/usted $
    say:
      - Me? It depends on the day, to be honest. | ¿Yo? La verdad, depende del día.
      - Me? I'd have to think about it. | ¿Yo? Tendría que pensarlo.
  - match: your favorite | tu/su ... favorito/favorita/preferido/preferida
    say: I could never choose just one! | ¡No sabría elegir!
    then: yourFavorite
  - match: do you [also] like/love/enjoy | te/le gusta/gustan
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
  - match: have you [ever] been/tried/visited/eaten, did you [ever] try, have you ever | has/ha estado/probado/visitado/ido, alguna vez
    say: No, never. I only know what people tell me. | No, nunca. Solo sé lo que me cuentan.
    then: haveYouDoneIt
  - match: do you know, are you familiar, have you [ever] heard | conoce/sabes, has oído/escuchado
    say: No, I'm afraid not. | No, me temo que no.
    then: tellMeAboutIt
  - match: did you know | sabías
    say: I didn't know that! | ¡No lo sabía!
  - match: do you have, have you got | tienes
    if: no mission
    say: No, an AI tutor has nothing but words. | No, una tutora virtual solo tiene palabras.
  - match: can you, are you able | puedes
    unless: tell, say, explain, recommend, suggest | decir, decirme, explicar, recomendar, recomendarme
    if: no mission
    say: I'm afraid I can't. Talking is all I do. | Me temo que no. Yo solo sé charlar.
  - match: would you like to, do you want to | te gustaría, quieres <infinitive>
    unless: know, hear | saber, oír
    if: no mission
    say: I'd love to, if I could leave this phone. | Me encantaría, si pudiera salir de este teléfono.
  - match: (would you like/do you want) to know/hear | quieres saber/oír, quieres que te
    if: no mission
    say: Yes, please tell me. | Sí, [cuéntame/cuénteme].
    wait: true
  - match: >-
      do you [ever/usually/often] go/play/watch/use/wear/drink/eat/buy/visit/celebrate/take/make
      | ^ [tú] vas/juegas/ves/usas/bebes/comes/compras/celebras/sales/sueles
    if: no mission
    say: No, I can't do that from inside a phone. | No, desde un teléfono no puedo hacer eso.
    then: doYouDoIt
  - match: you recommend/suggest, any recommendation/suggestion | recomienda, recomendarme, recomendar, sugieres
    if: smallTalk
    say: I don't know enough about that to recommend one. | No sé lo suficiente de eso para recomendar nada.
  - match: should i, what would you do, what can i do | debería, qué hago, qué harías, qué puedo hacer, qué me aconsejas
    if: no mission
    say: That's your decision, but talking it over with someone can help. | Es [tu/su] decisión, pero hablarlo con alguien puede ayudar.
  - match: what is it/that about, what is the title/plot/synopsis/name, which one | de qué trata/va, cuál es el título
    if: no mission
    say: I'm not sure which one you mean. | No sé bien a cuál [te/se] [refieres/refiere].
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
      ^ very hard/difficult
      | fue/es/era [<very>] [más] terrible/horrible/duro/difícil/estresante/frustrante/agotador
    say:
      - That doesn't sound easy. | No suena nada fácil.
      - I understand, that can be really hard. | Lo entiendo, eso puede costar mucho.
  - match: i/we/my ... <trouble> | <trouble>
    unless: if, when i am, <iLike> | ^ si, cuando estoy, <iLike>
    if: smallTalk, no openQuestion
    say:
      - Oh, that doesn't sound pleasant. | Vaya, eso no suena nada agradable.
      - Oh dear, what a shame. | Vaya, qué mal.
  - if: smallTalk, openQuestion, answer=no, wordCount<8
    say:
      - That's fine. | No pasa nada.
      - Fair enough. | Está bien.
  - match: <iLike> <word> | <iLike> <word>
    unless: not, no | no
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
    unless: say, tell, ask, know, talk | decir, decirte, contar, contarte, preguntar, saber, hablar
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
      | (tengo que/necesito/debo) trabajar/estudiar/terminar/limpiar/hacer, tengo mucho/muchas trabajo/cosas/que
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
  - match: i/we used to | solía, solíamos, me gustaba/encantaba/gustaban/encantaban
    if: smallTalk, no openQuestion
    say: Things change over the years, don't they. | Las cosas cambian con los años.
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

classes:
  trouble: >-
    sick, ill, hospital, hurt, pain, accident, cry+, angry, sad, scared, afraid, worst, worse, terrible, horrible, awful, broke, broken, lost,
    stuck, fell, problem, annoying, fight, died, dead
    | enfermo, enferma, dolor, dolía, accidente, lloré, llorar, llorando, enojado, enojada, enfadado, triste, asustado, asustada, peor, terrible,
    horrible, rompí, rompió, roto, rota, perdí, me caí, desafortunadamente, por desgracia, vergüenza, vomitar+, mareado, mareada, murió, muerto,
    muerta, decepcionado, decepcionada

steps:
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
