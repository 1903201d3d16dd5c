topics:
  - id: friends
    name: friends | los amigos
    match: >-
      friend, friendship, roommate, hang+ out, socialize, socializing, meet+ [new] people
      | amigo, amiga, amistad, compañero/compañera de cuarto/piso, quedar con, socializar, conocer [a] gente
    opinion: I think friends make everything better. | Creo que los amigos lo mejoran todo.
    frames:
      like: &like Time with friends is always well spent. | El tiempo con los amigos siempre merece la pena.
      habit: *like
      plan: *like
      have: &have Friends are a big part of life. | Los amigos son una parte importante de la vida.
      description: *have
      past:
        say: Ah, some time with friends! | ¡Ah, un rato con amigos!
        then: howWasIt
    opener:
      ask:
        A: Do you see your friends often? | ¿[Ves/Ve] a menudo a [tus/sus] amigos?
        BC: Do you get to see your friends as often as you'd like? | ¿[Ves/Ve] a [tus/sus] amigos tanto como [te/le] gustaría?
      hint: Yes, every weekend. | Sí, todos los fines de semana.
      self: My friends are my students, and they call a lot. | Mis amigos son mis alumnos, y llaman mucho.
      ifYes: That's good for the heart. | Eso es bueno para el corazón.
      ifNo: That's true for a lot of people. | Le pasa a mucha gente.
    steps:
      - ask:
          A: What do you do with your friends? | ¿Qué [haces/hace] con [tus/sus] amigos?
          BC: What's a typical plan with your friends? | ¿Cuál es un plan típico con [tus/sus] amigos?
        hint: We go out for dinner. | Salimos a cenar.
        self: We talk, of course! | ¡Hablar, claro!
        answeredBy: play+/go+/watch+/eat+ ... with [my] friend | jugar+/ir+/ver+/comer+ ... con [mis] amigo/amiga
        replies:
          - match: eat+, dinner, lunch, coffee, drink+, bar, beer, restaurant, talk+, chat | comer+, cenar+, café, tomar+, bar, cerveza, restaurante, hablar+, charlar+
            say: A table and good company are all you need. | Con una mesa y buena compañía no hace falta más.
        otherwise: With good friends, any plan works. | Con buenos amigos, cualquier plan vale.
      - ask:
          A: Where did you meet your best friend? | ¿Dónde [conociste/conoció] a [tu/su] mejor amigo o amiga?
          BC: How did you and your closest friend meet? | ¿Cómo empezó [tu/su] mejor amistad?
        hint: We met at school. | Nos conocimos en el colegio.
        self: I meet everyone on the phone. | Yo conozco a todo el mundo por teléfono.
        answeredBy: we met | nos conocimos
        replies:
          - match: school, child, kid, kindergarten | colegio, escuela, instituto, secundaria, niños
            say: Friends from those years know you so well. | Los amigos de esos años nos conocen muy bien.
          - match: university, college, work, job | universidad, trabajo
            say: Sharing long days brings people together. | Compartir días largos une mucho.
        otherwise: You never know where a friendship will start. | Nunca se sabe dónde empieza una amistad.
      - ask:
          A: What is your best friend like? | ¿Cómo es [tu/su] mejor amigo o amiga?
          BC: What do you value most in a friend? | ¿Qué es lo que más [valoras/valora] en un amigo?
        hint: Funny and very honest. | Es una persona divertida y sincera.
        self: I like people who listen. | A mí me gusta la gente que escucha.
        replies:
          - match: funny, fun, humor, laugh | divertido, divertida, gracioso, graciosa, humor
            say: Laughing together is the best part. | Reírse juntos es lo mejor.
          - match: honest, honesty, loyal, loyalty, trust, <goodTrait> | sinceridad, lealtad, confianza, honestidad, <goodTrait>
            say: A friend like that is a treasure. | Una amistad así es un tesoro.
      - if: band=B/C
        ask: Is it harder to make friends as an adult? | ¿Es más difícil hacer amigos de adulto?
        hint: Yes, everyone is so busy. | Sí, todo el mundo está muy ocupado.
        self: Many of my students say so. | Muchos de mis alumnos dicen que sí.
        ifYes: A new language can open a few doors. | Un idioma nuevo puede abrir algunas puertas.
        ifNo: It's good to hear that. | Da gusto oír eso.
      - ask: Do you have friends in other countries? | ¿[Tienes/Tiene] amigos en otros países?
        hint: Yes, I have a friend in Mexico. | Sí, tengo una amiga en México.
        self: I have students all over the world. | Yo tengo alumnos por todo el mundo.
        answeredBy: friend ... in/from <country> | amigo/amiga ... en/de <country>
        replies:
          - match: <country> | <country>
            say: That's a good reason to visit {country}. | Es un buen motivo para visitar {country}.
        ifYes: That's a good reason to travel. | Es un buen motivo para viajar.
        ifNo: Your new language may change that. | Quizá eso cambie con [tu/su] nuevo idioma.
      - ask: Do you prefer calls or messages? | ¿[Prefieres/Prefiere] las llamadas o los mensajes?
        hint: I prefer messages. | Prefiero los mensajes.
        self: Calls, of course! | ¡Las llamadas, claro!
        replies:
          - match: message, text+, whatsapp | mensaje, whatsapp
            say: Then thank you for calling me! | ¡Entonces gracias por llamarme!
          - match: call+ | llamada, llamar
            say: A voice says so much more. | La voz dice mucho más.

reactions:
  - match: <iLike> ... (spend+ time/be/being/hang+ out/go+ out) with [my] friend | <iLike> ... (pasar [el] tiempo/estar/salir/quedar) con [mi/mis] amigo/amiga
    if: smallTalk
    say: Time with friends is always well spent. | El tiempo con los amigos siempre merece la pena.
    topic: friends
