# Questions that elicit words of the scene's themes. Any of them can come between two steps of a mission.
wordPrompts:
  renting.apartment:
    ask: Did you grow up in a house or an apartment? | ¿Creció en una casa o en un piso?
    hint: In an apartment. | En un piso.
    otherwise: I grew up in an old village house. | Yo crecí en una casa de pueblo.
  renting.roommate:
    ask: Have you ever had a roommate? | ¿Ha tenido alguna vez un compañero de piso?
    hint: Yes, I had a roommate. | Sí, tuve un compañero de piso.
    ifYes: Then you know how to share a fridge. | Entonces sabe lo que es compartir nevera.
    ifNo: Then nobody has ever eaten your yogurt. | Entonces nadie se ha comido nunca sus yogures.
  renting.ad:
    ask: How did you find this apartment? | ¿Cómo encontró este piso?
    hint: I saw the ad online. | Vi el anuncio en internet.
    otherwise: I'm glad you found it. | Me alegro de que lo encontrara.
  renting.furnished:
    ask: In general, do you prefer a place furnished or empty? | En general, ¿prefiere un piso amueblado o vacío?
    hint: I prefer it furnished. | Lo prefiero amueblado.
    otherwise: I can add or remove furniture, as you like. | Puedo poner o quitar muebles, como quiera.
  renting.balcony:
    ask: What would you put on the balcony? | ¿Qué pondría en el balcón?
    hint: I'd put plants on the balcony. | Pondría plantas en el balcón.
    otherwise: It gets sun until the evening. | Le da el sol hasta la tarde.
  renting.garage:
    ask: Do you need a space in the garage? | ¿Necesita una plaza en el garaje?
    hint: No, I don't need the garage. | No, no necesito el garaje.
    ifYes: It's sixty euros a month. | Son sesenta euros al mes.
    ifNo: Then you save sixty euros a month. | Entonces se ahorra sesenta euros al mes.
  renting.microwave:
    ask: How do you usually heat your food? | ¿Cómo suele calentar la comida?
    hint: In the microwave. | En el microondas.
    otherwise: The kitchen has both an oven and a microwave. | La cocina tiene horno y microondas.
  renting.curtain:
    ask: I'm buying a new curtain. What color do you like? | Voy a comprar una cortina nueva. ¿Qué color le gusta?
    hint: A white curtain. | Una cortina blanca.
    otherwise: I'll see what the store has. | A ver qué tienen en la tienda.
  renting.smoke:
    ask: Does anyone in your home smoke? | ¿En su casa alguien suele fumar?
    hint: No, we don't smoke. | No, no nos gusta fumar.
    ifYes: Only on the balcony, please. | Solo en el balcón, por favor.
    ifNo: Good, the walls will stay white. | Bien, así las paredes seguirán blancas.
  renting.gas:
    ask: Do you prefer to cook with gas or electricity? | ¿Prefiere cocinar con gas o con electricidad?
    hint: I prefer gas. | Prefiero el gas.
    otherwise: The stove here is electric. | Aquí la placa es eléctrica.
  home.kitchen:
    ask: Where do you usually have breakfast? | ¿Dónde suele desayunar?
    hint: In the kitchen. | En la cocina.
    otherwise: This kitchen gets the morning sun. | A esta cocina le da el sol por la mañana.
  home.bed:
    ask: Do you like a hard bed or a soft one? | ¿Prefiere la cama dura o blanda?
    hint: I like a soft bed. | Prefiero la cama blanda.
    otherwise: I'll remember that when I change the mattress. | Lo tendré en cuenta cuando cambie el colchón.
  home.window:
    ask: Do you sleep with the window open or closed? | ¿Duerme con la ventana abierta o cerrada?
    hint: With the window open. | Con la ventana abierta.
    otherwise: Either way, the street is quiet at night. | En cualquier caso, la calle es tranquila de noche.
  home.bedroom:
    ask: Which bedroom do you prefer, the big one or the small one? | ¿Qué dormitorio prefiere, el grande o el pequeño?
    hint: The big bedroom. | El dormitorio grande.
    otherwise: Both have a good closet. | Los dos tienen un buen armario.
  home.living_room:
    ask: Where do you like to watch TV? | ¿Dónde le gusta ver la tele?
    hint: In the living room. | En el salón.
    otherwise: I always fall asleep on the sofa. | Yo siempre me duermo en el sofá.
  home.fridge:
    ask: What do you always have in your fridge? | ¿Qué tiene siempre en la nevera?
    hint: I always have milk in the fridge. | Siempre tengo leche en la nevera.
    otherwise: Mine is always full of cheese. | La mía siempre está llena de queso.
  home.neighbor:
    ask: What is a good neighbor like, for you? | Para usted, ¿cómo es un buen vecino?
    hint: A good neighbor is quiet. | Un buen vecino no hace ruido.
    otherwise: People in this building help each other. | En este edificio la gente se ayuda.
  home.stairs:
    ask: Do you usually take the elevator or the stairs? | ¿Suele usar el ascensor o la escalera?
    hint: I take the stairs. | Uso la escalera.
    otherwise: It's fifty steps up to here. | Hasta aquí hay cincuenta escalones.
  home.washing_machine:
    ask: How often do you use a washing machine? | ¿Cada cuánto pone la lavadora?
    hint: I use the washing machine twice a week. | Pongo la lavadora dos veces por semana.
    otherwise: Electricity is cheaper on weekends. | La luz es más barata los fines de semana.
  home.furniture:
    ask: Do you have any furniture of your own? | ¿Tiene muebles propios?
    hint: Yes, I have some furniture. | Sí, tengo algunos muebles.
    ifYes: I can make room for it. | Puedo hacerle sitio.
    ifNo: That makes moving much easier. | Así las mudanzas son más fáciles.
  housing.location:
    ask: What matters more to you, size or location? | ¿Qué le importa más, el tamaño o la ubicación?
    hint: The location matters more. | Me importa más la ubicación.
    otherwise: It's hard to get both in this city. | En esta ciudad es difícil tener las dos cosas.
  housing.appliance:
    ask: Which appliance could you not live without? | ¿Sin qué electrodoméstico no podría vivir?
    hint: My favorite appliance is the dishwasher. | Mi electrodoméstico favorito es el lavavajillas.
    otherwise: For me, it's the coffee maker. | Yo, sin la cafetera.
