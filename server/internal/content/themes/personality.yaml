titles:
  en: Personality and moods
  es: Personalidad y ánimo
picture: smiling-face-with-smiling-eyes
hue: warning
level: B1
position: 70
scene: meeting
entries:
  - key: personality
    level: B1
    en:
      term: personality
      example: She has a strong personality.
      definition: the way a person usually thinks and acts
    es:
      term: la personalidad
      example: Tiene una personalidad fuerte.
      definition: forma de ser de alguien
    translations: { fr: la personnalité, de: die Persönlichkeit, it: la personalità, pt: a personalidade }
  - key: attitude
    level: B1
    en:
      term: attitude
      example: I like your positive attitude.
      definition: the way you feel and act about something
    es:
      term: la actitud
      example: Me gusta tu actitud positiva.
      definition: disposición que muestras ante algo
    translations: { fr: l'attitude, de: die Einstellung, it: l'atteggiamento, pt: a atitude }
  - key: behavior
    level: B1
    en:
      term: behavior
      example: His behavior surprised everyone.
      definition: the things that a person does
    es:
      term: el comportamiento
      example: Su comportamiento sorprendió a todos.
      definition: manera de actuar de alguien
    translations: { fr: le comportement, de: das Verhalten, it: il comportamento, pt: o comportamento }
  - key: honest
    level: B1
    en:
      term: honest
      example: He is an honest man.
      definition: telling the truth and never cheating
    es:
      term: honesto
      example: Es un hombre honesto.
      definition: que dice la verdad y no engaña
    translations: { fr: honnête, de: ehrlich, it: onesto, pt: honesto }
  - key: generous
    level: B1
    en:
      term: generous
      example: My uncle is very generous with us.
      definition: happy to give money or time to others
    es:
      term: generoso
      example: Mi tío es muy generoso con nosotros.
      definition: que da con gusto lo que tiene
    translations: { fr: généreux, de: großzügig, it: generoso, pt: generoso }
  - key: selfish
    level: B1
    en:
      term: selfish
      example: Don't be selfish and share the cake.
      definition: caring only about yourself
    es:
      term: egoísta
      example: No seas egoísta y comparte el pastel.
      definition: que solo piensa en sí mismo
    translations: { fr: égoïste, de: egoistisch, it: egoista, pt: egoísta }
  - key: brave
    level: B1
    en:
      term: brave
      example: You were very brave at the hospital.
      definition: ready to face danger or pain
    es:
      term: valiente
      example: Fuiste muy valiente en el hospital.
      definition: que se enfrenta al peligro o al dolor
    translations: { fr: courageux, de: mutig, it: coraggioso, pt: corajoso }
  - key: cheerful
    level: B1
    picture: grinning-face-with-smiling-eyes
    en:
      term: cheerful
      example: She is a very cheerful person.
      definition: happy and showing it
    es:
      term: alegre
      example: Es una persona muy alegre.
      definition: que está contento y lo demuestra
    translations: { fr: joyeux, de: fröhlich, it: allegro, pt: alegre }
  - key: curious
    level: B1
    en:
      term: curious
      example: My son is curious and asks about everything.
      definition: wanting to know about things
    es:
      term: curioso
      example: Mi hijo es curioso y pregunta por todo.
      definition: que quiere saber cosas
    translations: { fr: curieux, de: neugierig, it: curioso, pt: curioso }
  - key: sensitive
    level: B1
    en:
      term: sensitive
      example: He is very sensitive and cries easily.
      definition: easily moved or hurt
    es:
      term: sensible
      example: Es muy sensible y llora con facilidad.
      definition: que se emociona con facilidad
    translations: { fr: sensible, de: sensibel, it: sensibile, pt: sensível }
  - key: sensible
    level: B1
    en:
      term: sensible
      example: That is sensible advice.
      definition: showing good judgment
    es:
      term: sensato
      example: Ese es un consejo sensato.
      definition: que muestra buen juicio
    translations: { fr: sensé, de: vernünftig, it: sensato, pt: sensato }
  - key: loyal
    level: B1
    en:
      term: loyal
      example: He has always been a loyal friend.
      definition: always supporting your friends
    es:
      term: leal
      example: Siempre ha sido un amigo leal.
      definition: que nunca abandona a los suyos
    translations: { fr: loyal, de: loyal, it: leale, pt: leal }
  - key: ambitious
    level: B1
    en:
      term: ambitious
      example: He is ambitious and wants to be a director.
      definition: wanting very much to succeed
    es:
      term: ambicioso
      example: Es ambicioso y quiere ser director.
      definition: que desea mucho tener éxito
    translations: { fr: ambitieux, de: ehrgeizig, it: ambizioso, pt: ambicioso }
  - key: creative
    level: B1
    en:
      term: creative
      example: My brother is very creative in the kitchen.
      definition: good at having new ideas
    es:
      term: creativo
      example: Mi hermano es muy creativo en la cocina.
      definition: que tiene muchas ideas nuevas
    translations: { fr: créatif, de: kreativ, it: creativo, pt: criativo }
  - key: independent
    level: B1
    en:
      term: independent
      example: My grandmother is still very independent.
      definition: not needing help from others
    es:
      term: independiente
      example: Mi abuela todavía es muy independiente.
      definition: que no necesita la ayuda de otros
    translations: { fr: indépendant, de: unabhängig, it: indipendente, pt: independente }
  - key: optimistic
    level: B1
    en:
      term: optimistic
      example: I am optimistic about the future.
      definition: believing that good things will happen
    es:
      term: optimista
      example: Soy optimista respecto al futuro.
      definition: que cree que todo saldrá bien
    translations: { fr: optimiste, de: optimistisch, it: ottimista, pt: otimista }
  - key: clumsy
    level: B1
    en:
      term: clumsy
      example: I am so clumsy that I break everything.
      definition: often dropping things or walking into them
    es:
      term: torpe
      example: Soy tan torpe que lo rompo todo.
      definition: que se mueve con poca habilidad
    translations: { fr: maladroit, de: ungeschickt, it: maldestro, pt: desajeitado }
  - key: silly
    level: B1
    en:
      term: silly
      example: It was a silly mistake.
      definition: showing little thought or sense
    es:
      term: tonto
      example: Fue un error tonto.
      definition: que muestra poca inteligencia
    translations: { fr: bête, de: albern, it: sciocco, pt: bobo }
  - key: capable
    level: B1
    en:
      term: capable
      example: You are capable of doing it alone.
      definition: having the skill to do something
    es:
      term: capaz
      example: Eres capaz de hacerlo solo.
      definition: que puede hacer algo
    translations: { fr: capable, de: fähig, it: capace, pt: capaz }
  - key: willing
    level: B1
    en:
      term: willing
      example: He is always willing to help.
      definition: ready and happy to do something
    es:
      term: dispuesto
      example: Siempre está dispuesto a ayudar.
      definition: preparado y con ganas de hacer algo
    translations: { fr: disposé, de: bereit, it: disposto, pt: disposto }
  - key: patience
    level: B1
    en:
      term: patience
      example: You need patience with children.
      definition: the ability to wait without getting angry
    es:
      term: la paciencia
      example: Hace falta paciencia con los niños.
      definition: capacidad de esperar sin enfadarse
    translations: { fr: la patience, de: die Geduld, it: la pazienza, pt: a paciência }
  - key: confidence
    level: B1
    en:
      term: confidence
      example: Now I speak with more confidence.
      definition: the feeling that you can trust yourself or someone else
    es:
      term: la confianza
      example: Ahora hablo con más confianza.
      definition: seguridad en uno mismo o en otra persona
    translations: { fr: la confiance, de: das Selbstvertrauen, it: la fiducia, pt: a confiança }
  - key: talent
    level: B1
    en:
      term: talent
      example: She has a talent for music.
      definition: a natural ability to do something well
    es:
      term: el talento
      example: Tiene talento para la música.
      definition: capacidad natural para hacer algo bien
    translations: { fr: le talent, de: das Talent, it: il talento, pt: o talento }
  - key: happiness
    level: B1
    en:
      term: happiness
      example: Money doesn't buy happiness.
      definition: the feeling of being very pleased with life
    es:
      term: la felicidad
      example: El dinero no compra la felicidad.
      definition: estado de quien está muy contento con su vida
    translations: { fr: le bonheur, de: das Glück, it: la felicità, pt: a felicidade }
  - key: sadness
    level: B1
    picture: pensive-face
    en:
      term: sadness
      example: I felt great sadness when she left.
      definition: the feeling that makes you want to cry
    es:
      term: la tristeza
      example: Sentí una gran tristeza cuando se fue.
      definition: sentimiento que da ganas de llorar
    translations: { fr: la tristesse, de: die Traurigkeit, it: la tristezza, pt: a tristeza }
  - key: embarrassment
    level: B1
    picture: flushed-face
    en:
      term: embarrassment / shame
      example: He turned red with embarrassment.
      definition: the bad feeling of having done something silly or wrong
    es:
      term: la vergüenza
      example: Se puso rojo de vergüenza.
      definition: malestar por haber hecho algo ridículo o malo
    translations: { fr: la honte, de: die Scham, it: la vergogna, pt: a vergonha }
  - key: in_a_good_mood
    level: B1
    en:
      term: in a good mood
      example: The boss is in a good mood today.
      definition: feeling happy and friendly
    es:
      term: de buen humor
      example: El jefe está de buen humor hoy.
      definition: contento y amable
    translations: { fr: de bonne humeur, de: gut gelaunt, it: di buon umore, pt: de bom humor }
  - key: fed_up
    level: B1
    picture: unamused-face
    en:
      term: fed up
      example: I am fed up with this noise.
      definition: annoyed by something that has gone on too long
    es:
      term: harto
      example: Estoy harto de este ruido.
      definition: cansado de algo que dura demasiado
    translations: { fr: excédé, de: genervt, it: stufo, pt: farto }
  - key: calm_down
    level: B1
    en:
      term: to calm down
      example: He needs a few minutes to calm down.
      definition: to stop being angry or nervous
    es:
      term: calmarse
      example: Necesita unos minutos para calmarse.
      definition: dejar de estar enfadado o nervioso
    translations: { fr: se calmer, de: sich beruhigen, it: calmarsi, pt: acalmar-se }
  - key: admire
    level: B1
    en:
      term: to admire
      example: I admire my mother a lot.
      definition: to respect someone for their qualities
    es:
      term: admirar
      example: Admiro mucho a mi madre.
      definition: tener muy buena opinión de alguien por sus cualidades
    translations: { fr: admirer, de: bewundern, it: ammirare, pt: admirar }
