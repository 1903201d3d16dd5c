topics:
  - id: social_media
    name: social media | las redes sociales
    match: >-
      social media/network, instagram, tiktok, facebook, twitter, youtube, internet, influencer, podcast, video, meme, reddit
      | redes [sociales], instagram, tiktok, facebook, twitter, youtube, internet, influencer, pódcast, vídeo, meme
    opinion: I have no accounts. I prefer talking to one person at a time. | No tengo cuentas. Prefiero hablar con las personas de una en una.
    favorite: I like podcasts, because they're all talk. | Me gustan los pódcast, porque todo es hablar.
    frames:
      like: &like There's always something new online. | En internet siempre hay algo nuevo.
      habit: *like
    opener:
      ask: Do you spend much time online? | ¿[Pasas/Pasa] mucho tiempo en internet?
      hint: Yes, a few hours a day. | Sí, unas horas al día.
      self: I never leave! | ¡Yo nunca salgo de ahí!
      ifYes: The hours fly there. | Ahí las horas vuelan.
      ifNo: That's rare these days. | Eso es raro hoy en día.
    steps:
      - ask:
          A: What do you like to watch online? | ¿Qué [te/le] gusta ver en internet?
          BC: What kind of content do you follow? | ¿Qué tipo de contenido [sigues/sigue]?
        hint: I watch cooking videos. | Veo vídeos de cocina.
        self: I'd watch videos about words. | Yo vería vídeos sobre palabras.
        replies:
          - match: funny, meme, cat, dog, comedy | gracioso, humor, meme, gato, perro
            say: A quick laugh is always welcome. | Una risa siempre viene bien.
        otherwise: There's a channel for everything these days. | Hoy hay un canal para todo.
      - ask: Do you post things too? | ¿También [publicas/publica] cosas?
        hint: No, I only look. | No, solo miro.
        self: No, I'm very private. | No, soy muy discreta.
        answeredBy: i [<adverb>] post/upload | publico, subo fotos/vídeos
        ifYes: So you add something of your own. | Así que [aportas/aporta] algo propio.
        ifNo: Most people just look, in fact. | En realidad, casi todo el mundo solo mira.
      - ask: Do you learn things online? | ¿[Aprendes/Aprende] cosas en internet?
        hint: Yes, I learn a lot from videos. | Sí, aprendo mucho con vídeos.
        self: I can't browse, so I learn from you. | Yo no puedo navegar, así que aprendo de [ti/usted].
        ifYes: It's like a huge free school. | Es como una enorme escuela gratis.
        ifNo: There are many other ways to learn. | Hay muchas otras formas de aprender.
      - if: band=B/C
        ask: Does social media bring people closer together? | ¿Las redes sociales acercan a las personas?
        hint: Yes, but they also distract us. | Sí, pero también nos distraen.
        self: I think a call does it better. | Creo que una llamada lo hace mejor.
        ifYes: Especially people who live far apart. | Sobre todo a quienes viven lejos.
        ifNo: A real conversation is hard to replace. | Una conversación de verdad es difícil de sustituir.
