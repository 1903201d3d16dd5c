# Fixed phrases of everyday conversation, whose words mean something else on their own.
en:
  would you like: quieres; quiere; te gustaría; le gustaría
  I'd like: quisiera; me gustaría
  here you are: aquí tiene
  here you go: aquí tiene
  there you go: ahí tiene
  go ahead: adelante
  all right: de acuerdo; bien
  right away: enseguida; ahora mismo
  right now: ahora mismo
  of course: por supuesto; claro
  by the way: por cierto
  no problem: no hay problema
  no worries: no pasa nada
  never mind: no importa
  I'm afraid: me temo
  I'm sorry: lo siento
  what about: y qué hay de
  how about: qué tal
  take care: cuídate
  take your time: sin prisa
  good luck: buena suerte
  well done: bien hecho
  fair enough: me parece justo
  in that case: en ese caso
  on the house: invita la casa
  so far: hasta ahora
  at all: en absoluto
  at least: al menos
  these days: hoy en día
  a lot of: mucho
  plenty of: mucho
  to look forward to: tener ganas de
  to run out of: quedarse sin
  to make sense: tener sentido
  to make sure: asegurarse
  to feel like: tener ganas de
  to get along: llevarse bien
  to get used to: acostumbrarse a
  to sort out: solucionar
  to stay up late: trasnochar
es:
  aquí tiene: here you are
  aquí tienes: here you are
  ahora mismo: right away; right now
  por supuesto: of course
  claro que sí: of course
  por cierto: by the way
  por favor: please
  no pasa nada: it's all right
  lo siento: I'm sorry
  me temo: I'm afraid
  me alegro: I'm glad
  qué tal: how is it going; how about
  qué pena: what a pity
  qué bien: how nice
  menos mal: thank goodness
  de acuerdo: all right
  de verdad: really
  de nada: you're welcome
  de momento: for now
  en ese caso: in that case
  en serio: seriously
  a ver: let's see
  a veces: sometimes
  a menudo: often
  al menos: at least
  sobre todo: especially
  alguna vez: ever
  algo más: anything else
  ya veo: I see
  hacer falta: to be needed
  darse cuenta: to realize
  tener ganas de: to feel like; to look forward to
  tener razón: to be right
  tener sentido: to make sense
  tener prisa: to be in a hurry
  valer la pena: to be worth it
  merecer la pena: to be worth it
  echar de menos: to miss
  llevarse bien: to get along
  quedarse sin: to run out of
  vale: okay
  vaya: oh dear; wow
  trasnochar: to stay up late
