titles:
  en: Giving your opinion
  es: Dar tu opinión
picture: thinking-face
hue: secondary
level: B1
position: 25
scene: meeting
entries:
  - key: in_my_opinion
    level: B1
    en:
      term: in my opinion
      example: In my opinion, the book is better.
      definition: used to introduce what you think
    es:
      term: en mi opinión
      example: En mi opinión, el libro es mejor.
      definition: se usa para presentar lo que piensas
    translations: { fr: à mon avis, de: meiner Meinung nach, it: secondo me, pt: na minha opinião }
  - key: point_of_view
    level: B1
    en:
      term: point of view
      example: I understand your point of view.
      definition: a way of thinking about a subject
    es:
      term: el punto de vista
      example: Entiendo tu punto de vista.
      definition: manera de pensar sobre un tema
    translations: { fr: le point de vue, de: der Standpunkt, it: il punto di vista, pt: o ponto de vista }
  - key: be_right
    level: B1
    en:
      term: to be right
      example: I think you are right.
      definition: to say or think what is true
    es:
      term: tener razón
      example: Creo que tienes razón.
      definition: decir o pensar lo que es cierto
    translations: { fr: avoir raison, de: recht haben, it: avere ragione, pt: ter razão }
  - key: be_wrong
    level: B1
    en:
      term: to be wrong
      example: Anyone can be wrong.
      definition: to say or think what is not correct
    es:
      term: equivocarse
      example: Cualquiera puede equivocarse.
      definition: decir o hacer algo que no es correcto
    translations: { fr: se tromper, de: sich irren, it: sbagliarsi, pt: enganar-se }
  - key: change_your_mind
    level: B1
    en:
      term: to change your mind
      example: You can still change your mind.
      definition: to make a new and different decision
    es:
      term: cambiar de opinión
      example: Todavía puedes cambiar de opinión.
      definition: pasar a pensar de otra manera
    translations: { fr: changer d'avis, de: seine Meinung ändern, it: cambiare idea, pt: mudar de ideia }
  - key: make_sense
    level: B1
    en:
      term: to make sense
      example: What you say makes sense.
      definition: to be logical and easy to understand
    es:
      term: tener sentido
      example: Lo que dices tiene sentido.
      definition: ser lógico y comprensible
    translations: { fr: avoir du sens, de: Sinn ergeben, it: avere senso, pt: fazer sentido }
  - key: doubt
    level: B1
    en:
      term: doubt
      example: I have no doubt about that.
      definition: a feeling of not being sure
    es:
      term: la duda
      example: No tengo ninguna duda sobre eso.
      definition: falta de seguridad sobre algo
    translations: { fr: le doute, de: der Zweifel, it: il dubbio, pt: a dúvida }
  - key: advantage
    level: B1
    en:
      term: advantage
      example: The advantage of the train is that it is fast.
      definition: something that makes one thing better than another
    es:
      term: la ventaja
      example: La ventaja del tren es que es rápido.
      definition: lo que hace que una cosa sea mejor que otra
    translations: { fr: l'avantage, de: der Vorteil, it: il vantaggio, pt: a vantagem }
  - key: disadvantage
    level: B1
    en:
      term: disadvantage
      example: The only disadvantage is the price.
      definition: something that makes one thing worse than another
    es:
      term: la desventaja
      example: La única desventaja es el precio.
      definition: lo que hace que una cosa sea peor que otra
    translations: { fr: le désavantage, de: der Nachteil, it: lo svantaggio, pt: a desvantagem }
  - key: option
    level: B1
    en:
      term: option
      example: The best option is to wait.
      definition: one of the things you can choose
    es:
      term: la opción
      example: La mejor opción es esperar.
      definition: cada una de las cosas que puedes elegir
    translations: { fr: l'option, de: die Option, it: l'opzione, pt: a opção }
  - key: detail
    level: B1
    en:
      term: detail
      example: You are forgetting an important detail.
      definition: a small fact or part of something
    es:
      term: el detalle
      example: Olvidas un detalle importante.
      definition: dato o parte pequeña de algo
    translations: { fr: le détail, de: das Detail, it: il dettaglio, pt: o detalhe }
  - key: suggest
    level: B1
    en:
      term: to suggest
      example: I suggest leaving early.
      definition: to offer an idea for others to think about
    es:
      term: sugerir
      example: Sugiero salir temprano.
      definition: proponer una idea a alguien
    translations: { fr: suggérer, de: vorschlagen, it: suggerire, pt: sugerir }
  - key: mention
    level: B1
    en:
      term: to mention
      example: She didn't mention the problem.
      definition: to speak about something in a few words
    es:
      term: mencionar
      example: Ella no mencionó el problema.
      definition: nombrar algo al hablar o al escribir
    translations: { fr: mentionner, de: erwähnen, it: menzionare, pt: mencionar }
  - key: admit
    level: B1
    en:
      term: to admit
      example: I admit that it was my fault.
      definition: to agree, often unwillingly, that something is true
    es:
      term: admitir
      example: Admito que fue culpa mía.
      definition: aceptar que algo es verdad
    translations: { fr: admettre, de: zugeben, it: ammettere, pt: admitir }
  - key: deny
    level: B1
    en:
      term: to deny
      example: You can't deny the facts.
      definition: to say that something is not true
    es:
      term: negar
      example: No puedes negar los hechos.
      definition: decir que algo no es verdad
    translations: { fr: nier, de: leugnen, it: negare, pt: negar }
  - key: insist
    level: B1
    en:
      term: to insist
      example: My father always insists on paying.
      definition: to say or ask for something firmly, again and again
    es:
      term: insistir
      example: Mi padre siempre insiste en pagar.
      definition: decir o pedir algo varias veces y con firmeza
    translations: { fr: insister, de: darauf bestehen, it: insistere, pt: insistir }
  - key: convince
    level: B1
    en:
      term: to convince
      example: I'm going to convince my boss.
      definition: to make someone believe or do something by giving reasons
    es:
      term: convencer
      example: Voy a convencer a mi jefe.
      definition: lograr con razones que alguien crea o haga algo
    translations: { fr: convaincre, de: überzeugen, it: convincere, pt: convencer }
  - key: criticize
    level: B1
    en:
      term: to criticize
      example: It is easy to criticize others.
      definition: to say what is bad about someone or something
    es:
      term: criticar
      example: Es fácil criticar a los demás.
      definition: decir lo que te parece mal de alguien o algo
    translations: { fr: critiquer, de: kritisieren, it: criticare, pt: criticar }
  - key: exaggerate
    level: B1
    en:
      term: to exaggerate
      example: Don't exaggerate, it isn't so far.
      definition: to make something seem bigger or worse than it is
    es:
      term: exagerar
      example: No exageres, no está tan lejos.
      definition: presentar algo como más grande o peor de lo que es
    translations: { fr: exagérer, de: übertreiben, it: esagerare, pt: exagerar }
  - key: in_favor_of
    level: B1
    picture: thumbs-up
    en:
      term: in favor of
      example: I am in favor of this idea.
      definition: supporting a plan or an idea
    es:
      term: a favor de
      example: Estoy a favor de esta idea.
      definition: apoyando un plan o una idea
    translations: { fr: en faveur de, de: für / zugunsten, it: a favore di, pt: a favor de }
  - key: against
    level: B1
    picture: thumbs-down
    en:
      term: against
      example: Many people are against the new law.
      definition: not agreeing with a plan or an idea
    es:
      term: en contra de / contra
      example: Mucha gente está en contra de la nueva ley.
      definition: oponiéndose a un plan o una idea
    translations: { fr: contre, de: gegen, it: contro, pt: contra }
  - key: on_the_other_hand
    level: B1
    en:
      term: on the other hand
      example: It is expensive, but on the other hand it lasts longer.
      definition: used to introduce a different side of a question
    es:
      term: por otro lado
      example: Es caro, pero por otro lado dura más.
      definition: se usa para presentar un aspecto diferente de un tema
    translations: { fr: d'un autre côté, de: andererseits, it: d'altra parte, pt: por outro lado }
  - key: instead_of
    level: B1
    en:
      term: instead of
      example: Let's walk instead of driving.
      definition: replacing something else
    es:
      term: en vez de / en lugar de
      example: Vamos a caminar en vez de conducir.
      definition: sustituyendo a otra cosa
    translations: { fr: au lieu de, de: anstatt, it: invece di, pt: em vez de }
  - key: in_spite_of
    level: B1
    en:
      term: in spite of / despite
      example: We went out in spite of the rain.
      definition: without being stopped by something
    es:
      term: a pesar de
      example: Salimos a pesar de la lluvia.
      definition: sin que algo lo impida
    translations: { fr: malgré, de: trotz, it: nonostante, pt: apesar de }
  - key: therefore
    level: B1
    en:
      term: therefore
      example: There is no money; therefore, there is no trip.
      definition: for that reason
    es:
      term: por lo tanto
      example: No hay dinero; por lo tanto, no hay viaje.
      definition: como resultado de lo que se ha dicho
    translations: { fr: par conséquent, de: daher, it: quindi, pt: portanto }
  - key: at_least
    level: B1
    en:
      term: at least
      example: We need at least two days.
      definition: as a minimum
    es:
      term: al menos / por lo menos
      example: Necesitamos al menos dos días.
      definition: como mínimo
    translations: { fr: au moins, de: mindestens, it: almeno, pt: pelo menos }
  - key: anyway
    level: B1
    en:
      term: anyway
      example: It is late, but I'm going anyway.
      definition: whatever the situation is
    es:
      term: de todos modos
      example: Es tarde, pero voy de todos modos.
      definition: sea cual sea la situación
    translations: { fr: de toute façon, de: trotzdem, it: comunque, pt: de qualquer forma }
  - key: especially
    level: B1
    en:
      term: especially
      example: I like the city, especially in spring.
      definition: more than in other cases
    es:
      term: especialmente / sobre todo
      example: Me gusta la ciudad, especialmente en primavera.
      definition: más que en otros casos
    translations: { fr: surtout, de: besonders, it: soprattutto, pt: especialmente }
  - key: unfortunately
    level: B1
    en:
      term: unfortunately
      example: Unfortunately, I can't go.
      definition: used to say that you wish something were not true
    es:
      term: por desgracia / lamentablemente
      example: Por desgracia, no puedo ir.
      definition: se usa al decir algo que te da pena
    translations: { fr: malheureusement, de: leider, it: purtroppo, pt: infelizmente }
  - key: obvious
    level: B1
    en:
      term: obvious
      example: It is obvious that he is lying.
      definition: very easy to see or understand
    es:
      term: obvio
      example: Es obvio que está mintiendo.
      definition: muy fácil de ver o de entender
    translations: { fr: évident, de: offensichtlich, it: ovvio, pt: óbvio }
