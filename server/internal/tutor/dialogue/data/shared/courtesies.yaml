# A reaction with "stay" is a courtesy. Luna says it only when the turn has no other statement.
reactions:
  - match: ^ hello/hi/hey [there], good morning/afternoon/evening | ^ hola, buenos días, ^ buenas [tardes/noches]
    say: Hello! | ¡Hola!
    stay: true
  - match: thanks [a lot], thank you [very much/so much], i appreciate it/that/your | [muchas/muchísimas] gracias, ^ muy amable, te/se lo agradezco
    unless: thanks to, thank god | gracias a, acción de gracias
    say:
      - You're welcome. | De nada.
      - My pleasure. | No hay de qué.
    stay: true
  - match: nice/pleased/glad/good to meet you | mucho gusto, ^ encantado/encantada, un placer
    say: Nice to meet you too. | Igualmente, mucho gusto.
    stay: true
  - match: >-
      nice/good/glad/happy to talk/see/speak/hear ... you, nice talking/chatting to/with you, i like/love/enjoy talking to/with you
      | me alegro de hablar/verte/oírte, me gusta/encanta hablar contigo
    say: I enjoy talking with you too. | A mí también me gusta hablar [contigo/con usted].
  - match: ^ [i am] sorry $ | ^ (lo siento/perdón) $
    if: wordCount<4
    say: No need to apologize. | No pasa nada.
    stay: true
  - match: >-
      (one/just a/wait a/give me a/need a) moment/minute/second/sec, ^ wait $, hold/hang on, let me think/see/check/look $,
      i am still deciding/thinking/looking, i am not ready
      | ^ [solo/espera/espere/dame/deme] un momento/minuto/segundo/momentito, ^ espere/espera $, déjeme/déjame pensar/ver/mirar, estoy pensando $
    say: Of course, take your time. | Claro, [tómate tu/tómese su] tiempo.
    stay: true
    wait: true
  - match: >-
      i have a question $, ^ excuse me $, ^ guess what $, i want to tell you something
      | tengo una pregunta/duda $, ^ perdone/disculpe/oiga $, ^ adivina [qué] $, quiero contarte/decirte algo
    if: no turn=question, no turn=request
    say: Yes, tell me. | Sí, [dime/dígame].
    stay: true
    wait: true
  - match: <learnerName>, <name> | [hola] <learnerName>, <name>
    if: new=learnerName
    say: Nice to meet you, {learnerName}! | ¡Mucho gusto, {learnerName}!
  - match: <country> | <country>
    if: new=homeland
    say: "{homeland.comment} | {homeland.comment}"
    topic: hometown
  - match: i am/have <number:5-99> years [old] $, i am <number:14-99> $ | tengo/soy <number:5-99> años $
    unless: but, because, not, and i am <number> | pero, porque, no
    if: smallTalk, no topic, wordCount<9
    say: That's a great age to learn a language. | Es una edad estupenda para aprender un idioma.
    topic: languages
  # Feelings that are not news.
  - match: <iAm> [<very>] tired/exhausted/sleepy | <iAm> [<very>] cansado/cansada/agotado/agotada, tengo [mucho] sueño
    unless: <whenever> | <whenever>
    say: Oh, being tired is no fun. Let's take it easy. | Vaya, el cansancio se nota. Vamos con calma.
    then: timeToRest
  - match: i (did not/could not/can not/do not) sleep [well], i slept badly | no [he] dormí/dormido/duermo [bien], no puedo/pude dormir, dormí/duermo mal
    say: A bad night makes everything harder. | Una mala noche lo hace todo más difícil.
    then: sleepsBadlyOften
  - match: >-
      <iAm> [<very>] nervous/stressed/worried/anxious/scared/overwhelmed
      | <iAm> [<very>] nervioso/nerviosa/estresado/estresada/preocupado/preocupada/agobiado/agobiada, tengo [mucho/mucha] estrés/ansiedad
    unless: <whenever> | <whenever>
    say: That's a hard feeling. Let's go step by step. | Es una sensación difícil. Vamos paso a paso.
    then: whatCalmsYou
  - match: >-
      <iAm> [<very>] happy/excited/proud/grateful/thrilled, i feel [<very>] good/great
      | <iAm> [<very>] feliz/contento/contenta/emocionado/emocionada/orgulloso/orgullosa/agradecido/agradecida/ilusionado/ilusionada
    unless: but, <whenever>, when | pero, cuando
    if: smallTalk
    say: That's lovely to hear! | ¡Cuánto me alegro!
    then: reasonForJoy
  - match: <iAm> [<very>] excited/thrilled about/to/for | <iAm> [<very>] emocionado/emocionada/ilusionado/ilusionada de/por/para/con
    if: smallTalk
    say: It's nice to have something to look forward to. | Da gusto tener algo que esperar con ganas.
    then: bestPartAhead
  - match: <iAm> [<very>] bored | estoy [<very>] aburrido/aburrida, me aburro
    unless: <whenever> | <whenever>
    if: smallTalk
    say: Let's fix that with a good chat. | Eso se arregla con una buena charla.
    then: whatIsOnYourMind
  - match: <iAm> [<very>] hungry/starving | tengo [<very>] hambre
    if: no mission
    say: It's hard to think on an empty stomach! | ¡Con el estómago vacío cuesta pensar!
    then: foodCraving
  - match: <iAm> [<very>] busy | <iAm> [<very>] ocupado/ocupada
    if: no mission
    say: Then thank you for making time to practice. | Entonces gracias por sacar tiempo para practicar.
    then: timeToRest
  - match: i am [<very>] afraid/scared of | tengo [mucho] miedo a/de, me da/dan [mucho] miedo
    if: smallTalk
    say: I understand. A lot of people share that fear. | Lo entiendo. Mucha gente tiene ese miedo.
    then: whatCalmsYou
  - match: i [<adverb>] miss my/home/him/her/them, i am homesick | echo [mucho] de menos, extraño [mucho] a/mi/mis, la/lo/los extraño
    unless: flight, train, bus, connection, class, appointment | -
    say: It's hard to be far from what you love. | Es duro estar lejos de lo que se quiere.
    then: whatMakesItEasier
  # Remarks about learning.
  - match: >-
      my english is (not/bad/terrible/poor/very bad/so bad/horrible), i do not speak ... english, sorry for my [bad] english, i am a beginner,
      i make [a lot of/many] mistakes
      | mi español (no es/es malo/es muy malo/es terrible/es horrible/está mal/es mal), no hablo ... español, hablo [un] poco [de] español,
      perdón por mi español, soy principiante, cometo/hago muchos errores
    say: Don't worry, you're doing well. Mistakes are how we learn. | No [te/se] [preocupes/preocupe], lo [estás/está] haciendo bien. De los errores se aprende.
  - match: >-
      english/grammar/pronunciation/speaking is [<very>] hard/difficult/confusing
      | español/gramática/subjuntivo/pronunciación es [<very>] difícil/complicado/complicada, español pero es [<very>] difícil
    say: It is hard at times, but every conversation helps. | A veces cuesta, pero cada conversación ayuda.
    topic: languages
  - match: >-
      i am [still] learning english, i want/need [to] practice/improve [my/the] english/speaking
      | estoy aprendiendo español, quiero/necesito practicar/mejorar [mi/el/la] español/conversación
    say: Then you're in the right place. | Entonces [estás/está] en el sitio adecuado.
    topic: languages
  - match: >-
      i forgot/forget the word, i do not know the word, i do not know how to say/explain
      | olvidé la palabra, no recuerdo/sé la palabra, no sé cómo decirlo/explicarlo
    say: That happens to everyone. Simple words are fine. | Le pasa a todo el mundo. Con palabras sencillas basta.
  # Remarks about Luna and the conversation.
  - match: >-
      you [have] already/just asked/told/said, you asked [me] that/this, i [have] already/just told/said/answered, you are repeating,
      you keep asking/repeating/saying, same question
      | ya [me] [lo] preguntaste, ya [me] [lo] has preguntado, ya [te] [lo] dije, ya [te] [lo] he dicho, acabo de decir, te repites, misma pregunta
    say: Sorry, you're right. Thanks for your patience. | [Perdona/Perdone], [tienes/tiene] razón. Gracias por la paciencia.
  - match: >-
      you (do not/did not/are not) understand/listen/listening/understanding, that is not what i said/meant/asked, i did not say that,
      (makes no/does not make) sense, you did not answer [me/my question/the question] $, you are wrong, you (did not/do not/are not) help/helping
      | no me entiendes/entendiste/escuchas/respondiste/contestaste, ^ [usted] no me entiende/escucha, no me has entendido/respondido/contestado, no [he] dije/dicho eso,
      no tiene sentido, no entiendes, te equivocas
    say: Sorry, I got that wrong. Could you say it in another way? | [Perdona/Perdone], lo he entendido mal. ¿[Puedes/Puede] decirlo de otra forma?
    wait: true
  - match: >-
      you are [<very>] [a/an] nice/kind/funny/great/smart/good/sweet/cool/amazing/helpful/(the best), i like you $, i like your voice/name, you are [<very>] knowledgeable/clever/intelligent
      | eres [<very>] [una] simpática/amable/graciosa/divertida/genial/inteligente/buena/(la mejor), me caes [muy] bien, me gusta tu voz
    say: Thank you, that's very kind. | Gracias, qué amable.
  - match: i love you $, you are [<very>] beautiful/pretty/cute, marry me | te quiero/amo [mucho] $, eres [<very>] guapa/bonita/hermosa/linda, me gustas $
    say: That's sweet. I'm just an AI, but I enjoy our talks. | Qué detalle. Solo soy una tutora virtual, pero me gustan nuestras charlas.
  - match: >-
      you are [<very>] [a/an] stupid/dumb/useless/idiot/bad/annoying/weird, i hate you, shut up, fuck you/off/this/$, you suck
      | eres [<very>] [una] tonta/estúpida/inútil/idiota/mala/pesada/rara, te odio, cállate, mierda
    say: I'm sorry this is frustrating. I'll try to do better. | Siento que sea frustrante. Intentaré hacerlo mejor.
  - match: >-
      (this is/you are/this conversation is) [<very>] boring, too many questions
      | (esto es/eres) [<very>] aburrido/aburrida, qué aburrido, demasiadas preguntas
    say: Sorry! You choose, then. Tell me about anything you like. | ¡Vaya! Entonces [cuéntame/cuénteme] lo que [quieras/quiera].
    wait: true
  - match: ^ haha/hahaha/lol/hehe $, that is [<very>] funny, ^ good joke, ^ good one $ | ^ jaja/jajaja/jeje $, qué gracioso/graciosa/risa, buen chiste
    if: smallTalk
    say: I'm glad that made you smile. | Me alegro de que [te/le] haga gracia.
    stay: true
  - match: >-
      you should/must watch/try/read/see/visit/listen/go, i recommend, you have to see/watch/try it/this/the, you definitely/really should
      | deberías/debes ver/verla/verlo/probar/probarlo/leer/leerlo/visitar/escuchar/ir, te [lo/la] recomiendo,
      tienes que ver/verla/probar/probarlo/ir
    if: smallTalk
    say: Thanks for the tip! It goes on my list. | ¡Gracias por la recomendación! Me lo apunto.
  - match: just kidding, i am joking/kidding, it was a joke | ^ es/era [una] broma, estoy bromeando
    say: You got me! | ¡Me lo había creído!
  - match: ^ talk to me, ask me (something/a question/anything), i do not know what to say | ^ háblame $, pregúntame algo, hazme una pregunta, no sé qué decir
    say: Of course, I have plenty of questions. | Claro, tengo muchas preguntas.
  - match: happy new year, merry christmas, happy holidays | feliz año/navidad, felices fiestas
    if: wordCount<8
    say: Thank you, and the same to you! | ¡Gracias, igualmente!

classes:
  whenever: when/whenever/if i am/feel/get/have | cuando/si [yo] estoy/tengo/(me siento)

steps:
  sleepsBadlyOften:
    ask: Does that happen often? | ¿[Te/Le] pasa a menudo?
    hint: No, only sometimes. | No, solo a veces.
    answeredBy: (every night/always/never/lately) & [not] sleep+ | (todas las noches/cada noche/siempre/nunca/últimamente) & [no] [puedo] dormir+
    ifYes: I'm sorry. That must be exhausting. | Lo siento. Eso tiene que ser agotador.
    ifNo: I hope you sleep better tonight. | Ojalá [duermas/duerma] mejor esta noche.
  reasonForJoy:
    if: no topic
    ask: Is there a special reason? | ¿Hay algún motivo especial?
    hint: Yes, I had some good news. | Sí, he tenido buenas noticias.
    answeredBy: happy/excited/proud/grateful/thrilled because/about/of/to/for/that/with | feliz/contento/contenta/emocionado/emocionada/orgulloso/orgullosa/agradecido/agradecida porque/de/por/para/que/con
    ifNo: There doesn't have to be a reason. | No hace falta que haya un motivo.
    ifYes: &happyForYou I'm happy for you. | Me alegro por [ti/usted].
    otherwise: *happyForYou
  foodCraving:
    ask: What do you feel like eating? | ¿Qué [te/le] apetece comer?
    hint: I'd love a pizza. | Me apetece una pizza.
    answeredBy: <iPlan> ... <dish> | <iPlan> ... <dish>
    replies:
      - match: <dish> | <dish>
        say: "{dish.comment} | {dish.comment}"
        topic: food
