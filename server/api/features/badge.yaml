paths:
  /badges:
    get:
      operationId: listBadges
      summary: Lists the viewer's earned badges and those that can still be earned.
      responses:
        '200':
          description: Every badge with the viewer's progress.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BadgeList' }
        default: { $ref: '#/components/responses/Error' }
  /badges/seen:
    post:
      operationId: markBadgesSeen
      summary: Records that the unlock of these awards was shown.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SeenBadges' }
      responses:
        '204': { description: The awards are marked. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    BadgeCategory:
      type: string
      enum: [monthly, season, training, territory, strength, learning]
    BadgeCriteria:
      type: object
      required: [metric, target]
      properties:
        metric: { type: string, description: 'Name of a counter, or seasonRank.' }
        target: { type: integer }
    BadgeAward:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
        rank: { type: integer, description: Final rank of a season badge. }
    Badge:
      type: object
      description: code and month identify a badge together.
      required: [code, title, category, criteria, xp, emblem, hue]
      properties:
        code: { type: string }
        month: { type: string, description: YYYY-MM of a monthly or season badge. }
        title: { type: string }
        category: { $ref: '#/components/schemas/BadgeCategory' }
        criteria: { $ref: '#/components/schemas/BadgeCriteria' }
        xp: { type: integer }
        emblem: { type: string, description: Name of the symbol in the centre of the artwork. }
        hue: { type: integer, description: Hue of the artwork in degrees. }
        award: { $ref: '#/components/schemas/BadgeAward' }
    BadgeProgress:
      type: object
      required: [badge, value, isUnseen]
      properties:
        badge: { $ref: '#/components/schemas/Badge' }
        value: { type: integer, description: 'Value of the metric, at most the target.' }
        earnedAt: { type: string, format: date-time }
        isUnseen: { type: boolean, description: The badge is earned and its unlock was not shown. }
    BadgeList:
      type: object
      required: [month, items]
      properties:
        month: { type: string, description: The current YYYY-MM in the viewer's time zone. }
        items:
          type: array
          items: { $ref: '#/components/schemas/BadgeProgress' }
    SeenBadges:
      type: object
      required: [awardIds]
      properties:
        awardIds:
          type: array
          maxItems: 100
          items: { type: string, format: uuid }
