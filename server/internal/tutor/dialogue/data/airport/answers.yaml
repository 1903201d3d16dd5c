# The first answer that matches is used.
answers:
  - match: which gate, what gate, where is the gate, where is gate, where is my gate, where's the gate, what is my gate, get to the gate | qué puerta, cuál es la puerta, cuál es mi puerta, dónde está la puerta, llego a la puerta
    say: It's gate twelve, to the right after security. | Es la puerta doce, a la derecha después del control.
  - match: time is boarding, does boarding, when is boarding, do we board, can I board | hora es el embarque, cuándo es el embarque, empieza el embarque, hora embarcamos, cuándo embarcamos
    say: Boarding starts forty minutes before departure. | El embarque empieza cuarenta minutos antes de la salida.
  - match: >-
      flight on time, is it on time, flight delayed, is there a delay, does the flight leave, does the plane leave,
      does my flight leave, time is my flight, time is the flight
      | hora sale, cuándo sale, hay retraso, tiene retraso, sale a tiempo, hora es el vuelo, hora es mi vuelo
    say: It's scheduled for noon. The screens show any changes. | Está previsto para las doce. Los cambios salen en las pantallas.
  - match: how long is the flight, how long does the flight, do we arrive, do we land, does it arrive | cuánto dura, hora llega, hora llegamos, cuándo llegamos
    say: The arrival time is on your boarding pass. | La hora de llegada viene en tu tarjeta de embarque.
  - match: bag weigh, suitcase weigh, does it weigh, how heavy is | cuánto pesa
    say: It weighs nineteen kilos. | Pesa diecinueve kilos.
  - match: is it a direct, is it direct, is the flight direct, is there a layover, is there a stopover, any stops | es un vuelo directo, es directo, hay escala, hace escala, tiene escala
    say: It's a direct flight, with no stops. | Es un vuelo directo, sin escalas.
  - match: what is my seat, what's my seat, which is my seat, where is my seat, where do I sit | cuál es mi asiento, qué asiento tengo, dónde está mi asiento, dónde me siento
    say: You're in row fourteen. | Vas en la fila catorce.
  - match: which terminal, what terminal, the right terminal | qué terminal, cuál es la terminal
    say: You leave from this terminal. | Sales de esta terminal.
  - match: where is the lounge, is there a lounge, use the lounge, where are the shops, where is the duty | dónde está la sala, hay sala, dónde están las tiendas, hay tiendas
    say: The lounge and the shops are after security. | La sala y las tiendas están después del control.
  - match: collect my bag, collect my luggage, pick up my bag, pick up my luggage | recoger mi maleta, recoger la maleta, recoger el equipaje, dónde recojo
    say: You pick up your luggage at your final destination. | Recoges el equipaje en tu destino final.
  - match: how many kilos, weight limit, is it too heavy, how many bags can | cuántos kilos, límite de peso, cuánto puede pesar, cuántas maletas puedo
    say: You can check twenty-three kilos and carry on eight. | Puedes facturar veintitrés kilos y llevar ocho en cabina.
  - match: how much is, how much does, do I have to pay, is it free | cuánto cuesta, cuánto es, cuánto vale, tengo que pagar, es gratis
    say: Seats are free, and extra luggage is forty euros. | El asiento es gratis y el equipaje extra cuesta cuarenta euros.
  - match: where is security, where's security, get to security, where do I go | dónde está el control, llego al control, adónde voy, por dónde voy
    say: Security is straight ahead, up the stairs. | El control está todo recto, subiendo las escaleras.
  - match: bathroom, restroom, toilet, toilets | el baño, los baños, un baño, los servicios, los aseos
    say: The restrooms are behind you, by the elevator. | Los baños están detrás de ti, junto al ascensor.
  - match: is there food, is there a meal, serve food, where can I eat, where can I get a coffee | hay comida, dan comida, sirven comida, dan de comer, dónde puedo comer, dónde puedo tomar
    say: There's a meal on board, and a café by the gate. | Hay comida a bordo y una cafetería junto a la puerta.
  - match: wifi, wi fi, is there internet | wifi, hay internet
    say: The internet is free here and on the plane. | Internet es gratis aquí y en el avión.
  - match: change my seat, change seats, an upgrade, can I upgrade, more legroom | cambiar de asiento, cambiar mi asiento, cambiar el asiento, más espacio
    say: Ask at the gate, and they'll see what's free. | Pregunta en la puerta y verán qué queda libre.
  - match: can I take, can I bring, can I carry | puedo llevar, puedo subir
    say: Anything small is fine, except blades and big bottles. | Puedes llevar cosas pequeñas, menos cuchillos y botellas grandes.

fallbackAnswers:
  - They can tell you at the gate. | Te lo pueden decir en la puerta de embarque.
  - The information desk will know that. | Eso lo sabrán en el mostrador de información.
