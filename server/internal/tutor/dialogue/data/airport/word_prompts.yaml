# One question for each word of the airport theme. Any of them can come at any point of the scene.
wordPrompts:
  passport:
    ask: I need one detail for the form. Which country is your passport from? | Necesito un dato para el formulario. ¿De qué país es tu pasaporte?
    hint: My passport is from Canada. | Mi pasaporte es de Canadá.
    echo: From {place}, thank you. | De {place}, gracias.
  suitcase:
    ask: There's a red suitcase behind you. Whose suitcase is it? | Hay una maleta roja detrás de ti. ¿De quién es esa maleta?
    hint: That suitcase isn't mine. | Esa maleta no es mía.
  plane:
    ask: Do you like the front or the back of the plane? | ¿Prefieres la parte de delante o de detrás del avión?
    hint: I like the front of the plane. | Prefiero la parte de delante del avión.
  ticket:
    ask: Where did you buy your ticket? | ¿Dónde compraste el billete?
    hint: I bought my ticket online. | Compré el billete por internet.
  airport:
    ask: This terminal is new. What do you think of the airport? | Esta terminal es nueva. ¿Qué te parece el aeropuerto?
    hint: The airport is very big. | El aeropuerto es muy grande.
  travel:
    ask: Who do you like to travel with? | ¿Con quién te gusta viajar?
    hint: I like to travel with my sister. | Me gusta viajar con mi hermana.
    echo: Say hello to {person} from me. | Saluda a {person} de mi parte.
  boarding_pass:
    ask: How do you want your boarding pass, on paper or on your phone? | ¿Cómo quieres la tarjeta de embarque, en papel o en el móvil?
    hint: I want my boarding pass on paper. | Quiero la tarjeta de embarque en papel.
  luggage:
    ask: I need to make a tag. What color is your luggage? | Tengo que hacer una etiqueta. ¿De qué color es tu equipaje?
    hint: My luggage is black. | Mi equipaje es negro.
    echo: "{color}, thank you. | {color}, gracias."
  flight:
    ask: Let me check the time. When is your flight, on your booking? | Voy a comprobar la hora. ¿Cuándo es tu vuelo, según la reserva?
    hint: My flight is at twelve. | Mi vuelo es a las doce.
  seat:
    ask: For you, what makes a good seat? | Para ti, ¿cómo es un buen asiento?
    hint: A good seat has a lot of room. | Un buen asiento tiene mucho sitio.
  gate:
    ask: Look at that screen. Which gate does it show for your flight? | Mira esa pantalla. ¿Qué puerta de embarque sale para tu vuelo?
    hint: My gate is number twelve. | Mi puerta de embarque es la doce.
  delay:
    ask: What do you do when there is a long delay? | ¿Qué haces cuando hay un retraso largo?
    hint: When there is a delay, I read. | Si hay un retraso, leo.
  arrival:
    ask: We can book you a taxi. What do you need on arrival? | Podemos reservarte un taxi. ¿Qué necesitas a tu llegada?
    hint: I need a taxi on arrival. | Necesito un taxi a mi llegada.
  departure:
    ask: You're here early. What will you do before departure? | Has llegado pronto. ¿Qué vas a hacer antes de la salida?
    hint: I'll have a coffee before departure. | Voy a tomar un café antes de la salida.
  passenger:
    ask: Are you the only passenger on this booking? | ¿Hay algún otro pasajero en tu reserva?
    hint: There is no other passenger. | No hay ningún otro pasajero.
  aisle:
    ask: Everyone wants the aisle today. Why do you think that is? | Hoy todo el mundo quiere pasillo. ¿Por qué crees que será?
    hint: It's easier to get up from an aisle seat. | Desde el pasillo es más fácil levantarse.
  check_in:
    ask: We have machines now too. Where do you prefer to check in? | Ahora también tenemos máquinas. ¿Dónde prefieres facturar?
    hint: I prefer to check in with a person. | Prefiero facturar con una persona.
  take_off:
    ask: How do you feel when the plane is about to take off? | ¿Cómo te sientes cuando el avión va a despegar?
    hint: I close my eyes when we take off. | Cierro los ojos al despegar.
  land:
    ask: What's the first thing you'll do when you land? | ¿Qué es lo primero que vas a hacer al aterrizar?
    hint: I'll call my family when I land. | Voy a llamar a mi familia al aterrizar.
  customs:
    ask: They may stop you at customs. What will you show them? | Puede que te paren en la aduana. ¿Qué les vas a enseñar?
    hint: I'll show my passport at customs. | En la aduana enseñaré el pasaporte.
  layover:
    ask: For your return, is a direct flight better, or a cheaper one with a layover? | Para la vuelta, ¿mejor un vuelo directo o uno más barato con escala?
    hint: I don't mind a short layover. | No me importa hacer una escala corta.
  destination:
    ask: Why did you choose this destination? | ¿Por qué has elegido este destino?
    hint: I chose this destination for its museums. | He elegido este destino por sus museos.
  seat_belt:
    ask: It may be bumpy today. When should you wear your seat belt? | Hoy puede haber turbulencias. ¿Cuándo hay que llevar el cinturón de seguridad?
    hint: I always wear my seat belt. | Yo siempre llevo el cinturón de seguridad.
  counter:
    ask: We moved last week. How did you find this counter? | Nos cambiaron de sitio la semana pasada. ¿Cómo has encontrado este mostrador?
    hint: I saw the counter from the entrance. | He visto el mostrador desde la entrada.
  crew:
    ask: I can leave a note for the crew. What should the crew know? | Puedo dejar una nota para la tripulación. ¿Qué debería saber la tripulación?
    hint: Please tell the crew that I want to sleep. | Dile a la tripulación que quiero dormir, por favor.
  declare:
    ask: There are rules about food and cash. What do you have to declare? | Hay normas sobre comida y dinero. ¿Qué tienes que declarar?
    hint: I have nothing to declare. | No tengo nada que declarar.
  runway:
    ask: You can see the runway from there. How does it look? | Desde ahí se ve la pista. ¿Cómo está?
    hint: The runway looks wet. | La pista parece mojada.
  compensation:
    ask: If we ever canceled your flight, what compensation would seem fair? | Si alguna vez canceláramos tu vuelo, ¿qué indemnización te parecería justa?
    hint: The compensation should cover the hotel at least. | La indemnización debería cubrir al menos el hotel.
  setback:
    ask: What's the worst setback you've had on a trip? | ¿Cuál es el peor contratiempo que has tenido en un viaje?
    hint: My worst setback was missing a connection. | Mi peor contratiempo fue perder una conexión.
  misplace:
    ask: Keep your documents together. What would you most hate to misplace? | Lleva todos los documentos juntos. ¿Qué es lo que más sentirías extraviar?
    hint: I would hate to misplace my passport. | Sentiría mucho extraviar el pasaporte.
