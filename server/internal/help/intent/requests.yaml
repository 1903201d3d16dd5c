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
      - (whats|what is) the (english|spanish) for SUBJECT
      - (what|how) do you call (an? )?SUBJECT in (english|spanish)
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
      - START SUBJECT means? what END
      - START SUBJECT PAUSE que (significa|quiere decir)( eso)? END
      - que (quieres?|quisiste) decir con SUBJECT
      - a que (te refieres|se refiere) con SUBJECT
      - (que|q|k) (significan?|quieren? decir) SUBJECT
      - (significado|definicion|traduccion) de SUBJECT
      - (entiendo|comprendo|conozco|se|explica|explicar|explicame|explicarme|que es) (la|esa|esta) (palabra|expresion) SUBJECT
      - (traduce|traduzca|traduceme|puedes? traducir|puedes? definir) SUBJECT END
  # These are also ordinary questions, so their subject must be a word that the call has introduced.
  # For a translation, it can also be a word of the other language.
  - kind: translation
    isAmbiguous: true
    patterns:
      - START SUBJECT (in english|in spanish|en ingles|en español|en espanol) END
      - (what|how) do you call (an? )?SUBJECT END
  - kind: example
    isAmbiguous: true
    patterns:
      - how (do i|do you|can i|should i|to) use SUBJECT END
      - como (se usa|se utiliza) SUBJECT END
  - kind: meaning
    isAmbiguous: true
    patterns:
      - (know|understand|sure|idea|me|explain) what (an? )?SUBJECT (is|are) END
      - START SUBJECT PAUSE (whats|what is) (that|this|it) END
      - (whats|what is|what are) (an? )?SUBJECT END
      - (dont|not|didnt|no) (understand|know) SUBJECT END
      - (START|you|please) explain( me)? SUBJECT END
      - START SUBJECT (meaning|means|is what) END
      - START does SUBJECT mean
      - never heard (of )?SUBJECT END
      - what do you mean PAUSE SUBJECT END
      - how (do you|do i|to) (spell|pronounce) SUBJECT END
      - START SUBJECT PAUSE que es( eso| esto)? END
      - (START|se|entiendo|pero|y|perdon|perdona|perdone|explicar|explicarme|decirme)( lo)? que (es|son) (eso de )?((el|la|los|las|una?) )?SUBJECT END
      - no (entiendo|entendi|comprendo) (lo de )?((el|la|los|las|una?) )?SUBJECT END
      - como se (escribe|pronuncia) SUBJECT END

# These become questions about a word if the learner goes on: "what does bill".
unfinishedQuestions:
  - (what does|(know|understand|sure|me) what|you use) SUBJECT $

# How a spoken question about a meaning starts. They identify one whose other words were misrecognized.
questionOpenings: >-
  what does/is, what's, I don't understand,
  qué significa/significan/quiere, significa, quiere decir, no entiendo

# Other parts of a question about a word. After one of these or an opening, a spoken word counts only when the turn ends.
questionCues: >-
  what, mean/means/meaning, don't know/understand, the word, how do/to, explain/define/translate/example/sentence, never heard,
  qué es/son, significado, no comprendo/conozco, la palabra, cómo se, explica/explícame/traduce/ejemplo/frase

# The start of a question that follows its subject. Elsewhere it is too common to be a cue.
trailingQuestionCues: qué

# Requests about the tutor's last line, as phrases in which "/" separates the choices for one word. With `anywhere` the
# turn can have any other words, with `phrases` two beside fillers, and with `alone` none. The first match gives the kind.
requests:
  - kind: slower
    anywhere: >-
      can/could/would you/u speak/talk/go slower/slowly/slow, can/could/would you/u speak/talk more slowly/slow,
      please speak/talk slower/slowly/slow, please speak/talk more slowly/slow, you speak/talk too/so/very fast/quickly,
      you're/are speaking/talking too/so/very fast/quickly, can/could you slow down,
      puedes/puede/podrías/podría hablar más despacio/lento, más despacio por favor, hablas muy/demasiado rápido
    phrases: >-
      more slowly, speak/talk/it/that/repeat slower/slowly/slow, go slower, speak more slow, not so fast/quickly/quick,
      speak/talk so fast/quickly, speak/talk a bit/little slower, you're going too fast,
      más despacio/lentamente, habla/hable/hablar/repetir más lento, habla/hable/hablar despacio, no tan rápido/deprisa,
      no hables/hable tan rápido/deprisa, habla/vas muy/demasiado rápido, hablas rápido
    alone: >-
      slowly/slow/slower, more slow, slow down, too fast/quick/quickly, too fast/quick for me,
      you're/was/that's too fast/quick, despacio/lento/lentamente, más lento, demasiado rápido, muy rápido para mí
  - kind: lost
    anywhere: >-
      don't/not/didn't understand/get/know what you said/mean, don't/not/didn't understand the/your question,
      no idea what you said/just/mean, no entiendo/entendí la/tu/su pregunta, no entiendo lo que dices
    phrases: >-
      don't/not/didn't/no/can't/cannot understand, do not understand, don't/didn't get it/you, what do/did you mean,
      what does/did that/it/this mean, what that/it means, what should/can/do I say, don't know what to say,
      don't know how to answer/reply/respond, more simply, simpler/easier words, in a simpler way, in an easier way,
      rephrase, say it/that differently/simpler, what's that word,
      no entiendo/entendí/comprendo, no te/lo/le/la entiendo/entendí/comprendo, no he entendido,
      no te/le/lo he entendido, qué quieres/quiere decir, qué significa, qué puedo decir, qué tengo que decir,
      no sé qué decir, no sé cómo responder/contestar, con otras palabras
    alone: >-
      help, I'm/am lost/confused, you lost me, don't follow, not following, translate/translation/explain/simpler/hint,
      translate/explain it, in English/Spanish, say that/it in English/Spanish, give me a hint, give me an example,
      example, an example,
      ayuda, me he perdido, me perdí, estoy perdido/perdida/confundido/confundida, qué digo, traduce/traducir,
      explicarlo/explícalo/explícamelo, en inglés/español, más fácil, una pista, dame una pista, un ejemplo,
      dame un ejemplo
  - kind: repeat
    anywhere: >-
      can/could/would you/u repeat, can/could/would you/u please repeat, can/could you say that/it again,
      puedes/podrías repetir/repetirlo/repetírmelo, repite/repita por favor
    phrases: >-
      you repeat, repeat that/it/please, please repeat, say that/it again, say again, what did you say/ask,
      what did you just say, what you said, didn't/can't/couldn't hear you/that, didn't catch/get that/it,
      what was the question, what was the last word/part, what's the question,
      puede/podría repetir, repítelo/repítalo/repetirlo/repetírmelo/repíteme, me repites, me lo repites/repite,
      dilo/decirlo otra vez, decirlo de nuevo, qué has/ha dicho, qué dijiste, no te/le he oído, no te/le oigo/escuché,
      cuál era/es la pregunta
    alone: >-
      repeat, again, come again, once more/again, one more time, pardon, pardon me, beg your pardon, sorry, what,
      huh, eh, what was that, didn't hear, missed that, repite/repita/repetir, otra vez/ves, de nuevo, una vez más,
      perdón, cómo, qué, mande, qué dijo, cómo dices/dice, no escuché/oí

# Phrases of `requests` that are part of a scene's own conversation.
scenePhrases:
  directions: I'm lost, I am lost, help, me he perdido, me perdí, estoy perdido, estoy perdida, ayuda
  doctor: help, ayuda

fillers: >-
  please, pls, plz, Luna, sorry, excuse me, okay, ok, wait, well, oh, um, uh, hmm, so, and, but, I, I'm, I am, can you,
  could you, would you, can u, you, that, really, still, exactly, just, here, again, a bit, a little, a little bit,
  at all, the question, your question, the last part, what you said, what you are saying, what you're saying, thanks,
  thank you, for me, in English, in Spanish, in this context,
  por favor, porfa, perdón, perdona, perdone, disculpa, disculpe, lo siento, vale, bueno, pues, espera, eh, y, pero, yo,
  puedes, puede, podrías, podría, usted, eso, aquí, exactamente, todavía, un poco, un poquito, la pregunta, tu pregunta,
  la última parte, lo que dices, lo que dice, lo que has dicho, lo que dijiste, gracias, en inglés, en español

misspellings:
  understand: [undestand, understan, undertand, undrstand, underestand]
  repeat: [repit, repet, repeate, repeet]
  slowly: [slowy, slowley, slowli]
  entiendo: [entendo, intiendo, entindo, intendo]
  significa: [signifca, sinifica, signfica, siginifica]
  despacio: [despasio, despacito]

subjectPrefixes: the word, the expression, the phrase, the verb, word, la palabra, la expresión, la frase, el verbo

# Subjects that stand for the whole line, or that show that the turn is no question about a word.
emptySubjects: >-
  that, this, it, you, u, I, we, do you, did you, do I, does that, did that, does it, does this, that word, this word, all that, it all,
  does, do, is, the, eso, esto, esa palabra, esta palabra, todo eso, English, Spanish, inglés, español

# Subjects with which an ambiguous question is about the scene: "what's good?"
predicates: >-
  good/better/best/new/popular/included/wrong/next/available/cheap/cheaper/cheapest/free/fresh/open/left/special/up,
  faster/fastest/quicker/closer/closest/nearby/happening/possible/vegan/vegetarian/important,
  bueno/mejor/nuevo/popular/barato/gratis/típico/especial/posible/vegano/vegetariano/importante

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
    - qué quiere decir
    - cómo se dice
spokenQuestion:
  en: what does SUBJECT mean
  es: qué significa SUBJECT
