fallbackAnswers:
  - match: <askPrivateLife>, <askPersonal> | <askPrivateLife>, <askPersonal>
    say: Me? I'd love to tell you, but there are people waiting! | ¿Yo? Se lo contaría con gusto, ¡pero hay gente esperando!
  - match: <askWhoPays> | <askWhoPays>
    say: Extra services have a charge, but when it's our fault, the airline pays. | Los servicios extra se pagan, pero si el fallo es nuestro, paga la aerolínea.
  - match: <canI> take/bring/carry, i can take/bring/carry | <canI> llevar/subir/pasar
    if: mission=check_in
    unless: guitar, violin, cello | guitarra, violín
    say: If it isn't sharp, liquid or flammable, it should be fine. | Si no es cortante, líquido ni inflamable, no debería haber problema.
  - match: <canI>, <canYou> | <canI>, <canYou>
    if: no smallTalk
    unless: tell, explain | decir, decirme, explicar
    say: &askSupervisor I'll ask my supervisor, and we'll do what we can. | Lo consulto con mi supervisora y haremos lo posible.
  - match: <whereIs>, <haveYou> | <whereIs>, <haveYou>
    unless: where do/did/are/were/would you, <askAboutLuna> | usted, <askAboutLuna>
    say: I'm not sure. The information point by the entrance will know. | No lo sé con seguridad. En el punto de información de la entrada lo sabrán.
  - if: no smallTalk
    unless: <addressesLuna> | <addressesLuna>
    say: &checkLater
      - I don't have that information here, but I'll ask. | No tengo esa información aquí, pero lo pregunto.
      - I'm not sure. Let me check with my colleague. | No estoy segura. Déjeme consultarlo con mi compañero.
  - match: <askPermission> | <askPermission>
    say: *askSupervisor
  - match: <askBusiness> | <askBusiness>
    if: smallTalk
    unless: <askPermission>, <askWhoPays>, <whereIs> | <askPermission>, <askWhoPays>, <whereIs>
    say: *checkLater
  - match: <askPolicy> | <askPolicy>
    say: *checkLater

fallbackReactions:
  - match: <askGate> | <askGate>
    if: mission=check_in, no smallTalk
    say: Your gate is number twenty-two. | Su puerta es la veintidós.
  - match: <askCare> | <askCare>
    if: mission=missed_connection, no smallTalk, no band=C
    say: Here are your vouchers for dinner and the airport hotel. | Aquí tiene los vales para la cena y el hotel del aeropuerto.
  - match: vacation, holiday, honeymoon, visit+ | vacaciones, luna de miel, visitar
    if: mission=check_in
    say: What a nice reason to travel! | ¡Qué buen motivo para viajar!
  - match: <want> <a>/another/more/my/it | <want> <a>/otro/otra/más/mi/que
    if: no smallTalk
    say: I'll see what I can do. | Veré qué puedo hacer.
  # After "Any questions?", the words that follow a yes are a question or a request.
  - if: step=gate/delivery/lastRequest, answer=yes, wordCount>3
    unless: &goalQuestion <askGate>, <whatTime>, <askCare>, thanks, thank you | <askGate>, <whatTime>, <askCare>, gracias
    say: I'll look into that for you. Is there anything else? | Ahora se lo miro. ¿Alguna otra cosa?
    stay: true
    wait: true
  - match: <bareYes> | <bareYes>
    if: step=gate/delivery/lastRequest/rebook, wordCount<4
    unless: *goalQuestion
    say: Of course, tell me. | Claro, dígame.
    stay: true
    wait: true
