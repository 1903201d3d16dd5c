# How learners ask for help. Both languages apply in every call.

# Requests about a word: regular expressions over lower-case words without accents and apostrophes.
#   SUBJECT  the one to four words asked about     PAUSE  optional punctuation
#   START    the start of a clause                 END    the end of a clause, after any fillers
# The first pattern that matches gives the kind.
questions:
  - kind: example
    patterns:
      - (example|sentence|phrase)s? (with|using|for|of) (the word|the expression|the verb) SUBJECT
      - (give|show|make|say|tell|get|need|want|like|i have|START)( me)?( an?| one| another| some)? (example sentence|example|sentence)s? (with|using|for|of) SUBJECT END
      - (use|put) SUBJECT in an? (sentence|example|phrase)
      - how (do i|do you|can i|should i|to|i) use (the word|the expression|the verb) SUBJECT
      - (ejemplos?|frases?|oracion) (con|de|usando) (la palabra|la expresion|el verbo) SUBJECT
      - (dame|deme|darme|das|da|dar|pon|ponme|pones|poner|ponerme|dime|decir|decirme|haz|hacer|quiero|necesito|START)( una?| otr[oa])? (ejemplo|frase|oracion) (con|de|usando) SUBJECT END
      - (usar?|usas|uso|utilizar?) SUBJECT en una? (frase|oracion|ejemplo)
      - como (se usa|se utiliza|uso|usar) (la palabra|la expresion|el verbo) SUBJECT
  - kind: translation
    patterns:
      - how (do you|do u|do i|do we|can i|would you|would i|should i|you|i|to) (say|translate) SUBJECT
      - how (say|is said) SUBJECT
      - (whats|what is|know|forgot|forget|remember) the (english |spanish )?word for SUBJECT
      - como (se dice|se traduce|digo|puedo decir|decir|se diria) SUBJECT
      - como (dices?|se llama|es) SUBJECT en (ingles|español|espanol)
      - cual es la palabra para SUBJECT
      - (whats|what is|how is) SUBJECT in (english|spanish)
      - que es SUBJECT en (ingles|español|espanol)
  - kind: meaning
    patterns:
      - what (do |did )?(you|u) mean (by|with) SUBJECT
      - START SUBJECT PAUSE what (does |is )?(it|that|this) means? END
      - wh?at (does|dose|do|did|is) SUBJECT mean(s|ing)?
      - whats SUBJECT means?
      - (meaning|definition|translation) (of|for) SUBJECT
      - what(s| does| is)?( it)? mean(s|ing)? SUBJECT
      - what SUBJECT means
      - START what SUBJECT mean END
      - how (do you|do i|to) (spell|pronounce) the word SUBJECT
      - (understand|know|explain|get|heard|what is|whats) (the|this|that) (word|expression|phrase) SUBJECT
      - (START|you|please) (define|translate) SUBJECT END
      - START SUBJECT meaning END
      - START SUBJECT PAUSE que (significa|quiere decir)( eso)? END
      - que (quieres?|quisiste) decir con SUBJECT
      - a que (te refieres|se refiere) con SUBJECT
      - (que|q) (significan?|signifca|quieren? decir) SUBJECT
      - (significado|definicion|traduccion) de SUBJECT
      - (entiendo|comprendo|conozco|se|explica|explicar|explicame|explicarme|que es) (la|esa|esta) (palabra|expresion) SUBJECT
      - (traduce|traduzca|traduceme|puedes? traducir|puedes? definir) SUBJECT END
  # These are also ordinary questions, so their subject must be a word that the call has introduced.
  - kind: meaning
    isAmbiguous: true
    patterns:
      - (know|understand|sure|idea|me|explain) what (an? )?SUBJECT (is|are) END
      - START SUBJECT PAUSE (whats|what is) (that|this|it) END
      - (whats|what is|what are) (an? )?SUBJECT END
      - (dont|not|didnt|no) (understand|know) SUBJECT END
      - (START|you|please) explain( me)? SUBJECT END
      - what do you mean PAUSE SUBJECT END
      - how (do you|do i|to) (spell|pronounce) SUBJECT END
      - START SUBJECT PAUSE que es( eso| esto)? END
      - (START|se|entiendo|pero|y|perdon|perdona|perdone|explicar|explicarme|decirme)( lo)? que (es|son) (eso de )?((el|la|los|las|una?) )?SUBJECT END
      - no (entiendo|entendi|comprendo) (lo de )?((el|la|los|las|una?) )?SUBJECT END
      - como se (escribe|pronuncia) SUBJECT END

# These become questions about a word if the learner goes on: "what does bill".
unfinishedQuestions:
  - (what does|(know|understand|sure|me) what|you use) SUBJECT $

# Requests about the tutor's last line. With `phrases` the turn can have two other words beside fillers, and with
# `alone` none. The first request that matches gives the kind.
requests:
  - kind: slower
    phrases: >-
      more slowly, speak slower, talk slower, it slower, that slower, go slower, speak slowly, talk slowly, speak slow,
      speak more slow, that slowly, it slowly, repeat slowly, repeat slower, not so fast, you speak too fast,
      speaking too fast, you talk too fast, talking too fast, you speak very fast, you speak so fast, you talk so fast,
      speak so fast, talk so fast, you're going too fast,
      más despacio, más lentamente, habla más lento, hablar más lento, hable más lento, habla despacio, hable despacio,
      hablar despacio, repetir más lento, no tan rápido, no hables tan rápido, no hable tan rápido, hablas muy rápido,
      habla muy rápido, hablas demasiado rápido, habla demasiado rápido, hablas rápido, vas muy rápido
    alone: >-
      slowly, slow, slower, more slow, slow down, too fast, too fast for me, you're too fast, was too fast,
      that's too fast, despacio, lento, más lento, lentamente, demasiado rápido, muy rápido para mí
  - kind: lost
    phrases: >-
      don't understand, do not understand, didn't understand, not understand, no understand, can't understand,
      cannot understand, don't get it, what do you mean, what does that mean, what does it mean, what does this mean,
      what that means, what it means, what should I say, what can I say, what do I say, don't know what to say,
      don't know how to answer, more simply, simpler words, easier words, rephrase, say it differently,
      no entiendo, no te entiendo, no lo entiendo, no le entiendo, no la entiendo, no entendí, no te entendí,
      no le entendí, no he entendido, no te he entendido, no le he entendido, no lo he entendido, no comprendo,
      no entendo, no intiendo, qué quieres decir, qué significa, qué quiere decir, qué puedo decir, qué tengo que decir,
      no sé qué decir, no sé cómo responder, con otras palabras
    alone: >-
      help, I'm lost, I am lost, you lost me, I'm confused, I am confused, don't follow, not following, translate,
      translate it, translation, in English, in Spanish, say that in English, say it in English, say that in Spanish,
      say it in Spanish, explain, simpler, hint, give me a hint, give me an example, an example,
      ayuda, me he perdido, me perdí, estoy perdido, estoy perdida, estoy confundido, estoy confundida, qué digo,
      traduce, traducir, en inglés, en español, más fácil, una pista, dame una pista, un ejemplo, dame un ejemplo
  - kind: repeat
    phrases: >-
      you repeat, repeat that, repeat it, repeat please, please repeat, say that again, say it again, say again,
      what did you say, what did you just say, what you said, what did you ask, didn't hear you, didn't hear that,
      didn't catch that, didn't get that, can't hear you, couldn't hear you, what was the question, what's the question,
      puedes repetir, puede repetir, podrías repetir, podría repetir, repítelo, repítalo, repetirlo, repetírmelo,
      repíteme, me repites, me lo repites, me lo repite, dilo otra vez, decirlo otra vez, decirlo de nuevo,
      qué has dicho, qué ha dicho, qué dijiste, no te he oído, no le he oído, no te oigo, no le oigo, no te escuché,
      cuál era la pregunta, cuál es la pregunta
    alone: >-
      repeat, again, come again, once more, once again, one more time, pardon, pardon me, beg your pardon, sorry, what,
      huh, what was that, didn't hear, missed that, repite, repita, repetir, otra vez, de nuevo, una vez más, perdón,
      cómo, qué, mande, qué dijo, cómo dices, cómo dice, no escuché, no oí

# Phrases of `requests` that are part of a scene's own conversation.
scenePhrases:
  directions: I'm lost, I am lost, help, me he perdido, me perdí, estoy perdido, estoy perdida, ayuda
  doctor: help, ayuda

fillers: >-
  please, pls, plz, Luna, sorry, excuse me, okay, ok, wait, well, oh, um, uh, hmm, so, and, but, I, I'm, I am, can you,
  could you, would you, can u, you, that, really, still, exactly, just, here, again, a bit, a little, a little bit,
  at all, the question, your question, the last part, what you said, what you are saying, what you're saying, thanks,
  thank you, in English, in Spanish, in this context,
  por favor, porfa, perdón, perdona, perdone, disculpa, disculpe, lo siento, vale, bueno, pues, espera, eh, y, pero, yo,
  puedes, puede, podrías, podría, usted, eso, aquí, exactamente, todavía, un poco, un poquito, la pregunta, tu pregunta,
  la última parte, lo que dices, lo que dice, lo que has dicho, lo que dijiste, gracias, en inglés, en español

subjectPrefixes: the word, the expression, the phrase, the verb, word, la palabra, la expresión, la frase, el verbo

# Subjects that stand for the whole line, or that show that the turn is no question about a word.
emptySubjects: >-
  that, this, it, you, u, I, we, do you, do I, does that, does it, does this, that word, this word, all that, it all,
  does, do, is, the, eso, esto, esa palabra, esta palabra, todo eso, English, Spanish, inglés, español

# The names of the target languages, as in "How do you say it in English?"
languageNames:
  en: in English, en inglés
  es: in Spanish, en español, en espanol

# What the second recognizer expects in every turn, in its own spelling.
spokenRequests:
  en:
    - i don't understand
    - can you repeat that please
    - say that again
    - more slowly please
    - speak slower
    - what does that mean
    - how do you say
  es:
    - no entiendo
    - no comprendo
    - puedes repetir por favor
    - repite por favor
    - más despacio por favor
    - qué significa
    - cómo se dice
spokenQuestion:
  en: what does SUBJECT mean
  es: qué significa SUBJECT
