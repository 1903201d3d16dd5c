fallbackAnswers:
  - match: <askPrivateLife>, <askPersonal> | <askPrivateLife>, <askPersonal>
    say: Me? I'll tell you when my boss isn't listening! | ¿Yo? ¡Se lo cuento cuando no me oiga mi jefa!
  - match: <askWhoPays> | <askWhoPays>
    say: You only pay for what you buy. | Solo paga lo que compre.
  - match: <haveYou> something/anything | <haveYou> algo
    if: no smallTalk
    say: I'm sure we have something like that. | Seguro que tenemos algo así.
  - match: <haveYou> | <haveYou>
    unless: near/around here, nearby, problem, charge, way, chance | cerca, por aquí, problema, recargo, forma, manera, hay/tiene/tienen que
    if: no smallTalk
    say: I'm not sure we have that, but I'll check. | No sé si tenemos, pero lo miro.
  - match: near/around here, nearby, another/other shop/store, where can i buy/find/get | cerca [de aquí], por aquí, dónde puedo comprar/encontrar
    unless: where do/did/are/were/would you, <askAboutLuna> | usted, <askAboutLuna>
    say: Try the mall across the street. It has almost everything. | Pruebe en el centro comercial de enfrente. Tiene casi de todo.
  - match: <canI> [please] see/look/touch/open/(have a look), <canYou> show | <canI> ver/verlo/verla/verlos/tocar/tocarlo/abrirlo, <canYou> enseñar/mostrar/enseñarme, me lo/la/los/las enseña
    if: no smallTalk
    say: Of course, have a look. | Claro, échele un vistazo.
  - match: <askPermission> | <askPermission>
    say: That should be no problem. | No creo que haya problema.
  - match: <canYou> | <canYou>
    if: no smallTalk
    unless: tell, explain | decir, decirme, explicar
    say: I think so, but let me check with the manager. | Creo que sí, pero déjeme consultarlo con la encargada.
  - if: no smallTalk
    unless: <addressesLuna> | <addressesLuna>
    say: &checkLater I'm not sure. I'll ask my colleague. | No estoy segura. Se lo pregunto a mi compañera.
  - match: <askBusiness> | <askBusiness>
    if: smallTalk
    unless: <askPermission>, <askWhoPays> | <askPermission>, <askWhoPays>
    say: *checkLater
  - match: <askPolicy> | <askPolicy>
    say: *checkLater

fallbackReactions:
  - match: <reasonWord> | <reasonWord>
    if: step=reason, turn=statement/question
    say: I'm sorry to hear that. | Vaya, lo siento.
  - match: <item> | <item>
    if: step=return
    say: Let me see {item.the}. | Déjeme ver {item.the}.
  - match: <want> something/clothes | <want> algo/ropa
    if: no smallTalk
    say: I'm sure we have something like that. | Seguro que tenemos algo así.
  - match: <want> a/an/some [<adjective>] <noun> | <want> un/una/unos/unas <noun>
    if: no smallTalk, no step=return/reason/receipt/remedy
    say: I'm not sure we have that. We mostly sell clothes, shoes and gifts. | No sé si tenemos. Vendemos sobre todo ropa, calzado y regalos.
  # After "Any questions?", the words that follow a yes are a question or a request.
  - if: step=price/wrap/lastRequest, answer=yes, wordCount>3
    unless: &goalQuestion <howMuch>, <askWrap>, thanks, thank you | <howMuch>, <askWrap>, gracias
    say: I'll look into that for you. Is there anything else? | Ahora se lo miro. ¿Alguna otra cosa?
    stay: true
    wait: true
  - match: <bareYes> | <bareYes>
    if: step=price/wrap/lastRequest, wordCount<4
    unless: *goalQuestion
    say: Of course, tell me. | Claro, dígame.
    stay: true
    wait: true
  - match: (need/want) it/them/this/these for | lo/la/los/las necesito/quiero para
    if: no smallTalk
    say: I hope it all goes well! | ¡Espero que vaya todo muy bien!
