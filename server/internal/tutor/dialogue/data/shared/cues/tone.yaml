# In small talk, Luna replaces a cheerful comment with sympathy when the turn reports trouble,
# and with a neutral remark when the learner qualifies their answer.
classes:
  trouble: >-
    sick, (am/is/are/was/been/feel/feeling/got/fell/<very>) ill, in/to/at [the] hospital/vet/clinic, hurt+, pain, painful, injury, injured, tore, sprained, headache, accident, had/have/having/need/needs [a] surgery, cry+, died, dead,
    angry, sad, scared, afraid, nervous, worried, stressed, stressful, overwhelmed, anxious, upset, lonely, depressed, depressing, (feel/felt) [<very>] down/ashamed, embarrassed, embarrassing,
    exhausted, exhausting, fed up, disappointed, disappointing, frustrated, frustrating, annoying, unfair, rude,
    worst, (get/gets/got/getting/feel/feeling) worse, terrible, horrible, awful, disaster, nightmare, miserable, grim, (a shame/a pity), went wrong/badly, (is/was/feel) [<very>] bad $, was [<very>] boring $,
    broke, broken, lost, stolen, stole, stuck, fell down/off/over, burn+, burnt, flooded, leak+, overflow+, cancel+, (have/has/had/is) [a/some/many] [big] problem/trouble,
    too/so crowded/dirty/difficult, is/was too/so hard, too/so/very/really expensive/noisy, (a lot of/too much/so much) noise, shout+/yell+ at me, we argue/argued,
    went bad, not [<very>] reliable, toothache, fever, allergic, allergy, insomnia, divorce, passed away, can not afford/sleep/find, (does/is/did) not work/working $, stopped working, not happy,
    cold shoulder, ignore+ me, not making [any] progress, think+ of/about quitting
    | enfermo, enferma, en/a el/la hospital/clínica/veterinario, daño, dolor de/en, mucho/un/el/de dolor, doler+, lesión, lesionar+, accidente, operación, llorar+, gritar+, morir+, muerto, muerta, vomitar+, mareado, mareada,
    enojado, enojada, enfadado, enfadada, triste, asustado, asustada, molesto, molesta, tener+/dar+ [mucho/un gran] miedo/vergüenza/pena/rabia, nervioso, nerviosa, preocupado, preocupada, estresado, estresada, estresante, agobiado, agobiada,
    deprimido, deprimida, agotado, agotada, agotador, harto, harta, decepcionado, decepcionada, frustrado, frustrada, frustrante, injusto,
    el/la/lo peor, estoy/está/siento/va peor, terrible, horrible, fatal, desastre, pesadilla, una/qué pena/lástima, salir+/ir+/estar+/pasar+ [<very>] mal, es/era/fue [<very>] malo/mala $, fue [<very>] aburrido/aburrida $,
    romper+, roto, rota, estropear+, perdí, perdió, perdimos, he/ha/hemos perdido, me/nos/le [lo/la] [han/ha] robaron/robó/robado, me/se caí/cayó, quemar+, inundar+, cancelar+, tener+/hay [un/muchos/algunos] problema,
    avergonzado, avergonzada, pasé/qué [mucha] vergüenza, se enojó/enfadó, nos peleamos, fiebre, alergia, insomnio, divorcio, fallecer+, asesinar+, mató, chocó, sangre, cáncer, despedido, fue despedida, mal día, mala suerte,
    muy/demasiado/tan caro/cara/ruidoso/ruidosa/sucio/sucia, carísimo, carísima, mucho/demasiado/tanto ruido, demasiado difícil, no funcionar+/arrancar+, no hay luz/agua, no puedo dormir/pagar/encontrar,
    me ignora/ignoran, no avanzo, pensando en dejarlo
  # In the same sentence, these show that the trouble is over, invented, enjoyed or only a manner of speaking.
  notTrouble: >-
    <whenever>, ^ if, luckily, fortunately, (now/today) ... better/fine/okay/good, better/fine/okay now, in the end, but ... fun/great/happy/excited/worth/love/like,
    i am afraid ($/not/so/i/that), i [really] like/love/enjoy/prefer, movie, film, series, book, novel, song, story, character, game, history, work+ in/at, lost weight, burn+ calories,
    it is about, thank god, no problem, cry+ with/of joy/laughter/happiness, close/next to the hospital, see/meet/visit the/my [new] baby, newborn, ^ that is [<very>] sad, funny, haha, lol, terrible/awful at, not at all, nurse, vet school, i am a doctor,
    chili/onion/spicy/pepper/curry & cry+
    | <whenever>, por suerte, afortunadamente, menos mal, (ahora/hoy/ya) ... mejor/bien, a el final, pero ... divertido/genial/feliz/contento/contenta/gusta/encanta, merecer+/valer+ la pena,
    ^ me gusta/gustan/encanta/encantan, película, serie, libro, novela, canción, historia, personaje, juego, trabajar+ en, muerto/muerta/muero de/por, día de [los] muertos,
    trata de/sobre, llorar+ de alegría/risa/felicidad/emoción, ver/conocer a el bebé, recién nacido/nacida, gracioso, jaja, se dice, enfermera, soy médico/médica, es importante, me ayuda/ayudan/apoya,
    (un chile/cebolla/picante) ... llorar+

cues:
  trouble: <trouble> | <trouble>
  notTrouble: <notTrouble> | <notTrouble>
  # These kinds of trouble get the response minorSympathy.
  minorTrouble: >-
    crowded, dirty, expensive, noisy, noise, boring, annoying, terrible, horrible, awful, worst, bad, difficult, hard, exhausting, burn+, stuck, reliable, shame, pity, embarrassing
    | caro/cara/carísimo/carísima/ruidoso/ruidosa/ruido/sucio/sucia/aburrido/aburrida/terrible/horrible/fatal/peor/malo/mala/difícil/agotador/lástima, quemar+
  # A question of Luna's with one of these, in English, invites trouble.
  troubleQuestion: >-
    problem, hard, hardest, difficult, least, dislike, hate, miss, worry+, fear, scare+, stress, annoy+, bother+, wrong, happened, weakness, mistake, change, feel better, how are you doing, talk about it | -
  # A line of Luna's with one of these, in English, already allows for trouble. Words that cheerful lines share ("hard", "hope") need context.
  sympathy: >-
    <trouble>, sorry, shame, pity, oh no/dear, poor thing, bad/better luck, not ... easy/pleasant/fun, never easy, no fun, i understand, do not worry, be a worry, nerves,
    (is/was/sounds/be) [really/so/very] hard/difficult/tough/tiring ($/at times/when/for), a hard feeling/time, hard to (be far/live with), makes it/everything harder, earned a break,
    hope ... (better soon/better tonight/gets better/feel better/goes better/gets easier/sorted out/calm down/catch up/some rest), get well, take it easy, happens to (everyone/the best),
    here to listen, i am listening, be careful, mixed feelings, thank you for telling, fair enough | -
  # In a task, Luna omits a comment with one of these, in English, when the learner qualifies their answer.
  delight: glad, lovely, nice, wonderful, great, fantastic, excellent | -
  # One of these starts a new subject inside a turn.
  aside: anyway, by the way, guess what | por cierto, en fin, oye, otra cosa, sabes qué
  contrast: ^ but/although, however, except, unfortunately | ^ pero/aunque, sin embargo, lo malo es, por desgracia
