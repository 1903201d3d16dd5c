titles:
  en: Talking like a critic
  es: Hablar como un crítico
picture: framed-picture
hue: secondary
level: C1
position: 70
entries:
  - key: screenwriter
    level: C1
    en:
      term: screenwriter
      example: The screenwriter changed the ending.
      definition: a person who writes the story and dialogue of a movie
    es:
      term: el guionista / la guionista
      example: El guionista cambió el final.
      definition: persona que escribe la historia y los diálogos de una película
    translations: { fr: le scénariste, de: der Drehbuchautor, it: lo sceneggiatore, pt: o roteirista }
  - key: cast
    level: C1
    en:
      term: cast
      example: The movie has an excellent cast.
      definition: all the actors in a movie or play
    es:
      term: el reparto / el elenco
      example: La película tiene un reparto excelente.
      definition: conjunto de actores de una película o una obra
    translations: { fr: la distribution, de: die Besetzung, it: il cast, pt: o elenco }
  - key: protagonist
    level: C1
    en:
      term: protagonist
      example: The protagonist is a retired detective.
      definition: the main character of a story
    es:
      term: el protagonista / la protagonista
      example: El protagonista es un detective jubilado.
      definition: personaje principal de una historia
    translations: { fr: le protagoniste, de: die Hauptfigur, it: il protagonista, pt: o protagonista }
  - key: sequel
    level: C1
    en:
      term: sequel
      example: The sequel is better than the original.
      definition: a movie or book that continues an earlier one
    es:
      term: la secuela
      example: La secuela es mejor que la original.
      definition: película o libro que continúa otro anterior
    translations: { fr: la suite, de: die Fortsetzung, it: il seguito, pt: a sequência }
  - key: blockbuster
    level: C1
    en:
      term: blockbuster
      example: Nobody expected it to be a blockbuster.
      definition: a movie that sells a huge number of tickets
    es:
      term: el éxito de taquilla
      example: Nadie esperaba que fuera un éxito de taquilla.
      definition: película que vende muchísimas entradas
    translations: { fr: le film à grand succès, de: der Kassenschlager, it: il campione d'incassi, pt: o sucesso de bilheteria }
  - key: soundtrack
    level: C1
    en:
      term: soundtrack
      example: The soundtrack won an award.
      definition: the music of a movie
    es:
      term: la banda sonora
      example: La banda sonora ganó un premio.
      definition: música de una película
    translations: { fr: la bande originale, de: die Filmmusik, it: la colonna sonora, pt: a trilha sonora }
  - key: dubbing
    level: C1
    en:
      term: dubbing
      example: I prefer subtitles to dubbing.
      definition: the replacing of actors' voices with others in another language
    es:
      term: el doblaje
      example: Prefiero los subtítulos al doblaje.
      definition: sustitución de las voces de los actores por otras en otro idioma
    translations: { fr: le doublage, de: die Synchronisation, it: il doppiaggio, pt: a dublagem }
  - key: synopsis
    level: C1
    en:
      term: synopsis
      example: The synopsis reveals too much.
      definition: a short summary of a story
    es:
      term: la sinopsis
      example: La sinopsis revela demasiado.
      definition: resumen breve de una obra
    translations: { fr: le synopsis, de: die Inhaltsangabe, it: la sinossi, pt: a sinopse }
  - key: twist
    level: C1
    en:
      term: twist
      example: The story has an unexpected twist.
      definition: a surprising change in a story
    es:
      term: el giro
      example: La historia tiene un giro inesperado.
      definition: cambio sorprendente en una historia
    translations: { fr: le rebondissement, de: die Wendung, it: il colpo di scena, pt: a reviravolta }
  - key: climax
    level: C1
    en:
      term: climax
      example: The play reaches its climax in the third act.
      definition: the most intense moment of a story
    es:
      term: el clímax
      example: La obra alcanza su clímax en el tercer acto.
      definition: momento más intenso de una historia
    translations: { fr: le point culminant, de: der Höhepunkt, it: il culmine, pt: o clímax }
  - key: playwright
    level: C1
    en:
      term: playwright
      example: Lorca was a poet and playwright.
      definition: a person who writes for the theater
    es:
      term: el dramaturgo / la dramaturga
      example: Lorca fue poeta y dramaturgo.
      definition: persona que escribe obras de teatro
    translations: { fr: le dramaturge, de: der Dramatiker, it: il drammaturgo, pt: o dramaturgo }
  - key: repertoire
    level: C1
    en:
      term: repertoire
      example: The pianist has a wide repertoire.
      definition: all the works that an artist can perform
    es:
      term: el repertorio
      example: La pianista tiene un amplio repertorio.
      definition: conjunto de obras que un artista tiene preparadas
    translations: { fr: le répertoire, de: das Repertoire, it: il repertorio, pt: o repertório }
  - key: sketch
    level: C1
    en:
      term: sketch
      example: First she makes a sketch in pencil.
      definition: a quick drawing made before the final work
    es:
      term: el boceto
      example: Primero hace un boceto a lápiz.
      definition: dibujo rápido previo a la obra definitiva
    translations: { fr: le croquis, de: die Skizze, it: lo schizzo, pt: o esboço }
  - key: canvas
    level: C1
    en:
      term: canvas
      example: He paints directly on the canvas.
      definition: the strong cloth that artists paint on
    es:
      term: el lienzo
      example: Pinta directamente sobre el lienzo.
      definition: tela preparada para pintar sobre ella
    translations: { fr: la toile, de: die Leinwand, it: la tela, pt: a tela }
  - key: still_life
    level: C1
    en:
      term: still life
      example: It is a still life with fruit and flowers.
      definition: a painting of objects such as food or vases
    es:
      term: la naturaleza muerta / el bodegón
      example: Es una naturaleza muerta con frutas y flores.
      definition: cuadro que representa objetos, como alimentos o jarrones
    translations: { fr: la nature morte, de: das Stillleben, it: la natura morta, pt: a natureza-morta }
  - key: irony
    level: C1
    en:
      term: irony
      example: The novel is full of irony.
      definition: humor that says the opposite of what is meant
    es:
      term: la ironía
      example: La novela está llena de ironía.
      definition: burla fina que dice lo contrario de lo que se piensa
    translations: { fr: l'ironie, de: die Ironie, it: l'ironia, pt: a ironia }
  - key: pioneer
    level: C1
    en:
      term: pioneer
      example: He was a pioneer of silent film.
      definition: one of the first people to do something
    es:
      term: el pionero / la pionera
      example: Fue un pionero del cine mudo.
      definition: una de las primeras personas en hacer algo
    translations: { fr: le pionnier, de: der Pionier, it: il pioniere, pt: o pioneiro }
  - key: renown
    level: C1
    en:
      term: renown
      example: She is an artist of international renown.
      definition: fame and respect
    es:
      term: el renombre
      example: Es una artista de renombre internacional.
      definition: fama y prestigio
    translations: { fr: la renommée, de: das Ansehen, it: la fama, pt: o renome }
  - key: portray
    level: C1
    en:
      term: to portray
      example: The film portrays life in the countryside.
      definition: to show or describe in a work of art
    es:
      term: retratar
      example: La película retrata la vida en el campo.
      definition: mostrar o describir en una obra
    translations: { fr: dépeindre, de: darstellen, it: ritrarre, pt: retratar }
  - key: evoke
    level: C1
    en:
      term: to evoke
      example: The music evokes memories of childhood.
      definition: to bring a memory or feeling to mind
    es:
      term: evocar
      example: La música evoca recuerdos de la infancia.
      definition: traer algo a la memoria
    translations: { fr: évoquer, de: wachrufen, it: evocare, pt: evocar }
  - key: convey
    level: C1
    en:
      term: to convey
      example: Her paintings convey calm.
      definition: to communicate a feeling or idea
    es:
      term: transmitir
      example: Sus cuadros transmiten calma.
      definition: comunicar un sentimiento o una idea
    translations: { fr: transmettre, de: vermitteln, it: trasmettere, pt: transmitir }
  - key: captivate
    level: C1
    en:
      term: to captivate
      example: Her voice captivated the audience.
      definition: to hold someone's attention completely
    es:
      term: cautivar
      example: Su voz cautivó al público.
      definition: atraer por completo la atención de alguien
    translations: { fr: captiver, de: fesseln, it: affascinare, pt: cativar }
  - key: praise
    level: C1
    en:
      term: to praise
      example: The critics praised his performance.
      definition: to say that something is very good
    es:
      term: elogiar
      example: Los críticos elogiaron su actuación.
      definition: decir que algo es muy bueno
    translations: { fr: faire l'éloge de, de: loben, it: elogiare, pt: elogiar }
  - key: poignant
    level: C1
    en:
      term: poignant
      example: It is a poignant story about old age.
      definition: causing a deep feeling of sadness or tenderness
    es:
      term: conmovedor
      example: Es un relato conmovedor sobre la vejez.
      definition: que produce una honda emoción
    translations: { fr: poignant, de: ergreifend, it: commovente, pt: comovente }
  - key: avant_garde
    level: C1
    en:
      term: avant-garde
      example: The museum has an avant-garde design.
      definition: very new and experimental in style
    es:
      term: vanguardista
      example: El museo tiene un diseño vanguardista.
      definition: de estilo muy nuevo y experimental
    translations: { fr: avant-gardiste, de: avantgardistisch, it: d'avanguardia, pt: vanguardista }
  - key: gruesome
    level: C1
    en:
      term: gruesome
      example: The book describes a gruesome crime.
      definition: horrible because of its violence and blood
    es:
      term: macabro / truculento
      example: El libro describe un crimen macabro.
      definition: que horroriza por su crueldad
    translations: { fr: macabre, de: grausig, it: raccapricciante, pt: macabro }
  - key: tedious
    level: C1
    en:
      term: tedious
      example: The second act is long and tedious.
      definition: boring and slow
    es:
      term: tedioso
      example: El segundo acto es largo y tedioso.
      definition: aburrido y pesado
    translations: { fr: fastidieux, de: ermüdend, it: tedioso, pt: tedioso }
  - key: far_fetched
    level: C1
    en:
      term: far-fetched
      example: The plot is rather far-fetched.
      definition: very hard to believe
    es:
      term: inverosímil
      example: La trama es bastante inverosímil.
      definition: muy difícil de creer
    translations: { fr: invraisemblable, de: weit hergeholt, it: inverosimile, pt: inverossímil }
  - key: subtle
    level: C1
    en:
      term: subtle
      example: Her humor is very subtle.
      definition: delicate and not obvious
    es:
      term: sutil
      example: Su humor es muy sutil.
      definition: delicado y poco evidente
    translations: { fr: subtil, de: subtil, it: sottile, pt: sutil }
  - key: scathing
    level: C1
    en:
      term: scathing
      example: He wrote a scathing review.
      definition: criticizing in a sharp and cruel way
    es:
      term: mordaz
      example: Escribió una crítica mordaz.
      definition: que critica de forma aguda y cruel
    translations: { fr: cinglant, de: bissig, it: mordace, pt: mordaz }
