missions:
  - id: teacher
    title: Meeting your child's teacher | Tutoría en el colegio
    situation: Luna is your child's teacher. | Luna da clase a tu hijo o hija.
    about: parent teacher, parents evening, son/daughter/child/kid [is] teacher, teacher of/about my son/daughter/child | tutoría, reunión de padres, profesor/profesora/maestro/maestra de mi hijo/hija
    greeting: Good afternoon! Thank you for coming to the school. | ¡Buenas tardes! Gracias por venir al colegio.
    closing: Let's meet again in a month. | Volvamos a vernos dentro de un mes.
    plan:
      - ask: Is there anything that worries you? | ¿Hay algo que le preocupe?
        again: And does anything worry you? | ¿Y le preocupa alguna cosa?
        hint: Yes, math is hard for my son. | Sí, a mi hijo le cuestan las matemáticas.
        replies:
          - match: bully+, hit, friend, alone, fight+ | acoso, pegar+, amigo, pelea
            say: I take that seriously, and I'll watch closely at break time. | Me lo tomo en serio y estaré pendiente en el recreo.
          - match: math, maths, reading, writing, english, grade, mark, homework | matemáticas, leer, escribir, nota, deberes, tarea
            say: I've noticed that too. We can work on it together. | Yo también lo he notado. Podemos trabajarlo entre todos.
        ifNo: I'm glad to hear it. | Me alegro.
        otherwise: Thank you for telling me. | Gracias por decírmelo.
      - ask: How does homework go at home? | ¿Qué tal van los deberes en casa?
        again: And what about homework? | ¿Y qué me dice de los deberes?
        hint: It takes an hour every day. | Le llevan una hora cada día.
        answeredBy: homework | deberes, tarea
        otherwise: Twenty quiet minutes a day is enough at this age. | A esta edad bastan veinte minutos tranquilos al día.
      - ask: What does your child enjoy most? | ¿Con qué disfruta más en casa?
        again: And what does your child like doing? | ¿Y qué le gusta hacer después de clase?
        hint: Drawing and playing soccer. | Dibujar y jugar al fútbol.
        otherwise: I can use that in class. | Puedo aprovechar eso en clase.
      - ask: We have a free study group on Tuesdays. Are you interested? | Tenemos un grupo de apoyo gratis los martes. ¿Le interesa?
        again: So, shall I keep a place in the group? | Entonces, ¿le guardo una plaza en el grupo?
        hint: Yes, that would help. | Sí, nos vendría bien.
        ifYes: Then we start next week. | Entonces empezamos la semana que viene.
        ifNo: You can always join later. | Siempre puede apuntarse más adelante.
      - lastQuestion

answers:
  - match: how is he/she/my [son/daughter/child] [doing] [in] [the] [class/school], behave, behavior, grade, mark, progress | cómo va/está, qué tal va, se porta, comportamiento, nota
    if: mission=teacher
    say: Your child is kind and curious, but gets distracted sometimes. | Es amable y tiene mucha curiosidad, pero a veces se distrae.
  - match: what/how can/should i/we ... help/do [<word>] [<word>] [<word>] [<word>] [<word>], advice, recommend | qué/cómo puedo/podemos ... hacer/ayudar/ayudarle/ayudarla, consejo, recomendar+
    if: mission=teacher
    say: Practice a little together every day, and praise the effort. | Practiquen un poco cada día, y valore su esfuerzo.
  - match: friend, other children/kids | amigo, compañero, otros niños
    if: mission=teacher
    say: Your child has two or three good friends in class. | Tiene dos o tres buenos amigos en clase.
  - match: exam, test | examen
    if: mission=teacher
    say: The next test is in two weeks. | El próximo examen es dentro de dos semanas.
  - match: what time | qué hora
    if: mission=teacher
    say: The group meets from four to five. | El grupo es de cuatro a cinco.
