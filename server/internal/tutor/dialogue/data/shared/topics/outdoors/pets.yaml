topics:
  - id: pets
    name: pets | las mascotas
    match: pet, <pet>, goldfish, guinea pig | mascota, <pet>, cobaya
    opinion: I love pets, especially cats. | Me encantan las mascotas, sobre todo los gatos.
    favorite: Cats. They're awake at night, like me. | Los gatos. Están despiertos de noche, como yo.
    frames:
      like: &company Animals are such good company. | Los animales hacen mucha compañía.
      plan: A pet is a big change, and a happy one. | Una mascota es un cambio grande y feliz.
    opener:
      id: hasPet
      lead: I love animals. | Me encantan los animales.
      ask:
        A: Do you have a pet? | ¿[Tienes/Tiene] alguna mascota?
        BC: Do you share your home with any animals? | ¿Vive algún animal en [tu/su] casa?
      hint: Yes, I have a dog. | Sí, tengo un perro.
      self: No, but I'd love a cat. | Yo no, pero me encantaría tener un gato.
      slot: pet
      answeredBy: my/our [<adjective>] <pet>/pet, the puppy/kitten, adopted, walk+/feed+ the <pet>, not have ... pet/<pet> | mi/mis <pet>/mascota, pasear+/sacar+/bañar+ a/con el/la <pet>, adoptar+, no tengo ... mascota/<pet>
      replies:
        - match: had, used to | tenía, tuve
          say: They stay with us in our memories. | Siempre se quedan en el recuerdo.
        - if: new=pet, no answer=no
          say: How lovely! They're great company. | ¡Qué bien! Hacen mucha compañía.
          topic: own_pet
      ifYes:
        say: How lovely! | ¡Qué bien!
        topic: own_pet
      ifNo: Lots of homes don't have one. | En muchas casas no hay ninguna.
    steps:
      - ask: Do you prefer dogs or cats? | ¿[Prefieres/Prefiere] los perros o los gatos?
        hint: I prefer dogs. | Prefiero los perros.
        self: Cats. They're awake at night, like me. | Los gatos. Están despiertos de noche, como yo.
        answeredBy: dog, cat, puppy, horse | caballo, perro, perra, gato, gata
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
        answeredBy: i/we had a <pet> | tenía/tuve/teníamos un/una <pet>
        ifYes: We never forget our first pet. | La primera mascota no se olvida.
        ifNo: Lots of people grow up without one. | Mucha gente crece sin ninguna.
      - if: band=B/C
        ask: Do you think animals understand us? | ¿[Crees/Cree] que los animales nos entienden?
        hint: Yes, they know how we feel. | Sí, saben cómo nos sentimos.
        self: I think they understand the tone. | Creo que entienden el tono.
        ifYes: And without a single grammar lesson! | ¡Y sin una sola clase de gramática!
        ifNo: Who knows what goes on in their heads! | ¡Quién sabe qué les pasa por la cabeza!

reactions:
  - match: <pet> | <pet>
    if: new=pet
    say: How lovely! With animals at home you always have company. | ¡Qué bien! Con animales en casa siempre hay compañía.
    topic: own_pet
  - match: (^/with/love/have/walk) my [<adjective>] <pet> | (^/con/a) mi <pet>
    unless: <trouble>, was, had, ate, is eating/better | <trouble>, era, tenía, comió, está comiendo/mejor
    if: smallTalk, no topic=own_pet, no openQuestion, no fact_pet
    say: Your {pet.noun} must be great company. | Seguro que [tu/su] {pet.noun} hace mucha compañía.
    topic: own_pet
  - match: <iLike> [the] <pet> | <iLike> [mucho] [los/las] <pet>
    unless: horse | caballo
    if: smallTalk
    say: *company
    topic: pets
    then: hasPet
