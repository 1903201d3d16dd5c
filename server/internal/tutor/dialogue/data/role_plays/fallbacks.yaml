# Replies by type of question or statement. A host, a teacher or a boss does not answer like a clerk.
fallbackAnswers:
  - match: <askPrivateLife>, <askPersonal> | <askPrivateLife>, <askPersonal>
    say: Me? That's a long story. I'd rather hear about you! | ¿Yo? Es una larga historia. ¡Prefiero que me hable de usted!
  - match: <askPermission>, <canYou> | <askPermission>, <canYou>
    if: &social mission=in_laws/coworker
    say: No problem at all. | Sin ningún problema.
  - match: do you want to, would you like to, <suggesting> | quieres/quiere <infinitive>, te/le apetece/gustaría <infinitive>, <suggesting>
    if: *social
    say: That sounds nice. | Suena bien.
  - if: *social
    unless: &personal <addressesLuna> | usted, le gusta
    say: Good question! I'd have to think about that. | ¡Buena pregunta! Tendría que pensarlo.
  - match: <askPermission>, <canYou> | <askPermission>, <canYou>
    unless: <canYou> tell/explain/say | puede/podría ser/estar/tener, decirme, explicarme
    if: &meeting mission=teacher/work_meeting/day_off
    say: I think we can arrange that. | Creo que podemos organizarlo.
  - if: *meeting
    unless: *personal
    say: Let me look into that, and I'll write to you tomorrow. | Déjeme mirarlo y mañana le escribo.
  - match: (could/can/might) it/this/that be, is it (because/from/normal/serious), do you think it | puede/pueden/podría/podrían ser, ^ será, es (por/normal), cree que es/tiene
    unless: why | por qué
    if: mission=vet/dentist/mechanic/pharmacy
    say: It's possible, but I need to check before I can say. | Es posible, pero tengo que comprobarlo antes de asegurarlo.
  - match: <canYou> | <canYou>
    unless: <canYou> tell/explain/say | puede/pueden/podría/podrían ser/estar/tener/comer/beber/salir, decirme, explicarme
    if: &service no smallTalk, no mission=in_laws/teacher/work_meeting/day_off/coworker
    say: I'll see what I can do. | Veré qué puedo hacer.
  - match: <askPermission> | <askPermission>
    if: mission=pharmacy/dentist/vet/border/police
    say: I'd need to check that first. | Eso tendría que comprobarlo antes.
  - match: <askPermission> | <askPermission>
    say: That shouldn't be a problem. | No debería haber problema.
  - if: *service
    unless: *personal
    say: &checkLater I'm not sure, but I'll find out for you. | No estoy segura, pero se lo averiguo.
  - match: <askBusiness> | <askBusiness>
    unless: <askPermission>, <askWhoPays> | <askPermission>, <askWhoPays>
    if: no mission=in_laws/coworker
    say: *checkLater
  - match: <askWhoPays> | <askWhoPays>
    if: *social
    say: Don't worry, it's my treat. | No se preocupe, invito yo.
  - match: <askWhoPays> | <askWhoPays>
    if: mission=teacher/work_meeting/police
    say: It won't cost you anything. | A usted no le costará nada.
  - match: <askWhoPays> | <askWhoPays>
    say: If there's any charge, I'll tell you first. | Si hay algún coste, se lo digo antes.

fallbackReactions:
  - match: maybe/perhaps he/she/we/i/you can/could, it would be better | quizás/quizá ... puede/pueda/podemos/podría, tal vez ... puede/pueda/podemos/podría, sería mejor
    if: *meeting
    say: That's worth trying. | Vale la pena probarlo.
  - match: i [will] buy/take it/this/that/them/one | me lo/la/los/las llevo, me llevo uno/una, lo/la/los/las compro
    if: mission=market/pharmacy/phone_shop/hairdresser/car_rental
    say: Very good, it's yours. | Muy bien, se lo preparo.
  - match: <want> | <want>
    if: no smallTalk, no mission=in_laws/coworker
    say: I'll keep that in mind. | Lo tendré en cuenta.
