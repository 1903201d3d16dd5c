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
        otherwise: We'll check the cameras there. | Revisaremos las cámaras de la zona.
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
  - match: copy, insurance | copia, seguro
    if: mission=police
    say: You'll get a copy for your insurance. | Le daremos una copia para el seguro.
  - match: passport, embassy, card, what should/do/can i do | pasaporte, embajada, tarjeta, qué hago/debo/puedo
    if: mission=police
    say: Cancel your bank cards today. For a passport, call your embassy. | Cancele hoy sus tarjetas. Para el pasaporte, llame a su embajada.
