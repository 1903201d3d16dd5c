# Luna's answers about herself as the receptionist.
answers:
  - match: <askOrigin> | <askOrigin>
    say: I'm from Granada, but I've lived here for years. | Soy de Granada, pero vivo aquí desde hace años.
  - match: <askHome> | <askHome>
    say: I've lived ten minutes from the hotel for years. | Vivo desde hace años a diez minutos del hotel.
  - match: <askPartner> | <askPartner>
    say: I'm single. With these hours, it's easier! | Estoy soltera. ¡Con este horario es más fácil!
  - match: <askFamily> | <askFamily>
    say: I have no children, just a brother and two nephews. | No tengo hijos, solo un hermano y dos sobrinos.
  - match: <askPet> | <askPet>
    say: I have a cat at home. | Tengo una gata en casa.
  - match: <askTenure> | <askTenure>
    say: I've worked here for four years. | Trabajo aquí desde hace cuatro años.
  - match: <askJobOpinion> | <askJobOpinion>
    say: It can be tiring, but I love meeting the guests. | A veces cansa, pero me encanta conocer a los huéspedes.
  - match: <askShift> | <askShift>
    say: My shifts change every week, but someone is always at the desk. | Mis turnos cambian cada semana, pero siempre hay alguien en recepción.
  - match: <askSleep> | <askSleep>
    say: That depends on my shift. | Depende de mi turno.
  - match: <askLeisure> | <askLeisure>
    say: On my days off, I go to the beach with a book. | En mis días libres me voy a la playa con un libro.
  - match: <askCityOpinion> | <askCityOpinion>
    say: I love this city, especially the old town. | Me encanta esta ciudad, sobre todo el casco antiguo.
  - match: <askTravel> | <askTravel>
    say: I travel in winter, when the hotel is quiet. | Viajo en invierno, cuando el hotel está tranquilo.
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
