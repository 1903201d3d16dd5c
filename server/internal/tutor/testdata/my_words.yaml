conversations:
  - name: teaches the next word on request
    scenario: my_words
    words: [water, ticket]
    turns:
      - { say: another word please, expect: [ticket] }
  - name: reviews a word when the list is exhausted
    scenario: my_words
    words: [water]
    turns:
      - { say: i drink water every day }
      - { say: can you give me one more word to practice, expect: [water] }
  - name: does not read a report about a new word as a request
    scenario: my_words
    words: [water, ticket]
    turns:
      - { say: i learned a new word, reject: [your list] }
