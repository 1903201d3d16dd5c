topics:
  - id: work
    name: work | el trabajo
    match: >-
      work, working, job, office, boss, colleague, coworker, career, my/our company, profession, meeting, salary
      | trabajo, trabajar, trabajando, empleo, oficina, jefe, jefa, colega, compañero de trabajo, empresa, profesión, reunión, sueldo
    unless: work+ out | -
    opinion: I love my job. I talk to people all day. | Me encanta mi trabajo. Hablo con gente todo el día.
    favorite: The best part of my job is hearing people improve. | Lo mejor de mi trabajo es oír cómo mejora la gente.
    frames:
      like: It's great to enjoy what you do. | Es una suerte disfrutar de lo que se hace.
      habit: &habit Work is such a big part of the day. | El trabajo ocupa buena parte del día.
      description: *habit
      dislike:
        say: &longDays I'm sorry. That makes the days very long. | Vaya, lo siento. Así los días se hacen muy largos.
        then: dreamJob
    opener:
      if: no fact_job
      ask:
        A: Do you work or study? | ¿[Estudias/Estudia] o [trabajas/trabaja]?
        BC: What do you do for a living? | ¿A qué [te/se] [dedicas/dedica]?
      hint: I work in an office. | Trabajo en una oficina.
      self: I'm a language tutor. | Yo soy tutora de idiomas.
      slot: job
      answeredBy: >-
        work+, i ... study+, office, my job/boss, student, retired, unemployed, at work
        | ^ [yo] trabajo/estudio, tengo que trabajar, trabajé, en el trabajo, mi trabajo/jefe/jefa, estudiante, jubilado, jubilada, en paro
      replies:
        - match: retired | jubilado, jubilada
          say: Then your time is your own. | Entonces el tiempo es todo [tuyo/suyo].
          topic: weekends
        - if: new=job
          say: &field So you work in {job}. {job.comment} | Así que [te/se] [dedicas/dedica] a {job}. {job.comment}
        - match: both | las/los dos, ambos
          say: That takes a lot of energy. | Para eso hace falta mucha energía.
        - match: student, study+ | estudiante, estudio, estudiando
          say: Studying is a job too. | Estudiar también es un trabajo.
          topic: studies
        - match: neither, not work, no job | ninguno, ninguna, no trabajo
          say: I see. Then let's talk about something else. | Entiendo. Entonces hablemos de otra cosa.
          topic: weekends
        - match: work+ | trabajo
          say: Then thank you for making time to practice. | Entonces gracias por sacar tiempo para practicar.
    steps:
      - if: no fact_job
        ask:
          A: What is your job? | ¿En qué [trabajas/trabaja]?
          BC: What line of work are you in? | ¿En qué sector [trabajas/trabaja]?
        hint: I am a teacher. | Trabajo en la enseñanza.
        self: I'm a language tutor. | Yo soy tutora de idiomas.
        slot: job
        answeredBy: work/working in/at/as/for/with, i work ... at/in a/an, my job/work is to/<gerund>, my job <gerund> | trabajo/trabajando en/de/como/para/con, mi trabajo es <infinitive>
        replies:
          - if: new=job
            say: *field
        otherwise: Work is such a big part of life. | El trabajo es una parte muy grande de la vida.
      - ask:
          A: What do you like about your job? | ¿Qué [te/le] gusta de [tu/su] trabajo?
          BC: What's the most rewarding part of your job? | ¿Qué es lo más gratificante de [tu/su] trabajo?
        hint: I like my colleagues. | Me gustan mis compañeros.
        self: I like hearing people improve. | A mí me gusta oír cómo mejora la gente.
        answeredBy: <iDislike> ... job/work, <iLike> my job because | <iDislike> ... trabajo, <iLike> mi/el trabajo porque
        replies:
          - match: ^ nothing | ^ nada
            say: I'm sorry. I hope something better comes along. | Vaya. Ojalá llegue algo mejor.
            then: dreamJob
          - match: help+, patient, student, children, kid | ayudar+, paciente, alumno, estudiante, niños
            say: It feels good to make a difference to someone. | Sienta bien ser útil a los demás.
          - match: people, colleague, coworker, team | gente, compañero, compañera, equipo
            say: Good people make any job better. | La buena gente mejora cualquier trabajo.
          - match: money, salary, pay | dinero, sueldo, salario
            say: That's an honest answer! | ¡Es una respuesta sincera!
          - match: learn+, solve+, create+, creative, challenge, different | aprender+, resolver+, crear+, creativo, reto
            say: So it keeps your mind busy. | Así la mente no se aburre.
        otherwise: Every job has its own story. | Cada trabajo tiene sus cosas.
      - if: no job=onSite
        ask: Do you work from home? | ¿[Trabajas/Trabaja] desde casa?
        hint: Yes, two days a week. | Sí, dos días a la semana.
        self: Always. I live at work! | Siempre. ¡Vivo en el trabajo!
        answeredBy: from home, remote, remotely, in an/the office, at a | desde casa, remoto, teletrabajo, trabajo en un/una
        ifYes: That saves a lot of travel time. | Así se ahorra mucho tiempo de viaje.
        ifNo: Every job is different. | Cada trabajo es diferente.
      - ask: How long have you had this job? | ¿Desde cuándo [tienes/tiene] este trabajo?
        hint: For three years. | Desde hace tres años.
        self: All my life! | ¡Yo, toda la vida!
        answeredBy: work+ ... for <number> years | trabajo ... hace <number> años
        replies:
          - match: <longTime> | <longTime>
            say: Then you have plenty of experience. | Entonces ya [tienes/tiene] mucha experiencia.
          - match: <shortTime> | <shortTime>
            say: So it's still quite new. | Así que todavía es bastante nuevo.
      - ask: Do you use other languages at work? | ¿[Usas/Usa] otros idiomas en el trabajo?
        hint: Yes, in meetings. | Sí, en las reuniones.
        self: All day long! | ¡Yo, todo el día!
        answeredBy: english ... work/job | español ... trabajo
        ifYes: Languages are a real advantage at work. | Los idiomas son una gran ventaja en el trabajo.
        ifNo: A new language may open some doors. | Un idioma nuevo puede abrir puertas.
      - if: band=B/C
        ask: What's the most challenging part of your work? | ¿Qué es lo más difícil de [tu/su] trabajo?
        hint: Dealing with tight deadlines. | Cumplir plazos muy cortos.
        self: For me, it's understanding everything I hear. | Para mí, entender todo lo que oigo.
        answeredBy: hardest/worst part, stressful | lo peor, estresante
        replies:
          - match: people, client, customer, boss, parent | gente, cliente, jefe, jefa, padres
            say: People are often the most complicated part. | Las personas suelen ser lo más complicado.
          - match: time, deadline, hours, stress, shift | tiempo, plazo, horas, horario, estrés, turno
            say: That kind of pressure is tiring. | Esa presión cansa mucho.
        otherwise: That doesn't sound easy. | No suena nada fácil.
      - ask: Do you get along with your colleagues? | ¿[Te/Se] [llevas/lleva] bien con [tus/sus] compañeros?
        hint: Yes, they are very nice. | Sí, son muy simpáticos.
        self: I work alone, but never in silence. | Yo trabajo sola, pero nunca en silencio.
        answeredBy: colleague, coworker, team | compañero, compañera, colega
        ifYes: That makes Mondays easier. | Así los lunes cuestan menos.
        ifNo: That can't be easy. | Eso no debe de ser fácil.
      - id: dreamJob
        ask:
          A: What is your dream job? | ¿Cuál es [tu/su] trabajo ideal?
          BC: If you could do any job, what would it be? | Si [pudieras/pudiera] elegir cualquier trabajo, ¿cuál sería?
        hint: I'd like to be a pilot. | Me gustaría ser piloto.
        self: This one! | ¡El mío es este!
        answeredBy: dream job | trabajo ideal
        replies:
          - match: >-
              open+/own/have/start+/run a/my [own] [<word>] business/company/shop/store/restaurant/cafe/bakery/hotel, my own boss
              | abrir+/montar+/tener+/crear+ un/una/mi [propio/propia/pequeño/pequeña] negocio/empresa/tienda/restaurante/cafetería/panadería/hotel, mi propio/propia jefe/jefa
            say: A business of your own is a lovely dream. | Un negocio propio es un sueño muy bonito.
            topic: goals
          - match: this one, my job, already | este, el mío, ya
            say: Then you're very lucky. | Entonces [tienes/tiene] mucha suerte.
          - match: <job> | <job>
            say: "{job.comment} | {job.comment}"
        otherwise: It's interesting what draws each of us to a job. | Es curioso lo que nos atrae de un trabajo a cada uno.

reactions:
  - match: <job> | <job>
    if: new=job
    say: *field
    topic: work
  - match: i am retired | estoy/soy jubilado/jubilada
    say: Then your time is your own. | Entonces el tiempo es todo [tuyo/suyo].
  - match: (i want to/i would like to/my dream is to/i hope to) be/become/work ... <job> | (quiero/me gustaría/espero/mi sueño es) ser/trabajar ... <job>
    if: smallTalk
    say: I hope you make it! {job.comment} | ¡Ojalá lo [consigas/consiga]! {job.comment}
    then: whyThatPlan
  - match: i work & i [really] hate it, my job & i [really] hate it | trabajo & lo odio
    if: smallTalk
    say: *longDays
    then: dreamJob
