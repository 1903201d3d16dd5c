formal: true
sharedTopics: [work, family]
answersKeywords: true
keywordExceptions: <remark> | <remark>
about: >-
  landlord, landlady, tenant, lease, estate agent, realtor, rent+ ... <dwelling>, (view+/viewing/find+/looking for/visit+ a/visit+ an) ... <dwelling>, <dwelling> viewing/hunting/rental, plumber, rental contract
  | casero, casera, inquilino, inmobiliaria, arrendador, alquilar+/rentar+/arrendar+ ... <dwelling>, ver/buscar+ [un/una] <dwelling>, contrato de alquiler, fontanero, plomero
related: <dwelling>, <fixture>, rent, deposit, contract, neighbor, broken, repair, leak+ | <dwelling>, <fixture>, alquiler, fianza, contrato, vecino, roto, rota, avería
notAbout: hotel, rent+ a car/bike | hotel, alquilar+ un/una coche/carro/bici
farewell:
  - Call me whenever you need anything. Goodbye! | Llámeme cuando necesite algo. ¡Adiós!
  - Thank you. We'll talk soon! | Gracias. ¡Hablamos pronto!

classes:
  dwelling: apartment, flat, studio, house, room | piso, apartamento, departamento, estudio, casa, habitación, vivienda
  bedroom: bedroom, room, bed | dormitorio, habitación, habitaciones, cuarto, recámara
  housemates: <relative>, roommate, flatmate | <relative>, compañero, compañera
  # Evidence that a statement which no other trigger knows answers a goal's open question.
  housingWish: >-
    (<want>/looking for/hoping/ideally/must have/important/priority/after) & (<dwelling>/place/home/somewhere/something/space/floor/building/<area>/live/rent/month/year/budget/euro), ^ something/somewhere/anything/nothing <word>, ^ [just] a/an ... <dwelling>/place/home, enough/more/of space/room, space/room for, my budget
    | (<want>/importante/ideal/imprescindible/interesa) & (<dwelling>/sitio/lugar/algo/espacio/planta/edificio/<area>/vivir/alquilar/mes/año/presupuesto/euro), ^ algo/nada <word>, ^ un/una ... <dwelling>/sitio/lugar, que tenga/sea/esté/admita/acepte, espacio/sitio para, mi presupuesto
  householdFault: >-
    <fixture>, <room>, water, floor, tile, drawer, chair, table, shelf, curtain, balcony, stairs, key, paint, machine, thermostat, fan, switch, noise, sound, smell+, stain, loose, wet, will not <verb>, keeps <gerund>, can not open/close/lock/turn/use, fell, came off, railing, gate, wobbly, nest+, pigeon, wasp
    | <fixture>, <room>, agua, suelo, baldosa, azulejo, cajón, silla, mesa, estante, cortina, balcón, escalera, llave, pintura, aparato, termostato, campana, interruptor, ruido, olor, huele, mancha, suelto, suelta, mojado, no puedo abrir/cerrar/encender/apagar/usar, se [me] [ha] cae/cayó/caído/apaga/soltado, barandilla, se mueve, nido, paloma, avispa

slots:
  - name: moveDate
    list: date
    cue: move+ ... <date> | mudarme/mudarnos/mudar/mudo/entrar ... <date>
    except: away/vacation/holiday/trip [on] <date>, the weekend before | fuera/vacaciones/viaje [el] <date>, el fin de semana antes/anterior
  - name: stay
    list: duration
    cue: stay+/rent/contract/lease ... <duration>, (want/need/take) it for <duration> | quedarme/quedarnos/quedo/alquilar/alquilarlo/contrato ... <duration>
    except: in <duration>, <number> [euro/dollar] a month | (en/dentro de) <duration>
  - name: budget
    list: price
    cue: budget/afford/maximum/max/spend ... <price>, can pay ... <price> | presupuesto/máximo/gastar ... <price>, puedo pagar ... <price>
  - name: fixture
    cue: <fixture> ... <faulty>, <faulty> ... <fixture>, <without> <fixture> | <fixture> ... <faulty>, <faulty> ... <fixture>, <without> <fixture>

steps:
  household:
    ask:
      A: Who will live here with you? | ¿Quién va a vivir aquí con usted?
      BC: Would it be just you, or is someone moving in with you? | ¿Sería solo para usted o vendría con alguien?
    again: And how many people would live here? | ¿Y cuántas personas vivirían aquí?
    hint: My partner and I. | Mi pareja y yo.
    answeredBy: live+/come+ with me, for me $, for me and my, (with/for/and) my <housemates>, my <housemates> and i/me, live alone, just/only [for] me, for myself, <people> | vive/viven/vivirá/viene conmigo, para mí $, para mí y mi/mis, para mí solo/sola, (con/para/y) mi/mis <housemates>, mi <housemates> y yo, vivo/vivir solo/sola, solo para mí, <people>
    replies:
      - { match: "<number:5-20> (people/of us/person), we are <number:5-20> | <number:5-20> personas, somos <number:5-20>", say: "{number} people would be a tight fit in two bedrooms. | {number} personas estarían muy justas en dos dormitorios." }
      - { match: "kid, children, child, son, daughter, baby, boy, twin, family | hijo, hija, niño, niña, bebé, gemelo, mellizo, familia", say: "It's a good building for families, with a school nearby. | Es un buen edificio para familias, con un colegio cerca." }
      - { match: "wife, husband, partner, girlfriend, boyfriend | mujer, esposa, esposo, marido, pareja, novio, novia", say: It's just the right size for a couple. | Tiene el tamaño justo para una pareja. }
      - { match: <housemates> | <housemates>, say: Then the two bedrooms will be useful. | Entonces les vendrán bien los dos dormitorios. }
      - { match: "alone, myself, just/only [for] me, only i, nobody, no one | solo, sola, nadie, para mí", unless: <pet> | <pet>, say: Then you'd have a spare room for guests. | Entonces le sobraría una habitación para las visitas. }
      - { match: "(only/just/nobody/no one) & <pet> | solo/nadie & <pet>", say: Pets are welcome. You'll have plenty of room. | Las mascotas son bienvenidas. Entonces tendrán sitio de sobra. }
      - { match: "<number:2-4> | <number:2-4>", unless: <pet> | <pet>, say: "There's enough room for {number}. | Hay sitio de sobra para {number}." }
  pets:
    ask:
      A: Do you have any pets? | ¿Tiene mascotas?
      BC: Would you be bringing any pets? | ¿Traería alguna mascota?
    again: By the way, do you have a dog or a cat? | Por cierto, ¿tiene perro o gato?
    hint: Yes, I have a cat. | Sí, tengo un gato.
    self: I have an old cat. | Yo tengo un gato muy mayor.
    answeredBy: <pet>, pet, <petKind> | <pet>, mascota, <petKind>
    if: no petsDiscussed
    replies:
      - { match: <pet> | <pet>, unless: "allergic, died | alergia, alérgico, alérgica, murió", say: "That's no problem. Pets are welcome here. | No hay problema. Aquí se admiten mascotas.", set: petsDiscussed }
      - { match: "fish, snake, spider, lizard, iguana | pez, peces, serpiente, araña, lagarto, iguana", say: "That's fine, as long as it stays in its tank! | ¡Sin problema, mientras no se escape!" }
    ifYes: That's fine. Pets are welcome here. | No hay problema. Aquí se admiten mascotas.
    ifNo: No pets, then. That keeps things simple. | Sin mascotas, entonces. Así es más sencillo.
  impression:
    if: no decided
    ask:
      A: Do you like the apartment? | ¿Le gusta el piso?
      BC: So, can you see yourself living here? | Bueno, ¿se ve viviendo aquí?
    again: All in all, are you interested? | En general, ¿le interesa?
    hint: Yes, I like it a lot. | Sí, me gusta mucho.
    answeredBy: i will take it, i love/like (it/the apartment/the flat/this place), not like it | me lo quedo, me gusta/encanta el/este piso/apartamento/departamento
    replies:
      # A reaction of the scene answers these.
      - { match: "love/like it, expensive, small, dark, old, think about, talk to/with | caro, pequeño, oscuro, viejo, pensar, pensarlo, hablar/hablarlo con", if: turn=statement }
      - { match: "can/could see/picture myself/us/ourselves, ^ i can/could $, am/are [<very>] interested | me veo, nos interesa", say: &holdApartment I'm so glad. I can hold it for you until Friday. | Me alegro mucho. Puedo reservárselo hasta el viernes. }
      - { if: answer=unsure, say: Take a day or two to think about it. | Tómese un par de días para pensarlo. }
    ifYes: *holdApartment
    ifNo: That's all right. I'll have another one free next month. | No pasa nada. El mes que viene tendré otro libre.
  stay:
    ask:
      A: How long do you want to stay? | ¿Cuánto tiempo quiere quedarse?
      BC: How long would you like the lease to run? | ¿Por cuánto tiempo quiere el contrato?
    again: And how many months or years shall I put? | ¿Y cuántos meses o años pongo?
    hint: For one year. | Un año.
    slot: stay
    replies:
      - { match: "long time/term, forever, as long as, indefinitely | mucho tiempo, largo plazo, para siempre, indefinido", say: &renewable "Then we'll sign for a year, and you can renew it. | Entonces firmamos por un año, y luego puede renovar." }
      - { if: "answer=unsure, no new=stay", say: *renewable }
  income:
    ask:
      A: Do you have a job? | ¿Tiene trabajo?
      BC: I have to ask this. Do you have a regular income? | Tengo que preguntárselo. ¿Tiene ingresos fijos?
    again: And are you working at the moment? | ¿Y está trabajando ahora?
    hint: Yes, I work in an office. | Sí, trabajo en una oficina.
    answeredBy: i work, my job, i am a student, i am self employed | trabajo en/de/como, soy estudiante/autónomo/autónoma
    replies:
      - { match: "student, study+, scholarship | estudiante, estudio, beca", unless: "my students, teach+ | un estudio, mis estudiantes", say: "For students, a relative can sign as a guarantor. | Si estudia, un familiar puede firmar como avalista." }
      - { match: "start+ ... job/work/working, new job, job offer | empiezo ... trabajo/trabajar, nuevo trabajo, trabajo nuevo", say: Then a copy of your work contract will do. | Entonces me vale una copia de su contrato de trabajo. }
      - { match: "looking for [a] job/work, unemployed | busco/buscando trabajo, en paro", say: &guarantor Then someone can sign as your guarantor. | Entonces alguien puede firmar como avalista. }
      - { match: "freelance, freelancer, self employed, own business | autónomo, autónoma, freelance, mi negocio", say: Then your last tax return will do. | Entonces me vale su última declaración de impuestos. }
      - { match: "retired, pension, savings | jubilado, jubilada, pensión, ahorros", say: Then a bank statement will do. | Entonces me vale un extracto del banco. }
      - { match: "<job>, i work | <job>, trabajo en/de/como/para", unless: <legalReview> | <legalReview>, say: &paySlip Perfect. I'll just need your last pay slip. | Perfecto. Solo necesitaré su última nómina. }
    ifYes: *paySlip
    ifNo: *guarantor
  sign:
    if: no signed, no isSigningDeferred
    ask:
      A: Do you want to sign now? | ¿Quiere firmar ahora?
      BC: Shall we go ahead and sign? | ¿Firmamos, entonces?
    again: Are you ready to sign, then? | ¿Lo firmamos ya?
    hint: Yes, I have a pen. | Sí, tengo un bolígrafo.
    answeredBy: read it/the, my lawyer, think about it | leerlo, leer el, mi abogado, pensarlo
    replies:
      - { match: "no pen, not have a pen | no tengo [un] bolígrafo/boli", say: "Take my pen, and sign on the last page. | Tome mi bolígrafo y firme en la última página.", set: signed }
      - { match: "but first, before i/we/that, one more, a moment, wait | pero antes/primero, antes de, una cosa/pregunta más, un momento, espere", unless: "i noticed/saw | he visto/notado", say: Of course. | Claro., wait: true, stay: true }
      - { match: "ready, let us sign, i will sign | listo, lista, firmamos, firmemos, quiero firmar", say: &signHere "Wonderful! Sign here, please. | ¡Estupendo! Firme aquí, por favor.", set: signed }
    ifYes: { say: *signHere, set: signed }
    ifNo: No rush. Take it home and read it first. | Sin prisa. Lléveselo y léalo con calma.
  since:
    if: goal=problem, no evacuating, no goal=visit
    ask:
      A: When did the problem start? | ¿Cuándo empezó el problema?
      BC: How long has it been like that? | ¿Desde cuándo está así?
    again: And when did you first notice it? | ¿Y cuándo lo notó por primera vez?
    hint: It started yesterday. | Empezó ayer.
    answeredBy: <lostKey>, since, ago, yesterday, last night/week, this morning, for <duration>, just now, stopped/broke/started ... <weekday>/today | <lostKey>, dejó/rompió/estropeó/empezó ... <weekday>/hoy, acaba de, hace un rato, semana pasada, desde, hace <duration>, ayer, anoche, esta mañana, lleva/llevo <duration>
    replies:
      - { match: "week, fortnight, month, long time | semana, mes, mucho tiempo", unless: "second/third/fourth time | fin de semana, segunda/tercera/cuarta vez", say: "That long? I'm sorry. Next time, call me right away. | ¿Tanto tiempo? Lo siento. La próxima vez, llámeme enseguida." }
      - { match: "today, morning, hour, minute, just now | hoy, mañana, hora, minuto, un rato", say: &calledQuickly Thank you for calling so quickly. | Gracias por avisar tan pronto. }
      - { match: "yesterday, last night | ayer, anoche", say: *calledQuickly }
      - { match: <duration> | <duration>, say: "{duration} is too long to live like that. | {duration} así es demasiado." }
      - { match: <weekday> | <weekday>, say: "Since {weekday}? Then it's time to fix it. | ¿Desde {weekday}? Entonces ya toca arreglarlo." }
      - { match: "weekend, other day, a while | finde, otro día, hace días", say: "Then it's time to fix it. | Entonces ya toca arreglarlo." }
  waterDamage:
    if: fixture=plumbing, no fixture=hot_water, no shockRisk, no evacuating, no valveClosed, no valveAdvised
    ask: Is there water on the floor? | ¿Hay agua en el suelo?
    again: And is the floor wet? | ¿Y está mojado el suelo?
    hint: Yes, a little. | Sí, un poco.
    answeredBy: floor, flood+, everywhere, no water, bucket | cubo, no hay/tiene/sale agua, suelo, inundado, inundada, por todas partes
    ifYes: Then close the main valve, under the sink. | Entonces cierre la llave de paso, debajo del fregadero.
    ifNo: Good, then the neighbors downstairs are safe. | Bien, entonces los vecinos de abajo están a salvo.
  warningLight:
    if: fixture=appliance/heating/hot_water/internet, no shockRisk, no evacuating, no goal=fix
    ask:
      A: Can you see a red light or an error? | ¿Ve una luz roja o un error?
      BC: Is it showing an error or a warning light? | ¿Marca algún error o alguna luz de aviso?
    again: And can you see any warning light? | ¿Y ve alguna luz de aviso?
    hint: Yes, there's a red light. | Sí, hay una luz roja.
    answeredBy: error, code, red light, display | error, código, luz roja, pantalla
    replies:
      - { match: "error, code, red, orange, blink+, flash+ | error, código, roja, naranja, parpadea", say: &tellTechnician I'll tell the technician about that. | Se lo comentaré al técnico. }
    ifYes: *tellTechnician
    ifNo: Then leave it as it is. It needs a professional. | Entonces no toque nada. Hace falta un profesional.
  otherProblems:
    if: goal=visit, no evacuating
    ask:
      A: Is there another problem in the apartment? | ¿Hay otro problema en el piso?
      BC: Does anything else need fixing while they're there? | ¿Hay algo más que arreglar, ya que van?
    again: Anything else? | ¿Algo más?
    answeredBy: that is all, nothing else | eso es todo, nada más
    hint: No, that's all. Thank you. | No, eso es todo. Gracias.
    ifYes: { say: "Tell me. What else is wrong? | Dígame. ¿Qué más falla?", wait: true, stay: true }
    ifNo: &soonFixed It will be fixed soon. | Pronto estará arreglado.
    replies:
      - { match: "^ okay/alright/perfect/great $, thanks, thank you | ^ vale/perfecto/genial $, gracias, de acuerdo", if: wordCount<6, say: *soonFixed }
      - match: not work+ either, also/too broken | tampoco funciona/va/enciende/cierra, también está roto/rota
        say: I'll have that looked at on the same visit. | Pediré que lo miren en la misma visita.
