classes:
  enjoy: >-
    i [really/also/usually/often/just/mostly] like/love/enjoy/play/practice/go/watch/do/listen, i am into, my hobby is/are, my hobbies are
    | me gusta/gustan/encanta/encantan/gusto, juego, practico, suelo, hago, toco, veo, escucho, voy, amo, mi afición/pasatiempo/hobby es
  # Evidence that a statement which no other trigger knows describes a pastime.
  hobbyDetail: >-
    free/spare time, weekend, evening, hobby, passion, fan, favorite, fun, relax+, usually, often, mostly, sometimes, always, lately, every, spend+, collect+, learn+, make+, build+, volunteer+, friends, family, club, outdoors, ^ <gerund>, i have been <gerund>, taken/took up, <selfDescription>
    | tiempo/rato libre, fin/fines de semana, finde, tardes, afición, pasión, apasiona, aficionado, aficionada, favorito, favorita, relajar+, normalmente, a menudo, a veces, siempre, últimamente, cada, paso, dedico, colecciono, aprender+, salgo, quedo, voluntario, voluntaria, amigos, familia, club, aire libre, ^ <infinitive>, me ha dado por, <selfDescription>

news:
  - match: i [really] miss my/home/them/her/him, homesick | echo [mucho] de menos, extraño [mucho] a/mi/mis, los/las/la extraño
    unless: died, dead, passed away, miss my bus/train/flight | murió, falleció
    say: I know the feeling. I miss my family in Valencia too. | Te entiendo. Yo también echo de menos a mi familia de Valencia.
    alone: true

reactions:
  # The learner
  - match: <enjoy> ... <pastime> | <enjoy> ... <pastime>
    if: no smallTalk, no step=suggest/invite/pastimeQuestion/tip/unpacking, no goal=suggest/invite
    unless: <suggest>, <whereIs>, is there | <suggest>, <whereIs>, hay algún/alguna
    say: &pastimeComment "{pastime.comment}. | {pastime.comment}."
    then: pastimeQuestion
  - { match: <pastime> | <pastime>, if: step=hobby, say: *pastimeComment, then: pastimeQuestion }
  - match: <enjoy> <word> | <enjoy> <word>
    if: step=hobby
    unless: <pastime>, class | <pastime>, clase
    say: I don't know much about that. You'll have to show me. | De eso no sé mucho. Me tendrás que enseñar.
  - match: nothing [special/much], stay [at] home, no hobby | nada [especial], me quedo en casa, no tengo aficiones
    if: step=hobby
    say: A quiet weekend is nice too. | Un fin de semana tranquilo también está bien.
  - match: <learnerName> & <country> | <learnerName> & <country>
    if: new=learnerName
    say: Nice to meet you, {learnerName}! I'd love to hear about {country}. | ¡Mucho gusto, {learnerName}! Me tienes que hablar de {country}.
  - if: new=learnerName
    say: Nice to meet you, {learnerName}! | ¡Mucho gusto, {learnerName}!
  - match: my name is, call me, <bareName> | me llamo, mi nombre es, <bareName>
    if: no new=learnerName/job, no answer, step=introduce/name
    unless: <notName> | <notName>
    say: Nice to meet you! | ¡Mucho gusto!
  - match: from valencia, ^ valencia $ | de valencia, ^ valencia $
    if: step=origin
    say: No way, I'm from Valencia too! | ¡No me digas, yo también soy de Valencia!
  - match: <origin> spain, ^ [from] spain | <origin> & españa, ^ [de] españa
    say: I'm from Spain too, from Valencia! | ¡Yo también soy de España, de Valencia!
  - match: (i am/i come/<learnerName>/^) [originally] from <birthplace>, born in <birthplace>, ^ <birthplace> | (soy/vengo/<learnerName>/^) de <birthplace>, nací en <birthplace>, ^ <birthplace>
    if: no smallTalk
    say: "{birthplace}! I'd love to see {birthplace.sight}. | ¡{birthplace}! Me encantaría ver {birthplace.sight}."
  - match: <origin> & <country>, ^ [from] [the] <country> | <origin> & <country>, ^ [de] [los] <country>
    if: no smallTalk, no new=learnerName
    say: &countryReaction "{country}! I'd love to go there one day. | ¡{country}! Me encantaría ir algún día."
  - match: <iAm> <nationality> | soy <nationality>
    if: no goal=origin
    say: Oh, I'd love to get to know your country better. | Ah, me encantaría conocer mejor tu país.
  - match: <country> | <country>
    if: step=origin
    say: *countryReaction
  - match: from here, from this city/town | de aquí, de esta ciudad
    if: step=origin
    say: A local! Then you can show me the best places. | ¡De aquí! Entonces puedes enseñarme los mejores sitios.
  - match: <origin>, <unknownPlace> | <origin>, <unknownPlace>
    if: step=origin
    unless: <country>, <birthplace>, valencia, from here | <country>, <birthplace>, valencia, de aquí
    say: I've never been there. You'll have to tell me about it. | No he estado nunca allí. Me tendrás que contar cómo es.
  - match: i am new here/in, just moved/arrived, moved here | soy nuevo/nueva, acabo de llegar/mudarme, me mudé, recién llegué
    if: no step=reasonForMove/household
    say: Welcome! You'll feel at home in no time. | ¡Qué bien que estés aquí! Enseguida te sentirás en casa.
    stay: true
  - match: on vacation/holiday, just visiting, i am a tourist | de vacaciones/visita, soy turista
    if: mission=party, no smallTalk
    unless: went, was, last, next | fui, estuve, pasado, voy
    say: Then don't leave without seeing the old town. | Pues no te vayas sin ver el casco antiguo.
  - match: not know anyone/anybody/nobody, not know many people, no friends | no conozco a nadie, no conozco [a] mucha gente, no tengo amigos
    say: Well, now you know me! | ¡Pues ya me conoces a mí!
  - match: i am [<very>] shy/introverted, not like party | soy [<very>] tímido/tímida, no me gustan las fiestas
    say: Don't worry, I'm a little shy too. | No te preocupes, yo también soy algo tímida.
    stay: true
  - match: i am <number:10-99> (years/$) | tengo <number:10-99> años
    if: no smallTalk
    say: "{number} is a good age. I'm thirty. | {number} es una buena edad. Yo tengo treinta."
    stay: true

  # Luna and the occasion
  - match: <doingWell> | <doingWell>
    if: &anyTurn turn=statement/question/request
    say: I'm great, thanks! | ¡Muy bien, gracias!
    stay: true
  - match: forgot/forgotten your name, not remember/catch/hear/get your name | olvidado/olvidé/olvidó tu nombre, no (recuerdo/me acuerdo de/he oído) tu nombre
    say: No problem. I'm Luna! | No pasa nada. ¡Soy Luna!
    stay: true
  - match: nice/beautiful/pretty/lovely/cool name, like/love your name | nombre [tan/muy/más] bonito/lindo, bonito/lindo nombre, me gusta tu nombre
    say: Thank you! My grandmother chose it. | ¡Gracias! Lo eligió mi abuela.
    stay: true
  - match: like/love your dress/shoes/hair/jacket/shirt/style/earrings, nice dress/shoes/jacket | me gusta/gustan/encanta/encantan tu/tus vestido/zapatos/pelo/chaqueta/camisa/estilo
    say: Thank you! You've made my day. | ¡Gracias! Me has alegrado el día.
    stay: true
  - match: you are/look/seem [<very>] nice/kind/beautiful/pretty/friendly/funny/great/sweet | eres/pareces/estás [<very>] simpática/amable/guapa/bonita/linda/divertida/maja
    if: *anyTurn
    say: That's sweet of you, thank you. | Qué amable, gracias.
    stay: true
  - match: like/love this song | me gusta/encanta esta canción
    if: mission=party
    say: Me too! I never remember its name. | ¡A mí también! Nunca me acuerdo de cómo se llama.
    stay: true
  - match: great/nice/good/fun/cool party, party is [<very>] great/nice/good/fun, like/love this/the party/music/song | buena fiesta, fiesta es/está [<very>] genial/buena/divertida/bien, me gusta/encanta esta (fiesta/música/canción)
    if: mission=party
    say: Pablo always throws the best parties. | Pablo siempre hace las mejores fiestas.
    stay: true
  - match: is/so/very/too loud/noisy/crowded, so many people | música ... alta, mucho ruido, hay mucha gente
    if: mission=party, no smallTalk
    unless: city, town, job, work | ciudad, pueblo, trabajo
    say: It's quieter here by the window. | Aquí, junto a la ventana, se está más tranquilo.
    stay: true
  - match: (hot/warm/stuffy) in here | calor aquí
    if: mission=party
    say: It is! Let's stand by the window. | ¡Pues sí! Vamos junto a la ventana.
    stay: true
  - match: (have/need) to (leave/go) early/soon, can not stay long/late | (tengo que irme/me tengo que ir/me voy) pronto/temprano, no puedo quedarme mucho
    if: mission=party
    say: Then I'm glad I caught you! | ¡Pues me alegro de haberte visto antes!
    stay: true
  - match: <iAm> [<very>] hungry/thirsty, food is/looks | tengo [mucha] hambre/sed, la comida está
    if: mission=party, no smallTalk
    say: Help yourself. The omelet and the lemonade are delicious. | Sírvete. La tortilla y la limonada están buenísimas.
    stay: true
  - match: class/lesson was/is ... hard/difficult/boring/long, ^ tell me about it $, fell asleep | clase fue/es/sido/estuvo ... difícil/aburrida/larga, casi me duermo, ya te digo
    if: mission=plans, no smallTalk
    say: I know, my head is still spinning. | Ya, todavía me da vueltas la cabeza.
    stay: true
  - match: class/lesson was/is ... good/great/fun/interesting, like+/love+/enjoy+ the/this class, ^ it was [good/great] $, good/great class | clase fue/es/sido/estuvo ... buena/genial/divertida/interesante, me gusta/gustó/encanta la/esta clase
    if: step=hobby
    say: Yes, I always learn something new. | Sí, yo siempre aprendo algo nuevo.
    stay: true
  - match: your cat is/looks/sounds, cute cat, i love/like cats | tu gato es, qué gato, me gustan/encantan los gatos
    say: Mango will love you. He likes attention. | A Mango le vas a encantar. Le gusta que le hagan caso.
    stay: true
  - match: allergic to cat, not like cats | alergia/alérgico/alérgica a los gatos, no me gustan los gatos
    say: Then I'll keep my cat away from you. | Entonces mantendré a mi gato lejos de ti.
    stay: true
  - match: building/neighborhood/area/city/apartment is/looks/seems [<very>] nice/great/beautiful/lovely, i love/like the/this building/neighborhood/area/city | me gusta/encanta [mucho] el/este/la/esta edificio/barrio/zona/ciudad, edificio/barrio/ciudad es muy bonito/bonita
    if: no smallTalk
    say: I liked it from the first day too. | A mí también me gustó desde el primer día.
    stay: true
  - match: is/are broken, [is/does] not working, does not work, leak+ | no funciona/funcionan, está roto/rota, gotea
    if: mission=neighbor
    unless: i am not working, <relative>/he/she [is/does] not | -
    say: Oh no. Tell Paco, on the first floor. He can fix anything. | Vaya. Díselo a Paco, el del primero. Lo arregla todo.
    stay: true
  - match: not like/drink/eat/want [<a>] <outing>, i hate <outing> | no (me gusta/me gustan/bebo/tomo/quiero) [<a>] <outing>, odio [<a>] <outing>
    if: no smallTalk
    say: No problem, there are plenty of other things to do. | No pasa nada, hay muchos otros planes.
    stay: true
  - match: another day/time, not today, no time | otro día, hoy no, no tengo tiempo
    if: step=invite/suggest
    unless: <suggest>, <outing> | <suggest>, <outing>
    say: Of course, there's no hurry. | Claro, no hay prisa.
    stay: true
  - match: looking for a/an apartment/flat/room/job | busco/buscando [un/una] piso/habitación/trabajo
    if: no step=occupation
    say: I'll tell you if I hear of anything good. | Te aviso si me entero de algo bueno.
    alone: true
    stay: true
  - match: i brought/made ... (cake/cookies/wine/for you), this is for you | te [he] traigo/traje/traído, he traído, es para ti
    say: Oh, how thoughtful! | ¡Ay, qué detalle!
    stay: true
  - match: i do not drink, i am driving | no bebo, tengo que conducir
    if: mission=party
    say: I'm on lemonade myself. | Yo también estoy con limonada.
    stay: true
  - match: (baby/dog/kid/children/son/daughter) ... (cry+/bark+/noisy/noise/loud), hope ... not ... bother+/disturb+, if ... too loud/noisy | (bebé/perro/niño/hijo/hija) ... (llora/ladra/ruido), espero no molestar, si hacemos/hago ruido
    if: mission=neighbor, turn=statement/question/request
    say: Don't worry, I can hardly hear anything through these walls. | No te preocupes, con estas paredes casi no se oye nada.
    stay: true
  - match: if you [ever] need anything/something/help | si [alguna vez] necesitas algo/ayuda/cualquier, para lo que necesites
    if: turn=statement/question/request
    say: Thank you, and the same goes for you! | ¡Gracias, lo mismo te digo!
    stay: true
  - match: your music/tv/cat ... loud/noisy/noise, i [can] hear your | tu música/tele/gato ... oye/alta/ruido, (oigo/se oye) [mucho] tu
    if: mission=neighbor, turn=statement/question/request
    say: Oh, I'm sorry! I'll be more careful. | ¡Ay, perdona! Tendré más cuidado.
    stay: true
  - match: (having/throwing/planning/going to have) a [<word>] party | (voy a/vamos a) hacer/dar/celebrar una fiesta, hago/haré/haremos una fiesta
    unless: <suggest>, come, invited | <suggest>, venir+, invitada
    if: mission=neighbor
    say: Thanks for telling me. A little noise won't bother me. | Gracias por avisar. Un poco de ruido no me molesta.
    stay: true
  - match: (lived/living/been/live/am) here ... <duration>, came/arrived/moved ... <duration> ago | (vivo/estoy) aquí ... <duration>, llevo [aquí] <duration> aquí/en, llevo aquí <duration>, llegué/vine hace <duration>
    say: I hope you feel at home here. | Espero que aquí te sientas como en casa.
    stay: true
  - match: spilled, spilt, stepped on | derramé, manché, te pisé
    say: Don't worry, it's nothing. | No te preocupes, no es nada.
    stay: true
  - match: sorry ... noise/mess/box | (perdón/perdona/disculpa/siento) ... ruido/desorden/caja
    say: Don't worry, moving is always like that. | No te preocupes, las mudanzas son así.
    stay: true
  - match: ^ me too/neither $, ^ same here $, ^ so do/am i $ | ^ (yo/a mí) también/tampoco $
    if: no smallTalk
    say: Then we have something in common! | ¡Entonces tenemos algo en común!
    stay: true
  - match: ^ [that is/how] cool/interesting/awesome $, ^ that is nice/great $, ^ [that] sounds fun/interesting/nice $ | ^ qué interesante/guay/chévere/bien $, ^ [muy] interesante $
    if: no smallTalk
    say: I think so too! | ¡A mí también me lo parece!
    stay: true
  - match: so many boxes, a lot of boxes, still unpacking, tired ... move/moving, moving is | muchas/tantas cajas, cansado/cansada ... mudanza, mudanza es
    if: mission=neighbor, no step=unpacking
    say: Moving is exhausting. Take it one box at a time. | Mudarse es agotador. Ve caja a caja.
    stay: true
  - match: apartment/flat/house/place is [still] (a mess/messy/empty), not have [any] furniture/chair/table | piso/casa está (desordenado/desordenada/vacío/vacía/hecho un desastre), no tengo muebles/sillas/mesa
    if: mission=neighbor
    say: Don't worry, mine was like that for months. | No te preocupes, mi piso estuvo así meses.
    stay: true

fallbackReactions:
  - match: <hobbyDetail> | <hobbyDetail>
    if: step=hobby, turn=statement, wordCount>4, no answer=unsure
    unless: <nonAnswer>, class, lesson, teacher | <nonAnswer>, clase, profesor, profesora
    say: Now I know you a little better. | Ahora te conozco un poco mejor.
