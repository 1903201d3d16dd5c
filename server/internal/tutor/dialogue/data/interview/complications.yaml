# Each complication can follow the opening or any topic.
complications:
  - steps:
      - lead: Oh, my computer has frozen. | Vaya, se me ha bloqueado el ordenador.
        ask:
          A: I can't see your application. Do you have a copy? | No puedo ver tu solicitud. ¿Tienes una copia?
          BC: I've lost your application. Do you happen to have a copy with you? | He perdido tu solicitud. ¿Llevas por casualidad una copia?
        hint: Yes, here is a copy. | Sí, aquí tienes una copia.
        ifYes: That's a big help. | Me viene de maravilla.
        ifNo: Then I'll take notes by hand. | Entonces tomo notas a mano.
      - ask:
          A: I need to check your studies. What did you study? | Necesito comprobar tus estudios. ¿Qué estudiaste?
          BC: Let me check your education. What did you study, and why? | Déjame comprobar tu formación. ¿Qué estudiaste y por qué?
        hint: I studied economics because I like numbers. | Estudié economía porque me gustan los números.
        echo: We need people who understand {field}. | Necesitamos gente que conozca {field}.
      - ask:
          A: Can I call your last boss? | ¿Puedo llamar a tu último jefe?
          BC: May I contact your last employer for a reference? | ¿Puedo pedir referencias a tu última empresa?
        hint: Yes, I can give you the number. | Sí, te puedo dar el número.
        ifYes: I'll call tomorrow. | Llamaré mañana.
        ifNo: Another reference will do. | Me sirve otra referencia.
  - steps:
      - lead: Now, a little test. | Ahora, una pequeña prueba.
        ask:
          A: I am an angry customer. My hotel room is dirty! What do you say? | Soy una clienta enfadada. ¡Mi habitación está sucia! ¿Qué me dices?
          BC: I'm a furious customer whose hotel has lost her booking. What do you tell me? | Soy una clienta furiosa porque el hotel ha perdido mi reserva. ¿Qué me dices?
        hint:
          A: I'm very sorry. I can help you. | Lo siento mucho. Yo puedo ayudarte.
          BC: I'm so sorry. I'll find you another room right away. | Lo siento muchísimo. Te busco otra habitación ahora mismo.
      - ask:
          A: The customer wants her money back. What do you do? | La clienta quiere su dinero. ¿Qué haces?
          BC: The customer demands a refund, but it's against the rules. What do you do? | La clienta exige un reembolso, pero va contra las normas. ¿Qué haces?
        hint:
          A: I talk to my boss. | Hablo con mi jefa.
          BC: I explain the rules and offer her a discount. | Le explico las normas y le ofrezco un descuento.
        otherwise: That's the end of the test. | Aquí termina la prueba.
      - ask:
          A: How do you feel when a customer is angry? | ¿Cómo te sientes cuando un cliente se enfada?
          B: Do you believe that the customer is always right? | ¿Crees que el cliente siempre tiene razón?
          C: Where do you draw the line with an unreasonable client? | ¿Dónde pones el límite con un cliente poco razonable?
        hint:
          A: I feel bad, but I listen. | Me siento mal, pero escucho.
          BC: Clients deserve to be heard, but respect goes both ways. | Hay que escuchar al cliente, pero el respeto debe ser mutuo.
  - steps:
      - lead: I have some news from my director. | Tengo novedades de mi directora.
        ask:
          A: The job may be in another city. Can you move? | El trabajo puede ser en otra ciudad. ¿Puedes mudarte?
          BC: The position may be based in another city. Would you consider moving? | Puede que el puesto esté en otra ciudad. ¿Te plantearías mudarte?
        hint: Yes, but I need some time. | Sí, pero necesito un poco de tiempo.
        ifYes: We would pay for the move. | Nosotros pagaríamos la mudanza.
        ifNo: I'll tell her that you prefer to stay. | Le diré que prefieres quedarte.
      - skipAfterNo: true
        ask:
          A: We have many offices. Which city do you like? | Tenemos muchas oficinas. ¿Qué ciudad te gusta?
          BC: We have offices everywhere. Which city would be your first choice? | Tenemos oficinas en todas partes. ¿Qué ciudad sería tu primera opción?
        hint: I would like to live in Lisbon. | Me gustaría vivir en Lisboa.
        echo: I'll ask about {place}. | Preguntaré por {place}.
      - ask:
          A: Can you travel one week a month? | ¿Puedes viajar una semana al mes?
          BC: There's also a week of travel every month. Could you manage that? | También hay que viajar una semana al mes. ¿Podrías organizarte?
        hint: Yes, I like traveling. | Sí, me gusta viajar.
        ifYes: You would see a lot of airports! | ¡Verías muchos aeropuertos!
        ifNo: We can use video calls instead. | Podemos usar videollamadas.
  - steps:
      - lead: We need to talk about money. | Tenemos que hablar de dinero.
        ask:
          A: How much do you want to earn? | ¿Cuánto quieres ganar?
          BC: What sort of salary did you have in mind? | ¿Qué sueldo tenías en mente?
        hint: About thirty-five thousand a year. | Unos treinta y cinco mil al año.
        otherwise: Our budget is small this year. | Este año tenemos poco presupuesto.
      - ask:
          A: We can pay thirty thousand a year. Is that okay? | Podemos pagar treinta mil al año. ¿Te parece bien?
          BC: I can't go above thirty thousand for now. Would you accept that? | De momento no puedo pasar de treinta mil. ¿Lo aceptarías?
        hint:
          A: Yes, that's okay to start. | Sí, está bien para empezar.
          BC: Yes, as long as we review it in six months. | Sí, siempre que lo revisemos en seis meses.
        ifYes: We can review it in June. | Podemos revisarlo en junio.
        ifNo: I'll talk to my director. | Hablaré con mi directora.
      - ask:
          A: Do you prefer more vacation or free lunches? | ¿Prefieres más vacaciones o comida gratis?
          B: Apart from money, what could we offer you? | Aparte del dinero, ¿qué podríamos ofrecerte?
          C: Make your case. Why should I stretch the budget for you? | Convénceme. ¿Por qué debería estirar el presupuesto por ti?
        hint:
          AB: I'd like more vacation. | Me gustaría tener más vacaciones.
          C: I'd bring in far more than I would cost. | Aportaría mucho más de lo que costaría.
  - steps:
      - lead: Sorry, I have a message. | Perdona, tengo un mensaje.
        ask:
          A: My director wants to meet you. What day can you come back? | Mi directora quiere conocerte. ¿Qué día puedes volver?
          BC: My director can't join us after all. Which day could you come back? | Al final mi directora no puede venir. ¿Qué día podrías volver?
        hint: I can come back on Thursday. | Puedo volver el jueves.
        echo: I'll put you down for {weekday}. | Te apunto para {weekday}.
      - ask:
          A: For the second interview, is morning or afternoon better? | Para la segunda entrevista, ¿mejor por la mañana o por la tarde?
          BC: Would you rather have the second interview in person or online? | ¿Prefieres que la segunda entrevista sea en persona o por videollamada?
        hint:
          A: In the morning, please. | Por la mañana, por favor.
          BC: I'd rather come in person. | Prefiero venir en persona.
        otherwise: I'll send you the details. | Te enviaré los detalles.
      - ask:
          A: The director wants a short talk from you. What can you talk about? | La directora quiere una charla corta. ¿De qué puedes hablar?
          BC: The director will ask for a short presentation. What topic would you choose? | La directora te pedirá una breve presentación. ¿Qué tema elegirías?
        hint: I can talk about my last project. | Puedo hablar de mi último proyecto.
