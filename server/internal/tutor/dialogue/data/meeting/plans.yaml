# Making a plan. Its day and time can change at any step.
news:
  - match: <dateChange> & <time> | <dateChange> & <time>
    if: &hasPlan goal=when/invite, turn=statement/question/request
    say: Sure, let's meet {date} {time}. | Claro, entonces quedamos {date} {time}.
    alone: true
  - { match: <dateChange> | <dateChange>, if: *hasPlan, say: "Sure, let's meet {date}, then. | Claro, entonces quedamos {date}.", alone: true }
  - { match: <timeChange> | <timeChange>, if: *hasPlan, say: "Sure, let's meet {time}, then. | Claro, entonces quedamos {time}.", alone: true }
  - { match: <changeCue> <clock> $ | -, if: *hasPlan, say: "Sure, let's meet at {clock}, then. | Claro, entonces quedamos a {clock}.", alone: true }

reactions:
  - match: <suggest> & <outing> & <date> & <time> | <suggest> & <outing> & <date> & <time>
    unless: &notSuggestion <notSuggestion> | <notSuggestion>
    if: &anyTurn turn=statement/question/request
    say: "{outing} {date} {time}? I'd love that! | ¿{outing} {date} {time}? ¡Me encantaría!"
  - match: <suggest> & <outing> & <date> | <suggest> & <outing> & <date>
    unless: *notSuggestion
    if: *anyTurn
    say: "{outing} {date}? I'd love that! | ¿{outing} {date}? ¡Me encantaría!"
  - match: <offerToJoin> | <offerToJoin>
    unless: <outing> | <outing>
    if: *anyTurn
    say: I'd love that! | ¡Me encantaría!
    alone: true
  - match: <suggest> [to] dance, dance with me | <suggest> bailar, bailamos, bailas conmigo
    if: mission=party, turn=statement/question/request
    say: Yes, let's dance! I love this song. | ¡Sí, vamos a bailar! Me encanta esta canción.
    alone: true
    stay: true
  - match: <suggest> ... drink/beer/wine, get you a | <suggest> ... (beber/tomar algo/cerveza/vino/copa), te traigo
    if: mission=party, turn=statement/question/request
    say: Yes, please. I'd love a lemonade. | Sí, gracias. Me apetece una limonada.
    stay: true
  - match: <suggest> ... <outing> | <suggest> ... <outing>
    unless: *notSuggestion
    if: *anyTurn
    say: &acceptOuting
      - "{outing}? I'd love that! | ¿{outing}? ¡Me encantaría!"
      - "{outing} sounds great to me. | {outing} me parece genial."
  - { match: <outing> | <outing>, if: step=suggest/invite, say: *acceptOuting }
  - { match: my place/house & <date> | mi casa & <date>, if: step=invite, say: "At your place {date}? I'd love that! | ¿En tu casa {date}? ¡Me encantaría!" }
  - match: <suggest> [to] come/go/meet/hang/visit/play/watch/try/join/study/practice | <suggest> venir/ir/quedar/salir/pasar/jugar/probar/estudiar/practicar/vienes/vamos, te apuntas
    unless: <date>, <time>, where, when, what time, how do/can/shall, <notSuggestion> | <date>, <time>, dónde, cómo, cuándo, hora, <notSuggestion>
    if: no step=meetingPoint, turn=statement/question/request
    say: Yes, I'd love to! | ¡Sí, me encantaría!
  # A date counts until the plan has one, and a time while Luna asks for it.
  - { match: <date> & <time> | <date> & <time>, if: &needsDate "goal=suggest, no goal=when, turn=statement/question/request", say: &atDateAndTime "Perfect, see you {date} {time}. | Perfecto, nos vemos {date} {time}.", set: timeAgreed }
  - { match: "<dateChange>, but/so [on] <date>, free/can [on] <date> | <dateChange>, (pero/así que) [el] <date>, puedo/libre [el] <date>", if: *needsDate, say: &freeThen "Great, I'm free {date}. | Genial, {date} estoy libre." }
  - { match: <date> | <date>, unless: &isBusy "i work, have to, busy, last, every | trabajo, tengo que, ocupado, ocupada, <weekday> pasado, todos", if: *needsDate, say: *freeThen }
  - { match: <time> | <time>, if: *needsDate, say: &atTime "Perfect, see you {time}. | Perfecto, nos vemos {time}.", set: timeAgreed }
  - { match: <date> & <time> | <date> & <time>, if: &needsTime "step=invitationTime, turn=statement/question/request", say: *atDateAndTime, set: timeAgreed }
  - { match: <date> | <date>, unless: *isBusy, if: *needsTime, say: *freeThen }
  - { match: <time> | <time>, if: *needsTime, say: *atTime, set: timeAgreed }
  - { match: "meet/come/free ... <date> & <time> | quedamos/quedar/vemos/ven/libre ... <date> & <time>", if: &planned "goal=suggest/invite, turn=statement/question/request", say: *atDateAndTime, set: timeAgreed }
  - { match: "meet/come ... <time> | quedamos/quedar/vemos/ven ... <time>", if: *planned, say: *atTime, set: timeAgreed }
  - { match: "<suggest> meet ... <time> | <suggest> quedar/vernos ... <time>", if: *anyTurn, say: *atTime, set: timeAgreed }
  - match: i am busy, i can not ... weekend/<weekday>, i work ... weekend/<weekday>, i have to work, i can not $ | estoy ocupado/ocupada, no puedo ... semana, no puedo [ir/quedar] [el/este] <weekday>, no puedo $, tengo que trabajar
    if: step=when/invitationTime/suggest/invite
    unless: but/so [on] <date>, <dateChange> | (pero/así que) [el] <date>, <dateChange>
    say: No problem, another day works for me too. | No pasa nada, a mí también me vale otro día.
    stay: true
  - match: my treat, i will pay, on me $ | yo invito/pago, invito/pago yo
    say: That's sweet. The next one is on me. | Qué detalle. La próxima vez invito yo.
    stay: true
  - match: no money, not have [much/any] money, i am broke | no tengo [mucho] dinero
    say: Don't worry, the best plans are free. | No te preocupes, los mejores planes son gratis.
    stay: true
  - match: i (will/can/could) bring/cook/make/prepare/buy/book | (llevo/compro/reservo/cocino) yo, yo llevo/compro/reservo/preparo, (voy a/puedo/pensaba) (llevar/cocinar/preparar/comprar/reservar/hacer un/hacer una)
    unless: bring my/a/some <relative>/<pet>, bring someone | llevar a
    if: goal=suggest/invite
    say: That would be great, thank you! | ¡Sería genial, gracias!
    stay: true
  - match: (will/might/may/maybe i) [be/am/arrive] [<very>] late | (llegaré/llegue/voy a llegar) [<very>] tarde
    if: goal=when/invite
    say: Don't worry, just text me and I'll wait. | No te preocupes, escríbeme y te espero.
    stay: true
  - match: not have a car, no car | no tengo coche/carro
    if: goal=suggest/invite
    say: I don't have a car either, but we can take the bus. | Yo tampoco tengo coche, pero podemos ir en autobús.
    alone: true
    stay: true
  - match: have to cancel, i can not come/go $, can not make it $ | tengo que cancelar, no (voy a poder/podré/puedo) ir $
    if: goal=when/invite
    say: What a shame. We'll find another day. | Qué pena. Ya buscaremos otro día.
    alone: true
  - match: whenever, any day, you choose/decide, when you want/like | cuando [tú] quieras/puedas, cualquier día, elige tú, me da igual
    if: step=when, turn=statement/question
    say: I'm free all weekend. | Yo estoy libre todo el fin de semana.
  - match: my <relative> can/could come, (can/could) my <relative> come | puede/pueden/podría venir mi/mis <relative>, mi/mis <relative> puede/pueden venir
    if: goal=suggest/invite, turn=statement
    say: Of course, there's room for everyone! | ¡Claro, hay sitio para todos!
    stay: true
  - match: i [will/can] send/text you the address/location/details/time, i will text/call/message you, i will let you know, i will confirm | te mando/envío/paso la dirección/ubicación/hora, te escribo/llamo/aviso/confirmo
    if: goal=suggest/invite
    say: Great, I'll look out for your message. | Genial, espero tu mensaje.
  - match: not (need to/have to) bring, no need to bring, do not bring | no (hace falta que traigas/traigas/tienes que traer)
    if: goal=suggest/invite
    say: All right, I'll just bring my appetite! | ¡Vale, entonces solo llevo el hambre!
    stay: true
  - match: (have/need) to (be back/be home/get back/leave) by/before/at/early | tengo que (volver/estar en casa/irme) (antes de/a las/pronto/temprano)
    if: goal=suggest/invite
    say: No problem, we'll finish early. | No pasa nada, acabaremos pronto.
    stay: true
  - match: a bit/little later/earlier, make it later/earlier | [un poco] más tarde/temprano/pronto $, un poco antes
    unless: <time>, <clock>, arrive, be | <time>, llegar+
    if: goal=when/invite, no smallTalk, turn=statement/question/request
    say: Sure. What time is better for you? | Claro. ¿A qué hora te viene mejor?
    wait: true
  - match: you can/could bring, bring your/a <relative>, bring anyone/someone/whoever | puedes traer a, trae/tráete a
    unless: i bring, wine, dessert, something, drink | -
    if: goal=suggest/invite, turn=statement/question/request
    say: Thank you! I'll probably come alone. | ¡Gracias! Seguramente iré sola.
    stay: true
  - match: ^ text/call/message me, ^ let me know | escríbeme, llámame, avísame
    unless: if you need | si necesitas
    if: goal=suggest/invite
    say: I will! | ¡Claro que sí!
    stay: true
