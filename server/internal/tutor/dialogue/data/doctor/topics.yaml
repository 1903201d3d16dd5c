# The rest of the checkup. A topic's first step has a wording for every band.
topics:
  - aboutTutor: I sleep seven hours, when I'm not on duty. | Yo duermo siete horas, cuando no estoy de guardia.
    steps:
      - lead: Sleep is very important. | El sueño es muy importante.
        ask:
          A: Do you sleep well? | ¿Duermes bien?
          BC: Do you normally get a good night's sleep? | ¿Normalmente duermes de un tirón?
        hint: No, I wake up a lot. | No, me despierto mucho.
        ifYes: That will help you recover. | Eso te ayudará a recuperarte.
        ifNo: Let's see why. | Vamos a ver por qué.
      - ask:
          A: What time do you go to bed? | ¿A qué hora te acuestas?
          BC: What do you do in the last hour before bed? | ¿Qué haces en la última hora antes de acostarte?
        hint: I read a little and go to bed at eleven. | Leo un poco y me acuesto a las once.
      - ask:
          A: Do you use your phone in bed? | ¿Usas el teléfono en la cama?
          BC: Tell me the truth. Does your phone go to bed with you? | Dime la verdad. ¿Te llevas el teléfono a la cama?
        hint: Yes, almost every night. | Sí, casi todas las noches.
        ifYes: Try leaving it in another room. | Prueba a dejarlo en otra habitación.
        ifNo: Keep that habit. | Mantén esa costumbre.
      - ask:
          A: How do you feel in the morning? | ¿Cómo te sientes por la mañana?
          B: How does a bad night affect your day? | ¿Cómo te afecta pasar una mala noche?
          C: People almost boast about sleeping little. What's behind that, in your view? | La gente casi presume de dormir poco. ¿Qué hay detrás de eso, en tu opinión?
        hint:
          AB: I have no energy until lunch. | No tengo energía hasta la comida.
          C: We confuse being busy with being important. | Confundimos estar ocupados con ser importantes.
  - aboutTutor: I eat well, but I love chocolate. | Yo como sano, pero me encanta el chocolate.
    steps:
      - lead: Let's talk about your diet. | Hablemos de tu dieta.
        ask:
          A: Are you hungry these days? | ¿Tienes hambre estos días?
          BC: Has your appetite been normal lately? | ¿Has tenido un apetito normal últimamente?
        hint: No, I eat very little. | No, como muy poco.
        ifYes: That's good news. | Es una buena noticia.
        ifNo: Try small meals for now. | De momento, haz comidas pequeñas.
      - ask:
          A: What did you eat yesterday? | ¿Qué comiste ayer?
          BC: Take me through what you eat on a typical day. | Cuéntame qué comes en un día normal.
        hint: Soup for lunch and fruit for dinner. | Sopa para comer y fruta para cenar.
      - ask:
          A: Do you drink a lot of water? | ¿Bebes mucha agua?
          BC: Would you say that you drink enough water? | ¿Dirías que bebes suficiente agua?
        hint: No, only two glasses a day. | No, solo dos vasos al día.
        ifYes: Carry on like that. | Sigue así.
        ifNo: Keep a bottle near you. | Ten siempre una botella cerca.
      - ask:
          A: What vegetables do you like? | ¿Qué verduras te gustan?
          B: Which food would be the hardest for you to give up? | ¿Qué comida te costaría más dejar?
          C: We all know what we ought to eat. What gets in the way for you? | Todos sabemos lo que deberíamos comer. ¿Qué te lo impide a ti?
        hint:
          A: I like carrots and tomatoes. | Me gustan las zanahorias y los tomates.
          B: I could never give up cheese. | Nunca podría dejar el queso.
          C: Mostly a lack of time and planning. | Sobre todo, la falta de tiempo y de planificación.
  - aboutTutor: I ride my bike to the clinic. | Yo vengo a la consulta en bici.
    steps:
      - lead: Now, a word about exercise. | Ahora, hablemos de ejercicio.
        ask:
          A: What exercise do you like? | ¿Qué ejercicio te gusta?
          BC: What kind of exercise do you do when you're well? | ¿Qué tipo de ejercicio haces cuando estás bien?
        hint: I like swimming. | Me gusta nadar.
        echo: When you're better, {activity} will do you good. | Cuando estés mejor, te vendrá bien {activity}.
      - ask:
          A: Do you sit for many hours a day? | ¿Pasas muchas horas en una silla?
          BC: Do you spend most of the day sitting down? | ¿Pasas la mayor parte del día sin moverte de la silla?
        hint: Yes, I work at a computer. | Sí, trabajo con el ordenador.
        ifYes: Stand up once every hour. | Levántate una vez cada hora.
        ifNo: That's better for your back. | Mejor para tu espalda.
      - ask:
          A: Is it hard for you to climb stairs? | ¿Te cuesta subir escaleras?
          BC: Do you get out of breath when you climb stairs? | ¿Te falta el aire al subir escaleras?
        hint: No, only when I run. | No, solo cuando corro.
        ifYes: We'll check that at your next visit. | Lo miraremos en la próxima visita.
        ifNo: Then you're in good shape. | Entonces estás en buena forma.
      - ask:
          A: Where can you walk near your home? | ¿Dónde puedes pasear cerca de tu casa?
          BC: How could you fit a daily walk into your routine? | ¿Cómo podrías encajar un paseo diario en tu rutina?
        hint: I can walk in the park after work. | Puedo pasear por el parque después del trabajo.
  - aboutTutor: I relax by looking after my plants. | Yo me relajo cuidando mis plantas.
    steps:
      - lead: Stress affects the body too. | El estrés también afecta al cuerpo.
        ask:
          A: Do you work many hours? | ¿Trabajas muchas horas?
          BC: Have you had too much on your plate recently? | ¿Has tenido demasiadas cosas encima últimamente?
        hint: Yes, I work ten hours a day. | Sí, trabajo diez horas al día.
        ifYes: Your body is asking for a break. | Tu cuerpo te está pidiendo una pausa.
        ifNo: I'm pleased to hear it. | Me alegra oírlo.
      - ask:
          A: What do you do to relax? | ¿Qué haces para relajarte?
          BC: What helps you unwind after a hard day? | ¿Qué te ayuda a desconectar tras un día duro?
        hint: I listen to music. | Escucho música.
        echo: Then I prescribe more time for {activity}. | Pues te receto más tiempo para {activity}.
      - ask:
          A: Who do you talk to when you have a problem? | ¿Con quién hablas cuando tienes un problema?
          BC: Who do you turn to when something is worrying you? | ¿A quién recurres cuando algo te preocupa?
        hint: I talk to my brother. | Hablo con mi hermano.
        echo: Keep talking to {person}. | Sigue hablando con {person}.
      - ask:
          A: When is your next vacation? | ¿Cuándo son tus próximas vacaciones?
          BC: If you could drop one obligation tomorrow, which would it be? | Si mañana pudieras quitarte una obligación, ¿cuál sería?
        hint:
          A: My vacation is in August. | Mis vacaciones son en agosto.
          BC: I would stop answering emails at night. | Dejaría de contestar correos por la noche.
  - aboutTutor: I broke my arm when I was nine. | Yo me rompí un brazo a los nueve años.
    steps:
      - lead: Let's review your medical history. | Vamos a repasar tu historial.
        ask:
          A: Any operations in the past? | ¿Alguna operación en el pasado?
          BC: Have you ever had surgery or stayed in a hospital? | ¿Te han operado o ingresado alguna vez?
        hint: No, never. | No, nunca.
        ifYes: I'll ask the hospital for the report. | Pediré el informe al hospital.
        ifNo: Let's keep it that way. | Que siga así.
      - ask:
          A: Is your family healthy? | ¿Tu familia tiene buena salud?
          BC: Are your close relatives generally in good health? | ¿Tus familiares cercanos gozan de buena salud?
        hint: Yes, everyone is well. | Sí, todos están bien.
        ifYes: That's in your favor. | Eso juega a tu favor.
        ifNo: I'm sorry. I'll keep it in mind. | Lo siento. Lo tendré en cuenta.
      - ask:
          A: Do you smoke? | ¿Fumas?
          BC: I have to ask everyone this. Are you a smoker? | Se lo pregunto a todo el mundo. ¿Tienes el hábito de fumar?
        hint: No, I don't smoke. | No, no fumo.
        ifYes: We can help you stop, when you're ready. | Podemos ayudarte a dejarlo cuando quieras.
        ifNo: Your lungs are grateful. | Tus pulmones te lo agradecen.
      - ask:
          A: In which season do you get sick most? | ¿En qué estación enfermas más?
          BC: At what time of year do you tend to get sick? | ¿En qué época del año sueles enfermar?
        hint: Usually in winter. | Normalmente en invierno.
        echo: Let's do a checkup before {season} starts. | Haremos una revisión antes de que empiece {season}.
  - aboutTutor: My grandmother cured everything with soup. | Mi abuela lo curaba todo con sopa.
    steps:
      - lead: Let's plan your days at home. | Vamos a planear tus días en casa.
        ask:
          A: What do you drink when you feel bad? | ¿Qué bebes cuando te sientes mal?
          BC: What home remedy does your family swear by? | ¿En qué remedio casero confía tu familia?
        hint: Hot tea with honey and lemon. | Un té caliente con miel y limón.
      - ask:
          A: Do you have a thermometer at home? | ¿Tienes un termómetro en casa?
          BC: Is there a working thermometer in your house? | ¿Hay en tu casa un termómetro que funcione?
        hint: Yes, I think so. | Sí, creo que sí.
        ifYes: Use it morning and night. | Úsalo por la mañana y por la noche.
        ifNo: You can get one at the pharmacy. | Puedes comprar uno en la farmacia.
      - ask:
          A: What do you do on a day in bed? | ¿Qué haces cuando pasas el día en la cama?
          BC: How will you keep from getting bored while you rest? | ¿Qué harás para no aburrirte mientras descansas?
        hint: I like to watch old movies. | Me gusta ver películas antiguas.
      - ask:
          A: Do you read about health on the internet? | ¿Lees sobre salud en internet?
          BC: Did you look up your symptoms online before coming? | ¿Buscaste tus síntomas en internet antes de venir?
        hint: Yes, and then I worry. | Sí, y luego me preocupo.
        ifYes: Please don't believe everything you read. | No te creas todo lo que lees, por favor.
        ifNo: That saves you a lot of worry. | Así te ahorras muchos sustos.
  - aboutTutor: I need glasses to read my own writing. | Yo necesito gafas para leer mi propia letra.
    steps:
      - lead: Let's check your eyes and ears. | Vamos a revisar la vista y el oído.
        ask:
          A: Can you read the letters on the wall? | ¿Puedes leer las letras de la pared?
          BC: Can you make out the bottom line of that chart? | ¿Distingues la última línea de ese cartel?
        hint: No, the letters are too small. | No, las letras son demasiado pequeñas.
        ifYes: Your eyes are fine. | Tienes buena vista.
        ifNo: You may need an eye test. | Quizá necesites revisarte la vista.
      - ask:
          A: Do you listen to loud music? | ¿Escuchas música muy alta?
          BC: Do you often wear headphones with the volume up? | ¿Sueles usar auriculares con el volumen alto?
        hint: Yes, on the bus. | Sí, en el autobús.
        ifYes: Turn it down a little. | Baja un poco el volumen.
        ifNo: Your ears look healthy. | Tus oídos se ven sanos.
      - ask:
          A: How many hours a day do you look at a screen? | ¿Cuántas horas al día miras una pantalla?
          BC: How do your eyes feel after a long day at a screen? | ¿Cómo notas los ojos tras un día entero de pantalla?
        hint: After six hours, my eyes are dry. | Después de seis horas, tengo los ojos secos.
      - ask:
          A: What do you want to ask me about your health? | ¿Qué quieres preguntarme sobre tu salud?
          BC: What questions do you have for me so far? | ¿Qué dudas tienes hasta ahora?
        hint: When will I feel better? | ¿Cuándo voy a estar mejor?
