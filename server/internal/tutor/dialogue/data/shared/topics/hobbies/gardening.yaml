topics:
  - id: gardening
    name: plants | las plantas
    match: >-
      garden, gardening, plant, flower, roses, cactus, orchid, seed, tulip, sunflower
      | jardín, jardinería, plantas, plantar, flor, huerto, rosas, cactus, orquídea, semilla, tulipán, girasol
    hobby: true
    opinion: I love plants. They grow slowly, like a language. | Me encantan las plantas. Crecen despacio, como un idioma.
    favorite: My favorite flower is the sunflower. | Mi flor favorita es el girasol.
    frames:
      like: &like Plants bring life to any place. | Las plantas dan vida a cualquier sitio.
      habit: *like
      have: *like
    opener:
      ask: Do you have plants at home? | ¿[Tienes/Tiene] plantas en casa?
      hint: Yes, I have a few. | Sí, tengo algunas.
      self: No, I couldn't water them. | Yo no, no podría regarlas.
      ifYes: They make a home more cheerful. | Alegran mucho una casa.
      ifNo: You can enjoy them outside, too. | También se puede disfrutar de ellas fuera de casa.
    steps:
      - ask:
          A: What plants do you like best? | ¿Qué plantas [te/le] gustan más?
          BC: Which plants do best in your care? | ¿Qué plantas se [te/le] dan mejor?
        hint: I like roses. | Me gustan las rosas.
        self: I like sunflowers. | A mí me gustan los girasoles.
        answeredBy: grow+ ... tomato/vegetable/herb, roses, orchid, cactus | cultivo, rosas, orquídea, cactus
        replies:
          - match: tomato, vegetable, herb, basil, pepper, fruit, mint | tomate, verdura, hierba, albahaca, pimiento, fruta, menta
            say: Everything tastes better when you grow it yourself. | Todo sabe mejor cuando se cultiva en casa.
          - match: cactus, succulent | cactus, suculenta
            say: Those forgive you if you forget the water. | Esas perdonan si falta el agua.
          - match: rose, flower, orchid, tulip, sunflower | rosa, flor, orquídea, tulipán, girasol
            say: Flowers cheer up any room. | Las flores alegran cualquier habitación.
      - ask: Where do you keep your plants? | ¿Dónde [tienes/tiene] las plantas?
        hint: On the balcony. | En el balcón.
        self: I'd put mine by a sunny window. | Yo las pondría junto a una ventana con sol.
        answeredBy: garden, balcony, yard | jardín, balcón, terraza, huerto
        replies:
          - match: garden, yard, outside, balcony, terrace | jardín, patio, fuera, balcón, terraza
            say: They must love the fresh air. | Seguro que les encanta el aire libre.
          - match: window, room, kitchen, inside | ventana, salón, sala, cocina, dentro, habitación
            say: With some light, they'll be happy there. | Con algo de luz, ahí estarán bien.
      - ask: Do you talk to your plants? | ¿Les [hablas/habla] a las plantas?
        hint: Yes, sometimes. | Sí, a veces.
        self: I would. I talk to everyone! | Yo lo haría. ¡Hablo con todo el mundo!
        ifYes: You could practice your new words with them! | ¡[Podrías/Podría] practicar con ellas las palabras nuevas!
        ifNo: Water and light are probably enough. | Seguramente les basta con agua y luz.
      - ask: Do you ever forget to water them? | ¿Se [te/le] olvida regarlas alguna vez?
        hint: Yes, quite often. | Sí, bastante a menudo.
        self: I'd need an alarm. | Yo necesitaría una alarma.
        answeredBy: forget+ ... water, plant ... die+ | regar+, planta ... morir+
        ifYes: It happens to everyone. | Le pasa a todo el mundo.
        ifNo: Your plants are lucky. | [Tus/Sus] plantas tienen suerte.
      - if: band=B/C
        ask: Does your town have enough green spaces? | ¿Hay suficientes zonas verdes donde [vives/vive]?
        hint: No, we need more parks. | No, necesitamos más parques.
        self: There's not one tree inside this phone. | Dentro de este teléfono no hay ni un árbol.
        ifYes: That makes a town much nicer to live in. | Así se vive mucho mejor.
        ifNo: A few trees can change a whole street. | Unos pocos árboles cambian toda una calle.
