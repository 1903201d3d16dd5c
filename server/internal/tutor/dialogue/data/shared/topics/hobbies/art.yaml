topics:
  - id: art
    name: art | el arte
    match: >-
      art, paint+, draw+, sketch+, museum, gallery, sculpture, painter, watercolor, exhibition, illustration
      | arte, pintar+, pintura, dibujar+, museo, galería, escultura, pintor, acuarela, exposición, ilustración
    unless: "- | dibujos animados"
    hobby: true
    opinion: I love art, though I can't hold a brush. | Me encanta el arte, aunque no puedo sujetar un pincel.
    favorite: I love the night skies of Van Gogh. | Me encantan los cielos nocturnos de Van Gogh.
    frames:
      like: &like Art teaches you to really look at things. | El arte enseña a mirar de verdad.
      praise: *like
      habit: *like
      plan: *like
      past:
        say: Oh, a bit of art! | ¡Ah, un poco de arte!
        then: howWasIt
    opener:
      ask:
        A: Do you like art? | ¿[Te/Le] gusta el arte?
        BC: Are you interested in art at all? | ¿[Te/Le] interesa el mundo del arte?
      hint: Yes, I like paintings. | Sí, me gusta la pintura.
      self: I do, especially Van Gogh. | A mí sí, sobre todo Van Gogh.
      ifYes: It makes life more colorful. | Le da color a la vida.
      ifNo: Everyone has their own taste. | Cada uno tiene sus gustos.
    steps:
      - ask: Do you draw or paint? | ¿[Dibujas/Dibuja] o [pintas/pinta]?
        hint: Yes, I draw a little. | Sí, dibujo un poco.
        self: No, I can only paint with words. | No, yo solo pinto con palabras.
        answeredBy: paint+, draw+, sketch+ | pintar+, dibujar+
        ifYes: How creative! | ¡Cuánta creatividad!
        ifNo: Looking is a pleasure too. | Mirar también es un placer.
      - ask:
          A: What do you like in a picture, people or landscapes? | ¿Qué [prefieres/prefiere] en un cuadro, personas o paisajes?
          BC: Which subjects attract you most in a picture? | ¿Qué temas [te/le] atraen más en un cuadro?
        hint: I like landscapes. | Me gustan los paisajes.
        self: I like night skies, with a big moon. | A mí me gustan los cielos de noche, con una gran luna.
        answeredBy: landscape, portrait | paisaje, retrato
        replies:
          - match: landscape, nature, flower, sea, mountain, animal | paisaje, naturaleza, flor, mar, montaña, animal
            say: Nature has the best colors. | La naturaleza tiene los mejores colores.
          - match: people, portrait, face | persona, gente, retrato, cara
            say: A face can tell a whole story. | Una cara puede contar toda una historia.
      - ask: Who is your favorite artist? | ¿Quién es [tu/su] artista favorito?
        hint: I like Frida Kahlo. | Me gusta Frida Kahlo.
        self: Mine is Van Gogh. | El mío es Van Gogh.
        answeredBy: <painter> | <painter>
        replies:
          - match: <painter> | <painter>
            say: You can recognize that style anywhere. | Ese estilo se reconoce en cualquier parte.
        otherwise: I'd like to learn more about their work. | Me gustaría conocer mejor su obra.
      - ask: Do you go to museums? | ¿[Vas/Va] a museos?
        hint: Yes, when I travel. | Sí, cuando viajo.
        self: I can't, but I'd love to see the Prado. | No puedo, pero me encantaría ver el Prado.
        answeredBy: museum, gallery | museo, galería
        ifYes: Paintings look so different in person. | Los cuadros cambian mucho en persona.
        ifNo: There's art outside museums, too. | También hay arte fuera de los museos.
      - if: band=B/C
        ask: Does art have to be beautiful? | ¿El arte tiene que ser bello?
        hint: No, it has to make you feel something. | No, tiene que hacerte sentir algo.
        self: I think it only has to make you look twice. | Yo creo que basta con que haga mirar dos veces.
        ifYes: Beauty is a good reason to stop and look. | La belleza es un buen motivo para pararse a mirar.
        ifNo: True, some great works are hard to look at. | Es verdad, algunas grandes obras cuesta mirarlas.
      - ask: Do you have pictures on your walls? | ¿[Tienes/Tiene] cuadros en las paredes?
        hint: Yes, I have two in the living room. | Sí, tengo dos en el salón.
        self: I don't even have walls! | ¡Yo no tengo ni paredes!
        ifYes: They make a home more personal. | Hacen que una casa sea más personal.
        ifNo: Every home is different. | Cada casa es diferente.

classes:
  painter: >-
    picasso, van gogh, monet, dali, frida, kahlo, da vinci, goya, velazquez, rembrandt, klimt, banksy
    | picasso, van gogh, monet, dalí, frida, kahlo, da vinci, goya, velázquez, rembrandt, klimt, banksy
