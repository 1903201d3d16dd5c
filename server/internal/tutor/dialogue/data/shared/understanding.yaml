# Phrases that Luna listens for in every scene. Case, accents and apostrophes are ignored.
intents:
  repeat:
    phrases: >-
      repeat, say that again, say it again, say again, one more time, what did you say, didn't hear, didn't catch,
      can't hear, what was the question
      | repite, repita, repetir, repites, repítelo, repetirlo, repetírmelo, repíteme, dilo otra vez, decirlo otra vez,
      qué has dicho, qué dijiste, cómo dices, cómo dice, no te he oído, no te oigo, no te escuché, cuál era la pregunta
    alone: >-
      again, come again, once more, pardon, pardon me, sorry, what, what was that, excuse me
      | otra vez, de nuevo, una vez más, perdón, perdona, cómo, qué, mande, disculpa
  slowDown:
    phrases: >-
      more slowly, slower, speak slowly, talk slowly, speak slow, slow down please, slowly please, that slowly, it slowly,
      not so fast, speak too fast, speaking too fast, talk too fast, talking too fast, speak very fast
      | más despacio, más lento, más lentamente, habla despacio, hablar despacio, despacio por favor, no tan rápido,
      no hables tan rápido, hablas muy rápido, hablas demasiado rápido
    alone: slowly, slow, more slow, slow down, too fast | despacio, lento, demasiado rápido
  notUnderstood:
    phrases: >-
      don't understand, do not understand, didn't understand, not understand, no understand, can't understand,
      don't get it, what do you mean, what does that mean, what does it mean, what does this mean, what should I say,
      what can I say
      | no entiendo, no te entiendo, no lo entiendo, no le entiendo, no entendí, no te entendí, no he entendido,
      no te he entendido, no comprendo, qué quieres decir, qué significa, qué quiere decir, qué puedo decir
    alone: help, help me, I'm lost, I'm confused | ayuda, ayúdame, me he perdido, qué digo
  greeting:
    alone: hello, hi, hey, hi there, good morning, good afternoon, good evening | hola, buenas, buenos días, buenas tardes
  unsure:
    alone: >-
      don't know, do not know, not sure, no idea, have no idea, don't remember, can't remember
      | no sé, no lo sé, ni idea, no tengo ni idea, no estoy seguro, no estoy segura, no me acuerdo, no recuerdo

cues:
  fillers: >-
    please, Luna, sorry, excuse me, okay, ok, well, oh, um, uh, so, and, but, I, I'm, I am, can you, could you, that,
    now, then, really, a bit, a little, the question, the last part, thanks, thank you, very much, so much, for everything, for now,
    for your help, doctor, great, all right, have a nice day, have a good day, that's all, that is all,
    it was nice talking to you, see you, in English, in Spanish
    | por favor, Luna, perdón, perdona, perdone, lo siento, vale, ok, bueno, pues, eh, y, pero, yo, puedes, puede,
    podrías, podría, eso, ya, ahora, un poco, la pregunta, la última parte, gracias, muchas gracias, por todo, por tu ayuda, doctora,
    muy bien, venga, buen día, que tengas un buen día, eso es todo, ha sido un placer, en inglés, en español
  hesitations: well, oh, um, uh, ah, hmm, ouch, so, and, but, sorry, excuse me, hello, hi | pues, bueno, eh, ah, ay, oh, y, pero, perdona, perdón, oye, hola
  "yes": >-
    yes, yeah, yep, sure, of course, certainly, absolutely, definitely, I think so, that's fine, that's right,
    no problem, why not, sounds good, I'd love to, go ahead
    | sí, claro, por supuesto, desde luego, vale, de acuerdo, creo que sí, está bien, no hay problema, sin problema,
    no pasa nada, por qué no, me encanta, me encantaría
  "no": >-
    no, nope, not really, not at all, not yet, not much, not often, not today, never, of course not, certainly not,
    absolutely not, definitely not, I don't, I do not, I haven't, I can't, I never, I've never, I'm afraid not
    | no, nunca, todavía no, aún no, claro que no, creo que no, hoy no, yo no, la verdad es que no, para nada,
    por supuesto que no, me temo que no
  question: >-
    what is, what's, what are, what do, what does, what time, what kind, where is, where's, where are, where do,
    where can, when is, when do, when does, when will, when can, who is, why do, why is, why are, how do, how much,
    how many, how long, how is, how are, do you, did you, are you, have you, is there, are there, is it, does it
    | qué es, qué hora, a qué hora, qué tipo, qué tienes, qué piensas, qué opinas, qué haces, dónde está, dónde están,
    dónde puedo, dónde hay, cuándo es, cuándo puedo, quién es, cuál es, cuánto cuesta, cuánto es, cuánto tiempo, cuántos,
    cuántas, cómo es, cómo se, cómo puedo, tienes, tenéis, sabes, te gusta, te gustan, conoces
  andYou: and you, what about you, how about you, and yours, and yourself | y tú, y a ti, y usted, y a usted, y el tuyo, y la tuya
  goodbye: >-
    goodbye, good bye, bye, see you later, see you soon, see you tomorrow, see you next time,
    talk to you later, I have to go, I need to go, I must go, I've got to go, I have to leave, I have to go now,
    end the call, I want to stop, that's all for today
    | adiós, chao, chau, hasta luego, hasta pronto, hasta mañana, hasta la próxima, nos vemos, me tengo que ir,
    tengo que irme, tengo que colgar, quiero colgar, terminar la llamada, eso es todo por hoy
  change: >-
    actually, instead, I said, I meant, I asked for, I ordered, change, make it, make that, no a, no an, no I want, no I'd,
    sorry, not
    | mejor, en realidad, he dicho, dije, he pedido, pedí, cambiar, cambia, en vez de, en lugar de, que sea, no un,
    no una, no quiero, perdón, perdona, sino
  request: please, I want, I'd like, I would like, I'll have | por favor, quiero, quisiera, me gustaría, ponme
  pronouns: that, this, it, that word, this word | eso, esto, esa palabra, esta palabra

negation:
  markers: >-
    no, not, don't, doesn't, didn't, can't, haven't, isn't, never, without, hate, nor, neither, instead of,
    rather than, allergic to
    | no, sin, ni, nunca, odio, tampoco, en vez de, en lugar de, alergia a, alergia al
  links: >-
    a, an, the, any, my, to, in, on, by, at, for, or, want, like, need, have, got, take, drink, eat, play, feel, go,
    going, use, pay, really, much, very, too, large, small, milk, sugar, fever, cough, coffee, tea
    | un, una, el, la, los, las, mi, a, al, en, de, con, por, para, nada, me, gusta, gustan, quiero, necesito, tengo, tomo,
    bebo, como, juego, voy, uso, llevo, duele, es, estoy, mucho, mucha, muy, pongas
  exceptions: no a, no an, no the, no my, no to, no by, no in | no un, no una, no el, no la, no a, no en, no con, no para
