missions:
  - id: mechanic
    title: At the garage | En el taller
    situation: Something is wrong with your car. Luna is the mechanic. | A tu coche le pasa algo. Luna es la mecánica.
    about: mechanic, at a/the garage, car repair/trouble/problem, (fix+/repair+) my/the car, car broke/breaks/broken | mecánico, mecánica, en/a el taller, (arreglar/reparar) el/mi coche/carro/auto, coche/carro (averiado/no arranca)
    greeting: Hello! You can leave the car right there. | ¡Hola! Puede dejar el coche ahí mismo.
    closing: Your car is in good hands. | Su coche está en buenas manos.
    plan:
      - ask: What's wrong with it? | ¿Qué le pasa?
        again: So, what's the problem with the car? | Entonces, ¿qué problema tiene el coche?
        hint: It makes a strange noise. | Hace un ruido raro.
        replies:
          - match: brake, smoke, steering | freno, frenar+, humo, volante
            say: Don't drive it until I've checked that. | No lo conduzca hasta que yo lo revise.
          - match: not start, battery | no arranca/enciende, batería
            say: It could be the battery. I'll test it. | Puede ser la batería. Voy a comprobarla.
          - match: tire, tyre, wheel, puncture | rueda, neumático, llanta, pinchazo
            say: I'll check all four wheels. | Revisaré las cuatro ruedas.
          - match: noise, sound | ruido, sonido
            say: I'll take it for a drive and listen. | Daré una vuelta con él para escucharlo.
        otherwise: I'll have a look at that. | Voy a echarle un vistazo.
      - ask: When did it start? | ¿Cuándo empezó?
        again: And how long has it been like that? | ¿Y desde cuándo está así?
        hint: It started two days ago. | Empezó hace dos días.
        answeredBy: since, ago, yesterday, this morning | desde, hace <duration>, ayer, esta mañana
        replies:
          - match: <timeReference> | <timeReference>
            if: turn=statement
            say: You did well to bring it in. | Ha hecho bien en traerlo.
      - ask: Is there a warning light on? | ¿Hay alguna luz de aviso encendida?
        again: And did you see any warning light? | ¿Y ha visto alguna luz de aviso?
        hint: Yes, a red one. | Sí, una roja.
        answeredBy: light | luz
        ifYes: I'll connect the computer and read the error. | Conectaré el ordenador para ver el fallo.
        ifNo: That's a good sign. | Eso es buena señal.
      - ask: Can you leave it here until tomorrow? | ¿Puede dejarlo aquí hasta mañana?
        again: So, can it stay until tomorrow? | Entonces, ¿puede quedarse hasta mañana?
        hint: Yes, no problem. | Sí, sin problema.
        ifYes: I'll call you when it's ready. | Le llamo cuando esté listo.
        ifNo: Then I'll try to finish it today. | Entonces intentaré terminarlo hoy.
      - lastQuestion

answers:
  - match: <askCost>, <howMuch> & repair/car, estimate, quote, expensive | <askCost>, <howMuch> & reparación/arreglo, presupuesto, caro
    if: mission=mechanic
    say: About two hundred euros. I'll call you before I do anything. | Unos doscientos euros. Le llamo antes de tocar nada.
  - match: <howLong>, <howLong> & car, ready | <howLong>, <howLong> & coche/carro, listo
    if: mission=mechanic
    say: It should be ready tomorrow afternoon. | Debería estar listo mañana por la tarde.
  - match: serious, dangerous, safe, drive it | grave, peligroso, seguro conducir, conducirlo
    if: mission=mechanic
    say: I won't know until I check it, so don't drive it yet. | No lo sabré hasta revisarlo, así que todavía no lo conduzca.
  - match: insurance, warranty, guarantee | el/mi seguro, garantía
    if: mission=mechanic
    say: Our work has a one-year warranty. Ask your insurer what they cover. | Nuestro trabajo tiene un año de garantía. Pregunte a su seguro qué cubre.
  - match: another/replacement/courtesy car, lend, borrow | otro coche, coche de sustitución, prestar+, prestarme
    if: mission=mechanic
    say: I can lend you a small car for free. The tank is full, and the keys are in the office. | Puedo prestarle un coche pequeño sin coste. Tiene gasolina, y las llaves están en la oficina.
  - match: <canYou> ... look/check/fix/repair/change | <canYou> ... mirar/mirarlo/revisar/revisarlo/arreglar/arreglarlo/cambiar
    if: mission=mechanic
    say: Of course, I'll take care of it. | Claro, yo me encargo.
  - match: what is wrong/the [problem], what ... (it be/cause), why | qué le pasa, qué tiene, cuál es el problema, qué puede ser, por qué
    if: mission=mechanic
    say: I need to look at it first. Then I'll explain everything. | Primero tengo que verlo. Luego se lo explico todo.
  - match: oil, filter, tire, tyre, brake, battery, lights, air conditioning | aceite, filtro, rueda, neumático, llanta, freno, batería, luces, aire acondicionado
    if: mission=mechanic
    say: I'll check that too, and tell you the price first. | Eso también lo reviso, y antes le digo el precio.
  - match: part, spare, original | pieza, repuesto, recambio, original
    if: mission=mechanic
    say: We use original parts, and they arrive in a day. | Usamos piezas originales, y llegan en un día.
  - match: tow, tow truck | grúa, remolcar
    if: mission=mechanic
    say: We have our own truck, and it's free in town. | Tenemos grúa propia, y en la ciudad es gratis.
  - match: call/text me, let me know | llamarme, avisarme, me llama/avisa
    if: mission=mechanic
    say: Of course, as soon as I know something. | Claro, en cuanto sepa algo.
  - match: pay now/later/before/after, when ... pay | pagar+ ahora/después/antes, cuándo ... pagar+
    if: mission=mechanic
    say: You pay when you pick up the car. | Se paga al recoger el coche.
  - match: (what time/when) ... (pick/collect/come back) | (qué hora/cuándo) ... (recoger+/recogerlo/volver+/buscarlo)
    if: mission=mechanic
    say: Come tomorrow after four. | Venga mañana a partir de las cuatro.
  - match: worth, buy a new [car/one], sell it | vale/merece la pena, comprar otro, venderlo
    if: mission=mechanic
    say: I'll give you my honest opinion once I've seen it. | Le daré mi opinión sincera cuando lo vea.
  - match: bus, taxi, get home, wait here | autobús, taxi, volver a casa, esperar aquí
    if: mission=mechanic
    say: There's a waiting room, and the bus stops outside. | Hay una sala de espera, y el autobús para en la puerta.

reactions:
  - match: change the oil, oil change | cambiar+/cámbiele/cambiarle el aceite, cambio de aceite
    unless: changed, last oil change, ago | cambié, cambiaron, cambiado, último cambio
    if: mission=mechanic
    say: I've added an oil change to the job. | Le apunto el cambio de aceite.
    stay: true
  - match: here ... key, leave ... key | aquí ... llave, dejar+ ... llave
    if: mission=mechanic, turn=statement/question/request
    say: I'll keep the key in the office. | Guardo la llave en la oficina.
  - match: need it/the/my [car] for/to/by/on/before/tomorrow/today | necesito [el/mi] [coche/carro] para/antes/mañana/hoy, lo necesito el
    if: mission=mechanic
    say: I understand. I'll start with yours. | Lo entiendo. Empezaré por el suyo.
    stay: true

topics:
  - id: mechanic_small_talk
    name: your car | su coche
    steps:
      - if: mission=mechanic
        ask: How long have you had this car? | ¿Desde cuándo tiene este coche?
        hint: For six years. | Desde hace seis años.
        otherwise: With good care, it will last a long time. | Si lo cuida, le durará mucho.
      - if: mission=mechanic
        ask: Do you drive it every day? | ¿Lo usa todos los días?
        hint: Yes, I drive to work. | Sí, voy al trabajo en coche.
        ifYes: Then check the oil once a month. | Entonces mire el aceite una vez al mes.
        ifNo: Then start it once a week, for the battery. | Entonces arránquelo una vez por semana, por la batería.
