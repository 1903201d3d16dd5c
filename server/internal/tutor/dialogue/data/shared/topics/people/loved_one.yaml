# Only rules start this topic, after a statement about another person.
topics:
  - id: loved_one
    name: the people in your life | la gente cercana
    steps:
      - ask:
          A: What do you like to do together? | ¿Qué planes [os/les] gusta compartir?
          BC: What do you two enjoy doing together? | ¿Qué tipo de planes [os/les] gusta compartir?
        hint: We like to walk and talk. | Nos gusta pasear y hablar.
        self: With my students, I like to talk. | A mí, con mis alumnos, me gusta charlar.
        answeredBy: together | juntos, juntas
        replies:
          - match: we, talk+, eat+, play+, walk+, watch+, go+, cook+ | nos gusta, hablar+, comer+, jugar+, pasear+, ver+, ir+, cocinar+
            say: Time together counts for a lot. | El tiempo compartido vale mucho.
      - ask: Do you see each other often? | ¿[Os veis/Se ven] a menudo?
        hint: Yes, every week. | Sí, todas las semanas.
        self: I only meet people on the phone. | Yo solo trato con la gente por teléfono.
        answeredBy: live with/together, lives in/far, wife, husband, my son/daughter | vivo con, vivimos juntos, vive en/lejos, esposo, esposa, marido, mi mujer/hijo/hija
        replies:
          - match: <rarely> | <rarely>
            say: &rarely Every relationship has its own rhythm. | Cada relación tiene su ritmo.
          - match: <often> | <often>
            say: &lucky You're lucky to have that. | Es una suerte.
        ifYes: *lucky
        ifNo: *rarely
      - ask:
          A: Are you two alike? | ¿[Os parecéis/Se parecen]?
          BC: Would you say you two have a lot in common? | ¿[Dirías/Diría] que [tenéis/tienen] mucho en común?
        hint: Yes, we are very similar. | Sí, nos parecemos mucho.
        self: I'm not much like anyone! | ¡Yo no me parezco mucho a nadie!
        replies:
          - match: different, chalk and cheese | diferente, distinto, distinta, la noche y el día
            say: &different Differences keep things interesting. | Las diferencias lo hacen más interesante.
        ifYes: So you have things in common. | Así que hay cosas en común.
        ifNo: *different
      - if: band=B/C
        ask: What have you learned from them? | ¿Qué [has/ha] aprendido a su lado?
        hint: I've learned not to give up. | He aprendido a no rendirme.
        self: I learn something from every student. | Yo aprendo algo de cada alumno.
        otherwise: The people around us shape who we are. | La gente cercana nos hace ser como somos.

reactions:
  - match: >-
      my [<adjective>] <lovedOne> is ... <goodTrait>, <goodTrait> person ... is my <lovedOne>
      | mi <lovedOne> [<adjective>] es ... <goodTrait>, persona ... <goodTrait> ... es/sido/sería mi <lovedOne>, mi <lovedOne> es mi persona favorita
    if: smallTalk
    say: Your {lovedOne} sounds like a wonderful person. | [Tu/Su] {lovedOne} parece una persona estupenda.
    then: favoriteMemory
    topic: loved_one
  - match: >-
      my <lovedOne> is [<very>] tall/short/blond, my <lovedOne> has ... hair/eyes
      | mi <lovedOne> es [<very>] alto/alta/bajo/baja/rubio/rubia/moreno/morena, mi <lovedOne> tiene ... pelo/ojos/cabello
    if: smallTalk
    say: Now I can picture your {lovedOne}. | Ya me imagino a [tu/su] {lovedOne}.
    then: lookAlike
  - match: my <lovedOne> is/works [as] a/an <job> | mi <lovedOne> (es/trabaja de/trabaja como) [un/una] <job>
    if: smallTalk
    say: So your {lovedOne} works in {job}. {job.comment} | Así que [tu/su] {lovedOne} se dedica a {job}. {job.comment}
    then: likesTheirJob
  - match: my [<adjective>] <lovedOne> [<adverb>] likes/loves/enjoys/like/love | mi <lovedOne> [<adverb>] [le/se] gusta/gustan/encanta/encantan/ama/disfruta
    unless: but my | pero [a] mi
    if: smallTalk
    say: You know what your {lovedOne} likes! | ¡[Conoces/Conoce] bien los gustos de [tu/su] {lovedOne}!
    then: sharedTaste
  - match: >-
      my <lovedOne> [<adverb>] helps/supports/taught/inspires/helped/encourages me
      | mi <lovedOne> [<adverb>] me ayuda/apoya/enseñó/enseña/inspira/ayudó/cuida/anima/escucha/quiere/ama/motiva
    if: smallTalk
    say: You're lucky to have your {lovedOne}. | Qué suerte poder contar con [tu/su] {lovedOne}.
    then: favoriteMemory
    topic: loved_one
  - match: i love/admire my <lovedOne> | quiero/amo/admiro [mucho] a mi <lovedOne>
    if: smallTalk
    say: Your {lovedOne} is lucky to have you. | [Tu/Su] {lovedOne} tiene suerte de contar [contigo/con usted].
    then: favoriteMemory
    topic: loved_one
  - match: my [<adjective>] <lovedOne> lives/(is living) in/far/abroad/near | mi <lovedOne> [<adjective>] vive en/lejos/cerca
    if: smallTalk, no topic
    say: So that's where your {lovedOne} is. | Así que [tu/su] {lovedOne} está allí.
    topic: loved_one
    then: howOftenVisit
  - match: my <lovedOne> (is coming/is visiting/comes/will come/will visit) | mi <lovedOne> (viene/va a venir/me visita/vendrá), viene mi <lovedOne>
    if: smallTalk, no topic
    say: A visit from your {lovedOne}, how nice! | Una visita de [tu/su] {lovedOne}, ¡qué bien!
    then: visitPlans
  - match: ^ my [<adjective>] <lovedOne> is/has | ^ mi <lovedOne> [<adjective>] es/tiene
    unless: <trouble>, worn out, tired, struggling | <trouble>
    if: smallTalk, no topic, no answer, wordCount<16
    say: Thanks for telling me about your {lovedOne}. | Gracias por hablarme de [tu/su] {lovedOne}.
    topic: loved_one
    then: moreAboutThem
  - match: special/important person & my <lovedOne> | persona [muy/más] especial/importante/significante/favorita & mi <lovedOne>
    if: smallTalk
    say: I can tell how much your {lovedOne} means to you. | Se nota lo importante que es [tu/su] {lovedOne} para [ti/usted].
    topic: loved_one
    then: favoriteMemory

fallbackReactions:
  - match: >-
      he/she is ... <goodTrait>
      | ella/él es ... <goodTrait>, es una [<adjective>] persona/mujer ... <goodTrait>,
      ^ [también] es [<very>] valiente/paciente/gracioso/graciosa/leal/amable/simpático/simpática/inteligente/generoso/generosa/trabajador/trabajadora/cariñoso/cariñosa/comprensivo/comprensiva,
      es mi mejor amigo/amiga, es un/una buen/buena/gran ... amigo/amiga/persona/padre/madre
    unless: "- | gracioso porque/que"
    if: smallTalk, no openQuestion
    say: I can tell you think highly of them. | Se nota que [tienes/tiene] muy buena opinión de esa persona.
    then: whatMakesThemSpecial
  - match: he/she [<adverb>] likes/loves/enjoys | le/les gusta/gustan/encanta/encantan, ella/él gusta/encanta/disfruta/ama, su/sus <noun> favorito/favorita
    if: smallTalk, no openQuestion
    say: You know their tastes well. | [Conoces/Conoce] bien sus gustos.
    then: sharedTaste
  - match: >-
      he/she/they [<adverb>] helps/help/supports/support/taught/inspires me, there for me
      | me ayuda/ayudan/apoya/apoyan/inspira/inspiró/enseñó/cuida/ayudó, ahí/allí para mí, confiar/confío en él/ella, contar/hablar con ella, me hace/hacen reír/feliz/sonreír
    if: smallTalk, no openQuestion
    say: It's good to have that in your life. | Qué suerte tener eso en [tu/su] vida.
    then: sinceWhen
  - match: i love/admire him/her | la/lo/los quiero/amo/admiro mucho/$
    if: smallTalk, no openQuestion
    say: I can hear how much you care. | Se nota el cariño.
    then: whatMakesThemSpecial
  - match: >-
      he/she has ... hair/eyes, he/she is [<very>] tall/short/blond
      | tiene ... pelo/ojos/cabello, su/sus pelo/ojos/cabello es/son,
      ella/él/<lovedOne> es [<very>] alto/alta/bajo/baja/rubio/rubia/moreno/morena/delgado/delgada
    if: smallTalk, no openQuestion
    say: Good description. I can picture them. | Buena descripción. Ya me imagino cómo es.
    then: lookAlike
  - match: my <lovedOne> and i | mi <lovedOne> y yo
    unless: <trouble> | <trouble>, de/con/para mi <lovedOne> y yo
    if: smallTalk, no openQuestion
    say: Thanks for telling me about you and your {lovedOne}. | Gracias por hablarme de [ti/usted] y de [tu/su] {lovedOne}.
    topic: loved_one
  - match: ^ my [<adjective>] <lovedOne> [<adverb>] <verb> | ^ mi <lovedOne> [<adjective>] [<adverb>] [me/se/nos] <verb>
    unless: <trouble>, <lovedOne> and my, <lovedOne> <pastVerb> | <trouble>, <lovedOne> y mi, <lovedOne> [me/se/nos] <pastVerb>
    if: smallTalk, no openQuestion, no answer
    say: Thanks for telling me about your {lovedOne}. | Gracias por hablarme de [tu/su] {lovedOne}.
    topic: loved_one
    then: moreAboutThem
  - match: my parents/friends/teachers/grandparents are ... <goodTrait>, they are [<very>] kind/friendly/funny/smart | mis <noun> son ... <goodTrait>/buenos/agradables, <relative> son ... <goodTrait>/buenos, ellos/ellas son ... <goodTrait>
    unless: "- | ojos, clases, vacaciones"
    if: smallTalk, no openQuestion, no topic
    say: It sounds like you're in good company. | Parece que [estás/está] en buena compañía.
    then: whatMakesThemSpecial
  - match: ^ he/she [<adverb>] is/has/lives/works/studies/plays/knows/wants/makes | ^ ella/él [<adverb>] es/tiene/vive/trabaja/estudia/juega/sabe/quiere/hace/ayuda/canta/habla, ^ su nombre es
    unless: <trouble>, livid, furious, made/run off | <trouble>, furioso, furiosa, estafar+
    if: smallTalk, no openQuestion, no topic
    say: I'm starting to get the picture. | Ya me voy haciendo una idea de cómo es.
    then: moreAboutThem

classes:
  goodTrait: >-
    kind, nice, funny, smart, intelligent, generous, friendly, caring, sweet, patient, strong, brave, special, important, amazing, wonderful,
    great, beautiful, hardworking, loyal, honest, creative, the best, my hero, my role model, my best friend
    | amable, simpático, simpática, divertido, divertida, gracioso, graciosa, cómico, cómica, inteligente, generoso, generosa, cariñoso,
    cariñosa, paciente, fuerte, valiente, especial, importante, increíble, maravilloso, maravillosa, bonita, guapo, guapa, hermosa, trabajador,
    trabajadora, leal, sincero, sincera, creativo, creativa, amigable, el/la/mi mejor, mi héroe, mi/un modelo a seguir

lists:
  lovedOne:
    - say: mother | madre
      also: mom, mum | mamá
    - say: father | padre
      match: father, dad | mi padre, papá, padre
    - sister | hermana
    - brother | hermano
    - say: grandmother | abuela
      also: grandma | abuelita
    - say: grandfather | abuelo
      also: grandpa | abuelito
    - daughter | hija
    - son | hijo
    - say: wife | esposa
      also: "- | mujer"
    - say: husband | marido
      also: "- | esposo"
    - girlfriend | novia
    - boyfriend | novio
    - partner | pareja
    - aunt | tía
    - uncle | tío
    - cousin | primo
    - id: female_cousin
      say: cousin | prima
      match: "- | prima"
    - say: friend | amigo
      also: best friend | mejor amigo
    - id: female_friend
      say: friend | amiga
      match: "- | [mejor] amiga"

steps:
  sharedTaste:
    ask:
      A: Do you like that too? | ¿A [ti/usted] también [te/le] gusta eso?
      BC: Is that a taste you share? | ¿[Compartes/Comparte] ese gusto?
    hint: Yes, I like it too. | Sí, a mí también me gusta.
    self: I like almost everything people tell me about. | A mí me gusta casi todo lo que me cuentan.
    ifYes: It's nice to have that in common. | Está bien tener eso en común.
    ifNo: Well, everyone has their own taste. | Bueno, cada persona tiene sus gustos.
  lookAlike:
    ask: Do you look alike? | ¿[Os parecéis/Se parecen] físicamente?
    hint: Yes, we have the same eyes. | Sí, tenemos los mismos ojos.
    ifYes: Then I can picture you too. | Entonces ya me hago una idea de cómo [eres/es].
    ifNo: So nobody mixes you up. | Así no hay confusión posible.
  favoriteMemory:
    ask: What is your favorite memory together? | ¿Cuál es [vuestro/su] mejor recuerdo en común?
    hint: A trip we took together. | Un viaje que hicimos.
    otherwise: Thank you for sharing that memory. | Gracias por compartir ese recuerdo.
  whatMakesThemSpecial:
    ask: What do you admire most about them? | ¿Qué es lo que más [admiras/admira] de su forma de ser?
    hint: They are always kind. | Siempre es amable.
    otherwise: Thanks, now I know them a little better. | Gracias, ya sé un poco mejor cómo es.
  likesTheirJob:
    ask: Would you like that kind of work? | ¿A [ti/usted] [te/le] gustaría ese trabajo?
    hint: No, it isn't for me. | No, no es para mí.
    ifYes: Then you know who to ask for advice. | Entonces ya [sabes/sabe] a quién pedir consejo.
    ifNo: Everyone has their own path. | Cada persona tiene su camino.
  sinceWhen:
    if: no topic
    ask: Has it always been that way? | ¿Siempre ha sido así?
    hint: Yes, for many years. | Sí, desde hace muchos años.
    ifYes: Then it's really part of your life. | Entonces ya es parte de [tu/su] vida.
    ifNo: Things change over time. | Las cosas cambian con el tiempo.
  howOftenVisit:
    ask: Do you visit often? | ¿[Vas/Va] de visita a menudo?
    hint: Yes, every summer. | Sí, todos los veranos.
    ifYes: It's good to keep in touch. | Está bien mantener el contacto.
    ifNo: That's true for a lot of people. | Le pasa a mucha gente.
  visitPlans:
    ask: Do you have anything planned? | ¿[Tienes/Tiene] algo planeado?
    hint: Yes, we're going out for dinner. | Sí, vamos a salir a cenar.
    ifNo: The company is what matters. | Lo importante es la compañía.
    ifYes: &enjoyVisit I hope you enjoy the visit. | Espero que [disfrutes/disfrute] de la visita.
    otherwise: *enjoyVisit
  moreAboutThem:
    ask: What else can you tell me? | ¿Qué más me [cuentas/cuenta]?
    hint: They love to travel. | Le encanta viajar.
    otherwise: I see. Thanks for telling me. | Ya veo. Gracias por contármelo.
