topics:
  - id: hometown
    name: towns and cities | los pueblos y las ciudades
    match: city, town, village, hometown, neighborhood, neighbourhood, suburb, downtown, my country | ciudad, pueblo, barrio, vecindario, las afueras, mi país
    opinion: I love hearing about the places where people live. | Me encanta saber cómo son los sitios donde vive la gente.
    favorite: I'd love to see Granada, in the south of Spain. | Me encantaría ver Granada, en el sur de España.
    frames:
      like: &like Every place has its own character. | Cada lugar tiene su carácter.
      being: *like
      description: *like
    opener:
      ask:
        A: Where do you live? | ¿Dónde [vives/vive]?
        BC: Whereabouts do you live? | ¿En qué parte del mundo [vives/vive]?
      hint: I live in a small city. | Vivo en una ciudad pequeña.
      self: I live in your phone. | Yo vivo en [tu/su] teléfono.
      answeredBy: i/we live/living in/near, i am living | vivo/vivimos en/cerca
      replies:
        - match: <placeComment> | <placeComment>
          say: &place "{placeComment} | {placeComment}"
      otherwise: I'd like to know more about it. | Me gustaría saber más de ese sitio.
    steps:
      - ask:
          A: What do you like about your town? | ¿Qué [te/le] gusta de [tu/su] ciudad?
          BC: What's the best thing about where you live? | ¿Qué es lo mejor del sitio donde [vives/vive]?
        hint: The people are friendly. | La gente es muy amable.
        self: In here, the best thing is the company. | Aquí lo mejor es la compañía.
        replies:
          - match: people, <withFriends>, <withFamily> | gente, <withFriends>, <withFamily>
            say: It's the people who make a place. | Es la gente la que hace un lugar.
          - match: quiet, calm, safe, peaceful, small | tranquilo, tranquila, tranquilidad, seguro, segura
            say: Peace and quiet are worth a lot. | La tranquilidad vale mucho.
          - match: food, restaurant, bar | comida, restaurante, bar
            say: Good food is a great reason to stay. | La buena comida es un gran motivo para quedarse.
          - match: park, beach, sea, nature, mountain, weather, river | parque, playa, mar, naturaleza, montaña, clima, río
            say: So it's easy to spend time outside. | Así es fácil pasar tiempo al aire libre.
          - match: museum, culture, history, things to do, architecture | museo, cultura, historia, cosas que hacer, arquitectura
            say: Then it's hard to get bored there. | Entonces allí es difícil aburrirse.
      - ask:
          A: What should I visit there? | ¿Qué debería visitar allí?
          BC: Where would you take me on my first day there? | ¿Adónde me [llevarías/llevaría] en mi primer día allí?
        hint: You should visit the old town. | Deberías visitar el casco antiguo.
        self: Here I can only show you your word list! | ¡Yo aquí solo puedo enseñar listas de palabras!
        replies:
          - match: >-
              old town, center, museum, cathedral, castle, park, beach, market, square, visit
              | casco, centro, museo, catedral, castillo, parque, playa, mercado, plaza, visitar
            say: &list That goes on my list! | ¡Me lo apunto!
        otherwise: *list
      - ask: Is it an expensive place to live? | ¿Es caro vivir allí?
        hint: Yes, the rent is very high. | Sí, los alquileres son muy altos.
        self: I pay no rent, luckily. | Yo no pago alquiler, por suerte.
        answeredBy: expensive, cheap, price, rent, afford, to save | caro, barato, barata, cara, carísimo, precio, alquiler, alquileres, para ahorrar
        ifYes: I hear that about more and more places. | Cada vez oigo eso de más sitios.
        ifNo: That's a big advantage. | Es una gran ventaja.
      - ask: Were you born there? | ¿[Naciste/Nació] allí?
        hint: No, I moved here for work. | No, vine por trabajo.
        self: I was born in a computer. | Yo nací en un ordenador.
        answeredBy: born, moved, i am from | nací, mudé, soy de
        ifYes: Then it's part of your story. | Entonces forma parte de [tu/su] historia.
        ifNo: So there's more than one place in your story. | Así que hay más de un lugar en [tu/su] historia.
      - if: band=B/C
        ask: If you were the mayor, what would you change first? | Si [mandaras/mandara] en [tu/su] ciudad, ¿qué [cambiarías/cambiaría] primero?
        hint: I'd improve public transportation. | Mejoraría el transporte público.
        self: I'd open more libraries. | Yo abriría más bibliotecas.
        replies:
          - match: traffic, transport, transportation, rent, housing, park, clean, safety | tráfico, transporte, alquiler, vivienda, parque, limpieza, seguridad
            say: You'd win a lot of votes with that. | Con eso [ganarías/ganaría] muchos votos.
        otherwise: Every town has something to improve. | Toda ciudad tiene algo que mejorar.
      - ask: Would you like to live somewhere else? | ¿[Te/Le] gustaría vivir en otro sitio?
        hint: Yes, near the sea. | Sí, cerca del mar.
        self: No, I'm happy in here. | No, aquí estoy a gusto.
        answeredBy: moving, want to move/live | me mudo, mudarme, quiero vivir
        replies:
          - match: <placeComment> | <placeComment>
            say: *place
        ifYes: A new place is a new adventure. | Un sitio nuevo es una aventura nueva.
        ifNo: There's a lot to be said for staying. | Quedarse también tiene muchas ventajas.

reactions:
  - match: >-
      i/we [am/are] [<adverb>] live/living in/near/to ... <placeComment>, i am from <region> & <placeComment>, i was born in ... <placeComment>
      | vivo/vivimos/nací en ... <placeComment>, soy de <region> & <placeComment>
    say: *place
    topic: hometown
