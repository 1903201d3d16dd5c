missions:
  - id: work_meeting
    title: A meeting at work | Una reunión de trabajo
    situation: Luna leads your team and wants an update. | Luna dirige tu equipo y quiere saber cómo va todo.
    about: standup, stand up meeting, daily scrum, (work/team/business/project/status/client/weekly) meeting, meeting (at work/with my boss/with my manager/with my team), one on one, performance review, project update | reunión de trabajo/equipo/proyecto/negocios, reunión con mi jefe/jefa/equipo
    greeting: Good morning! Let's get started. | ¡Buenos días! Vamos a empezar.
    closing: That's all for the meeting. Good work. | Eso es todo por hoy. Buen trabajo.
    plan:
      - ask: What have you been working on? | ¿En qué ha estado trabajando?
        again: So, what did you do this week? | Entonces, ¿qué ha hecho esta semana?
        hint: I finished the report. | He terminado el informe.
        otherwise: Thanks for the update. | Gracias por ponerme al día.
      - ask: What is next on your list? | ¿Qué es lo siguiente en su lista?
        again: And what will you do next? | ¿Y qué va a hacer ahora?
        hint: Today I'm going to call the client. | Hoy voy a llamar al cliente.
        answeredBy: today/next/tomorrow i will/am/want | hoy/mañana/ahora voy
        otherwise: That sounds like the right priority. | Me parece la prioridad correcta.
      - ask: Is anything blocking you? | ¿Hay algo que le impida avanzar?
        again: And are there any obstacles? | ¿Y tiene algún obstáculo?
        hint: Yes, I'm waiting for some data. | Sí, estoy esperando unos datos.
        answeredBy: blocker, blocked, waiting for | bloqueo, esperando
        ifYes: I'll follow that up today. | Hoy mismo me ocupo de eso.
        ifNo: Good, keep going. | Bien, siga así.
        otherwise: I'll follow that up today. | Hoy mismo me ocupo de eso.
      - ask: Can you finish by Friday? | ¿Puede terminar para el viernes?
        again: So, is Friday realistic? | Entonces, ¿es realista el viernes?
        hint: Yes, I think so. | Sí, creo que sí.
        replies:
          - match: more time, next week, monday | más tiempo, semana que viene, lunes
            say: All right, let's move it to next week. | De acuerdo, lo pasamos a la semana que viene.
        ifYes: Great, I'll tell the client. | Estupendo, se lo digo al cliente.
        ifNo: Thanks for being honest. We'll move the date. | Gracias por la sinceridad. Cambiamos la fecha.
      - lastQuestion

answers:
  - match: deadline, due | plazo, fecha límite, entrega
    if: mission=work_meeting
    say: The client expects it on Friday. | El cliente lo espera el viernes.
  - match: <canYou> ... talk/speak/ask/help/review/send, someone help | <canYou> ... hablar/preguntar/ayudar/ayudarme/revisar/enviar
    if: mission=work_meeting
    say: Of course, I'll take care of it today. | Claro, hoy me encargo.
  - match: day/days/friday off, vacation, holiday, from home, leave early | día libre, vacaciones, desde casa, salir antes
    if: mission=work_meeting
    say: That's fine. Just put it in the calendar. | No hay problema. Apúntelo en el calendario.
  - match: next meeting | próxima reunión
    if: mission=work_meeting
    say: It's on Monday at ten. | Es el lunes a las diez.
  - match: priority, first, most important | prioridad, primero, más importante
    if: mission=work_meeting
    say: Whatever the client is waiting for comes first. | Primero va lo que esté esperando el cliente.
  - match: more time, extension, (move/change/extend) the deadline/date | más tiempo, (mover/cambiar/ampliar) el/la plazo/fecha
    if: mission=work_meeting
    say: I can give you until next Wednesday. | Puedo darle hasta el próximo miércoles.
  - match: budget, more money/people, hire | presupuesto, más dinero/gente/personas, contratar
    if: mission=work_meeting
    say: Send me the numbers, and I'll ask for it. | Envíeme las cifras y lo pido.
  - match: raise, promotion, salary | aumento, ascenso, sueldo
    if: mission=work_meeting
    say: Let's have a separate meeting about that next week. | Eso lo hablamos en otra reunión la semana que viene.
  - match: feedback, my work/performance, how am i doing | mi trabajo/rendimiento, cómo lo estoy haciendo
    if: mission=work_meeting
    say: I'm happy with your work. Just ask for help sooner. | Estoy contenta con su trabajo. Solo pida ayuda antes.
  - match: client/customer & say/said/think/happy/want/answer | cliente & dice/dijo/dicho/opina/contento/quiere
    if: mission=work_meeting
    say: The client is happy, but worried about the date. | El cliente está contento, pero le preocupa la fecha.
  - match: ^ who | ^ quién, con quién
    if: mission=work_meeting
    say: Talk to Marta. She knows the project best. | Hable con Marta. Es quien mejor conoce el proyecto.
  - match: (should/shall/do/can) i ... send/prepare/write/present [... report/presentation/summary/email] | (debo/tengo que/puedo/quiere que) ... enviar+/preparar+/escribir+ [... informe/presentación/resumen]
    if: mission=work_meeting
    say: Yes, please. Keep it short. | Sí, por favor. Que sea breve.
  - match: next project/step, what is next, any news | próximo/siguiente proyecto/paso, alguna novedad
    if: mission=work_meeting
    say: We start a new project next month. | El mes que viene empezamos un proyecto nuevo.

reactions:
  - match: i suggest/propose, i have an idea, we could/should | propongo, sugiero, tengo una idea, podríamos, deberíamos
    if: mission=work_meeting
    say: I'm open to that. Send me the details. | Podemos estudiarlo. Envíeme los detalles.
  - match: too much work, overloaded, too many tasks/meetings | demasiado trabajo, demasiadas tareas/reuniones
    if: mission=work_meeting
    say: Thanks for telling me. Let's share the work better. | Gracias por decírmelo. Vamos a repartir mejor el trabajo.

topics:
  - id: work_meeting_small_talk
    name: the team | el equipo
    steps:
      - if: mission=work_meeting
        ask: What could we do better as a team? | ¿Qué podríamos hacer mejor como equipo?
        hint: We could have shorter meetings. | Podríamos hacer reuniones más cortas.
        otherwise: Thank you, I'll think about that. | Gracias, lo pensaré.
      - if: mission=work_meeting
        ask: What would you like to learn this year? | ¿Qué le gustaría aprender este año?
        hint: I'd like to lead a project. | Me gustaría dirigir un proyecto.
        otherwise: Let's come back to that in your review. | Lo retomamos en su evaluación.
