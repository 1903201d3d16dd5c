missions:
  - id: support
    title: Calling customer service | Llamar a atención al cliente
    situation: You have a problem with a service, an order or a bill. Luna takes your call. | Tienes un problema con un servicio, un pedido o una factura. Luna atiende tu llamada.
    about: >-
      customer/tech/technical/it service/support, help desk, call center, internet provider/company, (internet/wifi) (is down/is not working/does not work), package/parcel/order (did not/never/has not) arrive+, phone/mobile/telephone company/provider/operator/carrier
      | atención a el cliente, servicio/soporte técnico, compañía de internet/teléfono, internet no funciona, no funciona [el] internet, paquete/pedido no [ha] llega/llegó/llegado, compañía telefónica, compañía de móvil, operadora, operador de móvil
    greeting: Customer service, this is Luna. | Atención al cliente, le atiende Luna.
    closing: Your case number is four two seven. | Su número de incidencia es el cuatro dos siete.
    plan:
      - ask: What seems to be the problem? | ¿Cuál es el problema?
        again: So, what are you calling about? | Entonces, ¿por qué nos llama?
        hint: My internet doesn't work. | No me funciona internet.
        replies:
          - match: cancel, end my contract | cancelar, de baja
            if: turn=statement/question/request
            say: I can cancel that for you. | Puedo tramitar la cancelación.
            set: cancellation
          - match: bill, charge+, invoice | factura, cobrar+, cobro
            say: I'm sorry. I'll go through the bill with you. | Lo siento. Vamos a revisar la factura.
          - match: package, parcel, order, delivery | paquete, pedido, envío
            say: I'm sorry. I'll look up the order. | Lo siento. Voy a buscar el pedido.
        otherwise: I'm sorry about that. Let's sort it out. | Lo siento. Vamos a solucionarlo.
      - ask: What name is the account under? | ¿A nombre de quién está la cuenta?
        again: And what is your full name? | ¿Y cuál es su nombre completo?
        hint: It's under Ana Silva. | A nombre de Ana Silva.
        answeredBy: my name is | me llamo, mi nombre es
        otherwise: Thank you, I've found it. | Gracias, ya la he encontrado.
      - if: no cancellation
        ask: When did you first notice it? | ¿Cuándo se dio cuenta?
        again: And since when has this been a problem? | ¿Y desde cuándo tiene el problema?
        hint: Three days ago. | Hace tres días.
        answeredBy: since, ago, yesterday, for <duration> | desde, hace <duration>, ayer
        replies:
          - match: <timeReference> | <timeReference>
            if: turn=statement
            say: I'll mark it as urgent. | Lo marco como urgente.
      - if: cancellation
        ask: From what date shall I cancel it? | ¿A partir de qué fecha quiere cancelar?
        hint: From next month. | A partir del mes que viene.
        replies:
          - match: <timeReference>, now, end, immediately | <timeReference>, ya, ahora, final
            if: turn=statement
            say: Done. You'll get a confirmation by email. | Hecho. Recibirá una confirmación por correo.
      - if: no cancellation
        ask: A specialist can call you tomorrow morning. Does that work? | Un especialista puede llamarle mañana por la mañana. ¿Le va bien?
        again: So, is tomorrow morning all right? | Entonces, ¿le va bien mañana por la mañana?
        hint: Yes, that's fine. | Sí, está bien.
        replies:
          - match: too late, can not wait, sooner, urgent | muy/demasiado tarde, no puedo esperar, urgente
            say: I understand. I'll ask them to call you as soon as possible. | Lo entiendo. Pido que le llamen lo antes posible.
          - match: afternoon, evening, today, <weekday> | tarde, hoy, <weekday>
            say: I'll ask them to fit your schedule. | Pido que se adapten a su horario.
        ifYes: It's booked. | Queda reservado.
        ifNo: Then I'll ask them to write to you first. | Entonces pido que le escriban antes.
      - lastQuestion

answers:
  - match: refund, money back, compensation, have to pay, <howMuch> | reembolso, devolver+, compensación, tengo que pagar, <howMuch>
    if: mission=support
    say: It won't cost you anything, and we'll refund what you paid in error. | No le costará nada, y le devolveremos lo que haya pagado de más.
  - match: <howLong> | <howLong>
    if: mission=support
    say: It should be solved within two days. | Debería estar resuelto en dos días.
  - match: manager, supervisor, complaint | responsable, supervisor, reclamación, queja
    if: mission=support
    say: Of course, I'll ask my supervisor to call you. | Claro, pido a mi responsable que le llame.
  - match: (do with/return/send back/keep) the router/equipment, what should/do i do with the router/equipment | (qué hago con/devolver/devuelvo) el router/equipo
    if: mission=support
    say: If we need it back, we'll collect it for free. | Si hay que devolverlo, lo recogemos sin coste.
  - match: cancel, [have to pay a] cancellation fee, penalty | cancelar, baja, [tengo que pagar] [alguna/una] penalización, permanencia
    if: mission=support
    say: You can cancel at any time, at no cost. | Puede darse de baja cuando quiera, sin coste.
  - match: technician, send someone/somebody, someone come, <howLong> ... technician | técnico, enviar/mandar a alguien, venir alguien, <howLong> ... técnico
    if: mission=support
    say: If we can't fix it by phone, a technician will come for free. | Si no se arregla por teléfono, irá un técnico sin coste.
  - match: why, what happened, what is the problem/reason, my area | por qué, qué ha pasado, qué pasa/pasó, cuál es el problema, mi zona
    if: mission=support
    say: It looks like a fault on our side. I'm sorry. | Parece un fallo nuestro. Lo siento.
  - match: why & bill/charged/expensive, what is this charge | por qué & factura/cobrado/caro, qué es este cargo
    if: mission=support
    say: I see an extra charge here. If it's our mistake, we'll refund it. | Veo un cargo extra. Si es un error nuestro, se lo devolvemos.
  - match: what should/can/do i do, meantime, meanwhile | qué hago, qué puedo/debo hacer, mientras tanto
    if: mission=support
    say: You don't need to do anything. Just keep your phone nearby. | No tiene que hacer nada. Solo tenga el teléfono cerca.
  - match: case/reference/ticket number | número de incidencia/referencia/caso
    if: mission=support
    say: It's four two seven. | Es el cuatro dos siete.
  - match: customer/account/order number | número de cliente/cuenta/pedido
    if: mission=support
    say: It's at the top of your bill, but your name is enough. | Viene arriba en la factura, pero me basta con su nombre.
  - match: today, sooner, earlier, faster, fix/solve it now | hoy, más pronto/rápido, puede ser antes, arreglarlo/solucionarlo ahora
    if: mission=support
    say: I'll ask for today, but I can't promise it. | Pediré que sea hoy, pero no puedo prometerlo.
  - match: <whereIs> & package/parcel/order | <whereIs> & paquete/pedido
    if: mission=support
    say: It's still in our warehouse. I'm sorry. | Sigue en nuestro almacén. Lo siento.
  - match: new/another router/one, replace, replacement | otro/nuevo router, router nuevo, cambiarlo
    if: mission=support
    say: If it's faulty, we'll send you a new one. | Si está defectuoso, le enviamos uno nuevo.
  - match: change my/the address/plan/password | cambiar mi/la/de dirección/tarifa/contraseña
    if: mission=support
    say: I'll send you a link to change it. | Le envío un enlace para cambiarla.
  - match: keep/lose my email [address], my email account | conservar/mantener/perder/pierdo mi/el [dirección de] correo, mi cuenta de correo
    if: mission=support
    say: You can keep your email address. | Puede conservar su dirección de correo.
  - match: email, in writing, confirmation | correo, por escrito, confirmación
    unless: email account | cuenta de correo
    if: mission=support
    say: I'll email you a summary after this call. | Le envío un resumen por correo después de la llamada.
  - match: keep my [phone] number | conservar/mantener mi/el número
    if: mission=support
    say: You can keep your number in any case. | Puede conservar su número en cualquier caso.
  - match: roaming, abroad | roaming, extranjero
    if: mission=support
    say: Your plan works anywhere in Europe, at no extra cost. | Su tarifa funciona en toda Europa, sin coste extra.
  - match: more data, cheaper/better/different plan, what plans | más datos/gigas, tarifa (más barata/mejor), otra tarifa, qué tarifas
    if: mission=support
    say: Ten gigabytes cost ten euros a month, and unlimited data costs twenty. | Diez gigas cuestan diez euros al mes, y los datos ilimitados, veinte.

reactions:
  - match: restarted, reset, turned it off, already tried | reiniciar+, lo apagué, ya probé/intenté
    if: mission=support
    say: Thank you for trying that. | Gracias por intentarlo.
  - match: charged/billed ... twice/double, overcharged | cobrar+ ... (dos veces/de más/doble)
    if: mission=support
    say: I'm sorry. We'll refund what you paid in error. | Lo siento. Le devolveremos lo cobrado por error.
  - match: second/third time, already called, called before/yesterday/twice | segunda/tercera vez, ya llamé, ya he llamado
    if: mission=support
    say: I'm sorry you had to call again. | Siento que haya tenido que volver a llamar.
  - match: work from/at home, need it/internet for/to work | trabajo desde/en casa, necesito [internet] para trabajar
    if: mission=support
    say: Then I'll give it top priority. | Entonces le doy la máxima prioridad.
  - match: another/other company/provider ... offer+/cheaper/less | otra compañía ... ofrecer+/barata/menos
    if: mission=support
    say: If you stay with us, I can match that price. | Si se queda con nosotros, puedo igualar ese precio.
    stay: true

topics:
  - id: support_small_talk
    name: our service | nuestro servicio
    steps:
      - if: mission=support
        ask: Have you had any other trouble with us? | ¿Ha tenido algún otro problema con nosotros?
        hint: No, this is the first time. | No, es la primera vez.
        ifYes: I'm sorry. I'll add it to the case. | Lo siento. Lo añado a la incidencia.
        ifNo: I'm glad to hear it. | Me alegro.
      - if: mission=support
        ask: What could we do better? | ¿Qué podríamos hacer mejor?
        hint: You could answer faster. | Podrían contestar más rápido.
        otherwise: Thank you, I'll tell my team. | Gracias, se lo diré a mi equipo.
