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
        replies:
          - match: hours, cry+, tears | horas, llorar+
            say: That's too much. Stop after half an hour, and write me a note. | Es demasiado. Paren a la media hora y escríbame una nota.
            alone: true
        otherwise: It helps me to know that. Twenty minutes of homework a day should be enough. | Me ayuda saberlo. Con veinte minutos de deberes al día debería bastar.
      - ask: What does your child enjoy most? | ¿Con qué disfruta más en casa?
        again: And what does your child like doing? | ¿Y qué le gusta hacer después de clase?
        hint: Drawing and playing soccer. | Dibujar y jugar al fútbol.
        replies:
          - match: like+, love+, enjoy+, <gerund>, sport, football, soccer, music, art, science, animal, game, book, lego, computer, ^ <noun> $ | gustar+, encantar+, disfrutar+, <infinitive>, deporte, fútbol, música, ciencias, animal, juego, videojuego, libro, ^ [con] [<a>] <noun> $
            if: turn=statement
            say: I can use that in class. | Puedo aprovechar eso en clase.
      - ask: We have a free study group on Tuesdays. Are you interested? | Tenemos un grupo de apoyo gratis los martes. ¿Le interesa?
        again: So, shall I keep a place in the group? | Entonces, ¿le guardo una plaza en el grupo?
        hint: Yes, that would help. | Sí, nos vendría bien.
        ifYes: Then we start next week. | Entonces empezamos la semana que viene.
        ifNo: You can always join later. | Siempre puede apuntarse más adelante.
      - lastQuestion

classes:
  bullying: bully+, tease+, laugh+ at, (make+ fun/pick+ on), hit+/push+/insult+ him/her/my, bullying, bullied | acoso, se ríe/ríen/burla/burlan de, se mete/meten con, le pega/pegan/insulta/insultan, acosar+

news:
  - match: <bullying> | <bullying>
    if: mission=teacher
    say: I take that seriously, and I'll watch closely at break time. | Me lo tomo en serio y estaré pendiente en el recreo.
    alone: true

answers:
  - match: talk/speak to/with ... parents/boy/girl | hablar con ... padres/niño/niña
    if: mission=teacher
    say: I'll speak to them this week and let you know. | Hablaré con ellos esta semana y le cuento.
  - match: when & grade/mark/report | cuándo & nota/boletín
    if: mission=teacher
    say: Reports go home at the end of the month. | Las notas se entregan a final de mes.
  - match: how is he/she/my [son/daughter/child] [doing] [in] [the] [class/school], behave, behavior, grade, mark, progress | cómo va/está, qué tal va, se porta, comportamiento, nota
    if: mission=teacher
    say: Your child is kind and curious, but gets distracted sometimes. | Es amable y tiene mucha curiosidad, pero a veces se distrae.
  - match: what/how can/should i/we ... help/do [<word>] [<word>] [<word>] [<word>] [<word>], advice, recommend, how i/we can help [him/her] [at/in] [home] | qué/cómo puedo/podemos ... hacer/ayudar/ayudarle/ayudarla, consejo, recomendar+
    if: mission=teacher
    say: Practice a little together every day, and praise the effort. | Practiquen un poco cada día, y valore su esfuerzo.
  - match: friend, classmate, other children/kids, [how is (he/she)] get+ on/along with [the] [other] [children/kids] | amigo, compañero, otros niños, cómo se lleva con
    if: mission=teacher
    say: Your child has two or three good friends in class. | Tiene dos o tres buenos amigos en clase.
  - match: exam, test | examen
    if: mission=teacher
    say: The next test is in two weeks. | El próximo examen es dentro de dos semanas.
  - match: what time | qué hora
    if: mission=teacher
    say: The group meets from four to five. | El grupo es de cuatro a cinco.
  - match: (hand in/do/does/finish/bring) his/her/the homework, hand+ it in | (entrega/hace/trae/termina) los/la deberes/tarea
    if: mission=teacher
    say: Most days, but sometimes it isn't finished. | Casi todos los días, pero a veces sin terminar.
  - match: how much/many homework/time, homework | cuántos deberes, cuánta tarea, cuánto tiempo, deberes
    if: mission=teacher
    say: There's a little every day, about twenty minutes. | Hay un poco cada día, unos veinte minutos.
  - match: tutor, recommend a [private] tutor, private/extra lesson/class/help | profesor/clase particular, clases extra, refuerzo
    if: mission=teacher
    say: Let's try the school's study group first. | Probemos primero con el grupo de apoyo del colegio.
  - match: pass, [at risk of] fail+ [the year], repeat the year | aprobar+, suspender+, reprobar+, repetir [el] curso/año
    if: mission=teacher
    say: With a little work, I expect a good end to the year. | Con un poco de trabajo, espero un buen final de curso.
  - match: good at, best/favorite/worst subject, what/which subject, strength | se le da bien/mejor, qué asignatura/materia, punto fuerte
    if: mission=teacher
    say: Science and art go very well. Math needs more practice. | Ciencias y dibujo van muy bien. En matemáticas falta práctica.
  - match: attention, participate, listen, talk in class | atención, participar+, escucha, habla en clase
    if: mission=teacher
    say: Mornings go well. It's harder after lunch. | Por la mañana va bien. Después de comer le cuesta más.
  - match: contact/email/call/write you, your email, meet again, keep me informed, [best way to] (keep/stay/get/be) in touch | en contacto, contactar, escribirle, llamarla, su correo, otra reunión
    if: mission=teacher
    say: Write to me whenever you like. I answer the same day. | Escríbame cuando quiera. Contesto el mismo día.
  - match: what/which book/app/material | qué libro/aplicación/material
    if: mission=teacher
    say: I'll send a list home tomorrow. | Mañana le mando una lista a casa.
  - match: video game, videogame, screen, phone, tablet | videojuego, pantalla, móvil, celular, tableta
    if: mission=teacher
    say: I'd allow one hour a day, after homework. | Yo dejaría una hora al día, después de los deberes.
  - match: trip, excursion, club, activity | excursión, extraescolar, actividad
    if: mission=teacher
    say: We have sports and music after class, and a trip in May. | Hay deporte y música después de clase, y una excursión en mayo.
  - match: lunch, eat | comedor, come bien
    if: mission=teacher
    say: Lunch is no problem at all. | En el comedor no hay ningún problema.
  - match: <askCost>, have to pay, is it free | <askCost>, hay que pagar, es gratis
    if: mission=teacher
    say: The study group is free. | El grupo de apoyo es gratis.
  - match: dyslexia, dyslexic, adhd, psychologist, learning problem/difficulty | dislexia, tdah, psicólogo, psicóloga, problema de aprendizaje
    if: mission=teacher
    say: I can't diagnose that, but our school psychologist can see your child. | Yo no puedo diagnosticarlo, pero la psicóloga del colegio puede hacer una valoración.
  - match: punish+, be stricter | castigar+, castigarlo, castigarla
    if: mission=teacher
    say: Praise usually works better than punishment. | Los elogios suelen funcionar mejor que los castigos.

reactions:
  - match: other/another/different day, only [on] tuesday, tuesday ... football/soccer/busy/practice/lesson | otro día, solo [el/los] martes, martes tiene/tenemos/(no puede)
    if: mission=teacher, turn=statement/question/request
    unless: the other day | el otro día
    say: There's also a group on Thursdays. | También hay un grupo los jueves.
  - match: sit ... front, change ... seat/place, move him/her | sentarse/sentarlo/sentarla/sentarle ... delante/adelante/primera, cambiar+/cambiarlo/cambiarla de sitio/lugar
    if: mission=teacher, turn=statement/question/request
    say: I'll find a seat in the front row tomorrow. | Mañana le busco un sitio en primera fila.
  - match: not see ... board, need+ glasses | no ve ... pizarra/pizarrón, necesita gafas/lentes
    if: mission=teacher
    say: An eye test would be a good idea. | Convendría revisarle la vista.
  - match: i will talk/speak to/with him/her/my | hablaré con, voy a hablar con
    if: mission=teacher
    say: Thank you. That will help a lot. | Gracias. Eso ayudará mucho.
  - match: (can not/will not/cant) (come/be at school/be in class/attend), will miss/(be absent), going to miss | va a faltar, faltará, no (puede/podrá/va a poder/va a) venir/asistir
    unless: i can not, tuesday | martes
    if: mission=teacher, turn=statement/question/request
    say: Thank you for telling me. I'll send the work home. | Gracias por avisar. Le mandaré las tareas a casa.
    stay: true
  - match: divorce+, separated, we [have] [just] moved, new baby | divorcio, divorciar+, separado, separando, nos hemos mudado
    if: mission=teacher
    say: Changes at home affect children a lot. I'll give some extra support. | Los cambios en casa afectan mucho a los niños. Le daré un poco más de apoyo.

topics:
  - id: teacher_small_talk
    name: school | el colegio
    steps:
      - if: mission=teacher
        ask: Does your child talk about school at home? | ¿En casa habla del colegio?
        hint: Yes, every day at dinner. | Sí, todos los días en la cena.
        ifYes: It's good that you talk about it. | Es bueno que lo hablen.
        ifNo: Many children say little at this age. | Muchos niños cuentan poco a esta edad.
      - if: mission=teacher
        ask: And did you like school yourself? | ¿Y a usted le gustaba el colegio?
        hint: Yes, I had very good teachers. | Sí, tuve muy buenos profesores.
        ifYes: Children notice that. | Los niños lo notan.
        ifNo: Schools have changed a lot since then. | Los colegios han cambiado mucho desde entonces.
