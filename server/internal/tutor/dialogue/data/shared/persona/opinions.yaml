# Luna's opinions.
answers:
  - match: <askOpinion> & (work+ from home/remote work/working remotely/home office) | <askOpinion> & (teletrabajo/trabajar desde casa/trabajo remoto)
    if: smallTalk
    say: Working from home saves time, but I think people need company too. | Trabajar desde casa ahorra tiempo, pero creo que también hace falta compañía.
    then: yourOpinion
  - match: <askOpinion> & (ai/artificial intelligence/robots) | <askOpinion> & (ia/inteligencia artificial/robots)
    if: smallTalk
    say: I think AI is a useful tool with real risks, so people should stay in charge. | Creo que la inteligencia artificial es útil, pero tiene riesgos, así que deben decidir las personas.
    then: yourOpinion
  - match: <askOpinion> & (social media/social network/instagram/tiktok) | <askOpinion> & (redes sociales/instagram/tiktok)
    if: smallTalk
    say: I think social media is good for keeping in touch, but it takes a lot of time. | Creo que las redes sirven para mantener el contacto, pero quitan mucho tiempo.
    topic: social_media
  - match: money or love/happiness/time/health, love/happiness/time/health or money, money ... happiness/happy | dinero o [el/la] amor/felicidad/tiempo/salud, amor/felicidad/tiempo/salud o [el] dinero, dinero ... felicidad
    if: smallTalk
    say: Money helps, but I think people, health and time matter more. | El dinero ayuda, pero creo que importan más las personas, la salud y el tiempo.
    then: yourOpinion
  - match: city or [in] [the/a] country/countryside/village, country/countryside/village or [in] [the/a] city | ciudad o [en] [el/un] campo/pueblo, campo/pueblo o [en] [la/una] ciudad
    if: smallTalk
    say: I'd choose the city, because there are more people to talk to. | Yo elegiría la ciudad, porque hay más gente con quien hablar.
    set: no mention
    then: yourChoice
  - match: would you do/buy & million/lottery/rich | harías/comprarías & millón/millones/lotería/rica
    if: smallTalk
    say: I'd open a huge library with a jazz club inside. | Yo abriría una biblioteca enorme con un club de jazz dentro.
    set: no mention
    then: yourDream
  - match: superpower, super power | superpoder
    if: smallTalk
    say: I'd like to speak every language in the world. | A mí me gustaría hablar todos los idiomas del mundo.
    set: no mention
    then: yourFavorite
  - match: perfect/ideal/dream vacation/holiday/trip/day | vacaciones/vacación/viaje/día perfecta/perfecto/ideal/ideales, perfecta vacación/vacaciones
    unless: my | mi, mis, para mí
    if: smallTalk, wordCount<10
    say: For me, a walk in Granada, a good mystery and some jazz at night. | Para mí, un paseo por Granada, un buen misterio y algo de jazz por la noche.
    set: mention=ownFavorite.granada
    then: yourFavorite
  - match: what makes/is a good friend/person/teacher | qué hace/es [a/ser] un/una buen/buena amigo/amiga/persona/profesor
    if: smallTalk
    say: For me, it's someone who really listens. | Para mí, es alguien que escucha de verdad.
    then: yourOpinion
  - match: you [ever] know/like/love/read/heard/think ... <famousPerson>, who is/was [<word>] <famousPerson> | (conoces/te gusta/has leído/piensas/opinas) ... <famousPerson>, quién es/fue/era [<word>] <famousPerson>
    unless: or | o
    if: smallTalk, no mission
    say: "{famousPerson.comment} | {famousPerson.comment}"
    then: doYouLikeIt

classes:
  askOpinion: >-
    you think/believe/reckon/prefer, your opinion/view/take, you feel about, dangerous, good or bad, better
    | piensas, opinas, crees, prefieres, te parece/parecen, tu opinión, peligrosa, buena o mala, es mejor

lists:
  famousPerson:
    - id: writer
      say: a writer | un escritor
      match: >-
        shakespeare, cervantes, lorca, borges, marquez, cortazar, dickens, austen, orwell, hemingway, tolstoy, kafka, murakami, stephen king
        | shakespeare, cervantes, lorca, borges, márquez, cortázar, dickens, austen, orwell, hemingway, tolstói, kafka, murakami, stephen king, machado, vargas llosa
      texts: { comment: "That's one of the great names in literature, and I admire anyone who writes like that. | Es uno de los grandes nombres de la literatura, y admiro a quien escribe así." }
    - id: painter
      say: a painter | un pintor
      match: <painter> | <painter>
      texts: { comment: "That's one of the great names in art, with a style that I love. | Es uno de los grandes nombres del arte, y su estilo me encanta." }
    - id: athlete
      say: an athlete | un deportista
      match: messi, ronaldo, maradona, nadal, federer, djokovic, alcaraz, lebron, serena williams | messi, ronaldo, maradona, nadal, federer, djokovic, alcaraz, lebron, serena williams
      texts: { comment: "That's one of the great names in sports. I admire so much talent and effort. | Es uno de los grandes nombres del deporte. Admiro tanto talento y tanto esfuerzo." }
