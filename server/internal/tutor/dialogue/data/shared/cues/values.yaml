cues:
  # A wish lets the learner give a value that no step expects.
  want: <want>, ^ just/only, (my <relative>/he/she/they) (want/would like/will have), make it/that/them | <want>, ^ solo/solamente, (mi <relative>/él/ella/ellos) (quiere/quieren/tomará/va a tomar), que sea/sean
  # An explicit wish gets a reply even when no rule knows its object.
  wish: i/we [would] [also/just/really/still] want/need/prefer/rather, i/we would [also] like | quiero/queremos/quería/querría/quisiera/necesito/necesitamos/necesitaría/preferiría, me/nos gustaría
  replacement: >-
    instead, actually, make that/it <a>, change [it/that/my order] to/for, change+ my mind, on second thought, i mean, i meant, i said, i ordered, i asked for, switch, would rather, no wait, sorry no, sorry that is <number>, no sorry
    | ^ [no] mejor, <verb> mejor <a>, en vez, en lugar, en realidad, cambiar/cambio/cambie/cámbielo/cámbiamelo/cambiarlo [<a> <word>] por/a, cambiado/cambié de idea/opinión, quiero decir, digo, he dicho, dije, pedí, no espere/espera
  # The item inside one of these is replaced by the next one.
  substitution: change/swap/switch/replace the/my/that/a/one ... for/with/to | cambiar+/cámbieme/cámbiame/cambiarme el/la/mi/los/las/un/una ... por
  addition: another, one more, also, too $, as well, add, for my <relative>, for him/her | otro, otra, también, además, más $, añadir, añada, para mi <relative>, para él/ella $
  removal: cancel, forget, remove, do not want/need, no longer | cancele, cancela, cancelar, quite, quita, olvide, no quiero/necesito
  # Directly before a detail, these stand for one of several items: "one with oat milk".
  itemPronoun: >-
    (one [of them/of those]/another [one]/the other [one]/the first [one]/the second [one]) [with/without/no]
    | (uno/otro/otra/una de ellas/uno de ellos/el primero/el segundo) [con/sin]
  # Directly before an item, these give its quantity, which is one without a number.
  quantity: only/just a/an, for the <number:2-20> of us the/a, <number:2-20> of us will have/take the/a | solo/solamente un/una, nosotros/nosotras/los/las <number:2-20> el/la/un/una
  container: >-
    [cup/glass/bottle/mug/piece/slice/order/portion/shot/pair] of [the/your/those] | taza/vaso/botella/trozo/porción/ración/pedazo/par de
  # Between a frame and a topic, these show that the activity is somebody else's.
  otherPerson: >-
    he, she, they, his, her, their, you, your, people, my <relative> | él $, ella, ellos, ellas, su, sus, tu, tus, gente, mi/mis <relative>

  # The value in one of these is negated by the words after it.
  ruledOut: >-
    [on] <date>/<time> (i/we) (can not/can not make it/can not come/am busy/are busy/am not free/have to work) $, <date>/<time> i/we can not i/we/because/sorry, <date>/<time> (is not/does not) good/possible/okay/work, <date>/<time> is impossible/bad, <date> i work but,
    (anything/everything/any <noun>) but/except [<a>] <word>, <noun> no wait
    | [el] <date>/<time> no [puedo/podemos/podré/puede ser] $, [el] <date>/<time> no puedo/podemos mejor/el/porque/que/es/trabajo/tengo/estoy/voy/ir/venir/quedar/lo, ^ no [el] <date> no, [el] <date>/<time> no me/nos va/viene, [el] <date>/<time> [es] imposible, [el] <date> trabajo pero,
    (todo/cualquiera/cualquier <noun>) menos [<a>] <word>, <noun> no espera/espere
  # Between two values of one slot, these make the second replace the first.
  selfCorrection: no, not, sorry, wait, oh, rather, better, but, so | no, perdón, perdone, perdona, espera, ay, mejor, pero, sino, así que
  # These keep the first value.
  hedge: maybe, perhaps, possibly, might, sometimes | a veces, quizá, quizás, tal vez, a lo mejor, puede que
