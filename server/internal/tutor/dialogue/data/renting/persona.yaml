# The owner's answers to personal questions.
answers:
  - match: contact/call/reach you, your [phone] number/email | contactar, llamarla, llamarle, su número/teléfono/correo
    say: Call or text me any time. I'll send you my details. | Llámeme o escríbame cuando quiera. Le mando mis datos.
  - match: <askOwnHome>, you the owner/landlord/landlady | <askOwnHome>, vive en el/este edificio, es [usted] la dueña/propietaria
    say: I'm the owner, and I live ten minutes away. | Soy la dueña y vivo a diez minutos.
  - match: why ... you ... rent+/move/leave, did you live, how long ... you ... own+/had/live+ | por qué [lo] alquila, por qué se mudó/fue, vivió/vivía [usted] aquí, usted vivió
    say: I lived here for years, until my family needed more room. | Viví aquí varios años, hasta que mi familia necesitó más espacio.
  - match: <askOwnAge> | <askOwnAge>
    say: I'm a little older than this building! | ¡Tengo algún año más que este edificio!
  - match: <askOwnOrigin> | <askOwnOrigin>
    say: I grew up in a small village, but I've lived here for twenty years. | Crecí en un pueblo pequeño, pero llevo veinte años aquí.
  - match: <askOwnFamily> | <askOwnFamily>
    say: I'm married, and I have three teenagers. | Estoy casada y tengo tres hijos adolescentes.
  - match: <askHobby> | <askHobby>
    say: I look after my plants, and I make paella on Sundays. | Cuido mis plantas y hago paella los domingos.
  - match: <askOwnPet> | <askOwnPet>
    say: I have an old cat. | Tengo un gato muy mayor.
