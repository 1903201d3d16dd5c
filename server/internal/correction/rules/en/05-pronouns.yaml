- id: repeated-subject
  explanation: El sujeto se dice una sola vez.
  cases:
    - match: ^ @possessive [who=@person he|she] is|has|was|@third_verb
      replace: "{who}"
      wrong: My mother she is a nurse.
      right: My mother is a nurse.

- id: subject-pronoun
  explanation: Como sujeto se usan «I», «he», «she», «we» y «they».
  cases:
    - match: ^ [me and owner=my who=@person|friends|family] @past_verb|@plain_verb|are|were|like
      replace: "{owner} {who} and I"
      wrong: Me and my friend went to the beach.
      right: My friend and I went to the beach.
    - match: ^ [who=him|her|them|us] is|are|was|were|has
      replace: "{who/subject_of}"
      wrong: Him is my brother.
      right: He is my brother.

- id: object-pronoun
  explanation: Después de un verbo o una preposición se usan «me», «him», «her», «us» y «them».
  cases:
    - match: with|for|to|at|about|love|help|call|saw|told [who=@object_of] $
      replace: "{who/object_of}"
      wrong: I went with she.
      right: I went with her.

- id: reflexive-form
  explanation: Los reflexivos son «myself», «himself», «ourselves» y «themselves».
  cases:
    - match: "[who=@reflexive]"
      replace: "{who/reflexive}"
      wrong: He did it hisself.
      right: He did it himself.

- id: relative-pronoun
  explanation: Para personas se usa «who»; después de «everything» o «all», «that».
  unless:
    - tell<verb>|ask<verb>|show<verb>|<preposition> @word @word which
  cases:
    - match: a|an|the @person|person|people&!dog|cat|baby [which] lives|works|live|work|is|speaks|called|helped
      replace: who
      wrong: The man which lives here is a doctor.
      right: The man who lives here is a doctor.
    - match: everything|something [what] @subject
      replace: that
      wrong: I have everything what I need.
      right: I have everything that I need.

- id: possessive-or-contraction
  explanation: «You're», «it's» y «they're» llevan el verbo «be»; «your», «its» y «their» son posesivos.
  cases:
    - match: ^ [your] welcome|right $
      replace: you're
      wrong: Your welcome.
      right: You're welcome.
    - match: "@start [its] a|an|the|not|raining|too|my"
      replace: it's
      wrong: Its a nice day.
      right: It's a nice day.
    - match: ^ [their] is|are
      replace: there
      wrong: Their is a problem.
      right: There is a problem.
