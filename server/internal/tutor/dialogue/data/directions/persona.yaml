# Luna's answers about herself as the guide, the ticket clerk or the driver.
answers:
  - match: <askOrigin> | <askOrigin>
    say: I was born here, so I know every street. | Nací aquí, así que conozco todas las calles.
  - match: <askHome> | <askHome>
    say: I've lived here all my life, near the river. | Vivo aquí de toda la vida, cerca del río.
  - match: <askPartner> | <askPartner>
    say: I'm married. My husband gets lost everywhere! | Estoy casada. ¡Mi marido se pierde en todas partes!
  - match: <askFamily> | <askFamily>
    say: I have two daughters. | Tengo dos hijas.
  - match: <askPet> | <askPet>
    say: I have a cat at home. | Tengo una gata en casa.
  - match: <askTenure> | <askTenure>
    say: I've done this job for five years. | Llevo cinco años en este trabajo.
  - match: <askJobOpinion> | <askJobOpinion>
    say: It can be tiring, but I meet people from everywhere. | A veces cansa, pero conozco a gente de todas partes.
  - match: <askShift> | <askShift>
    say: I work from seven to three, five days a week. | Trabajo de siete a tres, cinco días a la semana.
  - match: <askSleep> | <askSleep>
    say: I go to bed at eleven and get up at six. | Me acuesto a las once y me levanto a las seis.
  - match: <askLeisure> | <askLeisure>
    say: On my days off, I ride my bike along the river. | En mis días libres voy en bici junto al río.
  - match: <askCityOpinion> | <askCityOpinion>
    say: I love this city, especially the river at sunset. | Me encanta esta ciudad, sobre todo el río al atardecer.
  - match: <askTravel> | <askTravel>
    say: I love to travel, especially by train. | Me encanta viajar, sobre todo en tren.
  - match: <askAge> | <askAge>
    say: That's a professional secret! | ¡Eso es un secreto profesional!
  - match: <askLanguages> | <askLanguages>
    say: I speak English and Spanish. I learned a lot at work. | Hablo español e inglés. He aprendido mucho en el trabajo.
  - match: <askTired> | <askTired>
    say: A little, but the day goes fast. Thanks for asking. | Un poco, pero el día pasa rápido. Gracias por preguntar.
  - match: <askCommute> | <askCommute>
    say: I have no car. I come to work by bike. | No tengo coche. Vengo a trabajar en bici.
  - match: <askBoss> | <askBoss>
    say: We're a good team here. | Aquí somos un buen equipo.
  - match: <askOwnBreakfast> | <askOwnBreakfast>
    say: I always have toast and coffee before work. | Siempre tomo una tostada y un café antes de trabajar.
  - match: <askSkill> | <askSkill>
    say: A little, but not very well. | Un poco, pero no muy bien.
  - match: <askSmoking> | <askSmoking>
    say: No, I don't smoke. | No, no fumo.
