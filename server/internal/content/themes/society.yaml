titles:
  en: Society and debate
  es: Sociedad y debate
picture: newspaper
hue: primary
level: C1
position: 10
entries:
  - key: government
    level: B1
    en:
      term: government
      example: The government announced new measures.
      definition: the group of people who run a country
    es:
      term: el gobierno
      example: El gobierno anunció nuevas medidas.
      definition: grupo de personas que dirige un país
    translations: { fr: le gouvernement, de: die Regierung, it: il governo, pt: o governo }
  - key: law
    level: B1
    en:
      term: law
      example: The new law protects workers.
      definition: an official rule that everyone must obey
    es:
      term: la ley
      example: La nueva ley protege a los trabajadores.
      definition: norma oficial que todos deben cumplir
    translations: { fr: la loi, de: das Gesetz, it: la legge, pt: a lei }
  - key: vote
    level: B1
    picture: ballot-box-with-ballot
    en:
      term: to vote
      example: You can vote at eighteen.
      definition: to make your choice in an election
    es:
      term: votar
      example: Se puede votar a los dieciocho años.
      definition: elegir una opción en unas elecciones
    translations: { fr: voter, de: wählen, it: votare, pt: votar }
  - key: freedom
    level: B1
    en:
      term: freedom
      example: They fought for freedom of speech.
      definition: the right to act and think as you wish
    es:
      term: la libertad
      example: Lucharon por la libertad de expresión.
      definition: derecho a actuar y pensar como uno quiere
    translations: { fr: la liberté, de: die Freiheit, it: la libertà, pt: a liberdade }
  - key: citizen
    level: B2
    en:
      term: citizen
      example: Every citizen has rights and duties.
      definition: a legal member of a country
    es:
      term: el ciudadano
      example: Todo ciudadano tiene derechos y deberes.
      definition: miembro de un país, con derechos en él
    translations: { fr: le citoyen, de: der Bürger, it: il cittadino, pt: o cidadão }
  - key: strike
    level: B2
    en:
      term: strike
      example: The teachers are on strike.
      definition: a protest in which people refuse to work
    es:
      term: la huelga
      example: Los profesores están en huelga.
      definition: protesta que consiste en dejar de trabajar
    translations: { fr: la grève, de: der Streik, it: lo sciopero, pt: a greve }
  - key: unemployment
    level: B2
    en:
      term: unemployment
      example: Youth unemployment is falling.
      definition: the lack of jobs for people who want them
    es:
      term: el desempleo
      example: El desempleo juvenil está bajando.
      definition: falta de trabajo para quienes lo buscan
    translations: { fr: le chômage, de: die Arbeitslosigkeit, it: la disoccupazione, pt: o desemprego }
  - key: poverty
    level: B2
    en:
      term: poverty
      example: Education helps to reduce poverty.
      definition: the state of not having enough to live on
    es:
      term: la pobreza
      example: La educación ayuda a reducir la pobreza.
      definition: situación de quien no tiene lo suficiente para vivir
    translations: { fr: la pauvreté, de: die Armut, it: la povertà, pt: a pobreza }
  - key: inequality
    level: B2
    en:
      term: inequality
      example: Inequality has grown in the last decade.
      definition: unfair differences in wealth or opportunity
    es:
      term: la desigualdad
      example: La desigualdad ha crecido en la última década.
      definition: diferencia injusta de riqueza u oportunidades
    translations: { fr: l'inégalité, de: die Ungleichheit, it: la disuguaglianza, pt: a desigualdade }
  - key: headline
    level: B2
    en:
      term: headline
      example: The headline was misleading.
      definition: the title of a news story
    es:
      term: el titular
      example: El titular era engañoso.
      definition: frase que encabeza una noticia
    translations: { fr: le gros titre, de: die Schlagzeile, it: il titolo, pt: a manchete }
  - key: ban
    level: B2
    en:
      term: to ban
      example: The mayor wants to ban cars downtown.
      definition: to say officially that something is not allowed
    es:
      term: prohibir
      example: El alcalde quiere prohibir los coches en el centro.
      definition: ordenar que algo no se haga
    translations: { fr: interdire, de: verbieten, it: vietare, pt: proibir }
  - key: trial
    level: B2
    en:
      term: trial
      example: The trial lasted three weeks.
      definition: the process in which a court decides a case
    es:
      term: el juicio
      example: El juicio duró tres semanas.
      definition: proceso en el que un tribunal decide un caso
    translations: { fr: le procès, de: der Prozess, it: il processo, pt: o julgamento }
  - key: controversial
    level: C1
    en:
      term: controversial
      example: Parliament passed the controversial plan.
      definition: causing strong public disagreement
    es:
      term: polémico
      example: El parlamento aprobó el polémico plan.
      definition: que provoca fuertes discusiones
    translations: { fr: controversé, de: umstritten, it: controverso, pt: polêmico }
  - key: undermine
    level: C1
    en:
      term: to undermine
      example: Rumors can undermine trust in institutions.
      definition: to weaken something gradually
    es:
      term: socavar
      example: Los rumores pueden socavar la confianza en las instituciones.
      definition: debilitar algo poco a poco
    translations: { fr: saper, de: untergraben, it: minare, pt: minar }
  - key: nuance
    level: C1
    en:
      term: nuance
      example: That nuance was lost in the debate.
      definition: a very slight difference in meaning
    es:
      term: el matiz
      example: Ese matiz se perdió en el debate.
      definition: diferencia muy sutil de significado
    translations: { fr: la nuance, de: die Nuance, it: la sfumatura, pt: a nuance }
  - key: prejudice
    level: C1
    en:
      term: prejudice
      example: That prejudice is hard to overcome.
      definition: an unfair opinion formed without knowledge
    es:
      term: el prejuicio
      example: Ese prejuicio es difícil de superar.
      definition: opinión negativa formada sin conocimiento
    translations: { fr: le préjugé, de: das Vorurteil, it: il pregiudizio, pt: o preconceito }
  - key: consensus
    level: C1
    en:
      term: consensus
      example: The parties failed to reach a consensus.
      definition: agreement among all members of a group
    es:
      term: el consenso
      example: Los partidos no lograron alcanzar un consenso.
      definition: acuerdo entre todos los miembros de un grupo
    translations: { fr: le consensus, de: der Konsens, it: il consenso, pt: o consenso }
  - key: foster
    level: C1
    en:
      term: to foster
      example: Schools should foster critical thinking.
      definition: to encourage something to develop
    es:
      term: fomentar
      example: Las escuelas deberían fomentar el pensamiento crítico.
      definition: impulsar el desarrollo de algo
    translations: { fr: favoriser, de: fördern, it: promuovere, pt: fomentar }
  - key: stance
    level: C1
    en:
      term: stance
      example: The minister has softened her stance.
      definition: a publicly stated opinion on an issue
    es:
      term: la postura
      example: La ministra ha suavizado su postura.
      definition: actitud que se adopta ante un asunto
    translations: { fr: la position, de: die Haltung, it: la posizione, pt: a postura }
  - key: refute
    level: C1
    en:
      term: to refute
      example: No one has managed to refute her argument.
      definition: to prove that a claim is wrong
    es:
      term: refutar
      example: Nadie ha logrado refutar su argumento.
      definition: demostrar que una afirmación es falsa
    translations: { fr: réfuter, de: widerlegen, it: confutare, pt: refutar }
  - key: welfare
    level: C1
    en:
      term: welfare
      example: The welfare of children must come first.
      definition: people's health, comfort and security
    es:
      term: el bienestar
      example: El bienestar de los menores debe ser lo primero.
      definition: estado de quien vive con salud, seguridad y comodidad
    translations: { fr: le bien-être, de: das Wohlergehen, it: il benessere, pt: o bem-estar }
  - key: repeal
    level: C2
    en:
      term: to repeal
      example: The opposition has vowed to repeal the act.
      definition: to officially cancel a law
    es:
      term: derogar
      example: La oposición ha prometido derogar la norma.
      definition: dejar sin efecto una ley
    translations: { fr: abroger, de: aufheben, it: abrogare, pt: revogar }
  - key: scourge
    level: C2
    en:
      term: scourge
      example: Corruption remains a scourge on public life.
      definition: an evil that causes lasting, widespread harm
    es:
      term: la lacra
      example: La corrupción sigue siendo una lacra de la vida pública.
      definition: mal arraigado que daña a una sociedad
    translations: { fr: le fléau, de: die Geißel, it: la piaga, pt: o flagelo }
  - key: fallacy
    level: C2
    en:
      term: fallacy
      example: The whole speech rests on a fallacy.
      definition: reasoning that seems sound but is false
    es:
      term: la falacia
      example: Todo el discurso se apoya en una falacia.
      definition: razonamiento que parece válido pero es falso
    translations: { fr: le sophisme, de: der Trugschluss, it: la fallacia, pt: a falácia }
  - key: misrepresent
    level: C2
    en:
      term: to misrepresent
      example: The press tends to misrepresent her words.
      definition: to give a deliberately false account of something
    es:
      term: tergiversar
      example: La prensa tiende a tergiversar sus palabras.
      definition: dar una versión forzada o falsa de hechos o palabras
    translations: { fr: déformer, de: verdrehen, it: travisare, pt: deturpar }
  - key: staunch
    level: C2
    en:
      term: staunch
      example: He is a staunch defender of public healthcare.
      definition: unwavering in support of a cause
    es:
      term: acérrimo
      example: Es un defensor acérrimo de la sanidad pública.
      definition: muy firme y tenaz en sus convicciones
    translations: { fr: fervent, de: überzeugt, it: strenuo, pt: ferrenho }
  - key: collusion
    level: C2
    en:
      term: collusion
      example: They acted in collusion with local officials.
      definition: secret cooperation for a dishonest purpose
    es:
      term: la connivencia
      example: Actuaron en connivencia con las autoridades locales.
      definition: acuerdo secreto para permitir o cometer algo ilícito
    translations: { fr: la connivence, de: die geheime Absprache, it: la connivenza, pt: a conivência }
  - key: exacerbate
    level: C2
    en:
      term: to exacerbate
      example: The cuts will only exacerbate social tensions.
      definition: to make a bad situation worse
    es:
      term: exacerbar
      example: Los recortes no harán sino exacerbar las tensiones.
      definition: agravar o avivar algo negativo
    translations: { fr: exacerber, de: verschärfen, it: esacerbare, pt: exacerbar }
  - key: entrenched
    level: C2
    en:
      term: entrenched
      example: Patronage is deeply entrenched in the region.
      definition: so firmly established that it is hard to change
    es:
      term: arraigado
      example: El clientelismo está muy arraigado en la región.
      definition: tan asentado que resulta difícil de cambiar
    translations: { fr: enraciné, de: tief verwurzelt, it: radicato, pt: arraigado }
  - key: dissent
    level: C2
    en:
      term: to dissent
      example: Few dared to dissent from the official line.
      definition: to hold an opinion against the prevailing one
    es:
      term: disentir
      example: Pocos se atrevían a disentir de la versión oficial.
      definition: no estar de acuerdo con el parecer de otros
    translations: { fr: être en désaccord, de: anderer Meinung sein, it: dissentire, pt: dissentir }
