missions:
  - id: table_booking
    title: Booking a table | Reservar una mesa
    situation: You call a restaurant. Luna answers the phone. | Llamas a un restaurante. Luna contesta al teléfono.
    about: (book+/reserve+) a [restaurant] table, (book+/reserve+) a restaurant, restaurant/dinner/table reservation/booking, reservation at/in/for a/the restaurant, call+ a/the restaurant | reservar+ [una] mesa, (reserva/reservar/reservación) en un/el restaurante, llamar a un/el restaurante
    greeting: Casa Luna restaurant, good afternoon! | Restaurante Casa Luna, ¡buenas tardes!
    closing: Your table is booked. | Su mesa queda reservada.
    plan:
      - ask: For which day would you like a table? | ¿Para qué día quiere la mesa?
        again: So, which day would it be? | Entonces, ¿qué día sería?
        hint: For Saturday, please. | Para el sábado, por favor.
        replies:
          - match: <weekday>, <date>, tonight, today, tomorrow, weekend | <weekday>, <date>, esta noche, hoy, mañana, fin de semana
            say: We still have tables then. | Todavía nos quedan mesas.
      - ask: For how many people? | ¿Para cuántas personas?
        again: And how many will you be? | ¿Y cuántos serán?
        hint: For four people. | Para cuatro personas.
        answeredBy: <number> people/person/adult, table for <number>, we are <number>, <number> of us | <number> personas/adultos, mesa para <number>, somos/seremos <number>
        replies:
          - match: <number>, <people>, <relative> | <number>, <people>, <relative>
            if: turn=statement
            say: I have just the table. | Tengo la mesa ideal.
      - ask: At what time? | ¿A qué hora?
        again: And what time will you come? | ¿Y a qué hora vendrán?
        hint: At nine, please. | A las nueve, por favor.
        answeredBy: at/around <number>, <number> pm | las <number>
        replies:
          - match: <number>, <time> | <number>, <time>
            if: turn=statement
            say: I've written that down. | Ya lo he anotado.
      - ask: Would you like to sit inside or on the terrace? | ¿Prefiere dentro o en la terraza?
        again: So, inside or on the terrace? | Entonces, ¿dentro o en la terraza?
        hint: On the terrace, please. | En la terraza, por favor.
        answeredBy: terrace, inside, outside, window | terraza, dentro, fuera, ventana
        otherwise: I'll keep a good table for you. | Le guardo una buena mesa.
      - ask: What name shall I put? | ¿A nombre de quién?
        again: And what is your name? | ¿Y cuál es su nombre?
        hint: My name is Ana Silva. | A nombre de Ana Silva.
        answeredBy: my name is, under the name | me llamo, mi nombre es, a nombre de
        otherwise: Thank you, I have it. | Gracias, ya lo tengo.
      - lastQuestion

answers:
  - match: menu, what [kind/type] [of] food/dish, specialty, recommend | menú, carta, qué [tipo] [de] comida/plato, especialidad, recomendar+
    if: mission=table_booking
    say: We serve Spanish food, and our rice dishes are famous. | Servimos comida española, y nuestros arroces son famosos.
  - match: <askCost>, <howMuch> & person/dinner/menu, expensive | <askCost>, <howMuch> & persona/cena/menú, caro
    if: mission=table_booking
    say: It's about thirty euros per person. | Son unos treinta euros por persona.
  - match: cake, candle, surprise | tarta, pastel, vela, sorpresa
    if: mission=table_booking
    say: You can bring a cake, or we can make one. | Puede traer una tarta, o se la hacemos nosotros.
  - match: high chair, children, kid, baby | trona, silla para, niño, bebé
    if: mission=table_booking
    say: We have high chairs and a children's menu. | Tenemos tronas y menú infantil.
  - match: dog, pet | perro, mascota
    if: mission=table_booking
    say: Dogs are welcome on the terrace. | Los perros pueden estar en la terraza.
  - match: late, hold/keep the table | llegar+ tarde, retraso, guardan la mesa
    if: mission=table_booking
    say: We hold the table for twenty minutes. | Guardamos la mesa veinte minutos.
  - match: cancel, change, more people, deposit | cancelar, cambiar, más personas, señal, por adelantado
    if: mission=table_booking
    say: You pay nothing now, and changes are free. | Ahora no paga nada, y los cambios son gratis.
  - match: address, where are you, where is the restaurant | dirección, dónde están, dónde está el restaurante
    if: mission=table_booking
    say: We're on the main square, next to the theater. | Estamos en la plaza Mayor, al lado del teatro.
  - match: (what time/when) ... open/close, kitchen close | (qué hora/cuándo) ... abren/cierran/abre/cierra [la cocina], horario
    if: mission=table_booking
    say: We're open every day, from one until midnight. | Abrimos todos los días, de una a doce de la noche.
  - match: dress code, wear | código de vestimenta, etiqueta, ropa
    if: mission=table_booking
    say: Come however you like. | Vengan como quieran.
  - match: window, quiet table, view | ventana, mesa tranquila, vistas
    if: mission=table_booking
    say: I'll keep a quiet table by the window. | Le guardo una mesa tranquila junto a la ventana.

reactions:
  - match: vegetarian, vegan, gluten, allergy, allergic | vegetariano, vegetariana, vegano, vegana, gluten, alergia, alérgico, alérgica
    if: mission=table_booking, turn=statement/question/request
    say: The kitchen can adapt most dishes. I'll make a note. | La cocina puede adaptar casi todos los platos. Lo dejo anotado.

topics:
  - id: table_booking_small_talk
    name: your dinner | su cena
    steps:
      - if: mission=table_booking
        ask: Are you celebrating something? | ¿Celebran algo?
        hint: Yes, it's my birthday. | Sí, es mi cumpleaños.
        ifYes: Then dessert is on us. | Entonces invitamos al postre.
        ifNo: A good meal needs no reason. | Para comer bien no hace falta motivo.
      - if: mission=table_booking
        ask: How did you hear about us? | ¿Cómo nos ha conocido?
        hint: A friend told me about you. | Me lo recomendó un amigo.
        otherwise: I'm glad you found us. | Me alegro de que nos haya encontrado.
