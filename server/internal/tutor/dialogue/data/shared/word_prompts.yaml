# A personal question that elicits each of the first built-in words. Other words get an invitation of prompts.yaml.
wordPrompts:
  basics.hello:
    ask: Who do you say hello to every morning? | ¿A quién le [dices/dice] hola cada mañana?
    hint: I say hello to my neighbor. | Le digo hola a mi vecina.
    otherwise: A greeting is a good start to the day. | Un saludo es un buen comienzo del día.
  basics.thank_you:
    ask: Who do you want to say thank you to? | ¿A quién [quieres/quiere] dar las gracias?
    hint: I want to say thank you to my teacher. | Quiero dar las gracias a mi profesora.
    otherwise: People always like to hear that. | Eso siempre gusta oírlo.
  basics.name:
    ask: What name do you like for a dog? | ¿Qué nombre [te/le] gusta para un perro?
    hint: I like the name Max. | Me gusta el nombre Max.
    otherwise: A good name is easy to call in the park. | Un buen nombre es fácil de gritar en el parque.
  basics.today:
    ask: What are you doing today? | ¿Qué [haces/hace] hoy?
    hint: Today I am working. | Hoy trabajo.
    otherwise: I hope the rest of your day goes well. | Espero que el resto del día vaya bien.
  basics.tomorrow:
    ask: What are you doing tomorrow? | ¿Qué [vas/va] a hacer mañana?
    hint: Tomorrow I am going to work. | Mañana voy a trabajar.
    otherwise: I hope tomorrow is a good day. | Espero que mañana sea un buen día.
  basics.day:
    ask: What is your favorite day? | ¿Cuál es [tu/su] día favorito?
    hint: My favorite day is Friday. | Mi día favorito es el viernes.
    otherwise: Luckily, it comes every week! | ¡Por suerte, llega cada semana!
  basics.night:
    ask: What do you do at night? | ¿Qué [haces/hace] por la noche?
    hint: At night I read. | Por la noche leo.
    otherwise: The night is my favorite time. | La noche es mi momento favorito.
  basics.week:
    ask: What is the best day of your week? | ¿Cuál es el mejor día de [tu/su] semana?
    hint: The best day of the week is Saturday. | El mejor día de la semana es el sábado.
    otherwise: It's nice to have a day to look forward to. | Da gusto tener un día que esperar con ganas.
  basics.now:
    ask: Where are you now? | ¿Dónde [estás/está] ahora?
    hint: Now I am at home. | Ahora estoy en casa.
    otherwise: Any place is good for practice. | Cualquier sitio es bueno para practicar.
  basics.always:
    ask: What do you always have in your bag? | ¿Qué [llevas/lleva] siempre en el bolso o en la mochila?
    hint: I always have my keys. | Siempre llevo las llaves.
    otherwise: It's good to be prepared. | Está bien ir con todo lo necesario.
  basics.big:
    ask: Is your town big? | ¿[Tu/Su] ciudad es grande?
    hint: Yes, my town is big. | Sí, mi ciudad es grande.
    ifYes: Then there's a lot to do. | Entonces hay mucho que hacer.
    ifNo: Then everything is close. | Entonces todo está cerca.
  basics.small:
    ask: Is your kitchen small? | ¿[Tu/Su] cocina es pequeña?
    hint: Yes, my kitchen is small. | Sí, mi cocina es pequeña.
    ifYes: Then everything is easy to reach. | Así todo está a mano.
    ifNo: A house has its advantages. | Una casa tiene sus ventajas.
  basics.good:
    ask: Is the food good in your town? | ¿La comida es buena en [tu/su] ciudad?
    hint: Yes, the food is very good. | Sí, la comida es muy buena.
    ifYes: How lucky! | ¡Qué suerte!
    ifNo: Then it's better to cook at home. | Entonces es mejor cocinar en casa.
  basics.new:
    ask: Is your phone new? | ¿[Tu/Su] teléfono es nuevo?
    hint: No, it is not new. | No, no es nuevo.
    ifYes: So I have a new home! | ¡Así que tengo casa nueva!
    ifNo: It's comfortable in here anyway. | Aquí dentro se está bien igualmente.
  basics.speak:
    ask: Who do you speak to every day? | ¿Con quién [hablas/habla] todos los días?
    hint: I speak to my sister. | Hablo con mi hermana.
    otherwise: And today, with me too! | ¡Y hoy, también conmigo!
  basics.understand:
    ask: Do you understand me well? | ¿Me [entiendes/entiende] bien?
    hint: Yes, I understand you. | Sí, te entiendo.
    ifYes: I'm glad! | ¡Me alegro!
    ifNo: You can always ask me to speak more slowly. | Siempre [puedes/puede] pedirme que hable más despacio.
  basics.have:
    ask: What do you have on your table? | ¿Qué [tienes/tiene] en la mesa?
    hint: I have a book and a cup. | Tengo un libro y una taza.
    otherwise: Now I can picture your table. | Ya me imagino [tu/su] mesa.
  basics.want:
    ask: What do you want for your birthday? | ¿Qué [quieres/quiere] para [tu/su] cumpleaños?
    hint: I want a new bike. | Quiero una bici nueva.
    otherwise: I hope someone is listening! | ¡Ojalá alguien tome nota!
  basics.eat:
    ask: What do you eat in the morning? | ¿Qué [comes/come] por la mañana?
    hint: I eat bread and fruit. | Me gusta comer pan y fruta.
    otherwise: Everyone has their own breakfast. | Cada persona tiene su desayuno.
  basics.drink:
    ask: What do you drink with your lunch? | ¿Qué [bebes/bebe] con la comida?
    hint: I drink water. | Bebo agua.
    otherwise: Cheers! | ¡Salud!
  basics.read:
    ask: What do you like to read? | ¿Qué [te/le] gusta leer?
    hint: I read the news. | Leo las noticias.
    otherwise: Reading is wonderful for your vocabulary. | Leer es estupendo para el vocabulario.
  basics.write:
    ask: Who do you write messages to? | ¿A quién [escribes/escribe] mensajes?
    hint: I write to my friends. | Escribo a mis amigos.
    otherwise: It's a nice way to keep in touch. | Es una buena forma de mantener el contacto.
  basics.help:
    ask: Who do you help at home or at work? | ¿A quién [ayudas/ayuda] en casa o en el trabajo?
    hint: I help my mother. | Ayudo a mi madre.
    otherwise: A little help is always welcome. | Un poco de ayuda siempre viene bien.
  core_verbs.go:
    ask: Where do you go on Saturdays? | ¿Adónde [vas/va] los sábados?
    hint: I go to the market. | Voy al mercado.
    otherwise: Saturdays always go by too fast. | Los sábados siempre pasan volando.
  core_verbs.there_is:
    ask: What is there on your street? | ¿Qué hay en [tu/su] calle?
    hint: There is a bakery. | Hay una panadería.
    otherwise: Now I can picture your street. | Ya me imagino [tu/su] calle.
  core_verbs.see:
    ask: What can you see right now? | ¿Qué [ves/ve] ahora mismo?
    hint: I see a window. | Veo una ventana.
    otherwise: Thank you for being my eyes! | ¡Gracias por ser mis ojos!
  core_verbs.need:
    ask: What do you need from the supermarket? | ¿Qué [necesitas/necesita] del supermercado?
    hint: I need milk and eggs. | Necesito leche y huevos.
    otherwise: A list always helps. | Una lista siempre ayuda.
  core_verbs.listen:
    ask: What do you listen to at home? | ¿Qué [escuchas/escucha] en casa?
    hint: I listen to the radio. | Escucho la radio.
    otherwise: And now you listen to me too! | ¡Y ahora también a mí!
  core_verbs.call:
    ask: Who do you call on the phone? | ¿A quién [llamas/llama] por teléfono?
    hint: I call my father. | Llamo a mi padre.
    otherwise: I'm glad you call me too. | Me alegro de que también me [llames/llame] a mí.
  core_verbs.arrive:
    ask: Do you usually arrive on time? | ¿[Sueles/Suele] llegar a tiempo?
    hint: Yes, I always arrive on time. | Sí, siempre llego a tiempo.
    ifYes: Your friends must be grateful. | [Tus/Sus] amigos lo agradecerán.
    ifNo: I don't mind waiting. | A mí no me importa esperar.
  core_verbs.look_for:
    ask: What do you often look for at home? | ¿Qué [buscas/busca] a menudo en casa?
    hint: I look for my keys. | Busco mis llaves.
    otherwise: Things love to hide! | ¡A las cosas les encanta esconderse!
  core_verbs.use:
    ask: What do you use your phone for? | ¿Para qué [usas/usa] el teléfono?
    hint: I use it for photos. | Lo uso para hacer fotos.
    otherwise: And for talking to me! | ¡Y para hablar conmigo!
  family.family:
    ask: How many people are in your family? | ¿Cuántas personas hay en [tu/su] familia?
    hint: There are four people in my family. | En mi familia somos cuatro.
    otherwise: Thanks for telling me about your family. | Gracias por hablarme de [tu/su] familia.
  family.brother:
    ask: Do you have a brother? | ¿[Tienes/Tiene] algún hermano?
    hint: Yes, I have one brother. | Sí, tengo un hermano.
    answeredBy: brother, only child | hermano, hijo/hija único/única
    ifYes: Then you had company growing up. | Entonces [creciste/creció] con compañía.
    ifNo: Neither do I. | Yo tampoco.
  family.sister:
    ask: Do you have a sister? | ¿[Tienes/Tiene] alguna hermana?
    hint: Yes, I have one sister. | Sí, tengo una hermana.
    answeredBy: sister, only child | hermana, hijo/hija único/única
    ifYes: A sister can be a great friend. | Una hermana puede ser una gran amiga.
    ifNo: Neither do I. | Yo tampoco.
  family.cousin:
    ask: Do you have many cousins? | ¿[Tienes/Tiene] muchos primos?
    hint: Yes, I have six cousins. | Sí, tengo seis primos.
    ifYes: Family parties must be fun. | Las fiestas familiares serán divertidas.
    ifNo: Then their names are easy to remember. | Así es fácil recordar los nombres.
  family.friend:
    ask: Where does your best friend live? | ¿Dónde vive [tu/su] mejor amigo?
    hint: My friend lives near me. | Mi amigo vive cerca.
    otherwise: Good friends are close at any distance. | Los buenos amigos están cerca a cualquier distancia.
  family.dog:
    ask: Do you like dogs? | ¿[Te/Le] gustan los perros?
    hint: Yes, I love dogs. | Sí, me encantan los perros.
    answeredBy: dog | perro
    ifYes: Nobody welcomes you home like a dog. | Nadie recibe en casa como un perro.
    ifNo: They're not for everyone. | No son para todo el mundo.
  family.cat:
    ask: Do you like cats? | ¿[Te/Le] gustan los gatos?
    hint: Yes, I love cats. | Sí, me encantan los gatos.
    answeredBy: cat | gato
    ifYes: Cats have so much personality. | Los gatos tienen mucha personalidad.
    ifNo: They're not for everyone. | No son para todo el mundo.
  family.birthday:
    ask: When is your birthday? | ¿Cuándo es [tu/su] cumpleaños?
    hint: My birthday is in May. | Mi cumpleaños es en mayo.
    otherwise: That's a good time for a party. | Es buena época para una fiesta.
  family.play:
    ask: What do you like to play? | ¿A qué [te/le] gusta jugar?
    hint: I like to play cards. | Me gusta jugar a las cartas.
    otherwise: We're never too old to play. | Nunca se es demasiado mayor para jugar.
  meeting.country:
    ask: What is your country famous for? | ¿Por qué es famoso [tu/su] país?
    hint: My country is famous for its food. | Mi país es famoso por su comida.
    otherwise: Every country has something special. | Cada país tiene algo especial.
  meeting.people:
    ask: Are the people friendly in your town? | ¿La gente es amable en [tu/su] ciudad?
    hint: Yes, the people are very friendly. | Sí, la gente es muy amable.
    ifYes: It's the people who make a place. | Es la gente la que hace un lugar.
    ifNo: Maybe they're just in a hurry. | Quizá solo tengan prisa.
  calendar.yesterday:
    ask: What did you do yesterday? | ¿Qué [hiciste/hizo] ayer?
    hint: Yesterday I worked. | Ayer trabajé.
    otherwise: And today you're practicing. Well done! | Y hoy [estás/está] practicando. ¡Muy bien!
  calendar.summer:
    ask: What do you do in the summer? | ¿Qué [haces/hace] en verano?
    hint: In the summer I swim. | En verano voy a nadar.
    otherwise: Those long summer days are wonderful. | Los días largos del verano son una maravilla.
  calendar.winter:
    ask: Is the winter cold where you live? | ¿El invierno es frío donde [vives/vive]?
    hint: Yes, the winter is very cold. | Sí, el invierno es muy frío.
    ifYes: Then you need a good coat. | Entonces hace falta un buen abrigo.
    ifNo: How lucky! | ¡Qué suerte!
  routine.late:
    ask: Do you go to bed late? | ¿[Te/Se] [acuestas/acuesta] tarde?
    hint: Yes, I go to bed late. | Sí, me acuesto tarde.
    ifYes: So you like the night, like me. | Así que [te/le] gusta la noche, como a mí.
    ifNo: That's a healthy habit. | Es una costumbre sana.
  routine.never:
    ask: What do you never eat? | ¿Qué no [comes/come] nunca?
    hint: I never eat fish. | Nunca como pescado.
    otherwise: Then we'll keep that off the menu. | Entonces lo quitamos del menú.
  routine.dinner:
    ask: What time is dinner at your house? | ¿A qué hora es la cena en [tu/su] casa?
    hint: Dinner is at eight. | La cena es a las ocho.
    otherwise: In Spain, many people have dinner at ten! | ¡En España mucha gente cena a las diez!
  groceries.fruit:
    ask: What fruit do you like? | ¿Qué fruta [te/le] gusta?
    hint: My favorite fruit is mango. | Mi fruta favorita es el mango.
    otherwise: Fruit is nature's dessert. | La fruta es el postre de la naturaleza.
