# Talk with the owner after the mission, in this order.
topics:
  - id: renting_home
    name: your home | su casa
    steps:
      - lead: I like to know my tenants a little. | Me gusta conocer un poco a mis inquilinos.
        ask:
          A: What is your favorite room in a home? | ¿Cuál es su parte favorita de una casa?
          BC: Which room do you end up spending most time in? | ¿En qué parte de la casa acaba pasando más tiempo?
        hint: The kitchen, because I like cooking. | La cocina, porque me gusta cocinar.
        self: For me, it's the balcony. | Para mí, el balcón.
        replies:
          - { match: kitchen | cocina, say: The best conversations always happen in the kitchen. | Las mejores conversaciones siempre son en la cocina. }
          - { match: "bedroom, bed | dormitorio, habitación, cama, recámara", say: "You'll sleep well here, it's very quiet at night. | Aquí se duerme bien, de noche no se oye nada." }
          - { match: "living, sofa | salón, sala, sofá", say: This living room gets lovely light in the afternoon. | Este salón tiene una luz preciosa por la tarde. }
          - { match: "balcony, terrace, garden | balcón, terraza, jardín", say: Same here. I love having breakfast outside. | Igual que yo. Me encanta desayunar fuera. }
          - { match: bathroom | baño, say: A long hot shower fixes any day. | Una buena ducha arregla cualquier día. }
      - ask:
          A: Do you cook at home? | ¿Cocina en casa?
          BC: Do you get much use out of a kitchen? | ¿Le saca mucho partido a la cocina?
        hint: Yes, I cook every day. | Sí, cocino todos los días.
        self: I make paella on Sundays. | Yo hago paella los domingos.
        answeredBy: cook+, bake+ | cocinar, cocino, hornear+
        ifYes: Then try the market on Saturdays. Everything is fresh. | Pues vaya al mercado los sábados. Todo es fresco.
        ifNo: Luckily, the bar downstairs has a good lunch menu. | Por suerte, el bar de abajo tiene un buen menú del día.
      - ask: Do you like having plants at home? | ¿Le gusta tener plantas en casa?
        hint: Yes, I have a few. | Sí, tengo algunas.
        self: I have more than twenty. | Yo tengo más de veinte.
        replies:
          - { match: "die+, kill+ | mueren, mato", say: Then try a cactus! | ¡Pues pruebe con un cactus! }
        ifYes: They grow very well on that balcony. | En ese balcón crecen muy bien.
        ifNo: That's one less thing to look after. | Una cosa menos que cuidar.
  - id: renting_places
    name: places to live | los sitios para vivir
    steps:
      - lead: I grew up in a small village. | Yo crecí en un pueblo pequeño.
        ask:
          A: Do you prefer the city or the countryside? | ¿Prefiere la ciudad o el campo?
          BC: Given the choice, would you live in the city or the countryside? | Si pudiera elegir, ¿viviría en la ciudad o en el campo?
        hint: I prefer the city. | Prefiero la ciudad.
        self: I like the city, but I miss the stars. | A mí me gusta la ciudad, pero echo de menos las estrellas.
        replies:
          - { match: "both, depends | los/las dos, ambos, depende", say: "The city on weekdays and the countryside on Sundays, then. | La ciudad entre semana y el campo los domingos, entonces." }
          - { match: "countryside, country, village, nature, mountain, beach | campo, pueblo, naturaleza, montaña, playa", say: I understand. Nothing beats fresh air. | Lo entiendo. No hay nada como el aire puro. }
          - { match: city | ciudad, say: It's nice to have everything close by. | Da gusto tenerlo todo cerca. }
      - ask: How many times have you moved? | ¿Cuántas veces se ha mudado?
        hint: Three times. | Tres veces.
        self: Five times, and I hate boxes. | Yo cinco, y odio las cajas.
        replies:
          - { match: "<number:3-50>, many, a lot | <number:3-50>, muchas", say: Then you know all about packing boxes. | Entonces ya lo sabe todo sobre hacer cajas. }
          - { match: "once, twice, one, two, first, never | una, dos, primera, nunca", say: Then you haven't had time to hate boxes yet. | Entonces aún no le ha dado tiempo a odiar las cajas. }
      - ask:
          A: Is rent expensive in your hometown? | ¿El alquiler es caro en su ciudad de origen?
          BC: Have rents gone through the roof in your hometown too? | ¿En su ciudad de origen también están los alquileres por las nubes?
        hint: Yes, it's very expensive. | Sí, es muy caro.
        replies:
          - { match: "cheap, cheaper | barato", say: &cheapRent Then maybe I should move there! | ¡Entonces quizá debería mudarme allí! }
          - { match: expensive | caro, say: &highRent It's the same almost everywhere these days. | Hoy en día pasa en casi todas partes. }
        ifYes: *highRent
        ifNo: *cheapRent
      - ask: Would you like to buy a home one day? | ¿Le gustaría comprar una casa algún día?
        hint: Yes, a small house with a garden. | Sí, una casa pequeña con jardín.
        ifYes: I hope you do, though I'd lose a good tenant. | Ojalá lo consiga, aunque yo saldría perdiendo.
        ifNo: Renting does give you more freedom. | Vivir de alquiler da más libertad.
