titles:
  en: Jobs and work
  es: Profesiones y trabajo
picture: office-worker
hue: success
level: A2
position: 190
scene: interview
entries:
  - key: worker
    level: A2
    picture: construction-worker
    en:
      term: worker
      example: The factory has two hundred workers.
      definition: a person who has a job
    es:
      term: el trabajador / la trabajadora
      example: La fábrica tiene doscientos trabajadores.
      definition: persona que tiene un empleo
    translations: { fr: le travailleur / la travailleuse, de: der Arbeiter / die Arbeiterin, it: il lavoratore / la lavoratrice, pt: o trabalhador / a trabalhadora }
  - key: engineer
    level: A2
    en:
      term: engineer
      example: My sister is an engineer.
      definition: a person who designs machines, roads or bridges
    es:
      term: el ingeniero / la ingeniera
      example: Mi hermana es ingeniera.
      definition: persona que diseña máquinas, carreteras o puentes
    translations: { fr: l'ingénieur / l'ingénieure, de: der Ingenieur / die Ingenieurin, it: l'ingegnere, pt: o engenheiro / a engenheira }
  - key: lawyer
    level: A2
    en:
      term: lawyer
      example: I need to speak to a lawyer.
      definition: a person who gives legal advice
    es:
      term: el abogado / la abogada
      example: Necesito hablar con un abogado.
      definition: persona que defiende a otras en un juicio
    translations: { fr: l'avocat / l'avocate, de: der Anwalt / die Anwältin, it: l'avvocato, pt: o advogado / a advogada }
  - key: scientist
    level: A2
    picture: scientist
    en:
      term: scientist
      example: Scientists study the climate.
      definition: a person who does research and experiments
    es:
      term: el científico / la científica
      example: Los científicos estudian el clima.
      definition: persona que investiga y hace experimentos
    translations: { fr: le scientifique / la scientifique, de: der Wissenschaftler / die Wissenschaftlerin, it: lo scienziato / la scienziata, pt: o cientista / a cientista }
  - key: writer
    level: A2
    en:
      term: writer
      example: Who is your favorite writer?
      definition: a person who creates books
    es:
      term: el escritor / la escritora
      example: ¿Quién es tu escritor favorito?
      definition: persona que escribe libros
    translations: { fr: l'écrivain / l'écrivaine, de: der Schriftsteller / die Schriftstellerin, it: lo scrittore / la scrittrice, pt: o escritor / a escritora }
  - key: reporter
    level: A2
    en:
      term: reporter / journalist
      example: The reporter asked a lot of questions.
      definition: a person whose job is to tell the news
    es:
      term: el periodista / la periodista
      example: El periodista hizo muchas preguntas.
      definition: persona que trabaja dando noticias
    translations: { fr: le journaliste / la journaliste, de: der Journalist / die Journalistin, it: il giornalista / la giornalista, pt: o jornalista / a jornalista }
  - key: waitress
    level: A2
    en:
      term: waitress
      example: I worked as a waitress for two years.
      definition: a woman who serves food in a restaurant
    es:
      term: la camarera / la mesera
      example: Trabajé como camarera durante dos años.
      definition: mujer que sirve las mesas en un restaurante
    translations: { fr: la serveuse, de: die Kellnerin, it: la cameriera, pt: a garçonete }
  - key: officer
    level: A2
    en:
      term: officer
      example: My cousin is an officer in the army.
      definition: a person with a rank in the army or the police
    es:
      term: el oficial / la oficial
      example: Mi primo es oficial del ejército.
      definition: persona con mando en el ejército o la policía
    translations: { fr: l'officier, de: der Offizier / die Offizierin, it: l'ufficiale, pt: o oficial / a oficial }
  - key: director
    level: A2
    en:
      term: director
      example: The director is in a meeting.
      definition: the person who runs a company or a school
    es:
      term: el director / la directora
      example: La directora está en una reunión.
      definition: persona que dirige una empresa o una escuela
    translations: { fr: le directeur / la directrice, de: der Direktor / die Direktorin, it: il direttore / la direttrice, pt: o diretor / a diretora }
  - key: leader
    level: A2
    en:
      term: leader
      example: Marta is the leader of the team.
      definition: the person that a group follows
    es:
      term: el líder / la líder
      example: Marta es la líder del equipo.
      definition: persona a la que sigue un grupo
    translations: { fr: le chef / la cheffe, de: der Anführer / die Anführerin, it: il leader / la leader, pt: o líder / a líder }
  - key: business
    level: A2
    en:
      term: business
      example: My parents have a small business.
      definition: a store or company that makes money
    es:
      term: el negocio
      example: Mis padres tienen un pequeño negocio.
      definition: tienda o empresa para ganar dinero
    translations: { fr: l'entreprise, de: das Geschäft, it: l'attività, pt: o negócio }
  - key: machine
    level: A2
    en:
      term: machine
      example: This machine makes coffee.
      definition: a device with moving parts that does a job
    es:
      term: la máquina
      example: Esta máquina hace café.
      definition: aparato con piezas que hace un trabajo
    translations: { fr: la machine, de: die Maschine, it: la macchina, pt: a máquina }
  - key: tool
    level: A2
    picture: hammer-and-wrench
    en:
      term: tool
      example: The tools are in the garage.
      definition: a thing that you hold to make or repair something
    es:
      term: la herramienta
      example: Las herramientas están en el garaje.
      definition: objeto para hacer o arreglar cosas
    translations: { fr: l'outil, de: das Werkzeug, it: l'attrezzo, pt: a ferramenta }
  - key: wheel
    level: A2
    picture: wheel
    en:
      term: wheel
      example: The mechanic changed the wheel.
      definition: a round part that turns to move a vehicle
    es:
      term: la rueda
      example: El mecánico cambió la rueda.
      definition: pieza redonda que gira y mueve un vehículo
    translations: { fr: la roue, de: das Rad, it: la ruota, pt: a roda }
  - key: technology
    level: A2
    en:
      term: technology
      example: Technology changes very fast.
      definition: machines and methods that come from science
    es:
      term: la tecnología
      example: La tecnología cambia muy rápido.
      definition: máquinas y métodos que nacen de la ciencia
    translations: { fr: la technologie, de: die Technologie, it: la tecnologia, pt: a tecnologia }
  - key: program
    level: A2
    en:
      term: program
      example: I use this program every day.
      definition: a piece of software
    es:
      term: el programa
      example: Uso este programa todos los días.
      definition: aplicación informática
    translations: { fr: le programme, de: das Programm, it: il programma, pt: o programa }
  - key: system
    level: A2
    en:
      term: system
      example: The new system is faster.
      definition: a set of parts that work together
    es:
      term: el sistema
      example: El nuevo sistema es más rápido.
      definition: conjunto de partes que funcionan juntas
    translations: { fr: le système, de: das System, it: il sistema, pt: o sistema }
  - key: code
    level: A2
    en:
      term: code
      example: You need a code to open the door.
      definition: a set of numbers or letters that gives access
    es:
      term: el código
      example: Necesitas un código para abrir la puerta.
      definition: serie de números o letras que da acceso a algo
    translations: { fr: le code, de: der Code, it: il codice, pt: o código }
  - key: safety
    level: A2
    en:
      term: safety / security
      example: Safety is very important in the factory.
      definition: protection from danger
    es:
      term: la seguridad
      example: La seguridad es muy importante en la fábrica.
      definition: protección contra el peligro
    translations: { fr: la sécurité, de: die Sicherheit, it: la sicurezza, pt: a segurança }
  - key: control
    level: A2
    en:
      term: control
      example: Everything is under control.
      definition: the power to direct what happens
    es:
      term: el control
      example: Todo está bajo control.
      definition: poder para dirigir lo que pasa
    translations: { fr: le contrôle, de: die Kontrolle, it: il controllo, pt: o controle }
  - key: design
    level: A2
    en:
      term: design
      example: I like the new design.
      definition: the way something is planned to look
    es:
      term: el diseño
      example: Me gusta el nuevo diseño.
      definition: forma y aspecto que se da a algo
    translations: { fr: le design, de: das Design, it: il design, pt: o design }
  - key: mail
    level: A2
    picture: postbox
    en:
      term: mail / post
      example: I will send the contract by mail.
      definition: the service that delivers letters
    es:
      term: el correo
      example: Enviaré el contrato por correo.
      definition: servicio que reparte cartas y paquetes
    translations: { fr: le courrier, de: die Post, it: la posta, pt: o correio }
  - key: survey
    level: A2
    en:
      term: survey
      example: The survey has ten questions.
      definition: a set of questions put to many people
    es:
      term: la encuesta
      example: La encuesta tiene diez preguntas.
      definition: preguntas que se hacen a mucha gente
    translations: { fr: le sondage, de: die Umfrage, it: il sondaggio, pt: a pesquisa }
  - key: matter
    level: A2
    en:
      term: matter
      example: It is an urgent matter.
      definition: something that you have to deal with
    es:
      term: el asunto
      example: Es un asunto urgente.
      definition: tema del que hay que ocuparse
    translations: { fr: l'affaire, de: die Angelegenheit, it: la questione, pt: o assunto }
  - key: decision
    level: A2
    en:
      term: decision
      example: It is a difficult decision.
      definition: a choice that you make after thinking
    es:
      term: la decisión
      example: Es una decisión difícil.
      definition: lo que eliges después de pensar
    translations: { fr: la décision, de: die Entscheidung, it: la decisione, pt: a decisão }
  - key: opportunity
    level: A2
    en:
      term: opportunity
      example: This job is a great opportunity.
      definition: a good chance to do something
    es:
      term: la oportunidad
      example: Este trabajo es una gran oportunidad.
      definition: buen momento para hacer algo
    translations: { fr: l'occasion, de: die Gelegenheit, it: l'opportunità, pt: a oportunidade }
  - key: period
    level: A2
    en:
      term: period
      example: The trial period lasts three months.
      definition: a length of time
    es:
      term: el período
      example: El período de prueba dura tres meses.
      definition: espacio de tiempo
    translations: { fr: la période, de: der Zeitraum, it: il periodo, pt: o período }
  - key: produce
    level: A2
    en:
      term: to produce
      example: The company produces olive oil.
      definition: to make or grow things to sell
    es:
      term: producir
      example: La empresa produce aceite de oliva.
      definition: fabricar o cultivar algo
    translations: { fr: produire, de: herstellen, it: produrre, pt: produzir }
  - key: treat
    level: A2
    en:
      term: to treat
      example: They treat their customers very well.
      definition: to behave toward someone in a certain way
    es:
      term: tratar
      example: Tratan muy bien a sus clientes.
      definition: portarse con alguien de cierta manera
    translations: { fr: traiter, de: behandeln, it: trattare, pt: tratar }
  - key: achieve
    level: A2
    en:
      term: to achieve
      example: We achieved our goal.
      definition: to reach a goal through effort
    es:
      term: lograr
      example: Logramos nuestro objetivo.
      definition: conseguir algo con esfuerzo
    translations: { fr: atteindre, de: erreichen, it: raggiungere, pt: alcançar }
  - key: join
    level: A2
    en:
      term: to join
      example: I want to join the team.
      definition: to become part of a group
    es:
      term: unirse
      example: Quiero unirme al equipo.
      definition: pasar a formar parte de un grupo
    translations: { fr: rejoindre, de: sich anschließen, it: unirsi, pt: juntar-se }
  - key: successful
    level: A2
    en:
      term: successful
      example: She has a very successful business.
      definition: getting very good results
    es:
      term: exitoso
      example: Tiene un negocio muy exitoso.
      definition: que tiene muy buenos resultados
    translations: { fr: prospère, de: erfolgreich, it: di successo, pt: bem-sucedido }
