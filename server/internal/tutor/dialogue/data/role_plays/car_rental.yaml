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
        replies:
          - match: <timeReference> | <timeReference>
            if: turn=statement
            say: It's available for those days. | Está disponible para esos días.
      - showDocument
      - ask: Would you like full insurance? | ¿Quiere el seguro a todo riesgo?
        again: So, shall I add full insurance? | Entonces, ¿añado el seguro a todo riesgo?
        hint: Yes, please. | Sí, por favor.
        ifYes: Then you're covered for any damage. | Así queda cubierto cualquier daño.
        ifNo: Then you have the basic insurance. | Entonces lleva el seguro básico.
      - pay
      - lastQuestion

answers:
  - match: insurance, <howMuch> & insurance, cover, accident, <howMuch> & cover | seguro, <howMuch> & seguro, cubre, accidente, <howMuch> & cubre
    if: mission=car_rental
    say: Full insurance covers all damage, for ten euros a day. | El seguro a todo riesgo cubre cualquier daño, por diez euros al día.
  - match: <askCost>, <howMuch> & car | <askCost>, <howMuch> & coche/carro
    if: mission=car_rental
    say: A small car is thirty euros a day, and a big one is fifty. | El coche pequeño cuesta treinta euros al día, y el grande, cincuenta.
  - match: gas, petrol, fuel, diesel, tank | gasolina, diésel, combustible, depósito
    if: mission=car_rental
    say: It takes gas. Please bring it back with a full tank. | Va con gasolina. Devuélvalo con el depósito lleno, por favor.
  - match: return, drop, bring it back | devolver, devolverlo, devuelvo
    if: mission=car_rental
    say: You can return it at any of our offices, until eight in the evening. | Puede devolverlo en cualquiera de nuestras oficinas, hasta las ocho de la tarde.
  - match: automatic, gps, child/baby seat, second/another driver, my <relative> ... drive | automático, gps, silla, otro/segundo conductor, mi <relative> ... conducir/manejar
    if: mission=car_rental
    say: That's no problem, for five euros more a day. | No hay problema, por cinco euros más al día.
  - match: (return/bring/give) ... full/tank/gas/fuel, fill ... tank | (devolver/devolverlo/devuelvo/entregarlo) ... lleno/tanque/depósito/gasolina, tanque, llenar
    if: mission=car_rental
    say: Please bring it back with a full tank. | Devuélvalo con el depósito lleno, por favor.
  - match: (is it/it is) safe/dangerous [to drive] [at night], road & safe/good/dangerous | es seguro/peligroso [manejar/conducir/viajar] [de noche] [por la carretera], carretera & segura/buena/peligrosa
    if: mission=car_rental
    say: The main roads are good, but I'd drive by day. | Las carreteras principales son buenas, pero yo conduciría de día.
  - match: <whereIs> & (car/pick/collect/key) | <whereIs> & (coche/carro/auto/recoger+/llave)
    if: mission=car_rental
    unless: return, leave, drop, park, back | devolver+, devolverlo, dejar+, aparcar, estacionar
    say: The car is right outside, in space number twelve. | El coche está aquí fuera, en la plaza doce.
  - match: mileage, kilometer, mile, unlimited | kilometraje, kilómetro, ilimitado
    if: mission=car_rental
    say: You can drive as far as you like. | Puede hacer todos los kilómetros que quiera.
  - match: deposit | fianza, (dejar/pagar/hay) [un/algún] depósito
    if: mission=car_rental
    say: We hold two hundred euros on your card until you return the car. | Bloqueamos doscientos euros en su tarjeta hasta que devuelva el coche.
  - match: license, licence, how old, minimum age | licencia, carné, carnet, permiso, edad mínima
    if: mission=car_rental
    say: You need to be twenty-one and have a valid license. | Hay que tener veintiún años y un carné en vigor.
  - match: break+ down, flat tire, emergency, if ... problem/accident, what ... if ... break+ down | si ... accidente, avería, pinchazo, emergencia, se descompone/estropea, si ... problema, qué hago/pasa si ... avería/pinchazo
    if: mission=car_rental
    say: Call the number on the key, day or night. | Llame al número de la llave, de día o de noche.
  - match: if ... late, (extra/more/another) day, extend, keep it longer | si ... tarde, día más/extra, más días
    if: mission=car_rental
    say: Just call us, and we'll add a day. | Solo tiene que llamarnos, y añadimos un día.
  - match: toll, highway | peaje, autopista, caseta
    if: mission=car_rental
    say: Some highways have tolls, and they aren't included. | Algunas autopistas son de peaje, y no va incluido.
  - match: another/other country, border, abroad, <canI> ... to/into <country> | <canI> ... a <country>, otro país, frontera, extranjero
    if: mission=car_rental
    say: Crossing the border costs thirty euros more. | Cruzar la frontera cuesta treinta euros más.
  - match: park, parking | aparcar, estacionar, aparcamiento
    if: mission=car_rental
    say: Downtown, it's best to use a parking lot. | En el centro es mejor usar un aparcamiento.
  - match: gas/petrol station | gasolinera
    if: mission=car_rental
    say: There's one at the end of this street. | Hay una al final de esta calle.
  - match: what/which [kind/type] [of] car/model/brand, how many people/seat/suitcase, trunk | qué [tipo] [de] coche/carro/auto/modelo/marca, cuántas personas/plazas/maletas, maletero
    if: mission=car_rental
    say: The small car takes four people and two bags. The big one takes seven. | En el pequeño caben cuatro personas y dos maletas. En el grande, siete.
  - match: speed limit, how fast | límite de velocidad, qué velocidad
    if: mission=car_rental
    say: It's fifty in town and a hundred and twenty on the highway. | Cincuenta en ciudad y ciento veinte en autopista.
  - match: air conditioning, bluetooth, spare tire/wheel | aire acondicionado, bluetooth, rueda de repuesto
    if: mission=car_rental
    say: All our cars have that. | Todos nuestros coches lo llevan.
  - match: a fine, speeding/parking ticket | multa
    if: mission=car_rental
    say: Any fine is charged to your card. | Las multas se cargan en su tarjeta.

reactions:
  - match: scratch, dent | arañazo, rayón, un golpe
    if: mission=car_rental
    say: Thank you, I'll note that on the contract. | Gracias, lo anoto en el contrato.

topics:
  - id: car_rental_small_talk
    name: driving | conducir
    steps:
      - if: mission=car_rental
        ask: Where are you planning to drive? | ¿Adónde piensa ir con el coche?
        hint: I'm going to the coast. | Voy a ir a la costa.
        otherwise: Leave early, and you'll miss the traffic. | Si sale temprano, evitará el tráfico.
      - if: mission=car_rental
        ask: Have you driven in this country before? | ¿Ha conducido antes en este país?
        hint: No, it's my first time. | No, es mi primera vez.
        ifYes: Then you know our roads. | Entonces ya conoce nuestras carreteras.
        ifNo: Take it slowly on the first day. | Vaya con calma el primer día.
