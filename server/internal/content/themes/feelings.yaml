titles:
  en: Feelings and character
  es: Emociones y carácter
picture: red-heart
hue: error
level: B2
position: 10
entries:
  - key: happy
    level: A1
    picture: grinning-face-with-smiling-eyes
    en:
      term: happy
      example: I am very happy here.
      definition: feeling good about life
    es:
      term: feliz
      example: Soy muy feliz aquí.
      definition: que siente mucha alegría
    translations: { fr: heureux, de: glücklich, it: felice, pt: feliz }
  - key: sad
    level: A1
    picture: frowning-face
    en:
      term: sad
      example: Why are you sad?
      definition: feeling that you want to cry
    es:
      term: triste
      example: ¿Por qué estás triste?
      definition: que siente pena
    translations: { fr: triste, de: traurig, it: triste, pt: triste }
  - key: tired
    level: A1
    picture: yawning-face
    en:
      term: tired
      example: I am tired after work.
      definition: needing rest or sleep
    es:
      term: cansado
      example: Estoy cansado después del trabajo.
      definition: sin fuerzas, con ganas de parar o de dormir
    translations: { fr: fatigué, de: müde, it: stanco, pt: cansado }
  - key: angry
    level: A2
    picture: angry-face
    en:
      term: angry
      example: Are you angry with me?
      definition: very annoyed with someone
    es:
      term: enfadado / enojado
      example: ¿Estás enfadado conmigo?
      definition: muy molesto con alguien
    translations: { fr: fâché, de: wütend, it: arrabbiato, pt: zangado }
  - key: fear
    level: A2
    picture: fearful-face
    en:
      term: fear
      example: I have a fear of heights.
      definition: what you feel when you are in danger
    es:
      term: el miedo
      example: Tengo miedo a las alturas.
      definition: lo que sientes ante un peligro
    translations: { fr: la peur, de: die Angst, it: la paura, pt: o medo }
  - key: kind
    level: A2
    en:
      term: kind
      example: You are very kind.
      definition: friendly and helpful to others
    es:
      term: amable
      example: Eres muy amable.
      definition: que trata bien a los demás
    translations: { fr: gentil, de: freundlich, it: gentile, pt: gentil }
  - key: laugh
    level: A2
    picture: face-with-tears-of-joy
    en:
      term: to laugh
      example: You always make me laugh.
      definition: to make the sound that shows something is funny
    es:
      term: reír / reírse
      example: Siempre me haces reír.
      definition: mostrar con la voz y la cara que algo tiene gracia
    translations: { fr: rire, de: lachen, it: ridere, pt: rir }
  - key: cry
    level: A2
    picture: loudly-crying-face
    en:
      term: to cry
      example: That movie made me cry.
      definition: to have tears fall from your eyes
    es:
      term: llorar
      example: Esa película me hizo llorar.
      definition: echar lágrimas
    translations: { fr: pleurer, de: weinen, it: piangere, pt: chorar }
  - key: proud
    level: B1
    en:
      term: proud
      example: I am proud of you.
      definition: pleased about what you or your loved ones have done
    es:
      term: orgulloso
      example: Estoy orgulloso de ti.
      definition: muy satisfecho de algo propio o de alguien cercano
    translations: { fr: fier, de: stolz, it: orgoglioso, pt: orgulhoso }
  - key: shy
    level: B1
    en:
      term: shy
      example: He was very shy as a child.
      definition: nervous about talking to new people
    es:
      term: tímido
      example: De niño era muy tímido.
      definition: que siente vergüenza al hablar con desconocidos
    translations: { fr: timide, de: schüchtern, it: timido, pt: tímido }
  - key: worried
    level: B1
    picture: worried-face
    en:
      term: worried
      example: I'm worried about the exam.
      definition: thinking that something bad may happen
    es:
      term: preocupado
      example: Estoy preocupado por el examen.
      definition: que teme que pase algo malo
    translations: { fr: inquiet, de: besorgt, it: preoccupato, pt: preocupado }
  - key: jealous
    level: B1
    en:
      term: jealous
      example: He is jealous of his baby sister.
      definition: afraid that someone you love prefers another person
    es:
      term: celoso
      example: Está celoso de su hermana pequeña.
      definition: que teme que alguien querido prefiera a otra persona
    translations: { fr: jaloux, de: eifersüchtig, it: geloso, pt: ciumento }
  - key: trust
    level: B1
    en:
      term: to trust
      example: You can trust me.
      definition: to believe that someone is honest
    es:
      term: confiar
      example: Puedes confiar en mí.
      definition: creer que alguien no te va a fallar
    translations: { fr: faire confiance, de: vertrauen, it: fidarsi, pt: confiar }
  - key: relief
    level: B2
    picture: relieved-face
    en:
      term: relief
      example: What a relief to know that you're all right!
      definition: the good feeling when a worry ends
    es:
      term: el alivio
      example: ¡Qué alivio saber que estás bien!
      definition: sensación agradable cuando acaba una preocupación
    translations: { fr: le soulagement, de: die Erleichterung, it: il sollievo, pt: o alívio }
  - key: disappointed
    level: B2
    picture: disappointed-face
    en:
      term: disappointed
      example: I was disappointed with the result.
      definition: unhappy because something was worse than you hoped
    es:
      term: decepcionado
      example: Quedé decepcionado con el resultado.
      definition: triste porque algo no fue como esperaba
    translations: { fr: déçu, de: enttäuscht, it: deluso, pt: decepcionado }
  - key: stubborn
    level: B2
    en:
      term: stubborn
      example: He's too stubborn to admit his mistake.
      definition: refusing to change your mind
    es:
      term: terco
      example: Es demasiado terco para admitir su error.
      definition: que se niega a cambiar de opinión
    translations: { fr: têtu, de: stur, it: testardo, pt: teimoso }
  - key: grateful
    level: B2
    en:
      term: grateful
      example: I'm very grateful for your support.
      definition: wanting to thank someone
    es:
      term: agradecido
      example: Estoy muy agradecido por tu apoyo.
      definition: que valora lo que otros han hecho por él
    translations: { fr: reconnaissant, de: dankbar, it: grato, pt: grato }
  - key: loneliness
    level: B2
    en:
      term: loneliness
      example: Loneliness is common in big cities.
      definition: sadness from having no company
    es:
      term: la soledad
      example: La soledad es habitual en las grandes ciudades.
      definition: falta de compañía
    translations: { fr: la solitude, de: die Einsamkeit, it: la solitudine, pt: a solidão }
  - key: overwhelmed
    level: C1
    en:
      term: overwhelmed
      example: I felt overwhelmed by so much responsibility.
      definition: feeling that something is more than you can handle
    es:
      term: abrumado
      example: Me sentí abrumado por tanta responsabilidad.
      definition: que siente que una situación lo supera
    translations: { fr: accablé, de: überfordert, it: sopraffatto, pt: sobrecarregado }
  - key: grudge
    level: C1
    en:
      term: grudge
      example: I don't hold a grudge against her.
      definition: lasting anger about a past wrong
    es:
      term: el rencor
      example: No le guardo rencor.
      definition: enfado duradero por una ofensa pasada
    translations: { fr: la rancune, de: der Groll, it: il rancore, pt: o rancor }
  - key: yearn
    level: C1
    en:
      term: to yearn
      example: It is natural to yearn for a quieter life.
      definition: to want something deeply
    es:
      term: anhelar
      example: Es natural anhelar una vida más tranquila.
      definition: desear algo con mucha intensidad
    translations: { fr: aspirer, de: sich sehnen, it: anelare, pt: ansiar }
  - key: remorse
    level: C1
    en:
      term: remorse
      example: He showed no remorse for lying.
      definition: painful regret for a wrong that you did
    es:
      term: el remordimiento
      example: No mostró ningún remordimiento por haber mentido.
      definition: pesar que queda tras haber obrado mal
    translations: { fr: le remords, de: die Reue, it: il rimorso, pt: o remorso }
  - key: reluctant
    level: C1
    en:
      term: reluctant
      example: He is reluctant to ask for help.
      definition: unwilling and slow to do something
    es:
      term: reacio
      example: Es reacio a pedir ayuda.
      definition: que se resiste a hacer algo
    translations: { fr: réticent, de: abgeneigt, it: riluttante, pt: relutante }
  - key: bewildered
    level: C1
    picture: confused-face
    en:
      term: bewildered
      example: Her reply left me bewildered.
      definition: so confused that you do not know how to react
    es:
      term: desconcertado
      example: Su respuesta me dejó desconcertado.
      definition: tan sorprendido que no sabe cómo reaccionar
    translations: { fr: déconcerté, de: verwirrt, it: sconcertato, pt: desconcertado }
  - key: disquiet
    level: C2
    en:
      term: disquiet
      example: The long silence filled her with disquiet.
      definition: a nagging lack of peace of mind
    es:
      term: el desasosiego
      example: Aquel largo silencio la llenó de desasosiego.
      definition: falta persistente de calma interior
    translations: { fr: l'inquiétude, de: die Unruhe, it: l'inquietudine, pt: o desassossego }
  - key: disdain
    level: C2
    en:
      term: disdain
      example: He dismissed the offer with disdain.
      definition: the feeling that something is beneath your respect
    es:
      term: el desdén
      example: Rechazó la oferta con desdén.
      definition: indiferencia que muestra desprecio
    translations: { fr: le dédain, de: die Verachtung, it: il disdegno, pt: o desdém }
  - key: elation
    level: C2
    en:
      term: elation
      example: The verdict was greeted with elation.
      definition: intense, triumphant joy
    es:
      term: el júbilo
      example: El veredicto fue recibido con júbilo.
      definition: alegría intensa que se muestra abiertamente
    translations: { fr: l'allégresse, de: das Hochgefühl, it: il giubilo, pt: o júbilo }
  - key: haughty
    level: C2
    en:
      term: haughty
      example: His haughty manner won him few friends.
      definition: behaving as if you were superior to others
    es:
      term: altivo
      example: Su carácter altivo le granjeó pocas amistades.
      definition: que se comporta como si fuera superior a los demás
    translations: { fr: hautain, de: hochmütig, it: altezzoso, pt: altivo }
  - key: equanimity
    level: C2
    en:
      term: equanimity
      example: She bore the criticism with equanimity.
      definition: steady calm in difficult situations
    es:
      term: la ecuanimidad
      example: Encajó las críticas con ecuanimidad.
      definition: serenidad de ánimo ante las dificultades
    translations: { fr: l'équanimité, de: der Gleichmut, it: l'equanimità, pt: a equanimidade }
  - key: taciturn
    level: C2
    en:
      term: taciturn
      example: He grew taciturn with age.
      definition: tending to say very little
    es:
      term: taciturno
      example: Con los años se volvió taciturno.
      definition: callado y poco dado a conversar
    translations: { fr: taciturne, de: wortkarg, it: taciturno, pt: taciturno }
