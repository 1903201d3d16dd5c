titles:
  en: Renting a home
  es: Alquilar una vivienda
picture: key
hue: success
level: A2
position: 130
scene: renting
entries:
  - key: rent
    level: A2
    en:
      term: to rent
      example: We want to rent a house for a year.
      definition: to pay to use something for a time
    es:
      term: alquilar / rentar
      example: Queremos alquilar una casa por un año.
      definition: pagar por usar algo durante un tiempo
    translations: { fr: louer, de: mieten, it: affittare, pt: alugar }
  - key: apartment
    level: A2
    en:
      term: apartment / flat
      example: The apartment has two bedrooms.
      definition: a home in a building with other homes
    es:
      term: el apartamento / el piso / el departamento
      example: El apartamento tiene dos dormitorios.
      definition: vivienda dentro de un edificio
    translations: { fr: l'appartement, de: die Wohnung, it: l'appartamento, pt: o apartamento }
  - key: studio
    level: A2
    en:
      term: studio
      example: I am looking for a studio downtown.
      definition: a small home with one main room
    es:
      term: el estudio
      example: Busco un estudio en el centro.
      definition: vivienda pequeña de una sola habitación
    translations: { fr: le studio, de: die Einzimmerwohnung, it: il monolocale, pt: a quitinete }
  - key: home
    level: A2
    picture: house-with-garden
    en:
      term: home
      example: This is our new home.
      definition: the place where you live and belong
    es:
      term: el hogar
      example: Este es nuestro nuevo hogar.
      definition: lugar donde vives con los tuyos
    translations: { fr: le foyer, de: das Zuhause, it: la casa, pt: o lar }
  - key: owner
    level: A2
    en:
      term: owner
      example: The owner lives in the same building.
      definition: the person that something belongs to
    es:
      term: el dueño / la dueña
      example: El dueño vive en el mismo edificio.
      definition: persona a quien pertenece algo
    translations: { fr: le propriétaire / la propriétaire, de: der Eigentümer / die Eigentümerin, it: il proprietario / la proprietaria, pt: o dono / a dona }
  - key: roommate
    level: A2
    en:
      term: roommate
      example: My roommate is Italian.
      definition: a person who shares your home and its rent
    es:
      term: el compañero de piso / el compañero de cuarto
      example: Mi compañero de piso es italiano.
      definition: persona con quien compartes la vivienda y el alquiler
    translations: { fr: le colocataire, de: der Mitbewohner, it: il coinquilino, pt: o colega de apartamento }
  - key: share
    level: A2
    en:
      term: to share
      example: We share the kitchen and the bathroom.
      definition: to use something together with others
    es:
      term: compartir
      example: Compartimos la cocina y el baño.
      definition: usar algo junto con otras personas
    translations: { fr: partager, de: teilen, it: condividere, pt: compartilhar }
  - key: ad
    level: A2
    en:
      term: ad / advertisement
      example: I am calling about the ad.
      definition: a notice that offers something for sale or rent
    es:
      term: el anuncio
      example: Llamo por el anuncio.
      definition: texto que ofrece algo en venta o alquiler
    translations: { fr: l'annonce, de: die Anzeige, it: l'annuncio, pt: o anúncio }
  - key: agent
    level: A2
    en:
      term: agent
      example: The agent will show us the house tomorrow.
      definition: a person who does business for someone else
    es:
      term: el agente / la agente
      example: El agente nos mostrará la casa mañana.
      definition: persona que hace gestiones en nombre de otra
    translations: { fr: l'agent, de: der Makler / die Maklerin, it: l'agente, pt: o corretor / a corretora }
  - key: deposit
    level: A2
    en:
      term: deposit
      example: The deposit is one month's rent.
      definition: money that you pay first and get back when you leave
    es:
      term: la fianza / el depósito
      example: La fianza es un mes de alquiler.
      definition: dinero que dejas como garantía y recuperas al irte
    translations: { fr: la caution, de: die Kaution, it: la cauzione, pt: a caução }
  - key: per_month
    level: A2
    en:
      term: per month
      example: It costs eight hundred euros per month.
      definition: every thirty days or so
    es:
      term: al mes
      example: Cuesta ochocientos euros al mes.
      definition: cada treinta días, más o menos
    translations: { fr: par mois, de: pro Monat, it: al mese, pt: por mês }
  - key: expenses
    level: A2
    en:
      term: expenses
      example: We share all the expenses.
      definition: the money that you have to spend
    es:
      term: los gastos
      example: Compartimos todos los gastos.
      definition: dinero que hay que pagar por algo
    translations: { fr: les frais, de: die Ausgaben, it: le spese, pt: as despesas }
  - key: electricity
    level: A2
    picture: high-voltage
    en:
      term: electricity
      example: Is electricity included?
      definition: the power for lights and machines
    es:
      term: la electricidad
      example: ¿La electricidad está incluida?
      definition: energía que hace funcionar luces y aparatos
    translations: { fr: l'électricité, de: der Strom, it: l'elettricità, pt: a eletricidade }
  - key: gas
    level: A2
    en:
      term: gas
      example: The heating runs on gas.
      definition: a fuel like air, used for cooking and heating
    es:
      term: el gas
      example: La calefacción funciona con gas.
      definition: combustible invisible para cocinar o calentar
    translations: { fr: le gaz, de: das Gas, it: il gas, pt: o gás }
  - key: furnished
    level: A2
    en:
      term: furnished
      example: Is the apartment furnished?
      definition: with beds, tables and chairs already in it
    es:
      term: amueblado
      example: ¿El apartamento está amueblado?
      definition: que ya tiene camas, mesas y sillas
    translations: { fr: meublé, de: möbliert, it: arredato, pt: mobiliado }
  - key: spacious
    level: A2
    en:
      term: spacious / large
      example: The kitchen is very spacious.
      definition: with a lot of room
    es:
      term: amplio
      example: La cocina es muy amplia.
      definition: con mucho espacio
    translations: { fr: spacieux, de: geräumig, it: spazioso, pt: espaçoso }
  - key: modern
    level: A2
    en:
      term: modern
      example: The building is very modern.
      definition: in the style of today
    es:
      term: moderno
      example: El edificio es muy moderno.
      definition: del estilo de hoy
    translations: { fr: moderne, de: modern, it: moderno, pt: moderno }
  - key: safe
    level: A2
    en:
      term: safe (not dangerous)
      example: Is it a safe neighborhood?
      definition: free from risk
    es:
      term: seguro
      example: ¿Es un barrio seguro?
      definition: sin peligro
    translations: { fr: sûr, de: sicher, it: sicuro, pt: seguro }
  - key: own
    level: A2
    en:
      term: own
      example: Each room has its own bathroom.
      definition: belonging to you and nobody else
    es:
      term: propio
      example: Cada habitación tiene su propio baño.
      definition: que es tuyo y de nadie más
    translations: { fr: propre, de: eigen, it: proprio, pt: próprio }
  - key: ideal
    level: A2
    en:
      term: ideal
      example: The house is ideal for a family.
      definition: the best possible
    es:
      term: ideal
      example: La casa es ideal para una familia.
      definition: el mejor posible
    translations: { fr: idéal, de: ideal, it: ideale, pt: ideal }
  - key: balcony
    level: A2
    en:
      term: balcony
      example: The balcony faces the park.
      definition: a small platform outside an upper window
    es:
      term: el balcón
      example: El balcón da al parque.
      definition: espacio exterior con barandilla en un piso alto
    translations: { fr: le balcon, de: der Balkon, it: il balcone, pt: a varanda }
  - key: garage
    level: A2
    en:
      term: garage
      example: The house has a garage.
      definition: a room for keeping a car
    es:
      term: el garaje
      example: La casa tiene garaje.
      definition: lugar cerrado para guardar un vehículo
    translations: { fr: le garage, de: die Garage, it: il garage, pt: a garagem }
  - key: hallway
    level: A2
    en:
      term: hallway / hall
      example: The bathroom is at the end of the hallway.
      definition: a long narrow space that connects rooms
    es:
      term: el pasillo (de una casa)
      example: El baño está al final del pasillo.
      definition: espacio largo y estrecho que une las habitaciones
    translations: { fr: le couloir, de: der Flur, it: il corridoio, pt: o corredor }
  - key: ceiling
    level: A2
    en:
      term: ceiling
      example: There is a stain on the ceiling.
      definition: the top surface of a room
    es:
      term: el techo
      example: Hay una mancha en el techo.
      definition: parte de arriba de una habitación
    translations: { fr: le plafond, de: die Decke, it: il soffitto, pt: o teto }
  - key: sink
    level: A2
    en:
      term: sink
      example: There is a mirror above the sink.
      definition: a bowl with a faucet where you wash your hands
    es:
      term: el lavabo / el lavamanos
      example: Hay un espejo encima del lavabo.
      definition: lugar del baño donde te lavas las manos
    translations: { fr: le lavabo, de: das Waschbecken, it: il lavandino, pt: a pia }
  - key: microwave
    level: A2
    en:
      term: microwave
      example: Heat the soup in the microwave.
      definition: a small oven that heats food very fast
    es:
      term: el microondas
      example: Calienta la sopa en el microondas.
      definition: horno pequeño que calienta muy rápido
    translations: { fr: le micro-ondes, de: die Mikrowelle, it: il microonde, pt: o micro-ondas }
  - key: carpet
    level: A2
    en:
      term: carpet / rug
      example: The living room has a new carpet.
      definition: a thick cloth that covers a floor
    es:
      term: la alfombra
      example: El salón tiene una alfombra nueva.
      definition: tejido grueso que cubre el suelo
    translations: { fr: le tapis, de: der Teppich, it: il tappeto, pt: o tapete }
  - key: curtain
    level: A2
    en:
      term: curtain
      example: The bedroom needs curtains.
      definition: a cloth that covers a window
    es:
      term: la cortina
      example: El dormitorio necesita cortinas.
      definition: tela que cubre una ventana
    translations: { fr: le rideau, de: der Vorhang, it: la tenda, pt: a cortina }
  - key: rule
    level: A2
    en:
      term: rule
      example: These are the house rules.
      definition: a statement of what you may or may not do
    es:
      term: la norma / la regla
      example: Estas son las normas de la casa.
      definition: lo que dice qué se puede hacer y qué no
    translations: { fr: la règle, de: die Regel, it: la regola, pt: a regra }
  - key: allow
    level: A2
    en:
      term: to allow / to let
      example: Do you allow pets?
      definition: to say that someone may do something
    es:
      term: permitir
      example: ¿Permiten mascotas?
      definition: dejar que alguien haga algo
    translations: { fr: permettre, de: erlauben, it: permettere, pt: permitir }
  - key: smoke
    level: A2
    picture: cigarette
    en:
      term: to smoke
      example: You can't smoke in the building.
      definition: to use cigarettes
    es:
      term: fumar
      example: No se puede fumar en el edificio.
      definition: consumir cigarrillos
    translations: { fr: fumer, de: rauchen, it: fumare, pt: fumar }
  - key: interested
    level: A2
    en:
      term: interested
      example: I am interested in the apartment.
      definition: wanting to have something or know more about it
    es:
      term: interesado
      example: Estoy interesado en el apartamento.
      definition: con ganas de tener algo o de saber más
    translations: { fr: intéressé, de: interessiert, it: interessato, pt: interessado }
