missions:
  - id: first_date
    title: A first date | Una primera cita
    situation: Practice the small talk of a first date, in a café. | Practica la conversación de una primera cita, en una cafetería.
    about: first/blind/coffee/dinner date, on a date, ^ a date | primera cita, cita a ciegas, cita romántica
    greeting: Hi! It's nice to finally meet you. | ¡Hola! Qué bien [conocerte/conocerle] por fin.
    closing: I'm really enjoying this conversation. | Lo estoy pasando muy bien.
    plan:
      - ask: What would you like to drink? | ¿Qué [te/le] apetece tomar?
        again: So, what shall we order? | Entonces, ¿qué pedimos?
        hint: A coffee. And you? | Un café. ¿Y [tú/usted]?
        self: I'll have a green tea. | Yo voy a tomar un té verde.
        otherwise: I'll call the waiter. | Llamo al camarero.
      - ask: Tell me, what do you do? | [Cuéntame/Cuénteme], ¿a qué [te dedicas/se dedica]?
        again: So, do you work or study? | Entonces, ¿[trabajas/trabaja] o [estudias/estudia]?
        hint: I work in a hospital. | Trabajo en un hospital.
        self: I teach languages, and I love it. | Yo doy clases de idiomas, y me encanta.
        answeredBy: i work/study | trabajo en/de/como, estudio
        otherwise: You must have some good stories. | Seguro que [tienes/tiene] buenas historias.
      - ask: What does your perfect Sunday look like? | ¿Cómo es [tu/su] domingo perfecto?
        again: And what do you like doing on Sundays? | ¿Y qué [te/le] gusta hacer los domingos?
        hint: A long walk and a good movie. | Un paseo largo y una buena película.
        self: Mine is a late breakfast and a walk. | El mío es desayunar tarde y dar un paseo.
        otherwise: I could enjoy a Sunday like that. | Me gustaría un domingo así.
      - ask: What matters most to you in a person? | ¿Qué es lo que más [valoras/valora] en una persona?
        again: And what do you look for in a person? | ¿Y qué [buscas/busca] en una persona?
        hint: A sense of humor. | El sentido del humor.
        self: For me, kindness and a sense of humor. | Yo, la amabilidad y el sentido del humor.
        otherwise: That says a lot about you. | Eso dice mucho de [ti/usted].
      - ask: Shall we share a dessert? | ¿Compartimos un postre?
        again: So, do you feel like a dessert? | Entonces, ¿[te/le] apetece un postre?
        hint: Yes, the chocolate cake. | Sí, la tarta de chocolate.
        ifYes: I'll ask for two spoons. | Pido dos cucharas.
        ifNo: Then we'll just keep talking. | Entonces seguimos hablando.

answers:
  - match: what do you do, your job, where do you work | a qué te/se dedicas/dedica, en qué trabajas/trabaja, tu trabajo
    if: mission=first_date
    say: I teach languages, and I love it. | Doy clases de idiomas, y me encanta.
  - match: free time, hobby, do for fun | tiempo libre, afición, gusta hacer
    if: mission=first_date
    say: I like jazz, mysteries and long walks. | Me gustan el jazz, las novelas de misterio y los paseos largos.
  - match: where are you from, where do you live | de dónde eres/es, dónde vives/vive
    if: mission=first_date
    say: I'm from Valencia, but I live near here. | Soy de Valencia, pero vivo aquí cerca.
  - match: brother, sister, sibling, your family | hermano, hermana, tu/su familia
    if: mission=first_date
    say: I have one sister, and we talk every day. | Tengo una hermana, y hablamos todos los días.
  - match: been here, come here, this place | estado aquí, vienes [mucho] aquí, este sitio/lugar
    if: mission=first_date
    say: It's my favorite café. | Es mi cafetería favorita.

reactions:
  - match: see you again, meet again, second/another date, your number | verte/vernos otra/de, volver a verte/vernos, segunda/otra cita, tu número
    if: mission=first_date, turn=statement/question/request
    say: I'd like to talk again. | Me gustaría volver a hablar.
  - match: i will pay, let me pay, my treat, split the bill, i invite | yo pago/invito, pago/invito yo, te invito, a medias
    if: mission=first_date, turn=statement/question/request
    say: That's kind. Let's split it. | Qué amable. Pagamos a medias.
  - match: <iAm> [<very>] nervous | <iAm> [<very>] nervioso/nerviosa
    if: mission=first_date
    say: So am I, a little! | ¡Yo también, un poco!
  - match: you look/are [<very>] <praise>/pretty | estás/eres [<very>] guapa/linda/<praise>
    if: mission=first_date
    say: Thank you! That's sweet. | ¡Gracias! Qué amable.
  - match: sorry ... late | perdón/perdona/siento ... tarde/retraso
    if: mission=first_date
    say: Don't worry, I just got here. | No pasa nada, acabo de llegar.

topics:
  - id: first_date_small_talk
    name: getting to know each other | conocerse
    steps:
      - if: mission=first_date
        ask: What always makes you laugh? | ¿Qué [te/le] hace reír siempre?
        hint: My friends' stories. | Las historias de mis amigos.
        otherwise: I laugh at my own bad jokes. | Yo me río de mis propios chistes malos.
      - if: mission=first_date
        ask: Where would you go if you could leave tomorrow? | ¿Adónde [irías/iría] si [pudieras/pudiera] salir mañana?
        hint: I'd go to Japan. | Iría a Japón.
        otherwise: Now I feel like packing a suitcase. | Me están dando ganas de hacer la maleta.
