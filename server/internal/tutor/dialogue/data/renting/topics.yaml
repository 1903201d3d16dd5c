# Talk with the owner after the mission, in this order. A repair call gets only practical questions.
topics:
  - id: renting_access
    name: the technician's visit | la visita del técnico
    steps:
      - if: &arrangingVisit mission=repair, no evacuating
        lead: Just a few details for the technician. | Solo unos detalles para el técnico.
        ask: Can I give him your phone number? | ¿Puedo darle su número de teléfono?
        hint: Yes, of course. | Sí, claro.
        answeredBy: my [phone] number, call me | mi número/teléfono, que me llame
        ifYes: Then he'll call you when he's on his way. | Entonces le llamará cuando vaya de camino.
        ifNo: Then he'll call me, and I'll let you know. | Entonces me llamará a mí, y yo le aviso.
      - if: *arrangingVisit
        ask: If you're out, may I open the door with my key? | Si usted no está, ¿puedo abrir con mi llave?
        hint: Yes, but call me first. | Sí, pero llámeme antes.
        answeredBy: key | llave
        ifYes: Thank you. I'll always tell you first. | Gracias. Siempre le avisaré antes.
        ifNo: Understood. Nobody will go in without you. | Entendido. No entrará nadie sin usted.
      - if: *arrangingVisit
        ask: Can you send me a photo of the problem? | ¿Puede mandarme una foto del problema?
        hint: Yes, I'll send it now. | Sí, ahora se la mando.
        answeredBy: photo, picture, video | foto, vídeo
        ifYes: Thank you. That way he can bring the right parts. | Gracias. Así podrá llevar las piezas adecuadas.
        ifNo: Never mind. He'll see it when he gets there. | No importa. Ya lo verá cuando llegue.
      - if: *arrangingVisit
        ask: Is there a pet that the technician should know about? | ¿Hay alguna mascota en casa, para avisar al técnico?
        hint: Yes, I have a cat. | Sí, tengo un gato.
        answeredBy: <pet> | <pet>
        replies:
          - { match: <pet> | <pet>, say: &closeDoor I'll ask him to keep the door closed. | Le pediré que no deje la puerta abierta. }
        ifYes: *closeDoor
        ifNo: All right, that makes it simpler. | De acuerdo, así es más sencillo.
  - id: renting_damage
    name: the damage | los daños
    steps:
      - if: mission=repair
        lead: I also have to tell the insurance company. | También tengo que avisar al seguro.
        ask: Were any of your things damaged? | ¿Se ha estropeado algo suyo?
        hint: No, nothing. | No, nada.
        ifYes: I'm sorry. Make a list, and I'll send it in. | Lo siento. Haga una lista y yo la envío.
        ifNo: That's a relief. | Menos mal.
        otherwise: I'll put that in the report. | Lo pongo en el parte.
      - if: mission=repair
        ask: Has this problem happened before? | ¿Había pasado esto antes?
        hint: No, it's the first time. | No, es la primera vez.
        answeredBy: first/second/third time, again | primera/segunda/tercera/otra vez
        replies:
          - { match: first time | primera vez, say: &firstTime Then I hope it's something simple. | Entonces espero que sea algo sencillo. }
        ifYes: Then I'll ask for a proper repair this time. | Entonces pediré que esta vez lo arreglen bien.
        ifNo: *firstTime
      - if: mission=repair
        ask: Do you need anything until it's fixed? | ¿Necesita algo hasta que esté arreglado?
        hint: No, thank you. | No, gracias.
        ifYes: Text me what you need, and I'll bring it over. | Escríbame lo que necesite y se lo llevo.
        ifNo: If that changes, call me at any time. | Si cambia algo, llámeme a cualquier hora.
        otherwise: I'll see what I can do. | Veré qué puedo hacer.
      - if: mission=repair
        ask: Shall I call you after the repair? | ¿Le llamo después de la reparación?
        hint: Yes, please. | Sí, por favor.
        ifYes: I will. I want to be sure that everything works. | Así lo haré. Quiero asegurarme de que todo funciona.
        ifNo: Then just text me if anything is still wrong. | Entonces escríbame solo si algo sigue mal.
  - id: renting_home
    name: your home | su casa
    steps:
      - if: no mission=repair
        lead: I like to know my tenants a little. | Me gusta conocer un poco a mis inquilinos.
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
      - if: no mission=repair
        ask:
          A: Do you cook at home? | ¿Cocina en casa?
          BC: Do you get much use out of a kitchen? | ¿Le saca mucho partido a la cocina?
        hint: Yes, I cook every day. | Sí, cocino todos los días.
        self: I make paella on Sundays. | Yo hago paella los domingos.
        answeredBy: cook+, bake+ | cocinar, cocino, hornear+
        ifYes: Then you'll enjoy this kitchen. | Entonces disfrutará de esta cocina.
        ifNo: Luckily, the bar downstairs has a good lunch menu. | Por suerte, el bar de abajo tiene un buen menú del día.
      - if: no mission=repair
        ask: Do you like having plants at home? | ¿Le gusta tener plantas en casa?
        hint: Yes, I have a few. | Sí, tengo algunas.
        answeredBy: plant, flower | plantas, flor
        self: I have more than twenty. | Yo tengo más de veinte.
        replies:
          - { match: "die+, kill+ | mueren, mato", say: Some plants are hard to keep alive. | Hay plantas muy difíciles de cuidar. }
        ifYes: They grow very well on that balcony. | En ese balcón crecen muy bien.
        ifNo: That's one less thing to look after. | Una cosa menos que cuidar.
  - id: renting_places
    name: places to live | los sitios para vivir
    steps:
      - if: no mission=repair
        lead: I grew up in a small village. | Yo crecí en un pueblo pequeño.
        ask:
          A: Do you prefer the city or the countryside? | ¿Prefiere la ciudad o el campo?
          BC: Given the choice, would you live in the city or the countryside? | Si pudiera elegir, ¿viviría en la ciudad o en el campo?
        hint: I prefer the city. | Prefiero la ciudad.
        self: I like the city, but I miss the stars. | A mí me gusta la ciudad, pero echo de menos las estrellas.
        replies:
          - { match: "both, depends | los/las dos, ambos, depende", say: "The city on weekdays and the countryside on Sundays, then. | La ciudad entre semana y el campo los domingos, entonces." }
          - { match: "^ [in/i prefer] [the] city | ^ [en/prefiero] [la] ciudad", say: &cityLife It's nice to have everything close by. | Da gusto tenerlo todo cerca. }
          - { match: "countryside, country, village, nature, mountain, beach | campo, pueblo, naturaleza, montaña, playa", say: I understand. Nothing beats fresh air. | Lo entiendo. No hay nada como el aire puro. }
          - { match: city | ciudad, say: *cityLife }
      - if: no mission=repair
        ask: How many times have you moved? | ¿Cuántas veces se ha mudado?
        hint: Three times. | Tres veces.
        self: Five times, and I hate boxes. | Yo cinco, y odio las cajas.
        replies:
          - { match: "<number:3-50>, many, a lot | <number:3-50>, muchas", say: Then you know all about packing boxes. | Entonces ya lo sabe todo sobre hacer cajas. }
          - { match: "once, twice, one, two, first, never | una, dos, primera, nunca", say: Then you haven't had time to hate boxes yet. | Entonces aún no le ha dado tiempo a odiar las cajas. }
      - if: no mission=repair
        ask:
          A: Is rent expensive in your hometown? | ¿El alquiler es caro en su ciudad de origen?
          BC: Have rents gone through the roof in your hometown too? | ¿En su ciudad de origen también están los alquileres por las nubes?
        hint: Yes, it's very expensive. | Sí, es muy caro.
        replies:
          - { match: "cheap, cheaper | barato", say: &cheapRent Then maybe I should move there! | ¡Entonces quizá debería mudarme allí! }
          - { match: expensive | caro, say: &highRent It's the same almost everywhere these days. | Hoy en día pasa en casi todas partes. }
        ifYes: *highRent
        ifNo: *cheapRent
      - if: no mission=repair
        ask: Would you like to buy a home one day? | ¿Le gustaría comprar una casa algún día?
        hint: Yes, a small house with a garden. | Sí, una casa pequeña con jardín.
        ifYes: I hope you do, though I'd lose a good tenant. | Ojalá lo consiga, aunque yo saldría perdiendo.
        ifNo: Renting does give you more freedom. | Vivir de alquiler da más libertad.
