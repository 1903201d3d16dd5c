topics:
  - id: pets
    name: pets | las mascotas
    match: pet, <pet>, goldfish, guinea pig | mascota, <pet>, cobaya
    opinion: I love pets, especially cats. | Me encantan las mascotas, sobre todo los gatos.
    favorite: Cats. They're awake at night, like me. | Los gatos. Están despiertos de noche, como yo.
    frames:
      like:
        say: Animals are such good company. | Los animales hacen mucha compañía.
        then: hasPet
      have: &have
        say: Pets make a home so much happier. | Las mascotas alegran mucho una casa.
        set: hasPet
      description: *have
      habit: *have
      plan:
        say: A pet is a big change, and a happy one. | Una mascota es un cambio grande y feliz.
        set: wantsPet
    opener:
      id: hasPet
      lead: I love animals. | Me encantan los animales.
      ask:
        A: Do you have a pet? | ¿[Tienes/Tiene] alguna mascota?
        BC: Do you share your home with any animals? | ¿Vive algún animal en [tu/su] casa?
      hint: Yes, I have a dog. | Sí, tengo un perro.
      self: No, but I'd love a cat. | Yo no, pero me encantaría tener un gato.
      slot: pet
      answeredBy: my/our [<adjective>] <pet>/pet, not have ... pet/<pet> | mi/mis <pet>/mascota, no tengo ... mascota/<pet>
      replies:
        - match: had, used to | tenía, tuve
          say: They stay with us in our memories. | Siempre se quedan en el recuerdo.
        - if: new=pet, no answer=no
          say: How lovely! They're great company. | ¡Qué bien! Hacen mucha compañía.
          set: hasPet
      ifYes:
        say: How lovely! | ¡Qué bien!
        set: hasPet
      ifNo: They do need a lot of time. | La verdad es que necesitan mucho tiempo.
    steps:
      - if: hasPet
        ask: What is your pet's name? | ¿Cómo se llama [tu/su] mascota?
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
      - if: hasPet
        ask:
          A: What does your pet like to do? | ¿Qué le gusta hacer a [tu/su] mascota?
          BC: What's the funniest thing your pet does? | ¿Qué es lo más gracioso que hace [tu/su] mascota?
        hint: He likes to play with a ball. | Le gusta jugar con una pelota.
        replies:
          - match: sleep+, eat+ | dormir+, comer+
            say: What a good life! | ¡Qué buena vida!
          - match: play+, run+, ball, walk+, jump+, chase+ | jugar+, correr+, pelota, pasear+, saltar+
            say: So much energy! | ¡Cuánta energía!
        otherwise: They all have their own personality. | Cada animal tiene su carácter.
      - if: hasPet
        ask: How old is your pet? | ¿Cuántos años tiene [tu/su] mascota?
        hint: He is three years old. | Tiene tres años.
        answeredBy: <pet>/he/she ... year/month old | <pet> ... <number> años/meses, tiene <number> años/meses
        replies:
          - match: month, puppy, kitten, <number:1-2> | mes, cachorro, <number:1-2>
            say: Still very young! | ¡Todavía es muy joven!
          - match: <number:3-8> | <number:3-8>
            say: That's a great age. | Es una edad estupenda.
          - match: <number:9-30> | <number:9-30>
            say: That's a lot of years of friendship. | Son muchos años de amistad.
      - if: hasPet
        ask: Where does your pet sleep? | ¿Dónde duerme [tu/su] mascota?
        hint: On my bed. | En mi cama.
        replies:
          - match: my bed, with me, sofa, couch | mi cama, conmigo, sofá
            say: So we know who the boss is! | ¡Ya sabemos quién manda en casa!
        otherwise: They always find the best spot. | Siempre encuentran el mejor sitio.
      - if: no wantsPet
        ask: Do you prefer dogs or cats? | ¿[Prefieres/Prefiere] los perros o los gatos?
        hint: I prefer dogs. | Prefiero los perros.
        self: Cats. They're awake at night, like me. | Los gatos. Están despiertos de noche, como yo.
        answeredBy: dog, cat, puppy | perro, perra, gato, gata
        replies:
          - match: both | los dos, ambos
            say: There's room in your heart for both. | Hay cariño para los dos.
          - match: dog | perro
            say: Nobody welcomes you home like a dog. | Nadie recibe en casa como un perro.
          - match: cat | gato
            say: Cats have so much personality. | Los gatos tienen mucha personalidad.
      - ask: Did you have a pet as a child? | ¿[Tenías/Tenía] alguna mascota en [tu/su] infancia?
        hint: Yes, we had a cat. | Sí, teníamos un gato.
        self: No, I was never a child. | No, yo nunca fui niña.
        ifYes: We never forget our first pet. | La primera mascota no se olvida.
        ifNo: Many children ask for one for years. | Muchos niños la piden durante años.
      - if: band=B/C
        ask: Do you think animals understand us? | ¿[Crees/Cree] que los animales nos entienden?
        hint: Yes, they know how we feel. | Sí, saben cómo nos sentimos.
        self: I think they understand the tone. | Creo que entienden el tono.
        ifYes: And without a single grammar lesson! | ¡Y sin una sola clase de gramática!
        ifNo: They do understand the word food, though. | Aunque la palabra comida sí la entienden.

reactions:
  - match: <pet> | <pet>
    if: new=pet
    say: How lovely! It's hard to feel lonely with {pet} at home. | ¡Qué bien! Con {pet} en casa siempre hay compañía.
    set: hasPet
    topic: pets
  - match: my [<adjective>] <pet> | mi <pet>
    unless: <trouble>, was, had, ate | <trouble>, era, tenía, comió
    if: smallTalk, no topic=pets, no hasPet, no fact_pet
    say: Your {pet.noun} must be great company. | Seguro que [tu/su] {pet.noun} hace mucha compañía.
    set: hasPet
    topic: pets
