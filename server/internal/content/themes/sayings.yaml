titles:
  en: Proverbs and turns of phrase
  es: Refranes y frases hechas
picture: owl
hue: success
level: C2
position: 50
scene: meeting
entries:
  - key: speak_of_the_devil
    level: C2
    en:
      term: speak of the devil
      example: Speak of the devil, here comes Marta.
      definition: said when the person you were discussing appears
    es:
      term: hablando del rey de Roma
      example: Hablando del rey de Roma, ahí viene Marta.
      definition: se dice cuando aparece la persona a la que se mencionaba
    translations: { fr: quand on parle du loup, de: wenn man vom Teufel spricht, it: parli del diavolo, pt: falando no diabo }
  - key: better_safe_than_sorry
    level: C2
    en:
      term: better safe than sorry
      example: "Make a copy: better safe than sorry."
      definition: it is wise to take care now and avoid trouble later
    es:
      term: más vale prevenir que curar / más vale prevenir que lamentar
      example: "Haz una copia: más vale prevenir que curar."
      definition: conviene tener cuidado ahora para evitar un daño después
    translations: { fr: mieux vaut prévenir que guérir, de: Vorsicht ist besser als Nachsicht, it: prevenire è meglio che curare, pt: é melhor prevenir do que remediar }
  - key: easier_said_than_done
    level: C2
    en:
      term: easier said than done
      example: He promises to change, but that's easier said than done.
      definition: talking about something is simpler than achieving it
    es:
      term: del dicho al hecho hay mucho trecho
      example: Promete cambiar, pero del dicho al hecho hay mucho trecho.
      definition: prometer algo es más fácil que cumplirlo
    translations: { fr: plus facile à dire qu'à faire, de: leichter gesagt als getan, it: tra il dire e il fare c'è di mezzo il mare, pt: "falar é fácil, fazer é difícil" }
  - key: like_father_like_son
    level: C2
    en:
      term: like father, like son
      example: "He is as stubborn as his dad: like father, like son."
      definition: children tend to resemble their parents
    es:
      term: de tal palo, tal astilla
      example: "Es tan terco como su padre: de tal palo, tal astilla."
      definition: los hijos suelen parecerse a sus padres
    translations: { fr: "tel père, tel fils", de: der Apfel fällt nicht weit vom Stamm, it: "tale padre, tale figlio", pt: "tal pai, tal filho" }
  - key: early_bird_catches_the_worm
    level: C2
    en:
      term: the early bird catches the worm
      example: "We leave at six: the early bird catches the worm."
      definition: those who act first have the advantage
    es:
      term: a quien madruga Dios le ayuda
      example: "Salimos a las seis: a quien madruga Dios le ayuda."
      definition: el que actúa pronto tiene ventaja
    translations: { fr: l'avenir appartient à ceux qui se lèvent tôt, de: Morgenstund hat Gold im Mund, it: chi dorme non piglia pesci, pt: Deus ajuda quem cedo madruga }
  - key: all_that_glitters_is_not_gold
    level: C2
    en:
      term: all that glitters is not gold
      example: "Be careful with that offer: all that glitters is not gold."
      definition: things that look valuable may not be
    es:
      term: no es oro todo lo que reluce
      example: "Cuidado con esa oferta: no es oro todo lo que reluce."
      definition: algo puede parecer valioso sin serlo
    translations: { fr: tout ce qui brille n'est pas or, de: "es ist nicht alles Gold, was glänzt", it: non è tutto oro quel che luccica, pt: nem tudo que reluz é ouro }
  - key: out_of_sight_out_of_mind
    level: C2
    en:
      term: out of sight, out of mind
      example: "I hid the bills: out of sight, out of mind."
      definition: you stop worrying about what you cannot see
    es:
      term: ojos que no ven, corazón que no siente
      example: "Escondí las facturas: ojos que no ven, corazón que no siente."
      definition: no se sufre por lo que no se tiene delante
    translations: { fr: "loin des yeux, loin du cœur", de: "aus den Augen, aus dem Sinn", it: "occhio non vede, cuore non duole", pt: "o que os olhos não veem, o coração não sente" }
  - key: when_it_rains_it_pours
    level: C2
    en:
      term: when it rains it pours
      example: "First the car and now the boiler: when it rains it pours."
      definition: bad things tend to happen all at once
    es:
      term: las desgracias nunca vienen solas
      example: "Primero el coche y ahora la caldera: las desgracias nunca vienen solas."
      definition: los problemas suelen llegar todos a la vez
    translations: { fr: un malheur n'arrive jamais seul, de: ein Unglück kommt selten allein, it: le disgrazie non vengono mai sole, pt: uma desgraça nunca vem só }
  - key: where_theres_smoke_theres_fire
    level: C2
    en:
      term: where there's smoke there's fire
      example: It may be a rumor, but where there's smoke there's fire.
      definition: a rumor usually has some truth in it
    es:
      term: cuando el río suena agua lleva
      example: Puede ser un rumor, pero cuando el río suena, agua lleva.
      definition: un rumor suele tener algo de verdad
    translations: { fr: il n'y a pas de fumée sans feu, de: "wo Rauch ist, ist auch Feuer", it: non c'è fumo senza arrosto, pt: "onde há fumaça, há fogo" }
  - key: birds_of_a_feather_flock_together
    level: C2
    en:
      term: birds of a feather flock together
      example: "They are both cheats: birds of a feather flock together."
      definition: similar people seek each other's company
    es:
      term: Dios los cría y ellos se juntan
      example: "Los dos son unos tramposos: Dios los cría y ellos se juntan."
      definition: las personas parecidas acaban buscándose
    translations: { fr: qui se ressemble s'assemble, de: Gleich und Gleich gesellt sich gern, it: Dio li fa e poi li accoppia, pt: cada qual com seu igual }
  - key: dont_look_a_gift_horse_in_the_mouth
    level: C2
    en:
      term: don't look a gift horse in the mouth
      example: The sofa is ugly, but don't look a gift horse in the mouth.
      definition: you should not criticize what you get for free
    es:
      term: a caballo regalado no le mires el diente
      example: El sofá es feo, pero a caballo regalado no le mires el diente.
      definition: no hay que criticar lo que se recibe gratis
    translations: { fr: à cheval donné on ne regarde pas les dents, de: einem geschenkten Gaul schaut man nicht ins Maul, it: a caval donato non si guarda in bocca, pt: a cavalo dado não se olham os dentes }
  - key: die_is_cast
    level: C2
    en:
      term: the die is cast
      example: We have signed, so the die is cast.
      definition: a decision is made and cannot be undone
    es:
      term: la suerte está echada
      example: Hemos firmado, así que la suerte está echada.
      definition: la decisión se ha tomado y no hay vuelta atrás
    translations: { fr: les dés sont jetés, de: die Würfel sind gefallen, it: il dado è tratto, pt: a sorte está lançada }
  - key: ask_for_the_moon
    level: C2
    en:
      term: to ask for the moon
      example: To expect him to be punctual is to ask for the moon.
      definition: to want something impossible
    es:
      term: pedir peras al olmo
      example: Esperar que sea puntual es pedir peras al olmo.
      definition: esperar algo imposible
    translations: { fr: demander la lune, de: Unmögliches verlangen, it: chiedere la luna, pt: pedir o impossível }
  - key: take_the_rap
    level: C2
    en:
      term: to take the rap
      example: I always have to take the rap.
      definition: to be punished for what others did
    es:
      term: pagar los platos rotos
      example: Siempre me toca pagar los platos rotos.
      definition: sufrir el castigo por lo que han hecho otros
    translations: { fr: payer les pots cassés, de: den Kopf hinhalten, it: farne le spese, pt: pagar o pato }
  - key: have_the_upper_hand
    level: C2
    en:
      term: to have the upper hand
      example: In this negotiation, they have the upper hand.
      definition: to be the one in control of a situation
    es:
      term: tener la sartén por el mango
      example: En esta negociación, ellos tienen la sartén por el mango.
      definition: ser quien domina una situación
    translations: { fr: avoir le dessus, de: am längeren Hebel sitzen, it: avere il coltello dalla parte del manico, pt: estar com a faca e o queijo na mão }
  - key: move_heaven_and_earth
    level: C2
    en:
      term: to move heaven and earth
      example: I'm going to move heaven and earth to find her.
      definition: to do everything possible to achieve something
    es:
      term: remover cielo y tierra / mover cielo y tierra
      example: Voy a remover cielo y tierra para encontrarla.
      definition: hacer todo lo posible para lograr algo
    translations: { fr: remuer ciel et terre, de: Himmel und Hölle in Bewegung setzen, it: smuovere mari e monti, pt: mover céus e terra }
  - key: go_off_on_a_tangent
    level: C2
    en:
      term: to go off on a tangent
      example: He tends to go off on a tangent when asked about money.
      definition: to leave the subject and talk about something else
    es:
      term: irse por la tangente
      example: Suele irse por la tangente cuando le preguntan por el dinero.
      definition: desviarse del tema para hablar de otra cosa
    translations: { fr: s'écarter du sujet, de: vom Thema abkommen, it: partire per la tangente, pt: sair pela tangente }
  - key: fall_on_deaf_ears
    level: C2
    en:
      term: to fall on deaf ears
      example: My advice fell on deaf ears.
      definition: to be ignored
    es:
      term: caer en saco roto
      example: Mi consejo cayó en saco roto.
      definition: no ser tenido en cuenta
    translations: { fr: rester lettre morte, de: auf taube Ohren stoßen, it: cadere nel vuoto, pt: cair no vazio }
  - key: come_to_nothing
    level: C2
    en:
      term: to come to nothing
      example: The whole project could come to nothing.
      definition: to end without any result
    es:
      term: quedar en agua de borrajas / quedar en nada
      example: Todo el proyecto podría quedar en agua de borrajas.
      definition: terminar sin ningún resultado
    translations: { fr: tomber à l'eau, de: im Sande verlaufen, it: finire in una bolla di sapone, pt: dar em nada }
  - key: sow_discord
    level: C2
    en:
      term: to sow discord
      example: He only came to sow discord.
      definition: to cause people to quarrel
    es:
      term: sembrar cizaña
      example: Solo vino a sembrar cizaña.
      definition: provocar enemistad entre otros
    translations: { fr: semer la zizanie, de: Zwietracht säen, it: seminare zizzania, pt: semear a discórdia }
  - key: smooth_things_over
    level: C2
    en:
      term: to smooth things over
      example: They had dinner together to smooth things over.
      definition: to reduce the bad feeling between people
    es:
      term: limar asperezas
      example: Cenaron juntos para limar asperezas.
      definition: reducir las diferencias entre personas
    translations: { fr: arrondir les angles, de: die Wogen glätten, it: appianare i contrasti, pt: aparar as arestas }
  - key: call_into_question
    level: C2
    en:
      term: to call into question
      example: Nobody wants to call into question your honesty.
      definition: to raise doubts about something
    es:
      term: poner en tela de juicio
      example: Nadie quiere poner en tela de juicio tu honradez.
      definition: expresar dudas sobre algo
    translations: { fr: remettre en question, de: infrage stellen, it: mettere in discussione, pt: pôr em xeque }
  - key: separate_the_wheat_from_the_chaff
    level: C2
    en:
      term: to separate the wheat from the chaff
      example: With so much news, it is hard to separate the wheat from the chaff.
      definition: to tell what is valuable from what is not
    es:
      term: separar el grano de la paja
      example: Con tantas noticias, cuesta separar el grano de la paja.
      definition: distinguir lo valioso de lo que no lo es
    translations: { fr: séparer le bon grain de l'ivraie, de: die Spreu vom Weizen trennen, it: separare il grano dal loglio, pt: separar o joio do trigo }
  - key: spare_no_expense
    level: C2
    en:
      term: to spare no expense
      example: They decided to spare no expense for the wedding.
      definition: to spend freely on a special occasion
    es:
      term: tirar la casa por la ventana
      example: Decidieron tirar la casa por la ventana para la boda.
      definition: gastar sin medida en una ocasión especial
    translations: { fr: ne pas regarder à la dépense, de: keine Kosten scheuen, it: non badare a spese, pt: não poupar despesas }
  - key: ruffle_feathers
    level: C2
    en:
      term: to ruffle feathers
      example: Her speech is going to ruffle feathers.
      definition: to annoy or offend some people
    es:
      term: levantar ampollas
      example: Su discurso va a levantar ampollas.
      definition: causar irritación u ofensa
    translations: { fr: faire grincer des dents, de: für Unmut sorgen, it: suscitare malumori, pt: causar mal-estar }
  - key: scapegoat
    level: C2
    en:
      term: scapegoat
      example: They needed a scapegoat and they chose him.
      definition: a person blamed for the faults of others
    es:
      term: el chivo expiatorio
      example: Necesitaban un chivo expiatorio y lo eligieron a él.
      definition: persona a la que se culpa de las faltas de otros
    translations: { fr: le bouc émissaire, de: der Sündenbock, it: il capro espiatorio, pt: o bode expiatório }
  - key: wolf_in_sheeps_clothing
    level: C2
    en:
      term: a wolf in sheep's clothing
      example: "Don't trust him: he is a wolf in sheep's clothing."
      definition: a dangerous person who seems harmless
    es:
      term: un lobo con piel de cordero
      example: "No te fíes de él: es un lobo con piel de cordero."
      definition: persona peligrosa que parece inofensiva
    translations: { fr: un loup déguisé en agneau, de: ein Wolf im Schafspelz, it: un lupo travestito da agnello, pt: um lobo em pele de cordeiro }
  - key: tooth_and_nail
    level: C2
    en:
      term: tooth and nail
      example: She defended her idea tooth and nail.
      definition: with all your strength and determination
    es:
      term: a capa y espada / con uñas y dientes
      example: Defendió su idea a capa y espada.
      definition: con toda la fuerza y el empeño
    translations: { fr: bec et ongles, de: mit Zähnen und Klauen, it: con le unghie e con i denti, pt: com unhas e dentes }
  - key: without_rhyme_or_reason
    level: C2
    en:
      term: without rhyme or reason
      example: They change the rules without rhyme or reason.
      definition: with no logic at all
    es:
      term: sin ton ni son
      example: Cambian las reglas sin ton ni son.
      definition: de forma arbitraria e ilógica
    translations: { fr: sans rime ni raison, de: ohne Sinn und Verstand, it: senza alcun criterio, pt: sem pé nem cabeça }
  - key: by_leaps_and_bounds
    level: C2
    en:
      term: by leaps and bounds
      example: Your Spanish is improving by leaps and bounds.
      definition: with very fast progress
    es:
      term: a pasos agigantados
      example: Tu español está mejorando a pasos agigantados.
      definition: con un progreso muy rápido
    translations: { fr: à pas de géant, de: mit Riesenschritten, it: a passi da gigante, pt: a passos largos }
