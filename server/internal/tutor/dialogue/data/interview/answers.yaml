# The first answer that matches is used.
answers:
  - match: >-
      what is the salary, what's the salary, about the salary, how much is the salary, how much do you pay, does it pay,
      does the job pay, will I earn, would I earn
      | cuál es el sueldo, cuál es el salario, cuánto es el sueldo, cuánto pagan, cuánto pagáis, cuánto se gana,
      cuánto se cobra, cuánto voy a ganar, cuánto ganaría
    say: The salary starts at thirty thousand a year. | El sueldo empieza en treinta mil al año.
  - match: what are the hours, what are the working hours, what is the schedule, what's the schedule, how many hours | cuál es el horario, qué horario, cuántas horas
    say: We work Monday to Friday, nine to five. | Trabajamos de lunes a viernes, de nueve a cinco.
  - match: can I work from home, could I work from home, can I work remotely, possible to work | puedo trabajar desde casa, se puede trabajar desde casa, puedo teletrabajar, hay teletrabajo
    say: You can work from home two days a week. | Puedes trabajar desde casa dos días por semana.
  - match: many vacation, much vacation, many holidays, many days off, what benefits, any benefits | cuántos días de vacaciones, cuántas vacaciones, qué beneficios, qué ventajas
    say: You get five weeks of vacation and health insurance. | Tienes cinco semanas de vacaciones y seguro médico.
  - match: how big is the team, how many people, what is the team like, what's the team like, who would I work | cuántas personas, cuánta gente, cómo es el equipo, con quién trabajaría
    say: There are eight of us, from five countries. | Somos ocho personas de cinco países.
  - match: does the company do, does your company do, me about the company, more about the company | qué hace la empresa, se dedica la empresa, más sobre la empresa
    say: We organize trips all over the world. | Organizamos viajes por todo el mundo.
  - match: next step, next steps, when will I hear, when will I know, when will you call, when will you decide | siguiente paso, próximos pasos, cuándo sabré, cuándo me llamarán, cuándo tendré
    say: We'll decide this week and give you a call. | Lo decidiremos esta semana y te llamaremos.
  - match: when can I start, when do I start, when would I start | cuándo empiezo, cuándo empezaría, cuándo puedo empezar
    say: We'd like someone by next month. | Nos gustaría tener a alguien el mes que viene.
  - match: is there training, any training, offer training, get promoted, chances for promotion, chance of promotion, opportunities for promotion, opportunities to grow | hay formación, ofrecen formación, posibilidades de ascenso, puedo ascender
    say: We pay for courses, and we promote from within. | Pagamos cursos y promocionamos a la gente de la casa.
  - match: kind of contract, type of contract, is it permanent | tipo de contrato, es indefinido, es fijo
    say: The contract is permanent, after three trial months. | El contrato es indefinido, tras tres meses de prueba.
  - match: what would I do, what will I do, what are the duties, what are the responsibilities, my responsibilities be, my duties be, typical day like | qué haría, qué tengo que hacer, cuáles son las funciones, serían mis funciones, serían mis tareas, serían mis responsabilidades, en qué consiste
    say: You would work on projects for our clients. | Trabajarías en proyectos para nuestros clientes.
  - match: who is the boss, who is my boss, be my boss, be my manager | quién es el jefe, sería mi jefe, será mi jefe
    say: You would report to me. | Tu jefa sería yo.
  - match: where is the office, where's the office, where would I work, where will I work | dónde está la oficina, dónde trabajaría, dónde voy a trabajar
    say: You would work here, on the third floor. | Trabajarías aquí, en la tercera planta.
  - match: is it full time, is it a full time, is it part time, is the job full time | es a tiempo completo, es jornada completa, es a jornada completa, es media jornada
    say: It's forty hours a week. | Son cuarenta horas a la semana.
  - match: do I have to travel, would I have to travel, will I have to travel, will I travel, would I travel | hay que viajar, tendría que viajar, tendré que viajar
    say: You would travel two or three times a year. | Viajarías dos o tres veces al año.

fallbackAnswers:
  - Good question. I'll check and send you an email. | Buena pregunta. Lo consulto y te mando un correo.
  - We can go into that in the second interview. | Podemos verlo en la segunda entrevista.
