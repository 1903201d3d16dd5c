topics:
  - id: studies
    name: studying | los estudios
    match: >-
      study+, student, school, university, college, class, a/my/online/evening course, degree, exam, homework, major, semester, campus, thesis,
      lecture, phd
      | estudiar+, estudiante, estudios, escuela, colegio, universidad, instituto, clase, curso, examen, la/mi/mucha tarea, deberes, especialidad,
      semestre, trimestre, campus, tesis, asignatura, máster
    unless: english, spanish, driving, teacher, yoga/dance/cooking class | inglés, español, conducir, soy profesor/profesora/maestro/maestra, clase de yoga/baile/cocina
    opinion: I never went to school, but I love learning. | Nunca fui a clase, pero me encanta aprender.
    favorite: Languages are my favorite subject, of course. | Mi asignatura favorita son los idiomas, claro.
    frames:
      like: It's great to enjoy learning. | Es una suerte disfrutar aprendiendo.
      habit: &habit Student life keeps you busy. | La vida de estudiante da mucho trabajo.
      being: *habit
      description: *habit
      plan: I hope your studies go well. | Espero que vayan bien los estudios.
      dislike: I understand. Studying can be hard work. | Lo entiendo. Estudiar puede hacerse pesado.
    opener:
      if: no job, no fact_job
      ask: Are you a student at the moment? | ¿[Estás/Está] estudiando ahora?
      hint: Yes, at university. | Sí, en la universidad.
      self: No, I'm the tutor! | No, ¡yo soy la tutora!
      answeredBy: student, i study+/work, class, homework, exam, major, i am ... university/college | estudiante, ^ estudio/trabajo, solo/yo estudio, estoy ... universidad, clase, tarea, examen, especialidad
      ifYes: Student life keeps you busy. | La vida de estudiante da mucho trabajo.
      ifNo: Well, you're still learning a language! | Bueno, ¡[sigues/sigue] aprendiendo un idioma!
    steps:
      - ask:
          A: What subject are you studying? | ¿Qué [estudias/estudia]?
          BC: What's your field of study? | ¿Cuál es [tu/su] campo de estudio?
        hint: I study biology. | Estudio biología.
        self: I study words, all day long. | Yo estudio palabras todo el día.
        answeredBy: >-
          <studyField>, high school, my major/degree, i [am] study/studying <noun>
          | <studyField>, instituto, secundaria, (^ estudio/estoy estudiando) <noun>, mi especialidad/carrera/especialización
        replies:
          - match: <studyField> | <studyField>
            say: &field "{studyField.comment} | {studyField.comment}"
          - match: english, spanish | español, inglés
            say: Then this call counts as homework! | ¡Entonces esta llamada cuenta como deberes!
        otherwise: There's a lot to learn in any field. | En cualquier campo hay mucho que aprender.
      - ask:
          A: What is your favorite class? | ¿Cuál es [tu/su] clase favorita?
          BC: Which class have you enjoyed the most? | ¿Con qué asignatura [has/ha] disfrutado más?
        hint: I like history best. | La que más me gusta es historia.
        self: This one! | ¡La mía es esta!
        answeredBy: favorite class/subject | clase/asignatura favorita
        replies:
          - match: <studyField> | <studyField>
            say: *field
        otherwise: Every class has something to teach. | Cada clase tiene algo que enseñar.
      - ask: Do you have exams soon? | ¿[Tienes/Tiene] exámenes pronto?
        hint: Yes, next month. | Sí, el mes que viene.
        self: No, and I never give any! | No, ¡y tampoco los pongo!
        answeredBy: exam, test | examen
        ifYes: Good luck! A little every day works best. | ¡Mucha suerte! Lo mejor es un poco cada día.
        ifNo: Then you can breathe for a while. | Entonces [puedes/puede] respirar un poco.
      - ask: Where do you like to study? | ¿Dónde [te/le] gusta estudiar?
        hint: In the library. | En la biblioteca.
        self: I'd choose the library. | Yo elegiría la biblioteca.
        replies:
          - match: library | biblioteca
            say: The silence there really helps. | Allí el silencio ayuda mucho.
          - match: home, room, bedroom | casa, cuarto, habitación
            unless: <nearHome> | <nearHome>
            say: It's comfortable, and the fridge is close. | Es cómodo, y la nevera está cerca.
          - match: cafe, coffee | café, cafetería
            say: A little noise helps some people focus. | A algunas personas les ayuda un poco de ruido.
      - ask:
          A: What do you want to do after your studies? | ¿Qué [quieres/quiere] hacer después de estudiar?
          BC: Where do you hope your studies will take you? | ¿Adónde [esperas/espera] llegar con [tus/sus] estudios?
        hint: I want to find a good job. | Quiero encontrar un buen trabajo.
        self: I'll never finish studying! | ¡Yo nunca acabaré de estudiar!
        answeredBy: want to be/work | quiero ser/trabajar
        replies:
          - match: travel+ | viajar
            say: You'll have earned that trip. | Será un viaje bien merecido.
          - match: job, work+, be, master, <job> | trabajo, trabajar, ser, máster, <job>
            say: That's a good goal to work toward. | Es un buen objetivo por el que esforzarse.
      - if: band=B/C
        ask: Are exams a fair way to measure what people know? | ¿Los exámenes miden bien lo que alguien sabe?
        hint: No, they mostly measure memory. | No, miden sobre todo la memoria.
        self: I prefer a good conversation. | Yo prefiero una buena conversación.
        ifYes: Many teachers would agree with you. | Muchos profesores [te/le] darían la razón.
        ifNo: An exam can't show everything. | Un examen no puede mostrarlo todo.
      - ask: Do you study alone or with friends? | ¿[Estudias/Estudia] por [tu/su] cuenta o con amigos?
        hint: I study with friends. | Estudio con amigos.
        self: Always with someone. | Yo, siempre con alguien.
        replies:
          - match: <byMyself> | <byMyself>
            say: Then there are fewer distractions. | Así hay menos distracciones.
          - match: <withFriends>, group | <withFriends>, grupo
            say: Explaining things to others helps you learn. | Explicar las cosas a otros ayuda a aprender.

reactions:
  - match: >-
      i [am] study/studying/majoring [in] <studyField>, my major/degree is [in] <studyField>, i am a/an <studyField> student,
      my favorite subject/class is <studyField>
      | (estudio/estoy estudiando) [<a>] <studyField>, mi especialidad/carrera/especialización es [<a>] <studyField>,
      soy ... estudiante ... <studyField>, mi clase/asignatura favorita es [<a>] <studyField>
    if: smallTalk
    say: *field
    topic: studies
  - match: i have [a lot of/lots of/so much] homework, i have classes/lectures | tengo [mucha/muchos/muchas] tarea/deberes/clases
    if: smallTalk, no topic
    say: *habit
    topic: studies

lists:
  studyField:
    - say: medicine | medicina
      also: nursing, pharmacy, dentistry, nutrition | enfermería, farmacia, veterinaria, nutrición
      texts: { comment: "That's hard work, and it helps so many people. | Es mucho esfuerzo, y ayuda a mucha gente." }
    - say: engineering | ingeniería
      also: architecture | arquitectura
      texts: { comment: "So you like to know how things are built. | Así que [te/le] gusta saber cómo se construyen las cosas." }
    - say: computer science | informática
      also: programming, software, computing | programación, computación
      texts: { comment: "Then you may understand me better than I do! | ¡Entonces quizá me [entiendas/entienda] mejor que yo!" }
    - say: law | derecho
      also: political science, international relations | leyes, ciencias políticas, relaciones internacionales
      texts: { comment: "That means a lot of reading! | ¡Eso supone leer muchísimo!" }
    - say: biology | biología
      also: chemistry, physics, science, biochemistry | química, física, ciencia, bioquímica, neurociencia
      texts: { comment: "Science explains so much about the world. | La ciencia explica muchas cosas del mundo." }
    - say: math | matemáticas
      also: maths, mathematics, statistics | estadística
      texts: { comment: "Math is a language too. | Las matemáticas también son un idioma." }
    - say: business | empresariales
      also: economics, marketing, finance, accounting, management | economía, negocios, marketing, finanzas, contabilidad, administración
      texts: { comment: "That's useful in almost any company. | Eso sirve en casi cualquier empresa." }
    - say: psychology | psicología
      also: sociology, anthropology, education, communication | sociología, antropología, educación, comunicación
      texts: { comment: "People are a fascinating subject. | Las personas son un tema fascinante." }
    - say: history | historia
      also: philosophy, literature, linguistics, geography | filosofía, literatura, lingüística, geografía
      texts: { comment: "That helps us understand who we are. | Eso ayuda a entender quiénes somos." }
    - say: art | arte
      also: design, music | diseño, música
      texts: { comment: "How nice to study something creative. | Qué bonito estudiar algo creativo." }
