topics:
  - id: celebrations
    name: celebrations | las fiestas
    match: >-
      party, birthday, christmas, halloween, thanksgiving, easter, new year, wedding, carnival, festival, celebrate+, ramadan, diwali, gift
      | fiesta, cumpleaños, navidad, halloween, acción de gracias, semana santa, pascua, año nuevo, nochevieja, boda, carnaval, festival,
      celebrar+, regalo
    unless: <musicGenre>/music/film festival, political party | festival de <musicGenre>/música/cine
    opinion: I love celebrations. Every country has its own. | Me encantan las fiestas. Cada país tiene las suyas.
    favorite: I like New Year, when everyone makes plans. | Me gusta el Año Nuevo, cuando todos hacen planes.
    frames:
      like: &like It's good to have something to celebrate. | Está bien tener algo que celebrar.
      habit: *like
      plan: &plan I hope it all goes well. | Espero que todo salga bien.
      have:
        say: *plan
        then: lookingForward
      past:
        say: Oh, a special occasion! | ¡Ah, una ocasión especial!
        then: howWasIt
    opener:
      ask: Do you like parties? | ¿[Te/Le] gustan las fiestas?
      hint: Yes, especially with my friends. | Sí, sobre todo con mis amigos.
      self: I like them. Everyone talks! | A mí sí. ¡Todo el mundo habla!
      ifYes: They bring people together. | Unen a la gente.
      ifNo: Parties aren't for everyone. | Las fiestas no son para todo el mundo.
    steps:
      - ask:
          A: What is your favorite celebration of the year? | ¿Cuál es [tu/su] fiesta favorita del año?
          BC: Which celebration means the most to you? | ¿Qué celebración significa más para [ti/usted]?
        hint: I love Christmas. | Me encanta la Navidad.
        self: I like New Year. | A mí me gusta el Año Nuevo.
        answeredBy: <iLike> ... christmas/halloween/thanksgiving/easter | <iLike> ... navidad/halloween/pascua
        replies:
          - match: christmas, thanksgiving, easter, eid, diwali | navidad, gracias, pascua, reyes
            say: That's a time for family and good food. | Son días de familia y buena comida.
          - match: halloween, carnival | halloween, carnaval
            say: Dressing up is so much fun. | Disfrazarse es muy divertido.
          - match: new year | año nuevo, nochevieja
            say: A fresh start is worth celebrating. | Un nuevo comienzo merece una fiesta.
          - match: birthday | cumpleaños
            say: A whole day just for you! | ¡Un día entero para [ti/usted]!
      - ask: How do you celebrate your birthday? | ¿Cómo [celebras/celebra] [tu/su] cumpleaños?
        hint: I have dinner with my family. | Ceno con mi familia.
        self: I have no birthday, so I enjoy other people's. | Yo no tengo cumpleaños, así que disfruto los de los demás.
        answeredBy: my birthday | mi cumpleaños
        replies:
          - match: <withFamily>, <withFriends>, <withPartner>, party, dinner, cake | <withFamily>, <withFriends>, <withPartner>, fiesta, cena, tarta, pastel
            say: That's a lovely way to start another year. | Es una bonita forma de empezar otro año.
      - ask: What do you eat on special days? | ¿Qué [comes/come] en los días especiales?
        hint: We eat turkey and cake. | Comemos pavo y tarta.
        self: I'd go straight for the cake. | Yo iría directa a la tarta.
        replies:
          - match: eat, <dish>, turkey, cake | comemos, <dish>, pavo, tarta
            say: Some dishes just taste like a celebration. | Hay platos que saben a fiesta.
      - ask: Do you prefer giving or getting presents? | ¿[Prefieres/Prefiere] hacer regalos o recibirlos?
        hint: I prefer giving presents. | Prefiero hacer regalos.
        self: Giving. I give away words all day. | Hacerlos. Regalo palabras todo el día.
        replies:
          - match: both | las/los dos, ambos
            say: Both are a pleasure. | Las dos cosas son un placer.
          - match: give+ | hacer, hacerlos, dar, regalar
            say: Seeing their face is the best part. | Lo mejor es ver la cara que ponen.
          - match: get+, receive+ | recibir, recibirlos
            say: I like your honesty! | ¡Me gusta [tu/su] sinceridad!
      - if: band=B/C
        ask: Have holidays become too commercial? | ¿Las fiestas se han vuelto demasiado comerciales?
        hint: Yes, it's all about shopping now. | Sí, ahora todo son compras.
        self: A little, but people still get together. | Un poco, pero la gente se sigue reuniendo.
        ifYes: The best parts are still free, luckily. | Por suerte, lo mejor sigue siendo gratis.
        ifNo: It depends on how each person celebrates. | Depende de cómo las celebre cada uno.
