# Events and projects in the learner's life. Each condition keeps Luna from treating a second mention as news.
news:
  - match: >-
      (going/invited/went/go) to a/my [<word>] wedding, i/we have a wedding, (planning/organizing/preparing) my/our/the [<word>] wedding, my <relative> wedding
      | (voy/vamos/fui/fuimos/invitado/invitada/ir) a una/la boda, tengo/tenemos una/la boda, (organizando/preparando/planeando) mi/nuestra/la boda, es la boda de
    unless: <trouble> | <trouble>
    if: no mission, no step=weddingCustoms, no done=weddingCustoms
    say: A wedding! That's a big day. | ¡Una boda! Es un gran día.
    then: weddingCustoms
  - match: >-
      (writing/finishing/doing/working on/defending/defend/finish/write) my [master/masters/phd] thesis/dissertation/phd, chapter of my thesis/dissertation
      | (escribiendo/terminando/haciendo/acabando/defiendo/terminar/escribir/estoy con/liado con/liada con/liadísimo con/liadísima con) mi/la/el tesis/doctorado
    if: no mission, no step=thesisSubject, no done=thesisSubject
    say: A thesis is a huge amount of work. | Una tesis es muchísimo trabajo.
    then: thesisSubject
  - match: >-
      my [own] first/own/next exhibition/concert/gig/performance/recital, i [will] have/(am having) an exhibition, (i am/we are) (performing/exhibiting)
      | mi/nuestro/nuestra primer/primera/propia/próxima exposición/actuación/recital, voy/vamos a exponer/actuar, (dar/doy/damos) un/mi/nuestro [primer] concierto
    unless: was, went, <trouble> | fue, fui, <trouble>
    if: no mission, no step=preparationProgress, no done=preparationProgress
    say: How exciting! It takes courage to show your work. | ¡Qué ilusión! Hace falta valor para mostrar el propio trabajo.
    then: preparationProgress
  - match: >-
      (thinking of/thinking about/considering/want to/going to/decided to) (quit+/leave+/change+) [my] job/career, (thinking of/thinking about/considering) (quitting $/resigning), hand+ in my notice
      | (pensando en/quiero/voy a/he decidido/planteando) (dejar mi/dejar el/cambiar de) trabajo, (pensando en/quiero/voy a) dimitir/renunciar
    if: no mission, no step=nextJob, no done=nextJob
    say: Leaving a job is a big decision. | Dejar un trabajo es una gran decisión.
    then: nextJob
  - match: >-
      (i am/we are/have been) (renovating/remodeling/redecorating/redoing/doing up), (i am/we are/have been) painting my/our/the house/apartment/flat/kitchen/bedroom/living/room/walls
      | estoy/estamos (reformando/renovando la/remodelando/de obras/de reformas/en obras), estoy/estamos pintando mi/la/el casa/piso/cocina/salón/habitación
    if: no mission, no step=renovationProgress, no done=renovationProgress
    say: Work on a home takes patience, and makes a lot of dust! | Las obras en casa piden paciencia, ¡y hacen mucho polvo!
    then: renovationProgress
  - match: >-
      (i am/we are/have been) (training/preparing) for a/an/my/the [first/half] marathon/race/triathlon/tournament/competition
      | estoy/estamos (entrenando/preparándome/preparando) [para] un/una/mi/el/la [primer/primera/media] maratón/triatlón/torneo/competición
    unless: <trouble> | <trouble>
    if: no mission, no step=preparationProgress, no done=preparationProgress
    say: That's a big challenge! | ¡Es todo un reto!
    then: preparationProgress
  - match: >-
      i am (studying/preparing/revising) for [a/an/my/the] [<word>] exam/test/ielts/toefl/finals/interview
      | estoy (estudiando/preparándome/preparando) [para] un/una/mi/mis/el/la/los/las/unas examen/exámenes/dele/oposiciones/entrevista
    if: no mission, no step=areYouPrepared, no done=areYouPrepared
    say: Good luck! A little every day works best. | ¡Mucha suerte! Lo mejor es un poco cada día.
    then: areYouPrepared
  - match: >-
      i am (learning to drive/taking driving lessons/getting my driving license)
      | estoy (aprendiendo a conducir/aprendiendo a manejar/sacándome el carné/sacando el carné/sacando el carnet)
    if: no mission, no step=howIsItGoing, no done=howIsItGoing
    say: Driving is a lot to learn at once. | Conducir son muchas cosas a la vez.
    then: howIsItGoing
  - match: >-
      (i am/we are) (opening/starting/launching) a/my/our [own/new/small] business/company/shop/cafe/restaurant/studio, i/we [have] just (opened/started/launched) a/my/our [own/new/small] business/company/shop/cafe/restaurant/studio
      | (estoy/estamos/acabo de/acabamos de) montar+/abrir+ un/una/mi [propio/propia] negocio/empresa/tienda/cafetería/restaurante
    unless: <trouble> | <trouble>
    if: no mission, no step=howIsItGoing, no done=howIsItGoing
    say: A business of your own! That takes courage. | ¡Un negocio propio! Para eso hace falta valor.
    then: howIsItGoing
  - match: >-
      i (start/am starting/will start) a/my new job, (tomorrow/today/monday) is my first day
      | (voy a empezar/empezaré) [en] un/mi (nuevo trabajo/trabajo nuevo), (mañana/hoy/lunes) es mi primer día
    if: no mission, no step=howDoYouFeelAboutIt, no done=howDoYouFeelAboutIt
    say: Good luck! The first days are always intense. | ¡Mucha suerte! Los primeros días siempre son intensos.
    then: howDoYouFeelAboutIt
  - match: >-
      i/we [have] just (came/come/got/returned) [back] from [a/my/our] vacation/holiday/trip
      | acabo/acabamos de volver/regresar/llegar de [un/mis/las] vacaciones/viaje
    unless: <trouble> | <trouble>
    if: no mission, no step=howWasIt, no done=howWasIt
    say: Welcome back! | ¡Ya de vuelta!
    then: howWasIt
  - match: >-
      my <relative> (gave birth/was born yesterday/was born last week/was just born), i [have] [just] became/become a/an father/mother/dad/mom/aunt/uncle/grandmother/grandfather/grandma/grandpa
      | mi <relative> (dio a luz/acaba de nacer), (ha nacido/acaba de nacer) mi <relative>, acabo de ser padre/madre/papá/mamá/tío/tía/abuelo/abuela
    unless: <trouble> | <trouble>
    if: no mission, no step=howIsTheBaby, no done=howIsTheBaby
    say: A new baby in the family! Congratulations! | ¡Un bebé en la familia! ¡Enhorabuena!
    then: howIsTheBaby
  - match: >-
      i (need to/have to/can not/must) decide whether/if/between
      | (tengo que/no puedo/necesito/no consigo) decidir/decidirme si/entre
    if: no mission, no step=yourDoubts, no done=yourDoubts
    say: Decisions like that aren't easy. | Esas decisiones no son fáciles.
    then: yourDoubts
  - match: >-
      i was/got/(have been) diagnosed with, i have [a] burnout/depression, i am burned/burnt out
      | me [han] diagnosticaron/diagnosticado, tengo [una] depresión, estoy quemado/quemada
    if: no mission, no step=howAreYouCoping, no done=howAreYouCoping
    say: I'm sorry. That's a lot to deal with. | Lo siento. No es fácil pasar por eso.
    then: howAreYouCoping
  - match: >-
      neighbor/neighbour ... bark+/noise/noisy/loud/drums/drilling, neighbor/neighbour & (not sleep/me awake)
      | vecino/vecina ... ladrar+/ruido/ruidoso/ruidosa/batería, vecino/vecina & no (puedo/me deja/me dejan) dormir
    if: no mission, no step=canYouTalkItOver, no done=canYouTalkItOver
    say: I'm sorry. Noise is so tiring. | Lo siento. El ruido cansa muchísimo.
    then: canYouTalkItOver
  - match: >-
      my <pet> is/gets [<very>] afraid/scared/terrified/frightened
      | mi <pet> (le aterra/le aterran/le asusta/le asustan/se asusta), mi <pet> (tiene/le da/le dan) [mucho] miedo/pánico
    if: no mission
    say: Oh, poor thing. It's hard to explain to an animal that it's safe. | Ay, qué pena. A un animal no se le puede explicar que no hay peligro.
    wait: true
  - match: my late <relative>, rest his/her soul | que en paz descanse, mi difunto/difunta <relative>
    if: smallTalk
    say: I'm sorry for your loss. It's good to keep those memories. | Lo siento mucho. Es bonito conservar esos recuerdos.

steps:
  weddingCustoms:
    ask: What do you like most about weddings? | ¿Qué es lo que más [te/le] gusta de las bodas?
    hint: I like the food and the dancing. | Me gustan la comida y el baile.
    otherwise: Every wedding leaves good stories. | Todas las bodas dejan buenas historias.
  thesisSubject:
    ask: What is your thesis about? | ¿De qué trata [tu/su] tesis?
    hint: It's about clean energy. | Trata de las energías limpias.
    answeredBy: thesis/dissertation/phd [is] about/on/in | tesis/doctorado [es/trata] sobre/de/en
    otherwise: You must know a lot about that by now. | Seguro que ya [sabes/sabe] muchísimo de eso.
  preparationProgress:
    ask: How is the preparation going? | ¿Qué tal va la preparación?
    hint: It's going well. | Va bien.
    replies: &progress
      - match: not [<very>] well/good/easy, hard, difficult, slow, slowly, <criticism> | no ... bien/fácil, difícil, despacio, lento, lenta, <criticism>
        say: That isn't easy. You'll get there, step by step. | No es fácil. Poco a poco lo [conseguirás/conseguirá].
      - match: well, fine, almost, <praise> | bien, casi, <praise>
        say: I'm glad it's going well. | Me alegro de que vaya bien.
    otherwise: &goodResult I hope it all works out in the end. | Ojalá al final salga todo bien.
  renovationProgress:
    ask: How is the work going? | ¿Qué tal va la obra?
    hint: It's going slowly. | Va despacio.
    replies: *progress
    otherwise: *goodResult
  howIsTheBaby:
    ask: How is the baby doing? | ¿Qué tal está el bebé?
    hint: Very well, thank you. | Muy bien, gracias.
    otherwise: I wish the whole family the best. | Le deseo lo mejor a toda la familia.
