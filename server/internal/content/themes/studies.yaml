titles:
  en: Studying
  es: Los estudios
picture: books
hue: secondary
level: A2
position: 170
entries:
  - key: course
    level: A2
    en:
      term: course
      example: I am taking a cooking course.
      definition: a series of lessons
    es:
      term: el curso
      example: Estoy haciendo un curso de cocina.
      definition: serie de clases sobre un tema
    translations: { fr: le cours, de: der Kurs, it: il corso, pt: o curso }
  - key: level
    level: A2
    en:
      term: level
      example: This course has three levels.
      definition: how good or advanced someone is
    es:
      term: el nivel
      example: Este curso tiene tres niveles.
      definition: grado de conocimiento de alguien
    translations: { fr: le niveau, de: das Niveau, it: il livello, pt: o nível }
  - key: basic
    level: A2
    en:
      term: basic / elementary
      example: It is a basic computer course.
      definition: simple and for beginners
    es:
      term: básico
      example: Es un curso básico de informática.
      definition: sencillo y para principiantes
    translations: { fr: élémentaire, de: grundlegend, it: di base, pt: básico }
  - key: grade
    level: A2
    en:
      term: grade
      example: I got a good grade on the test.
      definition: the score that a teacher gives your work
    es:
      term: la nota / la calificación
      example: Saqué una buena nota en el examen.
      definition: puntuación que un profesor da a tu trabajo
    translations: { fr: la note, de: die Note, it: il voto, pt: a nota }
  - key: pass
    level: A2
    en:
      term: to pass (a test)
      example: I need to pass this test.
      definition: to do well enough in an exam
    es:
      term: aprobar
      example: Necesito aprobar este examen.
      definition: tener un resultado suficiente en un examen
    translations: { fr: réussir (un examen), de: bestehen, it: superare (un esame), pt: passar (em uma prova) }
  - key: result
    level: A2
    en:
      term: result
      example: Tomorrow we get the results.
      definition: what you get at the end of a test or a game
    es:
      term: el resultado
      example: Mañana recibimos los resultados.
      definition: lo que se obtiene al final de una prueba
    translations: { fr: le résultat, de: das Ergebnis, it: il risultato, pt: o resultado }
  - key: mistake
    level: A2
    picture: cross-mark
    en:
      term: mistake
      example: I only made one mistake.
      definition: something that is done wrong
    es:
      term: el error
      example: Solo cometí un error.
      definition: algo que está mal hecho
    translations: { fr: l'erreur, de: der Fehler, it: l'errore, pt: o erro }
  - key: science
    level: A2
    picture: test-tube
    en:
      term: science
      example: Science explains how the world works.
      definition: the study of nature through experiments
    es:
      term: la ciencia
      example: La ciencia explica cómo funciona el mundo.
      definition: estudio de la naturaleza con experimentos
    translations: { fr: la science, de: die Wissenschaft, it: la scienza, pt: a ciência }
  - key: math
    level: A2
    picture: abacus
    en:
      term: math / maths
      example: I am good at math.
      definition: the study of numbers
    es:
      term: las matemáticas
      example: Soy bueno en matemáticas.
      definition: estudio de los números
    translations: { fr: les mathématiques, de: die Mathematik, it: la matematica, pt: a matemática }
  - key: history
    level: A2
    en:
      term: history
      example: I study the history of Mexico.
      definition: the study of the past
    es:
      term: la historia (del pasado)
      example: Estudio la historia de México.
      definition: estudio de lo que ocurrió hace tiempo
    translations: { fr: l'histoire, de: die Geschichte, it: la storia, pt: a história }
  - key: grammar
    level: A2
    en:
      term: grammar
      example: German grammar is difficult.
      definition: the rules of a language
    es:
      term: la gramática
      example: La gramática alemana es difícil.
      definition: las reglas de un idioma
    translations: { fr: la grammaire, de: die Grammatik, it: la grammatica, pt: a gramática }
  - key: reading
    level: A2
    picture: open-book
    en:
      term: reading
      example: Reading helps you learn words.
      definition: the activity of looking at and understanding texts
    es:
      term: la lectura
      example: La lectura te ayuda a aprender palabras.
      definition: actividad de leer
    translations: { fr: la lecture, de: das Lesen, it: la lettura, pt: a leitura }
  - key: reader
    level: A2
    en:
      term: reader
      example: This book is for young readers.
      definition: a person who spends time with books
    es:
      term: el lector / la lectora
      example: Este libro es para lectores jóvenes.
      definition: persona que lee
    translations: { fr: le lecteur / la lectrice, de: der Leser / die Leserin, it: il lettore / la lettrice, pt: o leitor / a leitora }
  - key: text
    level: A2
    en:
      term: text
      example: Read the text twice.
      definition: a piece of writing
    es:
      term: el texto
      example: Lee el texto dos veces.
      definition: conjunto de frases escritas
    translations: { fr: le texte, de: der Text, it: il testo, pt: o texto }
  - key: paragraph
    level: A2
    en:
      term: paragraph
      example: The answer is in the second paragraph.
      definition: a group of sentences that starts on a new line
    es:
      term: el párrafo
      example: La respuesta está en el segundo párrafo.
      definition: grupo de frases que empieza en una línea nueva
    translations: { fr: le paragraphe, de: der Absatz, it: il paragrafo, pt: o parágrafo }
  - key: section
    level: A2
    en:
      term: section
      example: The test has three sections.
      definition: one of the parts of something larger
    es:
      term: la sección
      example: El examen tiene tres secciones.
      definition: cada parte en que se divide algo
    translations: { fr: la section, de: der Abschnitt, it: la sezione, pt: a seção }
  - key: note
    level: A2
    picture: memo
    en:
      term: note
      example: Can you lend me your notes?
      definition: something that you write down to remember it
    es:
      term: el apunte
      example: ¿Me prestas tus apuntes?
      definition: lo que escribes en clase para recordarlo
    translations: { fr: la note de cours, de: die Notiz, it: l'appunto, pt: a anotação }
  - key: copy
    level: A2
    en:
      term: copy
      example: I need a copy of this page.
      definition: a thing made to be the same as another
    es:
      term: la copia
      example: Necesito una copia de esta página.
      definition: reproducción exacta de algo
    translations: { fr: la copie, de: die Kopie, it: la copia, pt: a cópia }
  - key: point
    level: A2
    en:
      term: point
      example: Each answer is worth one point.
      definition: a unit of a score
    es:
      term: el punto
      example: Cada respuesta vale un punto.
      definition: unidad para contar en un examen o un juego
    translations: { fr: le point, de: der Punkt, it: il punto, pt: o ponto }
  - key: be_worth
    level: A2
    en:
      term: to be worth
      example: These questions are worth five points.
      definition: to have a certain value
    es:
      term: valer
      example: Estas preguntas valen cinco puntos.
      definition: tener cierto valor o precio
    translations: { fr: valoir, de: wert sein, it: valere, pt: valer }
  - key: sum
    level: A2
    en:
      term: sum
      example: The sum of two and three is five.
      definition: the total of several numbers
    es:
      term: la suma
      example: La suma de dos y tres es cinco.
      definition: total de varios números
    translations: { fr: la somme, de: die Summe, it: la somma, pt: a soma }
  - key: quarter
    level: A2
    en:
      term: quarter
      example: The break lasts a quarter of an hour.
      definition: one of four equal parts
    es:
      term: el cuarto
      example: El descanso dura un cuarto de hora.
      definition: una de cuatro partes iguales
    translations: { fr: le quart, de: das Viertel, it: il quarto, pt: o quarto }
  - key: circle
    level: A2
    picture: hollow-red-circle
    en:
      term: circle
      example: Draw a circle on the paper.
      definition: a round shape
    es:
      term: el círculo
      example: Dibuja un círculo en el papel.
      definition: figura redonda
    translations: { fr: le cercle, de: der Kreis, it: il cerchio, pt: o círculo }
  - key: middle
    level: A2
    en:
      term: middle
      example: Write your name in the middle.
      definition: the center of something
    es:
      term: el medio
      example: Escribe tu nombre en el medio.
      definition: parte central de algo
    translations: { fr: le milieu, de: die Mitte, it: il mezzo, pt: o meio }
  - key: order
    level: A2
    en:
      term: order
      example: Put the words in order.
      definition: the way things follow one another
    es:
      term: el orden
      example: Pon las palabras en orden.
      definition: manera en que unas cosas siguen a otras
    translations: { fr: l'ordre, de: die Reihenfolge, it: l'ordine, pt: a ordem }
  - key: following
    level: A2
    en:
      term: following
      example: Answer the following questions.
      definition: coming next
    es:
      term: siguiente
      example: Responde a las siguientes preguntas.
      definition: que viene después
    translations: { fr: suivant, de: folgend, it: seguente, pt: seguinte }
  - key: blank
    level: A2
    en:
      term: blank
      example: I left the last page blank.
      definition: with nothing written on it
    es:
      term: en blanco
      example: Dejé la última página en blanco.
      definition: sin nada escrito
    translations: { fr: vierge, de: unbeschrieben, it: in bianco, pt: em branco }
  - key: attention
    level: A2
    en:
      term: attention
      example: Thank you for your attention.
      definition: the act of listening or looking carefully
    es:
      term: la atención
      example: Gracias por su atención.
      definition: interés que pones al escuchar o mirar
    translations: { fr: l'attention, de: die Aufmerksamkeit, it: l'attenzione, pt: a atenção }
  - key: general
    level: A2
    en:
      term: general
      example: I understand the general idea.
      definition: about the whole, not the details
    es:
      term: general
      example: Entiendo la idea general.
      definition: del conjunto, no de los detalles
    translations: { fr: général, de: allgemein, it: generale, pt: geral }
  - key: sense
    level: A2
    en:
      term: sense
      example: This sentence makes no sense.
      definition: a meaning that can be understood
    es:
      term: el sentido
      example: Esta frase no tiene sentido.
      definition: significado que se puede entender
    translations: { fr: le sens, de: der Sinn, it: il senso, pt: o sentido }
  - key: underline
    level: A2
    en:
      term: to underline
      example: Underline the new words.
      definition: to draw a stroke below a word
    es:
      term: subrayar
      example: Subraya las palabras nuevas.
      definition: hacer una línea debajo de una palabra
    translations: { fr: souligner, de: unterstreichen, it: sottolineare, pt: sublinhar }
  - key: review
    level: A2
    en:
      term: to review
      example: I have to review the verbs.
      definition: to study something again
    es:
      term: repasar
      example: Tengo que repasar los verbos.
      definition: estudiar algo otra vez
    translations: { fr: réviser, de: wiederholen, it: ripassare, pt: revisar }
  - key: solve
    level: A2
    en:
      term: to solve
      example: I can't solve this problem.
      definition: to find the answer to a problem
    es:
      term: resolver
      example: No puedo resolver este problema.
      definition: encontrar la solución
    translations: { fr: résoudre, de: lösen, it: risolvere, pt: resolver }
  - key: focus
    level: A2
    en:
      term: to focus
      example: I can't focus with this noise.
      definition: to give all your attention to one thing
    es:
      term: concentrarse
      example: No puedo concentrarme con este ruido.
      definition: poner toda la atención en algo
    translations: { fr: se concentrer, de: sich konzentrieren, it: concentrarsi, pt: concentrar-se }
