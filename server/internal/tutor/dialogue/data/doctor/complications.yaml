# Each complication can follow the opening or any topic.
complications:
  - steps:
      - lead: I want to check one more thing. | Quiero comprobar una cosa más.
        ask:
          A: We need to test your blood. Did you eat this morning? | Hay que hacerte un análisis. ¿Has comido esta mañana?
          BC: I'd like to run a blood test. Have you had anything to eat today? | Me gustaría hacerte un análisis de sangre. ¿Has comido algo hoy?
        hint: Yes, I had breakfast at eight. | Sí, he desayunado a las ocho.
        ifYes: Then we'll do it tomorrow. | Entonces lo hacemos mañana.
        ifNo: Then we can do it today. | Entonces podemos hacerlo hoy.
      - ask:
          A: Are you afraid of needles? | ¿Te dan miedo las agujas?
          BC: Do needles make you feel faint? | ¿Te mareas con las agujas?
        hint: Yes, I prefer not to look. | Sí, prefiero no mirar.
        ifYes: Our nurse is very gentle. | Nuestro enfermero tiene mucho cuidado.
        ifNo: Then it will be easy. | Entonces será fácil.
      - ask:
          A: How do you want the test results, by phone or by email? | ¿Cómo quieres los resultados, por teléfono o por correo?
          BC: The test results take two days. How would you like to receive them? | Los resultados tardan dos días. ¿Cómo prefieres recibirlos?
        hint: By phone, please. | Por teléfono, por favor.
        otherwise: I'll tell reception. | Se lo digo a recepción.
  - steps:
      - lead: Oh, your file isn't complete. | Vaya, tu ficha no está completa.
        ask:
          A: Do you have your health card? | ¿Tienes tu tarjeta sanitaria?
          BC: Your insurance details are missing. Did you bring your card? | Faltan los datos de tu seguro. ¿Has traído la tarjeta?
        hint: No, I left it at home. | No, la he dejado en casa.
        ifYes: I'll make a quick copy. | Hago una copia en un momento.
        ifNo: You can bring it another day. | Puedes traerla otro día.
      - ask:
          A: I need your address for the file. What is it? | Necesito tu dirección para la ficha. ¿Cuál es?
          BC: The address in your file looks old. Where are you living now? | La dirección de tu ficha parece antigua. ¿Dónde vives ahora?
        hint: I live on Green Street, at number ten. | Vivo en la calle Mayor, número diez.
        otherwise: Your file is up to date now. | Tu ficha ya está al día.
      - ask:
          A: Who can help you at home this week? | ¿Quién puede ayudarte en casa esta semana?
          BC: Who could look after you if you got worse? | ¿Quién podría cuidarte si empeoraras?
        hint: My sister lives near me. | Mi hermana vive cerca.
        echo: I'm glad you can count on {person}. | Me alegro de que cuentes con {person}.
  - steps:
      - lead: Let me check your blood pressure. | Voy a tomarte la presión arterial.
        ask:
          A: It's a little high. Are you stressed? | Está un poco alta. ¿Tienes estrés?
          BC: It's on the high side. Have you been under a lot of stress? | Está tirando a alta. ¿Has tenido mucho estrés últimamente?
        hint: Yes, I have a lot of work. | Sí, tengo mucho trabajo.
        ifYes: That could be the reason. | Puede ser por eso.
        ifNo: Let's look for another reason. | Busquemos otra causa.
      - ask:
          A: Do you drink a lot of coffee? | ¿Tomas mucho café?
          BC: Did you have any coffee just before coming in? | ¿Has tomado café justo antes de venir?
        hint: Yes, I had three cups today. | Sí, hoy he tomado tres tazas.
        ifYes: Try decaf this week. | Prueba el descafeinado esta semana.
        ifNo: Then it isn't the coffee. | Entonces no es el café.
      - ask:
          A: I'll check your pressure again. Think of a quiet place. Where are you? | Te tomo la presión otra vez. Piensa en un lugar tranquilo. ¿Dónde estás?
          BC: While I take your pressure again, describe a place where you feel calm. | Mientras te tomo otra vez la presión, descríbeme un lugar que te dé calma.
        hint: I'm on a beach and I can hear the sea. | Estoy en una playa y oigo el mar.
        otherwise: Now the numbers are normal. | Ahora los valores son normales.
  - steps:
      - lead: There's a problem with your prescription. | Hay un problema con tu receta.
        ask:
          A: The pharmacy has no pills today. Is a syrup okay? | La farmacia no tiene pastillas hoy. ¿Te va bien un jarabe?
          BC: The pills I had in mind are out of stock. Would a syrup be all right? | Las pastillas que quería darte están agotadas. ¿Te iría bien un jarabe?
        hint: Yes, a syrup is fine. | Sí, un jarabe está bien.
        ifYes: It tastes of strawberry. | Sabe a fresa.
        ifNo: Then I'll order the pills for tomorrow. | Entonces pido las pastillas para mañana.
      - ask:
          A: The medicine can make you sleepy. Do you drive? | El medicamento puede dar sueño. ¿Conduces?
          BC: The medicine may make you drowsy. Do you have to drive this week? | El medicamento puede causar somnolencia. ¿Tienes que conducir esta semana?
        hint: No, I take the bus. | No, voy en autobús.
        ifYes: Leave the car at home for a few days. | Deja el coche en casa unos días.
        ifNo: Then there's no problem. | Entonces no hay problema.
      - ask:
          A: How do you remember to take medicine? | ¿Cómo te acuerdas de tomar los medicamentos?
          B: How will you make sure that you don't forget your medicine? | ¿Qué vas a hacer para no olvidarte del medicamento?
          C: Many patients abandon a treatment halfway. Why do you suppose that is? | Muchos pacientes dejan el tratamiento a medias. ¿A qué crees que se debe?
        hint:
          AB: I always set an alarm on my phone. | Siempre pongo una alarma en el teléfono.
          C: They probably stop as soon as they feel better. | Seguramente lo dejan en cuanto se sienten mejor.
  - steps:
      - lead: I'd like a second opinion. | Me gustaría tener una segunda opinión.
        ask:
          A: Another doctor can see you next week. What day is good? | Otro médico puede verte la semana que viene. ¿Qué día te va bien?
          BC: I'm referring you to a specialist, just in case. Which day suits you? | Te voy a derivar a un especialista, por si acaso. ¿Qué día te viene bien?
        hint: Tuesday is good for me. | El martes me viene bien.
        echo: I'll book it for {weekday}. | Te doy cita para {weekday}.
      - ask:
          A: The only free time is eight in the morning. Can you go then? | Solo hay hora a las ocho de la mañana. ¿Puedes ir?
          BC: The specialist's only opening is at eight in the morning. Could you make it? | El especialista solo tiene hueco a las ocho de la mañana. ¿Podrías ir?
        hint: Yes, eight is fine. | Sí, a las ocho está bien.
        ifYes: It's booked. | Ya está reservado.
        ifNo: They'll call you with another time. | Te llamarán para darte otra hora.
      - ask:
          A: The hospital is far away. How will you go? | El hospital está lejos. ¿Cómo vas a ir?
          BC: The hospital is across town. How will you get there? | El hospital está en la otra punta de la ciudad. ¿Cómo irás?
        hint: I can go by bus. | Puedo ir en autobús.
        echo: Leave early if you go {transport}. | Sal con tiempo si vas {transport}.
