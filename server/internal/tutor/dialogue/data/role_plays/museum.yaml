missions:
  - id: museum
    title: Buying museum tickets | Comprar entradas para un museo
    situation: You visit an art museum. Luna is at the ticket desk. | Visitas un museo de arte. Luna está en la taquilla.
    about: museum/gallery ticket, ticket ... museum/gallery/exhibition, (at/in/visit+) a/an/the [art] museum/gallery | entrada/boleto ... museo/exposición, (en/visitar) el/un museo
    greeting: Good morning! This is the ticket desk. | ¡Buenos días! Esta es la taquilla.
    closing: The visit starts on your right. Enjoy it! | La visita empieza a su derecha. ¡Que la disfrute!
    plan:
      - ticketCount
      - ask: Would you like to see the special exhibition too? | ¿Quiere ver también la exposición temporal?
        again: So, shall I add the special exhibition? | Entonces, ¿añado la exposición temporal?
        hint: Yes, please. | Sí, por favor.
        ifYes: It's on the second floor. | Está en la segunda planta.
        ifNo: There's plenty to see without it. | Sin ella también hay mucho que ver.
      - ask: Would you like an audio guide? | ¿Quiere una audioguía?
        again: And shall I add an audio guide? | ¿Y le pongo una audioguía?
        hint: Yes, please. | Sí, por favor.
        ifYes: Here you are. Return it at the exit. | Aquí tiene. Devuélvala a la salida.
        ifNo: Every room has signs to read. | En todas las salas hay carteles.
      - pay
      - lastQuestion

answers:
  - match: <askCost>, <howMuch> & ticket/exhibition/entrance | <askCost>, <howMuch> & entrada/boleto/exposición
    if: mission=museum
    say: A ticket is twelve euros, or fifteen with the special exhibition. | La entrada cuesta doce euros, o quince con la exposición temporal.
  - match: "[<howMuch> ...] audio guide, what language | [<howMuch> ...] audioguía, qué idioma"
    if: mission=museum
    say: The audio guide is three euros, and it comes in six languages. | La audioguía cuesta tres euros y está en seis idiomas.
  - match: tour, guided | visita guiada, guía
    if: mission=museum
    say: There's a free tour at twelve and at four. | Hay una visita guiada gratis a las doce y a las cuatro.
  - match: photo, picture, flash, camera | foto, flash, cámara
    if: mission=museum
    say: You can take photos, without flash. | Puede hacer fotos, sin flash.
  - match: bag, backpack, coat, locker, cloakroom | bolso, mochila, abrigo, guardarropa
    if: mission=museum
    say: You can leave your things in the cloakroom, for free. | Puede dejar sus cosas en el guardarropa, gratis.
  - match: how long, how much time | cuánto [tiempo] [se] tarda/dura/necesito
    if: mission=museum
    say: Most people spend two hours. | La mayoría de la gente pasa dos horas.
  - match: recommend, famous, should i/we see, best | recomendar+, famoso, famosa, qué ... ver, lo mejor
    if: mission=museum
    say: Don't miss the paintings in room twelve. | No se pierda los cuadros de la sala doce.
  - match: what ... exhibition | qué/cuál ... exposición
    if: mission=museum
    say: It's about painters of the sea. | Trata de los pintores del mar.
  - match: cafe, coffee, restaurant, shop, souvenir | cafetería, café, restaurante, tienda, recuerdo
    if: mission=museum
    say: The café and the shop are next to the exit. | La cafetería y la tienda están junto a la salida.
  - match: map, brochure | mapa, plano, folleto
    if: mission=museum
    say: Of course, here you are. | Claro, aquí tiene.

topics:
  - id: museum_small_talk
    name: museums | los museos
    steps:
      - if: mission=museum
        ask: What kind of art do you like? | ¿Qué tipo de arte le gusta?
        hint: I like modern painting. | Me gusta la pintura moderna.
        otherwise: There's something for everyone here. | Aquí hay algo para todos los gustos.
