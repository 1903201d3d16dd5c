- id: greeting-gender
  explanation: It is “buenos días”, but “buenas tardes” and “buenas noches”.
  cases:
    - match: ^|hola [buenos|buenas|bueno|buena time=@greeting]
      replace: "{time/greeting} {time}"
      wrong: Buenas días.
      right: Buenos días.

- id: muchas-gracias
  explanation: "“Gracias” is feminine plural: “muchas gracias”."
  cases:
    - match: ^ [mucho|muchos|mucha|muy] gracias
      replace: muchas
      wrong: Muchos gracias.
      right: Muchas gracias.

- id: invented-form
  explanation: This word has a different form in Spanish.
  cases:
    - match: "[term=@invented_word&!programo|<name>]"
      replace: "{term/invented_word}"
      wrong: Tengo un problemo.
      right: Tengo un problema.

- id: stressed-a
  explanation: Feminine nouns that start with a stressed “a” take “el” in the singular.
  cases:
    - match: "[la] @stressed_a&!ama|habla|arma|alta|asa|alza|ancla|ansia|<name>"
      replace: el
      wrong: La agua está fría.
      right: El agua está fría.

- id: feminine-noun
  explanation: This noun is feminine, so the words that go with it are feminine too.
  unless:
    - un poco
    - por lo tanto
    - al|del|el|un|los guarda|porta|lava
    - al|del|el|un|los cabeza|cabezas de|hueca|dura|rapada
    - "@like_gustar mucho"
    - ^ el <verb.third> ,|por _&!por|favor
    - sobre|de|a|con|para|ante todo|todos
    - y|, a otros|unos|muchos
    - ^|, como mucho
  cases:
    - match: tener<verb> [mucho] hambre|sed|suerte|prisa
      replace: mucha
      wrong: Tengo mucho hambre.
      right: Tengo mucha hambre.
    - match: "[article=un|unos|del|al|nuestro|nuestros|algún|ningún] @feminine_noun&!@stressed_a"
      replace: "{article/feminine}"
      wrong: Tengo un casa.
      right: Tengo una casa.
    - match: "[article=@feminine&!todo|todos|el|tanto|mucho|poco|demasiado|cuánto] @feminine_noun&@noun&!@stressed_a|@also_verb"
      replace: "{article/feminine}"
      wrong: Tengo muchos amigas.
      right: Tengo muchas amigas.
    - match: tener<verb>|hay|con|beber<verb>|comer<verb>|tomar<verb>|haber<verb>|necesitar<verb>|^ [article=mucho|poco|demasiado|cuánto] @feminine_noun&@noun
      replace: "{article/feminine}"
      wrong: Hay mucho gente.
      right: Hay mucha gente.
    - match: "[el] @feminine_noun&@noun&!@stressed_a|@also_verb"
      replace: la
      wrong: El ciudad es grande.
      right: La ciudad es grande.
    - match: en|<verb>&!<noun>|<conjunction> [el] @feminine_noun&!@stressed_a @end|por
      replace: la
      wrong: Quiero el cuenta.
      right: Quiero la cuenta.
    - match: ^ [el] @feminine_noun&!@stressed_a ,|es|está|por
      replace: la
      wrong: El cuenta, por favor.
      right: La cuenta, por favor.
    - match: "[article=todo|todos] la|las noche<noun>|mañana<noun>|tarde<noun>|semana<noun>|familia|gente|personas|vida @phrase_end|@finite"
      replace: "{article/feminine}"
      wrong: Corro todos las mañanas.
      right: Corro todas las mañanas.
    - match: "[article=un|el] buena|mala|nueva|pequeña|primera|última|próxima|misma|gran|mejor @feminine_noun&@noun&!@stressed_a"
      replace: "{article/feminine}"
      wrong: Es un buena amiga.
      right: Es una buena amiga.

- id: masculine-noun
  explanation: This noun is masculine, so the words that go with it are masculine too.
  unless:
    - la|las <verb.first>|<verb.second>|<verb.third>&!libro|libros|trabajo|programa|programas|tema|vino|viaje|parque|baño|desayuno
    - me|te|se|yo|no|nos|que la|las <verb>
    - y muchas|pocas|otras <singular>
  cases:
    - match: "[article=@masculine&!toda|todas|esta|estas] @masculine_noun&@noun"
      replace: "{article/masculine}"
      wrong: Tengo una problema.
      right: Tengo un problema.
    - match: ^|<preposition>|gusta|gustan|quiero [article=esta|estas] @masculine_noun&@noun&!<adjective>|<participle>
      replace: "{article/masculine}"
      wrong: Esta libro es bueno.
      right: Este libro es bueno.
    - match: "[article=toda|todas] el|los día<noun>|año<noun>|mundo|tiempo|meses"
      replace: "{article/masculine}"
      wrong: Trabajo todas los días.
      right: Trabajo todos los días.
    - match: "[article=una|la] buen|primer|nuevo|último|próximo|mismo|gran|mejor @masculine_noun&@noun"
      replace: "{article/masculine}"
      wrong: Es una gran problema.
      right: Es un gran problema.
    - match: "[una buena] @masculine_noun&@noun"
      replace: un buen
      wrong: Que tengas una buena día.
      right: Que tengas un buen día.

- id: determiner-number
  explanation: Articles and possessives agree with the noun in number.
  unless:
    - "@like_gustar mucho"
    - <preposition> mi|el <verb>
    - <verb> mucho @durations|veces antes|después|atrás
    - <numeral> y un|una
    - ^ para|a mi @word
  cases:
    - match: "[article=@plural&!esta|tu|una|mucho] @noun&<plural>&!<singular>|<noun.any_number>|gracias|@compound_noun|@unreliable_gender"
      replace: "{article/plural}"
      wrong: Mi padres viven aquí.
      right: Mis padres viven aquí.
    - match: tener<verb>|hay|con [article=mucho|tu|una] @noun&<plural>&!<singular>|<noun.any_number>
      replace: "{article/plural}"
      wrong: Tengo mucho amigos.
      right: Tengo muchos amigos.
    - match: "[article=@singular] @noun&<singular>&!<plural>|<noun.any_number>|<verb>|@compound_noun|@unreliable_gender"
      replace: "{article/singular}"
      wrong: Mis madre es alta.
      right: Mi madre es alta.

- id: plural-after-number
  explanation: After a number, the noun is plural.
  cases:
    - match: tener<verb>|hay|querer<verb>|necesitar<verb>|comprar<verb>|hace|para dos|tres|cuatro|cinco|seis|siete|ocho|nueve|diez|veinte [thing=@noun&<singular>&!<noun.any_number>] @phrase_end
      replace: "{thing:plural}"
      wrong: Tengo dos hermano.
      right: Tengo dos hermanos.

- id: short-form
  explanation: This word drops its ending before a masculine singular noun.
  unless:
    - "@ser uno <adjective>|niño"
  cases:
    - match: un|el|mi|muy|hace|al|del|su|tu [quality=bueno|malo|primero|tercero] @masculine_noun&@noun&<singular>&!vino|trabajo
      replace: "{quality/short_form}"
      wrong: Es un bueno libro.
      right: Es un buen libro.
    - match: un|mi [quality=bueno|malo|primero] vino|trabajo
      replace: "{quality/short_form}"
      wrong: Es mi primero trabajo.
      right: Es mi primer trabajo.
    - match: <verb>|con|en [article=uno|alguno|ninguno] @masculine_noun&@noun&<singular>&!tiempo|dinero|miedo|sueño|calor|derecho|<adjective>
      replace: "{article/short_form}"
      wrong: Tengo uno hermano.
      right: Tengo un hermano.

- id: neuter-demonstrative
  explanation: “Esto” and “eso” stand alone; before a noun, use “este” and “ese”.
  cases:
    - match: ^ [pointer=@neuter] @masculine_noun&@noun&<singular> es|está
      replace: "{pointer/neuter}"
      wrong: Esto libro es bueno.
      right: Este libro es bueno.
    - match: quiero|gusta [pointer=@neuter] @masculine_noun&@noun&<singular>&!@person|señor $
      replace: "{pointer/neuter}"
      wrong: Quiero eso coche.
      right: Quiero ese coche.

- id: gran-and-cien
  explanation: “Grande” becomes “gran” and “ciento” becomes “cien” before a noun.
  cases:
    - match: un|una [grande] @noun
      replace: gran
      wrong: Es una grande ciudad.
      right: Es una gran ciudad.
    - match: _&!por [ciento] @noun&<plural>
      replace: cien
      wrong: Cuesta ciento euros.
      right: Cuesta cien euros.

- id: adjective-after-noun
  explanation: Colours, nationalities and “favorito” go after the noun.
  unless:
    - "@word <noun>&<adjective>&!@usual_noun"
    - "@word vino a|con|en|por|para|ayer|hoy|aquí"
  cases:
    - match: un|una|el|la|mi [quality=<adjective>&rojo|roja|azul|verde|negro|negra|blanco|amarillo|amarilla|mexicano|mexicana|italiano|italiana|española|chino|china thing=<noun>&coche|carro|casa|camisa|vestido|gato|perro|libro|comida|restaurante|falda|maleta|vino] @phrase_end|es
      replace: "{thing} {quality}"
      wrong: Tengo un rojo coche.
      right: Tengo un coche rojo.
    - match: mi|tu|su [quality=favorito|favorita thing=@noun|color] es
      replace: "{thing} {quality}"
      wrong: Mi favorito color es el azul.
      right: Mi color favorito es el azul.

- id: adjective-agreement
  explanation: An adjective agrees with its noun in gender and number.
  unless:
    - <numeral>|@indefinite @durations|año|semana|hora|vez|veces|mes|rato|tiempo|poco|poquito @degree? <adjective>
    - cara a cara
    - rápido
    - comprar<verb> @word @word barato|caro
    - en @word @word @language
  cases:
    - match: ^|@ser|querer<verb>|hay|comprar<verb>|@like_gustar|necesitar<verb>|buscar<verb>|tener<verb> @determiner|@number thing=@gendered_noun&@noun muy? [quality=@adjective&!<noun>] @phrase_end|@copula
      replace: "{quality:thing}"
      wrong: Tengo una casa bonito.
      right: Tengo una casa bonita.
    - match: ^|@ser|querer<verb>|hay|comprar<verb>|@like_gustar|necesitar<verb>|buscar<verb>|tener<verb>|llevar<verb>|en @determiner|@number thing=@gendered_noun&@noun muy? [quality=<adjective>&@descriptive] @phrase_end|@copula
      replace: "{quality:thing}"
      wrong: Tengo una camisa blanco.
      right: Tengo una camisa blanca.
    - match: tener<verb>|querer<verb>|comprar<verb>|beber<verb>|llevar<verb> thing=@gendered_noun&@noun [quality=<adjective>&@descriptive] $|y
      replace: "{quality:thing}"
      wrong: Tiene ojos azul.
      right: Tiene ojos azules.
    - match: una|unas muy? [quality=<adjective>&bueno|buenos|malo|nuevo|pequeño|bonito] thing=@feminine_noun&@noun
      replace: "{quality:thing}"
      wrong: Es una bueno idea.
      right: Es una buena idea.
    - match: una muy? [buen] @feminine_noun
      replace: buena
      wrong: Es una buen persona.
      right: Es una buena persona.
    - match: la|mi [primer|primero] vez|clase|semana|noche
      replace: primera
      wrong: Es mi primero vez.
      right: Es mi primera vez.
    - match: la semana [pasado] _&!mañana
      replace: pasada
      wrong: Fui la semana pasado.
      right: Fui la semana pasada.
    - match: la [próximo] @feminine_noun
      replace: próxima
      wrong: Voy la próximo semana.
      right: Voy la próxima semana.
    - match: "@number|mis thing=<noun>&hermanos|hermanas [quality=<adjective>&mayor|menor]"
      replace: "{quality:plural}"
      wrong: Tengo dos hermanas mayor.
      right: Tengo dos hermanas mayores.

- id: predicate-agreement
  explanation: After “ser” or “estar”, the adjective agrees with the subject.
  unless:
    - "@weekday|sábados|domingos|@durations|noche|noches|tarde|tardes|mañanas|semana|vez|veces|verdad|año|día|mes|verano|invierno @word+"
    - lengua|asignatura|clase|materia|especialidad @word+ @language
    - mayoría|mitad|resto|grupo|montón|tipo|clase|tercio @word+
  cases:
    - match: "@start|que @determiner thing=@gendered_noun @adjective? no? @copula&<third> @degree? [quality=@adjective&!<noun>] @phrase_end"
      replace: "{quality:thing}"
      wrong: La comida está delicioso.
      right: La comida está deliciosa.
    - match: "@start|que @determiner thing=@gendered_noun @adjective? no? @copula&<third>|esta @degree? [quality=<adjective>&@descriptive|@state] @phrase_end"
      replace: "{quality:thing}"
      wrong: Mi hermana es alto.
      right: Mi hermana es alta.
    - match: "@start ella|@female_name no? @copula @degree? [quality=@adjective&!<noun>] @phrase_end"
      replace: "{quality:feminine.singular}"
      wrong: Ella es muy simpático.
      right: Ella es muy simpática.
    - match: "@start ella|@female_name no? @copula @degree? [quality=<adjective>&@descriptive|@state] @phrase_end"
      replace: "{quality:feminine.singular}"
      wrong: Ella es alto.
      right: Ella es alta.
    - match: "@start él|@male_name no? @copula @degree? [quality=<adjective>&@descriptive|@state|simpática|guapa] @phrase_end"
      replace: "{quality:masculine.singular}"
      wrong: Él está cansada.
      right: Él está cansado.
    - match: "@start ellas|nosotras no? @copula @degree? [quality=<adjective>&@descriptive|@state|simpático<adjective>] @phrase_end"
      replace: "{quality:feminine.plural}"
      wrong: Ellas son altos.
      right: Ellas son altas.
    - match: "@start @third_plural|nosotros? no? somos|estamos|son|están @degree? [quality=@adjective&<singular>&!<noun>] @end|hoy"
      replace: "{quality:plural}"
      wrong: Estamos cansado.
      right: Estamos cansados.
    - match: "@start @third_plural|nosotros no? somos|estamos|son|están @degree? [quality=@descriptive|@state|@job|amigo<noun>&<singular>] @end|hoy"
      replace: "{quality:plural}"
      wrong: Ellos son alto.
      right: Ellos son altos.
    - match: "@start @plural_determiner <noun.plural> no? son|están @degree? [quality=@adjective&<singular>&!<noun>] @end"
      replace: "{quality:plural}"
      wrong: Los estudiantes son inteligente.
      right: Los estudiantes son inteligentes.
    - match: ^ [este] es mi|tu @person&@feminine_noun
      replace: esta
      wrong: Este es mi hermana.
      right: Esta es mi hermana.
    - match: ^ [esta] es mi|tu @person&@masculine_noun
      replace: este
      wrong: Esta es mi hermano.
      right: Este es mi hermano.
    - match: ^ @determiner thing=@gendered_noun&@noun de|del @determiner? @noun|<name> @copula&<third> @degree? [quality=<adjective>&@descriptive|bonito<adjective>&!@language] $
      replace: "{quality:thing}"
      wrong: La casa de mi padre es pequeño.
      right: La casa de mi padre es pequeña.
