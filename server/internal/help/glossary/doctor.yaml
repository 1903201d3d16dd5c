en:
  cast: la escayola / el yeso
  unbearable: insoportable
  unwell: indispuesto
  tetanus: el tétanos
  reflex: el reflejo
  pharmacist: el farmacéutico
  dizziness: el mareo
  sleepiness: el sueño
  ouch: ay
  dizzy spell: el mareo
  sore throat: el dolor de garganta
  upset stomach: el estómago revuelto
  under the weather: indispuesto
  over the counter: sin receta
  emergency room: urgencias
  on call: de guardia
  easy does it: con calma
  to rule out: descartar
  to run behind: ir con retraso
  to shake off: quitarse de encima
  to be on the safe side: por si acaso
es:
  rascarse: to scratch
  insoportable: unbearable
  desconectar: to unwind; to switch off
  el tétanos: tetanus
  el golpecito: little tap
  descartar: to rule out
  recetar: to prescribe
  la tensión: blood pressure
  el justificante: note
  el prospecto: label
  el historial: file; records
  la revisión: checkup
  la consulta: visit
  la camilla: examination bed
  unas décimas: a slight fever
  de guardia: on call
  sentar mal: to upset the stomach
  encontrarse mal: to feel unwell
