titles:
  en: At the hotel
  es: En el hotel
picture: hotel
hue: primary
level: A2
position: 80
scene: hotel
entries:
  - key: room
    level: A1
    en:
      term: room
      example: I need a room for two nights.
      definition: the private space where a guest sleeps
    es:
      term: la habitación
      example: Necesito una habitación para dos noches.
      definition: cuarto donde duerme un cliente
    translations: { fr: la chambre, de: das Zimmer, it: la camera, pt: o quarto }
  - key: key
    level: A1
    picture: key
    en:
      term: key
      example: Here is your key.
      definition: a small object that opens a lock
    es:
      term: la llave
      example: Aquí tiene su llave.
      definition: objeto pequeño que abre una cerradura
    translations: { fr: la clé, de: der Schlüssel, it: la chiave, pt: a chave }
  - key: shower
    level: A1
    picture: shower
    en:
      term: shower
      example: The shower has no hot water.
      definition: a device that sprays water for washing your body
    es:
      term: la ducha / la regadera
      example: La ducha no tiene agua caliente.
      definition: aparato que echa agua desde arriba para lavarse
    translations: { fr: la douche, de: die Dusche, it: la doccia, pt: o chuveiro }
  - key: sleep
    level: A1
    picture: sleeping-face
    en:
      term: to sleep
      example: I can't sleep with the light on.
      definition: to rest with your eyes closed, as you do at night
    es:
      term: dormir
      example: No puedo dormir con la luz encendida.
      definition: descansar con los ojos cerrados, como haces de noche
    translations: { fr: dormir, de: schlafen, it: dormire, pt: dormir }
  - key: swimming_pool
    level: A1
    en:
      term: swimming pool
      example: Is the swimming pool open?
      definition: a large basin of water for exercise and fun
    es:
      term: la piscina / la alberca
      example: ¿Está abierta la piscina?
      definition: construcción llena de agua para nadar
    translations: { fr: la piscine, de: das Schwimmbad, it: la piscina, pt: a piscina }
  - key: vacation
    level: A1
    picture: beach-with-umbrella
    en:
      term: vacation
      example: We are here on vacation.
      definition: days away from work or school
    es:
      term: las vacaciones
      example: Estamos aquí de vacaciones.
      definition: días de descanso sin trabajo ni clases
    translations: { fr: les vacances, de: der Urlaub, it: le vacanze, pt: as férias }
  - key: reservation
    level: A2
    en:
      term: reservation
      example: I have a reservation for tonight.
      definition: an arrangement that keeps a room or table for you
    es:
      term: la reserva / la reservación
      example: Tengo una reserva para esta noche.
      definition: acuerdo para que te guarden una habitación o una mesa
    translations: { fr: la réservation, de: die Reservierung, it: la prenotazione, pt: a reserva }
  - key: towel
    level: A2
    en:
      term: towel
      example: Can you give me another towel?
      definition: a cloth for drying yourself
    es:
      term: la toalla
      example: ¿Me puede dar otra toalla?
      definition: tela para secarse
    translations: { fr: la serviette, de: das Handtuch, it: l'asciugamano, pt: a toalha }
  - key: elevator
    level: A2
    picture: elevator
    en:
      term: elevator
      example: Take the elevator to the fifth floor.
      definition: a machine that carries people between floors
    es:
      term: el ascensor / el elevador
      example: Suba en el ascensor a la quinta planta.
      definition: aparato que sube y baja a las personas en un edificio
    translations: { fr: l'ascenseur, de: der Aufzug, it: l'ascensore, pt: o elevador }
  - key: front_desk
    level: A2
    picture: bellhop-bell
    en:
      term: front desk
      example: Leave the key at the front desk.
      definition: the place in a hotel where guests are welcomed
    es:
      term: la recepción
      example: Deje la llave en la recepción.
      definition: lugar de un hotel donde se atiende a quien llega
    translations: { fr: la réception, de: die Rezeption, it: la reception, pt: a recepção }
  - key: noise
    level: A2
    en:
      term: noise
      example: There is a lot of noise at night.
      definition: a loud or unpleasant sound
    es:
      term: el ruido
      example: Hay mucho ruido por la noche.
      definition: sonido fuerte o molesto
    translations: { fr: le bruit, de: der Lärm, it: il rumore, pt: o barulho }
  - key: quiet
    level: A2
    en:
      term: quiet
      example: We are looking for a quiet hotel.
      definition: calm, with little sound
    es:
      term: tranquilo
      example: Buscamos un hotel tranquilo.
      definition: sin ruido ni agitación
    translations: { fr: calme, de: ruhig, it: tranquillo, pt: tranquilo }
  - key: comfortable
    level: A2
    en:
      term: comfortable
      example: The sofa is very comfortable.
      definition: pleasant to sit or lie on
    es:
      term: cómodo
      example: El sofá es muy cómodo.
      definition: que permite estar a gusto
    translations: { fr: confortable, de: bequem, it: comodo, pt: confortável }
  - key: soap
    level: A2
    picture: soap
    en:
      term: soap
      example: There is no soap in the bathroom.
      definition: what you use with water to wash your hands
    es:
      term: el jabón
      example: No hay jabón en el baño.
      definition: producto que se usa con agua para lavarse
    translations: { fr: le savon, de: die Seife, it: il sapone, pt: o sabonete }
  - key: view
    level: A2
    en:
      term: view
      example: The view from the balcony is beautiful.
      definition: what you can see from a place
    es:
      term: la vista
      example: La vista desde el balcón es preciosa.
      definition: paisaje que se contempla desde un lugar
    translations: { fr: la vue, de: die Aussicht, it: la vista, pt: a vista }
  - key: pillow
    level: B1
    en:
      term: pillow
      example: This pillow is too hard.
      definition: a soft support for your head in bed
    es:
      term: la almohada
      example: Esta almohada es demasiado dura.
      definition: cojín para apoyar la cabeza en la cama
    translations: { fr: l'oreiller, de: das Kopfkissen, it: il cuscino, pt: o travesseiro }
  - key: blanket
    level: B1
    en:
      term: blanket
      example: There is another blanket in the closet.
      definition: a warm cover for a bed
    es:
      term: la manta / la cobija
      example: Hay otra manta en el armario.
      definition: tela gruesa para abrigarse en la cama
    translations: { fr: la couverture, de: die Decke, it: la coperta, pt: o cobertor }
  - key: sheet
    level: B1
    en:
      term: sheet
      example: This sheet has a stain.
      definition: a large, thin cloth for a bed
    es:
      term: la sábana
      example: Esta sábana tiene una mancha.
      definition: tela fina que cubre la cama
    translations: { fr: le drap, de: das Bettlaken, it: il lenzuolo, pt: o lençol }
  - key: guest
    level: B1
    en:
      term: guest
      example: Every guest gets a free drink.
      definition: a person who is staying at a hotel
    es:
      term: el huésped
      example: Cada huésped recibe una bebida gratis.
      definition: persona que se aloja en un hotel o en casa ajena
    translations: { fr: le client, de: der Gast, it: l'ospite, pt: o hóspede }
  - key: stay
    level: B1
    en:
      term: to stay (at a hotel)
      example: They prefer to stay near the beach.
      definition: to live in a place for a short time as a visitor
    es:
      term: alojarse
      example: Prefieren alojarse cerca de la playa.
      definition: pasar unas noches en un hotel o en casa ajena
    translations: { fr: séjourner, de: übernachten, it: alloggiare, pt: hospedar-se }
  - key: air_conditioning
    level: B1
    en:
      term: air conditioning
      example: The air conditioning isn't working.
      definition: a system that keeps a room cool
    es:
      term: el aire acondicionado
      example: El aire acondicionado no funciona.
      definition: sistema que enfría una habitación
    translations: { fr: la climatisation, de: die Klimaanlage, it: l'aria condizionata, pt: o ar-condicionado }
  - key: available
    level: B1
    en:
      term: available
      example: Is there a double room available?
      definition: free to be used
    es:
      term: disponible
      example: ¿Hay alguna habitación doble disponible?
      definition: libre para ser usado
    translations: { fr: disponible, de: verfügbar, it: disponibile, pt: disponível }
  - key: complaint
    level: B2
    en:
      term: complaint
      example: I'd like to make a complaint.
      definition: a statement that you are not satisfied
    es:
      term: la queja
      example: Quisiera presentar una queja.
      definition: protesta por algo que no está bien
    translations: { fr: la réclamation, de: die Beschwerde, it: il reclamo, pt: a reclamação }
  - key: lobby
    level: B2
    en:
      term: lobby
      example: The guide is waiting for us in the lobby.
      definition: the large area just inside a building's entrance
    es:
      term: el vestíbulo
      example: El guía nos espera en el vestíbulo.
      definition: sala amplia a la entrada de un edificio
    translations: { fr: le hall, de: die Eingangshalle, it: l'atrio, pt: o saguão }
  - key: peak_season
    level: B2
    en:
      term: peak season
      example: Prices double in peak season.
      definition: the time of year with the most visitors
    es:
      term: la temporada alta
      example: Los precios se duplican en temporada alta.
      definition: época del año con más turistas
    translations: { fr: la haute saison, de: die Hochsaison, it: l'alta stagione, pt: a alta temporada }
  - key: rate
    level: B2
    en:
      term: rate
      example: Does the rate include breakfast?
      definition: the fixed price of a service
    es:
      term: la tarifa
      example: ¿La tarifa incluye el desayuno?
      definition: precio fijado para un servicio
    translations: { fr: le tarif, de: der Tarif, it: la tariffa, pt: a tarifa }
  - key: surcharge
    level: C1
    en:
      term: surcharge
      example: There is a surcharge for leaving after noon.
      definition: an extra amount added to the usual price
    es:
      term: el recargo
      example: Se aplica un recargo por salir después de las doce.
      definition: cantidad que se añade al precio habitual
    translations: { fr: le supplément, de: der Aufpreis, it: il supplemento, pt: a sobretaxa }
  - key: secluded
    level: C1
    en:
      term: secluded
      example: The inn stands in a secluded valley.
      definition: private and far from other people
    es:
      term: apartado
      example: La posada está en un valle apartado.
      definition: alejado de los lugares con gente
    translations: { fr: isolé, de: abgelegen, it: appartato, pt: isolado }
  - key: sumptuous
    level: C2
    en:
      term: sumptuous
      example: Dinner was served in a sumptuous dining hall.
      definition: magnificent and obviously costly
    es:
      term: fastuoso
      example: La cena se sirvió en un fastuoso comedor.
      definition: magnífico y de gran lujo
    translations: { fr: somptueux, de: prunkvoll, it: sontuoso, pt: suntuoso }
  - key: obsequious
    level: C2
    en:
      term: obsequious
      example: The concierge's obsequious tone made us uneasy.
      definition: too eager to please and obey
    es:
      term: servil
      example: El tono servil del conserje nos incomodaba.
      definition: que se rebaja en exceso para agradar
    translations: { fr: obséquieux, de: unterwürfig, it: ossequioso, pt: subserviente }
