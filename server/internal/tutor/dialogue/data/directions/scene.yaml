formal: true
answersKeywords: true
about: >-
  directions, ask+ the way, train/bus/subway/metro ticket/station/stop, ticket office, public transport, tourist information/office, am/get/getting/being lost, ^ lost in, (take+/catch+) a/the [wrong] bus/train/subway/metro, buy+ a ticket, find+ my/the way, how to get to
  | direcciones, indicaciones, cómo llegar, billete/boleto/estación/parada de tren/autobús/metro, taquilla, transporte público, oficina de turismo, estoy perdido/perdida, ^ perdido/perdida en, (tomar/coger) el/un autobús/tren/metro, comprar un billete/boleto
related: train, bus, subway, metro, station, ticket, map, street, platform, lost | tren, autobús, metro, estación, billete, boleto, mapa, calle, andén
farewell:
  - Have a good trip! | ¡Buen viaje!
  - Enjoy the rest of your day! | ¡Que disfrute del resto del día!

slots:
  - name: place
    cue: (<want>/to/find) [the/a/my] [nearest] <place> | (<want>/a/hasta/encontrar) [el/la/un/una/mi] <place>
    except: (straight/left/right/turn) ... <place>, at/after the <place> | (recto/derecho/izquierda/derecha/giro) ... <place>, (en/después de) el/la <place>
  - name: city
    cue: to/for/visit <city> | a/para/hasta/visitar <city>
  - name: trip
    cue: <trip> | <trip>
    echo: "{trip} | {trip}"
  - name: day
    list: date
    cue: (for/leave/leaving/go/travel/<city>) [on/this/next] <date> | (para/salir/ir/viajar/<city>) [el/este] <date>
    except: back/return/returning [on] <date> | (volver+/regresar+/la vuelta) [para] [el] <date>
    echo: "{day} | {day}"
  - name: payment
    cue: pay+ ... <payment>, by/with/in [a/my] <payment>, ^ <payment> $ | pagar+ ... <payment>, con/en <payment>, ^ <payment> $

steps:
  map:
    if: place
    ask:
      A: Do you want a map? | ¿Quiere un mapa?
      BC: Would you like a map, just in case? | ¿Quiere un mapa, por si acaso?
    again: And shall I give you a map? | ¿Y le doy un mapa?
    hint: Yes, please. | Sí, por favor.
    answeredBy: map | mapa, plano
    replies:
      - match: is [it] free | es gratis
        if: no answer=no, turn=statement
        say: Yes, the map is free. Here you are. | Sí, el mapa es gratis. Aquí tiene.
    ifYes: Here you are. I've marked the way for you. | Aquí tiene. Le he marcado el camino.
    ifNo: Very well. It's easy to find. | Muy bien. Es fácil de encontrar.
  day:
    ask:
      A: What day do you want to travel? | ¿Qué día quiere viajar?
      BC: When would you like to travel? | ¿Cuándo le gustaría viajar?
    again: And for which day is the ticket? | ¿Y para qué día es el billete?
    hint: Tomorrow, please. | Mañana, por favor.
    slot: day
    answeredBy: next train, today, tonight, this morning/afternoon/evening, tomorrow | próximo/siguiente tren, hoy, esta tarde/noche, mañana
    replies:
      - { match: <time> | <time>, if: no new=day, say: "I'll look for a train {time}. | Le busco un tren {time}." }
      - { match: "<ordinalDay> | el [día] <number:1-31>", if: no new=day, say: "Very good, I've noted the date. | Muy bien, anoto la fecha." }
  returnDay:
    if: trip=round
    ask: When are you coming back? | ¿Cuándo vuelve?
    again: And which day do you return? | ¿Y qué día es la vuelta?
    hint: I come back on Sunday. | Vuelvo el domingo.
    answeredBy: back/return/returning [on] <date>, same day | volver+/regresar+ [el] <date>, mismo día
    replies:
      - { match: same day | mismo día, say: The last train back leaves at nine at night. | El último tren de vuelta sale a las nueve de la noche. }
      - { match: <date> | <date>, say: "I'll book your return {date}. | Le pongo la vuelta {date}." }
      - { if: answer=unsure, say: Then I'll leave the return open. | Entonces le dejo la vuelta abierta. }
  seat:
    ask:
      A: Window or aisle? | ¿Ventanilla o pasillo?
      BC: Would you like a window or an aisle seat? | ¿Prefiere asiento de ventanilla o de pasillo?
    again: And your seat, window or aisle? | Y el asiento, ¿ventanilla o pasillo?
    hint: Window, please. | Ventanilla, por favor.
    answeredBy: window, aisle | ventanilla, ventana, pasillo
    replies:
      - match: facing, forward, table, quiet, near/by/next ... door/exit | sentido de la marcha, [no sea] de espaldas, de frente, mesa, silencio, cerca de la puerta/salida
        if: turn=statement/question/request
        unless: window, aisle | ventanilla, ventana, pasillo
        say: I have a seat like that in car five. | Tengo un asiento así en el vagón cinco.
      - { match: "window & aisle | ventanilla/ventana & pasillo", say: "One window and one aisle, side by side. | Una ventanilla y un pasillo, juntos." }
      - { match: "not care/mind/matter, any, either, whatever | da igual, da lo mismo, no [me] importa, cualquiera", say: Then I'll give you the window. | Entonces le pongo ventanilla. }
  pay:
    ask:
      A: Cash or card? | ¿En efectivo o con tarjeta?
      BC: How would you like to pay? | ¿Cómo prefiere pagar?
    again: And will that be cash or card? | ¿Y paga en efectivo o con tarjeta?
    hint: By card, please. | Con tarjeta, por favor.
    slot: payment
  lastRequest:
    ask:
      AB: Can I help you with anything else? | ¿Puedo ayudarle en algo más?
      C: Anything else, while you have me here? | ¿Alguna otra cosa, ya que me tiene aquí?
    again:
      - Anything else? | ¿Algo más?
      - Do you need anything else? | ¿Necesita alguna otra cosa?
    hint: No, that's all, thank you. | No, eso es todo, gracias.
    answeredBy: that is all/everything, nothing else | es todo, nada más
    ifNo: Very good. | Muy bien.
