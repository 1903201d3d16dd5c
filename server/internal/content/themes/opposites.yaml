titles:
  en: Opposites
  es: Los contrarios
picture: left-right-arrow
hue: secondary
level: A1
position: 120
entries:
  - key: bad
    level: A1
    picture: thumbs-down
    en:
      term: bad
      example: This movie is very bad.
      definition: not good
    es:
      term: malo
      example: Esta película es muy mala.
      definition: lo contrario de bueno
    translations: { fr: mauvais, de: schlecht, it: cattivo, pt: ruim }
  - key: great
    level: A1
    en:
      term: great
      example: Your idea is great.
      definition: very good
    es:
      term: genial
      example: Tu idea es genial.
      definition: muy bueno
    translations: { fr: génial, de: toll, it: fantastico, pt: ótimo }
  - key: better
    level: A1
    en:
      term: better / best
      example: This book is better than the movie.
      definition: of higher quality than the others
    es:
      term: mejor
      example: Este libro es mejor que la película.
      definition: de más calidad que otros
    translations: { fr: meilleur, de: besser, it: migliore, pt: melhor }
  - key: worse
    level: A1
    en:
      term: worse
      example: This hotel is worse than the other one.
      definition: of lower quality than another
    es:
      term: peor
      example: Este hotel es peor que el otro.
      definition: de menos calidad que otro
    translations: { fr: pire, de: schlechter, it: peggiore, pt: pior }
  - key: old
    level: A1
    en:
      term: old
      example: My phone is very old.
      definition: not new or not young
    es:
      term: viejo
      example: Mi teléfono es muy viejo.
      definition: que tiene muchos años
    translations: { fr: vieux, de: alt, it: vecchio, pt: velho }
  - key: long
    level: A1
    en:
      term: long
      example: It is a very long trip.
      definition: measuring a lot from end to end
    es:
      term: largo
      example: Es un viaje muy largo.
      definition: que mide o dura mucho
    translations: { fr: long, de: lang, it: lungo, pt: longo }
  - key: short
    level: A1
    en:
      term: short
      example: I have short hair.
      definition: not long
    es:
      term: corto
      example: Tengo el pelo corto.
      definition: que mide o dura poco
    translations: { fr: court, de: kurz, it: corto, pt: curto }
  - key: low
    level: A1
    en:
      term: low
      example: This chair is very low.
      definition: not high
    es:
      term: bajo
      example: Esta silla es muy baja.
      definition: lo contrario de alto
    translations: { fr: bas, de: niedrig, it: basso, pt: baixo }
  - key: hot
    level: A1
    en:
      term: hot
      example: The water is very hot.
      definition: at a high temperature
    es:
      term: caliente
      example: El agua está muy caliente.
      definition: con temperatura alta
    translations: { fr: chaud, de: heiß, it: caldo, pt: quente }
  - key: cold
    level: A1
    picture: cold-face
    en:
      term: cold
      example: My coffee is cold.
      definition: at a low temperature
    es:
      term: frío
      example: Mi café está frío.
      definition: con temperatura baja
    translations: { fr: froid, de: kalt, it: freddo, pt: frio }
  - key: fast
    level: A1
    en:
      term: fast
      example: This train is very fast.
      definition: moving at high speed
    es:
      term: rápido
      example: Este tren es muy rápido.
      definition: que va a mucha velocidad
    translations: { fr: rapide, de: schnell, it: veloce, pt: rápido }
  - key: slow
    level: A1
    en:
      term: slow
      example: The bus is cheap but slow.
      definition: not fast
    es:
      term: lento
      example: El autobús es barato pero lento.
      definition: que va a poca velocidad
    translations: { fr: lent, de: langsam, it: lento, pt: lento }
  - key: easy
    level: A1
    en:
      term: easy
      example: This question is easy.
      definition: needing little effort
    es:
      term: fácil
      example: Esta pregunta es fácil.
      definition: que cuesta poco esfuerzo
    translations: { fr: facile, de: einfach, it: facile, pt: fácil }
  - key: difficult
    level: A1
    en:
      term: difficult
      example: Chinese is a difficult language.
      definition: needing a lot of effort
    es:
      term: difícil
      example: El chino es un idioma difícil.
      definition: que cuesta mucho esfuerzo
    translations: { fr: difficile, de: schwierig, it: difficile, pt: difícil }
  - key: beautiful
    level: A1
    en:
      term: beautiful
      example: It is a beautiful day.
      definition: very nice to look at
    es:
      term: hermoso
      example: Es un día hermoso.
      definition: muy bonito
    translations: { fr: magnifique, de: wunderschön, it: bellissimo, pt: lindo }
  - key: handsome
    level: A1
    en:
      term: handsome
      example: Your brother is very handsome.
      definition: good-looking, usually said of a man
    es:
      term: guapo
      example: Tu hermano es muy guapo.
      definition: se dice de una persona atractiva
    translations: { fr: beau, de: gut aussehend, it: bello, pt: bonito }
  - key: ugly
    level: A1
    en:
      term: ugly
      example: That building is very ugly.
      definition: not nice to look at
    es:
      term: feo
      example: Ese edificio es muy feo.
      definition: lo contrario de bonito
    translations: { fr: laid, de: hässlich, it: brutto, pt: feio }
  - key: clean
    level: A1
    en:
      term: clean
      example: The kitchen is clean.
      definition: free of dirt
    es:
      term: limpio
      example: La cocina está limpia.
      definition: sin manchas ni polvo
    translations: { fr: propre, de: sauber, it: pulito, pt: limpo }
  - key: dirty
    level: A1
    en:
      term: dirty
      example: Your shoes are dirty.
      definition: not clean
    es:
      term: sucio
      example: Tus zapatos están sucios.
      definition: con manchas o polvo
    translations: { fr: sale, de: schmutzig, it: sporco, pt: sujo }
  - key: full
    level: A1
    en:
      term: full
      example: The restaurant is full.
      definition: with no space left
    es:
      term: lleno
      example: El restaurante está lleno.
      definition: sin espacio libre
    translations: { fr: plein, de: voll, it: pieno, pt: cheio }
  - key: empty
    level: A1
    en:
      term: empty
      example: The bottle is empty.
      definition: with nothing inside
    es:
      term: vacío
      example: La botella está vacía.
      definition: sin nada dentro
    translations: { fr: vide, de: leer, it: vuoto, pt: vazio }
  - key: open
    level: A1
    en:
      term: open
      example: The bank is open today.
      definition: not closed
    es:
      term: abierto
      example: El banco está abierto hoy.
      definition: que no está cerrado
    translations: { fr: ouvert, de: offen, it: aperto, pt: aberto }
  - key: closed
    level: A1
    en:
      term: closed
      example: The museum is closed on Mondays.
      definition: not open
    es:
      term: cerrado
      example: El museo está cerrado los lunes.
      definition: que no está abierto
    translations: { fr: fermé, de: geschlossen, it: chiuso, pt: fechado }
  - key: rich
    level: A1
    en:
      term: rich
      example: Her uncle is a rich man.
      definition: having a lot of money
    es:
      term: rico
      example: Su tío es un hombre rico.
      definition: que tiene mucho dinero
    translations: { fr: riche, de: reich, it: ricco, pt: rico }
  - key: poor
    level: A1
    en:
      term: poor
      example: They live in a poor neighborhood.
      definition: having very little money
    es:
      term: pobre
      example: Viven en un barrio pobre.
      definition: que tiene muy poco dinero
    translations: { fr: pauvre, de: arm, it: povero, pt: pobre }
  - key: heavy
    level: A1
    en:
      term: heavy
      example: This box is very heavy.
      definition: hard to lift
    es:
      term: pesado
      example: Esta caja es muy pesada.
      definition: difícil de levantar
    translations: { fr: lourd, de: schwer, it: pesante, pt: pesado }
  - key: hard
    level: A1
    en:
      term: hard
      example: This bread is hard.
      definition: not soft
    es:
      term: duro
      example: Este pan está duro.
      definition: difícil de cortar o de doblar
    translations: { fr: dur, de: hart, it: duro, pt: duro }
  - key: soft
    level: A1
    en:
      term: soft
      example: The bed is very soft.
      definition: easy to press
    es:
      term: blando
      example: La cama es muy blanda.
      definition: lo contrario de duro
    translations: { fr: mou, de: weich, it: morbido, pt: macio }
  - key: same
    level: A1
    en:
      term: same
      example: We live on the same street.
      definition: not another one
    es:
      term: mismo
      example: Vivimos en la misma calle.
      definition: que no es otro
    translations: { fr: même, de: derselbe, it: stesso, pt: mesmo }
  - key: different
    level: A1
    en:
      term: different
      example: My sisters are very different.
      definition: not the same
    es:
      term: diferente
      example: Mis hermanas son muy diferentes.
      definition: que no es igual
    translations: { fr: différent, de: verschieden, it: diverso, pt: diferente }
  - key: interesting
    level: A1
    en:
      term: interesting
      example: Your job is very interesting.
      definition: making you want to know more
    es:
      term: interesante
      example: Tu trabajo es muy interesante.
      definition: que te hace querer saber más
    translations: { fr: intéressant, de: interessant, it: interessante, pt: interessante }
  - key: boring
    level: A1
    picture: yawning-face
    en:
      term: boring
      example: This book is boring.
      definition: not interesting at all
    es:
      term: aburrido
      example: Este libro es aburrido.
      definition: que no divierte ni interesa
    translations: { fr: ennuyeux, de: langweilig, it: noioso, pt: chato }
  - key: fun
    level: A1
    en:
      term: fun
      example: This game is really fun.
      definition: giving you a good time
    es:
      term: divertido
      example: Este juego es muy divertido.
      definition: que te hace pasarlo bien
    translations: { fr: amusant, de: lustig, it: divertente, pt: divertido }
  - key: important
    level: A1
    en:
      term: important
      example: I have an important meeting.
      definition: mattering a lot
    es:
      term: importante
      example: Tengo una reunión importante.
      definition: de mucho valor o interés
    translations: { fr: important, de: wichtig, it: importante, pt: importante }
  - key: last
    level: A1
    en:
      term: last
      example: The last train leaves at eleven.
      definition: after all the others
    es:
      term: último
      example: El último tren sale a las once.
      definition: que va después de todos los demás
    translations: { fr: dernier, de: letzter, it: ultimo, pt: último }
