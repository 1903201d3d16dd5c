# Each complication can follow the opening or any topic. Neighbors share a call, so the two
# that change the flight are not next to each other.
complications:
  - steps:
      - lead: Oh, there's a message on my screen. | Vaya, me sale un aviso en la pantalla.
        ask:
          A: Your flight is two hours late. Can you wait? | Tu vuelo sale dos horas tarde. ¿Puedes esperar?
          BC: There's a two-hour delay because of a storm. Can you work around that? | Hay dos horas de retraso por una tormenta. ¿Puedes adaptar tus planes?
        hint: Yes, I can wait. | Sí, puedo esperar.
        ifYes: Thank you for understanding. | Gracias por tu comprensión.
        ifNo: I'm sorry, there's no earlier flight. | Lo siento, no hay ningún vuelo antes.
      - ask:
          A: Do you need to call someone about the delay? | ¿Necesitas llamar a alguien por el retraso?
          BC: Is there anyone who needs to know that you'll be late? | ¿Hay alguien a quien tengas que avisar del retraso?
        hint: Yes, I have to call my brother. | Sí, tengo que llamar a mi hermano.
        echo: You can call {person} from our phone. | Puedes llamar a {person} desde nuestro teléfono.
        ifYes: You can use our phone. | Puedes usar nuestro teléfono.
        ifNo: One less thing to worry about. | Una preocupación menos.
      - ask:
          A: We'll pay for your lunch. What do you want to eat? | Te pagamos la comida. ¿Qué quieres comer?
          BC: Here's a meal voucher for the wait. What will you spend it on? | Toma un vale de comida por la espera. ¿En qué lo vas a gastar?
        hint: I think I'll have a salad. | Creo que voy a comer una ensalada.
        echo: Try the {food.noun} upstairs. | Prueba {food} del restaurante de arriba.
  - steps:
      - lead: Wait, your carry-on looks heavy. | Espera, tu equipaje de mano parece pesado.
        ask:
          A: It weighs eleven kilos. What is inside? | Pesa once kilos. ¿Qué hay dentro?
          BC: It's three kilos over the limit. What have you got in there? | Se pasa tres kilos del límite. ¿Qué llevas ahí dentro?
        hint: Some books and a coat. | Unos libros y un abrigo.
      - ask:
          A: Do you want to pay for the extra kilos, or take something out? | ¿Quieres pagar los kilos de más o sacar algo?
          BC: You can pay for the extra weight or take something out. Which will it be? | Puedes pagar el exceso de peso o sacar algo. ¿Qué prefieres?
        hint: I can wear my coat. | Puedo ponerme el abrigo.
        otherwise: You know what? Today I'll let it go. | ¿Sabes qué? Hoy te lo dejo pasar.
      - ask:
          A: Do you always travel with many things? | ¿Siempre viajas con muchas cosas?
          B: What do you always pack and then never use? | ¿Qué metes siempre en la maleta y luego nunca usas?
          C: Cheap fares with fees for everything, or one honest price? Where do you stand? | ¿Tarifas baratas con recargos por todo o un precio único? ¿Tú qué opinas?
        hint:
          AB: I always pack too many shoes. | Siempre llevo demasiados zapatos.
          C: I'd rather know the full price up front. | Prefiero saber el precio total de antemano.
  - steps:
      - lead: We have a small problem today. | Hoy tenemos un pequeño problema.
        ask:
          A: The plane is very full. Can you fly tonight instead? | El avión va muy lleno. ¿Puedes volar esta noche?
          BC: The flight is overbooked. Would you volunteer to fly tonight instead? | Hay más pasajeros que plazas. ¿Te ofrecerías a volar esta noche?
        hint: Yes, I can fly tonight. | Sí, puedo volar esta noche.
        ifYes: I'll put you on the volunteer list. | Te apunto en la lista de voluntarios.
        ifNo: Don't worry, your seat is safe. | No te preocupes, tu asiento está asegurado.
      - skipAfterNo: true
        ask:
          A: If you change flights, you get a gift. Money or a free ticket? | Si cambias de vuelo, tienes un regalo. ¿Dinero o un billete gratis?
          BC: If you gave up your seat, what compensation would you expect? | Si cedieras tu plaza, ¿qué compensación esperarías?
        hint: I'd like a free ticket. | Me gustaría un billete gratis.
        otherwise: They'll confirm it at the gate. | Te lo confirmarán en la puerta.
      - ask:
          A: Imagine you win a free flight. Where do you go? | Imagina que ganas un vuelo gratis. ¿Adónde vas?
          BC: If we gave you a free flight anywhere, where would you go? | Si te regaláramos un vuelo a cualquier parte, ¿adónde irías?
        hint: I'd like to go to Japan. | Me gustaría ir a Japón.
        echo: We fly to {place} every week. | Volamos a {place} todas las semanas.
  - steps:
      - lead: One moment, something is wrong. | Un momento, algo no está bien.
        ask:
          A: Your last name is different on the ticket. Can you spell it? | Tu apellido es diferente en el billete. ¿Puedes deletrearlo?
          BC: The name on the booking doesn't match your passport. How do you spell it? | El apellido de la reserva no coincide con el pasaporte. ¿Cómo se escribe?
        hint: It's Miller, like in my passport. | Es Miller, como en mi pasaporte.
        otherwise: Ah, one letter is missing here. | Ah, aquí falta una letra.
      - ask:
          A: I need your birthday to fix the ticket. When is it? | Necesito tu fecha de nacimiento para corregir el billete. ¿Cuál es?
          BC: To correct the booking, could you confirm your date of birth? | Para corregir la reserva, ¿me confirmas tu fecha de nacimiento?
        hint: I was born on the third of May. | Nací el tres de mayo.
        otherwise: There, the ticket is correct now. | Listo, el billete ya está bien.
      - ask:
          A: Is your name difficult for other people? | ¿Tu nombre es difícil para otras personas?
          BC: Do people often get your name wrong? | ¿La gente suele equivocarse con tu nombre?
        hint: Yes, it happens all the time. | Sí, me pasa todo el tiempo.
        ifYes: People call me Laura all the time. | A mí siempre me llaman Laura.
        ifNo: Then it was just bad luck. | Entonces ha sido mala suerte.
  - steps:
      - lead: I have a favor to ask. | Tengo que pedirte un favor.
        ask:
          A: A mother wants to sit with her son. Can you change seats? | Una madre quiere sentarse con su hijo. ¿Puedes cambiar de asiento?
          BC: A family has been split up. Would you swap seats so they can sit together? | Una familia ha quedado separada. ¿Cambiarías de asiento para que vayan juntos?
        hint: Of course, no problem. | Claro, no hay problema.
        ifYes: They'll be very happy. | Se van a alegrar mucho.
        ifNo: That's fine, I'll ask someone else. | No pasa nada, se lo pido a otra persona.
      - skipAfterNo: true
        ask:
          A: There's a seat by the exit. Can you help in an emergency? | Hay un asiento junto a la salida. ¿Puedes ayudar en una emergencia?
          BC: I could offer you the exit row. Could you assist the crew in an emergency? | Puedo ofrecerte la fila de emergencia. ¿Podrías ayudar a la tripulación si hiciera falta?
        hint: Yes, I can help. | Sí, puedo ayudar.
        ifYes: You'll have more room for your legs. | Tendrás más sitio para las piernas.
        ifNo: Then I'll put you in row three. | Entonces te pongo en la fila tres.
      - ask:
          A: There's a small dog near your seat. Is that okay? | Hay un perro pequeño cerca de tu asiento. ¿Te parece bien?
          BC: A passenger near you is traveling with a dog. Is that all right with you? | Un pasajero de tu zona viaja con un perro. ¿Te parece bien?
        hint: Yes, I love dogs. | Sí, me encantan los perros.
        ifYes: His name is Toby. | Se llama Toby.
        ifNo: I'll move them to another row. | Los cambio a otra fila.
