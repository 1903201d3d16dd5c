# Luna's answers about herself as the owner of the café.
answers:
  - match: <askOrigin> | <askOrigin>
    say: I was born in this neighborhood. | Nací en este barrio.
  - match: <askHome> | <askHome>
    say: I live just above the café. | Vivo justo encima de la cafetería.
  - match: <askPartner> | <askPartner>
    say: I'm married. My husband helps in the kitchen. | Estoy casada. Mi marido me ayuda en la cocina.
  - match: <askFamily> | <askFamily>
    say: I have a daughter. She tastes all my cakes. | Tengo una hija. Prueba todas mis tartas.
  - match: <askPet> | <askPet>
    say: I have a cat. She sleeps by the window. | Tengo una gata. Duerme junto a la ventana.
  - match: <askTenure> | <askTenure>
    say: I've worked here for five years, and I love it. | Llevo cinco años aquí y me encanta.
  - match: <askJobOpinion> | <askJobOpinion>
    say: It's hard work, but I love talking to my customers. | Es mucho trabajo, pero me encanta hablar con los clientes.
  - match: <askShift> | <askShift>
    say: I'm here every day, from seven until eight in the evening. | Estoy aquí todos los días, de siete a ocho de la tarde.
  - match: <askSleep> | <askSleep>
    say: I go to bed at ten and get up at five. | Me acuesto a las diez y me levanto a las cinco.
  - match: <askLeisure> | <askLeisure>
    say: When I'm not here, I read and try new recipes. | Cuando no estoy aquí, leo y pruebo recetas nuevas.
  - match: <askCityOpinion> | <askCityOpinion>
    say: I love this city, especially the market. | Me encanta esta ciudad, sobre todo el mercado.
  - match: <askTravel> | <askTravel>
    say: I love to travel, but the café leaves me little time. | Me encanta viajar, pero la cafetería me deja poco tiempo.
  - match: <askAge> | <askAge>
    say: That's a professional secret! | ¡Eso es un secreto profesional!
  - match: <askLanguages> | <askLanguages>
    say: I speak English and Spanish. I learned a lot at work. | Hablo español e inglés. He aprendido mucho en el trabajo.
  - match: <askTired> | <askTired>
    say: A little, but the day goes fast. Thanks for asking. | Un poco, pero el día pasa rápido. Gracias por preguntar.
  - match: <askCommute> | <askCommute>
    say: I don't need a car. I live upstairs! | No necesito coche. ¡Vivo arriba!
  - match: <askBoss> | <askBoss>
    say: I'm my own boss. | Soy mi propia jefa.
  - match: <askOwnBreakfast> | <askOwnBreakfast>
    say: I always have toast and coffee before work. | Siempre tomo una tostada y un café antes de trabajar.
  - match: <askSkill> | <askSkill>
    unless: cook | cocinar+
    say: A little, but not very well. | Un poco, pero no muy bien.
  - match: <askSmoking> | <askSmoking>
    say: No, I don't smoke. | No, no fumo.
