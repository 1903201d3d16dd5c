# Classes of exact forms.
forms:
  # Clause structure
  connector: y e pero porque aunque entonces
  same_subject_conjunction: y o pero cuando mientras
  subordinator: que quien quienes donde
  clause_opener: '@connector que cuando si mientras donde pues hola gracias embargo ejemplo veces ojalá'
  opening_adverb: no nunca siempre también hoy ayer anoche ahora luego después además normalmente entonces
  sequence_adverb: siempre luego después finalmente también
  relative: que qué quien cuando si como cómo donde dónde cuanto cuánto cuál mientras quién quiénes adonde adónde
  comparative: >-
    más mas menos mejor mejores peor mayor mayores menor menores igual mismo misma antes después mismos mismas doble
    triple peores superior inferior
  noun_link: de del
  time_determiner: todos todas cada
  function_word: para como sobre entre nada que cuando si salvo apenas hasta ni mientras y o uno según
  infinitive_preposition: para sin por de a al sobre en
  # Adjectives that also open a sentence by themselves.
  discourse_marker: bueno listo perfecto tranquilo tranquila estupendo exacto correcto entendido encantado encantada
  # Nouns that are a sentence by themselves.
  exclamation: perdón cuidado saludos felicidades
  # Adverbs that stand for a whole predicate: "pero yo no".
  short_answer: no también tampoco
  # Words that follow a verb more often than an adjective or a noun.
  after_verb: '@article @possessive @demonstrative @addressee algo esto eso bien si'
  # Words that follow an adjective more often than a discourse marker.
  after_adjective: y pero para con de en que
  # Words besides nouns and adjectives that follow "el": "el de ayer".
  after_article: que de del más mas menos no te
  after_estar: en muy bien mal @location

  # Pronouns and determiners
  subject: yo tú él ella usted nosotros nosotras vosotros vosotras ellos ellas ustedes
  addressee: tú usted vosotros vosotras ustedes
  neuter_subject: esto eso aquello todo
  plural_pronoun: ambos ambas todos todas algunos algunas
  negative_object: nada nadie ningún ninguna
  dative: me te le nos os les
  clitic: '@dative se'
  object_pronoun: lo la los las
  pronoun: conmigo contigo vos
  possessive: mi tu su mis tus sus nuestro nuestra nuestros nuestras
  indefinite: un una unos unas
  definite: el la los las
  article: '@indefinite @definite'
  demonstrative: este esta estos estas ese esa esos esas aquel aquella aquellos aquellas
  # Determiners that follow no other modifier of their noun.
  phrase_opener: '@article @possessive @demonstrative cada algún alguna algunos algunas todo toda todos todas'
  # Words that need not belong to the noun after them.
  independent_modifier: lo qué tanto medio cuarto ambos medias demás
  adverbial_quantifier: mucho poco demasiado cuánto bastante
  masculine_before_stressed_a: el la un una al del algún alguna ningún ninguna
  cardinal: dos tres cuatro cinco seis siete ocho nueve diez once doce quince veinte treinta cuarenta cincuenta
  # Words of a quantity: "más de dos años".
  approximate_count: mucho muchos muchas varios varias unos unas casi aproximadamente más de

  # Adverbs
  negation: no nunca
  degree: >-
    muy tan bastante demasiado más menos poco súper realmente absolutamente completamente extremadamente increíblemente
    relativamente sumamente totalmente verdaderamente
  # Adverbs between "gusta" and what is liked.
  liking_adverb: mucho muchísimo más también tanto bastante
  mid_adverb: >-
    @negation siempre también tampoco ya todavía normalmente generalmente usualmente realmente solo sólo casi
  adverb: bien mal cerca fuera así mañana tarde adelante arriba temprano pronto gracias solo
  location: aquí allí allá ahí cerca lejos debajo encima detrás delante afuera
  # Words that limit a clause to one occasion.
  occasion: hoy ahora cuando

  # Verbs
  impersonal: hay hace hacía hubo
  perfect_auxiliary: he has ha hemos han
  # Verbs, not nouns, after "la" or "los".
  verb_after_pronoun: >-
    extraño amo aprecio respeto odio recuerdo uso tomo encuentro cuento estudio paso cambio limpio corto apoyo

  # Adjectives that are also adverbs, prepositions or nouns in apposition.
  invariable: >-
    justo ultravioleta rosa naranja violeta lila gratis extra estándar modelo clave tipo junto juntos juntas solo sola
    solos solas mismo medio debido dado hecho puesto incluido incluso rumbo camino vía marino macho hembra súper rápido
    primero claro seguro igual derecho todo mucho poco muchísimo demasiado tanto antes bastante nuestro café mejor peor
    dura normal cierto escalar menudo incluida harto sinónimo conforme bienvenido bienvenida bienvenidos bienvenidas
    sexy seria suficiente varios varias muchísima muchísimos muchísimas menuda multiusos amateur locuaz

  # Nouns
  stressed_a: >-
    álgebra anca ánima ánfora agua águila aula alma arma hambre área hacha ala ave hada ancla asma alba habla ama arpa
    aura alga acta ansia asa alta alza haba arca aria asta aspa
  two_numbers: >-
    gracias paraguas cumpleaños microondas lavavajillas lavaplatos rascacielos sacacorchos parabrisas rompecabezas
    amazonas paparazzi botones traspiés metrópolis portaaviones salvavidas sacapuntas abrelatas
  masculine_for_women: ingeniero arquitecto abogado
  # Nouns of set phrases, which no adjective describes and no verb governs: "otra vez", "en parte".
  adverbial_noun: >-
    vez veces verdad poco poquito rato favor embargo ejemplo general realidad fin parte cuenta falta caso todo medida
    locura luces solo lástima pena sed duda mayoría
  vocative: señor señora señorita mamá papá dios
  people_in_general: gente personas otros niños comunidad todos alguien
  # Nouns that a word, or a list of words, can follow as their value.
  naming_noun: color palabra
  list_heading: colores idiomas lenguas
  # Words that are not verbs after a preposition: "a nado", "de hace un año".
  fixed_noun: hace solas oscuras leo nado escucha miras mira menudo bordo manejo
  bare_after_todos: modos lados partes maneras formas horas direcciones luces sitios
  # Singular nouns that need the article after "todo".
  whole_with_article: mundo tiempo día noche semana año
  state_after_de: acuerdo vacaciones viaje pie visita
  position: derecha izquierda lado aire fondo
  without_article: '@vocative @month @weekday navidad dios internet'
  definite_noun: >-
    escuela universidad playa biblioteca futuro parque gimnasio mundo naturaleza piscina océano bosque aeropuerto
    hospital supermercado iglesia jardín actualidad colegio cocina centro trabajo oficina campus restaurante calle
    desierto laboratorio ejército montañas suelo cielo extranjero lago tienda museo cafetería mercado estadio
    preparatoria película noche
  weekday: lunes martes miércoles jueves viernes sábado domingo sábados domingos
  month: enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre
  duration: años meses semanas días horas minutos
  sensation: hambre sed miedo sueño prisa razón suerte
  language: español inglés francés alemán italiano chino japonés portugués coreano ruso árabe
  school_subject: >-
    @language clases arte biología economía estadística filosofía física historia matemáticas música psicología química
    sociología ciencias relaciones
  sport: >-
    fútbol tenis baloncesto béisbol golf voleibol ajedrez básquetbol hockey rugby waterpolo bádminton sóftbol vóleibol
  instrument: piano guitarra violín batería flauta trompeta saxofón clarinete instrumento instrumentos
  media: música radio televisión tele películas canciones noticias videos deportes
  region: >-
    españa espana méxico mexico madrid barcelona inglaterra francia italia alemania argentina colombia perú londres
    canadá europa parís japón australia irlanda california brasil asia áfrica portugal grecia roma cuba ecuador
    venezuela uruguay paraguay bolivia guatemala honduras nicaragua panamá egipto tailandia corea vietnam rusia suiza
    holanda islandia marruecos hawái sevilla guadalajara bogotá tokio chicago sudamérica latinoamérica irán alaska
    austria bélgica berlín cancún dinamarca escocia florida hawai hawaii indonesia israel lisboa miami milán noruega
    polonia suecia taiwán texas turquía valencia venecia disneylandia
  female_name: maría maria ana marta laura carmen elena sofía isabel julia sara paula
  first_name: '@female_name juan pedro carlos luis josé pablo miguel david javier antonio diego jorge'
  # Names that are also adjectives.
  also_name: china india serbia lisa clara linda marina blanca bella
  # Words that are names even in lower case, and capitalized words that are not names.
  name: '@first_name san santa york ángeles angeles vegas @region quito pisa mercedes'
  capitalized: ''
  # Words that the form table lacks without this accent.
  unaccented: cuál cuáles vídeo vídeos chófer río doña doñas daños teñí asía

# Classes of lemmas, which include every inflected form.
lemmas:
  # Verbs whose forms are usually verbs, even when they can be nouns or adjectives: "trabajo", "vivo".
  usual_verb: >-
    ser trabajar ayudar hablar jugar cocinar preguntar llamar amar pasar comprar vivir estudiar recordar costar esperar
    tomar odiar encontrar visitar buscar cenar tratar intentar cantar pagar lavar usar desear venir extrañar caminar
    contar soler gustar encantar faltar valer descansar comenzar regresar almorzar dibujar mirar comer leer bailar nadar
    escuchar viajar sentir creer ver salir ir despertar duchar pintar escribir dormir correr beber pesar lucir mejorar
    hacer aprender conocer decir llevar volver caducar explorar recibir sacar empezar ofrecer reír sonreír esquiar
    disfrutar practicar necesitar terminar llegar tocar enseñar entender perder pedir compartir conseguir descubrir
    probar manejar hornear acampar bucear relajar crecer abrir poner traer discutir transformar conducir preparar
    celebrar organizar describir decidir elegir vender subir tener querer
  modal: poder querer necesitar deber preferir soler
  # Modal verbs that take no noun as their object.
  auxiliary_modal: poder soler deber
  intention: decidir planear intentar lograr
  # Verbs whose subject also performs the infinitive after "a" or "que".
  linked_auxiliary: ir empezar comenzar tener aprender volver
  rejects_gerund: gustar encantar preferir poder
  # Verbs that follow "me hace".
  reaction: sentir reír sonreír llorar pensar
  stative: ser estar tener haber hay parecer poder querer necesitar deber preferir saber sentir vivir
  reporting_verb: creer pensar saber decir recordar suponer entender preguntar imaginar explicar
  wish: querer esperar necesitar preferir recomendar desear dudar aconsejar pedir sugerir permitir exigir
  like_gustar: gustar encantar doler interesar fascinar importar apetecer
  # Verbs about things in general, which are their object or, with a dative pronoun, their subject.
  attitude: amar odiar adorar detestar
  dative_attitude: gustar encantar fascinar interesar molestar
  takes_infinitive: '@modal @like_gustar @wish @reporting_verb @impersonal ser odiar amar significar incluir requerir'
  verb_with_object: tener hay haber beber comer tomar necesitar ser comprar querer dar hacer enseñar recibir ganar
  # Verbs after whose noun an adjective cannot describe the subject.
  describing_verb: ser tener hay gustar encantar
  personal_object: >-
    visitar ver llamar conocer ayudar amar invitar extrañar abrazar besar admirar respetar esperar buscar cuidar apoyar
    saludar enseñar escuchar describir recoger acompañar llevar dar preguntar agradecer abandonar felicitar perdonar
    encontrar mirar querer odiar impresionar inspirar motivar animar proteger salvar matar asustar molestar convencer
    despertar criar educar entrevistar contratar adorar apreciar oír recordar sorprender obedecer adoptar presentar
    atacar consolar defender entrenar rescatar perseguir telefonear alimentar engañar atraer entretener arrestar
    castigar regañar criticar insultar golpear lastimar juzgar ignorar interrumpir rechazar amenazar acusar culpar guiar
    secuestrar asesinar reconocer
  # Verbs that take "a" before an indefinite person too.
  always_personal_object: ayudar invitar abrazar saludar apoyar besar visitar entrevistar acompañar
  indirect_object: dar preguntar agradecer enseñar
  reflexive: >-
    levantar acostar duchar divertir relajar graduar mudar quejar enamorar arrepentir afeitar maquillar bañar concentrar
    sentar jubilar estresar desmayar emborrachar equivocar divorciar atrever
  often_reflexive: '@reflexive llamar sentir despertar quedar'
  # Verbs that link an adjective to the subject when they are reflexive.
  reflexive_copula: sentir poner quedar volver
  motion: ir viajar llegar volver regresar mudar venir
  intransitive: viajar trabajar dormir estudiar hablar sonreír reír llorar caminar nadar bailar correr llover
  # Verbs for which a relative "que" can only be the subject.
  without_object: ser estar vivir trabajar
  price_verb: costar pagar cobrar valer salir ser
  # Verbs that can provide for a length of time: "cocino para tres días".
  provision: comprar cocinar estar quedar
  # Verbs whose place is a location and not a destination.
  stationary: >-
    almorzar bailar cenar cocinar comer desayunar dormir estar estudiar nacer pescar quedar trabajar vivir jugar acampar
    alojar descansar esquiar merendar
  # Verbs whose subject is a person.
  pastime: >-
    aprender bailar beber caminar cantar cocinar comer comprar correr dibujar dormir escribir escuchar estudiar explorar
    hablar jugar leer mirar nadar pintar practicar tocar trabajar ver viajar visitar vivir descansar esquiar hornear
    pasear
  # Verbs whose object can be a clause with "que".
  takes_clause: creer pensar esperar saber opinar suponer significar descubrir

  # Adjectives
  prenominal: >-
    bueno buen malo mal gran grande nuevo viejo pequeño mejor peor mismo último primero primer segundo tercero tercer
    próximo único propio otro bonito largo hermoso diferente mayor verdadero medio poco mucho demás varios suficiente
    raro menudo menor numeroso
  colour: rojo azul verde negro blanco amarillo marrón gris morado rosado
  hair_adjective: largo corto rubio moreno castaño rizado liso lacio ondulado oscuro claro pelirrojo grande pequeño
  nationality: >-
    español inglés americano mexicano francés alemán italiano chino canadiense estadounidense británico argentino
    colombiano japonés coreano
  postnominal: '@colour @nationality favorito'
  preference: favorito preferido
  ordinal: próximo primer último siguiente
  # Adjectives that the form table also lists as nouns or participles.
  usual_adjective: >-
    @postnominal alto bajo bueno malo barato caro largo corto limpio frío nuevo lleno pequeño grande viejo rico joven
    mayor menor rubio moreno castaño divertido preferido activo dulce fuerte especial gordo delgado pasado rizado cómico
    famoso extranjero loco feo serio listo positivo negativo tímido casero salado guapo amable fresco ideal físico
    militar político público típico amigable antiguo blanco básico científico clásico criminal cultural dramático
    económico eléctrico enamorado europeo final general humano infantil local mágico moderno musical nacional nativo
    natural oscuro pelirrojo personal pobre práctico profesional romántico sabio sencillo soltero técnico universitario
    vegano vegetariano latino hispano asiático africano indio ruso griego seco cuadrado plano liso trabajador perezoso
    chistoso estudioso aventurero curioso extraño frito nocturno religioso creativo deportivo picante tropical elegante
    optimista realista independiente profundo secreto privado precioso perfecto adoptivo secundario primario sintético
    gráfico guatemalteco peruano cubano chileno venezolano filipino brasileño vietnamita tailandés irlandés original
    principal similar ácido amargo caliente capaz católico conservador federal fijo hispánico industrial liberal lindo
    malvado mental oficial particular pacífico semanal sucio tonto tradicional virtual culpable entero brillante civil
    atractivo interno escolar académico grueso crudo
  state: >-
    cansado enfermo contento ocupado preocupado enfadado enojado emocionado resfriado embarazada sentado perdido muerto
    estresado asustado acostumbrado enamorado dispuesto mareado agotado harto deprimido confundido agradecido divorciado
    frustrado aterrorizado decepcionado aliviado avergonzado equivocado motivado sorprendido satisfecho acostado
    aterrado interesado entusiasmado impresionado desilusionado atareado apurado
  # States that only people can be in.
  personal_state: >-
    contento enfermo emocionado enojado estresado preocupado dispuesto muerto embarazada enamorado aliviado avergonzado
    asustado enfadado deprimido decepcionado
  mood: triste nervioso aburrido listo
  feeling: '@state @mood feliz orgulloso'
  thing_state: cerrado abierto roto lleno vacío sucio mojado hinchado
  # Adjectives that can describe the subject from the end of a clause: "volvió a su casa feliz".
  manner: >-
    @mood feliz tranquilo vivo desnudo borracho descalzo despierto sano lento fuerte duro alto bajo barato caro libre
    atento exhausto
  trait: >-
    inteligente importante necesario posible imposible honesto responsable tímido creativo famoso extrovertido
    introvertido afortunado trabajador paciente atlético generoso talentoso ambicioso humilde leal estudioso competitivo
    religioso independiente amigable aventurero egoísta sociable popular valiente sincero artístico perezoso comprensivo
    inolvidable
  character: simpático cariñoso trabajador tímido generoso honesto extrovertido
  # Adjectives that describe a person, and so take the imperfect.
  appearance: alto bajo bonito delgado flaco gordo guapo hermoso moreno pequeño rubio
  judgement: importante necesario posible mejor probable imposible esencial normal bueno raro fundamental
  # Adjectives that an infinitive follows directly: "es difícil aprender".
  evaluation: '@judgement difícil fácil divertido caro barato común interesante útil peligroso agradable aburrido'

  # Nouns
  job: >-
    profesor estudiante médico doctor ingeniero abogado enfermero maestro camarero arquitecto dentista periodista
    cocinero programador escritor actor actriz científico veterinario psicólogo mesero diseñador bombero cantante
    artista terapeuta pediatra farmacéutico traductor contador consejero entrenador atleta bailarín cajero chef
    conductor director economista empresario fotógrafo gerente investigador pintor secretario vendedor voluntario
    biólogo cirujano carpintero bibliotecario luchador rapero comediante futbolista peluquero mecánico electricista
    fontanero plomero panadero taxista recepcionista agricultor granjero jardinero niñero compositor productor poeta
    novelista pianista guitarrista activista deportista tenista nadador instructor tutor psiquiatra nutricionista
    técnico intérprete funcionario contable dependiente
  # Nouns for a person that have a feminine and a plural, and agree after "ser".
  role: '@job amigo compañero jugador alumno'
  relation: amigo novio hermano compañero
  person: >-
    @job @nationality hermano hermanito hermanita amigo madre padre hijo esposo marido novio abuelo tío primo chico niño
    mujer hombre jefe mamá papá vecino persona compañero sobrino nieto muchacho alumno cliente adulto joven bebé policía
    gemelo familiar pariente bisabuelo cuñado suegro padrastro madrastra amiguito dueño empleado invitado jugador
    trabajador turista autor señor anciano adolescente abuelito colega paciente pasajero viajero visitante ciudadano
    inmigrante héroe líder presidente princesa príncipe rey reina soldado tatarabuelo abuelita ahijado nuera yerno
    hermanastro hermanastra hijastro exnovio prometido mellizo huésped dama caballero señorita desconocido enemigo
    ladrón protagonista aficionado seguidor espectador lector socio entrevistador
  collective: gente familia
  # Feminine nouns for people and animals of either sex.
  epicene: persona pareja mascota familia
  young: niño pequeño joven chico adolescente
  pet: perro gato mascota
  place: >-
    baño banco hotel restaurante estación aeropuerto museo farmacia hospital supermercado tienda playa parque biblioteca
    oficina escuela cine mercado universidad casa puerta ciudad centro cocina habitación gimnasio apartamento iglesia
    pueblo isla montaña lago país océano piscina cafetería lugar bar teatro estadio zoológico bosque río campo sala
    dormitorio edificio laboratorio colegio clínica discoteca templo castillo catedral plaza desierto jardín panadería
    librería sitio aula academia acuario aldea barrio cabaña campamento capilla cárcel carretera comedor comisaría
    consultorio cueva embajada fábrica facultad galería garaje gasolinera granja guardería hostal instituto lavandería
    mansión mezquita palacio parada patio peluquería preparatoria rancho recepción refugio salón selva sótano taller
    terraza valle vecindario volcán zoo
  event: >-
    boda clase concierto fiesta partido reunión festival funeral ceremonia conferencia cita entrevista evento graduación
    espectáculo
  # Nouns besides places that someone can be in.
  setting: trabajo clase año película programa serie equipo banda club ejército cama coche carro calle cuarto
  # Nouns that an infinitive defines: "mi sueño es viajar".
  plan: sueño meta objetivo plan pasatiempo vacaciones
  # Nouns that say what a subject is: "es una ciudad".
  classifier: >-
    @place actividad animal canción cosa deporte experiencia historia idea libro película problema familia pareja equipo
  thing: >-
    @pet libro llave maleta coche carro pasaporte teléfono mesa bolso ventana computadora mochila silla cama lámpara
    botella vaso plato bicicleta reloj cartera celular móvil refrigerador sofá llavero billetera gafas paraguas toalla
    ordenador televisor cuaderno lápiz bolígrafo taza chaqueta camisa zapato ascensor
  body_part: >-
    cabeza estómago espalda garganta pierna brazo pie mano diente ojo cara pelo rodilla cuello dedo tobillo muñeca codo
    hombro nariz cabello
  time_noun: >-
    @weekday día noche tarde mañana semana mes año vez hora minuto momento rato fin verano invierno primavera otoño
    trimestre semestre siglo época
  partitive: mayoría mitad resto grupo montón tipo tercio parte par número cantidad verdad docena serie
  mass_noun: >-
    gente tarea dinero tiempo comida ropa agua música hambre sed miedo sueño calor frío suerte leche derecho experiencia
    paciencia energía información amor personalidad
  # Words that a number in front of them does not count: "es para dos verdad".
  uncounted: '@adverb @vocative @mass_noun @exclamation verdad grado'
  generic_subject: >-
    @sport @language comida música vida educación familia gente perro gato pizza naturaleza salud tecnología pollo
    universidad escuela clima cultura historia ciencia amor amistad dinero deporte ejercicio playa persona animal niño
    estudiante hombre mujer chocolate helado café arte lectura política felicidad comunicación química biología
    psicología pasta fruta sushi taco hamburguesa verano invierno primavera otoño tarea matemáticas vacaciones película
    clase planta árbol verdura vegetal caballo idioma programa videojuego canción examen
  # Nouns that the form table also lists as adjectives or frequent verbs.
  usual_noun: >-
    animal música trabajo ayuda cena juego vino camino viaje almuerzo estudio cuenta pregunta cocina baile futuro
    deporte comida bebida helado pescado vestido ensalada tostada químico físico matemáticas gato perro mundo hombre
    tarde noche vegetal material interior exterior móvil récord uniforme inconveniente mamífero
  # Nouns with either gender, or whose gender is wrong in the form table.
  two_genders: >-
    mar radio capital cura policía guía orden frente corte cometa pendiente papa final margen azúcar arte internet
    modelo piloto testigo miembro soldado bebé defensa coma cólera editorial terminal sartén rosa naranja violeta lente
    juez jefe presidente cliente médico dj web tele pijama sauna maratón caza disco génesis escolta recluta vocal
    interlingua amazonas pilar microondas hematoma acompañante anagrama avestruz bocata champaña comandante concejal
    delta gobernante vodka zombi par manga enzima ex margarita rioja sirviente líder cría cercanías calor gallina pc
    genio caparazón asistente gerente casete sílice psicoanálisis portaaviones veleta gigante cookie salazón obstetra

tables:
  accented: {
    el: él, tu: tú, mi: mí, esta: está, estas: estás, mama: mamá, papa: papá, papas: papás, seria: sería,
    sabia: sabía, tenia: tenía, anos: años, mas: más, ingles: inglés }
  # Masculine and feminine singular, then masculine and feminine plural.
  paradigm: {
    el: el la los las, uno: un una unos unas, al: al a_la a_los a_las, del: del de_la de_los de_las,
    mío: mi mi mis mis, tuyo: tu tu tus tus, suyo: su su sus sus, alguno: algún alguna algunos algunas,
    ninguno: ningún ninguna ningunos ningunas, buen: buen buena buenos buenas, bueno: buen buena buenos buenas,
    mal: mal mala malos malas, malo: mal mala malos malas, gran: gran gran grandes grandes,
    todo: todo toda todos todas, primer: primer primera primeros primeras, tercer: tercer tercera terceros terceras }
  short_form: {
    bueno: buen, malo: mal, primero: primer, tercero: tercer, alguno: algún, ninguno: ningún, uno: un, grande: gran }
  other_gender: {
    uno: una, una: uno, algunos: algunas, algunas: algunos, muchos: muchas, muchas: muchos, varios: varias,
    varias: varios }
  infinitive_link: {
    ir: a, aprender: a, empezar: a, comenzar: a, ayudar: a, enseñar: a, invitar: a, tener: que, acabar: de, tratar: de,
    terminar: de, antes: de, después: de, ganas: de, oportunidad: de, listo: para, acostumbrado: a, volver: a,
    inspirar: a, motivar: a, animar: a, obligar: a, tender: a, atrever: a, dedicar: a, dispuesto: a, aspirar: a }
  # Verbs that are reflexive when this preposition follows them directly.
  reflexive_preposition: {
    casar: con, convertir: en, especializar: en, preocupar: por, preparar: para, enfocar: en, reunir: con,
    comunicar: con, acordar: de, despedir: de, alojar: en, hospedar: en, enterar: de, burlar: de, parecer: a }
  # Adjectives and participles that take "estar" when this preposition follows them.
  state_preposition: {
    seguro: de, orgulloso: de, rodear: de, cubrir: de, cubierto: de, lleno: de, relacionar: con, relacionado: con,
    basar: en, ubicar: en, situar: en, obsesionar: con, casado: con }
  imperfect_of_ser: { fui: era, fue: era, fuiste: eras, fuimos: éramos, fueron: eran }
  prepositional: { yo: mí, tú: ti, me: mí, te: ti }
  with_pronoun: {
    mí: conmigo, mi: conmigo, yo: conmigo, me: conmigo, ti: contigo, tú: contigo, te: contigo, migo: conmigo,
    tigo: contigo }
  subject_pronoun: {
    mí: yo, ti: tú, me: yo, mi: yo }
  uncontracted: { al: a, del: de }
  clitic_form: {
    mi: me, mí: me, ti: te, él: lo, ella: la, ellos: los, ellas: las, tú: te }
  reflexive_form: { me: me, te: te, le: se, nos: nos, les: se }
  dative_form: { lo: le, la: le, los: les, las: les }
  noun_form: {
    trabaja: trabajo, trabajar: trabajo, trabajas: trabajos, estudias: estudios, sonríe: sonrisa, viaja: viaje,
    viajo: viaje, viajas: viajes, juega: juego, juegas: juegos, almuerza: almuerzo, desayuna: desayuno }
  neuter: { esto: este, eso: ese }
  irregular_first: {
    sabo: sé, teno: tengo, tieno: tengo, haco: hago, pono: pongo, salo: salgo, conoco: conozco, veno: vengo,
    vieno: vengo, deco: digo, dico: digo, trao: traigo, conduco: conduzco, traduco: traduzco, pareco: parezco }
  stem_change: {
    quero: quiero, quere: quiere, queren: quieren, pode: puede, poden: pueden, dormo: duermo, dormes: duermes,
    dorme: duerme, dormen: duermen, prefero: prefiero, preferio: prefiero, preferes: prefieres, prefere: prefiere,
    entendo: entiendo, entende: entiende, pensa: piensa, pensan: piensan, empeza: empieza, empezan: empiezan,
    volvo: vuelvo, volve: vuelve, juga: juega, jugan: juegan, tene: tiene, tenen: tienen, cerra: cierra,
    cerran: cierran, dole: duele, dolen: duelen, costan: cuestan, recorda: recuerda, encontra: encuentra, pede: pide,
    repeto: repito, vene: viene, llove: llueve, quieremos: queremos, puedemos: podemos, tienemos: tenemos,
    duermimos: dormimos, juegamos: jugamos, piensamos: pensamos, prefierimos: preferimos, entiendemos: entendemos,
    vuelvemos: volvemos, empiezamos: empezamos, vienimos: venimos }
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
    saliremos: saldremos, veniré: vendré, venirá: vendrá, deciré: diré, poneré: pondré, saberé: sabré, quereré: querré }
  irregular_comparative: {
    bueno: mejor, buena: mejor, buenos: mejores, buenas: mejores, malo: peor, mala: peor, malos: peores, malas: peores }
  greeting: { días: buenos, tardes: buenas, noches: buenas }
  negative_word: { algo: nada, alguien: nadie }
  invented_word: {
    significante: significativo, problemo: problema, problemos: problemas, populación: población, attención: atención,
    ticketo: billete, realístico: realista, optimístico: optimista, turisto: turista, dentisto: dentista,
    estudianta: estudiante, estudianto: estudiante, inteligenta: inteligente, interesanta: interesante,
    importanta: importante, granda: grande, grando: grande, verda: verde, feliza: feliz, tranquil: tranquilo,
    cuatros: cuatro }
  # English words that slip into Spanish sentences.
  english_word: {
    is: es, my: mi, in: en, or: o, and: y, with: con, major: mejor, person: persona }
  excited: { excitado: emocionado, excitada: emocionada, excitados: emocionados, excitadas: emocionadas }
  # The preposition that follows a word, and the mistaken ones. "_" is the mistake of using none.
  preposition_after:
    depender: de, not en sobre
    soñar: con, not de sobre
    enamorar: de, not con
    enamorado: de, not con
    emocionado: por, not para sobre
    agradecido: por, not para sobre
    preocupar: por, not sobre para
    preocupado: por, not sobre para
    interesado: en, not de sobre
    orgulloso: de, not sobre
    asistir: a, not _
    debajo: de, not _
    detrás: de, not _
    cerca: de, not con
    similar: a, not que con
    confiar: en, not de
    participar: en, not a
    insistir: en, not de
    especializar: en, not de
    lleno: de, not con
    miedo: de, not sobre
    consistir: en, not de
    casado: con, not a
    cubierto: de, not en
    pasión: por, not para
    lejos: de, not con
    concentrar: en, not a sobre
    responsable: de, not para
    interés: en, not sobre
    acostumbrado: a, not con
    parecido: a, not con
    cansado: de, not sobre
    nervioso: por, not sobre
    estresado: por, not sobre
