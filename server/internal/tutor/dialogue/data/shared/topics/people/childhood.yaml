topics:
  - id: childhood
    name: childhood | la infancia
    match: childhood, grow+ up, memories, toy | infancia, niñez, juventud, juguete
    opinion: I had no childhood, so I love hearing about other people's. | No tuve infancia, así que me encanta oír las de los demás.
    frames:
      like: &like Those years stay with us. | Esos años nos acompañan siempre.
      description: *like
      have: *like
    steps:
      - ask:
          A: Where did you grow up? | ¿Dónde [creciste/creció]?
          BC: What kind of place did you grow up in? | ¿Cómo era el lugar donde [creciste/creció]?
        hint: I grew up in a small town. | Crecí en un pueblo pequeño.
        self: I grew up in a computer. | Yo crecí en un ordenador.
        answeredBy: grew up | crecí, me crié
        replies:
          - match: town, village, countryside, farm | pueblo, campo, granja
            say: Children have a lot of freedom in places like that. | En sitios así los niños tienen mucha libertad.
          - match: <placeComment> | <placeComment>
            say: "{placeComment} | {placeComment}"
        otherwise: The place where we grow up stays with us. | El lugar donde crecemos nos acompaña siempre.
      - ask: What was your favorite toy? | ¿Cuál era [tu/su] juguete favorito?
        hint: My red bicycle. | Mi bicicleta roja.
        self: I'd have loved letter blocks. | A mí me habrían encantado los cubos con letras.
        otherwise: Some toys are never forgotten. | Hay juguetes que no se olvidan.
      - ask: Did you like school? | ¿[Te/Le] gustaba el colegio?
        hint: Yes, I had good friends there. | Sí, tenía buenos amigos.
        self: I never went, and now I teach! | Yo nunca fui, ¡y ahora enseño!
        answeredBy: liked/loved/hated school | gustaba/odiaba el/la colegio/escuela
        ifYes: Those are good memories to have. | Son buenos recuerdos.
        ifNo: A lot of people feel the same. | A mucha gente le pasa lo mismo.
      - ask: What job did you want as a child? | ¿Qué [querías/quería] ser de mayor?
        hint: I wanted to be a pilot. | Quería ser piloto.
        self: I always wanted to teach. | Yo siempre quise enseñar.
        replies:
          - match: <job>, astronaut, player | <job>, astronauta, futbolista
            say: Lots of children dream of that. | Muchos niños sueñan con eso.
        otherwise: We see things so differently as children. | De niños vemos las cosas de otra manera.
      - if: band=B/C
        ask: Do children have less freedom now than you had? | ¿Los niños tienen ahora menos libertad que antes?
        hint: Yes, we played in the street all day. | Sí, nosotros jugábamos todo el día en la calle.
        self: Many of my students think so. | Muchos de mis alumnos creen que sí.
        ifYes: Childhood has changed a lot. | La infancia ha cambiado mucho.
        ifNo: Maybe it's just a different kind of freedom. | Quizá sea solo otro tipo de libertad.

fallbackReactions:
  - match: >-
      when i was [a] little/young/child/kid/younger/boy/girl, as a child/kid, i grew up, my childhood
      | cuando [yo] era [un/una/más] niño/niña/pequeño/pequeña/joven, de niño/niña/pequeño/pequeña, crecí, mi infancia/niñez/juventud
    unless: <trouble> | <trouble>, su, ella
    if: smallTalk, no openQuestion
    say: Those early years stay with us. | Esos primeros años nos acompañan siempre.
    topic: childhood
