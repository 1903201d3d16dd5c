# Questions for the patient's file after the mission, in this order.
topics:
  - id: doctor_habits
    name: healthy habits | los hábitos saludables
    steps:
      - lead: Now a few questions for your file. | Ahora, unas preguntas para su historial.
        ask:
          A: Do you usually exercise? | ¿Suele hacer ejercicio?
          BC: Do you get much exercise in a normal week? | ¿Hace bastante ejercicio en una semana normal?
        hint: Yes, I walk every day. | Sí, camino todos los días.
        self: I swim twice a week. | Yo nado dos veces por semana.
        if: no mission=injury
        answeredBy: <sport> | <sport>
        replies:
          - { match: "walk+ | caminar+, camino, ando, paseo", say: Walking is one of the best habits there is. | Caminar es uno de los mejores hábitos que hay. }
          - { match: "<sport>, run, swim, bike, cycling | <sport>, corro, nado, bici", say: &goodForHeart That's very good for your heart. | Eso es muy bueno para el corazón. }
          - { match: "no time, not have time, lazy, busy | no tengo tiempo, pereza", say: &shortWalk Even a short walk every day helps. | Incluso un paseo corto cada día ayuda. }
        ifYes: *goodForHeart
        ifNo: *shortWalk
      - ask: How many hours do you usually sleep? | ¿Cuántas horas suele dormir?
        hint: About seven hours. | Unas siete horas.
        self: Seven, when I'm not on call. | Yo siete, cuando no estoy de guardia.
        answeredBy: sleep ... hours | duermo ... horas
        if: no urgent
        replies:
          - { match: "<number:2-6> (hour/or/$) | <number:2-6> (hora/o/$)", say: "{number} hours isn't much. Try to get seven or eight. | {number} horas es poco. Intente llegar a siete u ocho." }
          - { match: "<number:7-12> (hour/or/$) | <number:7-12> (hora/o/u/$)", unless: but | pero, say: "{number} hours is enough for most adults. | {number} horas bastan para casi cualquier adulto." }
      - ask:
          A: Do you eat fruit and vegetables every day? | ¿Come fruta y verdura todos los días?
          BC: Would you say you eat a balanced diet? | ¿Diría que lleva una dieta equilibrada?
        hint: Yes, I eat a lot of vegetables. | Sí, como mucha verdura.
        self: I try, but I love chocolate. | Yo lo intento, pero me encanta el chocolate.
        replies:
          - { match: "fast/junk food, pizza, burger, sweets, chocolate, sugar | comida rápida/basura/chatarra, pizza, hamburguesa, dulce, chocolate, azúcar", say: Try to keep that for special days. | Intente dejar eso para días especiales. }
          - { match: "sometimes, try, more or less, not always | a veces, intento, más o menos, no siempre", say: &oneFruit One more piece of fruit a day is a good start. | Una fruta más al día es un buen comienzo. }
          - { match: "fruit, vegetable, salad, apple, banana, vegetarian | fruta, verdura, ensalada, manzana, plátano, vegetariano, vegetariana", say: &keepEating Keep eating that way. Your body will thank you. | Siga comiendo así. Su cuerpo se lo agradecerá. }
        ifYes: *keepEating
        ifNo: *oneFruit
      - ask: Do you smoke? | ¿Usted fuma?
        hint: No, I don't smoke. | No, no fumo.
        self: I've never smoked. | Yo nunca he fumado.
        answeredBy: smoke+, smoker | fumar+, fumador
        replies:
          - { match: "quit, stopped, gave up, used to, anymore | dejé, dejado, antes, ya no", say: Well done. Quitting isn't easy. | Enhorabuena. Dejarlo no es fácil. }
        ifYes: When you want to quit, I can help. | Cuando quiera dejarlo, puedo ayudarle.
        ifNo: Your lungs thank you for that. | Sus pulmones se lo agradecen.
  - id: doctor_history
    name: your medical history | su historial médico
    steps:
      - lead: A few more questions for your file. | Unas preguntas más para su historial.
        ask:
          A: What do you do to relax? | ¿Qué hace para relajarse?
          BC: How do you unwind after a hard day? | ¿Cómo desconecta después de un día duro?
        hint: I listen to music or read. | Escucho música o leo.
        self: I look after my plants. | Yo cuido mis plantas.
        replies:
          - { match: "tv, netflix, series, movie, game, phone | tele, televisión, netflix, serie, película, videojuego, móvil", say: Just turn off the screen an hour before bed. | Apague la pantalla una hora antes de dormir. }
          - { match: "read+, book, music, yoga, meditate+, bath | leer, leo, libro, música, yoga, meditar+, baño", say: That calms the mind and helps you sleep. | Eso calma la mente y ayuda a dormir. }
          - { match: "<sport>, walk+ | <sport>, paseo, camino, caminar", say: Moving is excellent against stress. | Moverse es excelente contra el estrés. }
        otherwise: It's important to have some time for yourself. | Es importante tener un rato para uno mismo.
      - ask: Have you ever had an operation? | ¿Le han operado alguna vez?
        hint: No, never. | No, nunca.
        answeredBy: had ... surgery/operation | me operaron
        ifYes: I'll add that operation to your file. | Añado esa operación a su historial.
        ifNo: No operations. Let's keep it that way. | Ninguna operación. Que siga así.
      - ask: When was your last checkup? | ¿Cuándo fue su última revisión?
        hint: About a year ago. | Hace un año, más o menos.
        replies:
          - { match: "never, not remember, long time, <number:2-30> years | nunca, no recuerdo, no me acuerdo, hace mucho, <number:2-30> años", say: Then it's time for a full checkup. | Entonces ya toca una revisión completa. }
          - { match: "<duration>, last, <month> | <duration>, pasado, <month>", say: That's fairly recent. Once a year is a good rhythm. | Es bastante reciente. Una al año es un buen ritmo. }
      - ask: Is it easy to see a doctor where you live? | ¿Es fácil conseguir cita con el médico donde vive?
        hint: No, we wait for weeks. | No, esperamos semanas.
        ifYes: You're lucky. Here the waiting lists are long. | Qué suerte. Aquí las listas de espera son largas.
        ifNo: That's hard when you feel unwell. | Eso es duro cuando uno se encuentra mal.
