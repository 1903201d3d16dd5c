package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  skip-prune: true
  exclude-operation-ids: [listFacts, deleteFacts, listScenes, matchScenario, getWordMeaning]
  name-normalizer: ToCamelCaseWithInitialisms
