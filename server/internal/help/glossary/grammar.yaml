# Contractions, auxiliaries and pronouns, which dictionaries omit or give in another sense.
en:
  I'm: soy; estoy
  I've: he; tengo
  I'll: voy a
  I'd: yo + condicional (-ía)
  you're: eres; estás; es; está
  you've: has; tienes
  you'll: vas a
  you'd: tú + condicional (-ías)
  he's: él es; él está
  she's: ella es; ella está
  it's: es; está; son
  it'll: va a
  we're: somos; estamos
  we've: hemos; tenemos
  we'll: vamos a
  we'd: nosotros + condicional (-íamos)
  they're: son; están
  they've: han
  they'll: van a
  they'd: ellos + condicional (-ían)
  he'll: él va a
  she'll: ella va a
  that's: eso es
  that'll: eso va a
  there's: hay
  there is: hay
  there are: hay
  is there: hay
  are there: hay
  here's: aquí está
  what's: qué es; cuál es
  where's: dónde está
  who's: quién es
  how's: cómo está
  when's: cuándo es
  let's: vamos a
  isn't: no es; no está
  aren't: no son; no están
  wasn't: no era; no estaba
  weren't: no eran; no estaban
  don't: "no"
  doesn't: "no"
  didn't: no (en pasado)
  haven't: no he
  hasn't: no ha
  hadn't: no había
  can't: no poder
  cannot: no poder
  couldn't: no podría; no pudo
  won't: no (en futuro)
  wouldn't: no (en condicional)
  shouldn't: no debería
  mustn't: no debe
  would: auxiliar del condicional (-ía)
  will: auxiliar del futuro (-rá)
  shall: auxiliar para proponer algo
  can: poder
  could: podría
  may: poder
  might: puede que; podría
  must: deber
  should: debería
  to be: ser; estar
  to have: tener; haber; tomar
  to have to: tener que
  to do: hacer
  does: auxiliar del presente
  did: auxiliar del pasado
  any: algún; cualquier; ningún
  about: sobre; de; más o menos
  which: cuál; qué; que
  to move in: mudarse; instalarse
  do you: inicio de una pregunta en presente
  did you: inicio de una pregunta en pasado
  does it: inicio de una pregunta en presente
  going to + infinitive: ir a
  used to + infinitive: solía
  to get to + infinitive: poder; llegar a
  to + infinitive: marca del infinitivo; para
  to let: dejar; permitir
  to get: conseguir; llegar; recibir; traer; ponerse
  "on": en; sobre
  at: en; a
  one: uno
  a: un; una
  an: un; una
  it: lo; eso
  that: eso; ese; que
  better: mejor
  best: el mejor
  worse: peor
  worst: el peor
  to: a; para
  I: yo
  you: tú; usted; te; ustedes; ti
  how many: cuántos
  a few: unos pocos
  not: "no"
es:
  me: me; myself
  te: you; yourself
  se: oneself; yourself; itself
  le: to you / to him / to her
  les: to you / to them
  lo: it; him
  nos: us
  os: you (plural)
  la: the; it; her
  las: the; them
  los: the; them
  el: the
  un: a
  una: a; one
  unos: some; about; a few
  unas: some; about; a few
  su: your; his; her; their; its
  sus: your; his; her; their; its
  a: to; at; per
  de: of; from; about
  en: in; on; at
  por: for; by; through; because of; per
  para: for; in order to
  que: that; than; which; who
  qué: what; which; how
  sí: "yes"
  e: and
  u: or
  hay: there is; there are
  hay que: one has to
  lo que: what
  lo más: the most
  todo: all; everything; every
  estar de acuerdo: to agree
  hacer: to do; to make
  desde: from; since
  lo mejor: the best thing
  ser: to be
  estar: to be
  haber: to have (done something)
  tener que: to have to
  ir a + infinitivo: going to
  poder: can / to be able to; could
  deber: must; should
  soler: usually (to do as a habit)
  gustar: to like
  encantar: to love
  apetecer: to feel like; would like
  acabar de + infinitivo: to have just; to finish
  volver a + infinitivo: again (to do once more)
  "no": not; no
  quisiera: I would like
  no sé: I don't know
  al: to the; at the
  del: of the; from the
