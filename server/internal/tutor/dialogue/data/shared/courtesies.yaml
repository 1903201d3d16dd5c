# A reaction with "stay" is a courtesy. Luna says it only when the turn has no other statement.
reactions:
  - match: ^ hello/hi/hey [there], good morning/afternoon/evening | ^ hola, buenos días, buenas [tardes/noches]
    say: Hello! | ¡Hola!
    stay: true
  - match: thanks [a lot], thank you [very much/so much] | [muchas/muchísimas] gracias, muy amable
    say:
      - You're welcome. | De nada.
      - My pleasure. | No hay de qué.
    stay: true
  - match: nice/pleased/glad/good to meet you | mucho gusto, encantado, encantada, un placer
    say: Nice to meet you too. | Igualmente, mucho gusto.
    stay: true
  - match: ^ [i am] sorry $ | ^ (lo siento/perdón) $
    if: wordCount<4
    say: No need to apologize. | No pasa nada.
    stay: true
  - match: >-
      (one/just a/wait a/give me a/need a) moment/minute/second/sec, ^ wait $, hold/hang on, let me think/see/check/look $, i am still deciding/thinking/looking, i am not ready
      | un momento/minuto/segundo/momentito, ^ espere/espera $, déjeme/déjame pensar/ver/mirar, estoy pensando $
    say: Of course, take your time. | Claro, [tómate tu/tómese su] tiempo.
    stay: true
    wait: true
  - match: i have a question $, ^ excuse me $ | tengo una pregunta/duda $, ^ perdone/disculpe/oiga $
    if: no turn=question, no turn=request
    say: Yes, tell me. | Sí, [dime/dígame].
    stay: true
    wait: true
  - if: new=learnerName
    say: Nice to meet you, {learnerName}! | ¡Mucho gusto, {learnerName}!
    match: <learnerName>, <name> | <learnerName>, <name>
  - if: new=homeland
    say: "{homeland}! I'd love to go there one day. | ¡{homeland}! Me encantaría ir algún día."
    match: <country> | <country>
  - if: new=job
    say: So you work in {job}. That sounds interesting. | Así que [te dedicas/se dedica] a {job}. Suena interesante.
    match: <job> | <job>
  - match: <iAm> [<very>] tired/exhausted/sleepy | <iAm> [<very>] cansado/cansada/agotado/agotada, tengo [mucho] sueño
    say: Oh, being tired is no fun. Let's take it easy. | Vaya, el cansancio se nota. Vamos con calma.
  - match: <iAm> [<very>] nervous/stressed/worried/anxious | <iAm> [<very>] nervioso/nerviosa/estresado/estresada/preocupado/preocupada
    say: I understand. We'll go step by step. | Lo entiendo. Vamos paso a paso.
  - match: >-
      my english is (not/bad/terrible/poor/very bad), i do not speak ... english, i am [still] learning english, sorry for my english
      | mi español (no es/es malo/es muy malo), no hablo ... español, estoy aprendiendo español, hablo [un] poco [de] español
    say: Don't worry, you're doing well. | No [te preocupes/se preocupe], lo [estás/está] haciendo bien.
