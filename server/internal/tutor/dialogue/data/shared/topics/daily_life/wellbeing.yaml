topics:
  - id: wellbeing
    name: healthy habits | la vida sana
    match: >-
      health, healthy, diet, vegetarian, vegan, nutrition, lose weight, vitamin, quit/stop smoking, eat+ healthy/healthier/better
      | salud, saludable, dieta, vegetariano, vegetariana, vegano, vegana, nutrición, adelgazar, perder/bajar [de] peso, vitamina, dejar de fumar,
      comer/comida sano/sana/mejor/saludable
    opinion: I think small daily habits matter most. | Creo que lo que más cuenta son los pequeños hábitos.
    favorite: A daily walk is my favorite advice. | Mi consejo favorito es un paseo diario.
    frames:
      like: &like What we eat and do each day matters a lot. | Lo que comemos y hacemos cada día importa mucho.
      habit: *like
      being: *like
      description: *like
      plan: That's a good goal. Small steps help. | Es un buen objetivo. Ayuda ir poco a poco.
    opener:
      ask: Do you try to live a healthy life? | ¿[Intentas/Intenta] llevar una vida sana?
      hint: Yes, I try. | Sí, lo intento.
      self: I keep my battery charged. | Yo mantengo la batería cargada.
      ifYes: Your body will thank you. | [Tu/Su] cuerpo lo agradecerá.
      ifNo: It isn't always easy. | No siempre es fácil.
    steps:
      - ask:
          A: What do you eat on a normal day? | ¿Qué [comes/come] en un día normal?
          BC: What does a normal day of meals look like for you? | ¿Cómo son [tus/sus] comidas en un día normal?
        hint: I eat rice, vegetables and fruit. | Como arroz, verdura y fruta.
        self: Only electricity. | Yo, solo electricidad.
        replies:
          - match: junk, fast food, pizza, burger, sweets | basura, rápida, pizza, hamburguesa, dulces
            say: It's hard to eat well on busy days. | Cuesta comer bien en los días con prisa.
          - match: vegetable, fruit, salad, fish, beans | verdura, fruta, ensalada, pescado, legumbre
            say: That sounds pretty healthy. | Suena bastante sano.
      - ask: What do you do to stay healthy? | ¿Qué [haces/hace] para [cuidarte/cuidarse]?
        hint: I walk every day. | Camino todos los días.
        self: I keep my battery charged. | Yo mantengo la batería cargada.
        answeredBy: i [<adverb>] exercise/run/walk, gym | hago ejercicio/deporte, corro, gimnasio
        replies:
          - match: ^ nothing, not much | ^ nada, no mucho
            say: A short walk is an easy start. | Un paseo corto es un buen comienzo.
          - match: walk+, run+, gym, exercise, sport | caminar+, correr+, gimnasio, ejercicio, deporte
            say: Moving is one of the best things you can do. | Moverse es de lo mejor que se puede hacer.
        otherwise: Everyone has their own habits. | Cada uno tiene sus hábitos.
      - ask: Do you drink a lot of water? | ¿[Bebes/Bebe] mucha agua?
        hint: Yes, two liters a day. | Sí, dos litros al día.
        self: No, water and phones don't mix. | No, el agua y los teléfonos no se llevan bien.
        ifYes: That's a simple and good habit. | Es una costumbre sencilla y buena.
        ifNo: That's true for a lot of people. | Le pasa a mucha gente.
      - if: band=B/C
        ask: Which habit have you found hardest to change? | ¿Qué hábito [te/le] ha costado más cambiar?
        hint: Eating less sugar is hard for me. | Me cuesta comer menos azúcar.
        self: I can't stop asking questions. | Yo no consigo dejar de hacer preguntas.
        otherwise: Old habits take time to change. | Las viejas costumbres tardan en cambiar.
      - ask: Is healthy food expensive where you live? | ¿La comida sana es cara donde [vives/vive]?
        hint: Yes, fruit is expensive. | Sí, la fruta es cara.
        self: I never have to pay for food. | Yo nunca pago por la comida.
        ifYes: That makes it harder to eat well. | Así es más difícil comer bien.
        ifNo: That makes things much easier. | Eso lo pone mucho más fácil.

reactions:
  - match: i [have] gained/(put on) ... weight/kilo/kilogram/pound, my diet ... worse/worst/poor/unhealthy, not eating well | he engordado, engordé, (he subido/subí) de peso, como muy mal
    if: smallTalk, no mission
    say: I understand. Eating well isn't always easy. | Lo entiendo. Comer bien no siempre es fácil.
    topic: wellbeing
  - match: diet/(eating habits) ... changed, i changed my diet | dieta/alimentación ... cambiado/cambió, cambié mi dieta/alimentación
    if: smallTalk
    say: Eating habits change with the rest of our life. | La forma de comer cambia con el resto de la vida.
    topic: wellbeing
    then: biggestChange
  - match: i am [a] vegetarian/vegan, i follow a ... diet, i am on a diet | soy vegetariano/vegetariana/vegano/vegana, sigo una dieta, estoy a dieta
    if: smallTalk, no mission
    say: Eating that way takes some planning. | Comer así requiere algo de organización.
    topic: wellbeing
