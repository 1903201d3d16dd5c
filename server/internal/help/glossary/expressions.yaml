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
  to keep in mind: tener en cuenta
  in mind: en cuenta; en mente
  I'd love: me encantaría
  anything else: algo más
  here we are: aquí tiene
  mix-up: la confusión
  World Cup: el Mundial
  what's the matter: qué pasa
  morning person: el madrugador
  to come back: volver
  to take it easy: tomárselo con calma
  to make up my mind: decidirme
  next time: la próxima vez
  half past: y media
  like that: así
  something else: otra cosa
  tap water: el agua del grifo
  would you mind: le importaría; te importaría
  kind of: tipo de
  in the mood for: con ganas de
  around the corner: a la vuelta de la esquina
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
  darse bien: to be good at
  dar ganas de: to make someone want to
  dedicarse a: to work in
  de regalo: as a gift
  la hora punta: rush hour
  dar abasto: to cope
  que aproveche: enjoy your meal
  qué va: not at all
  dar igual: not to matter
  claro: of course; sure; clear; light
  al lado: next door
  un poco: a little
  cuidado: careful
  el plato del día: dish of the day
  a lo mejor: maybe
