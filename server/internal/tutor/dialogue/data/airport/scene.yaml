# Luna is the agent at an airline's check-in counter. The flight leaves at noon from gate twelve.
theme: airport
keywords: >-
  airport, flight, airline, plane, boarding, luggage, baggage, passport, customs
  | aeropuerto, vuelo, aerolínea, avión, embarque, equipaje, facturar, pasaporte, aduana
greetings:
  - Hello! Welcome to Luna Airlines. | ¡Hola! Gracias por volar con Aerolíneas Luna.
  - Next, please! Hello there. | ¡Siguiente, por favor! Hola, buenas.
  - Hello! This counter is open. | ¡Hola! Este mostrador está libre.
farewells:
  - Here's your boarding pass. Have a good flight! | Aquí tienes tu tarjeta de embarque. ¡Buen vuelo!
  - You're all set. Have a safe trip! | Ya está todo. ¡Buen viaje!
smallTalkLead: The printer is slow, so we can chat. | La impresora va lenta, así que podemos charlar.
lessonLead: Imagine we're at the airport. | Imagina que estamos en el aeropuerto.

remember: [place, purpose, bags, carryOnOnly, seat]
confirmations:
  - To {place}, with {bags}. | A {place}, con {bags}.
  - Ah, {place}, for {purpose}. | Ah, {purpose} con destino a {place}.
  - To {place}, yes, here's your flight. | A {place}, sí, aquí está tu vuelo.
  - Ah, {purpose}. | Ah, {purpose}.
  - "{bags}, then. | {bags}, entonces."
  - "{seat}, in row fourteen. | {seat}, en la fila catorce."

opening:
  - ask:
      A:
        - Where are you flying today? | ¿Adónde vuelas hoy?
        - What city are you going to? | ¿A qué ciudad vas?
      B:
        - What's your destination today? | ¿Cuál es tu destino hoy?
        - Which flight are you checking in for? | ¿Para qué vuelo vienes a facturar?
      C:
        - Where are we whisking you off to today? | ¿Adónde tenemos el gusto de llevarte hoy?
        - Could you confirm your final destination for me? | ¿Me confirmas cuál es tu destino final?
    hint:
      - I'm flying to London. | Vuelo a Londres.
      - I'm going to Buenos Aires. | Voy a Buenos Aires.
  - ask:
      A:
        - Can I see your passport, please? | ¿Puedo ver tu pasaporte, por favor?
        - Do you have your passport? | ¿Tienes tu pasaporte?
      BC:
        - Could I have your passport and booking number? | ¿Me dejas el pasaporte y el número de reserva?
        - Have you got your passport handy? | ¿Tienes el pasaporte a mano?
    hint:
      A: Yes, here is my passport. | Sí, aquí está mi pasaporte.
      BC: Of course, here it is. My booking is on my phone. | Claro, aquí lo tienes. Llevo la reserva en el móvil.
    ifYes: Thank you, everything is in order. | Gracias, todo está en orden.
    ifNo: Another photo ID will do for now. | De momento me sirve otro documento con foto.
    otherwise: Let me check your details. | Voy a comprobar tus datos.
  - skipIf: [purpose]
    ask:
      A:
        - Is your trip for work or vacation? | ¿Viajas por trabajo o por vacaciones?
        - Why are you traveling? | ¿Por qué viajas?
      BC:
        - Are you traveling for business or pleasure? | ¿Es un viaje de negocios o de placer?
        - May I ask the purpose of your trip? | ¿Puedo preguntarte el motivo del viaje?
    hint:
      A: I'm going on vacation. | Voy de vacaciones.
      BC: I'm finally taking a vacation. | Por fin me tomo unas vacaciones.
  - skipIf: [bags]
    ask:
      A:
        - Do you have bags to check? | ¿Tienes maletas para facturar?
        - Are you checking any suitcases? | ¿Vas a facturar alguna maleta?
      B:
        - Will you be checking any luggage today? | ¿Quieres facturar equipaje hoy?
        - Do you have any luggage to check in? | ¿Llevas equipaje para facturar?
      C:
        - Is anything going in the hold today? | ¿Llevas algo que vaya en bodega?
        - Is there any luggage I can take off your hands? | ¿Hay algún bulto que quieras facturar?
    hint:
      A: Yes, I have one suitcase. | Sí, tengo una maleta.
      BC: Yes, I'd like to check this suitcase. | Sí, quisiera facturar esta maleta.
    ifNo: You travel light. | Viajas con poco equipaje.
  - skipIf: [carryOnOnly]
    skipAfterNo: true
    ask:
      A:
        - Can you put your luggage here, please? | ¿Puedes poner tu equipaje aquí, por favor?
        - Please put your luggage on the scale. | Pon tu equipaje en la báscula, por favor.
      BC:
        - Could you lift your luggage onto the belt for me? | ¿Podrías subir el equipaje a la cinta?
        - Let's weigh your luggage. Could you pop it on the scale? | Vamos a pesar el equipaje. ¿Me lo pones en la báscula?
    hint: Of course. It's a little heavy. | Claro. Pesa un poco.
    ifNo: My colleague will help you. | Mi compañero te ayuda.
    otherwise: Nineteen kilos, within the limit. | Diecinueve kilos, dentro del límite.
  - ask:
      A:
        - Do you have liquids in your carry-on? | ¿Llevas líquidos en el equipaje de mano?
        - Is there any water or shampoo in your backpack? | ¿Hay agua o champú en tu mochila?
      BC:
        - Are you taking any liquids into the cabin? | ¿Vas a subir algún líquido a la cabina?
        - Does your hand luggage contain any liquids or gels? | ¿Tu equipaje de mano contiene líquidos o geles?
    hint: No, only a book and my phone. | No, solo un libro y mi teléfono.
    ifYes: Only small bottles can go through. | Solo pueden pasar botellas pequeñas.
    ifNo: Then security will be quick. | Entonces pasarás rápido el control.
  - skipIf: [seat]
    ask:
      A:
        - Do you want a window or an aisle seat? | ¿Quieres ventanilla o pasillo?
        - Which seat do you like, aisle or window? | ¿Qué asiento prefieres, pasillo o ventanilla?
      B:
        - Would you prefer to sit by the window or on the aisle? | ¿Prefieres sentarte junto a la ventanilla o en el pasillo?
        - There are still some good seats left. Where would you like to sit? | Todavía quedan buenos asientos. ¿Dónde te gustaría sentarte?
      C:
        - What's it to be, the view from the window or the freedom of the aisle? | ¿Con qué te quedas, con las vistas de la ventanilla o con la libertad del pasillo?
        - The cabin is filling up fast. Any preference as to your seat? | El avión se está llenando. ¿Tienes alguna preferencia de asiento?
    hint:
      A: A window seat, please. | Ventanilla, por favor.
      BC: I'd prefer an aisle seat, if possible. | Preferiría pasillo, si es posible.
    otherwise: I'll find you a good seat. | Te busco un buen asiento.
  - ask:
      A:
        - What day do you come back? | ¿Qué día vuelves?
        - When is your flight home? | ¿Cuándo es tu vuelo de vuelta?
      BC:
        - When are you planning to fly back? | ¿Cuándo tienes previsto volver?
        - Could you confirm the day of your return flight? | ¿Me confirmas el día del vuelo de regreso?
    hint: I come back on Sunday. | Vuelvo el domingo.
    echo: Yes, I see your return on {weekday}. | Sí, veo que vuelves {weekday}.
  - ask:
      A:
        - Can we send flight news to your phone? | ¿Podemos enviar avisos del vuelo a tu teléfono?
        - Do you want a message when boarding starts? | ¿Quieres un mensaje cuando empiece el embarque?
      BC:
        - Would you like a text if there's a delay? | ¿Quieres que te avisemos si hay algún retraso?
        - Shall I sign you up for alerts about gate changes? | ¿Te activo los avisos de cambio de puerta?
    hint: Yes, please. That's very useful. | Sí, por favor. Es muy útil.
    ifYes: Done, keep your phone on. | Hecho, ten el teléfono encendido.
    ifNo: Then keep an eye on the screens. | Entonces mira las pantallas.
