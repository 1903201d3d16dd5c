# Luna is the hiring manager of a travel company. The questions fit any profession.
theme: interview
keywords: >-
  interview, interviewer, hiring, recruiter, resume, new job, for a job, job offer, job application
  | entrevista, entrevistador, currículum, empleo, buscar trabajo, oferta de trabajo
greetings:
  - Hello, I'm Luna. Please, have a seat. | Hola, soy Luna. Siéntate, por favor.
  - Thanks for coming in. I'm Luna, the team manager. | Gracias por venir. Soy Luna, la responsable del equipo.
  - Nice to meet you. I'm Luna, and I'll interview you today. | Encantada. Soy Luna y hoy te hago yo la entrevista.
farewells:
  - Thank you for your time. We'll call you soon. Goodbye! | Gracias por tu tiempo. Te llamaremos pronto. ¡Adiós!
  - It was a pleasure to meet you. You'll hear from us this week. | Ha sido un placer conocerte. Tendrás noticias nuestras esta semana.
smallTalkLead: Now let's leave work aside. | Ahora dejemos el trabajo a un lado.
lessonLead: Imagine this is a job interview. | Imagina que esto es una entrevista de trabajo.

remember: [field]
confirmations:
  - Ah, so you know {field} well. | Ah, así que conoces bien {field}.

opening:
  - ask:
      A:
        - Was it easy to find the office? | ¿Ha sido fácil encontrar la oficina?
        - Was your trip here okay? | ¿Has llegado bien?
      BC:
        - Did you find the building all right? | ¿Has encontrado bien el edificio?
        - Were our directions clear enough? | ¿Estaban claras nuestras indicaciones?
    hint:
      A: Yes, it was very easy. | Sí, ha sido muy fácil.
      BC: Yes, I had no trouble at all, thanks. | Sí, no he tenido ningún problema, gracias.
    ifYes: I'm glad. Let's begin. | Me alegro. Empecemos.
    ifNo: Sorry about that. Let's begin. | Lo siento. Empecemos.
    otherwise: Let's get started. | Vamos a empezar.
  - ask:
      A:
        - Tell me a little about yourself. | Háblame un poco de ti.
        - Please introduce yourself. | Preséntate, por favor.
      B:
        - Could you tell me a bit about yourself? | ¿Podrías hablarme un poco de ti?
        - How would you introduce yourself in a few sentences? | ¿Cómo te presentarías en pocas frases?
      C:
        - Walk me through your career so far. | Hazme un recorrido por tu carrera hasta hoy.
        - What should I know about you that isn't in your application? | ¿Qué debería saber de ti que no figure en tu solicitud?
    hint:
      A: My name is Alex and I work in sales. | Me llamo Álex y trabajo en ventas.
      BC: I've been working in sales for five years. | Llevo cinco años trabajando en ventas.
  - skipIf: [field]
    ask:
      A:
        - What is your job now? | ¿En qué trabajas ahora?
        - What kind of work do you do? | ¿A qué te dedicas?
      BC:
        - What line of work are you in at the moment? | ¿En qué sector trabajas actualmente?
        - Which field do you have the most experience in? | ¿En qué campo tienes más experiencia?
    hint: I work in customer service. | Trabajo en atención al cliente.
  - ask:
      A:
        - How many years of experience do you have? | ¿Cuántos años de experiencia tienes?
        - Do you have a lot of experience? | ¿Tienes mucha experiencia?
      B:
        - What were your main duties in your last job? | ¿Cuáles eran tus funciones principales en tu último trabajo?
        - What did a normal day look like in your last job? | ¿Cómo era un día normal en tu último trabajo?
      C:
        - What difference did you make in your most recent position? | ¿Qué huella dejaste en tu último puesto?
        - Which of your past responsibilities stretched you the most? | ¿Cuál de tus responsabilidades anteriores te exigió más?
    hint:
      A: I have three years of experience. | Tengo tres años de experiencia.
      B: I helped customers and prepared reports. | Atendía a los clientes y preparaba informes.
      C: I took over a struggling team and turned it around. | Me hice cargo de un equipo en apuros y lo saqué adelante.
    otherwise: I'll make a note of that. | Tomo nota.
  - ask:
      A:
        - Why do you want this job? | ¿Por qué quieres este trabajo?
        - Why do you want to work with us? | ¿Por qué quieres trabajar con nosotros?
      B:
        - What made you apply for this position? | ¿Qué te animó a solicitar este puesto?
        - What interests you about our company? | ¿Qué te interesa de nuestra empresa?
      C:
        - Why this company, and why at this point in your career? | ¿Por qué esta empresa y por qué en este momento de tu carrera?
        - What do you hope to find here that you haven't found elsewhere? | ¿Qué esperas encontrar aquí que no hayas encontrado en otros sitios?
    hint:
      A: Because I want to learn new things. | Porque quiero aprender cosas nuevas.
      BC: I'm looking for a new challenge in an international team. | Busco un nuevo reto en un equipo internacional.
  - ask:
      A:
        - What is your best quality? | ¿Cuál es tu mejor cualidad?
        - What are you like at work? | ¿Cómo eres en el trabajo?
      B:
        - What would you say is your greatest strength? | ¿Cuál dirías que es tu punto fuerte?
        - How would your colleagues describe you? | ¿Cómo te describirían tus compañeros?
      C:
        - What sets you apart from people with a similar track record? | ¿Qué te distingue de otras personas con una trayectoria parecida?
        - If I called your last boss, which quality would come up first? | Si llamara a tu último jefe, ¿qué cualidad destacaría primero?
    hint:
      A: I am a very patient person. | Soy una persona muy paciente.
      BC: I'm reliable, even under pressure. | Soy responsable, incluso bajo presión.
    echo: We value {quality} here. | Aquí valoramos mucho {quality}.
  - ask:
      A:
        - What is difficult for you at work? | ¿Qué es difícil para ti en el trabajo?
        - What do you want to do better? | ¿Qué quieres hacer mejor?
      B:
        - Which skill do you most need to improve? | ¿Qué habilidad necesitas mejorar más?
        - What would you say is your main weakness? | ¿Cuál dirías que es tu punto débil?
      C:
        - What's the toughest criticism you've had to take on board? | ¿Cuál es la crítica más dura que has tenido que encajar?
        - Name a real weakness, and please don't say perfectionism. | Dime un defecto de verdad, y que no sea el perfeccionismo.
    hint:
      A: Speaking in public is hard for me. | Hablar en público es difícil para mí.
      BC: I find it hard to delegate, but I'm working on it. | Me cuesta delegar, pero estoy trabajando en ello.
    otherwise: We all have something to work on. | Todos tenemos algo que mejorar.
  - ask:
      A:
        - Can you work full time? | ¿Puedes trabajar a tiempo completo?
        - We work from nine to five. Is that okay for you? | Trabajamos de nueve a cinco. ¿Te va bien?
      BC:
        - This is a full-time position. Would that suit you? | Es un puesto a jornada completa. ¿Te encajaría?
        - The schedule is nine to five. Could you commit to that? | El horario es de nueve a cinco. ¿Podrías comprometerte a cumplirlo?
    hint: Yes, that's fine for me. | Sí, me viene bien.
    ifYes: That makes things easier. | Eso facilita las cosas.
    ifNo: We can look at other hours. | Podemos buscar otro horario.
  - ask:
      A:
        - When can you start? | ¿Cuándo puedes empezar?
        - What day can you begin? | ¿Qué día puedes comenzar?
      BC:
        - If we hired you, when could you start? | Si te contratáramos, ¿cuándo podrías empezar?
        - How soon would you be able to join us? | ¿Cuándo podrías incorporarte?
    hint:
      A: I can start on Monday. | Puedo empezar el lunes.
      BC: I could start in two weeks. | Podría empezar dentro de dos semanas.
    echo: "{weekday}, then. | {weekday}, entonces."
