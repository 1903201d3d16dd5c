# Luna's remark about each place suits a wish, a past trip and a home.
answers:
  - match: "[the] capital [city] of [the] <country> | [la] capital de <country>"
    if: smallTalk
    say: The capital of {country} is {country.capital}. | La capital de {country} es {country.capital}.
    set: no mention
    then: haveYouBeenThere
  - match: what is/are [a/an] <localDish> | qué es/son/lleva [<a>] <localDish>
    if: smallTalk
    say: "{localDish.about} | {localDish.about}"
    set: mention={localDish}
    then: soundsInteresting

lists:
  # A country's "about" describes its "dish".
  localDish:
    - say: tacos | los tacos
      texts:
        about: &tacos Tacos are small corn tortillas with a filling. | Los tacos son tortillas pequeñas de maíz con relleno.
    - say: arepas | las arepas
      texts:
        about: &arepas Arepas are round corn breads, often with a filling. | Las arepas son panes redondos de maíz, a menudo con relleno.
    - say: empanadas | las empanadas
      texts:
        about: &empanadas Empanadas are small pies filled with meat or cheese. | Las empanadas son una masa rellena de carne o de queso.
    - say: ceviche | el ceviche
      texts:
        about: &ceviche Ceviche is raw fish with lime, onion and chili. | El ceviche es pescado crudo con lima, cebolla y ají.
    - say: feijoada | la feijoada
      texts:
        about: &feijoada Feijoada is a stew of black beans and pork. | La feijoada es un guiso de alubias negras y cerdo.
    - say: ramen | el ramen
      texts:
        about: &ramen Ramen is a Japanese noodle soup. | El ramen es una sopa japonesa de fideos.
    - say: kimchi | el kimchi
      texts:
        about: &kimchi Kimchi is spicy fermented cabbage. | El kimchi es col fermentada y picante.
    - say: curry | el curry
      texts:
        about: &curry Curry is a dish in a sauce with many spices. | El curry es un plato con una salsa de muchas especias.
  placeComment:
    - id: region
      say: "{region.comment} | {region.comment}"
      match: <region> | <region>
    - id: country
      say: "{country.comment} | {country.comment}"
      match: <country> | <country>
  country:
    - say: the United States | Estados Unidos
      also: usa, america, states, the us | eeuu, ee uu
      texts:
        comment: The United States has every kind of landscape. | Estados Unidos tiene todo tipo de paisajes.
        capital: Washington | Washington
        sight: New York | Nueva York
        dish: barbecue | la barbacoa
    - say: the United Kingdom | el Reino Unido
      also: uk, britain | gran bretaña
      texts:
        comment: The United Kingdom has a new accent in every town. | En el Reino Unido hay un acento en cada pueblo.
        capital: London | Londres
        sight: London | Londres
        dish: fish and chips | el pescado con patatas
    - say: England | Inglaterra
      texts:
        comment: England is full of history and green fields. | Inglaterra está llena de historia y de campos verdes.
        capital: London | Londres
        sight: London and Oxford | Londres y Oxford
        dish: fish and chips | el pescado con patatas
    - say: Scotland | Escocia
      texts:
        comment: Scotland has wonderful lakes and castles. | Escocia tiene lagos y castillos maravillosos.
        sight: the lakes in the north | los lagos del norte
        dish: the salmon | el salmón
    - say: Ireland | Irlanda
      texts:
        comment: Ireland is so green and friendly. | Irlanda es muy verde y acogedora.
        capital: Dublin | Dublín
        sight: Galway and the west coast | Galway y la costa oeste
        dish: the lamb stew | el guiso de cordero
    - say: Canada | Canadá
      texts:
        comment: Canada has amazing lakes and forests. | Canadá tiene lagos y bosques increíbles.
        capital: Ottawa | Ottawa
        sight: Vancouver | Vancouver
    - say: Australia | Australia
      texts:
        comment: Australia has animals you can't see anywhere else. | Australia tiene animales únicos en el mundo.
        capital: Canberra | Canberra
        sight: Melbourne and the coast | Melbourne y la costa
    - say: New Zealand | Nueva Zelanda
      texts: { comment: "New Zealand looks like a movie. | Nueva Zelanda parece de película." }
    - say: Spain | España
      texts:
        comment: Spain has sunshine, great food and late dinners. | España tiene sol, buena comida y cenas tardías.
        capital: Madrid | Madrid
        sight: Granada and Madrid | Granada y Madrid
        dish: paella | la paella
        about: Paella is rice cooked with vegetables and meat or seafood. | La paella es arroz con verduras y carne o marisco.
    - say: Mexico | México
      texts:
        comment: Mexico is full of color and great food. | México está lleno de color y de buena comida.
        capital: Mexico City | Ciudad de México
        sight: Oaxaca | Oaxaca
        dish: tacos | los tacos
        about: *tacos
    - say: Colombia | Colombia
      texts:
        comment: Colombia has great music and great coffee. | Colombia tiene buena música y buen café.
        capital: Bogotá | Bogotá
        sight: Cartagena | Cartagena
        dish: arepas | las arepas
        about: *arepas
    - say: Argentina | Argentina
      texts:
        comment: Argentina has everything from tango to glaciers. | Argentina tiene de todo, del tango a los glaciares.
        capital: Buenos Aires | Buenos Aires
        sight: Buenos Aires | Buenos Aires
        dish: empanadas | las empanadas
        about: *empanadas
    - say: Peru | Perú
      texts:
        comment: Peru has the Andes and wonderful food. | Perú tiene los Andes y una comida maravillosa.
        capital: Lima | Lima
        sight: Cusco and Machu Picchu | Cusco y Machu Picchu
        dish: ceviche | el ceviche
        about: *ceviche
    - say: Chile | Chile
      texts:
        comment: Chile goes from the desert to the ice. | Chile va del desierto al hielo.
        capital: Santiago | Santiago
        sight: Valparaíso | Valparaíso
        dish: empanadas | las empanadas
        about: *empanadas
    - say: Venezuela | Venezuela
      texts:
        comment: Venezuela has the highest waterfall in the world. | Venezuela tiene la cascada más alta del mundo.
        capital: Caracas | Caracas
        dish: arepas | las arepas
        about: *arepas
    - say: Ecuador | Ecuador
      texts:
        comment: Ecuador has coast, mountains and jungle. | Ecuador tiene costa, montaña y selva.
        capital: Quito | Quito
        sight: Quito | Quito
        dish: ceviche | el ceviche
        about: *ceviche
    - say: Bolivia | Bolivia
      texts: { comment: "Bolivia has incredible mountain landscapes. | Bolivia tiene paisajes de montaña increíbles." }
    - say: Uruguay | Uruguay
      texts:
        comment: Uruguay has long, quiet beaches. | Uruguay tiene playas largas y tranquilas.
        capital: Montevideo | Montevideo
        sight: Montevideo | Montevideo
    - say: Cuba | Cuba
      texts:
        comment: In Cuba there's music on every corner. | En Cuba hay música en cada esquina.
        sight: Trinidad | Trinidad
        dish: rice with beans | el arroz con frijoles
    - say: Costa Rica | Costa Rica
      texts:
        comment: Costa Rica is a paradise for nature lovers. | Costa Rica es un paraíso natural.
        capital: San José | San José
        sight: the forests of Monteverde | los bosques de Monteverde
        dish: rice with beans | el arroz con frijoles
    - say: Guatemala | Guatemala
      texts: { comment: "Guatemala has volcanoes and ancient cities. | Guatemala tiene volcanes y ciudades antiguas." }
    - say: Puerto Rico | Puerto Rico
      texts: { comment: "Puerto Rico has beaches and lots of rhythm. | Puerto Rico tiene playas y mucho ritmo." }
    - say: Brazil | Brasil
      texts:
        comment: Brazil is full of music and nature. | Brasil está lleno de música y de naturaleza.
        capital: Brasilia | Brasilia
        sight: Salvador and its beaches | Salvador y sus playas
        dish: feijoada | la feijoada
        about: *feijoada
    - say: Portugal | Portugal
      texts:
        comment: Portugal has a beautiful coast. | Portugal tiene una costa preciosa.
        capital: Lisbon | Lisboa
        sight: Lisbon and Sintra | Lisboa y Sintra
        dish: the fish | el pescado
    - say: France | Francia
      texts:
        comment: France has lovely towns and wonderful bread. | Francia tiene pueblos preciosos y un pan maravilloso.
        capital: Paris | París
        sight: Paris | París
        dish: the cheese | el queso
    - say: Italy | Italia
      texts:
        comment: Italy has art and good food everywhere. | En Italia hay arte y buena comida por todas partes.
        capital: Rome | Roma
        sight: Rome | Roma
        dish: fresh pasta | la pasta fresca
    - say: Germany | Alemania
      texts:
        comment: Germany has great forests and castles. | Alemania tiene grandes bosques y castillos.
        capital: Berlin | Berlín
        sight: Berlin | Berlín
        dish: the sausages | las salchichas
    - say: the Netherlands | los Países Bajos
      also: holland | holanda
      texts: { comment: "The Netherlands is a paradise for bikes. | Los Países Bajos son el paraíso de la bici." }
    - say: Switzerland | Suiza
      texts: { comment: "Switzerland looks like a postcard. | Suiza parece una postal." }
    - say: Norway | Noruega
      texts:
        comment: Norway has spectacular landscapes. | Noruega tiene paisajes espectaculares.
        capital: Oslo | Oslo
        sight: Bergen | Bergen
        dish: the salmon | el salmón
    - say: Sweden | Suecia
      texts: { comment: "Sweden has thousands of lakes and islands. | Suecia tiene miles de lagos y de islas." }
    - say: Iceland | Islandia
      texts: { comment: "Iceland is all ice and volcanoes. | Islandia es puro hielo y volcanes." }
    - say: Poland | Polonia
      texts: { comment: "Poland has beautiful old towns. | Polonia tiene ciudades antiguas preciosas." }
    - say: Ukraine | Ucrania
      texts: { comment: "Ukraine has such a rich culture. | Ucrania tiene una cultura muy rica." }
    - say: Russia | Rusia
      texts: { comment: "Russia has given us great writers. | Rusia ha dado grandes escritores." }
    - say: Greece | Grecia
      texts:
        comment: Greece has blue water and so much history. | Grecia tiene un mar azul y muchísima historia.
        sight: the islands | las islas
    - say: Turkey | Turquía
      match: to/in/from/visit/visited turkey, ^ turkey $, turkey & from/visit+/travel+/live+ | turquía
      texts: { comment: "Turkey joins two continents. | Turquía une dos continentes." }
    - say: Morocco | Marruecos
      texts:
        comment: Morocco has wonderful markets. | Marruecos tiene mercados maravillosos.
        capital: Rabat | Rabat
        sight: the markets of Fez | los mercados de Fez
    - say: Egypt | Egipto
      texts:
        comment: Egypt has thousands of years of history. | Egipto tiene miles de años de historia.
        sight: the pyramids | las pirámides
    - say: India | la India
      texts:
        comment: India has so many languages and flavors. | La India tiene muchísimos idiomas y sabores.
        sight: the Taj Mahal | el Taj Mahal
        dish: curry | el curry
        about: *curry
    - say: China | China
      texts: { comment: "China is huge, and every region is different. | China es enorme, y cada región es distinta." }
    - say: Japan | Japón
      texts:
        comment: Japan mixes old and new like nowhere else. | Japón mezcla como nadie lo antiguo y lo nuevo.
        capital: Tokyo | Tokio
        sight: Tokyo and Nara | Tokio y Nara
        dish: ramen | el ramen
        about: *ramen
    - say: Korea | Corea
      texts:
        comment: Korea has great food and lively cities. | Corea tiene buena comida y ciudades con mucha vida.
        sight: Busan | Busan
        dish: kimchi | el kimchi
        about: *kimchi
    - say: Thailand | Tailandia
      texts:
        comment: Thailand has temples, beaches and street food. | Tailandia tiene templos, playas y comida en la calle.
        capital: Bangkok | Bangkok
        sight: the temples of Bangkok | los templos de Bangkok
        dish: green curry | el curry verde
        about: *curry
    - say: Vietnam | Vietnam
      texts: { comment: "Vietnam has beautiful landscapes and fresh food. | Vietnam tiene paisajes preciosos y comida fresca." }
    - say: the Philippines | Filipinas
      texts: { comment: "The Philippines has thousands of islands. | Filipinas tiene miles de islas." }
  region:
    - say: Europe | Europa
      texts: { comment: "In Europe, a new language is always a train ride away. | En Europa siempre hay otro idioma a un viaje en tren." }
    - say: Asia | Asia
      also: africa, south/latin america | áfrica, sudamérica, latinoamérica, américa latina, américa de el sur
      texts: { comment: "That part of the world has so many cultures. | En esa parte del mundo hay muchísimas culturas." }
    - say: Hawaii | Hawái
      also: >-
        bali, caribbean, cancun, maldives, bahamas, canary islands, mallorca, ibiza
        | hawaii, bali, caribe, cancún, maldivas, bahamas, canarias, mallorca, ibiza
      texts: { comment: "The beaches there are famous. | Allí las playas son famosas." }
    - say: California | California
      also: los angeles, san francisco, san diego | los ángeles, san francisco, san diego, sacramento
      texts: { comment: "California has beaches, mountains and lots of sun. | California tiene playas, montañas y mucho sol." }
    - say: Florida | Florida
      also: miami, orlando | miami, orlando
      texts: { comment: "In Florida it's summer almost all year. | En Florida es verano casi todo el año." }
    - say: New York | Nueva York
      also: nyc | new york, nuevo york
      texts:
        comment: They say New York never sleeps. | Dicen que Nueva York nunca duerme.
        sight: Central Park | Central Park
    - say: London | Londres
      texts:
        comment: In London you hear every language in the world. | En Londres se oyen todos los idiomas del mundo.
        sight: a walk along the river to Big Ben | un paseo junto al río hasta el Big Ben
    - say: Paris | París
      texts:
        comment: Paris is made for long walks. | París está hecha para pasear.
        sight: the Louvre and Montmartre | el Louvre y Montmartre
    - say: Rome | Roma
      texts:
        comment: Rome has history on every corner. | Roma tiene historia en cada esquina.
        sight: the Roman ruins | las ruinas romanas
    - id: historic_city
      say: that city | esa ciudad
      match: venice, florence, athens, istanbul, prague, vienna, amsterdam, edinburgh, kyoto | venecia, florencia, atenas, estambul, praga, viena, ámsterdam, edimburgo, kioto
      texts: { comment: "That city is like an open museum. | Esa ciudad es un museo al aire libre.", sight: the old town | el casco antiguo }
    - say: Madrid | Madrid
      texts:
        comment: Madrid is full of life at any hour. | Madrid tiene vida a cualquier hora.
        sight: the Prado and the Retiro park | el Prado y el parque del Retiro
    - say: Barcelona | Barcelona
      texts:
        comment: Barcelona has the sea and amazing buildings. | Barcelona tiene mar y edificios increíbles.
        sight: the Sagrada Familia | la Sagrada Familia
    - say: Granada | Granada
      texts:
        comment: Granada is the city of my dreams. | Granada es la ciudad de mis sueños.
        sight: the Alhambra | la Alhambra
    - say: Lisbon | Lisboa
      texts:
        comment: Lisbon has hills, trams and wonderful views. | Lisboa tiene colinas, tranvías y vistas maravillosas.
        sight: the old streets of Alfama | las calles antiguas de Alfama
    - id: southern_city
      say: that city | esa ciudad
      match: seville, sevilla, malaga, valencia | sevilla, málaga, valencia, andalucía
      texts: { comment: "The light there is beautiful. | Allí la luz es preciosa.", sight: the cathedral and the old town | la catedral y el casco antiguo }
    - say: Tokyo | Tokio
      also: >-
        seoul, berlin, chicago, toronto, buenos aires, bogota, lima, sao paulo, dubai
        | tokyo, seúl, berlín, chicago, toronto, buenos aires, bogotá, lima, dubái
      texts: { comment: "That's a city with a lot of energy. | Es una ciudad con mucha energía." }
