# Questions that customers ask Luna about herself. Each service scene answers them in its persona.yaml.
classes:
  askOrigin: >-
    where [are] you from, where do you come from, where were you born, are you from here/around/this, you are from here $, you are from this city/town, are you [a] local/spanish, were you born here, your accent from
    | de dónde (eres/es usted), usted de dónde es, de dónde es $, (eres/es usted/usted es) (de aquí/de esta/española), nació aquí, dónde nació
  askHome: >-
    where do you live, [do] you live near/here/nearby/far/close/around/in, how long have you lived
    | dónde vive [usted], vive [usted] (cerca/aquí/lejos/por aquí/en el/en la), cuánto [tiempo] lleva viviendo
  askAge: how old are you, your age, how many years [do] you have | cuántos años (tienes/tiene usted), cuántos años tiene $, usted cuántos años, qué edad tiene
  askPartner: >-
    are you married/single, you are married/single, you have/got a boyfriend/girlfriend/husband/partner
    | está [usted] casada/soltera, usted [está/es] casada/soltera, tiene [usted] novio/novia/marido/esposo/pareja
  askFamily: >-
    you have/got [any/a] kids/children/family/brother/sister/sibling ($/too/yourself/of your/or/also), are you a mother/mom
    | tiene [usted/también] hijos/nietos/familia/hermanos, tiene [usted] niños $, es [usted] madre
  askPet: you have/got [a/any] pet/dog/cat ($/too/yourself/at home) | tiene [usted] [un/una] mascota/perro/gato
  askTenure: >-
    how (long/many years) ... you [been] work+/driving/doing/here, how long have you been a/an, you [been] work+/driving [here] [for] [a] (long $/long time/many years), you been here long, do you work here, you work here, are you new, your first day
    | (cuánto [tiempo]/cuántos años) (lleva/hace que) [usted] (aquí/trabajando/trabaja/conduciendo/de <noun>/en esto), lleva [usted] (mucho [tiempo]/muchos años) (aquí/trabajando/conduciendo/de <noun>/en esto/$), trabaja [usted] aquí, desde cuándo trabaja, es [usted] nueva aquí, su primer día
  askJobOpinion: >-
    you like/enjoy/love (your/this) job/work, you like/enjoy/love (working/driving/being a), (your job/your work/it a/it) hard/difficult/stressful/tiring/boring (job/to work/working), is your job/work
    | le/te gusta (su/tu/este) trabajo, le/te gusta trabajar/conducir/ser, es duro/difícil/cansado/estresante (su trabajo/este trabajo/trabajar), su trabajo es
  askShift: >-
    (what time/when) [do] you (finish/start/get off/go home), your shift, you work+ (every day/all day/all night/at night/nights/late/tomorrow/weekends/on <date>), how many hours do you work, you work+ (many/long/a lot of) hours, you work+ a lot, you [be] here (tomorrow/every day/all day/later)
    | (qué hora/cuándo) (sale de el trabajo/sale de trabajar/termina de trabajar/acaba de trabajar/termina usted/acaba usted/sale usted/empieza usted), su turno, trabaja [usted] (todos los días/todo el día/toda la noche/de noche/mañana/los <word>), cuántas horas trabaja, trabaja [usted] muchas horas, usted trabaja mucho, trabaja usted mucho, estará [usted] aquí
  askTired: >-
    are you [not] [<very>] tired/exhausted, you [not] [ever] get tired/bored, on your feet, (having/had/been) a long/hard/busy day
    | está [usted] [muy] cansada, no se cansa/aburre, todo el día de pie
  askSleep: >-
    (what time/when) [do] you (go to bed/go to sleep/sleep/get up/wake)
    | (qué hora/cuándo) se/te acuesta/levanta/despierta, cuándo duerme
  askLanguages: >-
    [do] you speak english/spanish/french/german/italian/portuguese/chinese/japanese/russian/arabic/other/any, (how many/what/which) languages, where did you learn
    | habla [usted] inglés/francés/alemán/italiano/portugués/chino/japonés/ruso/árabe/otros, (cuántos/qué) idiomas, dónde aprendió
  askLeisure: >-
    your (free time/spare time/day off/days off/hobby), you have [a/any] hobby, you do (for fun/after work)
    | su (tiempo libre/día libre/afición), tiene [alguna] afición, hace después de el trabajo
  askCityOpinion: >-
    you like (living here/it here/this city/the city/this town), your favorite place/spot/part/area
    | le/te gusta (vivir aquí/esta ciudad/la ciudad), su/tu sitio/lugar/rincón/barrio favorito/preferido
  askTravel: >-
    do you travel/fly, you like (to travel/traveling/travelling/flying), you go on vacation/holiday
    | viaja/vuela [usted] (mucho/a menudo/gratis), le/te gusta viajar/volar, va [usted] de vacaciones
  askCommute: >-
    you have a car $, you (get/come/go/drive/walk/take the <word>) to work
    | tiene [usted] coche $, viene/va [usted] [en <word>/andando] (a el trabajo/a trabajar)
  askBoss: you like your boss/colleague/manager, is your boss/manager nice/good/strict | le cae bien su jefe/jefa, se lleva bien con su
  askOwnBreakfast: did you have/eat [for] breakfast, you [usually] eat for breakfast | ha desayunado [usted] $, qué desayuna usted, usted qué desayuna
  askSkill: can you swim/cook/dance/sing/ski/play | sabe [usted] nadar/cocinar/bailar/cantar/esquiar/tocar, usted cocina $
  askSmoking: do you smoke | usted fuma, fuma usted

# These have the same answer in every role.
answers:
  - match: >-
      have you [ever] (been to/been there/been in/visited/tried), do you know <country>
      | [usted] ha estado [usted] [alguna vez] en/allí, ha visitado/probado [usted] [alguna vez], conoce [usted] (<country>/mi país/mi ciudad)
    if: &task scene=cafe/hotel/shop/airport/directions, no smallTalk
    say: Not yet, but I'd like to. | Todavía no, pero me gustaría.
  - match: have you ever lost/missed/forgotten/had, ever happen+ to you | le ha pasado [a usted] alguna vez, alguna vez ha perdido, a usted [no] le [ha] pasa/pasado
    if: *task
    say: Yes, more than once! | ¡Sí, más de una vez!
  - match: is the pay/salary good, you earn, you well paid, they pay you | gana [usted] mucho/bien, cuánto gana, le pagan bien
    if: &service scene=cafe/hotel/shop/airport/directions
    say: I earn enough to live on. | Gano lo justo para vivir.
  - match: did you study, did you go to university/college | qué estudió [usted], fue [usted] a la universidad
    if: *service
    say: I studied tourism and languages. | Estudié turismo e idiomas.
  - match: <askShift> | <askShift>
    if: scene=doctor/renting/role_plays
    unless: what time, when, here, tomorrow, weekend, on <date> | qué hora, cuándo, aquí, mañana, los <word>
    say: My days are long, but I don't mind. | Mis jornadas son largas, pero no me importa.

fallbackAnswers:
  - match: ^ [what/when/where/why/how/who] do/did/are/were/have you, ^ [what/when/where/how/who] is/are/was your | usted
    if: mission, smallTalk
    unless: you know/mean/say/think/have/recommend | sabe, cree, decir, tiene, recomienda
    say: Me? That's a long story, for another day. | ¿Yo? Es una larga historia, para otro día.
