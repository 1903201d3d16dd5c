- id: saber-or-conocer
  explanation: “Conocer” is for people and places; “saber” is for facts and skills.
  unless:
    - "@clitic conocer<verb> si"
  cases:
    - match: "[action=saber<verb>&sé|sabes|sabemos] a @possessive @person"
      replace: "{conocer:action.present}"
      wrong: No sé a tu hermano.
      right: No conozco a tu hermano.
    - match: "[action=saber<verb>&sé|sabes|sabemos] a? @region|@first_name $|muy|bien"
      replace: "{conocer:action.present}"
      wrong: Yo sé Madrid.
      right: Yo conozco Madrid.
    - match: "[action=conocer<verb>&@indicative cómo?] @infinitive&!<noun>"
      replace: "{saber:action}"
      wrong: Conozco nadar.
      right: Sé nadar.
    - match: "[action=conocer<verb>&conozco|conoces] dónde|cuándo|si"
      replace: "{saber:action}"
      wrong: No conozco dónde está.
      right: No sé dónde está.

- id: pedir-or-preguntar
  explanation: “Pedir” is to ask for something; “preguntar” is to ask a question.
  cases:
    - match: "[action=preguntar<verb>&!<enclitic>|<noun> por|para?] ayuda|permiso @phrase_end"
      replace: "{pedir:action}"
      wrong: Quiero preguntar ayuda.
      right: Quiero pedir ayuda.
    - match: "[action=preguntar<verb>&!<enclitic>|<noun>] la|un|una cuenta|café|favor|cerveza"
      replace: "{pedir:action}"
      wrong: Voy a preguntar la cuenta.
      right: Voy a pedir la cuenta.
    - match: "[action=preguntar<verb>|pedir<verb>&!<enclitic>|<noun>] una pregunta"
      replace: "{hacer:action}"
      wrong: ¿Puedo preguntar una pregunta?
      right: ¿Puedo hacer una pregunta?

- id: jugar-or-tocar
  explanation: “Tocar” is for instruments; “jugar” is for games.
  cases:
    - match: "[action=jugar<verb>] el|la piano|guitarra|violín|batería|flauta"
      replace: "{tocar:action}"
      wrong: Juego la guitarra.
      right: Toco la guitarra.
    - match: ^|yo [action=<verb>&toco|tocamos al|el?] @sport
      replace: "{jugar:action} al"
      wrong: Toco fútbol.
      right: Juego al fútbol.

- id: time-words
  explanation: “Vez” is an occasion, “hora” is clock time, and “tiempo” is duration.
  unless:
    - en|de|a|los|tiene|hay|son @word tiempos
  cases:
    - match: dos|tres|cuatro|cinco [tiempos] $|al|por|a
      replace: veces
      wrong: Fui tres tiempos.
      right: Fui tres veces.
    - match: "[muchos tiempos] $"
      replace: muchas veces
      wrong: He ido muchos tiempos.
      right: He ido muchas veces.
    - match: ^ qué|que [tiempo] es $
      replace: hora
      wrong: ¿Qué tiempo es?
      right: ¿Qué hora es?
    - match: ^ a qué|que [tiempo] @finite
      replace: hora
      wrong: ¿A qué tiempo sale el tren?
      right: ¿A qué hora sale el tren?

- id: que-or-cual
  explanation: Use “cuál” to ask for a name, a number or a favourite.
  cases:
    - match: ^ [qué|que] es tu|su nombre|dirección|número|apellido|teléfono $|de
      replace: cuál
      wrong: ¿Qué es tu nombre?
      right: ¿Cuál es tu nombre?
    - match: ^ [qué|que] es tu|su <noun> favorito|favorita $
      replace: cuál
      wrong: ¿Qué es tu color favorito?
      right: ¿Cuál es tu color favorito?

- id: conjunction-sound
  explanation: “Y” becomes “e” before an “i” sound, and “o” becomes “u” before an “o” sound.
  cases:
    - match: "@word [y] @i_sound"
      replace: e
      wrong: Hablo español y inglés.
      right: Hablo español e inglés.
    - match: "@word [o] @o_sound"
      replace: u
      wrong: Tengo siete o ocho.
      right: Tengo siete u ocho.

- id: because-of
  explanation: “Because of” is “por” or “a causa de”.
  cases:
    - match: "[porque de] @determiner @noun $"
      replace: por
      wrong: No salgo porque de la lluvia.
      right: No salgo por la lluvia.
    - match: "[porque del] @noun $"
      replace: por el
      wrong: Llego tarde porque del tráfico.
      right: Llego tarde por el tráfico.

- id: having-a-good-time
  explanation: “To have a good time” is “pasarlo bien”.
  cases:
    - match: ^ @subject? [action=<verb.past>&tuve|tuvimos un buen|gran tiempo] $|con
      replace: lo {pasar:action} bien
      wrong: Tuve un buen tiempo.
      right: Lo pasé bien.
    - match: ^ @subject? [action=<verb.past>&tuve|tuvimos mucha? diversión] @phrase_end
      replace: lo {pasar:action} bien
      wrong: Tuvimos diversión.
      right: Lo pasamos bien.

- id: embarrassed
  explanation: “Embarazado” means pregnant; “embarrassed” is “avergonzado”.
  cases:
    - match: estoy|estaba|siento muy? [embarazado]
      replace: avergonzado
      wrong: Estoy muy embarazado.
      right: Estoy muy avergonzado.

- id: excited
  explanation: “Excited” is “emocionado”; “excitado” usually means aroused.
  cases:
    - match: estoy|estamos muy? [state=@excited] por|de|para
      replace: "{state/excited}"
      wrong: Estoy excitado por el viaje.
      right: Estoy emocionado por el viaje.

- id: realize
  explanation: “To realize” is “darse cuenta”; “realizar” means to carry out.
  cases:
    - match: ^|yo|no|entonces [realicé] que
      replace: me di cuenta de
      wrong: Realicé que era tarde.
      right: Me di cuenta de que era tarde.

- id: attend
  explanation: “To attend” an event is “asistir a”.
  cases:
    - match: "[action=atender<verb>&!<enclitic> a?] la|una|el|un universidad|escuela|reunión|concierto|conferencia|fiesta|boda"
      replace: "{asistir:action} a"
      wrong: Atendí la reunión.
      right: Asistí a la reunión.

- id: return-something
  explanation: To give something back is “devolver”; “volver” is to come back.
  cases:
    - match: quiero|necesito|quisiera [volver] este|esta|el|la libro|camisa|producto|vestido|chaqueta
      replace: devolver
      wrong: Quiero volver este libro.
      right: Quiero devolver este libro.

- id: make-a-decision
  explanation: In Spanish you “take” a decision, and things “have” sense.
  cases:
    - match: "[action=hacer<verb>&!<enclitic>] una decisión"
      replace: "{tomar:action}"
      wrong: Necesito hacer una decisión.
      right: Necesito tomar una decisión.
    - match: eso|esto no? [hace] sentido
      replace: tiene
      wrong: Eso no hace sentido.
      right: Eso no tiene sentido.

- id: ordering
  explanation: To order, ask “¿me trae…?”; “¿puedo tener…?” is word-for-word English.
  cases:
    - match: ^ [puedo tener] un|una|la|el café|té|cerveza|cuenta|menú|vaso|agua
      replace: me trae
      wrong: ¿Puedo tener un café?
      right: ¿Me trae un café?
