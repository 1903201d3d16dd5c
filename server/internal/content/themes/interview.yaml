titles:
  en: Job interview
  es: Entrevista de trabajo
picture: briefcase
hue: secondary
level: B1
position: 10
scene: interview
entries:
  - key: job
    level: A1
    picture: briefcase
    en:
      term: job
      example: I am looking for a new job.
      definition: the work that you do to earn money
    es:
      term: el trabajo
      example: Busco un trabajo nuevo.
      definition: actividad que haces para ganar dinero
    translations: { fr: le travail, de: die Arbeit, it: il lavoro, pt: o trabalho }
  - key: office
    level: A1
    picture: office-building
    en:
      term: office
      example: The office is on the second floor.
      definition: a room where people work at desks
    es:
      term: la oficina
      example: La oficina está en el segundo piso.
      definition: lugar con mesas y ordenadores donde se trabaja
    translations: { fr: le bureau, de: das Büro, it: l'ufficio, pt: o escritório }
  - key: learn
    level: A1
    en:
      term: to learn
      example: I want to learn new things.
      definition: to get new knowledge
    es:
      term: aprender
      example: Quiero aprender cosas nuevas.
      definition: llegar a saber algo nuevo
    translations: { fr: apprendre, de: lernen, it: imparare, pt: aprender }
  - key: company
    level: A2
    en:
      term: company
      example: I work for a small company.
      definition: an organization that sells goods or services
    es:
      term: la empresa
      example: Trabajo en una empresa pequeña.
      definition: organización que vende productos o servicios
    translations: { fr: l'entreprise, de: das Unternehmen, it: l'azienda, pt: a empresa }
  - key: team
    level: A2
    en:
      term: team
      example: I enjoy working in a team.
      definition: a group of people who work or play together
    es:
      term: el equipo
      example: Me gusta trabajar en equipo.
      definition: grupo de personas que trabajan o juegan juntas
    translations: { fr: l'équipe, de: das Team, it: la squadra, pt: a equipe }
  - key: boss
    level: A2
    en:
      term: boss
      example: My boss trusts me.
      definition: the person who tells you what to do at work
    es:
      term: el jefe
      example: Mi jefe confía en mí.
      definition: persona que manda en el trabajo
    translations: { fr: le chef, de: der Chef, it: il capo, pt: o chefe }
  - key: interview
    level: A2
    en:
      term: interview
      example: Thank you for inviting me to this interview.
      definition: a meeting where you answer questions to get a job
    es:
      term: la entrevista
      example: Gracias por invitarme a esta entrevista.
      definition: reunión en la que respondes a preguntas para conseguir un empleo
    translations: { fr: l'entretien, de: das Vorstellungsgespräch, it: il colloquio, pt: a entrevista }
  - key: meeting
    level: A2
    en:
      term: meeting
      example: We have a meeting every Monday.
      definition: a time when people come together to discuss something
    es:
      term: la reunión
      example: Tenemos una reunión cada lunes.
      definition: encuentro de varias personas para hablar de un tema
    translations: { fr: la réunion, de: die Besprechung, it: la riunione, pt: a reunião }
  - key: schedule
    level: A2
    en:
      term: schedule
      example: Is the schedule flexible?
      definition: a plan of the times when things happen
    es:
      term: el horario
      example: ¿El horario es flexible?
      definition: plan de las horas en que se hace algo
    translations: { fr: l'emploi du temps, de: der Zeitplan, it: l'orario, pt: o horário }
  - key: colleague
    level: A2
    en:
      term: colleague
      example: A colleague helped me with the report.
      definition: a person that you work with
    es:
      term: el compañero
      example: Un compañero me ayudó con el informe.
      definition: persona con la que trabajas o estudias
    translations: { fr: le collègue, de: der Kollege, it: il collega, pt: o colega }
  - key: project
    level: A2
    en:
      term: project
      example: We finished the project on time.
      definition: a planned piece of work with a clear purpose
    es:
      term: el proyecto
      example: Terminamos el proyecto a tiempo.
      definition: trabajo planificado con un fin concreto
    translations: { fr: le projet, de: das Projekt, it: il progetto, pt: o projeto }
  - key: experience
    level: B1
    en:
      term: experience
      example: I have five years of experience.
      definition: knowledge that you get by doing something
    es:
      term: la experiencia
      example: Tengo cinco años de experiencia.
      definition: conocimiento que se gana con la práctica
    translations: { fr: l'expérience, de: die Erfahrung, it: l'esperienza, pt: a experiência }
  - key: salary
    level: B1
    en:
      term: salary
      example: What is the starting salary?
      definition: the money that you receive each month for your work
    es:
      term: el sueldo
      example: ¿Cuál es el sueldo inicial?
      definition: dinero que recibes cada mes por tu trabajo
    translations: { fr: le salaire, de: das Gehalt, it: lo stipendio, pt: o salário }
  - key: position
    level: B1
    en:
      term: position
      example: I am very interested in this position.
      definition: a particular job in an organization
    es:
      term: el puesto
      example: Me interesa mucho este puesto.
      definition: empleo concreto dentro de una organización
    translations: { fr: le poste, de: die Stelle, it: la posizione, pt: o cargo }
  - key: contract
    level: B1
    en:
      term: contract
      example: I signed a one-year contract.
      definition: a written legal agreement
    es:
      term: el contrato
      example: Firmé un contrato de un año.
      definition: acuerdo legal por escrito
    translations: { fr: le contrat, de: der Vertrag, it: il contratto, pt: o contrato }
  - key: skill
    level: B1
    en:
      term: skill
      example: Listening is an important skill.
      definition: the ability to do something well
    es:
      term: la habilidad
      example: Escuchar es una habilidad importante.
      definition: capacidad para hacer algo bien
    translations: { fr: la compétence, de: die Fähigkeit, it: l'abilità, pt: a habilidade }
  - key: goal
    level: B1
    en:
      term: goal
      example: My goal is to lead a team.
      definition: something that you hope to achieve
    es:
      term: el objetivo
      example: Mi objetivo es dirigir un equipo.
      definition: aquello que quieres conseguir
    translations: { fr: l'objectif, de: das Ziel, it: l'obiettivo, pt: o objetivo }
  - key: hire
    level: B1
    en:
      term: to hire
      example: They want to hire two engineers.
      definition: to give someone a job
    es:
      term: contratar
      example: Quieren contratar a dos ingenieras.
      definition: dar empleo a alguien
    translations: { fr: embaucher, de: einstellen, it: assumere, pt: contratar }
  - key: responsible
    level: B1
    en:
      term: responsible
      example: I am a responsible person.
      definition: sensible and able to be trusted with duties
    es:
      term: responsable
      example: Soy una persona responsable.
      definition: que cumple con sus obligaciones
    translations: { fr: responsable, de: verantwortungsbewusst, it: responsabile, pt: responsável }
  - key: improve
    level: B1
    en:
      term: to improve
      example: I want to improve my pronunciation.
      definition: to make something better
    es:
      term: mejorar
      example: Quiero mejorar mi pronunciación.
      definition: hacer que algo esté más cerca de lo ideal
    translations: { fr: améliorer, de: verbessern, it: migliorare, pt: melhorar }
  - key: strength
    level: B2
    en:
      term: strength
      example: My greatest strength is patience.
      definition: a quality or ability in which you stand out
    es:
      term: el punto fuerte
      example: Mi principal punto fuerte es la paciencia.
      definition: cualidad en la que alguien destaca
    translations: { fr: le point fort, de: die Stärke, it: il punto di forza, pt: o ponto forte }
  - key: challenge
    level: B2
    en:
      term: challenge
      example: I am ready for a new challenge.
      definition: a difficult task that tests your ability
    es:
      term: el reto
      example: Estoy listo para un nuevo reto.
      definition: tarea difícil que pone a prueba tu capacidad
    translations: { fr: le défi, de: die Herausforderung, it: la sfida, pt: o desafio }
  - key: deadline
    level: B2
    en:
      term: deadline
      example: I have never missed a deadline.
      definition: the time by which something must be finished
    es:
      term: el plazo
      example: Nunca he incumplido un plazo.
      definition: tiempo que se da para terminar algo
    translations: { fr: le délai, de: die Frist, it: la scadenza, pt: o prazo }
  - key: achievement
    level: B2
    en:
      term: achievement
      example: That launch was my biggest achievement.
      definition: a good result reached through effort
    es:
      term: el logro
      example: Ese lanzamiento fue mi mayor logro.
      definition: buen resultado que se consigue con esfuerzo
    translations: { fr: la réussite, de: die Leistung, it: il traguardo, pt: a conquista }
  - key: promotion
    level: B2
    en:
      term: promotion
      example: I got a promotion after one year.
      definition: a move to a more important job
    es:
      term: el ascenso
      example: Conseguí un ascenso al cabo de un año.
      definition: paso a un puesto más importante
    translations: { fr: la promotion, de: die Beförderung, it: la promozione, pt: a promoção }
  - key: delegate
    level: C1
    en:
      term: to delegate
      example: A good boss knows when to delegate.
      definition: to hand part of your work or authority to someone else
    es:
      term: delegar
      example: Un buen jefe sabe cuándo delegar.
      definition: confiar a otra persona parte de tus tareas o tu autoridad
    translations: { fr: déléguer, de: delegieren, it: delegare, pt: delegar }
  - key: track_record
    level: C1
    en:
      term: track record
      example: She has a solid track record in sales.
      definition: everything that someone has achieved in their career
    es:
      term: la trayectoria
      example: Tiene una sólida trayectoria en ventas.
      definition: todo lo que alguien ha hecho a lo largo de su carrera
    translations: { fr: le parcours, de: der Werdegang, it: il percorso professionale, pt: a trajetória }
  - key: resign
    level: C1
    en:
      term: to resign
      example: The director decided to resign after the merger.
      definition: to formally give up a job or office
    es:
      term: dimitir / renunciar
      example: El director decidió dimitir tras la fusión.
      definition: dejar un cargo por decisión propia
    translations: { fr: démissionner, de: zurücktreten, it: dimettersi, pt: demitir-se }
  - key: acumen
    level: C2
    en:
      term: acumen
      example: Her business acumen saved the firm.
      definition: the ability to judge situations quickly and well
    es:
      term: la perspicacia
      example: Su perspicacia para los negocios salvó la empresa.
      definition: agudeza para entender y juzgar las cosas con rapidez
    translations: { fr: la perspicacité, de: der Scharfsinn, it: l'acume, pt: a perspicácia }
  - key: painstaking
    level: C2
    en:
      term: painstaking
      example: The audit took months of painstaking work.
      definition: done with extreme care over every detail
    es:
      term: minucioso
      example: La auditoría exigió meses de trabajo minucioso.
      definition: que cuida hasta el más pequeño detalle
    translations: { fr: minutieux, de: akribisch, it: minuzioso, pt: minucioso }
