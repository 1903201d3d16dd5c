# The questions that follow the reactions of news.yaml.
classes:
  recovered: >-
    i am [<very>/much/totally] fine/okay/alright/(all right)/better, (years/long time) ago, i [have] recovered, nothing serious
    | estoy [<very>] bien/mejor/perfecto/perfecta, hace [<number>/muchos] años, me [he] recuperé/recuperado, nada grave

steps:
  talkAboutLoss:
    ask: Would you like to talk about it? | ¿[Quieres/Quiere] hablar de ello?
    hint: Thank you. I prefer to talk about something else. | Gracias. Prefiero hablar de otra cosa.
    replies:
      - if: answer=yes, wordCount<4
        say: &listening I'm listening. | [Te/Le] escucho.
        wait: true
        stay: true
      - match: miss, was, loved | echo, extraño, era, quería
        say: I can tell how much they meant to you. | Se nota lo importante que era para [ti/usted].
        wait: true
    ifNo: &understood Of course, I understand. | Claro, lo entiendo.
    otherwise:
      say: Thank you for telling me. I'm here to listen. | Gracias por contármelo. Estoy aquí para escuchar.
      wait: true
  nextJob:
    ask: What kind of work would you like to do next? | ¿En qué [te/le] gustaría trabajar ahora?
    hint: I'd like to find something similar. | Me gustaría encontrar algo parecido.
    answeredBy: >-
      (start/open/set up) my/our own, job/notice to (start/open/become/study/set up), i [have] found/got (a new/another) job
      | montar/abrir/crear mi/nuestro/nuestra propio/propia, trabajo para (montar/abrir/dedicarme), tengo/encontré/encontrado (otro/un nuevo) trabajo
    replies:
      - match: <job>, similar, same, something, anything | <job>, parecido, mismo, algo, cualquier
        say: &goodLuck I hope you find something good very soon. | Ojalá [encuentres/encuentre] algo bueno muy pronto.
    otherwise: *goodLuck
  whatHappened:
    # A long turn, or one after bad news, has already told it.
    if: wordCount<12, no step=howAreYouCoping, no done=howAreYouCoping
    ask: Do you want to tell me what happened? | ¿[Quieres/Quiere] contarme qué ha pasado?
    hint: I had a lot of problems at work. | He tenido muchos problemas en el trabajo.
    answeredBy: sad/bad/angry/upset/terrible/down & because/boss | triste/mal/enfadado/enfadada/horrible & porque/jefe/jefa
    replies:
      - if: answer=yes, wordCount<4
        say: *listening
        wait: true
        stay: true
      - if: answer=no, wordCount<5
        say: *understood
      - match: work, boss, job | trabajo, jefe, jefa
        say: Trouble at work is hard to leave behind. | Los problemas del trabajo pesan mucho.
        then: whatHelps
      - if: no turn=question, wordCount>2
        say: That doesn't sound easy. Thank you for telling me. | No suena nada fácil. Gracias por contármelo.
        then: whatHelps
  whatHelps:
    ask: What helps you feel better? | ¿Qué [te/le] ayuda a [sentirte/sentirse] mejor?
    hint: Talking to a friend helps me. | Me ayuda hablar con una amiga.
    self: A calm conversation, like this one. | Una conversación tranquila, como esta.
    replies:
      - &recovered
        match: <recovered> | <recovered>
        unless: hard, difficult, when, <trouble> | difícil, duro, cuando, <trouble>
        say: I'm glad you're all right. | Me alegro de que [estés/esté] bien.
      - &actuallyHappy
        match: i am [<very>/actually] happy/delighted/thrilled/excited | estoy [<very>] feliz/contento/contenta/encantado/encantada/ilusionado/ilusionada
        unless: when, but, <trouble> | cuando, pero, <trouble>
        say: Oh, then I'm happy for you! | Ah, ¡entonces me alegro por [ti/usted]!
      - match: ^ nothing | ^ nada
        say: Then maybe it just needs some time. | Entonces quizá solo haga falta tiempo.
        then: lighterSubject
      - if: no turn=question, no answer
        say: I hope that helps. | Ojalá eso ayude.
        then: lighterSubject
  lighterSubject:
    ask: Shall we talk about something lighter? | ¿Hablamos de algo más ligero?
    hint: Yes, that would be nice. | Sí, me vendría bien.
    replies:
      # A longer yes proposes the new subject.
      - if: answer=yes, wordCount<7
        say: Good, let's take your mind off it. | Bien, vamos a pensar en otra cosa.
    ifNo:
      say: Then tell me more. I'm listening. | Entonces [cuéntame/cuénteme] más. [Te/Le] escucho.
      wait: true
  howAreYouCoping:
    ask: And how are you doing with all that? | ¿Y [tú/usted] cómo lo [llevas/lleva]?
    hint: It's hard, but I'm okay. | Es difícil, pero estoy bien.
    replies:
      - *recovered
      - *actuallyHappy
      - if: no turn=question
        say: I understand. Take it one day at a time. | Lo entiendo. Hay que ir poco a poco.
        then: whatHelps
  areYouBetter:
    ask: Are you okay now? | ¿Ya [estás/está] bien?
    hint: Yes, I'm much better. | Sí, estoy mucho mejor.
    answeredBy: <recovered> & <trouble> | <recovered> & <trouble>
    replies:
      - match: better | mejor
        say: &relief That's a relief. | Menos mal.
    ifYes: *relief
    ifNo: Then rest, and get well soon. | Entonces, a descansar y a mejorarse.
  tryAgain:
    ask: Can you try again? | ¿[Puedes/Puede] volver a intentarlo?
    hint: Yes, next month. | Sí, el mes que viene.
    ifYes: Good. Next time you'll know what to expect. | Bien. La próxima vez ya [sabrás/sabrá] qué esperar.
    ifNo: There will be other chances. | Habrá otras oportunidades.
  howCelebrate:
    ask: How are you going to celebrate? | ¿Cómo lo [vas/va] a celebrar?
    hint: I'm having dinner with my friends. | Voy a cenar con mis amigos.
    replies:
      - match: >-
          dinner, party, restaurant, cake, trip, <withFriends>, <withFamily>, <withPartner>
          | cenar, cena, fiesta, restaurante, tarta, viaje, <withFriends>, <withFamily>, <withPartner>
        say: That's a lovely way to celebrate. | Es una forma estupenda de celebrarlo.
    otherwise: Everyone celebrates in their own way. | Cada uno celebra las cosas a su manera.
  areYouExcited:
    ask: Are you excited? | ¿[Te/Le] hace ilusión?
    hint: Yes, very much! | ¡Sí, mucha!
    answeredBy: excited, happy | ilusión, emocionado, emocionada, feliz
    replies:
      - match: nervous, scared | nervios, nervioso, nerviosa, miedo
        say: &mixed Big changes bring mixed feelings. | Los grandes cambios traen de todo un poco.
    ifYes: I'm so happy for you. | Me alegro mucho por [ti/usted].
    ifNo: *mixed
  areYouPrepared:
    ask: Do you feel ready? | ¿Lo [llevas/lleva] bien preparado?
    hint: Yes, I have prepared a lot. | Sí, me he preparado mucho.
    replies:
      - match: nervous, a little, so so, more or less | nervios, nervioso, nerviosa, un poco, más o menos
        say: A few nerves are normal. | Es normal tener algo de nervios.
    ifYes: Then trust your work. | Entonces hay que confiar en el trabajo hecho.
    ifNo: You probably know more than you think. | Seguro que [sabes/sabe] más de lo que [crees/cree].
  canYouRest:
    if: no mission
    ask: Are you able to rest today? | ¿[Puedes/Puede] descansar hoy?
    hint: Yes, I'm staying at home. | Sí, me quedo en casa.
    ifYes: Good. Take care of yourself. | Bien. [Cuídate/Cuídese] mucho.
    ifNo: Then take it as easy as you can. | Entonces, con toda la calma posible.
