titles:
  en: Everyday verbs
  es: Verbos de cada día
picture: gear
hue: primary
level: A2
position: 10
entries:
  - key: have_to
    level: A2
    en:
      term: to have to
      example: I have to work tomorrow.
      definition: to need to do something
    es:
      term: tener que
      example: Tengo que trabajar mañana.
      definition: estar obligado a hacer algo
    translations: { fr: devoir (nécessité), de: müssen, it: dovere (necessità), pt: ter que }
  - key: must
    level: A2
    en:
      term: must / should
      example: You must rest more.
      definition: used to say what is right or necessary
    es:
      term: deber
      example: Debes descansar más.
      definition: tener la obligación de hacer algo
    translations: { fr: "devoir (conseil, obligation)", de: sollen, it: "dovere (consiglio, obbligo)", pt: dever }
  - key: have
    level: A2
    en:
      term: to have (done something)
      example: We have finished the work.
      definition: the helper verb of the perfect tenses
    es:
      term: haber
      example: Hemos terminado el trabajo.
      definition: verbo auxiliar de los tiempos compuestos
    translations: { fr: avoir (auxiliaire), de: haben (Hilfsverb), it: avere (ausiliare), pt: ter (auxiliar) }
  - key: happen
    level: A2
    en:
      term: to happen
      example: What happened yesterday?
      definition: to take place
    es:
      term: pasar / ocurrir
      example: ¿Qué pasó ayer?
      definition: tener lugar un hecho
    translations: { fr: se passer, de: passieren, it: succedere, pt: acontecer }
  - key: get
    level: A2
    en:
      term: to get
      example: Where can I get a map?
      definition: to come to have something
    es:
      term: conseguir / obtener
      example: ¿Dónde puedo conseguir un mapa?
      definition: llegar a tener algo
    translations: { fr: obtenir, de: bekommen, it: ottenere, pt: conseguir }
  - key: keep
    level: A2
    en:
      term: to keep
      example: We must keep the kitchen clean.
      definition: to make something stay as it is
    es:
      term: mantener
      example: Debemos mantener limpia la cocina.
      definition: hacer que algo siga igual
    translations: { fr: garder, de: halten, it: mantenere, pt: manter }
  - key: be_left
    level: A2
    en:
      term: to be left
      example: Only two tickets are left.
      definition: to remain when the rest has gone
    es:
      term: quedar
      example: Solo quedan dos entradas.
      definition: seguir habiendo una parte de algo
    translations: { fr: rester, de: übrig sein, it: rimanere, pt: restar }
  - key: become
    level: A2
    en:
      term: to become
      example: The town became a big city.
      definition: to start to be something else
    es:
      term: convertirse
      example: El pueblo se convirtió en una gran ciudad.
      definition: pasar a ser otra cosa
    translations: { fr: devenir, de: werden, it: diventare, pt: tornar-se }
  - key: take_out
    level: A2
    en:
      term: to take out
      example: I need to take out some money.
      definition: to move something from inside a place
    es:
      term: sacar
      example: Necesito sacar dinero.
      definition: poner algo fuera del lugar donde estaba
    translations: { fr: sortir / retirer, de: herausnehmen, it: tirare fuori, pt: tirar / sacar }
  - key: put_in
    level: A2
    en:
      term: to put in
      example: Open the box and put the books in.
      definition: to place something inside
    es:
      term: meter
      example: Abre la caja y mete los libros.
      definition: poner algo dentro
    translations: { fr: mettre dedans, de: hineinlegen, it: mettere dentro, pt: colocar dentro }
  - key: remove
    level: A2
    en:
      term: to remove
      example: How can I remove this stain?
      definition: to take something away
    es:
      term: quitar
      example: ¿Cómo puedo quitar esta mancha?
      definition: separar algo del lugar donde está
    translations: { fr: enlever, de: entfernen, it: togliere, pt: remover }
  - key: lift
    level: A2
    picture: person-lifting-weights
    en:
      term: to lift
      example: I can't lift this suitcase.
      definition: to move something up
    es:
      term: levantar
      example: No puedo levantar esta maleta.
      definition: mover algo hacia arriba
    translations: { fr: soulever, de: heben, it: sollevare, pt: levantar }
  - key: drop
    level: A2
    en:
      term: to drop
      example: She dropped the keys on the table.
      definition: to let something fall
    es:
      term: dejar caer
      example: Dejó caer las llaves sobre la mesa.
      definition: soltar algo que tienes en la mano
    translations: { fr: laisser tomber, de: fallen lassen, it: far cadere, pt: deixar cair }
  - key: add
    level: A2
    picture: plus
    en:
      term: to add
      example: Add a little salt.
      definition: to put one more thing with the others
    es:
      term: añadir / agregar
      example: Añade un poco de sal.
      definition: poner una cosa más
    translations: { fr: ajouter, de: hinzufügen, it: aggiungere, pt: acrescentar }
  - key: pour
    level: A2
    picture: pouring-liquid
    en:
      term: to pour
      example: Pour the milk into the glass.
      definition: to make a liquid flow out of a container
    es:
      term: echar / verter
      example: Echa la leche en el vaso.
      definition: hacer que un líquido caiga en un lugar
    translations: { fr: verser, de: gießen, it: versare, pt: despejar }
  - key: cover
    level: A2
    en:
      term: to cover
      example: Snow covers the mountains.
      definition: to be or put something over another thing
    es:
      term: cubrir
      example: La nieve cubre las montañas.
      definition: estar o poner algo encima de otra cosa
    translations: { fr: couvrir, de: bedecken, it: coprire, pt: cobrir }
  - key: hide
    level: A2
    en:
      term: to hide
      example: Where can I hide the gift?
      definition: to put something where nobody can see it
    es:
      term: esconder
      example: ¿Dónde puedo esconder el regalo?
      definition: poner algo donde nadie lo vea
    translations: { fr: cacher, de: verstecken, it: nascondere, pt: esconder }
  - key: receive
    level: A2
    en:
      term: to receive
      example: I received your message this morning.
      definition: to get what someone gives or sends you
    es:
      term: recibir
      example: Recibí tu mensaje esta mañana.
      definition: tomar lo que alguien te da o te envía
    translations: { fr: recevoir, de: erhalten, it: ricevere, pt: receber }
  - key: offer
    level: A2
    en:
      term: to offer
      example: They offered me a job.
      definition: to ask if someone would like to have something
    es:
      term: ofrecer
      example: Me ofrecieron un trabajo.
      definition: decir a alguien que puede tener algo si quiere
    translations: { fr: proposer, de: anbieten, it: offrire, pt: oferecer }
  - key: borrow
    level: A2
    en:
      term: to borrow
      example: I have to borrow some money.
      definition: to use something of another person's and give it back later
    es:
      term: pedir prestado
      example: Tengo que pedir prestado algo de dinero.
      definition: solicitar algo para usarlo y devolverlo después
    translations: { fr: emprunter, de: sich leihen, it: prendere in prestito, pt: pegar emprestado }
  - key: lend
    level: A2
    en:
      term: to lend
      example: Can you lend me your umbrella?
      definition: to let someone use your things for a time
    es:
      term: prestar
      example: ¿Me puedes prestar tu paraguas?
      definition: dejar algo tuyo a alguien por un tiempo
    translations: { fr: prêter, de: verleihen, it: prestare, pt: emprestar }
  - key: prepare
    level: A2
    en:
      term: to prepare
      example: I am going to prepare dinner.
      definition: to get something ready
    es:
      term: preparar
      example: Voy a preparar la cena.
      definition: dejar algo listo
    translations: { fr: préparer, de: vorbereiten, it: preparare, pt: preparar }
  - key: serve
    level: A2
    en:
      term: to serve
      example: They serve breakfast at eight.
      definition: to give food or drink to people
    es:
      term: servir
      example: Sirven el desayuno a las ocho.
      definition: dar comida o bebida a alguien
    translations: { fr: servir, de: servieren, it: servire, pt: servir }
  - key: taste
    level: A2
    en:
      term: to taste
      example: Do you want to taste the soup?
      definition: to eat a little to see what it is like
    es:
      term: probar
      example: ¿Quieres probar la sopa?
      definition: comer un poco de algo para ver cómo está
    translations: { fr: goûter, de: probieren, it: assaggiare, pt: provar }
  - key: smell
    level: A2
    en:
      term: to smell
      example: This bread smells very good.
      definition: to have or notice a scent
    es:
      term: oler
      example: Este pan huele muy bien.
      definition: tener o notar un aroma
    translations: { fr: sentir, de: riechen, it: odorare / profumare, pt: cheirar }
  - key: shake
    level: A2
    en:
      term: to shake
      example: Shake the bottle before opening it.
      definition: to move something quickly up and down
    es:
      term: agitar
      example: Agita la botella antes de abrirla.
      definition: mover algo rápido de un lado a otro
    translations: { fr: secouer, de: schütteln, it: agitare, pt: agitar }
  - key: take_care_of
    level: A2
    en:
      term: to take care of
      example: I take care of my grandmother on Sundays.
      definition: to look after someone
    es:
      term: cuidar
      example: Cuido a mi abuela los domingos.
      definition: ocuparse de que alguien esté bien
    translations: { fr: s'occuper de, de: sich kümmern um, it: prendersi cura di, pt: cuidar de }
  - key: continue
    level: A2
    en:
      term: to continue
      example: We can continue tomorrow.
      definition: to go on without ending
    es:
      term: continuar
      example: Podemos continuar mañana.
      definition: seguir haciendo algo
    translations: { fr: continuer, de: weitermachen, it: continuare, pt: continuar }
  - key: appear
    level: A2
    en:
      term: to appear
      example: Your name doesn't appear on the list.
      definition: to be seen or start to be seen
    es:
      term: aparecer
      example: Tu nombre no aparece en la lista.
      definition: dejarse ver
    translations: { fr: apparaître, de: erscheinen, it: apparire, pt: aparecer }
  - key: disappear
    level: A2
    en:
      term: to disappear
      example: My keys have disappeared.
      definition: to go out of sight
    es:
      term: desaparecer
      example: Mis llaves han desaparecido.
      definition: dejar de estar a la vista
    translations: { fr: disparaître, de: verschwinden, it: sparire, pt: desaparecer }
  - key: discover
    level: A2
    en:
      term: to discover
      example: Yesterday we discovered a very good restaurant.
      definition: to find something for the first time
    es:
      term: descubrir
      example: Ayer descubrimos un restaurante muy bueno.
      definition: encontrar algo que no conocías
    translations: { fr: découvrir, de: entdecken, it: scoprire, pt: descobrir }
  - key: avoid
    level: A2
    en:
      term: to avoid
      example: I leave early to avoid the traffic.
      definition: to stay away from something bad
    es:
      term: evitar
      example: Salgo temprano para evitar el tráfico.
      definition: hacer lo posible para que algo no te pase
    translations: { fr: éviter, de: vermeiden, it: evitare, pt: evitar }
  - key: ring
    level: A2
    en:
      term: to ring
      example: Your phone is ringing.
      definition: to make the sound of a bell or a phone
    es:
      term: sonar
      example: Tu teléfono está sonando.
      definition: hacer ruido un timbre o un teléfono
    translations: { fr: sonner, de: klingeln, it: squillare, pt: tocar }
  - key: miss
    level: A2
    en:
      term: to miss
      example: I miss my family.
      definition: to be sad because someone is not with you
    es:
      term: echar de menos / extrañar
      example: Echo de menos a mi familia.
      definition: sentir tristeza porque alguien no está
    translations: { fr: manquer (tu me manques), de: vermissen, it: sentire la mancanza di, pt: sentir falta de }
  - key: worry
    level: A2
    picture: worried-face
    en:
      term: to worry
      example: My mother worries about everything.
      definition: to keep thinking that something bad may happen
    es:
      term: preocuparse
      example: Mi madre se preocupa por todo.
      definition: pensar con miedo en lo que puede pasar
    translations: { fr: s'inquiéter, de: sich Sorgen machen, it: preoccuparsi, pt: preocupar-se }
  - key: love
    level: A2
    picture: smiling-face-with-heart-eyes
    en:
      term: to love (like a lot)
      example: I love this song.
      definition: to like very much
    es:
      term: encantar
      example: Me encanta esta canción.
      definition: gustar muchísimo
    translations: { fr: adorer, de: sehr gern mögen, it: piacere molto, pt: adorar }
