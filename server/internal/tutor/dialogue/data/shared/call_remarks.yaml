# Remarks and questions about the call itself. As news, they replace the pending step's reply.
classes:
  ignoredQuestion: >-
    you (are not/did not/do not/have not/never) answer+ ($/me/my/the/any), you [keep/are] ignore+ me/my, ^ answer (me/my question/the question), (will you/are you going to) answer,
    that is not an answer, that does not answer, i asked you (a question/something) $, that was [not] a/my question
    | no me respondes/contestas/respondiste/contestaste, no [me] has respondido/contestado, no [me] estás respondiendo/contestando, no respondes/contestas [a] mi/mis, ^ respóndeme/contéstame,
    ^ responde/contesta [a] mi pregunta, me vas a responder/contestar, ignoras mi/mis, te (he hecho/hice) una pregunta
  notListening: >-
    you (are not/do not/did not/never) [even/really] listen+ ($/to me/to what), did you [not] [even] hear (me/what i), you (do not/did not/are not) understand+ (me/what i/anything), that is not what i said/meant/asked
    | no me escuchas/entiendes/entendiste, no me estás escuchando/entendiendo, no me has entendido, [no] me has oído/escuchado, no me haces caso, no es [eso] lo que [te] (he dicho/dije/pregunté/he preguntado)
  holdOn: >-
    ^ [oh/sorry] wait, hold/hang on, (^ one/just a/wait a/give me a/give me one) moment/minute/second/sec
    | ^ [ay/uy/perdona] espera/espérame, (^/espera/dame/perdona) un momento/momentito/minuto/segundo
  interruption: >-
    i (have to/need to/must), door, doorbell, ringing, is calling, burning, boiling, oven, crying, barking, let me
    | tengo que, puerta, timbre, llaman, llamando, suena, sonando, quemar+, horno, llorar+, ladrar+, que voy a
  askPractice: >-
    (can we/could we/shall we/can i/could i/let us/want to/want/like to/need to/help me/help me to) practice/practise/rehearse/simulate/roleplay/(role play)/pretend, (can we/could we/let us) do a/an
    | (podemos/podríamos/puedo/quiero/quisiera/gustaría/necesito/vamos a/ayudas a/ayudarme a/ayúdame a) practicar/ensayar/simular, practiquemos, ^ practicamos/ensayamos/simulamos

news:
  - match: <ignoredQuestion> | <ignoredQuestion>
    unless: &hasQuestion what/who/where/which/how do/is/are, do you <verb> | ^ qué/cuál/quién/dónde/cómo, ^ te gusta
    if: &anyAct no mission, turn=statement/question/request
    say: Sorry, I missed your question. Please ask me again, in one short sentence. | [Perdona/Perdone], no he entendido la pregunta. [Házmela/Hágamela] otra vez, con una frase corta.
    alone: true
    wait: true
  - match: <notListening> | <notListening>
    unless: *hasQuestion
    if: no mission, turn=statement/question/request, wordCount<11
    say: Sorry, I got that wrong. Please tell me again, in one short sentence. | [Perdona/Perdone], lo he entendido mal. [Dímelo/Dígamelo] otra vez, con una frase corta.
    alone: true
    wait: true
  # The turn already repeats the question or the statement.
  - match: <notListening> | <notListening>
    unless: *hasQuestion
    if: *anyAct
    say: &apology Sorry, I missed that. Thanks for your patience. | [Perdona/Perdone], se me había escapado. Gracias por la paciencia.
    wait: true
  - match: <ignoredQuestion>, <notListening> | <ignoredQuestion>, <notListening>
    if: no mission, turn=statement
    say: *apology
    wait: true
  - match: >-
      <holdOn> & <interruption>, be right back, (someone/somebody) is at the/my door, my food/dinner/lunch/rice/toast/pasta is burning
      | <holdOn> & <interruption>, ^ ahora/enseguida vuelvo $, (llaman/están llamando) a la puerta, se me (está quemando/quema) ($/la comida/la cena/el arroz/la tortilla)
    unless: wait for | espera a/de
    if: no mission
    say: Of course, take your time. Don't worry, I'll wait. | Claro, no hay prisa. Aquí espero.
    alone: true
    stay: true
    wait: true
  - match: ^ [sorry] i am back [now] $ | ^ ya (estoy aquí/estoy de vuelta/he vuelto/volví) $
    if: no mission
    say: Welcome back! I'm listening. | ¡Hola de nuevo! [Te/Le] escucho.
    stay: true
    wait: true
  - match: &luckRequest wish me [good] luck, fingers crossed for me | deséame/deséeme/desearme [buena/mucha] suerte, [no] me deseas [buena] suerte
    if: *anyAct
    say: &goodLuck Good luck! I hope it goes really well. | ¡Mucha suerte! Ojalá vaya muy bien.
    wait: true
  - match: (thanks/thank you) anyway $, i will (google it/look it up) | gracias (de todos modos/de todas formas/de todas maneras), [ya] lo buscaré
    if: no mission
    say: I'm sorry I couldn't help more. | Siento no haber podido ayudar más.
    then: whatIsOnYourMind
  - match: ^ [really] you [really] do not know <word> | ^ [de verdad/en serio] no conoces
    unless: know what/how/that/me/my/if | conoces a mi/nadie
    if: *anyAct
    say: I'm sorry, there's a lot that I don't know. | Lo siento, hay muchas cosas que no conozco.
    then: tellMeAboutIt
  - match: terrible/awful/bad joke, joke is/was [<very>] terrible/awful/bad, ha/haha & that is terrible/awful | chiste [es/más/tan] [muy] malo/malísimo, ja/jaja & (qué malo/malísimo)
    if: no mission
    say: I know, my jokes are terrible! | Lo sé, ¡mis chistes son malísimos!
    then: whatIsOnYourMind
    wait: true
  - match: &correctnessQuestion >-
      is/was that/it/this/(my sentence)/(this sentence)/(that sentence)/(my english)/(my grammar) [grammatically] correct, is/was my/this/that sentence/grammar right/okay/wrong, ^ is correct,
      if my english/sentence/grammar is correct/right/okay, did i say/use it/that right/correctly, did/do/am i make+ [a/any/many/a lot of/lots of] mistake, (you/^) correct me/my
      | mi español/frase/gramática es/está correcto/correcta, la/esta/esa/mi frase es/está correcta/bien, es/está correcta/correcto/bien/mejor la/mi/esta/esa frase/español, ^ lo dije/digo bien, lo/la he dicho/usado bien, está bien dicho,
      (estoy cometiendo/he cometido/cometí) [muchos/algún] errores/error/fallos $, corregirme, corrígeme, me corriges, corregir mis
    unless: correct me if i am wrong | corrígeme si me equivoco
    if: *anyAct
    say: &corrections I don't catch every mistake, but when I notice one, the correction appears on your screen. | No detecto todos los errores, pero cuando noto uno, la corrección aparece en la pantalla.
    stay: true
    wait: true
  - match: is that/it right/okay $ | está bien [así] $
    if: step=tryGrammarExample, turn=statement/question, wordCount>4
    say: *corrections
    wait: true
  - match: explain/say [it/that/this] in [simple/easy/plain] english, explain [it/that] in/with simple/simpler/easy words | explicar/explicarlo/explicármelo/explícalo/explícamelo/explicas en español, explicarlo/explícalo/explicas con palabras [más] fáciles/sencillas
    unless: how, i [can] [not] [<word>] [to] say/explain | cómo, no sé/puedo
    if: *anyAct
    say: I'm sorry, for many words I only have a translation. You can ask me for an example. | Lo siento, de muchas palabras solo tengo la traducción. [Puedes/Puede] pedirme un ejemplo.
    alone: true
    wait: true
  - match: >-
      <askPractice> & [i have a/i have an] [job] interview, ask me ... interview question, ask me ... like/as my/a boss
      | <askPractice> & [tengo una] entrevista, hacerme/hazme/haces ... pregunta de [una] entrevista
    if: *anyAct
    say: Of course. This app has a whole interview scene, which you can choose before a call. We can warm up now. | Claro. La aplicación tiene una escena de entrevista, que se elige antes de llamar. Ahora podemos calentar.
    then: practiceStrength
    alone: true
    wait: true
  - match: <askPractice> ... <practiceScene> | <askPractice> ... <practiceScene>
    unless: because | porque
    if: *anyAct
    say: Yes, this app has a scene for that. After this call, choose {practiceScene}. | Sí, la aplicación tiene una escena para eso. Después de esta llamada, [elige/elija] {practiceScene}.
    then: whatIsOnYourMind
    alone: true
    wait: true
  - match: (can we/could we/let us/want to/like to) [do a] (role play/roleplay) | (podemos hacer/hacemos/hagamos/quiero hacer) un juego de rol
    if: *anyAct
    say: Yes, this app has scenes for that. After this call, choose one or describe your own. | Sí, la aplicación tiene escenas para eso. Después de esta llamada, [elige/elija] una o [describe/describa] la [tuya/suya].
    then: whatIsOnYourMind
    alone: true
    wait: true

# During a mission, the pending step is asked again.
reactions:
  - { match: *luckRequest, say: *goodLuck }

answers:
  - { match: *correctnessQuestion, say: *corrections }
  # As a statement, this phrase means "that's right".
  - match: "- | es/está correcto"
    say: *corrections

lists:
  practiceScene:
    - { id: cafe, say: the café scene | la de la cafetería, match: "order+, cafe, restaurant, coffee shop, waiter | pedir comida/café/(un café), cafetería, restaurante, camarero, camarera" }
    - { id: hotel, say: the hotel scene | la del hotel, match: "hotel, book+ a room | hotel, reservar una habitación" }
    - { id: airport, say: the airport scene | la del aeropuerto, match: "airport | aeropuerto, facturar" }
    - { id: doctor, say: the doctor scene | la del médico, match: "doctor | médico, médica, doctor" }
    - { id: shop, say: the shop scene | la de la tienda, match: "shopping, a shop/store, buy+ clothes | tienda, compras, comprar ropa" }
    - { id: directions, say: the directions scene | la de cómo llegar, match: "directions | direcciones, indicaciones" }
    - { id: renting, say: the renting scene | la del alquiler, match: "rent+, landlord | alquilar, alquiler, casero" }
