titles:
  en: Law and power
  es: Derecho y poder
picture: classical-building
hue: secondary
level: C2
position: 40
entries:
  - key: stipulate
    level: C2
    en:
      term: to stipulate
      example: The contract stipulates a month's notice.
      definition: to state as a condition of an agreement
    es:
      term: estipular
      example: El contrato estipula un mes de preaviso.
      definition: fijar como condición de un acuerdo
    translations: { fr: stipuler, de: festlegen, it: stabilire, pt: estipular }
  - key: rescind
    level: C2
    en:
      term: to rescind
      example: Either party may rescind the contract.
      definition: to officially cancel an agreement
    es:
      term: rescindir
      example: Cualquiera de las partes puede rescindir el contrato.
      definition: dejar sin efecto un contrato
    translations: { fr: résilier, de: aufheben, it: rescindere, pt: rescindir }
  - key: ratify
    level: C2
    en:
      term: to ratify
      example: Parliament must ratify the treaty.
      definition: to give final official approval
    es:
      term: ratificar
      example: El parlamento debe ratificar el tratado.
      definition: dar la aprobación oficial definitiva
    translations: { fr: ratifier, de: ratifizieren, it: ratificare, pt: ratificar }
  - key: contravene
    level: C2
    en:
      term: to contravene
      example: This clause could contravene the law.
      definition: to go against a rule
    es:
      term: contravenir
      example: Esta cláusula podría contravenir la ley.
      definition: actuar en contra de una norma
    translations: { fr: contrevenir à, de: zuwiderhandeln, it: contravvenire a, pt: infringir }
  - key: indemnify
    level: C2
    en:
      term: to indemnify / to compensate
      example: The company must indemnify those affected.
      definition: to pay someone for harm or loss
    es:
      term: resarcir / indemnizar
      example: La empresa debe resarcir a los afectados.
      definition: pagar a alguien por un daño o una pérdida
    translations: { fr: dédommager, de: entschädigen, it: risarcire, pt: ressarcir }
  - key: coerce
    level: C2
    en:
      term: to coerce
      example: They tried to coerce the witness.
      definition: to make someone act by using threats
    es:
      term: coaccionar
      example: Intentaron coaccionar al testigo.
      definition: forzar a alguien con amenazas
    translations: { fr: contraindre, de: nötigen, it: costringere, pt: coagir }
  - key: confiscate
    level: C2
    en:
      term: to confiscate
      example: Customs can confiscate the goods.
      definition: to take property away by authority
    es:
      term: decomisar / confiscar
      example: La aduana puede decomisar la mercancía.
      definition: quitar bienes a alguien por orden de la autoridad
    translations: { fr: confisquer, de: beschlagnahmen, it: confiscare, pt: confiscar }
  - key: proscribe
    level: C2
    en:
      term: to proscribe / to outlaw
      example: The regime wanted to proscribe the unions.
      definition: to forbid officially
    es:
      term: proscribir
      example: El régimen quería proscribir los sindicatos.
      definition: prohibir oficialmente
    translations: { fr: proscrire, de: ächten, it: proscrivere, pt: proscrever }
  - key: exempt
    level: C2
    en:
      term: to exempt
      example: Ignorance does not exempt you from obeying the law.
      definition: to free someone from an obligation
    es:
      term: eximir
      example: La ignorancia no te exime de cumplir la ley.
      definition: librar a alguien de una obligación
    translations: { fr: exempter, de: befreien, it: esentare, pt: isentar }
  - key: acquit
    level: C2
    en:
      term: to acquit
      example: The jury decided to acquit the defendant.
      definition: to declare someone not guilty
    es:
      term: absolver
      example: El jurado decidió absolver al acusado.
      definition: declarar a alguien libre de culpa
    translations: { fr: acquitter, de: freisprechen, it: assolvere, pt: absolver }
  - key: litigation
    level: C2
    en:
      term: litigation
      example: The litigation dragged on for years.
      definition: a dispute taken to a court of law
    es:
      term: el litigio
      example: El litigio se prolongó durante años.
      definition: disputa que se lleva ante un tribunal
    translations: { fr: le litige, de: der Rechtsstreit, it: il contenzioso, pt: o litígio }
  - key: plaintiff
    level: C2
    en:
      term: plaintiff
      example: The judge ruled in favor of the plaintiff.
      definition: the person who brings a case to court
    es:
      term: el demandante / la demandante
      example: El juez falló a favor del demandante.
      definition: persona que inicia un pleito
    translations: { fr: le demandeur, de: der Kläger, it: la parte attrice, pt: o autor da ação }
  - key: grievance
    level: C2
    en:
      term: grievance
      example: He never forgot that old grievance.
      definition: a wrong that you feel was done to you
    es:
      term: el agravio
      example: Nunca olvidó aquel viejo agravio.
      definition: ofensa o perjuicio que alguien sufre
    translations: { fr: le grief, de: die Kränkung, it: il torto, pt: o agravo }
  - key: perjury
    level: C2
    en:
      term: perjury
      example: The witness was accused of perjury.
      definition: the crime of lying under oath
    es:
      term: el perjurio
      example: El testigo fue acusado de perjurio.
      definition: delito de mentir bajo juramento
    translations: { fr: le parjure, de: der Meineid, it: lo spergiuro, pt: o perjúrio }
  - key: slander
    level: C2
    en:
      term: slander
      example: That accusation is pure slander.
      definition: a false statement that harms someone's reputation
    es:
      term: la calumnia
      example: Esa acusación es pura calumnia.
      definition: acusación falsa hecha para dañar a alguien
    translations: { fr: la calomnie, de: die Verleumdung, it: la calunnia, pt: a calúnia }
  - key: contempt_of_court
    level: C2
    en:
      term: contempt of court
      example: He was fined for contempt of court.
      definition: the offense of disobeying or insulting a judge
    es:
      term: el desacato
      example: Lo multaron por desacato.
      definition: falta de obediencia o de respeto a un juez
    translations: { fr: l'outrage au tribunal, de: die Missachtung des Gerichts, it: l'oltraggio alla corte, pt: o desacato }
  - key: impunity
    level: C2
    en:
      term: impunity
      example: They acted with total impunity.
      definition: freedom from punishment
    es:
      term: la impunidad
      example: Actuaron con total impunidad.
      definition: falta de castigo
    translations: { fr: l'impunité, de: die Straflosigkeit, it: l'impunità, pt: a impunidade }
  - key: loophole
    level: C2
    en:
      term: loophole
      example: The owner took advantage of a loophole.
      definition: a gap in a law that lets people avoid it
    es:
      term: el resquicio legal / el vacío legal
      example: El propietario aprovechó un resquicio legal.
      definition: hueco en una norma que permite evitarla
    translations: { fr: la faille juridique, de: die Gesetzeslücke, it: la scappatoia legale, pt: a brecha na lei }
  - key: prerogative
    level: C2
    en:
      term: prerogative
      example: Setting the price is the owner's prerogative.
      definition: a right that belongs to a particular person or role
    es:
      term: la prerrogativa
      example: Fijar el precio es prerrogativa del propietario.
      definition: derecho propio de una persona o de un cargo
    translations: { fr: la prérogative, de: das Vorrecht, it: la prerogativa, pt: a prerrogativa }
  - key: accountability
    level: C2
    en:
      term: accountability
      example: There is no democracy without accountability.
      definition: the duty to explain and answer for your actions
    es:
      term: la rendición de cuentas
      example: No hay democracia sin rendición de cuentas.
      definition: deber de explicar los propios actos y responder de ellos
    translations: { fr: l'obligation de rendre des comptes, de: die Rechenschaftspflicht, it: l'obbligo di rendere conto, pt: a prestação de contas }
  - key: probity
    level: C2
    en:
      term: probity
      example: Nobody doubts the judge's probity.
      definition: complete honesty
    es:
      term: la probidad
      example: Nadie duda de la probidad del juez.
      definition: honradez absoluta
    translations: { fr: la probité, de: die Redlichkeit, it: la probità, pt: a probidade }
  - key: nepotism
    level: C2
    en:
      term: nepotism
      example: Hiring his nephew was pure nepotism.
      definition: the use of power to favor your relatives
    es:
      term: el nepotismo
      example: Contratar a su sobrino fue puro nepotismo.
      definition: uso del poder para favorecer a los parientes
    translations: { fr: le népotisme, de: die Vetternwirtschaft, it: il nepotismo, pt: o nepotismo }
  - key: subterfuge
    level: C2
    en:
      term: subterfuge
      example: He resorted to subterfuge to avoid paying.
      definition: a trick used to escape or hide something
    es:
      term: el subterfugio
      example: Recurrió a un subterfugio para no pagar.
      definition: excusa o truco para evitar algo
    translations: { fr: le subterfuge, de: die List, it: il sotterfugio, pt: o subterfúgio }
  - key: schism
    level: C2
    en:
      term: schism / rift
      example: The reform caused a schism in the party.
      definition: a split of a group into opposing sides
    es:
      term: el cisma
      example: La reforma provocó un cisma en el partido.
      definition: división de un grupo en bandos opuestos
    translations: { fr: le schisme, de: die Spaltung, it: lo scisma, pt: o cisma }
  - key: hegemony
    level: C2
    en:
      term: hegemony
      example: The empire lost its hegemony at sea.
      definition: the dominance of one state or group over others
    es:
      term: la hegemonía
      example: El imperio perdió su hegemonía en el mar.
      definition: dominio de un Estado o un grupo sobre los demás
    translations: { fr: l'hégémonie, de: die Vorherrschaft, it: l'egemonia, pt: a hegemonia }
  - key: irrevocable
    level: C2
    en:
      term: irrevocable
      example: My decision is irrevocable.
      definition: impossible to change or take back
    es:
      term: irrevocable
      example: Mi decisión es irrevocable.
      definition: que no se puede anular ni cambiar
    translations: { fr: irrévocable, de: unwiderruflich, it: irrevocabile, pt: irrevogável }
  - key: punitive
    level: C2
    en:
      term: punitive
      example: The surcharge has a punitive purpose.
      definition: intended as a punishment
    es:
      term: punitivo
      example: El recargo tiene un fin punitivo.
      definition: que busca castigar
    translations: { fr: punitif, de: strafend, it: punitivo, pt: punitivo }
  - key: irrefutable
    level: C2
    en:
      term: irrefutable / conclusive
      example: We need irrefutable proof of payment.
      definition: proving something beyond any doubt
    es:
      term: fehaciente / irrefutable
      example: Necesitamos una prueba fehaciente del pago.
      definition: que demuestra algo sin dejar ninguna duda
    translations: { fr: irréfutable, de: unwiderlegbar, it: inconfutabile, pt: irrefutável }
  - key: extenuating
    level: C2
    en:
      term: extenuating / mitigating
      example: His age was an extenuating circumstance.
      definition: making an offense seem less serious
    es:
      term: atenuante
      example: Su edad fue una circunstancia atenuante.
      definition: que reduce la gravedad de una falta
    translations: { fr: atténuant, de: mildernd, it: attenuante, pt: atenuante }
  - key: at_the_behest_of
    level: C2
    en:
      term: at the behest of
      example: The inspection was made at the behest of the neighbors.
      definition: because someone asked for or ordered it
    es:
      term: a instancias de
      example: La inspección se hizo a instancias de los vecinos.
      definition: por petición de alguien
    translations: { fr: à la demande de, de: auf Betreiben von, it: su richiesta di, pt: a pedido de }
