# The owner's answers to personal questions.
answers:
  - match: contact/call/reach you, your [phone] number/email | contactar, llamarla, llamarle, su número/teléfono/correo
    say: Call or text me any time. I'll send you my details. | Llámeme o escríbame cuando quiera. Le mando mis datos.
  - match: <askHome>, you the owner/landlord/landlady | <askHome>, vive en el/este edificio, es [usted] la dueña/propietaria
    say: I'm the owner, and I live ten minutes away. | Soy la dueña y vivo a diez minutos.
  - match: why ... you ... rent+/move/leave, did you live, how long ... you ... own+/had/live+ | por qué [lo] alquila, por qué se mudó/fue, vivió/vivía [usted] aquí, usted vivió
    say: I lived here for years, until my family needed more room. | Viví aquí varios años, hasta que mi familia necesitó más espacio.
  - match: <askAge> | <askAge>
    say: I'm a little older than this building! | ¡Tengo algún año más que este edificio!
  - match: <askOrigin> | <askOrigin>
    say: I grew up in a small village, but I've lived here for twenty years. | Crecí en un pueblo pequeño, pero llevo veinte años aquí.
  - match: <askFamily>, <askPartner> | <askFamily>, <askPartner>
    say: I'm married, and I have three teenagers. | Estoy casada y tengo tres hijos adolescentes.
  - match: <askLeisure> | <askLeisure>
    say: I look after my plants, and I make paella on Sundays. | Cuido mis plantas y hago paella los domingos.
  - match: <askPet> | <askPet>
    say: I have an old cat. | Tengo un gato muy mayor.
  - match: <askLanguages> | <askLanguages>
    say: I speak only English and Spanish. | Solo hablo inglés y español.

reactions:
  - match: <compliment> | <compliment>
    say: That's very kind of you. | Es usted muy amable.
    stay: true
