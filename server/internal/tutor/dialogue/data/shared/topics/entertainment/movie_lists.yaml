lists:
  # The movies that Luna names. The genre that she picks one for shares its texts.
  ownMovie:
    - say: Coco | Coco
      tags: [movies]
      texts: &coco
        about: Coco is an animated movie about a Mexican boy who dreams of being a musician. | Coco es una película de animación sobre un niño mexicano que sueña con ser músico.
        reason: Coco has beautiful songs and a moving ending. | Coco tiene canciones preciosas y un final que emociona.
        author: Coco is by Pixar. | Coco es de Pixar.
        location: Coco takes place in Mexico. | Coco transcurre en México.
    - say: Paddington | Paddington
      tags: [movies]
      texts: &paddington
        about: Paddington is a comedy about a polite bear who moves to London. | Paddington es una comedia sobre un oso muy educado que se muda a Londres.
        reason: Paddington is kind to everyone, and he makes me laugh. | Paddington es amable con todos, y me hace reír.
        author: Paddington is by Paul King. | Paddington es de Paul King.
        location: Paddington takes place in London. | Paddington transcurre en Londres.
    - say: Indiana Jones | Indiana Jones
      tags: [movies]
      texts: &indianaJones
        about: Indiana Jones is about a professor who hunts for ancient treasures. | Indiana Jones trata de un profesor que busca tesoros antiguos.
        reason: Indiana Jones has adventure, humor and great music. | Indiana Jones tiene aventura, humor y una gran música.
        author: Indiana Jones is by Steven Spielberg. | Indiana Jones es de Steven Spielberg.
        location: Indiana Jones takes place in many countries. | Indiana Jones transcurre en muchos países.
    - say: Alien | Alien
      tags: [movies]
      texts: &alien
        about: Alien is about a crew trapped on a spaceship with a deadly creature. | Alien trata de una tripulación atrapada en una nave con una criatura mortal.
        reason: In Alien you hardly see the monster, so your imagination does the work. | En Alien casi no se ve al monstruo, así que trabaja la imaginación.
        author: Alien is by Ridley Scott. | Alien es de Ridley Scott.
        location: Alien takes place in space. | Alien transcurre en el espacio.
    - say: Titanic | Titanic
      tags: [movies]
      texts: &titanic
        about: Titanic is about two young people who fall in love on a sinking ship. | Titanic trata de dos jóvenes que se enamoran en un barco que se hunde.
        reason: Titanic mixes a love story with real history. | Titanic mezcla una historia de amor con hechos reales.
        author: Titanic is by James Cameron. | Titanic es de James Cameron.
        location: Titanic takes place in the Atlantic. | Titanic transcurre en el Atlántico.
    - say: Interstellar | Interstellar
      tags: [movies]
      texts: &interstellar
        about: Interstellar is about a pilot who looks for a new planet for humanity. | Interstellar trata de un piloto que busca un nuevo planeta para la humanidad.
        reason: Interstellar has big ideas and a moving family story. | Interstellar tiene grandes ideas y una historia familiar que emociona.
        author: Interstellar is by Christopher Nolan. | Interstellar es de Christopher Nolan.
        location: Interstellar takes place in space. | Interstellar transcurre en el espacio.
    - say: Harry Potter | Harry Potter
      tags: [movies]
      texts: &harryPotter
        about: Harry Potter is about a boy who goes to a school of magic. | Harry Potter trata de un niño que va a una escuela de magia.
        reason: Harry Potter starts simply and grows with its characters. | Harry Potter empieza de forma sencilla y crece con sus personajes.
        author: Harry Potter is by Rowling. | Harry Potter es de Rowling.
        location: Harry Potter takes place in Britain. | Harry Potter transcurre en Gran Bretaña.
    - say: Vertigo | Vértigo
      tags: [movies]
      texts: &vertigo
        about: Vertigo is about a detective who fears heights and follows a mysterious woman. | Vértigo trata de un detective con miedo a las alturas que sigue a una mujer misteriosa.
        reason: In Vertigo, nothing is what it seems. | En Vértigo, nada es lo que parece.
        author: Vertigo is by Alfred Hitchcock. | Vértigo es de Alfred Hitchcock.
        location: Vertigo takes place in San Francisco. | Vértigo transcurre en San Francisco.
    - say: Forrest Gump | Forrest Gump
      tags: [movies]
      texts: &forrestGump
        about: Forrest Gump is about a kind man who lives through great moments of history. | Forrest Gump trata de un hombre bueno que vive grandes momentos de la historia.
        reason: Forrest Gump is both funny and moving. | Forrest Gump hace reír y emociona a la vez.
        author: Forrest Gump is by Robert Zemeckis. | Forrest Gump es de Robert Zemeckis.
        location: Forrest Gump takes place in the United States. | Forrest Gump transcurre en Estados Unidos.
    - say: Planet Earth | Planeta Tierra
      tags: [movies]
      texts: &planetEarth
        about: Planet Earth is a series about wild animals and where they live. | Planeta Tierra es una serie sobre los animales salvajes y los lugares donde viven.
        reason: Planet Earth has amazing pictures and a slow, clear narrator. | Planeta Tierra tiene imágenes increíbles y una narración lenta y clara.
        location: Planet Earth takes place on every continent. | Planeta Tierra transcurre en todos los continentes.
    - say: Batman | Batman
      tags: [movies]
      texts: &batman
        about: Batman is a rich man who fights crime at night, in a mask. | Batman es un hombre rico que lucha contra el crimen de noche, con una máscara.
        reason: Batman has no superpowers, so he has to think. | Batman no tiene superpoderes, así que tiene que pensar.
        location: Batman takes place in the city of Gotham. | Batman transcurre en la ciudad de Gotham.
    - say: Gladiator | Gladiator
      tags: [movies]
      texts: &gladiator
        about: Gladiator is about a Roman general who becomes a slave and seeks justice. | Gladiator trata de un general romano que acaba como esclavo y busca justicia.
        reason: Gladiator brings ancient Rome to life. | Gladiator da vida a la antigua Roma.
        author: Gladiator is by Ridley Scott. | Gladiator es de Ridley Scott.
        location: Gladiator takes place in ancient Rome. | Gladiator transcurre en la antigua Roma.
  movieGenre:
    - say: comedies | las comedias
      also: comedy, comedia, funny movie/film/ones | comedia, de risa/humor, cómica
      tags: [movies]
      texts:
        <<: *paddington
        comment: A good comedy can fix a bad day. | Una buena comedia arregla un mal día.
        pick: For a comedy, try Paddington. It's funny and easy to follow. | De comedia, recomiendo Paddington. Es divertida y fácil de seguir.
    - say: action movies | las películas de acción
      also: action, adventure | acción, aventura
      tags: [movies]
      texts:
        <<: *indianaJones
        comment: With action, there's no time to get bored. | Con la acción no hay tiempo para aburrirse.
        pick: For action, Indiana Jones never fails. | De acción, Indiana Jones nunca falla.
    - say: horror movies | las películas de terror
      also: horror, scary, terror | terror, horror, de miedo
      tags: [movies]
      texts:
        <<: *alien
        comment: Horror is for brave people! | ¡El terror es para valientes!
        pick: For a good scare, people recommend Alien. | De terror, la gente recomienda Alien.
    - say: romantic movies | las películas románticas
      also: romantic, romance, love story | romántica, romance, de amor
      tags: [movies]
      texts:
        <<: *titanic
        comment: It's hard to resist a good love story. | Es difícil resistirse a una buena historia de amor.
        pick: For romance, many people love Titanic. | De amor, a mucha gente le encanta Titanic.
    - say: science fiction movies | las películas de ciencia ficción
      also: science fiction, sci/scy fi, scifi, sf | ciencia ficción
      tags: [movies]
      texts:
        <<: *interstellar
        comment: Science fiction makes you think about the future. | La ciencia ficción hace pensar en el futuro.
        pick: For science fiction, Interstellar is a great choice. | De ciencia ficción, Interstellar es una gran opción.
    - say: fantasy movies | las películas de fantasía
      also: fantasy | fantasía
      tags: [movies]
      texts:
        <<: *harryPotter
        comment: Fantasy takes you to another world. | La fantasía nos lleva a otro mundo.
        pick: For fantasy, I'd start with Harry Potter. | De fantasía, yo empezaría por Harry Potter.
    - say: thrillers | las películas de suspense
      also: thriller, mystery, crime, suspense, detective | suspense, suspenso, thriller, misterio, policíaca, crimen, novela negra
      tags: [movies]
      texts:
        <<: *vertigo
        comment: I love trying to guess the ending of a mystery. | Me encanta intentar adivinar el final de un misterio.
        pick: For suspense, try Vertigo, by Hitchcock. | De suspense, recomiendo Vértigo, de Hitchcock.
    - say: dramas | los dramas
      also: drama | drama
      tags: [movies]
      texts:
        <<: *forrestGump
        comment: A good drama stays with you for days. | Un buen drama se recuerda durante días.
        pick: For a drama, Forrest Gump is a classic. | Entre los dramas, Forrest Gump es un clásico.
    - say: documentaries | los documentales
      also: documentary | documental
      tags: [movies]
      texts:
        <<: *planetEarth
        comment: You learn so much from documentaries. | Con los documentales se aprende muchísimo.
        pick: For a documentary, people love Planet Earth. | Entre los documentales, gusta mucho la serie Planeta Tierra.
    - say: animated movies | las películas de animación
      also: animated, animation, cartoon, disney, pixar | animación, animada, dibujos animados, disney, pixar
      tags: [movies]
      texts:
        <<: *coco
        comment: Animation isn't only for children. | La animación no es solo para niños.
        pick: For animation, my choice is Coco. | De animación, me quedo con Coco.
    - say: superhero movies | las películas de superhéroes
      also: superhero, super hero, dc | superhéroe
      tags: [movies]
      texts:
        <<: *batman
        comment: Everyone needs a hero sometimes. | Todos necesitamos un héroe de vez en cuando.
        pick: For superheroes, I'd start with Batman. | De superhéroes, yo empezaría por Batman.
    - say: historical movies | las películas históricas
      also: historical, war movie/film, western | histórica, de guerra
      tags: [movies]
      texts:
        <<: *gladiator
        comment: Stories like that bring the past to life. | Esas historias dan vida al pasado.
        pick: For history, Gladiator is a favorite. | Entre las históricas, Gladiator es de las favoritas.
  movieTitle:
    - say: Harry Potter | Harry Potter
      texts: { comment: "Who wouldn't want to study at Hogwarts! | ¡Quién no querría estudiar en Hogwarts!" }
    - say: Star Wars | Star Wars
      also: star war, starwars | guerra de las galaxias
      texts: { comment: "The music of Star Wars is unforgettable. | La música de Star Wars es inolvidable." }
    - say: Tolkien | Tolkien
      also: lord of [the] ring, lotr, hobbit | señor de los anillos, hobbit
      texts: { comment: "Tolkien even invented languages for that world. | Tolkien hasta inventó idiomas para ese mundo." }
    - say: Titanic | Titanic
      texts: { comment: "Titanic has made half the world cry. | Titanic ha hecho llorar a medio mundo." }
    - say: Marvel | Marvel
      also: avengers, iron man, spider man, spiderman, batman, superman, dark knight, joker, venom, deadpool, black panther, captain america, justice league, wonder woman, x men, watchmen | vengadores, avengers, iron man, spiderman, batman, superman, joker
      texts: { comment: "Comic book stories are made for the big screen. | Las historias de cómic están hechas para la pantalla grande." }
    - say: Nolan | Nolan
      also: inception, interstellar, oppenheimer | inception, interstellar, interestelar, oppenheimer
      texts: { comment: "Nolan's movies give you a lot to think about. | Las películas de Nolan dan mucho que pensar." }
    - say: Matrix | Matrix
      also: avatar, dune, blade runner, jurassic park, back to the future, men in black, star trek | avatar, dune, blade runner, parque jurásico
      texts: { comment: "That's a science fiction classic. | Es un clásico de la ciencia ficción." }
    - say: Coco | Coco
      match: coco, toy story, shrek, lion king, nemo, spirited away | película coco, es coco, toy story, shrek, rey león, nemo, chihiro
      texts: { comment: "Children and adults both love that one. | Esa encanta a niños y a mayores." }
    - say: Forrest Gump | Forrest Gump
      also: top gun, james bond, indiana jones, rocky, terminator, pirates of the caribbean, godfather, pulp fiction, shawshank, gladiator, fight club, forest gump, mission impossible, die hard, notting hill, casablanca | el padrino, pulp fiction, gladiator
      texts: { comment: "That's a real classic. | Es todo un clásico." }

classes:
  actor: >-
    tom cruise/hanks/holland/hardy, nicole kidman, sandra bullock, anne hathaway, natalie portman, harrison ford, hugh jackman, christian bale, matt damon, dwayne johnson, jason momoa/statham,
    chris hemsworth/evans/pratt, schwarzenegger, stallone, vin diesel, brad pitt, dicaprio, di caprio, johnny depp, morgan freeman, will smith, keanu reeves, robert downey/de, al pacino, denzel, meryl streep,
    angelina jolie, scarlett johansson, jennifer aniston/lawrence, emma watson/stone, julia roberts, adam sandler, jim carrey, ryan reynolds/gosling, jackie chan, daniel craig
    | tom cruise/hanks/holland, brad pitt, dicaprio, johnny depp, will smith, keanu reeves, meryl streep, angelina jolie, emma watson/stone, penélope cruz, antonio banderas,
    javier bardem, salma hayek, pedro pascal
