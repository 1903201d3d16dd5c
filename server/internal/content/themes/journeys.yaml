titles:
  en: Off the beaten track
  es: Viajes y escapadas
picture: compass
hue: cyan
level: B2
position: 35
scene: hotel
entries:
  - key: getaway
    level: B2
    en:
      term: getaway
      example: We are planning a weekend getaway.
      definition: a short vacation
    es:
      term: la escapada
      example: Estamos planeando una escapada de fin de semana.
      definition: viaje corto para descansar
    translations: { fr: l'escapade, de: der Kurzurlaub, it: la breve vacanza, pt: a escapada }
  - key: itinerary
    level: B2
    en:
      term: itinerary
      example: Our itinerary includes three cities.
      definition: the plan of the places you will visit on a trip
    es:
      term: el itinerario
      example: Nuestro itinerario incluye tres ciudades.
      definition: plan de los lugares que se visitan en un viaje
    translations: { fr: l'itinéraire, de: die Reiseroute, it: l'itinerario, pt: o roteiro }
  - key: set_off
    level: B2
    en:
      term: to set off
      example: It is best to set off before dawn.
      definition: to start a journey
    es:
      term: ponerse en camino
      example: Es mejor ponerse en camino antes del amanecer.
      definition: empezar un viaje
    translations: { fr: se mettre en route, de: sich auf den Weg machen, it: mettersi in cammino, pt: pôr-se a caminho }
  - key: head_for
    level: B2
    en:
      term: to head for
      example: The group is heading for the coast.
      definition: to go toward a place
    es:
      term: dirigirse a
      example: El grupo se dirige a la costa.
      definition: ir hacia un lugar
    translations: { fr: se diriger vers, de: zusteuern auf, it: dirigersi verso, pt: dirigir-se a }
  - key: hitchhike
    level: B2
    en:
      term: to hitchhike
      example: We had to hitchhike to the town.
      definition: to travel by asking drivers for free rides
    es:
      term: hacer autostop / hacer dedo
      example: Tuvimos que hacer autostop hasta el pueblo.
      definition: viajar pidiendo a los conductores que te lleven gratis
    translations: { fr: faire du stop, de: trampen, it: fare l'autostop, pt: pedir carona }
  - key: toll
    level: B2
    en:
      term: toll
      example: You have to pay a toll on this highway.
      definition: money that you pay to use a road or bridge
    es:
      term: el peaje
      example: Hay que pagar un peaje en esta autopista.
      definition: dinero que se paga por usar una carretera o un puente
    translations: { fr: le péage, de: die Maut, it: il pedaggio, pt: o pedágio }
  - key: get_stranded
    level: B2
    en:
      term: to get stranded
      example: Nobody wants to get stranded at the airport.
      definition: to be left in a place with no way to leave
    es:
      term: quedarse tirado / quedarse varado
      example: Nadie quiere quedarse tirado en el aeropuerto.
      definition: no tener forma de continuar un viaje
    translations: { fr: rester bloqué, de: festsitzen, it: rimanere bloccato, pt: ficar preso (sem transporte) }
  - key: turbulence
    level: B2
    en:
      term: turbulence
      example: There was turbulence during the flight.
      definition: sudden movements of air that shake a plane
    es:
      term: las turbulencias
      example: Hubo turbulencias durante el vuelo.
      definition: movimientos bruscos del aire que sacuden un avión
    translations: { fr: les turbulences, de: die Turbulenzen, it: le turbolenze, pt: a turbulência }
  - key: jet_lag
    level: B2
    en:
      term: jet lag
      example: I can't sleep because of the jet lag.
      definition: tiredness after flying across time zones
    es:
      term: el desfase horario
      example: No puedo dormir por el desfase horario.
      definition: cansancio tras volar a un lugar con una hora muy distinta
    translations: { fr: le décalage horaire, de: der Jetlag, it: il jet lag, pt: o jet lag }
  - key: expire
    level: B2
    en:
      term: to expire
      example: My passport is about to expire.
      definition: to stop being valid after a date
    es:
      term: caducar / vencer
      example: Mi pasaporte está a punto de caducar.
      definition: dejar de ser válido a partir de una fecha
    translations: { fr: expirer, de: ablaufen, it: scadere, pt: vencer }
  - key: just_in_case
    level: B2
    en:
      term: just in case
      example: Take an umbrella, just in case.
      definition: to be ready for something that might happen
    es:
      term: por si acaso
      example: Lleva un paraguas, por si acaso.
      definition: para estar preparado ante lo que pueda pasar
    translations: { fr: au cas où, de: für alle Fälle, it: per ogni evenienza, pt: por via das dúvidas }
  - key: at_the_last_minute
    level: B2
    en:
      term: at the last minute
      example: They canceled the reservation at the last minute.
      definition: just before it is too late
    es:
      term: a última hora
      example: Cancelaron la reserva a última hora.
      definition: justo antes de que sea tarde
    translations: { fr: à la dernière minute, de: in letzter Minute, it: all'ultimo momento, pt: de última hora }
  - key: exhausting
    level: B2
    en:
      term: exhausting
      example: It was an exhausting trip.
      definition: making you extremely tired
    es:
      term: agotador
      example: Fue un viaje agotador.
      definition: que cansa muchísimo
    translations: { fr: épuisant, de: anstrengend, it: estenuante, pt: cansativo }
  - key: crowded
    level: B2
    en:
      term: crowded / packed
      example: The museum is crowded in August.
      definition: completely full of people
    es:
      term: abarrotado
      example: El museo está abarrotado en agosto.
      definition: completamente lleno de gente
    translations: { fr: bondé, de: überfüllt, it: affollato, pt: lotado }
  - key: remote
    level: B2
    en:
      term: remote
      example: We stayed in a remote village.
      definition: very far from other places
    es:
      term: remoto
      example: Nos alojamos en un pueblo remoto.
      definition: muy lejos de otros lugares
    translations: { fr: reculé, de: abgelegen, it: remoto, pt: remoto }
  - key: picturesque
    level: B2
    en:
      term: picturesque
      example: The hotel is in a picturesque neighborhood.
      definition: pretty in a charming, old-fashioned way
    es:
      term: pintoresco
      example: El hotel está en un barrio pintoresco.
      definition: bonito y con un encanto típico
    translations: { fr: pittoresque, de: malerisch, it: pittoresco, pt: pitoresco }
  - key: breathtaking
    level: B2
    en:
      term: breathtaking
      example: The view from the room is breathtaking.
      definition: extremely beautiful or surprising
    es:
      term: impresionante
      example: La vista desde la habitación es impresionante.
      definition: que causa gran admiración
    translations: { fr: époustouflant, de: atemberaubend, it: mozzafiato, pt: deslumbrante }
  - key: unforgettable
    level: B2
    en:
      term: unforgettable
      example: It has been an unforgettable stay.
      definition: so special that you will always remember it
    es:
      term: inolvidable
      example: Ha sido una estancia inolvidable.
      definition: tan especial que siempre se recuerda
    translations: { fr: inoubliable, de: unvergesslich, it: indimenticabile, pt: inesquecível }
  - key: heritage
    level: B2
    en:
      term: heritage
      example: The city protects its historical heritage.
      definition: the buildings and traditions that a society keeps from its past
    es:
      term: el patrimonio
      example: La ciudad protege su patrimonio histórico.
      definition: monumentos y tradiciones que una sociedad conserva de su pasado
    translations: { fr: le patrimoine, de: das Kulturerbe, it: il patrimonio, pt: o patrimônio }
  - key: crafts
    level: B2
    en:
      term: crafts / handicrafts
      example: They sell local crafts at the market.
      definition: traditional objects made by hand
    es:
      term: la artesanía
      example: En el mercado venden artesanía local.
      definition: objetos tradicionales hechos a mano
    translations: { fr: l'artisanat, de: das Kunsthandwerk, it: l'artigianato, pt: o artesanato }
  - key: hospitality
    level: B2
    en:
      term: hospitality
      example: Thank you for your hospitality.
      definition: friendly treatment of guests
    es:
      term: la hospitalidad
      example: Gracias por su hospitalidad.
      definition: trato amable a los visitantes
    translations: { fr: l'hospitalité, de: die Gastfreundschaft, it: l'ospitalità, pt: a hospitalidade }
  - key: outdoors
    level: B2
    en:
      term: outdoors
      example: Can we have breakfast outdoors?
      definition: not inside a building
    es:
      term: al aire libre
      example: ¿Podemos desayunar al aire libre?
      definition: fuera de un edificio
    translations: { fr: en plein air, de: im Freien, it: all'aperto, pt: ao ar livre }
  - key: trail
    level: B2
    en:
      term: trail
      example: This trail leads to the lake.
      definition: a narrow path through the countryside
    es:
      term: el sendero
      example: Este sendero lleva al lago.
      definition: camino estrecho por el campo
    translations: { fr: le sentier, de: der Wanderweg, it: il sentiero, pt: a trilha }
  - key: steep
    level: B2
    en:
      term: steep
      example: The path to the castle is very steep.
      definition: rising or falling sharply
    es:
      term: empinado
      example: El camino al castillo es muy empinado.
      definition: con mucha pendiente
    translations: { fr: raide, de: steil, it: ripido, pt: íngreme }
  - key: compass
    level: B2
    picture: compass
    en:
      term: compass
      example: Take a map and a compass.
      definition: an instrument with a needle that points north
    es:
      term: la brújula
      example: Lleva un mapa y una brújula.
      definition: instrumento con una aguja que señala el norte
    translations: { fr: la boussole, de: der Kompass, it: la bussola, pt: a bússola }
  - key: waterfall
    level: B2
    en:
      term: waterfall
      example: We swam under a waterfall.
      definition: a place where a river drops from a height
    es:
      term: la cascada
      example: Nadamos bajo una cascada.
      definition: caída de un río desde cierta altura
    translations: { fr: la cascade, de: der Wasserfall, it: la cascata, pt: a cachoeira }
  - key: bay
    level: B2
    en:
      term: bay
      example: I would like a room with a view of the bay.
      definition: a part of the sea with land curving around it
    es:
      term: la bahía
      example: Quisiera una habitación con vistas a la bahía.
      definition: entrada del mar en la costa
    translations: { fr: la baie, de: die Bucht, it: la baia, pt: a baía }
  - key: shore
    level: B2
    en:
      term: shore
      example: We camped on the shore of the lake.
      definition: the land at the edge of a sea or lake
    es:
      term: la orilla
      example: Acampamos en la orilla del lago.
      definition: borde de tierra junto al mar, un lago o un río
    translations: { fr: la rive, de: das Ufer, it: la riva, pt: a margem }
  - key: sunset
    level: B2
    picture: sunset
    en:
      term: sunset
      example: You can see the sunset from the terrace.
      definition: the time when daylight ends and the sky turns red
    es:
      term: la puesta de sol / el atardecer
      example: Se puede ver la puesta de sol desde la terraza.
      definition: momento en que acaba el día y el cielo se vuelve rojo
    translations: { fr: le coucher de soleil, de: der Sonnenuntergang, it: il tramonto, pt: o pôr do sol }
  - key: scuba_diving
    level: B2
    picture: diving-mask
    en:
      term: scuba diving
      example: The hotel offers scuba diving classes.
      definition: the sport of swimming underwater with a tank of air
    es:
      term: el buceo
      example: El hotel ofrece clases de buceo.
      definition: deporte de nadar bajo el agua con una botella de aire
    translations: { fr: la plongée, de: das Tauchen, it: l'immersione subacquea, pt: o mergulho }
