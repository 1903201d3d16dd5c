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
  - match: <howMuch>, <howMuch> & sim/card/plan, what/which plan, difference, how many giga/gigabyte | <howMuch>, <howMuch> & sim/tarjeta/tarifa, qué tarifa/plan, diferencia, cuántos gigas/datos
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
