titles:
  en: Talking and thinking
  es: Hablar y opinar
picture: speaking-head
hue: primary
level: A2
position: 90
scene: meeting
entries:
  - key: conversation
    level: A2
    picture: speech-balloon
    en:
      term: conversation
      example: We had a long conversation.
      definition: a talk between people
    es:
      term: la conversación
      example: Tuvimos una conversación larga.
      definition: charla entre dos o más personas
    translations: { fr: la conversation, de: das Gespräch, it: la conversazione, pt: a conversa }
  - key: talk
    level: A2
    en:
      term: to talk / to chat
      example: I like to talk with my neighbors.
      definition: to speak with someone in a friendly way
    es:
      term: charlar / platicar
      example: Me gusta charlar con mis vecinos.
      definition: hablar con alguien de manera informal
    translations: { fr: bavarder, de: sich unterhalten, it: chiacchierare, pt: conversar }
  - key: idea
    level: A2
    picture: light-bulb
    en:
      term: idea
      example: I have an idea for the weekend.
      definition: a thought or a plan
    es:
      term: la idea
      example: Tengo una idea para el fin de semana.
      definition: pensamiento o plan
    translations: { fr: l'idée, de: die Idee, it: l'idea, pt: a ideia }
  - key: topic
    level: A2
    en:
      term: topic / subject
      example: It is an interesting topic.
      definition: what people are talking or writing about
    es:
      term: el tema
      example: Es un tema interesante.
      definition: asunto del que se habla o se escribe
    translations: { fr: le sujet, de: das Thema, it: l'argomento, pt: o tema }
  - key: opinion
    level: A2
    en:
      term: opinion
      example: I want to know your opinion.
      definition: what you think about something
    es:
      term: la opinión
      example: Quiero saber tu opinión.
      definition: lo que piensas sobre algo
    translations: { fr: l'avis, de: die Meinung, it: l'opinione, pt: a opinião }
  - key: reason
    level: A2
    en:
      term: reason
      example: I have a good reason to stay.
      definition: why something happens
    es:
      term: la razón
      example: Tengo una buena razón para quedarme.
      definition: causa o motivo de algo
    translations: { fr: la raison, de: der Grund, it: la ragione, pt: a razão }
  - key: truth
    level: A2
    en:
      term: truth
      example: Tell me the truth.
      definition: what really happened
    es:
      term: la verdad
      example: Dime la verdad.
      definition: lo contrario de la mentira
    translations: { fr: la vérité, de: die Wahrheit, it: la verità, pt: a verdade }
  - key: story
    level: A2
    en:
      term: story
      example: My grandmother told me a story.
      definition: an account of real or invented events
    es:
      term: la historia
      example: Mi abuela me contó una historia.
      definition: relato de hechos reales o inventados
    translations: { fr: l'histoire, de: die Geschichte, it: la storia, pt: a história }
  - key: news
    level: A2
    picture: newspaper
    en:
      term: news
      example: I have good news.
      definition: information about something that has just happened
    es:
      term: la noticia
      example: Tengo una buena noticia.
      definition: información sobre algo que acaba de pasar
    translations: { fr: la nouvelle, de: die Nachricht, it: la notizia, pt: a notícia }
  - key: secret
    level: A2
    picture: shushing-face
    en:
      term: secret
      example: Can you keep a secret?
      definition: something that others must not know
    es:
      term: el secreto
      example: ¿Puedes guardar un secreto?
      definition: algo que los demás no deben saber
    translations: { fr: le secret, de: das Geheimnis, it: il segreto, pt: o segredo }
  - key: suggestion
    level: A2
    en:
      term: suggestion
      example: Thanks for the suggestion.
      definition: an idea that you offer to someone
    es:
      term: la sugerencia
      example: Gracias por la sugerencia.
      definition: idea que propones a alguien
    translations: { fr: la suggestion, de: der Vorschlag, it: il suggerimento, pt: a sugestão }
  - key: excuse
    level: A2
    en:
      term: excuse
      example: You always have an excuse.
      definition: a reason that you give for not doing something
    es:
      term: la excusa
      example: Siempre tienes una excusa.
      definition: motivo que das para no hacer algo
    translations: { fr: l'excuse, de: die Ausrede, it: la scusa, pt: a desculpa }
  - key: believe
    level: A2
    en:
      term: to believe
      example: I can't believe it!
      definition: to think that something is true
    es:
      term: creer
      example: ¡No lo puedo creer!
      definition: pensar que algo es verdad
    translations: { fr: croire, de: glauben, it: credere, pt: acreditar }
  - key: seem
    level: A2
    en:
      term: to seem
      example: You seem tired.
      definition: to give an impression
    es:
      term: parecer
      example: Pareces cansado.
      definition: dar una impresión
    translations: { fr: sembler, de: scheinen, it: sembrare, pt: parecer }
  - key: agree
    level: A2
    picture: handshake
    en:
      term: to agree
      example: I agree with you.
      definition: to have the same opinion
    es:
      term: estar de acuerdo
      example: Estoy de acuerdo contigo.
      definition: tener la misma opinión
    translations: { fr: être d'accord, de: zustimmen, it: essere d'accordo, pt: concordar }
  - key: mean
    level: A2
    en:
      term: to mean
      example: Your help means a lot to me.
      definition: to have a certain sense or importance
    es:
      term: significar
      example: Tu ayuda significa mucho para mí.
      definition: querer decir
    translations: { fr: signifier, de: bedeuten, it: significare, pt: significar }
  - key: explain
    level: A2
    en:
      term: to explain
      example: I am going to explain the plan.
      definition: to make something clear
    es:
      term: explicar
      example: Voy a explicar el plan.
      definition: hacer que algo se entienda
    translations: { fr: expliquer, de: erklären, it: spiegare, pt: explicar }
  - key: describe
    level: A2
    en:
      term: to describe
      example: Can you describe your house?
      definition: to say what something is like
    es:
      term: describir
      example: ¿Puedes describir tu casa?
      definition: decir cómo es algo
    translations: { fr: décrire, de: beschreiben, it: descrivere, pt: descrever }
  - key: discuss
    level: A2
    en:
      term: to discuss
      example: We need to discuss the price.
      definition: to talk about something from different sides
    es:
      term: discutir
      example: Tenemos que discutir el precio.
      definition: hablar de un tema con opiniones distintas
    translations: { fr: discuter, de: besprechen, it: discutere, pt: discutir }
  - key: imagine
    level: A2
    picture: thought-balloon
    en:
      term: to imagine
      example: Imagine a world without music.
      definition: to make a picture in your mind
    es:
      term: imaginar
      example: Imagina un mundo sin música.
      definition: ver algo con la mente
    translations: { fr: imaginer, de: sich vorstellen, it: immaginare, pt: imaginar }
  - key: suppose
    level: A2
    en:
      term: to suppose
      example: I suppose you are right.
      definition: to think that something is probably true
    es:
      term: suponer
      example: Supongo que tienes razón.
      definition: pensar que algo es probable
    translations: { fr: supposer, de: annehmen, it: supporre, pt: supor }
  - key: guess
    level: A2
    en:
      term: to guess
      example: Guess who is coming to dinner!
      definition: to give an answer without knowing it
    es:
      term: adivinar
      example: ¡Adivina quién viene a cenar!
      definition: acertar algo sin saberlo
    translations: { fr: deviner, de: raten, it: indovinare, pt: adivinhar }
  - key: decide
    level: A2
    en:
      term: to decide
      example: We decided to stay at home.
      definition: to choose after thinking
    es:
      term: decidir
      example: Decidimos quedarnos en casa.
      definition: elegir después de pensar
    translations: { fr: décider, de: entscheiden, it: decidere, pt: decidir }
  - key: promise
    level: A2
    en:
      term: to promise
      example: I promise to arrive on time.
      definition: to say that you will surely do something
    es:
      term: prometer
      example: Prometo llegar a tiempo.
      definition: decir que vas a hacer algo sin falta
    translations: { fr: promettre, de: versprechen, it: promettere, pt: prometer }
  - key: lie
    level: A2
    picture: lying-face
    en:
      term: to lie
      example: I don't like to lie.
      definition: to say something that you know is false
    es:
      term: mentir
      example: No me gusta mentir.
      definition: decir algo que sabes que es falso
    translations: { fr: mentir, de: lügen, it: mentire, pt: mentir }
  - key: forgive
    level: A2
    en:
      term: to forgive
      example: Can you forgive me?
      definition: to stop being angry about what someone did
    es:
      term: perdonar
      example: ¿Me puedes perdonar?
      definition: olvidar el daño que alguien te hizo
    translations: { fr: pardonner, de: verzeihen, it: perdonare, pt: perdoar }
  - key: apologize
    level: A2
    en:
      term: to apologize
      example: He apologized for the delay.
      definition: to say that you are sorry
    es:
      term: disculparse
      example: Se disculpó por el retraso.
      definition: pedir perdón
    translations: { fr: s'excuser, de: sich entschuldigen, it: scusarsi, pt: desculpar-se }
  - key: thank
    level: A2
    en:
      term: to thank
      example: I want to thank you for your help.
      definition: to tell someone that you are grateful
    es:
      term: agradecer
      example: Te quiero agradecer tu ayuda.
      definition: dar las gracias
    translations: { fr: remercier, de: danken, it: ringraziare, pt: agradecer }
  - key: matter
    level: A2
    en:
      term: to matter
      example: Your opinion matters a lot.
      definition: to be important
    es:
      term: importar
      example: Tu opinión importa mucho.
      definition: tener valor o interés para alguien
    translations: { fr: compter, de: wichtig sein, it: importare, pt: importar }
  - key: wish
    level: A2
    en:
      term: to wish
      example: I wish you a good trip.
      definition: to hope for something
    es:
      term: desear
      example: Te deseo un buen viaje.
      definition: querer mucho que algo pase
    translations: { fr: souhaiter, de: wünschen, it: augurare, pt: desejar }
  - key: recognize
    level: A2
    en:
      term: to recognize
      example: I didn't recognize your voice.
      definition: to know someone or something from before
    es:
      term: reconocer
      example: No reconocí tu voz.
      definition: saber quién o qué es algo que ya conocías
    translations: { fr: reconnaître, de: erkennen, it: riconoscere, pt: reconhecer }
  - key: stop_talking
    level: A2
    picture: zipper-mouth-face
    en:
      term: to stop talking
      example: Everyone stopped talking when she came in.
      definition: to become silent
    es:
      term: callarse
      example: Todos se callaron cuando ella entró.
      definition: dejar de hablar
    translations: { fr: se taire, de: verstummen, it: tacere, pt: calar-se }
  - key: consider
    level: A2
    en:
      term: to consider
      example: We have to consider other options.
      definition: to think carefully about something
    es:
      term: considerar
      example: Tenemos que considerar otras opciones.
      definition: pensar en algo con atención
    translations: { fr: envisager, de: erwägen, it: considerare, pt: considerar }
  - key: assure
    level: A2
    en:
      term: to assure
      example: I assure you that it is true.
      definition: to tell someone that there is no doubt
    es:
      term: asegurar
      example: Te aseguro que es verdad.
      definition: decir algo sin ninguna duda
    translations: { fr: assurer, de: versichern, it: assicurare, pt: garantir }
