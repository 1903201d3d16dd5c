topics:
  - id: weather
    name: the weather | el clima
    match: >-
      weather, climate, rain, snow, sun, sunshine, storm, wind, the cold/heat, sunny, rainy, season, <season>
      | clima, el buen/mal tiempo, lluvia, nieve, el sol, tormenta, viento, el frío/calor, soleado, lluvioso, estación favorita/de, <season>
    unless: climate change | cambio climático
    opinion: I like all weather, since I never get wet. | Me gusta cualquier tiempo, porque nunca me mojo.
    favorite: I like spring, when everything starts again. | Me gusta la primavera, cuando todo vuelve a empezar.
    frames:
      like: The right weather can make your day. | El tiempo adecuado alegra el día.
      dislike: I understand. The weather really affects our mood. | Lo entiendo. El tiempo influye mucho en el ánimo.
    opener:
      lead: I have no window here. | Aquí no tengo ventana.
      ask:
        A: What is the weather like today? | ¿Qué tiempo hace hoy?
        BC: What's the weather doing where you are? | ¿Qué tal tiempo hace por ahí?
      hint: It's sunny and warm. | Hace sol y calor.
      self: In here it's always dry. | Aquí dentro nunca llueve.
      answeredBy: <weatherNow> | <weatherNow>
      replies:
        - match: <weatherNow> | <weatherNow>
          say: &weather "{weatherNow.comment} | {weatherNow.comment}"
        - match: nice, good, beautiful, perfect | buen, bueno, bonito, bien
          say: I hope you can get outside for a while. | Ojalá [puedas/pueda] salir un rato.
        - match: <criticism> | <criticism>
          say: Then it's a good day to stay in and talk. | Entonces es un buen día para charlar en casa.
    steps:
      - ask:
          A: What is your favorite season? | ¿Cuál es [tu/su] estación favorita?
          BC: Which time of year suits you best? | ¿Qué época del año [te/le] sienta mejor?
        hint: I like summer. | Me gusta el verano.
        self: I like spring. | A mí me gusta la primavera.
        answeredBy: <iLike> ... <season> | <iLike> ... <season>
        replies:
          - match: <season> | <season>
            say: &season "{season.comment} | {season.comment}"
      - ask:
          A: What do you do when it rains? | ¿Qué [haces/hace] cuando llueve?
          BC: What's your ideal plan for a rainy day? | ¿Cuál es [tu/su] plan ideal para un día de lluvia?
        hint: I stay at home and watch a movie. | Me quedo en casa y veo una película.
        self: I'd listen to the rain and read. | Yo escucharía la lluvia y leería.
        replies:
          - match: home, movie, read+, sleep+, tv, series, book | casa, película, leer+, dormir+, tele, serie, libro
            unless: <nearHome> | <nearHome>
            say: That sounds very cozy. | Suena muy acogedor.
          - match: umbrella, walk+ | paraguas, pasear+
            say: So a little water doesn't stop you. | Así que un poco de agua no [te/le] detiene.
      - ask: Does it snow where you live? | ¿Nieva donde [vives/vive]?
        hint: No, it never snows. | No, nunca nieva.
        self: Never. Phones don't like snow. | Nunca. A los teléfonos no les gusta la nieve.
        answeredBy: snow+, snowy | nieve, nevar+, nieva, nevando, nevado
        ifYes: Snow really changes a place. | La nieve cambia mucho un lugar.
        ifNo: Winter is so different from place to place. | El invierno cambia mucho de un lugar a otro.
      - if: band=B/C
        ask: Does the weather affect your mood? | ¿El tiempo influye en [tu/su] ánimo?
        hint: Yes, I have more energy when it's sunny. | Sí, tengo más energía cuando hace sol.
        self: Not mine. I'm cheerful all year. | En el mío no. Estoy alegre todo el año.
        ifYes: That's true for a lot of people. | Le pasa a mucha gente.
        ifNo: So you carry your own sunshine. | Así que [llevas/lleva] el sol por dentro.
      - ask: Do you prefer hot or cold weather? | ¿[Prefieres/Prefiere] el calor o el frío?
        hint: I prefer hot weather. | Prefiero el calor.
        self: Cool weather is better for my battery. | El fresco es mejor para mi batería.
        answeredBy: <iLike>/<iDislike> [the] hot/heat/cold | <iLike>/<iDislike> [el] calor/frío
        replies:
          - match: hot, warm, heat | calor
            say: Then you need a beach nearby. | Entonces [necesitas/necesita] una playa cerca.
          - match: cold, cool | frío
            say: You can always add another sweater. | Siempre se puede añadir otro jersey.

reactions:
  - match: <iLike> [the/season is] [the] <season> | <iLike> [es] [mucho/más] [el/la] <season>
    unless: <season> sport/holiday/vacation/camp/clothes | -
    say: *season
    topic: weather
  - match: (it is/today is/weather is/it has been) [<very>] <weatherNow> | (hace/está/hay/tiempo es/clima es) [<very>] <weatherNow>, pero/hoy/aquí llueve/nieva & <weatherNow>
    unless: coffee, tea, food, soup, room, when, if, because | cuando, café, comida, sopa, habitación, agua
    if: smallTalk
    say: *weather
    topic: weather
  - match: >-
      <weatherNow> outside/today, it is raining/snowing & <weatherNow>
      | hace [<very>] <weatherNow> hoy/fuera/afuera, hoy hace [<very>] <weatherNow>, está lloviendo/nevando & <weatherNow>
    if: no smallTalk
    say: *weather

lists:
  season:
    - say: summer | el verano
      texts: { comment: "Those long summer days are wonderful. | Los días largos del verano son una maravilla." }
    - say: winter | el invierno
      texts: { comment: "Winter is perfect for blankets and hot drinks. | El invierno es perfecto para mantas y bebidas calientes." }
    - say: spring | la primavera
      texts: { comment: "In spring everything comes back to life. | En primavera todo vuelve a la vida." }
    - say: autumn | el otoño
      also: fall $ | -
      texts: { comment: "The colors of autumn are beautiful. | Los colores del otoño son preciosos." }
  weatherNow:
    - say: rain | la lluvia
      also: raining, rainy, stormy, pouring | llueve, lloviendo, lluvioso, tormenta
      texts: { comment: "A rainy day is good for a chat. | Un día de lluvia es bueno para charlar." }
    - say: snow | la nieve
      also: snowing, snowy | nieva, nevando
      texts: { comment: "Snow is lovely from a warm room. | La nieve es preciosa desde un sitio caliente." }
    - say: cold | el frío
      also: freezing, chilly | fresco
      texts: { comment: "That's weather for a hot drink. | Con frío apetece algo caliente." }
    - say: sun | el sol
      also: sunny, warm | soleado, buen tiempo
      texts: { comment: "Sunshine puts everyone in a good mood. | El sol pone de buen humor a cualquiera." }
    - say: heat | el calor
      also: hot, humid, boiling | caluroso
      texts: { comment: "In that heat, drink plenty of water. | Con calor hay que beber mucha agua." }
    - say: clouds | las nubes
      also: cloudy, gray, grey, foggy, windy | nublado, gris, niebla, viento
      texts: { comment: "That's good weather for staying in with a book. | Con ese tiempo apetece quedarse en casa con un libro." }
