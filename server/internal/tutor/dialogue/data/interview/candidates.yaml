lists:
  # A role is said as its field, which needs no gender in Spanish. A yes is the favorable answer to each question.
  role:
    - say: nursing | enfermería
      also: nurse, midwife, paramedic | enfermero, enfermera, matrona, paramédico
      texts: { need: Our patients need calm and caring people | Nuestros pacientes necesitan gente tranquila y atenta, question: "Have you ever worked night shifts? | ¿Ha hecho alguna vez turnos de noche?" }
    - say: health care | sanidad
      also: doctor, physician, surgeon, dentist, pharmacist, physiotherapist, therapist, medicine | médico, médica, doctor, doctora, dentista, farmacéutico, farmacéutica, fisioterapeuta, medicina
      texts: { need: We want our patients to feel heard | Queremos que nuestros pacientes se sientan escuchados, question: "Are you used to nervous patients? | ¿Tiene costumbre de tratar con pacientes nerviosos?" }
    - say: psychology | psicología
      also: psychologist, counselor | psicólogo, psicóloga
      texts: { need: Listening is most of that job | Ese trabajo consiste sobre todo en escuchar, question: "Have you worked with groups? | ¿Ha trabajado con grupos?" }
    - say: care work | cuidados
      also: caregiver, carer, nanny, babysitter, social worker, au pair | cuidador, cuidadora, niñera, trabajador/trabajadora social
      texts: { need: Families have to be able to trust us | Las familias tienen que poder confiar en nosotros, question: "Do you know first aid? | ¿Sabe primeros auxilios?" }
    - say: education | educación
      also: teacher, teaching, professor, tutor, instructor, i teach/taught | profesor, profesora, maestro, maestra, docente, enseñanza, enseño, doy clases
      texts: { need: Our students need someone who motivates them | Nuestros alumnos necesitan a alguien que los motive, question: "Have you taught large classes? | ¿Ha dado clase a grupos grandes?" }
    - say: software | informática
      also: programmer, programming, developer, software engineer/developer, computer science, frontend, backend, devops, tester, it support | programador, programadora, programación, desarrollador, desarrolladora, informático, software, ingeniero/ingeniera de software/sistemas, ingeniero informático
      texts: { need: We're building a new app this year | Este año estamos creando una aplicación nueva, question: "Have you worked on an app with real users? | ¿Ha trabajado en una aplicación con usuarios reales?" }
    - say: data analysis | análisis de datos
      also: analyst, data scientist/science/analyst/engineer | analista, científico/científica/ciencia de datos
      texts: { need: We have more data than we can read | Tenemos más datos de los que podemos leer, question: "Have you presented results to clients? | ¿Ha presentado resultados a clientes?" }
    - say: engineering | ingeniería
      also: engineer | ingeniero, ingeniera
      texts: { need: We have several big projects ahead | Tenemos varios proyectos grandes por delante, question: "Have you seen a project through from start to finish? | ¿Ha llevado un proyecto de principio a fin?" }
    - say: sales | ventas
      also: salesperson, salesman, saleswoman, seller, sales/account manager, real estate | vendedor, vendedora, soy/de/como comercial, jefe/gerente de ventas
      texts: { need: We want to double our clients this year | Este año queremos duplicar los clientes, question: "Have you worked with sales targets? | ¿Ha trabajado con objetivos de ventas?" }
    - say: retail | comercio
      also: shop/sales/store assistant, cashier, in/at a shop/store/supermarket | dependiente, dependienta, cajero, cajera, en una tienda, en un supermercado
      texts: { need: Our store is busiest on Saturdays | Nuestra tienda se llena los sábados, question: "Have you used a cash register? | ¿Ha usado una caja registradora?" }
    - say: marketing | marketing
      also: advertising, social media, marketing/community manager, public relations | publicidad, mercadotecnia, mercadeo, redes sociales
      texts: { need: Our brand needs fresh ideas | Nuestra marca necesita ideas nuevas, question: "Have you ever run a campaign? | ¿Ha llevado alguna campaña?" }
    - say: design | diseño
      also: designer, illustrator, artist, photographer, photography | diseñador, diseñadora, ilustrador, ilustradora, artista, fotógrafo, fotógrafa
      texts: { need: We're looking for someone with a good eye | Buscamos a alguien con buen ojo, question: "Can you send me samples of your work? | ¿Puede enviarme muestras de su trabajo?" }
    - say: architecture | arquitectura
      also: architect | arquitecto, arquitecta
      texts: { need: We're designing a new library | Estamos diseñando una biblioteca nueva, question: "Have you supervised a building site? | ¿Ha dirigido alguna obra?" }
    - say: finance | finanzas
      also: accountant, accounting, banker, banking, economist, economics, auditor, in/at a bank | contable, contador, contadora, contabilidad, economista, economía, auditor, en un banco
      texts: { need: Our accounts need a careful eye | Nuestras cuentas necesitan mucha atención, question: "Have you ever prepared a budget? | ¿Ha preparado algún presupuesto?" }
    - say: law | derecho
      also: lawyer, attorney, paralegal | abogado, abogada
      texts: { need: We handle contracts for many clients | Llevamos los contratos de muchos clientes, question: "Have you drafted contracts before? | ¿Ha redactado contratos?" }
    - say: hospitality | hostelería
      also: waiter, waitress, barista, bartender, server, in/at a restaurant/bar/cafe | camarero, camarera, mesero, mesera, mozo, barista, en un restaurante/bar, en una cafetería
      texts: { need: Our tables are full every weekend | Tenemos las mesas llenas todos los fines de semana, question: "Can you look after ten tables at once? | ¿Puede atender diez mesas a la vez?" }
    - say: catering | cocina
      also: chef, a/as/be cook, ^ cook/cooking $, baker, kitchen | cocinero, cocinera, chef, panadero, panadera, pastelero, pastelera
      texts: { need: Our kitchen serves two hundred meals a day | Nuestra cocina sirve doscientas comidas al día, question: "Have you cooked for large groups? | ¿Ha cocinado para grupos grandes?" }
    - say: customer service | atención al cliente
      also: receptionist, reception, call center, customer support | recepcionista, recepción, teleoperador, teleoperadora, servicio al cliente
      texts: { need: You would be the first voice that our clients hear | Sería la primera voz que oyen nuestros clientes, question: "Have you ever dealt with an angry customer? | ¿Ha atendido alguna vez a un cliente enfadado?" }
    - say: tourism | turismo
      also: tour/tourist guide, travel agent, flight attendant, in/at a hotel | guía, agente de viajes, azafata, auxiliar de vuelo, en un hotel
      texts: { need: We welcome visitors from all over the world | Recibimos visitantes de todo el mundo, question: "Have you worked with foreign visitors? | ¿Ha trabajado con visitantes extranjeros?" }
    - say: administration | administración
      also: secretary, assistant, administrator, administrative, clerk, in an office | secretario, secretaria, administrativo, administrativa, asistente, en una oficina
      texts: { need: Our office needs someone to keep it in order | Nuestra oficina necesita a alguien que ponga orden, question: "Do you know how to use spreadsheets? | ¿Sabe usar hojas de cálculo?" }
    - say: management | gestión
      also: a/as/the manager/director/supervisor/consultant, ^ manager, project/product manager, team lead/leader | gerente, soy/de/como director/directora, jefe/jefa de proyecto/equipo, consultor, consultora, supervisor, supervisora
      texts: { need: The team needs someone to lead it | El equipo necesita a alguien que lo dirija, question: "Have you led a team of more than five people? | ¿Ha dirigido un equipo de más de cinco personas?" }
    - say: human resources | recursos humanos
      also: recruiter, hr | reclutador, reclutadora
      texts: { need: Then you would work with me | Entonces trabajaría conmigo, question: "Have you interviewed people yourself? | ¿Ha entrevistado usted a otras personas?" }
    - say: communications | comunicación
      match: journalist, journalism, writer, editor, translator, interpreter, communications manager/officer/director, in/of communications, press officer | de/en comunicación, prensa, redactor, redactora, periodista, periodismo, escritor, escritora, editor, editora, traductor, traductora, intérprete
      texts: { need: We publish in three languages | Publicamos en tres idiomas, question: "Are you used to tight deadlines? | ¿Tiene costumbre de trabajar con plazos cortos?" }
    - say: transport | transporte
      also: driver, pilot, delivery, courier | conductor, conductora, chófer, taxista, camionero, piloto, repartidor, repartidora
      texts: { need: Safety comes first for us | Para nosotros lo primero es la seguridad, question: "Is your license up to date? | ¿Tiene el permiso en regla?" }
    - say: logistics | logística
      also: warehouse, factory, forklift | almacén, fábrica, operario, operaria
      texts: { need: We ship a thousand orders a day | Enviamos mil pedidos al día, question: "Have you worked in shifts before? | ¿Ha trabajado antes por turnos?" }
    - say: construction | construcción
      also: builder, carpenter, painter, welder, bricklayer | albañil, carpintero, pintor, soldador, obrero
      texts: { need: We have three sites open at the moment | Ahora mismo tenemos tres obras abiertas, question: "Have you had safety training? | ¿Tiene formación en seguridad?" }
    - say: maintenance | mantenimiento
      also: electrician, plumber, mechanic, technician, gardener | electricista, fontanero, plomero, mecánico, mecánica, técnico, jardinero, jardinera
      texts: { need: There is always something to fix here | Aquí siempre hay algo que arreglar, question: "Do you have your own tools? | ¿Tiene sus propias herramientas?" }
    - say: cleaning | limpieza
      also: cleaner, housekeeper, janitor | limpiador, limpiadora, conserje
      texts: { need: We look after five office buildings | Nos ocupamos de cinco edificios de oficinas, question: "Can you start early in the morning? | ¿Puede entrar temprano por la mañana?" }
    - say: security | seguridad
      also: guard, police, policeman, firefighter, soldier | vigilante, guardia, policía, bombero, militar
      texts: { need: We need people who keep a cool head | Necesitamos gente con la cabeza fría, question: "Have you ever handled an emergency? | ¿Ha atendido alguna emergencia?" }
    - say: research | investigación
      also: scientist, researcher, biologist, chemist, laboratory | científico, científica, investigador, investigadora, biólogo, bióloga, químico, laboratorio
      texts: { need: Our laboratory is growing fast | Nuestro laboratorio está creciendo rápido, question: "Have you published any of your work? | ¿Ha publicado algún trabajo?" }
    - say: animal care | veterinaria
      also: vet, veterinarian, zookeeper, farmer | veterinario, granjero, ganadero
      texts: { need: We look after all kinds of animals | Cuidamos de todo tipo de animales, question: "Have you worked with large animals? | ¿Ha trabajado con animales grandes?" }
    - say: fitness | entrenamiento
      also: trainer, coach, lifeguard | entrenador, entrenadora, monitor, monitora, socorrista
      texts: { need: Our members need someone with energy | Nuestros socios necesitan a alguien con energía, question: "Have you worked with beginners? | ¿Ha trabajado con principiantes?" }
    - say: hair and beauty | peluquería y estética
      also: hairdresser, barber, stylist, beautician, makeup artist, salon | peluquero, peluquera, barbero, estilista, esteticista, maquillador, maquilladora, peluquería
      texts: { need: Our clients come back for the person who treats them well | Nuestros clientes vuelven por quien los trata bien, question: "Have you had regular clients of your own? | ¿Ha tenido clientes fijos?" }
    - say: the performing arts | artes escénicas
      also: musician, actor, actress, singer, dancer | músico, actor, actriz, cantante, bailarín, bailarina
      texts: { need: We're preparing a new show | Estamos preparando un espectáculo nuevo, question: "Have you performed for a big audience? | ¿Ha actuado ante mucho público?" }
  # Each value follows "We value".
  strength:
    - { say: hard work | el esfuerzo, also: "hardworking, hard working/worker, work [very] hard, dedicated, committed, persistent, never give up, disciplined, ambitious | soy ... trabajador/trabajadora, muy trabajador/trabajadora, ^ trabajador/trabajadora, trabajo [muy] duro, constante, nunca me rindo, disciplinado, disciplinada, dedicado, dedicada" }
    - { say: organization | la organización, also: "organized, organised, at planning, tidy | organizado, organizada, ordenado, ordenada" }
    - { say: reliability | la responsabilidad, also: "responsible, reliable, responsibility | responsable, fiable, confiable" }
    - { say: patience | la paciencia, also: "am/very/and patient, ^ patient | soy/muy/y paciente, ^ paciente" }
    - { say: punctuality | la puntualidad, also: "punctual, always on time, never late | puntual, nunca llego tarde" }
    - { say: teamwork | el trabajo en equipo, also: "team player/work, work+ [very] [well/good] in/with [a] team, good ... team | trabajo/trabajar [muy] [bien] en equipo" }
    - { say: creativity | la creatividad, also: "creative, good ideas | creativo, creativa, buenas ideas" }
    - { say: people skills | el trato con la gente, also: "friendly, sociable, am/very/and kind, empathetic, empathy, good with people/customer/client/kid/children/patient, good listener, customer/client/people love/like me | amable, simpático, simpática, sociable, empático, empática, empatía, bueno/buena/bien con [la/los] gente/cliente/niño/persona" }
    - { say: communication | la comunicación, also: "communicate+, communicator, communicative | comunicativo, comunicativa, me comunico" }
    - { say: the ability to learn | la capacidad de aprender, also: "learn+ [very] fast/quickly/quick, fast/quick learner, curious | aprendo [muy] rápido, curioso, curiosa" }
    - { say: problem solving | la capacidad de resolver problemas, also: "solve+ problem, problem solver, analytical | resolver/resuelvo/resolviendo/solucionar problema, resolutivo, resolutiva, analítico" }
    - { say: leadership | el liderazgo, also: "good/natural leader | soy/buen/buena líder" }
    - { say: flexibility | la flexibilidad, also: "am/very/and flexible, adaptable, adapt | soy/muy/y flexible, me adapto" }
    - { say: honesty | la honestidad, also: "am/very/and honest | honesto, honesta, sincero, sincera" }
    - { say: a cool head | la calma, also: "calm, [well] under pressure | tranquilo, tranquila, bajo presión" }
    - { say: attention to detail | la atención al detalle, also: "detail oriented, careful, meticulous, thorough | detallista, cuidadoso, cuidadosa, meticuloso" }
    - { say: a positive attitude | una actitud positiva, also: "positive, motivated, enthusiastic, energetic, optimistic, passionate, proactive | positivo, positiva, motivado, motivada, entusiasta, optimista, proactivo, proactiva, alegre" }
    - { say: efficiency | la eficacia, also: "efficient, am [very] fast/smart/intelligent | eficiente, eficaz, inteligente, soy [muy] rápido/rápida" }
  weakness:
    - { say: perfectionism | el perfeccionismo, also: "perfectionist, everything ... perfect, too much ... detail | perfeccionista, exigente, todo ... perfecto", texts: { comment: "Perfectionism can slow you down, but it's good that you know it | El perfeccionismo puede frenar, pero está bien saberlo" } }
    - { say: impatience | la impaciencia, also: "impatient, not [very] patient, no patience | impaciente, no tengo [mucha] paciencia, poca paciencia", texts: { comment: Patience comes with practice | La paciencia llega con la práctica } }
    - { say: shyness | la timidez, also: "shy, introvert, introverted | tímido, tímida, introvertido, introvertida", texts: { comment: Shy people often listen best | La gente tímida suele escuchar mejor } }
    - { say: public speaking | hablar en público, also: "speak+/talk+ in public, presentations | presentaciones", texts: { comment: We offer a course in public speaking | Tenemos un curso para hablar en público } }
    - { say: overwork | el exceso de trabajo, also: "work too much/hard, take on too much, workaholic, say/saying no | trabajo demasiado, decir [que] no", texts: { comment: Setting limits is a skill too | Poner límites también es una habilidad } }
    - { say: delegating | delegar, also: "delegate, ask+ for help, everything myself/alone | pedir ayuda", texts: { comment: Here you'd have a team to lean on | Aquí tendría un equipo en el que apoyarse } }
    - { say: disorganization | el desorden, also: "disorganized, messy, forgetful, forget things, procrastinate+, distracted, lazy, time management, not [very] organized | desorganizado, desorganizada, desordenado, desordenada, despistado, despistada, olvido, perezoso, perezosa, me distraigo", texts: { comment: A short list every morning helps with that | Una lista corta cada mañana ayuda con eso } }
    - { say: lateness | la impuntualidad, also: "always/often/sometimes ... late, not [very] punctual | impuntual, siempre/veces llego tarde", texts: { comment: "That's honest, but we do start on time here | Gracias por la sinceridad, pero aquí empezamos a la hora" } }
    - { say: stubbornness | la terquedad, also: "stubborn, too direct/honest, get angry | terco, terca, cabezota, testarudo, demasiado directo/directa, me enfado/enojo", texts: { comment: Strong opinions are fine if you also listen | Tener carácter está bien si también se escucha } }
    - { say: nerves | los nervios, also: "get [<very>] nervous/stressed/anxious, worry too much, overthink+ | me pongo [<very>] nervioso/nerviosa, me estreso/agobio, me preocupo demasiado", texts: { comment: Nerves often show that you care | Los nervios suelen indicar que algo nos importa } }
  spokenLanguage:
    - English | inglés
    - { say: Spanish | español, also: "- | castellano" }
    - French | francés
    - German | alemán
    - Italian | italiano
    - Portuguese | portugués
    - { say: Chinese | chino, also: mandarin | mandarín }
    - Japanese | japonés
    - Korean | coreano
    - Arabic | árabe
    - Russian | ruso
    - Ukrainian | ucraniano
    - Polish | polaco
    - Turkish | turco
    - Hindi | hindi
    - Catalan | catalán
