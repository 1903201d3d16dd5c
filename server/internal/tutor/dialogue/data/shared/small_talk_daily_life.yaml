# Small talk follows any scene, so these questions assume no role. An episode's first step has a
# wording for every band.
smallTalk:
  animals:
    theme: nature
    keywords: animal, animals, pet, pets, dog, dogs, cat, cats, vet, zoo | animal, animales, mascota, mascotas, perro, perros, gato, gatos, veterinario
    aboutTutor: I love cats, because they stay up all night like me. | A mí me encantan los gatos, porque trasnochan como yo.
    steps:
      - lead: I love animals. | Me encantan los animales.
        ask:
          A: Do you have a pet? | ¿Tienes mascota?
          BC: Have you ever shared your home with an animal? | ¿Has convivido alguna vez con un animal?
        hint: Yes, I have a dog. | Sí, tengo un perro.
        echo: "{animal} are good company. | {animal} hacen mucha compañía."
        ifYes: They become part of the family. | Acaban siendo de la familia.
        ifNo: They are a lot of work. | Dan mucho trabajo.
      - ask:
          A: What is your favorite animal? | ¿Cuál es tu animal favorito?
          BC: Which animal would you most like to see in the wild? | ¿Qué animal te gustaría más ver en libertad?
        hint: I love elephants. | Me encantan los elefantes.
        echo: I could watch {animal} for hours. | Yo podría pasar horas mirando a {animal}.
      - ask:
          A: Are you afraid of spiders? | ¿Te dan miedo las arañas?
          BC: Is there any creature that gives you the creeps? | ¿Hay algún bicho que te ponga los pelos de punta?
        hint: Yes, I don't like spiders at all. | Sí, no me gustan nada las arañas.
        ifYes: That's very common. | Le pasa a mucha gente.
        ifNo: How brave! | ¡Qué valiente!
      - ask:
          A: What is a good name for a cat? | ¿Cuál es un buen nombre para un gato?
          B: What should people think about before getting a pet? | ¿Qué debería pensar la gente antes de tener una mascota?
          C: Can zoos still be justified, in your opinion? | En tu opinión, ¿siguen teniendo justificación los zoológicos?
        hint:
          A: I like the name Milo. | Me gusta el nombre Milo.
          B: They should ask themselves if they have enough time. | Deberían preguntarse si tienen tiempo suficiente.
          C: Only insofar as they protect endangered species. | Solo en la medida en que protejan especies amenazadas.
  food:
    theme: food
    keywords: food, cooking, cook, recipe, recipes, dinner, lunch, eating | comida, cocina, cocinar, receta, recetas, cena, comer
    aboutTutor: I could eat soup every day. | Yo podría comer sopa todos los días.
    steps:
      - lead: Let's talk about food. | Hablemos de comida.
        ask:
          A: What is your favorite food? | ¿Cuál es tu comida favorita?
          BC: Which dish could you eat every day without getting bored? | ¿Qué plato podrías comer a diario sin cansarte?
        hint: I love pizza. | Me encanta la pizza.
        echo: I really enjoy {food} too. | Yo también disfruto mucho con {food}.
      - ask:
          A: Who cooks in your home? | ¿Quién cocina en tu casa?
          BC: Who taught you what you know about cooking? | ¿Quién te enseñó lo que sabes de cocina?
        hint: Mostly my father. | Sobre todo mi padre.
        echo: So the kitchen belongs to {person}. | Así que la cocina es cosa de {person}.
      - ask:
          A: Do you like to try new food? | ¿Te gusta probar comida nueva?
          BC: Are you adventurous when it comes to food? | ¿Te atreves con todo a la hora de comer?
        hint: Yes, I try everything. | Sí, lo pruebo todo.
        ifYes: That makes traveling more fun. | Así viajar es más divertido.
        ifNo: You know what you like. | Tienes claro lo que te gusta.
      - ask:
          A: What time do you have dinner? | ¿A qué hora cenas?
          B: What would you cook for a guest from abroad? | ¿Qué le cocinarías a un invitado extranjero?
          C: What does your country's cuisine reveal about its history? | ¿Qué revela la cocina de tu país sobre su historia?
        hint:
          A: I have dinner at eight. | Ceno a las ocho.
          B: I would make my grandmother's stew. | Haría el guiso de mi abuela.
          C: Every wave of migration has left its mark on it. | Cada oleada migratoria ha dejado su huella en ella.
  home:
    theme: home
    keywords: home, house, apartment, flat, rent, renting, landlord, furniture, neighbor, moving | casa, piso, apartamento, alquiler, alquilar, casero, muebles, vecino, mudanza
    aboutTutor: I dream of a house with a big window. | Yo sueño con una casa con una ventana enorme.
    steps:
      - lead: Tell me about your home. | Háblame de tu casa.
        ask:
          A: Do you live in a house or an apartment? | ¿Vives en una casa o en un apartamento?
          BC: What would I notice first if I walked in? | ¿Qué es lo primero que me llamaría la atención al entrar?
        hint: It's a small apartment with a lot of light. | Es un apartamento pequeño con mucha luz.
      - ask:
          A: What can you see from your window? | ¿Qué ves desde tu ventana?
          BC: What would you change about your home if money were no problem? | ¿Qué cambiarías de tu casa si el dinero no fuera un problema?
        hint:
          A: I can see a street and some trees. | Veo una calle y unos árboles.
          BC: I would add a big terrace. | Le añadiría una terraza grande.
      - ask:
          A: Do you know your neighbors? | ¿Conoces a tus vecinos?
          BC: Do you get along with your neighbors? | ¿Te llevas bien con tus vecinos?
        hint: Yes, they are very nice. | Sí, son muy simpáticos.
        ifYes: That makes life easier. | Eso hace la vida más fácil.
        ifNo: That happens a lot these days. | Hoy en día pasa mucho.
      - ask:
          A: Which room do you like best? | ¿Qué habitación te gusta más?
          B: Which job around the house do you always put off? | ¿Qué tarea de casa dejas siempre para después?
          C: Is owning a home still worth the sacrifice it takes? | ¿Sigue mereciendo la pena el sacrificio de comprar una vivienda?
        hint:
          A: I like the kitchen best. | Me gusta más la cocina.
          B: I always put off the ironing. | Siempre dejo la plancha para después.
          C: It gives you security, but it also ties you down. | Te da seguridad, pero también te ata.
  routine:
    theme: basics
    keywords: routine, habits, my day, daily life | rutina, hábitos, mi día, vida diaria
    aboutTutor: With a name like Luna, I prefer the night. | Con este nombre, yo prefiero la noche.
    steps:
      - lead: I'm curious about your week. | Tengo curiosidad por tu semana.
        ask:
          A: What is your favorite day? | ¿Cuál es tu día favorito?
          BC: Which day do you look forward to most? | ¿Qué día esperas con más ganas?
        hint: Saturday, because I can rest. | El sábado, porque puedo descansar.
        echo: I hope {weekday} comes soon. | Ojalá llegue pronto {weekday}.
      - ask:
          A: What do you do first in the morning? | ¿Qué haces primero por la mañana?
          BC: Which small ritual makes your day better? | ¿Qué pequeño ritual te mejora el día?
        hint: I open the window and make coffee. | Abro la ventana y preparo café.
      - ask:
          A: Do you sleep after lunch? | ¿Duermes la siesta?
          BC: Do you ever manage to take a nap? | ¿Consigues echarte la siesta alguna vez?
        hint: Yes, but only on Sundays. | Sí, pero solo los domingos.
        ifYes: It's one of life's pleasures. | Es uno de los placeres de la vida.
        ifNo: Then you earn your sleep at night. | Así llegas con sueño a la noche.
      - ask:
          A: What are you going to do tomorrow? | ¿Qué vas a hacer mañana?
          B: Which habit would you like to change? | ¿Qué costumbre te gustaría cambiar?
          C: Does routine set you free or wear you down? | ¿La rutina te libera o te desgasta?
        hint:
          A: I'm going to see a friend. | Voy a ver a un amigo.
          B: I'd like to go to bed earlier. | Me gustaría acostarme más temprano.
          C: It frees me, as long as I can break it now and then. | Me libera, siempre que pueda romperla de vez en cuando.
  shopping:
    theme: shopping
    keywords: shopping, shop, store, clothes, shoes, buying, buy, supermarket, fashion | compras, tienda, ropa, zapatos, comprar, supermercado, moda
    aboutTutor: I can spend hours in a bookshop. | Yo puedo pasar horas en una librería.
    steps:
      - lead: Let's talk about shopping. | Hablemos de compras.
        ask:
          A: Do you like to buy clothes? | ¿Te gusta comprar ropa?
          BC: Do you actually enjoy shopping for clothes? | ¿Disfrutas de verdad comprando ropa?
        hint: No, I only buy what I need. | No, solo compro lo que necesito.
        ifYes: Then you must know the best shops. | Entonces conocerás las mejores tiendas.
        ifNo: You save money that way. | Así ahorras dinero.
      - ask:
          A: What color do you wear most? | ¿Qué color llevas más?
          BC: Which color has taken over your wardrobe? | ¿Qué color domina en tu armario?
        hint: I wear a lot of blue. | Llevo mucho el azul.
        echo: I like {color} too. | A mí también me gusta el {color}.
      - ask:
          A: Where do you buy your food? | ¿Dónde compras la comida?
          BC: What's the best purchase you've made this year? | ¿Cuál es la mejor compra que has hecho este año?
        hint:
          A: I go to a small supermarket. | Voy a un supermercado pequeño.
          BC: A pair of boots that I wear every day. | Unas botas que me pongo todos los días.
      - ask:
          A: What do you need to buy this week? | ¿Qué necesitas comprar esta semana?
          B: Tell me about something that you had to take back to a shop. | Háblame de algo que tuviste que devolver a una tienda.
          C: How much of what you buy is down to advertising, would you say? | ¿Qué parte de lo que compras dirías que se debe a la publicidad?
        hint:
          A: I need bread and milk. | Necesito pan y leche.
          B: I returned a jacket because it was too small. | Devolví una chaqueta porque me quedaba pequeña.
          C: More than I'd like to admit. | Más de lo que me gustaría reconocer.
  weather:
    theme: nature
    keywords: weather, rain, snow, seasons, climate | clima, lluvia, nieve, estaciones
    aboutTutor: I like clear nights, of course. | A mí me gustan las noches despejadas, claro.
    steps:
      - lead: Let's talk about the weather. | Hablemos del tiempo.
        ask:
          A: What is your favorite season? | ¿Cuál es tu estación favorita?
          BC: Which season suits you best, and why? | ¿Qué estación te sienta mejor y por qué?
        hint: Summer, because the days are long. | El verano, porque los días son largos.
        echo: There's something special about {season}. | {season} tiene algo especial.
      - ask:
          A: Does it snow where you live? | ¿Nieva donde vives?
          BC: Do you get much snow in your part of the world? | ¿Suele nevar mucho en tu zona?
        hint: No, it almost never snows. | No, casi nunca nieva.
        ifYes: Then you need good boots. | Entonces necesitas buenas botas.
        ifNo: Then snow must feel special. | Entonces la nieve será algo especial.
      - ask:
          A: What do you do when it rains? | ¿Qué haces cuando llueve?
          BC: What's your ideal way to spend a rainy afternoon? | ¿Cuál es tu plan ideal para una tarde de lluvia?
        hint: I stay at home and read. | Me quedo en casa y leo.
      - ask:
          A: What do you wear when it's cold? | ¿Qué ropa llevas cuando hace frío?
          B: What's the worst weather you've ever been in? | ¿Cuál es el peor temporal que has vivido?
          C: To what extent does climate shape a people's character? | ¿Hasta qué punto moldea el clima el carácter de un pueblo?
        hint:
          A: I wear a coat and a hat. | Llevo abrigo y gorro.
          B: A storm once left us without power for two days. | Una tormenta nos dejó dos días sin luz.
          C: It shapes habits, but the rest is largely a stereotype. | Moldea las costumbres, pero lo demás es más bien un tópico.
