classes:
  pay: salary, wage, the pay, you/it pay, earn, paid, money | sueldo, salario, pagan, paga, ganar, ganaría, ganaré, gana, cobrar, cobraría, dinero
  workingHours: hours, schedule, timetable, what time, days a/per week, what/which days | horario, horas, jornada, qué hora, días (a la/por) semana, qué días
  vacation: vacation, holiday, day off, days off, time off, free days, annual/paid leave, days/weeks of leave, the leave, pto | vacaciones, día libre, días libres, festivo, días de descanso
  remoteWork: from/at home, remote, remotely, hybrid, home office | desde/en casa, remoto, teletrabajo, teletrabajar, híbrido, a distancia
  training: training, courses, a/any/language/english/spanish course, language/english/spanish classes, trained, mentor | formación, curso, capacitación, mentor, clases de español/inglés/idiomas
  benefit: >-
    <vacation>, <remoteWork>, <training>, benefit, perk, insurance, bonus, commission, pension, car, parking, laptop, phone, lunch, gym, relocation, visa, childcare, transport, flexible, sabbatical, discount, overtime, parental/maternity/paternity leave
    | <vacation>, <remoteWork>, <training>, beneficio, ventaja, prestaciones, seguro médico, un seguro, bono, bonus, comisión, pensiones, coche, carro, parking, aparcamiento, estacionamiento, portátil, comedor, gimnasio, guardería, traslado, transporte, flexible, excedencia, descuento, horas extra
  duties: >-
    typical/normal day, responsibility, duty, task, what will/would i do, what i will do, day to day, job involve/like, about the job/position/role
    | día normal/típico, día a día, responsabilidades, funciones, tarea, qué (haría/haré/voy a hacer/tengo que hacer), en qué consiste, cómo es el trabajo/puesto
  askNextSteps: >-
    (when/how soon/what day/which day) ... (hear/call/know/decide/decision/answer/result/contact/tell me/response/news/get back/find out), next step, timeline, the process, what happens next/now, what is next, how long ... decide/decision/answer/wait/hear, will you call/contact/email
    | cuándo ... (llamar+/llamarme/saber+/sabré/decidir+/decisión/respuesta/resultado/contactar+/noticias/decir+/avisar+/contestar+), siguiente/próximo paso, el proceso, qué pasa/sigue ahora/después, cuánto ... decidir/responder/respuesta/esperar, me llamarán, me van a llamar
  jobDetail: >-
    <pay>, <workingHours>, <benefit>, <duties>, <askNextSteps>, team, colleague, boss, contract, promotion, weekend, shift, uniform, culture, employee, office, the/your company, when ... start/begin
    | <pay>, <workingHours>, <benefit>, <duties>, <askNextSteps>, equipo, compañero, jefe, contrato, ascenso, fines de semana, turno, uniforme, ambiente, empleado, oficina, la empresa, cuándo ... empezar+

answers:
  # Pay
  - match: <pay>, <howMuch> $, what do/can you offer, your offer/budget, range | <pay>, cuánto $, qué/cuánto [me] ofrecen/ofrece, su oferta/presupuesto
    unless: pay for | pagan/paga el/la/los/las
    if: goal=salary
    say: The contract will state the salary that we discussed. It's paid monthly, and we review it after six months. | En el contrato irá el sueldo del que hemos hablado. Se paga cada mes y lo revisamos a los seis meses.
  - match: <pay>, <howMuch> $, <howMuch> ... <pay>, what/much do/can you offer, your offer/budget, range | <pay>, cuánto $, qué/cuánto [me] ofrecen/ofrece, su oferta/presupuesto
    unless: pay for (the/my) transport/travel/course/training/move/lunch/parking/gym | pagan/paga el/la/los/las transporte/viaje/curso/formación/mudanza/comida/gimnasio
    say:
      A: It starts at 2000 euros a month. | Empieza en 2000 euros al mes.
      BC: The range is 2000 to 2800 euros a month, depending on experience. | Va de 2000 a 2800 euros al mes, según la experiencia.
  - match: negotiable, negotiate, salary negotiable, negotiate the salary, higher salary, pay more | negociable, negociar, negociar el sueldo/salario, sueldo/salario ... negociable, pagar más
    say: There's some room to negotiate, yes. | Sí, hay algo de margen para negociar.
  - match: raise, salary review/increase, pay rise, (review+/revisit/increase+/go up) & salary/pay | aumento, subida, revisión salarial, (revisar+/subir+/aumentar+) & sueldo/salario
    say: We review salaries after six months, and then every year. | Revisamos el sueldo a los seis meses, y luego cada año.
  - match: (when/how often) ... paid/pay, payday, when ... (get/receive) ... salary/paycheck | cuándo ... pagan/cobra/cobro, cuándo ... (cobraré/recibo/recibiré/primer sueldo)
    say: We pay on the last day of each month. | Pagamos el último día de cada mes.
  - match: an advance, advance ... salary | un adelanto/anticipo, adelantar+ ... sueldo
    say: You can ask for an advance after your first two weeks. | Puede pedir un adelanto después de las dos primeras semanas.
  - match: gross, net, tax, <pay> & gross/net/tax | bruto, neto, impuesto, <pay> & bruto/neto/impuesto
    say: All our figures are before tax. | Todas nuestras cifras son en bruto.
  - match: bonus, incentive, commission, stock option, <pay> & bonus/commission, (signing/sign on) bonus | bono, bonus, plus [por objetivos], incentivo, variable, comisión, comisiones, paga extra, pagas, aguinaldo, cuántas/catorce/doce pagas
    say: There are twelve payments, and a bonus in December if the year goes well. | Son doce pagas, más una extra en diciembre si el año va bien.
  - match: tips, tips & <role>/share/keep | propina
    say: Any tips are shared by the whole team. | Las propinas se reparten entre todo el equipo.
  - match: overtime, extra hours, pay overtime, overtime paid | horas extra/extras, pagan [las] horas extra/extras
    say: Overtime is rare, and we always pay it. | Las horas extra son pocas, y siempre se pagan.

  # Time
  - match: <workingHours> | <workingHours>
    say: The usual hours are nine to five, Monday to Friday. | El horario normal es de nueve a cinco, de lunes a viernes.
  - match: summer hours, shorter fridays, four day week | jornada intensiva, horario de verano, semana de cuatro días
    say: In July and August, we finish at three. | En julio y agosto salimos a las tres.
  - match: flexible, flexible <workingHours>, <workingHours> flexible, start/come/arrive later/earlier/at, leave/finish early/earlier/at, pick up my | flexible, <workingHours> [es] flexible, entrar/llegar (más tarde/antes/a las), salir (antes/a las), recoger a mi/mis
    say: The hours are flexible, so we can adapt when you start and finish. | El horario es flexible, así que podemos adaptar la entrada y la salida.
  - match: weekend, saturday, sunday, weekend & pay+/paid | fin/fines de semana, sábado, domingo, fin/fines de semana & pagar+/cobrar+
    unless: your/nice/good weekend, answer, decide, think | su/buen fin de semana, contestar, responder, respuesta, pensarlo
    say: Only one weekend a month, and it's paid extra. | Solo un fin de semana al mes, y se paga aparte.
  - match: shift, work+ ... night, nights, (shift/night) & pay+/paid | turno, trabajar+ ... noche, noches, (turno/noche) & pagar+/cobrar+
    say: Night shifts are voluntary, and they pay more. | Los turnos de noche son voluntarios y se pagan mejor.
  - match: <fullTime>, <partTime> | <fullTime>, <partTime>
    say: It can be full time or part time, as you prefer. | Puede ser jornada completa o media jornada, como prefiera.
  - match: <partTime> & <pay> | <partTime> & <pay>
    say: For part time, the salary depends on the hours. | A media jornada, el sueldo depende de las horas.
  - match: <vacation>, paid <vacation> | <vacation>
    say: You get twenty-five days of paid vacation a year. | Son veinticinco días de vacaciones pagadas al año.
  - match: how many days [do you offer/do i get/are there] $ | cuántos días [son/hay/dan/tengo] $
    unless: <vacation>, <remoteWork> | <vacation>, <remoteWork>
    if: mission=offer
    say: You get twenty-five days of paid vacation a year. | Tiene veinticinco días de vacaciones pagadas al año.
  - match: (when/choose/pick/all at once/in a row/first year) & <vacation> | (cuándo/elegir/escoger/seguidas/seguidos/primer año) & <vacation>
    say: You choose your own vacation dates, a month ahead. | Las fechas de las vacaciones las elige usted, con un mes de antelación.
  - match: <vacation> & (carry+/roll+/unused/left over/next year) | <vacation> & (acumular+/guardar+/sobran/año siguiente)
    say: You can move up to five days of vacation to the next year. | Puede pasar hasta cinco días de vacaciones al año siguiente.
  - match: more/extra/<number:26-60> [days] [of] <vacation>, <number> weeks [of] <vacation> | más/<number:26-60> [días de] <vacation>, <number> semanas de <vacation>
    say: We give twenty-five days, and I could add three more. | Damos veinticinco días, y podría añadir tres más.
  - match: <remoteWork>, <remoteWork> & <workingHours>, days ... in/at the office, (come/go/be) ... office every day | <remoteWork>, <remoteWork> & <workingHours>, días ... en la oficina, ir/venir a la oficina todos, presencial
    say: If the tasks allow it, you can work from home two days a week. | Si las tareas lo permiten, puede trabajar desde casa dos días a la semana.
  - match: break, lunch, canteen, cafeteria, food, meal, meal/lunch voucher | descanso, pausa, comer, comida, comedor, almuerzo, cheque/ticket/vale [de] restaurante/comida
    say: You get an hour for lunch, and the cafeteria is free. | Tiene una hora para comer, y el comedor es gratis.
  - match: sick leave/day/pay, if i am/get sick | baja por enfermedad, si me enfermo, si estoy enfermo/enferma
    say: Sick days are fully paid. | Los días de baja se pagan completos.
  - match: maternity, paternity, parental, childcare, daycare | maternidad, paternidad, guardería
    say: Parents get four months of leave, and help with childcare. | Hay cuatro meses de permiso por nacimiento y ayuda para la guardería.
  - match: when ... start/begin, start/starting date, when ... first day | cuándo ... empezar/empiezo/empezaría/empieza/comenzar/comienzo, fecha de inicio/incorporación, cuándo ... primer día
    if: no goal=start
    say: Ideally next month, but we're flexible. | Lo ideal sería el mes que viene, pero somos flexibles.
  - match: first day, what ... bring, what time ... come/arrive, who ... ask for, where do/should i go | primer día, ^ qué ... traer/traigo/llevar, qué hora ... venir/vengo/llegar, por quién pregunto, dónde/adónde (voy/tengo que ir/me presento)
    unless: wear, clothes, uniform | ropa, uniforme, puesto
    say: On the first day, you come at nine with your ID, and I introduce you to the team. | El primer día se viene a las nueve con el documento de identidad, y yo le presento al equipo.

  # Contract and benefits
  - match: "[contract ...] (clause/non compete/noncompete/exclusivity/confidentiality/nda) | [contrato ...] (cláusula/exclusividad/confidencialidad)"
    say: The only special clause is about confidentiality. | La única cláusula especial es la de confidencialidad.
  - match: contract, permanent, temporary | contrato, indefinido, fijo, temporal
    say: It's a permanent contract, with a three-month trial period. | Es un contrato indefinido, con tres meses de prueba.
  - match: trial, probation | periodo/período de prueba
    say: The trial period is three months. | El periodo de prueba es de tres meses.
  - match: sign, in writing, send ... contract/offer, sign/see/read the contract, (when/get/receive) ... contract | firmar, firmo, por escrito, enviar/mandar ... contrato/oferta, firmar/firmo/ver/leer el contrato, (cuándo/recibir+) ... contrato
    say: You get the contract by email, so you can read it before you sign. | El contrato se envía por correo, para que pueda leerlo antes de firmar.
  - match: (put/include/write/be/is) ... in the contract | (poner+/ponerlo/incluir+/incluirlo/constar/figurar/estará/irá) ... en el contrato
    say: Everything that we agree on will be in the contract. | Todo lo que acordemos irá en el contrato.
  - match: benefit, perk | beneficio, ventaja, prestaciones
    say: We offer health insurance, free lunch and a training budget. | Ofrecemos seguro médico, comida gratis y dinero para formación.
  - match: insurance, dental | seguro médico/dental, un/hay seguro, seguro de salud, el seguro, seguro cubre
    say: Health insurance is included, also for your family. | El seguro médico está incluido, también para su familia.
  - match: pension, retirement | pensión, pensiones, jubilación
    say: We have a pension plan from the first year. | Tenemos plan de pensiones desde el primer año.
  - match: <training> | <training>
    say: You get two weeks of training, and one course a year. | Hay dos semanas de formación al empezar, y un curso al año.
  - match: promotion, promoted, grow, growth, career, advance, advancement, opportunity | ascenso, ascender, crecer, crecimiento, promoción, carrera, oportunidad, oportunidades
    say: There's room to grow. Most of our managers were promoted from inside. | Se puede crecer. Casi todos nuestros jefes ascendieron desde dentro.
  - match: company car, a car | coche/carro/auto de [la] empresa, un coche/carro/auto
    say: There's no company car, but we pay for public transport. | No hay coche de empresa, pero pagamos el transporte público.
  - match: parking, i/to park | parking, aparcamiento, aparcar, estacionamiento, plaza de garaje
    say: Parking is free for all employees. | El aparcamiento es gratis para toda la plantilla.
  - match: "[park/parking] [a/my/for] bike/bicycle, shower, locker | [aparcar] [la] bici/bicicleta, ducha, taquilla, vestuario"
    say: There's a locked room for bikes, with lockers and showers. | Hay un cuarto cerrado para las bicis, con taquillas y duchas.
  - match: "[pay for/cover] [the/my/public] transport/transportation/commute, bus, metro, subway, travel costs/expenses | [pagan/cubren] [el] transporte, autobús, metro, desplazamiento, dietas"
    say: The subway is five minutes away, and we pay for your travel. | El metro está a cinco minutos, y le pagamos el transporte.
  - match: >-
      laptop, computer, a/company/work phone, equipment, tool, bring my [own] knife/knives/tool/laptop, knives
      | portátil, ordenador, computadora, equipo informático, un móvil, móvil de empresa, herramienta, (traer/traigo/llevar) mi/mis [propio/propios] cuchillo/herramienta/portátil, cuchillo
    say: We give you all the equipment that you need. | Le damos todo el material que necesite.
  - match: what/which software/program/technology/system, tech stack | qué programa/software/tecnología/sistema
    say: It depends on the team, and we teach you everything that we use. | Depende del equipo, y le enseñamos todo lo que usamos.
  - match: gym | gimnasio
    say: We pay half of your gym membership. | Pagamos la mitad del gimnasio.
  - match: visa, work permit, sponsor, relocation | visado, visa, permiso de trabajo, traslado
    say: We help with work permits and with the move. | Ayudamos con el permiso de trabajo y con la mudanza.
  - match: uniform, dress code, wear, clothes, a suit, a tie, jeans | llevar/de/con traje, corbata, vaqueros, uniforme, vestimenta, ropa, vestir, vestirme
    say: Everyday clothes are fine. If you need a uniform, we provide it. | Vale la ropa de diario. Si hace falta uniforme, lo ponemos nosotros.
  - match: bring my dog/pet/cat | traer [a] mi perro/mascota/gato
    say: Pets are welcome on Fridays. | Las mascotas pueden venir los viernes.

  # The job and the company
  - match: <duties> | <duties>
    say: The day starts with a short team meeting. Then you work on your own tasks, with a colleague to guide you. | El día empieza con una reunión corta. Luego se ocupa de sus tareas, con un compañero que le guía.
  - match: team, colleague, coworker, who ... work with, (how many people/how big/how large) ... team | equipo, compañero, colega, con quién, cuántas personas ... equipo
    say: It's a friendly team of eight people, from five countries. | Es un equipo muy agradable de ocho personas, de cinco países.
  - match: boss, manager, supervisor, report+ to, management/leadership style | jefe, jefa, supervisor, el/la/mi responsable, de quién dependería/dependo, estilo de dirección/liderazgo
    say: Your manager would be Marta. She's demanding, but very fair. | Su jefa sería Marta. Es exigente, pero muy justa.
  - match: how many people/employee/worker, how big | cuántos empleados/trabajadores, cuántas personas, cuánta gente, tamaño
    say: About two hundred people work here. | Aquí trabajan unas doscientas personas.
  - match: about the/your company, what ... company do, company name, name of ... company, history, founded, how old is the company | de/sobre la empresa, qué hace la empresa, se dedica la empresa, se llama la empresa, historia
    say: We're the Sol Group. We started twenty years ago, and now work in many fields. | Somos el Grupo Sol. Empezamos hace veinte años y hoy trabajamos en muchos sectores.
  - match: culture, atmosphere, environment, values, like to work here | cultura, ambiente, valores, cómo es trabajar
    say: The atmosphere is relaxed. People help each other and go home on time. | El ambiente es tranquilo. La gente se ayuda y sale a su hora.
  - match: office, located, location, where ... work/company/job | oficina, ubicación, dónde ... trabajar/trabajaría/trabajo/empresa
    say: We're downtown, in a bright building five minutes from the station. | Estamos en el centro, en un edificio luminoso a cinco minutos de la estación.
  - match: have/need to travel, travel+ ... job/work, business trip, any/much travel | tengo/hay/tendré/tendría que viajar, viajes de trabajo
    say: There are only one or two trips a year. | Solo hay uno o dos viajes al año.
  - match: challenge, hardest, most difficult, job/work/it ... difficult/stressful/hard | reto, desafío, más difícil, es [<very>] difícil/estresante/duro
    say: The first month is the hardest, because there's a lot to learn. | Lo más difícil es el primer mes, porque hay mucho que aprender.
  - match: you looking for, ideal candidate, requirement, skill, expect from/of, quality, what do you value | qué buscan/busca/esperan, candidato ideal, requisito, habilidades, qué perfil, qué ... valoran/valora
    say: We want someone reliable who likes to learn. | Buscamos a alguien de confianza y con ganas de aprender.
  - match: need ... experience/degree/diploma/license, experience/degree ... necessary/required, need ... licence/certificate/qualification | necesito/necesario/necesaria/falta/piden ... experiencia/título/carnet, necesito/falta/piden ... certificado/licencia/carné
    say: It helps, but attitude matters more to us. | Ayuda, pero nos importa más la actitud.
  - match: what/which language, need/must/necessary ... <spokenLanguage>, have to speak, my <spokenLanguage>/accent ... enough/okay/problem, problem ... my <spokenLanguage>/accent | qué idioma, necesito/necesario ... <spokenLanguage>, tengo/hay que hablar, mi <spokenLanguage>/acento ... suficiente/problema, problema ... mi <spokenLanguage>/acento
    say: We work in English and Spanish, and nobody expects perfection. | Trabajamos en inglés y en español, y nadie espera perfección.
  - match: success, performance, evaluate+ | éxito, rendimiento, desempeño, evalúan, evaluación
    say: You set goals with your manager, and review them every three months. | Fija los objetivos con su jefa, y los revisan cada tres meses.
  - match: >-
      why ... open/available/vacant/hiring, why ... position/role/job ... open/available/vacant, new position, last/previous person, predecessor, why ... person ... leave/left, who had/did this job, (last/previous) supervisor/manager/employee/one
      | por qué ... vacante/libre/contratan, puesto nuevo, persona anterior, por qué se fue/marchó, anterior empleado/responsable, quién ocupaba, (último/anterior) encargado/jefe/empleado
    say: The last person was promoted, so the position is free. | La persona anterior ascendió, y el puesto quedó libre.
  - match: company ... plans/future, your/future plans, future of, what/which [kind of] project, company profitable/growing/(doing well) | planes, futuro, qué [tipo de] proyecto, empresa (va bien/es rentable/está creciendo)
    say: The company is growing, and we're opening a second site next year. | La empresa está creciendo, y el año que viene abrimos una segunda sede.
  - match: client, customer | cliente
    say: You'd deal with clients often. Most are local, and they've been with us for years. | Trataría a menudo con clientes. Casi todos son de aquí y llevan años con nosotros.
  - match: competitor, competition, makes you/the company different | competencia, competidores, les diferencia
    say: We have bigger competitors, but our service is more personal. | Tenemos competidores más grandes, pero nuestro trato es más personal.
  - match: what/which job/position/opening/vacancy, other position/job | qué puesto/trabajos/vacante, otro puesto
    say: We have openings in sales, software, health care and several other areas. | Tenemos vacantes en ventas, informática, sanidad y otras áreas.
  - match: meetings, many meeting | reuniones
    say: There's one short meeting a day, and none on Fridays. | Hay una reunión corta al día, y ninguna los viernes.
  - match: study ... same time, continue ... studying/studies, second/another job, side project | estudiar ... (a la vez/al mismo tiempo), seguir estudiando, segundo/otro trabajo
    say: Several colleagues do that. We can adapt your hours. | Varios compañeros lo hacen. Podemos adaptar su horario.
  - match: abroad, other country/city, international, transfer | extranjero, otro país, otros países, otra ciudad, internacional
    say: We also have an office in Lisbon, and you can ask for a transfer after a year. | También tenemos oficina en Lisboa, y al año se puede pedir el traslado.
  - match: accommodation, housing, apartment, place to live | alojamiento, vivienda, piso, apartamento
    say: We pay for a room during your first month. | Le pagamos una habitación durante el primer mes.
  - match: discount | descuento
    say: Employees get twenty percent off all our services. | Los empleados tienen un veinte por ciento de descuento en nuestros servicios.
  - match: union | sindicato
    say: There's a union, and joining is voluntary. | Hay un sindicato, y apuntarse es voluntario.
  - match: diversity, foreigner, women, inclusive, disability | diversidad, extranjeros, mujeres, igualdad, discapacidad
    say: Our people come from twenty countries, and half of our managers are women. | Nuestra gente viene de veinte países, y la mitad de los jefes son mujeres.
  - match: event, party, team building, social life/activities | evento, fiesta, actividades
    say: We have a summer trip and a dinner in December. | Hacemos una excursión en verano y una cena en diciembre.
  - match: work life, balance | conciliación, conciliar, equilibrio
    say: Nobody here answers emails after six. | Aquí nadie contesta correos después de las seis.
  - match: people stay/leave, turnover, stable, job security | rotación, estable, estabilidad
    say: People stay for seven years on average. | La gente se queda siete años de media.
  - match: how many patient/student/table/client/customer | cuántos/cuántas paciente/alumno/estudiante/mesa/cliente
    say: About twenty a day, and you'd never be on your own. | Unos veinte al día, y siempre tendría ayuda.
  - match: why me, why did you choose/pick/call, why ... you ... hire me | por qué yo, por qué me [han] eligieron/elegido/llamaron
    say: Your application was clear, and we liked your attitude. | Su solicitud era clara y nos gustó su actitud.
  - match: meet the team, see/visit the office, tour, meet my/the boss/manager/colleague | conocer al equipo, ver/visitar la oficina, conocer [antes] a mi/mis/la/el jefe/jefa/compañero
    say: Of course, I'll show you around when we finish. | Claro, se lo enseño todo cuando terminemos.
  - match: worst, downside, not like about | lo peor, desventaja, no le gusta de
    say: December is very busy, and the coffee is terrible. | En diciembre hay muchísimo trabajo, y el café es horrible.
