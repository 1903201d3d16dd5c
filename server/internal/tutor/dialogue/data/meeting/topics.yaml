# Getting to know each other after the mission, in this order.
topics:
  - id: meeting_life
    name: your life | tu vida
    steps:
      - if: no mission=plans
        ask:
          A: What do you like to do in your free time? | ¿Qué te gusta hacer en tu tiempo libre?
          BC: What do you do for fun? | ¿Qué haces para divertirte?
        hint: I like reading and cooking. | Me gusta leer y cocinar.
        self: I love jazz and hiking. | A mí me encantan el jazz y la montaña.
        answeredBy: <enjoy> ... <pastime> | <enjoy> ... <pastime>
        replies:
          - { match: <pastime> | <pastime>, say: "{pastime.comment}. | {pastime.comment}.", then: pastimeQuestion }
          - { match: "no [free] time, not have [much/any] [free] time, nothing | no tengo [mucho] tiempo, nada", say: Then we need to get you out more! | ¡Pues hay que sacarte más de casa! }
        otherwise: You'll have to tell me more about that one day. | Un día me lo tienes que contar mejor.
      - lead: I still know so little about you. | Todavía sé muy poco de ti.
        ask:
          A: Do you have brothers or sisters? | ¿Tienes hermanos?
          BC: Did you grow up with brothers and sisters? | ¿Creciste con hermanos?
        hint: Yes, I have one sister. | Sí, tengo una hermana.
        self: I have one brother, Dani. | Yo tengo un hermano, Dani.
        answeredBy: my brother/sister, only child | mi/mis hermano/hermana, hijo/hija único/única
        replies:
          - { match: "only child | hijo/hija único/única", say: &onlyChild So you never had to share your toys! | ¡Así que nunca tuviste que compartir los juguetes! }
          - { match: "<number:3-15> [older/younger/little/big] brother/sister/sibling, we are <number:4-15>, ^ [yes] [i have] <number:3-15> $ | <number:3-15> hermano/hermana, somos <number:4-15>, ^ [sí] [tengo] <number:3-15> $", say: What a big family! Dinners must be fun. | ¡Qué familia tan grande! Las cenas serán divertidas. }
          - { match: "sister | hermana", say: I always wanted a sister. | Yo siempre quise tener una hermana. }
          - { match: "brother | hermano", say: &hasSibling Then you know all about fighting for the remote. | Entonces sabes lo que es pelear por el mando. }
          - { if: "answer=no, wordCount<7", say: *onlyChild }
        ifYes: *hasSibling
      - ask:
          A: Why are you learning this language? | ¿Por qué aprendes este idioma?
          BC: What made you start learning this language? | ¿Qué te animó a aprender este idioma?
        hint: I want to travel and meet people. | Quiero viajar y conocer gente.
        answeredBy: learn+/study+ english/spanish for/because/to | aprendo/estudio español para/porque/por
        self: I learned English to understand songs. | Yo aprendí inglés para entender las canciones.
        replies:
          - { match: "work, job, career, business | trabajo, trabajar, negocios", say: It opens a lot of doors at work. | En el trabajo abre muchas puertas. }
          - { match: "travel+, trip | viajar, viaje", say: Traveling is so much better when you can talk to people. | Viajar es mucho mejor cuando puedes hablar con la gente. }
          - { match: <relative> | <relative>, say: Learning it for someone is the nicest reason. | Aprenderlo por alguien es el motivo más bonito. }
          - { match: "live, move+ | vivir, vivo, mudarme", say: It makes daily life so much easier. | Hace el día a día mucho más fácil. }
          - { match: "exam, school, study+, university | examen, escuela, estudiar, universidad", say: Chatting like this is the best way to study. | Charlar así es la mejor forma de estudiar. }
          - { match: "like, love, fun, beautiful, music, culture, movie | gusta, encanta, divertido, bonito, música, cultura", say: We learn fastest when we enjoy it. | Se aprende más rápido cuando se disfruta. }
        otherwise: Well, you're doing a good job. | Pues lo estás haciendo muy bien.
  - id: meeting_hometown
    name: your hometown | tu ciudad
    steps:
      - lead: I love hearing about other places. | Me encanta que me hablen de otros sitios.
        ask: Is your hometown big or small? | ¿Tu ciudad es grande o pequeña?
        hint: It's a small town. | Es una ciudad pequeña.
        self: Valencia is big, but it feels like a village. | Valencia es grande, pero parece un pueblo.
        answeredBy: small/big town/city/village | pueblo pequeño, ciudad grande/pequeña
        replies:
          - { match: "medium, middle, not [very/so/too] big | mediana, normal, ni grande, no [es] muy grande", say: That's the most comfortable size. | Ese es el tamaño más cómodo. }
          - { match: "small, little, tiny, village | pequeña, pequeño, chica, pueblo", say: Then I bet everyone knows each other. | Entonces seguro que todo el mundo se conoce. }
          - { match: "big, large, huge, million | grande, enorme, millones", say: Then there's always something to do. | Entonces siempre hay algo que hacer. }
      - ask:
          A: What food from your country should I try? | ¿Qué comida de tu país tengo que probar?
          BC: If I could try only one dish from your country, what should it be? | Si solo pudiera probar un plato de tu país, ¿cuál sería?
        hint: You should try our soup. | Tienes que probar nuestra sopa.
        self: From Valencia, it has to be paella. | De Valencia, la paella, sin duda.
        otherwise: I'll put that on my list. Now I'm hungry! | Me lo apunto. ¡Ya me ha entrado hambre!
      - ask: What is the best season to visit your country? | ¿Cuál es la mejor época para ir a tu país?
        hint: In the spring. | En primavera.
        self: For Valencia, it's March. | Para ir a Valencia, marzo.
        replies:
          - { match: <month> | <month>, say: "Then I'll save some vacation for {month}. | Entonces guardaré vacaciones para {month}." }
          - { match: summer | verano, say: "Perfect, teachers have long summers. | Perfecto, los profesores tenemos veranos largos." }
          - { match: "spring, fall, autumn | primavera, otoño", say: That's my favorite season for traveling. | Es mi estación favorita para viajar. }
          - { match: "winter, christmas | invierno, navidad", say: A winter trip would be new for me. | Un viaje en invierno sería algo nuevo para mí. }
          - { match: "always, any, anytime, all year | siempre, cualquier, todo el año", say: Then I have no excuse! | ¡Entonces no tengo excusa! }
