# Further interview questions after the mission, in this order.
topics:
  - id: interview_onboarding
    name: your first day | su primer día
    steps:
      - if: accepted
        lead: Now a few details for your first day. | Ahora, unos detalles para su primer día.
        ask: Will you need a parking space? | ¿Va a necesitar plaza de aparcamiento?
        hint: No, I'll come by subway. | No, vendré en metro.
        answeredBy: parking, not have a car | aparcamiento, parking, no tengo coche
        replies:
          - { match: "bus, metro, subway, train, tram | autobús, bus, metro, tren, tranvía", say: Then we'll pay for your travel card. | Entonces le pagamos el abono de transporte. }
          - { match: "bike, bicycle | bici, bicicleta", say: Several of us come by bike. | Varios venimos en bici. }
        ifYes: I'll reserve one for you. | Le reservo una.
        ifNo: Then I won't reserve one. | Entonces no la reservo.
      - if: accepted
        ask: Would you like to meet the team before you start? | ¿Le gustaría conocer al equipo antes de empezar?
        hint: Yes, I'd love to. | Sí, me encantaría.
        answeredBy: meet the team | conocer al equipo
        ifYes: Then I'll arrange a coffee with them. | Entonces organizo un café con ellos.
        ifNo: Then you'll meet them on your first day. | Entonces los conocerá el primer día.
      - if: accepted
        ask: For the cafeteria, is there any food that you can't eat? | Para el comedor, ¿hay algo que no pueda comer?
        hint: No, I eat everything. | No, como de todo.
        replies:
          - { match: "vegetarian, vegan, allergic, halal, gluten, lactose, not eat/like <word> | vegetariano, vegetariana, vegano, vegana, alergia, alérgico, alérgica, halal, gluten, lactosa, no [puedo] como/comer carne/cerdo/pescado", say: &tellKitchen I'll let the kitchen know. | Aviso a la cocina. }
        ifYes: Email me the details, and I'll let the kitchen know. | Mándeme los detalles y aviso a la cocina.
        ifNo: That makes it easy. | Así es fácil.
        otherwise: *tellKitchen
  - id: interview_profile
    name: your profile | su perfil
    steps:
      - lead: I'd like to know you a little better. | Me gustaría conocerle un poco mejor.
        ask:
          A: What languages do you speak? | ¿Qué idiomas habla?
          BC: Which languages can you work in? | ¿En qué idiomas puede trabajar?
        hint: I speak English and Spanish. | Hablo inglés y español.
        self: I speak English and Spanish. | Yo hablo inglés y español.
        answeredBy: speak ... <spokenLanguage> | hablo ... <spokenLanguage>
        replies:
          - { match: <spokenLanguage> ... <spokenLanguage> | <spokenLanguage> ... <spokenLanguage>, say: More than one language is a real advantage with our clients. | Saber más de un idioma es una gran ventaja con nuestros clientes. }
          - { match: <spokenLanguage> | <spokenLanguage>, say: "Some of our clients speak {spokenLanguage}. | Algunos de nuestros clientes hablan {spokenLanguage}." }
      - if: no mission=offer
        ask:
          A: What did you study? | ¿Qué ha estudiado?
          BC: What's your educational background? | ¿Qué formación tiene?
        hint: I studied marketing. | Estudié marketing.
        self: I studied psychology. | Yo estudié psicología.
        answeredBy: <education> | <education>
        replies:
          - { match: <role> | <role>, say: "Training in {role} is a good foundation. | La formación en {role} es una buena base." }
          - { match: "nothing, not study/go, high school, only school, myself, self taught | nada, no estudié, secundaria, bachillerato, instituto, autodidacta", say: Some of our best people learned on the job. | Algunos de nuestros mejores empleados aprendieron trabajando. }
          - { match: "business, history, philosophy, literature, art, math, physics, biology, chemistry, language, university, college | empresariales, negocios, historia, filosofía, literatura, arte, matemáticas, física, biología, química, idiomas, universidad", say: "Those studies teach you to think, and we need that. | Esos estudios enseñan a pensar, y eso nos hace falta." }
        otherwise: I'll add that to your profile. | Lo añado a su perfil.
      - ask:
          A: What do you do in your free time? | ¿Qué hace en su tiempo libre?
          BC: What keeps you busy outside work? | ¿A qué dedica el tiempo fuera del trabajo?
        hint: I play sports and read. | Hago deporte y leo.
        self: I listen to jazz and go for long walks. | Yo escucho jazz y doy paseos largos.
        replies:
          - { match: "football, soccer, basketball, volleyball, tennis, padel | fútbol, baloncesto, voleibol, tenis, pádel", say: Some colleagues play on Thursdays. They always need people. | Algunos compañeros juegan los jueves. Siempre les falta gente. }
          - { match: "sport, run+, gym, swim+, bike, cycling, hiking, yoga, dance+, walk+ | deporte, correr, corro, gimnasio, nadar, bici, senderismo, yoga, bailar, bailo, caminar", say: Staying active is the best way to switch off. | Moverse es la mejor forma de desconectar. }
          - { match: "read+, book | leer, leo, libro", say: We have a book club at lunchtime. | Tenemos un club de lectura a la hora de comer. }
          - { match: "cook+, bake+ | cocinar, cocino", say: People who cook are very popular in this office. | Quien cocina tiene mucho éxito en esta oficina. }
          - { match: "music, guitar, piano, sing+ | música, guitarra, piano, cantar, canto", say: Then you can choose the music for our next party. | Entonces puede elegir la música de la próxima fiesta. }
          - { match: "family, kid, children, friend | familia, hijo, amigo", say: Time with your own people is important. | El tiempo con los suyos es importante. }
          - { match: "movie, film, series, netflix, tv, game | película, cine, serie, netflix, tele, videojuego", say: Then you'll have plenty to talk about at lunch. | Entonces tendrá de qué hablar en la comida. }
          - { match: "travel+ | viajar, viajo", say: Then you'll make good use of your vacation. | Entonces aprovechará bien las vacaciones. }
        otherwise: It's healthy to have a life outside work. | Es sano tener vida fuera del trabajo.
  - id: interview_work_style
    name: your way of working | su forma de trabajar
    steps:
      - lead: Let's talk about how you like to work. | Hablemos de cómo le gusta trabajar.
        ask:
          A: What is a good boss like? | ¿Cómo es un buen jefe?
          BC: What do you need from a manager? | ¿Qué espera de un buen jefe?
        hint: A good boss listens to the team. | Un buen jefe escucha al equipo.
        self: For me, a good boss says thank you. | Para mí, un buen jefe da las gracias.
        replies:
          - { match: "listen+, communicate+, communication, clear, feedback, honest | escucha, escuche, escuchar, comunicación, claro, sincero", say: I agree. Most problems start with poor communication. | Estoy de acuerdo. Casi todos los problemas empiezan por la mala comunicación. }
          - { match: "trust+, freedom, autonomy | confía, confíe, confianza, libertad, autonomía", say: Nobody here will look over your shoulder. | Aquí nadie le va a estar vigilando. }
          - { match: "respect+, fair, kind, nice, friendly, patient, help+, support+ | respeto, respeta, justo, amable, simpático, paciente, ayuda, ayude, apoyo, apoya", say: Then you'd get along with Marta. She treats people well. | Entonces se llevaría bien con Marta. Trata bien a la gente. }
        otherwise: I'll pass that on to the manager. | Se lo diré a la responsable.
      - if: no mission=offer
        ask:
          A: What do you do if you have a problem with a colleague? | ¿Qué hace si tiene un problema con un compañero?
          BC: How do you handle a disagreement with a colleague? | ¿Cómo resuelve un desacuerdo con un compañero?
        hint: I talk to them calmly. | Hablo con él con calma.
        self: I invite them for a coffee. | Yo le invito a un café.
        replies:
          - { match: "boss, manager | jefe, jefa", unless: "first, if | primero, si no", say: "A manager can help, though I'd try talking first. | Un jefe puede ayudar, aunque yo probaría a hablarlo antes." }
          - { match: "talk+, speak+, listen+, discuss+, conversation, solution, compromise | hablar+, escuchar+, conversar, diálogo, solución, acuerdo", say: Talking it through solves most things. | Hablando se arregla casi todo. }
          - { match: "ignore, avoid, nothing | ignoro, evito, nada", say: "That keeps the peace, but problems can grow in silence. | Así hay paz, pero los problemas crecen en silencio." }
        otherwise: Those situations are never easy. | Esas situaciones nunca son fáciles.
      - ask:
          A: Do you work better in the morning or in the afternoon? | ¿Trabaja mejor por la mañana o por la tarde?
          BC: At what time of day are you most productive? | ¿En qué momento del día rinde más?
        hint: I work better in the morning. | Trabajo mejor por la mañana.
        self: After my second coffee. | Yo, después del segundo café.
        replies:
          - { match: "morning, early | mañana, temprano", say: Then you could start at eight. | Entonces podría entrar a las ocho. }
          - { match: "afternoon, evening, night, late | tarde, noche", say: Then a later start would suit you. | Entonces le iría bien entrar más tarde. }
      - ask:
          A: Can you travel for work? | ¿Puede viajar por trabajo?
          BC: Would you be willing to travel now and then? | ¿Podría viajar de vez en cuando?
        hint: Yes, I like traveling. | Sí, me gusta viajar.
        ifYes: Good, we have an office in Lisbon. | Bien, tenemos una oficina en Lisboa.
        ifNo: No problem. Most meetings are online. | No hay problema. Casi todas las reuniones son por internet.
