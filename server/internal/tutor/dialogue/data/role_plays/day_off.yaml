missions:
  - id: day_off
    title: Asking for time off | Pedir un día libre
    situation: You need a day off. Luna is your boss. | Necesitas un día libre. Luna es tu jefa.
    about: (ask+/request+/boss/manager) ... (day off/time off/week off), (ask+/request+) ... boss/manager ... vacation/holiday/leave, (ask+ for/request+) [a] vacation/holiday/leave | (pedir+/pedirle/solicitar) ... (día libre/días libres/vacaciones)
    greeting: Come in! You wanted to see me. | ¡Pase! Quería hablar conmigo.
    closing: It's approved. Just put it in the calendar. | Queda aprobado. Apúntelo en el calendario.
    plan:
      - ask: What can I do for you? | ¿Qué puedo hacer por usted?
        again: So, what do you need? | Entonces, ¿qué necesita?
        hint: I'd like to take a day off. | Quería pedir un día libre.
        otherwise: Let me open the calendar. | Voy a abrir el calendario.
      - ask: Which day do you need? | ¿Qué día necesita?
        again: So, when would it be? | Entonces, ¿cuándo sería?
        hint: Next Friday, if possible. | El próximo viernes, si es posible.
        answeredBy: <weekday>, <date>, tomorrow | <weekday>, <date>
        replies:
          - match: <timeReference>, <ordinalDay> | <timeReference>
            if: turn=statement
            say: That's a busy week, but let's see. | Es una semana complicada, pero vamos a ver.
      - ask: May I ask what it's for? | ¿Puedo preguntarle para qué es?
        again: And what is the reason? | ¿Y cuál es el motivo?
        hint: My sister is getting married. | Se casa mi hermana.
        answeredBy: because, wedding, doctor, funeral, appointment | porque, boda, médico, funeral, cita
        replies:
          - match: funeral, died, hospital, sick, ill, operation | funeral, entierro, murió, hospital, enfermo, enferma, operación
            say: I'm sorry. Of course, that comes first. | Lo siento. Eso es lo primero, por supuesto.
          - match: wedding, married, birthday, graduation | boda, se casa, cumpleaños, graduación
            say: You can't miss that! | ¡Eso no se lo puede perder!
          - match: personal, private | personal, privado
            say: Of course, you don't have to explain. | Claro, no tiene que dar explicaciones.
        otherwise: I understand. Thank you for telling me. | Lo entiendo. Gracias por decírmelo.
      - ask: Who can cover for you? | ¿Quién puede sustituirle?
        again: And who will do your work that day? | ¿Y quién hará su trabajo ese día?
        hint: Marta can do it. | Puede hacerlo Marta.
        answeredBy: cover, replace me | sustituirme, cubrirme, me cubre/sustituye
        otherwise: Please leave some notes for the team. | Deje unas notas para el equipo, por favor.
      - ask: Can you finish the report before you go? | ¿Puede terminar el informe antes de irse?
        again: So, will the report be ready? | Entonces, ¿estará listo el informe?
        hint: Yes, I'll finish it tomorrow. | Sí, lo termino mañana.
        ifYes: Then I see no problem. | Entonces no veo ningún problema.
        ifNo: Then send me what you have. | Entonces envíeme lo que tenga.
      - lastQuestion

answers:
  - match: how many [vacation] days | cuántos días
    if: mission=day_off
    say: You have eight days left this year. | Le quedan ocho días este año.
  - match: paid, unpaid, salary, count as [vacation/holiday] | pagado, sueldo, descontar+, cuenta como [vacaciones]
    if: mission=day_off
    say: It's paid, and it counts as vacation. | Se paga, y cuenta como vacaciones.
  - match: form, email, in writing, human resources, hr | formulario, correo, por escrito, recursos humanos
    if: mission=day_off
    say: A short email to me is enough. | Basta con que me mande un correo.
  - match: from home, remotely, half [a] day, leave early | desde casa, teletrabajo, medio día, salir antes
    if: mission=day_off
    say: That works for me too. | Eso también me va bien.
  - match: another/more/extra day, two/three days | otro día, un día más, dos/tres días
    if: mission=day_off
    say: If the work is covered, that's fine. | Si el trabajo queda cubierto, no hay problema.
  - match: deadline, when ... report | plazo, fecha límite, cuándo ... informe
    if: mission=day_off
    say: I need the report the day before you go. | Necesito el informe el día antes de que se vaya.
  - match: is it/that okay/possible/fine, is it/that a problem | es posible, le parece bien, hay [algún] problema
    if: mission=day_off
    say: I think we can arrange it. | Creo que podemos arreglarlo.

reactions:
  - match: make up, extra hours, work late/more, stay late | recuperar, horas extra, trabajar más
    if: mission=day_off
    say: I appreciate that, but there's no need. | Se lo agradezco, pero no hace falta.
  - match: you can call me, check my email | puede llamarme, mirar el correo
    if: mission=day_off
    say: No calls on a day off! | ¡Nada de llamadas en un día libre!

topics:
  - id: day_off_small_talk
    name: time off | los días libres
    steps:
      - if: mission=day_off
        ask: How is your workload these days? | ¿Cómo va de trabajo estos días?
        hint: It's a lot, but I'm fine. | Es mucho, pero estoy bien.
        otherwise: My door is always open. | Mi puerta siempre está abierta.
      - if: mission=day_off
        ask: Have you planned your summer vacation yet? | ¿Ya ha planeado las vacaciones de verano?
        hint: No, not yet. | No, todavía no.
        ifYes: Send me the dates when you can. | Envíeme las fechas cuando pueda.
        ifNo: There's still time. | Todavía hay tiempo.
