paths:
  /runners:
    get:
      operationId: searchRunners
      x-rate-limit: search
      summary: Finds runners by the start of their display name, and minors by exact name only.
      parameters:
        - name: query
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 100 }
      responses:
        '200':
          description: At most 20 matches.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RelatedRunnerList' }
        default: { $ref: '#/components/responses/Error' }
  /runners/{userId}:
    parameters:
      - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: getRunnerProfile
      summary: Returns the parts of a profile that the viewer may see.
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RunnerProfile' }
        default: { $ref: '#/components/responses/Error' }
  /friends:
    get:
      operationId: listFriends
      summary: Lists received requests, then sent requests, then friends, each by name.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of runners.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FriendList' }
        default: { $ref: '#/components/responses/Error' }
  /friends/{userId}:
    parameters:
      - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: addFriend
      summary: Sends a friend request, or accepts the pending request from this runner.
      responses:
        '200':
          description: The runner with the resulting relationship.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RelatedRunner' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeFriend
      summary: Declines or cancels a request, or ends a friendship.
      responses:
        '204': { description: No request or friendship remains. }
        default: { $ref: '#/components/responses/Error' }
  /blocks:
    get:
      operationId: listBlocks
      summary: Lists the runners that the viewer has blocked, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of blocks.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserBlockList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: blockRunner
      summary: Blocks a runner and ends any friendship with them.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserBlockInput' }
      responses:
        '204': { description: The runner is blocked. }
        default: { $ref: '#/components/responses/Error' }
  /blocks/{blockId}:
    parameters:
      - { name: blockId, in: path, required: true, schema: { type: string, format: uuid } }
    delete:
      operationId: unblockRunner
      summary: Removes one of the viewer's blocks.
      responses:
        '204': { description: The block no longer exists. }
        default: { $ref: '#/components/responses/Error' }
  /reports:
    post:
      operationId: createReport
      summary: Reports a runner, post or comment, and hides a reported post or comment from the viewer.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
      responses:
        '204': { description: The report is stored. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Runner:
      type: object
      description: A named user. Where a runner is optional, its absence means an anonymous user.
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        photoPath: { type: string, description: The photo's path under the API's address. }
    Relationship:
      type: string
      enum: [self, friend, requestSent, requestReceived, none]
    RelatedRunner:
      type: object
      required: [runner, relationship]
      properties:
        runner: { $ref: '#/components/schemas/Runner' }
        relationship: { $ref: '#/components/schemas/Relationship' }
    RelatedRunnerList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/RelatedRunner' }
    FriendList:
      type: object
      required: [items, friendCount, receivedRequestCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/RelatedRunner' }
        nextCursor: { type: string }
        friendCount: { type: integer }
        receivedRequestCount: { type: integer }
    RunnerTotals:
      type: object
      required: [distanceM, workoutCount, capturedCellCount, xp]
      properties:
        distanceM: { type: integer }
        workoutCount: { type: integer }
        capturedCellCount: { type: integer }
        xp: { type: integer }
    RunnerProfile:
      type: object
      description: Only the runner and their friends receive regionName, totals and badges.
      required: [runner, relationship, badges]
      properties:
        runner: { $ref: '#/components/schemas/Runner' }
        relationship: { $ref: '#/components/schemas/Relationship' }
        regionName: { type: string }
        totals: { $ref: '#/components/schemas/RunnerTotals' }
        badges:
          type: array
          items: { $ref: '#/components/schemas/Badge' }
    UserBlockInput:
      type: object
      description: Exactly one property. commentId blocks the comment's author, even an anonymous one.
      properties:
        userId: { type: string, format: uuid }
        commentId: { type: string, format: uuid }
    UserBlock:
      type: object
      required: [id, createdAt]
      properties:
        id: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        runner: { $ref: '#/components/schemas/Runner' }
    UserBlockList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/UserBlock' }
        nextCursor: { type: string }
    ReportSubject:
      type: string
      enum: [user, post, comment]
    ReportReason:
      type: string
      enum: [spam, harassment, inappropriate, cheating, other]
    ReportInput:
      type: object
      required: [subject, subjectId, reason]
      properties:
        subject: { $ref: '#/components/schemas/ReportSubject' }
        subjectId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
