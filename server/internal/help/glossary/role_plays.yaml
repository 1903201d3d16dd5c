en:
  gigabytes: los gigas
  prepaid: de prepago
es:
  seiscientos: six hundred
  los gigas: gigabytes
  recargar: to top up
  el prepago: prepaid plan
  la tutoría: parent-teacher meeting
