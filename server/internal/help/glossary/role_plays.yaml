en:
  gigabytes: los gigas
  prepaid: de prepago
es:
  seiscientos: six hundred
  los gigas: gigabytes
  recargar: to top up
  el prepago: prepaid plan
  la tutoría: parent-teacher meeting
  ingresar: to deposit
  veintiún: twenty-one
  la audioguía: audio guide
  la trona: high chair
  las tronas: high chairs
