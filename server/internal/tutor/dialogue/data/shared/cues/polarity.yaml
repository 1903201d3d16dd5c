cues:
  # The answers to a yes-or-no question, at the start of a turn. The longest match wins.
  yes: >-
    yes, yeah, yea, yep, yup, sure, of course, certainly, definitely, absolutely, exactly, correct, indeed, why not, no problem, i would not say no, go ahead, go on,
    (that is/you are) right/correct/true, i do/did/am/have/would/will/can $, i think/guess/hope so, i would love/like (to/that/it/one) $,
    i [really] love/like it/them/that, [that/it] sounds good/great/nice/fine/perfect/lovely, that would be good/great/nice/fine/perfect/lovely, that works, let us do that/it,
    ^ always/often/usually $, ^ sometimes, ^ (a lot/very much/a little/a bit/all the time/every day) $
    | sí, que sí, venga sí, no me vendría mal, claro, por supuesto, desde luego, cómo no $, por qué no $, exacto, correcto, eso es $, así es, efectivamente, sip, adelante, venga $, dale $,
    creo/supongo/espero que sí, no hay problema, sin problema, me encanta/encantan/encantaría $, me gusta/gustan [mucho] $,
    me parece/viene/va [muy] bien/perfecto/genial, suena [muy] bien, ^ (siempre/a menudo/mucho/muchísimo/un poco/todos los días) $, ^ a veces
  # These mean yes only when they are the whole turn.
  weakYes: >-
    okay, alright, all right, please, great, perfect, fine, deal, good idea, (that is/it is) fine/okay/good/great/perfect
    | vale, bueno, de acuerdo, ok, okay, por favor, perfecto, genial, [está] [muy] bien, buena idea
  no: >-
    no, nope, nah, never, nothing [else], none, not (really/at all/yet/now/today/much/so much/often/very/for me/anymore/right now), (of course/absolutely/definitely/certainly/maybe/probably/better) not,
    i/we [really] do/did/have/would/will/can not [think so], i am not $, i [have] never, i hate it/them/that, i am good/fine/okay thanks/thank, that is all/it/everything, it is all $,
    that will be all, i would rather not, maybe (later/next time), i will pass, hardly ever, rarely, (no/i do not have) [any] [more/other] question/doubt
    | [yo] no, nunca, nada [más], ninguno, ninguna, tampoco, qué va, para nada, (claro/creo/por supuesto) que no, mejor/todavía/aún/ahora/hoy no, (por ahora/de momento/la verdad es que/la verdad/a mí) no,
    [eso] es todo, así está bien, ya está $, estoy bien gracias, casi nunca, en absoluto, no importa, no hace falta, no es necesario, no tengo [más/ninguna/otra] pregunta/duda
  # A yes or no inside one of these answers nothing.
  notAnswer: >-
    (thanks/thank you) (a lot/very much), i do not know what to do, oh no, no harm/worries/doubt/rush/hurry, never mind, i can not complain, i do not understand
    | <negativeQuestion>, no sé qué hacer, y si <word>, ay/oh no, no pasa nada, nada grave, no me (quejo/puedo quejar), no entiendo, no se/te preocupe/preocupes, pero no hemos/ha/has
  unsure: >-
    i [really/still] do not [really] know/remember [yet], [i am] not [really] sure, [i have] no idea, ^ maybe/perhaps $, it depends, i can not decide/remember, i have not decided, hard to say
    | [yo/todavía/aún] no [lo] sé $, no sé qué/cuál/si, no estoy seguro/segura, [no tengo] ni idea, no tengo idea, ^ (quizás/quizá/tal vez/a lo mejor/puede ser) $, depende, no me acuerdo, no recuerdo
