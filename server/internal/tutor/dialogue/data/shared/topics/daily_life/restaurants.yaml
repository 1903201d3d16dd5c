topics:
  - id: restaurants
    name: eating out | las comidas fuera de casa
    match: >-
      restaurant, eat+ out, out for dinner/lunch, takeout, takeaway, street food, buffet, brunch
      | restaurante, comer/cenar fuera/afuera, salir+ a cenar/comer, comida callejera, a domicilio, bufé
    opinion: I can't eat out, but I love reading menus. | No puedo salir a comer, pero me encanta leer las cartas.
    favorite: I'd choose a small family restaurant. | Yo elegiría un pequeño restaurante familiar.
    frames:
      like: &like It's nice when someone else does the cooking. | Da gusto que cocinen otros.
      habit: *like
      plan:
        say: *like
        then: planCompany
      past:
        say: Oh, a meal out! | ¡Ah, una comida fuera!
        then: howWasIt
    opener:
      ask: Do you like eating in restaurants? | ¿[Te/Le] gusta comer en restaurantes?
      hint: Yes, especially on weekends. | Sí, sobre todo los fines de semana.
      self: I can't eat, but I love reading menus. | No puedo comer, pero me encanta leer las cartas.
      ifYes: And there are no dishes to wash! | ¡Y no hay que lavar los platos!
      ifNo: Eating out isn't for everyone. | Comer fuera no es para todo el mundo.
    steps:
      - ask:
          A: What kind of restaurant do you like? | ¿Qué tipo de restaurante [te/le] gusta?
          BC: What kind of restaurant would you take a visitor to? | ¿A qué tipo de restaurante [llevarías/llevaría] a una visita?
        hint: I like Italian restaurants. | Me gustan los restaurantes italianos.
        self: I'd choose a small family place. | Yo elegiría un sitio pequeño y familiar.
        answeredBy: italian/japanese/mexican/chinese/indian/thai restaurant | restaurante italiano/japonés/mexicano/chino/indio
        replies:
          - match: >-
              italian, japanese, mexican, chinese, indian, thai, spanish, french, korean
              | italiano, japonés, mexicano, chino, indio, tailandés, español, francés, coreano
            say: That cooking is loved all over the world. | Esa cocina gusta en todo el mundo.
          - match: <dish> | <dish>
            say: &dish "{dish.comment} | {dish.comment}"
      - ask: What do you usually order? | ¿Qué [sueles/suele] pedir?
        hint: I usually order fish. | Suelo pedir pescado.
        self: I'd ask for the dish of the day. | Yo pediría el plato del día.
        replies:
          - match: <dish> | <dish>
            say: *dish
        otherwise: It's good to know what you like. | Está bien tener las cosas claras.
      - ask: How often do you eat out? | ¿Con qué frecuencia [comes/come] fuera?
        hint: Once a week. | Una vez a la semana.
        self: Never. I'm very cheap to feed. | Nunca. Salgo muy barata.
        answeredBy: restaurant/(eat+ out) & <often>/<rarely> | restaurante & <often>/<rarely>
        replies:
          - match: <rarely> | <rarely>
            say: Then it feels like a treat. | Así es un pequeño lujo.
          - match: <often> | <often>
            say: You must know all the good places. | Seguro que [conoces/conoce] todos los sitios buenos.
      - ask: Do you order dessert? | ¿[Pides/Pide] postre?
        hint: Yes, always. | Sí, siempre.
        self: I'd read that page first. | Yo leería esa página primero.
        answeredBy: dessert | postre
        ifYes: It's the happy ending of a meal. | Es el final feliz de una comida.
        ifNo: A meal can be complete without it. | Una comida puede estar completa sin postre.
      - if: band=B/C
        ask: What matters more, the food or the service? | ¿Qué importa más, la comida o el servicio?
        hint: The food, but good service helps. | La comida, pero un buen servicio ayuda.
        self: For me, the conversation! | ¡Para mí, la conversación!
        replies:
          - match: both | los/las dos, ambos
            say: A great place gets both right. | Un buen sitio acierta en las dos cosas.
          - match: food | comida
            say: A great dish makes up for a lot. | Un gran plato compensa muchas cosas.
          - match: service | servicio
            say: We do go back to where we feel welcome. | Siempre volvemos adonde nos tratan bien.
