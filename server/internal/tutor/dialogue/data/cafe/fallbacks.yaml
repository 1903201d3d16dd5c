fallbackAnswers:
  - match: <askPrivateLife>, <askPersonal> | <askPrivateLife>, <askPersonal>
    say: Me? I'll tell you one day when the café is quieter! | ¿Yo? ¡Se lo cuento un día que haya menos gente!
  - match: <askWhoPays> | <askWhoPays>
    say: You only pay for what you order. | Solo paga lo que pida.
  - match: ^ what/which ... <haveYou> | ^ qué ... <haveYou>
    if: step=snack/eat/whichFood
    say: We have croissants, muffins, sandwiches and cake. | Tenemos cruasanes, magdalenas, bocadillos y tartas.
  - match: ^ what/which ... <haveYou> | ^ qué ... <haveYou>
    if: no smallTalk
    say: Everything we have is on this menu. Have a look. | Todo lo que tenemos está en esta carta. Échele un vistazo.
  - match: <drink>, <food> | <drink>, <food>
    if: turn=request, no smallTalk
    say: Of course, I'll tell the kitchen. | Claro, se lo digo a la cocina.
  - match: <drink>, <food> | <drink>, <food>
    if: no smallTalk
    say: Let me check that in the kitchen for you. | Ahora se lo pregunto a la cocina.
  - match: near/around here, nearby, close by, in the area/neighborhood | cerca [de aquí], por aquí, en el barrio, en la zona
    unless: where do/did/are/were/would you, <askAboutLuna> | usted, <askAboutLuna>
    say: Try the main square, five minutes from here. Almost everything is there. | Pruebe en la plaza Mayor, a cinco minutos. Allí hay casi de todo.
  - match: <haveYou> something/anything | <haveYou> algo
    if: no smallTalk
    say: I'm sure we can find something. Have a look at the menu. | Seguro que encontramos algo. Eche un vistazo a la carta.
  - match: do you have/sell/serve/do/make, have you got, got any | ^ [no] tiene/tienen/tenéis/tendría/hay/queda/quedan/venden/sirven
    if: no smallTalk
    unless: near, nearby, around, have to, you ever, favorite | cerca, por aquí, barrio, zona, que, favorito, favorita
    say: I don't think we have that, but I'll ask in the kitchen. | Creo que de eso no tenemos, pero lo pregunto en la cocina.
  - match: <canI> [please] have/get/order a/an/some | me/nos pone/trae/da un/una/unos/unas, <canI> pedir/tomar/tener un/una/unos/unas
    unless: bit, little, more, look, word, minute, moment | poco, más, minuto, momento
    say: &notOnMenu Sorry, I don't think that's on our menu. | Lo siento, creo que eso no está en la carta.
  - if: turn=request, no smallTalk
    say: &permitted That should be no problem. | No creo que haya problema.
  - match: <askPermission> | <askPermission>
    say: *permitted
  - unless: <addressesLuna> | <addressesLuna>
    if: no smallTalk
    say: &checkLater Let me check, and I'll tell you in a moment. | Déjeme comprobarlo y ahora se lo digo.
  - match: <askBusiness> | <askBusiness>
    if: smallTalk
    unless: <askPermission>, <askWhoPays> | <askPermission>, <askWhoPays>
    say: *checkLater
  - match: <askPolicy> | <askPolicy>
    say: *checkLater

fallbackReactions:
  - match: <want> <a> [<adjective>] <noun> | <want> <a> <noun>
    if: step=drink/snack/whichFood/eat/lunch/tableDrinks/vegetarian
    unless: minute, moment, break, rest, second | minuto, momento, descanso, poco de tiempo
    say: *notOnMenu
  - match: that is all/it/everything, nothing else | es todo, nada más
    say: Very good. | Muy bien.
  # After "Any questions?", the words that follow a yes are a question or a request.
  - if: step=price/bill, answer=yes, wordCount>3
    unless: &goalQuestion <howMuch>, <askBill>, thanks, thank you | <howMuch>, <askBill>, gracias
    say: I'll look into that for you. Is there anything else? | Ahora se lo miro. ¿Alguna otra cosa?
    stay: true
    wait: true
  - match: <bareYes> | <bareYes>
    if: step=price/bill, wordCount<4
    unless: *goalQuestion
    say: Of course, tell me. | Claro, dígame.
    stay: true
    wait: true
  - match: (should be/make it/one/one of them/mine) ... without <noun> | (que sea/uno/una/el mío/la mía) ... sin <noun>
    if: food, no smallTalk
    say: Of course, I'll tell the kitchen. | Claro, se lo digo a la cocina.
