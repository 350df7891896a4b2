package: api
output: api.gen.go
generate:
  fiber-v3-server: true
  strict-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # The WebSocket handler needs the connection, which a strict handler does not receive.
  exclude-operation-ids: [subscribeToRevisions]
  overlay:
    path: go-overlay.yaml
  type-mapping:
    string:
      formats:
        date: { type: Date }
        date-time: { type: Instant }
