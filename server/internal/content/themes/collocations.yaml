titles:
  en: Words that go together
  es: Palabras que van juntas
picture: linked-paperclips
hue: cyan
level: B2
position: 15
entries:
  - key: pay_attention
    level: B2
    en:
      term: to pay attention
      example: You have to pay attention in class.
      definition: to watch or listen carefully
    es:
      term: prestar atención
      example: Tienes que prestar atención en clase.
      definition: mirar o escuchar con interés
    translations: { fr: faire attention, de: aufpassen, it: prestare attenzione, pt: prestar atenção }
  - key: make_a_mistake
    level: B2
    en:
      term: to make a mistake
      example: Anyone can make a mistake.
      definition: to do something wrong without meaning to
    es:
      term: cometer un error
      example: Cualquiera puede cometer un error.
      definition: hacer algo mal sin querer
    translations: { fr: faire une erreur, de: einen Fehler machen, it: commettere un errore, pt: cometer um erro }
  - key: take_a_look
    level: B2
    en:
      term: to take a look
      example: Can you take a look at my report?
      definition: to examine something quickly
    es:
      term: echar un vistazo
      example: ¿Puedes echar un vistazo a mi informe?
      definition: mirar algo rápidamente
    translations: { fr: jeter un coup d'œil, de: einen Blick werfen, it: dare un'occhiata, pt: dar uma olhada }
  - key: make_sure
    level: B2
    en:
      term: to make sure
      example: It is best to make sure before signing.
      definition: to check so that there is no doubt
    es:
      term: asegurarse
      example: Es mejor asegurarse antes de firmar.
      definition: comprobar algo para no tener dudas
    translations: { fr: s'assurer, de: sich vergewissern, it: assicurarsi, pt: certificar-se }
  - key: waste_time
    level: B2
    en:
      term: to waste time
      example: I don't want to waste time arguing.
      definition: to spend hours on something useless
    es:
      term: perder el tiempo
      example: No quiero perder el tiempo discutiendo.
      definition: dedicar horas a algo inútil
    translations: { fr: perdre son temps, de: Zeit verschwenden, it: perdere tempo, pt: perder tempo }
  - key: take_into_account
    level: B2
    en:
      term: to take into account
      example: We must take into account the cost of the trip.
      definition: to consider a fact when you decide
    es:
      term: tener en cuenta
      example: Debemos tener en cuenta el coste del viaje.
      definition: considerar un dato al decidir
    translations: { fr: prendre en compte, de: berücksichtigen, it: tenere conto di, pt: levar em conta }
  - key: take_for_granted
    level: B2
    en:
      term: to take for granted
      example: We can't take for granted that they will come.
      definition: to believe something is certain without checking
    es:
      term: dar por sentado
      example: No podemos dar por sentado que vendrán.
      definition: creer que algo es seguro sin comprobarlo
    translations: { fr: tenir pour acquis, de: für selbstverständlich halten, it: dare per scontato, pt: dar como certo }
  - key: take_something_seriously
    level: B2
    en:
      term: to take something seriously
      example: It is a warning that everyone should take seriously.
      definition: to treat a matter as important
    es:
      term: tomarse en serio
      example: Es una advertencia que todos deberían tomarse en serio.
      definition: tratar algo como importante
    translations: { fr: prendre au sérieux, de: ernst nehmen, it: prendere sul serio, pt: levar a sério }
  - key: make_the_most_of
    level: B2
    en:
      term: to make the most of
      example: I want to make the most of the weekend.
      definition: to get all the good you can from something
    es:
      term: aprovechar al máximo
      example: Quiero aprovechar al máximo el fin de semana.
      definition: sacar todo el beneficio posible de algo
    translations: { fr: profiter au maximum de, de: voll ausnutzen, it: sfruttare al massimo, pt: aproveitar ao máximo }
  - key: run_the_risk
    level: B2
    en:
      term: to run the risk
      example: I don't want to run the risk of losing it.
      definition: to be in a situation where something bad could happen
    es:
      term: correr el riesgo
      example: No quiero correr el riesgo de perderlo.
      definition: exponerse a que ocurra algo malo
    translations: { fr: courir le risque, de: Gefahr laufen, it: correre il rischio, pt: correr o risco }
  - key: keep_a_promise
    level: B2
    en:
      term: to keep a promise
      example: I came back to keep a promise.
      definition: to do what you said you would do
    es:
      term: cumplir una promesa
      example: Volví para cumplir una promesa.
      definition: hacer lo que dijiste que harías
    translations: { fr: tenir une promesse, de: ein Versprechen halten, it: mantenere una promessa, pt: cumprir uma promessa }
  - key: keep_a_secret
    level: B2
    picture: zipper-mouth-face
    en:
      term: to keep a secret
      example: Can you keep a secret?
      definition: to not tell others something private
    es:
      term: guardar un secreto
      example: ¿Puedes guardar un secreto?
      definition: no contar a nadie algo privado
    translations: { fr: garder un secret, de: ein Geheimnis bewahren, it: mantenere un segreto, pt: guardar um segredo }
  - key: reach_an_agreement
    level: B2
    picture: handshake
    en:
      term: to reach an agreement
      example: We hope to reach an agreement today.
      definition: to find a solution that all sides accept
    es:
      term: llegar a un acuerdo
      example: Esperamos llegar a un acuerdo hoy.
      definition: encontrar una solución que todos aceptan
    translations: { fr: parvenir à un accord, de: eine Einigung erzielen, it: raggiungere un accordo, pt: chegar a um acordo }
  - key: draw_a_conclusion
    level: B2
    en:
      term: to draw a conclusion
      example: It is too early to draw a conclusion.
      definition: to decide what is true after looking at the facts
    es:
      term: sacar una conclusión
      example: Es demasiado pronto para sacar una conclusión.
      definition: decidir qué es cierto tras examinar los hechos
    translations: { fr: tirer une conclusion, de: einen Schluss ziehen, it: trarre una conclusione, pt: tirar uma conclusão }
  - key: play_a_role
    level: B2
    en:
      term: to play a role
      example: Luck can also play a role.
      definition: to have an effect or a function in something
    es:
      term: desempeñar un papel
      example: La suerte también puede desempeñar un papel.
      definition: tener una función o una influencia en algo
    translations: { fr: jouer un rôle, de: eine Rolle spielen, it: svolgere un ruolo, pt: desempenhar um papel }
  - key: take_measures
    level: B2
    en:
      term: to take measures
      example: The city must take measures against noise.
      definition: to act in order to solve a problem
    es:
      term: tomar medidas
      example: La ciudad debe tomar medidas contra el ruido.
      definition: actuar para resolver un problema
    translations: { fr: prendre des mesures, de: Maßnahmen ergreifen, it: prendere provvedimenti, pt: tomar medidas }
  - key: set_an_example
    level: B2
    en:
      term: to set an example
      example: Parents have to set an example.
      definition: to behave in a way that others should copy
    es:
      term: dar ejemplo
      example: Los padres tienen que dar ejemplo.
      definition: actuar de un modo que otros deberían imitar
    translations: { fr: donner l'exemple, de: ein Vorbild sein, it: dare l'esempio, pt: dar o exemplo }
  - key: put_into_practice
    level: B2
    en:
      term: to put into practice
      example: It is time to put into practice what we learned.
      definition: to use an idea in real life
    es:
      term: poner en práctica
      example: Es hora de poner en práctica lo que aprendimos.
      definition: aplicar una idea a la vida real
    translations: { fr: mettre en pratique, de: in die Praxis umsetzen, it: mettere in pratica, pt: pôr em prática }
  - key: put_to_the_test
    level: B2
    en:
      term: to put to the test
      example: It is an idea that we should put to the test.
      definition: to find out how good or strong something is
    es:
      term: poner a prueba
      example: Es una idea que deberíamos poner a prueba.
      definition: comprobar lo bueno o resistente que es algo
    translations: { fr: mettre à l'épreuve, de: auf die Probe stellen, it: mettere alla prova, pt: pôr à prova }
  - key: keep_calm
    level: B2
    en:
      term: to keep calm
      example: Try to keep calm.
      definition: to not get nervous in a hard situation
    es:
      term: mantener la calma
      example: Intenta mantener la calma.
      definition: no ponerse nervioso en una situación difícil
    translations: { fr: garder son calme, de: Ruhe bewahren, it: mantenere la calma, pt: manter a calma }
  - key: lose_your_temper
    level: B2
    picture: face-with-symbols-on-mouth
    en:
      term: to lose your temper
      example: You shouldn't lose your temper over so little.
      definition: to suddenly become very angry
    es:
      term: perder los estribos
      example: No deberías perder los estribos por tan poco.
      definition: enfadarse tanto que ya no te controlas
    translations: { fr: se mettre en colère, de: die Beherrschung verlieren, it: perdere le staffe, pt: perder a cabeça }
  - key: burst_into_tears
    level: B2
    picture: loudly-crying-face
    en:
      term: to burst into tears
      example: He was about to burst into tears.
      definition: to suddenly start crying
    es:
      term: echarse a llorar
      example: Estaba a punto de echarse a llorar.
      definition: empezar de repente a derramar lágrimas
    translations: { fr: fondre en larmes, de: in Tränen ausbrechen, it: scoppiare a piangere, pt: cair no choro }
  - key: make_a_fool_of_yourself
    level: B2
    en:
      term: to make a fool of yourself
      example: You are going to make a fool of yourself in that hat.
      definition: to do something that causes people to laugh at you
    es:
      term: hacer el ridículo
      example: Vas a hacer el ridículo con ese sombrero.
      definition: actuar de un modo que provoca la burla de otros
    translations: { fr: se ridiculiser, de: sich blamieren, it: rendersi ridicolo, pt: passar vergonha }
  - key: make_a_good_impression
    level: B2
    en:
      term: to make a good impression
      example: I want to make a good impression on the first day.
      definition: to cause people to think well of you
    es:
      term: causar buena impresión
      example: Quiero causar buena impresión el primer día.
      definition: lograr que otros piensen bien de ti
    translations: { fr: faire bonne impression, de: einen guten Eindruck machen, it: fare una buona impressione, pt: causar boa impressão }
  - key: take_the_initiative
    level: B2
    en:
      term: to take the initiative
      example: Someone has to take the initiative.
      definition: to be the first to act
    es:
      term: tomar la iniciativa
      example: Alguien tiene que tomar la iniciativa.
      definition: ser el primero en actuar
    translations: { fr: prendre l'initiative, de: die Initiative ergreifen, it: prendere l'iniziativa, pt: tomar a iniciativa }
  - key: do_your_best
    level: B2
    en:
      term: to do your best
      example: You have to do your best to arrive on time.
      definition: to try as hard as you can
    es:
      term: hacer todo lo posible
      example: Tienes que hacer todo lo posible para llegar a tiempo.
      definition: esforzarse al máximo
    translations: { fr: faire de son mieux, de: sein Bestes geben, it: fare del proprio meglio, pt: fazer todo o possível }
  - key: make_a_difference
    level: B2
    en:
      term: to make a difference
      example: A small gesture can make a difference.
      definition: to have an important effect on a situation
    es:
      term: marcar la diferencia
      example: Un pequeño gesto puede marcar la diferencia.
      definition: tener un efecto importante en una situación
    translations: { fr: faire la différence, de: etwas bewirken, it: fare la differenza, pt: fazer a diferença }
  - key: come_true
    level: B2
    en:
      term: to come true
      example: Your dream can come true.
      definition: to really happen after being wished for
    es:
      term: hacerse realidad
      example: Tu sueño puede hacerse realidad.
      definition: cumplirse lo que se deseaba
    translations: { fr: se réaliser, de: wahr werden, it: avverarsi, pt: tornar-se realidade }
  - key: lose_sight_of
    level: B2
    en:
      term: to lose sight of
      example: We must not lose sight of the goal.
      definition: to stop seeing or thinking about something
    es:
      term: perder de vista
      example: No debemos perder de vista el objetivo.
      definition: dejar de ver algo o de pensar en ello
    translations: { fr: perdre de vue, de: aus den Augen verlieren, it: perdere di vista, pt: perder de vista }
  - key: make_ends_meet
    level: B2
    en:
      term: to make ends meet
      example: Many families struggle to make ends meet.
      definition: to have just enough money for what you need
    es:
      term: llegar a fin de mes
      example: A muchas familias les cuesta llegar a fin de mes.
      definition: tener el dinero justo para los gastos
    translations: { fr: joindre les deux bouts, de: über die Runden kommen, it: arrivare a fine mese, pt: fechar as contas do mês }
