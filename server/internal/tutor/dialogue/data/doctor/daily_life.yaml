# What the patient may do. A traveler who only needs a prescription is not sent to bed.
classes:
  outing: >-
    work, school, class, office, travel, fly, flight, trip, party, wedding, concert, hike, mountain, excursion, beach, pool, swim, dive, walk, go out, sunbathe
    | trabajar, trabajo, clase, viajar, volar, avión, viaje, fiesta, boda, concierto, excursión, montaña, senderismo, playa, piscina, nadar, bucear, caminar, salir, sol

answers:
  - match: <mayI> ... <outing> | <mayI> ... <outing>
    if: mission=prescription, no urgent
    say: If you feel well, yes. Carry your medicine, and stop if you notice anything strange. | Si se encuentra bien, sí. Lleve su medicina y pare si nota algo raro.
  - match: <mayI> eat/avoid, diet, food, cake, sweets, chocolate, dessert | <mayI> comer/evitar, dieta, alimento, tarta, pastel, dulce, chocolate, postre
    if: mission=prescription, no urgent
    say: Keep to your usual diet, and be careful with sugar and salt. | Siga su dieta de siempre, y tenga cuidado con el azúcar y la sal.
  - match: <mayI> drink/have/eat/take ... alcohol/beer/wine/coffee/milk/juice/grapefruit, alcohol, grapefruit, glass of wine, a beer | <mayI> beber/comer/tomar/tomarla/tomarlo ... alcohol/cerveza/vino/café/leche/zumo/pomelo, alcohol, pomelo, copa de vino, una cerveza
    if: mission=prescription, no urgent
    say: Some medicines don't mix with that, so ask the pharmacist first. | Algunos medicamentos no se pueden mezclar con eso, así que pregunte antes en la farmacia.
  - match: <mayI> take/bring/carry ... plane/airplane/luggage/suitcase | <mayI> llevar/llevarla/llevarlo/llevarlas ... avión/maleta
    if: no urgent
    say: Carry it in your hand luggage, with the prescription. | Llévelo en el equipaje de mano, con la receta.
  - match: <mayI> ... hike/mountain/excursion/dive/bike/sauna | <mayI> ... excursión/montaña/senderismo/bucear/bici/sauna
    if: no urgent
    say: Not for now. Wait until you've recovered. | Por ahora no. Espere a recuperarse.
  - match: <mayI> eat/drink/have ... milk/cheese/chocolate/cake/spicy/meat/fruit/juice/cream/pizza/cold | <mayI> comer/beber/tomar ... leche/queso/chocolate/tarta/picante/carne/fruta/zumo/helado/pizza/frío
    if: no urgent
    say: Only a little, and only if it agrees with you. | Solo un poco, y solo si le sienta bien.
  - match: <mayI> ... lift/carry/stairs/cook/clean/housework | <mayI> ... levantar/cargar/escalera/cocinar/limpiar, coger peso
    if: no urgent
    say: Avoid any effort for now, and ask for help. | Evite los esfuerzos por ahora y pida ayuda.
  - match: <canI> ... computer/tv/phone/read/study | <canI> ... ordenador/computadora/tele/móvil/leer/estudiar
    if: no urgent
    say: Yes, for short periods, with plenty of breaks. | Sí, a ratos y con muchos descansos.
  - match: <mayI> ... party/wedding/concert/friends | <mayI> ... fiesta/boda/concierto/amigos
    if: no urgent
    say: I'd stay at home this time. Your body needs the rest. | Yo esta vez me quedaría en casa. Su cuerpo necesita descanso.
  - match: how much water, how much water <mustI> drink, drink ... liquids/fluids | beber/tomar ... líquidos, cuánta agua, cuánta agua <mustI> beber/tomar
    if: no urgent
    say: Drink a little and often, unless a doctor has told you to drink less. | Beba poco y a menudo, salvo que un médico le haya dicho que beba menos.
  - match: to fast, fasting, eat before, <mustI> fast | ayunar, ir/venir/estar en ayunas, comer antes de
    if: no urgent
    say: For a blood test, eat nothing for eight hours before. | Para un análisis de sangre, no coma nada en las ocho horas anteriores.
  - match: <mayI> ... work/school/class/office, back to work/school, how many/long [days] ... stay [at] home | <mayI> ... trabajar/trabajo/clase/escuela/oficina, cuántos días ... en casa
    if: no mission=prescription, no urgent
    say: Take three days off. I'll write you a note. | Descanse tres días. Le hago un justificante.
  - match: >-
      note, certificate, sick leave, day off, (note/certificate/letter/paper) for [my] work/boss/school, paper for [my/the] university/college/coach
      | justificante, certificado, la baja, incapacidad, nota, (justificante/certificado/nota/papel) para el/mi trabajo/jefe, papel para el/la/mi universidad/colegio/empresa/entrenador
    if: goal, no urgent
    say: I'll write you a note for three days, and we can extend it. | Le hago un justificante para tres días, y podemos ampliarlo.
  - match: alcohol, beer, wine, <mayI> drink/have [a/some] alcohol/beer/wine | alcohol, cerveza, vino, <mayI> beber/tomar [una] alcohol/cerveza/vino
    if: no urgent
    say: No alcohol during the treatment, please. | Nada de alcohol durante el tratamiento, por favor.
  - match: coffee, <mayI> drink/have coffee | café, <mayI> beber/tomar café
    if: no urgent
    say: One cup at most. Water is better for now. | Una taza como mucho. Por ahora es mejor el agua.
  - match: <mayI> eat/drink, diet, food | <mayI> comer/beber, dieta, comida, alimento
    if: no urgent
    say: Eat light things, like rice and soup, and drink plenty of water. | Coma cosas ligeras, como arroz y sopa, y beba mucha agua.
  - match: <mayI> avoid | <mayI> evitar
    if: no urgent
    say: Avoid alcohol, heavy meals and any effort. | Evite el alcohol, las comidas pesadas y los esfuerzos.
  - match: <mayI> ... drive, driving, safe to drive | <mayI> ... conducir/manejar, peligroso conducir
    if: no urgent
    say: Don't drive if you feel pain, dizziness or sleepiness. | No conduzca si nota dolor, mareo o sueño.
  - match: (<mayI>/safe/dangerous/okay) ... travel/fly/flight/trip | (<mayI>/peligroso/seguro/malo) ... viajar/volar/avión/viaje/vuelo
    unless: travel insurance | seguro de viaje
    if: no urgent
    say: Let me see you again before you travel. | Venga a verme otra vez antes de viajar.
  - match: shower, bath, wet, beach, pool, <mayI> [go] swim/swimming $ | <mayI> nadar $, ducharme, duchar, bañarme, mojar, playa, piscina
    if: no mission=prescription, no urgent
    say: A short shower is fine, but no swimming for now. | Una ducha corta sí, pero nada de nadar por ahora.
  - match: <mayI> ... (bed/home/rest/go out/outside/walk) | <mayI> ... cama/casa/descansar/reposo/salir/caminar/andar
    if: no urgent
    say: Rest at home for two or three days, and move gently. | Descanse en casa dos o tres días y muévase con cuidado.
  - match: smoke, smoking, cigarette | fumar, tabaco, cigarrillo
    if: no urgent
    say: It's best not to smoke at all. I can help you quit. | Lo mejor es no fumar nada. Puedo ayudarle a dejarlo.
  - match: sleep better, how ... sleep | dormir mejor, cómo/cuántas ... dormir
    if: no urgent
    say: Aim for eight hours, with no screens before bed. | Intente dormir ocho horas, sin pantallas antes de acostarse.
  - match: lose weight, prevent, stay healthy, happen again | adelgazar, bajar/perder [de] peso, prevenir, evitarlo
    if: no urgent
    say: Regular exercise, good food and enough sleep help the most. | Lo que más ayuda es hacer ejercicio, comer bien y dormir lo suficiente.
  - match: <bodyPart> up/elevated/raised, elevate, keep it up | <bodyPart> (arriba/en alto), elevar
    if: mission=injury
    say: Keep it raised whenever you can. That reduces the swelling. | Tenga la zona en alto siempre que pueda. Así baja la hinchazón.
  - match: shoes, heels, sneakers | zapatos, tacones, zapatillas, calzado
    if: bodyPart=lowerLimb
    say: Wear flat shoes that hold your foot well. | Lleve un calzado plano que sujete bien el pie.
  - match: <mayI> visit/see/hug my | <mayI> visitar/ver/abrazar a mi/mis
    if: mission=feeling_sick, no urgent
    say: Wait until you're better, in case it's contagious. | Espere a estar mejor, por si es contagioso.
