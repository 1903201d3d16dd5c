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
            set: cancellation
          - match: freeze, pause, suspend | congelar, pausar, suspender
            if: turn=statement/question/request
            say: Of course. You can pause it for up to three months. | Claro. Puede congelar la cuota hasta tres meses.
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
        replies:
          - match: just/still ... cancel, want to cancel, not interested | solo ... baja/cancelar, quiero/prefiero (cancelar/darme de baja), no me interesa
            if: cancellation
            say: All right, I'll cancel it. | De acuerdo, le doy de baja.
        ifYes: Great, I'll apply it from today. | Muy bien, se la aplico desde hoy.
        ifNo: All right, I won't insist. | De acuerdo, no insisto.
      - showDocument
      - lastQuestion

answers:
  - match: (charge+/pay/cost/free/<howMuch>) & (pause+/paused/freeze/frozen) | (cobrar+/pagar+/gratis/<howMuch>) & (congelar+/congelada/pausar+/pausa)
    if: mission=gym
    say: You pay nothing while it's paused. | Mientras esté congelada no paga nada.
  - match: fee, penalty, notice, charge+, [have to] pay, <howMuch>, last payment | penalización, preaviso, cobrar+, [tengo que] pagar, <howMuch>, último recibo/pago
    if: mission=gym, cancellation
    say: Canceling is free, with no notice. This month is your last payment. | La baja es gratis, y no hay que avisar antes. Este mes es el último que paga.
  - match: refund, money back | reembolso, devolver+/devolverme ... dinero/parte/mes
    if: mission=gym
    say: We refund any full months that you've paid in advance. | Le devolvemos los meses completos que haya pagado por adelantado.
  - match: <canI> [still/keep] come/coming/use/using/train/training, until when, when ... end/effect/effective | <canI> [seguir] venir/viniendo/usar/usando/entrenar/entrenando, hasta cuándo, cuándo ... efectiva/termina
    unless: come back | -
    if: mission=gym, cancellation
    say: You can keep coming until the end of the month. | Puede seguir viniendo hasta fin de mes.
  - match: rejoin, (join/sign up) again, <canI> come back | volver a apuntarme, apuntarme otra vez, <canI> volver
    if: mission=gym
    say: You can come back whenever you like, with no joining fee. | Puede volver cuando quiera, sin pagar matrícula.
  - match: (transfer/give/pass) ... to my/a <relative>/someone, another branch/location, gyms in | (pasar/pasársela/pasárselo/ceder/transferir) ... a mi/un/una <relative>, otro centro, gimnasios en
    if: mission=gym
    say: A membership is personal, and this is our only gym. | La cuota es personal, y este es nuestro único gimnasio.
  - match: <askCost>, <howMuch> & membership, fee, penalty, notice, charge+, pay | <askCost>, cuota, matrícula, penalización, cobrar+, pagar
    if: mission=gym
    say: It's thirty euros a month. Joining and canceling are free, from the next month. | Son treinta euros al mes. El alta y la baja son gratis, desde el mes siguiente.
  - match: class, pool, sauna, yoga | clase, piscina, sauna, yoga
    if: mission=gym
    say: We have yoga, dance and cycling classes, a pool and a sauna. They're all included. | Tenemos clases de yoga, baile y bicicleta, piscina y sauna. Está todo incluido.
  - match: freeze, pause | congelar, pausar
    if: mission=gym
    say: You can pause it for up to three months. | Puede hacer una pausa de hasta tres meses.
  - match: in writing, confirmation, confirm, confirmed, by email | por escrito, confirmación, confirmar, por correo
    if: mission=gym
    say: Of course, I'll email it to you today. | Claro, hoy se lo envío por correo.
  - match: locker, shower, changing room, towel | taquilla, ducha, vestuario, toalla
    if: mission=gym
    say: We have showers and lockers. Just bring a towel. | Tenemos duchas y taquillas. Solo traiga una toalla.
  - match: trial, try, day pass, one day | prueba, probar, pase de [un] día, un solo día
    if: mission=gym
    say: The first day is free. | El primer día es gratis.
  - match: bring ... <relative>/guest/someone, my <relative> come | traer ... <relative>/invitado/alguien, venir con, venir mi <relative>
    if: mission=gym
    say: You can bring a guest on Saturdays. | Los sábados puede traer a un invitado.
  - match: busy, crowded, quiet, many people | mucha/menos gente, lleno, tranquilo
    if: mission=gym
    say: Mornings are quiet, and it's busy after six. | Por la mañana está tranquilo, y se llena a partir de las seis.
  - match: (what time/when) ... open/close, opening hours, open on sunday/weekend | (qué hora/cuándo) ... abren/cierran/abre/cierra, horario, abren los/el domingo/fin
    if: mission=gym
    say: We're open every day, from six to eleven at night. | Abrimos todos los días, de seis a once de la noche.
  - match: (what time/when) & class/yoga, timetable | (qué hora/cuándo/horario) & clase/yoga
    if: mission=gym
    say: There are classes every day at nine and at seven. | Hay clases todos los días a las nueve y a las siete.
  - match: personal trainer, trainer, coach, beginner, someone ... help/show | entrenador personal, entrenador, monitor, principiante, alguien ... ayudar+/enseñar+
    if: mission=gym
    say: A trainer makes a plan with you on your first day. | Un entrenador le prepara un plan el primer día.
  - match: machine, weights, equipment, see the gym, show me | máquina, pesas, ver el gimnasio
    if: mission=gym
    say: The machines and weights are upstairs. I'll show you later. | Las máquinas y las pesas están arriba. Luego se las enseño.
  - match: contract, minimum, <canI> cancel | contrato, permanencia, <canI> (cancelar/darme de baja)
    if: mission=gym
    say: It runs month by month, so you can cancel whenever you like. | Va mes a mes, así que puede darse de baja cuando quiera.
  - match: when ... start, start today/tomorrow | cuándo ... empezar+, empezar hoy/mañana
    if: mission=gym
    say: You can start today. | Puede empezar hoy mismo.
  - match: what ... bring/wear | qué ... traer/llevar
    if: mission=gym
    say: Sports clothes, a towel and some water. | Ropa de deporte, una toalla y agua.
  - match: is it canceled/cancelled/done | ya está cancelado/cancelada/hecho, ya estoy de baja
    if: mission=gym, cancellation
    say: Yes, it's canceled. You'll get an email today. | Sí, la baja está hecha. Hoy le llegará un correo.
  - match: (give back/return/hand in) the/my card/key | devolver la/mi tarjeta/llave
    if: mission=gym
    say: Just leave it here on your last day. | Déjela aquí el último día.

topics:
  - id: gym_small_talk
    name: training | el entrenamiento
    steps:
      - if: mission=gym
        ask: What kind of exercise do you enjoy most? | ¿Qué tipo de ejercicio le gusta más?
        hint: I like swimming. | Me gusta nadar.
        otherwise: The best exercise is the one you enjoy. | El mejor ejercicio es el que se disfruta.
      - if: mission=gym
        ask: Is it hard for you to find time to train? | ¿Le cuesta encontrar tiempo para entrenar?
        hint: Yes, I work a lot. | Sí, trabajo mucho.
        ifYes: Even twenty minutes helps. | Hasta veinte minutos ayudan.
        ifNo: That's half the work. | Eso es la mitad del trabajo.

reactions:
  - match: ^ what i need/have/must [to] bring | -
    if: mission=gym
    say: Sports clothes, a towel and some water. | Ropa de deporte, una toalla y agua.
  - match: (nobody/no one) told me, was not told, you [already] charged me | nadie me [lo] dijo/avisó, no me [lo] dijeron, me han cobrado
    if: mission=gym
    say: I'm sorry about that. I'll check it, and you won't pay anything extra. | Lo siento. Lo reviso, y no pagará nada de más.
    stay: true
  - match: (just/please/want to/like to) cancel, cancel it/everything/(the whole)/my | (quiero/prefiero) (cancelar/darme de baja), deme de baja, cancélelo, cancélela
    unless: if i, <canI> cancel | si quiero
    if: mission=gym, turn=statement/request
    say: All right, I'll cancel it from the end of this month. | De acuerdo, le doy de baja a final de mes.
    set: cancellation
