slots:
  place:
    - London | Londres
    - Paris | París
    - Madrid | Madrid
    - Barcelona | Barcelona
    - Seville | Sevilla
    - Valencia | Valencia
    - Rome | Roma
    - Berlin | Berlín
    - Lisbon | Lisboa
    - Dublin | Dublín
    - Amsterdam | Ámsterdam
    - New York | Nueva York
    - Chicago | Chicago
    - Boston | Boston
    - Miami | Miami
    - Los Angeles | Los Ángeles
    - San Francisco | San Francisco
    - Toronto | Toronto
    - Mexico City | Ciudad de México
    - Buenos Aires | Buenos Aires
    - Bogota | Bogotá
    - Lima | Lima
    - Santiago | Santiago
    - Tokyo | Tokio
    - Beijing | Pekín
    - Sydney | Sídney
    - Spain | España
    - France | Francia
    - Italy | Italia
    - Germany | Alemania
    - Portugal | Portugal
    - England | Inglaterra
    - Ireland | Irlanda
    - Greece | Grecia
    - Morocco | Marruecos
    - Egypt | Egipto
    - the United States | Estados Unidos
    - Canada | Canadá
    - Mexico | México
    - Cuba | Cuba
    - Costa Rica | Costa Rica
    - Colombia | Colombia
    - Venezuela | Venezuela
    - Ecuador | Ecuador
    - Peru | Perú
    - Chile | Chile
    - Argentina | Argentina
    - Brazil | Brasil
    - Japan | Japón
    - China | China
    - India | la India
    - Thailand | Tailandia
    - Australia | Australia
  transport:
    - { say: by bus | en autobús, match: "bus | autobús, bus" }
    - { say: by train | en tren, match: train | tren }
    - { say: by car | en coche, match: "car, drive, drove | coche, carro, auto" }
    - { say: by taxi | en taxi, match: "taxi, cab | taxi" }
    - { say: by subway | en metro, match: "subway, metro, underground | metro" }
    - { say: by bike | en bici, match: "bike, bicycle | bici, bicicleta" }
    - { say: on foot | a pie, match: "foot, walk, walked, walking | a pie, andando, caminando" }
  bags:
    - say: one bag | una maleta
      match: one bag, a bag, one suitcase, a suitcase, this suitcase, this bag | una maleta, esta maleta
      negated: only a carry-on | solo equipaje de mano
    - say: two bags | dos maletas
      match: two bags, two suitcases | dos maletas
    - say: three bags | tres maletas
      match: three bags, three suitcases | tres maletas
    - say: only a carry-on | solo equipaje de mano
      match: &carryOnOnly >-
        no bags, no luggage, only a carry on, just a carry on, only carry on, only hand luggage, just hand luggage,
        only a backpack, just a backpack, only have a carry on, only have hand luggage, only have a backpack
        | sin maletas, no tengo maletas, solo equipaje de mano, solo una mochila, solo llevo equipaje de mano,
        solo tengo equipaje de mano, solo llevo una mochila, solo tengo una mochila
  carryOnOnly:
    - say: only a carry-on | solo equipaje de mano
      match: *carryOnOnly
  seat:
    - say: a window seat | un asiento de ventanilla
      match: window | ventanilla, ventana
    - say: an aisle seat | un asiento de pasillo
      match: aisle, isle | pasillo
  purpose:
    - say: a business trip | un viaje de trabajo
      match: on business, for business, business trip, for work, conference | trabajo, negocios, congreso
    - say: a vacation | unas vacaciones
      match: vacation, holiday, holidays, pleasure, tourism | vacaciones, turismo, placer
    - say: a family visit | una visita a la familia
      match: visit my family, visiting my family, see my family | visitar a mi familia, ver a mi familia
