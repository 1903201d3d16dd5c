classes:
  closedValve: (closed/shut off/turned off) [the] [main] water/valve | cerrado/cerré/cortado/corté (el agua/la llave)
  requirement: big, large, spacious, small, cheap, affordable, modern, clean, safe, cozy, studio, near, close to | grande, amplio, espacioso, pequeño, barato, económico, moderno, limpio, seguro, acogedor, un estudio, cerca
  breakdown: >-
    broken, broke, not [<word>] work/working/works, stopped [working], leak+, drip+, blocked, clogged, stuck, cracked, out of order, not (turn on/open/close/flush/drain/heat/cool/start/lock), strange/weird noise
    | roto, rota, rompió, rompí, no funciona/funcionan/sirve/anda/trabaja/enciende/prende/abre/cierra/sube/baja/gira/calienta/enfría/traga, dejó/dejado de funcionar, estropeado, estropeada, estropeó, averiado, averiada, avería,
    descompuesto, descompuesta, descompuso, dañado, dañada, gotea, goteando, gotera, fuga, pierde agua, atascado, atascada, tapado, tapada, ruido raro/extraño
  faulty: <breakdown>, problem/issue/trouble/wrong with, dead, slow, noisy | <breakdown>, lento, lenta, hace ruido, problema con/en
  without: no, not have [any], without | no hay/tengo/tenemos/sale, sin, se [ha] fue/ido la/el
  pest: cockroach, roach, mouse, mice, rat, ant, bug, bedbug, insect | cucaracha, ratón, ratones, rata, hormiga, bicho, chinche, insecto
  damp: mold, mould, damp, humidity | moho, humedad
  noisyNeighbor: neighbor/neighbour & noise/noisy/loud/music/party | vecino/vecina & ruido/ruidoso/ruidosa/música/fiesta
  lostKey: lost/forgot/left my/the key, locked out | perdí/perdido/olvidé/dejé/dejado la/las/mi/mis llave
  flood: flood+, water (everywhere/on the floor/all over), water ... (coming/falling) | inundado, inundada, inundación, agua (por todas partes/en el suelo/en el piso), cae agua
  hazard: smell+ [of/like] gas, gas leak/smell, a fire, on fire, sparks, smoke ... coming | huele/olor a gas/quemado, fuga/escape de gas, incendio, hay fuego, chispas, sale humo
  nuisance: <pest>, <damp>, <noisyNeighbor>, <lostKey>, <flood>, <hazard>, freezing, is [<very>] cold, cold water, smells bad, bad smell | <pest>, <damp>, <noisyNeighbor>, <lostKey>, <flood>, <hazard>, mucho/hace frío, agua/sale/está fría, huele mal, mal olor
  askRepair: >-
    plumber, technician, electrician, repairman, exterminator, (have/take) a look, look at it, sort it out, call/send him/her/them, send/call/get ... someone/somebody/person/man, (<canYou>/<want>/please/someone/somebody/you have to/you must/you should/you need to/^) ... fix/fixed/repair/repaired/replace/replaced/solve,
    <want> ... someone/somebody, (<want>/buy/bring) [me] [a] new, (<canYou>/someone/somebody/please/you to/^) come/check/look/talk/speak
    | fontanero, plomero, técnico, electricista, echar/echarle un vistazo, llámelo, llámele, mándelo, llamarlo, mandar+/enviar+/llamar+/mande/envíe/llame ... alguien/persona, arreglar, arreglarlo, arreglarla, arregle, arreglen, arréglelo, reparar, repararlo, repararla, repare, reparen, solucionarlo, cambiarlo, cambiarla,
    <want> ... alguien/nuevo/nueva, (<canYou>/alguien) [puede] venir/revisar/hablar, que venga/hable, ^ venga (rápido/ya/hoy/pronto/ahora/por favor/a)
  allDay: all day, any time/day, anytime, whenever, always | todo el día, cualquier hora/día/momento, cuando quiera/sea/pueda, siempre
  appointment: >-
    (am/be/are) [at] home/free/available ... <date>/<time>, come/send ... <date>/<time>
    | estoy/estaré/estamos/estar (en casa/libre/disponible) ... <date>/<time>, venir/venga/mandar/enviar/pasar ... <date>/<time>

news:
  - match: <hazard> | <hazard>
    say: That's dangerous. Leave the apartment now, and call the emergency services from outside. | Eso es peligroso. Salga del piso ahora y llame a emergencias desde fuera.
    alone: true
    wait: true

reactions:
  # Wishes and impressions
  - match: <number:3-9> <bedroom> | <number:3-9> <bedroom>
    if: mission=viewing
    say: This one has only two bedrooms, but the living room has a sofa bed. | Este solo tiene dos dormitorios, pero en el salón hay un sofá cama.
  - match: <number:2-5> bathroom | <number:2-5> baño
    say: I'm afraid this one has only one bathroom. | Me temo que este solo tiene un baño.
  - match: two <bedroom> & <feature> | dos <bedroom> & <feature>
    say: This one has two bedrooms. {feature.about}. | Este tiene dos dormitorios. {feature.about}.
  - match: two <bedroom> | dos <bedroom>
    say: You're in luck, this one has two bedrooms. | Está de suerte, este tiene dos dormitorios.
  - match: one <bedroom>, studio | un/una/1 <bedroom>, un estudio
    if: mission=viewing, no smallTalk
    say: This one has two bedrooms, so you'd have extra space. | Este tiene dos dormitorios, así que le sobraría espacio.
  - match: <feature> ... <feature> | <feature> ... <feature>
    if: step=needs, no feature={feature2}
    say: "{feature.about}. {feature2.about}. | {feature.about}. {feature2.about}."
  - match: <feature> | <feature>
    if: step=needs
    say: "{feature.about}. | {feature.about}."
  - match: big, large, spacious, small, cozy | grande, amplio, espacioso, pequeño, acogedor
    if: step=needs
    say: This one has sixty-five square meters and two bedrooms. | Este tiene sesenta y cinco metros cuadrados y dos dormitorios.
  - match: for me and my <housemates>, for my family | para mí y mi/mis <housemates>, para mi familia
    if: step=needs
    unless: <bedroom> | <bedroom>
    say: With two bedrooms, there's room for you all. | Con dos dormitorios, tendrían sitio suficiente.
  - match: cheap, affordable, not [too/very] expensive | barato, económico, no [sea] [muy] caro
    if: step=needs
    say: It's one of the cheapest on this street. | Es de los más baratos de esta calle.
  - match: modern, clean, new | moderno, limpio, nuevo
    if: step=needs
    say: I renovated everything last year. | Lo reformé todo el año pasado.
  - match: near/close ... work/job/office | cerca de ... trabajo/oficina
    if: mission=viewing, no smallTalk
    say: The subway is five minutes away, so getting to work is easy. | El metro está a cinco minutos, así que es fácil llegar al trabajo.
  - match: >-
      i/we [really] love/like (it/this place), i/we [really] love/like the/this <dwelling>/<room>/<feature>/<fixture>, is/looks [<very>] beautiful/lovely/nice/perfect/amazing/bright/spacious/cozy, ^ [very] nice/beautiful/lovely <dwelling>/place/<room>, what a nice/beautiful/lovely
      | me gusta/encanta [mucho] el/la/este/esta <dwelling>/<room>/<feature>, me encanta $, (es/qué/muy) bonito/bonita/precioso/preciosa/lindo/linda/acogedor, es muy luminoso
    if: no smallTalk, no mission=repair
    unless: but | pero
    say:
      - I'm glad you like it. I lived here myself for years. | Me alegro de que le guste. Yo misma viví aquí varios años.
      - Thank you, I've put a lot of work into it. | Gracias, le he dedicado mucho trabajo.
  - match: is/looks/seems [<very>] small/tiny, too small | es/parece [<very>] pequeño/pequeña/chico/chica, demasiado pequeño
    if: no smallTalk
    say: It isn't huge, but I can take out some furniture. | No es enorme, pero puedo quitar algunos muebles.
  - match: is/are/looks/seems [<very>] old/dirty/ugly, (not like/hate) the/this color/wall/sofa/furniture/carpet/curtain | es/está/están/parece [<very>] viejo/vieja/sucio/sucia/feo/fea, no me gusta/gustan el/este/los/las color/sofá/muebles/cortinas
    if: no smallTalk, no mission=repair
    say: I can have that cleaned or changed before you move in. | Puedo hacer que lo limpien o lo cambien antes de que entre.
  - match: is/looks/seems [<very>] dark | es/está/parece [<very>] oscuro/oscura
    if: mission=viewing
    say: The blinds are down. Let me open them for you. | Las persianas están bajadas. Ahora las subo.
  - match: expensive, too much/high, a lot of money, that is a lot, not afford, over my budget, pricey | caro, carísimo, es demasiado/mucho $, mucho dinero, no puedo pagar, no me lo puedo permitir
    if: no smallTalk, no step=needs
    say: &discount If you stay two years, I can lower the rent to 850. | Si se queda dos años, puedo bajar el alquiler a 850.
  - match: <offering> ... <number:100-849>, <number:100-849> ... maximum/max | <offering> ... <number:100-849>, <number:100-849> ... máximo
    unless: my <relative> pay+ | mi <relative> paga
    if: no smallTalk, turn=statement/question/request
    say: "{number} is too low for me. The best I can do is 850. | {number} es demasiado poco. Lo mínimo que puedo aceptar es 850."
  - match: <offering> ... <number:850-9000> | <offering> ... <number:850-9000>
    if: no smallTalk, turn=statement/question/request
    say: With {number} euros, we can reach an agreement. | Con {number} euros podemos llegar a un acuerdo.
  - match: i/we will take it, i/we want (it/to rent it/this apartment/to take it) $, i am [<very>] interested | me lo quedo, nos lo quedamos, lo quiero $, quiero alquilarlo/rentarlo, lo alquilo, me interesa [mucho] $
    if: mission=viewing
    say: Wonderful! I'll prepare the contract. | ¡Estupendo! Voy preparando el contrato.
  - match: changed my mind, not want (it/the apartment/the flat/to sign/to rent), not interested, not for me, not like (it/the apartment/this place) | cambiado/cambié de opinión/idea, no lo quiero, no quiero (firmar/el piso/alquilar), no me interesa, no me gusta $, no me gusta el piso
    if: no mission=repair, no smallTalk
    say: I'm sorry to hear that. Nothing is signed, so take your time. | Lo lamento. No hay nada firmado, así que tómese su tiempo.
    wait: true
  - match: just looking, not sure what | solo estoy mirando
    say: Of course, look around as much as you like. | Claro, mire todo lo que quiera.
    wait: true
  - match: just moved/arrived, new in/to this/the city/town/country, new job | acabo de llegar, nuevo/nueva en la/esta ciudad, trabajo nuevo, nuevo trabajo
    if: no smallTalk
    say: This is a friendly neighborhood for a fresh start. | Este barrio es muy acogedor para empezar de nuevo.
    stay: true
  - match: think about it, time to think, talk to/with my <relative>, see+ other/more <dwelling> | pensarlo, pensármelo, lo voy a pensar, lo pensaré, tengo que pensar, hablar/hablarlo con mi <relative>, ver otros
    say: Of course. I can wait until Friday. | Por supuesto. Puedo esperar hasta el viernes.
  - match: here to see, came/come to see, about the/your ad/apartment/flat, saw the/your ad | vengo/venía a ver, por el anuncio/piso, vi el/su anuncio
    if: mission=viewing
    say: You're in the right place, and it's still available. | Está en el sitio correcto, y sigue disponible.
    stay: true
  - match: sorry ... late, i am late, bus/train was late | (perdón/perdone/disculpe/siento) ... tarde/retraso, llego tarde
    say: Don't worry, I've only just arrived myself. | No se preocupe, yo también acabo de llegar.
    stay: true
  - match: i/we have [got] [<a>/<number>] [<adjective>] <pet>, and/with my <pet> | tengo/tenemos [<a>/<number>] <pet>, y/con mi/mis <pet>
    say: "{pet} is no problem. Pets are welcome here. | {pet} no es problema. Aquí se admiten mascotas."
    set: petsDiscussed
  - match: i/we have a car | tengo/tenemos [un] coche/carro/auto
    say: There's a garage space for sixty euros a month. | Hay una plaza de garaje por sesenta euros al mes.
  - match: i work from/at home | trabajo desde/en casa, teletrabajo
    if: no mission=repair
    say: The small bedroom makes a good office. | El dormitorio pequeño sirve muy bien de despacho.
  - match: ^ i smoke, i am a smoker | fumo, soy fumador/fumadora
    say: Then please smoke only on the balcony. | Entonces fume solo en el balcón, por favor.
  - match: i do not smoke, i am [<very>] quiet/clean/tidy | no fumo, soy [<very>] tranquilo/tranquila/limpio/limpia/ordenado/ordenada
    say: You sound like the ideal tenant. | Así da gusto alquilar.

  # The contract
  - if: new=moveDate
    say: Perfect, you can move in {moveDate}. | Perfecto, puede entrar {moveDate}.
  - if: new=stay, stay=days/weeks/nights, no mission=repair
    say: &minimumStay The minimum is six months, but you can leave earlier with a month's notice. | El mínimo son seis meses, pero puede irse antes si avisa con un mes.
  - { if: "new=stay, stay=months, stay<6, no mission=repair", say: *minimumStay }
  - if: new=stay, no mission=repair
    say: Good, I'll put {stay} in the contract. | Bien, pongo {stay} en el contrato.
  - match: my <housemates> can/will ... live/move | mi <housemates> puede/va/vendrá ... vivir
    if: mission=contract
    say: That's fine. I'll add their name to the contract. | Sin problema. Añado su nombre al contrato.
    stay: true
  - match: read it/the/this ... first/before, want/like/need to read, my lawyer | leerlo, leer el contrato, mi abogado
    say: Of course, read it calmly. There's no rush. | Por supuesto, léalo con calma. No hay prisa.
  - match: ^ [that/it] sounds good/great/perfect/fair/fine/reasonable, ^ that is good/great/perfect/fair/fine/reasonable/cheap, good price | ^ me parece [muy] bien/perfecto/justo/razonable, buen precio
    if: no step=sign
    say: I'm glad it suits you. | Me alegro de que le parezca bien.
    stay: true
  - match: pay+ ... late, not pay ... this month | pagar ... tarde, no puedo pagar ... este mes
    say: Thank you for warning me. A few days late is all right. | Gracias por avisar. Por unos días no pasa nada.
    stay: true

  # Repairs
  - match: <askRepair> & <appointment> & <date> | <askRepair> & <appointment> & <date>
    if: mission=repair, turn=statement/question/request
    say: Yes, I'll send someone {date}. | Sí, le mando a alguien {date}.
  - match: (<canYou>/please/you to/^) talk/speak to/with [the/my] them/him/her/neighbor | (<canYou> hablar/hable) con [el/los/la] ellos/él/ella/vecino/vecina
    if: mission=repair, turn=statement/question/request
    say: Of course, I'll talk to them today. | Claro, hoy mismo hablo con ellos.
  - match: <askRepair> | <askRepair>
    if: fixture=plumbing
    say: &sendPlumber Of course, I'll call the plumber right now. | Claro, llamo al fontanero ahora mismo.
  - match: <askRepair> | <askRepair>
    if: fixture=electrical
    say: &sendElectrician Of course, I'll call the electrician right now. | Claro, llamo al electricista ahora mismo.
  - match: <askRepair> | <askRepair>
    say: &sendSomeone Of course, I'll send someone to look at {fixture}. | Claro, mando a alguien a revisar {fixture}.
  - match: <askRepair> | <askRepair>
    if: mission=repair
    say: &takeCare Of course, I'll take care of it. Someone will come by. | Claro, yo me encargo. Pasará alguien por el piso.
  - if: new=fixture, fixture=essential, no goal=problem
    say: Oh no, {fixture}! You can't live like that. | ¡Vaya, {fixture}! Así no se puede estar.
  - if: new=fixture
    say:
      - Oh, I'm sorry about the problem with {fixture}. | Vaya, siento el problema con {fixture}.
      - I'll put {fixture} on the repair list. | Apunto {fixture} en la lista de arreglos.
  - match: <without> water | <without> agua
    unless: hot water, floor | agua caliente, suelo
    say: No water at all? That's urgent. | ¿Nada de agua? Eso es urgente.
  - match: <flood>, a leak | <flood>, gotera, una fuga
    unless: <closedValve> | <closedValve>
    if: no valveClosed
    say: Oh no! Close the main valve under the sink, and put down some towels. | ¡Vaya! Cierre la llave de paso, debajo del fregadero, y ponga unas toallas.
  - match: <closedValve> | <closedValve>
    say: You did well to turn off the water. | Ha hecho bien en cerrar el agua.
    set: valveClosed
  - match: <pest> | <pest>
    say: How unpleasant! That's a job for pest control. | ¡Qué desagradable! Habrá que fumigar.
  - match: <damp> | <damp>
    say: Damp has to be treated quickly. Air the room for now. | La humedad hay que tratarla pronto. De momento, ventile bien.
  - match: <noisyNeighbor> | <noisyNeighbor>
    if: mission=repair
    say: I'm sorry about the noise. The neighbors must be quiet after eleven. | Siento lo del ruido. Los vecinos deben guardar silencio a partir de las once.
  - match: <lostKey> | <lostKey>
    say: Don't worry, I have a spare key. | No se preocupe, tengo una copia de la llave.
  - match: shower/water is [<very>/always] cold/freezing, only cold water | ducha/agua está/sale/es [<very>] fría/helada, solo [sale/hay] agua fría
    say: Cold showers are no fun. It's probably the boiler. | Ducharse con agua fría es horrible. Será la caldera.
    set: fixture=boiler
  - match: freezing, <very> cold, is cold | mucho frío, hace frío, helado, helada, congelando, está/sale fría
    if: mission=repair
    say: Being cold at home is miserable. I'm sorry. | Pasar frío en casa es horrible. Lo siento.
  - match: smells [<very>] bad/strange/funny/weird, bad/strange smell | huele [<very>] mal/raro, mal olor
    say: That smell could be the drains. I'll have them checked. | Ese olor puede venir de los desagües. Haré que los revisen.
  - match: <breakdown> | <breakdown>
    if: mission=repair, no new=fixture
    say: Oh, I'm sorry. That has to be fixed. | Vaya, lo siento. Eso hay que arreglarlo.
    stay: true
  - match: urgent, emergency, can not wait, i have a baby | urgente, urgencia, emergencia, no puedo esperar, tengo un bebé
    if: mission=repair
    say: I understand that it's urgent. It's my priority today. | Entiendo que es urgente. Hoy es mi prioridad.
    stay: true
  - match: can not cook/shower/sleep/wash/take/use, food ... bad | no puedo cocinar/ducharme/bañarme/dormir/lavar/usar
    if: mission=repair
    say: That's a real nuisance, I know. | Es una molestia enorme, lo sé.
    stay: true
  - match: second/third time, already told/called, unacceptable, <iAm> [<very>] angry/upset/annoyed | segunda/tercera vez, ya le dije/llamé, inaceptable, <iAm> [<very>] enfadado/enfadada/enojado/enojada/harto/harta
    if: no smallTalk
    say: You have every right to complain, and I apologize. | Tiene toda la razón en quejarse, y le pido disculpas.
    stay: true
  - match: not my fault, did not break/do | no es/fue mi culpa, no es/fue culpa mía
    say: I know, things wear out. I'll pay for the repair. | Lo sé, las cosas se gastan. La reparación la pago yo.
    stay: true
  - match: my fault, by accident | mi culpa, culpa mía, sin querer
    say: Accidents happen. The insurance should cover it. | Son cosas que pasan. El seguro debería cubrirlo.
    stay: true
  - match: your tenant, from/in apartment/flat <number>, third floor | su inquilino/inquilina, el/la inquilino/inquilina, del tercero
    if: step=problem, no new=fixture
    say: Of course, from the third floor. | Claro, del tercero.
    stay: true
  - match: help me, <want> [your] help, do something | ayúdeme, ayúdame, <want> [su] ayuda, haga algo
    if: step=fix
    say: Of course I'll help. Just ask me to send someone. | Claro que le ayudo. Solo pídame que mande a alguien.
    wait: true
  - match: <time> | <time>
    if: step=otherProblems
    say: Good, someone will be there {time}. | Bien, irá alguien {time}.
    stay: true
  - match: (i have/we have/there is) a [big/small/little] problem $ | (tengo/tenemos/hay) un [gran/pequeño] problema $
    say: Oh no. Tell me what happened. | Vaya. Cuénteme qué ha pasado.
    if: no new=fixture, wordCount<9
    wait: true
    stay: true

answers:
  - { match: <askRepair> | <askRepair>, if: fixture=plumbing, say: *sendPlumber }
  - { match: <askRepair> | <askRepair>, if: fixture=electrical, say: *sendElectrician }
  - { match: <askRepair> | <askRepair>, say: *sendSomeone }
  - { match: <askRepair> | <askRepair>, if: mission=repair, say: *takeCare }
  - match: discount, cheaper, lower, reduce, negotiable, negotiate, better price, lower/reduce the rent/price, rent/price negotiable | descuento, más barato, bajar, rebaja, rebajar, negociable, negociar, bajar/rebajar [un poco] el precio/alquiler, el precio es negociable
    if: no mission=repair
    say: *discount
