- id: day-with-article
  explanation: "Days take “el” or “los”, not “en”: “el lunes”."
  unless:
    - no @word* en domingo|sábado
    - caer<verb>|ser<verb>|estar<verb>|de|convertir<verb>|excepto|salvo|incluso|ni|nunca|no|trabajar<verb>|abrir<verb>|pensar<verb> @word? en
    - ^ en @weekday ,|y
  cases:
    - match: "[en el? day=@weekday&!<name>] @phrase_end|@finite"
      replace: el {day}
      wrong: Voy al cine en sábado.
      right: Voy al cine el sábado.
    - match: "[en los] @weekday|sábados|domingos"
      replace: los
      wrong: Juego al tenis en los lunes.
      right: Juego al tenis los lunes.

- id: clock-time
  explanation: Say “a las ocho de la mañana” for the time of an event.
  cases:
    - match: es|empieza|sale|llega|levanto|termina|abre|cierra [en] las @number $
      replace: a
      wrong: La clase empieza en las ocho.
      right: La clase empieza a las ocho.
    - match: a|son las @number [en] la mañana|tarde|noche $
      replace: de
      wrong: Salgo a las ocho en la mañana.
      right: Salgo a las ocho de la mañana.

- id: month-without-article
  explanation: Months take “en”, without an article.
  cases:
    - match: en [el month=@month] $
      replace: "{month}"
      wrong: Mi cumpleaños es en el mayo.
      right: Mi cumpleaños es en mayo.

- id: transport-with-en
  explanation: Say “en coche” or “en autobús”, but “a pie”.
  cases:
    - match: ir<verb> @plain_word* [por] coche|carro|bicicleta|taxi $
      replace: en
      wrong: Voy al trabajo por coche.
      right: Voy al trabajo en coche.
    - match: voy|vamos|va|ir @plain_word* [en|por] pie $
      replace: a
      wrong: Voy en pie.
      right: Voy a pie.

- id: time-with-hace
  explanation: “Ago” is “hace”, and “for” up to now is “desde hace”.
  cases:
    - match: vivo|trabajo|estudio|estoy|vivimos|vive|vivido|trabajado|estudiado|tengo @plain_word* [desde] @number @durations $
      replace: desde hace
      wrong: Vivo aquí desde dos años.
      right: Vivo aquí desde hace dos años.
    - match: vivo|vivimos aquí|en <name>|@region? [por|para] @number años $
      replace: desde hace
      wrong: Vivo en Madrid por dos años.
      right: Vivo en Madrid desde hace dos años.
    - match: vivo|trabajo|estudio|vivimos aquí|@language [para] @number @durations $
      replace: desde hace
      wrong: Estudio español para dos años.
      right: Estudio español desde hace dos años.
    - match: viví|trabajé|estudié|vivido|estudiado|trabajado|dormí @plain_word* [para] @number @durations $
      replace: durante
      wrong: Viví allí para dos años.
      right: Viví allí durante dos años.
    - match: <verb.past> @plain_word&!@determiner* [amount=@number unit=@durations pasados|hace] $
      replace: hace {amount} {unit}
      wrong: Llegué dos años hace.
      right: Llegué hace dos años.

- id: location-needs-de
  explanation: “Cerca”, “lejos”, “antes” and “después” need “de” before a noun or a verb.
  unless:
    - ^|no|qué|si|tan @estar muy? cerca|lejos @determiner
  cases:
    - match: "@estar|vivir<verb> muy? [relation=cerca|lejos a?] @determiner @place|centro @end"
      replace: "{relation} de"
      wrong: Vivo cerca la playa.
      right: Vivo cerca de la playa.
    - match: ^ [relation=antes|después] comer|cenar|dormir|trabajar|estudiar|salir ,
      replace: "{relation} de"
      wrong: Después comer, descanso.
      right: Después de comer, descanso.
