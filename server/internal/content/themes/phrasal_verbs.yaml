titles:
  en: Verbs that sound natural
  es: Verbos para sonar natural
picture: puzzle-piece
hue: primary
level: B2
position: 5
entries:
  - key: give_up
    level: B2
    en:
      term: to give up
      example: She is not going to give up now.
      definition: to stop trying
    es:
      term: rendirse
      example: Ella no va a rendirse ahora.
      definition: dejar de luchar o de intentar algo
    translations: { fr: abandonner, de: aufgeben, it: arrendersi, pt: desistir }
  - key: put_off
    level: B2
    en:
      term: to put off / to postpone
      example: We had to put off the wedding.
      definition: to move something to a later date
    es:
      term: aplazar / posponer
      example: Tuvimos que aplazar la boda.
      definition: dejar algo para una fecha posterior
    translations: { fr: reporter, de: verschieben, it: rimandare, pt: adiar }
  - key: put_up_with
    level: B2
    en:
      term: to put up with
      example: I can't put up with this heat.
      definition: to accept something unpleasant without complaining
    es:
      term: aguantar / soportar
      example: No puedo aguantar este calor.
      definition: tolerar algo desagradable
    translations: { fr: supporter, de: ertragen, it: sopportare, pt: aguentar }
  - key: figure_out
    level: B2
    en:
      term: to figure out
      example: We have to figure out what went wrong.
      definition: to find an answer by thinking or investigating
    es:
      term: averiguar
      example: Tenemos que averiguar qué salió mal.
      definition: descubrir algo pensando o investigando
    translations: { fr: arriver à comprendre, de: herausfinden, it: scoprire, pt: descobrir }
  - key: carry_out
    level: B2
    en:
      term: to carry out
      example: They are going to carry out a study.
      definition: to do a task or a plan
    es:
      term: llevar a cabo / realizar
      example: Van a llevar a cabo un estudio.
      definition: ejecutar una tarea o un plan
    translations: { fr: mener à bien, de: durchführen, it: effettuare, pt: realizar }
  - key: run_out_of
    level: B2
    en:
      term: to run out of
      example: We ran out of gas on the highway.
      definition: to have no more of something left
    es:
      term: quedarse sin
      example: Nos quedamos sin gasolina en la autopista.
      definition: dejar de tener algo porque se ha acabado
    translations: { fr: être à court de, de: (etwas) nicht mehr haben, it: rimanere senza, pt: ficar sem }
  - key: run_into
    level: B2
    en:
      term: to run into
      example: I ran into my old teacher at the market.
      definition: to meet someone by chance
    es:
      term: toparse con
      example: Me topé con mi antiguo profesor en el mercado.
      definition: encontrar a alguien por casualidad
    translations: { fr: tomber sur, de: zufällig treffen, it: imbattersi in, pt: topar com }
  - key: turn_out
    level: B2
    en:
      term: to turn out
      example: The exam turned out to be easy.
      definition: to prove to be a certain way in the end
    es:
      term: resultar
      example: El examen resultó ser fácil.
      definition: acabar siendo de cierta manera
    translations: { fr: s'avérer, de: sich herausstellen, it: rivelarsi, pt: acabar sendo }
  - key: point_out
    level: B2
    en:
      term: to point out
      example: I would like to point out a mistake.
      definition: to draw attention to a fact
    es:
      term: señalar
      example: Me gustaría señalar un error.
      definition: llamar la atención sobre un hecho
    translations: { fr: signaler, de: hinweisen auf, it: far notare, pt: apontar }
  - key: stand_out
    level: B2
    en:
      term: to stand out
      example: Her work stands out for its quality.
      definition: to be clearly better or easier to see than the rest
    es:
      term: destacar
      example: Su trabajo destaca por su calidad.
      definition: ser claramente mejor o más visible que el resto
    translations: { fr: se démarquer, de: herausragen, it: distinguersi, pt: destacar-se }
  - key: get_over
    level: B2
    en:
      term: to get over / to overcome
      example: It took him months to get over the breakup.
      definition: to feel well again after a hard experience
    es:
      term: superar
      example: Tardó meses en superar la ruptura.
      definition: dejar atrás una experiencia difícil
    translations: { fr: surmonter, de: überwinden, it: superare, pt: superar }
  - key: get_used_to
    level: B2
    en:
      term: to get used to
      example: It is hard to get used to this climate.
      definition: to start to find something normal
    es:
      term: acostumbrarse a
      example: Es difícil acostumbrarse a este clima.
      definition: empezar a ver algo como normal
    translations: { fr: s'habituer à, de: sich gewöhnen an, it: abituarsi a, pt: acostumar-se a }
  - key: get_by
    level: B2
    en:
      term: to get by
      example: It is not easy to get by on one salary.
      definition: to manage with the little that you have
    es:
      term: arreglárselas
      example: No es fácil arreglárselas con un solo sueldo.
      definition: salir adelante con lo poco que se tiene
    translations: { fr: se débrouiller, de: zurechtkommen, it: cavarsela, pt: virar-se }
  - key: let_down
    level: B2
    en:
      term: to let down
      example: I don't want to let down my team.
      definition: to fail to do what someone hoped for
    es:
      term: defraudar / decepcionar
      example: No quiero defraudar a mi equipo.
      definition: no cumplir lo que alguien esperaba de ti
    translations: { fr: décevoir, de: enttäuschen, it: deludere, pt: decepcionar }
  - key: cheer_up
    level: B2
    en:
      term: to cheer up
      example: We bought flowers to cheer up my aunt.
      definition: to make someone feel less sad
    es:
      term: animar
      example: Compramos flores para animar a mi tía.
      definition: hacer que alguien esté menos triste
    translations: { fr: remonter le moral, de: aufmuntern, it: tirare su di morale, pt: animar }
  - key: show_off
    level: B2
    en:
      term: to show off
      example: He likes to show off in front of his friends.
      definition: to try to make people admire you
    es:
      term: presumir
      example: Le gusta presumir delante de sus amigos.
      definition: mostrarse muy orgulloso para que otros te admiren
    translations: { fr: frimer, de: angeben, it: mettersi in mostra, pt: exibir-se }
  - key: tell_off
    level: B2
    en:
      term: to tell off / to scold
      example: I had to tell off the children.
      definition: to speak angrily to someone who did something wrong
    es:
      term: regañar
      example: Tuve que regañar a los niños.
      definition: hablar con enfado a quien ha hecho algo mal
    translations: { fr: gronder, de: ausschimpfen, it: sgridare, pt: dar bronca }
  - key: make_fun_of
    level: B2
    en:
      term: to make fun of
      example: It is cruel to make fun of other people.
      definition: to laugh at someone in an unkind way
    es:
      term: burlarse de
      example: Es cruel burlarse de los demás.
      definition: reírse de alguien con mala intención
    translations: { fr: se moquer de, de: sich lustig machen über, it: prendere in giro, pt: zombar de }
  - key: come_up_with
    level: B2
    en:
      term: to come up with
      example: We need to come up with a plan.
      definition: to think of a plan or a solution
    es:
      term: idear
      example: Necesitamos idear un plan.
      definition: inventar un plan o una solución
    translations: { fr: imaginer, de: sich ausdenken, it: escogitare, pt: bolar }
  - key: crop_up
    level: B2
    en:
      term: to crop up / to arise
      example: New problems crop up every day.
      definition: to appear when you do not expect it
    es:
      term: surgir
      example: Cada día surgen problemas nuevos.
      definition: aparecer cuando no se espera
    translations: { fr: surgir, de: auftauchen, it: sorgere, pt: surgir }
  - key: rule_out
    level: B2
    en:
      term: to rule out
      example: We can't rule out that possibility.
      definition: to decide that something is not possible
    es:
      term: descartar
      example: No podemos descartar esa posibilidad.
      definition: dejar de considerar una posibilidad
    translations: { fr: écarter, de: ausschließen, it: escludere, pt: descartar }
  - key: leave_out
    level: B2
    en:
      term: to leave out
      example: You can leave out the details.
      definition: to not include something
    es:
      term: omitir
      example: Puedes omitir los detalles.
      definition: no incluir o no decir algo
    translations: { fr: omettre, de: weglassen, it: omettere, pt: omitir }
  - key: make_up_for
    level: B2
    en:
      term: to make up for
      example: Nothing can make up for that loss.
      definition: to balance something bad with something good
    es:
      term: compensar
      example: Nada puede compensar esa pérdida.
      definition: equilibrar algo malo con algo bueno
    translations: { fr: compenser, de: ausgleichen, it: compensare, pt: compensar }
  - key: catch_up
    level: B2
    en:
      term: to catch up
      example: She needs to catch up after the vacation.
      definition: to do or learn what you have missed
    es:
      term: ponerse al día
      example: Necesita ponerse al día después de las vacaciones.
      definition: hacer o conocer lo que tenías pendiente
    translations: { fr: rattraper son retard, de: aufholen, it: mettersi in pari, pt: pôr-se em dia }
  - key: back_out
    level: B2
    en:
      term: to back out
      example: It is too late to back out.
      definition: to decide not to do what you had agreed to
    es:
      term: echarse atrás
      example: Es demasiado tarde para echarse atrás.
      definition: decidir no hacer lo que habías aceptado
    translations: { fr: se désister, de: einen Rückzieher machen, it: tirarsi indietro, pt: voltar atrás }
  - key: give_in
    level: B2
    en:
      term: to give in
      example: Neither of the two wants to give in.
      definition: to finally agree to what you had refused
    es:
      term: ceder
      example: Ninguno de los dos quiere ceder.
      definition: aceptar al final lo que rechazabas
    translations: { fr: céder, de: nachgeben, it: cedere, pt: ceder }
  - key: hand_out
    level: B2
    en:
      term: to hand out
      example: Can you hand out these copies?
      definition: to give one to each person in a group
    es:
      term: repartir
      example: ¿Puedes repartir estas copias?
      definition: dar algo a cada persona de un grupo
    translations: { fr: distribuer, de: verteilen, it: distribuire, pt: distribuir }
  - key: tear_down
    level: B2
    en:
      term: to tear down
      example: They are going to tear down the old building.
      definition: to destroy a building or wall on purpose
    es:
      term: derribar
      example: Van a derribar el edificio viejo.
      definition: echar abajo un edificio o un muro
    translations: { fr: démolir, de: abreißen, it: abbattere, pt: derrubar }
  - key: sum_up
    level: B2
    en:
      term: to sum up
      example: Can you sum up the idea in one sentence?
      definition: to give the main points in a few words
    es:
      term: resumir
      example: ¿Puedes resumir la idea en una frase?
      definition: decir lo principal en pocas palabras
    translations: { fr: résumer, de: zusammenfassen, it: riassumere, pt: resumir }
  - key: stay_up_late
    level: B2
    en:
      term: to stay up late
      example: I don't like to stay up late during the week.
      definition: to not go to bed until well into the night
    es:
      term: trasnochar / desvelarse
      example: No me gusta trasnochar entre semana.
      definition: acostarse muy tarde
    translations: { fr: veiller tard, de: lange aufbleiben, it: fare le ore piccole, pt: ficar acordado até tarde }
