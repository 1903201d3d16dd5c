titles:
  en: Linking words
  es: Palabras de enlace
picture: link
hue: secondary
level: A2
position: 50
entries:
  - key: already
    level: A2
    en:
      term: already
      example: The train has already left.
      definition: before now
    es:
      term: ya
      example: El tren ya ha salido.
      definition: antes de ahora
    translations: { fr: déjà, de: schon, it: già, pt: já }
  - key: still
    level: A2
    en:
      term: still / yet
      example: I still live with my parents.
      definition: up to now
    es:
      term: todavía / aún
      example: Todavía vivo con mis padres.
      definition: hasta este momento
    translations: { fr: encore, de: noch, it: ancora, pt: ainda }
  - key: almost
    level: A2
    en:
      term: almost
      example: It is almost ten.
      definition: not completely, but very near
    es:
      term: casi
      example: Son casi las diez.
      definition: por muy poco
    translations: { fr: presque, de: fast, it: quasi, pt: quase }
  - key: ago
    level: A2
    en:
      term: ago
      example: I arrived two days ago.
      definition: counting back from now
    es:
      term: hace
      example: Llegué hace dos días.
      definition: indica cuánto tiempo ha pasado
    translations: { fr: il y a, de: vor (zeitlich), it: fa, pt: há }
  - key: time
    level: A2
    en:
      term: time (occasion)
      example: It is my first time in Mexico.
      definition: a moment when something happens
    es:
      term: la vez
      example: Es mi primera vez en México.
      definition: cada ocasión en que pasa algo
    translations: { fr: la fois, de: das Mal, it: la volta, pt: a vez }
  - key: once
    level: A2
    en:
      term: once
      example: I go swimming once a week.
      definition: one time
    es:
      term: una vez
      example: Voy a nadar una vez a la semana.
      definition: en una sola ocasión
    translations: { fr: une fois, de: einmal, it: una volta, pt: uma vez }
  - key: moment
    level: A2
    en:
      term: moment
      example: One moment, please.
      definition: a very short time
    es:
      term: el momento
      example: Un momento, por favor.
      definition: tiempo muy corto
    translations: { fr: le moment, de: der Moment, it: il momento, pt: o momento }
  - key: so
    level: A2
    en:
      term: so (in that case)
      example: So, what do we do now?
      definition: if that is how things are
    es:
      term: entonces
      example: Entonces, ¿qué hacemos ahora?
      definition: en ese caso
    translations: { fr: alors, de: also, it: allora, pt: então }
  - key: so_degree
    level: A2
    en:
      term: so (to that degree)
      example: Why is it so expensive?
      definition: to such a high level
    es:
      term: tan
      example: ¿Por qué es tan caro?
      definition: hasta ese punto
    translations: { fr: si, de: so, it: così (tanto), pt: tão }
  - key: so_much
    level: A2
    en:
      term: so much
      example: Don't work so much.
      definition: such a large amount
    es:
      term: tanto
      example: No trabajes tanto.
      definition: una cantidad así de grande
    translations: { fr: autant, de: so viel, it: tanto, pt: tanto }
  - key: like_this
    level: A2
    en:
      term: like this
      example: You have to do it like this.
      definition: in the way that I am showing
    es:
      term: así
      example: Tienes que hacerlo así.
      definition: de esta manera
    translations: { fr: comme ça, de: auf diese Weise, it: così, pt: assim }
  - key: quite
    level: A2
    en:
      term: quite
      example: The test was quite easy.
      definition: more than a little
    es:
      term: bastante
      example: El examen fue bastante fácil.
      definition: más que un poco
    translations: { fr: assez, de: ziemlich, it: abbastanza, pt: bastante }
  - key: even
    level: A2
    en:
      term: even
      example: He works even on Sundays.
      definition: used to add something surprising
    es:
      term: incluso
      example: Trabaja incluso los domingos.
      definition: se usa para añadir algo que sorprende
    translations: { fr: même, de: sogar, it: perfino, pt: até mesmo }
  - key: not_even
    level: A2
    en:
      term: not even
      example: Nobody knows, not even my mother.
      definition: used to stress a surprising negative
    es:
      term: ni siquiera
      example: Nadie lo sabe, ni siquiera mi madre.
      definition: se usa para reforzar una negación
    translations: { fr: même pas, de: nicht einmal, it: nemmeno, pt: nem sequer }
  - key: besides
    level: A2
    en:
      term: besides
      example: It is late, and besides, it is raining.
      definition: used to add another reason
    es:
      term: además
      example: Es tarde y, además, está lloviendo.
      definition: se usa para añadir otra razón
    translations: { fr: en plus, de: außerdem, it: inoltre, pt: além disso }
  - key: however
    level: A2
    en:
      term: however
      example: It is small; however, it is very comfortable.
      definition: a more formal way to say but
    es:
      term: sin embargo
      example: Es pequeño; sin embargo, es muy cómodo.
      definition: forma más formal de decir pero
    translations: { fr: cependant, de: jedoch, it: tuttavia, pt: no entanto }
  - key: although
    level: A2
    en:
      term: although
      example: I am going out, although I am tired.
      definition: in spite of the fact that
    es:
      term: aunque
      example: Voy a salir, aunque estoy cansado.
      definition: a pesar de que
    translations: { fr: bien que, de: obwohl, it: anche se, pt: embora }
  - key: while
    level: A2
    en:
      term: while
      example: I listen to music while I cook.
      definition: at the same time as
    es:
      term: mientras
      example: Escucho música mientras cocino.
      definition: al mismo tiempo que
    translations: { fr: pendant que, de: während (Konjunktion), it: mentre, pt: enquanto }
  - key: during
    level: A2
    en:
      term: during
      example: I slept during the flight.
      definition: in the time that something lasts
    es:
      term: durante
      example: Dormí durante el vuelo.
      definition: en el tiempo que dura algo
    translations: { fr: pendant, de: während (Präposition), it: durante, pt: durante }
  - key: since
    level: A2
    en:
      term: since
      example: I have lived here since January.
      definition: from a time in the past
    es:
      term: desde
      example: Vivo aquí desde enero.
      definition: a partir de un momento o un lugar
    translations: { fr: depuis, de: seit, it: da, pt: desde }
  - key: until
    level: A2
    en:
      term: until
      example: The store is open until nine.
      definition: up to a certain time
    es:
      term: hasta
      example: La tienda está abierta hasta las nueve.
      definition: indica el momento o el lugar en que algo termina
    translations: { fr: jusqu'à, de: bis, it: fino a, pt: até }
  - key: about
    level: A2
    en:
      term: about
      example: I am reading a book about Peru.
      definition: on the subject of
    es:
      term: sobre
      example: Estoy leyendo un libro sobre Perú.
      definition: acerca de
    translations: { fr: sur, de: über, it: su, pt: sobre }
  - key: neither
    level: A2
    en:
      term: neither / either
      example: I don't eat meat either.
      definition: also not
    es:
      term: tampoco
      example: Yo tampoco como carne.
      definition: se usa para añadir otra negación
    translations: { fr: non plus, de: auch nicht, it: neanche, pt: também não }
  - key: both
    level: A2
    en:
      term: both
      example: Both hotels are good.
      definition: the one and the other
    es:
      term: ambos
      example: Ambos hoteles son buenos.
      definition: los dos
    translations: { fr: les deux, de: beide, it: entrambi, pt: ambos }
  - key: just
    level: A2
    en:
      term: just
      example: You arrived just in time.
      definition: at that exact moment or place
    es:
      term: justo
      example: Llegaste justo a tiempo.
      definition: en el momento o el lugar exacto
    translations: { fr: juste, de: gerade, it: proprio, pt: bem (exatamente) }
  - key: exactly
    level: A2
    en:
      term: exactly
      example: That is exactly what I want.
      definition: no more and no less
    es:
      term: exactamente
      example: Eso es exactamente lo que quiero.
      definition: ni más ni menos
    translations: { fr: exactement, de: genau, it: esattamente, pt: exatamente }
  - key: probably
    level: A2
    en:
      term: probably
      example: I will probably arrive late.
      definition: almost surely
    es:
      term: probablemente
      example: Probablemente llegaré tarde.
      definition: casi seguro
    translations: { fr: probablement, de: wahrscheinlich, it: probabilmente, pt: provavelmente }
  - key: simply
    level: A2
    en:
      term: simply
      example: I simply don't have time.
      definition: only that and nothing more
    es:
      term: simplemente
      example: Simplemente no tengo tiempo.
      definition: solo eso y nada más
    translations: { fr: simplement, de: einfach, it: semplicemente, pt: simplesmente }
  - key: actually
    level: A2
    en:
      term: actually
      example: Actually, I am from Canada.
      definition: in fact
    es:
      term: en realidad
      example: En realidad, soy de Canadá.
      definition: se usa para decir cómo son de verdad las cosas
    translations: { fr: en fait, de: eigentlich, it: in realtà, pt: na verdade }
  - key: quickly
    level: A2
    en:
      term: quickly
      example: Children learn quickly.
      definition: in little time
    es:
      term: rápidamente
      example: Los niños aprenden rápidamente.
      definition: en poco tiempo
    translations: { fr: rapidement, de: schnell, it: rapidamente, pt: rapidamente }
  - key: carefully
    level: A2
    en:
      term: carefully
      example: Open the box carefully.
      definition: with attention, to avoid harm
    es:
      term: con cuidado
      example: Abre la caja con cuidado.
      definition: con atención, para evitar daños
    translations: { fr: avec précaution, de: vorsichtig, it: con attenzione, pt: com cuidado }
  - key: suddenly
    level: A2
    en:
      term: suddenly
      example: Suddenly it started to rain.
      definition: fast and without warning
    es:
      term: de repente
      example: De repente empezó a llover.
      definition: sin aviso
    translations: { fr: soudain, de: plötzlich, it: all'improvviso, pt: de repente }
  - key: everywhere
    level: A2
    en:
      term: everywhere
      example: There are tourists everywhere.
      definition: in all places
    es:
      term: en todas partes
      example: Hay turistas en todas partes.
      definition: en cualquier lugar
    translations: { fr: partout, de: überall, it: dappertutto, pt: em todo lugar }
  - key: with_me
    level: A2
    en:
      term: with me
      example: Do you want to come with me?
      definition: in my company
    es:
      term: conmigo
      example: ¿Quieres venir conmigo?
      definition: en mi compañía
    translations: { fr: avec moi, de: mit mir, it: con me, pt: comigo }
