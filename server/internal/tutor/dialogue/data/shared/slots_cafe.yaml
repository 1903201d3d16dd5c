slots:
  drink:
    - a coffee | un café
    - say: a latte | un café con leche
      match: latte | café con leche, latte
    - { say: coffee | café, match: coffees | cafés }
    - a black coffee | un café solo
    - an iced coffee | un café con hielo
    - a cappuccino | un capuchino
    - say: an espresso | un expreso
      match: espresso, expresso | expreso, espresso
    - an americano | un americano
    - a macchiato | un cortado
    - a mocha | un moca
    - say: a decaf | un descafeinado
      match: decaf, decaf coffee | descafeinado, café descafeinado
    - say: a tea | un té
      match: tea | té, un te, quiero te, te por favor
    - say: a green tea | un té verde
      match: green tea | té verde, te verde
    - an iced tea | un té helado
    - a chamomile tea | una manzanilla
    - an herbal tea | una infusión
    - say: a hot chocolate | un chocolate caliente
      match: hot chocolate, cocoa | chocolate caliente, un chocolate
    - a juice | un zumo
    - a juice | un jugo
    - an orange juice | un zumo de naranja
    - an orange juice | un jugo de naranja
    - an apple juice | un zumo de manzana
    - a lemonade | una limonada
    - a smoothie | un batido
    - say: a soda | un refresco
      match: soda, coke, cola | refresco, coca cola
    - say: a bottle of water | una botella de agua
      match: water | agua
  # Drinks that take neither milk nor sugar.
  readyDrink:
    - say: a soft drink | un refresco
      match: >-
        juice, lemonade, smoothie, soda, coke, cola, water, hot chocolate, iced tea
        | zumo, jugo, limonada, batido, refresco, coca cola, agua, un chocolate, té helado
  # Drinks whose name settles the question of milk.
  fixedMilkDrink:
    - say: a latte | un café con leche
      match: >-
        latte, cappuccino, black coffee, espresso, macchiato, mocha, green tea, chamomile, herbal
        | latte, capuchino, café solo, expreso, cortado, moca, té verde, manzanilla, infusión
  size:
    - say: small | pequeño
      feminine: pequeña
      match: small | pequeño, pequeña, chico, chica
    - say: medium | mediano
      feminine: mediana
      match: medium, regular | mediano, mediana
    - say: large | grande
      match: large, big | grande
  milk:
    - say: with milk | con leche
      match: milk | leche
      negated: no milk | sin leche
    - say: with oat milk | con leche de avena
      match: oat milk | leche de avena
    - say: with soy milk | con leche de soja
      match: soy milk | leche de soja, leche de soya
  sugar:
    - say: with sugar | con azúcar
      match: sugar, sugars | azúcar
      negated: no sugar | sin azúcar
  snack:
    - say: a croissant | un cruasán
      match: croissant | cruasán, croissant
    - a sandwich | un bocadillo
    - a sandwich | un sándwich
    - a cheese sandwich | un bocadillo de queso
    - a ham sandwich | un bocadillo de jamón
    - a muffin | una magdalena
    - a cookie | una galleta
    - a salad | una ensalada
    - say: a slice of toast | una tostada
      match: toast | tostada
    - say: a slice of cake | un trozo de pastel
      match: cake, cheesecake | pastel
    - say: a slice of pie | un trozo de tarta
      match: pie | tarta
  service:
    - say: to go | para llevar
      match: to go, take away, takeaway, take out, takeout | para llevar
    - say: for here | para tomar aquí
      match: for here, it here, here please, eat in, drink here, stay here | para aquí, tomar aquí, tomo aquí, tomarlo aquí, aquí por favor
  # A bare "here" settles the service only as the answer to that question.
  here:
    - here | aquí
  payment:
    - say: by card | con tarjeta
      match: card | tarjeta
    - say: in cash | en efectivo
      match: cash | efectivo, metálico
    - say: with your phone | con el móvil
      match: with my phone, by phone | con el móvil, con el celular, con el teléfono
