titles:
  en: The art of words
  es: El arte de la palabra
picture: fountain-pen
hue: primary
level: C2
position: 10
entries:
  - key: rhetoric
    level: C2
    en:
      term: rhetoric
      example: Behind the rhetoric there is no plan.
      definition: language designed to persuade or impress
    es:
      term: la retórica
      example: Detrás de la retórica no hay ningún plan.
      definition: arte de usar el lenguaje para persuadir o impresionar
    translations: { fr: la rhétorique, de: die Rhetorik, it: la retorica, pt: a retórica }
  - key: eloquence
    level: C2
    en:
      term: eloquence
      example: She defended her cause with eloquence.
      definition: the ability to speak well and move people
    es:
      term: la elocuencia
      example: Defendió su causa con elocuencia.
      definition: capacidad de hablar bien y conmover
    translations: { fr: l'éloquence, de: die Beredsamkeit, it: l'eloquenza, pt: a eloquência }
  - key: jargon
    level: C2
    en:
      term: jargon
      example: The contract is full of legal jargon.
      definition: the special words of a profession
    es:
      term: la jerga
      example: El contrato está lleno de jerga legal.
      definition: lenguaje especial de una profesión o un grupo
    translations: { fr: le jargon, de: der Fachjargon, it: il gergo, pt: o jargão }
  - key: euphemism
    level: C2
    en:
      term: euphemism
      example: They used a euphemism to avoid talking about layoffs.
      definition: a mild word used in place of a harsh one
    es:
      term: el eufemismo
      example: Usaron un eufemismo para no hablar de despidos.
      definition: palabra suave que sustituye a otra más dura
    translations: { fr: l'euphémisme, de: der Euphemismus, it: l'eufemismo, pt: o eufemismo }
  - key: connotation
    level: C2
    en:
      term: connotation
      example: That word has a negative connotation.
      definition: an idea that a word suggests beyond its meaning
    es:
      term: la connotación
      example: Esa palabra tiene una connotación negativa.
      definition: idea que una palabra sugiere además de su significado
    translations: { fr: la connotation, de: die Konnotation, it: la connotazione, pt: a conotação }
  - key: allusion
    level: C2
    en:
      term: allusion
      example: The title is an allusion to Cervantes.
      definition: an indirect reference
    es:
      term: la alusión
      example: El título es una alusión a Cervantes.
      definition: referencia indirecta
    translations: { fr: l'allusion, de: die Anspielung, it: l'allusione, pt: a alusão }
  - key: innuendo
    level: C2
    en:
      term: innuendo
      example: The article is based on rumor and innuendo.
      definition: a remark that hints at something bad without saying it
    es:
      term: la insinuación
      example: El artículo se basa en rumores e insinuaciones.
      definition: comentario que da a entender algo sin decirlo
    translations: { fr: l'insinuation, de: die versteckte Andeutung, it: l'insinuazione, pt: a insinuação }
  - key: allegory
    level: C2
    en:
      term: allegory
      example: The tale is an allegory of power.
      definition: a story whose characters stand for ideas
    es:
      term: la alegoría
      example: El cuento es una alegoría del poder.
      definition: relato cuyos elementos representan ideas
    translations: { fr: l'allégorie, de: die Allegorie, it: l'allegoria, pt: a alegoria }
  - key: antithesis
    level: C2
    en:
      term: antithesis
      example: He is the antithesis of his father.
      definition: the exact opposite
    es:
      term: la antítesis
      example: Es la antítesis de su padre.
      definition: lo totalmente opuesto
    translations: { fr: l'antithèse, de: die Antithese, it: l'antitesi, pt: a antítese }
  - key: hyperbole
    level: C2
    en:
      term: hyperbole
      example: Calling him a genius is not hyperbole.
      definition: exaggeration used for effect
    es:
      term: la hipérbole
      example: Llamarlo genio no es una hipérbole.
      definition: exageración que busca un efecto
    translations: { fr: l'hyperbole, de: die Hyperbel, it: l'iperbole, pt: a hipérbole }
  - key: truism
    level: C2
    en:
      term: truism
      example: It is a truism that times change.
      definition: a statement so clearly right that it adds nothing
    es:
      term: la obviedad / la perogrullada
      example: Es una obviedad que los tiempos cambian.
      definition: afirmación tan evidente que no aporta nada
    translations: { fr: le truisme, de: die Binsenweisheit, it: l'ovvietà, pt: a obviedade }
  - key: axiom
    level: C2
    en:
      term: axiom
      example: The whole theory rests on one axiom.
      definition: a principle accepted without proof
    es:
      term: el axioma
      example: Toda la teoría descansa en un axioma.
      definition: principio que se admite sin demostración
    translations: { fr: l'axiome, de: das Axiom, it: l'assioma, pt: o axioma }
  - key: conjecture
    level: C2
    en:
      term: conjecture
      example: What you say is mere conjecture.
      definition: an opinion formed without enough evidence
    es:
      term: la conjetura
      example: Lo que dices es una mera conjetura.
      definition: juicio formado sin pruebas suficientes
    translations: { fr: la conjecture, de: die Mutmaßung, it: la congettura, pt: a conjectura }
  - key: incongruity
    level: C2
    en:
      term: incongruity
      example: There is an incongruity between his words and his actions.
      definition: a lack of fit between two things
    es:
      term: la incongruencia
      example: Hay una incongruencia entre sus palabras y sus actos.
      definition: falta de coherencia entre dos cosas
    translations: { fr: l'incohérence, de: die Unstimmigkeit, it: l'incongruenza, pt: a incongruência }
  - key: diatribe
    level: C2
    en:
      term: diatribe
      example: He launched into a diatribe against the press.
      definition: a long, angry attack in words
    es:
      term: la diatriba
      example: Lanzó una diatriba contra la prensa.
      definition: discurso violento contra alguien o algo
    translations: { fr: la diatribe, de: die Schmährede, it: l'invettiva, pt: a diatribe }
  - key: harangue
    level: C2
    en:
      term: harangue
      example: The general's harangue lasted an hour.
      definition: a long, forceful speech meant to stir its listeners
    es:
      term: la arenga
      example: La arenga del general duró una hora.
      definition: discurso enérgico para encender los ánimos
    translations: { fr: la harangue, de: die Brandrede, it: l'arringa, pt: a arenga }
  - key: derision
    level: C2
    en:
      term: derision
      example: He was the object of public derision.
      definition: cruel mockery
    es:
      term: el escarnio
      example: Fue objeto de escarnio público.
      definition: burla cruel que busca humillar
    translations: { fr: la dérision, de: der Hohn, it: lo scherno, pt: o escárnio }
  - key: posit
    level: C2
    en:
      term: to posit
      example: The author posits a common origin.
      definition: to put an idea forward as a basis for argument
    es:
      term: postular
      example: El autor postula un origen común.
      definition: proponer una idea como base de un razonamiento
    translations: { fr: postuler, de: postulieren, it: postulare, pt: postular }
  - key: elucidate
    level: C2
    en:
      term: to elucidate
      example: The essay tries to elucidate the question.
      definition: to make a difficult matter clear
    es:
      term: dilucidar
      example: El ensayo intenta dilucidar la cuestión.
      definition: aclarar un asunto difícil
    translations: { fr: élucider, de: erhellen, it: delucidare, pt: elucidar }
  - key: extol
    level: C2
    en:
      term: to extol
      example: The poem extols the virtues of rural life.
      definition: to praise very highly
    es:
      term: ensalzar
      example: El poema ensalza las virtudes de la vida rural.
      definition: alabar con entusiasmo
    translations: { fr: exalter, de: rühmen, it: esaltare, pt: enaltecer }
  - key: disparage
    level: C2
    en:
      term: to disparage / to belittle
      example: I don't mean to disparage your work.
      definition: to treat something as having little value
    es:
      term: menospreciar
      example: No pretendo menospreciar tu trabajo.
      definition: dar a algo menos valor del que tiene
    translations: { fr: dénigrer, de: herabsetzen, it: sminuire, pt: menosprezar }
  - key: rebuke
    level: C2
    en:
      term: to rebuke
      example: The judge rebuked the lawyer.
      definition: to criticize someone sternly for their conduct
    es:
      term: reprender
      example: El juez reprendió al abogado.
      definition: corregir a alguien con severidad por su conducta
    translations: { fr: réprimander, de: zurechtweisen, it: rimproverare, pt: repreender }
  - key: ramble
    level: C2
    en:
      term: to ramble / to digress
      example: The speaker tends to ramble.
      definition: to talk at length and wander from the subject
    es:
      term: divagar
      example: El orador tiende a divagar.
      definition: hablar apartándose del tema
    translations: { fr: digresser, de: abschweifen, it: divagare, pt: divagar }
  - key: recant
    level: C2
    en:
      term: to recant / to retract
      example: They forced him to recant in public.
      definition: to take back what you said before
    es:
      term: retractarse
      example: Lo obligaron a retractarse en público.
      definition: retirar lo que se había dicho
    translations: { fr: se rétracter, de: widerrufen, it: ritrattare, pt: retratar-se }
  - key: succinct
    level: C2
    en:
      term: succinct
      example: She gave a succinct summary of the facts.
      definition: said clearly in few words
    es:
      term: sucinto
      example: Hizo un resumen sucinto de los hechos.
      definition: expresado en pocas palabras
    translations: { fr: succinct, de: prägnant, it: succinto, pt: sucinto }
  - key: bombastic
    level: C2
    en:
      term: bombastic / pompous
      example: The book has a bombastic title.
      definition: sounding grand but meaning little
    es:
      term: rimbombante
      example: El libro tiene un título rimbombante.
      definition: que suena grandioso y busca llamar la atención
    translations: { fr: ronflant, de: bombastisch, it: altisonante, pt: pomposo }
  - key: unequivocal
    level: C2
    en:
      term: unequivocal
      example: The message was unequivocal.
      definition: leaving no room for doubt
    es:
      term: inequívoco
      example: El mensaje fue inequívoco.
      definition: que no admite duda
    translations: { fr: sans équivoque, de: unmissverständlich, it: inequivocabile, pt: inequívoco }
  - key: tacit
    level: C2
    en:
      term: tacit
      example: There is a tacit agreement between them.
      definition: understood without being said
    es:
      term: tácito
      example: Hay un acuerdo tácito entre ellos.
      definition: que se entiende sin decirlo
    translations: { fr: tacite, de: stillschweigend, it: tacito, pt: tácito }
  - key: spurious
    level: C2
    en:
      term: spurious
      example: It is a spurious argument.
      definition: false although it seems valid
    es:
      term: espurio
      example: Es un argumento espurio.
      definition: falso aunque parece legítimo
    translations: { fr: fallacieux, de: fadenscheinig, it: spurio, pt: espúrio }
  - key: verbatim
    level: C2
    en:
      term: verbatim
      example: The newspaper quoted her words verbatim.
      definition: using exactly the same words
    es:
      term: textualmente
      example: El periódico citó sus palabras textualmente.
      definition: con las mismas palabras exactas
    translations: { fr: textuellement, de: wortwörtlich, it: testualmente, pt: textualmente }
