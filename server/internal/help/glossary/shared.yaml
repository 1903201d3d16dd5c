# Words of the dialogue that every scene shares.
en:
  Luna: Luna
  PM: de la tarde
  breakup: la ruptura
  puzzled: desconcertado
  left: restante; la izquierda
  little: pequeño; poco
  to take: tomar; tardar; llevar
  to watch: ver
  positive: seguro; positivo
  refreshing: refrescante
  just: solo; justo
es:
  Luna: Luna
  perdona: sorry; excuse me
  perdone: sorry; excuse me
  disculpe: sorry; excuse me
  disculpa: sorry; apology
  igualmente: likewise
  llevar: to have; to carry; to take; to wear; to have been (for a time)
  tomar: to have; to take; to drink
  poner: to put; to get; to give; to say
  quedar: to be left; to fit; to meet; to stay
  la ruptura: breakup
  madrugar: to get up early
  la tardanza: delay
  pillar: to catch
  refrescante: refreshing
  bastante: quite; plenty of; enough
