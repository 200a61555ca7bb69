paths:
  /billing/receipts:
    post:
      operationId: submitReceipt
      tags: [billing]
      summary: Verify a store receipt and grant its subscription
      description: >-
        Serves both purchase and restore, and is safe to repeat. Fails with 400 invalid_receipt,
        409 receipt_in_use when another account holds the purchase, or 503 store_unavailable. A
        failure keeps the current entitlement.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Receipt' }
      responses:
        '200':
          description: The entitlement after the receipt.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entitlement' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PremiumPlan:
      type: string
      description: The active subscription. An expired one reads as none.
      enum: [none, monthly, annual, lifetime]
    Receipt:
      type: object
      required: [receipt]
      properties:
        receipt: { type: string, minLength: 1, maxLength: 60000 }
    Entitlement:
      type: object
      required: [premium]
      properties:
        premium: { $ref: '#/components/schemas/PremiumPlan' }
        premiumExpiresAt: { type: string, format: date-time }
