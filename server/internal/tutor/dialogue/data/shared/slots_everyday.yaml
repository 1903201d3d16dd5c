slots:
  # Each value of this slot is a whole reaction.
  moodReaction:
    - say: I'm glad to hear that. | Me alegro.
      match: fine, good, great, very well, happy, not bad | bien, genial, fenomenal, contento, contenta, feliz
      negated: I'm sorry to hear that. | Vaya, lo siento.
    - say: I'm sorry to hear that. | Vaya, lo siento.
      match: bad, sad, terrible, awful, sick | mal, triste, fatal, enfermo, enferma
    - say: Then we'll take it easy. | Entonces vamos con calma.
      match: tired, busy, stressed, nervous | cansado, cansada, ocupado, ocupada, estresado, estresada, nervioso, nerviosa
  food:
    - pizza | la pizza
    - pasta | la pasta
    - rice | el arroz
    - chicken | el pollo
    - fish | el pescado
    - meat | la carne
    - soup | la sopa
    - salad | la ensalada
    - sushi | el sushi
    - paella | la paella
    - tacos | los tacos
    - burgers | las hamburguesas
    - eggs | los huevos
    - cheese | el queso
    - fruit | la fruta
    - vegetables | las verduras
    - seafood | el marisco
    - chocolate | el chocolate
    - ice cream | el helado
  person:
    - say: your mother | tu madre
      match: mother, mom, mum | madre, mamá
    - say: your father | tu padre
      match: father, dad | padre, mi papá
    - { say: your parents | tus padres, match: parents | padres }
    - { say: your sister | tu hermana, match: sister | hermana }
    - { say: your brother | tu hermano, match: brother | hermano }
    - { say: your grandmother | tu abuela, match: grandmother | abuela }
    - { say: your grandfather | tu abuelo, match: grandfather | abuelo }
    - say: your wife | tu mujer
      match: wife | mi mujer, esposa
    - say: your husband | tu marido
      match: husband | marido, esposo
    - { say: your partner | tu pareja, match: partner | pareja }
    - { say: your girlfriend | tu novia, match: girlfriend | novia }
    - { say: your boyfriend | tu novio, match: boyfriend | novio }
    - { say: your daughter | tu hija, match: daughter | hija }
    - { say: your son | tu hijo, match: my son | hijo }
    - { say: your children | tus hijos, match: my children | mis hijos }
    - { say: your friend | tu amigo, match: friend | amigo }
    - { say: your friend | tu amiga, match: friend | amiga }
    - { say: your friends | tus amigos, match: friends | amigos }
  animal:
    - say: dogs | los perros
      match: dog, dogs, puppy | perro, perra, perros
    - say: cats | los gatos
      match: cat, cats, kitten | gato, gata, gatos
    - say: horses | los caballos
      match: horse, horses | caballo, caballos
    - say: birds | los pájaros
      match: bird, birds | pájaro, pájaros
    - say: rabbits | los conejos
      match: rabbit, rabbits | conejo, conejos
    - say: dolphins | los delfines
      match: dolphin, dolphins | delfín, delfines
    - say: elephants | los elefantes
      match: elephant, elephants | elefante, elefantes
    - say: lions | los leones
      match: lion, lions | león, leones
  color:
    - red | rojo
    - blue | azul
    - green | verde
    - yellow | amarillo
    - orange | naranja
    - white | blanco
    - black | negro
    - gray | gris
    - pink | rosa
    - purple | morado
    - brown | marrón
  music:
    - jazz | jazz
    - rock | rock
    - pop | pop
    - salsa | salsa
    - rap | rap
    - blues | blues
    - flamenco | flamenco
    - reggaeton | reguetón
    - { say: classical music | música clásica, match: classical | clásica }
    - { say: electronic music | música electrónica, match: electronic | electrónica }
  activity:
    - { say: reading | leer, match: "read, reading | leer, leo" }
    - { say: cooking | cocinar, match: "cook, cooking | cocinar, cocino" }
    - { say: running | correr, match: "run, running | correr, corro" }
    - { say: swimming | nadar, match: "swim, swimming | nadar, nado, natación" }
    - { say: walking | caminar, match: "walk, walking, hiking | caminar, camino, pasear, paseo" }
    - { say: dancing | bailar, match: "dance, dancing | bailar, bailo" }
    - { say: painting | pintar, match: "paint, painting | pintar, pinto" }
    - { say: singing | cantar, match: "sing, singing | cantar, canto" }
    - { say: cycling | ir en bici, match: "cycling, bike | ciclismo, bici, bicicleta" }
    - music | la música
    - yoga | el yoga
    - soccer | el fútbol
    - football | el fútbol
    - tennis | el tenis
    - basketball | el baloncesto
  season:
    - spring | la primavera
    - summer | el verano
    - autumn | el otoño
    - fall | el otoño
    - winter | el invierno
  weekday:
    - Monday | el lunes
    - Tuesday | el martes
    - Wednesday | el miércoles
    - Thursday | el jueves
    - Friday | el viernes
    - Saturday | el sábado
    - Sunday | el domingo
