# Word substitutions, used in replacements as {capture/name}. The keys also form the class @name.
feminine: {
  el: la, los: las, un: una, unos: unas, este: esta, estos: estas, ese: esa, esos: esas, aquel: aquella,
  nuestro: nuestra, nuestros: nuestras, otro: otra, otros: otras, mucho: mucha, muchos: muchas, poco: poca,
  pocos: pocas, cuánto: cuánta, cuántos: cuántas, cuantos: cuántas, algún: alguna, algunos: algunas,
  ningún: ninguna, del: de la, al: a la, demasiado: demasiada, demasiados: demasiadas, todo: toda, todos: todas,
  varios: varias, tanto: tanta, tantos: tantas }
masculine: {
  la: el, las: los, una: un, unas: unos, esta: este, estas: estos, esa: ese, esas: esos, aquella: aquel,
  nuestra: nuestro, nuestras: nuestros, otra: otro, otras: otros, mucha: mucho, muchas: muchos, poca: poco,
  pocas: pocos, cuánta: cuánto, cuántas: cuántos, alguna: algún, algunas: algunos, ninguna: ningún,
  demasiada: demasiado, demasiadas: demasiados, toda: todo, todas: todos, varias: varios, tanta: tanto,
  tantas: tantos }
plural: {
  el: los, la: las, mi: mis, tu: tus, su: sus, este: estos, esta: estas, ese: esos, esa: esas, nuestro: nuestros,
  nuestra: nuestras, mucho: muchos, mucha: muchas, un: unos, una: unas, otro: otros, otra: otras, cuánto: cuántos,
  cuánta: cuántas }
singular: {
  los: el, las: la, mis: mi, tus: tu, sus: su, estos: este, esos: ese, esas: esa, nuestros: nuestro,
  nuestras: nuestra, muchos: mucho, muchas: mucha }
short_form: { bueno: buen, malo: mal, primero: primer, tercero: tercer, alguno: algún, ninguno: ningún, uno: un }
dative_for: {
  yo: me, tú: te, tu: te, él: a él le, ella: a ella le, usted: a usted le, nosotros: nos, nosotras: nos,
  ellos: a ellos les, ellas: a ellas les }
reflexive_for: {
  yo: me, tú: te, él: se, ella: se, usted: se, nosotros: nos, nosotras: nos, ellos: se, ellas: se }
prepositional: { yo: mí, tú: ti, me: mí, te: ti }
with_pronoun: {
  mí: conmigo, mi: conmigo, yo: conmigo, me: conmigo, ti: contigo, tú: contigo, te: contigo, migo: conmigo,
  tigo: contigo }
irregular_first: {
  sabo: sé, teno: tengo, tieno: tengo, haco: hago, pono: pongo, salo: salgo, conoco: conozco, veno: vengo,
  vieno: vengo, deco: digo, dico: digo, trao: traigo, conduco: conduzco, traduco: traduzco, pareco: parezco }
stem_change: {
  quero: quiero, quere: quiere, queren: quieren, podo: puedo, pode: puede, poden: pueden, dormo: duermo,
  dormes: duermes, dorme: duerme, dormen: duermen, prefero: prefiero, preferio: prefiero, preferes: prefieres,
  prefere: prefiere, entendo: entiendo, entende: entiende, pensa: piensa, pensan: piensan, empeza: empieza,
  empezan: empiezan, volvo: vuelvo, volve: vuelve, juga: juega, jugan: juegan, tene: tiene, tenen: tienen,
  cerra: cierra, cerran: cierran, dole: duele, dolen: duelen, costan: cuestan, recorda: recuerda,
  encontra: encuentra, pede: pide, repeto: repito, vene: viene, llove: llueve }
no_stem_change: {
  quieremos: queremos, puedemos: podemos, tienemos: tenemos, duermimos: dormimos, juegamos: jugamos,
  piensamos: pensamos, prefierimos: preferimos, entiendemos: entendemos, vuelvemos: volvemos, empiezamos: empezamos,
  vienimos: venimos }
irregular_preterite: {
  tení: tuve, teniste: tuviste, tenió: tuvo, tenieron: tuvieron, hací: hice, haciste: hiciste, hació: hizo,
  hacieron: hicieron, hacimos: hicimos, andé: anduve, estaste: estuviste, estó: estuvo, estaron: estuvieron,
  podí: pude, podió: pudo, podieron: pudieron, poní: puse, ponió: puso, sabí: supe, sabió: supo, deció: dijo,
  decieron: dijeron, dijieron: dijeron, venió: vino, venieron: vinieron, traí: traje, querí: quise,
  conducí: conduje, dormió: durmió, pedió: pidió, morió: murió, leió: leyó }
irregular_participle: {
  hacido: hecho, escribido: escrito, abrido: abierto, ponido: puesto, rompido: roto, volvido: vuelto, decido: dicho,
  morido: muerto, veído: visto, vido: visto, descubrido: descubierto, resolvido: resuelto, devolvido: devuelto,
  cubrido: cubierto }
irregular_future: {
  teneré: tendré, tenerá: tendrá, teneremos: tendremos, tenería: tendría, haceré: haré, hacerá: hará,
  haceremos: haremos, hacería: haría, poderé: podré, poderá: podrá, podería: podría, saliré: saldré, salirá: saldrá,
  saliremos: saldremos, veniré: vendré, venirá: vendrá, deciré: diré, poneré: pondré, saberé: sabré,
  quereré: querré }
sensation_amount: {
  hambre: mucha, sed: mucha, prisa: mucha, suerte: mucha, frío: mucho, calor: mucho, sueño: mucho, miedo: mucho,
  sol: mucho, viento: mucho }
irregular_comparative: {
  bueno: mejor, buena: mejor, buenos: mejores, buenas: mejores, malo: peor, mala: peor, malos: peores,
  malas: peores }
greeting: { días: buenos, tardes: buenas, noches: buenas }
negative_word: { algo: nada, alguien: nadie }
invented_word: {
  problemo: problema, problemos: problemas, programo: programa, populación: población, attención: atención,
  ticketo: billete, realístico: realista, optimístico: optimista, turisto: turista, dentisto: dentista,
  estudianta: estudiante, estudianto: estudiante, inteligenta: inteligente, interesanta: interesante,
  importanta: importante, granda: grande, grando: grande, verda: verde, feliza: feliz }
imaginary: { tendría: tuviera, sería: fuera, podría: pudiera, tendrías: tuvieras, estaría: estuviera }
neuter: { esto: este, eso: ese }
subject_pronoun: { mí: yo, ti: tú }
excited: { excitado: emocionado, excitada: emocionada, excitados: emocionados, excitadas: emocionadas }
