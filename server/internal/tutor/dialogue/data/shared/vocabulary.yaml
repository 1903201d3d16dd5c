# These lines quote {word}, so they fit any part of speech and any phrase. The example of a
# built-in word replaces the hint. A 45-turn call can need 15 invitations.
invitations:
  - ask:
      A: Let's practice a word. Can you say something with "{word}"? | Vamos a practicar una palabra. ¿Puedes decir algo con "{word}"?
      BC: Let's fit in one of your words. What could you tell me using "{word}"? | Vamos a aprovechar una de tus palabras. ¿Qué podrías contarme usando "{word}"?
    hint: &learning Today I am learning to say "{word}". | Hoy estoy aprendiendo a decir "{word}".
  - ask: Before I forget, tell me something with "{word}". | Antes de que se me olvide, dime algo con "{word}".
    hint: &remember I want to remember how to use "{word}". | Quiero recordar cómo se usa "{word}".
  - ask:
      A: Here's a little game. Make a short sentence with "{word}". | Te propongo un juego. Haz una frase corta con "{word}".
      BC: Here's a small challenge. Work "{word}" into your next sentence. | Te propongo un pequeño reto. Incluye "{word}" en tu próxima frase.
    hint: &useful I think "{word}" is very useful. | Creo que "{word}" es muy útil.
  - ask: You have "{word}" on your list. How would you use it? | Tienes "{word}" en tu lista. ¿Cómo lo usarías?
    hint: *learning
  - ask:
      A: Tell me about yourself. Try to use "{word}". | Háblame de ti. Intenta usar "{word}".
      BC: Tell me something true about yourself, using "{word}". | Cuéntame algo cierto sobre ti usando "{word}".
    hint: *remember
  - ask: I'd like to hear you say "{word}". Can you give me an example? | Me gustaría oírte decir "{word}". ¿Me pones un ejemplo?
    hint: *useful
  - ask:
      A: Say "{word}" after me. Then put it in a sentence. | Repite "{word}". Después, úsalo en una frase.
      BC: What does "{word}" make you think of? Use it in your answer. | ¿En qué te hace pensar "{word}"? Úsalo en tu respuesta.
    hint: *learning
  - ask: Think of a friend. What can you tell them with "{word}"? | Piensa en un amigo. ¿Qué puedes decirle con "{word}"?
    hint: *remember
  - ask: We still have "{word}" to practice. Will you try it now? | Todavía nos falta practicar "{word}". ¿Lo intentas ahora?
    hint: *useful
  - ask:
      A: Now it's time for "{word}". A short sentence is enough. | Ahora toca "{word}". Basta con una frase corta.
      BC: Make up the first line of a story, with "{word}" in it. | Inventa la primera frase de una historia que incluya "{word}".
    hint: *learning
  - ask: You be the teacher for a moment. Show me how to use "{word}". | Ahora enseñas tú. Muéstrame cómo se usa "{word}".
    hint: *useful
  - ask:
      A: Imagine a short message with "{word}". What does it say? | Imagina un mensaje corto con "{word}". ¿Qué dice?
      BC: Imagine a headline that includes "{word}". What would it say? | Imagina un titular que incluya "{word}". ¿Qué diría?
    hint: *remember
  - ask: Let's not forget "{word}". What sentence comes to mind? | No nos olvidemos de "{word}". ¿Qué frase se te ocurre?
    hint: *learning
  - ask:
      A: Talk about today, and use "{word}". | Habla de hoy y usa "{word}".
      BC: Tell me about something in the past, and use "{word}". | Cuéntame algo del pasado y usa "{word}".
    hint: *useful
  - ask: Say something with "{word}". It doesn't have to be true! | Di algo con "{word}". ¡No tiene que ser verdad!
    hint: *remember
  - ask: Let's work on pronunciation. Say a sentence with "{word}", nice and clearly. | Vamos a trabajar la pronunciación. Di una frase con "{word}", alto y claro.
    hint: *learning
  - ask:
      A: When do people say "{word}"? Give me one sentence. | ¿Cuándo se dice "{word}"? Dime una frase.
      BC: Describe a situation where you would need "{word}". | Describe una situación en la que necesitarías decir "{word}".
    hint: *useful

# A lesson turn is an introduction, one explanation and a question.
lesson:
  introductions:
    - Let's look at "{word}". | Vamos a ver "{word}".
    - Now let's take "{word}". | Ahora vamos con "{word}".
    - Your list has "{word}". | En tu lista está "{word}".
    - It's time for "{word}". | Es el turno de "{word}".
    - Let's work on "{word}". | Vamos a trabajar "{word}".
    - Now we have "{word}". | Ahora tenemos "{word}".
    - Let's review "{word}". | Vamos a repasar "{word}".
  definition: It means "{definition}". | Significa "{definition}".
  example: For example, "{example}". | Por ejemplo, "{example}".
  translation: Your card says "{translation}". | Tu tarjeta dice "{translation}".
  questions:
    - ask: Can you make your own sentence with "{word}"? | ¿Puedes hacer tu propia frase con "{word}"?
      hint: *learning
    - ask:
        A: What can you say with "{word}"? | ¿Qué puedes decir con "{word}"?
        BC: How would you use "{word}" to talk about your own life? | ¿Cómo usarías "{word}" para hablar de tu vida?
      hint: *remember
    - ask:
        A: Now you. What is your example with "{word}"? | Ahora tú. ¿Cuál es tu ejemplo con "{word}"?
        BC: When might you need "{word}", and what would you say? | ¿Cuándo podrías necesitar "{word}" y qué dirías?
      hint: *useful
    - ask: How would you use "{word}" with a friend? | ¿Cómo usarías "{word}" con un amigo?
      hint: *learning
    - ask:
        A: Can you try "{word}" in a short sentence? | ¿Puedes usar "{word}" en una frase corta?
        BC: What memory could you describe with "{word}"? | ¿Qué recuerdo podrías describir con "{word}"?
      hint: *remember
