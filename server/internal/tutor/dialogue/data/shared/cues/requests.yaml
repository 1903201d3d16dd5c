cues:
  # After a phrase of one of the next three cues, Luna asks whether to end the call. She ends it after phrases of two, one with thanks,
  # or after a goodbye at the end of the turn. A parting counts only when no goal is open.
  leaving: >-
    i/we [really] (have to/have got to/got to/need to/must/should/would better/had better/better) (hang up/go/dash/run/head off/get going/be going/be off) [now] $, i (would better/had better/better/must) run/dash, ^ (must dash/got to go/got to run) $,
    (anyway/okay/well/sorry) i/we [really] (have to/have got to/got to/need to/must/would better/had better) (go/run/leave/dash/rush/get back), i (have to/must) leave [you] now, i will let you go/get, i am off $, anyway i am off to, my taxi/bus/ride is here/outside, that is my taxi/ride, love you and leave you,
    (let us/can we/want to) [just] stop/finish (here/for today/for now), that is (all/enough) for today, call it a day, ^ now i go to, i would better (get on/get back/ring/let you)
    | (^/bueno/ahora/ya/yo) tengo/tenemos que colgar/irme/irnos/dejarte/dejarle/dejarla/marcharme [ya/ahora] ($/que/gracias), me/nos tengo/tenemos que ir/marchar [ya/ahora] ($/que/gracias/hasta), ^ te/le/la dejo [ya/ahora] $, (bueno/en fin/^) te/le/la dejo que,
    ^ [ya] me voy/marcho (que/corriendo/volando/pitando), (bueno/en fin) [ya] me voy/marcho $, debo irme, (bueno/en fin) [ya] me vuelvo a, (lo dejamos/dejémoslo/paramos/terminamos) (aquí/por hoy), es (todo/suficiente) por hoy
  parting: >-
    see you (on/in/at/then/there/tonight/this/next), see you <date>, (thanks/thank you) [so much/very much/again] for (everything/listening/all your help/the chat/the lesson/the conversation),
    it (was/has been) [a] [really/very/so] nice/lovely/great/pleasure [to] talk/talking/chat/chatting/meet/meeting/speak/speaking, it (was/has been) a pleasure $, look+ forward to (hearing/your call/your answer), no thank you for your time, i will be on my way
    | nos vemos (el/en/esta/allí/entonces), ^ hasta el lunes/martes/miércoles/jueves/viernes/sábado/domingo entonces, me ha venido bien hablar, gracias por (todo $/el rato/escucharme/la charla/la clase/la conversación), (ha sido/fue) un placer,
    espero su llamada/respuesta/mensaje, quedo a la espera, ya te/le contaré, <word> <word> buen día $, gracias/amable [<word>] (buenas noches/buenas tardes/hasta el <weekday>) $, hasta el <weekday> luna, ir/irme hasta el <weekday> $
  goodbye: >-
    goodbye [for now] $, [good/bye] bye [for now] $, see you [later/soon/tomorrow/next time/next week/around] $, ^ good night $, talk [to you] later/soon $, ^ take care $,
    have [a] good/nice/great/lovely day/one/evening/night/weekend/week/shift/afternoon $, i (have to/have got to/got to/need to/must/should) go/leave [now] $,
    i (have to/need to/must) [go to] sleep/bed now, i want to (stop/finish/hang up) [now] $, (^/let us/want to/please/can we) end the call
    | adiós, chao, chau, ciao, hasta (luego/pronto/mañana/la próxima/la vista/otro día/otra) $, ^ hasta ahora $, nos vemos [pronto/mañana/luego] $, que tenga [un/una] buen/buena día/tarde/noche/turno/semana/finde, que [te/le] vaya bien $, ^ cuídate/cuídese,
    me tengo que ir [ya/ahora] $, tengo que irme/colgar [ya/ahora] $, ^ [ya] me voy [ya] $, (^/^ quiero/vamos a/podemos) terminar la llamada
  # These count even at the end of a question or a clause.
  farewell: bye $, goodbye $, see you [later/soon] $ | hasta (luego/pronto/la próxima/la vista) $, adiós $
  thanks: thanks, thank you, cheers | gracias
  notGoodbye: to/can/could/not/never/i see you, say+ goodbye/bye, to/not/i/we have [a] good/nice/great/lovely | decir+/decirle/decirte adiós, no/nunca/siempre nos vemos, no [me] tengo que
  proposeTopic: >-
    (can we/could we/shall we/let us/want to/like to/love to/prefer to/rather/why do not we/why do we not/we can/we could/^) [just/please] (talk/speak/chat/talking/chatting) [a bit/a little/more] about,
    (can we/let us/want to/like to) discuss, a conversation/chat about, (want/like) [to] tell you about, (can we/could we/let us/want to) go/get/come back to
    | (podemos/podríamos/quiero/quisiera/quería/prefiero/preferiría/gustaría/vamos a/^) hablar/charlar/conversar/platicar [un poco/más/mejor] de/sobre, hablemos/hablamos [mejor] de/sobre, una conversación/charla sobre, quiero hablarte de, (podemos volver/volvamos) a (lo de/el tema)
  changeTopic: >-
    change [the] topic/subject, talk/speak about (something else/something different/other things/another thing), (^/<want>/let us/can we/talk about) [try/pick/choose] [a] another/different/other/next/new topic/subject $, do not want to talk/speak about,
    rather not talk/say, ask me something else, next question, stop asking [me] about
    | cambiar/cambiemos/cambia/cambiamos de/el tema, hablar/hablemos/hablamos de (otra cosa/algo diferente/algo más), otro tema, no quiero hablar de/sobre, prefiero no hablar, pregúntame otra cosa, siguiente pregunta
  # After one of these, Luna leaves the topic and chooses the next one herself.
  moveOn: ^ [let us/can we/we can] move on | pasemos/pasamos a otra cosa, ^ otra cosa
  # After one of these, Luna does not ask whether there is anything else.
  endBusiness: and (that is all/that is it/nothing else) $ | y (nada más/ya está/eso es todo) $
  # With one of these, the learner asks for the lesson of a suggested word.
  requestWord: >-
    next word, (^/give me/<want>/<canI> <verb>/let us <verb>) (another/a new/one more/a different/more) word, (^/we/to/us) review/repeat/practice/(go over) the/my/today words,
    (continue/go on/carry on/keep going/back) [with/to] the/my word/vocabulary/list/lesson
    | siguiente/próxima palabra, (^/dame/das/darme/<want>) (otra palabra/una palabra nueva/una palabra más/más palabras), repasar/repasamos/repetir/practicar las/mis palabras,
    seguir+/continuar+/volver+ con/a las/mis/la/el palabra/vocabulario/lista/lección
  declineWords: >-
    drop/skip/forget/stop/leave [about/with] the/these/my word/vocabulary/list, no more words/vocabulary, (can we/let us/want to/rather/like to) just talk/chat $, just want to talk/chat $,
    do not want to practice/study/learn/use/do ... word/vocabulary, enough [with the] words/vocabulary, tired of [the/these] words
    | dejar/dejemos/deja/dejamos/olvida/olvidar/saltar [de] la/las/el palabra/lista/vocabulario, no más palabras, solo [quiero] hablar/charlar/conversar $, simplemente hablar/charlar,
    no quiero [practicar/estudiar/repasar/usar] [más/las/estas/el] palabras/vocabulario, basta de palabras/vocabulario
  # A custom scenario with one of these asks for a role play, so it is not matched to a topic.
  situation: >-
    you are/play/be, pretend, imagine, role play, roleplay, (^/to/am) (call+/phone+/ask+/argue+/complain+/negotiate+/convince+/persuade+/apologize+/cancel+/book+/order+/report+/explain+/sell+/buy+/invite+/meet+/visit+ the/give+ a)
    | tú eres, usted es, imagina, finge, juego de rol, (^/que/quiero/necesito) (llamar/pedir/discutir/quejarme/reclamar/negociar/convencer/disculparme/cancelar/reservar/denunciar/explicar/vender/comprar/invitar/conocer)
