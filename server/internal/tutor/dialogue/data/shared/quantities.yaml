# Times, dates, durations and amounts. A scene's slot names one of these lists.
lists:
  weekday:
    - Monday | el lunes
    - Tuesday | el martes
    - Wednesday | el miércoles
    - Thursday | el jueves
    - Friday | el viernes
    - Saturday | el sábado
    - Sunday | el domingo
  month:
    - January | enero
    - February | febrero
    - March | marzo
    - April | abril
    - { say: May | mayo, match: "may $ | mayo" }
    - June | junio
    - July | julio
    - August | agosto
    - September | septiembre
    - October | octubre
    - November | noviembre
    - December | diciembre
  ordinalDay:
    - { say: 1 | 1, match: first | primero }
    - { say: 2 | 2, match: second | - }
    - { say: 3 | 3, match: third | - }
    - { say: 4 | 4, match: fourth | - }
    - { say: 5 | 5, match: fifth | - }
    - { say: 6 | 6, match: sixth | - }
    - { say: 7 | 7, match: seventh | - }
    - { say: 8 | 8, match: eighth | - }
    - { say: 9 | 9, match: ninth | - }
    - { say: 10 | 10, match: tenth | - }
    - { say: 11 | 11, match: eleventh | - }
    - { say: 12 | 12, match: twelfth | - }
    - { say: 13 | 13, match: thirteenth | - }
    - { say: 14 | 14, match: fourteenth | - }
    - { say: 15 | 15, match: fifteenth | - }
    - { say: 16 | 16, match: sixteenth | - }
    - { say: 17 | 17, match: seventeenth | - }
    - { say: 18 | 18, match: eighteenth | - }
    - { say: 19 | 19, match: nineteenth | - }
    - { say: 20 | 20, match: twentieth | - }
    - { say: 21 | 21, match: twenty first | - }
    - { say: 22 | 22, match: twenty second | - }
    - { say: 23 | 23, match: twenty third | - }
    - { say: 24 | 24, match: twenty fourth | - }
    - { say: 25 | 25, match: twenty fifth | - }
    - { say: 26 | 26, match: twenty sixth | - }
    - { say: 27 | 27, match: twenty seventh | - }
    - { say: 28 | 28, match: twenty eighth | - }
    - { say: 29 | 29, match: twenty ninth | - }
    - { say: 30 | 30, match: thirtieth | - }
    - { say: 31 | 31, match: thirty first | - }
  # Each value is an adverbial: "See you {date}".
  date:
    - say: today | hoy
      also: this morning/afternoon | esta mañana/tarde
    - say: tonight | esta noche
      also: this evening | -
    - say: the day after tomorrow | pasado mañana
    - say: tomorrow | mañana
      match: tomorrow | ^ mañana, (para/hasta/desde/de/es/mejor/pero/<verb>) mañana, mañana (por la/por favor/mismo), (<noun>/bien/no/tal) mañana a la/las
    - id: day_of_month
      say: on {month} {number} | el {number} de {month}
      match: <month> [the] <number:1-31>, <number:1-31> [of] <month> | <number:1-31> [de] <month>
    - id: ordinal_of_month
      say: on {month} {ordinalDay} | el {ordinalDay} de {month}
      match: <month> [the] <ordinalDay>, <ordinalDay> [of] <month> | <ordinalDay> de <month>
      tags: [day_of_month]
    - id: weekday
      say: on {weekday} | {weekday}
      match: <weekday> | <weekday>
    - say: this weekend | este fin de semana
      also: the weekend | el fin de semana
    - say: next week | la semana que viene
      also: "- | próxima semana, semana próxima"
    - say: next month | el mes que viene
      also: "- | próximo mes, mes próximo"
    - id: in_month
      say: in {month} | en {month}
      also: until <month> | hasta <month>
    - id: after_duration
      say: in {duration} | dentro de {duration}
      also: "- | en <duration>"
    - say: right away | ahora mismo
      also: immediately, right now, as soon as possible | inmediatamente, de inmediato, lo antes posible, cuanto antes
      short: now | ahora, ya $
  hour:
    - { id: one, say: 1 | la una, match: one | la una/1, number: 1 }
    - { id: hour, say: "{number} | las {number}", match: <number:2-24> | las/la <number:2-24> }
  clock:
    - { id: half_past, say: "{hour}:30 | {hour} y media", match: "half past <hour>, <hour> <number:30-30> | <hour> y media, <hour> [y] <number:30-30>" }
    - { id: quarter_past, say: "{hour}:15 | {hour} y cuarto", match: "[a] quarter past/after <hour> | <hour> y cuarto" }
    - { id: quarter_to, say: "a quarter to {hour} | {hour} menos cuarto", match: "[a] quarter to <hour> | <hour> menos cuarto" }
    - { id: minutes, say: "{hour}:{number} | {hour} y {number}", match: "<hour> <number:10-59> | <hour> [y] <number:10-59>" }
    - { id: full_hour, say: "{hour} | {hour}", match: "<hour> [o'clock/o clock] | <hour> [en punto]" }
  # Each value is an adverbial: "Breakfast {time}".
  time:
    - id: morning_time
      say: at {clock} in the morning | a {clock} de la mañana
      match: "[at] <clock> (am/a m/in the morning) | [a] <clock> (am/de la mañana/por la mañana/en la mañana)"
    - id: afternoon_time
      say: at {clock} PM | a {clock} de la tarde
      match: "[at] <clock> (pm/p m/in the afternoon/in the evening) | [a] <clock> (pm/de la tarde/por la tarde/en la tarde)"
    - id: night_time
      say: at {clock} at night | a {clock} de la noche
      match: "[at] <clock> at night | [a] <clock> de/por/en la noche"
    - id: clock
      say: at {clock} | a {clock}
      match: at/around/by/until/till <clock> | a/sobre/para/hasta/hacia <clock>
      short: <clock> $ | <clock> $
    - id: bare_hour
      say: at {number} | a las {number}
      match: <number:2-12> (o'clock/o clock) | a <number:2-12> $
      short: "- | ^ <number:2-12> $"
    - say: at noon | a mediodía
      also: noon, midday | mediodía
    - say: at midnight | a medianoche
      also: midnight | medianoche
    - { say: in the morning | por la mañana, also: "- | en/de la mañana", short: morning | la mañana }
    - { say: in the afternoon | por la tarde, also: "- | en la tarde", short: afternoon | la tarde }
    - { say: in the evening | por la noche, also: at night | en la noche, short: evening | la noche }
  # Each value is a noun phrase: "for {duration}". Its tag is the unit, and "duration>3" compares its number.
  duration:
    - { say: half an hour | media hora, tags: [minutes], number: 30 }
    - { say: one hour | una hora, match: an/one hour | una/1 hora, tags: [hours], number: 1 }
    - { say: one day | un día, match: a/one day | un/uno día, tags: [days], number: 1 }
    - { say: one night | una noche, match: a/one night | una/1 noche, tags: [nights], number: 1 }
    - { say: one week | una semana, match: a/one week | una/1 semana, tags: [weeks], number: 1 }
    - { say: one month | un mes, match: a/one month | un/uno mes, tags: [months], number: 1 }
    - { say: one year | un año, match: a/one year | un/uno año, tags: [years], number: 1 }
    - { id: minutes, say: "{number} minutes | {number} minutos" }
    - { id: hours, say: "{number} hours | {number} horas", also: <number> hour | <number> hora }
    - { id: days, say: "{number} days | {number} días", also: <number> day | <number> día }
    - { id: nights, say: "{number} nights | {number} noches", also: <number> night | <number> noche }
    - { id: weeks, say: "{number} weeks | {number} semanas", also: <number> week | <number> semana }
    - { id: months, say: "{number} months | {number} meses", also: <number> month | <number> mes }
    - { id: years, say: "{number} years | {number} años", also: <number> year | <number> año }
    - { say: a few hours | unas horas, match: <several> hours | <several> horas, tags: [hours], number: 3 }
    - { say: a few days | unos días, match: <several> days/nights | <several> días/noches, tags: [days], number: 3 }
    - { say: a few weeks | unas semanas, match: <several> weeks | <several> semanas, tags: [weeks], number: 3 }
    - { say: a few months | unos meses, match: <several> months | <several> meses, tags: [months], number: 3 }
    - { say: several years | varios años, match: (<several>/many) years | (<several>/muchos) años, tags: [years], number: 3 }
  price:
    - id: euros
      say: "{number} euros | {number} euros"
      match: <number> euro/dollar/pound/buck | <number> euro/dólar/dólares/peso/libra
      short: <number> $, <number> a/per month/night/year | <number> $, <number> (al mes/por noche/al año)
    - id: thousands
      say: "{number} thousand euros | {number} mil euros"
      match: <number> k/grand | <number> k
  people:
    - id: one
      say: one person | una persona
      match: one person/adult/guest, just/only me, by myself, i am alone, on my own | una/1 persona, un adulto, solo yo, yo solo/sola, solo para mí
      short: one $, alone | uno/una $, solo/sola $
      number: 1
    - id: several
      say: "{number} people | {number} personas"
      match: <number> (people/person/adult/guest/of us), we are <number>, party/group/family of <number> | <number> persona/adulto, somos/seremos <number>
      short: <number> $ | <number> $
    - id: couple
      say: two people | dos personas
      match: me and my wife/husband/partner/girlfriend/boyfriend, my wife/husband/partner/girlfriend/boyfriend and i/me | mi mujer/esposa/esposo/marido/pareja/novio/novia y yo
      number: 2

classes:
  several: "[a] few, [a] couple [of], several, some | unos, unas, un par de, varios, varias, algunos, algunas, pocos, pocas"
