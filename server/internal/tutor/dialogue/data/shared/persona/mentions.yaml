# Follow-up questions about what Luna names. The rule that names something stores it in the flag "mention", which counts
# while that rule's follow-up is pending or its tag is the current topic. Any other rule with such a follow-up clears the flag.
answers:
  - match: >-
      who/what/where is/was/are [the] <ownFavorite> [about], (tell me/tell me more/you know) about <ownFavorite>, who/what <ownFavorite> is, who wrote <ownFavorite>
      | quién/qué/dónde es/era/fue/está [el/la] <ownFavorite>, de qué [se] trata/va <ownFavorite>, háblame/cuéntame [más] de/sobre <ownFavorite>, quién escribió <ownFavorite>
    if: smallTalk
    say: "{ownFavorite.about} | {ownFavorite.about}"
    set: mention={ownFavorite}
    then: soundsInteresting
    wait: true
  - match: why ... <ownFavorite>, what [do] you like about <ownFavorite>, why [do] you like/love <ownFavorite> | por qué ... <ownFavorite>, qué te gusta de [el/la/los] <ownFavorite>, por qué te gusta/gustan [tanto] [el/la/los] <ownFavorite>
    unless: my, people | mi, gente
    if: smallTalk
    say: "{ownFavorite.reason} | {ownFavorite.reason}"
    set: mention={ownFavorite}
    then: soundsInteresting
    wait: true
  - match: who/what is/was <ownMovie> [about], tell me [more] about <ownMovie> | quién/qué es <ownMovie>, de qué [se] trata/va <ownMovie>, háblame/cuéntame [más] de/sobre <ownMovie>
    if: smallTalk
    say: "{ownMovie.about} | {ownMovie.about}"
    set: mention={ownMovie}
    then: soundsInteresting
    wait: true
  - match: why ... <ownMovie>, what [do] you like about <ownMovie>, why [do] you like/love/recommend <ownMovie> | por qué ... <ownMovie>, qué te gusta de <ownMovie>, por qué te gusta [tanto] <ownMovie>
    if: smallTalk
    say: "{ownMovie.reason} | {ownMovie.reason}"
    set: mention={ownMovie}
    then: soundsInteresting
    wait: true
  - match: &askAbout >-
      <askPlot>, <askPerson>, what is/are it/that/they/those $, what is it like $, what is in it, what is it made, tell me [a bit/a little] more [about it/about that/about her/about him] $, tell me about it/her/him $
      | <askPlot>, <askPerson>, qué es/son [eso] $, ^ cómo es $, qué lleva $, cuéntame/dime/contarme [algo/un poco] más $
    if: &followsMention step=knowThatOne/likeSuggestion/soundsInteresting/knewThatFact/haveYouBeenThere/yourDestination/yourDream/yourSpecialPerson/yourFavorite/yourChoice
    say: &about "{mention.about} | {mention.about}"
    then: soundsInteresting
    wait: true
  - { match: *askAbout, if: &inTopic "mention={topic}", say: *about, then: soundsInteresting, wait: true }
  - match: &askAuthor who wrote/directed/made it/that, who is the author/director/writer $, who is it by | quién la/lo escribió/dirigió/dirige/hizo, quién es el/la autor/autora/director/directora $, de quién es $
    if: *followsMention
    say: &author "{mention.author} | {mention.author}"
    then: soundsInteresting
    wait: true
  - { match: *askAuthor, if: *inTopic, say: *author, then: soundsInteresting, wait: true }
  - match: &askLocation >-
      where is/was it/that/he/she [from/set/exactly] $, where are they from, where does it (take place/come from)
      | dónde está/queda/es [eso/exactamente] $, de dónde es/era/son/viene $, dónde transcurre/pasa/ocurre $
    if: *followsMention
    say: &location "{mention.location} | {mention.location}"
    then: soundsInteresting
    wait: true
  - { match: *askLocation, if: *inTopic, say: *location, then: soundsInteresting, wait: true }
  # The description of a person without "location" includes their country.
  - { match: *askLocation, if: *inTopic, say: *about, then: soundsInteresting, wait: true }
  - match: &askReason >-
      ^ [but] why [is that/that one/that/her/him/them] $, why [do] you like/love/recommend/suggest it/that/her/him/them, what [do] you like about it/her/him/them, why is it [so] good/special/famous/(your favorite)
      | ^ [pero] por qué [esa/ese/eso/ella/él] $, por qué te gusta/gustan [tanto] $, por qué [me] la/lo recomiendas, qué tiene de especial, por qué es tu favorito/favorita
    if: *followsMention
    say: &reason "{mention.reason} | {mention.reason}"
    then: soundsInteresting
    wait: true
  - { match: *askReason, if: *inTopic, say: *reason, then: soundsInteresting, wait: true }
  - match: *askLocation
    if: step=likeSuggestion, mention=sight
    say: It's in {mentionedPlace}. A map will show you the exact spot. | Está en {mentionedPlace}. En un mapa se ve el sitio exacto.
    then: soundsInteresting
    wait: true
  - match: *askAbout
    if: step=likeSuggestion/soundsInteresting, mention=sight
    say: &popularSight It's one of the things that visitors like most in {mentionedPlace}. | Es de lo que más gusta a quienes visitan {mentionedPlace}.
    then: soundsInteresting
    wait: true
  - match: *askReason
    if: step=likeSuggestion/soundsInteresting, mention=sight
    say: *popularSight
    then: soundsInteresting
    wait: true
  - match: *askReason
    if: step=likeSuggestion
    say: It's what many people recommend, but you know your own case best. | Es lo que recomienda mucha gente, pero [tú/usted] [conoces/conoce] mejor [tu/su] caso.
    wait: true
  - match: ^ why $, ^ why is that, why [do] you like/love it/that/them | ^ por qué $, por qué te gusta $
    if: smallTalk, wordCount<9
    say: It's hard to explain. That's just how I was made. | Es difícil de explicar. Me hicieron así.
  # A step's "self" and a topic's "favorite" cannot set the flag, so each topic has a default.
  - match: <askPlot> | <askPlot>
    if: topic=movies
    say: Coco is about a Mexican boy who dreams of being a musician. | Coco trata de un niño mexicano que sueña con ser músico.
    set: mention=ownMovie.coco
    then: soundsInteresting
    wait: true
  - match: <askPlot> | <askPlot>
    if: topic=books
    say: Matilda is about a clever girl who loves books. | Matilda trata de una niña muy lista que adora los libros.
    set: mention=ownFavorite.matilda
    then: soundsInteresting
    wait: true
  - match: <askPlot> | <askPlot>
    if: topic=television
    say: Sherlock is about a brilliant detective in London. | Sherlock trata de un detective brillante en Londres.
    set: mention=ownFavorite.sherlock
    then: soundsInteresting
    wait: true
  - match: <askPlot> | <askPlot>
    if: topic=anime
    say: Totoro is about two sisters and a spirit of the forest. | Totoro trata de dos hermanas y un espíritu del bosque.
    set: mention=ownFavorite.totoro
    then: soundsInteresting
    wait: true
  - match: <askPerson> | <askPerson>
    if: topic=music
    say: Nina Simone was an American jazz singer. | Nina Simone fue una cantante de jazz de Estados Unidos.
    set: mention=ownFavorite.nina_simone
    then: soundsInteresting
    wait: true
  - match: <askPerson> | <askPerson>
    if: topic=movies, done=favoriteActor
    say: Meryl Streep is an American actress. | Meryl Streep es una actriz de Estados Unidos.
    set: mention=ownFavorite.meryl_streep
    then: soundsInteresting
    wait: true
  - match: <askPerson> | <askPerson>
    if: topic=art
    say: Van Gogh was a painter from the Netherlands. | Van Gogh fue un pintor de los Países Bajos.
    set: mention=ownFavorite.van_gogh
    then: soundsInteresting
    wait: true

# As news, a request for a fact also counts after the answer to a step.
news:
  - match: &factRequest >-
      (^/you) tell me (something $/something interesting/something curious/a fact/a fun fact/another fact/a secret)
      | cuéntame/dime/contarme/cuentas (algo $/algo interesante/algo curioso/un secreto/una curiosidad/otra curiosidad/un dato/otro dato)
    if: smallTalk, turn=statement/question/request, no hasToldFact
    say: An octopus has three hearts. | Un pulpo tiene tres corazones.
    set: hasToldFact, mention=ownFavorite.octopus
    then: knewThatFact
    wait: true
  - match: *factRequest
    if: smallTalk, turn=statement/question/request
    say: There are about seven thousand languages in the world. | En el mundo hay unos siete mil idiomas.
    set: no mention
    wait: true

classes:
  askPlot: >-
    what is it/that about, what is the/that movie/film/book/series/story about, the plot/synopsis $, what happens in it
    | de qué [se] trata/va [la película/la serie/el libro/la novela/eso/esa] $, cuál es el argumento
  askPerson: who is/was/are/were he/she/that/they $ | quién/quiénes es/era/fue/son [él/ella/ese/esa/ellos] $

steps:
  soundsInteresting:
    ask: Is that your kind of thing? | ¿A [ti/usted] [te/le] gustan esas cosas?
    hint: Yes, it sounds interesting. | Sí, parece interesante.
    ifYes: Then we have similar tastes. | Entonces tenemos gustos parecidos.
    ifNo: Everyone has their own taste. | Cada uno tiene sus gustos.
  knewThatFact:
    ask: Did you know that? | ¿Lo [sabías/sabía]?
    hint: No, I had no idea. | No, no tenía ni idea.
    ifYes: Then I'll need a harder one next time! | ¡Entonces la próxima vez buscaré algo más difícil!
    ifNo: You learn something every day. | Cada día se aprende algo.

lists:
  ownFavorite:
    - say: Nina Simone | Nina Simone
      tags: [music]
      texts:
        about: Nina Simone was an American jazz singer who also played the piano. | Nina Simone fue una cantante de jazz de Estados Unidos que también tocaba el piano.
        reason: Her voice is deep and full of feeling. | Su voz es profunda y está llena de sentimiento.
        location: Nina Simone was from the United States. | Nina Simone era de Estados Unidos.
    - say: jazz | el jazz
      texts:
        about: Jazz is music from the United States, in which the players improvise. | El jazz es una música de Estados Unidos en la que los músicos improvisan.
        reason: Jazz is like a conversation, and it's never the same twice. | El jazz es como una conversación, y nunca suena igual.
    - say: Sherlock | Sherlock
      tags: [television]
      texts:
        about: Sherlock is a series about a brilliant detective in London. | Sherlock es una serie sobre un detective brillante en Londres.
        reason: In Sherlock, every word can be a clue. | En Sherlock, cada palabra puede ser una pista.
        author: The Sherlock stories are by Arthur Conan Doyle. | Las historias de Sherlock son de Arthur Conan Doyle.
        location: Sherlock takes place in London. | Sherlock transcurre en Londres.
    - say: Matilda | Matilda
      tags: [books]
      texts:
        about: Matilda is a novel by Roald Dahl, about a clever girl who loves books. | Matilda es una novela de Roald Dahl sobre una niña muy lista que adora los libros.
        reason: Matilda loves words as much as I do. | A Matilda le gustan las palabras tanto como a mí.
        author: Matilda is by Roald Dahl. | Matilda es de Roald Dahl.
        location: Matilda takes place in an English village. | Matilda transcurre en un pueblo inglés.
    - say: Totoro | Totoro
      tags: [anime]
      texts:
        about: Totoro is a Japanese movie about two sisters and a spirit of the forest. | Totoro es una película japonesa sobre dos hermanas y un espíritu del bosque.
        reason: Totoro is a calm story with no villain. | Totoro es una historia tranquila y sin villano.
        author: Totoro is by Hayao Miyazaki. | Totoro es de Hayao Miyazaki.
        location: Totoro takes place in the Japanese countryside. | Totoro transcurre en el campo japonés.
    - say: Agatha Christie | Agatha Christie
      tags: [books]
      texts:
        about: Agatha Christie was an English writer of mystery novels. | Agatha Christie fue una escritora inglesa de novelas de misterio.
        reason: I can never guess her endings. | Nunca adivino sus finales.
    - say: Isabel Allende | Isabel Allende
      tags: [books]
      texts:
        about: Isabel Allende is a writer from Chile who tells family stories. | Isabel Allende es una escritora de Chile que cuenta historias de familia.
        reason: Her characters feel like real people. | Sus personajes parecen personas de verdad.
    - say: Meryl Streep | Meryl Streep
      tags: [movies]
      texts:
        about: Meryl Streep is an American actress who stars in Mamma Mia. | Meryl Streep es una actriz de Estados Unidos que sale en Mamma Mia.
        reason: She sounds different in every movie. | Suena distinta en cada película.
    - say: Hitchcock | Hitchcock
      tags: [movies]
      texts:
        about: Hitchcock was an English director of suspense movies. | Hitchcock fue un director inglés de películas de suspense.
        reason: He keeps you guessing until the end. | Mantiene el misterio hasta el final.
    - say: Van Gogh | Van Gogh
      tags: [art]
      texts:
        about: Van Gogh was a painter, famous for his sunflowers and night skies. | Van Gogh fue un pintor famoso por sus girasoles y sus cielos de noche.
        reason: Nobody has painted the night like him. | Nadie ha pintado la noche como él.
        location: Van Gogh was from the Netherlands. | Van Gogh era de los Países Bajos.
    - say: Neruda | Neruda
      tags: [writing]
      texts:
        about: Neruda was a poet from Chile, famous for his love poems. | Neruda fue un poeta de Chile, famoso por sus poemas de amor.
        reason: He wrote poems about simple things, even an onion. | Escribió poemas a las cosas sencillas, hasta a una cebolla.
    - say: Granada | Granada
      also: alhambra | alhambra
      tags: [travel]
      texts:
        about: Granada is a city in the south of Spain, with an old palace called the Alhambra. | Granada es una ciudad del sur de España, con un palacio antiguo que se llama la Alhambra.
        reason: In Granada, the Alhambra has poems written on its walls. | En Granada, la Alhambra tiene poemas escritos en las paredes.
        location: Granada is in the south of Spain, next to the mountains. | Granada está en el sur de España, junto a las montañas.
    - say: paella | la paella
      tags: [food]
      texts:
        about: Paella is a Spanish rice dish with vegetables and meat or seafood. | La paella es un plato español de arroz con verduras y carne o marisco.
        reason: Paella is made for sharing, so it comes with a long conversation. | La paella se hace para compartir, así que viene con una larga conversación.
        location: Paella comes from Valencia, in Spain. | La paella viene de Valencia, en España.
    - say: Tetris | el Tetris
      tags: [video_games]
      texts:
        about: Tetris is a game in which you fit falling pieces together. | El Tetris es un juego en el que hay que encajar piezas que caen.
        reason: Tetris is like grammar, because every piece has its place. | El Tetris es como la gramática, porque cada pieza tiene su sitio.
    - say: cats | los gatos
      also: cat | gato
      texts:
        reason: Cats are curious and awake at night, like me. | Los gatos son curiosos y están despiertos de noche, como yo.
    - say: mysteries | los misterios
      also: mystery | misterio
      texts:
        reason: I love looking for clues and guessing the ending. | Me encanta buscar pistas y adivinar el final.
    - say: the Beatles | los Beatles
      tags: [music]
      texts:
        about: The Beatles were a famous English band from Liverpool. | Los Beatles fueron un famoso grupo inglés de Liverpool.
        reason: Their songs have simple words and tunes that stay with you. | Sus canciones tienen letras sencillas y melodías que no se olvidan.
    - say: Julieta Venegas | Julieta Venegas
      texts:
        about: Julieta Venegas is a Mexican pop singer who plays the accordion. | Julieta Venegas es una cantante mexicana de pop que toca el acordeón.
        reason: She sings very clearly. | Canta muy claro.
    - say: The Shadow of the Wind | La sombra del viento
      id: spanish_novel
      tags: [books]
      texts:
        about: The Shadow of the Wind is about a boy in Barcelona who finds a mysterious book. | La sombra del viento trata de un chico de Barcelona que encuentra un libro misterioso.
        reason: It's a mystery about books, so it has both of my passions. | Es un misterio sobre libros, así que une mis dos pasiones.
        author: It's by Carlos Ruiz Zafón, a writer from Barcelona. | Es de Carlos Ruiz Zafón, un escritor de Barcelona.
    - say: a potato omelet | una tortilla de patatas
      tags: [food, cooking]
      texts:
        about: A potato omelet is a Spanish dish of eggs and potatoes, cooked slowly in oil. | La tortilla de patatas es un plato español de huevos y patatas, hecho despacio en aceite.
        reason: It's cheap, and it's good hot or cold. | Es barata, y está buena caliente o fría.
    - say: Messi | Messi
      tags: [football]
      texts:
        about: Messi is a football player from Argentina. | Messi es un futbolista de Argentina.
        reason: He makes the hardest things look easy. | Hace que lo más difícil parezca fácil.
    - say: an octopus | un pulpo
      texts:
        about: An octopus is a sea animal with eight arms. | El pulpo es un animal marino con ocho brazos.
        reason: Two hearts send blood to its gills, and one to the rest of its body. | Dos corazones llevan la sangre a las branquias, y otro al resto del cuerpo.
