titles:
  en: Business and negotiation
  es: Negocios y negociación
picture: bar-chart
hue: secondary
level: C1
position: 15
scene: interview
entries:
  - key: undertake
    level: C1
    en:
      term: to undertake
      example: The company is going to undertake a major reform.
      definition: to begin a large or difficult task
    es:
      term: emprender
      example: La empresa va a emprender una gran reforma.
      definition: comenzar una tarea grande o difícil
    translations: { fr: entreprendre, de: in Angriff nehmen, it: intraprendere, pt: empreender }
  - key: implement
    level: C1
    en:
      term: to implement
      example: It took us a year to implement the system.
      definition: to make a plan or system start working
    es:
      term: implementar
      example: Tardamos un año en implementar el sistema.
      definition: poner en funcionamiento un plan o un sistema
    translations: { fr: mettre en œuvre, de: umsetzen, it: implementare, pt: implementar }
  - key: tackle
    level: C1
    en:
      term: to tackle
      example: How would you tackle this problem?
      definition: to start dealing with something difficult
    es:
      term: abordar (un problema)
      example: ¿Cómo abordaría este problema?
      definition: empezar a tratar un asunto difícil
    translations: { fr: s'attaquer à, de: angehen, it: affrontare, pt: abordar }
  - key: weigh_up
    level: C1
    en:
      term: to weigh up
      example: We have to weigh up the pros and cons.
      definition: to consider the good and bad sides before deciding
    es:
      term: sopesar
      example: Tenemos que sopesar los pros y los contras.
      definition: examinar lo bueno y lo malo antes de decidir
    translations: { fr: soupeser, de: abwägen, it: soppesare, pt: ponderar }
  - key: streamline
    level: C1
    en:
      term: to streamline
      example: We managed to streamline the hiring process.
      definition: to make a process simpler and faster
    es:
      term: agilizar
      example: Logramos agilizar el proceso de contratación.
      definition: hacer más rápido y sencillo un proceso
    translations: { fr: rationaliser, de: straffen, it: snellire, pt: agilizar }
  - key: outsource
    level: C1
    en:
      term: to outsource
      example: They decided to outsource the accounting.
      definition: to pay another company to do part of your work
    es:
      term: subcontratar / externalizar
      example: Decidieron subcontratar la contabilidad.
      definition: pagar a otra empresa para que haga parte del trabajo
    translations: { fr: sous-traiter, de: auslagern, it: esternalizzare, pt: terceirizar }
  - key: finalize
    level: C1
    en:
      term: to finalize
      example: We met to finalize the details.
      definition: to complete the last parts of a plan
    es:
      term: ultimar
      example: Nos reunimos para ultimar los detalles.
      definition: terminar los detalles finales de un plan
    translations: { fr: finaliser, de: abschließen, it: ultimare, pt: finalizar }
  - key: endorse
    level: C1
    en:
      term: to endorse
      example: The board endorsed the proposal.
      definition: to give public support to something
    es:
      term: respaldar
      example: La junta respaldó la propuesta.
      definition: dar apoyo público a algo
    translations: { fr: appuyer, de: befürworten, it: appoggiare, pt: endossar }
  - key: comply_with
    level: C1
    en:
      term: to comply with
      example: Everyone must comply with the decision.
      definition: to obey a rule or an order
    es:
      term: acatar
      example: Todos deben acatar la decisión.
      definition: aceptar y obedecer una norma o una orden
    translations: { fr: se conformer à, de: befolgen, it: attenersi a, pt: acatar }
  - key: breach
    level: C1
    en:
      term: to breach
      example: The supplier breached the contract.
      definition: to break an agreement or a law
    es:
      term: incumplir
      example: El proveedor incumplió el contrato.
      definition: no respetar un acuerdo o una ley
    translations: { fr: enfreindre, de: verstoßen gegen, it: violare, pt: descumprir }
  - key: thrive
    level: C1
    en:
      term: to thrive
      example: Few businesses thrive without a plan.
      definition: to grow and be very successful
    es:
      term: prosperar
      example: Pocos negocios prosperan sin un plan.
      definition: crecer y tener mucho éxito
    translations: { fr: prospérer, de: florieren, it: prosperare, pt: prosperar }
  - key: stagnate
    level: C1
    en:
      term: to stagnate
      example: Sales began to stagnate in the spring.
      definition: to stop growing or making progress
    es:
      term: estancarse
      example: Las ventas empezaron a estancarse en primavera.
      definition: dejar de crecer o de avanzar
    translations: { fr: stagner, de: stagnieren, it: ristagnare, pt: estagnar }
  - key: plummet
    level: C1
    picture: chart-decreasing
    en:
      term: to plummet
      example: The shares plummeted after the announcement.
      definition: to fall suddenly and by a large amount
    es:
      term: desplomarse
      example: Las acciones se desplomaron tras el anuncio.
      definition: caer de golpe y con fuerza
    translations: { fr: s'effondrer, de: abstürzen, it: crollare, pt: despencar }
  - key: feasible
    level: C1
    en:
      term: feasible
      example: The plan is ambitious but feasible.
      definition: possible to do in practice
    es:
      term: factible
      example: El plan es ambicioso pero factible.
      definition: que se puede hacer en la práctica
    translations: { fr: faisable, de: machbar, it: fattibile, pt: viável }
  - key: binding
    level: C1
    en:
      term: binding
      example: The agreement is legally binding.
      definition: creating a duty that must be obeyed
    es:
      term: vinculante
      example: El acuerdo es legalmente vinculante.
      definition: que crea una obligación que hay que cumplir
    translations: { fr: contraignant, de: verbindlich, it: vincolante, pt: vinculante }
  - key: advantageous
    level: C1
    en:
      term: advantageous
      example: The deal is advantageous for both parties.
      definition: bringing a benefit
    es:
      term: ventajoso
      example: El trato es ventajoso para ambas partes.
      definition: que aporta un beneficio
    translations: { fr: avantageux, de: vorteilhaft, it: vantaggioso, pt: vantajoso }
  - key: versatile
    level: C1
    en:
      term: versatile
      example: We are looking for a versatile professional.
      definition: able to do many different things well
    es:
      term: polifacético / versátil
      example: Buscamos un profesional polifacético.
      definition: capaz de hacer bien muchas cosas distintas
    translations: { fr: polyvalent, de: vielseitig, it: versatile, pt: versátil }
  - key: drawback
    level: C1
    en:
      term: drawback
      example: The main drawback is the cost.
      definition: a bad side of something otherwise good
    es:
      term: el inconveniente
      example: El principal inconveniente es el coste.
      definition: aspecto negativo de algo
    translations: { fr: l'inconvénient, de: der Nachteil, it: l'inconveniente, pt: o inconveniente }
  - key: constraint
    level: C1
    en:
      term: constraint
      example: Time is our biggest constraint.
      definition: something that restricts what you can do
    es:
      term: la limitación
      example: El tiempo es nuestra mayor limitación.
      definition: circunstancia que reduce lo que puedes hacer
    translations: { fr: la contrainte, de: die Einschränkung, it: il vincolo, pt: a limitação }
  - key: incentive
    level: C1
    en:
      term: incentive
      example: The bonus is a good incentive.
      definition: a reward that encourages you to act
    es:
      term: el incentivo
      example: La prima es un buen incentivo.
      definition: premio que anima a actuar
    translations: { fr: l'incitation, de: der Anreiz, it: l'incentivo, pt: o incentivo }
  - key: turnover
    level: C1
    en:
      term: turnover / revenue
      example: We doubled our turnover in two years.
      definition: the total value of a company's sales in a period
    es:
      term: la facturación
      example: Duplicamos nuestra facturación en dos años.
      definition: valor total de las ventas de una empresa en un período
    translations: { fr: le chiffre d'affaires, de: der Umsatz, it: il fatturato, pt: o faturamento }
  - key: surplus
    level: C1
    en:
      term: surplus
      example: We closed the year with a surplus.
      definition: money left when income is greater than spending
    es:
      term: el superávit
      example: Cerramos el año con superávit.
      definition: dinero que sobra cuando los ingresos superan a los gastos
    translations: { fr: l'excédent, de: der Überschuss, it: l'avanzo, pt: o superávit }
  - key: forecast
    level: C1
    en:
      term: forecast
      example: The results exceeded our forecast.
      definition: an estimate of what will happen
    es:
      term: la previsión
      example: Los resultados superaron nuestra previsión.
      definition: cálculo de lo que va a ocurrir
    translations: { fr: la prévision, de: die Prognose, it: la previsione, pt: a previsão }
  - key: audit
    level: C1
    en:
      term: audit
      example: The audit revealed several errors.
      definition: an official examination of a company's accounts
    es:
      term: la auditoría
      example: La auditoría reveló varios errores.
      definition: revisión oficial de las cuentas de una empresa
    translations: { fr: l'audit, de: die Wirtschaftsprüfung, it: la revisione contabile, pt: a auditoria }
  - key: sponsorship
    level: C1
    en:
      term: sponsorship
      example: The event depends on the sponsorship of a bank.
      definition: money given by a company in return for publicity
    es:
      term: el patrocinio
      example: El evento depende del patrocinio de un banco.
      definition: apoyo económico de una empresa a cambio de publicidad
    translations: { fr: le parrainage, de: das Sponsoring, it: la sponsorizzazione, pt: o patrocínio }
  - key: consultancy
    level: C1
    en:
      term: consultancy / consulting
      example: I have ten years of experience in consultancy.
      definition: the business of giving expert advice to companies
    es:
      term: la consultoría
      example: Tengo diez años de experiencia en consultoría.
      definition: actividad de asesorar a empresas
    translations: { fr: le conseil, de: die Unternehmensberatung, it: la consulenza, pt: a consultoria }
  - key: guideline
    level: C1
    en:
      term: guideline
      example: We follow the guidelines from headquarters.
      definition: an official instruction on how to do something
    es:
      term: la directriz
      example: Seguimos las directrices de la sede.
      definition: instrucción general sobre cómo hacer algo
    translations: { fr: la directive, de: die Richtlinie, it: la linea guida, pt: a diretriz }
  - key: predecessor
    level: C1
    en:
      term: predecessor
      example: My predecessor left everything in order.
      definition: the person who had a job before you
    es:
      term: el antecesor / la antecesora
      example: Mi antecesor lo dejó todo en orden.
      definition: persona que ocupó un cargo antes que tú
    translations: { fr: le prédécesseur, de: der Vorgänger, it: il predecessore, pt: o antecessor }
  - key: deadlock
    level: C1
    en:
      term: deadlock
      example: The talks have reached a deadlock.
      definition: a situation in which no side gives in and nothing advances
    es:
      term: el punto muerto
      example: Las conversaciones han llegado a un punto muerto.
      definition: situación en que nadie cede y no se puede avanzar
    translations: { fr: l'impasse, de: der Stillstand, it: lo stallo, pt: o impasse }
  - key: room_for_maneuver
    level: C1
    en:
      term: room for maneuver
      example: This budget leaves us little room for maneuver.
      definition: the freedom to change your plans if needed
    es:
      term: el margen de maniobra
      example: Este presupuesto nos deja poco margen de maniobra.
      definition: libertad para cambiar de planes si hace falta
    translations: { fr: la marge de manœuvre, de: der Spielraum, it: il margine di manovra, pt: a margem de manobra }
