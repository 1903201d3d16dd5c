titles:
  en: Free time and sport
  es: Ocio y deporte
picture: person-biking
hue: secondary
level: A2
position: 180
entries:
  - key: music
    level: A1
    picture: musical-notes
    en:
      term: music
      example: I listen to music every day.
      definition: sounds made by voices or instruments
    es:
      term: la música
      example: Escucho música todos los días.
      definition: arte de combinar sonidos de voces o instrumentos
    translations: { fr: la musique, de: die Musik, it: la musica, pt: a música }
  - key: book
    level: A1
    picture: closed-book
    en:
      term: book
      example: I am reading a good book.
      definition: printed pages inside a cover
    es:
      term: el libro
      example: Estoy leyendo un buen libro.
      definition: conjunto de páginas con tapas para leer
    translations: { fr: le livre, de: das Buch, it: il libro, pt: o livro }
  - key: movie
    level: A1
    picture: clapper-board
    en:
      term: movie
      example: Let's watch a movie.
      definition: a story that you watch on a screen
    es:
      term: la película
      example: Vamos a ver una película.
      definition: historia que se ve en el cine
    translations: { fr: le film, de: der Film, it: il film, pt: o filme }
  - key: soccer
    level: A1
    picture: soccer-ball
    en:
      term: soccer / football
      example: We play soccer on Saturdays.
      definition: a sport in which two teams kick a ball
    es:
      term: el fútbol
      example: Jugamos al fútbol los sábados.
      definition: deporte en el que dos equipos dan patadas a un balón
    translations: { fr: le football, de: der Fußball, it: il calcio, pt: o futebol }
  - key: dance
    level: A1
    picture: woman-dancing
    en:
      term: to dance
      example: Do you want to dance?
      definition: to move your body to music
    es:
      term: bailar
      example: ¿Quieres bailar?
      definition: mover el cuerpo con la música
    translations: { fr: danser, de: tanzen, it: ballare, pt: dançar }
  - key: swim
    level: A1
    picture: person-swimming
    en:
      term: to swim
      example: I like to swim in the sea.
      definition: to move through water with your arms and legs
    es:
      term: nadar
      example: Me gusta nadar en el mar.
      definition: avanzar por el agua moviendo brazos y piernas
    translations: { fr: nager, de: schwimmen, it: nuotare, pt: nadar }
  - key: party
    level: A1
    picture: party-popper
    en:
      term: party
      example: The party starts at eight.
      definition: an event where people meet to celebrate
    es:
      term: la fiesta
      example: La fiesta empieza a las ocho.
      definition: reunión para celebrar algo y divertirse
    translations: { fr: la fête, de: die Party, it: la festa, pt: a festa }
  - key: song
    level: A2
    picture: musical-note
    en:
      term: song
      example: This is my favorite song.
      definition: a short piece of music with words
    es:
      term: la canción
      example: Esta es mi canción favorita.
      definition: pieza de música con letra
    translations: { fr: la chanson, de: das Lied, it: la canzone, pt: a canção }
  - key: run
    level: A2
    picture: person-running
    en:
      term: to run
      example: I run in the park every morning.
      definition: to move fast on your feet
    es:
      term: correr
      example: Corro en el parque cada mañana.
      definition: ir muy deprisa a pie
    translations: { fr: courir, de: laufen, it: correre, pt: correr }
  - key: museum
    level: A2
    picture: classical-building
    en:
      term: museum
      example: The museum is free on Sundays.
      definition: a building that shows art or historical objects
    es:
      term: el museo
      example: El museo es gratis los domingos.
      definition: edificio donde se muestran obras de arte u objetos históricos
    translations: { fr: le musée, de: das Museum, it: il museo, pt: o museu }
  - key: match
    level: A2
    en:
      term: match
      example: The match ended at nine.
      definition: a sports contest between two players or teams
    es:
      term: el partido
      example: El partido terminó a las nueve.
      definition: competición entre dos jugadores o equipos
    translations: { fr: le match, de: das Spiel, it: la partita, pt: a partida }
  - key: win
    level: A2
    picture: trophy
    en:
      term: to win
      example: Our team is going to win.
      definition: to finish first in a game or contest
    es:
      term: ganar
      example: Nuestro equipo va a ganar.
      definition: quedar primero en un juego o una competición
    translations: { fr: gagner, de: gewinnen, it: vincere, pt: ganhar }
  - key: draw
    level: A2
    en:
      term: to draw
      example: My daughter loves to draw animals.
      definition: to make a picture with a pencil
    es:
      term: dibujar
      example: A mi hija le encanta dibujar animales.
      definition: hacer figuras con un lápiz
    translations: { fr: dessiner, de: zeichnen, it: disegnare, pt: desenhar }
  - key: weekend
    level: A2
    en:
      term: weekend
      example: What are you doing this weekend?
      definition: Saturday and Sunday
    es:
      term: el fin de semana
      example: ¿Qué haces este fin de semana?
      definition: el sábado y el domingo
    translations: { fr: le week-end, de: das Wochenende, it: il fine settimana, pt: o fim de semana }
  - key: hobby
    level: B1
    en:
      term: hobby
      example: Photography is my favorite hobby.
      definition: an activity that you do for pleasure
    es:
      term: el pasatiempo
      example: La fotografía es mi pasatiempo favorito.
      definition: actividad que haces por gusto en tus ratos libres
    translations: { fr: le passe-temps, de: das Hobby, it: il passatempo, pt: o passatempo }
  - key: hiking
    level: B1
    en:
      term: hiking
      example: We go hiking in the mountains.
      definition: taking long walks in the countryside
    es:
      term: el senderismo
      example: Hacemos senderismo en la sierra.
      definition: deporte de caminar por el campo o la montaña
    translations: { fr: la randonnée, de: das Wandern, it: l'escursionismo, pt: a caminhada }
  - key: chess
    level: B1
    picture: chess-pawn
    en:
      term: chess
      example: My grandfather taught me to play chess.
      definition: a board game with kings, queens and pawns
    es:
      term: el ajedrez
      example: Mi abuelo me enseñó a jugar al ajedrez.
      definition: juego de tablero con reyes, torres y peones
    translations: { fr: les échecs, de: das Schach, it: gli scacchi, pt: o xadrez }
  - key: coach
    level: B1
    en:
      term: coach
      example: The coach changed two players.
      definition: a person who trains an athlete or team
    es:
      term: el entrenador
      example: El entrenador cambió a dos jugadores.
      definition: persona que prepara a un deportista o a un equipo
    translations: { fr: l'entraîneur, de: der Trainer, it: l'allenatore, pt: o treinador }
  - key: exhibition
    level: B1
    en:
      term: exhibition
      example: Have you seen the Frida Kahlo exhibition?
      definition: a public show of art or objects
    es:
      term: la exposición
      example: ¿Has visto la exposición de Frida Kahlo?
      definition: muestra pública de obras de arte u objetos
    translations: { fr: l'exposition, de: die Ausstellung, it: la mostra, pt: a exposição }
  - key: stage
    level: B1
    en:
      term: stage
      example: The band came on stage at ten.
      definition: the raised floor where actors or musicians perform
    es:
      term: el escenario
      example: El grupo salió al escenario a las diez.
      definition: lugar donde actúan los actores o los músicos
    translations: { fr: la scène, de: die Bühne, it: il palcoscenico, pt: o palco }
  - key: plot
    level: B2
    en:
      term: plot
      example: The plot is hard to follow.
      definition: the events that make up a story
    es:
      term: la trama
      example: La trama es difícil de seguir.
      definition: conjunto de sucesos que forman una historia
    translations: { fr: l'intrigue, de: die Handlung, it: la trama, pt: o enredo }
  - key: rehearse
    level: B2
    en:
      term: to rehearse
      example: We need to rehearse before the concert.
      definition: to practice for a performance
    es:
      term: ensayar
      example: Tenemos que ensayar antes del concierto.
      definition: practicar antes de una actuación
    translations: { fr: répéter, de: proben, it: provare, pt: ensaiar }
  - key: premiere
    level: B2
    en:
      term: premiere
      example: We got tickets for the premiere.
      definition: the first public showing of a movie or play
    es:
      term: el estreno
      example: Conseguimos entradas para el estreno.
      definition: primera vez que se presenta una película o una obra
    translations: { fr: la première, de: die Premiere, it: la prima, pt: a estreia }
  - key: referee
    level: B2
    en:
      term: referee
      example: The referee stopped the game.
      definition: the person who enforces the rules in a sport
    es:
      term: el árbitro
      example: El árbitro detuvo el juego.
      definition: persona que hace cumplir las reglas en un deporte
    translations: { fr: l'arbitre, de: der Schiedsrichter, it: l'arbitro, pt: o árbitro }
  - key: masterpiece
    level: C1
    en:
      term: masterpiece
      example: Critics hailed the novel as a masterpiece.
      definition: a work of art of outstanding quality
    es:
      term: la obra maestra
      example: La crítica calificó la novela de obra maestra.
      definition: creación artística de calidad excepcional
    translations: { fr: le chef-d'œuvre, de: das Meisterwerk, it: il capolavoro, pt: a obra-prima }
  - key: gripping
    level: C1
    en:
      term: gripping
      example: It's a gripping account of the expedition.
      definition: so exciting that it holds all your attention
    es:
      term: apasionante
      example: Es un relato apasionante de la expedición.
      definition: tan interesante que atrapa toda la atención
    translations: { fr: captivant, de: fesselnd, it: avvincente, pt: envolvente }
  - key: feat
    level: C1
    en:
      term: feat
      example: Winning three titles in a row is quite a feat.
      definition: an act that takes great skill or courage
    es:
      term: la hazaña
      example: Ganar tres títulos seguidos es toda una hazaña.
      definition: acción que exige gran valor o esfuerzo
    translations: { fr: l'exploit, de: die Meisterleistung, it: l'impresa, pt: a façanha }
  - key: stamina
    level: C1
    en:
      term: stamina
      example: A marathon demands more stamina than speed.
      definition: the ability to keep up an effort for a long time
    es:
      term: la resistencia
      example: Un maratón exige más resistencia que velocidad.
      definition: capacidad de mantener un esfuerzo mucho tiempo
    translations: { fr: l'endurance, de: die Ausdauer, it: la resistenza, pt: a resistência }
  - key: hackneyed
    level: C2
    en:
      term: hackneyed
      example: Not even good actors can save such a hackneyed script.
      definition: used so often that it is no longer interesting
    es:
      term: trillado
      example: Ni los buenos actores salvan un guion tan trillado.
      definition: tan repetido que ha perdido todo interés
    translations: { fr: rebattu, de: abgedroschen, it: trito, pt: batido }
  - key: revelry
    level: C2
    en:
      term: revelry
      example: The revelry went on until dawn.
      definition: lively, noisy celebration
    es:
      term: el jolgorio
      example: El jolgorio se prolongó hasta el amanecer.
      definition: diversión animada y ruidosa
    translations: { fr: les réjouissances, de: das ausgelassene Feiern, it: la baldoria, pt: a folia }
