# Further parts of the interview. A topic's first step has a wording for every band.
topics:
  - aboutTutor: I do my best work in a small team. | Yo trabajo mejor en un equipo pequeño.
    steps:
      - lead: Let's talk about teamwork. | Hablemos del trabajo en equipo.
        ask:
          A: Do you like working with other people? | ¿Te gusta trabajar con otras personas?
          BC: Do you do your best work as part of a group? | ¿Rindes más cuando trabajas en grupo?
        hint: Yes, I learn a lot from others. | Sí, aprendo mucho de los demás.
        ifYes: You would do a lot of that here. | Aquí lo harías muy a menudo.
        ifNo: There's time to work alone too. | También hay tiempo para trabajar a solas.
      - ask:
          A: In a group, do you talk more or listen more? | En un grupo, ¿hablas más o escuchas más?
          BC: What role do you tend to take in a team? | ¿Qué papel sueles asumir en un equipo?
        hint: I listen first, and then I give ideas. | Primero escucho y luego doy ideas.
      - ask:
          A: A colleague is always late. What do you do? | Un compañero siempre llega tarde. ¿Qué haces?
          B: What do you do when you disagree with a colleague? | ¿Qué haces cuando no estás de acuerdo con un compañero?
          C: How would you react if a colleague took credit for your work? | ¿Cómo reaccionarías si un compañero se atribuyera tu trabajo?
        hint:
          AB: I talk to that person in private. | Hablo con esa persona en privado.
          C: I'd raise it with them before going any further. | Lo hablaría con esa persona antes de ir más lejos.
        otherwise: It happens in every office. | Pasa en todas las oficinas.
      - ask:
          A: Is it easy for you to ask for help? | ¿Es fácil para ti pedir ayuda?
          BC: Have you ever had to lead other people? | ¿Has tenido que dirigir a otras personas alguna vez?
        hint:
          A: Yes, I ask a lot of questions. | Sí, hago muchas preguntas.
          BC: Yes, I led a team of four last year. | Sí, el año pasado dirigí un equipo de cuatro personas.
        ifNo: That comes with time. | Eso llega con el tiempo.
  - aboutTutor: I can't live without my paper notebook. | Yo no puedo vivir sin mi libreta.
    steps:
      - lead: Now, your way of working. | Ahora, tu forma de trabajar.
        ask:
          A: Do you make a plan every morning? | ¿Haces un plan cada mañana?
          BC: When everything seems urgent, how do you decide what comes first? | Cuando todo parece urgente, ¿cómo decides qué va primero?
        hint: I make a list and start with the hardest thing. | Hago una lista y empiezo por lo más difícil.
      - ask:
          A: Do you work better at home or in an office? | ¿Trabajas mejor en casa o en una oficina?
          B: What are the good and bad sides of working from home? | ¿Qué tiene de bueno y de malo trabajar desde casa?
          C: What does a team lose, if anything, by working remotely? | ¿Qué pierde un equipo al teletrabajar, si es que pierde algo?
        hint: At home I concentrate better, but I miss people. | En casa me concentro mejor, pero echo de menos a la gente.
        otherwise: We do a bit of both. | Nosotros combinamos casa y oficina.
      - ask:
          A: Summer is very busy here. Can you work fast? | En verano hay mucho trabajo. ¿Puedes trabajar rápido?
          BC: Summers are hectic here. Do you cope well under pressure? | Aquí los veranos son frenéticos. ¿Llevas bien la presión?
        hint: Yes, I like busy days. | Sí, me gustan los días con mucho trabajo.
        ifYes: That will help in July. | Eso te ayudará en julio.
        ifNo: Thanks for being honest. | Gracias por tu sinceridad.
      - ask:
          A: What do you do when you make a mistake? | ¿Qué haces cuando cometes un error?
          BC: Tell me about a mistake you made and what it taught you. | Háblame de un error que cometiste y de lo que te enseñó.
        hint:
          A: I say sorry and I fix it. | Pido perdón y lo arreglo.
          BC: I once sent the wrong file, so now I check everything. | Una vez envié el archivo equivocado y ahora lo reviso todo.
  - aboutTutor: I'd like to open our first office in Asia. | A mí me gustaría abrir nuestra primera oficina en Asia.
    steps:
      - lead: Let's look at the future. | Miremos al futuro.
        ask:
          A: What do you want to do in five years? | ¿Qué quieres hacer dentro de cinco años?
          BC: Where do you see yourself five years from now? | ¿Dónde te ves dentro de cinco años?
        hint: I want to have my own team. | Quiero tener mi propio equipo.
      - ask:
          A: Do you want to study more? | ¿Quieres estudiar más?
          BC: Would you go back to studying if we paid for it? | ¿Volverías a estudiar si te lo pagáramos?
        hint: Yes, I'd like to study design. | Sí, me gustaría estudiar diseño.
        echo: We could use more people who know {field}. | Nos vendría bien más gente que conozca {field}.
        ifNo: You can learn a lot on the job. | También se aprende mucho trabajando.
      - ask:
          A: What is your dream job? | ¿Cuál es el trabajo de tus sueños?
          B: What did you want to be when you were a child? | ¿Qué querías ser de mayor?
          C: How has your idea of success changed over the years? | ¿Cómo ha cambiado tu idea del éxito con los años?
        hint:
          AB: My dream was always to be a pilot. | Mi sueño siempre fue ser piloto.
          C: It used to mean status, and now it means freedom. | Antes significaba prestigio y ahora significa libertad.
      - ask:
          A: What makes you happy at work? | ¿Qué te hace feliz en el trabajo?
          BC: What keeps you motivated once the novelty wears off? | ¿Qué te sigue motivando cuando pasa la novedad?
        hint: I like to see that my work helps people. | Me gusta ver que mi trabajo ayuda a la gente.
  - aboutTutor: I speak two languages, and I still fight with the printer. | Yo hablo dos idiomas y todavía me peleo con la impresora.
    steps:
      - lead: Now, some practical skills. | Ahora, algunas habilidades prácticas.
        ask:
          A: What languages do you speak? | ¿Qué idiomas hablas?
          BC: Which languages could you use with a client? | ¿En qué idiomas podrías atender a un cliente?
        hint: I speak English and Spanish. | Hablo inglés y español.
        otherwise: Our clients come from everywhere. | Tenemos clientes de todas partes.
      - ask:
          A: Are you good with computers? | ¿Se te dan bien los ordenadores?
          BC: Do you pick up new software quickly? | ¿Aprendes rápido a usar programas nuevos?
        hint: Yes, I use a computer every day. | Sí, uso el ordenador todos los días.
        ifYes: Then our system will be easy for you. | Entonces nuestro sistema te resultará fácil.
        ifNo: We can teach you. | Podemos enseñarte.
      - ask:
          A: Do you prefer phone calls or emails? | ¿Prefieres las llamadas o los correos?
          BC: How would you explain something complex to a beginner? | ¿Cómo le explicarías algo complejo a un principiante?
        hint:
          A: I prefer emails. | Prefiero los correos.
          BC: I would use an example from everyday life. | Usaría un ejemplo de la vida diaria.
      - ask:
          A: Can you drive a car? | ¿Sabes conducir?
          B: What's the last useful thing you taught yourself? | ¿Qué es lo último que has aprendido por tu cuenta?
          C: Which parts of your work could a machine never take over? | ¿Qué partes de tu trabajo no podría asumir nunca una máquina?
        hint:
          A: Yes, I can drive. | Sí, sé conducir.
          B: I learned to edit videos. | Aprendí a editar vídeos.
          C: Anything that depends on earning someone's trust. | Todo lo que dependa de ganarse la confianza de alguien.
  - aboutTutor: After work, I sing in a choir. | Yo, después del trabajo, canto en un coro.
    steps:
      - lead: Life outside work matters too. | La vida fuera del trabajo también importa.
        ask:
          A: What do you do after work? | ¿Qué haces después del trabajo?
          BC: How do you switch off at the end of the day? | ¿Cómo desconectas al final del día?
        hint: I go running in the park. | Salgo a correr por el parque.
        echo: Several of us enjoy {activity} too. | A varios de aquí también nos gusta {activity}.
      - ask:
          A: We eat together on Fridays. Do you like that idea? | Los viernes comemos juntos. ¿Te gusta la idea?
          BC: Do you like to see your colleagues outside the office? | ¿Te gusta ver a tus compañeros fuera de la oficina?
        hint: Yes, it's a good way to meet people. | Sí, es una buena forma de conocer a la gente.
        ifYes: You would enjoy our team lunches. | Disfrutarías de nuestras comidas de equipo.
        ifNo: It's never compulsory. | Nunca es obligatorio.
      - ask:
          A: Can you work some Saturdays? | ¿Puedes trabajar algunos sábados?
          BC: Would you answer a work message on a Saturday? | ¿Contestarías un mensaje de trabajo un sábado?
        hint: No, my weekends are for my family. | No, los fines de semana son para mi familia.
        ifYes: It doesn't happen often. | No pasa a menudo.
        ifNo: I respect that. | Lo respeto.
      - ask:
          A: In which month do you like to take your vacation? | ¿En qué mes te gusta tener vacaciones?
          B: What would you do with an extra day off each week? | ¿Qué harías con un día libre más a la semana?
          C: We're weighing up a four-day week. What pitfalls do you foresee? | Estamos sopesando la semana de cuatro días. ¿Qué inconvenientes le ves?
        hint:
          A: I like the month of August. | Me gusta el mes de agosto.
          B: I would spend it with my children. | Lo pasaría con mis hijos.
          C: People might end up squeezing five days into four. | La gente podría acabar haciendo en cuatro días el trabajo de cinco.
  - aboutTutor: I started here as a receptionist. | Yo empecé aquí como recepcionista.
    steps:
      - lead: Let's go back to your past jobs. | Volvamos a tus trabajos anteriores.
        ask:
          A: Did you like your last job? | ¿Te gustaba tu último trabajo?
          BC: On the whole, did you enjoy your last job? | En general, ¿disfrutabas de tu último trabajo?
        hint: Yes, but I need a change. | Sí, pero necesito un cambio.
        ifYes: It's good to leave with nice memories. | Es bueno irse con buenos recuerdos.
        ifNo: Then it's time for a change. | Entonces es hora de cambiar.
      - ask:
          A: Which task is boring for you? | ¿Qué tarea es aburrida para ti?
          BC: What would you have changed about your last workplace? | ¿Qué habrías cambiado de tu última empresa?
        hint:
          A: Writing reports is boring. | Escribir informes es aburrido.
          BC: I would have cut the number of meetings. | Habría reducido el número de reuniones.
      - ask:
          A: Who is an example for you? | ¿Quién es un ejemplo para ti?
          BC: Who has had the greatest influence on the way you work? | ¿Quién ha influido más en tu forma de trabajar?
        hint: My mother, because she never gives up. | Mi madre, porque nunca se rinde.
        echo: Maybe I should hire {person} too! | ¡Quizá debería contratar también a {person}!
      - ask:
          A: Tell me about a good day at work. | Háblame de un buen día en el trabajo.
          B: Tell me about a problem that you solved at work. | Háblame de un problema que resolviste en el trabajo.
          C: Describe a decision you had to make without all the facts. | Describe una decisión que tuviste que tomar sin tener todos los datos.
        hint:
          A: On a good day, I finish everything early. | En un buen día, termino todo pronto.
          BC: A supplier let us down, so I found another that same day. | Nos falló un proveedor, así que busqué otro ese mismo día.
  - aboutTutor: What I like best here is the people. | A mí lo que más me gusta de aquí es la gente.
    steps:
      - lead: As you know, we sell trips. | Como sabes, vendemos viajes.
        ask:
          A: Which country is good for a vacation? | ¿Qué país es bueno para ir de vacaciones?
          BC: Which destination would you find easiest to sell? | ¿Qué destino te resultaría más fácil vender?
        hint: Italy, because everyone likes the food. | Italia, porque su comida le gusta a todo el mundo.
        echo: Our clients often ask about {place}. | Nuestros clientes preguntan mucho por {place}.
      - ask:
          A: What is more important, a good price or good service? | ¿Qué es más importante, un buen precio o un buen servicio?
          B: How could we attract younger customers? | ¿Cómo podríamos atraer a clientes más jóvenes?
          C: If you ran a rival firm, how would you win our clients over? | Si dirigieras la competencia, ¿cómo nos quitarías los clientes?
        hint:
          A: Good service is more important. | Un buen servicio es más importante.
          BC: I would offer shorter and cheaper trips. | Ofrecería viajes más cortos y más baratos.
      - ask:
          A: What do you need on your first day? | ¿Qué necesitas en tu primer día?
          BC: How would you spend your first month with us? | ¿A qué dedicarías tu primer mes con nosotros?
        hint: First, I need to meet the team. | Primero necesito conocer al equipo.
      - ask:
          A: What do you want to ask me about the job? | ¿Qué quieres preguntarme sobre el trabajo?
          BC: It's your turn. What would you like to know about us? | Te toca. ¿Qué te gustaría saber de nosotros?
        hint: What is the team like? | ¿Cómo es el equipo?
