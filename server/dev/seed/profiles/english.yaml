targetLang: en
nativeLang: es
level: B1
collectionTitle: Viaje a Londres
ownWords:
  - { term: drizzle, translation: la llovizna, example: We walked home in the drizzle. }
  - { term: to queue, translation: hacer cola, example: We had to queue for an hour. }
  - { term: rush hour, translation: la hora punta, example: Avoid the Tube at rush hour. }
  - { term: landmark, translation: el monumento, example: Big Ben is a famous landmark. }
  - { term: crowded, translation: lleno de gente, example: The market is crowded on Sundays. }
  - { term: to get around, translation: desplazarse, example: It is easy to get around by bus. }
calls:
  - scenario: cafe
    daysAgo: 9
    durationSec: 168
    suggestedKeys: [table, juice, sandwich, cake, tip]
    newWords:
      - { term: homemade, translation: casero, example: The soup is homemade. }
    turns:
      - speaker: tutor
        text: Good morning! How can I help you?
        translation: ¡Buenos días! ¿En qué puedo ayudarte?
      - speaker: user
        text: do you have a table for two
        matchedTexts: { table: table }
      - speaker: tutor
        text: Of course, right by the window. What would you like to drink?
        translation: Claro, junto a la ventana. ¿Qué quieres beber?
      - speaker: user
        text: i will have a orange juice
        correctedText: I will have an orange juice
        explanation: Se usa «an» delante de un sonido vocálico.
        matchedTexts: { juice: juice }
      - speaker: tutor
        text: Lovely. Anything to eat? The soup is homemade.
        translation: Estupendo. ¿Algo de comer? La sopa es casera.
      - speaker: user
        text: just a cheese sandwich thanks
        matchedTexts: { sandwich: sandwich }
      - speaker: tutor
        text: Perfect! I'll bring it right over.
        translation: ¡Perfecto! Ahora mismo te lo traigo.
  - scenario: airport
    daysAgo: 5
    durationSec: 241
    suggestedKeys: [passport, suitcase, seat, aisle, delay]
    newWords:
      - { term: scale, translation: la báscula, example: Please put your bag on the scale. }
    turns:
      - speaker: tutor
        text: Good afternoon. Where are you flying today?
        translation: Buenas tardes. ¿Adónde vuela hoy?
      - speaker: user
        text: to london here is my passport
        matchedTexts: { passport: passport }
      - speaker: tutor
        text: Thank you. Are you checking anything in?
        translation: Gracias. ¿Va a facturar algo?
      - speaker: user
        text: yes i have two suitcase
        correctedText: yes, I have two suitcases
        explanation: Después de un número mayor que uno, el sustantivo va en plural.
        matchedTexts: { suitcase: suitcase }
      - speaker: tutor
        text: Please put them on the scale. Where would you like to sit?
        translation: Póngalas en la báscula, por favor. ¿Dónde quiere sentarse?
      - speaker: user
        text: an aisle seat if possible
        matchedTexts: { aisle: aisle, seat: seat }
      - speaker: tutor
        text: You're in twelve C. Have a good trip!
        translation: Tiene el doce C. ¡Buen viaje!
  - scenario: doctor
    daysAgo: 2
    durationSec: 198
    suggestedKeys: [throat, fever, cough, pharmacy, pill]
    newWords:
      - { term: syrup, translation: el jarabe, example: Take this syrup twice a day. }
    turns:
      - speaker: tutor
        text: Hello, come in and sit down. What seems to be the problem?
        translation: Hola, pase y siéntese. ¿Qué le ocurre?
      - speaker: user
        text: my throat hurts since three days
        correctedText: my throat has hurt for three days
        explanation: Para una duración se usa «for» con el presente perfecto.
        matchedTexts: { throat: throat }
      - speaker: tutor
        text: I'm sorry to hear that. Have you noticed anything else?
        translation: Lo siento. ¿Ha notado algo más?
      - speaker: user
        text: i have a cough and a slight fever
        matchedTexts: { cough: cough, fever: fever }
      - speaker: tutor
        text: It sounds like a cold. Take this syrup twice a day.
        translation: Parece un resfriado. Tome este jarabe dos veces al día.
      - speaker: user
        text: thank you i will go to the pharmacy now
        matchedTexts: { pharmacy: pharmacy }
      - speaker: tutor
        text: Good idea. Get well soon!
        translation: Buena idea. ¡Que se mejore!
