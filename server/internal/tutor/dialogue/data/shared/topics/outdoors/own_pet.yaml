topics:
  - id: own_pet
    name: life with a pet | la vida con una mascota
    match: my/our [<adjective>/<number>] <pet>/pet | mi/mis/nuestro/nuestra <pet>/mascota
    frames:
      like: &like Pets make a home so much happier. | Las mascotas alegran mucho una casa.
      description: *like
    steps:
      - ask: What is your pet's name? | ¿Cómo se llama [tu/su] mascota?
        hint: His name is Max. | Se llama Max.
        self: I'd call mine Comma. | Yo a la mía la llamaría Coma.
        answeredBy: <pet> ... called/named/name, his/her/their name, <pet> <name> | <pet> ... llama/llaman/llamado/llamada/nombre, <pet> <name>
        replies:
          - match: luna | luna
            say: Just like me! | ¡Igual que yo!
          - match: name, called | llama, llaman, nombre
            say: &name What a great name! | ¡Qué buen nombre!
          - if: wordCount<4, no answer, no turn=question
            say: *name
      - ask:
          A: What does your pet like to do? | ¿Qué le gusta hacer a [tu/su] mascota?
          BC: What's the funniest thing your pet does? | ¿Qué es lo más gracioso que hace [tu/su] mascota?
        hint: He likes to play with a ball. | Le gusta jugar con una pelota.
        answeredBy: <pet>/he/she likes/loves | <pet> le gusta/encanta
        replies:
          - match: sleep+, eat+ | dormir+, comer+
            say: What a good life! | ¡Qué buena vida!
          - match: play+, run+, ball, walk+, jump+, chase+ | jugar+, correr+, pelota, pasear+, saltar+
            say: So much energy! | ¡Cuánta energía!
        otherwise: They all have their own personality. | Cada animal tiene su carácter.
      - ask: How old is your pet? | ¿Cuántos años tiene [tu/su] mascota?
        hint: He is three years old. | Tiene tres años.
        answeredBy: <pet>/he/she ... year/month old | <pet> ... <number> años/meses, tiene <number> años/meses
        replies:
          - match: month, puppy, kitten, <number:1-2> | mes, cachorro, <number:1-2>
            say: Still very young! | ¡Todavía es muy joven!
          - match: <number:3-8> | <number:3-8>
            say: That's a great age. | Es una edad estupenda.
          - match: <number:9-30> | <number:9-30>
            say: That's a lot of years of friendship. | Son muchos años de amistad.
      - ask: Where does your pet sleep? | ¿Dónde duerme [tu/su] mascota?
        hint: On my bed. | En mi cama.
        replies:
          - match: my bed, with me, sofa, couch | mi cama, conmigo, sofá
            say: So we know who the boss is! | ¡Ya sabemos quién manda en casa!
        otherwise: Every pet has its own habits. | Cada mascota tiene sus costumbres.
      - ask: Does your pet like other animals? | ¿[Tu/Su] mascota se lleva bien con otros animales?
        hint: Yes, he is very friendly. | Sí, es muy sociable.
        answeredBy: other dog/cat/animal | otros perros/gatos/animales
        ifYes: Then it must have lots of friends. | Entonces tendrá muchos amigos.
        ifNo: Every animal has its own character. | Cada animal tiene su carácter.
