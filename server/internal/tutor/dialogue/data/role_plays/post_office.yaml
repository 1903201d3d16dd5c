missions:
  - id: post_office
    title: At the post office | En correos
    situation: You want to send something. Luna is at the counter. | Quieres enviar algo. Luna está en el mostrador.
    about: post office, (send+/mail+/post+) a package/parcel/letter/postcard, buy+ stamps | correos, oficina de correo, (enviar/mandar) un/una paquete/carta/postal, comprar sellos
    greeting: Good morning! You are next. | ¡Buenos días! Es su turno.
    closing: It leaves this afternoon. | Sale esta misma tarde.
    plan:
      - ask: What would you like to send? | ¿Qué quiere enviar?
        again: So, what are you sending? | Entonces, ¿qué va a enviar?
        hint: I'd like to send this package. | Quiero enviar este paquete.
        otherwise: Put it on the scale, please. | Póngalo en la báscula, por favor.
      - ask: Where is it going? | ¿Adónde va?
        again: And what is the destination? | ¿Y cuál es el destino?
        hint: It's going to Canada. | Va a Canadá.
        answeredBy: to/in <country> | a/en <country>
        replies:
          - match: <placeReference>, abroad | <placeReference>, extranjero
            if: turn=statement
            say: Please write the full address here. | Escriba aquí la dirección completa, por favor.
      - ask: Is there anything fragile inside? | ¿Lleva algo frágil dentro?
        again: And could anything in it break? | ¿Y hay algo que pueda romperse?
        hint: No, only clothes. | No, solo ropa.
        answeredBy: fragile, letter, postcard | frágil, carta, postal
        ifYes: I'll put a red label on it. | Le pongo una etiqueta roja.
        ifNo: Then it needs no special label. | Entonces no necesita etiqueta especial.
      - ask: Standard or express? | ¿Normal o urgente?
        again: So, shall I send it standard or express? | Entonces, ¿lo envío normal o urgente?
        hint: Standard, please. | Normal, por favor.
        replies:
          - match: standard, normal, cheap, cheaper, cheapest | normal, barato, ordinario
            say: That's twelve euros. | Son doce euros.
          - match: express, fast, faster, urgent | urgente, rápido
            say: That's twenty-five euros. | Son veinticinco euros.
      - pay

answers:
  - match: <askCost>, <howMuch> & express/standard/package, <howLong>, difference, cheapest, cheaper, fastest | <askCost>, <howMuch> & urgente/envío/paquete, <howLong>, diferencia, más barata/barato/rápida
    if: mission=post_office
    say: Standard is twelve euros and takes a week. Express is twenty-five and takes two days. | El normal cuesta doce euros y tarda una semana. El urgente, veinticinco, y tarda dos días.
  - match: track+, insurance, insure, lost | seguimiento, seguir, seguro, asegurar, pierde
    if: mission=post_office
    say: Tracking and insurance are included. | El seguimiento y el seguro están incluidos.
  - match: (tell/text/notify/let) me [know] when, how will i know | me avisan/avisa/avisarán cuando, cómo sé/sabré
    if: mission=post_office
    say: You'll get a message when it's delivered. | Le llegará un mensaje cuando lo entreguen.
  - match: stamp, box, envelope, tape, pen | sello, caja, sobre $, cinta, bolígrafo
    if: mission=post_office
    say: Of course, here you are. | Claro, aquí tiene.
  - match: weigh, weight, heavy, maximum, kilo | pesa, peso, máximo, kilo
    if: mission=post_office
    say: It's well under the limit of twenty kilos. | Está muy por debajo del límite de veinte kilos.
  - match: <howMuch> & stamp/letter/postcard/envelope/box | <howMuch> & sello/estampilla/carta/postal/sobre/caja
    if: mission=post_office
    say: That's two euros each. | Son dos euros por unidad.
  - match: customs, form, declare, tax | aduana, formulario, declarar, impuesto
    if: mission=post_office
    say: Outside Europe, you list the contents on this form. | Fuera de Europa, hay que indicar el contenido en este formulario.
  - match: where ... write/address/name, sender, zip/postal code | dónde ... escribir+/dirección/nombre, remitente, código postal
    if: mission=post_office
    say: Their address goes in the middle, and yours on the back. | La dirección de destino va en el centro, y la suya, detrás.
  - match: send ... food/liquid/wine/perfume/battery/medicine/money | enviar/mandar ... comida/líquido/vino/perfume/batería/medicina/dinero
    if: mission=post_office
    say: That depends on the country. I'll check the list. | Eso depende del país. Voy a mirar la lista.
  - match: pick up, collect | recoger, retirar
    if: mission=post_office
    say: To pick up a package, you only need an ID. | Para recoger un paquete solo hace falta un documento.
  - match: nobody/not ... home | nadie ... casa, no está/están en casa, no hay nadie
    if: mission=post_office
    say: We leave a note and keep it for two weeks. | Dejamos un aviso y lo guardamos dos semanas.
  - match: registered, certified, signature | certificado, certificada, firma, certificar, certificarlo, certificarla
    if: mission=post_office
    say: With a signature, it's three euros more. | Con firma son tres euros más.
  - match: arrive by/before/on, in time | llegar+ (antes/para el/a tiempo)
    if: mission=post_office
    say: Express takes two days, and standard takes a week. | El urgente tarda dos días, y el normal, una semana.
  - match: mailbox, postbox | buzón
    if: mission=post_office
    say: It's just outside the door. | Está justo al salir.

topics:
  - id: post_office_small_talk
    name: the mail | el correo
    steps:
      - if: mission=post_office
        ask: Is it a gift for someone? | ¿Es un regalo para alguien?
        hint: Yes, it's for my sister. | Sí, es para mi hermana.
        ifYes: What a nice surprise that will be. | Qué buena sorpresa va a ser.
        ifNo: We'll take good care of it anyway. | Lo cuidaremos igual de bien.
      - if: mission=post_office
        ask: Do you ever write letters by hand? | ¿Escribe alguna vez cartas a mano?
        hint: No, I only send messages. | No, solo mando mensajes.
        ifYes: I love to hear that. | Me encanta oír eso.
        ifNo: Almost nobody does now. | Ya casi nadie lo hace.

reactions:
  - match: is [<very>] fragile, made of glass | es [<very>] frágil, de cristal
    if: mission=post_office
    say: I'll put a red label on it. | Le pongo una etiqueta roja.
  - match: not know/have/remember the (zip/postal/post) code, not know the postcode | no sé/tengo/recuerdo el código postal
    if: mission=post_office
    say: I'll look it up for you. | Yo se lo busco.
    stay: true
