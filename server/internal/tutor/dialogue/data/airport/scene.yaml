formal: true
greeting: Good morning, welcome to check-in. | Buenos días, este es el mostrador de facturación.
farewell: Have a good flight! | ¡Buen viaje!
plan:
  - ask: Where are you flying today? | ¿Adónde vuela hoy?
    hint: I'm flying to Madrid. | Vuelo a Madrid.
  - ask: Do you have any bags to check? | ¿Tiene maletas para facturar?
    hint: Yes, one suitcase. | Sí, una maleta.
    ifYes: Please put your luggage on the scale. | Ponga el equipaje en la báscula, por favor.
    ifNo: Only hand luggage, then. | Solo equipaje de mano, entonces.
