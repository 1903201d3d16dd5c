prompts:
  # Asked when a goodbye can be a misrecognition or the practice of a suggested word.
  goodbyeCheck:
    ask:
      - Do you want to end our call now? | ¿[Quieres/Quiere] terminar ya la llamada?
      - Sorry, do you have to go now? | [Perdona/Perdone], ¿[tienes/tiene] que [irte/irse] ya?
    hint: No, I want to continue. | No, quiero seguir.
    ifYes: { end: true }
    ifNo: Then let's keep going. | Entonces seguimos.

  # Asked when the learner proposes a subject that no topic covers.
  unknownTopic: &unknownTopic
    lead: Sure. I don't know much about that, so you'll have to teach me. | Claro. No sé mucho de eso, así que [tendrás/tendrá] que enseñarme.
    ask: What would you like to tell me about it? | ¿Qué [te/le] gustaría contarme?
    hint: It's very important to me. | Es muy importante para mí.
    otherwise:
      say: I see. | Ya veo.
      then:
        ask: And why does it matter to you? | ¿Y por qué es importante para [ti/usted]?
        hint: Because it's part of my life. | Porque es parte de mi vida.

  chooseTopic:
    ask:
      - What would you like to talk about? | ¿De qué [te/le] gustaría hablar?
      - You choose the subject. Travel, food, music? | [Elige tú/Elija usted] el tema. ¿Viajes, comida, música?
    simple: Do you like music, food or sports? | ¿[Te/Le] gusta la música, la comida o el deporte?
    hint: Let's talk about music. | Hablemos de música.
    frame: subject
    otherwise: { then: *unknownTopic }

  # These name {term}, so they fit any part of speech. A word's own example replaces the hint.
  invitations:
    - ask:
        A: Now tell me something about you with {term}. | Ahora [dime/dígame] algo de [ti/usted] con {term}.
        BC: I'd like to know more about you. What could you tell me using {term}? | Me gustaría saber más de [ti/usted]. ¿Qué [podrías/podría] contarme usando {term}?
      hint: &hint Today I am learning to say {term}. | Hoy estoy aprendiendo a decir {term}.
      self: &self "Here is mine: {example}. | Aquí va mi frase: {example}."
      replies: &replies
        - if: turn=term, wordCount<3
          say: Yes, that's it. | Sí, eso es.
        - if: answer=unsure/no, no turn=term, wordCount<6
          say: "No problem. Here is one way: {example}. | No pasa nada. Se puede decir así: {example}."
        - if: answer=yes, no turn=term, no turn=question, wordCount<4
          say: Go ahead, I'm listening. | Adelante, [te/le] escucho.
          stay: true
          wait: true
    - ask:
        A: Here's a little game. Can you make a short sentence with {term}? | [Te/Le] propongo un juego. ¿[Puedes/Puede] hacer una frase corta con {term}?
        BC: Here's a small challenge. Can you work {term} into your next sentence? | [Te/Le] propongo un pequeño reto. ¿[Puedes/Puede] incluir {term} en [tu/su] próxima frase?
      hint: *hint
      self: *self
      replies: *replies
    - ask:
        A: Think about your week. What can you say with {term}? | [Piensa/Piense] en [tu/su] semana. ¿Qué [puedes/puede] decir con {term}?
        BC: What does {term} make you think of? Use it in your answer. | ¿En qué [te/le] hace pensar {term}? [Úsalo/Úselo] en [tu/su] respuesta.
      hint: *hint
      self: *self
      replies: *replies
    - ask:
        A: Think of a friend. What can you tell them with {term}? | [Piensa/Piense] en un amigo. ¿Qué [puedes/puede] decirle con {term}?
        BC: When did you last need {term}? Tell me about it. | ¿Cuándo [necesitaste/necesitó] por última vez decir {term}? [Cuéntamelo/Cuéntemelo].
      hint: *hint
      self: *self
      replies: *replies

  # The questions of "My words", after a word's example or definition.
  lessons:
    - ask: Can you make your own sentence with it? | ¿Puedes hacer tu propia frase?
      again: &again So, what can you say with {term}? | Entonces, ¿qué puedes decir con {term}?
      simple: &simple Say a short sentence with {term}. | Di una frase corta con {term}.
      hint: *hint
      self: *self
      replies: *replies
    - ask:
        A: Now you. What is your example? | Ahora tú. ¿Cuál es tu ejemplo?
        BC: How would you use it to talk about your own life? | ¿Cómo lo usarías para hablar de tu vida?
      again: *again
      simple: *simple
      hint: *hint
      self: *self
      replies: *replies
    - ask:
        A: Can you use it to say something about you? | ¿Puedes usarlo para decir algo de ti?
        BC: What memory could you describe with it? | ¿Qué recuerdo podrías describir usándolo?
      again: *again
      simple: *simple
      hint: *hint
      self: *self
      replies: *replies
