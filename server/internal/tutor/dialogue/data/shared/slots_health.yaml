slots:
  symptom:
    - say: a headache | dolor de cabeza
      match: headache, headaches, my head, migraine | dolor de cabeza, la cabeza, migraña
    - say: a sore throat | dolor de garganta
      match: sore throat, throat | dolor de garganta, garganta
    - say: a stomachache | dolor de estómago
      match: stomachache, stomach, belly | dolor de estómago, estómago, barriga, tripa
    - say: back pain | dolor de espalda
      match: backache, back pain, my back | dolor de espalda, espalda
    - say: an earache | dolor de oído
      match: earache, my ear, my ears | dolor de oído, el oído, los oídos
    - say: pain in your leg | dolor en la pierna
      match: leg | pierna
    - say: pain in your knee | dolor en la rodilla
      match: knee | rodilla
    - say: pain in your arm | dolor en el brazo
      match: arm | brazo
    - say: pain in your foot | dolor en el pie
      match: my foot | el pie
    - say: a toothache | dolor de muelas
      match: toothache, tooth, teeth | muela, muelas, diente, dientes
    - say: chest pain | dolor en el pecho
      match: chest | pecho
    - say: neck pain | dolor de cuello
      match: neck | cuello
    - say: pain in your shoulder | dolor en el hombro
      match: shoulder | hombro
    - say: pain in your hand | dolor en la mano
      match: my hand | la mano
    - say: pain in your ankle | dolor en el tobillo
      match: ankle | tobillo
    - say: sore eyes | molestias en los ojos
      match: my eye, my eyes | el ojo, los ojos
    - say: nausea | náuseas
      match: nausea, nauseous, vomiting | náuseas, vómitos
    - say: trouble sleeping | problemas para dormir
      match: can't sleep, insomnia | no puedo dormir, insomnio
    - say: a cough | tos
      match: cough, coughing | tos
    - say: a fever | fiebre
      match: fever, a temperature | fiebre
    - say: a cold | un resfriado
      match: a cold, runny nose | resfriado, resfriada, catarro, mocos
    - say: flu symptoms | síntomas de gripe
      match: flu | gripe
    - say: dizzy spells | mareos
      match: dizzy, dizziness | mareado, mareada, mareo, mareos
    - say: very little energy | muy poca energía
      match: tired, exhausted | cansado, cansada, cansancio
  fever:
    - say: you have a fever | tienes fiebre
      match: fever, a temperature | fiebre
      negated: you have no fever | no tienes fiebre
  duration:
    - say: since this morning | desde esta mañana
      match: this morning | esta mañana
    - say: since last night | desde anoche
      match: last night | anoche
    - say: since yesterday | desde ayer
      match: yesterday, one day | ayer, un día
    - { say: since Monday | desde el lunes, match: Monday | lunes }
    - { say: since Tuesday | desde el martes, match: Tuesday | martes }
    - { say: since Wednesday | desde el miércoles, match: Wednesday | miércoles }
    - { say: since Thursday | desde el jueves, match: Thursday | jueves }
    - { say: since Friday | desde el viernes, match: Friday | viernes }
    - { say: since Saturday | desde el sábado, match: Saturday | sábado }
    - { say: since Sunday | desde el domingo, match: Sunday | domingo }
    - say: for two days | desde hace dos días
      match: two days, 2 days, couple of days | dos días, 2 días, par de días
    - say: for three days | desde hace tres días
      match: three days, 3 days | tres días, 3 días
    - say: for several days | desde hace varios días
      match: four days, five days, six days, few days, several days | cuatro días, cinco días, seis días, unos días, varios días
    - say: for a week | desde hace una semana
      match: a week, one week, last week | una semana, semana pasada
    - say: for two weeks | desde hace dos semanas
      match: two weeks, 2 weeks | dos semanas, 2 semanas, quince días
    - say: for a month | desde hace un mes
      match: a month, one month | un mes
  # "Allergic to" negates a mention elsewhere, so these matches include it.
  allergen:
    - say: penicillin | la penicilina
      match: penicillin, allergic to penicillin | penicilina, alergia a la penicilina
    - say: aspirin | la aspirina
      match: aspirin, allergic to aspirin | aspirina, alergia a la aspirina
    - say: ibuprofen | el ibuprofeno
      match: ibuprofen, allergic to ibuprofen | ibuprofeno, alergia al ibuprofeno
    - say: pollen | el polen
      match: pollen, allergic to pollen | polen, alergia al polen
    - say: dust | el polvo
      match: dust, allergic to dust | polvo, alergia al polvo
    - say: nuts | los frutos secos
      match: nuts, allergic to nuts | frutos secos, alergia a los frutos secos
    - say: peanuts | los cacahuetes
      match: peanuts, allergic to peanuts | cacahuetes, alergia a los cacahuetes
    - say: seafood | el marisco
      match: seafood, allergic to seafood | marisco, alergia al marisco
