classes:
  takeOffer: <want> it/one/that/this, i will try, ^ one $ | ^ uno/una $, <want> uno/una/eso/ese/esa $, lo/la quiero/pruebo, probarlo, probarla
  theUsual: the/my usual, same as always/usual | lo de siempre, lo mismo de siempre
  giveWay: no problem, i do not mind, that is fine/okay, ^ okay/fine/sure $, i will take it, never mind, not at all | qué remedio, en absoluto, no pasa nada, no hay problema, no me importa, ^ (vale/de acuerdo/está bien) $
  meatless: >-
    vegetarian, vegan, veggie, meatless, meat free, plant based, without/no [any] meat, not/no eat/have/contain/like/want [any] meat, have/contain/has/there [any] meat
    | vegetariano, vegetariana, vegano, vegana, vegetal, sin/no carne, nada de carne, carne no, no comer carne, no como/come/comen/comemos/lleve/tenga carne, no puede comer carne, lleva/tiene carne
  fresh: >-
    fresh, freshly, frozen, homemade, made/baked here/today, make/bake ... yourself/yourselves/here, who make+/bake+, you make/made/bake/baked it/this/them $
    | fresco, fresca, congelado, casero, casera, es/son de hoy, natural, recién hecho/hecha, hace/hacen ustedes/usted/aquí, quién hace/prepara, lo/la/los/las hace/hizo/(ha hecho) usted
  tableware: >-
    napkin, spoon, teaspoon, fork, knife, straw, lid, tray, cutlery, salt, pepper, ketchup, mustard, vinegar, (some/barbecue/hot/tomato/soy) sauce, toothpick, ashtray, (a/paper) bag, (another/extra/more/empty/clean) cup/glass/plate/chair, (some/more/extra) bread/ice
    | servilleta, cuchara, cucharilla, tenedor, cuchillo, pajita, bandeja, cubiertos, sal, pimienta, kétchup, mostaza, vinagre, palillo, cenicero, una bolsa, otro/otra taza/vaso/plato/silla $, taza/vaso/plato/silla (más/vacío/limpio), (más/poco de/algo de) pan/hielo, una/la tapa $, tapa para
  neighborhood: >-
    station, metro, subway, bus, bank, atm, cash machine, pharmacy, supermarket, parking, museum, park, taxi, hotel, post office, bookshop, bookstore, library, beach, cathedral, market, shop, center
    | estación, metro, autobús, parada, banco, cajero, farmacia, supermercado, aparcamiento, museo, parque, taxi, hotel, correos, librería, biblioteca, playa, catedral, mercado, tienda, centro
  contains: has/have/contain/contains [any], come+ with, is there [any], made with | lleva, llevan, tiene, contiene, viene/vienen con
  whatKind: what/which [kind/type/sort/flavor/other] [of], the different | qué [tipo/clase/sabor/otro/otra] [de], cuáles

# The rule that names the most words of a question wins.
answers:
  # Prices and paying
  - match: <howMuch> & <drink> | <howMuch> & <drink>
    say: "{drink} is {drink.price}. | {drink} cuesta {drink.price}."
    set: offer={drink}
    then: offerDrink
  - match: <howMuch> & <food> | <howMuch> & <food>
    say: It's {food.price} for {food}. | Son {food.price} por {food}.
    set: offer={food}
    then: offerFood
  - match: <howMuch> & <size> | <howMuch> & <size>
    say: It's {drink.price}, in any size. | Son {drink.price}, en cualquier tamaño.
  - match: <howMuch> & <size>/<milk>/<extra>, cost/charge/pay extra/more, is ... extra $ | <howMuch> & <size>/<milk>/<extra>, cuesta/cobran más/extra, suplemento
    say: It's the same price. We don't charge extra. | Es el mismo precio. No cobramos suplemento.
  - match: <howMuch> | <howMuch>
    if: step=offerDrink/offerFood
    unless: everything, total, altogether, owe | todo, total, debo
    say: It's {offer.price}. | Son {offer.price}.
  - match: <howMuch> | <howMuch>
    say:
      A: That's {total}, please. | Son {total}, por favor.
      BC: That comes to {total} altogether. | En total son {total}.
    set: billed
    then: pay
  - match: why & expensive/much/price | por qué & caro/cara/tanto/precio
    say: I know, prices have gone up. We buy from small local farms. | Lo sé, todo ha subido. Compramos a pequeños productores de la zona.
  - match: <howMuch>, prices, is it expensive | <howMuch>, precios, es caro
    say: Drinks are between two and four euros, and sandwiches are five. | Las bebidas cuestan entre dos y cuatro euros, y los bocadillos, cinco.
  - match: <askBill> | <askBill>
    if: no total
    unless: <payment> | <payment>
    say: There's nothing to pay yet. | Todavía no hay nada que pagar.
  - match: minimum [for/to/with] [pay/paying] [by/with] [<payment>] | mínimo [para pagar] [con] [<payment>]
    say: There's no minimum for cards. | No hay mínimo para pagar con tarjeta.
  - match: take/accept/pay/use ... <payment> | aceptar+/admitir+/pagar/usar ... <payment>
    say: Yes, you can pay {payment}. | Sí, puede pagar {payment}.
  - match: dollars, pounds, bitcoin, crypto | dólares, libras, pesos, bitcoin
    say: Sorry, we only take euros. | Lo siento, solo aceptamos euros.
  - match: "[<canI>/<want>] [pay] <askSplit> [the bill/the check] | [<canI>/<want>] [pagar] <askSplit> [la cuenta]"
    say: Of course, you can pay separately. | Claro, pueden pagar por separado.
  - match: receipt, invoice | recibo, ticket, tique, factura
    say: Of course, I'll print your receipt. | Claro, ahora le imprimo el recibo.
  - match: tip, tipping, service [is] included/charge | propina, servicio [está] incluido, incluido el servicio
    unless: any/some tips, tips for/on/about | -
    say: Service is included, so a tip is up to you. | El servicio está incluido, la propina es voluntaria.
  - match: discount, loyalty, coupon, for free, on the house, stamp ... card, a stamp | descuento, fidelidad, cupón, invita la casa, sello, sellar+
    say: I can give you our card. Every tenth drink is free. | Le puedo dar nuestra tarjeta. La décima bebida es gratis.
  - match: <haveYou> change, change for [a] <number>, break a | <haveYou> cambio, cambio de <number>
    say: Yes, I have change. | Sí, tengo cambio.
  - match: candle, candle on/in [<a>] cake | vela, vela en/a [<a>] tarta
    say: Of course, I'll bring a candle with the dessert. | Claro, traigo una vela con el postre.
