paths:
  /alerts:
    get:
      operationId: listAlerts
      summary: List the caller's alerts, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - name: isUnreadOnly
          in: query
          description: Used to catch up on alerts that arrived without an open socket.
          schema: { type: boolean }
      responses:
        '200':
          description: One page of alerts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertPage' }
        default: { $ref: '#/components/responses/Error' }
  /alerts/unread-count:
    get:
      operationId: getUnreadAlertCount
      summary: Count the caller's unread alerts.
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadAlertCount' }
        default: { $ref: '#/components/responses/Error' }
  /alerts/read:
    post:
      operationId: markAlertsRead
      summary: Mark alerts as read.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlertSelection' }
      responses:
        '200':
          description: The remaining count.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadAlertCount' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Alert:
      type: object
      description: An invasion has no actor when the rival is anonymous to the caller.
      required: [id, kind, createdAt, isRead, h3Indexes]
      properties:
        id: { type: string, format: uuid }
        kind:
          type: string
          enum: [invasion, cellsFaded, friendRequest, friendAccepted, like, comment, seasonResult]
        createdAt: { type: string, format: date-time }
        isRead: { type: boolean }
        actor: { $ref: '#/components/schemas/Runner' }
        h3Indexes:
          type: array
          description: The lost cells of an invasion or cellsFaded alert, otherwise empty.
          items: { type: string }
        postId: { type: string, format: uuid, description: For like and comment. }
        seasonMonth: { type: string, description: 'For seasonResult, as YYYY-MM.' }
        rank: { type: integer, description: For seasonResult. }
    AlertPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Alert' }
        nextCursor: { type: string }
    UnreadAlertCount:
      type: object
      required: [unreadCount]
      properties:
        unreadCount: { type: integer, description: Counted up to 100. }
    AlertSelection:
      type: object
      properties:
        alertIds:
          type: array
          description: When absent, every alert is selected.
          maxItems: 100
          items: { type: string, format: uuid }
