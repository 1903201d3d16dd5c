titles:
  en: Friends and family ties
  es: Amistades y lazos familiares
picture: clinking-glasses
hue: pink
level: B1
position: 20
scene: meeting
entries:
  - key: friendship
    level: B1
    en:
      term: friendship
      example: Our friendship began at school.
      definition: the bond between people who like and trust each other
    es:
      term: la amistad
      example: Nuestra amistad empezó en la escuela.
      definition: relación entre personas que se tienen afecto y confianza
    translations: { fr: l'amitié, de: die Freundschaft, it: l'amicizia, pt: a amizade }
  - key: acquaintance
    level: B1
    en:
      term: acquaintance
      example: He is an acquaintance from work.
      definition: a person you know, but not well
    es:
      term: el conocido / la conocida
      example: Es un conocido del trabajo.
      definition: persona con la que tienes trato, pero no amistad
    translations: { fr: la connaissance, de: der Bekannte, it: il conoscente, pt: o conhecido }
  - key: stranger
    level: B1
    en:
      term: stranger
      example: A stranger helped me with the suitcase.
      definition: a person you have never met
    es:
      term: el desconocido / la desconocida
      example: Un desconocido me ayudó con la maleta.
      definition: persona a la que nunca has visto
    translations: { fr: l'inconnu, de: der Fremde, it: lo sconosciuto, pt: o desconhecido }
  - key: get_along
    level: B1
    en:
      term: to get along
      example: I get along with my neighbors.
      definition: to have a friendly relationship
    es:
      term: llevarse bien
      example: Me llevo bien con mis vecinos.
      definition: tener una buena relación con alguien
    translations: { fr: bien s'entendre, de: sich gut verstehen, it: andare d'accordo, pt: dar-se bem }
  - key: in_common
    level: B1
    en:
      term: in common
      example: We have a lot in common.
      definition: shared by two or more people
    es:
      term: en común
      example: Tenemos mucho en común.
      definition: compartido por dos o más personas
    translations: { fr: en commun, de: gemeinsam, it: in comune, pt: em comum }
  - key: get_together
    level: B1
    en:
      term: to get together
      example: We get together every Friday.
      definition: to meet as a group in one place
    es:
      term: reunirse / juntarse
      example: Nos reunimos todos los viernes.
      definition: encontrarse varias personas en un lugar
    translations: { fr: se réunir, de: sich treffen, it: riunirsi, pt: reunir-se }
  - key: have_a_good_time
    level: B1
    en:
      term: to have a good time
      example: We are going to have a good time at the party.
      definition: to enjoy yourself
    es:
      term: pasarlo bien / pasarla bien
      example: Vamos a pasarlo bien en la fiesta.
      definition: disfrutar de un rato agradable
    translations: { fr: passer un bon moment, de: Spaß haben, it: divertirsi, pt: divertir-se }
  - key: feel_like
    level: B1
    en:
      term: to feel like
      example: I feel like going out tonight.
      definition: to want to do something at this moment
    es:
      term: tener ganas de
      example: Tengo ganas de salir esta noche.
      definition: sentir el deseo de hacer algo
    translations: { fr: avoir envie de, de: Lust haben auf, it: avere voglia di, pt: estar com vontade de }
  - key: keep_in_touch
    level: B1
    en:
      term: to keep in touch
      example: I hope we can keep in touch.
      definition: to continue to call or write to someone
    es:
      term: seguir en contacto
      example: Espero que podamos seguir en contacto.
      definition: no dejar de llamarse o escribirse
    translations: { fr: rester en contact, de: in Kontakt bleiben, it: restare in contatto, pt: manter contato }
  - key: go_for_a_walk
    level: B1
    picture: person-walking
    en:
      term: to go for a walk
      example: Do you want to go for a walk after lunch?
      definition: to move around on foot for pleasure
    es:
      term: dar un paseo
      example: ¿Quieres dar un paseo después del almuerzo?
      definition: caminar un rato por placer
    translations: { fr: se promener, de: spazieren gehen, it: fare una passeggiata, pt: dar um passeio }
  - key: accompany
    level: B1
    en:
      term: to accompany
      example: I can accompany you to the station.
      definition: to go somewhere with someone
    es:
      term: acompañar
      example: Te puedo acompañar a la estación.
      definition: ir con alguien a un lugar
    translations: { fr: accompagner, de: begleiten, it: accompagnare, pt: acompanhar }
  - key: hug
    level: B1
    picture: people-hugging
    en:
      term: to hug
      example: She hugged her friend at the airport.
      definition: to put your arms around someone
    es:
      term: abrazar
      example: Abrazó a su amiga en el aeropuerto.
      definition: rodear a alguien con los brazos
    translations: { fr: serrer dans ses bras, de: umarmen, it: abbracciare, pt: abraçar }
  - key: laughter
    level: B1
    picture: face-with-tears-of-joy
    en:
      term: laughter
      example: We could hear the children's laughter.
      definition: the sound people make when something is funny
    es:
      term: la risa
      example: Oíamos la risa de los niños.
      definition: sonido que haces cuando algo te parece gracioso
    translations: { fr: le rire, de: das Lachen, it: la risata, pt: a risada }
  - key: joke
    level: B1
    en:
      term: joke
      example: He told us a very good joke.
      definition: a short story that makes people laugh
    es:
      term: el chiste
      example: Nos contó un chiste muy bueno.
      definition: historia corta que hace reír
    translations: { fr: la blague, de: der Witz, it: la barzelletta, pt: a piada }
  - key: to_joke
    level: B1
    en:
      term: to joke / to kid
      example: Don't get angry, I was joking.
      definition: to say something for fun, not seriously
    es:
      term: bromear
      example: No te enfades, estaba bromeando.
      definition: decir algo por diversión, no en serio
    translations: { fr: plaisanter, de: scherzen, it: scherzare, pt: brincar }
  - key: sense_of_humor
    level: B1
    en:
      term: sense of humor
      example: I love your sense of humor.
      definition: the ability to see what is funny
    es:
      term: el sentido del humor
      example: Me encanta tu sentido del humor.
      definition: capacidad de ver el lado gracioso de las cosas
    translations: { fr: le sens de l'humour, de: der Sinn für Humor, it: il senso dell'umorismo, pt: o senso de humor }
  - key: nickname
    level: B1
    en:
      term: nickname
      example: My nickname at school was Flash.
      definition: what friends call you instead of your real name
    es:
      term: el apodo
      example: Mi apodo en la escuela era Flash.
      definition: nombre informal que te dan los amigos
    translations: { fr: le surnom, de: der Spitzname, it: il soprannome, pt: o apelido }
  - key: advice
    level: B1
    en:
      term: advice
      example: Thank you for your advice.
      definition: an opinion about what someone should do
    es:
      term: el consejo
      example: Gracias por tu consejo.
      definition: opinión sobre lo que alguien debería hacer
    translations: { fr: le conseil, de: der Rat, it: il consiglio, pt: o conselho }
  - key: support
    level: B1
    en:
      term: to support
      example: My parents always support me.
      definition: to help and encourage someone
    es:
      term: apoyar
      example: Mis padres siempre me apoyan.
      definition: ayudar y animar a alguien
    translations: { fr: soutenir, de: unterstützen, it: sostenere, pt: apoiar }
  - key: count_on
    level: B1
    en:
      term: to count on
      example: You can count on us.
      definition: to trust that someone will help you
    es:
      term: contar con
      example: Puedes contar con nosotros.
      definition: confiar en que alguien te ayudará
    translations: { fr: compter sur, de: zählen auf, it: contare su, pt: contar com }
  - key: fall_in_love
    level: B1
    picture: smiling-face-with-heart-eyes
    en:
      term: to fall in love
      example: It is easy to fall in love in Paris.
      definition: to start to have romantic feelings for someone
    es:
      term: enamorarse
      example: Es fácil enamorarse en París.
      definition: empezar a sentir amor por alguien
    translations: { fr: tomber amoureux, de: sich verlieben, it: innamorarsi, pt: apaixonar-se }
  - key: marriage
    level: B1
    en:
      term: marriage
      example: They have a very happy marriage.
      definition: the legal union of two people as a couple
    es:
      term: el matrimonio
      example: Tienen un matrimonio muy feliz.
      definition: unión legal de dos personas como pareja
    translations: { fr: le mariage, de: die Ehe, it: il matrimonio, pt: o casamento }
  - key: anniversary
    level: B1
    en:
      term: anniversary
      example: Today is our wedding anniversary.
      definition: the date on which something important happened in an earlier year
    es:
      term: el aniversario
      example: Hoy es nuestro aniversario de boda.
      definition: día en que se cumplen años de un hecho importante
    translations: { fr: l'anniversaire (d'un événement), de: der Jahrestag, it: l'anniversario, pt: o aniversário (de um evento) }
  - key: get_divorced
    level: B1
    en:
      term: to get divorced
      example: They decided to get divorced last year.
      definition: to end a marriage by law
    es:
      term: divorciarse
      example: Decidieron divorciarse el año pasado.
      definition: terminar un matrimonio de forma legal
    translations: { fr: divorcer, de: sich scheiden lassen, it: divorziare, pt: divorciar-se }
  - key: make_up
    level: B1
    en:
      term: to make up (after a fight)
      example: We argue a lot, but we always make up.
      definition: to become friends again after an argument
    es:
      term: hacer las paces
      example: Discutimos mucho, pero siempre hacemos las paces.
      definition: volver a ser amigos después de una pelea
    translations: { fr: se réconcilier, de: sich versöhnen, it: fare pace, pt: fazer as pazes }
  - key: relative
    level: B1
    en:
      term: relative
      example: I have a relative in Mexico.
      definition: a member of your family
    es:
      term: el pariente
      example: Tengo un pariente en México.
      definition: persona de tu misma familia
    translations: { fr: le membre de la famille, de: der Verwandte, it: il parente, pt: o parente }
  - key: childhood
    level: B1
    en:
      term: childhood
      example: I spent my childhood in the countryside.
      definition: the first years of a person's life
    es:
      term: la infancia
      example: Pasé mi infancia en el campo.
      definition: primeros años de la vida de una persona
    translations: { fr: l'enfance, de: die Kindheit, it: l'infanzia, pt: a infância }
  - key: teenager
    level: B1
    en:
      term: teenager
      example: My son is already a teenager.
      definition: a person between thirteen and nineteen years old
    es:
      term: el adolescente / la adolescente
      example: Mi hijo ya es un adolescente.
      definition: persona que ya no es niña, pero aún no es adulta
    translations: { fr: l'adolescent, de: der Teenager, it: l'adolescente, pt: o adolescente }
  - key: bring_up
    level: B1
    en:
      term: to bring up / to raise
      example: It is not easy to bring up three children.
      definition: to care for a child until it is an adult
    es:
      term: criar
      example: No es fácil criar a tres hijos.
      definition: cuidar y educar a un niño hasta que es adulto
    translations: { fr: élever, de: großziehen, it: crescere (un figlio), pt: criar }
  - key: look_like
    level: B1
    en:
      term: to look like
      example: You look like your mother.
      definition: to have a similar appearance to someone
    es:
      term: parecerse a
      example: Te pareces a tu madre.
      definition: tener un aspecto similar al de otro
    translations: { fr: ressembler à, de: ähnlich sehen, it: assomigliare a, pt: parecer-se com }
