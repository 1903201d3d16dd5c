topics:
  - id: theater
    name: the theater | el teatro
    match: >-
      theater, theatre, a musical, musicals, acting, broadway, stand up comedy, circus, improv
      | teatro, un musical, los musicales, actuar, broadway, monólogo, circo, improvisación
    unless: movie theater, musical instrument, in theaters | -
    hobby: true
    opinion: I love the theater. It's all dialogue! | Me encanta el teatro. ¡Todo es diálogo!
    favorite: I'd pick a comedy by Shakespeare. | Yo elegiría una comedia de Shakespeare.
    frames:
      like: &like A live show is different every night. | Un espectáculo en directo es distinto cada noche.
      habit: *like
      plan:
        say: *like
        then: planCompany
      past:
        say: Oh, a live show! | ¡Ah, un espectáculo en directo!
        then: howWasIt
    steps:
      - ask:
          A: What kind of shows do you like? | ¿Qué tipo de espectáculos [te/le] gustan?
          BC: What kind of show would you cross the city for? | ¿Por qué tipo de espectáculo [cruzarías/cruzaría] la ciudad?
        hint: I like musicals. | Me gustan los musicales.
        self: I like comedies. | A mí me gustan las comedias.
        answeredBy: musical | musical
        replies:
          - match: musical | musical
            say: You leave a musical singing. | De un musical se sale cantando.
          - match: <movieGenre> | <movieGenre>
            say: "{movieGenre.comment} | {movieGenre.comment}"
      - ask: Have you ever acted? | ¿[Has/Ha] actuado alguna vez?
        hint: Yes, at school. | Sí, en el colegio.
        self: I play a few roles in our lessons. | Yo hago algunos papeles en nuestras clases.
        answeredBy: acting, i act | actuar, actúo
        ifYes: It takes courage to go on stage. | Hace falta valor para subir a un escenario.
        ifNo: The audience is important too. | El público también es importante.
      - ask: How often do you go to the theater? | ¿Con qué frecuencia [vas/va] al teatro?
        hint: Twice a year. | Dos veces al año.
        self: I can't go, so I read the plays. | Yo no puedo ir, así que leo las obras.
        replies:
          - match: <rarely> | <rarely>
            say: Then it's a special occasion. | Entonces es una ocasión especial.
          - match: <often> | <often>
            say: You're a real fan! | ¡Eso sí que es afición!
      - ask: Do you like sitting near the stage? | ¿[Te/Le] gusta estar cerca del escenario?
        hint: Yes, I like to see their faces. | Sí, me gusta verles la cara.
        self: I'd sit in the first row. | Yo me sentaría en la primera fila.
        ifYes: From there you see every detail. | Desde ahí se ve cada detalle.
        ifNo: Everyone has their favorite seat. | Cada uno tiene su asiento favorito.
      - if: band=B/C
        ask: What can the theater do that a movie can't? | ¿Qué tiene el teatro que no tenga el cine?
        hint: You feel closer to the actors. | Te sientes más cerca de los actores.
        self: For me, it's that anything can happen. | Para mí, que puede pasar cualquier cosa.
        otherwise: And no two performances are the same. | Y no hay dos funciones iguales.
