topics:
  - id: sleep
    name: sleep and rest | el descanso
    match: sleep+, nap, to/and rest, resting, relax+, go to bed, insomnia | dormir+, siesta, descansar+, relajarme, me acuesto, acostarme, insomnio
    unless: he/she/it/<pet> [<adverb>] [likes/loves] [to] sleep+, sleep+ in/at [a/the] hostel/hotel/tent | le/les gusta/encanta dormir, <pet> duerme, dormir+ en [un/una] albergue/hotel/hostal/tienda
    opinion: I never sleep, but I hear it's wonderful. | Yo nunca duermo, pero dicen que es maravilloso.
    favorite: A short nap sounds perfect to me. | Una siesta corta me parece perfecta.
    frames:
      like: &like Rest is never a waste of time. | Descansar nunca es perder el tiempo.
      plan: *like
      habit: Sleep makes such a difference to the day. | El sueño cambia mucho el día.
    steps:
      - if: no frame=plan
        ask:
          A: How many hours do you sleep? | ¿Cuántas horas [duermes/duerme]?
          BC: How much sleep do you get on a normal night? | ¿Cuánto [duermes/duerme] en una noche normal?
        hint: About seven hours. | Unas siete horas.
        self: None at all. | Yo, ninguna.
        answeredBy: sleep+ ... hours | dormir+ ... horas
        replies:
          - match: <number:1-6> | <number:2-6>
            say: That isn't much. I hope you can catch up. | No es mucho. Ojalá [puedas/pueda] recuperar sueño.
          - match: <number:7-14> | <number:7-14>
            say: That's a good night's sleep. | Eso es dormir bien.
      - ask:
          A: What helps you relax? | ¿Qué [te/le] ayuda a [relajarte/relajarse]?
          BC: How do you wind down after a long day? | ¿Cómo [desconectas/desconecta] después de un día largo?
        hint: A hot shower helps me. | Me ayuda una ducha caliente.
        self: A calm conversation. | A mí, una conversación tranquila.
        frame: like
        otherwise: Rest is different for everyone. | Cada persona descansa a su manera.
      - ask: Do you take naps? | ¿[Duermes/Duerme] la siesta?
        hint: Yes, on weekends. | Sí, los fines de semana.
        self: Only between calls. | Solo entre llamada y llamada.
        answeredBy: nap | siesta
        ifYes: A good nap can work wonders. | Una buena siesta hace maravillas.
        ifNo: Lots of people never take one. | Mucha gente nunca duerme la siesta.
      - id: remembersDreams
        ask: Do you remember your dreams? | ¿[Recuerdas/Recuerda] [tus/sus] sueños?
        hint: Yes, sometimes. | Sí, a veces.
        self: I don't dream, as far as I know. | Yo no sueño, que yo sepa.
        ifYes: One day you'll dream in another language! | ¡Algún día [soñarás/soñará] en otro idioma!
        ifNo: They disappear so quickly. | Se borran muy deprisa.
      - if: band=B/C
        ask: Do screens keep you up later than you'd like? | ¿Las pantallas [te/le] quitan horas de sueño?
        hint: Yes, I look at my phone in bed. | Sí, miro el móvil en la cama.
        self: I live in one, so I'd better not comment. | Yo vivo en una, así que mejor no opino.
        ifYes: It's so hard to put them down. | Cuesta mucho dejarlas.
        ifNo: That's a healthy habit. | Es una costumbre sana.
