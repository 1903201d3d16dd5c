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
      you recommend/suggest, any [other] recommendation/suggestion/idea, do you know a/any/some [good]
      | [me] recomienda, recomendarme, recomendar, sugieres, alguna idea/recomendación/sugerencia, se te ocurre, conoces algún/alguna/un/una
    if: smallTalk
    say: Nothing comes to mind yet. | Todavía no se me ocurre nada.
    then: whatAreYouLookingFor
  - match: tell me [a bit/a little] more [about it/about that] $ | cuéntame/dime/contarme/decirme [algo/un poco] más $
    if: no mission
    say: I'd be glad to, but I don't know much more. | Me encantaría, pero no sé mucho más.
    then: whatIsOnYourMind

  # Advice.
  - match: >-
      [what] should i/we, what would you do, what would you have done, what can/do i do, [do] you think/reckon i should/must/need/have, [do] you think it is a good idea, is it a good idea
      | debería, qué hago, qué harías, qué habrías hecho, ^ le <firstPersonVerb>, qué puedo hacer, qué me aconsejas, crees/piensas que [yo] debo/debería/(tengo que), [crees que] es buena idea, te parece buena idea,
      ^ [se] [lo/la/los/las] <firstPersonVerb> ... o [lo/la/los/las] <firstPersonVerb>
    unless: if you (had/could/won) | si fueras <noun>, si tuvieras/pudieras
    if: no mission
    say: You know the situation better than I do, so let's think it through. | [Tú/Usted] [conoces/conoce] la situación mejor que yo, así que vamos a pensarlo.
    then: yourOptions
  - match: how can/do/could/should i/we, what is the best way, [do you have/have you got] any/some tip/advice | cómo [yo] puedo/podemos/hago/consigo <word>, cuál es la mejor forma/manera, [tienes] algún/un consejo/truco
    if: no mission
    say: I'm no expert, but we can think about it together. | No soy experta, pero podemos pensarlo.
    then: whatHaveYouTried
  - match: should i ... doctor/medicine/pill/knee/ankle/painkiller, [do] you think/reckon i should ... doctor/medicine/pill/knee/ankle/painkiller | debo/debería ... médico/pastilla/rodilla/tobillo, puede ser ansiedad/alergia/grave
    if: no mission
    say: I can't judge that. For anything about health, it's best to ask a doctor. | Eso no lo puedo valorar. En temas de salud, lo mejor es preguntar a un médico.
    then: doesItWorryYou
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
    if: smallTalk
    say: I know what you mean. | Entiendo lo que [quieres/quiere] decir.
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
    unless: you, your | tú, te, tu
    if: no mission, wordCount<15
    say: For that, someone who lives there will know better than I do. | Eso lo sabrá mejor que yo alguien que viva allí.
    then: planningToGo
  - match: is it ... expensive/safe/cold/hot/far/dangerous there | es ... caro/seguro/peligroso allí
    if: no mission
    say: I've never been there, so I can't say. | Nunca he estado allí, así que no lo sé.
  - match: how do/can you/i make/cook, the/a recipe | cómo se hace/prepara/cocina, la/una receta
    if: no mission
    say: I'm bad with recipes, so a cooking video will help you more. | Las recetas se me dan mal, así que un vídeo de cocina ayudará más.
    topic: cooking
  - match: ^ why | ^ por qué
    unless: why [do/did/are] [not] you/your | por qué [no] te/tú/lado/<secondPersonVerb>
    say: Good question. I honestly don't know why. | Buena pregunta. La verdad es que no sé por qué.
    then: yourGuess
  - match: ^ who is/was/are/were/<pastVerb> | ^ quién es/era/fue/son/<pastVerb>
    unless: who would, who ... you/your | quién iba, quién ... tu/tus/ti
    say: I'm afraid I don't know who. | Me temo que no sé quién.
    then: moreContext
  - match: ^ where | ^ dónde
    unless: where [do/did/are/were/would/will] you/u | dónde tú/te
    say: I'm afraid I don't know where. | Me temo que no sé dónde.
    then: moreContext
  - match: ^ when is/was/are/were/do/does/did/will/can, what/which year | ^ cuándo, en qué año
    if: wordCount<14
    say: I'm afraid I don't know when. | Me temo que no sé cuándo.
    then: moreContext
  - match: ^ how many/much | ^ cuánto/cuánta
    say: I'm afraid I don't have that number. | Me temo que no tengo ese dato.
    then: moreContext
  - match: <whQuestion> | <whQuestion>
    unless: you, your, u | tú, tu, tus, te, ti, qué tal, <secondPersonVerb>
    if: no mission, wordCount<7
    say:
      - I don't know, and I'd rather not guess. | No lo sé, y prefiero no inventar.
      - You've found a gap in what I know! | ¡Ahí me [has/ha] pillado! No lo sé.
    then: whyDoYouAsk
  # These lines suit any question, and a statement that was taken for one.
  - if: no mission
    say:
      - I'm not sure what to say to that. | No sé muy bien qué [decirte/decirle].
      - I'm afraid I don't have a good answer. | Me temo que no tengo una buena respuesta.
    then: moreContext

steps:
  whatAreYouLookingFor:
    ask: What kind of thing are you looking for? | ¿Qué tipo de cosa [buscas/busca]?
    hint: Something simple and fun. | Algo sencillo y divertido.
    otherwise: For that, I'd ask a friend with the same taste. | Para eso, yo preguntaría a alguien con los mismos gustos.
  yourOptions:
    ask: What would you like to do? | ¿Qué [te/le] gustaría hacer?
    hint: I'd like to wait a little. | Me gustaría esperar un poco.
    otherwise: I hope it turns out well for you. | Espero que [te/le] salga bien.
  whatHaveYouTried:
    ask: What have you tried so far? | ¿Qué [has/ha] probado hasta ahora?
    hint: I asked a friend for help. | Le he pedido ayuda a un amigo.
    replies:
      - match: ^ nothing, not much | ^ nada, no mucho
        say: Then one small step is a good start. | Entonces un paso pequeño ya es un buen comienzo.
    otherwise: That's a start. These things take time. | Ya es un comienzo. Estas cosas llevan tiempo.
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
    ask: What is your guess? | ¿[Tú/Usted] qué [crees/cree]?
    hint: Maybe it's just a habit. | Quizá sea solo una costumbre.
    otherwise: That could be it. | Puede ser.
  whyDoYouAsk:
    if: no mission, no topic
    ask: What made you think of it? | ¿Por qué lo [preguntas/pregunta]?
    hint: I was just curious. | Solo tenía curiosidad.
    otherwise: I hope you find the answer. | Ojalá [encuentres/encuentre] la respuesta.
  moreContext:
    if: no mission, no topic
    ask: Can you tell me a bit more? | ¿Me [cuentas/cuenta] un poco más?
    hint: It's a long story. | Es una larga historia.
    otherwise: Thanks, that helps me understand. | Gracias, así lo entiendo mejor.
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
