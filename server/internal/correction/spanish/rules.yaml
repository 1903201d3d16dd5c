- id: irregular-yo-form
  en: This verb has an irregular “yo” form.
  es: Este verbo es irregular con «yo».
  patterns:
    - '[@irregular_first] => $1:irregular_first'

- id: stem-change
  en: This verb changes its stem vowel, except with “nosotros” and “vosotros”.
  es: Este verbo cambia una vocal, pero no con «nosotros» ni «vosotros».
  patterns:
    - '[@stem_change] => $1:stem_change'
    - '[podo] <infinitive> => puedo'
    - 'yo|no [jugo] al => juego'
    - 'cuánto|cuanto [costa] => cuesta'

- id: irregular-preterite
  en: This verb is irregular in the preterite.
  es: Este verbo es irregular en pasado.
  patterns:
    - '[@irregular_preterite] => $1:irregular_preterite'
    - '[fui|soy nacido|nacida] en => nací'

- id: irregular-participle
  en: This verb has an irregular past participle.
  es: Este verbo tiene un participio irregular.
  patterns:
    - '~haber|~estar [@irregular_participle] => $1:irregular_participle'

- id: irregular-future
  en: This verb has a shortened stem in the future and the conditional.
  es: Este verbo es irregular en futuro y en condicional.
  patterns:
    - '[@irregular_future] => $1:irregular_future'

- id: invented-form
  en: This word has a different form in Spanish.
  es: Esta palabra tiene otra forma en español.
  patterns:
    - '[@invented_word] => $1:invented_word'

- id: english-word
  en: This word is English. Use the Spanish one.
  es: Esta palabra es inglesa. Usa la española.
  patterns:
    - '!<name> [@english_word] @article|@possessive|muy|@person => $1:english_word'

- id: vacaciones
  en: “Vacaciones” is always plural.
  es: «Vacaciones» va siempre en plural.
  patterns:
    - '[vacación|vacacion] => vacaciones'

- id: llamarse
  importance: 1
  en: Say “me llamo Ana” or “mi nombre es Ana”, without mixing the two.
  es: Se dice «me llamo Ana» o «mi nombre es Ana».
  patterns:
    - '[me|mi llamo es] => me llamo'
    - 'se [llama es] <name> => llama'
    - '^ [qué|que] te llamas $ => cómo'

- id: me-or-mi
  en: “Mi” goes before a noun, and “me” before a verb.
  es: «Mi» va con un nombre y «me» va con un verbo.
  patterns:
    - '^ [mí|mi] me @like_gustar => a mí'
    - '!<preposition> [mi] gusta|gustan|gustaba|gustaría|encanta|encantan|llamo|duele => me'
    - '[me] nombre|madre|padre|mamá|papá|familia|hermano|hermana|amigo|amiga|abuela|abuelo => mi'
    - '[me] padres|amigos|amigas|hermanos|hermanas|abuelos => mis'
    - 'a [me] me => mí'
    - '^ [mi|me y mi|mis @person|familia] <finite>|nos => $3 $4 y yo'

- id: no-before-verb
  en: “No” goes before the verb and its pronouns.
  es: «No» va antes del verbo y de sus pronombres.
  patterns:
    - '^ [@dative no] <finite> => no $1'
    - 'yo [soy|estoy|tengo|quiero|entiendo|hablo no] <noun>|<adjective> => no $1'
    - '^ @subject? [es|era|está|estaba|fue no] muy|un|una|en|mi|tan => no $1'
    - '^ <determiner>? @subject|<noun>? [~ser|~estar no] @degree? <adjective> $ => no $1'
    - '!no ^ [tengo|hay no] <noun> => no $1'
    - 'no [tengo|hay no] <noun> => $1'

- id: gustar-needs-pronoun
  importance: 1
  en: '“Gustar” needs the right pronoun: “me gusta”, “le gusta”, “les gusta”.'
  es: '«Gustar» necesita su pronombre: «me gusta», «le gusta», «les gusta».'
  patterns:
    - '[@object_pronoun me|nos] ~gustar|~encantar => $2'
    - '[me|nos @object_pronoun] ~gustar|~encantar => $1'
    - '[me|nos le|se] ~gustar|~encantar => $1'
    - '^ [yo lo|la gusto] $ => me gusta'
    - 'me [gusta lo] $ => gusta'

- id: gustar-agreement
  en: “Gustar”, “encantar” and “doler” agree with the thing, not the person.
  es: «Gustar», «encantar» y «doler» concuerdan con la cosa, no con la persona.
  patterns:
    - '~tener|hay <determiner>|<numeral>? <noun.plural> que me [gusta|encanta] $ => $1:<plural>'
    - '^ <determiner> <noun.plural> que me [gusta|encanta] son => $1:<plural>'

- id: gustar-needs-a
  en: 'With “gustar”, say “me gusta” or “a ella le gusta”: the person is not the subject.'
  es: 'Se dice «me gusta» o «a ella le gusta»: la persona no es el sujeto.'
  patterns:
    - 'a @possessive @person|@collective y [yo|mi|mí] nos @like_gustar => a mí'

- id: body-part-article
  en: With “doler” and reflexive verbs, body parts take the article, not “mi”.
  es: Con «doler» o «lavarse», las partes del cuerpo llevan artículo, no «mi».
  patterns:
    - 'me ~doler|~lavar|~cepillar|~romper [mi] @body_part => el'
    - 'me ~doler|~lavar|~cepillar|~romper [mis] @body_part => los'
    - '^ [mi @body_part duele] => me duele el $2'
    - '^ [yo? tengo dolor en mi] @body_part => me duele el'
    - '^ yo? [rompí|lastimé|cepillo|cepillé mi|mis] @body_part => me $1 el'

- id: age-with-tener
  importance: 1
  en: 'Age takes “tener”: “tengo 20 años”.'
  es: 'La edad se dice con «tener»: «tengo 20 años».'
  patterns:
    - '[soy|eres|estoy|estás|somos] <numeral> y? <numeral>|un? años viejo|vieja? $ => ~tener'
    - '@subject|@person|@first_name [~ser|~estar] <numeral> y? <numeral>? años de? edad? $ => ~tener'
    - 'cuántos|cuantos años [eres|es|estás] tú|usted? $ => ~tener'
    - 'cuando [era|estaba] <numeral> años => tenía'
    - '~tener <numeral> [años viejo|vieja] $ => años'

- id: weather-with-hacer
  en: 'Weather takes “hacer”: “hace calor”, “hace sol”.'
  es: 'El tiempo se dice con «hacer»: «hace calor», «hace sol».'
  patterns:
    - '^ [es|está|estaba|era] muy|mucho? calor|sol|viento / => ~hacer'
    - '^ [es] muy|mucho? frío hoy|afuera|aquí => hace'
    - '^ hoy [es] muy|mucho? frío $ => hace'
    - '^ [es|está] buen|mal tiempo hoy? $ => hace'
    - 'cuando|hoy|afuera|verano [es muy? caliente] $ => hace calor'

- id: sensation-with-tener
  importance: 1
  en: 'Hunger, thirst, cold, fear and being right take “tener”: “tengo hambre”.'
  es: 'Hambre, sed, frío, miedo y razón van con «tener»: «tengo hambre».'
  patterns:
    - '@subject|@person [~ser] muy|mucho|mucha? hambre|sed|miedo|sueño|razón => ~tener'
    - '[soy|estoy|estamos|estás] muy|mucho? calor => ~tener'
    - '[estoy] muy|mucho? frío $ => tengo'
    - '!<preposition> [~estar|soy|eres|somos] muy|mucho|mucha? @sensation => ~tener'

- id: perfect-participle
  en: After “he”, “has” or “ha”, use the past participle.
  es: Después de «he», «has» o «ha» va el participio.
  patterns:
    - 'yo nunca? [visto|estado|ido|sido|tenido] @article|<gerund>|a|en => he $1'
    - '@dative [a] <participle.masculine.singular> => ha'
    - 'hemos|han [estados] => estado'

- id: progressive
  en: An action in progress is “estar” plus the -ando or -iendo form.
  es: Una acción en curso lleva «estar» y la forma en -ando o -iendo.
  patterns:
    - '~pasar el|mucho? tiempo [<infinitive>] => $1:<gerund>'
    - '~seguir|~continuar [<infinitive>] => $1:<gerund>'
    - '~estar [aprendido|estudiado|tomado|hablado] @language|clases => $1:<gerund>'

- id: extra-ser
  importance: 1
  en: This verb goes alone, without “ser” or “estar”.
  es: Este verbo va solo, sin «ser» ni «estar».
  patterns:
    - '^ yo? [soy|estoy tengo|trabajo|estudio|hablo|quiero|necesito] => $2'
    - '^ yo? [soy vivo] en|con => vivo'
    - '[es cuesta|cuestan] => $2'
    - '[hay es|son] @article|~mucho => $1'
    - '^ @subject [es tiene|tenía|puede|quiere|fue] => $2'

- id: second-verb-infinitive
  importance: 1
  en: A verb that follows another verb or a preposition stays in the infinitive.
  es: Después de otro verbo o de una preposición, el verbo va en infinitivo.
  patterns:
    - '@preference|@plan <adjective>? ~ser [<gerund>] => $1:<infinitive>'
    - 'actividades|cosas|pasatiempos como [<gerund>] => $1:<infinitive>'

- id: state-with-estar
  importance: 1
  en: Use “estar” for how someone or something is right now.
  es: Usa «estar» para decir cómo se encuentra alguien o algo ahora.
  patterns:
    - '^ cómo|como [eres] hoy $ => estás'
    - '^ el|la|mi sopa|café|comida|té [es] @degree? ~frío $ => está'

- id: location-with-estar
  importance: 1
  en: Use “estar” to say where a person or a thing is.
  es: Usa «estar» para decir dónde se encuentra una persona o una cosa.
  patterns:
    - '^ dónde|donde [eres] $ => estás'

- id: identity-with-ser
  importance: 1
  en: Use “ser” for profession, origin, events and what someone is like.
  es: Usa «ser» para la profesión, el origen, los eventos y el carácter.
  patterns:
    - '^ de dónde|donde [~estar] tú|usted? $ => ~ser'
    - '^ la|el fiesta|reunión|concierto|clase|examen [está] a las => es'
    - '^ la|el fiesta|concierto|boda [está] en <determiner> @place => es'
    - '[estoy] @degree? alto|alta $ => soy'
    - '[estoy] @degree? ~gracioso|~simpático|amable|~cómico|~cariñoso !hoy|con|ahora => soy'
    - '^ mi nombre|cumpleaños [está] <name>|el|<numeral>|en !la|el|mi|tu => es'

- id: time-with-ser
  en: 'Days and clock times take “ser”: “es lunes”, “es la una”, “son las dos”.'
  es: 'Los días y las horas van con «ser»: «es lunes», «es la una», «son las dos».'
  patterns:
    - '^ [es|está] las <numeral> / => son'
    - '^ [son] la una => es'
    - 'hoy|mañana [está] @weekday => es'
    - '^ qué|que hora [está] $ => es'

- id: existence-with-hay
  en: Use “hay” to say that something exists, and “estar” to locate a specific thing.
  es: «Hay» dice que algo existe; «estar» dice dónde se encuentra.
  patterns:
    - '^ en <determiner> <noun> [son|están|es] muchos|muchas|mucha|@cardinal <noun> => hay'
    - 'dónde [hay] el|la|mi @place|@thing $ => está'
    - '^ en @region [son] muchos|muchas? <noun.plural> $ => hay'
    - '^ [está|están] un|una|muchos|muchas @place / => hay'
    - '^ [es|son] ~mucho @place|gente|personas aquí|allí => hay'

- id: impersonal-haber
  en: “Hay”, “había” and “hubo” stay singular, even before a plural.
  es: «Hay», «había» y «hubo» no tienen plural.
  patterns:
    - '[habían] muchos|muchas|<numeral>|varios|varias !veces => había'
    - '[hayn|han] muchos|muchas !veces => hay'

- id: greeting-gender
  en: It is “buenos días”, but “buenas tardes” and “buenas noches”.
  es: Se dice «buenos días», pero «buenas tardes» y «buenas noches».
  patterns:
    - '^ [buenos|buenas|bueno|buena @greeting] !después|antes => $2:greeting $2'

- id: muchas-gracias
  en: '“Gracias” is feminine plural: “muchas gracias”.'
  es: '«Gracias» es femenino plural: «muchas gracias».'
  patterns:
    - '^ [mucho|muchos|mucha|muy] gracias => muchas'

- id: neuter-demonstrative
  en: “Esto” and “eso” stand alone; before a noun, use “este” and “ese”.
  es: «Esto» y «eso» van solos; con un nombre se usan «este» y «ese».
  patterns:
    - '^ [@neuter] <noun.singular> es|está => $1:neuter'
    - 'quiero|gusta|en [@neuter] @thing|@place|@time_noun / => $1:neuter'
    - '^ [este] es|fue porque|lo => esto'
    - '^ [este] significa|ocurre|pasa que|porque|cuando|con => esto'
    - '^ [este] es muy? importante porque|para => esto'

- id: no-article-before-otro
  en: “Otro”, “cien” and “mil” take no “un” or “una”.
  es: «Otro», «cien» y «mil» no llevan «un» ni «una».
  patterns:
    - '[un otro|otra] => $2'
    - '[una otra] <noun> => $2'
    - '[un mil|cien] <noun> => $2'

- id: short-form
  en: 'This word has a short form before a noun: “un”, “buen”, “gran”.'
  es: 'Esta palabra es más corta delante de un nombre: «un», «buen», «gran».'
  patterns:
    - '!por [ciento] <noun.plural> => cien'

- id: adjective-after-noun
  en: Colours, nationalities and “favorito” go after the noun.
  es: Los colores, las nacionalidades y «favorito» van después del nombre.

- id: adjective-before-noun
  en: '“Mejor” and “primero” go before the noun: “mi mejor amiga”.'
  es: '«Mejor» y «primero» van delante del nombre: «mi mejor amiga».'
  patterns:
    - '@possessive [~amigo mejor|mejores] !que => $2 $1'
    - 'en|es|fue @possessive [<noun> primero|primera] / => $2 $1'

- id: noun-not-verb
  en: Use the noun here, not the verb.
  es: Aquí va el nombre, no el verbo.
  patterns:
    - 'mi|mis|su|sus|un|nuestro [@noun_form] / => $1:noun_form'

- id: noun-gender
  en: 'The words before a noun match its gender: “un libro”, “una casa”, but “el agua”.'
  es: 'Las palabras que acompañan al nombre llevan su género: «un libro», «una casa», pero «el agua».'
  patterns:
    - 'por [la] tanto => lo'
    - '@possessive|la|una [futura] $ => futuro'

- id: partitive-gender
  en: '“Uno” and “una” match the noun they count: “una de mis amigas”.'
  es: '«Uno» y «una» concuerdan con el sustantivo: «una de mis amigas».'

- id: noun-number
  en: A noun and the words before it are all singular or all plural.
  es: El nombre y las palabras que lo acompañan van todos en singular o en plural.
  patterns:
    - 'de [todo] modos => todos'
    - 'fines de [semanas] => semana'
    - '[les] <noun.plural> / => los'
    - '!los [un|unos] de los|mis => uno'
    - 'es|en|fue|era [unas] de las|mis|sus => una'
    - 'por [ejemplos] !de|como|<adjective> => ejemplo'
    - '[ningunos|ningunas <noun.plural>] / => ningún $2:<singular>'

- id: conjugate-the-verb
  importance: 1
  en: After a subject, conjugate the verb instead of using the infinitive.
  es: 'Después del sujeto, el verbo se conjuga: no va en infinitivo.'

- id: subject-agreement
  importance: 1
  en: The verb ending must match the subject.
  es: La terminación del verbo concuerda con el sujeto.
  patterns:
    - '^ cuánto|cuanto|dónde|donde [cuesta|está] <determiner.plural> !@time_noun $ => $1:<plural>'
    - '^ cuánto|cuanto [cuestan] el|la|un|una|este|esta <noun> !y|e|,|con => cuesta'

- id: past-time-needs-past
  importance: 1
  en: With “ayer”, “anoche” or “… pasado”, use the preterite.
  es: Con «ayer», «anoche» o «… pasado», el verbo va en pasado.

- id: childhood-imperfect
  en: 'Describe how things used to be with the imperfect: “cuando era niño”.'
  es: 'Para describir cómo era la vida antes, usa el imperfecto: «cuando era niño».'
  patterns:
    - 'cuando @subject? [tuve|tuvo] <numeral> años => tenía'

- id: missing-que
  en: 'Spanish does not drop “que”: “creo que…”.'
  es: 'Aquí hace falta «que»: «creo que…».'
  patterns:
    - 'después [de] yo|tú|nosotros <past> => de que'
    - 'hay|~tener muchas? [cosas|mucho] hacer|ver|visitar|aprender => $1 que'
    - 'hasta|desde [@subject? estaba|era|tenía|fui|soy|llegué|empecé] => que $1 $2'

- id: subjunctive
  en: After a wish, a doubt, a judgement or a purpose with “que”, use the subjunctive.
  es: Después de un deseo, una duda, una valoración o un fin con «que», usa el subjuntivo.

- id: future-subjunctive
  en: “Cuando” takes the subjunctive when it is about the future.
  es: «Cuando» lleva subjuntivo si habla del futuro.
  patterns:
    - 'cuando yo? [soy] mayor|grande|viejo|vieja => sea'

- id: imaginary-condition
  en: 'An imaginary condition takes the past subjunctive and the conditional: “si tuviera…, viajaría”.'
  es: 'Una condición imaginaria lleva subjuntivo y condicional: «si tuviera…, viajaría».'

- id: reflexive-verb
  en: 'This verb is reflexive when you do it yourself: “me levanto”.'
  es: 'Aquí el verbo necesita su pronombre: «me levanto».'

- id: not-reflexive
  en: This verb takes no “me” here.
  es: Aquí este verbo no lleva «me».
  patterns:
    - '^ [me estudio|disfruto|prefiero|necesito|vivo|trabajo|amo] !a|mucho|que|<infinitive> => $2'
    - '^ [me tengo|tenía|tuve] @indefinite|@cardinal => $2'
    - '[me pienso|pensé] que => $2'
    - '[se nació] en|el => $2'
    - '^ yo? no? [me recuerdo] que|cuando|@article => $2'

- id: reflexive-agreement
  en: 'The reflexive pronoun matches the subject: “me”, “te”, “se”, “nos”.'
  es: 'El pronombre concuerda con el sujeto: «me», «te», «se», «nos».'

- id: muy-or-mucho
  en: “Muy” goes with adjectives and adverbs; “mucho” with verbs and nouns.
  es: «Muy» va con adjetivos y adverbios; «mucho», con verbos y nombres.
  patterns:
    - '[muy mucho] => muchísimo'
    - 'gusta|gustan|trabajo|duele|estudio [muy] @article => mucho'
    - '[muy] mejor|peor|más|menos => mucho'
    - '@intransitive|gusta [mucha|muchos|muchas] $ => mucho'
    - '@intransitive [mucha] / => mucho'
    - 'me|te|@object_pronoun @personal_object [mucha|muchos] / => mucho'
    - '~gustar|~amar [mucha|muchos|muchas] @possessive|@article|<infinitive> => mucho'

- id: adjective-agreement
  en: An adjective agrees with its noun in gender and number.
  es: El adjetivo concuerda con el nombre en género y número.
  patterns:
    - '~ver|~hacer|~querer|hay algo muy? [hermosa|bonita|nueva|buena|mala|divertida] $ => $1:<masculine>'

- id: predicate-agreement
  en: After “ser” or “estar”, the adjective agrees with the subject.
  es: Después de «ser» o «estar», el adjetivo concuerda con el sujeto.

- id: feminine-predicate
  en: 'For a woman, use the feminine: “ella es una estudiante”.'
  es: 'Para una mujer se usa el femenino: «ella es una estudiante».'

- id: generic-article
  importance: -1
  en: 'Things in general take the article: “me gusta el café”.'
  es: 'Para hablar de algo en general se usa el artículo: «me gusta el café».'

- id: contraction
  importance: -1
  en: “A + el” becomes “al”, and “de + el” becomes “del”.
  es: «A + el» es «al», y «de + el» es «del».
  patterns:
    - '[a el] !salvador|cairo|paso|<name>|<verb>|<preposition>|que|no => al'
    - '[de el] !salvador|cairo|paso|<name>|<verb>|<preposition>|que|no => del'
    - '[al|del] @possessive|@indefinite|la|los|las|muchos|muchas <noun> => $1:uncontracted'

- id: ir-a
  en: “Ir” and “viajar” need “a” before a destination.
  es: «Ir» y «viajar» llevan «a» delante del destino.
  patterns:
    - '~ir a|al <determiner>? @place y [el] @place / => al'

- id: location-with-en
  en: Use “en” for where something happens; “a” is for a destination.
  es: Usa «en» para el lugar donde ocurre algo; «a» es para un destino.

- id: verb-needs-link
  en: 'This verb needs a linking word before an infinitive: “ir a”, “tener que”, “tratar de”.'
  es: 'Este verbo necesita otra palabra antes del infinitivo: «ir a», «tener que», «tratar de».'
  patterns:
    - 'mucho|cosas|nada|algo [a] hacer|ver|visitar / => que'

- id: verb-without-link
  en: Here the infinitive follows directly, without a preposition.
  es: Aquí el infinitivo va sin preposición.
  patterns:
    - '@plan [es a|de] <infinitive> => es'
    - '@dative [gusta|encanta al] <infinitive> => $1'
    - '^ es|fue|era muy? [difícil|fácil para] <infinitive> => $1'
    - 'difícil|fácil para [mí|mi para|a] <infinitive> => mí'
    - '~tener [que a] <infinitive> => que'

- id: verb-without-preposition
  en: “Buscar”, “esperar”, “escuchar” and “mirar” take a thing without a preposition.
  es: «Buscar», «esperar», «escuchar» y «mirar» no llevan preposición delante de una cosa.
  patterns:
    - '[~buscar por] @indefinite|@possessive @thing|trabajo|hotel|restaurante|regalo => $1'
    - '!@object_pronoun|que [~buscar para] @indefinite|<noun> => $1'
    - '[~esperar por|para] el|un|mi autobús|tren|taxi|vuelo|bus => $1'
    - '[~escuchar|~mirar|~ver a|de] @definite|@possessive? @media !<adjective> => $1'
    - '[~pedir por|para] la|un|una? cuenta|café|cerveza|taxi|ayuda $ => $1'

- id: object-pronoun
  en: 'As an object, use “me” or “te” with the verb: “me ayuda”.'
  es: 'Como objeto se usa «me» o «te» junto al verbo: «me ayuda».'

- id: indirect-pronoun
  en: The person who gets or is told something is “le” or “les”.
  es: La persona que recibe algo o a la que se dice algo es «le» o «les».
  patterns:
    - '!@clitic [la|los|las] ~dar|~regalar|~decir|~preguntar @indefinite|que|si => $1:dative_form'

- id: personal-a
  en: A specific person as the object takes the personal “a”.
  es: Si el objeto es una persona concreta, lleva «a».
  patterns:
    - 'esperando|buscando [para|por] mi|mis @person $ => a'
    - 'conozco|conoces|veo|vi [alguien] => a alguien'

- id: no-personal-a
  importance: -1
  en: “Tener” takes no personal “a” when you count your family.
  es: «Tener» no lleva «a» cuando cuentas a tu familia.
  patterns:
    - '^ yo? [tengo a] un|una|<numeral> ~hermano|~hijo $ => $1'

- id: verb-preposition
  en: This word takes a different preposition in Spanish.
  es: Esta palabra lleva otra preposición.
  patterns:
    - 'casarme|casarse|casó|casé [a] <name>|él|ella => con'
    - '~importante|~especial|importancia|~difícil|~fácil [a|por] mí|ti|nosotros / => para'
    - '~salir [el] baño|restaurante|hotel|cuarto|parque|trabajo $ => del'
    - '~jugar [el] @sport / => al'
    - '~ir [a] bicicleta|coche|carro|autobús|tren => en'
    - '[millón|millones] <noun.plural> => $1 de'
    - '~llegar [tarde] @possessive|la clase|clases|escuela $ => tarde a'
    - '[entrar|entré|entramos] @article @place / => $1 a'
    - 'un [montón|par] <noun.plural> / => $1 de'
    - '^ yo? sueño [de|sobre] <infinitive>|ti => con'
    - 'es|era|soy [uno|una] mis|sus|los|las <noun>|<adjective> => $1 de'
    - '~viajar [en? el] mundo / => por el'
    - '~hablar|~tener un [poco] @language|agua|tiempo|dinero|comida $ => poco de'
    - '~clase|~profesor [del] @language $ => de'
    - '~ser muy? ~famoso|~conocido [para] su|sus|<infinitive> => por'
    - '!qué|que pienso|pensar|pensando|pensé mucho? [de] @possessive|ella|él|eso|ti => en'
    - '^ además [a] <infinitive> => de'
    - 'mucho gusto [a] conocerte|conocerle|conocerlo|conocerla => en'
    - '~estar muy? ~feliz|~contento [a] <infinitive> => de'

- id: extra-preposition
  en: This preposition is not needed here.
  es: Aquí sobra esta preposición.
  patterns:
    - '!@article|él [sobre|entre|desde de] <determiner>|<pronoun> => $1'
    - '@dative [gusta|encanta a] la|el @place => $1'
    - '[~visitar a] la|los|las|muchos|otros @place => $1'
    - '!~ser [todos|todas de] @possessive|los|las|nosotros => $1'
    - '~tener|hay [mucho|mucha|muchos|muchas de] <noun> => $1'
    - '~tener @definite? [pelo|ojos|piel de] @colour|@hair_adjective / => $1'

- id: time-with-hace
  en: “Ago” is “hace”, and “for” up to now is “desde hace”.
  es: Para el tiempo pasado se usan «hace», «desde hace» o «durante».
  patterns:
    - '[desde] <numeral> @duration $ => desde hace'
    - 'vivo|vivimos aquí|en <name>? [por|para] <numeral> años $ => desde hace'
    - 'vivo|trabajo|estudio|vivimos aquí|@language [para] <numeral> @duration $ => desde hace'
    - 'viví|trabajé|estudié|vivido|estudiado|dormí allí|aquí? [para] <numeral> @duration => durante'
    - '<past> [<numeral> @duration pasados|hace] $ => hace $1 $2'

- id: por-not-para
  en: Use “por” for thanks, causes, means and lengths of time.
  es: Usa «por» para dar las gracias y para la causa, el medio o la duración.
  patterns:
    - '^ muchas? gracias [para] todo|tu|su|la|el|<infinitive> => por'
    - '[para] favor|ejemplo|supuesto $ => por'
    - '~hablar|~llamar [para] teléfono => por'
    - '^ [para] ahora|fin|supuesto => por'

- id: para-not-por
  en: Use “para” for a purpose or a recipient.
  es: Usa «para» para la finalidad o el destinatario.
  patterns:
    - '^ yo? ~estudiar|~aprender|~ahorrar|~practicar @language|dinero|mucho? [por] <infinitive> => para'
    - 'regalo|carta|café|libro es [por] ti|mi|mí|usted|ella|él => para'
    - '~necesitar dinero|tiempo|ayuda [por] comprar|hacer|ir|pagar|estudiar|viajar => para'
    - '~ir a|al <determiner>? @place|@region [por] <infinitive> => para'
    - 'mesa|habitación|reserva|reservación [por] @cardinal personas => para'

- id: comparison-word
  en: Say “más … que”, “tan … como” and, before a number, “más de”.
  es: Se dice «más … que», «tan … como» y, con un número, «más de».
  patterns:
    - 'tan <adjective> [que] @possessive? @subject|<name>|<noun> $ => como'
    - 'más|menos <adjective> [como|de] yo|tú $ => que'
    - '~ser más|menos <adjective> [como|de] @possessive @person $ => que'
    - '!@negation ~tener|hay|~costar|~durar|por|hace más|menos [que] <numeral> <noun> => de'
    - '~ser|~estar [tanto] <adjective> como @subject => tan'
    - 'más|menos ~alto|~bajo|joven|grande|inteligente [de mí] $ => que yo'
    - 'más|menos <adjective> que [@subject_pronoun] $ => $1:subject_pronoun'
    - '~ser mayor|menor [de] yo|tú|mi|él|ella => que'
    - 'como [me|mí] $ => yo'

- id: pronoun-after-preposition
  en: After a preposition use “mí” and “ti”; with “con”, “conmigo” and “contigo”.
  es: Tras una preposición se usan «mí» y «ti»; con «con», «conmigo» y «contigo».
  patterns:
    - '[con mí|ti|migo|tigo] / => $2:with_pronoun'
    - '[con @with_pronoun] $ => $2:with_pronoun'
    - 'para|sin|por|de [@prepositional] $ => $1:prepositional'

- id: day-with-article
  en: 'Days take “el” or “los”, not “en”: “el lunes”.'
  es: 'Los días llevan «el» o «los», no «en»: «el lunes».'
  patterns:
    - '<noun>|<infinitive> [en el? @weekday] $ => el $3'
    - '!~pensar [en los] @weekday => los'
    - '^ [a @weekday] !y|a => el $2'
    - '!~pensar [en los fines de ~semana] => los fines de semana'
    - '~nacer|~morir|~casar|es|fue [en el?] <numeral> de @month => el'
    - '^ [en el? @weekday] => el $3'

- id: clock-time
  en: Say “a las ocho de la mañana” for the time of an event.
  es: Para la hora de algo se dice «a las ocho de la mañana».
  patterns:
    - 'es|empieza|sale|llega|levanto|termina|abre|cierra [en] las <numeral> $ => a'
    - 'a|son las <numeral> [en] la mañana|tarde|noche / => de'

- id: month-without-article
  importance: -1
  en: Months take “en”, without an article.
  es: Los meses van con «en», sin artículo.
  patterns:
    - 'en [el @month] $ => $2'

- id: transport-with-en
  en: Say “en coche” or “en autobús”, but “a pie”.
  es: Se dice «en coche» o «en autobús», pero «a pie».
  patterns:
    - '~ir|~viajar|@place|trabajo [por] coche|carro|bicicleta|taxi $ => en'
    - 'voy|vamos|va|ir [en|por] pie $ => a'

- id: location-needs-de
  en: “Cerca”, “lejos”, “antes” and “después” need “de” before a noun or a verb.
  es: «Cerca», «lejos», «antes» y «después» llevan «de» ante un nombre o un verbo.
  patterns:
    - '~vivir|estoy|estamos muy? [cerca|lejos a|con?] <determiner> @place|@person|familia => $1 de'
    - '^ [después|antes] la|el|mi @event|cena|almuerzo|escuela|trabajo @subject|<finite.first> => $1 de'
    - '^ [después] @cardinal|unos|unas @duration => después de'
    - '!@possessive|tú|mí [alrededor] la|el|los|las @place|mundo => alrededor de'

- id: needs-article
  importance: -1
  en: Spanish needs the article here.
  es: Aquí hace falta el artículo.
  patterns:
    - '!<numeral>|una [a] @cardinal de la mañana|tarde|noche => a las'
    - 'toco|toca|tocar [guitarra] muy bien => la guitarra'
    - '~ser [persona|lugar|experiencia] muy <adjective> => un $1'
    - 'cumpleaños|~nacer es? [<numeral>] de @month => el $1'
    - '<verb>|por|de|con|en [todo] que @subject|@clitic? <finite> => todo lo'
    - 'levanto|despierto|acuesto|empieza|termina [a] @cardinal $ => a las'
    - 'a|de|con|para [señor|señora|doctor|doctora|profesor|profesora] <name> => el $1'

- id: profession-without-article
  importance: -1
  en: 'A profession takes no “un” or “una”: “quiero ser doctora”.'
  es: 'La profesión va sin «un» ni «una»: «quiero ser doctora».'
  patterns:
    - '~querer|gustaría|para|a [ser un|una] @job / => ser'

- id: bien-or-bueno
  en: “Bien” describes an action; “bueno” describes a noun.
  es: «Bien» describe una acción; «bueno» describe un nombre.
  patterns:
    - '~hablar|~cocinar|~cantar|~bailar|~dormir @language? muy? [bueno] $ => bien'
    - '@clitic ~sentir muy? [bueno|buena] hoy? $ => bien'
    - '@indefinite muy? [bien] @person|día|idea|trabajo|lugar => buen'
    - 'mi|tu|su @language no? es @degree? [bien] $ => bueno'
    - 'mi|tu|su @language no? es @degree? [mal] $ => malo'
    - '^ estoy muy? [bueno] ,? gracias => bien'
    - '~ser @indefinite @person|@classifier muy [bien] / => bueno'

- id: irregular-comparative
  en: “Better” is “mejor” and “worse” is “peor”, without “más”.
  es: Se dice «mejor» y «peor», sin «más».
  patterns:
    - '~ser|~estar|mucho [más mejor|peor|menor|mejores|peores] => $2'
    - '~ser [más @irregular_comparative] que !malo|mala => $2:irregular_comparative'
    - 'el|la [más bueno|buena] <noun> => mejor'

- id: negative-needs-no
  en: 'Spanish uses two negatives together: “no tengo nada”.'
  es: 'En español se usan dos negaciones juntas: «no tengo nada».'

- id: tampoco
  en: “Me neither” and “not … either” are “tampoco”.
  es: En una frase negativa se usa «tampoco», no «también no».
  patterns:
    - '^ <determiner>? @subject|<noun> [también no] <finite> => tampoco'
    - '^ yo|a mí? [también no] $ => tampoco'
    - '[tampoco no] <finite> => tampoco'

- id: que-not-quien
  importance: -1
  en: Right after a noun, “who” is “que”.
  es: Justo después de un nombre se usa «que», no «quien».
  patterns:
    - '@indefinite|~mucho <adjective>? @person [quien|quienes] @clitic|@mid_adverb? <finite> => que'

- id: missing-ser
  importance: 1
  en: The verb “ser” is missing.
  es: Falta el verbo «ser».
  patterns:
    - '^ mi <noun> [favorito|favorita] el|la <noun> $ => $1 es'
    - '^ [él|ella] muy @trait|~simpático|~alto|amable $ => $1 es'
    - '^ [yo] muy? @trait|@nationality|estudiante $ => yo soy'
    - '@indefinite @person [que] muy <adjective> / => que es'

- id: adverb-position
  en: This word goes in a different place.
  es: Esta palabra va en otro lugar.
  patterns:
    - '@subject|@connector|@person|@first_name|que [no ya] <finite> => ya no'
    - '[@dative también|siempre|nunca] <finite> => $2 $1'
    - '^ <determiner>? @subject|@person [mucho <finite>] => $2 $1'

- id: mucho-after-verb
  importance: -1
  en: '“Mucho” goes right after the verb: “me gusta mucho el cine”.'
  es: '«Mucho» va justo después del verbo: «me gusta mucho el cine».'

- id: sino
  en: After “no solo”, use “sino”, not “pero”.
  es: Después de «no solo» se usa «sino», no «pero».
  patterns:
    - 'no solo|sólo es? <adjective>|<noun> ,? [pero] también|@article => sino'
    - 'no ~ser <adjective> ,? [pero] ~pequeño|grande|~alto|~bajo $ => sino'

- id: pronoun-position
  en: A pronoun goes before a conjugated verb, or joined to the end of an infinitive.
  es: El pronombre va delante del verbo conjugado, o unido al final del infinitivo.

- id: saber-or-conocer
  en: “Conocer” is for people and places; “saber” is for facts and skills.
  es: «Conocer» es para personas y lugares; «saber», para datos y habilidades.
  patterns:
    - '^ yo? [conozco|conoces cómo?] <infinitive> => ~saber'
    - '[sé|sabes|sabemos] a @possessive @person $ => ~conocer'
    - '[sé|sabes|sabemos] a? @region|@first_name muy? bien? $ => ~conocer'
    - '^ yo? [conozco|conoces] dónde|cuándo|si => ~saber'

- id: pedir-or-preguntar
  en: “Pedir” is to ask for something; “preguntar” is to ask a question.
  es: «Pedir» es para conseguir algo; «preguntar», para saber algo.
  patterns:
    - '[~preguntar por|para?] ayuda|permiso / => ~pedir'
    - '[~preguntar] la|un|una cuenta|café|favor|cerveza => ~pedir'
    - '[~preguntar|~pedir] una pregunta => ~hacer'

- id: jugar-or-tocar
  en: “Tocar” is for instruments; “jugar” is for games.
  es: «Tocar» es para instrumentos; «jugar», para juegos.
  patterns:
    - '[~jugar] el|la|un? @instrument => ~tocar'
    - '[toco|tocamos al|el?] @sport => ~jugar al'

- id: time-words
  en: “Vez” is an occasion, “hora” is clock time, and “tiempo” is duration.
  es: «Vez» es una ocasión, «hora» es la del reloj y «tiempo» es la duración.
  patterns:
    - '!en|de|a|los|tiene|hay|son @cardinal [tiempos] / => veces'
    - '[muchos tiempos] $ => muchas veces'
    - '^ qué|que [tiempo] es $ => hora'
    - '^ a qué|que [tiempo] <finite> => hora'

- id: que-or-cual
  en: Use “cuál” to ask for a name, a number or a favourite.
  es: Usa «cuál» para preguntar un nombre, un número o un favorito.
  patterns:
    - '^ [qué|que] es tu nombre|dirección|número|apellido|teléfono => cuál'
    - '^ [qué] es tu|su <noun> favorito|favorita $ => cuál'

- id: conjunction-sound
  importance: -1
  en: “Y” becomes “e” before an “i” sound, and “o” becomes “u” before an “o” sound.
  es: «Y» cambia a «e» delante del sonido «i», y «o» cambia a «u» delante del sonido «o».

- id: because-of
  en: “Because of” is “por” or “a causa de”.
  es: Delante de un nombre se usa «por», no «porque de».
  patterns:
    - '[porque de] <determiner> <adjective>? <noun> <adjective>? $ => por'
    - '[porque de] esto|eso|él|ella|ellos $ => por'
    - '[porque del] <noun> $ => por el'

- id: having-a-good-time
  en: “To have a good time” is “pasarlo bien”.
  es: Para decir que te diviertes se usa «pasarlo bien».
  patterns:
    - '[tuve|tuvimos un buen|gran tiempo] / => lo ~pasar bien'
    - '[tuve|tuvimos mucha? diversión] / => lo ~pasar bien'
    - '[tener un buen tiempo] $ => pasarlo bien'

- id: embarrassed
  importance: 1
  en: “Embarazado” means pregnant; “embarrassed” is “avergonzado”.
  es: «Embarazado» es esperar un bebé; con vergüenza estás «avergonzado».
  patterns:
    - 'estoy|estaba|siento muy? [embarazado] => avergonzado'

- id: short-person
  en: A short person is “bajo”; “corto” is for things.
  es: Una persona es «baja»; «corto» es para cosas.
  patterns:
    - 'soy @degree? [~corto] $ => ~bajo'
    - '^ <determiner>? @subject|@person ~ser @degree? [~corto] $ => ~bajo'

- id: excited
  importance: 1
  en: “Excited” is “emocionado”; “excitado” usually means aroused.
  es: Para la ilusión se dice «emocionado»; «excitado» suele tener sentido sexual.
  patterns:
    - 'estoy|estamos muy? [@excited] por|de|para => $1:excited'

- id: realize
  en: “To realize” is “darse cuenta”; “realizar” means to carry out.
  es: «Realizar» es hacer algo; comprender algo es «darse cuenta».
  patterns:
    - '^ yo? [realicé] que => me di cuenta de'

- id: attend
  en: “To attend” an event is “asistir a”.
  es: Ir a una clase o a un evento es «asistir a».
  patterns:
    - '[~atender a?] la|una|el|un universidad|escuela|reunión|concierto|fiesta|boda => ~asistir a'

- id: return-something
  en: To give something back is “devolver”; “volver” is to come back.
  es: Una cosa se «devuelve»; «volver» es regresar.
  patterns:
    - 'quiero|necesito|quisiera [volver] este|esta|el|la libro|camisa|producto|vestido => devolver'

- id: fixed-expression
  en: This expression uses other words in Spanish.
  es: Esta expresión se dice con otras palabras.
  patterns:
    - '[~hacer] una decisión => ~tomar'
    - 'eso|esto no? [hace] sentido => tiene'
    - '^ [en adición] !a|al => además'
    - '[en facto] => de hecho'
    - '[~pagar] atención => ~prestar'
    - '[~gastar] tiempo con => ~pasar'
    - 'por [la primera] vez / => primera'
    - '@cardinal [gente|gentes] => personas'
    - 'yo [amor] => amo'
    - '~ir [a|en|para] compras => de'
    - '~estar [en] acuerdo => de'
    - '^ [en la otra mano] ,|@subject => por otro lado'
    - '@clitic [~mover] a @region => ~mudar'
    - '~tener una familia [larga] => grande'
    - '[nuevo] york => Nueva'

- id: ordering
  en: To order, ask “¿me trae…?”; “¿puedo tener…?” is word-for-word English.
  es: Para pedir algo se dice «¿me trae…?», no «¿puedo tener…?».
  patterns:
    - '^ [puedo tener] un|una|la|el café|té|cerveza|cuenta|menú|vaso|agua => me trae'
