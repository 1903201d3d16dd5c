titles:
  en: Days, months and seasons
  es: Días, meses y estaciones
picture: spiral-calendar
hue: error
level: A1
position: 80
entries:
  - key: monday
    level: A1
    en:
      term: Monday
      example: I start work on Monday.
      definition: the day after Sunday
    es:
      term: el lunes
      example: Empiezo a trabajar el lunes.
      definition: día que sigue al domingo
    translations: { fr: le lundi, de: der Montag, it: il lunedì, pt: a segunda-feira }
  - key: tuesday
    level: A1
    en:
      term: Tuesday
      example: I have class on Tuesday.
      definition: the day after Monday
    es:
      term: el martes
      example: Tengo clase el martes.
      definition: día que sigue al lunes
    translations: { fr: le mardi, de: der Dienstag, it: il martedì, pt: a terça-feira }
  - key: wednesday
    level: A1
    en:
      term: Wednesday
      example: Today is Wednesday.
      definition: the day after Tuesday
    es:
      term: el miércoles
      example: Hoy es miércoles.
      definition: día que sigue al martes
    translations: { fr: le mercredi, de: der Mittwoch, it: il mercoledì, pt: a quarta-feira }
  - key: thursday
    level: A1
    en:
      term: Thursday
      example: Can you come on Thursday?
      definition: the day after Wednesday
    es:
      term: el jueves
      example: ¿Puedes venir el jueves?
      definition: día que sigue al miércoles
    translations: { fr: le jeudi, de: der Donnerstag, it: il giovedì, pt: a quinta-feira }
  - key: friday
    level: A1
    en:
      term: Friday
      example: The party is on Friday.
      definition: the day after Thursday
    es:
      term: el viernes
      example: La fiesta es el viernes.
      definition: día que sigue al jueves
    translations: { fr: le vendredi, de: der Freitag, it: il venerdì, pt: a sexta-feira }
  - key: saturday
    level: A1
    en:
      term: Saturday
      example: On Saturday we are going to the beach.
      definition: the day after Friday
    es:
      term: el sábado
      example: El sábado vamos a la playa.
      definition: día que sigue al viernes
    translations: { fr: le samedi, de: der Samstag, it: il sabato, pt: o sábado }
  - key: sunday
    level: A1
    en:
      term: Sunday
      example: I don't work on Sunday.
      definition: the day after Saturday
    es:
      term: el domingo
      example: El domingo no trabajo.
      definition: día que sigue al sábado
    translations: { fr: le dimanche, de: der Sonntag, it: la domenica, pt: o domingo }
  - key: yesterday
    level: A1
    en:
      term: yesterday
      example: Yesterday was my birthday.
      definition: the day before today
    es:
      term: ayer
      example: Ayer fue mi cumpleaños.
      definition: el día anterior a hoy
    translations: { fr: hier, de: gestern, it: ieri, pt: ontem }
  - key: next
    level: A1
    en:
      term: next
      example: The next train leaves at two.
      definition: coming right after this one
    es:
      term: próximo
      example: El próximo tren sale a las dos.
      definition: que viene justo después
    translations: { fr: prochain, de: nächster, it: prossimo, pt: próximo }
  - key: month
    level: A1
    en:
      term: month
      example: I have a lot of work this month.
      definition: one of the twelve parts of a year
    es:
      term: el mes
      example: Tengo mucho trabajo este mes.
      definition: cada una de las doce partes del año
    translations: { fr: le mois, de: der Monat, it: il mese, pt: o mês }
  - key: year
    level: A1
    en:
      term: year
      example: This year I want to travel.
      definition: a period of twelve months
    es:
      term: el año
      example: Este año quiero viajar.
      definition: período de doce meses
    translations: { fr: l'année, de: das Jahr, it: l'anno, pt: o ano }
  - key: date
    level: A1
    picture: tear-off-calendar
    en:
      term: date
      example: What is the date of the test?
      definition: the day, month and year of something
    es:
      term: la fecha
      example: ¿Cuál es la fecha del examen?
      definition: día, mes y año en que pasa algo
    translations: { fr: la date, de: das Datum, it: la data, pt: a data }
  - key: calendar
    level: A1
    picture: spiral-calendar
    en:
      term: calendar
      example: There is a calendar in the kitchen.
      definition: a table of the days and months of a year
    es:
      term: el calendario
      example: Hay un calendario en la cocina.
      definition: tabla con los días y los meses del año
    translations: { fr: le calendrier, de: der Kalender, it: il calendario, pt: o calendário }
  - key: january
    level: A1
    en:
      term: January
      example: The year starts in January.
      definition: the first month of the year
    es:
      term: enero
      example: El año empieza en enero.
      definition: primer mes del año
    translations: { fr: janvier, de: der Januar, it: gennaio, pt: janeiro }
  - key: february
    level: A1
    en:
      term: February
      example: February is a short month.
      definition: the second month of the year
    es:
      term: febrero
      example: Febrero es un mes corto.
      definition: segundo mes del año
    translations: { fr: février, de: der Februar, it: febbraio, pt: fevereiro }
  - key: march
    level: A1
    en:
      term: March
      example: My birthday is in March.
      definition: the third month of the year
    es:
      term: marzo
      example: Mi cumpleaños es en marzo.
      definition: tercer mes del año
    translations: { fr: mars, de: der März, it: marzo, pt: março }
  - key: april
    level: A1
    en:
      term: April
      example: It rains a lot in April.
      definition: the fourth month of the year
    es:
      term: abril
      example: En abril llueve mucho.
      definition: cuarto mes del año
    translations: { fr: avril, de: der April, it: aprile, pt: abril }
  - key: may
    level: A1
    en:
      term: May
      example: There are many flowers in May.
      definition: the fifth month of the year
    es:
      term: mayo
      example: En mayo hay muchas flores.
      definition: quinto mes del año
    translations: { fr: mai, de: der Mai, it: maggio, pt: maio }
  - key: june
    level: A1
    en:
      term: June
      example: Classes end in June.
      definition: the sixth month of the year
    es:
      term: junio
      example: Las clases terminan en junio.
      definition: sexto mes del año
    translations: { fr: juin, de: der Juni, it: giugno, pt: junho }
  - key: july
    level: A1
    en:
      term: July
      example: We are going to Italy in July.
      definition: the seventh month of the year
    es:
      term: julio
      example: En julio vamos a Italia.
      definition: séptimo mes del año
    translations: { fr: juillet, de: der Juli, it: luglio, pt: julho }
  - key: august
    level: A1
    en:
      term: August
      example: The store closes in August.
      definition: the eighth month of the year
    es:
      term: agosto
      example: La tienda cierra en agosto.
      definition: octavo mes del año
    translations: { fr: août, de: der August, it: agosto, pt: agosto }
  - key: september
    level: A1
    en:
      term: September
      example: The course starts in September.
      definition: the ninth month of the year
    es:
      term: septiembre
      example: El curso empieza en septiembre.
      definition: noveno mes del año
    translations: { fr: septembre, de: der September, it: settembre, pt: setembro }
  - key: october
    level: A1
    en:
      term: October
      example: My parents are coming in October.
      definition: the tenth month of the year
    es:
      term: octubre
      example: Mis padres vienen en octubre.
      definition: décimo mes del año
    translations: { fr: octobre, de: der Oktober, it: ottobre, pt: outubro }
  - key: november
    level: A1
    en:
      term: November
      example: The concert is in November.
      definition: the eleventh month of the year
    es:
      term: noviembre
      example: El concierto es en noviembre.
      definition: mes que sigue a octubre
    translations: { fr: novembre, de: der November, it: novembre, pt: novembro }
  - key: december
    level: A1
    en:
      term: December
      example: I visit my family in December.
      definition: the last month of the year
    es:
      term: diciembre
      example: Visito a mi familia en diciembre.
      definition: último mes del año
    translations: { fr: décembre, de: der Dezember, it: dicembre, pt: dezembro }
  - key: spring
    level: A1
    picture: cherry-blossom
    en:
      term: spring
      example: The park is very pretty in spring.
      definition: the season after winter
    es:
      term: la primavera
      example: El parque está muy bonito en primavera.
      definition: estación que sigue al invierno
    translations: { fr: le printemps, de: der Frühling, it: la primavera, pt: a primavera }
  - key: summer
    level: A1
    picture: umbrella-on-ground
    en:
      term: summer
      example: In summer we swim in the sea.
      definition: the hottest season
    es:
      term: el verano
      example: En verano nadamos en el mar.
      definition: la estación más calurosa
    translations: { fr: l'été, de: der Sommer, it: l'estate, pt: o verão }
  - key: fall
    level: A1
    picture: fallen-leaf
    en:
      term: fall / autumn
      example: Fall is my favorite season.
      definition: the season after summer
    es:
      term: el otoño
      example: El otoño es mi estación favorita.
      definition: estación que sigue al verano
    translations: { fr: l'automne, de: der Herbst, it: l'autunno, pt: o outono }
  - key: winter
    level: A1
    picture: snowman
    en:
      term: winter
      example: It is very cold here in winter.
      definition: the coldest season
    es:
      term: el invierno
      example: Aquí hace mucho frío en invierno.
      definition: la estación más fría
    translations: { fr: l'hiver, de: der Winter, it: l'inverno, pt: o inverno }
  - key: holiday
    level: A1
    en:
      term: holiday
      example: Tomorrow is a holiday.
      definition: a special day when most people do not work
    es:
      term: el festivo / el feriado
      example: Mañana es festivo.
      definition: día especial en que casi nadie trabaja
    translations: { fr: le jour férié, de: der Feiertag, it: il giorno festivo, pt: o feriado }
  - key: christmas
    level: A1
    picture: christmas-tree
    en:
      term: Christmas
      example: We spend Christmas at home.
      definition: the celebration on December 25
    es:
      term: la Navidad
      example: Pasamos la Navidad en casa.
      definition: fiesta del 25 de diciembre
    translations: { fr: Noël, de: Weihnachten, it: il Natale, pt: o Natal }
