# Questions that follow a reaction in several topics. Each is asked once in a call.
steps:
  howWasIt:
    ask: How was it? | ¿Qué tal estuvo?
    hint: It was really good. | Estuvo muy bien.
    answeredBy: it was [<very>] <praise>/<criticism> | fue/estuvo [<very>] <praise>/<criticism>
    replies:
      - match: not [<very>] <praise>, <criticism> | no ... bien/<praise>, <criticism>
        say: &disappointing Oh, what a shame. Better luck next time. | Vaya, qué pena. A ver si la próxima vez va mejor.
      - match: <praise>, loved, liked, enjoyed | <praise>, bien, me encantó/gustó
        say: &enjoyed I'm glad you enjoyed it. | Me alegro de que [te/le] gustara.
      - match: okay, fine, so so | regular, normal, más o menos
        say: Not bad, then, but nothing special. | Ni bien ni mal, entonces.
  didYouLikeIt:
    ask:
      A: Did you like it? | ¿[Te/Le] gustó?
      BC: Was it worth watching? | ¿Mereció la pena?
    hint: Yes, I liked it a lot. | Sí, me gustó mucho.
    answeredBy: it was [<very>] <praise>/<criticism>, i loved/liked/hated it | fue/estuvo [<very>] <praise>/<criticism>, me gustó/encantó
    replies:
      - match: not [<very>] <praise>, <criticism> | no ... <praise>, <criticism>
        say: *disappointing
      - match: <praise>, loved, liked | <praise>, me encantó/gustó
        say: *enjoyed
    ifYes: *enjoyed
    ifNo: *disappointing
  whatIsItAbout:
    ask:
      A: What is it about? | ¿De qué trata?
      BC: How would you sum it up, without giving away the ending? | ¿De qué trata, sin contarme el final?
    hint: It's about a family with a secret. | Trata de una familia con un secreto.
    answeredBy: it is about | trata de/sobre
    replies:
      - match: love, couple | amor, pareja, enamorar+
        say: It's hard to resist a good love story. | Es difícil resistirse a una buena historia de amor.
      - match: murder, crime, detective, police, killer, secret | asesinato, crimen, detective, policía, asesino, secreto
        say: Oh, I love a good mystery. | Ah, me encanta un buen misterio.
      - match: about, story | trata, sobre, historia, va de, ^ de
        say: &story That sounds like quite a story. | Parece toda una historia.
    otherwise: *story
  whyThatPlan:
    ask:
      A: Why do you want to do that? | ¿Por qué [quieres/quiere] hacerlo?
      BC: What gave you the idea? | ¿Cómo se [te/le] ocurrió la idea?
    hint: I have always wanted to do it. | Siempre he querido hacerlo.
    answeredBy: <iPlan> & (because/so that/for my) | <iPlan> & (porque/para <infinitive>/para mi)
    replies:
      - match: always, dream | siempre, sueño
        say: Then it's time to make it happen. | Entonces ya es hora de hacerlo realidad.
    otherwise: I hope it works out for you. | Ojalá [te/le] salga bien.
  haveYouAskedForHelp:
    ask: Have you asked anyone for help? | ¿[Has/Ha] pedido ayuda a alguien?
    hint: Yes, I called a friend. | Sí, he llamado a un amigo.
    ifYes: Good, that was the right thing to do. | Bien, es lo mejor que se podía hacer.
    ifNo: It's worth asking. People are often glad to help. | Vale la pena pedirla. La gente suele echar una mano.
    otherwise: I understand. I hope it all ends well. | Entiendo. Ojalá todo acabe bien.
  whatHappenedNext:
    ask:
      A: What happened next? | ¿Y qué pasó después?
      BC: And how did it all turn out? | ¿Y cómo acabó la cosa?
    hint: In the end, everything was fine. | Al final todo salió bien.
    replies:
      - match: fine, okay, well, luckily | bien, por suerte, afortunadamente
        say: I'm glad it ended well. | Me alegro de que acabara bien.
      - match: ^ nothing | ^ nada
        say: So that was the end of it. | Así que ahí quedó la cosa.
    otherwise: Thanks for telling me the story. | Gracias por contarme la historia.
  whatDoYouLikeAboutIt:
    ask:
      A: What do you like most? | ¿Qué es lo que más [te/le] gusta?
      BC: What appeals to you most? | ¿Qué es lo que más [te/le] atrae?
    hint: It helps me relax. | Me ayuda a relajarme.
    answeredBy: <iLike> & because | <iLike> & porque
    replies:
      - match: <forRelaxing> | <forRelaxing>
        say: We all need something that calms us down. | Todos necesitamos algo que nos dé calma.
      - match: fun, funny, exciting, happy | divertido, divertida, emocionante, feliz
        say: Having fun is the best reason of all. | Pasarlo bien es el mejor motivo.
      - match: people, <withFriends>, <withFamily> | gente, <withFriends>, <withFamily>
        say: It's the people who make things special. | Son las personas las que hacen especiales las cosas.
    otherwise: I can see the appeal. | Lo entiendo perfectamente.
  planCompany:
    ask: Who would you like to do that with? | ¿Con quién [te/le] gustaría hacerlo?
    hint: With my best friend. | Con mi mejor amiga.
    answeredBy: <iPlan> & (with/we/them/him/her/together/alone/<relative>) | <iPlan> & (con/vamos/queremos/juntos/juntas/invitar+/<relative>/solo $/sola)
    replies:
      - match: <withFamily>, <withFriends>, <withPartner> | <withFamily>, <withFriends>, <withPartner>
        say: Good company makes any plan better. | La buena compañía mejora cualquier plan.
      - match: <byMyself> | <byMyself>
        say: Then you can go at your own speed. | Así [puedes/puede] ir a [tu/su] ritmo.
