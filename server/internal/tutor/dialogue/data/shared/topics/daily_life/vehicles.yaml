topics:
  - id: cars
    name: cars | los coches
    match: >-
      car, drive+, motorcycle, motorbike, formula one, racing, truck, tesla
      | coche, carro, auto, conducir+, manejar+, moto, motocicleta, fórmula uno, camioneta, tesla
    hobby: true
    opinion: I can't drive, but I'm a good passenger. | No sé conducir, pero soy buena pasajera.
    favorite: I like small old cars. | Me gustan los coches pequeños y antiguos.
    frames:
      like: &like Having wheels gives you a lot of freedom. | Ir sobre ruedas da mucha libertad.
      have: *like
    opener:
      ask: Do you drive? | ¿[Sabes/Sabe] conducir?
      hint: Yes, I drive every day. | Sí, conduzco todos los días.
      self: No, but I'm a good passenger. | No, pero soy buena pasajera.
      answeredBy: i ... drive+, my car | conducir+, manejo, mi coche/carro
      ifYes: That gives you a lot of freedom. | Eso da mucha libertad.
      ifNo: There are other ways to get around. | Hay otras formas de moverse.
    steps:
      - ask:
          A: What is your dream car? | ¿Cuál es el coche de [tus/sus] sueños?
          BC: If money were no object, what would you drive? | Si el dinero no importara, ¿qué [conducirías/conduciría]?
        hint: A red sports car. | Un deportivo rojo.
        self: A small electric one. We'd have a lot in common. | Uno pequeño y eléctrico. Tendríamos mucho en común.
        replies:
          - match: ferrari, porsche, lamborghini, sports, mustang, bmw, mercedes | ferrari, porsche, lamborghini, deportivo, mustang, bmw, mercedes
            say: Everyone would turn to look! | ¡Todo el mundo se giraría a mirar!
        otherwise: Everyone has their own taste in cars. | En coches, cada uno tiene sus gustos.
      - ask: Do you like long drives? | ¿[Te/Le] gustan los viajes largos por carretera?
        hint: Yes, with good music. | Sí, con buena música.
        self: I do. There's lots of time to talk. | A mí sí. Hay mucho tiempo para hablar.
        answeredBy: road trip | por carretera
        ifYes: The road is part of the adventure. | La carretera es parte de la aventura.
        ifNo: They aren't for everyone. | No son para todo el mundo.
      - ask: Is it easy to park where you live? | ¿Es fácil aparcar donde [vives/vive]?
        hint: No, it is very difficult. | No, es muy difícil.
        self: I fit in any pocket. | Yo quepo en cualquier bolsillo.
        ifYes: That's a real luxury. | Eso es todo un lujo.
        ifNo: Looking for a space is so annoying. | Buscar sitio es muy pesado.
      - ask: Can you change a tire? | ¿[Sabes/Sabe] cambiar una rueda?
        hint: Yes, my father taught me. | Sí, me enseñó mi padre.
        self: Only in theory. | Solo en teoría.
        ifYes: That's a very useful skill. | Es algo muy útil.
        ifNo: Let's hope you never need to. | Esperemos que nunca haga falta.
      - if: band=B/C
        ask: Would you trust a car that drives itself? | ¿[Confiarías/Confiaría] en un coche que conduce solo?
        hint: Not yet, I like being in control. | Todavía no, me gusta tener el control.
        self: I wouldn't let me drive! | ¡Yo no me dejaría conducir a mí!
        ifYes: You could practice languages on the way. | [Podrías/Podría] practicar idiomas por el camino.
        ifNo: A lot of people feel the same. | Mucha gente piensa lo mismo.
