titles:
  en: Verbs to say more
  es: Verbos para decir más
picture: rocket
hue: primary
level: B1
position: 5
entries:
  - key: realize
    level: B1
    en:
      term: to realize
      example: I didn't realize it was so late.
      definition: to suddenly understand a fact
    es:
      term: darse cuenta
      example: No me di cuenta de que era tan tarde.
      definition: comprender algo de repente
    translations: { fr: se rendre compte, de: merken, it: rendersi conto, pt: dar-se conta }
  - key: tend_to
    level: B1
    en:
      term: to tend to
      example: We tend to have dinner late in summer.
      definition: to do something often or as a habit
    es:
      term: soler
      example: Solemos cenar tarde en verano.
      definition: hacer algo con frecuencia o por costumbre
    translations: { fr: avoir l'habitude de, de: gewöhnlich tun, it: essere solito, pt: costumar }
  - key: depend
    level: B1
    en:
      term: to depend
      example: The price depends on the size.
      definition: to be decided by something else
    es:
      term: depender
      example: El precio depende del tamaño.
      definition: estar condicionado por otra cosa
    translations: { fr: dépendre, de: abhängen, it: dipendere, pt: depender }
  - key: create
    level: B1
    en:
      term: to create
      example: They want to create a new game.
      definition: to make something that did not exist before
    es:
      term: crear
      example: Quieren crear un juego nuevo.
      definition: hacer algo que antes no existía
    translations: { fr: créer, de: erschaffen, it: creare, pt: criar }
  - key: protect
    level: B1
    picture: shield
    en:
      term: to protect
      example: This cream protects your skin from the sun.
      definition: to keep someone or something safe
    es:
      term: proteger
      example: Esta crema te protege la piel del sol.
      definition: evitar que alguien o algo sufra un daño
    translations: { fr: protéger, de: schützen, it: proteggere, pt: proteger }
  - key: reach
    level: B1
    en:
      term: to reach
      example: The temperature can reach forty degrees.
      definition: to get as far as a place or a level
    es:
      term: alcanzar
      example: La temperatura puede alcanzar los cuarenta grados.
      definition: llegar hasta un punto o un nivel
    translations: { fr: atteindre, de: erreichen, it: raggiungere, pt: alcançar }
  - key: deserve
    level: B1
    en:
      term: to deserve
      example: Our team deserves to win.
      definition: to have earned something by your actions
    es:
      term: merecer
      example: Nuestro equipo merece ganar.
      definition: ser digno de un premio o de un castigo
    translations: { fr: mériter, de: verdienen, it: meritare, pt: merecer }
  - key: hate
    level: B1
    en:
      term: to hate
      example: I hate getting up early.
      definition: to dislike very strongly
    es:
      term: odiar
      example: Odio levantarme temprano.
      definition: sentir un rechazo muy fuerte
    translations: { fr: détester, de: hassen, it: odiare, pt: odiar }
  - key: shout
    level: B1
    en:
      term: to shout
      example: There is no need to shout.
      definition: to say something very loudly
    es:
      term: gritar
      example: No hace falta gritar.
      definition: levantar mucho la voz
    translations: { fr: crier, de: schreien, it: gridare, pt: gritar }
  - key: hit
    level: B1
    en:
      term: to hit
      example: You have to hit the ball harder.
      definition: to touch something quickly and with force
    es:
      term: golpear
      example: Tienes que golpear la pelota más fuerte.
      definition: dar con fuerza contra algo
    translations: { fr: frapper, de: schlagen, it: colpire, pt: bater }
  - key: grab
    level: B1
    en:
      term: to grab
      example: She grabbed my arm so as not to fall.
      definition: to take something suddenly with your hand
    es:
      term: agarrar
      example: Me agarró del brazo para no caerse.
      definition: tomar algo con fuerza con la mano
    translations: { fr: saisir, de: packen, it: afferrare, pt: agarrar }
  - key: drag
    level: B1
    en:
      term: to drag
      example: Don't drag the chair across the floor.
      definition: to pull something along the ground
    es:
      term: arrastrar
      example: No arrastres la silla por el suelo.
      definition: mover algo por el suelo tirando de ello
    translations: { fr: traîner, de: schleifen, it: trascinare, pt: arrastar }
  - key: approach
    level: B1
    en:
      term: to approach
      example: The train is approaching the station.
      definition: to come nearer
    es:
      term: acercarse
      example: El tren se acerca a la estación.
      definition: ponerse a menos distancia
    translations: { fr: s'approcher, de: sich nähern, it: avvicinarsi, pt: aproximar-se }
  - key: belong
    level: B1
    en:
      term: to belong
      example: This land belongs to my family.
      definition: to be owned by someone, or be part of a group
    es:
      term: pertenecer
      example: Esta tierra pertenece a mi familia.
      definition: ser de alguien o formar parte de un grupo
    translations: { fr: appartenir, de: gehören, it: appartenere, pt: pertencer }
  - key: contain
    level: B1
    en:
      term: to contain
      example: This drink contains a lot of sugar.
      definition: to have something inside
    es:
      term: contener
      example: Esta bebida contiene mucho azúcar.
      definition: llevar algo dentro
    translations: { fr: contenir, de: enthalten, it: contenere, pt: conter }
  - key: last
    level: B1
    en:
      term: to last
      example: The movie lasts two hours.
      definition: to continue for a period of time
    es:
      term: durar
      example: La película dura dos horas.
      definition: continuar por cierto tiempo
    translations: { fr: durer, de: dauern, it: durare, pt: durar }
  - key: increase
    level: B1
    en:
      term: to increase
      example: Prices increase every year.
      definition: to become or make bigger in amount
    es:
      term: aumentar
      example: Los precios aumentan cada año.
      definition: crecer o hacer más grande una cantidad
    translations: { fr: augmenter, de: steigen / erhöhen, it: aumentare, pt: aumentar }
  - key: reduce
    level: B1
    en:
      term: to reduce
      example: We need to reduce our expenses.
      definition: to make smaller in size or amount
    es:
      term: reducir
      example: Necesitamos reducir nuestros gastos.
      definition: hacer más pequeño un tamaño o una cantidad
    translations: { fr: réduire, de: verringern, it: ridurre, pt: reduzir }
  - key: cause
    level: B1
    en:
      term: to cause
      example: The snow caused many delays.
      definition: to make something happen
    es:
      term: causar
      example: La nieve causó muchos retrasos.
      definition: producir un efecto
    translations: { fr: causer, de: verursachen, it: causare, pt: causar }
  - key: affect
    level: B1
    en:
      term: to affect
      example: The strike affects all flights.
      definition: to produce a change in someone or something
    es:
      term: afectar
      example: La huelga afecta a todos los vuelos.
      definition: producir un cambio, a menudo negativo, en alguien o algo
    translations: { fr: affecter, de: sich auswirken auf, it: incidere su, pt: afetar }
  - key: notice
    level: B1
    en:
      term: to notice
      example: Did you notice anything strange?
      definition: to see or feel that something is there
    es:
      term: notar
      example: ¿Notaste algo raro?
      definition: ver o sentir que algo ocurre
    translations: { fr: remarquer, de: bemerken, it: notare, pt: notar }
  - key: observe
    level: B1
    en:
      term: to observe
      example: We observe the birds from the window.
      definition: to watch carefully
    es:
      term: observar
      example: Observamos los pájaros desde la ventana.
      definition: mirar con atención
    translations: { fr: observer, de: beobachten, it: osservare, pt: observar }
  - key: compare
    level: B1
    en:
      term: to compare
      example: I always compare prices before buying.
      definition: to look at how things are alike or different
    es:
      term: comparar
      example: Siempre comparo precios antes de comprar.
      definition: examinar en qué se parecen o se diferencian dos cosas
    translations: { fr: comparer, de: vergleichen, it: confrontare, pt: comparar }
  - key: separate
    level: B1
    en:
      term: to separate
      example: A river separates the two towns.
      definition: to move or keep things apart
    es:
      term: separar
      example: Un río separa los dos pueblos.
      definition: poner distancia entre dos cosas
    translations: { fr: séparer, de: trennen, it: separare, pt: separar }
  - key: surround
    level: B1
    en:
      term: to surround
      example: Mountains surround the city.
      definition: to be on every side of something
    es:
      term: rodear
      example: Las montañas rodean la ciudad.
      definition: estar alrededor de algo
    translations: { fr: entourer, de: umgeben, it: circondare, pt: cercar }
  - key: destroy
    level: B1
    en:
      term: to destroy
      example: The fire destroyed the bridge.
      definition: to damage something so badly that it no longer exists
    es:
      term: destruir
      example: El fuego destruyó el puente.
      definition: dañar algo hasta que deja de existir
    translations: { fr: détruire, de: zerstören, it: distruggere, pt: destruir }
  - key: force
    level: B1
    en:
      term: to force
      example: Nobody can force you to sign.
      definition: to make someone do what they do not want to do
    es:
      term: obligar
      example: Nadie te puede obligar a firmar.
      definition: hacer que alguien actúe contra su voluntad
    translations: { fr: obliger, de: zwingen, it: costringere, pt: obrigar }
  - key: prevent
    level: B1
    en:
      term: to prevent
      example: The noise prevents me from sleeping.
      definition: to stop something from happening
    es:
      term: impedir
      example: El ruido me impide dormir.
      definition: hacer que algo no sea posible
    translations: { fr: empêcher, de: verhindern, it: impedire, pt: impedir }
  - key: dare
    level: B1
    en:
      term: to dare
      example: I don't dare to jump from here.
      definition: to be brave enough to do something
    es:
      term: atreverse
      example: No me atrevo a saltar desde aquí.
      definition: tener el valor de hacer algo
    translations: { fr: oser, de: sich trauen, it: osare, pt: atrever-se }
  - key: pretend
    level: B1
    en:
      term: to pretend
      example: The boy pretends to be asleep.
      definition: to act as if something were true when it is not
    es:
      term: fingir
      example: El niño finge estar dormido.
      definition: hacer creer algo que no es verdad
    translations: { fr: faire semblant, de: "so tun, als ob", it: fingere, pt: fingir }
