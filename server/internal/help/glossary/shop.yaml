en:
  insole: la plantilla
  stockroom: el almacén
  register: la caja
  store credit: el vale
  exchange: el cambio
  sale: las rebajas
  tag: la etiqueta
  navy: azul marino
  smart: elegante; inteligente
  wildly: muchísimo
  to reckon: opinar
  to settle for: conformarse con
  to pop back: volver un momento
  in stock: disponible
  out of stock: agotado
  mind you: eso sí
  up to scratch: a la altura
  on the lookout: en busca
  nick of time: el último momento
  guaranteed: con garantía
es:
  beis: beige
  los bombones: chocolates
  el complemento: accessory
  el almacén: stockroom
  el escaparate: shop window
  el lazo: ribbon
  el plazo: installment; time limit
  el pendiente: earring
  la vela: candle
  los vaqueros: jeans
  la zapatilla: sneaker; slipper
  el entretiempo: spring and fall
  extrapequeño: extra small
  extragrande: extra large
  agotado: out of stock; sold out; exhausted
  azul marino: navy blue
  favorecer: to suit
  combinar: to go with
  encargar: to order
  por los pelos: in the nick of time
  nada del otro mundo: nothing special
