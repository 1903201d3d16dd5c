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
        otherwise: You did well to bring it in. | Ha hecho bien en traerlo.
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
  - match: <howMuch>, <howMuch> & repair/car, estimate, quote, expensive | <howMuch>, cuánto va a costar, <howMuch> & reparación/arreglo, presupuesto, caro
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
    say: I can lend you a small car for free. | Puedo prestarle un coche pequeño sin coste.
  - match: <canYou> ... look/check/fix/repair/change | <canYou> ... mirar/mirarlo/revisar/revisarlo/arreglar/arreglarlo/cambiar
    if: mission=mechanic
    say: Of course, I'll take care of it. | Claro, yo me encargo.
