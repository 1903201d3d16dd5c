topics:
  - id: personality
    name: personality | la personalidad
    match: personality, introvert, extrovert, horoscope, zodiac | personalidad, carácter, horóscopo, zodiaco
    opinion: I think every personality has its strong points. | Creo que cada carácter tiene sus puntos fuertes.
    frames:
      being: &being It's good to know yourself. | Está bien conocerse.
      description: *being
      have: *being
    steps:
      - ask:
          A: What do your friends like about you? | ¿Qué les gusta de [ti/usted] a [tus/sus] amigos?
          BC: How would your friends describe you? | ¿Cómo [te/le] describirían [tus/sus] amigos?
        hint: They say I am a good listener. | Dicen que sé escuchar.
        self: People say I'm curious. | De mí dicen que soy curiosa.
        replies:
          - match: <goodTrait>, listen+, listener, humor, help+ | <goodTrait>, escuchar+, humor, ayudar+
            say: That's a great quality in a friend. | Es una gran cualidad en una amistad.
        otherwise: Friends often know us best. | Los amigos suelen conocernos mejor que nadie.
      - ask: Do you prefer big groups or small groups? | ¿[Prefieres/Prefiere] los grupos grandes o los pequeños?
        hint: I prefer small groups. | Prefiero los grupos pequeños.
        self: I like one person at a time. | A mí me gusta hablar de uno en uno.
        answeredBy: big/small/large group | grupo grande/pequeño
        replies:
          - match: small, few | pequeño, poca
            say: In a small group you can really talk. | En un grupo pequeño se puede hablar de verdad.
          - match: big, large | grande
            say: The more, the merrier! | ¡Cuantos más, mejor!
      - ask:
          A: What makes you happy? | ¿Qué [te/le] hace feliz?
          BC: What never fails to put you in a good mood? | ¿Qué [te/le] pone siempre de buen humor?
        hint: A sunny day with my friends. | Un día de sol con mis amigos.
        self: Hearing a student use a new word. | Oír a un alumno usar una palabra nueva.
        replies:
          - match: <withFamily>, <withFriends>, <withPartner>, <pet> | <withFamily>, <withFriends>, <withPartner>, <pet>
            say: Good company is hard to beat. | No hay nada como la buena compañía.
        otherwise: Little things can change a whole day. | Las cosas pequeñas pueden cambiar un día entero.
      - if: band=B/C
        ask: Has your personality changed since you were a child? | ¿Ha cambiado [tu/su] carácter desde la infancia?
        hint: Yes, I have more confidence now. | Sí, ahora tengo más confianza.
        self: I change a little with every update. | Yo cambio un poco con cada actualización.
        ifYes: Life does shape us. | La vida nos va cambiando.
        ifNo: So you've always been true to yourself. | Así que siempre [has/ha] sido fiel a [tu/su] forma de ser.
      - ask: Do you like to plan things? | ¿[Te/Le] gusta planear las cosas?
        hint: Yes, I make lists. | Sí, hago listas.
        self: I do. I always have a next question. | A mí sí. Siempre tengo otra pregunta preparada.
        ifYes: That saves a lot of surprises. | Eso evita muchas sorpresas.
        ifNo: That leaves room for surprises. | Así queda sitio para las sorpresas.

reactions:
  - match: >-
      i am [a/an] [<very>] shy/quiet/introverted/introvert/reserved
      | soy [una persona] [<very>] tímido/tímida/callado/callada/introvertido/introvertida/reservado/reservada/tranquilo/tranquila
    if: smallTalk
    say: Quiet people are often great listeners. | La gente tranquila suele saber escuchar.
    topic: personality
  - match: >-
      i am [a/an] [<very>] outgoing/sociable/social/extroverted/extrovert/talkative/friendly
      | soy [una persona] [<very>] extrovertido/extrovertida/sociable/social/hablador/habladora/amigable/abierto/abierta
    if: smallTalk
    say: That helps a lot when you learn a language. | Eso ayuda mucho a aprender un idioma.
    topic: personality
  - match: >-
      i am [a/an] [<very>] kind/funny/creative/organized/hardworking/optimistic/adventurous/honest/active/responsible/ambitious
      | soy [un/una] [persona/chica/chico/mujer/hombre] [que es] [<very>] dedicado/dedicada/paciente/leal/cariñoso/cariñosa/gracioso/graciosa/atlético/atlética/estudioso/estudiosa/independiente/amable/simpático/simpática/divertido/divertida/creativo/creativa/organizado/organizada/trabajador/trabajadora/optimista/aventurero/aventurera/inteligente/activo/activa/responsable/agradable/cómico/cómica/curioso/curiosa/generoso/generosa/honesto/honesta
    if: smallTalk
    say: That's a great quality to have. | Esa es una gran cualidad.
    topic: personality

fallbackReactions:
  - match: i am a/an [<very>] <adjective> person, i am [<very>] lazy/impatient/stubborn/messy/serious | soy un/una persona/chica/chico, soy [<very>] perezoso/perezosa/impaciente/terco/terca/serio/seria
    if: smallTalk, no openQuestion
    say: *being
    topic: personality
