classes:
  booking: >-
    have/has/made/got/did [a/one/the] [<word>] reservation/booking/reserve/book, booked, reserved, i book/reserve, ^ [a/my] reservation/booking, reservation/booking [is] under/for/in, under the name, it is under, made it on/online, booking com, expedia, expecting me/us, should be a room/booking/reservation
    | tengo/tenemos/tener/hice/hicimos/hecho/tenía [una/un/la] reserva/reservación, reservé, reservado, reservada, reservamos, ^ [una/mi/la] reserva/reservación, a nombre de, por booking, me/nos esperan/esperaban, debería haber una reserva
  checkIn: check/checking in, checkin | check in, checkin, registrarme, registrarnos, registrar, el registro, hacer la entrada
  askRoom: >-
    (<want>/<canI>/<haveYou>/book) ... (room/<room>), ^ [a/one] (room/<room>), vacancy, vacancies, room available/free, room for me/us, anything/something available/free
    | (<want>/<canI>/<haveYou>/reservar) ... (habitación/cuarto/<room>), ^ [una/un] (habitación/cuarto/<room>), disponibilidad, algo libre/disponible, alojarme, hospedarme
  otherRoom: >-
    another/different/other/new/quieter/quiet/better/bigger room, change/switch/swap/move/changing [the/my/of/our] room, move me/us, be moved, <want> a room, (<want>/<canI>) (move/change/switch/be moved) $, upgrade, another/different/quieter one, (room/one/something/anything) (at the back/on the other side/away from/facing/on a higher/on another/higher up/without noise/with hot water), (<canI>/get/give me) [have/get] a room, something/anything/somewhere quieter
    | otra/otro/nueva/nuevo habitación/cuarto, habitación/cuarto (diferente/nueva/mejor/más tranquila/más grande/más tranquilo), cambiar/cambiarme/cambiarnos/cambio/cambia/cambie/cambien [de/la/el/mi] habitación/cuarto, cambiarme $, mudarme, <want> una habitación, (<want>/<haveYou>/dar/darme) otra $, (una/alguna/otra) (que dé/que no dé/interior/más tranquila), habitación (interior/sin ruido/en otro/en otra/más alta/más arriba/con agua), algo más tranquilo
  checkOut: >-
    check/checking out, checkout, am/are leaving, (i/we/<want>) leave ($/today/now/this/for/the room/the hotel/my room), <want> pay/settle, (<want>/<canI>/<canYou>) ... bill, ^ the/my bill, return/is/are the/my key
    | check out, checkout, dejar/dejo/dejamos la/el/mi habitación/cuarto/hotel, hacer/registrar la/mi salida, me voy/marcho, nos vamos/marchamos, irme, irnos, <want> salir/pagar, salgo hoy, la/mi cuenta/factura, devolver/tiene/está la llave
  dispute: >-
    not/never ... (use+/take+/drink+/eat+/touch+/open+/order+/consume+/minibar/mini bar), not have anything, took/drank/had/ate nothing, mistake, error, wrong, not [be] correct/right/mine/true/possible, incorrect, remove, take ... off, overcharged, only had/took/drank, no minibar, what/which minibar, someone/somebody else, previous guest, not me, not even, was empty
    | no/nunca ... (usar+/tomar+/beber+/comer+/tocar+/abrir+/consumir+/utilizar+/coger+/minibar), error, equivocar+, equivocación, está mal, no es correcto/correcta/mío/verdad/posible, no puede ser, incorrecto, incorrecta, quitar+, de más, solo [he/hemos] tomar+/beber+/coger+, minibar no, qué minibar, ni [lo] [he] abierto/tocado/abrí/toqué, ni siquiera, no fui yo, estaba vacío, no me cuadra, otro cliente/huésped

missions:
  - id: check_in
    title: Checking in | La llegada al hotel
    situation: You reach your hotel after a long trip. | Llegas a tu hotel después de un largo viaje.
    picture: bellhop-bell
    about: check+ in/into, arrive+, book+, reservation | llegar+, llegada, registrarme, reservar+, reserva
    greeting:
      A: Good evening! This is the Hotel Mirador. | ¡Buenas tardes! Esto es el Hotel Mirador.
      B: Good evening! I'm Luna, from the front desk of the Hotel Mirador. | ¡Buenas tardes! Soy Luna, de la recepción del Hotel Mirador.
      C: Good evening! Sorry about the commotion, a whole tour group has just turned up. | ¡Buenas tardes! Disculpe el jaleo, acaba de presentarse un grupo entero.
    plan: [arrive, roomType, name, nights, document, breakfast, luggage, lastRequest]
    closing:
      A: Everything is ready. Enjoy your stay! | Ya está todo. ¡Feliz estancia!
      BC: You're all set. Dial nine if you need anything. | Ya está todo listo. Marque el nueve si necesita algo.
    goals:
      - id: arrive
        title: Check in or ask for a room | Regístrate o pide una habitación
        ask:
          A: How can I help you? | ¿En qué puedo ayudarle?
          B: What can I do for you? | ¿Qué puedo hacer por usted?
          C: Now, how may I be of service? | Dígame, ¿en qué puedo servirle?
        again: Do you have a reservation with us? | ¿Tiene una reserva con nosotros?
        simple: Do you have a reservation? | ¿Tiene reserva?
        hint:
          A: I have a reservation. | Tengo una reserva.
          B: I booked a double room, and I'd like to check in. | He reservado una habitación doble y quería registrarme.
          C: I made a reservation online a couple of weeks ago. | Hice una reserva por internet hace un par de semanas.
        when:
          - match: <booking>, <checkIn>, <askRoom> | <booking>, <checkIn>, <askRoom>
            unless: cancel, what time | cancelar, qué hora
          - if: step=arrive, answer=yes
          - { if: step=arrive, match: "reservation, booking, a room, <want> stay/sleep | reserva, una habitación, <want> quedarme/dormir", unless: cancel | cancelar }
          - if: new=room
        ifYes: { say: "Let me find your reservation. | Voy a buscar su reserva.", set: booked }
        ifNo: { say: "No problem, we have rooms available. | No pasa nada, tenemos habitaciones libres.", then: roomType }
      - id: nights
        title: Say how long you are staying | Di cuánto tiempo te quedas
        ask:
          A: For how many nights? | ¿Para cuántas noches?
          B: How many nights will you be staying? | ¿Cuántas noches se va a quedar?
          C: And how long will we have the pleasure of your company? | ¿Y cuánto tiempo tendremos el gusto de alojarle?
        again: And how many nights are you staying? | ¿Y cuántas noches se queda?
        simple: One night, two or three? | ¿Una noche, dos o tres?
        hint:
          A: For three nights. | Para tres noches.
          BC: I'll be staying for three nights. | Me voy a quedar tres noches.
        slot: nights
        when:
          - if: new=nights
          - match: (until/till/through/leave/leaving/check out/checking out) [on] [the/next] (<date>/<ordinalDay>), to <weekday> | (hasta/me voy/salgo/nos vamos/salimos) [el] <date>, (hasta/me voy/nos vamos) el [día] <number>, a <weekday>, quedar <nights>
        replies:
          - match: (until/till/through/to/leave/leaving) [on/next] <weekday> | (hasta/a/me voy/salgo) [el] <weekday>
            if: no new=nights
            say: Until {weekday}, very good. | Hasta {weekday}, muy bien.
          - { match: "<ordinalDay>, <date> | el [día] <number>, <date>", if: no new=nights, say: "Very good, I've noted the date. | Muy bien, anoto la fecha." }
      - id: breakfast
        title: Ask about breakfast | Pregunta por el desayuno
        lead: Here is your key, for room twelve on the first floor. | Aquí tiene la llave de la habitación doce, en la primera planta.
        ask:
          A: Do you have any questions? | ¿Tiene alguna pregunta?
          B: Is there anything you'd like to know about the hotel? | ¿Quiere saber algo sobre el hotel?
          C: Anything I can fill you in on before you head up? | ¿Le aclaro alguna duda antes de que suba?
        again:
          - Any other questions? | ¿Alguna otra pregunta?
          - What else would you like to know? | ¿Qué más quiere saber?
        simple: Do you want to ask about breakfast? | ¿Quiere preguntar por el desayuno?
        hint:
          A: What time is breakfast? | ¿A qué hora es el desayuno?
          B: Is breakfast included in the price? | ¿El desayuno está incluido en el precio?
          C: Could you tell me when breakfast is served? | ¿Podría decirme a qué hora se sirve el desayuno?
        when:
          - match: <breakfast> | <breakfast>
        ifNo: { say: "Very well. Most guests ask me about breakfast, so feel free. | Muy bien. Casi todos me preguntan por el desayuno, así que adelante.", wait: true }
        pushback:
          ask: Breakfast is from seven to half past ten, but your rate doesn't seem to cover it. Shall I add it for twelve euros a day? | El desayuno es de siete a diez y media, pero su tarifa no parece incluirlo. ¿Se lo añado por doce euros al día?
          simple: Breakfast costs twelve euros. Is that okay? | El desayuno cuesta doce euros. ¿Le parece bien?
          hint: Your website said it was included. Could you check again? | En su web ponía que estaba incluido. ¿Podría comprobarlo?
          replies:
            - match: include+, website, email, confirmation, paid, free | incluir+, incluido, web, correo, confirmación, pagué, pagado, gratis
              say: You're quite right, I was looking at the wrong rate. It's included. | Tiene toda la razón, estaba mirando otra tarifa. Está incluido.
          otherwise: Hold on, I was looking at the wrong rate. It's included, so there's nothing to pay. | Espere, estaba mirando otra tarifa. Está incluido, así que no tiene que pagar nada.

  - id: room_problem
    title: A bad night | Una mala noche
    situation: Your shower is cold and the street is noisy. You go down to the front desk. | La ducha sale fría y hay ruido en la calle. Bajas a recepción.
    picture: shower
    about: problem, complain+, complaint, broken, <noise>, dirty, cold, change+, not work+ | problema, queja, quejarme, roto, <noise>, sucia, cambiar+, no funciona
    greeting:
      A: Good morning! | ¡Buenos días!
      B: Good morning! You're up early. | ¡Buenos días! Qué pronto se ha levantado.
      C: Good morning! You're up at the crack of dawn. | ¡Buenos días! Menudo madrugón se ha dado.
    set: booked
    plan: [problem, roomNumber, move, supplies, lastRequest]
    closing: I hope you enjoy the rest of your stay. | Espero que disfrute del resto de su estancia.
    goals:
      - id: problem
        title: Say what is wrong with your room | Di qué pasa en tu habitación
        ask:
          A: Is your room okay? | ¿Está bien su habitación?
          B: Is everything all right with your room? | ¿Va todo bien con su habitación?
          C: Is the room living up to your expectations? | ¿Está la habitación a la altura de lo que esperaba?
        again: And is everything working in your room? | ¿Y funciona todo en su habitación?
        simple: Is the shower okay? | ¿Funciona bien la ducha?
        hint:
          A: No, the shower is cold. | No, la ducha está fría.
          B: Not really. There's no hot water in the shower. | La verdad es que no. No hay agua caliente en la ducha.
          C: Far from it. The noise kept me up all night. | Ni mucho menos. El ruido no me ha dejado pegar ojo.
        when:
          - match: <roomProblem> | <roomProblem>
        replies:
          - match: ^ [it is] [the/my] <fixture> | ^ [es] [el/la/mi] <fixture>
            unless: <roomProblem>, fine, good, okay, great, comfortable | <roomProblem>, bien, cómoda
            say: What is wrong with {fixture}? | ¿Qué le pasa a {fixture}?
            wait: true
        ifNo: { say: "Oh, I'm sorry. What is the problem? | Vaya, lo siento. ¿Cuál es el problema?", wait: true }
        ifYes: { say: "I'm glad. Some guests had cold water today. How was your shower? | Me alegro. Hoy algunos huéspedes han tenido agua fría. ¿Qué tal su ducha?", wait: true }
      - id: move
        title: Ask for another room | Pide otra habitación
        if: goal=problem
        ask:
          A: It may take all day. What do you want to do? | Puede llevar todo el día. ¿Qué quiere hacer?
          B: We may not solve it before tomorrow. What would you like to do? | Quizá no lo solucionemos hasta mañana. ¿Qué prefiere hacer?
          C: I can't promise it will be sorted out by tonight. How can I put things right? | No le garantizo que esté resuelto esta noche. ¿Cómo puedo remediarlo?
        again: And the room, do you want to keep it or change it? | Y la habitación, ¿quiere quedársela o cambiarla?
        simple: Do you want the same room or another room? | ¿Quiere la misma habitación u otra?
        hint:
          A: Can I have another room? | ¿Puede darme otra habitación?
          B: Could I change to a quieter room? | ¿Podría cambiarme a una habitación más tranquila?
          C: I'd appreciate it if you could move me to another room. | Le agradecería que me cambiara a otra habitación.
        when:
          - match: <otherRoom> | <otherRoom>
          - match: >-
              change, move, another, other ($/one), switch, swap, different, somewhere/anywhere else, not (want/like/stay in/sleep in) this/that/the room, not stay/sleep there
              | cambiar+, cambiarla, cambiarnos, otra, trasladar+, no (quiero/me gusta/puedo dormir en/quiero quedarme en) esta/esa/la habitación, no [puedo/quiero] dormir/seguir allí/ahí
            unless: another hotel/problem/thing/night, <bags> | otro hotel, otra vez/cosa/noche, <bags>
            if: step=move, no new=supply
        say:
          A: You can have room thirty. It is quiet, and everything works. | Le doy la habitación treinta. Es tranquila y todo funciona.
          BC: I'll move you to room thirty at no extra cost. It faces the garden and has a new bathroom. | Le cambio a la treinta sin coste. Da al jardín y tiene el baño nuevo.
        replies:
          - match: i will/can wait/stay, keep it/the, same room, not [want] to change/move | puedo esperar, espero $, me quedo, quedarme, la misma, no quiero cambiar/cambiarme
            say: Thank you for your patience. If you change your mind, ask me for another room. | Gracias por su paciencia. Si cambia de idea, pídame otra habitación.
          - match: can not wait, too long/late, need it (today/now) | no puedo esperar, demasiado, es mucho tiempo
            unless: <otherRoom> | <otherRoom>
            say: I understand. We do have other rooms free. | Lo entiendo. Tenemos otras habitaciones libres.
            stay: true
          - match: what can/could/will you do, what are you going to do, what ... options, what do you suggest/recommend, what (do i/can i/should i/am i supposed to) do, solution | qué (puede/pueden/puedo/va a/van a) hacer, qué hago, opciones, qué [me] sugiere/recomienda, solución
            unless: do with | hago con
            if: turn=statement/question
            say: &roomFree We have other rooms free. You only need to ask. | Tenemos otras habitaciones libres. Solo tiene que pedirlo.
            wait: true
          - { if: answer=unsure, say: *roomFree, wait: true }
        pushback:
          ask: All I have left is a suite, and it's forty euros more. Would you be willing to pay the difference? | Solo me queda una suite, y son cuarenta euros más. ¿Aceptaría pagar la diferencia?
          simple: The other room costs more. Is that okay? | La otra habitación cuesta más. ¿Le parece bien?
          hint: That hardly seems fair, since it isn't my fault. | No me parece justo, porque la culpa no es mía.
          ifYes: On second thought, it's our fault. The suite is yours at the same price. | Pensándolo bien, la culpa es nuestra. La suite es suya por el mismo precio.
          otherwise: You have a point. The suite is yours at the same price. | Tiene razón. La suite es suya por el mismo precio.
      - id: supplies
        title: Ask for towels or something else you need | Pide toallas u otra cosa que necesites
        ask:
          A: Do you need anything for the room? | ¿Necesita algo para la habitación?
          B: Is there anything we can bring up for you? | ¿Quiere que le subamos alguna cosa?
          C: Is there anything I can have sent up to make you feel at home? | ¿Hay algo que pueda mandarle para que se sienta como en casa?
        again: And shall we bring anything to the room? | ¿Y le llevamos algo a la habitación?
        simple: Do you need towels or a pillow? | ¿Necesita toallas o una almohada?
        hint:
          A: I need two towels, please. | Necesito dos toallas, por favor.
          BC: Could you bring me two towels and a pillow? | ¿Podría traerme dos toallas y una almohada?
        slot: supply
        when:
          - if: new=supply
          - match: (<canYou>/<haveYou>) ... <supply> | (<canYou>/tiene/tienen) ... <supply>
          - match: <roomOrder> | <roomOrder>
          - { if: step=supplies, match: "water, coffee, tea, something to eat/drink, <lacking> <supply> | agua, café, algo de/para comer/beber, <lacking> <supply>", unless: "hot, cold | caliente, fría" }
        replies:
          - { match: "water, coffee, tea, something to eat/drink | agua, café, algo de/para comer/beber", unless: "hot, cold | caliente, fría", if: no new=supply, say: "Of course, room service will bring it up. | Claro, se lo sube el servicio de habitaciones." }
        ifNo: Very well. If you need towels or a pillow, just ask. | Muy bien. Si necesita toallas o una almohada, pídamelo.

  - id: check_out
    title: A mistake on the bill | Un error en la factura
    situation: You are leaving for the airport. You never opened the minibar. | Te vas al aeropuerto. No has abierto el minibar.
    picture: receipt
    about: check+ out, checkout, bill, charge+, leave+, pay+ | salida, factura, cuenta, cobro, pagar+, dejar+, irme
    greeting:
      A: Good morning! | ¡Buenos días!
      B: Good morning! I see you have your suitcase with you. | ¡Buenos días! Veo que trae la maleta.
      C: Good morning! All packed and ready to hit the road, I see. | ¡Buenos días! Ya con las maletas a cuestas, por lo que veo.
    set: booked
    plan: [leave, roomNumber, stayOpinion, charge, pay, taxi, taxiDestination, taxiTime, lastRequest]
    closing: That's everything for your check-out. | Ya está todo listo para su salida.
    goals:
      - id: leave
        title: Say that you are checking out | Di que dejas la habitación
        if: no corrected
        ask:
          A: How can I help you? | ¿En qué puedo ayudarle?
          BC: What can I do for you this morning? | ¿Qué puedo hacer por usted esta mañana?
        again: Are you checking out now? | ¿Deja ya la habitación?
        simple: Are you leaving today? | ¿Se va hoy?
        hint:
          A: I want to check out, please. | Quiero dejar la habitación, por favor.
          BC: I'd like to check out and pay my bill. | Quería dejar la habitación y pagar la factura.
        when:
          - match: <checkOut> | <checkOut>
            unless: what time, late, later | qué hora, más tarde
          - if: step=leave, answer=yes, wordCount<4
          - if: step=leave
            match: leave, leaving, going home, we are off, last day, pay, bill, time to go, i/we go | salida, salir+, marcharme, marcharnos, último día, pagar, toca irse
            unless: what time, late, later, leave ... <bags> | qué hora, más tarde
        say: Of course, I'll prepare your bill. | Claro, le preparo la factura.
      - id: charge
        title: Point out the mistake on the bill | Señala el error de la factura
        ask:
          A: It is two hundred euros for the room and twenty for the minibar. Is that correct? | Son doscientos euros de la habitación y veinte del minibar. ¿Es correcto?
          B: That's two hundred euros for the room, plus twenty from the minibar. Does that look right? | Son doscientos euros de la habitación, más veinte del minibar. ¿Lo ve todo bien?
          C: It comes to two hundred and twenty, including the twenty you ran up at the minibar. Does it all add up? | Asciende a doscientos veinte, con los veinte que gastó en el minibar. ¿Le cuadra todo?
        again: And the twenty euros for the minibar, is that right? | Y los veinte euros del minibar, ¿son correctos?
        simple: Did you use the minibar? | ¿Usó el minibar?
        hint:
          A: No, I didn't use the minibar. | No, no usé el minibar.
          B: I think there's a mistake. I didn't take anything from the minibar. | Creo que hay un error. No tomé nada del minibar.
          C: There must be some mistake, as I never touched the minibar. | Debe de haber un error, porque ni he tocado el minibar.
        when:
          - { if: step=charge, match: <dispute> | <dispute> }
          - { if: "step=charge, answer=no", match: "minibar, mini bar, nothing, twenty | minibar, nada, veinte" }
          - match: <dispute> & minibar/bill/charge, not/never ... (minibar/mini bar) | <dispute> & minibar/factura/cuenta/cargo, no/nunca ... [nada de el] (minibar/mini bar), error & ni ... minibar
        set: corrected
        say: I'm sorry, that's our mistake. Without the minibar, it's two hundred euros. | Perdone, es un error nuestro. Sin el minibar, son doscientos euros.
        ifNo: { say: "Oh! What is wrong with the bill? | ¡Vaya! ¿Qué está mal en la factura?", wait: true }
        ifYes: { say: "Please check the minibar charge first. Tell me if it's a mistake. | Revise antes el cargo del minibar. Dígame si es un error.", wait: true }
        pushback:
          ask: Housekeeping noted two beers and some chocolate. Could it have slipped your mind? | El personal de limpieza anotó dos cervezas y una chocolatina. ¿No se le habrá pasado?
          simple: Are you sure that you took nothing? | ¿Seguro que no tomó nada?
          hint: I'm certain. Perhaps it was the previous guest. | Segurísimo. Quizá fue el huésped anterior.
          replies:
            - match: maybe my, i forgot, you are right, now i remember | (quizá/quizás/a lo mejor/igual) [fue] mi, se me [había] olvidó/olvidado, tiene razón, ahora me acuerdo
              say: Thank you for being honest. I'll remove it anyway, so it's two hundred euros. | Gracias por su sinceridad. Se lo quito igualmente, así que son doscientos euros.
          otherwise: I'll take your word for it and remove the charge. That leaves two hundred euros. | Acepto su palabra y le quito el cargo. Se queda en doscientos euros.
      - id: taxi
        title: Ask for a taxi | Pide un taxi
        ask:
          A: Do you need anything for your trip? | ¿Necesita algo para su viaje?
          B: Can I help with anything before you leave? | ¿Le ayudo con algo antes de que se vaya?
          C: There's a bus strike today, by the way. Is there anything I can arrange for you? | Por cierto, hoy hay huelga de autobuses. ¿Quiere que le gestione algo?
        again: And do you need any transport? | ¿Y necesita algún transporte?
        simple: Do you want to ask for a taxi? | ¿Quiere pedir un taxi?
        hint:
          A: I need a taxi, please. | Necesito un taxi, por favor.
          BC: Could you call me a taxi to the airport? | ¿Podría pedirme un taxi al aeropuerto?
        when:
          - match: <askTaxi> | <askTaxi>
          - if: step=offerTaxi, answer=yes
          - { if: step=taxi/offerTaxi, match: <orderOne> | <orderOne> }
        ifNo: { say: "Very well. If you change your mind, just ask me for a taxi. | Muy bien. Si cambia de idea, pídame un taxi.", wait: true }
