# The hiring process, and the learner's decision on the offer, which can come at any step.
classes:
  acceptOffer: >-
    i [do/will/happily/gladly] accept $, i [do/will/happily/gladly] accept (it/the job/the offer/your offer/the position/thank/thanks/with/and), (happy/glad/delighted/like/love/want/decided) to accept, i (will take/am taking/take) (it $/the job/the position/the offer), (it is/we have/you have) a deal, count me in, i am in $
    | acepto $, acepto (el trabajo/el puesto/la oferta/su oferta/gracias/muchas/encantado/encantada/con/y), quiero/decidido aceptar, trato hecho, cuente/cuenten conmigo, me quedo con el puesto/trabajo, cerramos el trato
  declineOffer: i (can not/do not/will not) accept/take (it $/the job/the offer/your offer), i ... decline, turn it down | no (acepto/puedo aceptar/voy a aceptar) ($/el trabajo/el puesto/la oferta), rechazo/rechazar la oferta
  # Without its accent, "sí me parece" starts like a condition, so the Spanish verbs are listed.
  offerCondition: >-
    if you/i/we can/could/get/give/pay/add/raise/increase/let/include, as long as, provided, on condition
    | si [me] suben/sube/pagan/paga/dan/dejan/deja/añaden/incluyen/pueden, siempre que, con la condición
  needTime: think about it, think it over, sleep on it, time to think/decide, talk/speak/discuss [it] to/with my <relative> | pensarlo, pensármelo, lo pensaré, lo voy a pensar, consultarlo, tiempo para pensar/decidir, hablar/hablarlo con mi <relative>

news:
  - match: <acceptOffer> | <acceptOffer>
    unless: if/before i accept/take, <offerCondition>, <needTime> | <offerCondition>, <needTime>
    if: mission=offer, no accepted, turn=statement/question/request
    say: &welcomeAboard Wonderful. I'm so glad you're joining us! | Estupendo. ¡Me alegro mucho de que se una al equipo!
    set: accepted, offerAnswered
    stay: true
  - match: <declineOffer> | <declineOffer>
    if: mission=offer
    say: &offerStaysOpen I'm sorry to hear that. The offer stays open until Friday. | Lo lamento. La oferta sigue en pie hasta el viernes.
    set: offerAnswered, no accepted
    alone: true
  - match: <needTime> & until/till <weekday> | <needTime> & hasta [el] <weekday>
    if: mission=offer, turn=statement/question/request
    say: Of course. I can wait until {weekday}. | Por supuesto. Puedo esperar hasta {weekday}.
    set: offerAnswered
  - match: <needTime> | <needTime>
    if: mission=offer, turn=statement/question/request
    say: Of course. You have until Friday to think it over. | Por supuesto. Tiene hasta el viernes para pensarlo.
    set: offerAnswered
  - match: <legalReview>, read the contract first/before, see it/(the offer)/(the contract) in writing | <legalReview>, leer/ver [antes/primero] el contrato antes/primero, verlo/verla por escrito
    if: mission=offer, turn=statement/question/request
    say: Of course. I'll email you the contract today, so it can be checked before you sign. | Por supuesto. Hoy le envío el contrato, para que pueda revisarlo antes de firmar.
    set: offerAnswered
    stay: true
  - match: <dateChange>, start/begin [on/next/the] <date> | <dateChange>, empezar/empiezo/empezaría/incorporarme [el/la] <date>
    unless: <vacation>, <remoteWork>, free, answer, sign | <vacation>, <remoteWork>, libre, respuesta, firmar
    if: goal=start, turn=statement/question/request
    say: No problem. We'll expect you {date}, then. | Sin problema. Entonces le esperamos {date}.
    set: startDate={date}, no startMonth
    alone: true
  - match: not [in] <calendarWord> [but] [in] <month>, <month> not [in] <calendarWord>, <changeCue> [in] <month> | no [en] <calendarWord> [sino] [en] <month>, <changeCue> [en] <month>
    unless: <vacation> | <vacation>
    if: goal=start, turn=statement/question/request
    say: No problem. We'll expect you in {month}, then. | Sin problema. Entonces le esperamos en {month}.
    set: startMonth={month}, no startDate
    alone: true

steps:
  accept:
    if: goal=salary, no offerAnswered
    ask:
      A: So, do you accept the job? | Entonces, ¿acepta el trabajo?
      BC: So, do we have a deal? | Entonces, ¿cerramos el trato?
    again: With that clear, will you join us? | Aclarado eso, ¿se une al equipo?
    hint: Yes, I accept. Thank you! | Sí, acepto. ¡Gracias!
    replies:
      - { match: <offerCondition> | <offerCondition>, unless: <needTime> | <needTime>, if: turn=statement, say: "I'll take that condition to the manager, and answer you tomorrow. | Consulto esa condición con la responsable y le contesto mañana.", set: offerAnswered, alone: true }
      - { match: "need ... time/days, to think | necesito ... tiempo/días, pensar", unless: <needTime> | <needTime>, say: &answerByFriday Of course. Give me your answer by Friday. | Por supuesto. Deme su respuesta antes del viernes., set: offerAnswered }
      - { match: "^ deal, ^ we do, where do i sign, with pleasure | dónde firmo, encantado, encantada, con mucho gusto", unless: <acceptOffer> | <acceptOffer>, if: turn=statement/question, say: *welcomeAboard, set: "accepted, offerAnswered" }
      - { if: answer=unsure, unless: <needTime> | <needTime>, say: *answerByFriday, set: offerAnswered }
      # A longer turn that starts with no is usually a correction.
      - { if: "answer=no, wordCount<5", say: *offerStaysOpen, set: offerAnswered }
      - { if: answer=yes, unless: "<acceptOffer>, <needTime> | <acceptOffer>, <needTime>", say: *welcomeAboard, set: "accepted, offerAnswered" }
    # A yes-or-no step stays open after a digression.
    ifYes: { set: offerAnswered }

answers:
  - match: &confirmStart when ... i start/begin, start/starting date, confirm ... date | cuándo empiezo/empezaría/comienzo, fecha de inicio/incorporación, confirmar/confirmarme/confirma ... fecha
    if: goal=start
    say: You start in {startMonth}. It will be in the contract. | Empieza en {startMonth}. Irá en el contrato.
  - match: *confirmStart
    if: goal=start
    say: You start {startDate}. It will be in the contract. | Empieza {startDate}. Irá en el contrato.
  - match: *confirmStart
    if: goal=start
    say: I'll confirm the exact date by email today. | Hoy le confirmo la fecha exacta por correo.
  - match: <askPermission> ... start ... later/earlier/sooner | <askPermission> ... empezar+/incorporarme ... (más tarde/antes/después)
    unless: morning, hour, some days | mañana, hora, algunos días
    if: mission=offer
    say: We can move the start date by a week or two. | Podemos mover la fecha de inicio una o dos semanas.
  - match: <askNextSteps> | <askNextSteps>
    if: mission=offer
    say: I'll send you the contract today, and you can answer by Friday. | Hoy le envío el contrato, y puede contestar hasta el viernes.
  - match: <askNextSteps> | <askNextSteps>
    say:
      A: We will call you with our decision on Friday. | Le llamaremos el viernes con la decisión.
      BC: We finish the interviews this week, and I'll call you with our decision on Friday. | Terminamos las entrevistas esta semana, y le llamaré el viernes con la decisión.
  - match: &hired get/got/have the job, am i hired, hire me, my chances | tengo/conseguí el trabajo/puesto, contratado, contratada, contratar, contratan, posibilidades tengo
    if: mission=offer
    say: Yes, the job is yours if you want it. | Sí, el puesto es suyo si lo quiere.
  - match: *hired
    say: I can't promise anything yet, but you're making a good impression. | Aún no puedo prometer nada, pero está causando buena impresión.
  - match: how did/am i do/doing, how was i, how was the/my interview | cómo lo he hecho, cómo lo hice, qué tal lo, cómo voy
    say: You're doing well. Concrete examples would make it even better. | Lo está haciendo bien. Con ejemplos concretos sería aún mejor.
  - match: other candidate & better/good/experience | otro/otra candidato/candidata & mejor/bueno/experiencia
    say: I can't talk about other candidates, but you have a real chance. | No puedo hablar de otros candidatos, pero usted tiene opciones reales.
  - match: candidate, applicant, how many people applied | candidato, aspirante
    say: Only a few candidates have come this far, but I can't tell you about them. | Pocos candidatos han llegado hasta aquí, pero no puedo hablarle de ellos.
  - match: another/second/more interview, test, how long ... interview | otra/segunda entrevista, prueba, examen, cuánto dura la entrevista
    if: no mission=offer
    say: There are two short interviews in all, and no test. | En total son dos entrevistas cortas, y no hay examen.
  - match: (who/where/how) ... send ... document/papers/reference/cv/resume | (quién/dónde/adónde/cómo) ... enviar+/mandar+ ... documento/papeles/referencia/currículum
    say: Email everything to me. My address is on this card. | Envíemelo todo a mí. Mi correo está en esta tarjeta.
  - match: reference, document, resume, cv, portfolio, certificate | referencia, documento, currículum, cv, certificado
    say: I have your application. Email me two references, and anything else that you'd like me to see. | Ya tengo su solicitud. Envíeme por correo dos referencias y lo que quiera que vea.
  - match: contact/call/email you, your email/number | contactar, llamarla, escribirle, su correo/número
    say: Here is my card. Write to me any time. | Aquí tiene mi tarjeta. Escríbame cuando quiera.
  - match: >-
      concern/doubt/reservation/hesitation/hesitate/missing/worry/pause & my/me, anything about/in my profile/application/candidacy/background/cv/resume, think of/about my profile/application/cv/resume, what ... i ... improve, feedback, any advice/tip, you have [any] doubts/concerns/reservations [about me/about my <noun>]
      | duda/dudar/preocupa/falta/parece/opina/convence/convenza & mi perfil/candidatura/currículum/experiencia, qué ... mejorar, algún consejo, tiene [alguna] duda sobre mí/mi [<noun>]
    say: Nothing worries me so far. I'd only like a few more examples. | De momento no me preocupa nada. Solo me gustaría oír algún ejemplo más.
  - match: by email/phone/message, email/text me, send/write [me] an/a email/message, email or, phone or, let me know | por correo/email/teléfono/mensaje, escribirme, (escribir/mandar/mandarme/enviar/enviarme) un correo/email/mensaje, avisarme
    unless: contract | contrato
    say: Of course, I'll let you know by email. | Claro, le aviso por correo.
  - match: (recognize+/validate+/valid/accept/translate+) & degree/diploma/qualification | homologar+, homologarlo, homologación, convalidar, convalidarlo, vale/válido/aceptan & título
    say: We accept foreign degrees, and we help with the paperwork. | Aceptamos títulos extranjeros y ayudamos con los trámites.
