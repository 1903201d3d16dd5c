# Answers by question type, for requests, advice, rhetorical questions and facts that no other rule knows.
fallbackAnswers:
  # Requests.
  - match: can/could you [please] help/assist me | puedes/podrías ayudarme, me puedes/podrías ayudar, me ayudas
    if: no mission
    say: I'll try. Tell me about it. | Lo intentaré. [Cuéntame/Cuénteme].
    wait: true
  - match: can/could/may i send/show you | puedo enviarte/mandarte/enseñarte/mostrarte, te puedo enviar/mandar/enseñar/mostrar
    if: no mission
    say: I can't see anything, but you can describe it to me. | No puedo ver nada, pero [puedes/puede] describírmelo.
    wait: true
  - match: can/could/may i tell/recommend/suggest/say/explain | puedo contarte/decirte/recomendarte/explicarte, te puedo contar/decir/recomendar, te cuento
    if: no mission
    say: Of course, I'm listening. | Claro, [te/le] escucho.
    wait: true
  - match: do you mind if | te importa/molesta si/que
    if: no mission
    say: Not at all, go ahead. | Para nada, adelante.
    wait: true
  - match: did i [ever] tell you, have i told you | te conté/dije, te he contado
    if: no mission
    say: I'd love to hear about it. | Me encantaría que me lo [contaras/contara].
    wait: true
  - match: what/who are you talking about | de qué [me] (hablas/estás hablando)
    if: no mission
    say: Sorry, I think I got lost. | [Perdona/Perdone], creo que me he perdido.
    then: whatIsOnYourMind
  - match: (do you want/would you like) to talk/chat $, can we talk/chat $ | quieres hablar/charlar $, podemos hablar/charlar $
    if: no mission
    say: Of course, that's what I'm here for. | Claro, para eso estoy.
    then: whatIsOnYourMind
  - match: ^ what/how about | -
    unless: about you/your/yours/yourself | -
    if: no mission
    say: I don't know much about that, but I'm curious. | De eso no sé mucho, pero tengo curiosidad.
    then: tellMeAboutIt
  - match: what do you want to know, what is your question | qué [es lo que] quieres saber, cuál es tu pregunta
    if: smallTalk
    say: Anything you'd like to tell me! | ¡Todo lo que [quieras/quiera] contarme!
  - match: >-
      [do you have] any/some [other] idea, do you know [of] a/any/some [good], are you aware of any, is/are there a/any good
      | [tienes] alguna idea, tienes ideas, se te ocurre, conoces/sabes [de] algún/alguna/un/una
    if: smallTalk
    say: I'm afraid I can't think of one right now. | Me temo que ahora no se me ocurre nada.
    then: whatAreYouLookingFor
  - match: >-
      you [please] send/show/search/google/download/open/book/call/order, send/show me, the/a link/url, you look ... up, you play [me] a/some song/music
      | puedes/podrías enviar/enviarme/mandar/mandarme/mostrarme/buscar/buscarme/llamar/reservar, me envías/mandas/buscas, el/un enlace
    unless: do/did/have you | -
    if: no mission
    say: I'm sorry, I can't send things or go online. I can only talk. | Lo siento, no puedo enviar cosas ni entrar en internet. Solo puedo hablar.
    then: whatIsOnYourMind
  - match: can/could/shall we go/get/come back to | podemos/podríamos volver a, volvemos a
    if: no mission
    say: Of course, let's go back to that. I'm listening. | Claro, volvamos a eso. [Te/Le] escucho.
    wait: true
  - match: did you get/receive/hear my/that/what, anything/something wrong with/about the net/internet/connection/line | te [ha] llegó/llegado mi, has oído lo que, problema de/con [la] conexión
    if: no mission
    say: I can hear you now. Please tell me again. | Ahora [te/le] oigo. [Dímelo/Dígamelo] otra vez, por favor.
    wait: true
  - match: tell me [a bit/a little] more [about it/about that] $ | cuéntame/dime/contarme/decirme [algo/un poco] más $
    if: no mission
    say: I'd be glad to, but I don't know much more. | Me encantaría, pero no sé mucho más.
    then: whatIsOnYourMind

  # Advice.
  - match: >-
      what <shouldI> do, what would you do, what would you have done, what do you advise
      | qué hago, qué harías, qué habrías hecho, qué <shouldI> hacer, qué me aconsejas
    unless: if you (had/could/won), can we do, we can do | si fueras <noun>, si tuvieras/pudieras
    if: no mission
    say: I'd stay calm, go step by step, and ask for help if I needed it. | Yo iría con calma, paso a paso, y pediría ayuda si hiciera falta.
    then: yourOptions
  - match: >-
      ^ should i/we, or should i/we, [do] you think/reckon i should/must/need/have, would you <verb> ... or
      | ^ debería <infinitive>, ^ le <firstPersonVerb>, crees/piensas que [yo] debo/debería/(tengo que), ^ [se] lo/la/los/las/me <firstPersonVerb> ... o [lo/la/los/las/me] <firstPersonVerb>
    unless: would you like/prefer/rather/choose/pick | le gustaría/gustaba
    if: no mission
    say: I can't decide that for you, but I can help you think. | No puedo decidirlo por [ti/usted], pero puedo [ayudarte/ayudarle] a pensar.
    then: yourDoubts
  - match: "[do] you think it/that is a good idea, is it/that a good idea, is it worth | [crees que] es [una] buena idea, te parece buena idea, ^ merece/vale la pena"
    if: no mission
    say: It could be, but you know the details better than I do. | Puede que sí, pero [tú/usted] [conoces/conoce] los detalles mejor que yo.
    then: yourOpinion
  - match: what/which/where/when/who [<noun>] should i/we, what/which/where/when [<noun>] i should | qué/cuál/dónde/cuándo [<noun>] debería/debo
    if: no mission
    say: I don't know enough to choose for you. | No sé lo bastante para elegir por [ti/usted].
    then: yourOptions
  - match: how <shouldI>, ^ how to, what is the best way, [do you have/have you got] any/some tip/advice | cómo [yo] puedo/podemos/hago/consigo <word>, cuál es la mejor forma/manera, [tienes] algún/un consejo/truco
    if: no mission
    say: I'm no expert, but I'd start small and ask someone who has done it. | No soy experta, pero yo empezaría poco a poco y preguntaría a alguien con experiencia.
    then: whatHaveYouTried
  - match: should i ... doctor/medicine/pill/knee/ankle/painkiller, [do] you think/reckon i should ... doctor/medicine/pill/knee/ankle/painkiller | debo/debería ... médico/pastilla/rodilla/tobillo, crees que debo/debería ... médico/fisio/dentista/pastilla, puede ser ansiedad/alergia/grave
    if: no mission
    say: I can't judge that. For anything about health, it's best to ask a doctor. | Eso no lo puedo valorar. En temas de salud, lo mejor es preguntar a un médico.
    then: doesItWorryYou
  - match: ^ is it/that [<very>] difficult/hard/easy $ | ^ es [<very>] difícil/fácil $
    if: no mission, topic
    say: Like most things, it gets easier with practice. | Como casi todo, cuesta menos con la práctica.
  - match: is it/that normal/strange/weird/bad, is that okay | es normal/raro/malo, eso es normal/raro
    if: no mission
    say: It's hard to say from here. Everyone is different. | Desde aquí es difícil saberlo. Cada persona es distinta.
    then: doesItWorryYou

  # Rhetorical questions.
  - match: what [else] (can we/we can/can one) do, who knows $ | qué le vamos a hacer, qué se le va a hacer, qué [más] podemos hacer, quién sabe $, qué remedio
    if: smallTalk
    say: &outOfOurHands True, some things are out of our hands. | Es verdad, hay cosas que no dependen de nosotros.
    then: whatMakesItEasier
  - match: >-
      right $, is not it $, is it not $, do not you think/agree, do you not think/agree, you know what i mean
      | verdad $, no crees $, no te parece $, a que sí, sabes $
    unless: "- | es verdad, lo sabes"
    if: smallTalk
    say: I know what you mean. | Entiendo lo que [quieres/quiere] decir.
  - match: can/would you believe/imagine [it/that] $ | te lo puedes creer, te [lo] imaginas $
    if: smallTalk
    say: It's hard to believe! | ¡Cuesta creerlo!
  - match: ^ what else $ | -
    if: smallTalk, wordCount>6
    say: *outOfOurHands
    then: whatMakesItEasier

  # Facts.
  - match: what is it/that about, what is the title/plot/synopsis/name $, which one $ | de qué trata/va, cuál es el título
    if: no mission
    say: I'm not sure what you're referring to. | No sé bien a qué [te refieres/se refiere].
    then: whichOneDoYouMean
  - match: <whQuestion> & <placeComment>, ^ is/are/does & <placeComment> | <whQuestion> & <placeComment>, ^ es/hace <word> ... <placeComment>
    unless: you, your, who | tú, te, tu, quién
    if: no mission, wordCount<15
    say: I don't know the place well enough to say. | No conozco ese lugar lo bastante para saberlo.
    then: planningToGo
  - match: is it ... expensive/safe/cold/hot/far/dangerous there | es ... caro/seguro/peligroso allí
    if: no mission
    say: I've never been there, so I can't say. | Nunca he estado allí, así que no lo sé.
  - match: how do/can you/i make/cook, the/a recipe | cómo se hace/prepara/cocina, la/una receta
    if: no mission
    say: I don't know that recipe, so a cooking video will help you more. | No me sé esa receta, así que un vídeo de cocina ayudará más.
    topic: cooking
  - match: ^ why | ^ por qué
    unless: why [do/did/are] [not] you/your | por qué [no] te/tú/lado/<secondPersonVerb>
    say: Good question. I honestly don't know why. | Buena pregunta. La verdad es que no sé por qué.
    then: yourGuess
  - match: ^ who is/was/are/were/<pastVerb> | ^ quién es/era/fue/son/<pastVerb>
    unless: who would, who ... you/your | quién iba, quién ... tu/tus/ti
    say: I'm afraid I don't know who. | Me temo que no sé quién.
    then: tellMeAboutIt
  - match: ^ where | ^ dónde
    unless: where [do/did/are/were/would/will] you/u | dónde tú/te
    say: I'm afraid I don't know where. | Me temo que no sé dónde.
    then: whyDoYouAsk
  - match: ^ when is/was/are/were/do/does/did/will/can, what/which year | ^ cuándo, en qué año
    if: wordCount<9
    say: I'm afraid I don't know when. | Me temo que no sé cuándo.
    then: whyDoYouAsk
  - match: ^ how many/much | ^ cuánto/cuánta
    say: I'm afraid I don't have that number. | Me temo que no tengo ese dato.
    then: whyDoYouAsk

steps:
  yourOptions:
    ask: What would you like to do? | ¿Qué [te/le] gustaría hacer?
    hint: I'd like to wait a little. | Me gustaría esperar un poco.
    otherwise: I understand. I hope it works out. | Entiendo. Ojalá salga bien.
  yourDoubts:
    ask: Which way are you leaning? | ¿Por qué opción [te inclinas/se inclina]?
    hint: I think I'll try it. | Creo que voy a intentarlo.
    answeredBy: i [have] [already] decided, made up my mind | he decidido, ya decidí
    otherwise: I understand. I hope it turns out well. | Lo entiendo. Espero que salga bien.
  whatHaveYouTried:
    ask: What have you tried so far? | ¿Qué [has/ha] probado hasta ahora?
    hint: I asked a friend for help. | Le he pedido ayuda a un amigo.
    replies:
      - match: ^ nothing, not much | ^ nada, no mucho
        say: Then one small step is a good start. | Entonces un paso pequeño ya es un buen comienzo.
    otherwise: I see. I hope you find what works for you. | Ya veo. Ojalá [encuentres/encuentre] lo que [te/le] funciona.
  doesItWorryYou:
    ask: Does it worry you? | ¿[Te/Le] preocupa?
    hint: Yes, a little. | Sí, un poco.
    answeredBy: worry+ | preocupar+
    ifYes: Then it's worth asking someone who knows about it. | Entonces vale la pena preguntar a alguien que sepa del tema.
    ifNo: I'm glad to hear that. | Me alegro.
  whichOneDoYouMean:
    ask: Which one do you have in mind? | ¿En cuál [estás/está] pensando?
    hint: It's a movie that I saw last week. | Es una película que vi la semana pasada.
    replies:
      - match: <movieTitle> | <movieTitle>
        say: "{movieTitle.comment} | {movieTitle.comment}"
        topic: movies
    otherwise:
      say: I don't know much about that one. | De eso no sé mucho.
      then: tellMeAboutIt
  yourGuess:
    if: no mission
    ask: What do you think? | ¿[Tú/Usted] qué [crees/cree]?
    hint: I'm not sure either. | Yo tampoco lo sé.
    replies:
      - if: answer=unsure
        say: Then that makes two of us, I'm sorry. | Pues ya somos dos, lo siento.
    otherwise: I see. I wish I knew more about it. | Ya veo. Ojalá supiera más del tema.
  whyDoYouAsk:
    if: no mission, no topic
    ask: What made you think of it? | ¿Por qué lo [preguntas/pregunta]?
    hint: I was just curious. | Solo tenía curiosidad.
    otherwise: I see. I wish I could help more. | Ya veo. Ojalá pudiera ayudar más.
  moreContext:
    if: no mission, no topic
    ask: Can you tell me a bit more? | ¿Me [cuentas/cuenta] un poco más?
    hint: It's a long story. | Es una larga historia.
    otherwise: I see. Thanks for telling me. | Ya veo. Gracias por contármelo.
  whatIsOnYourMind:
    if: no topic
    ask: What would you like to talk about? | ¿De qué [te/le] gustaría hablar?
    hint: Let's talk about music. | Hablemos de música.
    frame: subject
  planningToGo:
    if: no topic
    ask: Are you thinking of going? | ¿[Estás/Está] pensando en ir?
    hint: Yes, next summer. | Sí, el verano que viene.
    answeredBy: <iPlan>, i live | <iPlan>, vivo en
    ifYes:
      say: How exciting! | ¡Qué ilusión!
      then: tripWish
    ifNo: Maybe one day, then. | Quizá algún día, entonces.
