answers:
  # Service
  - match: <tableware> | <tableware>, <haveYou>/trae pan
    say: Of course, I'll bring that right away. | Claro, ahora mismo se lo traigo.
  - match: in a [<word>] glass/mug/cup | en [un/una] vaso/taza
    if: drink
    say: Of course, I'll serve it that way. | Claro, se lo sirvo así.
  - match: leftover, doggy/doggie bag, a box, wrap/pack it/this/the, take the rest, put it/them in a bag | sobras, lo que sobra/sobre/queda, táper, envolver+, llevar el resto, (poner+/meter+) en una bolsa
    say: I'll pack it for you to take home. | Se lo preparo para llevar.
  - match: come back in/later, (few/couple/more/five/two) [more] minutes $, more time to | volver/vuelve/vuelva (en/luego/más tarde), (unos/cinco/dos/par de) minutos [más] $
    if: step=drink/lunch/vegetarian/tableDrinks
    say: Of course, take your time. | Claro, no hay prisa.
    wait: true
  - match: clean/wipe/clear the/this/our table | limpiar+/recoger+ la/esta mesa
    say: Of course, I'll wipe the table right now. | Claro, ahora mismo limpio la mesa.
  - match: book/reserve a table, make a reservation/booking, take reservations, need to book/reserve | reservar, hacer una reserva, aceptan reservas
    say: You can book with me, but we usually have room. | Puede reservar conmigo, aunque solemos tener sitio.
  - match: change/switch [our/my/the] table/seat, (another/different/bigger/quieter) table, move to/inside/outside | cambiar/cambiarnos/cambiarme de mesa/sitio, otra mesa
    if: no step=complain
    say: Of course, take any free table. | Claro, elija cualquier mesa libre.
  - match: where do/can/should i/we pay, pay here/now/first/later/after, pay at the | dónde [se] pago/paga/pagamos, pago/paga/pagamos (aquí/ahora/luego/después/en la barra/en caja)
    if: turn=question
    say: You can pay me here, whenever you like. | Puede pagarme aquí, cuando quiera.
  - match: order here/at, table service, (do/should) i/we order | se pide (aquí/en), (hay que/tengo que) pedir (aquí/en), sirven en la mesa
    unless: what | qué
    say: You can order right here, with me. | Puede pedirme a mí, aquí mismo.
  - match: where do/should i wait/pick/collect, you bring it, call my name | dónde [lo] espero/recojo, me lo lleva a la mesa
    say: I'll bring it to you when it's ready. | Se lo llevo yo cuando esté listo.
  - match: heat/warm/toast it/that/this/up/the | calentar+, calienta
    say: Of course, I'll warm it up for you. | Claro, ahora se lo caliento.
  - match: change my/the order, change it $, cancel my/the order | cambiar/cancelar mi/el pedido, cambiarlo $
    say: Of course. What would you like instead? | Claro. ¿Qué prefiere?
    wait: true
  - match: >-
      how long [will/does] [it/that/the <word>] (take/$), how long ... wait, is ... ready, where is my <drink>/<food>/order/food, take long, how long it [will] take/takes, will it be long, how much longer
      | cuánto [tiempo] [va a] tarda/tardar/tardará/falta, tarda mucho, está listo, dónde está mi (<drink>/<food>/pedido/comida/té), falta/queda mucho [para la comida], va a tardar, tardará/tardarán mucho
    unless: have you, did you | lleva
    say: It will only take a couple of minutes. | Solo serán un par de minutos.

  # The café
  - match: (code/key/password) for/to the toilet/bathroom/restroom, toilet/bathroom/restroom code/key | clave/código/llave de/para el baño/aseo
    say: The restroom is never locked. It's at the back. | El baño está siempre abierto. Está al fondo.
  - match: wifi, wi fi, internet, password | wifi, wi fi, internet, contraseña, clave
    say: The wifi is free, and the password is "luna123". | El wifi es gratis y la contraseña es "luna123".
  - match: toilet, bathroom, restroom, washroom, loo, wash my hands | baño, aseo, servicios, lavabo, el servicio $
    say: The restroom is at the back, on the left. | El baño está al fondo, a la izquierda.
  - match: (what time/when) & open/close, opening hours, are you open, until when | hora/cuándo & abrir+/cerrar+, horario, abren, cierran, está/están abierto
    say: We're open every day from seven to eight in the evening. | Abrimos todos los días de siete de la mañana a ocho de la tarde.
  - match: "[<haveYou> ...] terrace/patio, sit/table/eat outside | [<haveYou> ...] terraza, sentarme/sentarnos/sentar/mesa/comer fuera/afuera"
    say: There's room on the terrace, at the same price. | Hay sitio en la terraza, al mismo precio.
  - match: sit, seat, (<haveYou>/<want>/<canI>) ... table, table/chair ... free/taken/available, table by/near | sentar+, sentarme, sentarnos, (<haveYou>/<want>) [una] mesa/sitio, mesa/sitio/silla & libre/ocupada/ocupado, mesa junto/cerca
    unless: <neighborhood> | <neighborhood>
    say: You can sit wherever you like. | Puede sentarse donde quiera.
  - match: charge my, charger, socket, outlet, plug | cargar, cargador, enchufe
    say: There's an outlet under each table, and I can lend you a charger. | Hay un enchufe debajo de cada mesa, y puedo dejarle un cargador.
  - match: laptop, i work/study here, how long can i stay | portátil, trabajar/estudiar aquí, cuánto [tiempo] puedo quedarme
    unless: <askAboutLuna> | <askAboutLuna>
    say: You can work here as long as you like. | Puede trabajar aquí todo el tiempo que quiera.
  - match: bring/allow+ ... dog/pet, dog/pet ... allowed/come/okay/welcome/friendly | entrar/traer/admiten/permiten/aceptan ... perro/mascota
    say: Yes, dogs are welcome here. | Sí, los perros son bienvenidos.
  - match: smoke, vape | fumar
    say: Only on the terrace, please. | Solo en la terraza, por favor.
  - match: this song/music, who is singing, what is playing | esta canción/música, quién canta
    say: It's a jazz station. I don't know the song, I'm afraid. | Es una emisora de jazz. Me temo que no conozco la canción.
  - match: turn ... down/off/up, lower the, open/close the window/door | bajar/subir/apagar [un poco] la/el, abrir/cerrar la ventana/puerta
    say: Of course, I'll do it right now. | Claro, ahora mismo.
  - match: manager, owner, your boss, this your cafe/place, you own, you the cook/chef | encargado, encargada, gerente, dueño, dueña, su/el jefe, es suya/suyo, usted [es] la cocinera
    say: This is my café, and I do a bit of everything. | La cafetería es mía, y hago un poco de todo.
  - match: speak/talk to/with the/a/your manager/owner/boss | hablar con el/la/su encargado/encargada/gerente/dueño/dueña/jefe/responsable
    say: I'm the owner, so you can tell me. | Soy la dueña, así que puede decírmelo a mí.
    wait: true
  - match: (always/usually/so/this/it/you/get) busy/crowded/hectic/packed/lively/noisy/quiet/calm/full/empty, busy day/morning/today, many customers/people | mucha/tanta gente, (siempre/tan/está) lleno/tranquilo/vacío, muchos clientes, mucho trabajo
    say: Mornings are busy, but the afternoons are quiet. | Por la mañana hay mucha gente, pero las tardes son tranquilas.
  - match: alone, by yourself, on your own, how many people work, any help | trabaja/está [usted] [siempre] sola, cuántos/cuántas [personas] trabajan
    unless: i, my | yo, estoy, mi
    say: My husband helps me in the kitchen. | Mi marido me ayuda en la cocina.
  - match: hiring, job here | buscan personal/camareros, contratando
    say: Not right now, but you can leave your résumé. | Ahora mismo no, pero puede dejar su currículum.
  - match: (<whereIs>/<haveYou>/<want>/far/near/nearest) & <neighborhood> | (<whereIs>/<haveYou>/<want>/lejos/cerca) & <neighborhood>
    unless: see, visit, call | ver, visitar, llamar, pedirme
    say: Go right when you leave. It's about five minutes on foot. | Al salir, vaya a la derecha. Está a unos cinco minutos a pie.
  - match: how old is this/the, when did you open, how long ... (been open/had this), is this/the cafe/place new | cuándo abrió/abrieron, cuánto [tiempo] lleva/llevan abierto/abierta, es nueva/nuevo la/el/este/esta cafetería/local/sitio
    say: I opened the café five years ago. | Abrí la cafetería hace cinco años.
  - match: why ... called/named, name of the/this cafe/place | por qué se llama, cómo se llama este/esta/la cafetería/sitio
    say: It's Café Luna, like me. | Es el Café Luna, como yo.
  - match: do you like/drink coffee/tea | le/te gusta el café/té, toma/bebe café
    say: I love both coffee and tea, but I start every day with a cappuccino. | Me encantan el café y el té, pero siempre empiezo el día con un capuchino.
  - match: newspaper, magazine, something to read | periódico, revista, algo para leer
    say: Today's papers are by the door. | Los periódicos de hoy están junto a la puerta.
  - match: (take/clear) ... cup/plate/glass/this/these away | (llevarse/retirar/retira/se lleva) ... taza/plato/vaso/esto
    say: Of course, I'll take that away. | Claro, ahora se lo retiro.
  - match: (bring/serve/come) ... (together/at the same time/first/afterwards) | (traer+/servir+/sacar+) ... (a la vez/todo junto/primero)
    if: total
    say: Of course, I'll tell the kitchen. | Claro, se lo digo a la cocina.
  - match: where ... put/leave/throw ... cup/tray/plate/trash | dónde ... dejo/pongo/tiro ... taza/vaso/bandeja/plato
    say: Just leave it on the table. | Déjelo en la mesa, sin más.
