# Compliments, complaints and side remarks that suit any service scene.
classes:
  compliment: >-
    you (are/were/have been) [<very>] [a/an] kind/helpful/nice/good/friendly/patient/professional/lovely/sweet/great/amazing/star/angel/lifesaver/(the best)/(the nicest)/(the kindest)/(the friendliest)/(the most helpful), (kind/nice/sweet) of you, great/excellent/good service, you [have] helped [me] (a lot/so much), you saved me/my, a great/big help
    | (es usted/usted es/eres/ha sido [usted]/son [ustedes]) [<very>] [un/una] amable/buena/simpática/atenta/paciente/profesional/encanto/sol/ángel/maja/(la mejor)/(la [<noun>] más amable)/(la [<noun>] más simpática), es muy amable/simpática, qué amable/maja/simpática, buen/excelente servicio, me ha/han atendido/tratado [muy] bien/fenomenal/genial/estupendamente, me ha ayudado mucho, me ha salvado, de gran/mucha ayuda
  bareYes: ^ yes/yeah/yep/sure [i do/one/actually] $ | ^ sí/claro [una/claro] $
  thanksFor: (thanks/thank you) [very much/so much/a lot] for <word>, many thanks, appreciate it | gracias por <word>, se lo agradezco

reactions:
  - match: <compliment> | <compliment>
    if: scene=cafe/hotel/shop/airport/directions/role_plays, turn=statement/question
    say:
      - Thank you, you've made my day! | ¡Gracias, me ha alegrado el día!
      - That's very kind of you. | Es usted muy amable.
  - match: >-
      i like/love your hair/dress/earrings/glasses/shirt/necklace/smile/accent/uniform/nails/style/name, you have a [<very>] nice/lovely/beautiful/great <noun>, you are [<very>] beautiful/pretty, nice/beautiful/pretty name
      | me gusta/gustan/encanta/encantan su/sus pelo/vestido/pendientes/gafas/camisa/collar/sonrisa/acento/uniforme/estilo/nombre, (es usted/usted es/eres) [<very>] guapa, bonito nombre, nombre tan/más bonito
    if: &service scene=cafe/hotel/shop/airport/directions/role_plays
    say: Oh, thank you! That's very kind. | ¡Ay, gracias! Qué amable.
  - match: you speak/explain [it/things] [<very>] clearly/clear/well/slowly, easy to understand | habla/explica [usted] [<very>] claro/bien, se le entiende [muy] bien
    if: *service
    say: Thank you! And you speak very well. | ¡Gracias! Y usted habla muy bien.
  - match: you look/seem [<very>] tired/busy, you must be [<very>] tired/busy/exhausted | parece/(la veo)/estará [<very>] cansada/ocupada, tiene [usted] mucho trabajo
    if: *service
    say: It's a busy day, but I'm fine, thank you. | Es un día movido, pero estoy bien, gracias.
  - match: not your fault, (do not/can not) blame you, not angry with/at you | no es (su culpa/culpa suya/tu culpa/culpa tuya), usted no tiene la culpa
    if: *service
    say: Thank you for being so understanding. | Gracias por su comprensión.
  - match: sorry (for keeping you/to keep you/to bother/for bothering/for the trouble/for all the/for so many/for shouting/if i) | perdone/perdón/disculpe/siento [por] (la molestia/las molestias/molestar/molestarla/tantas preguntas/que le moleste/si he/si le he)
    if: *service
    say: It's no trouble at all. | No es ninguna molestia.
  - match: >-
      you are [<very>] rude/slow/unhelpful, (colleague/waiter/staff/driver/man/woman) was/is/were [<very>] rude, bad review, never come/coming back/again, not good enough, this is a joke
      | (es/fue/ha sido/son) [usted] [<very>] maleducado/maleducada/antipático/antipática/borde/grosero/grosera, mala reseña, no pienso/voy [a] volver, tomadura de pelo
    if: *service
    say: I'm very sorry. That isn't the service we want to give. | Lo siento mucho. No es el servicio que queremos dar.
  - match: i [think i] left/forgot/lost my/a/an <word> [<word>] here | me [he] dejé/dejado/olvidé/olvidado ... aquí, dejé/olvidé/perdí aquí
    if: *service
    say: I'll check whether anyone has handed it in. | Voy a mirar si alguien lo ha entregado.
  - match: >-
      it is [<very>] cold/freezing/raining/pouring/windy/hot/boiling (outside/today/out there/this morning), terrible/awful/horrible weather, it is raining
      | (hace [<very>]/qué) frío/calor/viento, está lloviendo/diluviando, qué mal tiempo
    if: &task scene=cafe/hotel/shop/airport/directions, no smallTalk
    say: Yes, what weather we're having! | ¡Sí, vaya tiempo tenemos!
  - match: beautiful/lovely/nice/sunny day/weather/morning ($/today/is) | qué buen/bonito día/tiempo, hace (buen tiempo/un día precioso/muy bueno)
    if: *task
    unless: have a | tenga
    say: It is, isn't it? | Sí, ¿verdad?
  - match: (city/town) is [<very>] beautiful/lovely/nice/amazing, beautiful/lovely city/town, i love this/your/the city/town | ciudad es [<very>] bonita/preciosa, ciudad tan/más bonita, me encanta/gusta [mucho] esta/la/su ciudad
    if: *service
    say: I'm glad you like our city. | Me alegro de que le guste nuestra ciudad.
  - match: i am [still] learning/studying/practicing english, my english is | estoy aprendiendo/estudiando/practicando español, estudio español, mi español es/no
    if: *task
    say: You're doing very well. | Lo está haciendo muy bien.
  - match: let me (ask/call/check with/text) my, i (have to/need to/must/will) (ask/call/check with/text) my | (tengo que/voy a/déjeme/necesito) preguntar/llamar/preguntarle/consultarlo/avisar a/con mi
    if: *task
    say: Of course, take your time. | Claro, tómese su tiempo.
    wait: true
  - match: wish me luck | deséeme suerte
    if: *service
    say: Good luck! I'm sure it will go well. | ¡Mucha suerte! Seguro que va bien.
  - match: (mention+ you/leave a good/write a good/five star) ... review | (dejaré/pondré/escribiré/voy a dejar) ... buena reseña
    if: *service
    say: That's very kind. Thank you! | Es usted muy amable. ¡Gracias!

news:
  - match: >-
      (that is/here is/here comes/there is/i see) my/our/the taxi/cab/bus/train ($/outside/now/coming/over), my/our/the taxi/cab/bus/train (is here/is outside/is coming/is waiting/is leaving/has arrived), they are calling my flight
      | (ahí/aquí/ya) (está/viene/llega/ha llegado/llegó) [aquí] el/mi taxi/autobús/bus/tren, el/mi taxi/autobús/tren [ya] (está aquí/está fuera/ha llegado/me espera) $, están llamando a mi vuelo
    if: scene=cafe/hotel/shop/airport/directions, goal, turn=statement
    say: Then I won't keep you. Have a good trip! | Entonces no le entretengo más. ¡Buen viaje!
    alone: true
    wait: true
  - match: leave/keep ... as (it is/they are) | déjelo/déjela/déjelos/déjelas/dejamos/deje ... como está/están
    if: scene=cafe/hotel/shop/airport/directions/renting/role_plays, turn=statement/question/request
    say: Then I won't change anything there. | Entonces eso no lo cambio.
    stay: true

fallbackReactions:
  # Requests, conditions and notices that no rule of the scene knows. Each wording suits any statement of its type.
  - match: <instruction> | <instruction>
    if: scene=cafe/hotel/shop/airport/directions/renting/interview/role_plays
    say: Of course, I'll take care of it. | Claro, yo me encargo.
  - match: <proviso> | <proviso>
    if: scene=cafe/hotel/shop/airport/directions/renting/interview/role_plays, no smallTalk
    say: That seems reasonable. I'll see what I can do. | Me parece razonable. Veré qué puedo hacer.
  - match: if you do not mind, if that/it is okay/alright/possible/(all right), if possible, hope that/it is okay/alright, hope you do not mind | si no le/te importa/molesta, si es posible, si puede ser, si le/te parece bien, espero que no le/te importe/moleste
    if: scene=cafe/hotel/shop/airport/directions/renting/interview/role_plays, turn=statement/question/request
    say: That should be no problem. | No creo que haya problema.
  - match: i/we would rather [not], i/we would prefer [not] to, i [have] changed my mind, on second thought | prefiero/preferiría/preferimos no, prefiero/preferiría/preferimos <infinitive>, he cambiado de idea/opinión, pensándolo bien/mejor
    if: scene=cafe/hotel/shop/airport/directions/renting/role_plays, no smallTalk
    say: Of course, as you prefer. | Claro, como [prefieras/prefiera].
