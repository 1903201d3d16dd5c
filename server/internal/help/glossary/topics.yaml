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
  sounds like: parecer
  that sounds: eso suena; eso parece
  to end: acabar; terminar
  to picture: imaginar
  cheers: salud
  to cheer: animar; alegrar
  to cheer up: animar; alegrar
  a shame: una pena
  to be worth: valer; merecer la pena
  worth: que merece la pena
  waste of time: la pérdida de tiempo
  to catch up: recuperar
  to toast: brindar
  to dress up: arreglarse; disfrazarse
  to get stuck: quedarse atascado
  to suit: sentar bien; ir con
  lined up: pensado; planeado
  to stick to: seguir
  to settle in: asentarse
  rewarding: gratificante
  to get along: llevarse bien
  to appeal: atraer
  to cycle: ir en bici
  grown up: mayor; adulto
  to grow up: crecer
  acting: la actuación; los actores
  letter blocks: los cubos con letras
  to beat: superar; ganar
  to handle: aguantar
  guest: el invitado
  room for: sitio para
  mixed feelings: los sentimientos encontrados
  comforting: reconfortante
  to let down: fallar
  convenient: cómodo
  happily: felizmente
  blues: el blues
  audience: el público
  loud: alto
  to raise: plantear
  change of scene: el cambio de aires
  to run in the family: venir de familia
  back and forth: de un lado a otro
  to work wonders: hacer milagros
  sadly: por desgracia
  anyway: de todos modos
  to browse: navegar
  cheating: la trampa
  safer: más seguro
  to turn up: aparecer
  to turn out: salir; acabar
  to put down: soltar; dejar
  to give up: rendirse; dejar
  to give away: regalar; revelar
  sharp: despierto; agudo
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
  creer: to think; to believe
  creer que: to think that
  seguro que: surely; must
  las ganas: desire; enthusiasm
  con ganas: eagerly
  saber de: to hear about; to know about
  saber a: to taste like
  claro: clear; of course
  apuntarse: to note down; to sign up
  los Andes: the Andes
  Puerto Rico: Puerto Rico
  Países Bajos: the Netherlands
  el aire libre: fresh air; the outdoors
  por desgracia: sadly
  junto a: next to; by
  probar: to try; to taste
  brindar: to toast
  dar la razón: to agree
  arreglarse: to dress up
  fijarse: to notice
  durar: to last; to be long
  las tareas de casa: housework
  la tarea: chore; task
  ordenar: to organize; to sort out
  pesado: annoying; hard
  la letra: lyrics
  al pie de la letra: to the letter
  mandar: to be in charge; to be the boss
  navegar: to browse
  plantear: to raise
  el oído: ear
  asentarse: to settle in
  cumplirse: to come true
  dedicarse a: to work in
  ocurrirse: to come to mind
  conocido: familiar
  llamar la atención: to catch the eye
  en blanco: blank
  el anime: anime
  marcar: to set; to leave a mark
  soltar: to put down
  seguido: in a row
  tratar de: to be about; to try to
  la función: performance
  el género: genre; style
  el cubo: block
  parecerse a: to be like
  hacer gracia: to amuse
  pasar volando: to fly by
  pasarlo bien: to have fun
  el ánimo: mood
  el dado: dice
  salir bien: to work out
  el ambiente: atmosphere
  la pastelería: bakery
  fallar: to let down; to fail
  la vuelta: ride
  resultar: to be; to turn out
  de golpe: all at once
  a gusto: comfortable; happy
  por tu cuenta: on your own
  tener mérito: to deserve credit
  la afición: hobby; fans
