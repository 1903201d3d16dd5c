en:
  locker: la consigna
  maze: el laberinto
  outward: de ida
  admission: la entrada
  day pass: el abono de un día
  taxi stand: la parada de taxis
  car: el coche; el vagón
  each way: por trayecto
  sold out: agotado
  on the blink: averiado
  to get off: bajarse
  to set off: ponerse en marcha
  to get around: desplazarse
  round trip: ida y vuelta
  one way: solo ida
  to end up: acabar
  to stamp: sellar
  to mislead: informar mal; engañar
es:
  trescientos: three hundred
  la cochera: garage
  la callejuela: narrow street
  la consigna: lockers
  el abono: pass
  el trayecto: route; each way
  la plaza: square; seat
  el vagón: car (of a train)
  la clase turista: standard class
  el despiste: careless mistake
  sellar: to stamp
  bajarse: to get off
  no tiene pérdida: you can't miss it
  la vista gorda: a blind eye
