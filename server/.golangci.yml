version: "2"
run:
  allow-parallel-runners: true
  build-tags: [drill]
linters:
  default: standard
  enable: [errorlint, nilerr, revive, unconvert, usestdlibvars]
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
