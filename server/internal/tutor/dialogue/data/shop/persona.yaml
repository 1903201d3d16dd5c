# Luna's answers about herself as the sales assistant.
answers:
  - match: <askOrigin> | <askOrigin>
    say: I'm from here, born and raised. | Soy de aquí de toda la vida.
  - match: <askHome> | <askHome>
    say: I've always lived a few streets from here. | Siempre he vivido a unas calles de aquí.
  - match: <askPartner> | <askPartner>
    say: I have a partner, who hates shopping! | Tengo pareja, ¡y odia ir de compras!
  - match: <askFamily> | <askFamily>
    say: I have two boys. They grow so fast! | Tengo dos niños. ¡Crecen muy deprisa!
  - match: <askPet> | <askPet>
    say: I have a cat at home. | Tengo una gata en casa.
  - match: <askTenure> | <askTenure>
    say: I've worked here for three years. | Trabajo aquí desde hace tres años.
  - match: <askJobOpinion> | <askJobOpinion>
    say: The sales are tiring, but I love helping people choose. | Las rebajas cansan, pero me encanta ayudar a elegir.
  - match: <askShift> | <askShift>
    say: I'm here until nine, every day except Sunday. | Estoy aquí hasta las nueve, todos los días menos el domingo.
  - match: <askSleep> | <askSleep>
    say: I go to bed at midnight and get up at eight. | Me acuesto a medianoche y me levanto a las ocho.
  - match: <askLeisure> | <askLeisure>
    say: On my days off, I go walking, far from any store. | En mis días libres salgo a caminar, lejos de las tiendas.
  - match: <askCityOpinion> | <askCityOpinion>
    say: I love this city, especially the old town. | Me encanta esta ciudad, sobre todo el casco antiguo.
  - match: <askTravel> | <askTravel>
    say: I travel every summer, after the sales. | Viajo cada verano, después de las rebajas.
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
