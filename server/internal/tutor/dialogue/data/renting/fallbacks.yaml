# Replies by type, which must suit any question or statement of that type.
fallbackAnswers:
  - match: <canYou>, can/could/will he/they/someone | <canYou>
    unless: tell me, explain, recommend | decirme, explicar, explicarme, recomendar
    say:
      - I'll see what I can do, and I'll let you know today. | Veré qué puedo hacer y le digo algo hoy.
      - Let me look into that. I'll text you. | Déjeme mirarlo. Le mando un mensaje.
  - match: <suggesting> | <suggesting>
    say: That could work. Let me think about it. | Podría ser. Déjeme pensarlo.
  - match: <askPersonal> | <askPersonal>
    say: Oh, these apartments leave me little time for anything else! | ¡Ay, con estos pisos me queda poco tiempo para lo demás!
  - match: ^ why/what/how, is it, do you think/know, will it, has it, did it | ^ (por qué/qué/cómo), ^ es/será, cree que, sabe
    if: mission=repair
    say: I can't tell from here. I'll ask the technician. | Desde aquí no puedo saberlo. Se lo preguntaré al técnico.
  - match: is it/that a problem $, [is there] any problem $ | [hay] algún problema $, pasa algo $
    if: no mission=repair
    say: I don't see any problem. | No veo ningún problema.
  - match: <canI>, is it a problem if | <canI>, algún problema si, pasa algo si
    if: no mission=repair
    say: That should be possible, but let me confirm it. | En principio se puede, pero déjeme confirmarlo.
  - match: <canI>, <haveYou>, are you sure, does it/the, is/are it/the/this, do/should/must i, will it/the, ^ how/what/which/when/where/who | <canI>, hay, tiene, tengo que, ^ es/está/son/están, ^ qué/cuál/cómo/cuándo/dónde/quién/cuánto/cuánta
    unless: about you $ | y usted $
    say:
      - I'm not sure about that. I'll check and let you know. | De eso no estoy segura. Lo miro y se lo digo.
      - I'd have to check. I'll text you later. | Tendría que mirarlo. Luego le escribo.
