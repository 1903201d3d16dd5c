# The commonest grammar questions. Each rule applies to the language that it explains.
classes:
  versus: or/and/versus/vs/not [when] [do/should] [i/to/you] [use/say] [with] [the] | (o/y/y no) [cuándo] [se] [usa/uso/dice/digo] [con] [el]
  difference: "[not (understand/know/get) the] difference between | [no (entiendo/sé/veo) la] diferencia [hay] entre [el]"
  askUsage: >-
    difference, use+, say, correct, same, explain, mean, rule, confuse+, which [one] is, is it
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
  - match: "[<difference>] in/on/at [on/at] <versus> in/on/at $, in/on/at <word> [<word>] or in/on/at <word> & say/correct | -"
    if: *inSmallTalk
    say: In general, at is for points and clock times, on is for surfaces and days, and in is for spaces and months. | En general, at es para puntos y horas, on es para superficies y días, e in es para espacios y meses.
    then: tryGrammarExample
  - match: "[<difference>] a <versus> an $, [<difference>] an <versus> a $ | -"
    if: *inSmallTalk
    say: Use an before a vowel sound, as in an apple or an hour. | Se usa an delante de un sonido de vocal.
    then: tryGrammarExample
  - match: "[<difference>] a <versus> the $, [<difference>] the <versus> a $, when do/should i use [the] article/the $ | -"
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

# "I do not understand the difference between ser and estar" asks for the same explanation.
fallbackReactions: *explanations

fallbackAnswers:
  - match: >-
      [what is the] difference between, when do/should i use, explain ... grammar/tense/verb
      | (cuál es la/qué/la/alguna) diferencia [hay] entre, cuándo uso, cuándo se usa, explicar/explicarme/explicas ... gramática/verbo
    if: smallTalk
    say: I can't explain that well, but you can ask me what a word means. | Eso no sé explicarlo bien, pero [puedes/puede] preguntarme qué significa una palabra.
    wait: true
  - match: >-
      (do/should/can) i/you say ... or, is it correct/right/natural to say, which [one] is correct, is there a word, more natural, the plural/opposite/past of, which preposition/tense, grammar
      | se dice ... o, ^ [o] se dice, frase/palabra correcta, ^ digo ... o, se puede decir, se escribe, es correcto decir, cuál es [el/la] correcto/correcta, hay una palabra, más natural, el plural/contrario/pasado de, qué preposición, se conjuga/usa/usan, gramática, significa
    if: no mission
    say: I'm not sure, and I don't want to teach you something wrong. | No estoy segura, y no quiero [enseñarte/enseñarle] algo mal.
    then: tryGrammarExample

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
