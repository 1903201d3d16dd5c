formal: true
sharedTopics: [goals, personality, technology]
answersKeywords: true
keywordExceptions: <remark> | <remark>
about: >-
  interview, interviewer, recruiter, job offer/application, apply+ for/to, hiring, negotiate+ ... salary/raise, salary negotiation, ask+ for a raise
  | entrevista, entrevistador, oferta de trabajo/empleo, solicitar ... trabajo/puesto/empleo, buscar trabajo/empleo, negociar ... sueldo/salario, pedir un aumento
related: job, position, salary, resume, cv, career, company, boss, <role> | trabajo, puesto, empleo, sueldo, salario, currículum, empresa, jefe, <role>
notAbout: visa, embassy | visado, visa, embajada
farewell:
  - Thank you for your time. We'll be in touch! | Gracias por su tiempo. ¡Estaremos en contacto!
  - It was a pleasure talking to you. Goodbye! | Ha sido un placer hablar con usted. ¡Adiós!

slots:
  - name: role
    fromScenario: true
    cue: (<want>/apply+/here for) ... <role>, the/your <role> position/job/vacancy | (<want>/presento/vengo) ... <role>, el puesto de <role>
  - name: tenure
    list: duration
    cue: >-
      work+/been/was/experience/taught ... <duration>, <duration> [of] experience, <duration> as/in/at, <role> ... <duration>
      | trabajar+/llevo/estuve/fui/experiencia ... <duration>, <duration> (de experiencia/trabajando/como/en), <role> ... <duration>
    except: <duration> old, in <duration>, <duration> a/per week, <duration> [of] <remoteWork>/<vacation>/notice | <duration> (a la/por) semana, <duration> [de/en] <remoteWork>/<vacation>/preaviso, tengo <duration> $, tengo <duration> y, en <duration>
  - name: startDate
    list: date
    cue: can/could ... start/begin/join ... <date>, available ... <date>, i [will] start [on/next] <date> | empiezo [el/la] <date>, puedo/podría empezar/comenzar/incorporarme ... <date>, disponible ... <date>
    except: married/wedding/away/vacation/holiday/trip/exam/ends/finishes [is] [on] <date> | caso/boda/fuera/vacaciones/viaje/examen/termina/acaba [es] [el] <date>

steps:
  # The first question when a custom scenario names the job.
  namedRole:
    if: no done=position, no goal
    ask: You applied for our job in {role}. Why did you choose that field? | Se presenta a nuestro puesto en {role}. ¿Por qué eligió ese campo?
    again: And what do you like about working in {role}? | ¿Y qué le gusta de trabajar en {role}?
    hint: Because I like helping people. | Porque me gusta ayudar a la gente.
    replies:
      - { match: "help+, care, people | ayudar, cuidar, gente, personas", say: "Caring about people is a good reason. {role.need}. | Pensar en la gente es un buen motivo. {role.need}." }
      - { match: "<relative>, always, dream | <relative>, siempre, sueño", say: So it goes back a long way. | Así que le viene de lejos. }
      - { match: "like, love, enjoy, passion, interesting | gusta, encanta, apasiona, pasión, interesante", say: People do their best work when they enjoy it. | Se trabaja mejor cuando se disfruta. }
      - { match: "money, salary, pay, stable | dinero, sueldo, pagan, estable", say: That's a practical reason. | Es un motivo práctico. }
    otherwise: Thank you. {role.need}. | Gracias. {role.need}.
  position:
    ask:
      A: What job do you want? | ¿Qué trabajo busca?
      B: Which position are you applying for? | ¿A qué puesto se presenta?
      C: We have several openings. Which one caught your eye? | Tenemos varias vacantes. ¿Cuál le ha llamado la atención?
    again: And which job are you here for? | ¿Y para qué puesto viene?
    hint: I want to work in sales. | Quiero trabajar en ventas.
    slot: role
    replies:
      - match: any job/position/work, anything, whatever | cualquier trabajo/puesto/cosa, cualquiera, lo que sea
        say: You're open to anything, then. Let's see where you fit. | Entonces no descarta nada. Veamos dónde encaja.
      # A job that the list lacks also answers the question.
      - match: position, role, vacancy, opening, the one, apply+ for, work as, head of | puesto, vacante, plaza, el/la de, trabajar de/como, responsable de
        if: no new=role
        unless: <role>, <nonAnswer> | <role>, <nonAnswer>
        say: &unknownRole All right. Let's see if this is the place for you. | De acuerdo. Veamos si este es su sitio.
      - { if: "turn=statement, wordCount>4", unless: "<nonAnswer>, interview | <nonAnswer>, entrevista" }
    otherwise: *unknownRole
  tenure:
    if: goal=experience, no isBeginner, hasWorked
    ask:
      A: How many years of experience do you have? | ¿Cuántos años de experiencia tiene?
      BC: How long have you been doing that kind of work? | ¿Cuánto tiempo lleva en ese tipo de trabajo?
    again: And how many years have you worked in all? | ¿Y cuántos años ha trabajado en total?
    hint: About three years. | Unos tres años.
    slot: tenure
    answeredBy: since <number>, <number> summer/season | desde <number>, <number> verano/temporada
    replies:
      - { match: "^ [about/around] <number:2-45> $ | ^ [unos/como] <number:2-45> $", say: "{number} years is a solid base. | {number} años son una buena base." }
      - { match: "since, long time, all my life | desde, mucho tiempo, toda la vida", say: Then you know the work well. | Entonces conoce bien el trabajo. }
  roleQuestion:
    if: no isBeginner
    ask: "{role.question} | {role.question}"
    again: "Back to the job. {role.question} | Volvamos al puesto. {role.question}"
    hint: Yes, of course. | Sí, por supuesto.
    answeredBy: shift | turno
    replies:
      - match: a little, a bit, once, sometimes, not much/many, few, i helped, not on my own, not exactly | ayudé, no exactamente, un poco, una vez, a veces, no mucho, pocas
        say: All experience helps, and you'd get more here. | Toda experiencia ayuda, y aquí ganaría más.
      - { match: "many times, every day/week, a lot, often, always | muchas veces, todos los días, a menudo, siempre", say: &veryUseful That will be very useful in this job. | Eso le será muy útil en este puesto. }
    ifYes: *veryUseful
    ifNo: That's not a problem. We can help you with that. | No es un problema. Podemos ayudarle con eso.
    otherwise: I'll make a note of that. | Tomo nota.
  motivation:
    ask:
      A: Why do you want to work here? | ¿Por qué quiere trabajar aquí?
      B: What attracts you to our company? | ¿Qué le atrae de nuestra empresa?
      C: Of all the places that you could work, why us? | Con tantas empresas como hay, ¿por qué la nuestra?
    again: And why did you choose our company? | ¿Y por qué ha elegido nuestra empresa?
    hint: I want to learn new things. | Quiero aprender cosas nuevas.
    self: I came for one year and stayed for the people. | Yo vine para un año y me quedé por la gente.
    answeredBy: want ... job/here because, near my house/home, like/love/admire your company | quiero ... trabajo/aquí porque, me gusta/encanta su empresa
    replies:
      - { match: "money, salary, pay, bills, rent, need a/the job/work, need [to] work | dinero, sueldo, salario, pagan, pagar, necesito [un/el] trabajo/trabajar", say: "That's honest. We all have bills to pay. | Se agradece la sinceridad. Todos tenemos facturas que pagar." }
      - { match: "learn+, grow+, growth, develop, improve, career, opportunity, qualify, training, invest+ in | formarme, formación, aprender, crecer, desarrollarme, mejorar, carrera, oportunidad", say: "You'd have room to grow here. We invest a lot in training. | Aquí podría crecer. Invertimos mucho en formación." }
      - { match: "challenge, change, something new | reto, desafío, cambio, cambiar, algo nuevo", say: You won't lack new challenges here. | Aquí no le faltarán retos nuevos. }
      - { match: "near, close to | cerca", say: Working close to home is a real advantage. | Trabajar cerca de casa es una gran ventaja. }
      - { match: "help+, care | ayudar, cuidar", say: Wanting to help people is the best reason I know. | Querer ayudar a la gente es el mejor motivo que conozco. }
      - { match: "friend, recommend+, told me, heard | amigo, amiga, recomendó, recomendaron, hablado/hablan [muy] bien", say: I'm glad people speak well of us. | Me alegra que hablen bien de nosotros. }
      - { match: "reputation, famous, best, big, leader, international, product, values, culture, innovative, good/great/important company/hospital/school/place, your company | reputación, famosa, prestigio, grande, líder, internacional, producto, valores, cultura, buena/gran/su empresa, empresa ... buena/importante", say: "Thank you. We've worked hard for that reputation. | Gracias. Nos ha costado mucho ganarnos esa fama." }
      - { match: "team, the/nice/friendly people, atmosphere, environment | equipo, la gente, ambiente", say: The people are the best thing about this place. | La gente es lo mejor de este sitio. }
      - { match: "i like/love/enjoy, passion, dream, interesting | me gusta/gustan/encanta/apasiona/interesa, pasión, sueño, interesante", say: Enthusiasm like that counts for a lot here. | Ese entusiasmo cuenta mucho aquí. }
    otherwise: Thank you for explaining that. | Gracias por explicármelo.
  teamwork:
    ask:
      A: Do you prefer to work alone or in a team? | ¿Prefiere trabajar por su cuenta o en equipo?
      BC: Do you do your best work alone or as part of a team? | ¿Rinde más por su cuenta o dentro de un equipo?
    again: And which suits you better, working alone or with others? | ¿Y qué le va mejor, trabajar por su cuenta o con otros?
    hint: I prefer to work in a team. | Prefiero trabajar en equipo.
    self: I need people around me. | Yo necesito tener gente alrededor.
    answeredBy: team player, teamwork, in [a] team, work+ alone | en equipo, trabajar/trabajo solo/sola
    replies:
      - { match: "both, depends, either, the two | ambos, ambas, los/las dos, depende", say: "Being able to do both is ideal. | Poder hacer las dos cosas es lo ideal." }
      - { match: "^ [i] [prefer/like] [to] [work/working] [in] [a] team, ^ definitely ... team | ^ [prefiero/me gusta/me gusta más] [trabajar] en equipo", say: &mostlyTeamwork "Good, because we do almost everything as a team. | Bien, porque aquí lo hacemos casi todo en equipo." }
      - { match: "alone, myself, my own, independent, independently | solo, sola, mi cuenta, independiente", say: "You'd have plenty of independence here. | Aquí tendría bastante autonomía." }
      - { match: "team, people, others, group, together, collaborate+, collaborative, colleague | equipo, gente, otros, grupo", say: *mostlyTeamwork }
    otherwise: I'll make a note of that. | Tomo nota.
  pressure:
    ask:
      A: What do you do when you have too much work? | ¿Qué hace cuando tiene demasiado trabajo?
      B: How do you handle pressure? | ¿Cómo lleva la presión?
      C: How do you cope when everything lands on your desk at once? | ¿Cómo se las arregla cuando se le junta todo?
    again: And what do you do on a very busy day? | ¿Y qué hace en un día de mucho trabajo?
    hint: I make a list and start with the most important task. | Hago una lista y empiezo por lo más importante.
    self: I make a list and turn off my phone. | Yo hago una lista y apago el móvil.
    replies:
      - { match: "list, triage, urgent, priority, prioritize+, prioritise, organize+, plan+, important, one by one, step by step, one thing | lista, urgente, prioridad, priorizar+, organizar+, organizo, planificar+, importante, paso a paso, una cosa", say: Setting priorities is exactly what I hoped to hear. | Marcar prioridades es justo lo que esperaba oír. }
      - { match: "ask+ ... help, delegate, (ask+/talk+/speak+/rely+/lean+) ... colleague/team/boss/manager | pedir+ ayuda, delegar+, (hablar+/preguntar+/apoyo/cuento con) ... compañero/equipo/jefe", say: Knowing when to ask for help is a strength. | Saber pedir ayuda es una virtud. }
      - { match: "breathe+, breath, break, calm, relax, walk, music, coffee, exercise, sport, gym, yoga, meditate | respiro, respirar, descanso, pausa, calma, tranquilo, tranquila, música, café, deporte, yoga", say: A clear head saves time in the end. | Tener la cabeza despejada acaba ahorrando tiempo. }
      - { match: "stay late/longer, overtime, extra, work more/harder/faster, late | me quedo, horas extra, trabajo más", say: "I admire the effort, but we don't want anyone to burn out. | Admiro el esfuerzo, pero no queremos que nadie se queme." }
      - { match: "cry, panic, stress, stressed, nervous, badly, not [very] well/good | lloro, estreso, estrés, agobio, nervioso, nerviosa, mal, no muy bien", say: "Thank you for being honest. Here you wouldn't face it alone. | Gracias por la sinceridad. Aquí tendría apoyo." }
      - { match: "positive, focused, very/work/it well, ^ good/fine, no problem, like pressure | muy/llevo/trabajo bien, ^ bien $, sin problema", say: That will help in our busy season. | Eso le ayudará en temporada alta. }
    otherwise: Everyone finds their own method. | Cada cual encuentra su método.
  future:
    ask:
      A: What do you want to do in five years? | ¿Qué quiere hacer dentro de cinco años?
      BC: Where do you see yourself in five years? | ¿Dónde se ve dentro de cinco años?
    again: And what are your plans for the future? | ¿Y qué planes tiene para el futuro?
    hint: I want to lead a small team. | Quiero dirigir un equipo pequeño.
    self: Still here, I hope, with a bigger team. | Yo, espero que aquí, con un equipo más grande.
    replies:
      - { match: "my own business/company/restaurant/shop/studio/agency/firm/clinic/practice/startup, my own boss, entrepreneur, open/start a business/company/restaurant/shop | propio/propia negocio/empresa/restaurante/tienda/estudio/agencia/clínica/jefe/jefa, negocio/empresa propio/propia, emprender, abrir/montar un/una/mi", say: You'd learn a lot here about running a business. | Aquí aprendería mucho sobre cómo llevar un negocio. }
      - { match: "your job/chair/position/place | su puesto/silla/lugar", say: Then I'd better watch my chair! | ¡Entonces tendré que vigilar mi silla! }
      - { match: "lead+, leader, manager, manage+, boss, director, senior, head, heading, promotion, responsibility, ceo | dirigir, dirigiendo, liderar, liderando, jefe, jefa, gerente, director, directora, ascender, responsabilidad", say: I like that ambition. Most of our managers started like you. | Me gusta esa ambición. Casi todos nuestros jefes empezaron como usted. }
      - { match: "here, this/your company, with you | aquí, esta/su empresa, con ustedes", say: We do like people who stay. | Nos gusta la gente que se queda. }
      - { match: "abroad, another country, travel+ | extranjero, otro país, viajar, viajando", say: We have offices abroad too. | También tenemos oficinas en el extranjero. }
      - { match: "family, kid, children, house, married | familia, hijo, casa, casarme", say: Life outside work matters too. | La vida fuera del trabajo también importa. }
      - { match: "learn+, expert, study+, master, better | aprender, aprendiendo, experto, experta, estudiar, máster", say: We support people who keep learning. | Apoyamos a quien sigue aprendiendo. }
      - { match: "beach, retire+, rich | playa, jubilado, jubilada, rico, rica", say: Wouldn't we all like that! | ¡A quién no le gustaría! }
    otherwise: A lot can happen in five years. | En cinco años pueden pasar muchas cosas.
  moreQuestions:
    ask:
      A: Any other questions? | ¿Alguna otra pregunta?
      BC: Is there anything else you'd like to know? | ¿Hay algo más que quiera saber?
    again: Anything else? | ¿Algo más?
    answeredBy: that is all, no more question, last question | eso es todo, no tengo más pregunta, última pregunta
    hint: No, that's all. Thank you. | No, eso es todo. Gracias.
    ifYes: { say: "Of course, go ahead. | Claro, adelante.", wait: true, stay: true }
    ifNo: &emailLater If you think of anything later, email me. | Si se le ocurre algo más tarde, escríbame.
    replies:
      - { match: "all/very/is clear, that covers, you ... answered | todo/muy/está/queda/quedado claro", unless: but | pero, say: *emailLater }
      - { match: "^ okay/alright/perfect/great $, thanks, thank you, sounds good/great | ^ vale/perfecto/genial $, gracias, de acuerdo, muy/parece bien", if: wordCount<6, say: *emailLater }
  hours:
    ask:
      A: Do you want to work full time or part time? | ¿Quiere trabajar a tiempo completo o a tiempo parcial?
      BC: Were you thinking of full time or part time? | ¿Pensaba en jornada completa o en media jornada?
    again: And shall I put full time or part time? | ¿Y pongo jornada completa o media jornada?
    hint: Full time, please. | A tiempo completo, por favor.
    answeredBy: <fullTime>, <partTime> | <fullTime>, <partTime>
    replies:
      - { match: "both, either, any $, not mind/care | ambos, cualquiera, da igual, los/las dos $", unless: "<fullTime>, <partTime> | <fullTime>, <partTime>", say: "Then I'll put down full time. | Entonces pongo jornada completa." }
