topics:
  - id: current_events
    name: the news | las noticias
    match: >-
      the news, newspaper, politics, election, current events/affairs, government, journalism
      | las noticias, periódico, la/de política, elecciones, la actualidad, gobierno, prensa
    opinion: I can't follow the news, and I don't take sides. | No puedo seguir las noticias, y no tomo partido.
    frames:
      like: &like It's good to know what's going on. | Está bien saber lo que pasa.
      habit: *like
    steps:
      - ask:
          A: Where do you get your news? | ¿Dónde [lees/lee] las noticias?
          BC: How do you keep up with the news? | ¿Cómo [te/se] [informas/informa]?
        hint: On my phone. | En el móvil.
        self: Only from my students. | Yo, solo por mis alumnos.
        replies:
          - match: phone, internet, online, social, twitter | móvil, internet, redes, twitter
            say: News travels fast there. | Ahí las noticias vuelan.
          - match: tv, television, radio, newspaper | tele, televisión, radio, periódico
            say: The classic way! | ¡A la manera clásica!
      - ask: Do you talk about the news with your friends? | ¿[Hablas/Habla] de las noticias con [tus/sus] amigos?
        hint: Yes, but we don't always agree. | Sí, pero no siempre estamos de acuerdo.
        self: I mostly listen. | Yo sobre todo escucho.
        ifYes: It helps to hear other views. | Ayuda oír otras opiniones.
        ifNo: There's plenty more to talk about. | Hay muchas otras cosas de las que hablar.
      - ask: Do you read news in other languages? | ¿[Lees/Lee] noticias en otros idiomas?
        hint: Yes, short articles. | Sí, artículos cortos.
        self: I can't, but I recommend it. | Yo no puedo, pero lo recomiendo.
        ifYes: That's great for your vocabulary. | Es estupendo para el vocabulario.
        ifNo: Headlines are a good place to start. | Los titulares son un buen comienzo.
      - if: band=B/C
        ask: How do you decide whether a story is reliable? | ¿Cómo [decides/decide] si una noticia es fiable?
        hint: I compare several sources. | Comparo varias fuentes.
        self: I'd ask who is telling it. | Yo preguntaría quién la cuenta.
        otherwise: Everyone has their own method. | Cada uno tiene su método.
