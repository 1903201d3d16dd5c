- id: contraction
  explanation: “A + el” becomes “al”, and “de + el” becomes “del”.
  unless:
    - el salvador|cairo|paso|escorial|corte
  cases:
    - match: "[a el&!<name>] @noun&!<verb.third>"
      replace: al
      wrong: Voy a el cine.
      right: Voy al cine.
    - match: "[a el&!<name>] @place|trabajo|centro"
      replace: al
      wrong: Vamos a el parque.
      right: Vamos al parque.
    - match: "[de el&!<name>] @noun|centro&!vino"
      replace: del
      wrong: Vengo de el banco.
      right: Vengo del banco.

- id: ir-a
  explanation: “Ir” needs “a” before a place or another verb.
  cases:
    - match: "[action=voy|vas|va|vamos|van|iba] @infinitive"
      replace: "{action} a"
      wrong: Voy estudiar.
      right: Voy a estudiar.
    - match: "[action=voy|vas|vamos] la|el @place @phrase_end"
      replace: "{action} a"
      wrong: Vamos la playa.
      right: Vamos a la playa.
    - match: voy|vamos|vas|ir|fui [en] la|el playa|cine|escuela|supermercado|tienda|biblioteca|oficina|museo|aeropuerto|farmacia @phrase_end
      replace: a
      wrong: Voy en la playa.
      right: Voy a la playa.
    - match: voy|vamos|ir [en] @region
      replace: a
      wrong: Quiero ir en España.
      right: Quiero ir a España.

- id: verb-needs-link
  explanation: "This verb needs a linking word before an infinitive: “tener que”, “aprender a”, “acabar de”."
  unless:
    - que|qué @word* tener<verb>|aprender<verb> @infinitive
    - tener<verb> a|de @infinitive&!trabajar|estudiar|ir|salir|hacer|comprar
    - ganas|miedo|tiempo|intención tener<verb> de
  cases:
    - match: "[action=tener<verb> a|de?] @infinitive&!<noun>"
      replace: "{action} que"
      wrong: Tengo trabajar.
      right: Tengo que trabajar.
    - match: "[action=aprender<verb>|empezar<verb>|comenzar<verb>] @infinitive&!<noun>"
      replace: "{action} a"
      wrong: Quiero aprender bailar.
      right: Quiero aprender a bailar.
    - match: "[action=acabo|acabamos|trato|tratamos] @infinitive&!<noun>"
      replace: "{action} de"
      wrong: Acabo llegar.
      right: Acabo de llegar.

- id: verb-without-link
  explanation: This verb is followed directly by the infinitive.
  unless:
    - a ver|pesar|partir|saber|decir|ser
    - que|qué|como|cuanto @word* a|de
    - querer<verb> de comer|beber|cenar
  cases:
    - match: "[action=querer<verb>|poder<verb>|necesitar<verb>|preferir<verb>|intentar<verb>&@finite a|de|que] @infinitive"
      replace: "{action}"
      wrong: Quiero a comer.
      right: Quiero comer.
    - match: "@dative [action=gusta|gustaría|encanta a|de] @infinitive"
      replace: "{action}"
      wrong: Me gusta a leer.
      right: Me gusta leer.
    - match: ^ es muy? [quality=importante|necesario|posible|mejor a|de] @infinitive @word
      replace: "{quality}"
      wrong: Es importante de estudiar mucho.
      right: Es importante estudiar mucho.

- id: verb-without-preposition
  explanation: “Buscar”, “esperar”, “escuchar” and “mirar” already include “for”, “to” or “at”.
  unless:
    - por el hotel|restaurante|apartamento|piso|banco
  cases:
    - match: "[action=buscar<verb> por|para] mi|mis|un|una|el|las llave<noun>|trabajo|hotel|restaurante|libro|pasaporte|maleta|apartamento|piso|regalo|farmacia|banco|gafas @phrase_end"
      replace: "{action}"
      wrong: Busco por mis llaves.
      right: Busco mis llaves.
    - match: "[action=esperar<verb> por|para] el|un|mi autobús|tren|taxi|vuelo|bus"
      replace: "{action}"
      wrong: Espero por el autobús.
      right: Espero el autobús.
    - match: "[action=escuchar<verb>|mirar<verb>|ver<verb> a] la? música|radio|televisión @phrase_end"
      replace: "{action}"
      wrong: Escucho a música.
      right: Escucho música.
    - match: "[action=pedir<verb> por|para] la|un|una cuenta|café|cerveza|taxi"
      replace: "{action}"
      wrong: Voy a pedir por la cuenta.
      right: Voy a pedir la cuenta.

- id: personal-a
  explanation: A specific person as the object takes the personal “a”.
  unless:
    - "@clitic|que|cuando|como @word @word"
  cases:
    - match: "[action=visitar<verb>|ver<verb>|llamar<verb>|conocer<verb>|ayudar<verb>|amar<verb>|invitar<verb>|esperar<verb>|buscar<verb>|extrañar<verb>&<first>|<infinitive>|<second.present>&!<third>|<enclitic>] @possessive @person|familia"
      replace: "{action} a"
      wrong: Visito mi abuela.
      right: Visito a mi abuela.
    - match: "[action=conozco|conoces|veo|vi|llamé|invité] @first_name"
      replace: "{action} a"
      wrong: Conozco María.
      right: Conozco a María.
    - match: "[action=conozco|conoces|veo|vi] nadie|alguien"
      replace: "{action} a"
      wrong: No conozco nadie.
      right: No conozco a nadie.
    - match: "[action=esperar<verb>|buscar<verb>&<gerund> para] mi|mis @person $"
      replace: "{action} a"
      wrong: Estoy esperando para mi amigo.
      right: Estoy esperando a mi amigo.

- id: no-personal-a
  explanation: “Tener” takes no personal “a” when you count your family.
  cases:
    - match: ^ yo? [action=tengo a] un|una|@number hermano<noun>|hijo<noun> $
      replace: "{action}"
      wrong: Tengo a dos hermanos.
      right: Tengo dos hermanos.

- id: verb-preposition
  explanation: This verb takes a different preposition in Spanish.
  cases:
    - match: depender<verb> [en|sobre] @determiner|ti|mí _&!gran|mayor|mayoría|medida|parte
      replace: de
      wrong: Depende en el tiempo.
      right: Depende del tiempo.
    - match: soñar<verb>&!sueño|<participle> [de|sobre] @infinitive|ti|un|una
      replace: con
      wrong: Soñé de viajar.
      right: Soñé con viajar.
    - match: ^|yo|siempre sueño [de|sobre] @infinitive|ti
      replace: con
      wrong: Sueño de viajar.
      right: Sueño con viajar.
    - match: ^|yo|siempre|estoy pienso|pensando mucho? [de|sobre] ti|mi|mis @noun? @end
      replace: en
      wrong: Pienso de ti.
      right: Pienso en ti.
    - match: "@estar enamorado|enamorada [con] _&!locura|pasión|todo|toda"
      replace: de
      wrong: Estoy enamorado con Ana.
      right: Estoy enamorado de Ana.
    - match: casarme|casarse|casó|casé [a] <name>|él|ella|un|una _&!edad
      replace: con
      wrong: Se casó a Luis.
      right: Se casó con Luis.
    - match: llegar<verb> [en] @region|casa @phrase_end
      replace: a
      wrong: Llegamos en Madrid ayer.
      right: Llegamos a Madrid ayer.
    - match: llegar<verb> [en] el|la aeropuerto|hotel|estación|oficina @phrase_end
      replace: a
      wrong: Llegué en el hotel.
      right: Llegué al hotel.

- id: por-not-para
  explanation: Use “por” for thanks, causes, means and parts of the day.
  cases:
    - match: ^|muchas gracias [para] todo|tu|su|la|el|venir|@infinitive&!<noun.feminine>
      replace: por
      wrong: Gracias para tu ayuda.
      right: Gracias por tu ayuda.
    - match: "[para] favor $"
      replace: por
      wrong: Un café, para favor.
      right: Un café, por favor.
    - match: hablar<verb>|llamar<verb> [para] teléfono
      replace: por
      wrong: Hablamos para teléfono.
      right: Hablamos por teléfono.
    - match: ^ [para] ejemplo ,
      replace: por
      wrong: Para ejemplo, hoy.
      right: Por ejemplo, hoy.

- id: para-not-por
  explanation: Use “para” for a purpose or a recipient.
  unless:
    - "@determiner|de|del|al|sin trabajo|estudio por"
  cases:
    - match: estudio|estudiando|trabajo|aprendo|ahorro|practico @language|dinero|mucho? [por] ser|aprender|viajar|ganar|comprar|trabajar|hablar|vivir|mejorar
      replace: para
      wrong: Estudio español por viajar.
      right: Estudio español para viajar.
    - match: regalo|carta|café|libro es [por] ti|mi|usted|ella|él
      replace: para
      wrong: Este regalo es por ti.
      right: Este regalo es para ti.
    - match: necesito dinero|tiempo|ayuda [por] @infinitive&!haber|ser|estar|tener
      replace: para
      wrong: Necesito dinero por comprar una casa.
      right: Necesito dinero para comprar una casa.

- id: pronoun-after-preposition
  explanation: After a preposition use “mí” and “ti”; with “con”, “conmigo” and “contigo”.
  cases:
    - match: "[con who=@with_pronoun] $|al|a|en|hoy"
      replace: "{who/with_pronoun}"
      wrong: ¿Vienes con mí?
      right: ¿Vienes conmigo?
    - match: para|sin|por [who=@prepositional] $
      replace: "{who/prepositional}"
      wrong: Es para yo.
      right: Es para mí.
