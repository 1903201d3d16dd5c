missions:
  - id: gym
    title: Your gym membership | La cuota del gimnasio
    situation: You want to join, change or cancel a membership. Luna is at the desk. | Quieres apuntarte, cambiar tu cuota o darte de baja. Luna está en recepción.
    about: gym membership, (join+/cancel+/sign+ up) ... gym | (apuntarme/inscribirme/baja/cancelar/cuota) ... gimnasio
    greeting: Hello! This is Luna Fitness. | ¡Hola! Esto es el Gimnasio Luna.
    closing: It's done. You'll get an email to confirm it. | Ya está hecho. Le llegará un correo de confirmación.
    plan:
      - ask: How can I help you? | ¿En qué puedo ayudarle?
        again: So, what can I do for you? | Entonces, ¿qué puedo hacer por usted?
        hint: I'd like to join the gym. | Quiero apuntarme al gimnasio.
        replies:
          - match: cancel, leave, quit, stop, end | baja, cancelar, dejar
            say: Oh, we'd be sorry to lose you. | Vaya, sentiríamos mucho que se fuera.
          - match: join, sign up, member, start | apuntarme, inscribirme, socio, socia, empezar
            say: Wonderful, you'll like it here. | Estupendo, esto le va a gustar.
      - ask: May I ask what made you decide? | ¿Puedo preguntarle por qué lo ha decidido?
        again: And what is the main reason? | ¿Y cuál es el motivo principal?
        hint: My schedule has changed. | Mi horario ha cambiado.
        answeredBy: because | porque
        otherwise: I understand. Thank you for explaining. | Lo entiendo. Gracias por explicármelo.
      - ask: I can offer you three months at half price. Are you interested? | Puedo ofrecerle tres meses a mitad de precio. ¿Le interesa?
        again: So, would you like the offer? | Entonces, ¿quiere la oferta?
        hint: No, thank you. | No, gracias.
        ifYes: Great, I'll apply it from today. | Muy bien, se la aplico desde hoy.
        ifNo: All right, I won't insist. | De acuerdo, no insisto.
      - showDocument
      - lastQuestion

answers:
  - match: <howMuch>, <howMuch> & membership, fee, penalty, notice, charge+, refund, pay | <howMuch>, cuota, matrícula, penalización, cobrar+, pagar
    if: mission=gym
    say: It's thirty euros a month. Joining and canceling are free, from the next month. | Son treinta euros al mes. El alta y la baja son gratis, desde el mes siguiente.
  - match: class, pool, sauna, trainer, yoga | clase, piscina, sauna, entrenador, yoga
    if: mission=gym
    say: Classes, the pool and the sauna are all included. | Las clases, la piscina y la sauna están incluidas.
  - match: freeze, pause | congelar, pausar
    if: mission=gym
    say: You can pause it for up to three months. | Puede hacer una pausa de hasta tres meses.
  - match: in writing, confirmation, confirm | por escrito, confirmación, confirmar
    if: mission=gym
    say: Of course, I'll email it to you today. | Claro, hoy se lo envío por correo.
