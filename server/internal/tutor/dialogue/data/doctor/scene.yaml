formal: true
greeting: Good morning, please sit down. | Buenos días, siéntese, por favor.
farewell: Get well soon! | ¡Que se mejore!
plan:
  - ask: What brings you here today? | ¿Qué le pasa?
    hint: I have a headache. | Me duele la cabeza.
  - ask: When did it start? | ¿Cuándo empezó?
    hint: It started two days ago. | Empezó hace dos días.
