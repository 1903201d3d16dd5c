topics:
  - id: living_abroad
    name: life abroad | la vida en el extranjero
    match: >-
      live+/move+/study+/work+ abroad, live+/move+ to/in another country, emigrate+, immigrant, expat, erasmus, exchange student, culture shock
      | vivir+/estudiar+/trabajar+ en (el extranjero/otro país), mudarme a otro país, emigrar+, inmigrante, erasmus, de intercambio,
      choque cultural
    opinion: I think living abroad is the fastest way to learn. | Creo que vivir fuera es la forma más rápida de aprender.
    frames:
      like: &like Life in another country is a big adventure. | La vida en otro país es una gran aventura.
      plan: *like
      being: *like
      habit: *like
    steps:
      - ask:
          A: What do you like about life in another country? | ¿Qué [te/le] gusta de la vida en otro país?
          BC: What attracts you to life in another country? | ¿Qué [te/le] atrae de la vida en otro país?
        hint: I like meeting new people. | Me gusta conocer gente nueva.
        self: For me, it would be the language. | A mí me atraería el idioma.
        replies:
          - match: work, job, salary, opportunity | trabajo, sueldo, oportunidad
            say: Work takes many people to new places. | El trabajo lleva a mucha gente a sitios nuevos.
          - match: people, culture, language, food, weather | gente, cultura, idioma, comida, clima
            say: You only really get to know that by living there. | Eso solo se conoce de verdad viviendo allí.
      - ask: What do you miss when you are far from home? | ¿Qué [echas/echa] de menos cuando [estás/está] lejos de casa?
        hint: The food and my friends. | La comida y a mis amigos.
        self: I take my home everywhere. | Yo llevo mi casa a todas partes.
        answeredBy: i [<adverb>] miss | echo de menos, extraño a/mi/mis
        replies:
          - match: <withFamily>, <withFriends> | <withFamily>, <withFriends>
            say: People are the one thing you can't pack. | Las personas no caben en la maleta.
          - match: food, <dish> | comida, <dish>
            say: Nothing tastes quite like home. | Nada sabe como lo de casa.
      - ask: Is it easy for you to make new friends? | ¿[Te/Le] resulta fácil hacer amigos nuevos?
        hint: Yes, I talk to everyone. | Sí, hablo con todo el mundo.
        self: Yes, they call me! | ¡Sí, me llaman ellos!
        answeredBy: make+ friends, lonely | hacer+ amigos
        ifYes: That will help you anywhere. | Eso ayuda en cualquier parte.
        ifNo: A class or a club can help. | Una clase o un club pueden ayudar.
      - if: band=B/C
        ask: Which custom from your country surprises foreigners most? | ¿Qué costumbre de [tu/su] país sorprende más a los extranjeros?
        hint: We have dinner very late. | Cenamos muy tarde.
        self: Mine is answering with another question. | La mía es contestar con otra pregunta.
        otherwise: What's normal in one place is surprising in another. | Lo normal en un sitio sorprende en otro.

reactions:
  - match: >-
      <iPlan> move/live/work/study to/in [the] <placeComment>, (i am/we are) moving to [the] <placeComment>,
      i/we have just moved to [the] <placeComment>, i/we [<adverb>] moved/lived to/in [the] <placeComment>
      | <iPlan> mudarme/vivir/trabajar/estudiar a/en <placeComment>, (me mudo/me mudé/viví/me voy a mudar/acabo de mudarme/acabamos de mudarnos) a/en <placeComment>
    if: smallTalk
    say: What an adventure! {placeComment} | ¡Qué aventura! {placeComment}
    topic: living_abroad
