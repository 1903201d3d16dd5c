topics:
  - id: photography
    name: photography | la fotografía
    match: photography, photo, photograph, take+ pictures, camera, selfie | fotografía, foto, fotografiar, cámara, selfi
    unless: with [a] good/better camera | con [una] buena/mejor cámara
    hobby: true
    opinion: I love photography. One picture can tell a whole story. | Me encanta la fotografía. Una imagen puede contar toda una historia.
    favorite: I like photos of the night sky. | Me gustan las fotos del cielo de noche.
    frames:
      like: &like Photos are a lovely way to keep a moment. | Las fotos son una forma preciosa de guardar un momento.
      praise: *like
      habit: *like
      past: *like
      plan: *like
    opener:
      ask: Do you take a lot of photos? | ¿[Haces/Hace] muchas fotos?
      hint: Yes, every day. | Sí, todos los días.
      self: No, I can only listen. | No, yo solo puedo escuchar.
      ifYes: Then you have plenty of memories to look at. | Así [tienes/tiene] muchos recuerdos que mirar.
      ifNo: There are other ways to keep a memory. | Hay otras formas de guardar un recuerdo.
    steps:
      - ask:
          A: What do you take photos of? | ¿De qué [haces/hace] fotos?
          BC: What usually catches your eye when you take photos? | ¿Qué suele [llamarte/llamarle] la atención al hacer fotos?
        hint: I take photos of nature. | Hago fotos de la naturaleza.
        self: I'd take photos of the moon. | Yo le haría fotos a la luna.
        answeredBy: photo/picture of | foto de
        replies:
          - match: nature, landscape, sunset, flower, mountain, sky | naturaleza, paisaje, atardecer, flor, montaña, cielo
            say: Nature is a very patient model. | La naturaleza es una modelo muy paciente.
          - match: animal, bird, <pet> | animal, <pet>
            say: Animals never stay still for a photo! | ¡Los animales nunca se quedan quietos para la foto!
          - match: people, portrait, <withFamily>, <withFriends> | gente, persona, retrato, <withFamily>, <withFriends>
            say: Photos of people get more precious every year. | Las fotos de personas ganan valor con los años.
          - match: street, city, building | calle, ciudad, edificio
            say: There's a picture on every corner. | Hay una foto en cada esquina.
      - ask: Do you use a camera or your phone? | ¿[Usas/Usa] una cámara o el móvil?
        hint: I use my phone. | Uso el móvil.
        self: Neither. I can only listen. | Ninguno. Yo solo puedo escuchar.
        answeredBy: camera | cámara
        replies:
          - match: camera, canon, nikon, sony | cámara, canon, nikon, sony
            say: A camera gives you more control. | Una cámara da más control.
          - match: phone, iphone | móvil, teléfono, celular, iphone
            say: The best camera is the one you have with you. | La mejor cámara es la que se lleva encima.
      - ask: Do you share your photos? | ¿[Compartes/Comparte] [tus/sus] fotos?
        hint: Yes, with my friends. | Sí, con mis amigos.
        self: I have none to share. | Yo no tengo ninguna que compartir.
        answeredBy: instagram | instagram
        ifYes: It's nice to show how you see the world. | Es bonito mostrar cómo se ve el mundo.
        ifNo: Some memories are just for you. | Algunos recuerdos son solo para [ti/usted].
      - ask: What is in your favorite photo? | ¿Qué sale en [tu/su] foto favorita?
        hint: My family at the beach. | Mi familia en la playa.
        self: Mine shows the Earth from the moon. | En la mía sale la Tierra desde la luna.
        replies:
          - match: <withFamily>, <withFriends>, <pet> | <withFamily>, <withFriends>, <pet>
            say: No wonder it's special to you. | Normal que sea especial para [ti/usted].
        otherwise: I can almost see it. | Casi puedo verla.
      - if: band=B/C
        ask: Do we take too many photos these days? | ¿Hacemos demasiadas fotos hoy en día?
        hint: Yes, and we never look at them. | Sí, y nunca las miramos.
        self: I think a few good ones are enough. | Yo creo que bastan unas pocas buenas.
        ifYes: We've never taken so many. | Nunca habíamos hecho tantas.
        ifNo: It does depend on the person. | Es verdad que depende de la persona.
      - ask: Do you like being in photos? | ¿[Te/Le] gusta salir en las fotos?
        hint: No, I prefer taking them. | No, prefiero hacerlas.
        self: I always look the same in them. | Yo salgo siempre igual.
        ifYes: Then you must have a good smile. | Seguro que [tienes/tiene] una buena sonrisa.
        ifNo: A lot of people feel the same. | A mucha gente le pasa lo mismo.
