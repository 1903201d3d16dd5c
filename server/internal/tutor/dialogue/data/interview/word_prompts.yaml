# Questions that elicit words of the scene's themes. Any of them can come between two steps of a mission.
wordPrompts:
  interview.job:
    ask: Where did you hear about this job? | ¿Dónde vio el anuncio de este trabajo?
    hint: I found the job online. | Encontré el trabajo en internet.
    replies:
      - { match: "online, internet, linkedin, website | internet, linkedin, web", say: Most people find us online. | Casi todo el mundo nos encuentra en internet. }
      - { match: <relative> | <relative>, say: A recommendation is the best advertising. | Una recomendación es la mejor publicidad. }
    otherwise: &noted I'll make a note of that. | Tomo nota.
  interview.office:
    ask: Was it easy to find our office? | ¿Le ha sido fácil encontrar la oficina?
    hint: Yes, the office is easy to find. | Sí, la oficina es fácil de encontrar.
    ifYes: Good, it's close to the station. | Bien, está cerca de la estación.
    ifNo: Sorry, we need a bigger sign. | Lo siento, necesitamos un cartel más grande.
  interview.learn:
    ask: What would you like to learn with us? | ¿Qué le gustaría aprender con nosotros?
    hint: I want to learn to lead projects. | Quiero aprender a dirigir proyectos.
    otherwise: I'll note that for your training plan. | Lo apunto para su plan de formación.
  interview.company:
    ask: Do you prefer a big company or a small one? | ¿Prefiere una empresa grande o pequeña?
    hint: I prefer a small company. | Prefiero una empresa pequeña.
    otherwise: We're somewhere in the middle. | Nosotros estamos en un punto medio.
  interview.team:
    ask: What makes a good team, for you? | Para usted, ¿cómo es un buen equipo?
    hint: A good team shares ideas. | Un buen equipo comparte ideas.
    otherwise: For me, trust is the main thing. | Para mí, lo principal es la confianza.
  interview.boss:
    ask: Who could give us a reference for you? | ¿Quién podría darnos referencias suyas?
    hint: My last boss. | Mi último jefe.
    otherwise: Please send me their contact details. | Envíeme sus datos de contacto, por favor.
  interview.interview:
    ask: How did you prepare for the interview? | ¿Cómo preparó la entrevista?
    hint: I practiced the interview at home. | Practiqué la entrevista en casa.
    otherwise: Everyone prepares in their own way. | Cada cual se prepara a su manera.
  interview.meeting:
    ask: How long should a good meeting be? | ¿Cuánto debe durar una buena reunión?
    hint: A good meeting is short. | Una buena reunión es corta.
    otherwise: Ours last fifteen minutes. | Las nuestras duran quince minutos.
  interview.schedule:
    ask: What schedule suits you best? | ¿Qué horario le va mejor?
    hint: A morning schedule. | Un horario de mañana.
    otherwise: We'll try to arrange that. | Intentaremos organizarlo así.
  interview.colleague:
    ask: Who do you ask when you have a doubt at work? | ¿A quién pregunta cuando tiene una duda en el trabajo?
    hint: I ask a colleague. | Pregunto a un compañero.
    otherwise: Here you can ask anyone. | Aquí puede preguntar a cualquiera.
  interview.project:
    ask: Which project have you enjoyed most? | ¿Con qué proyecto ha disfrutado más?
    hint: My favorite project was a website. | Mi proyecto favorito fue una página web.
    otherwise: *noted
  interview.salary:
    ask: What matters more to you, the salary or free time? | ¿Qué le importa más, el sueldo o el tiempo libre?
    hint: The salary is important, but time is too. | El sueldo es importante, pero el tiempo también.
    otherwise: We try to offer both. | Intentamos ofrecer las dos cosas.
  interview.contract:
    ask: What kind of contract are you looking for? | ¿Qué tipo de contrato busca?
    hint: A permanent contract. | Un contrato indefinido.
    otherwise: Ours are usually permanent. | Los nuestros suelen ser indefinidos.
  interview.skill:
    ask: Which skill do you use most at work? | ¿Qué habilidad usa más en el trabajo?
    hint: My main skill is communication. | Mi principal habilidad es la comunicación.
    otherwise: *noted
  interview.goal:
    ask: What's your main goal this year? | ¿Cuál es su principal objetivo este año?
    hint: My goal is to find a good job. | Mi objetivo es encontrar un buen trabajo.
    otherwise: I hope it's a good year for you. | Espero que sea un buen año para usted.
  interview.improve:
    ask: What would you like to improve this year? | ¿Qué le gustaría mejorar este año?
    hint: I want to improve my writing. | Quiero mejorar mi escritura.
    replies:
      - { match: "<spokenLanguage>, <tool> | <spokenLanguage>, <tool>", say: We have courses for that. | Tenemos cursos para eso. }
    otherwise: Our courses might help with that. | Nuestros cursos podrían ayudarle con eso.
  interview.challenge:
    ask: What has been your biggest challenge so far? | ¿Cuál ha sido su mayor reto hasta ahora?
    hint: My biggest challenge was living abroad. | Mi mayor reto fue vivir en el extranjero.
    otherwise: We learn the most from hard moments. | De los momentos difíciles es de los que más se aprende.
  interview.deadline:
    ask: What do you do if you can't meet a deadline? | ¿Qué hace si no puede cumplir un plazo?
    hint: I ask for a new deadline early. | Pido un plazo nuevo cuanto antes.
    otherwise: Here we only ask that you tell us early. | Aquí solo pedimos que avise con tiempo.
  interview.achievement:
    ask: Which achievement are you proudest of? | ¿Cuál es su mayor logro?
    hint: My best achievement was finishing college. | Mi mayor logro fue terminar la carrera.
    otherwise: *noted
  careers.resume:
    ask: Is your resume up to date? | ¿Tiene el currículum al día?
    hint: Yes, my resume is up to date. | Sí, mi currículum está al día.
    ifYes: Then I have all I need. | Entonces tengo todo lo que necesito.
    ifNo: Send me the new one when you can. | Envíeme el nuevo cuando pueda.
  careers.shift:
    ask: Which shift would you choose? | ¿Qué turno elegiría?
    hint: The morning shift. | El turno de mañana.
    otherwise: We'll try to arrange that. | Intentaremos organizarlo así.
  careers.overtime:
    ask: Could you do overtime now and then? | ¿Podría hacer horas extra de vez en cuando?
    hint: Yes, I can do some overtime. | Sí, hago horas extra si hace falta.
    ifYes: Thank you. We always pay it. | Gracias. Siempre las pagamos.
    ifNo: Understood. It's voluntary. | Entendido. Son voluntarias.
  workplace.self_employed:
    ask: Have you ever been self-employed? | ¿Ha trabajado alguna vez como autónomo?
    hint: No, I've never been self-employed. | No, nunca he sido autónomo.
    ifYes: Then you know how to manage your own time. | Entonces sabe organizar su tiempo.
    ifNo: It's a lot of paperwork, believe me. | Es mucho papeleo, créame.
