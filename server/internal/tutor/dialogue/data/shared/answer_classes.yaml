# Phrases that answer the same kind of question in many topics.
classes:
  often: >-
    every day/night/morning/evening/week/weekend, everyday, daily, always, often, all the time, a lot, (once/twice/times) [a/per/in/in a/in the/for] day/week,
    on [the] weekends/saturdays/sundays, most days
    | todos los días/fines, todas las noches/mañanas/tardes/semanas, cada día/noche/mañana/semana, a diario, siempre, a menudo, mucho $,
    vez/veces (a la/por/a el/en la/cada) semana/día, los fines de semana, los sábados/domingos
  rarely: >-
    rarely, seldom, hardly ever, almost never, not [very] often/much, sometimes, occasionally, (once/twice/times) a/per month/year,
    from time to time
    | casi nunca, rara vez, pocas veces, poco $, no mucho, a veces, de vez en cuando, vez/veces (a el/por) mes/año
  longTime: >-
    <number:2-99>/many/several/few years, a long time, all my life, since i was, as a child/kid, when i was, ages, childhood
    | <number:2-99>/muchos/varios/unos años, mucho tiempo, toda la/mi vida, de/desde niño/niña/pequeño/pequeña, desde que/siempre,
    cuando era/tenía
  shortTime: a/few/some/several/of/<number> month/week, since/started last/this month/week, ^ last month $, a/one/last/this year, recently, not long, just started | un/una/unos/unas/pocos/pocas/de/<number> mes/semana, mes/semana pasado/pasada $, un/este año, el año pasado, hace poco, poco tiempo, acabo de
  withFamily: >-
    family, mother, mom, mum, father, dad, parent, brother, sister, son, daughter, children, kid, cousin, grandmother, grandma, grandfather,
    grandparent
    | familia, madre, mamá, padre, papá, hermano, hermana, hijo, hija, niños, primo, prima, abuela, abuelo
  withFriends: friend, roommate, colleague, coworker, classmate | amigo, amiga, compañero, compañera
  withPartner: wife, husband, partner, boyfriend, girlfriend | mi mujer, esposa, esposo, marido, pareja, novio, novia
  byMyself: alone, myself, on my own, solo, nobody | solo/sola $, por mi cuenta, nadie, yo mismo/misma
  forRelaxing: >-
    relax+, relaxing, calm, peace, peaceful, quiet, stress, disconnect, free, freedom
    | relajar+, relajarme, relajante, calma, paz, tranquilo, tranquila, tranquilidad, estrés, desconectar, libre, libertad
  noTime: no time, not have [much/enough/the] time, busy | no tengo [mucho] tiempo, falta de tiempo, ocupado, ocupada
  praise: >-
    great, amazing, wonderful, fantastic, fun, funny, beautiful, awesome, excellent, incredible, lovely, perfect, good, nice, cool, exciting,
    interesting, delicious, brilliant
    | genial, increíble, maravilloso, maravillosa, fantástico, fantástica, divertido, divertida, precioso, preciosa, bonito, bonita, hermoso,
    hermosa, excelente, perfecto, perfecta, buena, muy bueno/bien, buenísimo, buenísima, emocionante, interesante, delicioso, deliciosa,
    estupendo, estupenda, impresionante
  criticism: terrible, awful, horrible, bad, boring, disappointing, a disaster | terrible, horrible, malo, mala, mal, fatal, aburrido, aburrida, un desastre
  anyMorning: morning, early | por/en la mañana, las mañanas, temprano
  anyEvening: evening, night, after work, before bed/sleep/sleeping | noche, por/en la tarde, las tardes, después de el trabajo, antes de dormir
  nearHome: (near/close to/next to/far from/not at) [my] home/house | cerca/lejos/lado/fuera de [mi] casa
