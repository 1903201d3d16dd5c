# Luna is herself, the tutor. The vocabulary lesson follows the first step, then small talk.
greetings:
  - Hi, it's Luna! Today we'll practice your words and chat. | ¡Hola, soy Luna! Hoy vamos a practicar tus palabras y a charlar.
  - Hello! I have your words ready. | ¡Hola! Ya tengo tus palabras preparadas.
  - Hi there! I'm glad you called. | ¡Buenas! Me alegro de que llames.
farewells:
  - Thanks for the chat. See you next time! | Gracias por la charla. ¡Hasta la próxima!
  - It was nice talking to you. Goodbye! | Me ha gustado hablar contigo. ¡Adiós!
  - Take care. Call me again soon! | Cuídate. ¡Vuelve a llamarme pronto!
aboutTutor: I'm having a good day, thanks. | Yo tengo un buen día, gracias.

opening:
  - ask:
      A:
        - How are you today? | ¿Cómo estás hoy?
        - How is your day? | ¿Qué tal tu día?
        - How do you feel today? | ¿Cómo te sientes hoy?
      B:
        - How has your day been so far? | ¿Cómo te ha ido el día hasta ahora?
        - How is your week going? | ¿Qué tal va tu semana?
        - How have you been lately? | ¿Cómo has estado últimamente?
      C:
        - How has life been treating you? | ¿Cómo te trata la vida?
        - What sort of mood have I caught you in? | ¿De qué humor te pillo?
        - How is the week shaping up? | ¿Cómo se presenta la semana?
    hint:
      A: I'm fine, thank you. And you? | Estoy bien, gracias. ¿Y tú?
      BC: Pretty good, thanks. What about you? | Bastante bien, gracias. ¿Y tú?
    echo: "{moodReaction} | {moodReaction}"
