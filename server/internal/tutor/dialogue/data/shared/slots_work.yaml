slots:
  # Jobs are repeated as fields of work, which need no gender in Spanish.
  field:
    - say: teaching | la enseñanza
      match: teacher, teaching, teach, professor | profesor, profesora, maestro, maestra, enseñanza
    - say: engineering | la ingeniería
      match: engineer, engineering | ingeniero, ingeniera, ingeniería
    - say: software | la informática
      match: programmer, developer, software, software engineer, computer science | programador, programadora, desarrollador, desarrolladora, informático, informática
    - say: health care | la sanidad
      match: nurse, nursing, doctor, medicine, hospital | enfermero, enfermera, enfermería, médico, médica, medicina, hospital
    - say: sales | las ventas
      match: sales, salesperson, salesman, shop assistant, a shop, a store | ventas, vendedor, vendedora, dependiente, dependienta, una tienda
    - say: marketing | la publicidad
      match: marketing, advertising | marketing, publicidad
    - say: design | el diseño
      match: designer, design | diseñador, diseñadora, diseño
    - say: finance | las finanzas
      match: accountant, accounting, finance, a bank, economics | contable, contador, contabilidad, finanzas, un banco, economía
    - say: law | el derecho
      match: lawyer, law | abogado, abogada, derecho
    - say: hospitality | la hostelería
      match: waiter, waitress, chef, a cook, hotel, restaurant | camarero, camarera, cocinero, cocinera, hotel, restaurante, hostelería
    - say: journalism | el periodismo
      match: journalist, journalism | periodista, periodismo
    - say: architecture | la arquitectura
      match: architect, architecture | arquitecto, arquitecta, arquitectura
    - say: management | la gestión
      match: manager, management | gerente, director, directora, gestión
    - customer service | la atención al cliente
  quality:
    - say: patience | la paciencia
      match: patient, patience | paciente, paciencia
    - say: organization | la organización
      match: organized, organised | organizado, organizada
    - say: creativity | la creatividad
      match: creative, creativity | creativo, creativa, creatividad
    - say: hard work | el esfuerzo
      match: hard working, hardworking, work hard | trabajador, trabajadora, trabajo mucho
    - say: reliability | la responsabilidad
      match: reliable, responsible | responsable
    - say: honesty | la sinceridad
      match: honest, honesty | sincero, sincera, honesto, honesta
    - say: kindness | la amabilidad
      match: friendly, kindness | amable, simpático, simpática
    - say: punctuality | la puntualidad
      match: punctual | puntual
    - say: a sense of humor | el sentido del humor
      match: funny, humor | divertido, divertida, humor
    - say: calm | la calma
      match: calm | tranquilo, tranquila
