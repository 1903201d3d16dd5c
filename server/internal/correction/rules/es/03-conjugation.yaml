- id: conjugate-the-verb
  explanation: After a subject, conjugate the verb instead of using the infinitive.
  unless:
    - ¿|¡ @subject @infinitive
  cases:
    - match: ^ ayer yo no? [action=@infinitive&!<enclitic>]
      replace: "{action:past.first.singular}"
      wrong: Ayer yo comer pizza.
      right: Ayer yo comí pizza.
    - match: "@start yo @mid_adverb? [action=@infinitive&!<enclitic>]"
      replace: "{action:present.first.singular}"
      wrong: Yo hablar español.
      right: Yo hablo español.
    - match: "@start tú @mid_adverb? [action=@infinitive&!<enclitic>]"
      replace: "{action:present.second.singular}"
      wrong: Tú tener un perro.
      right: Tú tienes un perro.
    - match: "@start @third @mid_adverb? [action=@infinitive&!<enclitic>]"
      replace: "{action:present.third.singular}"
      wrong: Ella vivir en Lima.
      right: Ella vive en Lima.
    - match: "@start nosotros|nosotras @mid_adverb? [action=@infinitive&!<enclitic>]"
      replace: "{action:present.first.plural}"
      wrong: Nosotros comer aquí.
      right: Nosotros comemos aquí.
    - match: "@start @third_plural @mid_adverb? [action=@infinitive&!<enclitic>]"
      replace: "{action:present.third.plural}"
      wrong: Ellos trabajar mucho.
      right: Ellos trabajan mucho.
    - match: ^ mi @person&<singular> no? [action=@infinitive&!<enclitic>|<noun>]
      replace: "{action:present.third.singular}"
      wrong: Mi madre trabajar mucho.
      right: Mi madre trabaja mucho.

- id: verb-agrees-with-pronoun
  explanation: The verb ending must match the subject.
  unless:
    - hace|hacía <numeral>|un|una|unos|unas|mucho|tiempo|años|poco|días|meses|rato
    - tú habla en
    - yo|ellos|nosotros mira|espera
  cases:
    - match: "@start yo @mid_adverb? @clitic? [action=@finite&!<first>|@like_gustar]"
      replace: "{action:first.singular}"
      wrong: Yo tiene un coche.
      right: Yo tengo un coche.
    - match: "@start tú @mid_adverb? @clitic? [action=@finite&!<second>|@like_gustar]"
      replace: "{action:second.singular}"
      wrong: Tú es muy amable.
      right: Tú eres muy amable.
    - match: "@start|dónde tú @mid_adverb? [action=<verb.present>&vive|quiere|puede|necesita|sabe|trabaja|habla] @language|en|@infinitive|un|una|muy"
      replace: "{action:second.singular}"
      wrong: Tú habla español.
      right: Tú hablas español.
    - match: "@start @third @mid_adverb? @clitic? [action=@finite&<second>|<plural>|@only_first&!<third.singular>|@like_gustar]"
      replace: "{action:third.singular}"
      wrong: Ella tienes un gato.
      right: Ella tiene un gato.
    - match: "@start nosotros|nosotras @mid_adverb? @clitic? [action=@finite&!<first.plural>|@like_gustar]"
      replace: "{action:first.plural}"
      wrong: Nosotros van al cine.
      right: Nosotros vamos al cine.
    - match: "@start @third_plural @mid_adverb? @clitic? [action=@finite&!<third.plural>|@like_gustar]"
      replace: "{action:third.plural}"
      wrong: Ellos vive en Madrid.
      right: Ellos viven en Madrid.
    - match: "@start @third no? [hablo] @language"
      replace: habla
      wrong: Ella hablo inglés.
      right: Ella habla inglés.
    - match: "@finite @word* y yo @mid_adverb? [action=@finite&<singular>&!<first>|@like_gustar|es|hace|ha|está|fue]"
      replace: "{action:first}"
      wrong: Ella trabaja y yo estudia.
      right: Ella trabaja y yo estudio.

- id: verb-agrees-with-noun
  explanation: A plural subject needs a plural verb, and a singular subject a singular one.
  cases:
    - match: ^|pero|porque mis|los|las|tus|sus|nuestros|estos|estas @person&<plural> @mid_adverb? se? [action=@finite&<third.singular>&!hace|hacía|@like_gustar]
      replace: "{action:plural}"
      wrong: Mis padres vive en Lima.
      right: Mis padres viven en Lima.
    - match: ^|pero|porque @plural_determiner @noun&<plural>&!@weekday|sábados|domingos|@durations|noches|tardes|mañanas|veces [action=<verb>&es|está] @degree? <adjective>|en
      replace: "{action:plural}"
      wrong: Los zapatos es nuevos.
      right: Los zapatos son nuevos.
    - match: ^ mi? @person|@third|<unknown> y yo @mid_adverb? [action=@finite&!<first.plural>]
      replace: "{action:first.plural}"
      wrong: Mi amigo y yo van al cine.
      right: Mi amigo y yo vamos al cine.
    - match: ^ mi|tu|su @person&<singular> @mid_adverb? [action=@finite&<third.plural>|@only_first|tienes|eres]
      replace: "{action:third.singular}"
      wrong: Mi hermana tienen dos hijos.
      right: Mi hermana tiene dos hijos.
    - match: ^ @first_name|mi @person? y @first_name|mi @person? @mid_adverb? [action=@finite&<third.singular>&!hace|@like_gustar] _&!un|una|el|la
      replace: "{action:plural}"
      wrong: Juan y María es mis amigos.
      right: Juan y María son mis amigos.
    - match: ^ cuánto|cuanto|dónde|donde [action=<verb.present>&cuesta|está] @plural_determiner @noun&!@weekday $
      replace: "{action:plural}"
      wrong: ¿Cuánto cuesta los zapatos?
      right: ¿Cuánto cuestan los zapatos?
    - match: ^ el|la|este|esta @noun&<singular>&@place|@thing|@person [action=<verb>&son|están] @degree? <adjective>|en
      replace: "{action:singular}"
      wrong: La casa son grande.
      right: La casa es grande.

- id: collective-noun
  explanation: “La gente”, “la familia” and “todo el mundo” are singular.
  cases:
    - match: "@start|que la|mi|mucha gente|familia @mid_adverb? [action=@finite&<third.plural>] _&!@plural_determiner|@number|ustedes|ellos"
      replace: "{action:singular}"
      wrong: La gente son muy amable.
      right: La gente es muy amable.
    - match: "@start todo el mundo [action=@finite&<third.plural>]"
      replace: "{action:singular}"
      wrong: Todo el mundo saben eso.
      right: Todo el mundo sabe eso.

- id: past-time-needs-past
  explanation: With “ayer”, “anoche” or “… pasado”, use the preterite.
  unless:
    - hace|es|son <numeral>|un|una|el|historia|pasado
    - ^ como ayer|anoche|@determiner|en|a
  cases:
    - match: ^ ayer|anoche ,? @subject? no? @clitic? [action=<verb.present>&@finite|como&!<past>|haber<verb>|es|@regular_first]
      replace: "{action:past}"
      wrong: Ayer voy al cine.
      right: Ayer fui al cine.
    - match: ^ ayer|anoche ,? yo no? @clitic? [action=<verb.present.first>&@regular_first]
      replace: "{action:past}"
      wrong: Ayer yo hablo con Ana.
      right: Ayer yo hablé con Ana.
    - match: ^ el|la año|mes|semana|verano|@weekday pasado|pasada ,? @subject? no? [action=<verb.present>&@finite&!<past>|haber<verb>|es|está|parece|@regular_first]
      replace: "{action:past}"
      wrong: El año pasado vamos a México.
      right: El año pasado fuimos a México.
    - match: ^ yo? [action=<verb.present>&voy|tengo|estoy|hago|veo|como|vamos] @plain_word* ayer|anoche $
      replace: "{action:past}"
      wrong: Voy al cine ayer.
      right: Fui al cine ayer.

- id: perfect-needs-participle
  explanation: After “he”, “has” or “ha”, use the past participle.
  cases:
    - match: he|has|ha|hemos|han [action=@infinitive&!<enclitic>]
      replace: "{action:participle.masculine.singular}"
      wrong: He comer mucho.
      right: He comido mucho.
    - match: he|has|ha|hemos|han [action=<verb.participle>&!dicha]
      replace: "{action:masculine.singular}"
      wrong: Ella ha llegada tarde.
      right: Ella ha llegado tarde.

- id: progressive-with-estar
  explanation: An action in progress is “estar” plus the -ando or -iendo form.
  unless:
    - <preposition>|@infinitive @determiner? @word es <verb.gerund>
  cases:
    - match: "@start @subject? no? [link=@ser_personal] <verb.gerund>"
      replace: "{estar:link}"
      wrong: Soy estudiando español.
      right: Estoy estudiando español.
    - match: "@third|@third_plural|@person [link=<verb>&es|son] <verb.gerund>"
      replace: "{estar:link}"
      wrong: Ella es trabajando.
      right: Ella está trabajando.
    - match: ^ [es] lloviendo|nevando
      replace: está
      wrong: Es lloviendo.
      right: Está lloviendo.
    - match: estoy|estamos|estás [action=@infinitive&!<enclitic>]
      replace: "{action:gerund}"
      wrong: Estoy aprender español.
      right: Estoy aprendiendo español.

- id: second-verb-infinitive
  explanation: A verb that follows another verb or a preposition stays in the infinitive.
  cases:
    - match: "@start @subject? no? quiero|puedo|necesito|debo|prefiero [action=<verb.present.first.singular>&@finite&!trabajo|estudio|juego]"
      replace: "{action:infinitive}"
      wrong: Quiero voy a la playa.
      right: Quiero ir a la playa.
    - match: ^ @subject? no? puedes|quieres [action=<verb.present.second>&@finite]
      replace: "{action:infinitive}"
      wrong: ¿Puedes hablas más despacio?
      right: ¿Puedes hablar más despacio?
    - match: ^ @subject? no? @dative gusta|encanta|gustaría mucho? [action=<verb.gerund>&!<enclitic>]
      replace: "{action:infinitive}"
      wrong: Me gusta nadando.
      right: Me gusta nadar.
    - match: antes|después de [action=<verb.gerund>&!<enclitic>]
      replace: "{action:infinitive}"
      wrong: Leo antes de durmiendo.
      right: Leo antes de dormir.
    - match: para|sin|por [action=<verb.gerund>&!<enclitic>|<name>]
      replace: "{action:infinitive}"
      wrong: Estudio para aprendiendo.
      right: Estudio para aprender.
    - match: tengo que [action=@finite&<present.first.singular>]
      replace: "{action:infinitive}"
      wrong: Tengo que voy al médico.
      right: Tengo que ir al médico.
    - match: tienes|tenemos que [action=@finite&<present.second>|<present.first.plural>]
      replace: "{action:infinitive}"
      wrong: Tienes que estudias.
      right: Tienes que estudiar.
    - match: voy|vamos|vas|va|van a [action=@finite&<present>&!<noun>]
      replace: "{action:infinitive}"
      wrong: Vamos a comemos.
      right: Vamos a comer.
    - match: ^ me gusta [action=@finite&<present.first.singular>&!<noun>]
      replace: "{action:infinitive}"
      wrong: Me gusta bailo.
      right: Me gusta bailar.
    - match: ^ @subject? no? quiere|puede|queremos|podemos|quieren|pueden [action=@finite&<present>&!<noun>|<second.present>]
      replace: "{action:infinitive}"
      wrong: Ella quiere come.
      right: Ella quiere comer.

- id: subjunctive-after-wish
  explanation: After a wish or a request with “que”, use the subjunctive.
  unless:
    - lo|el|la|los|las|tanto|tan que? @clitic? @wish que @word+
    - "@wish que @subject? no? @clitic* <future>"
  cases:
    - match: "@wish&<present> que @subject? no? @clitic* [action=@only_indicative]"
      replace: "{action:present_subjunctive}"
      wrong: Quiero que tú vienes.
      right: Quiero que tú vengas.
    - match: ojalá que? @subject? no? @clitic* [action=@only_indicative]
      replace: "{action:present_subjunctive}"
      wrong: Ojalá hace sol.
      right: Ojalá haga sol.

- id: subjunctive-after-judgement
  explanation: After doubt or a judgement with “que”, use the subjunctive.
  cases:
    - match: "@start es importante|necesario|posible|mejor|probable|imposible que @subject? no? @clitic* [action=@only_indicative]"
      replace: "{action:present_subjunctive}"
      wrong: Es importante que estudias.
      right: Es importante que estudies.
    - match: no creo que @subject? @clitic* [action=@only_indicative]
      replace: "{action:present_subjunctive}"
      wrong: No creo que es verdad.
      right: No creo que sea verdad.
    - match: dudo que @subject? @clitic* [action=@only_indicative]
      replace: "{action:present_subjunctive}"
      wrong: Dudo que tiene tiempo.
      right: Dudo que tenga tiempo.

- id: subjunctive-after-conjunction
  explanation: Use the subjunctive after “para que”, and after “cuando” about the future.
  unless:
    - ^|¿|y|pregunto|sé|sabes|saber|sabe|dime para que @word+
    - para que sirve|sirven|es
  cases:
    - match: "@word para que @subject? no? @clitic* [action=@only_indicative]"
      replace: "{action:present_subjunctive}"
      wrong: Te llamo para que vienes.
      right: Te llamo para que vengas.
    - match: antes de que @subject? @clitic* [action=@only_indicative]
      replace: "{action:present_subjunctive}"
      wrong: Ven antes de que llueve.
      right: Ven antes de que llueva.
    - match: ^ cuando yo? [action=@only_indicative&<first.singular>&!@regular_first] @plain_word* ,? @clitic? <verb.future>
      replace: "{action:present_subjunctive}"
      wrong: Cuando tengo dinero, viajaré.
      right: Cuando tenga dinero, viajaré.

- id: no-conditional-after-si
  explanation: In an imaginary condition, “si” takes the past subjunctive.
  cases:
    - match: ^ si @subject? no? [action=<verb.conditional>&tendría|sería|podría|tendrías|estaría] @word* ,? @clitic? <verb.conditional>
      replace: "{action/imaginary}"
      wrong: Si tendría dinero, viajaría.
      right: Si tuviera dinero, viajaría.
