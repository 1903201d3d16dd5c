# A frame is the learner's own relation to a topic that follows within five words.
frames:
  - id: dislike
    rejects: true
    match: >-
      i [really] do not [really] like/enjoy/love/watch/play/follow, i [really] hate/dislike, i can not stand, i am not (into/a fan of/a big fan of/interested in), i no like
      | no me gusta/gustan/interesa/interesan/gusto, odio, detesto, no soporto
    matchAfter: is/are [<very>] boring | es/son [<very>] aburrido/aburrida, me aburre/aburren, no me gusta/gustan
    say:
      - Fair enough, not everyone likes {topic}. | Lo entiendo, no todo el mundo disfruta con {topic}.
      - All right, we'll leave {topic} aside. | De acuerdo, dejamos de lado {topic}.
  - id: like
    hobby: true
    match: >-
      i/we [really/also/just/do/absolutely/particularly/certainly/mostly] like/love/enjoy/adore/prefer, i am [<very>] (into/interested in/a fan of/a big fan of/crazy about), my hobby/hobbies/passion is/are, my favorite
      | me/nos gusta/gustan/encanta/encantan/interesa/interesan/apasiona/fascina/gusto, amo, adoro, prefiero, disfruto, soy [muy] fan/aficionado/aficionada, mi afición/pasatiempo/pasión/hobby, mi <noun> favorito/favorita
    matchAfter: is/are my favorite/passion/hobby/life | es mi pasión/afición/vida, me gusta/encanta/gustan/encantan, favorito/favorita es
    say:
      - Oh, I like talking about {topic}! | ¡Ah, me encanta hablar de {topic}!
      - So you enjoy {topic}. Me too! | Así que [disfrutas/disfruta] con {topic}. ¡Yo también!
  - id: habit
    hobby: true
    match: >-
      i/we [usually/often/always/sometimes/also/mostly] play/practice/watch/listen/read/cook/go/do/travel
      | juego, jugamos, practico, veo, escucho, leo, cocino, toco, hago, suelo, viajo, salgo a
    say: Ah, {topic}! That's a good way to spend your time. | ¡Ah, {topic}! Es una buena forma de pasar el tiempo.
  - id: plan
    match: >-
      (i am/we are) (going/planning/hoping) [to], i/we (will/plan to/want to/hope to/would like to/would love to)
      | voy/vamos a, quiero, pienso, planeo, espero, me gustaría/encantaría
    say: That sounds like a good plan. | Me parece un buen plan.
  - id: past
    match: i/we [just/recently] went/played/watched/saw/visited/cooked/traveled/travelled/listened | fui/fuimos a, jugué, vi, visité, cociné, viajé, escuché
    say: Oh, I'd like to hear more about that. | Ah, quiero saber más de eso.
  - id: have
    match: i/we have [got] | tengo, tenemos
  # The answer to "What would you like to talk about?".
  - id: subject
    match: ^ [what/how] about | ^ de/sobre
    say: Sure, let's talk about {topic}. | Claro, hablemos de {topic}.
