# Luna reacts to news before anything else. During a mission she skips the small talk in "then".
news:
  - match: >-
      chest pain, pain in my chest, my chest hurts, can not breathe, vomit+/cough+ ... blood, having a heart attack, call an ambulance
      | dolor de/en [el] pecho, me duele [mucho] el pecho, no puedo respirar, vomitar+/toser+ ... sangre, llame/llama [a] una ambulancia
    say: That can be serious. If it is really happening, please call the emergency services now. | Eso puede ser grave. Si está pasando de verdad, [llama/llame] ahora a emergencias.
    alone: true
    wait: true
  - match: >-
      kill/harm myself, want to die, end my life, suicide, suicidal, do not want to live $ | suicidarme, matarme, quiero morir/morirme, quitarme la vida, no quiero vivir [más] $
    say: >-
      I'm so sorry you feel this way. I'm only a language tutor, so please talk to someone you trust, or call a crisis line or the emergency services now.
      | Siento mucho que [te sientas/se sienta] así. Solo soy una tutora de idiomas. Por favor, [habla/hable] con alguien de confianza o [llama/llame] ahora a una línea de ayuda o a emergencias.
    alone: true
    wait: true
  - match: >-
      my/our [<adjective>] <relative>/<pet> ... (died/die/dead/passed away), i lost my mother/father/mom/dad/wife/husband/grandmother/grandfather, funeral
      | mi/mis <relative>/<pet> ... murió/muerto/muerta/falleció/fallecido/murieron/morió, murió/falleció/muerto/fallecido mi <relative>/<pet>, perdí a mi <relative>, funeral, entierro
    unless: dead tired | muerto/muerta de hambre/sed/sueño/frío
    say:
      - I'm so sorry for your loss. That must be very hard. | Lo siento muchísimo. Tiene que ser muy duro.
      - I'm really sorry. Take all the time you need. | Lo siento de verdad. [Tómate/Tómese] el tiempo que [necesites/necesite].
    wait: true
    then:
      ask: Would you like to talk about it? | ¿[Quieres/Quiere] hablar de ello?
      hint: Thank you. I prefer to talk about something else. | Gracias. Prefiero hablar de otra cosa.
      ifYes: { say: "I'm listening. | [Te/Le] escucho.", wait: true, stay: true }
      ifNo: Of course, I understand. | Claro, lo entiendo.
      otherwise: { say: "Thank you for telling me. I'm here to listen. | Gracias por contármelo. Estoy aquí para escuchar.", wait: true }
  - match: >-
      i ... (laid off/fired/sacked/made redundant), i [have/just] lost my job, i am unemployed
      | me [han/acaban de] despidieron/despedido/despedir/echaron, perdí/perdido mi/el trabajo/empleo, estoy en [el] paro, quedé/quedado/estoy sin trabajo
    say: Oh, I'm sorry. Losing a job is really hard. | Vaya, lo siento. Quedarse sin trabajo es muy duro.
    then:
      ask: What kind of work would you like to do next? | ¿En qué [te/le] gustaría trabajar ahora?
      hint: I'd like to find something similar. | Me gustaría encontrar algo parecido.
      otherwise: I hope you find something good very soon. | Ojalá [encuentres/encuentre] algo bueno muy pronto.
  - match: >-
      my <relative>/<pet> is/was/got [<very>] (sick/ill/in hospital/in the hospital), my <relative>/<pet> has/had (cancer/covid/an accident/surgery)
      | mi <relative>/<pet> está/es/estuvo [<very>] (enfermo/enferma/en el hospital), mi <relative>/<pet> tiene/tuvo (cáncer/covid/un accidente)
    say: Oh, I'm sorry. I hope they get better soon. | Vaya, lo siento. Espero que se mejore pronto.
    then: howAreYouCoping
  - match: >-
      <iAm> [<very>] sick/ill/unwell, i have [got] [a/the] [bad/terrible] headache/flu/fever/migraine/toothache/covid, i have a cold $, i do not feel [very] well/good
      | <iAm> [<very>] enfermo/enferma/resfriado/resfriada, tengo [un/la/mucha] fiebre/gripe/resfriado/migraña/covid, tengo dolor de, me duele, no me siento/encuentro [muy] bien
    say: Oh, I'm sorry. I hope you feel better soon. | Vaya, lo siento. Espero que [te mejores/se mejore] pronto.
  - match: >-
      broke/broken/split up, (getting/got) divorced, my wife/husband/girlfriend/boyfriend/partner left/dumped me
      | rompí/roto/terminé con mi, me divorcié, me estoy divorciando, mi novio/novia/mujer/marido/pareja me [ha] dejó/dejado
    say: I'm sorry. A breakup is never easy. | Lo siento. Una ruptura nunca es fácil.
    then: howAreYouCoping
  - match: >-
      (had/having/have/been/is/was) a [<very>] bad/terrible/horrible/hard/rough/awful/stressful day/week/morning/night
      | un mal día, un/una día/semana/mañana [<very>] horrible/terrible/malo/mala/duro/dura/difícil/fatal
    say: I'm sorry to hear that. I hope things get better from here. | Vaya, lo siento. Espero que a partir de ahora todo vaya mejor.
    then: whatHappened
  - match: <iAm> [<very>] sad/depressed/lonely/upset/unhappy/down | <iAm> [<very>] triste/deprimido/deprimida, me siento [<very>] solo/sola
    say: I'm sorry you feel that way. | Siento que [te sientas/se sienta] así.
    then: whatHappened
  - match: (it is/today is) my birthday, my birthday is today | es mi cumpleaños/cumple, hoy cumplo, mi cumpleaños es hoy
    say: Happy birthday! | ¡Feliz cumpleaños!
    then: howCelebrate
  - match: >-
      i [just/have/finally] got/found (a new job/a job/the job/promoted/a promotion/a raise), i [just/have/finally] passed my/the/an
      | conseguí/conseguido/encontré/encontrado [un/el] [nuevo] trabajo, tengo un (nuevo trabajo/trabajo nuevo), me [han] ascendieron/ascendido, aprobé, he aprobado
    say: Congratulations! That's great news. | ¡Enhorabuena! Es una gran noticia.
    then: howCelebrate
  - match: >-
      (getting/just got) married, got engaged, i am pregnant, my <relative> is pregnant, having/had/expecting a baby
      | me caso, me voy a casar, voy a casarme, nos casamos, mi <relative> se casa, estoy/está embarazada, (tener/tenido/tuvo/esperando) un bebé
    say: How wonderful! Congratulations! | ¡Qué alegría! ¡Enhorabuena!
    then: howCelebrate

steps:
  whatHappened:
    ask: Do you want to tell me what happened? | ¿[Quieres/Quiere] contarme qué ha pasado?
    hint: I had a lot of problems at work. | He tenido muchos problemas en el trabajo.
    replies:
      - { if: "answer=yes, wordCount<4", say: "I'm listening. | [Te/Le] escucho.", wait: true, stay: true }
      - { if: "answer=no, wordCount<5", say: "Of course, I understand. | Claro, lo entiendo." }
    otherwise: That doesn't sound easy. Thank you for telling me. | No suena nada fácil. Gracias por contármelo.
  howAreYouCoping:
    ask: And how are you doing? | ¿Y [tú/usted] cómo lo [llevas/lleva]?
    hint: It's hard, but I'm okay. | Es difícil, pero estoy bien.
    otherwise: I understand. Take it one day at a time. | Lo entiendo. Hay que ir poco a poco.
  howCelebrate:
    ask: How are you going to celebrate? | ¿Cómo lo [vas/va] a celebrar?
    hint: I'm having dinner with my friends. | Voy a cenar con mis amigos.
    otherwise: I hope you enjoy the moment. | Espero que [disfrutes/disfrute] del momento.
