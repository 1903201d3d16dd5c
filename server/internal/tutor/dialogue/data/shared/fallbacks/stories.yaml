# Reactions to the form of a statement about the past that nothing else recognized.
classes:
  pastTime: >-
    yesterday, last night/week/weekend/month/summer/year, this morning, the other day
    | ayer, anoche, esta mañana, el otro día, la semana pasada, el mes/verano/año pasado, el fin de semana pasado
  storyLink: >-
    ^ then, after that, suddenly, finally, in the end, one day, the next day
    | ^ luego/después/entonces/finalmente, de repente, de pronto, más tarde, por fin, ^ un día, a el día siguiente
  iDidSomething: >-
    i/we [<adverb>] went/took/got/made/met/came/arrived/left/decided/called/drove/spent/finished/opened/asked/told/gave/waited/woke/bought/saw/visited
    | fui, fuimos, llegué a, salí, decidí, volví, regresé, encontré, llamé, desperté, levanté, conocí, pedí, recibí, abrí, subí, puse, dije, di cuenta, empecé, comencé,
    tuve que, tuvimos que, hice, hicimos, vi, vimos, envié, conduje, corrí, oí
  usedTo: >-
    i/we used to
    | solía, solíamos, me/nos gustaba/encantaba/gustaban/encantaban, jugábamos, íbamos, mirábamos, veíamos, hacíamos, pasábamos, comíamos, salíamos, nadábamos,
    (antes/yo) jugaba/iba/hacía/tocaba/bailaba/corría/leía/nadaba/practicaba/veía/cantaba, ^ jugaba/tocaba/bailaba/practicaba/nadaba

# As a reaction, a purchase precedes the frame "past", which would take a new bike for a ride.
reactions:
  - match: i/we [have] [<adverb>] bought a/an/some/new | compré/compramos/comprado un/una/unos/unas/muchos/muchas
    unless: <trouble>, ticket, for my | <trouble>, entrada, billete, le/les [he] compré/comprado, para mi <relative>
    if: smallTalk, no openQuestion, no topic=shopping
    say: It's nice to have something new. | Da gusto tener algo nuevo.
    then: goodBuy

fallbackReactions:
  - match: >-
      was/were [a/an] [<very>] great/amazing/wonderful/fantastic/fun/beautiful/awesome/perfect, i/we had a [<very>] great/good/wonderful/nice time/day/weekend, i loved it
      | fue/estuvo/era/fueron [un/una <noun>] [<very>] genial/increíble/maravilloso/maravillosa/fantástico/divertido/divertida/precioso/hermoso/hermosa/emocionante/perfecto/inolvidable,
      lo pasé/pasamos [muy] bien/genial, me divertí, nos divertimos, me encantó, fue el/la mejor
    unless: <trouble> | <trouble>, siempre
    if: smallTalk
    say:
      - That sounds wonderful. | Suena de maravilla.
      - I'm glad it was so good. | Me alegro de que fuera tan bien.
    then: bestMoment
  - match: i/we [<adverb>] liked/enjoyed/loved, i fell in love with the | me/nos gustó/gustaron/encantaron, disfruté, me enamoré de/con la/el
    unless: <trouble> | <trouble>, me gusto <infinitive>
    if: &unprompted smallTalk, no openQuestion
    say: I'm glad you enjoyed that. | Me alegro de que [te/le] gustara.
    then: bestMoment
  - match: <usedTo>, <usedTo> & when i was [a] young/child/kid/little | <usedTo>, <usedTo> & cuando era niño/niña/pequeño/pequeña/joven
    unless: "- | íbamos a <infinitive>, cuando/mientras íbamos"
    if: *unprompted
    say: So that was part of your life for a while. | Así que eso fue parte de [tu/su] vida un tiempo.
    then: doYouMissIt
  - match: i will always remember, i will never forget, i [still] remember when/the/my | siempre recordaré, nunca [lo] olvidaré, ^ recuerdo que/cuando, mi recuerdo favorito
    if: *unprompted
    say: Some moments stay with us forever. | Hay momentos que se quedan para siempre.
    then: whyMemorable
  - match: i am in love | estoy enamorado/enamorada
    if: *unprompted
    say: That's a wonderful feeling. | Es un sentimiento maravilloso.
    then: howDidItBegin
  - match: we met, i met him/her/my, we have been friends/together, we have known | nos conocimos, la/lo conocí, conocí a mi, hemos sido [mejores] amigos/amigas, nos hicimos amigos/amigas
    if: *unprompted
    say: I like hearing how people come into our lives. | Me gusta saber cómo llega la gente a nuestra vida.
    then: firstImpression
  - match: <iDidSomething> & <pastTime>/today, i/we had ... <pastTime>/today, <pastTime>/today i/we had | <iDidSomething>/tuve & <pastTime>/hoy, (hoy/esta mañana) he/hemos <participle>
    unless: <trouble> | <trouble>
    if: smallTalk, no openQuestion, no topic=weekends, wordCount>4, wordCount<16
    say: &curious Oh, I'd like to hear about that. | Ah, quiero saber más de eso.
    then: howDidItGo
  # A turn that starts with its time is a new subject, even after an open question.
  - match: ^ <pastTime> i/we <pastVerb> | ^ <pastTime> [yo] [me/nos] <iDidSomething>/tuve/he/hemos
    unless: <trouble> | <trouble>
    if: smallTalk, openQuestion, no topic=weekends, wordCount>4, wordCount<16
    say: *curious
    then: howDidItGo
  - match: i/we [have] just (came/got back/got home/arrived/finished work/left) | acabo/acabamos de llegar/volver/salir
    unless: <trouble> | <trouble>
    if: *unprompted
    say: Then this is a good moment for a chat. | Entonces es un buen momento para charlar.
    then: howDidItGo
  - match: <storyLink> & <pastVerb> & <trouble>, ^ he/she/they/(my <relative>) <pastVerb> & <trouble> | <storyLink> & <pastVerb> & <trouble>, <iDidSomething> & <trouble>, ^ (él/ella/ellos/mi <relative>/mis <relative>) [se/me/nos/le] <pastVerb> & <trouble>
    unless: <notTrouble>, first tooth, it was [<very>] <praise> | <notTrouble>, primer diente, fue/estuvo [<very>] <praise>
    if: smallTalk, no openQuestion, wordCount>5
    say: Oh dear, what a situation. | Vaya, qué situación.
    then: whatHappenedNext
  - match: >-
      <storyLink> i/we/he/she/they <pastVerb>, when/so/and i/we went/came/arrived/decided/opened/realized/saw, ^ he/she/they/(my <relative>) came/went/said/told/called/asked/found/took/gave/decided/left
      | <storyLink> ... <pastVerb>, cuando/y/que/pero [me] <iDidSomething>, decidí, di cuenta, me desperté, llegaron, dijo, dijeron, decidió, decidieron, encontró, encontraron, empezó a, comenzó a, vio, salió, se fue
    if: smallTalk, no openQuestion, no topic, wordCount>4
    say:
      - Now I'm curious about the rest. | Ahora quiero saber cómo sigue.
      - Oh, really? | ¿Ah, sí?
    then: whatHappenedNext
  - match: ^ my <relative>/neighbor/boss/colleague <pastVerb> | ^ mi/mis <relative>/vecino/vecina/jefe/jefa [se/me/nos] <pastVerb>, ^ mi/mis <relative> [se/me/nos] <verb> ... <pastTime>
    unless: <trouble>, taught, was, were, used to, always, loved, liked, lived, worked, remind+ | <trouble>, enseñó, era, eran, siempre, solía, tenía, hacía, vivía, trabajaba, recordar+
    if: smallTalk, no openQuestion, wordCount>6
    say: Oh, really? | ¿Ah, sí?
    then: whatHappenedNext
  - match: i/we [<adverb>] went/visited | fui/fuimos a, visité, visitamos
    unless: <trouble> | <trouble>, a dormir, a la cama, a el baño
    if: smallTalk, no openQuestion, no topic
    say: *curious
    then: howDidItGo

steps:
  goodBuy:
    ask: Was it a good buy? | ¿Fue una buena compra?
    hint: Yes, I'm very happy with it. | Sí, me gusta mucho.
    ifYes: I'm glad to hear that. | Me alegro.
    ifNo: Oh, what a shame. | Vaya, qué pena.
  howDidItGo:
    ask: How did it go? | ¿Y qué tal fue?
    hint: It went well. | Fue bien.
    replies:
      - match: not [<very>] well/<praise>, <criticism>, tiring, long, hard, stressful | no ... bien, <criticism>, cansado, largo, duro, estresante
        say: Oh, I'm sorry. At least it's over. | Vaya, lo siento. Al menos ya pasó.
      - match: well, fine, wonderfully, perfectly, <praise> | bien, <praise>
        say: I'm glad it went well. | Me alegro de que fuera bien.
  bestMoment:
    ask: What do you remember best? | ¿Qué es lo que mejor [recuerdas/recuerda]?
    hint: I remember the ending best. | Lo que mejor recuerdo es el final.
    otherwise: Thank you for sharing that memory. | Gracias por compartir ese recuerdo.
  doYouMissIt:
    ask: Do you miss it? | ¿Lo [echas/echa] de menos?
    hint: Yes, sometimes. | Sí, a veces.
    answeredBy: i miss it | lo echo de menos, lo extraño
    ifYes: It's natural to miss it. | Es normal echarlo de menos.
    ifNo: Then it had its time. | Entonces ya tuvo su momento.
  whyMemorable:
    ask: How did you feel at the time? | ¿Cómo [te sentiste/se sintió] en ese momento?
    hint: I felt very happy. | Me sentí muy feliz.
    otherwise: Thank you for sharing that memory. | Gracias por compartir ese recuerdo.
  howDidItBegin:
    ask: How did it begin? | ¿Cómo empezó todo?
    hint: It began last summer. | Empezó el verano pasado.
    otherwise: Thanks for telling me the story. | Gracias por contarme la historia.
  firstImpression:
    ask: What was your first impression? | ¿Cuál fue [tu/su] primera impresión?
    hint: We got along right away. | Nos llevamos bien enseguida.
    otherwise: We never forget those first moments. | Esos primeros momentos no se olvidan.
