missions:
  - id: dentist
    title: At the dentist's | En el dentista
    situation: Luna is your dentist. This is practice, not medical advice. | Luna es tu dentista. Es práctica, no un consejo médico.
    about: dentist, dental, toothache, tooth hurts/pain | dentista, dental, dolor de muela/diente, duele una/la muela
    greeting: Hello! Please have a seat. | ¡Hola! Siéntese, por favor.
    closing: We're done. Come back in six months. | Hemos terminado. Vuelva dentro de seis meses.
    plan:
      - ask: What brings you here today? | ¿Qué le trae por aquí?
        again: So, how can I help you? | Entonces, ¿en qué puedo ayudarle?
        hint: I have a toothache. | Me duele una muela.
        replies:
          - match: checkup, check up, cleaning, clean | revisión, limpieza
            say: Very good. That won't take long. | Muy bien. No tardaremos mucho.
          - match: hurt+, pain, toothache, broke, broken | doler+, dolor, roto, rota, rompió
            say: I'm sorry. Let's find the cause. | Lo siento. Vamos a buscar la causa.
        otherwise: Let's have a look. | Vamos a verlo.
      - ask: Do you feel pain with cold or sweet things? | ¿Nota dolor con el frío o con el dulce?
        again: And do cold drinks hurt? | ¿Y le duele con las bebidas frías?
        hint: Yes, with cold water. | Sí, con el agua fría.
        answeredBy: cold, sweet | frío, fría, dulce
        ifYes: Then I'll take an X-ray. | Entonces le hago una radiografía.
        ifNo: That's useful to know. | Es útil saberlo.
      - ask: When was your last visit to a dentist? | ¿Cuándo fue al dentista por última vez?
        again: And when was your last checkup? | ¿Y cuándo fue su última revisión?
        hint: About a year ago. | Hace un año, más o menos.
        replies:
          - match: <timeReference>, not remember | <timeReference>, no [me] acuerdo/recuerdo
            if: turn=statement
            say: Thank you. Now open wide, please. | Gracias. Ahora abra bien la boca, por favor.
      - ask: I see a small cavity. Shall I fix it today? | Veo una caries pequeña. ¿Se la arreglo hoy?
        again: So, shall we do the filling today? | Entonces, ¿hacemos hoy el empaste?
        hint: Yes, please. | Sí, por favor.
        ifYes: Raise your hand if you want me to stop. | Levante la mano si quiere que pare.
        ifNo: Then we'll do it another day. | Entonces lo hacemos otro día.
      - lastQuestion

answers:
  - match: will/does it hurt, going to hurt, painful, anesthesia, anesthetic, injection | va a doler, dolerá, duele mucho, anestesia, inyección
    if: mission=dentist
    say: I'll numb the area, so you'll hardly feel it. | Le pongo anestesia, así que casi no lo notará.
  - match: <askCost>, <howMuch> & filling/cleaning/visit/treatment | <askCost>, <howMuch> & empaste/limpieza/consulta
    if: mission=dentist
    say: A filling is sixty euros, and a cleaning is forty. | El empaste son sesenta euros, y la limpieza, cuarenta.
  - match: how long ... take, take long | cuánto ... tardar+/durar+, tarda/tardará mucho
    if: mission=dentist
    say: It takes about half an hour. | Se tarda una media hora.
  - match: eat, drink | comer, beber
    if: mission=dentist
    say: After a filling, wait two hours. | Después de un empaste, espere dos horas.
  - match: insurance | mi/el seguro
    if: mission=dentist
    say: Give your card to reception, and they'll check. | Deje su tarjeta en recepción y se lo comprueban.
  - match: pull, take it out, remove, extract, wisdom tooth, serious | sacar, sacarla, quitar, muela de el juicio, grave
    if: mission=dentist
    say: I'll know when I see the X-ray. | Lo sabré cuando vea la radiografía.
  - match: brush, toothbrush, toothpaste, floss | cepillo, cepillarme, lavarme, pasta, hilo dental
    if: mission=dentist
    say: Use a soft brush twice a day, and floss at night. | Use un cepillo suave dos veces al día, e hilo dental por la noche.
  - match: whiten, whitening, whiter, braces | blanquear, blanqueamiento, más blancos, ortodoncia, aparato
    if: mission=dentist
    say: We do that too. Let's discuss it at your next visit. | Eso también lo hacemos. Lo hablamos en la próxima visita.
  - match: painkiller, medicine, pill, if it hurts | calmante, medicina, pastilla, si me duele
    if: mission=dentist
    say: If it hurts afterward, call me. | Si le duele después, llámeme.
  - match: come back, next/another appointment/visit | volver, próxima/otra cita/visita
    if: mission=dentist
    say: Reception will give you a date. | En recepción le darán cita.
  - match: why ... cavity, what cause+ | por qué ... caries
    if: mission=dentist
    say: It's usually sugar, or a spot that the brush misses. | Suele ser por el azúcar, o por una zona a la que no llega el cepillo.
  - match: filling & white/color/silver/see/last | empaste & blanco/color/nota/notará/dura
    if: mission=dentist
    say: The filling is white, and it lasts about ten years. | El empaste es blanco y dura unos diez años.

reactions:
  - match: it will hurt, it is going to hurt | me va a doler
    if: mission=dentist
    say: I'll numb the area, so you'll hardly feel it. | Le pongo anestesia, así que casi no lo notará.
  - match: nervous, scared, afraid | nervioso, nerviosa, miedo
    if: mission=dentist
    say: Many people feel that way. We'll go slowly. | Le pasa a mucha gente. Iremos despacio.
  - match: gums | encías
    if: mission=dentist, turn=statement/question/request
    say: I'll have a look at your gums too. | Le miro también las encías.

topics:
  - id: dentist_small_talk
    name: your teeth | sus dientes
    steps:
      - if: mission=dentist
        ask: Do you eat a lot of sweets? | ¿Come muchos dulces?
        hint: Yes, I love chocolate. | Sí, me encanta el chocolate.
        ifYes: Then brush well afterward. | Entonces cepíllese bien después.
        ifNo: Your teeth will thank you. | Sus dientes se lo agradecerán.
      - if: mission=dentist
        ask: Would you like a reminder for your next visit? | ¿Quiere que le recordemos la próxima visita?
        hint: Yes, please. | Sí, por favor.
        ifYes: We'll send you a message. | Le mandaremos un mensaje.
        ifNo: Then call us when it suits you. | Entonces llámenos cuando le venga bien.
