en:
  guarantor: el avalista
  weekday: el día entre semana
  subletting: subarrendar
  doorman: el portero
  repairman: el técnico
  pay slip: la nómina
  tax return: la declaración de impuestos
  bank statement: el extracto del banco
  main valve: la llave de paso
  fine print: la letra pequeña
  to iron out: pulir
  to draw up: redactar
  to go through the roof: ponerse por las nubes
es:
  la mudanza: move
  el polideportivo: sports center
  sobrar: to be spare
  el avalista: guarantor
  subarrendar: to sublet
  fumigar: to fumigate
  pulir: to iron out; to polish
  de fiar: reliable
  la nómina: pay slip
  la placa: stove
  la llave de paso: main valve
  la letra pequeña: fine print
  por las nubes: sky-high
