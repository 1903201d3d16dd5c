# Allergies and other reasons why a medicine can be unsafe, which set drugRisk. News precedes every other reaction, at any step.
classes:
  disagrees: >-
    make+ me [feel] [<word>] sick/ill/vomit/dizzy/itch/itchy/swell/nauseous/bad/throw, give+ me [<a>] [<adjective>] <symptom>/reaction/problem/allergy/pain, upset+/hurt+ my stomach, not agree with me, bad for me/my
    | me sienta/sientan/sentó/sentaron/cae/caen/cayó [muy] mal/fatal, me da/dan/dio/dieron/produce/produjo/provoca/provocó/causa/causó [<a>/mucho/mucha] <symptom>/alergia/reacción/problema/dolor, me hace/hacen/hizo daño/vomitar
  drug: <remedy>, penicillin, codeine, morphine, anesthesia, vaccine, injection | <remedy>, penicilina, codeína, morfina, anestesia, nolotil, vacuna, inyección
  drugReaction: >-
    <drug> ... <disagrees>, reaction/reacted [badly] to/with, can not (take/tolerate) <drug>, had/got [<a>] rash/hives/reaction with/from/after [<a>/my] [<adjective>] <drug>, side effect ... had/have/is/was, had/have ... side effect $, <symptom>/swelling/swollen/sick (from/after taking/when i take/when i took) [<a>/my] <drug>
    | <drug> ... <disagrees>, <disagrees> [<a>] <drug>, reacción [alérgica] a/con, no (puedo tomar/tolero) [<a>] <drug>, tuve/tenido ... efecto secundario, con [<a>] <drug> me salen/salió/salieron/hincho/hinché/mareo

news:
  - match: >-
      (since/after/when) [i] (start+/take+/took) ... <drug> & <symptom>/swollen/swelling/red, took/started ... <drug> & now/then & rash/hives/spots/itchy/swollen/dizzy
      | (desde que/después de/cuando) (tomo/tomé/tomar/empecé) ... <drug> & <symptom>/hinchado/hinchada, tomé ... <drug> & ahora/luego/después & sarpullido/manchas/granos/ronchas/pica/hinchado/hinchada/mareo
    unless: <alarming>, better, helps, goes | <alarming>, mejor, mejora, baja, quita, pasa
    say: That could be a reaction to the medicine. We must check it before your next dose. | Podría ser una reacción al medicamento. Hay que revisarlo antes de la próxima dosis.
    set: drugRisk, allergyKnown
    alone: true
  - match: <drugReaction> | <drugReaction>
    unless: <alarming>, never, if, does it | <alarming>, nunca, y si
    if: turn=statement
    say: That reaction is important. I'll put it in your file and check it before I prescribe anything. | Esa reacción es importante. La apunto en su historial y la tendré en cuenta antes de recetar nada.
    set: drugRisk, allergyKnown
    alone: true
  - match: i am [<duration>] pregnant/breastfeeding, i breastfeed, i might/may/could be pregnant | estoy/estar/esté embarazada, dando/doy (el pecho/de mamar)
    unless: <alarming> | <alarming>
    if: turn=statement/question/request
    say: That's important. Not every medicine is safe for the baby, so take nothing that I haven't checked. | Es importante saberlo. No todos los medicamentos son seguros para el bebé, así que no tome nada sin que yo lo revise.
    set: drugRisk
    alone: true
  - match: i [also] take/am ... (blood thinner/anticoagulant/warfarin), i also take [<a>] <remedy>, i take other | tomo ... anticoagulante/sintrom, también tomo [<a>] <remedy>, tomo otras/otros/otra/otro
    unless: <alarming>, <mayI> take | <alarming>
    if: no step=request/purpose
    say: I need to know that, because some medicines don't mix. I'll check it. | Necesito saberlo, porque algunos medicamentos no se pueden mezclar. Lo comprobaré.
    set: drugRisk
    alone: true

reactions:
  - match: "[allergic to/allergy to] <allergen> [and/or] [to] [<a>] <allergen> | [alérgico a/alérgica a/alergia a] [<a>] <allergen> [y/e/o] [a] [<a>] <allergen>"
    if: new=allergen, no allergen={allergen2}
    say: I'll put both in your file, {allergen} and {allergen2}. | Apunto las dos cosas en su historial, {allergen} y {allergen2}.
    set: drugRisk, allergyKnown
    alone: true
  - match: my <relative> is/has ... allergic/allergy | mi <relative> es/tiene ... alérgico/alérgica/alergia
    unless: i am allergic, me too, also | soy alérgico/alérgica, también
    say: An allergy in the family is useful to know. I'll note it. | Es útil saber que hay alergias en la familia. Lo anoto.
    alone: true
  - match: hay fever | fiebre de el heno
    if: no mission=prescription
    say: I'll put your pollen allergy in your file. | Apunto su alergia al polen en el historial.
    set: allergyKnown
    alone: true
  - if: new=allergen, allergen=drug
    unless: <drugReaction> | <drugReaction>
    say: That's important. I won't give you {allergen}. | Es importante saberlo. Evitaremos {allergen}.
    set: drugRisk, allergyKnown
  - if: new=allergen, no allergen=drug
    say: An allergy to {allergen}. I'll put that in your file. | Alergia a {allergen}. Lo apunto en su historial.
  - match: allergic/allergy to <word> | alérgico/alérgica/alergia a <word>
    if: no new=allergen
    say: &noteAllergy That's important. I'll put it in your file and check every medicine against it. | Es importante. Lo apunto en su historial y lo tendré en cuenta con cada medicamento.
    set: drugRisk, allergyKnown
  - match: no allergy, not allergic, not have [any] allergy | no tengo [ninguna] alergia, no soy alérgico/alérgica, ninguna alergia
    unless: but, except, only | pero, excepto, solo
    say: No allergies. That makes things easier. | Sin alergias. Eso facilita las cosas.

steps:
  allergies:
    if: no allergyKnown
    ask:
      A: Do you have any allergies? | ¿Tiene alguna alergia?
      B: Are you allergic to any medication? | ¿Tiene alergia a algún medicamento?
      C: Have you ever had a bad reaction to any medication? | ¿Alguna vez le ha dado reacción algún medicamento?
    again: One thing I still need to know. Are you allergic to anything? | Me falta saber una cosa. ¿Tiene alergia a algo?
    hint: I'm allergic to penicillin. | Tengo alergia a la penicilina.
    slot: allergen
    answeredBy: allergic, no/any allergy, have [an] allergy | alérgico, alérgica, tengo [ninguna] alergia
    replies:
      - { match: "<disagrees>, rash, hives, swell+, swollen, a reaction | <disagrees>, sarpullido, ronchas, granos, hinchó, una reacción", unless: "never, <drugReaction> | nunca, <drugReaction>", if: "no new=allergen, no answer=no", say: *noteAllergy, set: "drugRisk, allergyKnown" }
      - { match: "not remember/know ... name, forgot the name | no recuerdo/sé/acuerdo ... nombre/llama, no me acuerdo de el nombre", say: "Then we must find out the name before you take anything. | Entonces hay que averiguar el nombre antes de que tome nada.", set: "drugRisk, allergyKnown" }
      - { match: "^ yes [to] <name>, ^ to <name> | ^ sí a [<a>] <name>, ^ a <a> <name>", if: no new=allergen, say: *noteAllergy, set: "drugRisk, allergyKnown" }
      - { match: "(<want>/<mustI>) [<a>] antibiotic | (<want>/<mustI>) [<a>] antibiótico", if: "answer=no, turn=statement", say: "No allergies, then. For antibiotics, I'd need a test first. | Sin alergias, entonces. Para darle antibióticos, antes haría falta una prueba." }
      - { match: "not that i know, not think so | que yo sepa, creo que no", unless: "<drugReaction> | <drugReaction>", if: no new=allergen, say: &noAllergies "No known allergies. I'll write that down. | Sin alergias conocidas. Lo anoto." }
      # The news reacts to "no, but aspirin upsets my stomach".
      - { if: "answer=no, new=allergen" }
      - { if: answer=unsure, say: Then we'll be careful with anything new. | Entonces iremos con cuidado con cualquier medicamento nuevo. }
    ifYes: { say: "What are you allergic to? | ¿A qué tiene alergia?", wait: true, stay: true }
    ifNo: *noAllergies
