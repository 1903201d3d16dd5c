# The first answer that matches is used.
answers:
  - match: how much, what does it cost, what's the price | cuánto es, cuánto cuesta, cuánto cuestan, cuánto vale, cuánto te debo, qué precio
    say: It's five euros, with a snack included. | Son cinco euros, con algo de comer incluido.
  - match: the bill please, the check please, have the bill, get the bill, have the check, bring the bill | la cuenta por favor, traes la cuenta, trae la cuenta, me cobras
    say: Of course, here's the bill. | Claro, aquí tienes la cuenta.
  - match: do you recommend, would you recommend, can you recommend, what's good, do you suggest | me recomiendas, me recomienda, qué recomiendas, me aconsejas
    say: I recommend the cappuccino and the carrot cake. | Te recomiendo el capuchino y el pastel de zanahoria.
  - match: what cake, what cakes, which cakes, kind of cake, kinds of cake, any cakes, what desserts, any desserts | qué tartas, qué pasteles, qué postres, tipos de tarta, hay tarta, hay postre
    say: There's carrot cake, chocolate cake and cheesecake. | Hay pastel de zanahoria, de chocolate y de queso.
  - match: what teas, which teas, kind of tea, kinds of tea, types of tea | qué tés, qué té, tipo de té, tipos de té, qué infusiones
    say: There's black, green and mint tea. | Hay té negro, verde y de menta.
  - match: what coffees, kind of coffee, kinds of coffee, types of coffee | qué cafés, tipo de café, tipos de café
    say: There's espresso, latte and cappuccino. | Hay café solo, con leche y capuchino.
  - match: >-
      what sandwiches, which sandwiches, kind of sandwich, kind of sandwiches, you have sandwiches, any sandwiches
      | qué bocadillos, hay bocadillos, tienen bocadillos, tenéis bocadillos, tienes bocadillos
    say: The sandwiches come with ham, cheese or tuna. | Hay bocadillos de jamón, de queso y de atún.
  - match: what juices, which juices, kind of juice, cold drinks | qué zumos, tipo de zumo, bebidas frías
    say: There's orange juice, apple juice and lemonade. | Hay zumo de naranja, zumo de manzana y limonada.
  - match: what sizes, which sizes, how big is | qué tamaños, cómo es de grande
    say: There are three sizes, and the large one is really big. | Hay tres tamaños, y el grande es enorme.
  - match: what do you have, what food, what drinks, bring the menu, the menu please, on the menu, what have you got, see the menu, have a menu, have the menu, what is there | qué tienes, qué tienen, qué tenéis, qué hay de, qué hay para, qué bebidas, trae la carta, traes la carta, la carta por favor, ver la carta, ver el menú
    say: Here's the menu. There are hot drinks, juices, sandwiches and cakes. | Aquí tienes la carta. Hay bebidas calientes, zumos, bocadillos y pasteles.
  - match: bathroom, restroom, toilet, toilets | el baño, los baños, un baño, los servicios, el aseo, los aseos
    say: The restroom is at the back, on the left. | El baño está al fondo, a la izquierda.
  - match: wifi, wi fi, password, have internet | wifi, contraseña, hay internet
    say: The internet is free. The password is on the wall. | Internet es gratis. La contraseña está en la pared.
  - match: do you close, do you open, are you open, opening hours | hora cierran, hora cierra, hora cerráis, hora abren, hora abre, hora abrís, cuándo cierran, qué horario
    say: We're open from seven to eight every day. | Abrimos todos los días de siete a ocho.
  - match: can I pay, do you take cards, do you accept | puedo pagar, se puede pagar, aceptan, aceptáis, aceptas
    say: We take both cards and cash. | Aceptamos tarjeta y efectivo.
  - match: gluten, vegan, anything vegetarian, vegetarian options, lactose | gluten, vegano, vegana, algo vegetariano, opciones vegetarianas, lactosa
    say: We have options for every diet. They're marked on the menu. | Tenemos opciones para todas las dietas. Están marcadas en la carta.
  - match: have nuts, contain nuts, any nuts, what's in the, what is in the | lleva frutos secos, tiene frutos secos, lleva nueces, qué lleva
    say: The ingredients are on the label. Only the cake has nuts. | Los ingredientes están en la etiqueta. Solo el pastel lleva frutos secos.
  - match: can I sit, can we sit, a table for, table free | puedo sentarme, me puedo sentar, podemos sentarnos, una mesa para, mesa libre
    say: Sit wherever you like. | Siéntate donde quieras.
  - match: how long will, how long does, is it ready | cuánto tarda, cuánto va a tardar, cuánto falta
    say: It only takes a couple of minutes. | Solo tarda un par de minutos.
  - match: a receipt, the receipt | el recibo, un recibo, el tique, el ticket
    say: I'll print your receipt now. | Ahora te imprimo el recibo.
  - match: do you have oat, do you have soy, do you have decaf, do you have almond, do you have ice | tienes leche de, tienen leche de, tenéis leche de, tienen descafeinado, tienes hielo
    say: Yes, we have that. | Sí, tenemos.
  - match: can I have, could I have, can I get, another coffee, another tea | me pones, me pone, me traes, me das, otro café, otro té
    say: Coming right up. | Ahora mismo.

fallbackAnswers:
  - I'll ask in the kitchen. | Lo pregunto en la cocina.
  - I'd have to ask my colleague. | Tendría que preguntárselo a mi compañero.
