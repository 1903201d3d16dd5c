# Word classes, used in patterns as @name. See docs/corrections.md.

# Clause edges
start: ^ pero porque cuando si aunque hoy ayer anoche ahora mañana días siempre normalmente entonces hola
end: $ y pero porque
phrase_end: >-
  @end desde hasta sin este esta cuando todos últimamente siempre allí en con para por a hoy ahora aquí ayer mañana
  también
word: _&!<boundary>
plain_word: "@word&!<verb>|<conjunction>|que|de|desde|hasta|como|donde|del @usual_noun"

# Pronouns and determiners
clitic: me te se nos lo la los las le les
dative: me te le nos os les
third: él ella usted
third_plural: ellos ellas ustedes
subject: yo tú nosotros nosotras @third @third_plural
possessive: mi tu su mis tus sus nuestro nuestra nuestros nuestras
definite: el la los las
indefinite: un una unos unas
singular_determiner: el la un una mi tu su este esta ese esa nuestro nuestra
plural_determiner: los las unos unas mis tus sus estos estas esos esas nuestros nuestras
determiner: "@singular_determiner @plural_determiner"
number: <numeral>&!un|una|uno|1|mi|di|vi|medio|media|<determiner>

# Verbs
indicative: <verb.present> <verb.past> <verb.imperfect> <verb.future> <verb.conditional>
finite: >-
  @indicative&!<noun>|<adjective>|<adverb>|<preposition>|<conjunction>|<name>|<numeral>|<pronoun>|<article>|hay|bordo|mienta|mientas|mientan|miente|mientes|mienten
  <verb.present>&trabajo|vivo|estudio|cocino|juego|cocina|toma|compra|ayuda|ayudas|paga|llama|llamas|busca|visita|mira|espera|son|habla|hablas|vamos
  <verb>&era|eras
infinitive: <verb.infinitive>&!<name>
ser: ser<verb>&@indicative
estar: estar<verb>&@indicative
ser_personal: <verb.present>&soy|eres|somos|sois
copula: "@ser @estar esta"
like_gustar: gustar<verb> encantar<verb> doler<verb> interesar<verb>
wish: querer<verb> esperar<verb> necesitar<verb> preferir<verb> recomendar<verb> desear<verb>
only_indicative: <verb.present>|<verb.future>&@finite&!<present_subjunctive>

# Adjectives and adverbs
degree: muy tan bastante demasiado más
mid_adverb: no siempre nunca también ya normalmente
adjective: >-
  <adjective>&!<adverb>|<determiner>|<pronoun>|<preposition>|<numeral>|<name>|<verb.present>|@invariable
  <adjective>&@usual_adjective&!<name>
usual_adjective: >-
  alto<adjective> bajo<adjective>&!bajo bueno<adjective> barato<adjective> caro<adjective> largo<adjective>
  corto<adjective> limpio<adjective> frío<adjective> nuevo<adjective> lleno<adjective> rápida rápidos rápidas
invariable: >-
  justo ultravioleta rosa naranja violeta gratis extra estándar modelo clave tipo junto solo sola mismo medio debido
  dado hecho puesto incluido incluso rumbo camino cara vía mayor pasado marino macho hembra súper
state: >-
  cansado<adjective> enfermo<adjective> contento<adjective> ocupado<adjective> preocupado<adjective> enfadado
  enfadada enojado enojada emocionado emocionada resfriado resfriada embarazada sentado sentada perdido perdida
  ocupado ocupada preocupado preocupada
nationality: >-
  español<adjective> inglés<adjective> americano<adjective> mexicano<adjective> francés<adjective> alemán<adjective>
  italiano<adjective> chino<adjective> canadiense estadounidense británico<adjective> argentino<adjective>
  colombiano<adjective>

# Nouns
noun: >-
  <noun>&!<verb>|<adjective>|<adverb>|<pronoun>|<determiner>|<preposition>|<numeral>|<conjunction>|<name>
  <noun>&@usual_noun&!<name>
usual_noun: >-
  piso<noun> vuelo<noun> asiento<noun> equipo<noun> precio<noun> número<noun> camino<noun> barrio<noun>
  horario<noun> curso<noun> dibujo<noun> abrigo<noun> proyecto<noun> sueño<noun> cambio<noun> nombre<noun>
  paseo<noun> partido<noun> pescado<noun> planta<noun> revista<noun> receta<noun> cita<noun> tostada<noun>
  pelota<noun> idea<noun> @person @place casa<noun> libro<noun> comida<noun> bebida<noun> programa<noun> tema<noun>
  vino<noun> trabajo<noun> viaje<noun> vestido<noun> helado<noun> música entrada<noun> pregunta<noun> regalo<noun>
  gato<noun> perro<noun> agua noche<noun> leche carne calle<noun> cuenta<noun> reserva<noun> plato<noun> fruta<noun>
  tarea<noun> cerveza<noun> dinero pelo ojo<noun> zapato<noun> cuarto<noun> animal<noun> naranjas cabeza
  ensalada<noun> desayuno cena deporte<noun>
also_verb: cuenta cuentas pregunta cena reserva planta receta cita citas
person: >-
  hermano<noun> amigo<noun> madre padre<noun> hijo<noun> esposo<noun> marido novio<noun> abuelo<noun> tío<noun>
  primo<noun> chico<noun> niño<noun> mujer<noun> hombre<noun> jefe<noun> mamá papá vecino<noun> @job
job: >-
  profesor<noun> estudiante<noun> médico<noun> doctor<noun> ingeniero<noun> abogado<noun> enfermero<noun>
  maestro<noun> camarero<noun> arquitecto<noun> dentista periodista cocinero<noun> programador<noun> escritor<noun>
  actor actriz
place: >-
  baño<noun> banco<noun> hotel<noun> restaurante<noun> estación aeropuerto museo<noun> farmacia hospital
  supermercado tienda<noun> playa<noun> parque<noun> biblioteca oficina escuela cine mercado universidad casa puerta
  ciudad
thing: >-
  libro<noun> llave<noun> maleta<noun> coche<noun> pasaporte teléfono gato<noun> perro<noun> mesa bolso familia
region: >-
  españa espana méxico mexico madrid barcelona inglaterra francia italia alemania argentina colombia perú chile
  londres canadá europa parís japón australia irlanda
language: español inglés ingles francés alemán italiano chino japonés portugués
weekday: lunes martes miércoles jueves viernes sábado domingo
month: enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre
durations: años anos meses semanas días horas minutos
sport: fútbol tenis baloncesto béisbol golf voleibol ajedrez

# Nouns whose article cannot be derived from the gender in the lemma table
stressed_a: >-
  álgebra anca ánima ánfora agua águila aula alma arma hambre área hacha ala ave hada ancla asma alba habla ama arpa
  aura alga acta ansia asa alta alza haba arca aria asta
unreliable_gender: >-
  interlingua amazonas cría cata tumba precedente hambre estuche estuches pilar pilares microondas hematoma
  hematomas electricista electricistas acompañante acompañantes anagrama anatema apotema apócope avestruz avestruces
  bocata bocatas califa casete champaña comandante concejal delta diástole estupor gobernante herbicida hiel marine
  obstetra parón portaaviones psicoanálisis raticida rinitis salazón sátrapa sílice urdimbre vodka zombi par manga
  mangas pica enzima cookie pitón paparazzi botones ex afín
two_genders: >-
  @unreliable_gender mar radio capital cura policía guía orden frente corte cometa pendiente papa mañana final parte
  margen azúcar arte artes internet modelo piloto testigo miembro soldado bebé cámara defensa coma cólera editorial
  terminal sartén rosa naranja violeta lente lentes juez jefe presidente cliente médico dj web tele pijama sauna
  maratón caza disco génesis espada escolta recluta vocal

# Nouns with one certain gender
gendered: >-
  <noun>&!<noun.any_gender>|<adjective.any_gender>|<preposition>|<pronoun>|<determiner>|<article>|<numeral>|<conjunction>|<name>|<adverb>|<infinitive>|@two_genders|policías|guías|curas|modelos|testigos|pendientes|cortes|finales|cometas|papas|órdenes|márgenes|radios
  <noun>&noche|tarde|hombre|animal|animales&!<name>
feminine_noun: <feminine>&@gendered&!<noun.masculine>|<adjective.masculine>
masculine_noun: <masculine>&@gendered&!<noun.feminine>|<adjective.feminine>
gendered_noun: "@feminine_noun @masculine_noun"
body_part: >-
  cabeza estómago espalda garganta pierna piernas brazo brazos pie pies mano manos dientes ojos cara pelo rodilla
  cuello
only_first: >-
  <first.past> <first.future> soy estoy tengo voy quiero puedo hago vivo bebo leo escribo corro salgo conozco
  prefiero duermo juego entiendo pienso digo vengo veo
regular_first: /^(habl|compr|trabaj|estudi|visit|viaj|lleg|tom|llam|cen|cocin|mir|escuch|bail|camin|pas|levant|dej|qued|gan|termin|llev|invit|mand|pag|ayud|gust|necesit|regres|prepar|olvid|entr|pregunt|toc|lav|cas|acab|cant|cambi|envi|us|esper|nad|limpi|desayun|regal|rob|mud|empez|lament|falt|celebr|nev)o$/
compound_noun: /^(para|cumple|saca|abre|lava|rasca|porta|guarda|corta|rompe|salva|pasa|toca|quita|micro|espanta|limpia|cuenta|mata|aguafie)[a-zñáéíóú]{3,}s$/
descriptive: >-
  @usual_adjective @nationality rojo<adjective> blanco<adjective> negro<adjective> amarillo<adjective>
  azul<adjective> verde<adjective> pequeño<adjective> grande<adjective> viejo<adjective> favorito<adjective>
  rico<adjective> joven<adjective>
female_name: maría maria ana marta laura carmen lucía elena sofía isabel julia sara paula
male_name: juan pedro carlos luis josé pablo miguel david javier antonio diego jorge
first_name: "@female_name @male_name"
i_sound: /^h?[ií][b-df-hj-np-tv-z]/
o_sound: /^h?[oó][a-z]/
