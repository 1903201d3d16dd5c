titles:
  en: The precise adjective
  es: El adjetivo preciso
picture: gem-stone
hue: cyan
level: C2
position: 30
scene: interview
entries:
  - key: arduous
    level: C2
    en:
      term: arduous
      example: It was a long and arduous process.
      definition: needing a great deal of effort
    es:
      term: arduo
      example: Fue un proceso largo y arduo.
      definition: que exige muchísimo esfuerzo
    translations: { fr: ardu, de: mühsam, it: arduo, pt: árduo }
  - key: tenacious
    level: C2
    en:
      term: tenacious
      example: She is a tenacious researcher.
      definition: never giving up on a goal
    es:
      term: tenaz
      example: Es una investigadora tenaz.
      definition: que no abandona lo que se propone
    translations: { fr: tenace, de: beharrlich, it: tenace, pt: tenaz }
  - key: diligent
    level: C2
    en:
      term: diligent
      example: He is a diligent and discreet employee.
      definition: working with steady care and effort
    es:
      term: diligente
      example: Es un empleado diligente y discreto.
      definition: que trabaja con cuidado y prontitud
    translations: { fr: diligent, de: fleißig, it: diligente, pt: diligente }
  - key: impeccable
    level: C2
    en:
      term: impeccable
      example: Her conduct has been impeccable.
      definition: without any fault
    es:
      term: intachable / impecable
      example: Su conducta ha sido intachable.
      definition: que no merece ningún reproche
    translations: { fr: irréprochable, de: tadellos, it: impeccabile, pt: impecável }
  - key: precocious
    level: C2
    en:
      term: precocious
      example: He showed a precocious talent for music.
      definition: developed at an unusually early age
    es:
      term: precoz
      example: Mostró un talento precoz para la música.
      definition: que se desarrolla antes de lo habitual
    translations: { fr: précoce, de: frühreif, it: precoce, pt: precoce }
  - key: undaunted
    level: C2
    en:
      term: undaunted
      example: He remained undaunted in the face of danger.
      definition: showing no fear in spite of difficulty
    es:
      term: impávido
      example: Permaneció impávido ante el peligro.
      definition: que no muestra miedo ante la dificultad
    translations: { fr: impavide, de: unerschrocken, it: impavido, pt: impávido }
  - key: paramount
    level: C2
    en:
      term: paramount
      example: The client's trust is paramount.
      definition: more important than anything else
    es:
      term: primordial
      example: La confianza del cliente es primordial.
      definition: más importante que todo lo demás
    translations: { fr: primordial, de: vorrangig, it: di primaria importanza, pt: primordial }
  - key: intrinsic
    level: C2
    en:
      term: intrinsic
      example: Work has an intrinsic value.
      definition: belonging to the very nature of something
    es:
      term: intrínseco
      example: El trabajo tiene un valor intrínseco.
      definition: propio de algo por sí mismo
    translations: { fr: intrinsèque, de: intrinsisch, it: intrinseco, pt: intrínseco }
  - key: resounding
    level: C2
    en:
      term: resounding
      example: The campaign was a resounding success.
      definition: complete and beyond doubt
    es:
      term: rotundo
      example: La campaña fue un éxito rotundo.
      definition: completo y que no deja dudas
    translations: { fr: retentissant, de: durchschlagend, it: clamoroso, pt: retumbante }
  - key: infallible
    level: C2
    en:
      term: infallible
      example: No method is infallible.
      definition: never wrong and never failing
    es:
      term: infalible
      example: Ningún método es infalible.
      definition: que nunca se equivoca ni falla
    translations: { fr: infaillible, de: unfehlbar, it: infallibile, pt: infalível }
  - key: inexorable
    level: C2
    en:
      term: inexorable
      example: The advance of technology is inexorable.
      definition: impossible to stop
    es:
      term: inexorable
      example: El avance de la tecnología es inexorable.
      definition: que no se puede detener ni evitar
    translations: { fr: inexorable, de: unaufhaltsam, it: inesorabile, pt: inexorável }
  - key: fortuitous
    level: C2
    en:
      term: fortuitous
      example: A fortuitous encounter changed my career.
      definition: happening by chance
    es:
      term: fortuito
      example: Un encuentro fortuito cambió mi carrera.
      definition: que ocurre por casualidad
    translations: { fr: fortuit, de: zufällig, it: fortuito, pt: fortuito }
  - key: austere
    level: C2
    en:
      term: austere
      example: His office is small and austere.
      definition: plain and without luxury
    es:
      term: austero
      example: Su despacho es pequeño y austero.
      definition: sobrio y sin lujos
    translations: { fr: austère, de: karg, it: austero, pt: austero }
  - key: ostentatious
    level: C2
    en:
      term: ostentatious
      example: He drives an ostentatious car.
      definition: meant to show off wealth
    es:
      term: ostentoso
      example: Conduce un coche ostentoso.
      definition: que busca exhibir riqueza
    translations: { fr: ostentatoire, de: protzig, it: vistoso, pt: ostentoso }
  - key: meager
    level: C2
    en:
      term: meager
      example: We worked with a meager budget.
      definition: too small in amount
    es:
      term: exiguo
      example: Trabajamos con un presupuesto exiguo.
      definition: escaso e insuficiente
    translations: { fr: maigre, de: dürftig, it: esiguo, pt: exíguo }
  - key: superfluous
    level: C2
    en:
      term: superfluous
      example: We eliminated all superfluous spending.
      definition: more than is needed
    es:
      term: superfluo
      example: Eliminamos todo gasto superfluo.
      definition: que sobra y no es necesario
    translations: { fr: superflu, de: überflüssig, it: superfluo, pt: supérfluo }
  - key: innocuous
    level: C2
    en:
      term: innocuous
      example: It seemed an innocuous comment.
      definition: causing no harm
    es:
      term: inocuo
      example: Parecía un comentario inocuo.
      definition: que no hace daño
    translations: { fr: anodin, de: harmlos, it: innocuo, pt: inócuo }
  - key: pernicious
    level: C2
    en:
      term: pernicious
      example: Fear has a pernicious effect on a team.
      definition: very harmful, often in a gradual way
    es:
      term: pernicioso
      example: El miedo tiene un efecto pernicioso en un equipo.
      definition: que causa un daño grave
    translations: { fr: pernicieux, de: verderblich, it: pernicioso, pt: pernicioso }
  - key: blatant
    level: C2
    en:
      term: blatant / flagrant
      example: It is a blatant violation of the rules.
      definition: bad in a completely obvious way
    es:
      term: flagrante
      example: Es una violación flagrante de las normas.
      definition: tan evidente que no necesita pruebas
    translations: { fr: flagrant, de: eklatant, it: flagrante, pt: flagrante }
  - key: clandestine
    level: C2
    en:
      term: clandestine
      example: They printed a clandestine newspaper.
      definition: done in secret because it is not allowed
    es:
      term: clandestino
      example: Imprimían un periódico clandestino.
      definition: hecho en secreto para evitar la ley
    translations: { fr: clandestin, de: heimlich, it: clandestino, pt: clandestino }
  - key: convoluted
    level: C2
    en:
      term: convoluted
      example: His reasoning is too convoluted.
      definition: complicated and hard to follow
    es:
      term: enrevesado
      example: Su razonamiento es demasiado enrevesado.
      definition: complicado y difícil de seguir
    translations: { fr: alambiqué, de: verworren, it: contorto, pt: intrincado }
  - key: fickle
    level: C2
    en:
      term: fickle
      example: Public opinion is fickle.
      definition: changing opinions or loyalties often
    es:
      term: voluble
      example: La opinión pública es voluble.
      definition: que cambia de parecer con facilidad
    translations: { fr: versatile, de: wankelmütig, it: volubile, pt: volúvel }
  - key: indolent
    level: C2
    en:
      term: indolent
      example: He was a brilliant but indolent student.
      definition: avoiding all effort
    es:
      term: indolente
      example: Era un estudiante brillante pero indolente.
      definition: que evita todo esfuerzo
    translations: { fr: indolent, de: träge, it: indolente, pt: indolente }
  - key: wayward
    level: C2
    en:
      term: wayward / unruly
      example: They didn't know what to do with their wayward son.
      definition: hard to control and unwilling to obey
    es:
      term: díscolo
      example: No sabían qué hacer con su hijo díscolo.
      definition: rebelde y poco dispuesto a obedecer
    translations: { fr: indocile, de: widerspenstig, it: indisciplinato, pt: rebelde }
  - key: belligerent
    level: C2
    en:
      term: belligerent
      example: He adopted a belligerent tone.
      definition: eager to argue or fight
    es:
      term: beligerante
      example: Adoptó un tono beligerante.
      definition: dispuesto a discutir o a pelear
    translations: { fr: belliqueux, de: streitlustig, it: bellicoso, pt: beligerante }
  - key: patronizing
    level: C2
    en:
      term: patronizing / condescending
      example: I can't stand his patronizing tone.
      definition: treating others as if they were less intelligent
    es:
      term: condescendiente
      example: No soporto su tono condescendiente.
      definition: que trata a otros con una amabilidad llena de superioridad
    translations: { fr: condescendant, de: herablassend, it: paternalistico, pt: condescendente }
  - key: callous
    level: C2
    en:
      term: callous / heartless
      example: Only a callous man would abandon a dog.
      definition: not caring at all about the suffering of others
    es:
      term: desalmado
      example: Solo un hombre desalmado abandonaría a un perro.
      definition: cruel e indiferente al dolor ajeno
    translations: { fr: sans cœur, de: herzlos, it: senza cuore, pt: desalmado }
  - key: abject
    level: C2
    en:
      term: abject / despicable
      example: It was an act of abject cowardice.
      definition: extremely low and without honor
    es:
      term: abyecto
      example: Fue un acto de cobardía abyecta.
      definition: vil y despreciable en extremo
    translations: { fr: abject, de: niederträchtig, it: abietto, pt: abjeto }
  - key: ill_fated
    level: C2
    en:
      term: ill-fated
      example: Nobody forgets that ill-fated day.
      definition: marked by bad luck and misfortune
    es:
      term: aciago
      example: Nadie olvida aquel día aciago.
      definition: marcado por la desgracia
    translations: { fr: funeste, de: unheilvoll, it: infausto, pt: fatídico }
  - key: dumbfounded
    level: C2
    picture: astonished-face
    en:
      term: dumbfounded
      example: The news left him dumbfounded.
      definition: too surprised to speak
    es:
      term: estupefacto
      example: La noticia lo dejó estupefacto.
      definition: tan sorprendido que no puede reaccionar
    translations: { fr: stupéfait, de: sprachlos, it: sbalordito, pt: estupefato }
