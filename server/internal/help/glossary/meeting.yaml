en:
  grading: corregir
  hey: hola; oye
  phew: uf
  third degree: el interrogatorio
  spot on: exacto
  to fall through: cancelarse
  the more the merrier: cuantos más, mejor
es:
  la videollamada: video call
  la casita: little house
  el mando: remote control
  el casco antiguo: old town
  el mercadillo: street market
  dar en el clavo: to be spot on
  echar una mano: to give a hand
  qué detalle: how thoughtful
