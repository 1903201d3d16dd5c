titles:
  en: Crime and justice
  es: Delitos y justicia
picture: balance-scale
hue: secondary
level: B2
position: 70
entries:
  - key: justice
    level: B2
    picture: balance-scale
    en:
      term: justice
      example: The families are asking for justice.
      definition: fair treatment under the law
    es:
      term: la justicia
      example: Las familias piden justicia.
      definition: principio de dar a cada uno lo que le corresponde
    translations: { fr: la justice, de: die Gerechtigkeit, it: la giustizia, pt: a justiça }
  - key: crime
    level: B2
    en:
      term: crime / offense
      example: Driving drunk is a crime.
      definition: an act that the law punishes
    es:
      term: el delito
      example: Conducir borracho es un delito.
      definition: acción que la ley castiga
    translations: { fr: le délit, de: die Straftat, it: il reato, pt: o crime }
  - key: robbery
    level: B2
    en:
      term: robbery / theft
      example: There was a robbery at the bank.
      definition: the act of stealing
    es:
      term: el robo
      example: Hubo un robo en el banco.
      definition: acción de quitar a alguien lo que es suyo
    translations: { fr: le vol, de: der Raub, it: la rapina, pt: o roubo }
  - key: murder
    level: B2
    en:
      term: murder
      example: The police solved the murder.
      definition: the crime of killing someone on purpose
    es:
      term: el asesinato
      example: La policía resolvió el asesinato.
      definition: delito de matar a alguien con intención
    translations: { fr: le meurtre, de: der Mord, it: l'omicidio, pt: o assassinato }
  - key: scam
    level: B2
    en:
      term: scam
      example: That message is a scam.
      definition: a trick to get people's money
    es:
      term: la estafa
      example: Ese mensaje es una estafa.
      definition: engaño para quedarse con el dinero de alguien
    translations: { fr: l'arnaque, de: der Betrug, it: la truffa, pt: o golpe }
  - key: blackmail
    level: B2
    en:
      term: blackmail
      example: He was a victim of blackmail.
      definition: getting money by threatening to reveal a secret
    es:
      term: el chantaje
      example: Fue víctima de un chantaje.
      definition: amenaza de revelar un secreto para obtener algo
    translations: { fr: le chantage, de: die Erpressung, it: il ricatto, pt: a chantagem }
  - key: smuggling
    level: B2
    en:
      term: smuggling
      example: They were arrested for tobacco smuggling.
      definition: the crime of taking goods across a border secretly
    es:
      term: el contrabando
      example: Los detuvieron por contrabando de tabaco.
      definition: paso ilegal de mercancías por una frontera
    translations: { fr: la contrebande, de: der Schmuggel, it: il contrabbando, pt: o contrabando }
  - key: kidnap
    level: B2
    en:
      term: to kidnap
      example: They planned to kidnap a businessman.
      definition: to take someone away by force and ask for money
    es:
      term: secuestrar
      example: Planeaban secuestrar a un empresario.
      definition: retener a alguien por la fuerza para pedir dinero
    translations: { fr: enlever, de: entführen, it: rapire, pt: sequestrar }
  - key: threaten
    level: B2
    en:
      term: to threaten
      example: He threatened to call the police.
      definition: to say that you will cause someone harm or trouble
    es:
      term: amenazar
      example: Amenazó con llamar a la policía.
      definition: anunciar a alguien que le vas a causar un daño
    translations: { fr: menacer, de: drohen, it: minacciare, pt: ameaçar }
  - key: forge
    level: B2
    en:
      term: to forge
      example: He tried to forge my signature.
      definition: to make an illegal copy in order to deceive
    es:
      term: falsificar
      example: Intentó falsificar mi firma.
      definition: hacer una copia ilegal para engañar
    translations: { fr: falsifier, de: fälschen, it: falsificare, pt: falsificar }
  - key: victim
    level: B2
    en:
      term: victim
      example: The victim is out of danger.
      definition: a person harmed by a crime or accident
    es:
      term: la víctima
      example: La víctima está fuera de peligro.
      definition: persona que sufre un delito o un accidente
    translations: { fr: la victime, de: das Opfer, it: la vittima, pt: a vítima }
  - key: witness
    level: B2
    en:
      term: witness
      example: A witness saw the thief leave.
      definition: a person who sees a crime or accident happen
    es:
      term: el testigo / la testigo
      example: Un testigo vio salir al ladrón.
      definition: persona que presencia un delito o un accidente
    translations: { fr: le témoin, de: der Zeuge, it: il testimone, pt: a testemunha }
  - key: suspect
    level: B2
    en:
      term: suspect
      example: The suspect refused to speak.
      definition: a person who the police think committed a crime
    es:
      term: el sospechoso / la sospechosa
      example: El sospechoso se negó a hablar.
      definition: persona que la policía cree que ha cometido un delito
    translations: { fr: le suspect, de: der Verdächtige, it: il sospettato, pt: o suspeito }
  - key: report
    level: B2
    en:
      term: to report (a crime)
      example: I want to report a theft.
      definition: to tell the police about something illegal
    es:
      term: denunciar
      example: Quiero denunciar un robo.
      definition: comunicar un delito a la policía
    translations: { fr: signaler à la police, de: anzeigen, it: denunciare, pt: denunciar }
  - key: investigate
    level: B2
    picture: detective
    en:
      term: to investigate
      example: The police are investigating the fire.
      definition: to try to find the truth about an event
    es:
      term: investigar
      example: La policía está investigando el incendio.
      definition: intentar descubrir la verdad sobre un hecho
    translations: { fr: enquêter, de: ermitteln, it: indagare, pt: investigar }
  - key: fingerprint
    level: B2
    en:
      term: fingerprint
      example: They found a fingerprint on the glass.
      definition: the pattern of lines that your hand leaves on what it touches
    es:
      term: la huella dactilar / la huella digital
      example: Encontraron una huella dactilar en el vaso.
      definition: marca que deja la yema del dedo
    translations: { fr: l'empreinte digitale, de: der Fingerabdruck, it: l'impronta digitale, pt: a impressão digital }
  - key: chase
    level: B2
    en:
      term: to chase
      example: Two officers chased the thief.
      definition: to run after someone to catch them
    es:
      term: perseguir
      example: Dos agentes persiguieron al ladrón.
      definition: ir detrás de alguien para atraparlo
    translations: { fr: poursuivre, de: verfolgen, it: inseguire, pt: perseguir }
  - key: flee
    level: B2
    en:
      term: to flee
      example: They tried to flee the country.
      definition: to leave quickly to escape danger
    es:
      term: huir
      example: Intentaron huir del país.
      definition: alejarse deprisa para escapar de un peligro
    translations: { fr: fuir, de: fliehen, it: fuggire, pt: fugir }
  - key: accuse
    level: B2
    en:
      term: to accuse
      example: You can't accuse anyone without proof.
      definition: to say that someone has done something wrong
    es:
      term: acusar
      example: No puedes acusar a nadie sin pruebas.
      definition: decir que alguien ha hecho algo malo
    translations: { fr: accuser, de: beschuldigen, it: accusare, pt: acusar }
  - key: confess
    level: B2
    en:
      term: to confess
      example: In the end, he confessed everything.
      definition: to admit that you did something wrong
    es:
      term: confesar
      example: Al final, lo confesó todo.
      definition: reconocer que has hecho algo malo
    translations: { fr: avouer, de: gestehen, it: confessare, pt: confessar }
  - key: sue
    level: B2
    en:
      term: to sue
      example: They are going to sue the company.
      definition: to take someone to court to get money from them
    es:
      term: demandar
      example: Van a demandar a la empresa.
      definition: llevar a alguien ante un juez para reclamarle algo
    translations: { fr: poursuivre en justice, de: verklagen, it: fare causa, pt: processar }
  - key: court
    level: B2
    en:
      term: court (of law)
      example: The court will decide tomorrow.
      definition: the place or the people that decide legal cases
    es:
      term: el tribunal
      example: El tribunal decidirá mañana.
      definition: lugar o grupo de jueces que decide un caso
    translations: { fr: le tribunal, de: das Gericht, it: il tribunale, pt: o tribunal }
  - key: judge
    level: B2
    picture: judge
    en:
      term: judge
      example: The judge listened to both sides.
      definition: the person in charge of a trial
    es:
      term: el juez / la jueza
      example: El juez escuchó a las dos partes.
      definition: persona que dirige un juicio y dicta sentencia
    translations: { fr: le juge, de: der Richter, it: il giudice, pt: o juiz }
  - key: jury
    level: B2
    en:
      term: jury
      example: The jury did not believe his story.
      definition: a group of citizens who decide whether someone is guilty
    es:
      term: el jurado
      example: El jurado no creyó su historia.
      definition: grupo de ciudadanos que decide si alguien es culpable
    translations: { fr: le jury, de: die Geschworenen, it: la giuria, pt: o júri }
  - key: prosecutor
    level: B2
    en:
      term: prosecutor
      example: The prosecutor presented new evidence.
      definition: the lawyer who accuses someone in the name of the state
    es:
      term: el fiscal / la fiscal
      example: El fiscal presentó nuevas pruebas.
      definition: persona que acusa en un juicio en nombre del Estado
    translations: { fr: le procureur, de: der Staatsanwalt, it: il pubblico ministero, pt: o promotor }
  - key: swear
    level: B2
    en:
      term: to swear
      example: I swear that I am telling the truth.
      definition: to promise very seriously
    es:
      term: jurar
      example: Juro que digo la verdad.
      definition: prometer de forma solemne
    translations: { fr: jurer, de: schwören, it: giurare, pt: jurar }
  - key: guilty
    level: B2
    en:
      term: guilty
      example: The jury found him guilty.
      definition: responsible for a crime
    es:
      term: culpable
      example: El jurado lo declaró culpable.
      definition: responsable de un delito
    translations: { fr: coupable, de: schuldig, it: colpevole, pt: culpado }
  - key: innocent
    level: B2
    en:
      term: innocent
      example: She proved that she was innocent.
      definition: not responsible for a crime
    es:
      term: inocente
      example: Demostró que era inocente.
      definition: que no ha cometido un delito
    translations: { fr: innocent, de: unschuldig, it: innocente, pt: inocente }
  - key: sentence
    level: B2
    en:
      term: to sentence
      example: They sentenced him to five years.
      definition: to give someone a punishment in court
    es:
      term: condenar
      example: Lo condenaron a cinco años.
      definition: imponer una pena en un juicio
    translations: { fr: condamner, de: verurteilen, it: condannare, pt: condenar }
  - key: prison
    level: B2
    en:
      term: prison / jail
      example: He spent ten years in prison.
      definition: a building where criminals are locked up
    es:
      term: la cárcel / la prisión
      example: Pasó diez años en la cárcel.
      definition: edificio donde se encierra a los condenados
    translations: { fr: la prison, de: das Gefängnis, it: il carcere, pt: a prisão }
