lists:
  movieGenre:
    - say: comedies | las comedias
      also: comedy, comedia, funny movie/film/ones | comedia, de risa/humor, cómica
      texts:
        comment: A good comedy can fix a bad day. | Una buena comedia arregla un mal día.
        pick: For a comedy, try Paddington. It's funny and easy to follow. | De comedia, recomiendo Paddington. Es divertida y fácil de seguir.
    - say: action movies | las películas de acción
      also: action, adventure | acción, aventura
      texts:
        comment: With action, there's no time to get bored. | Con la acción no hay tiempo para aburrirse.
        pick: For action, Indiana Jones never fails. | De acción, Indiana Jones nunca falla.
    - say: horror movies | las películas de terror
      also: horror, scary, terror | terror, horror, de miedo
      texts:
        comment: Horror is for brave people! | ¡El terror es para valientes!
        pick: For a good scare, people recommend Alien. | De terror, la gente recomienda Alien.
    - say: romantic movies | las películas románticas
      also: romantic, romance, love story | romántica, romance, de amor
      texts:
        comment: It's hard to resist a good love story. | Es difícil resistirse a una buena historia de amor.
        pick: For romance, many people love Titanic. | De amor, a mucha gente le encanta Titanic.
    - say: science fiction movies | las películas de ciencia ficción
      also: science fiction, sci/scy fi, scifi, sf | ciencia ficción
      texts:
        comment: Science fiction makes you think about the future. | La ciencia ficción hace pensar en el futuro.
        pick: For science fiction, Interstellar is a great choice. | De ciencia ficción, Interstellar es una gran opción.
    - say: fantasy movies | las películas de fantasía
      also: fantasy | fantasía
      texts:
        comment: Fantasy takes you to another world. | La fantasía nos lleva a otro mundo.
        pick: For fantasy, I'd start with Harry Potter. | De fantasía, yo empezaría por Harry Potter.
    - say: thrillers | las películas de suspense
      also: thriller, mystery, crime, suspense, detective | suspense, suspenso, thriller, misterio, policíaca, crimen, novela negra
      texts:
        comment: I love trying to guess the ending of a mystery. | Me encanta intentar adivinar el final de un misterio.
        pick: For suspense, try Vertigo, by Hitchcock. | De suspense, recomiendo Vértigo, de Hitchcock.
    - say: dramas | los dramas
      also: drama | drama
      texts:
        comment: A good drama stays with you for days. | Un buen drama se recuerda durante días.
        pick: For a drama, Forrest Gump is a classic. | Entre los dramas, Forrest Gump es un clásico.
    - say: documentaries | los documentales
      also: documentary | documental
      texts:
        comment: You learn so much from documentaries. | Con los documentales se aprende muchísimo.
        pick: For a documentary, people love Planet Earth. | Entre los documentales, gusta mucho la serie Planeta Tierra.
    - say: animated movies | las películas de animación
      also: animated, animation, cartoon, disney, pixar | animación, animada, dibujos animados, disney, pixar
      texts:
        comment: Animation isn't only for children. | La animación no es solo para niños.
        pick: For animation, my choice is Coco. | De animación, me quedo con Coco.
    - say: superhero movies | las películas de superhéroes
      also: superhero, super hero, dc | superhéroe
      texts:
        comment: Everyone needs a hero sometimes. | Todos necesitamos un héroe de vez en cuando.
        pick: For superheroes, I'd start with Batman. | De superhéroes, yo empezaría por Batman.
    - say: historical movies | las películas históricas
      also: historical, war movie/film, western | histórica, de guerra
      texts:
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
