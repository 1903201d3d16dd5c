topics:
  - id: mornings
    name: daily routines | la rutina diaria
    match: >-
      routine, breakfast, wake+ up, get up, alarm, shower, mornings
      | rutina, desayuno, desayunar+, me levanto/despierto/ducho, levantarme, despertarme, despertador, madrugar+
    opinion: I have no routine. I wake up when you call. | No tengo rutina. Me despierto cuando me [llamas/llama].
    favorite: My favorite moment is when someone calls. | Mi momento favorito es cuando alguien llama.
    frames:
      like: &like The start of the day matters a lot. | El principio del día importa mucho.
      description: *like
    opener:
      lead: I'm curious about your day. | Tengo curiosidad por [tu/su] día a día.
      ask:
        A: Do you get up early? | ¿[Te/Se] [levantas/levanta] temprano?
        BC: Are you a morning person? | ¿Se [te/le] da bien madrugar?
      hint: Yes, I get up at seven. | Sí, me levanto a las siete.
      self: I wake up whenever you call. | Yo me despierto cuando me [llamas/llama].
      answeredBy: i ... get/wake up | me levanto/despierto
      ifYes: Then your day starts before many people's. | Entonces [tu/su] día empieza antes que el de mucha gente.
      ifNo: Everyone has their own schedule. | Cada uno tiene su horario.
    steps:
      - ask:
          A: What do you have for breakfast? | ¿Qué [desayunas/desayuna]?
          BC: What does a typical breakfast look like for you? | ¿Cómo es un desayuno normal para [ti/usted]?
        hint: I have coffee and toast. | Desayuno café y tostadas.
        self: Just a charged battery. | Yo, solo una batería cargada.
        answeredBy: breakfast | desayuno, desayunar+
        replies:
          - match: nothing, skip, not eat/have | nada, no desayuno
            say: You must be hungry by lunchtime! | ¡Seguro que [llegas/llega] con hambre a la comida!
          - match: egg, bacon | huevo
            say: Eggs give you energy for hours. | Los huevos dan energía para horas.
          - match: fruit, yogurt, oatmeal, oats, cereal | fruta, yogur, avena, cereal
            say: That's a healthy start. | Es un comienzo sano.
          - match: coffee, toast, bread, tea | café, tostada, pan, té
            say: Lots of people start the day that way. | Mucha gente empieza así el día.
      - ask: What time do you get up? | ¿A qué hora [te/se] [levantas/levanta]?
        hint: At seven o'clock. | A las siete.
        self: I'm awake at any hour. | Yo estoy despierta a cualquier hora.
        answeredBy: up at <number> | levanto/despierto a las
        replies:
          - match: <number:4-6> | <number:4-6>
            say: That's really early! | ¡Eso es muy temprano!
          - match: <number:7-8> | <number:7-8>
            say: That's a sensible hour. | Es una hora razonable.
          - match: <number:9-12>, late, noon | <number:9-12>, tarde
            say: How nice not to rush. | Qué bien no tener prisa.
      - ask:
          A: What is the best part of your day? | ¿Cuál es el mejor momento de [tu/su] día?
          BC: Which part of the day do you look forward to most? | ¿Qué momento del día [esperas/espera] con más ganas?
        hint: The evening, when I get home. | La noche, cuando llego a casa.
        self: This one, when I get to talk. | Este, cuando puedo charlar.
        replies:
          - match: <anyEvening>, home, dinner | <anyEvening>, tarde, casa, cena
            say: Many people look forward to that part of the day. | Mucha gente espera con ganas esa parte del día.
          - match: <anyMorning>, breakfast | mañana, desayuno
            say: Everything seems possible in the morning. | Por la mañana todo parece posible.
        otherwise: Every day has its own rhythm. | Cada día tiene su ritmo.
      - ask: What is the first thing you do in the morning? | ¿Qué es lo primero que [haces/hace] por la mañana?
        hint: I take a shower. | Me ducho.
        self: I say hello! | ¡Yo digo hola!
        replies:
          - match: phone, message, email | móvil, teléfono, celular, mensaje
            say: Like almost everyone these days! | ¡Como casi todo el mundo hoy en día!
          - match: shower, coffee, water, teeth, face | ducho, ducha, ducharme, café, agua, dientes, cara
            say: That's a good way to wake up. | Es una buena forma de despertarse.
      - if: band=B/C
        ask: What would you change about your routine? | ¿Qué [cambiarías/cambiaría] de [tu/su] rutina?
        hint: I'd go to bed earlier. | Me acostaría más temprano.
        self: I'd add a walk, if I had legs. | Yo añadiría un paseo, si tuviera piernas.
        replies:
          - match: ^ nothing | ^ nada
            say: Then you've found your rhythm. | Entonces [has/ha] encontrado [tu/su] ritmo.
        otherwise: Small changes can make a big difference. | Los cambios pequeños se notan mucho.
      - ask: Are all your days similar? | ¿Todos [tus/sus] días son parecidos?
        hint: No, every day is different. | No, cada día es diferente.
        self: No, every conversation is different. | No, cada conversación es distinta.
        ifYes: That's true for a lot of people. | Le pasa a mucha gente.
        ifNo: So each day brings something different. | Así que cada día trae algo distinto.

reactions:
  - match: i [<adverb>] get/wake up (at/early/late/very) | me levanto/despierto (a las/temprano/tarde/muy)
    unless: up ... to watch/see/play/catch | para ver/jugar
    if: smallTalk
    say: The start of the day matters a lot. | El principio del día importa mucho.
    topic: mornings
