classes:
  workHistory: >-
    i [have/had/am/was] [been/also/currently] worked/working, i [currently] work as/in/at/for/like/<number>, i used to work, i (am/was/have been) [currently/now] [a/an] [<word>] <role>, my last/current/previous job, have ... experience, years [of] experience
    | trabajé, trabajaba, he trabajado, estoy/estuve/llevo ... trabajando, ^ [yo] trabajo/trabajar en/de/como/para, (soy/era/fui/he sido) [un/una] <role>, mi último/anterior trabajo, mi trabajo actual/anterior, tengo ... experiencia, años de experiencia
  workActivity: >-
    i [am/was/have] [been] drive+/sell+/cook+/clean+/build+/manage+/design+/fix+/repair+/serve+/develop+/run+/lead+/write+, i <pastVerb> ... in/at/for/as, i was a/an <noun>, my own <noun>, i had/owned a ... business/shop/restaurant/company
    | conducir+/manejar+/vender+/cocinar+/limpiar+/dirigir+/diseñar+/reparar+/atender+/cuidar+ <word>, fui/era <noun>, estuve en, mi propio/propia <noun>, tenía/tuve/teníamos ... negocio/tienda/restaurante/empresa/bar
  noExperience: >-
    no [work] experience, not have [any/much/work/a lot of] experience, never worked, first job, not worked
    | no tengo [mucha/ninguna] experiencia, sin/ninguna/poca experiencia, nunca [he] trabajado/trabajé, no he trabajado, primer trabajo/empleo
  education: i studied/study/graduated/majored, my major, i am [still] [a] student/studying, just graduated/finished, degree, master | estudié, estudio, he estudiado, soy estudiante, estoy estudiando, me gradué, licenciado, licenciada, licenciatura, título, máster
  selfPraise: i can <verb>, i know how, i am [a] [very] good/great, ^ <gerund>, i always <verb>, i like/love [to] work/working/help/helping/learn/learning | sé/puedo <infinitive>, soy [un/una] [muy] buen/bueno/buena, soy una persona, ^ siempre <verb>, me gusta trabajar/ayudar/aprender
  lowPay: money, salary, pay, paid, underpaid | dinero, sueldo, salario, pagan, pagaban, pagado, ganar más
  badBoss: boss, manager, toxic, atmosphere, environment, colleague, coworker | jefe, jefa, tóxico, ambiente, compañero
  noGrowth: grow+, growth, challenge, learn+, boring, bored, opportunity, something new/different, a change, promotion, stuck, career, ceiling, move on/forward/up, progress, advance, develop, improve, next step, more responsibility, better | crecer, crecimiento, reto, desafío, aprender, aburrido, aburrida, aburro, aburría, oportunidad, algo nuevo/diferente, un cambio, cambiar de, ascender, avanzar, progresar, mejorar, estancado, estancada, techo, desarrollarme, algo mejor
  jobLoss: laid off, fired, redundant, lost my job, closed, bankrupt, contract ... end+/finish+, layoff, unemployed | despidieron, despedido, despedida, echaron, cerró, cerrado, quebró, terminó/acabó ... contrato, contrato ... terminó/acabó, en paro, perdí mi/el trabajo
  relocation: moved, moving, far, closer, commute, relocate+ | mudé, mudado, mudanza, mudarme, lejos, más cerca
  overwork: hours, schedule, stress, stressful, burnout, burned out, too much work, night shift, balance, family, kid, children, baby | horas, horario, estrés, estresante, demasiado/mucho trabajo, turno, conciliar, familia, hijo, bebé
  laterDate: after <word>, not until/before, end/beginning/middle of | después de, no ... hasta, finales/principios/mediados de
  amount: <price>, <number:100-9999999>, <number> (thousand/k/an hour/per hour) | <price>, <number:100-9999999>, <number> (mil/la hora/por hora)
  # Evidence that a statement which no other trigger knows answers a goal's open question.
  experienceDetail: >-
    work+, job, career, experience, background, company, business, firm, agency, startup, office, shop, store, restaurant, hotel, factory, school, hospital, bank, client, customer, project, team, industry, sector, field, freelance, <duration>, i [have] spent/started/joined/helped/taught/trained/handled/looked, i have been, i used to, bar, cafe, farm, charity, warehouse, summer, season, years, help+, manage+, responsible, supplier, employer, for a/an ... <noun> $, ^ mostly/mainly
    | trabajar+, trabajo, empleo, carrera, experiencia, trayectoria, empresa, negocio, agencia, oficina, tienda, restaurante, hotel, fábrica, colegio, hospital, banco, cliente, proyecto, equipo, sector, autónomo, autónoma, <duration>, me dedico/dedicaba/dediqué, dedicado, empecé, ayudaba, llevo, he sido/estado, daba/doy clases, bar, cafetería, campo, almacén, taller, verano, temporada, años, ayudar+, encargar+, gestionar+, llevaba, hacía, de cara a el público, ^ sobre todo, principalmente
  strengthDetail: >-
    strength, strong, skill, ability, quality, talent, best, good, well, fast, quickly, easily, calm, pressure, detail, problem, solution, result, deadline, people, team, colleague, client, customer, learn+, listen+, work+, always, never, say/says/tell ... i/me, i am [a/an] [<very>] <adjective> ($/person/worker), i consider myself, <selfDescription>
    | fuerte, virtud, cualidad, capacidad, habilidad, facilidad, talento, mejor, bien, rápido, calma, presión, detalle, problema, solución, resultado, plazo, gente, equipo, compañero, cliente, aprender+, escuchar+, trabajar+, siempre, nunca, dicen que, soy [una persona] [<very>] <adjective>, me considero/adapto/esfuerzo/implico, <selfDescription>
  leavingDetail: >-
    job, work+, company, role, position, employer, career, field, sector, industry, project, team, contract, responsibility, skill, change, new, different, better, more, same, routine, tired, valued, future, stable, stability, time to, ready, <duration>, <selfDescription>, department, office, close+, something else
    | trabajo, trabajar+, empleo, empresa, puesto, carrera, sector, proyecto, equipo, contrato, responsabilidad, cambio, cambiar+, nuevo, nueva, diferente, distinto, mejor, más, mismo, rutina, cansado, cansada, valorar+, futuro, estable, estabilidad, etapa, momento de, <duration>, <selfDescription>, departamento, oficina, cerrar+, otra cosa
  weaknessDetail: >-
    weak, weakness, flaw, mistake, trouble, tendency, habit, lack, struggle+, forget+, worry, avoid+, lose, slow, slowly, bad, badly, poor, too, often, always, never, better, working on, need to, should, i get <adjective>/<participle>, i find it, i (do not/can not/am not), i am <adjective> $, say/says/tell/told ... i/me, personally, criticism, feedback, saying no, hate, afraid, <selfDescription>, disaster, mess, terrible
    | débil, defecto, fallo, error, tendencia, manía, me falta, costar+, olvidar+, me preocupo/pongo/agobio/enfado/aburro/distraigo/frustro/exijo/tomo/bloqueo, evitar+, pierdo, lento, lenta, mal, suelo, siempre, nunca, debería, tengo que, necesito, no sé/soy/puedo/consigo/hablo/soporto, soy <adjective> $, dicen que, crítica, decir que no, odio, miedo, vergüenza, <selfDescription>, desastre, fatal

missions:
  - id: first_interview
    title: The first interview | La primera entrevista
    situation: You applied for the job you want. Luna interviews you. | Has solicitado el trabajo que quieres. Luna te entrevista.
    picture: briefcase
    greeting:
      A: Good morning! I'm Luna. Please sit down. | ¡Buenos días! Soy Luna. Siéntese, por favor.
      B: Good morning, I'm Luna from human resources. Thank you for coming. | Buenos días, soy Luna, de recursos humanos. Gracias por venir.
      C: Good morning, I'm Luna. Thanks for coming in at such short notice. | Buenos días, soy Luna. Gracias por venir con tan poca antelación.
    plan: [namedRole, position, experience, tenure, roleQuestion, motivation, strengths, question, moreQuestions]
    closing: That's the main part of the interview done. | Con esto termina la parte principal de la entrevista.
    goals:
      - id: experience
        title: Talk about your experience | Habla de tu experiencia
        ask:
          A: What work experience do you have? | ¿Qué experiencia de trabajo tiene?
          B: Can you tell me about your work experience? | ¿Puede hablarme de su experiencia laboral?
          C: Could you walk me through your career so far? | ¿Me puede resumir su trayectoria hasta ahora?
        again: And where have you worked or studied? | ¿Y dónde ha trabajado o estudiado?
        simple: What was your last job? | ¿Cuál fue su último trabajo?
        hint:
          A: I worked in sales for two years. | Trabajé dos años en ventas.
          B: I've been working in sales for three years. | Llevo tres años trabajando en ventas.
          C: I have five years of experience in sales, mostly with large clients. | Tengo cinco años de experiencia en ventas, sobre todo con grandes clientes.
        accepts: [tenure]
        when:
          - match: <workHistory>, <noExperience>, <education> | <workHistory>, <noExperience>, <education>
          - if: step=experience, new=tenure
          - if: step=experience, turn=statement
            match: <role>, <workActivity>, internship, volunteer+ | <role>, <workActivity>, prácticas, voluntario, voluntaria
            unless: <want>, apply+ | <want>
          - { if: "step=experience, turn=statement, wordCount>4, no answer=unsure", match: <experienceDetail> | <experienceDetail>, unless: "<nonAnswer>, <want>, apply+ | <nonAnswer>, <want>" }
        replies:
          - if: answer=no, wordCount<4
            unless: <noExperience> | <noExperience>
            say: Everyone starts somewhere. What did you study? | Todos empezamos alguna vez. ¿Qué ha estudiado?
            set: isBeginner
            wait: true
        otherwise: &noted I see. | Ya veo.
      - id: strengths
        title: Name one of your strengths | Di uno de tus puntos fuertes
        ask:
          A: What are you good at? | ¿Cuáles son sus puntos fuertes?
          B: What would you say is your greatest strength? | ¿Cuál diría que es su mayor virtud?
          C: What would you bring to the table that others wouldn't? | ¿Qué aportaría usted que no aporten los demás?
        again: And which quality describes you best? | ¿Y qué cualidad le describe mejor?
        simple: Are you organized, patient or creative? | ¿Es usted responsable, paciente o puntual?
        hint:
          A: I'm responsible and patient. | Soy responsable y paciente.
          B: I learn fast, and I work well in a team. | Aprendo rápido y trabajo bien en equipo.
          C: I stay calm under pressure, and people can rely on me. | Mantengo la calma bajo presión y se puede contar conmigo.
        when:
          - match: <strength>, i am [<very>] good at/with/in, my strength | <strength>, se me da/dan [muy] bien, soy [muy] bueno/buena en/con/para, mi punto fuerte, mi fortaleza
            unless: <notOwnQuality> | <notOwnQuality>
            if: no step=position/namedRole/motivation, turn=statement
          - match: <iAm> ... <strength> | soy ... <strength>
            unless: <notOwnQuality> | <notOwnQuality>
          - { if: "step=strengths, no turn=request", match: "<selfPraise>, <tool>, <role>, <spokenLanguage>, languages | <selfPraise>, <tool>, <role>, <spokenLanguage>, idiomas" }
          - { if: "step=strengths, turn=statement, wordCount>4, no answer=unsure", match: <strengthDetail> | <strengthDetail>, unless: "<nonAnswer> | <nonAnswer>" }
        replies:
          - { match: <strengthDetail> | <strengthDetail>, if: "turn=statement, wordCount>4, no answer=unsure", unless: "<nonAnswer>, <strength>, <selfPraise>, <tool>, <role>, <spokenLanguage>, good at/with/in, languages | <nonAnswer>, <strength>, <selfPraise>, <tool>, <role>, <spokenLanguage>, se me da/dan, idiomas", say: That would be useful in this job. | Eso sería útil en este puesto. }
        otherwise: *noted
        pushback:
          ask: With respect, every candidate tells me that. Can you back it up with an example? | Con todo respeto, eso me lo dicen todos los candidatos. ¿Puede demostrarlo con un ejemplo?
          simple: Can you give me an example? | ¿Puede darme un ejemplo?
          hint: Last year I took over a late project, and we finished it on time. | El año pasado asumí un proyecto atrasado y lo entregamos a tiempo.
          replies:
            - { if: "answer=no/unsure, wordCount<9", say: "Never mind. An example may come to you later. | No importa. Quizá se le ocurra un ejemplo más tarde." }
          otherwise: Thank you. That gives me a clearer picture of how you work. | Gracias. Así me hago mejor idea de cómo trabaja.
      - id: question
        title: Ask a question about the job | Haz una pregunta sobre el puesto
        ask:
          A: Do you have a question about the job? | ¿Tiene alguna pregunta sobre el trabajo?
          B: Is there anything you'd like to know about the job? | ¿Hay algo que quiera saber del puesto?
          C: I've grilled you enough. Is there anything you'd like to ask me? | Ya le he interrogado bastante. ¿Quiere preguntarme algo usted?
        again: Any questions about the hours, the pay or the team? | ¿Alguna pregunta sobre el horario, el sueldo o el equipo?
        simple: Do you want to ask about the hours? | ¿Quiere preguntar por el horario?
        hint:
          A: What are the working hours? | ¿Cuál es el horario?
          BC: What does a typical day look like? | ¿Cómo es un día normal de trabajo?
        when:
          - { match: <jobDetail> | <jobDetail>, if: "turn=question/request, step=question" }
          - match: (what/how/when/where/who/is there/are there/do you/can i) ... <jobDetail> | (cuál/cuánto/cuántas/cuántos/cómo es/^ puedo/ofrecen) ... <jobDetail>
            if: turn=question/request
          - { match: "<jobDetail> | <jobDetail>", if: "step=question, wordCount<6" }
          - { match: "what/how/when/where/who/is/are/do/will/can ... job/position/role/company/work/i | qué/cuál/cómo/cuándo/dónde/quién/hay/tengo/puedo ... trabajo/puesto/empresa/trabajar/empiezo/empezar", if: "turn=question/request, step=question" }
          - { if: "step=question, turn=question", match: <longPhrase> | <longPhrase>, unless: "<askPersonal>, <askAge>, <askFamily>, <askPartner>, <askOrigin>, how are you, mean, question, bathroom, toilet | <askPersonal>, <askAge>, <askFamily>, <askPartner>, <askOrigin>, cómo está, significa, pregunta, baño" }
        ifYes: &goAhead { say: "Of course, go ahead. | Claro, adelante.", wait: true }
        ifNo:
          say:
            - A question makes a good impression. Try asking about the hours. | Preguntar causa buena impresión. Pruebe a preguntar por el horario.
            - &useHint Take your time. The hint has a question that you can use. | Tómese su tiempo. En la pista tiene una pregunta que puede usar.
          wait: true

  - id: final_round
    title: The hard questions | Las preguntas difíciles
    situation: Two candidates are left, and you are one of them. | Quedan dos candidatos, y tú eres uno de ellos.
    picture: bullseye
    about: second, final, difficult, hard, tough, weakness, behavioral | segunda, final, difícil, difíciles, defecto, debilidad
    greeting:
      A: Hello again! This is the last interview. | ¡Hola de nuevo! Esta es la última entrevista.
      B: Good to see you again. Today's questions are a little harder. | Me alegro de verle otra vez. Las preguntas de hoy son algo más difíciles.
      C: Welcome back. It's down to two candidates, so I won't beat around the bush. | Hola de nuevo. Solo quedan dos candidatos, así que iré al grano.
    plan: [leaving, teamwork, weakness, pressure, future, nextSteps, moreQuestions]
    closing: The hard questions are over. | Se acabaron las preguntas difíciles.
    goals:
      - id: leaving
        title: Say why you want a new job | Di por qué quieres cambiar de trabajo
        ask:
          A: Why do you want a new job? | ¿Por qué quiere un trabajo nuevo?
          B: Why are you looking for a new job? | ¿Por qué está buscando otro trabajo?
          C: What's prompting you to move on at this point? | ¿Qué le empuja a cambiar de aires justo ahora?
        again: And what do you hope to find in a new job? | ¿Y qué espera encontrar en un trabajo nuevo?
        simple: Do you want more money, or to learn more? | ¿Quiere ganar más o aprender más?
        hint:
          A: I want to learn new things. | Quiero aprender cosas nuevas.
          BC: I'm looking for a new challenge, because I can't grow where I am. | Busco un nuevo reto, porque donde estoy no puedo crecer.
        when:
          - match: (<want>/because) ... <noGrowth>, <jobLoss>, i left/quit ... because | (<want>/porque) ... <noGrowth>, <jobLoss>, dejé ... porque
          - if: step=leaving, no turn=question
            match: <lowPay>, <badBoss>, <noGrowth>, <relocation>, <overwork>, <noExperience>, because, not like/happy, my [current/last/old] job/role/company/position | <lowPay>, <badBoss>, <noGrowth>, <relocation>, <overwork>, <noExperience>, porque, no me gusta/gustaba, mi [actual/último] trabajo/empresa/puesto
          - { if: "step=leaving, turn=statement, wordCount>4, no answer=unsure", match: "<leavingDetail>, not/no ... <leavingDetail> | <leavingDetail>, no ... <leavingDetail>", unless: "<nonAnswer> | <nonAnswer>" }
        replies:
          - { match: <jobLoss> | <jobLoss>, say: I'm sorry. Losing a job can happen to anyone. | Lo siento. Quedarse sin trabajo le puede pasar a cualquiera. }
          - { match: <noExperience> | <noExperience>, say: A first job is a big step. | El primer trabajo es un gran paso. }
          - { match: "<badBoss>, not ... <badBoss> | <badBoss>, no ... <badBoss>", unless: "be/become a manager, <badBoss> ... but | ser jefe/jefa, <badBoss> ... pero", say: The people you work with make all the difference. | La gente con la que se trabaja lo cambia todo. }
          - { match: <lowPay> | <lowPay>, say: Wanting fair pay is perfectly reasonable. | Querer un sueldo justo es muy razonable. }
          - { match: <relocation> | <relocation>, say: It makes sense to work near where you live. | Tiene sentido trabajar cerca de donde se vive. }
          - { match: <noGrowth> | <noGrowth>, say: Wanting to move forward is a good reason. You'd have new challenges here. | Querer avanzar es un buen motivo. Aquí tendría retos nuevos. }
          - { match: <overwork> | <overwork>, say: Work should leave time for life. We respect that here. | El trabajo debe dejar tiempo para vivir. Aquí lo respetamos. }
          - { match: not like/happy | no me gusta/gustaba, say: It's hard to stay in a job that you don't enjoy. | Es difícil seguir en un trabajo que no gusta. }
        otherwise:
          - I understand. | Lo entiendo.
          - I'll make a note of that. | Tomo nota.
      - id: weakness
        title: Admit a weakness | Reconoce un punto débil
        ask:
          A: What is difficult for you at work? | ¿Qué es difícil para usted en el trabajo?
          B: What is your biggest weakness? | ¿Cuál es su mayor defecto?
          C: If I called your last boss, what would they say you need to work on? | Si llamara a su último jefe, ¿qué me diría que tiene que mejorar?
        again: And what would you like to do better? | ¿Y qué le gustaría hacer mejor?
        simple: Are you impatient, or a perfectionist? | ¿Es usted impaciente o perfeccionista?
        hint:
          A: I'm a little impatient. | Soy un poco impaciente.
          BC: I find it hard to delegate, but I'm working on it. | Me cuesta delegar, pero estoy trabajando en ello.
        when:
          - match: <weakness>, my [biggest/main] weakness is, i struggle, i am (not/not very/not so) good at/with/in, i am bad at/with/in | <weakness>, mi [mayor] (defecto/debilidad/punto débil) es, me cuesta/cuestan, se me da/dan mal, no soy [muy] bueno/buena en/con
          - if: step=weakness
            match: <spokenLanguage>, <tool>, difficult, hard, i am too/<very> <adjective>, sometimes i, i sometimes, i tend, i can be, too much, improve, problem with, not like, stress, early | <spokenLanguage>, <tool>, difícil, soy <very> <adjective>, a veces <word>, tiendo a, demasiado, mejorar, problema con, no me gusta, estrés, madrugar, temprano
            unless: nothing, question | nada, pregunta
          - { if: "step=weakness, turn=statement, wordCount>4, no answer=unsure", match: <weaknessDetail> | <weaknessDetail>, unless: "<nonAnswer>, nothing, none, no weakness, not have, perfect | <nonAnswer>, nada, ninguno, ninguna, no tengo, perfecto, perfecta" }
        replies:
          - match: &noWeakness no weakness, not have [any] weakness, not have any $, i am perfect, ^ nothing, ^ none | no tengo [ningún/ninguna] defecto/debilidad/debilidades, soy perfecto/perfecta, ^ nada, ^ ninguno/ninguna
            say: Nobody is perfect! Tell me just one small thing. | ¡Nadie es perfecto! Dígame solo una cosa pequeña.
            wait: true
          - { match: <weakness> | <weakness>, say: "{weakness.comment}. | {weakness.comment}." }
          - { match: <spokenLanguage> | <spokenLanguage>, say: "Your {spokenLanguage} will improve with daily use. | Su {spokenLanguage} mejorará con el uso diario." }
          - { match: <tool> | <tool>, say: Technical skills can be learned. We offer courses. | Lo técnico se aprende. Tenemos cursos. }
          - { match: <weaknessDetail> | <weaknessDetail>, if: "turn=statement, wordCount>4", unless: <nonAnswer> | <nonAnswer>, say: We all have something to work on. | Todos tenemos algo que mejorar. }
        otherwise: I'll make a note of that. | Tomo nota.
        pushback:
          ask: That could be a real problem in this role. What are you doing about it? | Eso podría ser un verdadero problema en este puesto. ¿Qué está haciendo para corregirlo?
          simple: How will you improve? | ¿Cómo va a mejorar?
          hint: I ask for feedback every week, and it's paying off. | Pido opiniones cada semana, y está dando resultado.
          replies:
            - { if: "answer=no/unsure, wordCount<6", say: "Then that's something we could work on together. | Entonces es algo que podríamos trabajar juntos." }
          otherwise: Fair enough. Being aware of it is half the battle. | Me parece bien. Reconocerlo ya es medio camino.
      - id: nextSteps
        title: Ask when you will get an answer | Pregunta cuándo tendrás respuesta
        ask:
          A: We will decide soon. Do you have a question? | Vamos a decidir pronto. ¿Tiene alguna pregunta?
          BC: Now we have a decision to make. Is there anything you'd like to know? | Ahora nos toca decidir. ¿Hay algo que quiera saber?
        again: Any questions about what happens next? | ¿Alguna pregunta sobre los próximos pasos?
        simple: Do you want to know when we decide? | ¿Quiere saber cuándo decidimos?
        hint:
          A: When will you call me? | ¿Cuándo me van a llamar?
          BC: When can I expect to hear from you? | ¿Cuándo tendré noticias suyas?
        when:
          - match: <askNextSteps> | <askNextSteps>
        ifYes: *goAhead
        ifNo:
          say:
            - Don't leave without a date. Ask me when you'll get an answer. | No se vaya sin una fecha. Pregúnteme cuándo tendrá respuesta.
            - *useHint
          wait: true

  - id: offer
    title: The job offer | La oferta de trabajo
    situation: The job is yours. Now agree on the conditions. | El puesto es tuyo. Ahora toca acordar las condiciones.
    picture: handshake
    about: offer, salary, negotiate+, negotiation, raise, contract | oferta, sueldo, salario, negociar, aumento, contrato
    greeting:
      A: Hello! Good news, we want you on our team. | ¡Hola! Buenas noticias, le queremos en el equipo.
      B: I have good news. We'd like to offer you the job. | Tengo buenas noticias. Queremos ofrecerle el puesto.
      C: I won't keep you in suspense. The job is yours if we can agree on terms. | No le hago esperar más. El puesto es suyo si llegamos a un acuerdo.
    plan: [salary, hours, benefit, start, accept]
    closing: I'll email you all the details today. | Hoy le envío todos los detalles por correo.
    goals:
      - id: salary
        title: Say what salary you want | Di qué sueldo quieres
        ask:
          A: How much do you want to earn? | ¿Cuánto quiere ganar?
          B: What salary are you expecting? | ¿Qué sueldo espera?
          C: What kind of figure did you have in mind? | ¿Qué cifra tenía en mente?
        again: And for the salary, can you give me a number? | Y para el sueldo, ¿me da una cifra?
        simple: How many euros a month do you want? | ¿Cuántos euros quiere al mes?
        hint:
          A: I want 2000 euros a month. | Quiero 2000 euros al mes.
          BC: With my experience, I was hoping for 3000 euros a month. | Con mi experiencia, esperaba unos 3000 euros al mes.
        when:
          - match: <amount> | <amount>
            unless: in/since <number:1980-2040>, million, <number:100-9999> people/employee/kilometer | en/desde <number:1980-2040>, millón, millones, <number:100-9999> persona/empleado/kilómetro
          - match: not ... (below/under/less than/lower than) <amount> | no ... (bajar+ de/menos de/debajo de) [los] <amount>
          - { if: step=salary, match: "<number:15-99> $ | <number:15-99> $" }
        say:
          A: Okay, we can pay that. | De acuerdo, podemos pagar eso.
          BC: I think we can meet that figure. I'll put it in the contract. | Creo que podemos llegar a esa cifra. La pongo en el contrato.
        pushback:
          ask: That's a bit above our budget. Why should we stretch to that? | Eso se nos va un poco del presupuesto. ¿Por qué deberíamos hacer el esfuerzo?
          simple: Why should we pay that much? | ¿Por qué debemos pagar tanto?
          hint: It's the market rate, and I'd get results from day one. | Es lo que paga el mercado, y daría resultados desde el primer día.
          replies:
            - { match: "another/other offer | otra oferta", say: "I don't want to lose you to another company. We'll match it. | No quiero que se vaya a otra empresa. La igualamos." }
            - { match: "less, lower, flexible, negotiable, middle, halfway | menos, bajar, flexible, negociable, punto medio", unless: "not ... less/lower/negotiable | no ... menos/bajar/negociable", say: "I appreciate the flexibility. We can agree on that. | Agradezco su flexibilidad. Podemos acordarlo así." }
            - { match: <amount> | <amount>, unless: "percent, client, customer, sales | por ciento, cliente, ventas", if: turn=statement/question/request, say: "All right, we can agree on that figure. | De acuerdo, podemos cerrar esa cifra." }
          otherwise: All right, I'll find room in the budget. | De acuerdo, haré hueco en el presupuesto.
      - id: benefit
        title: Ask about vacation or another benefit | Pregunta por las vacaciones u otra ventaja
        ask:
          A: Do you want to ask for anything else? | ¿Quiere pedir algo más?
          B: Apart from the salary, is there anything you'd like to ask for? | Aparte del sueldo, ¿hay algo que quiera pedir?
          C: Money isn't everything. Is there anything that would sweeten the deal? | El dinero no lo es todo. ¿Hay algo que haría más atractiva la oferta?
        again: Any questions about vacation or working from home? | ¿Alguna pregunta sobre las vacaciones o el teletrabajo?
        simple: Do you want to ask about vacation? | ¿Quiere preguntar por las vacaciones?
        hint:
          A: How many vacation days do I have? | ¿Cuántos días de vacaciones tengo?
          BC: Could I work from home two days a week? | ¿Podría trabajar desde casa dos días a la semana?
        when:
          - { match: <benefit> | <benefit>, if: turn=question/request }
          - { match: <benefit> | <benefit>, if: step=benefit }
          - match: <want> ... <benefit> | <want> ... <benefit>
        ifYes: *goAhead
        ifNo:
          say:
            - Now is the moment. Ask me about vacation, for example. | Ahora es el momento. Pregúnteme por las vacaciones, por ejemplo.
            - *useHint
          wait: true
      - id: start
        title: Say when you can start | Di cuándo puedes empezar
        ask:
          A: When can you start? | ¿Cuándo puede empezar?
          B: When would you be able to start? | ¿Cuándo podría incorporarse?
          C: How soon could you come on board? | ¿A partir de cuándo podríamos contar con usted?
        again: And what would your first day be? | ¿Y cuál sería su primer día?
        simple: Can you start on Monday, or next month? | ¿Puede empezar el lunes o el mes que viene?
        hint:
          A: I can start on Monday. | Puedo empezar el lunes.
          BC: I could start in two weeks. | Podría empezar dentro de dos semanas.
        slot: startDate
        when:
          - if: new=startDate
            unless: <remoteWork> | <remoteWork>
          - { if: step=start, match: "<duration>, <anyTime>, <laterDate> | <duration>, <anyTime>, <laterDate>" }
          - { if: step=start, match: <month> | <month>, unless: "trip, wedding, <vacation> | viaje, boda, <vacation>" }
        replies:
          - { match: "not [start] before/until <month> | no [puedo] [empezar] (antes de/hasta) <month>", say: &startsInMonth "Perfect, we'll expect you in {month}. | Perfecto, le esperamos en {month}.", set: &setMonth "startMonth={month}, no startDate" }
          - { if: new=startDate, say: "Perfect, we'll expect you {startDate}. | Perfecto, le esperamos {startDate}." }
          - { match: "(^/from/of/early/mid/late) <month> | (^/desde/de/para) <month>", unless: after <month> | después de <month>, say: *startsInMonth, set: *setMonth }
          - { match: <duration> | <duration>, say: "We can wait {duration}. | Podemos esperar {duration}." }
          - { match: <anyTime> | <anyTime>, say: Then let's say next Monday. | Pues digamos el lunes que viene. }
          - { match: <laterDate> | <laterDate>, say: We can wait until then. | Podemos esperar hasta entonces. }
