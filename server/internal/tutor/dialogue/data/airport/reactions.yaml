classes:
  medicine: medicine, medication, pills, insulin, inhaler | medicina, medicamento, medicación, pastillas, insulina, inhalador

reactions:
  - match: <unreadableGate> | <unreadableGate>
    if: mission=check_in
    say: Boarding starts at half past eleven, at gate twenty-two. | El embarque empieza a las once y media, en la puerta veintidós.
  - match: expires in/next/soon | caduca/vence en/dentro/pronto/el
    if: mission=check_in
    say: It only has to be valid for the whole trip. | Solo tiene que ser válido durante todo el viaje.
  # Checking in
  - if: new=destination, mission=check_in, no smallTalk
    say:
      A: The flight to {destination} is on time. | El vuelo a {destination} sale a su hora.
      BC: "{destination}, lovely. That flight is on schedule. | {destination}, qué bien. Ese vuelo sale puntual."
  - match: check in, checkin | facturar $, check in, checkin, registrarme, documentar $
    if: mission=check_in, no new=destination/luggage, no goal=destination
    unless: online, <bag> | internet, línea, <bag>
    say: Of course, I'll check you in. | Claro, le hago la facturación.
  - match: checked/check in online, online check in, machine/app/website ... not work+ | [no he podido hacer el] check in (en línea/online/por internet/en la aplicación/en la web), máquina/aplicación/web no [me] funcionar+
    say: Don't worry, I can finish it here. | No se preocupe, lo termino yo aquí.
  - if: new=luggage, luggage=cabin, mission=check_in
    say: That can go in the cabin with you. | Eso puede llevarlo en la cabina.
  - if: new=luggage, luggage=one, mission=check_in
    unless: &heavy heavy, overweight, over the limit, <number:24-60> kilo/kg, kilo/kg over/(too much) | pesada, pesa mucho/demasiado, sobrepeso, se pasa, <number:24-60> kilo, kilo de más
    say: One suitcase. The weight is fine. | Una maleta. El peso está bien.
  - if: new=luggage, luggage=several, mission=check_in
    say: "{luggage}. The first is free, and each extra one is forty euros. | {luggage}. La primera es gratis, y cada una de más cuesta cuarenta euros."
  - match: (hand luggage/backpack/carry on) & (small enough/too big/okay/fit/size) | (de mano/mochila) & (cabe/grande/medidas/vale/puede ir)
    if: mission=check_in, turn=statement/question
    say: That size is fine for the cabin. | Ese tamaño puede ir en la cabina.
  - match: <iAm> [<very>] tall, long legs | soy [<very>] alto/alta, piernas [muy] largas
    if: no mission=lost_luggage, no new=seat
    say: The exit row has extra legroom. | En la salida de emergencia hay más espacio para las piernas.
    stay: true
  - match: name/surname is ... wrong/misspelled, mistake in my name | nombre/apellido está mal, error en mi nombre/apellido
    say: Thank you for telling me. I'll correct it now. | Gracias por avisar. Ahora mismo lo corrijo.
    stay: true
  - match: have a photo/picture, show you a photo/picture | tengo una foto, enseño/enseñarle una foto
    if: mission=lost_luggage, no new=color, turn=statement/request
    say: A photo helps a lot. Thank you. | Una foto ayuda mucho. Gracias.
  - match: (go/going/travel+/leave/leaving/move/moving) ... (another/different) city/town/hotel, change+ hotel/hotels/address | voy/vamos/viajo/cambio ... (otra ciudad/otro hotel/de hotel), me cambio de hotel/dirección
    if: mission=lost_luggage
    say: Call us with the new address, and we'll deliver it there. | Llámenos con la nueva dirección y se la llevamos allí.
    stay: true
  - match: my/our <bag> ... (go/goes/going) ... (direct/directly/straight/through/to), or [do] i (have/need) to (collect/pick) | mi/la <bag> va/irá/sigue ... (directa/directo/directamente/a), o tengo que recogerla/recogerlo/recogerlas
    if: mission=missed_connection, turn=statement/question/request
    say: Your luggage will go on your new flight automatically. | Su equipaje irá automáticamente en el nuevo vuelo.
    stay: true
  - match: (someone/somebody) [else] [has] took/taken/stole/stolen | alguien se la [ha/haya] llevó/llevado, me la han robado
    if: mission=lost_luggage, turn=statement/question/request
    say: That's very rare. Most bags simply miss the plane. | Eso es muy raro. Lo normal es que la maleta no haya subido al avión.
    stay: true
  - match: (lost/not have/not find/threw away) [the/my] [baggage/luggage/bag] tag/sticker/receipt | (perdí/perdido/no tengo/no encuentro/tiré) [el/la/mi] resguardo/etiqueta/comprobante
    if: mission=lost_luggage, no step=describe
    say: No problem, I can find the number in your booking. | No pasa nada, puedo ver el número en su reserva.
    stay: true
  - match: only (here/staying/in town) [for] <duration>, i leave/(am leaving)/(fly home) [on] <date> | solo (estoy/estaré/me quedo) [aquí] <duration>, me voy/marcho [el] <date>
    if: mission=lost_luggage
    say: Then I'm marking it as urgent. If you've left, we'll send it to your next address. | Entonces lo marco como urgente. Si ya se ha ido, se la enviamos a su siguiente dirección.
    stay: true
  - match: (key/laptop/document/passport/money/jewelry/camera/charger) ... (inside/in it/in there/in the <bag>), valuables, valuable things | (llave/portátil/documento/pasaporte/dinero/joya/cámara/cargador) ... (dentro/en la <bag>), cosas/objetos de valor
    if: mission=lost_luggage, turn=statement/question
    say: Then I'm marking it as urgent. | Entonces la marco como urgente.
  - match: guitar, violin, cello, bike, bicycle, skis, surfboard, golf clubs | guitarra, violín, bici, bicicleta, esquís, tabla de surf
    if: mission=check_in, no smallTalk, turn=statement, no specialLuggage
    unless: desk | mostrador
    say: Instruments and sports equipment go to desk number one. | Los instrumentos y el material deportivo se facturan en el mostrador uno.
    set: specialLuggage
  - match: afraid/scared/worried ... break+/damaged | miedo/preocupa ... rompa/rompan/dañe/estropee
    if: mission=check_in
    say: We'll mark it as fragile. | Le ponemos una etiqueta de frágil.
  - match: <number:5-23> kilo/kg/kilogram | <number:5-23> kilo
    if: mission=check_in, turn=statement/question
    say: That's fine. The limit for a suitcase is twenty-three kilos. | Está bien. El límite por maleta es de veintitrés kilos.
    set: luggage=one
  - if: new=seat, no smallTalk, no mission=lost_luggage
    say: I have {seat} for you. | Tengo {seat} para usted.
  - match: *heavy
    if: mission=check_in, turn=statement/question
    say: Above twenty-three kilos there's a fee, but you can move things to your hand luggage. | Por encima de veintitrés kilos hay recargo, pero puede pasar cosas al equipaje de mano.
  - match: <very> expensive, that is expensive, too much $ | <very> caro/cara, qué caro, es mucho/demasiado $
    if: mission=check_in, no smallTalk
    say: I know, and I'm sorry. The airline sets the prices. | Lo sé, y lo siento. Los precios los fija la aerolínea.
  - match: i will pay, pay by/with/in card/cash | pago con/en, voy a pagar, lo pago
    say: Thank you, I'll take the payment here. | Gracias, se lo cobro aquí mismo.
  - match: afraid/scared/fear of/to fly+, <iAm> [<very>] nervous/scared, hate flying | miedo [a/de] volar, tengo [<very>] miedo ($/a el avión/a los aviones/de los aviones), <iAm> [<very>] nervioso/nerviosa
    if: mission=check_in
    unless: break+, lose, miss, damage+, luggage, suitcase | romper+, perder+, equipaje, maleta
    say: That's very common. Tell the crew, and they'll look after you. | Es muy normal. Dígaselo a la tripulación y estarán pendientes de usted.
  - match: first time flying/i fly, first flight $, never flown, first time on a plane | primera vez que vuelo/viajo, mi primer vuelo $, nunca he volado
    if: mission=check_in
    say: You'll be in good hands. Just follow the signs, it's easy. | Estará en buenas manos. Solo tiene que seguir los carteles, es fácil.
  - match: travel+/fly+ with my/a <relative>, travel+/fly+ with <number> [small/young/little] <relative>/children | viajo/viajando/vuelo/voy con mi/un <relative>, viajo/viajamos/voy con <number>/mis <relative>
    if: no smallTalk, no mission=lost_luggage
    say: I'll make sure that you sit together. | Me aseguro de que se sienten juntos.
  - match: pregnant, broken leg, not walk, crutches | embarazada, pierna rota, no puedo/puede caminar/andar, muletas
    if: no mission=lost_luggage
    unless: my sister/daughter/friend | mi hermana/hija/amiga
    say: I'll arrange assistance, and you can board first. | Le pido asistencia, y podrá embarcar primero.
  - match: allergic, allergy, <iAm> vegetarian/vegan/celiac | alérgico, alérgica, alergia, soy vegetariano/vegetariana/vegano/vegana/celíaco/celíaca
    if: no mission=lost_luggage
    say: Thank you, I'll add that to your booking for the crew. | Gracias, lo anoto en su reserva para la tripulación.
  - match: in a hurry/rush, running late, i am late | tengo [mucha] prisa, llego tarde, voy tarde
    if: no mission=missed_connection
    say: Don't worry, this takes only two minutes. | No se preocupe, son solo dos minutos.
  - match: lost/forgot ... (boarding pass/ticket), not have/find/print ... (boarding pass/ticket) | perdí/perdido/olvidé ... (tarjeta de embarque/billete/boleto), no tengo/encuentro ... (tarjeta de embarque/billete/boleto)
    say: No problem, I can find your booking by name. | No pasa nada, puedo buscar su reserva por el nombre.
  - match: lost/forgot/left ... phone/wallet/jacket/laptop/glasses/passport | perdí/perdido/olvidé/dejé/dejado ... móvil/celular/teléfono/cartera/chaqueta/portátil/gafas/pasaporte
    if: no step=contents/passport
    unless: in the/my <bag>, inside, at home | en la/mi <bag>, dentro, en casa
    say: Oh no! I'll call the lost property office for you. | ¡Vaya! Llamo ahora a objetos perdidos.
  - match: here/this is my/the passport/ticket/boarding/tag/receipt/baggage | aquí tiene/está mi/el/la pasaporte/billete/boleto/tarjeta/etiqueta/resguardo
    say: Thank you, I've found your booking. | Gracias, ya tengo su reserva.

  # Delays
  - if: new=newFlight, mission=missed_connection, no smallTalk
    say: Done. You fly to {destination} {newFlight}. | Hecho. Vuela a {destination} {newFlight}.
  - match: <askFlight> & today/tonight | <askFlight> & (hoy/esta noche)
    unless: or, earlier, airline, <missedNext> | o mañana, antes, aerolínea, compañía, <missedNext>
    if: mission=missed_connection, no newFlight, turn=statement/request
    say: There's a flight to {destination} tonight at ten, and I've put you on it. | Hay un vuelo a {destination} esta noche a las diez, y ya tiene plaza en él.
    set: newFlight=tonight
  - match: <askFlight> | <askFlight>
    if: mission=missed_connection, no newFlight, turn=statement/question/request
    unless: earlier, airline, <missedNext> | antes, aerolínea, compañía, <missedNext>
    say:
      A: There is a flight to {destination} tonight at ten, and one tomorrow at eight. | Hay un vuelo a {destination} esta noche a las diez, y otro mañana a las ocho.
      BC: There's a flight to {destination} tonight at ten with a layover, or a direct one tomorrow at eight. | Hay un vuelo a {destination} esta noche a las diez con escala, o uno directo mañana a las ocho.
  - match: have/is/for ... meeting/wedding/interview/exam/conference/appointment/presentation/concert, have to work, getting married | tengo/es/para ... reunión/boda/entrevista/examen/congreso/cita/presentación/concierto, tengo que trabajar, se casa
    unless: wish me luck | suerte
    if: no mission=check_in, no smallTalk
    say: I see why it's urgent. I'll give your case priority. | Entiendo la urgencia. Doy prioridad a su caso.
  - match: <relative> is/are waiting, <relative> is/are (picking me/meeting me/coming to get) | <relative> [me] (espera/esperan/está esperando/están esperando), me espera/esperan, <relative> (viene/va) a recogerme/buscarme, me recoge mi
    if: no new=newFlight, no smallTalk
    say: You can use our phone to let them know. | Puede usar nuestro teléfono para avisar.
  - match: not my fault, your fault | no es/fue mi culpa, no es/fue culpa mía, su culpa, culpa suya, culpa de ustedes/la
    if: no mission=check_in
    unless: not your fault | no es (su culpa/culpa suya)
    say: You're right, it isn't your fault, and you won't pay anything. | Tiene razón, no es culpa suya y no va a pagar nada.
  - match: unacceptable, annoying, frustrating, ridiculous, disaster, not acceptable/fair/happy, <iAm> [<very>] angry/upset/annoyed/furious/frustrated, terrible/worst/bad service/airline/trip/day, second/third time | inaceptable, qué rabia/fastidio, vergüenza, desastre, ridículo, no es justo, no puede ser, <iAm> [<very>] enfadado/enfadada/enojado/enojada/molesto/molesta/harto/harta, segunda/tercera vez
    if: no smallTalk
    say: I understand your frustration, and I apologize on behalf of the airline. | Entiendo su enfado y le pido disculpas en nombre de la aerolínea.
  - match: too/very/so late/long, wait+ ... <duration>, long time | muy/demasiado tarde, esperar+ ... <duration>, llevo <duration>, mucho tiempo
    if: no mission=check_in, no smallTalk
    unless: <bagMissing>, <missed>, <delayed> | <bagMissing>, <missed>, <delayed>
    say: I know it's a long wait, and I'm sorry. | Sé que es mucha espera, y lo siento.
  - match: <hungry> | <hungry>
    if: mission=missed_connection, no band=C
    unless: voucher, meal, food, dinner, something to eat | un/el vale, cupón, bono, comida, cena, comer, cenar
    say: Here is a voucher for twenty euros, for any restaurant in the terminal. | Tome un vale de veinte euros para cualquier restaurante de la terminal.

  # Lost luggage
  - match: <color> ... <color> | <color> ... <color>
    if: mission=lost_luggage, no step=contents, no smallTalk
    say: Those colors will make it easy to spot. | Con esos colores será fácil reconocerla.
  - if: new=color, new=bagSize, mission=lost_luggage, no step=contents, no smallTalk
    say: A {bagSize} {color} suitcase. I'm writing that down. | Una maleta {bagSize} y {color}. Lo apunto.
  - if: new=color, mission=lost_luggage, no step=contents, no smallTalk
    say: So the suitcase is {color}. I'm writing that down. | Así que la maleta es {color}. Lo apunto.
  - if: new=bagSize, mission=lost_luggage, no smallTalk, no step=contents/address
    unless: <color> | <color>
    say: A {bagSize} suitcase. I'm writing that down. | Una maleta {bagSize}. Lo apunto.
  - match: <feature> | <feature>
    if: step=describe, no new=color/bagSize
    say: That detail will help us recognize it. | Ese detalle nos ayudará a reconocerla.
  - match: <medicine> | <medicine>
    if: mission=lost_luggage
    say: Because of the medicine, I'm marking it as urgent. The airport pharmacy can help you today. | Por la medicación, la marco como urgente. La farmacia del aeropuerto puede ayudarle hoy.
  - match: no/not [have] [any] clothes/toothbrush, nothing to wear, all my clothes/things, need my clothes, (have/need) to buy clothes | (tengo que/necesito) comprar ropa, no tengo [nada de] ropa/cepillo, nada que ponerme, toda mi ropa, todas mis cosas, necesito mi ropa
    if: no mission=check_in
    say: Buy what you need and keep the receipts. We refund up to a hundred euros a day. | Compre lo necesario y guarde los recibos. Le devolvemos hasta cien euros al día.
  - match: <bag> ... broken/damaged, broke/damaged my <bag> | <bag> ... rota/dañada/roto, roto/rompieron mi/la <bag>
    say: I'm sorry. I'll take a photo, and we'll repair or replace it. | Lo siento. Le hago una foto y se la reparamos o sustituimos.
  - match: my [phone] number/email is, give/leave you ... number | mi número/teléfono/correo es, (le doy/le dejo/darle/dejarle) ... número/teléfono
    if: turn=statement/question/request
    unless: flight number | número de vuelo
    say: Thank you, I've saved your contact details. | Gracias, ya tengo sus datos de contacto.
  - match: what a relief, thank god/goodness, great/good news, that is great/wonderful | qué alivio/bien, menos mal, gracias a dios, buena noticia
    if: no mission=check_in, no smallTalk, wordCount<6
    say: I'm glad that I can help. | Me alegra poder ayudarle.
  - { match: <thanksFor> | <thanksFor>, say: You're welcome. That's what I'm here for. | De nada. Para eso estoy., stay: true }
  - match: have/is a [big] problem $ | tengo/tenemos/hay un [gran] problema $
    if: wordCount<8
    say: Tell me what happened. | Cuénteme qué ha pasado.
    wait: true
  - match: <number:1-12> years old, with/have a baby | tiene <number:1-12> años, con/tengo/llevo un bebé
    if: no smallTalk, no mission=lost_luggage
    say: Families with children can board first. | Las familias con niños pueden embarcar primero.
  - match: ^ here you are/go | ^ aquí tiene $
    if: no step=passport
    say: Thank you. | Gracias.
    stay: true
  - match: i [have] found it | ya lo/la encontré/tengo, lo/la he encontrado
    if: no mission=lost_luggage
    say: What a relief! Thank you. | ¡Qué alivio! Gracias.
    stay: true
