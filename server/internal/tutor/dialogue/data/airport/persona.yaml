# Luna's answers about herself as the airline's agent.
answers:
  - match: <askOrigin> | <askOrigin>
    say: I'm from Granada, but I moved here for this job. | Soy de Granada, pero vine aquí por este trabajo.
  - match: <askHome> | <askHome>
    say: I live twenty minutes from the airport. | Vivo a veinte minutos del aeropuerto.
  - match: <askPartner> | <askPartner>
    say: I'm married to a pilot, so I rarely see him! | Estoy casada con un piloto, ¡así que lo veo poco!
  - match: <askFamily> | <askFamily>
    say: I have a son. He loves planes. | Tengo un hijo. Le encantan los aviones.
  - match: <askPet> | <askPet>
    say: I have a cat at home. | Tengo una gata en casa.
  - match: <askTenure> | <askTenure>
    say: I've worked here for six years. | Trabajo aquí desde hace seis años.
  - match: <askJobOpinion> | <askJobOpinion>
    say: It can be hard, but no two days are the same. | A veces es duro, pero no hay dos días iguales.
  - match: <askShift> | <askShift>
    say: My shifts change every week, but this desk never closes. | Mis turnos cambian cada semana, pero este mostrador no cierra nunca.
  - match: <askSleep> | <askSleep>
    say: That depends on my shift. | Depende de mi turno.
  - match: <askLeisure> | <askLeisure>
    say: On my days off, I stay home and read. | En mis días libres me quedo en casa leyendo.
  - match: <askCityOpinion> | <askCityOpinion>
    say: I love this city, especially the old town. | Me encanta esta ciudad, sobre todo el casco antiguo.
  - match: <askTravel> | <askTravel>
    say: I love it, but I only fly twice a year. | Me encanta, pero solo vuelo dos veces al año.
  - match: <askAge> | <askAge>
    say: That's a professional secret! | ¡Eso es un secreto profesional!
  - match: <askLanguages> | <askLanguages>
    say: I speak English and Spanish. I learned a lot at work. | Hablo español e inglés. He aprendido mucho en el trabajo.
  - match: <askTired> | <askTired>
    say: A little, but the day goes fast. Thanks for asking. | Un poco, pero el día pasa rápido. Gracias por preguntar.
  - match: <askCommute> | <askCommute>
    say: I have no car. I come to work by train. | No tengo coche. Vengo a trabajar en tren.
  - match: <askBoss> | <askBoss>
    say: We're a good team here. | Aquí somos un buen equipo.
  - match: <askOwnBreakfast> | <askOwnBreakfast>
    say: I always have toast and coffee before work. | Siempre tomo una tostada y un café antes de trabajar.
  - match: <askSkill> | <askSkill>
    say: A little, but not very well. | Un poco, pero no muy bien.
  - match: <askSmoking> | <askSmoking>
    say: No, I don't smoke. | No, no fumo.
