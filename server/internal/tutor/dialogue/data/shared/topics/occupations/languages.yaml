topics:
  - id: languages
    name: languages | los idiomas
    match: >-
      language, english, spanish, grammar, vocabulary, pronunciation, bilingual, speak+/learn+/study+ <otherLanguage>
      | idioma, lengua, inglés, español, gramática, vocabulario, pronunciación, bilingüe, hablar+/aprender+/estudiar+ <otherLanguage>
    unless: spanish/english food/music/movie/teacher/breakfast | comida/música/tortilla española
    opinion: I love languages. They're my whole life! | Me encantan los idiomas. ¡Son toda mi vida!
    favorite: I can't choose between English and Spanish. | No sé elegir entre el inglés y el español.
    frames:
      like: &like Every language opens a new door. | Cada idioma abre una puerta nueva.
      habit: *like
      plan: Talking like this is the best way to get there. | Hablar así es la mejor forma de conseguirlo.
      dislike: I understand. Some parts take a lot of patience. | Lo entiendo. Algunas cosas piden mucha paciencia.
    opener:
      ask:
        A: Do you like learning languages? | ¿[Te/Le] gusta aprender idiomas?
        BC: Are you enjoying learning this language? | ¿[Estás/Está] disfrutando de aprender este idioma?
      hint: Yes, but it isn't easy. | Sí, pero no es fácil.
      self: I love it. It's my whole life. | A mí me encanta. Es toda mi vida.
      ifYes: That's music to a tutor's ears. | Eso es música para los oídos de una tutora.
      ifNo: Then I admire you for doing it anyway. | Entonces tiene más mérito que lo [hagas/haga].
    steps:
      - ask:
          A: Why are you learning this language? | ¿Por qué [aprendes/aprende] este idioma?
          BC: What made you decide to learn this language? | ¿Qué [te/le] llevó a aprender este idioma?
        hint: I need it for my job. | Lo necesito para mi trabajo.
        self: I learned it to talk to you! | ¡Yo lo aprendí para hablar [contigo/con usted]!
        answeredBy: english ... for/because, english to <verb> | español ... para/porque
        replies:
          - match: job, work, career, business, study+, school, exam | trabajo, trabajar, carrera, estudios, universidad, examen
            say: It can open a lot of doors for you. | [Te/Le] puede abrir muchas puertas.
          - match: travel+, trip, live, move+ | viajar, viaje, vivir, mudarme
            say: A place feels different when you speak the language. | Un lugar cambia mucho cuando se habla el idioma.
          - match: <withFamily>, <withPartner>, <withFriends>, people | <withFamily>, <withPartner>, <withFriends>, gente
            say: People are the best reason to learn. | Las personas son el mejor motivo para aprender.
          - match: like, love, fun, beautiful | gusta, encanta, bonito
            say: Enjoying it is the best way to learn. | Disfrutar es la mejor forma de aprender.
      - id: hardestSkill
        ask:
          A: What is the hardest part for you? | ¿Qué es lo más difícil para [ti/usted]?
          BC: Which part of the language gives you the most trouble? | ¿Qué parte del idioma [te/le] cuesta más?
        hint: Speaking is the hardest part. | Lo más difícil es hablar.
        self: For me, it's understanding jokes. | Para mí, entender los chistes.
        answeredBy: speaking/grammar/listening/pronunciation is [<very>] hard/difficult | me cuesta/cuestan, subjuntivo/gramática es [<very>] difícil
        replies:
          - match: speak+, talk+, pronunciation, accent | hablar, pronunciación, pronunciar, acento
            say: Then you're practicing just the right thing. | Entonces [estás/está] practicando justo lo que hace falta.
          - match: listen+, understand+, fast | escuchar, entender, rápido
            say: You can always ask me to speak more slowly. | Siempre [puedes/puede] pedirme que hable más despacio.
          - match: grammar, verb, tense, preposition | gramática, verbo, subjuntivo, pasado, conjugación, preposición
            say: Grammar settles in with practice. | La gramática se asienta con la práctica.
          - match: vocabulary, word, remember+ | vocabulario, palabra, recordar
            say: Using a word is the best way to keep it. | Usar una palabra es la mejor forma de recordarla.
      - ask:
          A: When did you start learning it? | ¿Cuándo [empezaste/empezó] a aprenderlo?
          BC: How long have you been learning it? | ¿Cuánto tiempo [llevas/lleva] aprendiéndolo?
        hint: I started two years ago. | Empecé hace dos años.
        self: I was born knowing it, which is cheating. | Yo nací sabiéndolo, y eso es trampa.
        answeredBy: english for <number> | español ... años/meses
        replies:
          - match: <longTime> | <longTime>
            say: You've kept at it, and that's what counts. | [Has/Ha] sido constante, y eso es lo que cuenta.
          - match: <shortTime> | <shortTime>
            say: And you're already having a conversation! | ¡Y ya [estás/está] manteniendo una conversación!
      - id: otherLanguages
        ask: What other languages do you speak? | ¿Qué otros idiomas [hablas/habla]?
        hint: I speak a little French. | Hablo un poco de francés.
        self: Just English and Spanish. | Yo, solo inglés y español.
        answeredBy: i speak | hablo <otherLanguage>/inglés
        replies:
          - match: <otherLanguage>, spanish | <otherLanguage>, inglés
            say: Each language makes the next one easier. | Cada idioma hace más fácil el siguiente.
      - ask: Do you have someone to practice with? | ¿[Tienes/Tiene] a alguien con quien practicar?
        hint: Yes, I practice with a friend. | Sí, practico con una amiga.
        self: I have you! | ¡Yo practico [contigo/con usted]!
        answeredBy: practice ... with my | practicar+ ... con mi/mis
        replies:
          - match: only/just/with you | contigo, solo tú
            say: &here Well, you can call me any time. | Pues a mí [puedes/puede] llamarme cuando [quieras/quiera].
        ifYes: That helps more than any book. | Eso ayuda más que cualquier libro.
        ifNo: *here
      - if: band=B/C
        ask: Do you feel like a different person in another language? | ¿[Te/Se] [sientes/siente] otra persona en otro idioma?
        hint: Yes, I'm much quieter. | Sí, hablo mucho menos.
        self: I'm just as curious in both. | Yo soy igual de curiosa en los dos.
        ifYes: Many bilingual people say the same. | Muchas personas bilingües dicen lo mismo.
        ifNo: So your personality travels well. | Así que [tu/su] personalidad viaja bien.
      - ask: What is your favorite word? | ¿Cuál es [tu/su] palabra favorita?
        hint: My favorite word is butterfly. | Mi palabra favorita es mariposa.
        self: Mine is moon, of course. | La mía es luna, claro.
        otherwise: Some words are just a pleasure to say. | Hay palabras que da gusto decir.

classes:
  otherLanguage: >-
    french, german, italian, portuguese, chinese, mandarin, japanese, korean, russian, arabic, hindi, polish, turkish, dutch, catalan
    | francés, alemán, italiano, portugués, chino, mandarín, japonés, coreano, ruso, árabe, hindi, polaco, turco, holandés, catalán
