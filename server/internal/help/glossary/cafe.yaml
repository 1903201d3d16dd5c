en:
  to go: ir; para llevar
  blend: la mezcla
  espresso: el café solo
  chamomile: la manzanilla
  pastry: el bollo
  homemade: casero
  cheesecake: la tarta de queso
  omelet: la tortilla
  veggie: vegetal
  iced: con hielo
  roaster: el tostador
  sparkling: con gas
  outlet: el enchufe
  shot: la dosis (de café)
  gluten-free: sin gluten
  freshly ground: recién molido
  olive oil: el aceite de oliva
  to sweeten: endulzar
  sweetened: endulzado
  stevia: la estevia
  smooth: suave; cremoso
  high chair: la trona
es:
  mediano: medium
  frito: fried
  desnatado: non-fat
  semidesnatado: low-fat
  el perrito caliente: hot dog
  la repostería: baking
  el tostador: roaster
  el datáfono: card reader
  la comanda: order ticket
  descafeinado: decaf
  la pasta: pasta
  para llevar: to go / to take away
  el bombón: chocolate
  qué le pongo: what can I get you
  endulzar: to sweeten
  tinto: red (wine)
  invita la casa: it's on the house
