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

- id: state-with-estar
  explanation: Use “estar” for how someone or something is right now.
  cases:
    - match: "[link=@ser_personal] @degree? @state|bien|mal @phrase_end|de"
      replace: "{estar:link}"
      wrong: Soy cansado.
      right: Estoy cansado.
    - match: "@start @determiner? @third|@third_plural|@person no? [link=<verb>&es|son] @degree? @state|bien @phrase_end"
      replace: "{estar:link}"
      wrong: Mi madre es enferma.
      right: Mi madre está enferma.
    - match: "[link=@ser_personal] @degree? triste|nervioso|nerviosa|aburrido|aburrida hoy|ahora|porque"
      replace: "{estar:link}"
      wrong: Soy triste hoy.
      right: Estoy triste hoy.
    - match: hoy yo? [link=@ser_personal] @degree? triste|nervioso|nerviosa
      replace: "{estar:link}"
      wrong: Hoy soy triste.
      right: Hoy estoy triste.
    - match: "@start @determiner @place|ventana [link=<verb>&es|son] cerrado|cerrada|abierto|abierta|cerrados|cerradas $|hoy|ahora|los"
      replace: "{estar:link}"
      wrong: La tienda es cerrada.
      right: La tienda está cerrada.
    - match: "[link=@ser_personal] de acuerdo"
      replace: "{estar:link}"
      wrong: Soy de acuerdo.
      right: Estoy de acuerdo.
    - match: ^ cómo|como [eres] hoy $
      replace: estás
      wrong: ¿Cómo eres hoy?
      right: ¿Cómo estás hoy?
    - match: ^ el|la|mi sopa|café|comida|té [es] @degree? frío|fría $
      replace: está
      wrong: La sopa es fría.
      right: La sopa está fría.
    - match: "[link=@ser_personal] listo|lista|listos|listas para pedir|salir|empezar|ir|el|la|ordenar"
      replace: "{estar:link}"
      wrong: Soy listo para pedir.
      right: Estoy listo para pedir.
    - match: "[link=@ser_personal] de vacaciones|viaje"
      replace: "{estar:link}"
      wrong: Somos de vacaciones.
      right: Estamos de vacaciones.
    - match: ^ @determiner @noun [link=<verb>&es|son] roto|rota|rotos|rotas|muerto|muerta|lleno|llena|vacío|vacía $
      replace: "{estar:link}"
      wrong: Mi teléfono es roto.
      right: Mi teléfono está roto.

- id: location-with-estar
  explanation: Use “estar” to say where a person or a thing is.
  unless:
    - es|son en el|su|mi fondo|mayoría|opinión
  cases:
    - match: "@start @subject? no? [link=@ser_personal] en @place|@region|clase"
      replace: "{estar:link}"
      wrong: Soy en casa.
      right: Estoy en casa.
    - match: "@start @subject? no? [link=@ser_personal] en @determiner @place|trabajo|centro|cocina|habitación"
      replace: "{estar:link}"
      wrong: Somos en el parque.
      right: Estamos en el parque.
    - match: "@start @subject? [link=@ser_personal] aquí @phrase_end"
      replace: "{estar:link}"
      wrong: Soy aquí.
      right: Estoy aquí.
    - match: "@start @determiner @place|@person|@thing no? [link=<verb>&es|son] en|cerca|lejos|debajo|encima|detrás|delante|al _&!realidad|verdad|general|efecto|parte|sí|cambio|@language|menos|mismo|extremo|blanco"
      replace: "{estar:link}"
      wrong: El hotel es en el centro.
      right: El hotel está en el centro.
    - match: "@start @third|@third_plural|@region no? [link=<verb>&es|son] en|cerca @determiner|@region|@place|de"
      replace: "{estar:link}"
      wrong: Madrid es en España.
      right: Madrid está en España.
    - match: ^ dónde|donde [link=<verb>&es|son] @determiner @place|@thing|@person
      replace: "{estar:link}"
      wrong: ¿Dónde es el baño?
      right: ¿Dónde está el baño?
    - match: ^ dónde|donde [eres] $
      replace: estás
      wrong: ¿Dónde eres?
      right: ¿Dónde estás?

- id: identity-with-ser
  explanation: Use “ser” for profession, origin and what someone or something is like.
  cases:
    - match: "@start @possessive? @subject|@person? no? [link=@estar] @job|@nationality @phrase_end|de"
      replace: "{ser:link}"
      wrong: Estoy estudiante.
      right: Soy estudiante.
    - match: "@start @possessive? @subject|@person? no? [link=@estar] de @region|estados"
      replace: "{ser:link}"
      wrong: Estoy de México.
      right: Soy de México.
    - match: ^ de dónde|donde [link=@estar] $|tú|usted
      replace: "{ser:link}"
      wrong: ¿De dónde estás?
      right: ¿De dónde eres?
    - match: "[link=@estar] @degree? inteligente|inteligentes|importante|importantes|necesario|posible @phrase_end|@infinitive|que"
      replace: "{ser:link}"
      wrong: Mi hermana está muy inteligente.
      right: Mi hermana es muy inteligente.
    - match: "@start @possessive? @subject|@person [link=@estar] un|una buen|buena? @person|persona"
      replace: "{ser:link}"
      wrong: Ella está una buena persona.
      right: Ella es una buena persona.
    - match: ^ [link=<verb>&estoy|estás] un|una buen|buena? @person|persona
      replace: "{ser:link}"
      wrong: Estoy una persona tranquila.
      right: Soy una persona tranquila.
    - match: ^ @third [está] mi|tu|su @person $
      replace: es
      wrong: Ella está mi hermana.
      right: Ella es mi hermana.
    - match: ^ mi nombre [está] <name>
      replace: es
      wrong: Mi nombre está Ana.
      right: Mi nombre es Ana.
    - match: ^ yo? [link=<verb>&estoy] alto|alta $
      replace: "{ser:link}"
      wrong: Yo estoy alto.
      right: Yo soy alto.
    - match: ^ la|el fiesta|reunión|concierto|clase|examen [está] a las
      replace: es
      wrong: La fiesta está a las ocho.
      right: La fiesta es a las ocho.
    - match: ^ la|el fiesta|concierto|boda [está] en @determiner @place
      replace: es
      wrong: La fiesta está en mi casa.
      right: La fiesta es en mi casa.

- id: time-with-ser
  explanation: "Days and clock times take “ser”: “es lunes”, “es la una”, “son las dos”."
  unless:
    - están las @number $|y|de|en
  cases:
    - match: "@start [es|está|están] las @number $|y|menos|de|en"
      replace: son
      wrong: Es las tres.
      right: Son las tres.
    - match: "@start [son] la una"
      replace: es
      wrong: Son la una.
      right: Es la una.
    - match: hoy|mañana [está] @weekday
      replace: es
      wrong: Hoy está lunes.
      right: Hoy es lunes.
    - match: ^ qué|que [hora está] $
      replace: hora es
      wrong: ¿Qué hora está?
      right: ¿Qué hora es?

- id: existence-with-hay
  explanation: Use “hay” to say that something exists, and “estar” to locate a specific thing.
  cases:
    - match: ^ [está|están] un|una|muchos|muchas @place @phrase_end|cerca
      replace: hay
      wrong: Está un banco cerca.
      right: Hay un banco cerca.
    - match: ^ en @determiner <noun> [son|están|es] muchos|muchas|mucha @noun
      replace: hay
      wrong: En mi ciudad son muchos parques.
      right: En mi ciudad hay muchos parques.
    - match: dónde [hay] el|la|mi @place|@thing $
      replace: está
      wrong: ¿Dónde hay el baño?
      right: ¿Dónde está el baño?

- id: impersonal-haber
  explanation: “Hay”, “había” and “hubo” stay singular, even before a plural.
  cases:
    - match: "@start [habían] muchos|muchas|@number|varios|varias @noun&!veces"
      replace: había
      wrong: Habían muchas personas.
      right: Había muchas personas.
    - match: "@start [hayn|han|hayan] muchos|muchas @noun&!veces"
      replace: hay
      wrong: Han muchos coches.
      right: Hay muchos coches.

- id: llamarse
  explanation: Say “me llamo Ana” or “mi nombre es Ana”, without mixing the two.
  cases:
    - match: "[me|mi llamo es]"
      replace: me llamo
      wrong: Me llamo es Ana.
      right: Me llamo Ana.
    - match: ^ [me nombre] es
      replace: mi nombre
      wrong: Me nombre es Ana.
      right: Mi nombre es Ana.
    - match: ^ @possessive? @person|@third? se [llama es]
      replace: llama
      wrong: Mi amigo se llama es Luis.
      right: Mi amigo se llama Luis.
    - match: ^ yo [llamo] <name> $|y
      replace: me llamo
      wrong: Yo llamo Ana.
      right: Yo me llamo Ana.
    - match: ^ [qué|que] te llamas $
      replace: cómo
      wrong: ¿Qué te llamas?
      right: ¿Cómo te llamas?

- id: reflexive-routine
  explanation: "This verb is reflexive when you do it yourself: “me levanto”."
  cases:
    - match: "@start who=@reflexive_for @mid_adverb? [action=levantar<verb>|despertar<verb>|acostar<verb>|ducho&!<imperative>&!<infinitive>] temprano|tarde|por"
      replace: "{who/reflexive_for} {action}"
      wrong: Yo levanto temprano.
      right: Yo me levanto temprano.
    - match: "@start who=@reflexive_for @mid_adverb? [action=levantar<verb>|despertar<verb>|acostar<verb>|ducho|ducha] a las @number @end|de|todos"
      replace: "{who/reflexive_for} {action}"
      wrong: Ella levanta a las siete.
      right: Ella se levanta a las siete.
    - match: ^ @mid_adverb? [action=levanto|acuesto|ducho] a las @number @end|de|todos
      replace: me {action}
      wrong: Levanto a las seis.
      right: Me levanto a las seis.
    - match: "@start yo no? [se] llamo|levanto|acuesto|ducho|despierto|siento"
      replace: me
      wrong: Yo se llamo Ana.
      right: Yo me llamo Ana.
