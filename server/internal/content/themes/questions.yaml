titles:
  en: Questions and small words
  es: Preguntas y palabras clave
picture: red-question-mark
hue: secondary
level: A1
position: 40
entries:
  - key: what
    level: A1
    en:
      term: what
      example: What do you want to eat?
      definition: the word that asks about a thing
    es:
      term: qué
      example: ¿Qué quieres comer?
      definition: palabra para preguntar por una cosa
    translations: { fr: quoi / que, de: was, it: che cosa, pt: o que }
  - key: who
    level: A1
    en:
      term: who
      example: Who is that man?
      definition: the word that asks about a person
    es:
      term: quién
      example: ¿Quién es ese hombre?
      definition: palabra para preguntar por una persona
    translations: { fr: qui, de: wer, it: chi, pt: quem }
  - key: how
    level: A1
    en:
      term: how
      example: How do you get to work?
      definition: in what way
    es:
      term: cómo
      example: ¿Cómo vas al trabajo?
      definition: de qué manera
    translations: { fr: comment, de: wie, it: come, pt: como }
  - key: when
    level: A1
    en:
      term: when
      example: When is your birthday?
      definition: at what time or on what day
    es:
      term: cuándo
      example: ¿Cuándo es tu cumpleaños?
      definition: en qué momento
    translations: { fr: quand, de: wann, it: quando, pt: quando }
  - key: why
    level: A1
    en:
      term: why
      example: Why are you sad?
      definition: for what reason
    es:
      term: por qué
      example: ¿Por qué estás triste?
      definition: se usa para preguntar la causa
    translations: { fr: pourquoi, de: warum, it: perché (domanda), pt: por que }
  - key: which
    level: A1
    en:
      term: which
      example: Which is your suitcase?
      definition: the word that asks you to pick from a group
    es:
      term: cuál
      example: ¿Cuál es tu maleta?
      definition: palabra para pedir que elijas entre varias cosas
    translations: { fr: lequel, de: welcher, it: quale, pt: qual }
  - key: how_much
    level: A1
    en:
      term: how much
      example: How much does the ticket cost?
      definition: used to ask about an amount or a price
    es:
      term: cuánto
      example: ¿Cuánto cuesta el billete?
      definition: palabra para preguntar una cantidad o un precio
    translations: { fr: combien, de: wie viel, it: quanto, pt: quanto }
  - key: "no"
    level: A1
    picture: person-gesturing-no
    en:
      term: "no"
      example: No, thank you.
      definition: the opposite of yes
    es:
      term: "no"
      example: No, gracias.
      definition: lo contrario de sí
    translations: { fr: non, de: nein, it: "no", pt: não }
  - key: and
    level: A1
    en:
      term: and
      example: I have a dog and a cat.
      definition: the word that joins two things
    es:
      term: y
      example: Tengo un perro y un gato.
      definition: palabra que une dos cosas
    translations: { fr: et, de: und, it: e, pt: e }
  - key: or
    level: A1
    en:
      term: or
      example: Do you want tea or coffee?
      definition: the word that gives a choice
    es:
      term: o
      example: ¿Quieres té o café?
      definition: palabra que presenta dos opciones
    translations: { fr: ou, de: oder, it: o, pt: ou }
  - key: but
    level: A1
    en:
      term: but
      example: The house is small but pretty.
      definition: the word that adds an opposite idea
    es:
      term: pero
      example: La casa es pequeña pero bonita.
      definition: palabra que añade una idea contraria
    translations: { fr: mais, de: aber, it: ma, pt: mas }
  - key: because
    level: A1
    en:
      term: because
      example: I am happy because you are here.
      definition: the word that gives a reason
    es:
      term: porque
      example: Estoy feliz porque estás aquí.
      definition: palabra que introduce una causa
    translations: { fr: parce que, de: weil, it: perché (risposta), pt: porque }
  - key: with
    level: A1
    en:
      term: with
      example: I live with my brother.
      definition: in the company of
    es:
      term: con
      example: Vivo con mi hermano.
      definition: en compañía de
    translations: { fr: avec, de: mit, it: con, pt: com }
  - key: without
    level: A1
    en:
      term: without
      example: A tea without sugar, please.
      definition: not having
    es:
      term: sin
      example: Un té sin azúcar, por favor.
      definition: indica que algo falta
    translations: { fr: sans, de: ohne, it: senza, pt: sem }
  - key: for
    level: A1
    en:
      term: for
      example: This gift is for you.
      definition: shows who gets something, or its purpose
    es:
      term: para
      example: Este regalo es para ti.
      definition: indica quién recibe algo, o su finalidad
    translations: { fr: pour, de: für, it: per, pt: para }
  - key: if
    level: A1
    en:
      term: if
      example: If you want, we can walk.
      definition: the word that gives a condition
    es:
      term: si
      example: Si quieres, podemos caminar.
      definition: palabra que introduce una condición
    translations: { fr: si, de: wenn, it: se, pt: se }
  - key: very
    level: A1
    en:
      term: very
      example: The soup is very hot.
      definition: to a high degree
    es:
      term: muy
      example: La sopa está muy caliente.
      definition: en alto grado
    translations: { fr: très, de: sehr, it: molto (con aggettivi), pt: muito (com adjetivos) }
  - key: lot
    level: A1
    en:
      term: a lot / much
      example: My father works a lot.
      definition: a large amount
    es:
      term: mucho
      example: Mi padre trabaja mucho.
      definition: en gran cantidad
    translations: { fr: beaucoup, de: viel, it: molto, pt: muito }
  - key: little
    level: A1
    en:
      term: a little
      example: I am a little tired.
      definition: a small amount
    es:
      term: un poco
      example: Estoy un poco cansado.
      definition: una cantidad pequeña
    translations: { fr: un peu, de: ein bisschen, it: un po', pt: um pouco }
  - key: more
    level: A1
    picture: plus
    en:
      term: more
      example: Do you want more bread?
      definition: a bigger amount
    es:
      term: más
      example: ¿Quieres más pan?
      definition: en mayor cantidad
    translations: { fr: plus, de: mehr, it: più, pt: mais }
  - key: less
    level: A1
    picture: minus
    en:
      term: less
      example: I want to eat less sugar.
      definition: not so much
    es:
      term: menos
      example: Quiero comer menos azúcar.
      definition: en menor cantidad
    translations: { fr: moins, de: weniger, it: meno, pt: menos }
  - key: also
    level: A1
    en:
      term: also / too
      example: My wife also speaks French.
      definition: in addition
    es:
      term: también
      example: Mi esposa también habla francés.
      definition: indica que algo se suma a lo anterior
    translations: { fr: aussi, de: auch, it: anche, pt: também }
  - key: well
    level: A1
    en:
      term: well
      example: You sing very well.
      definition: in the right way
    es:
      term: bien
      example: Cantas muy bien.
      definition: de buena manera
    translations: { fr: bien, de: gut, it: bene, pt: bem }
  - key: badly
    level: A1
    en:
      term: badly
      example: I sleep badly in summer.
      definition: not in a good way
    es:
      term: mal
      example: Duermo mal en verano.
      definition: lo contrario de bien
    translations: { fr: mal, de: schlecht, it: male, pt: mal }
  - key: there
    level: A1
    en:
      term: there
      example: Your bag is there.
      definition: in that place
    es:
      term: allí / ahí
      example: Tu bolso está allí.
      definition: en ese lugar
    translations: { fr: là, de: dort, it: lì, pt: ali }
  - key: something
    level: A1
    en:
      term: something
      example: Do you want something to drink?
      definition: a thing that you do not name
    es:
      term: algo
      example: ¿Quieres algo de beber?
      definition: una cosa que no se nombra
    translations: { fr: quelque chose, de: etwas, it: qualcosa, pt: algo }
  - key: nothing
    level: A1
    en:
      term: nothing
      example: There is nothing in the box.
      definition: not a single thing
    es:
      term: nada
      example: No hay nada en la caja.
      definition: ninguna cosa
    translations: { fr: rien, de: nichts, it: niente, pt: nada }
  - key: everything
    level: A1
    en:
      term: everything
      example: Everything is ready.
      definition: all things
    es:
      term: todo
      example: Todo está listo.
      definition: el conjunto completo de las cosas
    translations: { fr: tout, de: alles, it: tutto, pt: tudo }
  - key: someone
    level: A1
    en:
      term: someone
      example: There is someone at the door.
      definition: a person that you do not name
    es:
      term: alguien
      example: Hay alguien en la puerta.
      definition: una persona que no se nombra
    translations: { fr: quelqu'un, de: jemand, it: qualcuno, pt: alguém }
  - key: nobody
    level: A1
    en:
      term: nobody
      example: Nobody lives in that house.
      definition: not a single person
    es:
      term: nadie
      example: Nadie vive en esa casa.
      definition: ninguna persona
    translations: { fr: personne, de: niemand, it: nessuno, pt: ninguém }
  - key: another
    level: A1
    en:
      term: another
      example: Another coffee, please.
      definition: one more, or a different one
    es:
      term: otro
      example: Otro café, por favor.
      definition: uno más, o uno diferente
    translations: { fr: un autre, de: noch ein / ein anderer, it: un altro, pt: outro }
  - key: only
    level: A1
    en:
      term: only
      example: I only have five euros.
      definition: no more than
    es:
      term: solo / solamente
      example: Solo tengo cinco euros.
      definition: nada más que
    translations: { fr: seulement, de: nur, it: solo, pt: só }
