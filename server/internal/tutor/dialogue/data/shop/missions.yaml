classes:
  askTry: try+, slip/put it/them on, see how/if it/they fit+, fitting/changing/dressing room | ponérmelo, ponérmela, ver cómo me queda/quedan, probar+, probarme, probármelo, probármela, probármelos, probármelas, probarlo, probarla, probarlos, probarlas, probador, vestidor
  giveBack: return+, bring/give/take/bringing/brought/send ... back, have/has to come/go back, a return | devolver+, devolverlo, devolverlos, devolverla, devolverlas, devolución, regresar
  askRefund: refund, money back, my money, reimburse, the money | reembolso, mi/el dinero, la plata, el importe
  askExchange: >-
    exchange, swap, replace, replacement, change them/it/these/this/those/the/my/for, another/different/new/bigger/larger/smaller pair/size/one, size up/down/bigger/larger/smaller, <want> [a] change
    | cambiar, cambiarlo, cambiarlos, cambiarla, cambiarlas, cambiármelos, un/el cambio, otro par/número, otra talla, (talla/número/unos/unas) más grande/pequeño/pequeña, talla/número más/menos, unos nuevos
  recipient: >-
    <relative>, boss, colleague, coworker, teacher, neighbor, roommate, flatmate, classmate, boy, girl, grandson, granddaughter, grandchild, godson, goddaughter, godmother, fiance, fiancee, stepmother, stepfather, twin, host, grandad, granddad, nan, nana, gran, auntie
    | <relative>, jefe, jefa, compañero, compañera, colega, profesor, profesora, vecino, vecina, suegro, suegra, cuñado, cuñada, yerno, nuera, nieto, nieta, ahijado, ahijada, madrina, padrino, prometido, prometida, mi chico/chica, media naranja, yayo, yaya
  lowBudget: cheap, little, not [too/very] much/expensive, not a lot | barato, poco, lo menos, lo mínimo, no [muy] mucho/caro
  anyBudget: not matter/important/care/mind, no limit/object/problem, whatever it | no importa, da igual, sin límite, no es problema, lo que haga falta
  askWrap: wrap+, gift/nice/pretty paper/box/bag, pack it, nicer/prettier box/bag, a/some bow/ribbon, make it [look] nice/pretty, put/with/in/yes [<word>] paper, ^ [some] paper | un lazo, caja [más] bonita, ponerlo/dejarlo bonito, envolver+, envolverlo, envolverla, envolvérmelo, envolvérmela, envuelto, envuelta, papel/caja/bolsa de regalo, para regalo, empacar, poner+/ponerle/con [un] papel/lazo, ^ papel

missions:
  - id: new_clothes
    title: Something to wear | Algo que ponerse
    situation: You have a party on Saturday and nothing to wear. | El sábado tienes una fiesta y no sabes qué ponerte.
    picture: coat
    about: buy+, try+, clothes, shopping | comprar+, probarme, ropa, compras
    greeting:
      A: Hello! Come in, please. | ¡Hola! Pase, por favor.
      B: Good afternoon! The new collection has just come in. | ¡Buenas tardes! Acaba de llegar la nueva colección.
      C: Good afternoon! Excuse the mess, things are flying off the shelves today. | ¡Buenas tardes! Perdone el desorden, hoy nos lo quitan todo de las manos.
    plan: [item, size, color, try, fit, price, decide, pay, lastRequest]
    closing: Thank you for coming in. | Gracias por venir.
    goals:
      - id: item
        title: Say what you are looking for | Di qué buscas
        ask:
          A: What are you looking for? | ¿Qué busca?
          B: What can I help you find today? | ¿Qué le ayudo a encontrar?
          C: What are you on the lookout for? | ¿Qué anda buscando?
        again: So, what would you like to see? | Dígame, ¿qué le gustaría ver?
        simple: A jacket, a shirt or shoes? | ¿Una chaqueta, una camisa o zapatos?
        hint:
          A: I need a jacket. | Necesito una chaqueta.
          B: I'm looking for a jacket for a party. | Estoy buscando una chaqueta para una fiesta.
          C: I'm looking for a jacket, smart but not too formal. | Buscaba una chaqueta, elegante pero no demasiado formal.
        slot: item
        accepts: [color]
        when:
          - if: new=item
          - { match: <item> | <item>, unless: <ownItem> | <ownItem> }
        replies:
          - if: answer=unsure, no new=item, no turn=question
            say: A good jacket is always useful. | Una buena chaqueta siempre viene bien.
            stay: true
      - id: try
        title: Ask to try it on | Pide probártelo
        if: item
        lead: Here you are. | Aquí tiene.
        ask:
          A: What do you think? | ¿Qué le parece?
          B: It's hard to judge on the hanger. What do you think? | En la percha es difícil saberlo. ¿Qué le parece?
          C: Sizes vary wildly from brand to brand, mind you. What do you reckon? | Eso sí, las tallas varían muchísimo según la marca. ¿Cómo lo ve?
        again: Would you like to check the size first? | ¿Quiere comprobar antes la talla?
        simple: Do you want to ask for the fitting room? | ¿Quiere preguntar por el probador?
        hint:
          A: Can I try it on? | ¿Puedo probármelo?
          BC: I like it. Where can I try it on? | Me gusta. ¿Dónde puedo probármelo?
        when:
          - match: <askTry> | <askTry>
            unless: trying to | -
        set: tried
        say: Of course. The fitting rooms are at the back, on the left. | Claro. Los probadores están al fondo, a la izquierda.
        replies:
          - match: like/love it/them/this/these, nice, beautiful, pretty, lovely, looks good/great | me gusta/gustan/encanta/encantan, bonito, bonita, lindo, linda, precioso, preciosa
            unless: <askTry>, but | <askTry>, pero
            say: I'm so glad. | Cuánto me alegro.
            stay: true
          - { match: <bareYes> | <bareYes>, if: wordCount<4, say: "Just ask me for the fitting room. | Solo tiene que preguntarme por el probador.", wait: true }
      - id: price
        title: Ask the price | Pregunta el precio
        if: item
        ask:
          A: Oh, the price is missing. Do you have a question? | Ah, falta el precio. ¿Tiene alguna pregunta?
          BC: The tag seems to have fallen off. Is there anything you'd like to know? | Parece que se ha caído la etiqueta. ¿Quiere saber algo?
        again: Anything else you'd like to know? | ¿Quiere saber algo más?
        simple: Do you want to ask me the price? | ¿Quiere preguntarme el precio?
        hint:
          A: How much is it? | ¿Cuánto cuesta?
          BC: Could you tell me how much it costs? | ¿Podría decirme cuánto cuesta?
        when:
          - match: <howMuch>, what does it/that come to | <howMuch>
        set: priced
        ifNo: { say: "You don't know the price yet. Just ask me. | Todavía no sabe el precio. Pregúntemelo.", wait: true }
        pushback:
          if: item
          ask: It was {item.price} in the sale, but that ended yesterday and it's twenty more now. Is that all right? | En rebajas eran {item.price}, pero acabaron ayer y ahora son veinte más. ¿Le parece bien así?
          simple: It costs more today. Is that okay? | Hoy cuesta más. ¿Le parece bien?
          hint: The sale sign is still in the window. Could you honor that price? | El cartel de rebajas sigue en el escaparate. ¿Podría respetarme ese precio?
          otherwise: Well, our sign is still up, so you can have the sale price. | Bueno, el cartel sigue puesto, así que le dejo el precio rebajado.

  - id: returns
    title: Shoes that don't fit | Unos zapatos que no te valen
    situation: You bought shoes last week, and they are too small. | La semana pasada compraste unos zapatos y te quedan pequeños.
    picture: running-shoe
    about: <giveBack>, refund, exchange+, not fit, broken, faulty, complain+, wrong | <giveBack>, reembolso, cambiar+, no me queda/quedan, roto, defectuoso, queja
    greeting:
      A: Hello! This is customer service. | ¡Hola! Esto es atención al cliente.
      B: Good afternoon! I see you have one of our bags. | ¡Buenas tardes! Veo que trae una de nuestras bolsas.
      C: Good afternoon! Back so soon, and with the box under your arm. | ¡Buenas tardes! De vuelta tan pronto, y con la caja bajo el brazo.
    set: item=shoes
    plan: [return, reason, receipt, remedy, newSize, lastRequest]
    closing: That's all taken care of. | Pues ya está todo resuelto.
    goals:
      - id: return
        title: Say what you want to return | Di qué quieres devolver
        ask:
          A: How can I help you? | ¿En qué puedo ayudarle?
          BC: What can I do for you? | ¿Qué puedo hacer por usted?
        again: What have you brought back? | ¿Qué ha traído de vuelta?
        simple: What do you want to return? | ¿Qué quiere devolver?
        hint:
          A: I want to return these shoes. | Quiero devolver estos zapatos.
          BC: I bought these shoes last week, and I'd like to return them. | Compré estos zapatos la semana pasada y quería devolverlos.
        accepts: [item]
        when:
          - match: <giveBack>, <askRefund>, <askExchange>, <item> | <giveBack>, <askRefund>, <askExchange>, <item>
          - { if: step=return, match: "bought/got these/them/this | los/las/esto compré, compré esto/estos/estas" }
      - id: reason
        title: Explain what is wrong | Explica cuál es el problema
        ask:
          A: What is the problem? | ¿Cuál es el problema?
          B: May I ask what the problem is? | ¿Puedo preguntarle cuál es el problema?
          C: I have to put down a reason. What wasn't up to scratch? | Tengo que anotar un motivo. ¿Qué es lo que no le ha convencido?
        again: And what is the reason for the return? | ¿Y cuál es el motivo de la devolución?
        simple: Too big or too small? | ¿La talla es grande o pequeña?
        hint:
          A: They are too small. | Son muy pequeños.
          B: They don't fit. They're too tight. | No me quedan bien. Me aprietan.
          C: They pinch so much that I can hardly walk. | Me aprietan tanto que apenas puedo andar.
        when:
          - match: <tooSmall>, <tooBig>, <badFit>, <defect>, <disliked> | <tooSmall>, <tooBig>, <badFit>, <defect>, <disliked>
          - { if: step=reason, match: <reasonWord> | <reasonWord> }
      - id: remedy
        title: Ask for a refund or an exchange | Pide un reembolso o un cambio
        ask:
          A: What do you want to do? | ¿Qué quiere hacer?
          B: How would you like to solve this? | ¿Cómo prefiere que lo solucionemos?
          C: What would put this right for you? | ¿Qué solución le dejaría conforme?
        again: So, would you like an exchange or your money back? | Entonces, ¿prefiere un cambio o que le devuelva el dinero?
        simple: Another size, or your money? | ¿Otra talla o su dinero?
        hint:
          A: I want my money back, please. | Quiero mi dinero, por favor.
          B: Could I exchange them for a bigger size? | ¿Podría cambiarlos por una talla más?
          C: I'd rather have a full refund, if it's all the same to you. | Preferiría el reembolso completo, si no le importa.
        when:
          - match: <askRefund>, <askExchange>, store credit, voucher | <askRefund>, <askExchange>, un vale
          - { if: step=remedy, match: "change, <size>, bigger, <giveBack>, money, another/other/different | cambio, <size>, <giveBack>, dinero, otros, otro, más grande" }
        replies:
          - { match: "^ [the] money | ^ dinero", unless: <askRefund> | <askRefund>, say: "Of course, I'll refund you {item.price}. | Claro, le devuelvo {item.price}.", set: refunded }
          - { match: "^ [a] bigger $, ^ [a] change $ | ^ cambio $", say: "An exchange, then. | Un cambio, entonces.", set: exchanged }
        pushback:
          ask: Hold on, I can see signs of wear, and normally that means store credit only. Would you settle for that? | Espere, veo señales de uso, y en ese caso solemos dar solo un vale. ¿Se conformaría con eso?
          simple: Is a voucher okay? | ¿Le sirve un vale?
          hint: I only tried them on at home, so I must insist. | Solo me los probé en casa, así que tengo que insistir.
          ifYes: Thank you. Here is your voucher, valid for a year. | Gracias. Aquí tiene su vale, válido durante un año.
          otherwise: All right, the marks are very faint. We'll do it your way. | De acuerdo, las marcas apenas se notan. Lo hacemos como usted dice.

  - id: gift
    title: A last-minute gift | Un regalo de última hora
    situation: Someone you love has a birthday tonight, and you have no present. | Alguien a quien quieres cumple años hoy y no tienes regalo.
    picture: wrapped-gift
    about: gift, present, birthday, souvenir, for my | regalo, cumpleaños, recuerdo, para mi
    greeting:
      A: Hello! This is the gift section. | ¡Hola! Esta es la sección de regalos.
      B: Good evening! We close soon, but there's still time. | ¡Buenas tardes! Cerramos pronto, pero aún hay tiempo.
      C: Good evening! You've made it in the nick of time. | ¡Buenas tardes! Llega usted por los pelos.
    plan: [recipient, interests, budget, offerIdea, offerScarf, offerItem, wrap, pay, lastRequest]
    closing: Here you are. I hope they like it! | Aquí tiene. ¡Espero que le guste!
    goals:
      - id: recipient
        title: Say who the gift is for | Di para quién es el regalo
        ask:
          A: Who is the gift for? | ¿Para quién es el regalo?
          B: Who are you shopping for today? | ¿Para quién busca regalo?
          C: So, who's the lucky one? | Cuénteme, ¿quién es la persona afortunada?
        again: And who is the present for? | ¿Y para quién sería?
        simple: For a friend, or for your family? | ¿Para un amigo o para su familia?
        hint:
          A: It is for my sister. | Es para mi hermana.
          BC: I need a birthday present for my sister. | Necesito un regalo de cumpleaños para mi hermana.
        when:
          - match: <recipient> | <recipient>
          - { if: step=recipient, match: "for <name>, someone/somebody special/i | para <name>, una persona, alguien especial" }
        say: I'm sure we'll find something special. | Seguro que encontramos algo especial.
      - id: budget
        title: Say how much you can spend | Di cuánto puedes gastar
        ask:
          A: How much do you want to spend? | ¿Cuánto quiere gastar?
          B: What's your budget, more or less? | ¿Qué presupuesto tiene, más o menos?
          C: What sort of figure did you have in mind? | ¿De qué cifra estamos hablando?
        again: And how much would you like to spend? | ¿Y cuánto le gustaría gastar?
        simple: Twenty euros, or fifty? | ¿Veinte euros o cincuenta?
        hint:
          A: About thirty euros. | Unos treinta euros.
          BC: I'd like to spend around thirty euros. | Quería gastar unos treinta euros.
        slot: budget
        when:
          - if: new=budget
          - { if: step=budget, match: "<number:5-999>, <lowBudget>, <anyBudget> | <number:5-999>, <lowBudget>, <anyBudget>" }
        replies:
          - { if: "new=budget, budget<20", say: "For {budget}, we have lovely mugs. | Por {budget} tenemos unas tazas preciosas.", set: item=mug }
          - { if: new=budget, say: "With {budget}, we have good options. | Con {budget} hay buenas opciones." }
          - { match: "<number:5-999>, <lowBudget> | <number:5-999>, <lowBudget>", say: "We'll stay within that. | No nos pasaremos de ahí." }
          - { match: <anyBudget> | <anyBudget>, say: Then we have plenty of options. | Entonces tenemos muchas opciones. }
      - id: wrap
        title: Ask to have it gift-wrapped | Pide que te lo envuelvan
        ask:
          A: Do you need anything else for the gift? | ¿Necesita algo más para el regalo?
          B: It comes in a plain box. Can I do anything else with it? | Viene en una caja sencilla. ¿Quiere que haga algo más?
          C: The box is nothing to write home about. Anything else before I ring it up? | La caja no es nada del otro mundo. ¿Algo más antes de cobrarle?
        again: Anything else for the gift? | ¿Algo más para el regalo?
        simple: Do you want to ask for gift paper? | ¿Quiere pedir papel de regalo?
        hint:
          A: Can you wrap it, please? | ¿Puede envolverlo, por favor?
          BC: Could you gift-wrap it for me? | ¿Me lo podría envolver para regalo?
        when:
          - match: <askWrap> | <askWrap>
        set: sold
        say: Of course. I'll wrap it with a ribbon, free of charge. | Claro. Se lo envuelvo con un lazo, sin coste.
        ifNo: { say: "We have pretty gift paper. Just ask if you'd like it. | Tenemos un papel de regalo precioso. Pídamelo si lo quiere.", wait: true }
        pushback:
          ask: The wrapping counter has just closed, I'm afraid. Could you pop back tomorrow? | Me temo que el mostrador de empaquetado acaba de cerrar. ¿Podría pasarse mañana?
          simple: Can you come back tomorrow? | ¿Puede volver mañana?
          hint: The party is tonight. Couldn't you make an exception? | La fiesta es esta noche. ¿No podría hacer una excepción?
          otherwise: Never mind, I'll wrap it myself. It won't take a moment. | Mire, se lo envuelvo yo misma. Es solo un momento.
