- id: no-article-before-otro
  explanation: “Otro”, “medio” and “mil” take no “un” or “una”.
  cases:
    - match: "[un|una next=otro|otra]"
      replace: "{next}"
      wrong: Quiero un otro café.
      right: Quiero otro café.
    - match: cuesta|tengo|hay|son [un next=mil|cien] @noun
      replace: "{next}"
      wrong: Cuesta un mil euros.
      right: Cuesta mil euros.

- id: needs-article
  explanation: Spanish needs the article here.
  cases:
    - match: "[a] dos|tres|cuatro|cinco|seis|siete|ocho|nueve|diez|once|doce de la mañana|tarde|noche"
      replace: a las
      wrong: Salgo a ocho de la mañana.
      right: Salgo a las ocho de la mañana.
    - match: voy|vamos|fui|ir|va [a] escuela|playa|universidad|oficina|biblioteca|tienda|iglesia&!<name> @phrase_end|todos
      replace: a la
      wrong: Voy a escuela.
      right: Voy a la escuela.
    - match: voy|vamos|fui|ir|va [a] cine|parque|supermercado|gimnasio|aeropuerto|trabajo|banco|médico&!<name> @phrase_end|todos
      replace: al
      wrong: Voy a cine.
      right: Voy al cine.
    - match: "[todos] días|años @phrase_end"
      replace: todos los
      wrong: Corro todos días.
      right: Corro todos los días.
    - match: ^|<verb>&!<preposition>|<noun> [semana] pasada
      replace: la semana
      wrong: Semana pasada fui a Lima.
      right: La semana pasada fui a Lima.
    - match: toco|toca|tocar [guitarra] muy bien
      replace: la guitarra
      wrong: Toco guitarra muy bien.
      right: Toco la guitarra muy bien.
