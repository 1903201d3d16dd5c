smallTalk:
  celebrations:
    theme: family
    keywords: party, birthday, wedding, christmas, celebration, festival, gift | fiesta, cumpleaños, boda, navidad, celebración, regalo
    aboutTutor: I like any party with cake. | A mí me gusta cualquier fiesta con pastel.
    steps:
      - lead: I love a celebration. | Me encantan las celebraciones.
        ask:
          A: When is your birthday? | ¿Cuándo es tu cumpleaños?
          BC: How did you spend your last birthday? | ¿Cómo pasaste tu último cumpleaños?
        hint:
          A: My birthday is in March. | Mi cumpleaños es en marzo.
          BC: I had dinner with a few close friends. | Cené con unos pocos amigos íntimos.
      - ask:
          A: Do you like surprises? | ¿Te gustan las sorpresas?
          BC: Would you enjoy a surprise party? | ¿Te gustaría que te hicieran una fiesta sorpresa?
        hint: No, I prefer to know the plan. | No, prefiero saber el plan.
        ifYes: I'll remember that. | Lo tendré presente.
        ifNo: No surprises for you, then. | Nada de sorpresas, entonces.
      - ask:
          A: What is a good present for you? | ¿Cuál es un buen regalo para ti?
          BC: What's the most thoughtful gift you've ever received? | ¿Cuál es el regalo más especial que te han hecho?
        hint: A book with a personal note. | Un libro con una dedicatoria.
      - ask:
          A: What do you do at New Year? | ¿Qué haces en Año Nuevo?
          B: Which festival in your country should I see? | ¿Qué fiesta de tu país debería conocer?
          C: Which tradition would you fight to keep, and which would you let go? | ¿Qué tradición defenderías a toda costa y cuál dejarías perder?
        hint:
          A: I have dinner with my family. | Ceno con mi familia.
          B: You should see our carnival. | Deberías conocer nuestro carnaval.
          C: I'd keep family meals and drop compulsory presents. | Mantendría las comidas familiares y suprimiría los regalos por compromiso.
  childhood:
    theme: family
    keywords: childhood, school, memories, kids, children | infancia, colegio, escuela, recuerdos, niños
    aboutTutor: My favorite class was always languages. | Mi clase favorita siempre fue la de idiomas.
    steps:
      - lead: Let's go back to your childhood. | Volvamos a tu infancia.
        ask:
          A: Did you like school? | ¿Te gustaba el colegio?
          BC: Do you have good memories of school? | ¿Guardas buenos recuerdos del colegio?
        hint: Yes, I had good friends. | Sí, tenía buenos amigos.
        ifYes: That's lucky. | Eso es una suerte.
        ifNo: And here you are, still learning! | ¡Y aquí estás, aprendiendo!
      - ask:
          A: What was your favorite game? | ¿Cuál era tu juego favorito?
          BC: How did you use to spend the summers as a child? | ¿Cómo pasabas los veranos de tu infancia?
        hint: I played with a ball in the street. | Jugaba a la pelota en la calle.
      - ask:
          A: What was your favorite subject at school? | ¿Cuál era tu asignatura favorita?
          BC: Which teacher do you remember best, and why? | ¿A qué profesor recuerdas mejor y por qué?
        hint: I loved history because of my teacher. | Me encantaba la historia gracias a mi profesora.
      - ask:
          A: What story do all children know in your country? | ¿Qué cuento conocen todos los niños de tu país?
          B: What did you believe as a child that makes you laugh now? | ¿Qué creías en tu infancia que ahora te hace reír?
          C: What have children today gained and lost, compared with you? | ¿Qué han ganado y qué han perdido los niños de hoy respecto a ti?
        hint:
          A: They all know Cinderella. | Todos conocen la Cenicienta.
          B: I believed that the moon followed our car. | Creía que la luna seguía nuestro coche.
          C: They've gained information and lost independence. | Han ganado información y han perdido autonomía.
  family:
    theme: family
    keywords: family, parents, mother, father, brother, sister, in laws, relatives | familia, padres, madre, padre, hermano, hermana, suegros, parientes
    aboutTutor: My students are like family to me. | Mis alumnos son como mi familia.
    steps:
      - lead: Tell me about your family. | Háblame de tu familia.
        ask:
          A: Do you have brothers or sisters? | ¿Tienes hermanos?
          BC: Did you grow up with brothers or sisters? | ¿Creciste con hermanos?
        hint: Yes, I have an older sister. | Sí, tengo una hermana mayor.
        ifYes: Then you learned to share early. | Entonces aprendiste pronto a compartir.
        ifNo: Then nobody took your toys! | ¡Así nadie te quitaba los juguetes!
      - ask:
          A: Who in your family do you call most? | ¿A quién de tu familia llamas más?
          BC: Who in your family do you take after? | ¿A quién de tu familia te pareces más?
        hint: My mother, I think. | A mi madre, creo.
        echo: I'd like to meet {person}. | Me gustaría conocer a {person}.
      - ask:
          A: Does your family live near you? | ¿Tu familia vive cerca de ti?
          BC: Do you get to see your relatives often? | ¿Puedes ver a tus familiares a menudo?
        hint: No, they live in another city. | No, viven en otra ciudad.
        ifYes: That's handy. | Eso es muy práctico.
        ifNo: That's true for many families. | Les pasa a muchas familias.
      - ask:
          A: What do you do with your family? | ¿Qué haces con tu familia?
          B: Which story does your family tell again and again? | ¿Qué anécdota se cuenta una y otra vez en tu familia?
          C: What do grown children owe their parents, if anything? | ¿Qué les deben los hijos adultos a sus padres, si es que les deben algo?
        hint:
          A: We eat together on Sundays. | Comemos juntos los domingos.
          B: The one about the day my father got lost. | La del día en que mi padre se perdió.
          C: Gratitude, certainly, but not obedience. | Gratitud, sin duda, pero no obediencia.
  friends:
    theme: feelings
    keywords: friend, friends, friendship, date, dating, meeting people, small talk | amigo, amiga, amigos, amistad, conocer gente, primera cita
    aboutTutor: I like friends who make me laugh. | A mí me gustan los amigos que me hacen reír.
    steps:
      - lead: Think of a good friend. | Piensa en una buena amistad.
        ask:
          A: What is this person like? | ¿Cómo es esa persona?
          BC: What do you admire most about that person? | ¿Qué es lo que más admiras de esa persona?
        hint: She is very funny. | Es muy divertida.
        echo: In a friend, {quality} is worth a lot. | En una amistad, {quality} vale mucho.
      - ask:
          A: Where do you meet your friends? | ¿Dónde ves a tus amigos?
          BC: How did you meet your oldest friend? | ¿Cómo empezó tu amistad más antigua?
        hint:
          A: We meet in the park. | Quedamos en el parque.
          BC: We sat together at school. | Nos sentábamos juntos en el colegio.
      - ask:
          A: Is it easy for you to make friends? | ¿Es fácil para ti hacer amigos?
          BC: Do you find it easy to strike up a conversation? | ¿Te resulta fácil entablar conversación?
        hint: No, I need some time. | No, necesito un poco de tiempo.
        ifYes: That helps with languages too. | Eso también ayuda con los idiomas.
        ifNo: Many people feel the same. | A mucha gente le pasa igual.
      - ask:
          A: What do you and your friends talk about? | ¿De qué hablas con tus amigos?
          B: How do you keep in touch with friends who live far away? | ¿Cómo mantienes el contacto con los amigos que viven lejos?
          C: Why do some friendships survive years of silence while others fade? | ¿Por qué unas amistades sobreviven a años de silencio y otras se apagan?
        hint:
          A: We talk about work and music. | Hablamos de trabajo y de música.
          B: We send each other voice messages. | Nos mandamos mensajes de voz.
          C: Some rest on affection and others on mere circumstance. | Unas se basan en el cariño y otras en las meras circunstancias.
  languages:
    theme: basics
    keywords: language, languages, exam, studying, university, grammar | idioma, idiomas, examen, estudiar, universidad, gramática
    aboutTutor: I like words that have no translation. | A mí me gustan las palabras que no tienen traducción.
    steps:
      - lead: Let's talk about languages. | Hablemos de idiomas.
        ask:
          A: Why are you learning this language? | ¿Por qué estudias este idioma?
          BC: What first drew you to this language? | ¿Qué fue lo que te atrajo de este idioma?
        hint: I want to travel and meet people. | Quiero viajar y conocer gente.
      - ask:
          A: Do you study every day? | ¿Estudias todos los días?
          BC: Do you manage to practice a little every day? | ¿Consigues practicar un poco cada día?
        hint: Yes, for about ten minutes. | Sí, unos diez minutos.
        ifYes: That's the secret. | Ese es el secreto.
        ifNo: Even five minutes help. | Hasta cinco minutos ayudan.
      - ask:
          A: What is harder for you, speaking or listening? | ¿Qué es más difícil para ti, hablar o escuchar?
          BC: Tell me about a funny misunderstanding in another language. | Cuéntame un malentendido gracioso en otro idioma.
        hint:
          A: Listening is harder for me. | Escuchar es más difícil para mí.
          BC: I once ordered soap instead of soup. | Una vez pedí jabón en vez de sopa.
      - ask:
          A: What is your favorite word? | ¿Cuál es tu palabra favorita?
          B: What would you tell someone who is starting a new language? | ¿Qué le dirías a alguien que empieza con un idioma?
          C: In what ways are you a different person in another language? | ¿En qué sentido eres otra persona cuando hablas otro idioma?
        hint:
          A: My favorite word is butterfly. | Mi palabra favorita es mariposa.
          B: Don't be afraid of making mistakes. | No tengas miedo de equivocarte.
          C: I'm more direct, because I lack the nuances. | Voy más al grano, porque me faltan los matices.
