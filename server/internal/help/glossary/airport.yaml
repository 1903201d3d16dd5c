en:
  Sao Paulo: São Paulo
  legroom: el espacio para las piernas
  hold: la bodega
  scale: la báscula
  belt: la cinta; el cinturón
  desk: el mostrador; la mesa
  security: el control de seguridad
  voucher: el vale
  fare: la tarifa
  fee: el recargo
  carrier: el transportín
  courier: el mensajero
  lighter: el mechero
  smoothly: sin problemas
  swamped: desbordado
  havoc: el caos
  smudged: borroso
  to waive: no cobrar
  to track down: localizar
  to bear with: tener paciencia con
  to spell out: aclarar
  to catch your breath: recuperar el aliento
  on schedule: puntual
  on behalf of: en nombre de
  fair enough: es justo
  lost property: los objetos perdidos
es:
  La Habana: Havana
  São Paulo: Sao Paulo
  veintidós: twenty-two
  veintitrés: twenty-three
  veinticinco: twenty-five
  doscientos: two hundred
  la facturación: check-in
  la ventanilla: window
  la bodega: hold
  la cinta: belt
  el control: security
  el vale: voucher
  el sobrepeso: excess weight
  el transportín: pet carrier
  el repartidor: delivery driver
  el mechero: lighter
  el cajero: cash machine; cashier
  la clase preferente: business class
  la hoja de reclamaciones: complaint form
  objetos perdidos: lost property
  impreso: printed
  desbordado: swamped
  cortante: sharp
  poner rumbo: to head for
  patas arriba: upside down
  en rigor: strictly speaking
  a su hora: on time
