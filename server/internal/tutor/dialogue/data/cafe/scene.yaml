formal: true
about: >-
  cafe, coffee shop, coffeehouse, cafeteria, restaurant, barista, waiter, waitress, bakery, diner, starbucks, order+ [<a>] (<drink>/<food>/food/lunch/breakfast/dinner/drink)
  | cafetería, restaurante, bar, camarero, camarera, mesero, mesera, panadería, en un/el café, pedir+ [<a>] (<drink>/<food>/comida/desayuno/cena)
related: <drink>, <food>, menu, lunch, breakfast, bill, order+, table | <drink>, <food>, carta, menú, almuerzo, desayuno, cuenta, pedido, mesa
farewell:
  - Thank you for coming. Have a lovely day! | Gracias por venir. ¡Que tenga un buen día!
  - Come back soon! | ¡Vuelva pronto!

classes:
  # An item after the first or before the second is not an order.
  describing: >-
    my [own], our [own], this, keep, charged for, this/that is, you [have] brought/gave/given/bring/give [me], i [already] had/ate/drank, i [already] got, i love, it is, smells/looks/tastes like, i usually/normally/always have/drink/take, (in my country/at home) we [usually] drink/eat/have, what is that/this, what are those, other than, apart from, besides
    | este, quedarme [con], esto/este/eso es, me [ha] trajo/traído/dio/dado/puesto, [ya] [he] tomé/comí/bebí/tomado/comido, me encanta, en mi país <word>, huele/sabe a, parece, ^ es, <tea> es, normalmente/siempre tomo/pido, qué es ese/esa, que no sea [<a>] [típica/típico], aparte de
  condiment: honey, sugar, sweetener, milk, lemon, ice, spoon, straw, lid, glass | miel, azúcar, sacarina, leche, limón, hielo, cuchara, cucharilla, pajita, tapa, vaso
  described: >-
    is/was/are/tastes/looks/smells [<very>] <adjective>, makes/gives/keeps me, does not agree
    | está/estaba/es/sabe/huele [<very>] <adjective>, me sienta/quita/hace, me pone [muy] nervioso/nerviosa, no me gusta/sienta/deja

slots:
  - name: drink
    many: true
    echo: "{drink} | {drink}"
    except: <describing> [<a>] <drink>, <condiment> for/in/with the <drink>, <drink> <described>, bubble tea, (hope/charge+ [me] for/pay+ for) [that] the <drink>, is [[a] coffee] not [a/my] <drink> | (espero que/cobrar+/pagar+) el/la <drink>, <condiment> para/en/con el/la <drink>, <describing> [<a>] <drink>, <drink> <described>, [un] té de burbujas, no pedir+/ordenar+/querer+ [<a>] <drink>, no <drink> no, pedir+ [un] té no [un] café, no es [un/una/mi] <drink>, es [un] café no [un] <drink>
    fact: usual_order
  - name: size
    of: drink
    echo: "{size} | {size}"
    except: "something/anything <size> $, <size> breakfast/lunch/day/meeting/problem/table/group/family/portion/piece/slice/snack/<food>, portion is/are [<very>] <size> | algo/trozo/billete/ración/raciones/mesa/problema/ciudad/<food> [es/son] [<very>/más] <size>"
  - { name: milk, of: drink, echo: "{milk} | {milk}" }
  - { name: sugar, of: drink, echo: "{sugar} | {sugar}", except: "<sugar> on top | <sugar> [por] encima" }
  - { name: caffeine, of: drink, for: brewed }
  - { name: strength, of: drink, for: brewed }
  - name: temperature
    of: drink
    for: brewed
    except: "warm it/this/that/them/up, <temperature> outside/day/weather, (today/weather/outside/i) is/am [<very>] <temperature> | hace/tengo/qué [<very>] <temperature>"
  - { name: extra, of: drink, many: true, echo: "{extra} | {extra}", except: "<food> with <extra> | <food> con <extra>" }
  - { name: food, many: true, echo: "{food} | {food}", except: "<describing> [<a>] <food>, <food> <described>, ^ the <food> have/has/contains, candle on/in [<a>] <food> | <describing> [<a>] <food>, <food> <described>, vela en/a [<a>] <food>" }
  - { name: topping, of: food, many: true, except: "bread and/with [olive] <topping> | pan y/con <topping>" }
  - name: place
    echo: "{place} | {place}"
    cue: <place> | <place>
    except: have/need/going/got/ready/time/used/love/where/how to go, to go (to/for a/for an/for the/there/home/out/back/on/in/<gerund>) | para llevar a
  - name: payment
    cue: pay+/tap ... <payment>, only have [a/my] <payment>, by/with/in [a/my] <payment>, here is my <payment>, ^ <payment> $ | pagar+ ... <payment>, con/en <payment>, solo tengo/llevo <payment>, ^ <payment> $
  - name: allergen
    cue: >-
      (allergic/intolerant/allergy) to <allergen>, <allergen> allergy/intolerant/intolerance, can not eat/have/drink <allergen>
      | alérgico/alérgica/alergia/intolerante/intolerancia a [<a>] <allergen>, no puedo/puede comer/tomar <allergen>
  - name: diet
    cue: <diet> | <diet>
  - name: guests
    list: party
    cue: <party> | <party>

steps:
  usual:
    if: no drink
    ask: Would you like your usual, {fact_usual_order}? | ¿Le pongo lo de siempre, {fact_usual_order}?
    hint: Today I'd like a green tea, please. | Hoy quiero un té verde, por favor.
    accepts: [drink]
    ifNo: Something different today, then. | Hoy algo distinto, entonces.
  coffeeKind:
    if: drink=vague, no milk, no extra=cream
    ask:
      A: Black, or with milk? | ¿Solo o con leche?
      BC: How do you take it, black or with milk? | ¿Cómo lo toma, solo o con leche?
    again: And do you want milk in your coffee? | ¿Y quiere leche en el café?
    hint: With milk, please. | Con leche, por favor.
    slot: milk
    accepts: [drink]
    ifYes: { say: "With milk, then. | Con leche, entonces.", set: milk=milk }
    ifNo: Black, then. | Solo, entonces.
  size:
    if: drink=sized, drink<2
    ask:
      A: Small, medium or large? | ¿Pequeño, mediano o grande?
      B: What size would you like? | ¿De qué tamaño lo quiere?
      C: Which size shall I make it? The large is rather generous. | ¿De qué tamaño se lo preparo? Le advierto que el grande es generoso.
    again: And what size shall I make your drink? | ¿Y de qué tamaño le pongo la bebida?
    simple: Small or large? | ¿Pequeño o grande?
    hint: Medium, please. | Mediano, por favor.
    slot: size
    replies:
      - match: whatever, any size, ^ any $, does not matter, do not care/mind, you choose | da igual, cualquiera, como quiera, no importa
        say: &medium I'll make it a medium, then. | Entonces se lo pongo mediano.
        set: size=medium
      - { if: answer=unsure, say: *medium, set: size=medium }
  snack:
    ask:
      A: Would you like something to eat? | ¿Quiere algo de comer?
      B: Can I get you anything to eat with that? | ¿Le pongo algo de comer para acompañar?
      C: The croissants have just come out of the oven. Can I tempt you with anything? | Los cruasanes acaban de salir del horno. ¿Se deja tentar con algo?
    again: And anything to eat? | ¿Y algo para comer?
    hint: A croissant, please. | Un cruasán, por favor.
    slot: food
    answeredBy: &finished >-
      that is all/it/everything, that will be all, nothing (else/to eat), not hungry, no food, just/only the/a <drink>, not want ... eat
      | es todo, nada más, nada de/para comer, no tengo hambre, solo el/un/la/una <drink>, no quiero ... comer
    if: drink, no billed
    replies:
      - match: already ate/eaten/had, had breakfast, am full | ya [he] desayunado/comido/desayuné/comí, acabo de desayunar/comer
        if: no new=food
        say: Just the drink, then. | Solo la bebida, entonces.
    ifYes: { then: whichFood }
    ifNo: No problem. | Muy bien.
  whichFood:
    ask: We have croissants, toast, sandwiches and cake. What would you like? | Tenemos cruasanes, tostadas, bocadillos y tarta. ¿Qué le apetece?
    again: So, what would you like to eat? | Entonces, ¿qué quiere comer?
    hint: A piece of cake, please. | Un trozo de tarta, por favor.
    slot: food
    ifNo: No problem. | Muy bien.
  # These two follow an answer that sets "offer".
  offerDrink:
    if: no drink={offer}
    ask: Would you like {offer}? | ¿Le pongo {offer}?
    hint: Yes, please. | Sí, por favor.
    accepts: [drink, size, milk]
    replies:
      - { if: "answer=yes, no drink={offer}", say: &offered "{offer}, coming right up. | {offer}, ahora mismo.", set: "drink+={offer}" }
      - { if: new=drink }
      - { if: new=size/milk/sugar, say: *offered, set: "drink+={offer}" }
      - { match: <takeOffer> | <takeOffer>, say: *offered, set: "drink+={offer}" }
      - { match: &two "^ [yes] two $ | ^ [sí] dos $", say: &twoOffered "Two, coming right up. | Dos, ahora mismo.", set: "drink+={offer}, drink+={offer}" }
      - { if: answer=no, say: No problem. | Sin problema. }
  offerFood:
    if: no food={offer}
    ask: Shall I bring you {offer}? | ¿Le traigo {offer}?
    hint: Yes, please. | Sí, por favor.
    accepts: [food]
    replies:
      - { if: "answer=yes, no food={offer}", say: *offered, set: "food+={offer}" }
      - { if: new=food }
      - { match: <takeOffer> | <takeOffer>, say: *offered, set: "food+={offer}" }
      - { match: *two, say: *twoOffered, set: "food+={offer}, food+={offer}" }
      - { if: answer=no, say: No problem. | Sin problema. }
  tableDrinks:
    ask:
      A: And what would you like to drink? | ¿Y qué quieren beber?
      BC: And what can I bring you all to drink? | ¿Y qué les traigo para beber?
    again: Anything to drink? | ¿Algo de beber?
    hint: Two orange juices and a water, please. | Dos zumos de naranja y un agua, por favor.
    slot: drink
    answeredBy: *finished
    ifYes: { say: "We have juice, soft drinks, coffee and tea. | Tenemos zumo, refrescos, café y té.", stay: true, wait: true }
    ifNo: I'll just bring some tap water, then. | Entonces les traigo solo una jarra de agua.
  pay:
    if: billed
    ask:
      A: Cash or card? | ¿En efectivo o con tarjeta?
      B: How would you like to pay? | ¿Cómo prefiere pagar?
      C: How would you like to settle up? | ¿Cómo desea abonarlo?
    again: So, will that be cash or card? | Entonces, ¿paga en efectivo o con tarjeta?
    hint: By card, please. | Con tarjeta, por favor.
    slot: payment
    answeredBy: here you are/go, keep the change | aquí tiene, quédese/quédate [con] el cambio
