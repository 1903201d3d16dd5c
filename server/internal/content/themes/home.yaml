titles:
  en: At home
  es: En casa
picture: house-with-garden
hue: success
level: A2
position: 120
scene: renting
entries:
  - key: house
    level: A1
    picture: house
    en:
      term: house
      example: Our house has three bedrooms.
      definition: a building where people live
    es:
      term: la casa
      example: Nuestra casa tiene tres dormitorios.
      definition: edificio donde vive la gente
    translations: { fr: la maison, de: das Haus, it: la casa, pt: a casa }
  - key: kitchen
    level: A1
    en:
      term: kitchen
      example: We have breakfast in the kitchen.
      definition: the room where you prepare food
    es:
      term: la cocina
      example: Desayunamos en la cocina.
      definition: lugar de la casa donde se prepara la comida
    translations: { fr: la cuisine, de: die Küche, it: la cucina, pt: a cozinha }
  - key: bathroom
    level: A1
    en:
      term: bathroom
      example: The bathroom is on the left.
      definition: the room with the toilet and shower
    es:
      term: el baño
      example: El baño está a la izquierda.
      definition: cuarto donde están el inodoro y la ducha
    translations: { fr: la salle de bains, de: das Badezimmer, it: il bagno, pt: o banheiro }
  - key: bed
    level: A1
    picture: bed
    en:
      term: bed
      example: I make my bed every morning.
      definition: the piece of furniture that you sleep on
    es:
      term: la cama
      example: Hago la cama cada mañana.
      definition: mueble para dormir
    translations: { fr: le lit, de: das Bett, it: il letto, pt: a cama }
  - key: door
    level: A1
    picture: door
    en:
      term: door
      example: Close the door, please.
      definition: what you open to go into a room
    es:
      term: la puerta
      example: Cierra la puerta, por favor.
      definition: lo que abres para entrar en un lugar
    translations: { fr: la porte, de: die Tür, it: la porta, pt: a porta }
  - key: window
    level: A1
    picture: window
    en:
      term: window
      example: Can I open the window?
      definition: an opening with glass that lets light in
    es:
      term: la ventana
      example: ¿Puedo abrir la ventana?
      definition: hueco con cristal por donde entra la luz
    translations: { fr: la fenêtre, de: das Fenster, it: la finestra, pt: a janela }
  - key: chair
    level: A1
    picture: chair
    en:
      term: chair
      example: We need one more chair.
      definition: a seat with a back, for one person
    es:
      term: la silla
      example: Necesitamos una silla más.
      definition: asiento con respaldo para una persona
    translations: { fr: la chaise, de: der Stuhl, it: la sedia, pt: a cadeira }
  - key: garden
    level: A1
    en:
      term: garden
      example: There are roses in the garden.
      definition: land beside a house where plants grow
    es:
      term: el jardín
      example: Hay rosas en el jardín.
      definition: terreno junto a una casa con plantas y flores
    translations: { fr: le jardin, de: der Garten, it: il giardino, pt: o jardim }
  - key: bedroom
    level: A2
    en:
      term: bedroom
      example: My bedroom gets a lot of light.
      definition: the room where you sleep
    es:
      term: el dormitorio / la recámara
      example: Mi dormitorio tiene mucha luz.
      definition: cuarto donde se duerme
    translations: { fr: la chambre, de: das Schlafzimmer, it: la camera da letto, pt: o quarto }
  - key: living_room
    level: A2
    picture: couch-and-lamp
    en:
      term: living room
      example: We watch TV in the living room.
      definition: the part of a home where people sit and relax
    es:
      term: el salón / la sala
      example: Vemos la tele en el salón.
      definition: cuarto principal de la casa, donde está el sofá
    translations: { fr: le salon, de: das Wohnzimmer, it: il soggiorno, pt: a sala de estar }
  - key: fridge
    level: A2
    en:
      term: fridge
      example: Put the milk in the fridge.
      definition: a machine that keeps food cold
    es:
      term: la nevera / el refrigerador
      example: Mete la leche en la nevera.
      definition: aparato que mantiene fríos los alimentos
    translations: { fr: le frigo, de: der Kühlschrank, it: il frigorifero, pt: a geladeira }
  - key: mirror
    level: A2
    picture: mirror
    en:
      term: mirror
      example: She looked at herself in the mirror.
      definition: a piece of glass in which you see yourself
    es:
      term: el espejo
      example: Se miró en el espejo.
      definition: cristal en el que te ves reflejado
    translations: { fr: le miroir, de: der Spiegel, it: lo specchio, pt: o espelho }
  - key: neighbor
    level: A2
    en:
      term: neighbor
      example: Our neighbor waters the plants.
      definition: a person who lives near you
    es:
      term: el vecino
      example: Nuestro vecino riega las plantas.
      definition: persona que vive cerca de ti
    translations: { fr: le voisin, de: der Nachbar, it: il vicino, pt: o vizinho }
  - key: clean
    level: A2
    picture: broom
    en:
      term: to clean
      example: I have to clean the kitchen.
      definition: to remove dirt
    es:
      term: limpiar
      example: Tengo que limpiar la cocina.
      definition: quitar la suciedad
    translations: { fr: nettoyer, de: putzen, it: pulire, pt: limpar }
  - key: wall
    level: A2
    en:
      term: wall
      example: There is a picture on the wall.
      definition: one of the sides of a room
    es:
      term: la pared
      example: Hay un cuadro en la pared.
      definition: cada uno de los lados verticales de un cuarto
    translations: { fr: le mur, de: die Wand, it: la parete, pt: a parede }
  - key: stairs
    level: A2
    en:
      term: stairs
      example: Be careful on the stairs.
      definition: steps that lead from one floor to another
    es:
      term: la escalera
      example: Ten cuidado en la escalera.
      definition: serie de peldaños para subir y bajar
    translations: { fr: l'escalier, de: die Treppe, it: le scale, pt: a escada }
  - key: washing_machine
    level: B1
    en:
      term: washing machine
      example: The washing machine is broken.
      definition: an appliance that cleans clothes
    es:
      term: la lavadora
      example: La lavadora está rota.
      definition: aparato que limpia la ropa
    translations: { fr: le lave-linge, de: die Waschmaschine, it: la lavatrice, pt: a máquina de lavar }
  - key: rent
    level: B1
    en:
      term: rent
      example: The rent is paid on the first.
      definition: money paid regularly to live in someone else's property
    es:
      term: el alquiler / la renta
      example: El alquiler se paga el día uno.
      definition: dinero que se paga por vivir en una casa ajena
    translations: { fr: le loyer, de: die Miete, it: l'affitto, pt: o aluguel }
  - key: move
    level: B1
    en:
      term: to move (to a new home)
      example: They want to move to a bigger apartment.
      definition: to go to live in a different home
    es:
      term: mudarse
      example: Quieren mudarse a un piso más grande.
      definition: irse a vivir a otra casa
    translations: { fr: déménager, de: umziehen, it: traslocare, pt: mudar-se }
  - key: furniture
    level: B1
    en:
      term: furniture
      example: The furniture came with the apartment.
      definition: things such as tables, beds and sofas
    es:
      term: los muebles
      example: Los muebles venían con el piso.
      definition: objetos como mesas, camas y sofás
    translations: { fr: les meubles, de: die Möbel, it: i mobili, pt: os móveis }
  - key: heating
    level: B1
    en:
      term: heating
      example: Turn the heating on; it's cold.
      definition: the system that keeps a building warm
    es:
      term: la calefacción
      example: Pon la calefacción, que hace frío.
      definition: sistema que mantiene caliente un edificio
    translations: { fr: le chauffage, de: die Heizung, it: il riscaldamento, pt: o aquecimento }
  - key: drawer
    level: B1
    en:
      term: drawer
      example: The scissors are in the top drawer.
      definition: a box that slides in and out of a cabinet
    es:
      term: el cajón
      example: Las tijeras están en el cajón de arriba.
      definition: parte de un mueble que se saca y se mete para guardar cosas
    translations: { fr: le tiroir, de: die Schublade, it: il cassetto, pt: a gaveta }
  - key: faucet
    level: B2
    picture: potable-water
    en:
      term: faucet
      example: The faucet has been dripping all night.
      definition: the device that controls the water from a pipe
    es:
      term: el grifo / la llave del agua
      example: El grifo lleva toda la noche goteando.
      definition: pieza que abre y cierra el paso del agua
    translations: { fr: le robinet, de: der Wasserhahn, it: il rubinetto, pt: a torneira }
  - key: tenant
    level: B2
    en:
      term: tenant
      example: The new tenant moves in next week.
      definition: a person who pays to live in a property
    es:
      term: el inquilino
      example: El nuevo inquilino llega la semana que viene.
      definition: persona que paga por vivir en una casa ajena
    translations: { fr: le locataire, de: der Mieter, it: l'inquilino, pt: o inquilino }
  - key: plumber
    level: B2
    en:
      term: plumber
      example: We had to call a plumber.
      definition: a person who repairs water pipes
    es:
      term: el fontanero / el plomero
      example: Tuvimos que llamar a un fontanero.
      definition: persona que arregla tuberías y grifos
    translations: { fr: le plombier, de: der Klempner, it: l'idraulico, pt: o encanador }
  - key: cozy
    level: B2
    en:
      term: cozy
      example: The apartment is small but cozy.
      definition: warm, comfortable and pleasant to be in
    es:
      term: acogedor
      example: El piso es pequeño pero acogedor.
      definition: cómodo y agradable para estar en él
    translations: { fr: douillet, de: gemütlich, it: accogliente, pt: aconchegante }
  - key: renovate
    level: C1
    en:
      term: to renovate
      example: They plan to renovate the whole attic.
      definition: to repair and modernize a building
    es:
      term: reformar
      example: Piensan reformar todo el desván.
      definition: arreglar y modernizar una vivienda
    translations: { fr: rénover, de: renovieren, it: ristrutturare, pt: reformar }
  - key: threshold
    level: C1
    en:
      term: threshold
      example: He paused on the threshold before going in.
      definition: the strip of floor at the bottom of a doorway
    es:
      term: el umbral
      example: Se detuvo en el umbral antes de entrar.
      definition: parte del suelo que queda bajo una puerta
    translations: { fr: le seuil, de: die Schwelle, it: la soglia, pt: a soleira }
  - key: ramshackle
    level: C2
    picture: derelict-house
    en:
      term: ramshackle
      example: They inherited a ramshackle old mansion.
      definition: badly kept and close to falling apart
    es:
      term: destartalado
      example: Heredaron un caserón destartalado.
      definition: descuidado y a punto de caerse a pedazos
    translations: { fr: délabré, de: baufällig, it: sgangherato, pt: caindo aos pedaços }
  - key: dwelling
    level: C2
    en:
      term: dwelling
      example: Welcome to my humble dwelling.
      definition: a formal or literary word for a home
    es:
      term: la morada
      example: Bienvenidos a mi humilde morada.
      definition: en lenguaje literario, lugar donde se habita
    translations: { fr: la demeure, de: die Behausung, it: la dimora, pt: a morada }
