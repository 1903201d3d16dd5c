topics:
  - id: nightlife
    name: going out | las salidas nocturnas
    match: >-
      nightlife, nightclub, clubbing, bar, pub, disco, go+ out $, go+ out at night
      | vida nocturna, discoteca, bar, salir+ de fiesta/noche/copas, salir+ por la noche
    hobby: true
    opinion: With a name like Luna, I have to like the night! | Llamándome Luna, ¡me tiene que gustar la noche!
    favorite: I'd pick a small jazz club. | Yo elegiría un pequeño club de jazz.
    frames:
      like: &like A night out is a good change of scene. | Salir de noche es un buen cambio de aires.
      habit: *like
      plan:
        say: *like
        then: planCompany
      past:
        say: Oh, a night out! | ¡Ah, una noche fuera!
        then: howWasIt
    opener:
      # The condition keeps Luna from raising the topic herself.
      if: topic=nightlife
      ask: Do you go out at night? | ¿[Sales/Sale] por la noche?
      hint: Yes, sometimes. | Sí, a veces.
      self: No, I always stay in. | No, yo siempre me quedo en casa.
      ifYes: *like
      ifNo: It isn't for everyone. | No es para todo el mundo.
    steps:
      - ask: Do you prefer quiet places or loud music? | ¿[Prefieres/Prefiere] los sitios tranquilos o la música alta?
        hint: I prefer quiet places. | Prefiero los sitios tranquilos.
        self: Quiet ones, so I can talk. | Los tranquilos, para poder hablar.
        replies:
          - match: quiet, calm | tranquilo
            say: Then you can hear the conversation. | Así se oye la conversación.
          - match: loud, music, dance+ | alta, música, bailar
            say: So you go out to dance! | ¡Así que [sales/sale] a bailar!
      - ask:
          A: What time do you come home? | ¿A qué hora [vuelves/vuelve] a casa?
          BC: How late do your nights out usually go? | ¿Hasta qué hora suelen alargarse [tus/sus] noches?
        hint: At about two. | Sobre las dos.
        self: I'm always home already. | Yo siempre estoy ya en casa.
        replies:
          - match: <number:2-7>, late, morning | <number:2-7>, tarde, madrugada
            say: That's a long night! | ¡Eso es una noche larga!
          - match: <number:9-12>, midnight, early | <number:9-12>, medianoche, pronto, temprano
            say: Then you can still enjoy the next day. | Así se aprovecha el día siguiente.
      - ask: Are there good places to go out in your town? | ¿Hay buenos sitios para salir en [tu/su] ciudad?
        hint: Yes, in the center. | Sí, en el centro.
        self: It's very quiet in here. | Aquí dentro todo es muy tranquilo.
        ifYes: Then you have plenty to choose from. | Entonces hay donde elegir.
        ifNo: Good company matters more than the place. | La compañía importa más que el sitio.
      - if: band=B/C
        ask: Has your idea of a good night changed over the years? | ¿Ha cambiado con los años [tu/su] idea de una buena noche?
        hint: Yes, now I prefer a good dinner. | Sí, ahora prefiero una buena cena.
        self: Mine has always been a long talk. | La mía siempre ha sido una larga charla.
        ifYes: That happens to most people. | Le pasa a casi todo el mundo.
        ifNo: Why change what works! | ¡Para qué cambiar lo que funciona!
