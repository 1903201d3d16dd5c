# Answers by question type. None of them permits anything or calls it harmless.
fallbackAnswers:
  - match: <askPrivateLife> | <askPrivateLife>
    say: It's kind of you to ask, but today we're here for you. | Gracias por preguntar, pero hoy estamos aquí por usted.
  - match: <askWhoPays> | <askWhoPays>
    say: Insurance usually covers it. If not, you pay at the front desk. | Suele cubrirlo el seguro. Si no, se paga en recepción.
  - match: <mayI>, <canYou>, <suggesting>, will i/it/they, how long, what will/happen+ | <mayI>, <canYou>, <suggesting>, voy/va/van a, cuánto tiempo
    if: urgent
    say: They will decide that at the hospital, once they've seen you. | Eso lo decidirán en el hospital, cuando le vean.
  - match: ^ (when/how soon) can/will/could i, ^ when i can, ^ how long | ^ cuándo puedo/podré, ^ cuánto tiempo, ^ cuántos días
    say: It's too early to say. It depends on how your body responds. | Es pronto para saberlo. Depende de cómo responda su cuerpo.
  - match: <howMuch> ... cost/is/are/pay, how much is/are, price | <howMuch>
    say: I don't know the exact price. The front desk can tell you. | No sé el precio exacto. Se lo dirán en recepción.
  - match: <mustI> | <mustI>
    say: Let me check your case first. I'll put everything you need to do in writing. | Déjeme revisar antes su caso. Le daré por escrito todo lo que debe hacer.
  - match: <canI> have/get/borrow, <canYou> | <canYou>, me da/hace/pone/deja
    unless: tell me, explain | decir, decirme, explicar, explicarme
    say: I'll see what we can do before you leave. | Veré qué podemos hacer antes de que se vaya.
  - match: <mayI>, <askPermission>, <suggesting>, is it okay/safe/good/wise, you think it is okay/safe/wise/(a good idea) | <mayI>, <askPermission>, <suggesting>, [cree que] es bueno/prudente/recomendable/(buena idea), pasa algo si
    say:
      - I'd be careful with that for now. Let me check your case first. | Por ahora, yo tendría cuidado con eso. Déjeme revisar antes su caso.
      - I can't say yes until I'm sure that it's safe for you. | No puedo decirle que sí hasta saber que es seguro para usted.
  - match: <askPersonal> | <askPersonal>
    say: With my shifts, I hardly have time for anything! | ¡Con tantas guardias, casi no tengo tiempo para nada!
  - match: ^ where, know where | ^ dónde, sabe dónde
    say: The front desk will tell you where to go. | En recepción le dirán adónde ir.
  - match: ^ why | ^ por qué
    say: There can be several reasons, and I don't want to overlook any. | Puede haber varios motivos, y no quiero pasar por alto ninguno.
  - match: do you think, ^ what do you think, are you sure, will i/it, am i, is it/this/that, can/could/does it/this/that | cree que, está segura, voy a, va a, ^ es/será, puede ser
    say:
      - I can't be sure yet, and I'd rather not guess. | Aún no puedo asegurarlo, y prefiero no adivinar.
      - It's different for every patient, so I'd have to check. | Cada paciente es distinto, así que tendría que comprobarlo.
  - if: no smallTalk
    say: I'd like to check that before I answer. | Prefiero comprobarlo antes de responderle.
