topics:
  - id: weekends
    name: weekends | los fines de semana
    match: weekend, saturday, sunday, day off | fin de semana, finde, sábado, domingo, día libre
    opinion: Every day is the same for me, but I love hearing about weekends. | Para mí todos los días son iguales, pero me encanta oír hablar del fin de semana.
    favorite: I like Saturdays, because people have time to talk. | Me gustan los sábados, porque la gente tiene tiempo de hablar.
    frames:
      like: Days off are the best part of the week. | Los días libres son lo mejor de la semana.
    opener:
      ask:
        A: Do you have plans for the weekend? | ¿[Tienes/Tiene] planes para el fin de semana?
        BC: Have you got anything lined up for the weekend? | ¿[Tienes/Tiene] algo pensado para el fin de semana?
      hint: Yes, I'm going to see my friends. | Sí, voy a ver a mis amigos.
      self: I'll be here, ready to chat. | Yo estaré aquí, lista para charlar.
      answeredBy: this/next weekend | este/próximo fin de semana
      replies:
        - match: work+, study+ | trabajar+, estudiar+
          say: I hope you get some rest too. | Espero que también [puedas/pueda] descansar.
        - if: answer=yes, wordCount<4
          say: Oh, good! | ¡Qué bien!
          then: weekendPlan
      ifYes: I hope it all goes well. | Espero que todo salga bien.
      ifNo: Well, I hope it's a good weekend. | Bueno, espero que sea un buen fin de semana.
    steps:
      - id: lastWeekend
        ask:
          A: What did you do last weekend? | ¿Qué [hiciste/hizo] el fin de semana pasado?
          BC: What was the highlight of last weekend? | ¿Qué fue lo mejor del fin de semana pasado?
        hint: I stayed at home and rested. | Me quedé en casa y descansé.
        self: I talked with my students, as always. | Yo hablé con mis alumnos, como siempre.
        frame: past
        answeredBy: last weekend | fin de semana pasado
        replies:
          - match: nothing, home, rest+, sleep+ | nada, en casa, descansar+, dormir+
            say: Sometimes that's exactly what you need. | A veces es justo lo que hace falta.
          - match: work+, study+ | trabajar+, estudiar+
            say: That's not much of a break! | ¡Eso no es mucho descanso!
        otherwise: Every weekend is different. | Cada fin de semana es diferente.
      - ask: Do you prefer going out or staying at home? | ¿[Prefieres/Prefiere] salir o [quedarte/quedarse] en casa?
        hint: I prefer staying at home. | Prefiero quedarme en casa.
        self: I always stay in. | Yo siempre me quedo en casa.
        answeredBy: stay+ [at] home | quedarme/quedo en casa
        replies:
          - match: both, depends | las/los dos, depende
            say: A bit of each is a good balance. | Un poco de cada cosa es un buen equilibrio.
          - match: home, stay+ | casa, quedarme
            unless: <nearHome> | <nearHome>
            say: There's no place like home. | Como en casa, en ningún sitio.
          - match: out | salir
            say: A change of scene does you good. | Cambiar de aires sienta bien.
      - ask: Do you sleep late on Sundays? | ¿[Duermes/Duerme] hasta tarde los domingos?
        hint: Yes, until ten. | Sí, hasta las diez.
        self: I never sleep at all. | Yo no duermo nunca.
        answeredBy: sleep+ late/in | dormir+ hasta tarde
        ifYes: That's what Sundays are for. | Para eso están los domingos.
        ifNo: For many people, Sunday starts early too. | Para mucha gente, el domingo también empieza temprano.
      - if: band=B/C
        ask: What would you do with a three-day weekend every week? | ¿Qué [harías/haría] con tres días libres cada semana?
        hint: I'd take more short trips. | Haría más viajes cortos.
        self: I'd learn a third language. | Yo aprendería un tercer idioma.
        otherwise: One extra day would change a lot. | Un día más cambiaría muchas cosas.
      - ask: Who do you spend your weekends with? | ¿Con quién [pasas/pasa] los fines de semana?
        hint: With my family. | Con mi familia.
        self: With whoever calls me. | Con quien me llame.
        replies:
          - match: <withFamily>, <withPartner>, <withFriends> | <withFamily>, <withPartner>, <withFriends>
            say: That's time well spent. | Es tiempo bien empleado.
          - match: <byMyself> | <byMyself>
            say: Time for yourself is valuable too. | El tiempo para uno mismo también vale mucho.

steps:
  weekendPlan:
    ask: What are you going to do? | ¿Qué [vas/va] a hacer?
    hint: I'm going to see my friends. | Voy a ver a mis amigos.
    frame: plan
    otherwise: I hope it goes well. | Espero que vaya bien.
