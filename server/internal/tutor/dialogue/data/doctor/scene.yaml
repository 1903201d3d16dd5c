# Luna is a family doctor. This is a role-play, so she names no real medicine or dose.
theme: doctor
keywords: >-
  doctor, doctors, hospital, clinic, medical, symptoms, nurse, feeling sick, illness
  | médico, médica, doctor, doctora, hospital, clínica, síntomas, enfermo, enferma, enfermedad
greetings:
  - Hello, I'm Doctor Luna. Please sit down. | Hola, soy la doctora Luna. Siéntate, por favor.
  - Come in, please. I'm Luna, your doctor today. | Pasa, por favor. Soy Luna y hoy te atiendo yo.
  - Hello, sorry for the wait. I'm Doctor Luna. | Hola, perdona la espera. Soy la doctora Luna.
farewells:
  - Get some rest, and get well soon. Goodbye! | Descansa, y que te mejores. ¡Adiós!
  - Take care. Call us if you feel worse. | Cuídate. Llámanos si te encuentras peor.
smallTalkLead: Let's chat while the report prints. | Charlemos mientras se imprime el informe.
lessonLead: Imagine I'm your doctor. | Imagina que soy tu médica.

remember: [symptom, duration, fever]
confirmations:
  - So you've had {symptom} {duration}. | Así que tienes {symptom} {duration}.
  - I'm sorry that you have {symptom}. | Siento que tengas {symptom}.
  - "{duration}, I see. | {duration}, entiendo."
  - So {fever}. | Así que {fever}.

opening:
  - ask:
      A:
        - What is the problem today? | ¿Qué te pasa hoy?
        - Tell me, what hurts? | Dime, ¿qué te duele?
      B:
        - What brings you in today? | ¿Qué te trae hoy por aquí?
        - What seems to be the trouble? | Cuéntame, ¿qué te ocurre?
      C:
        - Tell me in your own words what's been troubling you. | Cuéntame con tus palabras qué molestias has notado.
        - What prompted you to make this appointment? | ¿Qué te ha llevado a pedir esta cita?
    hint:
      A:
        - I have a headache. | Me duele la cabeza.
        - I have a sore throat. | Me duele la garganta.
      BC:
        - I have a headache that won't go away. | Tengo un dolor de cabeza que no se me quita.
        - My back hurts whenever I move. | Me duele la espalda cada vez que me muevo.
  - skipIf: [symptom]
    ask:
      - Is it your head, your throat or your stomach? | ¿Es la cabeza, la garganta o el estómago?
      - Which part of your body feels bad? | ¿Qué parte del cuerpo te molesta?
    hint: My stomach hurts. | Me duele el estómago.
    otherwise: We'll find out what it is. | Vamos a averiguar qué es.
  - skipIf: [duration]
    ask:
      A:
        - When did the problem start? | ¿Cuándo empezó el problema?
        - How many days have you felt bad? | ¿Cuántos días llevas así?
      B:
        - How long have you been feeling like this? | ¿Desde cuándo te encuentras así?
        - When did you first notice the symptoms? | ¿Cuándo notaste los primeros síntomas?
      C:
        - How long have you been putting up with these symptoms? | ¿Cuánto tiempo llevas aguantando estos síntomas?
        - Can you pinpoint when the trouble began? | ¿Sabrías precisar cuándo empezaron las molestias?
    hint:
      A: It started three days ago. | Empezó hace tres días.
      BC: It began about a week ago. | Empezó hace más o menos una semana.
  - ask:
      A:
        - From one to ten, how bad do you feel? | Del uno al diez, ¿cuánto te molesta?
        - Do you feel a little bad or very bad? | ¿Te sientes un poco mal o muy mal?
      B:
        - At what time of day do you feel worst? | ¿En qué momento del día te encuentras peor?
        - What makes you feel better or worse? | ¿Qué hace que te sientas mejor o peor?
      C:
        - How would you describe the discomfort? Is it constant, or does it come and go? | ¿Cómo describirías el malestar? ¿Es constante o va y viene?
        - To what extent are the symptoms interfering with your daily life? | ¿Hasta qué punto interfieren los síntomas en tu vida diaria?
    hint:
      A: I feel quite bad, about a six. | Me siento bastante mal, como un seis.
      BC: It gets worse at night, so I can hardly sleep. | Empeora por la noche, así que apenas duermo.
    otherwise: I'll write that down. | Lo voy a anotar.
  - skipIf: [fever]
    ask:
      A:
        - Do you have a fever? | ¿Tienes fiebre?
        - Is your temperature high? | ¿Tienes la temperatura alta?
      BC:
        - Have you had a fever or any chills? | ¿Has tenido fiebre o escalofríos?
        - Have you been running a temperature? | ¿Te ha subido la fiebre en algún momento?
    hint:
      A: Yes, I have a fever at night. | Sí, tengo fiebre por la noche.
      BC: Yes, I had a slight fever last night. | Sí, anoche tuve unas décimas de fiebre.
    ifYes: We'll keep an eye on that. | Eso hay que vigilarlo.
    ifNo: That's a good sign. | Es buena señal.
  - ask:
      A:
        - Do you take any medicine? | ¿Tomas algún medicamento?
        - Are you taking any pills? | ¿Estás tomando pastillas?
      BC:
        - Have you taken anything for the symptoms? | ¿Has tomado algo para los síntomas?
        - Are you on any medication at the moment? | ¿Tomas alguna medicación actualmente?
    hint:
      A: No, I don't take anything. | No, no tomo nada.
      BC: Yes, a painkiller, but it didn't help much. | Sí, un calmante, pero no me hizo mucho efecto.
    ifYes: Bring me the box next time. | La próxima vez, tráeme la caja.
    ifNo: No medicine, then. | Ningún medicamento, entonces.
  - ask:
      A:
        - Do you have any allergies? | ¿Tienes alguna alergia?
        - Are you allergic to anything? | ¿Tienes alergia a algo?
      BC:
        - Have you ever had a bad reaction to a medicine? | ¿Alguna vez te ha sentado mal un medicamento?
        - Are there any allergies that I should know about? | ¿Hay alguna alergia que deba conocer?
    hint: Yes, I'm allergic to penicillin. | Sí, tengo alergia a la penicilina.
    echo: We'll be careful with {allergen}. | Tendremos cuidado con {allergen}.
    ifYes: I'll put that in your file. | Lo pongo en tu historial.
    ifNo: No allergies, then. | Sin alergias, entonces.
  - lead: Now I'll examine you. | Ahora te voy a examinar.
    ask:
      A:
        - Breathe in. Does that hurt? | Respira hondo. ¿Te duele?
        - Does it hurt when I touch here? | ¿Te duele cuando toco aquí?
      BC:
        - Take a deep breath. Do you feel any pain? | Toma aire despacio. ¿Notas algún dolor?
        - Is it tender when I press here? | ¿Te molesta si aprieto aquí?
    hint: Yes, it hurts a little. | Sí, me duele un poco.
    ifYes: Sorry, I've finished now. | Perdona, ya he terminado.
    ifNo: That's reassuring. | Eso me tranquiliza.
  - lead: It doesn't look serious. | No parece grave.
    ask:
      A:
        - You need rest. Can you stay at home for two days? | Necesitas descanso. ¿Puedes quedarte en casa dos días?
        - Can you rest a lot this week? | ¿Puedes descansar mucho esta semana?
      B:
        - I'd like you to rest. Could you take a few days off? | Quiero que descanses. ¿Podrías tomarte unos días libres?
        - Your body needs a break. Can you slow down this week? | Tu cuerpo necesita un descanso. ¿Puedes bajar el ritmo esta semana?
      C:
        - I suspect you've been overdoing it. Is there any chance of easing off? | Sospecho que te estás exigiendo demasiado. ¿Hay alguna posibilidad de que aflojes?
        - With rest, it should clear up by itself. Can I trust you to take it easy? | Con reposo debería remitir solo. ¿Puedo confiar en que te lo tomes con calma?
    hint: Yes, I can stay at home. | Sí, puedo quedarme en casa.
    ifYes: You'll feel better sooner. | Así mejorarás antes.
    ifNo: At least go to bed early. | Al menos, acuéstate pronto.
