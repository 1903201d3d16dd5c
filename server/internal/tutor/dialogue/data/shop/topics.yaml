# Talk at the register after the mission, in this order.
topics:
  - id: shop_habits
    name: shopping | las compras
    steps:
      - ask:
          A: Do you like shopping? | ¿Le gusta ir de compras?
          BC: Do you enjoy shopping? | ¿Disfruta yendo de compras?
        hint: Yes, but only when I have time. | Sí, pero solo cuando tengo tiempo.
        self: I love it, but not on my day off. | Me encanta, pero no en mi día libre.
        replies:
          - match: only [for] <item>/clothes, especially <item>/clothes | solo [los/las/para] <item>/ropa, sobre todo <item>/ropa
            say: Everyone has a weakness! | ¡Todos tenemos una debilidad!
          - match: my <relative> [<adverb>] buys/does | mi <relative> [me] compra, [me] la compra mi
            say: That saves you a lot of time. | Así se ahorra mucho tiempo.
        ifYes: Then you're my favorite kind of customer. | Entonces es de mis clientes favoritos.
        ifNo: I understand. It isn't for everyone. | Lo entiendo. No es para todo el mundo.
        otherwise: For me it depends on the day. | Para mí depende del día.
      - ask:
          A: Do you buy more online or in stores? | ¿Compra más por internet o en tiendas?
          BC: Do you tend to shop online, or do you prefer to see things first? | ¿Suele comprar por internet o prefiere ver las cosas antes?
        hint: In stores, because I can touch things. | En tiendas, porque puedo tocar las cosas.
        answeredBy: online, internet | internet, online, en línea
        self: I only buy books online. | Yo por internet solo compro libros.
        replies:
          - { match: "both, depends | los/las dos, ambos, depende", say: Each has its advantages. | Cada cosa tiene sus ventajas. }
          - { match: "online, internet, amazon | internet, línea, online, amazon", say: "It's convenient, I admit, but we give better advice. | Es cómodo, lo reconozco, pero aquí aconsejamos mejor." }
          - { match: "store, shop, see, touch, person | tienda, ver, tocar, persona", say: Customers like you keep us open. | Gracias a clientes como usted seguimos abiertos. }
      - ask:
          A: What clothes do you wear most? | ¿Qué ropa se pone más?
          BC: How would you describe your style? | ¿Cómo describiría su estilo?
        hint: I usually wear comfortable clothes. | Suelo llevar ropa cómoda.
        self: I live in jeans. | Yo vivo en vaqueros.
        replies:
          - { match: "comfortable, casual, jeans, sport, sporty, simple | cómoda, cómodo, informal, casual, vaqueros, jeans, deportiva, sencillo", say: Comfort never goes out of fashion. | La comodidad nunca pasa de moda. }
          - { match: "elegant, formal, classic, suit, smart | elegante, formal, clásico, traje", say: A classic look always works. | Lo clásico siempre funciona. }
        otherwise: The main thing is to feel good in it. | Lo importante es sentirse a gusto.
  - id: shop_gifts
    name: gifts | los regalos
    steps:
      - ask:
          A: What gift do you like to get? | ¿Qué regalo le gusta recibir?
          BC: What's the best present you've ever received? | ¿Cuál es el mejor regalo que le han hecho?
        hint: A watch from my grandfather. | Un reloj de mi abuelo.
        self: A red bicycle, when I was eight. | Una bicicleta roja, a los ocho años.
        replies:
          - { match: <item> | <item>, say: "{item}! That's a lovely present. | ¡{item}! Es un regalo precioso." }
          - { match: "trip, travel, concert, ticket | viaje, concierto, entradas", say: Experiences make the best presents. | Las experiencias son los mejores regalos. }
        otherwise: My favorite was a red bicycle, when I was eight. | Mi favorito fue una bicicleta roja, a los ocho años.
      - ask: When do people give presents in your country? | ¿Cuándo se hacen regalos en su país?
        hint: At Christmas and on birthdays. | En Navidad y en los cumpleaños.
        self: Here the big day is the sixth of January. | Aquí el gran día es el seis de enero.
        otherwise: Here the big day is the sixth of January. | Aquí el gran día es el seis de enero.
