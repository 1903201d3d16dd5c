# Lines for situations that occur in every scene.
responses:
  # These follow an answer that Luna may have misheard, so none of them praises or agrees.
  acknowledgement:
    - All right. | De acuerdo.
    - Okay. | Vale.
    - I see. | Ya veo.
    - Okay, thanks. | Vale, gracias.
    - Right. | Bueno.
    - Let's see. | A ver.
    - Ah, okay. | Ah, vale.
    - All right, thank you. | De acuerdo, gracias.
    - Now, tell me. | Ahora, dime.
    - Okay, let's see. | Vale, veamos.
    - Oh, I see. | Ah, ya veo.
    - Right, thanks. | Bueno, gracias.
    - Well then. | Pues bien.
    - Okay, tell me something. | Vale, dime una cosa.
    - Ah, all right. | Ah, de acuerdo.
    - Let me think. | Déjame pensar.
    - I see, thanks. | Ya veo, gracias.
    - Okay, another thing. | Vale, otra cosa.
    - Right, let's see. | Bueno, vamos a ver.
    - All right, let's go on. | De acuerdo, seguimos.
    - Okay, one more thing. | Vale, una cosa más.
    - Well, let's continue. | Bueno, continuemos.
    - All right, tell me. | De acuerdo, cuéntame.
  # These introduce a scene's question about a suggested word.
  aside:
    - Oh, by the way. | Ah, por cierto.
    - A quick question. | Una pregunta rápida.
    - That reminds me. | Ahora que me acuerdo.
    - One thing before we go on. | Una cosa antes de seguir.
    - Oh, and something else. | Ah, y otra cosa.
  # These say that the word was heard, not that the sentence was right.
  wordUsed:
    - Yes, that's the word. | Sí, esa es la palabra.
    - There it is, you used it. | Ahí está, ya la has usado.
    - That's one more word for today. | Una palabra más por hoy.
    - I heard the word, thank you. | He oído la palabra, gracias.
    - We can cross that one off. | Esa ya la podemos tachar.
  greeting:
    - Good to see you. | Qué gusto verte.
    - Yes, I can hear you. | Sí, te oigo.
  unsure:
    - That's all right. | No pasa nada.
    - Never mind. | No importa.
    - We can leave that for now. | Podemos dejarlo por ahora.
    - It isn't an easy question. | No es una pregunta fácil.
    - Let's skip that one. | Nos saltamos esa.
  aboutTutor:
    - Me? I'd have to think about it. | ¿Yo? Tendría que pensarlo.
    - For me, it depends on the day. | En mi caso, depende del día.
    - Thanks for asking! I'd rather hear about you. | ¡Gracias por preguntar! Prefiero que me hables de ti.
  unknownQuestion:
    - Sorry, I don't know. | Lo siento, no lo sé.
    - I'm not sure about that. | De eso no estoy segura.
    - I can't answer that one, sorry. | A eso no sé responder, lo siento.
    - I couldn't tell you. | No sabría decirte.
    - I'd have to find out. | Tendría que averiguarlo.
  repeat:
    - Of course. | Claro.
    - Sure, once more. | Sí, una vez más.
    - I'll say it again. | Te lo repito.
  slowDown:
    - Of course, more slowly. | Claro, más despacio.
    - Sorry, I'll slow down. | Perdona, voy más despacio.
  notUnderstood:
    - Don't worry. Listen again. | No te preocupes. Escucha otra vez.
    - Let me help you. | Yo te ayudo.
    - Let's try it again. | Vamos a intentarlo de nuevo.
  skipQuestion:
    - Let's try something else. | Vamos a probar otra cosa.
    - Don't worry, we'll move on. | No te preocupes, pasamos a otra cosa.
  suggestion:
    - "You can say: {hint} | Puedes decir: {hint}"
    - "Here is one answer: {hint} | Una respuesta posible es: {hint}"
    - "Try saying this: {hint} | Prueba a decir esto: {hint}"
  meaning:
    - Sure. "{word}" means "{meaning}". | Claro. "{word}" significa "{meaning}".
  unknownMeaning:
    - Sorry, I didn't recognize that word. | Perdona, no he reconocido esa palabra.
    - I can't find that word, sorry. | No encuentro esa palabra, lo siento.
  silence:
    - Take your time. | Tómate tu tiempo.
    - Are you still there? | ¿Sigues ahí?
    - There's no hurry. | No hay prisa.
    - Do you need some help? | ¿Necesitas ayuda?
    - I'm still here. | Sigo aquí.
  timeLimit:
    - Our time is up. | Se nos ha acabado el tiempo.
    - We have to stop here. | Tenemos que dejarlo aquí.
    - Oh, look at the time! | ¡Uy, qué tarde es!

goodbyeCheck:
  ask:
    - Do you want to end our call now? | ¿Quieres terminar ya la llamada?
    - Sorry, do you have to go now? | Perdona, ¿tienes que irte ya?
    - Was that a goodbye? | ¿Te estás despidiendo?
  hint: No, I want to continue. | No, quiero seguir.
  ifNo: Then let's keep going. | Entonces seguimos.

farewellHint: Thank you, goodbye! | ¡Gracias, adiós!

# A scene's own answers come first.
answers:
  - match: how are you, how's it going, how is your day | cómo estás, cómo está usted, qué tal estás, hola qué tal, cómo te va
    say: I'm fine, thanks for asking. | Estoy bien, gracias por preguntar.
  - match: what's your name, what is your name, who are you | cómo te llamas, cómo se llama usted, cuál es tu nombre, quién eres
    say: My name is Luna. | Me llamo Luna.
  - match: are you a robot, are you real, are you human, are you a person, are you a real | eres un robot, eres real, eres humana, eres una persona
    say: I'm a virtual tutor, not a person. | Soy una tutora virtual, no una persona.
  - match: where are you from, where do you live | de dónde eres, dónde vives
    say: I live close by, in your phone. | Vivo muy cerca, en tu teléfono.
  - match: how old are you | cuántos años tienes, qué edad tienes
    say: That's a secret! | ¡Eso es un secreto!
  - match: do you speak Spanish, can you speak Spanish, in Spanish please | hablas inglés, habla inglés, en inglés por favor
    say: Let's stay in the language you're learning. | Mejor seguimos en el idioma que estás aprendiendo.
  - match: nice to meet you, pleased to meet you | mucho gusto, encantado de conocerte, encantada de conocerte
    say: The pleasure is mine. | El gusto es mío.
