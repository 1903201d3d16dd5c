smallTalk:
  city:
    theme: city
    keywords: city, town, directions, neighborhood, taxi, bus, train, hometown | ciudad, pueblo, direcciones, barrio, taxi, autobús, tren
    aboutTutor: I like cities where you can walk everywhere. | A mí me gustan las ciudades donde se puede ir andando a todas partes.
    steps:
      - lead: Tell me about the place where you live. | Háblame del lugar donde vives.
        ask:
          A: Is it big or small? | ¿Es grande o pequeño?
          BC: What would you miss most if you moved away? | ¿Qué echarías más de menos si te mudaras?
        hint:
          A: It's a small, quiet city. | Es una ciudad pequeña y tranquila.
          BC: I would miss the people most. | Sobre todo echaría de menos a la gente.
      - ask:
          A: How do you go to the center of town? | ¿Cómo vas al centro?
          BC: What's the best way to get around your town? | ¿Cuál es la mejor manera de moverse por tu ciudad?
        hint: I usually go by bike. | Normalmente voy en bici.
        echo: If I visit, I'll go {transport} too. | Si voy de visita, yo también iré {transport}.
      - ask:
          A: Is your town expensive? | ¿Tu ciudad es cara?
          BC: Has life become more expensive where you live? | ¿Se ha encarecido la vida donde vives?
        hint: Yes, especially the apartments. | Sí, sobre todo los apartamentos.
        ifYes: I hear that a lot. | Me lo dice mucha gente.
        ifNo: That's rare these days. | Eso es raro hoy en día.
      - ask:
          A: What can tourists see in your town? | ¿Qué pueden ver los turistas en tu ciudad?
          B: If I had one day in your town, where would you take me? | Si pasara un día en tu ciudad, ¿adónde me llevarías?
          C: If you were mayor, which unpopular measure would you push through? | Si gobernaras tu ciudad, ¿qué medida impopular sacarías adelante?
        hint:
          AB: The old market is the best place. | El mercado antiguo es el mejor sitio.
          C: I'd close the center to traffic. | Cerraría el centro al tráfico.
  nature:
    theme: nature
    keywords: nature, environment, hiking, mountains, beach, camping, garden, gardening, plants | naturaleza, medio ambiente, senderismo, montaña, playa, acampar, jardín, plantas
    aboutTutor: I like the sea at night. | A mí me gusta el mar de noche.
    steps:
      - lead: I need some fresh air. | Necesito un poco de aire libre.
        ask:
          A: Do you prefer the beach or the mountains? | ¿Prefieres la playa o la montaña?
          BC: Where do you go when you need to get away from it all? | ¿Adónde vas cuando necesitas alejarte de todo?
        hint: I love going to the mountains. | Me encanta ir a la montaña.
      - ask:
          A: Do you have plants at home? | ¿Tienes plantas en casa?
          BC: Are you any good at keeping plants alive? | ¿Se te da bien cuidar las plantas?
        hint: Yes, I have a lot of plants. | Sí, tengo muchas plantas.
        ifYes: They make a home happier. | Alegran mucho una casa.
        ifNo: A cactus is a good start. | Un cactus es un buen comienzo.
      - ask:
          A: Do you like camping? | ¿Te gusta acampar?
          BC: Have you ever slept under the stars? | ¿Has dormido alguna vez bajo las estrellas?
        hint: No, I prefer a real bed. | No, prefiero una cama de verdad.
        ifYes: The sky is beautiful far from the city. | El cielo es precioso lejos de la ciudad.
        ifNo: A bed is more comfortable. | Una cama es más cómoda.
      - ask:
          A: What do you recycle at home? | ¿Qué reciclas en casa?
          B: What do you do to look after the environment? | ¿Qué haces para cuidar el medio ambiente?
          C: Do individual choices matter for the planet, or only laws? | ¿Sirven de algo los gestos individuales por el planeta, o solo las leyes?
        hint:
          AB: I recycle paper and glass. | Reciclo papel y vidrio.
          C: Laws achieve more, but they follow from changing habits. | Las leyes logran más, pero nacen de un cambio de hábitos.
  technology:
    theme: technology
    keywords: technology, computer, computers, phone, internet, social media, artificial intelligence, programming | tecnología, ordenador, computadora, móvil, internet, redes sociales, inteligencia artificial, programación
    aboutTutor: I couldn't live without a phone! | ¡Yo no podría vivir sin un teléfono!
    steps:
      - lead: Let's talk about technology. | Hablemos de tecnología.
        ask:
          A: Do you use your phone a lot? | ¿Usas mucho el teléfono?
          BC: Do you spend more time on your phone than you'd like? | ¿Pasas más tiempo con el teléfono del que te gustaría?
        hint: Yes, about three hours a day. | Sí, unas tres horas al día.
        ifYes: Almost everyone does. | Como casi todo el mundo.
        ifNo: Then you have more time for other things. | Así tienes más tiempo para otras cosas.
      - ask:
          A: What do you take photos of? | ¿A qué haces fotos?
          BC: Which invention has changed your life the most? | ¿Qué invento te ha cambiado más la vida?
        hint:
          A: I take photos of my family. | Hago fotos a mi familia.
          BC: Digital maps, because I used to get lost. | Los mapas digitales, porque antes me perdía.
      - ask:
          A: Do you want a robot at home? | ¿Quieres un robot en casa?
          BC: Would you get into a car with no driver? | ¿Te subirías a un coche sin conductor?
        hint: Yes, I'd like to try it. | Sí, me gustaría probarlo.
        ifYes: You're ready for the future. | El futuro no te asusta.
        ifNo: There's no rush. | Tampoco hay ninguna prisa.
      - ask:
          A: What do you do on the internet? | ¿Qué haces en internet?
          B: How would you manage for a week without the internet? | ¿Cómo te las arreglarías una semana sin internet?
          C: How much privacy are you willing to trade for convenience? | ¿Cuánta privacidad cederías a cambio de comodidad?
        hint:
          A: I watch videos and read the news. | Veo vídeos y leo las noticias.
          B: It would be hard, but I would read more. | Sería difícil, pero leería más.
          C: In theory very little, yet I accept everything unread. | En teoría muy poca, pero lo acepto todo sin leerlo.
  travel:
    theme: hotel
    keywords: travel, traveling, trip, vacation, holiday, hotel, tourist, abroad | viaje, viajes, viajar, vacaciones, hotel, turista, extranjero
    aboutTutor: I'd love to see Peru one day. | A mí me encantaría conocer Perú.
    steps:
      - lead: Let's dream of a trip. | Vamos a soñar con un viaje.
        ask:
          A: What country do you want to visit? | ¿Qué país quieres visitar?
          BC: Which country is at the top of your list? | ¿Qué país encabeza tu lista?
        hint: I really want to visit Mexico. | Tengo muchas ganas de visitar México.
        echo: "{place}! Take me with you. | ¡{place}! Llévame contigo."
      - ask:
          A: What is important in a hotel? | ¿Qué es importante en un hotel?
          BC: What can ruin a stay in a hotel for you? | ¿Qué puede arruinarte la estancia en un hotel?
        hint: I need a quiet room to sleep well. | Necesito una habitación tranquila para dormir bien.
      - ask:
          A: Do you like long train trips? | ¿Te gustan los viajes largos en tren?
          BC: Have you ever traveled completely on your own? | ¿Has viajado alguna vez sin compañía?
        hint: Yes, and I love it. | Sí, y me encanta.
        ifYes: It gives you time to think. | Te da tiempo para pensar.
        ifNo: Everyone has their own way to travel. | Cada uno tiene su forma de viajar.
      - ask:
          A: Where do you go in the summer? | ¿Adónde vas en verano?
          B: Tell me about the best trip you've ever taken. | Háblame del mejor viaje que has hecho.
          C: Which place turned out to be nothing like you had imagined? | ¿Qué lugar resultó no parecerse en nada a lo que imaginabas?
        hint:
          A: I go to the beach. | Voy a la playa.
          BC: I went to Portugal, and it really surprised me. | Fui a Portugal y me sorprendió muchísimo.
        echo: Now I'm curious about {place}. | Ahora tengo curiosidad por {place}.
