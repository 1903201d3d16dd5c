titles:
  en: In class
  es: En clase
picture: school
hue: primary
level: A1
position: 140
entries:
  - key: teacher
    level: A1
    picture: teacher
    en:
      term: teacher
      example: My teacher is from Colombia.
      definition: a person who gives classes
    es:
      term: el profesor / la profesora
      example: Mi profesor es de Colombia.
      definition: persona que da clases
    translations: { fr: le professeur / la professeure, de: der Lehrer / die Lehrerin, it: l'insegnante, pt: o professor / a professora }
  - key: student
    level: A1
    picture: student
    en:
      term: student
      example: There is a new student in class.
      definition: a person who learns at a school or college
    es:
      term: el estudiante / la estudiante
      example: Hay un estudiante nuevo en clase.
      definition: persona que aprende en una escuela o universidad
    translations: { fr: l'étudiant / l'étudiante, de: der Student / die Studentin, it: lo studente / la studentessa, pt: o estudante / a estudante }
  - key: class
    level: A1
    en:
      term: class
      example: I have class at ten.
      definition: a time when a group learns with a teacher
    es:
      term: la clase
      example: Tengo clase a las diez.
      definition: tiempo en que un grupo aprende con un profesor
    translations: { fr: le cours, de: der Unterricht, it: la lezione, pt: a aula }
  - key: classroom
    level: A1
    en:
      term: classroom
      example: The classroom has three windows.
      definition: a place in a school where lessons happen
    es:
      term: el aula / el salón de clases
      example: El aula tiene tres ventanas.
      definition: sala de una escuela donde se enseña
    translations: { fr: la salle de classe, de: das Klassenzimmer, it: l'aula, pt: a sala de aula }
  - key: classmate
    level: A1
    en:
      term: classmate
      example: Pedro is my classmate.
      definition: a person who studies in your group
    es:
      term: el compañero de clase
      example: Pedro es mi compañero de clase.
      definition: persona que estudia en tu mismo grupo
    translations: { fr: le camarade de classe, de: der Mitschüler, it: il compagno di classe, pt: o colega de turma }
  - key: lesson
    level: A1
    en:
      term: lesson
      example: Today we start lesson five.
      definition: one part of a course or a course book
    es:
      term: la lección
      example: Hoy empezamos la lección cinco.
      definition: cada parte de un curso o de un libro de texto
    translations: { fr: la leçon, de: die Lektion, it: la lezione (di un libro), pt: a lição }
  - key: homework
    level: A1
    en:
      term: homework
      example: I do my homework in the afternoon.
      definition: exercises that you do after school
    es:
      term: los deberes / la tarea
      example: Hago los deberes por la tarde.
      definition: ejercicios de la escuela que se hacen en casa
    translations: { fr: les devoirs, de: die Hausaufgaben, it: i compiti, pt: o dever de casa }
  - key: test
    level: A1
    en:
      term: test / exam
      example: I have a test tomorrow.
      definition: questions that check what you know
    es:
      term: el examen
      example: Mañana tengo un examen.
      definition: prueba para ver cuánto sabes
    translations: { fr: l'examen, de: die Prüfung, it: l'esame, pt: a prova }
  - key: question
    level: A1
    picture: red-question-mark
    en:
      term: question
      example: I have a question.
      definition: something that you ask
    es:
      term: la pregunta
      example: Tengo una pregunta.
      definition: lo que dices para pedir información
    translations: { fr: la question, de: die Frage, it: la domanda, pt: a pergunta }
  - key: answer
    level: A1
    en:
      term: answer
      example: I know the answer.
      definition: what you say when someone asks you something
    es:
      term: la respuesta
      example: Sé la respuesta.
      definition: lo que dices cuando alguien te pregunta algo
    translations: { fr: la réponse, de: die Antwort, it: la risposta, pt: a resposta }
  - key: correct
    level: A1
    picture: check-mark-button
    en:
      term: correct
      example: Your answer is correct.
      definition: without mistakes
    es:
      term: correcto
      example: Tu respuesta es correcta.
      definition: sin errores
    translations: { fr: correct, de: richtig, it: corretto, pt: correto }
  - key: word
    level: A1
    en:
      term: word
      example: I learn ten words a day.
      definition: a group of letters with a meaning
    es:
      term: la palabra
      example: Aprendo diez palabras al día.
      definition: grupo de letras con un significado
    translations: { fr: le mot, de: das Wort, it: la parola, pt: a palavra }
  - key: letter
    level: A1
    picture: input-latin-letters
    en:
      term: letter
      example: My name has four letters.
      definition: a sign of the alphabet
    es:
      term: la letra
      example: Mi nombre tiene cuatro letras.
      definition: cada signo del alfabeto
    translations: { fr: la lettre, de: der Buchstabe, it: la lettera, pt: a letra }
  - key: sentence
    level: A1
    en:
      term: sentence
      example: Read the first sentence.
      definition: a group of words that gives a full idea
    es:
      term: la frase
      example: Lee la primera frase.
      definition: grupo de palabras que expresa una idea
    translations: { fr: la phrase, de: der Satz, it: la frase, pt: a frase }
  - key: page
    level: A1
    picture: page-facing-up
    en:
      term: page
      example: Open the book to page ten.
      definition: one side of a sheet in a book
    es:
      term: la página
      example: Abre el libro en la página diez.
      definition: cada lado de una hoja de un libro
    translations: { fr: la page, de: die Seite, it: la pagina, pt: a página }
  - key: example
    level: A1
    en:
      term: example
      example: Can you give me an example?
      definition: one case that helps to explain an idea
    es:
      term: el ejemplo
      example: ¿Puedes darme un ejemplo?
      definition: caso que ayuda a explicar una idea
    translations: { fr: l'exemple, de: das Beispiel, it: l'esempio, pt: o exemplo }
  - key: paper
    level: A1
    en:
      term: paper
      example: I need paper to draw.
      definition: the thin material that you write on
    es:
      term: el papel
      example: Necesito papel para dibujar.
      definition: material fino sobre el que se escribe
    translations: { fr: le papier, de: das Papier, it: la carta, pt: o papel }
  - key: pen
    level: A1
    picture: pen
    en:
      term: pen
      example: Do you have a blue pen?
      definition: a thing for writing with ink
    es:
      term: el bolígrafo / la pluma
      example: ¿Tienes un bolígrafo azul?
      definition: objeto para escribir con tinta
    translations: { fr: le stylo, de: der Kugelschreiber, it: la penna, pt: a caneta }
  - key: pencil
    level: A1
    picture: pencil
    en:
      term: pencil
      example: I draw with a pencil.
      definition: a wooden stick for writing and drawing
    es:
      term: el lápiz
      example: Dibujo con un lápiz.
      definition: objeto de madera para escribir y dibujar
    translations: { fr: le crayon, de: der Bleistift, it: la matita, pt: o lápis }
  - key: notebook
    level: A1
    picture: notebook
    en:
      term: notebook
      example: I write the new words in my notebook.
      definition: a set of empty pages to write in
    es:
      term: el cuaderno
      example: Escribo las palabras nuevas en mi cuaderno.
      definition: conjunto de hojas unidas para escribir
    translations: { fr: le cahier, de: das Heft, it: il quaderno, pt: o caderno }
  - key: dictionary
    level: A1
    en:
      term: dictionary
      example: This word is not in the dictionary.
      definition: a book that explains words
    es:
      term: el diccionario
      example: Esta palabra no está en el diccionario.
      definition: libro que explica las palabras
    translations: { fr: le dictionnaire, de: das Wörterbuch, it: il dizionario, pt: o dicionário }
  - key: desk
    level: A1
    en:
      term: desk
      example: The book is on my desk.
      definition: a table for working or studying
    es:
      term: el escritorio
      example: El libro está en mi escritorio.
      definition: mesa para trabajar o estudiar
    translations: { fr: le bureau, de: der Schreibtisch, it: la scrivania, pt: a escrivaninha }
  - key: board
    level: A1
    en:
      term: board
      example: The teacher writes on the board.
      definition: the flat surface on a classroom wall for writing
    es:
      term: la pizarra / el pizarrón
      example: La profesora escribe en la pizarra.
      definition: superficie en la pared del aula donde se escribe
    translations: { fr: le tableau, de: die Tafel, it: la lavagna, pt: o quadro }
  - key: backpack
    level: A1
    picture: backpack
    en:
      term: backpack
      example: My books are in the backpack.
      definition: a bag that you carry on your shoulders
    es:
      term: la mochila
      example: Mis libros están en la mochila.
      definition: bolsa que se lleva en la espalda
    translations: { fr: le sac à dos, de: der Rucksack, it: lo zaino, pt: a mochila }
  - key: study
    level: A1
    en:
      term: to study
      example: I study in the library.
      definition: to spend time learning
    es:
      term: estudiar
      example: Estudio en la biblioteca.
      definition: dedicar tiempo a aprender
    translations: { fr: étudier, de: lernen, it: studiare, pt: estudar }
  - key: teach
    level: A1
    en:
      term: to teach
      example: My mother teaches music.
      definition: to help someone to learn
    es:
      term: enseñar
      example: Mi madre enseña música.
      definition: ayudar a alguien a aprender
    translations: { fr: enseigner, de: unterrichten, it: insegnare, pt: ensinar }
  - key: ask
    level: A1
    picture: person-raising-hand
    en:
      term: to ask
      example: Can I ask something?
      definition: to say something to get information
    es:
      term: preguntar
      example: ¿Puedo preguntar algo?
      definition: pedir una información
    translations: { fr: demander, de: fragen, it: chiedere, pt: perguntar }
  - key: to_answer
    level: A1
    en:
      term: to answer
      example: Who wants to answer?
      definition: to say something after a question
    es:
      term: responder / contestar
      example: ¿Quién quiere responder?
      definition: decir algo a quien te pregunta
    translations: { fr: répondre, de: antworten, it: rispondere, pt: responder }
  - key: repeat
    level: A1
    en:
      term: to repeat
      example: Can you repeat the question?
      definition: to say or do again
    es:
      term: repetir
      example: ¿Puedes repetir la pregunta?
      definition: decir o hacer otra vez
    translations: { fr: répéter, de: wiederholen, it: ripetere, pt: repetir }
  - key: practice
    level: A1
    en:
      term: to practice
      example: I practice a little every day.
      definition: to do something often to get better at it
    es:
      term: practicar
      example: Practico un poco todos los días.
      definition: hacer algo muchas veces para mejorar
    translations: { fr: pratiquer, de: üben, it: esercitarsi, pt: praticar }
  - key: spell
    level: A1
    en:
      term: to spell
      example: Can you spell your last name?
      definition: to say the letters of a word in order
    es:
      term: deletrear
      example: ¿Puedes deletrear tu apellido?
      definition: decir una por una las letras de una palabra
    translations: { fr: épeler, de: buchstabieren, it: fare lo spelling, pt: soletrar }
  - key: remember
    level: A1
    en:
      term: to remember
      example: I don't remember her name.
      definition: to keep something in your mind
    es:
      term: recordar
      example: No recuerdo su nombre.
      definition: tener algo en la memoria
    translations: { fr: se souvenir, de: sich erinnern, it: ricordare, pt: lembrar }
  - key: forget
    level: A1
    en:
      term: to forget
      example: I always forget this word.
      definition: to lose something from your memory
    es:
      term: olvidar
      example: Siempre olvido esta palabra.
      definition: dejar de tener algo en la memoria
    translations: { fr: oublier, de: vergessen, it: dimenticare, pt: esquecer }
