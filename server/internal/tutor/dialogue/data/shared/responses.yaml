responses:
  # These follow a turn that Luna did not recognize, so none of them praises, agrees or regrets.
  acknowledgement:
    - I see. | Ya veo.
    - All right. | De acuerdo.
    - Ah, okay. | Ah, vale.
    - I understand. | Entiendo.
  # The same for information, and for a turn with thanks, after "Anything else?" in a service scene.
  notice:
    - I understand. Thank you for telling me. | Lo entiendo. Gracias por decírmelo.
    - I see. I'll keep that in mind. | Ya veo. Lo tendré en cuenta.
  welcome: You're very welcome. | No hay de qué.
  # These replace a small-talk comment after "yes, but…", after trouble, and after "no, I mean…".
  concession:
    - Ah, I see what you mean. | Ah, ya veo lo que [quieres/quiere] decir.
    - Oh, I understand. | Ah, entiendo.
  sympathy:
    - Oh, I'm sorry to hear that. | Vaya, lo siento.
    - Oh dear, I'm sorry. | Vaya, cuánto lo siento.
  minorSympathy:
    - Oh, that's no fun. | Vaya, qué fastidio.
    - Oh dear. | Vaya.
  misunderstanding:
    - Sorry, I misunderstood. | [Perdona/Perdone], lo había entendido mal.
    - Ah, my mistake. | Ah, me he confundido.
  # {details} holds the echo of each changed slot.
  confirmation:
    - Sure, {details}. | Muy bien, {details}.
    - All right, {details}. | De acuerdo, {details}.
    - Got it, {details}. | Perfecto, {details}.
  replacement:
    - No problem, {details} instead. | Sin problema, entonces {details}.
    - Of course, I'll change that to {details}. | Claro, lo cambio por {details}.
  removal: No problem, I'll take off {details.the}. | Sin problema, quito {details.the}.
  unsure:
    - That's all right. | No pasa nada.
    - Don't worry, it isn't always easy to say. | No [te preocupes/se preocupe], no siempre es fácil decirlo.
  unknownQuestion:
    - Good question. I'm afraid I don't know. | Buena pregunta. Me temo que no lo sé.
    - Sorry, I can't answer that one. | Lo siento, a eso no sé responder.
  # Follows a wish or a request for permission in a service scene that no rule recognized.
  unknownRequest:
    - I'll see what I can do about that. | Veré qué puedo hacer al respecto.
    - Let me check whether that's possible. | Voy a comprobar si es posible.
  # Replaces an answer that would leave the role of a mission.
  inRoleAnswer:
    - Ah, I'll tell you that another day! | ¡Ah, eso [te/se] lo cuento otro día!
    - Let me keep that to myself for now. | Eso me lo guardo, de momento.
  notUnderstood:
    - Sorry, I didn't understand that. | [Perdona/Perdone], no lo he entendido.
    - Sorry, I didn't get that. | Lo siento, no [te/le] he entendido bien.
  otherLanguage:
    - Let's try it in English. The hint can help you. | Vamos a intentarlo en español. La pista [te/le] puede ayudar.
    - Try to say it in English, even with a few words. | [Intenta/Intente] decirlo en español, aunque sea con pocas palabras.
  notHeard:
    - Sorry, I didn't catch that. | [Perdona/Perdone], no [te/le] he oído bien.
    - Sorry, I couldn't hear you well. | Lo siento, no se ha oído bien.

  repeat:
    - Of course. | Claro.
    - Sure, once more. | Sí, una vez más.
  slower:
    - Of course, more slowly. | Claro, más despacio.
    - Sorry, I'll slow down. | [Perdona/Perdone], voy más despacio.
  lost:
    - Don't worry. | No [te preocupes/se preocupe].
    - Let me help you. | Yo [te/le] ayudo.
  skipStep:
    - No problem. Let's try something else. | No pasa nada. Vamos a probar otra cosa.
    - Don't worry, we'll move on. | No [te preocupes/se preocupe], pasamos a otra cosa.
  suggestion: "You can say: {hint} | [Puedes/Puede] decir: {hint}"
  meaning: "{term} means {meaning}. | {term} significa {meaning}."
  translation: For {term}, you say {meaning}. | {term} se dice {meaning}.
  example: "For example: {example}. | Por ejemplo: {example}."
  definition: It means {definition}. | Significa {definition}.
  unknownTerm: Sorry, I can't help with that word. | Lo siento, con esa palabra no [te/le] puedo ayudar.
  silence:
    - Take your time. | [Tómate tu/Tómese su] tiempo.
    - Are you still there? | ¿[Sigues/Sigue] ahí?
    - There's no hurry. | No hay prisa.
  timeLimit:
    - Our time is up. | Se nos ha acabado el tiempo.
    - We have to stop here. | Tenemos que dejarlo aquí.
  farewellHint: Thank you, goodbye! | ¡Gracias, adiós!
  # The second recognizer expects these after every question.
  shortAnswers:
    - Yes, please. | Sí, por favor.
    - No, thank you. | No, gracias.
    - I don't know. | No lo sé.

  # The greetings of a custom scenario that matches a topic, or nothing.
  topicGreeting: Hi, I'm Luna! Let's talk about {topic}. | ¡Hola, soy Luna! Vamos a hablar de {topic}.
  noMatchGreeting: Hi, I'm Luna! I can't play that situation, but we can chat. | ¡Hola, soy Luna! No sé representar esa situación, pero podemos charlar.
  acceptTopic:
    - Sure, let's talk about {topic}. | Claro, hablemos de {topic}.
    - Good idea, I like talking about {topic}. | Buena idea, me gusta hablar de {topic}.
  changeTopic: Of course, let's change the subject. | Claro, cambiemos de tema.
  # Said before a topic that Luna raises, unless its first step has a lead.
  newTopic:
    - Tell me something else. | [Cuéntame/Cuénteme] otra cosa.
    - Now a different question. | Ahora, otra pregunta.
    - I'm curious about something. | Tengo una curiosidad.
    - Let's change the subject. | Cambiemos de tema.
  resumeMission:
    - Before I forget. | Antes de que se me olvide.
    - Let's go back for a moment. | Volvamos un momento a lo de antes.
  declineWords: Of course, no more word practice. Let's just talk. | Claro, dejamos las palabras y charlamos.

  # Replaces {term} when the learner practices from memory.
  hiddenTerm: the word for {meaning} | la palabra que significa {meaning}
  # Follows a practice sentence that is a question.
  practiceQuestion:
    - That's a useful question to have ready. | Es una pregunta muy útil.
    - You'll need that question in real life. | Esa pregunta [te/le] servirá en la vida real.
  lessonWord:
    - Let's look at {term}. | Vamos a ver {term}.
    - Let's work on {term}. | Vamos a trabajar {term}.
    - It's time for {term}. | Es el turno de {term}.
    - Let's review {term}. | Vamos a repasar {term}.
  lessonEnd: Those were all your words for today. Now let's chat. | Esas eran todas [tus/sus] palabras de hoy. Ahora vamos a charlar.
