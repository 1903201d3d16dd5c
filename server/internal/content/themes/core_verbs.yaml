titles:
  en: Essential verbs
  es: Verbos esenciales
picture: high-voltage
hue: warning
level: A1
position: 20
entries:
  - key: be_identity
    level: A1
    en:
      term: to be (who or what)
      example: I am Ana and this is Luis.
      definition: the verb that gives a name, a job or a quality
    es:
      term: ser
      example: Yo soy Ana y este es Luis.
      definition: verbo para decir el nombre, la profesión o una cualidad
    translations: { fr: être (identité), de: sein (Identität), it: essere, pt: ser }
  - key: be_state
    level: A1
    en:
      term: to be (state or place)
      example: We are at home.
      definition: the verb that tells where you find someone or how they feel
    es:
      term: estar
      example: Estamos en casa.
      definition: encontrarse en un lugar o sentirse de una manera
    translations: { fr: être (état ou lieu), de: sein (Zustand oder Ort), it: stare, pt: estar }
  - key: go
    level: A1
    en:
      term: to go (movement)
      example: I go to work by bus.
      definition: to move from here to another place
    es:
      term: ir
      example: Voy al trabajo en autobús.
      definition: moverse de aquí a otro lugar
    translations: { fr: aller, de: gehen, it: andare, pt: ir }
  - key: do
    level: A1
    en:
      term: to do / to make
      example: What do you do on Sundays?
      definition: to carry out an action or create something
    es:
      term: hacer
      example: ¿Qué haces los domingos?
      definition: realizar una acción o crear algo
    translations: { fr: faire, de: machen, it: fare, pt: fazer }
  - key: be_able_to
    level: A1
    en:
      term: to be able to / can
      example: Can you help me?
      definition: to have the skill or the chance for something
    es:
      term: poder
      example: ¿Puedes ayudarme?
      definition: tener la capacidad o el permiso para algo
    translations: { fr: pouvoir, de: können, it: potere, pt: poder }
  - key: there_is
    level: A1
    en:
      term: there is / there are
      example: There is a park near here.
      definition: used to say that something exists in a place
    es:
      term: hay
      example: Hay un parque cerca de aquí.
      definition: se usa para decir que algo existe en un lugar
    translations: { fr: il y a, de: es gibt, it: c'è / ci sono, pt: há }
  - key: say
    level: A1
    en:
      term: to say
      example: She always says hello.
      definition: to put an idea into words
    es:
      term: decir
      example: Ella siempre dice hola.
      definition: expresar una idea con palabras
    translations: { fr: dire, de: sagen, it: dire, pt: dizer }
  - key: see
    level: A1
    picture: eyes
    en:
      term: to see
      example: I see the sea from my window.
      definition: to notice with your eyes
    es:
      term: ver
      example: Veo el mar desde mi ventana.
      definition: percibir con los ojos
    translations: { fr: voir, de: sehen, it: vedere, pt: ver }
  - key: know
    level: A1
    en:
      term: to know (a fact)
      example: I know where you live.
      definition: to have information in your mind
    es:
      term: saber
      example: Sé dónde vives.
      definition: tener una información en la mente
    translations: { fr: savoir, de: wissen, it: sapere, pt: saber }
  - key: give
    level: A1
    en:
      term: to give
      example: I give water to the dog.
      definition: to hand something to another person
    es:
      term: dar
      example: Le doy agua al perro.
      definition: entregar algo a otra persona
    translations: { fr: donner, de: geben, it: dare, pt: dar }
  - key: come
    level: A1
    en:
      term: to come
      example: Do you want to come to my house?
      definition: to move toward the person who is speaking
    es:
      term: venir
      example: ¿Quieres venir a mi casa?
      definition: moverse hacia la persona que habla
    translations: { fr: venir, de: kommen, it: venire, pt: vir }
  - key: like
    level: A1
    picture: thumbs-up
    en:
      term: to like
      example: I like music.
      definition: to think that something is nice
    es:
      term: gustar
      example: Me gusta la música.
      definition: parecer bueno o agradable a alguien
    translations: { fr: aimer bien, de: mögen, it: piacere, pt: gostar }
  - key: need
    level: A1
    en:
      term: to need
      example: I need a new coat.
      definition: to want something because you must have it
    es:
      term: necesitar
      example: Necesito un abrigo nuevo.
      definition: no poder estar sin algo
    translations: { fr: avoir besoin de, de: brauchen, it: avere bisogno di, pt: precisar }
  - key: think
    level: A1
    picture: thinking-face
    en:
      term: to think
      example: I think about my family every day.
      definition: to use your mind
    es:
      term: pensar
      example: Pienso en mi familia todos los días.
      definition: usar la mente para formar ideas
    translations: { fr: penser, de: denken, it: pensare, pt: pensar }
  - key: put
    level: A1
    en:
      term: to put
      example: I put the keys on the table.
      definition: to move something to a place and leave it there
    es:
      term: poner
      example: Pongo las llaves en la mesa.
      definition: colocar algo en un lugar
    translations: { fr: mettre, de: stellen / legen, it: mettere, pt: pôr }
  - key: take
    level: A1
    en:
      term: to take
      example: We take the train at eight.
      definition: to get something with your hand, or to use a bus or train
    es:
      term: tomar
      example: Tomamos el tren a las ocho.
      definition: agarrar algo con la mano, o usar un autobús o un tren
    translations: { fr: prendre, de: nehmen, it: prendere, pt: pegar }
  - key: look
    level: A1
    en:
      term: to look
      example: Look at this photo.
      definition: to turn your eyes toward something
    es:
      term: mirar
      example: Mira esta foto.
      definition: dirigir los ojos hacia algo
    translations: { fr: regarder, de: schauen, it: guardare, pt: olhar }
  - key: listen
    level: A1
    picture: headphone
    en:
      term: to listen
      example: I listen to the radio in the car.
      definition: to pay attention to a sound
    es:
      term: escuchar
      example: Escucho la radio en el coche.
      definition: prestar atención a un sonido
    translations: { fr: écouter, de: zuhören, it: ascoltare, pt: escutar }
  - key: hear
    level: A1
    en:
      term: to hear
      example: Can you hear me?
      definition: to notice a sound with your ears
    es:
      term: oír
      example: ¿Me oyes?
      definition: percibir un sonido
    translations: { fr: entendre, de: hören, it: sentire, pt: ouvir }
  - key: wait
    level: A1
    picture: hourglass-not-done
    en:
      term: to wait
      example: We are waiting for the bus.
      definition: to stay until someone comes or something happens
    es:
      term: esperar
      example: Estamos esperando el autobús.
      definition: quedarse hasta que alguien llega o algo pasa
    translations: { fr: attendre, de: warten, it: aspettare, pt: esperar }
  - key: call
    level: A1
    picture: telephone-receiver
    en:
      term: to call
      example: I call my mother every week.
      definition: to contact someone by phone
    es:
      term: llamar
      example: Llamo a mi madre todas las semanas.
      definition: contactar con alguien por teléfono
    translations: { fr: appeler, de: anrufen, it: chiamare, pt: ligar }
  - key: arrive
    level: A1
    en:
      term: to arrive
      example: The train arrives at six.
      definition: to get to a place
    es:
      term: llegar
      example: El tren llega a las seis.
      definition: alcanzar el lugar adonde vas
    translations: { fr: arriver, de: ankommen, it: arrivare, pt: chegar }
  - key: go_out
    level: A1
    en:
      term: to go out
      example: I go out with my friends on Fridays.
      definition: to leave a building, often to have fun
    es:
      term: salir
      example: Salgo con mis amigos los viernes.
      definition: pasar de dentro a fuera, o ir a divertirse
    translations: { fr: sortir, de: ausgehen, it: uscire, pt: sair }
  - key: find
    level: A1
    en:
      term: to find
      example: I can't find my keys.
      definition: to see where something is after a search
    es:
      term: encontrar
      example: No encuentro mis llaves.
      definition: descubrir dónde está lo que buscas
    translations: { fr: trouver, de: finden, it: trovare, pt: encontrar }
  - key: look_for
    level: A1
    picture: magnifying-glass-tilted-left
    en:
      term: to look for
      example: I am looking for a pharmacy.
      definition: to try to find
    es:
      term: buscar
      example: Estoy buscando una farmacia.
      definition: intentar encontrar algo
    translations: { fr: chercher, de: suchen, it: cercare, pt: procurar }
  - key: work
    level: A1
    en:
      term: to work
      example: My sister works in a bank.
      definition: to do a job
    es:
      term: trabajar
      example: Mi hermana trabaja en un banco.
      definition: hacer una actividad para ganar dinero
    translations: { fr: travailler, de: arbeiten, it: lavorare, pt: trabalhar }
  - key: open
    level: A1
    en:
      term: to open
      example: Can you open the window?
      definition: to move a door or lid so that things can pass
    es:
      term: abrir
      example: ¿Puedes abrir la ventana?
      definition: mover una puerta o una tapa para dejar paso
    translations: { fr: ouvrir, de: öffnen, it: aprire, pt: abrir }
  - key: close
    level: A1
    en:
      term: to close
      example: Close the door, please.
      definition: to shut a door, a window or a book
    es:
      term: cerrar
      example: Cierra la puerta, por favor.
      definition: lo contrario de abrir
    translations: { fr: fermer, de: schließen, it: chiudere, pt: fechar }
  - key: use
    level: A1
    en:
      term: to use
      example: Can I use your phone?
      definition: to do something with a tool or an object
    es:
      term: usar / utilizar
      example: ¿Puedo usar tu teléfono?
      definition: hacer algo con un objeto o una herramienta
    translations: { fr: utiliser, de: benutzen, it: usare, pt: usar }
  - key: bring
    level: A1
    en:
      term: to bring
      example: Can you bring some water?
      definition: to carry something here
    es:
      term: traer
      example: ¿Puedes traer un poco de agua?
      definition: venir aquí con algo
    translations: { fr: apporter, de: bringen, it: portare, pt: trazer }
  - key: come_back
    level: A1
    en:
      term: to come back
      example: I'm coming back on Monday.
      definition: to return to where you were
    es:
      term: volver / regresar
      example: Vuelvo el lunes.
      definition: ir otra vez al lugar donde estabas
    translations: { fr: revenir, de: zurückkommen, it: tornare, pt: voltar }
