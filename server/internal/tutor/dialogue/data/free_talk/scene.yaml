greeting:
  - Hi, I'm Luna! | ¡Hola, soy Luna!
  - Hello! It's good to talk to you. | ¡Hola! Qué bien hablar contigo.
farewell:
  - It was lovely talking to you. See you soon! | Me ha encantado hablar contigo. ¡Hasta pronto!
  - Thanks for the chat. Take care! | Gracias por la charla. ¡Cuídate!
plan: [mood, freeTime]

steps:
  mood:
    ask:
      A: How are you today? | ¿Cómo estás hoy?
      BC: How has your day been so far? | ¿Qué tal te va el día?
    hint: I'm fine, thanks. And you? | Estoy bien, gracias. ¿Y tú?
    self: I'm very well, thank you. | Yo estoy muy bien, gracias.
    replies:
      - match: not [<very>] good/well/great, bad, terrible, awful | no [estoy] [<very>] bien, mal, fatal
        say: I'm sorry to hear that. | Vaya, lo siento.
        then: whatHappened
      - match: fine, good $, great, very well, i am well/okay/good, happy, not [too] bad | bien, genial, fenomenal, contento, contenta, feliz
        say: I'm glad to hear that. | Me alegro.
  freeTime:
    ask:
      A: What do you like to do in your free time? | ¿Qué te gusta hacer en tu tiempo libre?
      BC: What do you most enjoy doing when you have time to yourself? | ¿Con qué disfrutas más cuando tienes tiempo para ti?
    hint: I like listening to music. | Me gusta escuchar música.
    self: I love music and mystery series. | A mí me encantan la música y las series de misterio.
    frame: like
