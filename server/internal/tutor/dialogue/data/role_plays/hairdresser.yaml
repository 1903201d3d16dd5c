missions:
  - id: hairdresser
    title: At the hairdresser's | En la peluquería
    situation: You need a haircut. Tell Luna what you want. | Necesitas un corte de pelo. Dile a Luna lo que quieres.
    about: haircut, hairdresser, barber, barbershop, hair salon, hair cut/dyed, cut+/dye+ my hair | peluquería, peluquero, peluquera, barbería, corte de pelo, cortarme/cortar/teñirme el pelo/cabello
    greeting: Hello! Please sit here, by the mirror. | ¡Hola! Siéntese aquí, junto al espejo.
    closing: Come back in six weeks or so. | Vuelva dentro de unas seis semanas.
    plan:
      - ask: What would you like me to do? | ¿Qué quiere hacerse?
        again: So, what shall we do with your hair? | Entonces, ¿qué hacemos con su pelo?
        hint: I'd like a haircut, please. | Quiero cortarme el pelo, por favor.
        replies:
          - match: color, dye, highlights, blonde | color, teñir, teñirme, tinte, mechas
            say: A new color will look great on you. | Un color nuevo le va a quedar muy bien.
          - match: beard, shave | barba, afeitar+
            say: Of course, I'll do the beard too. | Claro, también le arreglo la barba.
          - match: cut, haircut, trim, short, shorter | cortar+, cortarme, corte, corto, puntas
            say: Of course, I'll get my scissors. | Claro, voy a por las tijeras.
        otherwise: We can do that. | Podemos hacerlo.
      - ask: How much shall I cut? | ¿Cuánto le corto?
        again: And how short do you want it? | ¿Y cómo de corto lo quiere?
        hint: Just a little, please. | Solo un poco, por favor.
        answeredBy: centimeter, inch, trim, a little, very/too short | centímetro, dedo, puntas, un poco, muy corto
        replies:
          - match: <number>, little, bit, lot, short, shorter, long, length, end, tip, trim, half, shoulder, chin, much, top, side, not ... short/much | <number>, poco, poquito, mucho, bastante, corto, largo, punta, dedo, mitad, hombro, barbilla, arriba, lado, no ... corto/mucho
            if: turn=statement
            say: I'll go slowly, so stop me whenever you like. | Iré despacio, así que páreme cuando quiera.
      - ask: Shall I wash it first? | ¿Se lo lavo antes?
        again: And would you like a wash? | ¿Y quiere que se lo lave?
        hint: Yes, please. | Sí, por favor.
        answeredBy: wash+ | lavar+
        ifYes: Tell me if the water is too hot. | Avíseme si el agua está muy caliente.
        ifNo: Then I'll just wet it a little. | Entonces solo se lo mojo un poco.
      - lead: Now for the cut. There, all done. | Ahora, el corte. Ya está, hemos terminado.
        ask: Do you like it? | ¿Le gusta?
        again: So, are you happy with the cut? | Entonces, ¿le gusta el corte?
        hint: Yes, it looks great. | Sí, me encanta.
        replies:
          - match: uneven, crooked, not even/straight, side is longer/shorter | desigual, torcido, no está recto/igual, lado está más largo/corto
            if: turn=statement/question/request
            say: You're right. I'll even it out now. | Tiene razón. Ahora se lo igualo.
          - match: shorter, too long, bit/little more/long | más corto, muy/demasiado/poco largo, poco más
            if: turn=statement/question/request
            say: I'll take off a little more. | Le corto un poco más.
          - match: too short | demasiado corto
            say: I'm sorry. Luckily, it grows fast. | Lo siento. Por suerte, crece rápido.
          - match: <praise>, love | <praise>, encanta
            say: I'm so glad. | Cuánto me alegro.
        ifYes: It really suits you. | Le queda muy bien.
        ifNo: I'm sorry, I'll fix it right away. | Lo siento, se lo arreglo enseguida.
      - pay

answers:
  - match: <howMuch> & beard/shave | <howMuch> & barba/afeitado
    if: mission=hairdresser
    say: A cut is twenty euros, and the beard is eight more. | El corte son veinte euros, y la barba, ocho más.
  - match: <askCost>, <howMuch> & haircut/cut/color/wash | <askCost>, <howMuch> & corte/tinte/lavado
    if: mission=hairdresser
    say: A cut is twenty euros, and color is forty. | El corte son veinte euros, y el tinte, cuarenta.
  - match: <howLong> | <howLong>
    if: mission=hairdresser
    say: It takes about half an hour. | Se tarda una media hora.
  - match: how long ... last, wash out, fade | cuánto [me] dura/durará el/las tinte/color/mechas
    if: mission=hairdresser
    say: Color lasts about six weeks. | El color dura unas seis semanas.
  - match: recommend, suggest, what/which ... suit, what do you think | recomendar+, qué ... queda/quedaría/favorece, qué le parece
    if: mission=hairdresser
    say: I'd keep some length and add a few soft layers. | Yo mantendría algo de largo y haría unas capas suaves.
  - match: (would/will/does/do/think) ... (suit me/look good/look okay/look nice) | me queda/quedaría/quedará/iría bien/mejor, me favorece/favorecería
    unless: what, which | ^ qué, cuál
    if: mission=hairdresser
    say: I think that would suit you very well. | Creo que le quedaría muy bien.
  - match: shampoo, product, gel, conditioner, (what/which/recommend) & shampoo/product/conditioner | champú, producto, gomina, acondicionador, (qué/cuál/recomendar+) & champú/producto/acondicionador
    if: mission=hairdresser
    say: This one is very gentle, and it's eight euros. | Este es muy suave y cuesta ocho euros.
  - match: appointment, book [for] [next] [month/week] | cita, reservar, pedir hora
    if: mission=hairdresser
    say: Of course. I'll book it and text you the time. | Claro. Se la reservo y le mando la hora por mensaje.
  - match: how often, when ... come back, how often ... come/cut/trim | cada cuánto, cuándo ... volver+, cada cuánto ... volver/venir/cortar+
    if: mission=hairdresser
    say: Every six weeks is about right. | Cada seis semanas está bien.
  - match: what/which color | qué color
    if: mission=hairdresser
    say: A warm brown would suit you. | Le quedaría bien un castaño cálido.
  - match: (<canYou>/<want>/do you do) ... dye/color/highlights/gray/grey/roots | (<canYou>/<want>/hacen) ... teñir/teñirme/tinte/mechas/canas/raíces
    if: mission=hairdresser
    say: Yes, color is forty euros, and it takes an hour. | Sí, el color son cuarenta euros y se tarda una hora.
  - match: bangs, fringe, sides, the back, layers, neck, ears | flequillo, lados, atrás, detrás, capas, nuca, orejas
    if: mission=hairdresser
    say: Of course, I'll do that part just as you like. | Claro, esa parte se la dejo como usted quiera.
  - match: beard, mustache, shave, eyebrow | barba, bigote, afeitar+, cejas
    if: mission=hairdresser
    say: I can do that too, for eight euros. | Eso también lo hago, por ocho euros.
  - match: blow dry, dry it/my, straighten, curl, style it | secar, secarlo, secarme, alisar, rizar, peinar, peinarme
    if: mission=hairdresser
    say: Of course, that's included. | Claro, va incluido.
  - match: (how often/every day/daily) & wash+ | (cada cuánto/todos los días/a diario) & lavar+/lavarlo/lavarme
    if: mission=hairdresser
    say: Washing it two or three times a week is enough. | Basta con lavarlo dos o tres veces por semana.
  - match: how (should/do/can/could) i ... style/wear/dry/keep/care, how to style | cómo ... peino/peinarme/peinarlo/llevo/llevarlo/seco/cuido/cuidarlo
    if: mission=hairdresser
    say: Dry it with a round brush, and use just a little cream. | Séquelo con un cepillo redondo y use solo un poco de crema.
  - match: coffee, glass of water, some water, magazine | café, vaso de agua, revista
    if: mission=hairdresser
    say: Of course, I'll bring it right away. | Claro, ahora mismo se lo traigo.
  - match: glasses, coat, jacket, my bag | gafas, abrigo, chaqueta, mi bolso
    if: mission=hairdresser
    say: You can leave your things on that chair. | Puede dejar sus cosas en esa silla.

reactions:
  - match: i like/love ... my/the/this hair/haircut/cut/result | me gusta/encanta ... (el corte/el resultado/cómo ha quedado)
    unless: hair long/short/longer/shorter/curly/straight | -
    if: mission=hairdresser
    say: I'm so glad you like it! | ¡Cuánto me alegro de que le guste!
  - match: (still/forgot/forget) ... beard/mustache/bangs/fringe/sides | (falta/faltan/olvidado/queda) ... barba/bigote/flequillo/patillas
    if: mission=hairdresser
    say: I'll do that right now. | Ahora mismo me ocupo.
  - match: (buy/take) [the/this/that/a] shampoo/product/gel/conditioner | (comprar+/me llevo) [el/este/ese/un] champú/producto/acondicionador
    if: mission=hairdresser, turn=statement/question/request
    say: I'll put it in a bag for you. That's eight euros. | Se lo pongo en una bolsa. Son ocho euros.
  - match: this/a/the photo/picture | esta/una/la foto
    if: mission=hairdresser, turn=statement/question/request
    say: Let me see. Yes, I can do that. | A ver. Sí, eso puedo hacerlo.
  - match: water is [<very>] hot/cold, too hot/cold | agua está [<very>] caliente/fría, quema
    if: mission=hairdresser
    say: Sorry! I'll change the temperature. | ¡Perdone! Cambio la temperatura.
  - match: hair is [<very>] dry/damaged/oily | pelo [está] [<very>] seco/dañado/graso
    if: mission=hairdresser
    say: A gentle shampoo will help with that. | Para eso va bien un champú suave.
  - match: (cut/take off/trim) ... (bit/little) more, (bit/little) shorter | cortar+ ... poco/poquito más, poco/poquito más corto
    if: mission=hairdresser, turn=request
    say: I'll take off a little more. | Le corto un poco más.
  - match: uneven, crooked, side is longer/shorter | desigual, torcido, lado está más largo/corto
    if: mission=hairdresser
    say: You're right. I'll even it out now. | Tiene razón. Ahora se lo igualo.
    stay: true
  - match: (<want>/thinking/also/<canYou>) ... dye+/color/colour/highlights | (<want>/pensando/también/<canYou>) ... teñir+/teñirme/tinte/mechas, tinte ... <canYou>
    unless: <howMuch>, <howLong>, what/which color/colour | <howMuch>, <howLong>, qué color
    if: mission=hairdresser, turn=statement/question/request
    say: I can do the color today too. It's forty euros. | También puedo hacerle el color hoy. Son cuarenta euros.

topics:
  - id: hairdresser_small_talk
    name: your hair | su pelo
    steps:
      - if: mission=hairdresser
        ask: Is the new look for a special occasion? | ¿El nuevo peinado es para alguna ocasión especial?
        answeredBy: wedding, party, a date, interview, birthday, graduation | boda, fiesta, entrevista, cumpleaños, graduación, cita & noche
        hint: Yes, I have a wedding on Saturday. | Sí, tengo una boda el sábado.
        ifYes: You'll make a great impression. | Va a causar muy buena impresión.
        ifNo: You don't need a reason to look good. | No hace falta un motivo para verse bien.
      - if: mission=hairdresser
        ask: Have you ever had a very different style? | ¿Ha llevado alguna vez un estilo muy distinto?
        hint: Yes, I had very long hair. | Sí, tenía el pelo muy largo.
        ifYes: Bring me a photo next time! | ¡Tráigame una foto la próxima vez!
        ifNo: You know what suits you. | Usted sabe lo que le queda bien.
