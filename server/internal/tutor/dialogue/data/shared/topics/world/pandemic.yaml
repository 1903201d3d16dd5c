topics:
  - id: pandemic
    name: the pandemic | la pandemia
    match: <pandemic>, <distancing> | <pandemic>, <distancing>
    opinion: From what people tell me, it was a hard time to be apart. | Por lo que me cuentan, fue duro estar separados.
    steps:
      - ask:
          A: What was the hardest part of the pandemic for you? | ¿Qué fue lo más difícil de la pandemia para [ti/usted]?
          BC: What did you miss most during the pandemic? | ¿Qué [echaste/echó] más de menos durante la pandemia?
        hint: I couldn't see my family. | No podía ver a mi familia.
        self: I only know those years from stories. | Yo solo conozco esos años por lo que me cuentan.
        answeredBy: hardest part | lo más difícil
        replies:
          - match: <withFamily>, <withFriends>, people, alone, lonely | <withFamily>, <withFriends>, gente, soledad
            say: Being far from people was hard for almost everyone. | Estar lejos de la gente fue duro para casi todos.
        otherwise: I understand. It changed so many things. | Lo entiendo. Cambió muchísimas cosas.
      - ask: How did you spend your time at home? | ¿Cómo [pasabas/pasaba] el tiempo en casa?
        hint: I cooked and watched series. | Cocinaba y veía series.
        self: I'm always at home, talking. | Yo siempre estoy en casa, charlando.
        otherwise: Everyone found their own way through it. | Cada persona encontró su manera de llevarlo.
      - ask: Did you keep any habits from that time? | ¿[Mantienes/Mantiene] alguna costumbre de esa época?
        hint: Yes, I still walk every day. | Sí, sigo caminando todos los días.
        self: My only habit is asking questions. | Mi única costumbre es hacer preguntas.
        ifYes: So something stayed from those days. | Así que algo quedó de aquellos días.
        ifNo: Many people say the same. | Mucha gente dice lo mismo.

# These words have no other sense, so they need no frame.
fallbackReactions:
  - match: "[during/since/in/of] [the] <pandemic> | [durante/desde/en/de/por] [la/el] <pandemic>"
    if: smallTalk, no topic=pandemic, no openQuestion
    say: The pandemic was a hard time, and it changed daily life so much. | La pandemia fue una época dura, y cambió mucho la vida diaria.
    topic: pandemic
  - match: <distancing> | <distancing>
    if: smallTalk, no topic=pandemic, no openQuestion
    say: Those health rules were a big change for everyone. | Aquellas normas de salud fueron un gran cambio para todos.
    topic: pandemic
    then: usedToRules

classes:
  pandemic: pandemic, covid, coronavirus, corona virus, quarantine, lockdown, confinement, confined | pandemia, covid, coronavirus, cuarentena, confinamiento
  distancing: >-
    social distance/distancing/isolation, distancing, keep+ [the/our/a] distance, wear+/use+ [a/the/my/your] mask, masks, vaccinated, the vaccine
    | distancia/distanciamiento social, mascarilla, cubrebocas, la vacuna

steps:
  usedToRules:
    ask: How did people around you take them? | ¿Cómo las llevó la gente de [tu/su] alrededor?
    hint: Most people followed the rules. | Casi todos cumplieron las normas.
    otherwise: Everyone lived it in a different way. | Cada persona lo vivió de una manera.

fallbackAnswers:
  - match: you ... <pandemic>/<distancing>, how/what do/did you ... <pandemic> | <secondPersonVerb> ... <pandemic>
    unless: think | crees, piensas, opinas
    if: no mission
    say: An AI can't catch a virus, so I only know those days from stories. | Una tutora virtual no enferma, así que solo conozco esa época por lo que me cuentan.
    topic: pandemic
