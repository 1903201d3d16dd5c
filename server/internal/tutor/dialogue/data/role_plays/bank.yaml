missions:
  - id: bank
    title: At the bank | En el banco
    situation: Luna works at the bank and helps you with your account. | Luna trabaja en el banco y te ayuda con tu cuenta.
    about: at/in a/the/my bank, go+ to the bank, ^ [the] bank, bank account/card/clerk, banker, open+ an/a [savings] account, mortgage, a loan | en/a el/un banco, ^ [el] banco, bancaria, abrir una cuenta, hipoteca, un préstamo
    greeting: Good morning! Please have a seat. | ¡Buenos días! Siéntese, por favor.
    closing: Everything is ready. | Ya está todo listo.
    plan:
      - ask: What can the bank do for you today? | ¿En qué puede ayudarle hoy el banco?
        again: So, what do you need today? | Entonces, ¿qué necesita hoy?
        hint: I'd like to open an account. | Quiero abrir una cuenta.
        replies:
          - match: lost, stolen, stole, blocked, not work+, swallowed | perder+, robar+, bloqueada, no funciona, tragar+
            say: I'm sorry. I'll cancel that card and order a new one. | Lo siento. Cancelo esa tarjeta y le pido una nueva.
          - match: loan, mortgage, borrow | préstamo, hipoteca, crédito
            say: Let's see what we can offer you. | Vamos a ver qué podemos ofrecerle.
          - match: transfer, send money, exchange, deposit, withdraw | transferencia, enviar/mandar/cambiar/ingresar/sacar dinero
            say: Of course, we can do that right now. | Claro, podemos hacerlo ahora mismo.
          - match: open, account | abrir, cuenta
            say: Of course, it only takes a few minutes. | Claro, solo son unos minutos.
        otherwise: Let's see what we can do. | Vamos a ver qué podemos hacer.
      - showDocument
      - ask: What is your current address? | ¿Cuál es su dirección actual?
        again: And where do you live at the moment? | ¿Y dónde vive en este momento?
        hint: I live at twelve Green Street. | Vivo en la calle Mayor, número doce.
        otherwise: Thank you, I've written it down. | Gracias, ya lo he anotado.
      - ask: Do you have a regular income? | ¿Tiene ingresos fijos?
        again: And do you get paid every month? | ¿Y cobra usted todos los meses?
        hint: Yes, I work in an office. | Sí, trabajo en una oficina.
        ifYes: Then you won't pay any fees. | Entonces no pagará comisiones.
        ifNo: That's no problem for a basic account. | Para una cuenta básica no es problema.
      - ask: Would you like to use our app? | ¿Quiere usar nuestra aplicación?
        again: And shall I set up the app for you? | ¿Y le activo la aplicación?
        hint: Yes, please. | Sí, por favor.
        ifYes: I'll send a code to your phone. | Le envío un código al móvil.
        ifNo: You can always come to the branch. | Siempre puede venir a la oficina.
      - lastQuestion

answers:
  - match: fee, charge, commission, free, <howMuch> | comisión, comisiones, gratis, <howMuch>
    if: mission=bank
    say: The account is free with a regular income. Otherwise it costs three euros a month. | La cuenta es gratis con ingresos fijos. Si no, cuesta tres euros al mes.
  - match: <howLong> & card, get/have a [debit/credit] card | <howLong> & tarjeta, una tarjeta
    if: mission=bank
    say: The card arrives by mail in five days. | La tarjeta llega por correo en cinco días.
  - match: interest, savings account | interés, intereses, cuenta de ahorro
    if: mission=bank
    say: Savings earn two percent a year, and loans cost six. | El ahorro da un dos por ciento al año, y los préstamos cuestan un seis.
  - match: transfer, send money, abroad, my country | transferencia, enviar/mandar dinero, extranjero, mi país
    if: mission=bank
    say: Transfers in Europe are free. Others cost ten euros. | Las transferencias en Europa son gratis. Las demás cuestan diez euros.
  - match: document, papers, what do i need | documento, papeles, qué necesito
    if: mission=bank
    say: You only need your ID and your address. | Solo necesita su documento de identidad y su dirección.
  - match: minimum, limit, withdraw, atm, cash machine | mínimo, límite, sacar dinero, cajero
    if: mission=bank
    say: There's no minimum, and you can take out six hundred euros a day. | No hay mínimo, y puede sacar seiscientos euros al día.
