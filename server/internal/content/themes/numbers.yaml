titles:
  en: Numbers
  es: Los números
picture: input-numbers
hue: cyan
level: A1
position: 30
entries:
  - key: number
    level: A1
    picture: input-numbers
    en:
      term: number
      example: What is your phone number?
      definition: a word or sign that you use to count
    es:
      term: el número
      example: ¿Cuál es tu número de teléfono?
      definition: palabra o signo que sirve para contar
    translations: { fr: le nombre / le numéro, de: die Zahl / die Nummer, it: il numero, pt: o número }
  - key: zero
    level: A1
    picture: keycap-0
    en:
      term: zero
      example: My number starts with zero.
      definition: the number that means none
    es:
      term: cero
      example: Mi número empieza por cero.
      definition: número que indica que no hay nada
    translations: { fr: zéro, de: "null", it: zero, pt: zero }
  - key: one
    level: A1
    picture: keycap-1
    en:
      term: one
      example: I only want one.
      definition: the number after zero
    es:
      term: uno
      example: Solo quiero uno.
      definition: número que sigue al cero
    translations: { fr: un, de: eins, it: uno, pt: um }
  - key: two
    level: A1
    picture: keycap-2
    en:
      term: two
      example: Two coffees, please.
      definition: the number after one
    es:
      term: dos
      example: Dos cafés, por favor.
      definition: número que sigue al uno
    translations: { fr: deux, de: zwei, it: due, pt: dois }
  - key: three
    level: A1
    picture: keycap-3
    en:
      term: three
      example: I have three sisters.
      definition: the number after two
    es:
      term: tres
      example: Tengo tres hermanas.
      definition: número que sigue al dos
    translations: { fr: trois, de: drei, it: tre, pt: três }
  - key: four
    level: A1
    picture: keycap-4
    en:
      term: four
      example: A table for four, please.
      definition: the number after three
    es:
      term: cuatro
      example: Una mesa para cuatro, por favor.
      definition: número que sigue al tres
    translations: { fr: quatre, de: vier, it: quattro, pt: quatro }
  - key: five
    level: A1
    picture: keycap-5
    en:
      term: five
      example: I work five days a week.
      definition: the number after four
    es:
      term: cinco
      example: Trabajo cinco días a la semana.
      definition: número que sigue al cuatro
    translations: { fr: cinq, de: fünf, it: cinque, pt: cinco }
  - key: six
    level: A1
    picture: keycap-6
    en:
      term: six
      example: We need six eggs.
      definition: the number after five
    es:
      term: seis
      example: Necesitamos seis huevos.
      definition: número que sigue al cinco
    translations: { fr: six, de: sechs, it: sei, pt: seis }
  - key: seven
    level: A1
    picture: keycap-7
    en:
      term: seven
      example: A week has seven days.
      definition: the number after six
    es:
      term: siete
      example: Una semana tiene siete días.
      definition: número que sigue al seis
    translations: { fr: sept, de: sieben, it: sette, pt: sete }
  - key: eight
    level: A1
    picture: keycap-8
    en:
      term: eight
      example: I sleep eight hours.
      definition: the number after seven
    es:
      term: ocho
      example: Duermo ocho horas.
      definition: número que sigue al siete
    translations: { fr: huit, de: acht, it: otto, pt: oito }
  - key: nine
    level: A1
    picture: keycap-9
    en:
      term: nine
      example: The store opens at nine.
      definition: the number after eight
    es:
      term: nueve
      example: La tienda abre a las nueve.
      definition: número que sigue al ocho
    translations: { fr: neuf, de: neun, it: nove, pt: nove }
  - key: ten
    level: A1
    picture: keycap-10
    en:
      term: ten
      example: The bus arrives in ten minutes.
      definition: the number after nine
    es:
      term: diez
      example: El autobús llega en diez minutos.
      definition: número que sigue al nueve
    translations: { fr: dix, de: zehn, it: dieci, pt: dez }
  - key: eleven
    level: A1
    en:
      term: eleven
      example: The team has eleven players.
      definition: the number after ten
    es:
      term: once
      example: El equipo tiene once jugadores.
      definition: número que sigue al diez
    translations: { fr: onze, de: elf, it: undici, pt: onze }
  - key: twelve
    level: A1
    en:
      term: twelve
      example: A year has twelve months.
      definition: the number after eleven
    es:
      term: doce
      example: Un año tiene doce meses.
      definition: número que sigue al once
    translations: { fr: douze, de: zwölf, it: dodici, pt: doze }
  - key: thirteen
    level: A1
    en:
      term: thirteen
      example: My son is thirteen years old.
      definition: the number after twelve
    es:
      term: trece
      example: Mi hijo tiene trece años.
      definition: número que sigue al doce
    translations: { fr: treize, de: dreizehn, it: tredici, pt: treze }
  - key: fourteen
    level: A1
    en:
      term: fourteen
      example: I live at number fourteen.
      definition: the number after thirteen
    es:
      term: catorce
      example: Vivo en el número catorce.
      definition: número que sigue al trece
    translations: { fr: quatorze, de: vierzehn, it: quattordici, pt: catorze }
  - key: fifteen
    level: A1
    en:
      term: fifteen
      example: We have fifteen minutes.
      definition: the number after fourteen
    es:
      term: quince
      example: Tenemos quince minutos.
      definition: número que sigue al catorce
    translations: { fr: quinze, de: fünfzehn, it: quindici, pt: quinze }
  - key: sixteen
    level: A1
    en:
      term: sixteen
      example: There are sixteen students in my class.
      definition: the number after fifteen
    es:
      term: dieciséis
      example: Hay dieciséis estudiantes en mi clase.
      definition: número que sigue al quince
    translations: { fr: seize, de: sechzehn, it: sedici, pt: dezesseis }
  - key: seventeen
    level: A1
    en:
      term: seventeen
      example: The book costs seventeen euros.
      definition: the number after sixteen
    es:
      term: diecisiete
      example: El libro cuesta diecisiete euros.
      definition: número que sigue al dieciséis
    translations: { fr: dix-sept, de: siebzehn, it: diciassette, pt: dezessete }
  - key: eighteen
    level: A1
    en:
      term: eighteen
      example: My sister is eighteen years old.
      definition: the number after seventeen
    es:
      term: dieciocho
      example: Mi hermana tiene dieciocho años.
      definition: número que sigue al diecisiete
    translations: { fr: dix-huit, de: achtzehn, it: diciotto, pt: dezoito }
  - key: nineteen
    level: A1
    en:
      term: nineteen
      example: We are in room nineteen.
      definition: the number after eighteen
    es:
      term: diecinueve
      example: Estamos en la habitación diecinueve.
      definition: número que sigue al dieciocho
    translations: { fr: dix-neuf, de: neunzehn, it: diciannove, pt: dezenove }
  - key: twenty
    level: A1
    en:
      term: twenty
      example: I have twenty dollars.
      definition: the number after nineteen
    es:
      term: veinte
      example: Tengo veinte dólares.
      definition: número que sigue al diecinueve
    translations: { fr: vingt, de: zwanzig, it: venti, pt: vinte }
  - key: thirty
    level: A1
    en:
      term: thirty
      example: April has thirty days.
      definition: three times ten
    es:
      term: treinta
      example: Abril tiene treinta días.
      definition: tres veces diez
    translations: { fr: trente, de: dreißig, it: trenta, pt: trinta }
  - key: forty
    level: A1
    en:
      term: forty
      example: I work forty hours a week.
      definition: four times ten
    es:
      term: cuarenta
      example: Trabajo cuarenta horas a la semana.
      definition: cuatro veces diez
    translations: { fr: quarante, de: vierzig, it: quaranta, pt: quarenta }
  - key: fifty
    level: A1
    en:
      term: fifty
      example: The shoes cost fifty euros.
      definition: five times ten
    es:
      term: cincuenta
      example: Los zapatos cuestan cincuenta euros.
      definition: cinco veces diez
    translations: { fr: cinquante, de: fünfzig, it: cinquanta, pt: cinquenta }
  - key: sixty
    level: A1
    en:
      term: sixty
      example: An hour has sixty minutes.
      definition: six times ten
    es:
      term: sesenta
      example: Una hora tiene sesenta minutos.
      definition: seis veces diez
    translations: { fr: soixante, de: sechzig, it: sessanta, pt: sessenta }
  - key: seventy
    level: A1
    en:
      term: seventy
      example: My grandfather is seventy years old.
      definition: seven times ten
    es:
      term: setenta
      example: Mi abuelo tiene setenta años.
      definition: siete veces diez
    translations: { fr: soixante-dix, de: siebzig, it: settanta, pt: setenta }
  - key: eighty
    level: A1
    en:
      term: eighty
      example: The book has eighty pages.
      definition: eight times ten
    es:
      term: ochenta
      example: El libro tiene ochenta páginas.
      definition: ocho veces diez
    translations: { fr: quatre-vingts, de: achtzig, it: ottanta, pt: oitenta }
  - key: ninety
    level: A1
    en:
      term: ninety
      example: The movie lasts ninety minutes.
      definition: nine times ten
    es:
      term: noventa
      example: La película dura noventa minutos.
      definition: nueve veces diez
    translations: { fr: quatre-vingt-dix, de: neunzig, it: novanta, pt: noventa }
  - key: hundred
    level: A1
    picture: hundred-points
    en:
      term: a hundred
      example: The hotel has a hundred rooms.
      definition: ten times ten
    es:
      term: cien
      example: El hotel tiene cien habitaciones.
      definition: diez veces diez
    translations: { fr: cent, de: hundert, it: cento, pt: cem }
  - key: thousand
    level: A1
    en:
      term: a thousand
      example: The trip costs a thousand dollars.
      definition: ten times a hundred
    es:
      term: mil
      example: El viaje cuesta mil dólares.
      definition: diez veces cien
    translations: { fr: mille, de: tausend, it: mille, pt: mil }
  - key: million
    level: A1
    en:
      term: a million
      example: A million people live in this city.
      definition: a thousand times a thousand
    es:
      term: un millón
      example: En esta ciudad vive un millón de personas.
      definition: mil veces mil
    translations: { fr: un million, de: eine Million, it: un milione, pt: um milhão }
  - key: first
    level: A1
    picture: 1st-place-medal
    en:
      term: first
      example: Luis is the first in line.
      definition: before all the others
    es:
      term: primero
      example: Luis es el primero de la fila.
      definition: que va antes que todos los demás
    translations: { fr: premier, de: erster, it: primo, pt: primeiro }
  - key: second
    level: A1
    picture: 2nd-place-medal
    en:
      term: second
      example: This is my second day here.
      definition: number 2 in an order
    es:
      term: segundo
      example: Este es mi segundo día aquí.
      definition: que ocupa el lugar número 2
    translations: { fr: deuxième, de: zweiter, it: secondo, pt: segundo }
  - key: third
    level: A1
    picture: 3rd-place-medal
    en:
      term: third
      example: It is the third door.
      definition: number 3 in an order
    es:
      term: tercero
      example: Es la tercera puerta.
      definition: que ocupa el lugar número 3
    translations: { fr: troisième, de: dritter, it: terzo, pt: terceiro }
