missions:
  - id: support
    title: Calling customer service | Llamar a atención al cliente
    situation: You have a problem with a service, an order or a bill. Luna takes your call. | Tienes un problema con un servicio, un pedido o una factura. Luna atiende tu llamada.
    about: customer/tech/technical/it service/support, help desk, call center, internet provider/company, (internet/wifi) (is down/is not working/does not work), package/parcel/order (did not/never/has not) arrive+ | atención a el cliente, servicio/soporte técnico, compañía de internet/teléfono, internet no funciona, no funciona [el] internet, paquete/pedido no [ha] llega/llegó/llegado
    greeting: Customer service, this is Luna. | Atención al cliente, le atiende Luna.
    closing: Your case number is four two seven. | Su número de incidencia es el cuatro dos siete.
    plan:
      - ask: What seems to be the problem? | ¿Cuál es el problema?
        again: So, what are you calling about? | Entonces, ¿por qué nos llama?
        hint: My internet doesn't work. | No me funciona internet.
        replies:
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
      - ask: When did you first notice it? | ¿Cuándo se dio cuenta?
        again: And since when has this been a problem? | ¿Y desde cuándo tiene el problema?
        hint: Three days ago. | Hace tres días.
        answeredBy: since, ago, yesterday, for <duration> | desde, hace <duration>, ayer
        otherwise: I'll mark it as urgent. | Lo marco como urgente.
      - ask: A specialist can call you tomorrow morning. Does that work? | Un especialista puede llamarle mañana por la mañana. ¿Le va bien?
        again: So, is tomorrow morning all right? | Entonces, ¿le va bien mañana por la mañana?
        hint: Yes, that's fine. | Sí, está bien.
        replies:
          - match: afternoon, evening, today, <weekday> | tarde, hoy, <weekday>
            say: I'll ask for that time instead. | Pido que sea entonces.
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
  - match: cancel | cancelar, baja
    if: mission=support
    say: You can cancel at any time, at no cost. | Puede darse de baja cuando quiera, sin coste.
