# The questions that follow the reactions of statements.yaml. One with "no topic" would interrupt a topic's own questions.
steps:
  whatBothersYou:
    ask: What bothers you most? | ¿Qué es lo que más [te/le] molesta?
    hint: It puts me in a bad mood. | Me pone de mal humor.
    otherwise: I see what you mean. | Entiendo lo que [quieres/quiere] decir.
  whatWouldImproveThings:
    ask: What would you change, if you could? | ¿Qué [cambiarías/cambiaría], si [pudieras/pudiera]?
    hint: I'd like something quieter. | Me gustaría algo más tranquilo.
    otherwise: I see what you mean. | Entiendo lo que [quieres/quiere] decir.
  lookingForward:
    ask: Are you looking forward to it? | ¿[Tienes/Tiene] ganas?
    hint: Yes, very much. | Sí, muchas.
    answeredBy: looking forward, excited, can not wait | ganas, ilusión
    ifYes: Then I hope it's even better than you expect. | Ojalá sea aún mejor de lo que [esperas/espera].
    ifNo: I hope it goes better than you expect. | Ojalá vaya mejor de lo que [esperas/espera].
    otherwise: I hope it goes well. | Espero que salga bien.
  howDoYouFeelAboutIt:
    ask: How do you feel about it? | ¿Y cómo [te sientes/se siente] al pensarlo?
    hint: I'm looking forward to it. | Tengo muchas ganas.
    answeredBy: nervous, excited, worried, scared, (^/am) [<very>] happy | nervioso, nerviosa, ganas, ilusión, preocupado, preocupada, (^/estoy) [<very>] feliz/contento/contenta
    replies:
      - match: nervous, scared, worried, afraid | nervios, nervioso, nerviosa, miedo, preocupado, preocupada
        say: A few nerves are normal. | Es normal tener algo de nervios.
      - match: excited, happy, good, great, looking forward | ganas, ilusión, feliz, bien, contento, contenta, emocionado, emocionada
        say: That's a good way to feel about it. | Así da gusto.
  timeToRest:
    ask: Will you have time to rest later? | ¿[Tendrás/Tendrá] tiempo para descansar luego?
    hint: Yes, on the weekend. | Sí, el fin de semana.
    ifYes: Good, you'll have earned it. | Bien, será un descanso merecido.
    ifNo: Then I hope you get a few short breaks. | Entonces ojalá [puedas/pueda] hacer alguna pausa.
  bestPartAhead:
    ask: What will be the best part? | ¿Qué será lo mejor?
    hint: Having time for myself. | Tener tiempo para mí.
    otherwise: I hope it all goes well. | Espero que todo vaya bien.
  whoWouldJoin:
    ask: Who would you share that with? | ¿Con quién lo [compartirías/compartiría]?
    hint: With my best friend. | Con mi mejor amiga.
    answeredBy: would & with my | con mi/mis
    otherwise: Thanks, I can picture it better now. | Gracias, ahora me lo imagino mejor.
  howDidItStart:
    if: no topic
    ask: How did that habit start? | ¿Cómo empezó esa costumbre?
    hint: It started a few years ago. | Empezó hace unos años.
    otherwise: It's funny how habits begin. | Es curioso cómo empiezan las costumbres.
  wasItHardToLearn:
    ask: Was it hard to learn? | ¿[Te/Le] costó aprenderlo?
    hint: Yes, at first. | Sí, al principio.
    ifYes: Then you can be proud of it. | Entonces tiene más mérito.
    ifNo: That's good to hear. | Me alegro.
  howIsItGoing:
    ask: How is it going so far? | ¿Y qué tal va de momento?
    hint: It's going well. | Va bien.
    replies:
      - match: not [<very>] well/good/easy, hard, difficult, slow, slowly, <criticism> | no ... bien/fácil, difícil, despacio, cuesta, <criticism>
        say: The beginning is always the hardest part. | El principio siempre es lo más difícil.
      - match: well, fine, <praise>, <iLike> | bien, <praise>, <iLike>
        say: I'm glad it's going well. | Me alegro de que vaya bien.
  biggestChange:
    ask: What is the biggest difference for you? | ¿Cuál es la mayor diferencia para [ti/usted]?
    hint: I spend more time at home. | Paso más tiempo en casa.
    otherwise: I can see how that changes things. | Entiendo que eso cambie las cosas.
  whoDoYouLookLike:
    ask: Who do you look like in your family? | ¿A quién de [tu/su] familia [te pareces/se parece]?
    hint: I look like my mother. | Me parezco a mi madre.
    replies:
      - match: <lovedOne> | <lovedOne>
        say: So there's a bit of your {lovedOne} in you. | Así que [tienes/tiene] algo de [tu/su] {lovedOne}.
  whatToSeeFirst:
    ask: What should a visitor see first? | ¿Qué hay que ver primero?
    hint: The old town. | El casco antiguo.
    otherwise: That goes on my list. | Me lo apunto.
  couldItHappen:
    ask: Do you think it could happen? | ¿[Crees/Cree] que puede pasar?
    hint: Yes, maybe one day. | Sí, quizá algún día.
    ifYes: I hope so too. | Yo también lo espero.
    ifNo: Dreaming is free, luckily. | Por suerte, soñar es gratis.
  whatIsTheBestPart:
    if: no topic
    ask: What is the best thing about it? | ¿Qué es lo mejor para [ti/usted]?
    hint: It makes me feel good. | Me hace sentir bien.
    otherwise: I see what you mean. | Entiendo lo que [quieres/quiere] decir.
  whyDoYouThinkSo:
    if: no topic
    ask: What makes you think so? | ¿Qué [te/le] hace pensar eso?
    hint: It's my own experience. | Es mi propia experiencia.
    answeredBy: i think/believe & because | creo/pienso que & porque
    otherwise: I see your point. | Entiendo [tu/su] punto de vista.
  whyDoesItMatter:
    ask: Have you always felt that way? | ¿Siempre lo [has/ha] visto así?
    hint: Yes, since I was young. | Sí, desde joven.
    ifYes: Then it's part of who you are. | Entonces es parte de [tu/su] forma de ser.
    ifNo: Life teaches us what matters. | La vida nos enseña lo que importa.
  whatDoYouDoInstead:
    ask: What do you do instead? | ¿Y qué [haces/hace] mientras tanto?
    hint: I read and watch movies. | Leo y veo películas.
    frame: habit
    otherwise: We do what we can. | Se hace lo que se puede.
  firstStep:
    ask: What would be the first step? | ¿Cuál sería el primer paso?
    hint: I need to save some money. | Necesito ahorrar algo de dinero.
    otherwise: Big plans start with small steps. | Los grandes planes empiezan con pasos pequeños.
  yourStrength:
    ask: What are you good at? | ¿Y qué se [te/le] da bien?
    hint: I'm good at cooking. | Se me da bien cocinar.
    self: I'm good at asking questions. | A mí se me da bien hacer preguntas.
    frame: habit
    otherwise: Everyone has their own talents. | Cada persona tiene su talento.
  whatStopsYou:
    ask: What would need to change? | ¿Qué tendría que cambiar?
    hint: I'd need more free time. | Necesitaría más tiempo libre.
    otherwise: I understand. These things take time. | Entiendo. Estas cosas llevan tiempo.
