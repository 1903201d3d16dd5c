# Phrases that several scenes answer, each in its own words.
classes:
  # The learner proposes or corrects a date. Only that date is captured, and not the one that it replaces.
  dateChange: >-
    <date> [<time>] instead, <changeCue> [on/for/next/this/the] <date>, <date> [<time>] (is/would be/works/suits me) better, is/would/does <date> [<time>] [be] okay/possible/fine/good/work/alright
    | <changeCue> [el/para el/a el/este] <date>, <date> [<time>] (es/sería/me va/me viene) mejor, <date> en vez/lugar
  timeChange: <time> instead, <changeCue> <time>, <time> (is/would be) better, is/would/does <time> [be] okay/possible/fine/good/work | <changeCue> <time>, <time> (es/sería/me va/me viene) mejor
  changeCue: >-
    can/could we (do/say/meet/make it), can/could it be, make it/that, let us say/do, (change/move/switch/push) [it/that/the <noun>] to/for, i said/mean/meant/prefer, actually, better, rather, how/what about, it is possible, is [it] possible
    | mejor, prefiero, preferiría, puede/podría ser, podemos/podríamos quedar/vernos/hacerlo/dejarlo, (cambiar+/cambiarlo/cambiarla/pasarlo/pasarla/moverlo/lo pasamos) [la/el <noun>] [a/para], he dicho, dije, digo, quiero/quería decir, qué tal, que sea, te/le va/viene bien
  suggesting: why do not we/you, why not <verb>, how/what about, what if, shall we, let us, maybe we/you can/could | por qué no, qué tal si, y si, qué te/le parece si, te/le parece si
  # A personal question that no class of service/personal_questions.yaml knows.
  askPersonal: >-
    do/did you [ever/also/usually] like/love/enjoy/play/watch/eat/drink/cook/travel/go/read/prefer/study, have you ever, your favorite/husband/family/weekend/mother/father
    | te/le gusta/gustan, tu/su ... favorito/favorita, tu/su marido/familia/madre/padre, alguna vez, has/ha estado/probado/visto
