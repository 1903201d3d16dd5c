targetLang: es
nativeLang: en
level: A2
collectionTitle: Trip to Seville
ownWords:
  - { term: la azotea, translation: rooftop, example: Cenamos en la azotea del hotel. }
  - { term: el abanico, translation: hand fan, example: En verano siempre llevo un abanico. }
  - { term: el barrio, translation: neighborhood, example: Triana es mi barrio favorito. }
  - { term: la sombra, translation: shade, example: Vamos a sentarnos a la sombra. }
  - { term: el atardecer, translation: sunset, example: Vimos el atardecer desde el puente. }
  - { term: madrugar, translation: to get up early, example: Hay que madrugar para evitar el calor. }
calls:
  - scenario: cafe
    daysAgo: 9
    durationSec: 172
    suggestedKeys: [table, juice, sandwich, cake, tip]
    newWords:
      - { term: la tortilla, translation: omelette, example: Hoy tenemos tortilla de patatas. }
    turns:
      - speaker: tutor
        text: ¡Buenos días! ¿En qué puedo ayudarte?
        translation: Good morning! How can I help you?
      - speaker: user
        text: una mesa para dos por favor
        matchedTexts: { table: mesa }
      - speaker: tutor
        text: Claro, junto a la ventana. ¿Qué quieres beber?
        translation: Of course, by the window. What would you like to drink?
      - speaker: user
        text: quiero una zumo de naranja
        correctedText: quiero un zumo de naranja
        explanation: “Zumo” is masculine, so it takes “un”.
        matchedTexts: { juice: zumo }
      - speaker: tutor
        text: Muy bien. ¿Y para comer? Hoy tenemos tortilla de patatas.
        translation: Very good. And to eat? Today we have potato omelette.
      - speaker: user
        text: prefiero un bocadillo de queso
        matchedTexts: { sandwich: bocadillo }
      - speaker: tutor
        text: ¡Perfecto! Ahora mismo te lo traigo.
        translation: Perfect! I'll bring it right away.
  - scenario: airport
    daysAgo: 5
    durationSec: 236
    suggestedKeys: [passport, suitcase, seat, aisle, delay]
    newWords:
      - { term: la cinta, translation: conveyor belt, example: Ponga la maleta en la cinta. }
    turns:
      - speaker: tutor
        text: Buenas tardes. ¿Adónde viaja hoy?
        translation: Good afternoon. Where are you traveling today?
      - speaker: user
        text: voy a sevilla aquí está mi pasaporte
        matchedTexts: { passport: pasaporte }
      - speaker: tutor
        text: Gracias. ¿Va a facturar algo?
        translation: Thank you. Are you checking anything in?
      - speaker: user
        text: sí tengo dos maleta
        correctedText: sí, tengo dos maletas
        explanation: After a number above one, the noun is plural.
        matchedTexts: { suitcase: maleta }
      - speaker: tutor
        text: Póngalas en la cinta, por favor. ¿Dónde prefiere sentarse?
        translation: Put them on the belt, please. Where do you prefer to sit?
      - speaker: user
        text: un asiento de pasillo si es posible
        matchedTexts: { seat: asiento, aisle: pasillo }
      - speaker: tutor
        text: Tiene el doce C. ¡Buen viaje!
        translation: You have twelve C. Have a good trip!
  - scenario: doctor
    daysAgo: 2
    durationSec: 204
    suggestedKeys: [throat, fever, cough, pharmacy, pill]
    newWords:
      - { term: el jarabe, translation: cough syrup, example: Tome el jarabe dos veces al día. }
    turns:
      - speaker: tutor
        text: Hola, pase y siéntese. ¿Qué le ocurre?
        translation: Hello, come in and sit down. What is the matter?
      - speaker: user
        text: me duele mi garganta desde el lunes
        correctedText: me duele la garganta desde el lunes
        explanation: With “doler”, a part of the body takes the article, not “mi”.
        matchedTexts: { throat: garganta }
      - speaker: tutor
        text: Vaya, lo siento. ¿Ha notado algo más?
        translation: Oh, I'm sorry. Have you noticed anything else?
      - speaker: user
        text: tengo tos y un poco de fiebre
        matchedTexts: { cough: tos, fever: fiebre }
      - speaker: tutor
        text: Parece un resfriado. Tome este jarabe dos veces al día.
        translation: It looks like a cold. Take this syrup twice a day.
      - speaker: user
        text: gracias voy ahora a la farmacia
        matchedTexts: { pharmacy: farmacia }
      - speaker: tutor
        text: Muy bien. ¡Que se mejore!
        translation: Very good. Get well soon!
