titles:
  en: Series, books and media
  es: Series, libros y medios
picture: clapper-board
hue: primary
level: B1
position: 80
scene: meeting
entries:
  - key: series
    level: B1
    en:
      term: series
      example: I am watching a Spanish series.
      definition: a television story told in many parts
    es:
      term: la serie
      example: Estoy viendo una serie española.
      definition: historia de televisión contada en muchas partes
    translations: { fr: la série, de: die Serie, it: la serie, pt: a série }
  - key: episode
    level: B1
    en:
      term: episode
      example: The last episode was the best.
      definition: one part of a television series
    es:
      term: el episodio
      example: El último episodio fue el mejor.
      definition: cada parte de una serie de televisión
    translations: { fr: l'épisode, de: die Folge, it: l'episodio, pt: o episódio }
  - key: channel
    level: B1
    en:
      term: channel
      example: What channel is the match on?
      definition: a television station
    es:
      term: el canal
      example: ¿En qué canal es el partido?
      definition: emisora de televisión
    translations: { fr: la chaîne, de: der Sender, it: il canale, pt: o canal }
  - key: documentary
    level: B1
    en:
      term: documentary
      example: We saw a documentary about whales.
      definition: a movie that gives facts about a real subject
    es:
      term: el documental
      example: Vimos un documental sobre ballenas.
      definition: película que informa sobre hechos reales
    translations: { fr: le documentaire, de: der Dokumentarfilm, it: il documentario, pt: o documentário }
  - key: comedy
    level: B1
    en:
      term: comedy
      example: Tonight I prefer to watch a comedy.
      definition: a movie or play that makes you laugh
    es:
      term: la comedia
      example: Esta noche prefiero ver una comedia.
      definition: película u obra que hace reír
    translations: { fr: la comédie, de: die Komödie, it: la commedia, pt: a comédia }
  - key: science_fiction
    level: B1
    en:
      term: science fiction
      example: I love science fiction.
      definition: stories about the future or other worlds
    es:
      term: la ciencia ficción
      example: Me encanta la ciencia ficción.
      definition: historias sobre el futuro o sobre otros mundos
    translations: { fr: la science-fiction, de: die Science-Fiction, it: la fantascienza, pt: a ficção científica }
  - key: subtitles
    level: B1
    en:
      term: subtitles
      example: I watch movies with subtitles.
      definition: the words on a screen that show what people are saying
    es:
      term: los subtítulos
      example: Veo películas con subtítulos.
      definition: texto en la pantalla con lo que dicen los personajes
    translations: { fr: les sous-titres, de: die Untertitel, it: i sottotitoli, pt: as legendas }
  - key: scene
    level: B1
    en:
      term: scene
      example: This is my favorite scene.
      definition: a part of a movie or play that happens in one place
    es:
      term: la escena
      example: Esta es mi escena favorita.
      definition: parte de una película u obra que ocurre en un mismo lugar
    translations: { fr: la scène, de: die Szene, it: la scena, pt: a cena }
  - key: hero
    level: B1
    picture: person-superhero
    en:
      term: hero
      example: In the end, the hero saves the city.
      definition: a person admired for doing something brave
    es:
      term: el héroe
      example: Al final, el héroe salva la ciudad.
      definition: persona admirada por hacer algo valiente
    translations: { fr: le héros, de: der Held, it: l'eroe, pt: o herói }
  - key: adventure
    level: B1
    en:
      term: adventure
      example: The book is about an adventure at sea.
      definition: an exciting and sometimes dangerous experience
    es:
      term: la aventura
      example: El libro trata de una aventura en el mar.
      definition: experiencia emocionante y a veces peligrosa
    translations: { fr: l'aventure, de: das Abenteuer, it: l'avventura, pt: a aventura }
  - key: mystery
    level: B1
    en:
      term: mystery
      example: The detective solves the mystery.
      definition: something that nobody can explain
    es:
      term: el misterio
      example: El detective resuelve el misterio.
      definition: cosa que nadie puede explicar
    translations: { fr: le mystère, de: das Rätsel, it: il mistero, pt: o mistério }
  - key: novel
    level: B1
    en:
      term: novel
      example: I am reading a historical novel.
      definition: a long written story about invented people
    es:
      term: la novela
      example: Estoy leyendo una novela histórica.
      definition: libro que cuenta una historia larga e inventada
    translations: { fr: le roman, de: der Roman, it: il romanzo, pt: o romance }
  - key: chapter
    level: B1
    en:
      term: chapter
      example: I read a chapter every night.
      definition: one of the main parts of a book
    es:
      term: el capítulo
      example: Leo un capítulo cada noche.
      definition: cada una de las partes principales de un libro
    translations: { fr: le chapitre, de: das Kapitel, it: il capitolo, pt: o capítulo }
  - key: author
    level: B1
    en:
      term: author
      example: Who is your favorite author?
      definition: the person who wrote a book
    es:
      term: el autor / la autora
      example: ¿Quién es tu autor favorito?
      definition: persona que ha escrito un libro
    translations: { fr: l'auteur, de: der Autor, it: l'autore, pt: o autor }
  - key: artist
    level: B1
    picture: artist
    en:
      term: artist
      example: The artist sells his paintings online.
      definition: a person who paints, draws or performs
    es:
      term: el artista / la artista
      example: El artista vende sus cuadros por internet.
      definition: persona que pinta, canta o actúa
    translations: { fr: l'artiste, de: der Künstler, it: l'artista, pt: o artista }
  - key: style
    level: B1
    en:
      term: style
      example: I like this style of music.
      definition: a typical way of doing or making something
    es:
      term: el estilo
      example: Me gusta este estilo de música.
      definition: manera característica de hacer algo
    translations: { fr: le style, de: der Stil, it: lo stile, pt: o estilo }
  - key: image
    level: B1
    en:
      term: image
      example: The image is not very clear.
      definition: a picture on a screen or page
    es:
      term: la imagen
      example: La imagen no es muy clara.
      definition: figura que se ve en una pantalla o una página
    translations: { fr: l'image, de: das Bild, it: l'immagine, pt: a imagem }
  - key: sound
    level: B1
    picture: speaker-high-volume
    en:
      term: sound
      example: The sound in this theater is excellent.
      definition: something that you hear
    es:
      term: el sonido
      example: El sonido de este cine es excelente.
      definition: lo que se percibe con el oído
    translations: { fr: le son, de: der Ton, it: il suono, pt: o som }
  - key: headphones
    level: B1
    picture: headphone
    en:
      term: headphones
      example: I listen to music with headphones.
      definition: a device that you wear on your ears to listen
    es:
      term: los auriculares / los audífonos
      example: Escucho música con auriculares.
      definition: aparato que te pones en las orejas para escuchar
    translations: { fr: les écouteurs, de: die Kopfhörer, it: le cuffie, pt: os fones de ouvido }
  - key: show
    level: B1
    en:
      term: show
      example: The show starts at nine.
      definition: a performance for an audience
    es:
      term: el espectáculo
      example: El espectáculo empieza a las nueve.
      definition: función que se ofrece al público
    translations: { fr: le spectacle, de: die Vorstellung, it: lo spettacolo, pt: o espetáculo }
  - key: review
    level: B1
    en:
      term: review
      example: I read a good review of the movie.
      definition: a text that gives an opinion of a book, movie or place
    es:
      term: la reseña
      example: Leí una buena reseña de la película.
      definition: texto que opina sobre un libro, una película o un lugar
    translations: { fr: la critique, de: die Rezension, it: la recensione, pt: a resenha }
  - key: media
    level: B1
    en:
      term: the media
      example: The media talk a lot about this case.
      definition: television, radio, newspapers and news websites
    es:
      term: los medios de comunicación
      example: Los medios de comunicación hablan mucho de este caso.
      definition: la televisión, la radio, los periódicos y las webs de noticias
    translations: { fr: les médias, de: die Medien, it: i media, pt: a mídia }
  - key: press
    level: B1
    picture: rolled-up-newspaper
    en:
      term: the press
      example: The actor doesn't talk to the press.
      definition: newspapers and the people who write for them
    es:
      term: la prensa
      example: El actor no habla con la prensa.
      definition: los periódicos y quienes escriben en ellos
    translations: { fr: la presse, de: die Presse, it: la stampa, pt: a imprensa }
  - key: publish
    level: B1
    en:
      term: to publish
      example: She is going to publish her first book.
      definition: to print a text or put it online for everyone
    es:
      term: publicar
      example: Va a publicar su primer libro.
      definition: imprimir un texto o ponerlo en internet para todos
    translations: { fr: publier, de: veröffentlichen, it: pubblicare, pt: publicar }
  - key: record
    level: B1
    picture: studio-microphone
    en:
      term: to record
      example: The band is going to record a new song.
      definition: to store sound or video so that you can play it later
    es:
      term: grabar
      example: La banda va a grabar una canción nueva.
      definition: guardar sonido o vídeo para reproducirlo después
    translations: { fr: enregistrer, de: aufnehmen, it: registrare, pt: gravar }
  - key: translate
    level: B1
    en:
      term: to translate
      example: It is difficult to translate a poem.
      definition: to put words into another language
    es:
      term: traducir
      example: Es difícil traducir un poema.
      definition: pasar un texto a otro idioma
    translations: { fr: traduire, de: übersetzen, it: tradurre, pt: traduzir }
  - key: clap
    level: B1
    picture: clapping-hands
    en:
      term: to clap
      example: The audience started to clap.
      definition: to hit your hands together to show that you like something
    es:
      term: aplaudir
      example: El público empezó a aplaudir.
      definition: chocar las manos para mostrar que algo te gusta
    translations: { fr: applaudir, de: klatschen, it: applaudire, pt: aplaudir }
  - key: take_place
    level: B1
    en:
      term: to take place
      example: The festival takes place in July.
      definition: to happen, especially as planned
    es:
      term: tener lugar
      example: El festival tiene lugar en julio.
      definition: ocurrir o celebrarse
    translations: { fr: avoir lieu, de: stattfinden, it: avere luogo, pt: acontecer }
  - key: find_out
    level: B1
    en:
      term: to find out
      example: I found out from the radio.
      definition: to learn a piece of news
    es:
      term: enterarse
      example: Me enteré por la radio.
      definition: llegar a saber una noticia
    translations: { fr: apprendre (une nouvelle), de: erfahren, it: venire a sapere, pt: ficar sabendo }
  - key: incredible
    level: B1
    en:
      term: incredible
      example: The ending is incredible.
      definition: so good or strange that it is hard to believe
    es:
      term: increíble
      example: El final es increíble.
      definition: tan bueno o tan raro que cuesta creerlo
    translations: { fr: incroyable, de: unglaublich, it: incredibile, pt: incrível }
