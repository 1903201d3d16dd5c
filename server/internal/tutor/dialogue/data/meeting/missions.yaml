missions:
  - id: party
    title: At a party | En una fiesta
    situation: You know almost nobody here. Luna comes to say hello. | Aquí no conoces a casi nadie. Luna se acerca a saludar.
    picture: party-popper
    greeting:
      A: Hi! I'm Luna. | ¡Hola! Soy Luna.
      B: Hi, I'm Luna. Great party! | Hola, soy Luna. ¡Qué buena fiesta!
      C: Hi, I'm Luna. I see you've found the best spot, right by the food. | Hola, soy Luna. Veo que has pillado el mejor sitio, al lado de la comida.
    plan: [introduce, origin, host, occupation, curiosity]
    closing: I'm so glad I came over to say hello. | Cuánto me alegro de haberme acercado a saludar.
    goals:
      - id: introduce
        title: Introduce yourself | Preséntate
        ask:
          A: What's your name? | ¿Cómo te llamas?
          B: I don't think we've met. What's your name? | Creo que no nos conocemos. ¿Cómo te llamas?
          C: I don't believe we've been introduced. What's your name? | Me parece que no nos han presentado. ¿Cómo te llamas?
        again: And what should I call you? | ¿Y cuál es tu nombre?
        simple: Your name, please? | ¿Tu nombre, por favor?
        hint:
          A: My name is Alex. | Me llamo Alex.
          BC: Nice to meet you. My name is Alex. | Mucho gusto. Me llamo Alex.
        self: I'm Luna. | Yo soy Luna.
        slot: learnerName
        when:
          - if: new=learnerName
          - match: my name is <word>, call me <word> | me llamo <word>, mi nombre es <word>
          - { if: "step=introduce, no answer, no new=job", match: <bareName> | <bareName>, unless: <notName> | <notName> }
      - id: origin
        title: Say where you are from | Di de dónde eres
        ask:
          A: Where are you from? | ¿De dónde eres?
          B: So, where are you from? | Y cuéntame, ¿de dónde eres?
          C: I can't quite place your accent. Where's home? | No acabo de ubicar tu acento. ¿De dónde eres?
        again: And which country or city are you from? | ¿Y de qué país o ciudad eres?
        simple: What is your country? | ¿Cuál es tu país?
        hint:
          A: I'm from Canada. | Soy de Canadá.
          BC: I'm from Canada, but I live here now. | Soy de Canadá, pero ahora vivo aquí.
        self: I'm from Valencia, in Spain. | Yo soy de Valencia, en España.
        slot: homeland
        when:
          - match: <origin> | <origin>
          - { if: "step=origin, turn=statement", match: "<country>, <birthplace>, <nationality>, <unknownPlace> | <country>, <birthplace>, <nationality>, <unknownPlace>", unless: "speak, my english, want | hablo, mi español, quiero" }
      - id: curiosity
        title: Ask Luna about herself | Pregunta a Luna por su vida
        ask:
          A: Now you! Do you have a question for me? | ¡Ahora tú! ¿Tienes alguna pregunta para mí?
          B: I'm asking all the questions! Is there anything you want to know about me? | ¡Solo pregunto yo! ¿Quieres saber algo de mí?
          C: Listen to me, giving you the third degree. Anything you're curious about? | Vaya interrogatorio te estoy haciendo. ¿Hay algo que quieras saber tú?
        again: Do you want to ask about my job or my hobbies? | ¿Quieres preguntarme por mi trabajo o mis aficiones?
        simple: Ask me where I'm from. | Pregúntame de dónde soy.
        hint:
          A: What is your job? | ¿En qué trabajas?
          BC: What do you do for a living? | ¿A qué te dedicas?
        when:
          - match: <askJob>, <askOrigin>, <askHobby>, (and/about) you/yourself $ | <askJob>, <askOrigin>, <askHobby>, y [a] tú/ti $
            unless: <doingWell> | <doingWell>
          - if: turn=question
            match: you/your ... like/live/have/favorite/married/single/family/know/speak/play/been/study/age, how old | te gusta/gustan, vives, tienes, favorito, favorita, casada, soltera, tu familia, conoces, hablas, has, llevas, estudias
          - { if: "step=curiosity, turn=question", match: "you, your, yourself | <secondPersonVerb>, tu, tus, te, ti" }
        ifYes: &goAhead { say: "Go on, ask me! | ¡Venga, pregunta!", wait: true }
        ifNo:
          say:
            - Not even one? Ask me about my job. | ¿Ni una? Pregúntame por mi trabajo.
            - &useHint Take your time. The hint has a question that you can use. | Tómate tu tiempo. En la pista tienes una pregunta que puedes usar.
          wait: true
        pushback:
          if: step=curiosity
          ask: Oh, that would be too easy. Go on, what would you guess about me? | Ah, eso sería demasiado fácil. Venga, ¿tú qué dirías de mí?
          simple: Can you guess? | ¿Lo adivinas?
          hint: I'd say you're a teacher, from the way you ask questions. | Diría que eres profesora, por cómo preguntas.
          replies:
            - { match: "teacher, valencia, spain | profesora, maestra, valencia, españa", if: turn=statement/question, say: "Spot on! I'm a language teacher from Valencia, and I love jazz. | ¡Has dado en el clavo! Soy profesora de idiomas, de Valencia, y me encanta el jazz." }
          otherwise: All right, I'll tell you. I'm a language teacher from Valencia, I'm thirty, and I love jazz and hiking. | Vale, te lo cuento. Soy profesora de idiomas, de Valencia, tengo treinta años y me encantan el jazz y la montaña.

  - id: neighbor
    title: Your new neighbor | Tu nueva vecina
    situation: You have just moved in. Luna lives next door. | Acabas de mudarte. Luna vive al lado.
    picture: waving-hand
    about: neighbor, neighbour, moved, moving | vecino, vecina, mudanza
    greeting:
      A: Hello! I'm Luna, your neighbor. | ¡Hola! Soy Luna, tu vecina.
      B: Hi! You must be the new neighbor. I'm Luna, from next door. | ¡Hola! Acabas de mudarte, ¿no? Soy Luna, la de al lado.
      C: So you're the one behind all those boxes! I'm Luna, from across the hall. | ¡Así que todas esas cajas son tuyas! Soy Luna, la de enfrente.
    plan: [name, household, reasonForMove, unpacking, tip, invite, invitationTime]
    closing: I think we'll be good neighbors. | Creo que nos vamos a llevar muy bien.
    goals:
      - id: household
        title: Say who you live with | Di con quién vives
        ask:
          A: Who do you live with? | ¿Con quién vives?
          B: Did you move in alone, or with someone? | ¿Te has mudado por tu cuenta o con alguien?
          C: Is it just you, or is there a whole tribe on the way? | ¿Vienes solo tú o hay toda una tropa en camino?
        again: And who lives with you? | ¿Y quién vive contigo?
        simple: Do you live alone or with your family? | ¿Vives con tu familia o con amigos?
        hint:
          A: I live with my family. | Vivo con mi familia.
          BC: I live with my partner and our dog. | Vivo con mi pareja y nuestro perro.
        self: I live with my cat, Mango. | Yo vivo con mi gato, Mango.
        when:
          - match: live/living/moved/here ... (with/alone/by myself/on my own), arrived/came ... with my <relative> | vivo/vivimos/mudé/mudado ... con/solo/sola, llegué/llegado/vine ... con mi/mis <relative>
            unless: do you live | -
          - { if: "step=household, turn=statement", match: "<relative>, <pet>, roommate, flatmate, colleague, other student, <people>, of us, my own, alone, just/only me, myself, nobody | <relative>, <pet>, <people>, somos <number>, otros estudiantes, compañero, compañera, solo, sola, nadie, mi cuenta" }
        replies:
          - { match: "just/only me, live alone | solo yo, vivo solo/sola", unless: "<pet>, me and/with/plus | <pet>, yo y/con", say: &livesAlone "I live alone too, with my cat. Knock if you ever need anything. | Yo también vivo sola, con mi gato. Llama si necesitas algo." }
          - { match: "kid, children, child, son, daughter, baby, boy, girl, twin, family | hijo, hija, niño, niña, bebé, gemelo, mellizo, familia", say: How nice! There are lots of families in the building. | ¡Qué bien! En el edificio hay muchas familias. }
          - { match: <pet> | <pet>, say: "A pet next door! My cat will be very curious. | ¡Una mascota al lado! Mi gato va a tener mucha curiosidad." }
          - { match: "wife, husband, partner, girlfriend, boyfriend | mujer, esposa, esposo, marido, pareja, novio, novia", say: I'd love to meet you both properly. | Me encantará conocer a tu pareja. }
          - { match: "<relative>, roommate, flatmate, colleague, other student, of us | <relative>, compañero, compañera, otros estudiantes, somos <number>", say: It's nice to have company at home. | Es bonito tener compañía en casa. }
          - { match: "alone, just/only me, myself, nobody, my own | solo, sola, nadie, mi cuenta", say: *livesAlone }
      - id: tip
        title: Ask about the neighborhood | Pregunta por el barrio
        ask:
          A: I know this area well. Do you have a question? | Conozco bien el barrio. ¿Tienes alguna pregunta?
          B: I've lived here for five years. Is there anything you need to find? | Llevo cinco años aquí. ¿Necesitas encontrar algo?
          C: I know this area like the back of my hand. Anything you'd like to know? | Me conozco el barrio como la palma de la mano. ¿Quieres saber algo?
        again: Any questions about stores, restaurants or buses? | ¿Alguna pregunta sobre tiendas, restaurantes o autobuses?
        simple: Do you want to know where the supermarket is? | ¿Quieres saber dónde está el supermercado?
        hint:
          A: Where is the supermarket? | ¿Dónde está el supermercado?
          BC: Can you recommend a good restaurant near here? | ¿Me recomiendas un buen restaurante por aquí?
        when:
          - { match: <localPlace> | <localPlace>, if: turn=question/request, unless: <suggest> | <suggest> }
          - { match: <localPlace> | <localPlace>, if: step=tip, unless: <suggest> | <suggest> }
          - match: you know a/any/some ... <localPlace> | conoces un/una/algún/alguna ... <localPlace>
          - { match: "<whereIs>, is there | <whereIs>, hay algún/alguna/un/una", if: step=tip, unless: "you from, you live/work | eres, vives, trabajas" }
          - { match: "near/around here, nearby, recommend, building, this city/town/street | por aquí, cerca, recomiendas, edificio, esta ciudad/calle", if: "step=tip, turn=question/request" }
        ifYes: *goAhead
        ifNo:
          say:
            - You'll need food soon! Ask me about the supermarket. | ¡Pronto necesitarás comida! Pregúntame por el supermercado.
            - *useHint
          wait: true
      - id: invite
        title: Invite Luna for a coffee or a meal | Invita a Luna a un café o a comer
        ask:
          A: I want to talk more another day. Do you have an idea? | Quiero hablar más otro día. ¿Tienes alguna idea?
          BC: We should chat somewhere nicer than the stairs. Any ideas? | Deberíamos charlar en un sitio mejor que la escalera. ¿Se te ocurre algo?
        again: What could we do together? | ¿Qué podríamos hacer juntos?
        simple: I love coffee. Do you want to invite me? | Me encanta el café. ¿Quieres invitarme?
        hint:
          A: Do you want to have a coffee? | ¿Quieres tomar un café?
          BC: Would you like to come over for dinner on Friday? | ¿Te apetece venir a cenar el viernes?
        when:
          - match: &proposal <suggest> ... <outing>, <suggest> [to] come/go/meet/hang/visit/play/watch/try/join | <suggest> ... <outing>, <suggest> venir/ir/quedar/salir/pasar/jugar/probar/vienes/vamos, te apuntas
            unless: <notSuggestion> | <notSuggestion>
          - { if: step=invite, match: "<outing>, my place/house & <date> | <outing>, mi casa & <date>", unless: <whereIs> | <whereIs> }
        ifYes: &tellMe { say: "Great, tell me your idea. | Genial, cuéntame tu idea.", wait: true }
        ifNo: &coffeeHint { say: "Here's a hint. I never say no to a coffee. | Te doy una pista. Nunca digo que no a un café.", wait: true }
        pushback:
          ask: Oh, I wouldn't want to impose, with all your unpacking. Are you sure it's no trouble? | Ay, no quisiera molestar, con todo el lío de la mudanza. ¿Seguro que no es molestia?
          simple: Are you sure? | ¿Seguro?
          hint: I insist. I could do with a break from the boxes. | Insisto. Me vendrá bien descansar de tanta caja.
          otherwise: Then I'd love to, whenever it suits you. | Entonces encantada, cuando a ti te venga bien.

  - id: plans
    title: Weekend plans | Planes para el fin de semana
    situation: You and Luna get along in class. Make a plan together. | Luna y tú os lleváis bien en clase. Haced un plan juntos.
    picture: spiral-calendar
    about: plans, weekend, invite+, date, hobby | planes, fin de semana, invitar, cita, quedar
    greeting:
      A: Hi! That was a good class. | ¡Hola! Qué buena clase.
      B: Hey! We always sit together, but we never get to talk. | ¡Hola! Siempre nos sentamos juntos, pero nunca hablamos.
      C: Phew, I thought that class would never end. | Uf, creía que la clase no se iba a acabar nunca.
    plan: [hobby, suggest, when, invitationTime, meetingPoint, phoneNumber]
    closing: I'm really looking forward to it. | Me apetece un montón.
    goals:
      - id: hobby
        title: Say what you like to do | Di qué te gusta hacer
        ask:
          A: What do you like to do in your free time? | ¿Qué te gusta hacer en tu tiempo libre?
          B: What do you usually do on weekends? | ¿Qué sueles hacer los fines de semana?
          C: What do you get up to when you're not stuck in here? | ¿A qué dedicas el tiempo cuando no estás aquí?
        again: And what are your hobbies? | ¿Y qué aficiones tienes?
        simple: Do you like sports, music or movies? | ¿Te gusta el deporte, la música o el cine?
        hint:
          A: I like movies. | Me gusta el cine.
          BC: I love hiking when the weather is good. | Me encanta el senderismo cuando hace buen tiempo.
        self: I spend most weekends outdoors, with my camera. | Yo paso casi todos los fines de semana al aire libre, con mi cámara.
        when:
          - match: <enjoy> ... <pastime> | <enjoy> ... <pastime>
          - { if: "step=hobby, turn=statement", match: "<pastime>, <enjoy> <word> | <pastime>, <enjoy> <word>", unless: "class, <suggest> | clase, <suggest>" }
          - { if: "step=hobby, turn=statement, wordCount>4, no answer=unsure", match: <hobbyDetail> | <hobbyDetail>, unless: "<nonAnswer>, class, lesson, teacher, <suggest> | <nonAnswer>, clase, profesor, profesora, <suggest>" }
      - id: suggest
        title: Suggest a plan | Propón un plan
        ask:
          A: I'm free this weekend. What can we do? | Este fin de semana estoy libre. ¿Qué podemos hacer?
          B: I have no plans this weekend. Any ideas? | Este fin de semana no tengo planes. ¿Se te ocurre algo?
          C: My weekend plans have just fallen through. Any bright ideas? | Se me acaba de caer el plan del fin de semana. ¿Alguna idea brillante?
        again: So, what could we do together? | Entonces, ¿qué podríamos hacer juntos?
        simple: A movie, a walk or a coffee? | ¿Cine, paseo o café?
        hint:
          A: Let's go to the cinema. | Vamos al cine.
          BC: Why don't we go for a hike? | ¿Por qué no hacemos una excursión?
        when:
          - match: *proposal
            unless: <notSuggestion> | <notSuggestion>
          - match: <offerToJoin> | <offerToJoin>
          - { if: step=suggest, match: "<outing>, (let us/we can/we could) <verb> | <outing>, (vamos a/podemos/podríamos) <word>", unless: do you like | te gusta/gustan }
        ifYes: *tellMe
        ifNo: *coffeeHint
      - id: when
        title: Agree on a day or a time | Acuerda un día o una hora
        if: goal=suggest
        ask:
          A: What day is good for you? | ¿Qué día te va bien?
          B: When would be good for you? | ¿Cuándo te viene bien?
          C: When were you thinking? | ¿Para cuándo lo tenías pensado?
        again: And when shall we meet? | ¿Y cuándo quedamos?
        simple: Saturday or Sunday? | ¿El sábado o el domingo?
        hint:
          A: Let's meet on Saturday at five. | Quedamos el sábado a las cinco.
          BC: We could meet on Saturday at five. | Podemos quedar el sábado a las cinco.
        self: Any day suits me. | A mí me va bien cualquier día.
        when:
          - match: (<suggest>/meet/free) & <weekday>/<time>/tomorrow/tonight | (<suggest>/quedamos/quedar/libre) & <weekday>/<time>/mañana
          - { if: step=when, match: "<dateChange>, but/so [on] <date>, <time> | <dateChange>, (pero/así que) [el] <date>, <time>" }
          - { if: goal=suggest, match: "<date>, <time> | <date>, <time>", unless: "i work, have to, busy, last, every | trabajo, tengo que, ocupado, ocupada, <weekday> pasado, todos" }
        pushback:
          ask: Oh, I half promised to help my brother then. Is there any way you could do another time? | Vaya, medio le prometí a mi hermano ayudarle justo entonces. ¿No podrías en otro momento?
          simple: Can we meet at another time? | ¿Podemos quedar en otro momento?
          hint: That's my only free moment. Couldn't your brother wait? | Es mi único rato libre. ¿Tu hermano no puede esperar?
          replies:
            - { match: <date> | <date>, if: "no answer=no, turn=statement/question/request", say: "Perfect, see you {date}, then. | Perfecto, entonces nos vemos {date}." }
          otherwise: You know what, my brother can wait. Let's keep your plan. | ¿Sabes qué? Mi hermano puede esperar. Dejamos tu plan como está.
