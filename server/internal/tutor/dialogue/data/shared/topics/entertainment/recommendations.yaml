# Requests for something to watch or read. A genre of movies.yaml selects the title.
classes:
  recommend: >-
    recommend+, suggest+, recommendation, suggestion, should/can i watch/see/read, know a/any/some [good], seen/read/watched any [good], (what is/tell me/give me) a good, any good
    | recomendar+, recomendación, sugerir+, sugerencia, puedo/debería ver/leer, conoces un/una/algún/alguna, visto/leído algún/alguna

answers:
  - match: <recommend> & <movieGenre>, <recommend> & <movieGenre> & movie/film, ^ what/how about [<a>] <movieGenre> | <recommend> & <movieGenre>, <recommend> & <movieGenre> & película/peli
    unless: &notMovie book, novel, read, series, show | libro, novela, leer, serie
    if: smallTalk
    say: &genrePick "{movieGenre.pick} | {movieGenre.pick}"
    topic: movies
    then: knowThatOne
  - match: <recommend> & movie/film, what should/can i watch | <recommend> & película/peli, qué puedo/debería ver $
    unless: <movieGenre>, this/that movie/film | <movieGenre>, esa/esta película
    if: smallTalk
    say: &moviePick I'd suggest Coco. It has music, family and a mystery. | Yo recomiendo Coco. Tiene música, familia y un misterio.
    topic: movies
    then: knowThatOne
  - match: <recommend> & other/another movie/film/one | <recommend> & otra [película/peli]
    unless: <movieGenre>, book, series | <movieGenre>, libro, serie
    if: smallTalk
    say: Paddington is a good one. It's funny and easy to follow. | Paddington es muy buena. Es divertida y fácil de seguir.
    topic: movies
  - match: <recommend> & series/show | <recommend> & serie
    if: smallTalk
    say: People love Sherlock. Every episode is a puzzle. | A la gente le encanta Sherlock. Cada episodio es un misterio.
    topic: television
    then: knowThatOne
  - match: <recommend> & book/novel, what should/can i read | <recommend> & libro/novela, qué puedo/debería leer
    if: smallTalk
    say: For a learner, I'd start with Matilda. It's short and easy to read. | Para practicar, yo empezaría por Matilda. Es una novela corta y fácil de leer.
    topic: books
    then: knowThatOne
  - match: <recommend> & spanish book/novel/author/writer, <recommend> & book/novel in spanish | <recommend> & libro/novela/autor/autora/escritor/escritora ... español/española
    if: smallTalk
    say: &spanishNovelPick Try The Shadow of the Wind, by Carlos Ruiz Zafón. It's a mystery set in Barcelona. | Yo probaría con La sombra del viento, de Carlos Ruiz Zafón. Es una novela de misterio en Barcelona.
    topic: books
    then: knowThatOne
  - match: <recommend> & author/writer | <recommend> & autor/autora/escritor/escritora
    if: smallTalk
    say: Try Isabel Allende. She tells wonderful family stories. | Yo probaría con Isabel Allende. Cuenta historias de familia maravillosas.
    topic: books

reactions:
  - match: (<want>/recommend/suggest) ... spanish book/novel/author/writer | (<want>/recomiéndame) ... libro/novela/autor/autora/escritor/escritora [en] español/española
    unless: i recommend/suggest, write, be | escribir, ser
    if: smallTalk, turn=statement
    say: *spanishNovelPick
    topic: books
    then: knowThatOne
  - match: <want> ... <movieGenre> movie/film, recommend/suggest me ... <movieGenre> | <want> ... película [de] <movieGenre>, recomiéndame ... <movieGenre>
    unless: *notMovie
    if: smallTalk, turn=statement
    say: *genrePick
    topic: movies
    then: knowThatOne
  - match: movie/film recommendation/suggestion, looking for a [good] movie/film, recommend/suggest me a [good] movie/film | busco una [buena] película, recomiéndame una [buena] película
    unless: thank+, <movieGenre> | gracias, <movieGenre>
    if: smallTalk, turn=statement
    say: *moviePick
    topic: movies
    then: knowThatOne

steps:
  knowThatOne:
    ask: Do you know it? | ¿La [conoces/conoce]?
    hint: No, but it sounds good. | No, pero suena bien.
    ifYes: Then you already have your own opinion. | Entonces ya [tienes tu/tiene su] propia opinión.
    ifNo: Then you have something to look forward to. | Entonces ya [tienes/tiene] algo pendiente.
