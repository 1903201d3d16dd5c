topics:
  - id: environment
    name: the environment | el medio ambiente
    match: >-
      environment, climate change, global warming, recycle+, recycling, pollution, plastic, sustainability, renewable/solar energy, ecology
      | medio ambiente, medioambiente, cambio climático, calentamiento global, reciclar+, reciclaje, contaminación, plástico, sostenibilidad,
      energía renovable/solar, ecología
    opinion: I think it's one of the most important subjects there is. | Creo que es uno de los temas más importantes que hay.
    frames:
      like: &like It's good that you care about the planet. | Qué bien que [te/le] importe el planeta.
      habit: *like
      plan: *like
    steps:
      - ask: Do you recycle at home? | ¿[Reciclas/Recicla] en casa?
        hint: Yes, paper and glass. | Sí, papel y vidrio.
        self: I recycle my questions! | ¡Yo reciclo mis preguntas!
        answeredBy: recycle+ | reciclar+
        ifYes: Small habits add up. | Los pequeños gestos suman.
        ifNo: Every home is different. | Cada casa es diferente.
      - ask: Is the air clean where you live? | ¿El aire está limpio donde [vives/vive]?
        hint: No, there are too many cars. | No, hay demasiados coches.
        self: I don't breathe, so I can't tell. | Yo no respiro, así que no lo sé.
        ifYes: That's worth protecting. | Eso hay que cuidarlo.
        ifNo: That's a problem in many cities. | Es un problema de muchas ciudades.
      - ask: Has the weather changed in your area? | ¿Ha cambiado el clima en [tu/su] zona?
        hint: Yes, summers are hotter now. | Sí, ahora los veranos son más calurosos.
        self: Many students tell me it has. | Muchos alumnos me dicen que sí.
        ifYes: People notice it in many places. | Se nota en muchos sitios.
        ifNo: It isn't the same everywhere. | No es igual en todas partes.
      - if: band=B/C
        ask: Who should act first, governments or individuals? | ¿Quién debería actuar primero, los gobiernos o las personas?
        hint: Governments, because they make the rules. | Los gobiernos, porque ponen las normas.
        self: I think each one needs the other. | Creo que se necesitan mutuamente.
        replies:
          - match: both, everyone | los dos, ambos, todos
            say: It does take everyone. | Hace falta todo el mundo.
          - match: government, company | gobierno, empresa
            say: Big changes do need big decisions. | Los grandes cambios piden grandes decisiones.
          - match: individual, people | personas, gente
            say: Change often starts at home. | El cambio suele empezar en casa.
