# One question for each word of the doctor theme. Any of them can come at any point of the scene.
wordPrompts:
  doctor:
    ask: You're new in my files. How often do you see a doctor? | No te tengo en mis fichas. ¿Cada cuánto vas al médico?
    hint: I see a doctor once a year. | Voy al médico una vez al año.
  head:
    ask: Look left, then right. How does your head feel? | Mira a la izquierda y a la derecha. ¿Cómo notas la cabeza?
    hint: My head feels heavy. | Noto la cabeza pesada.
  sick:
    ask: Who else is sick at home or at work? | ¿Quién más está enfermo en casa o en el trabajo?
    hint: My brother is sick too. | Mi hermano también está enfermo.
  arm:
    ask: I'll take your pulse. Your left arm or your right arm? | Te voy a tomar el pulso. ¿En el brazo izquierdo o en el derecho?
    hint: My left arm, please. | En el brazo izquierdo, por favor.
    otherwise: Your pulse is normal. | El pulso es normal.
  leg:
    ask: Lift one leg, please. How does the leg feel? | Levanta una pierna, por favor. ¿Cómo notas la pierna?
    hint: My leg feels fine. | Noto la pierna bien.
  pain:
    ask: Show me with your hand. Where is there any pain now? | Señala con la mano. ¿Dónde notas dolor ahora?
    hint: The pain is here. | El dolor está aquí.
  fever:
    ask: What do you usually do for a fever? | ¿Qué sueles hacer para bajar la fiebre?
    hint: For a fever, I stay in bed. | Con fiebre, me quedo en la cama.
  cough:
    ask: Many patients have a cough this week. What about you? | Esta semana muchos pacientes tienen tos. ¿Y tú?
    hint: I have a cough in the morning. | Tengo tos por la mañana.
  throat:
    ask: Drink a little water. How is your throat? | Bebe un poco de agua. ¿Cómo tienes la garganta?
    hint: My throat is dry. | Tengo la garganta seca.
  stomach:
    ask: How is your stomach after you eat? | ¿Cómo tienes el estómago después de comer?
    hint: My stomach is fine. | Tengo el estómago bien.
  back:
    ask: Sit up straight, please. How does your back feel? | Siéntate bien, por favor. ¿Cómo notas la espalda?
    hint: My back hurts a little. | Me duele un poco la espalda.
  appointment:
    ask: I'm running late today. What time was your appointment? | Hoy voy con retraso. ¿A qué hora era tu cita?
    hint: My appointment was at ten. | Mi cita era a las diez.
    otherwise: Thanks for waiting. | Gracias por esperar.
  pill:
    ask: Which is easier for you, a pill or a syrup? | ¿Qué es más fácil para ti, una pastilla o un jarabe?
    hint: A pill is easier. | Una pastilla es más fácil.
  pharmacy:
    ask: Which pharmacy do you usually go to? | ¿A qué farmacia sueles ir?
    hint: I go to the pharmacy near my house. | Voy a la farmacia de mi calle.
  rest:
    ask: When do you have time to rest? | ¿Cuándo tienes tiempo para descansar?
    hint: I can rest in the evening. | Puedo descansar por la tarde.
  prescription:
    ask: If you need a prescription, how do you want it, on paper or by email? | Si necesitas una receta médica, ¿cómo la quieres, en papel o por correo?
    hint: I'd like the prescription on paper. | Quiero la receta médica en papel.
  allergy:
    ask: Who in your family has an allergy? | ¿Quién tiene alergia en tu familia?
    hint: My father has an allergy to dust. | Mi padre tiene alergia al polvo.
  flu:
    ask: When did you last have the flu? | ¿Cuándo tuviste la gripe por última vez?
    hint: I had the flu last winter. | Tuve la gripe el invierno pasado.
  dizzy:
    ask: Stand up slowly. Some people feel dizzy. How do you feel? | Levántate despacio. Hay quien se siente mareado. ¿Cómo te sientes tú?
    hint: I feel a bit dizzy. | Me siento un poco mareado.
    otherwise: You can sit down again. | Ya puedes sentarte.
  symptom:
    ask: Which symptom worries you the most? | ¿Qué síntoma te preocupa más?
    hint: The worst symptom is the pain. | El peor síntoma es el dolor.
  blood_test:
    ask: When was your last blood test? | ¿Cuándo fue tu último análisis de sangre?
    hint: I had a blood test a year ago. | Me hice un análisis de sangre hace un año.
  wound:
    ask: There's a small wound on your hand. How did you get it? | Tienes una pequeña herida en la mano. ¿Cómo te la has hecho?
    hint: I got this wound in the kitchen. | Me hice esta herida en la cocina.
    otherwise: It's healing well. | Está curando bien.
  treatment:
    ask: What kind of treatment has worked for you before? | ¿Qué tipo de tratamiento te ha funcionado otras veces?
    hint: The best treatment for me was sleep. | El mejor tratamiento para mí fue dormir.
  swollen:
    ask: Look at your ankles. Is either of them swollen? | Mírate los tobillos. ¿Tienes alguno hinchado?
    hint: My right ankle is a bit swollen. | Tengo el tobillo derecho un poco hinchado.
  side_effect:
    ask: Medicines can have side effects. Which side effect would bother you most? | Los medicamentos tienen sus pegas. ¿Qué efecto secundario te molestaría más?
    hint: The worst side effect would be feeling sleepy. | El peor efecto secundario sería tener sueño.
  blood_pressure:
    ask: What is your blood pressure usually like? | ¿Cómo sueles tener la presión arterial?
    hint: My blood pressure is usually low. | Suelo tener la presión arterial baja.
  alleviate:
    ask: What have you tried at home to alleviate the discomfort? | ¿Qué has probado en casa para aliviar las molestias?
    hint: I've tried hot baths to alleviate it. | He probado baños calientes para aliviar el dolor.
  relapse:
    ask: Once you're better, what could you do to avoid a relapse? | Cuando mejores, ¿qué podrías hacer para evitar una recaída?
    hint: To avoid a relapse, I could work fewer hours. | Para evitar una recaída, podría trabajar menos horas.
  chronic:
    ask: Tell me about any chronic condition, however minor. | Háblame de cualquier problema crónico, por leve que sea.
    hint: I don't have any chronic conditions. | No tengo ningún problema crónico.
  ailment:
    ask: While you're here, what other ailment should I look at? | Ya que estás aquí, ¿qué otra dolencia quieres que mire?
    hint: My only other ailment is a stiff neck. | Mi única otra dolencia es la tensión en el cuello.
