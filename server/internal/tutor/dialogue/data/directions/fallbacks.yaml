fallbackAnswers:
  - match: <askPrivateLife>, <askPersonal> | <askPrivateLife>, <askPersonal>
    say: Me? That's a long story, and I don't want to make you late! | ¿Yo? Es una larga historia, ¡y no quiero que llegue tarde!
  - match: <askWhoPays> | <askWhoPays>
    say: Tickets cost money, but my help is free! | Los billetes se pagan, ¡pero mi ayuda es gratis!
  - match: <askRoute> | <askRoute>
    if: mission=find_the_way
    say: I know it well. Go straight and turn left at the traffic light. | Lo conozco bien. Siga recto y gire a la izquierda en el semáforo.
    set: place=unlisted
  - match: <askDistance> | <askDistance>
    if: mission=find_the_way, no smallTalk
    say: Almost everything here is within a twenty-minute walk. | Aquí casi todo está a menos de veinte minutos a pie.
  - match: <canI> take/bring/carry | <canI> llevar/subir
    if: mission=train_ticket
    say: If you can carry it, you can take it on the train. | Si puede cargar con ello, puede subirlo al tren.
  - match: near/around here, nearby, where can i buy/find/get | cerca de aquí, por aquí, dónde puedo comprar/encontrar
    unless: where do/did/are/were/would you, <askAboutLuna> | usted, <askAboutLuna>
    say: Try the streets around the main square. Almost everything is there. | Pruebe por la plaza Mayor. Allí hay casi de todo.
  - match: <askWay> | <askWay>
    unless: where do/did/are/were/would you, <askAboutLuna> | usted, <askAboutLuna>
    if: no mission=train_ticket
    say: I'm not sure about that one. They'll know at the tourist office. | Eso no lo sé con seguridad. En la oficina de turismo lo sabrán.
  - match: <askPermission> | <askPermission>
    say: That should be no problem. | No creo que haya problema.
  - match: do you have a/an/any | tiene [usted] un/una/algún/alguna
    if: no smallTalk
    unless: idea, recommendation, suggestion, tip, favorite | idea, recomendación, consejo, favorito
    say: Not here, I'm afraid. | Aquí no, lo siento.
  - if: no smallTalk
    unless: <addressesLuna> | <addressesLuna>
    say: &checkLater I don't want to mislead you, so let me look that up. | No quisiera informarle mal, así que déjeme consultarlo.
  - match: <askBusiness> | <askBusiness>
    if: smallTalk
    unless: <askPermission>, <askWhoPays>, <askWay> | <askPermission>, <askWhoPays>, <whereIs>
    say: *checkLater
  - match: <askPolicy> | <askPolicy>
    say: *checkLater

fallbackReactions:
  - match: <askFare> | <askFare>
    if: mission=wrong_bus, no smallTalk
    say: Your ticket is valid for an hour, so you don't pay again. | Su billete vale durante una hora, así que no paga otra vez.
  - match: <askDistance> | <askDistance>
    if: mission=find_the_way, no smallTalk
    say: It's about {place.walk} on foot. | Está a unos {place.walk} a pie.
  - match: <askRoute> | <askRoute>
    if: mission=find_the_way, no smallTalk
    say: I know it well. Go straight and turn left at the traffic light. | Lo conozco bien. Siga recto y gire a la izquierda en el semáforo.
    set: place=unlisted
  # After "Any questions?", the words that follow a yes are a question or a request.
  - if: step=distance/departure/line/fare/lastRequest, answer=yes, wordCount>3
    unless: &goalQuestion <askDistance>, <askDeparture>, <askFare>, thanks, thank you | <askDistance>, <askDeparture>, <askFare>, gracias
    say: I'll look into that for you. Is there anything else? | Ahora se lo miro. ¿Alguna otra cosa?
    stay: true
    wait: true
  - match: <bareYes> | <bareYes>
    if: step=distance/departure/line/fare/lastRequest, wordCount<4
    unless: *goalQuestion
    say: Of course, tell me. | Claro, dígame.
    stay: true
    wait: true
