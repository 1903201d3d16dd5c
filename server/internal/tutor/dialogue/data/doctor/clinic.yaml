# Appointments, fees and the building.
answers:
  - match: appointment | cita
    if: no goal
    say: You're in luck, I can see you right now. | Está de suerte, puedo atenderle ahora mismo.
  - match: come back/again, see you again, appointment, follow up, return | volver $, vuelvo, regresar, cita, revisión, venir otra vez, volver a verla/verle/venir
    if: goal, no done=followUp, no urgent
    say: Come back in a week, or sooner if you feel worse. | Vuelva en una semana, o antes si se encuentra peor.
  - match: come back/again, appointment, what time | volver $, vuelvo, cita, revisión, a qué hora
    unless: take, pharmacy | tomar+, tomarla, tomarlo, farmacia
    if: done=followUp
    say: The front desk will confirm the day and time. Come sooner if you feel worse. | En recepción le confirmarán el día y la hora. Venga antes si se encuentra peor.
  - match: <howMuch> | <howMuch>
    if: mission=prescription
    say: The medicine costs about eight euros, and the visit is forty. | El medicamento cuesta unos ocho euros, y la consulta, cuarenta.
  - match: <howMuch>, pay, is it free | <howMuch>, pagar, pago, gratis
    unless: i have/got [<word>] insurance, health/european card | tengo [un] seguro, tarjeta sanitaria/europea
    say: The visit is forty euros. You can pay at the front desk, by cash or card. | La consulta son cuarenta euros. Puede pagar en recepción, en efectivo o con tarjeta.
  - match: <howMuch>, pay, is it free | <howMuch>, pagar, pago, gratis
    say: It's forty euros, unless you're covered. Show your card at the front desk. | Son cuarenta euros, salvo que tenga cobertura. Enseñe su tarjeta en recepción.
  - match: insurance, health/european card, covered, insurance & pay/cover | el/mi seguro, seguro de viaje, aceptan/acepta seguro, tarjeta sanitaria/europea, cubre, seguridad social
    unless: receipt, invoice, report | recibo, factura, informe
    say: We accept most insurance. Show your card at the front desk. | Aceptamos casi todos los seguros. Enseñe su tarjeta en recepción.
  - match: >-
      receipt/invoice/report for my/the [travel] insurance, receipt, invoice, report, write it down, write it/that [down] for me
      | recibo/factura/informe para mi/el seguro [de viaje], recibo, factura, informe, escribir, escribirlo, apuntar, apuntármelo, anotar, me lo apunta/escribe
    say: You'll get everything in writing at the front desk. | En recepción se lo darán todo por escrito.
  - match: call/email you, phone number, contact, your email | llamarla, llamarle, su/un teléfono/correo, número de teléfono, contactar
    say: Our number is on the prescription. Call any time. | Nuestro número está en la receta. Llame cuando quiera.
  - match: you/clinic [is] open/close, opening hours | abren, cierran, clínica/consulta abre/cierra, abierto, horario
    say: We're open from eight to eight, Monday to Saturday. | Abrimos de ocho a ocho, de lunes a sábado.
  - match: (<whereIs>/<canI>/<haveYou>) ... bathroom/toilet, restroom | (<whereIs>/<canI>/<haveYou>) ... baño/aseo/servicio
    say: It's down the hall, on the left. | Está al fondo del pasillo, a la izquierda.
  - match: some water, glass of water, tissue | vaso de agua, poco de agua, pañuelo
    say: Of course, here you are. | Claro, aquí tiene.
  - match: sit, lie down, take off my/the | sentarme, me siento aquí, tumbarme, me tumbo, acostarme, quitarme, me quito
    say: Yes, please. Use the bed over here. | Sí, por favor. Póngase en esta camilla.
  - match: when can i bring my <relative> | cuándo puedo traer a mi <relative>
    say: The front desk can give you an appointment for that. | En recepción pueden darle cita para eso.
  - match: (my <relative>/he/she) [can] come/stay/wait/enter, bring my <relative>, come with my <relative> | entrar/pasar/venir [con] mi <relative>, puede entrar/pasar/acompañarme, traer a mi <relative>
    unless: when can i bring | cuándo puedo traer
    say: Of course, you can have someone with you. | Claro, puede acompañarle alguien.
  - match: how long ... wait, the nurse | cuánto ... esperar, la enfermera
    say: The nurse will be with you in five minutes. | La enfermera le atenderá en cinco minutos.
  - match: my passport/id, what document, form | mi pasaporte/dni, qué documento, formulario
    say: The front desk only needs your ID. | En recepción solo necesitan su documento de identidad.
  - match: taxi, get home | taxi, volver a casa
    if: no urgent
    say: The front desk can call you a taxi. | En recepción pueden pedirle un taxi.
  - match: by email, send ... prescription/report/note/result | por correo/email, enviar/enviarme/mandar/mandarme ... receta/informe/justificante/resultado
    say: The front desk can email you everything. | En recepción pueden enviárselo todo por correo.
  - match: (<relative>/someone) ... (pick up/collect/buy/get) | (<relative>/alguien) ... recoger/recogerla/comprar/comprarla, recoger/recogerlo/recogerla/comprarlo/comprarla (mi <relative>/otra persona)
    say: Anyone can pick it up with the prescription. | Cualquiera puede recogerlo con la receta.
  - match: parking, park my/the car | aparcamiento, aparcar, parking
    say: Patients can park behind the clinic. | Los pacientes pueden aparcar detrás de la clínica.
  - match: by phone/video, online, video call | por teléfono/vídeo, videollamada
    say: We can talk by phone, but I can only examine you here. | Podemos hablar por teléfono, pero solo puedo examinarle aquí.
  - match: (send/tell/call/write/contact) ... my doctor | (enviar+/mandar+/llamar+/avisar+) ... mi médico/médica/doctor
    say: I'll give you a report for your own doctor. | Le daré un informe para su médico.

news:
  - match: <dateChange> | <dateChange>
    unless: &notAppointment started, began, since, play, game, match | empezó, desde, jugar, partido
    if: booked, turn=statement/question/request
    say: No problem. I'll see you {date} instead. | Sin problema. Entonces nos vemos {date}.
  - match: <timeChange> | <timeChange>
    unless: *notAppointment
    if: booked, turn=statement/question/request
    say: No problem. I'll see you {time}. | Sin problema. Nos vemos {time}.
