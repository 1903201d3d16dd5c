titles:
  en: At the workplace
  es: En la empresa
picture: office-building
hue: secondary
level: B2
position: 20
scene: interview
entries:
  - key: vacancy
    level: B2
    en:
      term: vacancy
      example: There is a vacancy in our team.
      definition: a job that is available
    es:
      term: la vacante
      example: Hay una vacante en nuestro equipo.
      definition: puesto de trabajo que está libre
    translations: { fr: le poste vacant, de: die offene Stelle, it: il posto vacante, pt: a vaga }
  - key: requirement
    level: B2
    en:
      term: requirement
      example: English is a requirement for the position.
      definition: something that you must have or do
    es:
      term: el requisito
      example: El inglés es un requisito para el puesto.
      definition: condición necesaria para algo
    translations: { fr: la condition requise, de: die Voraussetzung, it: il requisito, pt: o requisito }
  - key: cover_letter
    level: B2
    en:
      term: cover letter
      example: Attach a cover letter to your email.
      definition: a text sent with a resume to say why you want a job
    es:
      term: la carta de presentación
      example: Adjunte una carta de presentación a su correo.
      definition: texto que acompaña al currículum y explica por qué quieres el puesto
    translations: { fr: la lettre de motivation, de: das Anschreiben, it: la lettera di presentazione, pt: a carta de apresentação }
  - key: human_resources
    level: B2
    en:
      term: human resources
      example: She works in human resources.
      definition: the department that hires and looks after staff
    es:
      term: los recursos humanos
      example: Trabaja en recursos humanos.
      definition: departamento que contrata y atiende al personal
    translations: { fr: les ressources humaines, de: die Personalabteilung, it: le risorse umane, pt: os recursos humanos }
  - key: intern
    level: B2
    en:
      term: intern
      example: I started as an intern five years ago.
      definition: a student who works somewhere to gain experience
    es:
      term: el becario / el pasante
      example: Empecé como becario hace cinco años.
      definition: estudiante que trabaja en una empresa para ganar experiencia
    translations: { fr: le stagiaire, de: der Praktikant, it: lo stagista, pt: o estagiário }
  - key: self_employed
    level: B2
    en:
      term: self-employed
      example: I have been self-employed for two years.
      definition: working for yourself, not for a company
    es:
      term: autónomo
      example: Soy autónomo desde hace dos años.
      definition: que trabaja por cuenta propia
    translations: { fr: à son compte, de: selbstständig, it: autonomo, pt: autônomo }
  - key: entrepreneur
    level: B2
    en:
      term: entrepreneur
      example: A young entrepreneur opened this business.
      definition: a person who starts a business
    es:
      term: el emprendedor / la emprendedora
      example: Un joven emprendedor abrió este negocio.
      definition: persona que pone en marcha un negocio
    translations: { fr: l'entrepreneur, de: der Unternehmer, it: l'imprenditore, pt: o empreendedor }
  - key: business_partner
    level: B2
    en:
      term: business partner
      example: My business partner handles the accounts.
      definition: a person who owns a company with you
    es:
      term: el socio / la socia
      example: Mi socio lleva las cuentas.
      definition: persona que comparte contigo la propiedad de un negocio
    translations: { fr: l'associé, de: der Geschäftspartner, it: il socio, pt: o sócio }
  - key: competitor
    level: B2
    en:
      term: competitor
      example: Our main competitor has lowered its prices.
      definition: a company that sells the same things as yours
    es:
      term: el competidor
      example: Nuestro principal competidor ha bajado sus precios.
      definition: empresa que vende lo mismo que la tuya
    translations: { fr: le concurrent, de: der Konkurrent, it: il concorrente, pt: o concorrente }
  - key: headquarters
    level: B2
    en:
      term: headquarters
      example: The company has its headquarters in Madrid.
      definition: the main office of an organization
    es:
      term: la sede
      example: La empresa tiene su sede en Madrid.
      definition: oficina principal de una organización
    translations: { fr: le siège, de: der Hauptsitz, it: la sede, pt: a sede }
  - key: branch
    level: B2
    en:
      term: branch (office)
      example: We are going to open a branch in Lima.
      definition: a local part of a large company or bank
    es:
      term: la sucursal
      example: Vamos a abrir una sucursal en Lima.
      definition: oficina local de una gran empresa o de un banco
    translations: { fr: la succursale, de: die Filiale, it: la filiale, pt: a filial }
  - key: labor_union
    level: B2
    en:
      term: labor union / trade union
      example: The labor union is asking for better salaries.
      definition: an organization that defends workers' rights
    es:
      term: el sindicato
      example: El sindicato pide mejores sueldos.
      definition: organización que defiende los derechos de los trabajadores
    translations: { fr: le syndicat, de: die Gewerkschaft, it: il sindacato, pt: o sindicato }
  - key: set_up
    level: B2
    en:
      term: to set up (a company)
      example: They set up the company ten years ago.
      definition: to start a business or an organization
    es:
      term: fundar
      example: Fundaron la empresa hace diez años.
      definition: crear una empresa o una institución
    translations: { fr: fonder, de: gründen, it: fondare, pt: fundar }
  - key: manage
    level: B2
    en:
      term: to manage
      example: I manage several projects at once.
      definition: to organize and control a project or business
    es:
      term: gestionar
      example: Gestiono varios proyectos a la vez.
      definition: organizar y dirigir un proyecto o un negocio
    translations: { fr: gérer, de: leiten, it: gestire, pt: gerenciar }
  - key: supervise
    level: B2
    en:
      term: to supervise
      example: My job is to supervise production.
      definition: to check that others do their work properly
    es:
      term: supervisar
      example: Mi trabajo es supervisar la producción.
      definition: vigilar que otros hagan bien su trabajo
    translations: { fr: superviser, de: beaufsichtigen, it: supervisionare, pt: supervisionar }
  - key: assign
    level: B2
    en:
      term: to assign
      example: The boss assigns the tasks on Mondays.
      definition: to give someone a particular task
    es:
      term: asignar
      example: El jefe asigna las tareas los lunes.
      definition: dar a alguien una tarea concreta
    translations: { fr: attribuer, de: zuweisen, it: assegnare, pt: atribuir }
  - key: assess
    level: B2
    en:
      term: to assess / to evaluate
      example: We need to assess the risks.
      definition: to judge the quality or size of something
    es:
      term: evaluar
      example: Necesitamos evaluar los riesgos.
      definition: juzgar la calidad o la importancia de algo
    translations: { fr: évaluer, de: bewerten, it: valutare, pt: avaliar }
  - key: negotiate
    level: B2
    en:
      term: to negotiate
      example: I would like to negotiate the salary.
      definition: to discuss in order to reach an agreement
    es:
      term: negociar
      example: Me gustaría negociar el sueldo.
      definition: hablar para llegar a un acuerdo
    translations: { fr: négocier, de: verhandeln, it: negoziare, pt: negociar }
  - key: proposal
    level: B2
    en:
      term: proposal
      example: The client accepted our proposal.
      definition: a plan offered for others to consider
    es:
      term: la propuesta
      example: El cliente aceptó nuestra propuesta.
      definition: plan que se presenta para que otros lo estudien
    translations: { fr: la proposition, de: der Vorschlag, it: la proposta, pt: a proposta }
  - key: strategy
    level: B2
    en:
      term: strategy
      example: We need a new sales strategy.
      definition: a long-term plan for reaching a goal
    es:
      term: la estrategia
      example: Necesitamos una nueva estrategia de ventas.
      definition: plan a largo plazo para lograr un objetivo
    translations: { fr: la stratégie, de: die Strategie, it: la strategia, pt: a estratégia }
  - key: priority
    level: B2
    en:
      term: priority
      example: Safety is our priority.
      definition: the thing that matters most and comes first
    es:
      term: la prioridad
      example: La seguridad es nuestra prioridad.
      definition: lo que más importa y se atiende primero
    translations: { fr: la priorité, de: die Priorität, it: la priorità, pt: a prioridade }
  - key: agenda
    level: B2
    en:
      term: agenda
      example: What is the first item on the agenda?
      definition: the list of subjects for a meeting
    es:
      term: el orden del día
      example: ¿Cuál es el primer punto del orden del día?
      definition: lista de temas de una reunión
    translations: { fr: l'ordre du jour, de: die Tagesordnung, it: l'ordine del giorno, pt: a pauta }
  - key: draft
    level: B2
    en:
      term: draft
      example: I will send you a draft of the contract.
      definition: an early version of a text
    es:
      term: el borrador
      example: Le enviaré un borrador del contrato.
      definition: primera versión de un texto
    translations: { fr: le brouillon, de: der Entwurf, it: la bozza, pt: o rascunho }
  - key: leadership
    level: B2
    en:
      term: leadership
      example: The team improved under her leadership.
      definition: the act or skill of guiding a group
    es:
      term: el liderazgo
      example: El equipo mejoró bajo su liderazgo.
      definition: capacidad o acción de dirigir a un grupo
    translations: { fr: le leadership, de: die Führung, it: la leadership, pt: a liderança }
  - key: performance
    level: B2
    en:
      term: performance (at work)
      example: My boss is happy with my performance.
      definition: how well someone does their job
    es:
      term: el rendimiento / el desempeño
      example: Mi jefe está contento con mi rendimiento.
      definition: resultado que alguien obtiene en su trabajo
    translations: { fr: la performance, de: die Leistung, it: il rendimento, pt: o desempenho }
  - key: workload
    level: B2
    en:
      term: workload
      example: The workload increases in December.
      definition: the amount that a person has to do in their job
    es:
      term: la carga de trabajo
      example: La carga de trabajo aumenta en diciembre.
      definition: cantidad de tareas que alguien tiene que hacer
    translations: { fr: la charge de travail, de: die Arbeitsbelastung, it: il carico di lavoro, pt: a carga de trabalho }
  - key: pay_raise
    level: B2
    en:
      term: pay raise
      example: I'm going to ask for a pay raise.
      definition: an increase in your salary
    es:
      term: el aumento de sueldo
      example: Voy a pedir un aumento de sueldo.
      definition: subida del salario
    translations: { fr: l'augmentation de salaire, de: die Gehaltserhöhung, it: l'aumento di stipendio, pt: o aumento de salário }
  - key: sick_leave
    level: B2
    en:
      term: sick leave
      example: My colleague is on sick leave.
      definition: time away from work because you are ill
    es:
      term: la baja por enfermedad / la licencia médica
      example: Mi compañero está de baja por enfermedad.
      definition: tiempo sin trabajar por motivos de salud
    translations: { fr: l'arrêt maladie, de: die Krankschreibung, it: il congedo per malattia, pt: a licença médica }
  - key: demanding
    level: B2
    en:
      term: demanding
      example: He is a very demanding client.
      definition: expecting a lot of effort or quality
    es:
      term: exigente
      example: Es un cliente muy exigente.
      definition: que pide mucho esfuerzo o mucha calidad
    translations: { fr: exigeant, de: anspruchsvoll, it: esigente, pt: exigente }
  - key: efficient
    level: B2
    en:
      term: efficient
      example: We are a small but efficient team.
      definition: working well without wasting time or money
    es:
      term: eficiente
      example: Somos un equipo pequeño pero eficiente.
      definition: que trabaja bien sin malgastar tiempo ni dinero
    translations: { fr: efficace, de: effizient, it: efficiente, pt: eficiente }
