titles:
  en: Parties and plans
  es: Fiestas y planes
picture: party-popper
hue: pink
level: A2
position: 150
entries:
  - key: celebrate
    level: A2
    picture: partying-face
    en:
      term: to celebrate
      example: We are going to celebrate your birthday.
      definition: to do something special for a happy event
    es:
      term: celebrar
      example: Vamos a celebrar tu cumpleaños.
      definition: hacer algo especial por un motivo alegre
    translations: { fr: fêter, de: feiern, it: festeggiare, pt: comemorar }
  - key: celebration
    level: A2
    picture: party-popper
    en:
      term: celebration
      example: The celebration lasted all night.
      definition: a party for a special day
    es:
      term: la celebración
      example: La celebración duró toda la noche.
      definition: fiesta por un día especial
    translations: { fr: la fête, de: die Feier, it: la celebrazione, pt: a comemoração }
  - key: turn
    level: A2
    en:
      term: to turn (an age)
      example: My son turns ten tomorrow.
      definition: to reach a number of years
    es:
      term: cumplir
      example: Mi hijo cumple diez años mañana.
      definition: llegar a tener cierta edad
    translations: { fr: avoir (un âge), de: werden (Alter), it: compiere, pt: fazer (anos) }
  - key: invitation
    level: A2
    en:
      term: invitation
      example: Thanks for the invitation.
      definition: a message that asks you to come
    es:
      term: la invitación
      example: Gracias por la invitación.
      definition: mensaje que te pide ir a una fiesta
    translations: { fr: l'invitation, de: die Einladung, it: l'invito, pt: o convite }
  - key: dear
    level: A2
    en:
      term: dear
      example: Dear Ana, thank you for your letter.
      definition: a loving word that starts a letter
    es:
      term: querido
      example: "Querida Ana: gracias por tu carta."
      definition: palabra cariñosa para empezar una carta
    translations: { fr: cher, de: lieb, it: caro, pt: querido }
  - key: surprise
    level: A2
    en:
      term: surprise
      example: I have a surprise for you.
      definition: something that you did not expect
    es:
      term: la sorpresa
      example: Tengo una sorpresa para ti.
      definition: algo que no esperabas
    translations: { fr: la surprise, de: die Überraschung, it: la sorpresa, pt: a surpresa }
  - key: plan
    level: A2
    en:
      term: plan
      example: Do you have plans for Saturday?
      definition: what you intend to do
    es:
      term: el plan
      example: ¿Tienes planes para el sábado?
      definition: lo que piensas hacer
    translations: { fr: le projet, de: der Plan, it: il programma, pt: o plano }
  - key: activity
    level: A2
    en:
      term: activity
      example: There are activities for children.
      definition: something that you do, often for fun
    es:
      term: la actividad
      example: Hay actividades para niños.
      definition: algo que se hace, a menudo por diversión
    translations: { fr: l'activité, de: die Aktivität, it: l'attività, pt: a atividade }
  - key: event
    level: A2
    en:
      term: event
      example: The event starts at seven.
      definition: an organized show or gathering
    es:
      term: el evento
      example: El evento empieza a las siete.
      definition: acto o espectáculo organizado
    translations: { fr: l'événement, de: die Veranstaltung, it: l'evento, pt: o evento }
  - key: free
    level: A2
    en:
      term: free (no cost)
      example: The museum is free on Sundays.
      definition: costing nothing
    es:
      term: gratis
      example: El museo es gratis los domingos.
      definition: que no cuesta dinero
    translations: { fr: gratuit, de: kostenlos, it: gratis, pt: grátis }
  - key: picnic
    level: A2
    en:
      term: picnic
      example: We had a picnic in the park.
      definition: a meal that you take to eat outdoors
    es:
      term: el picnic
      example: Hicimos un picnic en el parque.
      definition: comida al aire libre
    translations: { fr: le pique-nique, de: das Picknick, it: il picnic, pt: o piquenique }
  - key: candle
    level: A2
    picture: candle
    en:
      term: candle
      example: There are six candles on the cake.
      definition: a stick of wax that burns to give light
    es:
      term: la vela
      example: Hay seis velas en el pastel.
      definition: objeto de cera que da luz al arder
    translations: { fr: la bougie, de: die Kerze, it: la candela, pt: a vela }
  - key: balloon
    level: A2
    picture: balloon
    en:
      term: balloon
      example: We bought balloons for the party.
      definition: a colorful rubber bag filled with air
    es:
      term: el globo
      example: Compramos globos para la fiesta.
      definition: bolsa de goma de colores que se llena de aire
    translations: { fr: le ballon, de: der Luftballon, it: il palloncino, pt: o balão }
  - key: ribbon
    level: A2
    picture: ribbon
    en:
      term: ribbon
      example: The gift has a red ribbon.
      definition: a narrow strip of cloth for tying things
    es:
      term: la cinta
      example: El regalo tiene una cinta roja.
      definition: tira estrecha de tela para atar o adornar
    translations: { fr: le ruban, de: das Band, it: il nastro, pt: a fita }
  - key: bell
    level: A2
    picture: bell
    en:
      term: bell
      example: The bells ring at twelve.
      definition: a hollow metal object that rings
    es:
      term: la campana
      example: Las campanas suenan a las doce.
      definition: objeto hueco de metal que suena al golpearlo
    translations: { fr: la cloche, de: die Glocke, it: la campana, pt: o sino }
  - key: apron
    level: A2
    en:
      term: apron
      example: I wear an apron when I cook.
      definition: a cloth that protects your clothes in the kitchen
    es:
      term: el delantal
      example: Llevo delantal cuando cocino.
      definition: prenda que protege la ropa en la cocina
    translations: { fr: le tablier, de: die Schürze, it: il grembiule, pt: o avental }
  - key: piece
    level: A2
    en:
      term: piece
      example: Do you want a piece of cake?
      definition: a part cut from something
    es:
      term: el trozo / el pedazo
      example: ¿Quieres un trozo de pastel?
      definition: parte separada de algo
    translations: { fr: le morceau, de: das Stück, it: il pezzo, pt: o pedaço }
  - key: rest
    level: A2
    en:
      term: rest (what is left)
      example: We can eat the rest tomorrow.
      definition: the part that remains
    es:
      term: el resto
      example: Podemos comer el resto mañana.
      definition: la parte que queda
    translations: { fr: le reste, de: der Rest, it: il resto, pt: o resto }
  - key: dancing
    level: A2
    picture: woman-dancing
    en:
      term: dancing
      example: After dinner there is music and dancing.
      definition: moving your body to music
    es:
      term: el baile
      example: Después de la cena hay música y baile.
      definition: movimiento del cuerpo al ritmo de la música
    translations: { fr: la danse, de: der Tanz, it: il ballo, pt: a dança }
  - key: speech
    level: A2
    en:
      term: speech
      example: The bride's father gave a speech.
      definition: a formal talk to an audience
    es:
      term: el discurso
      example: El padre de la novia dio un discurso.
      definition: palabras que alguien dice ante un público
    translations: { fr: le discours, de: die Rede, it: il discorso, pt: o discurso }
  - key: contest
    level: A2
    en:
      term: contest
      example: My sister won a photography contest.
      definition: an event in which people try to win
    es:
      term: el concurso
      example: Mi hermana ganó un concurso de fotografía.
      definition: prueba en la que varias personas intentan ganar
    translations: { fr: le concours, de: der Wettbewerb, it: il concorso, pt: o concurso }
  - key: prize
    level: A2
    picture: trophy
    en:
      term: prize
      example: The first prize is a trip.
      definition: what the winner gets
    es:
      term: el premio
      example: El primer premio es un viaje.
      definition: lo que recibe quien gana
    translations: { fr: le prix, de: der Preis, it: il premio, pt: o prêmio }
  - key: play
    level: A2
    picture: performing-arts
    en:
      term: play
      example: The play lasts two hours.
      definition: a story that actors perform on a stage
    es:
      term: la obra (de teatro)
      example: La obra dura dos horas.
      definition: historia que los actores representan en un escenario
    translations: { fr: la pièce de théâtre, de: das Theaterstück, it: l'opera teatrale, pt: a peça }
  - key: role
    level: A2
    en:
      term: role
      example: She has the main role.
      definition: the part that an actor plays
    es:
      term: el papel (de un actor)
      example: Ella tiene el papel principal.
      definition: personaje que interpreta alguien
    translations: { fr: le rôle, de: die Rolle, it: il ruolo, pt: o papel }
  - key: drama
    level: A2
    en:
      term: drama
      example: Is the movie a drama or a comedy?
      definition: a serious film or play
    es:
      term: el drama
      example: ¿La película es un drama o una comedia?
      definition: película u obra seria o triste
    translations: { fr: le drame, de: das Drama, it: il dramma, pt: o drama }
  - key: opera
    level: A2
    en:
      term: opera
      example: I have never been to the opera.
      definition: a play in which all the words are sung
    es:
      term: la ópera
      example: Nunca he ido a la ópera.
      definition: obra de teatro cantada
    translations: { fr: l'opéra, de: die Oper, it: l'opera lirica, pt: a ópera }
  - key: row
    level: A2
    en:
      term: row
      example: Our seats are in the first row.
      definition: a line of seats or people
    es:
      term: la fila
      example: Nuestros asientos están en la primera fila.
      definition: línea de asientos o de personas
    translations: { fr: le rang, de: die Reihe, it: la fila, pt: a fileira }
  - key: cartoon
    level: A2
    en:
      term: cartoon
      example: My children watch cartoons on Saturdays.
      definition: a film made of moving drawings
    es:
      term: el dibujo animado
      example: Mis hijos ven dibujos animados los sábados.
      definition: película hecha con ilustraciones que se mueven
    translations: { fr: le dessin animé, de: der Zeichentrickfilm, it: il cartone animato, pt: o desenho animado }
  - key: poster
    level: A2
    en:
      term: poster
      example: I saw the poster for the concert.
      definition: a big printed picture or notice for a wall
    es:
      term: el cartel / el afiche
      example: Vi el cartel del concierto.
      definition: papel grande con un anuncio que se pone en la pared
    translations: { fr: l'affiche, de: das Plakat, it: il manifesto, pt: o cartaz }
  - key: album
    level: A2
    en:
      term: album
      example: This is the band's best album.
      definition: a set of songs or photos
    es:
      term: el álbum
      example: Este es el mejor álbum de la banda.
      definition: conjunto de canciones o de fotos
    translations: { fr: l'album, de: das Album, it: l'album, pt: o álbum }
  - key: collect
    level: A2
    en:
      term: to collect
      example: My grandfather collects coins.
      definition: to keep many things of one kind as a hobby
    es:
      term: coleccionar
      example: Mi abuelo colecciona monedas.
      definition: reunir cosas del mismo tipo por afición
    translations: { fr: collectionner, de: sammeln, it: collezionare, pt: colecionar }
  - key: have_fun
    level: A2
    en:
      term: to have fun
      example: We always have fun together.
      definition: to enjoy yourself
    es:
      term: divertirse
      example: Siempre nos divertimos juntos.
      definition: pasarlo bien
    translations: { fr: s'amuser, de: Spaß haben, it: divertirsi, pt: divertir-se }
  - key: hurry
    level: A2
    en:
      term: to hurry
      example: We have to hurry.
      definition: to move or act fast
    es:
      term: darse prisa / apurarse
      example: Tenemos que darnos prisa.
      definition: hacer algo más rápido
    translations: { fr: se dépêcher, de: sich beeilen, it: sbrigarsi, pt: apressar-se }
  - key: stay
    level: A2
    en:
      term: to stay (not leave)
      example: Can you stay a little longer?
      definition: to remain in a place
    es:
      term: quedarse
      example: ¿Puedes quedarte un poco más?
      definition: seguir en un lugar
    translations: { fr: rester, de: bleiben, it: restare, pt: ficar }
