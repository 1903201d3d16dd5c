# The questions with which Luna follows an answer about herself, so that she stays on its subject.
steps:
  yourName:
    if: no mission
    ask: What's your name? | ¿Y [tú/usted] cómo [te llamas/se llama]?
    hint: My name is Alex. | Me llamo Alex.
    slot: learnerName
    answeredBy: my name, call me | me llamo, mi nombre
    otherwise: Nice to meet you! | ¡Mucho gusto!
  yourHomeland:
    if: no mission
    ask: Where are you from? | ¿Y [tú/usted] de dónde [eres/es]?
    hint: I'm from Brazil. | Soy de Brasil.
    slot: homeland
    answeredBy: i am/come from | soy/vengo de
    otherwise:
      say: I'd like to know more about that place. | Me gustaría saber más de ese lugar.
      topic: hometown
  yourBestAge:
    if: no mission, no topic
    ask: What do you think is the best age to be? | ¿Cuál [crees/cree] que es la mejor edad?
    hint: I think every age has good things. | Creo que cada edad tiene cosas buenas.
    otherwise: Every age has something good. | Cada edad tiene algo bueno.
  yourBirthday:
    if: no mission
    ask: When is yours? | ¿Cuándo es el [tuyo/suyo]?
    hint: It's in May. | Es en mayo.
    answeredBy: my birthday | mi cumpleaños
    otherwise: I hope the next one is a great day. | Ojalá el próximo sea un gran día.
  talkingToAi:
    if: no mission, no topic
    ask: Does it feel strange to talk to an AI? | ¿Se [te/le] hace raro hablar con una inteligencia artificial?
    hint: Yes, a little. | Sí, un poco.
    ifYes: That's normal. At least you can make mistakes in peace! | Es normal. ¡Al menos [puedes/puede] [equivocarte/equivocarse] con tranquilidad!
    ifNo: I'm glad you feel comfortable. | Me alegro de que [estés/esté] a gusto.
  yourDayToday:
    if: no mission, no topic
    ask: What have you been doing today? | ¿Y [tú/usted] qué [has/ha] hecho hoy?
    hint: I went for a walk. | He dado un paseo.
    self: I've been chatting with students. | Yo he estado charlando con alumnos.
    answeredBy: today i, i <pastVerb> ... today | hoy he/fui/tuve
    frame: past
  yourHappiness:
    if: no mission, no topic
    ask: What puts you in a good mood? | ¿Y a [ti/usted] qué [te/le] pone de buen humor?
    hint: Listening to music. | Escuchar música.
    frame: like
    otherwise: Little things can change a whole day. | Las cosas pequeñas pueden cambiar un día entero.
  yourFear:
    if: no mission
    ask: Do you get scared easily? | ¿[Tú/Usted] [te asustas/se asusta] con facilidad?
    hint: Yes, especially at night. | Sí, sobre todo de noche.
    answeredBy: i ... scared/afraid | tengo/da miedo
    ifYes: You're not the only one! | ¡Le pasa a mucha gente!
    ifNo: How brave! | ¡Qué valiente!
  yourLastMeal:
    if: no mission
    ask: What did you have to eat today? | ¿Y [tú/usted] qué [has/ha] comido hoy?
    hint: I had rice with chicken. | He comido arroz con pollo.
    answeredBy: i [just] ate, i [just] had ... breakfast/lunch/dinner | comí, he comido/desayunado/cenado
    replies:
      - match: <dish> | <dish>
        say: "{dish.comment} | {dish.comment}"
        topic: food
      - match: ^ nothing | ^ nada
        say: Then you must be hungry! | ¡Entonces [tendrás/tendrá] hambre!
    otherwise: Thanks, I like hearing about food. | Gracias, me gusta que me hablen de comida.
  yourDream:
    if: no mission
    ask: What is your dream? | ¿Y cuál es [tu/su] sueño?
    hint: I want to travel around the world. | Quiero viajar por todo el mundo.
    answeredBy: my dream/goal | mi sueño/meta
    frame: plan
    otherwise: I hope it comes true. | Ojalá se cumpla.
  yourChildren:
    if: no mission
    ask: Do you have children? | ¿[Tú/Usted] [tienes/tiene] hijos?
    hint: Yes, I have a daughter. | Sí, tengo una hija.
    answeredBy: my/our son/daughter/kid/children/baby, i have ... son/daughter/kid/children, grandchildren, grandson, granddaughter | mi/mis hijo/hija/bebé, tengo ... hijo/hija, nieto, nieta
    ifYes:
      say: Children fill a house with life. | Los niños llenan la casa de vida.
      topic: children
    ifNo: That makes two of us. | Ya somos dos.
