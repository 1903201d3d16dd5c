topics:
  - id: money
    name: money | el dinero
    match: >-
      money, savings, save+ up/for, budget, invest+, inflation, lottery, bitcoin, crypto, economy, stock market
      | dinero, ahorros, ahorrar+, presupuesto, invertir+, inflación, lotería, bitcoin, criptomoneda, la economía
    opinion: I have no money, and I don't miss it. | No tengo dinero, y no lo echo de menos.
    frames:
      plan: &plan It helps to have a plan for your money. | Ayuda tener un plan para el dinero.
      habit: *plan
    steps:
      - ask: Are you saving for something special? | ¿[Estás/Está] ahorrando para algo especial?
        hint: Yes, for a trip. | Sí, para un viaje.
        self: I only save words. | Yo solo guardo palabras.
        answeredBy: save+ ... for | ahorrar+ ... para
        replies:
          - match: trip, travel, house, car, apartment | viaje, viajar, casa, coche, piso
            say: &goal A clear goal makes saving easier. | Con un objetivo claro cuesta menos ahorrar.
        ifYes: *goal
        ifNo: Everyone has their own situation. | Cada uno tiene su situación.
      - ask:
          A: What would you buy with a million euros? | ¿Qué [comprarías/compraría] con un millón de euros?
          BC: What would you do if you won the lottery? | ¿Qué [harías/haría] si [te/le] tocara la lotería?
        hint: A house by the sea. | Una casa junto al mar.
        self: A very big library. | Yo, una biblioteca enorme.
        replies:
          - match: house, home, apartment | casa, piso
            say: A place of your own is a popular dream. | Una casa propia es el sueño de muchos.
          - match: travel+, trip | viajar+, viaje
            say: You could see the whole world. | [Podrías/Podría] ver el mundo entero.
        otherwise: Dreaming is free, luckily. | Por suerte, soñar es gratis.
      - ask: Do you pay by card or in cash? | ¿[Pagas/Paga] con tarjeta o en efectivo?
        hint: Usually by card. | Normalmente con tarjeta.
        self: I never pay for anything! | ¡Yo nunca pago nada!
        replies:
          - match: card, phone | tarjeta, móvil
            say: It's quick, maybe too quick! | Es rápido, ¡quizá demasiado!
          - match: cash | efectivo
            say: That way you see what you spend. | Así se ve lo que se gasta.
      - if: band=B/C
        ask: Can money buy happiness? | ¿El dinero da la felicidad?
        hint: No, but it helps. | No, pero ayuda.
        self: I have none, and I'm quite cheerful. | Yo no tengo, y estoy bastante contenta.
        ifYes: It certainly removes some worries. | Desde luego, quita preocupaciones.
        ifNo: The best things don't have a price. | Lo mejor no tiene precio.
