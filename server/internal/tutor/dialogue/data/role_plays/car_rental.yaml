missions:
  - id: car_rental
    title: Renting a car | Alquilar un coche
    situation: You need a car for your trip. Luna is at the desk. | Necesitas un coche para tu viaje. Luna está en el mostrador.
    about: (rent+/hire+) a car, car rental/hire, rental car | (alquilar/rentar) un coche/carro/auto, alquiler de coches/autos
    greeting: Good morning! This is Luna Cars. | ¡Buenos días! Esto es Coches Luna.
    closing: Here are the keys. Drive carefully! | Aquí tiene las llaves. ¡Conduzca con cuidado!
    plan:
      - ask: What kind of car do you need? | ¿Qué tipo de coche necesita?
        again: So, a small car or a big one? | Entonces, ¿un coche pequeño o uno grande?
        hint: A small car, please. | Un coche pequeño, por favor.
        replies:
          - match: small, cheap, cheapest, compact | pequeño, barato, económico
            say: A small one is thirty euros a day. | El pequeño cuesta treinta euros al día.
          - match: big, large, family, van, suv | grande, familiar, furgoneta
            say: A big one is fifty euros a day. | El grande cuesta cincuenta euros al día.
        otherwise: I'm sure we have one for you. | Seguro que tenemos uno para usted.
      - ask: For how many days? | ¿Para cuántos días?
        again: And how long do you need it? | ¿Y cuánto tiempo lo necesita?
        hint: For five days. | Para cinco días.
        answeredBy: <duration>, weekend | <duration>, fin de semana
        otherwise: It's available for those days. | Está disponible para esos días.
      - showDocument
      - ask: Would you like full insurance? | ¿Quiere el seguro a todo riesgo?
        again: So, shall I add full insurance? | Entonces, ¿añado el seguro a todo riesgo?
        hint: Yes, please. | Sí, por favor.
        ifYes: Then you're covered for any damage. | Así queda cubierto cualquier daño.
        ifNo: Then you have the basic insurance. | Entonces lleva el seguro básico.
      - pay
      - lastQuestion

answers:
  - match: insurance, <howMuch> & insurance, cover, accident | seguro, <howMuch> & seguro, cubre, accidente
    if: mission=car_rental
    say: Full insurance covers all damage, for ten euros a day. | El seguro a todo riesgo cubre cualquier daño, por diez euros al día.
  - match: <howMuch>, <howMuch> & car | <howMuch>, <howMuch> & coche/carro
    if: mission=car_rental
    say: A small car is thirty euros a day, and a big one is fifty. | El coche pequeño cuesta treinta euros al día, y el grande, cincuenta.
  - match: gas, petrol, fuel, diesel, tank | gasolina, diésel, combustible, depósito
    if: mission=car_rental
    say: It takes gas. Please bring it back with a full tank. | Va con gasolina. Devuélvalo con el depósito lleno, por favor.
  - match: return, drop, bring it back | devolver, devolverlo, devuelvo
    if: mission=car_rental
    say: You can return it at any of our offices, until eight in the evening. | Puede devolverlo en cualquiera de nuestras oficinas, hasta las ocho de la tarde.
  - match: automatic, gps, child/baby seat, second/another driver | automático, gps, silla, otro/segundo conductor
    if: mission=car_rental
    say: Yes, for five euros more a day. | Sí, por cinco euros más al día.
