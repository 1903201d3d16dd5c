smallTalk:
  books:
    theme: leisure
    keywords: book, books, reading, literature, novel, library | libro, libros, leer, lectura, literatura, novela, biblioteca
    aboutTutor: I read dictionaries for fun. | Yo leo diccionarios por diversión.
    steps:
      - lead: I'm looking for a new book. | Estoy buscando un libro nuevo.
        ask:
          A: Do you like to read? | ¿Te gusta leer?
          BC: Have you read anything good lately? | ¿Has leído algo bueno últimamente?
        hint: Yes, I love mystery novels. | Sí, me encantan las novelas de misterio.
        ifYes: We have that in common. | Tenemos eso en común.
        ifNo: Maybe the right book will come along. | Quizá aún no ha llegado tu libro.
      - ask:
          A: Where is a good place to read? | ¿Cuál es un buen lugar para leer?
          BC: What makes you give up on a book? | ¿Qué te hace abandonar un libro?
        hint:
          A: My sofa is a good place. | Mi sofá es un buen lugar.
          BC: I give up when I don't care about the characters. | Lo dejo cuando no me importan los personajes.
      - ask:
          A: Do you prefer paper books or a screen? | ¿Prefieres los libros de papel o la pantalla?
          BC: Which fictional character would you invite to dinner? | ¿A qué personaje de ficción invitarías a cenar?
        hint:
          A: I prefer paper books. | Prefiero los libros de papel.
          BC: I would invite Sherlock Holmes. | Invitaría a Sherlock Holmes.
      - ask:
          A: Which writer is famous in your country? | ¿Qué escritor es famoso en tu país?
          B: If you wrote a book, what would it be about? | Si escribieras un libro, ¿de qué trataría?
          C: What can a novel convey that a history book cannot? | ¿Qué puede transmitir una novela que no pueda un libro de historia?
        hint:
          A: Mark Twain is very famous. | Mark Twain es muy famoso.
          B: It would be about my grandparents. | Trataría de mis abuelos.
          C: What it felt like to live through those events. | Lo que se sentía al vivir aquellos hechos.
  hobbies:
    theme: leisure
    keywords: hobby, hobbies, weekend, free time, games, art, painting, photography | afición, aficiones, fin de semana, tiempo libre, juegos, arte, pintura, fotografía
    aboutTutor: In my free time, I look at the stars. | En mi tiempo libre, miro las estrellas.
    steps:
      - lead: Now, something fun. | Ahora, algo divertido.
        ask:
          A: What do you do in your free time? | ¿Qué haces en tu tiempo libre?
          BC: What makes you lose track of time? | ¿Qué te hace perder la noción del tiempo?
        hint: I love painting. | Me encanta pintar.
        echo: I'd like more time for {activity} myself. | Ya me gustaría a mí tener más tiempo para {activity}.
      - ask:
          A: Do you have plans for the weekend? | ¿Tienes planes para el fin de semana?
          BC: Have you got anything lined up for the weekend? | ¿Tienes algo previsto para el fin de semana?
        hint: Yes, I'm going to visit some friends. | Sí, voy a visitar a unos amigos.
        ifYes: I hope you have fun. | Espero que lo pases bien.
        ifNo: A quiet weekend is nice too. | Un fin de semana tranquilo también está bien.
      - ask:
          A: Do you like board games? | ¿Te gustan los juegos de mesa?
          BC: Do you get competitive when you play games? | ¿Te tomas muy en serio ganar cuando juegas?
        hint: Yes, and I like to win. | Sí, y me gusta ganar.
        ifYes: Then I want you on my team. | Entonces te quiero en mi equipo.
      - ask:
          A: What new hobby do you want to try? | ¿Qué afición nueva quieres probar?
          B: Which hobby did you give up, and why? | ¿Qué afición dejaste y por qué?
          C: Does turning a hobby into a job ruin it? | ¿Convertir una afición en trabajo acaba con ella?
        hint:
          A: I want to try photography. | Quiero probar la fotografía.
          B: I gave up the piano because I had no time. | Dejé el piano porque no tenía tiempo.
          C: It can, since pleasure turns into obligation. | Puede que sí, ya que el placer se vuelve obligación.
  movies:
    theme: leisure
    keywords: movie, movies, film, films, cinema, series, television, theater | película, películas, cine, series, televisión, teatro
    aboutTutor: I like movies about space. | A mí me gustan las películas del espacio.
    steps:
      - lead: I want to watch a movie tonight. | Esta noche quiero ver una película.
        ask:
          A: What movies do you like? | ¿Qué películas te gustan?
          BC: What kind would you suggest? | ¿De qué tipo me sugieres?
        hint: I always enjoy a comedy. | Siempre disfruto con una comedia.
      - ask:
          A: Do you like scary movies? | ¿Te gustan las películas de miedo?
          BC: Can you sit through a horror movie on your own? | ¿Eres capaz de ver una película de terror a solas?
        hint: No, then I can't sleep. | No, luego no puedo dormir.
        ifYes: You're braver than me. | Eres más valiente que yo.
        ifNo: I'm the same. | A mí me pasa lo mismo.
      - ask:
          A: Who do you watch movies with? | ¿Con quién ves películas?
          BC: Whose taste in movies do you trust? | ¿De quién te fías para elegir película?
        hint: Usually my brother chooses. | Normalmente elige mi hermano.
        echo: Save some popcorn for {person}. | Guarda palomitas para {person}.
      - ask:
          A: What do you watch on television? | ¿Qué ves en la televisión?
          B: Tell me the plot of a movie, but not the ending. | Cuéntame el argumento de una película, pero sin el final.
          C: Which acclaimed film strikes you as overrated, and why? | ¿Qué película aclamada te parece sobrevalorada y por qué?
        hint:
          A: I watch the news. | Veo las noticias.
          B: It's about a girl who travels through time. | Trata de una chica que viaja en el tiempo.
          C: Titanic, because the spectacle hides a thin plot. | Titanic, porque el espectáculo esconde un guion flojo.
  music:
    theme: leisure
    keywords: music, concert, song, songs, band, guitar, piano, singing | música, concierto, canción, canciones, guitarra, piano, cantar
    aboutTutor: I like any song about the moon. | A mí me gusta cualquier canción sobre la luna.
    steps:
      - lead: Let's talk about music. | Hablemos de música.
        ask:
          A: What music do you like? | ¿Qué música te gusta?
          BC: What have you been listening to recently? | ¿Qué has estado escuchando últimamente?
        hint: I listen to a lot of rock. | Escucho mucho rock.
        echo: I should listen to more {music}. | Debería escuchar más {music}.
      - ask:
          A: Do you play an instrument? | ¿Tocas algún instrumento?
          BC: Did you ever learn to play an instrument? | ¿Llegaste a aprender a tocar algún instrumento?
        hint: Yes, I play the guitar a little. | Sí, toco un poco la guitarra.
        ifYes: I'd love to hear you one day. | Me encantaría oírte algún día.
        ifNo: It's never too late. | Nunca es tarde.
      - ask:
          A: Do you sing in the shower? | ¿Cantas en la ducha?
          BC: Would you dare to sing in front of an audience? | ¿Te atreverías a cantar en público?
        hint: Yes, but I sing very badly. | Sí, pero canto muy mal.
        ifYes: Singing is good for pronunciation. | Cantar es bueno para la pronunciación.
        ifNo: Listening is nice too. | Escuchar también está bien.
      - ask:
          A: When do you listen to music? | ¿Cuándo escuchas música?
          B: What's the best concert you've been to? | ¿Cuál es el mejor concierto al que has ido?
          C: Why does the music of our teens stay with us for life? | ¿Por qué la música de la adolescencia nos acompaña toda la vida?
        hint:
          A: I listen to music in the car. | Escucho música en el coche.
          B: It was an outdoor concert last summer. | Fue un concierto al aire libre el verano pasado.
          C: Because it's tied to everything we felt for the first time. | Porque va unida a todo lo que sentimos por primera vez.
  sports:
    theme: leisure
    keywords: sport, sports, football, soccer, tennis, basketball, gym, running, fitness | deporte, deportes, fútbol, tenis, baloncesto, gimnasio, correr
    aboutTutor: I prefer to watch from the sofa. | Yo prefiero mirar desde el sofá.
    steps:
      - lead: Let's talk about sports. | Hablemos de deporte.
        ask:
          A: What sport do you like? | ¿Qué deporte te gusta?
          BC: Which sport do you most enjoy playing or watching? | ¿Qué deporte disfrutas más, ya sea practicándolo o viéndolo?
        hint: I really like tennis. | Me gusta mucho el tenis.
        echo: "{activity} takes a lot of practice. | {activity} requiere mucha práctica."
      - ask:
          A: Do you have a favorite team? | ¿Tienes un equipo favorito?
          BC: Is there a team that you've always supported? | ¿Hay algún equipo al que hayas seguido siempre?
        hint: Yes, the team from my city. | Sí, el equipo de mi ciudad.
        ifYes: I hope they win this year. | Ojalá gane este año.
        ifNo: Then you never lose! | ¡Así nunca pierdes!
      - ask:
          A: Can you swim? | ¿Sabes nadar?
          BC: Have you ever taken part in a race or a tournament? | ¿Has participado alguna vez en una carrera o un torneo?
        hint:
          A: Yes, I learned at school. | Sí, aprendí en el colegio.
          BC: Yes, I ran ten kilometers last year. | Sí, corrí diez kilómetros el año pasado.
        ifNo: There's still time. | Todavía estás a tiempo.
      - ask:
          A: What sport is popular in your country? | ¿Qué deporte es popular en tu país?
          B: What can children learn from playing sports? | ¿Qué pueden aprender los niños haciendo deporte?
          C: Has money spoiled professional sport, or improved it? | ¿El dinero ha estropeado el deporte profesional o lo ha mejorado?
        hint:
          A: Soccer is very popular. | El fútbol es muy popular.
          B: They learn how to lose. | Aprenden a perder.
          C: It has raised the standard at the expense of the fans. | Ha elevado el nivel a costa de los aficionados.
