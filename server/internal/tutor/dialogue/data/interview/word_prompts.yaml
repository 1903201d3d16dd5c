# One question for each word of the interview theme. Any of them can come at any point of the scene.
wordPrompts:
  job:
    ask: Tell me about your first job. What was that job? | Háblame de tu primer trabajo. ¿Qué trabajo era?
    hint: My first job was in a shop. | Mi primer trabajo fue en una tienda.
  office:
    ask: We moved here last month. What do you think of the office? | Nos mudamos aquí el mes pasado. ¿Qué te parece la oficina?
    hint: The office is very nice. | La oficina es muy bonita.
  learn:
    ask: We offer free courses. What do you want to learn? | Ofrecemos cursos gratis. ¿Qué quieres aprender?
    hint: I want to learn another language. | Quiero aprender otro idioma.
  company:
    ask: Do you prefer a big company or a small company? | ¿Prefieres una empresa grande o una empresa pequeña?
    hint: I prefer a small company. | Prefiero una empresa pequeña.
  team:
    ask: Nobody works alone here. What is a good team like? | Aquí nadie trabaja solo. ¿Cómo es un buen equipo?
    hint: In a good team, everyone helps. | En un buen equipo, todos ayudan.
  boss:
    ask: I may be your next boss. What do you want from a boss? | Puede que yo sea tu próxima jefa. ¿Qué esperas de un jefe?
    hint: I want a boss who listens. | Quiero un jefe que escuche.
  interview:
    ask: Many people get nervous here. How do you feel in an interview? | Mucha gente se pone nerviosa aquí. ¿Cómo te sientes en una entrevista?
    hint: I feel fine in an interview. | Me siento bien en una entrevista.
  meeting:
    ask: We have a meeting every day. How long is a good meeting? | Tenemos una reunión cada día. ¿Cuánto dura una buena reunión?
    hint: A good meeting lasts twenty minutes. | Una buena reunión dura veinte minutos.
  schedule:
    ask: Some of us start very early. What is your ideal schedule? | Algunos empezamos muy temprano. ¿Cuál es tu horario ideal?
    hint: My ideal schedule is from eight to three. | Mi horario ideal es de ocho a tres.
  colleague:
    ask: How do you help a new colleague? | ¿Cómo ayudas a un compañero nuevo?
    hint: I invite my new colleague to lunch. | Invito a comer a mi compañero nuevo.
  project:
    ask: Tell me about a project that you liked. | Háblame de un proyecto que te gustó.
    hint: My favorite project was a new website. | Mi proyecto favorito fue una página web nueva.
  experience:
    ask: You would often deal with clients. What experience do you have with that? | Tratarías a menudo con clientes. ¿Qué experiencia tienes en eso?
    hint: I have a lot of experience with clients. | Tengo mucha experiencia con clientes.
  salary:
    ask: Which matters more to you, the salary or your free time? | ¿Qué te importa más, el sueldo o el tiempo libre?
    hint: The salary matters, but time matters more. | El sueldo importa, pero el tiempo importa más.
  position:
    ask: How did you hear about this position? | ¿Cómo te enteraste de este puesto?
    hint: I saw the position on your website. | Vi el puesto en la página web.
  contract:
    ask: Are you looking for a temporary contract or a permanent one? | ¿Buscas un contrato temporal o uno indefinido?
    hint: I'm looking for a permanent contract. | Busco un contrato indefinido.
  skill:
    ask: Which skill could you teach the rest of us? | ¿Qué habilidad podrías enseñarnos a los demás?
    hint: My most useful skill is negotiating. | Mi habilidad más útil es negociar.
  goal:
    ask: What would be your main goal for your first year? | ¿Cuál sería tu objetivo principal para el primer año?
    hint: My goal would be to know every client. | Mi objetivo sería conocer a todos los clientes.
  hire:
    ask: Put yourself in my chair. What kind of person would you hire? | Ponte en mi lugar. ¿A qué tipo de persona querrías contratar?
    hint: I would hire someone who wants to learn. | Querría contratar a alguien con ganas de aprender.
  responsible:
    ask: What would you like to be responsible for here? | ¿De qué te gustaría ser responsable aquí?
    hint: I'd like to be responsible for a small team. | Me gustaría ser responsable de un equipo pequeño.
  improve:
    ask: You've seen our website. What would you improve? | Ya has visto nuestra web. ¿Qué se podría mejorar?
    hint: I would improve the photos. | Se podrían mejorar las fotos.
  strength:
    ask: Which strength helps you most on a hard day? | ¿Qué punto fuerte te ayuda más en un día difícil?
    hint: My main strength is staying calm. | Mi punto fuerte es mantener la calma.
  challenge:
    ask: What would be your biggest challenge in this job? | ¿Cuál sería tu mayor reto en este trabajo?
    hint: My biggest challenge would be the language. | Mi mayor reto sería el idioma.
  deadline:
    ask: What do you do when you can't meet a deadline? | ¿Qué haces cuando no puedes cumplir un plazo?
    hint: I warn people early and agree on a new deadline. | Aviso pronto y acordamos un nuevo plazo.
  achievement:
    ask: Which achievement means the most to you? | ¿Qué logro significa más para ti?
    hint: My greatest achievement was finishing my degree. | Mi mayor logro fue terminar la carrera.
  promotion:
    ask: In your view, when does someone deserve a promotion? | En tu opinión, ¿cuándo merece alguien un ascenso?
    hint: A promotion should depend on results. | Un ascenso debería depender de los resultados.
  delegate:
    ask: Which tasks do you find hardest to delegate? | ¿Qué tareas te cuesta más delegar?
    hint: I find it hard to delegate the tasks I enjoy. | Me cuesta delegar las tareas que disfruto.
  track_record:
    ask: What does your track record say about you? | ¿Qué dice de ti tu trayectoria?
    hint: My track record shows that I finish what I start. | Mi trayectoria demuestra que termino lo que empiezo.
  resign:
    ask: What would make you resign from a well-paid post? | ¿Qué te llevaría a dimitir de un cargo bien pagado?
    hint: I would resign if I were asked to lie. | Tendría que dimitir si me pidieran mentir.
  acumen:
    ask: Can business acumen be taught, or are people born with it? | ¿La perspicacia para los negocios se aprende o se nace con ella?
    hint: I think acumen comes with experience. | Creo que la perspicacia llega con la experiencia.
  painstaking:
    ask: Some of our work is painstaking. How do you cope with that kind of task? | Parte de nuestro trabajo es muy minucioso. ¿Cómo llevas ese tipo de tareas?
    hint: I find painstaking work quite satisfying. | El trabajo minucioso me resulta muy gratificante.
