titles:
  en: Travel plans and problems
  es: Planes y problemas de viaje
picture: luggage
hue: cyan
level: B1
position: 30
scene: airport
entries:
  - key: abroad
    level: B1
    en:
      term: abroad
      example: I lived abroad for two years.
      definition: in another country
    es:
      term: en el extranjero
      example: Viví en el extranjero durante dos años.
      definition: fuera del propio país
    translations: { fr: à l'étranger, de: im Ausland, it: all'estero, pt: no exterior }
  - key: pack
    level: B1
    en:
      term: to pack
      example: I still have to pack.
      definition: to put your things in a suitcase
    es:
      term: hacer la maleta / empacar
      example: Todavía tengo que hacer la maleta.
      definition: preparar el equipaje para un viaje
    translations: { fr: faire sa valise, de: den Koffer packen, it: fare la valigia, pt: fazer a mala }
  - key: travel_agency
    level: B1
    en:
      term: travel agency
      example: The travel agency changed our tickets.
      definition: a business that sells trips and vacations
    es:
      term: la agencia de viajes
      example: La agencia de viajes cambió nuestros billetes.
      definition: negocio que vende vuelos y vacaciones
    translations: { fr: l'agence de voyages, de: das Reisebüro, it: l'agenzia di viaggi, pt: a agência de viagens }
  - key: accommodation
    level: B1
    en:
      term: accommodation
      example: The price includes accommodation.
      definition: a place to sleep when you are away from home
    es:
      term: el alojamiento / el hospedaje
      example: El precio incluye el alojamiento.
      definition: lugar donde duermes cuando estás de viaje
    translations: { fr: l'hébergement, de: die Unterkunft, it: l'alloggio, pt: a hospedagem }
  - key: hostel
    level: B1
    en:
      term: hostel
      example: We slept in a hostel near the station.
      definition: a cheap place to stay, with shared rooms
    es:
      term: el albergue / el hostal
      example: Dormimos en un albergue cerca de la estación.
      definition: lugar barato para dormir, con habitaciones compartidas
    translations: { fr: l'auberge de jeunesse, de: das Hostel, it: l'ostello, pt: o albergue }
  - key: cruise
    level: B1
    picture: passenger-ship
    en:
      term: cruise
      example: The cruise leaves from Barcelona.
      definition: a vacation on a large ship
    es:
      term: el crucero
      example: El crucero sale de Barcelona.
      definition: viaje de vacaciones en un barco grande
    translations: { fr: la croisière, de: die Kreuzfahrt, it: la crociera, pt: o cruzeiro }
  - key: guided_tour
    level: B1
    en:
      term: guided tour
      example: The guided tour starts at ten.
      definition: a walk around a place with someone who explains it
    es:
      term: la visita guiada
      example: La visita guiada empieza a las diez.
      definition: recorrido por un lugar con una persona que lo explica
    translations: { fr: la visite guidée, de: die Führung, it: la visita guidata, pt: a visita guiada }
  - key: border
    level: B1
    en:
      term: border
      example: We crossed the border at night.
      definition: the line between two countries
    es:
      term: la frontera
      example: Cruzamos la frontera de noche.
      definition: línea que separa dos países
    translations: { fr: la frontière, de: die Grenze, it: il confine, pt: a fronteira }
  - key: visa
    level: B1
    en:
      term: visa
      example: Do I need a visa to enter the country?
      definition: official permission to enter a country
    es:
      term: el visado / la visa
      example: ¿Necesito un visado para entrar en el país?
      definition: permiso oficial para entrar en un país
    translations: { fr: le visa, de: das Visum, it: il visto, pt: o visto }
  - key: embassy
    level: B1
    en:
      term: embassy
      example: If you lose your passport, call the embassy.
      definition: the office that represents a country in another one
    es:
      term: la embajada
      example: Si pierdes el pasaporte, llama a la embajada.
      definition: oficina que representa a un país en otro
    translations: { fr: l'ambassade, de: die Botschaft, it: l'ambasciata, pt: a embaixada }
  - key: valid
    level: B1
    en:
      term: valid
      example: My passport is valid until June.
      definition: officially accepted, and not out of date
    es:
      term: válido
      example: Mi pasaporte es válido hasta junio.
      definition: que se acepta oficialmente y no ha caducado
    translations: { fr: valable, de: gültig, it: valido, pt: válido }
  - key: travel_insurance
    level: B1
    en:
      term: travel insurance
      example: Does the travel insurance cover delays?
      definition: a contract that pays if something goes wrong on a trip
    es:
      term: el seguro de viaje
      example: ¿El seguro de viaje cubre los retrasos?
      definition: contrato que cubre los problemas que tengas fuera de casa
    translations: { fr: l'assurance voyage, de: die Reiseversicherung, it: l'assicurazione di viaggio, pt: o seguro-viagem }
  - key: exchange_rate
    level: B1
    picture: currency-exchange
    en:
      term: exchange rate
      example: What is the exchange rate today?
      definition: the value of one country's money in another country's money
    es:
      term: el tipo de cambio
      example: ¿Cuál es el tipo de cambio hoy?
      definition: valor de una moneda expresado en otra
    translations: { fr: le taux de change, de: der Wechselkurs, it: il tasso di cambio, pt: a taxa de câmbio }
  - key: airline
    level: B1
    en:
      term: airline
      example: The airline lost my suitcase.
      definition: a company that carries people by plane
    es:
      term: la aerolínea
      example: La aerolínea perdió mi maleta.
      definition: empresa que transporta pasajeros en avión
    translations: { fr: la compagnie aérienne, de: die Fluggesellschaft, it: la compagnia aerea, pt: a companhia aérea }
  - key: flight_attendant
    level: B1
    en:
      term: flight attendant
      example: The flight attendant brought me a blanket.
      definition: a person who looks after passengers on a plane
    es:
      term: el auxiliar de vuelo / la auxiliar de vuelo
      example: El auxiliar de vuelo me trajo una manta.
      definition: persona que atiende a los pasajeros en un avión
    translations: { fr: le steward / l'hôtesse de l'air, de: der Flugbegleiter, it: l'assistente di volo, pt: o comissário de bordo }
  - key: pilot
    level: B1
    picture: pilot
    en:
      term: pilot
      example: The pilot says that we will land soon.
      definition: a person who flies a plane
    es:
      term: el piloto / la piloto
      example: El piloto dice que aterrizaremos pronto.
      definition: persona que dirige un avión
    translations: { fr: le pilote, de: der Pilot, it: il pilota, pt: o piloto }
  - key: hand_luggage
    level: B1
    en:
      term: hand luggage / carry-on
      example: I only have hand luggage.
      definition: the small bags that you take with you onto a plane
    es:
      term: el equipaje de mano
      example: Solo llevo equipaje de mano.
      definition: bolsas o maletas pequeñas que subes contigo al avión
    translations: { fr: le bagage à main, de: das Handgepäck, it: il bagaglio a mano, pt: a bagagem de mão }
  - key: weigh
    level: B1
    en:
      term: to weigh
      example: My suitcase weighs twenty kilos.
      definition: to be a certain number of kilos or pounds
    es:
      term: pesar
      example: Mi maleta pesa veinte kilos.
      definition: tener cierto número de kilos
    translations: { fr: peser, de: wiegen, it: pesare, pt: pesar }
  - key: wait_in_line
    level: B1
    en:
      term: to wait in line
      example: We had to wait in line for an hour.
      definition: to stand behind other people until it is your turn
    es:
      term: hacer cola / hacer fila
      example: Tuvimos que hacer cola durante una hora.
      definition: esperar tu turno detrás de otras personas
    translations: { fr: faire la queue, de: Schlange stehen, it: fare la fila, pt: ficar na fila }
  - key: board
    level: B1
    en:
      term: to board
      example: We are going to board in ten minutes.
      definition: to get on a plane or a ship
    es:
      term: embarcar / abordar
      example: Vamos a embarcar en diez minutos.
      definition: subir a un avión o a un barco
    translations: { fr: embarquer, de: an Bord gehen, it: imbarcarsi, pt: embarcar }
  - key: on_time
    level: B1
    en:
      term: on time
      example: The plane arrived on time.
      definition: at the planned hour, not late
    es:
      term: a tiempo
      example: El avión llegó a tiempo.
      definition: sin retraso
    translations: { fr: à l'heure, de: pünktlich, it: in orario, pt: no horário }
  - key: in_advance
    level: B1
    en:
      term: in advance
      example: It is cheaper to book in advance.
      definition: before the day when something happens
    es:
      term: con antelación / con anticipación
      example: Es más barato reservar con antelación.
      definition: antes del día en que algo ocurre
    translations: { fr: à l'avance, de: im Voraus, it: in anticipo, pt: com antecedência }
  - key: miss_the_flight
    level: B1
    en:
      term: to miss the flight
      example: Hurry up, we are going to miss the flight!
      definition: to arrive too late for your plane
    es:
      term: perder el vuelo
      example: ¡Date prisa, vamos a perder el vuelo!
      definition: llegar demasiado tarde para subir al avión
    translations: { fr: rater le vol, de: den Flug verpassen, it: perdere il volo, pt: perder o voo }
  - key: announce
    level: B1
    picture: loudspeaker
    en:
      term: to announce
      example: They have just announced another delay.
      definition: to tell people something publicly
    es:
      term: anunciar
      example: Acaban de anunciar otro retraso.
      definition: dar una noticia en público
    translations: { fr: annoncer, de: ankündigen, it: annunciare, pt: anunciar }
  - key: due_to
    level: B1
    en:
      term: due to
      example: The airport is closed due to the fog.
      definition: because of
    es:
      term: debido a
      example: El aeropuerto está cerrado debido a la niebla.
      definition: por causa de
    translations: { fr: en raison de, de: aufgrund, it: a causa di, pt: devido a }
  - key: lost_and_found
    level: B1
    en:
      term: lost and found
      example: Ask at the lost and found.
      definition: the place that keeps things people have left behind
    es:
      term: la oficina de objetos perdidos
      example: Pregunte en la oficina de objetos perdidos.
      definition: lugar donde se guarda lo que la gente olvida
    translations: { fr: le bureau des objets trouvés, de: das Fundbüro, it: l'ufficio oggetti smarriti, pt: os achados e perdidos }
  - key: thief
    level: B1
    en:
      term: thief
      example: A thief took my backpack.
      definition: a person who steals
    es:
      term: el ladrón / la ladrona
      example: Un ladrón se llevó mi mochila.
      definition: persona que roba
    translations: { fr: le voleur, de: der Dieb, it: il ladro, pt: o ladrão }
  - key: emergency
    level: B1
    picture: police-car-light
    en:
      term: emergency
      example: In case of emergency, call this number.
      definition: a sudden danger that needs quick action
    es:
      term: la emergencia
      example: En caso de emergencia, llame a este número.
      definition: peligro repentino que exige actuar rápido
    translations: { fr: l'urgence, de: der Notfall, it: l'emergenza, pt: a emergência }
  - key: unexpected
    level: B1
    en:
      term: unexpected
      example: We had an unexpected problem.
      definition: surprising because nobody thought it would happen
    es:
      term: inesperado
      example: Tuvimos un problema inesperado.
      definition: que sorprende porque nadie pensaba que iba a ocurrir
    translations: { fr: inattendu, de: unerwartet, it: inaspettato, pt: inesperado }
  - key: pick_up
    level: B1
    en:
      term: to pick up
      example: I'm going to pick up my sister at the airport.
      definition: to go and get someone or something
    es:
      term: recoger
      example: Voy a recoger a mi hermana en el aeropuerto.
      definition: ir a buscar a alguien o algo
    translations: { fr: aller chercher, de: abholen, it: andare a prendere, pt: buscar }
