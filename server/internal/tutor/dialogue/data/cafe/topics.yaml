# Talk across the counter after the mission, in this order.
topics:
  - id: cafe_neighborhood
    name: the neighborhood | el barrio
    steps:
      - lead: Most of my customers are neighbors. | Casi todos mis clientes son del barrio.
        ask:
          A: Do you live near here? | ¿Vive usted cerca?
          BC: Are you local, or just passing through? | ¿Vive por aquí o está de paso?
        hint: I live ten minutes away. | Vivo a diez minutos.
        self: I live just above the café. | Yo vivo justo encima de la cafetería.
        answeredBy: i/we live, tourist, on vacation/holiday, visiting, passing through, just moved, i work near/next/across | vivo, vivimos, turista, de vacaciones/visita/paso, mudado, trabajo (cerca/aquí a el lado)
        replies:
          - match: office, work+, study, university | oficina, trabajo, estudio, universidad
            unless: trip, for work | viaje, por trabajo
            say: Then we're on your way! | ¡Entonces le pillamos de camino!
          - match: tourist, vacation, holiday, visit+, passing, trip, traveling, here for, hotel | turista, vacaciones, visita, visitando, de paso/viaje, hotel, unos días
            say: Then I hope you enjoy your stay! | ¡Pues que disfrute de la visita!
            then:
              ask: What do you want to see in the city? | ¿Qué quiere ver en la ciudad?
              hint: I want to see the old town. | Quiero ver el casco antiguo.
              replies:
                - match: castle, museum, cathedral, old town, beach, park, flamenco, palace, church | castillo, museo, catedral, casco, playa, parque, flamenco, palacio, iglesia
                  say: Good choice. It's well worth it. | Buena elección. Merece mucho la pena.
              otherwise: Don't miss the market, either. It's just around the corner. | No se pierda tampoco el mercado. Está aquí al lado.
          - match: near, nearby, local, close, around/round the corner, next door, this street, i live here, <duration> | cerca, por aquí, a el lado, barrio, <duration>
            if: no answer=no
            say: &neighbors Then I hope to see you often! | ¡Entonces espero que venga a menudo!
        ifYes: *neighbors
        ifNo: Thanks for coming all this way. | Gracias por venir hasta aquí.
      - ask:
          A: Do you know another good café? | ¿Conoce otra buena cafetería?
          B: Do you have a favorite café where you live? | ¿Tiene una cafetería favorita donde vive?
          C: Do you know any other independent cafés that have survived the big chains? | ¿Conoce alguna otra cafetería de barrio que haya sobrevivido a las grandes cadenas?
        hint: Yes, there is a small one on the corner. | Sí, hay una pequeña en la esquina.
        replies:
          - match: closed, shut, used to | cerró, cerrado, cerraron, había
            say: What a shame. Small cafés need their neighbors. | Qué pena. Las cafeterías pequeñas necesitan a sus vecinos.
          - match: this one, yours, this/your place/café | esta $, la suya, este sitio, esta/su cafetería
            say: That's the best thing I've heard today! | ¡Es lo mejor que he oído hoy!
          - match: <criticism>, expensive, not [very/as/so] good | <criticism>, caro, cara, no es [muy/tan] bueno/buena
            say: Then you'd better come here. | Entonces mejor venga aquí.
        ifYes: Then I have competition! | ¡Entonces tengo competencia!
        ifNo: Well, you always have this one. | Bueno, siempre le queda esta.
  - id: cafe_mornings
    name: mornings | las mañanas
    steps:
      - lead: I get up at five to open the café. | Yo me levanto a las cinco para abrir.
        ask:
          A: Do you get up early? | ¿Usted se levanta pronto?
          BC: Would you call yourself a morning person? | ¿A usted se le da bien madrugar?
        hint: Yes, I get up at seven. | Sí, me levanto a las siete.
        self: I'm used to it by now. I'm in bed by ten. | Yo ya estoy acostumbrada. Me acuesto a las diez.
        answeredBy: i get/wake/got/woke up | me levanto/despierto/levanté, madrugo
        replies:
          - match: have to, no choice, baby, kids, children | no me queda otra, por obligación, qué remedio, bebé, niños, hijos
            say: Then you've earned your coffee. | Entonces se ha ganado el café.
          - match: alarm, night owl, hate, terrible, awful, late | alarma, despertador, fatal, odio, me cuesta, tarde
            say: Luckily, we serve breakfast late too. | Por suerte, también damos desayunos tarde.
        ifYes: Then come for the first bread of the day. | Pues venga a probar el primer pan del día.
        ifNo: Luckily, we serve breakfast late too. | Por suerte, también damos desayunos tarde.
      - ask:
          A: What do you eat for breakfast at home? | ¿Qué desayuna en casa?
          BC: What does breakfast look like on a normal day? | ¿Cómo es su desayuno en un día normal?
        hint: I eat toast and fruit. | Desayuno tostadas y fruta.
        self: I have toast with tomato and olive oil. | Yo tomo una tostada con tomate y aceite.
        replies:
          - match: <food>, cereal, bread, oatmeal | <food>, cereales, pan, avena
            say: That's a good way to start the day. | Es una buena forma de empezar el día.
          - match: <drink> | <drink>
            say: Nothing like {drink} to wake up. | Nada como {drink} para despertarse.
        ifNo: I couldn't last until lunch like that! | ¡Yo así no llegaría a la comida!
  - id: cafe_plans
    name: today's plans | los planes de hoy
    steps:
      - lead: It's a lovely day. | Hace un día precioso.
        ask:
          A: What are you doing later? | ¿Qué va a hacer después?
          BC: What does the rest of your day look like? | ¿Cómo se le presenta el resto del día?
        hint: I'm going to work. | Voy a trabajar.
        self: I'll be here until eight. | Yo estaré aquí hasta las ocho.
        answeredBy: way/go/going to work, have a meeting/exam/class, must work, start working | voy a trabajar, tengo una/un reunión/examen/clase, tengo que trabajar
        replies:
          - match: work+, office, meeting $ | trabajar+, trabajo, oficina, reunión
            say: I hope work goes quickly today. | Que le sea leve el trabajo.
          - match: study+, class, school, university, exam | estudiar+, clase, escuela, universidad, examen
            say: Good luck with your studies. | Suerte con los estudios.
          - match: walk+, park, beach, museum, shopping, visit+, friend, movie, cinema | pasear, paseo, parque, playa, museo, compras, visitar, amigo, cine
            say: That sounds like a lovely plan. | Me parece un plan estupendo.
          - match: home, rest, relax, sleep, nothing | casa, descansar, dormir, nada
            say: A quiet day is a good plan too. | Un día tranquilo también es un buen plan.
  - id: cafe_cooking
    name: cooking | la cocina
    steps:
      - lead: I bake all our cakes myself. | Todas las tartas las hago yo.
        ask:
          A: Do you like to cook? | ¿A usted le gusta cocinar?
          BC: Are you any good in the kitchen? | ¿A usted se le da bien la cocina?
        hint: Yes, I cook every day. | Sí, cocino todos los días.
        self: I love it, especially baking. | A mí me encanta, sobre todo la repostería.
        ifYes:
          say: Maybe I should hire you! | ¡A lo mejor debería ofrecerle trabajo!
          then:
            ask: What is your best dish? | ¿Cuál es su mejor plato?
            hint: My best dish is chicken with rice. | Mi mejor plato es el pollo con arroz.
            self: Mine is carrot cake. | El mío es la tarta de zanahoria.
            otherwise: You'll have to give me the recipe. | Me tiene que dar la receta.
        ifNo: That's what cafés are for! | ¡Para eso estamos las cafeterías!
