topics:
  - id: volunteering
    name: volunteering | el voluntariado
    match: >-
      volunteer+, volunteering, charity, help+ [other] people/others, community, donate+
      | voluntario, voluntaria, voluntariado, ong, ayudar a (la gente/los demás/otros/las personas/otras personas), comunidad, donar
    hobby: true
    opinion: I admire people who give their time to others. | Admiro a quien da su tiempo a los demás.
    frames:
      like: &like Helping others is a wonderful thing to do. | Ayudar a los demás es algo maravilloso.
      habit: *like
      plan: *like
      being: *like
    steps:
      - ask:
          A: Who do you like to help? | ¿A quién [te/le] gusta ayudar?
          BC: Which cause matters most to you? | ¿Qué causa [te/le] importa más?
        hint: I like helping older people. | Me gusta ayudar a las personas mayores.
        self: People who are learning a language. | A mí, a quien aprende un idioma.
        otherwise: There are many ways to help. | Hay muchas formas de ayudar.
      - ask: Do people help each other in your neighborhood? | ¿La gente se ayuda en [tu/su] barrio?
        hint: Yes, quite a lot. | Sí, bastante.
        self: The other apps never help me. | A mí las otras aplicaciones nunca me ayudan.
        ifYes: That makes it a good place to live. | Así da gusto vivir allí.
        ifNo: That's common in many places. | Eso pasa en muchos lugares.
      - if: band=B/C
        ask: What do you get back from helping others? | ¿Qué [recibes/recibe] a cambio de ayudar?
        hint: It gives me a sense of purpose. | Siento que hago algo útil.
        self: I get good conversations. | Yo recibo buenas conversaciones.
        otherwise: Helping often does us good too. | Ayudar también nos hace bien.
