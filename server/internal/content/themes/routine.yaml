titles:
  en: My day
  es: Mi día a día
picture: alarm-clock
hue: cyan
level: A1
position: 90
entries:
  - key: time
    level: A1
    picture: hourglass-done
    en:
      term: time
      example: I don't have time today.
      definition: what you measure in hours and minutes
    es:
      term: el tiempo
      example: Hoy no tengo tiempo.
      definition: lo que se mide en horas y minutos
    translations: { fr: le temps, de: die Zeit, it: il tempo, pt: o tempo }
  - key: hour
    level: A1
    en:
      term: hour
      example: The class lasts one hour.
      definition: sixty minutes
    es:
      term: la hora
      example: La clase dura una hora.
      definition: sesenta minutos
    translations: { fr: l'heure, de: die Stunde, it: l'ora, pt: a hora }
  - key: minute
    level: A1
    en:
      term: minute
      example: Wait a minute, please.
      definition: sixty seconds
    es:
      term: el minuto
      example: Espera un minuto, por favor.
      definition: sesenta segundos
    translations: { fr: la minute, de: die Minute, it: il minuto, pt: o minuto }
  - key: clock
    level: A1
    picture: mantelpiece-clock
    en:
      term: clock / watch
      example: The kitchen clock doesn't work.
      definition: a thing that shows the time
    es:
      term: el reloj
      example: El reloj de la cocina no funciona.
      definition: objeto que marca la hora
    translations: { fr: l'horloge / la montre, de: die Uhr, it: l'orologio, pt: o relógio }
  - key: oclock
    level: A1
    picture: three-oclock
    en:
      term: o'clock
      example: It is three o'clock.
      definition: exactly at the hour
    es:
      term: en punto
      example: Son las tres en punto.
      definition: a la hora exacta
    translations: { fr: pile (heure), de: Punkt (Uhrzeit), it: in punto, pt: em ponto }
  - key: morning
    level: A1
    picture: sunrise
    en:
      term: morning
      example: I drink coffee in the morning.
      definition: the first part of the day
    es:
      term: la mañana
      example: Tomo café por la mañana.
      definition: primera parte del día
    translations: { fr: le matin, de: der Morgen, it: la mattina, pt: a manhã }
  - key: afternoon
    level: A1
    en:
      term: afternoon / evening
      example: I study in the afternoon.
      definition: the time between midday and night
    es:
      term: la tarde
      example: Estudio por la tarde.
      definition: parte del día entre el mediodía y la noche
    translations: { fr: l'après-midi / le soir, de: der Nachmittag / der Abend, it: il pomeriggio / la sera, pt: a tarde }
  - key: tonight
    level: A1
    en:
      term: tonight
      example: Tonight we are having dinner at home.
      definition: after dark today
    es:
      term: esta noche
      example: Esta noche cenamos en casa.
      definition: hoy, cuando ya no hay sol
    translations: { fr: ce soir, de: heute Abend, it: stasera, pt: hoje à noite }
  - key: early
    level: A1
    en:
      term: early
      example: I always arrive early.
      definition: before the usual time
    es:
      term: temprano
      example: Siempre llego temprano.
      definition: antes de la hora normal
    translations: { fr: tôt, de: früh, it: presto, pt: cedo }
  - key: late
    level: A1
    en:
      term: late
      example: The bus always arrives late.
      definition: after the right time
    es:
      term: tarde
      example: El autobús siempre llega tarde.
      definition: después de la hora prevista
    translations: { fr: tard, de: spät, it: tardi, pt: tarde }
  - key: before
    level: A1
    en:
      term: before
      example: I read before I sleep.
      definition: at an earlier time
    es:
      term: antes
      example: Leo antes de dormir.
      definition: en un momento anterior
    translations: { fr: avant, de: vorher / vor, it: prima, pt: antes }
  - key: after
    level: A1
    en:
      term: after
      example: I rest after work.
      definition: when something has ended
    es:
      term: después
      example: Descanso después del trabajo.
      definition: en un momento posterior
    translations: { fr: après, de: nachher / nach, it: dopo, pt: depois }
  - key: then
    level: A1
    en:
      term: then
      example: First I shower and then I have breakfast.
      definition: next in time
    es:
      term: luego
      example: Primero me ducho y luego desayuno.
      definition: a continuación
    translations: { fr: ensuite, de: dann, it: poi, pt: em seguida }
  - key: later
    level: A1
    en:
      term: later
      example: I'll call you later.
      definition: at a time after now
    es:
      term: más tarde
      example: Te llamo más tarde.
      definition: no ahora, sino después
    translations: { fr: plus tard, de: später, it: più tardi, pt: mais tarde }
  - key: soon
    level: A1
    en:
      term: soon
      example: The movie starts soon.
      definition: in a short time
    es:
      term: pronto
      example: La película empieza pronto.
      definition: dentro de poco tiempo
    translations: { fr: bientôt, de: bald, it: tra poco, pt: em breve }
  - key: never
    level: A1
    en:
      term: never
      example: I never drink coffee at night.
      definition: not at any time
    es:
      term: nunca
      example: Nunca tomo café por la noche.
      definition: en ningún momento
    translations: { fr: jamais, de: nie, it: mai, pt: nunca }
  - key: sometimes
    level: A1
    en:
      term: sometimes
      example: Sometimes I eat at the office.
      definition: on some days, but not always
    es:
      term: a veces
      example: A veces como en la oficina.
      definition: en algunas ocasiones
    translations: { fr: parfois, de: manchmal, it: a volte, pt: às vezes }
  - key: often
    level: A1
    en:
      term: often
      example: We often go to the park.
      definition: many times
    es:
      term: a menudo
      example: Vamos al parque a menudo.
      definition: con frecuencia
    translations: { fr: souvent, de: oft, it: spesso, pt: frequentemente }
  - key: usually
    level: A1
    en:
      term: usually
      example: I usually have dinner at eight.
      definition: on most days
    es:
      term: normalmente
      example: Normalmente ceno a las ocho.
      definition: casi siempre
    translations: { fr: d'habitude, de: normalerweise, it: di solito, pt: normalmente }
  - key: every_day
    level: A1
    en:
      term: every day
      example: I walk every day.
      definition: from Monday to Sunday
    es:
      term: todos los días
      example: Camino todos los días.
      definition: de lunes a domingo
    translations: { fr: tous les jours, de: jeden Tag, it: ogni giorno, pt: todos os dias }
  - key: wake_up
    level: A1
    picture: alarm-clock
    en:
      term: to wake up
      example: I wake up at seven.
      definition: to stop sleeping
    es:
      term: despertarse
      example: Me despierto a las siete.
      definition: dejar de dormir
    translations: { fr: se réveiller, de: aufwachen, it: svegliarsi, pt: acordar }
  - key: get_up
    level: A1
    en:
      term: to get up
      example: I get up late on Sundays.
      definition: to leave your bed
    es:
      term: levantarse
      example: Los domingos me levanto tarde.
      definition: salir de la cama
    translations: { fr: se lever, de: aufstehen, it: alzarsi, pt: levantar-se }
  - key: wash
    level: A1
    en:
      term: to wash
      example: I wash the dishes after dinner.
      definition: to clean with water and soap
    es:
      term: lavar
      example: Lavo los platos después de la cena.
      definition: limpiar con agua y jabón
    translations: { fr: laver, de: waschen, it: lavare, pt: lavar }
  - key: get_dressed
    level: A1
    en:
      term: to get dressed
      example: I get dressed in five minutes.
      definition: to put on your clothes
    es:
      term: vestirse
      example: Me visto en cinco minutos.
      definition: ponerse la ropa
    translations: { fr: s'habiller, de: sich anziehen, it: vestirsi, pt: vestir-se }
  - key: start
    level: A1
    en:
      term: to start / to begin
      example: The class starts at nine.
      definition: to do the first part of something
    es:
      term: empezar / comenzar
      example: La clase empieza a las nueve.
      definition: hacer la primera parte de algo
    translations: { fr: commencer, de: anfangen, it: cominciare, pt: começar }
  - key: finish
    level: A1
    en:
      term: to finish
      example: I finish work at five.
      definition: to get to the end of something
    es:
      term: terminar / acabar
      example: Termino de trabajar a las cinco.
      definition: llegar al final de algo
    translations: { fr: finir, de: beenden, it: finire, pt: terminar }
  - key: leave
    level: A1
    en:
      term: to leave
      example: I am leaving at six.
      definition: to go away from a place
    es:
      term: irse
      example: Me voy a las seis.
      definition: marcharse de un lugar
    translations: { fr: partir, de: weggehen, it: andarsene, pt: ir embora }
  - key: go_to_bed
    level: A1
    picture: person-in-bed
    en:
      term: to go to bed
      example: I go to bed at eleven.
      definition: to lie down for the night
    es:
      term: acostarse
      example: Me acuesto a las once.
      definition: meterse en la cama para dormir
    translations: { fr: se coucher, de: ins Bett gehen, it: andare a letto, pt: deitar-se }
  - key: lunch
    level: A1
    en:
      term: lunch
      example: Lunch is at one.
      definition: the meal in the middle of the day
    es:
      term: el almuerzo
      example: El almuerzo es a la una.
      definition: comida del mediodía
    translations: { fr: le déjeuner, de: das Mittagessen, it: il pranzo, pt: o almoço }
  - key: dinner
    level: A1
    en:
      term: dinner
      example: Dinner is on the table.
      definition: the evening meal
    es:
      term: la cena
      example: La cena está en la mesa.
      definition: última comida del día
    translations: { fr: le dîner, de: das Abendessen, it: la cena, pt: o jantar }
  - key: busy
    level: A1
    en:
      term: busy
      example: I am very busy today.
      definition: having a lot to do
    es:
      term: ocupado
      example: Hoy estoy muy ocupado.
      definition: que tiene mucho que hacer
    translations: { fr: occupé, de: beschäftigt, it: occupato, pt: ocupado }
  - key: ready
    level: A1
    en:
      term: ready
      example: I am ready to go out.
      definition: prepared for something
    es:
      term: listo
      example: Estoy listo para salir.
      definition: preparado para algo
    translations: { fr: prêt, de: bereit, it: pronto, pt: pronto }
