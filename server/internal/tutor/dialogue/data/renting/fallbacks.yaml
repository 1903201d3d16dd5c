# Replies by type, which must suit any question or statement of that type.
fallbackAnswers:
  - match: <askPrivateLife> | <askPrivateLife>
    say: Me? I'll tell you one day over a coffee! | ¿Yo? ¡Se lo cuento un día con un café!
  - match: <askWhoPays> | <askWhoPays>
    if: mission=repair
    say: I pay for the repair. It costs you nothing. | La reparación la pago yo. A usted no le cuesta nada.
  - match: <askWhoPays> | <askWhoPays>
    say: I pay for repairs and the building. You pay the rent and what you use. | Yo pago las reparaciones y la comunidad. Usted paga el alquiler y lo que consuma.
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
  - match: <askPermission> | <askPermission>
    if: no mission=repair
    say: I don't see a problem, as long as you let me know. | No veo problema, siempre que me avise.
  - match: <askPermission> | <askPermission>
    if: mission=repair, no shockRisk
    unless: use, touch, turn, fix, repair, rent, pay | usar+, tocar, encender, arreglar+, alquiler, pagar
    say: That's fine with me, but leave the repair to the technician. | Por mí no hay problema, pero deje la reparación al técnico.
  - match: contract, lease | contrato
    if: no mission=repair
    say: It's a standard contract, and we can go through it together. | Es un contrato normal, y podemos repasarlo punto por punto.
  - match: >-
      <canI>, <haveYou>, are you sure, does it/the, is/are it/the/this, do/should/must i, will it/the, ^ how/what/which/when/where/who, <askBusiness>
      | <canI>, hay, tiene, tengo que, ^ es/está/son/están, ^ qué/cuál/cómo/cuándo/dónde/quién/cuánto/cuánta, <askBusiness>
    unless: about you $ | y usted $
    say: &checkLater
      - I'm not sure about that. I'll check and let you know. | De eso no estoy segura. Lo miro y se lo digo.
      - I'd have to check. I'll text you later. | Tendría que mirarlo. Luego le escribo.
  - if: no smallTalk
    say: *checkLater
