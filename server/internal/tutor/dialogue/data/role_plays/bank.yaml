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
          - match: close/cancel ... account | cerrar/cancelar ... cuenta
            say: I'm sorry to see you go. It only takes a few minutes. | Siento que se vaya. Solo son unos minutos.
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
        answeredBy: my address is, no address, not have [a/an] [permanent] address | mi dirección es, no tengo dirección/domicilio
        hint: I live at twelve Green Street. | Vivo en la calle Mayor, número doce.
        replies:
          - match: <placeReference>, <number>, road, avenue | <placeReference>, <number>, avenida, paseo
            if: turn=statement
            say: Thank you, I've written it down. | Gracias, ya lo he anotado.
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
  - match: no address, not have [a/an] [permanent] address | no tengo dirección/domicilio
    if: mission=bank
    say: You can give us your address later. | Puede darnos su dirección más adelante.
  - match: fee, charge, commission, free, <howMuch> | comisión, comisiones, gratis, <howMuch>
    if: mission=bank
    say: The account is free with a regular income. Otherwise it costs three euros a month. | La cuenta es gratis con ingresos fijos. Si no, cuesta tres euros al mes.
  - match: <howLong> & card, get/have a [debit/credit] card | <howLong> & tarjeta, una tarjeta
    if: mission=bank
    say: The card arrives by mail in five days. | La tarjeta llega por correo en cinco días.
  - match: interest, savings account | interés, intereses, cuenta de ahorro
    if: mission=bank
    say: Savings earn two percent a year, and loans cost six. | El ahorro da un dos por ciento al año, y los préstamos cuestan un seis.
  - match: transfer, send money, abroad, my country, (fee/charge/commission/<howMuch>) & transfer/send | transferencia, enviar/mandar dinero, extranjero, mi país, (comisión/comisiones/<howMuch>) & transferencia/enviar/mandar
    if: mission=bank
    say: Transfers in Europe are free and take a day. Others cost ten euros and take three. | Las transferencias en Europa son gratis y tardan un día. Las demás cuestan diez euros y tardan tres.
  - match: document, papers, what do i need | documento, papeles, qué necesito
    if: mission=bank
    say: You only need your ID and your address. | Solo necesita su documento de identidad y su dirección.
  - match: minimum, limit, withdraw, atm, cash machine | mínimo, límite, sacar dinero, cajero
    if: mission=bank
    say: There's no minimum, and you can take out six hundred euros a day. | No hay mínimo, y puede sacar seiscientos euros al día.
  - match: (fee/charge/free/<howMuch>) & card | (comisión/comisiones/gratis/<howMuch>) & tarjeta
    if: mission=bank
    say: The debit card is free, here and abroad. | La tarjeta de débito es gratis, aquí y en el extranjero.
  - match: (fee/charge/commission/free/<howMuch>) & (withdraw/atm/cash machine/take out) | (comisión/comisiones/gratis/cobran/<howMuch>) & (sacar/cajero)
    if: mission=bank
    say: Our cash machines are free. Other banks charge two euros. | Nuestros cajeros son gratis. Otros bancos cobran dos euros.
  - match: <howLong> & (receive/get/arrive/come/ready) & card | <howLong> & (recibir+/llegar+/tener+) & tarjeta
    if: mission=bank
    say: The card arrives by mail in five days. | La tarjeta llega por correo en cinco días.
  - match: pin, password, secret number | pin, contraseña, clave, número secreto
    if: mission=bank
    say: You choose it yourself, and you can change it in the app. | Eso lo elige usted, y puede cambiarlo en la aplicación.
  - match: credit card, overdraft | tarjeta de crédito, descubierto
    if: mission=bank
    say: You can apply for that after three months with us. | Eso puede pedirlo cuando lleve tres meses con nosotros.
  - match: app, application, online [banking], internet, website | aplicación, app, internet, en línea, página web
    if: mission=bank
    say: Our app is free, and you can do almost everything there. | Nuestra aplicación es gratis, y allí puede hacer casi todo.
  - match: use/pay ... card ... abroad/country/online, (use it/work/pay) ... abroad/country | usar/pagar ... tarjeta ... extranjero/país/internet, (usarla/funciona/pagar) ... extranjero/país/fuera
    if: mission=bank
    say: The card works online and in any country. | La tarjeta funciona por internet y en cualquier país.
  - match: account number, iban, salary, employer | número de [mi] cuenta, iban, nómina, sueldo
    if: mission=bank
    say: Your account number is on this sheet. That's all your company needs. | El número de cuenta está en esta hoja. Su empresa no necesita más.
  - match: balance, statement, how much money ... have/account | saldo, extracto, cuánto dinero tengo
    if: mission=bank
    say: I'll print that for you. | Ahora se lo imprimo.
  - match: exchange [rate], change ... dollar/money/pound, currency | tipo de cambio, cambiar ... dólares/dinero/libras, otra moneda
    if: mission=bank
    say: We change money at today's rate, with no fee. | Cambiamos moneda al precio de hoy, sin comisión.
  - match: deposit [money/cash], put money/cash | ingresar/depositar/meter [dinero/efectivo]
    if: mission=bank
    say: You can put money in here or at any of our cash machines. | Puede ingresar dinero aquí o en cualquiera de nuestros cajeros.
  - match: joint account, (add/for/with) my <relative>, second card | cuenta conjunta, (añadir a/para/con) mi <relative>, segunda tarjeta
    if: mission=bank
    say: Come in together with your IDs, and we'll arrange it. | Vengan los dos con sus documentos y lo arreglamos.
  - match: close/cancel ... account | cerrar/cancelar ... cuenta
    if: mission=bank
    say: You can close it at any time, for free. | Puede cerrarla cuando quiera, sin coste.
  - match: if i lose [my/the] [card], block ... card, what ... if i lose | si pierdo [mi/la] [tarjeta], si me [la] roban, bloquear ... tarjeta, qué hago/pasa si pierdo
    if: mission=bank
    say: Call us at any hour, and we'll block the card. | Llámenos a cualquier hora y bloqueamos la tarjeta.
  - match: what/which [kind/type] [of] account, difference | qué [tipo] [de] cuenta, diferencia
    if: mission=bank
    say: We have an everyday account and a savings account. | Tenemos una cuenta corriente y una de ahorro.
  - match: <howLong> & (use/ready/active/open) [the/my] account, <howLong> ... use it | <howLong> & (usar/lista/activa/abrir) [la/mi] cuenta, <howLong> ... usarla
    if: mission=bank
    say: A new account works from the first day. | Una cuenta nueva funciona desde el primer día.
  - match: loan, mortgage, borrow | préstamo, hipoteca
    if: mission=bank
    say: Loans cost six percent a year, and the amount depends on your income. | Los préstamos cuestan un seis por ciento al año, y la cantidad depende de sus ingresos.
  - match: direct debit, standing order, pay my bills/rent | domiciliar+, pagar mis/los recibos, pagar el alquiler
    if: mission=bank
    say: You can set up regular payments in the app, for free. | Puede programar sus pagos en la aplicación, sin coste.
  - match: foreigner, resident, residence, student, nie | soy extranjero/extranjera, residente, residencia, estudiante, nie
    if: mission=bank
    say: A passport is enough to open a basic account. | Con el pasaporte basta para abrir una cuenta básica.
  - match: receive/get money [from], <howMuch> & receive | recibir dinero/transferencia, <howMuch> & recibir
    if: mission=bank
    say: Receiving money is free, from any country. | Recibir dinero es gratis, desde cualquier país.

reactions:
  - match: ^ when i [will/can] receive/get/have my/the card | -
    if: mission=bank
    say: The card arrives by mail in five days. | La tarjeta llega por correo en cinco días.
  - match: not recognize/recognise, (payment/charge) (is not mine/i did not make), charged twice, fraud | no reconozco, (cargo/pago) que no (es mío/he hecho/hice), cobrado dos veces, fraude
    if: mission=bank, turn=statement/question/request
    say: I'll stop that payment and open a claim. | Paro ese pago y abro una reclamación.
    stay: true
  - match: (forgot/forgotten/not remember) my/the pin/password | (olvidé/olvidó/olvidado/no recuerdo) el/mi/la pin/contraseña/clave
    if: mission=bank
    say: I'll send a new one to your phone. | Le envío una clave nueva al móvil.
    stay: true
  - match: not have [a/any] (proof/fixed address/permanent address/residence) | no tengo [un] (justificante/dirección fija/nie/residencia)
    if: mission=bank
    say: That's all right. You can bring it within a month. | No pasa nada. Tiene un mes para traerlo.
    stay: true

topics:
  - id: bank_small_talk
    name: money matters | el dinero
    steps:
      - if: mission=bank
        ask: Are you saving for something special? | ¿Está ahorrando para algo especial?
        hint: Yes, for a long trip. | Sí, para un viaje largo.
        ifYes: A goal makes saving easier. | Con una meta es más fácil ahorrar.
        ifNo: There's always time to start. | Siempre hay tiempo para empezar.
      - if: mission=bank
        ask: Do you still use much cash? | ¿Todavía usa mucho el efectivo?
        hint: No, I usually pay by card. | No, suelo pagar con tarjeta.
        ifYes: It helps you see what you spend. | Así se ve mejor lo que se gasta.
        ifNo: Most of our customers say the same. | Casi todos nuestros clientes dicen lo mismo.
