version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - gosec
    - nilerr
    - noctx
    - revive
    - rowserrcheck
    - sloglint
    - sqlclosecheck
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    depguard:
      rules:
        production:
          files: ['**/server/api/**', '**/server/cmd/**', '**/server/internal/**', '**/server/migrations/**']
          deny:
            - pkg: wegbuch/server/dev
              desc: The production server must build without dev/.
  exclusions:
    presets: [std-error-handling]
    rules:
      # The benchmark runs go, pgbench and the server with paths and URLs that it has created itself.
      - path: dev/bench/
        linters: [gosec]
        text: G204
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [wegbuch/server]
