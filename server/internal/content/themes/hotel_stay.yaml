titles:
  en: A hotel stay
  es: Una noche de hotel
picture: bellhop-bell
hue: secondary
level: A2
position: 70
scene: hotel
entries:
  - key: hotel
    level: A2
    picture: hotel
    en:
      term: hotel
      example: Our hotel is near the beach.
      definition: a building where travelers pay for a room
    es:
      term: el hotel
      example: Nuestro hotel está cerca de la playa.
      definition: edificio donde los viajeros pagan por dormir
    translations: { fr: l'hôtel, de: das Hotel, it: l'albergo, pt: o hotel }
  - key: book
    level: A2
    en:
      term: to book
      example: I would like to book a room.
      definition: to ask for a room or table to be kept for you
    es:
      term: reservar
      example: Quisiera reservar una habitación.
      definition: pedir que te guarden una habitación o una mesa
    translations: { fr: réserver, de: buchen, it: prenotare, pt: reservar }
  - key: single_room
    level: A2
    en:
      term: single room
      example: A single room for two nights, please.
      definition: a place in a hotel for one person to sleep
    es:
      term: la habitación individual
      example: Una habitación individual para dos noches, por favor.
      definition: cuarto de hotel para una persona
    translations: { fr: la chambre simple, de: das Einzelzimmer, it: la camera singola, pt: o quarto individual }
  - key: double_room
    level: A2
    en:
      term: double room
      example: How much is a double room?
      definition: a place in a hotel for two people to sleep
    es:
      term: la habitación doble
      example: ¿Cuánto cuesta una habitación doble?
      definition: cuarto de hotel para dos personas
    translations: { fr: la chambre double, de: das Doppelzimmer, it: la camera doppia, pt: o quarto duplo }
  - key: receptionist
    level: A2
    en:
      term: receptionist
      example: The receptionist gave us the key.
      definition: the person who welcomes guests at the front desk
    es:
      term: el recepcionista / la recepcionista
      example: El recepcionista nos dio la llave.
      definition: persona que atiende a quienes llegan a un hotel
    translations: { fr: le réceptionniste / la réceptionniste, de: der Rezeptionist / die Rezeptionistin, it: il receptionist / la receptionist, pt: o recepcionista / a recepcionista }
  - key: identity_card
    level: A2
    picture: identification-card
    en:
      term: identity card / ID
      example: May I see your identity card?
      definition: an official paper with your name and photo
    es:
      term: el documento de identidad
      example: ¿Puedo ver su documento de identidad?
      definition: tarjeta oficial con tu nombre y tu foto
    translations: { fr: la pièce d'identité, de: der Ausweis, it: il documento d'identità, pt: o documento de identidade }
  - key: form
    level: A2
    picture: clipboard
    en:
      term: form
      example: Fill in this form, please.
      definition: a paper with spaces for your details
    es:
      term: el formulario
      example: Complete este formulario, por favor.
      definition: hoja con espacios para escribir tus datos
    translations: { fr: le formulaire, de: das Formular, it: il modulo, pt: o formulário }
  - key: sign
    level: A2
    picture: writing-hand
    en:
      term: to sign
      example: Where do I have to sign?
      definition: to write your name on a document
    es:
      term: firmar
      example: ¿Dónde tengo que firmar?
      definition: escribir tu nombre en un documento
    translations: { fr: signer, de: unterschreiben, it: firmare, pt: assinar }
  - key: confirm
    level: A2
    en:
      term: to confirm
      example: I am calling to confirm my reservation.
      definition: to say that something is certain
    es:
      term: confirmar
      example: Llamo para confirmar mi reserva.
      definition: decir que algo es seguro
    translations: { fr: confirmer, de: bestätigen, it: confermare, pt: confirmar }
  - key: cancel
    level: A2
    en:
      term: to cancel
      example: Can I cancel without paying?
      definition: to say that a plan will not happen
    es:
      term: cancelar
      example: ¿Puedo cancelar sin pagar?
      definition: anular un plan o una reserva
    translations: { fr: annuler, de: stornieren, it: annullare, pt: cancelar }
  - key: check
    level: A2
    en:
      term: to check
      example: Can you check the date?
      definition: to make sure that something is right
    es:
      term: comprobar
      example: ¿Puede comprobar la fecha?
      definition: mirar si algo es correcto
    translations: { fr: vérifier, de: überprüfen, it: controllare, pt: verificar }
  - key: included
    level: A2
    en:
      term: included
      example: Is breakfast included?
      definition: already part of the price
    es:
      term: incluido
      example: ¿El desayuno está incluido?
      definition: que ya forma parte del precio
    translations: { fr: compris, de: inbegriffen, it: incluso, pt: incluído }
  - key: ground_floor
    level: A2
    en:
      term: ground floor
      example: The restaurant is on the ground floor.
      definition: the part of a building at street level
    es:
      term: la planta baja
      example: El restaurante está en la planta baja.
      definition: parte de un edificio al nivel de la calle
    translations: { fr: le rez-de-chaussée, de: das Erdgeschoss, it: il piano terra, pt: o térreo }
  - key: entrance
    level: A2
    en:
      term: entrance
      example: The taxi is waiting at the entrance.
      definition: the door where you go in
    es:
      term: la entrada
      example: El taxi está esperando en la entrada.
      definition: lugar por donde se pasa al interior
    translations: { fr: l'entrée, de: der Eingang, it: l'ingresso, pt: a entrada }
  - key: parking_lot
    level: A2
    picture: p-button
    en:
      term: parking lot
      example: Does the hotel have a parking lot?
      definition: a place to leave cars
    es:
      term: el aparcamiento / el estacionamiento
      example: ¿El hotel tiene aparcamiento?
      definition: lugar para dejar los vehículos
    translations: { fr: le parking, de: der Parkplatz, it: il parcheggio, pt: o estacionamento }
  - key: internet
    level: A2
    picture: globe-with-meridians
    en:
      term: internet
      example: Is there internet in the room?
      definition: the network that connects the world's computers
    es:
      term: el internet
      example: ¿Hay internet en la habitación?
      definition: red mundial para navegar y enviar mensajes
    translations: { fr: l'internet, de: das Internet, it: internet, pt: a internet }
  - key: safe
    level: A2
    en:
      term: safe (for valuables)
      example: I left my passport in the safe.
      definition: a locked metal box for valuable things
    es:
      term: la caja fuerte
      example: Dejé mi pasaporte en la caja fuerte.
      definition: armario de metal con clave para objetos de valor
    translations: { fr: le coffre-fort, de: der Safe, it: la cassaforte, pt: o cofre }
  - key: hair_dryer
    level: A2
    en:
      term: hair dryer
      example: There is a hair dryer in the bathroom.
      definition: a device that blows hot air on your head
    es:
      term: el secador
      example: Hay un secador en el baño.
      definition: aparato que echa aire caliente al pelo
    translations: { fr: le sèche-cheveux, de: der Föhn, it: l'asciugacapelli, pt: o secador }
  - key: shampoo
    level: A2
    picture: lotion-bottle
    en:
      term: shampoo
      example: Can you bring more shampoo?
      definition: liquid soap for your hair
    es:
      term: el champú
      example: ¿Puede traer más champú?
      definition: jabón líquido para el pelo
    translations: { fr: le shampoing, de: das Shampoo, it: lo shampoo, pt: o xampu }
  - key: toilet_paper
    level: A2
    picture: roll-of-paper
    en:
      term: toilet paper
      example: There is no toilet paper.
      definition: the soft white roll in a bathroom
    es:
      term: el papel higiénico
      example: No hay papel higiénico.
      definition: rollo blanco y suave que hay en el baño
    translations: { fr: le papier toilette, de: das Toilettenpapier, it: la carta igienica, pt: o papel higiênico }
  - key: toothbrush
    level: A2
    picture: toothbrush
    en:
      term: toothbrush
      example: I forgot my toothbrush.
      definition: a small tool for cleaning your mouth
    es:
      term: el cepillo de dientes
      example: Olvidé mi cepillo de dientes.
      definition: objeto para limpiarse la boca después de comer
    translations: { fr: la brosse à dents, de: die Zahnbürste, it: lo spazzolino, pt: a escova de dentes }
  - key: remote_control
    level: A2
    en:
      term: remote control
      example: The remote control doesn't work.
      definition: a device for changing TV channels
    es:
      term: el mando / el control remoto
      example: El mando no funciona.
      definition: aparato para cambiar de canal a distancia
    translations: { fr: la télécommande, de: die Fernbedienung, it: il telecomando, pt: o controle remoto }
  - key: turn_on
    level: A2
    en:
      term: to turn on
      example: How do I turn on the heating?
      definition: to make a light or a machine start
    es:
      term: encender / prender
      example: ¿Cómo enciendo la calefacción?
      definition: hacer que funcione una luz o un aparato
    translations: { fr: allumer, de: einschalten, it: accendere, pt: ligar }
  - key: service
    level: A2
    en:
      term: service
      example: The service at this hotel is excellent.
      definition: the help that staff give to customers
    es:
      term: el servicio
      example: El servicio de este hotel es excelente.
      definition: atención que se da a los clientes
    translations: { fr: le service, de: der Service, it: il servizio, pt: o serviço }
  - key: problem
    level: A2
    en:
      term: problem
      example: There is a problem with the shower.
      definition: something that is wrong and needs a solution
    es:
      term: el problema
      example: Hay un problema con la ducha.
      definition: algo que va mal y necesita solución
    translations: { fr: le problème, de: das Problem, it: il problema, pt: o problema }
  - key: noisy
    level: A2
    en:
      term: noisy
      example: My room is very noisy.
      definition: full of loud sounds
    es:
      term: ruidoso
      example: Mi habitación es muy ruidosa.
      definition: con muchos sonidos fuertes
    translations: { fr: bruyant, de: laut, it: rumoroso, pt: barulhento }
  - key: bother
    level: A2
    en:
      term: to bother
      example: Does the music bother you?
      definition: to annoy someone
    es:
      term: molestar
      example: ¿Le molesta la música?
      definition: quitarle la tranquilidad a alguien
    translations: { fr: déranger, de: stören, it: disturbare, pt: incomodar }
  - key: fix
    level: A2
    picture: hammer-and-wrench
    en:
      term: to fix
      example: Can you fix the shower today?
      definition: to repair something
    es:
      term: arreglar
      example: ¿Pueden arreglar la ducha hoy?
      definition: hacer que algo roto funcione otra vez
    translations: { fr: réparer, de: reparieren, it: riparare, pt: consertar }
  - key: wake
    level: A2
    en:
      term: to wake (another person)
      example: Can you wake me at seven?
      definition: to make someone stop sleeping
    es:
      term: despertar
      example: ¿Me puede despertar a las siete?
      definition: hacer que alguien deje de dormir
    translations: { fr: réveiller, de: wecken, it: svegliare, pt: acordar }
  - key: leave
    level: A2
    en:
      term: to leave (an object)
      example: Can I leave my suitcase here?
      definition: to put something somewhere and go away
    es:
      term: dejar
      example: ¿Puedo dejar mi maleta aquí?
      definition: poner algo en un lugar y no llevarlo contigo
    translations: { fr: laisser, de: lassen, it: lasciare, pt: deixar }
  - key: check_out
    level: A2
    en:
      term: to check out
      example: What time do we have to check out?
      definition: to pay and give back the key at a hotel
    es:
      term: dejar la habitación
      example: ¿A qué hora tenemos que dejar la habitación?
      definition: devolver la llave e irse del hotel
    translations: { fr: libérer la chambre, de: auschecken, it: fare il check-out, pt: fazer o check-out }
  - key: tourist
    level: A2
    en:
      term: tourist
      example: In August there are many tourists.
      definition: a person who travels for pleasure
    es:
      term: el turista / la turista
      example: En agosto hay muchos turistas.
      definition: persona que viaja por placer
    translations: { fr: le touriste / la touriste, de: der Tourist / die Touristin, it: il turista / la turista, pt: o turista / a turista }
