classes:
  fullTime: full time, fulltime, ^ full $, forty hours | tiempo completo, jornada completa, ^ completo/completa $, cuarenta horas
  partTime: part/half time, only mornings, twenty hours | tiempo parcial, media jornada, medio tiempo, ^ parcial $, solo por las mañanas
  anyTime: whenever, anytime, any time/day, when you want/need, asap | cuando quiera/quieran/usted/ustedes/sea, cualquier día/momento
  tool: >-
    excel, computer, spreadsheet, python, java, javascript, sql, photoshop, autocad, powerpoint, sap, technology, numbers, math
    | excel, ordenador, ordenadores, computadora, python, java, javascript, sql, photoshop, autocad, tecnología, números, matemáticas
  # With one of these, a word of the list strength describes something else than the learner.
  notOwnQuality: >-
    responsible for/of, an/the/your organization, more responsibility, studied communication, work+/degree/head in/of communication, communication manager/officer/director, boss/manager/company/team/people/office/place is/was/are/were/seems
    | responsable de, más responsabilidad, estudié comunicación, puesto/departamento/director/directora/el/la de comunicación, prensa, jefe/jefa/empresa/ambiente/gente/oficina es/era/parece, es [usted] muy amable, ^ [gracias] muy amable

reactions:
  # Background
  - match: <noExperience> | <noExperience>
    say: Everyone starts somewhere. We train our new people well. | Todos empezamos alguna vez. Aquí formamos bien a la gente nueva.
    set: isBeginner
  - match: <role> & <duration>, <workHistory> & <role> & <duration> | <role> & <duration>, <workHistory> & <role> & <duration>
    unless: first, then, after, later | primero, luego, después
    if: new=tenure
    say:
      - "{tenure} in {role}. That's useful experience for us. | {tenure} en {role}. Esa experiencia nos interesa."
      - I'll note that too, {tenure} in {role}. | Anoto eso también, {tenure} en {role}.
    set: hasWorked
  - match: <duration>, <workHistory> & <duration> | <duration>, <workHistory> & <duration>
    if: new=tenure, tenure=months/years, mission=first_interview, no smallTalk
    say: You can learn a lot in {tenure}. | En {tenure} se aprende mucho.
    set: hasWorked
  - match: (<education>/university/school) & not finish+/complete+, dropped out | (<education>/universidad/carrera) & no [la/lo/los] [he/pude] terminé/terminado/terminar/acabé/acabar, dejé la carrera/universidad
    say: I'm sorry you couldn't finish. What you learned still counts here. | Siento que no pudiera terminar. Lo que aprendió también cuenta aquí.
    alone: true
  - match: <education> & <role> | <education> & <role>
    say: Training in {role} is a good foundation. | La formación en {role} es una buena base.
  - match: <workHistory> & <role> | <workHistory> & <role>
    say:
      - A background in {role} interests us. | Nos interesa la experiencia en {role}.
      - So you know what it's like to work in {role}. | Así que ya sabe lo que es trabajar en {role}.
    set: hasWorked
  - match: <role> | <role>
    if: new=role, step=position
    say: A job in {role}, very good. {role.need}. | Un puesto en {role}, muy bien. {role.need}.
  - match: <role> | <role>
    if: step=experience
    unless: <workHistory>, <education>, in charge of | <workHistory>, <education>
    say: We do need people in {role}. | Necesitamos gente en {role}.
    set: hasWorked
  - match: <workHistory>, <workActivity> | <workHistory>, <workActivity>
    if: step=experience/position
    unless: <role>, <duration> | <role>, <duration>
    say: That experience could be useful here. | Esa experiencia puede ser útil aquí.
    set: hasWorked
  - match: <education> | <education>
    if: mission=first_interview, no smallTalk, no step=question/moreQuestions
    unless: valid, recognize+ | homologar+, homologarlo, convalidar, convalidarlo
    say: Your studies will be a good foundation. | Sus estudios serán una buena base.
  - match: internship, intern, volunteer+ | prácticas, becario, becaria, pasantía, voluntario, voluntaria
    if: mission=first_interview, no smallTalk
    say: That counts as experience for us. | Para nosotros eso cuenta como experiencia.
  - match: i led/managed/manage/lead/supervised, in charge of, responsible for | dirigí, dirigía, dirijo, lideré, coordiné, a cargo de, soy/era/fui/sido [el/la] responsable de, me encargaba/encargo
    say:
      - So you're used to responsibility. | Así que ya sabe lo que es tener responsabilidad.
      - That kind of experience counts for a lot here. | Ese tipo de experiencia cuenta mucho aquí.
  - match: i increased/won/launched/reduced, i improved/saved/built/created a/the/our | aumenté, gané un/el, lancé, reduje, creé un/una, logré, mejoré el/la/las/los
    say: That's a result to be proud of. | Es un resultado del que sentir orgullo.
  - match: <jobLoss> | <jobLoss>
    unless: closed | cerrado
    say: I'm sorry. That can happen to anyone, and it won't count against you. | Lo siento. Le puede pasar a cualquiera, y no contará en su contra.
  - match: career break, gap, stay+ [at] home with, maternity, took care of my | excedencia, baja de maternidad, cuidé a, cuidando a/de mi/mis
    say: A break in a career is no problem for us. | Una pausa en la carrera no es ningún problema para nosotros.

  - match: quit/left/resigned ... job/company | dejé/dejado ... trabajo/empresa, renuncié
    if: no step=leaving
    say: Leaving a job takes courage. | Dejar un trabajo requiere valor.
  - match: just moved/arrived, new in/to this/the city/country, moved here | acabo de llegar/mudarme, nuevo/nueva en la/el/esta/este ciudad/país, me mudé
    if: no step=leaving
    say: Many of our people came from somewhere else too. | Mucha de nuestra gente también vino de fuera.
    stay: true
  - match: not have [a] (visa/work permit/papers), need a (visa/work permit) | no tengo (visado/visa/permiso de trabajo/papeles), necesito [un/una] (visado/visa/permiso de trabajo)
    say: We can help you apply for a work permit. | Podemos ayudarle a solicitar el permiso de trabajo.
    stay: true
  - match: not have [a] (car/license/driving license), a problem ... not have [a] (car/license/driving license), not have [a] (car/license) is [a] problem | no tengo coche/carro/carnet/licencia
    if: turn=statement/question
    say: You won't need a car to get here. The subway is close. | No necesita coche para venir. El metro está cerca.
    stay: true

  # Qualities and skills
  - match: <strength> ... <strength> | <strength> ... <strength>
    if: no strength={strength2}, no step=leaving/weakness/motivation, no smallTalk
    unless: <notOwnQuality> | <notOwnQuality>
    say: "{strength} and {strength2} are just what we're looking for. | {strength} y {strength2} son justo lo que buscamos."
  - match: <strength>, good at/with/in & <strength> | <strength>
    unless: <notOwnQuality> | <notOwnQuality>
    if: mission=first_interview, no smallTalk
    say:
      - We really value {strength} here. | Aquí valoramos mucho {strength}.
      - "{strength} matters a lot in this job. | {strength} cuenta mucho en este puesto."
  - match: <iAm>/i ... <weakness> | (<iAm>/me cuesta) ... <weakness>
    say: "{weakness.comment}. | {weakness.comment}."
  - match: speak ... <spokenLanguage> ... <spokenLanguage> | hablo ... <spokenLanguage> ... <spokenLanguage>
    say: Several languages are a real advantage with our clients. | Varios idiomas son una gran ventaja con nuestros clientes.
  - match: speak ... <spokenLanguage> | hablo ... <spokenLanguage>
    say: Your {spokenLanguage} will be useful with our clients. | Su {spokenLanguage} será útil con nuestros clientes.
  - match: <tool>, good at/with/in <tool> | <tool>
    if: step=experience/strengths/roleQuestion
    say: Those technical skills would be useful here. | Esos conocimientos técnicos nos vendrían bien.
  - match: i [also] know/use/used/learned ... <tool>, good at/with/in <tool> | sé/uso/manejo/conozco/domino ... <tool>
    say: We use that kind of tool every day. | Aquí usamos ese tipo de herramientas a diario.
  - match: <role> | <role>
    if: step=strengths
    unless: <strength> | <strength>
    say: We need people who are good at {role}. | Necesitamos gente que destaque en {role}.
  - match: <selfPraise>, languages | <selfPraise>, idiomas
    if: step=strengths, no turn=request
    unless: <strength>, <tool>, <spokenLanguage>, <role> | <strength>, <tool>, <spokenLanguage>, <role>
    say: That would be an asset to our team. | Eso le vendría muy bien a nuestro equipo.
  - match: good at/with/in | se me da/dan bien, soy bueno/buena en/con/para
    say: We could use that skill. | Esa habilidad nos vendría bien.
  - match: i like/love/enjoy ... (people/customer/client/kid/children/helping) | me gusta/encanta ... gente/personas/cliente/niño/ayudar
    if: no smallTalk
    say: Then you'd be happy here. We care about people. | Entonces aquí estaría a gusto. Nos importan las personas.

  # Conditions
  - match: (change/switch/move/go) to (<fullTime>/<partTime>) | (cambiar/pasar) a (<fullTime>/<partTime>)
    if: turn=question/request
    say: You can change your hours after the trial period. | Puede cambiar de jornada después del periodo de prueba.
  - match: <fullTime> | <fullTime>
    unless: &pastJob worked, was, now i work, my job | trabajé, trabajaba, trabajado, ahora trabajo, mi trabajo
    say: Full time, then. That's forty hours a week. | Jornada completa, entonces. Son cuarenta horas a la semana.
  - match: <partTime> | <partTime>
    unless: *pastJob
    say: Part time is possible. That's twenty hours a week. | La media jornada es posible. Son veinte horas a la semana.
  - if: new=startDate, no step=start
    say: Starting {startDate} would suit us. | Nos viene bien que empiece {startDate}.
  - match: too low/little, not enough, very low, bit low, expect+/want+/hoping [for] more $, more money, expect+/hoping [for] a bit/little more | muy/es poco $, muy/demasiado/poco bajo, no es suficiente, esperaba/quiero más $, más dinero, esperaba (un poco/algo) más
    if: no step=leaving/weakness/experience/motivation, no smallTalk
    unless: <vacation>, days, experience, <amount> | <vacation>, días, experiencia, <amount>
    say: There's some room to negotiate, and we review salaries after six months. | Hay algo de margen para negociar, y revisamos el sueldo a los seis meses.
    stay: true
  - match: million, billion, ^ a lot $, as much as possible | millón, millones, ^ mucho $, lo máximo
    if: step=salary
    say: I like your ambition, but my budget has limits! | Me gusta su ambición, ¡pero mi presupuesto tiene límites!
  - match: fair, market, average, normal, same as, negotiable, flexible, not important, whatever | justo, mercado, normal, lo mismo, negociable, no es importante, no me importa
    if: step=salary
    unless: <amount> | <amount>
    say: Most people in this job earn between 2000 and 2800 euros a month. | En este puesto se suele ganar entre 2000 y 2800 euros al mes.
  - match: another/other offer [so i need to know], i have another/other interview | otra oferta, otras ofertas, tengo otra entrevista
    say: Then we'll have to move quickly. | Entonces tendremos que darnos prisa.
    stay: true
  - match: give ... notice, notice period | preaviso, avisar a/en mi
    say: Of course, you need to give notice first. | Claro, primero tiene que avisar a su empresa.
  - match: >-
      can not work ... weekend/night/<weekday>/morning/afternoon/evening, <weekday>/weekend/morning/afternoon off/free, i can only work, i (have/need) to leave at/by/before/early, i have class/classes/school on/in/until
      | no puedo trabajar ... (fin de semana/fines de semana/noche/<weekday>/mañana/tarde), <weekday>/tarde/mañana libre, librar los, solo puedo trabajar, (tengo que/necesito) salir (a las/antes), tengo clase/clases los/por/hasta
    if: turn=statement/question
    say: We can plan your schedule around that. | Podemos adaptar su horario a eso.
    stay: true
  - match: i have [<a>/<number>] [small/young/little] kid/children/child/baby/son/daughter | tengo [<a>/<number>] hijo/hija/niño/bebé
    say: Many of us have children, so our hours are flexible. | Muchos tenemos hijos, así que el horario es flexible.
    stay: true

  - match: i live (far/near/close/<duration>), long commute | vivo [muy] lejos/cerca, vivo a <duration>
    if: no step=motivation/leaving
    say: We're easy to reach, and we pay for public transport. | Es fácil llegar aquí, y pagamos el transporte público.
    stay: true
  - match: i can [also] work ... weekend/night/evening/morning/overtime, i am available | puedo trabajar ... (fin de semana/fines de semana/noche/tarde/mañana), tengo disponibilidad
    if: no new=startDate
    say: That's useful to know for the schedule. | Es útil saberlo para organizar el horario.
    stay: true
  - match: <vacation> & <month>/summer/christmas | <vacation> & <month>/verano/navidad
    if: no smallTalk, turn=statement/question/request
    say: Time off on those dates should be fine, if you tell us a month ahead. | Con esos días libres no habrá problema si avisa un mes antes.
  - match: i have a/my wedding/trip/exam/operation, booked a/my vacation/holiday/trip | tengo un/una/mi boda/viaje/examen/operación, vacaciones reservadas
    unless: <vacation> & <want>/<canI> | <vacation> & <want>/<canI>
    say: Just tell us the dates, and we'll plan around them. | Díganos las fechas y nos organizamos.
    stay: true
  - match: look+ forward to (hearing/your call/your answer/your email/your decision), wait+ [for] your call/answer/email, hope to hear | espero su llamada/respuesta/correo, espero sus noticias, quedo a la espera
    say: You'll hear from me by Friday. | Tendrá noticias mías el viernes como muy tarde.
    wait: true
  - match: money/salary is not ... important/everything | dinero/sueldo no es ... importante/todo
    say: I like that attitude, but we still want to pay you fairly. | Me gusta esa actitud, pero aun así queremos pagarle bien.
    stay: true

  # Manners
  - match: office/building/view is/looks [<very>] great/nice/beautiful/lovely/amazing, nice/beautiful/lovely office/building | oficina es [<very>] bonita/preciosa, bonita oficina, qué oficina
    say: Thank you, we moved here last year. | Gracias, nos mudamos aquí el año pasado.
    stay: true
  - match: i am <number:16-80> years old | tengo <number:16-80> años $
    say: Age doesn't matter to us. Attitude does. | La edad no nos importa. La actitud, sí.
    stay: true
  - match: sorry ... late, i am late, sorry for the delay | (perdón/perdone/disculpe/siento) ... tarde/retraso, llego tarde
    unless: always, often, sometimes | siempre, a veces
    say: Don't worry, these things happen. We have plenty of time. | No se preocupe, son cosas que pasan. Tenemos tiempo.
    stay: true
  - match: <iAm> [<very>] nervous/anxious, my first interview | <iAm> [<very>] nervioso/nerviosa, mi primera entrevista
    say: Nerves are normal in an interview. Think of it as a chat. | Los nervios son normales en una entrevista. Tómeselo como una charla.
    stay: true
  - match: i (was/have been) [<very>] nervous/worried/anxious | (estaba/he estado/estuve) [<very>] nervioso/nerviosa/preocupado/preocupada
    if: mission=offer
    say: Well, now you can relax! | ¡Pues ya puede respirar!
    stay: true
  - match: worried/nervous ... my <spokenLanguage>/accent | preocupa mi <spokenLanguage>/acento
    say: I understand you well, and nobody here expects perfection. | Le entiendo bien, y aquí nadie espera perfección.
    stay: true
  - match: my phone ... ringing, turn/switch off my phone | suena/sonando ... móvil/teléfono, apago el móvil
    say: No problem, take a moment. | No pasa nada, tómese un momento.
    stay: true
  - match: here is my resume/cv, brought my resume/cv, this is my resume/cv | aquí tiene/está mi currículum/cv, traído/traigo mi currículum/cv
    say: Thank you, I'll read it carefully. | Gracias, lo leeré con atención.
    stay: true
  - match: forgot my resume/cv, not have my/a resume/cv | olvidé/olvidado ... currículum/cv, no tengo/traigo ... currículum/cv
    say: No problem, you can email it to me. | No pasa nada, puede enviármelo por correo.
    stay: true
  - match: thank+ ... (having me/opportunity/inviting/invitation/your time/seeing me) | gracias por ... oportunidad/recibirme/invitarme/invitación/tiempo
    say: The pleasure is ours. | El placer es nuestro.
    stay: true
  - match: great/good/wonderful/amazing news, <iAm> [<very>] happy/excited/glad, that is great/amazing/wonderful | buena/gran noticia, qué bien/alegría, <iAm> [<very>] feliz/contento/contenta/emocionado/emocionada
    if: mission=offer, no smallTalk, no step=accept
    say: We're very pleased too. | Nosotros también estamos muy contentos.
    stay: true
  - match: ^ [that/it] sounds good/great/perfect/fair/fine/interesting, ^ that is good/great/perfect/fair/fine | ^ me parece [muy] bien/perfecto/justo, ^ suena [muy] bien
    say: I'm glad it suits you. | Me alegro de que le parezca bien.
    stay: true
  - match: i really want/need this job, please hire me | quiero/necesito este trabajo, contráteme
    say: I can see that you're motivated. | Se nota que tiene ganas.
  - match: i do not want this/the job, not interested | no quiero este/el trabajo/puesto, no me interesa el puesto/trabajo
    say: I appreciate your honesty. Perhaps another position would suit you better. | Agradezco su sinceridad. Quizá le encaje mejor otro puesto.
    stay: true
  - match: here/come/came for the/an interview | vengo a/para/por la/una entrevista
    say: You're in the right place. | Está en el sitio correcto.
    stay: true
