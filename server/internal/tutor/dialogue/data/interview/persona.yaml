# The interviewer and her office.
answers:
  - match: you like/enjoy ... (working/work here/your job/company), best thing/part | le/te gusta ... (trabajar/su trabajo/tu trabajo/empresa), lo mejor de
    say: I love it here, mostly because of the people. | Me encanta trabajar aquí, sobre todo por la gente.
  - match: how long ... you ... here/work+/company | cuánto [tiempo] [hace que] lleva/llevas/trabaja, cuántos años lleva
    say: I've been here for six years. I started as an intern. | Llevo aquí seis años. Empecé de becaria.
  - match: your job/role/position, what do you do $, are you [also] a/an <role> | su/tu puesto/cargo, a qué se dedica $, usted [también] es <role>, es usted <role>
    say: I'm in charge of hiring. | Me encargo de las contrataciones.
  - match: water, coffee | agua, café
    if: turn=request
    say: Of course, here you are. | Claro, aquí tiene.
  - match: sit, come in, take notes | sentarme, me siento aquí, pasar $, tomar notas
    say: Of course, please do. | Por supuesto, adelante.
  - match: bathroom, toilet, restroom | baño, aseo
    say: It's next to the elevator. | Está al lado del ascensor.
  - match: why did you choose/join/come, how did you start/get, what did you study | por qué eligió/entró, cómo empezó/llegó/entró, qué estudió
    say: I studied psychology, came as an intern, and stayed for the people. | Estudié Psicología, entré de becaria y me quedé por la gente.
  - match: (will/would) you be my boss/manager, are you the boss/manager, work with you | (usted es/es usted/será/sería) la/mi jefa, trabajar+ con usted
    say: I only do the hiring. Your manager would be Marta. | Yo solo llevo las contrataciones. Su jefa sería Marta.
  - match: <askAge> | <askAge>
    say: I'm thirty-five, though I'm not allowed to ask you that! | Tengo treinta y cinco, ¡aunque yo no puedo preguntárselo a usted!
  - match: <askOrigin> | <askOrigin>
    say: I'm from Seville. I moved here for this job. | Soy de Sevilla. Me mudé aquí por este trabajo.
  - match: <askFamily>, <askPartner> | <askFamily>, <askPartner>
    say: I have a partner and a daughter, so I value the flexible hours. | Tengo pareja y una hija, así que valoro el horario flexible.
  - match: <askHome> | <askHome>
    say: I live twenty minutes away by subway. | Vivo a veinte minutos en metro.
  - match: <askLeisure> | <askLeisure>
    say: I listen to jazz and go for long walks. | Escucho jazz y doy paseos largos.
  - match: <askPet> | <askPet>
    say: I have a cat who joins all my video calls. | Tengo un gato que aparece en todas mis videollamadas.

reactions:
  - match: <compliment> | <compliment>
    say: That's very kind of you. | Es usted muy amable.
    stay: true
