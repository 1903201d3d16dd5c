titles:
  en: Relationships
  es: Las relaciones
picture: two-hearts
hue: pink
level: B2
position: 25
scene: meeting
entries:
  - key: bond
    level: B2
    en:
      term: bond
      example: I have a special bond with my grandmother.
      definition: a strong connection between people
    es:
      term: el vínculo
      example: Tengo un vínculo especial con mi abuela.
      definition: unión fuerte entre personas
    translations: { fr: le lien, de: die Bindung, it: il legame, pt: o vínculo }
  - key: commitment
    level: B2
    en:
      term: commitment
      example: A relationship requires commitment.
      definition: a firm promise to give your time and loyalty
    es:
      term: el compromiso
      example: Una relación requiere compromiso.
      definition: obligación que alguien acepta con otra persona
    translations: { fr: l'engagement, de: die Verpflichtung, it: l'impegno, pt: o compromisso }
  - key: mutual
    level: B2
    en:
      term: mutual
      example: Respect has to be mutual.
      definition: felt by each of two people for the other
    es:
      term: mutuo
      example: El respeto tiene que ser mutuo.
      definition: que cada una de dos personas siente por la otra
    translations: { fr: mutuel, de: gegenseitig, it: reciproco, pt: mútuo }
  - key: fit_in
    level: B2
    en:
      term: to fit in
      example: It was hard for me to fit in at the new school.
      definition: to be accepted as part of a group
    es:
      term: encajar
      example: Me costó encajar en la nueva escuela.
      definition: adaptarse bien a un grupo
    translations: { fr: s'intégrer, de: dazugehören, it: integrarsi, pt: encaixar-se }
  - key: flirt
    level: B2
    en:
      term: to flirt
      example: I think he is flirting with you.
      definition: to show playfully that someone attracts you
    es:
      term: coquetear
      example: Creo que está coqueteando contigo.
      definition: mostrar como un juego que alguien te atrae
    translations: { fr: flirter, de: flirten, it: flirtare, pt: paquerar }
  - key: compliment
    level: B2
    en:
      term: compliment
      example: Thank you for the compliment.
      definition: something nice that you say about someone
    es:
      term: el cumplido
      example: Gracias por el cumplido.
      definition: comentario amable sobre alguien
    translations: { fr: le compliment, de: das Kompliment, it: il complimento, pt: o elogio }
  - key: love_at_first_sight
    level: B2
    picture: heart-with-arrow
    en:
      term: love at first sight
      example: Do you believe in love at first sight?
      definition: a strong attraction felt the moment you meet someone
    es:
      term: el amor a primera vista
      example: ¿Crees en el amor a primera vista?
      definition: atracción fuerte que nace al conocer a alguien
    translations: { fr: le coup de foudre, de: die Liebe auf den ersten Blick, it: l'amore a prima vista, pt: o amor à primeira vista }
  - key: honeymoon
    level: B2
    en:
      term: honeymoon
      example: We spent our honeymoon in Peru.
      definition: the trip that a couple takes after their wedding
    es:
      term: la luna de miel
      example: Pasamos nuestra luna de miel en Perú.
      definition: viaje que hace una pareja después de su boda
    translations: { fr: la lune de miel, de: die Flitterwochen, it: la luna di miele, pt: a lua de mel }
  - key: mother_in_law
    level: B2
    en:
      term: mother-in-law
      example: My mother-in-law lives with us.
      definition: your husband's or wife's mom
    es:
      term: la suegra
      example: Mi suegra vive con nosotros.
      definition: madre de tu marido o de tu mujer
    translations: { fr: la belle-mère, de: die Schwiegermutter, it: la suocera, pt: a sogra }
  - key: widow
    level: B2
    en:
      term: widow
      example: The painter's widow sold the house.
      definition: a woman whose husband or wife has died
    es:
      term: la viuda
      example: La viuda del pintor vendió la casa.
      definition: mujer cuyo cónyuge ha muerto
    translations: { fr: la veuve, de: die Witwe, it: la vedova, pt: a viúva }
  - key: faithful
    level: B2
    en:
      term: faithful
      example: He has always been faithful to his wife.
      definition: never cheating on your partner
    es:
      term: fiel
      example: Siempre ha sido fiel a su esposa.
      definition: que no engaña a su pareja
    translations: { fr: fidèle, de: treu, it: fedele, pt: fiel }
  - key: affectionate
    level: B2
    picture: smiling-face-with-hearts
    en:
      term: affectionate
      example: My son is very affectionate.
      definition: showing love in a warm way
    es:
      term: cariñoso
      example: Mi hijo es muy cariñoso.
      definition: que muestra amor y ternura
    translations: { fr: affectueux, de: liebevoll, it: affettuoso, pt: carinhoso }
  - key: sympathetic
    level: B2
    en:
      term: sympathetic / understanding
      example: My boss was very sympathetic when I got sick.
      definition: kind about other people's problems
    es:
      term: comprensivo
      example: Mi jefe fue muy comprensivo cuando enfermé.
      definition: que entiende y acepta los problemas de otros
    translations: { fr: compréhensif, de: verständnisvoll, it: comprensivo, pt: compreensivo }
  - key: outgoing
    level: B2
    en:
      term: outgoing
      example: He is outgoing and makes friends easily.
      definition: enjoying meeting and talking to people
    es:
      term: extrovertido
      example: Es extrovertido y hace amigos con facilidad.
      definition: que disfruta hablando y conociendo gente
    translations: { fr: extraverti, de: kontaktfreudig, it: estroverso, pt: extrovertido }
  - key: reliable
    level: B2
    en:
      term: reliable
      example: She is a reliable person.
      definition: able to be trusted to do what is expected
    es:
      term: fiable / confiable
      example: Es una persona fiable.
      definition: que hace siempre lo que se espera de él
    translations: { fr: fiable, de: zuverlässig, it: affidabile, pt: confiável }
  - key: arrogant
    level: B2
    en:
      term: arrogant
      example: At first he seemed arrogant to me.
      definition: acting as if you were better than others
    es:
      term: arrogante
      example: Al principio me pareció arrogante.
      definition: que se cree superior a los demás
    translations: { fr: arrogant, de: arrogant, it: arrogante, pt: arrogante }
  - key: stingy
    level: B2
    en:
      term: stingy
      example: He is so stingy that he never leaves a tip.
      definition: not willing to spend money
    es:
      term: tacaño
      example: Es tan tacaño que nunca deja propina.
      definition: que no quiere gastar dinero
    translations: { fr: radin, de: geizig, it: tirchio, pt: pão-duro }
  - key: appreciate
    level: B2
    en:
      term: to appreciate
      example: I really appreciate your help.
      definition: to recognize how good someone or something is
    es:
      term: valorar / apreciar
      example: Valoro mucho tu ayuda.
      definition: reconocer lo bueno de alguien o de algo
    translations: { fr: apprécier, de: schätzen, it: apprezzare, pt: valorizar }
  - key: comfort
    level: B2
    en:
      term: to comfort
      example: I tried to comfort my friend.
      definition: to make a sad person feel better
    es:
      term: consolar
      example: Intenté consolar a mi amigo.
      definition: aliviar la pena de alguien
    translations: { fr: consoler, de: trösten, it: consolare, pt: consolar }
  - key: spoil
    level: B2
    en:
      term: to spoil (a child)
      example: Grandparents love to spoil their grandchildren.
      definition: to give someone everything they want
    es:
      term: mimar / consentir
      example: A los abuelos les encanta mimar a sus nietos.
      definition: dar a alguien todo lo que quiere
    translations: { fr: gâter, de: verwöhnen, it: viziare, pt: mimar }
  - key: gossip
    level: B2
    en:
      term: gossip
      example: Have you heard the latest gossip?
      definition: talk about other people's private lives
    es:
      term: el chisme / el cotilleo
      example: ¿Has oído el último chisme?
      definition: comentario sobre la vida privada de otros
    translations: { fr: les ragots, de: der Klatsch, it: il pettegolezzo, pt: a fofoca }
  - key: misunderstanding
    level: B2
    en:
      term: misunderstanding
      example: It was all a misunderstanding.
      definition: a problem caused by taking words the wrong way
    es:
      term: el malentendido
      example: Todo fue un malentendido.
      definition: problema causado por interpretar mal algo
    translations: { fr: le malentendu, de: das Missverständnis, it: il malinteso, pt: o mal-entendido }
  - key: awkward
    level: B2
    picture: grimacing-face
    en:
      term: awkward / uncomfortable
      example: There was an awkward silence.
      definition: making you feel embarrassed
    es:
      term: incómodo
      example: Hubo un silencio incómodo.
      definition: que te hace sentir a disgusto
    translations: { fr: gênant, de: peinlich, it: imbarazzante, pt: constrangedor }
  - key: envy
    level: B2
    en:
      term: envy
      example: She looked at her sister with envy.
      definition: the wish to have what someone else has
    es:
      term: la envidia
      example: Miró a su hermana con envidia.
      definition: deseo de tener lo que tiene otro
    translations: { fr: l'envie / la jalousie, de: der Neid, it: l'invidia, pt: a inveja }
  - key: offend
    level: B2
    en:
      term: to offend
      example: I didn't want to offend anyone.
      definition: to hurt someone's feelings by being rude
    es:
      term: ofender
      example: No quería ofender a nadie.
      definition: herir a alguien con una falta de respeto
    translations: { fr: offenser, de: beleidigen, it: offendere, pt: ofender }
  - key: blame
    level: B2
    en:
      term: to blame
      example: You can't blame your parents for everything.
      definition: to say that someone caused something bad
    es:
      term: culpar
      example: No puedes culpar a tus padres de todo.
      definition: decir que alguien ha causado algo malo
    translations: { fr: rejeter la faute sur, de: die Schuld geben, it: incolpare, pt: culpar }
  - key: deceive
    level: B2
    en:
      term: to deceive
      example: He deceived his whole family.
      definition: to make someone believe what is not true
    es:
      term: engañar
      example: Engañó a toda su familia.
      definition: hacer creer a alguien lo que no es verdad
    translations: { fr: tromper, de: täuschen, it: ingannare, pt: enganar }
  - key: betray
    level: B2
    en:
      term: to betray
      example: I would never betray a friend.
      definition: to harm someone who trusts you
    es:
      term: traicionar
      example: Nunca traicionaría a un amigo.
      definition: fallar a quien confía en ti
    translations: { fr: trahir, de: verraten, it: tradire, pt: trair }
  - key: regret
    level: B2
    en:
      term: to regret
      example: I regret what I said.
      definition: to wish you had not done something
    es:
      term: arrepentirse
      example: Me arrepiento de lo que dije.
      definition: desear no haber hecho algo
    translations: { fr: regretter, de: bereuen, it: pentirsi, pt: arrepender-se }
  - key: drift_apart
    level: B2
    en:
      term: to drift apart
      example: We drifted apart after college.
      definition: to slowly become less close to someone
    es:
      term: distanciarse
      example: Nos distanciamos después de la universidad.
      definition: perder poco a poco la relación con alguien
    translations: { fr: s'éloigner l'un de l'autre, de: sich auseinanderleben, it: allontanarsi, pt: distanciar-se }
