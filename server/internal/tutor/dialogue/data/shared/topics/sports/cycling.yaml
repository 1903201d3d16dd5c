topics:
  - id: cycling
    name: cycling | el ciclismo
    match: "[mountain] bike/biking, bicycle, cycling, biking, cycle, cyclist | bici, bicicleta, ciclismo, ciclista, pedalear"
    hobby: true
    opinion: I can't ride, but I think the bicycle is a perfect invention. | No sé montar, pero la bicicleta me parece un invento perfecto.
    frames:
      like: &like A bike is a great way to see a place. | La bici es una gran forma de conocer un sitio.
      praise: *like
      habit: *like
      have: *like
      plan: *like
      past:
        say: Ah, a bike ride! | ¡Ah, una vuelta en bici!
        then: howWasIt
    opener:
      ask: Do you ride a bike? | ¿[Montas/Monta] en bici?
      hint: Yes, sometimes. | Sí, a veces.
      self: No, I have no legs! | No, ¡no tengo piernas!
      ifYes: *like
      ifNo: It isn't for everyone. | No es para todo el mundo.
    steps:
      - ask:
          A: Where do you ride your bike? | ¿Por dónde [vas/va] en bici?
          BC: Where does your favorite route take you? | ¿Por dónde pasa [tu/su] ruta favorita?
        hint: Along the river. | Por la orilla del río.
        self: I'd ride along the coast. | Yo iría por la costa.
        answeredBy: mountain bike/biking | bici/bicicleta de montaña
        replies:
          - match: mountain, hill, forest | montaña, monte, bosque
            say: Hard on the way up, and fun on the way down! | ¡Duro al subir y divertido al bajar!
          - match: river, park, beach, coast, lake, country, countryside | río, parque, playa, costa, lago, campo
            say: That sounds like a beautiful route. | Parece una ruta preciosa.
          - match: work, city, school, town | trabajo, ciudad, universidad, clase
            say: So you get exercise on the way. | Así [haces/hace] ejercicio por el camino.
      - ask: Is your town good for bikes? | ¿[Tu/Su] ciudad es buena para ir en bici?
        hint: Yes, there are many bike lanes. | Sí, hay muchos carriles bici.
        self: There are no roads in here. | Aquí dentro no hay calles.
        answeredBy: bike/cycle lane | carril bici
        ifYes: That makes all the difference. | Eso lo cambia todo.
        ifNo: Then be careful out there. | Entonces hay que ir con cuidado.
      - ask: Can you fix a flat tire? | ¿[Sabes/Sabe] arreglar un pinchazo?
        hint: Yes, it's easy. | Sí, es fácil.
        self: I only fix sentences. | Yo solo arreglo frases.
        ifYes: Then nothing can stop you. | Entonces nada [te/le] detiene.
        ifNo: Then I hope you don't get one! | ¡Entonces, que no haya pinchazos!
      - if: band=B/C
        ask: Should cities take space from cars and give it to bikes? | ¿Deberían las ciudades quitar espacio a los coches para dárselo a las bicis?
        hint: Yes, the air would be cleaner. | Sí, el aire estaría más limpio.
        self: I like quiet streets, where people can talk. | A mí me gustan las calles tranquilas, donde se puede hablar.
        ifYes: The streets would certainly be quieter. | Desde luego, habría menos ruido.
        ifNo: People have very different views on that. | Hay opiniones muy distintas sobre eso.
