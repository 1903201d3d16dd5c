prompts:
  # Asked when a goodbye can be a misrecognition or the practice of a suggested word.
  goodbyeCheck:
    ask:
      - Do you want to end our call now? | ¿[Quieres/Quiere] terminar ya la llamada?
      - Sorry, do you have to go now? | [Perdona/Perdone], ¿[tienes/tiene] que [irte/irse] ya?
    hint: No, I want to continue. | No, quiero seguir.
    ifYes: { end: true }
    ifNo: Then let's keep going. | Entonces seguimos.

  # Asked in place of small talk, when the learner of a formal scene returns to its business.
  anythingElse:
    ask:
      - Is there anything else? | ¿Alguna otra cosa?
      - Can I help you with anything else? | ¿Puedo [ayudarte/ayudarle] en algo más?
    hint: No, that's all, thank you. | No, eso es todo, gracias.
    replies:
      - { match: "^ yes $ | ^ sí $", if: wordCount<4, say: "Of course, tell me. | Claro, [dime/dígame].", stay: true, wait: true }
    ifNo: Very good. | Muy bien.

  # Asked after an unrecognized answer to anythingElse.
  clarification:
    ask:
      - Sorry, I'm not sure what you need. Could you say it another way? | [Perdona/Perdone], no sé bien qué [necesitas/necesita]. ¿[Puedes/Puede] decírmelo de otra forma?
      - Sorry, I didn't quite follow. What exactly do you need? | [Perdona/Perdone], no lo he entendido del todo. ¿Qué [necesitas/necesita] exactamente?
    hint: It doesn't matter, thank you. | No importa, gracias.
    replies:
      - { match: "not matter, never mind, forget it, it is okay/fine | no importa, da igual, no pasa nada, déjelo", say: Very good. | Muy bien. }
    ifNo: Very good. | Muy bien.

  # Asked once in place of small talk, when the learner thanks Luna after the mission and so may be leaving.
  chatCheck:
    ask: Do you have a moment to chat before you go? | ¿[Tienes/Tiene] un momento para charlar antes de [irte/irse]?
    hint: Yes, of course. | Sí, claro.
    ifYes: Lovely. | Estupendo.
    ifNo: { end: true }

  # Asked in small talk after news without a follow-up, or after a long statement that no rule recognized.
  tellMore:
    id: tellMore
    ask:
      - Can you tell me more about that? | ¿Me [cuentas/cuenta] un poco más?
      - Would you like to tell me more? | ¿[Quieres/Quiere] contarme algo más?
    hint: It's a long story. | Es una larga historia.
    replies:
      - { match: "^ yes $ | ^ sí $", if: wordCount<3, say: "I'm listening. | [Te/Le] escucho.", stay: true, wait: true }
    ifNo: That's fine. | No pasa nada.
    otherwise:
      say:
        - Thanks for telling me. | Gracias por contármelo.
        - Now I understand it better. | Ahora lo entiendo mejor.

  # Asked in free talk before Luna leaves the learner's story for a topic of her own.
  subjectCheck:
    ask:
      - Shall we stay with this, or move on? | ¿Seguimos con esto o pasamos a otra cosa?
      - Do you want to say more about it, or shall we move on? | ¿[Quieres/Quiere] seguir con esto o pasamos a otra cosa?
    hint: Let's move on. | Pasemos a otra cosa.
    replies:
      - match: move on, other, another, something else, next, change | pasar+, otra, otro, cambiar+
        if: wordCount<8
        say: All right. | De acuerdo.
      - match: stay, continue, keep, with this, this one, say more, ^ yes $ | seguir+, continuar+, con esto, ^ sí $
        if: wordCount<7, no turn=question
        say: Go on, I'm listening. | Adelante, [te/le] escucho.
        wait: true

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

  # These continue a topic that the learner requested, after its own steps.
  topicSteps:
    - ask:
        A: Why do you like talking about {topic}? | ¿Por qué [te/le] gusta hablar de {topic}?
        BC: How did you first get interested in {topic}? | ¿Cómo empezó [tu/su] interés por {topic}?
      hint: It has been important to me for years. | Es algo importante para mí desde hace años.
      otherwise: That helps me know you better. | Así [te/le] voy conociendo mejor.
    - ask: Do your friends talk about {topic} too? | ¿[Tus/Sus] amigos también hablan de {topic}?
      hint: Yes, we talk about it a lot. | Sí, hablamos mucho de eso.
      ifYes: It's good to have that in common. | Está bien tener eso en común.
      ifNo: Then you can always talk about it with me. | Pues conmigo siempre [puedes/puede] hablar de ello.
    - ask: What else should I know about {topic}? | ¿Qué más debería saber yo sobre {topic}?
      hint: There is always something new to learn. | Siempre hay algo nuevo que aprender.
      otherwise: I'll keep that in mind. | Lo tendré en cuenta.

  # These name {term}, so they fit any part of speech. A word's own example replaces the hint.
  invitations:
    - ask:
        A: Now tell me something about you with {term}. | Ahora [dime/dígame] algo de [ti/usted] con {term}.
        BC: I'd like to know more about you. What could you tell me using {term}? | Me gustaría saber más de [ti/usted]. ¿Qué [podrías/podría] contarme usando {term}?
      hint: &hint Today I am learning to say {term}. | Hoy estoy aprendiendo a decir {term}.
      self: &self "Here is mine: {example}. | Aquí va mi frase: {example}."
      replies: &replies
        - match: (another/next/different/one more) word | (otra/siguiente) palabra
          if: turn=question/request, no turn=term
          say: All right, let's leave this one. | De acuerdo, dejamos esta.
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
        BC: Let's try one of your words. How would you use {term} in a sentence? | Probemos una de [tus/sus] palabras. ¿Cómo [usarías/usaría] {term} en una frase?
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

# Reactions to what a sentence with the prompted word is about, when no topic applies.
fallbackReactions:
  - if: turn=term
    match: i [really] do not like, i hate | no me gusta/gustan, odio
    say: Fair enough, we can't like everything. | Lo entiendo, no nos puede gustar todo.
  - if: turn=term
    match: i [really] like/love/enjoy, my favorite | me gusta/gustan/encanta/encantan, favorito, favorita
    say: It's nice to hear what you like. | Me alegra saber lo que [te/le] gusta.
  - if: turn=term
    match: i want/need <a>, i would like <a> | quiero/necesito <a>
    say: I hope you get it soon. | Espero que lo [consigas/consiga] pronto.
  - if: turn=term
    match: i/we ... every day/morning/night/week/weekend, i always/usually | todos los días, todas las mañanas/noches/semanas, cada día/mañana/semana, siempre <firstPersonVerb>
    say: So it's part of your routine. | Así que es parte de [tu/su] rutina.
  - if: turn=term
    match: i will, i am going to | voy a <infinitive>
    say: I hope it goes well. | Espero que vaya bien.

answers:
  - match: give/have [me/us] (a/one/another/a few/<number>) [more] moment/minute/second | da/das/dar/darme/darnos/deja (un/unos/<number>) momento/minuto/segundo
    say: Of course, take your time. | Claro, no hay prisa.
    wait: true
