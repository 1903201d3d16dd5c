missions:
  - id: coworker
    title: Chatting with a coworker | Charlar con una compañera de trabajo
    social: true
    situation: You meet Luna at the office coffee machine. | Te encuentras con Luna en la máquina de café de la oficina.
    about: (talk+/chat+/conversation/lunch/coffee) with/to [a/my] [new] coworker/colleague, office small talk, small talk (at work/at the office/in the office), coffee break/machine, water cooler | (hablar/charlar/charla/conversación/café) con [un/una/mi/mis] (colega/(compañero/compañera) de [el/la] trabajo/oficina), pausa de el café, máquina de café
    greeting: Good morning! I really need this coffee. | ¡Buenos días! Qué falta me hace este café.
    closing: It's nice to have a break. | Qué bien sienta una pausa.
    plan:
      - ask: How was your weekend? | ¿Qué tal el fin de semana?
        again: So, what did you do on the weekend? | Entonces, ¿qué [hiciste/hizo] el fin de semana?
        hint: Great, I went to the beach. | Muy bien, fui a la playa.
        self: I took a long walk and slept a lot. | Yo di un buen paseo y dormí mucho.
        otherwise: Weekends are always too short. | Los fines de semana siempre se hacen cortos.
      - ask: Do you have a busy week? | ¿[Tienes/Tiene] mucho trabajo esta semana?
        again: And is this week busy for you? | ¿Y esta semana [tienes/tiene] mucho lío?
        hint: Yes, I have a lot of meetings. | Sí, tengo muchas reuniones.
        self: Mine is full of meetings. | La mía está llena de reuniones.
        ifYes: Then you need this coffee too. | Entonces también [necesitas/necesita] este café.
        ifNo: Lucky you! | ¡Qué suerte!
      - ask: What are you working on at the moment? | ¿En qué [estás/está] trabajando ahora?
        again: And what is your current project? | ¿Y con qué proyecto [estás/está]?
        hint: I'm preparing a presentation. | Estoy preparando una presentación.
        answeredBy: presentation, report, project, deadline | presentación, informe, proyecto, entrega
        self: I'm working on the new website. | Yo estoy con la nueva página web.
        otherwise: Tell me if you need a hand. | [Avísame/Avíseme] si [necesitas/necesita] ayuda.
      - ask: Some of us are having lunch together. Do you want to come? | Hoy comemos varios juntos. ¿[Te vienes/Se viene]?
        again: So, will you join us for lunch? | Entonces, ¿[comes/come] con nosotros?
        hint: Yes, I'd love to. | Sí, con mucho gusto.
        ifYes: Great, see you downstairs at one. | Genial, nos vemos abajo a la una.
        ifNo: Another day, then. | Pues otro día.

answers:
  - match: your weekend, what did you do | tu/su fin de semana, qué tal el fin de semana, qué hiciste/hizo
    if: mission=coworker
    say: I took a long walk and slept a lot. | Di un buen paseo y dormí mucho.
  - match: how long ... (work+/been) [... company/here], when did you start/join | cuánto [tiempo] llevas/lleva [en la empresa], desde cuándo trabajas/trabaja
    if: mission=coworker
    say: I've been here for five years. | Llevo cinco años aquí.
  - match: what/which department/team/floor, what do you do, your job/project | qué departamento/equipo/planta, en qué trabajas/trabaja, tu/su proyecto
    if: mission=coworker
    say: I'm in marketing, on the second floor. | Estoy en marketing, en la segunda planta.
  - match: like (working/your job/it here/the company) | gusta (trabajar/tu trabajo/su trabajo/la empresa)
    if: mission=coworker
    say: I do, mostly because of the people. | Sí, sobre todo por la gente.
  - match: boss, manager | jefe, jefa
    if: mission=coworker
    say: The boss is demanding, but fair. | La jefa es exigente, pero justa.
  - match: (where/what time/when) & lunch/eat | (dónde/qué hora/cuándo) & comer+/almorzar+/comida
    if: mission=coworker
    say: We go to the place on the corner, at one. | Vamos al bar de la esquina, a la una.
  - match: meeting | reunión
    if: mission=coworker
    say: The team meeting is at eleven. I'll be there. | La reunión de equipo es a las once. Allí estaré.
  - match: vacation, holiday | vacaciones
    if: mission=coworker
    say: I'm going to the coast in August. I can't wait! | En agosto me voy a la costa. ¡Qué ganas!
  - match: (do you want/would you like) ... coffee/tea/sugar/milk/cookie | (quieres/quiere/te apetece) ... café/azúcar/leche/galleta
    if: mission=coworker
    say: Yes, please! | ¡Sí, gracias!
  - match: <canYou> help | <canYou> ayudar/ayudarme, me ayudas
    if: mission=coworker
    say: Sure, come by my desk later. | Claro, [pásate/pásese] luego por mi mesa.
  - match: (coffee machine/printer/elevator) ... broken/working/work | máquina/cafetera/impresora/ascensor & rota/roto/estropeada/funciona
    if: mission=coworker
    say: It breaks every week! I'll report it. | ¡Se estropea cada semana! Voy a avisar.

reactions:
  - match: back to work, back to my desk | volver a el trabajo, volver a trabajar
    if: mission=coworker
    say: Me too, in a minute. | Yo también, en un minuto.

topics:
  - id: coworker_small_talk
    name: the office | la oficina
    steps:
      - if: mission=coworker
        ask: Does it take you long to get to the office? | ¿[Tardas/Tarda] mucho en llegar a la oficina?
        hint: No, about twenty minutes. | No, unos veinte minutos.
        ifYes: That makes the day long. | Así el día se hace largo.
        ifNo: That makes a big difference. | Eso se nota mucho.
      - if: mission=coworker
        ask: Do you have any vacation coming up? | ¿[Tienes/Tiene] vacaciones pronto?
        hint: Yes, next month. | Sí, el mes que viene.
        ifYes: I'm a little jealous! | ¡Qué envidia!
        ifNo: At least we have the weekends. | Al menos nos quedan los fines de semana.
