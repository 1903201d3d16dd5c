# Less common questions about the job, and remarks of candidates.
answers:
  - match: first week/month/weeks/months, onboarding, first <number> days/months, first project/task | primera semana, primer mes, primeros días/meses, primer proyecto, primera tarea
    unless: <pay> | <pay>
    say: At first you follow a colleague, and you take on more tasks each week. | Al principio acompaña a un compañero, y cada semana asume más tareas.
  - match: >-
      who ... (help/teach/train/show) me, work alone, if i (need help/have a problem/make a mistake), work alone or
      | quién me [va a] ayuda/ayudar/ayudará/enseña/enseñar/enseñará, trabajar/trabajaré/trabajaría solo/sola, si (necesito ayuda/tengo un problema/me equivoco)
    say: You'd always have an experienced colleague to ask. | Siempre tendría un compañero con experiencia a quien preguntar.
  - match: my own desk/office, open plan/space | mi propio/propia despacho/mesa/oficina, oficina abierta
    say: The team shares one big room, and everyone has their own place. | El equipo comparte una sala grande, y cada uno tiene su sitio.
  - match: change/swap/choose [my/the/a] shift/days/schedule/hours | cambiar/elegir/escoger [el/mi/de/los] turno/días/horario
    say: You can arrange that with your manager, a week ahead. | Puede acordarlo con su jefa con una semana de antelación.
  - match: change/move/switch ... department | cambiar/pasar ... departamento
    say: After a year, you can apply to another department. | Al cabo de un año puede pedir otro departamento.
  - match: autonomy, freedom, own decision/idea | autonomía, libertad, propias decisiones/ideas
    say: You agree on the goals with your manager, and you decide how to reach them. | Acuerda los objetivos con su jefa, y usted decide cómo alcanzarlos.
  - match: public/bank/national holiday, work+ [at/on] christmas/holiday | trabajar+ [los/en] [días] festivo/navidad
    say: We close on public holidays. | Los días festivos cerramos.
  - match: if (the answer is no/it is a no/i am not chosen/i am not selected/you do not choose/i do not get), either way, even if ... not | si no me eligen/seleccionan/cogen, si la respuesta es no/negativa, aunque sea que no, aunque no me elijan/seleccionen/cojan
    if: no mission=offer
    say: We call every candidate, whatever we decide. | Llamamos a todos los candidatos, decidamos lo que decidamos.
  - match: who decides, who will decide, who make+ the [final] decision | quién decide/decidirá, quién toma la decisión
    say: The team's manager and I decide together. | Lo decidimos juntas la jefa del equipo y yo.
  - match: need anything [else] from me, anything else you need/want, more/other question for me | necesita/necesitan algo más, otra/más pregunta para mí
    say: I have everything that I need for now, thank you. | Por ahora tengo todo lo que necesito, gracias.
  - match: <canI> (think/have a moment/have a minute/have a second/take a moment) [for] [a moment/a second/a minute] $, <canI> start again/over | <canI> pensar [un momento/un segundo/un poco] $, <canI> (empezar de nuevo/volver a empezar)
    say: Of course, take your time. | Claro, tómese su tiempo.
    wait: true
  - match: (<canI>/<haveYou>) ... water, <canI> (take notes/sit) | (<canI>/da/<haveYou>) ... agua, <canI> (tomar notas/sentarme)
    say: Of course, make yourself comfortable. There's water on the table. | Claro, con toda confianza. Hay agua en la mesa.
  - match: (manage/lead/supervise) ... people/team/anyone, report to me, direct reports, (how many people/who) ... (in charge/manage/lead/supervise) | gente/personas/equipo a mi cargo, dirigir+ ... equipo/personas, cuántas personas ... (mi cargo/dirigir+)
    if: turn=question/request
    say: Not at first, but you could lead a small team after a year. | Al principio no, pero podría dirigir un equipo pequeño al cabo de un año.
  - match: notice period, if i (want to leave/quit/resign) | preaviso, si quiero (irme/dejarlo/dejar el trabajo)
    if: turn=question
    say: The notice period here is one month. | Aquí hay que avisar con un mes.
  - match: (so/then) ... (agreed/agree/settled) on, confirm the salary | quedamos en, confirmar+ el sueldo/salario
    if: goal=salary
    say: Yes, the contract will say what we agreed. | Sí, en el contrato irá lo que hemos acordado.
  - match: what [has/is] kept/keeps you here, why do/did you stay/(work here) | por qué (sigue/trabaja) [usted] aquí
    say: I stay because of the people. | Sigo aquí por la gente.

reactions:
  - match: saw/found/read ... ad/advert/advertisement/posting/linkedin/website | vi/visto/encontré/leí ... anuncio/linkedin/web
    unless: <role> | <role>
    if: mission=first_interview, no smallTalk
    say: I'm glad that you found us. | Me alegro de que nos haya encontrado.
    stay: true
  - match: (ready/willing/eager/happy) to learn, i can learn | ganas de aprender, dispuesto/dispuesta a aprender, puedo aprender
    if: no smallTalk, no step=leaving/motivation/future
    say: That attitude matters more to us than anything. | Esa actitud es lo que más nos importa.
  - match: i (am taking/am doing/took/did/finished) a/an [<word>] course, i have a/an [<word>] certificate/certification | (estoy haciendo/hice/he hecho/terminé) un curso, tengo un certificado
    if: no smallTalk
    say: We like people who keep learning. | Nos gusta la gente que sigue aprendiendo.
  - match: i have a [driving/driver] license/licence, i have a work permit/visa | tengo [el] carnet/carné/permiso de conducir/trabajo
    if: no smallTalk
    say: Good, I'll add that to your application. | Bien, lo añado a su solicitud.
    stay: true
  - match: i have [<adjective>] reference, letter of recommendation, you can call my [last/old] boss | tengo [buenas] referencias, carta de recomendación
    say: References always help. Please email them to me. | Las referencias siempre ayudan. Envíemelas por correo.
    stay: true
  - match: not contact/call/tell my [current] employer/boss/company, my [current] employer/boss/company does not know | no llame/llamen/contacte/contacten a/con mi empresa/jefe/jefa, mi empresa/jefe/jefa no [lo] sabe
    say: Don't worry, your application is confidential. | No se preocupe, su candidatura es confidencial.
    stay: true
  - match: (not mention+/not tell/not told/not say/not said/forgot/not answer+) ... <vacation> | no [me] ha dicho/mencionado/hablado/contestado ... <vacation>
    if: turn=statement/question/request
    say: Sorry. You get twenty-five days of paid vacation a year. | Perdone. Tiene veinticinco días de vacaciones pagadas al año.
    stay: true
  - match: (not mention+/not tell/not told/not say/not said/forgot/not answer+) ... <remoteWork> | no [me] ha dicho/mencionado/hablado/contestado [nada de] ... <remoteWork>
    if: turn=statement/question/request
    say: Sorry. You can work from home two days a week. | Perdone. Puede trabajar desde casa dos días a la semana.
    stay: true
  - match: i (am/will be) (away/abroad/traveling/on vacation/on holiday) ... <date> | (estoy/estaré/me voy) (fuera/de viaje/de vacaciones) ... <date>
    if: no smallTalk, no step=start
    say: Thank you for telling me. We'll plan around those dates. | Gracias por avisar. Tendremos en cuenta esas fechas.
    stay: true
  - match: i (would/will) (have/need) to move/relocate | tendría/tendré que mudarme/trasladarme
    if: no step=leaving
    say: We can help with the move. | Podemos ayudarle con el traslado.
    stay: true
  - match: i [currently/already/now] earn/make/get more, less than i earn/make/get, less than my current | gano/cobro más, menos de lo que gano/cobro
    if: no step=leaving
    say: I understand. There's some room to negotiate. | Lo entiendo. Hay algo de margen para negociar.
    stay: true
  - match: (<want>/would want/need/able to/possibility/option) ... <remoteWork> | (<want>/poder/posibilidad/opción) ... <remoteWork>
    if: mission=offer, no step=accept, turn=statement
    say: You can work from home two days a week. | Puede trabajar desde casa dos días a la semana.
