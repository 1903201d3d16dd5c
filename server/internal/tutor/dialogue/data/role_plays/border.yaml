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
        otherwise: For more than ninety days, you need a permit. | Para más de noventa días hace falta un permiso.
      - ask: Where will you be staying? | ¿Dónde se va a alojar?
        again: And what is your address here? | ¿Y cuál es su dirección aquí?
        hint: At a hotel in the center. | En un hotel del centro.
        answeredBy: hotel, stay+ with | hotel, en casa de
        otherwise: I'll add that to the form. | Lo añado al formulario.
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
