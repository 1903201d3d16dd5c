# Answers by question type, which must suit any question of that type.
fallbackAnswers:
  - match: <askWhoPays> | <askWhoPays>
    say: The company pays for everything that you need for the job. | La empresa paga todo lo que necesite para el trabajo.
  - match: <canYou> | <canYou>
    unless: tell me, explain, describe, example | decirme, decir, explicar, explicarme, contarme, hablarme, ejemplo
    say: I'll see what I can do, and I'll email you. | Veré qué puedo hacer y le escribo.
  - match: <canI> tell/say/add/explain/show/give/send | <canI> contar/contarle/decir/decirle/añadir/explicar/explicarle/enseñarle/darle/enviarle/mandarle
    say: Of course, please do. | Por supuesto, adelante.
    wait: true
  - match: <askPermission>, <suggesting>, is it/that a problem | <askPermission>, <suggesting>, es un problema, hay [algún] problema
    unless: <canI> ask/know | <canI> preguntar/preguntarle/saber
    say: I don't expect a problem, but I'll confirm it with the manager. | No creo que haya problema, pero lo confirmo con la responsable.
  - match: <askPrivateLife>, <askPersonal> | <askPrivateLife>, <askPersonal>
    say: Now you're interviewing me! Let's save that for a coffee break. | ¡Ahora me entrevista usted! Eso lo dejamos para la hora del café.
  - match: do you think i/my | cree que mi/soy/tengo/puedo
    say: It's early to say, but my impression is good. | Es pronto para decirlo, pero mi impresión es buena.
  - match: >-
      <haveYou>, will/would/do/should/must i, do/does/is/are/will the/it/this/they, ^ is/are <noun>, do you offer/pay/give/provide/use/allow/help, tell me, ^ how/what/which/when/where/who, <askBusiness>
      | tienen, ofrecen, hay, dan, tengo que, tendré, la empresa, decirme, ^ es/son, ^ qué/cuál/cómo/cuándo/dónde/quién/cuánto/cuánta, <askBusiness>
    unless: about you $ | y usted $
    say: &checkLater
      - I'd have to check that with the manager. I'll let you know by email. | Eso tendría que consultarlo con la responsable. Se lo diré por correo.
      - I don't have that detail here, but I'll find out for you. | No tengo aquí ese dato, pero lo voy a preguntar.
  - if: no smallTalk
    say: *checkLater
