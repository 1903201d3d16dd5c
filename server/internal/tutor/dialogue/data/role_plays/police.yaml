missions:
  - id: police
    title: At the police station | En la comisaría
    situation: Something of yours is lost or stolen. Luna takes the report. | Has perdido algo o te lo han robado. Luna toma la denuncia.
    about: police station/report, (to/at) the police, report+ ... theft/stolen/robbery/lost, was/got robbed/stolen, pickpocket | comisaría, denuncia, denunciar, me [han] robaron/robado
    greeting: Good morning. I'm Officer Luna. | Buenos días. Soy la agente Luna.
    closing: Here is your copy of the report. | Aquí tiene su copia de la denuncia.
    plan:
      - ask: What happened? | ¿Qué ha pasado?
        again: Tell me, what happened exactly? | Dígame, ¿qué ha pasado exactamente?
        hint: Someone stole my bag. | Me han robado el bolso.
        otherwise: I'm sorry. Let's write a report. | Lo siento. Vamos a hacer la denuncia.
      - ask: Where and when did it happen? | ¿Dónde y cuándo ocurrió?
        again: And where were you at the time? | ¿Y dónde estaba en ese momento?
        hint: On the subway, this morning. | En el metro, esta mañana.
        answeredBy: on/in/at the subway/metro/bus/train/station/street/park/beach | en el/la metro/autobús/tren/estación/calle/parque/playa
        replies:
          - match: <placeReference>, <timeReference> | <placeReference>, <timeReference>
            if: turn=statement
            say: We'll check the cameras there. | Revisaremos las cámaras de la zona.
      - ask: Can you describe what is missing? | ¿Puede describir lo que le falta?
        again: And what does it look like? | ¿Y cómo es?
        hint: It's small and black. | Es pequeño y negro.
        otherwise: I've written that down. | Ya lo he anotado.
      - ask: Did you see anyone suspicious? | ¿Vio a alguien sospechoso?
        again: And did you see who it was? | ¿Y vio quién fue?
        hint: No, I didn't see anyone. | No, no vi a nadie.
        ifYes: That could be very useful. | Eso puede ser muy útil.
        ifNo: These things happen very fast. | Estas cosas pasan muy rápido.
      - lastQuestion

answers:
  - match: find, get it back, chance, <howLong> | encontrar+, recuperar+, recuperarlo, <howLong>
    if: mission=police
    say: I can't promise anything, but we'll call you if it turns up. | No puedo prometer nada, pero le llamaremos si aparece.
  - match: how long ... report | cuánto ... denuncia
    unless: "- | <howMuch>"
    if: mission=police
    say: The report takes about ten minutes. | La denuncia lleva unos diez minutos.
  - match: copy, insurance | copia, seguro
    if: mission=police
    say: You'll get a copy for your insurance. | Le daremos una copia para el seguro.
  - match: passport, embassy, card, what should/do/can i do | pasaporte, embajada, tarjeta, qué hago, qué debo/puedo hacer
    if: mission=police
    say: Cancel your bank cards today. For a passport, call your embassy. | Cancele hoy sus tarjetas. Para el pasaporte, llame a su embajada.
  - match: do you want/need [to see] (it/them/a photo/a picture) | ^ lo/la/los/las quiere/necesita, quiere verla/verlo, quiere/necesita [ver] una foto
    if: mission=police
    say: Yes, please. I'll add it to the report. | Sí, por favor. Lo añado a la denuncia.
  - match: camera, video | cámara, vídeo
    if: mission=police
    say: We'll ask for the recordings today. | Hoy pediremos las grabaciones.
  - match: call/contact me/you, phone/case/report number, how will i know, news | llamarme, me [van a] llamar+/avisar+, contactar, número de teléfono/denuncia/caso, noticias
    if: mission=police
    say: We'll call you with any news. Our number is on the report. | Le llamaremos si hay noticias. Nuestro número está en la denuncia.
  - match: track, locate, location, block ... phone, find my phone/iphone | rastrear, localizar, ubicación, bloquear ... móvil/teléfono/celular, buscar mi móvil/iphone
    if: mission=police
    say: Block the phone today. If you see where it is, call us and don't go yourself. | Bloquee hoy el teléfono. Si ve dónde está, llámenos y no vaya usted.
  - match: lost and found, lost property, anyone/someone ... found/brought | objetos perdidos, alguien ... encontrado/traído
    if: mission=police
    say: Nothing has come in yet today. | Hoy todavía no han traído nada.
  - match: <whereIs> & embassy/consulate | <whereIs> & embajada/consulado
    if: mission=police
    say: I'll write down the address for you. | Le apunto la dirección.
  - match: <canI> fly/travel, my flight | <canI> volar/viajar, mi vuelo
    if: mission=police
    say: Show the report to your embassy and your airline. | Enseñe la denuncia en su embajada y a su aerolínea.
  - match: <askCost>, have to pay | <askCost>, tengo que pagar
    if: mission=police
    say: The report is free. | La denuncia es gratis.
  - match: interpreter, translator | intérprete, traductor
    if: mission=police
    say: I can call one, but you're explaining it well. | Puedo llamar a uno, pero se está explicando bien.
  - match: happen often, common, dangerous, safe | pasa mucho, frecuente, peligroso, peligrosa, es seguro/segura
    if: mission=police
    say: It happens in crowded places, so keep your things close. | Pasa donde hay mucha gente, así que lleve sus cosas cerca.
  - match: use your/the phone, make a call | usar su/el teléfono, hacer una llamada
    if: mission=police
    say: Of course, you can use this phone. | Claro, puede usar este teléfono.

reactions:
  - match: (had/were/my <noun> was) ... (inside/in it), inside [it] [there] was/were, it had | llevaba/tenía/había ... dentro/adentro, dentro/adentro llevaba/tenía/había/estaba/estaban/iba
    if: mission=police
    say: I'll add that to the list. | Lo añado a la lista.
  - match: he/she/man/woman was/had [a] tall/short/young/wearing/beard | era [un/una] alto/alta/bajo/joven/hombre/mujer/chico
    if: mission=police
    say: That description will help us. | Esa descripción nos ayudará.
  - match: i have [got] a/the photo/picture/receipt/serial | tengo una/la/el foto/factura/(número de serie)
    if: mission=police
    say: That will help us to identify it. | Eso nos ayudará con la identificación.
    stay: true
  - match: witness, someone/somebody saw | testigo, alguien lo vio
    if: mission=police
    say: A witness could help a lot. I'll add that to the report. | Un testigo puede ayudar mucho. Lo añado a la denuncia.
  - match: <want> a copy | <want> una copia
    if: mission=police
    say: You'll get a copy for your insurance. | Le daremos una copia para el seguro.
    stay: true
  - match: "[already] canceled/cancelled/blocked my/the card/phone | [ya] [he] cancelado/cancelé/bloqueado/bloqueé la/las/el/mi/mis tarjeta/móvil"
    if: mission=police
    say: You did the right thing. | Ha hecho muy bien.
    stay: true

topics:
  - id: police_small_talk
    name: the report | la denuncia
    steps:
      - if: mission=police
        ask: How can we reach you if there is news? | ¿Cómo podemos avisarle si hay noticias?
        hint: You can write to my email. | Pueden escribirme por correo.
        otherwise: I'll put that in the report. | Lo pongo en la denuncia.
      - if: mission=police
        ask: Do you have a way to get home? | ¿Tiene cómo volver a casa?
        hint: Yes, a friend is coming. | Sí, viene un amigo.
        ifYes: Good. Try to rest today. | Bien. Intente descansar hoy.
        ifNo: Then a colleague will take you. | Entonces le lleva un compañero.
