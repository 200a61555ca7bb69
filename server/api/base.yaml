openapi: 3.0.3
info:
  title: Stridehold API
  version: 1.0.0
  description: >-
    Accounts, training plans, workouts, territory and community for the Stridehold app.
    Names carry their unit, optional values are absent, and lists use keyset cursors.
security:
  - bearerAuth: []
paths: {}
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema: { type: string, maxLength: 200 }
    Limit:
      name: limit
      in: query
      description: Maximum number of items in the page.
      schema: { type: integer, minimum: 1, maximum: 100 }
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: Stable snake_case identifier that clients map to their own wording.
        message:
          type: string
          description: Technical description of the cause.
        fields:
          type: object
          description: A snake_case reason code for each rejected field, keyed by its dotted path.
          additionalProperties: { type: string }
