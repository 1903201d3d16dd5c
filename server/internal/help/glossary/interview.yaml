en:
  spreadsheet: la hoja de cálculo
  cafeteria: el comedor
  opening: la vacante
  background: la experiencia; la formación
  trial period: el periodo de prueba
  short notice: poca antelación
  to give notice: avisar
  to bring to the table: aportar
  to beat around the bush: andarse con rodeos
  to come on board: incorporarse
  to sweeten the deal: hacer más atractiva la oferta
  to burn out: quemarse
  to grill: interrogar; asar a la parrilla
es:
  la antelación: notice
  resumir: to sum up
  la trayectoria: career
  la jornada completa: full time
  la media jornada: part time
  la paga extra: bonus
  el punto fuerte: strength
  en bruto: before tax
  incorporarse: to start a job
  ir al grano: to get to the point
  cambiar de aires: to move on
