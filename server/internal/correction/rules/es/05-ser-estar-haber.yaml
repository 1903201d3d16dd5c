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
    - match: "@start|y|que @subject? no? [link=@ser_personal] en @place|@region|clase"
      replace: "{estar:link}"
      wrong: Soy en casa.
      right: Estoy en casa.
    - match: "@start|y|que @subject? no? [link=@ser_personal] en @determiner @place|trabajo|centro|cocina|habitación"
      replace: "{estar:link}"
      wrong: Somos en el parque.
      right: Estamos en el parque.
    - match: "@start @subject? [link=@ser_personal] aquí @phrase_end|de"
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
    - match: ^ dónde|donde [link=<verb>&es|son] @determiner salida|@place|@thing|@person
      replace: "{estar:link}"
      wrong: ¿Dónde es el baño?
      right: ¿Dónde está el baño?
    - match: ^ dónde|donde [eres] $
      replace: estás
      wrong: ¿Dónde eres?
      right: ¿Dónde estás?
    - match: "@start @determiner @place|@thing [link=<verb>&es|son] a la derecha|izquierda"
      replace: "{estar:link}"
      wrong: El baño es a la derecha.
      right: El baño está a la derecha.
    - match: ^ @determiner @thing|@person [link=<verb>&es|son] aquí|allí $
      replace: "{estar:link}"
      wrong: Mis llaves son aquí.
      right: Mis llaves están aquí.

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
