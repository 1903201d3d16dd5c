classes:
  requirement: big, large, spacious, small, cheap, affordable, modern, clean, safe, cozy, studio, near, close to, soundproof, soundproofed, no noise, ground/top/high floor, pet friendly, accessible, space, nice area | insonorizado, sin ruido, planta baja, ático, exterior, accesible, espacio, buena zona, grande, amplio, espacioso, pequeño, barato, económico, moderno, limpio, seguro, acogedor, un estudio, cerca
reactions:
  # Wishes and impressions
  - match: <number:3-9> <bedroom> | <number:3-9> <bedroom>
    if: step=needs
    say: This one has only two bedrooms, but the living room has a sofa bed. | Este solo tiene dos dormitorios, pero en el salón hay un sofá cama.
  - match: <number:2-5> bathroom | <number:2-5> baño
    if: mission=viewing
    say: I'm afraid this one has only one bathroom. | Me temo que este solo tiene un baño.
  - match: two <bedroom> & <feature> | dos <bedroom> & <feature>
    if: step=needs
    say: This one has two bedrooms. {feature.about}. | Este tiene dos dormitorios. {feature.about}.
  - match: two <bedroom> | dos <bedroom>
    if: step=needs
    say: You're in luck, this one has two bedrooms. | Está de suerte, este tiene dos dormitorios.
  - match: one <bedroom>, studio | un/una/1 <bedroom>, un estudio
    if: step=needs
    say: This one has two bedrooms, so you'd have extra space. | Este tiene dos dormitorios, así que le sobraría espacio.
  - match: <feature> ... <feature> | <feature> ... <feature>
    if: step=needs, no feature={feature2}
    say: "{feature.about}. {feature2.about}. | {feature.about}. {feature2.about}."
  - match: <feature> | <feature>
    if: step=needs
    say: "{feature.about}. | {feature.about}."
  - match: big, large, spacious, small, cozy | grande, amplio, espacioso, pequeño, acogedor
    if: step=needs
    say: This one has sixty-five square meters and two bedrooms. | Este tiene sesenta y cinco metros cuadrados y dos dormitorios.
  - match: for me and my <housemates>, for my family | para mí y mi/mis <housemates>, para mi familia
    if: step=needs
    unless: <bedroom> | <bedroom>
    say: With two bedrooms, there's room for you all. | Con dos dormitorios, tendrían sitio suficiente.
  - match: cheap, affordable, not [too/very] expensive | barato, económico, no [sea] [muy] caro
    if: step=needs
    say: It's one of the cheapest on this street. | Es de los más baratos de esta calle.
  - match: modern, clean, new | moderno, limpio, nuevo
    if: step=needs
    say: I renovated everything last year. | Lo reformé todo el año pasado.
  - match: soundproof, soundproofed, no noise | insonorizado, sin ruido
    say: The walls are thick, and the windows are double. | Las paredes son gruesas y las ventanas son dobles.
  - match: ground/top/high floor, accessible, wheelchair, stroller | planta baja, ático, accesible, silla de ruedas, carrito
    if: mission=viewing
    say: It's on the third floor, with an elevator and no steps. | Es un tercero con ascensor y sin escalones.
  - match: <damp>, stain, crack | <damp>, mancha, grieta
    if: no mission=repair, turn=statement/question/request
    say: I'll have the walls and ceilings checked, and anything wrong will be fixed before you move in. | Haré revisar las paredes y los techos, y lo que esté mal se arreglará antes de que entre.
    stay: true
  - match: <breakdown> | <breakdown>
    unless: if, my, i, last, old | si se/algo, mi, anterior, antiguo
    if: no mission=repair, turn=statement/question
    say: I'll have that checked and fixed before you move in. | Haré que lo revisen y lo arreglen antes de que entre.
    stay: true
  - match: my last/old/current/previous <dwelling>/landlord/place | mi último/antiguo/anterior <dwelling>/casero/casera, mi <dwelling>/casero/casera actual/anterior
    unless: end+, finish+, until, reference | termina, acaba, hasta, referencia
    if: no mission=repair
    say: I hope you'll be more comfortable here. | Espero que aquí esté más a gusto.
    stay: true
  - match: near/close ... work/job/office | cerca de ... trabajo/oficina
    if: mission=viewing, no smallTalk
    say: The subway is five minutes away, so getting to work is easy. | El metro está a cinco minutos, así que es fácil llegar al trabajo.
  - match: >-
      i/we [really] love/like (it/this place), i/we [really] love/like the/this <dwelling>/<room>/<feature>/<fixture>, is/looks [<very>] beautiful/lovely/nice/perfect/amazing/bright/spacious/cozy, ^ [very] nice/beautiful/lovely <dwelling>/place/<room>, what a nice/beautiful/lovely
      | me gusta/encanta [mucho] el/la/este/esta <dwelling>/<room>/<feature>, me encanta $, (es/qué/muy) bonito/bonita/precioso/preciosa/lindo/linda/acogedor, es muy luminoso
    if: no smallTalk, no mission=repair
    unless: but, take it | pero, lo quedo/quedamos
    say:
      - I'm glad you like it. I lived here myself for years. | Me alegro de que le guste. Yo misma viví aquí varios años.
      - Thank you, I've put a lot of work into it. | Gracias, le he dedicado mucho trabajo.
  - match: is/looks/seems [<very>] small/tiny, too small, smaller than | es/parece [<very>] pequeño/pequeña/chico/chica, demasiado pequeño, más pequeño/pequeña (que/de lo)
    if: no smallTalk
    say: It isn't huge, but I can take out some furniture. | No es enorme, pero puedo quitar algunos muebles.
  - match: is/are/looks/seems [<very>] old/dirty/ugly, (not like/hate) the/this color/wall/sofa/furniture/carpet/curtain | es/está/están/parece [<very>] viejo/vieja/sucio/sucia/feo/fea, no me gusta/gustan el/este/los/las color/sofá/muebles/cortinas
    if: no smallTalk, no mission=repair
    say: I can have that cleaned or changed before you move in. | Puedo hacer que lo limpien o lo cambien antes de que entre.
  - match: is/looks/seems [<very>] dark | es/está/parece [<very>] oscuro/oscura
    if: mission=viewing
    say: The blinds are down. Let me open them for you. | Las persianas están bajadas. Ahora las subo.
  - match: expensive, too much/high, a lot of money, that is a lot, not afford, can not pay (that/so/much/more), over my budget, pricey | caro, carísimo, es demasiado/mucho $, mucho dinero, no puedo pagar, no me lo puedo permitir
    if: no smallTalk, no step=needs, no mission=repair
    unless: deposit, bill, garage, parking, my city/country, hotel | fianza, gastos, garaje, mi ciudad/país, hotel
    say: &discount If you stay two years, I can lower the rent to 850. | Si se queda dos años, puedo bajar el alquiler a 850.
  - match: <offering> ... <number:100-849>, <number:100-849> ... maximum/max | <offering> ... <number:100-849>, <number:100-849> ... máximo
    unless: my <relative> pay+, <deposit>, now i pay | mi <relative> paga, <deposit>, ahora pago
    if: no smallTalk, no mission=repair, turn=statement/question/request
    say: "{number} is too low for me. The best I can do is 850. | {number} es demasiado poco. Lo mínimo que puedo aceptar es 850."
  - match: <offering> ... <number:850-9000> | <offering> ... <number:850-9000>
    if: no smallTalk, no mission=repair, turn=statement/question/request
    unless: <deposit>, earn, salary, make about | <deposit>, gano, sueldo
    say: With {number} euros, we can reach an agreement. | Con {number} euros podemos llegar a un acuerdo.
  - match: (take it/sign) (if/as long as/provided) you | (lo quedo/lo alquilo/firmo) (si/siempre que) me/lo/usted
    unless: <number>, lower, reduce, discount | <number>, baja, rebaja, descuento
    if: no mission=repair
    say: That's fair. I'll see what I can do, and I'll call you tomorrow. | Me parece justo. Veré qué puedo hacer y le llamo mañana.
    set: decided
  - match: >-
      i/we will take it, i/we (want/would like) (it $/to rent it/this apartment/this flat/to take it), i/we take it $, i am [<very>] interested $, it is a deal, ^ deal
      | me lo quedo, nos lo quedamos, lo quiero $, quiero/queremos alquilarlo/rentarlo, lo alquilo, me interesa [mucho] $, trato hecho
    unless: if i/we | si me lo, si lo alquilo
    if: mission=viewing
    say: Wonderful! I'll prepare the contract. | ¡Estupendo! Voy preparando el contrato.
    set: decided
  - match: let us sign, i/we (will/want to/am ready to/are ready to) sign $, i/we (will/want to/can) sign (it/now/today), ^ i sign | firmamos, firmemos, (quiero/voy a/vamos a) firmar $, (quiero/voy a) firmar ya/ahora/hoy, ^ lo firmo
    unless: before i/we sign, sign [it] (tomorrow/later/next/on <weekday>) | antes de firmar, firmo/firmamos/firmar (mañana/luego/<weekday>)
    if: mission=contract, no signed
    say: Here is a pen. Sign on the last page, please. | Aquí tiene un bolígrafo. Firme en la última página, por favor.
    set: signed
  - match: not want (it $/the apartment/the flat/to sign/to rent), not interested, not for me, not like (it $/the apartment/this place) | no lo quiero, no quiero (firmar/el piso/alquilar), no me interesa $, no me gusta $, no me gusta el piso
    if: no mission=repair, no smallTalk
    say: I'm sorry to hear that. Nothing is signed, so take your time. | Lo lamento. No hay nada firmado, así que tómese su tiempo.
    wait: true
    set: decided
  - match: just looking, not sure what | solo estoy mirando
    say: Of course, look around as much as you like. | Claro, mire todo lo que quiera.
    wait: true
  - match: just moved/arrived, new in/to this/the city/town/country, new job | acabo de llegar, nuevo/nueva en la/esta ciudad, trabajo nuevo, nuevo trabajo
    if: no mission=repair
    say: This is a friendly neighborhood for a fresh start. | Este barrio es muy acogedor para empezar de nuevo.
    stay: true
  - match: (think/decide/answer/wait/hold) & until/till <weekday>, (call/tell/let) you [know] on/by <weekday> | (pensar+/pensarlo/pensármelo/decidir/esperar) & hasta [el] <weekday>, le llamo/contesto/(digo algo) el <weekday>
    if: no mission=repair, turn=statement/question/request
    say: Of course. I can wait until {weekday}. | Por supuesto. Puedo esperar hasta {weekday}.
    set: decided, isSigningDeferred
  - match: >-
      think about it, time to think, talk to/with my <relative>, see+ other/more <dwelling>, <want> think, more/others to see, another viewing
      | pensarlo, pensármelo, lo voy a pensar, lo pensaré, tengo que pensar, hablar/hablarlo con mi <relative>, ver otros, otros/más [pisos] que/por ver, otra visita
    if: no mission=repair, turn=statement/question/request
    say: Of course. I can wait until Friday. | Por supuesto. Puedo esperar hasta el viernes.
    set: decided, isSigningDeferred
  - match: here to see, came/come to see, about the/your ad/apartment/flat, saw the/your ad | vengo/venía a ver, por el anuncio/piso, vi el/su anuncio
    if: mission=viewing
    say: You're in the right place, and it's still available. | Está en el sitio correcto, y sigue disponible.
    stay: true
  - match: sorry ... late, i am late, bus/train was late | (perdón/perdone/disculpe/siento) ... tarde/retraso, llego tarde
    say: Don't worry, I've only just arrived myself. | No se preocupe, yo también acabo de llegar.
    stay: true
  - match: i/we have [got] [<a>/<number>] [<adjective>] <pet>, and/with my <pet> | tengo/tenemos [<a>/<number>] <pet>, y/con mi/mis <pet>
    if: no mission=repair, no petsDiscussed
    say: Pets are welcome here. | Aquí se admiten mascotas.
    set: petsDiscussed
  - match: i/we have a car | tengo/tenemos [un] coche/carro/auto
    if: no mission=repair
    say: There's a garage space for sixty euros a month. | Hay una plaza de garaje por sesenta euros al mes.
  - match: i work from/at home | trabajo desde/en casa, teletrabajo
    if: no mission=repair
    say: The small bedroom makes a good office. | El dormitorio pequeño sirve muy bien de despacho.
  - match: ^ i smoke, i am a smoker | fumo, soy fumador/fumadora
    say: Then please smoke only on the balcony. | Entonces fume solo en el balcón, por favor.
  - match: i do not smoke, i am [<very>] quiet/clean/tidy | no fumo, soy [<very>] tranquilo/tranquila/limpio/limpia/ordenado/ordenada
    say: You sound like the ideal tenant. | Así da gusto alquilar.

  # The contract
  - match: <dateChange> | <dateChange>
    unless: pay, sign, key | pagar, firmar, llave
    if: goal=moveIn, turn=statement/question/request
    say: No problem, I'll change it. The apartment will be ready {date}. | Sin problema, lo cambio. El piso estará listo {date}.
    set: moveDate={date}
    stay: true
  - match: <changeCue> <month>, not [in] <calendarWord> [but] <month>, <month> not [in] <calendarWord> | <changeCue> <month>, no [en] <calendarWord> sino <month>
    if: goal=moveIn, turn=statement/question/request
    say: No problem, I'll put {month} in the contract. | Sin problema, pongo {month} en el contrato.
    stay: true
  - if: new=moveDate, no mission=repair
    say: Perfect, the apartment will be ready {moveDate}. | Perfecto, el piso estará listo {moveDate}.
  - if: new=stay, stay=days/weeks/nights, no mission=repair
    say: &minimumStay The minimum is six months, but you can leave earlier with a month's notice. | El mínimo son seis meses, pero puede irse antes si avisa con un mes.
  - { if: "new=stay, stay=months, stay<6, no mission=repair", say: *minimumStay }
  - if: new=stay, no mission=repair
    say: Good, I'll put {stay} in the contract. | Bien, pongo {stay} en el contrato.
  - match: my <housemates> can/will ... live/move | mi <housemates> puede/va/vendrá ... vivir
    if: mission=contract
    say: That's fine. I'll add their name to the contract. | Sin problema. Añado su nombre al contrato.
    stay: true
  - match: name/surname/address/date ... wrong/misspelled/incorrect, a mistake in | nombre/apellido/dirección/fecha ... mal/incorrecto/incorrecta, un error en
    if: mission=contract
    say: I'm sorry. I'll correct that right now. | Perdone. Lo corrijo ahora mismo.
    stay: true
  - match: my <housemates> ... sign | mi <housemates> ... firmar/firma
    if: mission=contract, turn=statement/question/request
    say: Every adult who lives here signs the contract. | Firman todos los adultos que vayan a vivir aquí.
    stay: true
  - match: read it/the/this ... first/before, want/like/need to read, sleep on it, look it over, <legalReview> | con la almohada, lo revise/lea/mire, leerlo, leérmelo, leer el contrato, <legalReview>
    if: no mission=repair, turn=statement/question/request
    say: Of course. Take a copy to check before you sign. There's no rush. | Por supuesto. Llévese una copia para revisarla antes de firmar. No hay prisa.
    set: isSigningDeferred
  - match: only/just need/want it for <duration> | solo lo necesito/quiero [por/para] <duration>
    if: mission=viewing, no new=stay
    say: The minimum is six months, but you can leave earlier with a month's notice. | El mínimo son seis meses, pero puede irse antes avisando con un mes.
    stay: true
  - match: i am [a] (self employed/freelance/freelancer/student), not have a (pay slip/payslip/work contract/guarantor) | soy autónomo/autónoma/estudiante, no tengo (nómina/contrato de trabajo/aval/avalista)
    if: no mission=repair, no smallTalk, no step=needs/household, turn=statement/question/request
    say: That's no problem. A bank statement is enough for me. | No es problema. Me basta con un extracto del banco.
    stay: true
  - match: in writing, (put/add/write/include/state) ... (in/to/into) the contract/lease | por escrito, (poner+/ponerlo/añadir+/añadirlo/incluir+/incluirlo/conste/figure) ... en/a el contrato
    if: no mission=repair, turn=statement/question/request
    say: Of course. You'll have it in writing before you sign. | Por supuesto. Lo tendrá por escrito antes de firmar.
    set: isSigningDeferred
  - match: (<proviso>/<want>/with/add/include) ... (break clause/exit clause/leave early/leave earlier/option to leave) | (<proviso>/<want>/con/añadir/incluir) ... (cláusula de salida/cláusula de rescisión/irme antes/marcharme antes)
    unless: what if, what happens | qué pasa, ^ y si
    if: no mission=repair, turn=statement/question/request
    say: I'll add a clause that lets you leave with a month's notice. | Añado una cláusula para que pueda irse avisando con un mes.
  - match: ^ [that/it] sounds good/great/perfect/fair/fine/reasonable, ^ that is good/great/perfect/fair/fine/reasonable/cheap, good price | ^ me parece [muy] bien/perfecto/justo/razonable, buen precio
    if: no step=sign
    say: I'm glad it suits you. | Me alegro de que le parezca bien.
    stay: true
  - match: pay+ ... late, rent ... late, late with the rent, not pay ... this month | pagar+/pagarle/pagarte & (más tarde/días tarde/retraso), pagar+ tarde, retrasar+/retrasarme ... alquiler/pago, no puedo pagar ... este mes
    unless: if i pay, what happens | si pago, qué pasa
    if: turn=statement/question/request
    say: Thank you for warning me. A few days late is all right. | Gracias por avisar. Por unos días no pasa nada.
    stay: true
  - match: (leave/bring/drop/store/move) ... box/things/stuff & before/beforehand/early/earlier/advance | (dejar+/traer+/llevar+/meter) ... caja/cosas & antes, lo de las cajas
    if: no mission=repair, turn=statement/question/request
    say: You can bring some boxes a few days early. | Puede traer algunas cajas unos días antes.
    stay: true
  - match: i play [the] piano/guitar/violin/drums/cello/saxophone/trumpet | toco el/la piano/guitarra/violín/batería/saxofón/trompeta
    if: no mission=repair, no smallTalk
    say: Music is fine until ten at night. | Puede tocar hasta las diez de la noche.
  - match: downstairs/below & stain/wet/water/leak+/ceiling, neighbor/neighbour ... downstairs/below & complain+/angry, downstairs neighbor/neighbour & complain+/angry | de abajo & mancha/agua/gotera/humedad/techo, de abajo & quejar+/enfadado/enfadada
    if: mission=repair
    say: Then it's urgent. I'll talk to the neighbor and call my insurance. | Entonces es urgente. Hablo con el vecino y llamo a mi seguro.
  - match: not see/find [a/the/any] washing machine | no veo/encuentro [la/una/ninguna] lavadora
    if: mission=viewing
    say: The washing machine is in the kitchen, behind that door. | La lavadora está en la cocina, detrás de esa puerta.
    stay: true
  - match: <relative> (might/may/will/wants to/is going to) move in | <relative> ... (mudarse/mude/venga a vivir/vendrá a vivir)
    if: no mission=repair
    say: That's no problem. I'd just add their name to the contract. | No hay problema. Solo añadiría su nombre al contrato.

fallbackReactions:
  - match: <housingWish> | <housingWish>
    if: step=needs, turn=statement
    say: That's good to know. Let's see if this one suits you. | Es bueno saberlo. A ver si este le encaja.
  - match: <householdFault> | <householdFault>
    if: step=problem, turn=statement
    say: Oh, I'm sorry. We'll have to look at that. | Vaya, lo siento. Habrá que mirarlo.

answers:
  - match: discount, cheaper, lower, reduce, negotiable, negotiate, better price, lower/reduce the rent/price, rent/price negotiable | descuento, más barato, bajar, rebaja, rebajar, negociable, negociar, bajar/rebajar [un poco] el precio/alquiler, el precio es negociable
    if: no mission=repair
    say: *discount
