en:
  front desk: la recepción
  to check out: dejar la habitación
  checkout: la salida (del hotel)
  housekeeping: el personal de limpieza
  shuttle: el traslado
  playroom: la sala de juegos
  lounge: la sala
  roof: la azotea; el tejado
  floor: la planta; el suelo
  rate: la tarifa
  charge: el cargo; el coste
  bill: la factura; la cuenta
  stay: la estancia
  single: individual
  spare: de repuesto
  to dial: marcar
  to face: dar a
  to settle: abonar
  to sort out: resolver
  to turn up: presentarse; aparecer
  to add up: cuadrar
  to live up to: estar a la altura de
  to hit the road: ponerse en camino
  to slip your mind: olvidarse
  crack of dawn: el amanecer
  all set: listo
  on second thought: pensándolo bien
  to your liking: a su gusto
es:
  el bufé: buffet
  la chocolatina: chocolate bar
  supletorio: extra
  la planta: floor; plant
  la azotea: roof
  el mando: remote control; control
  el cargo: charge
  la ficha: file
  la estancia: stay
  el traslado: shuttle
  el tapón: earplug
  la maquinilla: razor
  el trámite: formality
  el jaleo: commotion
  el madrugón: early start
  individual: single
  reiniciar: to restart
  averiguar: to find out
  marcar: to dial; to mark
  abonar: to settle; to pay
  cuadrar: to add up
  ascender: to come to (an amount)
  avisar: to tell; to let know; to call
  de repuesto: spare
  de sobra: to spare
  a cuestas: in tow
  pegar ojo: to sleep a wink
  dejar la habitación: to check out
