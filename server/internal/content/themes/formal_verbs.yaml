titles:
  en: Verbs with weight
  es: Verbos cultos
picture: scroll
hue: warning
level: C2
position: 20
entries:
  - key: repudiate
    level: C2
    en:
      term: to repudiate
      example: All the parties repudiate violence.
      definition: to reject something firmly and in public
    es:
      term: repudiar
      example: Todos los partidos repudian la violencia.
      definition: rechazar algo con firmeza y en público
    translations: { fr: désavouer, de: entschieden ablehnen, it: ripudiare, pt: repudiar }
  - key: appease
    level: C2
    en:
      term: to appease
      example: Nothing could appease the crowd.
      definition: to calm someone's anger
    es:
      term: apaciguar
      example: Nada podía apaciguar a la multitud.
      definition: calmar el enfado de alguien
    translations: { fr: apaiser, de: besänftigen, it: placare, pt: apaziguar }
  - key: hinder
    level: C2
    en:
      term: to hinder / to hamper
      example: The fog hindered the rescue.
      definition: to make progress slow or difficult
    es:
      term: entorpecer
      example: La niebla entorpeció el rescate.
      definition: hacer más lento o difícil un proceso
    translations: { fr: entraver, de: behindern, it: ostacolare, pt: dificultar }
  - key: thwart
    level: C2
    en:
      term: to thwart
      example: The police managed to thwart the attack.
      definition: to stop a plan from succeeding
    es:
      term: frustrar
      example: La policía logró frustrar el ataque.
      definition: impedir que un plan tenga éxito
    translations: { fr: déjouer, de: vereiteln, it: sventare, pt: frustrar }
  - key: curtail
    level: C2
    en:
      term: to curtail
      example: The law could curtail freedom of expression.
      definition: to limit a right or a freedom
    es:
      term: coartar
      example: La ley podría coartar la libertad de expresión.
      definition: limitar un derecho o una libertad
    translations: { fr: restreindre, de: beschneiden, it: limitare, pt: cercear }
  - key: dwindle
    level: C2
    en:
      term: to dwindle / to wane
      example: Their savings began to dwindle.
      definition: to become gradually smaller
    es:
      term: menguar
      example: Sus ahorros empezaron a menguar.
      definition: disminuir poco a poco
    translations: { fr: s'amenuiser, de: schwinden, it: scemare, pt: minguar }
  - key: eclipse
    level: C2
    en:
      term: to eclipse / to overshadow
      example: The scandal eclipsed all her achievements.
      definition: to make something else seem less important
    es:
      term: eclipsar
      example: El escándalo eclipsó todos sus logros.
      definition: hacer que otra cosa parezca menos importante
    translations: { fr: éclipser, de: in den Schatten stellen, it: eclissare, pt: ofuscar }
  - key: succumb
    level: C2
    en:
      term: to succumb
      example: It is easy to succumb to temptation.
      definition: to stop resisting something stronger
    es:
      term: sucumbir
      example: Es fácil sucumbir a la tentación.
      definition: dejar de resistir ante algo más fuerte
    translations: { fr: succomber, de: erliegen, it: soccombere, pt: sucumbir }
  - key: subsist
    level: C2
    en:
      term: to subsist
      example: They subsist on what they grow.
      definition: to stay alive with very little
    es:
      term: subsistir
      example: Subsisten con lo que cultivan.
      definition: mantenerse con vida con muy poco
    translations: { fr: subsister, de: sein Dasein fristen, it: sostentarsi, pt: subsistir }
  - key: proliferate
    level: C2
    en:
      term: to proliferate
      example: Rumors proliferate in times of crisis.
      definition: to increase quickly in number
    es:
      term: proliferar
      example: Los rumores proliferan en tiempos de crisis.
      definition: multiplicarse con rapidez
    translations: { fr: proliférer, de: sich stark vermehren, it: proliferare, pt: proliferar }
  - key: fluctuate
    level: C2
    en:
      term: to fluctuate
      example: Prices fluctuate between ten and twenty euros.
      definition: to rise and fall repeatedly
    es:
      term: oscilar / fluctuar
      example: Los precios oscilan entre diez y veinte euros.
      definition: subir y bajar una y otra vez
    translations: { fr: fluctuer, de: schwanken, it: oscillare, pt: oscilar }
  - key: engender
    level: C2
    en:
      term: to engender
      example: Injustice engenders violence.
      definition: to give rise to a feeling or situation
    es:
      term: engendrar
      example: La injusticia engendra violencia.
      definition: dar origen a un sentimiento o una situación
    translations: { fr: engendrer, de: hervorbringen, it: generare, pt: engendrar }
  - key: embody
    level: C2
    en:
      term: to embody
      example: She embodies the values of her generation.
      definition: to be a living example of an idea
    es:
      term: encarnar
      example: Ella encarna los valores de su generación.
      definition: ser el ejemplo vivo de una idea
    translations: { fr: incarner, de: verkörpern, it: incarnare, pt: encarnar }
  - key: emulate
    level: C2
    en:
      term: to emulate
      example: He tries to emulate his teacher.
      definition: to try to equal someone you admire
    es:
      term: emular
      example: Intenta emular a su maestro.
      definition: imitar a alguien para igualarlo
    translations: { fr: chercher à égaler, de: nacheifern, it: emulare, pt: emular }
  - key: instill
    level: C2
    en:
      term: to instill
      example: They tried to instill respect in their children.
      definition: to put a value into someone's mind over time
    es:
      term: inculcar
      example: Intentaron inculcar respeto a sus hijos.
      definition: fijar con empeño un valor en la mente de alguien
    translations: { fr: inculquer, de: anerziehen, it: inculcare, pt: incutir }
  - key: disseminate
    level: C2
    en:
      term: to disseminate
      example: Their mission is to disseminate knowledge.
      definition: to spread information widely
    es:
      term: difundir
      example: Su misión es difundir el conocimiento.
      definition: hacer llegar una información a mucha gente
    translations: { fr: diffuser, de: verbreiten, it: diffondere, pt: difundir }
  - key: unravel
    level: C2
    en:
      term: to unravel
      example: Nobody has managed to unravel the mystery.
      definition: to work out something very complicated
    es:
      term: desentrañar
      example: Nadie ha logrado desentrañar el misterio.
      definition: llegar a entender algo muy oculto o complejo
    translations: { fr: démêler, de: enträtseln, it: sbrogliare, pt: desvendar }
  - key: discern
    level: C2
    en:
      term: to discern
      example: It is hard to discern truth from lies.
      definition: to see the difference between things with care
    es:
      term: discernir
      example: Es difícil discernir la verdad de la mentira.
      definition: distinguir una cosa de otra con buen juicio
    translations: { fr: discerner, de: unterscheiden, it: discernere, pt: discernir }
  - key: portend
    level: C2
    en:
      term: to portend / to foreshadow
      example: Those clouds portend a storm.
      definition: to be a sign of something to come
    es:
      term: presagiar
      example: Esas nubes presagian una tormenta.
      definition: ser señal de algo que va a ocurrir
    translations: { fr: présager, de: ankündigen, it: presagire, pt: pressagiar }
  - key: exude
    level: C2
    en:
      term: to exude / to radiate
      example: She exudes confidence on stage.
      definition: to show a quality very strongly
    es:
      term: irradiar
      example: Irradia confianza en el escenario.
      definition: mostrar una cualidad con mucha intensidad
    translations: { fr: dégager, de: ausstrahlen, it: emanare, pt: irradiar }
  - key: brandish
    level: C2
    en:
      term: to brandish
      example: The knight brandished his sword.
      definition: to wave a weapon in a threatening way
    es:
      term: blandir
      example: El caballero blandió su espada.
      definition: mover un arma de forma amenazante
    translations: { fr: brandir, de: schwingen, it: brandire, pt: brandir }
  - key: besiege
    level: C2
    en:
      term: to besiege
      example: The army besieged the city for months.
      definition: to surround a place until it surrenders
    es:
      term: asediar
      example: El ejército asedió la ciudad durante meses.
      definition: rodear un lugar hasta que se rinda
    translations: { fr: assiéger, de: belagern, it: assediare, pt: sitiar }
  - key: banish
    level: C2
    en:
      term: to banish
      example: The king decided to banish his brother.
      definition: to send someone out of a country as a punishment
    es:
      term: desterrar
      example: El rey decidió desterrar a su hermano.
      definition: expulsar a alguien de un territorio como castigo
    translations: { fr: bannir, de: verbannen, it: esiliare, pt: banir }
  - key: usurp
    level: C2
    en:
      term: to usurp
      example: The duke tried to usurp the throne.
      definition: to take someone's power without the right
    es:
      term: usurpar
      example: El duque intentó usurpar el trono.
      definition: apoderarse sin derecho del cargo de otro
    translations: { fr: usurper, de: an sich reißen, it: usurpare, pt: usurpar }
  - key: plunder
    level: C2
    en:
      term: to plunder / to loot
      example: The pirates plundered the port.
      definition: to steal everything from a place by force
    es:
      term: saquear
      example: Los piratas saquearon el puerto.
      definition: robar con violencia todo lo que hay en un lugar
    translations: { fr: piller, de: plündern, it: saccheggiare, pt: saquear }
  - key: concoct
    level: C2
    en:
      term: to concoct
      example: They concocted a plan to keep the inheritance.
      definition: to invent a clever, dishonest plan or story
    es:
      term: urdir
      example: Urdieron un plan para quedarse con la herencia.
      definition: preparar un plan en secreto y con astucia
    translations: { fr: ourdir, de: aushecken, it: ordire, pt: urdir }
  - key: cajole
    level: C2
    en:
      term: to cajole / to coax
      example: He managed to cajole his aunt into paying.
      definition: to persuade someone with flattery
    es:
      term: engatusar
      example: Logró engatusar a su tía para que pagara.
      definition: ganarse a alguien con halagos para conseguir algo
    translations: { fr: amadouer, de: beschwatzen, it: abbindolare, pt: engambelar }
  - key: ingratiate_oneself
    level: C2
    en:
      term: to ingratiate oneself
      example: He tried to ingratiate himself with the new boss.
      definition: to work to win someone's favor
    es:
      term: congraciarse
      example: Intentó congraciarse con el nuevo jefe.
      definition: ganarse la simpatía de alguien
    translations: { fr: s'attirer les bonnes grâces, de: sich einschmeicheln, it: ingraziarsi, pt: cair nas boas graças }
  - key: shirk
    level: C2
    en:
      term: to shirk
      example: You can't shirk your responsibility.
      definition: to avoid a duty
    es:
      term: eludir
      example: No puedes eludir tu responsabilidad.
      definition: evitar con astucia una obligación
    translations: { fr: se dérober à, de: sich drücken vor, it: eludere, pt: esquivar-se de }
  - key: bequeath
    level: C2
    en:
      term: to bequeath
      example: She decided to bequeath her library to the city.
      definition: to leave something to someone after your death
    es:
      term: legar
      example: Decidió legar su biblioteca a la ciudad.
      definition: dejar algo a alguien en el testamento
    translations: { fr: léguer, de: vermachen, it: lasciare in eredità, pt: legar }
