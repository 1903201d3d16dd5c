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
  # After "fine", these start news that deserves the reaction.
  moreNews: >-
    but, although, though, because, <pastTime>, <futureTime>, <iDid>, <iDidSomething>, <iPlan>, <iLike>, <trouble>, my <relative>/<pet>, my name, i am from, i study/work, <weatherNow>, i have a/an/new, i [have] [<adverb>] worked/decided/started
    | pero, aunque, porque, <pastTime>, <futureTime>, <iDid>, <iDidSomething>, <iPlan>, <iLike>, <trouble>, mi/mis <relative>/<pet>, me llamo, soy de, ^ estudio/trabajo, <weatherNow>, tengo un/una, acabo de, me ha dado por, desde que
  moodWord: >-
    fine, good, great, well, okay, alright, bad, tired, busy, happy, sad, cool, nice, perfect, wonderful, awesome, so so, thanks, thank you, today, day, week, excellent, exhausted, sleepy, sick, nervous, complain
    | bien, mal, genial, regular, fenomenal, fatal, cansado, cansada, ocupado, ocupada, feliz, triste, contento, contenta, más o menos, así así, gracias, hoy, día, semana, tirando
  goodMood: >-
    ^ okay/alright [thanks] $,
    ^ <myState> [<very>] [<very>] fine/good/great/well/okay/alright/happy/fantastic/wonderful/excellent/amazing/nice,
    ^ [<very>/all/doing] (fine/good/great/very well/pretty well/quite well/doing well/happy/fantastic/excellent) ($/thanks/thank/how/what/you/today/so far/just/a bit/a little/actually)
    | ^ <myState> [<very>] bien/genial/fenomenal/contento/contenta/feliz/bueno/estupendamente,
    ^ [<very>/todo] bien/genial/fenomenal/contento/contenta/feliz/excelente/estupendamente

slots:
  - name: plannedCountry
    list: country
    cue: <iPlan> ... <country>, trip/travel+/vacation/moving ... <country> | <iPlan> ... <country>, viaje/viajar+/vacaciones/mudo/voy ... <country>

# The step "mood" has no "self", because "And you?" can follow any opening statement.
answers:
  - match: <andYou> | <andYou>
    if: new=learnerName
    say: I'm Luna. | Yo soy Luna.
  - match: <andYou> | <andYou>
    if: new=job
    say: I'm a language tutor. | Yo soy tutora de idiomas.
  - match: <andYou> | <andYou>
    if: new=homeland
    say: I'm a virtual tutor, so I'm not from anywhere. | Yo soy una tutora virtual, así que no soy de ningún sitio.
  - match: <andYou> | <andYou>
    if: new=pet
    say: I have no pet, but I'd love a cat. | Yo no tengo mascota, pero me encantaría tener un gato.
  - match: <recommend> & place/city/town/there, where <shouldI> go, what <shouldI> see/visit | <recommend> & lugar/ciudad/sitio/allí, dónde/adónde <shouldI> ir, qué <shouldI> visitar
    unless: <region>, food, eat, dish, restaurant | <region>, comida, comer, plato, restaurante
    say: In {plannedCountry}, I'd start with {plannedCountry.sight}. | En {plannedCountry}, yo empezaría por {plannedCountry.sight}.
    set: mention=sight, mentionedPlace={plannedCountry}
    then: likeSuggestion
    wait: true

reactions:
  - match: it is/was funny & not sad/bad | fue/es gracioso/divertido & no [fue/es] triste
    say: Oh, I misunderstood. I'm glad you can laugh about it! | Ah, lo había entendido mal. ¡Me alegro de que te haga gracia!
    alone: true
  # Luna is "tú" here, so a long sentence with "le gusta" describes somebody else.
  - match: "- | ^ le/les gusta/encanta <infinitive>"
    unless: "- | usted"
    if: no topic, wordCount>5
    say: You know their tastes well. | Conoces bien sus gustos.
    then: sharedTaste
  - match: <iDislike> | <iDislike>
    unless: &notPlainDislike i like/love/prefer, i am ... fond, like him/her, but, work, job, boss, <movieGenre> | ^ me gusta/gustan/encanta/encantan, prefiero, pero, trabajo, jefe, jefa, <movieGenre>
    if: step=mood/freeTime
    say: Fair enough, we can't like everything. | Lo entiendo, no nos puede gustar todo.
    then: whatBothersYou
  - match: <iDislike> & because | <iDislike> & porque
    unless: *notPlainDislike
    if: step=mood/freeTime
    say: I can see why you feel that way. | Entiendo que lo veas así.
    then: whatWouldImproveThings

fallbackReactions:
  - match: ^ [<adverb>] <gerund>, ^ i [<adverb>] play/do/make/go/collect/build/restore/repair/fix/grow/help | ^ <infinitive>, ^ [yo] hago/practico/colecciono/suelo/colaboro/arreglo/construyo/cuido
    unless: <trouble>, work+, not | <trouble>, trabajar+, no
    if: step=freeTime
    say: That sounds like a good way to spend your time. | Parece una buena forma de pasar el tiempo.
    then: hobbyStart

fallbackAnswers:
  - match: <andYou> | <andYou>
    unless: <moodWord> | <moodWord>
    if: step=mood, wordCount>3
    say: Me? I'm an AI, so I live through my students' stories. | ¿Yo? Soy una tutora virtual, así que vivo de lo que me cuentan mis alumnos.
    then: moreContext
  - match: <andYou> | <andYou>, y tú qué [tal] $
    if: step=mood
    say: I'm very well, thank you. | Yo estoy muy bien, gracias.
  # In the first turn, a pronoun has no antecedent.
  - match: >-
      seen/watched/read/like/know/see/watch/tried/(heard of/heard about/familiar with/think of/think about) it/that/this/them/those/him/her [one] [before/too] $,
      is/was/does/did/are/were he/she/they, who/where/when/what is/was/directed/made/wrote it/that/this $, how long/old is/was it, is/was [not] it/that [<very>] <word> $, who is the main, is it a/an [<word>] movie/film/series/book, about/like the plot/ending/story $,
      this/that movie/film/book/series/song/show, [what year/which year/how long/when/where] is/was/in/of the movie/film, who is the director/actor/actress/author
      | ^ te gustó $, la/lo/los/las has visto/leído/probado, la/lo conoces/viste, quién es [él/ella] $, qué es eso $, esa/esta película/serie/canción, ese/este libro, has oído hablar de eso/él/ella
    unless: <iDid>, <iLike>, i am, my, called, would you, trailer, know a movie/film | <iDid>, <iLike>, mi, se llama
    if: step=mood, wordCount<13
    say: I'm not sure what you're referring to. | No sé bien a qué te refieres.
    then: whichOneDoYouMean

steps:
  mood:
    ask:
      A: How are you today? | ¿Cómo estás hoy?
      B:
        - How has your day been so far? | ¿Qué tal te va el día?
        - How is your week going? | ¿Qué tal va la semana?
      C: How has life been treating you lately? | ¿Cómo te trata la vida últimamente?
    hint: I'm fine, thanks. And you? | Estoy bien, gracias. ¿Y tú?
    replies:
      - match: ^ [<myState>] not [too/so/that] bad, can not complain | ^ [<myState>] nada mal, no estoy/va mal, no me quejo, no me puedo quejar
        unless: <moreNews> | <moreNews>
        say: &glad I'm glad to hear that. | Me alegro.
      - match: >-
          ^ [<myState>] not [feeling/doing] [<very>] good/well/great/fine/okay,
          ^ [<myState>] [<very>] bad/terrible/awful/horrible ($/today/day/actually/my)
          | ^ no [estoy/va/me va] [<very>] bien, ^ [<myState>] [<very>] mal/fatal/horrible
        unless: too bad, good at/with/in | -
        say: I'm sorry to hear that. | Vaya, lo siento.
        then: whatHappened
      - match: tired/exhausted/sleepy/tiring/exhausting & because/work+/study+/shift/sleep+ | cansado/cansada/agotado/agotada/agotador/agotadora & porque/trabajar+/estudiar+/turno/dormir+
        unless: <whenever>, he, she, was | <whenever>, ella, estaba, estábamos
        say: &needsRest Oh, you need a rest. Let's take it easy. | Vaya, necesitas descansar. Vamos con calma.
        then: timeToRest
      - match: >-
          ^ [<myState>] [<very>] tired/exhausted/sleepy/tiring/exhausting, a bit/little tired/sleepy, long day/week
          | un poco cansado/cansada, ^ [<myState>] [<very>] cansado/cansada/agotado/agotada/agotador, tengo/con [mucho] sueño, día [muy] largo
        unless: <whenever>, because | <whenever>, porque
        say: *needsRest
        then: tiredReason
      - match: &busy >-
          ^ [<myState>] [a] [<very>] busy/hectic, crazy/busy day/week, ^ [i have/i had] (a lot of/lots of/much) work, swamped, snowed under
          | ^ [<myState>] [<very>] ocupado/ocupada/liado/liada, ^ [tengo/con] mucho trabajo/lío, día/semana de locos
        unless: &notBusy not [<very>] busy | no [estoy] [<very>] ocupado/ocupada
        if: wordCount<8
        say: &soundsBusy That sounds busy. Thanks for making time for me. | Cuánto trabajo. Gracias por sacar un rato para mí.
        then: busyReason
      # A longer turn usually gives the reason.
      - match: *busy
        unless: *notBusy
        say: *soundsBusy
        then: timeToRest
      - match: ^ [<myState>] [<very>] stressed/nervous/anxious/overwhelmed | ^ [<myState>] [<very>] estresado/estresada/nervioso/nerviosa/agobiado/agobiada/preocupado/preocupada
        say: I'm sorry. Let's take it easy. | Vaya, lo siento. Vamos con calma.
        then: whatCalmsYou
      - match: ^ [<myState>] [<very>] boring/bored | ^ [<myState>] [<very>] aburrido/aburrida
        say: Let's fix that with a good chat. | Eso se arregla con una buena charla.
        then: whatIsOnYourMind
      - match: >-
          so so, more or less, could be better/worse, ^ nothing special, as usual/always, ^ meh/normal $
          | ^ [<myState>] (regular/más o menos/así así/tirando/normal/como siempre)
        if: wordCount<9
        say: Some days are like that. Maybe a chat will help. | Hay días así. A ver si charlar ayuda.
        then: yourDayToday
      # A longer turn has something else to react to.
      - match: <goodMood> | <goodMood>
        unless: good at/with/in, he, she, i see, <moreNews> | bueno en/para, ella, ser, <moreNews>
        if: wordCount<13
        say: *glad
  busyReason:
    ask: What is keeping you so busy? | ¿Qué es lo que te quita tanto tiempo?
    hint: I have a big project at work. | Tengo un proyecto grande en el trabajo.
    answeredBy: busy & because/with/at, lot of work | porque, con el/la/los/las, mucho trabajo
    otherwise: I hope things calm down soon. | Ojalá la cosa se calme pronto.
  tiredReason:
    ask: Have you had a busy day? | ¿Has tenido un día muy ocupado?
    hint: Yes, I worked a lot. | Sí, he trabajado mucho.
    self: No, talking is all I do. | No, yo solo me dedico a charlar.
    answeredBy: long day/week, busy, tiring, exhausting, all day | largo, agotador, todo el día, no he parado
    replies:
      - match: sleep+ | dormir+
        say: I hope you sleep better tonight. | Ojalá duermas mejor esta noche.
      - match: work+, meeting | trabajar+, reunión
        say: Work can take all your energy. | El trabajo puede dejarte sin energía.
        topic: work
    ifYes: Then you've earned a break. | Entonces te has ganado un descanso.
    ifNo: I hope you feel better soon. | Espero que pronto estés mejor.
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
    lead:
      - Let me get to know you. | Quiero conocerte un poco.
      - Now I'm curious about something. | Ahora tengo una curiosidad.
    ask:
      A:
        - What do you like to do in your free time? | ¿Qué te gusta hacer en tu tiempo libre?
        - What do you do for fun? | ¿Qué haces para divertirte?
      BC: What do you most enjoy doing when you have time to yourself? | ¿Con qué disfrutas más cuando tienes tiempo para ti?
    hint: I like listening to music. | Me gusta escuchar música.
    self: I love music and mystery series. | A mí me encantan la música y las series de misterio.
    frame: like
    answeredBy: free/spare time, hobby, taken/took up, <noTime> for | tiempo libre, pasatiempo, afición, me ha dado por, no tengo tiempo
    replies:
      - match: <noTime>, not have [much/any] free time, no free time | <noTime>
        say: That's a shame. Everyone needs a little time off. | Qué pena. Todos necesitamos un poco de tiempo libre.
        then: oneFreeDay
      - match: ^ nothing, ^ not much | ^ nada, ^ no mucho
        say: Doing nothing is a good way to rest. | No hacer nada es una buena forma de descansar.
  hobbyStart:
    ask: How did you get into that? | ¿Cómo empezaste con eso?
    hint: A friend showed me. | Me lo enseñó un amigo.
    otherwise: Every hobby starts somewhere. | Cada afición empieza a su manera.
  oneFreeDay:
    ask: What would you do with one free day? | ¿Qué harías con un día libre?
    hint: I would sleep and read. | Dormiría y leería.
    self: I'd spend it listening to jazz. | Yo lo pasaría escuchando jazz.
    otherwise: We could all use a free day. | A todos nos vendría bien un día libre.
