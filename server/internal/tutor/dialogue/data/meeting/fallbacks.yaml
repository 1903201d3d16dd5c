# Answers by question type, from a friend. Each must suit any question of its type.
fallbackAnswers:
  - match: <askPrivateLife> | <askPrivateLife>
    say: Me? I'll tell you all about it over a coffee! | ¿Yo? ¡Te lo cuento todo con un café!
  - match: <askWhoPays> | <askWhoPays>
    say: Don't worry about money. We'll sort it out. | No te preocupes por el dinero. Ya lo arreglaremos.
  - match: <whereIs>, is there a/an/any | <whereIs>, hay un/una/algún/alguna
    unless: do/did/are you <verb>, your, we | tu, tus, quedamos, vamos
    if: mission=neighbor
    say: I'm not sure. Try the main street, which has almost everything. | No estoy segura. Prueba en la calle principal, que tiene casi de todo.
  - match: you prefer/rather, ^ what/which/where/when ... (you want/you like to/shall we/should we/can we) | prefieres, ^ qué/cuál/dónde/cuándo ... quieres/apetece/podemos/vamos
    say: I'm easy to please, so you choose. | A mí me va bien todo, así que elige tú.
  - match: <suggest>, would/will you [please] go/come | <suggest>, ^ vienes/vendrás, ^ invitamos/compramos/reservamos/llevamos/cogemos/pedimos
    unless: about you/yours/yourself, you want to know/hear | y tú, quieres saber/decir
    say:
      - Sure, why not! | ¡Claro, por qué no!
      - That sounds good to me. | Me parece bien.
  - match: shall/should i <verb>, do you want me to | quieres que, ^ te llevo/traigo/espero/llamo/ayudo
    unless: <questionWord> shall/should | qué/dónde/cuándo/cómo quieres
    say: That would be great, thank you! | ¡Sería genial, gracias!
  - match: do/would you mind if, bother you, is it a problem, do/would you mind <noun> | te molesta/importa/importaría si/que, es un problema, te molesta/molestan el/la/los/las
    say: That doesn't bother me at all. | No me molesta para nada.
  - match: you know a/an/any/anyone/someone/somebody/where, you recommend | conoces [a] un/una/algún/alguna/alguien, sabes dónde, sabes de, me recomiendas
    say: Nothing comes to mind, but I'll ask around. | Ahora no se me ocurre nada, pero voy a preguntar.
  - match: do you have a/an/any/<noun>/<gerund>, have you got | tienes un/una/algún/alguna/<noun>
    unless: favorite, idea, question, time, have to | favorito, favorita, idea, pregunta, tiempo, ganas
    say: No, I don't, actually. | Pues no, la verdad.
  - match: ^ is it ... here/city/town/area, ^ are people | ^ es/hace ... aquí/ciudad, la gente
    say: It depends, but you get used to it. | Depende, pero te acostumbras.
  - match: <askPermission>, okay/good/convenient/fine ... for you, is it convenient | <askPermission>, te va/viene/parece bien
    say: That's fine with me. | Por mí, sin problema.
  - match: <canYou> ... me/us, <canYou> bring/come/wait/send/call/buy/take | me/nos puedes/podrías, <canYou> traer/venir/esperar/mandarme/enviarme/llamarme/comprar/darme, me mandas/avisas/llamas/pasas/esperas
    unless: tell me, explain, recommend | decirme, decir, explicar, explicarme, recomendar, recomendarme
    say: Sure, no problem. | Claro, sin problema.
  - match: (do/^) you [also] like/love/enjoy | te gusta/gustan
    say: I don't know it very well, but I'm curious. | No sé mucho de eso, pero me da curiosidad.
  - match: do not you think $, do you not think $, is not it $, is it not $ | no crees $, a que sí
    say: I think so too. | A mí también me lo parece.
  - match: ^ are you going to, ^ will/would you <verb> | ^ vas a <infinitive>
    say: Maybe! I haven't decided yet. | ¡Puede ser! Todavía no lo he decidido.
  - match: do you [ever/usually/often] go/play/watch/use/wear/drink/eat/buy/visit/take/read/come | ^ [tú] vas/juegas/ves/usas/bebes/comes/compras/sales/sueles/lees/vienes
    say: Only now and then. | Solo de vez en cuando.
  - match: ^ what/how/when/where/who/which ... do/did/are/were/would you, ^ what/who is/was/are your | ^ [con/a/de/en] qué/cómo/cuándo/dónde/quién [<noun>] [te] <secondPersonVerb>, ^ cuál/quién es/fue tu
    unless: mean, say, think, know | decir, dices, piensas, opinas, sabes
    say: &findOut Oh, good question! I'd have to think about that. | ¡Ay, buena pregunta! Tendría que pensarlo.
  - unless: <addressesLuna> | tú, te, tu, tus, ti, <secondPersonVerb>
    if: no smallTalk
    say: I'm not sure, but we can find out. | No estoy segura, pero lo podemos preguntar.
  - match: <askBusiness> | <askBusiness>
    unless: <addressesLuna> | tú, te, tu, tus, ti, <secondPersonVerb>
    if: smallTalk
    say: *findOut

fallbackReactions:
  - match: if you do not mind, hope you do not mind, if that/it is okay/alright, is [it/that] okay $ | si no te importa/molesta, espero que no te importe/moleste
    if: turn=statement/question/request
    say: That's no problem at all. | No hay ningún problema.
