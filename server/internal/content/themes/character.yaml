titles:
  en: Shades of character
  es: Matices del carácter
picture: performing-arts
hue: pink
level: C1
position: 20
scene: meeting
entries:
  - key: trait
    level: C1
    en:
      term: trait
      example: Generosity is her best trait.
      definition: a quality that is part of someone's character
    es:
      term: el rasgo
      example: La generosidad es su mejor rasgo.
      definition: cualidad que forma parte del carácter de alguien
    translations: { fr: le trait de caractère, de: der Charakterzug, it: il tratto, pt: o traço }
  - key: humble
    level: C1
    en:
      term: humble
      example: Despite his fame, he is still humble.
      definition: not thinking that you are better than others
    es:
      term: humilde
      example: A pesar de su fama, sigue siendo humilde.
      definition: que no se cree mejor que los demás
    translations: { fr: humble, de: bescheiden, it: umile, pt: humilde }
  - key: candid
    level: C1
    en:
      term: candid / frank
      example: I'm going to be candid with you.
      definition: saying openly what you think
    es:
      term: franco
      example: Voy a ser franco contigo.
      definition: que dice abiertamente lo que piensa
    translations: { fr: franc, de: offen, it: franco, pt: franco }
  - key: naive
    level: C1
    en:
      term: naive
      example: I was naive to believe him.
      definition: too ready to trust, for lack of experience
    es:
      term: ingenuo
      example: Fui ingenuo al creerle.
      definition: que confía demasiado por falta de experiencia
    translations: { fr: naïf, de: naiv, it: ingenuo, pt: ingênuo }
  - key: spontaneous
    level: C1
    en:
      term: spontaneous
      example: It was a spontaneous gesture.
      definition: natural and not planned
    es:
      term: espontáneo
      example: Fue un gesto espontáneo.
      definition: natural y no planeado
    translations: { fr: spontané, de: spontan, it: spontaneo, pt: espontâneo }
  - key: talkative
    level: C1
    en:
      term: talkative
      example: You aren't very talkative today.
      definition: liking to chat a lot
    es:
      term: hablador
      example: Hoy no estás muy hablador.
      definition: que conversa mucho
    translations: { fr: bavard, de: gesprächig, it: loquace, pt: falante }
  - key: witty
    level: C1
    en:
      term: witty
      example: He always has a witty comment.
      definition: clever and funny with words
    es:
      term: ingenioso
      example: Siempre tiene un comentario ingenioso.
      definition: inteligente y gracioso al expresarse
    translations: { fr: spirituel, de: geistreich, it: arguto, pt: espirituoso }
  - key: shrewd
    level: C1
    en:
      term: shrewd
      example: He is a shrewd negotiator.
      definition: good at judging situations to your own advantage
    es:
      term: astuto
      example: Es un negociador astuto.
      definition: hábil para lograr lo que quiere y evitar engaños
    translations: { fr: rusé, de: gewieft, it: astuto, pt: astuto }
  - key: conscientious
    level: C1
    en:
      term: conscientious
      example: He is a conscientious student.
      definition: doing your work with great care
    es:
      term: concienzudo
      example: Es un estudiante concienzudo.
      definition: que hace su trabajo con mucho cuidado
    translations: { fr: consciencieux, de: gewissenhaft, it: coscienzioso, pt: consciencioso }
  - key: endearing
    level: C1
    en:
      term: endearing
      example: Her grandfather is an endearing man.
      definition: making people feel affection
    es:
      term: entrañable
      example: Su abuelo es un hombre entrañable.
      definition: que despierta mucho cariño
    translations: { fr: attachant, de: liebenswert, it: adorabile, pt: cativante }
  - key: absent_minded
    level: C1
    en:
      term: absent-minded
      example: He is so absent-minded that he forgot his own birthday.
      definition: often forgetting or not noticing things
    es:
      term: despistado / distraído
      example: Es tan despistado que olvidó su propio cumpleaños.
      definition: que suele olvidar las cosas o no fijarse en ellas
    translations: { fr: distrait, de: zerstreut, it: distratto, pt: distraído }
  - key: eccentric
    level: C1
    en:
      term: eccentric
      example: My neighbor is an eccentric millionaire.
      definition: behaving in a strange and unusual way
    es:
      term: excéntrico
      example: Mi vecino es un millonario excéntrico.
      definition: que se comporta de forma rara y llamativa
    translations: { fr: excentrique, de: exzentrisch, it: eccentrico, pt: excêntrico }
  - key: distrustful
    level: C1
    picture: face-with-raised-eyebrow
    en:
      term: distrustful / wary
      example: He has become distrustful over the years.
      definition: tending to suspect other people
    es:
      term: desconfiado
      example: Se ha vuelto desconfiado con los años.
      definition: que tiende a sospechar de los demás
    translations: { fr: méfiant, de: misstrauisch, it: diffidente, pt: desconfiado }
  - key: touchy
    level: C1
    en:
      term: touchy
      example: He is very touchy when people talk about his age.
      definition: easily offended
    es:
      term: susceptible
      example: Es muy susceptible cuando se habla de su edad.
      definition: que se ofende con facilidad
    translations: { fr: susceptible, de: empfindlich, it: permaloso, pt: melindroso }
  - key: reckless
    level: C1
    en:
      term: reckless
      example: He is a reckless driver.
      definition: not caring about danger
    es:
      term: temerario
      example: Es un conductor temerario.
      definition: que se expone al peligro sin pensar
    translations: { fr: téméraire, de: leichtsinnig, it: spericolato, pt: imprudente }
  - key: lenient
    level: C1
    en:
      term: lenient
      example: You are too lenient with your children.
      definition: not strict when someone does wrong
    es:
      term: indulgente
      example: Eres demasiado indulgente con tus hijos.
      definition: que perdona las faltas con facilidad
    translations: { fr: indulgent, de: nachsichtig, it: indulgente, pt: indulgente }
  - key: conceited
    level: C1
    en:
      term: conceited
      example: Success has made him conceited.
      definition: too proud of yourself
    es:
      term: engreído
      example: El éxito lo ha vuelto engreído.
      definition: demasiado orgulloso de sí mismo
    translations: { fr: prétentieux, de: eingebildet, it: presuntuoso, pt: convencido }
  - key: cynical
    level: C1
    en:
      term: cynical
      example: He made a cynical comment about love.
      definition: believing that nobody is sincere or good
    es:
      term: cínico
      example: Hizo un comentario cínico sobre el amor.
      definition: que no cree en la sinceridad ni en la bondad de nadie
    translations: { fr: cynique, de: zynisch, it: cinico, pt: cínico }
  - key: hypocritical
    level: C1
    en:
      term: hypocritical
      example: It would be hypocritical to criticize him for that.
      definition: claiming values that you do not follow
    es:
      term: hipócrita
      example: Sería hipócrita criticarlo por eso.
      definition: que finge valores o sentimientos que no tiene
    translations: { fr: hypocrite, de: heuchlerisch, it: ipocrita, pt: hipócrita }
  - key: ruthless
    level: C1
    en:
      term: ruthless
      example: He is ruthless with his rivals.
      definition: having no pity
    es:
      term: despiadado
      example: Es despiadado con sus rivales.
      definition: que no tiene compasión
    translations: { fr: impitoyable, de: skrupellos, it: spietato, pt: impiedoso }
  - key: tact
    level: C1
    en:
      term: tact
      example: She gave him the news with great tact.
      definition: skill in saying things without offending
    es:
      term: el tacto
      example: Le dio la noticia con mucho tacto.
      definition: habilidad para decir las cosas sin ofender
    translations: { fr: le tact, de: das Taktgefühl, it: il tatto, pt: o tato }
  - key: poise
    level: C1
    en:
      term: poise
      example: She answered the criticism with poise.
      definition: calm confidence in a difficult moment
    es:
      term: el aplomo
      example: Respondió a las críticas con aplomo.
      definition: serenidad y seguridad en un momento difícil
    translations: { fr: l'aplomb, de: die Souveränität, it: la compostezza, pt: a compostura }
  - key: resilience
    level: C1
    en:
      term: resilience
      example: I admire the resilience of these families.
      definition: the ability to recover from hard times
    es:
      term: la resiliencia
      example: Admiro la resiliencia de estas familias.
      definition: capacidad de recuperarse de la adversidad
    translations: { fr: la résilience, de: die Widerstandskraft, it: la resilienza, pt: a resiliência }
  - key: self_esteem
    level: C1
    en:
      term: self-esteem
      example: Playing sports improved her self-esteem.
      definition: the good opinion that you have of yourself
    es:
      term: la autoestima
      example: El deporte mejoró su autoestima.
      definition: valoración que tienes de ti mismo
    translations: { fr: l'estime de soi, de: das Selbstwertgefühl, it: l'autostima, pt: a autoestima }
  - key: willpower
    level: C1
    en:
      term: willpower
      example: Quitting smoking takes willpower.
      definition: the ability to control yourself to reach a goal
    es:
      term: la fuerza de voluntad
      example: Dejar de fumar requiere fuerza de voluntad.
      definition: capacidad de dominarse para lograr un objetivo
    translations: { fr: la volonté, de: die Willenskraft, it: la forza di volontà, pt: a força de vontade }
  - key: quirk
    level: C1
    en:
      term: quirk
      example: We all have our quirks.
      definition: a strange little habit
    es:
      term: la manía
      example: Todos tenemos nuestras manías.
      definition: costumbre rara y muy personal
    translations: { fr: la manie, de: die Marotte, it: la mania, pt: a mania }
  - key: rapport
    level: C1
    en:
      term: rapport
      example: There is a good rapport between them.
      definition: an easy understanding between people
    es:
      term: la sintonía
      example: Hay buena sintonía entre ellos.
      definition: buen entendimiento entre personas
    translations: { fr: la complicité, de: das gute Verhältnis, it: la sintonia, pt: a sintonia }
  - key: tantrum
    level: C1
    en:
      term: tantrum
      example: The boy had a tantrum in the supermarket.
      definition: a sudden burst of childish anger
    es:
      term: la rabieta / el berrinche
      example: El niño tuvo una rabieta en el supermercado.
      definition: enfado infantil, breve y ruidoso
    translations: { fr: la crise de colère, de: der Wutanfall, it: il capriccio, pt: a birra }
  - key: flatter
    level: C1
    en:
      term: to flatter
      example: He knows how to flatter his clients.
      definition: to say nice things to someone in order to please them
    es:
      term: halagar
      example: Sabe cómo halagar a sus clientes.
      definition: decir a alguien cosas agradables para complacerlo
    translations: { fr: flatter, de: schmeicheln, it: lusingare, pt: lisonjear }
  - key: boast
    level: C1
    en:
      term: to boast
      example: He likes to boast about his contacts.
      definition: to talk with too much pride about what you have
    es:
      term: alardear / jactarse
      example: Le gusta alardear de sus contactos.
      definition: hablar con demasiado orgullo de lo que se tiene
    translations: { fr: se vanter, de: prahlen, it: vantarsi, pt: gabar-se }
