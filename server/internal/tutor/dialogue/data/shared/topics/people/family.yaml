topics:
  - id: family
    name: family | la familia
    match: >-
      family, brother, sister, sibling, parent, mother, mom, mum, father, dad, cousin, grandparent, grandmother, grandma, grandfather, grandpa,
      uncle, aunt, nephew, niece, relatives, twin, only child
      | familia, hermano, hermana, padre, madre, mamá, papá, primo, prima, abuelo, abuela, tío, tía, sobrino, sobrina, pariente, gemelo, gemela,
      hijo/hija único/única
    unless: for my <relative>, in law | papas fritas, para mi/mis <relative>
    opinion: I have no family, so I love hearing about other people's. | No tengo familia, así que me encanta saber de las de los demás.
    frames:
      like:
        say: &like Time with family is precious. | El tiempo en familia vale mucho.
        then: familyActivity
      have: &have Thanks for telling me about your family. | Gracias por hablarme de [tu/su] familia.
      being: *have
      description:
        say: *have
        then: familyActivity
      plan:
        say: It's good to make time for family. | Está bien sacar tiempo para la familia.
        then: familyActivity
      past:
        say: Ah, some family time! | ¡Ah, un rato en familia!
        then: howWasIt
    opener:
      lead: I'd like to know you better. | Me gustaría [conocerte/conocerle] mejor.
      ask:
        A: Do you have a big family? | ¿[Tienes/Tiene] una familia grande?
        BC: Do you come from a big family? | ¿[Vienes/Viene] de una familia grande?
      hint: Yes, there are six of us. | Sí, somos seis.
      self: I have no family, only students. | Yo no tengo familia, solo alumnos.
      answeredBy: big/small/large family, family is | familia grande/pequeña/es
      ifYes: A big family has a lot of stories. | Una familia grande tiene muchas historias.
      ifNo: Families come in all sizes. | Hay familias de todos los tamaños.
    steps:
      - id: hasSiblings
        ask: Do you have brothers or sisters? | ¿[Tienes/Tiene] hermanos?
        hint: I have one brother and one sister. | Tengo un hermano y una hermana.
        self: No, there's only one Luna. | No, solo hay una Luna.
        answeredBy: brother, sister, sibling, only child, twin, the youngest/oldest | hermano, hermana, hijo/hija único/única, único/única hijo/hija, tres miembros/personas, gemelo, gemela
        replies:
          - match: only child | único, única
            say: &onlyChild Every family is different. | Cada familia es diferente.
          - match: brother, sister | hermano, hermana
            say: &siblings Brothers and sisters are part of our story. | Los hermanos son parte de nuestra historia.
        ifYes: *siblings
        ifNo: *onlyChild
      - ask:
          A: Does your family live near you? | ¿[Tu/Su] familia vive cerca?
          BC: Does most of your family live nearby? | ¿La mayor parte de [tu/su] familia vive cerca?
        hint: No, they live in another city. | No, viven en otra ciudad.
        self: My students are all just a call away. | Mis alumnos están todos a una llamada.
        answeredBy: live with my, <withFamily> ... live/lives, miss my family | vivo con, <withFamily> ... vive/viven, menos a mi familia
        replies:
          - match: far, another, other, abroad, different | lejos, otra, otro, extranjero
            say: &far Many families live apart these days. | Hoy en día muchas familias viven lejos.
          - match: together, with me/them, near, close, same | juntos, conmigo, con ellos, cerca, misma
            say: &near It's nice to have them close. | Está bien tenerlos cerca.
        ifYes: *near
        ifNo: *far
      - id: familyActivity
        ask:
          A: What do you like to do with your family? | ¿Qué [te/le] gusta hacer con [tu/su] familia?
          BC: What usually happens when your family gets together? | ¿Qué suele pasar cuando se reúne [tu/su] familia?
        hint: We eat together and talk. | Comemos juntos y hablamos.
        self: I'd choose a long lunch with lots of talking. | Yo elegiría una comida larga con mucha charla.
        replies:
          - match: eat+, dinner, lunch, cook+, food, barbecue | comer+, cenar+, comida, cocinar+
            say: The best conversations happen at the table. | Las mejores conversaciones surgen en la mesa.
          - match: play+, watch+, walk+, travel+, talk+, go | jugar+, ver+, pasear+, viajar+, hablar+, ir+
            say: Time together counts for a lot. | El tiempo compartido vale mucho.
        otherwise: Every family has its own ways. | Cada familia tiene sus costumbres.
      - ask:
          A: Who do you talk to most in your family? | ¿Con quién [hablas/habla] más de [tu/su] familia?
          BC: Who in your family are you closest to? | ¿Con quién de [tu/su] familia [tienes/tiene] más confianza?
        hint: With my sister. | Con mi hermana.
        self: I talk to my students more than anyone. | Yo hablo sobre todo con mis alumnos.
        replies:
          - match: <lovedOne> | <lovedOne>
            say: It's good that you can count on your {lovedOne}. | Qué bien poder contar con [tu/su] {lovedOne}.
      - if: band=B/C
        ask: Who do you take after in your family? | ¿A quién de [tu/su] familia [has/ha] salido?
        hint: I take after my father. | He salido a mi padre.
        self: I take after a dictionary. | Yo he salido a un diccionario.
        replies:
          - match: <lovedOne> | <lovedOne>
            say: So there's a bit of your {lovedOne} in you. | Así que [llevas/lleva] dentro algo de [tu/su] {lovedOne}.
      - ask: Does your family have a special tradition? | ¿[Tu/Su] familia tiene alguna tradición especial?
        hint: Yes, we have lunch together on Sundays. | Sí, comemos juntos los domingos.
        self: My only tradition is saying hello. | Mi única tradición es saludar.
        answeredBy: tradition | tradición
        ifYes: Traditions keep a family together. | Las tradiciones mantienen unida a la familia.
        ifNo: Not every family has one. | No todas las familias tienen una.
      - ask: Does anyone in your family speak another language? | ¿Alguien de [tu/su] familia habla otro idioma?
        hint: Yes, my cousin speaks French. | Sí, mi prima habla francés.
        self: I speak two, all by myself. | Yo sola hablo dos.
        ifYes: So languages run in the family. | Así que los idiomas vienen de familia.
        ifNo: That's true in many families. | Pasa en muchas familias.

reactions:
  - match: i have [got] [<a>/<number>] [<adjective>/older/younger] brother/sister/sibling | tengo [<a>/<number>] hermano/hermana
    if: smallTalk
    say: *siblings
    topic: family
  - match: <iLike> ... (spend+ time/be/being/stay/staying) with [my] <withFamily> | <iLike> ... (pasar [el] tiempo/estar) con [mi/mis/la] <withFamily>
    if: smallTalk
    say: Time with family is precious. | El tiempo en familia vale mucho.
    topic: family
  - match: i live with my <withFamily> | vivo con mi/mis/me <withFamily>
    unless: but, again, evicted, kicked out, afford, <trouble> | pero, otra vez, echaron, no me echaron, <trouble>
    if: smallTalk
    say: It's nice to have your family close. | Está bien tener a la familia cerca.
    topic: family

fallbackReactions:
  - match: my family and i, with my family/parents | mi familia y yo, con mi familia, con mis padres
    unless: <trouble>, difficult, hard, but | <trouble>, difícil, pero
    if: smallTalk, no openQuestion, no topic
    say: *like
    topic: family
    then: familyActivity
