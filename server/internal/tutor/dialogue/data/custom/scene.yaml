# A conversation about a custom scenario that matches no scene's keywords. Luna does not understand
# the topic, so each question fits both a situation and a subject. {topic} is the learner's text.
greetings:
  - Hi, it's Luna! Today you chose the topic. | ¡Hola, soy Luna! Hoy el tema lo has elegido tú.
  - Hello! Let's talk about your idea. | ¡Hola! Vamos a hablar de tu propuesta.
farewells:
  - Thanks for bringing your own topic. See you soon! | Gracias por traer tu propio tema. ¡Hasta pronto!
  - Bring me another topic next time. Goodbye! | Tráeme otro tema la próxima vez. ¡Adiós!

opening:
  - lead: You wrote "{topic}". | Has escrito "{topic}".
    ask:
      A:
        - Why is this important for you? | ¿Por qué es importante para ti?
        - Why do you want to talk about this? | ¿Por qué quieres hablar de esto?
      BC:
        - What made you choose that today? | ¿Qué te ha llevado a elegirlo hoy?
        - Give me some background. Why is it on your mind? | Ponme en contexto. ¿Por qué lo tienes en mente?
    hint:
      A: Because it is part of my life. | Porque es parte de mi vida.
      BC: I'll have to talk about it soon, and I want to practice. | Pronto tendré que hablar de ello y quiero practicar.
  - ask:
      A:
        - Is this topic new for you? | ¿Este tema es nuevo para ti?
        - Is this something new in your life? | ¿Es algo nuevo en tu vida?
      BC:
        - Is this topic fairly new territory for you? | ¿Este tema es terreno nuevo para ti?
        - Have you only recently come across this topic? | ¿Te has topado con este tema hace poco?
    hint: No, I already know it well. | No, ya lo conozco bien.
    ifYes: Then we'll go step by step. | Entonces iremos paso a paso.
    ifNo: Then you can teach me. | Entonces puedes enseñarme tú.
  - ask:
      A:
        - Think about your topic. What place do you see? | Piensa en tu tema. ¿Qué lugar ves?
        - Imagine a photo of your topic. What is in it? | Imagina una foto de tu tema. ¿Qué hay en ella?
      BC:
        - Set the scene for your topic. Where are you, and who is there? | Describe una escena de tu tema. ¿Dónde estás y quién hay?
        - Tell me about a real moment connected with your topic. | Cuéntame un momento real relacionado con tu tema.
    hint: I see a room with a lot of people. | Veo una sala con mucha gente.
  - ask:
      A:
        - Who do you talk to about your topic? | ¿Con quién hablas de tu tema?
        - Who knows a lot about your topic? | ¿Quién sabe mucho de tu tema?
      BC:
        - Who would you go to for advice on this topic? | ¿A quién le pedirías consejo sobre este tema?
        - Whose opinion on this topic do you value most? | ¿De quién valoras más la opinión sobre este tema?
    hint: I often ask my father. | Muchas veces le pregunto a mi padre.
    echo: You could practice with {person} too. | También podrías practicar con {person}.
  - ask:
      A:
        - You start a conversation about your topic. What do you say? | Empiezas una conversación sobre tu tema. ¿Qué dices?
        - Tell me one useful sentence for your topic. | Dime una frase útil para tu tema.
      BC:
        - Let's rehearse. How would you bring up your topic with a stranger? | Vamos a ensayar. ¿Cómo le sacarías tu tema a un desconocido?
        - Suppose you had only one sentence for your topic. What would you say? | Supón que solo tienes una frase para tu tema. ¿Qué dirías?
    hint: Hello, I'd like to know more about this. | Hola, me gustaría saber más sobre esto.
  - ask:
      A:
        - What is the difficult part of your topic? | ¿Cuál es la parte difícil de tu tema?
        - What problems are there with your topic? | ¿Qué problemas hay con tu tema?
      B:
        - What can go wrong when it comes to your topic? | ¿Qué puede salir mal en relación con tu tema?
        - What do you find hardest about your topic? | ¿Qué es lo que más te cuesta de tu tema?
      C:
        - What do people tend to get wrong about your topic? | ¿En qué suele equivocarse la gente respecto a tu tema?
        - Play devil's advocate. What would a skeptic say about your topic? | Haz de abogado del diablo. ¿Qué diría un escéptico sobre tu tema?
    hint: It takes more time than people think. | Lleva más tiempo de lo que la gente cree.
  - ask:
      A:
        - What is the best part of your topic? | ¿Qué es lo mejor de tu tema?
        - What is interesting about your topic? | ¿Qué tiene de interesante tu tema?
      BC:
        - What advice would you give a beginner on your topic? | ¿Qué consejo le darías a un principiante en tu tema?
        - What do you wish you had known earlier about your topic? | ¿Qué te habría gustado saber antes sobre tu tema?
    hint: You always learn something new. | Siempre se aprende algo nuevo.
  - ask:
      A:
        - What is your next step with this topic? | ¿Cuál es tu próximo paso con este tema?
        - What more do you want to learn about your topic? | ¿Qué más quieres aprender de tu tema?
      BC:
        - Where would you like to be with this topic a year from now? | ¿En qué punto te gustaría estar con este tema dentro de un año?
        - As for your topic, what would be the ideal outcome? | En cuanto a tu tema, ¿cuál sería el resultado ideal?
    hint: I want to talk about it with confidence. | Quiero hablar de ello con seguridad.
