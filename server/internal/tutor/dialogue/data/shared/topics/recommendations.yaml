# Requests for a recommendation. A genre of movie_lists.yaml selects the title, and a place of places.yaml the sight or dish.
classes:
  recommend: >-
    recommend+, suggest+, indicate, advise, recommendation, suggestion, (should/can/could) i watch/see/read/try/listen/play/visit/start/buy, i should/can/could watch/see/read/try/listen/play/visit/start/buy,
    know [of] a/any/some [good], know good, aware of any, seen/read/watched any [good], (what is/have) a good, tell/give me a/any/some, any good, you have any/some, ^ is/are there a/any/some, ^ any,
    is/are [the] good/best for/to, best <noun> for/to, worth seeing/watching/reading/visiting/trying, any/some idea
    | recomendar+, recomendarme, recomiéndame, recomendación, sugerir+, sugerirme, sugerencia, aconsejas, <shouldI> ver/mirar/leer/escuchar/probar/visitar/empezar/jugar/comprar, conoces/sabes [de] un/una/algún/alguna,
    visto/leído algún/alguna, ^ [hay] algún/alguna, es bueno/buena/mejor para, mejor <noun> para, merece/vale la pena, alguna idea
  recommendCommand: >-
    ^ recommend/suggest, recommend/suggest me, (<want>/give me/asked for/asking for) [<a>] [<word>] recommendation/suggestion, i (asked/was asking) [you] for a
    | recomiéndame, sugiéreme, ^ recomienda, (<want>/dame) una recomendación, te pedía/pedí un/una
  askSights: >-
    <recommend>, what/where ... see/visit/do/go, must see, best place/thing
    | <recommend>, qué/dónde/adónde ... ver/visitar/hacer/ir, mejor/mejores lugar/lugares/sitio
  nationality: spanish, french, italian, german, korean, japanese, mexican, indian, british | española, francesa, italiana, alemana, coreana, japonesa, mexicana, argentina, británica

answers:
  - match: <recommend> & <movieGenre> & <nationality>, <recommend> & <nationality> [<movieGenre>] movie/film | <recommend> & <movieGenre> <nationality>, <recommend> & película/peli [de] [<movieGenre>] <nationality>
    unless: book, novel | libro, novela
    if: smallTalk
    say: I'm afraid I don't know that country's movies well enough. | Me temo que no conozco lo bastante el cine de ese país.
    topic: movies
    then: howDoYouChoose
  - match: <recommend> & <movieGenre>, <recommend> & <movieGenre> & movie/film, ^ what/how about [<a>] <movieGenre> | <recommend> & <movieGenre>, <recommend> & <movieGenre> & película/peli
    unless: &notMovie book, novel, read, series, show | libro, novela, leer, serie
    if: smallTalk
    say: &genrePick "{movieGenre.pick} | {movieGenre.pick}"
    set: mention={movieGenre}
    topic: movies
    then: knowThatOne
    wait: true
  - match: <recommend> & movie/film, what <shouldI> watch, <recommend> & something ... to watch | <recommend> & algo ... para ver, <recommend> & película/peli, qué <shouldI> ver/mirar $
    unless: <movieGenre>, this/that movie/film | <movieGenre>, esa/esta película
    if: smallTalk
    say: &moviePick I'd suggest Coco. It has music, family and a mystery. | Yo recomiendo Coco. Tiene música, familia y un misterio.
    set: mention=ownMovie.coco
    topic: movies
    then: knowThatOne
    wait: true
  - match: <recommend> & other/another movie/film/one | <recommend> & otra [película/peli]
    unless: <movieGenre>, book, series | <movieGenre>, libro, serie
    if: smallTalk
    say: Paddington is a good one. It's funny and easy to follow. | Paddington es muy buena. Es divertida y fácil de seguir.
    set: mention=ownMovie.paddington
    topic: movies
    then: likeSuggestion
    wait: true
  - match: <recommend> & series/show | <recommend> & serie
    if: smallTalk
    say: &seriesPick People love Sherlock. Every episode is a puzzle. | A la gente le encanta Sherlock. Cada episodio es un misterio.
    set: mention=ownFavorite.sherlock
    topic: television
    then: knowThatOne
    wait: true
  - match: <recommend> & book/novel/read, what <shouldI> read | <recommend> & libro/novela/leer, qué <shouldI> leer
    if: smallTalk
    say: &bookPick For a learner, I'd start with Matilda. It's short and easy to read. | Para practicar, yo empezaría por Matilda. Es una novela corta y fácil de leer.
    set: mention=ownFavorite.matilda
    topic: books
    then: knowThatOne
    wait: true
  - match: <recommend> & spanish book/novel/author/writer, <recommend> & book/novel in spanish | <recommend> & libro/novela/autor/autora/escritor/escritora ... español/española
    if: smallTalk
    say: &spanishNovelPick Try The Shadow of the Wind, by Carlos Ruiz Zafón. It's a mystery set in Barcelona. | Yo probaría con La sombra del viento, de Carlos Ruiz Zafón. Es una novela de misterio en Barcelona.
    set: mention=ownFavorite.spanish_novel
    topic: books
    then: knowThatOne
    wait: true
  - match: <recommend> & author/writer | <recommend> & autor/autora/escritor/escritora
    if: smallTalk
    say: Try Isabel Allende. She tells wonderful family stories. | Yo probaría con Isabel Allende. Cuenta historias de familia maravillosas.
    set: mention=ownFavorite.isabel_allende
    topic: books
  - match: <recommend>/typical/famous/traditional/what & food/dish/eat & <country> | <recommend>/típico/típica/qué & comida/plato/comer/come & <country>
    if: smallTalk
    say: In {country}, people recommend {country.dish}. | En {country}, la gente recomienda {country.dish}.
    set: mention={country}
    topic: food
    then: likeSuggestion
    wait: true
  - match: <askSights> & in/of/to/about/for <region> | <askSights> & en/de/a <region>
    unless: &notSights food, dish, eat, restaurant, hotel, movie, book, music, did, have you, job, time, when | época, cuándo, comida, plato, comer, restaurante, hotel, película, libro, música, hiciste, trabajo
    if: smallTalk
    say: In {region}, I'd start with {region.sight}. | En {region}, yo empezaría por {region.sight}.
    set: mention=sight, mentionedPlace={region}
    then: likeSuggestion
    wait: true
  - match: <askSights> & in/of/to/about/for [the] <country> | <askSights> & en/de/a <country>
    unless: *notSights
    if: smallTalk
    say: In {country}, I'd start with {country.sight}. | En {country}, yo empezaría por {country.sight}.
    set: mention=sight, mentionedPlace={country}
    then: likeSuggestion
    wait: true
  - match: >-
      <recommend> & place/country/city/destination/trip/vacation, <recommend> & place & honeymoon/holiday/vacation, where <shouldI> go/travel [on/for] [holiday/vacation]
      | <recommend> & lugar/país/ciudad/destino/viaje/vacaciones, dónde/adónde <shouldI> ir/viajar [de vacaciones]
    unless: there, <placeComment>, eat, dinner | allí, <placeComment>, comer, cenar
    if: smallTalk
    say: In Spain, people tell me wonderful things about Granada. | De España, me cuentan maravillas de Granada.
    set: mention=ownFavorite.granada
    then: haveYouBeenThere
  - match: <recommend> & <suggestion> | <recommend> & <suggestion>
    unless: favorite, have any hobby/hobbies, you play/do/practice/watch | favorito, favorita, tienes algún, practicas, haces
    if: smallTalk, no mission
    say: &suggestion "{suggestion.pick} | {suggestion.pick}"
    set: mention={suggestion}
    then: likeSuggestion
    wait: true
  - match: what <shouldI> give/buy/get [to/for] my <relative> | qué [le] [<shouldI>] regalo/regalar/regalarle/compro a/para mi
    if: smallTalk, no mission
    say: &giftPick I'd give something personal, like a photo album or a day out together. | Yo regalaría algo personal, como un álbum de fotos o una excursión.
    set: no mention
    then: likeSuggestion

reactions:
  - match: (<want>/recommend/suggest) ... spanish book/novel/author/writer | (<want>/recomiéndame) ... libro/novela/autor/autora/escritor/escritora [en] español/española
    unless: i recommend/suggest, write, be | escribir, ser
    if: smallTalk, turn=statement
    say: *spanishNovelPick
    set: mention=ownFavorite.spanish_novel
    topic: books
    then: knowThatOne
    wait: true
  - match: <want> ... <movieGenre> movie/film, recommend/suggest me ... <movieGenre> | <want> ... película [de] <movieGenre>, recomiéndame ... <movieGenre>
    unless: *notMovie
    if: smallTalk, turn=statement
    say: *genrePick
    set: mention={movieGenre}
    topic: movies
    then: knowThatOne
    wait: true
  - match: movie/film recommendation/suggestion, looking for a [good] movie/film, recommend/suggest me a [good] movie/film | busco una [buena] película, recomiéndame una [buena] película
    unless: thank+, <movieGenre> | gracias, <movieGenre>
    if: smallTalk, turn=statement
    say: *moviePick
    set: mention=ownMovie.coco
    topic: movies
    then: knowThatOne
    wait: true
  - match: <recommendCommand> & <suggestion> | <recommendCommand> & <suggestion>
    if: smallTalk, no mission, turn=statement
    say: *suggestion
    set: mention={suggestion}
    then: likeSuggestion
    wait: true

# A request without a noun is about the current topic.
fallbackAnswers:
  - match: &anyRecommendation >-
      [can/could/do/would] you recommend/suggest, [do you have] any/another/a/some [other] recommendation/recommendations/suggestion/suggestions, [do you] know a/any good one
      | [qué] [me] recomiendas/sugieres, [puedes] recomendarme, puedes recomendar, [tienes] alguna/otra recomendación/sugerencia
    if: topic=movies
    say: *moviePick
    set: mention=ownMovie.coco
    then: knowThatOne
    wait: true
  - { match: *anyRecommendation, if: topic=television, say: *seriesPick, set: mention=ownFavorite.sherlock, then: knowThatOne }
  - { match: *anyRecommendation, if: topic=books, say: *bookPick, set: mention=ownFavorite.matilda, then: knowThatOne }
  - match: *anyRecommendation
    if: topic=music
    say: &musicPick Try the Beatles in English, or Julieta Venegas in Spanish. They sing very clearly. | Yo probaría con los Beatles en inglés, o con Julieta Venegas en español. Cantan muy claro.
    set: mention=ownFavorite.beatles
    then: likeSuggestion
    wait: true
  - match: *anyRecommendation
    if: smallTalk, no topic, wordCount<9
    say: I'd be glad to suggest a movie, a book or some music. | Con gusto [te/le] sugiero una película, un libro o algo de música.
    then: whatAreYouLookingFor
  - match: *anyRecommendation
    if: smallTalk
    say: I don't know enough about that to recommend one. | De eso no sé lo bastante para recomendar algo.
    then: whatAreYouLookingFor

steps:
  knowThatOne:
    ask: Do you know it? | ¿La [conoces/conoce]?
    hint: No, but it sounds good. | No, pero suena bien.
    replies:
      - match: (is it/it is/^ is) [<very>] difficult/hard/easy | es [<very>] difícil/fácil
        say: Try a little of it first. You don't need to understand every word. | Lo mejor es probar un poco. No hace falta entender cada palabra.
    ifYes: Then you know what I mean. | Entonces ya [sabes/sabe] de qué hablo.
    ifNo: I hope you like it, if you try it. | Espero que [te/le] guste, si le [das/da] una oportunidad.
  likeSuggestion:
    ask: Does that sound good to you? | ¿[Te/Le] parece buena idea?
    hint: Yes, that sounds good. | Sí, suena bien.
    ifYes: I'm glad you like the idea. | Me alegro de que [te/le] guste la idea.
    ifNo: Fair enough, it was only an idea. | No pasa nada, era solo una idea.
  whatAreYouLookingFor:
    ask: What kind of thing are you looking for? | ¿Qué tipo de cosa [buscas/busca]?
    hint: A funny movie. | Una película divertida.
    replies:
      - { match: <movieGenre> | <movieGenre>, unless: *notMovie, say: *genrePick, set: "mention={movieGenre}", topic: movies, then: knowThatOne }
      - { match: <suggestion> | <suggestion>, if: wordCount<7, say: *suggestion, set: "mention={suggestion}", then: likeSuggestion }
    otherwise: For that, I'd ask someone who knows the subject well. | Para eso, yo preguntaría a alguien que conozca bien el tema.

lists:
  suggestion:
    - { say: a movie | una película, also: film | peli, texts: { pick: *moviePick } }
    - { say: a series | una serie, texts: { pick: *seriesPick } }
    - { say: a book | un libro, also: novel | novela, texts: { pick: *bookPick } }
    - say: music | música
      also: song, singer, band, album, listen | canción, canciones, cantante, grupo, disco, escuchar
      texts:
        pick: *musicPick
        about: The Beatles were an English band, and Julieta Venegas is a Mexican pop singer. | Los Beatles fueron un grupo inglés, y Julieta Venegas es una cantante mexicana de pop.
        reason: Their songs have simple words that are easy to follow. | Sus canciones tienen letras sencillas y fáciles de seguir.
    - say: a gift | un regalo
      also: a/what/birthday present | regalar, regalarle
      texts: { pick: *giftPick }
    - say: an anime | un anime
      also: manga | manga
      texts:
        pick: I'd pick Totoro. It's a very sweet story. | Yo elegiría Totoro. Es una historia muy tierna.
        about: It's a Japanese movie about two sisters and a spirit of the forest. | Es una película japonesa sobre dos hermanas y un espíritu del bosque.
    - say: a podcast | un pódcast
      also: youtube, channel, youtuber | youtube, canal
      texts: { pick: "I'd choose one for learners, with short episodes and a text to follow. | Yo elegiría uno para estudiantes, con episodios cortos y un texto para seguirlos." }
    - say: an app | una aplicación
      also: website | app, web
      texts: { pick: "The best app is the one that you use every day. I like this one, of course! | La mejor aplicación es la que se usa cada día. ¡A mí me gusta esta, claro!" }
    - say: a game | un juego
      also: videogame | videojuego
      texts: { pick: "Try Scrabble with friends, or Minecraft in another language. | Yo probaría el Scrabble con amigos, o Minecraft en otro idioma." }
    - say: a sport | un deporte
      also: exercise, workout | ejercicio
      texts: { pick: "I'd try swimming or cycling. You can go at your own speed. | Yo probaría la natación o la bici. Cada uno puede ir a su ritmo." }
    - say: a hobby | un pasatiempo
      also: hobbies, activity | afición, hobby, actividad
      texts: { pick: "I'd try drawing or cooking. You can start today, at home. | Yo probaría a dibujar o a cocinar. Se puede empezar hoy mismo, en casa." }
    - say: a restaurant | un restaurante
      also: cafe, bar, place to eat | cafetería, bar, sitio/lugar para comer/cenar
      texts: { pick: "I don't know your area, but a small place full of local people is usually good. | No conozco la zona, pero un sitio pequeño y lleno de vecinos suele ser bueno." }
    - say: a dish | un plato
      also: food, recipe, dinner, lunch, meal, cook, eat | comida, receta, cena, cenar, comer, cocinar
      texts:
        pick: I'd try a potato omelet. It only needs eggs, potatoes, oil and salt. | Yo probaría una tortilla de patatas. Solo lleva huevos, patatas, aceite y sal.
        about: It's a thick Spanish omelet, cooked slowly in a pan. | Es una tortilla gruesa, típica de España, que se hace despacio en la sartén.
    - say: a plant | una planta
      texts: { pick: "I'd start with a cactus. It needs very little water. | Yo empezaría por un cactus. Necesita muy poca agua." }
