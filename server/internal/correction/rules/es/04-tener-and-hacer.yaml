- id: age-with-tener
  explanation: "Age takes “tener”: “tengo 20 años”."
  unless:
    - "@durations mayor|menor|más|menos|mayores|menores|de|luz"
  cases:
    - match: "[link=@ser_personal|<verb>&soy|eres|estoy|estás age=@number+ años|anos viejo|vieja?] @end"
      replace: "{tener:link} {age} años"
      wrong: Soy veinte años.
      right: Tengo veinte años.
    - match: "[link=<verb>&soy|eres|estoy|estás] @number y <numeral>|un años @end"
      replace: "{tener:link}"
      wrong: Soy treinta y dos años.
      right: Tengo treinta y dos años.
    - match: "@start @possessive? @third|@person|el [link=<verb>&es|está] @number+ años|anos @end"
      replace: "{tener:link}"
      wrong: Mi hijo es seis años.
      right: Mi hijo tiene seis años.
    - match: cuántos|cuantos años [link=<verb>&eres|es|estás] $|tú|usted
      replace: "{tener:link}"
      wrong: ¿Cuántos años eres?
      right: ¿Cuántos años tienes?
    - match: cuando yo? [era|estaba] @number años
      replace: tenía
      wrong: Cuando era diez años, vivía en Lima.
      right: Cuando tenía diez años, vivía en Lima.
    - match: tener<verb> @number+ [años viejo|vieja] $
      replace: años
      wrong: Tiene veinte años viejo.
      right: Tiene veinte años.
    - match: "@third|@person|@first_name [link=<verb>&es|está] @number y? <numeral>? años @end"
      replace: "{tener:link}"
      wrong: Mi madre es cuarenta y cinco años.
      right: Mi madre tiene cuarenta y cinco años.

- id: sensation-with-tener
  explanation: "Hunger, thirst, cold, fear and being right take “tener”: “tengo hambre”."
  cases:
    - match: "@start|y @possessive? @subject|@person? no? [link=@ser_personal|@estar] muy|mucho|mucha? hambre|sed|miedo|sueño|prisa|razón|suerte"
      replace: "{tener:link}"
      wrong: Estoy hambre.
      right: Tengo hambre.
    - match: "@start @third|@third_plural [link=@ser] muy|mucho|mucha? hambre|sed|miedo|sueño|razón"
      replace: "{tener:link}"
      wrong: Ella es sed.
      right: Ella tiene sed.
    - match: "[link=<verb>&soy|estoy|estamos|estás] muy|mucho? calor"
      replace: "{tener:link}"
      wrong: Estoy calor.
      right: Tengo calor.
    - match: ^ yo? [estoy] muy|mucho? frío $
      replace: tengo
      wrong: Estoy frío.
      right: Tengo frío.

- id: mucho-with-sensation
  explanation: “Hambre”, “frío” and “calor” are nouns here, so use “mucho” or “mucha”, not “muy”.
  cases:
    - match: tener<verb>|hacer<verb> [muy state=@sensation_amount] _&!@determiner
      replace: "{state/sensation_amount} {state}"
      wrong: Tengo muy hambre.
      right: Tengo mucha hambre.

- id: weather-with-hacer
  explanation: "Weather takes “hacer”: “hace calor”, “hace sol”."
  cases:
    - match: "@start|aquí|verano|invierno no? [link=<verb>&es|está|estaba] muy|mucho? calor|sol|viento @phrase_end"
      replace: "{hacer:link}"
      wrong: Hoy es calor.
      right: Hoy hace calor.
    - match: ^ [es] muy|mucho? frío hoy|afuera|aquí
      replace: hace
      wrong: Es frío hoy.
      right: Hace frío hoy.
    - match: ^ hoy [es] muy|mucho? frío $
      replace: hace
      wrong: Hoy es frío.
      right: Hoy hace frío.
    - match: "@start [es|está] buen|mal tiempo $|hoy"
      replace: hace
      wrong: Hoy es buen tiempo.
      right: Hoy hace buen tiempo.
