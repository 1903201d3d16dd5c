missions:
  - id: cinema
    title: Buying movie tickets | Comprar entradas de cine
    situation: You want to see a movie. Luna sells the tickets. | Quieres ver una película. Luna vende las entradas.
    about: cinema/movie/film ticket, ticket ... cinema/movie/film, at the cinema, at the movie theater, box office | entrada/boleto ... cine/película, en el cine
    greeting: Good evening! You are next. | ¡Buenas tardes! Es su turno.
    closing: It's screen three. Enjoy the movie! | Es la sala tres. ¡Disfrute de la película!
    plan:
      - ask: Which movie would you like to see? | ¿Qué película quiere ver?
        again: So, which movie will it be? | Entonces, ¿qué película elige?
        hint: The comedy, please. | La comedia, por favor.
        otherwise: We still have seats. | Todavía quedan asientos.
      - ask: At six or at nine? | ¿A las seis o a las nueve?
        again: So, the six o'clock or the nine o'clock? | Entonces, ¿la sesión de las seis o la de las nueve?
        hint: At nine, please. | A las nueve, por favor.
        answeredBy: at six/nine | las seis/nueve
        replies:
          - match: <number>, first, second, early, earlier, late, later | <number>, primera, segunda, última, temprano, tarde
            if: turn=statement
            say: The doors open fifteen minutes before. | Las puertas abren quince minutos antes.
      - ticketCount
      - ask: Where would you like to sit? | ¿Dónde quiere sentarse?
        again: So, at the front, in the middle or at the back? | Entonces, ¿delante, en el centro o detrás?
        hint: In the middle, please. | En el centro, por favor.
        answeredBy: in/at the middle/back/front | en el centro/medio, atrás, delante
        replies:
          - match: middle, center, back, front, aisle, row, side, anywhere, screen | centro, medio, atrás, detrás, fondo, delante, pasillo, fila, lado, igual, pantalla
            if: turn=statement
            say: You'll see very well from there. | Desde ahí se ve muy bien.
      - pay

answers:
  - match: <askCost>, <howMuch> & ticket | <askCost>, <howMuch> & entrada/boleto
    if: mission=cinema
    say: Tickets are nine euros each. | Cada entrada cuesta nueve euros.
  - match: what/which movie/film, what is on/playing/showing | qué película, qué ponen/hay/dan, cartelera
    if: mission=cinema
    say: We have a comedy, a thriller and a cartoon. | Tenemos una comedia, una de suspense y una de dibujos.
  - match: recommend, is it good, which is better/best | recomendar+, es buena, cuál es mejor
    if: mission=cinema
    say: Everyone comes out of the comedy smiling. | Todo el mundo sale de la comedia sonriendo.
  - match: (what time/when) & (start/begin/next/movie/film/show) | (qué hora/cuándo) & (empieza/próxima/película/sesión)
    if: mission=cinema
    say: Every movie starts at six and at nine. | Todas las películas empiezan a las seis y a las nueve.
  - match: how long [is] [the] [movie/film], (what time/when) ... end/finish | cuánto dura [la película], (qué hora/cuándo) termina/acaba
    if: mission=cinema
    say: It lasts about two hours. | Dura unas dos horas.
  - match: subtitle, dubbed, original version, what language | subtítulo, doblada, versión original, qué idioma
    if: mission=cinema
    say: All our movies are in the original language, with subtitles. | Todas son en versión original con subtítulos.
  - match: "[<howMuch> ...] popcorn/drink/snack/soda/food | [<howMuch> ...] palomitas/bebida/refresco/comida"
    if: mission=cinema
    say: Popcorn and a drink are six euros, at the bar inside. | Las palomitas con bebida son seis euros, en el bar de dentro.
  - match: for children/kids, scary, age | para niños, da miedo, edad
    if: mission=cinema
    say: The thriller is for adults. The other two are for everyone. | La de suspense es para adultos. Las otras dos son para todos.
  - match: (which/what/where) ... screen/room/theater | (qué/dónde/cuál) ... sala
    if: mission=cinema
    say: Screen three, on the right. | La sala tres, a la derecha.

reactions:
  - match: popcorn, coke, soda | palomitas, refresco, coca cola
    if: mission=cinema
    say: You can get that at the bar inside. | Eso puede pedirlo en el bar de dentro.

topics:
  - id: cinema_small_talk
    name: going to the movies | ir al cine
    steps:
      - if: mission=cinema
        ask: Do you come to the movies often? | ¿Viene mucho al cine?
        hint: Yes, once a month. | Sí, una vez al mes.
        ifYes: Then ask for our member card. | Entonces pida nuestra tarjeta de socio.
        ifNo: Then today is special. | Entonces hoy es un día especial.
