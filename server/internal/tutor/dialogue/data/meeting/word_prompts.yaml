# Questions that elicit words of the scene's themes. Any of them can come between two steps of a mission.
wordPrompts:
  meeting.last_name:
    ask: Is your last name easy to spell? | ¿Tu apellido es fácil de escribir?
    hint: No, my last name is long. | No, mi apellido es largo.
    ifYes: Lucky you. I always have to repeat mine. | Qué suerte. Yo siempre tengo que repetir el mío.
    ifNo: Then you must spell it out all day. | Entonces te pasarás el día deletreándolo.
  meeting.country:
    ask: Which country would you like to visit? | ¿Qué país te gustaría visitar?
    hint: My dream country is Japan. | El país de mis sueños es Japón.
    self: I dream of Japan. | Yo sueño con Japón.
    replies:
      - { match: <country> | <country>, say: "{country}! Take me with you. | ¡{country}! Llévame contigo." }
  meeting.language:
    ask: What language do you speak at home? | ¿Qué idioma hablas en casa?
    hint: My first language is French. | Mi primer idioma es el francés.
    otherwise: I mix two languages, even with my cat. | Yo mezclo dos idiomas, hasta con mi gato.
  meeting.people:
    ask: What do you think of the people here? | ¿Qué te parece la gente de aquí?
    hint: The people are friendly. | La gente es simpática.
    otherwise: It took me a year to make friends here. | Yo tardé un año en hacer amigos aquí.
  meeting.meet:
    ask: Where is a good place to meet people? | ¿Cuál es un buen sitio para conocer gente?
    hint: You can meet people in a class. | Puedes conocer gente en una clase.
    otherwise: I met my best friend at a bus stop. | Yo conocí a mi mejor amiga en una parada de autobús.
  meeting.greet:
    ask: How do friends greet each other in your country? | ¿Cómo se suele saludar a los amigos en tu país?
    hint: We greet friends with a hug. | Solemos saludar con un abrazo.
    otherwise: In Spain we give two kisses. | En España damos dos besos.
  meeting.invite:
    ask: Which famous person would you invite to dinner? | ¿A qué famoso te gustaría invitar a cenar?
    hint: I would invite a singer. | Me gustaría invitar a un cantante.
    otherwise: Save me a seat at that table! | ¡Guárdame un sitio en esa mesa!
  family.family:
    ask: Does your family live near here? | ¿Tu familia vive cerca?
    hint: No, my family lives far away. | No, mi familia vive lejos.
    self: Mine is in Valencia. | La mía está en Valencia.
    ifYes: It's nice to have them close. | Es bonito tenerlos cerca.
    ifNo: Mine is far away too. Video calls help. | La mía también está lejos. Las videollamadas ayudan.
  family.friend:
    ask: Who do you call when you have good news? | ¿A quién llamas cuando tienes una buena noticia?
    hint: I call my best friend. | Llamo a mi mejor amigo.
    otherwise: I always call my brother first. | Yo siempre llamo primero a mi hermano.
  family.dog:
    ask: Would you rather have a dog or a fish? | ¿Preferirías tener un perro o un pez?
    hint: A dog, of course. | Un perro, claro.
    otherwise: My cat would not accept either. | Mi gato no aceptaría a ninguno de los dos.
  family.cat:
    ask: Could you look after my cat one weekend? | ¿Podrías cuidar a mi gato un fin de semana?
    hint: Yes, I can look after your cat. | Sí, puedo cuidar a tu gato.
    ifYes: Thank you! He only eats and sleeps. | ¡Gracias! Solo come y duerme.
    ifNo: No problem, I'll ask my brother. | No pasa nada, se lo pido a mi hermano.
  family.birthday:
    ask: When is your birthday? | ¿Cuándo es tu cumpleaños?
    hint: My birthday is in June. | Mi cumpleaños es en junio.
    self: Mine is in May. | El mío es en mayo.
    replies:
      - { match: <month> | <month>, say: "In {month}! I'll try to remember. | ¡En {month}! Intentaré acordarme." }
  family.live:
    ask: Where would you most like to live? | ¿Dónde te gustaría vivir?
    hint: I'd like to live by the sea. | Me gustaría vivir junto al mar.
    otherwise: I dream of a little house on the coast. | Yo sueño con una casita en la costa.
  socializing.nickname:
    ask: Do you have a nickname? | ¿Tienes algún apodo?
    hint: No, I have no nickname. | No, no tengo apodo.
    self: My brother calls me Lu. | Mi hermano me llama Lu.
    ifYes: I promise to use it with care. | Prometo usarlo con cuidado.
    ifNo: Give me a week, and I'll find you one. | Dame una semana y te encuentro uno.
  socializing.keep_in_touch:
    ask: How do you keep in touch with old friends? | ¿Cómo haces para seguir en contacto con tus amigos de siempre?
    hint: We keep in touch by phone. | Uso el móvil para seguir en contacto.
    otherwise: I send very long voice messages. | Yo mando mensajes de voz muy largos.
  socializing.friendship:
    ask: What matters most in a friendship? | ¿Qué es lo más importante en una amistad?
    hint: A friendship needs trust. | Una amistad necesita confianza.
    otherwise: For me, it's being able to laugh together. | Para mí, poder reírse juntos.
  socializing.childhood:
    ask: Where did you spend your childhood? | ¿Dónde pasaste tu infancia?
    hint: I spent my childhood in a village. | Pasé mi infancia en un pueblo.
    otherwise: I spent mine on the beach. | Yo pasé la mía en la playa.
  socializing.go_for_a_walk:
    ask: Where do you like to go for a walk? | ¿Por dónde te gusta dar un paseo?
    hint: I go for a walk in the park. | Me gusta dar un paseo por el parque.
    otherwise: My favorite walk is along the river. | Mi paseo favorito es junto al río.
