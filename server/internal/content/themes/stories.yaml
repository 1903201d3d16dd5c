titles:
  en: Stories and the news
  es: Cuentos y noticias
picture: castle
hue: warning
level: A2
position: 210
entries:
  - key: king
    level: A2
    picture: person-with-crown
    en:
      term: king
      example: The king lives in a palace.
      definition: a man who rules a country by birth
    es:
      term: el rey
      example: El rey vive en un palacio.
      definition: hombre que lleva la corona de un país
    translations: { fr: le roi, de: der König, it: il re, pt: o rei }
  - key: queen
    level: A2
    en:
      term: queen
      example: The queen visited our city.
      definition: a woman who rules a country by birth
    es:
      term: la reina
      example: La reina visitó nuestra ciudad.
      definition: mujer que lleva la corona de un país
    translations: { fr: la reine, de: die Königin, it: la regina, pt: a rainha }
  - key: prince
    level: A2
    picture: prince
    en:
      term: prince
      example: The frog turned into a prince.
      definition: the son of a king or queen
    es:
      term: el príncipe
      example: La rana se convirtió en un príncipe.
      definition: hijo de un rey
    translations: { fr: le prince, de: der Prinz, it: il principe, pt: o príncipe }
  - key: princess
    level: A2
    picture: princess
    en:
      term: princess
      example: The princess escaped from the tower.
      definition: the daughter of a king or queen
    es:
      term: la princesa
      example: La princesa escapó de la torre.
      definition: hija de un rey
    translations: { fr: la princesse, de: die Prinzessin, it: la principessa, pt: a princesa }
  - key: castle
    level: A2
    picture: castle
    en:
      term: castle
      example: This castle is five hundred years old.
      definition: a big old building with thick walls and towers
    es:
      term: el castillo
      example: Este castillo tiene quinientos años.
      definition: edificio antiguo con murallas y torres
    translations: { fr: le château, de: die Burg, it: il castello, pt: o castelo }
  - key: fairy
    level: A2
    picture: person-fairy
    en:
      term: fairy
      example: The fairy gave her three wishes.
      definition: a tiny magic person with wings
    es:
      term: el hada
      example: El hada le concedió tres deseos.
      definition: ser mágico con alas de los cuentos
    translations: { fr: la fée, de: die Fee, it: la fata, pt: a fada }
  - key: ghost
    level: A2
    picture: ghost
    en:
      term: ghost
      example: Do you believe in ghosts?
      definition: the spirit of a dead person
    es:
      term: el fantasma
      example: ¿Crees en los fantasmas?
      definition: espíritu de una persona muerta
    translations: { fr: le fantôme, de: das Gespenst, it: il fantasma, pt: o fantasma }
  - key: spy
    level: A2
    picture: detective
    en:
      term: spy
      example: The spy had a false name.
      definition: a person who secretly gathers information
    es:
      term: el espía / la espía
      example: El espía tenía un nombre falso.
      definition: persona que busca información en secreto
    translations: { fr: l'espion / l'espionne, de: der Spion / die Spionin, it: la spia, pt: o espião / a espiã }
  - key: captain
    level: A2
    en:
      term: captain
      example: The captain never left the ship.
      definition: the person in charge of a ship or a team
    es:
      term: el capitán
      example: El capitán nunca abandonó el barco.
      definition: persona que manda en un barco o un equipo
    translations: { fr: le capitaine, de: der Kapitän, it: il capitano, pt: o capitão }
  - key: sailor
    level: A2
    en:
      term: sailor
      example: The sailors saw an island.
      definition: a person who works on a ship
    es:
      term: el marinero
      example: Los marineros vieron una isla.
      definition: persona que trabaja en un barco
    translations: { fr: le marin, de: der Seemann, it: il marinaio, pt: o marinheiro }
  - key: character
    level: A2
    en:
      term: character
      example: Who is your favorite character?
      definition: a person in a book or a movie
    es:
      term: el personaje
      example: ¿Quién es tu personaje favorito?
      definition: persona de un libro o una película
    translations: { fr: le personnage, de: die Figur, it: il personaggio, pt: o personagem }
  - key: poem
    level: A2
    en:
      term: poem
      example: He wrote a poem for his mother.
      definition: a text in short lines, often with rhyme
    es:
      term: el poema
      example: Escribió un poema para su madre.
      definition: texto escrito en verso
    translations: { fr: le poème, de: das Gedicht, it: la poesia, pt: o poema }
  - key: part
    level: A2
    en:
      term: part
      example: This is the best part of the book.
      definition: one piece of a whole
    es:
      term: la parte
      example: Esta es la mejor parte del libro.
      definition: cada trozo de un todo
    translations: { fr: la partie, de: der Teil, it: la parte, pt: a parte }
  - key: type
    level: A2
    en:
      term: type
      example: What type of movies do you like?
      definition: a group of things that are alike
    es:
      term: el tipo
      example: ¿Qué tipo de películas te gustan?
      definition: clase de cosas parecidas
    translations: { fr: le genre, de: die Art, it: il tipo, pt: o tipo }
  - key: action
    level: A2
    en:
      term: action
      example: The movie has a lot of action.
      definition: things that people do, especially fast and exciting ones
    es:
      term: la acción
      example: La película tiene mucha acción.
      definition: lo que alguien hace, sobre todo si es rápido y emocionante
    translations: { fr: l'action, de: die Action / die Handlung, it: l'azione, pt: a ação }
  - key: fact
    level: A2
    en:
      term: fact
      example: It is a fact, not an opinion.
      definition: something known to be true
    es:
      term: el hecho
      example: Es un hecho, no una opinión.
      definition: algo que ha pasado de verdad
    translations: { fr: le fait, de: die Tatsache, it: il fatto, pt: o fato }
  - key: culture
    level: A2
    en:
      term: culture
      example: I am interested in Mexican culture.
      definition: the art and customs of a people
    es:
      term: la cultura
      example: Me interesa la cultura mexicana.
      definition: arte y costumbres de un pueblo
    translations: { fr: la culture, de: die Kultur, it: la cultura, pt: a cultura }
  - key: president
    level: A2
    en:
      term: president
      example: The president spoke on television.
      definition: the elected head of a country
    es:
      term: el presidente / la presidenta
      example: El presidente habló en la televisión.
      definition: persona elegida para dirigir un país
    translations: { fr: le président / la présidente, de: der Präsident / die Präsidentin, it: il presidente / la presidente, pt: o presidente / a presidente }
  - key: politics
    level: A2
    en:
      term: politics
      example: We never talk about politics.
      definition: the work of governing a country
    es:
      term: la política
      example: Nunca hablamos de política.
      definition: actividad de gobernar un país
    translations: { fr: la politique, de: die Politik, it: la politica, pt: a política }
  - key: flag
    level: A2
    picture: triangular-flag
    en:
      term: flag
      example: The flag of Peru is red and white.
      definition: a colored cloth that stands for a country
    es:
      term: la bandera
      example: La bandera de Perú es roja y blanca.
      definition: tela de colores que representa a un país
    translations: { fr: le drapeau, de: die Flagge, it: la bandiera, pt: a bandeira }
  - key: national
    level: A2
    en:
      term: national
      example: We visited a national park.
      definition: of a whole country
    es:
      term: nacional
      example: Visitamos un parque nacional.
      definition: de todo un país
    translations: { fr: national, de: national, it: nazionale, pt: nacional }
  - key: public
    level: A2
    en:
      term: public
      example: Public transportation is cheap here.
      definition: for everyone to use
    es:
      term: público
      example: Aquí el transporte público es barato.
      definition: que es de todos o para todos
    translations: { fr: public, de: öffentlich, it: pubblico, pt: público }
  - key: social
    level: A2
    en:
      term: social
      example: Poverty is a social problem.
      definition: about people living together
    es:
      term: social
      example: La pobreza es un problema social.
      definition: de la vida de las personas en comunidad
    translations: { fr: social, de: sozial, it: sociale, pt: social }
  - key: human
    level: A2
    en:
      term: human
      example: It was a human error.
      definition: of people, not animals or machines
    es:
      term: humano
      example: Fue un error humano.
      definition: propio de las personas
    translations: { fr: humain, de: menschlich, it: umano, pt: humano }
  - key: war
    level: A2
    en:
      term: war
      example: The war lasted three years.
      definition: fighting between countries
    es:
      term: la guerra
      example: La guerra duró tres años.
      definition: lucha armada entre países
    translations: { fr: la guerre, de: der Krieg, it: la guerra, pt: a guerra }
  - key: peace
    level: A2
    picture: peace-symbol
    en:
      term: peace
      example: We all want to live in peace.
      definition: a time without war
    es:
      term: la paz
      example: Todos queremos vivir en paz.
      definition: tiempo sin guerra
    translations: { fr: la paix, de: der Frieden, it: la pace, pt: a paz }
  - key: weapon
    level: A2
    picture: crossed-swords
    en:
      term: weapon
      example: The police found the weapon.
      definition: a thing used for fighting, such as a gun
    es:
      term: el arma
      example: La policía encontró el arma.
      definition: objeto para atacar, como una pistola
    translations: { fr: l'arme, de: die Waffe, it: l'arma, pt: a arma }
  - key: force
    level: A2
    en:
      term: force
      example: They opened the door by force.
      definition: physical power
    es:
      term: la fuerza
      example: Abrieron la puerta por la fuerza.
      definition: capacidad física para mover algo
    translations: { fr: la force, de: die Kraft / die Gewalt, it: la forza, pt: a força }
  - key: fight
    level: A2
    picture: boxing-glove
    en:
      term: to fight
      example: They fought for their freedom.
      definition: to use force or effort against someone
    es:
      term: luchar / pelear
      example: Lucharon por su libertad.
      definition: usar la fuerza o el esfuerzo contra alguien
    translations: { fr: se battre, de: kämpfen, it: lottare, pt: lutar }
  - key: kill
    level: A2
    en:
      term: to kill
      example: The hero kills the dragon.
      definition: to end a life
    es:
      term: matar
      example: El héroe mata al dragón.
      definition: quitar la vida
    translations: { fr: tuer, de: töten, it: uccidere, pt: matar }
  - key: steal
    level: A2
    en:
      term: to steal
      example: Someone stole my bike.
      definition: to take what is not yours
    es:
      term: robar
      example: Alguien me robó la bicicleta.
      definition: llevarse lo que es de otro
    translations: { fr: voler, de: stehlen, it: rubare, pt: roubar }
  - key: escape
    level: A2
    en:
      term: to escape
      example: The thief escaped through the window.
      definition: to get away from a place or a danger
    es:
      term: escapar
      example: El ladrón escapó por la ventana.
      definition: salir de un encierro o de un peligro
    translations: { fr: s'échapper, de: entkommen, it: scappare, pt: escapar }
  - key: arrest
    level: A2
    en:
      term: to arrest
      example: The police arrested two men.
      definition: to take someone to the police station
    es:
      term: detener / arrestar
      example: La policía detuvo a dos hombres.
      definition: llevarse la policía a alguien
    translations: { fr: arrêter, de: verhaften, it: arrestare, pt: prender }
  - key: save
    level: A2
    en:
      term: to save (from danger)
      example: The doctors saved his life.
      definition: to get someone away from harm
    es:
      term: salvar
      example: Los médicos le salvaron la vida.
      definition: librar a alguien de un peligro
    translations: { fr: sauver, de: retten, it: salvare, pt: salvar }
  - key: judge
    level: A2
    picture: judge
    en:
      term: to judge
      example: It is easy to judge other people.
      definition: to decide if someone is right or wrong
    es:
      term: juzgar
      example: Es fácil juzgar a los demás.
      definition: decidir si alguien actuó bien o mal
    translations: { fr: juger, de: urteilen, it: giudicare, pt: julgar }
  - key: case
    level: A2
    en:
      term: case
      example: The detective solved the case.
      definition: a matter that the police or a court looks into
    es:
      term: el caso
      example: El detective resolvió el caso.
      definition: asunto que investiga la policía o un juez
    translations: { fr: l'affaire, de: der Fall, it: il caso, pt: o caso }
  - key: proof
    level: A2
    en:
      term: proof
      example: The police have no proof.
      definition: something that shows what is true
    es:
      term: la prueba
      example: La policía no tiene pruebas.
      definition: algo que demuestra la verdad
    translations: { fr: la preuve, de: der Beweis, it: la prova, pt: a prova }
  - key: exist
    level: A2
    en:
      term: to exist
      example: Dragons don't exist.
      definition: to be real
    es:
      term: existir
      example: Los dragones no existen.
      definition: ser real
    translations: { fr: exister, de: existieren, it: esistere, pt: existir }
