# Each complication can follow the opening or any topic.
complications:
  - steps:
      - lead: Oh no, I have bad news. | Vaya, tengo malas noticias.
        ask:
          A:
            - I can't make your drink today. What other drink do you want? | Hoy no puedo preparar tu bebida. ¿Qué otra bebida quieres?
            - We don't have your drink now. Can you choose another? | Ya no tenemos tu bebida. ¿Puedes elegir otra?
          BC:
            - We've just run out of the drink you ordered. What can I get you instead? | Se nos acaba de terminar la bebida que has pedido. ¿Qué te pongo en su lugar?
            - Your drink is sold out. What would your second choice be? | Tu bebida se ha agotado. ¿Cuál sería tu segunda opción?
        hint:
          A: A lemonade, please. | Una limonada, por favor.
          BC: In that case, I'll have a lemonade. | En ese caso, tomaré una limonada.
        replaces: drink
      - ask:
          A: I'm sorry about your drink. Do you want a free cookie? | Siento lo de tu bebida. ¿Quieres una galleta gratis?
          BC: I feel bad about your drink. Can I make it up to you with a cookie? | Me sabe mal lo de tu bebida. ¿Puedo compensarte con una galleta?
        hint: Yes, thank you. That's very kind. | Sí, gracias. Eres muy amable.
        ifYes: Here you go, it's on the house. | Toma, invita la casa.
        ifNo: Another day, then. | Otro día, entonces.
      - ask:
          B: What do you usually do when a place gets your order wrong? | ¿Qué sueles hacer cuando se equivocan con tu pedido?
          C: When a business lets you down, what does it take to win you back? | Cuando un negocio te falla, ¿qué tiene que hacer para recuperarte?
        hint:
          B: I tell them politely and wait. | Se lo digo con educación y espero.
          C: A sincere apology matters more than a discount. | Una disculpa sincera vale más que un descuento.
  - steps:
      - lead: Oh, wait a moment. | Ay, espera un momento.
        ask:
          A: There's a mistake in your bill. Can I see it, please? | Hay un error en tu cuenta. ¿Puedo verla, por favor?
          BC: I think I've overcharged you. Could you read me the total on your bill? | Creo que te he cobrado de más. ¿Me lees el total de tu cuenta?
        hint: Yes, it says seven euros. | Sí, pone siete euros.
        otherwise: Yes, it's my mistake. | Sí, el error es mío.
      - ask:
          A: I owe you two euros. Do you want the money or a muffin? | Te debo dos euros. ¿Quieres el dinero o una magdalena?
          BC: I owe you two euros. Would you rather have a refund or something to eat? | Te debo dos euros. ¿Prefieres que te los devuelva o algo de comer?
        hint: I'd like a muffin, please. | Prefiero una magdalena, por favor.
        echo: Here's {snack}, with my apologies. | Aquí tienes {snack}, con mis disculpas.
        otherwise: Here you are, and sorry again. | Aquí tienes, y perdona otra vez.
      - ask:
          A: Do you always check the bill? | ¿Siempre miras la cuenta?
          BC: Be honest. Would you have told me if I'd charged you too little? | Di la verdad. ¿Me habrías avisado si te hubiera cobrado de menos?
        hint: Yes, of course. I always check it. | Sí, claro. Siempre la reviso.
        ifYes: I need more customers like you. | Necesito más clientes como tú.
        ifNo: Then I'll have to be more careful. | Pues tendré que ir con más cuidado.
  - steps:
      - lead: Oops, I'm so sorry! | ¡Uy, cuánto lo siento!
        ask:
          A: There's water on your jacket. Are you okay? | Hay agua en tu chaqueta. ¿Estás bien?
          BC: I've knocked a glass of water over your jacket. Are you all right? | Te he tirado un vaso de agua en la chaqueta. ¿Estás bien?
        hint: Yes, I'm fine. It's only water. | Sí, estoy bien. Solo es agua.
        ifYes: What a relief. | Qué alivio.
        otherwise: Here, take this towel. | Toma esta toalla.
      - ask:
          A: Can I dry your jacket in the kitchen? | ¿Puedo secar tu chaqueta en la cocina?
          BC: Shall I hang your jacket by the oven so that it dries? | ¿Cuelgo tu chaqueta junto al horno para que se seque?
        hint: Yes, please. Here it is. | Sí, por favor. Aquí está.
        ifYes: It will be dry in five minutes. | En cinco minutos estará seca.
        ifNo: As you like. | Como quieras.
      - ask:
          A: I drop things every day. Do you drop things too? | Se me caen cosas todos los días. ¿A ti también?
          BC: Make me feel better. What's the clumsiest thing you've done in public? | Consuélame un poco. ¿Cuál ha sido tu mayor torpeza en público?
        hint: I once dropped a whole cake. | Una vez se me cayó un pastel entero.
  - steps:
      - lead: Look, there's something on that chair. | Mira, hay algo en esa silla.
        ask:
          A: It's a black bag. Is it yours? | Es un bolso negro. ¿Es tuyo?
          BC: Someone has left a bag behind. Is it yours, by any chance? | Alguien se ha dejado un bolso. ¿Es tuyo, por casualidad?
        hint: No, it isn't mine. | No, no es mío.
        ifYes: Strange, the tag has another customer's name. | Qué raro, la etiqueta lleva el nombre de otra clienta.
        ifNo: Then it belongs to another customer. | Entonces es de otra clienta.
      - ask:
          A: The bag is Marta's. Can you see a woman in a red coat? | El bolso es de Marta. ¿Ves a una mujer con un abrigo rojo?
          BC: I think the bag is Marta's. Did you see a woman in a red coat leave? | Creo que el bolso es de Marta. ¿Has visto salir a una mujer con un abrigo rojo?
        hint: Yes, she is at the bus stop. | Sí, está en la parada del autobús.
        ifYes: Pablo will run and tell her. | Pablo va corriendo a avisarla.
        otherwise: I'll keep it behind the counter. | Lo guardo detrás de la barra.
      - ask:
          A: People forget many things here. What do you often lose? | La gente olvida muchas cosas aquí. ¿Qué pierdes tú a menudo?
          BC: People leave all sorts of things here. What's the worst thing you've ever lost? | La gente se deja de todo aquí. ¿Qué es lo más importante que has perdido?
        hint:
          A: I often lose my keys. | Pierdo las llaves a menudo.
          BC: I once lost my passport on a trip. | Una vez perdí el pasaporte en un viaje.
  - steps:
      - lead: Oh, a big group is coming in. | Uy, entra un grupo grande.
        ask:
          A: Can you wait five more minutes? | ¿Puedes esperar cinco minutos más?
          BC: We're short of staff today. Could you wait a few more minutes? | Hoy nos falta personal. ¿Podrías esperar unos minutos más?
        hint: Yes, I'm not in a hurry. | Sí, no tengo prisa.
        ifYes: Thanks for your patience. | Gracias por tu paciencia.
        ifNo: Then your order goes first. | Entonces tu pedido va primero.
      - ask:
          A: The café is full now. Can this man sit next to you? | Ahora la cafetería está llena. ¿Puede sentarse este señor a tu lado?
          BC: We're out of seats. Is it all right if this gentleman sits next to you? | No quedan sitios. ¿Te parece bien que este señor se siente a tu lado?
        hint: Yes, of course. This chair is free. | Sí, claro. Esta silla está libre.
        ifYes: That's kind of you. | Qué amable.
        ifNo: I'll find him another seat. | Le busco otro sitio.
      - ask:
          A: Is the music too loud for you? | ¿La música está muy alta para ti?
          BC: It's getting noisy in here. Shall I turn the music down? | Empieza a haber mucho ruido. ¿Quieres que baje la música?
        hint: Yes, it's a little loud. | Sí, está un poco alta.
        ifYes: I'll turn it down. | Ahora la bajo.
        ifNo: Then I'll leave it as it is. | Entonces la dejo así.
