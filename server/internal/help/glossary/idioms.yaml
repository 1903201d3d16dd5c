# Constructions and idioms whose words mislead when each is translated alone.
en:
  as far as I know: que yo sepa
  either way: de todos modos
  to let you know: avisar
  to let me know: avisar
  to let them know: avisar
  used to: acostumbrado a
  you're used to: estás acostumbrado a
  to live in: vivir en
  to look like: parecer; parecerse a; ser
  going on: pasando
  can tell: poder decir; notar
  to make up your mind: decidirse
  to care for: cuidar
  to go by: pasar
  hold on: espera; un momento
  no wonder: con razón
  next door: al lado
  a little: un poco
  the matter: el problema
  would rather: preferiría
  would you rather: preferirías
  how old: cuántos años
  that way: así
  at the moment: ahora mismo
  to keep in touch: mantener el contacto
  for a living: para ganarse la vida
  as a child: de niño
  to come along: acompañar; aparecer
  to keep: mantener; seguir; guardar; quedarse con
  there will be: habrá
  gift card: la tarjeta regalo
  since: desde; ya que; porque
  hot: caliente; caluroso; el calor
  glad: contento; alegrarse
  usually: normalmente; soler
es:
  la planta baja: ground floor
  tener en cuenta: to keep in mind
  hacer caso: to pay attention
  en pleno: in the middle of
  lo demás: the rest
  nada más: nothing else
  por internet: online
  el juego de palabras: word game; pun
  mayor: older; biggest; greatest; bigger
  suponer: to suppose; to mean; to be
  conocer bien: to know well
  el aseo: restroom
  aparte: separately; extra; apart
  la mayor parte: most
  la carrera: race; career; degree
  parecerse: to look alike; to look like
  sobrar: to be left over; to spare
