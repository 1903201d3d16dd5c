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
    how much, what is the price/cost/total/damage, what/the price, what do/does/will/is ... cost, what do i/we owe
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
    grandmother, grandma, granny, grandfather, grandpa, grandparent, grandson, granddaughter, grandchild, uncle, aunt, cousin, nephew, niece, [best] friend, family
    | madre, mamá, padre, papá, hermano, hermana, hijo, hija, niño, niña, bebé, mujer, esposa, esposo, marido, pareja, novio, novia,
    abuela, abuelo, abuelita, abuelito, nieto, nieta, suegro, suegra, cuñado, cuñada, tío, tía, primo, prima, sobrino, sobrina, [mejor] amigo/amiga, familia

lists:
  questionWord:
    - { say: why | por qué }
    - { say: what | qué, also: "which | cuál, cuáles" }
    - { say: where | dónde, also: "- | adónde" }
    - { say: when | cuándo }
    - { say: who | quién }
    - { say: how | cómo, also: "- | cuánto, cuánta" }
