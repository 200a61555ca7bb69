version: '2'

linters:
  enable:
    - depguard
    - errcheck
    - errorlint
    - gosec
  settings:
    depguard:
      rules:
        production-excludes-test-support:
          files: ['**/cmd/**', '**/internal/**', '!$test', '!**/internal/**test/*.go']
          deny:
            - pkg: stridehold/server/dev
              desc: the production binary links nothing from dev/
            - pkg: stridehold/server/internal/apitest
              desc: apitest is for tests only
        features-exclude-transport:
          files:
            - '**/internal/**'
            - '!$test'
            - '!**/internal/apitest/**'
            - '!**/internal/application/**'
            - '!**/internal/httpapi/**'
          deny:
            - pkg: stridehold/server/internal/httpapi
              desc: httpapi depends on feature packages, never the reverse
            - pkg: stridehold/server/internal/application
              desc: application wires feature packages, never the reverse
            - pkg: github.com/gin-gonic/gin
              desc: only httpapi knows Gin
        pure-packages:
          files: ['**/internal/planner/**', '**/internal/track/**']
          deny:
            - pkg: gorm.io
              desc: planner and track use no database
            - pkg: stridehold/server/internal/database
              desc: planner and track use no database
            - pkg: stridehold/server/internal/clock
              desc: planner and track take the time as an argument
            - pkg: net/http
              desc: planner and track use no HTTP
  exclusions:
    generated: strict
    rules:
      - path: _test\.go|^dev/
        linters: [gosec]
        text: G404 # Seeded pseudo-random numbers make test and demo data repeatable.

formatters:
  enable:
    - gofmt
