# Favors and questions that suit any service scene.
answers:
  - match: (watch/mind/look after/keep an eye on) my/our/this/it/these [<noun>] | (vigilar+/cuidar+/vigilarme/cuidarme/echar un ojo a/echarle un ojo a) [un momento] mi/el/la/las/esto [<noun>]
    if: &service scene=cafe/hotel/shop/airport/directions
    say: Of course, I'll keep an eye on it. | Claro, yo se lo vigilo.
  - match: (<haveYou>/borrow/lend/use/<canI>/<canYou>) ... pen/pencil/tissue, piece/sheet of paper | (<haveYou>/prestar+/dejar+/prestarme/dejarme/da) ... bolígrafo/boli/lápiz/pañuelo, trozo/hoja de papel
    if: &anyService scene=cafe/hotel/shop/airport/directions/role_plays
    say: Of course, here you are. | Claro, aquí tiene.
  - match: you take [us/me] [a/one/my/our] photo/picture [of us/of me] | me/nos [puede/podría] hacer+/sacar+/tomar+ una foto, hacernos/hacerme/sacarnos/sacarme/tomarnos una foto
    if: *service
    say: With pleasure. Smile! | Con mucho gusto. ¡Una sonrisa!
  - match: <canI> take [a/some] photo/picture | <canI> hacer/sacar/tomar/hacerle [una] foto
    if: *service
    say: Of course, go ahead. | Claro, adelante.
  - match: (use/borrow) your/the phone, make a [phone] call | (usar/prestar+/deja/dejarme/dejaría/prestarme) su/el teléfono/móvil, hacer una llamada
    if: *anyService
    say: Of course, you can use this phone. | Claro, puede usar este teléfono.
  - match: charge my phone, <haveYou> a [phone] charger | cargar el/mi móvil/teléfono/celular, <haveYou> un cargador
    if: *anyService
    say: You can use my charger for a few minutes. | Puede usar mi cargador unos minutos.
  - match: <canYou> [please] write | <canYou> escribir/apuntar/anotar/escribirlo/apuntármelo/escribírmelo, me lo/la escribe/apunta
    if: *anyService
    say: Of course, I'll write it down for you. | Claro, se lo apunto.
  - match: (call/get/order) [me/us] a taxi/cab | (llamar+/pedir+/pedirme/pedirnos/llamarme) [a] un taxi
    if: *service
    say: Of course, I'll call you a taxi. | Claro, le pido un taxi.
  - match: glass of water, (<haveYou>/<canI>) ... water | vaso de agua, (<haveYou>/da/darme) ... agua
    if: *service
    say: Of course, I'll get you some water. | Claro, ahora le traigo agua.
  - match: <canI> sit/wait (down/here/$) | <canI> sentarme/sentarnos/sentar/esperar (aquí/un momento/$)
    if: *service
    say: Of course. There's a seat right here. | Claro. Aquí mismo tiene un asiento.
  - match: what time is it [now] $, you have the time, what time it is, what is the time $ | qué hora es [ahora] $, tiene hora $
    if: *service
    unless: at what time, breakfast, boarding, flight, train, bus | a qué hora
    say: There's a clock right behind you. | Tiene un reloj justo detrás.
  - match: (going to/will it) rain, the weather, the forecast | va a llover, lloverá, qué tiempo hace/hará/va
    if: *anyService
    say: The forecast says it will be sunny all week. | Dicen que hará sol toda la semana.
  - match: always [so/this/that] hot/cold/windy/rainy, always rain | siempre hace [tanto/este] calor/frío/viento, siempre llueve
    if: *anyService
    say: Not always. The weather here is usually mild. | No siempre. Aquí el tiempo suele ser suave.
  - match: >-
      ^ is/will/would that/this/it [be] (okay/alright/all right/fine/enough/do) $, is that/it/there [going to be] a/any problem $, does that work $
      | ^ [le] vale/sirve/basta (así/esto/eso/con esto/con eso) $, ^ le vale/sirve $, ^ está bien así $, hay [algún] problema $, pasa algo $
    unless: kilo, overweight | kilo, sobrepeso
    if: scene=cafe/hotel/shop/airport/directions, no smallTalk
    say: That's fine. | No hay ningún problema.
  - match: you remember me | se/te acuerda de mí, me recuerda $
    if: *service
    say: I see so many people, but your face is familiar! | Veo a mucha gente, ¡pero su cara me suena!
  - match: (how is/what do you think of) my english/spanish/accent, is my english/spanish | (qué tal/cómo es/qué le parece) mi español/acento, hablo bien
    if: *anyService
    say: You speak well. I can follow you easily. | Habla bien. Le sigo sin problema.
  - match: >-
      [can/could/would/do] [you] recommend [me/us] a/an/any [good/nice/cheap] <noun>, what do/would you recommend for <word>
      | [me/nos] [puede/podría] recomendar+/recomendarme un/una/algún/alguna [buen/buena] <noun>, qué [me/nos] recomienda para <word>
    unless: movie, film, book, novel, song, music, series, podcast, learn+ | película, libro, novela, canción, música, serie, podcast, aprender
    if: *service
    say: Let me ask a colleague who knows more about that. | Déjeme preguntar a un compañero que sabe más de eso.

fallbackAnswers:
  - match: do you know if/whether/where/what/when/how/which/why/who/a/any | sabe [usted] si/dónde/qué/cuándo/cómo/cuál/cuánto/quién, conoce [usted] un/una/algún/alguna
    if: *anyService
    say: I'm afraid I don't know that for sure. | Me temo que eso no lo sé con seguridad.
  - match: do you [also] need/want [to see] my/our/the/his/her | necesita/quiere [también] [ver] mi/nuestro/el/la
    unless: wife, husband, partner | mujer, marido, pareja
    if: scene=cafe/hotel/shop/airport/directions, no smallTalk
    say: That won't be necessary, thank you. | No hace falta, gracias.
  - match: do you [also] need/want ... wife/husband/partner | necesita/quiere ... mujer/marido/pareja
    if: scene=hotel/airport, no smallTalk
    say: Yes, please, if you have it there. | Sí, por favor, si lo tiene a mano.
  - match: can/could you [please] <verb>, would you please/mind | <canYou> <infinitive>
    if: scene=cafe/hotel/shop/airport/directions
    unless: tell, explain, say, recommend, like | decir, decirme, explicar, recomendar
    say: I'll see what I can do. | Veré qué puedo hacer.
  - match: >-
      ^ what/how/when/where/which ... do you usually/normally/prefer/eat/drink/get/go/wear/buy, ^ do you usually/often/always/ever/sometimes
      | ^ [y] usted qué/cómo/cuándo/dónde/cuál, ^ [usted] suele <infinitive>
    if: *service
    say: Me? It depends on the day, to be honest. | ¿Yo? La verdad, depende del día.
