topics:
  - id: space
    name: space | el espacio
    match: >-
      outer/about/like/love space, astronomy, planets, the stars, the moon, universe, galaxy, mars, astronaut, telescope, nasa
      | el espacio, astronomía, planetas, las estrellas, la luna, universo, galaxia, a marte, astronauta, telescopio, nasa
    hobby: true
    opinion: With a name like Luna, of course I love space! | Llamándome Luna, ¡claro que me encanta el espacio!
    favorite: The moon, naturally. | La luna, naturalmente.
    frames:
      like: &like The night sky makes everything else seem small. | El cielo de noche hace que todo parezca pequeño.
      habit: *like
      plan: *like
    steps:
      - ask: Can you see the stars where you live? | ¿Se ven las estrellas donde [vives/vive]?
        hint: No, there is too much light. | No, hay demasiada luz.
        self: I can't see them, but I know their names. | Yo no las veo, pero me sé sus nombres.
        answeredBy: i [can] see/watch the stars, telescope | veo/miro las estrellas, telescopio
        ifYes: That's a free show every night. | Es un espectáculo gratis cada noche.
        ifNo: In many places they're hard to see. | En muchos lugares cuesta verlas.
      - ask:
          A: Would you like to go to space? | ¿[Te/Le] gustaría ir al espacio?
          BC: Would you go to space if you had the chance? | ¿[Irías/Iría] al espacio si [tuvieras/tuviera] la oportunidad?
        hint: Yes, I want to see the Earth. | Sí, quiero ver la Tierra.
        self: I'd visit the moon. We share a name. | Yo iría a la luna. Nos llamamos igual.
        ifYes: The view must be unforgettable. | La vista debe de ser inolvidable.
        ifNo: There's plenty to see on Earth. | En la Tierra hay mucho que ver.
      - ask: Do you think there is life on other planets? | ¿[Crees/Cree] que hay vida en otros planetas?
        hint: Yes, the universe is very big. | Sí, el universo es muy grande.
        self: I hope so. Think of the languages! | Ojalá. ¡Cuántos idiomas habría!
        ifYes: I wonder what language they speak. | Me pregunto qué idioma hablarán.
        ifNo: Then our planet is even more special. | Entonces nuestro planeta es aún más especial.
      - if: band=B/C
        ask: Is space exploration worth the money? | ¿Merece la pena lo que cuesta explorar el espacio?
        hint: Yes, we learn so much from it. | Sí, aprendemos muchísimo.
        self: I'm too curious to say no. | Soy demasiado curiosa para decir que no.
        ifYes: It has given us many useful inventions. | Nos ha dado muchos inventos útiles.
        ifNo: People have very different views on that. | Hay opiniones muy distintas sobre eso.
