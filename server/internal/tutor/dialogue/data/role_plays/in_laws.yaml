missions:
  - id: in_laws
    title: Meeting your partner's mother | Conocer a la madre de tu pareja
    social: true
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
          - match: not eat/like, vegetarian, vegan, allergic, eat everything/anything but/except <word> | no como/me, de todo menos/excepto/salvo <word>, vegetariano, vegetariana, vegano, vegana, alergia, alérgico, alérgica
            say: Thank you for telling me. I'll keep that off your plate. | Gracias por avisar. Eso no se lo sirvo.
          - match: everything | de todo
            say: Then we'll get along very well. | Entonces nos vamos a llevar muy bien.
        ifNo: Then we'll get along very well. | Entonces nos vamos a llevar muy bien.
        otherwise: Thank you for telling me. | Gracias por avisar.
      - ask: Here is your plate. Would you like a little more? | Aquí tiene su plato. ¿Quiere un poco más?
        again: So, a little more rice? | Entonces, ¿un poco más de arroz?
        hint: Yes, please. It's delicious. | Sí, por favor. Está buenísimo.
        ifYes: That's what I like to hear. | Así me gusta.
        ifNo: Then leave room for dessert. | Pues deje sitio para el postre.

answers:
  - match: <canI> help | <canI> ayudar/ayudarla/ayudarle, le/la ayudo
    if: mission=in_laws
    say: How kind! You can bring the bread. | ¡Qué amable! Puede traer el pan.
  - match: recipe, what is this/it/for, how do/did you make, what did/have/are you cook+/make+/prepare+ | qué [nos] ha preparado/cocinado/hecho, qué está cocinando/preparando, receta, qué es esto, qué lleva/hay, cómo se hace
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
  - match: (what/how) was she/he/your [daughter/son] [like], when she/he was [a] [little/young/small/child] | cómo era [su] [hija/hijo/ella/él], cuando era pequeña/pequeño/niña/niño
    if: mission=in_laws
    say: Very sweet, and always asking questions. I'll show you the photos later. | Un encanto, y siempre haciendo preguntas. Luego le enseño las fotos.
  - match: what do you do, your job, do you work, retired | a qué se dedica, en qué trabaja, su trabajo, jubilada
    if: mission=in_laws
    say: I was a nurse for thirty years. Now I look after my garden. | Fui enfermera treinta años. Ahora cuido mi jardín.
  - match: how long ... live+/house, always lived | cuánto ... vivir+/casa, desde cuándo vive, siempre ha vivido
    if: mission=in_laws
    say: We've been in this house for twenty-five years. | Llevamos veinticinco años en esta casa.
  - match: how did you meet [your husband], how long ... married | cómo conoció [a su marido/esposo], cuánto ... casados/casada
    if: mission=in_laws
    say: We met at a village dance, thirty-five years ago. | Nos conocimos en un baile del pueblo, hace treinta y cinco años.
  - match: your husband, her/his father/dad | su marido/esposo/padre
    if: mission=in_laws
    say: My husband is working late. He can't wait to meet you. | Mi marido sale tarde de trabajar. Tiene muchas ganas de conocerle.
  - match: other/more/many children/kids | más/otros/cuántos hijos
    if: mission=in_laws
    say: I have two. The older one lives abroad. | Tengo dos. El mayor vive en el extranjero.
  - match: (say/said/tell/told/heard) ... about me | (dicho/contado/dice/dijo) de mí
    if: mission=in_laws
    say: Only good things, I promise. | Solo cosas buenas, se lo prometo.
  - match: shoes, coat, jacket | zapatos, abrigo, chaqueta
    if: mission=in_laws
    say: Make yourself comfortable. You can leave things by the door. | Está en su casa. Puede dejar sus cosas junto a la puerta.
  - match: (<canI>/<canYou>/<want>/pass) ... water/wine/bread/salt/more | (<canI>/<canYou>/<want>/pasa) ... agua/vino/pan/sal/repetir
    if: mission=in_laws
    say: Of course, here you are. | Claro, aquí tiene.
  - match: dessert | postre
    if: mission=in_laws
    say: I've made an apple pie. | He hecho una tarta de manzana.
  - match: do you like cooking, free time, hobby | le gusta cocinar, tiempo libre, afición
    if: mission=in_laws
    say: I love cooking, and I spend hours in the garden. | Me encanta cocinar, y paso horas en el jardín.

reactions:
  - match: wash/do the dishes/plates, clear/set the table, let me help | lavar/fregar/lavo/friego los platos, recoger/recojo/poner/pongo la mesa
    if: mission=in_laws, turn=statement/question/request
    say: How kind! We'll do it together. | ¡Qué amable! Lo hacemos entre los dos.
  - match: i [really] love your daughter/son, i [really] love her/him, makes me [<very>] happy | quiero/amo [mucho] a su hija/hijo, la/lo quiero/amo mucho, me hace [<very>] feliz
    if: mission=in_laws, turn=statement/question/request
    say: I can see that, and it makes me very happy. | Se nota, y me hace muy feliz.
  - match: to marry, get+ married, engaged | casarme, casarnos, nos casamos
    if: mission=in_laws, turn=statement/question/request
    say: Oh, my! You two decide that, and you have my blessing. | ¡Ay, madre! Eso lo deciden ustedes, y tienen mi bendición.
  - match: <praise> house/home/garden, house/home/garden is [<very>] <praise> | casa/jardín [es] [tan/más/muy] <praise>, <praise> casa/jardín
    if: mission=in_laws
    say: Thank you! We're very happy here. | ¡Gracias! Aquí somos muy felices.
  - match: delicious, tasty, food/dinner/rice is/was [<very>] <praise>, smells good | delicioso, deliciosa, riquísimo, riquísima, está [<very>] rico/rica/buenísimo, huele [muy] bien
    if: mission=in_laws
    say: I'm so glad. I love cooking for guests. | Cuánto me alegro. Me encanta cocinar para los invitados.
  - match: i [have] brought/bring, is/are for you | [le] traje/traigo, he traído, es/son para usted
    if: mission=in_laws
    say: How kind of you! Thank you. | ¡Qué detalle! Muchas gracias.
  - match: <iAm> [<very>] nervous | <iAm> [<very>] nervioso/nerviosa
    if: mission=in_laws
    say: So am I, a little! | ¡Yo también, un poco!
  - match: for (inviting/having) me, for the invitation/dinner | por invitarme, por la invitación/cena
    if: mission=in_laws
    say: It's a pleasure to have you here. | Es un placer tenerle aquí.

topics:
  - id: in_laws_small_talk
    name: the family | la familia
    steps:
      - if: mission=in_laws
        ask: Tell me about your family. Do they live nearby? | Hábleme de su familia. ¿Viven cerca?
        hint: No, they live in another city. | No, viven en otra ciudad.
        ifYes: Then we must all have lunch one day. | Entonces tenemos que comer todos juntos un día.
        ifNo: Well, now you have a home here too. | Pues ahora también tiene una casa aquí.
      - if: mission=in_laws
        ask: Which of you two cooks better? | ¿Quién de los dos cocina mejor?
        hint: I do, but we cook together. | Yo, pero cocinamos juntos.
        otherwise: I won't tell anyone! | ¡No se lo diré a nadie!
      - if: mission=in_laws
        ask: Will you both come for lunch on Sunday? | ¿Vienen los dos a comer el domingo?
        hint: Yes, we'd love to. | Sí, con mucho gusto.
        ifYes: Wonderful! Come hungry. | ¡Qué bien! Vengan con hambre.
        ifNo: Another Sunday, then. | Pues otro domingo.
