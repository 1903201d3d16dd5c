# The commonest grammar questions. Each rule applies to the language that it explains.
classes:
  versus: or/and/versus/vs/not [when] [do/should] [i/to/you] [use/say] [with] [the] | (o/y/y no) [cuándo] [se] [usa/uso/dice/digo] [con] [el]
  difference: "[not (understand/know/get) the] difference/different between/of | [no (entiendo/sé/veo) la] diferencia [hay] entre/de [el]"
  askUsage: >-
    difference, different between, use+, say, correct, same, explain, mean, rule, confuse+, which [one] is, is it
    | diferencia, diferenciar+, usar+, utilizar+, se dice, digo, dijiste, correcto, lo mismo, explicar+, explicarme, regla, confundir+, va con, cuál es, sirve, funciona, qué es

answers: &explanations
  # English.
  - match: "[<difference>] make <versus> do, [<difference>] do <versus> make, do/make <word> [<word>] or make/do <word> & <askUsage> | -"
    if: &inSmallTalk smallTalk
    say: You make things that you create, and you do tasks. | Make es para lo que se crea, y do es para las tareas.
    then: tryGrammarExample
  - match: "[<difference>] since <versus> for, [<difference>] for <versus> since, since ... or for, for ... or since | -"
    if: *inSmallTalk
    say: Since gives the starting point, and for gives the length of time. | Since indica el punto de partida, y for indica la duración.
    then: tryGrammarExample
  - match: "[<difference>] say <versus> tell, [<difference>] tell <versus> say, [<difference>] said <versus> told, [<difference>] told <versus> said | -"
    if: *inSmallTalk
    say: You tell a person, and you say something. | Tell va con la persona, y say va con lo que se dice.
    then: tryGrammarExample
  - match: "[<difference>] much <versus> many, [<difference>] many <versus> much, much <word> or many, many <word> or much | -"
    if: *inSmallTalk
    say: Many is for things that you can count, and much is for the rest. | Many es para lo que se puede contar, y much es para lo demás.
    then: tryGrammarExample
  - match: "[<difference>] will <versus> going to, [<difference>] going to <versus> will | -"
    if: *inSmallTalk
    say: Going to is for plans, and will is for decisions that you make as you speak. | Going to es para los planes, y will es para lo que se decide al hablar.
    then: tryGrammarExample
  - match: present perfect, present perfect & <askUsage>/past/simple/tense | -
    if: *inSmallTalk
    say: The present perfect links the past to now. With a finished time, like yesterday, use the simple past. | El presente perfecto une el pasado con el presente. Con un tiempo terminado, como ayer, se usa el pasado simple.
    then: tryGrammarExample
  - match: present continuous/progressive, present simple, simple present, <difference> [the] present simple/continuous | -
    if: *inSmallTalk
    say: The simple present is for habits, and the continuous is for what is happening now. | El presente simple es para las costumbres, y el continuo es para lo que pasa ahora.
    then: tryGrammarExample
  - match: "[<difference>] in/on/at [on/at] <versus> in/on/at $, use in on at, preposition & <askUsage>, in/on/at <word> [<word>] or in/on/at <word> & say/correct/(is it) | -"
    if: *inSmallTalk
    say: In general, at is for points and clock times, on is for surfaces and days, and in is for spaces and months. | En general, at es para puntos y horas, on es para superficies y días, e in es para espacios y meses.
    then: tryGrammarExample
  - match: "[<difference>] a <versus> an $, [<difference>] an <versus> a $ | -"
    if: *inSmallTalk
    say: Use an before a vowel sound, as in an apple or an hour. | Se usa an delante de un sonido de vocal.
    then: tryGrammarExample
  - match: "[<difference>] a <versus> the $, [<difference>] the <versus> a $, when/how <shouldI>/to/i use [the] article/the $, explain ... articles | -"
    if: *inSmallTalk
    say: A is for something new, and the is for something that we both know. | A es para algo nuevo, y the es para algo que ya conocemos.
    then: tryGrammarExample
  - match: "[<difference>] borrow <versus> lend, [<difference>] lend <versus> borrow | -"
    if: *inSmallTalk
    say: You borrow from someone, and you lend to someone. | El primero es pedir prestado, y el segundo es prestar.
    then: tryGrammarExample
  - match: "[<difference>] bored/interested/excited <versus> [i am] boring/interesting/exciting, [<difference>] boring/interesting/exciting <versus> [i am] bored/interested/excited | -"
    if: *inSmallTalk
    say: Words like bored say how you feel, and words like boring describe the cause. | Unas palabras dicen cómo se siente alguien, y las otras describen la causa.
    then: tryGrammarExample
  - match: see/look/watch [see/look/watch] <versus> see/look/watch & <askUsage>, hear/listen <versus> hear/listen & <askUsage> | -
    if: *inSmallTalk
    say: You see and hear without trying. You look, watch and listen on purpose. | Se ve y se oye sin querer. Se mira y se escucha con atención.
    then: tryGrammarExample
  - match: what is/are [a] phrasal verb, explain ... phrasal verb, learn/remember ... phrasal verb | -
    if: *inSmallTalk
    say: It's a verb and a small word with one meaning, like give up. Learn each one in a sentence. | Es un verbo y una palabra corta con un solo significado. Conviene aprender cada uno en una frase.
    then: tryGrammarExample
  - match: conditional | -
    if: *inSmallTalk
    say: Use if with the present for real plans, and if with the past and would for imagined ones. | Se usa if con presente para planes reales, e if con pasado y would para los imaginados.
    then: tryGrammarExample
  - match: passive voice, the passive | -
    if: *inSmallTalk
    say: "The passive is the verb be and a participle, as in: it was built. | La pasiva es el verbo ser y un participio, como en: fue construido."
    then: tryGrammarExample
  - match: past perfect | -
    if: *inSmallTalk
    say: The past perfect tells what had happened before another past moment. | El pasado perfecto cuenta lo que había pasado antes de otro momento pasado.
    then: tryGrammarExample
  - match: past continuous/progressive, (past simple/simple past/past tense) & <askUsage>/form/make | -
    if: *inSmallTalk
    say: The simple past tells finished events, and the continuous tells what was going on. | El pasado simple cuenta hechos terminados, y el continuo cuenta lo que estaba pasando.
    then: tryGrammarExample
  - match: irregular verb | -
    if: *inSmallTalk
    say: Irregular verbs have no rule. Learn the common ones in short sentences. | Los verbos irregulares no tienen regla. Conviene aprender los más comunes en frases cortas.
    then: tryGrammarExample
  - match: use/explain/understand/mean [the] used to | -
    if: *inSmallTalk
    say: Used to describes a habit in the past that has stopped. | Used to describe una costumbre del pasado que ya terminó.
    then: tryGrammarExample
  - match: this/these/that/those <versus> this/these/that/those & <askUsage> | -
    if: *inSmallTalk
    say: This is for something near, and that is for something farther away. | This es para algo cercano, y that es para algo más lejano.
    then: tryGrammarExample
  - match: some/any <versus> some/any & <askUsage> | -
    if: *inSmallTalk
    say: Some goes in positive sentences, and any goes in questions and negatives. | Some va en frases afirmativas, y any va en preguntas y negaciones.
    then: tryGrammarExample
  - match: few/fewer/little/less <versus> [a] few/fewer/little/less & <askUsage> | -
    if: *inSmallTalk
    say: Few and fewer are for things that you can count. Little and less are for the rest. | Few y fewer son para lo que se puede contar. Little y less son para lo demás.
    then: tryGrammarExample
  - match: good/well <versus> good/well & <askUsage> | -
    if: *inSmallTalk
    say: Good describes things and people, and well describes actions. | Good describe cosas y personas, y well describe acciones.
    then: tryGrammarExample
  - match: job/work <versus> job/work & <askUsage> | -
    if: *inSmallTalk
    say: A job is a position that you have, and work is the activity. | Job es el puesto que se tiene, y work es la actividad.
    then: tryGrammarExample
  - match: fun/funny <versus> fun/funny & <askUsage> | -
    if: *inSmallTalk
    say: You enjoy something fun, and you laugh at something funny. | Fun es algo que se disfruta, y funny es algo que hace reír.
    then: tryGrammarExample
  - match: trip/journey/travel <versus> trip/journey/travel & <askUsage> | -
    if: *inSmallTalk
    say: Travel is usually a verb. A trip is the whole visit, and a journey is the way there. | Travel suele ser un verbo. Trip es el viaje entero, y journey es el trayecto.
    then: tryGrammarExample
  - match: house/home <versus> house/home & <askUsage> | -
    if: *inSmallTalk
    say: A house is a building, and home is the place where you live. | House es un edificio, y home es el lugar donde se vive.
    then: tryGrammarExample
  - match: can/could <versus> can/could & <askUsage> | -
    if: *inSmallTalk
    say: Could is the past of can, and it also makes a request more polite. | Could es el pasado de can, y también hace más cortés una petición.
    then: tryGrammarExample
  - match: must/should/(have to) <versus> must/should/(have to) & <askUsage> | -
    if: *inSmallTalk
    say: Should gives advice. Must and have to say that something is necessary. | Should da un consejo. Must y have to dicen que algo es necesario.
    then: tryGrammarExample
  - match: who/whom/which <versus> who/whom/which & <askUsage> | -
    if: *inSmallTalk
    say: Who is for people, and which is for things. Whom is formal and rare. | Who es para personas, y which es para cosas. Whom es formal y poco común.
    then: tryGrammarExample
  - match: already/still/yet <versus> already/still/yet & <askUsage> | -
    if: *inSmallTalk
    say: Already means it has happened. Yet is for something expected, and still is for something that continues. | Already indica que ya pasó. Yet es para algo que se espera, y still es para algo que continúa.
    then: tryGrammarExample
  - match: too/very <versus> too/very & <askUsage> | -
    if: *inSmallTalk
    say: Very makes a word stronger, and too means more than you want. | Very da más fuerza a una palabra, y too significa más de lo que se quiere.
    then: tryGrammarExample

  # Spanish.
  - match: >-
      - | [<difference>] ser <versus> estar, [<difference>] estar <versus> ser, [<difference>] soy/es <versus> estoy/está $, [<difference>] estoy/está <versus> soy/es $,
      estoy/está/estar <word> o soy/es/ser <word> & <askUsage>, soy/es/ser <word> o estoy/está/estar <word> & <askUsage>
    if: *inSmallTalk
    say: Ser says what someone or something is like. Estar goes with feelings, states and places. | Ser dice cómo es alguien o algo. Estar va con sentimientos, estados y lugares.
    then: tryGrammarExample
  - match: "- | [<difference>] por <versus> para, [<difference>] para <versus> por, por <word> o para <word> & <askUsage>, para <word> o por <word> & <askUsage>"
    if: *inSmallTalk
    say: Por often gives a cause, and para gives a purpose. | Por suele indicar la causa, y para indica el fin.
    then: tryGrammarExample
  - match: "- | subjuntivo, subjuntivo & <askUsage>/indicativo"
    unless: &noUsageQuestion "- | gusta, difícil, fácil, practicar+"
    if: *inSmallTalk
    say: "The subjunctive follows wishes, doubts and feelings, as in: I hope it rains. | El subjuntivo va después de deseos, dudas y sentimientos, como en: espero que llueva."
    then: tryGrammarExample
  - match: "- | imperfecto, [pretérito] indefinido/imperfecto & <askUsage>, [<difference>] pretérito <versus> imperfecto, [<difference>] fue/era <versus> era/fue $, [<difference>] estuve/estaba <versus> estaba/estuve $"
    unless: *noUsageQuestion
    if: *inSmallTalk
    say: The imperfect describes habits and scenes, and the preterite tells finished events. | El imperfecto describe costumbres y situaciones, y el indefinido cuenta hechos terminados.
    then: tryGrammarExample
  - match: "- | pretérito perfecto"
    unless: *noUsageQuestion
    if: *inSmallTalk
    say: In Spain, the perfect goes with today or this week, and the preterite goes with yesterday. | En España, el perfecto va con hoy o esta semana, y el indefinido va con ayer.
    then: tryGrammarExample
  - match: "- | [<difference>] saber <versus> conocer, [<difference>] conocer <versus> saber"
    if: *inSmallTalk
    say: The first is for facts and skills, and the second is for people and places. | Saber es para datos y habilidades, y conocer es para personas y lugares.
    then: tryGrammarExample
  - match: "- | [<difference>] muy <versus> mucho, [<difference>] mucho <versus> muy, muy <word> o mucho/mucha <word> & <askUsage>, mucho/mucha <word> o muy <word> & <askUsage>"
    if: *inSmallTalk
    say: The first goes with adjectives, and the second goes with nouns and verbs. | Muy va con adjetivos, y mucho va con sustantivos y verbos.
    then: tryGrammarExample
  - match: "- | bien/bueno <versus> bueno/bien & <askUsage>"
    if: *inSmallTalk
    say: The first describes things and people, and the second describes actions. | Bueno describe cosas y personas, y bien describe acciones.
    then: tryGrammarExample
  - match: "- | ver/mirar <versus> mirar/ver & <askUsage>, oír/escuchar <versus> escuchar/oír & <askUsage>, ver/mirar y mirar/ver no son"
    if: *inSmallTalk
    say: You see and hear without trying. You look and listen on purpose. | Se ve y se oye sin querer. Se mira y se escucha con atención.
    then: tryGrammarExample
  - match: "- | [<difference>] también <versus> tampoco, [<difference>] tampoco <versus> también"
    if: *inSmallTalk
    say: The first adds to a yes, and the second adds to a no. | También se suma a un sí, y tampoco se suma a un no.
    then: tryGrammarExample
  - match: "- | [<difference>] pedir <versus> preguntar, [<difference>] preguntar <versus> pedir"
    if: *inSmallTalk
    say: The first asks for a thing, and the second asks for information. | Pedir es para conseguir algo, y preguntar es para saber algo.
    then: tryGrammarExample
  - match: "- | ir/venir <versus> venir/ir & <askUsage>, llevar/traer <versus> traer/llevar & <askUsage>"
    if: *inSmallTalk
    say: Coming and bringing move toward the speaker. Going and taking move away. | Venir y traer son hacia quien habla. Ir y llevar son hacia otro lugar.
    then: tryGrammarExample
  - match: "- | masculino/masculina o femenino/femenina, femenino/femenina o masculino/masculina, el o la $, la o el $, (se dice/^ es) el/la <word> o la/el <word>"
    if: *inSmallTalk
    say: Most nouns in o are masculine, and most in a are feminine, but there are exceptions. | Casi todas las palabras en o son masculinas, y casi todas en a son femeninas, pero hay excepciones.
    then: tryGrammarExample
  - match: "- | condicional"
    if: *inSmallTalk
    say: "The conditional is for imagined things and polite requests, as in: I would like a coffee. | El condicional es para lo imaginado y para pedir con cortesía, como en: me gustaría un café."
    then: tryGrammarExample
  - match: "- | reflexivo"
    if: *inSmallTalk
    say: "With a reflexive verb, the action returns to the subject, as in: I wash myself. | Con un verbo reflexivo, la acción vuelve al sujeto, como en: me lavo."
    then: tryGrammarExample
  - match: "- | el futuro & se usa/forma, uso/usar/explicar [el] futuro"
    if: *inSmallTalk
    say: For plans, people mostly say going to. The simple future is common for predictions. | Para los planes se dice sobre todo ir a. El futuro simple es común en las predicciones.
    then: tryGrammarExample
  - match: "- | tú/usted/vosotros/ustedes <versus> tú/usted/vosotros/ustedes, uso/usa/usar usted"
    if: *inSmallTalk
    say: The informal form is for friends and family, and the formal one shows respect or distance. | La forma informal es para amigos y familia, y usted muestra respeto o distancia.
    then: tryGrammarExample
  - match: "- | tilde, lleva/llevan/pongo/poner [el] acento"
    if: *inSmallTalk
    say: The written accent marks the strong syllable when a word breaks the usual pattern. | La tilde marca la sílaba fuerte cuando una palabra no sigue la regla general.
    then: tryGrammarExample
  - match: "- | hay/está/estar/haber <versus> hay/está/estar/haber & <askUsage>"
    if: *inSmallTalk
    say: One says that something exists, and the other says where a known thing is. | Hay dice que algo existe, y está dice dónde se encuentra algo conocido.
    then: tryGrammarExample
  - match: "- | lo/la/le <versus> lo/le $ & <askUsage>, objeto/complemento directo/indirecto, cómo/cuándo [se] usar/uso/usa lo/le $"
    if: *inSmallTalk
    say: One pronoun replaces the thing, and the other replaces the person who receives it. | Lo sustituye a la cosa, y le sustituye a la persona que la recibe.
    then: tryGrammarExample
  - match: "- | verbo gustar, funciona/usa/usar/uso gustar, gusta o [me] gustan"
    if: *inSmallTalk
    say: "With this verb, the thing that you like is the subject, so the verb agrees with it. | Con gustar, la cosa es el sujeto: me gusta el libro, pero me gustan los libros."
    then: tryGrammarExample
  - match: "- | qué/cuál <versus> qué/cuál & <askUsage>"
    if: *inSmallTalk
    say: One asks for a definition, and the other chooses from a group. | Qué pide una definición, y cuál elige dentro de un grupo.
    then: tryGrammarExample
  - match: "- | deber <versus> deber de, deber de <versus> deber"
    if: *inSmallTalk
    say: The first is an obligation, and the second is a guess. | Deber indica obligación, y deber de indica una suposición.
    then: tryGrammarExample
  - match: "- | este/ese/aquel <versus> este/ese/aquel & <askUsage>"
    if: *inSmallTalk
    say: "They go from near to far: this one, that one and the one over there. | Van de cerca a lejos: este, ese y aquel."
    then: tryGrammarExample
  - match: "- | quedar/quedarse <versus> quedar/quedarse"
    if: *inSmallTalk
    say: One means to meet, and the other means to stay. | Quedar es encontrarse con alguien, y quedarse es no irse.
    then: tryGrammarExample
  - match: "- | querer/amar <versus> querer/amar, te quiero/amo <versus> te quiero/amo"
    if: *inSmallTalk
    say: One is the everyday word for love, and the other is stronger. | Querer es la palabra de todos los días, y amar es más intenso.
    then: tryGrammarExample
  - match: "- | el/la agua o el/la agua & <askUsage>"
    if: *inSmallTalk
    say: That word is feminine, but it takes the other article because of its first sound. | Se dice el agua. Es una palabra femenina, pero empieza por una a fuerte.
    then: tryGrammarExample

# "I do not understand the difference between ser and estar" asks for the same explanation.
fallbackReactions: *explanations

fallbackAnswers:
  - match: "[what is] [the] past [tense/form/simple] of [the verb] [to] <irregularVerb> | [qué/cuál] [es] [el] pasado/pretérito de [el verbo] <irregularVerb>"
    if: no mission
    say: The past of {irregularVerb} is {irregularVerb.past}. | El pasado de {irregularVerb} es {irregularVerb.past}.
    then: tryGrammarExample
  - match: "[what is] [the] plural of <irregularNoun> | [qué/cuál] [es] [el] plural de <irregularNoun>"
    if: no mission
    say: The plural of {irregularNoun} is {irregularNoun.form}. | El plural de {irregularNoun} es {irregularNoun.form}.
    then: tryGrammarExample
  - match: >-
      [what is the] difference/different between, when [do/should] [i/to] use, how (to/do i) use the word, how to use <word> $, explain ... grammar/tense/verb
      | (cuál es la/qué/la/alguna) diferencia [hay] entre, cuándo uso, cuándo se usa, explicar/explicarme/explicas ... gramática/verbo
    if: smallTalk
    say: I can't explain that well, but you can ask me what a word means. | Eso no sé explicarlo bien, pero [puedes/puede] preguntarme qué significa una palabra.
    wait: true
  - match: >-
      (do/should/can) i/you say ... or, is it correct/right/natural/okay to say, which [one] is correct, is there a word, more natural, [what is] [the] plural/opposite/past/synonym [tense] of, which preposition/tense, grammar
      | se dice ... o, ^ [o] se dice, frase/palabra correcta, ^ digo ... o, se puede decir, se escribe, es correcto decir, cuál es [el/la] correcto/correcta, hay una palabra, más natural, [qué/cuál] [es] el plural/contrario/pasado de, qué preposición, se conjuga/usa/usan, gramática, significa
    if: no mission
    say: I'm not sure, and I don't want to teach you something wrong. | No estoy segura, y no quiero [enseñarte/enseñarle] algo mal.
    then: tryGrammarExample
  # The requested example can be a question.
  - match: ^ can/could/did/have/will you/i [<verb>] [me], ^ how much/many | ^ [me] <secondPersonVerb> <word>, ^ me/puedes
    unless: <mentalVerb>, explain, repeat, example, help | <mentalVerb>, explicar+, repetir+, ejemplo, ayudar+
    if: step=tryGrammarExample
    say: Thanks, a question is good practice too. | Gracias, una pregunta también sirve para practicar.

steps:
  tryGrammarExample:
    if: no mission
    ask: Can you try it in a sentence? | ¿[Pruebas/Prueba] con una frase?
    hint: I need a little more practice first. | Antes necesito un poco más de práctica.
    replies:
      - if: answer=yes, wordCount<4
        say: Go ahead, I'm listening. | Adelante, [te/le] escucho.
        wait: true
        stay: true
      - if: answer=no, wordCount<5
        say: No problem, another time. | No pasa nada, en otro momento.
      - if: no turn=question
        say: Thanks. It gets easier with practice. | Gracias. Con la práctica cuesta menos.
