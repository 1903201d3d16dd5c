# What is broken, and what Luna does about it.
classes:
  closedValve: (closed/shut off/turned off) [the] [main] water/valve | cerrado/cerré/cortado/corté (el agua/la llave)
  breakdown: >-
    broken, broke, not [<word>] work/working/works, stopped [working], leak+, drip+, blocked, clogged, stuck, cracked, out of order, damaged, smashed, a hole, fell off/down, came off, went out/off, error code, not (turn on/open/close/flush/drain/heat/cool/start/lock), strange/weird noise
    | roto, rota, rompió, rompí, no funciona/funcionan/sirve/anda/trabaja/enciende/prende/abre/cierra/sube/baja/gira/calienta/enfría/traga, dejó/dejado de funcionar, estropeado, estropeada, estropeó, averiado, averiada, avería,
    descompuesto, descompuesta, descompuso, dañado, dañada, gotea, goteando, gotera, fuga, pierde agua, atascado, atascada, tapado, tapada, ruido raro/extraño, se [ha] cayó/caído/apaga, salta/saltan/saltado, un agujero, no va $, código de error
  faulty: <breakdown>, problem/issue/trouble/wrong with, dead, slow, noisy | <breakdown>, lento, lenta, hace ruido, problema con/en
  without: no, not have [any], without | no hay/tengo/tenemos/sale, sin, se [ha] fue/ido la/el
  pest: cockroach, roach, mouse, mice, rat, ant, bug, bedbug, insect | cucaracha, ratón, ratones, rata, hormiga, bicho, chinche, insecto
  damp: mold, mould, damp, humidity | moho, humedad
  noisyNeighbor: neighbor/neighbour & noise/noisy/loud/music/party | vecino/vecina & ruido/ruidoso/ruidosa/música/fiesta
  lostKey: lost/forgot/left my/the key, locked out | perdí/perdido/olvidé/dejé/dejado la/las/mi/mis llave
  flood: flood+, water (everywhere/on the floor/on floor/in the floor/all over), water ... (coming/falling) | inundado, inundada, inundación, agua (por todas partes/en el suelo/en el piso), cae agua
  nuisance: <pest>, <damp>, <noisyNeighbor>, <lostKey>, <flood>, <hazard>, freezing, is [<very>] cold, cold water, smells bad, bad smell | <pest>, <damp>, <noisyNeighbor>, <lostKey>, <flood>, <hazard>, mucho/hace frío, agua/sale/está fría, huele mal, mal olor
  askRepair: >-
    plumber, technician, electrician, repairman, exterminator, (have/take) a look, look at it, sort it out, call/send him/her/them, send/call/get ... someone/somebody/person/man, (<canYou>/<want>/please/someone/somebody/you have to/you must/you should/you need to/^) ... fix/fixed/repair/repaired/replace/replaced/solve,
    <want> ... someone/somebody, (<want>/buy/bring) [me] [a] new, (<canYou>/someone/somebody/please/you to/^) come/check/look/talk/speak
    | fontanero, plomero, técnico, electricista, echar/echarle un vistazo, llámelo, llámele, mándelo, llamarlo, mandar+/enviar+/llamar+/mande/envíe/llame ... alguien/persona, arreglar, arreglarlo, arreglarla, arregle, arreglen, arréglelo, reparar, repararlo, repararla, repare, reparen, solucionarlo, cambiarlo, cambiarla,
    <want> ... alguien/nuevo/nueva, (<canYou>/alguien) [puede] venir/pasarse/pasar/mirarlo/mirarla/revisar/hablar, venir/pasarse/pasar/venga/pase alguien, que venga/hable, ^ venga (rápido/ya/hoy/pronto/ahora/por favor/a)

reactions:
  - match: (<canYou>/please/you to/^) talk/speak to/with [the/my] them/him/her/neighbor | (<canYou> hablar/hable) con [el/los/la] ellos/él/ella/vecino/vecina
    if: mission=repair, turn=statement/question/request
    say: Of course, I'll talk to them today. | Claro, hoy mismo hablo con ellos.
  - match: <askRepair> | <askRepair>
    if: fixture=plumbing, no goal=fix
    say: &sendPlumber Of course, I'll call the plumber right now. | Claro, llamo al fontanero ahora mismo.
  - match: <askRepair> | <askRepair>
    if: fixture=electrical, no goal=fix
    say: &sendElectrician Of course, I'll call the electrician right now. | Claro, llamo al electricista ahora mismo.
  - match: <askRepair> | <askRepair>
    if: mission=repair, no goal=fix, no fixture=plumbing/electrical
    say: &sendSomeone Of course, I'll send someone to look at {fixture}. | Claro, mando a alguien a revisar {fixture}.
  - match: <askRepair> | <askRepair>
    if: mission=repair, no goal=fix, no fixture
    say: &takeCare Of course, I'll take care of it. Someone will come by. | Claro, yo me encargo. Pasará alguien por el piso.
  - if: new=fixture, fixture=essential, mission=repair, no goal=problem
    say: Oh no, {fixture}! You can't live like that. | ¡Vaya, {fixture}! Así no se puede estar.
  - if: new=fixture, mission=repair, no goal=problem
    say: Oh, I'm sorry about the problem with {fixture}. | Vaya, siento el problema con {fixture}.
  - if: new=fixture, goal=problem
    say: I'll make sure that they look at {fixture}. | Me aseguraré de que revisen {fixture}.
  - match: <without> water | <without> agua
    unless: hot water, floor, no water on/in | agua caliente, suelo
    if: mission=repair
    say: No water at all? That's urgent. | ¿Nada de agua? Eso es urgente.
  - match: <flood>, a leak | <flood>, gotera, una fuga
    unless: <closedValve>, ceiling, roof, upstairs, window, rain | <closedValve>, techo, gotera, arriba, ventana, lluvia, llueve
    if: mission=repair, no valveClosed, no shockRisk, no valveAdvised
    say: Oh no! Close the main valve under the sink, and put down some towels. | ¡Vaya! Cierre la llave de paso, debajo del fregadero, y ponga unas toallas.
    set: valveAdvised
  - match: water/leak+/drip+/wet & ceiling/roof/upstairs | agua/gotea/mojado & techo/arriba, gotera
    if: mission=repair, no shockRisk
    say: Oh no! Put a bucket under it, and don't use the lights in that room. | ¡Vaya! Ponga un cubo debajo y no encienda la luz de esa habitación.
    set: valveAdvised
  - match: bucket, towels, mop+ | cubo, toallas, fregona
    if: goal=problem
    say: Thank you for keeping the water under control. I'll be as quick as I can. | Gracias por ir recogiendo el agua. Me daré toda la prisa que pueda.
  - match: food/meat/milk ... bad/spoiled/rotten/melt+, throw+ ... food, food ... fridge/freezer | comida ... nevera/frigorífico/congelador, comida/carne/leche ... mal/mala/estropeado/estropeando/podrida/perder, tirar+ ... comida
    if: mission=repair
    say: I'm sorry about the food. Tell me what you lose, and I'll pay for it. | Siento lo de la comida. Dígame lo que pierda y se lo pago.
  - match: storm, typhoon, wind, hail, earthquake, someone/somebody/kid/boy/children ... threw/broke | tormenta, viento, granizo, alguien/niño ... tiró/rompió
    if: mission=repair
    say: Then it wasn't your fault. My insurance will cover it. | Entonces no ha sido culpa suya. Lo cubrirá mi seguro.
  - match: tell ... (technician/plumber/electrician/him/them/man), ask (him/them) to | dígale, dígales, dile, decirle a el técnico/fontanero/electricista, que me llame/llamen/avise
    if: goal=fix, turn=statement/question/request
    say: Of course, I'll pass that on. | Claro, se lo diré.
    alone: true
    stay: true
  - match: i [will/can] send [you] [<a>] photo/picture/video, i took/have [<a>] photo/picture/video, <canI> send [you] [<a>] photo/picture/video | le/te mando/envío/mandaré [<a>] foto/vídeo, tengo/hecho/hice [<a>] foto/vídeo, le/te puedo mandar/enviar [<a>] foto/vídeo
    if: mission=repair
    say: Thank you, that will help the technician. | Gracias, eso le servirá al técnico.
  - match: i [will/can] (arrange/call/find/hire) & myself, i will call a/the plumber/technician/electrician/repairman | (llamo/busco) yo, voy a llamar a un/el fontanero/técnico/electricista
    if: mission=repair, turn=statement/question/request
    say: If you call a professional yourself, keep the receipt, and I'll pay you back. | Si llama usted a un profesional, guarde la factura y se lo pago.
  - match: police, policeman, thief, burglar, robber, stolen, broke into | policía, ladrón, ladrones, robado, robaron
    if: mission=repair
    say: If you think that someone broke in, call the police first. | Si cree que ha entrado alguien, llame primero a la policía.
  - match: i/we [am/are] pay/paying ... rent/apartment/month, your responsibility/job, you are the owner/landlord/landlady | pago/pagamos ... alquiler/piso/mes, su responsabilidad/obligación, es la dueña/propietaria/casera
    if: mission=repair
    say: You're right, repairs are my responsibility. | Tiene razón, las reparaciones son cosa mía.
    stay: true
  - match: my <relative>/roommate/neighbor ... (be/stay/is) [at] home/there/here | mi <relative>/compañero/compañera ... (estará/está/estar/queda) en casa
    if: mission=repair
    say: That helps. Anyone can open the door. | Eso ayuda. Puede abrir cualquiera.
  - match: (need/needs/should buy/have to buy/time for) a new one, needs replacing, is [<very>] old | (hay que/habrá que/habría que) (cambiarlo/cambiarla/comprar), es/está [<very>] viejo/vieja
    if: goal=problem
    say: If it can't be fixed properly, I'll buy a new one. | Si no se puede arreglar bien, lo cambiaré.
    stay: true
  - match: i [have] [already] tried/checked/restarted/reset | ya [lo/la] [he] probé/probado/intenté/intentado/reinicié/reiniciado/comprobé/comprobado
    if: goal=problem
    say: Thank you for trying. It needs a professional, then. | Gracias por intentarlo. Entonces hace falta un profesional.
    stay: true
  - match: leave ... key ... with/under/at/in | dejar+ ... llave ... a/con/en/debajo
    unless: left, locked | dejé, he dejado
    if: goal=problem, turn=statement/question/request
    say: Good idea. I'll tell the technician where the key is. | Buena idea. Le diré al técnico dónde está la llave.
  - match: (i/we have/careful/there is/mind/watch out) & (<pet>/<petKind>) | (tengo/tenemos/cuidado/ojo) & (<pet>/<petKind>)
    if: goal=fix
    say: Thanks for the warning. I'll tell the technician about your pet. | Gracias por avisar. Le diré al técnico que tiene una mascota.
    alone: true
  - match: error code, shows ... error, red light | código de error, marca/sale/da [un] error, luz roja
    if: mission=repair, no step=warningLight
    say: I'll tell the technician about that warning. | Le comentaré ese aviso al técnico.
  - match: <closedValve> | <closedValve>
    say: You did well to turn off the water. | Ha hecho bien en cerrar el agua.
    set: valveClosed
  - match: <pest> | <pest>
    if: mission=repair
    say: How unpleasant! That's a job for pest control. | ¡Qué desagradable! Habrá que fumigar.
  - match: <damp> | <damp>
    if: mission=repair
    say: Damp has to be treated quickly. Air the room for now. | La humedad hay que tratarla pronto. De momento, ventile bien.
  - match: <noisyNeighbor> | <noisyNeighbor>
    if: mission=repair
    say: I'm sorry about the noise. The neighbors must be quiet after eleven. | Siento lo del ruido. Los vecinos deben guardar silencio a partir de las once.
  - match: <lostKey> | <lostKey>
    say: Don't worry, I have a spare key. | No se preocupe, tengo una copia de la llave.
  - match: shower/water is [<very>/always] cold/freezing, only cold water | ducha/agua está/sale/es [<very>] fría/helada, solo [sale/hay] agua fría
    if: mission=repair
    say: Cold showers are no fun. It's probably the boiler. | Ducharse con agua fría es horrible. Será la caldera.
    set: fixture=boiler
  - match: freezing, <very> cold, is cold, i am cold, we are cold | tengo/tenemos frío, mucho frío, hace frío, helado, helada, congelando, está/sale fría
    if: mission=repair
    say: Being cold at home is miserable. I'm sorry. | Pasar frío en casa es horrible. Lo siento.
  - match: smells [<very>] bad/strange/funny/weird, bad/strange smell | huele [<very>] mal/raro, mal olor
    if: mission=repair
    say: I'll have that smell checked. If it could be gas, go outside and call the emergency services. | Haré que revisen ese olor. Si puede ser gas, salga y llame a emergencias.
  - match: <breakdown> | <breakdown>
    if: mission=repair, no new=fixture
    unless: i/we do/am/are not work+ | -
    say: Oh, I'm sorry. That has to be fixed. | Vaya, lo siento. Eso hay que arreglarlo.
    stay: true
  - match: urgent, emergency, can not wait, i have a [small/little] baby, as soon as possible, hurry, too late | urgente, urgencia, emergencia, no puedo esperar, tengo un bebé, dese prisa, muy/demasiado tarde
    if: mission=repair
    say: I understand that it's urgent. It's my priority today. | Entiendo que es urgente. Hoy es mi prioridad.
    stay: true
  - match: can not cook/shower/sleep/wash/take/use/work/study, no clean clothes | no puedo/podemos cocinar/ducharme/bañarme/dormir/lavar/usar/trabajar/estudiar, no tengo ropa limpia
    if: mission=repair
    say: That's a real nuisance, I know. | Es una molestia enorme, lo sé.
    stay: true
  - match: second/third time, already told/called, unacceptable, <iAm> [<very>] angry/upset/annoyed | segunda/tercera vez, ya le dije/llamé, inaceptable, <iAm> [<very>] enfadado/enfadada/enojado/enojada/harto/harta
    if: no smallTalk
    say: You have every right to complain, and I apologize. | Tiene toda la razón en quejarse, y le pido disculpas.
    stay: true
  - match: not my fault, did not break/do | no es/fue mi culpa, no es/fue culpa mía
    if: mission=repair
    say: I know it isn't your fault. I'll pay for the repair. | Sé que no es culpa suya. La reparación la pago yo.
    stay: true
  - match: my fault, by accident | mi culpa, culpa mía, sin querer
    if: mission=repair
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
  - match: (i have/we have/there is) a [big/small/little] problem $ | (tengo/tenemos/hay) un [gran/pequeño] problema $
    say: Oh no. Tell me what happened. | Vaya. Cuénteme qué ha pasado.
    if: no new=fixture, wordCount<9
    wait: true
    stay: true

answers:
  - { match: <askRepair> | <askRepair>, if: "fixture=plumbing, no goal=fix", say: *sendPlumber }
  - { match: <askRepair> | <askRepair>, if: "fixture=electrical, no goal=fix", say: *sendElectrician }
  - { match: <askRepair> | <askRepair>, if: "mission=repair, no goal=fix", say: *sendSomeone }
  - { match: <askRepair> | <askRepair>, if: "mission=repair, no goal=fix", say: *takeCare }
  - match: (fix/repair/check/look at/change/replace) & (also/too/as well) | (arreglar/revisar/mirar/cambiar) & también
    if: goal=fix
    say: Of course, I'll add that to the same visit. | Claro, lo añado a la misma visita.
  - match: a new one, buy/get a new, replace, if ... not ... fix/fixed/repair | uno/una nuevo/nueva, comprar otro/otra, cambiarlo, cambiarla, si no ... arreglar/arreglo
    if: goal=fix
    say: If it can't be fixed, I'll buy a new one. | Si no tiene arreglo, se cambia y lo pago yo.
  - match: <canYou> ... fix/repair/replace | <canYou> ... arreglar/arreglarlo/arreglarla/reparar
    if: no mission=repair
    say: I'll take care of that before you move in. | Me encargo de eso antes de que entre.
