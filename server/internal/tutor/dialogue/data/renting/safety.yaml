# Gas, fire, and water near electricity. Luna never asks a tenant to operate or repair a faulty appliance.
classes:
  hazard: >-
    smell+ [of/like] [<a>/something] gas/burning/burnt/smoke, gas leak/smell, leak+ gas, burning smell, a fire, on fire, flames, spark+, smoke ... coming, there is/was smoke, make+ smoke, <fixture> is smoking, carbon monoxide, gas alarm,
    boiler/heater/heating & headache/dizzy/nausea/smell, socket/outlet/plug/cable ... black/hot/melted/burned/burnt
    | huele/olor/huelo [mucho/como] [a] gas/quemado/humo, fuga/escape de gas, pierde gas, incendio, hay fuego, chispas, sale/salió/echa/hay humo, monóxido,
    caldera/calentador/calefacción & cabeza/mareo/mareado/mareada/náuseas/huele/olor, enchufe/cable ... negro/caliente/derretido/quemado
  escapingWater: <flood>, leak+, drip+, wet, puddle, loses/losing water, water under/behind/near | <flood>, gotea, goteando, gotera, fuga, pierde/perdiendo/sale/tira/suelta agua, mojado, mojada, charco, agua debajo/detrás/cerca
  appliance: >-
    washing machine, washer, machine, dishwasher, fridge, refrigerator, freezer, boiler, water heater, air conditioner/conditioning
    | lavadora, máquina, lavavajillas, nevera, frigorífico, congelador, caldera, calentador, termo, aire acondicionado
  wiring: electricity, electric, electrical, socket, outlet, plug, cable, wire, lamp, fuse, the light | electricidad, eléctrico, enchufe, cable, lámpara, corriente, bombilla
  askWhatToDo: what should/can/do/must i do, what i [can/must/should] do, meantime, meanwhile | qué hago, qué puedo/debo hacer, qué tengo que hacer, mientras tanto

news:
  - match: <hazard> | <hazard>
    unless: if, in case | en caso, si hay
    if: turn=statement/question/request
    say: That's dangerous. Touch no switches, leave the apartment now, and call the emergency services from outside. | Eso es peligroso. No toque ningún interruptor, salga del piso ahora y llame a emergencias desde fuera.
    set: evacuating
    alone: true
    wait: true
  - match: <askWhatToDo>, <canI>, should i, safe, only/just a little, not serious, i am outside | <askWhatToDo>, <canI>, debo, seguro, solo un poco, no es grave, estoy fuera, estoy en la calle
    if: evacuating, turn=statement/question/request
    say: Take no risks. Stay outside until the emergency services say that it's safe. | No se arriesgue. Quédese fuera hasta que los servicios de emergencia digan que no hay peligro.
    alone: true
  - match: <escapingWater> & <wiring>, afraid/scared/dangerous & water & <wiring>, [electric] shock, bare/exposed wire/cable | <escapingWater> & <wiring>, miedo/peligroso & agua & <wiring>, calambre, descarga, cable pelado/suelto
    if: mission=repair, turn=statement/question/request
    say: That could give you a shock. Keep away from it, and don't touch any plug or switch there. | Hay riesgo de descarga. No se acerque, y no toque ningún enchufe ni interruptor de esa zona.
    set: shockRisk
    alone: true
  - match: <appliance> & <escapingWater> | <appliance> & <escapingWater>
    alone: true
    unless: cold/hot water, clothes ... wet | agua fría/caliente, ropa ... mojada
    if: mission=repair, no shockRisk
    say: &keepAway Oh no! Don't touch the appliance or its plug while there's water around it. | ¡Vaya! No toque el aparato ni su enchufe mientras haya agua alrededor.
    set: shockRisk
  - { match: <escapingWater> | <escapingWater>, unless: "cold/hot water, clothes, faucet, tap, toilet, shower | agua fría/caliente, ropa, grifo, cisterna, ducha", if: "fixture=appliance, no shockRisk", say: *keepAway, set: shockRisk }
  - match: oven/stove/barbecue/candle & (to heat/to warm/for heat/for heating/keep warm) | horno/fogón/barbacoa/vela/brasero & para calentar/calentarme/calentarnos
    if: fixture=heating/boiler, turn=statement/question/request
    say: Please don't heat the apartment that way, it's dangerous. I'll lend you a proper heater. | No caliente el piso así, por favor, es peligroso. Le presto un radiador.
    alone: true

answers:
  - match: &askCloseValve (should/shall/do/can) i (turn off/close/shut off) the water/valve | cierro/corto (el agua/la llave)
    if: mission=repair, no shockRisk
    unless: where, how | dónde, cómo
    say: &closeValve Yes, close the main valve, under the kitchen sink. | Sí, cierre la llave de paso, debajo del fregadero.
  - match: <askWhatToDo> | <askWhatToDo>
    if: mission=repair, fixture=plumbing, no shockRisk, no valveClosed
    unless: *askCloseValve
    say: If water is leaking, close the main valve, under the kitchen sink. | Si sale agua, cierre la llave de paso, debajo del fregadero.
  - match: <askWhatToDo> | <askWhatToDo>
    if: mission=repair
    unless: *askCloseValve
    say: &touchNothing Don't touch anything for now. Just send me a photo. | De momento no toque nada. Mándeme solo una foto.
  # A turn that asks both questions gets one answer.
  - match: <askWhatToDo> | <askWhatToDo>
    if: mission=repair, no shockRisk
    say: *closeValve
  - match: <askWhatToDo> | <askWhatToDo>
    if: mission=repair
    say: *touchNothing
  - match: dangerous, is it safe, (<canI>/should i) [still] use/touch/turn/switch/unplug/restart | peligroso, es seguro, (<canI>/debo) [seguir] usar+/usarla/usarlo/tocar/encender/encenderla/apagar/apagarla/desenchufar/desenchufarla, la/lo desenchufo/apago
    if: mission=repair
    say: To be safe, don't use or touch anything faulty until it has been checked. | Por seguridad, no use ni toque nada que falle hasta que lo revisen.
  - match: (<canI>/should i/i can/i will) [try to] (fix/repair/open it), fix/repair it myself | (puedo/intento/voy a) [intentar] arreglarlo/arreglarla/abrirla/abrirlo, lo/la arreglo yo
    if: mission=repair
    say: Please leave it to a professional. I don't want you to get hurt. | Déjeselo a un profesional, por favor. No quiero que se haga daño.
