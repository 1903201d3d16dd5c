topics:
  - id: hot_drinks
    name: coffee and tea | el café y el té
    match: coffee, tea, espresso, latte, cappuccino, caffeine, matcha | café, el/un/tomar/beber/tomo/bebo té, infusión, capuchino, cafeína, el mate, matcha
    unless: "- | ojos, pelo, color"
    opinion: I can't drink it, but I love a chat over coffee. | No puedo tomarlo, pero me encanta una charla con café.
    favorite: I'd choose a coffee with milk. | Yo elegiría un café con leche.
    frames:
      like: &like A warm cup is a lovely little break. | Una taza caliente es un pequeño descanso.
      habit: *like
    opener:
      ask:
        A: Do you drink coffee or tea? | ¿[Tomas/Toma] café o té?
        BC: Are you more of a coffee person or a tea person? | ¿[Eres/Es] más de café o de té?
      hint: I drink coffee. | Tomo café.
      self: I can't drink, but coffee sounds lovely. | Yo no puedo beber, pero el café suena muy bien.
      replies:
        - match: neither, none, water | ninguno, agua
          say: Water is the healthiest choice anyway. | El agua es lo más sano, de todos modos.
          topic: food
        - match: both | los dos, ambos
          say: One for each moment of the day. | Uno para cada momento del día.
        - match: coffee | café
          say: Coffee gets half the world out of bed. | El café saca de la cama a medio mundo.
        - match: tea | té
          say: Tea is such a calming drink. | El té es una bebida que da calma.
    steps:
      - ask: How many cups do you drink a day? | ¿Cuántas tazas [tomas/toma] al día?
        hint: Two cups a day. | Dos tazas al día.
        self: None. I run on electricity. | Ninguna. Funciono con electricidad.
        answeredBy: cups | tazas
        replies:
          - match: <number:4-20>, many, a lot | <number:4-20>, muchas, demasiadas
            say: That's a lot of energy! | ¡Eso es mucha energía!
          - match: <number:1-3> | <number:1-3>, una
            say: That sounds like a sensible amount. | Parece una cantidad razonable.
      - ask: Do you take milk or sugar? | ¿Lo [tomas/toma] con leche o con azúcar?
        hint: With milk and no sugar. | Con leche y sin azúcar.
        self: I'd take a little milk. | Yo le pondría un poco de leche.
        answeredBy: with milk/sugar, black coffee, latte | con leche/azúcar, café solo/negro
        replies:
          - match: milk, cream | leche
            say: Milk makes it smoother. | Con leche queda más suave.
          - match: sugar, honey | azúcar, miel
            say: A little sweetness helps. | Un poco de dulce ayuda.
          - match: black, neither, nothing | solo, negro, nada
            say: That way you get all the flavor. | Así se nota todo el sabor.
        ifNo: Everyone has it their own way. | Cada uno lo toma a su manera.
      - ask: Do you have a favorite café? | ¿[Tienes/Tiene] una cafetería favorita?
        hint: Yes, there is one near my house. | Sí, hay una cerca de mi casa.
        self: Only the one in our lessons. | Solo la de nuestras clases.
        answeredBy: favorite cafe, coffee shop | cafetería
        ifYes: It's nice to have a place of your own. | Da gusto tener un sitio de confianza.
        ifNo: Lots of people don't have one. | Mucha gente no tiene ninguna.
      - if: band=B/C
        ask: Could you give up caffeine for a month? | ¿[Podrías/Podría] dejar la cafeína durante un mes?
        hint: No, I need it to wake up. | No, la necesito para despertarme.
        self: Easily. I've never had any. | Sin problema. Nunca la he probado.
        ifYes: That takes willpower. | Para eso hace falta fuerza de voluntad.
        ifNo: At least you're honest about it! | ¡Al menos lo [reconoces/reconoce]!
