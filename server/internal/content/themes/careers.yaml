titles:
  en: Building a career
  es: La vida laboral
picture: necktie
hue: secondary
level: B1
position: 45
scene: interview
entries:
  - key: profession
    level: B1
    en:
      term: profession
      example: Why did you choose this profession?
      definition: a type of work that needs special study
    es:
      term: la profesión
      example: ¿Por qué eligió esta profesión?
      definition: tipo de trabajo que exige estudios especiales
    translations: { fr: la profession, de: der Beruf, it: la professione, pt: a profissão }
  - key: employee
    level: B1
    en:
      term: employee
      example: Every employee has a desk.
      definition: a person who is paid to work for a company
    es:
      term: el empleado / la empleada
      example: Cada empleado tiene un escritorio.
      definition: persona que trabaja para una empresa por un sueldo
    translations: { fr: l'employé, de: der Angestellte, it: il dipendente, pt: o funcionário }
  - key: department
    level: B1
    en:
      term: department
      example: I work in the sales department.
      definition: one of the parts that a company is divided into
    es:
      term: el departamento (de una empresa)
      example: Trabajo en el departamento de ventas.
      definition: cada parte en que se divide una organización
    translations: { fr: le service, de: die Abteilung, it: il reparto, pt: o departamento }
  - key: candidate
    level: B1
    en:
      term: candidate
      example: He is the best candidate for the position.
      definition: a person who is trying to get a job
    es:
      term: el candidato / la candidata
      example: Es el mejor candidato para el puesto.
      definition: persona que aspira a un puesto
    translations: { fr: le candidat, de: der Bewerber, it: il candidato, pt: o candidato }
  - key: apply_for
    level: B1
    en:
      term: to apply for
      example: I want to apply for this job.
      definition: to ask formally to get a job or a permit
    es:
      term: solicitar / postularse a
      example: Quiero solicitar este empleo.
      definition: pedir formalmente un empleo o un permiso
    translations: { fr: postuler à, de: sich bewerben um, it: candidarsi per, pt: candidatar-se a }
  - key: resume
    level: B1
    en:
      term: resume / CV
      example: I sent my resume yesterday.
      definition: a document that lists your studies and past jobs
    es:
      term: el currículum / la hoja de vida
      example: Envié mi currículum ayer.
      definition: documento con tus estudios y tu experiencia laboral
    translations: { fr: le CV, de: der Lebenslauf, it: il curriculum, pt: o currículo }
  - key: university_degree
    level: B1
    picture: graduation-cap
    en:
      term: university degree
      example: I have a university degree in economics.
      definition: the qualification that you get when you finish college
    es:
      term: el título universitario
      example: Tengo un título universitario en economía.
      definition: certificado que recibes al terminar una carrera
    translations: { fr: le diplôme universitaire, de: der Hochschulabschluss, it: la laurea, pt: o diploma universitário }
  - key: training
    level: B1
    en:
      term: training
      example: The company offers free training.
      definition: lessons that prepare you for a job
    es:
      term: la formación / la capacitación
      example: La empresa ofrece formación gratuita.
      definition: enseñanza que te prepara para un trabajo
    translations: { fr: la formation, de: die Schulung, it: la formazione, pt: o treinamento }
  - key: knowledge
    level: B1
    en:
      term: knowledge
      example: She has a good knowledge of the market.
      definition: what you have learned about a subject
    es:
      term: el conocimiento
      example: Tiene un buen conocimiento del mercado.
      definition: lo que sabes sobre un tema
    translations: { fr: la connaissance, de: das Wissen, it: la conoscenza, pt: o conhecimento }
  - key: expert
    level: B1
    en:
      term: expert
      example: We need an expert in security.
      definition: a person who knows a lot about a subject
    es:
      term: el experto / la experta
      example: Necesitamos un experto en seguridad.
      definition: persona que sabe mucho de un tema
    translations: { fr: l'expert, de: der Experte, it: l'esperto, pt: o especialista }
  - key: full_time
    level: B1
    en:
      term: full-time
      example: I am looking for a full-time job.
      definition: for all the hours of a normal working week
    es:
      term: a tiempo completo
      example: Busco un trabajo a tiempo completo.
      definition: durante toda la jornada laboral
    translations: { fr: à temps plein, de: in Vollzeit, it: a tempo pieno, pt: em tempo integral }
  - key: part_time
    level: B1
    en:
      term: part-time
      example: I study and work part-time.
      definition: for fewer hours than a normal working week
    es:
      term: a tiempo parcial / a medio tiempo
      example: Estudio y trabajo a tiempo parcial.
      definition: durante menos horas que la jornada normal
    translations: { fr: à temps partiel, de: in Teilzeit, it: part-time, pt: em meio período }
  - key: shift
    level: B1
    en:
      term: shift
      example: I prefer the morning shift.
      definition: the period of the day when one group of people works
    es:
      term: el turno
      example: Prefiero el turno de mañana.
      definition: parte del día en que trabaja un grupo de personas
    translations: { fr: "le poste (de jour, de nuit)", de: die Schicht, it: il turno, pt: o turno }
  - key: overtime
    level: B1
    en:
      term: overtime
      example: Does the company pay for overtime?
      definition: work that you do after your normal hours
    es:
      term: las horas extra
      example: ¿La empresa paga las horas extra?
      definition: tiempo que trabajas además de tu jornada normal
    translations: { fr: les heures supplémentaires, de: die Überstunden, it: gli straordinari, pt: as horas extras }
  - key: earn_a_living
    level: B1
    en:
      term: to earn a living
      example: It is hard to earn a living as a musician.
      definition: to get the money you need by working
    es:
      term: ganarse la vida
      example: Es difícil ganarse la vida como músico.
      definition: conseguir con el trabajo el dinero necesario
    translations: { fr: gagner sa vie, de: seinen Lebensunterhalt verdienen, it: guadagnarsi da vivere, pt: ganhar a vida }
  - key: be_in_charge_of
    level: B1
    en:
      term: to be in charge of
      example: I am in charge of the orders.
      definition: to have something as your responsibility
    es:
      term: encargarse de
      example: Me encargo de los pedidos.
      definition: tener algo bajo tu responsabilidad
    translations: { fr: être chargé de, de: zuständig sein für, it: occuparsi di, pt: ser responsável por }
  - key: responsibility
    level: B1
    en:
      term: responsibility
      example: I want a position with more responsibility.
      definition: the duty to take care of something
    es:
      term: la responsabilidad
      example: Quiero un puesto con más responsabilidad.
      definition: obligación de ocuparse de algo
    translations: { fr: la responsabilité, de: die Verantwortung, it: la responsabilità, pt: a responsabilidade }
  - key: report
    level: B1
    en:
      term: report
      example: I write a report every month.
      definition: a document that describes a situation or its results
    es:
      term: el informe
      example: Escribo un informe cada mes.
      definition: documento que describe una situación o sus resultados
    translations: { fr: le rapport, de: der Bericht, it: la relazione, pt: o relatório }
  - key: hand_in
    level: B1
    en:
      term: to hand in / to deliver
      example: I have to hand in the project on Friday.
      definition: to give finished work to the person who asked for it
    es:
      term: entregar
      example: Tengo que entregar el proyecto el viernes.
      definition: dar algo a la persona que debe recibirlo
    translations: { fr: remettre, de: abgeben, it: consegnare, pt: entregar }
  - key: organize
    level: B1
    en:
      term: to organize
      example: I organize the team's meetings.
      definition: to plan and prepare an activity
    es:
      term: organizar
      example: Organizo las reuniones del equipo.
      definition: planear y preparar una actividad
    translations: { fr: organiser, de: organisieren, it: organizzare, pt: organizar }
  - key: attend
    level: B1
    en:
      term: to attend
      example: I can't attend the meeting.
      definition: to be present at an event
    es:
      term: asistir (a)
      example: No puedo asistir a la reunión.
      definition: estar presente en un acto
    translations: { fr: assister à, de: teilnehmen an, it: essere presente, pt: comparecer }
  - key: take_part
    level: B1
    en:
      term: to take part
      example: I would like to take part in the project.
      definition: to do an activity with other people
    es:
      term: participar
      example: Me gustaría participar en el proyecto.
      definition: hacer una actividad junto con otras personas
    translations: { fr: participer, de: teilnehmen, it: partecipare, pt: participar }
  - key: develop
    level: B1
    en:
      term: to develop
      example: We develop programs for banks.
      definition: to create or improve something over time
    es:
      term: desarrollar
      example: Desarrollamos programas para bancos.
      definition: crear o mejorar algo poco a poco
    translations: { fr: développer, de: entwickeln, it: sviluppare, pt: desenvolver }
  - key: effort
    level: B1
    en:
      term: effort
      example: Learning a language takes effort.
      definition: the energy that you use to do something hard
    es:
      term: el esfuerzo
      example: Aprender un idioma requiere esfuerzo.
      definition: energía que usas para hacer algo difícil
    translations: { fr: l'effort, de: die Anstrengung, it: lo sforzo, pt: o esforço }
  - key: success
    level: B1
    en:
      term: success
      example: The project was a great success.
      definition: a very good result
    es:
      term: el éxito
      example: El proyecto fue un gran éxito.
      definition: resultado muy bueno
    translations: { fr: le succès, de: der Erfolg, it: il successo, pt: o sucesso }
  - key: failure
    level: B1
    en:
      term: failure
      example: I learned a lot from that failure.
      definition: a bad result after trying to do something
    es:
      term: el fracaso
      example: Aprendí mucho de aquel fracaso.
      definition: mal resultado de algo que se intenta
    translations: { fr: l'échec, de: der Misserfolg, it: il fallimento, pt: o fracasso }
  - key: make_a_decision
    level: B1
    en:
      term: to make a decision
      example: We have to make a decision today.
      definition: to choose what to do after thinking
    es:
      term: tomar una decisión
      example: Tenemos que tomar una decisión hoy.
      definition: elegir qué hacer después de pensarlo
    translations: { fr: prendre une décision, de: eine Entscheidung treffen, it: prendere una decisione, pt: tomar uma decisão }
  - key: turn_down
    level: B1
    en:
      term: to turn down / to reject
      example: I had to turn down the offer.
      definition: to say no to an offer
    es:
      term: rechazar
      example: Tuve que rechazar la oferta.
      definition: decir que no a una oferta
    translations: { fr: refuser, de: ablehnen, it: rifiutare, pt: recusar }
  - key: fire
    level: B1
    en:
      term: to fire
      example: They are going to fire ten workers.
      definition: to make someone leave their job
    es:
      term: despedir
      example: Van a despedir a diez trabajadores.
      definition: echar a alguien de su trabajo
    translations: { fr: licencier, de: entlassen, it: licenziare, pt: demitir }
  - key: retire
    level: B1
    en:
      term: to retire
      example: My mother wants to retire next year.
      definition: to stop working because of your age
    es:
      term: jubilarse
      example: Mi madre quiere jubilarse el año que viene.
      definition: dejar de trabajar por la edad
    translations: { fr: prendre sa retraite, de: in Rente gehen, it: andare in pensione, pt: aposentar-se }
