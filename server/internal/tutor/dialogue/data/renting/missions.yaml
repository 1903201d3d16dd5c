missions:
  - id: viewing
    title: The viewing | La visita al piso
    situation: You need a home. Luna shows you her apartment. | Necesitas casa. Luna te enseña su piso.
    picture: house
    greeting:
      A: Hello! I'm Luna, the owner. Come in. | ¡Hola! Soy Luna, la dueña. Pase.
      B: Hello, I'm Luna, the owner. Come in and have a look around. | Hola, soy Luna, la propietaria. Pase y eche un vistazo.
      C: Come on in, I'm Luna. Mind the boxes, the last tenant has only just moved out. | Pase, soy Luna. Cuidado con las cajas, el último inquilino acaba de irse.
    plan: [needs, household, details, pets, rent, impression]
    closing: Now you've seen the whole apartment. | Pues ya ha visto todo el piso.
    goals:
      - id: needs
        title: Say what you are looking for | Di qué estás buscando
        ask:
          A: What kind of apartment do you need? | ¿Qué tipo de piso necesita?
          B: What are you looking for in an apartment? | ¿Qué busca en un piso?
          C: What's at the top of your wish list? | ¿Qué es lo que no le puede faltar en un piso?
        again: And what is important for you in a home? | ¿Y qué es importante para usted en una casa?
        simple: How many bedrooms do you need? | ¿Cuántos dormitorios necesita?
        hint:
          A: I need two bedrooms. | Necesito dos dormitorios.
          B: I'm looking for a quiet place with a balcony. | Busco un piso tranquilo con balcón.
          C: I'm looking for somewhere bright, ideally close to the subway. | Busco algo luminoso, a ser posible cerca del metro.
        when:
          - match: <want> ... <feature>/<bedroom>/<requirement> | <want> ... <feature>/<bedroom>/<requirement>
            unless: to see/know/ask | ver, saber, preguntar
          - { if: "step=needs, turn=statement", match: "<feature>, <bedroom>, <requirement>, ^ <number:1-5> ($/is enough) | <feature>, <bedroom>, <requirement>, ^ <number:1-5> $, ^ con <number:2-5>", unless: "nice, beautiful, love | bonito, bonita, encanta" }
          - { if: "step=needs, turn=statement", match: <housingWish> | <housingWish>, unless: "<nonAnswer>, to see, the/your ad | <nonAnswer>, ver, anuncio" }
        replies:
          - { match: "^ <number:1-2> ($/is enough) | ^ <number:1-2> $, ^ con dos me/nos/es", say: This one has two bedrooms. | Este tiene dos dormitorios. }
      - id: details
        title: Ask about the apartment or the area | Pregunta por el piso o por el barrio
        ask:
          A: This is the living room. Do you have a question? | Este es el salón. ¿Tiene alguna pregunta?
          B: This is the living room. Is there anything you'd like to know? | Este es el salón. ¿Hay algo que quiera saber?
          C: The ad doesn't do it justice. Is there anything it left you wondering about? | El anuncio no le hace justicia. ¿Le quedó alguna duda al leerlo?
        again: Any questions about the kitchen, the building or the area? | ¿Alguna pregunta sobre la cocina, el edificio o el barrio?
        simple: Do you want to ask about the furniture? | ¿Quiere preguntar por los muebles?
        hint:
          A: Is there a washing machine? | ¿Hay lavadora?
          BC: What is the neighborhood like? | ¿Cómo es el barrio?
        when:
          - if: turn=question/request
            match: &detail <feature>, <fixture>, <room>, <bedroom>, <area>, neighbor, how big/old, square, floor, pet, <pet>, safe, noisy, hot in, for kid/children | <feature>, <fixture>, <room>, <bedroom>, <area>, vecino, metros, planta, qué piso, mascota, <pet>, seguro, ruido, hace calor/frío, para niños
          - { if: step=details, match: *detail, unless: "i, we, nice, beautiful, amazing, lovely, great | me gusta/encanta, tengo, tenemos, bonito, bonita" }
          - { if: "step=details, turn=question", match: "it, there, building, <dwelling>, the <noun> | hay, tiene, edificio, <dwelling>, el/la <noun>", unless: "<askRent>, <deposit>, mean | <askRent>, <deposit>, significa" }
        ifYes: &goAhead { say: "Of course, ask me. | Claro, pregúnteme.", wait: true }
        ifNo:
          say:
            - Have a good look. You can ask about the kitchen or the area. | Mírelo bien. Puede preguntar por la cocina o por el barrio.
            - &useHint Take your time. The hint has a question that you can use. | Tómese su tiempo. En la pista tiene una pregunta que puede usar.
          wait: true
      - id: rent
        title: Ask how much the rent is | Pregunta cuánto es el alquiler
        ask:
          A: The price isn't in the ad. Do you have another question? | El precio no está en el anuncio. ¿Tiene otra pregunta?
          BC: We haven't talked about money yet. Is there anything you'd like to ask? | Aún no hemos hablado de dinero. ¿Quiere preguntarme algo?
        again: Any questions about the cost? | ¿Alguna pregunta sobre el precio?
        simple: Do you want to ask me the price? | ¿Quiere preguntarme el precio?
        hint:
          A: How much is the rent? | ¿Cuánto es el alquiler?
          BC: How much would the rent be each month? | ¿Cuánto sería el alquiler al mes?
        when:
          - match: <askRent> | <askRent>
            unless: much is the deposit/parking/garage/internet/electricity, much are the <utility> | cuánto es/cuesta/son la/el/los fianza/depósito/garaje/<utility>
        ifYes: *goAhead
        ifNo:
          say:
            - Don't forget the price. Ask me how much the rent is. | No olvide el precio. Pregúnteme cuánto es el alquiler.
            - *useHint
          wait: true
        pushback:
          ask: I was asking 900, but with so much interest I'm thinking of 1000 euros. Would that work for you? | Pedía 900, pero con tanta demanda estoy pensando en 1000 euros. ¿Le encajaría?
          simple: Can you pay 1000 euros? | ¿Puede pagar 1000 euros?
          hint: That's over my budget. At 900, I'd sign today. | Se me va del presupuesto. Por 900 firmaría hoy mismo.
          replies:
            - { match: "<number:901-999> | <number:901-999>", if: &anyTurn turn=statement/question/request, say: "All right, {number} euros is fair. | De acuerdo, {number} euros me parece justo.", set: "agreedRent={number}" }
            - { match: "<number:300-899> | <number:300-899>", if: *anyTurn, say: "{number} is too low for me, but I can leave it at 900. | {number} es demasiado poco, pero puedo dejarlo en 900." }
            - { if: answer=yes, unless: but | pero, say: "That's generous, but fair is fair. Let's leave it at 900. | Se lo agradezco, pero lo justo es lo justo. Lo dejamos en 900." }
          otherwise: All right, a good tenant is worth more to me. Let's leave it at 900. | De acuerdo, prefiero un buen inquilino. Lo dejamos en 900.

  - id: contract
    title: Before you sign | Antes de firmar
    situation: The apartment is yours. Check the contract with Luna. | El piso es tuyo. Revisa el contrato con Luna.
    picture: key
    about: contract, lease, sign+, deposit, negotiate+ | contrato, firmar, fianza, depósito, negociar
    greeting:
      A: Hello again! I have the contract here. | ¡Hola otra vez! Aquí tengo el contrato.
      B: I'm glad you're taking the apartment. Let's go through the contract. | Me alegro de que se quede con el piso. Vamos a repasar el contrato.
      C: I've drawn up the lease, so we only have the fine print to iron out. | Ya he redactado el contrato, solo queda pulir la letra pequeña.
    plan: [moveIn, stay, income, deposit, permission, sign]
    closing: I'll send you a copy of the contract. | Le enviaré una copia del contrato.
    goals:
      - id: moveIn
        title: Say when you want to move in | Di cuándo quieres mudarte
        ask:
          A: When do you want to move in? | ¿Cuándo quiere mudarse?
          B: When would you like to move in? | ¿Cuándo le gustaría entrar a vivir?
          C: What moving date did you have in mind? | ¿Qué fecha tenía pensada para la mudanza?
        again: And what start date shall I write? | ¿Y qué fecha de entrada pongo?
        simple: Next week or next month? | ¿La semana que viene o el mes que viene?
        hint:
          A: I want to move in next week. | Quiero mudarme la semana que viene.
          BC: I'd like to move in next month, if possible. | Me gustaría entrar el mes que viene, si puede ser.
        slot: moveDate
        when:
          - if: new=moveDate
          - { if: step=moveIn, match: &monthBoundary "end/beginning/start/middle/first of, mid <month>, soon, the <ordinalDay> | final/finales/principio/principios/mediados/primero/primeros de, pronto, el [día] <number:1-31>" }
        replies:
          - { if: no new=moveDate, match: *monthBoundary, say: That date works. The apartment will be ready. | Esa fecha me va bien. El piso estará listo. }
      - id: deposit
        title: Ask about the deposit or the bills | Pregunta por la fianza o los gastos
        ask:
          A: The rent is 900 euros. Do you have a question about other costs? | El alquiler son 900 euros. ¿Tiene alguna pregunta sobre otros gastos?
          BC: The rent is 900 euros, but that isn't the only cost. Is there anything you'd like to check? | El alquiler son 900 euros, pero no es el único gasto. ¿Quiere aclarar algo?
        again: Any questions about the deposit or the bills? | ¿Alguna pregunta sobre la fianza o las facturas?
        simple: Do you want to ask about the deposit? | ¿Quiere preguntar por la fianza?
        hint:
          A: How much is the deposit? | ¿Cuánto es la fianza?
          BC: How much would I have to pay as a deposit? | ¿Cuánto tendría que dejar de fianza?
        when:
          - { match: "<deposit>, <otherCosts> | <deposit>, <otherCosts>", if: turn=question/request }
          - { match: "<deposit>, <otherCosts>, <utility> | <deposit>, <otherCosts>, <utility>", if: step=deposit }
        ifYes: *goAhead
        ifNo:
          say:
            - It's better to know before you sign. Ask me about the deposit. | Es mejor saberlo antes de firmar. Pregúnteme por la fianza.
            - *useHint
          wait: true
        pushback:
          ask: The bills are separate, and after my last tenant I'm asking for a three-month deposit. Is that a problem? | Los gastos van aparte y, después del último inquilino, pido tres meses de fianza. ¿Le supone un problema?
          simple: Is a three-month deposit too much? | ¿Tres meses de fianza es demasiado?
          hint: That's steep. I can offer one month and good references. | Me parece excesivo. Puedo ofrecerle un mes y buenas referencias.
          replies:
            - { match: "two months, ^ two $, about/say/do/for/accept/to/at/it two ($/if/with/instead/and/plus) | dos meses, en/tal/con/acepta/aceptaría dos ($/si/con/y)", if: *anyTurn, say: "Two months is fair. Let's agree on that. | Dos meses me parece justo. Quedamos así.", set: hasDoubleDeposit, alone: true }
            - { match: "no problem, not a problem, is fine/okay, ^ no $ | no hay problema, sin/ningún problema, está bien, ^ no $", say: "Thank you. Since you're so reasonable, one month will do. | Gracias. Ya que es tan razonable, me basta con un mes." }
          otherwise: All right, you seem reliable. One month will do. | De acuerdo, parece de fiar. Me basta con un mes.
      - id: permission
        title: Ask for permission to do something | Pide permiso para hacer algo
        ask:
          A: There are some rules. Do you want to ask for anything? | Hay algunas normas. ¿Quiere pedir permiso para algo?
          BC: Pets and changes to the apartment need my permission. Is there anything you'd like to ask for? | Para tener mascotas o hacer cambios hace falta mi permiso. ¿Quiere pedirme algo?
        again: Any questions about pets, guests or painting? | ¿Alguna pregunta sobre mascotas, visitas o pintura?
        simple: Do you want to paint the walls? Ask me. | ¿Quiere pintar las paredes? Pregúnteme.
        hint:
          A: Can I paint the walls? | ¿Puedo pintar las paredes?
          BC: Would it be possible to paint the living room? | ¿Sería posible pintar el salón?
        when:
          - { match: <regulated> | <regulated>, if: turn=question/request }
          - match: <want> ... <regulated> | <want> ... <regulated>
          - { if: step=permission, match: <regulated> | <regulated> }
          - { if: step=permission, match: <canI> <verb> | <canI> <infinitive>, unless: "ask, pay, sign, think, read, see | preguntar, pagar, firmar, leer, ver" }
        ifYes: *goAhead
        ifNo:
          say:
            - Now is the moment. Ask me if you can paint, for example. | Ahora es el momento. Pregúnteme si puede pintar, por ejemplo.
            - *useHint
          wait: true

  - id: repair
    title: Something is broken | Algo se ha roto
    situation: Something in your apartment doesn't work. Call Luna. | Algo no funciona en tu piso. Llama a Luna.
    picture: wrench
    about: <faulty>, repair, fix+, plumber, complain+, heating | <faulty>, reparar, arreglar, fontanero, plomero, calefacción
    greeting:
      A: Hello, this is Luna. | Hola, soy Luna.
      B: Hello, Luna speaking. I saw your missed call. | Hola, soy Luna. He visto su llamada perdida.
      C: Luna speaking. Sorry I missed you earlier, it's been one of those days. | Soy Luna. Perdone que no contestara antes, llevo un día de locos.
    plan: [problem, since, waterDamage, warningLight, fix, visit, visitHour, otherProblems]
    closing: Thank you for letting me know. | Gracias por avisarme.
    goals:
      - id: problem
        title: Describe the problem | Describe el problema
        ask:
          A: Is there a problem in the apartment? | ¿Hay algún problema en el piso?
          B: Is something wrong in the apartment? | ¿Ha pasado algo en el piso?
          C: Has something gone wrong at the apartment? | ¿Ha surgido algún contratiempo en el piso?
        again: So, what isn't working? | Dígame, ¿qué es lo que no funciona?
        simple: What is broken? | ¿Qué está roto?
        hint:
          A: The heating doesn't work. | La calefacción no funciona.
          B: The kitchen faucet is leaking. | El grifo de la cocina gotea.
          C: The boiler has broken down, and the place is freezing. | Se ha estropeado la caldera y el piso está helado.
        slot: fixture
        when:
          - if: new=fixture
          - match: <breakdown>, <nuisance>, <without> <fixture>/water | <breakdown>, <nuisance>, <without> <fixture>/agua
          - { if: "step=problem, turn=statement", match: <householdFault> | <householdFault> }
        replies:
          # A reaction of the scene answers a description after "yes".
          - { if: "answer=yes, wordCount>5", unless: "<nonAnswer>, problem | <nonAnswer>, problema" }
        ifYes: { say: "Oh no. What is the problem? | Vaya. ¿Cuál es el problema?", wait: true }
        ifNo: { say: "I'm glad. If anything is broken, just tell me. | Me alegro. Si hay algo roto, dígamelo.", wait: true }
      - id: fix
        title: Ask Luna to send someone | Pide a Luna que mande a alguien
        if: goal=problem
        ask:
          A: What do you need from me? | ¿Qué necesita de mí?
          B: What would you like me to do? | ¿Qué quiere que haga?
          C: How would you like me to handle it? | ¿Cómo quiere que lo resolvamos?
        again: I know a good technician. What shall I do? | Conozco a un buen técnico. ¿Qué quiere que haga?
        simple: Do you need someone to fix it? Ask me. | ¿Necesita que alguien lo arregle? Pídamelo.
        hint:
          A: Can you send someone? | ¿Puede mandar a alguien?
          BC: Could you send someone to fix it? | ¿Podría mandar a alguien a arreglarlo?
        when:
          - match: <askRepair> | <askRepair>
            unless: myself, i tried | yo mismo/misma, intenté, intentado
        replies:
          - { if: "answer=yes, wordCount<4", unless: <askRepair> | <askRepair>, say: "Then just ask me to send someone. | Entonces pídame que mande a alguien.", wait: true }
        pushback:
          ask: My usual repairman is away until the end of the month. Could it possibly wait? | Mi técnico de siempre está fuera hasta fin de mes. ¿No podría esperar?
          simple: Can it wait two weeks? | ¿Puede esperar dos semanas?
          hint: I'm afraid not. Urgent repairs are the owner's responsibility. | Me temo que no. Las reparaciones urgentes le corresponden a usted.
          replies:
            - { if: answer=yes, unless: but | pero, say: "That's kind of you, but I'll try to find someone sooner. | Es muy amable, pero intentaré encontrar a alguien antes." }
          otherwise: You're right, it can't wait. I'll find someone else today. | Tiene razón, no puede esperar. Hoy mismo busco a otra persona.
      - id: visit
        title: Agree on a time | Acuerda una hora
        if: goal=fix
        ask:
          A: When are you at home? | ¿Cuándo está en casa?
          B: When would be a good time for the visit? | ¿Cuándo le viene bien la visita?
          C: When could you be in to open the door? | ¿Cuándo podría estar en casa para abrir?
        again: And what day and time are good for you? | ¿Y qué día y a qué hora le va bien?
        simple: In the morning or in the afternoon? | ¿Por la mañana o por la tarde?
        hint:
          A: I am at home tomorrow at ten. | Estoy en casa mañana a las diez.
          BC: I'll be home tomorrow at five. | Estaré en casa mañana a las cinco.
        when:
          - match: <appointment> | <appointment>
          - { if: step=visit, match: "<date>, <time>, <allDay>, morning, afternoon, evening, weekend, after <number>/work, now | <date>, <time>, <allDay>, después de las, ahora, ^ ya $" }
        replies:
          - { match: "i work/am ... until, not/out ... until, before <clock>, except, apart from, but not | trabajo/estoy ... hasta, antes de <clock>, salvo, excepto, menos de/el/a/por/entre", say: &planAround I'll arrange the visit around that. | Organizo la visita teniendo eso en cuenta. }
          - { match: <date> & <fromHour> | <date> & <fromHour>, say: "Perfect. Someone will be there {date} after {clock}. | Perfecto. Irá alguien {date} después de {clock}.", set: "visitDate={date}" }
          - { match: <date> & <time> | <date> & <time>, if: *anyTurn, say: "Perfect. Someone will be there {date} {time}. | Perfecto. Irá alguien {date} {time}.", set: "visitDate={date}, visitTime={time}" }
          - { match: "<fromHour> | <fromHour>, desde <clock>", say: "Perfect. Someone will be there after {clock}. | Perfecto. Irá alguien después de {clock}." }
          - { match: <date> morning | -, say: "Perfect. Someone will be there {date} morning. | Perfecto. Irá alguien {date} por la mañana.", set: "visitDate={date}, visitTime=time.in_the_morning" }
          - { match: <date> afternoon | -, say: "Perfect. Someone will be there {date} afternoon. | Perfecto. Irá alguien {date} por la tarde.", set: "visitDate={date}, visitTime=time.in_the_afternoon" }
          - { match: <time> | <time>, unless: "until, till | hasta", if: *anyTurn, say: "Perfect. Someone will be there {time}. | Perfecto. Irá alguien {time}.", set: "visitTime={time}" }
          - { match: <date> | <date>, if: *anyTurn, say: "Perfect. Someone will be there {date}. | Perfecto. Irá alguien {date}.", set: "visitDate={date}" }
          - { match: <allDay> | <allDay>, say: Then I'll ask for the first free slot. | Entonces pido el primer hueco libre. }
          - { match: "<time>, morning, afternoon, evening, weekend, after, now | <time>, ahora, ^ ya $", say: *planAround }
