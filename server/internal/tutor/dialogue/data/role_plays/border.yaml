missions:
  - id: border
    title: Passport control | Control de pasaportes
    situation: Luna is the officer who decides on your entry. | Luna es la agente que decide sobre tu entrada.
    about: passport/border control, immigration, customs officer, at customs, the border, visa, embassy | control de pasaportes, inmigración, migración, frontera, aduana, visado, visa, embajada
    greeting: Good afternoon. Step forward, please. | Buenas tardes. Acérquese, por favor.
    closing: Everything is in order. Enjoy your stay. | Está todo en orden. Disfrute de su estancia.
    plan:
      - ask: Can I see your passport? | ¿Me permite su pasaporte?
        again: First, may I have your passport? | Primero, ¿me da su pasaporte?
        hint: Here you are. | Aquí tiene.
        replies:
          - match: <hereYouAre> | <hereYouAre>
            say: Thank you. | Gracias.
        ifYes: Thank you. | Gracias.
      - ask: What is the purpose of your visit? | ¿Cuál es el motivo de su viaje?
        again: And why are you visiting? | ¿Y a qué viene al país?
        hint: I'm here on vacation. | Vengo de vacaciones.
        answeredBy: vacation, holiday, tourism, business, to study | vacaciones, turismo, negocios, a estudiar
        replies:
          - match: work, business, study, conference, course | trabajo, trabajar, negocios, estudiar, congreso, curso
            say: Keep your invitation letter with you, then. | Entonces lleve siempre su carta de invitación.
        otherwise: I'll note that. | Tomo nota.
      - ask: How long will you stay? | ¿Cuánto tiempo se va a quedar?
        again: And how long is your stay? | ¿Y cuánto dura su estancia?
        hint: Two weeks. | Dos semanas.
        answeredBy: <duration> | <duration>
        replies:
          - match: <timeReference> | <timeReference>
            if: turn=statement
            say: For more than ninety days, you need a permit. | Para más de noventa días hace falta un permiso.
      - ask: Where will you be staying? | ¿Dónde se va a alojar?
        again: And what is your address here? | ¿Y cuál es su dirección aquí?
        hint: At a hotel in the center. | En un hotel del centro.
        answeredBy: hotel, stay+ with | hotel, en casa de
        replies:
          - match: <placeReference>, <relative>, apartment, hostel | <placeReference>, <relative>, piso, apartamento, hostal
            if: turn=statement
            say: I'll add that to the form. | Lo añado al formulario.
      - ask: Do you have anything to declare? | ¿Tiene algo que declarar?
        again: So, anything to declare? | Entonces, ¿algo que declarar?
        hint: No, nothing. | No, nada.
        ifYes: Please show it to my colleague afterward. | Enséñeselo después a mi compañero, por favor.
        ifNo: Very well. | Muy bien.

answers:
  - match: extend, stay longer, can i work, need a visa | prorrogar, quedarme más, puedo trabajar, necesito [un] visado/visa
    if: mission=border
    say: For that, you must ask at the immigration office. | Eso debe consultarlo en la oficina de extranjería.
  - match: food, cheese, meat, wine, alcohol, cigarette, gift, medicine | comida, queso, carne, vino, alcohol, tabaco, regalo, medicina
    if: mission=border
    say: My colleague at customs will check that with you. | Mi compañero de la aduana lo revisará con usted.
  - match: <whereIs> & luggage/suitcase/bag/exit/taxi | <whereIs> & equipaje/maleta/salida/taxi
    if: mission=border
    say: Go straight on and down the stairs. | Siga recto y baje las escaleras.
  - match: how long/many ... can i stay | cuánto/cuántos ... puedo quedarme/estar
    if: mission=border
    say: You can stay for up to ninety days. | Puede quedarse hasta noventa días.
  - match: (is there/any/some) [a] problem, something wrong, everything okay/fine | hay [algún/un] problema, pasa algo, todo bien
    if: mission=border
    say: These are just routine questions. | Son solo preguntas de rutina.
  - match: (need/want/see/show) ... ticket/reservation/booking/invitation/insurance/document | (necesita/quiere/ver/enseñar) ... billete/boleto/reserva/invitación/seguro/documento
    if: mission=border
    say: Show it to me if you have it with you. | Enséñemelo si lo tiene a mano.
  - match: fingerprint, finger, camera, photo, glasses, hat | huella, dedo, cámara, foto, gafas, gorra
    if: mission=border
    say: Look at the camera with nothing on your face, and put your finger here. | Mire a la cámara sin nada en la cara y ponga el dedo aquí.
  - match: form, fill | formulario, rellenar, llenar
    if: mission=border
    say: You don't need to fill in anything. | No tiene que rellenar nada.
  - match: stamp, passport back | sello, sellar, devolver+ ... pasaporte
    if: mission=border
    say: I'll stamp your passport and give it back. | Le pongo el sello y le devuelvo el pasaporte.
  - match: connection, connecting/next flight, gate, terminal | conexión, siguiente vuelo, puerta, terminal
    if: mission=border
    say: For connections, follow the yellow signs. | Para las conexiones, siga los carteles amarillos.
  - match: <canI> go/pass/enter [now] $ | <canI> pasar/irme/entrar [ya] $
    if: mission=border
    say: In a moment. We're almost done. | En un momento. Ya casi hemos terminado.
  - match: how much money/cash | cuánto dinero/efectivo
    if: mission=border
    say: You must declare ten thousand euros or more. | A partir de diez mil euros hay que declararlo.
  - match: <whereIs> & bus/train/metro/atm/exchange/money | <whereIs> & autobús/tren/metro/cajero/dinero
    if: mission=border
    say: You'll find that just after the exit. | Lo encontrará justo después de la salida.

reactions:
  - match: return ticket/flight | billete/boleto/vuelo de vuelta/regreso
    if: mission=border
    say: The return date is important, thank you. | La fecha de vuelta es importante, gracias.

topics:
  - id: border_small_talk
    name: your trip | su viaje
    steps:
      - if: mission=border
        ask: Have you visited this country before? | ¿Ha visitado antes este país?
        hint: No, it's my first time. | No, es mi primera vez.
        ifYes: It's good to have you back. | Me alegro de que vuelva.
        ifNo: I hope you like it. | Espero que le guste.
      - if: mission=border
        ask: What do you want to see while you're here? | ¿Qué quiere ver durante su estancia?
        hint: I want to see the old town. | Quiero ver el casco antiguo.
        otherwise: I hope you have time for everything. | Espero que le dé tiempo a todo.
