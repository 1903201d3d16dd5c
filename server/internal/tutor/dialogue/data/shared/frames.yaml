# A frame is the learner's own relation to a topic that follows within five words.
# One without "say" applies only to the topics that list it, and in a formal task only to hobbies.
frames:
  - id: dislike
    rejects: true
    match: <iDislike> | <iDislike>
    matchAfter: is/are [<very>] boring, is/are not my thing | es/son [<very>] aburrido/aburrida, me aburre/aburren, no me gusta/gustan $, no es lo mío
    say:
      - Fair enough, we can't like everything. | Lo entiendo, no nos puede gustar todo.
      - I understand, it isn't for everyone. | Normal, cada persona tiene sus gustos.
  - id: like
    hobby: true
    match: <iLike> | <iLike>
    matchAfter: >-
      is/are [one of] my [<adjective>] favorite/passion/hobby/life, is/are [<very>] important to/for me
      | es/son mi/mis pasión/afición/vida, es/son mi/mis [<noun>] favorito/favorita, me gusta/encanta/gustan/encantan [mucho] $,
      favorito/favorita es, es/son [<very>] importante para mí
  # The topic is praised: "that anime is great".
  - id: praise
    matchAfter: >-
      is/are [a/an] [<very>] great/amazing/awesome/wonderful/fun/good/cool/interesting/relaxing/(the best)
      | es/son [<very>] genial/increíble/divertido/divertida/interesante/relajante/maravilloso/maravillosa/(lo mejor)
  - id: habit
    hobby: true
    match: >-
      i/we [<adverb>] play/practice/practise/watch/listen/read/cook/bake/go/do/travel/run/swim/dance/sing/draw/paint/write/walk/ride/make/take/eat/drink/study/exercise/train/collect/use/wear/buy/shop/meditate/work/wake/sleep/get/drive/visit/clean/hang/meet/knit,
      i/we [have] spend/spent ... time, i [have] [<adverb>] (taken up/took up/got into/gotten into/been getting into), i/we [have] [<adverb>] started/began (<gerund>/to),
      (i am/we are/i have been) [<adverb>] learning/reading/watching/studying/playing/taking/training/cooking/working/listening/writing/practicing/doing
      | ^ juego, [yo] juego a/con/mucho, yo juego, jugamos, practico, practicamos, veo, vemos, miro, miramos, escucho, escuchamos, leo, cocino,
      cocinamos, horneo, toco, hago, hacemos, suelo, solemos, viajo, salgo, salimos, corro, nado, bailo,
      ^ [yo] canto/dibujo/camino/estudio/trabajo, pinto, escribo, monto, ^ [yo] entreno, tomo, saco, sacamos, bebo, yo/siempre como, comemos, compro, medito,
      duermo, conduzco, limpio mi/la, me levanto/despierto/acuesto, ^ [yo] desayuno,
      estoy aprendiendo/leyendo/viendo/estudiando/jugando/tomando/cocinando/trabajando/escuchando/escribiendo/haciendo,
      empecé/comencé/empezamos/aprendí/(he empezado) a, me ha dado por, voy a el gimnasio/gym, voy a clases, nadamos, bailamos, caminamos, corremos, leemos, cantamos, acampamos, celebramos, (paso/pasamos) [mucho] tiempo,
      (siempre/normalmente/a veces/a menudo/días/fines de semana) [yo] voy/vamos a/de,
      los lunes/martes/miércoles/jueves/viernes/sábados/domingos [yo] voy/vamos a/de
  - id: plan
    match: <iPlan> | <iPlan>
  - id: past
    match: <iDid> | <iDid>
  - id: have
    match: i/we [<adverb>] have/own [got] | tengo, tenemos
  - id: being
    match: i am a/an, i/we live | soy, somos, vivo, vivimos
  # The topic is the subject: "my house is small".
  - id: description
    match: >-
      (my/our) [<adjective>] <noun> is/are/has/have/live, in my <noun> there/we
      | mi/mis/nuestro/nuestra <noun> [<adjective>] es/son/está/están/tiene/tienen/viven/sería/serían, en mi <noun> hay/somos
  # The answer to "What would you like to talk about?".
  - id: subject
    match: ^ about <a>/my | ^ sobre <a>/mi/mis
    say: Sure, let's talk about {topic}. | Claro, hablemos de {topic}.

classes:
  adverb: >-
    really, also, just, do, absolutely, particularly, certainly, mostly, mainly, usually, normally, often, always, sometimes, still, actually,
    definitely, currently, recently, finally, only, too, both, all, myself
    | también, siempre, realmente, normalmente, ya, todavía, solo
  iLike: >-
    i/we [<adverb>] [<adverb>] like/likes/love/enjoy/adore/prefer, i am fond of,
    i am [<very>] (into/interested in/a fan of/a big fan of/a huge fan of/crazy about/passionate about/keen on/obsessed with),
    my [main] hobby/hobbies/passion is/are, my favorite, i have always liked/loved/enjoyed
    | me/nos/mi gusta/gustan/encanta/encantan/interesa/interesan/apasiona/apasionan/fascina/fascinan/gustamos, me ha/han gustado/encantado,
    yo gusto/gusta, amo, adoro, prefiero, disfruto, disfrutamos, soy [muy/un/una] [gran] fan/aficionado/aficionada/fanático/fanática,
    mi/mis afición/pasatiempo/pasión/hobby/hobbies/intereses, mi/mis <noun> favorito/favorita/preferido/preferida, mi favorito/favorita
  iDislike: >-
    i [really/also] do not [really/much] like/enjoy/love/watch/play/follow, i [really/also/just/too] hate/dislike, i can not stand,
    i am not [really] (into/a fan of/a big fan of/interested in), i no like, i never [really] liked, ^ not a [big] fan of
    | no me gusta/gustan/interesa/interesan/gusto, odio, detesto, no soporto
  iPlan: >-
    (i am/we are/i have been) [<adverb>] (going/planning/hoping/thinking of/thinking about/traveling/travelling/flying) [to],
    i/we [<adverb>] (will/plan to/want/want to/hope to/would like to/would love to), my dream/plan is [to],
    (next <word>/tomorrow) i/we go/travel/fly/visit, i have always wanted to
    | voy/vamos a/de, quiero, queremos, quisiera, pienso <infinitive>, planeo, planeamos, estoy/estamos planeando/organizando, estoy/estamos pensando en, espero <infinitive>, deseo, me/nos gustaría/encantaría,
    mi sueño/plan es, iré, iremos, viajaré, visitaré, iría, iríamos, viajaría, viajaríamos, visitaría, visitaríamos, comería, comeríamos,
    comeremos, nadaría, pasaría, me quedaría, nos quedaríamos, ojalá [algún día] pueda, (tengo ganas de/sueño con)
  iDid: >-
    i/we [have] [<adverb>] went/played/watched/saw/seen/visited/cooked/baked/traveled/travelled/listened/ate/bought/ran/swam/danced/made/started/tried/walked/hiked/stayed,
    i/we have been to/in, i/we was/were in/at
    | fui/fuimos a/de, jugué, vi, vimos, visité, visitamos, cociné, yo viajé, ^ viajé a/por/con/mucho/hace/el, cuando viajé, viajamos a, escuché, comí, comimos, compré, leí,
    corrí, nadé, hice, hicimos, empecé, estuve/estuvimos en,
    he/hemos visto/ido/estado/jugado/leído/comido/comprado/hecho/visitado/viajado/cocinado/empezado
