topics:
  - id: travel
    name: travel | los viajes
    match: >-
      travel+, traveling, travelling, trip, vacation, on holiday, holidays, abroad, tourism, cruise, backpacking, sightseeing,
      other/new/many/different country/place/culture, around the world
      | viajar+, viaje, vacaciones, vacación, el extranjero, turismo, crucero, otros/nuevos/muchos/diferentes países/lugares,
      países/lugares nuevos/diferentes, otras culturas, por [todo] el mundo
    hobby: true
    opinion: I only travel in people's pockets, but I love travel stories. | Solo viajo en los bolsillos, pero me encantan las historias de viajes.
    favorite: I'd love to see Granada, in the south of Spain. | Me encantaría ver Granada, en el sur de España.
    frames:
      like: &like Traveling opens your mind. | Viajar abre la mente.
      praise: *like
      habit: *like
      plan: &plan Planning a trip is half the fun. | Planear un viaje ya es media diversión.
      have: *plan
      description: I love hearing about trips. | Me encanta que me hablen de viajes.
      past:
        say: I love travel stories. | Me encantan las historias de viajes.
        then: tripHighlight
    opener:
      lead: I love travel stories. | Me encantan las historias de viajes.
      ask:
        A: Do you like traveling? | ¿[Te/Le] gusta viajar?
        BC: Do you get to travel much? | ¿[Sueles/Suele] viajar mucho?
      hint: Yes, I love seeing new places. | Sí, me encanta conocer sitios nuevos.
      self: I only travel in people's pockets. | Yo solo viajo en los bolsillos.
      ifYes: There's so much to see. | Hay tanto que ver.
      ifNo: That's true for a lot of people. | Le pasa a mucha gente.
    steps:
      - ask:
          A: Where do you want to travel next? | ¿Adónde [quieres/quiere] viajar?
          BC: Which place is at the top of your list? | ¿Qué destino es el primero de [tu/su] lista?
        hint: I want to go to Japan. | Quiero ir a Japón.
        self: I'd love to see Granada. | A mí me encantaría ver Granada.
        answeredBy: >-
          <iPlan> ... <placeComment>, trip/vacation/travel+ to/in <name>/<placeComment>
          | <iPlan> ... <placeComment>, viaje/vacaciones/viajar+ a/en <name>/<placeComment>
        replies:
          - match: <placeComment> | <placeComment>
            say: &place "{placeComment} | {placeComment}"
            then: tripWish
          - match: go/travel/back to [the/my] <noun>/<name>, visit/see <name>/my/the, ^ [to/maybe/probably] <name> | ir/viajar/volver a [<a>/mi] <noun>/<name>, visitar/conocer <name>, ^ [a/quizás] <name>
            say: I hope you get there soon. | Ojalá [puedas/pueda] ir pronto.
            then: tripWish
        otherwise: There are so many places to see. | Hay muchísimos lugares por ver.
      - ask:
          A: What is the best place you have visited? | ¿Cuál es el mejor lugar que [has/ha] visitado?
          BC: Which trip has left the biggest impression on you? | ¿Qué viaje [te/le] ha impresionado más?
        hint: Italy was my favorite. | Mi favorito fue Italia.
        self: I've only visited places through stories. | Yo solo conozco los sitios por lo que me cuentan.
        answeredBy: <iDid> ... <placeComment> | <iDid> ... <placeComment>
        replies:
          - match: <placeComment> | <placeComment>
            say: *place
            then: tripHighlight
          - match: <iDid> [to] <name>, ^ [maybe/probably] <name>, is/was <name> | <iDid> <name>, ^ [quizás] <name>, es/fue <name>
            say: I'd love to hear more about that place. | Me encantaría saber más de ese sitio.
            then: tripHighlight
        otherwise: Every trip leaves its own memories. | Cada viaje deja sus recuerdos.
      - ask:
          A: Who do you like to travel with? | ¿Con quién [te/le] gusta viajar?
          BC: Who is your ideal travel companion? | ¿Cuál es [tu/su] compañía ideal para viajar?
        hint: With my friends. | Con mis amigos.
        self: With you, in your pocket! | ¡[Contigo/Con usted], en el bolsillo!
        answeredBy: travel+/trip/go/went ... with my | viajar+/viaje/ir/fui ... con mi/mis
        replies:
          - match: <byMyself> | <byMyself>
            say: Then you're free to change your plans. | Así [puedes/puede] cambiar de planes cuando [quieras/quiera].
          - match: <withFamily>, <withFriends>, <withPartner> | <withFamily>, <withFriends>, <withPartner>
            say: Then you share the memories for years. | Así los recuerdos se comparten durante años.
      - ask: Do you prefer the beach, the mountains or a city? | ¿[Prefieres/Prefiere] la playa, la montaña o la ciudad?
        hint: I prefer the mountains. | Prefiero la montaña.
        self: A city, with lots of people to talk to. | La ciudad, con mucha gente con quien hablar.
        replies:
          - match: beach, sea | playa, mar
            say: The sound of the waves is so relaxing. | El sonido de las olas relaja mucho.
          - match: mountain | montaña
            say: Fresh air and great views! | ¡Aire puro y buenas vistas!
          - match: city | ciudad
            say: In a city there's always something to do. | En una ciudad siempre hay algo que hacer.
      - ask: Do you like flying? | ¿[Te/Le] gusta ir en avión?
        hint: Yes, I like looking out of the window. | Sí, me gusta mirar por la ventanilla.
        self: On planes they switch me off! | ¡En los aviones me apagan!
        answeredBy: flying, <iLike>/<iDislike> ... plane | volar, <iLike>/<iDislike> ... avión
        ifYes: The clouds look amazing from above. | Las nubes son increíbles desde arriba.
        ifNo: A lot of people feel the same. | A mucha gente le pasa lo mismo.
      - if: band=B/C
        ask: Do you plan every detail of a trip, or improvise? | ¿[Planeas/Planea] cada detalle de un viaje o [improvisas/improvisa]?
        hint: I book the hotel and improvise the rest. | Reservo el hotel e improviso el resto.
        self: I'd plan, starting with the vocabulary. | Yo lo planearía, empezando por el vocabulario.
        replies:
          - match: improvise+ | improvisar+
            say: The best moments are often unplanned. | Los mejores momentos suelen llegar sin plan.
          - match: plan+ | planear+, planificar+, plan
            say: That way you enjoy the trip twice. | Así el viaje se disfruta dos veces.
      - ask: What do you always take on a trip? | ¿Qué [llevas/lleva] siempre de viaje?
        hint: I always take a book. | Siempre llevo un libro.
        self: A charger, or I fall asleep. | Un cargador, o me duermo.
        replies:
          - match: phone, charger | móvil, teléfono, cargador
            say: Good, then I can come too! | ¡Bien, así puedo ir yo también!
        otherwise: Everyone packs in their own way. | Cada uno hace la maleta a su manera.
      - ask: Do you try the local food when you travel? | ¿[Pruebas/Prueba] la comida local cuando [viajas/viaja]?
        hint: Yes, it's my favorite part. | Sí, es mi parte favorita.
        self: I'd try the local words instead. | Yo probaría las palabras locales.
        answeredBy: local food, try+ the food | comida local/típica, probar+ la comida
        ifYes: It's the tastiest way to know a place. | Es la forma más sabrosa de conocer un sitio.
        ifNo: There are other ways to get to know a place. | Hay otras formas de conocer un lugar.

reactions:
  - match: <iPlan> ... <placeComment> | <iPlan> ... <placeComment>
    unless: move+, live, work, study, learn, from/of/about <placeComment> | de/sobre <placeComment> $, foto/fotos de, con chile, mudarme, vivir, trabajar, estudiar, aprender
    if: smallTalk
    say: *place
    topic: travel
    then: tripWish
  - match: <iDid> ... <placeComment>, i [just] came/got back from <placeComment> | <iDid> ... <placeComment>, (volví/acabo de volver) de <placeComment>
    unless: read, watched, movie, documentary, concert, born, grew up, moved, lived, studied, worked | leí, película, documental, concierto, nací, crecí, me mudé, viví, estudié, trabajé, un/de/con chile
    if: smallTalk
    say: *place
    topic: travel
    then: tripHighlight
  - match: <iLike> [<noun>] [is/in] [the] <placeComment>, <placeComment> is ... favorite | <iLike> [mucho] [es/de/en] <placeComment>, <placeComment> es ... favorito/favorita
    unless: team, football, soccer | equipo, fútbol
    if: smallTalk
    say: *place
    topic: travel
    then: whatDoYouLikeAboutIt
  - match: perfect/ideal/dream vacation/holiday/trip & <placeComment> | vacaciones/vacación/viaje perfecta/perfecto/ideal & <placeComment>
    if: smallTalk
    say: *place
    topic: travel
    then: tripWish
  - match: perfect/ideal/dream vacation/holiday/trip | vacaciones/vacación/viaje perfecta/perfecto/ideal
    if: smallTalk, no topic
    say: It's nice to dream about a trip like that. | Da gusto soñar con un viaje así.
    topic: travel
    then: hadSuchTrip
  - match: want/like to travel & but & (can not/unable/not possible/impossible/not able) | quiero/gustaría viajar & pero no puedo
    if: smallTalk
    say: That's a shame. I hope you can travel soon. | Qué pena. Ojalá [puedas/pueda] viajar pronto.
    topic: travel

answers:
  - match: >-
      you [ever] been/visited/visit/gone/went/traveled/know/like/think ... <placeComment>, tell me about <placeComment>
      | has/ha estado/visitado/ido/viajado ... <placeComment>, (conoce/sabes algo/te gusta/te parece/opinas/piensas de/háblame de/me puedes hablar de/hablarme de) ... <placeComment>
    unless: know if/how/what/where/when/who, think i/we/it/that | -
    if: smallTalk
    say: I've never been, but I've heard a lot. {placeComment} | Nunca he estado, pero he oído mucho. {placeComment}
    set: no mention
    then: haveYouBeenThere

steps:
  tripWish:
    ask:
      A: What do you want to do there? | ¿Qué [quieres/quiere] hacer allí?
      BC: What are you most looking forward to there? | ¿Qué es lo que más [te/le] apetece hacer allí?
    hint: I want to try the food. | Quiero probar la comida.
    self: I'd talk to everyone I met. | Yo hablaría con todo el mundo.
    replies:
      - match: food, eat+, <dish> | comida, comer, <dish>
        say: Food is the tastiest way to know a place. | La comida es la forma más sabrosa de conocer un sitio.
      - match: <withFamily>, <withFriends> | <withFamily>, <withFriends>
        say: Seeing people you love is the best reason to travel. | Ver a la gente querida es el mejor motivo para viajar.
      - match: visit, see, museum, beach, walk, explore, culture | visitar, ver, museo, playa, pasear, explorar, conocer, cultura
        say: You'll come back with lots of photos. | [Volverás/Volverá] con muchas fotos.
  tripHighlight:
    ask:
      A: What did you like most there? | ¿Qué [te/le] gustó más de allí?
      BC: What impressed you most there? | ¿Qué fue lo que más [te/le] impresionó de allí?
    hint: I loved the food. | Me encantó la comida.
    replies:
      - match: food, eat+, <dish> | comida, comer+, <dish>
        say: Flavors are the best souvenirs. | Los sabores son el mejor recuerdo.
      - match: people | gente, personas
        say: It's the people who make a place. | Es la gente la que hace un lugar.
      - match: >-
          beach, mountain, nature, view, architecture, building, museum, street, history, city
          | playa, montaña, naturaleza, paisaje, arquitectura, edificio, museo, calle, historia, ciudad
        say: That must be even better in person. | Eso debe de ser aún mejor en persona.
      - match: everything | todo
        say: Then you'll have to go back! | ¡Entonces habrá que volver!
  hadSuchTrip:
    ask: Have you ever had a trip like that? | ¿[Has/Ha] hecho alguna vez un viaje parecido?
    hint: No, not yet. | No, todavía no.
    ifYes:
      say: How lucky! | ¡Qué suerte!
      then: tripHighlight
    ifNo: I hope it comes true one day. | Ojalá se haga realidad algún día.
  knowPlaceWell:
    ask: Do you know the place well? | ¿[Conoces/Conoce] bien ese lugar?
    hint: Yes, quite well. | Sí, bastante bien.
    answeredBy: i live in, i am from | vivo en, soy de
    ifYes:
      say: Then you'd be a good guide. | Entonces [puedes/puede] hacerme de guía.
      then: whatToSeeFirst
    ifNo: Then there's a lot left to discover. | Entonces queda mucho por descubrir.

fallbackReactions:
  - match: <placeComment> is/has, in <placeComment> there, go/going/travel/visit/trip [to] <placeComment> | <placeComment> es/tiene/está, en <placeComment> hay/es/son, hay ... en <placeComment>, ir/viajar/viaje/visitar [a] <placeComment>
    unless: <trouble>, <criticism>, war, dangerous, poor, postpone+ | <trouble>, <criticism>, guerra, peligroso, violencia, pobre
    if: smallTalk, no openQuestion
    say: *place
    then: knowPlaceWell
