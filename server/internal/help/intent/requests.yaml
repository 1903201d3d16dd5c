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
      - how( (do|does|can|could|would|should|is|it|to|you|i|we|one))* (say|says|said|translate) SUBJECT
      - (whats|what is|know|forgot|forget|remember) the (english |spanish )?word for SUBJECT
      - como (se dice|se traduce|digo|puedo decir|decir|se diria) SUBJECT
      - como (dices?|se llama|es) SUBJECT en (ingles|español)
      - (whats|what is) the (english|spanish) for SUBJECT
      - (what|how)(s| is| do you)( it)? (call|called|the name of|the name for) (an? )?SUBJECT in (english|spanish)
      - (what|how)(s| is) (an? )?SUBJECT called in (english|spanish)
      - (cual|que) es la palabra para SUBJECT
      - (whats|what is|hows|how is) SUBJECT in (english|spanish)
      - que es SUBJECT en (ingles|español)
  - kind: meaning
    patterns:
      - what (do |did )?you mean (by|with) SUBJECT
      - START SUBJECT PAUSE what (does |is )?(it|that|this) means? END
      - what (does|dose|do|did|is) SUBJECT mean(s|ing)?
      - whats SUBJECT means?
      - what (does|do) SUBJECT stand for
      - (meaning|definition|translation) (of|for) SUBJECT
      - what(s| does| is)?( it)? mean(s|ing)? SUBJECT
      - what SUBJECT means
      - START what SUBJECT mean END
      - how (do you|do i|to) (spell|pronounce) the word SUBJECT
      - (understand|know|explain|get|heard|never see|never seen|what is|whats) (the|this|that) (word|expression|phrase) SUBJECT
      - (START|you|please) (define|translate) SUBJECT END
      - START SUBJECT means? what END
      - START SUBJECT PAUSE que (significa|quiere decir)( eso)? END
      - que (quieres?|quisiste) decir con SUBJECT
      - a que (te refieres|se refiere) con SUBJECT
      - que (significan?|quieren? decir) SUBJECT
      - (significado|definicion|traduccion) de SUBJECT
      - (entiendo|comprendo|conozco|se|explica|explicar|explicame|explicarme|que es) (la|esa|esta) (palabra|expresion) SUBJECT
      - (traduce|traduzca|traduceme|puedes? traducir|puedes? definir) SUBJECT END
  # These are also ordinary questions, so their subject must be a word that the call has introduced.
  # For a translation, it can also be a word of the other language.
  - kind: translation
    isAmbiguous: true
    patterns:
      - START SUBJECT (in english|in spanish|en ingles|en español) END
      - (what|how) do you call (an? )?SUBJECT END
  - kind: example
    isAmbiguous: true
    patterns:
      - (how|when)( (do|can|could|would|should|to|you|i|we))* use SUBJECT END
      - how is SUBJECT used END
      - how SUBJECT is used END
      - (como|cuando) (se usa|se utiliza|uso|usar|puedo usar) SUBJECT END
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
      - START SUBJECT PAUSE (i )?(dont|do not|no) (understand|know|entiendo|la conozco|lo conozco)( it| this| that)? END
      - never heard (of )?SUBJECT END
      - what do you mean PAUSE SUBJECT END
      - how (do you|do i|to) (spell|pronounce) SUBJECT END
      - START SUBJECT PAUSE que es( eso| esto)? END
      - (START|se|recuerdo|entiendo|pero|y|perdon|perdona|perdone|explicar|explicarme|decirme)( lo)? que (es|son) (eso de )?((el|la|los|las|una?) )?SUBJECT END
      - no (entiendo|entendi|comprendo) (lo de )?((el|la|los|las|una?) )?SUBJECT END
      - como se (escribe|pronuncia) SUBJECT END

# A turn that no pattern matches is also a question if it has a cue, one word of the call, and otherwise only `fillers`
# and `requestWords`. For a translation, the word must be of the other language.
cuedQuestions:
  - kind: example
    cues: example/examples/sample/sentence/ejemplo/ejemplos/frase/oración
  - kind: meaning
    cues: >-
      mean/means/meaning/significate/signify/define/definition/explain/translate/translation, this/that word,
      spell/spelled/spelt/spelling/pronounce/pronounced/pronunciation, how write, how to/I write, how do/can I/you write,
      significa/significado/definición/definir/explica/explicar/explícame/traducir/traducción, quiere decir, esta/esa palabra,
      deletrea/deletrear/deletréame/pronuncia/pronunciar/pronuncio, cómo escribo/escribir/escribes, se escribe
  - kind: translation
    cues: >-
      in/to/into English/Spanish, English/Spanish/word for, translate/translation, want/need to say,
      en/al inglés/español, cómo dice/dices/digo, palabra para, traducir/traducción

# These become questions about a word if the learner goes on: "what does bill".
unfinishedQuestions:
  - (what does|(know|understand|sure|me) what|you use) SUBJECT $

# How a spoken question about a meaning starts. They identify one whose other words were misrecognized.
questionOpenings: >-
  what does/is, what's, what means, I don't understand, can you explain,
  qué significa/significan/quiere/es, significa, quiere decir, no entiendo/conozco, no sé qué es, puedes explicar

# Other parts of a question about a word. After one of these or an opening, a spoken word counts only when the turn ends.
questionCues: >-
  what, mean/means/meaning, don't know/understand, the word, how do/to, explain/define/translate/example/sentence, never heard,
  qué es/son, significado, no comprendo/conozco, la palabra, cómo se, explica/explícame/traduce/ejemplo/frase

# The start of a question, after its subject or at the start of the turn. Elsewhere it is too common to be a cue.
trailingQuestionCues: qué

# Requests about the tutor's last line, as phrases in which "/" separates the choices for one word. With `anywhere` the
# turn can have any other words, with `phrases` two beside `fillers`, and with `alone` none. With `phrases` or `cues` it can
# instead have any number of `requestWords`. The first match gives the kind.
requests:
  - kind: slower
    anywhere: >-
      can/could/would you speak/talk/go slower/slowly/slow, can/could/would you speak/talk more slowly/slow,
      please speak/talk slower/slowly/slow, please speak/talk more slowly/slow, you speak/talk too/so/very fast/quickly,
      you're/are speaking/talking too/so/very fast/quickly, can/could you slow down,
      puedes/puede/podrías/podría hablar más despacio/lento, más despacio por favor, hablas muy/demasiado rápido
    phrases: >-
      more slowly, speak/talk/it/that/repeat slower/slowly/slow, go slower, speak more slow, not so fast/quickly/quick,
      speak/talk so fast/quickly, speak/talk a bit/little slower, you're going too fast,
      más despacio/lentamente, habla/hable/hablar/repetir más lento, habla/hable/hablar despacio, no tan rápido/deprisa,
      no hables/hable tan rápido/deprisa, habla/vas muy/demasiado rápido, hablas rápido
    cues: >-
      slowly/slow/slower, slow down, slow it down, too/less fast/quick/quickly, too much fast, fast/quick/quickly for me,
      speak/talk/speaking/talking fast/quickly, speak/talk/speaking/talking very/so/really fast/quick/quickly,
      despacio/lento/lentamente, demasiado/menos/tan rápido/deprisa, rápido para mí, hablas/habla/hablando mucho/muy rápido
  - kind: lost
    anywhere: >-
      don't/not/didn't understand/get/know what you said/mean, don't/not/didn't understand the/your question,
      no idea what you said/just/mean, no entiendo/entendí la/tu/su pregunta, no entiendo lo que dices
    phrases: >-
      don't/not/didn't/no/can't/cannot understand, do not understand, don't/didn't get it/you, what do/did you mean,
      what does/did that/it/this mean, what that/it means, what should/can/do I say, don't know what to say,
      don't know how to answer/reply/respond, more simply, simpler/easier words, in a simpler way, in an easier way,
      rephrase, say it/that differently/simpler, what's that word,
      no entiendo/entendí/comprendo, no te/lo/le/la entiendo/entendí/comprendo, no he entendido, estoy entendiendo,
      no te/le/lo he entendido, qué quieres/quiere decir, qué significa, qué puedo decir, qué tengo que decir,
      no sé qué decir, no sé cómo responder/contestar, con otras palabras
    cues: >-
      I'm/am lost/confused, so/really/totally/bit/little/very lost/confused, you lost me, don't/didn't follow/get, not following, makes no sense to me,
      that/this in English/Spanish, translate/translation,
      explain/clarify/simplify/simpler/hint/example, say it in English/Spanish, say it/that easier/simple/simply/easy,
      more easy/simple, easy/simple/other/different words/English/Spanish, it/that another/different way, in another/other way, easier question,
      question is difficult/hard, question is too/very difficult/hard, help with this/that/the question, what you mean/meant, what that/it/this mean/means,
      sure/idea/clue what you/you're/that/this, what are you asking/saying, what you're/your asking/saying, what I have/need to say/answer,
      what I should/can/must say/answer, what to say/answer, supposed to say/answer, how/what do/can/should I answer/respond/reply,
      me he perdido, me perdí, estoy/poco/muy perdido/perdida/confundido/confundida, qué digo/respondo/contesto, cómo respondo/contesto,
      traduce/traducir/traducirlo/traducción, explicar/explica/explícame/explicarme/explicarlo/explícalo/explícamelo, pista/ejemplo,
      decirlo/dilo/palabras/pregunta más fácil/fáciles/simple/simples/sencillo/sencillas, de otra manera/forma
    alone: >-
      help, in English/Spanish, English/Spanish please, how do you say,
      cómo se dice, ayuda, no comprende, en inglés/español, más fácil
  - kind: repeat
    anywhere: >-
      can/could/would you repeat, can/could/would you please repeat, can/could you say that/it again,
      puedes/podrías repetir/repetirlo/repetírmelo, repite/repita por favor
    phrases: >-
      you repeat, repeat that/it/please, please repeat, say that/it again, say again, what did you say/ask,
      what did you just say, didn't/can't/couldn't hear you/that, didn't catch/get that/it,
      one more time please, what was the question, what was the last word/part, what's the question,
      puede/podría repetir, repítelo/repítalo/repetirlo/repetírmelo/repíteme, me repites, me lo repites/repite,
      dilo/decirlo otra vez, otra vez por favor, decirlo de nuevo, qué has/ha dicho, qué dijiste, no te/le he oído, no te/le oigo/escuché,
      cuál era/es la pregunta
    cues: >-
      repeat/repeating/again, once more/again, one more time, say/it/that another/other time, what you say/said/ask/asked, what was that/it you, what was/is your question,
      don't/didn't/can't/couldn't/not/cannot/quite hear/catch, don't/didn't/can't/not listen you, wasn't listening, wasn't paying attention, missed what,
      spell that/it/this, is it/that written/spelled, you write that/it,
      repite/repita/repites/repetir, otra/otro vez/ves, de nuevo, una vez más, una/uno más vez, qué dijo/dices/preguntaste, qué me dijo/dijiste/preguntó/preguntaste, cómo dices,
      no escuché/oí/oigo, no te/le oí/escucho, cómo se escribe
    alone: come again, pardon, pardon me, beg your pardon, sorry, what, huh, eh, what was that, missed that, perdón, cómo, qué, mande, cómo dice

# Phrases of `requests` that are part of a scene's own conversation.
scenePhrases:
  directions: lost, help, perdido/perdida/perdí, ayuda
  doctor: help, can't/cannot hear well/anything, ayuda, no oigo bien/nada

fillers: >-
  please, Luna, sorry, excuse me, okay, ok, wait, well, oh, um, uh, hmm, so, and, but, I, I'm, I am, can you,
  could you, would you, you, that, really, still, exactly, just, here, again, before, a bit, a little, a little bit,
  at all, the question, your question, the last part, what you said, what you are saying, what you're saying, thanks,
  thank you, for me, in English, in Spanish, in this context, lol, haha, hey, whoa, wow, oops,
  por favor, porfavor, porfa, oye, perdón, perdona, perdone, disculpa, disculpe, lo siento, vale, bueno, pues, espera, eh, y, pero, yo,
  puedes, puede, podrías, podría, usted, eso, aquí, exactamente, todavía, un poco, un poquito, la pregunta, tu pregunta,
  la última parte, lo que dices, lo que dice, lo que has dicho, lo que dijiste, gracias, en inglés, en español

# Words that bring no subject of their own into a request: function words, talk about the conversation, and excuses.
requestWords: >-
  can/could/would/will/do/does/did/should/must/is/was/are/were/am/be/don't/didn't/can't/couldn't/not/no,
  me/my/we/your/you're/it/it's/its/this/that's/what/what's/how/how's/which/a/an/the/some/any/one/all/anything/nothing,
  to/for/of/in/with/if/because/more/little/bit/very/much/too/way/quite/kindly/maybe/now/only/possible/mind,
  say/said/saying/tell/speak/speaking/talk/talking/ask/asked/asking/answer/hear/listen/understand/get/know/idk/remember,
  give/use/help, want/need/like to say/know, I'd, need/want/have/get/make a/an hint/example/sentence, have no, we/you go, going too,
  question/sentence/word/words/phrase/part/last/English/Spanish/teacher,
  beginner/distracted, not native, not a native speaker, still/just learning, difficult/hard for me, not good/well/great, not very/so good/well, is bad/poor/basic, you/it/understand/hear well,
  me/te/le/lo/la/el/un/una/mi/tu/su/se/esto/esta/esa/qué/cómo/cuál/nada/todo/de/en/con/para/si/porque/es/soy/estoy/estás/he/has/ha,
  más/muy/mucho/tan/poco/ahora/posible/puedo/podemos/dame/das/dar/darme/usar/ayuda/ayudar/ayudarme,
  quiero/necesito decir/saber, quiero/necesito/hacer un/una pista/ejemplo/frase,
  decir/decirlo/decirme/decírmelo/di/dime/dilo/dímelo/diga/dices/dice/digo/dicho/dijiste/habla/hablas/hable/hables/háblame/hablar/hablando,
  pregunta/frase/palabra/palabras/última/último/inglés/español/profe/profesora,
  principiante, no soy nativo/nativa, todavía estoy aprendiendo, difícil para mí, es malo/básico, no es bueno, no es muy bueno, entiendo/entendí/oigo/escucho/escuché bien, no entiendo, no hablo

# Phrases with which a cue belongs to a statement: "it is too slow".
statements: >-
  I/we speak/talk/mean, for example, too/very/so/is/it's/was/I'm/am slow/slower, means nothing, I translate/explain,
  I know/understand/get/hear what you, that's/is what you, I can/will translate/explain,
  puedo explicar/traducir, muy/demasiado/es/soy lento/lenta, quiero decir que, por ejemplo,
  está/estás muy confundido/confundida/perdido/perdida

# Phrases that make a meaning the topic of the conversation. Such a turn can only ask about a suggested word.
topics: >-
  meaning of your/my/his/her/their name, your/my/his/her/their name mean/means, means your/my name, meaning of life,
  mean/means to/for you, you don't know,
  significa tu/mi/su nombre, quiere decir tu/mi/su nombre, significado de tu/mi/su nombre, significado de la vida,
  significa para ti/usted/mí

# After one of these, a word is a thing in the scene: "can you spell your name".
sceneDeterminers: the/my/your/mi/tu/su

spellingVariants:
  you: [u]
  are: [r]
  your: [ur]
  what: [wat, wut, whta, waht]
  whats: [wats]
  please: [pls, plz, plis, plss]
  sorry: [sry, srry, sory]
  understand: [understood, understanding]
  repeat: [repit, repete]
  slow: [sloww, slowww]
  que: [q, k, ke]
  dice: [dise]
  español: [espanol]
  entiendo: [intendo]
  despacio: [despacito]

# An unknown word that is one edit away from one of these stands for it.
misspelledWords:
  [understand, repeat, slowly, slower, again, please, meaning, explain, example, sentence, translate, question, english, spanish,
    entiendo, comprendo, significa, despacio, repetir, repite, puedes, ejemplo, palabra]

subjectPrefixes: >-
  the word/expression/phrase/verb, word, in English/Spanish, la palabra/expresión/frase, el verbo, en inglés/español

# Subjects that stand for the whole line, or that show that the turn is no question about a word.
emptySubjects: >-
  that, this, it, you, I, we, do you, did you, do I, does that, did that, does it, does this, that word, this word, all that, it all,
  does, do, is, the, idk, I don't know, no sé, eso, esto, esa palabra, esta palabra, todo eso, English, Spanish, inglés, español

# Subjects with which an ambiguous question is about the scene: "what's good?"
predicates: >-
  good/better/best/new/popular/included/wrong/next/available/cheap/cheaper/cheapest/free/fresh/open/left/special/up,
  faster/fastest/quicker/closer/closest/nearby/happening/possible/vegan/vegetarian/important,
  bueno/mejor/nuevo/popular/barato/gratis/típico/especial/posible/vegano/vegetariano/importante

# The names of the target languages, as in "How do you say it in English?"
languageNames:
  en: in English, en inglés
  es: in Spanish, en español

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
# The transcript of a native question whose subject no recognizer found.
spokenLineQuestion:
  en: what does that mean
  es: qué significa eso

# What the recognizer of the learner's own language expects beside `spokenRequests`.
nativePhrases:
  en:
    - what means
    - what is the meaning of
    - what do you mean by
    - i don't know what
    - i don't understand the word
    - can you explain
    - can you speak more slowly
    - one more time please
  es:
    - cuál es el significado de
    - no sé qué significa
    - no sé qué es
    - no entiendo la palabra
    - no conozco la palabra
    - puedes explicar
    - puedes hablar más despacio
    - otra vez por favor
    - perdón

# Anywhere in that recognizer's transcript, these show a question about a meaning.
nativeQuestionCues: >-
  does that mean, the meaning of, you mean by, I don't know what, understand the word,
  qué significa, quiere decir, el significado de, entiendo/conozco la palabra, no sé qué es

# These openings show no question in that transcript, because accented speech in the target language resembles them.
ambiguousNativeOpenings: what is, qué es
