cues:
  # A question starts at one of these. A request asks for an action, so its values fill slots.
  request: >-
    <canI>, can/could/will/would you [please/also] get/give/bring/make/add/put/change/do/book/send/swap/take/leave/hold/heat/warm/call/order/arrange/move/show/wrap/rebook/find/deliver, how about <a>, ^ find/send/recommend/suggest/help me
    | <canI>, se puede/pueden <infinitive>, ^ [me/nos] [lo/la] puede/podría poner+/dar+/traer+/hacer+/cambiar+/añadir+/preparar+/calentar+/llamar+/pedir+/reservar+/subir+/mandar+/enviar+/vender+/mostrar+/enseñar+/envolver+,
    me/nos [lo/la/los/las] pone/trae/cobra/cambia/pondría/daría/traería/regala/prepara/calienta, me/nos da/das (<a>/<number>/otro/otra), recomiéndame, recomiéndeme, ayúdame a, ayúdeme a
  # These turn a request into a question.
  indirectQuestion: ask/know/see/check/show [you/me] what/which/if/whether/how/about/where/when | saber/preguntar+/ver/mostrar+/enseñar+ qué/cuál/si/cómo/cuánto/dónde/cuándo
  openQuestion: >-
    ^ [at/in/from/for/to/with/on/until] what/where/when/why/who/which/how/whose, what/where/when/why/how is/are/was/were/do/does/did/can/could/should/would/will,
    how much/many/long/far/often [<word>] is/are/do/does/did/will/would/can, what (time/kind of/type of/sort of) [<word>] is/are/do/does/did/will/can,
    who are you, what happen if/when, what if, which one is/do/does/would, how much/long/many [<noun>] [it/this/that] cost/take $, how much [it is] $
    | ^ [a/de/en/con/por/para/desde/hasta] qué/cómo/quién/quiénes, ^ [desde/hasta/para] cuándo <word> [<word>] [<word>] [<word>] $, [a/de/en/por] dónde/adónde/cuál/cuáles/cuánto/cuánta, cada cuánto, [a] qué hora, qué tipo/clase de,
    ^ cuándo [me/nos/lo/la] va/van a <infinitive>, a/de/en/desde qué puerta/andén/vía/piso/planta/parada/calle/terminal/día/parte/ciudad/país, quién [lo/la/me] paga/viene/arregla/limpia/lleva,
    de qué [se] trata, (por qué/cómo/quién) [me/te/lo] <secondPersonVerb>, (sabes/dime/oye/a ti/tú) qué [te] <verb>, qué (piensas/opinas/te parece/prefieres/hiciste),
    qué me/nos recomienda/aconseja/sugiere, cómo (se llama/te llamas/puedo/llego), ^ tú/usted qué/cómo/cuándo
  # These ask in the form of a statement.
  statedQuestion: >-
    ^ tell me, tell me what/where/how/which/about, you did not mention, i do not suppose, [can/could] you tell me, i [would] [just/also] want/like/need/wanted to know/ask, i (wonder/was wondering),
    (you did not answer/you did not tell/you did not say/you do not tell/you do not say/i asked/i was asking) [me/you] about/if/whether/what/where/when/how, i do not understand [the part/the thing] about
    | ^ dime/dígame, cuéntame/cuénteme/háblame/hábleme, me puede/podría decir, puede/podría decirme,
    (quiero/quería/quisiera/necesito/me gustaría) saber/preguntar/preguntarle/preguntarte, ^ que si, te/le (pregunto/pregunté/preguntaba/he preguntado), me preguntaba/pregunto,
    no [me] ha/has contestado/respondido/dicho ([a] lo de/nada de/nada sobre), no entiendo [bien] lo de
  # An opener that consists of one of these does not count in a sentence that ends with a period.
  ambiguousOpener: >-
    [at/in/from/for/to/with/on/until] when/which/where/who/what, is/are/was/were/has [not] <word>, you like/have/know/got [<noun>], any [<adjective>] <noun>
    | [a/de/en/con/por/para/desde/hasta] que/como/quien/donde/cual, [desde/hasta/para] cuando <word> [<word>] [<word>] [<word>], [tú] [no] [me/te/le/lo/la] <verb>, usted/ustedes <verb>, <verb> usted, qué tal
  question: >-
    do/did/are/were/have/can/could/would/will/should [not] you/they, do/did/should/shall/must/will/am i/we, ^ are we, does/is/was/will [not] it/there/he/she, are there, does this/that/the/your,
    ^ is/are/was/were/does/has [not] <word>, is/are your, ^ you like/have/know/got, you like <noun> $, ^ any [<adjective>] <noun>, will my/the <noun> <verb>, ^ will/do/did/can/could/would the/a/an/it/this/that/these/my/your,
    can/could/will/would/should/did he/she/it/somebody/someone/anybody/anyone <verb>, can/could/does my/our <noun> <verb>,
    is/are the/this/that/my/our [<noun>] [<noun>] <askedQuality>, is/are <noun> included/allowed/available, any recommendation/suggestion/advice/tip ($/for/on)
    | ^ [a ti/a usted/tú/usted] [no] te/le gusta/gustan/gustaría/gustó/interesa/parece/apetece, ^ [tú] [no] [me/te/lo/la] <secondPersonVerb>, ^ [tú] [no] tienes/eres/estás/puedes/sabes/conoces/has/vas/ves/lees/crees/hablas/trabajas/cocinas/juegas,
    ^ [usted/ustedes] tienen/tenéis/tendría/aceptan/acepta/admiten/venden/sirven/abren/cierran/hacen/ofrecen/conoce/incluye, ^ usted <verb>, ^ <verb> usted, <canYou>,
    te gusta/gustan, tú sabes/tienes/conoces/has/eres/prefieres <word>, alguna vez has/te, crees que, me recomienda, hay algún/alguna, ^ sabe si, <negativeQuestion>, ^ [no] lo/la/los/las tiene/tienen en,
    puede/podría <infinitive> alguien, alguna recomendación/sugerencia $, algún consejo $
  # Questions in a learner's word order. notQuestion does not apply to them.
  uninvertedQuestion: >-
    (^/<frontedPhrase>) where/how i/we [can/must/should/have to] <serviceVerb> [<word>] [<word>] [<word>] $, ^ where/when/how/what i/we (can/must/should/have to) <verb> [<word>] [<word>] [<word>] $,
    <frontedPhrase> what/where/when/which/who [it] is/are [it] $, [<frontedPhrase>] [at/until/from] what time [i/we/it/you/the] [<word>] [<word>] $, ^ why you <word>, ^ what/where you <verb> [<word>] [<word>] $,
    how much/long/many [<noun>] i/we [must/have to/need to] pay/wait/take, ^ [no] i (ask/asked/am asking) [you] if/whether
    | cuándo puedo/podemos/podría <infinitive>, <frontedPhrase> qué lleva/llevan/tiene/incluye $, <frontedPhrase> (qué tal/de qué/cómo/cuándo) es/son/está/están/funciona/sale/llega/empieza/abre/cierra $, ^ [no] pregunto/preguntaba si, ^ tú/usted de/en/a/con/por qué/quién
  # In speech these can also start a statement. They are answered when a rule matches, and never deferred.
  weakQuestion: >-
    ^ i/we can pay/have/use/bring/park/sit/try/go/eat/drink/take/drive/leave/change/keep, ^ you can/accept/take/sell/open/close, ^ you are married/single, ^ there is/are any, ^ [the] <noun> is included/free $,
    ^ [the] <noun> ... is/are far/near/included/free/open/allowed $, i/we (have to/must) pay/wear/bring/sign/change/wait/stay, it is included/free/far/allowed/serious/waterproof/direct $, ^ i (have to/must) work [the/on/at/in] weekend/night/saturday/sunday
    | ^ cuándo, ^ [no] hay/tiene/es/son/está/están/lleva/llevan/viene/queda/quedan/debo/va/hace, ^ tengo que, ^ me van a, puedo/podemos <infinitive>, y si <verb>, ^ <a> <noun> [de <noun>] tiene/lleva/llevan/incluye/viene/cuesta/tarda/dura/abre/cierra/sale/llega, ^ <a> <noun> está/es incluido/incluida/gratis,
    me/nos [lo/la] devuelve/devuelven/cambian/cobran/envían/avisan, el/la <noun> tiene/lleva/incluye/paga/admite/abre/cierra,
    el/la/los/las <noun> es/son/está/están <askedQuality>, está libre/incluido/incluida/abierto/abierta
  # Outside a mission, these more often tell than ask, and count as weak.
  rolePlayQuestion: ^ you know/have/got | le gusta/gustan/gustaría/gustó/parece, ^ puedo/podemos/podríamos/puede/pueden/podría/tienen/hacen/conoce, me da, hay algún/alguna, es posible, <word> se puede/pueden
  # These end where they end, so that a statement can follow without a pause.
  completeQuestion: >-
    how are you [doing] [today], how is (it going/your day/everything/life) [going], how was your day/weekend, how have you been, what is up, how do you do $
    | cómo (estás/está usted/te va/le va/andas) [tú] [hoy], cómo está $, qué tal (estás/está usted/tu día/su día/el día/todo), qué tal $, hola qué tal, hola cómo está
  returnQuestion: >-
    and you/yours/yourself $, what/how about you/yours/yourself $, ^ you $, what is yours, ^ do/are/have [not] you $, <noun> do you $
    | y [a/para] tú/ti/usted/vos $, y el/la tuyo/tuya/suyo/suya $, y tú/usted qué [tal] $
  notQuestion: >-
    what a/an, how nice/lovely/cool/sad/interesting/strange/funny/wonderful/awful $, ^ when/what/where/how i/we/he/she/they/my, ^ when it/the, ^ which is/was/means why/good/great/nice/very/really/a, ^ which was/means, ^ you know $, ^ tell me $,
    i/we/they do/did/have/can/could/would/will/should/am/are [not] i/we/you/they/it/there, he/she does it, ^ which is [<very>] ridiculous/crazy/annoying/funny/strange/true/sad/awful, ^ you are the/so/such/very, ^ there it is, ^ which is what/where/how, problem/thing/truth/reason/point/that/this/here is, ^ is/was [not] <very>/good/nice/okay/fine/great/bad/cold/hot/a/my/for/because/difficult/easy/important/better,
    <noun> who is/are/was/were not/<very>/<number>, my/our/a/an [<word>] <noun> who lives/works/has/loves/likes/studies, (know/matter/sure/idea) how much,
    ^ is/was [not] (near to/close to/far from/little/more/only/like/about/an/in/at/from/always), ^ is/was <adjective> and/but/because, ^ are/were/has <very>/been, <noun> who <pastVerb>, (i see/i know/i understand) what/where/why/how,
    ^ is/was <noun> of, ^ you have <participle> me/us, ^ you have been/reason, i/we [do] [not] have/need any, it/he/she/job/hobby is the/this/that/my/our, my favorite [<noun>] is/are,
    ^ is/was [not] <adjective> $, ^ have a/an, (that is/this is/not know/not sure/no idea) what/where/when/why/who/how/which
    | cuanto antes, ^ ya te/se lo he/dije, como [ya] te/le dije/decía/he/digo, ^ a (mi <word>/él/ella), pero puedo/podemos, ^ que [me/lo/la] mande/envíe/venga/arregle/cambie/llame/traiga/devuelva,
    qué bien/bueno/buena/rico/rica/pena/lástima/suerte/bonito/bonita/guay/interesante/caro/cara/raro/horror/mal/asco/amable/lindo/divertido/va/sí/no/tenga/tengas/genial/alegría/susto/casualidad/calor/frío,
    ^ que te/le vaya, ^ que [no] [me/nos/se] <subjunctive>, ^ parís, ^ como (resultado/solo/no/ya/mi/mis/<a>/en/con/mucho/mucha/poco/siempre/de/a/yo/quiera/<noun> $), ^ cuando [yo/no] intentaba/iba/vivía/era/tenía/estaba/estoy/como/camino/hace/llueve/fui/termine,
    ^ es/son para/que/mi/mis/muy/verdad/solo/porque/todo/demasiado, ^ es un/una, ^ está/están (muy/en mi/un poco/demasiado/bien $),
    no/así puedo/podemos, no/así/porque/allí/siempre se puede/pueden, <noun>/lo/creo que/donde/cuando (puedo/podemos/se puede/se pueden), tan <word> como, ^ como soy/estoy, sino/desde/ojalá que, hasta que <verb>, porque/aunque [no/me/le/te] <verb>, ^ que (<a>/él/ella/yo/todo/mi), ^ estas (son/<noun>), me gustas/haces/importas, puede ser <adjective>, en cuanto,
    <noun> donde, el/la/lo/los/las cual/cuales, (no sé/seguro de/segura de) qué/dónde/cuál/cuánto/cómo/cuándo <infinitive>/$, tienes razón, eres muy/un/una/la/genial, unos/unas cuantos/cuantas
  # A question with one of these offers the expected value, unless a rule answers it.
  proposal: >-
    ^ <haveYou>, how/what about, okay/fine/alright/possible/available/free/work/works/suit/enough/acceptable, good for you, would/do/will you take/accept/do/consider, can it be, <canYou>
    | ^ <haveYou>, qué tal, bien $, posible, disponible, libre, le/te parece/va/viene/vale, puede/podría ser, acepta/aceptaría, <canYou>
  tagQuestion: >-
    can you do that, is that okay/possible/alright/fine, is that a problem $, would that be okay/possible, okay $, right $, you know $, please $, is it possible $
    | vale $, verdad $, pasa algo $, no $, sabe $, puede ser $, es/sería posible/viable $, está bien $, de acuerdo $
  # These turn the statement before them into a request.
  permissionTag: >-
    if you do not mind, (if/hope) that/it is okay/alright/possible/feasible/(all right), is that okay/possible/alright/feasible/(all right)/(a problem) $, would that be okay/possible/(a problem)/(an issue) $
    | si no te/le importa, si (es posible/puede ser), es/sería posible/viable $, hay [algún] problema $, espero que no sea [un] problema/inconveniente
  opinionQuestion: >-
    do you [not] [also/really/ever] like/love/enjoy/play/watch/follow/read/listen/cook/travel/practice/do/go, ^ you like, you like <noun> $, what do you think, ^ what/how about, what do you make of, are you (into/a fan/interested), your opinion, how do you feel about
    | te/le gusta/gustan/encanta/interesa/interesan, qué piensa/opina, qué te/le parece/parecen, ^ [tú] juegas/practicas/escuchas/lees/ves/cocinas/viajas/haces, tu/su opinión
  # In a formal task, these make a question about an everyday topic personal.
  tasteQuestion: you like/love/enjoy, your favorite | te/le gusta/gustan, favorito, favorita, preferido, preferida
  favoriteQuestion: >-
    your [<adjective>] favorite/preferred, what/which/who ... do you like/prefer/love/enjoy/recommend/suggest/watch/play/listen/read, recommend/suggest [me] <a>, any recommendation/suggestion,
    would/can you recommend/suggest, is you favorite, have a favorite, what is (a good/a cool/the best)
    | tu/su/tus/sus ... favorito/favorita/preferido/preferida, qué/cuál/cuáles ... (te gusta/te gustan/le gusta/le gustan/prefiere/recomienda/escuchas/ves/lees/practicas), me recomienda, recomendarme, recomendar, recomiéndame, alguna recomendación/sugerencia
  # Luna answers a question with a step's "self" when both have the same question word and, apart from light words, the same content words.
  interrogative: ^ [at/in/for/with] <questionWord> | ^ [a/de/en/con/tú/usted] <questionWord>
  lightWord: >-
    be+, do+, have+, got, like, favorite, usually, normally, really, ever, also, kind, type, sort, most
    | ser+, estar+, haber+, tener+, gustar+, soler+, favorito, favorita, preferido, preferida, normalmente, también, tipo, clase, más, vez
  # These words occur in questions on any subject. A rule that matches only such words does not answer a question about another noun.
  generalWord: >-
    <howMuch>, <whereIs>, <number>, <date>, <time>, <duration>, <relative>, cost+, price, pay, euro, dollar, pound, total, everything, something, anything, thing, one, time, day, night, week, month, year, person, people, place, way, bit, lot, please, chance,
    recommend+, recommendation, suggest+, suggestion, advice, tip, idea, problem, question, know, think, tell, say, ask, want, need, get, send, bring, extra, more, again, new, check, possible, okay, right, go, take, make, give, come, find, help, use, see, look, buy, keep, leave, mean, wonder+, mind, here, now, today
    | <howMuch>, <whereIs>, <number>, <date>, <time>, <duration>, <relative>, costar+, valer+, precio, pagar+, euro, dólar, total, todo, algo, cosa, tiempo, hora, día, noche, semana, mes, año, persona, gente, sitio, lugar, poco, favor, más o menos,
    recomendar+, recomendación, sugerir+, sugerencia, consejo, idea, problema, pregunta, saber+, creer+, decir+, querer+, necesitar+, poder+, deber+, ir+, hacer+, dar+, traer+, mandar+, enviar+, más, posible, verdad, llevar+, tomar+, encontrar+, ayudar+, usar+, ver+, comprar+, aquí, ahora, hoy
  # After a question of Luna's with one of these, in English, the learner's turn is more probably a question.
  questionInvitation: question, like/want to know/ask/check, ask me/about, anything else | -
  secondPerson: you, your | tú, usted, ustedes, te, ti, <secondPersonVerb>
  # These address Luna only in a formal scene.
  thirdPerson: "- | [a] [él/ella/ellos/ellas] [no] le/les gusta/gustan/encanta/encantan"
  firstPerson: i, we, my | yo, mi, mis, puedo, debo, tengo
  # A statement ends the question before it, unless a subordinator precedes it.
  statement: >-
    ^ i/we <verb>, ^ my <word> is/are, because, ^ but | quiero/quería/quisiera/necesito/soy/estoy/tengo/prefiero, ^ voy, me llamo/gusta/gustaría/encanta, ^ yo/porque/pero, es que
  subordinator: >-
    if, that, when, where, what, how, which, who, whether, before, after, until, while, think, time, much, long, because, chance, way, anything, something, anywhere, somewhere
    | si, que, cuando, donde, como, cuanto, cual, quien, hora, tiempo, días, veces, porque
