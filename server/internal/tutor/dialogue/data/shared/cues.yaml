# Phrases that any pattern can use, as in "<want> ... bill".
classes:
  want: >-
    i/we [also/just/really/only/still] want/wanted/need/fancy/prefer [to] [have/get/order/take/try/buy/book/add],
    i/we would/will [also/just/really] like/love/prefer/rather [to] [have/get/order/take/try/buy/book/add],
    i/we/he/she/they will [also/just] (have/take/get/try/do/go for/go with),
    (i am/we are) (going to have/going to need/going to take/going to get/going to go for/looking for/looking to buy/in the mood for),
    give/get/bring/make me/us, let me/us get/have/try, ^ want/need/add, i feel like
    | quiero/queremos/quería/queríamos/querría/quisiera/quisiéramos/necesito/necesitamos/necesitaría/prefiero/preferimos/preferiría/deseo/busco/buscaba
    [pedir/tomar/comer/beber/probar/comprar/reservar/ordenar/tener],
    me/nos gustaría/apetece/encantaría [pedir/tomar/comer/beber/probar/comprar/reservar/ordenar/tener],
    voy/vamos a pedir/tomar/querer/probar/llevar, tomaré, tomaremos, pediré, estoy buscando, me quedo con, me llevo,
    ponme, póngame, pónganos, ponnos, dame, deme, denos, tráeme, tráigame, tráiganos, para mí, ^ yo querer, ^ querer, añada, añade
  canI: >-
    can/could/may i/we, (is it/would it be/^ is/^ it is) possible [to], is it okay if/to, do you mind if, am i allowed to
    | ^ [yo] [me/lo/la/le] puedo/podemos/podríamos, ^ podría, ^ se puede/podría, ^ es/sería posible
  canYou: >-
    can/could/will you, would you mind/please/bring/give/make/add/put
    | ^ [usted/tú] [me/nos] [lo/la/los/las] puede/podría/pueden/podrían, me/nos [lo/la] puede/podría, le/te importa/importaría
  haveYou: >-
    do you [guys/also/still] have/sell/serve/offer/do/carry/make, have you [got], ^ you have/got, if you have, if there is/are, is/are there, got any
    | tiene/tienen/tenéis/tendría/tendrían/hay/queda/quedan/venden/sirven/ofrecen
  howMuch: >-
    how much, what is the price/cost/total/damage, what/the price, what do/does ... cost, what do i/we owe
    | cuánto cuesta/cuestan/costaría/vale/valen/es/son/sería/será/sale/cobran, cuánto [le/te] debo/debemos, qué [le/te] debo, qué/el precio,
    cuánto tengo que pagar, a cuánto está/están
  whereIs: >-
    where, how do/can i get to, which way, looking for | dónde, cómo llego/voy, cómo se llega/va, busco, buscando
  iAm: >-
    i am [feeling/getting], i feel, i have been [feeling], we are | estoy, estamos, me siento/encuentro, ando, soy
  very: >-
    very, really, so, too, quite, pretty, super, a bit, [a] little [bit], kind of, extremely, just, still, also
    | muy, mucho, mucha, tan, bastante, súper, un poco, un poquito, algo, demasiado, realmente
  a: a, an, one, some, the, any | un, una, unos, unas, el, la, los, las, algún, alguna
  negativeQuestion: "- | ^ no tiene/tienen/tendrá/tendría/hay algo/otro/otra/algún/alguna, ^ no lo/la/los/las tiene/tienen en, y si no <verb>"
  # The subject of a question, moved before its question word.
  frontedPhrase: ^ [<a>/my/your/this] [<adjective>/<noun>] <noun> | ^ <a>/mi <noun> [de [<a>] <noun>]
  serviceVerb: put, throw, leave, find, buy, pay, get, park, take, sign, change, return, collect, pick, wait, open, use, call, order, book, charge, eat, sit, try, print, smoke, go | -
  # After "is the <noun>", these mark a question even in the middle of a clause.
  askedQuality: >-
    included, allowed, available, (free/open/closed/far/near/safe/good/okay/spicy/fresh/ready/expensive/normal/possible/serious/quiet/noisy) $, on time
    | incluido, incluida, gratis, libre, abierto, abierta, (seguro/segura/tranquilo/tranquila/ruidoso/amueblado/picante/grave/contagioso/directo/lejos) $
  # Words that show a statement to be a remark and not a spoken question.
  remark: i, we, my, was, were, looks, sounds, seems, not | no <verb>, yo, mi, mis, tengo, soy, estoy, tenemos, tuve, estuve, fui, fue, era, estaba, he, me gusta/gustan/encanta, parece
  relative: >-
    mother, mom, mum, father, dad, parent, brother, sister, son, daughter, child, kid, baby, wife, husband, partner, boyfriend, girlfriend,
    grandmother, grandma, granny, grandfather, grandpa, grandparent, uncle, aunt, cousin, nephew, niece, [best] friend, family
    | madre, mamá, padre, papá, hermano, hermana, hijo, hija, niño, niña, bebé, mujer, esposa, esposo, marido, pareja, novio, novia,
    abuela, abuelo, abuelita, abuelito, tío, tía, primo, prima, sobrino, sobrina, [mejor] amigo/amiga, familia

lists:
  questionWord:
    - { say: why | por qué }
    - { say: what | qué, also: "which | cuál, cuáles" }
    - { say: where | dónde, also: "- | adónde" }
    - { say: when | cuándo }
    - { say: who | quién }
    - { say: how | cómo, also: "- | cuánto, cuánta" }

cues:
  # The answers to a yes-or-no question, at the start of a turn. The longest match wins.
  yes: >-
    yes, yeah, yea, yep, yup, sure, of course, certainly, definitely, absolutely, exactly, correct, indeed, why not, no problem, go ahead, go on,
    (that is/you are) right/correct/true, i do/did/am/have/would/will/can $, i think/guess/hope so, i would love/like (to/that/it/one) $,
    i [really] love/like it/them/that, [that/it] sounds good/great/nice/fine/perfect/lovely, that would be good/great/nice/fine/perfect/lovely, that works, let us do that/it,
    ^ always/often/usually $, ^ sometimes, ^ (a lot/very much/a little/a bit/all the time/every day) $
    | sí, claro, por supuesto, desde luego, cómo no $, por qué no $, exacto, correcto, eso es $, así es, efectivamente, sip, adelante, venga $, dale $,
    creo/supongo/espero que sí, no hay problema, sin problema, me encanta/encantan/encantaría $, me gusta/gustan [mucho] $,
    me parece/viene/va [muy] bien/perfecto/genial, suena [muy] bien, ^ (siempre/a menudo/mucho/muchísimo/un poco/todos los días) $, ^ a veces
  # These mean yes only when they are the whole turn.
  weakYes: >-
    okay, alright, all right, please, great, perfect, fine, deal, good idea, (that is/it is) fine/okay/good/great/perfect
    | vale, bueno, de acuerdo, ok, okay, por favor, perfecto, genial, [está] [muy] bien, buena idea
  no: >-
    no, nope, nah, never, nothing [else], none, not (really/at all/yet/now/today/much/often/very/for me/anymore/right now), (of course/absolutely/definitely/certainly/maybe/probably/better) not,
    i/we [really] do/did/have/would/will/can not [think so], i am not $, i [have] never, i hate it/them/that, i am good/fine/okay thanks/thank, that is all/it/everything,
    that will be all, i would rather not, maybe (later/next time), i will pass, hardly ever, rarely, (no/i do not have) [any] [more/other] question/doubt
    | [yo] no, nunca, nada [más], ninguno, ninguna, tampoco, qué va, para nada, (claro/creo/por supuesto) que no, mejor/todavía/aún/ahora/hoy no, (por ahora/de momento/la verdad es que/la verdad/a mí) no,
    [eso] es todo, así está bien, ya está $, estoy bien gracias, casi nunca, en absoluto, no tengo [más/ninguna/otra] pregunta/duda
  # A yes or no inside one of these answers nothing.
  notAnswer: (thanks/thank you) (a lot/very much), i do not know what to do | <negativeQuestion>, no sé qué hacer, y si <firstPersonVerb>
  unsure: >-
    i [really/still] do not [really] know/remember [yet], [i am] not [really] sure, [i have] no idea, ^ maybe/perhaps $, it depends, i can not decide/remember, i have not decided, hard to say
    | [yo/todavía/aún] no [lo] sé $, no sé qué/cuál/si, no estoy seguro/segura, [no tengo] ni idea, no tengo idea, ^ (quizás/quizá/tal vez/a lo mejor/puede ser) $, depende, no me acuerdo, no recuerdo

  # A question starts at one of these. A request asks for an action, so its values fill slots.
  request: >-
    <canI>, can/could/will/would you [please/also] get/give/bring/make/add/put/change/do/book/send/swap/take/leave/hold/heat/warm/call/order/arrange/move/show/wrap/rebook/find/deliver, how about <a>
    | <canI>, se puede/pueden <infinitive>, ^ [me/nos] [lo/la] puede/podría poner+/dar+/traer+/hacer+/cambiar+/añadir+/preparar+/calentar+/llamar+/pedir+/reservar+/subir+/mandar+/enviar+/vender+/mostrar+/enseñar+/envolver+,
    me/nos [lo/la/los/las] pone/trae/cobra/cambia/pondría/daría/traería/regala/prepara/calienta, me/nos da/das (<a>/<number>/otro/otra)
  # These turn a request into a question.
  indirectQuestion: ask/know/see/check/show [you/me] what/which/if/whether/how/about/where/when | saber/preguntar+/ver/mostrar+/enseñar+ qué/cuál/si/cómo/cuánto/dónde/cuándo
  openQuestion: >-
    ^ [at/in/from/for/to/with/on/until] what/where/when/why/who/which/how/whose, what/where/when/why/how is/are/was/were/do/does/did/can/could/should/would/will,
    how much/many/long/far/often [<word>] is/are/do/does/did/will/would/can, what (time/kind of/type of/sort of) [<word>] is/are/do/does/did/will/can,
    what happen if/when, what if, which one is/do/does/would, how much/long/many [<noun>] [it/this/that] cost/take $, how much [it is] $,
    ^ tell me, [can/could] you tell me, i (want/would like/need/wanted) to know/ask, i (wonder/was wondering),
    (you did not answer/you did not tell/i asked) [me/you] about, i do not understand [the part/the thing] about
    | ^ [a/de/en/con/por/para/desde/hasta] qué/cómo/quién/quiénes, ^ [desde/hasta/para] cuándo <word> [<word>] [<word>] [<word>] $, [a/de/en/por] dónde/adónde/cuál/cuáles/cuánto/cuánta, cada cuánto, [a] qué hora, qué tipo/clase de,
    ^ cuándo [me/nos/lo/la] va/van a <infinitive>, a/de/en/desde qué puerta/andén/vía/piso/planta/parada/calle/terminal/día/parte/ciudad/país, quién [lo/la/me] paga/viene/arregla/limpia/lleva,
    de qué [se] trata, (por qué/cómo/quién) [me/te/lo] <secondPersonVerb>, (sabes/dime/oye/a ti/tú) qué [te] <verb>, qué (piensas/opinas/te parece/prefieres/hiciste),
    qué me/nos recomienda/aconseja/sugiere, cómo (se llama/te llamas/puedo/llego), ^ dime/dígame/cuéntame/cuénteme/háblame/hábleme, me puede/podría decir, puede/podría decirme,
    (quiero/quería/quisiera/necesito/me gustaría) saber/preguntar, ^ tú/usted qué/cómo/cuándo,
    no [me] ha/has contestado/respondido/dicho [a] lo de, no entiendo [bien] lo de
  question: >-
    do/did/are/were/have/can/could/would/will/should [not] you/they, do/did/should/shall/must/will/am i/we, ^ are we, does/is/was/will [not] it/there/he/she, are there, does this/that/the/your,
    ^ is/are/was/were/does/has [not] <word>, is/are your, ^ you like/have/know/got, you like <noun> $, ^ any [<adjective>] <noun>, will my/the <noun> <verb>, ^ will/do/did/can/could/would the/a/an/it/this/that/these/my/your,
    can/could/will/would/should/did he/she/it/somebody/someone/anybody/anyone <verb>, can/could/does my/our <noun> <verb>,
    is/are the/this/that/my/our [<noun>] [<noun>] <askedQuality>, is/are <noun> included/allowed/available, any recommendation/suggestion/advice $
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
    ^ i/we can pay/have/use/bring/park/sit/try, ^ you can/accept/take/sell/open/close, ^ you are married/single, ^ there is/are any, ^ [the] <noun> is included/free $,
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
    i/we/they do/did/have/can/could/would/will/should/am/are [not] i/we/you/they/it/there, problem/thing/truth/reason/point/that/this/here is, ^ is/was [not] <very>/good/nice/okay/fine/great/bad/cold/hot/a/my/for/because/difficult/easy/important/better,
    <noun> who is/are/was/were not/<very>/<number>, my/our/a/an [<word>] <noun> who lives/works/has/loves/likes/studies, (know/matter/sure/idea) how much,
    ^ is/was [not] (near to/close to/far from/little/more/only/like/about/an/in/at/from/always), ^ is/was <adjective> and/but/because, ^ are/were/has <very>/been, <noun> who <pastVerb>, (i see/i know/i understand) what/where/why/how,
    ^ is/was <noun> of, ^ you have <participle> me/us, ^ you have been/reason, i/we [do] [not] have/need any, it/he/she/job/hobby is the/this/that/my/our, my favorite [<noun>] is/are,
    ^ is/was [not] <adjective> $, ^ have a/an, (that is/this is/not know/not sure/no idea) what/where/when/why/who/how/which
    | cuanto antes, ^ que [me/lo/la] mande/envíe/venga/arregle/cambie/llame/traiga/devuelva,
    qué bien/bueno/buena/rico/rica/pena/lástima/suerte/bonito/bonita/guay/interesante/caro/cara/raro/horror/mal/asco/amable/lindo/divertido/va/sí/no/tenga/tengas/genial/alegría/susto/casualidad/calor/frío,
    ^ que te/le vaya, ^ que [no] [me/nos/se] <subjunctive>, ^ parís, ^ como (resultado/solo/no/ya/mi/mis/<a>/en/con/mucho/mucha/poco/siempre/de/a/yo/quiera/<noun> $), ^ cuando [yo/no] intentaba/iba/vivía/era/tenía/estaba/estoy/como/camino/hace/llueve/fui/termine,
    ^ es/son para/que/mi/mis/muy/verdad/solo/porque/todo/demasiado, ^ es un/una, ^ está/están (muy/en mi/un poco/demasiado/bien $),
    no/que/donde/cuando/así puedo/podemos, no/que/donde/cuando/así/porque/allí/siempre se puede/pueden, tan <word> como, ^ como soy/estoy, sino/desde/ojalá que, hasta que <verb>, porque/aunque [no/me/le/te] <verb>, ^ que (<a>/él/ella/yo/todo/mi), ^ estas (son/<noun>), me gustas/haces/importas, puede ser <adjective>, en cuanto,
    <noun> donde, el/la/lo/los/las cual/cuales, (no sé/seguro de/segura de) qué/dónde/cuál/cuánto/cómo/cuándo <infinitive>/$, tienes razón, eres muy/un/una/la/genial, unos/unas cuantos/cuantas
  # A question with one of these offers the expected value, unless a rule answers it.
  proposal: >-
    ^ <haveYou>, how/what about, okay/fine/alright/possible/available/free/work/works/suit/enough/acceptable, good for you, would/do/will you take/accept/do/consider, can it be, <canYou>
    | ^ <haveYou>, qué tal, bien $, posible, disponible, libre, le/te parece/va/viene/vale, puede/podría ser, acepta/aceptaría, <canYou>
  tagQuestion: >-
    can you do that, is that okay/possible/alright/fine, would that be okay/possible, okay $, right $, you know $, please $, is it possible $
    | vale $, verdad $, no $, sabe $, puede ser $, es/sería posible $, está bien $, de acuerdo $
  opinionQuestion: >-
    do you [not] [also/really/ever] like/love/enjoy/play/watch/follow/read/listen/cook/travel/practice/do/go, ^ you like, you like <noun> $, what do you think, ^ what/how about, what do you make of, are you (into/a fan/interested), your opinion, how do you feel about
    | te/le gusta/gustan/encanta/interesa/interesan, qué piensa/opina, qué te/le parece/parecen, juegas/practicas/escuchas/lees/ves/cocinas/viajas/haces, tu/su opinión
  # In a formal task, these make a question about an everyday topic personal.
  tasteQuestion: you like/love/enjoy, your favorite | te/le gusta/gustan, favorito, favorita, preferido, preferida
  favoriteQuestion: >-
    your favorite, what/which/who ... do you like/prefer/love/enjoy/recommend/suggest/watch/play/listen/read, recommend/suggest [me] <a>, any recommendation/suggestion,
    would/can you recommend/suggest, is you favorite, have a favorite, what is (a good/a cool/the best)
    | tu/su/tus/sus ... favorito/favorita/preferido/preferida, qué/cuál/cuáles ... (te gusta/te gustan/le gusta/le gustan/prefiere/recomienda/escuchas/ves/lees/practicas), me recomienda, recomendarme, recomendar, alguna recomendación/sugerencia
  # Luna answers a question with a step's "self" when both have the same question word and, apart from light words, the same content words.
  interrogative: ^ [at/in/for/with] <questionWord> | ^ [a/de/en/con/tú/usted] <questionWord>
  lightWord: >-
    be+, do+, have+, got, like, favorite, usually, normally, really, ever, also, kind, type, sort, most
    | ser+, estar+, haber+, tener+, gustar+, soler+, favorito, favorita, preferido, preferida, normalmente, también, tipo, clase, más, vez
  firstPerson: i, we, my | yo, mi, mis, puedo, debo, tengo
  # A statement ends the question before it, unless a subordinator precedes it.
  statement: >-
    ^ i/we <verb>, ^ my <word> is/are, because, ^ but | quiero/quería/quisiera/necesito/soy/estoy/tengo/prefiero, me llamo/gusta/gustaría/encanta, ^ yo/porque/pero, es que
  subordinator: >-
    if, that, when, where, what, how, which, who, whether, before, after, until, while, think, time, much, long, because
    | si, que, cuando, donde, como, cuanto, cual, quien, hora, tiempo, días, veces, porque

  # A wish lets the learner give a value that no step expects.
  want: <want>, ^ just/only, (my <relative>/he/she/they) (want/would like/will have), make it/that/them | <want>, ^ solo/solamente, (mi <relative>/él/ella/ellos) (quiere/quieren/tomará/va a tomar), que sea/sean
  replacement: >-
    instead, actually, make that/it <a>, change [it/that/my order] to/for, change+ my mind, on second thought, i mean, i meant, i said, i ordered, i asked for, switch, would rather, no wait, sorry no, no sorry
    | ^ [no] mejor, <verb> mejor <a>, en vez, en lugar, en realidad, cambiar/cambio/cambie/cámbielo/cámbiamelo/cambiarlo [<a> <word>] por/a, cambiado/cambié de idea/opinión, quiero decir, digo, he dicho, dije, pedí, no espere/espera
  # The item inside one of these is replaced by the next one.
  substitution: change/swap/switch/replace the/my/that ... for/with/to | cambiar+/cámbieme/cámbiame/cambiarme el/la/mi/los/las ... por
  addition: another, one more, also, too $, as well, add, for my <relative>, for him/her | otro, otra, también, además, más $, añadir, añada, para mi <relative>, para él/ella $
  removal: cancel, forget, remove, do not want/need, no longer | cancele, cancela, cancelar, quite, quita, olvide, no quiero/necesito
  # Directly before a detail, these stand for one of several items: "one with oat milk".
  itemPronoun: >-
    (one [of them/of those]/another [one]/the other [one]/the first [one]/the second [one]) [with/without/no]
    | (uno/otro/otra/una de ellas/uno de ellos/el primero/el segundo) [con/sin]
  container: >-
    [cup/glass/bottle/mug/piece/slice/order/portion/shot/pair] of [the/your/those] | taza/vaso/botella/trozo/porción/ración/pedazo/par de
  # Between a frame and a topic, these show that the activity is somebody else's.
  otherPerson: >-
    he, she, they, his, her, their, you, your, people, my <relative> | él $, ella, ellos, ellas, su, sus, tu, tus, gente, mi/mis <relative>

  # The value in one of these is negated by the words after it.
  ruledOut: >-
    [on] <date>/<time> (i/we) (can not/can not make it/can not come/am busy/are busy/am not free/have to work) $, <date>/<time> i/we can not i/we/because/sorry, <date>/<time> (is not/does not) good/possible/okay/work, <date>/<time> is impossible/bad
    | [el] <date>/<time> no [puedo/podemos/podré/puede ser] $, [el] <date>/<time> no puedo/podemos mejor/el/porque/que/es/trabajo/tengo/estoy/voy/ir/venir/quedar/lo, ^ no [el] <date> no, [el] <date>/<time> no me/nos va/viene, [el] <date>/<time> [es] imposible
  # In small talk, the words before one of these select the step's reply.
  reason: because, ^ i would get/be/feel/miss | porque, ya que

  # These correct a misunderstanding or introduce a guess. Their "no" is neither an answer nor a negation.
  repair: >-
    no wait, <date>/<time> no sorry/actually, ^ no [no] i (mean/meant/am saying/want to say), ^ no [no] i (ask/asked/am asking) [you] if/whether/about,
    (i do not know/[i am] not sure/no idea) maybe/perhaps/probably
    | ^ no espera/espere, <date>/<time> no espera/espere/perdón/perdona/perdone, ^ no [el] <date> no, ^ no [no] (digo/decía/quiero decir/quería decir/te digo/le digo) que, ^ no pregunto/preguntaba si,
    no ([lo] sé/estoy seguro/estoy segura) (creo que/supongo que/quizás/quizá/tal vez/a lo mejor)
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
    last year/summer/month, years ago, used to, when i was, in my country/town/city, at home, ^ my <noun> works/lives/loves/likes/sells/studies/hates/makes
    | año/verano/mes pasado, hace años, cuando era, en mi país/pueblo/ciudad/casa, ^ mi <noun> trabaja/vive/vende/estudia/odia/hace
  # The noun after one of these is mentioned in passing.
  adjunct: >-
    (in/on/at/near/inside/from/of/for/with/by/after/before/next to/close to) [<a>/my/our/this/your]
    | (en/de/del/para/con/desde/junto a) [<a>/mi/mis/este/esta/su]
  # A question with one of these is about its noun, and not about the location that follows.
  nounSubject: <haveYou> [<a>] <noun>, my/our <relative> | <haveYou> [<a>] <noun>, mi/mis <relative>
  # Luna says each of these formulas once in a turn. They match her English line.
  apology: "[oh/oh no/oh dear] [i am] [so/very/really/terribly] sorry [about that/to hear that/to hear it/for that], my apologies | -"
  consent: of course, ^ sure, certainly, no problem, ^ all right, ^ very good/well, ^ perfect, got it | -

  # During a mission, a shared answer whose English line has one of these is replaced, unless the question asks what Luna is.
  outOfRole: >-
    ai/virtual/language tutor, an ai, be a tutor, a program, my students, with students, no body, in/inside/like/leave a/this/your phone, home is your phone, wherever your phone,
    i can not eat/drink/taste/cook/travel/swim/dance/drive/sleep, i do not eat/drink/sleep, i was made
    | -
  identityQuestion: >-
    robot, real, human, person, ai, bot, machine, computer, chatbot, alive, program, artificial, virtual, what are you $, talking to
    | robot, real, humana, humano, persona, ia, bot, máquina, inteligencia, programa, chatbot, viva, virtual, qué eres $

  # A reason can follow one of these. Luna then asks whether to end the call.
  leaving: >-
    i (have to/have got to/got to/need to/must) (hang up/go) [now] $
    | tengo que colgar/irme/dejarte/dejarle [ya/ahora] $, me tengo que ir [ya/ahora] $
  # A goodbye counts only at the end of a turn.
  goodbye: >-
    goodbye, [good/bye] bye [for now], see you [later/soon/tomorrow/next time/next week/around], good night, talk [to you] later/soon, have a good/nice/great/lovely day/one/evening/night/weekend, ^ take care,
    i (have to/have got to/got to/need to/must/should) go/leave [now], i (have to/need to/must) [go to] sleep/bed now, i want to (stop/finish/hang up) [now], end the call
    | adiós [por ahora], chao, chau, ciao, hasta (luego/pronto/mañana/la próxima/la vista/otro día), nos vemos [pronto/mañana/luego], que tenga [un] buen día, ^ cuídate/cuídese,
    me tengo que ir [ya/ahora], tengo que irme/colgar [ya/ahora], ^ [ya] me voy [ya], terminar la llamada
  proposeTopic: >-
    (can we/could we/shall we/let us/want to/like to/love to/prefer to/rather/why do not we/why do we not/we can/we could/^) [just/please] (talk/speak/chat/talking/chatting) [a bit/a little/more] about,
    (can we/let us/want to/like to) discuss, a conversation/chat about
    | (podemos/podríamos/quiero/quisiera/quería/prefiero/preferiría/gustaría/vamos a/^) hablar/charlar/conversar/platicar [un poco/más/mejor] de/sobre, hablemos/hablamos [mejor] de/sobre, una conversación/charla sobre
  changeTopic: >-
    change [the] topic/subject, talk/speak about (something else/something different/other things/another thing), another/different/other/next/new topic/subject, do not want to talk/speak about,
    rather not talk/say, ask me something else, next question, stop asking [me] about
    | cambiar/cambiemos/cambia/cambiamos de/el tema, hablar/hablemos/hablamos de (otra cosa/algo diferente/algo más), otro tema, no quiero hablar de/sobre, prefiero no hablar, pregúntame otra cosa, siguiente pregunta
  declineWords: >-
    drop/skip/forget/stop/leave [about/with] the/these/my word/vocabulary/list, no more words/vocabulary, (can we/let us/want to/rather/like to) just talk/chat $, just want to talk/chat $,
    do not want to practice/study/learn/use/do ... word/vocabulary, enough [with the] words/vocabulary, tired of [the/these] words
    | dejar/dejemos/deja/dejamos/olvida/olvidar/saltar [de] la/las/el palabra/lista/vocabulario, no más palabras, solo [quiero] hablar/charlar/conversar $, simplemente hablar/charlar,
    no quiero [practicar/estudiar/repasar/usar] [más/las/estas/el] palabras/vocabulario, basta de palabras/vocabulario
