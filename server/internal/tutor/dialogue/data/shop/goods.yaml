lists:
  item:
    - { say: a jacket | una chaqueta, also: "blazer | chamarra, campera, cazadora, saco", price: 60, tags: [worn] }
    - { say: a coat | un abrigo, also: "raincoat | impermeable", price: 90, tags: [worn] }
    - { say: a shirt | una camisa, price: 30, tags: [worn] }
    - { id: t_shirt, say: a T-shirt | una camiseta, also: "t shirt, tshirt, top | playera, remera, polera", price: 15, tags: [worn] }
    - { say: a blouse | una blusa, price: 30, tags: [worn] }
    - { say: a sweater | un jersey, also: "jumper, pullover, cardigan | suéter, chompa, pulóver", price: 40, tags: [worn] }
    - { say: a hoodie | una sudadera, also: "sweatshirt | buzo", price: 35, tags: [worn] }
    - { say: a dress | un vestido, price: 55, tags: [worn] }
    - { say: a skirt | una falda, also: "- | pollera", price: 30, tags: [worn] }
    - { say: a suit | un traje, price: 150, tags: [worn] }
    - { say: a swimsuit | un bañador, also: "bikini | traje de baño, bikini", price: 25, tags: [worn] }
    - { id: pajamas, say: some pajamas | un pijama, also: "pajamas, pyjamas | -", price: 25, tags: [worn] }
    - { id: pants, say: some pants | unos pantalones, also: "pants, trousers | pantalón", price: 45, tags: [worn] }
    - { id: jeans, say: some jeans | unos vaqueros, also: "jeans | vaqueros, jeans, tejanos", price: 50, tags: [worn] }
    - { id: shorts, say: some shorts | unos pantalones cortos, also: "shorts | pantalón corto, shorts", price: 25, tags: [worn] }
    - { id: shoes, say: some shoes | unos zapatos, also: "shoe, heels | zapato, tacones", price: 70, tags: [worn] }
    - { id: sneakers, say: some sneakers | unas zapatillas, also: "sneaker, trainers, running/sport shoes | zapatilla, unos/estos tenis, deportivas", price: 65, tags: [worn] }
    - { id: boots, say: some boots | unas botas, also: "boot | bota", price: 85, tags: [worn] }
    - { id: sandals, say: some sandals | unas sandalias, also: "sandal | sandalia", price: 35, tags: [worn] }
    - { id: socks, say: some socks | unos calcetines, also: "sock | calcetín", price: 8 }
    - { id: gloves, say: some gloves | unos guantes, also: "glove | guante", price: 18 }
    - { say: a scarf | una bufanda, also: "scarves | pañuelo", price: 20 }
    - { say: a hat | un sombrero, price: 22 }
    - { say: a cap | una gorra, also: "- | gorro", price: 15 }
    - { say: a belt | un cinturón, price: 20 }
    - { say: a tie | una corbata, price: 20 }
    - { say: a handbag | un bolso, also: "purse | -", price: 45 }
    - { say: a backpack | una mochila, price: 40 }
    - { say: a wallet | una cartera, also: "- | billetera", price: 25 }
    - { say: an umbrella | un paraguas, price: 12 }
    - { id: sunglasses, say: some sunglasses | unas gafas de sol, also: "sunglasses | gafas, lentes [de sol]", price: 30 }
    - { say: a watch | un reloj, price: 80 }
    - { say: a necklace | un collar, price: 35 }
    - { say: a bracelet | una pulsera, price: 25 }
    - { id: earrings, say: some earrings | unos pendientes, also: "earring | pendientes, aretes", price: 20 }
    - { say: a perfume | un perfume, also: "cologne | colonia", price: 45 }
    - { say: a candle | una vela, price: 12 }
    - { say: a mug | una taza, price: 10 }
    - { id: chocolates, say: some chocolates | unos bombones, also: "chocolates | bombones, chocolates", price: 15 }
    - { say: a book | un libro, price: 20 }
    - { say: a toy | un juguete, also: "teddy bear, doll | peluche, muñeca", price: 18 }
    - { id: headphones, say: some headphones | unos auriculares, also: "headphones, earphones | auriculares, audífonos, cascos", price: 40 }
  size:
    - { id: extra_small, say: in extra small | en la talla extrapequeña, match: "extra small, xs | xs" }
    - { id: extra_large, say: in extra large | en la talla extragrande, match: "extra large, xl, xxl | xl, xxl, extra grande" }
    - { id: small, say: in small | en la talla pequeña, match: "small, size s | pequeña, chica, talla s", short: "s $ | s $, pequeño" }
    - { id: medium, say: in medium | en la talla mediana, match: "medium, size m | mediana, mediano, talla m/media", short: "m $ | m $, eme" }
    - { id: large, say: in large | en la talla grande, match: "large, size l | grande, talla l", short: "l $, big | l $, ele" }
    - { id: numbered, say: "in size {number} | en la talla {number}", match: "size [is] <number:2-54>, <number:34-48> $, in [a] <number:34-48> | talla/número [es] [la/el] <number:2-54>, <number:34-48> $, en la/el/una/un <number:34-48>", short: <number:2-54> | <number:2-54> }
  color:
    - { id: black, say: in black | en negro, match: "black | negro, negra" }
    - { id: white, say: in white | en blanco, match: "white | blanco, blanca" }
    - { id: blue, say: in blue | en azul, match: "blue | azul, azules" }
    - { id: navy, say: in navy | en azul marino, match: "navy [blue], dark blue | azul marino" }
    - { id: red, say: in red | en rojo, match: "red | rojo, roja" }
    - { id: green, say: in green | en verde, match: "green | verde" }
    - { id: yellow, say: in yellow | en amarillo, match: "yellow | amarillo, amarilla" }
    - { id: gray, say: in gray | en gris, match: "gray, grey | gris, grises" }
    - { id: brown, say: in brown | en marrón, match: "brown | marrón, marrones, color café" }
    - { id: pink, say: in pink | en rosa, match: "pink | rosa, rosado, rosada" }
    - { id: purple, say: in purple | en morado, match: "purple | morado, morada, violeta" }
    - { id: orange, say: in orange | en naranja, match: "orange | naranja" }
    - { id: beige, say: in beige | en beis, match: "beige | beis, beige" }
  budget:
    - id: euros
      say: "{number} euros | {number} euros"
      match: "[no more than/not more than] <number:5-9999> euro/dollar/pound/buck | <number:5-9999> euro/dólar/dólares/peso/libra"
      short: <number:5-9999>, no/not ... than <number:5-9999> | <number:5-9999>
  interest:
    - { say: reading | leer, also: "read, book, novel | libro, lectura, novela, lee", texts: { gift: a good novel | una buena novela } }
    - { say: music | música, also: "sing+, dance+, guitar | cantar, bailar, guitarra", texts: { gift: a small speaker | un altavoz pequeño } }
    - { say: cooking | cocinar, also: "cook, bake+, food | cocina, comida", texts: { gift: a cookbook | un libro de cocina } }
    - { say: sport | deporte, also: "football, soccer, run+, gym, yoga, tennis, cycling, hiking | fútbol, correr, gimnasio, yoga, tenis, senderismo", texts: { gift: a sports bag | una bolsa de deporte } }
    - { say: plants | plantas, also: "flower, garden, gardening, nature | flor, jardín, jardinería, naturaleza", texts: { gift: a painted flowerpot | una maceta pintada } }
    - { say: coffee | café, also: "tea | el té", texts: { gift: a handmade mug | una taza hecha a mano } }
    - { say: travel | viajar, also: "traveling, travelling | viaje", texts: { gift: a travel diary | un diario de viaje } }
    - { say: fashion | moda, also: "clothes, accessories | ropa, accesorios", texts: { gift: a silk scarf | un pañuelo de seda } }
    - { say: jewelry | joyas, also: "jewellery | joyería", texts: { gift: a silver bracelet | una pulsera de plata } }
    - { say: art | arte, also: "paint+, draw+ | pintar, dibujar, pintura", texts: { gift: a box of paints | una caja de pinturas } }
    - { say: games | juegos, also: "game, gaming, toys | jugar, videojuego, juguetes", texts: { gift: a board game | un juego de mesa } }
    - { say: movies | cine, also: "film, cinema, series | película, series", texts: { gift: a movie poster | un cartel de cine } }
    - { say: sweets | dulces, also: "chocolate | chocolate", texts: { gift: a box of chocolates | una caja de bombones } }
    - { say: wine | vino, also: "beer | cerveza", texts: { gift: a set of glasses | un juego de copas } }
    - { say: animals | animales, also: "cat, dog, horse, dinosaur | gato, perro, caballo, dinosaurio", texts: { gift: a book of animal photos | un libro de fotos de animales } }
  payment:
    - { id: card, say: by card | con tarjeta, match: "[credit/debit] card, visa, mastercard, contactless | tarjeta [de crédito/de débito], visa" }
    - { id: cash, say: in cash | en efectivo, match: "cash | efectivo, metálico" }
    - { id: phone, say: with your phone | con el móvil, match: "apple/google pay, with my phone | con el/mi móvil/celular, bizum" }
