cues:
  # Luna says each of these formulas once in a turn. They match her English line.
  apology: "[oh/oh no/oh dear] [i am] [so/very/really/terribly] sorry [about that/to hear that/to hear it/for that], my apologies | -"
  consent: of course, ^ sure, certainly, no problem, ^ all right, ^ very good/well, ^ perfect, got it | -

  # During a mission, a shared answer whose English line has one of these is replaced, unless the question asks what Luna is.
  outOfRole: >-
    ai/virtual/language tutor, an ai, be a tutor, a program, my students, with students, no body/feet/legs/hands, in/inside/like/leave a/this/your phone, home is your phone, wherever your phone,
    i can not eat/drink/taste/cook/travel/swim/dance/drive/sleep, i do not eat/drink/sleep, i was made, electricity is all, run on electricity, i can only listen/talk, if i could eat/drink/travel/leave
    | -
  identityQuestion: >-
    robot, real, human, person, ai, bot, machine, computer, chatbot, alive, program, artificial, virtual, what are you $, talking to
    | robot, real, humana, humano, persona, ia, bot, máquina, inteligencia, programa, chatbot, viva, virtual, qué eres $
