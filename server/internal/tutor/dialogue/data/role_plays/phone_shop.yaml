missions:
  - id: phone_shop
    title: At the phone shop | En la tienda de móviles
    situation: You need a SIM card. Luna explains the plans. | Necesitas una tarjeta SIM. Luna te explica las tarifas.
    about: sim, esim, phone shop/store/plan/contract, mobile data/plan | sim, tienda de móviles/celulares, tarifa/plan de móvil/datos
    greeting: Hello! Welcome to Luna Mobile. | ¡Hola! Esto es Luna Móvil.
    closing: Your new number is working. | Su nuevo número ya funciona.
    plan:
      - ask: What are you looking for? | ¿Qué está buscando?
        again: So, what do you need? | Entonces, ¿qué necesita?
        hint: I need a SIM card. | Necesito una tarjeta SIM.
        replies:
          - match: sim, card, plan, number, internet, data | sim, tarjeta, chip, tarifa, número, internet, datos
            say: Of course, it will work in five minutes. | Claro, en cinco minutos lo tendrá funcionando.
        otherwise: Let's see what we have. | Vamos a ver qué tenemos.
      - ask: Do you prefer prepaid or a contract? | ¿Prefiere prepago o contrato?
        again: So, prepaid or a contract? | Entonces, ¿prepago o contrato?
        hint: Prepaid, please. | Prepago, por favor.
        answeredBy: prepaid, contract | prepago, contrato
        replies:
          - match: prepaid, pay as you go | prepago
            say: Then you only pay when you need it. | Así solo paga cuando lo necesita.
          - match: contract | contrato
            say: Then you never have to top up. | Así nunca tiene que recargar.
      - ask: Do you use a lot of data? | ¿Usa muchos datos?
        again: And do you use the internet much? | ¿Y usa mucho internet?
        hint: Yes, I watch a lot of videos. | Sí, veo muchos vídeos.
        answeredBy: giga, gigabyte, unlimited, lot of data | giga, ilimitado, muchos datos
        ifYes: Then take the unlimited plan, for twenty euros. | Entonces le conviene la tarifa ilimitada, de veinte euros.
        ifNo: Then the basic plan is enough, for ten euros. | Entonces le basta la tarifa básica, de diez euros.
      - showDocument
      - pay
      - lastQuestion

answers:
  - match: <askCost>, <howMuch> & sim/card/plan, what/which plan, difference, how many giga/gigabyte | <askCost>, <howMuch> & sim/tarjeta/tarifa, qué tarifa/plan, diferencia, cuántos gigas/datos
    if: mission=phone_shop
    say: Ten gigabytes cost ten euros a month, and unlimited data costs twenty. | Diez gigas cuestan diez euros al mes, y los datos ilimitados, veinte.
  - match: abroad, roaming, international, other country, my country | extranjero, roaming, internacional, otro país, mi país
    if: mission=phone_shop
    say: Calls abroad cost ten cents a minute. | Las llamadas al extranjero cuestan diez céntimos el minuto.
  - match: top up, recharge, run out | recargar, recarga, se acaban/acaba
    if: mission=phone_shop
    say: You can top up in the app or at any supermarket. | Puede recargar en la aplicación o en cualquier supermercado.
  - match: keep ... number, work in/with/on my phone | mantener/conservar ... número, funciona en/con mi
    if: mission=phone_shop
    say: Yes, that will be no problem. | Sí, no habrá ningún problema.
  - match: cancel | cancelar, darme de baja
    if: mission=phone_shop
    say: You can cancel at any time. | Puede darse de baja cuando quiera.
  - match: <haveYou> ... sim/esim | <haveYou> ... sim/chip
    if: mission=phone_shop
    say: Yes, we do. | Sí, tenemos.
  - match: calls/minutes/messages/texts & include+/free/many/unlimited | llamadas/minutos/mensajes & incluir+/gratis/cuántos/ilimitadas
    if: mission=phone_shop
    say: Calls and messages within the country are included. | Las llamadas y los mensajes nacionales están incluidos.
  - match: coverage, signal, speed, fast, 5g | cobertura, señal, velocidad, rápido, 5g
    if: mission=phone_shop
    say: It's fast, and the signal is good almost everywhere. | Va rápido, y hay buena señal en casi todas partes.
  - match: (what/which) is my [new] [phone] number | cuál es mi [nuevo] número
    if: mission=phone_shop
    say: Your number is printed on this card. | Su número viene impreso en esta tarjeta.
  - match: install, activate, put it/the [sim/card], set it up | instalar, activar+, poner la [tarjeta/sim], ponerla, configurar
    if: mission=phone_shop
    say: I'll set it up for you. It takes five minutes. | Yo se la activo. Son cinco minutos.
  - match: <howLong> & (work/start/ready/active) | <howLong> & (funcionar+/empezar+/lista/activa)
    if: mission=phone_shop
    say: It works in five minutes. | Funciona en cinco minutos.
  - match: valid, expire, how long ... last | válida, caducar+, cuánto dura
    if: mission=phone_shop
    say: Each payment lasts thirty days. | Cada pago dura treinta días.
  - match: hotspot, share ... data/internet, laptop, tablet | compartir [datos/internet], portátil, tableta
    if: mission=phone_shop
    say: You can share your data with any device. | Puede compartir los datos con cualquier aparato.
  - match: balance, (check/see/know) ... data | saldo, (ver/saber/consultar) ... datos
    if: mission=phone_shop
    say: You can see that in our app. | Eso puede verlo en nuestra aplicación.
  - match: change ... plan | cambiar ... tarifa/plan
    if: mission=phone_shop
    say: You can change plans every month. | Puede cambiar de tarifa cada mes.
  - match: (new/sell/buy/cheap) [a] phone, charger, case, headphones | (comprar/venden) [un] móvil/celular/teléfono, móvil/celular nuevo, cargador, funda, auriculares
    if: mission=phone_shop
    say: Phones and accessories are on that wall. | Los móviles y los accesorios están en esa pared.
  - match: recommend, which is better/best | recomendar+, cuál es mejor
    if: mission=phone_shop
    say: For a short stay, prepaid is best. | Para una estancia corta, lo mejor es el prepago.

topics:
  - id: phone_shop_small_talk
    name: your phone | su móvil
    steps:
      - if: mission=phone_shop
        ask: What do you use your phone for most? | ¿Para qué usa más el móvil?
        hint: To talk to my family. | Para hablar con mi familia.
        otherwise: We do everything on our phones now. | Ahora lo hacemos todo con el móvil.
      - if: mission=phone_shop
        ask: Could you spend a whole day without it? | ¿Podría pasar un día entero sin él?
        hint: No, I need it for work. | No, lo necesito para trabajar.
        ifYes: I admire you! | ¡Le admiro!
        ifNo: Neither could I. | Yo tampoco.
