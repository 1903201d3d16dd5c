# Less common questions about the job, and remarks of candidates.
answers:
  - match: first week/month/weeks/months, onboarding, first <number> days/months | primera semana, primer mes, primeros días/meses
    unless: <pay> | <pay>
    say: At first you follow a colleague, and you take on more tasks each week. | Al principio acompaña a un compañero, y cada semana asume más tareas.
  - match: who ... (help/teach/train/show) me, work alone, if i (need help/have a problem/make a mistake) | quién me [va a] ayuda/ayudar/ayudará/enseña/enseñar/enseñará, trabajar/trabajaré/trabajaría solo/sola, si (necesito ayuda/tengo un problema/me equivoco)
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
  - match: if (the answer is no/it is a no/i am not chosen/i am not selected/you do not choose/i do not get), either way | si no me eligen/seleccionan/cogen, si la respuesta es no/negativa, aunque sea que no
    if: no mission=offer
    say: We call every candidate, whatever we decide. | Llamamos a todos los candidatos, decidamos lo que decidamos.
  - match: who decides, who will decide, who make+ the [final] decision | quién decide/decidirá, quién toma la decisión
    say: The team's manager and I decide together. | Lo decidimos juntas la jefa del equipo y yo.
  - match: need anything [else] from me, anything else you need/want, more/other question for me | necesita/necesitan algo más, otra/más pregunta para mí
    say: I have everything that I need for now, thank you. | Por ahora tengo todo lo que necesito, gracias.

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
