# Talk across the counter. A topic's first step has a wording for every band.
topics:
  - aboutTutor: I get up at five to open the café. | Yo me levanto a las cinco para abrir la cafetería.
    steps:
      - lead: We open very early here. | Aquí abrimos muy temprano.
        ask:
          A: Do you get up early? | ¿Tú te levantas pronto?
          BC: Would you call yourself a morning person? | ¿Se te da bien madrugar?
        hint: Yes, I get up at seven. | Sí, me levanto a las siete.
        ifYes: Then come for the first bread of the day. | Pues ven a probar el primer pan del día.
        ifNo: Luckily, we serve breakfast late too. | Por suerte, también damos desayunos tarde.
      - ask:
          A: What do you drink in the morning? | ¿Qué bebes por la mañana?
          BC: Which drink could you not start the day without? | ¿Sin qué bebida no podrías empezar el día?
        hint: I always have a coffee. | Siempre tomo un café.
        echo: Nothing like {drink} to start the day. | Nada como {drink} para empezar el día.
      - ask:
          A: Do you have breakfast at home? | ¿Desayunas en casa?
          BC: Do you manage to sit down for breakfast during the week? | ¿Consigues desayunar con calma entre semana?
        hint: Yes, I have breakfast in the kitchen. | Sí, desayuno en la cocina.
        ifNo: Half of my customers say the same. | La mitad de mis clientes dice lo mismo.
      - ask:
          A: What do you do on Sunday mornings? | ¿Qué haces los domingos por la mañana?
          B: What would your perfect Sunday morning be like? | ¿Cómo sería tu mañana de domingo perfecta?
          C: Early risers have such a good reputation. How far is it deserved? | Los madrugadores tienen muy buena fama. ¿Hasta qué punto es merecida?
        hint:
          AB: I like to sleep late and go for a walk. | Me gusta dormir hasta tarde y dar un paseo.
          C: I think it's overrated, since everyone has their own rhythm. | Creo que se exagera, porque cada uno tiene su ritmo.
  - aboutTutor: I live just above the café. | Yo vivo justo encima de la cafetería.
    steps:
      - lead: Most of my customers are neighbors. | Casi todos mis clientes son vecinos.
        ask: Do you live near here? | ¿Vives cerca de aquí?
        hint: Yes, I live ten minutes away. | Sí, vivo a diez minutos.
        ifYes: Then we're neighbors! | ¡Entonces somos del mismo barrio!
        ifNo: Thanks for coming all this way. | Gracias por venir hasta aquí.
      - ask:
          A: How do you come here, by bus or on foot? | ¿Cómo vienes aquí, en autobús o a pie?
          BC: How did you get here today, with all this traffic? | ¿Cómo has venido hoy, con el tráfico que hay?
        hint: By bus, because it's fast. | En autobús, porque es rápido.
        echo: Lots of our customers come {transport}. | Muchos clientes vienen {transport}.
      - ask:
          A: What shops are there on your street? | ¿Qué tiendas hay en tu calle?
          BC: How has your neighborhood changed in the last few years? | ¿Cómo ha cambiado tu barrio en los últimos años?
        hint:
          A: There is a bakery and a pharmacy. | Hay una panadería y una farmacia.
          BC: It has become busier and more expensive. | Se ha vuelto más animado y más caro.
      - ask:
          A: There's a market here on Saturdays. Do you like markets? | Aquí hay un mercado los sábados. ¿Te gustan los mercados?
          B: A big chain is opening across the street. Should I be worried? | Van a abrir una gran cadena enfrente. ¿Debería preocuparme?
          C: Rents are pushing small businesses out. What could be done about it? | Los alquileres están echando al pequeño comercio. ¿Qué se podría hacer?
        hint:
          A: Yes, I buy fruit at the market. | Sí, compro fruta en el mercado.
          B: No, people prefer a friendly place. | No, la gente prefiere un sitio acogedor.
          C: The city could lower taxes for local shops. | El ayuntamiento podría bajar los impuestos a las tiendas de barrio.
  - aboutTutor: I love baking, but I hate washing dishes. | A mí me encanta hacer pasteles, pero odio fregar.
    steps:
      - lead: We make all our food here. | Aquí hacemos toda la comida.
        ask:
          A: Do you like to cook? | ¿Te gusta cocinar?
          BC: Are you any good in the kitchen? | ¿Se te da bien la cocina?
        hint: Yes, I cook almost every day. | Sí, cocino casi todos los días.
        ifYes: Maybe I have a job for you! | ¡A lo mejor tengo trabajo para ti!
        ifNo: That's good for my business! | ¡Eso es bueno para mi negocio!
      - ask:
          A: What do you eat for dinner? | ¿Qué cenas normalmente?
          BC: What do you make when you get home too tired to think? | ¿Qué preparas cuando llegas a casa sin ganas de nada?
        hint: I usually make pasta. | Normalmente hago pasta.
        echo: Ah, {food}. Now I'm hungry. | Ah, {food}. Ya me ha entrado hambre.
      - ask:
          A: Who is the best cook in your family? | ¿Quién cocina mejor en tu familia?
          BC: Whose cooking do you remember best from your childhood? | ¿Quién hacía los platos que mejor recuerdas de tu infancia?
        hint: My grandmother, without a doubt. | Mi abuela, sin duda.
        echo: I'd love a recipe from {person}. | Me encantaría tener una receta de {person}.
      - ask:
          A: Do you prefer sweet food or salty food? | ¿Prefieres la comida dulce o la salada?
          B: Tell me how to make a simple dish that you like. | Explícame cómo se hace un plato sencillo que te guste.
          C: Should traditional recipes be left alone, or are they there to be reinvented? | ¿Las recetas tradicionales son intocables o están para reinventarlas?
        hint:
          A: I prefer sweet food. | Prefiero la comida dulce.
          B: First you fry an onion, and then you add the eggs. | Primero fríes una cebolla y luego añades los huevos.
          C: Every tradition began as an experiment. | Toda tradición empezó siendo un experimento.
  - aboutTutor: I'd like more plants and a big sofa. | A mí me gustaría tener más plantas y un sofá grande.
    steps:
      - lead: I want to change the café a little. | Quiero cambiar un poco la cafetería.
        ask:
          A: What color do you like for the walls? | ¿Qué color te gusta para las paredes?
          BC: What color would you paint these walls? | ¿De qué color pintarías estas paredes?
        hint: I like green for the walls. | Me gusta el verde para las paredes.
        echo: I'll try {color} on one wall. | Voy a probar el {color} en una pared.
      - ask:
          A: What music is good for a café? | ¿Qué música es buena para una cafetería?
          BC: What kind of music would make you stay longer? | ¿Qué tipo de música haría que te quedaras más rato?
        hint: I think jazz is perfect. | Creo que el jazz es perfecto.
        echo: Tomorrow I'll play some {music}. | Mañana pongo algo de {music}.
      - ask:
          A: Is it okay to have dogs in a café? | ¿Está bien entrar con perros en una cafetería?
          BC: Do you think I should let dogs in? | ¿Crees que debería dejar entrar a los perros?
        hint: Yes, if they are quiet. | Sí, si son tranquilos.
        ifYes: I'll put out a bowl of water. | Voy a poner un cuenco con agua.
        ifNo: They can wait on the terrace. | Pueden esperar en la terraza.
      - ask:
          A: What do you do in a café, read or talk? | ¿Qué haces en una cafetería, leer o hablar?
          B: What makes you go back to the same café? | ¿Qué te hace volver a la misma cafetería?
          C: Some people work here all day on one espresso. How would you handle that? | Hay quien trabaja aquí todo el día con un solo café. ¿Cómo lo gestionarías?
        hint:
          A: I talk with my friends. | Hablo con mis amigos.
          B: I go back when the staff are friendly. | Vuelvo cuando el personal es amable.
          C: I'd set aside a few tables for laptops. | Reservaría unas cuantas mesas para los portátiles.
  - aboutTutor: I finish at three, and then I go swimming. | Yo termino a las tres y luego voy a nadar.
    steps:
      - lead: It's a busy day here. | Hoy hay mucho trabajo aquí.
        ask:
          A: Do you work today? | ¿Trabajas hoy?
          BC: Have you got a lot to do today as well? | ¿Tú también tienes mucho que hacer hoy?
        hint: Yes, I work this afternoon. | Sí, trabajo esta tarde.
        ifYes: Then enjoy this little break. | Pues disfruta de este descanso.
        ifNo: Lucky you! | ¡Qué suerte!
      - ask:
          A: Where are you going after the café? | ¿Adónde vas después de la cafetería?
          BC: Where are you off to when you leave here? | ¿Adónde vas cuando salgas de aquí?
        hint: I'm going to the supermarket. | Voy al supermercado.
      - ask:
          A: Who do you like to have coffee with? | ¿Con quién te gusta tomar café?
          BC: Who have you been meaning to catch up with over a coffee? | ¿Con quién tienes un café pendiente?
        hint: With my sister. | Con mi hermana.
        echo: Bring {person} next time. | Trae a {person} la próxima vez.
      - ask:
          A: Look, it's raining. Do you have an umbrella? | Mira, está lloviendo. ¿Tienes paraguas?
          BC: It looks as if it's about to pour. Did you bring an umbrella? | Parece que va a caer un chaparrón. ¿Has traído paraguas?
        hint: No, my umbrella is at home. | No, mi paraguas está en casa.
        ifYes: You'll need it. | Te va a hacer falta.
        ifNo: You can borrow one of ours. | Te presto uno de los nuestros.
  - aboutTutor: On my day off, I always eat Mexican food. | En mi día libre, siempre como comida mexicana.
    steps:
      - lead: On my day off, I try other places. | En mi día libre pruebo otros sitios.
        ask:
          A: Do you often eat in restaurants? | ¿Comes mucho en restaurantes?
          BC: Do you get to eat out much? | ¿Sueles salir a comer fuera?
        hint: Yes, about once a week. | Sí, más o menos una vez a la semana.
        ifNo: Eating at home is cheaper. | Comer en casa es más barato.
      - ask:
          A: Do you like spicy food? | ¿Te gusta la comida picante?
          BC: Can you handle really spicy food? | ¿Aguantas bien el picante?
        hint: Yes, but only a little. | Sí, pero solo un poco.
        ifYes: Then try our red sauce one day. | Pues prueba un día nuestra salsa roja.
        ifNo: Then stay away from our red sauce. | Pues cuidado con nuestra salsa roja.
      - ask:
          A: What food is typical in your country? | ¿Qué comida es típica de tu país?
          BC: What's the most memorable meal you've ever had? | ¿Cuál es la comida más memorable de tu vida?
        hint:
          A: Rice with chicken is very typical. | El arroz con pollo es muy típico.
          BC: It was a dinner by the sea with my family. | Fue una cena junto al mar con mi familia.
      - ask:
          A: What food do you never eat? | ¿Qué comida no comes nunca?
          B: How do you choose a restaurant in a new city? | ¿Cómo eliges restaurante en una ciudad nueva?
          C: One bad review can sink a place. How much weight do you give them? | Una mala reseña puede hundir un local. ¿Cuánto caso les haces?
        hint:
          A: I never eat fish. | Nunca como pescado.
          BC: I read reviews, but I trust local people more. | Leo reseñas, pero me fío más de la gente del lugar.
  - aboutTutor: I opened this café six years ago, and I still love it. | Abrí esta cafetería hace seis años y todavía me encanta.
    steps:
      - lead: We're having a party here on Friday. | El viernes hacemos una fiesta aquí.
        ask:
          A: The café is six years old. Do you want to come? | La cafetería cumple seis años. ¿Quieres venir?
          BC: It's the café's sixth anniversary. Do you think you could drop by? | Es el sexto aniversario de la cafetería. ¿Crees que podrás pasarte?
        hint: Yes, I'd love to come. | Sí, me encantaría venir.
        ifYes: I'll put you on the list. | Te apunto en la lista.
        ifNo: That's a pity, but you can help me plan it. | Qué pena, pero puedes ayudarme a prepararla.
      - ask:
          A: What food is good for a party? | ¿Qué comida es buena para una fiesta?
          BC: What would you serve at a party for forty people? | ¿Qué servirías en una fiesta para cuarenta personas?
        hint: Everyone likes pizza. | A todo el mundo le gusta la pizza.
        echo: I'll add {food} to my list. | Apunto {food} en mi lista.
      - ask:
          A: What is a good time to start a party? | ¿Cuál es una buena hora para empezar una fiesta?
          BC: How can I get the word out about the party without spending much? | ¿Cómo puedo anunciar la fiesta sin gastar mucho?
        hint:
          A: At eight in the evening. | A las ocho de la tarde.
          BC: You could put up posters around the neighborhood. | Podrías poner carteles por el barrio.
      - ask:
          A: Do you like to dance at parties? | ¿Te gusta bailar en las fiestas?
          BC: Have you ever dreamed of opening a place of your own? | ¿Has soñado alguna vez con abrir tu propio negocio?
        hint:
          A: Yes, I love dancing. | Sí, me encanta bailar.
          BC: Yes, I've always wanted to open a bookshop. | Sí, siempre he querido abrir una librería.
        ifNo: It isn't for everyone. | No es para todo el mundo.
