titles:
  en: Finding a place to live
  es: Buscar vivienda
picture: house
hue: success
level: B2
position: 40
scene: renting
entries:
  - key: housing
    level: B2
    picture: houses
    en:
      term: housing
      example: Housing is very expensive in the capital.
      definition: places for people to live in
    es:
      term: la vivienda
      example: La vivienda es muy cara en la capital.
      definition: casa o lugar donde habita la gente
    translations: { fr: le logement, de: der Wohnraum, it: l'alloggio, pt: a moradia }
  - key: property
    level: B2
    en:
      term: property
      example: The property includes a small garden.
      definition: a building or land that someone owns
    es:
      term: la propiedad
      example: La propiedad incluye un pequeño jardín.
      definition: edificio o terreno que pertenece a alguien
    translations: { fr: la propriété, de: die Immobilie, it: la proprietà, pt: a propriedade }
  - key: real_estate_agency
    level: B2
    en:
      term: real estate agency
      example: The real estate agency has the keys.
      definition: a business that sells and rents homes
    es:
      term: la inmobiliaria
      example: La inmobiliaria tiene las llaves.
      definition: empresa que vende y alquila casas
    translations: { fr: l'agence immobilière, de: das Maklerbüro, it: l'agenzia immobiliare, pt: a imobiliária }
  - key: lease
    level: B2
    en:
      term: lease
      example: The lease is for one year.
      definition: a legal agreement to rent a home
    es:
      term: el contrato de alquiler
      example: El contrato de alquiler es por un año.
      definition: acuerdo legal entre el dueño de una casa y el inquilino
    translations: { fr: le bail, de: der Mietvertrag, it: il contratto d'affitto, pt: o contrato de aluguel }
  - key: clause
    level: B2
    en:
      term: clause
      example: I don't understand this clause.
      definition: one of the conditions in a contract
    es:
      term: la cláusula
      example: No entiendo esta cláusula.
      definition: cada una de las condiciones de un contrato
    translations: { fr: la clause, de: die Klausel, it: la clausola, pt: a cláusula }
  - key: renew
    level: B2
    en:
      term: to renew
      example: We want to renew the contract.
      definition: to make a document valid for more time
    es:
      term: renovar
      example: Queremos renovar el contrato.
      definition: hacer que un documento valga por más tiempo
    translations: { fr: renouveler, de: verlängern, it: rinnovare, pt: renovar }
  - key: down_payment
    level: B2
    en:
      term: down payment
      example: We are saving for the down payment.
      definition: the first part of a price, given when you buy something big
    es:
      term: el pago inicial / la entrada / el enganche
      example: Estamos ahorrando para el pago inicial.
      definition: primera parte del precio que se da al comprar algo caro
    translations: { fr: l'acompte, de: die Anzahlung, it: l'anticipo, pt: a entrada }
  - key: installment
    level: B2
    en:
      term: installment
      example: I pay an installment every month.
      definition: one of the regular payments of a debt
    es:
      term: la cuota
      example: Pago una cuota cada mes.
      definition: cada uno de los pagos regulares de una deuda
    translations: { fr: la mensualité, de: die Rate, it: la rata, pt: a parcela }
  - key: affordable
    level: B2
    en:
      term: affordable
      example: I am looking for an affordable apartment.
      definition: cheap enough for you to pay for
    es:
      term: asequible
      example: Busco un apartamento asequible.
      definition: de un precio que se puede pagar
    translations: { fr: abordable, de: bezahlbar, it: a buon prezzo, pt: acessível }
  - key: location
    level: B2
    en:
      term: location
      example: The best thing about the house is its location.
      definition: the place where something is
    es:
      term: la ubicación
      example: Lo mejor de la casa es su ubicación.
      definition: lugar donde está algo
    translations: { fr: l'emplacement, de: die Lage, it: la posizione, pt: a localização }
  - key: residential
    level: B2
    en:
      term: residential
      example: It is a quiet residential area.
      definition: with homes rather than offices or factories
    es:
      term: residencial
      example: Es una zona residencial tranquila.
      definition: con casas en lugar de oficinas o fábricas
    translations: { fr: résidentiel, de: Wohn-, it: residenziale, pt: residencial }
  - key: surroundings
    level: B2
    en:
      term: surroundings
      example: The house and its surroundings are beautiful.
      definition: the area near a place
    es:
      term: los alrededores
      example: La casa y sus alrededores son preciosos.
      definition: zona cercana a un lugar
    translations: { fr: les environs, de: die Umgebung, it: i dintorni, pt: os arredores }
  - key: overlook
    level: B2
    en:
      term: to overlook (a place)
      example: The bedroom overlooks the square.
      definition: to have a view of something from above
    es:
      term: tener vistas a
      example: El dormitorio tiene vistas a la plaza.
      definition: permitir contemplar algo desde sus ventanas
    translations: { fr: donner sur, de: Blick haben auf, it: affacciarsi su, pt: ter vista para }
  - key: square_meter
    level: B2
    en:
      term: square meter
      example: What is the price per square meter?
      definition: a unit for measuring the area of a floor
    es:
      term: el metro cuadrado
      example: ¿Cuál es el precio por metro cuadrado?
      definition: unidad para medir la superficie
    translations: { fr: le mètre carré, de: der Quadratmeter, it: il metro quadrato, pt: o metro quadrado }
  - key: layout
    level: B2
    en:
      term: layout
      example: I like the layout of the apartment.
      definition: the way rooms are arranged
    es:
      term: la distribución
      example: Me gusta la distribución del apartamento.
      definition: manera en que están colocadas las habitaciones
    translations: { fr: l'agencement, de: die Raumaufteilung, it: la disposizione, pt: a disposição }
  - key: basement
    level: B2
    en:
      term: basement
      example: The washing machine is in the basement.
      definition: a room below ground level
    es:
      term: el sótano
      example: La lavadora está en el sótano.
      definition: parte de un edificio que está bajo tierra
    translations: { fr: le sous-sol, de: der Keller, it: il seminterrato, pt: o porão }
  - key: attic
    level: B2
    en:
      term: attic
      example: We keep the old furniture in the attic.
      definition: the space just under the roof of a house
    es:
      term: el desván / el ático
      example: Guardamos los muebles viejos en el desván.
      definition: espacio justo debajo del tejado de una casa
    translations: { fr: le grenier, de: der Dachboden, it: la soffitta, pt: o sótão }
  - key: fireplace
    level: B2
    en:
      term: fireplace
      example: The living room has a fireplace.
      definition: an open place in a wall where you burn wood
    es:
      term: la chimenea
      example: El salón tiene chimenea.
      definition: hueco en la pared donde se quema leña
    translations: { fr: la cheminée, de: der Kamin, it: il camino, pt: a lareira }
  - key: fence
    level: B2
    en:
      term: fence
      example: A wooden fence surrounds the garden.
      definition: a barrier of wood or wire around a piece of land
    es:
      term: la valla / la cerca
      example: Una valla de madera rodea el jardín.
      definition: barrera de madera o metal que rodea un terreno
    translations: { fr: la clôture, de: der Zaun, it: la recinzione, pt: a cerca }
  - key: brick
    level: B2
    picture: brick
    en:
      term: brick
      example: It is a red brick building.
      definition: a block of baked clay used for building
    es:
      term: el ladrillo
      example: Es un edificio de ladrillo rojo.
      definition: bloque de barro cocido que se usa para construir
    translations: { fr: la brique, de: der Ziegelstein, it: il mattone, pt: o tijolo }
  - key: tile
    level: B2
    en:
      term: tile
      example: There is a broken tile in the bathroom.
      definition: a flat ceramic square that covers a wall
    es:
      term: el azulejo
      example: Hay un azulejo roto en el baño.
      definition: pieza plana de cerámica que cubre una pared
    translations: { fr: le carreau, de: die Fliese, it: la piastrella, pt: o azulejo }
  - key: blinds
    level: B2
    en:
      term: blinds
      example: Can you lower the blinds?
      definition: window covers that you pull up and down
    es:
      term: las persianas
      example: ¿Puedes bajar las persianas?
      definition: cubiertas de las ventanas que se suben y se bajan
    translations: { fr: les stores, de: die Jalousien, it: le tapparelle, pt: as persianas }
  - key: appliance
    level: B2
    en:
      term: appliance
      example: All the appliances are new.
      definition: a machine used in the home, such as a fridge
    es:
      term: el electrodoméstico
      example: Todos los electrodomésticos son nuevos.
      definition: aparato que se usa en casa, como la nevera
    translations: { fr: l'appareil électroménager, de: das Haushaltsgerät, it: l'elettrodomestico, pt: o eletrodoméstico }
  - key: boiler
    level: B2
    en:
      term: boiler
      example: The boiler is broken and there is no hot water.
      definition: a device that heats water for a home
    es:
      term: la caldera
      example: La caldera está rota y no hay agua caliente.
      definition: aparato que calienta el agua de una casa
    translations: { fr: la chaudière, de: der Heizkessel, it: la caldaia, pt: a caldeira }
  - key: maintenance
    level: B2
    en:
      term: maintenance
      example: Who pays for the maintenance of the elevator?
      definition: the work of keeping something in good condition
    es:
      term: el mantenimiento
      example: ¿Quién paga el mantenimiento del ascensor?
      definition: trabajo de conservar algo en buen estado
    translations: { fr: l'entretien, de: die Wartung, it: la manutenzione, pt: a manutenção }
  - key: leak
    level: B2
    en:
      term: leak
      example: There is a water leak under the sink.
      definition: an escape of liquid or gas through a hole
    es:
      term: la fuga
      example: Hay una fuga de agua debajo del lavabo.
      definition: salida de un líquido o un gas por un agujero
    translations: { fr: la fuite, de: das Leck, it: la perdita, pt: o vazamento }
  - key: crack
    level: B2
    en:
      term: crack
      example: There is a crack in the ceiling.
      definition: a thin line where something has started to break
    es:
      term: la grieta
      example: Hay una grieta en el techo.
      definition: abertura larga y estrecha en una superficie
    translations: { fr: la fissure, de: der Riss, it: la crepa, pt: a rachadura }
  - key: mold
    level: B2
    en:
      term: mold
      example: There is mold on the bathroom wall.
      definition: a green or black fungus that grows in damp places
    es:
      term: el moho
      example: Hay moho en la pared del baño.
      definition: hongo verde o negro que crece con la humedad
    translations: { fr: la moisissure, de: der Schimmel, it: la muffa, pt: o mofo }
  - key: blackout
    level: B2
    en:
      term: blackout / power outage
      example: The storm caused a blackout.
      definition: a time when the electricity stops working
    es:
      term: el apagón
      example: La tormenta causó un apagón.
      definition: corte repentino de la electricidad
    translations: { fr: la panne de courant, de: der Stromausfall, it: il blackout, pt: o apagão }
  - key: evict
    level: B2
    en:
      term: to evict
      example: They can't evict a tenant without notice.
      definition: to force someone by law to leave their home
    es:
      term: desalojar / desahuciar
      example: No pueden desalojar a un inquilino sin aviso.
      definition: obligar por ley a alguien a dejar su casa
    translations: { fr: expulser, de: zur Räumung zwingen, it: sfrattare, pt: despejar }
