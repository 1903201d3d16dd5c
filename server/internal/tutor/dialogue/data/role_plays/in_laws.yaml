missions:
  - id: in_laws
    title: Meeting your partner's mother | Conocer a la madre de tu pareja
    situation: Luna has invited you to dinner for the first time. | Luna te ha invitado a cenar por primera vez.
    about: (girlfriend/boyfriend/partner/wife/husband/fiance/fiancee) [is] mom/mum/mother/parents/family/father/dad, parents/mother/family of my girlfriend/boyfriend/partner, in laws, mother in law | suegra, suegro, padres/madre/familia de mi/tu novio/novia/pareja
    greeting: Come in! I've heard so much about you. | ¡Pase, pase! Me han hablado mucho de usted.
    closing: You must come back soon. | Tiene que volver pronto.
    plan:
      - ask: Did you find the house easily? | ¿Ha encontrado bien la casa?
        again: And was it easy to get here? | ¿Y ha sido fácil llegar?
        hint: Yes, and these flowers are for you. | Sí, y estas flores son para usted.
        replies:
          - match: flower, wine, chocolate, gift, present, for you | flor, vino, bombones, regalo, para usted
            say: How kind of you! Thank you. | ¡Qué detalle! Muchas gracias.
        ifYes: Good. Make yourself at home. | Qué bien. Está usted en su casa.
        ifNo: Everyone gets lost the first time. | Todo el mundo se pierde la primera vez.
      - ask: Tell me, how did you two meet? | Cuénteme, ¿cómo se conocieron?
        again: So, how did you meet? | Entonces, ¿cómo se conocieron ustedes?
        hint: We met at university. | Nos conocimos en la universidad.
        answeredBy: we met | nos conocimos
        otherwise: Nobody tells me these things! | ¡A mí nadie me cuenta estas cosas!
      - ask: And what do you do for a living? | ¿Y a qué se dedica?
        again: So, what is your job? | Entonces, ¿en qué trabaja?
        hint: I work in a hospital. | Trabajo en un hospital.
        answeredBy: i work/study | trabajo en/de/como, estudio
        otherwise: You'll have to tell me more over dinner. | Me lo tiene que contar mejor durante la cena.
      - ask: Dinner is ready. Is there anything you don't eat? | La cena está lista. ¿Hay algo que no coma?
        again: So, is there any food you avoid? | Entonces, ¿hay alguna comida que evite?
        hint: No, I eat everything. | No, como de todo.
        replies:
          - match: everything | de todo
            say: Then we'll get along very well. | Entonces nos vamos a llevar muy bien.
          - match: not eat/like, vegetarian, vegan, allergic | no como/me, vegetariano, vegetariana, vegano, vegana, alergia, alérgico, alérgica
            say: I'll keep that off your plate. | Eso no se lo sirvo.
        ifNo: Then we'll get along very well. | Entonces nos vamos a llevar muy bien.
      - ask: Would you like a little more? | ¿Quiere un poco más?
        again: So, a second helping? | Entonces, ¿quiere repetir?
        hint: Yes, please. It's delicious. | Sí, por favor. Está buenísimo.
        ifYes: That's what I like to hear. | Así me gusta.
        ifNo: Then leave room for dessert. | Pues deje sitio para el postre.

answers:
  - match: <canI> help | <canI> ayudar/ayudarla/ayudarle, le/la ayudo
    if: mission=in_laws
    say: How kind! You can bring the bread. | ¡Qué amable! Puede traer el pan.
  - match: recipe, what is this/it/for, how do/did you make | receta, qué es esto, qué lleva/hay, cómo se hace
    if: mission=in_laws
    say: It's my mother's rice with vegetables. I'll give you the recipe. | Es el arroz con verduras de mi madre. Ya le daré la receta.
  - match: as a child/kid, photo, was little/young | de pequeño/pequeña/niño/niña, foto
    if: mission=in_laws
    say: I'll show you the photo album after dinner. | Después de cenar le enseño el álbum de fotos.
  - match: where ... sit | dónde me siento
    if: mission=in_laws
    say: Here, next to me. | Aquí, a mi lado.
  - match: call you | llamarla, tutear, tutearla, hablar/hablarle de tú
    if: mission=in_laws
    say: Just call me Luna. | Llámeme Luna, sin más.
