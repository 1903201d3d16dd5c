titles:
  en: Meeting people
  es: Conocer gente
picture: handshake
hue: primary
level: A1
position: 60
scene: meeting
entries:
  - key: how_are_you
    level: A1
    en:
      term: how are you
      example: Hello, Marta, how are you?
      definition: a question about the way someone feels
    es:
      term: cómo estás
      example: Hola, Marta, ¿cómo estás?
      definition: pregunta para saber si alguien se encuentra bien
    translations: { fr: comment vas-tu, de: wie geht es dir, it: come stai, pt: como vai você }
  - key: my_name_is
    level: A1
    en:
      term: my name is
      example: Hello, my name is Pablo.
      definition: words that tell people who you are
    es:
      term: me llamo
      example: Hola, me llamo Pablo.
      definition: palabras para decir tu nombre
    translations: { fr: je m'appelle, de: ich heiße, it: mi chiamo, pt: meu nome é }
  - key: nice_to_meet_you
    level: A1
    picture: handshake
    en:
      term: nice to meet you
      example: Nice to meet you, I'm Elena.
      definition: a greeting for a person who is new to you
    es:
      term: mucho gusto
      example: Mucho gusto, soy Elena.
      definition: saludo para alguien a quien acabas de conocer
    translations: { fr: enchanté, de: freut mich, it: piacere, pt: muito prazer }
  - key: im_from
    level: A1
    en:
      term: I'm from
      example: I'm from Mexico.
      definition: words that tell your country or city
    es:
      term: soy de
      example: Soy de México.
      definition: palabras para decir tu país o tu ciudad
    translations: { fr: je viens de, de: ich komme aus, it: sono di, pt: sou de }
  - key: welcome
    level: A1
    en:
      term: welcome
      example: Welcome to our home!
      definition: a greeting for someone who arrives
    es:
      term: bienvenido
      example: ¡Bienvenido a nuestra casa!
      definition: saludo para quien llega
    translations: { fr: bienvenue, de: willkommen, it: benvenuto, pt: bem-vindo }
  - key: last_name
    level: A1
    en:
      term: last name
      example: My last name is López.
      definition: what your family is called
    es:
      term: el apellido
      example: Mi apellido es López.
      definition: nombre de tu familia
    translations: { fr: le nom de famille, de: der Nachname, it: il cognome, pt: o sobrenome }
  - key: age
    level: A1
    en:
      term: age
      example: We are the same age.
      definition: how many years someone has lived
    es:
      term: la edad
      example: Tenemos la misma edad.
      definition: los años que tiene alguien
    translations: { fr: l'âge, de: das Alter, it: l'età, pt: a idade }
  - key: country
    level: A1
    en:
      term: country
      example: Peru is a beautiful country.
      definition: a land with its own government
    es:
      term: el país
      example: Perú es un país hermoso.
      definition: territorio con su propio gobierno
    translations: { fr: le pays, de: das Land, it: il paese, pt: o país }
  - key: language
    level: A1
    en:
      term: language
      example: I speak two languages.
      definition: the words that the people of a country speak
    es:
      term: el idioma
      example: Hablo dos idiomas.
      definition: la lengua que habla un pueblo
    translations: { fr: la langue, de: die Sprache, it: la lingua, pt: o idioma }
  - key: english
    level: A1
    en:
      term: English
      example: Do you speak English?
      definition: the main language of Britain and the United States
    es:
      term: el inglés
      example: ¿Hablas inglés?
      definition: idioma principal del Reino Unido y de Estados Unidos
    translations: { fr: l'anglais, de: Englisch, it: l'inglese, pt: o inglês }
  - key: spanish
    level: A1
    en:
      term: Spanish
      example: I speak a little Spanish.
      definition: the main language of Spain and Mexico
    es:
      term: el español
      example: Hablo un poco de español.
      definition: idioma principal de México, Argentina y muchos otros países
    translations: { fr: l'espagnol, de: Spanisch, it: lo spagnolo, pt: o espanhol }
  - key: nationality
    level: A1
    en:
      term: nationality
      example: What is your nationality?
      definition: the fact of belonging to a country
    es:
      term: la nacionalidad
      example: ¿Cuál es tu nacionalidad?
      definition: condición de pertenecer a un país
    translations: { fr: la nationalité, de: die Staatsangehörigkeit, it: la nazionalità, pt: a nacionalidade }
  - key: foreign
    level: A1
    en:
      term: foreign
      example: I have many foreign friends.
      definition: from another country
    es:
      term: extranjero
      example: Tengo muchos amigos extranjeros.
      definition: de otro país
    translations: { fr: étranger, de: ausländisch, it: straniero, pt: estrangeiro }
  - key: hometown
    level: A1
    en:
      term: hometown
      example: My hometown is Lima.
      definition: the place where you were born
    es:
      term: la ciudad natal
      example: Mi ciudad natal es Lima.
      definition: lugar donde naciste
    translations: { fr: la ville natale, de: die Heimatstadt, it: la città natale, pt: a cidade natal }
  - key: address
    level: A1
    en:
      term: address
      example: What is your address?
      definition: the street and number where you live
    es:
      term: la dirección
      example: ¿Cuál es tu dirección?
      definition: calle y número donde vives
    translations: { fr: l'adresse, de: die Adresse, it: l'indirizzo, pt: o endereço }
  - key: person
    level: A1
    picture: person
    en:
      term: person
      example: Ana is a very kind person.
      definition: a man, a woman or a child
    es:
      term: la persona
      example: Ana es una persona muy amable.
      definition: un ser humano
    translations: { fr: la personne, de: die Person, it: la persona, pt: a pessoa }
  - key: people
    level: A1
    picture: busts-in-silhouette
    en:
      term: people
      example: There are a lot of people here.
      definition: men, women and children
    es:
      term: la gente
      example: Hay mucha gente aquí.
      definition: conjunto de personas
    translations: { fr: les gens, de: die Leute, it: la gente, pt: as pessoas }
  - key: sir
    level: A1
    en:
      term: sir / Mr.
      example: Good morning, sir.
      definition: a polite word for a man
    es:
      term: el señor
      example: Buenos días, señor.
      definition: forma educada de llamar a un hombre
    translations: { fr: le monsieur, de: der Herr, it: il signore, pt: o senhor }
  - key: lady
    level: A1
    en:
      term: lady / Mrs.
      example: That lady is my teacher.
      definition: a polite word for a woman
    es:
      term: la señora
      example: Esa señora es mi profesora.
      definition: forma educada de llamar a una mujer
    translations: { fr: la dame, de: die Dame, it: la signora, pt: a senhora }
  - key: guy
    level: A1
    en:
      term: guy
      example: Who is that guy?
      definition: an informal word for a young man
    es:
      term: el chico / el muchacho
      example: ¿Quién es ese chico?
      definition: hombre joven
    translations: { fr: le garçon, de: der junge Mann, it: il ragazzo, pt: o rapaz }
  - key: boyfriend
    level: A1
    en:
      term: boyfriend
      example: My boyfriend is from Chile.
      definition: the man you love and go out with
    es:
      term: el novio
      example: Mi novio es de Chile.
      definition: hombre con quien tienes una relación de amor
    translations: { fr: le petit ami, de: der feste Freund, it: il fidanzato, pt: o namorado }
  - key: girlfriend
    level: A1
    en:
      term: girlfriend
      example: This is my girlfriend, Sara.
      definition: the woman you love and go out with
    es:
      term: la novia
      example: Esta es mi novia, Sara.
      definition: mujer con quien tienes una relación de amor
    translations: { fr: la petite amie, de: die feste Freundin, it: la fidanzata, pt: a namorada }
  - key: partner
    level: A1
    en:
      term: partner
      example: I live with my partner.
      definition: the person you share your life with
    es:
      term: la pareja
      example: Vivo con mi pareja.
      definition: persona con quien compartes tu vida
    translations: { fr: le compagnon / la compagne, de: der Partner / die Partnerin, it: il compagno / la compagna, pt: o parceiro / a parceira }
  - key: parents
    level: A1
    en:
      term: parents
      example: My parents live in Madrid.
      definition: your mother and father
    es:
      term: los padres
      example: Mis padres viven en Madrid.
      definition: tu mamá y tu papá
    translations: { fr: les parents, de: die Eltern, it: i genitori, pt: os pais }
  - key: grandparents
    level: A1
    en:
      term: grandparents
      example: I visit my grandparents on Sundays.
      definition: the parents of your mother or father
    es:
      term: los abuelos
      example: Visito a mis abuelos los domingos.
      definition: los padres de tu madre o de tu padre
    translations: { fr: les grands-parents, de: die Großeltern, it: i nonni, pt: os avós }
  - key: children
    level: A1
    en:
      term: children / kids
      example: The children play in the park.
      definition: young boys and girls
    es:
      term: los niños
      example: Los niños juegan en el parque.
      definition: personas de pocos años
    translations: { fr: les enfants, de: die Kinder, it: i bambini, pt: as crianças }
  - key: mom
    level: A1
    en:
      term: mom / mum
      example: My mom is a doctor.
      definition: an informal word for mother
    es:
      term: la mamá
      example: Mi mamá es médica.
      definition: forma cariñosa de llamar a la madre
    translations: { fr: la maman, de: die Mama, it: la mamma, pt: a mamãe }
  - key: dad
    level: A1
    en:
      term: dad
      example: My dad cooks very well.
      definition: an informal word for father
    es:
      term: el papá
      example: Mi papá cocina muy bien.
      definition: forma cariñosa de llamar al padre
    translations: { fr: le papa, de: der Papa, it: il papà, pt: o papai }
  - key: single
    level: A1
    en:
      term: single
      example: My brother is single.
      definition: not married
    es:
      term: soltero
      example: Mi hermano está soltero.
      definition: que no está casado
    translations: { fr: célibataire, de: ledig, it: celibe / nubile, pt: solteiro }
  - key: meet
    level: A1
    en:
      term: to meet / to know (a person)
      example: I want to meet your family.
      definition: to see and talk to someone for the first time
    es:
      term: conocer
      example: Quiero conocer a tu familia.
      definition: ver y tratar a alguien por primera vez
    translations: { fr: rencontrer / connaître, de: kennenlernen / kennen, it: conoscere, pt: conhecer }
  - key: introduce
    level: A1
    en:
      term: to introduce
      example: I want to introduce you to my sister.
      definition: to tell two people each other's names
    es:
      term: presentar
      example: Te quiero presentar a mi hermana.
      definition: decir a una persona quién es otra
    translations: { fr: présenter, de: vorstellen, it: presentare, pt: apresentar }
  - key: greet
    level: A1
    picture: waving-hand
    en:
      term: to greet
      example: I always greet my neighbors.
      definition: to say hello
    es:
      term: saludar
      example: Siempre saludo a mis vecinos.
      definition: decir hola a alguien
    translations: { fr: saluer, de: grüßen, it: salutare, pt: cumprimentar }
  - key: invite
    level: A1
    en:
      term: to invite
      example: I want to invite Ana to the party.
      definition: to ask someone to come to your home or party
    es:
      term: invitar
      example: Quiero invitar a Ana a la fiesta.
      definition: pedir a alguien que venga a tu casa o a tu fiesta
    translations: { fr: inviter, de: einladen, it: invitare, pt: convidar }
  - key: kiss
    level: A1
    picture: kiss-mark
    en:
      term: kiss
      example: Give Grandma a kiss.
      definition: a touch with the lips
    es:
      term: el beso
      example: Dale un beso a la abuela.
      definition: toque con los labios
    translations: { fr: le baiser, de: der Kuss, it: il bacio, pt: o beijo }
