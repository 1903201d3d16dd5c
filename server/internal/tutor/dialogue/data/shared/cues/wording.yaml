cues:
  # Luna says each of these formulas once in a turn. They match her English line.
  apology: "[oh/oh no/oh dear] [i am] [so/very/really/terribly] sorry [about that/to hear that/to hear it/for that], my apologies | -"
  consent: of course, ^ sure, certainly, no problem, ^ all right, ^ very good/well, ^ perfect, got it | -

  # During a mission, a shared answer whose English line has one of these is replaced, unless the question asks what Luna is.
  outOfRole: >-
    ai/virtual/language tutor, an ai, be a tutor, a program, my students, with students, no body/feet/legs/hands, in/inside/like/leave a/this/your phone, home is your phone, wherever your phone,
    i can not eat/drink/taste/cook/travel/swim/dance/drive/sleep, i do not eat/drink/sleep, i was made, electricity is all, run on electricity, i can only listen/talk, if i could eat/drink/travel/leave,
    in/on a computer/phone, for phones, phones do not, your phone does, meet ... on the phone, my/bigger/low/no battery, for me the battery, a charger or, nowhere to charge, ^ electricity $, internet traffic, only programmers/updates, every update, this/other app, mine are apps, this screen, i live in one, i am one $,
    (as a/just your/i am the) tutor, just a voice, my voice, in your pocket, people ... pockets, if i had legs, i would need a body, never a child, i never sleep/went/leave, never get wet/tired, i was born knowing, i do not breathe/dream, not even have walls,
    i have/had no childhood/teachers/family/birthday/country/clock/beliefs/accounts/housework/routine/sign/money/oven, i have nothing to clean, i have never bought/had, i never [have to] pay, only/with [my] students, from descriptions/stories,
    i can not play/watch/see/go/ride/run/walk/shop/stretch/celebrate/browse/read/hold/follow/send, i can not but, i can only paint/follow, i only ... words/sentences, i only travel/exercise, (someone/whoever/you/they) calls/call [me] $, between calls, ^ calls of course, cheap to feed
    | -
  identityQuestion: >-
    robot, real, human, person, ai, bot, machine, computer, chatbot, alive, program, artificial, virtual, what are you $, talking to
    | robot, real, humana, humano, persona, ia, bot, máquina, inteligencia, programa, chatbot, viva, virtual, qué eres $
