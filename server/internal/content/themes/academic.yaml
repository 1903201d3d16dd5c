titles:
  en: Academic language
  es: Lenguaje académico
picture: graduation-cap
hue: primary
level: C1
position: 40
entries:
  - key: hypothesis
    level: C1
    en:
      term: hypothesis
      example: The data confirm our hypothesis.
      definition: a possible explanation that has not been proved yet
    es:
      term: la hipótesis
      example: Los datos confirman nuestra hipótesis.
      definition: explicación posible que aún no se ha demostrado
    translations: { fr: l'hypothèse, de: die Hypothese, it: l'ipotesi, pt: a hipótese }
  - key: premise
    level: C1
    en:
      term: premise
      example: The argument starts from a false premise.
      definition: an idea on which reasoning is based
    es:
      term: la premisa
      example: El argumento parte de una premisa falsa.
      definition: idea en la que se basa un razonamiento
    translations: { fr: la prémisse, de: die Prämisse, it: la premessa, pt: a premissa }
  - key: criterion
    level: C1
    en:
      term: criterion
      example: Price is not the only criterion.
      definition: a standard used to judge or choose
    es:
      term: el criterio
      example: El precio no es el único criterio.
      definition: norma que sirve para juzgar o elegir
    translations: { fr: le critère, de: das Kriterium, it: il criterio, pt: o critério }
  - key: assertion
    level: C1
    en:
      term: assertion
      example: There is no evidence for that assertion.
      definition: a firm statement that something is true
    es:
      term: la afirmación
      example: No hay pruebas de esa afirmación.
      definition: declaración de que algo es cierto
    translations: { fr: l'affirmation, de: die Behauptung, it: l'affermazione, pt: a afirmação }
  - key: scope
    level: C1
    en:
      term: scope
      example: That question is outside the scope of the study.
      definition: the range of things that something covers
    es:
      term: el alcance
      example: Esa cuestión queda fuera del alcance del estudio.
      definition: extensión de lo que algo cubre
    translations: { fr: la portée, de: der Umfang, it: la portata, pt: o escopo }
  - key: framework
    level: C1
    en:
      term: framework
      example: The first chapter presents the theoretical framework.
      definition: a set of ideas or rules within which something is done
    es:
      term: el marco
      example: El primer capítulo presenta el marco teórico.
      definition: conjunto de ideas o normas dentro del cual se hace algo
    translations: { fr: le cadre, de: der Rahmen, it: il quadro, pt: o quadro de referência }
  - key: likelihood
    level: C1
    en:
      term: likelihood
      example: The likelihood of error is low.
      definition: the chance that something will happen
    es:
      term: la probabilidad
      example: La probabilidad de error es baja.
      definition: grado en que es posible que algo ocurra
    translations: { fr: la probabilité, de: die Wahrscheinlichkeit, it: la probabilità, pt: a probabilidade }
  - key: shortcoming
    level: C1
    en:
      term: shortcoming
      example: The method has one serious shortcoming.
      definition: a fault that makes something less good
    es:
      term: la deficiencia
      example: El método tiene una deficiencia grave.
      definition: defecto o carencia de algo
    translations: { fr: la lacune, de: der Mangel, it: la carenza, pt: a deficiência }
  - key: cite
    level: C1
    en:
      term: to cite
      example: Don't forget to cite your sources.
      definition: to name an author or text as support
    es:
      term: citar
      example: No olvides citar tus fuentes.
      definition: mencionar a un autor o un texto como apoyo
    translations: { fr: citer, de: zitieren, it: citare, pt: citar }
  - key: compile
    level: C1
    en:
      term: to compile
      example: It took us months to compile the data.
      definition: to gather information from many places
    es:
      term: recopilar
      example: Tardamos meses en recopilar los datos.
      definition: reunir información de muchos sitios
    translations: { fr: compiler, de: zusammentragen, it: raccogliere, pt: compilar }
  - key: outline
    level: C1
    en:
      term: to outline
      example: I'm going to outline the main ideas.
      definition: to describe something without the details
    es:
      term: esbozar
      example: Voy a esbozar las ideas principales.
      definition: describir algo sin entrar en detalles
    translations: { fr: esquisser, de: skizzieren, it: delineare, pt: esboçar }
  - key: delve_into
    level: C1
    en:
      term: to delve into
      example: I would like to delve into this topic.
      definition: to examine a subject in depth
    es:
      term: profundizar en
      example: Me gustaría profundizar en este tema.
      definition: examinar un tema a fondo
    translations: { fr: approfondir, de: sich vertiefen in, it: approfondire, pt: aprofundar-se em }
  - key: infer
    level: C1
    en:
      term: to infer / to deduce
      example: What can we infer from these figures?
      definition: to reach a conclusion from evidence
    es:
      term: deducir
      example: ¿Qué podemos deducir de estas cifras?
      definition: sacar una conclusión a partir de datos
    translations: { fr: déduire, de: folgern, it: dedurre, pt: deduzir }
  - key: speculate
    level: C1
    en:
      term: to speculate
      example: It is too early to speculate about the causes.
      definition: to guess without having all the facts
    es:
      term: especular
      example: Es demasiado pronto para especular sobre las causas.
      definition: hacer suposiciones sin tener todos los datos
    translations: { fr: spéculer, de: spekulieren, it: fare congetture, pt: especular }
  - key: corroborate
    level: C1
    en:
      term: to corroborate
      example: Other studies corroborate this result.
      definition: to support a claim with new evidence
    es:
      term: corroborar
      example: Otros estudios corroboran este resultado.
      definition: confirmar una idea con nuevas pruebas
    translations: { fr: corroborer, de: untermauern, it: corroborare, pt: corroborar }
  - key: attribute
    level: C1
    en:
      term: to attribute
      example: Experts attribute the change to the climate.
      definition: to name something as the cause or author
    es:
      term: atribuir
      example: Los expertos atribuyen el cambio al clima.
      definition: señalar algo como causa o autor
    translations: { fr: attribuer, de: zuschreiben, it: attribuire, pt: atribuir }
  - key: encompass
    level: C1
    en:
      term: to encompass
      example: The study encompasses three centuries.
      definition: to include a wide range of things
    es:
      term: abarcar
      example: El estudio abarca tres siglos.
      definition: incluir un conjunto amplio de cosas
    translations: { fr: englober, de: umfassen, it: abbracciare, pt: abranger }
  - key: entail
    level: C1
    en:
      term: to entail
      example: Every change entails risks.
      definition: to have as an unavoidable result
    es:
      term: conllevar
      example: Todo cambio conlleva riesgos.
      definition: tener como consecuencia inevitable
    translations: { fr: entraîner, de: mit sich bringen, it: comportare, pt: acarretar }
  - key: stem_from
    level: C1
    en:
      term: to stem from
      example: Many conflicts stem from inequality.
      definition: to have something as its origin
    es:
      term: derivar de
      example: Muchos conflictos derivan de la desigualdad.
      definition: tener su origen en algo
    translations: { fr: découler de, de: herrühren von, it: derivare da, pt: decorrer de }
  - key: trigger
    level: C1
    en:
      term: to trigger
      example: One rumor can trigger a crisis.
      definition: to make a series of events begin
    es:
      term: desencadenar
      example: Un rumor puede desencadenar una crisis.
      definition: provocar una serie de sucesos
    translations: { fr: déclencher, de: auslösen, it: scatenare, pt: desencadear }
  - key: plausible
    level: C1
    en:
      term: plausible
      example: It is the most plausible explanation.
      definition: seeming likely to be true
    es:
      term: verosímil / plausible
      example: Es la explicación más verosímil.
      definition: que parece verdadero
    translations: { fr: plausible, de: plausibel, it: plausibile, pt: plausível }
  - key: ambiguous
    level: C1
    en:
      term: ambiguous
      example: The last paragraph is ambiguous.
      definition: having more than one possible meaning
    es:
      term: ambiguo
      example: El último párrafo es ambiguo.
      definition: que puede entenderse de varias maneras
    translations: { fr: ambigu, de: mehrdeutig, it: ambiguo, pt: ambíguo }
  - key: inherent
    level: C1
    en:
      term: inherent
      example: Doubt is inherent in science.
      definition: being a natural and permanent part of something
    es:
      term: inherente
      example: La duda es inherente a la ciencia.
      definition: que forma parte de algo por naturaleza
    translations: { fr: inhérent, de: inhärent, it: insito, pt: inerente }
  - key: underlying
    level: C1
    en:
      term: underlying
      example: We must find the underlying cause.
      definition: real but hidden below the surface
    es:
      term: subyacente
      example: Debemos encontrar la causa subyacente.
      definition: que está oculto debajo de lo visible
    translations: { fr: sous-jacent, de: zugrunde liegend, it: sottostante, pt: subjacente }
  - key: negligible
    level: C1
    en:
      term: negligible
      example: The difference is negligible.
      definition: too small to matter
    es:
      term: insignificante
      example: La diferencia es insignificante.
      definition: tan pequeño que no importa
    translations: { fr: négligeable, de: unerheblich, it: trascurabile, pt: insignificante }
  - key: thorough
    level: C1
    en:
      term: thorough / exhaustive
      example: They carried out a thorough analysis.
      definition: complete, with attention to every detail
    es:
      term: exhaustivo
      example: Realizaron un análisis exhaustivo.
      definition: completo, sin dejar ningún detalle
    translations: { fr: exhaustif, de: gründlich, it: esaustivo, pt: minucioso }
  - key: pertinent
    level: C1
    en:
      term: pertinent
      example: That is a very pertinent question.
      definition: directly related to the subject
    es:
      term: pertinente
      example: Esa es una pregunta muy pertinente.
      definition: que viene al caso
    translations: { fr: pertinent, de: relevant, it: pertinente, pt: pertinente }
  - key: in_light_of
    level: C1
    en:
      term: in light of
      example: We revised the theory in light of the new data.
      definition: considering some new information
    es:
      term: a la luz de
      example: Revisamos la teoría a la luz de los nuevos datos.
      definition: teniendo en cuenta cierta información
    translations: { fr: à la lumière de, de: angesichts, it: alla luce di, pt: à luz de }
  - key: broadly_speaking
    level: C1
    en:
      term: broadly speaking
      example: Broadly speaking, there are two positions.
      definition: in general, without the details
    es:
      term: a grandes rasgos
      example: A grandes rasgos, hay dos posturas.
      definition: en general, sin entrar en detalles
    translations: { fr: dans les grandes lignes, de: im Großen und Ganzen, it: a grandi linee, pt: em linhas gerais }
  - key: the_detriment_of
    level: C1
    en:
      term: to the detriment of
      example: They seek speed to the detriment of quality.
      definition: in a way that harms something else
    es:
      term: en detrimento de
      example: Buscan la rapidez en detrimento de la calidad.
      definition: causando daño a otra cosa
    translations: { fr: au détriment de, de: zum Nachteil von, it: a scapito di, pt: em detrimento de }
