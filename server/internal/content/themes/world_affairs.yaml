titles:
  en: World affairs
  es: Actualidad internacional
picture: globe-showing-americas
hue: success
level: C1
position: 60
entries:
  - key: sovereignty
    level: C1
    en:
      term: sovereignty
      example: Both countries claim sovereignty over the island.
      definition: the power of a state to govern a territory
    es:
      term: la soberanía
      example: Ambos países reclaman la soberanía sobre la isla.
      definition: poder de un Estado para gobernar un territorio
    translations: { fr: la souveraineté, de: die Souveränität, it: la sovranità, pt: a soberania }
  - key: treaty
    level: C1
    en:
      term: treaty
      example: They signed a peace treaty.
      definition: a formal agreement between countries
    es:
      term: el tratado
      example: Firmaron un tratado de paz.
      definition: acuerdo formal entre países
    translations: { fr: le traité, de: der Staatsvertrag, it: il trattato, pt: o tratado }
  - key: ally
    level: C1
    en:
      term: ally
      example: The country lost its main ally.
      definition: a country or person that supports you in a conflict
    es:
      term: el aliado
      example: El país perdió a su principal aliado.
      definition: país o persona que te apoya en un conflicto
    translations: { fr: l'allié, de: der Verbündete, it: l'alleato, pt: o aliado }
  - key: adversary
    level: C1
    en:
      term: adversary
      example: She defeated her adversary in the debate.
      definition: someone you compete or fight against
    es:
      term: el adversario
      example: Derrotó a su adversario en el debate.
      definition: persona contra la que se compite o se lucha
    translations: { fr: l'adversaire, de: der Gegner, it: l'avversario, pt: o adversário }
  - key: faction
    level: C1
    en:
      term: faction
      example: One faction of the party rejects the pact.
      definition: a small group that disagrees with the larger one it belongs to
    es:
      term: la facción
      example: Una facción del partido rechaza el pacto.
      definition: grupo que se enfrenta a otros dentro de uno mayor
    translations: { fr: la faction, de: die Splittergruppe, it: la fazione, pt: a facção }
  - key: hostility
    level: C1
    en:
      term: hostility
      example: The proposal was received with hostility.
      definition: unfriendly or aggressive behavior
    es:
      term: la hostilidad
      example: La propuesta fue recibida con hostilidad.
      definition: actitud agresiva o de enemigo
    translations: { fr: l'hostilité, de: die Feindseligkeit, it: l'ostilità, pt: a hostilidade }
  - key: truce
    level: C1
    en:
      term: truce
      example: The truce lasted only three days.
      definition: an agreement to stop fighting for a time
    es:
      term: la tregua
      example: La tregua duró solo tres días.
      definition: acuerdo para dejar de luchar por un tiempo
    translations: { fr: la trêve, de: die Waffenruhe, it: la tregua, pt: a trégua }
  - key: riot
    level: C1
    en:
      term: riot
      example: There were riots after the match.
      definition: violent behavior by a crowd in a public place
    es:
      term: el disturbio
      example: Hubo disturbios después del partido.
      definition: alteración violenta del orden en la calle
    translations: { fr: l'émeute, de: der Krawall, it: il tumulto, pt: o tumulto }
  - key: uprising
    level: C1
    en:
      term: uprising
      example: The army crushed the uprising.
      definition: a rebellion of the people against those in power
    es:
      term: el levantamiento
      example: El ejército aplastó el levantamiento.
      definition: rebelión del pueblo contra el poder
    translations: { fr: le soulèvement, de: der Aufstand, it: la rivolta, pt: o levante }
  - key: coup
    level: C1
    en:
      term: coup
      example: The general came to power after a coup.
      definition: a sudden illegal seizure of government
    es:
      term: el golpe de Estado
      example: El general llegó al poder tras un golpe de Estado.
      definition: toma ilegal y repentina del gobierno
    translations: { fr: le coup d'État, de: der Staatsstreich, it: il colpo di Stato, pt: o golpe de Estado }
  - key: overthrow
    level: C1
    en:
      term: to overthrow
      example: The rebels tried to overthrow the dictator.
      definition: to remove a leader from power by force
    es:
      term: derrocar
      example: Los rebeldes intentaron derrocar al dictador.
      definition: echar del poder a un gobernante por la fuerza
    translations: { fr: renverser, de: stürzen, it: rovesciare, pt: derrubar }
  - key: retaliation
    level: C1
    en:
      term: retaliation
      example: They closed the border in retaliation.
      definition: harm done in return for harm received
    es:
      term: la represalia
      example: Cerraron la frontera como represalia.
      definition: daño que se causa como respuesta a otro
    translations: { fr: les représailles, de: die Vergeltung, it: la rappresaglia, pt: a represália }
  - key: hostage
    level: C1
    en:
      term: hostage
      example: They released the last hostage.
      definition: a person held prisoner until demands are met
    es:
      term: el rehén
      example: Liberaron al último rehén.
      definition: persona retenida para exigir algo a cambio
    translations: { fr: l'otage, de: die Geisel, it: l'ostaggio, pt: o refém }
  - key: persecution
    level: C1
    en:
      term: persecution
      example: They fled from religious persecution.
      definition: cruel treatment because of beliefs or origin
    es:
      term: la persecución
      example: Huyeron de la persecución religiosa.
      definition: acoso a alguien por sus ideas o su origen
    translations: { fr: la persécution, de: die Verfolgung, it: la persecuzione, pt: a perseguição }
  - key: exodus
    level: C1
    en:
      term: exodus
      example: The war caused a mass exodus.
      definition: the departure of many people at once
    es:
      term: el éxodo
      example: La guerra provocó un éxodo masivo.
      definition: marcha de mucha gente a la vez
    translations: { fr: l'exode, de: die Massenabwanderung, it: l'esodo, pt: o êxodo }
  - key: asylum
    level: C1
    en:
      term: asylum
      example: The journalist requested political asylum.
      definition: protection that a country gives to a refugee
    es:
      term: el asilo
      example: La periodista pidió asilo político.
      definition: protección que un país da a un refugiado
    translations: { fr: l'asile, de: das Asyl, it: l'asilo, pt: o asilo }
  - key: censorship
    level: C1
    en:
      term: censorship
      example: The book managed to escape censorship.
      definition: official control of what may be published
    es:
      term: la censura
      example: El libro logró escapar a la censura.
      definition: control oficial de lo que se puede publicar
    translations: { fr: la censure, de: die Zensur, it: la censura, pt: a censura }
  - key: coverage
    level: C1
    en:
      term: coverage
      example: The summit received wide media coverage.
      definition: the reporting of an event in the news
    es:
      term: la cobertura
      example: La cumbre recibió una amplia cobertura mediática.
      definition: seguimiento de un suceso en los medios
    translations: { fr: la couverture médiatique, de: die Berichterstattung, it: la copertura, pt: a cobertura }
  - key: spokesperson
    level: C1
    en:
      term: spokesperson
      example: A spokesperson denied the rumors.
      definition: someone who speaks officially for a group
    es:
      term: el portavoz / el vocero
      example: Un portavoz desmintió los rumores.
      definition: persona que habla oficialmente en nombre de un grupo
    translations: { fr: le porte-parole, de: der Sprecher, it: il portavoce, pt: o porta-voz }
  - key: allegation
    level: C1
    en:
      term: allegation
      example: The minister denied the allegation.
      definition: a claim, not yet proved, that someone did wrong
    es:
      term: la acusación
      example: El ministro negó la acusación.
      definition: afirmación de que alguien ha cometido una falta
    translations: { fr: l'accusation, de: die Anschuldigung, it: l'accusa, pt: a acusação }
  - key: credibility
    level: C1
    en:
      term: credibility
      example: The scandal damaged his credibility.
      definition: the quality of being believed and trusted
    es:
      term: la credibilidad
      example: El escándalo dañó su credibilidad.
      definition: cualidad de merecer confianza
    translations: { fr: la crédibilité, de: die Glaubwürdigkeit, it: la credibilità, pt: a credibilidade }
  - key: cover_up
    level: C1
    en:
      term: to cover up
      example: They tried to cover up the fraud.
      definition: to hide a crime or a mistake
    es:
      term: encubrir
      example: Intentaron encubrir el fraude.
      definition: ocultar un delito o una falta
    translations: { fr: étouffer (une affaire), de: vertuschen, it: insabbiare, pt: acobertar }
  - key: come_to_light
    level: C1
    en:
      term: to come to light
      example: The truth is going to come to light.
      definition: to become publicly known
    es:
      term: salir a la luz
      example: La verdad va a salir a la luz.
      definition: hacerse público lo que estaba oculto
    translations: { fr: éclater au grand jour, de: ans Licht kommen, it: venire alla luce, pt: vir à tona }
  - key: ballot_box
    level: C1
    picture: ballot-box-with-ballot
    en:
      term: ballot box
      example: She put her vote in the ballot box.
      definition: the container in which votes are collected
    es:
      term: la urna
      example: Metió su voto en la urna.
      definition: caja donde se depositan los votos
    translations: { fr: l'urne, de: die Wahlurne, it: l'urna, pt: a urna }
  - key: enact
    level: C1
    en:
      term: to enact
      example: The government is going to enact a new law.
      definition: to make a proposal officially into law
    es:
      term: promulgar
      example: El gobierno va a promulgar una nueva ley.
      definition: publicar oficialmente una ley para que se cumpla
    translations: { fr: promulguer, de: erlassen, it: promulgare, pt: promulgar }
  - key: abolish
    level: C1
    en:
      term: to abolish
      example: They voted to abolish the death penalty.
      definition: to officially end a law or practice
    es:
      term: abolir
      example: Votaron para abolir la pena de muerte.
      definition: eliminar oficialmente una ley o una práctica
    translations: { fr: abolir, de: abschaffen, it: abolire, pt: abolir }
  - key: advocate
    level: C1
    en:
      term: to advocate
      example: The organization advocates dialogue.
      definition: to publicly support an idea
    es:
      term: abogar por
      example: La organización aboga por el diálogo.
      definition: defender una idea en público
    translations: { fr: préconiser, de: eintreten für, it: propugnare, pt: defender }
  - key: bureaucracy
    level: C1
    en:
      term: bureaucracy
      example: Bureaucracy delays the aid.
      definition: complicated official rules and paperwork
    es:
      term: la burocracia
      example: La burocracia retrasa la ayuda.
      definition: conjunto de trámites oficiales lentos y complicados
    translations: { fr: la bureaucratie, de: die Bürokratie, it: la burocrazia, pt: a burocracia }
  - key: wage_gap
    level: C1
    en:
      term: wage gap
      example: The wage gap is slowly shrinking.
      definition: the difference in pay between two groups
    es:
      term: la brecha salarial
      example: La brecha salarial se reduce lentamente.
      definition: diferencia de sueldo entre dos grupos
    translations: { fr: l'écart salarial, de: das Lohngefälle, it: il divario salariale, pt: a desigualdade salarial }
  - key: legacy
    level: C1
    en:
      term: legacy
      example: Peace was her greatest legacy.
      definition: what someone leaves to those who come after
    es:
      term: el legado
      example: La paz fue su mayor legado.
      definition: lo que alguien deja a quienes vienen después
    translations: { fr: l'héritage, de: das Vermächtnis, it: l'eredità, pt: o legado }
