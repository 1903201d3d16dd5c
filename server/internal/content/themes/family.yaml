titles:
  en: Family and people
  es: Familia y personas
picture: people-hugging
hue: pink
level: A1
position: 50
scene: meeting
entries:
  - key: family
    level: A1
    en:
      term: family
      example: My family lives in Peru.
      definition: parents, children and their relatives
    es:
      term: la familia
      example: Mi familia vive en Perú.
      definition: los padres, los hijos y sus parientes
    translations: { fr: la famille, de: die Familie, it: la famiglia, pt: a família }
  - key: mother
    level: A1
    picture: woman-feeding-baby
    en:
      term: mother
      example: My mother is a teacher.
      definition: a woman who has a child
    es:
      term: la madre
      example: Mi madre es profesora.
      definition: mujer que tiene hijos
    translations: { fr: la mère, de: die Mutter, it: la madre, pt: a mãe }
  - key: father
    level: A1
    picture: man-feeding-baby
    en:
      term: father
      example: My father cooks very well.
      definition: a man who has a child
    es:
      term: el padre
      example: Mi padre cocina muy bien.
      definition: hombre que tiene hijos
    translations: { fr: le père, de: der Vater, it: il padre, pt: o pai }
  - key: brother
    level: A1
    en:
      term: brother
      example: My brother is ten years old.
      definition: a boy or man with the same parents as you
    es:
      term: el hermano
      example: Mi hermano tiene diez años.
      definition: chico u hombre que tiene los mismos padres que tú
    translations: { fr: le frère, de: der Bruder, it: il fratello, pt: o irmão }
  - key: sister
    level: A1
    en:
      term: sister
      example: I have an older sister.
      definition: a girl or woman with the same parents as you
    es:
      term: la hermana
      example: Tengo una hermana mayor.
      definition: chica o mujer que tiene los mismos padres que tú
    translations: { fr: la sœur, de: die Schwester, it: la sorella, pt: a irmã }
  - key: son
    level: A1
    en:
      term: son
      example: Their son goes to school.
      definition: someone's male child
    es:
      term: el hijo
      example: Su hijo va al colegio.
      definition: un chico, para su padre y su madre
    translations: { fr: le fils, de: der Sohn, it: il figlio, pt: o filho }
  - key: daughter
    level: A1
    en:
      term: daughter
      example: Our daughter is called Eva.
      definition: someone's female child
    es:
      term: la hija
      example: Nuestra hija se llama Eva.
      definition: una chica, para su padre y su madre
    translations: { fr: la fille, de: die Tochter, it: la figlia, pt: a filha }
  - key: grandmother
    level: A1
    picture: old-woman
    en:
      term: grandmother
      example: My grandmother is eighty.
      definition: the mother of one of your parents
    es:
      term: la abuela
      example: Mi abuela tiene ochenta años.
      definition: madre de tu padre o de tu madre
    translations: { fr: la grand-mère, de: die Großmutter, it: la nonna, pt: a avó }
  - key: grandfather
    level: A1
    picture: old-man
    en:
      term: grandfather
      example: My grandfather lives with us.
      definition: the father of one of your parents
    es:
      term: el abuelo
      example: Mi abuelo vive con nosotros.
      definition: padre de tu madre o de tu padre
    translations: { fr: le grand-père, de: der Großvater, it: il nonno, pt: o avô }
  - key: husband
    level: A1
    en:
      term: husband
      example: Her husband is from Chile.
      definition: the man that someone is married to
    es:
      term: el marido / el esposo
      example: Su marido es de Chile.
      definition: hombre con el que alguien está casado
    translations: { fr: le mari, de: der Ehemann, it: il marito, pt: o marido }
  - key: wife
    level: A1
    en:
      term: wife
      example: This is my wife, Laura.
      definition: the woman that someone is married to
    es:
      term: la esposa
      example: Esta es mi esposa, Laura.
      definition: mujer con la que alguien está casado
    translations: { fr: l'épouse, de: die Ehefrau, it: la moglie, pt: a esposa }
  - key: uncle
    level: A1
    en:
      term: uncle
      example: My uncle has a farm.
      definition: the brother of your mother or father
    es:
      term: el tío
      example: Mi tío tiene una granja.
      definition: hermano de tu madre o de tu padre
    translations: { fr: l'oncle, de: der Onkel, it: lo zio, pt: o tio }
  - key: aunt
    level: A1
    en:
      term: aunt
      example: My aunt visits us on Sundays.
      definition: the sister of your mother or father
    es:
      term: la tía
      example: Mi tía nos visita los domingos.
      definition: hermana de tu madre o de tu padre
    translations: { fr: la tante, de: die Tante, it: la zia, pt: a tia }
  - key: cousin
    level: A1
    en:
      term: cousin
      example: I play soccer with my cousin.
      definition: a child of your aunt or uncle
    es:
      term: el primo
      example: Juego al fútbol con mi primo.
      definition: hijo de tu tío o de tu tía
    translations: { fr: le cousin, de: der Cousin, it: il cugino, pt: o primo }
  - key: baby
    level: A1
    picture: baby
    en:
      term: baby
      example: The baby is sleeping.
      definition: a very young child
    es:
      term: el bebé
      example: El bebé está durmiendo.
      definition: niño que ha nacido hace poco
    translations: { fr: le bébé, de: das Baby, it: il bebè, pt: o bebê }
  - key: boy
    level: A1
    picture: boy
    en:
      term: boy
      example: The boy has a red ball.
      definition: a male child
    es:
      term: el niño
      example: El niño tiene una pelota roja.
      definition: chico de pocos años
    translations: { fr: le garçon, de: der Junge, it: il bambino, pt: o menino }
  - key: girl
    level: A1
    picture: girl
    en:
      term: girl
      example: The girl is six years old.
      definition: a female child
    es:
      term: la niña
      example: La niña tiene seis años.
      definition: chica de pocos años
    translations: { fr: la petite fille, de: das Mädchen, it: la bambina, pt: a menina }
  - key: man
    level: A1
    picture: man
    en:
      term: man
      example: Who is that man?
      definition: an adult male person
    es:
      term: el hombre
      example: ¿Quién es ese hombre?
      definition: persona adulta de sexo masculino
    translations: { fr: l'homme, de: der Mann, it: l'uomo, pt: o homem }
  - key: woman
    level: A1
    picture: woman
    en:
      term: woman
      example: That woman is my teacher.
      definition: an adult female person
    es:
      term: la mujer
      example: Esa mujer es mi profesora.
      definition: persona adulta de sexo femenino
    translations: { fr: la femme, de: die Frau, it: la donna, pt: a mulher }
  - key: friend
    level: A1
    en:
      term: friend
      example: Luis is my best friend.
      definition: a person that you know well and like
    es:
      term: el amigo
      example: Luis es mi mejor amigo.
      definition: persona que conoces bien y aprecias
    translations: { fr: l'ami, de: der Freund, it: l'amico, pt: o amigo }
  - key: dog
    level: A1
    picture: dog
    en:
      term: dog
      example: Our dog is very friendly.
      definition: a pet that barks
    es:
      term: el perro
      example: Nuestro perro es muy simpático.
      definition: animal doméstico que ladra
    translations: { fr: le chien, de: der Hund, it: il cane, pt: o cachorro }
  - key: cat
    level: A1
    picture: cat
    en:
      term: cat
      example: The cat is on the sofa.
      definition: a small pet that says meow
    es:
      term: el gato
      example: El gato está en el sofá.
      definition: animal doméstico que hace miau
    translations: { fr: le chat, de: die Katze, it: il gatto, pt: o gato }
  - key: birthday
    level: A1
    picture: birthday-cake
    en:
      term: birthday
      example: My birthday is in May.
      definition: the date each year when you become one year older
    es:
      term: el cumpleaños
      example: Mi cumpleaños es en mayo.
      definition: día en que celebras la fecha de tu nacimiento
    translations: { fr: l'anniversaire, de: der Geburtstag, it: il compleanno, pt: o aniversário }
  - key: young
    level: A1
    en:
      term: young
      example: My aunt is very young.
      definition: not old
    es:
      term: joven
      example: Mi tía es muy joven.
      definition: de poca edad
    translations: { fr: jeune, de: jung, it: giovane, pt: jovem }
  - key: tall
    level: A1
    en:
      term: tall
      example: My brother is very tall.
      definition: of more than average height
    es:
      term: alto
      example: Mi hermano es muy alto.
      definition: de mucha estatura
    translations: { fr: grand, de: groß, it: alto, pt: alto }
  - key: married
    level: A1
    en:
      term: married
      example: My cousin is married.
      definition: having a husband or wife
    es:
      term: casado
      example: Mi primo está casado.
      definition: que tiene marido o esposa
    translations: { fr: marié, de: verheiratet, it: sposato, pt: casado }
  - key: live
    level: A1
    en:
      term: to live
      example: We live in a small town.
      definition: to have your home in a place
    es:
      term: vivir
      example: Vivimos en un pueblo pequeño.
      definition: tener tu casa en un lugar
    translations: { fr: vivre, de: leben, it: vivere, pt: viver }
  - key: love
    level: A1
    picture: red-heart
    en:
      term: to love
      example: I love my children.
      definition: to care about someone very much
    es:
      term: amar
      example: Amo a mis hijos.
      definition: sentir mucho cariño por alguien
    translations: { fr: aimer, de: lieben, it: amare, pt: amar }
  - key: play
    level: A1
    en:
      term: to play
      example: The children play in the park.
      definition: to have fun with toys or games
    es:
      term: jugar
      example: Los niños juegan en el parque.
      definition: divertirse con juguetes o con un deporte
    translations: { fr: jouer, de: spielen, it: giocare, pt: brincar / jogar }
  - key: together
    level: A1
    en:
      term: together
      example: We always have dinner together.
      definition: with each other
    es:
      term: juntos
      example: Siempre cenamos juntos.
      definition: unos con otros
    translations: { fr: ensemble, de: zusammen, it: insieme, pt: juntos }
