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
  # Personal questions, which Luna answers in her role.
  askOwnAge: how old are you, your age, how many years [do] you have | cuántos años tienes/tiene [tú/usted] $, qué edad tienes/tiene [tú/usted] $, tu/su edad
  askOwnOrigin: where are you from, where you [are] from, where do you come from, are you from, where were you born, where did you grow up | de dónde (eres/es usted/es $), (eres/es usted/usted es) de aquí, dónde naciste/nació
  askOwnFamily: >-
    are you married/single, you are married, [do] you have [a/any] kid/children/child/family/husband/boyfriend/partner/son/daughter
    | estás/está/eres/es [usted] casada/soltera, tienes/tiene [usted] hijo/niño/familia/marido/novio/pareja
  askOwnHome: where do you live, where you live, do you live | dónde vives/vive [tú/usted] $, vives/vive [usted] cerca/aquí/lejos, usted vive
  askHobby: your hobby/hobbies, you have [a/any] hobby/hobbies, your free/spare time, you do for fun | tus/sus aficiones/hobbies, tienes/tiene [alguna/algún] afición/hobby, tu/su tiempo libre
  askOwnPet: do you have [a/any] pet/<pet> | (tienes/tiene usted/usted tiene) [un/una/alguna] mascota/<pet>
  askPersonal: >-
    do/did you [ever/also/usually] like/love/enjoy/play/watch/eat/drink/cook/travel/go/read/prefer/study, have you ever, your favorite/husband/family/weekend/mother/father
    | te/le gusta/gustan, tu/su ... favorito/favorita, tu/su marido/familia/madre/padre, alguna vez, has/ha estado/probado/visto
