# What patients add about the course and the cause of a complaint, and their questions in the word order of a statement.
news:
  - match: flight/fly/flying/plane & dangerous/safe/problem/risky | vuelo/volar/avión & peligroso/problema/riesgo
    unless: <alarming>, <remedy>, was, had, since, after | <alarming>, <remedy>, tuve, desde, después
    if: goal=symptoms/accident, no urgent, turn=statement/question/request
    say: Flying could make it worse, so let me see you again before your flight. | Volar podría empeorarlo, así que venga a verme otra vez antes del vuelo.
    alone: true

reactions:
  - match: it/this is contagious/infectious | es contagioso/contagiosa, puedo contagiar
    unless: <alarming> | <alarming>
    if: mission=feeling_sick, turn=statement
    say: It could be contagious, so wash your hands often and wear a mask. | Podría ser contagioso, así que lávese mucho las manos y use mascarilla.
    stay: true
  - match: i can go [back] to [the] work/school/class/office | puedo ir a [el/la] trabajar/trabajo/clase/oficina
    if: goal=symptoms/accident, no urgent, turn=statement
    say: Stay at home for three days. I'll write you a note. | Quédese en casa tres días. Le hago un justificante.
    stay: true
  - match: comes and goes, on and off, all the time, constant, only at night, keep+ me up/awake, wake+ me | va y viene, todo el tiempo/rato, constante, solo por la noche, no me deja dormir, me despierta
    if: &describesComplaint goal=symptoms/accident, no smallTalk, no new=symptom/onset
    say: That detail helps. I'll write it down. | Ese detalle me ayuda. Lo anoto.
  - match: first time, never had/happened/felt | primera vez, nunca me había/ha pasado
    if: *describesComplaint
    say: So this is new for you. You were right to come. | Así que es algo nuevo para usted. Ha hecho bien en venir.
    stay: true
  - match: happened/had [this/it] before, happens [to me] often/every, every winter/year/spring/month | ya me [ha/había] pasó/pasado, me pasa (mucho/a menudo/cada/siempre), todos los inviernos/años
    if: *describesComplaint
    say: If it keeps coming back, we should look for the cause. | Si se repite, hay que buscar la causa.
    stay: true
  - match: heard/felt/made a crack/pop/snap/click/noise | oí/escuché/sentí/noté/hizo un crujido/chasquido/ruido/crack
    if: mission=injury
    say: That sound is a good reason for an X-ray. | Ese ruido es un buen motivo para hacer una radiografía.
  - match: i [have] put/used/applied [some/an/a] ice/bandage | puse/puesto [un poco de/una] hielo/venda
    if: mission=injury, no step=taken, turn=statement
    say: I'll note what you've tried so far. | Anoto lo que ha probado hasta ahora.
    stay: true
  - match: it help+ [only] a little/bit, not help+ [very] much, nothing help+/work+, to no avail | ayuda/ayudó/alivia/alivió [solo] un poco, no [me] ayuda/ayudó mucho, nada [me] ayuda/funciona/alivia
    if: goal=symptoms/accident, no smallTalk
    say: Then we'll look for something that works better. | Entonces buscaremos algo que funcione mejor.
  - match: runs in my/the family, family history | viene de familia, antecedentes familiares
    say: Your family history matters. I'll add it to your file. | Los antecedentes de su familia importan. Los añado a su historial.
    stay: true
  - match: in/under the rain, got wet, air conditioning | me mojé, bajo la lluvia, aire acondicionado, cogí frío
    if: mission=feeling_sick, no smallTalk, no new=symptom
    say: I'll keep that in mind as I look for the cause. | Lo tendré en cuenta al buscar la causa.
  - match: here for/on [a] conference/work/business/wedding, business trip | aquí por [un/una] congreso/trabajo/boda, viaje de trabajo/negocios
    unless: <remedy> | <remedy>
    if: no smallTalk
    say: It's hard to need a doctor far from home. | Es duro necesitar un médico lejos de casa.
    stay: true
  - match: only [have] <number> [<remedy>] left, last pill/tablet | [solo] me queda/quedan <number>/una, última pastilla
    unless: <duration> | <duration>
    if: mission=prescription
    say: Then you were right to come today. | Entonces ha hecho bien en venir hoy.
    stay: true
  - match: small/little/white/blue/pink/yellow/round pill/tablet/one, pill/tablet/box is/are white/blue/pink/yellow/small | pastilla/caja [es/son] blanca/azul/rosa/amarilla/pequeña/redonda
    if: mission=prescription, no new=condition
    say: Many pills look the same, so I'll check the exact name. | Muchas pastillas se parecen, así que comprobaré el nombre exacto.
    stay: true
  - match: mind at rest/ease, a relief, i am relieved, feel calmer | qué alivio, me quedo/deja más tranquilo/tranquila
    if: no urgent
    say: I'm glad. It's always better to check. | Me alegro. Siempre es mejor comprobarlo.
    stay: true

answers:
  - match: watch/see the game/match, <mayI> ... watch/see the game/match | ver el partido, <mayI> ... ver el partido
    if: mission=injury, no urgent
    say: You can watch, as long as you stay in your seat! | Puede verlo, ¡siempre que no se mueva del asiento!
  - match: (heal/recover/get better) faster/quicker/sooner, speed up | (curarme/recuperarme/mejorar) (antes/más rápido), acelerar
    if: no urgent
    say: Rest is the fastest way. Rushing can make it worse. | Lo más rápido es descansar. Con prisas puede empeorar.
  - match: what ... tell/say ... coach/boss/team | qué [le] digo a ... entrenador/jefe/jefa/equipo
    say: I'll write you a note that explains everything. | Le hago un justificante que lo explique todo.
  - match: any/another/every pharmacy | cualquier/otra farmacia
    say: The prescription is valid in any pharmacy. | La receta vale en cualquier farmacia.
