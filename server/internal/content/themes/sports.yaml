titles:
  en: Sport and music
  es: Deporte y música
picture: guitar
hue: pink
level: A1
position: 190
entries:
  - key: sport
    level: A1
    en:
      term: sport
      example: What sport do you like?
      definition: a physical activity with rules
    es:
      term: el deporte
      example: ¿Qué deporte te gusta?
      definition: actividad física con reglas
    translations: { fr: le sport, de: der Sport, it: lo sport, pt: o esporte }
  - key: game
    level: A1
    picture: game-die
    en:
      term: game
      example: This game is for four people.
      definition: something with rules that you play for fun
    es:
      term: el juego
      example: Este juego es para cuatro personas.
      definition: actividad con reglas para divertirse
    translations: { fr: le jeu, de: das Spiel, it: il gioco, pt: o jogo }
  - key: ball
    level: A1
    picture: soccer-ball
    en:
      term: ball
      example: The dog plays with the ball.
      definition: a round thing that you throw or kick
    es:
      term: la pelota
      example: El perro juega con la pelota.
      definition: objeto redondo que se lanza o se patea
    translations: { fr: le ballon, de: der Ball, it: la palla, pt: a bola }
  - key: player
    level: A1
    en:
      term: player
      example: He is the best player on the team.
      definition: a person who takes part in a game
    es:
      term: el jugador / la jugadora
      example: Es el mejor jugador del equipo.
      definition: persona que participa en un juego o deporte
    translations: { fr: le joueur / la joueuse, de: der Spieler / die Spielerin, it: il giocatore / la giocatrice, pt: o jogador / a jogadora }
  - key: basketball
    level: A1
    picture: basketball
    en:
      term: basketball
      example: My brother likes basketball.
      definition: a sport in which you throw a ball through a high ring
    es:
      term: el baloncesto / el básquetbol
      example: A mi hermano le gusta el baloncesto.
      definition: deporte en que se mete una pelota en un aro alto
    translations: { fr: le basket, de: der Basketball, it: la pallacanestro, pt: o basquete }
  - key: tennis
    level: A1
    picture: tennis
    en:
      term: tennis
      example: I play tennis on Saturdays.
      definition: a sport with rackets, a net and a yellow ball
    es:
      term: el tenis
      example: Juego al tenis los sábados.
      definition: deporte con raquetas, una red y una pelota amarilla
    translations: { fr: le tennis, de: das Tennis, it: il tennis, pt: o tênis }
  - key: baseball
    level: A1
    picture: baseball
    en:
      term: baseball
      example: Baseball is very popular in Cuba.
      definition: a sport played with a bat by two teams of nine
    es:
      term: el béisbol
      example: El béisbol es muy popular en Cuba.
      definition: deporte con bate entre dos equipos de nueve
    translations: { fr: le baseball, de: der Baseball, it: il baseball, pt: o beisebol }
  - key: volleyball
    level: A1
    picture: volleyball
    en:
      term: volleyball
      example: We play volleyball on the beach.
      definition: a sport in which you hit a ball over a net with your hands
    es:
      term: el voleibol
      example: Jugamos al voleibol en la playa.
      definition: deporte en que se pasa la pelota sobre una red con las manos
    translations: { fr: le volley, de: der Volleyball, it: la pallavolo, pt: o vôlei }
  - key: swimming
    level: A1
    picture: person-swimming
    en:
      term: swimming
      example: Swimming is good for your back.
      definition: the sport of moving through water
    es:
      term: la natación
      example: La natación es buena para la espalda.
      definition: deporte de moverse por el agua
    translations: { fr: la natation, de: das Schwimmen, it: il nuoto, pt: a natação }
  - key: fishing
    level: A1
    picture: fishing-pole
    en:
      term: fishing
      example: My uncle likes fishing.
      definition: catching animals in rivers or the sea
    es:
      term: la pesca
      example: A mi tío le gusta la pesca.
      definition: actividad de sacar peces del agua
    translations: { fr: la pêche, de: das Angeln, it: la pesca, pt: a pesca }
  - key: exercise
    level: A1
    picture: person-lifting-weights
    en:
      term: to exercise
      example: I exercise in the morning.
      definition: to move your body to stay fit
    es:
      term: hacer ejercicio
      example: Hago ejercicio por la mañana.
      definition: mover el cuerpo para estar en forma
    translations: { fr: faire de l'exercice, de: Sport treiben, it: fare esercizio, pt: fazer exercício }
  - key: gym
    level: A1
    en:
      term: gym
      example: I go to the gym on Mondays.
      definition: a place with machines for training
    es:
      term: el gimnasio
      example: Voy al gimnasio los lunes.
      definition: lugar con máquinas para entrenar
    translations: { fr: la salle de sport, de: das Fitnessstudio, it: la palestra, pt: a academia }
  - key: kick
    level: A1
    en:
      term: to kick
      example: The girl kicks the ball.
      definition: to hit with your foot
    es:
      term: patear
      example: La niña patea la pelota.
      definition: golpear con el pie
    translations: { fr: donner un coup de pied, de: treten, it: calciare, pt: chutar }
  - key: lose
    level: A1
    en:
      term: to lose
      example: My team always loses.
      definition: to not win, or to not have something any more
    es:
      term: perder
      example: Mi equipo siempre pierde.
      definition: no ganar, o dejar de tener algo
    translations: { fr: perdre, de: verlieren, it: perdere, pt: perder }
  - key: club
    level: A1
    en:
      term: club
      example: I am in a tennis club.
      definition: an organization of people with the same hobby
    es:
      term: el club
      example: Estoy en un club de tenis.
      definition: asociación de personas con la misma afición
    translations: { fr: le club, de: der Verein, it: il club, pt: o clube }
  - key: group
    level: A1
    en:
      term: group
      example: I run with a group of friends.
      definition: several people or things together
    es:
      term: el grupo
      example: Corro con un grupo de amigos.
      definition: varias personas o cosas juntas
    translations: { fr: le groupe, de: die Gruppe, it: il gruppo, pt: o grupo }
  - key: fan
    level: A1
    en:
      term: fan
      example: The fans sing in the stadium.
      definition: a person who loves a team or a sport
    es:
      term: el aficionado / la aficionada
      example: Los aficionados cantan en el estadio.
      definition: persona a quien le gusta mucho un equipo o un deporte
    translations: { fr: le supporter / la supportrice, de: der Fan, it: il tifoso / la tifosa, pt: o torcedor / a torcedora }
  - key: concert
    level: A1
    en:
      term: concert
      example: The concert starts at nine.
      definition: a show of live music
    es:
      term: el concierto
      example: El concierto empieza a las nueve.
      definition: espectáculo de música en vivo
    translations: { fr: le concert, de: das Konzert, it: il concerto, pt: o show }
  - key: band
    level: A1
    en:
      term: band
      example: My cousin plays in a band.
      definition: a group that plays music
    es:
      term: la banda
      example: Mi primo toca en una banda.
      definition: grupo de personas que tocan música
    translations: { fr: le groupe de musique, de: die Band, it: la band, pt: a banda }
  - key: singer
    level: A1
    picture: singer
    en:
      term: singer
      example: Who is your favorite singer?
      definition: a person who makes music with their voice
    es:
      term: el cantante / la cantante
      example: ¿Quién es tu cantante favorito?
      definition: persona que hace música con la voz
    translations: { fr: le chanteur / la chanteuse, de: der Sänger / die Sängerin, it: il cantante / la cantante, pt: o cantor / a cantora }
  - key: musician
    level: A1
    en:
      term: musician
      example: There is a musician in the square.
      definition: a person who plays an instrument
    es:
      term: el músico
      example: Hay un músico en la plaza.
      definition: persona que toca un instrumento
    translations: { fr: le musicien, de: der Musiker, it: il musicista, pt: o músico }
  - key: guitar
    level: A1
    picture: guitar
    en:
      term: guitar
      example: I play the guitar.
      definition: an instrument with six strings
    es:
      term: la guitarra
      example: Toco la guitarra.
      definition: instrumento de seis cuerdas
    translations: { fr: la guitare, de: die Gitarre, it: la chitarra, pt: o violão }
  - key: piano
    level: A1
    picture: musical-keyboard
    en:
      term: piano
      example: My mother plays the piano.
      definition: a big instrument with black and white keys
    es:
      term: el piano
      example: Mi madre toca el piano.
      definition: instrumento grande con teclas blancas y negras
    translations: { fr: le piano, de: das Klavier, it: il pianoforte, pt: o piano }
  - key: drum
    level: A1
    picture: drum
    en:
      term: drum
      example: That drum makes a lot of noise.
      definition: a round instrument that you hit
    es:
      term: el tambor
      example: Ese tambor hace mucho ruido.
      definition: instrumento redondo que se golpea
    translations: { fr: le tambour, de: die Trommel, it: il tamburo, pt: o tambor }
  - key: actor
    level: A1
    en:
      term: actor
      example: I like this actor.
      definition: a man who plays parts in movies or plays
    es:
      term: el actor
      example: Me gusta este actor.
      definition: hombre que interpreta personajes en el cine o el teatro
    translations: { fr: l'acteur, de: der Schauspieler, it: l'attore, pt: o ator }
  - key: actress
    level: A1
    en:
      term: actress
      example: That actress is from Spain.
      definition: a woman who plays parts in movies or plays
    es:
      term: la actriz
      example: Esa actriz es de España.
      definition: mujer que interpreta personajes en el cine o el teatro
    translations: { fr: l'actrice, de: die Schauspielerin, it: l'attrice, pt: a atriz }
  - key: art
    level: A1
    picture: artist-palette
    en:
      term: art
      example: I like modern art.
      definition: painting, music and other creative work
    es:
      term: el arte
      example: Me gusta el arte moderno.
      definition: la pintura, la música y otras actividades creativas
    translations: { fr: l'art, de: die Kunst, it: l'arte, pt: a arte }
  - key: video
    level: A1
    en:
      term: video
      example: This video is very short.
      definition: a recording of moving pictures
    es:
      term: el vídeo / el video
      example: Este vídeo es muy corto.
      definition: grabación de imágenes en movimiento
    translations: { fr: la vidéo, de: das Video, it: il video, pt: o vídeo }
  - key: festival
    level: A1
    en:
      term: festival
      example: There is a music festival in July.
      definition: several days of concerts or films
    es:
      term: el festival
      example: Hay un festival de música en julio.
      definition: varios días de conciertos o películas
    translations: { fr: le festival, de: das Festival, it: il festival, pt: o festival }
  - key: enjoy
    level: A1
    en:
      term: to enjoy
      example: Enjoy the concert!
      definition: to get pleasure from something
    es:
      term: disfrutar
      example: ¡Disfruta del concierto!
      definition: pasarlo bien con algo
    translations: { fr: profiter de, de: genießen, it: godersi, pt: aproveitar }
  - key: free
    level: A1
    en:
      term: free (not busy)
      example: Are you free on Saturday?
      definition: with no work or plans
    es:
      term: libre
      example: ¿Estás libre el sábado?
      definition: sin trabajo ni planes
    translations: { fr: libre, de: frei, it: libero, pt: livre }
