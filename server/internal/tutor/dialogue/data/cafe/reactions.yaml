reactions:
  - match: (put/charged/added/included) [me] [for] the coffee, coffee is [still] on | (cobrado/puesto/incluido) el café, café (está/sale/aparece) en
    if: mission=wrong_order, billed, turn=statement/question/request
    say: Sorry, I'll cross it out. The total is without the coffee. | Perdone, lo tacho. El total ya va sin el café.
  - match: not [want to/going to] pay/paying/charge ... coffee | no [me/nos] [quiero/voy a/pienso] pagar/pago/cobre/cobres ... café
    if: mission=wrong_order
    say: Of course not. The coffee is on the house. | Claro que no. Al café invita la casa.
  - match: compliments to the chef/cook, tell the chef/cook | felicite/felicitar/felicidades/enhorabuena a el/la cocinero/cocinera/chef
    say: Thank you! I'll tell the kitchen. | ¡Gracias! Se lo diré a la cocina.
    stay: true
  - match: (we are/we will be/there are/there will be) <number:2-12>, one more chair, another chair | somos/seremos <number:2-12>, una silla más, otra silla
    if: goal=table, no smallTalk, no new=food/drink, turn=statement/question/request
    say: No problem, there are chairs for everyone. | No hay problema, hay sillas para todos.
    stay: true
  - match: (can not have/can not drink/not drink/avoid) caffeine | no puedo tomar cafeína, no tomo cafeína
    if: no new=drink, no step=complain
    say: Any coffee can be decaf, and the chamomile tea has no caffeine. | Cualquier café puede ser descafeinado, y la manzanilla no tiene cafeína.
    stay: true
  - match: (brought/have/use/in) my own cup/mug, reusable cup | (traigo/traído/tengo/en) mi [propio/propia] taza/vaso/termo
    if: turn=statement/question/request
    say: Good idea. I'll fill your cup. | Buena idea. Se lo sirvo ahí.
    stay: true
  - match: i/we did not order/have <word>, i/we never ordered | no (he pedido/hemos pedido/pedí/pedimos) <word>
    if: billed, no mission=wrong_order
    say: I'm sorry. You only pay for what you ordered, which is {total}. | Perdone. Solo paga lo que ha pedido, que son {total}.
    stay: true
  - match: not what i/we ordered/(asked for), i/we did not order this/that, wrong dish/order/plate | no es lo que [he/hemos] pedí/pedimos/pedido, no [he/hemos] pedí/pedido esto/eso
    if: no mission=wrong_order
    say: I'm so sorry. I'll bring you the right order at once. | Lo siento mucho. Ahora mismo le traigo lo que ha pedido.
    stay: true
  - match: <theUsual> | <theUsual>
    if: no drink
    say: &usual "{fact_usual_order}, as always. | {fact_usual_order}, como siempre."
    set: drink=usual
  - { if: "step=usual, answer=yes, no new=drink", say: *usual, set: drink=usual }
  - match: <theUsual> | <theUsual>
    if: no drink
    say: You'll have to remind me what that is. | Tendrá que recordarme qué es.
  - match: <askBill> | <askBill>
    unless: <payment>, <askSplit> | <payment>, <askSplit>
    say:
      A: Of course. That's {total}. | Claro. Son {total}.
      BC: Certainly. That comes to {total} altogether. | Por supuesto. En total son {total}.
    set: billed
    then: pay
  - match: card (does not work/is not working/was declined/did not work) | tarjeta no funciona/va/pasa
    if: billed, turn=statement/question/request
    say: Don't worry. Try again, or pay in cash. | No se preocupe. Pruebe otra vez o pague en efectivo.
    alone: true
  - if: new=payment, no payment=cash
    say: Of course, {payment}. Here is the reader. | Claro, {payment}. Aquí tiene el datáfono.
  - if: new=payment
    say: Cash is fine, thank you. | En efectivo, muy bien. Gracias.
  - if: new=allergen, allergen=nuts, food=carrot_cake/brownie/almond_croissant
    say: &nutWarning Careful, that has nuts, so I won't serve it. The cheesecake has none. | Cuidado, eso lleva frutos secos, así que no se lo sirvo. La tarta de queso no lleva.
    set: no food
    alone: true
    then: whichFood
  - if: new=allergen
    say: Thank you for telling me. I'll make sure your order has no {allergen}. | Gracias por avisar. Me aseguro de que su pedido no lleve {allergen}.
  - match: (allergic/allergy) & (nut/walnut/almond/peanut), i am allergic $ | (alérgico/alérgica/alergia) & (frutos secos/nueces/almendras), soy alérgico/alérgica $
    if: food=carrot_cake/brownie/almond_croissant, turn=statement/question/request
    say: *nutWarning
    set: no food
    alone: true
    then: whichFood
  - match: allergic, allergy | alérgico, alérgica, alergia
    if: no new=allergen
    say: Thank you for telling me. I'll let the kitchen know. | Gracias por avisar. Se lo digo a la cocina.
  - match: keep the change, this/that is for you, here is a/your tip, leave [you] a tip | quédese/quédate [con] el/la cambio/vuelta, esto es para usted/ti, le/te dejo ... propina, dejo [una] propina, resto/esto [es] de propina
    say: That's very kind, thank you! | ¡Muy amable, muchas gracias!
  - match: here you are/go, here is/are <number>/<price> | aquí tiene, ^ tome/tenga $
    if: no new=payment
    say: Thank you very much. | Muchas gracias.
  - match: <drink>/<food>/it/this/food is/was/are [<very>] cold | <drink>/<food>/esto/comida/^ está/es/estaba/están [<very>] frío/fría
    if: total, no smallTalk, turn=statement
    unless: outside, today, weather, here, morning, because, something | fuera, hoy, día, aquí, mañana, porque, algo
    say: Oh, I'm sorry. I'll bring you a hot one right away. | Vaya, lo siento. Ahora mismo se lo cambio por algo recién hecho.
  - match: cup/glass/mug is [<very>] hot, burned/burnt my | vaso/taza (quema/está muy caliente), me he quemado
    say: Careful! I'll give you a second cup. | ¡Cuidado! Le pongo otro vaso.
    stay: true
  - match: >-
      too sweet/bitter/strong/weak/salty, taste+ [<very>] bad/strange/weird/awful/burnt/terrible, <drink>/<food> is/was [<very>] bad/terrible/awful/horrible/disgusting/burnt/stale/raw/dry/undercooked/soggy/tough/salty, a/an fly/hair/bug/insect/animal in, something in my, is dirty
      | demasiado dulce/amargo/fuerte/salado/salada, sabe [<very>] mal/raro/fatal, está/es [<very>] malo/mala/horrible/asqueroso/quemado/quemada/crudo/cruda/duro/sucio/sucia, una mosca, un pelo/bicho
    if: no smallTalk, no new=drink/food
    unless: for me, usually, always, last time, yesterday | para mí, normalmente, siempre, otra vez que, ayer
    say: I'm so sorry. I'll change it for you right away. | Lo siento muchísimo. Se lo cambio ahora mismo.
  - match: cold/hot/loud/noisy/freezing in here, music is [<very>] loud, air conditioning is | hace [<very>] frío/calor aquí, música está [<very>] alta, hay [<very>] ruido/corriente, aire [acondicionado] está
    if: no smallTalk
    say: Sorry about that. I'll see to it right away. | Disculpe. Ahora mismo me ocupo.
    stay: true
  - match: table/chair/cup/glass ... wobbly/sticky/broken/wet/cracked | mesa/silla/taza/vaso ... coja/cojea/pegajosa/rota/roto/mojada/mueve
    say: Sorry about that. I'll see to it right away. | Disculpe. Ahora mismo me ocupo.
    stay: true
  - match: (and/also/with/^) [<a>/<number>] [more/extra] <tableware>, (not have/there is no/missing) [<a>] <tableware> | (y/también/con/^/falta/faltan/no tengo/no hay) [<a>/<number>/otro/otra] <tableware>
    if: no smallTalk, turn=statement/request
    say: I'll bring that right away. | Ahora mismo se lo traigo.
  - match: (without/no/hold the) <topping>/garlic/sauce/salt/olives/pickles | sin <topping>/ajo/salsa/sal/aceitunas/pepinillos
    if: food, no new=topping, no smallTalk, turn=statement/question/request
    say: I'll tell the kitchen. | Se lo digo a la cocina.
    stay: true
  - match: (a little/a bit of/some) honey/lemon/sugar/cinnamon | (un poco de/un poquito de/algo de) miel/limón/azúcar/canela
    if: no smallTalk, no new=extra/sugar/drink
    say: Of course, I'll bring you some. | Claro, ahora le traigo un poco.
    stay: true
  - match: >-
      no problem/worries/harm, do not worry, it happens, (it is/that is) okay/fine/alright, never mind, everyone/everybody makes, we all make
      | no pasa nada, no se/te preocupe/preocupes, no importa, no hay problema, le pasa a cualquiera, tranquila $, todos nos equivocamos, son cosas que pasan
    if: step=eat, no new=food
    say: Thank you for being so understanding. | Gracias por su comprensión.
    stay: true
  - match: (my/it is my) treat, it is on me, i am paying, i [will] pay for everyone/all/everything, i invite | invito yo, yo invito, pago yo, yo pago todo
    if: no new=payment
    say: How generous! I'll put it all on one bill. | ¡Qué detalle! Lo pongo todo en una cuenta.
    stay: true
  - match: (one/another/friend/she/he) [more] [person] (is/will be) (coming/late/on the way/parking), will come/arrive/join later | falta una/un persona/amigo/amiga, (viene/llega/vendrá/llegará) (ahora/luego/más tarde/enseguida), está aparcando
    if: no smallTalk
    say: No problem, there's no hurry. | Sin problema, no hay prisa.
    stay: true
  - match: (smell+/look+) [<very>] good/great/amazing/wonderful/delicious/nice/lovely | huele [muy] bien, qué bien huele, buena pinta
    if: no smallTalk, no step=complain
    unless: table, you look, terrace, place | mesa, terraza, sitio
    say: Thank you! We make everything here. | ¡Gracias! Lo hacemos todo aquí.
    stay: true
  - match: i/we have a reservation/booking, i/we [have] booked/reserved | tengo/tenemos [una] reserva/reservación, he/hemos reservado, reservé
    if: no new=guests
    unless: museum, hotel, ticket, tour | museo, hotel, entrada, visita
    say: Wonderful, let me find it. | Estupendo, ahora la busco.
  - match: spill+, spilt, dropped/broke my/the/a cup/glass/plate/<drink>/<food> | derramar+, se me [ha] cayó/caído el/la/un/una taza/vaso/plato/<drink>/<food>, he tirado/roto
    say: Don't worry, it happens all the time. I'll clean it up. | No se preocupe, pasa mucho. Ahora lo limpio.
  - match: been waiting, still waiting ($/for my <drink>/for my <food>/for my order), (<drink>/<food>/order) [still] (has/did/is) [still] not (come/arrive+/here), taking [<very>] long, service is [<very>] slow/bad/terrible | (<drink>/<food>/pedido/el té/mi té) [todavía/aún] no [me] [ha/han] llegar+, sigo esperando, llevo/llevamos ... esperando, tarda/tardan/tardando mucho, servicio es [<very>] lento/malo
    say: I'm very sorry about the wait. | Siento mucho la espera.
  - match: in a [bit of a] hurry/rush, <iAm> [running] late, do not have [much] time, quickly, hurry up, have a train/bus/meeting, only have <duration> | tengo/tenemos [<very>] [de] prisa, meterle/darse prisa, tengo/tenemos un/una tren/reunión, solo tengo/tenemos <duration>, llego/voy tarde, no tengo [mucho] tiempo, rápido $
    if: no smallTalk
    say: Don't worry, I'll be quick. | No se preocupe, no tardo nada.
  - match: "[<very>] expensive, that is (a lot/too much), more than i expected/thought, rip off | qué/muy/es/demasiado caro, carísimo, es mucho/demasiado $"
    if: total, no smallTalk
    unless: in my, there, sugar, milk, food | en mi, allí, azúcar, leche, comida
    say: I know, prices have gone up. Let me add a cookie on the house. | Lo sé, todo ha subido. Le pongo una galleta de regalo.
  - match: (that is/it is/so/how/very) cheap, good price, reasonable | qué/muy/es barato, buen precio
    if: billed, no smallTalk
    say: We try to keep our prices fair. | Intentamos tener buenos precios.
  - match: bill/check/total [is] wrong, charged me, mistake in/on the bill/check | cuenta está mal, cobrado de más, error en la cuenta
    say: I'm sorry, let me check. I have {drink}, and the total is {total}. | Perdone, lo reviso. Tengo apuntado {drink}, y el total es de {total}.
  - match: forget+/lost/left my wallet/money/purse, (do not have/have no) [any/enough] money | olvidé/olvidó/olvidado/perdí/perdido/dejé/dejado la/mi cartera/billetera, no tengo/llevo [suficiente] dinero
    if: no smallTalk, no new=payment
    say: Don't worry, you can pay next time. | No se preocupe, me lo paga otro día.
    set: payment=cash
  - match: only have/got a <number> $, <number> [euro] note/bill | billete [grande] de <number>
    say: No problem, I have change. | No pasa nada, tengo cambio.
    set: payment=cash
  - match: i gave/give you [a] <number>, change is wrong, wrong change | le/te (di/he dado) [un billete de] <number>, cambio está mal, falta cambio
    if: payment=cash, no new=payment
    say: You're right, I'm sorry. Here is the rest of your change. | Tiene razón, perdone. Aquí tiene el resto del cambio.
    stay: true
  - match: (<want>/^) the same $, same for | (<want>/^/yo/él/ella) lo mismo $, lo mismo para, otro igual
    if: food, no smallTalk, no new=food
    unless: <theUsual> | <theUsual>
    say: And one more of the same. | Y otro igual.
  - match: (do not have/have no) [any] cash | no tengo/llevo efectivo
    if: no new=payment
    say: No problem, you can pay by card. | No pasa nada, puede pagar con tarjeta.
    set: payment=card
  - match: delicious, tasty, yummy, <drink>/<food>/food/everything is/was [<very>] good/great/amazing/lovely/excellent/perfect | delicioso, deliciosa, riquísimo, riquísima, buenísimo, buenísima, qué rico, está/estaba [muy] rico/rica/bueno/buena
    if: no smallTalk, no step=complain, turn=statement
    unless: in my, my <relative>, something | en mi, mi <relative>, algo
    say: Thank you, I'm so glad you like it! | ¡Gracias, me alegro de que le guste!
  - match: first time here, never been here | primera vez [que vengo/aquí]
    say: Then welcome! I hope you like it here. | ¡Pues espero que le guste el sitio!
  - match: only have dollars/pounds | solo tengo dólares/libras/pesos
    say: We only take euros, but you can pay by card. | Solo aceptamos euros, pero puede pagar con tarjeta.
    set: payment=card
  - match: on a diet | a dieta
    if: no turn=question, no smallTalk
    unless: fruit, salad, light | fruta, ensalada, ligero
    say: I understand. We have fruit, if you'd like something light. | Lo entiendo. Tenemos fruta, si le apetece algo ligero.
  - match: nice/lovely/beautiful/cozy/cute/great place/cafe, love/like this/your place/cafe, place/cafe is [<very>] nice/lovely/beautiful/cozy | sitio/lugar/cafetería/local [es] [<very>] bonito/bonita/acogedor/acogedora/agradable, me gusta/encanta este/esta/su sitio/lugar/cafetería, bonito/bonita sitio/lugar/cafetería
    unless: there is, my, near, in <name> | hay, mi, cerca, en <name>
    say: Thank you! We've put a lot of love into this place. | ¡Gracias! Le hemos puesto mucho cariño a este sitio.
  - match: <iAm> [<very>] hungry/starving | tengo/tenemos [<very>] hambre, muero/muerto/muerta de hambre
    if: no new=food, no mission=lunch_for_three, no smallTalk
    say: Then you've come to the right place. | Entonces ha venido al sitio adecuado.
    then: whichFood
  - match: <iAm> [<very>] thirsty | tengo/tenemos [<very>] sed
    if: no new=drink
    say: Our lemonade is very refreshing. | Nuestra limonada es muy refrescante.
    set: offer=drink.lemonade
    then: offerDrink
  - match: i do not like/drink/want coffee, i hate coffee, without coffee | sin café, no me gusta el café, no tomo/bebo/quiero café, odio el café
    if: no new=drink, no smallTalk
    say: No problem, we also have tea, juice and hot chocolate. | No pasa nada, también tenemos té, zumo y chocolate caliente.
  - match: waiting for my/a <relative>/colleague, waiting for someone | espero/esperando a [un/una/mi] <relative>/alguien
    say: No problem, you can wait here as long as you like. | Sin problema, puede esperar aquí todo lo que quiera.
  - match: wifi/password [does/is] not work+, can not connect | no [me] funciona/va el/la wifi/contraseña/clave, wifi/contraseña/clave no funciona/va, no [me] puedo conectar/conectarme
    say: Try it again, all in small letters. | Pruebe otra vez, todo en minúsculas.
    stay: true
