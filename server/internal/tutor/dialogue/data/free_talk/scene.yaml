greeting:
  - Hi, I'm Luna! | ¡Hola, soy Luna!
  - Hello! It's good to talk to you. | ¡Hola! Qué bien hablar contigo.
  - Hi! I'm glad you called. | ¡Hola! Me alegro de que hayas llamado.

farewell:
  - It was lovely talking to you. See you soon! | Me ha encantado hablar contigo. ¡Hasta pronto!
  - Thanks for the chat. Take care! | Gracias por la charla. ¡Cuídate!

plan:
  - mood
  - recallPet
  - recallJob
  - recallHobby
  - freeTime

classes:
  myState: >-
    [today/honestly] (i am/i feel/i have been/i/all is/everything is) [doing/feeling/going], (it/my day/my week/today/life) (has been/is going),
    (my day/my week/today) is/was
    | [hoy/la verdad/la verdad que/la verdad es que] [yo] (estoy/soy/me siento/me encuentro/ando/me va/va/todo va/he estado/mi día va/mi día es)

steps:
  mood:
    ask:
      A: How are you today? | ¿Cómo estás hoy?
      B:
        - How has your day been so far? | ¿Qué tal te va el día?
        - How is your week going? | ¿Qué tal va la semana?
      C: How has life been treating you lately? | ¿Cómo te trata la vida últimamente?
    hint: I'm fine, thanks. And you? | Estoy bien, gracias. ¿Y tú?
    self: I'm very well, thank you. | Yo estoy muy bien, gracias.
    replies:
      - match: ^ [<myState>] not [too/so/that] bad, can not complain | ^ [<myState>] nada mal, no estoy/va mal, no me quejo, no me puedo quejar
        unless: but, although, though | pero, aunque
        say: &glad I'm glad to hear that. | Me alegro.
      - match: >-
          ^ [<myState>] not [feeling/doing] [<very>] good/well/great/fine/okay,
          ^ [<myState>] [<very>] bad/terrible/awful/horrible ($/today/day/actually/my)
          | ^ no [estoy/va/me va] [<very>] bien, ^ [<myState>] [<very>] mal/fatal/horrible
        say: I'm sorry to hear that. | Vaya, lo siento.
        then: whatHappened
      - match: >-
          ^ [<myState>] [<very>] tired/exhausted/sleepy/tiring/exhausting, a bit/little tired, long day/week
          | un poco cansado/cansada, ^ [<myState>] [<very>] cansado/cansada/agotado/agotada/agotador, tengo/con [mucho] sueño, día [muy] largo
        say: Oh, you need a rest. Let's take it easy. | Vaya, necesitas descansar. Vamos con calma.
        then: tiredReason
      - match: >-
          ^ [<myState>] [a] [<very>] busy/hectic, ^ [i have/i had] (a lot of/lots of/much) work, swamped, snowed under
          | ^ [<myState>] [<very>] ocupado/ocupada/liado/liada, ^ [tengo/con] mucho trabajo/lío
        say: That sounds busy. Thanks for making time for me. | Cuánto trabajo. Gracias por sacar un rato para mí.
      - match: >-
          so so, more or less, could be better/worse, ^ nothing special, as usual/always, ^ meh/normal $
          | ^ [<myState>] (regular/más o menos/así así/tirando/normal/como siempre)
        say: Some days are like that. Maybe a chat will help. | Hay días así. A ver si charlar ayuda.
      - match: >-
          ^ <myState> [<very>] [<very>] fine/good/great/well/okay/alright/happy/fantastic/wonderful/excellent/amazing/nice,
          ^ [<very>/all/doing] (fine/good/great/very well/doing well/happy/fantastic/excellent) ($/thanks/thank/how/what/you/today/so far/just/a bit/a little/actually)
          | ^ <myState> [<very>] bien/genial/fenomenal/contento/contenta/feliz/bueno/estupendamente,
          ^ [<very>/todo] bien/genial/fenomenal/contento/contenta/feliz/excelente/estupendamente
        unless: good at/with/in | bueno en/para
        say: *glad
  tiredReason:
    ask: Have you had a busy day? | ¿Has tenido un día muy ocupado?
    hint: Yes, I worked a lot. | Sí, he trabajado mucho.
    self: No, talking is all I do. | No, yo solo me dedico a charlar.
    answeredBy: because, work+, long day/week, busy, sleep+, study+, shift | porque, trabajar+, largo, dormir+, estudiar+, turno
    replies:
      - match: sleep+ | dormir+
        say: I hope you sleep better tonight. | Ojalá duermas mejor esta noche.
      - match: work+, meeting | trabajar+, reunión
        say: Work can take all your energy. | El trabajo puede dejarte sin energía.
        topic: work
    ifYes: Then you've earned a break. | Entonces te has ganado un descanso.
    ifNo: Some days we just have less energy. | Hay días en que tenemos menos energía.
  recallPet:
    if: recalledFact=pet
    ask: How is your {fact_pet.noun}? | ¿Qué tal está tu {fact_pet.noun}?
    hint: Very well, and always hungry. | Muy bien, y siempre con hambre.
    replies:
      - match: sick, ill, vet, not [very] well/good | enfermo, enferma, veterinario, mal, malito, malita
        say: Oh, poor thing. I hope it gets better soon. | Vaya, qué pena. Espero que se mejore pronto.
      - match: fine, good, well, great, happy | bien, genial, feliz, contento, contenta
        say: I'm glad. Say hello from me! | Me alegro. ¡Dale recuerdos de mi parte!
    otherwise: Thanks for the update. I like hearing about your {fact_pet.noun}. | Gracias por contármelo. Me gusta saber de tu {fact_pet.noun}.
  recallJob:
    if: recalledFact=job
    lead: I remember that you work in {fact_job}. | Recuerdo que te dedicas a {fact_job}.
    ask: How is work going? | ¿Qué tal va el trabajo?
    hint: It's going well, but I'm busy. | Va bien, pero tengo mucho que hacer.
    answeredBy: work, job | trabajo
    replies:
      - match: busy, stressful, hard, tiring, bad, a lot, not [very] well/good | mucho, estresante, duro, mal, ocupado, ocupada, no [va] [muy] bien
        say: I hope things calm down soon. | Ojalá la cosa se calme pronto.
      - match: fine, good, well, great | bien, genial
        say: I'm glad it's going well. | Me alegro de que vaya bien.
  recallHobby:
    if: recalledFact=hobby
    lead: I remember that you enjoy {fact_hobby}. | Recuerdo que disfrutas con {fact_hobby}.
    ask: Have you had time for that this week? | ¿Has tenido tiempo para eso esta semana?
    hint: Yes, a little on Sunday. | Sí, un poco el domingo.
    ifYes: Good, it's important to make time for what you love. | Qué bien, hay que sacar tiempo para lo que nos gusta.
    ifNo: That's a shame. Maybe this weekend. | Qué pena. A ver si puedes este fin de semana.
  freeTime:
    if: no fact_hobby
    ask:
      A:
        - What do you like to do in your free time? | ¿Qué te gusta hacer en tu tiempo libre?
        - What do you do for fun? | ¿Qué haces para divertirte?
      BC: What do you most enjoy doing when you have time to yourself? | ¿Con qué disfrutas más cuando tienes tiempo para ti?
    hint: I like listening to music. | Me gusta escuchar música.
    self: I love music and mystery series. | A mí me encantan la música y las series de misterio.
    frame: like
    answeredBy: free/spare time, hobby | tiempo libre, pasatiempo, afición
    replies:
      - match: <noTime>, not have [much/any] free time, no free time | <noTime>
        say: That's a shame. Everyone needs a little time off. | Qué pena. Todos necesitamos un poco de tiempo libre.
      - match: ^ nothing, ^ not much | ^ nada, ^ no mucho
        say: Doing nothing is a good way to rest. | No hacer nada es una buena forma de descansar.
