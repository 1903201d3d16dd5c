# Words of the shared topics and of Luna's answers about herself.
en:
  AI: la inteligencia artificial
  bookshelves: las estanterías
  chore: la tarea de casa
  rapper: el rapero
  replay: la repetición
  restful: relajante
  someday: algún día
  superhero: el superhéroe
  tastiest: el más sabroso
  teamwork: el trabajo en equipo
  unplanned: sin planear
  by heart: de memoria
  of course: claro
  in common: en común
  to switch off: desconectar; apagar
  to wind down: desconectar
  to look forward to: esperar con ganas
  to take after: salir a; parecerse a
  to put off: dejar para después
  to pay off: merecer la pena
  to sum up: resumir
  to shop around: comparar precios
  to work out: entrenar; salir bien
  fair enough: lo entiendo
  signature dish: el plato estrella
  flat tire: el pinchazo
  morning person: la persona madrugadora
  old town: el casco antiguo
es:
  Nueva Zelanda: New Zealand
  el suspense: suspense
  el superhéroe: superhero
  el rap: rap
  desconectar: to switch off; to wind down
  nieva: it snows
  gratificante: rewarding
  felizmente: happily
  frustrante: frustrating
  dar gusto: to be a pleasure
  de maravilla: wonderfully
  merecer la pena: to be worth it
  hacer falta: to be needed
  hacer compañía: to keep company
  hacer ilusión: to be exciting
  echar de menos: to miss
  sentar bien: to do good; to feel good; to suit
  menos mal: that's a relief
  en directo: live
  el plato estrella: signature dish
  el casco antiguo: old town
  costar: to be hard; to cost
