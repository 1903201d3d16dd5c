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
  - match: locker, shower, changing room, towel | taquilla, ducha, vestuario, toalla
    if: mission=gym
    say: We have showers and lockers. Just bring a towel. | Tenemos duchas y taquillas. Solo traiga una toalla.
  - match: trial, try, day pass, one day | prueba, probar, pase de [un] día, un solo día
    if: mission=gym
    say: The first day is free. | El primer día es gratis.
  - match: bring ... <relative>/guest/someone | traer ... <relative>/invitado/alguien, venir con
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
  - match: personal trainer, beginner, someone ... help/show | entrenador personal, principiante, alguien ... ayudar+/enseñar+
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
