titles:
  en: Making your case
  es: Argumentar
picture: speaking-head
hue: warning
level: B2
position: 30
entries:
  - key: argument
    level: B2
    en:
      term: argument (reason)
      example: That is a good argument for the plan.
      definition: a point that you make to support an idea
    es:
      term: el argumento
      example: Ese es un buen argumento a favor del plan.
      definition: razón que se da para defender una idea
    translations: { fr: l'argument, de: das Argument, it: l'argomentazione, pt: o argumento }
  - key: perspective
    level: B2
    en:
      term: perspective
      example: Let's look at it from another perspective.
      definition: a particular way of seeing a subject
    es:
      term: la perspectiva
      example: Veámoslo desde otra perspectiva.
      definition: manera concreta de ver un tema
    translations: { fr: la perspective, de: die Perspektive, it: la prospettiva, pt: a perspectiva }
  - key: belief
    level: B2
    en:
      term: belief
      example: It is a very common belief.
      definition: an idea that you accept as true
    es:
      term: la creencia
      example: Es una creencia muy común.
      definition: idea que se acepta como verdadera
    translations: { fr: la croyance, de: die Überzeugung, it: la credenza, pt: a crença }
  - key: trend
    level: B2
    en:
      term: trend
      example: Working from home is a growing trend.
      definition: the general direction in which something is changing
    es:
      term: la tendencia
      example: Trabajar desde casa es una tendencia en aumento.
      definition: dirección general en que algo cambia
    translations: { fr: la tendance, de: der Trend, it: la tendenza, pt: a tendência }
  - key: consequence
    level: B2
    en:
      term: consequence
      example: Every decision has consequences.
      definition: a result of an action
    es:
      term: la consecuencia
      example: Toda decisión tiene consecuencias.
      definition: resultado de una acción
    translations: { fr: la conséquence, de: die Folge, it: la conseguenza, pt: a consequência }
  - key: majority
    level: B2
    en:
      term: majority
      example: The majority voted in favor.
      definition: more than half of a group
    es:
      term: la mayoría
      example: La mayoría votó a favor.
      definition: más de la mitad de un grupo
    translations: { fr: la majorité, de: die Mehrheit, it: la maggioranza, pt: a maioria }
  - key: claim
    level: B2
    en:
      term: to claim
      example: He claims that he saw nothing.
      definition: to say that something is true
    es:
      term: afirmar
      example: Afirma que no vio nada.
      definition: decir que algo es cierto
    translations: { fr: affirmer, de: behaupten, it: affermare, pt: afirmar }
  - key: clarify
    level: B2
    en:
      term: to clarify
      example: I would like to clarify one point.
      definition: to make something easier to understand
    es:
      term: aclarar
      example: Me gustaría aclarar un punto.
      definition: explicar algo para que se entienda mejor
    translations: { fr: clarifier, de: klarstellen, it: chiarire, pt: esclarecer }
  - key: justify
    level: B2
    en:
      term: to justify
      example: Nothing can justify violence.
      definition: to give a good reason for something
    es:
      term: justificar
      example: Nada puede justificar la violencia.
      definition: dar una buena razón para algo
    translations: { fr: justifier, de: rechtfertigen, it: giustificare, pt: justificar }
  - key: contradict
    level: B2
    en:
      term: to contradict
      example: The facts contradict his version.
      definition: to say or show the opposite of a statement
    es:
      term: contradecir
      example: Los hechos contradicen su versión.
      definition: decir o mostrar lo opuesto a una afirmación
    translations: { fr: contredire, de: widersprechen, it: contraddire, pt: contradizer }
  - key: object_to
    level: B2
    en:
      term: to object to / to oppose
      example: The neighbors object to the new road.
      definition: to say that you are against something
    es:
      term: oponerse a
      example: Los vecinos se oponen a la nueva carretera.
      definition: estar en contra de algo
    translations: { fr: s'opposer à, de: sich aussprechen gegen, it: opporsi a, pt: opor-se a }
  - key: emphasize
    level: B2
    en:
      term: to emphasize
      example: I want to emphasize that nobody is to blame.
      definition: to give special importance to what you say
    es:
      term: recalcar
      example: Quiero recalcar que nadie tiene la culpa.
      definition: decir algo dándole especial importancia
    translations: { fr: souligner, de: betonen, it: sottolineare, pt: enfatizar }
  - key: warn
    level: B2
    en:
      term: to warn
      example: I warned you that it was dangerous.
      definition: to tell someone about a possible danger
    es:
      term: advertir
      example: Te advertí que era peligroso.
      definition: avisar a alguien de un posible peligro
    translations: { fr: avertir, de: warnen, it: avvertire, pt: advertir }
  - key: refer_to
    level: B2
    en:
      term: to refer to
      example: I am referring to the second option.
      definition: to be talking about a particular thing
    es:
      term: referirse a
      example: Me refiero a la segunda opción.
      definition: hablar de una cosa concreta
    translations: { fr: faire référence à, de: sich beziehen auf, it: riferirsi a, pt: referir-se a }
  - key: involve
    level: B2
    en:
      term: to involve
      example: The plan involves spending more.
      definition: to have something as a necessary part
    es:
      term: implicar
      example: El plan implica gastar más.
      definition: tener algo como parte o resultado necesario
    translations: { fr: impliquer, de: mit sich bringen, it: implicare, pt: implicar }
  - key: influence
    level: B2
    en:
      term: to influence
      example: Friends influence our decisions.
      definition: to have an effect on what someone thinks or does
    es:
      term: influir
      example: Los amigos influyen en nuestras decisiones.
      definition: tener efecto en lo que alguien piensa o hace
    translations: { fr: influencer, de: beeinflussen, it: influenzare, pt: influenciar }
  - key: convincing
    level: B2
    en:
      term: convincing
      example: Her explanation is not very convincing.
      definition: making you believe that something is true
    es:
      term: convincente
      example: Su explicación no es muy convincente.
      definition: que hace creer que algo es cierto
    translations: { fr: convaincant, de: überzeugend, it: convincente, pt: convincente }
  - key: reasonable
    level: B2
    en:
      term: reasonable
      example: It seems like a reasonable request to me.
      definition: fair and showing good sense
    es:
      term: razonable
      example: Me parece una petición razonable.
      definition: justo y conforme al sentido común
    translations: { fr: raisonnable, de: vernünftig, it: ragionevole, pt: razoável }
  - key: misleading
    level: B2
    en:
      term: misleading
      example: The headline is misleading.
      definition: giving a wrong idea
    es:
      term: engañoso
      example: El titular es engañoso.
      definition: que da una idea falsa
    translations: { fr: trompeur, de: irreführend, it: ingannevole, pt: enganoso }
  - key: aware
    level: B2
    en:
      term: aware
      example: I am aware of the problem.
      definition: knowing that something exists
    es:
      term: consciente
      example: Soy consciente del problema.
      definition: que sabe que algo existe u ocurre
    translations: { fr: conscient, de: bewusst, it: consapevole, pt: ciente }
  - key: nevertheless
    level: B2
    en:
      term: nevertheless
      example: It is risky; nevertheless, we should try.
      definition: in spite of what was just said
    es:
      term: no obstante
      example: Es arriesgado; no obstante, deberíamos intentarlo.
      definition: a pesar de lo dicho
    translations: { fr: néanmoins, de: dennoch, it: tuttavia, pt: no entanto }
  - key: whereas
    level: B2
    en:
      term: whereas
      example: I like the sea, whereas she prefers the mountains.
      definition: used to contrast two facts
    es:
      term: mientras que
      example: A mí me gusta el mar, mientras que ella prefiere la montaña.
      definition: se usa para contrastar dos hechos
    translations: { fr: tandis que, de: wohingegen, it: mentre, pt: ao passo que }
  - key: unless
    level: B2
    en:
      term: unless
      example: We will go unless it rains.
      definition: except if
    es:
      term: a menos que
      example: Iremos a menos que llueva.
      definition: excepto si
    translations: { fr: à moins que, de: es sei denn, it: a meno che, pt: a menos que }
  - key: as_long_as
    level: B2
    en:
      term: as long as
      example: I accept, as long as the price doesn't change.
      definition: only if
    es:
      term: siempre y cuando
      example: Acepto, siempre y cuando el precio no cambie.
      definition: solo si
    translations: { fr: à condition que, de: sofern, it: purché, pt: desde que }
  - key: regarding
    level: B2
    en:
      term: regarding
      example: Regarding the date, I have no preference.
      definition: on the subject of
    es:
      term: en cuanto a
      example: En cuanto a la fecha, no tengo preferencia.
      definition: sobre el tema de
    translations: { fr: en ce qui concerne, de: bezüglich, it: per quanto riguarda, pt: quanto a }
  - key: on_the_contrary
    level: B2
    en:
      term: on the contrary
      example: It doesn't bother me; on the contrary, I like it.
      definition: used to say that the opposite is true
    es:
      term: al contrario
      example: No me molesta; al contrario, me gusta.
      definition: se usa para decir que lo cierto es lo opuesto
    translations: { fr: au contraire, de: im Gegenteil, it: al contrario, pt: pelo contrário }
  - key: some_extent
    level: B2
    en:
      term: to some extent
      example: I agree to some extent.
      definition: partly, but not completely
    es:
      term: hasta cierto punto
      example: Estoy de acuerdo hasta cierto punto.
      definition: en parte, pero no del todo
    translations: { fr: dans une certaine mesure, de: bis zu einem gewissen Grad, it: fino a un certo punto, pt: até certo ponto }
  - key: in_the_long_run
    level: B2
    en:
      term: in the long run
      example: In the long run, it is cheaper.
      definition: after a lot of time has passed
    es:
      term: a la larga
      example: A la larga, es más barato.
      definition: cuando pasa mucho tiempo
    translations: { fr: à long terme, de: auf lange Sicht, it: a lungo andare, pt: a longo prazo }
  - key: apparently
    level: B2
    en:
      term: apparently
      example: Apparently, nobody knew anything.
      definition: according to what people say
    es:
      term: al parecer / por lo visto
      example: Al parecer, nadie sabía nada.
      definition: según lo que se dice
    translations: { fr: apparemment, de: anscheinend, it: a quanto pare, pt: pelo visto }
  - key: on_purpose
    level: B2
    en:
      term: on purpose
      example: I didn't do it on purpose.
      definition: with intention, not by accident
    es:
      term: a propósito / adrede
      example: No lo hice a propósito.
      definition: con intención, no por accidente
    translations: { fr: exprès, de: absichtlich, it: apposta, pt: de propósito }
