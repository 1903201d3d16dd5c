formal: true
greeting: Good morning, thank you for coming. | Buenos días, gracias por venir.
farewell: Thank you for your time. We'll be in touch. | Gracias por su tiempo. Estaremos en contacto.
plan:
  - ask: Can you tell me about yourself? | ¿Puede hablarme de usted?
    hint: I'm a teacher, and I like working with people. | Me dedico a la enseñanza y me gusta trabajar con gente.
  - ask: Why do you want this job? | ¿Por qué quiere este trabajo?
    hint: I want to learn new things. | Quiero aprender cosas nuevas.
