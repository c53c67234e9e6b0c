telemetry: off
apis:
  swagat:
    root: openapi.yaml
extends:
  - recommended-strict
rules:
  # The API is private.
  info-license: off
  # GET /health takes no input and no token, so it has no 4xx response.
  operation-4xx-response: off
