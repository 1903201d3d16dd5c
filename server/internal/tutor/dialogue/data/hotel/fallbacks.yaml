fallbackAnswers:
  - match: <askPrivateLife>, <askPersonal> | <askPrivateLife>, <askPersonal>
    say: Me? I'll tell you when my shift is over! | ¿Yo? ¡Se lo cuento cuando termine mi turno!
  - match: <askWhoPays> | <askWhoPays>
    say: We never charge for anything without telling you first. | Nunca cobramos nada sin avisarle antes.
  - match: do, happen, else, way, alternative, help | hacer+, pasar+, alternativa, manera, forma, ayudar
    if: step=move
    say: We have other rooms free. | Tenemos otras habitaciones libres.
  - match: <askRoom> | <askRoom>
    unless: the/my/our room | la/mi/nuestra habitación, el/mi cuarto
    if: no smallTalk
    say: I'll check which rooms are free. | Voy a mirar qué habitaciones quedan libres.
  - match: <haveYou> | <haveYou>
    if: no smallTalk
    say: I'm not sure, but I'll find out for you. | No lo sé seguro, pero se lo averiguo.
  - match: <canYou> [please] [double] check/look | <canYou> comprobar/comprobarlo/revisar/revisarlo/mirar/mirarlo
    if: no smallTalk
    say: Let me check. | Lo compruebo.
  - match: <canYou>, can/could someone/somebody | <canYou>, alguien puede/podría, puede/podría alguien
    if: no smallTalk
    unless: tell, explain, recommend | decir, decirme, explicar, explicarme, recomendar, recomendarme
    say: Of course, I'll take care of it. | Claro, yo me encargo.
  - match: <askPermission> | <askPermission>
    say: That should be no problem. | No creo que haya problema.
  - match: <whereIs>, how ... get/go to, near/around here, nearby | <whereIs>, cómo ... ir/llegar, cerca de aquí, por aquí
    unless: where do/did/are/were/would you, <askAboutLuna> | usted, <askAboutLuna>
    say: I'll look it up and mark it on a map for you. | Ahora lo busco y se lo marco en un plano.
  - if: no smallTalk
    unless: <addressesLuna> | <addressesLuna>
    say: &checkLater
      - I'm not sure, but I'll find out and let you know. | No estoy segura, pero lo averiguo y le aviso.
      - Let me ask my colleague about that. | Déjeme preguntárselo a mi compañero.
  - match: <askBusiness> | <askBusiness>
    if: smallTalk
    unless: <askPermission>, <askWhoPays>, <whereIs> | <askPermission>, <askWhoPays>, <whereIs>
    say: *checkLater
  - match: <askPolicy> | <askPolicy>
    say: *checkLater

fallbackReactions:
  - match: <breakfast> | <breakfast>
    if: no smallTalk, no mission=check_out
    unless: where, <whatTime> | dónde, <whatTime>
    say: Breakfast is included, from seven to half past ten. | El desayuno está incluido, de siete a diez y media.
  - match: <want> <a>/another/more | <want> <a>/otro/otra/más
    if: no smallTalk
    unless: <breakfast>, <askRoom>, <roomOrder> | <breakfast>, <askRoom>, <roomOrder>
    say: I'll see what I can do. | Veré qué puedo hacer.
  # After "Any questions?", the words that follow a yes are a question or a request.
  - if: step=breakfast/supplies/taxi/lastRequest, answer=yes, wordCount>3
    unless: &goalQuestion <breakfast>, <supply>, <roomOrder>, <askTaxi>, thanks, thank you | <breakfast>, <supply>, <roomOrder>, <askTaxi>, gracias
    say: I'll look into that for you. Is there anything else? | Ahora se lo miro. ¿Alguna otra cosa?
    stay: true
    wait: true
  - match: <bareYes> | <bareYes>
    if: step=breakfast/supplies/taxi/lastRequest, wordCount<4
    unless: *goalQuestion
    say: Of course, tell me. | Claro, dígame.
    stay: true
    wait: true
  - match: late (check out/checkout) | salida tardía
    unless: thanks, thank you | gracias
    say: You can keep the room until two at no charge. | Puede quedarse en la habitación hasta las dos sin coste.
