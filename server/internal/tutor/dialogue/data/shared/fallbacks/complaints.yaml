# Sympathy by the kind of trouble. A match that includes a word of <trouble> also replaces a cheerful comment.
# Trouble of no kind gets the response "sympathy".
classes:
  iFeel: >-
    i/we [<adverb>] am/are/feel/get/(have been) [<adverb>] [feeling/getting] [<very>] [<very>], makes me [feel] [<very>]
    | (estoy/estamos/soy/me siento/me pongo/me pone/ando) [<very>] [<very>]
  iFelt: >-
    i/we [<adverb>] was/were/felt/got [<very>] [<very>], made me [feel] [<very>]
    | (^ estaba/yo estaba/estuve/estábamos/estuvimos/me sentí/me sentía/me puse/me quedé) [<very>] [<very>]

fallbackReactions:
  - match: <iFelt> scared/afraid/nervous/worried | <iFelt> asustado/asustada/nervioso/nerviosa/preocupado/preocupada, tuve/teníamos/(me dio) [mucho] miedo
    unless: <notTrouble>, afraid/scared/worried of/about | <notTrouble>, miedo a/de
    if: smallTalk
    say: That must have been a tense moment. | Tuvo que ser un momento de mucha tensión.
    then: whatHappenedNext
  - match: <iFeel> scared/afraid/nervous | <iFeel> asustado/asustada/nervioso/nerviosa, (tengo/me da/me dan) [mucho/mucha/un gran/un poco de] miedo/vergüenza
    unless: &notTrouble <notTrouble> | <notTrouble>
    if: smallTalk
    say: I understand. It's very human to feel that way. | Lo entiendo. Es muy humano sentirse así.
    then: whatCalmsYou
  - match: <iFelt> embarrassed/ashamed, was [<very>] embarrassing | <iFelt> avergonzado/avergonzada, (me dio/pasé/qué/tuve) [mucha] vergüenza
    unless: *notTrouble
    if: smallTalk
    say: Oh no! Moments like that happen to everyone. | ¡Ay! Esos momentos le pasan a todo el mundo.
    then: canYouLaughNow
  - match: >-
      <iFelt> sick/ill, i had [a/an] [<adjective>] headache/pain/injury/surgery, i tore/sprained/hurt/injured, i fell down/off/over, i was/went in/to [the] hospital
      | <iFelt> enfermo/enferma/mareado/mareada, me dolía/dolió/dolían, tuve/tenía [un/mucho] dolor, me hice daño, me caí, vomité, fui a el hospital
    unless: *notTrouble
    if: smallTalk
    say: Oh, I'm sorry. That's no fun at all. | Vaya, lo siento. Qué mal rato.
    then: areYouBetter
  - match: is/are [<very>/now] sick/ill, is/are [now/still] in/at [the] hospital/vet/clinic | está/están [<very>] enfermo/enferma, está/están en el/la hospital/clínica/veterinario
    unless: *notTrouble
    if: smallTalk
    say: Oh, I'm sorry. That must be a worry. | Vaya, lo siento. Eso preocupa mucho.
    then: isItSerious
  - match: >-
      too/so/very/really/more expensive, can not afford, price/rent/cost ... increased/rising/(gone up/going up/went up/too high/so high)
      | muy/demasiado/tan caro/cara, carísimo, carísima, no puedo pagar, no me lo puedo permitir, precio/alquiler ... subido/subió/suben/subiendo
    unless: *notTrouble
    if: smallTalk
    say: That's hard. High prices change a lot of plans. | Qué rabia. Los precios altos cambian muchos planes.
    then: cheaperOption
  - match: >-
      is/are/was/got broken, broke down/$, does/is/did not work/working $, stopped working, leak+, is/was/got/has flooded, flooded $
      | está/están/estaba roto/rota/estropeado/estropeada, se [me/nos] [ha] rompió/roto/estropeó/estropeado/inundó, no funcionar+/arrancar+, no hay luz/agua
    unless: <notTrouble>, leg, arm, heart, foot, i am broke | <notTrouble>, pierna, brazo, corazón, pie
    if: smallTalk
    say: Oh no, how annoying. | Vaya, qué fastidio.
    then: canItBeFixed
  - match: >-
      rice/dinner/food/lunch/cake/toast/chicken/pizza/pasta ... burn+/burnt, burn+/burnt the/my rice/dinner/food/lunch/cake/toast/chicken/pizza/pasta
      | se [me] [ha/está] quemar+ el/la arroz/cena/comida/pastel/tarta/pollo/pan, quemé el/la arroz/cena/comida/pastel/tarta/pollo/pan
    if: smallTalk
    say: Oh no! It happens to the best cooks. | ¡Ay, no! Les pasa a los mejores cocineros.
    then: canYouSaveTheMeal
  - match: i/we [have] lost my/our/the | perdí/perdimos/(he perdido/hemos perdido) mi/mis/el/la/los/las/nuestro/nuestra
    unless: <notTrouble>, <relative>, game, match | <notTrouble>, <relative>, partido
    if: smallTalk
    say: Oh no, what bad luck. | Vaya, qué mala suerte.
    then: whatDidYouDoThen
  - match: was/were/got/been/they cancelled/canceled, i/we got/were/was lost/stuck | cancelaron, cancelado, cancelada, se canceló, me perdí, nos perdimos
    unless: *notTrouble
    if: smallTalk
    say: Oh no, that can ruin your plans. | Vaya, eso estropea cualquier plan.
    then: whatDidYouDoThen
  - match: >-
      is/are/was/were/got [<very>] rude/unfair, angry/upset with/at me, shout+/yell+ at me, we [<adverb>] argue/argued/fight/fought
      | enojado/enojada/enfadado/enfadada conmigo, se enojó/enfadó conmigo, me/nos gritar+, es/fue [<very>] injusto, discutimos, [nos] peleamos
    unless: *notTrouble
    if: smallTalk
    say: I'm sorry. Tension with other people is exhausting. | Lo siento. La tensión con otras personas agota.
    then: canYouTalkItOver
  - match: too/so/very noisy, (a lot of/too much/so much) noise | muy/demasiado ruidoso/ruidosa, mucho/demasiado/tanto ruido
    unless: *notTrouble
    if: smallTalk
    say: That's hard. Noise is so tiring. | Qué pesado. El ruido cansa muchísimo.
    then: whatMakesItEasier
  - match: >-
      <iFeel> stressed/exhausted/frustrated/(fed up)/stuck, is/are [<very>] stressful/exhausting/frustrating/annoying/depressing
      | <iFeel> estresado/estresada/agotado/agotada/frustrado/frustrada/harto/harta, es/son [<very>] estresante/agotador/frustrante
    unless: *notTrouble
    if: smallTalk
    say: I'm sorry. That kind of thing wears you down. | Lo siento. Esas cosas desgastan mucho.
    then: whatMakesItEasier
  - match: >-
      <iFelt> stressed/exhausted/frustrated/angry/upset/sad/disappointed/lonely/depressed, i cried
      | <iFelt> estresado/estresada/frustrado/frustrada/enojado/enojada/enfadado/enfadada/triste/decepcionado/decepcionada, lloré, empecé/comencé a llorar
    unless: <notTrouble>, curry, pepper, chili, chilli, lol | <notTrouble>, no estaba, picante
    if: smallTalk
    say: I'm sorry you went through that. | Siento que [pasaras/pasara] por eso.
    then: howAreThingsNow
  - match: >-
      was/were [a/an/the] [<very>] terrible/horrible/awful/disaster/nightmare/worst/disappointing, went wrong/badly
      | fue/era/estuvo/estaba [un/una/el/la] [<noun>] [<very>] terrible/horrible/fatal/desastre/pesadilla/peor/malo/mala, salió/fue [<very>] mal, lo pasé/pasamos [<very>] mal/fatal
    unless: *notTrouble
    if: smallTalk
    say: Oh no, what a bad experience. | Vaya, qué mala experiencia.
    then: whatDidYouDoThen
  - match: >-
      it/that was/is/gets [<very>] [more] hard/difficult/tough, is/are [<very>] hard/difficult/tough, ^ [is] very hard/difficult, i find it [<very>] hard/difficult, i struggle
      | fue/es/era/son [<very>] [más] duro/difícil/complicado, me cuesta [mucho] <infinitive>/$
    unless: not think, hard/difficult to say/choose/pick/decide, question, hard working | no creo, difícil [de] decir/elegir/escoger, pregunta
    if: smallTalk
    say:
      - That doesn't sound easy. | No suena nada fácil.
      - I understand, that can be really hard. | Lo entiendo, eso puede costar mucho.
    then: whatMakesItEasier
  - match: i [also] can not travel/go/visit/meet, i am unable to, i am not able to | no puedo/podemos viajar/ir/salir/visitar
    if: smallTalk, no openQuestion
    say: That's a shame. I hope you can soon. | Qué pena. Ojalá [puedas/pueda] pronto.
    then: whatDoYouDoInstead
  - match: <trouble> | <trouble>
    unless: *notTrouble
    if: smallTalk, openQuestion, no topic, no mission
    say: I'm sorry, that doesn't sound easy. | Lo siento, no suena nada fácil.
    then: howAreYouCoping

steps:
  whatCalmsYou:
    ask: What helps you feel calmer? | ¿Qué [te/le] ayuda a [calmarte/calmarse]?
    hint: Breathing slowly helps me. | Me ayuda respirar despacio.
    replies:
      - match: breath+, breathing, music, walk+, talk+, read+, run+, sport, yoga, meditate+, tea | respirar+, música, pasear+, caminar+, hablar+, leer+, correr+, deporte, yoga, meditar+
        say: I understand. That helps a lot of people. | Entiendo. Eso ayuda a mucha gente.
    otherwise: I understand. Thanks for telling me. | Entiendo. Gracias por contármelo.
  canYouLaughNow:
    ask: Can you laugh about it now? | ¿Ahora ya [te/le] hace gracia?
    hint: Yes, now it's a funny story. | Sí, ahora es una historia divertida.
    ifYes: Then at least you got a good story. | Entonces al menos queda una buena historia.
    ifNo: Give it a little time. | Hay que darle un poco de tiempo.
  isItSerious:
    ask: Is it serious? | ¿Es grave?
    hint: No, I don't think so. | No, creo que no.
    answeredBy: serious, cancer | grave, cáncer
    ifYes: I'm so sorry. I hope there's better news soon. | Lo siento mucho. Ojalá haya mejores noticias pronto.
    ifNo: That's a relief. | Menos mal.
    otherwise: I hope there's good news soon. | Ojalá haya buenas noticias pronto.
  cheaperOption:
    if: no topic
    ask: Have you found a way to spend less? | ¿[Has/Ha] encontrado alguna forma de gastar menos?
    hint: Yes, I look for offers. | Sí, busco ofertas.
    ifYes: Every little bit helps. | Todo ayuda.
    ifNo: I understand. It isn't easy. | Lo entiendo. No es fácil.
  canItBeFixed:
    ask: Is there a way to fix it? | ¿Tiene arreglo?
    hint: Yes, I think so. | Sí, creo que sí.
    answeredBy: fix+, repair+ | arreglar+, reparar+
    ifYes: Good. I hope it doesn't take long. | Bien. Ojalá no tarde mucho.
    ifNo: Oh, what a shame. | Vaya, qué pena.
    otherwise: I hope it's sorted out soon. | Ojalá se arregle pronto.
  canYouSaveTheMeal:
    ask: Is there anything else to eat? | ¿Hay otra cosa para comer?
    hint: Yes, I can make a sandwich. | Sí, puedo hacer un bocadillo.
    otherwise: I hope the next meal goes better. | Ojalá la próxima comida salga mejor.
  canYouTalkItOver:
    ask: Have you been able to talk it over calmly? | ¿[Has/Ha] podido hablarlo con calma?
    hint: No, not yet. | No, todavía no.
    ifYes: That takes courage. I hope it helps. | Hace falta valor. Ojalá sirva de algo.
    ifNo: I understand. It isn't easy to find the moment. | Lo entiendo. No es fácil encontrar el momento.
    otherwise: I hope things calm down soon. | Ojalá la cosa se calme pronto.
  whatDidYouDoThen:
    ask: What did you do then? | ¿Y qué [hiciste/hizo] entonces?
    hint: I called a friend and went home. | Llamé a un amigo y me fui a casa.
    otherwise: I hope it doesn't happen again. | Ojalá no vuelva a pasar.
  whatMakesItEasier:
    ask: Does anything make it easier? | ¿Hay algo que lo haga más fácil?
    hint: Yes, talking to my friends helps. | Sí, me ayuda hablar con mis amigos.
    ifYes: I'm glad you have that. | Me alegro de que [tengas/tenga] eso.
    ifNo: &easierSoon I hope it gets easier with time. | Ojalá cueste menos con el tiempo.
    otherwise: *easierSoon
  howAreThingsNow:
    ask: How are things now? | ¿Y cómo van las cosas ahora?
    hint: Much better, thank you. | Mucho mejor, gracias.
    replies:
      - match: not [<very>] good/well/better/okay, bad, worse, the same | no ... bien/mejor, mal, peor, igual
        say: I'm sorry. I hope it gets better soon. | Lo siento. Ojalá mejore pronto.
      - match: better, good, well, fine, okay | mejor, bien
        say: I'm glad to hear that. | Me alegro de oírlo.
