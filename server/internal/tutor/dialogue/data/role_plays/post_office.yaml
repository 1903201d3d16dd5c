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
        otherwise: Please write the full address here. | Escriba aquí la dirección completa, por favor.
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
  - match: <howMuch>, <howMuch> & express/standard/package, <howLong>, difference | <howMuch>, <howMuch> & urgente/envío/paquete, <howLong>, diferencia
    if: mission=post_office
    say: Standard is twelve euros and takes a week. Express is twenty-five and takes two days. | El normal cuesta doce euros y tarda una semana. El urgente, veinticinco, y tarda dos días.
  - match: track+, insurance, insure, lost | seguimiento, seguir, seguro, asegurar, pierde
    if: mission=post_office
    say: Tracking and insurance are included. | El seguimiento y el seguro están incluidos.
  - match: stamp, box, envelope, tape, pen | sello, caja, sobre $, cinta, bolígrafo
    if: mission=post_office
    say: Of course, here you are. | Claro, aquí tiene.
